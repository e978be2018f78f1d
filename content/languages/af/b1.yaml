people-and-things:
  title: Mense en dinge
  patterns:
    one-who-does:
      name: Beskryf volgens wat iemand of iets doen
      shape:
        - S V O wat … V
        - S wat … V , V C
      notes: relative-with(wat) relative-after-noun verb-last-in-subclause
    thing-acted-on:
      name: Beskryf iets volgens wat daarmee gedoen word
      shape:
        - S wat S … V , V C
        - S V O wat S … V
      notes: relative-with(wat) word-needed(wat) verb-last-in-subclause
      forms:
        - Tom het die pastei gebak → die pastei wat Tom gebak het
  sentences:
    one-who-does.1:
      say: S ek=i | V ken=know-person | O ’n=INDEFINITE werktuigkundige=mechanic | S2 wat=RELATIVE@relative-with(wat) | O2 ou=old motorfietse=motorcycle+PLURAL | V2 regmaak=repair .
      clauses: 2=in-O
      not: wat ou motorfietse regmaak > wie ou motorfietse regmaak @word-for-this-sense(wat,wie) / wat regmaak ou motorfietse @verb-last-in-subclause / ou motorfietse regmaak @word-needed(wat)
    one-who-does.2:
      say: S die=DEFINITE vrou=woman | S2 wat=RELATIVE@relative-with(wat) | P2 bo=upstairs | V2 woon=live , | V is=be | C [ ’n=INDEFINITE ] argitek=architect .
      clauses: 2=in-S
      not: wat bo woon > wat woon bo @verb-last-in-subclause / wie bo woon @word-for-this-sense(wat,wie) / wat sy bo woon @word-not-needed(sy)
    one-who-does.3:
      say: V is=be | S dit=this:dit | C die=DEFINITE veerboot=ferry | S2 wat=RELATIVE@relative-with(wat) | P2 eiland=island toe=to:toe | V2 gaan=go ?
      clauses: 2=in-C
    one-who-does.4:
      say: S ons=we | V het=have>need | O vrywilligers=volunteer+PLURAL | Vb nodig=necessary>need | S2 wat=RELATIVE@relative-with(wat) | O2 twee=two tale=language+PLURAL | M2 vlot=fluently | V2 praat=speak .
      clauses: 2=in-O
      also: S V O Vb S2 M2 O2 V2 / S V O S2 (O2 M2) V2 , Vb
    one-who-does.5:
      say: S my=my bure=neighbor+PLURAL | V het=have | O ’n=INDEFINITE hondjie=puppy | S2 wat=RELATIVE@relative-with(wat) | T2 die=DEFINITE hele=whole>all nag=night | V2 blaf=bark .
      clauses: 2=in-O
      not: wat > dat @word-for-this-sense(wat,dat) / watter @word-for-this-sense(wat,watter) / wat hy @word-not-needed(hy)
    thing-acted-on.1:
      say: S die=DEFINITE pastei=pie | O2 wat=RELATIVE@relative-with(wat) | S2 Tom=tom | V2 gebak=bake het=PAST , | V is=be | C heerlik=delicious .
      clauses: 2=in-S
      not: wat Tom gebak het > Tom gebak het @word-needed(wat) / wat Tom het gebak @word-before-word(gebak,het) / wat Tom dit gebak het @word-not-needed(dit)
    thing-acted-on.2:
      say: S ek=i | V kan=can | X nie=not | O die=DEFINITE dokument=document | Vb oopmaak=open | O2 wat=RELATIVE@relative-with(wat) | S2 u=you:u+POLITE | V2 gestuur=send het=PAST | Xb nie=NEGATIVE .
      clauses: 2=in-O
      also:
        - (S V X O O2 S2 V2 , Vb / S V O O2 S2 V2 , X Vb / O O2 S2 V2 , V S X Vb / S V O X Vb O2 S2 V2) Xb
        - S V (X O) Vb Xb O2 S2 V2
    thing-acted-on.3:
      say: S Sara=sara | V dra=wear | O die=DEFINITE halssnoer=necklace | O2 wat=RELATIVE@relative-with(wat) | S2 Omar=omar | R2 vir=to:vir haar=she+OBJECT | V2 gegee=give het=PAST .
      clauses: 2=in-O
      also:
        - S V O O2 S2 V2 R2
        - Sara dra die halssnoer wat Omar haar gegee het.
      not: wat Omar > Omar @word-needed(wat) / dat Omar @word-for-this-sense(wat,dat) / watter Omar @word-for-this-sense(wat,watter)
    thing-acted-on.4:
      say: S die=DEFINITE rekenmeester=accountant | O2 wat=RELATIVE@relative-with(wat) | S2 ons=we | V2 aangestel=hire het=PAST , | V is=be | C baie=very betroubaar=reliable .
      clauses: 2=in-S
      not: wat ons aangestel het > wie ons aangestel het @word-for-this-sense(wat,wie) / wat ons hom aangestel het @word-not-needed(hom) / wat ons het aangestel @word-before-word(aangestel,het)
    thing-acted-on.5:
      say: P waar=where | V is=be | S die=DEFINITE aandenkings=souvenir+PLURAL | O2 wat=RELATIVE@relative-with(wat) | S2 jy=you | V2 gekoop=buy het=PAST ?
      clauses: 2=in-S
    story.1:
      say: S Mia=mia | V kan=can | X nie=not | O die=DEFINITE handskoene=glove+PLURAL | Vb kry=find:kry | O2 wat=RELATIVE | S2 sy=she | T2 verlede=last-previous winter=winter | V2 gebrei=knit het=PAST | Xb nie=NEGATIVE .
      clauses: 2=in-O
    story.2:
      say: S sy=she | V vra=ask | O vir=OBJECT meneer_Silva=mr-silva , die=DEFINITE buurman=neighbor | S2 wat=RELATIVE | O2 alles=everything | V2 opmerk=notice .
      clauses: 2=in-O
    story.3:
      say: S ek=i | V ken=know-person | O ’n=INDEFINITE dief=thief | S2 wat=RELATIVE | O2 sagte=soft , warm=warm goed=thing:goed+PLURAL | V2 steel=steal .
      clauses: 2=in-O
    story.4:
      say: P in=in sy=his kelder=basement | V slaap=sleep | S drie=three piepklein=tiny katjies=kitten+PLURAL | Pb op=on die=DEFINITE handskoene=glove+PLURAL .
    story.5:
      say: S Mia=mia | V vergewe=forgive | O hulle=their ma=mother | L2 en=and | V2 bring=bring | X2 ook=also | R2 vir=to:vir haar=she+OBJECT | O2 ’n=INDEFINITE serp=scarf .
      clauses: 2=main
  questions:
    - Waar is die handskoene? | In ’n kelder. | In ’n tuin. | Onder ’n bed.
    - Wat bring Mia vir die katjies se ma? | ’n Serp. | ’n Bietjie melk. | ’n Kussing.

