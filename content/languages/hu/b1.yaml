people-and-things:
  title: Emberek és dolgok
  patterns:
    one-who-does:
      name: Körülírás azzal, amit valaki vagy valami csinál
      shape:
        - V O , aki … V
        - az a S , amelyik … V
      notes: relative-with(aki) relative-after-noun animate-or-thing(aki,amelyik)
      forms:
        - aki → akik
        - amelyik, amely → amelyek
    thing-acted-on:
      name: Körülírás azzal, amit valamivel tesznek
      shape:
        - S , amit S V , C
        - S , akit V , C
      notes: relative-with(amit) relative-word-form
      forms:
        - aki → akit
        - ami → amit
        - amely → amelyet, amelyeket
  sentences:
    one-who-does.1:
      say: V ismerek=know-person+i | O egy=INDEFINITE szerelőt=mechanic , | S2 aki=RELATIVE@relative-with(aki) | O2@verb-partner-position régi=old motorokat=motorcycle+PLURAL | V2 javít=repair:javít .
      clauses: 2=in-O
      also: V O , S2 V2 O2
      not: aki > akit / akik @relative-word-form / ami @animate-or-thing(aki,ami)
    one-who-does.2:
      say: S [ az=that ] a=DEFINITE nő=woman , | S2 aki=RELATIVE@relative-with(aki) | P2@verb-partner-position fent=upstairs | V2 lakik=live:lakik , | C építész=architect .
      clauses: 2=in-S
      also: C S , S2 P2 V2 / S C , S2 P2 V2
    one-who-does.3:
      say: S ez=this | C az=that a=DEFINITE komp=ferry , | S2 amelyik=RELATIVE@relative-with(amelyik) | P2@verb-partner-position a=DEFINITE szigetre=island+to | V2 megy=go ?
      clauses: 2=in-C
      also:
        - S C , S2 V2 P2
        - ez a komp megy a szigetre?
        - ez a komp az, amelyik a szigetre megy?
        - ez a komp, amelyik a szigetre megy?
      not: amelyik > aki @animate-or-thing(aki,amelyik) / amelyiket @relative-word-form / melyik @word-for-this-sense(amelyik,melyik)
    one-who-does.4:
      say: O@focus-before-verb [ olyan=such:olyan ] önkéntesekre=volunteer+PLURAL | V@verb-after-focus van=exist>need | S@verb-partner-position szükségünk=necessity+our>need+we , | S2 akik=RELATIVE+PLURAL@relative-word-form | M2 folyékonyan=fluently | V2 beszélnek=speak | O2 két=two nyelvet=language .
      clauses: 2=in-O
      also: (O V S / S V O) , S2 (M2 V2 O2 / O2 V2 M2 / O2 M2 V2 / V2 (O2 M2))
      not: akik > aki / akiket @relative-word-form / amik @animate-or-thing(akik,amik)
    one-who-does.5:
      say: E [ a=DEFINITE ] szomszédaimnak=neighbor+PLURAL+my | V van=exist>have | S egy=INDEFINITE kiskutyájuk=puppy+their , | S2 amelyik=RELATIVE@relative-with(amelyik) | T2 egész=whole>all éjjel=night:éjjel | V2 ugat=bark .
      clauses: 2=in-S
      also:
        - (E V S / V (E S)) , S2 (T2 V2)
        - E S V , S2 (T2 V2)
    thing-acted-on.1:
      say: S a=DEFINITE pite=pie , | O2 amit=RELATIVE+ACCUSATIVE@relative-word-form | S2@focus-before-verb Tom=tom | V2@verb-after-focus sütött=bake , | C [ nagyon=very ] finom=delicious .
      clauses: 2=in-S
      also:
        - C S , O2 (S2 V2)
        - S C , O2 S2 V2
      not: amit > ami @relative-word-form / akit @animate-or-thing(akit,amit) / hogy @relative-with(amit)
    thing-acted-on.2:
      say: X nem=not | V tudom=can+i | Vb megnyitni=open:megnyit | O [ azt=that ] a=DEFINITE dokumentumot=document , | O2 amelyet=RELATIVE+ACCUSATIVE@relative-word-form | V2 küldött=send+you+POLITE .
      clauses: 2=in-O
      also:
        - O , O2 V2 , X V Vb / O X V Vb , O2 V2
        - X V O Vb , O2 V2
        - nem tudom megnyitni a küldött dokumentumot.
        - a küldött dokumentumot nem tudom megnyitni.
      not: amelyet küldött > amely küldött / amelyeket küldött @relative-word-form / amelyet küldte @verb-marks-definite-object
    thing-acted-on.3:
      say: S Sára=sara | O@focus-before-verb [ azt=that ] a=DEFINITE nyakláncot=necklace | V@verb-after-focus viseli=wear , | O2 amit=RELATIVE+ACCUSATIVE@relative-with(amit) | S2@focus-before-verb Omar=omar | V2@verb-after-focus adott=give | R2 [ neki=she+DATIVE ] .
      clauses: 2=in-O
      also: (S O V / O V S / S V O) , O2 S2 V2 R2 / S O V , O2 (S2 R2) V2
    thing-acted-on.4:
      say: S a=DEFINITE könyvelő=accountant , | O2 akit=RELATIVE+ACCUSATIVE@relative-word-form | V2 felvettünk=hire+we , | C nagyon=very megbízható=reliable .
      clauses: 2=in-S
      also:
        - C S , O2 V2
        - S C , O2 V2
      not: akit > aki / akiket @relative-word-form / amit @animate-or-thing(akit,amit)
    thing-acted-on.5:
      say: P hol=where | V vannak=be | S [ azok=that+PLURAL ] a=DEFINITE szuvenírek=souvenir+PLURAL , | O2 amiket=RELATIVE+PLURAL+ACCUSATIVE@relative-word-form | V2 vettél=buy+you ?
      clauses: 2=in-S
      also: S P V , O2 V2 / S , O2 V2 , P V
    story.1:
      say: S Mia=mia | X nem=not | V találja=find | O a=DEFINITE kesztyűt=glove , | O2 amit=RELATIVE+ACCUSATIVE | T2 tavaly=last-previous:tavaly télen=winter | V2@verb-after-focus kötött=knit+she .
      clauses: 2=in-O
    story.2:
      say: V megkérdezi=ask+she | O Silva_urat=mr-silva , | Ob@aside-after-phrase a=DEFINITE szomszédot=neighbor , | S2 aki=RELATIVE | O2 mindent=everything | V2 észrevesz=notice .
      clauses: 2=in-Ob
    story.3:
      say: V ismerek=know-person+i | O egy=INDEFINITE tolvajt=thief , | S2 aki=RELATIVE | O2@verb-partner-position puha=soft , meleg=warm dolgokat=thing+PLURAL | V2 lop=steal .
      clauses: 2=in-O
    story.4:
      say: P Silva_úr=mr-silva>his pincéjében=basement+in | S három=three apró=tiny kiscica=kitten | V alszik=sleep | Pb a=DEFINITE kesztyűn=glove+on .
    story.5:
      say: S Mia=mia | V megbocsát=forgive | R az=DEFINITE anyjuknak=mother+their , | L2 és=and | O2 egy=INDEFINITE sálat=scarf is=also | V2 visz=bring:visz | R2 neki=she+DATIVE .
      clauses: 2=main
  questions:
    - Hol van a kesztyű? | Egy pincében. | Egy kertben. | Egy ágy alatt.
    - Mit visz Mia az anyamacskának? | Egy sálat. | Egy kis tejet. | Egy párnát.

