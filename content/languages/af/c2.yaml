understatement:
  title: Sag gestel
  patterns:
    double-negative:
      name: Sê ja deur die teenoorgestelde te ontken
      shape:
        - S is nie on+C nie
        - S is nie sonder … nie
      notes: double-negative negation-with(nie_…_nie)
      forms:
        - moontlik → onmoontlik → nie onmoontlik nie
    dry-irony:
      name: Praat met droë ironie
      shape:
        - S is kwalik C
        - S is allesbehalwe C
        - S is nie juis C nie
      notes: understatement-with(kwalik) understatement-with(nie_juis) single-negative(allesbehalwe)
  sentences:
    double-negative.1:
      say: S dit=it | V is=be | X nie=not | C ongewoon=unusual@double-negative | L2 dat=that-clause | S2 pryse=price+PLURAL | T2 hierdie=this tyd=time van=of die=DEFINITE jaar=year | V2 skommel=fluctuate | Xb nie=NEGATIVE .
      also:
        - S V X C (L2-S2-(T2 V2) Xb) / (T2 V S / S V T2) X C L2 S2 V2 Xb
        - L2 S2 T2 V2 , V X C Xb ~S
      not: is nie ongewoon > is geen ongewoon @word-for-this-sense(nie,geen) / nie is ongewoon @negation-after-verb / is nie ongewone @word-never-changes(ongewoon)
    double-negative.2:
      say: S u=your:u+POLITE voorstel=proposal | V is=be | X nie=not | C sonder=without@double-negative meriete=merit | Xb nie=NEGATIVE , | L2 maar=but | S2 [ dit=it ] | V2 het=have>need | O2 ’n=INDEFINITE meer=more realistiese=realistic begroting=budget | V2b nodig=necessary>need .
      clauses: 2=main
      not: nie sonder meriete nie > nie sonder meriete @negation-with(nie_…_nie) / sonder nie meriete nie @word-before-word(nie,sonder) / geen sonder meriete nie @word-for-this-sense(nie,geen)
    double-negative.3:
      say: S [ ’n=INDEFINITE ] versoening=reconciliation tussen=between die=DEFINITE twee=two families=family:familie+PLURAL | V is=be | T selfs=even nou=now | X nie=not | C onmoontlik=impossible@double-negative | Xb nie=NEGATIVE .
      also: T V S X C Xb / S V X C Xb , T
      not: nie onmoontlik nie > nie onmoontlik / onmoontlik nie @negation-with(nie_…_nie) / nie onmoontlike nie @word-never-changes(onmoontlik)
    double-negative.4:
      say: S ek=i | V kan=can | X nie=not | Vb sê=say | L2 dat=that-clause | S2 ek=i | O2 geen=none@double-negative heimwee=nostalgia | M2 na=to>for my=my studentejare=student+year+PLURAL | V2 voel=feel | Xb nie=NEGATIVE .
      clauses: 2=O
      also:
        - S V X Vb L2 S2 O2 V2 M2 Xb
        - S V X Vb S2 V2 O2 M2 Xb ~L2
    double-negative.5:
      say: S ons=we | V is=be | X nie=not | C onbewus=unaware@double-negative | M van=of die=DEFINITE risiko’s=risk+PLURAL van=of so=such:so ’n=INDEFINITE moeisame=arduous reis=journey | Xb nie=NEGATIVE .
      also: M V S X C Xb
    dry-irony.1:
      say: L2 om=LINKER | O2 drie=three sambrele=umbrella+PLURAL | T2 in=in een=one week=week | V2 te=INFINITIVE verloor=lose , | V is=be | X kwalik=hardly-ironic@understatement-with(kwalik) | C [ ’n=INDEFINITE ] bewys=proof van=of ’n=INDEFINITE onfeilbare=infallible geheue=memory .
      clauses: 2=S
      also:
        - L2 T2 O2 V2 , V X C
        - L2 O2 V2 T2 , V X C
      not: is kwalik > kwalik is @verb-first-after-clause / is hard @word-for-this-sense(kwalik,hard) / is kwalike @word-never-changes(kwalik)
    dry-irony.2:
      say: S ons=our hotel=hotel tussen=between die=DEFINITE lughawe=airport en=and [ die=DEFINITE ] snelweg=highway | V was=be+PAST | C allesbehalwe=anything-but@understatement-with(allesbehalwe) rustig=tranquil .
      also: ons hotel tussen die snelweg en die lughawe was allesbehalwe rustig.
      not: allesbehalwe rustig > allesbehalwe rustig nie @single-negative(allesbehalwe) / enigiets maar rustig @fixed-expression(allesbehalwe) / rustig allesbehalwe @word-before-word(allesbehalwe,rustig)
    dry-irony.3:
      say: M te_oordeel_na=judging-by jou=your boodskap=message | V is=be | S bondigheid=brevity | X nie=not juis=exactly:juis@understatement-with(nie_juis) | C jou=your sterkste_punt=strong-point+SUPERLATIVE | Xb nie=NEGATIVE .
      also: S V , M , X C Xb / S V X C Xb , M
      not: is bondigheid nie juis > bondigheid is nie juis @subject-after-verb-second / is bondigheid nie juiste @word-never-changes(juis) / is bondigheid geen juis @word-for-this-sense(nie,geen)
    dry-irony.4:
      say: S twee=two wortels=carrot+PLURAL en=and ’n=INDEFINITE koue=cold aartappel=potato | V is=be | X kwalik=hardly-ironic@understatement-with(kwalik) | C ’n=INDEFINITE weelderige=opulent aandete=dinner .
      also: ’n koue aartappel en twee wortels is kwalik ’n weelderige aandete.
    dry-irony.5:
      say: S haar=her verduideliking=explanation , vol=full tegniese=technical vaktaal=jargon , | V was=be+PAST | C allesbehalwe=anything-but@understatement-with(allesbehalwe) nuttig=helpful | R vir=for>to ’n=INDEFINITE beginner=beginner .
      also: S , V R C / R V S , C
    story.1:
      say: T ná=after ure=hour+PLURAL se=POSSESSIVE sorgvuldige=painstaking werk=work-noun | V het=PAST | S Omar=omar | R vir=to:vir Sara=sara | O ’n=INDEFINITE pikswart=completely+black:pikswart verjaardagkoek=birthday+cake | Vb voorgesit=serve .
    story.2:
      say: S dit=it | V is=be | X kwalik=hardly-ironic | C ’n=INDEFINITE meesterstuk=masterpiece , | L2 maar=but | S2 die=DEFINITE middel=middle | V2 is=be | X2 nie=not heeltemal=entirely | C2 sonder=without smaak=flavor | X2b nie=NEGATIVE .
      clauses: 2=main
    story.3:
      say: M verontwaardig=indignant | V het=PAST | S Omar=omar | O ’n=INDEFINITE stuk=piece>slice | Vb probeer=try sny=cut , | L2 en=and | S2 die=DEFINITE mes=knife | V2 het=PAST | V2b gebreek=break-intransitive .
      clauses: 2=main
    story.4:
      say: T toe=then:toe | V daag=arrive:opdaag | S Tom=tom | Vb op=arrive:opdaag+PART | M@long-phrase-last met=with ’n=INDEFINITE onberispelike=impeccable koek=cake , | O2 wat=RELATIVE | S2 Sara=sara | T2 ’n=INDEFINITE week=week vooraf=beforehand | V2 bestel=order het=PAST .
      clauses: 2=in-M
    story.5:
      say: T ná=after ’n=INDEFINITE huwelik=marriage van=of tien=ten jaar=year , | X@aside-after-phrase my=my skat=dear:skat , | V was=be+PAST | S hierdie=this ramp=calamity | Xb nie=not heeltemal=wholly | C onverwags=unexpected | Xc nie=NEGATIVE .
  questions:
    - Wat het gebeur toe Omar ’n stuk probeer sny het? | Die mes het gebreek. | Die bord het geval. | Hy het sy vinger beseer.
    - Hoekom het Tom ’n koek gebring? | Sara het dit bestel. | Omar het om hulp gebel. | Dit het by die restaurant oorgebly.

