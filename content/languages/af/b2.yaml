imagining:
  title: Verbeelding
  patterns:
    unreal-condition:
      name: Stel jou ’n ander situasie voor
      shape:
        - as S … V , sou S … Vb
        - S sou … Vb as S … V
      notes: unreal-condition-with(as) past-form-for-unreal unreal-result-with(sou)
      forms:
        - sal → sou
        - is → was
        - het → gehad het
    making-wishes:
      name: Spreek ’n wens uit
      shape:
        - S wens S het O Vb
        - S wens S was C
        - S wens S kon … Vb
      notes: wish-with(wens) past-form-for-unreal
      forms:
        - ek kan → ek wens ek kon
  sentences:
    unreal-condition.1:
      say: L2 as=if | S2 ek=i | O2 meer=more tyd=time | V2 gehad=have@past-form-for-unreal het=PAST , | V sou=CONDITIONAL@unreal-result-with(sou) | S ek=i | O nog=more:nog>other ’n=INDEFINITE taal=language | Vb leer=learn .
      also:
        - S V O Vb L2 S2 O2 V2 / S V , L2 S2 O2 V2 , O Vb
        - het ek meer tyd gehad, sou ek nog ’n taal leer.
      not: gehad het , sou ek > gehad het , ek sou @verb-first-after-clause / het gehad , sou ek @word-before-word(gehad,het) / gehad , sou ek @word-needed(het)
    unreal-condition.2:
      say: O wat=what | V sou=CONDITIONAL@unreal-result-with(sou) | S jy=you | Vb doen=do | L2 as=if | S2 jy=you | C2 ’n=INDEFINITE miljoenêr=millionaire | V2 was=be+PAST@past-form-for-unreal ?
      also: L2 S2 C2 V2 , O V S Vb
      not: ’n miljoenêr was > was ’n miljoenêr @verb-last-after(as) / ’n miljoenêr wees / ’n miljoenêr gewees @form-of-word(is,was)
    unreal-condition.3:
      say: L2 as=if | S2 ons=our salarisse=salary+PLURAL | C2 hoër=high+COMPARATIVE | V2 was=be+PAST@past-form-for-unreal , | V sou=CONDITIONAL@unreal-result-with(sou) | S ons=we | O ’n=INDEFINITE groter=big+COMPARATIVE woonstel=apartment | Vb koop=buy .
      also:
        - S V O Vb L2 S2 C2 V2
        - V2 S2 C2 , V S O Vb ~L2
      not: sou ons ’n groter woonstel koop > ons sou ’n groter woonstel koop @verb-first-after-clause / sou ons koop ’n groter woonstel @second-verb-last / sou ons ’n groter woonstel te koop @plain-verb-with(sou)
    unreal-condition.4:
      say: S fietsryers=cyclist+PLURAL | V sou=CONDITIONAL@unreal-result-with(sou) | C veiliger=safe+COMPARATIVE | Vb voel=feel | L2 as=if | S2 hierdie=this tonnel=tunnel | O2 beter=good+COMPARATIVE beligting=lighting | V2 gehad=have@past-form-for-unreal het=PAST .
      also:
        - L2 S2 O2 V2 , V S C Vb
        - het hierdie tonnel beter beligting gehad, sou fietsryers veiliger voel.
    unreal-condition.5:
      say: L2 as=if@unreal-condition-with(as) | S2 bye=bee+PLURAL | V2 sou=CONDITIONAL verdwyn=disappear , | V sou=CONDITIONAL@unreal-result-with(sou) | S baie=many plantspesies=plant+species+PLURAL | X nie=not | Vb oorleef=survive | Xb nie=NEGATIVE .
      also:
        - S V X Vb (L2-S2-V2 Xb)
        - as bye verdwyn, sou baie plantspesies nie oorleef nie.
        - baie plantspesies sou nie oorleef as bye verdwyn nie.
        - baie plantspesies sou nie oorleef nie as bye verdwyn.
        - sou bye verdwyn, sou baie plantspesies nie oorleef nie.
        - baie plantspesies sou nie oorleef nie, sou bye verdwyn.
    making-wishes.1:
      say: S ek=i | V wens=wish@wish-with(wens) | S2 ek=i | V2 het=PAST@past-form-for-unreal | T2 soggens=in+morning:soggens | O2 meer=more energie=energy | V2b [ gehad=have ] .
      clauses: 2=O
      also: S V S2 V2 O2 (T2 V2b)
      not: meer energie gehad > gehad meer energie @second-verb-last / meer energie hê / meer energie gehê @form-of-word(hê,gehad)
    making-wishes.2:
      say: S ek=i | V wens=wish@wish-with(wens) | S2 my=my kamermaat=roommate | V2 het=PAST@past-form-for-unreal | X2 nie=not | M2 so=so-degree hard=loudly | V2b gesnork=snore | X2b nie=NEGATIVE .
      clauses: 2=O
    making-wishes.3:
      say: S Sara=sara | V wens=wish@wish-with(wens) | S2 haar=her rooster=schedule by=at die=DEFINITE hospitaal=hospital | V2 was=be+PAST@past-form-for-unreal | C2 meer=more buigsaam=flexible .
      clauses: 2=O
      also:
        - Sara wens haar rooster was meer buigsaam by die hospitaal.
        - Sara wens haar rooster was by die hospitaal meer buigsaam.
      not: was > wees / gewees / het gewees @form-of-word(is,was)
    making-wishes.4:
      say: S ons=we | V wens=wish@wish-with(wens) | S2 jy=you | V2 kon=can+PAST@past-form-for-unreal | O2 hierdie=this reënboog=rainbow | M2 saam_met=with:saam_met ons=we | V2b sien=see .
      clauses: 2=O
      also: S V S2 V2 (M2 O2 V2b / O2 V2b M2)
      not: jy kon > jy gekan / jy het kan @form-of-word(kan,kon) / jou kon @word-for-this-sense(jy,jou)
    making-wishes.5:
      say: V wens=wish@wish-with(wens) | S u=you:u+POLITE | T ooit=ever | S2 u=you:u+POLITE | V2 het=PAST@past-form-for-unreal | P2 in=in ’n=INDEFINITE stil=quiet voorstad=suburb | V2b gewoon=live ?
      clauses: 2=O
      also: V S T S2 V2 V2b P2
    story.1:
      say: M moeg=tired en=and mismoedig=gloomy | V skil=peel | S Tom=tom | O aartappels=potato+PLURAL | P in=in sy=his warm=hot kombuis=kitchen .
    story.2:
      say: S ek=i | V wens=wish | S2 ek=i | V2 het=PAST | O2 ’n=INDEFINITE seiljag=yacht | M2 in_plaas_van=instead-of ’n=INDEFINITE restaurant=restaurant | V2b gehad=have .
      clauses: 2=O
    story.3:
      say: L2 as=if | S2 jy=you | O2 ’n=INDEFINITE seiljag=yacht | V2 gehad=have het=PAST , | O wat=what | V sou=CONDITIONAL | S jy=you | T heeldag=all+day:heeldag | Vb doen=do ?
    story.4:
      say: S ek=i | V sou=CONDITIONAL | P na=to ’n=INDEFINITE eiland=island | Vb seil=sail | L2 en=and | R2 vir=for die=DEFINITE dorpenaars=villager+PLURAL | O2 visbredie=fish+stew | V2@verb-last kook=cook .
      clauses: 2=main
    story.5:
      say: X veels_geluk=congratulations , | S jy=you | V het=PAST | T pas=just | O nog=more:nog>other ’n=INDEFINITE restaurant=restaurant | Vb oopgemaak=open !
  questions:
    - Wat doen Tom terwyl hy droom? | Hy skil aartappels. | Hy was skottelgoed. | Hy bak brood.
    - Wat sou Tom op die eiland doen? | Vir mense kook. | Op die strand slaap. | ’n Huis bou.

