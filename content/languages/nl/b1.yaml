people-and-things:
  title: Mensen en dingen
  patterns:
    one-who-does:
      name: Iets of iemand beschrijven met wat die doet
      shape:
        - S V O die … V
        - S die … V , V …
      notes: relative-after-noun relative-with(die) relative-with(dat) verb-last-in-subclause
      forms:
        - de monteur → de monteur die …
        - het hondje → het hondje dat …
        - de hondjes → de hondjes die …
    thing-acted-on:
      name: Iets beschrijven met wat ermee gedaan wordt
      shape:
        - S die S … V , V C
        - S V O dat S … V
      notes: relative-word-first word-needed(die) verb-last-in-subclause
      forms:
        - Tom heeft de taart gebakken → de taart die Tom heeft gebakken
        - u hebt het document gestuurd → het document dat u hebt gestuurd
  sentences:
    one-who-does.1:
      say: S ik=i | V ken=know-person | O een=INDEFINITE monteur=mechanic | S2 die=RELATIVE@relative-with(die) | O2 oude=old motoren=motorcycle | V2 repareert=repair .
      clauses: 2=in-O
      not: die oude motoren repareert > wie oude motoren repareert @word-for-this-sense(die,wie) / dat oude motoren repareert @word-agrees-with(die,monteur) / die oude motoren repareren @verb-agrees
    one-who-does.2:
      say: S de=DEFINITE vrouw=woman | S2 die=RELATIVE@relative-with(die) | P2 boven=upstairs | V2 woont=live , | V is=be | C architect=architect .
      clauses: 2=in-S
      not: die boven woont > die woont boven @verb-last-in-subclause / dat boven woont @word-agrees-with(die,vrouw) / wie boven woont @word-for-this-sense(die,wie)
    one-who-does.3:
      say: V is=be | S dit=this | C de=DEFINITE veerboot=ferry | S2 die=RELATIVE@relative-with(die) | P2 naar=to het=DEFINITE eiland=island | V2 gaat=go ?
      clauses: 2=in-C
      also: is dit de veerboot naar het eiland?
    one-who-does.4:
      say: S we=we | V hebben=need | O vrijwilligers=volunteer | Vb nodig=need+PART | S2 die=RELATIVE@relative-with(die) | O2 twee=two talen=language | M2 vloeiend=fluently | V2 spreken=speak .
      clauses: 2=in-O
      also:
        - S V O Vb S2 M2 O2 V2
        - S V O S2 (O2 M2) V2 Vb
    one-who-does.5:
      say: S mijn=my buren=neighbor | V hebben=have | O een=INDEFINITE puppy=puppy | S2 die=RELATIVE@word-agrees-with(die,puppy) | T2 de=DEFINITE hele=whole>all nacht=night | V2 blaft=bark .
      clauses: 2=in-O
      not: die > wie @word-for-this-sense(die,wie) / wat @relative-with(die) / die hij @word-not-needed(hij)
    thing-acted-on.1:
      say: S de=DEFINITE taart=pie | O2 die=RELATIVE@relative-with(die) | S2 Tom=tom | V2 heeft=AUXILIARY | V2b gebakken=bake+PARTICIPLE , | V is=be | C heerlijk=delicious .
      clauses: 2=in-S
      also: S O2 S2 V2b V2 , V C
      not: die Tom > Tom @word-needed(die) / dat Tom @word-agrees-with(die,taart) / wat Tom @relative-with(die)
    thing-acted-on.2:
      say: S ik=i | V kan=can | O het=DEFINITE document=document | O2 dat=RELATIVE@noun-gender(document,NEUTER) | S2 u=you:u+POLITE | V2 hebt=AUXILIARY | V2b gestuurd=send+PARTICIPLE | X niet=not | Vb openen=open .
      clauses: 2=in-O
      also:
        - S V O O2 S2 V2b V2 X Vb
        - S V O X Vb O2 S2 (V2 V2b)
        - O O2 S2 (V2 V2b) , V S X Vb
      not: dat u > die u @noun-gender(document,NEUTER) / u @word-needed(dat) / dat u het @word-not-needed(het)
    thing-acted-on.3:
      say: S Sara=sara | V draagt=wear | O de=DEFINITE ketting=necklace | O2 die=RELATIVE@relative-with(die) | S2 Omar=omar | R2@receiver-before-verb haar=she | V2 heeft=AUXILIARY | V2b gegeven=give+PARTICIPLE .
      clauses: 2=in-O
      also: S V O O2 S2 R2 V2b V2
      not: die Omar haar heeft > die Omar heeft haar @verb-last-in-subclause / Omar haar heeft @word-needed(die) / dat Omar haar heeft @word-agrees-with(die,ketting)
    thing-acted-on.4:
      say: S de=DEFINITE boekhouder=accountant | O2 die=RELATIVE@relative-with(die) | S2 we=we | V2 hebben=AUXILIARY | V2b aangenomen=hire+PARTICIPLE , | V is=be | C heel=very betrouwbaar=reliable .
      clauses: 2=in-S
      also: S O2 S2 V2b V2 , V C
    thing-acted-on.5:
      say: P waar=where | V zijn=be | S de=DEFINITE souvenirs=souvenir | O2 die=RELATIVE@relative-with(die) | S2 je=you | V2 hebt=AUXILIARY | V2b gekocht=buy+PARTICIPLE ?
      clauses: 2=in-S
      also: P V S O2 S2 V2b V2
    story.1:
      say: S Mia=mia | V kan=can | O de=DEFINITE handschoenen=glove | X niet=not | Vb vinden=find | O2 die=RELATIVE | S2 ze=she | T2 vorige=last-previous winter=winter | V2 heeft=AUXILIARY gebreid=knit+PARTICIPLE .
      clauses: 2=in-O
    story.2:
      say: S ze=she | V vraagt=ask | O het=it | R aan=to:aan meneer_Silva=mr-silva , | X@aside-after-phrase de=DEFINITE buurman=neighbor:de_buurman | S2 die=RELATIVE | O2 alles=everything | V2 opmerkt=notice:opmerken .
      clauses: 2=in-X
    story.3:
      say: S ik=i | V ken=know-person | O een=INDEFINITE dief=thief | S2 die=RELATIVE | O2 zachte=soft , warme=warm dingen=thing | V2 steelt=steal .
      clauses: 2=in-O
    story.4:
      say: P in=in zijn=his kelder=basement | V liggen=lie>PROGRESSIVE | S drie=three piepkleine=tiny katjes=kitten | Pb op=on de=DEFINITE handschoenen=glove | Vb te=INFINITIVE slapen=sleep .
    story.5:
      say: S Mia=mia | V vergeeft=forgive | O hun=their moeder=mother | L2 en=and | V2 brengt=bring | R2 haar=she | X2 ook=also nog=still>also | O2 een=INDEFINITE sjaal=scarf .
      clauses: 2=main
  questions:
    - Waar zijn de handschoenen? | In een kelder. | In een tuin. | Onder een bed.
    - Wat brengt Mia de moederpoes? | Een sjaal. | Wat melk. | Een kussen.

