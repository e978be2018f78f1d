first-sentences:
  title: De eerste zinnen
  patterns:
    who-does-what:
      name: Wie doet wat
      shape: S V O
      notes: verb-second object-after-verb verb-agrees
      forms:
        - ik drink → zij drinkt → wij drinken
        - ik koop → hij koopt → wij kopen
    who-someone-is:
      name: Wie iemand is
      shape: S V C
      notes: be-for-identity(zijn) complement-after-verb no-article
      forms:
        - ik → ben
        - jij, u → bent
        - hij, zij, het → is
        - wij, jullie, zij → zijn
  sentences:
    who-does-what.1:
      say: S Mia=mia | V drinkt=drink@verb-agrees | O thee=tea .
      not: drinkt thee > thee drinkt @verb-second / drink thee / drinken thee @verb-agrees
    who-does-what.2:
      say: S ik=i | V spreek=speak@verb-agrees | O Engels=english .
      not: spreek Engels > Engels spreek @verb-second / spreekt Engels / spreken Engels @verb-agrees
    who-does-what.3:
      say: S we=we | V hebben=need@verb-agrees | O een=INDEFINITE@indefinite-new(een) taxi=taxi | Vb nodig=need+PART@split-verb(nodig_hebben) .
      not: hebben een taxi nodig > hebben nodig een taxi @second-verb-last / nodig een taxi @word-needed(hebben) / heeft een taxi nodig @verb-agrees
    who-does-what.4:
      say: S Omar=omar | V koopt=buy@verb-agrees | O brood=bread .
    who-does-what.5:
      say: S de=DEFINITE@definite-known(de) kinderen=child+PLURAL | V eten=eat@verb-agrees | O appels=apple+PLURAL .
      also: kinderen eten appels.
      not: de kinderen eten > de kinderen eet @verb-agrees / het kinderen eten @article-agrees / kinderen de eten @word-before-noun(de)
    who-someone-is.1:
      say: S Sara=sara | V is=be@be-for-identity(zijn) | C dokter=doctor@no-article .
      not: is dokter > dokter is @verb-second / ben dokter / zijn dokter @verb-agrees
    who-someone-is.2:
      say: S ik=i | V ben=be@verb-agrees | C student=student@no-article .
      not: ben > is / bent / zijn @verb-agrees
    who-someone-is.3:
      say: S hij=he | V is=be@be-for-identity(zijn) | C leraar=teacher@no-article .
    who-someone-is.4:
      say: S we=we | V zijn=be@verb-agrees | C buren=neighbor+PLURAL .
      not: zijn buren > is buren @verb-agrees / buren zijn @verb-second / buren @word-needed(zijn)
    who-someone-is.5:
      say: S je=you | V bent=be@verb-agrees | C [ een=INDEFINITE ] kunstenaar=artist !
      not: bent > ben / is / zijn @verb-agrees
    story.1:
      say: S Tom=tom en=and Mia=mia | V zijn=be | C buren=neighbor .
    story.2:
      say: S Tom=tom | V bakt=fry>cook | O een=INDEFINITE vis=fish .
    story.3:
      say: S Mia=mia | V opent=open | O het=DEFINITE raam=window .
    story.4:
      say: S een=INDEFINITE kat=cat | V steelt=steal | O de=DEFINITE vis=fish !
    story.5:
      say: S Tom=tom en=and Mia=mia | V lachen=laugh .
    story.6:
      say: S ze=they | V eten=eat | O brood=bread .
    story.7:
      say: T nu=now | V zijn=be | S ze=they | C vrienden=friend .
  questions:
    - Wie opent het raam? | Mia. | Tom. | De kat.
    - Wat eten Tom en Mia? | Brood. | Vis. | Appels.

