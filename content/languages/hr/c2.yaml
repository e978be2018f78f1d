understatement:
  title: Blago rečeno
  patterns:
    double-negative:
      name: Potvrda nijekanjem suprotnoga
      shape:
        - S nije ne+C
        - S nije bez …
      notes: double-negative preposition-takes-case(bez,GENITIVE)
      forms:
        - moguće → nije nemoguće
        - obično → nije neobično
    dry-irony:
      name: Suha ironija
      shape:
        - teško da je S C
        - S je sve samo ne C
        - S nije baš C
      notes: understatement-with(teško_da) fixed-expression(sve_samo_ne)
  sentences:
    double-negative.1:
      say: V nije=not+be | C neobično=unusual@double-negative | L2 da=that-clause | S2 cijene=price | V2 osciliraju=fluctuate | T2 u=in>at ovo=this doba=time:doba godine=year .
      clauses: 2=S
      also: V C L2 (S2 T2) V2 / T2 V C L2 S2 V2
      not: nije neobično > ne neobično @negation-with(nije) / nije neobičan / nije neobične @form-of-word(neobičan,neobično)
    double-negative.2:
      say: S vaš=your:vaš+POLITE prijedlog=proposal | V nije=not+be | C bez=without@double-negative vrlina=merit , | L2 ali=but | E2c mu=he+DATIVE>it | V2 treba=need | S2 realniji=realistic+COMPARATIVE proračun=budget .
      clauses: 2=main
      also: (S V) C , L2 (E2c V2) S2
    double-negative.3:
      say: S pomirenje=reconciliation [ između=between ] dviju=two obitelji=family | V nije=not+be | C nemoguće=impossible@double-negative | T [ čak=even ] ni=nor>even sada=now .
      also:
        - (S T) V C
        - S V T C
        - T V C S / V C S T
      not: nemoguće > nemoguć / nemoguća / nemogući @adjective-agrees
    double-negative.4:
      say: V ne=not mogu=can+i | Vb reći=say | L2 da=that-clause | V2 ne=not@double-negative osjećam=feel+i | O2 nostalgiju=nostalgia za=for [ svojim=own:svoj>my ] studentskim=student:studentski godinama=year .
      clauses: 2=O
    double-negative.5:
      say: V nismo=not+be+we | C nesvjesni=unaware@double-negative | O rizika=risk+GENITIVE tako=so-degree>such napornog=arduous putovanja=journey .
      also: O V C
      not: nesvjesni rizika > nesvjesni rizike / nesvjesni rizicima @verb-takes-case(nesvjestan,GENITIVE) / nesvjestan rizika @adjective-agrees
    dry-irony.1:
      say: S gubitak=loss>lose triju=three kišobrana=umbrella u=in jednom=one tjednu=week | X@understatement-with(teško_da) teško_da=hardly-ironic | V je=be | C dokaz=proof nepogrešivog=infallible pamćenja=memory .
      also: X V S C
      not: je dokaz > dokaz @word-needed(je) / su dokaz / biti dokaz @verb-agrees
    dry-irony.2:
      say: S naš=our hotel=hotel između=between zračne_luke=airport i=and autoceste=highway | V bio=be+PAST | Vc je=AUXILIARY | C sve_samo_ne=anything-but@understatement-with(sve_samo_ne) miran=tranquil .
      also:
        - S Vc V C
        - naš je hotel između zračne luke i autoceste bio sve samo ne miran.
        - naš hotel između autoceste i zračne luke bio je sve samo ne miran.
        - naš je hotel između autoceste i zračne luke bio sve samo ne miran.
      not: miran > mirna / mirno / mirnog @adjective-agrees
    dry-irony.3:
      say: X sudeći_po=judging-by tvojoj=your poruci=message , | S sažetost=brevity | Ec ti=you+DATIVE>your | V nije=not+be | Xb baš=exactly@understatement-with(nije_baš) | C najjača_strana=strong-point+SUPERLATIVE .
      also:
        - X , S Ec Xb V C / S Ec (V Xb) C , X / S Ec , X , (V Xb) C
        - X , V Ec (S Xb) C
    dry-irony.4:
      say: S dvije=two mrkve=carrot i=and hladan=cold krumpir=potato | X@understatement-with(teško_da) teško_da=hardly-ironic | V su=be | C raskošna=opulent večera=dinner .
      also:
        - X V S C
        - hladan krumpir i dvije mrkve teško da su raskošna večera.
        - teško da su hladan krumpir i dvije mrkve raskošna večera.
    dry-irony.5:
      say: S njezino=her objašnjenje=explanation , | Cb@aside-after-phrase puno=full stručnog=technical:stručni žargona=jargon , | R početniku=beginner+DATIVE | Vc je=AUXILIARY | V bilo=be+PAST | C sve_samo_ne=anything-but@understatement-with(sve_samo_ne) korisno=helpful .
      also:
        - S , Cb , V Vc (R C) / R Vc S , Cb , V C
        - njezino je objašnjenje, puno stručnog žargona, bilo sve samo ne korisno početniku.
        - njezino je objašnjenje, puno stručnog žargona, početniku bilo sve samo ne korisno.
      not: korisno > koristan / korisna / korisnom @adjective-agrees
    story.1:
      say: T nakon=after više=more>several sati=hour mukotrpnog=painstaking rada=work-noun:rad | S Omar=omar | Vc je=AUXILIARY | R Sari=sara | V poslužio=serve | O potpuno=completely crnu=black rođendansku=birthday:rođendanski tortu=cake .
    story.2:
      say: X teško_da=hardly-ironic | V je=be+it | C remek-djelo=masterpiece , | L2 ali=but | S2 sredina=middle | V2 nije=not+be | C2 sasvim=entirely bez=without okusa=flavor .
      clauses: 2=main
    story.3:
      say: M@manner-first ozlojeđen=indignant , | S Omar=omar | Vc je=AUXILIARY | V pokušao=try | Vb odrezati=cut:odrezati | O krišku=slice , | L2 a=and:a | S2 nož=knife | V2c je=AUXILIARY | V2 puknuo=break-intransitive .
      clauses: 2=main
    story.4:
      say: T tada=then:tada | Vc je=AUXILIARY | V@verb-before-new-subject stigao=arrive | S Tom=tom | M s=with besprijekornom=impeccable tortom=cake , | O2 koju=RELATIVE | V2c je=AUXILIARY | S2 Sara=sara | V2 naručila=order | T2 tjedan=week dana=day unaprijed=beforehand .
      clauses: 2=in-M
    story.5:
      say: T nakon=after deset=ten godina=year braka=marriage , | X@aside-after-phrase dragi=dear moj=my , | S ova=this katastrofa=calamity | Vc nije=not+AUXILIARY | V bila=be+PAST | C posve=wholly neočekivana=unexpected .
  questions:
    - Što se dogodilo kad je Omar pokušao odrezati krišku? | Nož je puknuo. | Tanjur je pao. | Ozlijedio je prst.
    - Zašto je Tom donio tortu? | Sara ju je naručila. | Omar je zvao upomoć. | Ostala mu je u restoranu.