arrangements:
  title: Reëlings
  patterns:
    real-condition:
      name: Sê wat op ’n voorwaarde gebeur
      shape:
        - as S … V , sal S … Vb
        - S V as S … V
      notes: condition-with(as) verb-last-after(as) verb-first-after-clause
    exception-or-requirement:
      name: Noem die een uitsondering of vereiste
      shape:
        - S V nie … nie , tensy S … V
        - S V … solank S … V
      notes: unless-with(tensy) as-long-as-with(solank) verb-last-in-subclause
  sentences:
    real-condition.1:
      say: L2 as=if@condition-with(as) | S2 dit=it | T2 môre=tomorrow | V2 reën=rain-verb , | V sal=FUTURE | S ons=we | O die=DEFINITE piekniek=picnic | Vb kanselleer=cancel .
      also:
        - S V O Vb L2 S2 (T2 V2)
        - L2 S2 T2 V2 , Vb S O / S Vb O L2 S2 T2 V2 ~V
        - L2 S2 V2 T2 , V S O Vb / S V , L2 S2 T2 V2 , O Vb
      not: sal ons die piekniek kanselleer > ons sal die piekniek kanselleer / ons die piekniek sal kanselleer @verb-first-after-clause / sal ons kanselleer die piekniek @second-verb-last
    real-condition.2:
      say: L2 as=if@condition-with(as) | S2 u=you:u+POLITE | T2 vandag=today | V2 registreer=register , | V sal=FUTURE | S u=you:u+POLITE | O afslag=discount | Vb kry=get .
      also:
        - S V O Vb L2 S2 T2 V2
        - L2 S2 T2 V2 , Vb S O / S Vb O L2 S2 T2 V2 ~V
        - L2 S2 V2 T2 , V S O Vb / S V O Vb L2 S2 V2 T2 / S V , L2 S2 T2 V2 , O Vb
      not: as u > of u @word-for-this-sense(as,of) / toe u @condition-with(as) / u as @linker-first
    real-condition.3:
      say: V bel=call+IMPERATIVE | O [ my=i+OBJECT ] | T dadelik=immediately | L2 as=if@condition-with(as) | S2 die=DEFINITE pyn=pain | C2 erger=bad:erg+COMPARATIVE | V2 word=become .
      also: L2 S2 C2 V2 , V O T
      not: die pyn erger word > die pyn word erger / word die pyn erger @verb-last-after(as) / die pyn erger kry @word-for-this-sense(word,kry)
    real-condition.4:
      say: L2 as=if@condition-with(as) | S2 Leo=leo | O2 sy=his visum=visa | V2 kry=get , | V sal=FUTURE | S hy=he | P Indië=india toe=to:toe | Vb vlieg=fly .
      also:
        - S2 V P Vb L2 S O2 V2 / L2 S O2 V2 , V S2 P Vb / S V P Vb L2 S2 O2 V2
        - L2 S2 O2 V2 , Vb S P / S2 Vb P L2 S O2 V2 ~V
    real-condition.5:
      say: V kan=can | S ek=i | O my=my geld=money>refund | Vb terugkry=get:terugkry+back | L2 as=if@condition-with(as) | S2 die=DEFINITE sandale=sandal+PLURAL | X2 nie=not | V2 pas=fit | X2b nie=NEGATIVE ?
      also: L2 S2 X2 V2 X2b , V S O Vb
    exception-or-requirement.1:
      say: S ek=i | V sal=FUTURE | O jou=you+OBJECT | X nie=not | Vb bel=call | Xb nie=NEGATIVE , | L2 tensy=unless@unless-with(tensy) | S2 dit=it | C2 dringend=urgent | V2 is=be .
      also:
        - L2 S2 C2 V2 , V S O X Vb Xb / S V O X Vb L2 S2 C2 V2 Xb
        - S V X O Vb Xb , L2 S2 C2 V2 / L2 S2 C2 V2 , V S X O Vb Xb / S V X O Vb L2 S2 C2 V2 Xb
        - S Vb O X , L2 S2 C2 V2 / L2 S2 C2 V2 , Vb S O X ~V ~Xb
      not: dit dringend is > dit is dringend / is dit dringend @verb-last-after(tensy) / dit dringend wees @form-of-word(wees,is)
    exception-or-requirement.2:
      say: S jy=you | V mag=may-allowed | O my=my paneelwa=van | Vb leen=borrow , | L2 solank=as-long-as@as-long-as-with(solank) | S2 jy=you | M2 versigtig=carefully | V2 bestuur=drive .
      also: L2 S2 M2 V2 , V S O Vb
    exception-or-requirement.3:
      say: S ons=we | V sal=FUTURE | X nie=not | O ’n=INDEFINITE tafel=table | Vb kry=get | Xb nie=NEGATIVE , | L2 tensy=unless@unless-with(tensy) | S2 ons=we | O2 ’n=INDEFINITE bespreking=reservation | V2 het=have .
      also:
        - L2 S2 O2 V2 , V S X O Vb Xb / S V X O Vb L2 S2 O2 V2 Xb
        - S Vb X O Xb , L2 S2 O2 V2 / L2 S2 O2 V2 , Vb S X O Xb / S Vb X O L2 S2 O2 V2 Xb ~V
      not: ons ’n bespreking het > ons het ’n bespreking / het ons ’n bespreking @verb-last-after(tensy) / ons ’n bespreking hê @form-of-word(hê,het)
    exception-or-requirement.4:
      say: S enige=any jeugherberg=hostel | V is=be | C reg=fine-acceptable , | L2 solank=as-long-as@as-long-as-with(solank) | S2 dit=it | C2 skoon=clean | V2 is=be .
      also: L2 S2 C2 V2 , V S C
      not: dit skoon is > dit is skoon / is dit skoon @verb-last-after(solank) / skoon is @word-needed(dit)
    exception-or-requirement.5:
      say: S die=DEFINITE orkes=orchestra | V sal=FUTURE | P in_die_buitelug=outdoors | Vb speel=play-music , | L2 tensy=unless@unless-with(tensy) | S2 daar=PLACEHOLDER ’n=INDEFINITE storm=storm | V2 is=exist .
      also:
        - L2 S2 V2 , V S P Vb / S V Vb P , L2 S2 V2
        - S Vb P , L2 S2 V2 / L2 S2 V2 , Vb S P ~V
    story.1:
      say: L2 as=if | S2 jy=you | T2 Saterdag=saturday | O2 ons=our dogtertjie=daughter:dogtertjie>babysit | V2 oppas=babysit:oppas , | V sal=FUTURE | S ek=i | R vir=for jou=you+OBJECT | O aandete=dinner | Vb maak=make>cook .
    story.2:
      say: S Nina=nina | V huiwer=hesitate , | L2 want=because:want | S2 sy=she | V2 onthou=remember | T2 nog=still | O2 sy=his aaklige=horrible koolsop=cabbage+soup .
      clauses: 2=main
    story.3:
      say: S ek=i en=and Sara=sara | V sal=FUTURE | O die=DEFINITE jazzkonsert=jazz+concert | Vb misloop=miss-event , | L2 tensy=unless | S2 jy=you | V2 help=help .
    story.4:
      say: S ek=i | V sal=FUTURE | Vb kom=come , | L2 solank=as-long-as | S2 jy=you | V2 belowe=promise | L3 om=LINKER | X3 nie=not | V3 te=INFINITIVE kook=cook | X3b nie=NEGATIVE !
      clauses: 3=O2
    story.5:
      say: T Saterdag=saturday | V bestel=order | S Omar=omar | O pizza=pizza , | L2 en=and | S2 sy=his dogter=daughter | V2 bedank=thank | O2 Nina=nina | M2 hartlik=warmly .
      clauses: 2=main
  questions:
    - Waarheen wil Omar en Sara gaan? | Na ’n konsert toe. | Na ’n troue toe. | Na ’n restaurant toe.
    - Wat moet Omar belowe? | Om nie te kook nie. | Om nie laat te wees nie. | Om nie te sing nie.