daily-life:
  title: Het dagelijks leven
  patterns:
    saying-when:
      name: Zeggen wanneer
      shape:
        - S V T
        - T V S
      notes: time-after-verb verb-second subject-after-verb-second
      forms:
        - de ochtend → 's ochtends
        - negen uur → om negen uur
        - zondag → op zondag
    saying-where:
      name: Zeggen waar
      shape:
        - S V P
        - P V S
      notes: place-after-verb place-marker(in) be-for-state(liggen)
      forms:
        - de tafel → op de tafel
        - het bed → onder het bed
  sentences:
    saying-when.1:
      say: S Nina=nina | V rent=run | T 's_ochtends=in+morning@fixed-expression('s_ochtends) .
      also: T V S
      not: Nina rent 's_ochtends > 's_ochtends Nina rent / Nina 's_ochtends rent @verb-second / Nina rennen 's_ochtends @verb-agrees
    saying-when.2:
      say: S ik=i | V werk=work | T vandaag=today .
      also: T V S
      not: ik werk vandaag > vandaag ik werk / ik vandaag werk @verb-second / ik werkt vandaag @verb-agrees
    saying-when.3:
      say: S de=DEFINITE bank=bank | V gaat=open:opengaan | T om=at:om@time-marker(om) negen=nine uur=oclock | Vb open=open:opengaan+PART@split-verb(opengaan) .
      also:
        - T V S Vb
        - S V Vb T
      not: om negen uur > op negen uur / aan negen uur @time-marker(om) / om uur negen @word-before-word(negen,uur)
    saying-when.4:
      say: S we=we | V spelen=play | T op=on@time-marker(op) zondag=sunday | O voetbal=soccer .
      also:
        - T V S O
        - S V O T
      not: op > om / in / aan @time-marker(op)
    saying-when.5:
      say: S hij=he | V schrijft=write | T 's_nachts=at+night@fixed-expression('s_nachts) .
      also: T V S
    saying-where.1:
      say: S Sara=sara | V werkt=work | P in=in>at@place-marker(in) een=INDEFINITE ziekenhuis=hospital .
      also: P V S
      not: werkt in een ziekenhuis > in een ziekenhuis werkt @verb-second / werkt naar een ziekenhuis @place-marker(in) / werkt een ziekenhuis @word-needed(in)
    saying-where.2:
      say: S ik=i | V woon=live | P vlak_bij=near@place-marker(vlak_bij) de=DEFINITE rivier=river .
      also: P V S
    saying-where.3:
      say: S de=DEFINITE sleutels=key+PLURAL | V liggen=lie>be@be-for-state(liggen) | P op=on@place-marker(op) [ de=DEFINITE ] tafel=table .
      also: P V S
      not: liggen op > leggen op @word-for-this-sense(liggen,leggen) / ligt op @verb-agrees / liggen naar @place-marker(op)
    saying-where.4:
      say: S de=DEFINITE kat=cat | V slaapt=sleep | P onder=under@place-marker(onder) het=DEFINITE@noun-gender(bed,NEUTER) bed=bed .
      also: P V S
      not: onder het bed > het bed onder @word-before-noun(onder) / onder de bed @noun-gender(bed,NEUTER) / onder van het bed @word-not-needed(van)
    saying-where.5:
      say: S we=we | V zijn=be | P thuis=at+home:thuis .
      also: P V S
      not: thuis > in thuis @word-not-needed(in) / op thuis @word-not-needed(op) / aan thuis @word-not-needed(aan)
    story.1:
      say: S Omar=omar | V werkt=work | P op=on>at een=INDEFINITE school=school .
    story.2:
      say: T vandaag=today | V wordt=wake-up+PART | S hij=he | Tb laat=late-adv | Vb wakker=wake-up .
    story.3:
      say: S hij=he | V ontbijt=eat:ontbijten+breakfast | P in=in>on de=DEFINITE bus=bus .
    story.4:
      say: T om=at:om acht=eight uur=oclock | V is=be | S hij=he | P in=in het=DEFINITE klaslokaal=classroom .
    story.5:
      say: L maar=but | S de=DEFINITE kinderen=child | V zijn=be | P er=there:er | X niet=not .
    story.6:
      say: S Sara=sara | V belt=call | T om=at:om negen=nine uur=oclock .
    story.7:
      say: X Omar=omar , | S het=it | V is=be | T vandaag=today | C een=INDEFINITE feestdag=holiday !
  questions:
    - Waar ontbijt Omar? | In de bus. | Thuis. | Op school.
    - Wanneer belt Sara? | Om negen uur. | Om acht uur. | 's Nachts.

yes-and-no:
  title: Ja en nee
  patterns:
    saying-no:
      name: Iets ontkennen
      shape:
        - S V niet
        - S V niet P
        - S V geen O
      notes: negation-after-verb negation-with(niet) word-before-noun(geen)
      forms:
        - ik werk → ik werk niet
        - ik eet vlees → ik eet geen vlees
    yes-no-questions:
      name: Vragen met ja of nee als antwoord
      shape: V S … ?
      notes: verb-first-in-question subject-after-verb-in-question
      forms:
        - u spreekt → spreekt u?
        - je hebt → heb je?
  sentences:
    saying-no.1:
      say: S ik=i | V eet=eat | O geen=none>not@negation-with(geen) vlees=meat .
      not: eet geen vlees > geen eet vlees / eet vlees geen @word-before-noun(geen) / eet nee vlees @word-for-this-sense(geen,nee)
    saying-no.2:
      say: S Mia=mia | V drinkt=drink | O geen=none>not@negation-with(geen) koffie=coffee .
      also: koffie drinkt Mia niet.
      not: drinkt geen > niet drinkt @word-for-this-sense(geen,niet) / drinkt niet geen @single-negative(geen) / geen drinkt @word-before-noun(geen)
    saying-no.3:
      say: X sorry=sorry , | S ik=i | V begrijp=understand | O het=it | Xb niet=not@negation-with(niet) .
      also: S V O Xb , X
      not: begrijp het niet > niet begrijp het @negation-after-verb / begrijp niet het @pronoun-early / begrijp het geen @word-for-this-sense(niet,geen)
    saying-no.4:
      say: S we=we | V zijn=be | C geen=none>not@negation-with(geen) toeristen=tourist .
    saying-no.5:
      say: S de=DEFINITE telefoon=phone | V zit=sit>be@be-for-state(zitten) | X niet=not@negation-with(niet) | P in=in de=DEFINITE tas=bag .
      also: P V S X
      not: zit niet > niet zit @negation-after-verb / zit geen @word-for-this-sense(niet,geen) / zit nee @word-for-this-sense(niet,nee)
    yes-no-questions.1:
      say: V spreekt=speak@verb-first-in-question | S u=you:u+POLITE@polite-you(u) | O Engels=english ?
      not: spreekt u > doet u spreken @word-not-needed(doet) / spreken u / spreek u @verb-agrees
    yes-no-questions.2:
      say: V heb=need@form-of-word(je_hebt,heb_je) | S je=you | O hulp=help-noun | Vb nodig=need+PART ?
      not: heb je > hebt je @form-of-word(je_hebt,heb_je) / heeft je / hebben je @verb-agrees
    yes-no-questions.3:
      say: V stopt=stop@verb-first-in-question | S de=DEFINITE trein=train | P hier=here ?
      also: V P S
    yes-no-questions.4:
      say: V is=be@verb-first-in-question | S Leo=leo | P in=in>at het=DEFINITE hotel=hotel ?
    yes-no-questions.5:
      say: V weten=know@verb-first-in-question | S ze=they | O het=DEFINITE adres=address ?
      not: weten ze het adres > doen ze weten het adres @word-not-needed(doen) / ze het adres weten @verb-first-in-question / weten ze de adres @noun-gender(adres,NEUTER)
    story.1:
      say: S de=DEFINITE kat=cat | V eet=eat | X niet=not | L2 en=and | S2 meneer_Silva=mr-silva | V2 belt=call | O2 Sara=sara .
      clauses: 2=main
    story.2:
      say: V heeft=need | S de=DEFINITE kat=cat | O medicijnen=medicine | Vb nodig=need+PART ?
    story.3:
      say: X sorry=sorry , | O@topic-first dat=that | V weet=know | S ik=i | Xb niet=not .
    story.4:
      say: T 's_avonds=in+evening | V ziet=see | S Sara=sara | O Tom=tom en=and de=DEFINITE kat=cat | P in=in de=DEFINITE tuin=garden .
    story.5:
      say: X Tom=tom , | V geef=give>feed | S jij=you | R de=DEFINITE kat=cat | O eten=food>feed ?
    story.6:
      say: X ja=yes , | L en=and | S Mia=mia | V geeft=give>feed | R de=DEFINITE kat=cat | Xb ook=also | O eten=food>feed .
    story.7:
      say: X meneer_Silva=mr-silva , | S de=DEFINITE kat=cat | V heeft=need | O geen=none>not dokter=doctor | Vb nodig=need+PART !
  questions:
    - Waar ziet Sara de kat? | In de tuin. | Onder het bed. | Bij de rivier.
    - Wie geeft de kat eten? | Tom en Mia. | Sara en Omar. | Leo en Nina.