speeches:
  title: Govori
  patterns:
    rhetorical-question:
      name: Pitanje koje ne traži odgovor
      shape:
        - zar V O ?
        - tko nije V O ?
      notes: rhetorical-question question-particle-first(zar)
    balanced-opposites:
      name: Ravnoteža dviju suprotnosti
      shape:
        - S je C , a S C
        - ne V … , nego V …
      notes: parallel-halves whereas-with(a) word-for-this-sense(nego,ali)
  sentences:
    rhetorical-question.1:
      say: S tko=who@rhetorical-question od=of>among nas=we | T nikad=never | Vc nije=not+AUXILIARY | V podlegao=succumb | O iskušenju=temptation+DATIVE | L2 da=that-clause | V2 odgodi=postpone | O2 težak=difficult zadatak=task ?
      clauses: 2=in-O
      also: S Vc T V O L2 V2 O2
      not: nije podlegao iskušenju > je podlegao iskušenju @negative-concord(nikad) / nije podlegao iskušenje @verb-takes-case(podleći,DATIVE) / nismo podlegao iskušenju @verb-agrees
    rhetorical-question.2:
      say: O što=what@rhetorical-question | Vc će=FUTURE | S potomstvo=posterity | V misliti=think | Ob o=about nama=we | L2 ako=if | V2 protratimo=squander+we | O2 sve=everything | O3 što=RELATIVE | V3c smo=AUXILIARY+we | V3 naslijedili=inherit ?
      clauses: 3=in-O2
      also: O Vc (S V Ob) L2 V2 O2 O3 V3c V3 / L2 V2 O2 O3 V3c V3 , O Vc (S V Ob)
    rhetorical-question.3:
      say: S@question-word-first koja=which>what@rhetorical-question korist=use-benefit | M@verb-takes-preposition(korist,od) od=of velikog=great-degree talenta=talent | Mb@focus-last bez=without ustrajnosti=tenacity | L2 da=that-clause | V2c se=IMPERSONAL | S2 posao=work-noun | V2 završi=finish ?
      clauses: 2=in-Mb
      also: S M Mb L2 V2c V2 S2
      notes: no-verb-be
    rhetorical-question.4:
      say: M kako=how@rhetorical-question | Vc bih=CONDITIONAL+i | V mogla=can | Vb odobravati=condone | O tako=so-degree>such bešćutno=callous ponašanje=behavior , | L2 a=and:a | X2 ipak=nevertheless | O2c se=self | V2 nazivati=call-name:nazivati | C2 liječnicom=doctor:liječnica+INSTRUMENTAL ?
      clauses: 2=main
      also: M Vc V Vb O , L2 X2 (V2 O2c C2 / O2c C2 V2)
      not: bih mogla > mogla bih @clitic-second / bih mogao @form-matches-speaker / bih moći @auxiliary-forms-tense(bih,CONDITIONAL)
    rhetorical-question.5:
      say: X@question-particle-first(zar) zar=QUESTION@rhetorical-question | Xb doista=really | V@verb-before-clause vjerujete=believe+you-plural | L2 da=that-clause | V2 je=be | S2 čista=clean voda=water | C2 samo=only roba=commodity kao=as>like-similar [ i=and>also ] svaka=every>any druga=other ?
      clauses: 2=O
      also:
        - Xb V L2 V2 S2 C2 ~X
        - X V Xb L2 V2 S2 C2
        - vjerujete li doista da je čista voda samo roba kao i svaka druga?
      not: zar doista > li doista @question-particle-after-focus(li) / ako doista @question-with(zar) / zar ste doista @word-not-needed(ste)
    balanced-opposites.1:
      say: S povjerenje=trust-noun | Vc se=PASSIVE | V gradi=build | T godinama=year+INSTRUMENTAL , | L2 a=but:a@parallel-halves | V2 gubi=lose:gubiti | V2c [ se=PASSIVE ] | T2 u=in nekoliko=a-few sekundi=second-time .
      clauses: 2=main
      also: S Vc T V , L2 (V2 V2c T2 / T2 V2c V2)
      not: godinama > godine / godina / godini @time-case(INSTRUMENTAL)
    balanced-opposites.2:
      say: S slava=fame | V je=be | C glasna=loud i=and prolazna=ephemeral , | L2 [ a=whereas:a@parallel-halves ] | S2 pravo=genuine prijateljstvo=friendship | C2 tiho=quiet i=and trajno=lasting .
      clauses: 2=main
      also:
        - S2 V C2 , L2 S C
        - slava je prolazna i glasna, a pravo prijateljstvo trajno i tiho.
        - slava je prolazna i glasna, a pravo prijateljstvo tiho i trajno.
        - slava je glasna i prolazna, a pravo prijateljstvo trajno i tiho.
        - pravo je prijateljstvo tiho i trajno, a slava glasna i prolazna.
      not: tiho i trajno > tih i trajan / tiha i trajno / tiho i trajan @adjective-agrees
      notes: repeat-left-out
    balanced-opposites.3:
      say: Vc nismo=not+AUXILIARY+we | V došli=come | Vb oplakivati=lament | O prošlost=past-noun , | L2 nego=but-rather@parallel-halves | V2c se=REFLEXIVE | V2 pripremiti=prepare | O2 za=for budućnost=future .
      clauses: 2=main
      also: Vc V Vb O , L2 V2 V2c O2
      not: nego > ali @word-for-this-sense(nego,ali) / osim @word-for-this-sense(nego,osim) / nego da @word-not-needed(da)
    balanced-opposites.4:
      say: P u=in samoći=solitude | Vc sam=AUXILIARY+i | V naučio=learn | Vb razumjeti=understand | O sebe=self , | L2 [ a=and:a@parallel-halves ] | P2 u=in društvu=companionship | O2@repeat-left-out druge=other .
      clauses: 2=main
      also:
        - (V Vc P Vb O / P V Vc Vb O) , L2 P2 O2 / (O Vc V Vb P / V Vc Vb O P) , L2 O2 P2
        - P Vc V O Vb , L2 P2 O2
    balanced-opposites.5:
      say: M@manner-first sa=with svakim=every novim=new prijateljem=friend | S naše=our tuge=sorrow | Vc se=REFLEXIVE | V smanjuju=diminish , | L2 a=and:a@parallel-halves | S2 radosti=joy | V2 množe=multiply .
      clauses: 2=main
      also:
        - S Vc M V , L2 S2 V2 / M V Vc S , L2 (V2 S2) / M S V Vc , L2 S2 V2 / S Vc V , L2 S2 V2 M
        - sa svakim novim prijateljem naše se tuge smanjuju, a radosti množe.
        - M Vc S V , L2 S2 V2 / M Vc V S , L2 (V2 S2)
        - naše se tuge sa svakim novim prijateljem smanjuju, a radosti množe.
        - naše se tuge smanjuju, a radosti množe sa svakim novim prijateljem.
        - sa svakim novim prijateljem tuge se smanjuju, a radosti množe.
        - sa svakim se novim prijateljem naše tuge smanjuju, a radosti množe.
    story.1:
      say: S grad=town | Vc je=AUXILIARY | V planirao=plan-verb | Vb srušiti=demolish | O oronuli=derelict stari=old most=bridge | L2 pa=so | V2c je=AUXILIARY | S2 gospodin_Silva=mr-silva | V2 ustao=stand-up | L3 da=so-that | V3 progovori=speak:progovoriti .
      clauses: 2=main 3=under-2
    story.2:
      say: S tko=who>which od=of vas=you-plural | T kao=as dijete=child | Vc nije=not+AUXILIARY | V naučio=learn | Vb pecati=fish-verb | P s=from:s tog=that mosta=bridge ?
    story.3:
      say: S on=he>it | Vc je=AUXILIARY | O nas=we+EMPHASIS | V podupirao=support | T u=in našoj=our mladosti=youth , | L2 a=and:a | S2 mi=we | O2 njega=he+EMPHASIS>it | V2 moramo=must | V2b poduprijeti=support:poduprijeti | T2 u=in njegovoj=its starosti=old-age .
      clauses: 2=main
    story.4:
      say: T nakon=after gromoglasnog=resounding pljeska=applause | S netko=someone | Vc je=AUXILIARY | V upitao=ask:upitati | T2 koliko=how-much>how-long | V2b bi=CONDITIONAL | V2@verb-after-clitics trajalo=take-time | S2 planiranje=plan-verb+VERBAL_NOUN popravaka=repair-noun .
      clauses: 2=O
    story.5:
      say: S gospodin_Silva=mr-silva | V izvadio=take-out>take | Vc je=AUXILIARY | P iz=from torbe=bag | O pedantne=meticulous nacrte=technical-drawing | O2 koje=RELATIVE | V2c je=AUXILIARY | V2 dovršio=finish:dovršiti+he | T2 dvadeset=twenty godina=year ranije=earlier .
      clauses: 2=in-O
  questions:
    - Na što je gospodin Silva podsjetio slušatelje? | Na to kako su učili pecati. | Na pješačenje do škole. | Na veliku poplavu.
    - Što je imao u torbi? | Nacrte za popravak. | Suprugine fotografije. | Kamen s mosta.

contracts:
  title: Ugovori
  patterns:
    rights-and-duties:
      name: Prava i obveze
      shape:
        - S ima pravo V O
        - S je dužan V O
      notes: formal-right-with(imati_pravo) formal-duty-with(biti_dužan) verb-form-after(dužan,INFINITIVE)
    remote-condition:
      name: Odredba za malo vjerojatan slučaj
      shape:
        - V li S O , S će V
        - u slučaju da S V , S će V
      notes: remote-condition-with(li) verb-first-in-condition
      forms: ako ne otplatite → ne otplatite li
  sentences:
    rights-and-duties.1:
      say: S najmoprimac=tenant | V ima=have | O pravo=right-entitlement>entitled@formal-right-with(imati_pravo) | Vb koristiti=use | Ob vrt=garden | L2 i=and | C2 dužan=obliged@formal-duty-with(biti_dužan) | O2c ga=he>it | V2@word-before-word(ga,je) je=be | V2b održavati=maintain .
      clauses: 2=main
      also: S V O Vb Ob L2 C2 V2 V2b O2c
      not: dužan ga je > dužan je ga @clitic-cluster / ga je dužan @clitic-second / dužna ga je @adjective-agrees
    rights-and-duties.2:
      say: S svi=all zaposlenici=employee | C dužni=obliged>require@formal-duty-with(biti_dužan) | V su=be@clitic-cluster | Vc se=REFLEXIVE | Vb pridržavati=adhere | O strogih=stringent sigurnosnih=safety:sigurnosni pravila=rule laboratorija=laboratory .
      also:
        - S V Vc C Vb O / S (V C) Vb Vc O
        - svi su se zaposlenici dužni pridržavati strogih sigurnosnih pravila laboratorija.
        - svi su zaposlenici dužni pridržavati se strogih sigurnosnih pravila laboratorija.
      not: strogih > stroga / strogim / stroge @verb-takes-case(pridržavati_se,GENITIVE)
    rights-and-duties.3:
      say: S ugovor=contract | V propisuje=stipulate@formal-duty-with(propisivati) | L2 da=that-clause | O2 svaki=every račun=invoice | V2 moramo=must+we | V2b platiti=pay | T2 u_roku_od=within trideset=thirty dana=day .
      clauses: 2=O
      also:
        - S V L2 (V2 (V2b O2 T2) / T2 V2 V2b O2)
        - S V L2 O2 (V2 T2) V2b
    rights-and-duties.4:
      say: M@manner-first kao=as jedina=sole nasljednica=beneficiary:nasljednica | V imate=have+you+POLITE | O pravo=right-entitlement@formal-right-with(imati_pravo) | Vb prihvatiti=accept ili=or odbiti=refuse | Ob nasljedstvo=inheritance .
      also:
        - M V O Ob Vb / V O (M Vb-Ob)
        - kao jedina nasljednica imate pravo odbiti ili prihvatiti nasljedstvo.
      not: prihvatiti > prihvatite / prihvatili / prihvaćanje @verb-form-after(imati_pravo,INFINITIVE)
    rights-and-duties.5:
      say: S svaki=every sudionik=participant | V ima=have | O pravo=right-entitlement@formal-right-with(pravo_na) na=on>to anonimnost=anonymity , | O2 koju=RELATIVE | V2 su=be>have | S2 istraživači=researcher | C2 dužni=obliged>duty | V2b štititi=protect .
      clauses: 2=in-O
      also: S V O , O2 V2 C2 V2b S2
    remote-condition.1:
      say: V2@verb-first-in-condition ne=not>fail-to ispuni=fulfill li=if:li@remote-condition-with(li) | S2 bilo_koja=any strana=party-contract | O2 [ svoje=own:svoj>its ] ugovorne=contractual obveze=obligation , | S ugovor=agreement | T odmah=immediately | V prestaje=end-verb:prestajati .
      also:
        - V2 S2 O2 , S V T / S (T V) V2 S2 O2
        - V2 S2 O2 , T V S / V2 O2 S2 , S (T V)
      not: ne ispuni li > ne li ispuni / li ne ispuni @word-before-word(ne_ispuni,li) / ne ispuniti li @verb-agrees
    remote-condition.2:
      say: V2@verb-first-in-condition ne=not>fail-to otplatite=repay+you+POLITE li=if:li@remote-condition-with(li) | O2 kredit=loan | T2 na_vrijeme=on-time , | V@verb-before-new-subject obračunavat=accrue | Vc će=FUTURE se=REFLEXIVE | S@new-subject-last dodatne=additional kamate=interest-money .
      also: V2 (O2 T2) , (V-Vc S) / (V-Vc S) V2 (O2 T2)
      not: ne otplatite li > ne li otplatite @word-before-word(ne_otplatite,li) / ne otplatiti li @verb-agrees / ne otplatiš li @form-matches-listener
    remote-condition.3:
      say: M@manner-first u=in malo_vjerojatnom=unlikely slučaju=case@remote-condition-with(u_slučaju) spora=dispute | V@verb-before-new-subject posredovat=mediate | Vc će=FUTURE | S@new-subject-last neovisna=independent stručnjakinja=expert:stručnjakinja .
      also:
        - M S V Vc / S V Vc M
        - V Vc S M
      not: spora > spor / sporu / sporom @preposition-takes-case(u_slučaju,GENITIVE)
    remote-condition.4:
      say: V2@verb-first-in-condition pojavi=arise li=if:li@remote-condition-with(li) | V2c se=REFLEXIVE | S2 [ ikakva=any:ikakav ] sumnja=doubt-noun u=in>about autentičnost=authenticity slike=painting , | V vratit=refund-verb | Vc ćemo=FUTURE+we | O cijeli=whole iznos=amount:iznos>price .
      also:
        - V Vc O V2 V2c S2
        - V2 V2c S2 , O V Vc
    remote-condition.5:
      say: L2 kad=when-link>if@remote-condition-with(kad_bi) | V2c bi=CONDITIONAL | S2 kupci=buyer | V2 odustali=withdraw | O2 od=from:od kupoprodaje=sale:kupoprodaja , | M nepovratno=irrevocably | Vc bi=CONDITIONAL+they@clitic-second | V izgubili=forfeit | O [ svoj=own:svoj>their ] polog=deposit .
      also:
        - L2 V2c S2 V2 O2 , (V Vc (M O) / O Vc M V) / S2 Vc M V O L2 V2c V2 O2 / L2 V2c V2 O2 , S2 Vc M V O
        - M Vc V O L2 V2c S2 V2 O2
    story.1:
      say: L2 prije=before nego=than što=that-clause:što | V2c je=AUXILIARY | V2 ostavio=leave-behind | O2 mačku=cat | P2 kod=at>with Mije=mia , | S gospodin_Silva=mr-silva | V uručio=hand-verb | Rc joj=she+DATIVE | Vc je=AUXILIARY | O detaljan=detailed ugovor=contract .
    story.2:
      say: S mačka=cat | V ima=have | O pravo=right-entitlement>entitled na=on>to kauč=sofa , | L2 a=and:a | S2 vi=you:vi+POLITE | V2 ste=be | C2 dužni=obliged | V2b poslužiti=serve | O2 doručak=breakfast | T2 u=in>at pet=five .
      clauses: 2=main
    story.3:
      say: V2@verb-first-in-condition ne=not>fail-to probudite=wake-up+you+POLITE li=if:li | V2c se=REFLEXIVE , | S mačka=cat | Vc će=FUTURE | M bez=without odgode=delay:odgoda | V izraziti=express | O svoje=own:svoj>its nezadovoljstvo=grievance .
    story.4:
      say: S Mia=mia | Vc se=REFLEXIVE | M marljivo=diligently | V pridržavala=adhere>obey | O ugovora=contract | L2 i=and | T2 cijeli=whole tjedan=week | T2b nijednom=never:nijednom | V2c nije=not+AUXILIARY | V2 zakasnila=late:zakasniti .
      clauses: 2=main
    story.5:
      say: L2 kad=when-link | V2c se=REFLEXIVE | S2 gospodin_Silva=mr-silva | V2 vratio=return , | S njezini=her zapanjeni=astonished klijenti=client | V preklinjali=beg | Vc su=AUXILIARY | Oc ga=he | L3 da=that-clause | V3 produlji=prolong | O3 ugovor=contract .
      clauses: 3=O
  questions:
    - Na što je ugovor obvezivao Miju? | Da poslužuje doručak u pet. | Da zalijeva vrt. | Da zove svake večeri.
    - Zašto su klijenti željeli da se ugovor produlji? | Mia je napokon bila točna. | Mia je snizila cijene. | Voljeli su se igrati s mačkom.

