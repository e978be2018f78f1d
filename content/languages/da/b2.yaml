imagining:
  title: At forestille sig
  patterns:
    unreal-condition:
      name: At forestille sig en anden situation
      shape: hvis S V+de O , ville S V
      notes: unreal-condition-with(hvis) past-form-for-unreal unreal-result-with(ville)
      forms:
        - jeg har → hvis jeg havde
        - jeg lærer → jeg ville lære
    making-wishes:
      name: At udtrykke et ønske
      shape: S ville ønske , at S V+de O
      notes: wish-with(ville_ønske) past-form-for-unreal
      forms:
        - har → havde
        - er → var
        - kan → kunne
  sentences:
    unreal-condition.1:
      say: L2 hvis=if | S2 jeg=i | V2 havde=have+PAST@past-form-for-unreal | O2 mere=more tid=time , | V ville=CONDITIONAL@unreal-result-with(ville) | S jeg=i | Vb lære=learn | O endnu=other:endnu_en et=INDEFINITE sprog=language .
      also:
        - S V Vb O , L2 S2 V2 O2
        - V2 S2 O2 , V S Vb O ~L2
      not: havde mere tid , ville jeg > har mere tid , ville jeg @past-form-for-unreal / havde mere tid , jeg ville @verb-first-after-clause / haft mere tid , ville jeg @form-needed(PAST)
    unreal-condition.2:
      say: O hvad=what | V ville=CONDITIONAL@unreal-result-with(ville) | S du=you | Vb gøre=do , | L2 hvis=if | S2 du=you | V2 var=be+PAST@past-form-for-unreal | C2 millionær=millionaire ?
      also: L2 S2 V2 C2 , O V S Vb
      not: du var > du er / du være @past-form-for-unreal / var du @subject-before-verb
    unreal-condition.3:
      say: L2 hvis=if | S2 vores=our lønninger=salary+PLURAL | V2 var=be+PAST@past-form-for-unreal | C2 højere=high+COMPARATIVE , | V ville=CONDITIONAL | S vi=we | Vb købe=buy | O en=INDEFINITE større=big+COMPARATIVE lejlighed=apartment .
      also:
        - S V Vb O , L2 S2 V2 C2
        - V2 S2 C2 , V S Vb O ~L2
      not: ville vi købe > vi ville købe @verb-first-after-clause / ville vi at købe / ville vi køber @plain-verb-with(ville)
    unreal-condition.4:
      say: S cyklisterne=cyclist+PLURAL+DEFINITE | V ville=CONDITIONAL@unreal-result-with(ville) | Vb føle=feel sig=REFLEXIVE | C mere=more trygge=safe:tryg , | L2 hvis=if | S2 denne=this tunnel=tunnel | V2 havde=have+PAST | O2 bedre=good+COMPARATIVE belysning=lighting .
      also:
        - L2 S2 V2 O2 , V S Vb C
        - V2 S2 O2 , V S Vb C ~L2
    unreal-condition.5:
      say: L2 hvis=if | S2 bierne=bee+PLURAL+DEFINITE | V2 forsvandt=disappear+PAST@past-form-for-unreal , | V ville=CONDITIONAL | S mange=many plantearter=plant+species+PLURAL | X ikke=not | Vb overleve=survive .
      also:
        - S V X Vb , L2 S2 V2
        - V2 S2 , V S X Vb ~L2
    making-wishes.1:
      say: S jeg=i | V ville=CONDITIONAL | Vb ønske=wish@wish-with(ville_ønske) , | L2 [ at=that-clause ] | S2 jeg=i | V2 havde=have+PAST | O2 mere=more energi=energy | T2 om=in:om morgenen=morning+DEFINITE .
      clauses: 2=O
      also: T2 V S Vb , L2 S2 V2 O2
      not: jeg havde > jeg har / jeg have @past-form-for-unreal / havde jeg @subject-before-verb
    making-wishes.2:
      say: S jeg=i | V ville=CONDITIONAL | Vb ønske=wish@wish-with(ville_ønske) , | L2 [ at=that-clause ] | S2 min=my værelseskammerat=roommate | X2 ikke=not | V2 snorkede=snore+PAST | M2 så=so-degree højt=loudly .
      clauses: 2=O
      not: ikke snorkede > snorkede ikke @negation-before-verb-in-subclause / ikke snorker / ikke snorke @past-form-for-unreal
    making-wishes.3:
      say: S Sara=sara | V ville=CONDITIONAL | Vb ønske=wish , | L2 [ at=that-clause ] | S2 hendes=her vagtplan=schedule:en_vagtplan på=on>at hospitalet=hospital+DEFINITE | V2 var=be+PAST@past-form-for-unreal | C2 mere=more fleksibel=flexible .
      clauses: 2=O
      also: Sara ville ønske, at hendes vagtplan var mere fleksibel på hospitalet.
    making-wishes.4:
      say: S vi=we | V ville=CONDITIONAL | Vb ønske=wish , | L2 [ at=that-clause ] | S2 du=you | V2 kunne=can+PAST@past-form-for-unreal | V2b se=see | O2 den_her=this:den_her regnbue=rainbow | M2 [ sammen=together ] med=with os=we+OBJECT .
      clauses: 2=O
      not: kunne se > kan se @past-form-for-unreal / kunne så / kunne at se @plain-verb-with(kunne)
    making-wishes.5:
      say: V ønsker=wish | S du=you | T nogle_gange=sometimes>ever , | L2 [ at=that-clause ] | S2 du=you | V2 boede=live+PAST@past-form-for-unreal | P2 i=in en=INDEFINITE stille=quiet forstad=suburb ?
      clauses: 2=O
    story.1:
      say: M træt=tired og=and nedtrykt=gloomy | V står=stand | S Tom=tom | Vb og=and skræller=peel | O kartofler=potato+PLURAL | P i=in sit=his:sin varme=hot køkken=kitchen .
    story.2:
      say: S jeg=i | V ville=CONDITIONAL | Vb ønske=wish , | S2 jeg=i | V2 havde=have+PAST | O2 en=INDEFINITE yacht=yacht | M2 i_stedet_for=instead-of en=INDEFINITE restaurant=restaurant .
      clauses: 2=O
    story.3:
      say: L2 hvis=if | S2 du=you | V2 havde=have+PAST | O2 en=INDEFINITE yacht=yacht , | O hvad=what | V ville=CONDITIONAL | S du=you | X så=then | Vb lave=make>do | T hele=whole>all dagen=day+DEFINITE ?
    story.4:
      say: S jeg=i | V ville=CONDITIONAL | Vb sejle=sail | P ud=out til=to en=INDEFINITE ø=island | L2 og=and | V2 lave=make>cook | O2 fiskegryde=fish+stew | R2 til=to>for landsbyboerne=villager+PLURAL+DEFINITE .
      clauses: 2=main
    story.5:
      say: X tillykke=congratulations , | S du=you | V har=AUXILIARY | T lige=just | Vb åbnet=open+PARTICIPLE | O endnu=other:endnu_en en=INDEFINITE restaurant=restaurant !
  questions:
    - Hvad laver Tom, mens han drømmer? | Han skræller kartofler. | Han vasker op. | Han bager brød.
    - Hvad ville Tom gøre på øen? | Lave mad til folk. | Sove på stranden. | Bygge et hus.