speeches:
  title: Toesprake
  patterns:
    rhetorical-question:
      name: Vra ’n vraag wat geen antwoord verg nie
      shape:
        - wie van ons het nog nooit … Vb nie ?
        - watter nut het S sonder … ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Balanseer twee teenoorgesteldes
      shape:
        - S V … , maar S V …
        - S V nie om … te V nie , maar om … te V
      notes: parallel-halves contrast-with(maar)
  sentences:
    rhetorical-question.1:
      say: S wie=who@rhetorical-question van=of>among ons=we | V het=PAST | T [ nog=yet ] nooit=never | O voor=before>to die=DEFINITE versoeking=temptation | Vb geswig=succumb | L2 om=LINKER | O2 ’n=INDEFINITE moeilike=difficult taak=task | V2 uit=postpone+PART te=INFINITIVE stel=postpone | X nie=NEGATIVE ?
      clauses: 2=in-O
      also: S V T (Vb O L2 O2 V2 / O L2 O2 V2 , Vb) X
      not: uit te stel nie > uit te stel @fixed-pair(nooit,nie) / te uit stel nie @word-before-word(uit,te) / uit stel nie @fixed-pair(om,te)
    rhetorical-question.2:
      say: O wat=what@rhetorical-question | V sal=FUTURE | S die=DEFINITE nageslag=posterity | M van=of>about ons=we | Vb dink=think | L2 as=if | S2 ons=we | O2 alles=everything | V2 verkwis=squander | O3 wat=RELATIVE | S3 ons=we | V3 geërf=inherit het=PAST ?
      clauses: 3=in-O2
      also: O V S (M Vb) L2 S2 O2 (V2 O3-S3-V3) / L2 S2 O2 (V2 O3-S3-V3) , O V S (M Vb)
    rhetorical-question.3:
      say: O watter=which>what@rhetorical-question nut=use-benefit | V het=have>be | S groot=great-degree talent=talent | M sonder=without die=DEFINITE deursettingsvermoë=tenacity | L2 om=LINKER | O2 die=DEFINITE werk=work-noun | V2 te=INFINITIVE voltooi=finish ?
      clauses: 2=in-M
      also: M L2 O2 V2 , O V S
      not: watter nut het groot talent > watter nut groot talent het @verb-after-question-word / hoe nut het groot talent @word-for-this-sense(watter,hoe) / watter nuttige het groot talent @word-for-this-sense(nut,nuttige)
    rhetorical-question.4:
      say: M hoe=how@rhetorical-question | V kan=can | S ek=i | O sulke=such hartelose=callous gedrag=behavior | Vb goedpraat=condone | L2 en=and | O2 myself=self:myself | X2 steeds=still:steeds>nevertheless | C2 ’n=INDEFINITE dokter=doctor | V2@verb-last noem=call-name ?
      clauses: 2=main
      also: M V S O Vb L2 X2 O2 C2 V2
      not: hoe kan ek > hoe ek kan @verb-after-question-word / hoe doen ek kan @word-not-needed(doen) / hoe kan my @word-for-this-sense(ek,my)
    rhetorical-question.5:
      say: V glo=believe | S u=you-plural:u+POLITE | X werklik=really:werklik@rhetorical-question | L2 dat=that-clause | S2 skoon=clean water=water | C2 bloot=only:bloot ’n=INDEFINITE handelsartikel=commodity | M2 soos=like-similar enige=any ander=other | V2 is=be ?
      clauses: 2=O
      also:
        - V S X L2 S2 C2 V2 M2
        - V S X S2 V2 C2 M2 ~L2
    balanced-opposites.1:
      say: S vertroue=trust-noun | V word=PASSIVE | T oor=over>during baie=many jare=year+PLURAL | Vb opgebou=build:opbou , | L2 maar=but@parallel-halves | S2 dit=it | V2 gaan=go>lose | T2 binne=within>in sekondes=second-time+PLURAL | V2b verlore=lose .
      clauses: 2=main
      also:
        - (S V T Vb / T V S Vb / S V Vb T) , L2 S2 V2 (T2 V2b)
        - (S V T Vb / T V S Vb / S V Vb T) , L2 T2 V2 S2 V2b
        - S V (T Vb) , L2 V2 (T2 V2b) ~S2
      not: maar dit gaan > maar gaan dit @linker-between-clauses / dit maar gaan @linker-first / maar dat dit gaan @word-not-needed(dat)
    balanced-opposites.2:
      say: S roem=fame | V is=be | C luidrugtig=loud:luidrugtig en=and verganklik=ephemeral , | L2 terwyl=whereas@parallel-halves | S2 egte=genuine vriendskap=friendship | C2 stil=quiet en=and blywend=lasting | V2 is=be .
      also:
        - L2 S2 C2 V2 , V S C / L2 S C V , V2 S2 C2 / S2 V2 C2 , L2 S C V
        - roem is verganklik en luidrugtig, terwyl egte vriendskap blywend en stil is.
        - roem is verganklik en luidrugtig, terwyl egte vriendskap stil en blywend is.
        - roem is luidrugtig en verganklik, terwyl egte vriendskap blywend en stil is.
      not: stil en blywend is > is stil en blywend @verb-last-after(terwyl) / stil en blywende is @word-never-changes(blywend) / stil en blywend wees @form-of-word(wees,is)
    balanced-opposites.3:
      say: S ons=we | V het=PAST | X nie=not | Vb gekom=come | L2 om=so-that:om | O2 die=DEFINITE verlede=past-noun | V2 te=INFINITIVE betreur=lament | Xb nie=NEGATIVE , | L3 maar=but-rather:maar@parallel-halves om=so-that:om | O3 vir=for die=DEFINITE toekoms=future | V3 voor=prepare+PART te=INFINITIVE berei=prepare .
      also: S V (X Vb) L2 O2 V2 Xb , L3 (O3 V3)
      not: betreur nie , maar om > betreur , maar om @negation-with(nie_…_nie) / betreur nie , maar dat @word-for-this-sense(om,dat) / betreur nie , om maar @word-before-word(maar,om)
    balanced-opposites.4:
      say: M in=in afsondering=solitude | V het=PAST | S ek=i | O myself=self:myself | Vb leer=learn verstaan=understand , | L2 en=and@parallel-halves | M2 in=in geselskap=companionship | V2 het=PAST | S2 ek=i | O2 ander=other | V2b leer=learn verstaan=understand .
      clauses: 2=main
      also:
        - (M V S O / S V (M O)) Vb , L2 (M2 V2 S2 O2 / S2 V2 (M2 O2)) V2b / M2 V2 S2 O2 V2b , L2 M V S O Vb
        - M V S O Vb , L2 M2 O2 ~V2 ~S2 ~V2b
    balanced-opposites.5:
      say: M met=with elke=every nuwe=new vriend=friend | V verminder=diminish | S ons=our smart=sorrow | L2 en=and@parallel-halves | V2 vermeerder=multiply | S2 ons=our vreugde=joy .
      clauses: 2=main
      also: M V S L2 S2 V2 / M V2 S2 L2 (V S) / S V L2 S2 V2 M / S V M , L2 S2 V2
    story.1:
      say: S die=DEFINITE dorp=town | V het=PAST | Vb beplan=plan-verb | L2 om=LINKER | O2 die=DEFINITE vervalle=derelict ou=old brug=bridge | V2 te=INFINITIVE sloop=demolish , | L3 daarom=so | V3 het=PAST | S3 meneer_Silva=mr-silva | V3b opgestaan=stand-up | L4 om=so-that:om | V4 te=INFINITIVE praat=speak .
      clauses: 2=O 3=main 4=under-3
    story.2:
      say: S wie=who>which van=of u=you-plural:u+POLITE | V het=PAST | X nie=not | T as=as kind=child | P van=from daardie=that brug=bridge af=from+PART | Vb leer=learn visvang=fish-verb | Xb nie=NEGATIVE ?
    story.3:
      say: S hy=he>it | V het=PAST | O ons=we | T in=in ons=our jeug=youth | Vb gedra=carry>support , | L2 en=and | S2 ons=we | V2 moet=must | O2 hom=he+OBJECT>it | T2 op=on>in sy=its oudag=old-age | V2b dra=carry>support .
      clauses: 2=main
    story.4:
      say: T ná=after dawerende=resounding applous=applause | V het=PAST | S iemand=someone | Vb gevra=ask | T2 hoe_lank=how-long | S2 dit=it | V2 sou=FUTURE+PAST duur=take-time | L3 om=LINKER | O3 die=DEFINITE herstelwerk=repair-noun | V3 te=INFINITIVE beplan=plan-verb .
      clauses: 2=O 3=under-2
    story.5:
      say: S meneer_Silva=mr-silva | V het=PAST | P uit=out>from sy=his sak=bag | O die=DEFINITE noukeurige=meticulous tekeninge=technical-drawing:tekening+PLURAL | Vb gehaal=take:haal | O2 wat=RELATIVE | S2 hy=he | T2 twintig=twenty jaar=year vroeër=earlier | V2 voltooi=finish het=PAST .
      clauses: 2=in-O
  questions:
    - Waaraan het meneer Silva sy gehoor herinner? | Hoe hulle leer visvang het. | Hoe hulle skool toe gestap het. | ’n Groot vloed.
    - Wat was in sy sak? | Tekeninge vir die herstelwerk. | Foto’s van sy vrou. | ’n Klip van die brug.

contracts:
  title: Kontrakte
  patterns:
    rights-and-duties:
      name: Stel regte en pligte
      shape:
        - S is geregtig om … te V
        - S is verplig om … te V
      notes: formal-right-with(geregtig) formal-duty-with(verplig) infinitive-last
    remote-condition:
      name: Maak voorsiening vir ’n onwaarskynlike geval
      shape:
        - sou S … Vb , sal S … Vb
        - indien S … sou V , V S …
      notes: remote-condition-with(sou) verb-first-in-condition literary-form(indien)
  sentences:
    rights-and-duties.1:
      say: S die=DEFINITE huurder=tenant | V is=be | C geregtig=entitled@formal-right-with(geregtig) | L2 om=LINKER | O2 die=DEFINITE tuin=garden | V2 te=INFINITIVE gebruik=use | L3 en=and | V3 [ is=be ] | C3 verplig=obliged@formal-duty-with(verplig) | L4 om=LINKER | O4 dit=it | V4 te=INFINITIVE onderhou=maintain .
      clauses: 3=main 4=under-3
      also: S V C3 L4 O2 V4 L3 V3 C L2 O4 V2
      not: is geregtig om > het geregtig om @word-for-this-sense(is,het) / is regtig om @word-for-this-sense(geregtig,regtig) / is geregtig dat @fixed-pair(om,te)
    rights-and-duties.2:
      say: S alle=all werknemers=employee+PLURAL | V is=be>require | C verplig=obliged>require@formal-duty-with(verplig) | L2 om=LINKER | O2 die=DEFINITE laboratorium=laboratory se=POSSESSIVE streng=stringent veiligheidsreëls=safety+rule+PLURAL | V2 na=adhere+PART te=INFINITIVE kom=adhere .
      not: na te kom > te na kom / te kom na @word-before-word(na,te) / na kom @fixed-pair(om,te)
    rights-and-duties.3:
      say: S die=DEFINITE kontrak=contract | V bepaal=stipulate@formal-duty-with(bepaal_dat) | L2 dat=that-clause | S2 ons=we | O2 elke=every faktuur=invoice | T2 binne=within dertig=thirty dae=day+PLURAL | V2 moet=must | V2b@verb-last-after(dat) betaal=pay .
      clauses: 2=O
      also:
        - S V L2 S2 (T2 O2 V2 V2b / O2 V2 V2b T2)
        - S V S2 V2 (O2 T2) V2b ~L2
    rights-and-duties.4:
      say: M as=as [ die=DEFINITE ] enigste=sole begunstigde=beneficiary | V het=have | S u=you:u+POLITE | O die=DEFINITE reg=right-entitlement@formal-right-with(die_reg_om) | L2 om=LINKER | O2 die=DEFINITE erfenis=inheritance | V2 te=INFINITIVE aanvaar=accept of=or [ te=INFINITIVE ] weier=refuse .
      clauses: 2=in-O
      also:
        - S V M O L2 O2 V2 / S , M , V O L2 O2 V2 / S V O L2 M O2 V2
        - as die enigste begunstigde het u die reg om die erfenis te weier of te aanvaar.
      not: het u die reg > u het die reg @subject-after-verb-second / het u die regs @word-for-this-sense(reg,regs) / hê u die reg @form-of-word(hê,het)
    rights-and-duties.5:
      say: S elke=every deelnemer=participant | V het=have | O ’n=INDEFINITE reg=right-entitlement@formal-right-with(reg_op) op=on>to anonimiteit=anonymity , | O2 wat=RELATIVE | S2 die=DEFINITE navorsers=researcher+PLURAL | C2 verplig=obliged>duty@formal-duty-with(verplig) | V2 is=be>have | L3 om=LINKER | V3 te=INFINITIVE beskerm=protect .
      clauses: 2=in-O 3=under-2
    remote-condition.1:
      say: V2@verb-first-in-condition sou=CONDITIONAL>if@remote-condition-with(sou) | S2 enige=any party=party-contract | V2b versuim=fail-to | L3 om=LINKER | O3 sy=its kontraktuele=contractual verpligtinge=obligation+PLURAL | V3 na=fulfill+PART te=INFINITIVE kom=fulfill , | V sal=FUTURE | S die=DEFINITE ooreenkoms=agreement | T onmiddellik=immediately:onmiddellik | Vb eindig=end-verb .
      clauses: 3=O2
      also:
        - S V T Vb , V2 S2 V2b L3 O3 V3
        - V2 S2 V2b L3 O3 V3 , Vb S T ~V
        - S Vb T , V2 S2 V2b L3 O3 V3 ~V
      not: sou enige party > behoort enige party @remote-condition-with(sou) / enige party sou @verb-first-in-condition / dat sou enige party @word-not-needed(dat)
    remote-condition.2:
      say: V2@verb-first-in-condition sou=CONDITIONAL>if@remote-condition-with(sou) | S2 u=you:u+POLITE | V2b versuim=fail-to | L3 om=LINKER | O3 die=DEFINITE lening=loan | T3 betyds=on-time | V3 terug=repay+PART te=INFINITIVE betaal=repay , | V sal=FUTURE | S bykomende=additional rente=interest-money | Vb oploop=accrue .
      clauses: 3=O2
      also: V2 S2 V2b L3 T3 O3 V3 , V S Vb / S V Vb , V2 S2 V2b L3 (O3 T3) V3
      not: sal bykomende rente oploop > bykomende rente sal oploop @verb-first-after-clause / sal oploop bykomende rente @second-verb-last / sal bykomende rente opgeloop @plain-verb-with(sal)
    remote-condition.3:
      say: M in=in die=DEFINITE onwaarskynlike=unlikely geval=case@remote-condition-with(in_die_onwaarskynlike_geval) van=of ’n=INDEFINITE geskil=dispute | V sal=FUTURE | S ’n=INDEFINITE onafhanklike=independent deskundige=expert | Vb bemiddel=mediate .
      also: S V (M Vb)
    remote-condition.4:
      say: V2@verb-first-in-condition sou=CONDITIONAL>if@remote-condition-with(sou) | X2 [ daar=PLACEHOLDER ] | S2 [ enige=any ] twyfel=doubt-noun | M2 oor=about die=DEFINITE skildery=painting se=POSSESSIVE egtheid=authenticity | V2b ontstaan=arise , | V sal=FUTURE | S ons=we | O die=DEFINITE volle=full>whole prys=price | Vb terugbetaal=refund-verb .
      also: V2 X2 S2 V2b M2 , V S O Vb / S V O Vb , V2 X2 S2 (M2 V2b)
    remote-condition.5:
      say: L2 indien=if:indien@remote-condition-with(indien_…_sou) | S2 die=DEFINITE kopers=buyer+PLURAL | O2 hulle=REFLEXIVE | M2 aan=from:aan die=DEFINITE transaksie=sale:transaksie | V2 sou=CONDITIONAL onttrek=withdraw , | V sou=CONDITIONAL | S hulle=they | O hul=their:hul deposito=deposit | M onherroeplik=irrevocably | Vb verbeur=forfeit .
      also:
        - L2 S2 O2 (M2 V2) , V S (O M) Vb / S2 V (O M) Vb L2 S O2 (M2 V2)
        - L2 S2 (M2 V2) , V S (O M) Vb / S2 V (O M) Vb L2 S (M2 V2) ~O2
        - indien die kopers hulle aan die transaksie onttrek, sou hulle hul deposito onherroeplik verbeur.
        - indien die kopers hulle aan die transaksie onttrek, sou hulle onherroeplik hul deposito verbeur.
        - indien die kopers hulle onttrek aan die transaksie, sou hulle hul deposito onherroeplik verbeur.
        - indien die kopers aan die transaksie onttrek, sou hulle hul deposito onherroeplik verbeur.
        - indien die kopers aan die transaksie onttrek, sou hulle hulle deposito onherroeplik verbeur.
        - indien die kopers aan die transaksie sou onttrek, sou hulle hulle deposito onherroeplik verbeur.
        - indien die kopers hul aan die transaksie sou onttrek, sou hulle hulle deposito onherroeplik verbeur.
        - indien die kopers hul aan die transaksie onttrek, sou hulle hulle deposito onherroeplik verbeur.
        - die kopers sou hul deposito onherroeplik verbeur indien hulle hulle aan die transaksie onttrek.
        - die kopers sou hul deposito onherroeplik verbeur indien hulle aan die transaksie onttrek.
        - die kopers sou hulle deposito onherroeplik verbeur indien hulle hul aan die transaksie sou onttrek.
        - sou die kopers hulle aan die transaksie onttrek, sou hulle hul deposito onherroeplik verbeur.
        - sou die kopers aan die transaksie onttrek, sou hulle hul deposito onherroeplik verbeur.
      not: onttrek , sou hulle > onttrek , hulle sou @verb-first-after-clause / te onttrek , sou hulle @plain-verb-with(sou) / onttrek , toe sou hulle @word-not-needed(toe)
    story.1:
      say: L2 voordat=before:voordat | S2 hy=he | O2 sy=his kat=cat | P2 by=at>with Mia=mia | V2 gelos=leave-behind het=PAST , | V het=PAST | S meneer_Silva=mr-silva | O ’n=INDEFINITE breedvoerige=detailed kontrak=contract | R aan=to:aan haar=she+OBJECT | Vb oorhandig=hand-verb .
    story.2:
      say: S die=DEFINITE kat=cat | V is=be | C geregtig=entitled | M op=on>to die=DEFINITE rusbank=sofa , | L2 en=and | S2 u=you:u+POLITE | V2 is=be | C2 verplig=obliged | L3 om=LINKER | O3 ontbyt=breakfast | T3 om=at:om vyfuur=five+oclock | V3 voor=serve+PART te=INFINITIVE sit=serve .
      clauses: 2=main 3=under-2
    story.3:
      say: V2@verb-first-in-condition sou=CONDITIONAL>if | S2 u=you:u+POLITE | V2b versuim=fail-to | L3 om=LINKER | V3 wakker=wake-up+PART te=INFINITIVE word=become>wake-up , | V sal=FUTURE | S die=DEFINITE kat=cat | O haar=her>its grief=grievance | M onverwyld=without+delay:onverwyld | Vb lug=express:lug .
      clauses: 3=O2
    story.4:
      say: S Mia=mia | V het=PAST | M pligsgetrou=diligently | Vb gehoorsaam=obey , | L2 en=and | T2 ’n=INDEFINITE hele=whole week=week lank=for-duration | V2 was=be+PAST | S2 sy=she | T2b nooit=never | C2 laat=late | X2 nie=NEGATIVE .
      clauses: 2=main
    story.5:
      say: L2 toe=when-link:toe | S2 meneer_Silva=mr-silva | V2 terugkom=return , | V het=PAST | S haar=her verstomde=astonished kliënte=client+PLURAL | O hom=he+OBJECT | Vb gesmeek=beg | L3 om=LINKER | O3 die=DEFINITE kontrak=contract | V3 te=INFINITIVE verleng=prolong .
  questions:
    - Wat moes Mia volgens die kontrak doen? | Om vyfuur ontbyt voorsit. | Die tuin natmaak. | Elke aand bel.
    - Hoekom wou die kliënte hê die kontrak moet voortduur? | Mia was uiteindelik stiptelik. | Mia het haar pryse verlaag. | Hulle het graag met die kat gespeel.