arrangements:
  title: Egyeztetés
  patterns:
    real-condition:
      name: Mi történik, ha teljesül a feltétel
      shape:
        - ha … V , akkor V
        - V , ha … V
      notes: condition-with(ha) present-for-future
    exception-or-requirement:
      name: Az egyetlen kivétel vagy kikötés
      shape:
        - V , hacsak nem V
        - V , feltéve , hogy V
      notes: unless-with(hacsak_nem) provided-with(feltéve)
  sentences:
    real-condition.1:
      say: L2 ha=if@condition-with(ha) | T2 holnap=tomorrow | V2 esik=rain-verb , | L@correlative-opens-main(akkor) [ akkor=then:akkor ] | V lemondjuk=cancel+we | O a=DEFINITE pikniket=picnic .
      also: (L2 (T2 V2) / T2 , L2 V2) , L (V O) / (V O) , L2 (T2 V2)
      not: ha holnap esik > ha holnap esett @tense-matches-time / hogy holnap esik / holnap esik ha @condition-with(ha)
    real-condition.2:
      say: L2 ha=if@condition-with(ha) | T2 ma=today | V2 regisztrál=register+you+POLITE , | O@verb-partner-position kedvezményt=discount | V@verb-after-object kap=get+you@present-for-future .
      also: L2 (T2 V2) , (O V) / (O V) , L2 (T2 V2)
    real-condition.3:
      say: T@time-before-verb azonnal=immediately | V hívjon=call+IMPERATIVE+POLITE | Vb [ fel=call+PART ] , | L2 ha=if@condition-with(ha) | V2 erősödik=become:erősödik+bad | S2 a=DEFINITE fájdalom=pain !
      also: (T V-Vb) , L2 (V2 S2) / L2 (V2 S2) , (T V-Vb)
    real-condition.4:
      say: L2 ha=if@condition-with(ha) | S2 Leó=leo | V2 megkapja=get:megkap@present-for-future | O2 [ a=DEFINITE ] vízumát=visa+his , | P@verb-partner-position Indiába=india+to | V@verb-after-focus repül=fly+he .
      also:
        - L2 (S2 V2 O2) , (P V) / L2 V2 O2 , S2 P V / S2 P V , L2 (V2 O2) / S2 , L2 V2 O2 , P V
        - (P V S2 / S2 V P) , L2 (V2 O2)
      not: megkapja > megkapni @verb-agrees / megkap @verb-marks-definite-object / megkapom @verb-agrees
    real-condition.5:
      say: V visszakaphatom=get:visszakap+can+i | O [ a=DEFINITE ] pénzemet=money+my>refund , | L2 ha=if@condition-with(ha) | X2 nem=not | C2 jó=good>fit | S2 a=DEFINITE szandál=sandal ?
      also: (V O) , L2 (X2-C2 S2) / L2 (X2-C2 S2) , (V O)
      not: ha nem jó > ha nem jó van @no-verb-be / ha ne jó @negation-with(nem) / vajon nem jó @condition-with(ha)
    exception-or-requirement.1:
      say: X nem=not | V hívlak=call+i+you | Vb [ fel=call+PART ] , | L2 hacsak=unless@unless-with(hacsak_nem) | X2 nem=not | C2 sürgős=urgent .
      also: L2 X2 C2 , X V Vb
      not: hacsak nem sürgős > hacsak sürgős / hacsak ne sürgős @fixed-pair(hacsak,nem) / hacsak sürgős nem @negation-before-denied
    exception-or-requirement.2:
      say: V kölcsönveheted=borrow+may-allowed+you | O [ a=DEFINITE ] furgonomat=van+my , | L2 feltéve=as-long-as@provided-with(feltéve) , hogy=that-clause | M2 óvatosan=carefully | V2 vezetsz=drive+you .
      also: (V O) , L2 M2 V2 / L2 M2 V2 , (V O)
      not: feltéve , hogy > feltéve , mert / feltéve , mint / hogy feltéve @fixed-pair(feltéve,hogy)
    exception-or-requirement.3:
      say: X nem=not | V kapunk=get+we | O asztalt=table , | L2 hacsak=unless@unless-with(hacsak) | V2 nincs=exist+not>have | S2 foglalásunk=reservation+our .
      also: (X-V O) , L2 (V2 S2) / L2 (V2 S2) , (X-V O)
      not: nincs > nem van @contraction(nem,van) / nincsenek @verb-agrees / nem nincs @negative-verb(nincs)
    exception-or-requirement.4:
      say: S bármelyik=any hostel=hostel | V megfelel=fine-acceptable:megfelel , | L2 feltéve=as-long-as@provided-with(feltéve) , hogy=that-clause | C2 tiszta=clean .
      also: (S V) , L2 C2 / L2 C2 , (S V)
    exception-or-requirement.5:
      say: S a=DEFINITE zenekar=orchestra | P@focus-before-verb a=DEFINITE szabadban=outdoors | V@verb-after-focus játszik=play-music , | L2 hacsak=unless@unless-with(hacsak_nem) | X2 nem=not | V2 lesz=exist+FUTURE | S2 vihar=storm .
      also: (S P-V) , L2 (X2-V2 S2) / L2 (X2-V2 S2) , (S P-V) / S , L2 X2 V2 S2 , P V
    story.1:
      say: L2 ha=if | T2 szombaton=saturday+on | V2 vigyázol=babysit+you | O2 a=DEFINITE gyerekre=child>babysit , | V főzök=cook+i | R neked=you+DATIVE | O vacsorát=dinner .
    story.2:
      say: S Nina=nina | V habozik=hesitate , | L2 mert=because | T2 még=still:még | V2 emlékszik=remember+she | O2 Omar=omar>his borzalmas=horrible káposztalevesére=soup:káposztaleves+cabbage .
    story.3:
      say: S Sára=sara és=and én=i | V lemaradunk=miss-event | O a=DEFINITE dzsesszkoncertről=concert:dzsesszkoncert+jazz , | L2 hacsak=unless | X2 nem=not | V2 segítesz=help+you .
    story.4:
      say: V eljövök=come:eljön+i , | L2 feltéve=as-long-as , ha=if | V2 megígéred=promise+you , | L3 hogy=that-clause | X3 nem=not | V3 főzöl=cook+you !
      clauses: 3=O2
    story.5:
      say: T szombaton=saturday+on | S Omar=omar | O@verb-partner-position pizzát=pizza | V rendel=order , | S2 a=DEFINITE lánya=daughter+his | L2 pedig=and:pedig | M2 szívből=heart+from>warmly | V2 köszönetet=thank mond=say>thank | R2 Ninának=nina+DATIVE .
      clauses: 2=main
  questions:
    - Hová szeretne menni Omar és Sára? | Koncertre. | Esküvőre. | Étterembe.
    - Mit kell megígérnie Omarnak? | Hogy nem főz. | Hogy nem késik el. | Hogy nem énekel.

