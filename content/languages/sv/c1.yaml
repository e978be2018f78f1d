emphasis:
  title: Eftertryck
  patterns:
    singling-out:
      name: Lyfta fram en person eller sak
      shape:
        - det är C som V …
        - det var P som S V …
      notes: single-out-with(det_är) fixed-pair(det_är,som)
      forms: Nina hittade det → det var Nina som hittade det
    leading-up:
      name: Leda fram till huvudpoängen
      shape:
        - det S V är C
        - det som V O är C
      notes: lead-up-with(det_som) focus-last
  sentences:
    singling-out.1:
      say: S det=PLACEHOLDER@single-out-with(det_var) | V var=be+PAST | C Nina=nina | S2 som=RELATIVE | V2 hittade=find+PAST | O2 fossilet=fossil+DEFINITE | P2 nära=near [ den=DEFINITE ] gamla=old bron=bridge+DEFINITE .
      clauses: 2=in-C
      also: C V S S2 V2 O2 P2
      not: som hittade > vem hittade @word-for-this-sense(som,vem) / att hittade @word-for-this-sense(som,att) / hittade @word-needed(som)
    singling-out.2:
      say: S det=PLACEHOLDER@single-out-with(det_är) | V är=be | C enkelheten=simplicity+DEFINITE i=in>of den_här=this designen=design+DEFINITE | S2 som=RELATIVE | V2 gör=make | O2 den=it:den | C2 så=so-degree vacker=beautiful .
      clauses: 2=in-C
      also:
        - C V S S2 V2 O2 C2
        - det är enkelheten som gör den här designen så vacker.
        - det som gör den här designen så vacker är enkelheten.
        - det som gör den här designen så vacker är enkelheten i den.
    singling-out.3:
      say: S det=PLACEHOLDER@single-out-with(det_var) | V var=be+PAST | C du=you | S2 som=RELATIVE | V2 lugnade=reassure+PAST | O2 mig=i+OBJECT | L3 när=when-link | S3 jag=i | V3 ville=want+PAST stänga=close | O3 ateljén=studio+DEFINITE .
      clauses: 2=in-C 3=under-2
      also: L3 S3 V3 O3 V S C S2 V2 O2 / C V S S2 V2 O2 L3 S3 V3 O3 / S V C S2 , L3 S3 V3 O3 , V2 O2
      not: du som > dig som @subject-case(NOMINATIVE) / du vem @word-for-this-sense(som,vem) / du @word-needed(som)
    singling-out.4:
      say: S det=PLACEHOLDER@single-out-with(det_var) | V var=be+PAST | P i=in Tokyo=tokyo | L2 [ som=RELATIVE ] | S2 vi=we | T2 för_första_gången=first-time | V2 samarbetade=collaborate+PAST | O2 kring=around:kring>on ett=INDEFINITE stort=large projekt=project .
      clauses: 2=in-P
      also: (S V P / P V S) L2 S2 (T2 V2 O2 / V2 (O2 T2))
    singling-out.5:
      say: S det=PLACEHOLDER@single-out-with(det_är) | V är=be | C hans=his sarkasm=sarcasm , | Cb inte=not hans=his kritik=criticism , | S2 som=RELATIVE | V2 sårar=offend | O2 hans=his kolleger=colleague+PLURAL .
      clauses: 2=in-C
      also:
        - S V C S2 V2 O2 , Cb / C , Cb , V S S2 V2 O2
        - S S2 V2 O2 V C , Cb
        - vad som sårar hans kolleger är hans sarkasm, inte hans kritik.
      not: som sårar > att sårar @word-for-this-sense(som,att) / vad sårar @word-for-this-sense(som,vad) / sårar @word-needed(som)
    leading-up.1:
      say: S det=it>what@lead-up-with(det_som) | O2 [ som=RELATIVE ] | S2 jag=i | V2 behöver=need | V är=be | C ett=INDEFINITE rymligt=spacious rum=room med=with bra=good ventilation=ventilation .
      clauses: 2=in-S
      also: (C V S / S V C) O2 S2 V2
      not: jag behöver är > behöver jag är @subject-before-verb / jag behöver @word-needed(är) / jag behöver vara @form-needed(PRESENT)
    leading-up.2:
      say: S det=it>what@lead-up-with(det) | S2 vi=we | V2 beundrar=admire | M2 mest=most | P2 hos=at:hos>about Nina=nina | V är=be | C hennes=her motståndskraft=resilience i=in svåra=difficult tider=times-period .
      clauses: 2=in-S
      also: S S2 (V2 (M2 P2) / M2 V2 P2) V C / (C V S / S V C) S2 (V2 (M2 P2) / M2 V2 P2)
    leading-up.3:
      say: S det=it>what@lead-up-with(det_som) | S2 som=RELATIVE>what | V2 oroar=worry-someone | O2 forskarna=researcher+PLURAL+DEFINITE | V är=be | C förlusten=loss+DEFINITE av=of biologisk_mångfald=biodiversity i=in våra=our floder=river+PLURAL .
      clauses: 2=in-S
      also: C V S S2 V2 O2 / S V C S2 V2 O2
      not: det som oroar > det oroar @word-needed(som) / det vem oroar @word-for-this-sense(som,vem) / det att oroar @word-for-this-sense(som,att)
    leading-up.4:
      say: S allt=everything>all@lead-up-with(allt) | S2 jag=i | V2 vill=want ha=have | T2 efter=after ett=INDEFINITE långtråkigt=tedious möte=meeting | V är=be | C en=INDEFINITE uppfriskande=refreshing promenad=walk-noun .
      clauses: 2=in-S
      also: C V S S2 V2 T2 / T2 V (C S-S2-V2) / S S2 V2 V C T2
      not: allt jag vill > allt att jag vill @word-not-needed(att) / allt vill jag @subject-before-verb / alla jag vill @word-for-this-sense(allt,alla)
    leading-up.5:
      say: S det=it>what@lead-up-with(det) | S2 du=you | V2 bör=should:bör göra=do | T2 först=first-adv | V är=be | L3 att=INFINITIVE | V3 koppla_ur=unplug+INFINITIVE | O3 alla=all>every apparater=appliance+PLURAL i=in köket=kitchen+DEFINITE .
      clauses: 2=in-S 3=C
      also:
        - S S2 T2 V2 V L3 V3 O3 / L3 V3 O3 V S S2 (V2 T2)
        - S S2 V2 V (L3 T2) V3 O3
    story.1:
      say: T varje=every morgon=morning | V upptäckte=discover+PAST | S herr_Silva=mr-silva | L2 att=that-clause | S2 ännu_en=other:ännu_en planta=seedling | V2 hade=PAST_PERFECT försvunnit=disappear+SUPINE | P2 från=from hans=his trädgård=garden .
      clauses: 2=O
    story.2:
      say: S jag=i | V är=be | C säker=certain på=on | L2 att=that-clause | S2 det=PLACEHOLDER | V2 är=be | C2 din=your hund=dog | S3 som=RELATIVE | V3 förstör=destroy | O3 mina=my grönsaker=vegetable+PLURAL .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | V gick=agree-consent+PAST | M motvilligt=reluctantly | Vb med_på=agree-consent+PART | L2 att=INFINITIVE | V2 tillbringa=spend-time+INFINITIVE | O2 en=INDEFINITE kylig=chilly natt=night | L3 med=with att=INFINITIVE | V3 vakta=watch:vakta+INFINITIVE | O3 trädgården=garden+DEFINITE | M3 tillsammans=together med=with honom=he+OBJECT .
      clauses: 2=O 3=under-2
    story.4:
      say: S det=it>what | S2 de=they | V2 såg=see+PAST | T2 vid=at midnatt=midnight | V var=be+PAST | C en=INDEFINITE armé=army av=of sniglar=snail+PLURAL | S3 som=RELATIVE | V3 marscherade=march-verb+PAST | P3 mot=toward salladen=lettuce+DEFINITE .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T nästa=next dag=day | V fick=receive+PAST | S hunden=dog+DEFINITE | O en=INDEFINITE formell=formal ursäkt=apology och=and ett=INDEFINITE enormt=enormous ben=bone .
  questions:
    - Vad var det som förstörde grönsakerna? | Sniglar. | Duvor. | Toms hund.
    - Vad fick hunden förutom en ursäkt? | Ett ben. | En boll. | En filt.

