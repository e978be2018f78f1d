imagining:
  title: Kuvitelmia
  patterns:
    unreal-condition:
      name: Toisenlaisen tilanteen kuvitteleminen
      shape: jos S V+isi , S V+isi
      notes: unreal-condition-with(jos_…_-isi) unreal-result-with(-isi)
      forms:
        - on → olisi
        - ostamme → ostaisimme
        - teet → tekisit
    making-wishes:
      name: Toivominen
      shape:
        - kunpa S V+isi
        - S toivoo , että S V+isi
      notes: wish-with(kunpa) verb-form-after(kunpa,CONDITIONAL)
      forms:
        - on → kunpa olisi
        - ei kuorsaa → kunpa ei kuorsaisi
  sentences:
    unreal-condition.1:
      say: L2 jos=if | E2 minulla=i+at | V2 olisi=be+CONDITIONAL>have@unreal-condition-with(jos_…_olisi) | S2 enemmän=more aikaa=time , | V opettelisin=learn:opetella+CONDITIONAL+i@unreal-result-with(-isi-) | O uuden=new>other kielen=language .
      also:
        - V O , L2 E2 V2 S2
        - jos minulla olisi aikaa enemmän, opettelisin uuden kielen.
        - L2 V2 S2 , V O / V O , L2 V2 S2 ~E2
        - opettelisin uuden kielen, jos minulla olisi aikaa enemmän.
        - jos aikaa olisi enemmän, opettelisin uuden kielen.
        - opettelisin uuden kielen, jos aikaa olisi enemmän.
      not: olisi > oli / ollut @form-needed(CONDITIONAL) / olisin @word-never-changes(olisi)
    unreal-condition.2:
      say: O mitä=what | V tekisit=do+CONDITIONAL+you@unreal-result-with(-isi-) , | L2 jos=if | V2 olisit=be+CONDITIONAL+you | C2 miljonääri=millionaire ?
      also: L2 V2 C2 , O V
      not: olisit > olit / ollut / olla @form-needed(CONDITIONAL)
    unreal-condition.3:
      say: L2 jos=if | S2 palkkamme=salary+PLURAL+our | V2 olisivat=be+CONDITIONAL | C2 korkeammat=high+COMPARATIVE , | V ostaisimme=buy+CONDITIONAL+we@unreal-result-with(-isi-) | O isomman=big+COMPARATIVE asunnon=apartment .
      also: V O , L2 S2 V2 C2
    unreal-condition.4:
      say: S pyöräilijät=cyclist+PLURAL | V tuntisivat=feel+CONDITIONAL@unreal-result-with(-isi-) | O olonsa=state:olo+their>feel | C turvallisemmaksi=safe+COMPARATIVE , | L2 jos=if | P2 tässä=this tunnelissa=tunnel+in | V2 olisi=be+CONDITIONAL>have | S2@existing-thing-after-verb parempi=good+COMPARATIVE valaistus=lighting .
      also:
        - L2 P2 V2 S2 , S V O C / S V O C P2 , L2 (V2 S2)
        - pyöräilijät tuntisivat olonsa turvallisemmaksi, jos valaistus olisi parempi tässä tunnelissa.
        - pyöräilijät tuntisivat olonsa turvallisemmaksi, jos valaistus tässä tunnelissa olisi parempi.
        - jos valaistus olisi parempi tässä tunnelissa, pyöräilijät tuntisivat olonsa turvallisemmaksi.
        - jos valaistus tässä tunnelissa olisi parempi, pyöräilijät tuntisivat olonsa turvallisemmaksi.
        - pyöräilijät tuntisivat olonsa turvallisemmaksi, jos valaistus olisi tässä tunnelissa parempi.
        - pyöräilijät tuntisivat olonsa turvallisemmaksi, jos tässä tunnelissa valaistus olisi parempi.
        - jos tässä tunnelissa valaistus olisi parempi, pyöräilijät tuntisivat olonsa turvallisemmaksi.
        - jos valaistus olisi tässä tunnelissa parempi, pyöräilijät tuntisivat olonsa turvallisemmaksi.
    unreal-condition.5:
      say: L2 jos=if | S2 mehiläiset=bee+PLURAL | V2 katoaisivat=disappear+CONDITIONAL@unreal-condition-with(jos_…_-isi-) , | S monet=many kasvilajit=plant+species+PLURAL | V eivät=not selviäisi=survive+CONDITIONAL .
      also: S V , L2 S2 V2
      not: selviäisi > selviäisivät @one-verb-changes / selvinneet / selvitä @form-needed(CONDITIONAL)
    making-wishes.1:
      say: X@particle-first(kunpa) kunpa=wish:kunpa@wish-with(kunpa) | E minulla=i+at | V olisi=be+CONDITIONAL>have | T aamuisin=morning+in | S enemmän=more energiaa=energy .
      also:
        - X E V S T / X (T E) V S
        - kunpa minulla olisi aamuisin energiaa enemmän.
        - kunpa minulla olisi energiaa enemmän aamuisin.
        - X (T V S / V (T S)) ~E
      not: olisi > on / oli @verb-form-after(kunpa,CONDITIONAL) / olisin @word-never-changes(olisi)
    making-wishes.2:
      say: X@particle-first(kunpa) kunpa=wish:kunpa@wish-with(kunpa) | S kämppäkaverini=roommate+my | V ei=not kuorsaisi=snore+CONDITIONAL | M niin=so-degree äänekkäästi=loudly .
      also: kunpa ei kämppäkaverini kuorsaisi niin äänekkäästi.
      not: kuorsaisi > kuorsaa / kuorsannut / kuorsata @verb-form-after(kunpa,CONDITIONAL)
    making-wishes.3:
      say: S Sara=sara | V toivoo=wish , | L2 että=that-clause | S2 hänen=her työaikansa=schedule:työaika+her | P2 sairaalassa=hospital+in | V2 olisi=be+CONDITIONAL@wish-with(olisi) | C2 joustavampi=flexible+COMPARATIVE .
      clauses: 2=O
      also: S V , L2 S2 V2 (P2 C2) / S V , L2 P2 S2 V2 C2
    making-wishes.4:
      say: V toivomme=wish+we , | L2 että=that-clause | V2 voisit=can+CONDITIONAL+you@wish-with(voisit) nähdä=see | O2 tämän=this sateenkaaren=rainbow | M2 kanssamme=with+we .
      clauses: 2=O
      also: V , L2 V2 M2 O2
    making-wishes.5:
      say: V toivotteko=wish+you+POLITE+QUESTION | T koskaan=ever , | L2 että=that-clause | V2 asuisitte=live+CONDITIONAL+you@wish-with(asuisitte) | P2 hiljaisessa=quiet esikaupungissa=suburb+in ?
      clauses: 2=O
      not: asuisitte > asuitte / asua / asunut @form-needed(CONDITIONAL)
    story.1:
      say: M väsyneenä=tired+ESSIVE ja=and synkkänä=gloomy+ESSIVE | S Tom=tom | V kuorii=peel | O perunoita=potato+PLURAL | P kuumassa=hot keittiössään=kitchen+in+his .
    story.2:
      say: X@particle-first(kunpa) kunpa=wish:kunpa | E minulla=i+at | V olisi=be+CONDITIONAL>have | M ravintolan=restaurant sijaan=instead-of | S jahti=yacht .
    story.3:
      say: L2 jos=if | E2 sinulla=you+at | V2 olisi=be+CONDITIONAL>have | S2 jahti=yacht , | O mitä=what | V tekisit=do+CONDITIONAL+you | T kaiket=all päivät=day+PLURAL ?
    story.4:
      say: V purjehtisin=sail+CONDITIONAL+i | P jollekin=some:jokin saarelle=island+to | L2 ja=and | V2 laittaisin=cook:laittaa+CONDITIONAL+i | R2 kyläläisille=villager+PLURAL+for | O2 kalapataa=fish+stew .
      clauses: 2=main
    story.5:
      say: X onnittelut=congratulations , | V avasit=open+PAST+you | T juuri=just | O toisen=other ravintolan=restaurant !
  questions:
    - Mitä Tom tekee haaveillessaan? | Kuorii perunoita. | Tiskaa. | Leipoo leipää.
    - Mitä Tom tekisi saarella? | Laittaisi ihmisille ruokaa. | Nukkuisi rannalla. | Rakentaisi talon.

