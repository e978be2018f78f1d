understatement:
  title: Vähättelyn taito
  patterns:
    double-negative:
      name: Myöntäminen kieltämällä vastakohta
      shape:
        - S ei ole C+ton/tön
        - ei ole epä+C , että S V
      notes: double-negative
      forms:
        - tavallinen → ei epätavallinen
        - mahdollinen → ei mahdoton
    dry-irony:
      name: Kuiva ironia
      shape:
        - S tuskin on C
        - S on kaikkea muuta kuin C
        - S ei varsinaisesti ole C
      notes: understatement-with(tuskin) understatement-with(ei_varsinaisesti) far-from-with(kaikkea_muuta_kuin)
  sentences:
    double-negative.1:
      say: V ei=not ole=be | C epätavallista=unusual@double-negative , | L2 että=that-clause | S2 hinnat=price+PLURAL | V2 vaihtelevat=fluctuate | T2 tähän=this aikaan=time vuodesta=year+of .
      clauses: 2=S
      also: V C , L2 (T2 S2) V2 / T2 V C , L2 S2 V2
      not: ole epätavallista > on epätavallista @verb-form-after(ei,STEM) / ole epätavallinen / ole epätavallisen @complement-case(PARTITIVE)
    double-negative.2:
      say: S ehdotuksenne=proposal+your | V ei=not ole=be | C vailla=without:vailla@double-negative ansioita=merit+PLURAL , | L2 mutta=but | S2 [ se=it ] | V2 tarvitsee=need | O2 realistisemman=realistic+COMPARATIVE budjetin=budget .
      clauses: 2=main
      also: ehdotuksenne ei ole ansioita vailla, mutta se tarvitsee realistisemman budjetin.
      not: ansioita > ansiot / ansioiden / ansioista @preposition-takes-case(vailla,PARTITIVE)
    double-negative.3:
      say: S [ näiden=this+PLURAL ] kahden=two perheen=family+GENITIVE [ välinen=between:välinen ] sovinto=reconciliation | V ei=not | Vb ole=be | C mahdoton=impossible@double-negative | T vieläkään=still:vielä+even>even+now .
      also: S V (T Vb) C / T S V Vb C
    double-negative.4:
      say: V en=not+i voi=can sanoa=say , | L2 etten=that-clause+not+i@double-negative | V2 tuntisi=feel+CONDITIONAL | O2 [ lainkaan=none:lainkaan ] kaipuuta=nostalgia | M2 opiskeluvuosiini=study+year+to+my>student+year+my .
      clauses: 2=O
      also:
        - en voi sanoa, etten lainkaan tuntisi kaipuuta opiskeluvuosiini.
        - V , L2 V2 M2 O2
        - en voi sanoa, etten tuntisi kaipuuta opiskeluvuosiini lainkaan.
      not: etten tuntisi > etten tuntisin @one-verb-changes / ettei tuntisin @person-ending-on(ettei) / etten en tuntisi @word-not-needed(en)
    double-negative.5:
      say: V emme=not+we ole=be | C tietämättömiä=unaware@double-negative | M näin=so-degree:näin>such vaivalloisen=arduous matkan=journey+GENITIVE riskeistä=risk+PLURAL+about .
      also:
        - M V C
        - V M C
    dry-irony.1:
      say: S kolmen=three sateenvarjon=umbrella+GENITIVE hukkaaminen=lose:hukata+VERBAL_NOUN [ yhdessä=one ] viikossa=week+in | X tuskin=hardly-ironic@understatement-with(tuskin) | V on=be | C todiste=proof pettämättömästä=infallible muistista=memory+of .
      also: S V X C / X S V C
      not: tuskin on > tuskin ole / tuskin ovat @verb-agrees / tuskin ei on @word-not-needed(ei)
    dry-irony.2:
      say: S hotellimme=hotel+our | P@place-after-subject lentokentän=airport ja=and moottoritien=highway välissä=between:välissä | V oli=be+PAST | C kaikkea=everything>anything-but@far-from-with(kaikkea_muuta_kuin) muuta=other:muu kuin=than rauhallinen=tranquil .
      also: hotellimme moottoritien ja lentokentän välissä oli kaikkea muuta kuin rauhallinen.
      not: kaikkea muuta kuin > kaikkea mutta / mitään muuta kuin / kaikkea muuta kun @fixed-expression(kaikkea_muuta_kuin)
    dry-irony.3:
      say: X viestistäsi=message+from+your päätellen=judging-by | S lyhytsanaisuus=brevity | V ei=not | Xb varsinaisesti=exactly:varsinaisesti@understatement-with(ei_varsinaisesti) | Vb ole=be | C suurin=great-degree+SUPERLATIVE vahvuutesi=strong-point+your .
      also:
        - X S V Vb Xb C / S V X (Xb Vb) C / S V (Xb Vb) C X
        - X V S Xb Vb C / X C V Xb Vb S
        - päätellen viestistäsi lyhytsanaisuus ei varsinaisesti ole suurin vahvuutesi.
    dry-irony.4:
      say: S kaksi=two porkkanaa=carrot ja=and kylmä=cold peruna=potato | X tuskin=hardly-ironic@understatement-with(tuskin) | V ovat=be | C [ mikään=any:mikään ] ylellinen=opulent illallinen=dinner .
      also:
        - S V X C / X S V C
        - kylmä peruna ja kaksi porkkanaa tuskin ovat mikään ylellinen illallinen.
        - kylmä peruna ja kaksi porkkanaa ovat tuskin mikään ylellinen illallinen.
    dry-irony.5:
      say: S hänen=her teknistä=technical ammattikieltä=jargon vilisevä=teem:vilistä+PARTICIPLE>full selityksensä=explanation+her | V oli=be+PAST | R aloittelijalle=beginner+to | C kaikkea=everything>anything-but@far-from-with(kaikkea_muuta_kuin) muuta=other:muu kuin=than hyödyllinen=helpful .
      also: S V C R / R S V C
      not: kaikkea muuta kuin > kaikki muu kuin / kaikkea mutta / kaikkea kuin @fixed-expression(kaikkea_muuta_kuin)
    story.1:
      say: T tuntien=hour+PLURAL+GENITIVE huolellisen=painstaking työn=work-noun jälkeen=after | S Omar=omar | V tarjoili=serve+PAST | R Saralle=sara+to | O täysin=completely mustan=black syntymäpäiväkakun=birthday+cake .
    story.2:
      say: C mestariteos=masterpiece | S se=it | X tuskin=hardly-ironic | V on=be , | L2 mutta=but | S2 keskiosa=middle | V2 ei=not ole=be | C2 täysin=entirely vailla=without:vailla makua=flavor .
      clauses: 2=main
    story.3:
      say: M närkästyneenä=indignant+ESSIVE | S Omar=omar | V yritti=try+PAST leikata=cut | O viipaleen=slice , | L2 ja=and | S2 veitsi=knife | V2 katkesi=break-intransitive:katketa+PAST .
      clauses: 2=main
    story.4:
      say: T sitten=then | S Tom=tom | V saapui=arrive+PAST | M mukanaan=with:mukana+he moitteeton=impeccable kakku=cake , | O2 jonka=RELATIVE+OBJECT | S2 Sara=sara | V2 oli=AUXILIARY+PAST tilannut=order+PARTICIPLE | T2 viikkoa=week aiemmin=earlier>beforehand .
      clauses: 2=in-M
    story.5:
      say: T kymmenen=ten avioliittovuoden=marriage+year jälkeen=after , | X@aside-after-phrase rakkaani=dear+my , | S tämä=this katastrofi=calamity | V ei=not ollut=be+PAST | C täysin=wholly odottamaton=unexpected .
  questions:
    - Mitä tapahtui, kun Omar yritti leikata viipaleen? | Veitsi katkesi. | Lautanen putosi. | Hän satutti sormensa.
    - Miksi Tom toi kakun? | Sara oli tilannut sen. | Omar oli pyytänyt apua. | Se oli jäänyt ravintolassa yli.

