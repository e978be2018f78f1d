imagining:
  title: Képzelet
  patterns:
    unreal-condition:
      name: Ha más volna a helyzet
      shape: ha … V+na , S V+na
      notes: unreal-condition-with(ha) unreal-result-with(-na/-ne)
      forms:
        - tanulnék, tanulnál, tanulna
        - tanulnánk, tanulnátok, tanulnának
        - van → lenne
    making-wishes:
      name: Kívánságok
      shape:
        - bárcsak V+na !
        - S azt kívánja , bárcsak V+na
      notes: wish-with(bárcsak) verb-form-after(bárcsak,CONDITIONAL)
  sentences:
    unreal-condition.1:
      say: L2 ha=if | S2@focus-before-verb több=more időm=time+my | V2@verb-after-focus lenne=exist+CONDITIONAL>have@unreal-condition-with(lenne) , | V megtanulnék=learn+CONDITIONAL+i@unreal-result-with(-nék) | O még=more:még>other egy=one nyelvet=language .
      also: L2 (S2 V2) , (V O) / (V O) , L2 (S2 V2)
      not: megtanulnék > megtanulok / megtanultam @form-needed(CONDITIONAL) / megtanulnám @verb-marks-definite-object
    unreal-condition.2:
      say: O mit=what | V csinálnál=do+CONDITIONAL+you , | L2 ha=if | C2 milliomos=millionaire | V2 lennél=be+CONDITIONAL+you@unreal-condition-with(lennél) ?
      also: L2 C2 V2 , O V
      not: lennél > vagy / voltál / legyél @form-needed(CONDITIONAL)
    unreal-condition.3:
      say: L2 ha=if | C2 magasabb=high+COMPARATIVE | V2 lenne=be+CONDITIONAL@unreal-condition-with(lenne) | S2 [ a=DEFINITE ] fizetésünk=salary+our , | V vennénk=buy+CONDITIONAL+we | O [ egy=INDEFINITE ] nagyobb=big+COMPARATIVE lakást=apartment .
      also: L2 (C2-V2 S2) , (V O) / (V O) , L2 (C2-V2 S2)
    unreal-condition.4:
      say: S a=DEFINITE kerékpárosok=cyclist+PLURAL | C nagyobb=big+COMPARATIVE biztonságban=safety+in>safe | V éreznék=feel+CONDITIONAL@unreal-result-with(-nék) | O magukat=self+PLURAL , | L2 ha=if | P2 ebben=this+in az=DEFINITE alagútban=tunnel+in | C2 jobb=good+COMPARATIVE | V2@verb-after-focus lenne=be+CONDITIONAL>have | S2 a=DEFINITE világítás=lighting .
      also: (S C-V-O) , L2 (P2 C2-V2 S2) / L2 (P2 C2-V2 S2) , (S C-V-O)
    unreal-condition.5:
      say: L2 ha=if | V2 eltűnnének=disappear+CONDITIONAL@unreal-condition-with(-nének) | S2 a=DEFINITE méhek=bee+PLURAL , | S sok=many növényfaj=species:növényfaj+plant | X nem=not | V élné=survive+CONDITIONAL | Vb túl=survive+PART .
      also: L2 (V2 S2) , (S X-V-Vb) / S X V Vb , L2 (V2 S2)
      not: eltűnnének > eltűntek / eltűnjenek @form-needed(CONDITIONAL) / eltűnne @verb-agrees
    making-wishes.1:
      say: X@particle-first(bárcsak) bárcsak=wish:bárcsak@wish-with(bárcsak) | S@focus-before-verb több=more energiám=energy+my | V@verb-after-focus lenne=exist+CONDITIONAL>have | T reggel=morning+in !
      also: X (T (S V)) / X V T S
      not: lenne > van / lesz / volt @verb-form-after(bárcsak,CONDITIONAL)
    making-wishes.2:
      say: X@particle-first(bárcsak) bárcsak=wish:bárcsak | Xb ne=not@negation-with(ne) | V horkolna=snore+CONDITIONAL | M ilyen=so-degree:ilyen hangosan=loudly | S [ a=DEFINITE ] szobatársam=roommate+my !
      also: X S Xb V M / X Xb V S M / S X Xb V M
      not: horkolna > horkol / horkolt @verb-form-after(bárcsak,CONDITIONAL) / horkolná @verb-marks-definite-object
    making-wishes.3:
      say: S Sára=sara | O@verb-partner-position azt=that | V kívánja=wish , | X2@particle-first(bárcsak) bárcsak=OPTATIVE@wish-with(bárcsak) | C2 rugalmasabb=flexible+COMPARATIVE | V2@verb-after-focus lenne=be+CONDITIONAL | S2 [ a=DEFINITE ] kórházi=hospital beosztása=schedule+her .
      clauses: 2=Ob
      also: (S O-V) , X2 (C2-V2 S2)
    making-wishes.4:
      say: X@particle-first(bárcsak) bárcsak=wish:bárcsak@wish-with(bárcsak) | V láthatnád=see+can+CONDITIONAL+you | M velünk=we+with [ együtt=together ] | O ezt=this a=DEFINITE szivárványt=rainbow !
      also:
        - X (V M O)
        - bárcsak együtt láthatnád velünk ezt a szivárványt!
      not: láthatnád > láthatod / láthattad @verb-form-after(bárcsak,CONDITIONAL) / láthatnál @verb-marks-definite-object
    making-wishes.5:
      say: V@emphasis-first kívánja=wish+you+POLITE | T néha=sometimes>ever , | L2 [ hogy=that-clause ] | X2@particle-first(bárcsak) bárcsak=OPTATIVE@wish-with(bárcsak) | P2@focus-before-verb [ egy=INDEFINITE ] csendes=quiet kertvárosban=suburb+in | V2@verb-after-focus élne=live+CONDITIONAL+you ?
      clauses: 2=O
      also: T V , L2 X2 P2 V2
    story.1:
      say: S Tom=tom | M fáradtan=tired és=and rosszkedvűen=gloomy | V hámozza=peel | O a=DEFINITE krumplit=potato | P a=DEFINITE forró=hot konyhájában=kitchen+his+in .
    story.2:
      say: X@particle-first(bárcsak) bárcsak=wish:bárcsak | S@focus-before-verb jachtom=yacht+my | V@verb-after-focus lenne=exist+CONDITIONAL>have | M étterem=restaurant helyett=instead-of !
    story.3:
      say: L2 ha=if | V2 lenne=exist+CONDITIONAL>have | S2 egy=INDEFINITE jachtod=yacht+your , | O mit=what | V@verb-after-focus csinálnál=do+CONDITIONAL+you | T egész=whole>all nap=day ?
    story.4:
      say: V elvitorláznék=sail:elvitorlázik+CONDITIONAL+i | P egy=INDEFINITE szigetre=island+to , | L2 és=and | O2@verb-partner-position halragut=stew:halragu+fish | V2 főznék=cook+CONDITIONAL | R2 a=DEFINITE falusiaknak=villager+PLURAL+for .
      clauses: 2=main
    story.5:
      say: X gratulálok=congratulations , | T@focus-before-verb épp_most=just | V@verb-after-focus nyitottál=open:nyit+you | O még=more:még>other egy=one éttermet=restaurant !
  questions:
    - Mit csinál Tom álmodozás közben? | Krumplit hámoz. | Mosogat. | Kenyeret süt.
    - Mit csinálna Tom a szigeten? | Főzne az embereknek. | Aludna a parton. | Házat építene.

