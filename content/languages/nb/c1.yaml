emphasis:
  title: Fremheving
  patterns:
    singling-out:
      name: Fremheve en person eller ting
      shape:
        - det er C som V …
        - det var P S V …
      notes: single-out-with(det_er_…_som) relative-with(som)
      forms:
        - Nina fant det → det var Nina som fant det
    leading-up:
      name: Lede opp til poenget
      shape:
        - det S V , er C
        - det som V O , er C
      notes: lead-up-with(det) word-for-this-sense(det,hva)
  sentences:
    singling-out.1:
      say: S det=PLACEHOLDER@single-out-with(det_var_…_som) | V var=be+PAST | C Nina=nina | S2 som=RELATIVE | V2 fant=find+PAST | O2 fossilet=fossil+DEFINITE | P2 nær=near den=DEFINITE gamle=old broen=bridge+DEFINITE .
      clauses: 2=in-C
      also: C V S S2 V2 O2 P2
      not: som fant > hvem fant @word-for-this-sense(som,hvem) / at fant @word-for-this-sense(som,at) / som finne @form-needed(PAST)
    singling-out.2:
      say: S det=PLACEHOLDER@single-out-with(det_er_…_som) | V er=be | C enkelheten=simplicity+DEFINITE i=in>of dette=this+NEUTER designet=design+DEFINITE | S2 som=RELATIVE | V2 gjør=do>make | O2 det=it | C2 så=so-degree vakkert=beautiful+NEUTER .
      clauses: 2=in-C
      also:
        - det er enkelheten som gjør dette designet så vakkert.
        - enkelheten i dette designet er det som gjør det så vakkert.
      not: som gjør > gjør @word-needed(som) / hva gjør @relative-with(som) / som lager @word-for-this-sense(gjør,lager)
    singling-out.3:
      say: S det=PLACEHOLDER@single-out-with(det_var_…_som) | V var=be+PAST | C du=you | S2 som=RELATIVE | V2 beroliget=reassure+PAST | O2 meg=i+OBJECT | L3 da=when-link:da | S3 jeg=i | V3 ville=want+PAST | V3b legge_ned=close:legge_ned | O3 studioet=studio+DEFINITE .
      clauses: 2=in-C 3=under-2
      also: da jeg ville legge ned studioet, var det du som beroliget meg.
      not: det var du > den var du @word-never-changes(det) / var du @word-needed(det) / der var du @single-out-with(det_var_…_som)
    singling-out.4:
      say: S det=PLACEHOLDER@single-out-with(det_var) | V var=be+PAST | P i=in Tokyo=tokyo | S2 vi=we | T2 for_første_gang=first-time | V2 samarbeidet=collaborate+PAST | M2 om=about>on et=INDEFINITE stort=large+NEUTER prosjekt=project .
      clauses: 2=in-P
      also: S V P S2 V2 (T2 M2)
    singling-out.5:
      say: S det=PLACEHOLDER@single-out-with(det_er_…_som) | V er=be | C sarkasmen=sarcasm+DEFINITE hans=his , | Cb@aside-after-phrase ikke=not kritikken=criticism+DEFINITE , | S2 som=RELATIVE | V2 fornærmer=offend | O2 kollegene=colleague+PLURAL+DEFINITE .
      clauses: 2=in-C
      also:
        - S V C S2 V2 O2 , Cb
        - det er sarkasmen, ikke kritikken, som fornærmer kollegene hans.
        - det er sarkasmen, ikke kritikken hans, som fornærmer kollegene.
        - det er sarkasmen som fornærmer kollegene hans, ikke kritikken.
    leading-up.1:
      say: S det=that>what@lead-up-with(det) | S2 jeg=i | V2 trenger=need , | V er=be | C et=INDEFINITE stort=big+NEUTER>spacious rom=room med=with god=good ventilasjon=ventilation .
      clauses: 2=in-S
      also:
        - C V S S2 V2
        - et stort rom med god ventilasjon er hva jeg trenger.
        - hva jeg trenger, er et stort rom med god ventilasjon.
        - det er et stort rom med god ventilasjon jeg trenger.
      not: det jeg trenger > at jeg trenger @lead-up-with(det) / det trenger jeg @subject-before-verb / hva trenger jeg @lead-up-with(det)
    leading-up.2:
      say: S det=that>what@lead-up-with(det) | S2 vi=we | V2 beundrer=admire | M2 mest=most | M2b ved=at>about Nina=nina , | V er=be | C hennes=her motstandskraft=resilience i=in vanskelige=difficult+PLURAL tider=times-period .
      clauses: 2=in-S
      also:
        - S S2 M2 V2 M2b , V C
        - C V S S2 (V2 M2) M2b
        - det er hennes motstandskraft i vanskelige tider vi beundrer mest ved Nina.
    leading-up.3:
      say: S det=that>what@lead-up-with(det_som) | S2 som=RELATIVE | V2 bekymrer=worry-someone | O2 forskerne=researcher+PLURAL+DEFINITE , | V er=be | C tapet=loss+DEFINITE av=of artsmangfold=biodiversity i=in elvene=river+PLURAL+DEFINITE våre=our .
      clauses: 2=in-S
      also:
        - C V S S2 V2 O2
        - det er tapet av artsmangfold i elvene våre som bekymrer forskerne.
      not: det som > det @word-needed(som) / det at @word-for-this-sense(som,at) / som @word-needed(det)
    leading-up.4:
      say: S alt=everything>all@lead-up-with(alt) | S2 jeg=i | V2 ønsker=wish>want [ meg=REFLEXIVE ] | T2 etter=after et=INDEFINITE kjedelig=tedious møte=meeting , | V er=be | C en=INDEFINITE forfriskende=refreshing tur=walk-noun .
      clauses: 2=in-S
      also:
        - C V S S2 V2 T2
        - etter et kjedelig møte er alt jeg ønsker meg, en forfriskende tur.
        - etter et kjedelig møte er en forfriskende tur alt jeg ønsker meg.
      not: alt > alle @word-for-this-sense(alt,alle) / all @form-of-word(all,alt) / hele @word-for-this-sense(alt,hele)
    leading-up.5:
      say: S det=that>what@lead-up-with(det) | S2 du=you | V2 bør=should | V2b gjøre=do | T2 først=first-adv , | V er=be | V3@infinitive-first å=INFINITIVE koble_fra=unplug | O3 alle=all>every apparatene=appliance+PLURAL+DEFINITE på=on>in kjøkkenet=kitchen+DEFINITE .
      clauses: 2=in-S 3=C
      also:
        - S S2 T2 V2 V2b , V V3 O3
        - V3 O3 V S S2 (V2-V2b T2)
    story.1:
      say: T hver=every morgen=morning | V oppdaget=discover+PAST | S herr_Silva=mr-silva | L2 at=that-clause | S2 enda_en=other:enda_en spire=seedling | V2 hadde=PAST_PERFECT | V2b forsvunnet=disappear+PARTICIPLE | P2 fra=from hagen=garden+DEFINITE .
      clauses: 2=O
    story.2:
      say: S jeg=i | V er=be | C sikker=certain | L2 på=on at=that-clause | S2 det=PLACEHOLDER | V2 er=be | C2 hunden=dog+DEFINITE din=your | S3 som=RELATIVE | V3 ødelegger=destroy | O3 grønnsakene=vegetable+PLURAL+DEFINITE mine=my .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | V gikk=agree-consent+PAST | M motvillig=reluctantly | Vb med_på=agree-consent+PART | V2@infinitive-first å=INFINITIVE holde_vakt=watch:holde_vakt | P2 i=in hagen=garden+DEFINITE | M2 sammen=together med=with ham=he+OBJECT | T2 en=INDEFINITE kjølig=chilly natt=night .
      clauses: 2=O
    story.4:
      say: S det=that>what | S2 de=they | V2 så=see+PAST | T2 ved=at midnatt=midnight , | V var=be+PAST | C en=INDEFINITE hær=army av=of snegler=snail+PLURAL | S3 som=RELATIVE | V3 marsjerte=march-verb+PAST | P3 mot=toward salaten=lettuce+DEFINITE .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T neste=next dag=day | V fikk=get+PAST>receive | S hunden=dog+DEFINITE | O en=INDEFINITE formell=formal unnskyldning=apology og=and et=INDEFINITE enormt=enormous+NEUTER bein=bone .
  questions:
    - Hva var det som ødela grønnsakene? | Snegler. | Duer. | Toms hund.
    - Hva fikk hunden i tillegg til en unnskyldning? | Et bein. | En ball. | Et teppe.

