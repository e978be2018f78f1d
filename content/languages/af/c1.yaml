emphasis:
  title: Nadruk
  patterns:
    singling-out:
      name: Sonder ’n persoon of ding uit
      shape:
        - dit is C wat … V
        - dit was P dat S … V
      notes: single-out-with(dit_is_…_wat) verb-last-in-subclause
    leading-up:
      name: Bou op na die hoofpunt
      shape:
        - wat S … V , is C
        - al wat S … V , is C
      notes: lead-up-with(wat) verb-last-in-subclause verb-first-after-clause
  sentences:
    singling-out.1:
      say: S dit=it@single-out-with(dit_was_…_wat) | V was=be+PAST | C Nina=nina | S2 wat=RELATIVE | O2 die=DEFINITE fossiel=fossil | P2 naby=near die=DEFINITE ou=old brug=bridge | V2 gevind=find het=PAST .
      clauses: 2=in-C
      also:
        - S V C S2 (P2 O2 V2 / O2 V2 P2)
        - C V S S2 O2 P2 V2
      not: Nina wat > Nina wie @word-for-this-sense(wat,wie) / Nina dat @word-for-this-sense(wat,dat) / Nina @word-needed(wat)
    singling-out.2:
      say: S dit=it@single-out-with(dit_is_…_wat) | V is=be | C die=DEFINITE eenvoud=simplicity van=of hierdie=this ontwerp=design | S2 wat=RELATIVE | O2 dit=it | C2 so=so-degree mooi=beautiful:mooi | V2 maak=make .
      clauses: 2=in-C
      also: C V S2 O2 C2 V2 ~S
      not: wat dit so mooi maak > wat maak dit so mooi / wat dit maak so mooi @verb-last-in-subclause / dat dit so mooi maak @word-for-this-sense(wat,dat)
    singling-out.3:
      say: S dit=it@single-out-with(dit_was_…_wat) | V was=be+PAST | C u=you:u+POLITE | S2 wat=RELATIVE | O2 my=i+OBJECT | V2 gerusgestel=reassure het=PAST | L3 toe=when-link:toe | S3 ek=i | O3 die=DEFINITE ateljee=studio | V3 wou=want+PAST toemaak=close .
      clauses: 2=in-C 3=under-2
      also:
        - L3 S3 O3 V3 , V S C S2 O2 V2
        - C V S S2 O2 V2 L3 S3 O3 V3
    singling-out.4:
      say: S dit=it@single-out-with(dit_was_…_dat) | V was=be+PAST | P in=in Tokio=tokyo | L2 dat=that-clause | S2 ons=we | T2 vir_die_eerste_keer=first-time | O2 aan=on:aan ’n=INDEFINITE groot=large projek=project | V2 saamgewerk=collaborate het=PAST .
      also:
        - S V P L2 S2 T2 V2 O2
        - in Tokio het ons vir die eerste keer aan ’n groot projek saamgewerk.
      not: dit was in Tokio dat > daar was in Tokio dat @word-for-this-sense(dit,daar) / was in Tokio dat @word-needed(dit) / dit in Tokio was dat @verb-second
    singling-out.5:
      say: S dit=it@single-out-with(dit_is_…_wat) | V is=be | C sy=his sarkasme=sarcasm , | Cb nie=not sy=his kritiek=criticism nie=NEGATIVE , | S2 wat=RELATIVE | O2 sy=his kollegas=colleague+PLURAL | V2 aanstoot_gee=offend .
      clauses: 2=in-C
      also: S V C S2 O2 V2 , Cb
    leading-up.1:
      say: O2@opener-first(wat) wat=RELATIVE>what@lead-up-with(wat) | S2 ek=i | V2 nodig=necessary>need het=have>need , | V is=be | C ’n=INDEFINITE ruim=spacious kamer=room met=with goeie=good ventilasie=ventilation .
      clauses: 2=S
      also: C V O2 S2 V2
      not: wat ek nodig het > wat ek het nodig / wat het ek nodig @verb-last-in-subclause / dat ek nodig het @word-for-this-sense(wat,dat)
    leading-up.2:
      say: O2@opener-first(wat) wat=RELATIVE>what@lead-up-with(wat) | S2 ons=we | M2 die=DEFINITE meeste=most | M2b aan=about:aan Nina=nina | V2 bewonder=admire , | V is=be | C haar=her veerkragtigheid=resilience in=in moeilike=difficult tye=times-period .
      clauses: 2=S
      also: O2 S2 (M2b M2 V2 / M2 V2 M2b) , V C / C V O2 S2 M2 (M2b V2)
    leading-up.3:
      say: S2@opener-first(wat) wat=RELATIVE>what@lead-up-with(wat) | O2 [ die=DEFINITE ] navorsers=researcher+PLURAL | V2 bekommer=worry-someone , | V is=be | C die=DEFINITE verlies=loss aan=of:aan biodiversiteit=biodiversity in=in ons=our riviere=river+PLURAL .
      clauses: 2=S
      also: C V S2 O2 V2
      not: wat die navorsers bekommer > wat bekommer die navorsers @verb-last-in-subclause / dat die navorsers bekommer @word-for-this-sense(wat,dat) / watter die navorsers bekommer @word-for-this-sense(wat,watter)
    leading-up.4:
      say: S al=all@lead-up-with(al_wat) | O2 wat=RELATIVE | S2 ek=i | T2 ná=after ’n=INDEFINITE langdradige=tedious vergadering=meeting | V2 wil=want hê=have>want , | V is=be | C ’n=INDEFINITE verfrissende=refreshing wandeling=walk-noun .
      clauses: 2=in-S
      also: S O2 S2 V2 T2 , V C / C V S O2 S2 (T2 V2) / T2 V (C S-O2-S2-V2)
      not: al wat > al @word-needed(wat) / alle wat @word-for-this-sense(al,alle) / al dat @word-for-this-sense(wat,dat)
    leading-up.5:
      say: O2@opener-first(wat) wat=RELATIVE>what@lead-up-with(wat) | S2 u=you:u+POLITE | T2 eerste=first-adv | V2 moet=must>should doen=do , | V is=be | L3 om=LINKER | O3 elke=every toestel=appliance in=in die=DEFINITE kombuis=kitchen | V3 uit=unplug+PART te=INFINITIVE prop=unplug .
      clauses: 2=S 3=C
      also:
        - L3 O3 V3 , V O2 S2 T2 V2
        - wat u eerste moet doen, is om in die kombuis elke toestel uit te prop.
    story.1:
      say: T elke=every oggend=morning | V het=PAST | S meneer_Silva=mr-silva | Vb ontdek=discover | L2 dat=that-clause | S2 nog=more:nog>other ’n=INDEFINITE saailing=seedling | P2 uit=out>from sy=his tuin=garden | V2 verdwyn=disappear het=PAST .
      clauses: 2=O
    story.2:
      say: S ek=i | V is=be | C seker=certain | S2 dit=it | V2 is=be | C2 u=your:u+POLITE hond=dog | S3 wat=RELATIVE | O3 my=my groente=vegetable | V3 verwoes=destroy .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | V het=PAST | M teësinnig=reluctantly | Vb ingestem=agree-consent | L2 om=LINKER | T2@time-before-verb ’n=INDEFINITE koue=cold>chilly nag=night lank=for-duration>spend-time | M2 saam_met=with:saam_met hom=he+OBJECT | O2 die=DEFINITE tuin=garden | V2 dop=watch:dophou+PART te=INFINITIVE hou=watch:dophou .
      clauses: 2=O
    story.4:
      say: O2@opener-first(wat) wat=RELATIVE>what | S2 hulle=they | T2 om=at:om middernag=midnight | V2 gesien=see het=PAST , | V was=be+PAST | C ’n=INDEFINITE leër=army slakke=snail+PLURAL | S3 wat=RELATIVE | P3 in_die_rigting_van=toward die=DEFINITE blaarslaai=lettuce | V3 marsjeer=march-verb .
      clauses: 2=S 3=in-C
    story.5:
      say: T die=DEFINITE volgende=next dag=day | V het=PAST | S die=DEFINITE hond=dog | O ’n=INDEFINITE formele=formal verskoning=apology en=and ’n=INDEFINITE enorme=enormous been=bone | Vb ontvang=receive .
  questions:
    - Wat het die groente verwoes? | Slakke. | Duiwe. | Tom se hond.
    - Wat het die hond behalwe ’n verskoning gekry? | ’n Been. | ’n Bal. | ’n Kombers.

