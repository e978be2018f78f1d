emphasis:
  title: Eftertryk
  patterns:
    singling-out:
      name: At fremhæve en person eller ting
      shape:
        - det er C , der V …
        - det var P , S V …
      notes: single-out-with(det_er) relative-with(der)
      forms:
        - Nina fandt det → det var Nina, der fandt det
        - du → det var dig, der …
    leading-up:
      name: At lægge op til pointen
      shape:
        - det , S V , er C
        - det , der V O , er C
      notes: lead-up-with(det) relative-after-noun
  sentences:
    singling-out.1:
      say: S det=PLACEHOLDER@single-out-with(det_var) | V var=be+PAST | C Nina=nina , | S2 der=RELATIVE | V2 fandt=find+PAST | O2 fossilet=fossil+DEFINITE | P2 tæt_på=near den=DEFINITE gamle=old bro=bridge .
      clauses: 2=in-C
      also:
        - C V S , S2 V2 O2 P2
        - S V C , S2 P2 V2 O2
      not: der fandt > hvem fandt / at fandt @relative-with(der) / fandt @word-needed(der)
    singling-out.2:
      say: S det=PLACEHOLDER@single-out-with(det_er) | V er=be | C enkelheden=simplicity+DEFINITE i=in>of dette=this design=design , | S2 der=RELATIVE | V2 gør=do>make | O2 det=it | C2 så=so-degree smukt=beautiful .
      clauses: 2=in-C
      also:
        - det er enkelheden, der gør dette design så smukt.
        - det, der gør dette design så smukt, er enkelheden.
        - det, der gør dette design så smukt, er enkelheden i det.
        - enkelheden er det, der gør dette design så smukt.
        - enkelheden i dette design er det, der gør det så smukt.
        - det er enkelheden i det, der gør dette design så smukt.
    singling-out.3:
      say: S det=PLACEHOLDER@single-out-with(det_var) | V var=be+PAST | C dig=you+OBJECT@form-of-word(du,dig) , | S2 der=RELATIVE | V2 beroligede=reassure+PAST | O2 mig=i+OBJECT , | L3 da=when-link:da | S3 jeg=i | V3 ville=want+PAST | V3b lukke=close | O3 tegnestuen=studio+DEFINITE .
      clauses: 2=in-C 3=under-2
      also: L3 S3 V3 V3b O3 , V S C , S2 V2 O2
      not: dig , der > du , der @form-of-word(du,dig) / dig , hvem / dig , at @relative-with(der)
    singling-out.4:
      say: S det=PLACEHOLDER@single-out-with(det_var) | V var=be+PAST | P i=in Tokyo=tokyo , | L2 [ at=that-clause ] | S2 vi=we | T2 første_gang=first-time | V2 samarbejdede=collaborate+PAST | O2 om=about>on et=INDEFINITE stort=large projekt=project .
      clauses: 2=in-P
      also: S V P , L2 S2 V2 (O2 T2)
    singling-out.5:
      say: S det=PLACEHOLDER@single-out-with(det_er) | V er=be | C hans=his sarkasme=sarcasm , | Cb@aside-after-phrase ikke=not hans=his kritik=criticism , | S2 der=RELATIVE | V2 støder=offend | O2 hans=his kolleger=colleague+PLURAL .
      clauses: 2=in-C
      also:
        - S V C , S2 V2 O2 , Cb
        - det, der støder hans kolleger, er hans sarkasme, ikke hans kritik.
        - hvad der støder hans kolleger, er hans sarkasme, ikke hans kritik.
        - hans sarkasme, ikke hans kritik, er det, der støder hans kolleger.
      not: der støder > hvad støder @relative-with(der) / der den støder @word-not-needed(den) / støder @word-needed(der)
    leading-up.1:
      say: S det=it>what@lead-up-with(det) , | S2 jeg=i | V2 har=have>need brug_for=need , | V er=be | C et=INDEFINITE rummeligt=spacious værelse=room med=with god=good ventilation=ventilation .
      clauses: 2=in-S
      also:
        - C V S , S2 V2
        - det, som jeg har brug for, er et rummeligt værelse med god ventilation.
        - det er et rummeligt værelse med god ventilation, jeg har brug for.
        - det er et rummeligt værelse med god ventilation, som jeg har brug for.
        - et rummeligt værelse med god ventilation er det, som jeg har brug for.
      not: det , jeg har > at jeg har / som jeg har @lead-up-with(det) / det , har jeg @subject-before-verb
    leading-up.2:
      say: S det=it>what@lead-up-with(det) , | S2 vi=we | V2 beundrer=admire | M2 mest=most | M2b ved=at>about Nina=nina , | V er=be | C hendes=her modstandskraft=resilience i=in svære=difficult tider=times-period .
      clauses: 2=in-S
      also:
        - S , S2 (V2 M2) M2b , V C / C V S , S2 (V2 M2) M2b
        - det er hendes modstandskraft i svære tider, vi beundrer mest ved Nina.
    leading-up.3:
      say: S det=it>what@lead-up-with(det) , | S2 der=RELATIVE | V2 bekymrer=worry-someone | O2 forskerne=researcher+PLURAL+DEFINITE , | V er=be | C tabet=loss+DEFINITE af=of biodiversitet=biodiversity i=in vores=our floder=river+PLURAL .
      clauses: 2=in-S
      also:
        - C V S , S2 V2 O2
        - hvad der bekymrer forskerne, er tabet af biodiversitet i vores floder.
        - det er tabet af biodiversitet i vores floder, der bekymrer forskerne.
        - tabet af biodiversitet i vores floder er, hvad der bekymrer forskerne.
      not: det , der bekymrer > det bekymrer / hvad bekymrer @word-needed(der) / det , at bekymrer @relative-with(der)
    leading-up.4:
      say: S det=DEFINITE eneste=only-adj>all@lead-up-with(det_eneste) , | S2 jeg=i | V2 ønsker=wish>want [ mig=REFLEXIVE ] | T2 efter=after et=INDEFINITE kedeligt=tedious møde=meeting , | V er=be | C en=INDEFINITE forfriskende=refreshing gåtur=walk-noun .
      clauses: 2=in-S
      also:
        - C V S , S2 V2 T2 / T2 V S , S2 V2 , C / T2 V C S , S2 V2
        - S , S2 T2 V2 , V C
    leading-up.5:
      say: S det=it>what@lead-up-with(det) , | S2 du=you | V2 bør=should | V2b gøre=do | T2 først=first-adv , | V er=be | C at=INFINITIVE trække_stikket_ud=unplug på=on alle=all>every apparater=appliance+PLURAL i=in køkkenet=kitchen+DEFINITE .
      clauses: 2=in-S
      also:
        - S , S2 T2 V2 V2b , V C / C V S , S2 (T2 V2-V2b)
        - det, som du bør gøre først, er at trække stikket ud på alle apparater i køkkenet.
        - det, som du først bør gøre, er at trække stikket ud på alle apparater i køkkenet.
      not: det , du bør > som du bør / hvilket du bør @lead-up-with(det) / det , bør du @subject-before-verb
    story.1:
      say: T hver=every morgen=morning | V opdagede=discover+PAST | S hr._Silva=mr-silva , | L2 at=that-clause | S2 endnu=other:endnu_en en=INDEFINITE spire=seedling | V2 var=AUXILIARY+PAST | V2b forsvundet=disappear+PARTICIPLE | P2 fra=from hans=his have=garden .
      clauses: 2=O
    story.2:
      say: S jeg=i | V er=be | C sikker=certain på=on , | L2 at=that-clause | S2 det=PLACEHOLDER | V2 er=be | C2 din=your hund=dog , | S3 der=RELATIVE | V3 ødelægger=destroy | O3 mine=my grøntsager=vegetable+PLURAL .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | V gik=agree-consent+PAST | M modvilligt=reluctantly | Vb med=agree-consent+PART til=to | Vc at=INFINITIVE bruge=use>spend-time | O en=INDEFINITE kølig=chilly nat=night | L2 på=on | V2 at=INFINITIVE holde_øje_med=watch:holde_øje_med | O2 haven=garden+DEFINITE | M2 sammen=together med=with ham=he+OBJECT .
    story.4:
      say: S det=it>what , | S2 de=they | V2 så=see+PAST | T2 ved=at midnat=midnight , | V var=be+PAST | C en=INDEFINITE hær=army af=of snegle=snail+PLURAL , | S3 der=RELATIVE | V3 marcherede=march-verb+PAST | P3 mod=toward salaten=lettuce+DEFINITE .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T næste=next dag=day | V fik=get+PAST>receive | S hunden=dog+DEFINITE | O en=INDEFINITE formel=formal undskyldning=apology og=and et=INDEFINITE enormt=enormous kødben=bone .
  questions:
    - Hvad var det, der ødelagde grøntsagerne? | Snegle. | Duer. | Toms hund.
    - Hvad fik hunden ud over en undskyldning? | Et kødben. | En bold. | Et tæppe.