regrets:
  title: Jossittelua
  patterns:
    unreal-past:
      name: Toisenlaisen menneisyyden kuvitteleminen
      shape: jos S olisi V+nut/nyt , S olisi V+nut/nyt
      notes: unreal-past-with(olisi_…-nut)
      forms:
        - lähdin → olisin lähtenyt
        - valitsimme → olisimme valinneet
    past-mistakes:
      name: Mitä olisi pitänyt tehdä
      shape: E+n olisi pitänyt V O
      notes: should-have-with(olisi_pitänyt) experiencer-case(GENITIVE)
      forms: pitäisi lukea → olisi pitänyt lukea
  sentences:
    unreal-past.1:
      say: L2 jos=if | V2 olisin=AUXILIARY+CONDITIONAL+i@unreal-past-with(olisin_lähtenyt) lähtenyt=leave+PARTICIPLE | T2 aikaisemmin=early+COMPARATIVE , | V olisin=AUXILIARY+CONDITIONAL+i ehtinyt=catch-transport+PARTICIPLE | P junaan=train+into .
      also:
        - V P , L2 V2 T2
        - jos olisin aikaisemmin lähtenyt, olisin ehtinyt junaan.
      not: olisin lähtenyt > olin lähtenyt @form-needed(CONDITIONAL) / olisin lähteä / olisin lähdin @verb-form-after(olisin,PARTICIPLE)
    unreal-past.2:
      say: L2 jos=if | V2 olisit=AUXILIARY+CONDITIONAL+you@unreal-past-with(olisit_seurannut) seurannut=follow+PARTICIPLE | O2 reseptiä=recipe , | S letut=pancake+PLURAL | V eivät=not olisi=AUXILIARY+CONDITIONAL palaneet=burn-intransitive+PARTICIPLE .
      also: S V , L2 V2 O2
      not: olisi palaneet > olisivat palaneet @one-verb-changes / olisi palanut @plural-form / olisi palaa @verb-form-after(olisi,PARTICIPLE)
    unreal-past.3:
      say: V olisimme=AUXILIARY+CONDITIONAL+we@unreal-past-with(olisimme_saapuneet) saapuneet=arrive+PARTICIPLE | T aiemmin=earlier>soon , | L2 jos=if | V2 olisimme=AUXILIARY+CONDITIONAL+we valinneet=choose+PARTICIPLE | O2 toisen=other reitin=route .
      also: L2 V2 O2 , V T
    unreal-past.4:
      say: L2 jos=if | S2 helikopteri=helicopter | V2 ei=not olisi=AUXILIARY+CONDITIONAL tullut=come+PARTICIPLE , | S merimiehet=sailor+PLURAL | V olisivat=AUXILIARY+CONDITIONAL@unreal-past-with(olisivat_hukkuneet) hukkuneet=drown+PARTICIPLE .
      also: S V , L2 S2 V2
      not: olisivat hukkuneet > olivat hukkuneet @form-needed(CONDITIONAL) / olisivat hukkunut @plural-form / olisivat hukkuivat @verb-form-after(olisivat,PARTICIPLE)
    unreal-past.5:
      say: V olisiko=AUXILIARY+CONDITIONAL+QUESTION | S hän=she | Vb irtisanoutunut=resign+PARTICIPLE , | L2 jos=if | S2 työnantaja=employer | V2 olisi=AUXILIARY+CONDITIONAL@unreal-past-with(olisi_maksanut) maksanut=pay+PARTICIPLE | R2 [ hänelle=she+to ] | M2 enemmän=more ?
      also:
        - L2 S2 V2 (R2 M2) , V S Vb / V S Vb , L2 S2 V2 M2 R2
        - olisiko hän irtisanoutunut, jos työnantaja olisi hänelle maksanut enemmän?
    past-mistakes.1:
      say: E minun=i+GENITIVE | V olisi=AUXILIARY+CONDITIONAL pitänyt=should+PARTICIPLE@should-have-with(olisi_pitänyt) | Vb lukea=read | O sopimus=contract | M huolellisemmin=carefully:huolellisesti+COMPARATIVE .
      also:
        - E V Vb M O / O E V Vb M
        - E V M Vb O
        - O V Vb M / V Vb O M ~E
      not: olisi pitänyt > olisin pitänyt @word-never-changes(olisi) / olisi pitää / olisi piti @should-have-with(olisi_pitänyt)
    past-mistakes.2:
      say: E teidän=you:te+POLITE+GENITIVE | V olisi=AUXILIARY+CONDITIONAL pitänyt=should+PARTICIPLE@should-have-with(olisi_pitänyt) | Vb kysyä_neuvoa=consult | R lääkäriltä=doctor+from | T ennen=before tämän=this lääkkeen=medication+GENITIVE ottamista=take-medicine+VERBAL_NOUN .
      also:
        - T E V Vb R / E V T Vb R
        - E V Vb T R / E V R Vb T / T E V R Vb
    past-mistakes.3:
      say: E meidän=we+GENITIVE | V ei=not olisi=AUXILIARY+CONDITIONAL pitänyt=should+PARTICIPLE@should-have-with(olisi_pitänyt) | Vb kuluttaa=spend | O kaikkia=all säästöjämme=savings+our | M huonekaluihin=furniture+into .
      also:
        - E V Vb M O / O E V Vb M
        - M E V Vb O
      not: meidän ei olisi > me ei olisi / meillä ei olisi @experiencer-case(GENITIVE) / meidän emme olisi @word-never-changes(ei_olisi)
    past-mistakes.4:
      say: E valmistajan=manufacturer+GENITIVE | V olisi=AUXILIARY+CONDITIONAL pitänyt=should+PARTICIPLE@should-have-with(olisi_pitänyt) | Vb varoittaa=warn | O asiakkaita=customer+PLURAL | M viallisista=faulty johdoista=cable+PLURAL+about .
      also:
        - E V Vb M O / M E V Vb O
        - O E V Vb M
      not: varoittaa > varoittanut / varoitti / varoittamaan @verb-form-after(olisi_pitänyt,INFINITIVE)
    past-mistakes.5:
      say: V olisiko=AUXILIARY+CONDITIONAL+QUESTION | E@pronoun-early minun=i+GENITIVE | Vb pitänyt=should+PARTICIPLE@should-have-with(olisi_pitänyt) vastata=respond | O hänen=her kritiikkiinsä=criticism+to+her | M rauhallisemmin=calmly+COMPARATIVE ?
      also: V E Vb M O
    story.1:
      say: S herra_Silva=mr-silva | V palaa=return | P pitkältä=long matkalta=trip+from | L2 ja=and | V2 huomaa=notice>find , | L3 että=that-clause | S3 hänen=his puutarhansa=garden+his | V3 on=be | C3 täynnä=full rikkaruohoja=weed+PLURAL .
      clauses: 2=main 3=O2
    story.2:
      say: V olen=be+i | C pahoillani=sorry:pahoillaan , | E2 minun=i+GENITIVE | V2 ei=not olisi=AUXILIARY+CONDITIONAL pitänyt=should+PARTICIPLE | V2b laiminlyödä=neglect | O2 puutarhaanne=garden+your .
      clauses: 2=main
    story.3:
      say: T sitten=then | S he=they | V löytävät=discover | P pensasaidan=hedge takaa=behind+from | O valtavan=enormous kurpitsan=pumpkin .
    story.4:
      say: L2 jos=if | V2 olisin=AUXILIARY+CONDITIONAL+i ollut=be+PARTICIPLE | P2 täällä=here , | V olisin=AUXILIARY+CONDITIONAL+i kitkenyt=remove:kitkeä+PARTICIPLE | O tämän=this kasvin=plant | M rikkaruohojen=weed+PLURAL mukana=with:mukana .
    story.5:
      say: S kurpitsa=pumpkin | V voittaa=win | O palkinnon=prize , | L2 ja=and | T2 nyt=now | S2 Omar=omar | V2 kutsuu=call-name | O2 itseään=self | M2 ylpeästi=proudly | C2 puutarhuriksi=gardener+TRANSLATIVE .
      clauses: 2=main
  questions:
    - Missä kurpitsa kasvaa? | Pensasaidan takana. | Portin vieressä. | Penkin alla.
    - Miksi kurpitsa sai kasvaa rauhassa? | Omar laiminlöi puutarhan. | Omar kasteli sitä päivittäin. | Herra Silva peitti sen.