whatever-happens:
  title: Uansett hva som skjer
  patterns:
    no-matter-how:
      name: Si at graden ikke spiller noen rolle
      shape:
        - uansett hvor C S er , V S …
        - S V O , uansett hvor M S V
      notes: no-matter-with(uansett_hvor) verb-first-after-clause
    covering-every-case:
      name: Dekke alle tenkelige tilfeller
      shape:
        - uansett hva som V , V S …
        - den som V O , V …
        - S V O enten S V eller ikke
      notes: no-matter-with(uansett) whether-or-not-with(enten_…_eller_ikke)
  sentences:
    no-matter-how.1:
      say: L2 uansett=no-matter@no-matter-with(uansett_hvor) | C2@opener-first(hvor) hvor=how:hvor trøtt=tired | S2 Sara=sara | V2 er=be , | V er=be | S hun=she | T alltid=always | C taktfull=tactful | M overfor=with:overfor pasientene=patient+PLURAL+DEFINITE [ sine=her:sin ] .
      also:
        - Sara er alltid taktfull overfor pasientene sine, uansett hvor trøtt hun er.
        - uansett hvor trøtt hun er, er Sara alltid taktfull overfor pasientene sine.
      not: hvor trøtt Sara er > hvordan trøtt Sara er @word-for-this-sense(hvor,hvordan) / hvor trøtt er Sara @subject-before-verb / trøtt Sara er @word-needed(hvor)
    no-matter-how.2:
      say: L2 uansett=no-matter@no-matter-with(uansett_hvor) | M2@opener-first(hvor) hvor=how:hvor mye=much | S2 du=you | V2 smigrer=flatter | O2 [ meg=i+OBJECT ] , | V låner=lend:låne | S jeg=i | R deg=you+OBJECT | X ikke=not | O bilen=car+DEFINITE [ min=my ] .
      also:
        - L2 M2 S2 V2 O2 , V S X R O
        - S V (R X) O , L2 M2 S2 V2 O2
        - O V S R X , L2 M2 S2 V2 O2
      not: låner jeg deg ikke > jeg låner deg ikke / ikke låner jeg deg @verb-first-after-clause / låner jeg du ikke @receiver-case(OBJECT)
    no-matter-how.3:
      say: L2 uansett=no-matter@no-matter-with(uansett_hvor) | T2@opener-first(hvor) hvor=how:hvor ofte=often | S2 vi=we | V2 vasker=clean-verb | O2 balkongen=balcony+DEFINITE , | V kommer=return | S duene=pigeon+PLURAL+DEFINITE | T alltid=always | Vb tilbake=return+PART .
      also:
        - L2 T2 S2 V2 O2 , V T S Vb
        - S V T Vb , L2 T2 S2 V2 O2
    no-matter-how.4:
      say: S en=INDEFINITE journalist=journalist | V må=must | Vb sjekke=check | O ethvert=every:enhver+NEUTER rykte=rumor , | L2 uansett=no-matter@no-matter-with(uansett_hvor) | C2@opener-first(hvor) hvor=how:hvor plausibelt=plausible+NEUTER | S2 det=it | V2 høres=sound-verb | V2b ut=sound-verb+PART .
      also: L2 C2 S2 V2 V2b , V S Vb O
      not: hvor plausibelt det høres > hvordan plausibelt det høres @word-for-this-sense(hvor,hvordan) / hvor plausibelt høres det @subject-before-verb / så plausibelt det høres @fixed-pair(uansett,hvor)
    no-matter-how.5:
      say: C2@opener-first(hvor) hvor=how:hvor skremmende=daunting | S2 oppgaven=task+DEFINITE | X2 enn=no-matter:enn@no-matter-with(hvor_…_enn) | V2 kan=may | V2b virke=seem , | V vil=FUTURE | S disse=this+PLURAL kvinnene=woman+PLURAL+DEFINITE | Vb fullføre=finish | O den=it:den .
      also:
        - hvor enn skremmende oppgaven kan virke, vil disse kvinnene fullføre den.
        - disse kvinnene vil fullføre oppgaven, hvor skremmende den enn kan virke.
        - hvor skremmende den enn kan virke, vil disse kvinnene fullføre oppgaven.
        - disse kvinnene vil fullføre oppgaven, hvor enn skremmende den kan virke.
    covering-every-case.1:
      say: L2 uansett=no-matter>whatever@no-matter-with(uansett_hva) | S2@opener-first(hva) hva=what>whatever som=SUBJECT@word-needed(som) | V2 skjer=happen | P2 på=on>at jobben=job+DEFINITE>work-noun , | V kan=can | S du=you | T alltid=always | Vb betro=confide deg=REFLEXIVE | R til=to>in meg=i+OBJECT .
      also: S V T Vb R , L2 S2 V2 P2
      not: hva som skjer > hva skjer @word-needed(som) / som skjer @word-needed(hva) / hva at skjer @word-for-this-sense(som,at)
    covering-every-case.2:
      say: S den=that>whoever@no-matter-with(den_som) | S2 som=RELATIVE | V2 konstruerte=design-verb:konstruere+PAST | O2 denne=this geniale=ingenious mekanismen=mechanism+DEFINITE , | V visste=know+PAST | O mye=much | M om=about klokker=clock+PLURAL .
      clauses: 2=in-S
    covering-every-case.3:
      say: S vi=we | V må=must | Vb betale=pay | O fakturaen=invoice+DEFINITE | L2 enten=either>whether@whether-or-not-with(enten_…_eller_ikke) | S2 vi=we | V2 liker=like | O2 resultatet=result+DEFINITE | X2@whether-or-not-with(eller_ikke) eller=or ikke=not .
      also:
        - L2 S2 V2 O2 X2 , V S Vb O
        - O V S Vb L2 S2 V2 O2 X2
      not: eller ikke > eller nei @word-for-this-sense(ikke,nei) / og ikke @fixed-pair(enten,eller) / ellers ikke @word-for-this-sense(eller,ellers)
    covering-every-case.4:
      say: L2 uansett=no-matter>wherever@no-matter-with(uansett_hvor) | P2@opener-first(hvor) hvor=where>wherever | S2 Mia=mia | V2 drar=go , | V tar=take | S hun=she | Vb med=with [ seg=REFLEXIVE ] | O en=INDEFINITE skissebok=sketchbook og=and noen=a-few blyanter=pencil+PLURAL .
      also:
        - L2 P2 S2 V2 , V S O Vb
        - Mia tar med seg en skissebok og noen blyanter uansett hvor hun drar.
        - uansett hvor hun drar, tar Mia med seg en skissebok og noen blyanter.
        - uansett hvor Mia drar, tar hun med seg noen blyanter og en skissebok.
        - Mia tar en skissebok og noen blyanter med seg uansett hvor hun drar.
        - Mia tar med seg noen blyanter og en skissebok uansett hvor hun drar.
        - uansett hvor hun drar, tar Mia en skissebok og noen blyanter med seg.
    covering-every-case.5:
      say: L2 uansett=no-matter>whichever@no-matter-with(uansett_hvilken) | O2@opener-first(hvilken) hvilken=which>whichever reiserute=itinerary | S2 du=you | V2 velger=choose , | V tilbringer=spend-time | S du=you | O to=two netter=night+PLURAL | P på=on halvøya=peninsula+DEFINITE .
      also: S V O P , L2 O2 S2 V2
      not: hvilken reiserute du velger > hvilket reiserute du velger @word-agrees-with(hvilken,reiserute) / hvilken reiserute velger du @subject-before-verb / som reiserute du velger @word-for-this-sense(hvilken,som)
    story.1:
      say: S Omar=omar | V lovet=promise+PAST | R datteren=daughter+DEFINITE | L2 at=that-clause | S2 han=he | V2 skulle=FUTURE+PAST | V2b spille=play-music | O2 gitar=guitar | P2 på=on>at festen=party+DEFINITE hennes=her , | S3 uansett_hva=whatever som=SUBJECT | V3 skjedde=happen+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T den=that dagen=day+DEFINITE | V fant=find+PAST | S han=he | X ikke=not | O gitaren=guitar+DEFINITE , | L2 uansett=no-matter | M2@opener-first(hvor) hvor=how:hvor mye=much>hard-adv | S2 han=he | V2 lette=search+PAST .
    story.3:
      say: L2 enten=either>whether | S2 du=you | V2 har=have | O2 et=INDEFINITE instrument=instrument | X2@whether-or-not-with(eller_ikke) eller=or ikke=not , | V venter=wait>expect | S ti=ten barn=child+PLURAL | O på=on en=INDEFINITE konsert=concert .
    story.4:
      say: S han=he | V delte_ut=hand-out+PAST | O gryter=pot+PLURAL og=and tresleiver=wooden+spoon:en_sleiv+PLURAL , | L2 og=and | S2 den=DEFINITE spontane=spontaneous konserten=concert+DEFINITE | V2 ble=become+PAST>be | C2 en=INDEFINITE fenomenal=phenomenal suksess=success .
      clauses: 2=main
    story.5:
      say: S det=that | V er=be | C det=DEFINITE beste=good+SUPERLATIVE | S2 som=RELATIVE | T2 noen_gang=ever | V2 har=PERFECT | V2b kommet=come+PARTICIPLE | P2 ut=out av=of grytene=pot+PLURAL+DEFINITE dine=your .
      clauses: 2=in-C
  questions:
    - Hva var Omars problem? | Han hadde mistet gitaren. | Han hadde skadet hånden. | Han hadde glemt sangene.
    - Hva gjorde barna med grytene? | De laget musikk. | De kokte suppe. | De bygde et tårn.