whatever-happens:
  title: Uanset hvad der sker
  patterns:
    no-matter-how:
      name: At sige, at graden er uden betydning
      shape:
        - uanset hvor C S er , V S …
        - hvor C S end V , V S …
      notes: no-matter-with(uanset_hvor) verb-first-after-clause
    covering-every-case:
      name: At dække alle muligheder
      shape:
        - uanset hvad S V , V S …
        - S V , uanset om S V eller ej
      notes: no-matter-with(uanset) whether-or-not-with(uanset_om)
      forms:
        - hvad → uanset hvad, hvad end
        - hvor → uanset hvor, hvor end
  sentences:
    no-matter-how.1:
      say: L2 uanset=no-matter@no-matter-with(uanset_hvor) | C2@opener-first(hvor) hvor=how:hvor træt=tired | S2 Sara=sara | V2 er=be , | V er=be | S hun=she | T altid=always | C taktfuld=tactful | M over_for=toward:over_for>with sine=her:sin patienter=patient+PLURAL .
      also:
        - Sara er altid taktfuld over for sine patienter, uanset hvor træt hun er.
        - uanset hvor træt hun er, er Sara altid taktfuld over for sine patienter.
      not: hvor træt Sara er > hvordan træt Sara er @word-for-this-sense(hvor,hvordan) / hvor træt er Sara @subject-before-verb / hvor Sara er træt @opener-first(hvor)
    no-matter-how.2:
      say: L2 uanset=no-matter@no-matter-with(uanset_hvor) | M2@opener-first(hvor) hvor=how:hvor meget=much | S2 du=you | V2 smigrer=flatter | O2 mig=i+OBJECT , | V låner=lend:låne | S jeg=i | R@pronoun-early dig=you+OBJECT | X ikke=not | O min=my bil=car .
      also:
        - S V R X O , L2 M2 S2 V2 O2
        - L2 M2 S2 V2 O2 , V S X R O / S V X R O , L2 M2 S2 V2 O2 / O V S R X , L2 M2 S2 V2 O2
      not: låner jeg dig ikke > jeg låner dig ikke / jeg ikke låner dig @verb-first-after-clause / låne jeg dig ikke @form-needed(PRESENT)
    no-matter-how.3:
      say: L2 uanset=no-matter@no-matter-with(uanset_hvor) | T2@opener-first(hvor) hvor=how:hvor ofte=often | S2 vi=we | V2 rengør=clean-verb:rengøre | O2 altanen=balcony+DEFINITE , | V kommer=come>return | S duerne=pigeon+PLURAL+DEFINITE | T altid=always | Vb tilbage=back>return .
      also: S V T Vb , L2 T2 S2 V2 O2
    no-matter-how.4:
      say: S en=INDEFINITE journalist=journalist | V skal=must | Vb tjekke=check | O ethvert=every:enhver rygte=rumor , | L2 uanset=no-matter@no-matter-with(uanset_hvor) | C2@opener-first(hvor) hvor=how:hvor sandsynligt=plausible | S2 det=it | V2 lyder=sound-verb .
      also: L2 C2 S2 V2 , V S Vb O
      not: hvor sandsynligt det lyder > hvordan sandsynligt det lyder @word-for-this-sense(hvor,hvordan) / hvor sandsynligt lyder det @subject-before-verb / sandsynligt det lyder @word-needed(hvor)
    no-matter-how.5:
      say: C2@opener-first(hvor) hvor=how:hvor uoverskuelig=daunting | S2 opgaven=task+DEFINITE | X2 end=no-matter:end@no-matter-with(hvor_end) | V2 kan=can>may | V2b virke=seem , | V vil=FUTURE | S disse=this+PLURAL kvinder=woman+PLURAL | Vb fuldføre=finish:fuldføre | O den=it:den .
      also:
        - disse kvinder vil fuldføre opgaven, hvor uoverskuelig den end kan virke.
        - hvor uoverskuelig den end kan virke, vil disse kvinder fuldføre opgaven.
        - C2 X2 S2 V2 V2b , V S Vb O / S V Vb O , C2 (S2 X2) V2 V2b
    covering-every-case.1:
      say: L2 uanset=no-matter>whatever@no-matter-with(uanset_hvad) | S2@opener-first(hvad) hvad=what>whatever der=SUBJECT@subject-marker(der) | V2 sker=happen | P2 på=on>at arbejdet=work-noun+DEFINITE , | V kan=can | S du=you | T altid=always | Vb betro=confide dig=REFLEXIVE | R til=to>in mig=i+OBJECT .
      also: S V T Vb R , L2 S2 V2 P2
      not: hvad der sker > hvad sker @word-needed(der) / hvad det sker @subject-marker(der) / hvad sker der @word-before-word(der,sker)
    covering-every-case.2:
      say: S2@opener-first(hvem) hvem=who>whoever der=SUBJECT | X2 end=no-matter:end>whoever@no-matter-with(hvem_der_end) | V2@verb-after-subject konstruerede=design-verb:konstruere+PAST | O2 denne=this sindrige=ingenious mekanisme=mechanism , | V vidste=know+PAST | O meget=much | M om=about ure=clock+PLURAL .
      clauses: 2=S
      also: hvem end der konstruerede denne sindrige mekanisme, vidste meget om ure.
    covering-every-case.3:
      say: S vi=we | V skal=must | Vb betale=pay | O fakturaen=invoice+DEFINITE , | L2 uanset=no-matter@whether-or-not-with(uanset_om) om=whether | S2 vi=we | V2 kan=like+PART lide=like | O2 resultatet=result+DEFINITE | X2@particle-last(eller_ej) eller=or ej=not:ej .
      also:
        - L2 S2 V2 O2 X2 , V S Vb O
        - vi skal betale fakturaen, uanset om vi kan lide resultatet.
        - uanset om vi kan lide resultatet, skal vi betale fakturaen.
        - vi skal betale fakturaen, om vi kan lide resultatet eller ej.
        - om vi kan lide resultatet eller ej, skal vi betale fakturaen.
        - O V S Vb , L2 S2 V2 O2 X2
      not: om vi kan > hvis vi kan @word-for-this-sense(om,hvis) / om kan vi @subject-before-verb / som vi kan @whether-or-not-with(uanset_om)
    covering-every-case.4:
      say: L2 uanset=no-matter>wherever@no-matter-with(uanset_hvor) | P2@opener-first(hvor) hvor=where>wherever | S2 Mia=mia | V2 går=go [ hen=DIRECTIONAL ] , | V tager=take | S hun=she | O en=INDEFINITE skitsebog=sketchbook og=and et_par=a-few blyanter=pencil+PLURAL | Vb med=with>take .
      also:
        - Mia tager en skitsebog og et par blyanter med, uanset hvor hun går hen.
        - uanset hvor hun går hen, tager Mia en skitsebog og et par blyanter med.
        - uanset hvor Mia går hen, tager hun et par blyanter og en skitsebog med.
        - Mia tager et par blyanter og en skitsebog med, uanset hvor hun går hen.
      not: tager hun > hun tager @verb-first-after-clause / tager @word-needed(hun) / tage hun @form-needed(PRESENT)
    covering-every-case.5:
      say: L2 uanset=no-matter>whichever@no-matter-with(uanset_hvilken) | O2@opener-first(hvilken) hvilken=which>whichever rejserute=itinerary | S2 du=you | V2 vælger=choose , | V tilbringer=spend-time | S du=you | O to=two nætter=night+PLURAL | P på=on halvøen=peninsula+DEFINITE .
      also: S V O P , L2 O2 S2 V2
    story.1:
      say: S Omar=omar | V lovede=promise+PAST | R sin=his:sin datter=daughter , | L2 at=that-clause | S2 han=he | V2 ville=FUTURE+PAST | V2b spille=play-music | O2 guitar=guitar | P2 til=to>at hendes=her fest=party , | L3 uanset=no-matter>whatever | S3@opener-first(hvad) hvad=what>whatever der=SUBJECT | V3 skete=happen+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T den=that:den dag=day | V kunne=can+PAST | S han=he | X ikke=not | Vb finde=find | O sin=his:sin guitar=guitar , | L2 uanset=no-matter | M2@opener-first(hvor) hvor=how:hvor meget=much>hard-adv | S2 han=he | V2 ledte=search+PAST .
    story.3:
      say: L2 uanset=no-matter om=whether | S2 du=you | V2 har=have | O2 et=INDEFINITE instrument=instrument | X2@particle-last(eller_ej) eller=or ej=not:ej , | V forventer=expect | S ti=ten børn=child+PLURAL | O en=INDEFINITE koncert=concert .
    story.4:
      say: S han=he | V delte=hand-out+PAST | O gryder=pot+PLURAL og=and træskeer=wooden+spoon+PLURAL | Vb ud=out>hand-out , | L2 og=and | S2 den=DEFINITE spontane=spontaneous koncert=concert | V2 blev=become+PAST>be | C2 en=INDEFINITE fænomenal=phenomenal succes=success .
      clauses: 2=main
    story.5:
      say: S det=it>that | V er=be | C det=DEFINITE bedste=good+SUPERLATIVE , | S2 der=RELATIVE | T2 nogensinde=ever | V2 er=AUXILIARY | V2b kommet=come+PARTICIPLE | P2 ud=out af=of dine=your gryder=pot+PLURAL .
      clauses: 2=in-C
  questions:
    - Hvad var Omars problem? | Hans guitar var blevet væk. | Han havde slået hånden. | Han havde glemt sangene.
    - Hvad gjorde børnene med gryderne? | De spillede musik. | De kogte suppe. | De byggede et tårn.