arrangements:
  title: Afspraken
  patterns:
    real-condition:
      name: Zeggen wat er onder een voorwaarde gebeurt
      shape:
        - als S … V , dan V S …
        - S V … als S … V
      notes: condition-with(als) verb-last-after(als) correlative-opens-main(dan)
      forms: het regent morgen → als het morgen regent
    exception-or-requirement:
      name: De enige uitzondering of eis noemen
      shape:
        - S V … , tenzij S … V
        - S V … , zolang S … V
      notes: unless-with(tenzij) as-long-as-with(zolang) verb-last-in-subclause
  sentences:
    real-condition.1:
      say: L2 als=if@condition-with(als) | S2 het=it | T2 morgen=tomorrow | V2 regent=rain-verb , | L@correlative-opens-main(dan) [ dan=then ] | V zeggen=cancel:afzeggen | S we=we | O de=DEFINITE picknick=picnic | Vb af=cancel:afzeggen+PART .
      also:
        - S V O Vb L2 S2 T2 V2
        - S V O Vb L2 S2 V2 T2
        - L2 S2 V2 T2 , L V S O Vb
        - S V , L2 S2 T2 V2 , O Vb
      not: zeggen we > we zeggen @verb-second / zegt we @verb-agrees / afzeggen we @split-verb(afzeggen)
    real-condition.2:
      say: L2 als=if@condition-with(als) | S2 u=you:u+POLITE | X2 zich=REFLEXIVE | T2 vandaag=today | V2 inschrijft=register , | V krijgt=get | S u=you:u+POLITE | O korting=discount .
      also:
        - S V O L2 S2 X2 T2 V2
        - S V , L2 S2 X2 T2 V2 , O
      not: vandaag inschrijft , krijgt u > vandaag inschrijft , u krijgt @verb-first-after-clause / schrijft vandaag in , krijgt u @verb-last-after(als) / vandaag inschrijven , krijgt u @verb-agrees
    real-condition.3:
      say: V bel=call+IMPERATIVE | O [ me=i ] | T meteen=immediately | L2 als=if@condition-with(als) | S2 de=DEFINITE pijn=pain | C2 erger=bad:erg+COMPARATIVE | V2 wordt=become .
      also: L2 S2 C2 V2 , V O T
      not: als de pijn erger wordt > als de pijn wordt erger @verb-last-after(als) / of de pijn erger wordt @word-for-this-sense(als,of) / toen de pijn erger wordt @word-for-this-sense(als,toen)
    real-condition.4:
      say: L2 als=if@condition-with(als) | S2 Leo=leo | O2 zijn=his visum=visa | V2 krijgt=get , | V vliegt=fly | S hij=he | P naar=to India=india .
      also:
        - Leo vliegt naar India als hij zijn visum krijgt.
        - als hij zijn visum krijgt, vliegt Leo naar India.
        - Leo vliegt, als hij zijn visum krijgt, naar India.
    real-condition.5:
      say: V kan=can | S ik=i | O [ mijn=my ] geld=money>refund | Vb terugkrijgen=get:terugkrijgen | L2 als=if@condition-with(als) | S2 de=DEFINITE sandalen=sandal | X2 niet=not | V2 passen=fit ?
      also:
        - L2 S2 X2 V2 , V S O Vb
        - V S , L2 S2 X2 V2 , O Vb
    exception-or-requirement.1:
      say: S ik=i | V bel=call | O je=you | X niet=not , | L2 tenzij=unless@unless-with(tenzij) | S2 het=it | C2 dringend=urgent | V2 is=be .
      also: L2 S2 C2 V2 , V S O X
      not: tenzij het dringend is > tenzij het is dringend / tenzij is het dringend @verb-last-after(tenzij) / zonder het dringend is @unless-with(tenzij)
    exception-or-requirement.2:
      say: S je=you | V mag=may-allowed | O mijn=my busje=van | Vb lenen=borrow , | L2 zolang=as-long-as@as-long-as-with(zolang) | S2 je=you | X2 [ maar=only:maar ] | M2 voorzichtig=carefully | V2 rijdt=drive .
      also:
        - L2 S2 X2 M2 V2 , V S O Vb
        - O V S Vb , L2 S2 X2 M2 V2
        - S V , L2 S2 X2 M2 V2 , O Vb
      not: voorzichtig rijdt > rijdt voorzichtig @verb-last-after(zolang) / voorzichtig rijd / voorzichtig rijden @verb-agrees
    exception-or-requirement.3:
      say: S we=we | V krijgen=get | O geen=none>not tafel=table , | L2 tenzij=unless@unless-with(tenzij) | S2 we=we | O2 een=INDEFINITE reservering=reservation | V2 hebben=have .
      also: L2 S2 O2 V2 , V S O
    exception-or-requirement.4:
      say: S elk=every>any hostel=hostel | V is=be | C prima=fine-acceptable , | L2 zolang=as-long-as@as-long-as-with(zolang) | S2 het=it | X2 [ maar=only:maar ] | C2 schoon=clean | V2 is=be .
      also: L2 S2 X2 C2 V2 , V S C
    exception-or-requirement.5:
      say: S het=DEFINITE orkest=orchestra | V speelt=play-music | P buiten=outdoors , | L2 tenzij=unless@unless-with(tenzij) | S2 het=it | V2 stormt=storm:stormen .
      also:
        - L2 S2 V2 , V S P
        - S V , L2 S2 V2 , P
      not: tenzij het stormt > tenzij stormt het @verb-last-after(tenzij) / zonder het stormt / behalve het stormt @unless-with(tenzij)
    story.1:
      say: L2 als=if | S2 jij=you | T2 zaterdag=saturday | V2 oppast=babysit , | V kook=cook | S ik=i | T 's_avonds=in+evening>dinner | R voor=for je=you .
    story.2:
      say: S Nina=nina | V aarzelt=hesitate , | L2 want=because:want | S2 ze=she | V2 herinnert=remember | X2 zich=REFLEXIVE | O2 zijn=his vreselijke=horrible koolsoep=cabbage+soup | T2 nog=still .
      clauses: 2=main
    story.3:
      say: S Sara=sara en=and ik=i | V missen=miss-event | O het=DEFINITE jazzconcert=jazz+concert , | L2 tenzij=unless | S2 jij=you | V2 helpt=help .
    story.4:
      say: S ik=i | V kom=come , | L2 zolang=as-long-as | S2 je=you | X2 maar=only:maar | V2 belooft=promise | X3 niet=not | V3 te=INFINITIVE koken=cook !
      clauses: 3=O2
    story.5:
      say: T op=on zaterdag=saturday | V bestelt=order | S Omar=omar | O pizza=pizza , | L2 en=and | S2 zijn=his dochter=daughter | V2 bedankt=thank | O2 Nina=nina | M2 hartelijk=warmly .
      clauses: 2=main
  questions:
    - Waar willen Omar en Sara naartoe? | Naar een concert. | Naar een bruiloft. | Naar een restaurant.
    - Wat moet Omar beloven? | Dat hij niet kookt. | Dat hij niet te laat komt. | Dat hij niet zingt.