hindsight:
  title: Etterpåklokskap
  patterns:
    another-present:
      name: Tenke seg hvordan en annen fortid ville endret nåtiden
      shape:
        - hvis S hadde Vb O , ville S Vb C nå
        - hadde S Vb O , ville S Vb C nå
      notes: mixed-condition unreal-past-with(hadde) unreal-result-with(ville)
    deducing-the-past:
      name: Slutte seg til hva som har skjedd
      shape:
        - S må ha Vb O
        - S kan ha Vb O
        - S kan ikke ha Vb O
      notes: past-deduction-with(må_ha) past-deduction-with(kan_ha) verb-form-after(ha,PARTICIPLE)
  sentences:
    another-present.1:
      say: L2 hvis=if | S2 jeg=i | V2 hadde=PAST_PERFECT | V2b ladet=charge-battery+PARTICIPLE | O2 telefonen=phone+DEFINITE | T2 i_går_kveld=last-night , | V ville=CONDITIONAL@mixed-condition | S vi=we | X ikke=not | Vb [ ha=PERFECT ] gått=go:gå+PARTICIPLE>be oss=REFLEXIVE | C vill=wild>lost@fixed-expression(gå_seg_vill) | T nå=now .
      also:
        - S V X Vb C T L2 S2 V2 V2b O2 T2
        - V2 S2 V2b O2 T2 , V S X Vb C T ~L2
      not: hadde ladet > har ladet @unreal-past-with(hadde) / hadde lade @verb-form-after(hadde,PARTICIPLE) / ladet hadde @second-verb-follows
    another-present.2:
      say: V2@verb-first-in-condition hadde=PAST_PERFECT>if | S2@subject-after-verb du=you | V2b brukt=use+PARTICIPLE>wear | O2 bedre=good+COMPARATIVE sko=shoe+PLURAL , | V ville=CONDITIONAL@mixed-condition | S du=you | X ikke=not | Vb hatt=have+PARTICIPLE | O gnagsår=blister+PLURAL | T nå=now .
      also: S V X Vb O T , V2 S2 V2b O2
      not: ville du ikke > du ville ikke @verb-first-after-clause / vil du ikke @unreal-result-with(ville) / du ikke ville @verb-first-after-clause
    another-present.3:
      say: S han=he | V ville=CONDITIONAL@mixed-condition | Vb vært=be+PARTICIPLE | C snekker=carpenter | T i_dag=today | L2 hvis=if | S2 han=he | V2 hadde=PAST_PERFECT | V2b fullført=finish+PARTICIPLE | O2 læretiden=apprenticeship+DEFINITE .
      also:
        - (T V S / S V T) Vb C L2 S2 V2 V2b O2
        - L2 S2 V2 V2b O2 , V S (Vb-C T)
        - V2 S2 V2b O2 , V S (Vb-C T) ~L2
      not: hadde fullført > fullfører / har fullført @unreal-past-with(hadde) / hadde fullføre @verb-form-after(hadde,PARTICIPLE)
    another-present.4:
      say: L2 hvis=if | S2 de=they | X2 ikke=not | V2 hadde=PAST_PERFECT | V2b sløst_bort=squander+PARTICIPLE | O2 arven=inheritance+DEFINITE , | V ville=CONDITIONAL@mixed-condition | S de=they | T fortsatt=still | Vb eid=own-verb+PARTICIPLE | O frukthagen=orchard+DEFINITE .
      also:
        - L2 X2 S2 V2 V2b O2 , V S T Vb O
        - S V T Vb O L2 (S2 X2) V2 V2b O2
        - V2 (S2 X2) V2b O2 , V S T Vb O ~L2
        - L2 (S2 X2) V2 V2b O2 , V S Vb O T
    another-present.5:
      say: V ville=CONDITIONAL@mixed-condition | S Sara=sara | Vb vært=be+PARTICIPLE | C lege=doctor | T i_dag=today | L2 hvis=if | S2 foreldrene=parent+PLURAL+DEFINITE [ hennes=her ] | X2 ikke=not | V2 hadde=PAST_PERFECT | V2b ofret=sacrifice-verb+PARTICIPLE | O2 så=so-degree mye=much ?
      also:
        - V S (Vb-C T) L2 (S2 X2) V2 V2b O2
        - L2 (S2 X2) V2 V2b O2 , V S (Vb-C T)
    deducing-the-past.1:
      say: S noen=someone | V må=must-deduction@past-deduction-with(må_ha) | Vb ha=PERFECT spist=eat+PARTICIPLE | O kaken=cake+DEFINITE , | L2 [ for=because:for ] | S2 det=PLACEHOLDER | V2 er=be>exist | S2b@existing-thing-after-verb smuler=crumb+PLURAL | P2 overalt=everywhere .
      clauses: 2=main
      also:
        - S V Vb O , L2 P2 V2 S2 S2b
        - O V S Vb , L2 S2 V2 S2b P2
      not: må ha spist > må har spist @plain-verb-with(må) / må ha spiste @verb-form-after(ha,PARTICIPLE) / må å ha spist @word-not-needed(å)
    deducing-the-past.2:
      say: S passet=passport+DEFINITE [ ditt=your ] | V kan=can@past-deduction-with(kan_ikke_ha) | X ikke=not | Vb ha=PERFECT utløpt=expire+PARTICIPLE , | L2 [ for=because:for ] | S2 du=you | V2 fornyet=renew+PAST | O2 det=it | T2 senest=late-adv+SUPERLATIVE>only i_fjor=last-previous+year:i_fjor .
      clauses: 2=main
      also: S V X Vb , L2 T2 V2 S2 O2
      not: kan ikke ha utløpt > ikke kan ha utløpt @negation-after-verb / kan ha utløpt ikke @word-before-word(ikke,ha) / kan ikke har utløpt @plain-verb-with(kan)
    deducing-the-past.3:
      say: S jeg=i | V kan=may@past-deduction-with(kan_ha) | Vb ha=PERFECT rotet=misplace+PARTICIPLE | Vc bort=misplace+PART | O kvitteringen=receipt+DEFINITE | L2 mens=while | S2 jeg=i | V2 ryddet=tidy-verb+PAST | O2 kontoret=office+DEFINITE .
      also:
        - S V Vb O Vc L2 S2 V2 O2
        - L2 S2 V2 O2 , V S Vb (Vc O)
        - O V S Vb Vc L2 S2 V2 O2
    deducing-the-past.4:
      say: S radiatorene=radiator+PLURAL+DEFINITE | V er=be | C kalde=cold+PLURAL , | L2 så=so | S2 varmeanlegget=heating:et_varmeanlegg+DEFINITE | V2 må=must-deduction@past-deduction-with(må_ha) | V2b ha=PERFECT stoppet=stop+PARTICIPLE | T2 i_løpet_av=during:i_løpet_av natten=night+DEFINITE .
      clauses: 2=main
      also: S V C , L2 T2 V2 S2 V2b
      not: må ha stoppet > ha må stoppet @word-before-word(må,ha) / må hadde stoppet @plain-verb-with(må) / må ha stopper @verb-form-after(ha,PARTICIPLE)
    deducing-the-past.5:
      say: S fjellklatrerne=mountaineer+PLURAL+DEFINITE | V kan=may@past-deduction-with(kan_ha) | Vb ha=PERFECT snudd=turn-back+PARTICIPLE | M på_grunn_av=because-of det=DEFINITE vanskelige=difficult terrenget=terrain+DEFINITE .
      also:
        - M V S Vb
        - S V M Vb
    story.1:
      say: S Mia=mia | V fant=find+PAST | O en=INDEFINITE bukett=bouquet fioler=violet+PLURAL | P ved=at døren=door+DEFINITE til=to>of studioet=studio+DEFINITE sitt=her:sin , | L2 men=but | S2 det=PLACEHOLDER | V2 var=be+PAST>exist | S2b@existing-thing-after-verb ingen=none lapp=note | P2 der=there .
      clauses: 2=main
    story.2:
      say: S en=INDEFINITE sjenert=timid beundrer=admirer | V må=must-deduction | Vb ha=PERFECT lagt=leave-behind+PARTICIPLE | O dem=they+OBJECT | Vc igjen=leave-behind+PART | R til=to>for deg=you+OBJECT | L2 og=and | V2 stukket_av=run-away+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: L2 hvis=if | S2 jeg=i | V2 hadde=PAST_PERFECT | V2b kommet=come+PARTICIPLE | P2 på=on>to jobb=job>work-noun | T2 i_tide=on-time , | V ville=CONDITIONAL | S jeg=i | Vb visst=know+PARTICIPLE | C3@opener-first(hvem) hvem=who | S3 det=it | V3 er=be .
      clauses: 3=O
    story.4:
      say: S de=they | V spekulerte=speculate+PAST | T hele=whole>all dagen=day+DEFINITE , | L2 helt_til=until | S2 Omar=omar | V2 stormet_inn=rush-in+PAST | M2 på_jakt_etter=look-for:på_jakt_etter gaven=gift+DEFINITE til=to>for Sara=sara .
    story.5:
      say: S jeg=i | V må=must-deduction | Vb ha=PERFECT lagt_igjen=leave-behind+PARTICIPLE | O blomstene=flower+PLURAL+DEFINITE | P her=here | L2 da=when-link:da>while | S2 jeg=i | V2 knyttet=tie:knytte+PAST | O2 skolissen=shoelace+DEFINITE !
  questions:
    - Hvem var blomstene egentlig til? | Sara. | Mia. | Nina.
    - Hvorfor hadde Omar trolig lagt fra seg blomstene? | For å knyte skolissen. | For å ta telefonen. | For å lete etter nøklene.

saying-it-briefly:
  title: Kort sagt
  patterns:
    act-after-act:
      name: Knytte én handling kort til den neste
      shape: etter å ha Vb O V S …
      notes: after-with(etter_å_ha) shared-subject verb-first-after-clause
      forms:
        - etter at hun hadde lest → etter å ha lest
    accompanying-circumstance:
      name: Legge til det som skjer samtidig
      shape:
        - S V P med O P
        - S satt P og Vb
        - S V O mens S V
      notes: accompanying-with(med) accompanying-with(og) accompanying-with(mens)
  sentences:
    act-after-act.1:
      say: L2 etter=after@after-with(etter_å_ha) | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b gransket=scrutinize+PARTICIPLE | O2 hver=every side=page i=in>of kontrakten=contract+DEFINITE | V signerte=sign+PAST | S fru_Novak=ms-novak | O den=it:den | T endelig=finally .
      also:
        - fru Novak signerte endelig kontrakten etter å ha gransket hver side i den.
        - fru Novak signerte endelig kontrakten etter å ha gransket hver side.
        - (S V O T / T V S O) L2 V2 V2b O2
        - L2 V2 V2b O2 V T S O
        - etter å ha gransket hver side signerte fru Novak endelig kontrakten.
        - etter å ha gransket hver side i den signerte fru Novak endelig kontrakten.
        - endelig signerte fru Novak kontrakten etter å ha gransket hver side i den.
        - endelig signerte fru Novak kontrakten etter å ha gransket hver side.
      not: etter å ha gransket > etter ha gransket @word-needed(å) / etter å gransket @word-needed(ha) / etter at ha gransket @word-for-this-sense(å,at)
    act-after-act.2:
      say: L2 etter=after@after-with(etter_å_ha) | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b vokst=grow-up+PARTICIPLE opp=grow-up+PART | P2 i=in Canada=canada | V er=be | S jeg=i | C vant=accustomed | M til=to lange=long+PLURAL , kalde=cold+PLURAL vintre=winter+PLURAL .
      also:
        - S V C M L2 V2 V2b P2
        - etter å ha vokst opp i Canada er jeg vant til kalde, lange vintre.
    act-after-act.3:
      say: L2 etter=after@after-with(etter_å_ha) | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b pusset_opp=renovate+PARTICIPLE | O2 kjøkkenet=kitchen+DEFINITE | V hadde=have+PAST | S vi=we | O ingen=none penger=money | C [ igjen=remain:igjen ] | M til=to>for nye=new+PLURAL møbler=furniture .
      also:
        - S V O C M L2 V2 V2b O2
        - L2 V2 V2b O2 V S O M C
      not: hadde vi ingen > vi hadde ingen @verb-first-after-clause / hatt vi ingen @form-needed(PAST) / hadde oss ingen @subject-case(SUBJECT)
    act-after-act.4:
      say: L2 etter=after@after-with(etter_å_ha) | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b samlet=collect:samle+PARTICIPLE [ inn=collect:samle_inn+PART ] | O2 nok=enough prøver=sample+PLURAL>specimen | V dro=go+PAST>return | S forskerne=researcher+PLURAL+DEFINITE | P tilbake=back til=to laboratoriet=laboratory+DEFINITE .
      also:
        - S V P L2 V2 V2b O2
        - etter å ha samlet inn prøver nok dro forskerne tilbake til laboratoriet.
        - etter å ha samlet nok prøver inn dro forskerne tilbake til laboratoriet.
      not: ha samlet > har samlet @verb-form-after(å,INFINITIVE) / hadde samlet @verb-form-after(å,INFINITIVE) / ha samler @verb-form-after(ha,PARTICIPLE)
    act-after-act.5:
      say: L2 etter=after@after-with(etter_å_ha) | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b blitt=become+PARTICIPLE>PASSIVE svindlet=cheat-swindle+PARTICIPLE | T2 én_gang=once | V er=be | S Tom=tom | T nå=now | C på_vakt=wary | M mot=against>of uvanlig=unusually billige=cheap+PLURAL tilbud=offer-noun+PLURAL .
      also:
        - L2 V2 V2b T2 V T S C M
        - (S V T / T V S) C M L2 V2 V2b T2
    accompanying-circumstance.1:
      say: S Leo=leo | V løp=run+PAST | P langs=along perrongen=platform+DEFINITE | M med=with>clutch@accompanying-with(med) billetten=ticket+DEFINITE i=in [ den=DEFINITE ene=one+DEFINITE ] hånden=hand+DEFINITE .
      also:
        - (M V S P / S V M P)
        - Leo løp langs perrongen med billetten i ene hånden.
      not: med billetten > billetten @word-needed(med) / ved billetten @accompanying-with(med) / mens billetten @word-for-this-sense(med,mens)
    accompanying-circumstance.2:
      say: S vi=we | V ventet=wait+PAST | O på=on>for [ den=DEFINITE ] siste=last bussen=bus+DEFINITE , | M med=with@accompanying-with(med) fingrene=finger+PLURAL+DEFINITE numne=numb+PLURAL av=of>because-of kulde=cold-noun .
      also: M V S O
    accompanying-circumstance.3:
      say: S de=DEFINITE+PLURAL to=two eldre=elderly vennene=friend+PLURAL+DEFINITE | V satt=sit+PAST | P i=in hagen=garden+DEFINITE | Vb og=and@accompanying-with(og) mimret=reminisce+PAST | O om=about ungdommen=youth+DEFINITE [ sin=their:sin ] .
      also: (P V S Vb O / S V Vb O P)
      not: og mimret > å mimret @word-for-this-sense(og,å) / og mimre @form-needed(PAST) / mimret @word-needed(og)
    accompanying-circumstance.4:
      say: S jeg=i | V kan=can | X ikke=not | Vb konsentrere=concentrate meg=REFLEXIVE | O om=about>on arbeidet=work-noun+DEFINITE | M med=with@accompanying-with(med) tutende=honk+PARTICIPLE biler=car+PLURAL utenfor=outside-of vinduet=window+DEFINITE .
      also:
        - M V S X Vb O
        - jeg kan ikke konsentrere meg om arbeidet med biler tutende utenfor vinduet.
      not: tutende > tute / tuter @form-needed(PARTICIPLE) / å tutende @word-not-needed(å)
    accompanying-circumstance.5:
      say: S passasjerene=passenger+PLURAL+DEFINITE | V forlot=leave:forlate+PAST | O det=DEFINITE klamme=stuffy:klam toget=train+DEFINITE | L2 mens=while@accompanying-with(mens) | S2 de=they | V2 murret=grumble+PAST | M2 over=over>about den=DEFINITE lange=long forsinkelsen=delay+DEFINITE .
      also:
        - L2 S2 V2 M2 , V S O
        - passasjerene murret over den lange forsinkelsen mens de forlot det klamme toget.
        - mens passasjerene forlot det klamme toget, murret de over den lange forsinkelsen.
    story.1:
      say: L2 etter=after | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b stengt=close:stenge+PARTICIPLE | O2 restauranten=restaurant+DEFINITE | T2 for=for kvelden=evening+DEFINITE>night | V hørte=hear+PAST | S Tom=tom | O noe=something | V3@infinitive-first rasle=rustle | P3 blant=among eskene=box+PLURAL+DEFINITE .
      clauses: 3=Ob
    story.2:
      say: S han=he | V listet_seg=creep+PAST | P mot=toward lyden=noise+DEFINITE | M med=with hamrende=pound-beat+PARTICIPLE hjerte=heart | Mb og=and en=INDEFINITE stekepanne=frying-pan i=in hånden=hand+DEFINITE .
    story.3:
      say: M i_stedet_for=instead-of en=INDEFINITE tyv=thief | V fant=find+PAST | S han=he | O en=INDEFINITE herreløs=stray kattunge=kitten | S2 som=RELATIVE | V2 gnagde=gnaw+PAST | O2 på=on et=INDEFINITE stykke=piece brød=bread .
      clauses: 2=in-O
    story.4:
      say: L2 etter=after | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b spist=eat+PARTICIPLE | O2 Toms=tom+GENITIVE beste=good+SUPERLATIVE fisk=fish | V sovnet=fall-asleep+PAST | S den=DEFINITE lille=small gjesten=guest+DEFINITE | P i=in luen=hat:en_lue+DEFINITE hans=his .
    story.5:
      say: T nå=now | V spiser=dine | S den=DEFINITE vesle=tiny:vesle feinschmeckeren=gourmet+DEFINITE | O middag=dinner>dine | P der=there | Tb hver=every kveld=evening , | L2 og=and | S2 den=it:den | V2 har=PERFECT | T2 aldri=never | V2b betalt=pay+PARTICIPLE | O2 en=INDEFINITE regning=bill .
      clauses: 2=main
  questions:
    - Hva var det som laget lyden? | En kattunge. | En tyv. | Et pinnsvin.
    - Hvor sovnet gjesten? | I luen til Tom. | I en eske. | I stekepannen.