hindsight:
  title: Bagklogskab
  patterns:
    another-present:
      name: At forestille sig nutiden efter en anden fortid
      shape: hvis S havde V+t O , ville S V nu
      notes: mixed-condition unreal-past-with(havde) unreal-result-with(ville)
    deducing-the-past:
      name: At regne ud, hvad der er sket
      shape:
        - S må have V+t O
        - S kan have V+t O
      notes: past-deduction-with(må_have) possibility-with(kan)
      forms:
        - har spist → må have spist
        - er udløbet → kan ikke være udløbet
  sentences:
    another-present.1:
      say: L2 hvis=if | S2 jeg=i | V2 havde=AUXILIARY+PAST@mixed-condition | V2b opladet=charge-battery+PARTICIPLE | O2 min=my telefon=phone | T2 i_aftes=last-night , | V ville=CONDITIONAL | S vi=we | X ikke=not | Vb være=be | C faret_vild=lost | T nu=now .
      also:
        - S V X Vb C T , L2 S2 V2 V2b O2 T2
        - L2 S2 (T2 V2-V2b-O2) , V S (X Vb C T / T X Vb C)
        - V2 S2 V2b O2 T2 , V S X Vb C T ~L2
        - L2 S2 V2 V2b O2 T2 , V S X T Vb C / (S V (T X) / T V S X) Vb C , L2 S2 V2 V2b O2 T2
        - V2 S2 V2b O2 T2 , V S (T X) Vb C ~L2
    another-present.2:
      say: L2 hvis=if | S2 du=you | V2 havde=AUXILIARY+PAST@mixed-condition | V2b haft=have+PARTICIPLE>wear | O2 bedre=good+COMPARATIVE sko=shoe+PLURAL | V2c på=on>wear , | V ville=CONDITIONAL | S du=you | X ikke=not | Vb have=have | O vabler=blister+PLURAL | T nu=now .
      also:
        - S V X Vb O T , L2 S2 V2 V2b O2 V2c
        - V2 S2 V2b O2 V2c , V S X Vb O T ~L2
        - L2 S2 V2 V2b O2 V2c , V S (T X) Vb O / (S V (T X) / T V S X) Vb O , L2 S2 V2 V2b O2 V2c
        - V2 S2 V2b O2 V2c , V S (T X) Vb O ~L2
      not: ville du ikke have > vil du ikke have @unreal-result-with(ville) / du ville ikke have @verb-first-after-clause / ville du ikke har @plain-verb-with(ville)
    another-present.3:
      say: S han=he | V ville=CONDITIONAL@mixed-condition | Vb være=be | C tømrer=carpenter | T i_dag=today , | L2 hvis=if | S2 han=he | V2 havde=AUXILIARY+PAST | V2b afsluttet=finish:afslutte+PARTICIPLE | O2 sin=his:sin læretid=apprenticeship .
      also:
        - (T V S / S V T) Vb C , L2 S2 V2 V2b O2 / L2 S2 V2 V2b O2 , V S (Vb-C T)
        - V2 S2 V2b O2 , V S (Vb-C T) ~L2
      not: havde afsluttet > har afsluttet / afslutter @unreal-past-with(havde) / havde afslutte @verb-form-after(havde,PARTICIPLE)
    another-present.4:
      say: L2 hvis=if | S2 de=they | X2 ikke=not | V2 havde=AUXILIARY+PAST@mixed-condition | V2b formøblet=squander+PARTICIPLE | O2 deres=their arv=inheritance , | V ville=CONDITIONAL | S de=they | T stadig=still | Vb eje=own-verb | O frugthaven=orchard+DEFINITE .
      also:
        - S V T Vb O , L2 (S2 X2) V2 V2b O2 / L2 X2 S2 V2 V2b O2 , V S T Vb O
        - V2 S2 X2 V2b O2 , V S T Vb O ~L2
      not: ikke havde formøblet > havde ikke formøblet @negation-before-verb-in-subclause / ikke har formøblet / ikke formøbler @unreal-past-with(havde)
    another-present.5:
      say: V ville=CONDITIONAL@mixed-condition | S Sara=sara | Vb være=be | C læge=doctor | T i_dag=today , | L2 hvis=if | S2 hendes=her forældre=parent+PLURAL | X2 ikke=not | V2 havde=AUXILIARY+PAST | V2b ofret=sacrifice-verb+PARTICIPLE | O2 så=so-degree meget=much ?
      also: V S (Vb-C T) , L2 (S2 X2) V2 V2b O2 / L2 (S2 X2) V2 V2b O2 , V S (Vb-C T)
    deducing-the-past.1:
      say: S nogen=someone | V må=must-deduction@past-deduction-with(må_have) | Vb have=AUXILIARY spist=eat+PARTICIPLE | O kagen=cake+DEFINITE , | L2 for=because:for | X2 der=PLACEHOLDER | V2 er=be>exist | S2@existing-thing-after-verb krummer=crumb+PLURAL | P2 overalt=everywhere .
      clauses: 2=main
      also:
        - S V Vb O , L2 P2 V2 X2 S2
        - S V Vb O , X2 V2 S2 P2 ~L2
      not: må have spist > må har spist @plain-verb-with(må) / må spist @word-needed(have) / må have spise @verb-form-after(have,PARTICIPLE)
    deducing-the-past.2:
      say: S dit=your pas=passport | V kan=can@past-deduction-with(kan_ikke_være) | X ikke=not | Vb være=AUXILIARY udløbet=expire+PARTICIPLE , | L2 for=because:for | S2 du=you | V2 fornyede=renew+PAST | O2 det=it | T2 først=only:først sidste=last-previous år=year .
      clauses: 2=main
      also: S V X Vb , S2 V2 O2 T2 ~L2
      not: være udløbet > er udløbet @plain-verb-with(kan) / udløbet @word-needed(være) / være udløbe @verb-form-after(være,PARTICIPLE)
    deducing-the-past.3:
      say: S jeg=i | V kan=can>may@past-deduction-with(kan_have) | Vb have=AUXILIARY forlagt=misplace+PARTICIPLE | O kvitteringen=receipt+DEFINITE , | L2 mens=while | S2 jeg=i | V2 ryddede_op=tidy-verb+PAST | P2 på=on kontoret=office+DEFINITE .
      also: L2 S2 V2 P2 , V S Vb O / O V S Vb , L2 S2 V2 P2
      not: have forlagt > har forlagt / havde forlagt @plain-verb-with(kan) / have forlægge @verb-form-after(have,PARTICIPLE)
    deducing-the-past.4:
      say: S radiatorerne=radiator+PLURAL+DEFINITE | V er=be | C kolde=cold , | L2 så=so | S2 varmen=heating+DEFINITE | V2 må=must-deduction@past-deduction-with(må_være) | V2b være=AUXILIARY gået=go+PARTICIPLE>stop | T2 i_løbet_af=during:i_løbet_af natten=night+DEFINITE .
      clauses: 2=main
      also:
        - S V C , L2 T2 V2 S2 V2b
        - S V C , L2 (V2 S2 V2b T2 / S2 V2 T2 V2b)
    deducing-the-past.5:
      say: S bjergbestigerne=mountaineer+PLURAL+DEFINITE | V kan=can>may@past-deduction-with(kan_være) | Vb være=AUXILIARY vendt_om=turn-back+PARTICIPLE | M på_grund_af=because-of det=DEFINITE vanskelige=difficult:vanskelig terræn=terrain .
      also: M V S Vb / S V M Vb
    story.1:
      say: S Mia=mia | V fandt=find+PAST | O en=INDEFINITE buket=bouquet violer=violet+PLURAL | P ved=at døren=door+DEFINITE til=to sin=her:sin tegnestue=studio , | L2 men=but | X2 der=PLACEHOLDER | V2 var=be+PAST>exist | S2@existing-thing-after-verb ingen=none seddel=note .
      clauses: 2=main
    story.2:
      say: S en=INDEFINITE genert=timid beundrer=admirer | V må=must-deduction | Vb have=AUXILIARY efterladt=leave-behind+PARTICIPLE | O dem=they+OBJECT | R til=to>for dig=you+OBJECT | L2 og=and | V2 være=AUXILIARY stukket_af=run-away+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: L2 hvis=if | S2 jeg=i | V2 var=AUXILIARY+PAST | V2b kommet=come+PARTICIPLE | P2 på=on>to arbejde=work-noun | T2 til_tiden=on-time , | V ville=CONDITIONAL | S jeg=i | Vb vide=know , | C3 hvem=who | S3 det=it | V3 er=be .
      clauses: 3=O
    story.4:
      say: S de=they | V gættede=speculate+PAST | T hele=whole>all dagen=day+DEFINITE , | L2 indtil=until | S2 Omar=omar | V2 kom=come+PAST | V2b styrtende_ind=rush-in+PARTICIPLE | M2 på_jagt_efter=look-for:på_jagt_efter sin=his:sin gave=gift til=to>for Sara=sara .
    story.5:
      say: S jeg=i | V må=must-deduction | Vb have=AUXILIARY lagt=put+PARTICIPLE>leave-behind | O blomsterne=flower+PLURAL+DEFINITE | P her=here , | L2 mens=while | S2 jeg=i | V2 bandt=tie+PAST | O2 mit=my snørebånd=shoelace !
  questions:
    - Hvem var blomsterne i virkeligheden til? | Sara. | Mia. | Nina.
    - Hvorfor havde Omar sandsynligvis lagt blomsterne fra sig? | For at binde sit snørebånd. | For at tage telefonen. | For at lede efter sine nøgler.