regrets:
  title: Fortrydelse
  patterns:
    unreal-past:
      name: At forestille sig en anden fortid
      shape:
        - hvis S havde V+t , ville S have V+t
        - hvis S havde V+t , havde S V+t
      notes: unreal-past-with(havde) unreal-result-with(ville_have) verb-first-after-clause
      forms:
        - nå → havde nået, ville have nået
        - komme → var kommet, ville være kommet
    past-mistakes:
      name: Hvad man burde have gjort
      shape:
        - S skulle have V+t O
        - S burde ikke have V+t O
      notes: should-have-with(skulle_have) should-have-with(burde_have)
      forms:
        - læse → skulle have læst
  sentences:
    unreal-past.1:
      say: L2 hvis=if | S2 jeg=i | V2 var=AUXILIARY+PAST@unreal-past-with(var_gået) | V2b gået=go+PARTICIPLE>leave | T2 tidligere=early+COMPARATIVE , | V ville=CONDITIONAL | S jeg=i | Vb have=AUXILIARY nået=catch-transport+PARTICIPLE | O toget=train+DEFINITE .
      also:
        - S V Vb O , L2 S2 V2 V2b T2
        - V2 S2 V2b T2 , V S Vb O ~L2
      not: ville jeg have nået > jeg ville have nået @verb-first-after-clause / ville jeg har nået @plain-verb-with(ville) / ville jeg have nå @verb-form-after(have,PARTICIPLE)
    unreal-past.2:
      say: L2 hvis=if | S2 du=you | V2 havde=AUXILIARY+PAST@unreal-past-with(havde_fulgt) | V2b fulgt=follow+PARTICIPLE | O2 opskriften=recipe+DEFINITE , | V var=AUXILIARY+PAST | S pandekagerne=pancake+PLURAL+DEFINITE | X ikke=not | Vb brændt=burn-intransitive+PARTICIPLE på=burn-intransitive+PART .
      also:
        - S V X Vb , L2 S2 V2 V2b O2
        - V2 S2 V2b O2 , V S X Vb ~L2
      not: havde fulgt > har fulgt @unreal-past-with(havde_fulgt) / havde følge / havde fulgte @verb-form-after(havde,PARTICIPLE)
    unreal-past.3:
      say: S vi=we | V ville=CONDITIONAL | Vb være=AUXILIARY@auxiliary-choice(ankomme,være) ankommet=arrive+PARTICIPLE | T tidligere=earlier>soon , | L2 hvis=if | S2 vi=we | V2 havde=AUXILIARY+PAST@unreal-past-with(havde_valgt) | V2b valgt=choose+PARTICIPLE | O2 en=INDEFINITE anden=other rute=route .
      also:
        - L2 S2 V2 V2b O2 , V S Vb T
        - V2 S2 V2b O2 , V S Vb T ~L2
    unreal-past.4:
      say: L2 hvis=if | S2 helikopteren=helicopter+DEFINITE | X2 ikke=not | V2 var=AUXILIARY+PAST@unreal-past-with(var_kommet) | V2b kommet=come+PARTICIPLE , | V ville=CONDITIONAL | S sømændene=sailor+PLURAL+DEFINITE | Vb være=AUXILIARY druknet=drown+PARTICIPLE .
      also:
        - S V Vb , L2 (S2 X2) V2 V2b / L2 X2 S2 V2 V2b , V S Vb
        - V2 (S2 X2) V2b , V S Vb ~L2
      not: ikke var kommet > var ikke kommet @negation-before-verb-in-subclause / ikke er kommet @unreal-past-with(var_kommet) / ikke var komme @verb-form-after(var,PARTICIPLE)
    unreal-past.5:
      say: V ville=CONDITIONAL@unreal-result-with(ville_have) | S hun=she | Vb have=AUXILIARY sagt_op=resign+PARTICIPLE , | L2 hvis=if | S2 hendes=her arbejdsgiver=employer | V2 havde=AUXILIARY+PAST | V2b betalt=pay+PARTICIPLE | R2 [ hende=she+OBJECT ] | O2 mere=more ?
      also: L2 S2 V2 V2b R2 O2 , V S Vb
    past-mistakes.1:
      say: S jeg=i | V skulle=must+PAST>should@should-have-with(skulle_have) | Vb have=AUXILIARY læst=read+PARTICIPLE | O kontrakten=contract+DEFINITE | M mere=more grundigt=carefully:grundigt .
      also: O V S Vb M
      not: have læst > har læst / havde læst @plain-verb-with(skulle) / have læse @verb-form-after(have,PARTICIPLE)
    past-mistakes.2:
      say: S du=you | V burde=should+PAST@should-have-with(burde_have) | Vb have=AUXILIARY rådført=consult+PARTICIPLE dig=REFLEXIVE | O med=with en=INDEFINITE læge=doctor , | L2 før=before | S2 du=you | V2 tog=take-medicine+PAST | O2 denne=this medicin=medication .
      also: L2 S2 V2 O2 , V S Vb O
    past-mistakes.3:
      say: S vi=we | V skulle=must+PAST>should@should-have-with(skulle_have) | X ikke=not | Vb have=AUXILIARY brugt=spend+PARTICIPLE | O hele=whole>all vores=our opsparing=savings | M på=on møbler=furniture+PLURAL .
      not: skulle ikke have brugt > ikke skulle have brugt / skulle have ikke brugt @negation-after-verb / skulle ikke have brugte @verb-form-after(have,PARTICIPLE)
    past-mistakes.4:
      say: S producenten=manufacturer+DEFINITE | V burde=should+PAST@should-have-with(burde_have) | Vb have=AUXILIARY advaret=warn+PARTICIPLE | O kunderne=customer+PLURAL+DEFINITE | Ob om=about de=DEFINITE+PLURAL defekte=faulty kabler=cable+PLURAL .
      also: producenten burde have advaret kunderne om defekte kabler.
      not: have advaret > at have advaret / har advaret @plain-verb-with(burde) / have advarede @verb-form-after(have,PARTICIPLE)
    past-mistakes.5:
      say: V burde=should+PAST@should-have-with(burde_have) | S jeg=i | Vb have=AUXILIARY reageret=respond+PARTICIPLE | M mere=more roligt=calmly | O på=on>to hendes=her kritik=criticism ?
      also: V S Vb O M
    story.1:
      say: S hr._Silva=mr-silva | V vender=return | P hjem=home fra=from en=INDEFINITE lang=long rejse=trip | L2 og=and | V2 finder=find | O2 sin=his:sin have=garden | C2 fuld=full af=of ukrudt=weed .
      clauses: 2=main
    story.2:
      say: X undskyld=sorry , | S jeg=i | V burde=should+PAST | Xb ikke=not | Vb have=AUXILIARY forsømt=neglect+PARTICIPLE | O din=your have=garden .
    story.3:
      say: T så=then | V opdager=discover | S de=they | O et=INDEFINITE enormt=enormous græskar=pumpkin | P bag=behind hækken=hedge+DEFINITE .
    story.4:
      say: L2 hvis=if | S2 jeg=i | V2 havde=AUXILIARY+PAST | V2b været=be+PARTICIPLE | P2 her=here , | V havde=AUXILIARY+PAST | S jeg=i | Vb fjernet=remove+PARTICIPLE | O den_her=this:den_her plante=plant | M sammen=together med=with ukrudtet=weed+DEFINITE .
    story.5:
      say: S græskarret=pumpkin+DEFINITE | V vinder=win | O en=INDEFINITE præmie=prize , | L2 og=and | T2 nu=now | V2 kalder=call-name | S2 Omar=omar | O2 sig=self:sig | M2 stolt=proudly | C2 gartner=gardener .
      clauses: 2=main
  questions:
    - Hvor vokser græskarret? | Bag hækken. | Ved siden af lågen. | Under en bænk.
    - Hvorfor overlevede planten? | Omar forsømte haven. | Omar vandede den hver dag. | Hr. Silva dækkede den til.

