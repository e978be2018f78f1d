first-sentences:
  title: Eerste sinne
  patterns:
    who-does-what:
      name: Wie doen wat
      shape: S V O
      notes: verb-second object-after-verb word-never-changes(drink)
      forms:
        - ek drink → sy drink → ons drink
    who-someone-is:
      name: Wie iemand is
      shape: S is C
      notes: be-for-identity(is) complement-after-verb word-never-changes(is)
      forms:
        - wees → ek is, jy is, ons is
  sentences:
    who-does-what.1:
      say: S Mia=mia | V drink=drink@word-never-changes(drink) | O tee=tea .
      not: drink tee > tee drink @verb-second / is drink tee @word-not-needed(is) / te drink tee @word-not-needed(te)
    who-does-what.2:
      say: S ek=i | V praat=speak@word-never-changes(praat) | O Engels=english .
      not: ek praat Engels > ek Engels praat @verb-second / my praat Engels @word-for-this-sense(ek,my) / ek is praat Engels @word-not-needed(is)
    who-does-what.3:
      say: S ons=we | V het=have>need | O ’n=INDEFINITE taxi=taxi | Vb nodig=necessary>need@split-verb(nodig_hê) .
      not: het ’n taxi nodig > het nodig ’n taxi @object-between-verbs / nodig ’n taxi @word-needed(het) / ’n taxi nodig het @verb-second
    who-does-what.4:
      say: S Omar=omar | V koop=buy@word-never-changes(koop) | O brood=bread .
      not: koop brood > brood koop @verb-second / koops brood @word-never-changes(koop) / is koop brood @word-not-needed(is)
    who-does-what.5:
      say: S [ die=DEFINITE ] kinders=child+PLURAL | V eet=eat@word-never-changes(eet) | O appels=apple+PLURAL .
    who-someone-is.1:
      say: S Sara=sara | V is=be@be-for-identity(is) | C [ ’n=INDEFINITE ] dokter=doctor .
      not: is ’n dokter > ’n dokter @word-needed(is) / ’n dokter is @verb-second / wees ’n dokter @form-of-word(wees,is)
    who-someone-is.2:
      say: S ek=i | V is=be@word-never-changes(is) | C [ ’n=INDEFINITE ] student=student .
      not: ek is > ek @word-needed(is) / ek wees @form-of-word(wees,is) / my is @word-for-this-sense(ek,my)
    who-someone-is.3:
      say: S hy=he | V is=be@be-for-identity(is) | C [ ’n=INDEFINITE ] onderwyser=teacher .
      not: hy is ’n onderwyser > hy ’n onderwyser is @verb-second / hy ’n onderwyser @word-needed(is) / hom is ’n onderwyser @word-for-this-sense(hy,hom)
    who-someone-is.4:
      say: S ons=we | V is=be@word-never-changes(is) | C bure=neighbor+PLURAL .
      not: is bure > bure is @verb-second / is buurman @plural-form / is ’n bure @word-not-needed(’n)
    who-someone-is.5:
      say: S jy=you | V is=be@word-never-changes(is) | C [ ’n=INDEFINITE ] kunstenaar=artist !
    story.1:
      say: S Tom=tom en=and Mia=mia | V is=be | C bure=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V maak=cook:gaarmaak | O ’n=INDEFINITE vis=fish | Vb gaar=cook:gaarmaak+PART .
    story.3:
      say: S Mia=mia | V maak=open | O die=DEFINITE venster=window | Vb oop=open+PART@split-verb(oopmaak) .
    story.4:
      say: S ’n=INDEFINITE kat=cat | V steel=steal | O die=DEFINITE vis=fish !
    story.5:
      say: S Tom=tom en=and Mia=mia | V lag=laugh .
    story.6:
      say: S hulle=they | V eet=eat | O brood=bread .
    story.7:
      say: T nou=now | V is=be | S hulle=they | C vriende=friend+PLURAL .
  questions:
    - Wie maak die venster oop? | Mia. | Tom. | Die kat.
    - Wat eet Tom en Mia? | Brood. | Vis. | Appels.