saying-it-briefly:
  title: Kort fortalt
  patterns:
    act-after-act:
      name: Kort at knytte én handling til den næste
      shape: efter at have V+t O V S …
      notes: after-with(efter_at_have) shared-subject verb-first-after-clause
      forms:
        - hun har læst → efter at have læst
        - han er blevet snydt → efter at være blevet snydt
    accompanying-circumstance:
      name: At tilføje, hvad der sker samtidig
      shape:
        - S V P med O …
        - S sad og V
        - V+ende V S O
      notes: accompanying-with(med) accompanying-with(-ende)
      forms:
        - dytte → dyttende
        - mukke → mukkende
  sentences:
    act-after-act.1:
      say: L2 efter=after@after-with(efter_at_have) | V2 at=INFINITIVE have=AUXILIARY gransket=scrutinize+PARTICIPLE | O2 hver=every side=page af=of kontrakten=contract+DEFINITE | V underskrev=sign+PAST | S fru_Novak=ms-novak | O@pronoun-early den=it:den | T endelig=finally .
      also:
        - fru Novak underskrev endelig kontrakten efter at have gransket hver side af den.
        - fru Novak underskrev endelig kontrakten efter at have gransket hver side.
        - endelig underskrev fru Novak kontrakten efter at have gransket hver side af den.
        - efter at have gransket hver side af den underskrev fru Novak endelig kontrakten.
        - efter at have gransket hver side underskrev fru Novak endelig kontrakten.
        - (S V O T / T V S O) L2 V2 O2
      not: efter at have > havende @after-with(efter_at_have) / efter have @word-needed(at) / efter at havde @verb-form-after(at,INFINITIVE)
    act-after-act.2:
      say: L2 efter=after@after-with(efter_at_være) | V2 at=INFINITIVE være=AUXILIARY@auxiliary-choice(vokse_op,være) vokset_op=grow-up+PARTICIPLE | P2 i=in Canada=canada | V er=be | S jeg=i | C vant=accustomed | M til=to lange=long , kolde=cold vintre=winter+PLURAL .
      also:
        - S V C M L2 V2 P2
        - efter at være vokset op i Canada er jeg vant til kolde, lange vintre.
    act-after-act.3:
      say: L2 efter=after@after-with(efter_at_have) | V2 at=INFINITIVE have=AUXILIARY renoveret=renovate+PARTICIPLE | O2 køkkenet=kitchen+DEFINITE | V havde=have+PAST | S vi=we | O ingen=none penge=money | C [ tilbage=back>remain ] | M@manner-after-object til=to>for nye=new møbler=furniture+PLURAL .
      also:
        - S V O C M L2 V2 O2
        - S V L2 V2 O2 O C M
      not: renoveret køkkenet havde vi > renoveret køkkenet vi havde @verb-first-after-clause / renovere køkkenet havde vi / renoverede køkkenet havde vi @verb-form-after(have,PARTICIPLE)
    act-after-act.4:
      say: L2 efter=after@after-with(efter_at_have) | V2 at=INFINITIVE have=AUXILIARY indsamlet=collect:indsamle+PARTICIPLE | O2 nok=enough prøver=specimen+PLURAL | V vendte=return+PAST | S forskerne=researcher+PLURAL+DEFINITE | Vb tilbage=back>return | P til=to laboratoriet=laboratory+DEFINITE .
      also:
        - S V Vb P L2 V2 O2
        - efter at have indsamlet prøver nok vendte forskerne tilbage til laboratoriet.
        - forskerne vendte tilbage til laboratoriet efter at have indsamlet prøver nok.
        - S V L2 V2 O2 Vb P
    act-after-act.5:
      say: L2 efter=after@after-with(efter_at_være) | V2 at=INFINITIVE være=AUXILIARY blevet=PASSIVE snydt=cheat-swindle+PARTICIPLE | T2 én_gang=once | V er=be | S Tom=tom | T nu=now | C på_vagt=wary | M over_for=toward:over_for>of usædvanligt=unusually billige=cheap tilbud=offer-noun+PLURAL .
      also:
        - (S V T / T V S) C M L2 V2 T2
        - L2 T2 V2 V S T C M / L2 V2 T2 V S C M T
      not: at være blevet > at blevet @word-needed(være) / at var blevet @verb-form-after(at,INFINITIVE) / at være blive @verb-form-after(være,PARTICIPLE)
    accompanying-circumstance.1:
      say: S Leo=leo | V løb=run+PAST | P hen_ad=along:hen_ad perronen=platform+DEFINITE | M med=with@accompanying-with(med) billetten=ticket+DEFINITE knuget=clutch+PARTICIPLE | Pb i=in den=DEFINITE ene=one hånd=hand .
      also:
        - M Pb V S P
        - S V M Pb P
      not: med billetten knuget > med billetten knuge / med billetten knugede / med billetten knuger @form-needed(PARTICIPLE)
    accompanying-circumstance.2:
      say: S vi=we | V ventede=wait+PAST | O på=on>for [ den=DEFINITE ] sidste=last bus=bus | M med=with@accompanying-with(med) fingre=finger+PLURAL , | S2 der=RELATIVE | V2 var=be+PAST | C2 følelsesløse=numb | M2 af=of>because-of kulde=cold-noun .
      clauses: 2=in-M
      also:
        - M , S2 V2 C2 M2 , V S O
        - vi ventede på den sidste bus med fingre følelsesløse af kulde.
    accompanying-circumstance.3:
      say: S de=DEFINITE+PLURAL to=two ældre=elderly venner=friend+PLURAL | V sad=sit+PAST | P i=in haven=garden+DEFINITE | Vb og=and@accompanying-with(og) mindedes=reminisce+PAST | O deres=their ungdom=youth .
      also: P V S Vb O / S V Vb O P
      not: og mindedes > at mindedes @accompanying-with(og) / mindedes @word-needed(og) / og mindes @tense-matches-time
    accompanying-circumstance.4:
      say: S jeg=i | V kan=can | X ikke=not | Vb koncentrere=concentrate mig=REFLEXIVE | O om=about>on mit=my arbejde=work-noun | M med=with@accompanying-with(med) dyttende=honk+PARTICIPLE biler=car+PLURAL | P uden_for=outside-of vinduet=window+DEFINITE .
      also:
        - M P V S X Vb O
        - jeg kan ikke koncentrere mig om mit arbejde med biler dyttende uden for vinduet.
      not: dyttende biler > biler dytter / biler dytte / dytter biler @accompanying-with(-ende)
    accompanying-circumstance.5:
      say: V2@infinitive-first mukkende=grumble:mukke+PARTICIPLE@accompanying-with(-ende) | O2 over=over>about den=DEFINITE lange=long forsinkelse=delay | V forlod=leave+PAST | S passagererne=passenger+PLURAL+DEFINITE | O det=DEFINITE indelukkede=stuffy tog=train .
      also:
        - S V O , V2 O2
        - S V , V2 O2 , O
    story.1:
      say: L2 efter=after | V2 at=INFINITIVE have=AUXILIARY lukket=close+PARTICIPLE | O2 restauranten=restaurant+DEFINITE | T2 for=for natten=night+DEFINITE | V hørte=hear+PAST | S Tom=tom | O noget=something | Vb pusle=rustle | P mellem=between>among kasserne=box+PLURAL+DEFINITE .
    story.2:
      say: S han=he | V listede=creep+PAST | P hen=DIRECTIONAL mod=toward lyden=noise+DEFINITE | M med=with hamrende=pound-beat+PARTICIPLE hjerte=heart | Mb og=and en=INDEFINITE stegepande=frying-pan | Pb i=in hånden=hand+DEFINITE .
    story.3:
      say: M i_stedet_for=instead-of en=INDEFINITE tyv=thief | V fandt=find+PAST | S han=he | O en=INDEFINITE herreløs=stray killing=kitten , | S2 der=RELATIVE | V2 sad_og=PROGRESSIVE gnavede=gnaw+PAST | O2 i=in>on et=INDEFINITE stykke=piece brød=bread .
      clauses: 2=in-O
    story.4:
      say: L2 efter=after | V2 at=INFINITIVE have=AUXILIARY spist=eat+PARTICIPLE | O2 Toms=tom+POSSESSIVE bedste=good+SUPERLATIVE fisk=fish | V faldt=fall+PAST>fall-asleep | S den=DEFINITE lille=small gæst=guest | Vb i_søvn=fall-asleep+PART | P i=in hans=his hat=hat .
    story.5:
      say: S den=DEFINITE lillebitte=tiny feinschmecker=gourmet | V spiser=eat>dine | T nu=now | O middag=dinner>dine | P der=there | Tb hver=every aften=evening | L2 og=and | V2 har=AUXILIARY | T2 aldrig=never | V2b betalt=pay+PARTICIPLE | O2 en=INDEFINITE regning=bill .
      clauses: 2=main
  questions:
    - Hvor kom lyden fra? | Fra en killing. | Fra en tyv. | Fra et pindsvin.
    - Hvor faldt gæsten i søvn? | I Toms hat. | I en kasse. | På stegepanden.

reports:
  title: Rapporter
  patterns:
    naming-an-action:
      name: At omtale en handling som en ting
      shape: V+ingen af … V O
      notes: action-as-noun-with(-ing) action-as-noun-with(-else) definite-ending
      forms:
        - restaurere → restaureringen af
        - rive ned → nedrivningen af
        - opdage → opdagelsen af
    formal-links:
      name: At forbinde tanker formelt
      shape:
        - i betragtning af M V S …
        - som følge af M V S …
        - i henhold til M V S …
      notes: formal-link-with(i_betragtning_af) formal-link-with(i_henhold_til) subject-after-verb-second
  sentences:
    naming-an-action.1:
      say: S restaureringen=restoration+DEFINITE@action-as-noun-with(-ing) af=of den=DEFINITE gamle=old bro=bridge | V vil=FUTURE | Vb tage=take-time | O mindst=at-least to=two år=year+PLURAL .
      also: restaureringen af den gamle bro vil mindst tage to år.
      not: restaureringen af > restaurere af / restaurerende af @action-as-noun-with(-ing) / restaureringen @word-needed(af)
    naming-an-action.2:
      say: S nedrivningen=demolition+DEFINITE@action-as-noun-with(-ning) af=of teatret=theater+DEFINITE | V udløste=provoke+PAST | O en=INDEFINITE bølge=wave af=of klager=complaint+PLURAL fra=from lokale=local beboere=resident+PLURAL .
      not: nedrivningen > nedrive / nedrivende @action-as-noun-with(-ning) / den nedrivningen @word-not-needed(den)
    naming-an-action.3:
      say: S regelmæssigt=regular eftersyn=inspection@action-as-noun-with(eftersyn) af=of udstyret=equipment+DEFINITE | V mindsker=reduce | O sandsynligheden=likelihood+DEFINITE for=for>of en=INDEFINITE ulykke=accident | M væsentligt=substantially .
      also:
        - S V M O
        - regelmæssigt eftersyn af udstyret mindsker sandsynligheden væsentligt for en ulykke.
    naming-an-action.4:
      say: S vores=our samarbejde=collaboration med=with universitetet=university+DEFINITE | V førte=lead-to+PAST | O til=to opdagelsen=discovery+DEFINITE@action-as-noun-with(-else) af=of en=INDEFINITE ny=new art=species .
      not: opdagelsen af > opdage af / opdagende af @action-as-noun-with(-else) / opdagelsen @word-needed(af)
    naming-an-action.5:
      say: S indstillingen=suspension+DEFINITE@action-as-noun-with(-ing) af=of færgefarten=ferry+service-transport+DEFINITE | V har=AUXILIARY | Vb efterladt=leave-in-state+PARTICIPLE | O flere=several>a-few landsbyer=village+PLURAL | C helt=completely isolerede=isolated .
    formal-links.1:
      say: M i_betragtning_af=in-view-of@formal-link-with(i_betragtning_af) bygningsskaderne=building+damage+PLURAL+DEFINITE | V forbliver=remain | S biblioteket=library+DEFINITE | C lukket=closed | T på_ubestemt_tid=indefinitely .
      also:
        - S V (C-T M)
        - M V S T C
      not: forbliver biblioteket lukket > biblioteket forbliver lukket / biblioteket lukket forbliver @subject-after-verb-second / forblive biblioteket lukket @form-needed(PRESENT)
    formal-links.2:
      say: S jeg=i | V skriver=write | M vedrørende=with-regard-to@formal-link-with(vedrørende) den=DEFINITE faktura=invoice , | O2 [ som=RELATIVE ] | S2 du=you | V2 sendte=send+PAST | T2 [ i=in ] sidste=last-previous uge=week .
      clauses: 2=in-M
      also: S V M , O2 S2 T2 V2
      not: vedrørende > vedrørende til @word-not-needed(til) / vedrører / vedrørt @formal-link-with(vedrørende)
    formal-links.3:
      say: M som_følge_af=owing-to@formal-link-with(som_følge_af) en=INDEFINITE teknisk=technical fejl=malfunction | V har=AUXILIARY | S vi=we | Vb måttet=must:måtte+PARTICIPLE udskyde=postpone | O din=your tid=appointment .
      also: S V (Vb-O M)
    formal-links.4:
      say: M i_henhold_til=in-accordance-with@formal-link-with(i_henhold_til) de=DEFINITE+PLURAL nye=new regler=rule+PLURAL | V skal=must | S alle=all ansøgere=applicant+PLURAL | Vb opfylde=meet-satisfy | O [ de=DEFINITE+PLURAL ] samme=same kriterier=criterion+PLURAL .
      also: S V (Vb-O M)
      not: i_henhold_til > i_henhold_med / i_henhold_af / på_henhold_til @fixed-expression(i_henhold_til)
    formal-links.5:
      say: M med_hensyn_til=in-terms-of@formal-link-with(med_hensyn_til) omkostninger=cost-noun+PLURAL | V er=be | S forskellen=difference+DEFINITE mellem=between de=DEFINITE+PLURAL to=two muligheder=option+PLURAL | C ubetydelig=negligible .
      also: S V (C M) / S M V C
    story.1:
      say: S Ninas=nina+POSSESSIVE rapport=report | V viste=show+PAST , | L2 at=that-clause | S2 fjernelsen=removal+DEFINITE af=of vild=wild bevoksning=vegetation | V2 var=be+PAST | C2 skadelig=detrimental | M2 for=for>to byens=town+DEFINITE+POSSESSIVE bier=bee+PLURAL .
      clauses: 2=O
    story.2:
      say: M i_betragtning_af=in-view-of disse=this+PLURAL resultater=result+PLURAL | V anbefaler=recommend | S jeg=i | Vb at=INFINITIVE anlægge=create:anlægge | O en=INDEFINITE eng=meadow , | P2 hvor=where-link>where | S2 vilde_blomster=wildflower+PLURAL | V2 kan=can | V2b trives=flourish .
      clauses: 2=in-O
    story.3:
      say: M som_følge_af=owing-to økonomiske=financial begrænsninger=constraint+PLURAL | V kunne=can+PAST | S byen=town+DEFINITE | X kun=only | Vb udlove=offer:udlove | O en=INDEFINITE præmie=prize til=to>for haven=garden+DEFINITE med=with flest=most:flest bier=bee+PLURAL .
    story.4:
      say: T efter=after en=INDEFINITE metodisk=methodical besigtigelse=inspection:en_besigtigelse af=of fyrre=forty haver=garden+PLURAL | V meddelte=announce+PAST | S dommerne=judge-contest+PLURAL+DEFINITE | O deres=their beslutning=decision .
    story.5:
      say: S vinderen=winner+DEFINITE | V blev=become+PAST>be | C Omar=omar , | S2 som=RELATIVE | X2 bare=simply | V2 havde=AUXILIARY+PAST | V2b glemt=forget+PARTICIPLE | V2c at=INFINITIVE slå=hit>cut | O2 sit=his:sin græs=grass | T2 siden=since april=april .
      clauses: 2=in-C
  questions:
    - Hvorfor anlagde byen ikke en eng? | Den manglede penge. | Den manglede jord. | Den tvivlede på rapporten.
    - Hvorfor vandt Omar? | Han havde ikke slået sit græs. | Han havde plantet roser. | Han havde købt bier.