regrets:
  title: Megbánás
  patterns:
    unreal-past:
      name: Ha másképp történt volna
      shape: ha … V+t volna , S V+t volna
      notes: unreal-past-with(volna) word-never-changes(volna)
      forms:
        - elértem → elértem volna
        - nem égett oda → nem égett volna oda
    past-mistakes:
      name: Mit kellett volna tenni
      shape: E+nak kellett volna Vb+nia
      notes: should-have-with(kellett_volna) experiencer-case(DATIVE)
      forms: kell → kellene → kellett volna
  sentences:
    unreal-past.1:
      say: L2 ha=if | T2@focus-before-verb korábban=earlier>early | V2@verb-after-focus indultam=leave:indul+i volna=CONDITIONAL@unreal-past-with(volna) , | V elértem=catch-transport+i volna=CONDITIONAL | O a=DEFINITE vonatot=train .
      also: L2 T2 V2 , O V / (V O) , L2 T2 V2
      not: elértem volna > elértem volnék @word-never-changes(volna) / elérem volna @verb-form-before(volna,PAST) / volna elértem @word-before-word(elértem,volna)
    unreal-past.2:
      say: L2 ha=if | V2 követted=follow+you volna=CONDITIONAL@unreal-past-with(volna) | O2 a=DEFINITE receptet=recipe , | X nem=not | V égett=burn-intransitive volna=CONDITIONAL | Vb oda=burn-intransitive+PART | S a=DEFINITE palacsinta=pancake .
      also: L2 (V2 O2) , (X-V-Vb S) / (X-V-Vb S) , L2 (V2 O2)
      not: követted volna > követted volnál @word-never-changes(volna) / követnéd volna @verb-form-before(volna,PAST) / követted lenne @word-for-this-sense(volna,lenne)
    unreal-past.3:
      say: T@time-before-verb hamarabb=soon:hamar+COMPARATIVE | V megérkeztünk=arrive:megérkezik+we volna=CONDITIONAL@unreal-past-with(volna) , | L2 ha=if | O2@focus-before-verb [ egy=INDEFINITE ] másik=other útvonalat=route | V2@verb-after-focus választottunk=choose+we volna=CONDITIONAL .
      also: L2 O2 V2 , (T V) / V T , L2 O2 V2
    unreal-past.4:
      say: L2 ha=if | X2 nem=not | V2 jött=come volna=CONDITIONAL@unreal-past-with(volna) | S2 a=DEFINITE helikopter=helicopter , | S a=DEFINITE tengerészek=sailor+PLURAL | V vízbe=water+into>drown fulladtak=drown volna=CONDITIONAL .
      also: L2 (X2-V2 S2) , (S V) / (S V) , L2 (X2-V2 S2)
      not: fulladtak volna > fulladtak volnának @word-never-changes(volna) / fulladnak volna @verb-form-before(volna,PAST) / fulladtak @word-needed(volna)
    unreal-past.5:
      say: V felmondott=resign+she volna=CONDITIONAL@unreal-past-with(volna) , | L2 ha=if | S2 [ a=DEFINITE ] munkáltatója=employer+her | O2@focus-before-verb többet=more | V2@verb-after-focus fizetett=pay volna=CONDITIONAL | R2 [ neki=she+DATIVE ] ?
      also:
        - V , L2 (S2 O2-V2-R2) / L2 (S2 O2-V2-R2) , V
        - V , L2 (O2 V2 S2 R2 / S2 R2 O2 V2)
    past-mistakes.1:
      say: M@focus-before-verb figyelmesebben=carefully:figyelmesen+COMPARATIVE | V@verb-after-focus kellett=must+PAST>should volna=CONDITIONAL@should-have-with(kellett_volna) | Vb elolvasnom=read:elolvas+INFINITIVE+i | O a=DEFINITE szerződést=contract .
      also: O M V Vb / M V O Vb
      not: kellett volna > kellettem volna @word-never-changes(kellett) / kellene volna / kell volna @verb-form-before(volna,PAST)
    past-mistakes.2:
      say: R@verb-partner-position orvoshoz=doctor+to | V kellett=must+PAST>should volna=CONDITIONAL@should-have-with(kellett_volna) | Vb fordulnia=turn+INFINITIVE+you>consult+you , | L2 mielőtt=before:mielőtt | V2 bevette=take-medicine+you | O2 ezt=this a=DEFINITE gyógyszert=medication .
      also: R V Vb , L2 O2 V2 / L2 (V2 O2) , R V Vb
    past-mistakes.3:
      say: X nem=not | V kellett=must+PAST>should volna=CONDITIONAL@should-have-with(kellett_volna) | O [ az=DEFINITE ] összes=all megtakarításunkat=savings+our | M bútorra=furniture+on | Vb költenünk=spend+INFINITIVE+we .
      also: X V (O M Vb) / O X V M Vb
      not: kellett volna > kellettünk volna @word-never-changes(kellett) / kellene volna @verb-form-before(volna,PAST) / volna kellett @word-before-word(kellett,volna)
    past-mistakes.4:
      say: E a=DEFINITE gyártónak=manufacturer+DATIVE@experiencer-case(DATIVE) | Vb@verb-partner-position figyelmeztetnie=warn+INFINITIVE | V kellett=must+PAST>should volna=CONDITIONAL | O a=DEFINITE vásárlókat=customer+PLURAL | M a=DEFINITE hibás=faulty kábelekre=cable+PLURAL+about .
      also: (E Vb-V O M)
      not: gyártónak > gyártó / gyártót @experiencer-case(DATIVE) / gyártónek @vowel-harmony
    past-mistakes.5:
      say: M@focus-before-verb nyugodtabban=calmly+COMPARATIVE | V@verb-after-focus kellett=must+PAST>should volna=CONDITIONAL@should-have-with(kellett_volna) | Vb reagálnom=respond+INFINITIVE+i | O [ a=DEFINITE ] kritikájára=criticism+her+to ?
      also: O M V Vb / M V O Vb
    story.1:
      say: S Silva_úr=mr-silva | V visszatér=return | P egy=INDEFINITE hosszú=long utazásról=trip+from , | L2 és=and | O2 a=DEFINITE kertjét=garden+his | C2 gazzal=weed+with tele=full | V2@verb-after-focus találja=find .
      clauses: 2=main
    story.2:
      say: X sajnálom=sorry:sajnálom+i , | Xb nem=not | V kellett=must+PAST>should volna=CONDITIONAL | Vb elhanyagolnom=neglect+i | O a=DEFINITE kertjét=garden+your .
    story.3:
      say: T aztán=then | V felfedeznek=discover+they | O egy=INDEFINITE óriási=enormous tököt=pumpkin | P a=DEFINITE sövény=hedge mögött=behind .
    story.4:
      say: L2 ha=if | P2@verb-partner-position itt=here | V2 lettem=be+i volna=CONDITIONAL , | O@object-before-verb ezt=this a=DEFINITE növényt=plant is=also | V kihúztam=remove:kihúz+i volna=CONDITIONAL | M a=DEFINITE gazzal=weed+with együtt=together .
    story.5:
      say: S a=DEFINITE tök=pumpkin | O@verb-partner-position díjat=prize | V nyer=win , | S2 Omar=omar | L2 pedig=and:pedig | T2 most=now már=already | M2 büszkén=proudly | V2 nevezi=call-name | O2 magát=self | C2 kertésznek=gardener+DATIVE .
      clauses: 2=main
  questions:
    - Hol nő a tök? | A sövény mögött. | A kapu mellett. | Egy pad alatt.
    - Miért maradt meg a tök? | Omar elhanyagolta a kertet. | Omar naponta locsolta. | Silva úr letakarta.

getting-things-done:
  title: Intéznivalók
  patterns:
    having-things-done:
      name: Amit mással végeztetünk el
      shape:
        - S V+tat O
        - S V+tet O
      notes: have-done-with(-tat/-tet) vowel-harmony
      forms:
        - megjavít → megjavíttat
        - lefordít → lefordíttat
        - fest → festet
    making-and-letting:
      name: Késztetés és engedély
      shape:
        - S V+tat E+val O
        - S megengedi , hogy V+jon
      notes: causative-with(-tat/-tet) agent-with(-val/-vel) permission-with(megenged)
      forms:
        - átdolgoz → átdolgoztat
        - jut → juttat
  sentences:
    having-things-done.1:
      say: V megjavíttattam=repair+CAUSATIVE+i@have-done-with(-tat) | O [ a=DEFINITE ] laptopomat=laptop+my | P egy=INDEFINITE boltban=store+at | Pb a=DEFINITE piac=market közelében=near .
      also:
        - (V O (P Pb))
        - Pb V O P
      not: megjavíttattam > megjavíttettem @vowel-harmony / megjavíttatok @verb-marks-definite-object / megjavultam @transitive-pair(megjavul,megjavíttat)
    having-things-done.2:
      say: T [ a=DEFINITE ] jövő=next:jövő héten=week | V kifestetjük=paint:kifest+CAUSATIVE+we@have-done-with(-et) | O a=DEFINITE konyha=kitchen mennyezetét=ceiling+POSSESSIVE .
      also: (T V O)
      not: kifestetjük > kifestetünk @verb-marks-definite-object / kifestatjuk @vowel-harmony / kifestettük @tense-matches-time
    having-things-done.3:
      say: P hol=where | V tudom=can+i | Vb lefordíttatni=translate+CAUSATIVE+INFINITIVE@have-done-with(-tat) | O [ a=DEFINITE ] diplomámat=diploma+my | M angolra=english+into ?
      also: P V (Vb O M) / O P V (Vb M)
    having-things-done.4:
      say: Vc ki=clean-verb+PART | V kellene=should | Vb tisztíttatnia=clean-verb+CAUSATIVE+you@have-done-with(-tat) | O [ a=DEFINITE ] kéményét=chimney+your | T [ a=DEFINITE ] tél=winter előtt=before .
      also:
        - (Vc-V-Vb O T)
        - a tél előtt kellene kitisztíttatnia a kéményét.
        - a kéményét a tél előtt kellene kitisztíttatnia.
    having-things-done.5:
      say: S Novak_asszony=ms-novak | O@verb-partner-position új=new prospektusokat=brochure+PLURAL | V nyomtattatott=print+CAUSATIVE@have-done-with(-tat) | M a=DEFINITE konferenciára=conference+for .
      also: (S O-V M) / S V (O M)
      not: nyomtattatott > nyomtattatta @verb-marks-definite-object / nyomtattetett @vowel-harmony / volt nyomtatni @have-done-with(-tat)
    making-and-letting.1:
      say: S az=DEFINITE ügyfél=client | T háromszor=three+time-occasion [ is=also ] | V átdolgoztatta=revise+CAUSATIVE>change@causative-with(-tat) | E@doer-after-verb velünk=we+INSTRUMENTAL@agent-with(-vel) | O a=DEFINITE dizájnt=design .
      also: (S T-V-E O) / T V (S E) O / S V E (T O) / S T V O E
      not: velünk > minket / mi / tőlünk @agent-with(-vel)
    making-and-letting.2:
      say: S [ a=DEFINITE ] főbérlőm=landlady+my | V megengedi=let:megenged@permission-with(megenged) , | L2 hogy=that-clause | P2@verb-partner-position a=DEFINITE pincében=cellar+in | V2 tartsam=keep-store+SUBJUNCTIVE+i | O2 [ a=DEFINITE ] biciklimet=bicycle+my .
      clauses: 2=O
      also: (S V) , L2 (P2-V2 O2)
      not: tartsam > tartani / tartom @form-needed(SUBJUNCTIVE) / tartsak @verb-marks-definite-object
    making-and-letting.3:
      say: S ez=this a=DEFINITE dallam=melody | T mindig=always | O@focus-before-verb [ a=DEFINITE ] feleségemet=wife+my | V@verb-after-focus juttatja=reach:jut+CAUSATIVE>think@causative-with(-tat) | P@verb-partner-position [ az=DEFINITE ] eszembe=mind:ész+my+into>think+i .
      also: (S T-(O V P / P V O))
    making-and-letting.4:
      say: X [ kérlek=please:kérlek ] , | Xb ne=not | V hagyd=let:hagy+IMPERATIVE@permission-with(hagy) , | L2 hogy=that-clause | S2 [ a=DEFINITE ] kutyád=dog+your | V2 rágja=chew+SUBJUNCTIVE | O2 a=DEFINITE szőnyeget=rug !
      clauses: 2=O
      also: X , Xb V , L2 (S2 V2 O2) / Xb V , L2 (S2 V2 O2) , X / Xb V , X , L2 (S2 V2 O2)
    making-and-letting.5:
      say: S Sára=sara és=and Omar=omar | T tegnap=yesterday | V megengedte=let:megenged@permission-with(megenged) | R [ a=DEFINITE ] lányuknak=daughter+their+DATIVE , | L2 hogy=that-clause | V2 feldíszítse=decorate+SUBJUNCTIVE | O2 a=DEFINITE tortát=cake .
      clauses: 2=O
      also: ((S T) (V R) / S V (T R) / T V S R) , L2 (V2 O2) / S V R , L2 (T V2 O2)
      not: lányuknak > lányukat / lányuk / lányukhoz @verb-takes-case(megenged,DATIVE)
    story.1:
      say: S Omar=omar | V kitisztíttatja=clean-verb+CAUSATIVE | O az=DEFINITE egyetlen=only-adj öltönyét=suit+his | M az=DEFINITE iskolai=school koncertre=concert+for .
    story.2:
      say: T indulás=leave:indul+VERBAL_NOUN előtt=before | V megengedi=let:megenged+he | R a=DEFINITE lányának=daughter+his , | L2 hogy=that-clause | O2@verb-partner-position cseresznyét=cherry | V2 egyen=eat+SUBJUNCTIVE | P2 az=DEFINITE ölében=lap+his+in .
      clauses: 2=O
    story.3:
      say: S@focus-before-verb piros=red folt=stain | V@verb-after-focus jelenik=appear | Vb meg=appear+PART | P a=DEFINITE zakóján=jacket+his+on , | S2 Sára=sara | L2 pedig=and:pedig | V2 rászól=tell-instruct:rászól+he , | L3 hogy=that-clause | V3 álljon=stand+IMPERATIVE | M3 mozdulatlanul=still-motionless .
      clauses: 2=main 3=O2
    story.4:
      say: S Sára=sara>she | M nyugodtan=calmly | O@focus-before-verb egy=INDEFINITE tulipánt=tulip | V@verb-after-focus tűz=pin-verb | P a=DEFINITE foltra=stain+on .
    story.5:
      say: P a=DEFINITE koncerten=concert+at | S a=DEFINITE kollégái=colleague+PLURAL+his | O@verb-partner-position azt=that | V mondják=say , | L2 hogy=that-clause | T2 még=yet soha=never | X2 nem=not | V2 volt=be+he>look-seem+he | C2 ilyen=so-degree:ilyen elegáns=elegant .
      clauses: 2=Ob
  questions:
    - Mi okozza a foltot? | Cseresznye. | Paradicsomleves. | Piros festék.
    - Hogyan oldja meg Sára a problémát? | Eltakarja a foltot. | Kimossa a zakót. | Kölcsönkér egy öltönyt.