getting-things-done:
  title: Asiat hoitoon
  patterns:
    having-things-done:
      name: Työn teettäminen
      shape: S V+tti O
      notes: have-done-with(-utta-)
      forms:
        - korjata → korjauttaa
        - maalata → maalauttaa
        - kääntää → käännättää
        - painaa → painattaa
    making-and-letting:
      name: Paneminen tekemään ja luvan antaminen
      shape:
        - S panee/saa O V+maan/mään
        - S antaa E+n V
      notes: causative-with(panna_…_-maan) permission-with(antaa)
      forms:
        - muutimme → hän pani meidät muuttamaan
        - säilytän → hän antaa minun säilyttää
  sentences:
    having-things-done.1:
      say: V korjautin=repair+CAUSATIVE+PAST+i@have-done-with(korjauttaa) | O kannettavani=laptop+my | P liikkeessä=store:liike+in | Pb torin=market lähellä=near .
      also:
        - V O Pb P / O V P Pb
        - V (P Pb) O / (P Pb) V O / O V Pb P
      not: korjautin > korjaannuin @transitive-pair(korjaantua,korjauttaa) / olin korjattu / tein korjata @have-done-with(korjauttaa)
    having-things-done.2:
      say: V maalautamme=paint+CAUSATIVE+we@have-done-with(maalauttaa) | O keittiön=kitchen+GENITIVE katon=ceiling | T ensi=next:ensi viikolla=week .
      also: V T O / T V O / O V T
      not: maalautamme > olemme maalattu / teemme maalata @have-done-with(maalauttaa) / maalauttamme @stem-changes(maalauttaa)
    having-things-done.3:
      say: P missä=where | V voin=can+i | Vb käännättää=translate+CAUSATIVE@have-done-with(käännättää) | O tutkintotodistukseni=diploma+my | M englanniksi=english+TRANSLATIVE ?
      also: P V Vb M O
      not: käännättää > kääntyä / käännetty @have-done-with(käännättää) / käännätän @verb-form-after(voida,INFINITIVE)
    having-things-done.4:
      say: E teidän=you:te+POLITE+GENITIVE | V pitäisi=should | Vb nuohouttaa=clean-verb:nuohota+CAUSATIVE@have-done-with(nuohouttaa) | O savupiippunne=chimney+your | T ennen=before talvea=winter .
      also:
        - T E V Vb O / E V (T Vb) O / O E V Vb T
        - O V Vb T ~E
    having-things-done.5:
      say: S rouva_Novak=ms-novak | V painatti=print:painaa+CAUSATIVE+PAST@have-done-with(painattaa) | O uudet=new esitteet=brochure+PLURAL | M konferenssia=conference varten=for .
      also:
        - S V M O / M S V O
        - O S V M
    making-and-letting.1:
      say: S asiakas=client | V pani=put:panna+PAST>make@causative-with(panna) | O meidät=we+ACCUSATIVE | Vb muuttamaan=change+ILLATIVE | Ob ulkoasua=design:ulkoasu | T kolme=three kertaa=time-occasion .
      also:
        - S V O (T Vb) Ob / T S V O Vb Ob
        - S V T O Vb Ob
      not: meidät muuttamaan > meidät muuttaa / meidät muutimme @fixed-pair(panna,-maan) / me muuttamaan @object-case(ACCUSATIVE)
    making-and-letting.2:
      say: S vuokraemäntäni=landlady+my | V antaa=let@permission-with(antaa) | E2@doer-before-verb minun=i+GENITIVE | V2@verb-before-object säilyttää=keep-store | O2 pyörääni=bicycle+my | P2 kellarissa=cellar+in .
      clauses: 2=O
      also: S V E2 V2 P2 O2
      not: minun säilyttää > minut säilyttää / minua säilyttää @form-needed(GENITIVE) / minun säilytän @verb-form-after(antaa,INFINITIVE)
    making-and-letting.3:
      say: S tämä=this sävelmä=melody | V saa=get>make@causative-with(saada) | O minut=i+ACCUSATIVE | T aina=always | Vb ajattelemaan=think+ILLATIVE | Ob vaimoani=wife+my .
      also:
        - S V T O Vb Ob / S V O Vb T Ob / S T V O Vb Ob
        - T S V O Vb Ob
      not: ajattelemaan > ajatella / ajattelen / ajattelemasta @fixed-pair(saada,-maan)
    making-and-letting.4:
      say: V älä=not+IMPERATIVE anna=let@permission-with(antaa) | E2@doer-before-verb koirasi=dog+GENITIVE+your | V2@verb-before-object pureskella=chew | O2 mattoa=rug , | X [ ole_kiltti=please ] .
      clauses: 2=O
      also: X , V E2 V2 O2
    making-and-letting.5:
      say: S Sara=sara ja=and Omar=omar | V antoivat=let+PAST@permission-with(antaa) | T eilen=yesterday | E2@doer-before-verb tyttärensä=daughter+GENITIVE+their | V2@verb-before-object koristella=decorate | O2 kakun=cake .
      clauses: 2=O
      also:
        - T S V E2 V2 O2 / S V E2 (T V2) O2 / S V E2 V2 O2 T
        - Omar ja Sara antoivat eilen tyttärensä koristella kakun.
        - Omar ja Sara antoivat tyttärensä koristella kakun eilen.
        - eilen Omar ja Sara antoivat tyttärensä koristella kakun.
    story.1:
      say: S Omar=omar | V pesettää=wash+CAUSATIVE>clean-verb | O ainoan=only-adj pukunsa=suit+his | M koulun=school+GENITIVE konserttia=concert varten=for .
    story.2:
      say: T ennen=before lähtöä=leave:lähtö | S hän=he | V antaa=let | E2@doer-before-verb tyttärensä=daughter+GENITIVE+his | V2@verb-before-object syödä=eat | O2 kirsikoita=cherry+PLURAL | P2 sylissään=lap+in+his .
      clauses: 2=O
    story.3:
      say: P takkiin=jacket+into | V@verb-before-new-subject ilmestyy=appear | S@new-subject-last punainen=red tahra=stain , | L2 ja=and | S2 Sara=sara | V2 panee=put:panna>make | O2 Omarin=omar>he | V2b seisomaan=stand | M2 paikallaan=still-motionless .
      clauses: 2=main
    story.4:
      say: S Sara=sara>she | V kiinnittää=pin-verb | M rauhallisesti=calmly | O tulppaanin=tulip | P tahran=stain päälle=on>over .
    story.5:
      say: P konsertissa=concert+in | S kollegat=colleague+PLURAL | V sanovat=say , | L2 ettei=that-clause+not | S2 Omar=omar>he | V2 ole=AUXILIARY | T2 koskaan=ever>never | V2b näyttänyt=look-seem+PARTICIPLE | C2 niin=so-degree tyylikkäältä=elegant .
      clauses: 2=O
  questions:
    - Mistä tahra tulee? | Kirsikoista. | Tomaattikeitosta. | Punaisesta maalista.
    - Miten Sara ratkaisee ongelman? | Hän peittää tahran. | Hän pesee takin. | Hän lainaa puvun.

cause-and-effect:
  title: Syy ja seuraus
  patterns:
    degree-and-result:
      name: Kuinka voimakas vaikutus on
      shape: S V niin C , että S V
      notes: degree-result-with(niin_…_että)
    growing-together:
      name: Kaksi asiaa muuttuu yhdessä
      shape: mitä C+mpi S V , sitä C+mpi S V
      notes: the-more-with(mitä,sitä) comparison-first
      forms: mitä enemmän …, sitä enemmän …
  sentences:
    degree-and-result.1:
      say: S keitto=soup | V oli=be+PAST | C niin=so-degree@degree-result-with(niin_…_että) suolaista=salty , | L2 että=that-clause | S2 kukaan=anyone>nobody | V2 ei=not voinut=can+PAST syödä=eat | O2 sitä=it .
      also:
        - S V C , L2 O2 S2 V2
        - keitto oli niin suolaista, että ei kukaan voinut syödä sitä.
        - keitto oli niin suolaista, että kukaan ei voinut sitä syödä.
        - keitto oli niin suolaista, että sitä ei kukaan voinut syödä.
        - keitto oli niin suolaista, että sitä ei voinut kukaan syödä.
        - S V C , L2 O2 V2 S2
      not: niin > joten / sellainen / siis @degree-result-with(niin_…_että)
    degree-and-result.2:
      say: S sumu=fog | V oli=be+PAST | C niin=so-degree@degree-result-with(niin_…_että) sakea=dense , | L2 että=that-clause | V2 emme=not+we nähneet=see+PAST | O2 siltaa=bridge .
      also: S V C , L2 O2 V2
      not: että > kuin / joka / kuten @fixed-pair(niin,että)
    degree-and-result.3:
      say: S hän=she | V puhui=speak+PAST | M niin=so-degree@degree-result-with(niin_…_että) itsevarmasti=confidently , | L2 että=that-clause | S2 sijoittajat=investor+PLURAL | V2 uskoivat=believe+PAST | O2 joka=every sanan=word .
    degree-and-result.4:
      say: S päivä=day | V oli=be+PAST | C niin=so-degree>such@degree-result-with(niin_…_että) uuvuttava=exhausting , | L2 että=that-clause | V2 nukahdin=fall-asleep+PAST+i | T2 illallisella=dinner+at .
      also: V C S , L2 (V2 T2) / S V C , L2 T2 V2
      not: niin > joten / kuten / kuinka @degree-result-with(niin_…_että)
    degree-and-result.5:
      say: S ehdokkaita=candidate+PLURAL | V oli=exist+PAST | M niin=so-degree@degree-result-with(niin_…_että) paljon=much>many , | L2 että=that-clause | S2 haastattelut=job-interview+PLURAL | V2 kestivät=last-verb+PAST | T2@duration-after-verb koko=whole>all viikon=week .
      also: V M S , L2 S2 V2 T2
    growing-together.1:
      say: M2@comparison-first mitä=LINKER@the-more-with(mitä,sitä) enemmän=more | V2 harjoittelen=practice-verb+i , | M@comparison-first sitä=LINKER itsevarmemmin=confidently+COMPARATIVE | V@verb-after-focus puhun=speak+i .
      also: V M , M2 V2
      not: sitä > se / tätä / että @the-more-with(mitä,sitä)
    growing-together.2:
      say: C2@comparison-first mitä=LINKER@the-more-with(mitä,sitä) isompi=big+COMPARATIVE | S2 laina=loan | V2 [ on=be ] , | C@comparison-first sitä=LINKER korkeammat=high+COMPARATIVE | S kuukausimaksut=month+payment+PLURAL>monthly+payment | V [ ovat=be ] .
      also: C2 (S2 V2) , C (S V) / S V C , C2 (S2 V2)
      not: isompi > iso / isoin / enemmän iso @form-needed(COMPARATIVE)
    growing-together.3:
      say: M2@comparison-first mitä=LINKER@the-more-with(mitä,sitä) enemmän=more | V2 hierotte=rub+you+POLITE | O2 silmiänne=eye+PLURAL+your , | M@comparison-first sitä=LINKER enemmän=more | S ne=they:ne | V kutisevat=itch .
      also:
        - M2 O2 V2 , M S V
        - S V M , M2 V2 O2
    growing-together.4:
      say: O2@comparison-first mitä=LINKER@the-more-with(mitä,sitä) vähemmän=less muovia=plastic | V2 käytämme=use+we , | M@comparison-first sitä=LINKER vähemmän=less | V vahingoitamme=harm-verb+we | O ympäristöä=environment .
      also:
        - V O M , O2 V2
        - mitä vähemmän käytämme muovia, sitä vähemmän vahingoitamme ympäristöä.
        - vahingoitamme ympäristöä sitä vähemmän, mitä vähemmän käytämme muovia.
        - O2 V2 , M O V / V M O , O2 V2
        - mitä vähemmän käytämme muovia, sitä vähemmän ympäristöä vahingoitamme.
    growing-together.5:
      say: T2@comparison-first mitä=LINKER@the-more-with(mitä,sitä) kauemmin=long-time+COMPARATIVE | S2 kuivuus=drought | V2 kesti=last-verb+PAST , | C@comparison-first sitä=LINKER kalliimmaksi=expensive+COMPARATIVE | S vehnä=wheat | V tuli=come+PAST>become .
      also:
        - T2 S2 V2 , C V S / S V C , T2 S2 V2
        - T2 V2 S2 , C (S V)
      not: mitä > mikä / kuinka / se @the-more-with(mitä,sitä)
    story.1:
      say: S herra_Silvan=mr-silva+GENITIVE kissa=cat | V kiipeää=climb | P niin=so-degree korkealle=high-adv | Pb mäntyyn=pine-tree+into , | L2 ettei=that-clause+not | S2 kukaan=anyone>nobody | V2 ylety=reach:ylettyä | O2 siihen=it+to .
    story.2:
      say: M2@comparison-first mitä=LINKER kovempaa=loudly:kovaa+COMPARATIVE | S2 naapurit=neighbor+PLURAL | V2 huutavat=shout , | P@comparison-first sitä=LINKER kauemmas=far+COMPARATIVE | S se=it | V ryömii=crawl | Pb oksaa=branch pitkin=along .
    story.3:
      say: S Leo=leo | V kiipeää=climb | P puuhun=tree+into | L2 mutta=but | V2 alkaa=begin>become pelätä=fear-verb>scared | M2 niin=so-degree , | L3 ettei=that-clause+not | V3 pysty=can:pystyä liikkumaan=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S kissa=cat | V haukottelee=yawn , | V2 astuu=step-verb | P2 hänen=he ylitseen=over | L3 ja=and | V3 laskeutuu=descend | P3 illalliselle=dinner+for .
      clauses: 2=main 3=main
    story.5:
      say: S herra_Silva=mr-silva | V tuo=bring | O tikkaat=ladder | L2 ja=and | V2 lupaa=promise | V2b olla=be kertomatta=tell+ABESSIVE>not+tell | R2 yhdellekään=any:yksikään toimittajalle=journalist+to .
      clauses: 2=main
  questions:
    - Miksi Leo ei enää liiku? | Häntä pelottaa. | Hän on loukkaantunut. | Hänen takkinsa on tarttunut kiinni.
    - Kuka lopulta tarvitsee tikkaita? | Leo. | Kissa. | Naapurin lapsi.