speeches:
  title: Puheita
  patterns:
    rhetorical-question:
      name: Kysymys, joka ei kaipaa vastausta
      shape:
        - S+pa/pä ei olisi V+nut/nyt ?
        - mitä hyötyä on M+sta/stä ?
      notes: rhetorical-question
      forms: kuka → kukapa
    balanced-opposites:
      name: Vastakohdat tasapainossa
      shape:
        - S V M , mutta S V M
        - S ei V O vaan O
      notes: parallel-halves contrast-with(mutta) word-for-this-sense(vaan,mutta)
  sentences:
    rhetorical-question.1:
      say: S kukapa=who+EMPHASIS@rhetorical-question meistä=we+from>among+we | V ei=not olisi=AUXILIARY+CONDITIONAL | T joskus=sometimes>never | Vb langennut=succumb+PARTICIPLE | O kiusaukseen=temptation+into | V2@infinitive-first lykätä=postpone | O2 vaikeaa=difficult tehtävää=task ?
      clauses: 2=in-O
      also:
        - S V Vb T O V2 O2
        - kukapa meistä ei joskus olisi langennut kiusaukseen lykätä vaikeaa tehtävää?
      not: meistä ei > meistä emme @verb-agrees / meitä ei / meidän ei @form-needed(ELATIVE)
    rhetorical-question.2:
      say: O mitä=what@rhetorical-question | S jälkipolvet=posterity | V ajattelevat=think | M meistä=we+about , | L2 jos=if | V2 tuhlaamme=squander+we | O2 kaiken=everything , | O3 minkä=what+RELATIVE | V3 olemme=AUXILIARY+we perineet=inherit+PARTICIPLE ?
      clauses: 3=in-O2
      also:
        - O S M V , L2 V2 O2 , O3 V3 / L2 V2 O2 , O3 V3 , O S (V M)
        - O M S V , L2 V2 O2 , O3 V3
    rhetorical-question.3:
      say: S mitä=what@rhetorical-question hyötyä=use-benefit | V on=be | M suuresta=great-degree lahjakkuudesta=talent+from | Mb ilman=without sinnikkyyttä=tenacity | V2@infinitive-first saattaa=finish | O2 työ=work-noun | P2 loppuun=finish+PART ?
      clauses: 2=in-Mb
      also:
        - S M V Mb V2 O2 P2
        - Mb V2 O2 P2 , S (V M) / S (V M) Mb V2 P2 O2
      not: mitä hyötyä > mikä hyötyä / minkä hyötyä / mitä hyöty @word-agrees-with(mitä,hyötyä)
    rhetorical-question.4:
      say: M kuinka=how@rhetorical-question | V voisin=can+CONDITIONAL+i | Vb suvaita=condone | O noin=so-degree:noin>such tunteetonta=callous käytöstä=behavior | L2 ja=and | X2 silti=nevertheless | V2 kutsua=call-name | O2 itseäni=self+my | C2 lääkäriksi=doctor+TRANSLATIVE ?
      clauses: 2=main
      also:
        - M V Vb O L2 V2 (X2 O2) C2
        - M V Vb O L2 V2 O2 C2 X2
    rhetorical-question.5:
      say: V uskotteko=believe+you-plural+QUESTION@rhetorical-question | X todella=really , | L2 että=that-clause | S2 puhdas=clean vesi=water | V2 on=be | C2 [ vain=only ] kauppatavara=commodity muiden=other:muu+PLURAL joukossa=among>like-similar ?
      clauses: 2=O
      not: uskotteko todella > todella uskotteko @verb-first-in-question / uskottekö todella @vowel-harmony / uskotteko todellinen @word-for-this-sense(todella,todellinen)
    balanced-opposites.1:
      say: O@topic-first luottamusta=trust-noun+PARTITIVE@whole-or-partial-object | V rakennetaan=build+PASSIVE | T@duration-after-verb [ monia=many ] vuosia=year+PLURAL , | L2 mutta=but@parallel-halves | O2@topic-first se=it | V2 menetetään=lose+PASSIVE | T2 sekunneissa=second-time+PLURAL+in .
      clauses: 2=main
      also: T O V , L2 O2 V2 T2 / T O V , L2 T2 O2 V2 / O V T , L2 T2 O2 V2
      not: mutta se > vaan se @word-for-this-sense(mutta,vaan) / mutta sen / mutta sille @object-case(NOMINATIVE)
    balanced-opposites.2:
      say: S kuuluisuus=fame | V on=be | C äänekästä=loud ja=and katoavaista=ephemeral , | L2 kun_taas=whereas@parallel-halves | S2 aito=genuine ystävyys=friendship | V2 [ on=be ] | C2 hiljaista=quiet ja=and kestävää=lasting .
      also:
        - S2 V C2 , L2 S V2 C
        - kuuluisuus on katoavaista ja äänekästä, kun taas aito ystävyys on kestävää ja hiljaista.
        - kuuluisuus on katoavaista ja äänekästä, kun taas aito ystävyys on hiljaista ja kestävää.
        - kuuluisuus on äänekästä ja katoavaista, kun taas aito ystävyys on kestävää ja hiljaista.
    balanced-opposites.3:
      say: V emme=not+we ole=AUXILIARY tulleet=come+PARTICIPLE | V2@infinitive-first suremaan=lament+so-that | O2 menneisyyttä=past-noun | L3 vaan=but-rather@parallel-halves | V3 valmistautumaan=prepare:valmistautua+so-that | O3 tulevaisuuteen=future+for .
      clauses: 3=beside-2
      also: V O2 V2 L3 O3 V3
      not: vaan valmistautumaan > mutta valmistautumaan @word-for-this-sense(vaan,mutta) / vaan valmistautua / vaan valmistautuminen @parallel-halves
    balanced-opposites.4:
      say: M yksinäisyydessä=solitude+in@parallel-halves | V opin=learn+PAST+i ymmärtämään=understand | O itseäni=self+my , | L2 [ ja=and ] | M2 seurassa=companionship+in | V2 [ opin=learn+PAST+i ] ymmärtämään=understand | O2 muita=other:muu+PLURAL .
      clauses: 2=main
      also:
        - V O M , L2 V2 O2 M2
        - M V O L2 M2 O2 / V O M L2 O2 M2 ~V2
        - opin yksinäisyydessä ymmärtämään itseäni, ja seurassa opin ymmärtämään muita.
        - opin yksinäisyydessä ymmärtämään itseäni ja seurassa muita.
    balanced-opposites.5:
      say: M jokaisen=every:jokainen uuden=new ystävän=friend myötä=with:myötä | S surumme=sorrow+PLURAL+our | V vähenevät=diminish | L2 ja=and@parallel-halves | S2 ilomme=joy+PLURAL+our | V2 moninkertaistuvat=multiply .
      clauses: 2=main
      also:
        - S V L2 S2 V2 M / M S2 V2 L2 S V / S2 V2 L2 S V M
        - S V M L2 S2 V2
      not: moninkertaistuvat > moninkertaistavat @transitive-pair(moninkertaistua,moninkertaistaa) / moninkertaistua / moninkertaistumaan @parallel-halves
    story.1:
      say: S kaupunki=town | V aikoi=plan-verb+PAST purkaa=demolish | O ränsistyneen=derelict vanhan=old sillan=bridge , | L2 joten=so | S2 herra_Silva=mr-silva | V2 nousi=stand-up+PAST | V2b puhumaan=speak+so-that .
      clauses: 2=main
    story.2:
      say: S kukapa=who+EMPHASIS>which teistä=you-plural+from | V ei=not olisi=AUXILIARY+CONDITIONAL | T lapsena=child+ESSIVE | Vb oppinut=learn+PARTICIPLE kalastamaan=fish-verb | P tuolla=that sillalla=bridge+on ?
    story.3:
      say: S se=it | V tuki=support+PAST | O meitä=we | T nuoruudessamme=youth+in+our , | L2 ja=and | E2 meidän=we+GENITIVE | V2 täytyy=must tukea=support | O2 sitä=it | T2 sen=its vanhuudessa=old-age+in .
      clauses: 2=main
    story.4:
      say: T raikuvien=resounding aplodien=applause jälkeen=after | S joku=someone | V kysyi=ask+PAST , | T2 kuinka_kauan=how-long | S2 korjausten=repair-noun+PLURAL+GENITIVE suunnitteleminen=plan-verb:suunnitella+VERBAL_NOUN | V2 kestäisi=take-time+CONDITIONAL .
      clauses: 2=O
    story.5:
      say: S herra_Silva=mr-silva | V otti=take+PAST | P laukustaan=bag+from+his | O pikkutarkat=meticulous piirustukset=technical-drawing+PLURAL , | O2 jotka=RELATIVE+PLURAL | S2 hän=he | V2 oli=AUXILIARY+PAST saanut_valmiiksi=finish:saada_valmiiksi+PARTICIPLE | T2 kaksikymmentä=twenty vuotta=year aiemmin=earlier .
      clauses: 2=in-O
  questions:
    - Mistä herra Silva muistutti kuulijoitaan? | Kalastamaan oppimisesta. | Koulumatkoista. | Suuresta tulvasta.
    - Mitä hänen laukussaan oli? | Korjauspiirustukset. | Valokuvia hänen vaimostaan. | Sillasta irronnut kivi.

contracts:
  title: Sopimuksia
  patterns:
    rights-and-duties:
      name: Oikeudet ja velvollisuudet
      shape:
        - E+lla/llä on oikeus/velvollisuus V O
        - E+n on V+tava/tävä O
      notes: formal-right-with(on_oikeus) formal-duty-with(on_…_-tava)
      forms:
        - noudattaa → on noudatettava
        - maksaa → on maksettava
    remote-condition:
      name: Epätodennäköiseen varautuminen
      shape: mikäli S V , S V
      notes: remote-condition-with(mikäli)
      forms: jos → mikäli
  sentences:
    rights-and-duties.1:
      say: E vuokralaisella=tenant+at | V on=be | S oikeus=right-entitlement>entitled@formal-right-with(on_oikeus) | V2@infinitive-first käyttää=use | O2 puutarhaa=garden | Sb ja=and velvollisuus=duty>obliged@formal-duty-with(on_velvollisuus) | V3@infinitive-first hoitaa=maintain | O3 sitä=it .
      clauses: 2=in-S 3=in-Sb
      also:
        - vuokralaisella on velvollisuus hoitaa puutarhaa ja oikeus käyttää sitä.
        - vuokralaisella on oikeus käyttää ja velvollisuus hoitaa puutarhaa.
      not: vuokralaisella > vuokralainen / vuokralaista / vuokralaiselta @experiencer-case(ADESSIVE)
    rights-and-duties.2:
      say: E kaikkien=all työntekijöiden=employee+PLURAL+GENITIVE | V on=AUXILIARY noudatettava=adhere+must>adhere+require@formal-duty-with(on_noudatettava) | O laboratorion=laboratory+GENITIVE tiukkoja=stringent turvallisuussääntöjä=safety+rule+PLURAL .
      also:
        - kaikkien työntekijöiden on noudatettava tiukkoja laboratorion turvallisuussääntöjä.
        - laboratorion tiukkoja turvallisuussääntöjä on kaikkien työntekijöiden noudatettava.
        - O E V
      not: on noudatettava > ovat noudatettava @word-never-changes(on) / on noudattaa / on noudattava @formal-duty-with(on_noudatettava)
    rights-and-duties.3:
      say: P sopimuksessa=contract+in | V määrätään=stipulate+PASSIVE , | L2 että=that-clause | E2 meidän=we+GENITIVE | V2 on=AUXILIARY maksettava=pay+must@formal-duty-with(on_maksettava) | O2 jokainen=every:jokainen lasku=invoice | T2 kolmenkymmenen=thirty päivän=day kuluessa=within .
      clauses: 2=O
      also:
        - P V , L2 (E2 V2 T2 O2 / O2 E2 V2 T2)
        - P V , L2 T2 E2 V2 O2
        - sopimuksessa määrätään, että meidän on kolmenkymmenen päivän kuluessa maksettava jokainen lasku.
        - P V , L2 O2 V2 T2 ~E2
    rights-and-duties.4:
      say: M ainoana=sole edunsaajana=beneficiary+ESSIVE | E teillä=you:te+POLITE+at | V on=be>have | S oikeus=right-entitlement@formal-right-with(on_oikeus) | V2@infinitive-first ottaa_vastaan=accept:ottaa_vastaan | O2 perintö=inheritance | L3 tai=or | V3 luopua=refuse:luopua | O3 siitä=it+from .
      clauses: 2=in-S 3=beside-2
      also:
        - E (V M) S V2 O2 L3 V3 O3
        - E V S V2 O2 L3 V3 O3 M / E V S M V2 O2 L3 V3 O3
      not: teillä on > te olette / teidän on @experiencer-case(ADESSIVE) / teillä olette @word-never-changes(on)
    rights-and-duties.5:
      say: E jokaisella=every:jokainen osallistujalla=participant+at | V on=be>have | S oikeus=right-entitlement@formal-right-with(on_oikeus) nimettömyyteen=anonymity+to , | O2 jota=RELATIVE+PARTITIVE | E2 tutkijoilla=researcher+PLURAL+at | V2 on=be>have | S2 velvollisuus=duty@formal-duty-with(on_velvollisuus) | V2b suojata=protect .
      clauses: 2=in-S
    remote-condition.1:
      say: L2 mikäli=if:mikäli@remote-condition-with(mikäli) | S2 jompikumpi=any:jompikumpi osapuoli=party-contract | V2 ei=not>fail-to täytä=fulfill | O2 sopimusvelvoitteitaan=contractual+obligation+its , | S sopimus=agreement | V päättyy=end-verb | T välittömästi=immediately:välittömästi .
      also:
        - S V T , L2 S2 V2 O2 / L2 S2 V2 O2 , V S T
        - L2 S2 V2 O2 , S T V
      not: mikäli > mikä / pitäisi / sikäli @remote-condition-with(mikäli)
    remote-condition.2:
      say: L2 mikäli=if:mikäli@remote-condition-with(mikäli) | V2 ette=not+you>fail-to+you maksa=pay>repay | O2 lainaa=loan | M2 takaisin=back>repay | T2 ajoissa=on-time , | R [ sille=it+to ] | V@verb-before-new-subject kertyy=accrue | S@new-subject-last lisäkorkoa=additional+interest-money .
      also:
        - L2 V2 (O2 (M2 T2) / M2 O2 T2) , R V S / R V S , L2 V2 (O2 (M2 T2) / M2 O2 T2) / L2 V2 O2 (M2 T2) , S V
        - S V , L2 V2 O2 (M2 T2) / L2 V2 T2 (O2 M2) , R V S
      not: mikäli ette maksa > pitäisi ette maksa @remote-condition-with(mikäli) / mikäli ette maksatte / mikäli ette maksaa @verb-form-after(ette,STEM)
    remote-condition.3:
      say: M siinä=that:se+in epätodennäköisessä=unlikely tapauksessa=case+in@remote-condition-with(siinä_tapauksessa_että) , | L2 että=that-clause | V2 syntyy=arise:syntyä | S2 kiista=dispute , | S riippumaton=independent asiantuntija=expert | V toimii=act>mediate | C sovittelijana=intermediary:sovittelija+ESSIVE>mediate .
      clauses: 2=in-M
      also: M , L2 (V2 S2) , (S V C / C V S / V S C) / (S V C / C V S) M , L2 (V2 S2)
    remote-condition.4:
      say: L2 mikäli=if:mikäli@remote-condition-with(mikäli) | M2 maalauksen=painting+GENITIVE aitoudesta=authenticity+about | V2@verb-before-new-subject herää=wake-up>arise | S2@new-subject-last epäilyksiä=doubt-noun+PLURAL , | V palautamme=refund-verb+we | O koko=whole hinnan=price .
      also:
        - L2 (V2 S2 M2 / S2 M2 V2) , V O / V O , L2 (M2 V2 S2 / V2 S2 M2)
        - V O , L2 (S2 M2 V2 / S2 V2 M2) / L2 S2 V2 M2 , V O
    remote-condition.5:
      say: L2 mikäli=if:mikäli@remote-condition-with(mikäli) | S2 ostajat=buyer+PLURAL | V2 vetäytyisivät=withdraw+CONDITIONAL | P2 kaupasta=sale+from , | S he=they | V menettäisivät=forfeit+CONDITIONAL | O käsirahansa=deposit+their | M peruuttamattomasti=irrevocably .
      also:
        - L2 S2 V2 P2 , S (V M) O / S2 V (O M) , L2 S V2 P2
        - S2 V (O M) , L2 V2 P2 ~S
        - L2 S V2 P2 , S2 V (O M)
      not: vetäytyisivät > olivat vetäytyä / vetäytymään @form-needed(CONDITIONAL) / vetäytyisimme @verb-agrees
    story.1:
      say: L2 ennen=before kuin=than | S2 herra_Silva=mr-silva | V2 jätti=leave-behind+PAST | O2 kissansa=cat+his | R2 Mialle=mia+to , | S hän=he | V ojensi=hand-verb+PAST | R tälle=this+to>she | O yksityiskohtaisen=detailed sopimuksen=contract .
    story.2:
      say: E kissalla=cat+at | V on=be | S oikeus=right-entitlement>entitled sohvaan=sofa+to , | L2 ja=and | S2 te=you:te+POLITE | V2 olette=be | C2 velvollinen=obliged | V2b tarjoilemaan=serve | O2 aamiaisen=breakfast | T2 viideltä=five+at .
      clauses: 2=main
    story.3:
      say: L2 mikäli=if:mikäli | V2 ette=not+you>fail-to+you herää=wake-up , | S kissa=cat | V ilmaisee=express | O tyytymättömyytensä=grievance+its | M viivytyksettä=delay+without .
    story.4:
      say: S Mia=mia | V totteli=obey+PAST | M tunnollisesti=diligently | L2 eikä=and+not | V2 myöhästynyt=miss+PAST>late | T2 koko=whole viikon=week aikana=during | T2b kertaakaan=time-occasion+even>never .
      clauses: 2=main
    story.5:
      say: L2 kun=when-link | S2 herra_Silva=mr-silva | V2 palasi=return+PAST , | S Mian=mia+GENITIVE>her hämmästyneet=astonished asiakkaat=client+PLURAL | V anelivat=beg+PAST | O häntä=he | V3@infinitive-first pidentämään=prolong | O3 sopimusta=contract .
  questions:
    - Mihin sopimus velvoitti Mian? | Tarjoilemaan aamiaisen viideltä. | Kastelemaan puutarhan. | Soittamaan joka ilta.
    - Miksi asiakkaat halusivat sopimuksen jatkuvan? | Mia oli vihdoin täsmällinen. | Mia oli laskenut hintojaan. | He leikkivät mielellään kissan kanssa.