getting-things-done:
  title: At få ting gjort
  patterns:
    having-things-done:
      name: At få noget gjort af andre
      shape:
        - S får V+t O
        - S får O V+t
      notes: have-done-with(få) verb-form-after(få,PARTICIPLE)
      forms:
        - male → får malet
        - reparere → fik repareret
    making-and-letting:
      name: At få nogen til noget eller lade dem gøre det
      shape:
        - S får O til at V
        - S lader O V
      notes: causative-with(få_til_at) permission-with(lade) plain-verb-with(lade)
      forms:
        - få → fik
        - lade → lod
  sentences:
    having-things-done.1:
      say: S jeg=i | V fik=get+PAST@have-done-with(fik) | Vb repareret=repair+PARTICIPLE | O min=my bærbare=laptop | P i=in>at en=INDEFINITE butik=store tæt_på=near markedet=market+DEFINITE .
      also: S V O Vb P / P V S (Vb O) / O V S Vb P
      not: fik repareret > fik reparere / fik at reparere @verb-form-after(fik,PARTICIPLE) / gjorde repareret @have-done-with(fik)
    having-things-done.2:
      say: S vi=we | V får=get@have-done-with(får) | Vb malet=paint+PARTICIPLE | O loftet=ceiling+DEFINITE i=in køkkenet=kitchen+DEFINITE | T [ i=in ] næste=next uge=week .
      also:
        - S V O Vb T / T V S (Vb O) / S V T (Vb O)
        - vi får loftet malet i køkkenet i næste uge.
        - i næste uge får vi loftet malet i køkkenet.
      not: får malet > får male / får at male @verb-form-after(får,PARTICIPLE) / gør malet @have-done-with(får)
    having-things-done.3:
      say: P hvor=where | V kan=can | S jeg=i | Vb få=get@have-done-with(få) | O mit=my eksamensbevis=diploma | Vc oversat=translate+PARTICIPLE | M til=to>into engelsk=english ?
      also: P V S Vb Vc O M
    having-things-done.4:
      say: S du=you | V bør=should | Vb få=get@have-done-with(få) | Vc renset=clean-verb+PARTICIPLE | O din=your skorsten=chimney | T før=before vinteren=winter+DEFINITE .
      also:
        - S V Vb O Vc T / T V S Vb (Vc O) / O V S Vb Vc T
        - S V T Vb (Vc O)
      not: få renset > får renset @plain-verb-with(bør) / få renser @verb-form-after(få,PARTICIPLE) / gøre renset @have-done-with(få)
    having-things-done.5:
      say: S fru_Novak=ms-novak | V fik=get+PAST@have-done-with(fik) | Vb trykt=print+PARTICIPLE | O nye=new brochurer=brochure+PLURAL | M til=to>for konferencen=conference+DEFINITE .
      also: S V O Vb M / M V S (Vb O)
    making-and-letting.1:
      say: S kunden=client+DEFINITE | V fik=get+CAUSATIVE+PAST@causative-with(få_til_at) | O os=we+OBJECT | Vb til=to at=INFINITIVE ændre=change | Ob designet=design+DEFINITE | T tre=three gange=time-occasion+PLURAL .
      also: T V S O Vb Ob / S V O T Vb Ob
      not: fik os til at > gjorde os til at @causative-with(få_til_at) / fik os at @word-needed(til) / fik os til @word-needed(at)
    making-and-letting.2:
      say: S min=my værtinde=landlady | V lader=let@permission-with(lader) | O mig=i+OBJECT | Vb opbevare=keep-store | Ob min=my cykel=bicycle | P i=in kælderen=cellar+DEFINITE .
      not: mig opbevare > mig at opbevare / mig opbevarer @plain-verb-with(lader) / jeg opbevare @form-of-word(jeg,mig)
    making-and-letting.3:
      say: S denne=this melodi=melody | V får=get+CAUSATIVE@causative-with(få_til_at) | O@pronoun-early mig=i+OBJECT | T altid=always | Vb til=to at=INFINITIVE tænke=think | Ob på=on>about min=my kone=wife .
      also: S V T O Vb Ob
      not: til at tænke > tænke @causative-with(få_til_at) / at tænke @word-needed(til) / til at tænker @verb-form-after(at,INFINITIVE)
    making-and-letting.4:
      say: V lad=let+IMPERATIVE@permission-with(lade) | X [ venligst=please:venligst ] | Xb ikke=not | O din=your hund=dog | Vb tygge=chew | Ob i=in gulvtæppet=rug+DEFINITE .
      also:
        - X V Xb O Vb Ob
        - V Xb O Vb Ob , X
    making-and-letting.5:
      say: S Sara=sara og=and Omar=omar | V lod=let+PAST@permission-with(lod) | O deres=their datter=daughter | Vb pynte=decorate | Ob kagen=cake+DEFINITE | T i_går=yesterday .
      also:
        - T V S O Vb Ob / S V T O Vb Ob
        - Omar og Sara lod deres datter pynte kagen i går.
        - i går lod Omar og Sara deres datter pynte kagen.
      not: datter pynte > datter at pynte / datter pyntede / datter til at pynte @plain-verb-with(lod)
    story.1:
      say: S Omar=omar | V får=get | O sit=his:sin eneste=only-adj jakkesæt=suit | Vb renset=clean-verb+PARTICIPLE | M til=to>for skolekoncerten=school+concert+DEFINITE .
    story.2:
      say: L2 før=before | S2 han=he | V2 går=go>leave , | V lader=let | S han=he | O sin=his:sin datter=daughter | Vb sidde=sit | P på=on skødet=lap+DEFINITE | Vc og=and spise=eat | Ob kirsebær=cherry+PLURAL .
    story.3:
      say: X der=PLACEHOLDER | V kommer=come>appear | S@existing-thing-after-verb en=INDEFINITE rød=red plet=stain | P på=on hans=his jakke=jacket , | L2 og=and | S2 Sara=sara | V2 får=get+CAUSATIVE | O2 ham=he+OBJECT | V2b til=to at=INFINITIVE stå=stand | M2 stille=still-motionless .
      clauses: 2=main
    story.4:
      say: S hun=she | V fæstner=pin-verb | M roligt=calmly | O en=INDEFINITE tulipan=tulip | P over=over pletten=stain+DEFINITE .
    story.5:
      say: P til=to>at koncerten=concert+DEFINITE | V siger=say | S hans=his kolleger=colleague+PLURAL , | L2 at=that-clause | S2 han=he | T2 aldrig=never | V2 har=AUXILIARY | V2b set=look-seem+PARTICIPLE | C2 så=so-degree elegant=elegant | V2c ud=look-seem+PART .
      clauses: 2=O
  questions:
    - Hvad skyldes pletten? | Kirsebær. | Tomatsuppe. | Rød maling.
    - Hvordan løser Sara problemet? | Hun skjuler pletten. | Hun vasker jakken. | Hun låner et jakkesæt.

cause-and-effect:
  title: Årsag og virkning
  patterns:
    degree-and-result:
      name: At sige, hvor stærk virkningen er
      shape: S V så C , at S V
      notes: degree-result-with(så) fixed-pair(så,at)
    growing-together:
      name: To ting, der ændrer sig i takt
      shape: jo M+ere S V , desto M+ere V S
      notes: the-more-with(jo,desto) comparison-first subject-after-verb-second
      forms:
        - jo mere, desto bedre
        - jo mere, jo bedre
  sentences:
    degree-and-result.1:
      say: S suppen=soup+DEFINITE | V var=be+PAST | C så=so-degree@degree-result-with(så) salt=salty , | L2 [ at=that-clause ] | S2 ingen=nobody | V2 kunne=can+PAST | V2b spise=eat | O2 den=it:den .
      not: så salt , at > meget salt , at @degree-result-with(så) / så salt , som / så salt , end @fixed-pair(så,at)
    degree-and-result.2:
      say: S tågen=fog+DEFINITE | V var=be+PAST | C så=so-degree@degree-result-with(så) tæt=dense , | L2 [ at=that-clause ] | S2 vi=we | X2 ikke=not | V2 kunne=can+PAST | V2b se=see | O2 broen=bridge+DEFINITE .
      not: at vi ikke kunne se > at vi kunne se ikke @negation-before-verb-in-subclause / at kunne vi ikke se @subject-before-verb / som vi ikke kunne se @fixed-pair(så,at)
    degree-and-result.3:
      say: S hun=she | V talte=speak+PAST | M så=so-degree@degree-result-with(så) selvsikkert=confidently , | L2 [ at=that-clause ] | S2 investorerne=investor+PLURAL+DEFINITE | V2 troede=believe+PAST | O2 [ på=on ] hvert=every ord=word .
    degree-and-result.4:
      say: S det=PLACEHOLDER | V var=be+PAST | C så=so-degree>such@degree-result-with(så) udmattende=exhausting en=INDEFINITE dag=day , | L2 [ at=that-clause ] | S2 jeg=i | V2 faldt_i_søvn=fall-asleep+PAST | T2 under=during>at middagen=dinner+DEFINITE .
      also: det var en så udmattende dag, at jeg faldt i søvn under middagen.
    degree-and-result.5:
      say: X der=PLACEHOLDER | V var=be+PAST>exist | S@existing-thing-after-verb så=so-degree@degree-result-with(så) mange=many kandidater=candidate+PLURAL , | L2 [ at=that-clause ] | S2 jobsamtalerne=job-interview+PLURAL+DEFINITE | V2 varede=last-verb+PAST | T2 hele=whole>all ugen=week+DEFINITE .
      not: så mange > så meget @word-for-this-sense(mange,meget) / sådan mange @word-for-this-sense(så,sådan) / mange så @word-before-word(så,mange)
    growing-together.1:
      say: M2@comparison-first jo=LINKER@the-more-with(jo,desto) mere=more | S2 jeg=i | V2 øver=practice-verb [ mig=REFLEXIVE ] , | M@comparison-first desto=LINKER mere=more selvsikkert=confidently | V taler=speak | S jeg=i .
      also: jeg taler mere selvsikkert, jo mere jeg øver mig.
      not: desto mere selvsikkert taler jeg > desto mere selvsikkert jeg taler @subject-after-verb-second / det mere selvsikkert taler jeg @the-more-with(jo,desto) / desto taler jeg mere selvsikkert @comparison-first
    growing-together.2:
      say: C2@comparison-first jo=LINKER@the-more-with(jo,desto) større=big+COMPARATIVE | S2 lånet=loan+DEFINITE | V2 er=be , | C@comparison-first desto=LINKER højere=high+COMPARATIVE | V er=be | S de=DEFINITE+PLURAL månedlige=monthly ydelser=payment:en_ydelse+PLURAL .
      also: de månedlige ydelser er højere, jo større lånet er.
      not: jo større lånet er > jo stort lånet er / jo størst lånet er @form-needed(COMPARATIVE) / jo lånet er større @comparison-first
    growing-together.3:
      say: M2@comparison-first jo=LINKER@the-more-with(jo,jo) mere=more | S2 du=you | V2 gnider=rub dig=REFLEXIVE | P2 i=in øjnene=eye+PLURAL+DEFINITE , | M@comparison-first jo=LINKER mere=more | V klør=itch | S de=they .
      also:
        - de klør mere, jo mere du gnider dig i øjnene.
        - jo mere du gnider øjnene, jo mere klør de.
        - jo mere du gnider i øjnene, jo mere klør de.
    growing-together.4:
      say: O2@comparison-first jo=LINKER@the-more-with(jo,desto) mindre=less plastik=plastic | S2 vi=we | V2 bruger=use , | M@comparison-first desto=LINKER mindre=less | V skader=harm-verb | S vi=we | O miljøet=environment+DEFINITE .
      also:
        - jo mindre vi bruger plastik, desto mindre skader vi miljøet.
        - vi skader miljøet mindre, jo mindre plastik vi bruger.
      not: desto mindre skader vi > desto mindre vi skader @subject-after-verb-second / desto lidt skader vi / desto mindst skader vi @form-needed(COMPARATIVE)
    growing-together.5:
      say: T2@comparison-first jo=LINKER@the-more-with(jo,desto) længere=long-time+COMPARATIVE | S2 tørken=drought+DEFINITE | V2 varede=last-verb+PAST , | C@comparison-first desto=LINKER dyrere=expensive+COMPARATIVE | V blev=become+PAST | S hveden=wheat+DEFINITE .
      also: hveden blev dyrere, jo længere tørken varede.
    story.1:
      say: S hr._Silvas=mr-silva+POSSESSIVE kat=cat | V klatrer=climb | M så=so-degree højt=high-adv | P op=up i=in et=INDEFINITE fyrretræ=pine-tree , | L2 at=that-clause | S2 ingen=nobody | V2 kan=can | V2b nå=reach | O2 den=it:den .
    story.2:
      say: M2@comparison-first jo=LINKER højere=loudly+COMPARATIVE | S2 naboerne=neighbor+PLURAL+DEFINITE | V2 råber=shout , | M@comparison-first desto=LINKER længere=far+COMPARATIVE | V kravler=crawl | S den=it:den | P ud=out ad=along:ad grenen=branch+DEFINITE .
    story.3:
      say: S Leo=leo | V klatrer=climb | P op=up i=in træet=tree+DEFINITE , | L2 men=but | V2 bliver=become | C2 så=so-degree bange=scared , | L3 at=that-clause | S3 han=he | X3 ikke=not | V3 kan=can | V3b bevæge=move sig=REFLEXIVE .
      clauses: 2=main 3=under-2
    story.4:
      say: S katten=cat+DEFINITE | V gaber=yawn , | V2 træder=step-verb | P2 hen=DIRECTIONAL over=over ham=he+OBJECT | L3 og=and | V3 klatrer=climb>descend ned=down>descend | M3 til=to>for aftensmaden=dinner:aftensmad+DEFINITE .
      clauses: 2=main 3=main
    story.5:
      say: S hr._Silva=mr-silva | V henter=bring:hente | O en=INDEFINITE stige=ladder | L2 og=and | V2 lover=promise | X3 ikke=not | V3 at=INFINITIVE fortælle=tell | O3 det=it | R3 til=to nogen=any journalister=journalist+PLURAL .
      clauses: 2=main 3=O2
  questions:
    - Hvorfor holder Leo op med at bevæge sig? | Han er bange. | Han er kommet til skade. | Hans frakke sidder fast.
    - Hvem har brug for stigen til sidst? | Leo. | Katten. | Naboens barn.