whatever-happens:
  title: Wat ook al gebeur
  patterns:
    no-matter-how:
      name: Sê dat die graad nie saak maak nie
      shape:
        - hoe C S ook al V , S V …
        - S V … , hoe C S ook al V
      notes: no-matter-with(hoe_…_ook_al) verb-last-in-subclause
    covering-every-case:
      name: Dek elke moontlike geval
      shape:
        - wat S ook al V , S V …
        - S V … , of S nou … V of nie
      notes: no-matter-with(ook_al) whether-or-not-with(of_…_of_nie)
      forms:
        - wie, wat → wie ook al, wat ook al
        - waar, watter → waar ook al, watter … ook al
  sentences:
    no-matter-how.1:
      say: C2@opener-first(hoe) hoe=how moeg=tired | S2 Sara=sara | X2 ook_al=no-matter:ook_al@no-matter-with(hoe_…_ook_al) | V2 is=be , | S sy=she | V is=be | T altyd=always | C taktvol=tactful | M met=with haar=her pasiënte=patient+PLURAL .
      also: S2 V T C M , C2 S X2 V2 / C2 S X2 V2 , S2 V T C M / C2 S2 X2 V2 , V S T C M
      not: hoe moeg Sara ook_al is > hoe Sara ook_al moeg is @opener-first(hoe) / hoe moeg is Sara ook_al @verb-last-in-subclause / hoeveel moeg Sara ook_al is @word-for-this-sense(hoe,hoeveel)
    no-matter-how.2:
      say: M2@opener-first(hoe) hoe=how | S2 jy=you | O2 my=i+OBJECT | X2 ook_al=no-matter:ook_al@no-matter-with(hoe_…_ook_al) | V2 vlei=flatter , | S ek=i | V sal=FUTURE | X nie=not | O my=my motor=car | R vir=to:vir jou=you+OBJECT | Vb leen=lend | Xb nie=NEGATIVE .
      also:
        - M2 S2 O2 X2 V2 , (S V) (X (O R) / O X R) Vb Xb / S V (X (O R) / O X R) Vb Xb , M2 S2 O2 X2 V2
        - M2 S2 O2 X2 V2 , S Vb X (O R) Xb ~V
        - hoe jy my ook al vlei, ek sal jou nie my motor leen nie.
        - M2 S2 X2 O2 V2 , (S V) (X (O R) / O X R) Vb Xb / M2 S2 O2 X2 V2 , (S V) R X O Vb Xb
        - hoe jy my ook al vlei, sal ek jou nie my motor leen nie.
        - ek sal jou nie my motor leen nie, hoe jy my ook al vlei.
    no-matter-how.3:
      say: T2@opener-first(hoe) hoe=how dikwels=often | S2 ons=we | X2 ook_al=no-matter:ook_al@no-matter-with(hoe_…_ook_al) | O2 die=DEFINITE balkon=balcony | V2 skoonmaak=clean-verb , | S die=DEFINITE duiwe=pigeon+PLURAL | V kom=return | T altyd=always | Vb terug=return+PART .
      also: T2 S2 (X2 O2) V2 , (S V) T Vb / S V T Vb , T2 S2 (X2 O2) V2
      not: hoe dikwels ons ook_al > hoe ons dikwels ook_al @opener-first(hoe) / egter dikwels ons ook_al / wat dikwels ons ook_al @no-matter-with(hoe_…_ook_al)
    no-matter-how.4:
      say: S ’n=INDEFINITE joernalis=journalist | V moet=must | O elke=every gerug=rumor | Vb nagaan=check , | C2@opener-first(hoe) hoe=how aanneemlik=plausible | S2 dit=it | X2 ook_al=no-matter:ook_al@no-matter-with(hoe_…_ook_al) | V2 klink=sound-verb .
      also: C2 S2 X2 V2 , (S V) O Vb / S V O , C2 S2 X2 V2 , Vb
      not: dit ook_al klink > klink dit ook_al / dit klink ook_al @verb-last-in-subclause / dit ooit klink @no-matter-with(hoe_…_ook_al)
    no-matter-how.5:
      say: C2@opener-first(hoe) hoe=how intimiderend=daunting | S2 die=DEFINITE taak=task | X2 ook_al=no-matter:ook_al@no-matter-with(hoe_…_ook_al) | V2 [ mag=may:mag ] lyk=seem , | S hierdie=this vroue=woman+PLURAL | V sal=FUTURE | O dit=it | Vb voltooi=finish .
      also: S V O Vb , C2 S2 X2 V2 / S V S2 Vb , C2 O X2 V2 / C2 S2 X2 V2 , V S O Vb
    covering-every-case.1:
      say: S2@opener-first(wat) wat=what>whatever ook_al=whatever+PART@no-matter-with(wat_ook_al) | P2 by=at die=DEFINITE werk=work-noun | V2 gebeur=happen , | S jy=you | V kan=can | O my=i+OBJECT | T altyd=always | Vb in_jou_vertroue=trust-noun>confide neem=take>confide .
      also:
        - S2 (P2 V2) , (S V) (O T) Vb / S V (O T) Vb , S2 (P2 V2)
        - wat by die werk ook al gebeur, jy kan my altyd in jou vertroue neem.
      not: wat ook_al > wat ooit / ook_al wat / enigiets @no-matter-with(wat_ook_al)
    covering-every-case.2:
      say: S2@opener-first(wie) wie=who>whoever ook_al=whoever+PART@no-matter-with(wie_ook_al) | O2 hierdie=this vernuftige=ingenious meganisme=mechanism | V2 ontwerp=design-verb het=PAST , | V het=PAST | O baie=much | M van=of>about horlosies=clock+PLURAL | Vb geweet=know .
      clauses: 2=S
      also:
        - S2 O2 V2 , V O Vb M
        - wie hierdie vernuftige meganisme ook al ontwerp het, het baie van horlosies geweet.
    covering-every-case.3:
      say: S ons=we | V moet=must | O die=DEFINITE faktuur=invoice | Vb betaal=pay , | L2 of=whether@whether-or-not-with(of_…_of_nie) | S2 ons=we | X2 [ nou=now>EMPHASIS ] | O2 van=of die=DEFINITE resultaat=result | V2 hou=like | X2b@negation-last of=or nie=not .
      also: L2 S2 X2 (O2 V2) X2b , (S V) O Vb / S V O Vb , L2 S2 X2 V2 O2 X2b
      not: hou of nie > hou of nee @word-for-this-sense(nie,nee) / hou en nie / hou of geen @whether-or-not-with(of_…_of_nie)
    covering-every-case.4:
      say: P2@opener-first(waar) waar=where>wherever | S2 Mia=mia | X2 ook_al=wherever+PART@no-matter-with(waar_…_ook_al) | V2 gaan=go , | V neem=take:saamneem | S sy=she | O ’n=INDEFINITE sketsboek=sketchbook en=and ’n_paar=a-few potlode=pencil+PLURAL | Vb saam=take:saamneem+PART .
      also:
        - P2 (S2 X2) V2 , (V S) O Vb / S2 V O Vb , P2 (S X2) V2 / P2 S X2 V2 , (V S2) O Vb
        - waar Mia ook al gaan, neem sy ’n paar potlode en ’n sketsboek saam.
      not: waar Mia ook_al gaan > waar gaan Mia ook_al / waar Mia gaan ook_al @verb-last-in-subclause / daar Mia ook_al gaan @word-for-this-sense(waar,daar)
    covering-every-case.5:
      say: O2@opener-first(watter) watter=which>whichever reisplan=itinerary | S2 u=you:u+POLITE | X2 ook_al=whichever+PART@no-matter-with(watter_…_ook_al) | V2 kies=choose , | S u=you:u+POLITE | V sal=FUTURE | O twee=two nagte=night+PLURAL | P op=on die=DEFINITE skiereiland=peninsula | Vb deurbring=spend-time .
      also: O2 S2 X2 V2 , (S V) O (P Vb) / S V O (P Vb) , O2 S2 X2 V2
    story.1:
      say: S Omar=omar | V het=PAST | R sy=his dogter=daughter | Vb belowe=promise | L2 dat=that-clause | S2 hy=he | P2 by=at haar=her partytjie=party | O2 kitaar=guitar | V2 sou=FUTURE+PAST speel=play-music , | S3@opener-first(wat) wat=what>whatever ook_al=whatever+PART | V3 gebeur=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T daardie=that dag=day | V kon=can+PAST | S hy=he | X nie=not | O sy=his kitaar=guitar | Vb kry=find:kry | Xb nie=NEGATIVE , | M2@opener-first(hoe) hoe=how hard=hard-adv | S2 hy=he | X2 ook_al=no-matter:ook_al | V2 gesoek=search het=PAST .
    story.3:
      say: L2 of=whether | S2 jy=you | X2 nou=now>EMPHASIS | O2 ’n=INDEFINITE instrument=instrument | V2 het=have | X2b@negation-last of=or nie=not , | S tien=ten kinders=child+PLURAL | V verwag=expect | O ’n=INDEFINITE konsert=concert .
    story.4:
      say: S hy=he | V het=PAST | O potte=pot+PLURAL en=and houtlepels=wooden+spoon+PLURAL | Vb uitgedeel=hand-out , | L2 en=and | S2 die=DEFINITE spontane=spontaneous konsert=concert | V2 was=be+PAST | C2 ’n=INDEFINITE fenomenale=phenomenal sukses=success .
      clauses: 2=main
    story.5:
      say: S dit=that:dit | V is=be | C die=DEFINITE beste=good+SUPERLATIVE ding=thing | S2 wat=RELATIVE | T2 nog=yet ooit=ever | P2 uit=out jou=your potte=pot+PLURAL | V2 gekom=come het=PAST .
      clauses: 2=in-C
  questions:
    - Wat was Omar se probleem? | Sy kitaar was weg. | Hy het sy hand beseer. | Hy het die liedjies vergeet.
    - Wat het die kinders met die potte gedoen? | Hulle het musiek gemaak. | Hulle het sop gekook. | Hulle het ’n toring gebou.