careful-claims:
  title: Forsigtige påstande
  patterns:
    tendencies-and-appearances:
      name: At beskrive tendenser og indtryk
      shape:
        - S har tendens til at V
        - S ser ud til at V
      notes: tendency-with(har_tendens_til) seeming-with(ser_ud_til) verb-linker(til_at)
    partial-denial:
      name: Kun at afvise en del af en tanke
      shape:
        - S V ikke nødvendigvis C
        - det er ikke , fordi S V
      notes: partial-denial-with(ikke_nødvendigvis) negation-before-denied
      forms:
        - ikke altid, ikke helt, ikke alt
  sentences:
    tendencies-and-appearances.1:
      say: S folk=people med=with stillesiddende=sedentary arbejde=work-noun>job | V har=have>tend tendens=tend@tendency-with(har_tendens_til) | Vb til=to at=INFINITIVE lide=suffer | O af=of>from rygsmerter=back-body+pain+PLURAL og=and træthed=fatigue .
      also: folk med stillesiddende arbejde har tendens til at lide af træthed og rygsmerter.
      not: til at lide > at lide @word-needed(til) / til lide @word-needed(at) / til at lider @verb-form-after(at,INFINITIVE)
    tendencies-and-appearances.2:
      say: S den=DEFINITE nye=new medicin=medicine | V ser=see>seem@seeming-with(ser_ud_til) ud=out>seem | Vb til=to at=INFINITIVE lindre=alleviate | O smerter=pain+PLURAL | L2 uden=without | V2 at=INFINITIVE give=give>cause | O2 alvorlige=serious bivirkninger=side-effect+PLURAL .
      also: S V Vb O L2 O2 ~V2
      not: ser ud til > ser til @word-needed(ud) / ser ud @word-needed(til) / kigger ud til @seeming-with(ser_ud_til)
    tendencies-and-appearances.3:
      say: S jeg=i | V har=have>tend | Vb [ en=INDEFINITE ] tendens=tend@tendency-with(har_tendens_til) | Vc til=to at=INFINITIVE stole=trust | O på=on min=my intuition=intuition , | L2 når=when-link | S2 jeg=i | V2 skal=must | V2b beslutte=decide [ mig=REFLEXIVE ] | M2 hurtigt=quickly .
      also: S V Vb Vc O , L2 S2 M2 V2 V2b / L2 S2 (V2-V2b M2) , V S Vb Vc O
    tendencies-and-appearances.4:
      say: S dette=this maleri=painting | V synes=seem:synes@seeming-with(synes) | Vb at=INFINITIVE forestille=portray | O en=INDEFINITE bondefamilie=peasant+family , | S2 der=RELATIVE | V2 vender=return hjem=home>return | P2 fra=from marken=field+DEFINITE .
      clauses: 2=in-O
      not: at forestille > forestiller / til forestille @verb-linker(at) / at forestiller @verb-form-after(at,INFINITIVE)
    tendencies-and-appearances.5:
      say: S elever=student:en_elev+PLURAL | V er=be | C mere=more tilbøjelige=likely:tilbøjelig@tendency-with(tilbøjelig_til) | Vb til=to at=INFINITIVE dagdrømme=daydream , | L2 når=when-link | S2 lektionerne=lesson+PLURAL+DEFINITE | V2 er=be | C2 lange=long og=and ensformige=monotonous .
      also:
        - L2 S2 V2 C2 , V S C Vb
        - elever er mere tilbøjelige til at dagdrømme, når lektionerne er ensformige og lange.
    partial-denial.1:
      say: S dyre=expensive materialer=material+PLURAL | V er=be | X ikke=not nødvendigvis=necessarily@partial-denial-with(ikke_nødvendigvis) | C mere=more holdbare=durable | M end=than billige=cheap .
      not: er ikke nødvendigvis > ikke er nødvendigvis @negation-after-verb / er ikke nødvendig / er ingen nødvendigvis @partial-denial-with(ikke_nødvendigvis)
    partial-denial.2:
      say: S det=PLACEHOLDER | V er=be | X ikke=not , | L2 fordi=because>that-clause@partial-denial-with(det_er_ikke_fordi) | S2 jeg=i | V2 er=be | C2 kynisk=cynical ; | S3 jeg=i | V3 har=have>need | X3 bare=simply | V3b brug_for=need | O3 troværdige=credible beviser=evidence+PLURAL .
      clauses: 2=C 3=main
      also: S3 V3 X3 V3b O3 ; S V X , L2 S2 V2 C2
    partial-denial.3:
      say: S ikke=not@partial-denial-with(ikke_alt) alt=everything , | O2 [ hvad=RELATIVE ] | S2 et=INDEFINITE firma=company | M2 lovligt=legally | V2 kan=can | V2b gøre=do , | V er=be | C etisk=ethical .
      clauses: 2=in-S
      also:
        - S , O2 S2 V2 V2b M2 , V C
        - alt, hvad et firma lovligt kan gøre, er ikke etisk.
      not: ikke alt > ingen alt / nej alt @partial-denial-with(ikke_alt) / alt ikke @negation-before-denied
    partial-denial.4:
      say: S vi=we | V er=be | X ikke=not | C helt=entirely@partial-denial-with(ikke_helt) overbeviste=convinced om=about , | L2 [ at=that-clause ] | S2 fordelene=advantage+PLURAL+DEFINITE | V2 opvejer=outweigh | O2 ulemperne=drawback+PLURAL+DEFINITE .
      clauses: 2=O
    partial-denial.5:
      say: S de=DEFINITE+PLURAL mest=most vidende=knowledgeable eksperter=expert+PLURAL | V er=be | X ikke=not | T altid=always@partial-denial-with(ikke_altid) | C de=DEFINITE+PLURAL bedste=good+SUPERLATIVE lærere=teacher+PLURAL .
      also: C V X T S
      not: er ikke altid > ikke er altid / ikke altid er @negation-after-verb / er altid ikke @word-before-word(ikke,altid)
    story.1:
      say: M lidt=a-little ængstelig=apprehensive | V bad=ask-request+PAST | S Leo=leo | O Sara=sara | Ob om=about>for hendes=her ærlige=candid mening=opinion om=about første=first kapitel=chapter af=of sin=his:sin roman=novel .
    story.2:
      say: S det=PLACEHOLDER | V er=be | X ikke=not , | L2 fordi=because>that-clause | S2 kapitlet=chapter+DEFINITE | V2 er=be | C2 dårligt=bad , | L3 men=but | S3 din=your heltinde=heroine | V3 har=have>tend tendens=tend | V3b til=to at=INFINITIVE være=be | C3 frygtelig=terribly sarkastisk=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S det=it>that | V er=be | X ikke=not nødvendigvis=necessarily | C en=INDEFINITE fejl=flaw , | L2 for=because:for | S2 hun=she | V2 redder=save | X2 også=also | O2 liv=life+PLURAL | T2 hver=every dag=day .
      clauses: 2=main
    story.4:
      say: S Sara=sara | V læste=read+PAST videre=continue:videre | L2 og=and | V2 opdagede=discover+PAST , | L3 at=that-clause | S3 heltinden=heroine+DEFINITE | V3 havde=have+PAST | O3 en=INDEFINITE glemsom=forgetful mand=husband med=with en=INDEFINITE guitar=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X ved_nærmere_eftertanke=on-reflection | V lader=seem:lade_til | S hun=she | Vb til=to at=INFINITIVE være=be | C en=INDEFINITE meget=very skarpsindig=perceptive kvinde=woman med=with en=INDEFINITE umådelig=immense tålmodighed=patience .
  questions:
    - Hvad kritiserer Sara i begyndelsen? | Heltindens sarkasme. | Den langsomme handling. | De lange beskrivelser.
    - Hvorfor skifter Sara mening? | Hun genkender sig selv. | Leo skriver kapitlet om. | Omar roser bogen.