cause-and-effect:
  title: Ok és okozat
  patterns:
    degree-and-result:
      name: A mérték és a következménye
      shape: S olyan C V , hogy …
      notes: degree-result-with(olyan) fixed-pair(olyan,hogy)
      forms: olyan sok → annyi
    growing-together:
      name: Két dolog együtt változik
      shape: minél M+bb V , annál M+bb V
      notes: the-more-with(minél,annál) form-needed(COMPARATIVE)
      forms:
        - sokat → többet
        - kevés → kevesebb
        - sokáig → tovább
  sentences:
    degree-and-result.1:
      say: S a=DEFINITE leves=soup | C olyan=so-degree@degree-result-with(olyan) sós=salty | V volt=be , | L2 hogy=that-clause | S2 senki=nobody | X2 sem=not:sem | V2 tudta=can | V2b megenni=eat:megeszik+it .
      also: (S C-V) , L2 S2 X2 V2 V2b
      not: olyan sós > úgy sós @word-for-this-sense(olyan,úgy) / annyi sós @word-for-this-sense(olyan,annyi) / sós olyan @word-before-word(olyan,sós)
    degree-and-result.2:
      say: C olyan=so-degree@degree-result-with(olyan) sűrű=dense | V volt=be | S a=DEFINITE köd=fog , | L2 hogy=that-clause | X2 nem=not | V2 láttuk=see+we | O2 a=DEFINITE hidat=bridge .
      also: (C-V S) , L2 (X2-V2 O2)
      not: hogy > mint / ami / amit @fixed-pair(olyan,hogy)
    degree-and-result.3:
      say: M@focus-before-verb olyan=so-degree@degree-result-with(olyan) magabiztosan=confidently | V@verb-after-focus beszélt=speak+she , | L2 hogy=that-clause | S2 a=DEFINITE befektetők=investor+PLURAL | O2 minden=every szavát=word+her | V2 elhitték=believe:elhisz .
      also: M V , L2 (S2 O2 V2)
      not: olyan magabiztosan > olyan magabiztos @adverb-with(-an) / annyi magabiztosan @word-for-this-sense(olyan,annyi) / olyan magabiztosabban @word-not-needed(-bb)
    degree-and-result.4:
      say: C olyan=such:olyan@degree-result-with(olyan) kimerítő=exhausting nap=day | V volt=be , | L2 hogy=that-clause | T2 vacsora=dinner közben=during:közben | V2 elaludtam=fall-asleep+i .
      also: C V , L2 V2 T2
    degree-and-result.5:
      say: S@focus-before-verb annyi=many:annyi+so-degree@degree-result-with(annyi) jelentkező=candidate | V@verb-after-focus volt=exist , | L2 hogy=that-clause | S2 az=DEFINITE állásinterjúk=job-interview+PLURAL | T2 egész=whole>all héten=week [ át=through:át ] | V2 tartottak=last-verb .
      also: S V , L2 (S2 T2 V2)
    growing-together.1:
      say: M2@comparison-first minél=LINKER@the-more-with(minél,annál) többet=more | V2@verb-after-focus gyakorolok=practice-verb+i , | M@comparison-first annál=that+than magabiztosabban=confidently+COMPARATIVE | V@verb-after-focus beszélek=speak+i .
      also: M V , M2 V2
      not: annál magabiztosabban > annál magabiztosan @form-needed(COMPARATIVE) / minél magabiztosabban / olyan magabiztosabban @fixed-pair(minél,annál)
    growing-together.2:
      say: C2@comparison-first minél=LINKER@the-more-with(minél,annál) nagyobb=big+COMPARATIVE | S2 a=DEFINITE hitel=loan , | C@comparison-first annál=that+than magasabb=high+COMPARATIVE | S a=DEFINITE havi=monthly törlesztőrészlet=payment:törlesztőrészlet .
      also:
        - C2 S2 , S C / (C S) , C2 S2
        - S2 C2 , (C S)
      not: minél nagyobb > minél nagy / minél legnagyobb @form-needed(COMPARATIVE) / annál nagyobb @fixed-pair(minél,annál)
    growing-together.3:
      say: M2@comparison-first minél=LINKER@the-more-with(minél,annál) többet=more | V2@verb-after-focus dörzsöli=rub+you+POLITE | O2 a=DEFINITE szemét=eye+your , | M@comparison-first annál=that+than jobban=well+COMPARATIVE>more | V@verb-after-focus fog=FUTURE | Vb viszketni=itch .
      also:
        - M V Vb , M2 V2 O2
        - minél jobban dörzsöli a szemét, annál többet fog viszketni.
        - O2 M2 V2 , M V Vb
    growing-together.4:
      say: O2@comparison-first minél=LINKER@the-more-with(minél,annál) kevesebb=less műanyagot=plastic | V2@verb-after-focus használunk=use+we , | M@comparison-first annál=that+than kevésbé=less:kevésbé | V@verb-after-focus károsítjuk=harm-verb+we | O a=DEFINITE környezetet=environment .
      also:
        - M V O , O2 V2
        - O2 V2 , O M V
      not: minél kevesebb > minél kevés / minél legkevesebb @form-needed(COMPARATIVE) / annál kevesebb @fixed-pair(minél,annál)
    growing-together.5:
      say: T2@comparison-first minél=LINKER@the-more-with(minél,annál) tovább=long-time+COMPARATIVE | V2@verb-after-focus tartott=last-verb | S2 az=DEFINITE aszály=drought , | C@comparison-first annál=that+than drágább=expensive+COMPARATIVE | V@verb-after-focus lett=become | S a=DEFINITE búza=wheat .
      also: (T2-V2 S2) , (C-V S) / (C-V S) , T2 V2 S2
    story.1:
      say: S Silva_úr=mr-silva macskája=cat+POSSESSIVE | P@focus-before-verb olyan=so-degree magasra=high-adv:magasra | V@verb-after-focus mászik=climb:mászik | Pb egy=INDEFINITE fenyőfán=pine-tree+on , | L2 hogy=that-clause | S2 senki=nobody | X2 sem=not:sem | V2 tudja=can | V2b elérni=reach+it .
    story.2:
      say: M2@comparison-first minél=LINKER hangosabban=loudly+COMPARATIVE | V2@verb-after-focus kiabálnak=shout | S2 a=DEFINITE szomszédok=neighbor+PLURAL , | P@comparison-first annál=that+than messzebbre=far+COMPARATIVE | V@verb-after-focus kúszik=crawl+it | Pb az=DEFINITE ágon=branch+on .
    story.3:
      say: S Leó=leo | V felmászik=climb | P a=DEFINITE fára=tree+to , | L2 de=but | M2 annyira=so-degree:annyira | V2 megijed=scared:megijed+become , | L3 hogy=that-clause | V3b@emphasis-first mozdulni=move | X3 sem=not:sem | V3 tud=can+he .
      clauses: 2=main 3=under-2
    story.4:
      say: S a=DEFINITE macska=cat | V ásít=yawn , | V2 átlép=step-verb:átlép+over | P2 rajta=he+on , | L3 és=and | V3 lemegy=descend:lemegy | M3 vacsorázni=dine>dinner .
      clauses: 2=main 3=main
    story.5:
      say: S Silva_úr=mr-silva | O@verb-partner-position létrát=ladder | V hoz=bring , | L2 és=and | V2 megígéri=promise , | L3 hogy=that-clause | R3 egyetlen=only-adj>any újságírónak=journalist+DATIVE | X3 sem=not:sem | V3 szól=tell:szól .
      clauses: 2=main 3=O2
  questions:
    - Miért nem mozdul Leó? | Megijedt. | Megsérült. | Beakadt a kabátja.
    - Kinek van végül szüksége a létrára? | Leónak. | A macskának. | Az egyik szomszéd gyerekének.