research:
  title: Istraživanje
  patterns:
    to-what-extent:
      name: U kojoj je mjeri što točno
      shape:
        - S V u kojoj mjeri S V
        - S V u onoj mjeri u kojoj V
      notes: extent-with(u_kojoj_mjeri) fixed-pair(u_onoj_mjeri,u_kojoj)
    denying-an-inference:
      name: Odbacivanje brzopletog zaključka
      shape:
        - to što S V ne znači da S V
        - iz toga ne proizlazi da S V
      notes: deny-inference-with(ne_znači_da) fixed-pair(to,što)
  sentences:
    to-what-extent.1:
      say: S studija=study-noun | V ispituje=examine | M2 u=in>to kojoj=which mjeri=extent@extent-with(u_kojoj_mjeri) | S2 nedostatak=lack-noun sna=sleep-noun | V2 utječe=affect | O2 na=on kognitivne=cognitive sposobnosti=ability .
      clauses: 2=O
      also: S V M2 O2 V2 S2
      not: kojoj mjeri > koja mjera @preposition-takes-case(u,LOCATIVE) / kojem mjeri / koja mjeri @adjective-agrees
    to-what-extent.2:
      say: T još=yet | V ne=not znamo=know+we | M2 u=in>to kojoj=which mjeri=extent@extent-with(u_kojoj_mjeri) | S2 buka=noise | V2 ometa=hinder | O2 komunikaciju=communication među=among>between kitovima=whale .
      clauses: 2=O
      also: V T M2 S2 V2 O2 / M2 S2 V2 O2 , T V
    to-what-extent.3:
      say: S hipoteza=hypothesis | V je=be | C korisna=useful | M samo=only u=in>to [ onoj=that:onaj ] mjeri=extent@extent-with(u_onoj_mjeri) | M2 u=in kojoj=RELATIVE | V2b@clitic-second se=PASSIVE | V2@verb-after-clitics može=can | V2d provjeriti=test-verb .
      clauses: 2=in-M
      not: kojoj se može > kojoj može se @clitic-second / koju se može / kojem se može @relative-word-form
    to-what-extent.4:
      say: V podcijenila=underestimate | Vc sam=AUXILIARY+i | M2 u=in>to kojoj=which mjeri=extent>degree@extent-with(u_kojoj_mjeri) | S2 [ moje=my ] vlastite=own predrasude=preconception | V2 mogu=can | V2b iskriviti=skew | O2 rezultate=result .
      clauses: 2=O
      also:
        - podcijenila sam u kojoj mjeri moje predrasude mogu iskriviti rezultate.
        - V Vc M2 V2 S2 V2b O2
    to-what-extent.5:
      say: M u=in>to kojoj=which mjeri=extent@extent-with(u_kojoj_mjeri) | S točnost=accuracy vaših=your:vaš+POLITE prognoza=forecast | V ovisi=depend | O o=about>on@verb-takes-preposition(ovisiti,o) lokalnim=local meteorološkim=meteorological podacima=data ?
      also: M V S O / M O V S
      not: ovisi o > ovisi na / ovisi @verb-takes-preposition(ovisiti,o) / ovise o @verb-agrees
    denying-an-inference.1:
      say: S korelacija=correlation [ između=between ] dviju=two stvari=thing | V ne=not znači=mean@deny-inference-with(ne_znači_da) | L2 da=that-clause | S2 jedna=one | V2 uzrokuje=cause | O2 drugu=other .
      clauses: 2=O
      also: S V L2 S2 O2 V2
      not: ne znači da > nije znači da @negation-with(ne) / ne znači što @word-for-this-sense(da,što) / ne znače da @verb-agrees
    denying-an-inference.2:
      say: L2 to=that>because@fixed-pair(to,što) što=that-clause:što | S2 ugledan=eminent profesor=professor | V2 podupire=support | O2 [ neku=some:neki ] teoriju=theory | X [ još=yet ] | V ne=not znači=mean@deny-inference-with(ne_znači_da) | L3 da=that-clause | V3 je=be | S3 [ ona=she>it ] | C3 točna=correct .
      clauses: 2=S 3=O
      also: L2 O2 V2 S2 X V L3 V3 S3 C3
    denying-an-inference.3:
      say: S promjena=change-noun | V je=be | C gotovo=almost neprimjetna=imperceptible , | L2 ali=but | M2 iz=from toga=that | V2 ne=not proizlazi=follow-logically@deny-inference-with(ne_proizlazi_da) | L3 da=that-clause | O3c je=she>it | V3 možemo=can+we | V3b zanemariti=ignore .
      clauses: 2=main 3=S2
      also:
        - S V C , L2 V2 M2 L3 O3c V3 V3b
        - S V C , L2 V2 L3 O3c V3 V3b ~M2
      not: toga > to / tome / tim @preposition-takes-case(iz,GENITIVE)
    denying-an-inference.4:
      say: L2 to=that@fixed-pair(to,što) što=that-clause:što | V2c su=AUXILIARY | S2 ovi=this artefakti=artifact | V2 pronađeni=find+PASSIVE | P2 ovdje=here | V ne=not dokazuje=prove@deny-inference-with(ne_dokazuje_da) | L3 da=that-clause | V3c su=AUXILIARY+they | P3 ovdje=here | V3 [ i=and>also ] napravljeni=make+PASSIVE .
      clauses: 2=S 3=O
      also: L2 V2c (S2 (V2 P2) / P2 V2 S2) V L3 V3c (P3 V3)
    denying-an-inference.5:
      say: M iz=from tako=so-degree>such oskudnih=meager dokaza=evidence | V ne=not može=can | Vc se=IMPERSONAL>one-general | Vb zaključiti=conclude@deny-inference-with(ne_može_se_zaključiti) | L2 da=that-clause | V2 je=be | S2 ovaj=this prehrambeni_aditiv=food-additive | C2 bezopasan=harmless .
      clauses: 2=O
      also:
        - (M Vc V Vb / V Vc (M Vb)) L2 V2 S2 C2
        - iz tako se oskudnih dokaza ne može zaključiti da je ovaj prehrambeni aditiv bezopasan.
        - V Vc Vb L2 V2 S2 C2 M
      not: ne može se > ne se može @clitic-second / ne mogu se @form-needed(SINGULAR) / nije može se @negation-with(ne)
    story.1:
      say: S Nina=nina | Vc je=AUXILIARY | V mjerila=measure | M2 koliko=how-much>extent | S2 boja=color | V2 utječe=influence-verb | O2 na=on ponašanje=behavior pčela=bee .
      clauses: 2=O
    story.2:
      say: S njezini=her rezultati=result | V činili=seem | Vc su=AUXILIARY se=REFLEXIVE | C nedvosmislenima=unequivocal | L2 jer=because | V2c je=AUXILIARY | S2 gotovo=almost svaka=every pčela=bee | V2 letjela=fly | P2 na=on>to plave=blue cvjetove=flower uz=next-to:uz Sarinu=sara+POSSESSIVE ogradu=fence .
    story.3:
      say: S činjenica=fact | L2 da=that-clause | V2c se=REFLEXIVE | P2 ondje=there | V2 okupljaju=gather+they | V ne=not dokazuje=prove | L3 da=that-clause | V3 više_vole=prefer+they | O3 plavo=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V ispostavilo=turn-out | Vc se=REFLEXIVE | L2 da=that-clause | V2c je=AUXILIARY | S2 Sarina=sara+POSSESSIVE mala=small:mali kći=daughter | R2 pčelama=bee | M2 kriomice=surreptitiously | V2 posluživala=serve:posluživati | O2 zašećerenu=sugar:zašećeren vodu=water .
      clauses: 2=S
    story.5:
      say: S Nina=nina | Vc je=AUXILIARY | V preradila=revise | O metodologiju=methodology | L2 i=and | P2 u=in objavljenom=publish+PASSIVE članku=article | V2 zahvalila=thank | R2 svojoj=own:svoj>her najmlađoj=young+SUPERLATIVE kolegici=colleague:kolegica .
      clauses: 2=main
  questions:
    - Zašto su se pčele okupljale uz ogradu? | Dijete im je davalo zašećerenu vodu. | Više su voljele plavo cvijeće. | Ondje nije bilo vjetra.
    - Komu je Nina zahvalila u članku? | Sarinoj kćeri. | Svom profesoru. | Gospodinu Silvi.