research:
  title: Tutkimusta
  patterns:
    to-what-extent:
      name: Missä määrin jokin pitää paikkansa
      shape:
        - S V , missä määrin S V
        - S V siinä määrin kuin S V
      notes: extent-with(missä_määrin) extent-with(siinä_määrin_kuin)
    denying-an-inference:
      name: Hätäisen päätelmän torjuminen
      shape:
        - se , että S V , ei tarkoita , että S V
        - siitä ei seuraa , että S V
      notes: deny-inference-with(ei_tarkoita) deny-inference-with(ei_seuraa)
  sentences:
    to-what-extent.1:
      say: P tutkimuksessa=study-noun+in | V tarkastellaan=examine+PASSIVE , | M2@opener-first(missä_määrin) missä=which+in määrin=extent@extent-with(missä_määrin) | S2 unen=sleep-noun+GENITIVE puute=lack-noun | V2 vaikuttaa=affect | O2 kognitiivisiin=cognitive kykyihin=ability+PLURAL .
      clauses: 2=O
      not: missä määrin > mikä määrin / missä määrä / mihin määrin @fixed-expression(missä_määrin)
    to-what-extent.2:
      say: V emme=not+we | T vielä=yet | Vb tiedä=know , | M2 missä=which+in määrin=extent@extent-with(missä_määrin) | S2 melu=noise:melu | V2 haittaa=hinder | O2 valaiden=whale+PLURAL+GENITIVE [ välistä=between:välinen ] viestintää=communication .
      clauses: 2=O
      also: (V Vb T / T V Vb) , M2 S2 V2 O2
    to-what-extent.3:
      say: S hypoteesi=hypothesis | V on=be | C hyödyllinen=useful | M vain=only siinä=that:se+in määrin=extent@extent-with(siinä_määrin_kuin) | L2 kuin=as:kuin>that-clause | O2@topic-first sitä=it | V2 voidaan=can+PASSIVE testata=test-verb .
      also: M L2 O2 V2 , S V C
      not: siinä määrin > se määrin / siihen määrin / siinä määrä @fixed-expression(siinä_määrin)
    to-what-extent.4:
      say: V olin=AUXILIARY+PAST+i aliarvioinut=underestimate+PARTICIPLE | O [ sen=it ] , | M2@opener-first(missä_määrin) missä=which+in määrin=degree@extent-with(missä_määrin) | S2 [ omat=own ] ennakkokäsitykseni=preconception+PLURAL+my | V2 voivat=can vääristää=skew | O2 tuloksia=result+PLURAL .
      clauses: 2=in-O
    to-what-extent.5:
      say: M missä=which+in määrin=extent@extent-with(missä_määrin) | S ennusteidenne=forecast:ennuste+PLURAL+your tarkkuus=accuracy | V riippuu=depend | O paikallisista=local säätiedoista=meteorological+data+ELATIVE ?
      not: riippuu > riippuuko @word-not-needed(-ko) / riippuvat / riippua @verb-agrees
    denying-an-inference.1:
      say: S kahden=two asian=thing+GENITIVE [ välinen=between:välinen ] korrelaatio=correlation | V ei=not tarkoita=mean@deny-inference-with(ei_tarkoita) , | L2 että=that-clause | S2 toinen=other>one | V2 aiheuttaa=cause | O2 toisen=other .
      clauses: 2=O
      not: tarkoita , että > tarkoittaa , että @verb-form-after(ei,STEM) / tarkoita , joka / tarkoita , kuten @that-clause-with(että)
    denying-an-inference.2:
      say: S [ pelkästään=only:pelkästään ] se=it , | L2 että=that-clause>because | S2 arvostettu=eminent professori=professor | V2 kannattaa=support:kannattaa | O2 teoriaa=theory , | V ei=not tarkoita=mean@deny-inference-with(ei_tarkoita) , | L3 että=that-clause | S3 se=it | V3 on=be | C3 oikea=correct .
      clauses: 2=in-S 3=O
    denying-an-inference.3:
      say: S muutos=change-noun | V on=be | C melkein=almost huomaamaton=imperceptible , | L2 mutta=but | M2 siitä=it+from | V2 ei=not seuraa=follow-logically@deny-inference-with(ei_seuraa) , | L3 että=that-clause | V3 voimme=can+we sivuuttaa=ignore | O3 sen=it .
      clauses: 2=main 3=S2
      also: muutos on melkein huomaamaton, mutta ei siitä seuraa, että voimme sivuuttaa sen.
      not: siitä > sitä / siltä / siinä @source-case(ELATIVE)
    denying-an-inference.4:
      say: S näiden=this+PLURAL muinaisesineiden=artifact+PLURAL+GENITIVE löytyminen=find:löytyä+VERBAL_NOUN täältä=here+from | V ei=not todista=prove@deny-inference-with(ei_todista) , | L2 että=that-clause | O2@topic-first ne=they:ne | V2 on=AUXILIARY tehty=make+PASSIVE | P2 täällä=here .
      clauses: 2=O
      also: näiden muinaisesineiden löytyminen täältä ei todista, että ne on täällä tehty.
    denying-an-inference.5:
      say: M näin=so-degree:näin>such niukoista=meager todisteista=evidence+from | V ei=not voi=can>one-general+can päätellä=conclude@deny-inference-with(ei_voi_päätellä) , | L2 että=that-clause | S2 tämä=this lisäaine=food-additive | V2 on=be | C2 vaaraton=harmless .
      clauses: 2=O
      also:
        - V M , L2 S2 V2 C2
        - näin niukoista todisteista ei voi päätellä, että tämä on vaaraton lisäaine.
        - ei näin niukoista todisteista voi päätellä, että tämä lisäaine on vaaraton.
      not: päätellä > päättelee / päättele / päätellään @verb-form-after(voida,INFINITIVE)
    story.1:
      say: S Nina=nina | V mittasi=measure+PAST , | M2 missä=which+in määrin=extent | S2 väri=color | V2 vaikuttaa=influence-verb | O2 mehiläisten=bee+PLURAL+GENITIVE käyttäytymiseen=behavior:käyttäytyminen .
      clauses: 2=O
    story.2:
      say: S hänen=her tuloksensa=result+PLURAL+her | V vaikuttivat=seem+PAST | C yksiselitteisiltä=unequivocal , | L2 koska=because | S2 melkein=almost jokainen=every:jokainen mehiläinen=bee | V2 lensi=fly+PAST | P2 Saran=sara+GENITIVE aidan=fence vieressä=next-to kasvaviin=grow+PARTICIPLE sinisiin=blue kukkiin=flower+PLURAL+to .
    story.3:
      say: S se=it>fact , | L2 että=that-clause | S2 ne=they:ne | V2 kerääntyvät=gather | P2 sinne=there+to , | V ei=not todista=prove , | L3 että=that-clause | S3 ne=they:ne | V3 suosivat=prefer:suosia | O3 sinistä=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V kävi_ilmi=turn-out+PAST , | L2 että=that-clause | S2 Saran=sara+GENITIVE pieni=small tytär=daughter | V2 oli=AUXILIARY+PAST | M2 vaivihkaa=surreptitiously | V2b tarjoillut=serve+PARTICIPLE | R2 mehiläisille=bee+PLURAL+to | O2 sokerivettä=sugar+water .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V tarkisti=revise+PAST | O tutkimusmenetelmiään=methodology+her | L2 ja=and | V2 kiitti=thank+PAST | O2 nuorinta=young+SUPERLATIVE kollegaansa=colleague+her | P2 julkaistussa=publish+PARTICIPLE artikkelissa=article+in .
      clauses: 2=main
  questions:
    - Miksi mehiläiset kerääntyivät aidan viereen? | Lapsi antoi niille sokerivettä. | Ne suosivat sinisiä kukkia. | Siellä ei tuullut.
    - Ketä Nina kiitti artikkelissaan? | Saran tytärtä. | Professoriaan. | Herra Silvaa.