what-happened:
  title: Wat gebeur het
  patterns:
    background-and-event:
      name: Sê wat aan die gang was toe iets gebeur het
      shape:
        - S was besig om O te V toe S … V
        - S het O Vb terwyl S … V
      notes: background-and-event(was_besig_om,toe) progressive-with(terwyl) verb-last-in-subclause
    before-after-doing:
      name: Plaas een handeling voor of ná ’n ander
      shape:
        - S V O voordat S … V
        - nadat S … V , V S
      notes: before-with(voordat) after-with(nadat) verb-last-in-subclause
  sentences:
    background-and-event.1:
      say: S ek=i | V was=be+PAST | C besig=busy>PROGRESSIVE@progressive-with(besig_om_te) | L3 om=LINKER | O3 ’n=INDEFINITE hemp=shirt | V3 te=INFINITIVE stryk=iron-verb | L2 toe=when-link:toe@background-and-event(was_besig_om,toe) | S2 die=DEFINITE foon=phone | V2 lui=ring-verb@time-from-context .
      also: L2 S2 V2 , V S C L3 O3 V3 / S V C L3 O3 V3 , L2 V2 S2
      not: te stryk toe > te stryk wanneer @word-for-this-sense(toe,wanneer) / te stryk as @word-for-this-sense(toe,as) / stryk toe @fixed-pair(om,te)
    background-and-event.2:
      say: S Nina=nina | V het=PAST | O haar=her gewrig=wrist | Vb beseer=hurt-injure | L2 terwyl=while@progressive-with(terwyl) | S2 sy=she | O2 tennis=tennis | V2 gespeel=play het=PAST .
      also: L2 S2 O2 V2 , V S O Vb / L2 S O2 V2 , V S2 O Vb / S V , L2 S2 O2 V2 , O Vb
      not: tennis gespeel het > het tennis gespeel / gespeel het tennis @verb-last-after(terwyl) / tennis gespeel was @auxiliary-forms-tense(het,PAST)
    background-and-event.3:
      say: S ons=we | V was=be+PAST | C besig=busy>PROGRESSIVE@progressive-with(besig_om_te) | L3 om=LINKER | P3 oor=over>cross die=DEFINITE brug=bridge | V3 te=INFINITIVE ry=drive:ry>cross | L2 toe=when-link:toe@background-and-event(was_besig_om,toe) | S2 die=DEFINITE enjin=engine | V2 gaan_staan=stop:gaan_staan [ het=PAST ] .
      also:
        - L2 S2 V2 , V S C L3 P3 V3
        - ons was besig om oor die brug te ry, toe gaan staan die enjin.
    background-and-event.4:
      say: L2 terwyl=while@progressive-with(terwyl) | S2 almal=everyone | V2 geslaap=sleep het=PAST , | V het=PAST | S ’n=INDEFINITE inbreker=burglar | O die=DEFINITE huis=house | Vb binnegegaan=enter .
      also: S V O Vb L2 S2 V2 / S V , L2 S2 V2 , O Vb
      not: het ’n inbreker die huis binnegegaan > ’n inbreker het die huis binnegegaan / ’n inbreker die huis binnegegaan het @verb-first-after-clause / het ’n inbreker binnegegaan die huis @second-verb-last
    background-and-event.5:
      say: O wat=what | V het=PAST | S u=you:u+POLITE | Vb gedoen=do | L2 toe=when-link:toe@when-with(toe) | S2 u=you:u+POLITE | O2 die=DEFINITE ontploffing=explosion | V2 gehoor=hear het=PAST ?
      also: L2 S2 O2 V2 , O V S Vb
    before-after-doing.1:
      say: V was=wash+IMPERATIVE | O [ jou=your ] hande=hand+PLURAL | L2 voordat=before:voordat@before-with(voordat) | S2 jy=you | O2 aan=on:aan>touch die=DEFINITE wond=wound | V2 raak=touch .
      also: L2 S2 (O2 V2) , V O / V O L2 S2 V2 O2
      not: voordat jy > voordat @word-needed(jy) / voorheen jy @word-for-this-sense(voordat,voorheen) / voordat jou @word-for-this-sense(jy,jou)
    before-after-doing.2:
      say: L2 nadat=after:nadat@after-with(nadat) | S2 Mia=mia | O2 haar=her tas=suitcase | V2 uitgepak=unpack het=PAST , | V het=PAST | S sy=she | O ’n=INDEFINITE kort=short middagslapie=nap | Vb geneem=take .
      also: L2 S O2 V2 , V S2 O Vb / S2 V O Vb L2 S O2 V2 / S2 V , L2 S O2 V2 , O Vb
      not: uitgepak het , het sy > uitgepak het , sy het @verb-first-after-clause / het uitgepak , het sy @word-before-word(uitgepak,het) / uitgepak het , sy @word-needed(het)
    before-after-doing.3:
      say: S ek=i | V kyk=look>check | T altyd=always | O na=to die=DEFINITE weervoorspelling=forecast | L2 voordat=before:voordat@before-with(voordat) | S2 ek=i | V2 [ gaan=go ] visvang=fish-verb .
      also: L2 S2 V2 , V S T O / S V T , L2 S2 V2 , O
    before-after-doing.4:
      say: V voeg=add+IMPERATIVE | O die=DEFINITE ander=other bestanddele=ingredient+PLURAL | Vb by=add+PART | L2 nadat=after:nadat@after-with(nadat) | S2 die=DEFINITE botter=butter | V2 gesmelt=melt het=PAST .
      also: L2 S2 V2 , V O Vb / V , L2 S2 V2 , O Vb
    before-after-doing.5:
      say: S hulle=they | V het=PAST | O die=DEFINITE ooreenkoms=agreement | Vb bespreek=discuss | L2 voordat=before:voordat@before-with(voordat) | S2 hulle=they | O2 dit=it | V2 onderteken=sign het=PAST .
      also: L2 S2 O2 V2 , V S O Vb / L2 S2 O V2 , V S O2 Vb / S V , L2 S2 O2 V2 , O Vb
      not: voordat hulle dit onderteken het > voordat hulle het dit onderteken / voordat het hulle dit onderteken @verb-last-after(voordat) / voordat dit onderteken het @word-needed(hulle)
    story.1:
      say: S Leo=leo | V het=PAST | M saam_met=with:saam_met Mia=mia | P by=at die=DEFINITE lughawe=airport | Vb gewag=wait | L2 toe=when-link:toe | S2 hy=he | O2 ’n=INDEFINITE probleem=problem | V2 opmerk=notice .
    story.2:
      say: L2 voordat=before:voordat | S2 ek=i | P2 van=from die=DEFINITE huis=home af=from+PART | V2 vertrek=leave het=PAST , | V het=PAST | S ek=i | O my=my paspoort=passport | P op=on>in ’n=INDEFINITE veilige=safe plek=place | Vb gesit=put , | L3 maar=but | P3 waar=where ?
      clauses: 3=main
    story.3:
      say: L2 nadat=after:nadat | S2 Mia=mia | O2 al=all sy=his bagasie=luggage | V2 deursoek=search-through het=PAST , | V het=PAST | S sy=she | Vb gesug=sigh | L3 en=and | V3@verb-last gaan_sit=sit-down .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V was=be+PAST | C besig=busy>PROGRESSIVE | L3 om=LINKER | O3 ’n=INDEFINITE taxi=taxi | V3 te=INFINITIVE bel=call | L2 toe=when-link:toe | S2 sy=she | M2 skielik=suddenly | V2 giggel=giggle .
    story.5:
      say: O wat=what | V hou=hold | S jy=you | P in=in jou=your ander=other hand=hand | Vb vas=hold+PART ?
  questions:
    - Waar was die paspoort? | In Leo se hand. | In Leo se bagasie. | By Leo se huis.
    - Waarmee was Leo besig toe Mia giggel? | Hy het ’n taxi gebel. | Hy het ’n kaartjie gekoop. | Hy het ’n tas oopgemaak.