in-what-order:
  title: Missä järjestyksessä
  patterns:
    earlier-past:
      name: Mitä oli tapahtunut aiemmin
      shape: S oli jo V+nut/nyt O
      notes: earlier-past-with(oli_…-nut)
      forms:
        - korjasimme → olimme korjanneet
        - katosi → oli kadonnut
    time-limits:
      name: Milloin jokin alkaa tai päättyy
      shape:
        - S V heti kun S V
        - S V , kunnes S V
        - S ei V , ennen kuin S V
      notes: as-soon-as-with(heti_kun) until-with(kunnes)
  sentences:
    earlier-past.1:
      say: L2 kun=when-link | V2 pääsin=reach+PAST+i | P2 suurlähetystölle=embassy+to , | S se=it | V oli=AUXILIARY+PAST@earlier-past-with(oli_mennyt) | T jo=already | Vb mennyt_kiinni=close:mennä_kiinni+PARTICIPLE .
      also:
        - S V T Vb , L2 V2 P2
        - L2 V2 P2 , S (V Vb T / T V Vb) / S V Vb T , L2 V2 P2
    earlier-past.2:
      say: S Mia=mia | V tajusi=realize+PAST , | L2 että=that-clause | S2 [ hän=she ] | V2 oli=AUXILIARY+PAST@earlier-past-with(oli_ymmärtänyt) ymmärtänyt=understand+PARTICIPLE>misunderstand | O2 asiakkaan=client+GENITIVE kysymyksen=question | M2 väärin=misunderstand+PART .
      clauses: 2=O
      also:
        - S V , L2 S2 V2 M2 O2
        - Mia tajusi, että hän ymmärsi asiakkaan kysymyksen väärin.
        - Mia tajusi, että hän ymmärsi väärin asiakkaan kysymyksen.
        - Mia ymmärsi, että hän oli ymmärtänyt asiakkaan kysymyksen väärin.
      not: ymmärtänyt > ymmärsi / ymmärtää / ymmärrä @auxiliary-forms-tense(oli,PAST_PERFECT)
    earlier-past.3:
      say: L2 kun=when-link | S2 putkimies=plumber | V2 saapui=arrive+PAST , | V olimme=AUXILIARY+PAST+we@earlier-past-with(olimme_korjanneet) | T jo=already | Vb korjanneet=fix+PARTICIPLE | O vuodon=leak-noun .
      also:
        - V (T Vb O / Vb (T O)) , L2 S2 V2 / L2 S2 V2 , V Vb (T O)
        - L2 S2 V2 , O V T Vb
      not: olimme jo korjanneet > olemme jo korjanneet @tense-matches-time / olimme jo korjannut @plural-form / olimme jo korjasimme @one-verb-changes
    earlier-past.4:
      say: V olitko=AUXILIARY+PAST+you+QUESTION@earlier-past-with(olit_käyttänyt) | T [ koskaan=ever ] | Vb käyttänyt=use+PARTICIPLE | O mikroskooppia=microscope , | L2 ennen=before kuin=than | V2 aloit=start+PAST+you opiskella=study | O2 biologiaa=biology ?
      also:
        - V Vb (T O) , L2 V2 O2 / L2 V2 O2 , V T Vb O
        - L2 V2 O2 , V Vb (T O)
    earlier-past.5:
      say: S matkustajat=passenger+PLURAL | V olivat=be+PAST | C raivoissaan=furious , | L2 koska=because | S2 heidän=their tavaransa=belongings+their | V2 olivat=AUXILIARY+PAST@earlier-past-with(olivat_kadonneet) kadonneet=vanish+PARTICIPLE .
      also:
        - L2 S2 V2 , S V C
        - matkustajat olivat raivoissaan, koska heidän tavaransa katosivat.
        - koska heidän tavaransa katosivat, matkustajat olivat raivoissaan.
      not: kadonneet > kadonnut @plural-form / katosivat / katoavat @auxiliary-forms-tense(olivat,PAST_PERFECT)
    time-limits.1:
      say: V soitan=call+i | R [ sinulle=you+to ] | L2 heti=immediately>as-soon-as@as-soon-as-with(heti_kun) , kun=when-link | S2 seminaari=seminar | V2 päättyy=end-verb .
      also:
        - L2 S2 V2 , V R
        - kun seminaari päättyy, soitan sinulle heti.
        - kun seminaari päättyy, soitan heti sinulle.
        - soitan heti sinulle, kun seminaari päättyy.
      not: kun > kuin / että / kuten @as-soon-as-with(heti_kun)
    time-limits.2:
      say: V sekoita=stir+IMPERATIVE | O seosta=mixture | M varovasti=gently , | L2 kunnes=until@until-with(kunnes) | S2 se=it | V2 muuttuu=change-intransitive>become | C2 tasaiseksi=smooth+TRANSLATIVE .
      also: V M O , L2 S2 V2 C2
      not: kunnes > asti @word-for-this-sense(kunnes,asti) / saakka @word-for-this-sense(kunnes,saakka) / kunnes että @word-not-needed(että)
    time-limits.3:
      say: L2 heti=immediately>as-soon-as@as-soon-as-with(heti_kun) kun=when-link | S2 kapellimestari=conductor | V2 ilmestyi=appear+PAST , | S yleisö=audience | V alkoi=begin+PAST | Vb taputtaa=clap .
      also:
        - S V Vb , L2 S2 V2 / L2 S2 V2 , V S Vb
        - kun kapellimestari ilmestyi, yleisö alkoi heti taputtaa.
        - yleisö alkoi heti taputtaa, kun kapellimestari ilmestyi.
        - kun kapellimestari ilmestyi, yleisö alkoi taputtaa heti.
    time-limits.4:
      say: V emme=not+we voi=can aloittaa=start:aloittaa | O hanketta=project , | L2 ennen=before>until@until-with(ei_…_ennen_kuin) kuin=than | V2 saamme=receive+we | O2 maksun=payment .
      also:
        - L2 V2 O2 , V O / O V , L2 V2 O2
        - L2 V2 O2 , O V
    time-limits.5:
      say: S jalankulkijat=pedestrian+PLURAL | V odottivat=wait+PAST | M kärsivällisesti=patiently , | L2 kunnes=until@until-with(kunnes) | S2 liikennevalo=traffic-light | V2 vaihtui=change-intransitive:vaihtua+PAST>become | C2 vihreäksi=green+TRANSLATIVE .
      also:
        - M S V , L2 S2 V2 C2
        - S M V , L2 S2 V2 C2
      not: kunnes > asti @word-for-this-sense(kunnes,asti) / saakka @word-for-this-sense(kunnes,saakka) / mennessä @word-for-this-sense(kunnes,mennessä)
    story.1:
      say: S Nina=nina | V teki=do+PAST>work | O opinnäytetyötään=thesis+her , | L2 kunnes=until | S2 hänen=her kannettavansa=laptop+her | V2 hajosi=break-down+PAST | M2 yhtäkkiä=suddenly | T2 aamunkoitossa=dawn+at .
    story.2:
      say: S hän=she | V ei=not ollut=AUXILIARY+PAST | T koskaan=ever>never | Vb tehnyt=make+PARTICIPLE | O varmuuskopiota=backup , | L2 joten=so | S2 hän=she | V2 soitti=call+PAST | R2 Tomille=tom+to | M2 kyynelissä=tear+PLURAL+in .
      clauses: 2=main
    story.3:
      say: L2 heti=immediately>as-soon-as kun=when-link | S2 Tom=tom>he | V2 kuuli=hear+PAST | O2 uutisen=news , | S hän=he | V toi=bring+PAST | R Ninalle=nina+to>she | O tulostetun=print+PARTICIPLE kopion=copy .
    story.4:
      say: S Nina=nina>she | V oli=AUXILIARY+PAST unohtanut=forget+PARTICIPLE , | L2 että=that-clause | S2 hän=she | V2 oli=AUXILIARY+PAST lähettänyt=send+PARTICIPLE | R2 Tomille=tom+to>he | O2 luonnoksen=draft | T2 sunnuntaina=sunday .
      clauses: 2=O
    story.5:
      say: V en=not+i ymmärtänyt=understand+PAST | O mitään=anything>nothing , | L2 mutta=but | V2 olen=AUXILIARY+i näyttänyt=show+PARTICIPLE | O2 sitä=it | M2 ylpeästi=proudly | R2 joka=every asiakkaalle=customer+to !
      clauses: 2=main
  questions:
    - Mitä Nina oli unohtanut? | Sen, että Tomilla oli luonnos. | Salasanansa. | Tenttinsä päivämäärän.
    - Mitä Tom on tehnyt opinnäytetyöllä? | Näyttänyt sitä asiakkaille. | Korjannut sen virheitä. | Kirjoittanut siihen reseptejä.