reports:
  title: Rapporter
  patterns:
    naming-an-action:
      name: Omtale en handling som en ting
      shape:
        - S+ingen av … V O
      notes: action-as-noun-with(-ing) action-as-noun-with(-else)
      forms:
        - å restaurere → restaureringen av
        - å oppdage → oppdagelsen av
        - å inspisere → inspeksjonen av
    formal-links:
      name: Binde sammen tanker formelt
      shape:
        - i lys av … V S …
        - grunnet … V S …
        - i samsvar med … V S …
      notes: formal-link-with(i_lys_av) formal-link-with(angående) subject-after-verb-second
  sentences:
    naming-an-action.1:
      say: S restaureringen=restoration+DEFINITE@action-as-noun-with(-ing) av=of den=DEFINITE gamle=old broen=bridge+DEFINITE | V vil=FUTURE | Vb ta=take-time | O minst=at-least to=two år=year+PLURAL .
      not: restaureringen av > restaurere av @action-as-noun-with(-ing) / restaureringen @word-needed(av) / restaureringen fra @word-for-this-sense(av,fra)
    naming-an-action.2:
      say: S rivingen=demolition+DEFINITE@action-as-noun-with(-ing) av=of teateret=theater+DEFINITE | V utløste=provoke:utløse+PAST | O en=INDEFINITE bølge=wave av=of klager=complaint+PLURAL fra=from lokale=local+PLURAL beboere=resident+PLURAL .
      not: rivingen av teateret > rive av teateret / revet av teateret @action-as-noun-with(-ing) / rivingen teateret @word-needed(av)
    naming-an-action.3:
      say: S regelmessig=regular inspeksjon=inspection@action-as-noun-with(-sjon) av=of utstyret=equipment+DEFINITE | V reduserer=reduce | O sannsynligheten=likelihood+DEFINITE for=for>of ulykker=accident+PLURAL | M vesentlig=substantially .
      also:
        - S V M O
        - regelmessig inspeksjon av utstyret reduserer sannsynligheten vesentlig for ulykker.
    naming-an-action.4:
      say: S vårt=our+NEUTER samarbeid=collaboration med=with universitetet=university+DEFINITE | V førte=lead-to+PAST | O til=to oppdagelsen=discovery+DEFINITE@action-as-noun-with(-else) av=of en=INDEFINITE ny=new art=species .
      not: oppdagelsen av > oppdage av / oppdaget av @action-as-noun-with(-else) / oppdagelsen @word-needed(av)
    naming-an-action.5:
      say: S innstillingen=suspension:en_innstilling+DEFINITE@action-as-noun-with(-ing) av=of fergeruten=ferry+service-transport+DEFINITE | V har=PERFECT | Vb gjort=do+PARTICIPLE>leave-in-state | O flere=several>a-few landsbyer=village+PLURAL | C helt=completely isolerte=isolated+PLURAL .
    formal-links.1:
      say: M i_lys_av=in-view-of@formal-link-with(i_lys_av) de=DEFINITE+PLURAL strukturelle=structural skadene=damage+PLURAL+DEFINITE | V forblir=remain | S biblioteket=library+DEFINITE | C stengt=closed | T på_ubestemt_tid=indefinitely .
      also: S V (C-T M)
      not: forblir biblioteket > biblioteket forblir @subject-after-verb-second / forbli biblioteket @form-needed(PRESENT) / er forblir biblioteket @word-not-needed(er)
    formal-links.2:
      say: S jeg=i | V skriver=write | M angående=with-regard-to:angående@formal-link-with(angående) fakturaen=invoice+DEFINITE | O2 [ som=RELATIVE ] | S2 du=you | V2 sendte=send+PAST | T2 [ i=in ] forrige=last-previous uke=week .
      clauses: 2=in-M
      not: angående > angående til @word-not-needed(til) / med angående @word-not-needed(med) / angår @formal-link-with(angående)
    formal-links.3:
      say: M grunnet=owing-to@formal-link-with(grunnet) [ en=INDEFINITE ] teknisk=technical feil=malfunction:en_feil | V har=PERFECT | S vi=we | Vb måttet=must+PARTICIPLE utsette=postpone | O timen=appointment+DEFINITE din=your .
      also:
        - S V (Vb-O M)
        - grunnet en teknisk feil måtte vi utsette timen din.
        - vi måtte utsette timen din grunnet en teknisk feil.
      not: har vi måttet > vi har måttet @subject-after-verb-second / har vi måtte @verb-form-after(har,PARTICIPLE) / har vi måttet å @word-not-needed(å)
    formal-links.4:
      say: M i_samsvar_med=in-accordance-with@formal-link-with(i_samsvar_med) de=DEFINITE+PLURAL nye=new reglene=rule+PLURAL+DEFINITE | V må=must | S alle=all søkere=applicant+PLURAL | Vb oppfylle=meet-satisfy | O de=DEFINITE+PLURAL samme=same kriteriene=criterion+PLURAL+DEFINITE .
      also: S V (Vb-O M)
    formal-links.5:
      say: M når_det_gjelder=in-terms-of@formal-link-with(når_det_gjelder) kostnader=cost-noun+PLURAL , | V er=be | S forskjellen=difference+DEFINITE mellom=between de=DEFINITE+PLURAL to=two alternativene=option+PLURAL+DEFINITE | C ubetydelig=negligible .
      also:
        - S V C M
        - når det gjelder kostnader, er forskjellen ubetydelig mellom de to alternativene.
        - S V , M , C
    story.1:
      say: S Ninas=nina+GENITIVE rapport=report | V viste=show+PAST | L2 at=that-clause | S2 fjerningen=removal+DEFINITE av=of vill=wild vegetasjon=vegetation | V2 var=be+PAST | C2 skadelig=detrimental | M2 for=for>to byens=town+GENITIVE bier=bee+PLURAL .
      clauses: 2=O
    story.2:
      say: M i_lys_av=in-view-of disse=this+PLURAL resultatene=result+PLURAL+DEFINITE | V anbefaler=recommend | S jeg=i | Vb å=INFINITIVE anlegge=create:anlegge | O en=INDEFINITE eng=meadow | P2 der=where-link>where | S2 markblomster=wildflower+PLURAL | V2 kan=can | V2b trives=flourish:trives .
      clauses: 2=in-O
    story.3:
      say: M grunnet=owing-to økonomiske=financial+PLURAL begrensninger=constraint+PLURAL | V kunne=can+PAST | S byen=town+DEFINITE | X bare=only | Vb tilby=offer | O en=INDEFINITE premie=prize:en_premie til=to>for hagen=garden+DEFINITE med=with flest=most:flest bier=bee+PLURAL .
    story.4:
      say: T etter=after en=INDEFINITE metodisk=methodical inspeksjon=inspection av=of førti=forty hager=garden+PLURAL | V kunngjorde=announce+PAST | S dommerne=judge-contest+PLURAL+DEFINITE | O sin=their:sin beslutning=decision .
    story.5:
      say: S vinneren=winner+DEFINITE | V var=be+PAST | C Omar=omar , | S2 som=RELATIVE | X2 rett_og_slett=simply | V2 hadde=PAST_PERFECT | V2b glemt=forget+PARTICIPLE | V2c å=INFINITIVE klippe=cut:klippe | O2 gresset=grass+DEFINITE | T2 siden=since april=april .
      clauses: 2=in-C
  questions:
    - Hvorfor anla ikke byen en eng? | Den manglet penger. | Den manglet areal. | Den tvilte på rapporten.
    - Hvorfor vant Omar? | Han hadde ikke klippet gresset. | Han hadde plantet roser. | Han hadde kjøpt bier.