research:
  title: Navorsing
  patterns:
    to-what-extent:
      name: Sê in watter mate iets waar is
      shape:
        - S V die mate waarin S … V
        - in watter mate V S … ?
      notes: extent-with(die_mate_waarin) extent-with(in_watter_mate) verb-last-in-subclause
    denying-an-inference:
      name: Verwerp ’n oorhaastige gevolgtrekking
      shape:
        - S beteken nie dat S … V nie
        - daaruit volg nie dat S … V nie
      notes: deny-inference-with(beteken_nie_dat) negation-last
  sentences:
    to-what-extent.1:
      say: S die=DEFINITE studie=study-noun | V ondersoek=examine | O die=DEFINITE mate=extent | M2 waarin=RELATIVE+in:waarin>to@extent-with(die_mate_waarin) | S2 [ ’n=INDEFINITE ] gebrek=lack-noun aan=of:aan slaap=sleep-noun | O2 kognitiewe=cognitive vermoë=ability | V2 beïnvloed=affect .
      clauses: 2=in-O
      not: waarin > in wat @contraction(in,wat) / daarin @word-for-this-sense(waarin,daarin) / in @extent-with(die_mate_waarin)
    to-what-extent.2:
      say: S ons=we | V weet=know | T nog=yet | X nie=not | M2 in=in>to watter=which mate=extent@extent-with(in_watter_mate) | S2 geraas=noise | O2 [ die=DEFINITE ] kommunikasie=communication tussen=between walvisse=whale+PLURAL | V2 belemmer=hinder | Xb nie=NEGATIVE .
      clauses: 2=O
      also: M2 S2 O2 V2 , V S T X ~Xb
      not: in watter mate > in wat mate / na watter mate / in watter maat @fixed-expression(in_watter_mate)
    to-what-extent.3:
      say: S ’n=INDEFINITE hipotese=hypothesis | V is=be | X slegs=only:slegs | C nuttig=useful | L2 in_soverre=to+extent:in_soverre@extent-with(in_soverre) | S2 dit=it | V2 getoets=test-verb kan=can word=PASSIVE .
      also:
        - S V C X L2 S2 V2 / X L2 S2 V2 , V S C
        - ’n hipotese is slegs nuttig in soverre dit kan getoets word.
    to-what-extent.4:
      say: S ek=i | V het=PAST | O die=DEFINITE mate=degree | Vb onderskat=underestimate | M2 waarin=RELATIVE+in:waarin>to@extent-with(die_mate_waarin) | S2 my=my [ eie=own ] vooroordele=preconception+PLURAL | O2 die=DEFINITE resultate=result+PLURAL | V2 kon=can+PAST skeeftrek=skew .
      clauses: 2=in-O
      also: S V O M2 S2 O2 V2 , Vb / O M2 S2 O2 V2 , V S Vb
    to-what-extent.5:
      say: M in=in>to watter=which mate=extent@extent-with(in_watter_mate) | V hang=depend | S die=DEFINITE akkuraatheid=accuracy van=of u=your:u+POLITE voorspellings=forecast:voorspelling+PLURAL | O van=from>on plaaslike=local weerkundige=meteorological data=data | Vb af=depend+PART ?
      also: M V S Vb O
      not: in watter mate hang > in wat mate hang @fixed-expression(in_watter_mate) / watter mate hang @word-needed(in) / in watter mate doen hang @word-not-needed(doen)
    denying-an-inference.1:
      say: S [ ’n=INDEFINITE ] korrelasie=correlation tussen=between twee=two dinge=thing+PLURAL | V beteken=mean@deny-inference-with(beteken_nie_dat) | X nie=not | L2 dat=that-clause | S2 [ die=DEFINITE ] een=one | O2 die=DEFINITE ander=other | V2 veroorsaak=cause | Xb nie=NEGATIVE .
      clauses: 2=O
      also: S V X S2 V2 O2 Xb ~L2
      not: die ander veroorsaak nie > die ander veroorsaak @negation-with(nie_…_nie) / veroorsaak die ander nie @verb-last-after(dat) / die ander nie veroorsaak @negation-last
    denying-an-inference.2:
      say: S die=DEFINITE [ blote=only:bloot ] feit=fact>because | L2 dat=that-clause | S2 ’n=INDEFINITE vooraanstaande=eminent professor=professor | O2 ’n=INDEFINITE teorie=theory | V2 ondersteun=support , | V beteken=mean@deny-inference-with(beteken_nie_dat) | X nie=not | L3 dat=that-clause | S3 dit=it | C3 korrek=correct | V3 is=be | Xb nie=NEGATIVE .
      clauses: 2=in-S 3=O
      also:
        - S L2 S2 O2 V2 , V X S3 V3 C3 Xb ~L3
        - L2 S2 O2 V2 , V X L3 S3 C3 V3 Xb ~S
      not: beteken nie dat > nie beteken dat @negation-after-verb / doen nie beteken dat @word-not-needed(doen) / beteken nie wat @word-for-this-sense(dat,wat)
    denying-an-inference.3:
      say: S die=DEFINITE verandering=change-noun | V is=be | C byna=almost:byna onmerkbaar=imperceptible , | L2 maar=but | M2 daaruit=out:daaruit+it | V2 volg=follow-logically@deny-inference-with(daaruit_volg_nie_dat) | X2 nie=not | L3 dat=that-clause | S3 ons=we | O3 dit=it | V3 kan=can ignoreer=ignore | X2b nie=NEGATIVE .
      clauses: 2=main 3=S2
    denying-an-inference.4:
      say: L2 dat=that-clause | S2 hierdie=this artefakte=artifact+PLURAL | P2 hier=here | V2 gevind=find is=PASSIVE+PAST , | V bewys=prove@deny-inference-with(bewys_nie_dat) | X nie=not | L3 dat=that-clause | S3 hulle=they | P3 hier=here | V3b gemaak=make | V3 is=PASSIVE+PAST | Xb nie=NEGATIVE .
      clauses: 2=S 3=O
      also: L2 S2 P2 V2 , V X S3 V3 P3 V3b Xb ~L3
      not: gemaak is nie > gemaak is @negation-with(nie_…_nie) / gemaak nie is @negation-last / gemaak het nie @passive-with(is)
    denying-an-inference.5:
      say: S ’n_mens=one-general | V kan=can | X nie=not | M uit=out>from sulke=such karige=meager bewyse=evidence | Vb aflei=conclude@deny-inference-with(kan_nie_aflei_dat) | L2 dat=that-clause | S2 hierdie=this voedselbymiddel=food-additive | C2 onskadelik=harmless | V2 is=be | Xb nie=NEGATIVE .
      clauses: 2=O
      also:
        - (M V S X Vb / S V M X Vb / S V X Vb M) L2 S2 C2 V2 Xb / S V X M Vb Xb L2 S2 C2 V2
        - S V X M Vb S2 V2 C2 Xb ~L2
    story.1:
      say: S Nina=nina | V het=PAST | Vb gemeet=measure | M2 in=in>to watter=which mate=extent | S2 kleur=color | O2 die=DEFINITE gedrag=behavior van=of bye=bee+PLURAL | V2 beïnvloed=influence-verb .
      clauses: 2=O
    story.2:
      say: S haar=her resultate=result+PLURAL | V het=PAST | C ondubbelsinnig=unequivocal | Vb gelyk=seem , | L2 aangesien=because:aangesien | S2 byna=almost:byna elke=every by=bee | P2 na=to die=DEFINITE blou=blue blomme=flower+PLURAL langs=next-to Sara=sara se=POSSESSIVE heining=fence | V2 gevlieg=fly het=PAST .
    story.3:
      say: S die=DEFINITE feit=fact | L2 dat=that-clause | S2 hulle=they | P2 daar=there | V2 bymekaarkom=gather , | V bewys=prove | X nie=not | L3 dat=that-clause | S3 hulle=they | O3 blou=blue | V3 verkies=prefer | Xb nie=NEGATIVE .
      clauses: 2=in-S 3=O
    story.4:
      say: S dit=it | V het=PAST | Vb geblyk=turn-out | L2 dat=that-clause | S2 Sara=sara se=POSSESSIVE dogtertjie=small+daughter:dogtertjie | M2 skelmpies=surreptitiously | R2 vir=to:vir die=DEFINITE bye=bee+PLURAL | O2 suikerwater=sugar+water | V2 voorgesit=serve het=PAST .
    story.5:
      say: S Nina=nina | V het=PAST | O haar=her metodologie=methodology | Vb hersien=revise | L2 en=and | O2 haar=her jongste=young+SUPERLATIVE kollega=colleague | P2 in=in die=DEFINITE gepubliseerde=publish artikel=article | V2@verb-last bedank=thank .
      clauses: 2=main
  questions:
    - Hoekom het die bye by die heining saamgekom? | ’n Kind het vir hulle suikerwater gegee. | Hulle het blou blomme verkies. | Daar was geen wind nie.
    - Vir wie het Nina in haar artikel bedank? | Sara se dogter. | Haar professor. | Meneer Silva.