diplomacy:
  title: Diplomatiaa
  patterns:
    softened-disagreement:
      name: Hienovarainen erimielisyys
      shape:
        - mietin , V+isiko/isikö S C
        - ehkä S V , mutta S ei V O
      notes: soften-with(-isi-) soften-with(ehkä)
      forms: auttaa → eikö auttaisi
    tactful-refusal:
      name: Tahdikas kieltäytyminen
      shape:
        - S V+isi mielellään O , mutta valitettavasti S V
        - vaikka S V , S valitettavasti V
      notes: tactful-refusal-with(valitettavasti)
  sentences:
    softened-disagreement.1:
      say: "X kaikella_kunnioituksella=with-all-due-respect : | V mietin=wonder+i , | V2 voisiko=can+CONDITIONAL+QUESTION>may+whether@soften-with(voisiko) | S2 tämä=this taktiikka=tactic | V2b kääntyä=turn>be | M2 jossain_määrin=somewhat | C2 itseään=self>counterproductive vastaan=against>counterproductive ."
      clauses: 2=O
      also:
        - (X V) , V2 S2 (V2b M2) C2
        - (X V) , V2 S2 V2b C2 M2
      not: voisiko > jos voisiko @word-not-needed(jos) / voisikö @vowel-harmony / voisivatko @verb-agrees
    softened-disagreement.2:
      say: V ymmärrän=understand+i | O turhautumisesi=frustration+your , | L2 mutta=but | V2 en=not+i ole=be | C2 varma=certain@soften-with(en_ole_varma) , | V3 toimiko=act+PAST+QUESTION | S3 hän=he | M3 ilkeyttään=malice+because-of+his .
      clauses: 2=main 3=O2
    softened-disagreement.3:
      say: V saatat=may+you | X hyvinkin=quite-possibly | Vb olla=be | C oikeassa=right-person , | L2 mutta=but | V2 eikö=not+QUESTION@soften-with(eikö_…_auttaisi) | S2 sovittelevampi=conciliatory+COMPARATIVE sävy=tone | V2b auttaisi=help+CONDITIONAL | O2 [ meitä=we ] | M2 enemmän=more ?
      clauses: 2=main
      also:
        - V Vb X C , L2 V2 S2 V2b O2 M2 / V X Vb C , L2 V2 O2 V2b M2 S2
        - V X Vb C , L2 V2 S2 V2b M2 O2 / X V Vb C , L2 V2 S2 V2b O2 M2
      not: auttaisi > auttaisiko @word-not-needed(-ko) / auttaa / auttaisivat @one-verb-changes
    softened-disagreement.4:
      say: V näemme=see+we | O asian=matter | M hieman=slightly@soften-with(hieman) toisin=differently , | L2 koska=because | S2 kannattavuus=profitability | V2 ei=not ole=be | C2 ainoa=sole huolenaiheemme=concern+our .
      also: L2 S2 V2 C2 , V O M
    softened-disagreement.5:
      say: X ehkä=perhaps@soften-with(ehkä) | V olen=be+i | C väärässä=mistaken , | L2 mutta=but | S2 nämä=this+PLURAL luvut=figure-number+PLURAL | V2 eivät=not näytä=look-seem>seem | V2b vahvistavan=substantiate+PARTICIPLE | O2 väitettänne=claim-noun+your .
      clauses: 2=main
      also: V X C , L2 S2 V2 V2b O2
      not: vahvistavan > vahvistaa / vahvistavat / vahvistamaan @form-of-word(vahvistaa,vahvistavan)
    tactful-refusal.1:
      say: L2 vaikka=although | V2 arvostankin=appreciate+i+EMPHASIS | O2 anteliasta=generous tarjoustanne=proposition+your , | E minun=i+GENITIVE | V on=AUXILIARY | X valitettavasti=unfortunately>regret@tactful-refusal-with(valitettavasti) | Vb kieltäydyttävä=decline+must .
      also:
        - L2 V2 O2 , X E V Vb / (E V X / X E V) Vb , L2 V2 O2
        - L2 V2 O2 , E V Vb X
      not: valitettavasti > valitettava / peloissani / valittaa @tactful-refusal-with(valitettavasti)
    tactful-refusal.2:
      say: V pahoittelemme=regret+we@tactful-refusal-with(pahoittelemme) , | L2 että=that-clause | E2 meillä=we+at | V2 ei=not ole=be | S2 mahdollisuutta=possibility>able | V2b tukea=subsidize | O2 festivaalianne=festival+your | T2 tänä=this vuonna=year .
      clauses: 2=O
      also:
        - V , L2 (T2 E2 V2 S2 V2b / E2 V2 (T2 S2) V2b / E2 V2 S2 V2b T2) O2
        - pahoittelemme, että meillä ei tänä vuonna ole mahdollisuutta tukea festivaalianne.
    tactful-refusal.3:
      say: V olen=be+i | C liikuttunut=touched | M luottamuksestanne=trust-noun+from+your , | L2 mutta=but | V2 en=not+i | M2 mielelläni=gladly>prefer@soften-with(en_mielelläni) | V2b toimisi=act+CONDITIONAL | C2 välittäjänä=intermediary+ESSIVE .
      clauses: 2=main
      also:
        - V (C M) , L2 (V2 (M2 V2b) / M2 V2 V2b) C2
        - V (C M) , L2 V2 V2b C2 M2
      not: mielelläni toimisi > mielelläni toimisin @one-verb-changes / mielelläsi toimisi / mielellämme toimisi @word-agrees-with(mielelläni,en)
    tactful-refusal.4:
      say: V toimittaisin=edit+CONDITIONAL+i | O antologian=anthology | M mielelläni=gladly , | L2 mutta=but | X2 valitettavasti=unfortunately@tactful-refusal-with(valitettavasti) | S2 aikatauluni=schedule+my | V2 on=be | C2 täynnä=full .
      clauses: 2=main
      also:
        - (V (O M) / M V O) , L2 (X2 S2 V2 / S2 V2 X2) C2
        - (V (O M) / M V O) , L2 (S2 V2 C2 X2 / S2 X2 V2 C2)
    tactful-refusal.5:
      say: L2 vaikka=although | V2 emme=not+we vieroksu=averse:vieroksua | O2 tulevaa=future-adj yhteistyötä=collaboration , | V emme=not+we | X valitettavasti=unfortunately@tactful-refusal-with(valitettavasti) | Vb voi=can | Vc hyväksyä=accept | O näitä=this+PLURAL ehtoja=terms .
      also:
        - L2 V2 O2 , ((X V Vb / V Vb X) Vc O / O V X Vb Vc) / (X V Vb / V (X Vb)) Vc O , L2 V2 O2
        - L2 V2 O2 , V Vb Vc O X
      not: voi hyväksyä > voimme hyväksyä @verb-form-after(emme,STEM) / voi hyväksymme / voi hyväksy @verb-form-after(voida,INFINITIVE)
    story.1:
      say: S Omar=omar , | S2 joka=RELATIVE | V2 piti=consider-regard+PAST | O2 itseään=self | C2 kitaravirtuoosina=guitar+virtuoso+ESSIVE , | V tarjoutui=offer:tarjoutua+PAST | Vb soittamaan=play-music | P Tomin=tom+GENITIVE ravintolassa=restaurant+in | T joka=every ilta=evening .
      clauses: 2=in-S
    story.2:
      say: L2 vaikka=although | V2 arvostankin=value-verb+i+EMPHASIS | O2 tarjoustasi=offer-noun+your , | V en=not+i voisi=can+CONDITIONAL riistää=deprive | R perheeltäsi=family+from+your | O seuraasi=companionship+your .
    story.3:
      say: S se=it>that | V on=be | C huomaavaista=thoughtful , | L2 mutta=but | X2 ehkä=perhaps | M2@manner-before-verb hieman=slightly | V2 yliarvioit=overestimate+you | O2 uhrauksemme=sacrifice+our .
      clauses: 2=main
    story.4:
      say: T lopulta=eventually>finally | S Tom=tom | V tunnusti=confess+PAST , | L2 että=that-clause | S2 Omarin=omar+GENITIVE surumieliset=melancholy laulut=song+PLURAL | V2 olivat=AUXILIARY+PAST | T2 kerran=once | V2b saaneet=get+PARTICIPLE>make | O2 kaksi=two asiakasta=customer | V2c itkemään=cry .
      clauses: 2=O
    story.5:
      say: T nykyään=now:nykyään | S Omar=omar | V soittaa=play-music | Tb vain=only sulkemisaikaan=closing-time+at , | L2 ja=and | S2 vieraat=guest+PLURAL | V2 kaikkoavat=disperse:kaikota | T2 minuuteissa=minute+PLURAL+within .
      clauses: 2=main
  questions:
    - Miksi Tom aluksi kieltäytyi? | Omarin laulut olivat itkettäneet asiakkaita. | Omar halusi liikaa rahaa. | Ravintola oli liian pieni.
    - Milloin Omar nykyään soittaa? | Sulkemisaikaan. | Lounasaikaan. | Vain syntymäpäivinä.