family:
  title: Familie
  patterns:
    having-something:
      name: Zeggen wat je hebt
      shape:
        - S heeft O
        - S heeft geen O
      notes: have-with(hebben) verb-agrees
      forms:
        - ik → heb
        - jij, u → hebt
        - hij, zij, u → heeft
        - wij, jullie, zij → hebben
    whose-it-is:
      name: Zeggen van wie iets is
      shape:
        - S V mijn …
        - S V de … van …
      notes: word-before-noun(mijn) possession-with(van)
      forms:
        - ik → mijn
        - jij → jouw, je
        - u → uw
        - hij → zijn
        - zij → haar
        - wij → ons huis, onze ouders
  sentences:
    having-something.1:
      say: S Tom=tom | V heeft=have@have-with(hebben) | O een=INDEFINITE hond=dog .
      not: heeft > heb / hebt / hebben @verb-agrees
    having-something.2:
      say: S ik=i | V heb=have@have-with(hebben) | O een=INDEFINITE oudere=old+COMPARATIVE broer=older-brother .
      not: heb > heeft / hebt / hebben @verb-agrees
    having-something.3:
      say: V hebt=have@have-with(hebben) | S u=you:u+POLITE@polite-you(u) | O kinderen=child ?
    having-something.4:
      say: S ze=they | V hebben=have@have-with(hebben) | O een=INDEFINITE dochter=daughter .
    having-something.5:
      say: S we=we | V hebben=have@have-with(hebben) | O geen=none>not@negation-with(geen) auto=car .
      not: hebben geen > hebben niet @word-for-this-sense(geen,niet) / geen hebben @word-before-noun(geen) / heeft geen @verb-agrees
    whose-it-is.1:
      say: S dit=this | V is=be | C mijn=my@word-before-noun(mijn) familie=family .
      not: mijn familie > familie mijn @word-before-noun(mijn) / mij familie @word-for-this-sense(mijn,mij) / de mijn familie @word-not-needed(de)
    whose-it-is.2:
      say: S Omar=omar | V is=be | C de=DEFINITE man=husband van=of@possession-with(van) Sara=sara .
      also: C V S
      not: de man van Sara > de man Sara @word-needed(van) / de van Sara man @owner-after-thing / de man uit Sara @possession-with(van)
    whose-it-is.3:
      say: V is=be | S dit=this | C jouw=your@word-before-noun(jouw) paraplu=umbrella ?
      not: jouw > jou @word-for-this-sense(jouw,jou) / jij @word-for-this-sense(jouw,jij) / de jouw @word-not-needed(de)
    whose-it-is.4:
      say: S haar=her@word-before-noun(haar) moeder=mother | V is=be | C verpleegkundige=nurse@no-article .
    whose-it-is.5:
      say: S onze=our@possessive-agrees ouders=parent | V hebben=have | O een=INDEFINITE boerderij=farm .
      not: onze > ons @possessive-agrees / wij @word-for-this-sense(onze,wij) / het onze @word-not-needed(het)
    story.1:
      say: S Mia=mia | V vindt=find | O een=INDEFINITE foto=photo | P in=in het=DEFINITE boek=book van=of meneer_Silva=mr-silva .
    story.2:
      say: P op=on>in de=DEFINITE foto=photo | V zit=sit>be | S een=INDEFINITE jonge=young man=man | Pb op=on een=INDEFINITE motor=motorcycle .
    story.3:
      say: V is=be | S dit=this | C uw=your:uw+POLITE zoon=son ?
    story.4:
      say: X nee=no , | C@topic-first dat=that | V ben=be | S ik=i !
    story.5:
      say: S de=DEFINITE motor=motorcycle | V staat=stand>be | P in=in mijn=my garage=garage | L2 en=and | S2 ik=i | V2 heb=have | O2 de=DEFINITE sleutel=key .
      clauses: 2=main
    story.6:
      say: V hebt=have | S u=you:u+POLITE | T vandaag=today | O tijd=time ?
    story.7:
      say: T 's_middags=in+afternoon | V zien=see | S de=DEFINITE buren=neighbor | O Mia=mia en=and meneer_Silva=mr-silva | P op=on de=DEFINITE motor=motorcycle !
  questions:
    - Waar vindt Mia de foto? | In een boek. | In een tas. | In de garage.
    - Wie is de man op de foto? | Meneer Silva. | De zoon van meneer Silva. | De man van Sara.