whatever-happens:
  title: Vad som än händer
  patterns:
    no-matter-how:
      name: Säga att graden inte spelar någon roll
      shape:
        - hur C S än V … V S
        - oavsett hur C S V
      notes: no-matter-with(än) fixed-pair(hur,än) verb-first-after-clause
    covering-every-case:
      name: Täcka alla tänkbara fall
      shape:
        - vad som än V … V S
        - vart S än V … V S
        - vare sig S V eller inte
      notes: no-matter-with(än) whether-or-not-with(vare_sig)
  sentences:
    no-matter-how.1:
      say: C2@opener-first(hur) hur=how trött=tired | S2 Sara=sara | X2 än=no-matter:än@no-matter-with(än) | V2 är=be , | V är=be | S hon=she | T alltid=always | C taktfull=tactful | M mot=toward>with sina=her:sin patienter=patient+PLURAL .
      also: S2 V T C M , C2 S X2 V2 / C2 S X2 V2 , V S2 T C M / C2 X2 S2 V2 , V S T C M
      not: hur trött Sara än är > hur Sara än är trött @opener-first(hur) / hur trött är Sara än @subject-before-verb / hur trött Sara är än @word-before-word(än,är)
    no-matter-how.2:
      say: M2@opener-first(hur) hur=how mycket=much | S2 du=you | X2 än=no-matter:än@no-matter-with(än) | V2 smickrar=flatter | O2 mig=i+OBJECT | V tänker=plan-verb:tänka>FUTURE | S jag=i | X inte=not | Vb låna=lend:låna | R dig=you+OBJECT | O min=my bil=car .
      also:
        - S V X Vb R O , M2 S2 X2 V2 O2
        - M2 X2 S2 V2 O2 V S X Vb R O
      not: än smickrar > smickrar än @word-before-word(än,smickrar) / även smickrar / ännu smickrar @fixed-pair(hur,än)
    no-matter-how.3:
      say: T2@opener-first(hur) hur=how ofta=often | S2 vi=we | X2 än=no-matter:än@no-matter-with(än) | V2 städar=clean-verb | O2 balkongen=balcony+DEFINITE | V kommer=return | S duvorna=pigeon+PLURAL+DEFINITE | T alltid=always | Vb tillbaka=return+PART .
      also: S V T Vb , T2 S2 X2 V2 O2 / T2 S2 X2 V2 O2 V T S Vb
      not: kommer duvorna alltid > duvorna kommer alltid / duvorna alltid kommer @verb-first-after-clause / komma duvorna alltid @form-needed(PRESENT)
    no-matter-how.4:
      say: S en=INDEFINITE journalist=journalist | V måste=must | Vb kontrollera=check | O varje=every rykte=rumor , | L2 oavsett=no-matter@no-matter-with(oavsett) | C2@opener-first(hur) hur=how trovärdigt=plausible | S2 det=it | V2 låter=sound-verb .
      also:
        - L2 C2 S2 V2 V S Vb O
        - O V S Vb , L2 C2 S2 V2 / O , L2 C2 S2 V2 , V S Vb
    no-matter-how.5:
      say: C2@opener-first(hur) hur=how avskräckande=daunting | S2 uppgiften=task+DEFINITE | X2 än=no-matter:än@no-matter-with(än) | V2 kan=may verka=seem | V kommer=FUTURE | S de_här=this+PLURAL kvinnorna=woman+PLURAL+DEFINITE | Vb [ att=INFINITIVE ] slutföra=finish | O den=it:den .
      also: S V Vb S2 , C2 O X2 V2 / C2 X2 S2 V2 V S Vb O / S V Vb O , C2 S2 X2 V2
    covering-every-case.1:
      say: S2 vad=what>whatever som=LINKER | X2 än=no-matter:än>whatever@no-matter-with(vad_som_än) | V2 händer=happen | P2 på=on>at jobbet=work-noun:ett_jobb+DEFINITE | V kan=can | S du=you | T alltid=always | Vb anförtro=confide dig=REFLEXIVE | R åt=to:åt>in mig=i+OBJECT .
      also:
        - S V T Vb R , S2 X2 V2 P2
        - S V T , S2 X2 V2 P2 , Vb R / S V , S2 X2 V2 P2 , T Vb R
      not: som än händer > som händer än @word-before-word(än,händer) / som händer @word-needed(än) / som även händer @fixed-pair(vad,än)
    covering-every-case.2:
      say: S den=that:den>whoever | S2 som=RELATIVE>whoever@relative-with(den_som) | V2 konstruerade=design-verb+PAST | O2 den_här=this sinnrika=ingenious mekanismen=mechanism+DEFINITE | V visste=know+PAST | O mycket=much | Ob om=about klockor=clock+PLURAL .
      clauses: 2=in-S
    covering-every-case.3:
      say: S vi=we | V måste=must | Vb betala=pay | O fakturan=invoice+DEFINITE | L2 vare_sig=whether:vare_sig@whether-or-not-with(vare_sig) | S2 vi=we | V2 gillar=like | O2 resultatet=result+DEFINITE | X2@fixed-pair(vare_sig,eller_inte) eller=or inte=not .
      also:
        - L2 S2 V2 O2 X2 V S Vb O
        - O V S Vb L2 S2 V2 O2 X2 / S V , L2 S2 V2 O2 X2 , Vb O
      not: eller inte > och inte @fixed-pair(vare_sig,eller) / eller nej @word-for-this-sense(inte,nej) / inte @word-needed(eller)
    covering-every-case.4:
      say: P2@opener-first(vart) vart=where-to>wherever | S2 Mia=mia | X2 än=no-matter:än>wherever@no-matter-with(än) | V2 går=go | V tar=take | S hon=she | Vb med=with [ sig=REFLEXIVE ] | O ett=INDEFINITE skissblock=sketchbook och=and några=a-few pennor=pencil+PLURAL .
      also:
        - P2 (S2 X2) V2 V S (Vb O) / S2 V (Vb O) P2 S X2 V2 / P2 S X2 V2 V S2 (Vb O)
        - vart Mia än går tar hon med sig några pennor och ett skissblock.
        - Mia tar med sig några pennor och ett skissblock vart hon än går.
    covering-every-case.5:
      say: O2@opener-first(vilken) vilken=which>whichever resrutt=itinerary | S2 du=you | X2 än=no-matter:än>whichever@no-matter-with(än) | V2 väljer=choose | V tillbringar=spend-time | S du=you | O två=two nätter=night+PLURAL | P på=on halvön=peninsula+DEFINITE .
      also: S V O P , O2 S2 X2 V2
      not: än väljer tillbringar du > än väljer du tillbringar @verb-first-after-clause / väljer än tillbringar du @word-before-word(än,väljer) / ännu väljer tillbringar du @fixed-pair(vilken,än)
    story.1:
      say: S Omar=omar | V lovade=promise+PAST | R sin=his:sin dotter=daughter | L2 att=that-clause | S2 han=he | V2 skulle=FUTURE+PAST spela=play-music | O2 gitarr=guitar | P2 på=on>at hennes=her kalas=party:ett_kalas , | S3 vad=what>whatever som=LINKER | X3 än=no-matter:än>whatever | V3 hände=happen+PAST .
      clauses: 2=O 3=under-2
    story.2:
      say: T den=that:den dagen=day+DEFINITE | V kunde=can+PAST | S han=he | X inte=not | Vb hitta=find | O sin=his:sin gitarr=guitar , | M2@opener-first(hur) hur=how mycket=much>hard-adv | S2 han=he | X2 än=no-matter:än | V2 letade=search+PAST .
    story.3:
      say: L2 vare_sig=whether:vare_sig | S2 du=you | V2 har=have | O2 ett=INDEFINITE instrument=instrument | X2@fixed-pair(vare_sig,eller_inte) eller=or inte=not | V väntar_sig=expect:vänta_sig | S tio=ten barn=child+PLURAL | O en=INDEFINITE konsert=concert .
    story.4:
      say: S han=he | V delade_ut=hand-out+PAST | O kastruller=pot+PLURAL och=and träslevar=wooden+spoon:en_slev+PLURAL , | L2 och=and | S2 den=DEFINITE spontana=spontaneous konserten=concert+DEFINITE | V2 blev=become+PAST>be | C2 en=INDEFINITE enastående=phenomenal succé=success:en_succé .
      clauses: 2=main
    story.5:
      say: S det=it>that | V är=be | C det=DEFINITE bästa=good+SUPERLATIVE | S2 som=RELATIVE | T2 någonsin=ever | V2 har=PERFECT kommit=come+SUPINE | P2 ur=out:ur dina=your kastruller=pot+PLURAL .
      clauses: 2=in-C
  questions:
    - Vad var Omars problem? | Han hade tappat bort gitarren. | Han hade skadat handen. | Han hade glömt sångerna.
    - Vad gjorde barnen med kastrullerna? | De spelade musik. | De kokade soppa. | De byggde ett torn.