diplomacy:
  title: Diplomacija
  patterns:
    softened-disagreement:
      name: Obzirno neslaganje
      shape:
        - pitam se nije li S C
        - možda V , ali …
      notes: soften-with(pitam_se) soften-with(možda) soften-with(ne_bi_li)
    tactful-refusal:
      name: Taktično odbijanje
      shape:
        - rado bih V , ali nažalost …
        - žao mi je što ne V
      notes: tactful-refusal-with(nažalost) soften-with(bih)
  sentences:
    softened-disagreement.1:
      say: X uz_dužno_poštovanje=with-all-due-respect , | V pitam=wonder+i@soften-with(pitam_se) | Vc se=REFLEXIVE | V2 nije=not+be li=QUESTION>whether | S2 ta=that>this taktika=tactic | X2 [ možda=perhaps>may ] | C2 pomalo=somewhat kontraproduktivna=counterproductive .
      clauses: 2=O
      also: (X , V Vc / V Vc , X ,) V2 (S2 X2) C2 / V Vc V2 (S2 X2) C2 , X
      not: nije li > li nije @question-particle-after-focus(li) / ako nije @word-for-this-sense(li,ako) / nisu li @verb-agrees
    softened-disagreement.2:
      say: V razumijem=understand+i | O tvoju=your ogorčenost=frustration , | L2 ali=but | V2 nisam=not+be+i | C2 siguran=certain@soften-with(nisam_siguran) | L3 da=that-clause | V3c je=AUXILIARY | V3 postupio=act+he | M3 iz=from>because-of zlobe=malice .
      clauses: 2=main 3=O2
      also: (V O) , L2 V2 C2 L3 V3c (V3 M3)
      not: nisam siguran > ne sam siguran @contraction(ne,sam) / nisam sigurna @form-matches-speaker / nisam sigurno @adjective-agrees
    softened-disagreement.3:
      say: X možda=perhaps>may@soften-with(možda) | V si=be+you | C [ i=and>quite-possibly ] u_pravu=right-person , | L2 ali=but | V2c ne=not bi=CONDITIONAL li=QUESTION@soften-with(ne_bi_li) | R2c nam=we+DATIVE | S2 pomirljiviji=conciliatory+COMPARATIVE ton=tone | M2 više=more | V2 pomogao=help ?
      clauses: 2=main
      also:
        - X V C , L2 V2c R2c (S2 V2 M2 / M2 V2 S2)
        - X V C , L2 V2c R2c V2 M2 S2
      not: li nam > nam li @clitic-cluster / li nas @verb-takes-case(pomoći,DATIVE) / li za nam @word-not-needed(za)
    softened-disagreement.4:
      say: S [ mi=we ] | O stvar=matter | V vidimo=see | M malo=slightly@soften-with(malo) drukčije=differently | L2 jer=because | S2 isplativost=profitability | V2 nije=not+be | C2 naša=our jedina=sole briga=concern .
      also:
        - S (O V M) L2 S2 V2 C2
        - mi stvar vidimo malo drukčije jer isplativost nije jedina naša briga.
        - S (O V) M L2 C2 V2 S2
        - S (O V) M , S2 V2 C2 ~L2
    softened-disagreement.5:
      say: X možda=perhaps@soften-with(možda) | V griješim=mistaken:griješiti+i , | L2 ali=but | V2 čini=seem | V2c se=REFLEXIVE | L3 da=that-clause | S3 ove=this brojke=figure-number | V3 ne=not potkrepljuju=substantiate | O3 vašu=your:vaš+POLITE tvrdnju=claim-noun .
      clauses: 2=main 3=S2
      also:
        - X V , L2 S3 , V2 V2c , V3 O3 ~L3
        - možda griješim, ali ne čini se da ove brojke potkrepljuju vašu tvrdnju.
        - X V , L2 V2c V2 L3 S3 V3 O3
    tactful-refusal.1:
      say: L2 iako=although | V2 cijenim=appreciate+i | O2 vašu=your:vaš+POLITE velikodušnu=generous ponudu=proposition , | V bojim=fear-verb+i>regret@tactful-refusal-with(bojim_se) | Vc se=REFLEXIVE | L3 da=that-clause | O3c je=she>it | V3 moram=must+i | V3b odbiti=decline .
      clauses: 3=O
      also: L2 V2 O2 , V Vc L3 V3 V3b / V Vc L3 V3 V3b , L2 V2 O2 / V Vc L3 O3c V3 V3b , L2 V2 O2 / V Vc L3 V3 V3b O2 , L2 O3c V2 ~O3c
      not: bojim se > se bojim @clitic-second / bojim @reflexive-verb(se) / bojati se @verb-agrees
    tactful-refusal.2:
      say: C žao=sorry:žao>regret@tactful-refusal-with(žao_nam_je) | Ec nam=we+DATIVE | V je=be | L2 što=that-clause:što | T2 ove=this godine=year | V2 nismo=not+be+we | C2 u=in mogućnosti=possibility>able | V2b subvencionirati=subsidize | O2 vaš=your:vaš festival=festival .
      clauses: 2=S
      also:
        - C Ec V L2 (V2 C2 (T2 V2b-O2) / V2 T2 C2 V2b O2 / O2 T2 V2 C2 V2b)
        - C Ec V L2 V2 C2 V2b T2 O2
      not: nam je > je nam @clitic-cluster / nas je @experiencer-case(DATIVE) / nam smo @form-needed(THIRD_PERSON)
    tactful-refusal.3:
      say: C dirnuta=touched | V sam=be+i | M vašim=your:vaš povjerenjem=trust-noun+INSTRUMENTAL , | L2 ali=but | M2 radije=gladly+COMPARATIVE>prefer@tactful-refusal-with(radije_ne_bih) | V2c ne=not bih=CONDITIONAL+i | V2 bila=be+PARTICIPLE>act | C2 posrednica=intermediary:posrednica .
      clauses: 2=main
      also:
        - M (V C) , L2 M2 V2c V2 C2
        - vašim sam povjerenjem dirnuta, ali radije ne bih bila posrednica.
      not: ne bih bila > ne bih bio @form-matches-speaker / ne bih biti @auxiliary-forms-tense(bih,CONDITIONAL) / ne bila bih @clitic-second
    tactful-refusal.4:
      say: M rado=gladly | Vc bih=CONDITIONAL+i | V uredio=edit | O antologiju=anthology , | L2 ali=but | S2 raspored=schedule | E2c mi=i+DATIVE>my | V2 je=be | X2 nažalost=unfortunately@tactful-refusal-with(nažalost) | C2 pun=full .
      clauses: 2=main
      also: (M Vc V O / O Vc M V) , L2 (E2c V2 (S2 X2) C2 / X2 (S2 E2c-V2) C2 / S2 E2c V2 C2 , X2)
    tactful-refusal.5:
      say: L2 iako=although | V2 nismo=not+be+we | C2 neskloni=averse | O2 budućoj=future-adj suradnji=collaboration , | O ove=this uvjete=terms | X nažalost=unfortunately@tactful-refusal-with(nažalost) | V ne=not možemo=can+we | Vb prihvatiti=accept .
      also: L2 V2 C2 O2 , (O X V-Vb) / (O X V-Vb) , L2 V2 C2 O2 / L2 V2 C2 O2 , V X Vb O
    story.1:
      say: S Omar=omar , | S2 koji=RELATIVE | O2c se=self | V2 smatrao=consider-regard | C2 virtuozom=virtuoso na=on gitari=guitar , | V ponudio=offer | Vc se=REFLEXIVE | L3 da=that-clause | T3 svake=every večeri=evening | V3 svira=play-music | P3 u=in Tomovu=tom+POSSESSIVE restoranu=restaurant .
      clauses: 2=in-S 3=O
    story.2:
      say: L2 iako=although | V2 cijenim=value-verb+i | O2 tvoju=your ponudu=offer-noun , | Vc ne=not bih=CONDITIONAL+i | V mogao=can | O tvoju=your obitelj=family | Vb lišiti=deprive | Ob tvog=your društva=companionship .
    story.3:
      say: S to=that | V je=be | C pažljivo=thoughtful od=of tebe=you , | L2 ali=but | X2 možda=perhaps | M2 malo=slightly | V2 precjenjuješ=overestimate+you | O2 našu=our žrtvu=sacrifice .
      clauses: 2=main
    story.4:
      say: S Tom=tom | Vc je=AUXILIARY | T napokon=finally | V priznao=confess | L2 da=that-clause | V2c su=AUXILIARY | S2 Omarove=omar+POSSESSIVE sjetne=melancholy pjesme=song | T2 jednom=once | V2 rasplakale=cry:rasplakati+CAUSATIVE | O2 dva=two gosta=guest>customer .
      clauses: 2=O
    story.5:
      say: T sada=now | S Omar=omar | V svira=play-music | Tb samo=only pred=before:pred>at zatvaranje=closing-time , | L2 a=and:a | S2 gosti=guest | V2c se=REFLEXIVE | V2 raziđu=disperse | T2 za=within:za nekoliko=a-few minuta=minute .
      clauses: 2=main
  questions:
    - Zašto je Tom isprva odbio? | Omarove su pjesme rasplakale goste. | Omar je tražio previše novca. | Restoran je bio premalen.
    - Kada Omar sada svira? | Pred zatvaranje. | Za vrijeme ručka. | Samo na rođendanima.