negotiating:
  title: Forhandling
  patterns:
    setting-terms:
      name: At fastsætte vilkårene for en aftale
      shape:
        - S V O på betingelse af , at S V
        - S V O , forudsat at S V
      notes: provided-with(på_betingelse_af) provided-with(forudsat_at)
    taking-precautions:
      name: At gardere sig mod det, der kan gå galt
      shape:
        - S V O i tilfælde af , at S V
        - S V O , ellers V S …
      notes: in-case-with(i_tilfælde_af) otherwise-with(ellers) linker-takes-first-place(ellers)
  sentences:
    setting-terms.1:
      say: S vi=we | V underskriver=sign | O kontrakten=contract+DEFINITE | L2 på_betingelse_af=on-condition-that@provided-with(på_betingelse_af) , at=that-clause | S2 du=you | V2 reparerer=repair | O2 vandrørene=plumbing+DEFINITE .
      also: L2 S2 V2 O2 , V S O
      not: på_betingelse_af , at du reparerer > i_betingelse_af , at du reparerer @fixed-expression(på_betingelse_af) / på_betingelse_af , at reparerer du @subject-before-verb / på_betingelse_af , at du reparere @form-needed(PRESENT)
    setting-terms.2:
      say: S jeg=i | V bytter=swap | O vagt=shift | M med=with dig=you+OBJECT , | L2 forudsat=provided-that@provided-with(forudsat_at) [ at=that-clause ] | S2 du=you | V2 siger=say>tell | O2 det=it | R2 til=to lederen=manager+DEFINITE | T2 på_forhånd=beforehand .
      also: L2 S2 (V2-O2-R2 T2) , V S O M / S V O M , L2 S2 T2 V2 O2 R2
      not: forudsat at du siger > forudsætte at du siger / forudsat om du siger @provided-with(forudsat_at) / forudsat at siger du @subject-before-verb
    setting-terms.3:
      say: S besøgende=visitor+PLURAL | V må=may-allowed | Vb gå=go>enter | P ind_i=into laboratoriet=laboratory+DEFINITE | L2 på_betingelse_af=on-condition-that@provided-with(på_betingelse_af) , at=that-clause | S2 de=they | V2 overholder=comply | O2 sikkerhedsreglerne=safety+rule+PLURAL+DEFINITE .
      also: L2 S2 V2 O2 , V S Vb P / L2 S V2 O2 , V S2 Vb P
    setting-terms.4:
      say: S hun=she | V testamenterede=bequeath+PAST | O sit=her:sin hus=house | R til=to byen=town+DEFINITE | L2 på_betingelse_af=on-condition-that@provided-with(på_betingelse_af) , at=that-clause | S2 det=it | V2 blev=become+PAST | C2 [ et=INDEFINITE ] bibliotek=library .
      also:
        - L2 S2 V2 C2 , V S O R
        - hun testamenterede byen sit hus på betingelse af, at det blev et bibliotek.
        - hun testamenterede byen sit hus på betingelse af, at det blev til et bibliotek.
    setting-terms.5:
      say: S banken=bank+DEFINITE | V vil=FUTURE | Vb finansiere=finance-verb | O projektet=project+DEFINITE , | L2 forudsat=provided-that@provided-with(forudsat_at) [ at=that-clause ] | S2 en=INDEFINITE erfaren=experienced ingeniør=engineer | V2 fører_tilsyn=oversee | O2 [ med=with det=it ] .
      also:
        - L2 S2 V2 O2 , V S Vb O
      not: forudsat at > forudsætning at / forudsat om / forudsat hvis @provided-with(forudsat_at)
    taking-precautions.1:
      say: V gem=keep:gemme+IMPERATIVE | O en=INDEFINITE kopi=copy af=of aftalen=agreement+DEFINITE | L2 i_tilfælde_af=in-case@in-case-with(i_tilfælde_af) , at=that-clause | S2 entreprenøren=contractor+DEFINITE | V2 skifter_mening=change-mind .
      also: L2 S2 V2 , V O
      not: i_tilfælde_af > på_tilfælde_af / i_tilfælde_om / i_sag_af @fixed-expression(i_tilfælde_af)
    taking-precautions.2:
      say: S vi=we | V skal=must | Vb bekræfte=confirm | O reservationen=booking+DEFINITE | T i_dag=today , | L2 ellers=otherwise@otherwise-with(ellers) | V2 mister=lose>forfeit | S2 vi=we | O2 vores=our depositum=deposit .
      clauses: 2=main
      also:
        - (T V S Vb O / O V S Vb T) , L2 V2 S2 O2
        - S V T Vb O , L2 V2 S2 O2
        - vi skal bekræfte reservationen i dag, eller vi mister vores depositum.
      not: ellers mister vi > ellers vi mister @linker-takes-first-place(ellers) / eller mister vi @word-for-this-sense(ellers,eller) / anderledes mister vi @otherwise-with(ellers)
    taking-precautions.3:
      say: S jeg=i | V har=AUXILIARY | Vb [ taget=take+PARTICIPLE>bring ] | O et_par=a-few prøver=sample+PLURAL | Vc med=bring+PART | L2 i_tilfælde_af=in-case@in-case-with(i_tilfælde_af) , at=that-clause | S2 kunderne=client+PLURAL+DEFINITE | V2 vil=want | V2b sammenligne=compare | O2 farverne=color+PLURAL+DEFINITE .
      also: L2 S2 V2 V2b O2 , V S Vb O Vc
    taking-precautions.4:
      say: S du=you | V skal=must | Vb prutte_om_prisen=haggle | P på=on>at det_her=this:den_her marked=market , | L2 ellers=otherwise@otherwise-with(ellers) | V2 betaler=pay | S2 du=you | O2 dobbelt=twice:dobbelt [ så=as:så meget=much ] .
      clauses: 2=main
      also:
        - P V S Vb , L2 V2 S2 O2
        - du skal prutte om prisen på det her marked, eller du betaler dobbelt så meget.
      not: ellers betaler du > ellers du betaler @linker-takes-first-place(ellers) / eller betaler du @word-for-this-sense(ellers,eller) / ellers betaler @word-needed(du)
    taking-precautions.5:
      say: V formuler=formulate+IMPERATIVE | X [ venligst=please:venligst ] | O jeres=your:jeres krav=requirement+PLURAL | M tydeligt=clearly , | L2 ellers=otherwise@otherwise-with(ellers) | V2 opstår=arise>exist | X2 der=PLACEHOLDER | S2@existing-thing-after-verb misforståelser=misunderstanding+PLURAL | T2 fra=from starten=outset+DEFINITE .
      clauses: 2=main
      also: (V X) O M , L2 V2 X2 (S2 T2)
    story.1:
      say: S Mia=mia | V ville=want+PAST | X gerne=gladly | Vb leje=rent-verb | O hr._Silvas=mr-silva+POSSESSIVE tomme=empty værksted=workshop , | L2 men=but | V2 frygtede=fear-verb+PAST , | L3 at=that-clause | S3 prisen=price+DEFINITE | V3 ville=FUTURE+PAST | V3b være=be | C3 uoverkommelig=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S hun=she | V forberedte=prepare+PAST | O en=INDEFINITE udførlig=elaborate tale=speech | L2 i_tilfælde_af=in-case , at=that-clause | S2 hun=she | V2 skulle=must+PAST | V2b prutte_om_prisen=haggle | M2 med=with ham=he+OBJECT .
    story.3:
      say: S du=you | V må=may-allowed | Vb bruge=use | O det=it | M gratis=for-free | L2 på_betingelse_af=on-condition-that , at=that-clause | S2 du=you | V2 drikker=drink | O2 te=tea | M2 med=with mig=i+OBJECT | T2 om=on:om søndagen=sunday+DEFINITE .
    story.4:
      say: S du=you | V må=must:måtte | Vb lade=let | O mig=i+OBJECT | Vc tage=take>bring | Ob kagen=cake+DEFINITE | Vd med=bring+PART , | L2 ellers=otherwise | V2 kan=can | S2 jeg=i | X2 ikke=not | V2b tage_imod=accept:tage_imod | O2 dit=your tilbud=offer-noun .
      clauses: 2=main
    story.5:
      say: S deres=their te=tea om=on:om søndagen=sunday+DEFINITE | V blev=become+PAST | C den=DEFINITE eneste=only-adj aftale=appointment:en_aftale , | S2 Mia=mia | T2 aldrig=never | V2 kom=come+PAST>be | T2b for_sent=late:for_sent til=to>for .
      clauses: 2=in-C
  questions:
    - Hvad vil hr. Silva have til gengæld? | Selskab om søndagen. | Hjælp i haven. | En lille husleje.
    - Hvad insisterer Mia på? | At tage kagen med. | At male væggene. | At skrive en kontrakt.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Én begivenhed straks efter en anden
      shape:
        - næppe havde S V+t O , før S V
        - ikke så snart havde S V+t O , før S V
      notes: as-soon-as-with(næppe) fixed-pair(næppe,før) verb-before-subject-after(næppe)
    not-until-then:
      name: At understrege, hvor sent noget sker
      shape:
        - først da S V , V S O
        - S V først , når S V
      notes: only-after-with(først) word-for-this-sense(først,kun) verb-first-after-clause
  sentences:
    instant-succession.1:
      say: T næppe=no-sooner@fixed-pair(næppe,før) | V var=AUXILIARY+PAST | S vi=we | Vb kravlet=crawl+PARTICIPLE>climb | P ned=down i=in>into kanoen=canoe+DEFINITE , | L2 før=before>than | S2 den=it:den | V2 begyndte=begin+PAST | V2b at=INFINITIVE synke=sink-verb .
      also: S V T Vb P , L2 S2 V2 V2b
      not: næppe var vi > næppe vi var @verb-before-subject-after(næppe) / næppe er vi @earlier-past-with(var) / næppe var vi ikke @word-not-needed(ikke)
    instant-succession.2:
      say: T ikke_så_snart=no-sooner:ikke_så_snart@fixed-pair(ikke_så_snart,før) | V havde=AUXILIARY+PAST | S stormen=storm+DEFINITE | Vb nået=reach+PARTICIPLE | O byen=town+DEFINITE , | L2 før=before>than | S2 lyset=light-lamp+DEFINITE | V2 begyndte=begin+PAST | V2b at=INFINITIVE blinke=flicker:blinke .
      also: S V T Vb O , L2 S2 V2 V2b
      not: før lyset > når lyset / som lyset / hvornår lyset @fixed-pair(ikke_så_snart,før)
    instant-succession.3:
      say: T næppe=hardly@fixed-pair(næppe,før) | V havde=AUXILIARY+PAST | S jeg=i | Vb åbnet=open+PARTICIPLE | O lågen=gate+DEFINITE , | L2 før=before>when-link | S2 en=INDEFINITE arrig=ferocious gås=goose | V2 angreb=attack+PAST | O2 mig=i+OBJECT .
      also: S V T Vb O , L2 S2 V2 O2
      not: havde jeg åbnet > jeg havde åbnet @verb-before-subject-after(næppe) / har jeg åbnet @earlier-past-with(havde) / havde jeg åbne @verb-form-after(havde,PARTICIPLE)
    instant-succession.4:
      say: T ikke_så_snart=no-sooner:ikke_så_snart@fixed-pair(ikke_så_snart,før) | V havde=AUXILIARY+PAST | S de=they | Vb købt=buy+PARTICIPLE | O aktierne=share-stock+PLURAL+DEFINITE , | L2 før=before>than | S2 kursen=price:en_kurs+DEFINITE | V2 styrtdykkede=plummet+PAST .
      also: S V T Vb O , L2 S2 V2
    instant-succession.5:
      say: S Tom=tom | V havde=AUXILIARY+PAST | X knap_nok=barely@fixed-pair(knap_nok,før) | Vb lagt=put+PARTICIPLE | O fisken=fish+DEFINITE | P på=on bordet=table+DEFINITE , | L2 før=before>when-link | S2 katten=cat+DEFINITE | V2 kastede=pounce+PAST sig=REFLEXIVE | P2 over=over>on den=it:den .
      also: X V S Vb O P , L2 S2 V2 P2
    not-until-then.1:
      say: X@emphasis-first først=only:først@only-after-with(først) | L2 da=when-link:da>after | S2 jeg=i | V2 havde=AUXILIARY+PAST | V2b betalt=pay+PARTICIPLE , | V indså=realize+PAST | S jeg=i , | C3 hvor=how:hvor naiv=naive | S3 jeg=i | V3 havde=AUXILIARY+PAST | V3b været=be+PARTICIPLE .
      clauses: 3=O
      also: S V X , C3 S3 V3 V3b , L2 S2 V2 V2b / S V X , L2 S2 V2 V2b , C3 S3 V3 V3b / C3 S3 V3 V3b , V S X , L2 S2 V2 V2b
      not: indså jeg > jeg indså @verb-first-after-clause / gjorde jeg indse @word-not-needed(gjorde) / indser jeg @tense-matches-time
    not-until-then.2:
      say: X@emphasis-first først=only:først>not+until@only-after-with(først) | L2 da=when-link:da>until | S2 tågen=fog+DEFINITE | V2 lettede=clear-disperse+PAST , | V så=see+PAST | S vi=we | O borgens=castle+DEFINITE+POSSESSIVE silhuet=silhouette .
      also: (S V X O / O V S X) , L2 S2 V2
      not: da tågen lettede , så vi > når tågen lettede , så vi @word-for-this-sense(da,når) / da tågen lettede , vi så @verb-first-after-clause / indtil tågen lettede , så vi @only-after-with(først_da)
    not-until-then.3:
      say: T først=only:først@only-after-with(først) efter=after en=INDEFINITE lang=long efterforskning=investigation | V indrømmede=admit+PAST | S direktøren=director+DEFINITE | Vb at=INFINITIVE have=AUXILIARY modtaget=receive+PARTICIPLE>take | O bestikkelse=bribe .
      also:
        - S V T Vb O
        - direktøren indrømmede først at have modtaget bestikkelse efter en lang efterforskning.
    not-until-then.4:
      say: S disse=this+PLURAL frø=seed+PLURAL | V spirer=sprout | X ikke=not , | L2 før=before>until@only-after-with(ikke_før) | S2 jorden=soil+DEFINITE | V2 er=be | C2 varm=warm nok=enough .
      also: X L2 S2 V2 C2 , V S / L2 S2 V2 C2 , V S X
    not-until-then.5:
      say: X@emphasis-first først=only:først@only-after-with(først) | L2 når=when-link | S2 I=you-plural | V2 har=AUXILIARY | V2b nået=reach+PARTICIPLE | O2 toppen=summit+DEFINITE , | V kan=can | S I=you-plural | Vb se=see | O hele=whole panoramaet=panorama+DEFINITE .
      also:
        - (S V X Vb O / O V S X Vb) , L2 S2 V2 V2b O2
        - først når I har nået toppen, ser I hele panoramaet.
        - I ser først hele panoramaet, når I har nået toppen.
      not: kan I se > I kan se @verb-first-after-clause / kan se I @subject-after-verb-second / kan I ser @plain-verb-with(kan)
    story.1:
      say: T næppe=no-sooner | V havde=AUXILIARY+PAST | S Leo=leo | Vb nået=reach+PARTICIPLE | O broen=bridge+DEFINITE , | L2 før=before>than | S2 han=he | V2 så=see+PAST | O2 en=INDEFINITE lille=small hånd=hand | P2 i=in floden=river+DEFINITE .
    story.2:
      say: S han=he | V kastede=plunge+PAST sig=REFLEXIVE | M instinktivt=instinctively | P ud=out i=in>into det=DEFINITE iskolde=icy vand=water | L2 og=and | V2 kæmpede=fight+PAST | M2 indædt=fiercely | O2 mod=against strømmen=current-water+DEFINITE .
      clauses: 2=main
    story.3:
      say: X@emphasis-first først=only:først | L2 da=when-link:da>after | S2 han=he | V2 var=AUXILIARY+PAST | V2b svømmet=swim+PARTICIPLE | P2 tilbage=back , | V opdagede=notice:opdage+PAST | S han=he , | L3 at=that-clause | S3 han=he | V3 havde=AUXILIARY+PAST | V3b reddet=rescue+PARTICIPLE | O3 en=INDEFINITE stor=large dukke=doll .
      clauses: 3=O
    story.4:
      say: S situationen=situation+DEFINITE | V virkede=seem+PAST | C latterlig=ludicrous , | L2 indtil=until | S2 Saras=sara+POSSESSIVE lille=small datter=daughter | M2 grædende=cry+PARTICIPLE>tear | V2 kom=come+PAST | V2b løbende=run+PARTICIPLE | P2 hen=DIRECTIONAL mod=toward ham=he+OBJECT .
    story.5:
      say: S hun=she | V har=AUXILIARY | Vb ledt=search+PARTICIPLE | O efter=after>for den=that:den dukke=doll | T hele=whole>all dagen=day+DEFINITE , | L2 så=so | T2 nu=now | V2 er=be | S2 du=you | C2 hendes=her helt=hero .
      clauses: 2=main
  questions:
    - Hvad trak Leo op af floden? | En dukke. | Et barn. | En hund.
    - Hvem blev gladest for redningen? | Saras datter. | Toms lillesøster. | Mias chef.