at-home:
  title: Thuis
  patterns:
    describing-things:
      name: Zeggen hoe iets is
      shape:
        - S V C
        - S V heel C
      notes: complement-after-verb word-never-changes(klein)
      forms: de keuken is klein → de keukens zijn klein
    what-is-there:
      name: Zeggen wat er ergens is
      shape:
        - er V S P
        - P V S
        - V er S P ?
      notes: existence-with(er) placeholder-subject(er) be-for-state(staan)
      forms:
        - er is → er zijn
        - er staat → er staan
        - er zit → er zitten
  sentences:
    describing-things.1:
      say: S de=DEFINITE keuken=kitchen | V is=be | C klein=small@word-never-changes(klein) .
      not: is klein > is kleine @word-never-changes(klein) / klein is @verb-second / zijn klein @verb-agrees
    describing-things.2:
      say: S het=DEFINITE@noun-gender(water,NEUTER) water=water | V is=be | C koud=cold@word-never-changes(koud) .
      not: het water is koud > de water is koud @noun-gender(water,NEUTER) / het water is koude @word-never-changes(koud) / het water koud @word-needed(is)
    describing-things.3:
      say: S uw=your:uw+POLITE@polite-you(uw) huis=house | V is=be | C prachtig=beautiful:prachtig@word-never-changes(prachtig) !
      also: C V S
    describing-things.4:
      say: V zijn=be | S de=DEFINITE handdoeken=towel | C schoon=clean@word-never-changes(schoon) ?
      not: zijn de handdoeken schoon > zijn de handdoeken schone @word-never-changes(schoon) / is de handdoeken schoon @verb-agrees / zijn het handdoeken schoon @article-agrees
    describing-things.5:
      say: S ik=i | V ben=be | C heel=very@word-before-word(heel,moe) moe=tired .
      not: ben heel moe > ben veel moe @word-for-this-sense(heel,veel) / ben moe heel @word-before-word(heel,moe) / heb heel moe @word-for-this-sense(zijn,hebben)
    what-is-there.1:
      say: X er=PLACEHOLDER@existence-with(er) | V staat=stand>exist@be-for-state(staan) | S een=INDEFINITE boom=tree | P in=in de=DEFINITE tuin=garden .
      also:
        - P V S ~X
        - P V X S
        - X V P S
      not: er staat > het staat @existence-with(er) / er staan @verb-agrees / er heeft @word-for-this-sense(staan,hebben)
    what-is-there.2:
      say: X er=PLACEHOLDER@existence-with(er) | V staan=stand>exist@verb-agrees | S kopjes=cup | P op=on de=DEFINITE plank=shelf .
      also:
        - P V S ~X
        - P V X S
        - X V P S
      not: er staan > er staat @verb-agrees / het staan @existence-with(er) / er hebben @word-for-this-sense(staan,hebben)
    what-is-there.3:
      say: V is=exist | X er=PLACEHOLDER@existence-with(er) | S een=INDEFINITE douche=shower | P in=in de=DEFINITE badkamer=bathroom ?
      also:
        - V X P S
        - V P S ~X
    what-is-there.4:
      say: X er=PLACEHOLDER@existence-with(er) | V staat=stand>exist | S geen=none@absence-with(geen) melk=milk | P in=in de=DEFINITE koelkast=fridge .
      also:
        - P V S ~X
        - P V X S
        - X V P S
      not: staat geen > staat nee @word-for-this-sense(geen,nee) / geen staat @word-before-noun(geen) / staan geen @verb-agrees
    what-is-there.5:
      say: X er=PLACEHOLDER@existence-with(er) | V zit=sit>exist@be-for-state(zitten) | S een=INDEFINITE muis=mouse | P in=in mijn=my kamer=room !
      also:
        - P V S ~X
        - P V X S
        - X V P S
    story.1:
      say: S Mia's=mia+POSSESSIVE appartement=apartment | V is=be | C leuk=nice , | L2 maar=but | X2 er=PLACEHOLDER | V2 zijn=exist | S2 geen=none stoelen=chair .
      clauses: 2=main
    story.2:
      say: T vandaag=today | V is=be | S het=it | C haar=her verjaardag=birthday | L2 en=and | S2 ze=she | V2 is=be | C2 alleen=alone .
      clauses: 2=main
    story.3:
      say: T 's_avonds=in+evening | V hoort=hear | S ze=she | O een=INDEFINITE geluid=noise .
    story.4:
      say: X er=PLACEHOLDER | V staan=stand>exist | S mensen=people | P voor=in-front>at de=DEFINITE deur=door !
    story.5:
      say: S het=it>they | V zijn=be | C haar=her buren=neighbor .
    story.6:
      say: S Tom=tom | V brengt=bring:meebrengen | O een=INDEFINITE taart=cake | Vb mee=bring:meebrengen+PART | L2 en=and | S2 iedereen=everyone | V2 brengt=bring:meebrengen | O2 een=INDEFINITE stoel=chair | V2b mee=bring:meebrengen+PART .
      clauses: 2=main
    story.7:
      say: T nu=now | V is=be | S het=DEFINITE appartement=apartment | C vol=full , | L2 en=and | S2 Mia=mia | V2 is=be | C2 blij=happy .
      clauses: 2=main
  questions:
    - Wie staat er voor de deur? | Mia's buren. | Mia's ouders. | Mia's oudere broer.
    - Wat brengt iedereen mee? | Een stoel. | Een kopje. | Een boek.