diplomacy:
  title: Diplomasie
  patterns:
    softened-disagreement:
      name: Verskil sagkens van iemand
      shape:
        - S wonder of S nie dalk … V nie
        - miskien V S … , maar S V …
      notes: soften-with(wonder_of) soften-with(dalk) soften-with(ietwat)
    tactful-refusal:
      name: Weier met takt
      shape:
        - hoewel S … V , moet S ongelukkig … Vb
        - S sou graag … Vb , maar …
      notes: tactful-refusal-with(ongelukkig) tactful-refusal-with(dit_spyt_ons) although-with(hoewel)
  sentences:
    softened-disagreement.1:
      say: X met_alle_respek=with-all-due-respect , | S ek=i | V wonder=wonder@soften-with(wonder_of) | L2 of=whether | S2 hierdie=this taktiek=tactic | X2 nie=not | X2b dalk=perhaps:dalk>may | C2 ietwat=somewhat teenproduktief=counterproductive | V2 is=be | X2c nie=NEGATIVE .
      clauses: 2=O
      also:
        - (X , S V / X V S / S V X) L2 S2 (X2 X2b) C2 V2 X2c / S V L2 S2 (X2 X2b) C2 V2 X2c , X
        - (X , S V / X V S / S V X) L2 S2 X2b C2 V2 ~X2 ~X2c
      not: wonder of > wonder as @word-for-this-sense(of,as) / wonder dat / wonder wat @indirect-question-with(of)
    softened-disagreement.2:
      say: S ek=i | V verstaan=understand | O jou=your frustrasie=frustration , | L2 maar=but | S2 ek=i | V2 is=be | X2 nie=not | C2 seker=certain@soften-with(nie_seker_nie) | L3 dat=that-clause | S3 hy=he | M3 uit=out>because-of kwaadwilligheid=malice | V3 opgetree=act het=PAST | X2b nie=NEGATIVE .
      clauses: 2=main 3=O2
      also:
        - S V O , L2 S2 V2 X2 C2 (L3-S3-(M3 V3) X2b)
        - ek verstaan jou frustrasie, maar ek is nie seker hy het uit kwaadwilligheid opgetree nie.
      not: opgetree het nie > opgetree het @negation-with(nie_…_nie) / het opgetree nie @word-before-word(opgetree,het) / opgetree nie het @negation-last
    softened-disagreement.3:
      say: S jy=you | V is=be | X heel_moontlik=quite-possibly@soften-with(heel_moontlik) | C reg=right-person , | L2 maar=but | V2 sou=CONDITIONAL | S2 ’n=INDEFINITE meer=more versoenende=conciliatory toon=tone | O2 ons=we | X2 nie=not | M2 beter=well+COMPARATIVE>more | V2b help=help | X2b nie=NEGATIVE ?
      clauses: 2=main
      also: (S V X / X V S) C , L2 V2 (S2 (O2 X2) / X2 S2 O2) M2 V2b X2b
    softened-disagreement.4:
      say: S ons=we | V sien=see | O die=DEFINITE saak=matter | M effens=slightly@soften-with(effens) anders=differently , | L2 aangesien=because:aangesien | S2 winsgewendheid=profitability | X2 nie=not | C2 ons=our enigste=sole oorweging=concern | V2 is=be | X2b nie=NEGATIVE .
      also: L2 S2 X2 C2 V2 X2b , V S O M
      not: effens anders > anders effens @word-before-word(effens,anders) / effense anders @word-never-changes(effens) / effens ander @word-for-this-sense(anders,ander)
    softened-disagreement.5:
      say: X miskien=perhaps@soften-with(miskien) | V is=be | S ek=i | C verkeerd=mistaken , | L2 maar=but | S2 dit=it | V2 lyk=seem | X2 nie=not | L3 of=as-if:of | S3 hierdie=this syfers=figure-number+PLURAL | O3 u=your:u+POLITE bewering=claim-noun | V3 staaf=substantiate | X2b nie=NEGATIVE .
      clauses: 2=main 3=C2
      also: (X V S / S V X) C , L2 S2 V2 (X2 L3 S3 O3 / L3 S3 (X2 O3)) V3 X2b
    tactful-refusal.1:
      say: L2 hoewel=although | S2 ek=i | O2 u=your:u+POLITE vrygewige=generous aanbod=proposition | V2 waardeer=appreciate , | V moet=must | S ek=i | O dit=it | X ongelukkig=unfortunately>regret@tactful-refusal-with(ongelukkig) | Vb van_die_hand_wys=decline .
      also: L2 S2 O2 V2 , V S X O Vb / (S V (O2 X) / X V S O2) Vb , L2 S2 O V2 / S V O X Vb , L2 S2 O2 V2
      not: moet ek dit ongelukkig > ek moet dit ongelukkig @verb-first-after-clause / moet ek dit ongelukkige @word-never-changes(ongelukkig) / moet ek dit bang @tactful-refusal-with(ongelukkig)
    tactful-refusal.2:
      say: S dit=it | V spyt=regret:spyt@tactful-refusal-with(dit_spyt_ons) | E ons=we | L2 dat=that-clause | S2 ons=we | X2 nie=not | C2 in_staat=able | V2 is=be | L3 om=LINKER | O3 u=your:u+POLITE fees=festival | T3 vanjaar=this+year:vanjaar | V3 te=INFINITIVE subsidieer=subsidize | X2b nie=NEGATIVE .
      clauses: 3=under-2
      also: S V E L2 S2 ((T3 X2) C2 V2 L3 O3 / X2 C2 V2 L3 T3 O3) V3 X2b / S V E L2 S2 X2 C2 V2 X2b L3 (O3 T3) V3
      not: dit spyt ons > ons spyt / dit ons spyt / daar spyt ons @fixed-expression(dit_spyt_ons)
    tactful-refusal.3:
      say: S ek=i | V is=be | C ontroer=touched | M deur=by julle=your:julle vertroue=trust-noun , | L2 maar=but | S2 ek=i | V2 wil=want>prefer | X2 liewer=prefer:liewer@tactful-refusal-with(liewer_nie) nie=not | C2 as=as tussenganger=intermediary | V2b optree=act | X2b nie=NEGATIVE .
      clauses: 2=main
      also: S V (C M) , L2 S2 V2 X2 (C2 V2b) X2b
      not: wil liewer nie > liewer nie wil @verb-second / wil lief nie @word-for-this-sense(liewer,lief) / wil liewer geen @word-for-this-sense(nie,geen)
    tactful-refusal.4:
      say: S ek=i | V sou=CONDITIONAL | M graag=gladly | O die=DEFINITE bloemlesing=anthology | Vb [ wou=want+PAST ] redigeer=edit , | L2 maar=but | X2 ongelukkig=unfortunately@tactful-refusal-with(ongelukkig) | V2 is=be | S2 my=my program=schedule:program | C2 vol=full .
      clauses: 2=main
      also: (S V (M O) / M V S O) Vb , L2 (X2 V2 S2 / S2 V2 X2) C2
    tactful-refusal.5:
      say: L2 hoewel=although | S2 ons=we | X2 nie=not | M2 teen=against>to toekomstige=future-adj samewerking=collaboration | C2 gekant=averse | V2 is=be | X2b nie=NEGATIVE , | V kan=can | S ons=we | X ongelukkig=unfortunately@tactful-refusal-with(ongelukkig) | Xb nie=not | O hierdie=this voorwaardes=terms | Vb aanvaar=accept | Xc nie=NEGATIVE .
      also: L2 S2 X2 (M2 C2-V2) X2b , V S (X-Xb O) Vb Xc / (S V (X-Xb O) / X V S (Xb O)) Vb Xc , L2 S2 X2 (M2 C2-V2) X2b
    story.1:
      say: S Omar=omar , | S2 wat=RELATIVE | O2 homself=self:homself | C2 as=as ’n=INDEFINITE kitaarvirtuoos=guitar+virtuoso | V2 beskou=consider-regard het=PAST , | V het=PAST | Vb aangebied=offer | L3 om=LINKER | T3@time-before-place elke=every aand=evening | P3 in=in Tom=tom se=POSSESSIVE restaurant=restaurant | V3 te=INFINITIVE speel=play-music .
      clauses: 2=in-S 3=O
    story.2:
      say: M2@opener-first(hoeseer) hoeseer=how-much:hoeseer>although | S2 ek=i | O2 jou=your aanbod=offer-noun | X2 ook_al=no-matter:ook_al | V2 waardeer=value-verb , | S ek=i | V kan=can | X nie=not | O jou=your gesin=family | M van=of jou=your geselskap=companionship | Vb beroof=deprive | Xb nie=NEGATIVE .
    story.3:
      say: S dit=that:dit | V is=be | C bedagsaam=thoughtful van=of jou=you+OBJECT , | L2 maar=but | X2 miskien=perhaps | V2 oorskat=overestimate | S2 jy=you | O2 ons=our opoffering=sacrifice | M2 effens=slightly .
      clauses: 2=main
    story.4:
      say: S Tom=tom | V het=PAST | T uiteindelik=finally | Vb beken=confess | L2 dat=that-clause | S2 Omar=omar se=POSSESSIVE weemoedige=melancholy liedjies=song+PLURAL | T2 eenkeer=once | O2 twee=two klante=customer+PLURAL | V2 laat=let>CAUSATIVE huil=cry het=PAST .
      clauses: 2=O
    story.5:
      say: T nou=now | V speel=play-music | S Omar=omar | Tb net=only teen=at:teen sluitingstyd=closing-time , | L2 en=and | S2 die=DEFINITE gaste=guest+PLURAL | V2 gaan=disperse | T2 binne=within minute=minute+PLURAL | V2b uitmekaar=disperse+PART .
      clauses: 2=main
  questions:
    - Hoekom het Tom aanvanklik geweier? | Omar se liedjies het klante laat huil. | Omar wou te veel geld hê. | Die restaurant was te klein.
    - Wanneer speel Omar nou? | Teen sluitingstyd. | Tydens middagete. | Net op verjaardae.