goals:
  title: Doelwitte
  patterns:
    own-purpose:
      name: Sê waarvoor jy iets doen
      shape: S V … om O te V
      notes: purpose-with(om_…_te) fixed-pair(om,te) infinitive-last
      forms:
        - kry → om te kry
        - oopmaak → om oop te maak
    purpose-for-others:
      name: Doen iets ter wille van iemand anders
      shape: S V … sodat S … kan V
      notes: purpose-for-other-with(sodat) verb-last-after(sodat)
      forms:
        - sodat sy kan slaap → sodat sy kon slaap
  sentences:
    own-purpose.1:
      say: S Tom=tom | V spaar=save-money | O [ geld=money ] | L2 om=so-that:om@purpose-with(om_…_te) | O2 ’n=INDEFINITE restaurant=restaurant | V2 oop=open+PART te=INFINITIVE maak=open .
      also: L2 O2 V2 , V S O
      not: oop te maak > te oop maak / te maak oop @word-before-word(oop,te) / oop maak @fixed-pair(om,te)
    own-purpose.2:
      say: S ek=i | V doen=do | O joga=yoga | L2 om=so-that:om@purpose-with(om_…_te) | O2 stres=stress | V2 te=INFINITIVE verminder=reduce .
      also: L2 O2 V2 , V S O
      not: om stres te verminder > om te verminder stres @infinitive-last / vir stres te verminder @purpose-with(om_…_te) / om stres verminder @fixed-pair(om,te)
    own-purpose.3:
      say: S Nina=nina | V studeer=study | M hard=hard-adv | L2 om=so-that:om@purpose-with(om_…_te) | O2 ’n=INDEFINITE beurs=scholarship | V2 te=INFINITIVE kry=get .
      also: L2 O2 V2 , V S M
      not: om ’n beurs te kry > om te kry ’n beurs @infinitive-last / sodat ’n beurs te kry @word-for-this-sense(om,sodat) / ’n beurs te kry @word-needed(om)
    own-purpose.4:
      say: S ons=we | V het=PAST | O die=DEFINITE heuwel=hill | Vb uitgeklim=climb:uitklim | L2 om=so-that:om@purpose-with(om_…_te) | O2 na=to die=DEFINITE sonsopkoms=sunrise | V2 te=INFINITIVE kyk=watch .
      also:
        - L2 (O2 V2) , V S O Vb / S V O Vb L2 V2 O2
        - ons het die heuwel uitgeklim om die sonsopkoms te kyk.
    own-purpose.5:
      say: V druk=press+IMPERATIVE | O die=DEFINITE groen=green knoppie=button | L2 om=so-that:om@purpose-with(om_…_te) | O2 [ die=DEFINITE ] betaling=payment | V2 te=INFINITIVE bevestig=confirm .
      also: L2 O2 V2 , V O
    purpose-for-others.1:
      say: V praat=speak+IMPERATIVE | M stadig=slowly | L2 sodat=so-that@purpose-for-other-with(sodat) | S2 ek=i | O2 alles=everything | V2 kan=can vertaal=translate .
      not: sodat ek alles kan vertaal > sodat ek kan vertaal alles @verb-last-after(sodat) / om ek alles kan vertaal @word-for-this-sense(sodat,om) / sodat ek alles kan te vertaal @plain-verb-with(kan)
    purpose-for-others.2:
      say: S Omar=omar | V het=PAST | O die=DEFINITE gordyne=curtain+PLURAL | Vb toegetrek=close:toetrek | L2 sodat=so-that@purpose-for-other-with(sodat) | S2 Sara=sara | V2 kon=can+PAST slaap=sleep .
      also: L2 S2 V2 , V S O Vb
      not: sodat Sara kon slaap > om Sara kon slaap @word-for-this-sense(sodat,om) / sodat kon Sara slaap @verb-last-after(sodat) / sodat Sara kon te slaap @plain-verb-with(kon)
    purpose-for-others.3:
      say: S ek=i | V sal=FUTURE | O die=DEFINITE leer=ladder | Vb vashou=hold | L2 sodat=so-that@purpose-for-other-with(sodat) | S2 u=you:u+POLITE | X2 nie=not | V2 val=fall | X2b nie=NEGATIVE .
      also: L2 S2 X2 V2 X2b , V S O Vb
      not: nie val nie > val nie @negation-before-verb-in-subclause / nie val @negation-with(nie_…_nie) / nie te val nie @word-not-needed(te)
    purpose-for-others.4:
      say: S ons=we | V fluister=whisper | L2 sodat=so-that@purpose-for-other-with(sodat) | S2 die=DEFINITE kinders=child+PLURAL | O2 [ ons=we ] | X2 nie=not | V2 hoor=hear | X2b nie=NEGATIVE .
      also: L2 S2 O2 X2 V2 X2b , V S / S V L2 S2 X2 O2 V2 X2b
    purpose-for-others.5:
      say: S sy=she | V het=PAST | O ’n=INDEFINITE diagram=diagram | Vb geteken=draw | L2 sodat=so-that@purpose-for-other-with(sodat) | S2 almal=everyone | V2 kon=can+PAST verstaan=understand .
      also: L2 S2 V2 , V S O Vb
    story.1:
      say: S Tom=tom | V verkoop=sell | O sy=his paneelwa=van | L2 om=so-that:om | O2 toerusting=equipment | R2 vir=for sy=his nuwe=new restaurant=restaurant | V2 te=INFINITIVE koop=buy .
    story.2:
      say: T die=DEFINITE eerste=first aand=evening | V is=exist | X daar=PLACEHOLDER | S geen=none krag=electricity:krag | P in=in die=DEFINITE buurt=neighborhood | Xb nie=NEGATIVE .
    story.3:
      say: S meneer_Silva=mr-silva | V bring=bring | O kerse=candle+PLURAL | L2 sodat=so-that | S2 Tom=tom | V2 kan=can kook=cook .
    story.4:
      say: S die=DEFINITE enigste=only-adj verligte=bright:verlig venster=window in=in>on die=DEFINITE straat=street | V lok=attract | T gou=soon | O ’n=INDEFINITE nuuskierige=curious skare=crowd .
    story.5:
      say: T die=DEFINITE volgende=next aand=evening | V skakel=turn-off | S Tom=tom | X self=self | O die=DEFINITE ligte=light-lamp+PLURAL | Vb af=turn-off+PART .
  questions:
    - Wat verkoop Tom? | Sy paneelwa. | Sy stoof. | Sy woonstel.
    - Wat lok mense na die restaurant toe? | Die lig in die venster. | Die geur van die kos. | Die lae pryse.

passing-it-on:
  title: Oorvertel
  patterns:
    reporting-statements:
      name: Vertel oor wat iemand gesê het
      shape:
        - S het gesê dat S … V
        - S het gesê S V …
      notes: that-clause-with(dat) reported-tense-stays verb-last-after(dat)
      forms:
        - ek is moeg → sy het gesê dat sy moeg is
    question-inside:
      name: Sit ’n vraag binne ’n sin
      shape:
        - S V waar S … V
        - S V of S … V
      notes: indirect-question-order indirect-question-with(of) verb-last-in-subclause
      forms:
        - waar is die apteek? → ek weet waar die apteek is
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V het=PAST | Vb gesê=say | L2 dat=that-clause | S2 sy=she | C2 uitgeput=exhausted | V2 is=be@reported-tense-stays .
      clauses: 2=O
      also: S V Vb S2 V2 C2 / S2 V2 C2 , V S Vb ~L2
      not: dat sy uitgeput is > dat sy is uitgeput @verb-last-after(dat) / dat haar uitgeput is @word-for-this-sense(sy,haar) / wat sy uitgeput is @word-for-this-sense(dat,wat)
    reporting-statements.2:
      say: S die=DEFINITE verhuurder=landlord | V het=PAST | R [ vir=to:vir ] my=i+OBJECT | Vb gesê=say>tell | L2 dat=that-clause | S2 die=DEFINITE huur=rent-noun | O2 elektrisiteit=electricity | V2 insluit=include@reported-tense-stays .
      clauses: 2=O
    reporting-statements.3:
      say: S Nina=nina | V sê=say | L2 dat=that-clause@that-clause-with(dat) | S2 sy=she | C2 allergies=allergic | V2@verb-after-object is=be | M2 vir=for>to grondboontjies=peanut+PLURAL .
      clauses: 2=O
      also:
        - S V L2 S2 (C2 M2) V2
        - S V S2 V2 (C2 M2) ~L2
        - S2 V2 C2 M2 , V S ~L2
      not: dat sy allergies is > dat sy is allergies / dat is sy allergies @verb-last-after(dat) / dat allergies is @word-needed(sy)
    reporting-statements.4:
      say: S jy=you | V het=PAST | R [ vir=to:vir ] my=i+OBJECT | Vb gesê=say>tell | L2 dat=that-clause | S2 die=DEFINITE sous=sauce | X2 nie=not | V2 brand=burn-intransitive>spicy@reported-tense-stays | X2b nie=NEGATIVE !
      clauses: 2=O
      also: S V R Vb S2 V2 X2 ~L2 ~X2b
    reporting-statements.5:
      say: S die=DEFINITE lugredery=airline | V het=PAST | Vb aangekondig=announce | L2 dat=that-clause | S2 die=DEFINITE vlug=flight | C2 laat=late | V2 sal=FUTURE@reported-tense-stays | V2b@verb-last-after(dat) wees=be .
      clauses: 2=O
      also: S V Vb S2 V2 C2 V2b ~L2
      not: laat sal wees > sal wees laat @verb-last-after(dat) / laat sal is @plain-verb-with(sal) / laat wees sal @word-before-word(sal,wees)
    question-inside.1:
      say: V weet=know | S u=you:u+POLITE | P2 waar=where@indirect-question-with(waar) | S2 die=DEFINITE naaste=near-adj+SUPERLATIVE apteek=pharmacy | V2 is=be ?
      clauses: 2=O
      also: P2 V2 S2 , V S / V S P2 V2 S2
      not: waar die naaste apteek is > dat waar die naaste apteek is @word-not-needed(dat) / die naaste apteek waar is @question-word-first / waar die naaste apteek @word-needed(is)
    question-inside.2:
      say: S Mia=mia | V het=PAST | Vb gevra=ask | L2 of=whether@indirect-question-with(of) | S2 [ die=DEFINITE ] aflewering=delivery | C2 gratis=free-of-charge | V2 is=be@reported-tense-stays .
      clauses: 2=O
      not: of die aflewering gratis is > as die aflewering gratis is @word-for-this-sense(of,as) / of is die aflewering gratis @indirect-question-order / of die aflewering is gratis @verb-last-after(of)
    question-inside.3:
      say: S ek=i | V kan=can | X nie=not | Vb onthou=remember | O2 hoeveel=how-much@indirect-question-with(hoeveel) | S2 [ die=DEFINITE ] versekering=insurance | V2 kos=cost | Xb nie=NEGATIVE .
      clauses: 2=O
      also:
        - O2 S2 V2 , V S X Vb Xb / S V X Vb O2 V2 S2 Xb
        - S Vb X O2 S2 V2 Xb ~V
        - S V X Vb Xb O2 S2 V2
    question-inside.4:
      say: S die=DEFINITE professor=professor | V het=PAST | Vb verduidelik=explain | M2 hoekom=why@indirect-question-with(hoekom) | S2 die=DEFINITE eksperiment=experiment | V2 misluk=fail het=PAST .
      clauses: 2=O
      also: M2 S2 V2 , V S Vb
    question-inside.5:
      say: V kan=can | S u=you:u+POLITE | Vb kyk=look>check | L2 of=whether@indirect-question-with(of) | S2 my=my pakkie=package | T2 [ al=already ] | V2 aangekom=arrive het=PAST ?
      clauses: 2=O
      not: of my pakkie al aangekom het > as my pakkie al aangekom het @word-for-this-sense(of,as) / of het my pakkie al aangekom @indirect-question-order / of my pakkie het al aangekom @verb-last-after(of)
    story.1:
      say: S Leo=leo | V vertel=tell | R vir=to:vir Tom=tom | L2 dat=that-clause | S2 ’n=INDEFINITE beroemde=famous kosresensent=food+critic | T2 vanaand=tonight | V2 kom=come .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V weet=know | X nie=not | C2 wie=who | S2 die=DEFINITE resensent=critic | V2 is=be | Xb nie=NEGATIVE , | L3 daarom=so | V3 kry=get | S3 elke=every gas=guest | O3 ’n=INDEFINITE gratis=free-of-charge nagereg=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T om=at:om middernag=midnight | V bel=call | S Leo=leo | L2 en=and | V2 vra=ask | L3 of=whether | S3 die=DEFINITE aand=evening | M3 goed=well | V3 verloop=go:verloop het=PAST .
      clauses: 2=main 3=O2
    story.4:
      say: S almal=everyone | V was=be+PAST | C in_die_wolke=delighted , | L2 maar=but | S2 watter=which gas=guest | V2 was=be+PAST | C2 die=DEFINITE resensent=critic ?
      clauses: 2=main
    story.5:
      say: X jammer=sorry , | S ek=i | V het=PAST | O die=DEFINITE datums=date+PLURAL | Vb verwar=confuse-mix-up , | L2 en=and | S2 die=DEFINITE resensent=critic | V2 kom=come | T2 môre=tomorrow .
      clauses: 2=main
  questions:
    - Wat gee Tom vir elke gas? | ’n Nagereg. | ’n Koppie koffie. | Afslag.
    - Hoekom vra Leo om verskoning? | Hy het die dag verkeerd gehad. | Hy het vergeet om te betaal. | Hy het vir Tom wakker gemaak.