regrets:
  title: Spyt
  patterns:
    unreal-past:
      name: Stel jou ’n ander verlede voor
      shape: as S … V het , sou S … Vb het
      notes: unreal-past-with(sou_…_het) verb-first-after-clause second-verb-last
      forms:
        - ek sou die trein haal → ek sou die trein gehaal het
    past-mistakes:
      name: Wat iemand moes gedoen het
      shape: S moes O Vb het
      notes: should-have-with(moes_…_het) second-verb-last
      forms:
        - ek moet lees → ek moes gelees het
  sentences:
    unreal-past.1:
      say: L2 as=if | S2 ek=i | T2 vroeër=early+COMPARATIVE | V2 vertrek=leave het=PAST , | V sou=CONDITIONAL@unreal-past-with(sou_…_het) | S ek=i | O die=DEFINITE trein=train | Vb gehaal=catch-transport het=PAST .
      also:
        - S V O Vb L2 S2 T2 V2
        - as ek vroeër vertrek het, het ek die trein gehaal.
        - het ek vroeër vertrek, sou ek die trein gehaal het.
      not: die trein gehaal het > het die trein gehaal / die trein het gehaal @word-before-word(gehaal,het) / die trein gehaal hê @unreal-past-with(sou_…_het)
    unreal-past.2:
      say: L2 as=if | S2 jy=you | O2 die=DEFINITE resep=recipe | V2 gevolg=follow het=PAST , | V sou=CONDITIONAL@unreal-past-with(sou_…_het) | S die=DEFINITE pannekoeke=pancake+PLURAL | X nie=not | Vb gebrand=burn-intransitive het=PAST | Xb nie=NEGATIVE .
      also:
        - S V X Vb (L2-S2-O2-V2 Xb)
        - as jy die resep gevolg het, het die pannekoeke nie gebrand nie.
        - het jy die resep gevolg, sou die pannekoeke nie gebrand het nie.
    unreal-past.3:
      say: S ons=we | V sou=CONDITIONAL@unreal-past-with(sou_…_het) | T gouer=soon+COMPARATIVE | Vb aangekom=arrive het=PAST | L2 as=if | S2 ons=we | O2 ’n=INDEFINITE ander=other roete=route | V2 gekies=choose het=PAST .
      also:
        - L2 S2 O2 V2 , V S T Vb
        - het ons ’n ander roete gekies, sou ons gouer aangekom het.
        - as ons ’n ander roete gekies het, het ons gouer aangekom.
      not: aangekom het > het aangekom @word-before-word(aangekom,het) / aangekom is / aangekom hê @unreal-past-with(sou_…_het)
    unreal-past.4:
      say: L2 as=if | S2 die=DEFINITE helikopter=helicopter | X2 nie=not | V2 gekom=come het=PAST | X2b nie=NEGATIVE , | V sou=CONDITIONAL@unreal-past-with(sou_…_het) | S die=DEFINITE matrose=sailor+PLURAL | Vb verdrink=drown [ het=PAST ] .
      also: S V Vb L2 S2 X2 V2 X2b
      not: sou die matrose verdrink het > die matrose sou verdrink het @verb-first-after-clause / sou die matrose het verdrink @word-before-word(verdrink,het) / sou die matrose verdrink hê @unreal-past-with(sou_…_het)
    unreal-past.5:
      say: V sou=CONDITIONAL@unreal-past-with(sou_…_het) | S sy=she | Vb bedank=resign [ het=PAST ] | L2 as=if | S2 haar=her werkgewer=employer | R2 haar=she+OBJECT | O2 meer=more | V2 betaal=pay het=PAST ?
      also: L2 S2 R2 O2 V2 , V S Vb
    past-mistakes.1:
      say: S ek=i | V moes=must+PAST>should@should-have-with(moes_…_het) | O die=DEFINITE kontrak=contract | M noukeuriger=carefully:noukeurig+COMPARATIVE | Vb gelees=read het=PAST .
      also: O V S M Vb / S V M O Vb
      not: gelees het > het gelees @word-before-word(gelees,het) / gelees hê / te gelees het @should-have-with(moes_…_het)
    past-mistakes.2:
      say: S u=you:u+POLITE | V moes=must+PAST>should@should-have-with(moes_…_het) | O ’n=INDEFINITE dokter=doctor | Vb geraadpleeg=consult het=PAST | L2 voordat=before:voordat | S2 u=you:u+POLITE | O2 hierdie=this medikasie=medication | V2 geneem=take-medicine het=PAST .
      also: L2 S2 O2 V2 , V S O Vb / S V , L2 S2 O2 V2 , O Vb
    past-mistakes.3:
      say: S ons=we | V moes=must+PAST>should@should-have-with(moes_…_het) | X nie=not | O al=all ons=our spaargeld=savings | M aan=on:aan meubels=furniture | Vb uitgegee=spend het=PAST | Xb nie=NEGATIVE .
      also: S V X O Vb M Xb
      not: uitgegee het nie > uitgegee het @negation-with(nie_…_nie) / het uitgegee nie @word-before-word(uitgegee,het) / uitgegee nie het @negation-last
    past-mistakes.4:
      say: S die=DEFINITE vervaardiger=manufacturer | V moes=must+PAST>should@should-have-with(moes_…_het) | O klante=customer+PLURAL | M oor=about die=DEFINITE foutiewe=faulty kabels=cable+PLURAL | Vb gewaarsku=warn het=PAST .
      also:
        - S V O Vb M
        - die vervaardiger moes klante oor foutiewe kabels gewaarsku het.
        - die vervaardiger moes klante gewaarsku het oor foutiewe kabels.
        - die vervaardiger moes die klante oor foutiewe kabels gewaarsku het.
        - die vervaardiger moes die klante gewaarsku het oor foutiewe kabels.
      not: moes > het moet / gemoet @form-of-word(moet,moes) / moes het @word-not-needed(het)
    past-mistakes.5:
      say: V moes=must+PAST>should@should-have-with(moes_…_het) | S ek=i | M kalmer=calmly+COMPARATIVE | O op=on>to haar=her kritiek=criticism | Vb gereageer=respond het=PAST ?
      also: V S (M Vb O / O M Vb)
    story.1:
      say: S meneer_Silva=mr-silva | V kom=return | P van=from ’n=INDEFINITE lang=long reis=trip | Vb terug=return+PART | L2 en=and | V2 vind=find | O2 sy=his tuin=garden | C2 vol=full onkruid=weed .
      clauses: 2=main
    story.2:
      say: S ek=i | V is=be | C jammer=sorry , | S2 ek=i | V2 moes=must+PAST>should | X2 nie=not | O2 u=your:u+POLITE tuin=garden | V2b verwaarloos=neglect het=PAST | X2b nie=NEGATIVE .
      clauses: 2=main
    story.3:
      say: T dan=then | V ontdek=discover | S hulle=they | O ’n=INDEFINITE enorme=enormous pampoen=pumpkin | P agter=behind die=DEFINITE heining=hedge .
    story.4:
      say: L2 as=if | S2 ek=i | P2 hier=here | V2 was=be+PAST , | V sou=CONDITIONAL | S ek=i | O hierdie=this plant=plant | M saam=together met=with die=DEFINITE onkruid=weed | Vb uitgetrek=remove:uittrek het=PAST .
    story.5:
      say: S die=DEFINITE pampoen=pumpkin | V wen=win | O ’n=INDEFINITE prys=prize , | L2 en=and | S2 Omar=omar | V2 noem=call-name | O2 homself=self:homself | T2 nou=now | M2 trots=proudly | C2 ’n=INDEFINITE tuinier=gardener .
      clauses: 2=main
  questions:
    - Waar groei die pampoen? | Agter die heining. | Langs die hek. | Onder ’n bankie.
    - Hoekom het die pampoenplant oorleef? | Omar het die tuin verwaarloos. | Omar het dit elke dag natgemaak. | Meneer Silva het dit toegemaak.

getting-things-done:
  title: Kry dinge gedoen
  patterns:
    having-things-done:
      name: Laat iets doen
      shape:
        - S laat O Vb
        - S het O laat Vb
      notes: have-done-with(laat) plain-verb-with(laat) second-verb-last
      forms:
        - ek laat dit regmaak → ek het dit laat regmaak
    making-and-letting:
      name: Laat iemand iets doen
      shape:
        - S laat O … Vb
        - S het O … laat Vb
        - S laat O toe om … te V
      notes: causative-with(laat) permission-with(toelaat) plain-verb-with(laat)
  sentences:
    having-things-done.1:
      say: S ek=i | V het=PAST | O my=my skootrekenaar=laptop | P by=at ’n=INDEFINITE winkel=store naby=near die=DEFINITE mark=market | Vb laat=let>CAUSATIVE@have-done-with(laat) regmaak=repair .
      also: S V O Vb P / P V S O Vb / S V P O Vb
      not: laat regmaak > laat te regmaak @plain-verb-with(laat) / gelaat regmaak @word-never-changes(laat) / regmaak laat @word-before-word(laat,regmaak)
    having-things-done.2:
      say: S ons=we | V laat=let>CAUSATIVE@have-done-with(laat) | T volgende=next week=week | O die=DEFINITE kombuis=kitchen se=POSSESSIVE plafon=ceiling | Vb verf=paint .
      also: S V O (T Vb) / T V S O Vb / S V Vb (T O) / T V Vb S O
      not: verf > geverf / te verf / geverfde @plain-verb-with(laat)
    having-things-done.3:
      say: P waar=where | V kan=can | S ek=i | O my=my diploma=diploma | M in=into Engels=english | Vb laat=let>CAUSATIVE@have-done-with(laat) vertaal=translate ?
      also: P V S O Vb M
      not: laat vertaal > vertaal hê @have-done-with(laat) / vertaal laat @word-before-word(laat,vertaal) / laat te vertaal @plain-verb-with(laat)
    having-things-done.4:
      say: S u=you:u+POLITE | V behoort=should | O u=your:u+POLITE skoorsteen=chimney | T voor=before [ die=DEFINITE ] winter=winter | Vb te=INFINITIVE laat=let>CAUSATIVE@have-done-with(laat) skoonmaak=clean-verb .
      also: S V T O Vb / T V S O Vb / S V O Vb T
    having-things-done.5:
      say: S mevrou_Novak=ms-novak | V het=PAST | O nuwe=new brosjures=brochure+PLURAL | M vir=for die=DEFINITE konferensie=conference | Vb laat=let>CAUSATIVE@have-done-with(laat) druk=print .
      also: S V M O Vb / M V S O Vb / S V O Vb M
    making-and-letting.1:
      say: S die=DEFINITE kliënt=client | V het=PAST | O ons=we | Ob die=DEFINITE ontwerp=design | T drie=three keer=time-occasion | Vb laat=let>CAUSATIVE@causative-with(laat) verander=change .
      also: S V O T Ob Vb / T V S O Ob Vb
      not: laat verander > gemaak verander @causative-with(laat) / gelaat verander @word-never-changes(laat) / laat te verander @plain-verb-with(laat)
    making-and-letting.2:
      say: S my=my verhuurster=landlady | V laat=let:toelaat@permission-with(toelaat) | O my=i+OBJECT | Vb toe=let:toelaat+PART | L2 om=LINKER | O2 my=my fiets=bicycle | P2 in=in die=DEFINITE kelder=cellar | V2 te=INFINITIVE bêre=keep-store .
      also:
        - S V O Vb L2 O2 V2 P2
        - my verhuurster laat my my fiets in die kelder bêre.
    making-and-letting.3:
      say: S hierdie=this melodie=melody | V laat=let>CAUSATIVE@causative-with(laat) | O my=i+OBJECT | T altyd=always | Ob aan=about:aan@verb-takes-preposition(dink,aan) my=my vrou=wife | Vb dink=think .
      also:
        - S V O T Vb Ob
        - T V S O (Ob Vb)
      not: laat my altyd > maak my altyd @word-for-this-sense(laat,maak) / laat myne altyd @form-of-word(ek,my) / altyd laat my @verb-second
    making-and-letting.4:
      say: V moenie=not:moenie+IMPERATIVE | O jou=your hond=dog | Ob [ aan=on:aan ] die=DEFINITE mat=rug | Vb laat=let@permission-with(laat) kou=chew | X nie=NEGATIVE , | Xb@courtesy-last [ asseblief=please ] .
      also:
        - Xb , V O Ob Vb X
        - moenie laat jou hond aan die mat kou nie, asseblief.
        - asseblief, moenie laat jou hond aan die mat kou nie.
    making-and-letting.5:
      say: S Sara=sara en=and Omar=omar | V het=PAST | O hulle=their dogter=daughter | T gister=yesterday | Ob die=DEFINITE koek=cake | Vb laat=let@permission-with(laat) versier=decorate .
      also:
        - (S V T / T V S) O Ob Vb / S V O Ob (T Vb)
        - Omar en Sara het hulle dogter gister die koek laat versier.
        - Omar en Sara het gister hulle dogter die koek laat versier.
        - gister het Omar en Sara hulle dogter die koek laat versier.
      not: laat versier > gelaat versier @word-never-changes(laat) / versier laat @word-before-word(laat,versier) / laat te versier @plain-verb-with(laat)
    story.1:
      say: S Omar=omar | V laat=let>CAUSATIVE | O sy=his enigste=only-adj pak_klere=suit | M vir=for die=DEFINITE skoolkonsert=school+concert | Vb skoonmaak=clean-verb .
    story.2:
      say: L2 voordat=before:voordat | S2 hy=he | V2 vertrek=leave , | V laat=let | S hy=he | O sy=his dogter=daughter | P op=on sy=his skoot=lap | Ob kersies=cherry+PLURAL | Vb eet=eat .
    story.3:
      say: S ’n=INDEFINITE rooi=red vlek=stain | V verskyn=appear | P op=on sy=his baadjie=jacket , | L2 en=and | S2 Sara=sara | V2 laat=let>CAUSATIVE | O2 hom=he+OBJECT | V2b stilstaan=still-motionless+stand:stilstaan .
      clauses: 2=main
    story.4:
      say: S sy=she | V speld=pin-verb | M kalm=calmly | O ’n=INDEFINITE tulp=tulip | P oor=over die=DEFINITE vlek=stain | Vb vas=pin-verb+PART .
    story.5:
      say: P by=at die=DEFINITE konsert=concert | V sê=say | S sy=his kollegas=colleague+PLURAL | L2 dat=that-clause | S2 hy=he | T2 nog=yet nooit=never | C2 so=so-degree elegant=elegant | V2 gelyk=look-seem het=PAST | X2 nie=NEGATIVE .
      clauses: 2=O
  questions:
    - Wat veroorsaak die vlek? | Kersies. | Tamatiesop. | Rooi verf.
    - Hoe los Sara die probleem op? | Sy steek die vlek weg. | Sy was die baadjie. | Sy leen ’n pak klere.