making-a-case:
  title: Perusteluja
  patterns:
    adding-a-point:
      name: Painavamman seikan lisääminen
      shape:
        - S V paitsi C myös C
        - S ei V vain O vaan myös O
      notes: not-only-with(paitsi,myös) not-only-with(ei_vain,vaan_myös)
    one-or-none:
      name: Jompikumpi tai ei kumpikaan
      shape:
        - joko … tai …
        - ei … eikä …
      notes: either-or-with(joko_…_tai) neither-nor-with(ei_…_eikä)
  sentences:
    adding-a-point.1:
      say: S tämä=this asunto=apartment | V on=be | C paitsi=not+only:paitsi@not-only-with(paitsi,myös) viihtyisä=cozy | Cb myös=also edullinen=affordable .
      also:
        - tämä asunto on paitsi edullinen myös viihtyisä.
        - tämä on paitsi viihtyisä myös edullinen asunto.
        - tämä on paitsi edullinen myös viihtyisä asunto.
      not: myös > mutta / vaan / liian @fixed-pair(paitsi,myös)
    adding-a-point.2:
      say: S aurinkoenergia=solar+energy | V on=be | C paitsi=not+only:paitsi@not-only-with(paitsi,myös) puhtaampaa=clean+COMPARATIVE | Cb myös=also halvempaa=cheap+COMPARATIVE | M kuin=than kivihiili=coal .
      also:
        - aurinkoenergia on paitsi halvempaa myös puhtaampaa kuin kivihiili.
        - S V C M , Cb
    adding-a-point.3:
      say: V ette=not+you+POLITE | X ainoastaan=only:ainoastaan@not-only-with(ei_ainoastaan,vaan_myös) | Vb tunnistanut=identify+PAST | O ongelmaa=problem | L2 vaan=but-rather>but | V2 löysitte=find+PAST+you | X2 [ myös=also ] | O2 ratkaisun=solution .
      clauses: 2=main
      also:
        - V (X Vb) O L2 (V2 X2) O2
        - V Vb X O L2 (V2 X2) O2 / V X Vb O L2 V2 O2 X2
        - ette vain tunnistanut ongelmaa vaan löysitte myös ratkaisun.
        - ette vain tunnistanut ongelmaa vaan myös löysitte ratkaisun.
        - ette tunnistanut vain ongelmaa vaan löysitte myös ratkaisun.
      not: vaan > mutta @word-for-this-sense(vaan,mutta) / vain @word-for-this-sense(vaan,vain) / vai @word-for-this-sense(vaan,vai)
    adding-a-point.4:
      say: S rokotteet=vaccine+PLURAL | V eivät=not suojaa=protect | O vain=only@not-only-with(ei_vain,vaan_myös) lapsiamme=child+PLURAL+our | Ob vaan=but-rather>but [ myös=also ] koko=whole yhteisöä=community .
      also: rokotteet eivät vain suojaa lapsiamme vaan myös koko yhteisöä.
    adding-a-point.5:
      say: S hän=she | V ei=not ole=be | C vain=only@not-only-with(ei_vain,vaan_myös) kollegani=colleague+my | Cb vaan=but-rather>but [ myös=also ] läheisin=close-adj+SUPERLATIVE ystäväni=friend+my .
      not: vaan > mutta @word-for-this-sense(vaan,mutta) / vai / paitsi @not-only-with(ei_vain,vaan_myös)
    one-or-none.1:
      say: V voimme=can+we | X@particle-before-focus(joko) [ joko=either@either-or-with(joko_…_tai) ] | Vb lykätä=postpone | O konferenssia=conference | L2 tai=or | V2 järjestää=hold-event | O2 sen=it | P2 verkossa=online .
      clauses: 2=main
      also: X V Vb O L2 V2 O2 P2
      not: tai > vai @word-for-this-sense(tai,vai) / eikä / eli @fixed-pair(joko,tai)
    one-or-none.2:
      say: E minulla=i+at | V ei=not>neither ole=be>have | S aikaa=time | Sb eikä=nor@neither-nor-with(ei_…_eikä) energiaa=energy | M riitelyyn=argument-quarrel:riitely+for .
      also:
        - M E V S Sb / E V M S Sb
        - minulla ei ole energiaa eikä aikaa riitelyyn.
        - riitelyyn minulla ei ole energiaa eikä aikaa.
      not: eikä energiaa > enkä energiaa / vai energiaa @neither-nor-with(ei_…_eikä) / eikä energia @negation-case(PARTITIVE)
    one-or-none.3:
      say: V voitte=can+you+POLITE jättää=submit | O hakemuksenne=application+your | M [ joko=either@either-or-with(joko_…_tai) ] verkossa=online | Mb tai=or henkilökohtaisesti=in-person .
      also:
        - O V M Mb
        - voitte jättää hakemuksenne joko henkilökohtaisesti tai verkossa.
        - hakemuksenne voitte jättää joko henkilökohtaisesti tai verkossa.
    one-or-none.4:
      say: O@topic-first valitukseeni=complaint+to+my | V ei=not>neither vastannut=answer+PAST | S myyjä=seller | Sb eikä=nor@neither-nor-with(ei_…_eikä) valmistaja=manufacturer .
      also:
        - ei myyjä eikä valmistaja vastannut valitukseeni.
        - valitukseeni ei myyjä eikä valmistaja vastannut.
        - valitukseeni ei vastannut valmistaja eikä myyjä.
        - ei valmistaja eikä myyjä vastannut valitukseeni.
        - ei myyjä eikä valmistaja valitukseeni vastannut.
        - valitukseeni ei valmistaja eikä myyjä vastannut.
      not: eikä > vai / joko / enkä @neither-nor-with(ei_…_eikä)
    one-or-none.5:
      say: L@particle-first(joko) [ joko=either@either-or-with(joko_…_tai) ] | S tämä=this lämpömittari=thermometer | V on=be | C viallinen=faulty | L2 tai=or | E2 sinulla=you+at | V2 on=be>have | S2 korkea=high kuume=fever .
      clauses: 2=main
      also:
        - L E2 V2 S2 L2 S V C / S V L C L2 E2 V2 S2
        - E2 V2 L S2 L2 S V C
        - joko tämä on viallinen lämpömittari tai sinulla on korkea kuume.
    story.1:
      say: S Tomin=tom+GENITIVE uusi=new jälkiruoka=dessert | V sisältää=contain | O paitsi=not+only:paitsi persikoita=peach+PLURAL | Ob myös=also oliiveja=olive+PLURAL .
    story.2:
      say: S ei=neither Mia=mia | Sb eikä=nor Leokaan=leo+also | V pysty=can:pystyä syömään=eat | O enempää=more kuin=than yhden=one lusikallisen=spoonful .
    story.3:
      say: X suoraan_sanoen=frankly | E sinun=you+GENITIVE | V täytyy=must | Xb@particle-before-focus(joko) joko=either | Vb muuttaa=change | O reseptiä=recipe | L2 tai=or | V2 löytää=find | O2 rohkeampia=brave+COMPARATIVE ystäviä=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: M hieman=slightly loukkaantuneena=offended+ESSIVE | S Tom=tom | V lisää=add | O vähän=a-little>some etikkaa=vinegar | L2 ja=and | V2 tarjoilee=serve | O2 jälkiruoan=dessert | C2 salaattina=salad+ESSIVE .
      clauses: 2=main
    story.5:
      say: S ystävät=friend+PLURAL | V syövät=eat | O kaiken=everything | L2 ja=and | V2 kutsuvat=call-name | O2 häntä=he | C2 neroksi=genius+TRANSLATIVE .
      clauses: 2=main
  questions:
    - Mitä Tom lisää ruokaan? | Etikkaa. | Hunajaa. | Kermaa.
    - Mitä mieltä Mia ja Leo ovat salaatista? | He pitävät siitä kovasti. | Se on liian hapanta. | Se on liian makeaa.