at-work:
  title: By die werk
  patterns:
    asking-someone-to:
      name: Vra of sê vir iemand om iets te doen
      shape:
        - S vra R om O te V
        - S wil hê S moet O Vb
      notes: ask-someone-with(om_…_te) infinitive-last ask-someone-with(wil_hê_…_moet)
    how-long-since:
      name: Sê hoe lank en van wanneer af
      shape:
        - S V al T lank
        - S V al sedert T
      notes: present-for-continuing duration-with(al_…_lank) since-with(sedert)
  sentences:
    asking-someone-to.1:
      say: S mevrou_Novak=ms-novak | V het=PAST | R [ vir=to:vir ] Mia=mia | Vb gevra=ask-request | L2 om=LINKER@ask-someone-with(om_…_te) | O2 ’n=INDEFINITE aanbieding=presentation | V2 voor=prepare+PART te=INFINITIVE berei=prepare .
      clauses: 2=O
      not: voor te berei > te voor berei / te berei voor @word-before-word(voor,te) / voor berei @fixed-pair(om,te)
    asking-someone-to.2:
      say: S my=my baas=boss | V het=PAST | R [ vir=to:vir ] my=i+OBJECT | Vb gesê=tell-instruct | L2 om=LINKER@ask-someone-with(om_…_te) | O2 die=DEFINITE webwerf=website | V2 op=update+PART te=INFINITIVE dateer=update .
      clauses: 2=O
    asking-someone-to.3:
      say: V wil=want | S u=you:u+POLITE | Vb hê=have>want | S2 ek=i | V2 moet=must@ask-someone-with(wil_hê_…_moet) | O2 die=DEFINITE vergadering=meeting | V2b bywoon=attend ?
      clauses: 2=O
      not: hê ek moet > my om @ask-someone-with(wil_hê_…_moet) / ek moet @word-needed(hê) / hê my moet @word-for-this-sense(ek,my)
    asking-someone-to.4:
      say: S Omar=omar | V het=PAST | R [ vir=to:vir ] sy=his leerlinge=student:leerling+PLURAL | Vb gesê=tell-instruct | L2 om=LINKER@ask-someone-with(om_…_te) | O2 hom=he+OBJECT | X2 nie=not | V2 te=INFINITIVE onderbreek=interrupt | X2b nie=NEGATIVE .
      clauses: 2=O
      also: S V R Vb L2 X2 O2 V2 X2b
      not: nie te onderbreek nie > te nie onderbreek nie @word-before-word(nie,te) / nie te onderbreek @negation-with(nie_…_nie) / nie onderbreek nie @fixed-pair(om,te)
    asking-someone-to.5:
      say: V vra=ask-request+IMPERATIVE | R hulle=they | X [ asseblief=please ] | L2 om=LINKER@ask-someone-with(om_…_te) | O2 die=DEFINITE goedere=goods | T2 Maandag=monday | V2 af=deliver+PART te=INFINITIVE lewer=deliver .
      clauses: 2=O
      also: (V (R X) / X , V R) L2 (O2 T2) V2 / V R L2 (O2 T2) V2 , X
    how-long-since.1:
      say: S Sara=sara | V werk=work@present-for-continuing | T [ al=already@duration-with(al_…_lank) ] ses=six jaar=year [ lank=for-duration ] | P by=at hierdie=this kliniek=clinic .
      also:
        - T V S P / P V S T
        - S V P T
        - Sara werk al sedert ses jaar gelede by hierdie kliniek.
      not: al ses jaar lank > sedert ses jaar lank / al ses jaar gelede @duration-with(al_…_lank) / al lank ses jaar @word-after-noun(lank)
    how-long-since.2:
      say: T hoe_lank=how-long | V is=be@present-for-continuing | S u=you:u+POLITE | Tb [ al=already ] | C [ ’n=INDEFINITE ] joernalis=journalist ?
      also: T Tb V S C
      not: is u al > wees u al @form-of-word(wees,is) / gewees u al @present-for-continuing / u is al @verb-after-question-word
    how-long-since.3:
      say: S ons=we | V wag=wait@present-for-continuing | T [ al=already ] | Tb sedert=since@since-with(sedert) Dinsdag=tuesday | O op=on>for u=your:u+POLITE besluit=decision .
      also:
        - S V Tb T O / (T Tb) V S O / Tb V S T O / S V T O Tb
        - S V O T Tb
      not: sedert Dinsdag > vandat Dinsdag @word-for-this-sense(sedert,vandat) / Dinsdag sedert @word-before-noun(sedert) / Dinsdag gelede @since-with(sedert)
    how-long-since.4:
      say: S hy=he | V is=be@present-for-continuing | C werkloos=unemployed | L2 vandat=since:vandat@since-with(vandat) | S2 die=DEFINITE fabriek=factory | V2 toegemaak=close het=PAST .
      also: L2 S2 V2 , V S C / S V , L2 S2 V2 , C
    how-long-since.5:
      say: S ek=i | V ontleed=analyze@present-for-continuing | O hierdie=this resultate=result+PLURAL | T [ al=already@duration-with(al_…_lank) ] drie=three uur=hour [ lank=for-duration ] .
      also: S V T O / T V S O / O V S T
    story.1:
      say: S mevrou_Novak=ms-novak | V vra=ask-request | R vir=to:vir Mia=mia | L2 om=LINKER | O2 ’n=INDEFINITE logo=logo | R2 vir=for ’n=INDEFINITE bakkery=bakery | V2 te=INFINITIVE ontwerp=design-verb .
      clauses: 2=O
    story.2:
      say: S ek=i | V teken=draw | T al=already | Tb van=from>since Maandag=monday af=from+PART , | L2 en=and | S2 elke=every idee=idea | V2 is=be | C2 nutteloos=useless !
      clauses: 2=main
    story.3:
      say: S mevrou_Novak=ms-novak | V keur=reject | O tien=ten tekeninge=drawing+PLURAL | Vb af=reject+PART , | L2 maar=but | V2 staar=stare | O2 na=to>at ’n=INDEFINITE eenvoudige=plain bruin=brown sirkel=circle .
      clauses: 2=main
    story.4:
      say: S ek=i | V wil=want | Vb hê=have>want | S2 u=you:u+POLITE | V2 moet=must | O2 hierdie=this manjifieke=magnificent koekie=cookie | R2 vir=to:vir die=DEFINITE bakker=baker | V2b stuur=send .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V knik=nod | L2 en=and | V2 bedank=thank | M2 stilletjies=secretly | O2 die=DEFINITE koffiekoppie=coffee+cup | S3 wat=RELATIVE | O3 die=DEFINITE merk=mark | V3 gelos=leave-behind het=PAST .
      clauses: 2=main 3=in-O2
  questions:
    - Wie het ’n logo nodig? | ’n Bakker. | ’n Dokter. | ’n Haarkapper.
    - Waar kom die bruin sirkel vandaan? | Van ’n koffiekoppie. | Van ’n stukkende pen. | Van ’n sjokoladekoekie.