literature:
  title: Kirjallisuutta
  patterns:
    setting-a-scene:
      name: Näkymän maalaaminen
      shape:
        - P V+i S
        - S V+i P , ja S V+i P
      notes: place-first new-subject-last past-with(-i-)
    foreshadowing:
      name: Tulevan ennakoiminen
      shape:
        - S ei V+nut/nyt , että S V+isi O
        - S oli V+va/vä O
      notes: foreshadow-with(-isi-) foreshadow-with(oli_…_-va) literary-form(oli_muistava)
      forms:
        - muuttaa → muuttaisi
        - muistaa → oli muistava
  sentences:
    setting-a-scene.1:
      say: S järvi=lake | V kimmelsi=shimmer+PAST@past-with(-i) | P kuutamossa=moonlight+in , | L2 ja=and | S2 kaukainen=distant kirkonkello=bell | V2 kaikui=echo-verb+PAST | P2 laakson=valley halki=through:halki .
      clauses: 2=main
      also:
        - (S V P / P (V S)) , L2 (S2 V2 P2 / P2 V2 S2) / S2 V2 P2 , L2 S V P
        - järvi kimmelsi kuutamossa, ja kaukainen kirkonkello kaikui halki laakson.
        - P S V , L2 P2 S2 V2 / S V P , L2 P2 S2 V2
      not: kimmelsi > oli kimmeltää / kimmeltänyt @past-with(-i) / kimmelsivät @verb-agrees
    setting-a-scene.2:
      say: P hedelmätarhan=orchard+GENITIVE perällä=end:perä+at | V@verb-before-new-subject seisoi=stand+PAST@existence-with(seisoi) | S@new-subject-last karu=austere talo=house , | P2 jossa=where-link>with | V2 oli=exist+PAST | S2 hutera=rickety puinen=wooden portaikko=staircase .
      clauses: 2=in-S
      also:
        - S , P2 V2 S2 , V P
        - hedelmätarhan perällä seisoi karu talo, jossa oli puinen, hutera portaikko.
      not: perällä seisoi > perälle seisoi / perä seisoi @location-case(ADESSIVE) / perällä seisoivat @verb-agrees
    setting-a-scene.3:
      say: P ulkona=outside-adv | V@verb-before-new-subject puhalsi=blow+PAST | S@new-subject-last myrskytuuli=gale , | L2 kun_taas=whereas>while@whereas-with(kun_taas) | P2 sisällä=inside-adv | S2 matkalaiset=traveler+PLURAL | V2 kyyhöttivät=huddle+PAST | P2b lepattavan=flicker:lepattaa+PARTICIPLE kynttilän=candle ympärillä=around .
      also:
        - (P (V S) / S V P) , L2 (P2 S2 V2 / S2 V2 P2) P2b
        - (P (V S) / S V P) , L2 (P2 V2 S2 P2b / P2 P2b V2 S2 / S2 V2 P2b P2) / (P2 S2 V2 / S2 V2 P2) P2b , L2 P V S
    setting-a-scene.4:
      say: P korkealla=high-adv>high | Pb nukkuvan=sleep+PARTICIPLE kaupungin=town yllä=over:yllä@postposition-takes-case(yllä,GENITIVE) | V@verb-before-new-subject istui=perch+PAST | S yksinäinen=solitary pöllö=owl | Pc koristeellisella=ornate rautaparvekkeella=iron+balcony+on .
      also:
        - P Pb (S V Pc / (Pc V) S) / S V (Pc P-Pb) / Pc P Pb V S
        - Pb P V S Pc / Pc V S P Pb
    setting-a-scene.5:
      say: S vuorovesi=tide | V oli=be+PAST laskemassa=ebb+PROGRESSIVE@progressive-with(-massa) , | L2 ja=and | S2 tyhjä=empty satama=harbor | V2 tuoksui=smell+PAST | C2 suolalta=salt+ABLATIVE .
      clauses: 2=main
      also: S2 V2 C2 , L2 S V
      not: suolalta > suolasta / suolan / suolassa @verb-takes-case(tuoksua,ABLATIVE)
    foreshadowing.1:
      say: V eipä=not+EMPHASIS | S hän=she | Vb aavistanut=know:aavistaa+PAST , | L2 että=that-clause | S2 tämä=this pikkuseikka=trifle | V2 muuttaisi=change+CONDITIONAL@foreshadow-with(muuttaisi) | O2 hänen=her elämänsä=life+her suunnan=course-direction .
      clauses: 2=O
      also: eipä hän aavistanut, että tämä pikkuseikka muuttaa hänen elämänsä suunnan.
      not: muuttaisi > muuttuisi @transitive-pair(muuttua,muuttaa) / olisi muuttaa @foreshadow-with(muuttaisi) / muuttaisivat @verb-agrees
    foreshadowing.2:
      say: T vuosia=year+PLURAL myöhemmin=later | S hän=he | V oli=AUXILIARY+PAST muistava=remember+FUTURE@foreshadow-with(oli_muistava) | O naisen=woman+GENITIVE>her arvoituksellisen=inscrutable hymyn=smile-noun | L2 ja=and | T2 vihdoin=finally | V2 ymmärtävä=understand+FUTURE | O2 sen=its merkityksen=meaning .
      clauses: 2=main
      also:
        - T S V O L2 V2 (T2 O2) / S V (T O) L2 (T2 V2) O2
        - (T S V O / S V (T O)) L2 V2 O2 T2
        - hän oli vuosia myöhemmin muistava naisen arvoituksellisen hymyn ja vihdoin ymmärtävä sen merkityksen.
    foreshadowing.3:
      say: S kukaan=anyone>nobody meistä=we+from | V ei=not | T silloin=at-that-time | Vb aavistanut=suspect:aavistaa+PAST , | L2 että=that-clause | S2 lempeä=gentle sade=rain | V2 enteili=herald+PAST@foreshadow-with(enteili) | O2 vuosisadan=century+GENITIVE tulvaa=flood .
      clauses: 2=O
      also:
        - (S V Vb T / T S V Vb / T V S Vb / V S T Vb) , L2 S2 V2 O2
        - meistä kukaan ei silloin aavistanut, että lempeä sade enteili vuosisadan tulvaa.
        - silloin meistä kukaan ei aavistanut, että lempeä sade enteili vuosisadan tulvaa.
      not: ei silloin aavistanut > silloin aavisti @negative-concord(kukaan) / ei silloin aavisti @past-negation-with(ei_aavistanut) / emme silloin aavistanut @verb-agrees
    foreshadowing.4:
      say: S se=it | V oli=AUXILIARY+PAST oleva=be+FUTURE@foreshadow-with(oli_oleva) | C heidän=their viimeinen=last yhteinen=together:yhteinen kesänsä=summer+their | T ennen=before [ heidän=their ] perheidensä=family+PLURAL+their välirikkoa=rift .
      also:
        - T S V C
        - se oli heidän viimeinen yhteinen kesänsä ennen heidän perheidensä välirikkoa.
        - se olisi heidän viimeinen yhteinen kesänsä ennen heidän perheidensä välirikkoa.
      not: oleva > olemaan / on / olisi @foreshadow-with(oli_oleva)
    foreshadowing.5:
      say: S aika=time | V osoittaisi=show:osoittaa+CONDITIONAL>vindicate@foreshadow-with(osoittaisi) | T lopulta=eventually , | L2 että=that-clause | V2 olin=be+PAST+i | C2 oikeassa=right-person>vindicate , | L3 mutta=but | T3 sinä=that:se+ESSIVE iltana=evening | O3@topic-before-comment varoitukseeni=warning+to+my | V3 vastattiin=answer+PASSIVE+PAST>receive | M3 pilkalla=derision+with .
      clauses: 2=O 3=main
      also: (S (V T) / T S V) , L2 V2 C2 , L3 (T3 O3 V3 M3 / O3 V3 (T3 M3))
    story.1:
      say: S sumu=fog | V lepäsi=lie:levätä+PAST | P joen=river yllä=over:yllä , | L2 ja=and | S2 lohduton=forlorn hahmo=figure-person | V2 istui=sit+PAST | V2b odottamassa=wait | O2 viimeistä=last bussia=bus .
      clauses: 2=main
    story.2:
      say: S se=it | V oli=be+PAST | C Leo=leo , | S2 joka=RELATIVE | V2 murehti=brood+PAST | O2 romaania=novel , | O3 jonka=RELATIVE+OBJECT | S3 yhdeksän=nine kustantajaa=publisher | V3 oli=AUXILIARY+PAST | T3 jo=already | V3b hylännyt=reject+PARTICIPLE .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S hän=he | V jätti=leave-behind+PAST | O käsikirjoituksen=manuscript | P penkille=bench+on | V2@infinitive-first aavistamatta=know:aavistaa+without>not+know , | L3 että=that-clause | S3 se=it | V3 tulisi=come+CONDITIONAL>return takaisin=back>return | T3 viikon=week kuluessa=within .
      clauses: 3=O2
    story.4:
      say: S bussinkuljettaja=bus+driver | V löysi=find+PAST | O sen=it , | V2 luki=read+PAST | O2 sen=it | T2 yhdessä_yössä=overnight | L3 ja=and | V3 antoi=give+PAST>hand-verb | O3 sen=it | R3 tyttärelleen=daughter+to+his , | S4 joka=RELATIVE | V4 oli=be+PAST | C4 kustannustoimittaja=editor .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S se=it | V palasi=return+PAST | M mukanaan=with:mukana sopimus=contract ja=and kuljettajan=driver+GENITIVE lappu=note , | P2 jossa=where-link | V2 vaadittiin=demand+PASSIVE+PAST | O2 jatko-osaa=sequel .
      clauses: 2=in-M
  questions:
    - Mihin Leo jätti käsikirjoituksensa? | Penkille. | Bussiin. | Kirjastoon.
    - Kuka kustannustoimittaja oli? | Kuljettajan tytär. | Kuljettajan vaimo. | Mian ystävä.