adding-detail:
  title: Yksityiskohtia
  patterns:
    owner-or-place:
      name: Kuvaileminen omistajan tai paikan avulla
      shape:
        - … , jonka S V
        - … , jossa S V
      notes: whose-with(jonka) where-clause-with(jossa) relative-word-form
      forms:
        - joka → jonka, joiden
        - joka → jossa, joissa
    extra-information:
      name: Lisätietoa ohimennen
      shape: S , joka V … , V O
      notes: extra-information relative-after-noun relative-word-form
  sentences:
    owner-or-place.1:
      say: E minulla=i+at | V on=be>have | S kollega=colleague , | S2 jonka=whose-link@whose-with(jonka) tytär=daughter | V2 soittaa=play-music | O2 selloa=cello .
      clauses: 2=in-S
      not: jonka > joka / joiden / jota @relative-word-form
    owner-or-place.2:
      say: S tämä=this | V on=be | C [ se=that:se ] mökki=cottage , | P2 jossa=where-link@where-clause-with(jossa) | V2 vietimme=spend-time+PAST+we | O2 ensimmäisen=first yhteisen=together:yhteinen kesämme=summer+our .
      clauses: 2=in-C
      also: tämä mökki on se, jossa vietimme ensimmäisen yhteisen kesämme.
      not: jossa > joka / johon / joissa @relative-word-form
    owner-or-place.3:
      say: S matkustajat=passenger+PLURAL , | O2 joiden=whose-link+PLURAL@whose-with(joiden) lennot=flight+PLURAL | V2 peruttiin=cancel+PASSIVE+PAST , | V saavat=receive | O korvauksen=compensation .
      clauses: 2=in-S
      also: O V S , O2 V2
      not: joiden > jonka / jotka / joita @relative-word-form
    owner-or-place.4:
      say: V tiedättekö=know+you+POLITE+QUESTION | O paikkaa=place , | P2 josta=where-link+from@where-clause-with(josta) | V2 voin=can+i vuokrata=rent-verb | O2 skootterin=scooter ?
      clauses: 2=in-O
    owner-or-place.5:
      say: S Leo=leo | V haastatteli=interview-verb+PAST | O kirjailijaa=author , | A2 jonka=whose-link@whose-with(jonka) ensimmäisestä=first romaanista=novel+from | V2 tuli=come+PAST>become | C2 myyntimenestys=bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S naapurini=neighbor+my , | S2 joka=RELATIVE@extra-information | V2 on=be | C2 eläkkeellä=retired oleva=be+PARTICIPLE insinööri=engineer , | V korjasi=repair+PAST | O kaukoputkeni=telescope+my .
      clauses: 2=in-S
      also:
        - O V S , S2 V2 C2
        - S , C2 , V O ~S2 ~V2
      not: joka > jonka / jota @relative-word-form / että @relative-with(joka)
    extra-information.2:
      say: S vanha=old mylly=mill , | S2 joka=RELATIVE@extra-information | V2 oli=be+PAST | C2 tyhjillään=empty | T2@duration-after-verb vuosikymmeniä=decade+PLURAL , | V on=be | T nyt=now | C museo=museum .
      clauses: 2=in-S
      also:
        - S , S2 V2 (T2 C2) , V T C / T S , S2 V2 (T2 C2) , V C / S , S2 T2 V2 C2 , V T C
        - S , S2 V2 (T2 C2) , V C T
    extra-information.3:
      say: S rouva_Novak=ms-novak , | S2 joka=RELATIVE@extra-information | T2@frequency-before-verb harvoin=seldom | V2 kehuu=praise | O2 ketään=anyone , | V kutsui=call-name+PAST | O luonnostani=sketch+my | C mestariteokseksi=masterpiece+TRANSLATIVE .
      clauses: 2=in-S
      also:
        - S , S2 V2 T2 O2 , V O C / S , S2 T2 O2 V2 , V O C
        - S , S2 V2 O2 T2 , V O C
    extra-information.4:
      say: O@topic-first tämä=this kangas=fabric , | O2 jonka=RELATIVE+OBJECT@extra-information | V2 ostin=buy+PAST+i | P2 Intiasta=india+from , | V on=AUXILIARY värjätty=dye+PASSIVE | M käsin=hand+by .
      clauses: 2=in-O
      also:
        - tämä kangas, jonka ostin Intiasta, on käsin värjätty.
        - O , O2 P2 V2 , V M
      not: jonka > joka / jotka / jossa @relative-word-form
    extra-information.5:
      say: S Leo=leo | V palaa=return | T usein=often | P Kairoon=cairo+to , | P2 jossa=where-link@extra-information | S2 [ hän=he ] | V2 opiskeli=study+PAST | T2 aikoinaan=once-formerly | O2 journalistiikkaa=journalism .
      clauses: 2=in-P
      also:
        - (S V T / T S V) P , P2 S2 (V2 T2 O2 / T2 V2 O2 / V2 O2 T2)
        - S (T V P / V P T) , P2 S2 (V2 T2 O2 / T2 V2 O2 / V2 O2 T2)
      not: jossa > johon / joka / joissa @relative-word-form
    story.1:
      say: S Mia=mia , | S2 joka=RELATIVE | V2 rakastaa=adore | O2 vanhoja=old kirjoja=book+PLURAL , | V löytää=find | P torilla=market+at | Pb yhden=one sellaisen=such>they välistä=between+from>in | O valokuvan=photo .
      clauses: 2=in-S
    story.2:
      say: P siinä=it+in | V@verb-before-new-subject näkyy=show:näkyä | S nuori=young nainen=woman | Pb sen=that:se talon=house+GENITIVE kuistilla=porch+on , | P2 jossa=where-link | S2 herra_Silva=mr-silva | V2 asuu=live .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | V vie=take-somewhere>bring | O valokuvan=photo | R herra_Silvalle=mr-silva+to , | S2 joka=RELATIVE | V2 katselee=gaze | O2 sitä=it | M2 ääneti=silently>silence .
      clauses: 2=in-R
    story.4:
      say: S tämä=this | V on=be | C vaimoni=wife+my , | O2 jonka=whose-link lempikirjan=favorite:lempi-+book | V2 lainasin=lend+PAST+i | R2 jollekulle=someone+to | T2 neljäkymmentä=forty vuotta=year sitten=ago .
      clauses: 2=in-C
    story.5:
      say: T seuraavana=next aamuna=morning | S hän=he | V löytää=find | P kuistiltaan=porch+from+his | O juuri=exactly:juuri sen=that:se kirjan=book | Ob ja=and>with Mian=mia+GENITIVE kirjoittaman=write+PARTICIPLE lapun=note .
  questions:
    - Mitä kirjalle oli tapahtunut? | Herra Silva oli lainannut sen jollekulle. | Hänen vaimonsa oli myynyt sen. | Varas oli vienyt sen.
    - Mitä herra Silva löytää seuraavana aamuna? | Vaimonsa lempikirjan. | Toisen valokuvan. | Vanhan kirjeen.

decisions:
  title: Päätöksiä
  patterns:
    action-left-out:
      name: Tekemisen korvaaminen tai väliin jättäminen
      shape:
        - sen sijaan että S V+isi , S V
        - S V O V+matta/mättä
      notes: instead-with(sen_sijaan_että) without-doing-with(-matta)
      forms:
        - lukea → lukematta
        - kysyä → kysymättä
    preferring-an-action:
      name: Mitä tekee mieluummin
      shape: S V mieluummin kuin V
      notes: preference-with(mieluummin) than-with(kuin) parallel-halves
      forms: mielellään → mieluummin
  sentences:
    action-left-out.1:
      say: L2 sen=it sijaan=instead-of@instead-with(sen_sijaan_että) että=that-clause | V2 olisin=AUXILIARY+CONDITIONAL+i ostanut=buy+PARTICIPLE | O2 uuden=new kannettavan=laptop , | V korjasin=repair+PAST+i | O vanhan=old .
      also:
        - V O , L2 V2 O2
        - korjasin vanhan kannettavan sen sijaan, että olisin ostanut uuden.
        - sen sijaan että olisin ostanut uuden, korjasin vanhan kannettavan.
      not: sen sijaan että > sijaan / se sijaan että / sen sijaan kuin @fixed-expression(sen_sijaan_että)
    action-left-out.2:
      say: S hän=he | V allekirjoitti=sign+PAST | O vuokrasopimuksen=lease | V2@infinitive-first kysymättä=ask+ABESSIVE>without+consult@without-doing-with(-mättä) | O2 [ neuvoa=advice>consult ] | R2 asianajajalta=lawyer+from .
      also:
        - S V O (V2 R2 O2 / R2 (O2 V2)) / V2 (O2 R2) S V O
        - (O2 R2) V2 S V O / S V O O2 V2 R2 / S V O O2 R2 V2 / V2 R2 O2 S V O
      not: kysymättä > ilman kysyä @without-doing-with(-mättä) / ilman kysymättä @word-not-needed(ilman) / kysymatta @vowel-harmony
    action-left-out.3:
      say: E meidän=we+GENITIVE | V pitäisi=should tehdä_yhteistyötä=cooperate | L2 sen=it sijaan=instead-of@instead-with(sen_sijaan_että) , että=that-clause | V2 syytämme=blame+we | O2 toisiamme=each-other .
      also: L2 V2 O2 , E V
    action-left-out.4:
      say: V ymmärrätkö=understand+you+QUESTION | O tätä=this elokuvaa=movie | V2@infinitive-first lukematta=read+without@without-doing-with(-matta) | O2 tekstitystä=subtitle ?
      also:
        - V O O2 V2 / V (O2 V2) O
        - ymmärrätkö tätä elokuvaa ilman tekstitystä?
      not: lukematta > ilman lukea / ei lukea @without-doing-with(-matta) / ilman lukematta @word-not-needed(ilman)
    action-left-out.5:
      say: L2 sen=it sijaan=instead-of@instead-with(sen_sijaan_että) että=that-clause | V2 olisivat=AUXILIARY+CONDITIONAL myyneet=sell+PARTICIPLE | O2 pianonsa=piano+their , | S he=they | V lahjoittivat=donate+PAST | O sen=it | R koululle=school+to .
      also:
        - S V (O2 R) , L2 V2 O / S V O R , L2 V2 O2
        - L2 V2 O2 , S V R O / S V R O2 , L2 V2 O / L2 V2 O , S V (O2 R)
    preferring-an-action.1:
      say: V kävelen=walk+i | M mieluummin=gladly+COMPARATIVE>prefer@preference-with(mieluummin) | L2 kuin=than | V2 menen=take-transport+i | M2 täpötäydellä=crowded bussilla=bus+by .
      also:
        - M V L2 V2 M2
        - (V M) L2 M2 V2
      not: kuin menen > kun menen @than-with(kuin) / kuin mennä / kuin menemään @parallel-halves
    preferring-an-action.2:
      say: V pilkotko=chop+you+QUESTION | M mieluummin=gladly+COMPARATIVE>prefer@preference-with(mieluummin) | O sipulit=onion+PLURAL | L2 vai=or:vai@word-for-this-sense(vai,tai) | V2 kuoritko=peel+you+QUESTION | O2 perunat=potato+PLURAL ?
      clauses: 2=main
      also:
        - V O M L2 V2 O2 / V2 M O2 L2 V O / V O L2 V2 M O2
        - V2 O2 M L2 V O
    preferring-an-action.3:
      say: S monet=many työntekijät=employee+PLURAL | V työskentelevät=work | M mieluummin=gladly+COMPARATIVE>prefer@preference-with(mieluummin) | P kotona=home+at | L2 kuin=than | V2 kulkevat_töihin=commute | T2 joka=every päivä=day .
      also:
        - S (V (M P) / M V P) L2 (V2 T2)
        - S (V (M P) / M V P) L2 T2 V2 / M S V P L2 V2 T2
    preferring-an-action.4:
      say: V menetämme=lose+we | M mieluummin=gladly+COMPARATIVE>prefer@preference-with(mieluummin) | O rahaa=money | L2 kuin=than | V2 petämme=deceive+we | O2 asiakkaitamme=client+PLURAL+our .
      also: (M V O / V O M) L2 V2 O2
      not: mieluummin > mielellämme / mieluiten / melko @preference-with(mieluummin)
    preferring-an-action.5:
      say: S Sara=sara | V ratkaisee=solve | O ongelmia=problem+PLURAL | M mieluummin=gladly+COMPARATIVE>prefer@preference-with(mieluummin) | L2 kuin=than | V2 valittaa=complain | M2 niistä=they:ne+about .
      also: (S V O M / S V M O / S M V O / M S V O) L2 V2 M2
      not: kuin > kun / että / kuten @than-with(kuin)
    story.1:
      say: S maineikas=prestigious kanadalainen=canada:kanadalainen sairaala=hospital | V tarjoaa=offer | R Saralle=sara+to | O hyväpalkkaista=well-paid työtä=job | C johtajanaan=director+ESSIVE+its .
    story.2:
      say: M juhlimisen=celebrate+VERBAL_NOUN sijaan=instead-of | S hän=she | V lakaisee=sweep | O terassia=terrace | V2@infinitive-first sanomatta=say+without | O2 sanaakaan=word+even .
    story.3:
      say: X suoraan_sanoen=frankly | V hoidan=treat-medically+i | M mieluummin=gladly+COMPARATIVE>prefer | O potilaita=patient+PLURAL | L2 kuin=than | V2 istun=sit+i | T2 kaiket=all päivät=day+PLURAL | P2 kokouksissa=meeting+PLURAL+in .
    story.4:
      say: V jäädään=stay+we+IMPERATIVE | X sitten=then | P kaupunkiin=town+into , | P2 jossa=where-link | V2 olet=be+you | C2 onnellinen=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V on=be | C helpottunut=relieved , | L2 ja=and | S2 Omar=omar | V2 tunnustaa=confess , | L3 että=that-clause | S3 hän=he | V3 on=AUXILIARY | X3 joka_tapauksessa=anyway | V3b hukannut=lose:hukata+PARTICIPLE | O3 heidän=their passinsa=passport+PLURAL+their .
      clauses: 2=main 3=O2
  questions:
    - Miksi Sara ei halua ottaa työtä vastaan? | Hän hoitaa mieluummin potilaita. | Palkka on pieni. | Kanadassa on liian kylmä.
    - Mitä Omar tunnustaa? | Hän on hukannut passit. | Hän on ostanut liput. | Hän pelkää lentämistä.