literature:
  title: Književnost
  patterns:
    setting-a-scene:
      name: Dočaravanje prizora
      shape:
        - S je V P
        - P V je S
      notes: imperfective-for-ongoing place-first new-subject-last
    foreshadowing:
      name: Nagovještaj onoga što dolazi
      shape:
        - nije ni slutio da će S V
        - T S će V O
      notes: foreshadow-with(će) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: S jezero=lake | Vc je=AUXILIARY | V svjetlucalo=shimmer@imperfective-for-ongoing | P na=on>in mjesečini=moonlight , | L2 [ a=and:a ] | P2 dolinom=valley+INSTRUMENTAL | V2c je=AUXILIARY | V2@verb-before-new-subject odjekivalo=echo-verb | S2@new-subject-last daleko=distant zvono=bell .
      clauses: 2=main
      also:
        - (S Vc (V P) / P Vc (V S)) , L2 (P2 V2c V2 S2 / S2 (V2c V2) P2)
        - jezero je svjetlucalo na mjesečini, a daleko je zvono odjekivalo dolinom.
        - jezero je na mjesečini svjetlucalo, a daleko je zvono odjekivalo dolinom.
        - na mjesečini je svjetlucalo jezero, a daleko je zvono odjekivalo dolinom.
      not: svjetlucalo > svjetlucao / svjetlucala @verb-agrees-gender / svjetlucati @auxiliary-forms-tense(biti,PERFECT)
    setting-a-scene.2:
      say: P na=on>at kraju=end voćnjaka=orchard | V@verb-before-new-subject stajala=stand@imperfective-for-ongoing | Vc je=AUXILIARY | S@new-subject-last stroga=austere kuća=house s=with klimavim=rickety drvenim=wooden stubištem=staircase .
      also:
        - P Vc V S / S V Vc P
        - na kraju voćnjaka stajala je stroga kuća s drvenim klimavim stubištem.
        - na kraju je voćnjaka stajala stroga kuća s klimavim drvenim stubištem.
        - stroga je kuća s klimavim drvenim stubištem stajala na kraju voćnjaka.
      not: stajala > stajao / stajalo @verb-agrees-gender / stajati @auxiliary-forms-tense(biti,PERFECT)
    setting-a-scene.3:
      say: P vani=outside-adv | Vc je=AUXILIARY | V@verb-before-new-subject puhao=blow@imperfective-for-ongoing | S@new-subject-last olujni_vjetar=gale , | L2 dok=while | V2c su=AUXILIARY se=REFLEXIVE | P2 unutra=inside-adv | S2 putnici=traveler | V2 stiskali=huddle | P2b oko=around treperave=flicker:treperav svijeće=candle .
      also:
        - (P Vc V S / S (Vc V) P) , L2 V2c (P2 S2) V2 P2b / L2 Vc P V S , (P2 V2c S2 / S2 V2c P2) V2 P2b
        - P Vc V S , L2 V2c (P2 P2b V2 S2 / S2 V2 P2 P2b)
    setting-a-scene.4:
      say: P visoko=high-adv>high iznad=over usnulog=asleep>sleep grada=town , | Pb na=on kićenom=ornate željeznom=iron:željezni balkonu=balcony , | V@verb-before-new-subject čučala=perch | Vc je=AUXILIARY | S@new-subject-last osamljena=solitary sova=owl .
      also:
        - P (S (V Vc) Pb / V Vc (S Pb)) / S (V Vc) (P Pb) / Pb , P , V Vc S
        - P , Pb , S (V Vc)
        - visoko iznad usnulog grada osamljena je sova čučala na kićenom željeznom balkonu.
        - osamljena je sova čučala na kićenom željeznom balkonu visoko iznad usnulog grada.
        - osamljena je sova čučala visoko iznad usnulog grada, na kićenom željeznom balkonu.
    setting-a-scene.5:
      say: S plima=tide | Vc se=REFLEXIVE | V povlačila=ebb@imperfective-for-ongoing , | L2 [ a=and:a ] | S2 prazna=empty luka=harbor | V2 mirisala=smell | V2c je=AUXILIARY | M2 na=on>of@verb-takes-preposition(mirisati,na) sol=salt .
      clauses: 2=main
      also:
        - (S Vc V / V Vc S) , L2 S2 (V2 V2c) M2
        - plima se povlačila, a prazna je luka mirisala na sol.
      not: na sol > od sol / o sol / za sol @verb-takes-preposition(mirisati,na)
    foreshadowing.1:
      say: Vc nije=not+AUXILIARY | X@particle-before-focus(ni) [ ni=nor>even ] | V slutila=suspect+she>know | L2 da=that-clause | V2c će=FUTURE@foreshadow-with(će) | S2 ta=that>this sitnica=trifle | V2 promijeniti=change | O2 tijek=course-direction njezina=her života=life .
      clauses: 2=O
      also: X V Vc L2 V2c S2 V2 O2
      not: će > bi / je @foreshadow-with(će) / ću @verb-agrees
    foreshadowing.2:
      say: T mnogo=many godina=year poslije=later | V sjetit=remember:sjetiti_se+he | Vc će=FUTURE@foreshadow-with(će) se=REFLEXIVE | O njezina=her zagonetnog=inscrutable osmijeha=smile-noun | L2 i=and | T2 napokon=finally | V2 shvatiti=understand:shvatiti | O2 njegovo=its značenje=meaning .
      clauses: 2=main
      also:
        - V Vc (T O) L2 T2 V2 O2
        - poslije mnogo godina sjetit će se njezina zagonetnog osmijeha i napokon shvatiti njegovo značenje.
      not: će se > se će @clitic-cluster / će @reflexive-verb(se) / bi se @foreshadow-with(će)
    foreshadowing.3:
      say: S nitko=nobody od=of nas=we | T tada=at-that-time | Vc nije=not+AUXILIARY | V slutio=suspect@foreshadow-with(nije_slutio) | L2 da=that-clause | S2 blaga=gentle kiša=rain | V2 najavljuje=herald@reported-tense-stays | O2 poplavu=flood stoljeća=century .
      clauses: 2=O
      also: (T S Vc V / S Vc (T V)) L2 S2 V2 O2
      not: nije slutio > je slutio @negative-concord(nitko) / nismo slutio @verb-agrees / ne slutio @past-negation-with(nije)
    foreshadowing.4:
      say: S to=it | Vc će=FUTURE@foreshadow-with(će) | V biti=be+INFINITIVE | C njihovo=their posljednje=last zajedničko=together:zajednički ljeto=summer | T prije=before razdora=rift [ između=between ] njihovih=their obitelji=family .
      also: to će biti posljednje njihovo zajedničko ljeto prije razdora između njihovih obitelji.
    foreshadowing.5:
      say: S vrijeme=time | Vc će=FUTURE@foreshadow-with(će) | Rc mi=i+DATIVE | T naposljetku=eventually | V dati_za_pravo=vindicate , | L2 ali=but | T2 te=that večeri=evening | S2 moje=my upozorenje=warning | V2 primljeno=receive+PASSIVE | V2c je=AUXILIARY | M2 s=with podsmijehom=derision .
      clauses: 2=main
      also:
        - (S Vc Rc T / T Vc Rc S) V , L2 (V2c (T2 S2) V2 / (T2 S2) (V2 V2c) / T2 V2c S2 V2 / S2 V2c T2 V2) M2
        - vrijeme će mi naposljetku dati za pravo, ali te je večeri moje upozorenje primljeno s podsmijehom.
        - vrijeme će mi naposljetku dati za pravo, ali te večeri moje je upozorenje primljeno s podsmijehom.
        - vrijeme će mi naposljetku dati za pravo, ali moje je upozorenje te večeri primljeno s podsmijehom.
        - naposljetku će mi vrijeme dati za pravo, ali moje je upozorenje te večeri primljeno s podsmijehom.
        - naposljetku će mi vrijeme dati za pravo, ali te je večeri moje upozorenje primljeno s podsmijehom.
        - naposljetku će mi vrijeme dati za pravo, ali te večeri moje je upozorenje primljeno s podsmijehom.
    story.1:
      say: P nad=over:nad rijekom=river | Vc je=AUXILIARY | V@verb-before-new-subject ležala=lie | S@new-subject-last magla=fog , | L2 a=and:a | S2 snuždena=forlorn prilika=figure-person | V2 sjedila=sit | V2c je=AUXILIARY | V3 čekajući=wait+CONVERB | O3 posljednji=last autobus=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: V bio=be+PAST | Vc je=AUXILIARY | S to=it | C Leo=leo , | S2 koji=RELATIVE | V2b je=AUXILIARY | V2@verb-after-clitics tugovao=brood | M2 zbog=because-of>about romana=novel | O3 koji=RELATIVE | V3c je=AUXILIARY | T3 već=already | V3 odbilo=reject | S3@new-subject-last devet=nine izdavača=publisher .
      clauses: 2=in-C 3=in-M2
    story.3:
      say: V ostavio=leave-behind+he | Vc je=AUXILIARY | O rukopis=manuscript | P na=on klupi=bench | V2 ne=not sluteći=suspect+CONVERB>know | L3 da=that-clause | V3c će=FUTURE se=REFLEXIVE | S3 on=he>it | V3 vratiti=return | T3 u_roku_od=within tjedan=week dana=day .
      clauses: 3=O2
    story.4:
      say: S vozač=driver autobusa=bus | V pronašao=find | Oc ga=he>it | Vc je=AUXILIARY , | V2 pročitao=read:pročitati | T2 preko_noći=overnight | L3 i=and | V3 predao=hand-verb:predati | R3 svojoj=own:svoj>his kćeri=daughter , urednici=editor:urednica .
      clauses: 2=main 3=main
    story.5:
      say: V vratio=return+it | Vc se=REFLEXIVE | M s=with ugovorom=contract i=and porukom=note | P2 u=in kojoj=RELATIVE | S2 vozač=driver | V2 zahtijeva=demand | O2 nastavak=sequel .
      clauses: 2=in-M
  questions:
    - Gdje je Leo ostavio rukopis? | Na klupi. | U autobusu. | U knjižnici.
    - Tko je bila urednica? | Vozačeva kći. | Vozačeva supruga. | Mijina prijateljica.