hindsight:
  title: Med facit i hand
  patterns:
    another-present:
      name: Hur ett annat förflutet skulle ha ändrat nuet
      shape: om S hade Vb+t … skulle S Vb nu
      notes: mixed-condition unreal-past-with(hade) unreal-result-with(skulle)
    deducing-the-past:
      name: Räkna ut vad som har hänt
      shape:
        - S måste ha Vb+t
        - S kan ha Vb+t
        - S kan inte ha Vb+t
      notes: past-deduction-with(måste_ha) possibility-with(kan_ha) verb-form-after(ha,SUPINE)
  sentences:
    another-present.1:
      say: L2 om=if | S2 jag=i | V2 hade=PAST_PERFECT | V2b laddat=charge-battery+SUPINE | O2 telefonen=phone+DEFINITE | T2 i_går_kväll=last-night | V skulle=CONDITIONAL@mixed-condition | S vi=we | X inte=not | Vb vara=be | C vilse=lost | T nu=now .
      also: (L2 S2 V2 / L2 S2 / V2 S2) V2b O2 T2 V S (X Vb C T / (X T) Vb C) / (S V X Vb C T / T V S X Vb C) L2 (S2 V2 / S2) V2b O2 T2 ~L2 ~V2
      not: hade laddat > har laddat @unreal-past-with(hade) / hade ladda / hade laddade @verb-form-after(hade,SUPINE)
    another-present.2:
      say: L2 om=if | S2 du=you | V2 hade=PAST_PERFECT | V2b haft=have+SUPINE>wear | O2 bättre=good+COMPARATIVE skor=shoe+PLURAL | V skulle=CONDITIONAL@mixed-condition | S du=you | X inte=not | Vb ha=have | O skavsår=blister+PLURAL | T nu=now .
      also: (L2 S2 V2 / L2 S2 / V2 S2) V2b O2 V S (X Vb O T / (X T) Vb O) / (S V X Vb O T / T V S X Vb O) L2 (S2 V2 / S2) V2b O2 ~L2 ~V2
      not: skulle du inte > du skulle inte / du inte skulle @verb-first-after-clause / ska du inte @unreal-result-with(skulle)
    another-present.3:
      say: S han=he | V skulle=CONDITIONAL@mixed-condition | Vb vara=be | C snickare=carpenter | T i_dag=today | L2 om=if | S2 han=he | V2 hade=PAST_PERFECT | V2b fullföljt=finish:fullfölja+SUPINE | O2 sin=his:sin lärlingstid=apprenticeship .
      also: (L2 S2 V2 / L2 S2 / V2 S2) V2b O2 V S (Vb-C T) / (S V (Vb-C T) / T V S Vb C) L2 (S2 V2 / S2) V2b O2 ~L2 ~V2
      not: skulle vara > ska vara @unreal-result-with(skulle) / skulle är / skulle att vara @plain-verb-with(skulle)
    another-present.4:
      say: L2 om=if | S2 de=they | X2 inte=not | V2 hade=PAST_PERFECT | V2b slösat_bort=squander+SUPINE | O2 sitt=their:sin arv=inheritance | V skulle=CONDITIONAL@mixed-condition | S de=they | T fortfarande=still | Vb äga=own-verb | O fruktträdgården=orchard+DEFINITE .
      also: (L2 (S2 X2) V2 / L2 S2 X2 / V2 S2 X2) V2b O2 V S (T Vb-O) / S V (T Vb-O) L2 S2 (X2 V2 / X2) V2b O2 ~L2 ~V2
    another-present.5:
      say: V skulle=CONDITIONAL@mixed-condition | S Sara=sara | Vb vara=be | C läkare=doctor | T i_dag=today | L2 om=if | S2 hennes=her föräldrar=parent+PLURAL | X2 inte=not | V2 [ hade=PAST_PERFECT ] offrat=sacrifice-verb+SUPINE | O2 så=so-degree mycket=much ?
      also: V S (Vb-C T) L2 (S2 X2) V2 O2 / L2 (S2 X2) V2 O2 , V S (Vb-C T)
    deducing-the-past.1:
      say: S någon=someone | V måste=must-deduction@past-deduction-with(måste_ha) | Vb [ ha=PERFECT ] ätit=eat+SUPINE [ upp=up ] | O tårtan=cake+DEFINITE , | L2@linker-between-clauses för=because:för | X2 det=PLACEHOLDER | V2 ligger=lie>exist | S2@existing-thing-after-verb smulor=crumb+PLURAL | P2 överallt=everywhere .
      clauses: 2=main
      also: S V Vb O , L2 (P2 V2 X2 S2 / S2 V2 P2 / P2 V2 S2) ~X2
      not: ha ätit > har ätit @plain-verb-with(måste) / ha åt / ha äta @verb-form-after(ha,SUPINE)
    deducing-the-past.2:
      say: S ditt=your pass=passport | V kan=can@past-deduction-with(kan_inte_ha) | X inte=not | Vb ha=PERFECT gått_ut=expire+SUPINE , | L2 eftersom=because | S2 du=you | V2 förnyade=renew+PAST | O2 det=it | T2 så_sent_som=only:så_sent_som förra=last-previous året=year+DEFINITE .
      also: L2 S2 V2 O2 T2 V (S X) Vb / L2 S2 V2 S T2 V O2 X Vb / S V X Vb , L2 S2 T2 V2 O2
      not: kan inte ha > inte kan ha / kan ha inte @negation-after-verb / kan inte har @plain-verb-with(kan)
    deducing-the-past.3:
      say: S jag=i | V kan=may@past-deduction-with(kan_ha) | Vb ha=PERFECT slarvat_bort=misplace+SUPINE | O kvittot=receipt+DEFINITE | L2 medan=while | S2 jag=i | V2 städade=tidy-verb+PAST | O2 kontoret=office+DEFINITE .
      also: L2 S2 V2 O2 V S Vb O / O V S Vb L2 S2 V2 O2 / S V , L2 S2 V2 O2 , Vb O
    deducing-the-past.4:
      say: S elementen=radiator+PLURAL+DEFINITE | V är=be | C kalla=cold , | L2 så=so | S2 värmen=heating+DEFINITE | V2 måste=must-deduction@past-deduction-with(måste_ha) [ ha=PERFECT ] stängts_av=stop:stängas_av+SUPINE | T2 under=during natten=night+DEFINITE .
      clauses: 2=main
      also:
        - elementen är kalla, så under natten måste värmen ha stängts av.
        - elementen är kalla, så värmen måste under natten ha stängts av.
    deducing-the-past.5:
      say: S bergsklättrarna=mountaineer+PLURAL+DEFINITE | V kan=may@past-deduction-with(kan_ha) | Vb ha=PERFECT vänt_om=turn-back+SUPINE | M på_grund_av=because-of den=DEFINITE svåra=difficult terrängen=terrain+DEFINITE .
      also: M V S Vb / S V M Vb
      not: ha > har / hade / att ha @plain-verb-with(kan)
    story.1:
      say: S Mia=mia | V hittade=find+PAST | O en=INDEFINITE bukett=bouquet violer=violet+PLURAL | P vid=at dörren=door+DEFINITE till=to>of sin=her:sin ateljé=studio , | L2 men=but | X2 det=PLACEHOLDER | V2 fanns=exist+PAST | S2@existing-thing-after-verb ingen=none lapp=note .
      clauses: 2=main
    story.2:
      say: S en=INDEFINITE blyg=timid beundrare=admirer | V måste=must-deduction ha=PERFECT lämnat=leave-behind+SUPINE | O dem=they+OBJECT | R åt=for:åt dig=you+OBJECT | L2 och=and | V2 sprungit_iväg=run-away+SUPINE .
      clauses: 2=main
    story.3:
      say: L2 om=if | S2 jag=i | V2 hade=PAST_PERFECT kommit=come+SUPINE | T2 i_tid=on-time | P2 till=to jobbet=work-noun:ett_jobb+DEFINITE | V skulle=CONDITIONAL | S jag=i | Vb veta=know | C3 vem=who | S3 det=it | V3 är=be .
      clauses: 3=O
    story.4:
      say: S de=they | V spekulerade=speculate+PAST | T hela=whole>all dagen=day+DEFINITE , | L2 tills=until | S2 Omar=omar | V2 rusade_in=rush-in+PAST | L3 och=and | V3 letade_efter=look-for+PAST | O3 sin=his:sin present=gift till=to>for Sara=sara .
      clauses: 3=beside-2
    story.5:
      say: S jag=i | V måste=must-deduction ha=PERFECT lämnat=leave-behind+SUPINE | O blommorna=flower+PLURAL+DEFINITE | P här=here | L2 när=when-link>while | S2 jag=i | V2 knöt=tie+PAST | O2 skosnöret=shoelace+DEFINITE !
  questions:
    - Vem var blommorna egentligen till? | Sara. | Mia. | Nina.
    - Varför hade Omar troligen lagt ifrån sig blommorna? | För att knyta skosnöret. | För att svara i telefon. | För att leta efter nycklarna.

saying-it-briefly:
  title: Kort sagt
  patterns:
    act-after-act:
      name: Kort knyta en handling till nästa
      shape: efter att ha Vb+t … V S
      notes: after-with(efter_att_ha) shared-subject verb-first-after-clause
      forms:
        - granska → efter att ha granskat
        - bli lurad → efter att ha blivit lurad
    accompanying-circumstance:
      name: Lägga till vad som pågår samtidigt
      shape:
        - S V med …
        - S satt och Vb
        - S V , Vb+ande …
      notes: accompanying-with(med) progressive-with(satt_och) accompanying-with(-ande)
      forms:
        - muttra → muttrande
        - tuta → tutande
  sentences:
    act-after-act.1:
      say: L2 efter=after@after-with(efter_att_ha) att=INFINITIVE | V2 ha=PERFECT+INFINITIVE granskat=scrutinize+SUPINE | O2 varje=every sida=page i=in>of kontraktet=contract+DEFINITE | V skrev=sign+PAST | S fru_Novak=ms-novak | T till_slut=finally | Vb under=sign+PART | O [ det=it ] .
      also:
        - L2 V2 O2 V (S Vb O T / T S Vb O) / (S V T / T V S) Vb O L2 V2 O2
        - S V Vb O T L2 V2 O2 / S V , L2 V2 O2 , T Vb O
        - efter att ha granskat varje sida skrev fru Novak till slut under kontraktet.
        - fru Novak skrev till slut under kontraktet efter att ha granskat varje sida.
        - till slut skrev fru Novak under kontraktet efter att ha granskat varje sida.
      not: att ha granskat > ha granskat @word-needed(att) / att har granskat @verb-form-after(att,INFINITIVE) / att ha granska @verb-form-after(ha,SUPINE)
    act-after-act.2:
      say: L2 efter=after@after-with(efter_att_ha) att=INFINITIVE | V2 ha=PERFECT+INFINITIVE vuxit_upp=grow-up+SUPINE | P2 i=in Kanada=canada | V är=be | S jag=i | C van=accustomed | M vid=at>to långa=long , kalla=cold vintrar=winter+PLURAL .
      also:
        - S V C M L2 V2 P2 / S V , L2 V2 P2 , C M
        - efter att ha vuxit upp i Kanada är jag van vid kalla, långa vintrar.
        - jag är van vid kalla, långa vintrar efter att ha vuxit upp i Kanada.
    act-after-act.3:
      say: L2 efter=after@after-with(efter_att_ha) att=INFINITIVE | V2 ha=PERFECT+INFINITIVE renoverat=renovate+SUPINE | O2 köket=kitchen+DEFINITE | V hade=have+PAST | S vi=we | O inga=none pengar=money | Vb kvar=remain:kvar | M till=to>for nya=new möbler=furniture .
      also: S V O (Vb M) L2 V2 O2 / L2 V2 O2 V S O M Vb / S V , L2 V2 O2 , O Vb M
      not: hade vi > vi hade @verb-first-after-clause / haft vi @form-needed(PAST) / hade @word-needed(vi)
    act-after-act.4:
      say: L2 efter=after@after-with(efter_att_ha) att=INFINITIVE | V2 ha=PERFECT+INFINITIVE samlat_in=collect:samla_in+SUPINE | O2 tillräckligt=enough med=with prover=specimen+PLURAL | V återvände=return:återvända+PAST | S forskarna=researcher+PLURAL+DEFINITE | P till=to laboratoriet=laboratory+DEFINITE .
      also: S V P L2 V2 O2 / S V , L2 V2 O2 , P
    act-after-act.5:
      say: L2 efter=after@after-with(efter_att_ha) att=INFINITIVE | V2 ha=PERFECT+INFINITIVE blivit=PASSIVE+SUPINE lurad=cheat-swindle+PARTICIPLE | T2@duration-after-verb en_gång=once | V är=be | S Tom=tom | T nu=now | C misstänksam=wary | M mot=toward>of ovanligt=unusually billiga=cheap erbjudanden=offer-noun+PLURAL .
      also:
        - (S V T / T V S) C M L2 (V2 T2) / L2 (T2 V2) V S (T C-M)
        - S V T , L2 V2 T2 , C M / S V , L2 V2 T2 , T C M
      not: ha blivit lurad > ha bli lurad @verb-form-after(ha,SUPINE) / ha blivit lura @form-needed(PARTICIPLE) / har blivit lurad @verb-form-after(att,INFINITIVE)
    accompanying-circumstance.1:
      say: S Leo=leo | V sprang=run+PAST | P längs=along perrongen=platform+DEFINITE | M med=with@accompanying-with(med) biljetten=ticket+DEFINITE [ i_ett_fast_grepp=clutch:i_ett_fast_grepp ] i=in ena=one handen=hand+DEFINITE .
      also: M V S P / S V M P
      not: med biljetten > biljetten @word-needed(med) / biljetten med @word-before-noun(med) / medan biljetten @word-for-this-sense(med,medan)
    accompanying-circumstance.2:
      say: S vi=we | V väntade=wait+PAST | O på=on>for sista=last bussen=bus+DEFINITE | M med=with@accompanying-with(med) fingrarna=finger+PLURAL+DEFINITE stela=numb:stel+PLURAL av=of>because-of köld=cold-noun .
      also: M V S O / S V M O
      not: fingrarna stela > fingrarna stel / fingrarna stelt @adjective-agrees / fingrarna var stela @word-not-needed(var)
    accompanying-circumstance.3:
      say: S de=DEFINITE två=two äldre=elderly vännerna=friend+PLURAL+DEFINITE | V satt=sit+PAST | P i=in trädgården=garden+DEFINITE | Vb och=and@progressive-with(satt_och) mindes=reminisce:minnas+PAST | O sin=their:sin ungdom=youth .
      also: P V S Vb O / S V Vb O P
    accompanying-circumstance.4:
      say: S jag=i | V kan=can | X inte=not | Vb koncentrera=concentrate mig=REFLEXIVE | O på=on mitt=my arbete=work-noun | M med=with@accompanying-with(med) tutande=honk+PARTICIPLE bilar=car+PLURAL utanför=outside-of fönstret=window+DEFINITE .
      also:
        - M V S X Vb O
        - jag kan inte koncentrera mig på mitt arbete med bilar tutande utanför fönstret.
        - med bilar tutande utanför fönstret kan jag inte koncentrera mig på mitt arbete.
    accompanying-circumstance.5:
      say: S passagerarna=passenger+PLURAL+DEFINITE | V lämnade=leave+PAST | O det=DEFINITE kvava=stuffy tåget=train+DEFINITE , | V2@infinitive-first muttrande=grumble+PARTICIPLE@accompanying-with(-ande) | O2 över=over>about den=DEFINITE långa=long förseningen=delay+DEFINITE .
      also: V2 O2 V S O / S V , V2 O2 , O
      not: muttrande > muttra / muttrat / att muttra @accompanying-with(-ande)
    story.1:
      say: L2 efter=after att=INFINITIVE | V2 ha=PERFECT+INFINITIVE stängt=close+SUPINE | O2 restaurangen=restaurant+DEFINITE | T2 för=for kvällen=evening+DEFINITE>night | V hörde=hear+PAST | S Tom=tom | O något=something | Vb prassla=rustle | P bland=among lådorna=box+PLURAL+DEFINITE .
    story.2:
      say: S han=he | V smög=creep+PAST | P mot=toward ljudet=noise+DEFINITE | M med=with bultande=pound-beat+PARTICIPLE hjärta=heart | Mb och=and en=INDEFINITE stekpanna=frying-pan i=in handen=hand+DEFINITE .
    story.3:
      say: M i_stället_för=instead-of en=INDEFINITE tjuv=thief | V hittade=find+PAST | S han=he | O en=INDEFINITE hemlös=stray kattunge=kitten | S2 som=RELATIVE | V2 gnagde=gnaw+PAST | O2 på=on en=INDEFINITE bit=piece bröd=bread .
      clauses: 2=in-O
    story.4:
      say: L2 efter=after att=INFINITIVE | V2 ha=PERFECT+INFINITIVE ätit=eat+SUPINE | O2 Toms=tom+GENITIVE bästa=good+SUPERLATIVE fisk=fish | V somnade=fall-asleep+PAST | S den=DEFINITE lilla=small gästen=guest+DEFINITE | P i=in hans=his mössa=hat .
    story.5:
      say: S den=DEFINITE pyttelilla=tiny finsmakaren=gourmet+DEFINITE | V äter=eat>dine | T nu=now | O middag=dinner>dine | P där=there | Tb varje=every kväll=evening | L2 och=and | V2 har=PERFECT | T2 aldrig=never | V2b betalat=pay+SUPINE | O2 en=INDEFINITE nota=bill:en_nota .
      clauses: 2=main
  questions:
    - Vad var det som lät? | En kattunge. | En tjuv. | En igelkott.
    - Var somnade besökaren? | I Toms mössa. | I en låda. | I stekpannan.