what-happened:
  title: Mi történt?
  patterns:
    background-and-event:
      name: Mi zajlott éppen, amikor valami történt
      shape:
        - éppen V , amikor V S
        - miközben … V , S V
      notes: progressive-with(éppen) background-and-event(vasaltam,megcsörrent)
    before-after-doing:
      name: Egyik cselekvés a másik előtt vagy után
      shape:
        - V , mielőtt V
        - miután V , S V
      notes: before-with(mielőtt) after-with(miután)
      forms:
        - ebéd előtt → mielőtt ebédelek
        - ebéd után → miután megebédeltem
  sentences:
    background-and-event.1:
      say: T [ éppen=now:éppen@progressive-with(éppen) ] | O@verb-partner-position [ egy=INDEFINITE ] inget=shirt | V@verb-after-object vasaltam=iron-verb+i , | L2 amikor=when-link | V2 megcsörrent=ring-verb:megcsörren@perfective-for-whole | S2 a=DEFINITE telefon=phone .
      also: (T (O V) / O V T) , L2 (V2 S2) / L2 (V2 S2) , (T (O V) / O V T)
      not: vasaltam > vasalok @tense-matches-time / voltam vasalni / voltam vasaltam @simple-form-for-progress
    background-and-event.2:
      say: E Ninának=nina+DATIVE | V megsérült=hurt-injure:megsérül | S a=DEFINITE csuklója=wrist+her , | L2 miközben=while@background-and-event(teniszezett,megsérült) | V2 teniszezett=play:teniszezik+tennis+she .
      also:
        - (E V S / E S V / V E S) , L2 V2 / L2 V2 , (E V S / V E S) / E , L2 V2 , V S
        - L2 V2 , E S V
      not: miközben > alatt @word-for-this-sense(miközben,alatt) / során @word-for-this-sense(miközben,során) / amit @when-with(miközben)
    background-and-event.3:
      say: T [ éppen=now:éppen@progressive-with(éppen) ] | P@focus-before-verb a=DEFINITE hídon=bridge+on | V@verb-after-focus mentünk=cross:átmegy+we | Vb át=cross:átmegy+PART , | L2 amikor=when-link | V2 leállt=stop:leáll | S2 a=DEFINITE motor=engine .
      also: (T (P V-Vb) / P V (T Vb)) , L2 (V2 S2) / L2 (V2 S2) , (T (P V-Vb) / P V (T Vb))
    background-and-event.4:
      say: L2 miközben=while@background-and-event(aludt,behatolt) | S2 mindenki=everyone | V2 aludt=sleep , | S egy=INDEFINITE betörő=burglar | V behatolt=enter:behatol | P a=DEFINITE házba=house+into .
      also: L2 (S2 V2) , (S V P / V (S P) / P V S) / (S V P / V (S P)) , L2 (S2 V2) / S , L2 S2 V2 , V P
      not: aludt > alszik @tense-matches-time / aludtak @verb-agrees / volt aludni @simple-form-for-progress
    background-and-event.5:
      say: O mit=what | V csinált=do+you+POLITE | T [ éppen=now:éppen@progressive-with(éppen) ] , | L2 amikor=when-link | V2 meghallotta=hear:meghall+you | O2 a=DEFINITE robbanást=explosion ?
      also: (O-V T) , L2 (V2 O2) / L2 (V2 O2) , (O-V T)
    before-after-doing.1:
      say: V moss=wash+IMPERATIVE | O@verb-partner-position kezet=hand , | L2 mielőtt=before:mielőtt@before-with(mielőtt) | V2 megérinted=touch+you | O2 a=DEFINITE sebet=wound !
      also: V O , L2 (V2 O2) / L2 (V2 O2) , V O
      not: mielőtt > előtt @word-for-this-sense(mielőtt,előtt) / elé / elöl @before-with(mielőtt)
    before-after-doing.2:
      say: L2 miután=after:miután@after-with(miután) | V2 kicsomagolta=unpack | O2 [ a=DEFINITE ] bőröndjét=suitcase+her , | S Mia=mia | V szunyókált=nap:szunyókál | M egy=INDEFINITE kicsit=small>short .
      also:
        - L2 (V2 O2) , (S (V M) / V (S M) / M V S) / L2 S (V2 O2) , (V M) / S (V M) , L2 (V2 O2) / S , L2 (V2 O2) , (V M)
        - L2 V2 S O2 , (V M)
      not: miután kicsomagolta > után kicsomagolta @word-for-this-sense(miután,után) / miután kicsomagolni @verb-agrees / miután kicsomagolja @tense-matches-time
    before-after-doing.3:
      say: T mindig=always | V megnézem=check:megnéz+i | O az=DEFINITE előrejelzést=forecast , | L2 mielőtt=before:mielőtt@before-with(mielőtt) | V2b@verb-partner-position horgászni=fish-verb | V2 megyek=go+i .
      also:
        - (T-V O) , L2 (V2b V2) / L2 (V2b V2) , (T-V O)
        - T , L2 (V2b V2) , V O
    before-after-doing.4:
      say: L2 miután=after:miután@after-with(miután) | V2 elolvadt=melt | S2 a=DEFINITE vaj=butter , | V add=add+IMPERATIVE | Vb hozzá=add+PART | O a=DEFINITE többi=other:többi hozzávalót=ingredient !
      also: L2 (V2 S2) , (V-Vb O) / (V-Vb O) , L2 (V2 S2)
    before-after-doing.5:
      say: V megbeszélték=discuss+they | O a=DEFINITE megállapodást=agreement , | L2 mielőtt=before:mielőtt@before-with(mielőtt) | V2 aláírták=sign+they+it [ volna=CONDITIONAL ] .
      also:
        - O V , L2 V2 / L2 V2 , (V O) / L2 V2 O , V
        - O , L2 V2 , V / L2 O V2 , V
      not: mielőtt aláírták > előtt aláírták @word-for-this-sense(mielőtt,előtt) / mielőtt aláírni @verb-agrees / mielőtt aláírják @tense-matches-time
    story.1:
      say: S Leó=leo | T éppen=now:éppen | P a=DEFINITE repülőtéren=airport+at | V várakozott=wait:várakozik | M Miával=mia+with , | L2 amikor=when-link | V2 észrevett=notice+he | O2 egy=INDEFINITE problémát=problem .
    story.2:
      say: L2 mielőtt=before:mielőtt | V2 elindultam=leave+i | P2 otthonról=home+from , | P@verb-partner-position biztos=certain>safe helyre=place+to | V@verb-after-focus tettem=put+i | O az=DEFINITE útlevelemet=passport+my , | L3 de=but | P3 hová=where-to>where ?
      clauses: 3=main
    story.3:
      say: L2 miután=after:miután | V2 átkutatta=search-through | O2 Leó=leo>his összes=all poggyászát=luggage , | S Mia=mia | V sóhajtott=sigh , | L3 és=and | V3 leült=sit-down .
      clauses: 3=main
    story.4:
      say: S Leó=leo | T éppen=now:éppen | O@verb-partner-position taxit=taxi | V hívott=call:hív , | L2 amikor=when-link | S2 Mia=mia>she | M2 hirtelen=suddenly | V2 felkuncogott=giggle:felkuncog .
    story.5:
      say: O mit=what | V tartasz=hold+you | P a=DEFINITE másik=other kezedben=hand+your+in ?
  questions:
    - Hol volt az útlevél? | Leó kezében. | Leó poggyászában. | Leó lakásában.
    - Mit csinált éppen Leó, amikor Mia felkuncogott? | Taxit hívott. | Jegyet vett. | Egy bőröndöt nyitott ki.

goals:
  title: Célok
  patterns:
    own-purpose:
      name: Mi célból teszünk valamit
      shape: S azért V , hogy V+jon
      notes: purpose-with(hogy) form-needed(SUBJUNCTIVE)
      forms:
        - kap → hogy kapjak, hogy kapj, hogy kapjon
        - nyit → hogy nyisson
        - csökkentem → hogy csökkentsem
    purpose-for-others:
      name: Amit más kedvéért teszünk
      shape:
        - V , hogy S tudjon Vb
        - V , hogy S ne V+jon
      notes: purpose-for-other-with(hogy) negation-with(ne)
      forms:
        - tud → hogy tudjon
        - nem esik le → hogy ne essen le, hogy le ne essen
  sentences:
    own-purpose.1:
      say: S Tom=tom | M@focus-before-verb [ azért=so-that@fixed-pair(azért,hogy) ] | V@verb-after-focus spórol=save-money+money , | L2 hogy=so-that@purpose-with(hogy) | V2 nyisson=open:nyit+SUBJUNCTIVE | O2 [ egy=INDEFINITE ] éttermet=restaurant .
      also:
        - (S M-V) , L2 (V2 O2)
        - S V M , L2 (V2 O2) / M , L2 (V2 O2) , S V
      not: nyisson > nyitni / nyit @form-needed(SUBJUNCTIVE) / nyissa @verb-marks-definite-object
    own-purpose.2:
      say: M@focus-before-verb [ azért=so-that@fixed-pair(azért,hogy) ] | V@verb-after-focus jógázom=yoga:jógázik+do+i , | L2 hogy=so-that@purpose-with(hogy) | V2 csökkentsem=reduce+SUBJUNCTIVE+i | O2 a=DEFINITE stresszt=stress .
      also: (M V) , L2 (V2 O2) / M , L2 (V2 O2) , V
      not: csökkentsem > csökkenteni / csökkentem @form-needed(SUBJUNCTIVE) / csökkentsek @verb-marks-definite-object
    own-purpose.3:
      say: S Nina=nina | M keményen=hard-adv | V tanul=study , | L2 hogy=so-that@purpose-with(hogy) | O2@verb-partner-position ösztöndíjat=scholarship | V2 kapjon=get+SUBJUNCTIVE .
      also: (S M-V) , L2 (O2 V2) / L2 (O2 V2) , S M V / S , L2 O2 V2 , M V
      not: kapjon > kapni / kap @form-needed(SUBJUNCTIVE) / kapja @verb-marks-definite-object
    own-purpose.4:
      say: V felmásztunk=climb+we | P a=DEFINITE dombra=hill+to , | L2 hogy=so-that@purpose-with(hogy) | V2 megnézzük=watch:megnéz+SUBJUNCTIVE+we | O2 a=DEFINITE napfelkeltét=sunrise .
      also: (V P) , L2 (V2 O2) / L2 (V2 O2) , V P
    own-purpose.5:
      say: V nyomja=press+IMPERATIVE+POLITE | Vb meg=press+PART | O a=DEFINITE zöld=green gombot=button , | L2 hogy=so-that@purpose-with(hogy) | V2 megerősítse=confirm+SUBJUNCTIVE | O2 a=DEFINITE fizetést=payment !
      also: (V-Vb O) , L2 (V2 O2) / L2 (V2 O2) , (V-Vb O)
    purpose-for-others.1:
      say: V beszéljen=speak+IMPERATIVE+POLITE | M lassan=slowly , | L2 hogy=so-that@purpose-for-other-with(hogy) | O2 mindent=everything | V2c le=translate+PART | V2 tudjak=can+SUBJUNCTIVE+i | V2b fordítani=translate+INFINITIVE !
      also:
        - (V M) , L2 (O2 V2c V2 V2b / V2c V2 (V2b O2))
        - L2 (O2 V2c V2 V2b / V2c V2 (V2b O2)) , V M
    purpose-for-others.2:
      say: S Omar=omar | V behúzta=close:behúz | O a=DEFINITE függönyt=curtain , | L2 hogy=so-that@purpose-for-other-with(hogy) | S2 Sára=sara | V2 tudjon=can+SUBJUNCTIVE | V2b aludni=sleep .
      also: (S V O / V S O) , L2 (S2 (V2 V2b) / V2 (S2 V2b) / V2b V2 S2) / L2 S2 (V2 V2b) , S V O
      not: tudjon > tudott / tudni @form-needed(SUBJUNCTIVE) / tudja @verb-marks-definite-object
    purpose-for-others.3:
      say: V megfogom=hold:megfog+i | O a=DEFINITE létrát=ladder , | L2 hogy=so-that | X2 ne=not@negation-with(ne) | V2 essen=fall+SUBJUNCTIVE+you | V2b le=fall+PART .
      also: (V O) , L2 (X2-V2 V2b) / L2 (X2-V2 V2b) , V O
      not: ne essen > nem essen @negation-with(ne) / ne esik / ne esni @form-needed(SUBJUNCTIVE)
    purpose-for-others.4:
      say: M@focus-before-verb [ azért=so-that@fixed-pair(azért,hogy) ] | V@verb-after-focus suttogunk=whisper+we , | L2 hogy=so-that | S2 a=DEFINITE gyerekek=child+PLURAL | X2 ne=not@negation-with(ne) | V2 halljanak=hear:meghall+SUBJUNCTIVE | V2b [ meg=hear:meghall+PART ] | O2 [ minket=we+ACCUSATIVE ] .
      also:
        - M V , L2 (S2 (X2-V2 V2b) O2 / (X2-V2 V2b) (O2 S2))
        - V M , L2 (S2 X2 V2 V2b O2 / X2 V2 V2b O2 S2) / M , L2 (S2 X2 V2 V2b O2 / X2 V2 V2b O2 S2) , V
      not: ne halljanak > nem halljanak @negation-with(ne) / ne hallanak @form-needed(SUBJUNCTIVE) / ne halljon @verb-agrees
    purpose-for-others.5:
      say: V rajzolt=draw+she | O egy=INDEFINITE ábrát=diagram , | L2 hogy=so-that@purpose-for-other-with(hogy) | S2 mindenki=everyone | V2 megértse=understand:megért+SUBJUNCTIVE .
      also: (V O) , L2 (S2 V2) / L2 S2 V2 , (V O)
    story.1:
      say: S Tom=tom | V eladja=sell | O a=DEFINITE furgonját=van+his , | L2 hogy=so-that | O2@verb-partner-position felszerelést=equipment | V2 vegyen=buy+SUBJUNCTIVE | P2 az=DEFINITE új=new éttermébe=restaurant+his+into .
    story.2:
      say: T az=DEFINITE első=first estén=evening+on | V@verb-before-new-subject nincs=exist+none | S áram=electricity | P a=DEFINITE környéken=neighborhood+in .
    story.3:
      say: S Silva_úr=mr-silva | O@verb-partner-position gyertyákat=candle+PLURAL | V hoz=bring , | L2 hogy=so-that | S2 Tom=tom | V2 tudjon=can+SUBJUNCTIVE | V2b főzni=cook .
    story.4:
      say: S az=DEFINITE utca=street egyetlen=only-adj világos=bright ablaka=window+POSSESSIVE | T hamarosan=soon | O@verb-partner-position kíváncsi=curious tömeget=crowd | V vonz=attract .
    story.5:
      say: T másnap=next:másnap este=evening | S Tom=tom | X@focus-before-verb maga=self | V@verb-after-focus kapcsolja=turn-off | Vb le=turn-off+PART | O a=DEFINITE lámpákat=light-lamp+PLURAL .
  questions:
    - Mit ad el Tom? | A furgonját. | A tűzhelyét. | A lakását.
    - Mi vonzza az embereket az étterembe? | A fény az ablakban. | Az ételek illata. | Az alacsony árak.