what-happened:
  title: Wat er gebeurde
  patterns:
    background-and-event:
      name: Zeggen wat er gaande was toen er iets gebeurde
      shape:
        - S was … aan het Vb toen S V
        - terwijl S … V , V S …
      notes: background-and-event(was_aan_het,toen) when-with(toen) accompanying-with(terwijl)
      forms:
        - ik strijk → ik was aan het strijken
        - slapen → sliep
        - horen → hoorde
    before-after-doing:
      name: De ene handeling voor of na de andere plaatsen
      shape:
        - S V … voordat S … V
        - nadat S … had Vb , V S …
      notes: before-with(voordat) after-with(nadat) verb-last-in-subclause
      forms:
        - voor het eten → voordat we eten
        - na het eten → nadat we hebben gegeten
  sentences:
    background-and-event.1:
      say: S ik=i | V was=be+PAST | O een=INDEFINITE overhemd=shirt | Vb aan_het=PROGRESSIVE@progressive-with(aan_het) strijken=iron-verb | L2 toen=when-link:toen@when-with(toen) | S2 de=DEFINITE telefoon=phone | V2 ging=go+PAST>ring-verb .
      also:
        - L2 S2 V2 , V S O Vb
        - S V , L2 S2 V2 , O Vb
      not: toen > als @word-for-this-sense(toen,als) / dan / tijdens @when-with(toen)
    background-and-event.2:
      say: S Nina=nina | V bezeerde=hurt-injure+PAST | O haar=her pols=wrist | L2 terwijl=while@accompanying-with(terwijl) | S2 ze=she | O2 tennis=tennis | V2 speelde=play+PAST .
      also:
        - L2 S2 O2 V2 , V S O
        - terwijl Nina tennis speelde, bezeerde ze haar pols.
        - S V , L2 S2 O2 V2 , O
      not: terwijl ze tennis speelde > tijdens ze tennis speelde @word-for-this-sense(terwijl,tijdens) / terwijl ze speelde tennis @verb-last-after(terwijl) / terwijl ze tennis speelt @tense-matches-time
    background-and-event.3:
      say: S we=we | V reden=drive+PAST>cross | T [ net=just ] | P over=over:over>cross de=DEFINITE brug=bridge | L2 toen=when-link:toen@when-with(toen) | S2 de=DEFINITE motor=engine | V2 afsloeg=stop:afslaan+PAST .
      also:
        - L2 S2 V2 , V S T P
        - we reden net de brug over toen de motor afsloeg.
        - toen de motor afsloeg, reden we net de brug over.
    background-and-event.4:
      say: L2 terwijl=while@accompanying-with(terwijl) | S2 iedereen=everyone | V2 sliep=sleep+PAST , | V drong=enter:binnendringen+PAST | S een=INDEFINITE inbreker=burglar | O het=DEFINITE huis=house | Vb binnen=enter:binnendringen+PART .
      also:
        - S V O Vb L2 S2 V2
        - S V , L2 S2 V2 , O Vb
      not: sliep , drong een inbreker > sliep , een inbreker drong @verb-first-after-clause / sliepen , drong een inbreker @verb-agrees / slaapt , drong een inbreker @tense-matches-time
    background-and-event.5:
      say: O wat=what | V was=be+PAST | S u=you:u+POLITE | Vb aan_het=PROGRESSIVE@progressive-with(aan_het) doen=do | L2 toen=when-link:toen | S2 u=you:u+POLITE | O2 de=DEFINITE explosie=explosion | V2 hoorde=hear+PAST ?
      also: L2 S2 O2 V2 , O V S Vb
    before-after-doing.1:
      say: V was=wash+IMPERATIVE | O je=your handen=hand | L2 voordat=before@before-with(voordat) | S2 je=you | O2 de=DEFINITE wond=wound | V2 aanraakt=touch .
      also: L2 S2 O2 V2 , V O
      not: de wond aanraakt > raakt de wond aan / aanraakt de wond @verb-last-after(voordat) / de wond aanraken @verb-agrees
    before-after-doing.2:
      say: L2 nadat=after:nadat@after-with(nadat) | S2 ze=she | O2 haar=her koffer=suitcase | V2 had=AUXILIARY+PAST | V2b uitgepakt=unpack+PARTICIPLE , | V deed=do+PAST>take | S Mia=mia | O een=INDEFINITE kort=short dutje=nap .
      also:
        - L2 S2 O2 V2b V2 , V S O
        - S V O L2 S2 O2 (V2 V2b)
        - S V , L2 S2 O2 (V2 V2b) , O
        - nadat Mia haar koffer had uitgepakt, deed ze een kort dutje.
        - nadat Mia haar koffer uitgepakt had, deed ze een kort dutje.
      not: nadat > na @word-for-this-sense(nadat,na) / achter / naar @after-with(nadat)
    before-after-doing.3:
      say: S ik=i | V bekijk=check:bekijken | T altijd=always | O het=DEFINITE weerbericht=forecast | L2 voordat=before@before-with(voordat) | S2 ik=i | V2 ga=go vissen=fish-verb .
      also:
        - S V O T L2 S2 V2
        - L2 S2 V2 , V S (T O)
        - S V , L2 S2 V2 , T O
        - (T V S O / O V S T) L2 S2 V2
    before-after-doing.4:
      say: V voeg=add+IMPERATIVE | O de=DEFINITE andere=other ingrediënten=ingredient | Vb toe=add+PART | L2 nadat=after:nadat@after-with(nadat) | S2 de=DEFINITE boter=butter | V2 is=AUXILIARY | V2b gesmolten=melt+PARTICIPLE .
      also:
        - V O Vb L2 S2 V2b V2
        - L2 S2 (V2 V2b) , V O Vb
        - V , L2 S2 (V2 V2b) , O Vb
    before-after-doing.5:
      say: S ze=they | V bespraken=discuss+PAST | O de=DEFINITE overeenkomst=agreement | L2 voordat=before@before-with(voordat) | S2 ze=they | O2 die=that>it | V2 ondertekenden=sign+PAST .
      also:
        - L2 S2 O2 V2 , V S O
        - voordat ze de overeenkomst ondertekenden, bespraken ze die.
        - ze bespraken de overeenkomst voordat ze ondertekenden.
        - voordat ze ondertekenden, bespraken ze de overeenkomst.
      not: voordat ze die ondertekenden > voordat ze ondertekenden die @verb-last-after(voordat) / voordat die te ondertekenen @word-needed(ze) / eerder ze die ondertekenden @word-for-this-sense(voordat,eerder)
    story.1:
      say: S Leo=leo | V stond=stand+PAST>PROGRESSIVE | M met=with Mia=mia | P op=on>at het=DEFINITE vliegveld=airport | Vb te=INFINITIVE wachten=wait | L2 toen=when-link:toen | S2 hij=he | O2 een=INDEFINITE probleem=problem | V2 ontdekte=discover+PAST>notice .
    story.2:
      say: L2 voordat=before | S2 ik=i | P2 van=from huis=home | V2 ging=go+PAST>leave , | V heb=AUXILIARY | S ik=i | O mijn=my paspoort=passport | P op=on>in een=INDEFINITE veilige=safe plek=place | Vb gelegd=put+PARTICIPLE , | L3 maar=but | P3 waar=where ?
      clauses: 3=main
    story.3:
      say: L2 nadat=after:nadat | S2 ze=she | O2 al=all zijn=his bagage=luggage | V2 had=AUXILIARY+PAST doorzocht=search-through+PARTICIPLE , | V ging=go+PAST>sit-down | S Mia=mia | M zuchtend=sigh+PARTICIPLE | Vb zitten=sit-down .
    story.4:
      say: S Leo=leo | V was=be+PAST | O een=INDEFINITE taxi=taxi | Vb aan_het=PROGRESSIVE bellen=call | L2 toen=when-link:toen | S2 ze=she | M2 plotseling=suddenly | V2@verb-last-after(toen) begon=begin+PAST te=INFINITIVE giechelen=giggle .
    story.5:
      say: O wat=what | V heb=have>hold | S je=you | P daar=there in=in je=your andere=other hand=hand ?
  questions:
    - Waar was het paspoort? | In Leo's hand. | In Leo's bagage. | Bij Leo thuis.
    - Wat was Leo aan het doen toen Mia begon te giechelen? | Een taxi bellen. | Een ticket kopen. | Een koffer openmaken.

goals:
  title: Doelen
  patterns:
    own-purpose:
      name: Zeggen waarvoor je iets doet
      shape: S V … om … te V
      notes: purpose-with(om) fixed-pair(om,te) infinitive-last
      forms: een restaurant openen → om een restaurant te openen
    purpose-for-others:
      name: Iets doen met het oog op een ander
      shape: S V … , zodat S … V
      notes: purpose-for-other-with(zodat) verb-last-after(zodat)
      forms: ik kan alles vertalen → zodat ik alles kan vertalen
  sentences:
    own-purpose.1:
      say: S Tom=tom | V spaart=save-money | O [ geld=money ] | L2 om=so-that:om@purpose-with(om) | O2 een=INDEFINITE restaurant=restaurant | V2 te=INFINITIVE openen=open .
      also: L2 O2 V2 , V S O
      not: om een restaurant te openen > om te openen een restaurant @infinitive-last / om een restaurant openen @fixed-pair(om,te) / voor een restaurant te openen @purpose-with(om)
    own-purpose.2:
      say: S ik=i | V doe=do | O [ aan=PARTICLE ] yoga=yoga | L2 om=so-that:om@purpose-with(om) | O2 stress=stress | V2 te=INFINITIVE verminderen=reduce .
      also: L2 O2 V2 , V S O
      not: om > voor / naar @purpose-with(om) / zodat @word-for-this-sense(om,zodat)
    own-purpose.3:
      say: S Nina=nina | V studeert=study | M hard=hard-adv | L2 om=so-that:om@purpose-with(om) | O2 een=INDEFINITE beurs=scholarship | V2 te=INFINITIVE krijgen=get .
      also: L2 O2 V2 , V S M
      not: te krijgen > krijgen @fixed-pair(om,te) / te krijgt / te gekregen @verb-form-after(te,INFINITIVE)
    own-purpose.4:
      say: S we=we | V beklommen=climb:beklimmen+PAST | O de=DEFINITE heuvel=hill | L2 om=so-that:om@purpose-with(om) | O2 de=DEFINITE zonsopgang=sunrise | V2 te=INFINITIVE zien=see>watch .
      also: L2 O2 V2 , V S O
    own-purpose.5:
      say: V druk=press+IMPERATIVE | O op=on de=DEFINITE groene=green knop=button | L2 om=so-that:om@purpose-with(om) | O2 de=DEFINITE betaling=payment | V2 te=INFINITIVE bevestigen=confirm .
      also: L2 O2 V2 , V O
    purpose-for-others.1:
      say: V spreekt=speak+IMPERATIVE | S@subject-after-verb u=you:u+POLITE | M langzaam=slowly , | L2 zodat=so-that@purpose-for-other-with(zodat) | S2 ik=i | O2 alles=everything | V2 kan=can | V2b vertalen=translate .
      also: V S M , L2 S2 O2 V2b V2
      not: zodat ik alles kan > zodat ik kan alles / zodat kan ik alles @verb-last-after(zodat) / om ik alles kan @word-for-this-sense(zodat,om)
    purpose-for-others.2:
      say: S Omar=omar | V deed=close:dichtdoen+PAST | O de=DEFINITE gordijnen=curtain | Vb dicht=close:dichtdoen+PART , | L2 zodat=so-that@purpose-for-other-with(zodat) | S2 Sara=sara | V2 kon=can+PAST | V2b slapen=sleep .
      also: S V O Vb , L2 S2 V2b V2
      not: zodat Sara kon > om Sara kon @word-for-this-sense(zodat,om) / zodat kon Sara @verb-last-after(zodat) / zodat Sara konden @verb-agrees
    purpose-for-others.3:
      say: S ik=i | V hou=hold | O de=DEFINITE ladder=ladder | Vb vast=hold+PART , | L2 zodat=so-that@purpose-for-other-with(zodat) | S2 u=you:u+POLITE | X2 niet=not | V2 valt=fall .
      not: niet valt > valt niet @negation-before-verb-in-subclause / niet vallen @verb-agrees / geen valt @word-for-this-sense(niet,geen)
    purpose-for-others.4:
      say: S we=we | V fluisteren=whisper , | L2 zodat=so-that@purpose-for-other-with(zodat) | S2 de=DEFINITE kinderen=child | O2 ons=we | X2 niet=not | V2 horen=hear .
    purpose-for-others.5:
      say: S ze=she | V tekende=draw+PAST | O een=INDEFINITE schema=diagram , | L2 zodat=so-that@purpose-for-other-with(zodat) | S2 iedereen=everyone | O2 het=it | V2 kon=can+PAST | V2b begrijpen=understand .
      also: S V O , L2 S2 O2 V2b V2
    story.1:
      say: S Tom=tom | V verkoopt=sell | O zijn=his busje=van | L2 om=so-that:om | O2 apparatuur=equipment | M2 voor=for zijn=his nieuwe=new restaurant=restaurant | V2 te=INFINITIVE kopen=buy .
    story.2:
      say: T op=on de=DEFINITE eerste=first avond=evening | V is=exist | X er=PLACEHOLDER | S geen=none stroom=electricity:de_stroom | P in=in de=DEFINITE buurt=neighborhood .
    story.3:
      say: S meneer_Silva=mr-silva | V brengt=bring | O kaarsen=candle , | L2 zodat=so-that | S2 Tom=tom | V2 kan=can koken=cook .
    story.4:
      say: S het=DEFINITE enige=only-adj verlichte=bright:verlicht raam=window in=in>on de=DEFINITE straat=street | V trekt=attract:trekken | T al_gauw=soon:al_gauw | O een=INDEFINITE nieuwsgierige=curious menigte=crowd .
    story.5:
      say: T de=DEFINITE volgende=next avond=evening | V doet=turn-off:uitdoen | S Tom=tom | X zelf=self | O de=DEFINITE lampen=light-lamp | Vb uit=turn-off:uitdoen+PART .
  questions:
    - Wat verkoopt Tom? | Zijn busje. | Zijn fornuis. | Zijn appartement.
    - Wat lokt de mensen naar het restaurant? | Het licht achter het raam. | De geur van het eten. | De lage prijzen.