hindsight:
  title: Agterna beskou
  patterns:
    another-present:
      name: Dink hoe ’n ander verlede vandag sou verander
      shape: as S … V het , sou S nou … Vb het
      notes: mixed-condition unreal-result-with(sou) past-form-for-unreal
    deducing-the-past:
      name: Lei af wat gebeur het
      shape:
        - S moes O Vb het
        - S het seker O Vb
        - S kon nie Vb het nie
      notes: past-deduction-with(moes_…_het) past-deduction-with(seker) possibility-with(dalk)
  sentences:
    another-present.1:
      say: L2 as=if | S2 ek=i | T2 gisteraand=last-night | O2 my=my foon=phone | V2 gelaai=charge-battery het=PAST , | V sou=CONDITIONAL@mixed-condition | S ons=we | X nie=not | T nou=now | C verdwaal=lost | Vb [ gewees=be ] het=PAST | Xb nie=NEGATIVE .
      also: L2 S2 (T2 O2) V2 , V S (X T) C Vb Xb / S V (X T) C Vb (L2-S2-(T2 O2)-V2 Xb)
      not: gelaai het , sou ons > het gelaai , sou ons @word-before-word(gelaai,het) / gelaai het , ons sou @verb-first-after-clause / gelaai , sou ons @word-needed(het)
    another-present.2:
      say: L2 as=if | S2 jy=you | O2 beter=good+COMPARATIVE skoene=shoe+PLURAL | V2 gedra=wear het=PAST , | V sou=CONDITIONAL@mixed-condition | S jy=you | X nie=not | T nou=now | O blase=blister+PLURAL | Vb gehad=have het=PAST | Xb nie=NEGATIVE .
      also:
        - L2 S2 O2 V2 , V S T X O Vb Xb / S V (X T) O Vb (L2-S2-O2-V2 Xb)
        - as jy beter skoene gedra het, het jy nie nou blase gehad nie.
      not: gehad het nie > het gehad nie @word-before-word(gehad,het) / gehad het @negation-with(nie_…_nie) / gehê het nie @form-of-word(hê,gehad)
    another-present.3:
      say: S hy=he | V sou=CONDITIONAL@mixed-condition | T vandag=today | C [ ’n=INDEFINITE ] skrynwerker=carpenter | Vb gewees=be het=PAST | L2 as=if | S2 hy=he | O2 sy=his vakleerlingskap=apprenticeship | V2 voltooi=finish het=PAST .
      also:
        - L2 S2 O2 V2 , V S T C Vb / T V S C Vb L2 S2 O2 V2
        - hy was vandag ’n skrynwerker as hy sy vakleerlingskap voltooi het.
        - as hy sy vakleerlingskap voltooi het, was hy vandag ’n skrynwerker.
      not: gewees het > het gewees @word-before-word(gewees,het) / gewees is @auxiliary-forms-tense(het,PAST) / was het @form-of-word(wees,gewees)
    another-present.4:
      say: L2 as=if | S2 hulle=they | X2 nie=not | O2 hulle=their erfenis=inheritance | V2 verkwis=squander het=PAST | X2b nie=NEGATIVE , | V sou=CONDITIONAL@mixed-condition | S hulle=they | T steeds=still:steeds | O die=DEFINITE boord=orchard | Vb besit=own-verb [ het=PAST ] .
      also: L2 S2 (X2 O2) V2 X2b , V S (T O) Vb / S V (T O) Vb L2 S2 (X2 O2) V2 X2b
    another-present.5:
      say: V sou=CONDITIONAL@mixed-condition | S Sara=sara | T vandag=today | C [ ’n=INDEFINITE ] dokter=doctor | Vb gewees=be het=PAST | L2 as=if | S2 haar=her ouers=parent+PLURAL | X2 nie=not | O2 soveel=so-degree+much:soveel | V2 opgeoffer=sacrifice-verb het=PAST | X2b nie=NEGATIVE ?
      also: L2 S2 X2 O2 V2 X2b , V S T C Vb
    deducing-the-past.1:
      say: S iemand=someone | V moes=must+PAST>must-deduction@past-deduction-with(moes_…_het) | O die=DEFINITE koek=cake | Vb geëet=eat het=PAST , | L2 want=because:want | X2 daar=PLACEHOLDER | V2 is=exist | P2 oral=everywhere | S2 krummels=crumb+PLURAL .
      clauses: 2=main
      also:
        - S V O Vb , L2 (X2 V2 S2 P2 / P2 V2 X2 S2)
        - S V O Vb , L2 (P2 V2 S2 / S2 V2 P2) ~X2
      not: geëet het > het geëet @word-before-word(geëet,het) / geëet hê / te geëet het @past-deduction-with(moes_…_het)
    deducing-the-past.2:
      say: S jou=your paspoort=passport | V kon=can+PAST@past-deduction-with(kon_nie_…_het_nie) | X nie=not | Vb verval=expire het=PAST | Xb nie=NEGATIVE , | L2 want=because:want | S2 jy=you | V2 het=PAST | O2 dit=it | T2 maar=only:maar verlede=last-previous jaar=year | V2b hernu=renew .
      clauses: 2=main
      also: S V X Vb Xb ; S2 V2 O2 T2 V2b ~L2
      not: nie verval het nie > nie het verval nie @word-before-word(verval,het) / nie verval hê nie @past-deduction-with(kon_nie_…_het_nie) / nie verval het @negation-with(nie_…_nie)
    deducing-the-past.3:
      say: S ek=i | V het=PAST | X dalk=perhaps:dalk>may@past-deduction-with(dalk) | O die=DEFINITE kwitansie=receipt | Vb verlê=misplace | L2 terwyl=while | S2 ek=i | O2 die=DEFINITE kantoor=office | V2 opgeruim=tidy-verb het=PAST .
      also: (S V O X / X V S O) Vb L2 S2 O2 V2 / L2 S2 O2 V2 , V S (X O) Vb
      not: ek het dalk > ek dalk het @verb-second / dalk ek het @subject-after-verb-second / ek hê dalk @auxiliary-forms-tense(het,PAST)
    deducing-the-past.4:
      say: S die=DEFINITE verwarmers=radiator+PLURAL | V is=be | C koud=cold , | L2 dus=so:dus | V2 moes=must+PAST>must-deduction@past-deduction-with(moes_…_het) | S2 die=DEFINITE verhitting=heating | T2 gedurende=during:gedurende die=DEFINITE nag=night | V2b afgegaan=stop:afgaan het=PAST .
      clauses: 2=main
      also: S V C ; S2 V2 L2 (T2 V2b) / S V C , L2 V2 S2 V2b T2
    deducing-the-past.5:
      say: S die=DEFINITE bergklimmers=mountaineer+PLURAL | V het=PAST | X moontlik=perhaps:moontlik>may@past-deduction-with(moontlik) | M weens=because-of:weens die=DEFINITE moeilike=difficult terrein=terrain | Vb omgedraai=turn-back .
      also: (S V X / X V S) (M Vb) / M V S X Vb / S V M X Vb
    story.1:
      say: S Mia=mia | V het=PAST | O ’n=INDEFINITE ruiker=bouquet viooltjies=violet+PLURAL | P by=at die=DEFINITE deur=door van=of haar=her ateljee=studio | Vb gevind=find , | L2 maar=but | X2 daar=PLACEHOLDER | V2 was=exist+PAST | S2 geen=none briefie=note | X2b nie=NEGATIVE .
      clauses: 2=main
    story.2:
      say: S ’n=INDEFINITE skugter=timid bewonderaar=admirer | V het=PAST | O hulle=they | X seker=probably:seker>must-deduction | R vir=for jou=you+OBJECT | Vb gelos=leave-behind | L2 en=and | V2@verb-last weggehardloop=run-away .
      clauses: 2=main
    story.3:
      say: L2 as=if | S2 ek=i | T2 betyds=on-time | P2 werk=work-noun toe=to:toe | V2 gekom=come het=PAST , | V sou=CONDITIONAL | S ek=i | T nou=now | Vb geweet=know het=PAST | C3 wie=who | S3 dit=it | V3 is=be .
      clauses: 3=O
    story.4:
      say: S hulle=they | V het=PAST | T heeldag=all+day:heeldag | Vb bespiegel=speculate , | L2 totdat=until | S2 Omar=omar | V2 ingestorm=rush-in het=PAST , | M2@long-phrase-last op_soek_na=look-for sy=his geskenk=gift vir=for Sara=sara .
    story.5:
      say: S ek=i | V moes=must+PAST>must-deduction | O die=DEFINITE blomme=flower+PLURAL | P hier=here | Vb gelos=leave-behind het=PAST | L2 terwyl=while | S2 ek=i | O2 my=my skoenveter=shoelace | V2 vasgemaak=tie het=PAST !
  questions:
    - Vir wie was die blomme eintlik bedoel? | Vir Sara. | Vir Mia. | Vir Nina.
    - Hoekom het Omar die blomme waarskynlik neergesit? | Om sy skoenveter vas te maak. | Om sy foon te antwoord. | Om sy sleutels te soek.

saying-it-briefly:
  title: Kort en bondig
  patterns:
    act-after-act:
      name: Koppel een handeling bondig aan die volgende
      shape:
        - nadat S … V het , het S … Vb
        - ná T het S … Vb
        - omdat S … V het , V S …
      notes: after-with(nadat) reason-with(omdat) verb-first-after-clause
      forms:
        - nadat ons die kombuis opgeknap het → ná die opknapping van die kombuis
    accompanying-circumstance:
      name: Voeg by wat terselfdertyd gebeur
      shape:
        - S V … met O P
        - S sit en V
        - S V al M+ende …
      notes: accompanying-with(met) accompanying-with(sit_en) accompanying-with(al_…-ende)
      forms:
        - brom → al brommende
  sentences:
    act-after-act.1:
      say: L2 nadat=after:nadat@after-with(nadat) | S2 sy=she | O2 elke=every bladsy=page van=of die=DEFINITE kontrak=contract | V2 noukeurig=carefully:noukeurig>scrutinize bestudeer=study:bestudeer>scrutinize het=PAST , | V het=PAST | S mevrou_Novak=ms-novak | O dit=it | T uiteindelik=finally | Vb onderteken=sign .
      also:
        - L2 S O2 V2 , V S2 O T Vb / (S V O T / T V S O) Vb L2 S2 O2 V2
        - S V O , L2 S2 O2 V2 , T Vb / S V , L2 S2 O2 V2 , O T Vb
      not: nadat sy > nadat @word-needed(sy) / daarna sy @word-for-this-sense(nadat,daarna) / nadat haar @word-for-this-sense(sy,haar)
    act-after-act.2:
      say: L2 omdat=because@reason-with(omdat) | S2 ek=i | P2 in=in Kanada=canada | V2 grootgeword=grow-up het=PAST , | V is=be | S ek=i | C gewoond=accustomed | M aan=to:aan lang=long , koue=cold winters=winter+PLURAL .
      also:
        - L2 S2 (P2 V2) , V S (C M) / S V (C M) L2 S2 (P2 V2)
        - omdat ek in Kanada grootgeword het, is ek gewoond aan koue, lang winters.
    act-after-act.3:
      say: T ná=after@after-with(ná) die=DEFINITE opknapping=renovate:opknapping+VERBAL_NOUN van=of die=DEFINITE kombuis=kitchen | V het=PAST | S ons=we | O geen=none geld=money | M vir=for nuwe=new meubels=furniture | Vb oorgehad=have:oorhê+remain | X nie=NEGATIVE .
      also: (T V S / S V T) O (M Vb) X / S V O (M Vb) (T X)
      not: het ons geen geld > ons het geen geld @subject-after-verb-second / het ons nee geld @word-for-this-sense(geen,nee) / was ons geen geld @auxiliary-forms-tense(het,PAST)
    act-after-act.4:
      say: L2 nadat=after:nadat@after-with(nadat) | S2 hulle=they | O2 genoeg=enough monsters=specimen+PLURAL | V2 versamel=collect het=PAST , | V het=PAST | S die=DEFINITE navorsers=researcher+PLURAL | P na=to die=DEFINITE laboratorium=laboratory | Vb teruggekeer=return:terugkeer .
      also: (L2 S2 O2 V2 , V S / L2 S O2 V2 , V S2) (P Vb) / S V (P Vb) L2 S2 O2 V2 / S V , L2 S2 O2 V2 , (P Vb)
      not: hulle genoeg monsters versamel het > hulle het genoeg monsters versamel @verb-last-after(nadat) / genoeg monsters versamel het @word-needed(hulle) / hulle genoeg monsters versamel hê @auxiliary-forms-tense(het,PAST)
    act-after-act.5:
      say: L2 omdat=because@reason-with(omdat) | S2 hy=he | T2 [ al=already ] een_keer=once | V2 verkul=cheat-swindle is=PASSIVE+PAST , | V is=be | S Tom=tom | T nou=now | C lugtig=wary | M vir=for>of buitengewoon=unusually goedkoop=cheap aanbiedinge=offer-noun:aanbieding+PLURAL .
      also:
        - L2 S T2 V2 , V S2 T C M / (S V T / T V S) C M L2 S2 T2 V2
        - (L2 S2 T2 V2 , V S / L2 S T2 V2 , V S2) T M C
    accompanying-circumstance.1:
      say: S Leo=leo | V het=PAST | M met=with@accompanying-with(met) sy=his kaartjie=ticket styf=clutch:styf in=in een=one hand=hand | P langs=along die=DEFINITE perron=platform | Vb gehardloop=run .
      also:
        - S V (P Vb) , M / M V S (P Vb)
        - S V P M Vb
      not: met sy kaartjie > terwyl sy kaartjie / hou sy kaartjie @accompanying-with(met) / met hom kaartjie @word-for-this-sense(sy,hom)
    accompanying-circumstance.2:
      say: S ons=we | V het=PAST | O vir=for die=DEFINITE laaste=last bus=bus | Vb gewag=wait , | M [ met=with@accompanying-with(met) ] ons=our vingers=finger+PLURAL gevoelloos=numb van=of>because-of [ die=DEFINITE ] koue=cold-noun .
      also: (M V S / S V M) (O Vb) / S V Vb O , M
    accompanying-circumstance.3:
      say: S die=DEFINITE twee=two bejaarde=elderly vriende=friend+PLURAL | V het=PAST | P in=in die=DEFINITE tuin=garden | Vb gesit=sit | L2 en=and@accompanying-with(sit_en) | O2 herinneringe=memory-recollection+PLURAL uit=out>about hulle=their jeug=youth | V2@verb-last ophaal=reminisce .
      clauses: 2=main
      also:
        - P V S Vb L2 O2 V2
        - die twee bejaarde vriende het in die tuin gesit en herinneringe ophaal uit hulle jeug.
      not: gesit en > gesit terwyl / gesit om @accompanying-with(sit_en) / gesit @word-needed(en)
    accompanying-circumstance.4:
      say: S ek=i | V kan=can | X nie=not | O op=on my=my werk=work-noun | Vb konsentreer=concentrate | M met=with@accompanying-with(met) motors=car+PLURAL | S2 wat=RELATIVE | P2 buite=outside-of my=my venster=window | V2 toet=honk | Xb nie=NEGATIVE .
      clauses: 2=in-M
      also: M S2 (P2 V2) , V S X (O Vb) Xb / S V X (O Vb) (M-S2-(P2 V2) Xb)
    accompanying-circumstance.5:
      say: S die=DEFINITE passasiers=passenger+PLURAL | V het=PAST | O die=DEFINITE bedompige=stuffy trein=train | Vb verlaat=leave:verlaat , | M [ al=PROGRESSIVE ] brommende=grumble+PARTICIPLE@accompanying-with(al_…-ende) oor=about die=DEFINITE lang=long vertraging=delay .
      also: M V S O Vb / S V , M , O Vb / S V O M Vb
      not: al brommende > al brom / al gebromde / al te brom @accompanying-with(al_…-ende)
    story.1:
      say: L2 nadat=after:nadat | S2 hy=he | O2 die=DEFINITE restaurant=restaurant | T2 vir=for die=DEFINITE nag=night | V2 toegemaak=close het=PAST , | V het=PAST | S Tom=tom | O iets=something | P tussen=among die=DEFINITE bokse=box+PLURAL | Vb hoor=hear ritsel=rustle .
    story.2:
      say: M met=with ’n=INDEFINITE bonsende=pound-beat hart=heart en=and ’n=INDEFINITE braaipan=frying-pan in=in die=DEFINITE hand=hand | V het=PAST | S hy=he | P in_die_rigting_van=toward die=DEFINITE geluid=noise:geluid | Vb gesluip=creep .
    story.3:
      say: M in_plaas_van=instead-of ’n=INDEFINITE dief=thief | V het=PAST | S hy=he | O ’n=INDEFINITE verdwaalde=stray katjie=kitten | Vb gevind=find | S2 wat=RELATIVE | O2 aan=on:aan ’n=INDEFINITE stuk=piece brood=bread | V2 knaag=gnaw .
      clauses: 2=in-O
    story.4:
      say: L2 nadat=after:nadat | S2 die=DEFINITE klein=small gas=guest | O2 Tom=tom se=POSSESSIVE beste=good+SUPERLATIVE vis=fish | V2 opgeëet=eat:opeet het=PAST , | V het=PAST | S dit=it | P in=in sy=his hoed=hat | Vb aan_die_slaap=asleep>fall-asleep geraak=fall-asleep .
    story.5:
      say: S die=DEFINITE piepklein=tiny fynproewer=gourmet | V dineer=dine | T nou=now | Tb elke=every aand=evening | P daar=there | L2 en=and | V2 het=PAST | T2 nog=yet nooit=never | O2 ’n=INDEFINITE rekening=bill | V2b betaal=pay | X2 nie=NEGATIVE .
      clauses: 2=main
  questions:
    - Wat het die geluid gemaak? | ’n Katjie. | ’n Dief. | ’n Krimpvarkie.
    - Waar het die besoeker aan die slaap geraak? | In Tom se hoed. | In ’n boks. | In die braaipan.