passing-it-on:
  title: Ki mit mondott
  patterns:
    reporting-statements:
      name: Mások szavainak továbbadása
      shape: S azt mondta , hogy …
      notes: that-clause-with(hogy) reported-tense-stays
      forms: Kimerült vagyok. → Azt mondta, hogy kimerült.
    question-inside:
      name: Kérdés a mondaton belül
      shape:
        - V , hogy hol V S
        - V , hogy V+-e S
      notes: question-word-before-verb indirect-question-with(-e)
      forms:
        - Megérkezett? → hogy megérkezett-e
        - Ingyenes? → hogy ingyenes-e
  sentences:
    reporting-statements.1:
      say: S Sára=sara | O@verb-partner-position [ azt=that@pronoun-repeats-noun(azt) ] | V mondta=say , | L2 [ hogy=that-clause ] | C2 kimerült=exhausted@reported-tense-stays .
      clauses: 2=Ob
      also: O V S , L2 C2
      not: mondta , hogy kimerült > mondott , hogy kimerült @verb-marks-definite-object / mondta , hogy kimerült van @no-verb-be / mondta , amit kimerült @that-clause-with(hogy)
    reporting-statements.2:
      say: S a=DEFINITE főbérlő=landlord | O@verb-partner-position [ azt=that ] | V mondta=tell | R [ nekem=i+DATIVE ] , | L2 [ hogy=that-clause ] | S2 a=DEFINITE lakbér=rent-noun | V2 tartalmazza=include@reported-tense-stays | O2 az=DEFINITE áramot=electricity .
      clauses: 2=Ob
      also: (S O V R / O V (R S) / (R S) O V) , L2 (S2 (V2 O2) / O2 V2 S2)
    reporting-statements.3:
      say: S Nina=nina | O@verb-partner-position [ azt=that@pronoun-repeats-noun(azt) ] | V mondja=say , | L2 [ hogy=that-clause@that-clause-with(hogy) ] | C2 allergiás=allergic | M2 a=DEFINITE földimogyoróra=peanut+to .
      clauses: 2=Ob
      also: (S O-V) , L2 (C2 M2)
      not: mondja , hogy > mond , hogy @verb-marks-definite-object / mondja , ami / mondja , mint @that-clause-with(hogy)
    reporting-statements.4:
      say: O@verb-partner-position [ azt=that ] | V mondtad=tell+you , | L2 [ hogy=that-clause ] | X2 nem=not | C2 csípős=spicy@reported-tense-stays | S2 a=DEFINITE szósz=sauce !
      clauses: 2=Ob
      also: O V , L2 S2 X2 C2
      not: nem csípős > nincs csípős / nem van csípős @no-verb-be / ne csípős @negation-with(nem)
    reporting-statements.5:
      say: S a=DEFINITE légitársaság=airline | V bejelentette=announce , | L2 [ hogy=that-clause ] | S2 a=DEFINITE járat=flight | V2b@verb-partner-position késni=late:késik | V2 fog=FUTURE@reported-tense-stays .
      clauses: 2=O
      also: (S V) , L2 (S2 V2b-V2)
    question-inside.1:
      say: V tudja=know+you+POLITE , | L2 [ hogy=that-clause ] | P2 hol=where@question-word-before-verb | V2 van=be | S2 a=DEFINITE legközelebbi=near-adj+SUPERLATIVE gyógyszertár=pharmacy ?
      clauses: 2=O
      also: V , L2 S2 P2 V2
    question-inside.2:
      say: S Mia=mia | V megkérdezte=ask , | L2 [ hogy=that-clause ] | C2 ingyenes=free-of-charge ~-e=whether@indirect-question-with(-e) | S2 a=DEFINITE szállítás=delivery .
      clauses: 2=O
      also: (S V) , L2 (C2 S2)
      not: hogy ingyenes ~-e > ha ingyenes ~-e @word-not-needed(ha) / hogy ingyenes van ~-e @no-verb-be / hogy ha ingyenes @indirect-question-with(-e)
    question-inside.3:
      say: X nem=not | V emlékszem=remember+i , | L2 [ hogy=that-clause ] | M2 mennyibe=how-much@question-word-before-verb | V2 kerül=cost | S2 a=DEFINITE biztosítás=insurance .
      clauses: 2=O
      also: X V , L2 S2 M2 V2 / S2 , X V , L2 M2 V2
      not: mennyibe kerül a biztosítás > mennyibe a biztosítás kerül / kerül mennyibe a biztosítás @question-word-before-verb / mennyi kerül a biztosítás @verb-takes-case(kerül,ILLATIVE)
    question-inside.4:
      say: S a=DEFINITE professzor=professor | V elmagyarázta=explain , | L2 [ hogy=that-clause ] | M2 miért=why@question-word-before-verb | V2 vallott=fail | V2b kudarcot=fail+PART | S2 a=DEFINITE kísérlet=experiment .
      clauses: 2=O
      also: (S V) , L2 (S2 M2 V2 V2b / M2 V2 (V2b S2))
    question-inside.5:
      say: Vc meg=check:megnéz+PART | V tudná=can+CONDITIONAL+you | Vb nézni=check:megnéz , | L2 [ hogy=that-clause ] | V2 megérkezett=arrive:megérkezik ~-e=whether@indirect-question-with(-e) | S2 a=DEFINITE csomagom=package+my ?
      clauses: 2=O
      also:
        - Vc V Vb , L2 S2 V2
        - meg tudná nézni, hogy csomagom megérkezett-e?
      not: hogy megérkezett ~-e a csomagom > hogy megérkezett a csomagom ~-e @word-before-word(megérkezett,-e) / ha megérkezett ~-e a csomagom @word-not-needed(ha) / hogy megérkezni ~-e a csomagom @verb-agrees
    story.1:
      say: S Leó=leo | O@verb-partner-position azt=that | V mondja=tell | R Tomnak=tom+DATIVE , | L2 hogy=that-clause | T2 ma_este=tonight | S2@focus-before-verb egy=INDEFINITE híres=famous ételkritikus=critic:ételkritikus+food | V2 jön=come .
      clauses: 2=Ob
    story.2:
      say: S Tom=tom | X nem=not | V tudja=know , | C2 ki=who | S2 a=DEFINITE kritikus=critic , | L3 ezért=so | S3 minden=every vendég=guest | V3 kap=get | O3 egy=INDEFINITE ingyenes=free-of-charge desszertet=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T éjfélkor=midnight+at | S Leó=leo | V telefonál=call:telefonál , | L2 és=and | V2 megkérdezi=ask , | M3 jól=well | V3@verb-after-focus sikerült=succeed>go ~-e=whether | S3 az=DEFINITE este=evening .
      clauses: 2=main 3=O2
    story.4:
      say: S mindenki=everyone | V el_volt_ragadtatva=delighted:el_van_ragadtatva+be , | L2 de=but | S2 melyik=which vendég=guest | V2 volt=be | C2 a=DEFINITE kritikus=critic ?
      clauses: 2=main
    story.5:
      say: X bocsánat=sorry , | V összekevertem=confuse-mix-up+i | O a=DEFINITE dátumokat=date+PLURAL , | L2 és=and | S2 a=DEFINITE kritikus=critic | T2@focus-before-verb holnap=tomorrow | V2@verb-after-focus jön=come .
      clauses: 2=main
  questions:
    - Mit ad Tom minden vendégnek? | Desszertet. | Kávét. | Kedvezményt.
    - Miért kér bocsánatot Leó? | Eltévesztette a napot. | Elfelejtett fizetni. | Felébresztette Tomot.