daily-life:
  title: Die daaglikse lewe
  patterns:
    saying-when:
      name: Sê wanneer
      shape:
        - S V T O
        - T V S O
      notes: time-after-verb time-first subject-after-verb-second
      forms:
        - oggend → in die oggend, soggens
        - nag → in die nag, snags
        - Sondag → Sondae
    saying-where:
      name: Sê waar
      shape: S V P
      notes: place-after-verb place-marker(by) verb-second
      forms:
        - die huis → by die huis
        - die tafel → op die tafel
        - die bed → onder die bed
  sentences:
    saying-when.1:
      say: S Nina=nina | V hardloop=run | T in=in@time-marker(in) die=DEFINITE oggend=morning .
      also: T V S
      not: hardloop in die oggend > in die oggend hardloop @verb-second / hardloop by die oggend @time-marker(in) / hardloop in oggend @word-needed(die)
    saying-when.2:
      say: S ek=i | V werk=work | T vandag=today .
      also: T V S
      not: ek werk vandag > vandag ek werk @subject-after-verb-second / ek vandag werk @verb-second / ek werk in vandag @word-not-needed(in)
    saying-when.3:
      say: S die=DEFINITE bank=bank | V maak=open | T [ om=at:om@time-marker(om) ] negeuur=nine+oclock | Vb oop=open+PART@split-verb(oopmaak) .
      also: T V S Vb / S V Vb T
      not: maak om negeuur oop > oopmaak om negeuur @split-verb(oopmaak) / maak by negeuur oop / maak in negeuur oop @time-marker(om)
    saying-when.4:
      say: S ons=we | V speel=play | T [ op=on@time-marker(op) ] Sondae=sunday+PLURAL | O sokker=soccer .
      also: T V S O / S V O T
      not: ons speel op Sondae > op Sondae ons speel @subject-after-verb-second / ons op Sondae speel @verb-second / ons speel in Sondae @time-marker(op)
    saying-when.5:
      say: S hy=he | V skryf=write | T in=in@time-marker(in) die=DEFINITE nag=night .
      also: T V S
    saying-where.1:
      say: S Sara=sara | V werk=work | P by=at@place-marker(by) ’n=INDEFINITE hospitaal=hospital .
      also: P V S
      not: werk by ’n hospitaal > by ’n hospitaal werk @verb-second / werk ’n hospitaal @word-needed(by) / werk ’n hospitaal toe @place-marker(by)
    saying-where.2:
      say: S ek=i | V woon=live | P naby=near@place-marker(naby) die=DEFINITE rivier=river .
      also: P V S
      not: woon naby die rivier > naby die rivier woon @verb-second / woon die rivier naby @word-before-noun(naby) / woon naby van die rivier @word-not-needed(van)
    saying-where.3:
      say: S die=DEFINITE sleutels=key+PLURAL | V is=be | P op=on@place-marker(op) die=DEFINITE tafel=table .
      also: P V S
      not: is op die tafel > op die tafel is @verb-second / is die tafel op @word-before-noun(op) / op die tafel @word-needed(is)
    saying-where.4:
      say: S die=DEFINITE kat=cat | V slaap=sleep | P onder=under@place-marker(onder) die=DEFINITE bed=bed .
      also: P V S
    saying-where.5:
      say: S ons=we | V is=be | P by=at@place-marker(by) die=DEFINITE huis=home .
      not: is by die huis > is by huis @word-needed(die) / by die huis is @verb-second / is aan die huis @place-marker(by)
    story.1:
      say: S Omar=omar | V werk=work | P by=at ’n=INDEFINITE skool=school .
    story.2:
      say: T vandag=today | V word=become>wake-up | S hy=he | Tb laat=late-adv | Vb wakker=wake-up+PART .
    story.3:
      say: S hy=he | V eet=eat | O ontbyt=breakfast | P op=on die=DEFINITE bus=bus .
    story.4:
      say: T om=at:om agtuur=eight+oclock | V is=be | S hy=he | P in=in die=DEFINITE klaskamer=classroom .
    story.5:
      say: L maar=but | S die=DEFINITE kinders=child+PLURAL | V is=be | X nie=not | P daar=there | Xb nie=NEGATIVE .
    story.6:
      say: S Sara=sara | V bel=call | T om=at:om negeuur=nine+oclock .
    story.7:
      say: X Omar=omar , | S vandag=today | V is=be | C ’n=INDEFINITE vakansiedag=holiday !
  questions:
    - Waar eet Omar ontbyt? | Op die bus. | By die huis. | By die skool.
    - Wanneer bel Sara? | Om negeuur. | Om agtuur. | In die nag.

yes-and-no:
  title: Ja en nee
  patterns:
    saying-no:
      name: Sê nee
      shape:
        - S V nie O nie
        - S V nie
      notes: negation-with(nie_…_nie) negation-after-verb negation-last
      forms:
        - ek eet → ek eet nie
        - ek eet vleis → ek eet nie vleis nie
    yes-no-questions:
      name: Vra vir ’n ja of ’n nee
      shape: V S O ?
      notes: verb-first-in-question subject-after-verb-in-question
      forms:
        - jy praat → praat jy?
  sentences:
    saying-no.1:
      say: S ek=i | V eet=eat | X nie=not@negation-with(nie_…_nie) | O vleis=meat | Xb nie=NEGATIVE .
      also: O V S X ~Xb
      not: eet nie vleis nie > eet nie vleis @negation-with(nie_…_nie) / nie eet vleis nie @negation-after-verb / eet nee vleis nie @word-for-this-sense(nie,nee)
    saying-no.2:
      say: S Mia=mia | V drink=drink | X nie=not@negation-with(nie_…_nie) | O koffie=coffee | Xb nie=NEGATIVE .
      also: O V S X ~Xb
      not: drink nie koffie nie > drink nie koffie @negation-with(nie_…_nie) / nie drink koffie nie @negation-after-verb / doen nie drink koffie nie @word-not-needed(doen)
    saying-no.3:
      say: X jammer=sorry , | S ek=i | V verstaan=understand | Xb nie=not@negation-with(nie) .
      also: S V Xb , X
      not: verstaan nie > nie verstaan / nie verstaan nie @negation-after-verb / verstaan nee @word-for-this-sense(nie,nee)
    saying-no.4:
      say: S ons=we | V is=be | X nie=not@negation-with(nie_…_nie) | C toeriste=tourist+PLURAL | Xb nie=NEGATIVE .
      also: C V S X ~Xb
      not: is nie toeriste nie > is nie toeriste / is toeriste nie @negation-with(nie_…_nie) / nie is toeriste nie @negation-after-verb
    saying-no.5:
      say: S die=DEFINITE foon=phone | V is=be | X nie=not@negation-with(nie_…_nie) | P in=in die=DEFINITE sak=bag | Xb nie=NEGATIVE .
      also: P V S X ~Xb
    yes-no-questions.1:
      say: V praat=speak | S u=you:u+POLITE@polite-you(u) | O Engels=english ?
      not: praat u Engels > doen u praat Engels @word-not-needed(doen) / praat Engels u @object-after-subject / u Engels praat @verb-first-in-question
    yes-no-questions.2:
      say: V het=have>need | S jy=you | O hulp=help-noun | Vb nodig=necessary>need@split-verb(nodig_hê) ?
      not: het jy hulp nodig > het jy nodig hulp @object-between-verbs / nodig jy hulp @word-needed(het) / het jou hulp nodig @word-for-this-sense(jy,jou)
    yes-no-questions.3:
      say: V stop=stop | S die=DEFINITE trein=train | P hier=here ?
      not: stop die trein hier > doen die trein stop hier @word-not-needed(doen) / is die trein stop hier @word-not-needed(is) / die trein hier stop @verb-first-in-question
    yes-no-questions.4:
      say: V is=be | S Leo=leo | P by=at die=DEFINITE hotel=hotel ?
    yes-no-questions.5:
      say: V ken=know:ken | S hulle=they | O die=DEFINITE adres=address ?
    story.1:
      say: S die=DEFINITE kat=cat | V eet=eat | X nie=not , | L2 en=and | S2 meneer_Silva=mr-silva | V2 bel=call | O2 vir=OBJECT@object-marker(vir) Sara=sara .
      clauses: 2=main
    story.2:
      say: V het=have>need | S die=DEFINITE kat=cat | O medisyne=medicine | Vb nodig=necessary>need ?
    story.3:
      say: X jammer=sorry , | S ek=i | V weet=know | Xb nie=not .
    story.4:
      say: T die=DEFINITE aand=evening | V sien=see | S Sara=sara | O vir=OBJECT Tom=tom en=and die=DEFINITE kat=cat | P in=in die=DEFINITE tuin=garden .
    story.5:
      say: X Tom=tom , | V gee=give>feed | S jy=you | R vir=to:vir die=DEFINITE kat=cat | O kos=food>feed ?
    story.6:
      say: X ja=yes , | L en=and | S Mia=mia | V gee=give>feed | Xb ook=also | R vir=to:vir die=DEFINITE kat=cat | O kos=food>feed .
    story.7:
      say: X meneer_Silva=mr-silva , | S die=DEFINITE kat=cat | V het=have>need | Xb nie=not | O ’n=INDEFINITE dokter=doctor | Vb nodig=necessary>need | Xc nie=NEGATIVE !
  questions:
    - Waar sien Sara die kat? | In die tuin. | Onder die bed. | Naby die rivier.
    - Wie gee vir die kat kos? | Tom en Mia. | Sara en Omar. | Leo en Nina.