food:
  title: Eten
  patterns:
    liking-things:
      name: Zeggen waar je van houdt
      shape:
        - S houdt van O
        - S vindt O leuk
        - S is dol op O
      notes: like-with(houden_van) verb-takes-preposition(houden,van)
      forms: ik hou van → zij houdt van → wij houden van
    wanting-and-ordering:
      name: Iets willen en bestellen
      shape:
        - S wil O
        - S wil graag O , alstublieft
      notes: want-with(willen) request-with(graag)
      forms:
        - ik, hij, zij → wil
        - jij, u → wilt
        - wij, jullie, zij → willen
  sentences:
    liking-things.1:
      say: S ik=i | V hou=like@like-with(houden_van) | O van=of@verb-takes-preposition(houden,van) chocolade=chocolate .
      also: O V S
      not: hou van > hou @word-needed(van) / hou op @verb-takes-preposition(houden,van) / houdt van @verb-agrees
    liking-things.2:
      say: V hou=like@like-with(houden_van) | S je=you | O van=of@verb-takes-preposition(houden,van) kaas=cheese ?
    liking-things.3:
      say: S mijn=my dochter=daughter | V houdt=like@like-with(houden_van) | X niet=not | O van=of groente=vegetable .
      also: O V S X
      not: houdt niet van > niet houdt van @negation-after-verb / houdt geen van @word-for-this-sense(niet,geen) / houdt niet @word-needed(van)
    liking-things.4:
      say: S we=we | V vinden=find>like@like-with(leuk_vinden) | O dit=this@noun-gender(restaurant,NEUTER) restaurant=restaurant | C leuk=nice>like .
      also: O V S C
      not: dit restaurant leuk > leuk dit restaurant @complement-after-object / deze restaurant leuk @noun-gender(restaurant,NEUTER) / dit restaurant leuke @word-never-changes(leuk)
    liking-things.5:
      say: S [ de=DEFINITE ] kinderen=child | V zijn=be | C dol=love:dol_zijn_op@like-with(dol_zijn_op) | O op=on ijs=ice-cream .
      also: (O V S C / C O V S)
      not: dol op > dol van / dol aan @verb-takes-preposition(dol_zijn,op) / dol @word-needed(op)
    wanting-and-ordering.1:
      say: S ik=i | V wil=want@want-with(willen) | O een=INDEFINITE broodje=sandwich .
      not: wil een broodje > wilt een broodje / willen een broodje @verb-agrees / een broodje wil @verb-second
    wanting-and-ordering.2:
      say: V wilt=want@want-with(willen) | S u=you:u+POLITE | O suiker=sugar ?
    wanting-and-ordering.3:
      say: S ze=she | V wil=want@want-with(willen) | O geen=none>not rijst=rice .
      not: wil geen > wilt geen @verb-agrees / geen wil @word-before-noun(geen) / wil nee @word-for-this-sense(geen,nee)
    wanting-and-ordering.4:
      say: S ik=i | V wil=want | X [ graag=gladly@request-with(graag) ] | O een=INDEFINITE salade=salad , | Xb [ alstublieft=please:alstublieft+POLITE ] .
      also:
        - Xb , S V X O
        - S V Xb X O
      not: wil graag > graag wil @verb-second / wilt graag / willen graag @verb-agrees
    wanting-and-ordering.5:
      say: S we=we | V willen=want | X [ graag=gladly@request-with(graag) ] | O sap=juice , | Xb [ alstublieft=please:alstublieft+POLITE ] .
      also:
        - Xb , S V X O
        - S V Xb X O
    story.1:
      say: S Sara=sara | V heeft=have>be | O honger=hunger>hungry | L2 en=and | V2 wil=want | O2 soep=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V kookt=cook , | L2 maar=but | S2 zijn=his soep=soup | V2 is=be | C2 heel=very zout=salty .
      clauses: 2=main
    story.3:
      say: V vind=find>like | S je=you | O mijn=my soep=soup | C lekker=delicious:lekker>like ?
    story.4:
      say: S ik=i | V vind=find>like | O de=DEFINITE kom=bowl | C mooi=beautiful>like .
    story.5:
      say: S Omar=omar | V proeft=taste-verb | O de=DEFINITE soep=soup | L2 en=and | V2 belt=call | O2 een=INDEFINITE restaurant=restaurant .
      clauses: 2=main
    story.6:
      say: S we=we | V willen=want | X graag=gladly | O een=INDEFINITE pizza=pizza , | Xb alstublieft=please:alstublieft+POLITE .
    story.7:
      say: S de=DEFINITE ober=waiter | V weet=know | O hun=their adres=address | T al=already .
  questions:
    - Waar is Sara tevreden over? | De kom. | De soep. | Het brood.
    - Wat bestelt Omar? | Een pizza. | Een salade. | Rijst.