literature:
  title: Letterkunde
  patterns:
    setting-a-scene:
      name: Skets ’n toneel
      shape:
        - P het S Vb
        - S het P Vb , en S het P Vb
      notes: place-first subject-after-verb-second past-with(het)
      forms:
        - flikker → ’n flikkerende kers
        - slaap → die slapende dorp
    foreshadowing:
      name: Sinspeel op wat kom
      shape:
        - min het S geweet dat S … sou V
        - T sou S … Vb
      notes: foreshadow-with(sou) fixed-expression(min_het_sy_geweet)
  sentences:
    setting-a-scene.1:
      say: S die=DEFINITE meer=lake | V het=PAST | P in=in die=DEFINITE maanlig=moonlight | Vb geglinster=shimmer , | L2 en=and | S2 ’n=INDEFINITE veraf=distant:veraf klok=bell | V2 het=PAST | P2 deur=through die=DEFINITE vallei=valley | V2b weerklink=echo-verb@literary-form(weerklink) .
      clauses: 2=main
      also: (S V (P Vb) / P V S Vb) , L2 (S2 V2 (P2 V2b) / P2 V2 S2 V2b) / S2 V2 P2 V2b , L2 S V P Vb
      not: geglinster > glinster / glinsterend / geglinsterde @form-of-word(glinster,geglinster)
    setting-a-scene.2:
      say: P aan=at:aan die=DEFINITE einde=end van=of die=DEFINITE boord=orchard | V het=PAST@past-with(het) | S ’n=INDEFINITE sober=austere huis=house | M met=with ’n=INDEFINITE lendelam=rickety houttrap=wooden+staircase | Vb gestaan=stand .
      also:
        - P V S Vb M / S M V (P Vb)
        - aan die einde van die boord was ’n sober huis met ’n lendelam houttrap.
      not: het ’n sober huis > ’n sober huis het @subject-after-verb-second / was ’n sober huis @auxiliary-forms-tense(het,PAST) / ’n sober huis @word-needed(het)
    setting-a-scene.3:
      say: P buite=outside-adv | V het=PAST | S ’n=INDEFINITE stormwind=gale | Vb gewaai=blow , | L2 terwyl=while@whereas-with(terwyl) | S2 die=DEFINITE reisigers=traveler+PLURAL | P2 binne=inside-adv | P2b om=around:om ’n=INDEFINITE flikkerende=flicker+PARTICIPLE kers=candle | V2 saamgedrom=huddle het=PAST .
      also: (P V S / S V P) Vb , L2 S2 P2 (P2b V2) / L2 S2 P2 P2b V2 , V (S P) Vb
      not: buite het ’n stormwind gewaai > buite ’n stormwind het gewaai @subject-after-verb-second / buite het gewaai ’n stormwind @second-verb-last / buite was ’n stormwind waai @past-with(het)
    setting-a-scene.4:
      say: P hoog=high bo=over:bo die=DEFINITE slapende=sleep+PARTICIPLE@form-of-word(slaap,slapende) dorp=town | V het=PAST | S ’n=INDEFINITE eensame=solitary uil=owl | Pb op=on ’n=INDEFINITE sierlike=ornate ysterbalkon=iron+balcony | Vb gesit=perch .
      also: S V (P Pb) Vb / (P Pb) V S Vb / P V S Vb Pb / S V Pb Vb , P
    setting-a-scene.5:
      say: S die=DEFINITE gety=tide | V was=be+PAST | Vb aan_die=PROGRESSIVE@progressive-with(aan_die) terugtrek=ebb , | L2 en=and | S2 die=DEFINITE leë=empty hawe=harbor | V2 het=PAST | O2 na=to>of@verb-takes-preposition(ruik,na) sout=salt | V2b geruik=smell .
      clauses: 2=main
      also: S V Vb , L2 S2 V2 V2b O2 / S2 V2 (O2 V2b) , L2 S V Vb
    foreshadowing.1:
      say: M@emphasis-first min=little-amount>not | V het=PAST | S sy=she | Vb geweet=know | L2 dat=that-clause | S2 hierdie=this kleinigheid=trifle | O2 die=DEFINITE verloop=course-direction van=of haar=her lewe=life | V2 sou=FUTURE+PAST@foreshadow-with(sou) verander=change .
      clauses: 2=O
      also: min het sy geweet hierdie kleinigheid sou die verloop van haar lewe verander.
      not: min het sy > min sy het @subject-after-verb-second / klein het sy @word-for-this-sense(min,klein) / min doen sy @auxiliary-forms-tense(het,PAST)
    foreshadowing.2:
      say: T jare=year+PLURAL later=later | V sou=FUTURE+PAST@foreshadow-with(sou) | S hy=he | O haar=her ondeurgrondelike=inscrutable glimlag=smile-noun | Vb onthou=remember | L2 en=and | T2@time-before-verb uiteindelik=finally | O2 die=DEFINITE betekenis=meaning daarvan=of:daarvan+it>its | V2@verb-last verstaan=understand .
      clauses: 2=main
      also: (T V S O / S V (T O)) Vb L2 (T2 O2) V2
      not: sou hy > hy sou @subject-after-verb-second / was hy / word hy @foreshadow-with(sou)
    foreshadowing.3:
      say: S niemand=nobody van=of ons=we | V het=PAST | T destyds=at-that-time@foreshadow-with(niemand_het_destyds_vermoed) | Vb vermoed=suspect | L2 dat=that-clause | S2 die=DEFINITE sagte=gentle reën=rain | O2 die=DEFINITE vloed=flood van=of die=DEFINITE eeu=century | V2 [ sou=FUTURE+PAST ] inlui=herald | X nie=NEGATIVE .
      clauses: 2=O
      also: (S V T / T V S) Vb (L2-S2-O2-V2 X)
      not: sou inlui nie > sou inlui @fixed-pair(niemand,nie) / inlui sou nie @word-before-word(sou,inlui) / sou ingelui nie @plain-verb-with(sou)
    foreshadowing.4:
      say: S dit=it | V sou=FUTURE+PAST@foreshadow-with(sou) | C hulle=their laaste=last somer=summer saam=together | Vb wees=be | T@long-phrase-last voor=before die=DEFINITE breuk=rift tussen=between hulle=their families=family:familie+PLURAL .
      also: S V (C T) Vb / T V S C Vb
    foreshadowing.5:
      say: S [ die=DEFINITE ] tyd=time | V sou=FUTURE+PAST@foreshadow-with(sou) | O my=i+OBJECT | T uiteindelik=eventually | Vb gelyk_gee=vindicate , | L2 maar=but | T2 daardie=that aand=evening | V2 is=PASSIVE+PAST | S2 my=my waarskuwing=warning | M2 met=with hoon=derision | V2b begroet=receive:begroet .
      clauses: 2=main
      also: (S V (O T) / T V S O) Vb , L2 (T2 V2 S2 / S2 V2 T2) M2 V2b
    story.1:
      say: S mis=fog | V het=PAST | P oor=over die=DEFINITE rivier=river | Vb gelê=lie , | L2 en=and | S2 ’n=INDEFINITE verlate=forlorn figuur=figure-person | V2 het=PAST | O2 vir=for die=DEFINITE laaste=last bus=bus | V2b sit=sit en=and wag=wait .
      clauses: 2=main
    story.2:
      say: S dit=it | V was=be+PAST | C Leo=leo , | S2 wat=RELATIVE | V2 getob=brood het=PAST | O2@long-phrase-last oor=about die=DEFINITE roman=novel | O3 wat=RELATIVE | S3 nege=nine uitgewers=publisher+PLURAL | T3 reeds=already:reeds | V3 afgekeur=reject het=PAST .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S hy=he | V het=PAST | O die=DEFINITE manuskrip=manuscript | P op=on die=DEFINITE bankie=bench | Vb laat_lê=leave-behind:laat_lê , | V2@verb-before-clause min=little-amount>not wetende=know+PARTICIPLE | L3 dat=that-clause | S3 dit=it | T3 binne=within ’n=INDEFINITE week=week | V3 sou=FUTURE+PAST terugkom=return .
      clauses: 3=O2
    story.4:
      say: S die=DEFINITE busbestuurder=bus+driver | V het=PAST | O dit=it | Vb gevind=find , | O2 dit=it | T2 oornag=overnight | V2@verb-last gelees=read | L3 en=and | O3 dit=it | R3 aan=to:aan sy=his dogter=daughter , ’n=INDEFINITE redakteur=editor , | V3@verb-last oorhandig=hand-verb .
      clauses: 2=main 3=main
    story.5:
      say: S dit=it | V het=PAST | Vb teruggekom=return | M@long-phrase-last met=with ’n=INDEFINITE kontrak=contract en=and ’n=INDEFINITE briefie=note | P2 waarin=RELATIVE+in:waarin | S2 die=DEFINITE bestuurder=driver | O2 ’n=INDEFINITE vervolg=sequel | V2 eis=demand .
      clauses: 2=in-M
  questions:
    - Waar het Leo sy manuskrip laat lê? | Op ’n bankie. | Op die bus. | In die biblioteek.
    - Wie was die redakteur? | Die bestuurder se dogter. | Die bestuurder se vrou. | ’n Vriendin van Mia.