family:
  title: Familie
  patterns:
    having-something:
      name: Sê wat jy het
      shape: S het O
      notes: have-with(het) word-never-changes(het)
      forms:
        - hê → ek het, sy het, ons het
    whose-it-is:
      name: Sê wie s’n dit is
      shape:
        - S V my …
        - S V … se …
      notes: word-before-noun(my) possession-with(se) owner-before-thing
      forms:
        - ek, jy, hy, sy → my, jou, sy, haar
        - ons, julle, hulle, u → ons, julle, hulle, u
        - Sara → Sara se man
  sentences:
    having-something.1:
      say: S Tom=tom | V het=have@have-with(het) | O ’n=INDEFINITE hond=dog .
      not: het ’n hond > hê ’n hond @form-of-word(hê,het) / ’n hond het @verb-second / het hond @word-needed(’n)
    having-something.2:
      say: S ek=i | V het=have@have-with(het) | O ’n=INDEFINITE ouer_broer=older-brother .
      not: ek het > ek hê @form-of-word(hê,het) / my het @word-for-this-sense(ek,my) / ek is het @word-not-needed(is)
    having-something.3:
      say: V het=have@have-with(het) | S u=you:u+POLITE@polite-you(u) | O kinders=child+PLURAL ?
    having-something.4:
      say: S hulle=they | V het=have@word-never-changes(het) | O ’n=INDEFINITE dogter=daughter .
    having-something.5:
      say: S ons=we | V het=have@have-with(het) | X nie=not | O ’n=INDEFINITE motor=car | Xb nie=NEGATIVE .
      also: O V S X ~Xb
      not: het nie ’n motor nie > het nie ’n motor @negation-with(nie_…_nie) / nie het ’n motor nie @negation-after-verb / hê nie ’n motor nie @form-of-word(hê,het)
    whose-it-is.1:
      say: S dit=this:dit | V is=be | C my=my@word-before-noun(my) gesin=family .
      not: my gesin > gesin my @word-before-noun(my) / ek se gesin @form-of-word(ek,my) / myne gesin @word-for-this-sense(my,myne)
    whose-it-is.2:
      say: S Omar=omar | V is=be | C Sara=sara se=POSSESSIVE@possession-with(se) man=husband .
      also: C V S
      not: Sara se man > Sara man @word-needed(se) / man se Sara @owner-before-thing / Sara s’n man @word-for-this-sense(se,s’n)
    whose-it-is.3:
      say: V is=be | S dit=this:dit | C jou=your@word-before-noun(jou) sambreel=umbrella ?
      not: jou sambreel > jy sambreel @form-of-word(jy,jou) / joune sambreel @word-for-this-sense(jou,joune) / jou se sambreel @word-not-needed(se)
    whose-it-is.4:
      say: S haar=her@word-before-noun(haar) ma=mother | V is=be | C [ ’n=INDEFINITE ] verpleegster=nurse .
    whose-it-is.5:
      say: S ons=our@word-before-noun(ons) ouers=parent+PLURAL | V het=have | O ’n=INDEFINITE plaas=farm .
    story.1:
      say: S Mia=mia | V kry=find:kry | O ’n=INDEFINITE foto=photo | P in=in meneer_Silva=mr-silva se=POSSESSIVE boek=book .
    story.2:
      say: P op=on>in die=DEFINITE foto=photo | V sit=sit>be | S ’n=INDEFINITE jong=young man=man | Pb op=on ’n=INDEFINITE motorfiets=motorcycle .
    story.3:
      say: V is=be | S dit=this:dit | C u=your:u+POLITE seun=son ?
    story.4:
      say: X nee=no , | S dit=that:dit | V is=be | C ek=i !
    story.5:
      say: S die=DEFINITE motorfiets=motorcycle | V is=be | P in=in my=my motorhuis=garage , | L2 en=and | S2 ek=i | V2 het=have | O2 die=DEFINITE sleutel=key .
      clauses: 2=main
    story.6:
      say: V het=have | S u=you:u+POLITE | T vandag=today | O tyd=time ?
    story.7:
      say: T die=DEFINITE middag=afternoon | V sien=see | S die=DEFINITE bure=neighbor+PLURAL | O vir=OBJECT Mia=mia en=and meneer_Silva=mr-silva | P op=on die=DEFINITE motorfiets=motorcycle !
  questions:
    - Waar kry Mia die foto? | In ’n boek. | In ’n sak. | In die motorhuis.
    - Wie is die man op die foto? | Meneer Silva. | Meneer Silva se seun. | Sara se man.