shopping:
  title: Winkelen
  patterns:
    what-kind:
      name: Zeggen wat voor iets het is
      shape:
        - S V een witte …
        - S V een wit …
      notes: adjective-before-noun adjective-agrees adjective-ending-after(een)
      forms:
        - de doos → een grote doos, de grote doos
        - het overhemd → een wit overhemd, het witte overhemd
        - schoenen → nieuwe schoenen
    counting-and-amounts:
      name: Aantallen en hoeveelheden
      shape:
        - S V drie …
        - S V veel …
        - S V een beetje …
      notes: word-before-noun(drie) plural-form
      forms:
        - tomaat → tomaten
        - winkel → winkels
        - ei → eieren
  sentences:
    what-kind.1:
      say: S ik=i | V wil=want | O een=INDEFINITE wit=white@noun-gender(overhemd,NEUTER) overhemd=shirt .
      not: een wit overhemd > een witte overhemd @noun-gender(overhemd,NEUTER) / een overhemd wit @adjective-before-noun / wit een overhemd @word-before-word(een,wit)
    what-kind.2:
      say: S Nina=nina | V heeft=need | O nieuwe=new@adjective-agrees schoenen=shoe | Vb nodig=need+PART .
      not: nieuwe schoenen > nieuw schoenen / nieuwen schoenen @adjective-agrees / schoenen nieuwe @adjective-before-noun
    what-kind.3:
      say: V hebt=have | S u=you:u+POLITE | O een=INDEFINITE grote=big@adjective-before-noun doos=box ?
    what-kind.4:
      say: S ze=she | V vindt=find>like | O de=DEFINITE rode=red@adjective-ending-after(de) jurk=dress | C mooi=beautiful>like .
      also: O V S C
      not: de rode jurk > de rood jurk @adjective-ending-after(de) / de jurk rode @adjective-before-noun / het rode jurk @article-agrees
    what-kind.5:
      say: S dat=that | V is=be | C een=INDEFINITE goede=good@adjective-agrees prijs=price .
      also: C V S
      not: een goede prijs > een goed prijs @adjective-agrees / een prijs goede @adjective-before-noun / goede een prijs @word-before-word(een,goede)
    counting-and-amounts.1:
      say: S Tom=tom | V koopt=buy | O drie=three tomaten=tomato+PLURAL@plural-form .
      not: drie tomaten > drie tomaat @plural-form / tomaten drie @word-before-noun(drie) / drie van tomaten @word-not-needed(van)
    counting-and-amounts.2:
      say: S we=we | V hebben=need | O zes=six eieren=egg+PLURAL@plural-form | Vb nodig=need+PART .
      not: zes eieren > zes ei @plural-form / eieren zes @word-before-noun(zes) / zes van eieren @word-not-needed(van)
    counting-and-amounts.3:
      say: S ik=i | V wil=want | X [ graag=gladly ] | O twee=two flessen=bottle+PLURAL@plural-form water=water .
      not: flessen water > fles water @plural-form / flessen van water @word-not-needed(van) / water flessen @word-before-word(flessen,water)
    counting-and-amounts.4:
      say: X er=PLACEHOLDER | V zijn=exist | S veel=many@word-before-noun(veel) winkels=store+PLURAL | P in=in>on deze=this straat=street .
      also:
        - P V S ~X
        - P V X S
        - X V P S
    counting-and-amounts.5:
      say: S ik=i | V heb=have | O een_beetje=a-little@word-before-noun(een_beetje) geld=money .
      not: een_beetje geld > een_beetje van geld @word-not-needed(van) / een_paar geld @word-for-this-sense(een_beetje,een_paar) / geld een_beetje @word-before-noun(een_beetje)
    story.1:
      say: S Leo=leo | V wil=want | O een=INDEFINITE nieuwe=new jas=coat .
    story.2:
      say: S hij=he | V is=be | M met=with Mia=mia | P in=in een=INDEFINITE dure=expensive winkel=store .
    story.3:
      say: S Leo=leo | V past=try-on | O vijf=five zwarte=black en=and vier=four blauwe=blue jassen=coat .
    story.4:
      say: S hij=he | V vindt=find>like | O deze=this jassen=coat | X niet=not | C mooi=beautiful>like .
    story.5:
      say: T dan=then | V ziet=see | S hij=he | O een=INDEFINITE bruine=brown jas=coat | P op=on een=INDEFINITE stoel=chair .
    story.6:
      say: S ik=i | V wil=want | O deze=this mooie=beautiful jas=coat !
    story.7:
      say: X Leo=leo , | S dat=that | V is=be | C je=your oude=old jas=coat .
  questions:
    - Hoeveel zwarte jassen past Leo? | Vijf. | Vier. | Twee.
    - Welke jas vindt Leo mooi? | Zijn oude jas. | Een blauwe jas. | De jas van Mia.

getting-to-know-you:
  title: Kennismaken
  patterns:
    asking-what-who:
      name: Vragen wat en wie
      shape:
        - wat V S ?
        - wie V … ?
      notes: question-word-first verb-after-question-word
      forms: je studeert → wat studeer je?
    asking-where-when:
      name: Vragen waar en wanneer
      shape:
        - waar V S ?
        - wanneer V S ?
      notes: question-word-first verb-after-question-word
      forms: je woont → waar woon je?
  sentences:
    asking-what-who.1:
      say: O wat=what@question-word-first | V studeer=study@form-of-word(je_studeert,studeer_je) | S je=you ?
      not: studeer je > studeert je @form-of-word(je_studeert,studeer_je) / je studeer @verb-after-question-word / doe je studeer @word-not-needed(doe)
    asking-what-who.2:
      say: C wat=what@question-word-first | V is=be | S uw=your:uw+POLITE naam=name ?
      not: is uw naam > uw naam is @verb-after-question-word / is u naam @word-for-this-sense(uw,u) / bent uw naam @verb-agrees
    asking-what-who.3:
      say: C wie=who@question-word-first | V is=be | S die=that lange=tall vrouw=woman ?
    asking-what-who.4:
      say: O wat=what@question-word-first | V betekent=mean | S dit=this woord=word ?
      not: betekent dit woord > dit woord betekent @verb-after-question-word / doet dit woord betekenen @word-not-needed(doet) / betekent deze woord @noun-gender(woord,NEUTER)
    asking-what-who.5:
      say: S wie=who@question-word-first | V heeft=have | O een=INDEFINITE vraag=question ?
    asking-where-when.1:
      say: P waar=where@question-word-first | V woon=live | S je=you ?
      not: woon je > woont je @form-of-word(je_woont,woon_je) / je woon @verb-after-question-word / wonen je @verb-agrees
    asking-where-when.2:
      say: T wanneer=when@question-word-first | V begint=start | S het=DEFINITE feest=party ?
      not: wanneer begint het feest > wanneer het feest begint @verb-after-question-word / als begint het feest @word-for-this-sense(wanneer,als) / wanneer beginnen het feest @verb-agrees
    asking-where-when.3:
      say: P waar=where@question-word-first | V is=be | S het=DEFINITE toilet=restroom ?
    asking-where-when.4:
      say: T wanneer=when@question-word-first | V sluit=close | S de=DEFINITE bibliotheek=library ?
    asking-where-when.5:
      say: P waar=where@question-word-first | V zijn=be | S onze=our gasten=guest ?
      not: zijn onze gasten > onze gasten zijn @verb-after-question-word / is onze gasten @verb-agrees / zijn ons gasten @possessive-agrees
    story.1:
      say: S Leo=leo | V praat=talk | P in=in>on de=DEFINITE trein=train | M met=with een=INDEFINITE vrouw=woman .
    story.2:
      say: P waar=where | V werkt=work | S u=you:u+POLITE ?
    story.3:
      say: S ik=i | V werk=work | P op=on>in een=INDEFINITE kantoor=office vlak_bij=near de=DEFINITE oude=old brug=bridge .
    story.4:
      say: S mijn=my zusje=younger-sister | V werkt=work | P daar=there | X ook=also , | L2 en=and | S2 haar=her baas=boss | V2 is=be | C2 heel=very streng=strict !
      clauses: 2=main
    story.5:
      say: C hoe=how>what | V heet=name:heten | S uw=your:uw+POLITE zusje=younger-sister ?
    story.6:
      say: S ze=she>her | V heet=name:heten | C Mia=mia .
    story.7:
      say: S ik=i | V ben=be | C haar=her heel=very strenge=strict baas=boss .
  questions:
    - Waar is het kantoor? | Bij de brug. | Bij de bibliotheek. | Bij het hotel.
    - Wie is de vrouw in de trein? | Mia's baas. | Mia's dokter. | Mia's buurvrouw.