cause-and-effect:
  title: Oorsaak en gevolg
  patterns:
    degree-and-result:
      name: Sê hoe sterk die uitwerking is
      shape:
        - S V so C dat S … V
        - S V so ’n C dat S … V
      notes: degree-result-with(so_…_dat) verb-last-after(dat)
    growing-together:
      name: Twee dinge wat saam verander
      shape: hoe meer S V , hoe meer V S
      notes: the-more-with(hoe,hoe) comparison-first verb-last-in-subclause verb-second
  sentences:
    degree-and-result.1:
      say: S die=DEFINITE sop=soup | V was=be+PAST | C so=so-degree@degree-result-with(so_…_dat) sout=salty | L2 dat=that-clause | S2 niemand=nobody | O2 dit=it | V2 kon=can+PAST eet=eat | X2 nie=NEGATIVE .
      also:
        - die sop was so sout, niemand kon dit eet nie.
        - C V S L2 S2 O2 V2 X2
      not: dit kon eet nie > kon eet dit nie @verb-last-after(dat) / dit kon eet @fixed-pair(niemand,nie) / dit kon te eet nie @plain-verb-with(kon)
    degree-and-result.2:
      say: S die=DEFINITE mis=fog | V was=be+PAST | C so=so-degree@degree-result-with(so_…_dat) dig=dense | L2 dat=that-clause | S2 ons=we | X2 nie=not | O2 die=DEFINITE brug=bridge | V2 kon=can+PAST sien=see | X2b nie=NEGATIVE .
      also:
        - (S V C / C V S) L2 S2 (O2 X2) V2 X2b
        - die mis was so dig, ons kon nie die brug sien nie.
      not: so dig dat > sulke dig dat @word-for-this-sense(so,sulke) / so dig as / so dig wat @degree-result-with(so_…_dat)
    degree-and-result.3:
      say: S sy=she | V het=PAST | M so=so-degree@degree-result-with(so_…_dat) selfversekerd=confidently | Vb gepraat=speak | L2 dat=that-clause | S2 [ die=DEFINITE ] beleggers=investor+PLURAL | O2 elke=every woord=word | V2 geglo=believe het=PAST .
      also: M V S Vb L2 S2 O2 V2
    degree-and-result.4:
      say: S dit=it | V was=be+PAST | C so=such:so@degree-result-with(so_’n_…_dat) ’n=INDEFINITE uitputtende=exhausting dag=day | L2 dat=that-clause | S2 ek=i | T2 tydens=during>at aandete=dinner | V2 aan_die_slaap=asleep>fall-asleep geraak=fall-asleep het=PAST .
      also: S V C L2 S2 V2 T2
      not: so ’n > sulke ’n @word-for-this-sense(so,sulke) / so @word-needed(’n) / soos ’n @word-for-this-sense(so,soos)
    degree-and-result.5:
      say: X daar=PLACEHOLDER | V was=exist+PAST | S soveel=so-degree+many:soveel@degree-result-with(soveel_…_dat) kandidate=candidate+PLURAL | L2 dat=that-clause | S2 die=DEFINITE onderhoude=job-interview+PLURAL | T2 die=DEFINITE hele=whole>all week=week | V2 geduur=last-verb het=PAST .
    growing-together.1:
      say: M2@comparison-first hoe=LINKER@the-more-with(hoe,hoe) meer=more | S2 ek=i | V2 oefen=practice-verb , | M@comparison-first hoe=LINKER meer=more selfversekerd=confidently | V praat=speak | S ek=i .
      not: hoe meer ek oefen > die meer ek oefen / meer ek oefen @the-more-with(hoe,hoe) / hoe ek meer oefen @comparison-first
    growing-together.2:
      say: C2@comparison-first hoe=LINKER@the-more-with(hoe,hoe) groter=big+COMPARATIVE | S2 die=DEFINITE lening=loan | V2 [ is=be ] , | C@comparison-first hoe=LINKER hoër=high+COMPARATIVE | V [ is=be ] | S die=DEFINITE maandelikse=monthly paaiemente=payment:paaiement+PLURAL .
      not: hoe groter > die groter @the-more-with(hoe,hoe) / hoe groot / hoe grootste @comparative-with(-er)
    growing-together.3:
      say: M2@comparison-first hoe=LINKER@the-more-with(hoe,hoe) meer=more | S2 u=you:u+POLITE | O2 u=your:u+POLITE oë=eye+PLURAL | V2 vryf=rub , | M@comparison-first hoe=LINKER meer=more | V sal=FUTURE | S hulle=they | Vb jeuk=itch .
      also: M2 S2 O2 V2 , M Vb S ~V
    growing-together.4:
      say: O2@comparison-first hoe=LINKER@the-more-with(hoe,hoe) minder=less plastiek=plastic | S2 ons=we | V2 gebruik=use , | M@comparison-first hoe=LINKER minder=less | V skaad=harm-verb | S ons=we | O die=DEFINITE omgewing=environment .
      also: hoe minder ons plastiek gebruik, hoe minder skaad ons die omgewing.
    growing-together.5:
      say: T2@comparison-first hoe=LINKER@the-more-with(hoe,hoe) langer=long-time+COMPARATIVE | S2 die=DEFINITE droogte=drought | V2 geduur=last-verb het=PAST , | C@comparison-first hoe=LINKER duurder=expensive+COMPARATIVE | V het=PAST | S koring=wheat | Vb geword=become .
      not: hoe duurder > die duurder / duurder @the-more-with(hoe,hoe) / hoe duur @form-of-word(duur,duurder)
    story.1:
      say: S meneer_Silva=mr-silva se=POSSESSIVE kat=cat | V klim=climb | M so=so-degree hoog=high-adv | P in=in ’n=INDEFINITE denneboom=pine-tree op=up | L2 dat=that-clause | S2 niemand=nobody | O2 haar=she+OBJECT>it | V2 kan=can bykom=reach:bykom | X2 nie=NEGATIVE .
    story.2:
      say: M2@comparison-first hoe=LINKER harder=loudly+COMPARATIVE | S2 die=DEFINITE bure=neighbor+PLURAL | V2 skree=shout , | M@comparison-first hoe=LINKER verder=far+COMPARATIVE | V kruip=crawl | S sy=she>it | P met=with die=DEFINITE tak=branch langs=along .
    story.3:
      say: S Leo=leo | V klim=climb | P in=in die=DEFINITE boom=tree , | L2 maar=but | V2 word=become | C2 so=so-degree bang=scared | L3 dat=that-clause | S3 hy=he | X3 nie=not | V3 kan=can beweeg=move | X3b nie=NEGATIVE .
      clauses: 2=main 3=under-2
    story.4:
      say: S die=DEFINITE kat=cat | V gaap=yawn , | V2 trap=step-verb | P2 bo-oor=over:bo-oor hom=he+OBJECT | L3 en=and | V3 klim=descend af=descend+PART | M3 vir=for aandete=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S meneer_Silva=mr-silva | V bring=bring | O ’n=INDEFINITE leer=ladder | L2 en=and | V2 belowe=promise | L3 om=LINKER | O3 dit=it | R3 vir=to:vir geen=none joernalis=journalist | V3 te=INFINITIVE vertel=tell | X3 nie=NEGATIVE .
      clauses: 2=main 3=O2
  questions:
    - Hoekom hou Leo op beweeg? | Hy is bang. | Hy is beseer. | Sy jas het vasgehaak.
    - Wie het op die ou end die leer nodig? | Leo. | Die kat. | Die bure se kind.