at-home:
  title: By die huis
  patterns:
    describing-things:
      name: Hoe iets is
      shape: S is C
      notes: complement-after-verb word-never-changes(klein)
      forms:
        - die kombuis is klein → die kombuise is klein
    what-is-there:
      name: Sê wat op ’n plek is
      shape:
        - daar is S P
        - is daar S P ?
      notes: existence-with(daar_is) placeholder-subject(daar)
  sentences:
    describing-things.1:
      say: S die=DEFINITE kombuis=kitchen | V is=be | C klein=small@word-never-changes(klein) .
      not: is klein > klein is @verb-second / klein @word-needed(is) / wees klein @form-of-word(wees,is)
    describing-things.2:
      say: S die=DEFINITE water=water | V is=be | C koud=cold@word-never-changes(koud) .
      not: is koud > is koue @word-never-changes(koud) / koud is @verb-second / het koud @word-for-this-sense(is,het)
    describing-things.3:
      say: S u=your:u+POLITE huis=house | V is=be | C pragtig=beautiful@word-never-changes(pragtig) !
      not: is pragtig > is pragtige @word-never-changes(pragtig) / pragtig is @verb-second / is ’n pragtig @word-not-needed(’n)
    describing-things.4:
      say: V is=be | S die=DEFINITE handdoeke=towel+PLURAL | C skoon=clean@word-never-changes(skoon) ?
    describing-things.5:
      say: S ek=i | V is=be | C baie=very@word-before-word(baie,moeg) moeg=tired .
    what-is-there.1:
      say: X daar=PLACEHOLDER | V is=exist@existence-with(daar_is) | S ’n=INDEFINITE boom=tree | P in=in die=DEFINITE tuin=garden .
      also: P V X S / X V P S / P V S ~X
      not: daar is > daar het @existence-with(daar_is) / daar @word-needed(is) / daar wees @form-of-word(wees,is)
    what-is-there.2:
      say: X daar=PLACEHOLDER | V is=exist@existence-with(daar_is) | S koppies=cup+PLURAL | P op=on die=DEFINITE rak=shelf .
      also:
        - P V X S / P V S ~X
        - X V P S
      not: daar is koppies > daar koppies is @verb-second / daar het koppies @existence-with(daar_is) / daar is ’n koppies @word-not-needed(’n)
    what-is-there.3:
      say: V is=exist@existence-with(daar_is) | X daar=PLACEHOLDER | S ’n=INDEFINITE stort=shower | P in=in die=DEFINITE badkamer=bathroom ?
      also: V X P S
    what-is-there.4:
      say: X daar=PLACEHOLDER | V is=exist | Xb nie=not>none@absence-with(daar_is_nie) | S melk=milk | P in=in die=DEFINITE yskas=fridge | Xc nie=NEGATIVE .
      also:
        - P V X Xb S Xc / P V Xb S Xc ~X
        - X V P Xb S Xc / S V X Xb P Xc
      not: is nie melk > nie is melk @negation-after-verb / is nee melk @word-for-this-sense(nie,nee) / het nie melk @absence-with(daar_is_nie)
    what-is-there.5:
      say: X daar=PLACEHOLDER | V is=exist@existence-with(daar_is) | S ’n=INDEFINITE muis=mouse | P in=in my=my kamer=room !
      also:
        - P V X S / P V S ~X
        - X V P S
    story.1:
      say: S Mia=mia se=POSSESSIVE woonstel=apartment | V is=be | C mooi=nice , | L2 maar=but | X2 daar=PLACEHOLDER | V2 is=exist | S2 geen=none stoele=chair+PLURAL | X2b nie=NEGATIVE .
      clauses: 2=main
    story.2:
      say: T vandag=today | V is=be | S haar=her verjaardag=birthday , | L2 en=and | S2 sy=she | V2 is=be | C2 alleen=alone .
      clauses: 2=main
    story.3:
      say: T die=DEFINITE aand=evening | V hoor=hear | S sy=she | O ’n=INDEFINITE geraas=noise .
    story.4:
      say: X daar=PLACEHOLDER | V is=exist | S mense=people | P by=at die=DEFINITE deur=door !
    story.5:
      say: S dit=it>they | V is=be | C haar=her bure=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V bring=bring | O ’n=INDEFINITE koek=cake , | L2 en=and | S2 elkeen=everyone:elkeen | V2 bring=bring | O2 ’n=INDEFINITE stoel=chair .
      clauses: 2=main
    story.7:
      say: T nou=now | V is=be | S die=DEFINITE woonstel=apartment | C vol=full , | L2 en=and | S2 Mia=mia | V2 is=be | C2 gelukkig=happy .
      clauses: 2=main
  questions:
    - Wie is by die deur? | Mia se bure. | Mia se ouers. | Mia se ouer broer.
    - Wat bring elkeen? | ’n Stoel. | ’n Koppie. | ’n Boek.