at-work:
  title: A munkahelyen
  patterns:
    asking-someone-to:
      name: Kérés vagy utasítás továbbadása
      shape: S megkérte O , hogy V+jen
      notes: ask-someone-with(hogy) demand-takes-form(IMPERATIVE)
      forms:
        - Készíts! → hogy készítsen
        - Frissítsd! → hogy frissítsem
    how-long-since:
      name: Mennyi ideje, mióta
      shape:
        - S hat éve V
        - kedd óta V
      notes: present-for-continuing since-with(óta)
      forms:
        - hat év → hat éve
        - három óra → három órája
        - kedd → kedd óta
  sentences:
    asking-someone-to.1:
      say: S Novak_asszony=ms-novak | V megkérte=ask-request | O Miát=mia , | L2 [ hogy=that-clause@ask-someone-with(hogy) ] | V2 készítsen=prepare+IMPERATIVE@demand-takes-form(IMPERATIVE) | O2 [ egy=INDEFINITE ] prezentációt=presentation .
      clauses: 2=Ob
      also: (S V O) , L2 (V2 O2)
      not: készítsen > készíteni / készít @demand-takes-form(IMPERATIVE) / készítse @verb-marks-definite-object
    asking-someone-to.2:
      say: S [ a=DEFINITE ] főnököm=boss+my | V szólt=tell-instruct | R [ nekem=i+DATIVE ] , | L2 [ hogy=that-clause ] | V2 frissítsem=update+IMPERATIVE+i@demand-takes-form(IMPERATIVE) | O2 a=DEFINITE honlapot=website .
      clauses: 2=O
      also: (S V R) , L2 (V2 O2)
      not: frissítsem > frissíteni / frissítenem @demand-takes-form(IMPERATIVE) / frissítsek @verb-marks-definite-object
    asking-someone-to.3:
      say: V szeretné=want:szeretne+you+POLITE , | L2 hogy=that-clause@ask-someone-with(hogy) | V2b részt=attend+PART | V2 vegyek=attend+SUBJUNCTIVE+i | P2 az=DEFINITE értekezleten=meeting+on ?
      clauses: 2=O
      also: V , L2 ((V2b V2) P2)
      not: vegyek > venni / veszek @form-needed(SUBJUNCTIVE) / vegyem @verb-marks-definite-object
    asking-someone-to.4:
      say: S Omar=omar | V szólt=tell-instruct | R [ a=DEFINITE ] diákjainak=student:diák+PLURAL+his , | L2 [ hogy=that-clause ] | X2 ne=not@negative-command-with(ne) | V2 szakítsák=interrupt+IMPERATIVE+he | V2b félbe=interrupt+PART .
      clauses: 2=O
      also: (S V R) , L2 (X2-V2 V2b)
    asking-someone-to.5:
      say: X [ legyen_szíves=please:legyen_szíves ] , | V kérje=ask-request+IMPERATIVE+POLITE | Vb meg=ask-request+PART | O őket=they+ACCUSATIVE , | L2 [ hogy=that-clause@ask-someone-with(hogy) ] | T2@focus-before-verb hétfőn=monday+on | V2@verb-after-focus szállítsák=deliver+IMPERATIVE | V2b [ ki=deliver+PART ] | O2 az=DEFINITE árut=goods !
      clauses: 2=Ob
      also: (X , V Vb O / V Vb O , X) , L2 (T2 V2-V2b O2) / V Vb O , L2 (T2 V2-V2b O2) , X
    how-long-since.1:
      say: S Sára=sara | T@focus-before-verb hat=six éve=year+for-duration@form-of-word(év,éve) | V@verb-after-focus dolgozik=work@present-for-continuing | P ezen=this+on a=DEFINITE klinikán=clinic+at .
      also: (S T-V P) / (S T) P V
      not: hat éve > hat évek @singular-after-number / hat év / hat évnek @form-of-word(év,éve)
    how-long-since.2:
      say: T mióta=how-long:mióta@since-with(mióta) | V dolgozik=work+you+POLITE>be+you@present-for-continuing | C újságíróként=journalist+as ?
      also: C T V
    how-long-since.3:
      say: T@focus-before-verb kedd=tuesday óta=since@since-with(óta) | V@verb-after-focus várunk=wait+we@present-for-continuing | O [ a=DEFINITE ] döntésére=decision+your+POLITE .
      also: O T V / T O V / V (O T)
      not: kedd óta várunk > óta kedd várunk @word-after-noun(óta) / kedden óta várunk @word-not-needed(-en) / kedd óta várjuk @verb-marks-definite-object
    how-long-since.4:
      say: T@time-before-verb [ azóta=since:azóta@fixed-pair(azóta,amióta) ] | C@focus-last munkanélküli=unemployed , | L2 amióta=since:amióta@since-with(amióta) | V2 bezárt=close:bezár | S2 a=DEFINITE gyár=factory .
      also: T C , L2 S2 V2 / L2 (V2 S2) , T C / C T , L2 (V2 S2)
    how-long-since.5:
      say: T@focus-before-verb három=three órája=hour+for-duration@form-of-word(óra,órája) | V@verb-after-focus elemzem=analyze+i@present-for-continuing | O ezeket=this+PLURAL az=DEFINITE eredményeket=result+PLURAL .
      also: O T V / T O V / O V T
      not: órája > órák @singular-after-number / óra / órának @form-of-word(óra,órája)
    story.1:
      say: S Novak_asszony=ms-novak | V megkéri=ask-request | O Miát=mia , | L2 hogy=that-clause | V2 tervezzen=design-verb+IMPERATIVE | O2 logót=logo | R2 egy=INDEFINITE pékségnek=bakery+for .
      clauses: 2=Ob
    story.2:
      say: T@focus-before-verb hétfő=monday óta=since | V@verb-after-focus rajzolok=draw+i , | L2 és=and | S2 minden=every ötletem=idea+my | C2 használhatatlan=useless !
      clauses: 2=main
    story.3:
      say: S Novak_asszony=ms-novak | O tíz=ten rajzot=drawing | V elutasít=reject , | L2 de=but | O2 egy=INDEFINITE egyszerű=plain barna=brown kört=circle | T2 sokáig=long-time | V2@verb-after-focus bámul=stare .
      clauses: 2=main
    story.4:
      say: O@verb-partner-position azt=that | V szeretném=want:szeretne+i , | L2 hogy=that-clause | O2@focus-before-verb ezt=this a=DEFINITE pompás=magnificent kekszet=cookie | V2@verb-after-focus küldje=send:elküld+IMPERATIVE+you | V2b el=send:elküld+PART | R2 a=DEFINITE péknek=baker+DATIVE .
      clauses: 2=Ob
    story.5:
      say: S Mia=mia | V bólint=nod , | L2 és=and | M2 titokban=secretly | V2 köszönetet=thank mond=say>thank | R2 a=DEFINITE kávéscsészének=cup:kávéscsésze+coffee , | S3 amely=RELATIVE | O3 a=DEFINITE nyomot=mark | V3 hagyta=leave-behind .
      clauses: 2=main 3=in-R2
  questions:
    - Kinek van szüksége logóra? | Egy péknek. | Egy orvosnak. | Egy fodrásznak.
    - Mitől származik a barna kör? | Egy kávéscsészétől. | Egy törött tolltól. | Egy csokis keksztől.