passing-it-on:
  title: Doorvertellen
  patterns:
    reporting-statements:
      name: Vertellen wat iemand gezegd heeft
      shape:
        - S zei dat S … V
        - S vertelde R dat S … V
      notes: that-clause-with(dat) verb-last-after(dat) reported-tense-shifts
      forms:
        - ik ben uitgeput → ze zei dat ze uitgeput was
        - zal → zou
    question-inside:
      name: Een vraag in een zin opnemen
      shape:
        - S V waar S … V
        - S vraagt of S … V
      notes: indirect-question-order indirect-question-with(of)
      forms:
        - waar is de apotheek? → waar de apotheek is
        - is het gratis? → of het gratis is
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V zei=say+PAST | L2 dat=that-clause@that-clause-with(dat) | S2 ze=she | C2 uitgeput=exhausted | V2 was=be+PAST@reported-tense-shifts .
      clauses: 2=O
      not: dat ze uitgeput was > ze uitgeput was @word-needed(dat) / dat was ze uitgeput @verb-last-after(dat) / wat ze uitgeput was @that-clause-with(dat)
    reporting-statements.2:
      say: S de=DEFINITE verhuurder=landlord | V vertelde=tell+PAST | R [ me=i ] | L2 dat=that-clause@that-clause-with(dat) | S2 elektriciteit=electricity | P2 bij=at de=DEFINITE huur=rent-noun | C2 inbegrepen=include:inbegrepen_zijn | V2 was=be+PAST .
      clauses: 2=O
      also:
        - S V R L2 S2 (P2 (C2 V2))
        - S V R L2 P2 S2 (C2 V2)
    reporting-statements.3:
      say: S Nina=nina | V zegt=say | L2 dat=that-clause@that-clause-with(dat) | S2 ze=she | C2 allergisch=allergic | V2 is=be | M2 voor=for>to pinda's=peanut .
      clauses: 2=O
      also: S V L2 S2 (C2 M2) V2
      not: dat ze allergisch is > dat ze is allergisch @complement-before-verb / ze allergisch is @word-needed(dat) / dat ze allergisch ben @verb-agrees
    reporting-statements.4:
      say: S je=you | V zei=say+PAST>tell | R [ tegen=to:tegen me=i ] | L2 dat=that-clause | S2 de=DEFINITE saus=sauce | X2 niet=not | C2 pittig=spicy | V2 was=be+PAST@reported-tense-shifts !
      clauses: 2=O
      also: je zei me dat de saus niet pittig was!
      not: niet pittig was > was niet pittig / niet was pittig @verb-last-after(dat) / geen pittig was @word-for-this-sense(niet,geen)
    reporting-statements.5:
      say: S de=DEFINITE luchtvaartmaatschappij=airline | V kondigde=announce+PAST | Vb aan=announce+PART | L2 dat=that-clause | S2 de=DEFINITE vlucht=flight | O2 vertraging=delay>late | V2 zou=FUTURE+PAST@reported-tense-shifts hebben=have>be .
      clauses: 2=O
      also: de luchtvaartmaatschappij kondigde aan dat de vlucht vertraging hebben zou.
    question-inside.1:
      say: V weet=know | S u=you:u+POLITE | P2 waar=where@indirect-question-order | S2 de=DEFINITE dichtstbijzijnde=near-adj+SUPERLATIVE apotheek=pharmacy | V2 is=be ?
      clauses: 2=O
      not: waar de dichtstbijzijnde apotheek is > waar is de dichtstbijzijnde apotheek @indirect-question-order / de dichtstbijzijnde apotheek waar is @question-word-first / dat waar de dichtstbijzijnde apotheek is @word-not-needed(dat)
    question-inside.2:
      say: S Mia=mia | V vroeg=ask+PAST | L2 of=whether@indirect-question-with(of) | S2 de=DEFINITE levering=delivery | C2 gratis=free-of-charge | V2 was=be+PAST .
      clauses: 2=O
      not: of de levering gratis was > als de levering gratis was @word-for-this-sense(of,als) / of de levering was gratis / of was de levering gratis @indirect-question-order
    question-inside.3:
      say: S ik=i | V weet=know>remember | X niet=not meer=more | O2 hoeveel=how-much@indirect-question-order | S2 de=DEFINITE verzekering=insurance | V2 kost=cost .
      clauses: 2=O
      also: O2 S2 V2 , V S X
      not: hoeveel de verzekering kost > hoeveel kost de verzekering @indirect-question-order / dat hoeveel de verzekering kost @word-not-needed(dat) / hoeveel de verzekering kosten @verb-agrees
    question-inside.4:
      say: S de=DEFINITE professor=professor | V legde=explain+PAST | Vb uit=explain+PART | M2 waarom=why@indirect-question-order | S2 het=DEFINITE experiment=experiment | V2 was=AUXILIARY+PAST | V2b mislukt=fail+PARTICIPLE .
      clauses: 2=O
      also: S V Vb M2 S2 V2b V2
    question-inside.5:
      say: V kunt=can | S u=you:u+POLITE | X [ even=SOFTENER ] | Vb nakijken=check:nakijken | L2 of=whether@indirect-question-with(of) | S2 mijn=my pakket=package | V2 is=AUXILIARY | V2b aangekomen=arrive+PARTICIPLE ?
      clauses: 2=O
      also: V S X Vb L2 S2 V2b V2
    story.1:
      say: S Leo=leo | V vertelt=tell | R Tom=tom | L2 dat=that-clause | X2@existence-with(er) er=PLACEHOLDER | T2 vanavond=tonight | S2 een=INDEFINITE beroemde=famous restaurantrecensent=restaurant+critic | V2 komt=come .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V weet=know | X niet=not | C2 wie=who | S2 de=DEFINITE recensent=critic | V2 is=be , | L3 dus=so | S3 elke=every gast=guest | V3 krijgt=get | O3 een=INDEFINITE gratis=free-of-charge toetje=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T om=at:om middernacht=midnight | V belt=call | S Leo=leo | L2 en=and | S2 hij=he | V2 vraagt=ask | L3 of=whether | S3 de=DEFINITE avond=evening | M3 goed=well | V3 is=AUXILIARY verlopen=go:verlopen+PARTICIPLE .
      clauses: 2=main 3=O2
    story.4:
      say: S iedereen=everyone | V was=be+PAST | C verrukt=delighted , | L2 maar=but | S2 welke=which gast=guest | V2 was=be+PAST | C2 de=DEFINITE recensent=critic ?
      clauses: 2=main
    story.5:
      say: "X sorry=sorry , | S ik=i | V heb=AUXILIARY | Xb me=REFLEXIVE | O in=in de=DEFINITE datum=date | Vb vergist=confuse-mix-up:zich_vergissen+PARTICIPLE : | S2 de=DEFINITE recensent=critic | V2 komt=come | T2 morgen=tomorrow ."
      clauses: 2=main
  questions:
    - Wat geeft Tom aan elke gast? | Een toetje. | Een kop koffie. | Korting.
    - Waarom zegt Leo sorry? | Hij heeft de verkeerde dag genoemd. | Hij is vergeten te betalen. | Hij heeft Tom wakker gemaakt.