likeness:
  title: Lighed
  patterns:
    imagined-likeness:
      name: At sammenligne med noget tænkt
      shape: S V , som om S V+de
      notes: as-if-with(som_om) past-form-for-unreal
    drawing-a-parallel:
      name: At drage en parallel
      shape:
        - ligesom S V O , V S O
        - S V O , ligesom S V O
      notes: just-as-with(ligesom) verb-first-after-clause
  sentences:
    imagined-likeness.1:
      say: S han=he | V taler=speak>talk | R til=to sine=his:sin kolleger=colleague+PLURAL , | L2 som_om=as-if@as-if-with(som_om) | S2 de=they | V2 var=be+PAST@past-form-for-unreal | C2 hans=his underordnede=subordinate+PLURAL .
      not: som_om de var hans > som_at de var hans @as-if-with(som_om) / som_om var de hans @subject-before-verb / som_om de var sine @word-for-this-sense(hans,sine)
    imagined-likeness.2:
      say: S hun=she | V smilede=smile+PAST | M selvtilfreds=smugly , | L2 som_om=as-if@as-if-with(som_om) | S2 hun=she | V2 havde=AUXILIARY+PAST | V2b kendt=know:kende+PARTICIPLE | O2 svaret=answer-noun+DEFINITE | T2 fra=from begyndelsen=beginning+DEFINITE .
      also: (S V M / M V S) , L2 S2 (T2 V2-V2b-O2) / L2 S2 (T2 V2-V2b-O2) , V S M
    imagined-likeness.3:
      say: M hvorfor=why | V kigger=look | S du=you | O på=on>at mig=i+OBJECT , | L2 som_om=as-if@as-if-with(som_om) | S2 jeg=i | V2 havde=AUXILIARY+PAST | V2b sagt=say+PARTICIPLE | O2 noget=something taktløst=insensitive ?
      not: som_om jeg havde > så_om jeg havde / som_at jeg havde @as-if-with(som_om) / som_om havde jeg @subject-before-verb
    imagined-likeness.4:
      say: S den=DEFINITE gamle=old vaskemaskine=washing-machine | V buldrer=rumble , | L2 som_om=as-if@as-if-with(som_om) | S2 et=INDEFINITE tog=train | V2 kørte=drive+PAST>pass@past-form-for-unreal | P2 gennem=through køkkenet=kitchen+DEFINITE .
    imagined-likeness.5:
      say: S vi=we | V bruger=use | O vand=water , | L2 som_om=as-if@as-if-with(som_om) | S2 vores=our planets=planet+POSSESSIVE ressourcer=resource+PLURAL | V2 var=be+PAST@past-form-for-unreal | C2 ubegrænsede=limitless .
      not: var ubegrænsede > være ubegrænsede / været ubegrænsede @past-form-for-unreal / ubegrænsede var @complement-after-verb
    drawing-a-parallel.1:
      say: L2 ligesom=just-as@just-as-with(ligesom) | S2 en=INDEFINITE løber=runner | V2 har=have>need brug_for=need | O2 udholdenhed=stamina , | V har=have>need | S en=INDEFINITE forfatter=writer | Vb brug_for=need | O tålmodighed=patience .
      also:
        - S V Vb O , L2 S2 V2 O2
        - som en løber har brug for udholdenhed, har en forfatter brug for tålmodighed.
        - en forfatter har brug for tålmodighed, som en løber har brug for udholdenhed.
      not: har en forfatter brug_for > en forfatter har brug_for @verb-first-after-clause / har brug_for en forfatter @subject-after-verb-second / som har en forfatter brug_for @word-not-needed(som)
    drawing-a-parallel.2:
      say: L2 ligesom=just-as@just-as-with(ligesom) | S2 en=INDEFINITE sang=song | V2 kan=can | V2b vække=evoke | O2 minder=memory-recollection+PLURAL , | V kan=can | S en=INDEFINITE velkendt=familiar duft=smell-noun | X også=also>thus | Vb [ gøre=do@stand-in-word(gøre_det) det=it ] .
      also:
        - L2 S2 V2 V2b O2 , V S Vb X / S V X V2b O2 , L2 S2 V2 Vb
        - L2 S2 V2 V2b O2 , V X S Vb
        - ligesom en sang kan en velkendt duft også vække minder.
        - en velkendt duft kan vække minder, ligesom en sang kan gøre det.
        - ligesom en sang kan vække minder, kan en velkendt duft det også.
    drawing-a-parallel.3:
      say: L2 ligesom=just-as@just-as-with(ligesom) | S2 parasitter=parasite+PLURAL | V2 svækker=weaken | O2 et=INDEFINITE træ=tree , | V svækker=weaken | S bedrag=deceit | O et=INDEFINITE venskab=friendship .
      also: S V O , L2 S2 V2 O2
      not: ligesom parasitter svækker > lige parasitter svækker / lignende parasitter svækker @just-as-with(ligesom) / ligesom svækker parasitter @subject-before-verb
    drawing-a-parallel.4:
      say: L2 ligesom=just-as@just-as-with(ligesom) | S2 jeg=i | V2 lærte=learn+PAST | M2 af=of>from min=my forgænger=predecessor , | V vil=FUTURE | S du=you | Vb lære=learn | M af=of>from mig=i+OBJECT .
      also:
        - S V Vb M , L2 S2 V2 M2
        - ligesom jeg lærte af min forgænger, lærer du af mig.
        - du lærer af mig, ligesom jeg lærte af min forgænger.
      not: vil du lære > du vil lære @verb-first-after-clause / vil lære du @subject-after-verb-second / vil du lærer @plain-verb-with(vil)
    drawing-a-parallel.5:
      say: S børn=child+PLURAL | V er=be>rely | C afhængige=rely | M af=of tryghed=reassurance | Mb fra=from deres=their forældre=parent+PLURAL , | L2 ligesom=just-as@just-as-with(ligesom) | S2 planter=plant+PLURAL | V2 er=be>rely | C2 afhængige=rely | M2 af=of>on lys=light .
      also:
        - L2 S2 V2 C2 M2 , V S C M Mb
        - S V C M Mb , L2 S2 V2 M2 ~C2
    story.1:
      say: S Toms=tom+POSSESSIVE nye=new lærling=apprentice | V stirrede=stare+PAST | O på=on>at sin=her:sin brændte=burn+PARTICIPLE sovs=sauce , | L2 som_om=as-if | S2 verden=world | V2 var=AUXILIARY+PAST | V2b gået_under=end-verb:gå_under+PARTICIPLE .
    story.2:
      say: L2 ligesom=just-as | S2 et=INDEFINITE barn=child | V2 lærer=learn | V2b at=INFINITIVE gå=walk | M2 ved=by:ved at=INFINITIVE falde=fall , | V lærer=learn | S en=INDEFINITE kok=cook-noun | M af=of>through sine=his:sin fejl=mistake+PLURAL .
    story.3:
      say: S han=he | V tog=take-out+PAST | O en=INDEFINITE helt=completely sort=black stegepande=frying-pan | Vb frem=take-out+PART | L2 og=and | V2 holdt=hold+PAST | O2 den=it:den , | L3 som_om=as-if | S3 den=it:den | V3 var=be+PAST | C3 en=INDEFINITE dyrebar=precious ædelsten=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: O den_her=this:den_her | V brændte=burn+PAST | S jeg=i | Vb på=burn+PART | T min=my første=first dag=day som=as kok=cook-noun , | L2 og=and | S2 brandvæsnet=firefighter:et_brandvæsen+DEFINITE | V2 måtte=must:måtte+PAST | V2b komme=come | T2 to_gange=twice .
      clauses: 2=main
    story.5:
      say: S hun=she | V grinede=laugh+PAST | L2 og=and | V2 begyndte=begin+PAST | M2 forfra=again:forfra , | L3 og=and | T3 nu=now | V3 hænger=hang | X3 der=PLACEHOLDER | S3@existing-thing-after-verb to=two sorte=black stegepander=frying-pan+PLURAL | P3 over=over komfuret=stove+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Hvorfor var lærlingen ked af det? | Hun havde brændt en sovs på. | Hun havde smadret en tallerken. | Tom havde råbt ad hende.
    - Hvem havde ødelagt den gamle pande? | Tom. | Omar. | Nina.