then-and-now:
  title: Régen és most
  patterns:
    past-habits:
      name: Régi szokások
      shape: S régen V+t O
      notes: past-habit-with(régen) tense-matches-time
      forms: fuvolázom → régen fuvoláztam
    start-stop-become:
      name: Kezdés, abbahagyás, változás
      shape:
        - S elkezd Vb+ni
        - S abbahagyja a O+t
        - S C lesz
      notes: start-stop-with(elkezd) action-as-noun-with(-ás/-és) become-with(lesz)
      forms:
        - köhög → abbahagyja a köhögést
        - száraz → szárazzá válik
  sentences:
    past-habits.1:
      say: Tb régen=formerly:régen@past-habit-with(régen) | T mindennap=every+day | V@verb-after-focus fuvoláztam=play-music:fuvolázik+flute+PAST+i .
      also: T V Tb / Tb V T
      not: fuvoláztam > fuvolázom / fuvolázni fogok @tense-matches-time / fuvoláztem @vowel-harmony
    past-habits.2:
      say: S Silva_úr=mr-silva | T régen=formerly:régen@past-habit-with(régen) | O@verb-partner-position hajómotorokat=engine:hajómotor+ship+PLURAL | V tervezett=design-verb+PAST .
      also: (S T O-V) / (S T) V O
      not: tervezett > tervezni / terveztek @verb-agrees / tervezte @verb-marks-definite-object
    past-habits.3:
      say: T régen=formerly:régen@past-habit-with(régen) | P@focus-before-verb a=DEFINITE vízesés=waterfall közelében=near | V@verb-after-focus úsztunk=swim+PAST+we .
      also: (T P V)
    past-habits.4:
      say: V@emphasis-first gyűjtött=collect+PAST+you+POLITE | T régen=formerly:régen@past-habit-with(régen) | O képeslapokat=postcard+PLURAL ?
      also: T (V O) / (V O) T
    past-habits.5:
      say: S [ a=DEFINITE ] szüleim=parent+PLURAL+my | T régen=formerly:régen@past-habit-with(régen) | X nem=not | V zárták=lock+PAST | Vb [ be=lock+PART ] | O [ az=DEFINITE ] ajtajukat=door+their .
      also: (S T X-V-Vb O)
      not: nem zárták be > nem bezárták @verb-partner-position / nem zártak be @verb-marks-definite-object / nem zárta be @verb-agrees
    start-stop-become.1:
      say: S Mia=mia | V elkezdett=start@start-stop-with(elkezd) | P edzőterembe=gym+to | Vb járni=go:jár+INFINITIVE .
      also: S V Vb P / V S (P Vb) / V P Vb S
      not: járni > jár / járt / járás @verb-form-after(elkezd,INFINITIVE)
    start-stop-become.2:
      say: V@emphasis-first abbahagyta=stop-doing@start-stop-with(abbahagy) | S [ a=DEFINITE ] lányotok=daughter+your | O az=DEFINITE éjszakai=night köhögést=cough+VERBAL_NOUN ?
      also: (V S O)
    start-stop-become.3:
      say: S Nina=nina | T a=DEFINITE diplomaszerzés=graduation után=after | C@verb-partner-position kutató=researcher | V akar=want | Vb lenni=become+INFINITIVE@become-with(lesz) .
      also: (S T C-V-Vb)
      not: kutató akar lenni > kutatót akar lenni @complement-case(NOMINATIVE) / kutató akar lesz @one-verb-changes / kutató akarja lenni @verb-marks-definite-object
    start-stop-become.4:
      say: V abbahagytam=stop-doing+i@start-stop-with(abbahagy) | O a=DEFINITE borotválkozást=shave+VERBAL_NOUN , | L2 mert=because | O2@verb-partner-position szakállt=beard | V2 akartam=want+i .
      also: (V O) , L2 (O2 V2)
      not: borotválkozást > borotválkozni / borotválkozom @form-needed(VERBAL_NOUN) / borotválkozás @object-case(ACCUSATIVE)
    start-stop-become.5:
      say: P ebben=this+in a=DEFINITE térségben=region+in | C@verb-partner-position [ egyre=more:egyre ] szárazabbá=dry+COMPARATIVE+TRANSLATIVE@complement-case(TRANSLATIVE) | V@verb-after-focus válik=become:válik | S az=DEFINITE éghajlat=climate .
      also: (P C-V S)
    story.1:
      say: S Silva_úr=mr-silva | T régen=formerly:régen | P a=DEFINITE szökőkút=fountain mellett=next-to | V táncolt=dance | M a=DEFINITE feleségével=wife+his+with .
    story.2:
      say: L2 miután=after:miután | S2 az=DEFINITE asszony=woman:asszony>she | V2 meghalt=die , | X nem=not>stop-doing | V járt=go:jár+he | P oda=there:oda | T többé=more:többé>stop-doing , | L3 és=and | C3 magányos=lonely | V3 lett=become .
      clauses: 3=main
    story.3:
      say: T egy=one vasárnap=sunday | S Omar=omar | V elviszi=take-somewhere+he | P oda=there:oda , | L2 és=and | V2b@verb-partner-position játszani=play-music | V2 kezdi=start:kezd | O2 az=DEFINITE asszony=woman:asszony>her kedvenc=favorite dalát=song .
      clauses: 2=main
    story.4:
      say: S Omar=omar kislánya=daughter:kislánya+small | V megragadja=grab | O Silva_úr=mr-silva kezét=hand , | L2 és=and | V2 táncolnak=dance+they .
      clauses: 2=main
    story.5:
      say: T régen=formerly:régen | S@subject-before-verb a=DEFINITE feleségem=wife+my is=also | Tb mindig=always | P@verb-partner-position a=DEFINITE lábamra=foot+my+on | V lépett=step-verb !
  questions:
    - Hol táncolt régen Silva úr a feleségével? | A szökőkút mellett. | A hídon. | A kertjükben.
    - Ki táncol most Silva úrral? | Omar lánya. | Omar felesége. | Omar anyja.