in-a-meeting:
  title: Kokouksessa
  patterns:
    said-or-believed:
      name: Mitä sanotaan tai uskotaan
      shape:
        - S+n sanotaan V+van/vän
        - uskotaan , että S V
      notes: hearsay-with(sanotaan) subject-case(GENITIVE)
      forms:
        - johtaja on → johtajan sanotaan olevan
        - johto aiheutti → johdon uskotaan aiheuttaneen
    recommending-and-insisting:
      name: Suositteleminen ja vaatiminen
      shape: S suosittelee/ehdottaa/vaatii , että S V
      notes: ask-someone-with(että) verb-agrees
  sentences:
    said-or-believed.1:
      say: S2 uuden=new johtajan=director+GENITIVE@subject-case(GENITIVE) | V@verb-after-opener sanotaan=say+PASSIVE@hearsay-with(sanotaan) | V2 olevan=be+PARTICIPLE | C2 hyvin=very vaativa=demanding .
      clauses: 2=O
      also: V S2 V2 C2
      not: olevan > olla / on / olemaan @verb-form-after(sanotaan,PARTICIPLE)
    said-or-believed.2:
      say: S2 voittojemme=profit+PLURAL+GENITIVE+our | V@verb-after-opener odotetaan=expect+PASSIVE@hearsay-with(odotetaan) | V2 kasvavan=grow+PARTICIPLE>rise | M2 merkittävästi=significantly | T2 ensi=next:ensi vuonna=year .
      clauses: 2=O
      also:
        - S2 V (V2 T2) M2 / T2 (S2 V) V2 M2
        - S2 V M2 V2 T2 / V S2 V2 (M2 T2) / S2 V T2 M2 V2
      not: kasvavan > kasvaa / kasvavat / kasvamaan @form-of-word(kasvaa,kasvavan)
    said-or-believed.3:
      say: S2 viallisen=faulty johdon=cable+GENITIVE | V@verb-after-opener uskotaan=believe+PASSIVE@hearsay-with(uskotaan) | V2 aiheuttaneen=cause+PAST+PARTICIPLE | O2 tulipalon=fire-blaze .
      clauses: 2=O
      also: V S2 V2 O2
      not: viallisen johdon > viallinen johto / viallista johtoa @subject-case(GENITIVE) / viallinen johdon @adjective-agrees
    said-or-believed.4:
      say: S2 [ näiden=this+PLURAL ] kahden=two suuryhtiön=corporation+GENITIVE | V@verb-after-opener kerrotaan=tell+PASSIVE>report-verb@hearsay-with(kerrotaan) | V2 suunnittelevan=plan-verb:suunnitella+PARTICIPLE | O2 fuusiota=merger .
      clauses: 2=O
      also: V S2 V2 O2
    said-or-believed.5:
      say: S2 hankkeen=project+GENITIVE | V@verb-after-opener arvioidaan=estimate+PASSIVE@hearsay-with(arvioidaan) | V2 kestävän=take-time+PARTICIPLE | T2@duration-after-verb vuosikymmenen=decade .
      clauses: 2=O
      also: V S2 V2 T2
    recommending-and-insisting.1:
      say: V suosittelen=recommend+i , | L2 että=that-clause@ask-someone-with(että) | V2 teette=make+you+POLITE | M2 tiedoistanne=data+from+your | O2 varmuuskopion=backup .
      clauses: 2=O
      also:
        - V , L2 V2 O2 M2
        - suosittelen tekemään tiedoistanne varmuuskopion.
        - suosittelen tekemään varmuuskopion tiedoistanne.
      not: teette > tehdä / tekemään / tehnyt @verb-agrees
    recommending-and-insisting.2:
      say: S rouva_Novak=ms-novak | V vaatii=insist , | L2 että=that-clause@ask-someone-with(että) | S2 jokainen=every:jokainen työntekijä=employee | V2 on=be | C2 täsmällinen=punctual .
      clauses: 2=O
      not: on > olla / ole / ovat @verb-agrees
    recommending-and-insisting.3:
      say: V ehdotan=suggest+i , | L2 että=that-clause@that-clause-with(että) | V2 lykkäämme=postpone+we | O2 mainoskampanjan=advertising+campaign | T2 kevääseen=spring+to>until+spring .
      clauses: 2=O
      also: V , L2 V2 T2 O2
    recommending-and-insisting.4:
      say: S työntekijät=worker+PLURAL | V vaativat=demand+PAST , | L2 että=that-clause@ask-someone-with(että) | S2 yritys=company | V2 nostaisi=raise+CONDITIONAL | O2 heidän=their palkkojaan=wage+PLURAL+their .
      clauses: 2=O
      not: nostaisi > nostamaan / nostaisivat / nosta @verb-agrees
    recommending-and-insisting.5:
      say: V suositteletteko=recommend+you+POLITE+QUESTION , | L2 että=that-clause@ask-someone-with(että) | V2 etsin=look-for+i | O2 toisen=other tavarantoimittajan=supplier ?
      clauses: 2=O
    story.1:
      say: S2 uuden=new asiakkaan=client+GENITIVE , varakkaan=wealthy pankkiirin=banker+GENITIVE , | V@verb-after-opener sanotaan=say+PASSIVE | V2 vihaavan=hate+PARTICIPLE | O2 odottamista=wait+VERBAL_NOUN .
      clauses: 2=O
    story.2:
      say: V vaadin=insist+i , | L2 että=that-clause | V2 olette=be+you+POLITE | P2 täällä=here | T2 huomenna=tomorrow | T2b tasan=precisely kello=oclock yhdeksän=nine .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V saapuu=arrive | T kaksikymmentä=twenty minuuttia=minute myöhässä=late>late-adv | L2 ja=and | V2 astuu=step-verb>enter | M2 hermostuneesti=nervously | P2 tyhjään=empty neuvotteluhuoneeseen=conference-room+into .
      clauses: 2=main
    story.4:
      say: V olemmeko=AUXILIARY+we+QUESTION menettäneet=lose+PARTICIPLE | O asiakkaan=client | M minun=i takiani=because-of+my ?
    story.5:
      say: O@topic-first häntä=he | V odotetaan=expect+PASSIVE | T kymmeneksi=ten+TRANSLATIVE , | L2 mutta=but | V2 sanoin=say+PAST+i | O2 yhdeksän=nine , | L3 koska=because | V3 tunnen=know:tuntea+i | O3 teidät=you:te+POLITE | M3 hyvin=well .
      clauses: 2=main 3=under-2
  questions:
    - Kuinka paljon Mia on myöhässä? | Kaksikymmentä minuuttia. | Viisi minuuttia. | Tunnin.
    - Miksi asiakas ei ole paikalla? | Kokous alkaa vasta myöhemmin. | Hän on jo lähtenyt. | Hän myöhästyi junasta.