then-and-now:
  title: Toe en nou
  patterns:
    past-habits:
      name: Praat oor vroeëre gewoontes
      shape:
        - S het vroeër O Vb
        - vroeër het S O Vb
      notes: past-habit-with(vroeër) past-with(het) second-verb-last
    start-stop-become:
      name: Begin, ophou en word
      shape:
        - S het begin om … te V
        - S het ophou Vb
        - S word C
      notes: start-stop-with(begin) start-stop-with(ophou) become-with(word)
  sentences:
    past-habits.1:
      say: S ek=i | V het=PAST | T vroeër=formerly@past-habit-with(vroeër) | Tb elke=every dag=day | O fluit=flute | Vb gespeel=play-music .
      also:
        - (S V T / T V S) (Tb O Vb / O Vb Tb)
        - (S V Tb / Tb V S) O Vb ~T
        - Tb V S T O Vb
      not: ek het vroeër > vroeër ek het @subject-after-verb-second / ek het gebruik @past-habit-with(vroeër) / ek vroeër het @verb-second
    past-habits.2:
      say: S meneer_Silva=mr-silva | V het=PAST | T vroeër=formerly@past-habit-with(vroeër) | O enjins=engine+PLURAL | M vir=for skepe=ship+PLURAL | Vb ontwerp=design-verb .
      also: (S V T / T V S) (O M Vb / O Vb M / M O Vb)
    past-habits.3:
      say: S ons=we | V het=PAST | T vroeër=formerly@past-habit-with(vroeër) | Tb [ altyd=always ] | P naby=near die=DEFINITE waterval=waterfall | Vb geswem=swim .
      also:
        - (S V T / T V S) Tb (P Vb) / P V S T Tb Vb
        - S V Tb (P Vb) ~T
      not: geswem > swem / geswemde @form-of-word(swem,geswem) / te geswem @word-not-needed(te)
    past-habits.4:
      say: V het=PAST | S u=you:u+POLITE | T vroeër=formerly@past-habit-with(vroeër) | O poskaarte=postcard+PLURAL | Vb versamel=collect ?
      also: V S O Vb T
      not: vroeër poskaarte versamel > gebruik poskaarte versamel @past-habit-with(vroeër) / vroeër versamel poskaarte @second-verb-last / vroeër poskaarte te versamel @word-not-needed(te)
    past-habits.5:
      say: S my=my ouers=parent+PLURAL | V het=PAST | T vroeër=formerly@past-habit-with(vroeër) | X nie=not | O hulle=their deur=door | Vb gesluit=lock | Xb nie=NEGATIVE .
      also: (S V T / T V S) (X O) Vb Xb / S V (O T X / X T O) Vb Xb
    start-stop-become.1:
      say: S Mia=mia | V het=PAST | Vb begin=start@start-stop-with(begin) | L2 om=LINKER | P2 gimnasium=gym toe=to:toe | V2 te=INFINITIVE gaan=go .
      clauses: 2=O
      also:
        - Mia het begin gimnasium toe gaan.
        - Mia het gimnasium toe begin gaan.
      not: het begin > het gebegin @word-never-changes(begin) / is begin @auxiliary-forms-tense(het,PAST) / begin het @verb-second
    start-stop-become.2:
      say: V het=PAST | S julle=your:julle dogter=daughter | Vb opgehou=stop-doing@start-stop-with(ophou) | L2 om=LINKER | T2 snags=at+night:snags | V2 te=INFINITIVE hoes=cough ?
      clauses: 2=O
      also:
        - V S Vb L2 V2 T2 / V S T2 Vb L2 V2
        - het julle dogter snags opgehou hoes?
        - het julle dogter opgehou hoes snags?
    start-stop-become.3:
      say: S Nina=nina | V wil=want | T ná=after haar=her gradeplegtigheid=graduation | C [ ’n=INDEFINITE ] navorser=researcher | Vb word=become@become-with(word) .
      also: T V S C Vb / S V C Vb T
      not: ’n navorser word > word ’n navorser @second-verb-last / ’n navorser bekom @word-for-this-sense(word,bekom) / ’n navorser te word @plain-verb-with(wil)
    start-stop-become.4:
      say: S ek=i | V het=PAST | Vb ophou=stop-doing@start-stop-with(ophou) skeer=shave | L2 omdat=because | S2 ek=i | O2 ’n=INDEFINITE baard=beard | V2 wou=want+PAST hê=have>want .
      also: L2 S2 O2 V2 , V S Vb
      not: ophou skeer > skeer ophou @word-before-word(ophou,skeer) / ophou geskeer / ophou skerende @plain-verb-with(ophou)
    start-stop-become.5:
      say: S die=DEFINITE klimaat=climate in=in hierdie=this streek=region | V word=become@become-with(word) | C droër=dry+COMPARATIVE .
      also:
        - in hierdie streek word die klimaat droër.
        - die klimaat word droër in hierdie streek.
        - die klimaat word in hierdie streek droër.
    story.1:
      say: S meneer_Silva=mr-silva | V het=PAST | T vroeër=formerly | M met=with sy=his vrou=wife | P langs=next-to die=DEFINITE fontein=fountain | Vb gedans=dance .
    story.2:
      say: L2 nadat=after:nadat | S2 sy=she | V2 gesterf=die het=PAST , | V het=PAST | S hy=he | Vb opgehou=stop-doing | L3 om=LINKER | P3 soontoe=there:soontoe | V3 te=INFINITIVE gaan=go , | L4 en=and | S4 hy=he | V4 het=PAST | C4 eensaam=lonely | V4b geword=become .
      clauses: 3=O 4=main
    story.3:
      say: T een=one Sondag=sunday | V neem=take-somewhere | S Omar=omar | O hom=he+OBJECT | P soontoe=there:soontoe | L2 en=and | V2 begin=start | O2 haar=her gunstelingliedjie=favorite+song | V2b speel=play-music .
      clauses: 2=main
    story.4:
      say: S Omar=omar se=POSSESSIVE dogtertjie=small+daughter:dogtertjie | V gryp=grab | O meneer_Silva=mr-silva se=POSSESSIVE hande=hand+PLURAL , | L2 en=and | S2 hulle=they | V2 dans=dance .
      clauses: 2=main
    story.5:
      say: S my=my vrou=wife | V het=PAST | X ook=also | T altyd=always | P op=on my=my voete=foot+PLURAL | Vb getrap=step-verb !
  questions:
    - Waar het meneer Silva en sy vrou vroeër gedans? | Langs die fontein. | Op die brug. | In hulle tuin.
    - Wie dans nou met meneer Silva? | Omar se dogter. | Omar se vrou. | Omar se ma.