layers:
  title: Kerroksia
  patterns:
    nested-clauses:
      name: Ajatus ajatuksen sisällä
      shape: S V , että S , joka V O , V O
      notes: nested-clauses relative-word-form
    the-aside:
      name: Sivuhuomautus
      shape: S on , kuten S V , C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V epäilen=suspect+i , | L2 että=that-clause | S2 mies=man , | S3 joka=RELATIVE@nested-clauses | V3 myi=sell+PAST | R3 meille=we+to | O3 tämän=this antiikkikellon=antique+clock , | V2 sepitti=fabricate+PAST | O2 koko=whole tarinan=story sen=its alkuperästä=origin+about .
      clauses: 2=O 3=in-S2
      also:
        - V , L2 S2 , S3 V3 O3 R3 , V2 O2
        - V , L2 S2 , S3 R3 V3 O3 , V2 O2
      not: joka > jonka / jota / jotka @relative-word-form
    nested-clauses.2:
      say: S kuraattori=curator | V myönsi=admit+PAST , | L2 että=that-clause | S2 maljakko=vase , | O3 jonka=RELATIVE+OBJECT@nested-clauses | S3 museo=museum | V3 oli=AUXILIARY+PAST ostanut=buy+PARTICIPLE , | V2 oli=be+PAST | C2 jäljennös=copy-imitation .
      clauses: 2=O 3=in-S2
    nested-clauses.3:
      say: V tiedätkö=know+you+QUESTION , | V2 ovatko=be+QUESTION>be+whether | S2 [ ne=that:se+PLURAL ] kuljettajat=driver+PLURAL , | S3 joiden=whose-link+PLURAL@nested-clauses rekat=truck+PLURAL | V3 törmäsivät=collide+PAST | T3 eilen=yesterday , | T2 yhä=still | P2 sairaalassa=hospital+in ?
      clauses: 2=O 3=in-S2
      also:
        - V , V2 S2 , S3 T3 V3 , T2 P2 / V , V2 S2 T2 P2 , S3 V3 T3
        - V , V2 S2 , S3 (V3 T3) , P2 T2
      not: joiden > jonka / jotka / joita @relative-word-form
    nested-clauses.4:
      say: V olen=be+i | C iloinen=glad , | L2 että=that-clause | A2@topic-first luvusta=chapter+from , | O3 jota=RELATIVE+PARTITIVE@nested-clauses | S3 kustannustoimittajani=editor+my | V3 piti=consider-regard+PAST | C3 tarpeettomana=superfluous+ESSIVE , | V2 tuli=come+PAST>become | C2 lukijoiden=reader+PLURAL+GENITIVE suosikki=favorite .
      clauses: 2=O 3=in-A2
      not: jota > joka / josta / joita @relative-word-form
    nested-clauses.5:
      say: S lääkärit=doctor+PLURAL | V varoittavat=warn , | L2 että=that-clause | S2 ihmiset=people , | S3 jotka=RELATIVE+PLURAL@nested-clauses | V3 nukkuvat=sleep | M3 liian=too vähän=little-amount , | V2 ovat=be | C2 alttiimpia=prone+COMPARATIVE | M2 infektioille=infection:infektio+PLURAL+to .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 V3 M3 , V2 M2 C2
    the-aside.1:
      say: O@topic-first päätös=decision | V tehtiin=make+PASSIVE+PAST , | X@aside-after-phrase [ se=it ] täytyy=must@extra-information sanoa=say , | M liian=too nopeasti=quickly ja=and ilman=without [ mitään=any:mikään ] neuvotteluja=consultation+PLURAL .
      also:
        - O , X , V M / O V M , X / X , O V M
        - päätös tehtiin, se täytyy sanoa, ilman mitään neuvotteluja ja liian nopeasti.
        - se täytyy sanoa, päätös tehtiin ilman mitään neuvotteluja ja liian nopeasti.
        - päätös, se täytyy sanoa, tehtiin ilman mitään neuvotteluja ja liian nopeasti.
      not: sanoa > sanottu / sanotaan / sanoo @verb-form-after(täytyy,INFINITIVE)
    the-aside.2:
      say: S isoveljeni=older-brother+my , | S2 joka=RELATIVE@extra-information | X2 muuten=incidentally | V2 inhoaa=abhor | O2 pitkiä=long puheita=speech+PLURAL , | V puhui=speak+PAST | T@duration-after-verb melkein=almost kaksi=two tuntia=hour .
      clauses: 2=in-S
      also: S , S2 V2 X2 O2 , V T
    the-aside.3:
      say: S vuoristotie=mountain+road | V on=be , | L2 kuten=as@extra-information | X2@adverb-before-verb luultavasti=probably | V2 muistatte=remember+you+POLITE , | T talvella=winter+in | C tunnetusti=notoriously petollinen=treacherous .
      also:
        - (S V , L2 X2 V2 , / S , L2 X2 V2 , V / L2 X2 V2 , S V) (T C) / S V (T C) , L2 X2 V2 / T S V , L2 X2 V2 , C / L2 X2 V2 , T S V C
        - (S V , L2 V2 X2 , / S , L2 V2 X2 , V / L2 V2 X2 , S V) (T C)
        - vuoristotie on, kuten luultavasti muistatte, tunnetusti talvella petollinen.
        - kuten luultavasti muistatte, vuoristotie on tunnetusti talvella petollinen.
      not: kuten > kuinka / miten / kuka @word-needed(kuten)
    the-aside.4:
      say: S hänen=her yhdennäköisyytensä=resemblance+her äitinsä=mother+her kanssa=with | V on=be , | X@aside-after-phrase enkä=and+not+i@extra-information liioittele=exaggerate , | C suorastaan=really:suorastaan aavemainen=uncanny .
      also: S , X , V C / S V C , X
      not: enkä liioittele > enkä liioittelen / enkä liioitella @verb-form-after(enkä,STEM) / eikä liioittelen @person-ending-on(ei)
    the-aside.5:
      say: S menetelmämme=method+our , | L2 jos=if@extra-information | O2@topic-first sitä=it | V2 voi=can>one-general+can | V2b kutsua=call-name | C2 menetelmäksi=method+TRANSLATIVE , | V oli=be+PAST | T aluksi=at-first | C melko=rather sattumanvarainen=haphazard .
      also:
        - S , L2 O2 (V2 (V2b C2) / C2 V2 V2b) , V (T C) / T S , L2 O2 (V2 V2b C2 / C2 V2 V2b) , V C / (S V T / T S V) C , L2 O2 (V2 V2b C2 / C2 V2 V2b)
        - S V , L2 O2 (V2 V2b C2 / C2 V2 V2b) , T C
    story.1:
      say: S Leo=leo | V pelkäsi=fear-verb+PAST , | L2 että=that-clause | S2 ystävät=friend+PLURAL , | S3 jotka=RELATIVE+PLURAL | V3 olivat=AUXILIARY+PAST olleet=be+PARTICIPLE | C3 hänen=his hahmojensa=character-story+PLURAL+his esikuvina=model-original+PLURAL>inspire , | V2 paheksuisivat=resent+CONDITIONAL | O2 muotokuviaan=portrait+PLURAL+their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S romaani=novel | V kuvaili=describe+PAST , | X@aside-after-phrase se=it täytyy=must myöntää=admit , | O kaikki=all heidän=their omituisuutensa=idiosyncrasy+PLURAL+their | M yksityiskohtaisesti=in-detail .
    story.3:
      say: M Leon=leo+GENITIVE>his tyrmistykseksi=consternation+TRANSLATIVE | S rouva_Novak=ms-novak , | Sb@aside-after-phrase kopean=haughty kuningattaren=queen+GENITIVE esikuva=model-original , | V pyysi=ask-request+PAST | Vb saada=may-allowed tavata=meet>see | O hänet=he .
    story.4:
      say: X mielestäni=mind+from+my>i+think | S kuningatar=queen , | O2 jota=RELATIVE+PARTITIVE | S2 kaikki=everyone | V2 kutsuvat=call-name | C2 vaikeaksi=difficult , | V on=be | C ainoa=sole järkevä=sensible hahmonne=character-story+your .
      clauses: 2=in-S
    story.5:
      say: T sitten=then | S hän=she | V ojensi=hand-verb+PAST | R Leolle=leo+to>he | M ilman=without moitteen=reproach+GENITIVE sanaa=word | O luettelon=list neljästäkymmenestä=forty kirjoitusvirheestä=spelling+mistake+of .
  questions:
    - Mitä mieltä rouva Novak oli kuningattaresta? | Tämä oli järkevä. | Tämä oli julma. | Tämä oli tylsä.
    - Mitä hän antoi Leolle? | Luettelon virheistä. | Asianajajansa kirjeen. | Kirjan signeerattavaksi.