food:
  title: Kos
  patterns:
    liking-things:
      name: Sê waarvan jy hou
      shape: S hou van O
      notes: like-with(hou_van) verb-takes-preposition(hou,van)
      forms:
        - ek hou van kaas → ek hou nie van kaas nie
    wanting-and-ordering:
      name: Wil hê en bestel
      shape:
        - S wil O hê
        - S wil graag O hê , asseblief
      notes: want-with(wil_…_hê) object-between-verbs request-with(graag)
  sentences:
    liking-things.1:
      say: S ek=i | V hou=like@like-with(hou_van) | O van=of@verb-takes-preposition(hou,van) sjokolade=chocolate .
      also: O V S
      not: hou van sjokolade > hou vir sjokolade @verb-takes-preposition(hou,van) / van sjokolade hou @verb-second / hou sjokolade van @word-before-noun(van)
    liking-things.2:
      say: V hou=like@like-with(hou_van) | S jy=you | O van=of kaas=cheese ?
      not: hou jy van > hou van jy @object-after-subject / doen jy hou van @word-not-needed(doen) / hou jy met @verb-takes-preposition(hou,van)
    liking-things.3:
      say: S my=my dogter=daughter | V hou=like@like-with(hou_van) | X nie=not | O van=of groente=vegetable | Xb nie=NEGATIVE .
      also: O V S X ~Xb
      not: hou nie van groente nie > hou van nie groente nie @word-before-word(nie,van) / hou nie van groente @negation-with(nie_…_nie) / nie hou van groente nie @negation-after-verb
    liking-things.4:
      say: S ons=we | V hou=like@like-with(hou_van) | O van=of hierdie=this restaurant=restaurant .
      also: O V S
    liking-things.5:
      say: S [ die=DEFINITE ] kinders=child+PLURAL | V is=be>love | C lief=love | O vir=for@verb-takes-preposition(lief_wees,vir) roomys=ice-cream .
      also: S V O C / O V S C
    wanting-and-ordering.1:
      say: S ek=i | V wil=want@want-with(wil_…_hê) | O ’n=INDEFINITE toebroodjie=sandwich | Vb hê=have>want .
      not: ’n toebroodjie hê > ’n toebroodjie @word-needed(hê) / hê ’n toebroodjie @object-between-verbs / ’n toebroodjie het @plain-verb-with(wil)
    wanting-and-ordering.2:
      say: V wil=want@want-with(wil_…_hê) | S u=you:u+POLITE | O suiker=sugar | Vb hê=have>want ?
      not: suiker hê > suiker @word-needed(hê) / hê suiker @object-between-verbs / suiker het @plain-verb-with(wil)
    wanting-and-ordering.3:
      say: S sy=she | V wil=want@want-with(wil_…_hê) | X nie=not | O rys=rice | Vb hê=have>want | Xb nie=NEGATIVE .
      also: O V S X Vb Xb
      not: rys hê nie > rys nie @word-needed(hê) / hê rys nie @object-between-verbs / rys hê @negation-with(nie_…_nie)
    wanting-and-ordering.4:
      say: S ek=i | V wil=want | M [ graag=gladly>want@request-with(graag) ] | O ’n=INDEFINITE slaai=salad | Vb hê=have>want , | X@courtesy-last [ asseblief=please ] .
      also: S V (X M) O Vb / X , S V M O Vb
    wanting-and-ordering.5:
      say: S ons=we | V wil=want | M [ graag=gladly>want@request-with(graag) ] | O sap=juice | Vb hê=have>want , | X@courtesy-last [ asseblief=please ] .
      also: S V (X M) O Vb / X , S V M O Vb
    story.1:
      say: S Sara=sara | V is=be | C honger=hungry | L2 en=and | V2 wil=want | O2 sop=soup | V2b hê=have>want .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V kook=cook , | L2 maar=but | S2 sy=his sop=soup | V2 is=be | C2 baie=very sout=salty .
      clauses: 2=main
    story.3:
      say: V hou=like | S jy=you | O van=of my=my sop=soup ?
    story.4:
      say: S ek=i | V hou=like | O van=of die=DEFINITE bakkie=bowl .
    story.5:
      say: S Omar=omar | V proe=taste-verb | O die=DEFINITE sop=soup | L2 en=and | V2 bel=call | O2 ’n=INDEFINITE restaurant=restaurant .
      clauses: 2=main
    story.6:
      say: S ons=we | V wil=want | M graag=gladly>want | O ’n=INDEFINITE pizza=pizza | Vb hê=have>want , | X@courtesy-last asseblief=please .
    story.7:
      say: S die=DEFINITE kelner=waiter | V ken=know:ken | T reeds=already:reeds | O hulle=their adres=address .
  questions:
    - Waarvan hou Sara? | Die bakkie. | Die sop. | Die brood.
    - Wat bestel Omar? | ’n Pizza. | ’n Slaai. | Rys.