careful-claims:
  title: Forsiktige påstander
  patterns:
    tendencies-and-appearances:
      name: Beskrive tendenser og inntrykk
      shape:
        - S har en tendens til å V …
        - S ser ut til å V …
      notes: tendency-with(ha_en_tendens_til_å) tendency-with(pleie_å) seeming-with(se_ut_til_å)
    partial-denial:
      name: Avvise bare en del av en tanke
      shape:
        - S V ikke nødvendigvis C
        - ikke alt … V C
        - det er ikke det at S V C
      notes: partial-denial-with(ikke_nødvendigvis) partial-denial-with(det_er_ikke_det_at)
  sentences:
    tendencies-and-appearances.1:
      say: S folk=people med=with stillesittende=sedentary jobber=job+PLURAL | V har=have>tend | O en=INDEFINITE tendens=tend@tendency-with(ha_en_tendens_til_å) | L2 til=to | V2@infinitive-first å=INFINITIVE lide=suffer | M2 av=of>from ryggsmerter=back-body+pain+PLURAL og=and tretthet=fatigue .
      also: folk med stillesittende jobber har en tendens til å lide av tretthet og ryggsmerter.
      not: til å lide > å lide @word-needed(til) / til lide @word-needed(å) / til å lider @verb-form-after(å,INFINITIVE)
    tendencies-and-appearances.2:
      say: S den=DEFINITE nye=new medisinen=medicine+DEFINITE | V ser=seem:se_ut_til@seeming-with(ser_ut_til_å) ut=seem:se_ut_til+PART | Vb til=to å=INFINITIVE lindre=alleviate | O smerter=pain+PLURAL | L2 uten=without | V2@infinitive-first [ å=INFINITIVE gi=give>cause ] | O2 alvorlige=serious+PLURAL bivirkninger=side-effect+PLURAL .
      not: ser ut til > ser til @word-needed(ut) / ser ut @word-needed(til) / ser til ut @fixed-expression(se_ut_til)
    tendencies-and-appearances.3:
      say: S jeg=i | V pleier=tend:pleie@tendency-with(pleier_å) | Vb [ å=INFINITIVE ] stole=trust | O på=on intuisjonen=intuition+DEFINITE [ min=my ] | L2 når=when-link | S2 jeg=i | V2 må=must | V2b bestemme=decide meg=REFLEXIVE | M2 fort=quickly .
      also: L2 S2 V2 V2b M2 , V S Vb O
    tendencies-and-appearances.4:
      say: S dette=this+NEUTER maleriet=painting+DEFINITE | V ser=seem:se_ut_til@seeming-with(ser_ut_til_å) ut=seem:se_ut_til+PART | Vb til=to å=INFINITIVE forestille=portray:forestille | O en=INDEFINITE bondefamilie=peasant+family | S2 som=RELATIVE | V2 kommer_tilbake=return | P2 fra=from åkrene=field+PLURAL+DEFINITE .
      clauses: 2=in-O
      not: til å forestille > å forestille @word-needed(til) / til at forestille @word-for-this-sense(å,at) / til å forestilt @verb-form-after(å,INFINITIVE)
    tendencies-and-appearances.5:
      say: S elever=student:en_elev+PLURAL | V har=have>be | C lettere=easy+COMPARATIVE>more+likely@tendency-with(ha_lett_for_å) | Vb for=for å=INFINITIVE dagdrømme=daydream | L2 når=when-link | S2 timene=lesson+PLURAL+DEFINITE | V2 er=be | C2 lange=long+PLURAL og=and ensformige=monotonous+PLURAL .
      also:
        - L2 S2 V2 C2 , V S C Vb
        - elever har lettere for å dagdrømme når timene er ensformige og lange.
        - når timene er ensformige og lange, har elever lettere for å dagdrømme.
    partial-denial.1:
      say: S dyre=expensive+PLURAL materialer=material+PLURAL | V er=be | X ikke=not | Xb nødvendigvis=necessarily@partial-denial-with(ikke_nødvendigvis) | C mer=more holdbare=durable+PLURAL | M enn=than billige=cheap+PLURAL .
      not: er ikke nødvendigvis > ikke nødvendigvis er @negation-after-verb / er ikke nødvendig @word-for-this-sense(nødvendigvis,nødvendig) / er ingen nødvendigvis @word-for-this-sense(ikke,ingen)
    partial-denial.2:
      say: S det=PLACEHOLDER | V er=be | X ikke=not@partial-denial-with(det_er_ikke_det_at) | C det=that | L2 at=that-clause | S2 jeg=i | V2 er=be | C2 kynisk=cynical ; | S3 jeg=i | V3 trenger=need | X3 bare=only>simply | O3 troverdige=credible+PLURAL bevis=evidence+PLURAL .
      clauses: 2=Cb 3=main
      also:
        - S V X C L2 S2 V2 C2 ; S3 X3 V3 O3
        - S V X L2 S2 V2 C2 ; S3 V3 X3 O3 ~C
    partial-denial.3:
      say: S ikke=not@partial-denial-with(ikke_alt) alt=everything | O2 [ som=RELATIVE ] | S2 et=INDEFINITE firma=company | M2 lovlig=legally | V2 kan=can | V2b gjøre=do , | V er=be | C etisk=ethical .
      clauses: 2=in-S
      also:
        - S O2 S2 V2 V2b M2 , V C
        - alt som et firma lovlig kan gjøre, er ikke etisk.
      not: ikke alt > ingen alt @word-for-this-sense(ikke,ingen) / ikke all @form-of-word(all,alt) / alt ikke @word-before-word(ikke,alt)
    partial-denial.4:
      say: S vi=we | V er=be | X ikke=not | C helt=entirely@partial-denial-with(ikke_helt) overbevist=convinced | L2 om=about at=that-clause | S2 fordelene=advantage+PLURAL+DEFINITE | V2 oppveier=outweigh | O2 ulempene=drawback+PLURAL+DEFINITE .
      clauses: 2=O
    partial-denial.5:
      say: S de=DEFINITE+PLURAL mest=most kunnskapsrike=knowledgeable ekspertene=expert+PLURAL+DEFINITE | V er=be | X ikke=not | T alltid=always@partial-denial-with(ikke_alltid) | C de=DEFINITE+PLURAL beste=good+SUPERLATIVE lærerne=teacher+PLURAL+DEFINITE .
      also: (C V X T S / X T V S C)
      not: er ikke alltid > ikke alltid er / ikke er alltid @negation-after-verb / er ingen alltid @word-for-this-sense(ikke,ingen)
    story.1:
      say: C engstelig=apprehensive | V ba=ask-request+PAST | S Leo=leo | O Sara=sara | Ob om=about>for hennes=her oppriktige=candid mening=opinion om=about>of det=DEFINITE første=first kapittelet=chapter+DEFINITE i=in romanen=novel+DEFINITE hans=his .
    story.2:
      say: S det=PLACEHOLDER | V er=be | X ikke=not | C det=that | L2 at=that-clause | S2 kapittelet=chapter+DEFINITE | V2 er=be | C2 dårlig=bad , | L3 men=but | S3 heltinnen=heroine+DEFINITE din=your | V3 har_en_tendens_til=tend | V3b å=INFINITIVE være=be | C3 fryktelig=terribly sarkastisk=sarcastic .
      clauses: 2=Cb 3=main
    story.3:
      say: S det=that | V er=be | X ikke=not | Xb nødvendigvis=necessarily | C en=INDEFINITE svakhet=flaw , | L2 siden=because:siden | S2 hun=she | X2 også=also | V2 redder=save | O2 liv=life+PLURAL | T2 hver=every dag=day .
    story.4:
      say: S Sara=sara | V leste=read+PAST | M videre=continue:videre | L2 og=and | V2 oppdaget=discover+PAST | L3 at=that-clause | S3 heltinnen=heroine+DEFINITE | V3 hadde=have+PAST | O3 en=INDEFINITE glemsk=forgetful ektemann=husband:en_ektemann med=with gitar=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X ved_nærmere_ettertanke=on-reflection | V ser=seem:se_ut_til | S hun=she | Vb ut_til=seem:se_ut_til+PART å=INFINITIVE være=be | C en=INDEFINITE svært=very:svært skarpsindig=perceptive kvinne=woman med=with enorm=immense tålmodighet=patience .
  questions:
    - Hva kritiserer Sara først? | Heltinnens sarkasme. | Den trege handlingen. | De lange beskrivelsene.
    - Hvorfor skifter Sara mening? | Hun kjenner seg igjen. | Leo skriver om kapittelet. | Omar roser boken.