reports:
  title: Verslae
  patterns:
    naming-an-action:
      name: Praat oor ’n handeling as ’n ding
      shape: die S+ing van … V O
      notes: action-as-noun-with(-ing) possession-with(van) verb-second
      forms:
        - sloop → die sloping
        - opskort → die opskorting
        - restoureer → die restourasie
    formal-links:
      name: Verbind gedagtes formeel
      shape:
        - weens M V S …
        - in die lig van M V S …
      notes: formal-link-with(weens) formal-link-with(in_verband_met) subject-after-verb-second
  sentences:
    naming-an-action.1:
      say: S die=DEFINITE restourasie=restoration@action-as-noun-with(-asie) van=of die=DEFINITE ou=old brug=bridge | V sal=FUTURE | T minstens=at-least twee=two jaar=year | Vb duur=take-time .
      also: die ou brug se restourasie sal minstens twee jaar duur.
      not: restourasie van > gerestoureer van @form-of-word(restoureer,restourasie) / restourasie @word-needed(van) / restourasie se @word-for-this-sense(van,se)
    naming-an-action.2:
      say: S die=DEFINITE sloping=demolition@action-as-noun-with(-ing) van=of die=DEFINITE teater=theater | V het=PAST | O ’n=INDEFINITE vlaag=wave:vlaag klagtes=complaint+PLURAL | M van=from plaaslike=local inwoners=resident+PLURAL | Vb ontlok=provoke .
      also:
        - S V O Vb M
        - S V M O Vb
      not: sloping van > slopende van / gesloop van @form-of-word(sloop,sloping) / sloping @word-needed(van)
    naming-an-action.3:
      say: S gereelde=regular inspeksie=inspection@form-of-word(inspekteer,inspeksie) van=of [ die=DEFINITE ] toerusting=equipment | V verminder=reduce | O die=DEFINITE waarskynlikheid=likelihood van=of ’n=INDEFINITE ongeluk=accident | M aansienlik=substantially .
      also: S V M O
    naming-an-action.4:
      say: S ons=our samewerking=collaboration@action-as-noun-with(-ing) met=with die=DEFINITE universiteit=university | V het=PAST | O tot=to:tot die=DEFINITE ontdekking=discovery van=of ’n=INDEFINITE nuwe=new spesie=species | Vb gelei=lead-to .
      also: S V Vb O
      not: die ontdekking van > die ontdekte van / die te ontdek van @form-of-word(ontdek,ontdekking) / die ontdekking @word-needed(van)
    naming-an-action.5:
      say: S die=DEFINITE opskorting=suspension@action-as-noun-with(-ing) van=of die=DEFINITE veerbootdiens=ferry+service-transport | V het=PAST | O verskeie=several>a-few dorpies=village+PLURAL | C heeltemal=completely afgesonder=isolated | Vb [ gelaat=leave-in-state ] .
    formal-links.1:
      say: M in_die_lig_van=in-view-of@formal-link-with(in_die_lig_van) [ die=DEFINITE ] strukturele=structural skade=damage | V sal=FUTURE | S die=DEFINITE biblioteek=library | T vir_’n_onbepaalde_tyd=indefinitely | C gesluit=closed:gesluit | Vb bly=remain .
      also:
        - (M V S / S V M) (T C-Vb) / S V (T C-Vb) M
        - (M Vb S / S Vb M) T C / S Vb T C M ~V
      not: sal die biblioteek > die biblioteek sal @subject-after-verb-second / wil die biblioteek @word-for-this-sense(sal,wil) / dat sal die biblioteek @word-not-needed(dat)
    formal-links.2:
      say: S ek=i | V skryf=write | M in_verband_met=with-regard-to@formal-link-with(in_verband_met) die=DEFINITE faktuur=invoice | O2 wat=RELATIVE | S2 u=you:u+POLITE | T2 verlede=last-previous week=week | V2 gestuur=send het=PAST .
      clauses: 2=in-M
      also: S V M O2 S2 V2 T2
      not: in_verband_met > in_verband_tot / met_verband_aan / op_verband_van @fixed-expression(in_verband_met)
    formal-links.3:
      say: M weens=owing-to@formal-link-with(weens) ’n=INDEFINITE tegniese=technical defek=malfunction | V moes=must+PAST | S ons=we | O u=your:u+POLITE afspraak=appointment | Vb uitstel=postpone .
      also: S V (M O) Vb / S V O Vb M
      not: weens > weens van @word-not-needed(van) / omdat @word-for-this-sense(weens,omdat) / want @word-for-this-sense(weens,want)
    formal-links.4:
      say: M ooreenkomstig=in-accordance-with@formal-link-with(ooreenkomstig) die=DEFINITE nuwe=new reëls=rule+PLURAL | V moet=must | S alle=all aansoekers=applicant+PLURAL | O aan=to:aan dieselfde=same kriteria=criterion+PLURAL | Vb voldoen=meet-satisfy .
      also: (M V S / S V M) (O Vb) / S V (O Vb) , M
    formal-links.5:
      say: M ten_opsigte_van=in-terms-of@formal-link-with(ten_opsigte_van) koste=cost-noun | V is=be | S die=DEFINITE verskil=difference tussen=between die=DEFINITE twee=two opsies=option+PLURAL | C onbeduidend=negligible .
      also: S V (M C) / S M V C
    story.1:
      say: S Nina=nina se=POSSESSIVE verslag=report | V het=PAST | Vb getoon=show:toon | L2 dat=that-clause | S2 die=DEFINITE verwydering=removal van=of wilde=wild plantegroei=vegetation | C2 nadelig=detrimental | V2@verb-after-object is=be | M2 vir=for>to die=DEFINITE dorp=town se=POSSESSIVE bye=bee+PLURAL .
      clauses: 2=O
    story.2:
      say: M in_die_lig_van=in-view-of hierdie=this resultate=result+PLURAL | V beveel=recommend | S ek=i | O die=DEFINITE aanlê=create:aanlê van=of ’n=INDEFINITE grasveld=meadow | Vb aan=recommend+PART | P2 waar=where-link | S2 veldblomme=wildflower+PLURAL | V2 kan=can floreer=flourish .
      clauses: 2=in-O
    story.3:
      say: M weens=owing-to finansiële=financial beperkings=constraint+PLURAL | V kon=can+PAST | S die=DEFINITE dorp=town | X slegs=only:slegs | O ’n=INDEFINITE prys=prize | Vb uitloof=offer:uitloof | Mb@long-phrase-last vir=for die=DEFINITE tuin=garden met=with die=DEFINITE meeste=most bye=bee+PLURAL .
    story.4:
      say: T ná=after ’n=INDEFINITE stelselmatige=methodical inspeksie=inspection van=of veertig=forty tuine=garden+PLURAL | V het=PAST | S die=DEFINITE beoordelaars=judge-contest+PLURAL | O hulle=their besluit=decision | Vb aangekondig=announce .
    story.5:
      say: S die=DEFINITE wenner=winner | V was=be+PAST | C Omar=omar , | S2 wat=RELATIVE | T2 sedert=since April=april | X2 eenvoudig=simply | V2 vergeet=forget het=PAST | L3 om=LINKER | O3 sy=his gras=grass | V3 te=INFINITIVE sny=cut .
      clauses: 2=in-C 3=O2
  questions:
    - Hoekom het die dorp nie ’n grasveld aangelê nie? | Daar was nie genoeg geld nie. | Daar was nie genoeg grond nie. | Daar was twyfel oor die verslag.
    - Hoekom het Omar gewen? | Hy het nie sy gras gesny nie. | Hy het rose geplant. | Hy het bye gekoop.