degrees:
  title: Grader
  patterns:
    even-less-likely:
      name: At udelukke noget endnu mindre sandsynligt
      shape:
        - S kan knap nok V , endsige V
        - S V ikke O og da slet ikke O
      notes: let-alone-with(endsige) let-alone-with(og_da_slet_ikke)
    correcting-an-impression:
      name: At rette et forkert indtryk
      shape:
        - S er langtfra C , men V tværtimod …
        - S er ikke så meget C som C
      notes: far-from-with(langtfra) far-from-with(tværtimod) not-so-much-with(ikke_så_meget)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V kan=can | X knap_nok=barely | Vb koge=boil | O et=INDEFINITE æg=egg , | L2 endsige=let-alone@let-alone-with(endsige) | V2 tilberede=prepare:tilberede | O2 en=INDEFINITE avanceret=elaborate:avanceret middag=dinner .
      not: endsige tilberede > lad_alene tilberede @let-alone-with(endsige) / endsige tilbereder / endsige tilberedt @plain-verb-with(kan)
    even-less-likely.2:
      say: S jeg=i | V har=have | X ikke=not | O tid=time | L2 til=to | V2 at=INFINITIVE læse=read | O2 resuméet=synopsis+DEFINITE , | O2b@long-phrase-last endsige=let-alone@let-alone-with(endsige) hele=whole filmmanuskriptet=screenplay+DEFINITE .
      not: endsige > lad_alene / end / endelig @let-alone-with(endsige)
    even-less-likely.3:
      say: S vi=we | V har=have>afford | X ikke=not | Vb råd=afford | O til=to en=INDEFINITE lejlighed=apartment i_forstaden=suburban | Ob@long-phrase-last og=and [ da=EMPHASIS ] slet_ikke=let-alone:slet_ikke@let-alone-with(og_da_slet_ikke) [ til=to ] et=INDEFINITE hus=house ved=at>on vandet=water+DEFINITE>waterfront .
      not: slet_ikke > ikke_slet / slet / lad_alene @let-alone-with(og_da_slet_ikke)
    even-less-likely.4:
      say: S selv=even en=INDEFINITE fagmand=professional-noun | V kunne=can+PAST | X ikke=not | Vb arbejde=work | M med=with [ en=INDEFINITE ] sådan=such præcision=precision , | Sb@long-phrase-last endsige=let-alone@let-alone-with(endsige) en=INDEFINITE amatør=amateur .
      also:
        - selv en fagmand kunne ikke arbejde med sådan en præcision, endsige en amatør.
        - selv ikke en fagmand kunne arbejde med en sådan præcision, endsige en amatør.
        - selv ikke en fagmand kunne arbejde med sådan en præcision, endsige en amatør.
    even-less-likely.5:
      say: S han=he | V har=AUXILIARY | T aldrig=never | Vb vist=show+PARTICIPLE | O [ nogen=any ] anger=remorse , | L2 endsige=let-alone@let-alone-with(endsige) | V2 sagt_undskyld=apologize+PARTICIPLE | M2 for=for sin=his:sin utilgivelige=inexcusable opførsel=behavior .
      also:
        - T V S Vb O , L2 V2 M2
        - han har aldrig vist nogen anger for sin utilgivelige opførsel, endsige sagt undskyld.
    correcting-an-impression.1:
      say: S landsbyboerne=villager+PLURAL+DEFINITE | V var=be+PAST | X langtfra=far-from@far-from-with(langtfra) | C fjendtlige=hostile , | L2 men=but-rather | V2 inviterede=invite+PAST | O2@pronoun-early os=we+OBJECT | X2 [ tværtimod=far-from:tværtimod ] | V2b til=to at=INFINITIVE dele=share | O2b deres=their måltid=meal .
      clauses: 2=main
      not: var langtfra > langtfra var @verb-second / var længe_fra / var langt_af @far-from-with(langtfra)
    correcting-an-impression.2:
      say: S værdien=value+DEFINITE af=of denne=this ring=ring | V er=be | X ikke=not | C så=so-degree meget=much@not-so-much-with(ikke_så_meget) økonomisk=financial | M@standard-after-adjective som=as følelsesmæssig=sentimental:følelsesmæssig .
      not: økonomisk som > økonomisk end / økonomisk så / økonomisk at @fixed-pair(ikke_så_meget,som)
    correcting-an-impression.3:
      say: S disse=this+PLURAL bureaukratiske=bureaucratic procedurer=procedure+PLURAL | V sparer=save-economize | X ikke=not | O tid=time , | L2 men=but-rather | V2 besværliggør=complicate | X2 tværtimod=far-from:tværtimod@far-from-with(tværtimod) | O2 vores=our arbejde=work-noun | M2 enormt=enormously .
      clauses: 2=main
      also: S V X O , L2 V2 O2 M2 ~X2
    correcting-an-impression.4:
      say: S hendes=her succes=success | V skyldes=because-of:skyldes>come | X ikke=not | O så=so-degree meget=much@not-so-much-with(ikke_så_meget) held=luck | M@standard-after-adjective som=as samvittighedsfuldt=conscientious arbejde=work-noun .
      not: så meget held som > så meget held end @fixed-pair(ikke_så_meget,som) / så mange held som / som meget held som @not-so-much-with(ikke_så_meget)
    correcting-an-impression.5:
      say: S din=your bog=book | V er=be | X langtfra=far-from@far-from-with(langtfra) | C overfladisk=superficial , | L2 men=but-rather | V2 rejser=raise-question | X2 [ tværtimod=far-from:tværtimod ] | O2 dybe=profound spørgsmål=question+PLURAL om=about uretfærdighed=injustice .
      clauses: 2=main
    story.1:
      say: T før=before sit=her:sin første=first offentlige=public foredrag=lecture | V kunne=can+PAST | S Nina=nina | X ikke=not | Vb slappe_af=relax , | L2 endsige=let-alone | V2 sove=sleep .
    story.2:
      say: S jeg=i | V er=be | X ikke=not så=so-degree meget=much | C bange=afraid | M for=for>of at=INFINITIVE tale=speak | Mb som=as for=for>of den=that:den excentriske=eccentric professors=professor+POSSESSIVE spørgsmål=question+PLURAL .
    story.3:
      say: M til=to hendes=her forfærdelse=dismay | V rynkede=frown+PAST | S professoren=professor+DEFINITE | O panden=frown+PART | T under=during>throughout hele=whole foredraget=lecture+DEFINITE | L2 og=and | V2 rakte=raise:række_op+PAST | T2 så=then | O2 hånden=hand+DEFINITE | V2b op=up>raise .
      clauses: 2=main
    story.4:
      say: S han=he | V kritiserede=criticize+PAST | X slet_ikke=not:slet_ikke | O hendes=her forskning=research , | L2 men=but-rather | V2 kaldte=call-name+PAST | O2@pronoun-early den=it:den | X2 tværtimod=far-from:tværtimod | C2 indsigtsfuld=insightful | L3 og=and | V3 tilbød=offer+PAST | V3b at=INFINITIVE samarbejde=collaborate .
      clauses: 2=main 3=main
    story.5:
      say: S han=he | V havde=AUXILIARY+PAST | X kun=only | Vb rynket_panden=frown+PARTICIPLE , | L2 fordi=because | S2 han=he | V2 havde=AUXILIARY+PAST | V2b glemt=forget+PARTICIPLE>leave-behind | O2 sine=his:sin briller=glasses | P2 i=in>on toget=train+DEFINITE .
  questions:
    - Hvad tilbød professoren? | At arbejde sammen med Nina. | At udgive hendes foredrag. | At rette hendes fejl.
    - Hvorfor havde professoren rynket panden? | Han havde ikke sine briller. | Han kunne ikke høre ordentligt. | Han havde hovedpine.