layers:
  title: Slojevi
  patterns:
    nested-clauses:
      name: Misao unutar misli
      shape: S V da je S koji V … V O
      notes: nested-clauses relative-word-form clitic-second
    the-aside:
      name: Usputna napomena
      shape: S , … , V je O
      notes: aside-after-phrase clitic-second
      forms:
        - odluka je, mora se reći, donesena
        - moj brat, koji mrzi govore, govorio je
  sentences:
    nested-clauses.1:
      say: V slutim=suspect+i | L2 da=that-clause | V2c je=AUXILIARY | S2 čovjek=man:čovjek | S3 koji=RELATIVE@nested-clauses | R3c nam=we+DATIVE | V3c je=AUXILIARY | V3 prodao=sell | O3 ovaj=this starinski=antique sat=clock | V2 izmislio=fabricate | O2 cijelu=whole priču=story o=about njegovu=its podrijetlu=origin .
      clauses: 2=O 3=in-S2
      also: V L2 V2c O2 V2 S2 S3 R3c V3c V3 O3
      not: koji nam je > koji je nam @clitic-cluster / kojeg nam je @relative-word-form / koji nas je @receiver-case(DATIVE)
    nested-clauses.2:
      say: S kustosica=curator:kustosica | Vc je=AUXILIARY | V priznala=admit | L2 da=that-clause | V2 je=be | S2 vaza=vase | O3 koju=RELATIVE@nested-clauses | V3c je=AUXILIARY | S3 muzej=museum | V3 kupio=buy | C2 kopija=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S Vc V L2 V2 S2 O3 V3c V3 S3 C2
      not: koju > koja / koji / kojoj @relative-word-form
    nested-clauses.3:
      say: V znaš=know+you [ li=QUESTION ] | V2 jesu=be li=QUESTION>whether | S2 vozači=driver | S3 čiji=whose-link@nested-clauses | V3c su=AUXILIARY se=REFLEXIVE | S3b kamioni=truck | T3 jučer=yesterday | V3 sudarili=collide | T2@time-before-place još=still | P2 u=in bolnici=hospital ?
      clauses: 2=O 3=in-S2
      also: V V2 (S2 S3 V3c S3b (T3 V3) T2 P2 / T2 P2 S2 S3 V3c S3b (T3 V3) / S2 S3 S3b V3c (T3 V3) T2 P2)
    nested-clauses.4:
      say: C drago=dear>glad | Ec mi=i+DATIVE | V je=be | L2 što=that-clause:što | V2c je=AUXILIARY | S2 poglavlje=chapter | O3 koje=RELATIVE@nested-clauses | V3c je=AUXILIARY | S3 [ moja=my ] urednica=editor:urednica | V3 smatrala=consider-regard | C3 suvišnim=superfluous | V2 postalo=become | C2 omiljeno=favorite | M2 među=among čitateljima=reader .
      clauses: 2=S 3=in-S2
      also: C Ec V L2 V2c S2 O3 V3c S3 V3 C3 M2 V2 C2
      not: postalo > postala / postao @verb-agrees-gender / postati @auxiliary-forms-tense(biti,PERFECT)
    nested-clauses.5:
      say: S liječnici=doctor | V upozoravaju=warn:upozoravati | L2 da=that-clause | V2 su=be | S2 ljudi=people | S3 koji=RELATIVE@nested-clauses | M3 premalo=too+little-amount | V3 spavaju=sleep | C2 skloniji=prone+COMPARATIVE | O2 infekcijama=infection .
      clauses: 2=O 3=in-S2
      also: S V L2 V2 (S2 S3 (M3 V3) C2 O2 / O2 C2 S2 S3 (M3 V3))
    the-aside.1:
      say: S odluka=decision | Vc je=AUXILIARY , | X@extra-information mora=must se=IMPERSONAL reći=say , | V donesena=bring+PASSIVE>make | M prebrzo=too+quickly i=and bez=without [ ikakva=any:ikakav ] savjetovanja=consultation .
      also:
        - X , S Vc V M / S Vc V , X , M / S Vc V M , X / S , X , V Vc M
        - X , S V Vc M
        - odluka je, mora se reći, donesena bez ikakva savjetovanja i prebrzo.
      not: donesena > donesen / doneseno @verb-agrees-gender / donijeti @form-needed(PASSIVE)
    the-aside.2:
      say: S moj=my stariji=old+COMPARATIVE brat=older-brother:brat , | S2 koji=RELATIVE@extra-information | V2c se=REFLEXIVE | X2 inače=incidentally | V2 gnuša=abhor | O2 dugih=long govora=speech , | V govorio=speak | Vc je=AUXILIARY | T gotovo=almost dva=two sata=hour .
      clauses: 2=in-S
      also:
        - S , S2 V2c X2 V2 O2 , T Vc V
        - S , S2 V2c X2 O2 V2 , V Vc T
        - moj je stariji brat, koji se inače gnuša dugih govora, govorio gotovo dva sata.
        - stariji brat, koji se inače gnuša dugih govora, govorio je gotovo dva sata.
        - moj stariji brat, koji se inače gnuša dugih govora, gotovo je dva sata govorio.
      not: govorio je > je govorio @clitic-second / govorio @word-needed(je) / govorila je @verb-agrees-gender
    the-aside.3:
      say: S planinska=mountain:planinski cesta=road , | L2 kao_što=as:kao_što@extra-information | V2c se=REFLEXIVE | X2@adverb-before-verb vjerojatno=probably | V2 sjećate=remember+you+POLITE , | T zimi=in+winter:zimi | V je=be@clitic-cluster | C notorno=notoriously opasna=dangerous>treacherous .
      also:
        - L2 V2c X2 V2 , S (V (T C) / T V C) / S V , L2 V2c X2 V2 , (T C) / S V (T C) , L2 V2c X2 V2 / L2 V2c X2 V2 , T V S C / T V S , L2 V2c X2 V2 , C
        - planinska je cesta, kao što se vjerojatno sjećate, zimi notorno opasna.
        - kao što se vjerojatno sjećate, planinska je cesta zimi notorno opasna.
        - planinska je cesta zimi notorno opasna, kao što se vjerojatno sjećate.
        - planinska je cesta, kao što se vjerojatno sjećate, notorno opasna zimi.
        - kao što se vjerojatno sjećate, planinska je cesta notorno opasna zimi.
        - planinska je cesta zimi, kao što se vjerojatno sjećate, notorno opasna.
    the-aside.4:
      say: S njezina=her sličnost=resemblance s=with>to majkom=mother , | L2 [ i=and ] | V2 ne=not pretjerujem=exaggerate+i@extra-information , | X doista=really | V je=be | C nevjerojatna=uncanny .
      also:
        - S V , L2 V2 , X C / S (X V) C , L2 V2
        - njezina je sličnost s majkom, i ne pretjerujem, doista nevjerojatna.
        - njezina je sličnost s majkom doista nevjerojatna, i ne pretjerujem.
    the-aside.5:
      say: S naša=our metoda=method , | L2 ako=if@extra-information | V2c se=IMPERSONAL>one-general | S2 to=it | V2 može=can | V2b nazvati=call-name | C2 metodom=method+INSTRUMENTAL , | T isprva=at-first | Vc je=AUXILIARY@clitic-cluster | V bila=be+PAST | C prilično=rather nasumična=haphazard .
      also:
        - S , L2 V2c S2 V2 V2b C2 , V Vc (T C) / S Vc , L2 V2c S2 V2 V2b C2 , (T V) C / T Vc S , L2 V2c S2 V2 V2b C2 , V C / S Vc T V C , L2 V2c S2 V2 V2b C2
        - naša je metoda, ako se to može nazvati metodom, isprva bila prilično nasumična.
        - naša metoda, ako se može nazvati metodom, isprva je bila prilično nasumična.
        - naša je metoda isprva bila prilično nasumična, ako se to može nazvati metodom.
        - naša je metoda, ako se to može nazvati metodom, bila isprva prilično nasumična.
        - naša je metoda, ako se može nazvati metodom, isprva bila prilično nasumična.
      not: isprva je bila > je isprva bila @clitic-second / isprva bila @word-needed(je) / isprva je bio @verb-agrees-gender
    story.1:
      say: S Leo=leo | Vc se=REFLEXIVE | V bojao=fear-verb | L2 da=that-clause | V2c će=FUTURE | R2c mu=he+DATIVE | S2 prijatelji=friend | S3 koji=RELATIVE | V3c su=AUXILIARY | V3 nadahnuli=inspire | O3 njegove=his likove=character-story | V2 zamjeriti=resent | O2 svoje=own:svoj>their portrete=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S roman=novel | Vc je=AUXILIARY , | X@extra-information mora=must se=IMPERSONAL priznati=admit , | M potanko=in-detail | V opisivao=describe | O sve=all njihove=their mušice=idiosyncrasy .
    story.3:
      say: X@comment-first na=on>to njegovo=his zaprepaštenje=consternation , | S gospođa_Novak=ms-novak , uzor=model-original za=for njegovu=his oholu=haughty kraljicu=queen , | V zatražila=ask-for>ask-request | Vc je=AUXILIARY | L2 da=that-clause | O2c ga=he | V2 vidi=see .
      clauses: 2=O
    story.4:
      say: V mislim=think+i | L2 da=that-clause | V2 je=be | S2 kraljica=queen , | O3 koju=RELATIVE | S3 svi=everyone | V3 nazivaju=call-name:nazivati | C3 teškom=difficult , | C2 vaš=your:vaš+POLITE jedini=sole razuman=sensible lik=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T zatim=then:zatim | Rc mu=he+DATIVE | Vc je=AUXILIARY , | M bez=without riječi=word prijekora=reproach , | V uručila=hand-verb+she | O popis=list od=of četrdeset=forty pravopisnih=spelling:pravopisni pogrešaka=mistake .
  questions:
    - Što je gospođa Novak mislila o kraljici? | Da je razumna. | Da je okrutna. | Da je dosadna.
    - Što je dala Leu? | Popis pogrešaka. | Pismo svog odvjetnika. | Knjigu na potpis.