near-misses:
  title: Läheltä piti
  patterns:
    deciding-factor:
      name: Mikä ratkaisi kaiken
      shape: ilman M+a/ä S olisi V+nut/nyt
      notes: were-it-not-with(ilman) preposition-takes-case(ilman,PARTITIVE) unreal-result-with(-isi-)
    on-the-verge:
      name: Juuri tapahtumaisillaan
      shape:
        - S on C+n partaalla
        - S on V+maisillaan/mäisillään
      notes: on-the-verge-with(partaalla) on-the-verge-with(-maisillaan)
      forms:
        - nuhdella → olin nuhtelemaisillani
        - selvittää → ovat selvittämäisillään
  sentences:
    deciding-factor.1:
      say: M ilman=without>not+for@were-it-not-with(ilman) vuotuista=annual avustusta=subsidy | O@topic-before-comment teatteri=theater | V olisi=AUXILIARY+CONDITIONAL | Vb suljettu=close+PASSIVE | T [ jo=already ] kauan_sitten=long-ago .
      also:
        - M O V T Vb / O V (Vb T) M / O V M Vb T
        - O V T Vb M / O V M T Vb / M V O Vb T
        - ilman vuotuista avustusta teatteri olisi jo suljettu kauan sitten.
      not: olisi suljettu > oli suljettu / on suljettu @form-needed(CONDITIONAL) / olisi sulkea @verb-form-after(olisi,PARTICIPLE)
    deciding-factor.2:
      say: M ilman=without>not+for@were-it-not-with(ilman) viisasta=wise neuvoanne=counsel+your | V olisin=AUXILIARY+CONDITIONAL+i | Vb allekirjoittanut=sign+PARTICIPLE | O [ sen=that:se ] sopimuksen=contract .
      also: V Vb O M / V M Vb O
      not: viisasta neuvoanne > viisas neuvonne / viisaan neuvonne @preposition-takes-case(ilman,PARTITIVE) / viisas neuvoanne @adjective-agrees
    deciding-factor.3:
      say: M ilman=without>not+for@were-it-not-with(ilman) päivittäistä=daily tiskiurakkaa=dishes:tiski+drudgery:urakka | S työni=job+my | V olisi=be+CONDITIONAL | C täydellinen=perfect .
      also: S V (C M)
    deciding-factor.4:
      say: M ilman=without@were-it-not-with(ilman) maalivahtimme=goalkeeper+our huomattavaa=remarkable:huomattava ketteryyttä=agility | V olisimme=AUXILIARY+CONDITIONAL+we hävinneet=lose-game+PARTICIPLE | O loppuottelun=final-match .
      also:
        - V O M
        - olisimme ilman maalivahtimme huomattavaa ketteryyttä hävinneet loppuottelun.
      not: olisimme hävinneet > olimme hävinneet @form-needed(CONDITIONAL) / olisimme hävinnyt @plural-form / olisimme hävitä @verb-form-after(olisimme,PARTICIPLE)
    deciding-factor.5:
      say: M ilman=without>if+not+for@were-it-not-with(ilman) hänen=his ujouttaan=timidity+his | S kaikki=everyone | V tietäisivät=know+CONDITIONAL | O hänen=his musiikillisesta=music:musiikillinen lahjakkuudestaan=aptitude+about+his .
      also:
        - S V O M
        - S V M O
    on-the-verge.1:
      say: S yritys=company | V oli=be+PAST | C romahduksen=collapse-noun+GENITIVE partaalla=verge+on@on-the-verge-with(partaalla) , | L2 kun=when-link | S2 [ eräs=INDEFINITE ] hyväntekijä=philanthropist | V2 maksoi=pay+PAST | O2 sen=its velat=debt+PLURAL .
      also:
        - L2 S2 V2 O2 , S V C / L2 S V C , S2 V2 O2
        - S2 V2 O2 , L2 S V C
      not: romahduksen partaalla > romahdus partaalla / romahdusta partaalla / partaalla romahdus @postposition-takes-case(partaalla,GENITIVE)
    on-the-verge.2:
      say: S nämä=this+PLURAL joet=river+PLURAL | V kuhisivat=teem+PAST | T ennen=formerly | O kaloja=fish+PLURAL , | S2 jotka=RELATIVE+PLURAL | V2 ovat=be | T2 nyt=now | C2 sukupuuton=extinction+GENITIVE partaalla=verge+on@on-the-verge-with(partaalla) .
      clauses: 2=in-O
      also:
        - (S (V T) / T S V) O , S2 (V2 T2) C2
        - S T V O , S2 (V2 T2) C2 / (S V T / T S V) O , S2 V2 C2 T2
    on-the-verge.3:
      say: V olin=be+PAST+i | T [ juuri=just ] | Vb nuhtelemaisillani=rebuke+about-to>rebuke+verge@on-the-verge-with(-maisillani) | O avustajaani=assistant+my , | L2 kun=when-link | V2 huomasin=notice+PAST+i | O2 [ oman=own ] virheeni=mistake+my .
      also:
        - L2 V2 O2 , V T Vb O / (T L2 V / L2 V T) Vb O , V2 O2
        - T V Vb O , L2 V2 O2 / V2 O2 , (T L2 V / L2 V T) Vb O
      not: nuhtelemaisillani > nuhtelemaisillaan / nuhtelemaisillasi @word-agrees-with(nuhtelemaisillani,olin) / nuhtelemaan @on-the-verge-with(-maisillani)
    on-the-verge.4:
      say: T vuosien=year+PLURAL+GENITIVE arvailun=conjecture jälkeen=after | S tutkijat=scientist+PLURAL | V ovat=be | Vb selvittämäisillään=unravel+about-to>unravel+verge@on-the-verge-with(-mäisillään) | O arvoituksen=mystery .
      also:
        - S V T Vb O / S V Vb O T
        - T V S Vb O
      not: selvittämäisillään > selvittämäisillämme @word-agrees-with(selvittämäisillään,tutkijat) / selvittämään @on-the-verge-with(-mäisillään) / selvittämaisillaan @vowel-harmony
    on-the-verge.5:
      say: S hän=she | V oli=be+PAST | C niin=so-degree riemuissaan=elated | M uutisesta=news+from , | L2 että=that-clause | S2 [ hän=she ] | V2 oli=be+PAST | C2 kyynelten=tear+PLURAL+GENITIVE partaalla=verge+on@on-the-verge-with(partaalla) .
      also:
        - S V M C , L2 S2 V2 C2
        - M S V C , L2 S2 V2 C2
    story.1:
      say: S Tom=tom | V oli=be+PAST | Vb nukahtamaisillaan=fall-asleep+about-to>fall-asleep+verge , | L2 kun=when-link | S2 hänen=his koiransa=dog+his | V2 alkoi=begin+PAST haukkua=bark | M2 hysteerisesti=hysterically .
    story.2:
      say: L2 koska=because | S2 hän=he | V2 ei=not>unable kyennyt=can:kyetä+PAST>unable rauhoittamaan=calm-verb | O2 eläintä=animal , | S hän=he | V seurasi=follow+PAST | O sitä=it | M vastahakoisesti=reluctantly | P ravintolaan=restaurant+to .
    story.3:
      say: P keittiössä=kitchen+in | S kuumalle=hot liedelle=stove+on jäänyt=stay+PARTICIPLE kärventynyt=singe:kärventyä+PARTICIPLE pyyhe=towel | V oli=be+PAST | Vb syttymäisillään=catch-fire+about-to .
    story.4:
      say: M ilman=without>not+for sankarillista=heroic koiraansa=dog+his | S Tom=tom | V olisi=AUXILIARY+CONDITIONAL menettänyt=lose+PARTICIPLE | O kaiken=everything .
    story.5:
      say: S sankari=hero-brave | V oli=AUXILIARY+PAST | L kuitenkin=however | Vb sivuuttanut=ignore+PARTICIPLE | O lieden=stove | L2 ja=and | V2 katseli=gaze+PAST | M2 kaihoisasti=wistfully | O2 jääkaappia=refrigerator .
      clauses: 2=main
  questions:
    - Mikä oli syttymäisillään? | Pyyhe. | Verho. | Ruokalista.
    - Mikä koiraa oikeasti kiinnosti? | Jääkaappi. | Savu. | Ulkona oleva kissa.

economy:
  title: Sanoja säästäen
  patterns:
    leaving-out-repeats:
      name: Toiston jättäminen pois
      shape: S V O ja S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: Viittaaminen järjestyksessä
      shape: … ja … , edellinen C ja jälkimmäinen C
      notes: former-latter-with(edellinen,jälkimmäinen)
      forms:
        - edellinen → edellisessä
        - jälkimmäinen → jälkimmäisessä
  sentences:
    leaving-out-repeats.1:
      say: S jotkut=some:jotkut [ ihmiset=people ] | V löytävät=find | O onnen=happiness | P spontaaniudesta=spontaneity+from , | S2 toiset=other+PLURAL@repeat-left-out | L2@linker-after-subject [ taas=whereas:taas>and ] | P2 huolella=carefully:huolella suunnitellusta=plan-verb:suunnitella+PARTICIPLE rutiinista=routine+from .
      clauses: 2=main
      also: S V P O , S2 L2 P2
      not: toiset > toisia / toisten / toisille @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: E pikkusiskollani=younger-sister+at+my | V on=be>have | S lahjoja=knack | M tieteeseen=science+for | L2 ja=and | E2 minulla=i+at@repeat-left-out | M2@focus-last ruoanlaittoon=cooking+for .
      clauses: 2=main
      also:
        - E2 V S M2 L2 E M
        - E V S M , E2 M2 ~L2
      not: minulla > minä / minua / minun @experiencer-case(ADESSIVE)
    leaving-out-repeats.3:
      say: S ensimmäinen=first kriitikko=critic | V kutsui=call-name+PAST | O romaania=novel | C lyyriseksi=lyrical+TRANSLATIVE , | S2 toinen=second@repeat-left-out | C2 tunteelliseksi=sentimental+TRANSLATIVE | L3 [ ja=and ] | S3 kolmas=third | C3 pitkäveteiseksi=tedious+TRANSLATIVE .
      clauses: 2=main 3=main
      not: tunteelliseksi > tunteellinen / tunteellista / tunteellisena @complement-case(TRANSLATIVE)
    leaving-out-repeats.4:
      say: V varasimme=allot+PAST+we | R esitykselle=presentation+to | O kaksi=two tuntia=hour | L2 ja=and | R2 kysymyksille=question+PLURAL+to@repeat-left-out | O2 vain=only kymmenen=ten minuuttia=minute .
      clauses: 2=main
      also:
        - (V (R O) / R V O) L2 (R2 O2)
        - (V (R O) / R V O) , (R2 O2) ~L2
    leaving-out-repeats.5:
      say: S hän=she | V olisi=AUXILIARY+CONDITIONAL voinut=can+PARTICIPLE teeskennellä=feign | O sairasta=sick>illness | V2@infinitive-first välttääkseen=avoid+so-that | O2 kokouksen=meeting , | L3 mutta=but | V3 päätti=decide+PAST>choose | M3 toisin=differently>not@stand-in-word(toisin) .
      clauses: 3=main
      also: (V2 O2) S V O , L3 V3 M3 / S V O O2 V2 , L3 V3 M3
    former-and-latter.1:
      say: E minulla=i+at | V on=be>have | S kissa=cat ja=and koira=dog , | S2 edellinen=former-first@former-latter-with(edellinen,jälkimmäinen) | C2 laiska=lazy | L3 [ ja=and ] | S3 jälkimmäinen=latter | C3 energinen=energetic .
      clauses: 2=main 3=main
      also:
        - E V S , S3 C3 L3 S2 C2
        - minulla on koira ja kissa, edellinen energinen ja jälkimmäinen laiska.
        - minulla on koira ja kissa, jälkimmäinen laiska ja edellinen energinen.
      not: edellinen > entinen @word-for-this-sense(edellinen,entinen) / edellistä / edellisen @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: P päärakennuksessa=main+building+in | V on=exist>have | S kaksikymmentä=twenty | L2 ja=and | P2 lisärakennuksessa=annex+in | X2@aside-after-phrase [ vastaavasti=respectively:vastaavasti ] | S2@focus-last kaksitoista=twelve huonetta=room@repeat-left-out .
      clauses: 2=main
      also:
        - päärakennuksessa on kaksikymmentä huonetta ja lisärakennuksessa vastaavasti kaksitoista.
        - päärakennuksessa on kaksikymmentä huonetta ja vastaavasti lisärakennuksessa kaksitoista.
        - P V S L2 X2 P2 S2
    former-and-latter.3:
      say: L2 jos=if | E2 [ minun=i+GENITIVE ] | V2 täytyy=must valita=choose | M2 imartelun=flattery ja=and rehellisen=candid kritiikin=criticism välillä=between , | V valitsen=choose+i>prefer+i | O jälkimmäisen=latter@former-latter-with(edellinen,jälkimmäinen) .
      also: V O , L2 E2 V2 M2
      not: jälkimmäisen > myöhemmän @word-for-this-sense(jälkimmäinen,myöhempi) / jälkimmäinen / jälkimmäiseen @object-marker(-n)
    former-and-latter.4:
      say: S heidän=their poikansa=son+their ja=and tyttärensä=daughter+their | V opiskelevat=study , | S2 edellinen=former-first>respectively@former-latter-with(edellinen,jälkimmäinen) | O2@object-after-subject eläintiedettä=zoology | L3 [ ja=and ] | S3 jälkimmäinen=latter>respectively | O3@object-after-subject antropologiaa=anthropology .
      clauses: 2=main 3=main
      also: S V , S3 O3 L3 S2 O2
    former-and-latter.5:
      say: V harkitsimme=consider+PAST+we | O sekä=both:sekä@fixed-pair(sekä,että) puuta=wood että=and:että terästä=steel , | L2 mutta=but | S2 vain=only jälkimmäinen=latter@former-latter-with(edellinen,jälkimmäinen) | V2 oli=be+PAST | C2 riittävän=sufficiently kestävää=durable .
      clauses: 2=main
      also: V O , L2 C2 V2 S2
      not: jälkimmäinen > myöhempi @word-for-this-sense(jälkimmäinen,myöhempi) / jälkimmäisen / jälkimmäiseen @subject-case(NOMINATIVE)
    story.1:
      say: S Tom=tom ja=and Omar=omar | V osallistuivat=take-part+PAST | O keittokilpailuun=soup+contest , | S2 edellinen=former-first | M2@manner-after-subject itsevarmasti=confidently | L3 ja=and | S3 jälkimmäinen=latter | M3@manner-after-subject vahingossa=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V toi=bring+PAST | O mahtavan=formidable kokoelman=collection harvinaisia=rare mausteita=spice+PLURAL | L2 ja=and | S2 Omar=omar | O2@object-after-subject yhden=one ainoan=sole sipulin=onion .
      clauses: 2=main
    story.3:
      say: M kaikkien=everyone+GENITIVE hämmästykseksi=amazement+TRANSLATIVE | S kokki=cook-noun | V sijoittui=finish-rank+PAST | C toiseksi=second | L2 ja=and | S2 opettaja=teacher | C2 ensimmäiseksi=first .
      clauses: 2=main
    story.4:
      say: S Omar=omar | V huomasi=notice+PAST>discover | M kauhistuneena=aghast+ESSIVE , | L2 että=that-clause | S2 hän=he | V2 oli=AUXILIARY+PAST kantanut=carry+PARTICIPLE | R2 tuomareille=judge-contest+PLURAL+to | O2 Tomin=tom+GENITIVE varakattilan=spare+pot .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V suhtautui=act:suhtautua+PAST>be | M jalomielisesti=magnanimous | O siihen=it+to , | L2 että=that-clause | V2 hävisi=lose-game+PAST | R2 itselleen=self+to , | L3 joten=so | S3 hän=he | V3 piti=keep+PAST | O3 mitalin=medal | L4 ja=and | S4 Omar=omar | O4@object-after-subject kukat=flower+PLURAL .
      clauses: 2=in-O 3=main 4=main
  questions:
    - Miksi Omar voitti? | Hän tarjoili vahingossa Tomin keittoa. | Hän käytti harvinaisia mausteita. | Tuomarit rakastivat sipulia.
    - Mitä Omar sai pitää? | Kukat. | Mitalin. | Kattilan.