in-what-order:
  title: In watter volgorde
  patterns:
    earlier-past:
      name: Wat vroeër reeds gebeur het
      shape: toe S … V , het S reeds O Vb
      notes: earlier-past-with(reeds) when-with(toe) verb-first-after-clause
    time-limits:
      name: Sê wanneer iets begin of eindig
      shape:
        - S V … sodra S … V
        - S V … totdat S … V
      notes: as-soon-as-with(sodra) until-with(totdat) verb-last-in-subclause
  sentences:
    earlier-past.1:
      say: L2 toe=when-link:toe | S2 ek=i | P2 by=at die=DEFINITE ambassade=embassy | V2 aankom=arrive>reach@time-from-context , | V was=be+PAST | S dit=it | T reeds=already:reeds@earlier-past-with(reeds) | C gesluit=close:sluit .
      also:
        - S V T C L2 S2 P2 V2
        - die ambassade was reeds gesluit toe ek aankom.
        - L2 S2 V2 P2 , V S T C / S V T C L2 S2 V2 P2
        - toe ek aankom, was die ambassade reeds gesluit.
      not: was dit reeds > dit was reeds / dit reeds was @verb-first-after-clause / gewees dit reeds @form-of-word(is,was)
    earlier-past.2:
      say: S Mia=mia | V het=PAST | Vb besef=realize | L2 dat=that-clause | S2 sy=she | O2 die=DEFINITE kliënt=client se=POSSESSIVE vraag=question | V2b verkeerd=mistaken>misunderstand verstaan=understand>misunderstand | V2 het=PAST@earlier-past-with(het) .
      clauses: 2=O
      also: S V Vb S2 V2 O2 V2b ~L2
    earlier-past.3:
      say: L2 toe=when-link:toe | S2 die=DEFINITE loodgieter=plumber | V2 opdaag=arrive:opdaag@time-from-context , | V het=PAST | S ons=we | O die=DEFINITE lekplek=leak-noun | T reeds=already:reeds@earlier-past-with(reeds) | Vb reggemaak=fix .
      also: L2 S2 V2 , V S T O Vb / S V (O T) Vb L2 S2 V2
      not: het ons > ons het @verb-first-after-clause / was ons / gehad ons @auxiliary-forms-tense(het,PAST)
    earlier-past.4:
      say: V het=PAST | S jy=you | T [ al=already@earlier-past-with(al) ] ooit=ever | O ’n=INDEFINITE mikroskoop=microscope | Vb gebruik=use | L2 voordat=before:voordat | S2 jy=you | O2 biologie=biology | V2 begin=start studeer=study het=PAST ?
      also:
        - L2 S2 O2 V2 , V S T O Vb / V S , L2 S2 O2 V2 , T O Vb
        - het jy al ooit ’n mikroskoop gebruik voordat jy begin biologie studeer het?
        - het jy ooit al ’n mikroskoop gebruik voordat jy biologie begin studeer het?
        - het jy al ’n mikroskoop gebruik voordat jy biologie begin studeer het?
    earlier-past.5:
      say: S die=DEFINITE passasiers=passenger+PLURAL | V was=be+PAST | C woedend=furious | L2 omdat=because | S2 hulle=their besittings=belongings | V2 verdwyn=vanish het=PAST@earlier-past-with(het) .
      also: L2 S2 V2 , V S C
      not: verdwyn het > het verdwyn @word-before-word(verdwyn,het) / verdwyn gehad @auxiliary-forms-tense(het,PAST) / geverdwyn het @word-never-changes(verdwyn)
    time-limits.1:
      say: S ek=i | V sal=FUTURE | O jou=you+OBJECT | Vb bel=call | L2 sodra=as-soon-as@as-soon-as-with(sodra) | S2 die=DEFINITE seminaar=seminar | C2 klaar=end-verb:klaar | V2 is=be>end-verb .
      also:
        - L2 S2 C2 V2 , V S O Vb
        - S Vb O L2 S2 C2 V2 / L2 S2 C2 V2 , Vb S O ~V
      not: die seminaar klaar is > die seminaar is klaar / is die seminaar klaar @verb-last-after(sodra) / die seminaar klaar wees @form-of-word(wees,is)
    time-limits.2:
      say: V roer=stir+IMPERATIVE | O die=DEFINITE mengsel=mixture | M liggies=gently:liggies | L2 totdat=until@until-with(totdat) | S2 dit=it | C2 glad=smooth | V2 word=become .
      also: V M O L2 S2 C2 V2
      not: dit glad word > dit word glad / word dit glad @verb-last-after(totdat) / glad word @word-needed(dit)
    time-limits.3:
      say: L2 net=just:net>as-soon-as toe=when-link:toe>as-soon-as@as-soon-as-with(net_toe) | S2 die=DEFINITE dirigent=conductor | V2 verskyn=appear [ het=PAST ] , | V het=PAST | S die=DEFINITE gehoor=audience | Vb begin=begin hande_klap=clap .
      also: S V Vb L2 S2 V2
      not: het die gehoor begin > die gehoor het begin / die gehoor begin het @verb-first-after-clause / het die gehoor gebegin @word-never-changes(begin)
    time-limits.4:
      say: S ons=we | V kan=can | X nie=not | O [ met=with ] die=DEFINITE projek=project | Vb begin=start | L2 voordat=before:voordat>until@until-with(nie_…_voordat) | S2 ons=we | O2 [ die=DEFINITE ] betaling=payment | V2 ontvang=receive [ het=PAST ] | Xb nie=NEGATIVE .
      also: S V (X O) Vb (L2-S2-O2-V2 Xb) / L2 S2 O2 V2 , V S (X O) Vb Xb
    time-limits.5:
      say: S [ die=DEFINITE ] voetgangers=pedestrian+PLURAL | V het=PAST | M geduldig=patiently | Vb gewag=wait | L2 totdat=until@until-with(totdat) | S2 die=DEFINITE verkeerslig=traffic-light | C2 groen=green | V2 geword=become het=PAST .
      also: L2 S2 C2 V2 , V S M Vb / M V S Vb L2 S2 C2 V2
    story.1:
      say: S Nina=nina | V het=PAST | O aan=on:aan haar=her tesis=thesis | Vb gewerk=work | L2 totdat=until | S2 haar=her skootrekenaar=laptop | T2 teen=at:teen dagbreek=dawn | M2 skielik=suddenly | V2 gebreek=break-down het=PAST .
    story.2:
      say: S sy=she | V het=PAST | T nooit=never | O ’n=INDEFINITE rugsteun=backup | Vb gemaak=make | X nie=NEGATIVE , | L2 daarom=so | V2 het=PAST | S2 sy=she | O2 Tom=tom | M2 in=in trane=tear+PLURAL | V2b gebel=call .
      clauses: 2=main
    story.3:
      say: L2 net=just:net>as-soon-as toe=when-link:toe>as-soon-as | S2 hy=he | O2 die=DEFINITE nuus=news | V2 hoor=hear , | V het=PAST | S hy=he | R vir=to:vir haar=she+OBJECT | O ’n=INDEFINITE gedrukte=print+PARTICIPLE kopie=copy | Vb gebring=bring .
    story.4:
      say: S sy=she | V het=PAST | Vb vergeet=forget | L2 dat=that-clause | S2 sy=she | T2 Sondag=sunday | R2 vir=to:vir hom=he+OBJECT | O2 ’n=INDEFINITE konsep=draft | V2 gestuur=send het=PAST .
      clauses: 2=O
    story.5:
      say: S ek=i | V het=PAST | O niks=nothing | Vb verstaan=understand | X nie=NEGATIVE , | L2 maar=but | S2 ek=i | V2 wys=show | O2 dit=it | M2 trots=proudly | R2 vir=to:vir elke=every klant=customer !
      clauses: 2=main
  questions:
    - Wat het Nina vergeet? | Dat Tom ’n konsep het. | Haar wagwoord. | Die datum van haar eksamen.
    - Wat doen Tom met die tesis? | Hy wys dit vir klante. | Hy maak die foute reg. | Hy skryf resepte daarop.