reports:
  title: Rapporter
  patterns:
    naming-an-action:
      name: Tala om en handling som en sak
      shape: S+ingen av … V O
      notes: action-as-noun-with(-ing) modifier-linker(av)
      forms:
        - restaurera → restaureringen av
        - riva → rivningen av
        - upptäcka → upptäckten av
    formal-links:
      name: Binda ihop tankar formellt
      shape:
        - med hänsyn till … V S
        - till följd av … V S
        - S V angående …
      notes: formal-link-with(med_hänsyn_till) fixed-expression(i_enlighet_med) verb-second
  sentences:
    naming-an-action.1:
      say: S restaureringen=restoration+DEFINITE@action-as-noun-with(-ing) av=of [ den=DEFINITE ] gamla=old bron=bridge+DEFINITE | V kommer=FUTURE [ att=INFINITIVE ] ta=take-time | T@duration-after-verb minst=at-least två=two år=year+PLURAL .
      not: restaureringen av > restaurera av @action-as-noun-with(-ing) / restaureringen @word-needed(av) / restaureringen från @word-for-this-sense(av,från)
    naming-an-action.2:
      say: S rivningen=demolition+DEFINITE@action-as-noun-with(-ning) av=of teatern=theater+DEFINITE | V utlöste=provoke+PAST | O en=INDEFINITE våg=wave av=of klagomål=complaint+PLURAL från=from lokala=local invånare=resident+PLURAL .
      not: rivningen av teatern > riva av teatern / riven av teatern @action-as-noun-with(-ning) / rivningen teatern @word-needed(av)
    naming-an-action.3:
      say: S regelbunden=regular inspektion=inspection@action-as-noun-with(-tion) av=of utrustningen=equipment+DEFINITE | V minskar=reduce | M avsevärt=substantially | O sannolikheten=likelihood+DEFINITE för=for>of en=INDEFINITE olycka=accident .
      also: S V O M
    naming-an-action.4:
      say: S vårt=our samarbete=collaboration med=with universitetet=university+DEFINITE | V ledde=lead-to+PAST | O till=to upptäckten=discovery+DEFINITE@action-as-noun-with(upptäckten) av=of en=INDEFINITE ny=new art=species .
      not: upptäckten av > upptäcka av / upptäckte av @action-as-noun-with(upptäckten) / upptäckten @word-needed(av)
    naming-an-action.5:
      say: S indragningen=suspension:en_indragning+DEFINITE@action-as-noun-with(-ning) av=of färjeförbindelsen=ferry+service-transport+DEFINITE | V har=PERFECT gjort=make+SUPINE>leave-in-state | O flera=several>a-few byar=village+PLURAL | C helt=completely isolerade=isolated .
    formal-links.1:
      say: M med_hänsyn_till=in-view-of@formal-link-with(med_hänsyn_till) de=DEFINITE strukturella=structural skadorna=damage+PLURAL+DEFINITE | V förblir=remain | S biblioteket=library+DEFINITE | C stängt=closed | T tills_vidare=indefinitely .
      also: M V S T C / S V (C T) M / T V S C M / S V M (C T)
      not: förblir biblioteket stängt > biblioteket förblir stängt @verb-second / förblir biblioteket stängd / förblir biblioteket stängda @adjective-agrees
    formal-links.2:
      say: S jag=i | V skriver=write | M angående=with-regard-to@formal-link-with(angående) fakturan=invoice+DEFINITE | O2 [ som=RELATIVE ] | S2 du=you | V2 skickade=send+PAST | T2 förra=last-previous veckan=week+DEFINITE .
      clauses: 2=in-M
      also: S V M O2 S2 T2 V2
      not: angående > angående till @word-not-needed(till) / med angående @word-not-needed(med) / angående av @word-not-needed(av)
    formal-links.3:
      say: M till_följd_av=owing-to@formal-link-with(till_följd_av) [ ett=INDEFINITE ] tekniskt=technical fel=malfunction | V har=PERFECT | S vi=we | Vb varit_tvungna=must:vara_tvungen+SUPINE att=INFINITIVE skjuta_upp=postpone | O ditt=your besök=visit-noun>appointment .
      also: S V (Vb-O M)
    formal-links.4:
      say: M i_enlighet_med=in-accordance-with@formal-link-with(i_enlighet_med) de=DEFINITE nya=new reglerna=rule+PLURAL+DEFINITE | V måste=must | S alla=all sökande=applicant+PLURAL | Vb uppfylla=meet-satisfy | O samma=same kriterier=criterion+PLURAL .
      also: S V (Vb-O M)
      not: måste alla sökande uppfylla > alla sökande måste uppfylla @verb-second / måste uppfylla alla sökande @subject-after-verb-second / måste alla sökande uppfyller @plain-verb-with(måste)
    formal-links.5:
      say: M i_fråga_om=in-terms-of@formal-link-with(i_fråga_om) kostnad=cost-noun | V är=be | S skillnaden=difference+DEFINITE mellan=between de=DEFINITE två=two alternativen=option+PLURAL+DEFINITE | C försumbar=negligible .
      also:
        - S V (C M) / S M V C
        - skillnaden i fråga om kostnad mellan de två alternativen är försumbar.
        - i fråga om kostnad är skillnaden försumbar mellan de två alternativen.
    story.1:
      say: S Ninas=nina+GENITIVE rapport=report | V visade=show+PAST | L2 att=that-clause | S2 röjningen=removal:en_röjning+DEFINITE av=of vild=wild växtlighet=vegetation | V2 var=be+PAST | C2 skadlig=detrimental | M2 för=for>to stadens=town+DEFINITE+GENITIVE bin=bee+PLURAL .
      clauses: 2=O
    story.2:
      say: M mot_bakgrund_av=in-view-of:mot_bakgrund_av dessa=this:denna+PLURAL resultat=result+PLURAL | V rekommenderar=recommend | S jag=i | L2 att=that-clause | S2 man=one-general | V2 anlägger=create:anlägga | O2 en=INDEFINITE äng=meadow | P3 där=where-link | S3 vilda_blommor=wildflower+PLURAL | V3 kan=can frodas=flourish .
      clauses: 2=O 3=in-O2
    story.3:
      say: M till_följd_av=owing-to ekonomiska=financial begränsningar=constraint+PLURAL | V kunde=can+PAST | S staden=town+DEFINITE | X bara=only | Vb erbjuda=offer | O ett=INDEFINITE pris=prize | R till=to>for trädgården=garden+DEFINITE med=with flest=most:flest bin=bee+PLURAL .
    story.4:
      say: T efter=after en=INDEFINITE metodisk=methodical inspektion=inspection av=of fyrtio=forty trädgårdar=garden+PLURAL | V meddelade=announce+PAST | S domarna=judge-contest+PLURAL+DEFINITE | O sitt=their:sin beslut=decision .
    story.5:
      say: S vinnaren=winner+DEFINITE | V blev=become+PAST>be | C Omar=omar , | S2 som=RELATIVE | X2 helt_enkelt=simply | V2 hade=PAST_PERFECT glömt=forget+SUPINE | V2b att=INFINITIVE klippa=cut:klippa | O2 gräset=grass+DEFINITE | T2 sedan=since i=in april=april .
      clauses: 2=in-C
  questions:
    - Varför anlade staden ingen äng? | Den saknade pengar. | Den saknade mark. | Den tvivlade på rapporten.
    - Varför vann Omar? | Han hade inte klippt gräset. | Han hade planterat rosor. | Han hade köpt bin.