careful-claims:
  title: Versigtige stellings
  patterns:
    tendencies-and-appearances:
      name: Beskryf neigings en indrukke
      shape:
        - S is geneig om … te V
        - dit lyk of S … V
      notes: tendency-with(geneig_om_te) seeming-with(dit_lyk_of) seeming-with(blykbaar)
    partial-denial:
      name: Ontken net ’n deel van ’n gedagte
      shape:
        - S V nie noodwendig C nie
        - dit is nie dat S … V nie
      notes: partial-denial-with(nie_noodwendig) partial-denial-with(nie_heeltemal) negation-last
  sentences:
    tendencies-and-appearances.1:
      say: S mense=people met=with sittende=sedentary werk=job | V is=be>tend | C geneig=tend@tendency-with(geneig_om_te) | L2 om=LINKER | O2 aan=on:aan>from rugpyn=back-body+pain en=and moegheid=fatigue | V2 te=INFINITIVE ly=suffer .
      also:
        - S V C L2 V2 O2
        - mense met sittende werk is geneig om aan moegheid en rugpyn te ly.
      not: is geneig om > geneig om @word-needed(is) / is neiging om / is geneig dat @tendency-with(geneig_om_te)
    tendencies-and-appearances.2:
      say: S die=DEFINITE nuwe=new medisyne=medicine | V verlig=alleviate | X blykbaar=seem:blykbaar@seeming-with(blykbaar) | O pyn=pain | L2 sonder=without om=LINKER | O2 ernstige=serious newe-effekte=side-effect+PLURAL | V2 te=INFINITIVE veroorsaak=cause .
      also:
        - (X V S O / S V O X) L2 O2 V2
        - L2 O2 V2 , V S (X O)
    tendencies-and-appearances.3:
      say: S ek=i | V is=be>tend | C geneig=tend@tendency-with(geneig_om_te) | L2 om=LINKER | O2 [ op=on ] my=my intuïsie=intuition | V2 te=INFINITIVE vertrou=trust | L3 wanneer=when-link | S3 ek=i | M3 vinnig=quickly | V3 moet=must besluit=decide .
      also: L3 S3 M3 V3 , V S C L2 O2 V2
      not: te vertrou > vertrou @fixed-pair(om,te) / vertrou te @word-before-word(te,vertrou) / te vertroue @plain-verb-with(te)
    tendencies-and-appearances.4:
      say: S dit=it | V lyk=seem@seeming-with(dit_lyk_of) | L2 of=as-if:of | S2 hierdie=this skildery=painting | O2 ’n=INDEFINITE gesin=family [ van=of ] kleinboere=peasant+PLURAL | V2 uitbeeld=portray | S3 wat=RELATIVE | P3 van=from die=DEFINITE lande=field+PLURAL [ af=from+PART ] | V3 terugkom=return .
      clauses: 2=C 3=in-O2
      also: S V L2 S2 O2 (V2 S3-(P3 V3))
      not: dit lyk of > dit kyk of @word-for-this-sense(lyk,kyk) / daar lyk of @word-for-this-sense(dit,daar) / dit is lyk of @word-not-needed(is)
    tendencies-and-appearances.5:
      say: S studente=student+PLURAL | V is=be | C meer=more geneig=tend>likely@tendency-with(geneig_om_te) | L2 om=LINKER | V2 te=INFINITIVE dagdroom=daydream | L3 wanneer=when-link | S3 [ die=DEFINITE ] lesse=lesson+PLURAL | C3 lank=long en=and eentonig=monotonous | V3 is=be .
      also:
        - L3 S3 C3 V3 , V S C L2 V2
        - studente is meer geneig om te dagdroom wanneer die lesse eentonig en lank is.
    partial-denial.1:
      say: S duur=expensive materiaal=material | V is=be | X nie=not noodwendig=necessarily@partial-denial-with(nie_noodwendig) | C duursamer=durable+COMPARATIVE | M as=than goedkoop=cheap materiaal=material | Xb nie=NEGATIVE .
      not: is nie noodwendig > nie noodwendig is @verb-second / is nie nodig @word-for-this-sense(noodwendig,nodig) / is geen noodwendig @word-for-this-sense(nie,geen)
    partial-denial.2:
      say: S dit=it | V is=be | X nie=not@partial-denial-with(dit_is_nie_dat) | L2 dat=that-clause | S2 ek=i | C2 sinies=cynical | V2 is=be | Xb nie=NEGATIVE ; | S3 ek=i | V3 het=have>need | X3 net=only>simply | O3 geloofwaardige=credible bewyse=evidence | V3b nodig=necessary>need .
      clauses: 2=C 3=main
      also: S3 V3 X3 O3 V3b ; S V X L2 S2 C2 V2 Xb
      not: dat ek sinies is nie > dat ek is sinies nie @verb-last-after(dat) / dat ek sinies is @negation-with(nie_…_nie) / wat ek sinies is nie @word-for-this-sense(dat,wat)
    partial-denial.3:
      say: S nie=not@partial-denial-with(nie_alles) alles=everything | O2 wat=RELATIVE | S2 ’n=INDEFINITE maatskappy=company | M2 wettiglik=legally | V2 kan=can doen=do , | V is=be | C eties=ethical | X nie=NEGATIVE .
      clauses: 2=in-S
      also: alles wat ’n maatskappy wettiglik kan doen, is nie eties nie.
      not: nie alles wat > geen alles wat @word-for-this-sense(nie,geen) / nie alle wat @word-for-this-sense(alles,alle) / nie alles dat @word-for-this-sense(wat,dat)
    partial-denial.4:
      say: S ons=we | V is=be | X nie=not heeltemal=entirely@partial-denial-with(nie_heeltemal) | C oortuig=convinced | L2 dat=that-clause | S2 die=DEFINITE voordele=advantage+PLURAL | C2 swaarder=heavy+COMPARATIVE>outweigh | V2@verb-after-object weeg=outweigh | M2 as=than die=DEFINITE nadele=drawback+PLURAL | Xb nie=NEGATIVE .
      clauses: 2=O
      also:
        - S V X C L2 S2 C2 M2 V2 Xb / S V X C Xb L2 S2 C2 (V2 M2)
        - S V X C S2 V2 C2 M2 Xb ~L2
    partial-denial.5:
      say: S die=DEFINITE kundigste=knowledgeable+SUPERLATIVE kenners=expert:kenner+PLURAL | V is=be | X nie=not | T altyd=always@partial-denial-with(nie_altyd) | C die=DEFINITE beste=good+SUPERLATIVE onderwysers=teacher+PLURAL | Xb nie=NEGATIVE .
      also: C V X T S Xb
    story.1:
      say: M effens=slightly benoud=apprehensive | V het=PAST | S Leo=leo | R vir=to:vir Sara=sara | Vb gevra=ask-request | O@long-phrase-last om=for:om haar=her openhartige=candid mening=opinion oor=about sy=his roman=novel se=POSSESSIVE eerste=first hoofstuk=chapter .
    story.2:
      say: S dit=it | V is=be | X nie=not | L2 dat=that-clause | S2 die=DEFINITE hoofstuk=chapter | C2 sleg=bad | V2 is=be | Xb nie=NEGATIVE , | L3 maar=but | S3 jou=your heldin=heroine | V3 is=be>tend | C3 geneig=tend | L4 om=LINKER | C4 vreeslik=terribly sarkasties=sarcastic | V4 te=INFINITIVE wees=be .
      clauses: 2=C 3=main 4=under-3
    story.3:
      say: S dit=that:dit | V is=be | X nie=not noodwendig=necessarily | C ’n=INDEFINITE tekortkoming=flaw | Xb nie=NEGATIVE , | L2 aangesien=because:aangesien | S2 sy=she | X2 ook=also | T2 elke=every dag=day | O2 lewens=life+PLURAL | V2 red=save .
    story.4:
      say: S Sara=sara | V het=PAST | M verder=far+COMPARATIVE>continue | Vb gelees=read | L2 en=and | V2@verb-last ontdek=discover | L3 dat=that-clause | S3 die=DEFINITE heldin=heroine | O3 ’n=INDEFINITE vergeetagtige=forgetful man=husband met=with ’n=INDEFINITE kitaar=guitar | V3 het=have .
      clauses: 2=main 3=O2
    story.5:
      say: X by_nader_insien=on-reflection | V lyk=seem | S sy=she | C na=like-similar:na ’n=INDEFINITE baie=very skerpsinnige=perceptive vrou=woman met=with eindelose=immense geduld=patience .
  questions:
    - Wat kritiseer Sara aanvanklik? | Die heldin se sarkasme. | Die stadige intrige. | Die lang beskrywings.
    - Hoekom verander Sara van mening? | Sy herken haarself. | Leo herskryf die hoofstuk. | Omar prys die boek.