making-a-case:
  title: Stel jou saak
  patterns:
    adding-a-point:
      name: Voeg ’n sterker punt by
      shape: S V nie net C nie , maar ook C
      notes: not-only-with(nie_net,maar_ook) negation-with(nie_…_nie)
    one-or-none:
      name: Een van twee, of nie een nie
      shape:
        - S V óf … óf …
        - S V nóg … nóg …
      notes: either-or-with(óf_…_óf) neither-nor-with(nóg_…_nóg) single-negative(nóg_…_nóg)
  sentences:
    adding-a-point.1:
      say: S hierdie=this woonstel=apartment | V is=be | C nie=not net=only@not-only-with(nie_net,maar_ook) knus=cozy nie=NEGATIVE , | Cb maar=but ook=also bekostigbaar=affordable .
      also:
        - hierdie woonstel is nie net bekostigbaar nie, maar ook knus.
        - hierdie woonstel is nie net knus nie, maar bekostigbaar ook.
        - nie net is hierdie woonstel knus nie, maar ook bekostigbaar.
      not: nie net knus nie , maar ook > nie net knus nie , en ook / geen net knus nie , maar ook @not-only-with(nie_net,maar_ook) / nie net knus nie , ook maar @word-before-word(maar,ook)
    adding-a-point.2:
      say: S sonenergie=solar+energy:sonenergie | V is=be | C nie=not net=only@not-only-with(nie_net,maar_ook) skoner=clean+COMPARATIVE nie=NEGATIVE , | Cb maar=but ook=also goedkoper=cheap+COMPARATIVE | M as=than steenkool=coal .
      also:
        - sonenergie is nie net goedkoper nie, maar ook skoner as steenkool.
        - sonenergie is nie net skoner as steenkool nie, maar ook goedkoper.
        - nie net is sonenergie skoner nie, maar ook goedkoper as steenkool.
        - nie net is sonenergie skoner as steenkool nie, maar ook goedkoper.
    adding-a-point.3:
      say: S u=you:u+POLITE | V het=PAST | X nie=not net=only@not-only-with(nie_net,maar_ook) | O die=DEFINITE probleem=problem | Vb geïdentifiseer=identify | Xb nie=NEGATIVE , | L2 maar=but ook=also | O2 ’n=INDEFINITE oplossing=solution | V2@verb-last gevind=find .
      clauses: 2=main
      also: (X V S O / S V O X) Vb Xb , L2 O2 V2
      not: maar ook ’n oplossing gevind > maar ook gevind ’n oplossing @verb-last / en ook ’n oplossing gevind @not-only-with(nie_net,maar_ook) / maar ook ’n oplossing vind @form-of-word(vind,gevind)
    adding-a-point.4:
      say: S entstowwe=vaccine+PLURAL | V beskerm=protect | O nie=not net=only@not-only-with(nie_net,maar_ook) ons=our kinders=child+PLURAL nie=NEGATIVE , | Ob maar=but [ ook=also ] die=DEFINITE hele=whole gemeenskap=community .
      also:
        - entstowwe beskerm nie net ons kinders nie, maar die hele gemeenskap ook.
        - nie net beskerm entstowwe ons kinders nie, maar ook die hele gemeenskap.
    adding-a-point.5:
      say: S sy=she | V is=be | C nie=not net=only@not-only-with(nie_net,maar_ook) my=my kollega=colleague nie=NEGATIVE , | Cb maar=but ook=also my=my beste=good+SUPERLATIVE>close-adj vriendin=friend:vriendin .
      also:
        - sy is nie net my kollega nie, maar my beste vriendin ook.
        - nie net is sy my kollega nie, maar ook my beste vriendin.
      not: is nie net > nie net is @verb-second / is geen net / is nie enigste @not-only-with(nie_net,maar_ook)
    one-or-none.1:
      say: S ons=we | V kan=can | O die=DEFINITE konferensie=conference | L óf=either@either-or-with(óf_…_óf) | Vb uitstel=postpone | L2 óf=or | M2@manner-before-verb aanlyn=online | V2@verb-last hou=hold-event .
      clauses: 2=main
      also:
        - S V (O L) Vb L2 M2 V2 / S V O L M2 V2 L2 Vb
        - S V O Vb L2 M2 V2 ~L
      not: óf uitstel óf > óf uitstel nóg / albei uitstel óf / óf uitstel en @either-or-with(óf_…_óf)
    one-or-none.2:
      say: S ek=i | V het=have | O nóg=neither@neither-nor-with(nóg_…_nóg) [ die=DEFINITE ] tyd=time | Ob nóg=nor [ die=DEFINITE ] energie=energy | M vir=for [ ’n=INDEFINITE ] rusie=argument-quarrel .
      also: S V Ob O M / (M V S / S V M) (O Ob)
      not: nóg die energie > óf die energie / en die energie / geen die energie @neither-nor-with(nóg_…_nóg)
    one-or-none.3:
      say: S u=you:u+POLITE | V kan=can | O u=your:u+POLITE aansoek=application | M óf=either@either-or-with(óf_…_óf) aanlyn=online | Mb óf=or persoonlik=in-person | Vb indien=submit .
      also:
        - S V O M Vb Mb / S V O Vb , M Mb / O V S M Mb Vb / S V M Mb O Vb
        - u kan u aansoek óf persoonlik óf aanlyn indien.
        - u kan u aansoek aanlyn óf persoonlik indien.
    one-or-none.4:
      say: S nóg=neither@neither-nor-with(nóg_…_nóg) die=DEFINITE verkoper=seller nóg=nor die=DEFINITE vervaardiger=manufacturer | V het=PAST | O op=on my=my klagte=complaint | Vb geantwoord=answer .
      also:
        - S V Vb O / O V S Vb
        - nóg die vervaardiger nóg die verkoper het op my klagte geantwoord.
      not: nóg die vervaardiger het > óf die vervaardiger het / en die vervaardiger het @neither-nor-with(nóg_…_nóg) / nóg die vervaardiger het geen @single-negative(nóg_…_nóg)
    one-or-none.5:
      say: L óf=either@either-or-with(óf_…_óf) | S hierdie=this termometer=thermometer | V is=be | C foutief=faulty , | L2 óf=or | S2 jy=you | V2 het=have | O2 [ ’n=INDEFINITE ] hoë=high koors=fever .
      clauses: 2=main
      also:
        - L S2 V2 O2 , L2 S V C / S V L C , L2 S2 V2 O2 / S2 V2 L O2 , L2 S V C
        - S V C , L2 S2 V2 O2 ~L
    story.1:
      say: S Tom=tom se=POSSESSIVE nuwe=new nagereg=dessert | V bevat=contain | O nie=not net=only perskes=peach+PLURAL nie=NEGATIVE , | Ob maar=but ook=also olywe=olive+PLURAL .
    story.2:
      say: S nóg=neither Mia=mia nóg=nor Leo=leo | V kan=can | O meer=more as=than een=one lepel_vol=spoonful | Vb eet=eat .
    story.3:
      say: X eerlikwaar=frankly , | S jy=you | V moet=must | L óf=either | O die=DEFINITE resep=recipe | Vb verander=change | L2 óf=or | O2 dapperder=brave+COMPARATIVE vriende=friend+PLURAL | V2@verb-last kry=find:kry .
      clauses: 2=main
    story.4:
      say: M effens=slightly gekrenk=offended | V voeg=add | S Tom=tom | O ’n_bietjie=a-little>some asyn=vinegar | Vb by=add+PART | L2 en=and | V2 sit=serve | O2 die=DEFINITE nagereg=dessert | C2 as=as slaai=salad | V2b voor=serve+PART .
      clauses: 2=main
    story.5:
      say: S sy=his vriende=friend+PLURAL | V eet=eat:opeet | O alles=everything | Vb op=eat:opeet+PART | L2 en=and | V2 noem=call-name | O2 hom=he+OBJECT | C2 ’n=INDEFINITE genie=genius .
      clauses: 2=main
  questions:
    - Wat voeg Tom by die gereg? | Asyn. | Heuning. | Room.
    - Wat dink Mia en Leo van die slaai? | Hulle is mal daaroor. | Dit is te suur. | Dit is te soet.