near-misses:
  title: Za dlaku
  patterns:
    deciding-factor:
      name: Što je presudilo
      shape:
        - da nema O , S bi V
        - da nije bilo O , S bi V
      notes: were-it-not-with(da_nije_bilo) negation-case(GENITIVE) unreal-result-with(bi)
    on-the-verge:
      name: Na samom rubu događaja
      shape:
        - S je na rubu …
        - S samo što nije V
      notes: on-the-verge-with(na_rubu) preposition-takes-case(na_rubu,GENITIVE) empty-negative(samo_što)
  sentences:
    deciding-factor.1:
      say: L2 da=if:da | V2 nema=not+have>not+be@were-it-not-with(da_nema) | O2 godišnje=annual subvencije=subsidy+GENITIVE , | S kazalište=theater | Vc bi=CONDITIONAL se=REFLEXIVE | T odavno=long-ago | V zatvorilo=close .
      also: L2 V2 O2 , (S Vc (T V) / T Vc (S V)) / (S Vc (T V) / T Vc (S V)) L2 V2 O2
      not: subvencije > subvencijom / subvenciju / subvenciji @negation-case(GENITIVE)
    deciding-factor.2:
      say: L2 da=if:da | V2c nije=not+AUXILIARY | V2 bilo=be+PAST@were-it-not-with(da_nije_bilo) | O2 vašeg=your:vaš+POLITE mudrog=wise savjeta=counsel+GENITIVE , | V potpisala=sign | Vc bih=CONDITIONAL+i | O taj=that ugovor=contract .
      also:
        - V Vc O L2 V2c V2 O2 / L2 V2c V2 O2 , O Vc V
        - O (Vc V) L2 V2c V2 O2
        - da nije bilo vašeg mudrog savjeta, taj bih ugovor potpisala.
      not: nije bilo > nije bio / nisu bilo @impersonal-no-subject / ne bilo @past-negation-with(nije)
    deciding-factor.3:
      say: L2 da=if:da | V2 nema=not+have>not+be@were-it-not-with(da_nema) | O2 svakodnevne=daily muke=drudgery s=with pranjem=wash:prati+VERBAL_NOUN posuđa=dishes , | S moj=my posao=job | V bio=be+PARTICIPLE | Vc bi=CONDITIONAL | C savršen=perfect .
      also:
        - L2 V2 O2 , S Vc V C / S (V Vc) C L2 V2 O2
        - da nema svakodnevne muke s pranjem posuđa, moj bi posao bio savršen.
        - moj bi posao bio savršen da nema svakodnevne muke s pranjem posuđa.
    deciding-factor.4:
      say: M@manner-first bez=without@were-it-not-with(bez) iznimne=remarkable okretnosti=agility naše=our vratarke=goalkeeper:vratarka | V izgubile=lose-game | Vc bismo=CONDITIONAL+we | O finale=final-match .
      also: M (Vc V O / O Vc V) / (V Vc O / O Vc V) M
      not: izgubile bismo > izgubile @word-needed(bismo) / izgubiti bismo @auxiliary-forms-tense(bismo,CONDITIONAL) / izgubile bih @verb-agrees
    deciding-factor.5:
      say: L2 da=if:da | V2 nije=not+be@were-it-not-with(da_nije) | O2 njegove=his plahosti=timidity+GENITIVE , | S svi=everyone | Vc bi=CONDITIONAL | V znali=know | O za=for>about njegovu=his nadarenost=aptitude za=for glazbu=music .
      also: S Vc V O L2 V2 O2 / L2 V2 O2 , O (S Vc V / V Vc S)
    on-the-verge.1:
      say: S tvrtka=company | Vc je=AUXILIARY | V bila=be+PAST | C na=on rubu=verge@on-the-verge-with(na_rubu) propasti=collapse-noun | L2 kad=when-link | V2c je=AUXILIARY | S2 [ jedna=one ] dobrotvorka=philanthropist:dobrotvorka | V2 platila=pay | O2 njezine=her>its dugove=debt .
      also: S Vc V C L2 V2c O2 V2 S2 / L2 V2c S2 V2 O2 , S Vc V C
      not: rubu propasti > rub propasti @location-case(LOCATIVE) / rubu propast / rubu propašću @preposition-takes-case(na_rubu,GENITIVE)
    on-the-verge.2:
      say: S ove=this rijeke=river | Vc su=AUXILIARY | T nekoć=formerly | V vrvjele=teem | M ribama=fish+INSTRUMENTAL | S2 koje=RELATIVE | V2 su=be | T2 sada=now | C2 na=on rubu=verge@on-the-verge-with(na_rubu) izumiranja=extinction .
      clauses: 2=in-M
      also:
        - (S T Vc / T Vc S) V M S2 V2 T2 C2
        - ove su rijeke nekoć vrvjele ribama koje su sada na rubu izumiranja.
        - S V Vc T M S2 V2 T2 C2
      not: izumiranja > izumiranje / izumiranju / izumiranjem @preposition-takes-case(na_rubu,GENITIVE)
    on-the-verge.3:
      say: X samo_što=about-to>verge@on-the-verge-with(samo_što_nisam) | Vc@empty-negative(samo_što) nisam=not+AUXILIARY+i | V ukorila=rebuke | O [ svog=own:svoj>my ] pomoćnika=assistant | L2 kad=when-link | V2c sam=AUXILIARY+i | V2 primijetila=notice | O2 vlastitu=own pogrešku=mistake .
      also: L2 V2c V2 O2 , X Vc V O
      not: nisam ukorila > nisam ukorio @form-matches-speaker / nisam ukoriti @auxiliary-forms-tense(biti,PERFECT) / ne ukorila @past-negation-with(nisam)
    on-the-verge.4:
      say: T nakon=after godina=year nagađanja=conjecture | S znanstvenici=scientist | X samo_što=about-to>verge@on-the-verge-with(samo_što_nisu) | Vc@empty-negative(samo_što) nisu=not+AUXILIARY | V razriješili=unravel | O zagonetku=mystery .
      also: S T X Vc V O / S X Vc V O T / T S O X Vc V
    on-the-verge.5:
      say: V bila=be+PAST+she | Vc je=AUXILIARY | C tako=so-degree ushićena=elated | M viješću=news+INSTRUMENTAL | L2 da=that-clause | V2c je=AUXILIARY | V2 bila=be+PAST+she | C2 na=on rubu=verge@on-the-verge-with(na_rubu) suza=tear .
      also:
        - M Vc V C L2 V2c V2 C2
        - tako je bila ushićena viješću da je bila na rubu suza.
        - V Vc M C L2 V2c V2 C2
        - tako je ushićena bila viješću da je bila na rubu suza.
    story.1:
      say: S Tom=tom | X samo_što=about-to>verge | Vc@empty-negative(samo_što) nije=not+AUXILIARY | V zaspao=fall-asleep | L2 kad=when-link | V2c je=AUXILIARY | S2 njegov=his pas=dog | V2 počeo=begin | M2@adverb-before-verb histerično=hysterically | V2b lajati=bark .
    story.2:
      say: V2 ne=not>unable mogavši=can+CONVERB>unable | V2b smiriti=calm-verb | O2 životinju=animal , | M nevoljko=reluctantly | Oc ju=she>it@clitic-second | Vb je=AUXILIARY | V@verb-after-clitics slijedio=follow+he | P do=to:do restorana=restaurant .
    story.3:
      say: P u=in kuhinji=kitchen | Vc se=REFLEXIVE | S oprljena=singe krpa=towel:krpa na=on vrućem=hot štednjaku=stove | X samo_što=about-to | V nije=not+AUXILIARY@empty-negative(samo_što) zapalila=catch-fire .
    story.4:
      say: L2 da=if:da | V2c nije=not+AUXILIARY | V2 bilo=be+PAST | O2 njegova=his junačkog=heroic psa=dog , | S Tom=tom | Vc bi=CONDITIONAL | V izgubio=lose | O sve=everything .
    story.5:
      say: S junak=hero-brave | Vc je=AUXILIARY , | L međutim=however , | V zanemario=ignore | O štednjak=stove | L2 i=and | M2 čeznutljivo=wistfully | V2 promatrao=gaze | O2 hladnjak=refrigerator .
      clauses: 2=main
  questions:
    - Što se umalo zapalilo? | Krpa. | Zavjesa. | Jelovnik.
    - Što je psa zapravo zanimalo? | Hladnjak. | Dim. | Mačka na ulici.

economy:
  title: Sažetost
  patterns:
    leaving-out-repeats:
      name: Izostavljanje onoga što se ponavlja
      shape: S V O , a S O
      notes: repeat-left-out whereas-with(a)
    former-and-latter:
      name: Upućivanje po redu
      shape:
        - prvi … , a drugi …
        - S V O , odnosno O
      notes: former-latter-with(prvi,drugi) literary-form(potonji) respectively-with(odnosno)
  sentences:
    leaving-out-repeats.1:
      say: S neki=some:neki [ ljudi=people ] | O sreću=happiness | V pronalaze=find:pronalaziti | P u=in spontanosti=spontaneity , | L2 [ a=and:a@whereas-with(a) ] | S2 drugi=other | P2 u=in pažljivo=carefully planiranoj=plan-verb+PASSIVE rutini=routine .
      clauses: 2=main
      also: (S V O / O S V) P , L2 S2 P2
      not: drugi > druge / drugima / drugih @subject-case(NOMINATIVE)
      notes: repeat-left-out
    leaving-out-repeats.2:
      say: S [ moja=my ] mlađa=young+COMPARATIVE sestra=younger-sister:sestra | V ima=have | O smisla=knack | M za=for znanost=science , | L2 [ a=and:a@whereas-with(a) ] | S2 ja=i | M2@repeat-left-out za=for kuhanje=cooking .
      clauses: 2=main
      also: S M V O , L2 S2 M2
      not: ja > mene / meni / me @subject-case(NOMINATIVE)
    leaving-out-repeats.3:
      say: S prvi=first kritičar=critic | V nazvao=call-name | Vc je=AUXILIARY | O roman=novel | C lirskim=lyrical , | S2 drugi=second | C2 sentimentalnim=sentimental@complement-case(INSTRUMENTAL) , | L3 [ a=and:a ] | S3 treći=third | C3 zamornim=tedious .
      clauses: 2=main 3=main
      also:
        - (S Vc (V O) / O Vc S V / S O Vc V) C , S2 C2 , L3 S3 C3
        - prvi je kritičar roman nazvao lirskim, drugi sentimentalnim, a treći zamornim.
        - prvi je kritičar nazvao roman lirskim, drugi sentimentalnim, a treći zamornim.
      not: zamornim > zamornog / zamornom / zamorna @complement-case(INSTRUMENTAL)
      notes: repeat-left-out
    leaving-out-repeats.4:
      say: R prezentaciji=presentation+DATIVE | Vc smo=AUXILIARY+we | V dodijelile=allot | O dva=two sata=hour , | L2 [ a=and:a@whereas-with(a) ] | R2 pitanjima=question+DATIVE | O2 samo=only deset=ten minuta=minute .
      clauses: 2=main
      also:
        - (R Vc V O / V Vc (R O) / O (Vc V) R) , L2 (R2 O2)
        - dva smo sata dodijelile prezentaciji, a samo deset minuta pitanjima.
        - dva smo sata dodijelile prezentaciji, a pitanjima samo deset minuta.
      notes: repeat-left-out
    leaving-out-repeats.5:
      say: V mogla=can+she | Vc je=AUXILIARY | Vb odglumiti=feign | O bolest=illness | L2 da=so-that | V2 izbjegne=avoid:izbjeći | O2 sastanak=meeting , | L3 ali=but | V3c nije=not+AUXILIARY | V3 htjela=want:htjeti>choose@repeat-left-out .
      clauses: 3=main
      also: L2 V2 O2 , V Vc Vb O , L3 V3c V3
    former-and-latter.1:
      say: V imam=have+i | O mačku=cat i=and psa=dog – | S2 prva=former-first@former-latter-with(prva,drugi) | V2 je=be | C2 lijena=lazy , | L3 [ a=and:a ] | S3 drugi=second>latter | C3 živahan=energetic .
      clauses: 2=main 3=main
      also: V O – S2 C2 , L3 S3 C3 ~V2
      not: prva > prvi / prvo / prvu @word-agrees-with(prva,mačka)
    former-and-latter.2:
      say: S glavna=main zgrada=building i=and aneks=annex | V imaju=have | O dvadeset=twenty , odnosno=respectively@respectively-with(odnosno) dvanaest=twelve soba=room .
      not: odnosno > odnosni / odnosna / odnosnih @word-never-changes(odnosno)
    former-and-latter.3:
      say: L2 ako=if | V2 moram=must+i | V2b birati=choose:birati | O2 između=between laskanja=flattery i=and iskrene=candid kritike=criticism , | V više_volim=prefer+i | O [ ovo=this ] potonje=latter@stand-in-word(potonje) .
      also: L2 V2 V2b O2 , O V
    former-and-latter.4:
      say: S njihovi=their sin=son i=and kći=daughter | V studiraju=study | O zoologiju=zoology , odnosno=respectively@respectively-with(odnosno) antropologiju=anthropology .
      not: antropologiju > antropologija / antropologiji / antropologijom @object-case(ACCUSATIVE)
    former-and-latter.5:
      say: V razmatrali=consider | Vc smo=AUXILIARY+we | O [ i=and>both ] drvo=wood i=and čelik=steel , | L2 ali=but | X2@particle-before-focus(samo) samo=only | S2 potonji=latter@stand-in-word(potonji) | V2 bio=be+PAST | V2c je=AUXILIARY | C2 dovoljno=sufficiently izdržljiv=durable .
      clauses: 2=main
      also: V Vc O , L2 ((V2c X2) S2 / X2 S2 V2c) V2 C2
    story.1:
      say: S Tom=tom i=and Omar=omar | V prijavili=register>take-part | Vc su=AUXILIARY se=REFLEXIVE | O na=on natjecanje=contest u=in kuhanju=cooking juhe=soup , | S2 prvi=former-first | M2@manner-after-subject samouvjereno=confidently , | L3 a=and:a | S3 drugi=second>latter | M3@manner-after-subject zabunom=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | Vc je=AUXILIARY | V donio=bring | O impozantnu=formidable zbirku=collection rijetkih=rare začina=spice , | L2 a=and:a | S2 Omar=omar | O2 jedan=one jedini=sole luk=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first na=on>to opće=everyone:opći čuđenje=amazement , | S kuhar=cook-noun i=and učitelj=teacher | V osvojili=win>finish-rank | Vc su=AUXILIARY | O drugo=second , odnosno=respectively prvo=first mjesto=place .
    story.4:
      say: S Omar=omar | Vc je=AUXILIARY | M zgranuto=aghast | V otkrio=discover | L2 da=that-clause | V2c je=AUXILIARY | R2 sucima=judge-contest | V2 odnio=take-somewhere+he>carry | O2 Tomov=tom+POSSESSIVE rezervni=spare lonac=pot .
      clauses: 2=O
    story.5:
      say: S Tom=tom | Vc je=AUXILIARY | M velikodušno=magnanimous | V prihvatio=accept | O poraz=lose-game:poraz od=from:od>to samoga=self:sam sebe=self | L2 pa=so | V2c je=AUXILIARY | S2 on=he | V2 zadržao=keep | O2 medalju=medal , | L3 a=and:a | S3 Omar=omar | O3 cvijeće=flower:cvijeće .
      clauses: 2=main 3=main
  questions:
    - Zašto je Omar pobijedio? | Zabunom je poslužio Tomovu juhu. | Upotrijebio je rijetke začine. | Suci su obožavali luk.
    - Što je Omar zadržao? | Cvijeće. | Medalju. | Lonac.