at-work:
  title: Op het werk
  patterns:
    asking-someone-to:
      name: Iemand iets vragen of opdragen
      shape:
        - S vraagt R om … te V
        - S wil dat S … V
      notes: ask-someone-with(te) infinitive-last that-clause-with(dat)
      forms:
        - voorbereiden → om voor te bereiden
        - ik kom → wilt u dat ik kom?
    how-long-since:
      name: Zeggen hoelang en sinds wanneer
      shape:
        - S V al T …
        - S V sinds T …
      notes: present-for-continuing duration-with(al) since-with(sinds)
      forms:
        - zes jaar → ze werkt hier al zes jaar
        - dinsdag → we wachten al sinds dinsdag
  sentences:
    asking-someone-to.1:
      say: S mevrouw_Novak=ms-novak | V vroeg=ask-request+PAST | R Mia=mia | L2 [ om=LINKER ] | O2 een=INDEFINITE presentatie=presentation | V2 voor=prepare+PART te=INFINITIVE@ask-someone-with(te) bereiden=prepare .
      clauses: 2=O
      not: voor te bereiden > te voorbereiden @word-before-word(voor,te) / voorbereiden @word-needed(te) / voor te bereidt @verb-form-after(te,INFINITIVE)
    asking-someone-to.2:
      say: S mijn=my baas=boss | V zei=say+PAST>tell-instruct | L2 dat=that-clause | S2 ik=i | O2 de=DEFINITE website=website | V2 moest=must+PAST@ask-someone-with(moest) bijwerken=update .
      clauses: 2=O
      also: mijn baas zei dat ik de website bijwerken moest.
    asking-someone-to.3:
      say: V wilt=want | S u=you:u+POLITE | L2 dat=that-clause@ask-someone-with(dat) | S2 ik=i | O2 de=DEFINITE vergadering=meeting | V2 bijwoon=attend ?
      clauses: 2=O
      not: dat ik de vergadering bijwoon > mij de vergadering bijwonen @ask-someone-with(dat) / dat ik bijwoon de vergadering @verb-last-after(dat) / ik de vergadering bijwoon @word-needed(dat)
    asking-someone-to.4:
      say: S Omar=omar | V zei=say+PAST>tell-instruct | R tegen=to:tegen zijn=his leerlingen=student:de_leerling | L2 dat=that-clause | S2 ze=they | O2 hem=he | X2 niet=not | V2 mochten=may-allowed+PAST@negative-command-with(niet_mogen) onderbreken=interrupt .
      clauses: 2=O
      also:
        - R V S L2 S2 O2 X2 V2
        - Omar zei zijn leerlingen dat ze hem niet mochten onderbreken.
        - Omar zei dat zijn leerlingen hem niet mochten onderbreken.
        - Omar zei tegen zijn leerlingen dat ze hem niet onderbreken mochten.
    asking-someone-to.5:
      say: V vraag=ask-request+IMPERATIVE | R ze=they | X [ alstublieft=please:alstublieft+POLITE ] | L2 [ om=LINKER ] | O2 de=DEFINITE goederen=goods | T2 [ op=on ] maandag=monday | V2 te=INFINITIVE@ask-someone-with(te) leveren=deliver:leveren .
      clauses: 2=O
      also:
        - (V R X / X , V R) L2 (O2 T2) V2
        - V R L2 (O2 T2) V2 , X
        - V R X L2 O2 V2 T2
        - (X , V R L2 O2 V2 T2 / V R L2 O2 V2 T2 , X)
      not: te leveren > leveren @word-needed(te) / te geleverd / te levert @verb-form-after(te,INFINITIVE)
    how-long-since.1:
      say: S Sara=sara | V werkt=work@present-for-continuing | T [ al=already>for-duration@duration-with(al) ] zes=six jaar=year@singular-after-number | P in=in>at deze=this kliniek=clinic .
      also:
        - T V S P
        - P V S T
        - S V P T
      not: werkt al zes jaar > al zes jaar werkt @verb-second / werkt tijdens zes jaar @duration-with(al) / werkt zes jaar geleden @word-for-this-sense(al,geleden)
    how-long-since.2:
      say: T hoelang=how-long | V bent=be@present-for-continuing | S u=you:u+POLITE | X [ al=already ] | C journalist=journalist ?
      also: T X V S C
    how-long-since.3:
      say: S we=we | V wachten=wait@present-for-continuing | T [ al=already ] sinds=since@since-with(sinds) dinsdag=tuesday | O op=on>for uw=your:uw+POLITE beslissing=decision .
      also:
        - T V S O
        - S V O T
        - we wachten sinds dinsdag al op uw beslissing.
        - sinds dinsdag wachten we al op uw beslissing.
        - we wachten al op uw beslissing sinds dinsdag.
      not: wachten al sinds > wachten al uit @since-with(sinds) / hebben wachten al sinds / zijn wachten al sinds @present-for-continuing
    how-long-since.4:
      say: S hij=he | V is=be@present-for-continuing | C werkloos=unemployed | L2 sinds=since@since-with(sinds) | S2 de=DEFINITE fabriek=factory | V2 is=AUXILIARY | V2b gesloten=close+PARTICIPLE .
      also:
        - S V C L2 S2 V2b V2
        - L2 S2 (V2 V2b) , V S C
        - S V L2 S2 (V2 V2b) C
      not: sinds > van / uit / tijdens @since-with(sinds)
    how-long-since.5:
      say: S ik=i | V ben=be@present-for-continuing | O deze=this resultaten=result | T [ al=already>for-duration@duration-with(al) ] drie=three uur=hour | Vb aan_het=PROGRESSIVE analyseren=analyze .
      also: (S V T O / T V S O / O V S T) Vb
    story.1:
      say: S mevrouw_Novak=ms-novak | V vraagt=ask-request | R Mia=mia | L2 om=LINKER | O2 een=INDEFINITE logo=logo | R2 voor=for een=INDEFINITE bakkerij=bakery | V2 te=INFINITIVE ontwerpen=design-verb .
      clauses: 2=O
    story.2:
      say: S ik=i | V zit=sit>PROGRESSIVE | T al=already sinds=since maandag=monday | Vb te=INFINITIVE tekenen=draw | L2 en=and | S2 elk=every idee=idea | V2 is=be | C2 waardeloos=useless:waardeloos !
      clauses: 2=main
    story.3:
      say: S mevrouw_Novak=ms-novak | V wijst=reject | O tien=ten tekeningen=drawing | Vb af=reject+PART , | L2 maar=but | V2 staart=stare | O2 naar=to>at een=INDEFINITE eenvoudige=plain bruine=brown cirkel=circle .
      clauses: 2=main
    story.4:
      say: S ik=i | V wil=want | L2 dat=that-clause | S2 u=you:u+POLITE | O2 dit=this schitterende=magnificent koekje=cookie | R2 naar=to de=DEFINITE bakker=baker | V2 stuurt=send .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V knikt=nod | L2 en=and | V2 bedankt=thank | M2 stiekem=secretly | O2 het=DEFINITE koffiekopje=coffee+cup | S3 dat=RELATIVE | O3 de=DEFINITE kring=mark:de_kring | V3 heeft=AUXILIARY achtergelaten=leave-behind+PARTICIPLE .
      clauses: 2=main 3=in-O2
  questions:
    - Wie heeft er een logo nodig? | Een bakker. | Een dokter. | Een kapper.
    - Waar kwam de bruine cirkel vandaan? | Van een koffiekopje. | Van een kapotte pen. | Van een chocoladekoekje.