in-what-order:
  title: Időrend
  patterns:
    earlier-past:
      name: Ami már korábban megtörtént
      shape: mire … V+t , már V+t
      notes: earlier-past-with(már) when-with(mire)
    time-limits:
      name: Mikortól és meddig
      shape:
        - amint V , S V
        - addig V , amíg nem V
      notes: as-soon-as-with(amint) until-with(amíg) empty-negative(amíg)
      forms: megkapjuk → amíg meg nem kapjuk
  sentences:
    earlier-past.1:
      say: L2 mire=when-link:mire | V2 odaértem=reach:odaér+i | P2 a=DEFINITE nagykövetségre=embassy+to , | S [ az=it ] | T már=already@earlier-past-with(már) | V bezárt=close:bezár .
      also: L2 (V2 P2) , S T V / T V , L2 (V2 P2)
      not: bezárt > bezár @tense-matches-time / volt bezárt @word-not-needed(volt) / bezárni @verb-agrees
    earlier-past.2:
      say: S Mia=mia | V rájött=realize , | L2 [ hogy=that-clause ] | V2 félreértette=misunderstand+PAST+she@earlier-past-with(félreértette) | O2 az=DEFINITE ügyfél=client kérdését=question+POSSESSIVE .
      clauses: 2=O
      also: (S V) , L2 (V2 O2)
      not: félreértette > félreértett @verb-marks-definite-object / volt félreértette @word-not-needed(volt) / félreérteni @verb-agrees
    earlier-past.3:
      say: L2 mire=when-link:mire | V2 megérkezett=arrive:megérkezik | S2 a=DEFINITE vízvezeték-szerelő=plumber , | T már=already@earlier-past-with(már) | V megszüntettük=fix:megszüntet+we | O a=DEFINITE szivárgást=leak-noun .
      also:
        - L2 (V2 S2) , (T-V O) / (T-V O) , L2 (V2 S2)
        - L2 (V2 S2) , V T O
      not: megszüntettük > megszüntetjük @tense-matches-time / megszüntettünk @verb-marks-definite-object / voltunk megszüntettük @word-not-needed(voltunk)
    earlier-past.4:
      say: V@emphasis-first használtál=use+you | T [ már=already@earlier-past-with(már) ] [ valaha=ever ] | O mikroszkópot=microscope , | L2 mielőtt=before:mielőtt | V2 elkezdtél=start+you | O2 biológiát=biology | V2b tanulni=study ?
      also: V (T O) , L2 V2 (O2 V2b) / L2 V2 (O2 V2b) , V (T O)
    earlier-past.5:
      say: S az=DEFINITE utasok=passenger+PLURAL | C dühösek=furious+PLURAL | V voltak=be , | L2 mert=because | V2 eltűnt=vanish+PAST@earlier-past-with(eltűnt) | S2 [ a=DEFINITE ] holmijuk=belongings+their .
      also: (S C-V) , L2 (V2 S2)
    time-limits.1:
      say: V felhívlak=call+i+you , | L2 amint=as-soon-as@as-soon-as-with(amint) | V2 véget=end>end-verb ér=reach:ér>end-verb | S2 a=DEFINITE szeminárium=seminar .
      also: V , L2 S2 V2 / L2 (V2 S2) , V
      not: amint > amit / mint / amilyen @as-soon-as-with(amint)
    time-limits.2:
      say: V keverd=stir+IMPERATIVE | M óvatosan=gently | O a=DEFINITE masszát=mixture:massza , | L2 amíg=until@until-with(amíg) | C2 sima=smooth | X2@empty-negative(amíg) nem=not | V2@verb-after-object lesz=become !
      also:
        - (V M O) , L2 (C2 X2-V2)
        - (V M O) , L2 C2 V2 ~X2
        - L2 (C2 X2-V2) , (V M) O
    time-limits.3:
      say: L2 amint=as-soon-as@as-soon-as-with(amint) | V2 megjelent=appear | S2 a=DEFINITE karmester=conductor , | S a=DEFINITE közönség=audience | Vb@verb-partner-position tapsolni=clap | V kezdett=begin .
      also: L2 (V2 S2) , (S Vb-V) / (S Vb-V) , L2 (V2 S2) / S , L2 (V2 S2) , Vb V
      not: amint megjelent > amit megjelent @as-soon-as-with(amint) / amint megjelenik @tense-matches-time / amint megjelenni @verb-agrees
    time-limits.4:
      say: T [ addig=until:addig@fixed-pair(addig,amíg) ] | X nem=not | V tudjuk=can+we | Vb elkezdeni=start | O a=DEFINITE projektet=project , | L2 amíg=until@until-with(amíg) | V2b@split-verb(megkap) meg=receive:megkap+PART | X2@empty-negative(amíg) nem=not | V2@verb-after-linker kapjuk=receive:megkap+we | O2 a=DEFINITE kifizetést=payment:kifizetés .
      also: ((T X-V-Vb O) / T X V O Vb) , L2 ((V2b X2-V2) O2) / L2 ((V2b X2-V2) O2) , T (X-V-Vb O)
      not: meg nem kapjuk > nem megkapjuk @split-verb(megkap) / meg ne kapjuk @word-for-this-sense(nem,ne) / meg nem kapunk @verb-marks-definite-object
    time-limits.5:
      say: S a=DEFINITE gyalogosok=pedestrian+PLURAL | M türelmesen=patiently | V vártak=wait , | L2 amíg=until@until-with(amíg) | S2 a=DEFINITE jelzőlámpa=traffic-light | C2 zöldre=green+to | X2@empty-negative(amíg) nem=not | V2@verb-after-subject váltott=become:vált .
      also:
        - ((S M-V) / S V M) , L2 (S2 (C2 X2-V2)) / L2 (S2 (C2 X2-V2)) , (S M-V)
        - ((S M-V) / S V M) , L2 (S2 C2-V2) ~X2
    story.1:
      say: S Nina=nina | O@focus-before-verb a=DEFINITE szakdolgozatán=thesis+her+on | V@verb-after-focus dolgozott=work , | L2 amíg=until | T2 hajnalban=dawn+at | M2 hirtelen=suddenly | V2b@split-verb(elromlik) el=break-down+PART | X2@empty-negative(amíg) nem=not | V2@verb-after-linker romlott=break-down | S2 a=DEFINITE laptopja=laptop+her .
    story.2:
      say: T soha=never | X nem=not | V készített=make+she | O biztonsági_mentést=backup , | L2 ezért=so | M2@focus-before-verb könnyek=tear+PLURAL között=among | V2@verb-after-focus hívta=call | V2b fel=call+PART | O2 Tomot=tom .
      clauses: 2=main
    story.3:
      say: L2 amint=as-soon-as | S2 Tom=tom>he | V2 meghallotta=hear:meghall | O2 a=DEFINITE hírt=news , | V vitt=bring:visz | R neki=she+DATIVE | O egy=INDEFINITE nyomtatott=print+PARTICIPLE példányt=copy .
    story.4:
      say: S Nina=nina>she | V elfelejtette=forget , | L2 hogy=that-clause | T2 vasárnap=sunday | V2 küldött=send+she | R2 neki=he+DATIVE | O2 egy=INDEFINITE piszkozatot=draft .
      clauses: 2=O
    story.5:
      say: O semmit=nothing | X sem=not:sem | V értettem=understand+i | M belőle=it+from , | L2 de=but | R2 minden=every vendégnek=customer:vendég+DATIVE | M2 büszkén=proudly | V2@verb-after-focus mutogatom=show:mutogat+i+it !
      clauses: 2=main
  questions:
    - Mit felejtett el Nina? | Hogy Tomnál van egy piszkozat. | A jelszavát. | A vizsgája időpontját.
    - Mit csinált Tom a szakdolgozattal? | Mutogatta a vendégeknek. | Javítgatta a hibáit. | Recepteket írt rá.