the-news:
  title: Die nuus
  patterns:
    what-was-done:
      name: Sê wat met iets gedoen is
      shape:
        - S is deur E Vb
        - S word Vb
        - S sal Vb word
      notes: passive-with(word) past-with(is) agent-with(deur)
      forms:
        - word gebou → is gebou → sal gebou word
    people-in-general:
      name: Sê wat mense oor die algemeen doen
      shape:
        - mense V O
        - ’n mens V O
      notes: people-in-general-with(mense) people-in-general-with(’n_mens)
  sentences:
    what-was-done.1:
      say: S die=DEFINITE ou=old brug=bridge | V is=PASSIVE+PAST@passive-with(is) | E@detail-between-verbs deur=by@agent-with(deur) die=DEFINITE storm=storm | Vb beskadig=damage-verb+PARTICIPLE .
      also:
        - S V Vb E
        - E V S Vb
      not: is deur > het deur @passive-with(is) / is by / is aan @agent-with(deur)
    what-was-done.2:
      say: S twee=two mans=man+PLURAL | V is=PASSIVE+PAST@passive-with(is) | T gister=yesterday | P by=at die=DEFINITE grens=border | Vb gearresteer=arrest+PARTICIPLE .
      also:
        - (S V T / T V S) (P Vb) / P V (S T) Vb / S V P Vb T
        - S V P T Vb
      not: gearresteer > arresterend / gearresteerde @form-of-word(arresteer,gearresteer) / gearresteer het @word-not-needed(het)
    what-was-done.3:
      say: S die=DEFINITE biblioteek=library | V sal=FUTURE | T volgende=next jaar=year | Vb herbou=rebuild+PARTICIPLE word=PASSIVE@passive-with(word) .
      also:
        - T V S Vb / S V Vb T
        - die biblioteek word volgende jaar herbou.
        - volgende jaar word die biblioteek herbou.
      not: herbou word > word herbou @word-before-word(herbou,word) / herbou is @passive-with(word) / herbou geword @plain-verb-with(sal)
    what-was-done.4:
      say: S ’n=INDEFINITE seldsame=rare spinnekop=spider | V is=PASSIVE+PAST@passive-with(is) | P in=in ’n=INDEFINITE grot=cave | Vb ontdek=discover+PARTICIPLE .
      also: P V S Vb / S V Vb P
    what-was-done.5:
      say: S ons=we | V is=PASSIVE+PAST@passive-with(is) | X nie=not | M oor=about die=DEFINITE risiko’s=risk+PLURAL | Vb gewaarsku=warn+PARTICIPLE | Xb nie=NEGATIVE .
      also:
        - (S V X Vb M / M V S X Vb) Xb
        - S V X Vb Xb M / S V M X Vb Xb
    people-in-general.1:
      say: P in=in Indië=india | V kook=cook | S mense=people@people-in-general-with(mense) | M met=with baie=many verskillende=different speserye=spice+PLURAL .
      also: S (V P) M / S V M P
      not: kook mense > mense kook @subject-after-verb-second / kook een @people-in-general-with(mense) / kook ’n mense @word-not-needed(’n)
    people-in-general.2:
      say: S mense=people@people-in-general-with(mense) | V mors=waste | O ’n=INDEFINITE yslike=huge hoeveelheid=amount kos=food .
    people-in-general.3:
      say: S ’n_mens=one-general@people-in-general-with(’n_mens) | V behoort=should | X nie=not | O elke=every opskrif=headline | Vb te=INFINITIVE glo=believe | Xb nie=NEGATIVE .
      not: ’n_mens behoort > een behoort / man behoort @people-in-general-with(’n_mens) / behoort @word-needed(’n_mens)
    people-in-general.4:
      say: M hoe=how | V vier=celebrate | S mense=people@people-in-general-with(mense) | P hier=here | T gewoonlik=normally | O ’n=INDEFINITE troue=wedding ?
      also:
        - M V S T (P O) / M V S O (P T)
        - M V S P O T
    people-in-general.5:
      say: P in=in kusdorpies=coastal+village+PLURAL | V eet=eat | S mense=people@people-in-general-with(mense) | M oor_die_algemeen=generally | O meer=more vis=fish .
      also:
        - S P V M O / S V (P M) O / (S V M / M V S) (O P)
        - (P V S / S P V) O , M
      not: eet mense > mense eet @subject-after-verb-second / eet een @people-in-general-with(mense) / eet @word-needed(mense)
    story.1:
      say: S mense=people | V lees=read | T selde=rarely | O Leo=leo se=POSSESSIVE ernstige=serious artikels=article+PLURAL oor=about die=DEFINITE ekonomie=economy .
    story.2:
      say: T eendag=one-day | V klim=climb | S hy=he | P in=in ’n=INDEFINITE boom=tree | L2 om=so-that:om | O2 ’n=INDEFINITE papegaai=parrot | V2 te=INFINITIVE red=rescue , | L3 en=and | S3 hy=he | V3 kan=can | X3 nie=not | V3b afklim=descend | X3b nie=NEGATIVE .
      clauses: 3=main
    story.3:
      say: S die=DEFINITE papegaai=parrot | V vlieg=fly | P huis=home toe=to:toe , | L2 maar=but | S2 Leo=leo | V2 word=PASSIVE | E2@detail-between-verbs deur=by brandweermanne=firefighter+PLURAL | V2b gered=rescue .
      clauses: 2=main
    story.4:
      say: T die=DEFINITE volgende=next oggend=morning | V word=PASSIVE | S sy=his foto=photo | P in=in elke=every koerant=newspaper | Vb gedruk=print .
    story.5:
      say: T ná=after tien=ten jaar=year | V is=be | S ek=i | Tb uiteindelik=finally | C ’n=INDEFINITE beroemdheid=celebrity !
  questions:
    - Waaroor gaan Leo se artikels? | Die ekonomie. | Wilde diere. | Beroemde mense.
    - Wat gebeur met die papegaai? | Hy vlieg huis toe. | Brandweermanne vang hom. | Hy bly in die boom.

guessing:
  title: Raaiskote
  patterns:
    what-may-be:
      name: Sê wat dalk waar is
      shape:
        - S V dalk …
        - dalk V S …
        - S kan C wees
      notes: possibility-with(dalk) possibility-with(kan) adverb-after-verb
    must-or-seems:
      name: Sê wat waar moet wees of waar lyk
      shape:
        - S moet C wees
        - S lyk C
      notes: deduction-with(moet) deduction-with(seker) seeming-with(lyk)
  sentences:
    what-may-be.1:
      say: S die=DEFINITE sleutels=key+PLURAL | V is=be | X dalk=perhaps:dalk>may@possibility-with(dalk) | P in=in jou=your rugsak=backpack .
      also: X V S P
      not: die sleutels is dalk > die sleutels dalk is @verb-second / dalk die sleutels is @subject-after-verb-second / die sleutels wees dalk @form-of-word(wees,is)
    what-may-be.2:
      say: S u=you:u+POLITE | V het=have | X moontlik=perhaps:moontlik>may@possibility-with(moontlik) | O ’n=INDEFINITE ligte=mild infeksie=infection .
      also: X V S O
      not: u het moontlik > u moontlik het @verb-second / moontlik u het @subject-after-verb-second / u hê moontlik @form-of-word(hê,het)
    what-may-be.3:
      say: X daar=PLACEHOLDER | V kan=can>may@possibility-with(kan) | T vanaand=tonight | S ’n=INDEFINITE sneeustorm=snowstorm | Vb wees=exist .
      also: T V X S Vb / X V S (Vb T)
      not: ’n sneeustorm wees > wees ’n sneeustorm @second-verb-last / ’n sneeustorm te wees / ’n sneeustorm gewees @plain-verb-with(kan)
    what-may-be.4:
      say: V moenie=not:moenie+IMPERATIVE | O daardie=that sampioene=mushroom+PLURAL | Vb eet=eat | X nie=NEGATIVE , | L2 want=because:want | S2 hulle=they | V2 kan=can>may@possibility-with(kan) | C2 giftig=poisonous | V2b wees=be .
      clauses: 2=main
      also: V O Vb X ; S2 V2 C2 V2b ~L2
    what-may-be.5:
      say: S ons=we | V sal=FUTURE | X dalk=perhaps:dalk>may@possibility-with(dalk) | Xb nie=not | O die=DEFINITE hawe=harbor | T voor=before sonsondergang=sunset | Vb bereik=reach | Xc nie=NEGATIVE .
      also:
        - (S V X / X V S) (Xb (O T) / O Xb T) Vb Xc / S V O X Xb T Vb Xc / (S V X / X V S) Xb O Vb T Xc
        - (S Vb X / X Vb S) Xb (O T) Xc / S Vb O X Xb T Xc ~V
        - S V O X Xb Vb T Xc / T V S (X Xb O / O X Xb) Vb Xc
    must-or-seems.1:
      say: S u=you:u+POLITE | V is=be | X seker=probably:seker>must-deduction@deduction-with(seker) | C baie=very trots=proud | M op=on>of@verb-takes-preposition(trots,op) u=your:u+POLITE dogter=daughter .
      also: S V X M C / M V S X C
      not: is seker baie trots op > seker is baie trots op @verb-second / is sekere baie trots op @word-never-changes(seker) / is seker baie trots van @verb-takes-preposition(trots,op)
    must-or-seems.2:
      say: S mevrou_Novak=ms-novak | V lyk=seem@seeming-with(lyk) | C tevrede=satisfied | M met=with my=my vordering=progress .
      also: S V M C / M V S C
      not: lyk tevrede > kyk tevrede @word-for-this-sense(lyk,kyk) / is lyk tevrede @word-not-needed(is) / tevrede lyk @verb-second
    must-or-seems.3:
      say: X daar=PLACEHOLDER | V moet=must>must-deduction@deduction-with(moet) | S ’n=INDEFINITE fout=mistake | P in=in hierdie=this berekeninge=calculation+PLURAL | Vb wees=exist .
      also:
        - P V X S Vb / X V P S Vb / X V S Vb P
        - P V S Vb ~X
      not: wees > om te wees / te wees / gewees @plain-verb-with(moet)
    must-or-seems.4:
      say: S die=DEFINITE pryse=price+PLURAL by=at hierdie=this hotel=hotel | V lyk=seem@seeming-with(lyk) | C billik=reasonable .
      also:
        - by hierdie hotel lyk die pryse billik.
        - die pryse lyk billik by hierdie hotel.
        - die pryse lyk by hierdie hotel billik.
    must-or-seems.5:
      say: S hierdie=this armband=bracelet | V is=be | C baie=very goedkoop=cheap , | L2 dus=so:dus | V2 moet=must>must-deduction@deduction-with(moet) | S2 dit=it | C2 nagemaak=fake | V2b wees=be .
      clauses: 2=main
      also: S V C ; S2 V2 L2 C2 V2b
    story.1:
      say: S Sara=sara | V kom=come | P by=at die=DEFINITE huis=home | L2 en=and | V2 vind=find | O2 ’n=INDEFINITE vreemde=strange swart=black voorwerp=object | P2 op=on die=DEFINITE tafel=table .
      clauses: 2=main
    story.2:
      say: S sy=she | V dink=think | S2 dit=it | V2 is=be | X2 dalk=perhaps:dalk>may | C2 ’n=INDEFINITE klip=rock | M2 vir=for Omar=omar se=POSSESSIVE les=lesson oor=about vulkane=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S dit=this:dit | V moet=must>must-deduction | C ’n=INDEFINITE miljoen=million jaar=year oud=old | Vb wees=be !
    story.4:
      say: S Omar=omar | V lyk=seem | C verleë=embarrassed | L2 en=and | V2 sit=put | M2 stilletjies=quietly:stilletjies | O2 ’n=INDEFINITE kers=candle | P2 daarop=on:daarop+it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V soen=kiss | O hom=he+OBJECT | L2 en=and | V2 eet=eat | M2 dapper=bravely | O2 ’n=INDEFINITE stuk=piece van=of haar=her verjaardagkoek=birthday+cake .
      clauses: 2=main
  questions:
    - Wat dink Sara is die voorwerp? | ’n Klip. | ’n Hoed. | ’n Speelding.
    - Wat is die voorwerp regtig? | ’n Koek. | ’n Lamp. | ’n Brood.