then-and-now:
  title: Vroeger en nu
  patterns:
    past-habits:
      name: Over gewoonten van vroeger praten
      shape:
        - vroeger V S …
        - S V vroeger …
      notes: past-habit-with(vroeger) form-needed(PAST)
      forms:
        - spelen → speelde, speelden
        - werken → werkte, werkten
        - zwemmen → zwom, zwommen
    start-stop-become:
      name: Beginnen, stoppen en worden
      shape:
        - S begint met …
        - S stopt met …
        - S wordt C
      notes: start-stop-with(beginnen) start-stop-with(stoppen_met) become-with(worden)
      forms:
        - beginnen → is begonnen
        - stoppen → is gestopt
        - worden → is geworden
  sentences:
    past-habits.1:
      say: T vroeger=formerly@past-habit-with(vroeger) | V speelde=play-music+PAST | S ik=i | Tb elke=every dag=day | O fluit=flute .
      also:
        - S V T Tb O
        - Tb V S T O
      not: speelde ik > ik speelde @verb-second / speel ik @tense-matches-time / speelden ik @verb-agrees
    past-habits.2:
      say: S meneer_Silva=mr-silva | V ontwierp=design-verb+PAST | T vroeger=formerly@past-habit-with(vroeger) | O motoren=engine voor=for schepen=ship .
      also: T V S O
      not: ontwierp > ontwerpt @tense-matches-time / ontwerpte @stem-changes(ontwerpen) / ontworpen @form-needed(PAST)
    past-habits.3:
      say: S we=we | V zwommen=swim+PAST | T vroeger=formerly@past-habit-with(vroeger) | Tb [ altijd=always>HABITUAL ] | P bij=at>near de=DEFINITE waterval=waterfall .
      also:
        - T V S Tb P
        - P V S T Tb
      not: zwommen > zwemmen @tense-matches-time / zwemden @stem-changes(zwemmen) / zwom @verb-agrees
    past-habits.4:
      say: V verzamelde=collect+PAST | S u=you:u+POLITE | T vroeger=formerly@past-habit-with(vroeger) | O ansichtkaarten=postcard ?
    past-habits.5:
      say: S mijn=my ouders=parent | V deden=lock+PAST | T vroeger=formerly@past-habit-with(vroeger) | O hun=their deur=door | X niet=not | Vb op_slot=lock+PART .
      also:
        - (S V O T / T V S O) X Vb
        - O V S T X Vb
        - (S V T / T V S) X O Vb
    start-stop-become.1:
      say: S Mia=mia | V is=AUXILIARY@auxiliary-choice(beginnen,zijn) | Vb begonnen=start+PARTICIPLE@start-stop-with(beginnen_met) | O met=with trainen=practice-verb:trainen>go | P in=in>to de=DEFINITE sportschool=gym .
      also:
        - S V P Vb O
        - Mia is begonnen met in de sportschool trainen.
        - S V (O (P Vb) / P O Vb)
      not: is begonnen met > heeft begonnen met @auxiliary-choice(beginnen,zijn) / is begonnen van @verb-takes-preposition(beginnen,met) / is beginnen met @verb-form-after(is,PARTICIPLE)
    start-stop-become.2:
      say: V is=AUXILIARY | S jullie=your:jullie dochter=daughter | Vb opgehouden=stop-doing:ophouden_met+PARTICIPLE@start-stop-with(ophouden_met) | L2 met=with | T2 's_nachts=at+night | V2 hoesten=cough+INFINITIVE ?
      clauses: 2=O
      also:
        - V S Vb L2 V2 T2
        - V S T2 Vb L2 V2
        - V S (L2 T2 / T2 L2) V2 Vb
      not: met > van / aan / voor @verb-takes-preposition(ophouden,met)
    start-stop-become.3:
      say: S Nina=nina | V wil=want | T na=after haar=her afstuderen=graduation | C onderzoeker=researcher | Vb worden=become@become-with(worden) .
      also:
        - T V S C Vb
        - S V C Vb T
      not: onderzoeker worden > worden onderzoeker @second-verb-last / onderzoeker bekomen @word-for-this-sense(worden,bekomen) / onderzoeker te worden @word-not-needed(te)
    start-stop-become.4:
      say: S ik=i | V ben=AUXILIARY@auxiliary-choice(stoppen,zijn) | Vb gestopt=stop-doing+PARTICIPLE@start-stop-with(stoppen_met) | O met=with scheren=shave | L2 omdat=because | S2 ik=i | O2 een=INDEFINITE baard=beard | V2 wilde=want+PAST .
      also:
        - S V O Vb L2 S2 O2 V2
        - L2 S2 O2 V2 , V S (Vb O)
      not: ben gestopt met > heb gestopt met @auxiliary-choice(stoppen,zijn) / ben gestopt @word-needed(met) / ben gestopt van @verb-takes-preposition(stoppen,met)
    start-stop-become.5:
      say: S het=DEFINITE klimaat=climate | P@place-after-subject in=in deze=this regio=region | V@verb-after-subject wordt=become@become-with(worden) | C droger=dry+COMPARATIVE .
      also:
        - P V S C
        - S V (P C)
    story.1:
      say: S meneer_Silva=mr-silva | V danste=dance+PAST | T vroeger=formerly | M met=with zijn=his vrouw=wife | P bij=at>next-to de=DEFINITE fontein=fountain .
    story.2:
      say: L2 nadat=after:nadat | S2 ze=she | V2 was=AUXILIARY+PAST gestorven=die+PARTICIPLE , | V kwam=come+PAST>go | S hij=he | P er=there:er | X niet_meer=not+more>stop-doing | L3 en=and | V3 werd=become+PAST | S3 hij=he | C3 eenzaam=lonely .
      clauses: 3=main
    story.3:
      say: T op=on een=INDEFINITE>one zondag=sunday | V neemt=take-somewhere:meenemen | S Omar=omar | O hem=he | Vb mee=take-somewhere:meenemen+PART | P naar=to die=that>there plek=place | L2 en=and | S2 hij=he | V2 begint=start | O2 haar=her lievelingslied=favorite+song | V2b te=INFINITIVE spelen=play-music .
      clauses: 2=main
    story.4:
      say: S Omars=omar+POSSESSIVE dochtertje=daughter+small | V pakt=grab:pakken | O de=DEFINITE handen=hand van=of meneer_Silva=mr-silva | L2 en=and | S2 ze=they | V2 dansen=dance .
      clauses: 2=main
    story.5:
      say: S mijn=my vrouw=wife | V trapte=step-verb:trappen+PAST | X ook=also | T altijd=always>HABITUAL | P op=on mijn=my voeten=foot !
  questions:
    - Waar dansten meneer Silva en zijn vrouw vroeger? | Bij de fontein. | Op de brug. | In hun tuin.
    - Wie danst er nu met meneer Silva? | Omars dochter. | Omars vrouw. | Omars moeder.