layers:
  title: Laag op laag
  patterns:
    nested-clauses:
      name: Plaas een gedagte binne ’n ander
      shape: S V dat S wat … V , … V
      notes: nested-clauses verb-last-in-subclause relative-after-noun
    the-aside:
      name: Las ’n terloopse opmerking in
      shape:
        - S V , soos S … V , C
        - S , as S … V , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S ek=i | V vermoed=suspect | L2 dat=that-clause | S2 die=DEFINITE man=man | S3 wat=RELATIVE@nested-clauses | O3 hierdie=this antieke=antique horlosie=clock | R3 aan=to:aan ons=we | V3 verkoop=sell het=PAST , | O2 die=DEFINITE hele=whole storie=story oor=about>of die=DEFINITE herkoms=origin daarvan=of:daarvan+it>its | V2b versin=fabricate | V2 het=PAST .
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 S3 (R3 O3 V3 / O3 V3 R3) , O2 V2b V2
        - S V S2 S3 (O3 R3) V3 , V2 O2 V2b ~L2
      not: man wat > man wie @word-for-this-sense(wat,wie) / man @word-needed(wat) / man wat hy @word-not-needed(hy)
    nested-clauses.2:
      say: S die=DEFINITE kurator=curator | V het=PAST | Vb erken=admit | L2 dat=that-clause | S2 die=DEFINITE vaas=vase | O3 wat=RELATIVE@nested-clauses | S3 die=DEFINITE museum=museum | V3 gekoop=buy het=PAST , | C2 ’n=INDEFINITE namaaksel=copy-imitation | V2 is=be .
      clauses: 2=O 3=in-S2
      also: S V Vb S2 O3 S3 V3 , V2 C2 ~L2
      not: gekoop het , ’n namaaksel is > gekoop het , is ’n namaaksel @verb-last-after(dat) / het gekoop , ’n namaaksel is @word-before-word(gekoop,het) / gekoop het , ’n namaaksel @word-needed(is)
    nested-clauses.3:
      say: V weet=know | S jy=you | L2 of=whether | S2 die=DEFINITE bestuurders=driver+PLURAL | S3 wie=RELATIVE@nested-clauses se=POSSESSIVE vragmotors=truck+PLURAL | T3 gister=yesterday | V3 gebots=collide het=PAST , | T2 nog=still | P2 in=in die=DEFINITE hospitaal=hospital | V2 is=be ?
      clauses: 2=O 3=in-S2
      not: nog in die hospitaal is > is nog in die hospitaal @verb-last-after(of) / nog in die hospitaal @word-needed(is) / hulle nog in die hospitaal is @word-not-needed(hulle)
    nested-clauses.4:
      say: S ek=i | V is=be | C bly=glad | L2 dat=that-clause | S2 die=DEFINITE hoofstuk=chapter | O3 wat=RELATIVE@nested-clauses | S3 my=my redakteur=editor | C3 [ as=as ] oorbodig=superfluous | V3 beskou=consider-regard het=PAST , | C2 die=DEFINITE lesers=reader+PLURAL se=POSSESSIVE gunsteling=favorite | V2b geword=become | V2 het=PAST .
      clauses: 2=O 3=in-S2
      also: S V C S2 O3 S3 C3 V3 , V2 C2 V2b ~L2
    nested-clauses.5:
      say: S dokters=doctor+PLURAL | V waarsku=warn | L2 dat=that-clause | S2 mense=people | S3 wat=RELATIVE@nested-clauses | M3 te=too min=little-amount | V3 slaap=sleep , | C2 meer=more vatbaar=prone | M2 vir=for>to infeksies=infection+PLURAL | V2 is=be .
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S2 S3 M3 V3 , C2 V2 M2
        - S V S2 S3 M3 V3 , V2 C2 M2 ~L2
    the-aside.1:
      say: S die=DEFINITE besluit=decision | V is=PASSIVE+PAST , | X@aside-after-phrase dit=it moet=must@extra-information gesê=say word=PASSIVE , | M te=too vinnig=quickly en=and sonder=without [ enige=any ] oorlegpleging=consultation | Vb geneem=take>make .
      also:
        - S , X , V M Vb / X , S V M Vb / S V M Vb , X
        - die besluit is, dit moet gesê word, sonder enige oorlegpleging en te vinnig geneem.
        - die besluit is, moet dit gesê word, te vinnig en sonder enige oorlegpleging geneem.
        - die besluit is, dit moet gesê word, te vinnig geneem en sonder enige oorlegpleging.
      not: moet gesê word > moet word gesê @word-before-word(gesê,word) / moet sê word @form-of-word(sê,gesê) / moet gesê @word-needed(word)
    the-aside.2:
      say: S my=my ouer_broer=older-brother , | S2 wat=RELATIVE | X2 terloops=incidentally@extra-information | O2 lang=long toesprake=speech+PLURAL | V2 verafsku=abhor , | V het=PAST | T amper=almost twee=two uur=hour [ lank=for-duration ] | Vb gepraat=speak .
      clauses: 2=in-S
      also: S , S2 O2 X2 V2 , V T Vb / T V S , S2 (X2 O2) V2 , Vb
      not: terloops lang toesprake verafsku > terloops verafsku lang toesprake / verafsku terloops lang toesprake @verb-last-in-subclause / hy terloops lang toesprake verafsku @word-not-needed(hy)
    the-aside.3:
      say: S die=DEFINITE bergpad=mountain+road | V is=be , | L2 soos=as:soos@extra-information | S2 u=you:u+POLITE | X2 waarskynlik=probably | V2 onthou=remember , | T in=in die=DEFINITE winter=winter | C berug=notoriously | M vir=for sy=its verraderlikheid=treacherous:verraderlikheid .
      also: (S V , L2 S2 X2 V2 , / S , L2 S2 X2 V2 , V / L2 S2 X2 V2 , V S) (T C-M) / T V S , L2 S2 X2 V2 , C M / S V (T C-M) , L2 S2 X2 V2
      not: soos u waarskynlik onthou > soos onthou u waarskynlik / soos u onthou waarskynlik @verb-last-after(soos) / asof u waarskynlik onthou @word-for-this-sense(soos,asof)
    the-aside.4:
      say: S haar=her gelykenis=resemblance met=with>to haar=her ma=mother | V is=be , | X@aside-after-phrase en=and@extra-information ek=i oordryf=exaggerate nie=not , | C werklik=really:werklik verbysterend=uncanny .
      also: S , X , V C / S V C , X
    the-aside.5:
      say: S ons=our metode=method , | L2 as=if@extra-information | S2 ’n_mens=one-general | O2 dit=it | C2 ’n=INDEFINITE metode=method | V2 kan=can noem=call-name , | V@verb-second was=be+PAST | T aanvanklik=at-first | C taamlik=rather lukraak=haphazard .
      also: S V , L2 S2 O2 C2 V2 , T C / T V S , L2 S2 O2 C2 V2 , C / (S V T / T V S) C , L2 S2 O2 C2 V2 / L2 S2 O2 C2 V2 , V S T C
    story.1:
      say: S Leo=leo | V het=PAST | Vb gevrees=fear-verb | L2 dat=that-clause | S2 die=DEFINITE vriende=friend+PLURAL | S3 wat=RELATIVE | O3 sy=his karakters=character-story+PLURAL | V3 geïnspireer=inspire het=PAST , | R2 hom=he+OBJECT | O2 hulle=their portrette=portrait+PLURAL | V2 kwalik=resent+PART sou=FUTURE+PAST neem=resent .
      clauses: 2=O 3=in-S2
    story.2:
      say: S die=DEFINITE roman=novel | V het=PAST , | X@aside-after-phrase dit=it moet=must erken=admit word=PASSIVE , | O al=all hulle=their eienaardighede=idiosyncrasy+PLURAL | M in_besonderhede=in-detail | Vb beskryf=describe .
    story.3:
      say: M tot=to:tot sy=his ontsteltenis=consternation | V het=PAST | S mevrou_Novak=ms-novak , die=DEFINITE model=model-original vir=for sy=his hooghartige=haughty koningin=queen , | Vb gevra=ask-request | L2 om=LINKER | O2 hom=he+OBJECT | V2 te=INFINITIVE spreek=speak:spreek>see .
      clauses: 2=O
    story.4:
      say: S ek=i | V dink=think | L2 dat=that-clause | S2 die=DEFINITE koningin=queen , | S3 wat=RELATIVE | M3 volgens=judging-by:volgens>call-name almal=everyone | C3 moeilik=difficult | V3 is=be , | C2 u=your:u+POLITE enigste=sole verstandige=sensible karakter=character-story | V2 is=be .
      clauses: 2=O 3=in-S2
    story.5:
      say: T toe=then:toe | V het=PAST | S sy=she , | M sonder=without ’n=INDEFINITE woord=word van=of verwyt=reproach , | O ’n=INDEFINITE lys=list van=of veertig=forty spelfoute=spelling+mistake+PLURAL | R aan=to:aan hom=he+OBJECT | Vb oorhandig=hand-verb .
  questions:
    - Wat het mevrou Novak van die koningin gedink? | Sy is verstandig. | Sy is wreed. | Sy is vervelig.
    - Wat het sy vir Leo gegee? | ’n Lys foute. | ’n Brief van haar prokureur. | ’n Boek om te teken.