making-a-case:
  title: Érvelés
  patterns:
    adding-a-point:
      name: Még egy, erősebb érv
      shape: S nemcsak C , hanem Cb is
      notes: not-only-with(nemcsak,hanem) fixed-pair(hanem,is)
    one-or-none:
      name: Az egyik vagy egyik sem
      shape:
        - vagy V , vagy V
        - sem … , sem … nem V
      notes: either-or-with(vagy) neither-nor-with(sem) negative-concord(sem)
  sentences:
    adding-a-point.1:
      say: S ez=this a=DEFINITE lakás=apartment | C nemcsak=not+only@not-only-with(nemcsak,hanem) otthonos=cozy , | L@fixed-pair(nemcsak,hanem) hanem=but-rather>but | Cb megfizethető=affordable is=also .
      also: C S , L Cb
      not: hanem megfizethető is > hanem is megfizethető @word-before-word(megfizethető,is) / és megfizethető is @fixed-pair(nemcsak,hanem) / hanem megfizethető sem @word-for-this-sense(is,sem)
    adding-a-point.2:
      say: S a=DEFINITE napenergia=energy:napenergia+solar | C nemcsak=not+only@not-only-with(nemcsak,hanem) tisztább=clean+COMPARATIVE , | L@fixed-pair(nemcsak,hanem) hanem=but-rather>but | Cb olcsóbb=cheap+COMPARATIVE is=also , | M mint=than a=DEFINITE szén=coal .
      also: S C , M , L Cb / C S , L Cb , M
      not: hanem olcsóbb is > hanem is olcsóbb @word-before-word(olcsóbb,is) / vagy olcsóbb is @fixed-pair(nemcsak,hanem) / hanem olcsóbb sem @word-for-this-sense(is,sem)
    adding-a-point.3:
      say: X@particle-before-focus(nemcsak) nemcsak=not+only@not-only-with(nemcsak,hanem) | V@verb-before-object azonosította=identify+you+POLITE | O a=DEFINITE problémát=problem , | L2 hanem=but-rather>but | O2 megoldást=solution is=also | V2 talált=find .
      clauses: 2=main
      also:
        - (X (V O) / O X V) , L2 (O2 V2)
        - nemcsak azonosította a problémát, hanem talált is megoldást.
    adding-a-point.4:
      say: S a=DEFINITE védőoltások=vaccine+PLURAL | O@focus-before-verb nemcsak=not+only@not-only-with(nemcsak,hanem) [ a=DEFINITE ] gyerekeinket=child+PLURAL+our | V@verb-after-focus védik=protect , | L@fixed-pair(nemcsak,hanem) hanem=but-rather>but | Ob az=DEFINITE egész=whole közösséget=community [ is=also ] .
      also:
        - S O , L Ob V / O V S , L Ob
        - S V O , L Ob
    adding-a-point.5:
      say: S [ ő=she ] | C nemcsak=not+only@not-only-with(nemcsak,hanem) [ a=DEFINITE ] kollégám=colleague+my , | L@fixed-pair(nemcsak,hanem) hanem=but-rather>but | Cb [ a=DEFINITE ] legközelebbi=close-adj+SUPERLATIVE barátom=friend+my is=also .
      not: hanem > és / mint / vagy @fixed-pair(nemcsak,hanem)
    one-or-none.1:
      say: L@either-or-with(vagy) [ vagy=either ] | V elhalaszthatjuk=postpone+can+we | O a=DEFINITE konferenciát=conference , | L2 vagy=or@either-or-with(vagy) | V2 megtarthatjuk=hold-event+can+it | M2 online=online .
      clauses: 2=main
      also: (L-V O) , L2 (V2 M2) / O L (V2 M2) , L2 V / L (V2 M2) O , L2 V / L V2 O M2 , L2 V
    one-or-none.2:
      say: S sem=neither@neither-nor-with(sem) időm=time+my , sem=nor energiám=energy+my | V nincs=exist+not>have | M [ a=DEFINITE ] veszekedésre=argument-quarrel+for .
      also:
        - (S V M)
        - sem energiám, sem időm nincs a veszekedésre.
        - nincs sem energiám, sem időm a veszekedésre.
        - a veszekedésre sem energiám, sem időm nincs.
        - sem időm nincs, sem energiám a veszekedésre.
        - nincs időm, sem energiám a veszekedésre.
      not: nincs > van / vannak @negative-concord(sem) / nem van @contraction(nem,van)
    one-or-none.3:
      say: O [ a=DEFINITE ] kérelmét=application+your+POLITE | M@focus-before-verb [ vagy=either ] online=online , vagy=or@either-or-with(vagy) személyesen=in-person | V@verb-after-focus nyújthatja=submit+can+you | Vb be=submit+PART .
      also:
        - M V Vb O
        - a kérelmét vagy személyesen, vagy online nyújthatja be.
        - vagy személyesen, vagy online nyújthatja be a kérelmét.
        - a kérelmét benyújthatja vagy online, vagy személyesen.
        - a kérelmét benyújthatja vagy személyesen, vagy online.
        - benyújthatja a kérelmét vagy online, vagy személyesen.
        - benyújthatja a kérelmét vagy személyesen, vagy online.
        - a kérelmét vagy online nyújthatja be, vagy személyesen.
        - vagy online nyújthatja be a kérelmét, vagy személyesen.
    one-or-none.4:
      say: S@subject-before-verb sem=neither@neither-nor-with(sem) az=DEFINITE eladó=seller , sem=nor a=DEFINITE gyártó=manufacturer | X nem=not | V válaszolt=answer | O [ a=DEFINITE ] panaszomra=complaint+my .
      also:
        - (S X-V O)
        - sem a gyártó, sem az eladó nem válaszolt a panaszomra.
        - a panaszomra sem a gyártó, sem az eladó nem válaszolt.
      not: nem válaszolt > válaszolt @negative-concord(sem) / ne válaszolt @negation-with(nem) / válaszolt nem @negation-before-verb
    one-or-none.5:
      say: L@either-or-with(vagy) [ vagy=either ] | C hibás=faulty | S ez=this a=DEFINITE hőmérő=thermometer , | L2 vagy=or@either-or-with(vagy) | S2@verb-partner-position magas=high lázad=fever+your | V2 van=exist>have .
      clauses: 2=main
      also: L S C , L2 S2 V2 / S L C , L2 S2 V2 / L S2 V2 , L2 (C S)
      not: vagy magas > sem magas / hanem magas / mint magas @fixed-pair(vagy,vagy)
    story.1:
      say: S Tom=tom új=new desszertje=dessert+POSSESSIVE | O@focus-before-verb nemcsak=not+only őszibarackot=peach | V@verb-after-focus tartalmaz=contain , | L@fixed-pair(nemcsak,hanem) hanem=but-rather>but | Ob olajbogyót=olive is=also .
    story.2:
      say: S@subject-before-verb sem=neither Mia=mia , sem=nor Leó=leo | X nem=not | V tud=can | O egy=one kanálnyinál=spoonful+than többet=more | Vb megenni=eat:megeszik .
    story.3:
      say: X őszintén_szólva=frankly | L vagy=either | O@focus-before-verb a=DEFINITE receptet=recipe | V@verb-after-focus kell=must | Vb megváltoztatnod=change+you , | L2 vagy=or | O2@focus-before-verb bátrabb=brave+COMPARATIVE barátokat=friend+PLURAL | V2@verb-after-focus kell=must | V2b találnod=find+you .
      clauses: 2=main
    story.4:
      say: S Tom=tom | M kissé=slightly sértődötten=offended | V hozzáad=add | O egy=INDEFINITE kis=small:kis>some ecetet=vinegar , | L2 és=and | M2@focus-before-verb salátaként=salad+as | V2@verb-after-focus szolgálja=serve | V2b fel=serve+PART | O2 a=DEFINITE desszertet=dessert .
      clauses: 2=main
    story.5:
      say: S a=DEFINITE barátai=friend+PLURAL+his | O mindent=everything | V megesznek=eat:megeszik , | L2 és=and | C2 zseninek=genius+DATIVE | V2 nevezik=call-name+he .
      clauses: 2=main
  questions:
    - Mit ad hozzá Tom az ételhez? | Ecetet. | Mézet. | Tejszínt.
    - Mit gondol Mia és Leó a salátáról? | Nagyon ízlik nekik. | Túl savanyú. | Túl édes.