the-news:
  title: Het nieuws
  patterns:
    what-was-done:
      name: Zeggen wat er met iets gedaan is
      shape:
        - S wordt … Vb
        - S werd door … Vb
        - S is … Vb
      notes: passive-with(worden) agent-with(door) second-verb-last
      forms: beschadigen → wordt beschadigd → werd beschadigd → is beschadigd
    people-in-general:
      name: Zeggen wat mensen in het algemeen doen
      shape:
        - men V …
        - je V …
        - ze V …
      notes: people-in-general-with(men) people-in-general-with(je) people-in-general-with(ze)
      forms: koken → men kookt, je kookt, ze koken
  sentences:
    what-was-done.1:
      say: S de=DEFINITE oude=old brug=bridge | V werd=PASSIVE+PAST@passive-with(worden) | M door=by@agent-with(door) de=DEFINITE storm=storm | Vb beschadigd=damage-verb+PARTICIPLE .
      also:
        - S V Vb M
        - M V S Vb
      not: werd door > werd van @agent-with(door) / had door @passive-with(worden) / werden door @verb-agrees
    what-was-done.2:
      say: T gisteren=yesterday | V zijn=PASSIVE+PERFECT@passive-with(zijn) | P aan=at:aan de=DEFINITE grens=border | S twee=two mannen=man | Vb gearresteerd=arrest+PARTICIPLE .
      also:
        - (T V S / S V T) (P Vb)
        - P V T S Vb
        - S V (P Vb) T
    what-was-done.3:
      say: S de=DEFINITE bibliotheek=library | V wordt=PASSIVE@passive-with(worden) | T volgend=next jaar=year | Vb herbouwd=rebuild+PARTICIPLE .
      also:
        - T V S Vb
        - S V Vb T
      not: herbouwd > herbouwen / herbouwt / te herbouwen @verb-form-after(wordt,PARTICIPLE)
    what-was-done.4:
      say: P in=in een=INDEFINITE grot=cave | V is=PASSIVE+PERFECT@passive-with(zijn) | S een=INDEFINITE zeldzame=rare spin=spider | Vb ontdekt=discover+PARTICIPLE .
      also: S V (P Vb)
      not: is > heeft @passive-with(zijn) / heeft geweest @passive-with(zijn) / zijn @verb-agrees
    what-was-done.5:
      say: S we=we | V zijn=PASSIVE+PERFECT@passive-with(zijn) | X niet=not | M voor=for>about de=DEFINITE risico's=risk | Vb gewaarschuwd=warn+PARTICIPLE .
      also:
        - S V X Vb M
        - M V S X Vb
        - S V M X Vb
    people-in-general.1:
      say: P in=in India=india | V kookt=cook | S men=one-general>people@people-in-general-with(men) | M met=with veel=many verschillende=different specerijen=spice .
      also: S V (P M)
      not: kookt men > koken men / kook men @verb-agrees / men kookt @verb-second
    people-in-general.2:
      say: S mensen=people@people-in-general-with(mensen) | V verspillen=waste | O een=INDEFINITE enorme=huge hoeveelheid=amount eten=food .
    people-in-general.3:
      say: S je=you>one-general@people-in-general-with(je) | V moet=must>should | X niet=not | O elke=every krantenkop=headline | Vb geloven=believe .
      also: X O V S Vb
      not: je moet > een moet / man moet @people-in-general-with(je) / je moeten @verb-agrees
    people-in-general.4:
      say: M hoe=how | V vieren=celebrate | S ze=they>people@people-in-general-with(ze) | P hier=here | T normaal=normally | O een=INDEFINITE bruiloft=wedding ?
      also: M V S (T (P O) / P O T)
    people-in-general.5:
      say: P in=in kustdorpen=coastal+village | V eet=eat | S men=one-general>people@people-in-general-with(men) | X over_het_algemeen=generally | O meer=more vis=fish .
      also:
        - S V (P X) O
        - S V X O P
        - X V S (P O)
      not: eet men > eten men @verb-agrees / men eet @verb-second / eet man @people-in-general-with(men)
    story.1:
      say: S mensen=people | V lezen=read | O Leo's=leo+POSSESSIVE serieuze=serious:serieus artikelen=article over=about de=DEFINITE economie=economy | T zelden=rarely .
    story.2:
      say: T op_een_dag=one-day | V klimt=climb | S hij=he | P in=in een=INDEFINITE boom=tree | L2 om=so-that:om | O2 een=INDEFINITE papegaai=parrot | V2 te=INFINITIVE redden=rescue , | L3 en=and | S3 hij=he | V3 kan=can | X3 niet=not meer=more | P3 naar_beneden=down:naar_beneden>descend .
      clauses: 3=main
    story.3:
      say: S de=DEFINITE papegaai=parrot | V vliegt=fly | P naar=to huis=home , | L2 maar=but | S2 Leo=leo | V2 wordt=PASSIVE | M2 door=by de=DEFINITE brandweer=firefighter:de_brandweer | V2b gered=rescue+PARTICIPLE .
      clauses: 2=main
    story.4:
      say: T de=DEFINITE volgende=next ochtend=morning | V wordt=PASSIVE | S zijn=his foto=photo | P in=in elke=every krant=newspaper | Vb afgedrukt=print:afdrukken+PARTICIPLE .
    story.5:
      say: T na=after tien=ten jaar=year | V ben=be | S ik=i | Tb eindelijk=finally | C een=INDEFINITE beroemdheid=celebrity !
  questions:
    - Waar gaan Leo's artikelen over? | Over de economie. | Over wilde dieren. | Over beroemde mensen.
    - Wat gebeurt er met de papegaai? | Hij vliegt naar huis. | De brandweer vangt hem. | Hij blijft in de boom zitten.

guessing:
  title: Vermoedens
  patterns:
    what-may-be:
      name: Zeggen wat misschien zo is
      shape:
        - S V misschien …
        - S kan … Vb
        - S zou … kunnen Vb
      notes: possibility-with(misschien) possibility-with(kunnen)
      forms: ze zijn giftig → ze zijn misschien giftig → ze kunnen giftig zijn
    must-or-seems:
      name: Zeggen wat wel zo moet zijn of zo lijkt
      shape:
        - S V vast …
        - S moet … Vb
        - S lijkt C
      notes: deduction-with(vast) deduction-with(moeten) seeming-with(lijken)
  sentences:
    what-may-be.1:
      say: S de=DEFINITE sleutels=key | V zitten=sit>be | X misschien=perhaps>may@possibility-with(misschien) | P in=in je=your rugzak=backpack .
      also: X V S P
      not: de sleutels zitten misschien > misschien de sleutels zitten / de sleutels misschien zitten @verb-second / de sleutels zit misschien @verb-agrees
    what-may-be.2:
      say: S u=you:u+POLITE | V hebt=have | X mogelijk=possible>may@possibility-with(mogelijk) | O een=INDEFINITE lichte=mild:licht infectie=infection .
      also: X V S O
    what-may-be.3:
      say: X er=PLACEHOLDER | V zou=CONDITIONAL>may | T vanavond=tonight | S een=INDEFINITE sneeuwstorm=snowstorm | Vb kunnen=may@possibility-with(zou_kunnen) komen=come>exist .
      also:
        - T V X S Vb
        - X V S Vb T
        - er kan vanavond een sneeuwstorm komen.
        - vanavond kan er een sneeuwstorm komen.
        - er kan een sneeuwstorm komen vanavond.
      not: kunnen komen > kan komen @one-verb-changes / kunnen te komen @word-not-needed(te) / kunnen gekomen @verb-form-after(kunnen,INFINITIVE)
    what-may-be.4:
      say: V eet=eat+IMPERATIVE | O die=that paddenstoelen=mushroom | X niet=not , | L2 [ want=because:want ] | S2 ze=they | V2 kunnen=may@possibility-with(kunnen) | C2 giftig=poisonous | V2b zijn=be .
      clauses: 2=main
      also: eet ze niet, want die paddenstoelen kunnen giftig zijn.
      not: kunnen giftig zijn > kunnen zijn giftig @second-verb-last / mogen giftig zijn @word-for-this-sense(kunnen,mogen) / giftig kunnen zijn @linker-between-clauses
    what-may-be.5:
      say: X@comment-first misschien=perhaps>may@possibility-with(misschien) | V bereiken=reach | S@subject-after-verb-second we=we | O de=DEFINITE haven=harbor | Xb niet=not | T voor=before:voor zonsondergang=sunset .
      also:
        - S V (O X) Xb T
        - (X V S / S V X) Xb T O
    must-or-seems.1:
      say: S u=you:u+POLITE | V bent=be | X vast=certain:vast>must-deduction@deduction-with(vast) | C heel=very trots=proud | M op=on>of uw=your:uw+POLITE dochter=daughter .
      also: M V S X C
      not: bent vast > vast bent @verb-second / moet bent @one-verb-changes / bent vaste @word-never-changes(vast)
    must-or-seems.2:
      say: S mevrouw_Novak=ms-novak | V lijkt=seem@seeming-with(lijken) | C tevreden=satisfied | M over=about>with mijn=my vooruitgang=progress .
      also: (S V M / M V S) C
      not: lijkt > lijkt op @word-not-needed(op) / lijkt als @word-not-needed(als) / ziet @word-for-this-sense(lijken,zien)
    must-or-seems.3:
      say: X er=PLACEHOLDER | V moet=must-deduction@deduction-with(moeten) | S een=INDEFINITE fout=mistake | P in=in deze=this berekeningen=calculation | Vb zitten=sit>exist .
      also:
        - X V S Vb P
        - X V P S Vb
        - P V S Vb ~X
        - P V X S Vb
      not: zitten > zit @one-verb-changes / te zitten @word-not-needed(te) / zetten @word-for-this-sense(zitten,zetten)
    must-or-seems.4:
      say: S de=DEFINITE prijzen=price | P@place-after-subject in=in>at dit=this hotel=hotel | V@verb-after-subject lijken=seem@seeming-with(lijken) | C redelijk=reasonable .
      also:
        - P V S C
        - S V (P C)
    must-or-seems.5:
      say: S deze=this armband=bracelet | V is=be | C heel=very goedkoop=cheap , | L2 dus=so | S2 hij=he>it | V2 moet=must-deduction@deduction-with(moet_wel) | X2 [ wel=EMPHASIS ] | C2 nep=fake:nep | V2b zijn=be .
      clauses: 2=main
      also: S V C , (L2 V2 S2 / S2 V2 L2) X2 C2 V2b
    story.1:
      say: S Sara=sara | V komt=come | P thuis=home:thuis | L2 en=and | V2 vindt=find | O2 een=INDEFINITE vreemd=strange zwart=black voorwerp=object | P2 op=on tafel=table .
      clauses: 2=main
    story.2:
      say: S ze=she | V denkt=think | L2 dat=that-clause | S2 het=it | X2 misschien=perhaps>may | C2 een=INDEFINITE steen=rock | V2 is=be | M2@long-phrase-last voor=for Omars=omar+POSSESSIVE les=lesson over=about vulkanen=volcano .
      clauses: 2=O
    story.3:
      say: S dit=this | V moet=must-deduction | X wel=EMPHASIS | C een=INDEFINITE miljoen=million jaar=year oud=old | Vb zijn=be !
    story.4:
      say: S Omar=omar | V lijkt=seem | X zich=REFLEXIVE | Vb te=INFINITIVE schamen=embarrassed:zich_schamen | L2 en=and | V2 zet=put:zetten | P2@pronoun-early er=there:er>it | M2 stilletjes=quietly:stilletjes | O2 een=INDEFINITE kaarsje=candle | P2b op=on .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V kust=kiss | O hem=he | L2 en=and | V2 eet=eat | M2 dapper=bravely | O2 een=INDEFINITE stuk=piece van=of haar=her verjaardagstaart=birthday+cake .
      clauses: 2=main
  questions:
    - Wat denkt Sara dat het voorwerp is? | Een steen. | Een hoed. | Een stuk speelgoed.
    - Wat is het voorwerp in werkelijkheid? | Een taart. | Een lamp. | Een brood.