adding-detail:
  title: Meer besonderhede
  patterns:
    owner-or-place:
      name: Beskryf volgens besitter of plek
      shape:
        - S V O wie se S … V
        - S V O waar S … V
      notes: whose-with(wie_se) where-clause-with(waar) verb-last-in-subclause
    extra-information:
      name: Voeg terloops inligting by
      shape: S , wat … V , V …
      notes: extra-information verb-last-in-subclause verb-second
  sentences:
    owner-or-place.1:
      say: S ek=i | V het=have | O ’n=INDEFINITE kollega=colleague | S2 wie=RELATIVE>whose-link@whose-with(wie_se) se=POSSESSIVE dogter=daughter | O2 tjello=cello | V2 speel=play-music .
      clauses: 2=in-O
      not: wie se dogter tjello speel > wie dogter tjello speel @word-needed(se) / wie s’n dogter tjello speel @whose-with(wie_se) / wie se dogter speel tjello @verb-last-in-subclause
    owner-or-place.2:
      say: S dit=this:dit | V is=be | C die=DEFINITE kothuis=cottage | P2 waar=where-link@where-clause-with(waar) | S2 ons=we | O2 ons=our eerste=first somer=summer | M2 saam=together | V2 deurgebring=spend-time het=PAST .
      clauses: 2=in-C
      also: S V C P2 S2 M2 O2 V2
      not: waar > wat / daar / waarheen @where-clause-with(waar)
    owner-or-place.3:
      say: S passasiers=passenger+PLURAL | S2 wie=RELATIVE>whose-link@whose-with(wie_se) se=POSSESSIVE vlugte=flight+PLURAL | V2 gekanselleer=cancel is=PASSIVE+PAST , | V sal=FUTURE | O vergoeding=compensation | Vb ontvang=receive .
      clauses: 2=in-S
      also: S S2 V2 , Vb O ~V
      not: wie se vlugte > wie vlugte @word-needed(se) / wie hulle vlugte @whose-with(wie_se) / wie se die vlugte @word-not-needed(die)
    owner-or-place.4:
      say: V ken=know:ken | S u=you:u+POLITE | O ’n=INDEFINITE plek=place | P2 waar=where-link@where-clause-with(waar) | S2 ek=i | O2 ’n=INDEFINITE bromponie=scooter | V2 kan=can huur=rent-verb ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V het=PAST | O ’n=INDEFINITE onderhoud=interview-verb:onderhoud | Vb gevoer=interview-verb | M@long-phrase-last met=with ’n=INDEFINITE skrywer=author | S2 wie=RELATIVE>whose-link@whose-with(wie_se) se=POSSESSIVE eerste=first roman=novel | C2 ’n=INDEFINITE blitsverkoper=bestseller | V2 geword=become het=PAST .
      clauses: 2=in-M
      also:
        - S V (O M) Vb S2 C2 V2
        - S V O M S2 C2 V2 , Vb / S V M S2 C2 V2 , O Vb
    extra-information.1:
      say: S my=my buurman=neighbor , | S2 wat=RELATIVE@extra-information | C2 ’n=INDEFINITE afgetrede=retired ingenieur=engineer | V2 is=be , | V het=PAST | O my=my teleskoop=telescope | Vb reggemaak=repair .
      clauses: 2=in-S
      also: S , C2 , V O Vb ~S2 ~V2
      not: wat ’n afgetrede ingenieur is > wie ’n afgetrede ingenieur is @word-for-this-sense(wat,wie) / wat is ’n afgetrede ingenieur @verb-last-in-subclause / wat ’n afgetrede ingenieur @word-needed(is)
    extra-information.2:
      say: S die=DEFINITE ou=old meul=mill , | S2 wat=RELATIVE@extra-information | T2 dekades=decade+PLURAL [ lank=for-duration ] | C2 leeg=empty | V2 was=be+PAST , | V is=be | T nou=now | C ’n=INDEFINITE museum=museum .
      clauses: 2=in-S
      also: T V S , S2 T2 C2 V2 , C
      not: leeg was , is nou > was leeg , is nou @verb-last-in-subclause / leeg was , nou is @verb-second / leeg , is nou @word-needed(was)
    extra-information.3:
      say: S mevrou_Novak=ms-novak , | S2 wat=RELATIVE@extra-information | T2 selde=seldom | O2 enigiemand=anyone | V2 prys=praise , | V het=PAST | O my=my skets=sketch | C ’n=INDEFINITE meesterstuk=masterpiece | Vb genoem=call-name .
      clauses: 2=in-S
    extra-information.4:
      say: S hierdie=this materiaal=fabric , | O2 wat=RELATIVE@extra-information | S2 ek=i | P2 in=in Indië=india | V2 gekoop=buy het=PAST , | V is=PASSIVE+PAST | M met=with>by die=DEFINITE hand=hand | Vb gekleur=dye .
      clauses: 2=in-S
      also: S , O2 S2 (P2 V2) , V (M Vb)
      not: wat ek > watter ek @word-for-this-sense(wat,watter) / wat ek dit @word-not-needed(dit) / ek @word-needed(wat)
    extra-information.5:
      say: S Leo=leo | V keer=return:terugkeer | T dikwels=often | Vb terug=return:terugkeer+PART | P@long-phrase-last na=to Kaïro=cairo , | P2 waar=where-link@extra-information | S2 hy=he | T2 vroeër=once-formerly | O2 joernalistiek=journalism | V2 gestudeer=study het=PAST .
      clauses: 2=in-P
      also: (S V T / T V S) (P Vb) , P2 S2 T2 O2 V2
    story.1:
      say: S Mia=mia , | S2 wat=RELATIVE | C2 dol=adore | V2@verb-after-object is=be>adore | M2 oor=about ou=old boeke=book+PLURAL , | V vind=find | P by=at die=DEFINITE mark=market | O ’n=INDEFINITE foto=photo | Pb in=in een=one van=of hulle=they .
      clauses: 2=in-S
    story.2:
      say: S dit=it | V wys=show | O ’n=INDEFINITE jong=young vrou=woman | P op=on die=DEFINITE stoep=porch van=of die=DEFINITE huis=house | P2 waar=where-link | S2 meneer_Silva=mr-silva | V2 woon=live .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V bring=bring | O die=DEFINITE foto=photo | R vir=to:vir meneer_Silva=mr-silva , | S2 wat=RELATIVE | M2 in=in stilte=silence | O2 daarna=at:daarna+it | V2 staar=gaze .
      clauses: 2=in-R
    story.4:
      say: S dit=this:dit | V is=be | C my=my vrou=wife , | O2 wie=RELATIVE>whose-link se=POSSESSIVE gunstelingboek=favorite+book | S2 ek=i | T2 veertig=forty jaar=year gelede=ago | R2 vir=to:vir iemand=someone | V2 geleen=lend het=PAST .
      clauses: 2=in-C
    story.5:
      say: T die=DEFINITE volgende=next oggend=morning | V vind=find | S hy=he | O daardie=that boek=book | P op=on sy=his stoep=porch , | M met=with ’n=INDEFINITE briefie=note van=from Mia=mia .
  questions:
    - Wat het van die boek geword? | Meneer Silva het dit uitgeleen. | Sy vrou het dit verkoop. | ’n Dief het dit gevat.
    - Wat vind meneer Silva die volgende oggend? | Sy vrou se gunstelingboek. | Nog ’n foto. | ’n Ou brief.

decisions:
  title: Besluite
  patterns:
    action-left-out:
      name: Vervang ’n handeling of slaan dit oor
      shape:
        - in plaas daarvan om O te V , V S …
        - S V … sonder om O te V
      notes: instead-with(in_plaas_daarvan_om) without-doing-with(sonder_om) infinitive-last
    preferring-an-action:
      name: Verkies een handeling bo ’n ander
      shape:
        - S V liewer as om … te V
        - S sal eerder O Vb as om … te V
      notes: preference-with(liewer_…_as) preference-with(eerder) than-with(as)
      forms:
        - graag → liewer
  sentences:
    action-left-out.1:
      say: L2 in_plaas_daarvan=instead-of@instead-with(in_plaas_daarvan_om) om=LINKER | O2 ’n=INDEFINITE nuwe=new skootrekenaar=laptop | V2 te=INFINITIVE koop=buy , | V het=PAST | S ek=i | O die=DEFINITE ou=old een=one | Vb reggemaak=repair .
      also:
        - S V O Vb L2 O2 V2 / S V , L2 O2 V2 , O Vb
        - ek het die ou skootrekenaar reggemaak in plaas daarvan om ’n nuwe een te koop.
        - in plaas daarvan om ’n nuwe een te koop, het ek die ou skootrekenaar reggemaak.
      not: te koop , het ek > koop , het ek @fixed-pair(om,te) / te koop , ek het @verb-first-after-clause / te gekoop , het ek @plain-verb-with(te)
    action-left-out.2:
      say: S hy=he | V het=PAST | O die=DEFINITE huurkontrak=lease | Vb onderteken=sign | L2 sonder=without@without-doing-with(sonder_om) om=LINKER | O2 ’n=INDEFINITE prokureur=lawyer | V2 te=INFINITIVE raadpleeg=consult .
      also: L2 O2 V2 , V S O Vb / S V , L2 O2 V2 , O Vb / S V O , L2 O2 V2 , Vb
      not: ’n prokureur te raadpleeg > te raadpleeg ’n prokureur @infinitive-last / ’n prokureur raadpleeg @fixed-pair(om,te) / ’n prokureur te geraadpleeg @plain-verb-with(te)
    action-left-out.3:
      say: S ons=we | V behoort=should | Vb saam=cooperate+PART te=INFINITIVE werk=cooperate | L2 in_plaas_daarvan=instead-of@instead-with(in_plaas_daarvan_om) om=LINKER | O2 mekaar=each-other | V2 te=INFINITIVE blameer=blame .
      also: L2 O2 V2 , V S Vb / S V , L2 O2 V2 , Vb
    action-left-out.4:
      say: V kan=can | S jy=you | O hierdie=this fliek=movie | Vb verstaan=understand | L2 sonder=without@without-doing-with(sonder_om) om=LINKER | O2 [ die=DEFINITE ] onderskrifte=subtitle+PLURAL | V2 te=INFINITIVE lees=read ?
      also: V S , L2 O2 V2 , O Vb / V S O , L2 O2 V2 , Vb / L2 O2 V2 , V S O Vb
      not: te lees > lees / lesende @fixed-pair(om,te) / te gelees @plain-verb-with(te)
    action-left-out.5:
      say: L2 in_plaas_daarvan=instead-of@instead-with(in_plaas_daarvan_om) om=LINKER | O2 hulle=their klavier=piano | V2 te=INFINITIVE verkoop=sell , | V het=PAST | S hulle=they | O dit=it | R aan=to:aan ’n=INDEFINITE skool=school | Vb geskenk=donate .
      also: S V O2 (R Vb) L2 O V2 / L2 O V2 , V S O2 (R Vb) / L2 O2 V2 , V S O Vb R / S V O R Vb L2 O2 V2
    preferring-an-action.1:
      say: S ek=i | V stap=walk | X liewer=prefer:liewer@preference-with(liewer_…_as) | L2 as=than om=LINKER | O2 ’n=INDEFINITE stampvol=crowded bus=bus | V2 te=INFINITIVE neem=take>take-transport .
      also: X V S L2 O2 V2 / X L2 O2 V2 , V S
      not: stap liewer as > liewer stap as @verb-second / stap graag as @form-of-word(graag,liewer) / stap liewer soos @than-with(as)
    preferring-an-action.2:
      say: V wil=want | S jy=you | X liewer=prefer:liewer@preference-with(liewer) | O [ die=DEFINITE ] uie=onion+PLURAL | Vb kap=chop | L2 of=or | O2 [ die=DEFINITE ] aartappels=potato+PLURAL | V2@verb-last skil=peel ?
      clauses: 2=main
      also:
        - V S X O2 V2 L2 O Vb / V S O Vb L2 X O2 V2
        - V S O Vb L2 O2 V2 ~X
    preferring-an-action.3:
      say: S baie=many werknemers=employee+PLURAL | V werk=work | X liewer=prefer:liewer@preference-with(liewer_…_as) | P tuis=at+home:tuis | L2 as=than om=LINKER | T2@time-before-verb elke=every dag=day | V2 te=INFINITIVE pendel=commute .
      also: S V P X L2 T2 V2 / X L2 T2 V2 , V S P
      not: liewer tuis as > liewer tuis soos / liewer tuis van @than-with(as) / verkies tuis as @word-for-this-sense(liewer,verkies)
    preferring-an-action.4:
      say: S ons=we | V sal=FUTURE | X eerder=prefer:eerder@preference-with(eerder_…_as) | O geld=money | Vb verloor=lose | L2 as=than om=LINKER | O2 ons=our kliënte=client+PLURAL | V2 te=INFINITIVE bedrieg=deceive .
      also:
        - X V S O Vb L2 O2 V2 / S V O Vb X L2 O2 V2 / X L2 O2 V2 , V S O Vb
        - S Vb X O L2 O2 V2 ~V
        - ons sal eerder geld verloor as ons kliënte bedrieg.
      not: sal eerder geld verloor as > eerder sal geld verloor as @verb-second / sal eerder verloor geld as @second-verb-last / sal eerder geld verloor soos @than-with(as)
    preferring-an-action.5:
      say: S Sara=sara | V los=solve | O probleme=problem+PLURAL | X liewer=prefer:liewer@preference-with(liewer_…_as) | Vb op=solve+PART | L2 as=than om=LINKER | O2 daaroor=about:daaroor+they | V2 te=INFINITIVE kla=complain .
      also: S V (O X) Vb L2 (O2 V2) / S V O Vb X L2 O2 V2
    story.1:
      say: S ’n=INDEFINITE toonaangewende=prestigious hospitaal=hospital in=in Kanada=canada | V bied=offer | R Sara=sara | O ’n=INDEFINITE goed_betaalde=well-paid pos=job:pos | C as=as direkteur=director | Vb aan=offer+PART .
    story.2:
      say: L2 in_plaas_daarvan=instead-of om=LINKER | O2 dit=it | V2 te=INFINITIVE vier=celebrate , | V vee=sweep | S sy=she | O die=DEFINITE terras=terrace | L3 sonder=without om=LINKER | O3 ’n=INDEFINITE woord=word | V3 te=INFINITIVE sê=say .
    story.3:
      say: X eerlikwaar=frankly , | S ek=i | V behandel=treat-medically | Xb liewer=prefer:liewer | O pasiënte=patient+PLURAL | L2 as=than om=LINKER | T2@time-before-place heeldag=all+day:heeldag | P2 in=in vergaderings=meeting+PLURAL | V2 te=INFINITIVE sit=sit .
    story.4:
      say: L dan=then | V bly=stay | S ons=we | P in=in die=DEFINITE dorp=town | P2 waar=where-link | S2 jy=you | C2 gelukkig=happy | V2 is=be .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V is=be | C verlig=relieved , | L2 en=and | S2 Omar=omar | V2 beken=confess | L3 dat=that-clause | S3 hy=he | X3 in_elk_geval=anyway | O3 hulle=their paspoorte=passport+PLURAL | V3 verloor=lose het=PAST .
      clauses: 2=main 3=O2
  questions:
    - Hoekom wil Sara nie die pos hê nie? | Sy behandel liewer pasiënte. | Die salaris is laag. | Kanada is te koud.
    - Wat beken Omar? | Hy het die paspoorte verloor. | Hy het die kaartjies gekoop. | Hy is bang om te vlieg.