in-what-order:
  title: I hvilken rækkefølge
  patterns:
    earlier-past:
      name: Hvad der var sket tidligere
      shape: da S V , havde S V+t O
      notes: earlier-past-with(havde) auxiliary-choice(forsvinde,var)
      forms:
        - har lukket → havde lukket
        - er forsvundet → var forsvundet
    time-limits:
      name: At sige, hvornår noget begynder eller slutter
      shape:
        - S V , så snart S V
        - S V , indtil S V
        - S V ikke , før S V
      notes: as-soon-as-with(så_snart) until-with(indtil)
  sentences:
    earlier-past.1:
      say: L2 da=when-link:da | S2 jeg=i | V2 nåede=reach+PAST frem=ahead>reach | P2 til=to ambassaden=embassy+DEFINITE , | V havde=AUXILIARY+PAST@earlier-past-with(havde) | S den=it:den | T allerede=already | Vb lukket=close+PARTICIPLE .
      also:
        - L2 S2 V2 P2 , V S Vb T
        - ambassaden havde allerede lukket, da jeg nåede frem til den.
        - da jeg nåede til ambassaden, havde den allerede lukket.
        - da jeg nåede ambassaden, havde den allerede lukket.
        - da jeg nåede frem, havde ambassaden allerede lukket.
        - da jeg nåede frem til den, havde ambassaden allerede lukket.
        - ambassaden havde allerede lukket, da jeg nåede frem.
        - ambassaden havde allerede lukket, da jeg nåede den.
      not: havde den allerede lukket > har den allerede lukket @earlier-past-with(havde) / den havde allerede lukket @verb-first-after-clause / havde den allerede lukke @verb-form-after(havde,PARTICIPLE)
    earlier-past.2:
      say: S Mia=mia | V indså=realize+PAST , | L2 [ at=that-clause ] | S2 hun=she | V2 havde=AUXILIARY+PAST@earlier-past-with(havde) | V2b misforstået=misunderstand+PARTICIPLE | O2 kundens=client+DEFINITE+POSSESSIVE spørgsmål=question .
      clauses: 2=O
      not: havde misforstået > var misforstået @auxiliary-choice(misforstå,havde) / havde misforstå @verb-form-after(havde,PARTICIPLE) / misforstået havde @second-verb-follows
    earlier-past.3:
      say: L2 da=when-link:da | S2 blikkenslageren=plumber+DEFINITE | V2 kom=come+PAST>arrive , | V havde=AUXILIARY+PAST@earlier-past-with(havde) | S vi=we | T allerede=already | Vb ordnet=fix+PARTICIPLE | O utætheden=leak-noun+DEFINITE .
      also:
        - S V T Vb O , L2 S2 V2 / L2 S2 V2 , V S Vb O T
        - O V S T Vb , L2 S2 V2
      not: havde vi > har vi @earlier-past-with(havde) / vi havde @verb-first-after-clause / var vi @auxiliary-choice(ordne,havde)
    earlier-past.4:
      say: V havde=AUXILIARY+PAST@earlier-past-with(havde) | S du=you | T [ nogensinde=ever ] | Vb brugt=use+PARTICIPLE | O [ et=INDEFINITE ] mikroskop=microscope , | L2 før=before | S2 du=you | V2 begyndte=start+PAST | V2b at=INFINITIVE studere=study | O2 biologi=biology ?
      also: L2 S2 V2 V2b O2 , V S T Vb O
    earlier-past.5:
      say: S passagererne=passenger+PLURAL+DEFINITE | V var=be+PAST | C rasende=furious , | L2 fordi=because | S2 deres=their ejendele=belongings | V2 var=AUXILIARY+PAST@auxiliary-choice(forsvinde,var) | V2b forsvundet=vanish+PARTICIPLE .
      also: L2 S2 V2 V2b , V S C
      not: var forsvundet > havde forsvundet @auxiliary-choice(forsvinde,var) / var forsvinde @verb-form-after(var,PARTICIPLE) / forsvundet var @second-verb-follows
    time-limits.1:
      say: S jeg=i | V ringer=call | R [ til=to dig=you+OBJECT ] , | L2 så_snart=as-soon-as@as-soon-as-with(så_snart) | S2 seminaret=seminar+DEFINITE | V2 slutter=end-verb .
      also: L2 S2 V2 , V S R
      not: seminaret slutter > slutter seminaret @subject-before-verb / seminaret sluttede @tense-matches-time / seminaret slutte @present-for-future
    time-limits.2:
      say: V rør=stir+IMPERATIVE | M forsigtigt=gently | O [ i=in ] blandingen=mixture+DEFINITE , | L2 indtil=until@until-with(indtil) | S2 den=it:den | V2 bliver=become | C2 glat=smooth .
      also: V O M , L2 S2 V2 C2
    time-limits.3:
      say: L2 så_snart=as-soon-as@as-soon-as-with(så_snart) | S2 dirigenten=conductor+DEFINITE | V2 viste=appear:vise_sig+PAST sig=REFLEXIVE , | V begyndte=begin+PAST | S publikum=audience | Vb at=INFINITIVE klappe=clap .
      also: S V Vb , L2 S2 V2
      not: begyndte publikum > publikum begyndte @verb-first-after-clause / begynder publikum @tense-matches-time / begyndt publikum @form-needed(PAST)
    time-limits.4:
      say: S vi=we | V kan=can | X ikke=not | Vb starte=start:starte | O projektet=project+DEFINITE , | L2 før=before>until@only-after-with(ikke_før) | S2 vi=we | V2 har=AUXILIARY | V2b modtaget=receive+PARTICIPLE | O2 betalingen=payment+DEFINITE .
      also: L2 S2 V2 V2b O2 , V S X Vb O / O V S X Vb , L2 S2 V2 V2b O2
    time-limits.5:
      say: S fodgængerne=pedestrian+PLURAL+DEFINITE | V ventede=wait+PAST | M tålmodigt=patiently , | L2 indtil=until@until-with(indtil) | S2 trafiklyset=traffic-light+DEFINITE | V2 blev=become+PAST | C2 grønt=green .
      also: L2 S2 V2 C2 , V S M / M V S , L2 S2 V2 C2
      not: trafiklyset blev > blev trafiklyset @subject-before-verb / trafiklyset bliver @tense-matches-time / trafiklyset blevet @form-needed(PAST)
    story.1:
      say: S Nina=nina | V arbejdede=work+PAST | O på=on sit=her:sin speciale=thesis , | L2 indtil=until | S2 hendes=her bærbare=laptop | M2 pludselig=suddenly | V2 gik_i_stykker=break-down+PAST | T2 ved=at daggry=dawn .
    story.2:
      say: S hun=she | V havde=AUXILIARY+PAST | T aldrig=never | Vb taget=take+PARTICIPLE>make | O en=INDEFINITE sikkerhedskopi=backup , | L2 så=so | S2 hun=she | V2 ringede=call+PAST | M2 grædende=cry+PARTICIPLE>tear | R2 til=to Tom=tom .
      clauses: 2=main
    story.3:
      say: L2 så_snart=as-soon-as | S2 han=he | V2 hørte=hear+PAST | O2 nyheden=news+DEFINITE , | V kom=come+PAST>bring | S han=he | O med=with en=INDEFINITE printet=print:printe+PARTICIPLE kopi=copy | R til=to hende=she+OBJECT .
    story.4:
      say: S hun=she | V havde=AUXILIARY+PAST | Vb glemt=forget+PARTICIPLE , | L2 at=that-clause | S2 hun=she | V2 havde=AUXILIARY+PAST | V2b sendt=send+PARTICIPLE | R2 ham=he+OBJECT | O2 et=INDEFINITE udkast=draft | T2 om=on:om søndagen=sunday+DEFINITE .
      clauses: 2=O
    story.5:
      say: S jeg=i | V forstod=understand+PAST | O ingenting=nothing , | L2 men=but | S2 jeg=i | V2 har=AUXILIARY | M2 stolt=proudly | V2b vist=show+PARTICIPLE | O2 det=it | R2 til=to hver=every eneste=sole kunde=customer !
      clauses: 2=main
  questions:
    - Hvad havde Nina glemt? | At Tom havde et udkast. | Sin adgangskode. | Datoen for sin eksamen.
    - Hvad har Tom gjort med specialet? | Vist det til kunderne. | Rettet fejlene i det. | Skrevet opskrifter på det.