adding-detail:
  title: Részletek
  patterns:
    owner-or-place:
      name: Körülírás birtokkal vagy hellyel
      shape:
        - … , akinek a S+ja V
        - … , ahol V
      notes: whose-with(akinek) possessive-ending where-clause-with(ahol)
      forms:
        - aki → akinek a lánya
        - akik → akiknek a járata
    extra-information:
      name: Mellékes közlés
      shape:
        - S , aki … , V O
        - S , amely … V , C
      notes: extra-information relative-after-noun animate-or-thing(aki,amely)
  sentences:
    owner-or-place.1:
      say: V@verb-before-new-subject van=exist>have | S egy=INDEFINITE kollégám=colleague+my , | S2 akinek=whose-link@whose-with(akinek) [ a=DEFINITE ] lánya=daughter+POSSESSIVE | V2 csellózik=play-music:csellózik+cello .
      clauses: 2=in-S
      also: van egy kollégám, akinek csellózik a lánya.
      not: akinek a lánya > aki a lánya / akié a lánya @whose-with(akinek) / akinek a lányt @possessive-ending
    owner-or-place.2:
      say: S ez=this | C [ az=that ] a=DEFINITE házikó=cottage , | P2 ahol=where-link@where-clause-with(ahol) | O2 [ az=DEFINITE ] első=first közös=together:közös nyarunkat=summer+our | V2@verb-after-object töltöttük=spend-time+we .
      clauses: 2=in-C
      also:
        - S C , P2 V2 O2
        - ez a házikó az, ahol az első közös nyarunkat töltöttük.
      not: ahol > ahová @word-for-this-sense(ahol,ahová) / amely / ahonnan @where-clause-with(ahol)
    owner-or-place.3:
      say: S [ azok=that+PLURAL ] az=DEFINITE utasok=passenger+PLURAL , | O2 akiknek=whose-link+PLURAL@whose-with(akiknek) [ a=DEFINITE ] járatát=flight+POSSESSIVE | V2 törölték=cancel:töröl+IMPERSONAL , | O@verb-partner-position kártérítést=compensation | V kapnak=receive .
      clauses: 2=in-S
      also:
        - O V S , O2 V2
        - azok az utasok, akiknek törölték a járatát, kártérítést kapnak.
        - kártérítést kapnak azok az utasok, akiknek törölték a járatát.
        - S V O , O2 V2
      not: akiknek > akik / akiket @whose-with(akiknek) / akinek @relative-word-form
    owner-or-place.4:
      say: V@emphasis-first ismer=know:ismer+you+POLITE | O [ egy=INDEFINITE ] [ olyan=such:olyan ] helyet=place , | P2 ahol=where-link@where-clause-with(ahol) | O2@verb-partner-position robogót=scooter | V2@verb-after-focus bérelhetek=rent-verb+can+i ?
      clauses: 2=in-O
      also: V O , P2 V2 O2
    owner-or-place.5:
      say: S Leó=leo | V interjút=interview-verb készített=make>interview-verb | O egy=INDEFINITE szerzővel=author+with , | S2 akinek=whose-link@whose-with(akinek) [ az=DEFINITE ] első=first regénye=novel+POSSESSIVE | C2 sikerkönyv=bestseller | V2 lett=become .
      clauses: 2=in-O
      also:
        - V S O , S2 C2 V2
        - Leó egy szerzővel készített interjút, akinek az első regénye sikerkönyv lett.
        - Leó interjút készített egy szerzővel, akinek sikerkönyv lett az első regénye.
    extra-information.1:
      say: S [ a=DEFINITE ] szomszédom=neighbor+my , | S2 aki=RELATIVE@extra-information | C2 nyugdíjas=retired mérnök=engineer , | V megjavította=repair | O [ a=DEFINITE ] távcsövemet=telescope+my .
      clauses: 2=in-S
      also: S , S2 C2 , O V / (O V) S , S2 C2
      not: aki > ami @animate-or-thing(aki,ami) / akit / akik @relative-word-form
    extra-information.2:
      say: S a=DEFINITE régi=old malom=mill , | S2 amely=RELATIVE@extra-information | T2 évtizedekig=decade+PLURAL+for-duration | C2 üresen=empty | V2 állt=stand>be , | T ma=today>now [ már=already ] | C múzeum=museum .
      clauses: 2=in-S
      also: S , S2 (T2 V2 C2 / C2 V2 T2) , T C / T C S , S2 T2 (C2 V2)
      not: amely > aki @animate-or-thing(aki,amely) / amelyet / amelyek @relative-word-form
    extra-information.3:
      say: S Novak_asszony=ms-novak , | S2 aki=RELATIVE@extra-information | T2@focus-before-verb ritkán=seldom | V2@verb-after-focus dicsér=praise | O2 [ bárkit=anyone ] , | C remekműnek=masterpiece+DATIVE | V nevezte=call-name | O [ a=DEFINITE ] vázlatomat=sketch+my .
      clauses: 2=in-S
      also: S , S2 T2 V2 O2 , O C V / O S , S2 T2 V2 O2 , C V
    extra-information.4:
      say: O ezt=this a=DEFINITE szövetet=fabric , | O2 amelyet=RELATIVE+ACCUSATIVE@extra-information | P2@focus-before-verb Indiában=india+in | V2@verb-after-focus vettem=buy+i , | M@focus-before-verb kézzel=hand+by | V@verb-after-focus festették=dye+IMPERSONAL .
      clauses: 2=in-O
      also: M V O , O2 P2 V2
      not: amelyet > amely / amelyeket @relative-word-form / akit @animate-or-thing(akit,amelyet)
    extra-information.5:
      say: S Leó=leo | T gyakran=often | V visszatér=return | P Kairóba=cairo+to , | P2 ahol=where-link@extra-information | T2 egykor=once-formerly | O2@verb-partner-position újságírást=journalism | V2@verb-after-object tanult=study+he .
      clauses: 2=in-P
      also: (S T-V) P , P2 (T2 O2-V2)
    story.1:
      say: S Mia=mia , | S2 aki=RELATIVE | V2 imádja=adore | O2 a=DEFINITE régi=old könyveket=book+PLURAL , | P a=DEFINITE piacon=market+at | V talál=find | Pb az=DEFINITE egyikben=one:egyik+in | O egy=INDEFINITE fényképet=photo .
      clauses: 2=in-S
    story.2:
      say: O@focus-before-verb egy=INDEFINITE fiatal=young nőt=woman | V@verb-after-focus ábrázol=portray+it>show+it | P annak=that+of a=DEFINITE háznak=house+of a=DEFINITE verandáján=porch+on , | P2 ahol=where-link | S2 Silva_úr=mr-silva | V2 lakik=live:lakik .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V elviszi=bring:elvisz | O a=DEFINITE fényképet=photo | R Silva_úrnak=mr-silva+DATIVE , | S2 aki=RELATIVE | M2 csendben=silence+in | V2 nézi=gaze+it .
      clauses: 2=in-R
    story.4:
      say: S ő=she>this | C a=DEFINITE feleségem=wife+my , | O2 akinek=whose-link a=DEFINITE kedvenc=favorite könyvét=book | T2 negyven=forty éve=year+ago | V2 kölcsönadtam=lend+i | R2 valakinek=someone+DATIVE .
      clauses: 2=in-C
    story.5:
      say: T másnap=next:másnap reggel=morning | P@verb-partner-position a=DEFINITE verandáján=porch+his+on | V@verb-after-focus találja=find+he | O azt=that a=DEFINITE könyvet=book , | M Mia=mia üzenetével=note+with együtt=together .
  questions:
    - Mi történt annak idején a könyvvel? | Silva úr kölcsönadta. | A felesége eladta. | Elvitte egy tolvaj.
    - Mit talál Silva úr másnap reggel? | A felesége kedvenc könyvét. | Egy másik fényképet. | Egy régi levelet.

decisions:
  title: Döntések
  patterns:
    action-left-out:
      name: Amit másra cserélünk vagy kihagyunk
      shape:
        - ahelyett , hogy V+na , V
        - V anélkül , hogy V+t volna
      notes: instead-with(ahelyett) without-doing-with(anélkül) form-needed(CONDITIONAL)
      forms:
        - helyett → ahelyett, hogy
        - nélkül → anélkül, hogy
    preferring-an-action:
      name: Amit szívesebben teszünk
      shape:
        - inkább V , mint hogy V+jon
        - szívesebben V , mint V
      notes: preference-with(inkább) than-with(mint)
  sentences:
    action-left-out.1:
      say: L2 ahelyett=instead-of:ahelyett@instead-with(ahelyett) , hogy=that-clause | O2@verb-partner-position új=new laptopot=laptop | V2 vettem=buy+i volna=CONDITIONAL , | V megjavítottam=repair+i | O a=DEFINITE régit=old .
      also: L2 (O2 V2) , (V O) / (V O) , L2 (O2 V2)
      not: ahelyett , hogy > helyett , hogy @form-of-word(helyett,ahelyett) / ahelyett , mint / ahelyett , mert @fixed-pair(ahelyett,hogy)
    action-left-out.2:
      say: V aláírta=sign+he | O a=DEFINITE bérleti_szerződést=lease | L2 anélkül=without:anélkül@without-doing-with(anélkül) , hogy=that-clause | R2@verb-partner-position ügyvédhez=lawyer+to | V2 fordult=turn>consult volna=CONDITIONAL .
      also: O V L2 R2 V2 / L2 R2 V2 , (V O)
      not: fordult volna > fordulni / fordulva @form-needed(CONDITIONAL) / fordul volna @verb-form-before(volna,PAST)
    action-left-out.3:
      say: Vc együtt=together>cooperate+PART | V kellene=should | Vb működnünk=cooperate+we | L2 ahelyett=instead-of:ahelyett@instead-with(ahelyett) , hogy=that-clause | O2 egymást=each-other | V2 hibáztatjuk=blame+we .
      also: Vc V Vb L2 V2 O2 / L2 (O2 V2) , Vc V Vb
    action-left-out.4:
      say: V@emphasis-first megérted=understand:megért+you+can | O ezt=this a=DEFINITE filmet=movie | L2 anélkül=without:anélkül@without-doing-with(anélkül) , hogy=that-clause | V2 olvasnád=read+CONDITIONAL+you | O2 a=DEFINITE feliratot=subtitle ?
      also: (V O) L2 (V2 O2) / L2 (V2 O2) , (V O)
      not: olvasnád > olvasni / olvasva @form-needed(CONDITIONAL) / olvasnál @verb-marks-definite-object
    action-left-out.5:
      say: L2 ahelyett=instead-of:ahelyett@instead-with(ahelyett) , hogy=that-clause | V2 eladták=sell volna=CONDITIONAL | O2 [ a=DEFINITE ] zongorájukat=piano+their , | R@verb-partner-position egy=INDEFINITE iskolának=school+DATIVE | V@verb-after-focus adományozták=donate+they+it .
      also: L2 O2 V2 , R V / R V , L2 (V2 O2) / (O2 R-V) , L2 V2 / L2 V2 , (O2 R-V) / O2 L2 V2 , R V
    preferring-an-action.1:
      say: M inkább=prefer:inkább@preference-with(inkább) | V gyalogolok=walk+i , | L2 mint=than [ hogy=that-clause ] | P2@verb-partner-position [ egy=INDEFINITE ] zsúfolt=crowded buszra=bus+on | V2 szálljak=take-transport:száll+SUBJUNCTIVE+i .
      also: V M , L2 P2 V2 / M V , L2 V2 P2 / L2 P2 V2 , M V
      not: inkább > több / nagyon / leginkább @preference-with(inkább)
    preferring-an-action.2:
      say: M inkább=prefer:inkább@preference-with(inkább) | O@focus-before-verb a=DEFINITE hagymát=onion | V@verb-after-focus aprítanád=chop+CONDITIONAL+you , | L2 vagy=or | O2@focus-before-verb a=DEFINITE krumplit=potato | V2@verb-after-focus hámoznád=peel+CONDITIONAL+you ?
      clauses: 2=main
      also: (M (O V) / O V M) , L2 (O2 V2) / O V , L2 M O2 V2 / M O2 V2 , L2 O V
    preferring-an-action.3:
      say: S sok=many alkalmazott=employee | M@focus-before-verb szívesebben=gladly+COMPARATIVE>prefer@preference-with(szívesebben) | V@verb-after-focus dolgozik=work | P otthon=home+at , | L2 mint=than | V2 ingázik=commute | T2 mindennap=every+day .
      also:
        - S M V P , L2 T2 V2 / M V (S P) , L2 (V2 T2)
        - S P M V , L2 (V2 T2)
      not: szívesebben > szívesen / legszívesebben @form-needed(COMPARATIVE) / szívesebb @adverb-with(-en)
    preferring-an-action.4:
      say: M inkább=prefer:inkább@preference-with(inkább) | O@verb-partner-position pénzt=money | V@verb-after-focus veszítünk=lose:veszít+we , | L2 mint=than [ hogy=that-clause ] | V2 becsapjuk=deceive+SUBJUNCTIVE+we | O2 [ az=DEFINITE ] ügyfeleinket=client+PLURAL+our .
      also:
        - M (O V) , L2 (V2 O2)
        - L2 (V2 O2) , M O V
      not: mint hogy becsapjuk > mint hogy becsapni @form-needed(SUBJUNCTIVE) / mint hogy becsapjunk @verb-marks-definite-object / hanem hogy becsapjuk @fixed-pair(inkább,mint)
    preferring-an-action.5:
      say: S Sára=sara | M inkább=prefer:inkább@preference-with(inkább) | V megoldja=solve | O a=DEFINITE problémákat=problem+PLURAL , | L2 mint=than [ hogy=that-clause ] | V2 panaszkodjon=complain+SUBJUNCTIVE | M2 [ miattuk=because-of+they ] .
      also:
        - (S M-V O) , L2 (V2 M2)
        - S M O V , L2 (V2 M2)
    story.1:
      say: S egy=INDEFINITE rangos=prestigious kanadai=canada kórház=hospital | O@verb-partner-position jól_fizető=well-paid igazgatói=director állást=job | V ajánl=offer:ajánl | R Sárának=sara+DATIVE .
    story.2:
      say: L2 ahelyett=instead-of:ahelyett , hogy=that-clause | V2 ünnepelne=celebrate+CONDITIONAL , | S Sára=sara>she | M szó=word nélkül=without | V söpri=sweep | O a=DEFINITE teraszt=terrace .
    story.3:
      say: X őszintén_szólva=frankly | M inkább=prefer:inkább | O@verb-partner-position betegeket=patient+PLURAL | V@verb-after-focus gyógyítok=treat-medically+i , | L2 mint=than hogy=that-clause | T2 egész=whole>all nap=day | P2@verb-partner-position értekezleteken=meeting+PLURAL+in | V2@verb-after-focus üljek=sit+SUBJUNCTIVE .
    story.4:
      say: L akkor=then:akkor | V maradjunk=stay+IMPERATIVE+we | P abban=that+in a=DEFINITE városban=town+in , | P2 ahol=where-link | C2 boldog=happy | V2 vagy=be+you !
      clauses: 2=in-P
    story.5:
      say: S Sára=sara | V megkönnyebbül=relieved:megkönnyebbül , | S2 Omar=omar | L2 pedig=and:pedig | V2 bevallja=confess , | L3 hogy=that-clause | X3 amúgy_is=anyway | V3 elveszítette=lose+he | O3 az=DEFINITE útlevelüket=passport+their .
      clauses: 2=main 3=O2
  questions:
    - Miért nem akarja Sára az állást? | Inkább betegeket gyógyít. | Alacsony a fizetés. | Kanadában túl hideg van.
    - Mit vall be Omar? | Elveszítette az útleveleket. | Megvette a jegyeket. | Fél a repüléstől.