the-news:
  title: Hírek
  patterns:
    what-was-done:
      name: Mit tettek valamivel
      shape:
        - O+t V+ták
        - O+t V S
      notes: topic-first object-case(ACCUSATIVE) passive-with(letartóztattak)
      forms:
        - újjáépít → a könyvtárat újjáépítik
        - letartóztat → letartóztattak két férfit
    people-in-general:
      name: Amit az emberek általában tesznek
      shape:
        - P V+nak
        - az emberek V
        - nem szabad Vb+ni
      notes: people-in-general-with(-nak/-nek) present-for-habit
      forms: főz → Indiában így főznek
  sentences:
    what-was-done.1:
      say: O a=DEFINITE régi=old hidat=bridge+ACCUSATIVE@object-case(ACCUSATIVE) | V megrongálta=damage-verb | S a=DEFINITE vihar=storm .
      also: (O V S)
      not: hidat megrongálta > híd megrongálta @object-case(ACCUSATIVE) / hidat megrongált @verb-marks-definite-object / hidat megrongálták @verb-agrees
    what-was-done.2:
      say: T tegnap=yesterday | V letartóztattak=arrest+IMPERSONAL@passive-with(letartóztattak) | O két=two férfit=man+ACCUSATIVE | P a=DEFINITE határon=border+at .
      also: (T V O P)
      not: letartóztattak két férfit > letartóztattak két férfi @object-case(ACCUSATIVE) / letartóztatták két férfit @verb-marks-definite-object / letartóztattak két férfiakat @singular-after-number
    what-was-done.3:
      say: O a=DEFINITE könyvtárat=library+ACCUSATIVE@object-case(ACCUSATIVE) | T jövőre=next:jövőre+year | V újjáépítik=rebuild+IMPERSONAL@passive-with(újjáépítik) .
      also: (O T V)
      not: könyvtárat jövőre újjáépítik > könyvtár jövőre újjáépítik @object-case(ACCUSATIVE) / könyvtárat jövőre újjáépítenek @verb-marks-definite-object / könyvtárat jövőre újjáépítették @tense-matches-time
    what-was-done.4:
      say: O@focus-before-verb [ egy=INDEFINITE ] ritka=rare pókot=spider+ACCUSATIVE | V@verb-after-focus fedeztek=discover+IMPERSONAL@passive-with(fedeztek_fel) | Vb fel=discover+PART | P egy=INDEFINITE barlangban=cave+in .
      also:
        - P O V Vb / P V Vb O
        - felfedeztek egy ritka pókot egy barlangban.
        - egy barlangban felfedeztek egy ritka pókot.
        - felfedeztek egy barlangban egy ritka pókot.
    what-was-done.5:
      say: X nem=not | V figyelmeztettek=warn+IMPERSONAL@passive-with(figyelmeztettek) | O minket=we+ACCUSATIVE | M a=DEFINITE kockázatokra=risk+PLURAL+about .
      also: (X-V O M)
    people-in-general.1:
      say: P Indiában=india+in | M@focus-before-verb sok=many különböző=different fűszerrel=spice+with | V@verb-after-focus főznek=cook+people@people-in-general-with(-nek) .
      also: M V P / P V M
      not: főznek > főzik @verb-marks-definite-object / főzni @people-in-general-with(-nek) / főznak @vowel-harmony
    people-in-general.2:
      say: S az=DEFINITE@definite-for-general emberek=people | O@focus-before-verb hatalmas=huge mennyiségű=amount ételt=food | V@verb-after-focus pazarolnak=waste .
      also: O V S
      not: pazarolnak > pazarol @verb-agrees / pazarolják @verb-marks-definite-object / pazarolnek @vowel-harmony
    people-in-general.3:
      say: X nem=not | V szabad=may-allowed>should+one-general@people-in-general-with(szabad) | Vb elhinni=believe:elhisz+INFINITIVE | O minden=every szalagcímet=headline .
      also:
        - X V O Vb / X O V Vb
        - O X V Vb
    people-in-general.4:
      say: P itt=here | T általában=normally | M hogyan=how | V@verb-after-focus ünnepelnek=celebrate+people@people-in-general-with(-nek) | O [ egy=INDEFINITE ] esküvőt=wedding ?
      also: (P T M-V O)
    people-in-general.5:
      say: P a=DEFINITE tengerparti=coastal falvakban=village+PLURAL+in | T általában=generally | O@focus-before-verb több=more halat=fish | V@verb-after-focus esznek=eat+people@people-in-general-with(-nek) .
      also: (P T O-V)
      not: halat esznek > halakat esznek @singular-after-number / halat enni @people-in-general-with(-nek) / hal esznek @object-case(ACCUSATIVE)
    story.1:
      say: S az=DEFINITE emberek=people | T@focus-before-verb ritkán=rarely | V@verb-after-focus olvassák=read | O Leó=leo komoly=serious gazdasági=economy cikkeit=article+PLURAL .
    story.2:
      say: T egy_nap=one-day | V felmászik=climb+he | P egy=INDEFINITE fára=tree+to , | L2 hogy=so-that | V2 megmentsen=rescue | O2 egy=INDEFINITE papagájt=parrot , | L3 és=and | X3 nem=not | V3 tud=can | V3b lejönni=descend .
      clauses: 3=main
    story.3:
      say: S a=DEFINITE papagáj=parrot | V hazarepül=fly:hazarepül+home , | O2@topic-first Leót=leo+ACCUSATIVE | L2 azonban=however>but | S2@focus-before-verb a=DEFINITE tűzoltók=firefighter+PLURAL | V2@verb-after-focus mentik=rescue | V2b meg=rescue+PART .
      clauses: 2=main
    story.4:
      say: T másnap=next:másnap reggel=morning | S minden=every újság=newspaper | V közli=print:közöl | O a=DEFINITE fényképét=photo+his .
    story.5:
      say: T tíz=ten év=year után=after | Tb végre=finally | C híresség=celebrity | V vagyok=be+i !
  questions:
    - Miről szólnak Leó cikkei? | A gazdaságról. | Vadállatokról. | Híres emberekről.
    - Mi történik a papagájjal? | Hazarepül. | Elkapják a tűzoltók. | A fán marad.

guessing:
  title: Találgatás
  patterns:
    what-may-be:
      name: Ami talán igaz
      shape:
        - lehet , hogy …
        - S C lehet
      notes: possibility-with(lehet) possibility-with(-hat/-het)
      forms:
        - van → lehet
        - vannak → lehetnek
    must-or-seems:
      name: Ami biztosan igaz, vagy annak tűnik
      shape:
        - biztosan C
        - S C+nak tűnik
      notes: deduction-with(biztosan) seeming-with(tűnik) complement-case(DATIVE)
      forms: elégedett → elégedettnek tűnik
  sentences:
    what-may-be.1:
      say: V lehet=may@possibility-with(lehet) , | L2 [ hogy=that-clause ] | S2 a=DEFINITE kulcsok=key+PLURAL | P2@verb-partner-position [ a=DEFINITE ] hátizsákodban=backpack+your+in | V2 vannak=be .
      clauses: 2=S
      also: V , L2 P2 V2 S2 / S2 V , L2 P2 V2
      not: vannak > lenni / van @verb-agrees / legyenek @form-needed(INDICATIVE)
    what-may-be.2:
      say: V lehet=may@possibility-with(lehet) , | L2 [ hogy=that-clause ] | S2@verb-partner-position enyhe=mild fertőzése=infection+your+POLITE | V2 van=exist>have .
      clauses: 2=S
      also:
        - V , L2 V2 S2
        - enyhe fertőzése lehet.
    what-may-be.3:
      say: V lehet=may@possibility-with(lehet) , | L2 [ hogy=that-clause ] | T2 ma_este=tonight | S2@verb-partner-position hóvihar=snowstorm | V2 lesz=exist+FUTURE .
      clauses: 2=S
      also:
        - V , L2 (T2 (S2 V2)) / V , L2 V2 T2 S2 / T2 V , L2 (S2 V2)
        - ma este hóvihar lehet.
        - hóvihar lehet ma este.
      not: lehet , hogy > tud , hogy / szabad , hogy @possibility-with(lehet) / lehet , mint @that-clause-with(hogy)
    what-may-be.4:
      say: X ne=not | V egyétek=eat:megeszik+IMPERATIVE+you-plural | Vb [ meg=eat:megeszik+PART ] | O azokat=that+PLURAL a=DEFINITE gombákat=mushroom+PLURAL , | L2 mert=because | C2 mérgezőek=poisonous+PLURAL | V2 lehetnek=be+may+they@possibility-with(-het) !
      also: (O (X-V Vb)) , L2 (C2 V2)
      not: lehetnek > lehet @verb-agrees / vanhatnak @form-of-word(van,lehet) / lehetnak @vowel-harmony
    what-may-be.5:
      say: V lehet=may@possibility-with(lehet) , | L2 [ hogy=that-clause ] | X2 nem=not | V2 érjük=reach+we | V2b el=reach+PART | O2 a=DEFINITE kikötőt=harbor | T2 naplemente=sunset előtt=before .
      clauses: 2=S
      also: V , L2 (X2-V2-V2b O2 T2) / T2 V , L2 X2 V2 V2b O2 / O2 V , L2 X2 V2 V2b T2
    must-or-seems.1:
      say: S [ ön=you+POLITE ] | X biztosan=must-deduction@deduction-with(biztosan) | C nagyon=very büszke=proud | M [ a=DEFINITE ] lányára=daughter+your@verb-takes-case(büszke,SUBLATIVE) .
      also:
        - (S M) X C / X C S M
        - X S C M / S C X M
    must-or-seems.2:
      say: S Novak_asszony=ms-novak | C elégedettnek=satisfied+DATIVE@complement-case(DATIVE) | V tűnik=seem@seeming-with(tűnik) | M [ a=DEFINITE ] fejlődésemmel=progress+my+with .
      also: (S C-V M)
      not: elégedettnek > elégedett / elégedetten @complement-case(DATIVE) / elégedettnak @vowel-harmony
    must-or-seems.3:
      say: X biztosan=must-deduction@deduction-with(biztosan) | V@verb-before-new-subject van=exist | S [ valami=something ] hiba=mistake | P ezekben=this+PLURAL+in a=DEFINITE számításokban=calculation+PLURAL+in .
      also: (P X-(V S)) / X V P S / S X V P
      not: biztosan van > kell van / muszáj van @deduction-with(biztosan) / biztosan vannak @verb-agrees
    must-or-seems.4:
      say: P ebben=this+in a=DEFINITE szállodában=hotel+at | C elfogadhatónak=reasonable+DATIVE@complement-case(DATIVE) | V tűnnek=seem@seeming-with(tűnik) | S az=DEFINITE árak=price+PLURAL .
      also: (P C-V S)
      not: elfogadhatónak tűnnek > elfogadható tűnnek / elfogadhatóan tűnnek @complement-case(DATIVE) / elfogadhatónak tűnik @verb-agrees
    must-or-seems.5:
      say: S ez=this a=DEFINITE karkötő=bracelet | C nagyon=very olcsó=cheap , | L2 úgyhogy=so:úgyhogy | X2 biztosan=must-deduction@deduction-with(biztosan) | C2 hamis=fake .
      clauses: 2=main
      also: C S , L2 X2 C2
    story.1:
      say: S Sára=sara | V hazajön=come:hazajön+home , | L2 és=and | O2@focus-before-verb egy=INDEFINITE furcsa=strange fekete=black tárgyat=object | V2@verb-after-focus talál=find | P2 az=DEFINITE asztalon=table+on .
      clauses: 2=main
    story.2:
      say: O@verb-partner-position azt=that | V gondolja=think+she , | L2 hogy=that-clause | C2 egy=INDEFINITE kő=rock | V2 lehet=be+may | M2 Omar=omar vulkánokról=volcano+PLURAL+about szóló=speak:szól+PARTICIPLE>about órájához=lesson:óra+for .
      clauses: 2=Ob
    story.3:
      say: S ez=this | X biztosan=must-deduction | C egymillió=million:egymillió éves=year+old !
    story.4:
      say: S Omar=omar | C zavartnak=embarrassed+DATIVE | V tűnik=seem , | L2 és=and | M2 csendben=quietly:csendben | V2 rátesz=put:rátesz+on+it | O2 egy=INDEFINITE gyertyát=candle .
      clauses: 2=main
    story.5:
      say: S Sára=sara | V megcsókolja=kiss+he , | L2 és=and | M2 bátran=bravely | V2 megeszik=eat:megeszik | O2 egy=INDEFINITE darabot=piece a=DEFINITE születésnapi=birthday tortájából=cake+her+from .
      clauses: 2=main
  questions:
    - Minek nézi Sára a tárgyat? | Kőnek. | Kalapnak. | Játéknak.
    - Mi a tárgy valójában? | Egy torta. | Egy lámpa. | Egy kenyér.