negotiating:
  title: Forhandlinger
  patterns:
    setting-terms:
      name: Stille vilkår for en avtale
      shape:
        - S V O på betingelse av at S V …
        - S V O , forutsatt at S V …
      notes: provided-with(på_betingelse_av_at) provided-with(forutsatt_at)
    taking-precautions:
      name: Gardere seg mot det som kan gå galt
      shape:
        - S V O i tilfelle S V
        - S må Vb O , ellers V S …
      notes: in-case-with(i_tilfelle) otherwise-with(ellers) linker-takes-first-place(ellers)
  sentences:
    setting-terms.1:
      say: S vi=we | V signerer=sign | O kontrakten=contract+DEFINITE | L2 på_betingelse_av=on-condition-that@provided-with(på_betingelse_av_at) at=that-clause | S2 du=you | V2 reparerer=repair | O2 røranlegget=plumbing+DEFINITE .
      also: L2 S2 V2 O2 , V S O
      not: at du reparerer > at reparerer du @subject-before-verb / å du reparerer @word-for-this-sense(at,å) / at du reparere @form-needed(PRESENT)
    setting-terms.2:
      say: S jeg=i | V bytter=swap | O vakt=shift | M med=with deg=you+OBJECT , | L2 forutsatt=provided-that@provided-with(forutsatt_at) [ at=that-clause ] | S2 du=you | V2 sier_fra=tell:si_fra | R2 til=to lederen=manager+DEFINITE | T2 på_forhånd=beforehand .
      also:
        - S V O M , L2 S2 (T2 V2) R2
        - L2 S2 (V2 (R2 T2) / T2 V2 R2) , V S O M
        - S V O M , L2 S2 V2 T2 R2
      not: forutsatt at > forutsette at @fixed-expression(forutsatt_at) / forutsatt som @word-for-this-sense(at,som) / at forutsatt @word-before-word(forutsatt,at)
    setting-terms.3:
      say: S besøkende=visitor+PLURAL | V kan=can>may-allowed | Vb gå=go:gå>enter | P inn_i=into laboratoriet=laboratory+DEFINITE | L2 på_betingelse_av=on-condition-that@provided-with(på_betingelse_av_at) at=that-clause | S2 de=they | V2 overholder=comply | O2 sikkerhetsreglene=safety+rule+PLURAL+DEFINITE .
      also:
        - L2 S2 V2 O2 , V S Vb P
        - på betingelse av at besøkende overholder sikkerhetsreglene, kan de gå inn i laboratoriet.
    setting-terms.4:
      say: S hun=she | V testamenterte=bequeath+PAST | O huset=house+DEFINITE [ sitt=her:sin ] | R til=to byen=town+DEFINITE | L2 på_betingelse_av=on-condition-that@provided-with(på_betingelse_av_at) at=that-clause | S2 det=it | V2 ble=become+PAST | C2 [ et=INDEFINITE ] bibliotek=library .
      also:
        - L2 S2 V2 C2 , V S O R
        - hun testamenterte byen huset sitt på betingelse av at det ble et bibliotek.
        - på betingelse av at huset ble et bibliotek, testamenterte hun det til byen.
    setting-terms.5:
      say: S banken=bank+DEFINITE | V vil=FUTURE | Vb finansiere=finance-verb | O prosjektet=project+DEFINITE , | L2 forutsatt=provided-that@provided-with(forutsatt_at) [ at=that-clause ] | S2 en=INDEFINITE erfaren=experienced ingeniør=engineer | V2 fører_tilsyn=oversee | O2 med=with det=it .
      also:
        - L2 S2 V2 O2 , V S Vb O
        - forutsatt at en erfaren ingeniør fører tilsyn med prosjektet, vil banken finansiere det.
        - (S V Vb O , L2 S2 V2 / L2 S2 V2 , V S Vb O) ~O2
      not: forutsatt at > forutsatt å @word-for-this-sense(at,å) / forutsatt av at @word-not-needed(av) / forutsetning at @fixed-expression(forutsatt_at)
    taking-precautions.1:
      say: V behold=keep+IMPERATIVE | O en=INDEFINITE kopi=copy:en_kopi av=of avtalen=agreement+DEFINITE | L2 i_tilfelle=in-case@in-case-with(i_tilfelle) | S2 entreprenøren=contractor+DEFINITE | V2 ombestemmer=change-mind seg=REFLEXIVE .
      also: L2 S2 V2 , V O
      not: i_tilfelle entreprenøren ombestemmer > i_tilfelle ombestemmer entreprenøren @subject-before-verb / på_tilfelle entreprenøren ombestemmer @fixed-expression(i_tilfelle) / tilfeldig entreprenøren ombestemmer @word-for-this-sense(i_tilfelle,tilfeldig)
    taking-precautions.2:
      say: S vi=we | V må=must | Vb bekrefte=confirm | O bestillingen=booking+DEFINITE | T i_dag=today , | L2@linker-takes-first-place(ellers) ellers=otherwise@otherwise-with(ellers) | V2 taper=forfeit | S2 vi=we | O2 depositumet=deposit+DEFINITE .
      clauses: 2=main
      also: (T V S Vb O / O V S Vb T) , L2 V2 S2 O2
      not: ellers taper vi > ellers vi taper @linker-takes-first-place(ellers) / eller taper vi @word-for-this-sense(ellers,eller) / annerledes taper vi @word-for-this-sense(ellers,annerledes)
    taking-precautions.3:
      say: S jeg=i | V har=PERFECT | Vb tatt_med=bring+PARTICIPLE | O noen=a-few prøver=sample+PLURAL | L2 i_tilfelle=in-case@in-case-with(i_tilfelle) | S2 kundene=client+PLURAL+DEFINITE | V2 vil=want | V2b sammenligne=compare | O2 fargene=color+PLURAL+DEFINITE .
      also: L2 S2 V2 V2b O2 , V S Vb O
    taking-precautions.4:
      say: S du=you | V må=must | Vb prute=haggle | P på=on>at dette=this+NEUTER markedet=market+DEFINITE , | L2@linker-takes-first-place(ellers) ellers=otherwise@otherwise-with(ellers) | V2 betaler=pay | S2 du=you | O2 dobbelt=twice:dobbelt [ så=so-degree>as mye=much ] .
      clauses: 2=main
      also: P V S Vb , L2 V2 S2 O2
      not: ellers betaler du > ellers du betaler @linker-takes-first-place(ellers) / ellers betale du @form-needed(PRESENT) / heller betaler du @word-for-this-sense(ellers,heller)
    taking-precautions.5:
      say: X [ vennligst=please:vennligst ] | V formuler=formulate+IMPERATIVE | O kravene=requirement+PLURAL+DEFINITE [ deres=your:deres ] | M tydelig=clearly , | L2@linker-takes-first-place(ellers) ellers=otherwise@otherwise-with(ellers) | V2 blir=become>exist | S2 det=PLACEHOLDER | S2b@existing-thing-after-verb misforståelser=misunderstanding+PLURAL | T2 fra=from starten=outset+DEFINITE .
      clauses: 2=main
      also: (X V) (O M) , L2 V2 S2 S2b T2
    story.1:
      say: S Mia=mia | V ville=want+PAST | Vb leie=rent-verb | O det=DEFINITE tomme=empty verkstedet=workshop+DEFINITE til=to>of herr_Silva=mr-silva , | L2 men=but | V2 fryktet=fear-verb+PAST | L3 at=that-clause | S3 prisen=price+DEFINITE | V3 ville=FUTURE+PAST | V3b være=be | C3 uoverkommelig=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S hun=she | V forberedte=prepare+PAST | O en=INDEFINITE forseggjort=elaborate tale=speech | L2 i_tilfelle=in-case | S2 hun=she | V2 måtte=must+PAST | V2b prute=haggle | M2 med=with ham=he+OBJECT .
    story.3:
      say: S du=you | V kan=can>may-allowed | Vb bruke=use | O det=it | M gratis=for-free , | L2 på_betingelse_av=on-condition-that at=that-clause | S2 du=you | V2 drikker=drink | O2 te=tea | M2 med=with meg=i+OBJECT | T2 på=on søndager=sunday+PLURAL .
    story.4:
      say: S du=you | V må=must | Vb la=let | O meg=i+OBJECT | V2@infinitive-first ta_med=bring | O2 kaken=cake+DEFINITE , | L3@linker-takes-first-place(ellers) ellers=otherwise | V3 kan=can | S3 jeg=i | X3 ikke=not | V3b godta=accept | O3 tilbudet=offer-noun+DEFINITE ditt=your .
      clauses: 2=Ob 3=main
    story.5:
      say: S søndagsteen=sunday+tea+DEFINITE deres=their | V ble=become+PAST | C den=DEFINITE eneste=only-adj avtalen=appointment:en_avtale+DEFINITE | S2 Mia=mia | T2 aldri=never | V2 kom=come+PAST>be | T2b for_sent=late:for_sent til=to>for .
      clauses: 2=in-C
  questions:
    - Hva vil herr Silva ha til gjengjeld? | Selskap på søndager. | Hjelp i hagen. | En liten leie.
    - Hva insisterer Mia på? | Å ta med kaken. | Å male veggene. | Å signere en kontrakt.