in-a-meeting:
  title: In ’n vergadering
  patterns:
    said-or-believed:
      name: Wat gesê of geglo word
      shape:
        - S V glo …
        - S V na verwagting …
        - daar word Vb dat S … V
      notes: hearsay-with(glo) hearsay-with(daar_word_…_dat) placeholder-subject(daar)
    recommending-and-insisting:
      name: Beveel aan en dring aan
      shape:
        - S beveel aan dat S … V
        - S dring daarop aan dat S … V
      notes: ask-someone-with(dat) verb-last-after(dat) split-verb(aanbeveel)
  sentences:
    said-or-believed.1:
      say: S die=DEFINITE nuwe=new direkteur=director | V is=be | X glo=EVIDENTIAL>say@hearsay-with(glo) | C baie=very veeleisend=demanding .
      not: is glo > glo is @verb-second / is gesê / is geglo @hearsay-with(glo)
    said-or-believed.2:
      say: S ons=our wins=profit | V sal=FUTURE | M na_verwagting=expect:na_verwagting@hearsay-with(na_verwagting) | T volgende=next jaar=year | Mb aansienlik=significantly | Vb styg=rise .
      also: (M V S T / T V S M / S V T M) Mb Vb / (S V M / M V S) Mb Vb T
    said-or-believed.3:
      say: X daar=PLACEHOLDER | V@verb-second word=PASSIVE@hearsay-with(daar_word_vermoed) | Vb vermoed=suspect>believe | L2 dat=that-clause | S2 ’n=INDEFINITE foutiewe=faulty kabel=cable | O2 die=DEFINITE brand=fire-blaze | V2b veroorsaak=cause | V2 het=PAST .
      clauses: 2=S
      also: X V Vb S2 V2 O2 V2b ~L2
      not: daar word vermoed > daar vermoed @word-needed(word) / word vermoed @word-needed(daar) / daar vermoed word @verb-second
    said-or-believed.4:
      say: M volgens_berigte=report-verb:volgens_berigte@hearsay-with(volgens_berigte) | V beplan=plan-verb | S die=DEFINITE twee=two korporasies=corporation+PLURAL | O ’n=INDEFINITE samesmelting=merger .
      also: S V M O / S V O , M
      not: beplan die twee korporasies > die twee korporasies beplan @subject-after-verb-second / is beplan die twee korporasies @word-not-needed(is) / dat beplan die twee korporasies @word-not-needed(dat)
    said-or-believed.5:
      say: X daar=PLACEHOLDER | V@verb-second word=PASSIVE@hearsay-with(daar_word_beraam) | Vb beraam=estimate | L2 dat=that-clause | S2 die=DEFINITE projek=project | T2 ’n=INDEFINITE dekade=decade | V2 sal=FUTURE duur=take-time .
      clauses: 2=S
      also: daar word beraam die projek sal ’n dekade duur.
    recommending-and-insisting.1:
      say: S ek=i | V beveel=recommend@split-verb(aanbeveel) | Vb aan=recommend+PART | L2 dat=that-clause@ask-someone-with(dat) | S2 u=you:u+POLITE | O2 ’n=INDEFINITE rugsteun=backup van=of u=your:u+POLITE data=data | V2 maak=make .
      clauses: 2=O
      also:
        - ek beveel aan dat u ’n rugsteun maak van u data.
        - ek beveel aan dat u van u data ’n rugsteun maak.
        - ek beveel aan u maak ’n rugsteun van u data.
      not: beveel aan dat > aanbeveel dat @split-verb(aanbeveel) / beveel aan om @word-for-this-sense(dat,om) / aan beveel dat @verb-second
    recommending-and-insisting.2:
      say: S mevrou_Novak=ms-novak | V dring=insist | M daarop=on:daarop+it>insist@verb-takes-preposition(aandring,op) | Vb aan=insist+PART | L2 dat=that-clause | S2 elke=every werknemer=employee | C2 stiptelik=punctual | V2 moet=must wees=be .
      clauses: 2=O
      not: stiptelik moet wees > moet wees stiptelik @verb-last-after(dat) / stiptelik wees @word-needed(moet) / stiptelik moet te wees @plain-verb-with(moet)
    recommending-and-insisting.3:
      say: S ek=i | V stel=suggest@split-verb(voorstel) | Vb voor=suggest+PART | L2 dat=that-clause | S2 ons=we | O2 die=DEFINITE reklameveldtog=advertising+campaign | T2 tot=until:tot [ die=DEFINITE ] lente=spring | V2 uitstel=postpone .
      clauses: 2=O
      also: S V Vb L2 S2 O2 V2 T2
    recommending-and-insisting.4:
      say: S die=DEFINITE werkers=worker+PLURAL | V het=PAST | Vb geëis=demand | L2 dat=that-clause@ask-someone-with(dat) | S2 die=DEFINITE maatskappy=company | O2 hulle=their lone=wage+PLURAL | V2 verhoog=raise .
      clauses: 2=O
      not: hulle lone verhoog > verhoog hulle lone @verb-last-after(dat) / hulle lone te verhoog @word-not-needed(te) / hulle lone verhoog het @demand-takes-form(PRESENT)
    recommending-and-insisting.5:
      say: V beveel=recommend@split-verb(aanbeveel) | S u=you:u+POLITE | Vb aan=recommend+PART | L2 dat=that-clause@ask-someone-with(dat) | S2 ek=i | O2 ’n=INDEFINITE ander=other verskaffer=supplier | V2 soek=look-for ?
      clauses: 2=O
      also: V S Vb S2 V2 O2 ~L2
    story.1:
      say: S die=DEFINITE nuwe=new kliënt=client , ’n=INDEFINITE welgestelde=wealthy bankier=banker , | V haat=hate | O dit=it | X glo=EVIDENTIAL>say | L2 om=LINKER | V2 te=INFINITIVE wag=wait .
    story.2:
      say: S ek=i | V dring=insist | M daarop=on:daarop+it>insist | Vb aan=insist+PART | L2 dat=that-clause | S2 u=you:u+POLITE | T2 môre=tomorrow | T2b presies=precisely om=at:om negeuur=nine+oclock | P2 hier=here | V2 moet=must wees=be .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V daag=arrive:opdaag | T twintig=twenty minute=minute+PLURAL laat=late-adv | Vb op=arrive:opdaag+PART | L2 en=and | V2 stap=enter:binnestap | M2 senuweeagtig=nervously | O2 ’n=INDEFINITE leë=empty konferensiekamer=conference-room | V2b binne=enter:binnestap+PART .
      clauses: 2=main
    story.4:
      say: V het=PAST | S ons=we | O die=DEFINITE kliënt=client | M as_gevolg_van=because-of my=i+OBJECT | Vb verloor=lose ?
    story.5:
      say: S hy=he | V word=PASSIVE | T om=at:om tienuur=ten+oclock | Vb verwag=expect , | L2 maar=but | S2 ek=i | V2 het=PAST | O2 negeuur=nine+oclock | V2b gesê=say | L3 omdat=because | S3 ek=i | O3 u=you:u+POLITE | M3 goed=well | V3 ken=know:ken .
      clauses: 2=main 3=under-2
  questions:
    - Hoe lank ná negeuur daag Mia op? | Twintig minute. | Vyf minute. | ’n Uur.
    - Hoekom is die kliënt nie daar nie? | Die vergadering begin later. | Hy is reeds weg. | Hy het sy trein verpas.