the-last-word:
  title: Viimeinen sana
  patterns:
    conceding-then-returning:
      name: Myönnytys ja paluu omaan kantaan
      shape:
        - S V tosin C , mutta S V silti
        - on totta , että S V , mutta S V
      notes: concede-return-with(tosin,mutta)
    all-the-more:
      name: Syy, joka vahvistaa asiaa
      shape: S V sitäkin C+mpi , koska S V
      notes: all-the-more-with(sitäkin) form-needed(COMPARATIVE)
      forms:
        - merkittävä → sitäkin merkittävämpi
        - paljon → sitäkin enemmän
  sentences:
    conceding-then-returning.1:
      say: S menetelmä=method | V on=be | X tosin=admittedly@concede-return-with(tosin,mutta) | C vanhentunut=outmoded , | L2 mutta=but | S2 [ se=it ] | V2 toimii=work-function | T2 yhä=still | M2 paremmin=well+COMPARATIVE kuin=than mikään=any:mikään muu=other:muu .
      clauses: 2=main
      also: (S (V X) / X S V) C , L2 (S2 (V2 T2) / T2 S2 V2) M2
      not: mutta > vaan @word-for-this-sense(mutta,vaan) / että / vai @concede-return-with(tosin,mutta)
    conceding-then-returning.2:
      say: V on=be | C totta=true@concede-return-with(on_totta,mutta) , | L2 että=that-clause | O2@topic-first monet=many tehtävät=task+PLURAL | V2 voidaan=can+PASSIVE automatisoida=automate , | L3 mutta=but | S3 inhimillinen=human harkintakyky=judgment | V3 on=be>remain | T3 yhä=still>remain | C3 tärkeintä=paramount:tärkein .
      clauses: 2=S 3=main
      also:
        - (V C) , L2 O2 V2 , L3 (S3 V3 T3 C3 / C3 V3 T3 S3)
        - V C , L2 O2 V2 , L3 (T3 S3 V3 C3 / S3 T3 V3 C3)
    conceding-then-returning.3:
      say: S hän=he | V saattaa=may@concede-return-with(saattaa,mutta) olla=be | C erakko=recluse , | L2 mutta=but | S2 [ hän=he ] | V2 ei=not ole=AUXILIARY | T2 koskaan=ever>never | V2b kieltäytynyt=refuse+PARTICIPLE | V2c auttamasta=help | O2 naapuria=neighbor .
      clauses: 2=main
      also:
        - (S V C / C S V) , L2 (S2 V2 (T2 V2b) / T2 S2 V2 V2b) V2c O2
        - hän saattaa olla erakko, mutta hän ei koskaan ole kieltäytynyt auttamasta naapuria.
      not: auttamasta > auttaa / auttamaan / auttanut @fixed-pair(kieltäytyä,-masta)
    conceding-then-returning.4:
      say: V myönnän=concede+i@concede-return-with(myönnän,mutta) , | L2 että=that-clause | V2 olit=be+PAST+you | C2 väsynyt=tired , | L3 mutta=but | S3 se=it>that | V3 ei=not oikeuta=excuse-verb | O3 väheksyviä=disparaging huomautuksiasi=remark+PLURAL+your .
      clauses: 2=O 3=main
      also:
        - V , L2 V2 C2 , L3 O3 S3 V3
        - myönnän, että olit väsynyt, mutta ei se oikeuta väheksyviä huomautuksiasi.
      not: mutta > vai / huolimatta / muttei @concede-return-with(myönnän,mutta)
    conceding-then-returning.5:
      say: X tietysti=of-course@concede-return-with(tietysti,mutta) | E meillä=we+at | V oli=be+PAST>have | S epäilyksemme=qualm+PLURAL+our , | L2 mutta=but | S2 tosiasia=fact | V2 on=be>remain | X2 [ silti=nevertheless>remain ] , | L3 että=that-clause | S3 suunnitelma=plan | V3 onnistui=succeed+PAST .
      clauses: 2=main 3=C2
      also: (X E V / E (V X)) S , L2 (S2 V2 X2 , L3 S3 V3 / X2 S2 V2 , L3 S3 V3 / X2 V2 S2 , L3 S3 V3 / V2 X2 S2 , L3 S3 V3 / S2 V2 , L3 S3 (V3 X2))
    all-the-more.1:
      say: S hänen=her menestyksensä=success+her | V on=be | C sitäkin=all-the-more@all-the-more-with(sitäkin) merkittävämpi=remarkable+COMPARATIVE , | L2 koska=because | E2 hänellä=she+at | V2 ei=not ollut=be+PAST>have | S2 ketään=anyone>nobody , | M3 josta=RELATIVE+from | V3 ottaa_mallia=emulate .
      clauses: 3=in-S2
      also: L2 E2 V2 S2 , M3 V3 , S V C
      not: merkittävämpi > merkittävä / merkittävin / enemmän merkittävä @form-needed(COMPARATIVE)
    all-the-more.2:
      say: S hiljaisuus=silence | V oli=be+PAST | C sitäkin=all-the-more@all-the-more-with(sitäkin) hermostuttavampaa=unnerving+COMPARATIVE , | L2 koska=because | S2 talo=house | V2 oli=be+PAST | C2 täynnä=full lapsia=child+PLURAL .
      also:
        - L2 S2 V2 C2 , S V C
        - hiljaisuus oli sitäkin hermostuttavampaa, koska talo oli lapsia täynnä.
        - koska talo oli lapsia täynnä, hiljaisuus oli sitäkin hermostuttavampaa.
    all-the-more.3:
      say: V arvostan=value-verb+i | O vierailuanne=visit-noun+your | M sitäkin=all-the-more@all-the-more-with(sitäkin) enemmän=more , | L2 koska=because | V2 olette=be+you+POLITE | C2 niin=so-degree kiireinen=busy .
      also:
        - L2 V2 C2 , V (O M) / V M O , L2 V2 C2
        - O V M , L2 V2 C2
      not: sitäkin enemmän > kaikki enemmän @all-the-more-with(sitäkin) / sitäkin paljon / sitäkin eniten @form-needed(COMPARATIVE)
    all-the-more.4:
      say: S virhe=mistake | V on=be | C sitäkin=all-the-more@all-the-more-with(sitäkin) ironisempi=ironic+COMPARATIVE , | L2 koska=because | S2 se=it | V2 esiintyy=appear:esiintyä | P2 tarkkuutta=accuracy käsittelevässä=discuss:käsitellä+PARTICIPLE>about kirjassa=book+in .
      also: L2 S V2 P2 , S2 V C / L2 S2 V2 P2 , S V C
    all-the-more.5:
      say: V tarvitsemme=need+we | O tätä=this kirjastoa=library | M sitäkin=all-the-more@all-the-more-with(sitäkin) enemmän=more , | L2 koska=because | P2 lähistöllä=vicinity+in | V2 ei=not>none ole=exist | S2 toista=other .
      also:
        - V O M , L2 S2 V2 P2 / L2 (P2 V2 S2 / S2 V2 P2) , V O M
        - (V M O / O V M) , L2 (P2 V2 S2 / S2 V2 P2) / V O M , L2 V2 S2 P2
      not: sitäkin > sekin / kaikkea / sillekin @all-the-more-with(sitäkin)
    story.1:
      say: T kymmenen=ten vuotta=year kaupunkiin=town+to saapumisensa=arrive+VERBAL_NOUN+her jälkeen=after | S Mia=mia | V kutsui=invite+PAST | O kaikki=all ystävänsä=friend+PLURAL+her | P illalliselle=dinner+to .
    story.2:
      say: V olen=AUXILIARY+i | X tosin=admittedly | T usein=often | Vb odotuttanut=wait+CAUSATIVE+PARTICIPLE | O teitä=you-plural , | L2 mutta=but | T2 tänä_iltana=tonight | V2 saavuin=arrive+PAST+i | M2 ensimmäisenä=first+ESSIVE .
      clauses: 2=main
    story.3:
      say: S ystävyytenne=friendship+your | V on=be | C sitäkin=all-the-more kallisarvoisempaa=precious+COMPARATIVE , | L2 koska=because | V2 tulin=come+PAST+i | P2 tänne=here+to | M2 muukalaisena=stranger+ESSIVE .
    story.4:
      say: M sanattomasta=tacit sopimuksesta=agreement+from | S kukaan=anyone>nobody | V ei=not maininnut=mention+PAST , | L2 että=that-clause | S2 Leo=leo | V2 oli=AUXILIARY+PAST siirtänyt=set-clock:siirtää+PARTICIPLE | O2 Mian=mia+GENITIVE>her rannekelloa=watch-noun | M2 tunnin=hour eteenpäin=ahead .
      clauses: 2=O
    story.5:
      say: V ette=not+you+POLITE | X ehkä=perhaps>may | T aina=always | Vb ole=be | C täsmällinen=punctual , | Xb@address-last rakas=dear Mia=mia , | L2 mutta=but | V2 olette=AUXILIARY+you+POLITE | T2 aina=always | V2b ollut=be+PARTICIPLE | C2 odotuksen=wait-noun+GENITIVE arvoinen=worth .
      clauses: 2=main
  questions:
    - Mitä Mia juhli? | Kymmentä vuottaan kaupungissa. | Syntymäpäiväänsä. | Uutta studiotaan.
    - Miksi hän saapui ensimmäisenä? | Leo oli siirtänyt hänen kelloaan. | Hän oli tullut taksilla. | Muut olivat eksyneet.