obstacles:
  title: Hindernissen
  patterns:
    too-or-enough:
      name: Zeggen dat iets te veel of genoeg is
      shape:
        - S V te C voor …
        - S V C genoeg om … te V
      notes: too-much-with(te) enough-with(genoeg) fixed-pair(om,te)
      forms:
        - oud → te oud → oud genoeg
        - geduld → genoeg geduld
    against-expectation:
      name: Zeggen dat iets toch zo is
      shape:
        - hoewel S … V , V S …
        - S V … , ook al V S …
      notes: although-with(hoewel) verb-last-after(hoewel) verb-before-subject-after(ook_al)
  sentences:
    too-or-enough.1:
      say: S deze=this straat=street | V is=be | C te=too@too-much-with(te) smal=narrow | M voor=for een=INDEFINITE bus=bus .
      also:
        - M V S C
        - S V M C
        - deze straat is veel te smal voor een bus.
      not: te smal > smal te @word-before-word(te,smal) / te veel smal @word-not-needed(veel) / te smalle @word-never-changes(smal)
    too-or-enough.2:
      say: S het=DEFINITE mes=knife | V is=be | X niet=not | C scherp=sharp genoeg=enough@enough-with(genoeg) | L2 om=LINKER | O2 de=DEFINITE ananas=pineapple | V2 te=INFINITIVE snijden=cut .
      also: L2 O2 V2 V S X C
      not: scherp genoeg om > genoeg scherp om @word-before-word(scherp,genoeg) / scherp genoeg voor @fixed-pair(om,te) / scherpe genoeg om @word-never-changes(scherp)
    too-or-enough.3:
      say: S ik=i | V heb=have | X niet=not | O genoeg=enough@enough-with(genoeg) geduld=patience | L2 om=LINKER | V2 te=INFINITIVE schaken=play+chess .
      also:
        - L2 V2 V S X O
        - ik heb niet geduld genoeg om te schaken.
    too-or-enough.4:
      say: X er=PLACEHOLDER | V zit=sit>exist | S te=too@too-much-with(te_veel) veel=much plastic=plastic | P in=in de=DEFINITE oceaan=ocean .
      also:
        - P V S ~X
        - P V X S
        - X V P S
    too-or-enough.5:
      say: V is=be | S uw=your:uw+POLITE zoon=son | C oud=old genoeg=enough@enough-with(genoeg) | L2 om=LINKER | M2 alleen=alone | V2 te=INFINITIVE reizen=travel ?
      not: oud genoeg om alleen te > genoeg oud om alleen te @word-before-word(oud,genoeg) / oud genoeg om alleen / oud genoeg voor alleen te @fixed-pair(om,te)
    against-expectation.1:
      say: L2 hoewel=although@although-with(hoewel) | S2 het=DEFINITE pad=path | C2 steil=steep | V2 was=be+PAST , | V bereikten=reach+PAST | S we=we | X [ toch=nevertheless ] | O de=DEFINITE top=top .
      also:
        - L2 S2 C2 V2 , V S O X
        - S V (X O) , L2 S2 C2 V2
        - S V , L2 S2 C2 V2 , (X O)
      not: steil was , bereikten we > was steil , bereikten we @verb-last-after(hoewel) / steil was , we bereikten @verb-first-after-clause / steil was , bereikte we @verb-agrees
    against-expectation.2:
      say: L2 hoewel=although@although-with(hoewel) | S2 ze=she | C2 getalenteerd=talented | V2 is=be , | V heeft=have | S ze=she | X niet=not | O veel=much zelfvertrouwen=confidence .
      also:
        - S V X O , L2 S2 C2 V2
        - S V , L2 S2 C2 V2 , X O
      not: hoewel > ondanks @word-for-this-sense(hoewel,ondanks) / hoeveel / zelfs @although-with(hoewel)
    against-expectation.3:
      say: S ik=i | V hou=love | O van=of mijn=my beroep=profession , | L2 hoewel=although@although-with(hoewel) | S2 het=it | T2 vaak=often | C2 stressvol=stressful | V2 is=be .
      also:
        - L2 S2 T2 C2 V2 , V S O
        - S V , L2 S2 T2 C2 V2 , O
    against-expectation.4:
      say: L2 hoewel=although@although-with(hoewel) | S2 ze=they | T2 vaak=often | V2 ruziemaken=argue , | V respecteren=respect-verb | S ze=they | O elkaar=each-other .
      also: S V O , L2 S2 T2 V2
      not: respecteren ze > ze respecteren @verb-first-after-clause / respecteer ze / respecteert ze @verb-agrees
    against-expectation.5:
      say: S hij=he | V herkende=recognize+PAST | O me=i , | L2 ook_al=although:ook_al@although-with(ook_al) | V2@verb-before-subject-after(ook_al) droeg=wear+PAST | S2 ik=i | O2 een=INDEFINITE helm=helmet .
      also: L2 V2 S2 O2 , S V O
    story.1:
      say: S Toms=tom+POSSESSIVE restaurant=restaurant | V is=be | C te=too klein=small | M voor=for Nina's=nina+POSSESSIVE verjaardagsfeest=birthday+party .
    story.2:
      say: L2 hoewel=although | S2 hij=he | O2 genoeg=enough eten=food | R2 voor=for iedereen=everyone | V2 heeft=have , | V heeft=have | S hij=he | O maar=only:maar twaalf=twelve stoelen=chair .
    story.3:
      say: L2 hoewel=although | S2 meneer_Silva=mr-silva | O2 harde=loud:hard muziek=music | V2 haat=hate , | V biedt=offer | S hij=he | M ruimhartig=generously:ruimhartig | O zijn=his tuin=garden | Vb aan=offer+PART .
    story.4:
      say: T om=at:om middernacht=midnight | V zijn=be | S de=DEFINITE studenten=student | C te=too moe=tired | L2 om=LINKER | V2 te=INFINITIVE dansen=dance , | L3 en=and | S3 de=DEFINITE muziek=music | V3 stopt=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone nog=still>more één=one liedje=song , | X@aside-after-phrase alstublieft=please:alstublieft+POLITE , | L2 en=and | M2@fragment-alone een_beetje=a-little harder=loudly:hard+COMPARATIVE !
      clauses: 2=main
  questions:
    - Waar heeft Tom niet genoeg van? | Stoelen. | Eten. | Borden.
    - Wie wil er om middernacht nog meer muziek? | Meneer Silva. | Nina. | De studenten.