two-sides:
  title: Twee kante
  patterns:
    contrasting-facts:
      name: Stel twee feite teenoor mekaar
      shape: S V … , terwyl S … V
      notes: whereas-with(terwyl) verb-last-after(terwyl)
    despite-obstacles:
      name: Wat ten spyte van ’n hindernis waar bly
      shape:
        - ondanks M V S …
        - S V … , selfs al V S …
      notes: despite-with(ondanks) even-if-with(selfs_al) verb-before-subject-after(al)
      forms:
        - die reën → ondanks die reën, ten spyte van die reën
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V is=be | C ’n=INDEFINITE optimis=optimist , | L2 terwyl=whereas@whereas-with(terwyl) | S2 sy=his vrou=wife | C2 ’n=INDEFINITE pessimis=pessimist | V2 is=be .
      also:
        - L2 S2 C2 V2 , V S C / L2 S C V , V2 S2 C2
        - S2 V2 C2 , L2 S C V
      not: sy vrou ’n pessimis is > sy vrou is ’n pessimis / is sy vrou ’n pessimis @verb-last-after(terwyl) / sy vrou ’n pessimis wees @form-of-word(wees,is)
    contrasting-facts.2:
      say: S ek=i | V hou=like | O van=of hedendaagse=contemporary argitektuur=architecture , | L2 terwyl=whereas@whereas-with(terwyl) | S2 my=my ouer_broer=older-brother | O2 Middeleeuse=medieval kastele=castle+PLURAL | V2 verkies=prefer .
      also: L2 S2 O2 V2 , V S O / L2 S (O V) , V2 S2 O2 / S2 V2 O2 , L2 S (O V)
    contrasting-facts.3:
      say: S die=DEFINITE stedelike=urban bevolking=population | V groei=grow , | L2 terwyl=whereas@whereas-with(terwyl) | S2 die=DEFINITE landelike=rural [ bevolking=population ] | V2 krimp=shrink .
      also: L2 S2 V2 , V S / L2 S V , V2 S2 / S2 V2 , L2 S V
    contrasting-facts.4:
      say: S jy=you | V het=have | O ’n=INDEFINITE vaste=fixed salaris=salary , | L2 terwyl=whereas@whereas-with(terwyl) | S2 my=my inkomste=income | T2 elke=every maand=month | V2 verander=change-intransitive .
      also:
        - L2 S2 T2 V2 , V S O / L2 S O V , V2 S2 T2
        - S2 V2 T2 , L2 S O V
      not: terwyl my inkomste > tydens my inkomste @word-for-this-sense(terwyl,tydens) / teenoor my inkomste @whereas-with(terwyl) / my inkomste terwyl @linker-first
    contrasting-facts.5:
      say: S uile=owl+PLURAL | V jag=hunt | T gewoonlik=usually | Tb snags=at+night:snags , | L2 terwyl=whereas@whereas-with(terwyl) | S2 arende=eagle+PLURAL | T2 bedags=in+daytime:bedags | V2 jag=hunt .
      also: T V S Tb , L2 S2 T2 V2 / L2 S2 T2 V2 , V S T Tb / L2 S T Tb V , V2 S2 T2 / S2 V2 T2 , L2 S T Tb V
      not: arende bedags jag > arende jag bedags / jag arende bedags / bedags jag arende @verb-last-after(terwyl)
    despite-obstacles.1:
      say: M ondanks=despite@despite-with(ondanks) [ die=DEFINITE ] swaar=heavy-intense reën=rain | V het=PAST | S sy=she | O haar=her eerste=first marathon=marathon | Vb voltooi=finish .
      also: S V (M O) Vb / S V O Vb , M
      not: reën het sy > reën sy het @subject-after-verb-second / reën maar het sy @word-not-needed(maar) / reën sy @word-needed(het)
    despite-obstacles.2:
      say: S ek=i | V sal=FUTURE | Vb aanhou=continue skryf=write , | L2 [ selfs=even ] al=even-if:al@even-if-with(selfs_al) | V2@verb-before-subject-after(al) publiseer=publish | S2 niemand=nobody | O2 my=my roman=novel | X2 nie=NEGATIVE .
      also: L2 V2 S2 O2 X2 , (V S) Vb
      not: publiseer niemand my roman nie > niemand my roman publiseer nie / niemand publiseer my roman nie @verb-before-subject-after(al) / publiseer niemand my roman @fixed-pair(niemand,nie)
    despite-obstacles.3:
      say: M ten_spyte_van=despite:ten_spyte_van@despite-with(ten_spyte_van) sy=his beskeie=modest-small pensioen=pension | V help=help | S hy=he | O sy=his bure=neighbor+PLURAL | T altyd=always | Mb gulhartig=generously .
      also: (M V S / S V M) (O T Mb / T (O Mb)) / S V (O T Mb / T (O Mb)) , M
    despite-obstacles.4:
      say: S julle=you-plural | V moet=must | O die=DEFINITE reëls=rule+PLURAL | Vb gehoorsaam=obey , | L2 [ selfs=even ] al=even-if:al@even-if-with(selfs_al) | V2@verb-before-subject-after(al) lyk=seem | S2 hulle=they | C2 absurd=absurd .
      also: L2 V2 S2 C2 , (V S) O Vb / L2 V2 O C2 , (V S) S2 Vb
      not: lyk hulle absurd > hulle lyk absurd / hulle absurd lyk @verb-before-subject-after(al) / lyk hulle absurde @word-never-changes(absurd)
    despite-obstacles.5:
      say: M ondanks=despite@despite-with(ondanks) verskeie=several terugslae=setback+PLURAL | V is=be | S ons=we | T steeds=still:steeds | C optimisties=optimistic | Mb oor=about die=DEFINITE uitkoms=outcome .
      also:
        - S V M T C Mb / S V T C Mb , M
        - (M V S / S V M) T Mb C / S V T Mb C , M
        - ondanks verskeie terugslae is ons nogtans optimisties oor die uitkoms.
        - ondanks verskeie terugslae is ons nogtans steeds optimisties oor die uitkoms.
        - ons is ondanks verskeie terugslae nogtans optimisties oor die uitkoms.
      not: ondanks > hoewel @word-for-this-sense(ondanks,hoewel) / ondanks van @word-not-needed(van) / nogtans @word-for-this-sense(ondanks,nogtans)
    story.1:
      say: S Nina=nina | V wil=want | O na=to die=DEFINITE sterre=star+PLURAL | Vb kyk=watch , | L2 terwyl=whereas | S2 Leo=leo | P2 langs=next-to die=DEFINITE kaggel=fireplace | V2 wil=want bly=stay .
    story.2:
      say: S ek=i | V gaan=go | P teen=against die=DEFINITE heuwel=hill op=up , | L2 al=even-if:al | V2@verb-before-subject-after(al) moet=must | S2 ek=i | M2 alleen=alone | V2b gaan=go .
    story.3:
      say: M ondanks=despite die=DEFINITE ysige=icy wind=wind | V dra=carry | S Leo=leo | O haar=her teleskoop=telescope , | L2 en=and | S2 hy=he | V2 brom=grumble | M2 aanhoudend=constantly .
      clauses: 2=main
    story.4:
      say: P heel_bo=at+top:bo | V kyk=look | S hy=he | Pb deur=through die=DEFINITE teleskoop=telescope | L2 en=and | V2 snak_na_asem=gasp | M2 van=of>in verbasing=amazement .
      clauses: 2=main
    story.5:
      say: T twee=two uur=hour later=later | V wil=want | S Nina=nina | M dringend=desperately | P huis=home toe=to:toe | Vb gaan=go , | L2 terwyl=whereas | S2 Leo=leo | V2 weier=refuse | L3 om=LINKER | V3 te=INFINITIVE loop=leave:loop .
      clauses: 3=O2
  questions:
    - Wat doen Leo op pad boontoe? | Hy dra die teleskoop. | Hy sing ’n liedjie. | Hy neem foto’s.
    - Wie wil op die ou end huis toe gaan? | Nina. | Leo. | Albei van hulle.