obstacles:
  title: Hindernisse
  patterns:
    too-or-enough:
      name: Sê dat iets te veel of genoeg is
      shape:
        - S is te C vir …
        - S is C genoeg om … te V
      notes: too-much-with(te) enough-with(genoeg) word-before-word(oud,genoeg)
      forms:
        - oud → te oud, oud genoeg
        - geld → te veel geld, genoeg geld
    against-expectation:
      name: Sê dat iets nogtans waar is
      shape:
        - hoewel S … V , V S
        - S V … , al V S …
      notes: although-with(hoewel) verb-last-after(hoewel) verb-first-after-clause
      forms:
        - hoewel dit reën → al reën dit
  sentences:
    too-or-enough.1:
      say: S hierdie=this straat=street | V is=be | C te=too@too-much-with(te) smal=narrow | M vir=for ’n=INDEFINITE bus=bus .
      also: S V M C / M V S C
      not: te smal > smal te @word-before-word(te,smal) / te veel smal @word-not-needed(veel) / te smaller @word-never-changes(smal)
    too-or-enough.2:
      say: S die=DEFINITE mes=knife | V is=be | X nie=not | C skerp=sharp genoeg=enough@enough-with(genoeg) | L2 om=LINKER | O2 die=DEFINITE pynappel=pineapple | V2 te=INFINITIVE sny=cut | Xb nie=NEGATIVE .
      also: S V X C Xb L2 O2 V2 / L2 O2 V2 , V S X C Xb
      not: skerp genoeg om > genoeg skerp om @word-before-word(skerp,genoeg) / skerp genoeg vir @fixed-pair(om,te) / skerp genoeg @word-needed(om)
    too-or-enough.3:
      say: S ek=i | V het=have | X nie=not | O genoeg=enough@enough-with(genoeg) geduld=patience | L2 om=LINKER | O2 skaak=chess | V2 te=INFINITIVE speel=play | Xb nie=NEGATIVE .
      also:
        - S V X O Xb L2 O2 V2 / L2 O2 V2 , V S X O Xb
        - ek het nie geduld genoeg om skaak te speel nie.
    too-or-enough.4:
      say: X daar=PLACEHOLDER | V is=exist | S te=too@too-much-with(te_veel) veel=much:veel plastiek=plastic | P in=in die=DEFINITE oseaan=ocean .
      also: P V X S / X V P S / P V S ~X
      not: te veel plastiek > veel te plastiek @word-before-word(te,veel) / te veel van plastiek @word-not-needed(van) / te plastiek @word-needed(veel)
    too-or-enough.5:
      say: V is=be | S u=your:u+POLITE seun=son | C oud=old genoeg=enough@enough-with(genoeg) | L2 om=LINKER | M2@manner-before-verb alleen=alone | V2 te=INFINITIVE reis=travel ?
      not: oud genoeg > genoeg oud @word-before-word(oud,genoeg) / ou genoeg / ouer genoeg @word-never-changes(oud)
    against-expectation.1:
      say: L2 hoewel=although@although-with(hoewel) | S2 die=DEFINITE paadjie=path | C2 steil=steep | V2 was=be+PAST , | V het=PAST | S ons=we | O die=DEFINITE top=top | Vb bereik=reach .
      also: S V O Vb , L2 S2 C2 V2 / S V , L2 S2 C2 V2 , O Vb
      not: steil was , het ons > was steil , het ons @verb-last-after(hoewel) / steil was , ons het @verb-first-after-clause / steil was , ons @word-needed(het)
    against-expectation.2:
      say: L2 hoewel=although@although-with(hoewel) | S2 sy=she | C2 talentvol=talented | V2 is=be , | V het=have | S sy=she | X nie=not | O baie=much selfvertroue=confidence | Xb nie=NEGATIVE .
      also: S V X O Xb , L2 S2 C2 V2 / S V , L2 S2 C2 V2 , X O Xb
    against-expectation.3:
      say: S ek=i | V is=be>love | C lief=love | O vir=for my=my beroep=profession , | L2 hoewel=although@although-with(hoewel) | S2 dit=it | T2 dikwels=often | C2 stresvol=stressful | V2 is=be .
      also: L2 S2 T2 C2 V2 , V S (C O) / S V O C , L2 S2 T2 C2 V2
      not: hoewel dit dikwels stresvol is > hoewel is dit dikwels stresvol / hoewel dit dikwels is stresvol @verb-last-after(hoewel) / hoewel dikwels stresvol is @word-needed(dit)
    against-expectation.4:
      say: L2 hoewel=although@although-with(hoewel) | S2 hulle=they | T2 dikwels=often | V2 stry=argue , | V respekteer=respect-verb | S hulle=they | O mekaar=each-other .
      also: S V O , L2 S2 T2 V2
      not: respekteer hulle mekaar > hulle respekteer mekaar / hulle mekaar respekteer @verb-first-after-clause / respekteer mekaar hulle @object-after-subject
    against-expectation.5:
      say: S hy=he | V het=PAST | O my=i+OBJECT | Vb herken=recognize , | L2 al=although:al@although-with(al) | V2@verb-before-subject-after(al) het=PAST | S2 ek=i | O2 ’n=INDEFINITE valhelm=helmet | V2b gedra=wear .
      also: L2 V2 S2 O2 V2b , (V S) O Vb
    story.1:
      say: S Tom=tom se=POSSESSIVE restaurant=restaurant | V is=be | C te=too klein=small | M vir=for Nina=nina se=POSSESSIVE verjaardagpartytjie=birthday+party .
    story.2:
      say: L2 hoewel=although | S2 hy=he | O2 genoeg=enough kos=food | R2 vir=for almal=everyone | V2 het=have , | V het=have | S hy=he | O net=only twaalf=twelve stoele=chair+PLURAL .
    story.3:
      say: L2 hoewel=although | S2 meneer_Silva=mr-silva | O2 harde=loud musiek=music | V2 haat=hate , | V bied=offer | S hy=he | M gulhartig=generously | O sy=his tuin=garden | Vb aan=offer+PART .
    story.4:
      say: T teen=at:teen middernag=midnight | V is=be | S die=DEFINITE studente=student+PLURAL | C te=too moeg=tired | L2 om=LINKER | V2 te=INFINITIVE dans=dance , | L3 en=and | S3 die=DEFINITE musiek=music | V3 hou=stop:ophou | V3b op=stop:ophou+PART .
      clauses: 3=main
    story.5:
      say: O@fragment-alone net=only nog=more:nog een=one liedjie=song , | X@courtesy-last asseblief=please , | L2 en=and | M2@fragment-alone ’n_bietjie=a-little harder=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Waarvan het Tom nie genoeg nie? | Stoele. | Kos. | Borde.
    - Wie wil teen middernag nog musiek hê? | Meneer Silva. | Nina. | Die studente.