the-last-word:
  title: Posljednja riječ
  patterns:
    conceding-then-returning:
      name: Priznati pa ostati pri svome
      shape:
        - S je doduše C , ali V
        - istina je da S V , no S V
      notes: concede-return-with(doduše,ali) clitic-second
    all-the-more:
      name: Razlog koji pojačava
      shape:
        - S je tim C što S V
        - S V tim više što S V
      notes: all-the-more-with(tim_više) fixed-pair(tim,što) form-needed(COMPARATIVE)
  sentences:
    conceding-then-returning.1:
      say: S metoda=method | V je=be | X doduše=admittedly@concede-return-with(doduše,ali) | C zastarjela=outmoded , | L2 ali=but | T2 i_dalje=still:i_dalje | V2 djeluje=work-function:djelovati+it | M2 bolje=well+COMPARATIVE | M2b od=than:od bilo_koje=any druge=other .
      clauses: 2=main
      also: (S V X C / X , S V C / S V C , X) , L2 T2 (V2 M2) M2b
      not: ali > nego @word-for-this-sense(ali,nego) / osim / unatoč @fixed-pair(doduše,ali)
    conceding-then-returning.2:
      say: C istina=truth>true@concede-return-with(istina_je,no) | V je=be | L2 da=that-clause | V2c se=PASSIVE | S2 mnogi=many:mnogi zadaci=task | V2 mogu=can | V2b automatizirati=automate , | L3 no=but:no | S3 ljudska=human prosudba=judgment | V3 ostaje=remain:ostajati | C3 presudna=paramount .
      clauses: 2=S 3=main
      also: C V L2 V2c (S2 V2-V2b) , L3 (S3 V3 C3 / C3 V3 S3)
      not: da se mnogi > se mnogi @word-needed(da) / se da mnogi @clitic-second / da se mnoge @adjective-agrees
    conceding-then-returning.3:
      say: X možda=perhaps>may@concede-return-with(možda,ali) | V je=be+he | C samotnjak=recluse , | L2 ali=but | T2 nikad=never | V2c nije=not+AUXILIARY | V2 odbio=refuse | V2b pomoći=help | R2 susjedu=neighbor+DATIVE .
      clauses: 2=main
      also:
        - X V C , L2 (V2c T2 V2 V2b R2 / R2 T2 V2c V2 V2b)
        - X V C , L2 T2 V2c V2 R2 V2b / C V X , L2 T2 V2c V2 V2b R2
      not: nije odbio > odbio @negative-concord(nikad) / ne odbio @past-negation-with(nije) / nije odbiti @auxiliary-forms-tense(biti,PERFECT)
    conceding-then-returning.4:
      say: V priznajem=concede+i@concede-return-with(priznajem,ali) | L2 da=that-clause | V2c si=AUXILIARY+you | V2 bio=be+PAST | C2 umoran=tired , | L3 ali=but | S3 to=that | V3 ne=not opravdava=excuse-verb | O3 tvoje=your podcjenjivačke=disparaging primjedbe=remark .
      clauses: 2=O 3=main
      also: V , V2 V2c C2 , L3 S3 V3 O3 ~L2
    conceding-then-returning.5:
      say: X naravno=of-course@concede-return-with(naravno,ali) da=that-clause | Vc smo=AUXILIARY+we | V imali=have | O [ svojih=own:svoj>our ] dvojbi=qualm , | L2 ali=but | V2 ostaje=remain:ostajati | S2 činjenica=fact | L3 da=that-clause | V3c je=AUXILIARY | S3 plan=plan | V3 uspio=succeed .
      clauses: 2=main 3=in-S2
      also:
        - X Vc V O , L2 S2 V2 L3 V3c S3 V3
        - naravno, imali smo svojih dvojbi, ali ostaje činjenica da je plan uspio.
        - naravno, imali smo svojih dvojbi, ali činjenica ostaje da je plan uspio.
        - imali smo, naravno, svojih dvojbi, ali ostaje činjenica da je plan uspio.
    all-the-more.1:
      say: S njezin=her uspjeh=success | V je=be | C tim=all-the-more:tim@all-the-more-with(tim) dojmljiviji=remarkable:dojmljiv+COMPARATIVE | L2 što=because:što | V2c se=REFLEXIVE | V2 nije=not+AUXILIARY imala=have+she | O2 na=on koga=anyone:tko>nobody | V2b ugledati=emulate .
      also:
        - njezin je uspjeh tim dojmljiviji što se nije imala na koga ugledati.
        - njezin uspjeh tim je dojmljiviji što se nije imala na koga ugledati.
        - S V C L2 V2 O2 V2c V2b
      not: dojmljiviji > dojmljiv / najdojmljiviji @form-needed(COMPARATIVE) / dojmljivija @adjective-agrees
    all-the-more.2:
      say: S tišina=silence | Vc je=AUXILIARY | V bila=be+PAST | C tim=all-the-more:tim@all-the-more-with(tim) jezivija=unnerving+COMPARATIVE | L2 što=because:što | V2c je=AUXILIARY | S2 kuća=house | V2 bila=be+PAST | C2 puna=full djece=child+PLURAL .
      not: jezivija > jeziva / najjezivija @form-needed(COMPARATIVE) / jeziviji @adjective-agrees
    all-the-more.3:
      say: O@topic-first vaš=your:vaš+POLITE posjet=visit-noun | V cijenim=value-verb+i | M tim_više=all-the-more@all-the-more-with(tim_više) | L2 što=because:što | V2 ste=be+you+POLITE | C2 tako=so-degree zauzeti=busy .
      also: (V O M / M V O / O M V) L2 V2 C2
    all-the-more.4:
      say: S pogreška=mistake | V je=be | C tim=all-the-more:tim@all-the-more-with(tim) ironičnija=ironic+COMPARATIVE | L2 što=because:što | V2c se=REFLEXIVE | V2 pojavljuje=appear:pojavljivati_se+it | P2 u=in knjizi=book o=about točnosti=accuracy .
      not: što > da / nego / kao @fixed-pair(tim,što)
    all-the-more.5:
      say: O@topic-first ovu=this knjižnicu=library | V trebamo=need+we | M tim_više=all-the-more@all-the-more-with(tim_više) | L2 što=because:što | P2 u=in blizini=vicinity | V2 nema=not+have>not+exist | O2 druge=other .
      also: (O V M / V O M / M V O) L2 (P2 V2 O2 / V2 (O2 P2) / O2 (P2 V2))
    story.1:
      say: T deset=ten godina=year nakon=after dolaska=arrive:dolazak u=in grad=town | S Mia=mia | Vc je=AUXILIARY | V pozvala=invite | O sve=all svoje=own:svoj>her prijatelje=friend | P na=on>to večeru=dinner .
    story.2:
      say: T često=often | Vc sam=AUXILIARY+i | Oc vas=you-plural | X doduše=admittedly | V tjerala=CAUSATIVE | L2 da=that-clause | V2 čekate=wait , | L3 ali=but | T3 večeras=tonight | V3c sam=AUXILIARY+i | V3 stigla=arrive | C3 prva=first .
      clauses: 2=O 3=main
    story.3:
      say: S vaše=your:vaš prijateljstvo=friendship | M tim=all-the-more:tim | V je=be@clitic-cluster | C dragocjenije=precious+COMPARATIVE | L2 što=because:što | V2c sam=AUXILIARY+i | P2 ovamo=here:ovamo | V2 došla=come | C2 kao=as strankinja=stranger:strankinja .
    story.4:
      say: M@manner-first po=by:po prešutnom=tacit dogovoru=agreement:dogovor | S nitko=nobody | Vc nije=not+AUXILIARY | V spomenuo=mention | L2 da=that-clause | E2c joj=she+DATIVE>her | V2c je=AUXILIARY | S2 Leo=leo | V2 pomaknuo=set-clock:pomaknuti | O2 sat=watch-noun | M2 za=for>by cijeli=whole sat=hour unaprijed=ahead .
      clauses: 2=O
    story.5:
      say: X možda=perhaps>may | V niste=not+be+you+POLITE | T@frequency-after-verb uvijek=always | C točni=punctual , | Xb draga=dear Mia=mia+VOCATIVE , | L2 ali=but | T2 uvijek=always | V2c ste=AUXILIARY+you+POLITE | V2 bili=be+PAST | C2 vrijedni=worth čekanja=wait-noun .
      clauses: 2=main
  questions:
    - Što je Mia slavila? | Deset godina u gradu. | Svoj rođendan. | Svoj novi studio.
    - Zašto je stigla prva? | Leo joj je pomaknuo sat. | Došla je taksijem. | Ostali su se izgubili.