in-a-meeting:
  title: Értekezleten
  patterns:
    said-or-believed:
      name: Amit mondanak vagy feltételeznek
      shape:
        - S állítólag C
        - a hírek szerint S V
      notes: hearsay-with(állítólag) hearsay-with(szerint) word-after-noun(szerint)
      forms:
        - a hírek szerint
        - a becslések szerint
        - úgy vélik, hogy …
    recommending-and-insisting:
      name: Javaslat és követelés
      shape:
        - azt javaslom , hogy V+jon
        - ragaszkodik ahhoz , hogy V+jon
      notes: demand-takes-form(IMPERATIVE) ask-someone-with(hogy)
      forms:
        - van → legyen
        - elhalasztjuk → halasszuk el
  sentences:
    said-or-believed.1:
      say: S az=DEFINITE új=new igazgató=director | X állítólag=say:állítólag+EVIDENTIAL@hearsay-with(állítólag) | O@focus-before-verb nagyon=very sokat=much | V@verb-after-focus követel=demand>demanding .
      also: (S X O-V)
      not: állítólag > állítólagos @word-for-this-sense(állítólag,állítólagos) / mondva van / mondott @hearsay-with(állítólag)
    said-or-believed.2:
      say: S [ a=DEFINITE ] nyereségünk=profit+our | T jövőre=next:jövőre+year | X várhatóan=expect:várhatóan@hearsay-with(várhatóan) | M jelentősen=significantly | V emelkedik=rise .
      also: (S T X M-V)
    said-or-believed.3:
      say: M@verb-partner-position úgy=thus:úgy | V vélik=believe:vél+IMPERSONAL@hearsay-with(úgy_vélik) , | L2 [ hogy=that-clause ] | S2@focus-before-verb [ egy=INDEFINITE ] hibás=faulty kábel=cable | V2@verb-after-focus okozta=cause | O2 a=DEFINITE tüzet=fire-blaze .
      clauses: 2=O
      also:
        - M V , L2 O2 S2 V2
        - O2 , M V , L2 S2 V2
    said-or-believed.4:
      say: X@comment-first [ a=DEFINITE ] hírek=news+PLURAL>report-verb szerint=in-accordance-with:szerint@hearsay-with(szerint) | S a=DEFINITE két=two nagyvállalat=corporation | O@verb-partner-position egyesülést=merger | V tervez=plan-verb .
      also: (X S O-V)
      not: hírek szerint > szerint hírek @word-after-noun(szerint) / híreket szerint @word-not-needed(-et) / hírekben szerint @word-not-needed(-ben)
    said-or-believed.5:
      say: X@comment-first [ a=DEFINITE ] becslések=estimate:becslés+PLURAL szerint=in-accordance-with:szerint@hearsay-with(szerint) | S a=DEFINITE projekt=project | T@focus-before-verb egy=one évtizedig=decade+for-duration | V@verb-after-focus fog=FUTURE | Vb tartani=take-time .
      also: (X S T-V-Vb)
      not: becslések szerint > szerint becslések @word-after-noun(szerint) / becsléseket szerint @word-not-needed(-et) / becslésekre szerint @word-not-needed(-re)
    recommending-and-insisting.1:
      say: O@verb-partner-position [ azt=that ] | V javaslom=recommend:javasol+i , | L2 [ hogy=that-clause ] | V2 készítsen=make+IMPERATIVE+you@demand-takes-form(IMPERATIVE) | O2 biztonsági_mentést=backup | M2 [ az=DEFINITE ] adatairól=data+your+about .
      clauses: 2=Ob
      also:
        - O V , L2 (V2 M2 O2 / M2 V2 O2)
        - O V , L2 (O2 V2 M2 / M2 O2 V2)
      not: készítsen > készít / készíteni @demand-takes-form(IMPERATIVE) / készítse @verb-marks-definite-object
    recommending-and-insisting.2:
      say: S Novak_asszony=ms-novak | V ragaszkodik=insist | O ahhoz=that+to@verb-takes-case(ragaszkodik,ALLATIVE) , | L2 hogy=that-clause | S2 minden=every alkalmazott=employee | C2 pontos=punctual | V2 legyen=be+IMPERATIVE@demand-takes-form(IMPERATIVE) .
      clauses: 2=Ob
      also: S (V O) , L2 (S2 (C2 V2) / V2 S2 C2 / C2 V2 S2)
      not: legyen > van / lenni @demand-takes-form(IMPERATIVE) / legyenek @verb-agrees
    recommending-and-insisting.3:
      say: O@verb-partner-position [ azt=that ] | V javaslom=suggest+i , | L2 [ hogy=that-clause ] | V2 halasszuk=postpone+IMPERATIVE+we@demand-takes-form(IMPERATIVE) | V2b el=postpone+PART | O2 a=DEFINITE reklámkampányt=campaign:reklámkampány+advertising | T2 tavaszig=spring+until .
      clauses: 2=Ob
      also: O V , L2 (V2-V2b O2 T2)
    recommending-and-insisting.4:
      say: S a=DEFINITE munkások=worker+PLURAL | O@verb-partner-position [ azt=that ] | V követelték=demand , | L2 hogy=that-clause | S2 a=DEFINITE cég=company | V2 emelje=raise+IMPERATIVE@demand-takes-form(IMPERATIVE) | V2b [ fel=raise+PART ] | O2 [ a=DEFINITE ] bérüket=wage+their .
      clauses: 2=Ob
      also:
        - (S O-V) , L2 (S2 V2-V2b O2)
        - a munkások azt követelték, hogy a cég felemelje a bérüket.
        - S O V , (S2 V2-V2b) O2 ~L2
      not: emelje > emeli / emelte / emelni @demand-takes-form(IMPERATIVE)
    recommending-and-insisting.5:
      say: O@verb-partner-position [ azt=that ] | V javasolja=recommend:javasol+you+POLITE , | L2 [ hogy=that-clause ] | V2 keressek=look-for+IMPERATIVE+i@demand-takes-form(IMPERATIVE) | O2 [ egy=INDEFINITE ] másik=other beszállítót=supplier ?
      clauses: 2=Ob
      also: O V , L2 O2 V2
    story.1:
      say: S az=DEFINITE új=new ügyfél=client , | Sb@aside-after-phrase egy=INDEFINITE gazdag=wealthy bankár=banker , | X állítólag=say:állítólag+EVIDENTIAL | V utál=hate | Vb várni=wait .
    story.2:
      say: V ragaszkodom=insist+i | O hozzá=it+to , | L2 hogy=that-clause | T2b holnap=tomorrow | T2 pontosan=precisely kilenc=nine órakor=oclock+at | P2@verb-partner-position itt=here | V2@verb-after-focus legyen=be+IMPERATIVE+you .
      clauses: 2=Ob
    story.3:
      say: S Mia=mia | M@focus-before-verb húsz=twenty perc=minute késéssel=delay+with>late-adv | V@verb-after-focus érkezik=arrive , | L2 és=and | M2@focus-before-verb idegesen=nervously | V2@verb-after-focus lép=enter | V2b be=enter+PART | P2 az=DEFINITE üres=empty tárgyalóba=conference-room+into .
      clauses: 2=main
    story.4:
      say: M@focus-before-verb miattam=because-of+i | V@verb-after-focus veszítettük=lose+we | Vb el=lose+PART | O az=DEFINITE ügyfelet=client ?
    story.5:
      say: T@focus-before-verb tízre=ten+at | V@verb-after-focus várjuk=expect+he , | L2 de=but | O2@focus-before-verb kilencet=nine | V2@verb-after-focus mondtam=say+i , | L3 mert=because | M3 jól=well | V3 ismerem=know:ismer+i | O3 önt=you+POLITE .
      clauses: 2=main 3=under-2
  questions:
    - Mennyit késik Mia? | Húsz percet. | Öt percet. | Egy órát.
    - Miért nincs ott az ügyfél? | Később kezdődik a megbeszélés. | Már elment. | Lekéste a vonatát.