negotiating:
  title: Onderhandelinge
  patterns:
    setting-terms:
      name: Stel die voorwaardes van ’n ooreenkoms
      shape:
        - S V … op voorwaarde dat S … V
        - S V … , mits S … V
      notes: provided-with(op_voorwaarde_dat) provided-with(mits) verb-last-in-subclause
    taking-precautions:
      name: Waak teen wat kan skeefloop
      shape:
        - S V … ingeval S … V
        - S V … , anders V S …
      notes: in-case-with(ingeval) otherwise-with(anders) linker-takes-first-place(anders)
  sentences:
    setting-terms.1:
      say: S ons=we | V sal=FUTURE | O die=DEFINITE kontrak=contract | Vb onderteken=sign | L2 op_voorwaarde=on-condition-that@provided-with(op_voorwaarde_dat) dat=that-clause | S2 u=you:u+POLITE | O2 die=DEFINITE waterpype=plumbing | V2 regmaak=repair .
      also:
        - L2 S2 O2 V2 , V S O Vb
        - S Vb O L2 S2 O2 V2 ~V
      not: dat u die waterpype regmaak > dat u regmaak die waterpype @verb-last-after(dat) / wat u die waterpype regmaak @word-for-this-sense(dat,wat) / om u die waterpype regmaak @word-for-this-sense(dat,om)
    setting-terms.2:
      say: S ek=i | V sal=FUTURE | O skofte=shift+PLURAL | M met=with jou=you+OBJECT | Vb ruil=swap , | L2 mits=provided-that@provided-with(mits) | S2 jy=you | T2 vooraf=beforehand | R2 [ vir=to:vir ] die=DEFINITE bestuurder=manager | V2 sê=say>tell .
      also:
        - S V ((O M) Vb / O Vb M) , L2 S2 (T2 R2) V2 / L2 S2 (T2 R2) V2 , V S ((O M) Vb / O Vb M)
        - S Vb (O M) , L2 S2 (T2 R2) V2 / L2 S2 (T2 R2) V2 , Vb S (O M) ~V
    setting-terms.3:
      say: S besoekers=visitor+PLURAL | V mag=may-allowed | O die=DEFINITE laboratorium=laboratory | Vb binnegaan=enter | L2 op_voorwaarde=on-condition-that@provided-with(op_voorwaarde_dat) dat=that-clause | S2 hulle=they | O2 die=DEFINITE veiligheidsreëls=safety+rule+PLURAL | V2 nakom=comply .
      also: L2 S2 O2 V2 , V S O Vb / L2 S O2 V2 , V S2 O Vb / S V , L2 S2 O2 V2 , O Vb
      not: op_voorwaarde > in_voorwaarde / op_toestand / aan_voorwaarde @fixed-expression(op_voorwaarde_dat)
    setting-terms.4:
      say: S sy=she | V het=PAST | O haar=her huis=house | R aan=to:aan die=DEFINITE dorp=town | Vb bemaak=bequeath | L2 op_voorwaarde=on-condition-that@provided-with(op_voorwaarde_dat) dat=that-clause | S2 dit=it | C2 ’n=INDEFINITE biblioteek=library | V2 word=become .
      also: S V O Vb R L2 S2 C2 V2 / L2 S2 C2 V2 , V S O (R Vb)
    setting-terms.5:
      say: S die=DEFINITE bank=bank | V sal=FUTURE | O die=DEFINITE projek=project | Vb finansier=finance-verb , | L2 mits=provided-that@provided-with(mits) | S2 ’n=INDEFINITE ervare=experienced ingenieur=engineer | O2 [ daaroor=over:daaroor+it ] | V2 toesig_hou=oversee .
      also:
        - L2 S2 (O2 V2) , V S O Vb / S V O Vb , L2 S2 V2 O2
        - S Vb O , L2 S2 O2 V2 ~V
      not: ’n ervare ingenieur daaroor toesig_hou > ’n ervare ingenieur hou_toesig daaroor / toesig_hou ’n ervare ingenieur daaroor @verb-last-after(mits) / ’n ervare ingenieur daaroor te toesig_hou @word-not-needed(te)
    taking-precautions.1:
      say: V hou=keep+IMPERATIVE | O ’n=INDEFINITE kopie=copy van=of die=DEFINITE ooreenkoms=agreement | L2 ingeval=in-case@in-case-with(ingeval) | S2 die=DEFINITE kontrakteur=contractor | V2 van_plan=plan>change-mind verander=change>change-mind .
      also: L2 S2 V2 , V O
    taking-precautions.2:
      say: S ons=we | V moet=must | O die=DEFINITE bespreking=booking | T vandag=today | Vb bevestig=confirm , | L2 anders=otherwise@otherwise-with(anders) | V2 verbeur=forfeit | S2 ons=we | O2 ons=our deposito=deposit .
      clauses: 2=main
      also: (S V T / T V S) O Vb , L2 V2 S2 O2
      not: anders verbeur ons ons deposito > anders ons verbeur ons deposito / anders ons ons deposito verbeur @linker-takes-first-place(anders) / ander verbeur ons ons deposito @word-for-this-sense(anders,ander)
    taking-precautions.3:
      say: S ek=i | V het=PAST | O ’n_paar=a-few monsters=sample+PLURAL | Vb saamgebring=bring:saambring | L2 ingeval=in-case@in-case-with(ingeval) | S2 die=DEFINITE kliënte=client+PLURAL | O2 [ die=DEFINITE ] kleure=color+PLURAL | V2 wil=want vergelyk=compare .
      also: L2 S2 O2 V2 , V S O Vb / S V , L2 S2 O2 V2 , O Vb
      not: die kleure wil vergelyk > wil vergelyk die kleure @verb-last-after(ingeval) / die kleure vergelyk wil @word-before-word(wil,vergelyk) / die kleure wil te vergelyk @plain-verb-with(wil)
    taking-precautions.4:
      say: S jy=you | V moet=must | P by=at hierdie=this mark=market | Vb kibbel=haggle , | L2 anders=otherwise@otherwise-with(anders) | V2 betaal=pay | S2 jy=you | O2 twee_keer=twice soveel=as+much:soveel .
      clauses: 2=main
      also:
        - (P V S Vb / S V Vb P) , L2 V2 S2 O2
        - tensy jy by hierdie mark kibbel, betaal jy twee keer soveel.
        - jy betaal twee keer soveel by hierdie mark, tensy jy kibbel.
        - by hierdie mark betaal jy twee keer soveel, tensy jy kibbel.
      not: anders betaal jy > anders jy betaal @linker-takes-first-place(anders) / tensy betaal jy @word-for-this-sense(anders,tensy) / ander betaal jy @word-for-this-sense(anders,ander)
    taking-precautions.5:
      say: V formuleer=formulate+IMPERATIVE | X [ asseblief=please ] | O u=your:u+POLITE vereistes=requirement+PLURAL | M duidelik=clearly , | L2 anders=otherwise@otherwise-with(anders) | V2 sal=FUTURE | X2 daar=PLACEHOLDER | T2 uit_die_staanspoor=from+outset:staanspoor | S2 misverstande=misunderstanding+PLURAL | V2b wees=exist .
      clauses: 2=main
      also: (V (X O) M / X , V O M / V O M , X) , L2 V2 X2 ((T2 S2) V2b / S2 V2b T2)
    story.1:
      say: S Mia=mia | V wou=want+PAST | O meneer_Silva=mr-silva se=POSSESSIVE leë=empty werkswinkel=workshop | Vb huur=rent-verb , | L2 maar=but | V2 het=PAST | V2b gevrees=fear-verb | L3 dat=that-clause | S3 die=DEFINITE prys=price | C3 onbekostigbaar=prohibitive | V3 sou=FUTURE+PAST wees=be .
      clauses: 2=main 3=O2
    story.2:
      say: S sy=she | V het=PAST | O ’n=INDEFINITE uitgebreide=elaborate toespraak=speech | Vb voorberei=prepare | L2 ingeval=in-case | S2 sy=she | M2 met=with hom=he+OBJECT | V2 moes=must+PAST kibbel=haggle .
    story.3:
      say: S u=you:u+POLITE | V mag=may-allowed | O dit=it | M verniet=for-free | Vb gebruik=use , | L2 op_voorwaarde=on-condition-that dat=that-clause | S2 u=you:u+POLITE | T2 Sondae=sunday+PLURAL | M2 saam_met=with:saam_met my=i+OBJECT | O2 tee=tea | V2 drink=drink .
    story.4:
      say: S u=you:u+POLITE | V moet=must | O my=i+OBJECT | Ob die=DEFINITE koek=cake | Vb laat=let bring=bring , | L2 anders=otherwise | V2 kan=can | S2 ek=i | X2 nie=not | O2 u=your:u+POLITE aanbod=offer-noun | V2b aanvaar=accept | X2b nie=NEGATIVE .
      clauses: 2=main
    story.5:
      say: S hulle=their Sondagtee=sunday+tea | V het=PAST | C die=DEFINITE enigste=only-adj afspraak=appointment | Vb geword=become | M2 waarvoor=RELATIVE+for:waarvoor | S2 Mia=mia | T2 nooit=never | C2 laat=late | V2 was=be+PAST | X2 nie=NEGATIVE .
      clauses: 2=in-C
  questions:
    - Wat wil meneer Silva in ruil hê? | Geselskap op Sondae. | Hulp in die tuin. | ’n Bietjie huurgeld.
    - Waarop dring Mia aan? | Dat sy die koek bring. | Dat sy die mure verf. | Dat hulle ’n kontrak teken.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Een gebeurtenis direk ná ’n ander
      shape:
        - S het skaars … Vb of S V …
        - S het skaars … Vb toe S … V
      notes: as-soon-as-with(skaars_…_of) as-soon-as-with(skaars_…_toe)
    not-until-then:
      name: Beklemtoon hoe laat iets gebeur
      shape:
        - eers nadat S … V , V S …
        - S V eers … wanneer S … V
      notes: only-after-with(eers) verb-first-after-clause
  sentences:
    instant-succession.1:
      say: S ons=we | V het=PAST | T skaars=no-sooner@as-soon-as-with(skaars_…_of) | P in=into die=DEFINITE kano=canoe | Vb geklim=climb | L2 of=or>than | S2 dit=it | V2 begin=begin | V2b sink=sink-verb .
      clauses: 2=main
      also: T V S P Vb L2 S2 V2 V2b
      not: of dit begin > as dit begin / dan dit begin @fixed-pair(skaars,of) / of begin dit @linker-between-clauses
    instant-succession.2:
      say: T skaars=no-sooner@as-soon-as-with(skaars_…_of) | V het=PAST | S die=DEFINITE storm=storm | O die=DEFINITE dorp=town | Vb bereik=reach | L2 of=or>than | S2 die=DEFINITE ligte=light-lamp+PLURAL | V2 begin=begin | V2b flikker=flicker .
      clauses: 2=main
      also: S V (T O) Vb L2 S2 V2 V2b
      not: skaars het die storm > skaars die storm het @subject-after-verb-second / gouer het die storm / selde het die storm @as-soon-as-with(skaars_…_of)
    instant-succession.3:
      say: S ek=i | V het=PAST | T skaars=hardly@as-soon-as-with(skaars_…_toe) | O die=DEFINITE hek=gate | Vb oopgemaak=open | L2 toe=when-link:toe | S2 ’n=INDEFINITE woeste=ferocious gans=goose | O2 my=i+OBJECT | V2 aanval=attack .
      also: (T V S O / S V O T) Vb L2 S2 O2 V2
      not: toe > wanneer @word-for-this-sense(toe,wanneer) / dan @word-for-this-sense(toe,dan) / as @word-for-this-sense(toe,as)
    instant-succession.4:
      say: S hulle=they | V het=PAST | T skaars=no-sooner@as-soon-as-with(skaars_…_of) | O die=DEFINITE aandele=share-stock+PLURAL | Vb gekoop=buy | L2 of=or>than | S2 die=DEFINITE prys=price | V2 tuimel=plummet .
      clauses: 2=main
      also: (T V S O / S V O T) Vb L2 S2 V2
    instant-succession.5:
      say: S Tom=tom | V het=PAST | T skaars=barely@as-soon-as-with(skaars_…_toe) | O die=DEFINITE vis=fish | P op=on die=DEFINITE tafel=table | Vb gesit=put | L2 toe=when-link:toe | S2 die=DEFINITE kat=cat | O2 dit=it | V2 bespring=pounce .
      also: (T V S O / S V (T O)) P Vb , L2 (S2 O2 V2 / V2 S2 O2)
    not-until-then.1:
      say: X@particle-first(eers) eers=only:eers@only-after-with(eers) | L2 nadat=after:nadat | S2 ek=i | V2 betaal=pay het=PAST , | V het=PAST | S ek=i | Vb besef=realize | C3@opener-first(hoe) hoe=how naïef=naive | S3 ek=i | V3 was=be+PAST .
      clauses: 3=O
      also: S V X L2 S2 V2 , Vb C3 S3 V3 / S V X Vb C3 S3 V3 L2 S2 V2 / L2 S2 V2 , V S X Vb C3 S3 V3
      not: het ek besef > ek het besef / ek besef het @verb-first-after-clause / doen ek besef @auxiliary-forms-tense(het,PAST)
    not-until-then.2:
      say: X@particle-first(eers) eers=only:eers>not+until@only-after-with(eers) | L2 toe=when-link:toe | S2 die=DEFINITE mis=fog | V2 opklaar=clear-disperse , | V het=PAST | S ons=we | O die=DEFINITE silhoeët=silhouette van=of die=DEFINITE kasteel=castle | Vb gesien=see .
      also: S V (O X) Vb L2 S2 V2 / S V X L2 S2 V2 , O Vb / L2 S2 V2 , V S X O Vb
      not: eers toe > eerste toe @word-for-this-sense(eers,eerste) / eers wanneer @word-for-this-sense(toe,wanneer) / eers totdat @only-after-with(eers_toe)
    not-until-then.3:
      say: T eers=only:eers@only-after-with(eers) ná=after ’n=INDEFINITE lang=long ondersoek=investigation | V het=PAST | S die=DEFINITE direkteur=director | Vb erken=admit | L2 dat=that-clause | S2 hy=he | O2 omkoopgeld=bribe | V2b aanvaar=accept>take | V2 het=PAST .
      clauses: 2=O
      also:
        - S V T Vb L2 S2 O2 V2b V2
        - (S V T / T V S) Vb S2 V2 O2 V2b ~L2
    not-until-then.4:
      say: S hierdie=this sade=seed+PLURAL | V sal=FUTURE | X eers=only:eers>not+until@only-after-with(eers) | Vb ontkiem=sprout | L2 wanneer=when-link | S2 die=DEFINITE grond=soil | C2 warm=warm genoeg=enough | V2 is=be .
      also:
        - X L2 S2 C2 V2 , V S Vb / S V Vb X L2 S2 C2 V2
        - S Vb X L2 S2 C2 V2 / X L2 S2 C2 V2 , Vb S ~V
    not-until-then.5:
      say: X@particle-first(eers) eers=only:eers@only-after-with(eers) | L2 wanneer=when-link | S2 julle=you-plural | O2 die=DEFINITE kruin=summit | V2 bereik=reach , | V sal=FUTURE | S julle=you-plural | O die=DEFINITE hele=whole panorama=panorama | Vb sien=see .
      also:
        - S V (O X) Vb L2 S2 O2 V2 / L2 S2 O2 V2 , V S X O Vb
        - X L2 S2 O2 V2 , Vb S O ~V
      not: bereik , sal julle > bereik , julle sal @verb-first-after-clause / bereik , toe sal julle @word-not-needed(toe) / bereik , sal @word-needed(julle)
    story.1:
      say: S Leo=leo | V het=PAST | T skaars=no-sooner | O die=DEFINITE brug=bridge | Vb bereik=reach | L2 of=or>than | S2 hy=he | V2 sien=see | O2 ’n=INDEFINITE klein=small handjie=hand | P2 in=in die=DEFINITE rivier=river .
      clauses: 2=main
    story.2:
      say: S hy=he | V het=PAST | M instinktief=instinctively | P in=into die=DEFINITE ysige=icy water=water | Vb geduik=plunge | L2 en=and | M2@manner-before-verb verbete=fiercely | O2 teen=against die=DEFINITE stroom=current-water | V2@verb-last geveg=fight .
      clauses: 2=main
    story.3:
      say: X@particle-first(eers) eers=only:eers | L2 nadat=after:nadat | S2 hy=he | V2 teruggeswem=back+swim:terugswem het=PAST , | V het=PAST | S hy=he | Vb agtergekom=notice:agterkom | L3 dat=that-clause | S3 hy=he | O3 ’n=INDEFINITE groot=large pop=doll | V3 gered=rescue het=PAST .
      clauses: 3=O
    story.4:
      say: S die=DEFINITE situasie=situation | V het=PAST | C belaglik=ludicrous | Vb gelyk=seem , | L2 totdat=until | S2 Sara=sara se=POSSESSIVE dogtertjie=small+daughter:dogtertjie | M2 in=in trane=tear+PLURAL | P2 na=to>toward hom=he+OBJECT toe=to+PART | V2 aangehardloop=run:aanhardloop gekom=come het=PAST .
    story.5:
      say: S sy=she | V soek=search | T al=already | Tb heeldag=all+day:heeldag | O na=to>for daardie=that pop=doll , | L2 dus=so:dus | V2 is=be | S2 jy=you | T2 nou=now | C2 haar=her held=hero .
      clauses: 2=main
  questions:
    - Wat het Leo uit die rivier gehaal? | ’n Pop. | ’n Kind. | ’n Hond.
    - Wie was die blyste oor die redding? | Sara se dogter. | Tom se jonger suster. | Mia se baas.