two-sides:
  title: Kaksi puolta
  patterns:
    contrasting-facts:
      name: Kaksi tosiasiaa vastakkain
      shape: S V C , kun taas S V C
      notes: whereas-with(kun_taas)
    despite-obstacles:
      name: Mikä pätee esteestä huolimatta
      shape:
        - M+sta/stä huolimatta S V
        - S V , vaikka S V+isi
      notes: despite-with(huolimatta) postposition-takes-case(huolimatta,ELATIVE) even-if-with(vaikka_…_-isi)
      forms: sade → sateesta huolimatta
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V on=be | C optimisti=optimist , | L2 kun_taas=whereas@whereas-with(kun_taas) | S2 hänen=his vaimonsa=wife+his | V2 [ on=be ] | C2 pessimisti=pessimist .
      also: S2 V C2 , L2 S V2 C
      not: kun_taas > kuin_taas / missä_taas @fixed-expression(kun_taas) / vaan @word-for-this-sense(kun_taas,vaan)
    contrasting-facts.2:
      say: S [ minä=i ] | V pidän=like+i | O nykyarkkitehtuurista=contemporary+architecture , | L2 kun_taas=whereas@whereas-with(kun_taas) | S2 isoveljeni=older-brother+my | V2 pitää=like>prefer | M2 [ enemmän=more>prefer ] | O2 keskiaikaisista=medieval linnoista=castle+PLURAL .
      also:
        - S V O , L2 S2 V2 O2 M2 / S2 V2 M2 O2 , L2 S V O
        - S2 V2 O2 M2 , L2 S V O
    contrasting-facts.3:
      say: S kaupunkien=town+PLURAL+GENITIVE>urban väestö=population | V kasvaa=grow , | L2 kun_taas=whereas@whereas-with(kun_taas) | S2 maaseudun=rural [ väestö=population ] | V2 vähenee=diminish>shrink .
      also: maaseudun väestö vähenee, kun taas kaupunkien väestö kasvaa.
      not: kun_taas > kuin_taas / että_taas @fixed-expression(kun_taas) / aikana @word-for-this-sense(kun_taas,aikana)
    contrasting-facts.4:
      say: E sinulla=you+at | V on=be>have | S kiinteä=fixed palkka=salary , | L2 kun_taas=whereas@whereas-with(kun_taas) | S2 [ minun=my ] tuloni=income+my | V2 vaihtelevat=fluctuate>change-intransitive | T2 joka=every kuukausi=month .
      also:
        - S2 V2 T2 , L2 E V S
        - E V S , L2 S2 T2 V2
    contrasting-facts.5:
      say: S pöllöt=owl+PLURAL | V metsästävät=hunt | T yleensä=usually | Tb öisin=night+at , | L2 kun_taas=whereas@whereas-with(kun_taas) | S2 kotkat=eagle+PLURAL | V2 [ metsästävät=hunt ] | T2 päiväsaikaan=daytime+in .
      also:
        - (T S) V Tb , L2 S2 V2 T2 / S2 V T2 , L2 S V2 T Tb
        - S V Tb T , L2 S2 V2 T2 / S2 V T2 , L2 S T V2 Tb
      not: kun_taas > kuin_taas / missä_taas @fixed-expression(kun_taas) / sijaan @word-for-this-sense(kun_taas,sijaan)
    despite-obstacles.1:
      say: M rankasta=heavy-intense sateesta=rain+ELATIVE huolimatta=despite@despite-with(huolimatta) | S hän=she | V juoksi=run+PAST>finish | O ensimmäisen=first maratoninsa=marathon+her | P loppuun=end+to>finish .
      also:
        - M S V P O / S V (O P) M / S V M (O P)
        - huolimatta rankasta sateesta hän juoksi ensimmäisen maratoninsa loppuun.
        - hän juoksi ensimmäisen maratoninsa loppuun huolimatta rankasta sateesta.
        - huolimatta rankasta sateesta hän juoksi loppuun ensimmäisen maratoninsa.
        - hän juoksi loppuun ensimmäisen maratoninsa huolimatta rankasta sateesta.
      not: sateesta > sade / sateen / sadetta @postposition-takes-case(huolimatta,ELATIVE)
    despite-obstacles.2:
      say: V jatkan=continue+i | O kirjoittamista=write+VERBAL_NOUN , | L2 vaikka=even-if@even-if-with(vaikka_…_-isi) | S2 kukaan=anyone>nobody | V2 ei=not julkaisisi=publish+CONDITIONAL | O2 romaaniani=novel+my .
      also:
        - L2 S2 V2 O2 , V O / V O , L2 O2 V2 S2
        - jatkan kirjoittamista, vaikka ei kukaan julkaisisi romaaniani.
        - jatkan kirjoittamista, vaikka romaaniani ei kukaan julkaisisi.
        - L2 O2 V2 S2 , V O
        - vaikka ei kukaan julkaisisi romaaniani, jatkan kirjoittamista.
        - vaikka romaaniani ei kukaan julkaisisi, jatkan kirjoittamista.
        - jatkan kirjoittamista, vaikka kukaan ei romaaniani julkaisisi.
    despite-obstacles.3:
      say: M vaatimattomasta=modest-small eläkkeestään=pension+ELATIVE+his huolimatta=despite@despite-with(huolimatta) | S hän=he | V auttaa=help | T aina=always | O naapureitaan=neighbor+PLURAL+his | Mb anteliaasti=generously .
      also:
        - (M S V / S V M) (T (O Mb) / O T Mb) / S V (T (O Mb) / O T Mb) M
        - huolimatta vaatimattomasta eläkkeestään hän auttaa aina naapureitaan anteliaasti.
        - M S T V (O Mb) / S T V (O Mb) M
        - hän auttaa aina naapureitaan anteliaasti huolimatta vaatimattomasta eläkkeestään.
        - huolimatta vaatimattomasta eläkkeestään hän auttaa aina anteliaasti naapureitaan.
        - huolimatta vaatimattomasta eläkkeestään hän auttaa naapureitaan aina anteliaasti.
    despite-obstacles.4:
      say: E teidän=you-plural+GENITIVE | V täytyy=must noudattaa=obey:noudattaa | O sääntöjä=rule+PLURAL , | L2 vaikka=even-if@even-if-with(vaikka_…_-isi) | S2 ne=they:ne | V2 vaikuttaisivat=seem+CONDITIONAL | C2 järjettömiltä=absurd .
      also: L2 S2 V2 C2 , E V O / O E V , L2 S2 V2 C2
      not: vaikka > huolimatta / jopa / edes @even-if-with(vaikka)
    despite-obstacles.5:
      say: M useista=several takaiskuista=setback+PLURAL+ELATIVE huolimatta=despite@despite-with(huolimatta) | V olemme=be+we | T yhä=still | C optimistisia=optimistic | Mb lopputuloksen=outcome suhteen=about:suhteen .
      also:
        - (M V) (T (C Mb) / Mb T C) / V (T (C Mb) / Mb T C) M
        - huolimatta useista takaiskuista olemme yhä optimistisia lopputuloksen suhteen.
        - olemme yhä optimistisia lopputuloksen suhteen huolimatta useista takaiskuista.
        - V M T (C Mb) / V T M (C Mb) / M T V C Mb
        - huolimatta useista takaiskuista olemme yhä lopputuloksen suhteen optimistisia.
      not: takaiskuista > takaiskut / takaiskuja / takaiskujen @postposition-takes-case(huolimatta,ELATIVE)
    story.1:
      say: S Nina=nina | V haluaa=want | Vb katsella=watch:katsella | O tähtiä=star+PLURAL , | L2 kun_taas=whereas | S2 Leo=leo | V2 haluaa=want | V2b jäädä=stay | P2 takan=fireplace ääreen=next-to:ääreen .
    story.2:
      say: V menen=go+i | P kukkulalle=hill+to , | L2 vaikka=even-if | V2 joutuisin=must:joutua+CONDITIONAL+i menemään=go | M2 yksin=alone .
    story.3:
      say: M jäätävästä=icy tuulesta=wind huolimatta=despite | S Leo=leo | V kantaa=carry | O Ninan=nina+GENITIVE>her kaukoputkea=telescope | L2 ja=and | V2 nurisee=grumble | T2 jatkuvasti=constantly .
      clauses: 2=main
    story.4:
      say: P huipulla=top+at | S hän=he | V katsoo=look | Pb kaukoputken=telescope läpi=through | L2 ja=and | V2 haukkoo_henkeä=gasp | M2 hämmästyksestä=amazement+from .
      clauses: 2=main
    story.5:
      say: T kaksi=two tuntia=hour myöhemmin=later | S Nina=nina | V haluaa=want | M epätoivoisesti=desperately | P kotiin=home+to , | L2 kun_taas=whereas | S2 Leo=leo | V2 kieltäytyy=refuse | V2b lähtemästä=leave .
  questions:
    - Mitä Leo tekee matkalla ylös? | Hän kantaa kaukoputkea. | Hän laulaa. | Hän ottaa valokuvia.
    - Kuka lopulta haluaa kotiin? | Nina. | Leo. | Molemmat.