careful-claims:
  title: Försiktiga påståenden
  patterns:
    tendencies-and-appearances:
      name: Beskriva tendenser och intryck
      shape:
        - S tenderar att Vb
        - S brukar Vb
        - S tycks Vb
      notes: tendency-with(tenderar_att) tendency-with(brukar) seeming-with(tycks)
    partial-denial:
      name: Neka bara en del av en tanke
      shape:
        - S V inte nödvändigtvis C
        - det är inte så att S V
      notes: partial-denial-with(inte_nödvändigtvis) word-before-word(inte,alltid)
  sentences:
    tendencies-and-appearances.1:
      say: S människor=people med=with stillasittande=sedentary jobb=job+PLURAL | V tenderar=tend@tendency-with(tenderar_att) | Vb [ att=INFINITIVE ] lida=suffer | O av=of>from ryggsmärtor=back-body+pain+PLURAL och=and trötthet=fatigue .
      also: människor med stillasittande jobb tenderar att lida av trötthet och ryggsmärtor.
      not: att lida > till lida @word-for-this-sense(att,till) / att lidande / att lidit @verb-form-after(att,INFINITIVE)
    tendencies-and-appearances.2:
      say: S den=DEFINITE nya=new medicinen=medicine+DEFINITE | V tycks=seem:tyckas@seeming-with(tycks) | Vb lindra=alleviate | O smärta=pain | L2 utan=without att=INFINITIVE | V2 orsaka=cause+INFINITIVE | O2 allvarliga=serious biverkningar=side-effect+PLURAL .
      also:
        - L2 V2 O2 V S Vb O
        - den nya medicinen tycks lindra smärta utan allvarliga biverkningar.
      not: tycks lindra > tycker lindra @word-for-this-sense(tycks,tycker) / tycks lindrar / tycks att lindra @plain-verb-with(tycks)
    tendencies-and-appearances.3:
      say: S jag=i | V brukar=tend:bruka@tendency-with(brukar) | Vb lita_på=trust | O min=my intuition=intuition | L2 när=when-link | S2 jag=i | V2 måste=must bestämma=decide [ mig=REFLEXIVE ] | M2 snabbt=quickly .
      also: L2 S2 (V2 M2) V S Vb O / S V Vb O L2 S2 M2 V2
    tendencies-and-appearances.4:
      say: S den_här=this målningen=painting+DEFINITE | V verkar=seem@seeming-with(verkar) | Vb föreställa=portray | O en=INDEFINITE bondfamilj=peasant+family | S2 som=RELATIVE | V2 återvänder=return:återvända | P2 från=from åkrarna=field+PLURAL+DEFINITE .
      clauses: 2=in-O
    tendencies-and-appearances.5:
      say: S elever=student:en_elev+PLURAL | V är=be | C mer=more benägna=likely:benägen+PLURAL@tendency-with(benägen_att) | Vb att=INFINITIVE dagdrömma=daydream | L2 när=when-link | S2 lektionerna=lesson+PLURAL+DEFINITE | V2 är=be | C2 långa=long och=and enformiga=monotonous .
      also:
        - L2 S2 V2 C2 V S C Vb
        - elever är mer benägna att dagdrömma när lektionerna är enformiga och långa.
        - när lektionerna är enformiga och långa är elever mer benägna att dagdrömma.
      not: benägna att dagdrömma > benägen att dagdrömma @adjective-agrees / benägna att dagdrömmer @verb-form-after(att,INFINITIVE) / benägna till dagdrömma @word-for-this-sense(att,till)
    partial-denial.1:
      say: S dyra=expensive material=material+PLURAL | V är=be | X inte=not | Xb nödvändigtvis=necessarily@partial-denial-with(inte_nödvändigtvis) | C mer=more hållbara=durable | M än=than billiga=cheap .
      not: är inte nödvändigtvis > inte är nödvändigtvis @negation-after-verb / är inte nödvändiga @adverb-with(-vis) / är ingen nödvändigtvis @word-for-this-sense(inte,ingen)
    partial-denial.2:
      say: S det=PLACEHOLDER | V är=be | X inte=not@partial-denial-with(det_är_inte_så_att) | C så=thus | L2 att=that-clause | S2 jag=i | V2 är=be | C2 cynisk=cynical , | S3 jag=i | V3 behöver=need | X3 bara=only>simply | O3 trovärdiga=credible bevis=evidence+PLURAL .
      clauses: 3=main
      also:
        - S V X C L2 S2 V2 C2 , S3 X3 V3 O3
        - jag är inte cynisk, jag behöver bara trovärdiga bevis.
    partial-denial.3:
      say: S inte=not@partial-denial-with(inte_allt) allt=everything | O2 [ som=RELATIVE ] | S2 ett=INDEFINITE företag=company | M2 lagligt=legally | V2 kan=can göra=do | V är=be | C etiskt=ethical .
      clauses: 2=in-S
      also:
        - S O2 S2 V2 M2 V C
        - allt som ett företag lagligt kan göra är inte etiskt.
        - allt som ett företag kan göra lagligt är inte etiskt.
    partial-denial.4:
      say: S vi=we | V är=be | X inte=not | C helt=entirely@partial-denial-with(inte_helt) övertygade=convinced om=about | L2 att=that-clause | S2 fördelarna=advantage+PLURAL+DEFINITE | V2 uppväger=outweigh | O2 nackdelarna=drawback+PLURAL+DEFINITE .
      clauses: 2=O
      also:
        - vi är inte helt övertygade att fördelarna uppväger nackdelarna.
        - att fördelarna uppväger nackdelarna är vi inte helt övertygade om.
      not: inte helt > helt inte @word-before-word(inte,helt) / inte hela / inte hel @adverb-with(-t)
    partial-denial.5:
      say: S de=DEFINITE kunnigaste=knowledgeable+SUPERLATIVE experterna=expert+PLURAL+DEFINITE | V är=be | X inte=not | T alltid=always@partial-denial-with(inte_alltid) | C de=DEFINITE bästa=good+SUPERLATIVE lärarna=teacher+PLURAL+DEFINITE .
      also: C V X T S / X T V S C
      not: är inte alltid > är alltid inte @word-before-word(inte,alltid) / inte alltid är @verb-second / är ingen alltid @word-for-this-sense(inte,ingen)
    story.1:
      say: M något=somewhat ängslig=apprehensive | V bad=ask-request+PAST | S Leo=leo | R Sara=sara | O om=about>for hennes=her uppriktiga=candid åsikt=opinion om=about första=first kapitlet=chapter+DEFINITE i=in hans=his roman=novel .
    story.2:
      say: S det=PLACEHOLDER | V är=be | X inte=not | C så=thus | L2 att=that-clause | S2 kapitlet=chapter+DEFINITE | V2 är=be | C2 dåligt=bad , | L3 men=but | S3 din=your hjältinna=heroine | V3 tenderar=tend | V3b att=INFINITIVE vara=be | C3 fruktansvärt=terribly sarkastisk=sarcastic .
      clauses: 3=main
    story.3:
      say: S det=it>that | V är=be | X inte=not | Xb nödvändigtvis=necessarily | C en=INDEFINITE brist=flaw , | L2 eftersom=because | S2 hon=she | X2 också=also | V2 räddar=save | O2 liv=life+PLURAL | T2 varje=every dag=day .
    story.4:
      say: S Sara=sara | V fortsatte=continue+PAST | Vb läsa=read | L2 och=and | V2 upptäckte=discover+PAST | L3 att=that-clause | S3 hjältinnan=heroine+DEFINITE | V3 hade=have+PAST | O3 en=INDEFINITE glömsk=forgetful make=husband:en_make med=with gitarr=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X vid_närmare_eftertanke=on-reflection | V verkar=seem | S hon=she | Vb vara=be | C en=INDEFINITE mycket=very klarsynt=perceptive kvinna=woman med=with ett=INDEFINITE oändligt=immense tålamod=patience .
  questions:
    - Vad kritiserar Sara först? | Hjältinnans sarkasm. | Den långsamma handlingen. | De långa beskrivningarna.
    - Varför ändrar Sara uppfattning? | Hon känner igen sig själv. | Leo skriver om kapitlet. | Omar berömmer boken.