two-sides:
  title: Két oldal
  patterns:
    contrasting-facts:
      name: Két tény szembeállítása
      shape:
        - S V , míg S V
        - S V , S viszont V
      notes: whereas-with(míg) whereas-with(viszont) topic-first
    despite-obstacles:
      name: Ami az akadály ellenére is igaz
      shape:
        - M ellenére V
        - akkor is V , ha …
      notes: despite-with(ellenére) word-after-noun(ellenére) even-if-with(akkor_is)
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | C optimista=optimist , | L2 míg=whereas@whereas-with(míg) | S2 [ a=DEFINITE ] felesége=wife+his | C2 pesszimista=pessimist .
      clauses: 2=main
      also: L2 S C , S2 C2
      not: míg > még @word-for-this-sense(míg,még) / hanem / mint @whereas-with(míg)
    contrasting-facts.2:
      say: S én=i | O@focus-before-verb a=DEFINITE kortárs=contemporary építészetet=architecture | V@verb-after-focus szeretem=like , | L2 míg=whereas@whereas-with(míg) | S2 [ a=DEFINITE ] bátyám=older-brother+my | M2 [ inkább=prefer:inkább ] | O2@focus-before-verb a=DEFINITE középkori=medieval várakat=castle+PLURAL | V2@verb-after-focus [ kedveli=like:kedvel>prefer ] .
      clauses: 2=main
      also:
        - S (O V) , L2 S2 (M2 (O2 V2) / O2 V2 M2) / L2 S (O V) , S2 M2 O2 V2
        - (O V) , L2 S2 M2 O2 V2 ~S
    contrasting-facts.3:
      say: S a=DEFINITE városi=urban népesség=population | V nő=grow , | S2 a=DEFINITE vidéki=rural [ népesség=population ] | L2 viszont=whereas:viszont@whereas-with(viszont) | V2 fogy=shrink .
      clauses: 2=main
      also: (S V) , (L2 S2) V2 / V S , L2 V2 S2 / S2 V2 , (S L2) V
      not: viszont > hanem / mint / ellen @whereas-with(viszont)
    contrasting-facts.4:
      say: E neked=you+DATIVE | S@focus-before-verb fix=fixed fizetésed=salary+your | V@verb-after-focus van=exist>have , | L2 míg=whereas@whereas-with(míg) | S2 az=DEFINITE én=my jövedelmem=income+my | T2 minden=every hónapban=month | V2 változik=change-intransitive .
      clauses: 2=main
      also: E (S V) , L2 S2 (T2 V2) / L2 E (S V) , S2 (T2 V2) / S2 T2 V2 , L2 E S V / L2 S2 T2 V2 , E S V
    contrasting-facts.5:
      say: S a=DEFINITE baglyok=owl+PLURAL | Tb általában=usually | T@focus-before-verb éjszaka=night+at | V@verb-after-focus vadásznak=hunt , | L2 míg=whereas@whereas-with(míg) | S2@subject-first a=DEFINITE sasok=eagle+PLURAL | T2 nappal=daytime+in .
      clauses: 2=main
      notes: repeat-left-out
      also: (S Tb) T V , L2 S2 T2 / L2 S Tb T V , S2 T2 / S Tb T , L2 S2 T2 V / S2 T2 V , L2 S Tb T / L2 S Tb T , S2 T2 V
      not: míg > még @word-for-this-sense(míg,még) / hanem / hogy @whereas-with(míg)
    despite-obstacles.1:
      say: M a=DEFINITE heves=heavy-intense eső=rain ellenére=despite@despite-with(ellenére) | V végigfutotta=finish:végigfut+she | O [ az=DEFINITE ] első=first maratonját=marathon+her .
      also: (M V O)
      not: eső ellenére > ellenére eső @word-after-noun(ellenére) / esőt ellenére @word-not-needed(-t) / eső bár @word-for-this-sense(ellenére,bár)
    despite-obstacles.2:
      say: M akkor=then:akkor>even-if is=also>even-if@even-if-with(akkor_is) | V folytatom=continue+i | O az=DEFINITE írást=write+VERBAL_NOUN , | L2 ha=if>even-if | S2 senki=nobody | X2 nem=not | V2 adja=publish | V2b ki=publish+PART | O2 [ a=DEFINITE ] regényemet=novel+my .
      also: (M V O) , L2 (S2 X2-V2-V2b O2) / L2 (S2 X2-V2-V2b O2) , M V O / M , L2 (S2 X2-V2-V2b O2) , V O
    despite-obstacles.3:
      say: M [ a=DEFINITE ] szerény=modest-small nyugdíja=pension+his ellenére=despite@despite-with(ellenére) | T mindig=always | Mb nagylelkűen=generously | V segít=help+he | R [ a=DEFINITE ] szomszédainak=neighbor+PLURAL+his .
      also: (M T-Mb-V R) / M T V (Mb R)
      not: nyugdíja ellenére > nyugdíját ellenére @word-not-needed(-t) / nyugdíja ellen @word-for-this-sense(ellenére,ellen) / ellenére nyugdíja @word-after-noun(ellenére)
    despite-obstacles.4:
      say: M akkor=then:akkor>even-if is=also>even-if@even-if-with(akkor_is) | Vc be=obey:betart+PART | V kell=must | Vb tartanotok=obey:betart+you-plural | O a=DEFINITE szabályokat=rule+PLURAL , | L2 ha=if>even-if | C2 abszurdnak=absurd+DATIVE | V2 tűnnek=seem+they .
      also: (M Vc-V-Vb O) , L2 C2 V2 / L2 C2 V2 , M Vc V Vb O / M , L2 C2 V2 , Vc V Vb O
      not: akkor is > is akkor @word-before-word(akkor,is) / akkor sem @word-for-this-sense(is,sem) / ellenére is @even-if-with(akkor_is)
    despite-obstacles.5:
      say: M több=several kudarc=setback ellenére=despite@despite-with(ellenére) | T még=still:még [ mindig=always>still ] | C bizakodóak=optimistic+PLURAL | V@verb-after-object vagyunk=be+we | Mb a=DEFINITE végeredménnyel=outcome+with kapcsolatban=with-regard-to>about .
      also: (M T-C-V Mb)
    story.1:
      say: S Nina=nina | O@focus-before-verb a=DEFINITE csillagokat=star+PLURAL | V@verb-after-focus akarja=want | Vb nézni=watch , | S2 Leó=leo | L2 viszont=whereas:viszont | P2@focus-before-verb a=DEFINITE kandalló=fireplace mellett=next-to | V2@verb-after-focus akar=want | V2b maradni=stay .
      clauses: 2=main
    story.2:
      say: M akkor=then:akkor>even-if is=also>even-if | V felmegyek=go:felmegy+up+i | P a=DEFINITE dombra=hill+to , | L2 ha=if>even-if | M2@focus-before-verb egyedül=alone | V2@verb-after-focus kell=must | V2b mennem=go+i .
    story.3:
      say: M a=DEFINITE jeges=icy szél=wind ellenére=despite | S Leó=leo | V cipeli=carry | O Nina=nina>her távcsövét=telescope , | L2 és=and | T2@frequency-before-verb folyton=constantly | V2 zsörtölődik=grumble .
      clauses: 2=main
    story.4:
      say: P a=DEFINITE dombtetőn=top:dombtető+at | V belenéz=look:belenéz+he | Pb a=DEFINITE távcsőbe=telescope+into , | L2 és=and | M2 az=DEFINITE ámulattól=amazement+from | V2 eláll_a_lélegzete=gasp .
      clauses: 2=main
    story.5:
      say: T két=two órával=hour később=later | S Nina=nina | M mindenáron=desperately | P@verb-partner-position haza=home:haza | V akar=want | Vb menni=go , | S2 Leó=leo | L2 viszont=whereas:viszont | V2 nem_hajlandó=refuse:nem_hajlandó | V2b elindulni=leave .
      clauses: 2=main
  questions:
    - Mit csinál Leó útban felfelé? | Cipeli a távcsövet. | Énekel. | Fényképez.
    - Ki akar végül hazamenni? | Nina. | Leó. | Mindketten.