making-a-case:
  title: At argumentere
  patterns:
    adding-a-point:
      name: At tilføje en stærkere pointe
      shape: S V ikke kun C , men også C
      notes: not-only-with(ikke_kun,men_også)
    one-or-none:
      name: Den ene af to eller ingen af dem
      shape:
        - S V enten O eller O
        - S V hverken O eller O
      notes: either-or-with(enten) neither-nor-with(hverken) fixed-pair(hverken,eller)
  sentences:
    adding-a-point.1:
      say: S denne=this lejlighed=apartment | V er=be | C ikke=not kun=only@not-only-with(ikke_kun,men_også) hyggelig=cozy , | Cb men=but også=also til_at_betale=affordable .
      also: denne lejlighed er ikke kun til at betale, men også hyggelig.
      not: men også > og også / eller også @fixed-pair(ikke_kun,men_også) / også men @word-before-word(men,også)
    adding-a-point.2:
      say: S solenergi=solar+energy | V er=be | C ikke=not kun=only@not-only-with(ikke_kun,men_også) renere=clean+COMPARATIVE , | Cb men=but også=also billigere=cheap+COMPARATIVE | M end=than kul=coal .
      also:
        - S V C M , Cb
        - solenergi er ikke kun billigere, men også renere end kul.
        - solenergi er ikke kun billigere end kul, men også renere.
    adding-a-point.3:
      say: S du=you | V identificerede=identify+PAST | X ikke=not bare=only:bare@not-only-with(ikke_bare,men_også) | O problemet=problem+DEFINITE , | L2 men=but | V2 fandt=find+PAST | X2 også=also | O2 en=INDEFINITE løsning=solution .
      clauses: 2=main
      also: X V S O , L2 V2 X2 O2
      not: men fandt også > men også fandt @adverb-after-verb / eller fandt også @fixed-pair(ikke_bare,men_også) / men fundet også @form-needed(PAST)
    adding-a-point.4:
      say: S vacciner=vaccine+PLURAL | V beskytter=protect | O ikke=not kun=only@not-only-with(ikke_kun,men_også) vores=our børn=child+PLURAL , | Ob men=but [ også=also ] hele=whole samfundet=community+DEFINITE .
      not: beskytter ikke kun > ikke beskytter kun @negation-after-verb / beskytter kun ikke @word-before-word(ikke,kun) / beskytter ingen kun @not-only-with(ikke_kun,men_også)
    adding-a-point.5:
      say: S hun=she | V er=be | C ikke=not kun=only@not-only-with(ikke_kun,men_også) min=my kollega=colleague , | Cb men=but [ også=also ] min=my nærmeste=close-adj+SUPERLATIVE veninde=friend:en_veninde .
    one-or-none.1:
      say: S vi=we | V kan=can | X enten=either@either-or-with(enten) | Vb udskyde=postpone | O konferencen=conference+DEFINITE | L2 eller=or | V2 afholde=hold-event | O2 den=it:den | M2 online=online .
      clauses: 2=main
      also:
        - X V S Vb O L2 V2 O2 M2
        - vi kan enten afholde konferencen online eller udskyde den.
        - S V Vb O L2 V2 O2 M2 ~X
      not: eller afholde > og afholde / enten afholde @fixed-pair(enten,eller) / eller afholder @plain-verb-with(kan)
    one-or-none.2:
      say: S jeg=i | V har=have | O hverken=neither@neither-nor-with(hverken) tid=time | Ob eller=nor energi=energy | M til=to>for et=INDEFINITE skænderi=argument-quarrel .
      also:
        - jeg har hverken energi eller tid til et skænderi.
        - et skænderi har jeg hverken tid eller energi til.
        - jeg har ingen tid eller energi til et skænderi.
      not: hverken tid eller > ingen hverken tid eller @single-negative(hverken) / hverken tid hverken / hverken tid og @fixed-pair(hverken,eller)
    one-or-none.3:
      say: S du=you | V kan=can | Vb aflevere=submit:aflevere | O din=your ansøgning=application | X [ enten=either@either-or-with(enten) ] | M online=online | Mb eller=or personligt=in-person .
      also:
        - S V X Vb O M Mb / O V S (Vb X) M Mb
        - du kan aflevere din ansøgning enten personligt eller online.
        - du kan enten aflevere din ansøgning personligt eller online.
    one-or-none.4:
      say: S hverken=neither@neither-nor-with(hverken) sælgeren=seller+DEFINITE eller=nor producenten=manufacturer+DEFINITE | V svarede=answer+PAST | O på=on min=my klage=complaint .
      also:
        - hverken producenten eller sælgeren svarede på min klage.
        - sælgeren og producenten svarede ikke på min klage.
      not: eller producenten svarede > eller producenten svarede ikke @single-negative(hverken) / og producenten svarede / hverken producenten svarede @fixed-pair(hverken,eller)
    one-or-none.5:
      say: L@linker-takes-first-place(enten) enten=either@either-or-with(enten) | V er=be | S det_her=this:den_her termometer=thermometer | C defekt=faulty , | L2@linker-takes-first-place(eller_også) eller=or også=also | V2 har=have | S2 du=you | O2 høj=high feber=fever .
      clauses: 2=main
      also:
        - L V2 S2 O2 , L2 V S C
        - enten er det her termometer defekt, eller du har høj feber.
        - S V L C , L2 V2 S2 O2
    story.1:
      say: S Toms=tom+POSSESSIVE nye=new dessert=dessert | V indeholder=contain | O ikke=not kun=only ferskner=peach+PLURAL , | Ob men=but også=also oliven=olive+PLURAL .
    story.2:
      say: S hverken=neither Mia=mia eller=nor Leo=leo | V kan=can | Vb spise=eat | O mere=more end=than én=one skefuld=spoonful .
    story.3:
      say: X ærligt_talt=frankly , | S du=you | V må=must:måtte | Xb enten=either | Vb ændre=change | O opskriften=recipe+DEFINITE | L2 eller=or | V2 finde=find | O2 nogle=some modigere=brave+COMPARATIVE venner=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: M en_smule=slightly fornærmet=offended | V tilsætter=add | S Tom=tom | O lidt=a-little>some eddike=vinegar | L2 og=and | V2 serverer=serve | O2 desserten=dessert+DEFINITE | C2 som=as salat=salad .
      clauses: 2=main
    story.5:
      say: S hans=his venner=friend+PLURAL | V spiser=eat | O det_hele=everything:det_hele | L2 og=and | V2 kalder=call-name | O2 ham=he+OBJECT | C2 et=INDEFINITE geni=genius .
      clauses: 2=main
  questions:
    - Hvad kommer Tom i retten? | Eddike. | Honning. | Fløde.
    - Hvad synes Mia og Leo om salaten? | De elsker den. | Den er for sur. | Den er for sød.