negotiating:
  title: Förhandlingar
  patterns:
    setting-terms:
      name: Ange villkoren för en överenskommelse
      shape:
        - S V på villkor att S V
        - S V , förutsatt att S V
      notes: provided-with(på_villkor_att) provided-with(förutsatt_att) present-for-future
    taking-precautions:
      name: Gardera sig mot det som kan gå fel
      shape:
        - V O ifall S V
        - S V , annars V S
      notes: in-case-with(ifall) otherwise-with(annars) linker-takes-first-place(annars)
  sentences:
    setting-terms.1:
      say: S vi=we | V skriver=sign | Vb under=sign+PART | O kontraktet=contract+DEFINITE | L2 på_villkor=on-condition-that@provided-with(på_villkor_att) att=that-clause | S2 du=you | V2 lagar=repair | O2 vattenledningarna=plumbing+DEFINITE .
      also: L2 S2 V2 O2 V S Vb O / O V S Vb L2 S2 V2 O2
      not: att du lagar > du lagar @word-needed(att) / att lagar du @subject-before-verb / som du lagar @word-for-this-sense(att,som)
    setting-terms.2:
      say: S jag=i | V byter=swap | O skift=shift | M med=with dig=you+OBJECT , | L2 förutsatt=provided-that@provided-with(förutsatt_att) att=that-clause | S2 du=you | V2 säger_till=tell:säga_till | R2 chefen=manager+DEFINITE | T2 i_förväg=beforehand .
      also: L2 S2 (V2-R2 T2) V S O M / S V O M , L2 S2 T2 V2 R2
      not: förutsatt att du säger_till > förutsatt att säger_till du @subject-before-verb / förutsatt som du säger_till @word-for-this-sense(att,som) / förutsätta att du säger_till @fixed-expression(förutsatt_att)
    setting-terms.3:
      say: S besökare=visitor+PLURAL | V får=may-allowed | Vb gå_in=enter | P i=in laboratoriet=laboratory+DEFINITE | L2 på_villkor=on-condition-that@provided-with(på_villkor_att) att=that-clause | S2 de=they | V2 följer=comply | O2 säkerhetsreglerna=safety+rule+PLURAL+DEFINITE .
      also: L2 S2 V2 O2 V S Vb P / L2 S V2 O2 V S2 Vb P
    setting-terms.4:
      say: S hon=she | V testamenterade=bequeath+PAST | O sitt=her:sin hus=house | R till=to staden=town+DEFINITE | L2 på_villkor=on-condition-that@provided-with(på_villkor_att) att=that-clause | S2 det=it | V2 skulle=FUTURE+PAST bli=become | C2 [ ett=INDEFINITE ] bibliotek=library .
      also:
        - L2 S2 V2 C2 V S O R / (O V S R / R V S O / S V R O) L2 S2 V2 C2
        - hon testamenterade sitt hus till staden på villkor att det blir ett bibliotek.
      not: det skulle bli > det bli @word-needed(skulle) / skulle det bli @subject-before-verb / det skulle blir @plain-verb-with(skulle)
    setting-terms.5:
      say: S banken=bank+DEFINITE | V finansierar=finance-verb | O projektet=project+DEFINITE , | L2 förutsatt=provided-that@provided-with(förutsatt_att) att=that-clause | S2 en=INDEFINITE erfaren=experienced ingenjör=engineer | V2 övervakar=oversee | O2 det=it .
      also: L2 S2 V2 O2 V S O / L2 S2 V2 O V S O2
    taking-precautions.1:
      say: V behåll=keep+IMPERATIVE | O en=INDEFINITE kopia=copy av=of avtalet=agreement+DEFINITE | L2 ifall=in-case@in-case-with(ifall) | S2 entreprenören=contractor+DEFINITE | V2 ändrar=change-mind sig=REFLEXIVE .
      also: L2 S2 V2 , V O
      not: entreprenören ändrar sig > ändrar entreprenören sig @subject-before-verb / entreprenören ändra sig @form-needed(PRESENT) / entreprenören ändrar dig @reflexive-verb(sig)
    taking-precautions.2:
      say: S vi=we | V måste=must | Vb bekräfta=confirm | O bokningen=booking+DEFINITE | T i_dag=today , | L2@linker-takes-first-place(annars) annars=otherwise@otherwise-with(annars) | V2 förlorar=forfeit | S2 vi=we | O2 vår=our handpenning=deposit .
      clauses: 2=main
      also:
        - (T V S Vb O / O V S Vb T / S V T Vb O) , L2 V2 S2 O2
        - (S V Vb O T / T V S Vb O) , S2 V2 (L2 O2)
      not: annars förlorar vi > annars vi förlorar / vi annars förlorar @linker-takes-first-place(annars) / annat förlorar vi @word-for-this-sense(annars,annat)
    taking-precautions.3:
      say: S jag=i | V har=PERFECT | Vb tagit_med=bring+SUPINE | O några=a-few prover=sample+PLURAL | L2 ifall=in-case@in-case-with(ifall) | S2 kunderna=client+PLURAL+DEFINITE | V2 vill=want | V2b jämföra=compare | O2 färgerna=color+PLURAL+DEFINITE .
      also: L2 S2 V2 V2b O2 V S Vb O / O V S Vb L2 S2 V2 V2b O2
    taking-precautions.4:
      say: S du=you | V måste=must | Vb pruta=haggle | P på=on>at den_här=this marknaden=market+DEFINITE , | L2@linker-takes-first-place(annars) annars=otherwise@otherwise-with(annars) | V2 betalar=pay | S2 du=you | O2 dubbelt=twice:dubbelt så=so-degree>as mycket=much .
      clauses: 2=main
      also:
        - P V S Vb , L2 V2 S2 O2
        - (S V Vb P / P V S Vb) , S2 V2 (L2 O2)
      not: annars betalar du > annars du betalar / du annars betalar @linker-takes-first-place(annars) / annorlunda betalar du @word-for-this-sense(annars,annorlunda)
    taking-precautions.5:
      say: X [ vänligen=please:vänligen ] | V formulera=formulate+IMPERATIVE | O era=your:er krav=requirement+PLURAL | M tydligt=clearly , | L2@linker-takes-first-place(annars) annars=otherwise@otherwise-with(annars) | V2 uppstår=arise>exist | X2 [ det=PLACEHOLDER ] | S2 missförstånd=misunderstanding+PLURAL | T2 [ redan=already ] från=from början=outset .
      clauses: 2=main
      also:
        - X V (O M) , L2 V2 X2 (S2 T2) / V X O M , L2 V2 X2 S2 T2
        - X V O M , S2 V2 L2 T2
    story.1:
      say: S Mia=mia | V ville=want+PAST | Vb hyra=rent-verb | O herr_Silvas=mr-silva+GENITIVE tomma=empty verkstad=workshop | L2 men=but | V2 befarade=fear-verb+PAST | L3 att=that-clause | S3 priset=price+DEFINITE | V3 skulle=FUTURE+PAST vara=be | C3 oöverkomligt=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S hon=she | V förberedde=prepare+PAST | O ett=INDEFINITE genomarbetat=elaborate tal=speech | L2 ifall=in-case | S2 hon=she | V2 skulle=CONDITIONAL behöva=need>must förhandla=haggle:förhandla | M2 med=with honom=he+OBJECT .
    story.3:
      say: S du=you | V får=may-allowed använda=use | O den=it:den | M gratis=for-free , | L2 på_villkor=on-condition-that att=that-clause | S2 du=you | V2 dricker=drink | O2 te=tea | M2 med=with mig=i+OBJECT | T2 på=on söndagarna=sunday+PLURAL+DEFINITE .
    story.4:
      say: S du=you | V måste=must låta=let | O mig=i+OBJECT | Vb ta_med=bring | Ob kakan=cake:en_kaka+DEFINITE , | L2@linker-takes-first-place(annars) annars=otherwise | V2 kan=can | S2 jag=i | X2 inte=not | V2b acceptera=accept | O2 ditt=your erbjudande=offer-noun .
      clauses: 2=main
    story.5:
      say: S deras=their söndagste=sunday+tea | V blev=become+PAST | C det=DEFINITE enda=only-adj möte=meeting>appointment | O2 som=RELATIVE | S2 Mia=mia | T2 aldrig=never | V2 kom=come+PAST>be | T2b för=too sent=late-adv>late till=to .
      clauses: 2=in-C
  questions:
    - Vad vill herr Silva ha i gengäld? | Sällskap på söndagarna. | Hjälp i trädgården. | En låg hyra.
    - Vad insisterar Mia på? | Att ta med kakan. | Att måla väggarna. | Att skriva kontrakt.