obstacles:
  title: Akadályok
  patterns:
    too-or-enough:
      name: Túl sok vagy éppen elég
      shape:
        - S túl C
        - S elég C ahhoz , hogy V+jon
      notes: too-much-with(túl) enough-with(elég)
    against-expectation:
      name: Ami mégis igaz
      shape:
        - bár … V , mégis V
        - V , bár …
      notes: although-with(bár) linker-first
  sentences:
    too-or-enough.1:
      say: S ez=this az=DEFINITE utca=street | C túl=too@too-much-with(túl) szűk=narrow | M egy=INDEFINITE busznak=bus+for .
      also: (S C M)
      not: túl szűk > szűk túl @word-before-word(túl,szűk) / túl sok szűk @word-not-needed(sok) / túl szűkebb @too-much-with(túl)
    too-or-enough.2:
      say: S a=DEFINITE kés=knife | X nem=not | C elég=enough@enough-with(elég) éles=sharp | M [ ahhoz=that+to@fixed-pair(ahhoz,hogy) ] , | L2 hogy=so-that | V2 felvágja=cut:felvág+SUBJUNCTIVE | O2 az=DEFINITE ananászt=pineapple .
      also: (S X-C M) , L2 (V2 O2) / M , L2 V2 O2 , (S X-C)
    too-or-enough.3:
      say: V@verb-before-new-subject nincs=exist+not>have+not | S elég=enough@enough-with(elég) türelmem=patience+my | M a=DEFINITE sakkozáshoz=play:sakkozik+chess+VERBAL_NOUN .
      also:
        - M V S
        - V M S
      not: nincs elég türelmem > nincs elég türelmet @possessive-ending / nem van elég türelmem @contraction(nem,van) / nincs eleget türelmem @word-never-changes(elég)
    too-or-enough.4:
      say: S@focus-before-verb túl=too@too-much-with(túl) sok=much műanyag=plastic | V@verb-after-focus van=exist | P az=DEFINITE óceánban=ocean+in .
      also: P S V
      not: túl sok műanyag > túl műanyag @word-needed(sok) / sok túl műanyag @word-before-word(túl,sok) / túl sok műanyagok @singular-after-number
    too-or-enough.5:
      say: C elég=enough@enough-with(elég) idős=old:idős | S a=DEFINITE fia=son+your+POLITE | M [ ahhoz=that+to@fixed-pair(ahhoz,hogy) ] , | L2 hogy=so-that | M2 egyedül=alone | V2 utazzon=travel+SUBJUNCTIVE ?
      also:
        - (S C M / C M S / C S M) , L2 (M2 V2)
        - fia elég idős ahhoz, hogy egyedül utazzon?
    against-expectation.1:
      say: L2 bár=although@although-with(bár) | C2 meredek=steep | V2 volt=be | S2 az=DEFINITE ösvény=path , | V felértünk=reach:felér+we | P a=DEFINITE csúcsra=top:csúcs+to .
      also: L2 (C2-V2 S2) , (V P) / (V P) , L2 (C2-V2 S2)
      not: bár > ellenére @word-for-this-sense(bár,ellenére) / hanem / bárki @although-with(bár)
    against-expectation.2:
      say: L2 bár=although@although-with(bár) | C2 tehetséges=talented , | V@verb-before-new-subject nincs=exist+not>have+not | S sok=much önbizalma=confidence+her .
      also: L2 C2 , S V / (V S) , L2 C2
      not: bár tehetséges > bár tehetséges van @no-verb-be / ellenére tehetséges @word-for-this-sense(bár,ellenére) / bárcsak tehetséges @word-for-this-sense(bár,bárcsak)
    against-expectation.3:
      say: V szeretem=love+i | O [ a=DEFINITE ] szakmámat=profession+my , | L2 bár=although@although-with(bár) | T2@time-before-verb gyakran=often | C2@focus-last stresszes=stressful .
      also: O V , L2 T2 C2 / L2 T2 C2 , (V O)
    against-expectation.4:
      say: L2 bár=although@although-with(bár) | T2 gyakran=often | V2 veszekednek=argue+they , | X [ mégis=nevertheless ] | V tisztelik=respect-verb+they | O egymást=each-other .
      also: L2 (T2 V2) , (X-V O) / (V O) , L2 (T2 V2)
      not: bár > ellenére @word-for-this-sense(bár,ellenére) / bárcsak @word-for-this-sense(bár,bárcsak) / hanem @although-with(bár)
    against-expectation.5:
      say: V felismert=recognize+he | O [ engem=i+ACCUSATIVE ] , | L2 pedig=although:pedig@although-with(pedig) | O2@verb-partner-position sisakot=helmet | V2 viseltem=wear+i .
      also: (V O) , L2 (O2 V2)
    story.1:
      say: S Tom=tom étterme=restaurant+POSSESSIVE | C túl=too kicsi=small | M Nina=nina születésnapi=birthday bulijához=party+for .
    story.2:
      say: L2 bár=although | V2 van=exist>have | S2 elég=enough étele=food+his | R2 mindenkinek=everyone+for , | S@focus-before-verb csak=only tizenkét=twelve széke=chair+his | V@verb-after-focus van=exist>have .
    story.3:
      say: L2 bár=although | S2 Silva_úr=mr-silva | V2 utálja=hate | O2 a=DEFINITE hangos=loud zenét=music , | M nagylelkűen=generously | V felajánlja=offer+he | O a=DEFINITE kertjét=garden+his .
    story.4:
      say: T éjfélkor=midnight+at | S az=DEFINITE egyetemisták=student+PLURAL | Tb már=already | C túl=too fáradtak=tired+PLURAL | M a=DEFINITE táncoláshoz=dance+VERBAL_NOUN , | L2 és=and | V2 elhallgat=stop:elhallgat | S2 a=DEFINITE zene=music .
      clauses: 2=main
    story.5:
      say: O@focus-before-verb csak=only még=more:még egy=one dalt=song | V@verb-after-focus kérek=ask-for+i>please , | L2 és=and | M2@fragment-alone egy=INDEFINITE kicsit=a-little:kicsit hangosabban=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Miből nincs elég Tomnak? | Székből. | Ételből. | Tányérból.
    - Ki szeretne még zenét éjfélkor? | Silva úr. | Nina. | Az egyetemisták.