near-misses:
  title: Op ’n haar na
  patterns:
    deciding-factor:
      name: Noem wat die deurslag gegee het
      shape:
        - as dit nie vir … was nie , sou S … Vb het
        - was dit nie vir … nie , sou S … Vb het
        - sonder M sou S … Vb het
      notes: were-it-not-with(as_dit_nie_vir_…_was_nie) verb-first-in-condition unreal-past-with(sou_…_het)
    on-the-verge:
      name: Wat op die punt staan om te gebeur
      shape:
        - S is op die punt om … te V
        - S is op die rand van …
      notes: on-the-verge-with(op_die_punt_om) on-the-verge-with(op_die_rand_van)
  sentences:
    deciding-factor.1:
      say: L2 as=if@were-it-not-with(as_dit_nie_vir_…_was_nie) | S2 dit=it | X2 nie=not | M2 vir=for die=DEFINITE jaarlikse=annual subsidie=subsidy | V2 was=be+PAST | X2b nie=NEGATIVE , | V sou=CONDITIONAL | S die=DEFINITE teater=theater | T lankal=long-ago | Vb toegemaak=close het=PAST .
      also:
        - L2 S2 X2 V2 M2 X2b , V S T Vb / S V T Vb L2 S2 X2 (M2 V2) X2b
        - V2 S2 X2 M2 X2b , V S T Vb / S V T Vb , V2 S2 X2 M2 X2b ~L2
      not: was nie , sou die teater > was , sou die teater @negation-with(nie_…_nie) / was nie , die teater sou @verb-first-after-clause / wees nie , sou die teater @form-of-word(is,was)
    deciding-factor.2:
      say: V2@verb-first-in-condition was=be+PAST@were-it-not-with(was_dit_nie_vir) | S2 dit=it | X2 nie=not | M2 vir=for u=your:u+POLITE wyse=wise raad=counsel | X2b nie=NEGATIVE , | V sou=CONDITIONAL | S ek=i | O daardie=that kontrak=contract | Vb onderteken=sign [ het=PAST ] .
      also: S V O Vb , V2 S2 X2 M2 X2b
      not: was dit nie vir > dit was nie vir @verb-first-in-condition / het dit nie vir @were-it-not-with(was_dit_nie_vir) / was nie vir @word-needed(dit)
    deciding-factor.3:
      say: L2 as=if@were-it-not-with(as_dit_nie_vir_…_was_nie) | S2 dit=it | X2 nie=not | M2 vir=for die=DEFINITE daaglikse=daily sleurwerk=drudgery met=with>of die=DEFINITE skottelgoed=dishes | V2 was=be+PAST | X2b nie=NEGATIVE , | V sou=CONDITIONAL | S my=my werk=job | C perfek=perfect | Vb wees=be .
      also:
        - L2 S2 X2 V2 M2 X2b , V S C Vb / S V C Vb L2 S2 X2 (M2 V2) X2b
        - V2 S2 X2 M2 X2b , V S C Vb / S V C Vb , V2 S2 X2 M2 X2b ~L2
    deciding-factor.4:
      say: M sonder=without@were-it-not-with(sonder) ons=our doelwagter=goalkeeper se=POSSESSIVE merkwaardige=remarkable ratsheid=agility | V sou=CONDITIONAL | S ons=we | O die=DEFINITE eindstryd=final-match | Vb verloor=lose-game [ het=PAST ] .
      also: S V (M O) Vb / S V O Vb M
      not: sou ons die eindstryd verloor het > ons sou die eindstryd verloor het @subject-after-verb-second / sou ons het verloor die eindstryd @second-verb-last / sou ons die eindstryd verloor hê @unreal-past-with(sou_…_het)
    deciding-factor.5:
      say: L2 as=if@were-it-not-with(as_dit_nie_vir_…_was_nie) | S2 dit=it | X2 nie=not | M2 vir=for sy=his skugterheid=timidity | V2 was=be+PAST | X2b nie=NEGATIVE , | V sou=CONDITIONAL | S almal=everyone | O van=of>about sy=his aanleg=aptitude vir=for musiek=music | Vb weet=know .
      also:
        - L2 S2 X2 (M2 V2) X2b , V S (O Vb) / S V (O Vb) L2 S2 X2 (M2 V2) X2b
        - V2 S2 X2 M2 X2b , V S (O Vb) / S V (O Vb) , V2 S2 X2 M2 X2b ~L2
    on-the-verge.1:
      say: S die=DEFINITE maatskappy=company | V was=be+PAST | C op=on die=DEFINITE rand=verge@on-the-verge-with(op_die_rand_van) van=of ineenstorting=collapse-noun | L2 toe=when-link:toe | S2 ’n=INDEFINITE filantroop=philanthropist | O2 sy=its skuld=debt | V2 betaal=pay [ het=PAST ] .
      also: L2 S2 O2 V2 , V S C
      not: op die rand van > in die rand van / op die rand om / op rand van @fixed-expression(op_die_rand_van)
    on-the-verge.2:
      say: S hierdie=this riviere=river+PLURAL | V het=PAST | T eens=formerly:eens | Vb gewemel=teem | M@long-phrase-last van=of>with visse=fish+PLURAL | S2 wat=RELATIVE | T2 nou=now | C2 op=on die=DEFINITE rand=verge@on-the-verge-with(op_die_rand_van) van=of uitsterwing=extinction | V2 is=be .
      clauses: 2=in-M
      also: (S V T / T V S) (Vb M) S2 T2 C2 V2
    on-the-verge.3:
      say: S ek=i | V was=be+PAST | C op=on die=DEFINITE punt=verge:punt@on-the-verge-with(op_die_punt_om) | L2 om=LINKER | O2 my=my assistent=assistant | V2 te=INFINITIVE berispe=rebuke | L3 toe=when-link:toe | S3 ek=i | O3 my=my eie=own fout=mistake | V3 opmerk=notice .
      also: L3 S3 O3 V3 , V S C L2 O2 V2
      not: om my assistent te berispe > om te berispe my assistent @infinitive-last / om my assistent berispe / van my assistent berispe @fixed-pair(om,te)
    on-the-verge.4:
      say: T ná=after jare=year+PLURAL se=POSSESSIVE gissings=conjecture+PLURAL | V staan=stand>be | S wetenskaplikes=scientist+PLURAL | C op=on die=DEFINITE punt=verge:punt@on-the-verge-with(op_die_punt_om) | L2 om=LINKER | O2 die=DEFINITE raaisel=mystery | V2 te=INFINITIVE ontrafel=unravel .
      also: S V T C L2 O2 V2 / S V C L2 (O2 T) V2 / S V C L2 O2 V2 , T
      not: op die punt om > in die punt om / op ’n punt om / op die punt dat @fixed-expression(op_die_punt_om)
    on-the-verge.5:
      say: S sy=she | V was=be+PAST | C so=so-degree verheug=elated | M oor=about>by die=DEFINITE nuus=news | L2 dat=that-clause | S2 sy=she | C2 na_aan=near:na_aan>verge@on-the-verge-with(na_aan) trane=tear+PLURAL | V2 was=be+PAST .
      also: (S V M C / C V S M) L2 S2 C2 V2
    story.1:
      say: S Tom=tom | V was=be+PAST | C op=on die=DEFINITE punt=verge:punt | L2 om=LINKER | V2 aan_die_slaap=asleep>fall-asleep te=INFINITIVE raak=fall-asleep | L3 toe=when-link:toe | S3 sy=his hond=dog | M3 histeries=hysterically | V3 begin=begin blaf=bark .
    story.2:
      say: L2 omdat=because | S2 hy=he | O2 die=DEFINITE dier=animal | X2 nie=not | V2 kon=can+PAST>unable kalmeer=calm-verb | X2b nie=NEGATIVE , | V het=PAST | S hy=he | O hom=he+OBJECT>it | M teësinnig=reluctantly | P na=to die=DEFINITE restaurant=restaurant | Vb gevolg=follow .
    story.3:
      say: P in=in die=DEFINITE kombuis=kitchen | V was=be+PAST | S ’n=INDEFINITE geskroeide=singe handdoek=towel op=on die=DEFINITE warm=hot stoof=stove | C op_die_punt=about-to | L2 om=LINKER | V2 aan_die_brand=catch-fire+PART te=INFINITIVE slaan=catch-fire .
    story.4:
      say: V2@verb-first-in-condition was=be+PAST | S2 dit=it | X2 nie=not | M2 vir=for sy=his heldhaftige=heroic hond=dog | X2b nie=NEGATIVE , | V sou=CONDITIONAL | S Tom=tom | O alles=everything | Vb verloor=lose het=PAST .
    story.5:
      say: S die=DEFINITE held=hero-brave | V het=PAST | L egter=however | O die=DEFINITE stoof=stove | Vb geïgnoreer=ignore | L2 en=and | M2@manner-before-verb verlangend=wistfully | O2 na=to>at die=DEFINITE yskas=refrigerator | V2@verb-last gestaar=gaze .
      clauses: 2=main
  questions:
    - Wat was op die punt om aan die brand te slaan? | ’n Handdoek. | ’n Gordyn. | ’n Spyskaart.
    - Waarin het die hond eintlik belanggestel? | Die yskas. | Die rook. | ’n Kat buite.

economy:
  title: Spaarsaam met woorde
  patterns:
    leaving-out-repeats:
      name: Laat weg wat herhaal word
      shape: S V O , en S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Verwys in volgorde terug
      shape:
        - … , eersgenoemde C en laasgenoemde C
        - S en S V onderskeidelik O en O
      notes: former-latter-with(eersgenoemde,laasgenoemde) respectively-with(onderskeidelik)
  sentences:
    leaving-out-repeats.1:
      say: S party=some [ mense=people ] | V vind=find | O geluk=happiness | P in=in spontaneïteit=spontaneity , | L2 [ en=and ] | S2 ander=other@repeat-left-out | P2 in=in ’n=INDEFINITE sorgvuldig=carefully:sorgvuldig beplande=plan-verb roetine=routine .
      clauses: 2=main
      also: S V O P2 , L2 S2 P
      not: ander in > anders in @word-for-this-sense(ander,anders) / ander doen in @word-not-needed(doen) / ander is in @word-not-needed(is)
    leaving-out-repeats.2:
      say: S my=my jonger_suster=younger-sister | V het=have | O ’n=INDEFINITE slag=knack | M met=with>for wetenskap=science , | L2 en=and | S2 ek=i@repeat-left-out | M2@manner-after-subject met=with>for kosmaak=cooking .
      clauses: 2=main
      also: S2 V O M2 , L2 S M
      not: ek met > my met @word-for-this-sense(ek,my) / ek doen met @word-not-needed(doen) / ek is met @word-not-needed(is)
    leaving-out-repeats.3:
      say: S die=DEFINITE eerste=first resensent=critic | V het=PAST | O die=DEFINITE roman=novel | C liries=lyrical | Vb genoem=call-name , | S2 die=DEFINITE tweede=second@repeat-left-out | C2 sentimenteel=sentimental | L3 [ en=and ] | S3 die=DEFINITE derde=third | C3 langdradig=tedious .
      clauses: 2=main 3=main
      not: die tweede sentimenteel > die twee sentimenteel @word-for-this-sense(tweede,twee) / die tweede het sentimenteel @repeat-left-out / die tweede sentimentele @word-never-changes(sentimenteel)
    leaving-out-repeats.4:
      say: S ons=we | V het=PAST | O twee=two uur=hour | R aan=to:aan die=DEFINITE aanbieding=presentation | Vb afgestaan=allot | L2 en=and@repeat-left-out | O2 slegs=only:slegs tien=ten minute=minute+PLURAL | R2 aan=to:aan vrae=question+PLURAL .
      clauses: 2=main
      also: S V O R L2 O2 R2 Vb / S V O Vb R L2 O2 R2 / (R V S O / S V (O R)) Vb L2 (O2 R2)
    leaving-out-repeats.5:
      say: S sy=she | V kon=can+PAST | O siekte=illness | Vb voorgewend=feign het=PAST | L2 om=so-that:om | O2 die=DEFINITE vergadering=meeting | V2 te=INFINITIVE vermy=avoid , | L3 maar=but | S3 [ sy=she ] | V3 wou=want+PAST>choose@repeat-left-out | X3 nie=not .
      clauses: 3=main
      also: L2 O2 V2 , V S O Vb , L3 S3 V3 X3
    former-and-latter.1:
      say: S ek=i | V het=have | O ’n=INDEFINITE kat=cat en=and ’n=INDEFINITE hond=dog ; | S2 eersgenoemde=former-first@former-latter-with(eersgenoemde,laasgenoemde) | V2 [ is=be ] | C2 lui=lazy | L3 en=and | S3 laasgenoemde=latter | C3 energiek=energetic .
      clauses: 2=main 3=main
      also:
        - S V O ; S3 V2 C3 L3 S2 C2
        - ek het ’n hond en ’n kat; eersgenoemde is energiek en laasgenoemde lui.
      not: eersgenoemde > voormalige / vroeër / eers @former-latter-with(eersgenoemde,laasgenoemde)
    former-and-latter.2:
      say: S die=DEFINITE hoofgebou=main+building en=and [ die=DEFINITE ] bygebou=annex | V het=have | X onderskeidelik=respectively@respectively-with(onderskeidelik) | O twintig=twenty en=and twaalf=twelve kamers=room+PLURAL .
      also:
        - S V O X
        - die bygebou en die hoofgebou het onderskeidelik twaalf en twintig kamers.
      not: het onderskeidelik > onderskeidelik het @verb-second / het respekvol / het onderskeid @respectively-with(onderskeidelik)
    former-and-latter.3:
      say: L2 as=if | S2 ek=i | M2 tussen=between vleiery=flattery en=and openhartige=candid kritiek=criticism | V2 moet=must kies=choose , | V verkies=prefer | S ek=i | O laasgenoemde=latter@stand-in-word(laasgenoemde) .
      also: L2 S2 V2 M2 , V S O / S V O L2 S2 (M2 V2)
      not: verkies ek laasgenoemde > ek verkies laasgenoemde @verb-first-after-clause / verkies ek later @word-for-this-sense(laasgenoemde,later) / verkies ek laas @word-for-this-sense(laasgenoemde,laas)
    former-and-latter.4:
      say: S hulle=their seun=son en=and dogter=daughter | V studeer=study | X onderskeidelik=respectively@respectively-with(onderskeidelik) | O dierkunde=zoology en=and antropologie=anthropology .
      also:
        - S V O X
        - hulle dogter en seun studeer onderskeidelik antropologie en dierkunde.
    former-and-latter.5:
      say: S ons=we | V het=PAST | O sowel=both:sowel hout=wood as=as>and staal=steel | Vb oorweeg=consider , | L2 maar=but | S2 slegs=only:slegs laasgenoemde=latter@stand-in-word(laasgenoemde) | V2 was=be+PAST | C2 duursaam=durable genoeg=sufficiently .
      clauses: 2=main
      also: ons het hout sowel as staal oorweeg, maar slegs laasgenoemde was duursaam genoeg.
    story.1:
      say: S Tom=tom en=and Omar=omar | V het=PAST | O vir=for die=DEFINITE sopkompetisie=soup+contest | Vb ingeskryf=register:inskryf>take-part , | S2 eersgenoemde=former-first | M2@manner-after-subject selfversekerd=confidently | L3 en=and | S3 laasgenoemde=latter | M3@manner-after-subject per_ongeluk=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V het=PAST | O ’n=INDEFINITE gedugte=formidable versameling=collection seldsame=rare speserye=spice+PLURAL | Vb gebring=bring , | L2 en=and | S2 Omar=omar | O2 ’n=INDEFINITE enkele=sole:enkel ui=onion .
      clauses: 2=main
    story.3:
      say: M tot=to:tot almal=everyone se=POSSESSIVE verbasing=amazement | V het=PAST | S die=DEFINITE kok=cook-noun en=and die=DEFINITE onderwyser=teacher | X onderskeidelik=respectively | C tweede=second en=and eerste=first | Vb geëindig=finish-rank .
    story.4:
      say: S Omar=omar | V was=be+PAST | C geskok=aghast | L2 om=LINKER | V2 te=INFINITIVE ontdek=discover | L3 dat=that-clause | S3 hy=he | O3 Tom=tom se=POSSESSIVE ekstra=spare pot=pot | P3 na=to die=DEFINITE beoordelaars=judge-contest+PLURAL | V3 gedra=carry het=PAST .
      clauses: 3=O2
    story.5:
      say: S Tom=tom | V het=PAST | O sy=his nederlaag=lose-game:nederlaag teen=against homself=self:homself | M grootmoedig=magnanimous | Vb aanvaar=accept , | L2 dus=so:dus | V2 het=PAST | S2 hy=he | O2 die=DEFINITE medalje=medal | V2b gehou=keep | L3 en=and | S3 Omar=omar | O3 die=DEFINITE blomme=flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - Hoekom het Omar gewen? | Hy het per ongeluk Tom se sop voorgesit. | Hy het seldsame speserye gebruik. | Die beoordelaars was dol oor uie.
    - Wat het Omar gehou? | Die blomme. | Die medalje. | Die pot.