drama:
  title: Dramatik
  patterns:
    instant-succession:
      name: En händelse direkt efter en annan
      shape:
        - knappt hade S Vb+t förrän S V
        - S hade knappt Vb+t förrän S V
      notes: as-soon-as-with(knappt) fixed-pair(knappt,förrän) earlier-past-with(hade)
    not-until-then:
      name: Betona hur sent något sker
      shape:
        - först när S V … V S
        - inte förrän S V … V S
      notes: only-after-with(först_när) fixed-pair(inte,förrän) verb-first-after-clause
  sentences:
    instant-succession.1:
      say: T@emphasis-first knappt=no-sooner@as-soon-as-with(knappt) | V hade=PAST_PERFECT | S vi=we | Vb klivit=climb:kliva+SUPINE | P [ ner=down ] i=in>into kanoten=canoe+DEFINITE | L2 förrän=before:förrän>than | S2 den=it:den | V2 började=begin+PAST | V2b sjunka=sink-verb .
      also: S V T Vb P L2 S2 V2 V2b
      not: knappt hade vi > knappt vi hade / vi knappt hade @verb-second / knappt har vi @earlier-past-with(hade)
    instant-succession.2:
      say: T@emphasis-first knappt=no-sooner@as-soon-as-with(knappt) | V hade=PAST_PERFECT | S stormen=storm+DEFINITE | Vb nått=reach+SUPINE | O staden=town+DEFINITE | L2 förrän=before:förrän>than | S2 lamporna=light-lamp+PLURAL+DEFINITE | V2 började=begin+PAST | V2b flimra=flicker .
      also: S V T Vb O L2 S2 V2 V2b
      not: förrän > än / att / tills @fixed-pair(knappt,förrän)
    instant-succession.3:
      say: T@emphasis-first knappt=hardly@as-soon-as-with(knappt) | V hade=PAST_PERFECT | S jag=i | Vb öppnat=open+SUPINE | O grinden=gate+DEFINITE | L2 förrän=before:förrän>when-link | S2 en=INDEFINITE ilsken=ferocious gås=goose | V2 attackerade=attack+PAST | O2 mig=i+OBJECT .
      also: S V T Vb O L2 S2 V2 O2
    instant-succession.4:
      say: T@emphasis-first knappt=no-sooner@as-soon-as-with(knappt) | V hade=PAST_PERFECT | S de=they | Vb köpt=buy+SUPINE | O aktierna=share-stock+PLURAL+DEFINITE | L2 förrän=before:förrän>than | S2 kursen=price:en_kurs+DEFINITE | V2 rasade=plummet+PAST .
      also: S V T Vb O L2 S2 V2
      not: hade de köpt > de hade köpt @verb-second / hade de köpa @verb-form-after(hade,SUPINE) / har de köpt @earlier-past-with(hade)
    instant-succession.5:
      say: S Tom=tom | V hade=PAST_PERFECT | X knappt=barely@fixed-pair(knappt,förrän) | Vb lagt=put+SUPINE | O fisken=fish+DEFINITE | P på=on bordet=table+DEFINITE | L2 förrän=before:förrän>when-link | S2 katten=cat+DEFINITE | V2 kastade=pounce+PAST sig=REFLEXIVE | P2 över=over>on den=it:den .
      also: X V S Vb O P L2 S2 V2 P2
    not-until-then.1:
      say: L2 först=first-adv>only@only-after-with(först_när) när=when-link>after | S2 jag=i | V2 [ hade=PAST_PERFECT ] betalat=pay+SUPINE | V insåg=realize+PAST | S jag=i | C3 hur=how naiv=naive | S3 jag=i | V3 [ hade=PAST_PERFECT ] varit=be+SUPINE .
      clauses: 3=O
      also: S V (L2-S2-V2 C3-S3-V3)
      not: insåg jag > jag insåg @verb-first-after-clause / inser jag / insett jag @tense-matches-time
    not-until-then.2:
      say: L2 inte=not förrän=until:förrän@only-after-with(inte_förrän) | S2 dimman=fog+DEFINITE | V2 lättade=clear-disperse+PAST | V såg=see+PAST | S vi=we | O slottets=castle+DEFINITE+GENITIVE silhuett=silhouette .
      also:
        - vi såg inte slottets silhuett förrän dimman lättade.
        - slottets silhuett såg vi inte förrän dimman lättade.
      not: förrän dimman lättade såg vi > förrän dimman lättade vi såg @verb-first-after-clause / tills dimman lättade såg vi @fixed-pair(inte,förrän) / förrän lättade dimman såg vi @subject-before-verb
    not-until-then.3:
      say: T först=first-adv>only@only-after-with(först_efter) efter=after en=INDEFINITE lång=long utredning=investigation | V erkände=admit+PAST | S direktören=director+DEFINITE | L2 att=that-clause | S2 han=he | V2 [ hade=PAST_PERFECT ] tagit_emot=take:ta_emot+SUPINE | O2 mutor=bribe+PLURAL .
      clauses: 2=O
      also: S V (T L2-S2-V2-O2)
    not-until-then.4:
      say: S de_här=this+PLURAL fröna=seed+PLURAL+DEFINITE | V gror=sprout | X inte=not | L2 förrän=until:förrän@only-after-with(inte_förrän) | S2 jorden=soil+DEFINITE | V2 är=be | C2 tillräckligt=enough varm=warm .
      also: X L2 S2 V2 C2 V S
      not: gror inte förrän jorden är > gror förrän jorden är @fixed-pair(inte,förrän) / inte gror förrän jorden är @negation-after-verb / gror inte förrän är jorden @subject-before-verb
    not-until-then.5:
      say: L2 först=first-adv>only@only-after-with(först_när) när=when-link | S2 ni=you-plural | V2 når=reach | O2 toppen=summit+DEFINITE | V ser=see | S ni=you-plural | O hela=whole panoramat=panorama+DEFINITE .
      also: (S V O / O V S) L2 S2 V2 O2
    story.1:
      say: T@emphasis-first knappt=no-sooner | V hade=PAST_PERFECT | S Leo=leo | Vb nått=reach+SUPINE | O bron=bridge+DEFINITE | L2 förrän=before:förrän>than | S2 han=he | V2 såg=see+PAST | O2 en=INDEFINITE liten=small hand=hand | P2 i=in floden=river+DEFINITE .
    story.2:
      say: S han=he | V kastade_sig=plunge+PAST | M instinktivt=instinctively | P i=in>into det=DEFINITE iskalla=icy vattnet=water+DEFINITE | L2 och=and | V2 kämpade=fight+PAST | M2 ursinnigt=fiercely | O2 mot=against strömmen=current-water+DEFINITE .
      clauses: 2=main
    story.3:
      say: L2 först=first-adv>only när=when-link>after | S2 han=he | V2 hade=PAST_PERFECT simmat=swim+SUPINE | P2 tillbaka=back | V märkte=notice+PAST | S han=he | L3 att=that-clause | S3 han=he | V3 hade=PAST_PERFECT räddat=rescue+SUPINE | O3 en=INDEFINITE stor=large docka=doll .
      clauses: 3=O
    story.4:
      say: S situationen=situation+DEFINITE | V verkade=seem+PAST | C löjlig=ludicrous | L2 tills=until | S2 Saras=sara+GENITIVE lilla=small dotter=daughter | V2 kom=come+PAST springande=run+PARTICIPLE | P2 mot=toward honom=he+OBJECT | M2 i=in tårar=tear+PLURAL .
    story.5:
      say: S hon=she | V har=PERFECT letat=search+SUPINE | O efter=after>for den_där=that dockan=doll+DEFINITE | T hela=whole>all dagen=day+DEFINITE , | L2 så=so | T2 nu=now | V2 är=be | S2 du=you | C2 hennes=her hjälte=hero-brave .
      clauses: 2=main
  questions:
    - Vad drog Leo upp ur floden? | En docka. | Ett barn. | En hund.
    - Vem blev gladast över räddningen? | Saras dotter. | Toms lillasyster. | Mias chef.

likeness:
  title: Likheter
  patterns:
    imagined-likeness:
      name: Jämföra med något tänkt
      shape:
        - S V som om S V+de
        - S V som om S hade Vb+t
      notes: as-if-with(som_om) past-form-for-unreal
      forms: är → var, vore
    drawing-a-parallel:
      name: Dra en parallell
      shape:
        - precis som S V … V S
        - S V , precis som S V
      notes: just-as-with(precis_som) verb-first-after-clause
  sentences:
    imagined-likeness.1:
      say: S han=he | V talar=speak>talk | R till=to sina=his:sin kolleger=colleague+PLURAL | L2 som_om=as-if@as-if-with(som_om) | S2 de=they | V2 vore=be+SUBJUNCTIVE@subjunctive-for-unreal | C2 hans=his underordnade=subordinate+PLURAL .
      also: R V S L2 S2 V2 C2
      not: de vore > vore de @subject-before-verb / de vara @subjunctive-for-unreal / dem vore @subject-case(NOMINATIVE)
    imagined-likeness.2:
      say: S hon=she | V log=smile+PAST | M självbelåtet=smugly , | L2 som_om=as-if@as-if-with(som_om) | S2 hon=she | V2 [ hade=PAST_PERFECT ] vetat=know+SUPINE | O2 svaret=answer-noun+DEFINITE | T2 från=from början=beginning .
      also: (S V M / M V S) , L2 S2 (V2-O2 T2) / L2 S2 V2 O2 T2 V S M
      not: hon hade vetat > hade hon vetat @subject-before-verb / hon hade veta / hon hade vet @verb-form-after(hade,SUPINE)
    imagined-likeness.3:
      say: M varför=why | V tittar=look | S du=you | O på=on>at mig=i+OBJECT | L2 som_om=as-if@as-if-with(som_om) | S2 jag=i | V2 [ hade=PAST_PERFECT ] sagt=say+SUPINE | O2 något=something okänsligt=insensitive ?
    imagined-likeness.4:
      say: S den=DEFINITE gamla=old tvättmaskinen=washing-machine+DEFINITE | V dundrar=rumble | L2 som_om=as-if@as-if-with(som_om) | S2 ett=INDEFINITE tåg=train | V2 passerade=pass+PAST@past-form-for-unreal | P2 [ genom=through ] köket=kitchen+DEFINITE .
      not: ett tåg passerade > passerade ett tåg @subject-before-verb / ett tåg passera / ett tåg passerande @past-form-for-unreal
    imagined-likeness.5:
      say: S vi=we | V använder=use | O vatten=water | L2 som_om=as-if@as-if-with(som_om) | S2 vår=our planets=planet+GENITIVE resurser=resource+PLURAL | V2 vore=be+SUBJUNCTIVE | C2 obegränsade=limitless .
    drawing-a-parallel.1:
      say: L2 precis_som=just-as@just-as-with(precis_som) | S2 en=INDEFINITE löpare=runner | V2 behöver=need | O2 uthållighet=stamina | V behöver=need | S en=INDEFINITE författare=writer | O tålamod=patience .
      also: S V O , L2 S2 V2 O2 / S V , L2 S2 V2 O2 , O
      not: behöver en författare > en författare behöver @verb-first-after-clause / behöva en författare @form-needed(PRESENT) / som behöver en författare @word-not-needed(som)
    drawing-a-parallel.2:
      say: L2 precis_som=just-as@just-as-with(precis_som) | S2 en=INDEFINITE låt=song | V2 kan=can | V2b väcka=evoke | O2 minnen=memory-recollection+PLURAL | V kan=can | S en=INDEFINITE välbekant=familiar doft=smell-noun | Vb [ göra=do ] | O det=it>thus@stand-in-word(göra_det) .
      also: S V V2b O2 , L2 S2 V2 Vb O / S V V2b O2 , L2 S2 V2 / S V V2b O2 , L2 S2 / L2 S2 V S V2b O2 ~V2 ~O
    drawing-a-parallel.3:
      say: L2 precis_som=just-as@just-as-with(precis_som) | S2 parasiter=parasite+PLURAL | V2 försvagar=weaken | O2 ett=INDEFINITE träd=tree , | L@correlative-opens-main(så) [ så=thus ] | V försvagar=weaken | S svek=deceit | O [ en=INDEFINITE ] vänskap=friendship .
      also: S V O , L2 S2 V2 O2
      not: så försvagar svek > så svek försvagar @verb-second / som försvagar svek @word-for-this-sense(så,som) / så försvaga svek @form-needed(PRESENT)
    drawing-a-parallel.4:
      say: L2 precis_som=just-as@just-as-with(precis_som) | S2 jag=i | V2 lärde_mig=learn+PAST | O2 av=from:av min=my företrädare=predecessor | V kommer=FUTURE | S du=you | Vb [ att=INFINITIVE ] lära_dig=learn | O av=from:av mig=i+OBJECT .
      also: S V Vb O , L2 S2 V2 O2 / S V , L2 S2 V2 O2 , Vb O
      not: kommer du > du kommer @verb-first-after-clause / komma du @form-needed(PRESENT) / som kommer du @word-not-needed(som)
    drawing-a-parallel.5:
      say: S barn=child+PLURAL | V behöver=need>rely | O sina=their:sin föräldrar=parent+PLURAL | L3 för_att=so-that>for | V3 känna=feel+INFINITIVE | O3 trygghet=reassurance , | L2 precis_som=just-as@just-as-with(precis_som) | S2 växter=plant+PLURAL | V2 behöver=need>rely | O2 ljus=light .
      also: L2 S2 V2 O2 V S O L3 V3 O3 / L3 V3 O3 V S O , L2 S2 V2 O2
    story.1:
      say: S Toms=tom+GENITIVE nya=new lärling=apprentice | V stirrade=stare+PAST | O på=on>at sin=her:sin brända=burn+PARTICIPLE sås=sauce | L2 som_om=as-if | S2 världen=world+DEFINITE | V2 hade=PAST_PERFECT gått_under=end-verb:gå_under+SUPINE .
    story.2:
      say: L2 precis_som=just-as | S2 ett=INDEFINITE barn=child | V2 lär_sig=learn | V2b gå=walk | M2 genom=through>by att=INFINITIVE ramla=fall | V lär_sig=learn | S en=INDEFINITE kock=cook-noun | M av=from:av>through sina=his:sin misstag=mistake+PLURAL .
    story.3:
      say: S han=he | V tog_fram=take-out+PAST | O en=INDEFINITE helt=completely svart=black stekpanna=frying-pan | L2 och=and | V2 höll=hold+PAST | O2 den=it:den | L3 som_om=as-if | S3 den=it:den | V3 vore=be+SUBJUNCTIVE | C3 en=INDEFINITE dyrbar=precious ädelsten=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: O@emphasis-first den_här=this | V brände=burn+PAST | S jag=i | T min=my första=first dag=day som=as kock=cook-noun , | L2 och=and | S2 brandkåren=firefighter:en_brandkår+DEFINITE | V2 fick=must:få+PAST komma=come | T2@duration-after-verb två_gånger=twice .
      clauses: 2=main
    story.5:
      say: S hon=she | V skrattade=laugh+PAST | L2 och=and | V2 började=begin+PAST om=again:om , | L3 och=and | T3 nu=now | V3 hänger=hang | S3 två=two svarta=black stekpannor=frying-pan+PLURAL | P3 över=over spisen=stove+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Varför var lärlingen ledsen? | Hon hade bränt en sås. | Hon hade slagit sönder en tallrik. | Tom hade skrikit åt henne.
    - Vem hade förstört den gamla stekpannan? | Tom. | Omar. | Nina.