likeness:
  title: Ooreenkomste
  patterns:
    imagined-likeness:
      name: Vergelyk met iets denkbeeldigs
      shape: S V … asof S … V
      notes: as-if-with(asof) verb-last-after(asof)
    drawing-a-parallel:
      name: Trek ’n parallel
      shape: net soos S … V , so V S …
      notes: just-as-with(net_soos) correlative-opens-main(so) verb-last-in-subclause
  sentences:
    imagined-likeness.1:
      say: S hy=he | V praat=speak>talk | R met=with>to sy=his kollegas=colleague+PLURAL | L2 asof=as-if@as-if-with(asof) | S2 hulle=they | C2 sy=his ondergeskiktes=subordinate+PLURAL | V2 is=be .
      also: R V S L2 S2 C2 V2
      not: hulle sy ondergeskiktes is > hulle is sy ondergeskiktes / is hulle sy ondergeskiktes @verb-last-after(asof) / hulle sy ondergeskiktes wees @form-of-word(wees,is)
    imagined-likeness.2:
      say: S sy=she | V het=PAST | M selfvoldaan=smugly | Vb geglimlag=smile , | L2 asof=as-if@as-if-with(asof) | S2 sy=she | O2 die=DEFINITE antwoord=answer-noun | T2 van=from die=DEFINITE begin=beginning af=from+PART | V2 geken=know:ken het=PAST .
      also: (S V M / M V S) Vb , L2 S2 (O2 T2) V2 / L2 S2 (O2 T2) V2 , V S M Vb / S V M Vb , L2 S2 O2 V2 T2
    imagined-likeness.3:
      say: M hoekom=why | V kyk=look | S jy=you | O na=to>at my=i+OBJECT | L2 asof=as-if@as-if-with(asof) | S2 ek=i | O2 iets=something onsensitiefs=insensitive | V2 gesê=say het=PAST ?
      not: ek iets onsensitiefs gesê het > ek het iets onsensitiefs gesê / het ek iets onsensitiefs gesê @verb-last-after(asof) / ek iets onsensitiewe gesê het @adjective-ending-after(iets)
    imagined-likeness.4:
      say: S die=DEFINITE ou=old wasmasjien=washing-machine | V dreun=rumble | L2 asof=as-if@as-if-with(asof) | S2 ’n=INDEFINITE trein=train | P2 deur=through die=DEFINITE kombuis=kitchen | V2 ry=drive:ry>pass .
      also: S V L2 S2 V2 P2
      not: ’n trein deur die kombuis ry > ry ’n trein deur die kombuis / deur die kombuis ry ’n trein @verb-last-after(asof) / ’n trein deur die kombuis was ry @word-not-needed(was)
    imagined-likeness.5:
      say: S ons=we | V gebruik=use | O water=water | L2 asof=as-if@as-if-with(asof) | S2 ons=our planeet=planet se=POSSESSIVE hulpbronne=resource+PLURAL | C2 onbeperk=limitless | V2 is=be .
    drawing-a-parallel.1:
      say: L2 [ net=exactly:net>just-as ] soos=just-as@just-as-with(net_soos) | S2 ’n=INDEFINITE hardloper=runner | O2 uithouvermoë=stamina | V2 nodig=necessary>need het=have>need , | L@correlative-opens-main(so) [ so=thus ] | V het=have>need | S ’n=INDEFINITE skrywer=writer | O geduld=patience | Vb nodig=necessary>need .
      also: S V O Vb , L2 S2 O2 V2
      not: so het ’n skrywer geduld nodig > so ’n skrywer het geduld nodig / so ’n skrywer geduld nodig het @linker-takes-first-place(so) / so het ’n skrywer nodig geduld @object-between-verbs
    drawing-a-parallel.2:
      say: L2 [ net=exactly:net>just-as ] soos=just-as@just-as-with(net_soos) | S2 ’n=INDEFINITE liedjie=song | O2 herinneringe=memory-recollection+PLURAL | V2 kan=can oproep=evoke , | L@correlative-opens-main(so) [ so=thus ] | V kan=can | S ’n=INDEFINITE bekende=familiar reuk=smell-noun | X ook=also .
      also:
        - ’n bekende reuk kan ook herinneringe oproep, net soos ’n liedjie kan.
        - L2 S2 O2 V2 , L V X S
      not: herinneringe kan oproep > kan oproep herinneringe @verb-last-after(soos) / herinneringe kan roep op / herinneringe kan te oproep @plain-verb-with(kan)
    drawing-a-parallel.3:
      say: L2 [ net=exactly:net>just-as ] soos=just-as@just-as-with(net_soos) | S2 parasiete=parasite+PLURAL | O2 ’n=INDEFINITE boom=tree | V2 verswak=weaken , | L@correlative-opens-main(so) [ so=thus ] | V verswak=weaken | S bedrog=deceit | O ’n=INDEFINITE vriendskap=friendship .
      also: S V O , L2 S2 O2 V2
      not: so verswak bedrog > so bedrog verswak @linker-takes-first-place(so) / sulke verswak bedrog @word-for-this-sense(so,sulke) / sodat verswak bedrog @word-for-this-sense(so,sodat)
    drawing-a-parallel.4:
      say: L2 [ net=exactly:net>just-as ] soos=just-as@just-as-with(net_soos) | S2 ek=i | M2 by=at>from my=my voorganger=predecessor | V2 geleer=learn het=PAST , | L@correlative-opens-main(so) [ so=thus ] | V sal=FUTURE | S u=you:u+POLITE | M by=at>from my=i+OBJECT | Vb leer=learn .
      also: S V M Vb , L2 S2 (M2 V2) / L2 S2 (M2 V2) , L V S (M Vb)
    drawing-a-parallel.5:
      say: S kinders=child+PLURAL | V maak=rely | O op=on hulle=their ouers=parent+PLURAL | Vb staat=rely+PART | M vir=for gerusstelling=reassurance , | L2 [ net=exactly:net>just-as ] soos=just-as@just-as-with(net_soos) | S2 plante=plant+PLURAL | O2 op=on lig=light | V2 staatmaak=rely .
      also:
        - S V ((O Vb) M / M O Vb) , L2 S2 (O2 V2) / L2 S2 (O2 V2) , V S ((O Vb) M / M O Vb)
        - S V O M Vb , L2 S2 (O2 V2)
    story.1:
      say: S Tom=tom se=POSSESSIVE nuwe=new vakleerling=apprentice | V het=PAST | O na=to>at haar=her verbrande=burn sous=sauce | Vb gestaar=stare | L2 asof=as-if | S2 die=DEFINITE wêreld=world | V2 vergaan=end-verb:vergaan het=PAST .
    story.2:
      say: L2 net=exactly:net>just-as soos=just-as | S2 ’n=INDEFINITE kind=child | V2 leer=learn loop=walk:loop | L3 deur=by | V3 te=INFINITIVE val=fall , | L@correlative-opens-main(so) so=thus | V leer=learn | S ’n=INDEFINITE kok=cook-noun | M uit=out>through foute=mistake+PLURAL .
      clauses: 3=under-2
    story.3:
      say: S hy=he | V het=PAST | O ’n=INDEFINITE pikswart=completely+black:pikswart pan=frying-pan:pan | Vb uitgehaal=take-out | L2 en=and | O2 dit=it | V2@verb-last vasgehou=hold | L3 asof=as-if | S3 dit=it | C3 ’n=INDEFINITE kosbare=precious juweel=gem | V3 is=be .
      clauses: 2=main 3=under-2
    story.4:
      say: S ek=i | V het=PAST | O dié=this:dié een=one | T op=on my=my eerste=first dag=day as=as kok=cook-noun | Vb verbrand=burn , | L2 en=and | S2 die=DEFINITE brandweer=firefighter:brandweer | V2 moes=must+PAST | T2 twee_keer=twice | V2b kom=come .
      clauses: 2=main
    story.5:
      say: S sy=she | V het=PAST | Vb gelag=laugh | L2 en=and | T2@time-before-verb weer=again | V2@verb-last begin=begin , | L3 en=and | T3 nou=now | V3 hang=hang | S3 twee=two swart=black panne=frying-pan:pan+PLURAL | P3 bo=over:bo die=DEFINITE stoof=stove .
      clauses: 2=main 3=main
  questions:
    - Hoekom was die vakleerling ontsteld? | Sy het ’n sous verbrand. | Sy het ’n bord gebreek. | Tom het op haar geskree.
    - Wie het die ou pan verniel? | Tom. | Omar. | Nina.