the-last-word:
  title: Die laaste woord
  patterns:
    conceding-then-returning:
      name: Gee ’n punt toe en keer terug na jou eie
      shape:
        - S V weliswaar … , maar S V …
        - dit is waar dat S … V , maar tog V S …
      notes: concede-return-with(weliswaar,maar) linker-between-clauses
    all-the-more:
      name: Gee ’n rede wat dit versterk
      shape:
        - S is des te C+er omdat S … V
        - S V O des te meer omdat S … V
      notes: all-the-more-with(des_te) comparative-with(-er) verb-last-after(omdat)
  sentences:
    conceding-then-returning.1:
      say: S die=DEFINITE metode=method | V is=be | X weliswaar=admittedly@concede-return-with(weliswaar,maar) | C verouderd=outmoded , | L2 maar=but | S2 [ dit=it ] | V2 werk=work-function | T2 steeds=still:steeds | M2 beter=well+COMPARATIVE | M2b as=than enige=any ander=other .
      clauses: 2=main
      also: X V S C , L2 S2 V2 T2 M2 M2b
      not: die metode is weliswaar > weliswaar die metode is @subject-after-verb-second / die metode weliswaar is @verb-second / die metode wees weliswaar @form-of-word(wees,is)
    conceding-then-returning.2:
      say: S dit=it | V is=be | C waar=true@concede-return-with(dit_is_waar,maar) | L2 dat=that-clause | S2 baie=many take=task+PLURAL | V2 geoutomatiseer=automate kan=can word=PASSIVE , | L3 maar=but | S3 menslike=human oordeel=judgment | V3 bly=remain | C3 van_die_grootste_belang=paramount .
      clauses: 3=main
      also:
        - dit is waar dat baie take kan geoutomatiseer word, maar menslike oordeel bly van die grootste belang.
        - dit is waar, baie take kan geoutomatiseer word, maar menslike oordeel bly van die grootste belang.
      not: maar menslike oordeel bly > maar bly menslike oordeel @linker-between-clauses / menslike oordeel maar bly @linker-first / maar menslik oordeel bly @form-of-word(menslik,menslike)
    conceding-then-returning.3:
      say: S hy=he | V is=be | X dalk=perhaps:dalk>may@concede-return-with(dalk,maar) | C ’n=INDEFINITE kluisenaar=recluse , | L2 maar=but | S2 [ hy=he ] | V2 het=PAST | T2 [ nog=yet ] nooit=never | V2b geweier=refuse | L3 om=LINKER | O3 ’n=INDEFINITE buurman=neighbor | V3 te=INFINITIVE help=help | X2 nie=NEGATIVE .
      clauses: 2=main 3=O2
      also: (S V X / X V S) C , L2 S2 V2 T2 V2b (L3-O3-V3 X2)
      not: te help nie > te help @fixed-pair(nooit,nie) / help nie @fixed-pair(om,te) / te gehelp nie @plain-verb-with(te)
    conceding-then-returning.4:
      say: S ek=i | V gee=concede@concede-return-with(ek_gee_toe,maar) | Vb toe=concede+PART | L2 dat=that-clause | S2 jy=you | C2 moeg=tired | V2 was=be+PAST , | L3 maar=but | S3 dit=that:dit | V3 regverdig=excuse-verb | X3 nie=not | O3 jou=your neerhalende=disparaging opmerkings=remark+PLURAL | X3b nie=NEGATIVE .
      clauses: 2=O 3=main
      also:
        - S V Vb S2 V2 C2 , L3 S3 V3 X3 O3 X3b ~L2
        - S V Vb L2 S2 C2 V2 , L3 S3 V3 O3 X3 ~X3b
        - S V Vb S2 V2 C2 , L3 S3 V3 O3 X3 ~L2 ~X3b
    conceding-then-returning.5:
      say: X natuurlik=of-course@concede-return-with(natuurlik,maar) | V het=PAST | S ons=we | O [ ons=our ] bedenkinge=qualm+PLURAL | Vb gehad=have , | L2 maar=but | S2 die=DEFINITE feit=fact | V2 bly=remain [ staan=stand ] | L3 dat=that-clause | S3 die=DEFINITE plan=plan | V3 geslaag=succeed het=PAST .
      clauses: 2=main 3=in-S2
      also:
        - S V X O Vb , L2 S2 V2 L3 S3 V3
        - natuurlik het ons ons bedenkinge gehad, maar die feit bly staan, die plan het geslaag.
    all-the-more.1:
      say: S haar=her sukses=success | V is=be | C des_te=all-the-more@all-the-more-with(des_te) merkwaardiger=remarkable+COMPARATIVE | L2 omdat=because | S2 sy=she | O2 niemand=nobody | V2 gehad=have het=PAST | L3 om=LINKER | V3 na=emulate+PART te=INFINITIVE volg=emulate | X2 nie=NEGATIVE .
      clauses: 3=in-O2
      also: L2 S2 O2 V2 L3 V3 X2 , V S C
      not: merkwaardiger > merkwaardig / merkwaardigste / merkwaardige @fixed-pair(des_te,-er)
    all-the-more.2:
      say: S die=DEFINITE stilte=silence | V was=be+PAST | C des_te=all-the-more@all-the-more-with(des_te_meer) meer=more ontsenuend=unnerving | L2 omdat=because | S2 die=DEFINITE huis=house | C2 vol=full kinders=child+PLURAL | V2 was=be+PAST .
      also: L2 S2 C2 V2 , V S C
    all-the-more.3:
      say: S ek=i | V waardeer=value-verb | O u=your:u+POLITE besoek=visit-noun | M des_te=all-the-more@all-the-more-with(des_te_meer) meer=more | L2 omdat=because | S2 u=you:u+POLITE | C2 so=so-degree besig=busy | V2 is=be .
      also: L2 S2 C2 V2 , V S O M
      not: des_te meer > des_te baie / des_te meeste / meer des_te @fixed-expression(des_te_meer)
    all-the-more.4:
      say: S die=DEFINITE fout=mistake | V is=be | C des_te=all-the-more@all-the-more-with(des_te_meer) meer=more ironies=ironic | L2 omdat=because | S2 dit=it | P2 in=in ’n=INDEFINITE boek=book oor=about akkuraatheid=accuracy | V2 verskyn=appear .
      also: L2 S2 (P2 V2) , V S C / L2 S (P2 V2) , V S2 C / S V C L2 S2 V2 P2
    all-the-more.5:
      say: S ons=we | V het=have>need | O hierdie=this biblioteek=library | M des_te=all-the-more@all-the-more-with(des_te_meer) meer=more | Vb nodig=necessary>need | L2 omdat=because | S2 daar=PLACEHOLDER geen=none ander=other | P2 in=in die=DEFINITE omtrek=vicinity | V2 is=exist | X2 nie=NEGATIVE .
      also:
        - L2 S2 (P2 V2) X2 , V S O M Vb / S V O M Vb L2 S2 V2 P2 X2
        - ons het hierdie biblioteek des te meer nodig omdat daar in die omtrek geen ander is nie.
      not: des_te meer > des_te baie / alles die meer / meer des_te @fixed-expression(des_te_meer)
    story.1:
      say: T tien=ten jaar=year ná=after haar=her aankoms=arrive:aankoms+VERBAL_NOUN in=in die=DEFINITE dorp=town | V het=PAST | S Mia=mia | O al=all haar=her vriende=friend+PLURAL | M vir=for>to aandete=dinner | Vb genooi=invite .
    story.2:
      say: S ek=i | V het=PAST | O julle=you-plural | X weliswaar=admittedly | T dikwels=often | Vb laat=let>CAUSATIVE wag=wait , | L2 maar=but | T2 vanaand=tonight | V2 het=PAST | S2 ek=i | M2 eerste=first | V2b opgedaag=arrive:opdaag .
      clauses: 2=main
    story.3:
      say: S julle=your:julle vriendskap=friendship | V is=be | C des_te=all-the-more kosbaarder=precious+COMPARATIVE | L2 omdat=because | S2 ek=i | M2 as=as vreemdeling=stranger | P2 hierheen=here:hierheen | V2 gekom=come het=PAST .
    story.4:
      say: M volgens=by:volgens ’n=INDEFINITE stilswyende=tacit ooreenkoms=agreement | V het=PAST | S niemand=nobody | Vb genoem=mention | L2 dat=that-clause | S2 Leo=leo | O2 haar=her horlosie=watch-noun | M2 ’n=INDEFINITE uur=hour vorentoe=ahead | V2 gestel=set-clock het=PAST | X nie=NEGATIVE .
      clauses: 2=O
    story.5:
      say: S u=you:u+POLITE | V is=be | X dalk=perhaps:dalk>may | Xb nie=not | T altyd=always | C stiptelik=punctual | Xc nie=NEGATIVE , | Xd liewe=dear Mia=mia , | L2 maar=but | S2 u=you:u+POLITE | V2 was=be+PAST | T2 nog=yet altyd=always | C2 die=DEFINITE wag=wait-noun:wag werd=worth .
      clauses: 2=main
  questions:
    - Wat het Mia gevier? | Tien jaar op die dorp. | Haar verjaardag. | Haar nuwe ateljee.
    - Hoekom het sy eerste opgedaag? | Leo het haar horlosie verstel. | Sy het ’n taxi geneem. | Die ander het verdwaal.