in-town:
  title: In de stad
  patterns:
    going-and-coming:
      name: Ergens heen gaan en ergens vandaan komen
      shape:
        - S V naar P
        - S V uit P
        - S V van P naar P
      notes: destination-marker(naar) source-marker(uit) source-marker(van)
      forms: ik ga → hij gaat → wij gaan
    giving-instructions:
      name: Aanwijzingen geven
      shape:
        - V …
        - V u …
        - V … niet
      notes: verb-first-in-command command-form negative-command-with(niet)
      forms:
        - kijken → kijk, kijkt u
        - wachten → wacht, wacht u
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V gaat=go | P naar=to@destination-marker(naar) de=DEFINITE markt=market .
      also: P V S
      not: naar > aan / te / bij @destination-marker(naar)
    going-and-coming.2:
      say: S deze=this trein=train | V komt=come | P uit=from:uit@source-marker(uit) Parijs=paris .
      also: P V S
      not: komt uit Parijs > komt Parijs @word-needed(uit) / uit Parijs komt @verb-second / komen uit Parijs @verb-agrees
    going-and-coming.3:
      say: V gaat=go | S deze=this bus=bus | P naar=to@destination-marker(naar) het=DEFINITE vliegveld=airport ?
    going-and-coming.4:
      say: S we=we | V gaan=go | T op=on zaterdag=saturday | P naar=to@destination-marker(naar) het=DEFINITE strand=beach .
      also:
        - T V S P
        - S V P T
        - P V S T
      not: we gaan op zaterdag naar > op zaterdag we gaan naar @verb-second / we gaan op zaterdag te / we gaan op zaterdag in @destination-marker(naar)
    going-and-coming.5:
      say: S ik=i | V loop=walk | P van=from@source-marker(van) het=DEFINITE station=station | Pb naar=to@destination-marker(naar) [ het=DEFINITE ] kantoor=office .
      also:
        - P V S Pb
        - P Pb V S
    giving-instructions.1:
      say: V doet=open:opendoen+IMPERATIVE | S@subject-after-verb u=you:u+POLITE@polite-you(u) | O de=DEFINITE deur=door | Vb open=open:opendoen+PART@split-verb(opendoen) , | X [ alstublieft=please:alstublieft+POLITE ] .
      also:
        - V S (O X) Vb
        - X , V S O Vb
      not: doet u de deur open > doet u open de deur @second-verb-last / opendoet u de deur @split-verb(opendoen) / doen u de deur open @verb-agrees
    giving-instructions.2:
      say: V sla=turn:slaan+IMPERATIVE@command-form | P op=on>at de=DEFINITE hoek=corner | Pb rechtsaf=right-direction .
      also:
        - V Pb P
        - (P Pb) ~V
    giving-instructions.3:
      say: V kijk=look+IMPERATIVE@command-form | P op=on>at de=DEFINITE kaart=map .
      not: kijk op > kijkt op @command-form / kijk aan @verb-takes-preposition(kijken,op) / op kijk @verb-first-in-command
    giving-instructions.4:
      say: V vergeet=forget+IMPERATIVE | O je=your kaartje=ticket | X niet=not@negative-command-with(niet) !
      also: V X O
      not: vergeet je kaartje niet > niet vergeet je kaartje @negation-after-verb / vergeet je kaartje geen @negative-command-with(niet) / doe niet vergeet je kaartje @word-not-needed(doe)
    giving-instructions.5:
      say: V wacht=wait+IMPERATIVE@verb-first-in-command | S@subject-after-verb [ u=you-plural:u+POLITE@polite-you(u) ] | P hier=here , | X [ alstublieft=please:alstublieft+POLITE ] .
      also:
        - V S X P
        - X , V S P
    story.1:
      say: S Mia=mia | V gaat=go | M met=with de=DEFINITE hond=dog van=of Tom=tom | P naar=to het=DEFINITE park=park .
    story.2:
      say: S ze=she | V weet=know>forget | O de=DEFINITE weg=way-route naar=to huis=home | X niet=not meer=more | L2 en=and | V2 belt=call | O2 Tom=tom .
      clauses: 2=main
    story.3:
      say: X@response-first geen=none>not zorgen=concern>worry , | V volg=follow+IMPERATIVE | O de=DEFINITE hond=dog | Xb maar=SOFTENER .
    story.4:
      say: S de=DEFINITE hond=dog | V rent=run | P van=from het=DEFINITE park=park | Pb naar=to de=DEFINITE markt=market .
    story.5:
      say: P daar=there | V gaat=go>sit | S de=DEFINITE hond=dog | Vb zitten=sit | L2 en=and | S2 hij=he | V2 kijkt=look | O2 naar=to>at een=INDEFINITE groot=big bot=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V wacht=wait | T tien=ten minuten=minute | L2 en=and | V2 koopt=buy | T2 dan=then | O2 het=DEFINITE bot=bone .
      clauses: 2=main
    story.7:
      say: T nu=now | V weet=know>remember | S de=DEFINITE hond=dog | O de=DEFINITE weg=way-route naar=to huis=home | X weer=again>remember !
  questions:
    - Waar rent de hond naartoe? | Naar de markt. | Naar het station. | Naar het strand.
    - Wat koopt Mia? | Een bot. | Een plattegrond. | Een kaartje.