adding-detail:
  title: Flere detaljer
  patterns:
    owner-or-place:
      name: At beskrive ved ejer eller sted
      shape:
        - S V O , hvis S V
        - S V O , hvor S V
      notes: whose-with(hvis) where-clause-with(hvor)
    extra-information:
      name: At give en oplysning i forbifarten
      shape: S , som V … , V O
      notes: extra-information relative-word-first
  sentences:
    owner-or-place.1:
      say: S jeg=i | V har=have | O en=INDEFINITE kollega=colleague , | S2 hvis=whose-link@whose-with(hvis) datter=daughter | V2 spiller=play-music | O2 cello=cello .
      clauses: 2=in-O
      not: hvis datter > som datter / hvem datter @whose-with(hvis) / hvis datteren @form-needed(INDEFINITE)
    owner-or-place.2:
      say: S dette=this | V er=be | C det=DEFINITE sommerhus=cottage , | P2 hvor=where-link@where-clause-with(hvor) | S2 vi=we | V2 tilbragte=spend-time+PAST | O2 vores=our første=first sommer=summer | M2 sammen=together .
      clauses: 2=in-C
      also:
        - S V C , P2 S2 M2 V2 O2
        - det er dette sommerhus, hvor vi tilbragte vores første sommer sammen.
      not: hvor vi tilbragte > som vi tilbragte / hvad vi tilbragte @where-clause-with(hvor) / hvor tilbragte vi @subject-before-verb
    owner-or-place.3:
      say: S passagerer=passenger+PLURAL , | S2 hvis=whose-link@whose-with(hvis) fly=flight+PLURAL | V2 blev=PASSIVE+PAST | V2b aflyst=cancel+PARTICIPLE , | V vil=FUTURE | Vb modtage=receive | O kompensation=compensation .
      clauses: 2=in-S
      not: hvis fly > der fly / som deres fly @whose-with(hvis) / fly hvis @word-before-noun(hvis)
    owner-or-place.4:
      say: V kender=know:kende | S du=you | O et=INDEFINITE sted=place , | P2 hvor=where-link@where-clause-with(hvor) | S2 jeg=i | V2 kan=can | V2b leje=rent-verb | O2 [ en=INDEFINITE ] scooter=scooter ?
      clauses: 2=in-O
      also: V S O , S2 V2 V2b O2 ~P2
    owner-or-place.5:
      say: S Leo=leo | V interviewede=interview-verb+PAST | O en=INDEFINITE forfatter=author , | S2 hvis=whose-link@whose-with(hvis) første=first roman=novel | V2 blev=become+PAST | C2 [ en=INDEFINITE ] bestseller=bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S min=my nabo=neighbor , | S2 som=RELATIVE@extra-information | V2 er=be | C2 pensioneret=retired ingeniør=engineer , | V reparerede=repair+PAST | O mit=my teleskop=telescope .
      clauses: 2=in-S
      not: som er > hvem er @word-for-this-sense(som,hvem) / hvad er @word-for-this-sense(som,hvad) / som han er @word-not-needed(han)
    extra-information.2:
      say: S den=DEFINITE gamle=old mølle=mill , | S2 som=RELATIVE@extra-information | V2 stod=stand+PAST>be | C2 tom=empty | T2 i=for-duration årtier=decade+PLURAL , | V er=be | T nu=now | C [ et=INDEFINITE ] museum=museum .
      clauses: 2=in-S
      also: S , S2 (V2-C2 T2) , V (T C) / T V S , S2 (V2-C2 T2) , C
    extra-information.3:
      say: S fru_Novak=ms-novak , | S2 som=RELATIVE@extra-information | T2 sjældent=seldom | V2 roser=praise | O2 nogen=anyone , | V kaldte=call-name+PAST | O min=my skitse=sketch | C et=INDEFINITE mesterværk=masterpiece .
      clauses: 2=in-S
      not: som sjældent roser > som roser sjældent @frequency-before-verb / hvem sjældent roser @word-for-this-sense(som,hvem) / sjældent roser @word-needed(som)
    extra-information.4:
      say: S dette=this stof=fabric , | O2 som=RELATIVE@extra-information | S2 jeg=i | V2 købte=buy+PAST | P2 i=in Indien=india , | V er=be+PASSIVE | Vb farvet=dye+PARTICIPLE | M i=in>by hånden=hand+DEFINITE .
      clauses: 2=in-S
      not: som jeg købte > der jeg købte @word-for-this-sense(som,der) / som jeg købte det @word-not-needed(det) / som købte jeg @subject-before-verb
    extra-information.5:
      say: S Leo=leo | V vender=return | T ofte=often | Vb tilbage=back>return | P til=to Kairo=cairo , | P2 hvor=where-link@extra-information | S2 han=he | T2 engang=once-formerly | V2 studerede=study+PAST | O2 journalistik=journalism .
      clauses: 2=in-P
      also: (S V T / T V S) Vb P , P2 S2 (T2 V2-O2)
    story.1:
      say: S Mia=mia , | S2 som=RELATIVE | V2 elsker=adore | O2 gamle=old bøger=book+PLURAL , | V finder=find | O et=INDEFINITE fotografi=photo:et_fotografi | P i=in en=one af=of dem=they+OBJECT | Pb på=on>at markedet=market+DEFINITE .
      clauses: 2=in-S
    story.2:
      say: S det=it | V viser=show | O en=INDEFINITE ung=young kvinde=woman | P på=on verandaen=porch+DEFINITE foran=in-front>of det=DEFINITE hus=house , | P2 hvor=where-link | S2 hr._Silva=mr-silva | V2 bor=live .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V tager=take>bring | O fotografiet=photo:et_fotografi+DEFINITE | Vb med=bring+PART | R hen=DIRECTIONAL til=to hr._Silva=mr-silva , | S2 som=RELATIVE | V2 betragter=gaze | O2 det=it | M2 i=in tavshed=silence:en_tavshed .
      clauses: 2=in-R
    story.4:
      say: S det=it>this | V er=be | C min=my kone=wife , | O2 hvis=whose-link yndlingsbog=favorite+book | S2 jeg=i | V2 lånte=lend+PAST ud=out | R2 til=to nogen=someone | T2 for=ago+PART fyrre=forty år=year+PLURAL siden=ago .
      clauses: 2=in-C
    story.5:
      say: T næste=next morgen=morning | V finder=find | S han=he | O den=that:den bog=book | P på=on sin=his:sin veranda=porch | M sammen=together med=with en=INDEFINITE seddel=note fra=from Mia=mia .
  questions:
    - Hvad var der sket med bogen? | Hr. Silva havde lånt den ud. | Hans kone havde solgt den. | En tyv havde taget den.
    - Hvad finder hr. Silva næste morgen? | Sin kones yndlingsbog. | Endnu et fotografi. | Et gammelt brev.