shopping:
  title: Inkopies
  patterns:
    what-kind:
      name: Sê watter soort
      shape: S V ’n wit …
      notes: adjective-before-noun form-of-word(nuut,nuwe)
      forms:
        - wit → ’n wit hemp
        - nuut → nuwe skoene
        - goed → ’n goeie prys
        - pragtig → ’n pragtige jas
    counting-and-amounts:
      name: Getalle en hoeveelhede
      shape:
        - S V drie O
        - S V ’n bietjie O
      notes: word-before-noun(drie) plural-form
      forms:
        - tamatie → tamaties
        - jas → jasse
        - ’n bottel water → twee bottels water
  sentences:
    what-kind.1:
      say: S ek=i | V wil=want | O ’n=INDEFINITE wit=white@adjective-before-noun hemp=shirt | Vb hê=have>want .
      not: ’n wit hemp > ’n hemp wit @adjective-before-noun / wit ’n hemp @word-before-word(’n,wit) / ’n witte hemp @word-never-changes(wit)
    what-kind.2:
      say: S Nina=nina | V het=have>need | O nuwe=new+ATTRIBUTIVE@form-of-word(nuut,nuwe) skoene=shoe+PLURAL | Vb nodig=necessary>need .
      not: nuwe skoene > nuut skoene / nute skoene @form-of-word(nuut,nuwe) / skoene nuwe @adjective-before-noun
    what-kind.3:
      say: V het=have | S u=you:u+POLITE | O ’n=INDEFINITE groot=big@adjective-before-noun boks=box ?
    what-kind.4:
      say: S sy=she | V hou=like | O van=of die=DEFINITE rooi=red@adjective-before-noun rok=dress .
      also: O V S
    what-kind.5:
      say: S dit=that:dit | V is=be | C ’n=INDEFINITE goeie=good+ATTRIBUTIVE@form-of-word(goed,goeie) prys=price .
      not: goeie prys > goed prys / goede prys @form-of-word(goed,goeie) / prys goeie @adjective-before-noun
    counting-and-amounts.1:
      say: S Tom=tom | V koop=buy | O drie=three tamaties=tomato+PLURAL@plural-form .
      not: drie tamaties > drie tamatie @plural-form / tamaties drie @word-before-noun(drie) / drie van tamaties @word-not-needed(van)
    counting-and-amounts.2:
      say: S ons=we | V het=have>need | O ses=six eiers=egg+PLURAL@plural-form | Vb nodig=necessary>need .
      not: ses eiers > ses eier @plural-form / eiers ses @word-before-noun(ses) / sesde eiers @word-for-this-sense(ses,sesde)
    counting-and-amounts.3:
      say: S ek=i | V wil=want | M [ graag=gladly>want ] | O twee=two bottels=bottle+PLURAL@plural-form water=water | Vb hê=have>want .
      not: twee bottels water > twee bottels van water @word-not-needed(van) / twee bottels se water @word-not-needed(se) / bottels twee water @word-before-noun(twee)
    counting-and-amounts.4:
      say: X daar=PLACEHOLDER | V is=exist | S baie=many@word-before-noun(baie) winkels=store+PLURAL | P in=in>on hierdie=this straat=street .
      also: P V X S / X V P S / P V S ~X
    counting-and-amounts.5:
      say: S ek=i | V het=have | O ’n_bietjie=a-little@word-before-noun(’n_bietjie) geld=money .
      not: ’n_bietjie geld > ’n_paar geld @word-for-this-sense(’n_bietjie,’n_paar) / ’n_bietjie van geld @word-not-needed(van) / geld ’n_bietjie @word-before-noun(’n_bietjie)
    story.1:
      say: S Leo=leo | V wil=want | O ’n=INDEFINITE nuwe=new jas=coat | Vb hê=have>want .
    story.2:
      say: S hy=he en=and Mia=mia | V is=be | P in=in ’n=INDEFINITE duur=expensive winkel=store .
    story.3:
      say: S Leo=leo | V pas=try-on | O vyf=five swart=black jasse=coat+PLURAL en=and vier=four blou=blue jasse=coat+PLURAL | Vb aan=try-on+PART .
    story.4:
      say: S hy=he | V hou=like | X nie=not | O van=of hierdie=this jasse=coat+PLURAL | Xb nie=NEGATIVE .
    story.5:
      say: T dan=then | V sien=see | S hy=he | O ’n=INDEFINITE bruin=brown jas=coat | P op=on ’n=INDEFINITE stoel=chair .
    story.6:
      say: S ek=i | V wil=want | O hierdie=this pragtige=beautiful jas=coat | Vb hê=have>want !
    story.7:
      say: X Leo=leo , | S dit=that:dit | V is=be | C jou=your ou=old jas=coat .
  questions:
    - Hoeveel swart jasse pas Leo aan? | Vyf. | Vier. | Twee.
    - Van watter jas hou Leo? | Sy ou jas. | ’n Blou jas. | Mia se jas.

getting-to-know-you:
  title: Leer mekaar ken
  patterns:
    asking-what-who:
      name: Vra wat en wie
      shape:
        - wat V S ?
        - wie V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Vra waar en wanneer
      shape:
        - waar V S ?
        - wanneer V S ?
      notes: question-word-first verb-after-question-word subject-after-verb-in-question
  sentences:
    asking-what-who.1:
      say: O wat=what | V studeer=study | S jy=you ?
      not: studeer jy > jy studeer @verb-after-question-word / doen jy studeer @word-not-needed(doen) / studeer jou @word-for-this-sense(jy,jou)
    asking-what-who.2:
      say: C wat=what | V is=be | S u=your:u+POLITE@polite-you(u) naam=name ?
      not: wat is u naam > wat u naam is @verb-after-question-word / watter is u naam @word-for-this-sense(wat,watter) / wat u naam @word-needed(is)
    asking-what-who.3:
      say: C wie=who | V is=be | S daardie=that lang=tall+ATTRIBUTIVE@form-of-word(lank,lang) vrou=woman ?
    asking-what-who.4:
      say: O wat=what | V beteken=mean | S hierdie=this woord=word ?
      not: wat beteken hierdie woord > wat hierdie woord beteken @verb-after-question-word / wat doen hierdie woord beteken @word-not-needed(doen) / wie beteken hierdie woord @animate-or-thing(wie,wat)
    asking-what-who.5:
      say: S wie=who | V het=have | O ’n=INDEFINITE vraag=question ?
    asking-where-when.1:
      say: P waar=where | V woon=live | S jy=you ?
      not: waar woon jy > waar jy woon @verb-after-question-word / waar doen jy woon @word-not-needed(doen) / waarheen woon jy @word-for-this-sense(waar,waarheen)
    asking-where-when.2:
      say: T wanneer=when | V begin=start | S die=DEFINITE partytjie=party ?
      not: wanneer begin die partytjie > wanneer die partytjie begin @verb-after-question-word / wanneer doen die partytjie begin @word-not-needed(doen) / begin wanneer die partytjie @question-word-first
    asking-where-when.3:
      say: P waar=where | V is=be | S die=DEFINITE toilet=restroom ?
      not: waar is die toilet > waar die toilet is @verb-after-question-word / waar die toilet @word-needed(is) / is waar die toilet @question-word-first
    asking-where-when.4:
      say: T wanneer=when | V maak=close | S die=DEFINITE biblioteek=library | Vb toe=close+PART@split-verb(toemaak) ?
      not: maak die biblioteek toe > toemaak die biblioteek @split-verb(toemaak) / maak toe die biblioteek @second-verb-last / die biblioteek maak toe @verb-after-question-word
    asking-where-when.5:
      say: P waar=where | V is=be | S ons=our gaste=guest+PLURAL ?
    story.1:
      say: S Leo=leo | V gesels=talk | M met=with ’n=INDEFINITE vrou=woman | P op=on die=DEFINITE trein=train .
    story.2:
      say: P waar=where | V werk=work | S u=you:u+POLITE ?
    story.3:
      say: S ek=i | V werk=work | P in=in ’n=INDEFINITE kantoor=office | Pb naby=near die=DEFINITE ou=old brug=bridge .
    story.4:
      say: S my=my jonger_suster=younger-sister | V werk=work | X ook=also | P daar=there , | L2 en=and | S2 haar=her baas=boss | V2 is=be | C2 baie=very streng=strict !
      clauses: 2=main
    story.5:
      say: C wat=what | V is=be | S u=your:u+POLITE suster=younger-sister:suster se=POSSESSIVE naam=name ?
    story.6:
      say: S haar=her naam=name | V is=be | C Mia=mia .
    story.7:
      say: S ek=i | V is=be | C haar=her baie=very streng=strict baas=boss .
  questions:
    - Waar is die kantoor? | Naby die brug. | Naby die biblioteek. | Naby die hotel.
    - Wie is die vrou op die trein? | Mia se baas. | Mia se dokter. | Mia se buurvrou.