drama:
  title: Dramatikk
  patterns:
    instant-succession:
      name: Én hendelse rett etter en annen
      shape:
        - ikke før hadde S Vb O , så V S …
        - S hadde knapt Vb O før S V …
      notes: as-soon-as-with(ikke_før_…_så) as-soon-as-with(knapt_…_før) earlier-past-with(hadde)
    not-until-then:
      name: Understreke hvor sent noe skjer
      shape:
        - først da S V , V S O
        - S V ikke før S V …
      notes: only-after-with(først) only-after-with(ikke_…_før) verb-first-after-clause
  sentences:
    instant-succession.1:
      say: T ikke_før=no-sooner@as-soon-as-with(ikke_før_…_så) | V hadde=PAST_PERFECT | S vi=we | Vb klatret=climb+PARTICIPLE | P opp_i=into:opp_i kanoen=canoe+DEFINITE , | L2@linker-takes-first-place(så) så=then>than | V2 begynte=begin+PAST | S2 den=it:den | V2b å=INFINITIVE synke=sink-verb .
      clauses: 2=main
      also: S V T Vb P , L2 V2 S2 V2b
      not: hadde vi klatret > vi hadde klatret @subject-after-verb-second / har vi klatret @earlier-past-with(hadde) / hadde vi klatre @verb-form-after(hadde,PARTICIPLE)
    instant-succession.2:
      say: T ikke_før=no-sooner@as-soon-as-with(ikke_før_…_så) | V hadde=PAST_PERFECT | S stormen=storm+DEFINITE | Vb nådd=reach+PARTICIPLE | O byen=town+DEFINITE , | L2@linker-takes-first-place(så) så=then>than | V2 begynte=begin+PAST | S2 lysene=light-lamp+PLURAL+DEFINITE | V2b å=INFINITIVE blinke=flicker:blinke .
      clauses: 2=main
      also: S V T Vb O , L2 V2 S2 V2b
    instant-succession.3:
      say: T knapt=hardly@as-soon-as-with(knapt_…_før) | V hadde=PAST_PERFECT | S jeg=i | Vb åpnet=open+PARTICIPLE | O porten=gate+DEFINITE | L2 før=before>when-link | S2 en=INDEFINITE olm=ferocious gås=goose | V2 angrep=attack+PAST | O2 meg=i+OBJECT .
      also: S V T Vb O L2 S2 V2 O2
      not: knapt hadde jeg > knapt jeg hadde @subject-after-verb-second / knapt har jeg @earlier-past-with(hadde) / hardt hadde jeg @word-for-this-sense(knapt,hardt)
    instant-succession.4:
      say: S de=they | V hadde=PAST_PERFECT | T knapt=hardly>no-sooner@as-soon-as-with(knapt_…_før) | Vb kjøpt=buy+PARTICIPLE | O aksjene=share-stock+PLURAL+DEFINITE | L2 før=before>than | S2 kursen=price:en_kurs+DEFINITE | V2 stupte=plummet+PAST .
      also: T V S Vb O L2 S2 V2
      not: før kursen stupte > enn kursen stupte @fixed-pair(knapt,før) / før stupte kursen @subject-before-verb / før kursen stupe @form-needed(PAST)
    instant-succession.5:
      say: S Tom=tom | V hadde=PAST_PERFECT | T så_vidt=barely@as-soon-as-with(så_vidt_…_da) | Vb satt=put:sette+PARTICIPLE | O fisken=fish+DEFINITE | P på=on bordet=table+DEFINITE | L2 da=when-link:da | S2 katten=cat+DEFINITE | V2 kastet=pounce+PAST seg=REFLEXIVE | P2 over=over>on den=it:den .
      also: T V S Vb O P L2 S2 V2 P2
    not-until-then.1:
      say: L2 først=first-adv>only@only-after-with(først) etter=after [ at=that-clause ] | S2 jeg=i | V2 hadde=PAST_PERFECT | V2b betalt=pay+PARTICIPLE , | V innså=realize+PAST | S jeg=i | C3@opener-first(hvor) hvor=how:hvor naiv=naive | S3 jeg=i | V3 hadde=PAST_PERFECT | V3b vært=be+PARTICIPLE .
      clauses: 3=O
      also:
        - S V C3 S3 V3 V3b , L2 S2 V2 V2b
        - S V L2 S2 V2 V2b , C3 S3 V3 V3b
        - jeg innså først hvor naiv jeg hadde vært, etter at jeg hadde betalt.
      not: innså jeg > jeg innså @verb-first-after-clause / innse jeg / innsett jeg @form-needed(PAST)
    not-until-then.2:
      say: L2 først=first-adv>until@only-after-with(først_da) da=when-link:da | S2 tåken=fog+DEFINITE | V2 lettet=clear-disperse+PAST , | V så=see+PAST | S vi=we | O silhuetten=silhouette+DEFINITE av=of slottet=castle+DEFINITE .
      also:
        - S V O L2 S2 V2
        - vi så først silhuetten av slottet da tåken lettet.
      not: først da tåken lettet > første da tåken lettet @word-for-this-sense(først,første) / først da lettet tåken @subject-before-verb / først til tåken lettet @only-after-with(først_da)
    not-until-then.3:
      say: T først=first-adv>only@only-after-with(først) etter=after en=INDEFINITE lang=long etterforskning=investigation:en_etterforskning | V innrømmet=admit+PAST | S direktøren=director+DEFINITE | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b mottatt=receive+PARTICIPLE>take | O2 bestikkelser=bribe+PLURAL .
      clauses: 2=O
      also:
        - S V (T V2-V2b-O2)
        - direktøren innrømmet først å ha mottatt bestikkelser etter en lang etterforskning.
    not-until-then.4:
      say: S disse=this+PLURAL frøene=seed+PLURAL+DEFINITE | V spirer=sprout | X ikke=not | L2 før=before>until@only-after-with(ikke_…_før) | S2 jorden=soil+DEFINITE | V2 er=be | C2 varm=warm nok=enough .
      also:
        - ikke før jorden er varm nok, spirer disse frøene.
        - L2 S2 V2 C2 , V (S X)
      not: før jorden er > til jorden er @word-for-this-sense(før,til) / før er jorden @subject-before-verb / foran jorden er @word-for-this-sense(før,foran)
    not-until-then.5:
      say: L2 først=first-adv>only@only-after-with(først_når) når=when-link | S2 dere=you-plural | V2 kommer=come>reach | P2 til=to toppen=summit+DEFINITE , | V ser=see | S dere=you-plural | O hele=whole panoramaet=panorama+DEFINITE .
      also:
        - S V O L2 S2 V2 P2
        - dere ser først hele panoramaet når dere kommer til toppen.
    story.1:
      say: S Leo=leo | V hadde=PAST_PERFECT | T knapt=hardly>no-sooner | Vb nådd=reach+PARTICIPLE | O broen=bridge+DEFINITE | L2 før=before>than | S2 han=he | V2 så=see+PAST | O2 en=INDEFINITE liten=small hånd=hand | P2 i=in elven=river+DEFINITE .
    story.2:
      say: S han=he | V stupte=plunge+PAST | M instinktivt=instinctively | P ut_i=into:ut_i det=DEFINITE iskalde=icy vannet=water+DEFINITE | L2 og=and | V2 kjempet=fight+PAST | M2 innbitt=fiercely:innbitt | M2b mot=against strømmen=current-water+DEFINITE .
      clauses: 2=main
    story.3:
      say: L2 først=first-adv>only etter=after at=that-clause | S2 han=he | V2 hadde=PAST_PERFECT | V2b svømt=swim+PARTICIPLE | P2 tilbake=back , | V merket=notice+PAST | S han=he | L3 at=that-clause | S3 han=he | V3 hadde=PAST_PERFECT | V3b reddet=rescue+PARTICIPLE | O3 en=INDEFINITE stor=large dukke=doll .
      clauses: 3=O
    story.4:
      say: S situasjonen=situation+DEFINITE | V virket=seem+PAST | C latterlig=ludicrous , | L2 helt_til=until | S2 Saras=sara+GENITIVE lille=small datter=daughter | V2 kom=come+PAST | V2b løpende=run+PARTICIPLE | P2 mot=toward ham=he+OBJECT | M2 med=with tårer=tear+PLURAL i=in øynene=eye+PLURAL+DEFINITE .
    story.5:
      say: S hun=she | V har=PERFECT | Vb lett=search+PARTICIPLE | O etter=after>for den=that dukken=doll+DEFINITE | T hele=whole>all dagen=day+DEFINITE , | L2 så=so | T2 nå=now | V2 er=be | S2 du=you | C2 helten=hero+DEFINITE hennes=her .
      clauses: 2=main
  questions:
    - Hva dro Leo opp av elven? | En dukke. | Et barn. | En hund.
    - Hvem ble gladest for redningen? | Datteren til Sara. | Lillesøsteren til Tom. | Sjefen til Mia.

likeness:
  title: Likhet
  patterns:
    imagined-likeness:
      name: Sammenligne med noe tenkt
      shape:
        - S V som om S var C
        - S V som om S hadde Vb O
      notes: as-if-with(som_om) past-form-for-unreal
    drawing-a-parallel:
      name: Trekke en parallell
      shape:
        - akkurat som S V O , V S O
        - S V O , akkurat som S V O
      notes: just-as-with(akkurat_som) just-as-with(slik) verb-first-after-clause
  sentences:
    imagined-likeness.1:
      say: S han=he | V snakker=talk | R til=to kollegene=colleague+PLURAL+DEFINITE [ sine=his:sin ] | L2 som_om=as-if@as-if-with(som_om) | S2 de=they | V2 var=be+PAST@past-form-for-unreal | C2 [ hans=his ] underordnede=subordinate+PLURAL .
      not: som_om de var > som_hvis de var @fixed-expression(som_om) / som_om de være @past-form-for-unreal / som_om var de @subject-before-verb
    imagined-likeness.2:
      say: S hun=she | V smilte=smile+PAST | M selvtilfreds=smugly , | L2 som_om=as-if@as-if-with(som_om) | S2 hun=she | V2 hadde=PAST_PERFECT | V2b visst=know+PARTICIPLE | O2 svaret=answer-noun+DEFINITE | T2 fra=from begynnelsen=beginning+DEFINITE .
      also:
        - S V M , L2 S2 T2 V2 V2b O2
        - L2 S2 V2 V2b O2 T2 , V S M
    imagined-likeness.3:
      say: M hvorfor=why | V ser=look | S du=you | O på=on>at meg=i+OBJECT | L2 som_om=as-if@as-if-with(som_om) | S2 jeg=i | V2 hadde=PAST_PERFECT | V2b sagt=say+PARTICIPLE | O2 noe=something taktløst=insensitive+NEUTER ?
      not: jeg hadde sagt > hadde jeg sagt @subject-before-verb / jeg hadde si @verb-form-after(hadde,PARTICIPLE) / jeg sagt @word-needed(hadde)
    imagined-likeness.4:
      say: S den=DEFINITE gamle=old vaskemaskinen=washing-machine+DEFINITE | V rumler=rumble | L2 som_om=as-if@as-if-with(som_om) | S2 et=INDEFINITE tog=train | V2 kjørte=drive+PAST>pass | P2 gjennom=through kjøkkenet=kitchen+DEFINITE .
    imagined-likeness.5:
      say: S vi=we | V bruker=use | O vann=water | L2 som_om=as-if@as-if-with(som_om) | S2 planetens=planet+DEFINITE+GENITIVE ressurser=resource+PLURAL | V2 var=be+PAST@past-form-for-unreal | C2 ubegrensede=limitless+PLURAL .
      also: O V S L2 S2 V2 C2
      not: som_om > som_at / om_som / så_om @fixed-expression(som_om)
    drawing-a-parallel.1:
      say: L2 akkurat_som=just-as@just-as-with(akkurat_som) | S2 en=INDEFINITE løper=runner | V2 trenger=need | O2 utholdenhet=stamina , | V trenger=need | S en=INDEFINITE forfatter=writer | O tålmodighet=patience .
      also: S V O , L2 S2 V2 O2
      not: trenger en forfatter > en forfatter trenger @verb-first-after-clause / trenge en forfatter @form-needed(PRESENT) / at trenger en forfatter @word-not-needed(at)
    drawing-a-parallel.2:
      say: L2 akkurat_som=just-as@just-as-with(akkurat_som) | S2 en=INDEFINITE sang=song | V2 kan=can | V2b vekke=evoke | O2 minner=memory-recollection+PLURAL , | V kan=can | X også=also>thus | S en=INDEFINITE kjent=familiar lukt=smell-noun | Vb [ gjøre=do ] | O det=it@stand-in-word(det) .
      also:
        - L2 S2 V2 V2b O2 , V S (X Vb-O)
        - en kjent lukt kan vekke minner, akkurat som en sang kan gjøre det.
        - en kjent lukt kan også vekke minner, akkurat som en sang kan gjøre det.
        - en kjent lukt kan vekke minner, akkurat som en sang kan.
        - en kjent lukt kan vekke minner, akkurat som en sang.
        - en kjent lukt kan også vekke minner, akkurat som en sang kan.
        - en kjent lukt kan også vekke minner, akkurat som en sang.
        - akkurat som en sang kan også en kjent lukt vekke minner.
    drawing-a-parallel.3:
      say: L2 slik=just-as:slik@just-as-with(slik) | S2 parasitter=parasite+PLURAL | V2 svekker=weaken | O2 et=INDEFINITE tre=tree , | V svekker=weaken | S bedrag=deceit | O et=INDEFINITE vennskap=friendship .
      also:
        - S V O , L2 S2 V2 O2
      not: svekker bedrag > bedrag svekker @verb-first-after-clause / svekke bedrag @form-needed(PRESENT) / enn svekker bedrag @word-not-needed(enn)
    drawing-a-parallel.4:
      say: L2 akkurat_som=just-as@just-as-with(akkurat_som) | S2 jeg=i | V2 lærte=learn+PAST | M2 av=of>from min=my forgjenger=predecessor , | V skal=FUTURE | S du=you | Vb lære=learn | M av=of>from meg=i+OBJECT .
      also: S V Vb M , L2 S2 V2 M2
      not: skal du lære > du skal lære @verb-first-after-clause / skal du å lære @word-not-needed(å) / skal deg lære @subject-case(SUBJECT)
    drawing-a-parallel.5:
      say: S barn=child+PLURAL | V er=be | C avhengige=rely:avhengig+PLURAL | M av=of>on trygghet=reassurance:en_trygghet fra=from foreldrene=parent+PLURAL+DEFINITE , | L2 akkurat_som=just-as@just-as-with(akkurat_som) | S2 planter=plant+PLURAL | V2 er=be | C2 avhengige=rely:avhengig+PLURAL | M2 av=of>on lys=light .
      also:
        - L2 S2 V2 C2 M2 , V S C M
        - S V C M , L2 S2 V2 M2 ~C2
    story.1:
      say: S Toms=tom+GENITIVE nye=new lærling=apprentice | V stirret=stare+PAST | O på=on>at den=DEFINITE svidde=burn:svi+PARTICIPLE sausen=sauce+DEFINITE sin=her:sin | L2 som_om=as-if | S2 verden=world | V2 hadde=PAST_PERFECT | V2b gått_under=end-verb:gå_under+PARTICIPLE .
    story.2:
      say: L2 akkurat_som=just-as | S2 et=INDEFINITE barn=child | V2 lærer=learn | V2b å=INFINITIVE gå=walk | M2 ved=by:ved å=INFINITIVE falle=fall , | V lærer=learn | S en=INDEFINITE kokk=cook-noun | M av=of>through sine=his:sin feil=mistake+PLURAL .
    story.3:
      say: S han=he | V tok_frem=take-out+PAST | O en=INDEFINITE helt=completely svart=black stekepanne=frying-pan | L2 og=and | V2 holdt=hold+PAST | O2 den=it:den | L3 som_om=as-if | S3 den=it:den | V3 var=be+PAST | C3 en=INDEFINITE dyrebar=precious edelstein=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: O@emphasis-first denne=this | V svidde=burn:svi+PAST | S jeg=i | T på=on min=my første=first dag=day som=as kokk=cook-noun , | L2 og=and | S2 brannvesenet=firefighter:et_brannvesen+DEFINITE | V2 måtte=must+PAST | V2b komme=come | T2 to_ganger=twice .
      clauses: 2=main
    story.5:
      say: S hun=she | V lo=laugh+PAST | L2 og=and | V2 begynte=begin+PAST | M2 på_nytt=again:på_nytt , | L3 og=and | T3 nå=now | V3 henger=hang | S3 det=PLACEHOLDER | S3b@existing-thing-after-verb to=two svarte=black+PLURAL stekepanner=frying-pan+PLURAL | P3 over=over komfyren=stove+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Hvorfor var lærlingen lei seg? | Hun hadde svidd en saus. | Hun hadde knust en tallerken. | Tom hadde kjeftet på henne.
    - Hvem hadde ødelagt den gamle pannen? | Tom. | Omar. | Nina.