decisions:
  title: Beslutninger
  patterns:
    action-left-out:
      name: At erstatte eller undlade en handling
      shape:
        - i stedet for at V O V S
        - S V O uden at V
      notes: instead-with(i_stedet_for_at) without-doing-with(uden_at) verb-form-after(at,INFINITIVE)
    preferring-an-action:
      name: At foretrække én handling frem for en anden
      shape:
        - S vil hellere V end V
        - S foretrækker at V frem for at V
      notes: preference-with(hellere) fixed-pair(hellere,end) preference-with(frem_for)
      forms:
        - gerne → hellere → helst
  sentences:
    action-left-out.1:
      say: L2 i_stedet_for=instead-of@instead-with(i_stedet_for_at) | V2 at=INFINITIVE købe=buy | O2 en=INDEFINITE ny=new bærbar=laptop | V reparerede=repair+PAST | S jeg=i | O den=DEFINITE gamle=old .
      also: S V O L2 V2 O2
      not: at købe > købe @word-needed(at) / købende @instead-with(i_stedet_for_at) / at købte @verb-form-after(at,INFINITIVE)
    action-left-out.2:
      say: S han=he | V underskrev=sign+PAST | O lejekontrakten=lease+DEFINITE | L2 uden=without@without-doing-with(uden_at) | V2 at=INFINITIVE rådføre=consult sig=REFLEXIVE | O2 med=with en=INDEFINITE advokat=lawyer .
      also:
        - L2 V2 O2 V S O / O V S L2 V2 O2
        - S V L2 V2 O2 O
      not: uden at rådføre > uden rådføre @word-needed(at) / uden at rådførte @verb-form-after(at,INFINITIVE) / uden ikke at rådføre @word-not-needed(ikke)
    action-left-out.3:
      say: S vi=we | V bør=should | Vb samarbejde=cooperate | L2 i_stedet_for=instead-of@instead-with(i_stedet_for_at) | V2 at=INFINITIVE give=give>blame | R2 hinanden=each-other | O2 skylden=blame .
      also: L2 V2 R2 O2 V S Vb
    action-left-out.4:
      say: V kan=can | S du=you | Vb forstå=understand | O den_her=this:den_her film=movie | L2 uden=without@without-doing-with(uden_at) | V2 at=INFINITIVE læse=read | O2 underteksterne=subtitle+PLURAL+DEFINITE ?
      not: at læse > læse @word-needed(at) / læsende @without-doing-with(uden_at) / at læser @verb-form-after(at,INFINITIVE)
    action-left-out.5:
      say: L2 i_stedet_for=instead-of@instead-with(i_stedet_for_at) | V2 at=INFINITIVE sælge=sell | O2 deres=their klaver=piano | V donerede=donate+PAST | S de=they | O det=it | R til=to en=INDEFINITE skole=school .
      also:
        - de donerede deres klaver til en skole i stedet for at sælge det.
        - i stedet for at sælge det donerede de deres klaver til en skole.
    preferring-an-action.1:
      say: S jeg=i | V vil=want>prefer | X hellere=gladly+COMPARATIVE>prefer@preference-with(hellere) | Vb gå=walk | L2 end=than | V2 [ at=INFINITIVE ] tage=take-transport | O2 en=INDEFINITE overfyldt=crowded bus=bus .
      also:
        - X V S Vb L2 V2 O2
        - hellere end at tage en overfyldt bus vil jeg gå.
      not: hellere gå end > bedre gå end @word-for-this-sense(hellere,bedre) / hellere gå som @fixed-pair(hellere,end) / hellere at gå end @plain-verb-with(vil)
    preferring-an-action.2:
      say: V vil=want>prefer | S du=you | X helst=gladly+SUPERLATIVE>prefer@preference-with(helst) | Vb hakke=chop | O løgene=onion+PLURAL+DEFINITE | L2 eller=or | V2@verb-first-no-subject skrælle=peel | O2 kartoflerne=potato+PLURAL+DEFINITE ?
      clauses: 2=main
      also: V S X V2 O2 L2 Vb O
    preferring-an-action.3:
      say: S mange=many medarbejdere=employee+PLURAL | V foretrækker=prefer | Vb at=INFINITIVE arbejde=work | P hjemme=at+home | L2 frem_for=than:frem_for@preference-with(frem_for) | V2 at=INFINITIVE pendle=commute | T2 hver=every dag=day .
      also: L2 V2 T2 V S Vb P / S V Vb P L2 T2 V2
      not: frem_for at pendle > til at pendle @fixed-pair(foretrække,frem_for) / frem_for pendle @word-needed(at) / frem_for at pendler @verb-form-after(at,INFINITIVE)
    preferring-an-action.4:
      say: S vi=we | V vil=want>prefer | X hellere=gladly+COMPARATIVE>prefer@preference-with(hellere) | Vb tabe=lose:tabe | O penge=money | L2 end=than | V2 [ at=INFINITIVE ] bedrage=deceive | O2 vores=our kunder=client+PLURAL .
      also:
        - X V S Vb O L2 V2 O2
        - hellere end at bedrage vores kunder vil vi tabe penge.
      not: vil hellere tabe > hellere vil tabe @verb-second / vil gerne tabe @fixed-pair(hellere,end) / vil hellere at tabe @plain-verb-with(vil)
    preferring-an-action.5:
      say: S Sara=sara | V foretrækker=prefer | Vb at=INFINITIVE løse=solve | O problemer=problem+PLURAL | L2 frem_for=than:frem_for@preference-with(frem_for) | V2 at=INFINITIVE klage=complain | O2 over=over>about dem=they+OBJECT .
      also: frem for at klage over problemer foretrækker Sara at løse dem.
    story.1:
      say: S et=INDEFINITE anerkendt=prestigious hospital=hospital i=in Canada=canada | V tilbyder=offer | R Sara=sara | O et=INDEFINITE vellønnet=well-paid job=job | C som=as direktør=director .
    story.2:
      say: L2 i_stedet_for=instead-of | V2 at=INFINITIVE fejre=celebrate | O2 det=it | V fejer=sweep | S hun=she | O terrassen=terrace+DEFINITE | L3 uden=without | V3 at=INFINITIVE sige=say | O3 et=INDEFINITE ord=word .
    story.3:
      say: S jeg=i | V vil=want>prefer | X ærligt_talt=frankly | Xb hellere=gladly+COMPARATIVE>prefer | Vb behandle=treat-medically | O patienter=patient+PLURAL | L2 end=than | V2 sidde=sit | P2 i=in møder=meeting+PLURAL | T2 hele=whole>all dagen=day+DEFINITE .
    story.4:
      say: L så=then | V lad=let+IMPERATIVE | O os=we+OBJECT | Vb blive=stay | P i=in den=DEFINITE by=town , | P2 hvor=where-link | S2 du=you | V2 er=be | C2 lykkelig=happy:lykkelig .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V er=be | C lettet=relieved , | L2 og=and | S2 Omar=omar | V2 tilstår=confess , | L3 at=that-clause | S3 han=he | X3 alligevel=anyway | V3 har=AUXILIARY | V3b mistet=lose+PARTICIPLE | O3 deres=their pas=passport+PLURAL .
      clauses: 2=main 3=O2
  questions:
    - Hvorfor vil Sara ikke have jobbet? | Hun vil hellere behandle patienter. | Lønnen er lav. | Der er for koldt i Canada.
    - Hvad tilstår Omar? | Han har mistet passene. | Han har købt billetterne. | Han er bange for at flyve.

in-a-meeting:
  title: Til møde
  patterns:
    said-or-believed:
      name: Hvad der siges eller menes
      shape:
        - S siges at V
        - det menes , at S V
      notes: hearsay-with(siges) passive-with(-s)
      forms:
        - sige → siges
        - forvente → forventes
        - mene → menes
    recommending-and-insisting:
      name: At anbefale og insistere
      shape:
        - S anbefaler , at S V O
        - S insisterer på , at S V
      notes: that-clause-with(at) verb-takes-preposition(insistere,på)
  sentences:
    said-or-believed.1:
      say: S den=DEFINITE nye=new direktør=director | V siges=say+PASSIVE@hearsay-with(siges) | Vb at=INFINITIVE være=be | C meget=very krævende=demanding .
      not: siges at være > siger at være @form-needed(PASSIVE) / siges være @word-needed(at) / siges at er @verb-form-after(at,INFINITIVE)
    said-or-believed.2:
      say: S vores=our overskud=profit | V forventes=expect+PASSIVE@hearsay-with(forventes) | Vb at=INFINITIVE stige=rise | M markant=significantly | T næste=next år=year .
      also: T V S Vb M / S V T Vb M
      not: forventes at stige > forventer at stige @form-needed(PASSIVE) / forventes til stige @verb-linker(at) / forventes at stiger @verb-form-after(at,INFINITIVE)
    said-or-believed.3:
      say: S det=PLACEHOLDER | V menes=believe:mene+PASSIVE@hearsay-with(menes) , | L2 at=that-clause | S2 et=INDEFINITE defekt=faulty kabel=cable | V2 forårsagede=cause+PAST | O2 branden=fire-blaze+DEFINITE .
      clauses: 2=Sb
      also:
        - S2 V2 O2 , V S ~L2
        - S V , S2 V2 O2 ~L2
      not: det menes > det mener @form-needed(PASSIVE) / menes @word-needed(det) / det er menes @word-not-needed(er)
    said-or-believed.4:
      say: S de=DEFINITE+PLURAL to=two koncerner=corporation+PLURAL | V planlægger=plan-verb | X efter_sigende=EVIDENTIAL>report-verb@hearsay-with(efter_sigende) | O en=INDEFINITE fusion=merger .
      also: X V S O
    said-or-believed.5:
      say: S det=PLACEHOLDER | V anslås=estimate+PASSIVE@hearsay-with(anslås) , | L2 at=that-clause | S2 projektet=project+DEFINITE | V2 vil=FUTURE | V2b tage=take-time | O2 et=INDEFINITE årti=decade .
      clauses: 2=Sb
      also:
        - projektet anslås at tage et årti.
        - S2 V2 V2b O2 , V S ~L2
        - S V , S2 V2 V2b O2 ~L2
    recommending-and-insisting.1:
      say: S jeg=i | V anbefaler=recommend , | L2 at=that-clause@that-clause-with(at) | S2 du=you | V2 tager=take>make | O2 [ en=INDEFINITE ] sikkerhedskopi=backup af=of dine=your data=data .
      clauses: 2=O
      also:
        - jeg anbefaler at tage en sikkerhedskopi af dine data.
        - S V , S2 V2 O2 ~L2
      not: du tager > du tage / du tag @form-needed(PRESENT) / tager du @subject-before-verb
    recommending-and-insisting.2:
      say: S fru_Novak=ms-novak | V insisterer=insist på=on@verb-takes-preposition(insistere,på) , | L2 [ at=that-clause ] | S2 alle=all>every medarbejdere=employee+PLURAL | V2 er=be | C2 punktlige=punctual .
      clauses: 2=O
      not: på , at alle medarbejdere er > på , at alle medarbejdere være @form-needed(PRESENT) / om , at alle medarbejdere er / i , at alle medarbejdere er @verb-takes-preposition(insistere,på)
    recommending-and-insisting.3:
      say: S jeg=i | V foreslår=suggest , | L2 [ at=that-clause@that-clause-with(at) ] | S2 vi=we | V2 udskyder=postpone | O2 reklamekampagnen=advertising+campaign+DEFINITE | T2 til=to>until foråret=spring+DEFINITE .
      clauses: 2=O
    recommending-and-insisting.4:
      say: S arbejderne=worker+PLURAL+DEFINITE | V krævede=demand+PAST , | L2 [ at=that-clause ] | S2 firmaet=company+DEFINITE | V2 hævede=raise+PAST@reported-tense-shifts | O2 deres=their løn=wage .
      clauses: 2=O
      not: at firmaet hævede > at firmaet hæve @form-needed(PAST) / firmaet at hæve @that-clause-with(at) / at hævede firmaet @subject-before-verb
    recommending-and-insisting.5:
      say: V anbefaler=recommend | S du=you , | L2 [ at=that-clause@that-clause-with(at) ] | S2 jeg=i | V2 leder=look-for efter=look-for+PART | O2 en=INDEFINITE anden=other leverandør=supplier ?
      clauses: 2=O
    story.1:
      say: S den=DEFINITE nye=new kunde=client , en=INDEFINITE velhavende=wealthy bankmand=banker , | V siges=say+PASSIVE | Vb at=INFINITIVE hade=hate | O at=INFINITIVE vente=wait .
    story.2:
      say: S jeg=i | V insisterer=insist på=on , | L2 at=that-clause | S2 du=you | V2 er=be | P2 her=here | T2 præcis=precisely klokken=oclock ni=nine | T2b i_morgen=tomorrow .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V kommer=come>arrive | T tyve=twenty minutter=minute+PLURAL for=too sent=late-adv | L2 og=and | V2 træder=step-verb>enter | M2 nervøst=nervously | P2 ind_i=into et=INDEFINITE tomt=empty mødelokale=conference-room .
      clauses: 2=main
    story.4:
      say: V har=AUXILIARY | S vi=we | Vb mistet=lose+PARTICIPLE | O kunden=client+DEFINITE | M på_grund_af=because-of mig=i+OBJECT ?
    story.5:
      say: S han=he | V ventes=expect:vente+PASSIVE | T klokken=oclock ti=ten , | L2 men=but | S2 jeg=i | V2 sagde=say+PAST | O2 ni=nine , | L3 fordi=because | S3 jeg=i | V3 kender=know:kende | O3 dig=you+OBJECT | M3 godt=well .
      clauses: 2=main 3=under-2
  questions:
    - Hvor meget kommer Mia for sent? | Tyve minutter. | Fem minutter. | En time.
    - Hvorfor er kunden der ikke? | Mødet begynder senere. | Han er allerede gået. | Han nåede ikke sit tog.