in-town:
  title: In die dorp
  patterns:
    going-and-coming:
      name: Waarheen en waarvandaan
      shape:
        - S V P toe
        - S V na P toe
        - S V van P af
      notes: destination-marker(toe) source-marker(van_…_af)
      forms:
        - die mark → mark toe, na die mark toe
        - Parys → van Parys af
    giving-instructions:
      name: Gee opdragte
      shape:
        - V asseblief O Vb
        - moenie O Vb nie
      notes: verb-first-in-command request-with(asseblief) negative-command-with(moenie_…_nie)
      forms:
        - oopmaak → maak oop!
        - wag! → moenie wag nie!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V gaan=go | P mark=market toe=to:toe@destination-marker(toe) .
      not: mark toe > toe mark @word-after-noun(toe) / mark @word-needed(toe) / aan mark @destination-marker(toe)
    going-and-coming.2:
      say: S hierdie=this trein=train | V kom=come | P van=from@source-marker(van_…_af) Parys=paris [ af=from+PART ] .
      not: van Parys af > af Parys van / van Parys toe / Parys af @source-marker(van_…_af)
    going-and-coming.3:
      say: V gaan=go | S hierdie=this bus=bus | P lughawe=airport toe=to:toe@destination-marker(toe) ?
      not: lughawe toe > toe lughawe @word-after-noun(toe) / lughawe @word-needed(toe) / by lughawe @destination-marker(toe)
    going-and-coming.4:
      say: S ons=we | V gaan=go | T [ op=on ] Saterdae=saturday+PLURAL | P strand=beach toe=to:toe@destination-marker(toe) .
      also: T V S P / S V P T
    going-and-coming.5:
      say: S ek=i | V stap=walk | P van=from@source-marker(van_…_af) die=DEFINITE stasie=station [ af=from+PART ] | Pb na=to@destination-marker(na_…_toe) die=DEFINITE kantoor=office toe=to+PART .
      also:
        - S V Pb P / P V S Pb
        - ek stap van die stasie af kantoor toe.
        - ek stap van die stasie af na die kantoor.
        - ek stap kantoor toe van die stasie af.
        - van die stasie af stap ek kantoor toe.
        - van die stasie af stap ek na die kantoor.
        - ek stap na die kantoor van die stasie af.
    giving-instructions.1:
      say: V maak=open+IMPERATIVE@command-form | X [ asseblief=please ] | O die=DEFINITE deur=door | Vb oop=open+PART@split-verb(oopmaak) .
      also: V O X Vb / V O Vb , X / X , V O Vb
      not: maak asseblief die deur oop > oopmaak asseblief die deur @split-verb(oopmaak) / asseblief die deur maak oop / oop asseblief die deur maak @verb-first-in-command
    giving-instructions.2:
      say: V draai=turn+IMPERATIVE@command-form | P regs=right-direction | Pb by=at die=DEFINITE hoek=corner .
      also: V Pb P / Pb , V P
    giving-instructions.3:
      say: V kyk=look+IMPERATIVE@command-form | O na=to>at@verb-takes-preposition(kyk,na) die=DEFINITE kaart=map .
      not: kyk na die kaart > kyk aan die kaart @verb-takes-preposition(kyk,na) / na die kaart kyk @verb-first-in-command / te kyk na die kaart @word-not-needed(te)
    giving-instructions.4:
      say: V moenie=not:moenie+IMPERATIVE@negative-command-with(moenie_…_nie) | O jou=your kaartjie=ticket | Vb vergeet=forget | X nie=NEGATIVE !
      not: moenie jou kaartjie vergeet nie > moenie jou kaartjie vergeet / doen nie jou kaartjie vergeet nie @negative-command-with(moenie_…_nie) / moenie vergeet jou kaartjie nie @object-between-verbs
    giving-instructions.5:
      say: V wag=wait+IMPERATIVE@command-form | X [ asseblief=please@request-with(asseblief) ] | P hier=here .
      also: V P , X / X , V P
    story.1:
      say: S Mia=mia | V gaan=go | M met=with Tom=tom se=POSSESSIVE hond=dog | P park=park toe=to:toe .
    story.2:
      say: S sy=she | V vergeet=forget | O die=DEFINITE pad=way-route huis=home toe=to:toe | L2 en=and | V2 bel=call | O2 vir=OBJECT Tom=tom .
      clauses: 2=main
    story.3:
      say: V moenie=not:moenie+IMPERATIVE | C bekommerd=worry | Vb wees=be>worry | X nie=NEGATIVE , | V2 volg=follow+IMPERATIVE | O2 die=DEFINITE hond=dog .
      clauses: 2=main
    story.4:
      say: S die=DEFINITE hond=dog | V hardloop=run | P van=from die=DEFINITE park=park af=from+PART | Pb mark=market toe=to:toe .
    story.5:
      say: P daar=there | V sit=sit | S die=DEFINITE hond=dog | L2 en=and | V2 kyk=look | O2 na=to>at ’n=INDEFINITE groot=big been=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V wag=wait | T tien=ten minute=minute+PLURAL | L2 en=and | V2 koop=buy | T2 dan=then | O2 die=DEFINITE been=bone .
      clauses: 2=main
    story.7:
      say: T nou=now | V onthou=remember | S die=DEFINITE hond=dog | O die=DEFINITE pad=way-route huis=home toe=to:toe !
  questions:
    - Waarheen hardloop die hond? | Mark toe. | Stasie toe. | Strand toe.
    - Wat koop Mia? | ’n Been. | ’n Kaart. | ’n Treinkaartjie.