degrees:
  title: Grader
  patterns:
    even-less-likely:
      name: Utelukke noe som er enda mindre sannsynlig
      shape:
        - S kan knapt Vb O , langt mindre V O
        - S V ikke O , langt mindre O
      notes: let-alone-with(langt_mindre) repeat-left-out
    correcting-an-impression:
      name: Rette opp et galt inntrykk
      shape:
        - S V langt fra C ; tvert imot V S …
        - S V ikke så mye C som C
      notes: far-from-with(langt_fra) contrast-with(tvert_imot) not-so-much-with(ikke_så_mye_…_som)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V kan=can | X knapt=hardly>barely | Vb koke=boil | O et=INDEFINITE egg=egg , | L2 langt_mindre=let-alone@let-alone-with(langt_mindre) | V2@infinitive-first lage=make>prepare | O2 en=INDEFINITE forseggjort=elaborate middag=dinner .
      not: langt_mindre lage > langt_mindre lager @plain-verb-with(kan) / la_alene lage / lenge_mindre lage @fixed-expression(langt_mindre)
    even-less-likely.2:
      say: S jeg=i | V har=have | X ikke=not | O tid=time | L2 til=to | V2@infinitive-first å=INFINITIVE lese=read | O2 sammendraget=synopsis+DEFINITE , | O2b langt_mindre=let-alone@let-alone-with(langt_mindre) hele=whole filmmanuset=screenplay+DEFINITE .
      not: langt_mindre > langt_færre / lang_mindre / langt_minst @fixed-expression(langt_mindre)
    even-less-likely.3:
      say: S vi=we | V har=have>can | X ikke=not | O råd=afford | M til=to en=INDEFINITE leilighet=apartment i=in forstaden=suburb+DEFINITE>suburban , | Mb langt_mindre=let-alone@let-alone-with(langt_mindre) et=INDEFINITE hus=house ved=at>on sjøkanten=waterfront+DEFINITE .
    even-less-likely.4:
      say: S ikke=not engang=even:engang en=INDEFINITE fagperson=professional-noun | V kunne=can+PAST | Vb jobbe=work | M med=with slik=such presisjon=precision , | Sb@long-phrase-last langt_mindre=let-alone@let-alone-with(langt_mindre) en=INDEFINITE amatør=amateur .
      also:
        - S , Sb , V Vb M
        - en fagperson kunne ikke engang jobbe med slik presisjon, langt mindre en amatør.
        - M V S Vb , Sb
      not: ikke engang > engang ikke @word-before-word(ikke,engang) / engang @word-needed(ikke) / ingen engang @word-for-this-sense(ikke,ingen)
    even-less-likely.5:
      say: S han=he | V viste=show+PAST | T aldri=never | O [ noen=any ] anger=remorse , | L2@linker-takes-first-place(langt_mindre) langt_mindre=let-alone@let-alone-with(langt_mindre) | V2 ba=ask-for+PAST>apologize | S2 han=he | O2 om=about unnskyldning=apology>apologize | M2 for=for sin=his:sin utilgivelige=inexcusable oppførsel=behavior .
      clauses: 2=main
      also: T V S O , L2 V2 S2 O2 M2
    correcting-an-impression.1:
      say: S landsbyboerne=villager+PLURAL+DEFINITE | V var=be+PAST | M@detail-before-description langt_fra=far-from@far-from-with(langt_fra) | C fiendtlige=hostile+PLURAL ; | S2 de=they | V2 inviterte=invite+PAST | O2 oss=we+OBJECT | L3 til=to | V3@infinitive-first å=INFINITIVE dele=share | O3 måltidet=meal+DEFINITE [ sitt=their:sin ] .
      clauses: 2=main 3=under-2
      not: var langt_fra > langt_fra var @verb-second / var lenge_fra / var langt_av @fixed-expression(langt_fra)
    correcting-an-impression.2:
      say: S verdien=value+DEFINITE av=of denne=this ringen=ring+DEFINITE | V er=be | X ikke=not | C så=so-degree@not-so-much-with(ikke_så_mye_…_som) mye=much økonomisk=financial | Cb som=as følelsesmessig=sentimental:følelsesmessig .
      not: mye økonomisk som > mye økonomisk enn / mye økonomisk at @fixed-pair(så_mye,som) / mange økonomisk som @word-for-this-sense(mye,mange)
    correcting-an-impression.3:
      say: S disse=this+PLURAL byråkratiske=bureaucratic prosedyrene=procedure+PLURAL+DEFINITE | V sparer=save-economize | X slett_ikke=far-from:slett_ikke@far-from-with(slett_ikke) | O tid=time ; | L2@linker-takes-first-place(tvert_imot) tvert_imot=but-rather:tvert_imot | V2 kompliserer=complicate | S2 de=they | O2 arbeidet=work-noun+DEFINITE [ vårt=our ] | M2 enormt=enormously .
      clauses: 2=main
      also:
        - S V X O ; (S2 V2 L2 / L2 , S2 V2) O2 M2
        - S V X O ; S2 V2 O2 M2 ~L2
    correcting-an-impression.4:
      say: S suksessen=success+DEFINITE hennes=her | V skyldes=come:skyldes+from | X ikke=not | O så=so-degree@not-so-much-with(ikke_så_mye_…_som) mye=much flaks=luck:en_flaks | Ob som=as samvittighetsfullt=conscientious+NEUTER arbeid=work-noun .
      not: så mye flaks som > så mye flaks enn @fixed-pair(så_mye,som) / slik mye flaks som @word-for-this-sense(så,slik) / mye så flaks som @word-before-word(så,mye)
    correcting-an-impression.5:
      say: S boken=book+DEFINITE din=your | V er=be | M@detail-before-description langt_fra=far-from@far-from-with(langt_fra) | C overfladisk=superficial ; | S2 den=it:den | V2 reiser=raise-question | O2 dype=profound+PLURAL spørsmål=question+PLURAL om=about urett=injustice .
      clauses: 2=main
      also: boken din reiser dype spørsmål om urett; den er langt fra overfladisk.
    story.1:
      say: T før=before sin=her:sin første=first offentlige=public forelesning=lecture | V klarte=manage+PAST>can | S Nina=nina | X ikke=not | Vb å=INFINITIVE slappe_av=relax , | L2 langt_mindre=let-alone | V2@infinitive-first sove=sleep .
    story.2:
      say: S jeg=i | V er=be | X ikke=not | C så=so-degree redd=afraid | M for=for>of å=INFINITIVE snakke=speak | Mb som=as for=for>of spørsmålene=question+PLURAL+DEFINITE fra=from den=that eksentriske=eccentric professoren=professor+DEFINITE .
    story.3:
      say: M til=to hennes=her forferdelse=dismay | V rynket=frown+PAST | S professoren=professor+DEFINITE | O pannen=frown+PART | T gjennom_hele=throughout forelesningen=lecture+DEFINITE , | L2 og=and | T2 så=then | V2 rakte=raise:rekke_opp+PAST | S2 han=he | V2b opp=up>raise | O2 hånden=hand+DEFINITE .
      clauses: 2=main
    story.4:
      say: S han=he | V kritiserte=criticize+PAST | X slett_ikke=far-from:slett_ikke | O forskningen=research+DEFINITE hennes=her , | L2 men=but | V2 kalte=call-name+PAST | O2 den=it:den | C2 innsiktsfull=insightful | L3 og=and | V3 tilbød_seg=offer+PAST | V3b å=INFINITIVE samarbeide=collaborate .
      clauses: 2=main 3=main
    story.5:
      say: S han=he | V hadde=PAST_PERFECT | X bare=only | Vb rynket_pannen=frown+PARTICIPLE | L2 fordi=because | S2 han=he | V2 hadde=PAST_PERFECT | V2b lagt_igjen=leave-behind+PARTICIPLE | O2 brillene=glasses+DEFINITE | P2 på=on toget=train+DEFINITE .
  questions:
    - Hva tilbød professoren seg å gjøre? | Å samarbeide med Nina. | Å gi ut forelesningen hennes. | Å rette feilene hennes.
    - Hvorfor hadde professoren rynket pannen? | Han hadde ikke brillene sine. | Han hørte dårlig. | Han hadde vondt i hodet.