free-time:
  title: Vrije tijd
  patterns:
    being-able:
      name: Zeggen wat je kunt
      shape: S kan … Vb
      notes: ability-with(kunnen) second-verb-last one-verb-changes
      forms:
        - ik, hij, zij → kan
        - je kunt → kun je?
        - wij, jullie, zij → kunnen
    how-often:
      name: Zeggen hoe vaak
      shape:
        - S V vaak …
        - soms V S …
      notes: frequency-after-verb verb-second present-for-habit
      forms:
        - de dag → elke dag
        - de week → één keer per week
  sentences:
    being-able.1:
      say: S ik=i | V kan=can@ability-with(kunnen) | Vb zwemmen=swim+INFINITIVE .
      also: Vb V S
      not: kan zwemmen > kan zwem @verb-form-after(kan,INFINITIVE) / kan te zwemmen @word-not-needed(te) / kunnen zwemmen @verb-agrees
    being-able.2:
      say: S Omar=omar | V kan=can@ability-with(kunnen) | O gitaar=guitar | Vb spelen=play-music+INFINITIVE .
      also: O Vb V S
      not: gitaar spelen > spelen gitaar @second-verb-last / gitaar speelt @one-verb-changes / gitaar te spelen @word-not-needed(te)
    being-able.3:
      say: V kun=can@ability-with(kunnen) | S je=you | Vb dansen=dance+INFINITIVE ?
    being-able.4:
      say: S mijn=my vader=father | V kan=can@ability-with(kunnen) | X niet=not | Vb zingen=sing+INFINITIVE .
      also: Vb V S X
      not: kan niet zingen > niet kan zingen @negation-after-verb / kan zingen niet @negation-before-denied / kan niet zingt @one-verb-changes
    being-able.5:
      say: S we=we | V kunnen=can@ability-with(kunnen) | T morgen=tomorrow | Vb komen=come+INFINITIVE .
      also:
        - T V S Vb
        - S V Vb T
    how-often.1:
      say: S Leo=leo | V reist=travel | T vaak=often@frequency-after-verb .
      also: T V S
      not: Leo reist vaak > Leo vaak reist @frequency-after-verb / vaak Leo reist @verb-second / Leo reizen vaak @verb-agrees
    how-often.2:
      say: S ik=i | V lees=read@present-for-habit | T elke=every@word-agrees-with(elke,dag) dag=day .
      also: T V S
      not: lees elke dag > elke dag lees @verb-second / lees elk dag @word-agrees-with(elke,dag) / lees alle dag @word-for-this-sense(elke,alle)
    how-often.3:
      say: S we=we | V kijken=watch | T soms=sometimes@frequency-after-verb | O [ naar=to ] oude=old films=movie .
      also: T V S O
      not: we kijken soms > we soms kijken @frequency-after-verb / soms we kijken @verb-second / we kijkt soms @verb-agrees
    how-often.4:
      say: S ze=she | V luistert=listen | P in=in de=DEFINITE auto=car | T altijd=always@frequency-after-verb | O [ naar=to@verb-takes-preposition(luisteren,naar) ] muziek=music .
      also:
        - P V S T O
        - S V T (O P)
        - T V S (O P)
    how-often.5:
      say: S ze=they | V spelen=play@present-for-habit | T één=one>once keer=time-occasion>once per=every:per week=week | O tennis=tennis .
      also:
        - T V S O
        - S V O T
        - ze spelen per week één keer tennis.
    story.1:
      say: S Nina=nina | V gaat=go | T vaak=often | P naar=to de=DEFINITE rivier=river , | L2 maar=but | S2 ze=she | V2 kan=can | X2 niet=not | V2b zwemmen=swim .
      clauses: 2=main
    story.2:
      say: S meneer_Silva=mr-silva | V zwemt=swim | P daar=there | T elke=every ochtend=morning .
    story.3:
      say: V kunt=can | S u=you:u+POLITE | O het=it | R me=i | Vb leren=teach ?
    story.4:
      say: "X ja=yes , | L maar=but | S ik=i | V heb=need | Xb ook=also | O hulp=help-noun | Vb nodig=need+PART : | S2 ik=i | V2 kan=can | O2 geen=none>not foto's=photo | V2b sturen=send ."
      clauses: 2=main
    story.5:
      say: S ze=they | V oefenen=practice-verb | T elke=every zaterdag=saturday | M samen=together .
    story.6:
      say: T nu=now | V kan=can | S Nina=nina | Vb zwemmen=swim .
    story.7:
      say: L en=and | S meneer_Silva=mr-silva | V stuurt=send | T elke=every dag=day | O twintig=twenty foto's=photo van=of zijn=his kat=cat !
  questions:
    - Hoe vaak oefenen Nina en meneer Silva samen? | Elke zaterdag. | Elke ochtend. | Elke zondag.
    - Wat staat er op de foto's van meneer Silva? | Zijn kat. | Zijn tuin. | De rivier.