two-sides:
  title: To sider af sagen
  patterns:
    contrasting-facts:
      name: At stille to forhold op mod hinanden
      shape:
        - S V O , mens S V O
        - S V O , hvorimod S V O
      notes: whereas-with(mens) whereas-with(hvorimod)
    despite-obstacles:
      name: Hvad der gælder trods en hindring
      shape:
        - trods M V S O
        - S V , selv hvis S V
      notes: despite-with(trods) even-if-with(selv_hvis) subject-after-verb-second
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V er=be | C optimist=optimist , | L2 mens=whereas@whereas-with(mens) | S2 hans=his kone=wife | V2 er=be | C2 pessimist=pessimist .
      also: L2 S V C , V2 S2 C2 / L2 S2 V2 C2 , V S C / S2 V2 C2 , L2 S V C
      not: hans kone er > sin kone er @word-for-this-sense(hans,sin) / er hans kone @subject-before-verb / ham kone er @form-of-word(han,hans)
    contrasting-facts.2:
      say: S jeg=i | V kan=like+PART | X [ godt=well ] | Vb lide=like | O moderne=modern>contemporary arkitektur=architecture , | L2 mens=whereas@whereas-with(mens) | S2 min=my storebror=older-brother | V2 foretrækker=prefer | O2 middelalderborge=medieval+castle+PLURAL .
      also: L2 S X V Vb O , V2 S2 O2 / L2 S2 V2 O2 , V S X Vb O / S2 V2 O2 , L2 S X V Vb O
    contrasting-facts.3:
      say: S bybefolkningen=urban+population+DEFINITE | V vokser=grow , | L2 mens=whereas@whereas-with(mens) | S2 landbefolkningen=rural+population+DEFINITE | V2 skrumper=shrink .
      also: L2 S V , V2 S2 / L2 S2 V2 , V S / S2 V2 , L2 S V
      not: mens landbefolkningen skrumper > mens skrumper landbefolkningen @subject-before-verb / under landbefolkningen skrumper / imod landbefolkningen skrumper @whereas-with(mens)
    contrasting-facts.4:
      say: S du=you | V har=have | O [ en=INDEFINITE ] fast=fixed løn=salary , | L2 hvorimod=whereas:hvorimod@whereas-with(hvorimod) | S2 min=my indkomst=income | V2 ændrer=change-intransitive sig=REFLEXIVE | T2 hver=every måned=month .
      also: S2 V2 T2 , L2 S V O / S V O , L2 S2 T2 V2
    contrasting-facts.5:
      say: S ugler=owl+PLURAL | V jager=hunt | T som_regel=usually | Tb om=at:om natten=night+DEFINITE , | L2 hvorimod=whereas:hvorimod@whereas-with(hvorimod) | S2 ørne=eagle+PLURAL | V2 jager=hunt | T2 om=in:om dagen=daytime+DEFINITE .
      also: T V S Tb , L2 S2 V2 T2 / S2 V2 T2 , L2 S T V Tb
      not: hvorimod ørne jager > hvorimod jager ørne @subject-before-verb / imod ørne jager / modsætning ørne jager @whereas-with(hvorimod)
    despite-obstacles.1:
      say: M trods=despite@despite-with(trods) den=DEFINITE kraftige=heavy-intense regn=rain | V gennemførte=finish:gennemføre+PAST | S hun=she | O sit=her:sin første=first maraton=marathon .
      also: S V (O M)
      not: gennemførte hun sit > hun gennemførte sit @subject-after-verb-second / gennemførte sit @word-needed(hun) / gennemførte hun sine @possessive-agrees
    despite-obstacles.2:
      say: S jeg=i | V bliver=continue:blive_ved | Vb ved=continue:blive_ved+PART | Vc med=with at=INFINITIVE skrive=write , | L2 selv=even>even-if hvis=if>even-if@even-if-with(selv_hvis) | S2 ingen=nobody | V2 udgiver=publish | O2 min=my roman=novel .
      also:
        - L2 S2 V2 O2 , V S Vb Vc
        - jeg bliver ved at skrive, selv hvis ingen udgiver min roman.
      not: selv hvis ingen udgiver > selv ingen udgiver @even-if-with(selv_hvis) / selv hvis udgiver ingen @subject-before-verb / selv hvis ingen ikke udgiver @single-negative(ingen)
    despite-obstacles.3:
      say: M trods=despite@despite-with(trods) sin=his:sin beskedne=modest-small pension=pension | V hjælper=help | S han=he | T altid=always | Mb gavmildt=generously | O sine=his:sin naboer=neighbor+PLURAL .
      also: M V S T O Mb / S V T (Mb O) M / S V M T (Mb O)
      not: hjælper han altid > han hjælper altid / han altid hjælper @subject-after-verb-second / altid hjælper han @verb-second
    despite-obstacles.4:
      say: S I=you-plural | V skal=must | Vb overholde=obey:overholde | O reglerne=rule+PLURAL+DEFINITE , | L2 selv=even>even-if hvis=if>even-if@even-if-with(selv_hvis) | S2 de=they | V2 virker=seem | C2 absurde=absurd .
      also:
        - L2 S2 V2 C2 , V S Vb O / O V S Vb , L2 S2 V2 C2
    despite-obstacles.5:
      say: M trods=despite@despite-with(trods) flere=several tilbageslag=setback+PLURAL | V er=be | S vi=we | T stadig=still | C optimistiske=optimistic | Mb med_hensyn_til=in-terms-of>about udfaldet=outcome+DEFINITE .
      also: S V T C Mb M / S V M T C Mb
      not: trods flere tilbageslag er vi > selvom flere tilbageslag er vi @word-for-this-sense(trods,selvom) / trods flere tilbageslag vi er @subject-after-verb-second / trods til flere tilbageslag er vi @word-not-needed(til)
    story.1:
      say: S Nina=nina | V vil=want | Vb se=watch | O på=on stjerner=star+PLURAL , | L2 mens=whereas | S2 Leo=leo | V2 vil=want | V2b blive=stay | P2 ved=at>next-to pejsen=fireplace+DEFINITE .
    story.2:
      say: S jeg=i | V går=go | P op=up på=on bakken=hill+DEFINITE , | L2 selv=even>even-if hvis=if>even-if | S2 jeg=i | V2 skal=must | V2b gå=go | M2 alene=alone .
    story.3:
      say: M trods=despite den=DEFINITE iskolde=icy vind=wind | V bærer=carry | S Leo=leo | O hendes=her teleskop=telescope | L2 og=and | V2 brokker=grumble sig=REFLEXIVE | T2 hele_tiden=constantly .
      clauses: 2=main
    story.4:
      say: P på=on>at toppen=top+DEFINITE | V kigger=look | S han=he | Pb i=in>through teleskopet=telescope+DEFINITE | L2 og=and | V2 gisper=gasp | M2 af=of>in forbløffelse=amazement .
      clauses: 2=main
    story.5:
      say: T to=two timer=hour+PLURAL senere=later | V vil=want | S Nina=nina | M for_alt_i_verden=desperately:for_alt_i_verden | P hjem=home , | L2 mens=whereas | S2 Leo=leo | V2 nægter=refuse | V2b at=INFINITIVE gå=go>leave .
  questions:
    - Hvad gør Leo på vejen op? | Han bærer teleskopet. | Han synger en sang. | Han tager billeder.
    - Hvem vil hjem til sidst? | Nina. | Leo. | Det vil de begge to.