degrees:
  title: Graadverskille
  patterns:
    even-less-likely:
      name: Sluit iets uit wat nog onwaarskynliker is
      shape:
        - S V skaars … , wat nog te sê …
        - S V nie … nie , laat staan nog …
      notes: let-alone-with(wat_nog_te_sê) let-alone-with(laat_staan_nog) repeat-left-out
    correcting-an-impression:
      name: Stel ’n verkeerde indruk reg
      shape:
        - S V allesbehalwe C ; S V …
        - S V nie soseer C nie as C
      notes: far-from-with(allesbehalwe) far-from-with(glad_nie) not-so-much-with(nie_soseer_…_as)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V kan=can | X skaars=barely | O ’n=INDEFINITE eier=egg | Vb kook=boil , | L2 wat_nog_te_sê=let-alone@let-alone-with(wat_nog_te_sê) | O2 ’n=INDEFINITE uitgebreide=elaborate aandete=dinner | V2@verb-last voorberei=prepare .
      not: wat_nog_te_sê > laat_alleen / wat_nog_te_praat / los_alleen @fixed-expression(wat_nog_te_sê)
    even-less-likely.2:
      say: S ek=i | V het=have | X nie=not [ eens=even:eens ] | O tyd=time | L2 om=LINKER | O2 die=DEFINITE opsomming=synopsis | V2 te=INFINITIVE lees=read | Xb nie=NEGATIVE , | L3 wat_nog_te_sê=let-alone@let-alone-with(wat_nog_te_sê) | O3@focus-last die=DEFINITE hele=whole draaiboek=screenplay .
      also: S V X O Xb L2 O2 V2 , L3 O3
      not: te lees nie , wat_nog_te_sê > te lees , wat_nog_te_sê @negation-with(nie_…_nie) / lees nie , wat_nog_te_sê @fixed-pair(om,te) / te lees nie , laat_alleen @fixed-expression(wat_nog_te_sê)
    even-less-likely.3:
      say: S ons=we | V kan=can | X nie=not [ eens=even:eens ] | O ’n=INDEFINITE voorstedelike=suburban woonstel=apartment | Vb bekostig=afford | Xb nie=NEGATIVE , | L2 laat_staan=let-alone:laat_staan@let-alone-with(laat_staan_nog) [ nog=still ] | O2@focus-last ’n=INDEFINITE huis=house aan=on:aan die=DEFINITE waterkant=waterfront .
      not: laat_staan > laat_alleen / laat_sit / laat_gestaan @fixed-expression(laat_staan)
    even-less-likely.4:
      say: S selfs=even ’n=INDEFINITE vakman=professional-noun | V sou=CONDITIONAL | X nie=not | M met=with sulke=such presisie=precision | Vb kon=can+PAST werk=work | Xb nie=NEGATIVE , | L2 wat_nog_te_sê=let-alone@let-alone-with(wat_nog_te_sê) | S2@focus-last ’n=INDEFINITE amateur=amateur .
      also: (S V X Vb M / M V S X Vb) Xb , L2 S2
    even-less-likely.5:
      say: S hy=he | V het=PAST | T nooit=never | O [ enige=any ] berou=remorse | Vb getoon=show:toon | X nie=NEGATIVE , | L2 laat_staan=let-alone:laat_staan@let-alone-with(laat_staan_nog) [ nog=still ] | O2 [ om=for:om ] verskoning=apology>apologize | V2@verb-after-object gevra=ask-for>apologize | M2@long-phrase-last vir=for sy=his onverskoonbare=inexcusable gedrag=behavior .
      also: (S V T / T V S) O Vb X , L2 (O2 (V2 M2) / M2 O2 V2)
    correcting-an-impression.1:
      say: S die=DEFINITE dorpenaars=villager+PLURAL | V was=be+PAST | C allesbehalwe=anything-but>far-from@far-from-with(allesbehalwe) vyandig=hostile ; | S2 hulle=they | V2 het=PAST | O2 ons=we | V2b genooi=invite | L3 om=LINKER | O3 hulle=their maaltyd=meal | V3 te=INFINITIVE deel=share .
      clauses: 2=main 3=under-2
      not: allesbehalwe vyandig > vyandig allesbehalwe @word-before-word(allesbehalwe,vyandig) / allesbehalwe van vyandig @word-not-needed(van) / allesbehalwe vyandige @word-never-changes(vyandig)
    correcting-an-impression.2:
      say: S die=DEFINITE waarde=value van=of hierdie=this ring=ring | V is=be | C nie=not soseer=so-degree:soseer+much@not-so-much-with(nie_soseer_…_as) finansieel=financial | X@negation-after-denied nie=NEGATIVE | Cb as=as sentimenteel=sentimental .
      also: S V C Cb X
      not: as sentimenteel > soos sentimenteel / van sentimenteel @fixed-pair(soseer,as) / as sentimentele @word-never-changes(sentimenteel)
    correcting-an-impression.3:
      say: S hierdie=this burokratiese=bureaucratic prosedures=procedure+PLURAL | V bespaar=save-economize | X glad=EMPHASIS>far-from@far-from-with(glad_nie) nie=not | O tyd=time | Xb nie=NEGATIVE , | L2 maar=but-rather:maar | V2 bemoeilik=complicate | O2 ons=our werk=work-noun | M2 geweldig=enormously .
      clauses: 2=main
      not: glad nie tyd nie > nie glad tyd nie @word-before-word(glad,nie) / glad nie tyd @negation-with(nie_…_nie) / glad nee tyd nie @word-for-this-sense(nie,nee)
    correcting-an-impression.4:
      say: S haar=her sukses=success | V spruit=come:spruit | M nie=not soseer=so-degree:soseer+much@not-so-much-with(nie_soseer_…_as) uit=out>from geluk=luck | X@negation-after-denied nie=NEGATIVE | Mb as=as uit=out>from pligsgetroue=conscientious werk=work-noun .
      also: S V M Mb X
    correcting-an-impression.5:
      say: S u=your:u+POLITE boek=book | V is=be | C allesbehalwe=anything-but>far-from@far-from-with(allesbehalwe) oppervlakkig=superficial ; | S2 dit=it | V2 opper=raise-question | O2 diepgaande=profound vrae=question+PLURAL oor=about onreg=injustice .
      clauses: 2=main
      also: S V2 O2 ; S2 V C
    story.1:
      say: T voor=before haar=her eerste=first openbare=public lesing=lecture | V kon=can+PAST | S Nina=nina | X nie=not | Vb ontspan=relax | Xb nie=NEGATIVE , | L2 wat_nog_te_sê=let-alone | V2@focus-last slaap=sleep .
    story.2:
      say: S ek=i | V is=be | X nie=not soseer=so-degree:soseer+much | C bang=afraid | M vir=for>of die=DEFINITE pratery=speak:pratery+VERBAL_NOUN | Xb@negation-after-denied nie=NEGATIVE | Mb as=as vir=for>of daardie=that eksentrieke=eccentric professor=professor se=POSSESSIVE vrae=question+PLURAL .
    story.3:
      say: M tot=to:tot haar=her ontsteltenis=dismay | V het=PAST | S die=DEFINITE professor=professor | T dwarsdeur=throughout die=DEFINITE lesing=lecture | Vb gefrons=frown | L2 en=and | T2 toe=then:toe | O2 sy=his hand=hand | V2@verb-last opgesteek=raise:opsteek .
      clauses: 2=main
    story.4:
      say: S hy=he | V het=PAST | O haar=her navorsing=research | X glad=EMPHASIS>far-from nie=not | Vb gekritiseer=criticize | Xb nie=NEGATIVE , | L2 maar=but-rather:maar | O2 dit=it | C2 insiggewend=insightful | V2@verb-last genoem=call-name | L3 en=and | V3@verb-last aangebied=offer | L4 om=LINKER | V4 saam=collaborate+PART te=INFINITIVE werk=collaborate .
      clauses: 2=main 3=main 4=O3
    story.5:
      say: S hy=he | V het=PAST | X net=only | Vb gefrons=frown | L2 omdat=because | S2 hy=he | O2 sy=his bril=glasses | P2 op=on die=DEFINITE trein=train | V2 vergeet=forget>leave-behind het=PAST .
  questions:
    - Wat het die professor aangebied om te doen? | Om saam met Nina te werk. | Om haar lesing te publiseer. | Om haar foute reg te maak.
    - Hoekom het die professor gefrons? | Hy het nie sy bril gehad nie. | Hy kon nie goed hoor nie. | Hy het hoofpyn gehad.