free-time:
  title: Vrye tyd
  patterns:
    being-able:
      name: Sê wat jy kan doen
      shape:
        - S kan Vb
        - S kan O Vb
      notes: ability-with(kan) second-verb-last plain-verb-with(kan)
    how-often:
      name: Sê hoe dikwels
      shape:
        - S V T O
        - T V S O
      notes: frequency-after-verb verb-second
      forms:
        - soms → dikwels → altyd
        - dag → elke dag
        - week → een keer per week
  sentences:
    being-able.1:
      say: S ek=i | V kan=can@ability-with(kan) | Vb swem=swim .
      not: kan swem > kan te swem / kan geswem @plain-verb-with(kan) / swem kan @verb-second
    being-able.2:
      say: S Omar=omar | V kan=can@ability-with(kan) | O kitaar=guitar | Vb speel=play-music .
      not: kan kitaar speel > kan speel kitaar @second-verb-last / kan kitaar te speel @plain-verb-with(kan) / kitaar kan speel @verb-second
    being-able.3:
      say: V kan=can@ability-with(kan) | S jy=you | Vb dans=dance ?
    being-able.4:
      say: S my=my pa=father | V kan=can@ability-with(kan) | X nie=not | Vb sing=sing | Xb nie=NEGATIVE .
      not: kan nie sing nie > kan nie sing / kan sing nie @negation-with(nie_…_nie) / nie kan sing nie @negation-after-verb
    being-able.5:
      say: S ons=we | V kan=can@ability-with(kan) | T môre=tomorrow | Vb kom=come .
      also:
        - T V S Vb
        - S V Vb T
      not: ons kan môre kom > môre ons kan kom @subject-after-verb-second / ons môre kan kom @verb-second / ons kan môre te kom @plain-verb-with(kan)
    how-often.1:
      say: S Leo=leo | V reis=travel | T dikwels=often .
      also: T V S
      not: Leo reis dikwels > Leo dikwels reis @frequency-after-verb / dikwels Leo reis @subject-after-verb-second / Leo is dikwels reis @word-not-needed(is)
    how-often.2:
      say: S ek=i | V lees=read | T elke=every@word-before-noun(elke) dag=day .
      also: T V S
      not: lees elke dag > elke dag lees @verb-second / lees elke dae @number-takes-form(elke,SINGULAR) / lees almal dag @word-for-this-sense(elke,almal)
    how-often.3:
      say: S ons=we | V kyk=watch | T soms=sometimes | O [ na=to ] ou=old flieks=movie+PLURAL .
      also: T V S O
      not: ons kyk soms > ons soms kyk @frequency-after-verb / soms ons kyk @subject-after-verb-second / ons is soms kyk @word-not-needed(is)
    how-often.4:
      say: S sy=she | V luister=listen | T altyd=always | O [ na=to ] musiek=music | P in=in die=DEFINITE motor=car .
      also:
        - S V (T P) O / P V S T O
        - T V S (O P)
    how-often.5:
      say: S hulle=they | V speel=play | T een_keer=once per=every:per week=week | O tennis=tennis .
      also: T V S O / S V O T
    story.1:
      say: S Nina=nina | V gaan=go | T dikwels=often | P rivier=river toe=to:toe , | L2 maar=but | S2 sy=she | V2 kan=can | X2 nie=not | V2b swem=swim | X2b nie=NEGATIVE .
      clauses: 2=main
    story.2:
      say: S meneer_Silva=mr-silva | V swem=swim | T elke=every oggend=morning | P daar=there .
    story.3:
      say: V kan=can | S u=you:u+POLITE | O my=i+OBJECT | Vb leer=teach ?
    story.4:
      say: "X ja=yes , | L maar=but | S ek=i | V het=have>need | Xb ook=also | O hulp=help-noun | Vb nodig=necessary>need : | S2 ek=i | V2 kan=can | X2 nie=not | O2 foto’s=photo+PLURAL | V2b stuur=send | X2b nie=NEGATIVE ."
      clauses: 2=main
    story.5:
      say: S hulle=they | V oefen=practice-verb | T elke=every Saterdag=saturday | M saam=together .
    story.6:
      say: T nou=now | V kan=can | S Nina=nina | Vb swem=swim .
    story.7:
      say: L en=and | S meneer_Silva=mr-silva | V stuur=send | T elke=every dag=day | O twintig=twenty foto’s=photo+PLURAL van=of sy=his kat=cat !
  questions:
    - Hoe dikwels oefen Nina en meneer Silva saam? | Elke Saterdag. | Elke oggend. | Elke Sondag.
    - Wat is op meneer Silva se foto’s? | Sy kat. | Sy tuin. | Die rivier.