degrees:
  title: Grader
  patterns:
    even-less-likely:
      name: Utesluta något ännu mindre troligt
      shape:
        - S V inte … , än mindre …
        - S V knappt … , än mindre …
      notes: let-alone-with(än_mindre) repeat-left-out
    correcting-an-impression:
      name: Rätta ett felaktigt intryck
      shape:
        - S V långt ifrån C utan V …
        - inte så mycket … som …
      notes: far-from-with(långt_ifrån) not-so-much-with(inte_så_mycket) word-for-this-sense(utan,men)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V kan=can | X knappt=barely | Vb koka=boil | O [ ett=INDEFINITE ] ägg=egg , | L2@linker-first än_mindre=let-alone@let-alone-with(än_mindre) | V2 laga=prepare:laga | O2 en=INDEFINITE avancerad=elaborate:avancerad middag=dinner .
      clauses: 2=main
      also: X V S Vb O , L2 V2 O2
      not: laga > att laga / lagar / lagat @plain-verb-with(kan)
    even-less-likely.2:
      say: S jag=i | V har=have | X inte=not | O tid=time | L2 [ att=INFINITIVE ] | V2 läsa=read+INFINITIVE | O2 sammanfattningen=synopsis+DEFINITE , | O2b än_mindre=let-alone@let-alone-with(än_mindre) hela=whole manuset=screenplay+DEFINITE .
      also: O2 V S X O L2 V2 , O2b
      not: än_mindre > än_färre / än_lite / mindre_än @fixed-expression(än_mindre)
    even-less-likely.3:
      say: S vi=we | V har=afford | X inte=not | Vb råd_med=afford+PART | O en=INDEFINITE lägenhet=apartment i_förorten=suburban , | Ob än_mindre=let-alone@let-alone-with(än_mindre) ett=INDEFINITE hus=house vid=at>on vattnet=water+DEFINITE>waterfront .
      also: O V S X Vb , Ob
    even-less-likely.4:
      say: S inte=not ens=even:ens ett=INDEFINITE proffs=professional-noun | V skulle=CONDITIONAL kunna=can arbeta=work:arbeta | M med=with sådan=such precision=precision , | Sb@long-phrase-last än_mindre=let-alone@let-alone-with(än_mindre) en=INDEFINITE amatör=amateur .
      also: S , Sb , V M
      not: inte ens > ens inte @word-before-word(inte,ens) / inte jämn @word-for-this-sense(ens,jämn) / ens @word-needed(inte)
    even-less-likely.5:
      say: S han=he | V visade=show+PAST | T aldrig=never | O [ någon=any ] ånger=remorse , | L2@linker-takes-first-place(än_mindre) än_mindre=let-alone@let-alone-with(än_mindre) | V2 bad=apologize+PAST | S2 han=he | V2b om_ursäkt=apologize+PART | O2 för=for sitt=his:sin oförlåtliga=inexcusable beteende=behavior .
      clauses: 2=main
      also: (T V S O / O V S T) , L2 V2 S2 V2b O2
    correcting-an-impression.1:
      say: S byborna=villager+PLURAL+DEFINITE | V var=be+PAST | C långt_ifrån=far-from@far-from-with(långt_ifrån) fientliga=hostile | L2 utan=but-rather | V2 bjöd=invite+PAST | R2 oss=we+OBJECT | L3 [ att=INFINITIVE ] | V3 dela=share+INFINITIVE | O3 deras=their måltid=meal .
      clauses: 2=main 3=O2
      not: långt_ifrån fientliga > fientliga långt_ifrån @word-before-word(långt_ifrån,fientliga) / lång_ifrån fientliga @fixed-expression(långt_ifrån) / långt_ifrån fientlig @adjective-agrees
    correcting-an-impression.2:
      say: S den_här=this ringens=ring+DEFINITE+GENITIVE värde=value | V är=be | C inte=not så=so-degree mycket=much@not-so-much-with(inte_så_mycket) ekonomiskt=financial | Cb som=as känslomässigt=sentimental:känslomässig .
      not: som > än / att / om @fixed-pair(inte_så_mycket,som)
    correcting-an-impression.3:
      say: S de_här=this+PLURAL byråkratiska=bureaucratic rutinerna=procedure+PLURAL+DEFINITE | V sparar=save-economize | X inte=not>far-from alls=EMPHASIS>far-from@far-from-with(inte_alls) | O tid=time | L2 utan=but-rather | V2 försvårar=complicate | O2 vårt=our arbete=work-noun | M2 enormt=enormously .
      clauses: 2=main
      also:
        - de här byråkratiska rutinerna sparar inte tid alls utan försvårar vårt arbete enormt.
        - de här byråkratiska rutinerna sparar inte tid utan försvårar vårt arbete enormt.
    correcting-an-impression.4:
      say: S hennes=her framgång=success | V beror=depend>come | O inte=not så=so-degree mycket=much@not-so-much-with(inte_så_mycket) på=on>from tur=luck | Ob som=as [ på=on>from ] samvetsgrant=conscientious arbete=work-noun .
      not: tur som > tur än / tur att / tur @fixed-pair(inte_så_mycket,som)
    correcting-an-impression.5:
      say: S din=your bok=book | V är=be | C långt_ifrån=far-from@far-from-with(långt_ifrån) ytlig=superficial | L2 utan=but-rather | V2 väcker=raise-question | O2 djupa=profound frågor=question+PLURAL om=about orättvisa=injustice .
      clauses: 2=main
    story.1:
      say: T före=before sin=her:sin första=first offentliga=public föreläsning=lecture | V kunde=can+PAST | S Nina=nina | X inte=not | Vb koppla_av=relax , | L2@linker-first än_mindre=let-alone | V2 sova=sleep .
      clauses: 2=main
    story.2:
      say: S jag=i | V är=be | X inte=not | C så=so-degree mycket=much rädd=afraid | M för=for>of att=INFINITIVE tala=speak | Mb som=as för=for>of den_där=that excentriska=eccentric professorns=professor+DEFINITE+GENITIVE frågor=question+PLURAL .
    story.3:
      say: M till=to hennes=her förfäran=dismay | V rynkade=frown+PAST | S professorn=professor+DEFINITE | O pannan=frown+PART | T under_hela=throughout föreläsningen=lecture+DEFINITE | L2 och=and | V2 räckte=raise:räcka_upp+PAST | T2 sedan=then | V2b upp=raise:räcka_upp+PART | O2 handen=hand+DEFINITE .
      clauses: 2=main
    story.4:
      say: L2 i_stället_för=instead-of>far-from att=INFINITIVE | V2 kritisera=criticize+INFINITIVE | O2 hennes=her forskning=research | V kallade=call-name+PAST | S han=he | O den=it:den | C insiktsfull=insightful | L3 och=and | V3 erbjöd_sig=offer:erbjuda_sig+PAST | V3b att=INFINITIVE samarbeta=collaborate .
      clauses: 3=main
    story.5:
      say: S han=he | V hade=PAST_PERFECT rynkat_pannan=frown+SUPINE | L2 bara=only för_att=because:för_att | S2 han=he | V2 hade=PAST_PERFECT glömt=forget+SUPINE>leave-behind | O2 sina=his:sin glasögon=glasses | P2 på=on tåget=train+DEFINITE .
  questions:
    - Vad erbjöd sig professorn att göra? | Samarbeta med Nina. | Publicera hennes föreläsning. | Rätta hennes fel.
    - Varför hade professorn rynkat pannan? | Han hade inte sina glasögon. | Han hörde dåligt. | Han hade huvudvärk.
