emphasis:
  title: Korostaminen
  patterns:
    singling-out:
      name: Henkilön tai asian nostaminen esiin
      shape:
        - juuri S V O
        - juuri P S V O
      notes: single-out-with(juuri) emphasis-first
    leading-up:
      name: Pääasiaan johdatteleminen
      shape:
        - se , mitä S V , on C
        - O V S
      notes: lead-up-with(se_mitä) focus-last
  sentences:
    singling-out.1:
      say: S@emphasis-first juuri=exactly:juuri+FOCUS@single-out-with(juuri) Nina=nina | V löysi=find+PAST | O fossiilin=fossil | P vanhan=old sillan=bridge läheltä=near+from .
      also:
        - S V P O / O V P S / O P V S / P O V S
        - P V O S / O V S P
      not: juuri Nina > juuri Ninan / juuri Ninaa @subject-case(NOMINATIVE) / juuri Nina joka @word-not-needed(joka)
    singling-out.2:
      say: S@emphasis-first juuri=exactly:juuri+FOCUS@single-out-with(juuri) yksinkertaisuus=simplicity | V tekee=make | O tästä=this muotoilusta=design+ELATIVE | C niin=so-degree kauniin=beautiful .
      also:
        - O V C S
        - tästä muotoilusta juuri yksinkertaisuus tekee niin kauniin.
    singling-out.3:
      say: S@emphasis-first juuri=exactly:juuri+FOCUS@single-out-with(juuri) te=you:te+POLITE | V rauhoittelitte=reassure+PAST | O minua=i , | L2 kun=when-link | V2 halusin=want+PAST+i sulkea=close | O2 studion=studio .
      also:
        - L2 V2 O2 , S V O / S O V , L2 V2 O2
        - O V S , L2 V2 O2 / L2 V2 O2 , (O V S / S O V)
      not: te rauhoittelitte > te rauhoitteli @verb-agrees / teitä rauhoittelitte @subject-case(NOMINATIVE) / te joka rauhoittelitte @word-not-needed(joka)
    singling-out.4:
      say: P@emphasis-first juuri=exactly:juuri+FOCUS@single-out-with(juuri) Tokiossa=tokyo+in | V teimme=do+PAST+we>collaborate+we | T ensi_kertaa=first-time | O yhteistyötä=collaboration>collaborate | Pb suuressa=large hankkeessa=project+in .
      also:
        - P V O (T Pb) / P T V O Pb / T V O Pb P / V (T O) Pb P
        - P V T Pb O / P V Pb T O / V (T O) P Pb / T V O P Pb / Pb V (T O) P
    singling-out.5:
      say: O@topic-first hänen=his kollegoitaan=colleague+PLURAL+his | V@verb-before-new-subject loukkaa=offend | S@new-subject-last [ juuri=exactly:juuri+FOCUS@single-out-with(juuri) ] hänen=his sarkasminsa=sarcasm+his , ei=not [ hänen=his ] kritiikkinsä=criticism+his .
      also:
        - S , V O
        - juuri hänen sarkasminsa loukkaa hänen kollegoitaan, ei hänen kritiikkinsä.
      not: loukkaa > loukkaavat / loukata @verb-agrees / joka loukkaa @word-not-needed(joka)
    leading-up.1:
      say: S se=it@lead-up-with(se_mitä) , | O2 mitä=what+RELATIVE | V2 tarvitsen=need+i , | V on=be | C tilava=spacious huone=room , | P3 jossa=where-link>with | V3 on=exist | S3 hyvä=good ilmanvaihto=ventilation .
      clauses: 2=in-S 3=in-C
      also: C , P3 V3 S3 , V S , O2 V2
      not: mitä > mikä / joka @relative-word-form / että @relative-with(mitä)
    leading-up.2:
      say: M@emphasis-first eniten=most@lead-up-with(eniten) | V ihailemme=admire+we | P Ninassa=nina+in>about+nina | O@focus-last hänen=her sitkeyttään=resilience+her vaikeina=difficult aikoina=times-period+ESSIVE .
      also:
        - V (P M) O / P (V M) O
        - M P V O / O V (P M)
    leading-up.3:
      say: O@topic-first tutkijoita=researcher+PLURAL | V@verb-before-new-subject huolestuttaa=worry-someone | S@new-subject-last luonnon_monimuotoisuuden=biodiversity+GENITIVE katoaminen=disappear+VERBAL_NOUN>loss@focus-last joistamme=river+PLURAL+from+our .
      also: S V O
      not: tutkijoita > tutkijat / tutkijoille / tutkijoiden @verb-takes-case(huolestuttaa,PARTITIVE)
    leading-up.4:
      say: S ainoa=only-adj>all@lead-up-with(ainoa_mitä) , | O2 mitä=what+RELATIVE | V2 haluan=want+i | T2 pitkäveteisen=tedious kokouksen=meeting jälkeen=after , | V on=be | C virkistävä=refreshing kävely=walk-noun .
      clauses: 2=in-S
      also:
        - S , O2 T2 V2 , V C / T2 S , O2 V2 , V C / C V S , O2 (V2 T2) / S , O2 V2 , V C T2
        - T2 C V S , O2 V2
      not: mitä > mikä / joka @relative-word-form / että @relative-with(mitä)
    leading-up.5:
      say: T@emphasis-first [ aivan=very:aivan ] ensimmäiseksi=first+TRANSLATIVE>first-adv@lead-up-with(ensimmäiseksi) | E teidän=you:te+POLITE+GENITIVE | V pitäisi=should | Vb irrottaa=unplug | O kaikki=all>every keittiön=kitchen+GENITIVE sähkölaitteet=appliance+PLURAL | P pistorasiasta=unplug+PART .
      also:
        - (T E V Vb / E V (T Vb)) (O P)
        - aivan ensimmäiseksi teidän pitäisi irrottaa keittiön kaikki sähkölaitteet pistorasiasta.
        - teidän pitäisi aivan ensimmäiseksi irrottaa keittiön kaikki sähkölaitteet pistorasiasta.
        - aivan ensimmäiseksi teidän pitäisi irrottaa pistorasiasta keittiön kaikki sähkölaitteet.
        - E V Vb O P T
    story.1:
      say: T joka=every aamu=morning | S herra_Silva=mr-silva | V huomasi=notice+PAST>discover , | L2 että=that-clause | P2 hänen=his puutarhastaan=garden+from+his | V2@verb-before-new-subject oli=AUXILIARY+PAST kadonnut=disappear+PARTICIPLE | S2@new-subject-last taas=again:taas>other yksi=one taimi=seedling .
      clauses: 2=O
    story.2:
      say: V olen=be+i | C varma=certain , | L2 että=that-clause | S2 juuri=exactly:juuri+FOCUS teidän=your:teidän+POLITE koiranne=dog+your | V2 tuhoaa=destroy | O2 vihanneksiani=vegetable+PLURAL+my .
      clauses: 2=O
    story.3:
      say: S Tom=tom | V suostui=agree-consent+PAST | M vastahakoisesti=reluctantly | Vb viettämään=spend-time | O kolean=chilly yön=night | Mb hänen=he kanssaan=with | O2@object-before-verb puutarhaa=garden | V2 vahtien=watch:vahtia+CONVERB .
    story.4:
      say: S se=it , | O2 mitä=what+RELATIVE | S2 he=they | T2 keskiyöllä=midnight+at | V2 näkivät=see+PAST , | V oli=be+PAST | C lehtisalaattia=lettuce kohti=toward marssiva=march-verb+PARTICIPLE etanoiden=snail+PLURAL+GENITIVE armeija=army .
      clauses: 2=in-S
    story.5:
      say: T seuraavana=next päivänä=day | S koira=dog | V sai=receive+PAST | O virallisen=formal anteeksipyynnön=apology ja=and valtavan=enormous luun=bone .
  questions:
    - Mikä vihanneksia tuhosi? | Etanat. | Pulut. | Tomin koira.
    - Mitä koira sai anteeksipyynnön lisäksi? | Luun. | Pallon. | Peiton.

whatever-happens:
  title: Kävi miten kävi
  patterns:
    no-matter-how:
      name: Määrällä ei ole väliä
      shape:
        - V+pa/pä S kuinka C tahansa , S V
        - vaikka S V+isi kuinka M , S V
      notes: no-matter-with(kuinka_…_tahansa) verb-first-in-condition
      forms:
        - oli → olipa
        - siivosimme → siivosimmepa
    covering-every-case:
      name: Kaikki mahdolliset tapaukset
      shape:
        - V+pa/pä S mitä tahansa , S V
        - S V , V+pa/pä S tai ei
      notes: no-matter-with(tahansa) whether-or-not-with(tai_ei)
      forms: mitä tahansa, kuka tahansa, minne tahansa
  sentences:
    no-matter-how.1:
      say: V2@verb-first-in-condition olipa=be+EMPHASIS | S2 Sara=sara | C2@complement-after-verb kuinka=how väsynyt=tired tahansa=no-matter@no-matter-with(kuinka_…_tahansa) , | S hän=she | V on=be | T aina=always | C tahdikas=tactful | M potilaitaan=patient+PLURAL+her kohtaan=toward:kohtaan>with .
      also:
        - V2 S2 C2 , S V (T M C / M T C) / S2 V T C M , V2 S C2 / V2 S C2 , S2 V T C M
        - V2 S2 C2 , S (T V (C M) / V C M T) / S2 V (T M C / M T C) , V2 S C2
        - olipa Sara kuinka tahansa väsynyt, hän on aina tahdikas potilaitaan kohtaan.
      not: kuinka väsynyt tahansa > tahansa kuinka väsynyt @word-before-word(kuinka,tahansa) / kuin väsynyt tahansa / kuten väsynyt tahansa @no-matter-with(kuinka_…_tahansa)
    no-matter-how.2:
      say: L2 vaikka=even-if>no-matter@no-matter-with(vaikka_kuinka) | M2 kuinka=how | V2 imartelisit=flatter+CONDITIONAL+you | O2 [ minua=i ] , | V en=not+i lainaa=lend | R sinulle=you+to | O autoani=car+my .
      also:
        - L2 (M2 V2 O2 / V2 O2 M2 / M2 O2 V2) , V (R O) / V (R O) , L2 (M2 V2 O2 / V2 O2 M2 / M2 O2 V2)
        - L2 (M2 V2 O2 / V2 O2 M2) , O V R
        - vaikka kuinka imartelisit minua, en sinulle autoani lainaa.
    no-matter-how.3:
      say: V2@verb-first-in-condition siivosimmepa=clean-verb:siivota+we+EMPHASIS | O2 parvekkeen=balcony | T2@time-after-verb kuinka=how usein=often tahansa=no-matter@no-matter-with(kuinka_…_tahansa) , | S pulut=pigeon+PLURAL | V palaavat=return | T aina=always .
      also:
        - V2 O2 T2 , (S T V / T S V) / S V T , V2 O2 T2
        - (S T V / T S V) , V2 O2 T2 / V2 T2 O2 , S V T
      not: kuinka > kuin / mikä / kuten @no-matter-with(kuinka_…_tahansa)
    no-matter-how.4:
      say: E toimittajan=journalist+GENITIVE | V täytyy=must tarkistaa=check | O jokainen=every:jokainen huhu=rumor , | V2@verb-first-in-condition kuulostipa=sound-verb+EMPHASIS | S2 se=it | C2 kuinka=how uskottavalta=plausible tahansa=no-matter@no-matter-with(kuinka_…_tahansa) .
      also:
        - V2 S2 C2 , E V O
        - O E V , V2 S2 C2
    no-matter-how.5:
      say: V2@verb-first-in-condition vaikuttipa=seem+EMPHASIS | S2 tehtävä=task | C2 kuinka=how pelottavalta=daunting tahansa=no-matter@no-matter-with(kuinka_…_tahansa) , | S nämä=this+PLURAL naiset=woman+PLURAL | V saattavat=finish | O sen=it | P loppuun=finish+PART .
      also:
        - S V O P , V2 S2 C2
        - V2 S2 C2 , S V P O
      not: vaikuttipa tehtävä kuinka > tehtävä vaikuttipa kuinka @verb-first-in-condition / vaikuttipa tehtävä kuin / vaikuttipa tehtävä niin @no-matter-with(kuinka_…_tahansa)
    covering-every-case.1:
      say: V2@verb-first-in-condition tapahtuipa=happen+EMPHASIS | P2 töissä=work-noun+at | S2 mitä=what>whatever tahansa=no-matter>whatever@no-matter-with(mitä_tahansa) , | V voit=can+you | T aina=always | Vb uskoutua=confide | R minulle=i+to .
      also:
        - V2 (P2 S2) , (V T Vb R / V Vb R T / R V T Vb) / (V T Vb R / V Vb R T / R V T Vb) , V2 (P2 S2)
        - V2 (P2 S2) , V Vb T R / V Vb T R , V2 (P2 S2)
      not: mitä tahansa > tahansa mitä @word-before-word(mitä,tahansa) / mitään tahansa / jotakin tahansa @fixed-expression(mitä_tahansa)
    covering-every-case.2:
      say: S2@opener-first(kuka_ikinä) kuka=who>whoever ikinä=ever:ikinä>whoever@no-matter-with(kuka_ikinä) | V2 suunnittelikin=design-verb+PAST+EMPHASIS | O2 tämän=this nerokkaan=ingenious mekanismin=mechanism , | S [ hän=he ] | V tiesi=know+PAST | O paljon=much | M kelloista=clock+PLURAL+about .
      also:
        - S2 (V2 O2) , S V (O M)
        - S2 V2 O2 , M S V O
    covering-every-case.3:
      say: E meidän=we+GENITIVE | V täytyy=must maksaa=pay | O lasku=invoice , | V2@verb-first-in-condition pidimmepä=like+we+EMPHASIS | O2 tuloksesta=result | L3 tai=or@whether-or-not-with(tai_emme) | V3 emme=not+we .
      clauses: 3=beside-2
      also: V2 O2 L3 V3 , E V O / O E V , V2 O2 L3 V3
      not: tai emme > tai en / tai eivät @verb-agrees / eikä emme @whether-or-not-with(tai_emme)
    covering-every-case.4:
      say: V2@verb-first-in-condition menipä=go+EMPHASIS | S2 Mia=mia | P2 minne=where-to:minne>wherever tahansa=no-matter>wherever@no-matter-with(minne_tahansa) , | S hän=she | V ottaa=take | M mukaansa=with:mukaan+her | O luonnoskirjan=sketchbook ja=and muutaman=a-few lyijykynän=pencil .
      also:
        - V2 S2 P2 , S V O M / S2 V (M O) , V2 S P2 / V2 S P2 , S2 V (M O)
        - menipä Mia minne tahansa, hän ottaa mukaansa muutaman lyijykynän ja luonnoskirjan.
        - menipä Mia minne tahansa, hän ottaa muutaman lyijykynän ja luonnoskirjan mukaansa.
        - Mia ottaa mukaansa muutaman lyijykynän ja luonnoskirjan, menipä hän minne tahansa.
    covering-every-case.5:
      say: V2@verb-first-in-condition valitsettepa=choose+you+EMPHASIS | O2 minkä=which>whichever matkareitin=itinerary tahansa=no-matter>whichever@no-matter-with(mikä_tahansa) , | V vietätte=spend-time+you+POLITE | P niemimaalla=peninsula+on | O kaksi=two yötä=night .
      also:
        - V2 O2 , V O P / V (P O) , V2 O2
        - valitsettepa minkä tahansa matkareitin, vietätte niemimaalla kaksi yötä.
        - valitsettepa minkä tahansa matkareitin, vietätte kaksi yötä niemimaalla.
        - vietätte kaksi yötä niemimaalla, valitsettepa minkä tahansa matkareitin.
        - vietätte niemimaalla kaksi yötä, valitsettepa minkä tahansa matkareitin.
        - V2 O2 , P V O
      not: minkä > mikä / mitä / mitkä @word-agrees-with(minkä,matkareitin)
    story.1:
      say: S Omar=omar | V lupasi=promise+PAST | R tyttärelleen=daughter+to+his , | L2 että=that-clause | S2 hän=he | V2 soittaisi=play-music+CONDITIONAL | O2 kitaraa=guitar | P2 tämän=this+GENITIVE>her juhlissa=party+at , | V3@verb-first-in-condition tapahtuipa=happen+EMPHASIS | S3 mitä_tahansa=whatever .
      clauses: 2=O 3=under-2
    story.2:
      say: T juhlapäivänä=party+day>that+day | S hän=he | V ei=not löytänyt=find+PAST | O kitaraansa=guitar+his , | L2 vaikka=although>no-matter | M2 kuinka=how | V2 etsi=search+PAST+he .
    story.3:
      say: V2@verb-first-in-condition olipa=be+EMPHASIS>have | E2@pronoun-early sinulla=you+at | S2 soitin=instrument | L3 tai=or | V3 ei=not , | S kymmenen=ten lasta=child | V odottaa=expect | O konserttia=concert .
      clauses: 3=beside-2
    story.4:
      say: S Omar=omar>he | V jakoi=hand-out+PAST | R lapsille=child+PLURAL+to | O kattiloita=pot+PLURAL ja=and puulusikoita=wooden+spoon+PLURAL , | L2 ja=and | S2 spontaani=spontaneous konsertti=concert | V2 oli=be+PAST | C2 ilmiömäinen=phenomenal menestys=success .
      clauses: 2=main
    story.5:
      say: S tuo=that | V on=be | C parasta=good+SUPERLATIVE , | S2 mitä=what+RELATIVE | P2 sinun=your kattiloistasi=pot+PLURAL+from+your | V2 on=AUXILIARY | T2 koskaan=ever | V2b tullut=come+PARTICIPLE .
      clauses: 2=in-C
  questions:
    - Mikä oli Omarin ongelma? | Hän oli hukannut kitaransa. | Hän oli satuttanut kätensä. | Hän oli unohtanut laulut.
    - Mitä lapset tekivät kattiloilla? | He soittivat niitä. | He keittivät keittoa. | He rakensivat tornin.

hindsight:
  title: Jälkiviisautta
  patterns:
    another-present:
      name: Miten toisenlainen menneisyys muuttaisi nykyhetkeä
      shape: jos S olisi V+nut/nyt O , S V+isi nyt
      notes: mixed-condition
      forms: olisin ladannut → emme olisi eksyksissä
    deducing-the-past:
      name: Tapahtuneen päätteleminen
      shape:
        - S on varmasti V+nut/nyt O
        - S on saattanut V
        - S ei ole voinut V
      notes: past-deduction-with(on_täytynyt) possibility-with(on_saattanut)
      forms:
        - täytyy → on täytynyt
        - saattaa → on saattanut
  sentences:
    another-present.1:
      say: L2 jos=if | V2 olisin=AUXILIARY+CONDITIONAL+i | V2b ladannut=charge-battery+PARTICIPLE | O2 puhelimeni=phone+my | T2 eilen_illalla=last-night , | V emme=not+we | Vb olisi=be+CONDITIONAL@mixed-condition | T nyt=now | C eksyksissä=lost .
      also:
        - L2 (V2 (V2b (O2 T2) / T2 V2b O2) / T2 V2 V2b O2) , (V Vb (T C) / (T V) Vb C)
        - (V Vb (T C) / (T V) Vb C) , L2 (V2 (V2b (O2 T2) / T2 V2b O2) / T2 V2 V2b O2)
      not: olisin ladannut > lataisin @mixed-condition / olin ladannut @form-needed(CONDITIONAL) / olisin ladata @verb-form-after(olisin,PARTICIPLE)
    another-present.2:
      say: L2 jos=if | V2 olisit=AUXILIARY+CONDITIONAL+you käyttänyt=use+PARTICIPLE>wear | O2 parempia=good+COMPARATIVE kenkiä=shoe+PLURAL , | E sinulla=you+at | V ei=not | Vb olisi=be+CONDITIONAL>have@mixed-condition | T nyt=now | S rakkoja=blister+PLURAL .
      also:
        - L2 V2 O2 , ((E V) (Vb (T S) / T Vb S) / T E V Vb S)
        - (E V (Vb (T S) / T Vb S) / T E V Vb S) , L2 V2 O2
      not: olisi > ole / ollut @form-needed(CONDITIONAL) / olisit @word-never-changes(ei_olisi)
    another-present.3:
      say: S hän=he | V olisi=be+CONDITIONAL@mixed-condition | T nykyään=today:nykyään | C puuseppä=carpenter , | L2 jos=if | V2 olisi=AUXILIARY+CONDITIONAL suorittanut=finish:suorittaa+PARTICIPLE | O2 oppisopimuskoulutuksensa=apprenticeship+his | P2 [ loppuun=end+to>finish ] .
      also: (S V (T C) / T S V C) , L2 V2 (O2 P2) / L2 V2 (O2 P2) , (S V (T C) / T S V C) / L2 S V2 (O2 P2) , V (T C)
    another-present.4:
      say: L2 jos=if | S2 he=they | V2 eivät=not olisi=AUXILIARY+CONDITIONAL tuhlanneet=squander+PARTICIPLE | O2 perintöään=inheritance+their , | S he=they | V omistaisivat=own-verb+CONDITIONAL@mixed-condition | T yhä=still | O hedelmätarhan=orchard .
      also:
        - L2 S2 V2 O2 , S (V O T / T V O) / S (V (T O) / T V O) , L2 S2 V2 O2
        - S V (T O) , L2 V2 O2 ~S2
        - L2 V2 O2 , S V (T O) ~S2
        - L2 S2 V2 O2 , T S V O
      not: omistaisivat > omistavat / omistivat / omistaneet @form-needed(CONDITIONAL)
    another-present.5:
      say: V olisiko=be+CONDITIONAL+QUESTION@mixed-condition | S Sara=sara | T nykyään=today:nykyään | C lääkäri=doctor , | L2 jos=if | S2 hänen=her vanhempansa=parent+PLURAL+her | V2 eivät=not olisi=AUXILIARY+CONDITIONAL uhranneet=sacrifice-verb+PARTICIPLE | O2 niin=so-degree paljon=much ?
      also: V S C T , L2 S2 V2 O2 / L2 S2 V2 O2 , V S (T C)
    deducing-the-past.1:
      say: S joku=someone | V on=AUXILIARY | X varmasti=certain+ADVERBIAL>must-deduction@past-deduction-with(varmasti) | Vb syönyt=eat+PARTICIPLE | O kakun=cake , | L2 koska=because | P2 kaikkialla=everywhere | V2 on=exist | S2 muruja=crumb+PLURAL .
      also:
        - (S V X / X S V / S X V) Vb O , L2 (P2 V2 S2 / S2 V2 P2) / L2 (P2 V2 S2 / S2 V2 P2) , S V X Vb O
        - (S V Vb X O / O V X S Vb) , L2 (P2 V2 S2 / S2 V2 P2) / L2 (P2 V2 S2 / S2 V2 P2) , (X S V / S X V) Vb O
    deducing-the-past.2:
      say: S passisi=passport+your | V ei=not ole=AUXILIARY voinut=can+PARTICIPLE@past-deduction-with(ei_ole_voinut) vanhentua=expire , | L2 koska=because | V2 uusit=renew+PAST+you | O2 sen=it | T2 vasta=only:vasta viime=last-previous vuonna=year .
      also:
        - L2 V2 O2 T2 , S V / S V , L2 T2 V2 O2
        - passisi ei ole voinut vanhentua, koska vasta uusit sen viime vuonna.
      not: vanhentua > vanhentunut / vanhentui / vanhentumaan @verb-form-after(voida,INFINITIVE)
    deducing-the-past.3:
      say: V olen=AUXILIARY+i saattanut=may+PARTICIPLE@past-deduction-with(olen_saattanut) hukata=misplace | O kuitin=receipt , | L2 kun=when-link>while | V2 siivosin=tidy-verb+PAST+i | O2 toimistoa=office .
      also:
        - L2 V2 O2 , V O
        - O V , L2 V2 O2
      not: saattanut hukata > saattaa hukata @auxiliary-forms-tense(olen,PERFECT) / saattanut hukannut / saattanut hukkaan @verb-form-after(saattaa,INFINITIVE)
    deducing-the-past.4:
      say: S patterit=radiator+PLURAL | V ovat=be | C kylmät=cold , | L2 joten=so | S2 lämmityksen=heating+GENITIVE | V2 on=AUXILIARY täytynyt=must-deduction+PARTICIPLE@past-deduction-with(on_täytynyt) | V2b sammua=stop:sammua | T2 yön=night aikana=during .
      clauses: 2=main
      also:
        - S V C , L2 (T2 S2 V2 V2b / S2 V2 T2 V2b)
        - patterit ovat kylmät, joten lämmityksen on yön aikana täytynyt sammua.
      not: lämmityksen > lämmitys / lämmitystä / lämmityksellä @subject-case(GENITIVE)
    deducing-the-past.5:
      say: S vuorikiipeilijät=mountaineer+PLURAL | V ovat=AUXILIARY saattaneet=may+PARTICIPLE@past-deduction-with(ovat_saattaneet) | Vb kääntyä_takaisin=turn-back | M vaikean=difficult maaston=terrain takia=because-of .
      also:
        - M S V Vb / S V M Vb
        - vuorikiipeilijät ovat vaikean maaston takia saattaneet kääntyä takaisin.
    story.1:
      say: S Mia=mia | V löysi=find+PAST | P studionsa=studio+her ovelta=door+from | O orvokkikimpun=violet+bouquet , | L2 mutta=but | P2 siinä=it+in | V2 ei=not>none ollut=exist+PAST | S2 lappua=note .
      clauses: 2=main
    story.2:
      say: S joku=someone ujo=timid ihailija=admirer | V on=AUXILIARY | X varmasti=certain+ADVERBIAL>must-deduction | Vb jättänyt=leave-behind+PARTICIPLE | O ne=they:ne | R sinulle=you+for | L2 ja=and | V2 juossut_karkuun=run-away+PARTICIPLE .
      clauses: 2=main
    story.3:
      say: L2 jos=if | V2 olisin=AUXILIARY+CONDITIONAL+i tullut=come+PARTICIPLE | T2 ajoissa=on-time | P2 töihin=work-noun+to , | V tietäisin=know+CONDITIONAL+i , | C3 kuka=who | S3 hän=he>it | V3 on=be .
      clauses: 3=O
    story.4:
      say: S he=they | V arvailivat=speculate+PAST | T@duration-after-verb koko=whole>all päivän=day , | L2 kunnes=until | S2 Omar=omar | V2 ryntäsi_sisään=rush-in+PAST | V3@infinitive-first etsimään=look-for | O3 Saralle=sara+for ostamaansa=buy+PARTICIPLE+his lahjaa=gift .
      clauses: 3=under-2
    story.5:
      say: V olen=AUXILIARY+i | X varmaan=probably:varmaan>must-deduction | Vb jättänyt=leave-behind+PARTICIPLE | O kukat=flower+PLURAL | P tänne=here+to , | L2 kun=when-link>while | V2 solmin=tie+PAST+i | O2 kengännauhaani=shoelace+my !
  questions:
    - Kenelle kukat oikeasti oli tarkoitettu? | Saralle. | Mialle. | Ninalle.
    - Miksi Omar oli luultavasti laskenut kukat käsistään? | Solmiakseen kengännauhansa. | Vastatakseen puhelimeen. | Etsiäkseen avaimiaan.

saying-it-briefly:
  title: Lyhyesti sanottuna
  patterns:
    act-after-act:
      name: Peräkkäiset teot lyhyesti
      shape: V+tuaan/tyään O S V
      notes: after-with(-tua) shared-subject
      forms:
        - kun olen varttunut → vartuttuani
        - kun he olivat keränneet → kerättyään
    accompanying-circumstance:
      name: Mitä tapahtuu samaan aikaan
      shape:
        - S V P V+en O
        - S V …n V+essa/essä
      notes: accompanying-with(-en) accompanying-with(-essa)
      forms:
        - puristaa → puristaen
        - muistella → muistellen
        - autot tööttäävät → autojen töötätessä
  sentences:
    act-after-act.1:
      say: V2@infinitive-first syynättyään=scrutinize+after+she@after-with(syynättyään) | O2 sopimuksen=contract+GENITIVE jokaisen=every:jokainen sivun=page | S rouva_Novak=ms-novak | T vihdoin=finally | V allekirjoitti=sign+PAST | O sen=it .
      also:
        - V2 O2 S V (O T) / O2 V2 S (T V O / V O T) / S (T V O / V O T) V2 O2
        - syynättyään jokaisen sopimuksen sivun rouva Novak vihdoin allekirjoitti sen.
        - syynättyään jokaisen sopimuksen sivun rouva Novak allekirjoitti sen vihdoin.
        - rouva Novak allekirjoitti vihdoin sopimuksen syynättyään sen jokaisen sivun.
        - rouva Novak allekirjoitti sopimuksen vihdoin syynättyään sen jokaisen sivun.
        - rouva Novak vihdoin allekirjoitti sopimuksen syynättyään sen jokaisen sivun.
        - vihdoin rouva Novak allekirjoitti sopimuksen syynättyään sen jokaisen sivun.
        - syynättyään sen jokaisen sivun rouva Novak allekirjoitti vihdoin sopimuksen.
        - syynättyään sen jokaisen sivun rouva Novak vihdoin allekirjoitti sopimuksen.
      not: syynättyään > syynättyäni @shared-subject / syynännyt / jälkeen syynätä @after-with(-tyä)
    act-after-act.2:
      say: V2@infinitive-first vartuttuani=grow-up+after+i@shared-subject | P2 Kanadassa=canada+in | V olen=be+i | C tottunut=accustomed | M pitkiin=long , kylmiin=cold talviin=winter+PLURAL+to .
      also:
        - P2 V2 V C M / V C M (V2 P2)
        - vartuttuani Kanadassa olen tottunut kylmiin, pitkiin talviin.
        - V (V2 P2) C M
        - Kanadassa vartuttuani olen tottunut kylmiin, pitkiin talviin.
        - olen tottunut kylmiin, pitkiin talviin vartuttuani Kanadassa.
      not: vartuttuani > vartuttuaan @shared-subject / varttumaan / varttua @after-with(-tua)
    act-after-act.3:
      say: V2@infinitive-first remontoituamme=renovate+after+we@after-with(remontoituamme) | O2 keittiön=kitchen | E meille=we+to | V ei=not jäänyt=stay+PAST>remain+have | S rahaa=money | M uusiin=new huonekaluihin=furniture+for .
      also:
        - O2 V2 E V S M / E V S M (V2 O2)
        - (V2 O2) (M E V S / E V M S) / E V (V2 O2) S M
    act-after-act.4:
      say: V2@infinitive-first kerättyään=collect+after+they@after-with(kerättyään) | O2 tarpeeksi=enough näytteitä=specimen+PLURAL | S tutkijat=researcher+PLURAL | V palasivat=return+PAST | P laboratorioon=laboratory+to .
      also:
        - S V P V2 O2 / O2 V2 S V P
        - kerättyään näytteitä tarpeeksi tutkijat palasivat laboratorioon.
        - S V P O2 V2 / S V V2 O2 P
        - tutkijat palasivat laboratorioon kerättyään näytteitä tarpeeksi.
      not: kerättyään > keräämään / kerännyt / jälkeen kerätä @after-with(-tyä)
    act-after-act.5:
      say: V2@infinitive-first tultuaan=come+after+he>become@after-with(tultuaan) | T2 kerran=once | C2 huijatuksi=cheat-swindle+PASSIVE+TRANSLATIVE | S Tom=tom | V on=be | T nyt=now | C varovainen=wary | M epätavallisen=unusually halpojen=cheap tarjousten=offer-noun+PLURAL suhteen=about:suhteen .
      also:
        - (V2 (T2 C2) / T2 C2 V2) S V T (C M) / (S V T / T S V) C M V2 (T2 C2)
        - (V2 (T2 C2) / T2 C2 V2) (T S V C M / S V M T C) / T2 V2 C2 S V T (C M) / S V T M C V2 (T2 C2)
    accompanying-circumstance.1:
      say: S Leo=leo | V juoksi=run+PAST | P laituria=platform pitkin=along | V2@infinitive-first puristaen=clutch+CONVERB@accompanying-with(-en) | O2 lippuaan=ticket+his | P2 toisessa=other>one kädessään=hand+in+his .
      also:
        - S V P (O2 P2 V2 / V2 P2 O2) / (V2 O2 P2 / O2 P2 V2) S V P
        - Leo juoksi pitkin laituria puristaen lippuaan toisessa kädessään.
        - Leo juoksi pitkin laituria lippuaan toisessa kädessään puristaen.
        - S V P (O2 V2 P2 / P2 O2 V2) / (V2 P2 O2 / P2 O2 V2) S V P / S V O2 P2 V2 P
        - Leo juoksi pitkin laituria puristaen toisessa kädessään lippuaan.
        - puristaen lippuaan toisessa kädessään Leo juoksi pitkin laituria.
        - lippuaan toisessa kädessään puristaen Leo juoksi pitkin laituria.
      not: puristaen > puristaa / puristava / puristaminen @accompanying-with(-en)
    accompanying-circumstance.2:
      say: V odotimme=wait+PAST+we | O viimeistä=last bussia=bus | S2 sormet=finger+PLURAL | M2 kylmästä=cold+from>cold-noun | C2 tunnottomina=numb+ESSIVE@accompanying-with(-na) .
      also: V O S2 C2 M2 / S2 (M2 C2) V O / V S2 M2 C2 O
      not: tunnottomina > tunnottomia / tunnottomiksi @form-needed(ESSIVE) / tunnoton @adjective-agrees
    accompanying-circumstance.3:
      say: S kaksi=two iäkästä=elderly ystävää=friend | V istui=sit+PAST | P puutarhassa=garden+in | V2@infinitive-first muistellen=reminisce+CONVERB@accompanying-with(-en) | O2 nuoruuttaan=youth+their .
      also:
        - (S V P / P V S) (V2 O2) / (V2 O2) S V P
        - P S V (V2 O2) / S V (V2 O2) P
    accompanying-circumstance.4:
      say: V en=not+i pysty=can:pystyä keskittymään=concentrate | O työhöni=work-noun+into+my | S2 autojen=car+PLURAL+GENITIVE@subject-case(GENITIVE) | V2 töötätessä=honk+while@accompanying-with(-essä) | P2 ikkunani=window+my ulkopuolella=outside-of .
      also:
        - S2 V2 P2 V O
        - V O S2 P2 V2 / S2 P2 V2 V O / O V S2 V2 P2
      not: autojen > autot / autoja / autoille @subject-case(GENITIVE)
    accompanying-circumstance.5:
      say: S matkustajat=passenger+PLURAL | V poistuivat=exit+PAST>leave | P tunkkaisesta=stuffy junasta=train+from | V2@infinitive-first nuristen=grumble+CONVERB@accompanying-with(-en) | M2 pitkästä=long viivytyksestä=delay+about .
      also:
        - S V P M2 V2 / (V2 M2) S V P
        - S V (V2 M2) P
    story.1:
      say: V2@infinitive-first suljettuaan=close+after+he | O2 ravintolan=restaurant | T2 yöksi=night+for | S Tom=tom | V kuuli=hear+PAST | S3 jonkin=something+GENITIVE | V3 rapisevan=rustle+PARTICIPLE | P3 laatikoiden=box+PLURAL seassa=among:seassa .
      clauses: 3=O
    story.2:
      say: S hän=he | V hiipi=creep+PAST | P ääntä=noise kohti=toward | S2 sydän=heart | V2 jyskyttäen=pound-beat+CONVERB | L3 ja=and | S3 paistinpannu=frying-pan | P3 kädessään=hand+in+his .
      clauses: 3=beside-2
    story.3:
      say: M varkaan=thief sijaan=instead-of | S hän=he | V löysi=find+PAST | O kodittoman=stray kissanpennun=kitten | V2@infinitive-first järsimästä=gnaw | O2 leivänpalaa=bread+piece .
    story.4:
      say: V2@infinitive-first syötyään=eat+after+it | O2 Tomin=tom+GENITIVE parhaan=good+SUPERLATIVE kalan=fish | S pieni=small vieras=guest | V nukahti=fall-asleep+PAST | P hänen=his hattuunsa=hat+into+his .
    story.5:
      say: T nykyään=now:nykyään | S pikkuruinen=tiny herkkusuu=gourmet | V aterioi=dine | P siellä=there | Tb joka=every ilta=evening | L2 eikä=and+not | V2 ole=AUXILIARY | T2 koskaan=ever>never | V2b maksanut=pay+PARTICIPLE | O2 laskua=bill .
      clauses: 2=main
  questions:
    - Mikä äänen aiheutti? | Kissanpentu. | Varas. | Siili.
    - Mihin vieras nukahti? | Tomin hattuun. | Laatikkoon. | Paistinpannuun.

reports:
  title: Raportteja
  patterns:
    naming-an-action:
      name: Tekemisestä puhuminen asiana
      shape: …n V+minen V O
      notes: action-as-noun-with(-minen) form-needed(GENITIVE)
      forms:
        - purkaa teatteri → teatterin purkaminen
        - entisöidä silta → sillan entisöinti
        - tarkastaa → tarkastus
    formal-links:
      name: Asioiden yhdistäminen asiatyylissä
      shape:
        - M+n vuoksi S V
        - M+n mukaisesti S V
        - M+n kannalta S V
      notes: formal-link-with(vuoksi) postposition-takes-case(vuoksi,GENITIVE)
      forms: vuoksi, johdosta, mukaisesti, kannalta
  sentences:
    naming-an-action.1:
      say: S vanhan=old sillan=bridge+GENITIVE entisöinti=restoration@action-as-noun-with(-nti) | V kestää=take-time | T@duration-after-verb ainakin=at-least kaksi=two vuotta=year .
      not: entisöinti > entisöidä / entisöi / entisöity @action-as-noun-with(-nti)
    naming-an-action.2:
      say: S teatterin=theater+GENITIVE purkaminen=demolition@action-as-noun-with(-minen) | V herätti=provoke+PAST | P paikallisissa=local asukkaissa=resident+PLURAL+in | O valitusten=complaint+PLURAL+GENITIVE aallon=wave .
      also:
        - S V O P
        - P S V O
      not: teatterin purkaminen > teatteri purkaminen / teatteria purkaminen @form-needed(GENITIVE) / teatterin purkaa @action-as-noun-with(-minen)
    naming-an-action.3:
      say: S laitteiden=equipment+GENITIVE säännöllinen=regular tarkastus=inspection@action-as-noun-with(-us) | V vähentää=reduce | M huomattavasti=substantially | O onnettomuuden=accident+GENITIVE todennäköisyyttä=likelihood .
      also:
        - S V O M
        - säännöllinen laitteiden tarkastus vähentää huomattavasti onnettomuuden todennäköisyyttä.
        - säännöllinen laitteiden tarkastus vähentää onnettomuuden todennäköisyyttä huomattavasti.
        - S M V O
    naming-an-action.4:
      say: S yhteistyömme=collaboration+our yliopiston=university kanssa=with | V johti=lead-to+PAST | O uuden=new lajin=species+GENITIVE löytämiseen=discover+VERBAL_NOUN+to>discovery@action-as-noun-with(-minen) .
      also: O V S
      not: löytämiseen > löytää @action-as-noun-with(-minen) / löytäminen / löytämistä @verb-takes-case(johtaa,ILLATIVE)
    naming-an-action.5:
      say: S lauttaliikenteen=ferry+service-transport+GENITIVE keskeyttäminen=suspension@action-as-noun-with(-minen) | V on=AUXILIARY jättänyt=leave-in-state+PARTICIPLE | O useita=several>a-few kyliä=village+PLURAL | C täysin=completely eristyksiin=isolated:eristyksissä .
      also: S V C O
    formal-links.1:
      say: M rakenteellisten=structural vaurioiden=damage+PLURAL+GENITIVE vuoksi=owing-to>in-view-of@formal-link-with(vuoksi) | S kirjasto=library | V pysyy=remain | C suljettuna=closed | T toistaiseksi=indefinitely .
      also:
        - M S V T C / S V (M C T)
        - (T S V / S T V) C M / M (T S V / S T V) C
      not: vaurioiden > vauriot / vaurioita / vaurioista @postposition-takes-case(vuoksi,GENITIVE)
    formal-links.2:
      say: V kirjoitan=write+i | R [ teille=you:te+POLITE+to ] | M viime=last-previous viikolla=week lähettämänne=send+PARTICIPLE+you@relative-by-verb-form(lähettämänne) laskun=invoice+GENITIVE johdosta=with-regard-to:johdosta@formal-link-with(johdosta) .
      also: M V R
    formal-links.3:
      say: M teknisen=technical vian=malfunction+GENITIVE vuoksi=owing-to@formal-link-with(vuoksi) | V olemme=AUXILIARY+we | Vb joutuneet=must:joutua+PARTICIPLE | Vc siirtämään=postpone:siirtää | O aikaanne=time+your>appointment+your .
      also:
        - V (M Vb) Vc O / V Vb Vc O M
        - M V Vb O Vc / O V Vb Vc M / V Vb Vc M O
      not: teknisen vian vuoksi > vuoksi teknisen vian / tekninen vika vuoksi @postposition-takes-case(vuoksi,GENITIVE) / teknisen vikan vuoksi @stem-changes(vika)
    formal-links.4:
      say: M uusien=new sääntöjen=rule+PLURAL+GENITIVE mukaisesti=in-accordance-with@formal-link-with(mukaisesti) | E kaikkien=all hakijoiden=applicant+PLURAL+GENITIVE | V on=AUXILIARY täytettävä=meet-satisfy+must@necessity-with(on_täytettävä) | O samat=same kriteerit=criterion+PLURAL .
      also:
        - E V O M
        - kaikkien hakijoiden on uusien sääntöjen mukaisesti täytettävä samat kriteerit.
        - uusien sääntöjen mukaisesti on kaikkien hakijoiden täytettävä samat kriteerit.
    formal-links.5:
      say: M kustannusten=cost-noun+PLURAL+GENITIVE kannalta=in-terms-of@formal-link-with(kannalta) | S [ näiden=this+PLURAL ] kahden=two vaihtoehdon=option+GENITIVE [ välinen=between:välinen ] ero=difference | V on=be | C mitätön=negligible .
      also:
        - S V (M C)
        - M V S C
      not: kustannusten > kustannukset / kustannuksia / kustannuksista @postposition-takes-case(kannalta,GENITIVE)
    story.1:
      say: S Ninan=nina+GENITIVE raportti=report | V osoitti=show:osoittaa+PAST , | L2 että=that-clause | S2 villin=wild kasvillisuuden=vegetation+GENITIVE poistaminen=removal | V2 oli=be+PAST | C2 vahingollista=detrimental | R2 kaupungin=town+GENITIVE mehiläisille=bee+PLURAL+to .
      clauses: 2=O
    story.2:
      say: M näiden=this+PLURAL tulosten=result+PLURAL valossa=light+in>in-view-of | V suosittelen=recommend+i | Vb perustamaan=create:perustaa | O niityn=meadow , | P2 jolla=where-link>where | S2 luonnonkukat=wildflower+PLURAL | V2 voivat=can kukoistaa=flourish .
      clauses: 2=in-O
    story.3:
      say: M taloudellisten=financial rajoitteiden=constraint+PLURAL vuoksi=owing-to | S kaupunki=town | V saattoi=can:saattaa+PAST | X vain=only | Vb tarjota=offer | O palkinnon=prize | R puutarhalle=garden+for , | P2 jossa=where-link | V2 oli=exist+PAST | S2 eniten=most mehiläisiä=bee+PLURAL .
      clauses: 2=in-R
    story.4:
      say: T neljänkymmenen=forty puutarhan=garden+GENITIVE järjestelmällisen=methodical tarkastuksen=inspection jälkeen=after | S tuomarit=judge-contest+PLURAL | V ilmoittivat=announce+PAST | O päätöksensä=decision+their .
    story.5:
      say: S voittaja=winner | V oli=be+PAST | C Omar=omar , | S2 joka=RELATIVE | V2 oli=AUXILIARY+PAST | T2 huhtikuusta=april lähtien=since | X2 yksinkertaisesti=simply | V2b unohtanut=forget+PARTICIPLE leikata=cut | O2 ruohon=grass .
      clauses: 2=in-C
  questions:
    - Miksi kaupunki ei perustanut niittyä? | Siltä puuttui rahaa. | Siltä puuttui maata. | Se epäili raporttia.
    - Miksi Omar voitti? | Hän ei ollut leikannut ruohoa. | Hän oli istuttanut ruusuja. | Hän oli ostanut mehiläisiä.

careful-claims:
  title: Varovaisia väitteitä
  patterns:
    tendencies-and-appearances:
      name: Taipumukset ja vaikutelmat
      shape:
        - E+lla/llä on taipumus V
        - S näyttää V+van/vän O
      notes: tendency-with(on_taipumus) seeming-with(näyttää)
      forms: lievittää → näyttää lievittävän
    partial-denial:
      name: Osittainen kieltäminen
      shape:
        - S ei välttämättä V C
        - kaikki S ei V C
      notes: partial-denial-with(ei_välttämättä)
      forms: ei välttämättä, ei aina, ei täysin
  sentences:
    tendencies-and-appearances.1:
      say: E istumatyötä=sedentary+job tekevillä=do+PARTICIPLE [ ihmisillä=people+at ] | V on=be taipumus=tend:taipumus@tendency-with(on_taipumus) | Vb kärsiä=suffer | O selkäkivusta=back-body+pain+from ja=and väsymyksestä=fatigue+from .
      also: istumatyötä tekevillä ihmisillä on taipumus kärsiä väsymyksestä ja selkäkivusta.
      not: on taipumus kärsiä > ovat taipumus kärsiä @word-never-changes(on) / on taipumus kärsivät / on taipumus kärsii @verb-form-after(on_taipumus,INFINITIVE)
    tendencies-and-appearances.2:
      say: S uusi=new lääke=medicine | V näyttää=look-seem>seem@seeming-with(näyttää) lievittävän=alleviate+PARTICIPLE | O kipua=pain | V2@infinitive-first aiheuttamatta=cause+without | O2 vakavia=serious sivuvaikutuksia=side-effect+PLURAL .
      also:
        - S V O O2 V2
        - V2 O2 S V O
      not: lievittävän > lievittää / lievittämään / lievittävä @form-of-word(lievittää,lievittävän)
    tendencies-and-appearances.3:
      say: E minulla=i+at | V on=be taipumus=tend:taipumus@tendency-with(on_taipumus) | Vb luottaa=trust | O vaistooni=intuition+my , | L2 kun=when-link | E2 [ minun=i+GENITIVE ] | V2 täytyy=must päättää=decide | M2 nopeasti=quickly .
      also:
        - L2 E2 V2 M2 , E V Vb O
        - minulla on taipumus luottaa vaistooni, kun minun täytyy nopeasti päättää.
        - kun minun täytyy nopeasti päättää, minulla on taipumus luottaa vaistooni.
    tendencies-and-appearances.4:
      say: S tämä=this maalaus=painting | V näyttää=look-seem>seem@seeming-with(näyttää) esittävän=portray+PARTICIPLE | O pellolta=field+from palaavaa=return+PARTICIPLE@relative-by-verb-form(palaava) talonpoikaisperhettä=peasant+family .
      not: esittävän > esittää / esittämään / esittävä @form-of-word(esittää,esittävän)
    tendencies-and-appearances.5:
      say: S oppilaat=student:oppilas+PLURAL | V haaveilevat=daydream | M todennäköisemmin=likely+COMPARATIVE@tendency-with(todennäköisemmin) , | L2 kun=when-link | S2 oppitunnit=lesson+PLURAL | V2 ovat=be | C2 pitkiä=long ja=and yksitoikkoisia=monotonous .
      also:
        - L2 S2 V2 C2 , S (V M) / S M V , L2 S2 V2 C2
        - oppilaat haaveilevat todennäköisemmin, kun oppitunnit ovat yksitoikkoisia ja pitkiä.
        - kun oppitunnit ovat yksitoikkoisia ja pitkiä, oppilaat haaveilevat todennäköisemmin.
    partial-denial.1:
      say: S kalliit=expensive materiaalit=material+PLURAL | V eivät=not | X välttämättä=necessarily@partial-denial-with(ei_välttämättä) | Vb ole=be | C kestävämpiä=durable+COMPARATIVE | M kuin=than halvat=cheap .
      also:
        - S V Vb X C M / X S V Vb C M
        - V S X Vb C M
        - kalliit eivät välttämättä ole kestävämpiä kuin halvat materiaalit.
      not: välttämättä ole > välttämättä ovat @verb-form-after(eivät,STEM) / välttämätön ole / välttämättömiä ole @partial-denial-with(ei_välttämättä)
    partial-denial.2:
      say: V en=not@partial-denial-with(en_minä_…_ole) | S [ minä=i ] | C kyyninen=cynical | Vb ole=be , | V2 tarvitsen=need+i | X2 vain=only>simply | O2 uskottavia=credible todisteita=evidence .
      clauses: 2=main
      also:
        - (S V Vb C / V S (Vb C) / C S V Vb) , V2 X2 O2 / V Vb C , S V2 X2 O2
        - V Vb C , S X2 V2 O2
    partial-denial.3:
      say: S kaikki=everything@partial-denial-with(kaikki_ei) , | O2 mitä=what+RELATIVE | S2 yritys=company | V2 voi=can | M2 laillisesti=legally | V2b tehdä=do , | V ei=not ole=be | C eettistä=ethical .
      clauses: 2=in-S
      also:
        - S , O2 S2 (V2 V2b M2 / M2 V2 V2b) , V C
        - ei kaikki, mitä yritys voi laillisesti tehdä, ole eettistä.
        - kaikki ei ole eettistä, mitä yritys voi laillisesti tehdä.
        - ei kaikki, mitä yritys voi tehdä laillisesti, ole eettistä.
      not: ei ole > ei on / ei olla @verb-form-after(ei,STEM) / eivät ole @verb-agrees
    partial-denial.4:
      say: V emme=not+we ole=be | C täysin=entirely@partial-denial-with(ei_täysin) vakuuttuneita=convinced | M [ siitä=it+about ] , | L2 että=that-clause | S2 edut=advantage+PLURAL | V2 painavat_enemmän=outweigh | M2 kuin=than haitat=drawback+PLURAL .
      clauses: 2=O
      also: V M C , L2 S2 V2 M2
    partial-denial.5:
      say: S oppineimmat=knowledgeable+SUPERLATIVE asiantuntijat=expert+PLURAL | V eivät=not | T aina=always@partial-denial-with(ei_aina) | Vb ole=be | C parhaita=good+SUPERLATIVE opettajia=teacher+PLURAL .
      also: S V Vb T C / T S V Vb C / V S T Vb C
      not: eivät aina ole > aina eivät ovat / eivät aina ovat @verb-form-after(eivät,STEM) / emme aina ole @verb-agrees
    story.1:
      say: M levottomana=apprehensive+ESSIVE | S Leo=leo | V pyysi=ask-request+PAST | R Saralta=sara+from | O rehellistä=candid mielipidettä=opinion romaaninsa=novel+his ensimmäisestä=first luvusta=chapter+about .
    story.2:
      say: V ei=not | S luku=chapter | C huono=bad | Vb ole=be , | L2 mutta=but | E2 sankarittarellasi=heroine+at+your | V2 on=be taipumus=tend:taipumus | V2b olla=be | C2 hirveän=terribly sarkastinen=sarcastic .
      clauses: 2=main
    story.3:
      say: S se=it>that | V ei=not | X välttämättä=necessarily | Vb ole=be | C vika=flaw , | L2 koska=because | S2 hän=she | X2 myös=also | V2 pelastaa=save | O2 ihmishenkiä=life:ihmishenki+PLURAL | T2 joka=every päivä=day .
    story.4:
      say: S Sara=sara | V jatkoi=continue+PAST | O lukemista=read+VERBAL_NOUN | L2 ja=and | V2 huomasi=notice+PAST>discover , | L3 että=that-clause | E3 sankarittarella=heroine+at | V3 oli=be+PAST>have | S3 hajamielinen=forgetful , kitaraa=guitar soittava=play-music+PARTICIPLE aviomies=husband .
      clauses: 2=main 3=O2
    story.5:
      say: X tarkemmin_ajatellen=on-reflection | S hän=she | V näyttää=look-seem>seem olevan=be+PARTICIPLE | C hyvin=very tarkkanäköinen=perceptive nainen=woman , | E2 jolla=RELATIVE+at | V2 on=be>have | S2 suunnattomasti=immense kärsivällisyyttä=patience .
      clauses: 2=in-C
  questions:
    - Mitä Sara aluksi arvostelee? | Sankarittaren sarkasmia. | Hidasta juonta. | Pitkiä kuvauksia.
    - Miksi Sara muuttaa mielensä? | Hän tunnistaa itsensä. | Leo kirjoittaa luvun uudelleen. | Omar kehuu kirjaa.

negotiating:
  title: Neuvotteluja
  patterns:
    setting-terms:
      name: Sopimuksen ehtojen asettaminen
      shape:
        - S V O sillä ehdolla , että S V
        - S V O edellyttäen , että S V
      notes: provided-with(sillä_ehdolla_että) provided-with(edellyttäen_että)
    taking-precautions:
      name: Pahimpaan varautuminen
      shape:
        - S V O siltä varalta , että S V
        - S V , muuten S V
      notes: in-case-with(siltä_varalta_että) otherwise-with(muuten)
  sentences:
    setting-terms.1:
      say: V allekirjoitamme=sign+we | O sopimuksen=contract | L2 sillä_ehdolla=on-condition-that@provided-with(sillä_ehdolla_että) , että=that-clause | V2 korjaatte=repair+you+POLITE | O2 putkiston=plumbing .
      also: L2 V2 O2 , V O
      not: sillä_ehdolla , että > sillä_ehdolla @word-needed(että) / se_ehto , että / sitä_ehtoa , että @fixed-expression(sillä_ehdolla)
    setting-terms.2:
      say: V vaihdan=swap+i | O vuoroja=shift+PLURAL | M kanssasi=with+you | L2 edellyttäen=provided-that@provided-with(edellyttäen_että) , että=that-clause | V2 kerrot=tell+you | R2 päällikölle=manager+to | T2 etukäteen=beforehand .
      also: V (O M) L2 V2 (R2 T2) / L2 V2 (R2 T2) , V (O M)
      not: edellyttäen > edellytetty / edellyttää / edellyttävä @provided-with(edellyttäen_että)
    setting-terms.3:
      say: S vierailijat=visitor+PLURAL | V saavat=may-allowed mennä=go>enter | P laboratorioon=laboratory+into | L2 sillä_ehdolla=on-condition-that@provided-with(sillä_ehdolla_että) , että=that-clause | S2 [ he=they ] | V2 noudattavat=comply | O2 turvallisuussääntöjä=safety+rule+PLURAL .
      also:
        - L2 S2 V2 O2 , S V P / L2 S V2 O2 , S2 V P
        - P S V L2 S2 V2 O2
    setting-terms.4:
      say: S hän=she | V testamenttasi=bequeath+PAST | O talonsa=house+her | R kaupungille=town+to | L2 sillä_ehdolla=on-condition-that@provided-with(sillä_ehdolla_että) , että=that-clause | A2@topic-first siitä=it+from | V2 tulee=come>become | C2 kirjasto=library .
      also:
        - S V R O L2 A2 V2 C2
        - L2 A2 V2 C2 , S V (O R)
    setting-terms.5:
      say: S pankki=bank | V rahoittaa=finance-verb | O hankkeen=project | L2 edellyttäen=provided-that@provided-with(edellyttäen_että) , että=that-clause | S2 kokenut=experienced insinööri=engineer | V2 valvoo=oversee | O2 sitä=it .
      also: S V O L2 O2 V2 S2 / L2 (S2 V2 O2 / O2 V2 S2) , S V O
      not: että > kuin / joka / mitä @fixed-pair(edellyttäen,että)
    taking-precautions.1:
      say: V säilyttäkää=keep:säilyttää+IMPERATIVE+POLITE | O kopio=copy sopimuksesta=agreement+of | L2 siltä_varalta=in-case@in-case-with(siltä_varalta_että) , että=that-clause | S2 urakoitsija=contractor | V2 muuttaa_mielensä=change-mind .
      also:
        - L2 S2 V2 , V O
        - säilyttäkää sopimuksesta kopio siltä varalta, että urakoitsija muuttaa mielensä.
        - siltä varalta, että urakoitsija muuttaa mielensä, säilyttäkää sopimuksesta kopio.
      not: siltä_varalta , että > siltä_varalta @word-needed(että) / sen_varassa , että / se_vara , että @fixed-expression(siltä_varalta)
    taking-precautions.2:
      say: E meidän=we+GENITIVE | V täytyy=must | Vb vahvistaa=confirm | O varaus=booking | T tänään=today , | L2 muuten=otherwise@otherwise-with(muuten) | V2 menetämme=forfeit+we | O2 käsirahamme=deposit+our .
      clauses: 2=main
      also:
        - (T E V Vb O / E V (T Vb) O / O E V Vb T) , L2 V2 O2
        - O V Vb T , L2 V2 O2 ~E
        - E V Vb O T , V2 L2 O2
      not: muuten > muu / toisin / ellei @otherwise-with(muuten)
    taking-precautions.3:
      say: V toin=bring+PAST+i | O muutaman=a-few näytteen=sample | L2 siltä_varalta=in-case@in-case-with(siltä_varalta_että) , että=that-clause | S2 asiakkaat=client+PLURAL | V2 haluavat=want verrata=compare | O2 värejä=color+PLURAL .
      also: L2 S2 V2 O2 , V O
    taking-precautions.4:
      say: P tällä=this torilla=market+at | E [ sinun=you+GENITIVE ] | V täytyy=must tinkiä=haggle , | L2 muuten=otherwise@otherwise-with(muuten) | V2 maksat=pay+you | O2 kaksinkertaisen=twice:kaksinkertainen hinnan=price>much .
      clauses: 2=main
      also:
        - E V P , L2 V2 O2
        - sinun täytyy tällä torilla tinkiä, muuten maksat kaksinkertaisen hinnan.
    taking-precautions.5:
      say: V muotoilkaa=formulate+IMPERATIVE+POLITE | X@adverb-after-verb [ ystävällisesti=please:ystävällisesti ] | O vaatimuksenne=requirement+PLURAL+your | M selvästi=clearly , | L2 muuten=otherwise@otherwise-with(muuten) | S2 väärinkäsityksiä=misunderstanding+PLURAL | V2 syntyy=arise:syntyä>exist | T2 alusta=outset+from lähtien=since .
      clauses: 2=main
      also:
        - (V X) O M , L2 (S2 V2 T2 / V2 (S2 T2) / T2 V2 S2)
        - (V X) M O , L2 (S2 V2 T2 / V2 (S2 T2) / T2 V2 S2) / V O X M , L2 (S2 V2 T2 / V2 (S2 T2) / T2 V2 S2)
      not: muuten > muu / toisin / muita @otherwise-with(muuten)
    story.1:
      say: S Mia=mia | V halusi=want+PAST | Vb vuokrata=rent-verb | O herra_Silvan=mr-silva+GENITIVE tyhjän=empty verstaan=workshop | L2 mutta=but | V2 pelkäsi=fear-verb+PAST , | L3 että=that-clause | S3 hinta=price | V3 olisi=be+CONDITIONAL | C3 kohtuuton=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S hän=she | V valmisteli=prepare:valmistella+PAST | O taidokkaan=elaborate puheen=speech | L2 siltä_varalta=in-case , että=that-clause | V2 joutuisi=must:joutua+CONDITIONAL tinkimään=haggle .
    story.3:
      say: V saatte=may-allowed+you+POLITE käyttää=use | O sitä=it | M ilmaiseksi=for-free | L2 sillä_ehdolla=on-condition-that , että=that-clause | V2 juotte=drink+you+POLITE | M2 kanssani=with+i | O2 teetä=tea | T2 sunnuntaisin=sunday+every .
    story.4:
      say: E teidän=you:te+POLITE+GENITIVE | V täytyy=must antaa=let | E2@doer-before-verb minun=i+GENITIVE | V2@verb-before-object tuoda=bring | O2 kakku=cake , | L3 muuten=otherwise | V3 en=not+i voi=can hyväksyä=accept | O3 tarjoustanne=offer-noun+your .
      clauses: 2=O 3=main
    story.5:
      say: A@topic-first heidän=their sunnuntaisesta=sunday teehetkestään=tea+moment+from | V tuli=come+PAST>become | C ainoa=only-adj tapaaminen=appointment:tapaaminen , | P2 josta=RELATIVE+from | S2 Mia=mia | V2 ei=not | T2 koskaan=ever>never | V2b myöhästynyt=miss+PAST>late .
      clauses: 2=in-C
  questions:
    - Mitä herra Silva haluaa vastineeksi? | Seuraa sunnuntaisin. | Apua puutarhassa. | Pienen vuokran.
    - Mitä Mia ehdottomasti haluaa tehdä? | Tuoda kakun. | Maalata seinät. | Allekirjoittaa sopimuksen.

drama:
  title: Draamaa
  patterns:
    instant-succession:
      name: Tapahtuma heti toisen perään
      shape: tuskin S oli V+nut/nyt O , kun S jo V
      notes: as-soon-as-with(tuskin_…_kun) fixed-pair(tuskin,kun)
    not-until-then:
      name: Vasta silloin
      shape:
        - vasta kun S V , S V
        - vasta T+n jälkeen S V
      notes: only-after-with(vasta) word-for-this-sense(vasta,vain)
  sentences:
    instant-succession.1:
      say: T tuskin=no-sooner@as-soon-as-with(tuskin_…_kun) | V olimme=AUXILIARY+PAST+we | Vb kiivenneet=climb+PARTICIPLE | P kanoottiin=canoe+into , | L2 kun=when-link>than | S2 se=it | T2 [ jo=already ] | V2 alkoi=begin+PAST | V2b upota=sink-verb .
      also: (T V) Vb P , L2 S2 (T2 V2) V2b
      not: kun > kuin / että / kuten @fixed-pair(tuskin,kun)
    instant-succession.2:
      say: T tuskin=no-sooner@as-soon-as-with(tuskin_…_kun) | S myrsky=storm | V oli=AUXILIARY+PAST | Vb saavuttanut=reach:saavuttaa+PARTICIPLE | O kaupungin=town , | L2 kun=when-link>than | S2 valot=light-lamp+PLURAL | T2 [ jo=already ] | V2 alkoivat=begin+PAST | V2b välkkyä=flicker .
      also: (T (S V) / S V T) Vb O , L2 S2 (T2 V2) V2b
    instant-succession.3:
      say: T tuskin=hardly@as-soon-as-with(tuskin_…_kun) | V olin=AUXILIARY+PAST+i | Vb avannut=open+PARTICIPLE | O portin=gate , | L2 kun=when-link | S2 hurja=ferocious hanhi=goose | V2 hyökkäsi=attack+PAST | O2 kimppuuni=on:kimppuun+i .
      also:
        - (T V) Vb O , L2 (S2 V2 O2 / O2 V2 S2)
        - tuskin avasin portin, kun hurja hanhi hyökkäsi kimppuuni.
      not: olin avannut > olen avannut @tense-matches-time / olin avasin / olin avata @auxiliary-forms-tense(olin,PAST_PERFECT)
    instant-succession.4:
      say: T tuskin=no-sooner@as-soon-as-with(tuskin_…_kun) | S he=they | V olivat=AUXILIARY+PAST | Vb ostaneet=buy+PARTICIPLE | O osakkeet=share-stock+PLURAL , | L2 kun=when-link>than | S2 hinta=price | T2 [ jo=already ] | V2 romahti=plummet+PAST .
      also:
        - (T S V / S V T) Vb O , L2 S2 (T2 V2)
        - T V S Vb O , L2 S2 (T2 V2)
      not: kun > kuin / että / jotta @fixed-pair(tuskin,kun)
    instant-succession.5:
      say: S Tom=tom | V oli=AUXILIARY+PAST | T hädin_tuskin=barely@as-soon-as-with(hädin_tuskin_…_kun) | Vb laittanut=put+PARTICIPLE | O kalan=fish | P pöydälle=table+on , | L2 kun=when-link | S2 kissa=cat | T2 [ jo=already ] | V2 syöksyi=pounce+PAST | O2 sen=it kimppuun=on:kimppuun .
      also: (S V T / T (S V)) Vb (O P) , L2 S2 (T2 V2) O2
    not-until-then.1:
      say: L2 vasta=only:vasta@only-after-with(vasta) kun=when-link>after | V2 olin=AUXILIARY+PAST+i maksanut=pay+PARTICIPLE , | V tajusin=realize+PAST+i , | C3 kuinka=how naiivi=naive | V3 olin=AUXILIARY+PAST+i ollut=be+PARTICIPLE .
      clauses: 3=O
      also: V L2 V2 , C3 V3 / V , C3 V3 , L2 V2
      not: vasta kun > vasta kunnes / ei kunnes / vasta jälkeen @only-after-with(vasta_kun)
    not-until-then.2:
      say: L2 vasta=only:vasta>not+until@only-after-with(vasta) kun=when-link | S2 sumu=fog | V2 hälveni=clear-disperse+PAST , | V näimme=see+PAST+we | O linnan=castle+GENITIVE siluetin=silhouette .
      also:
        - (V O) L2 S2 V2
        - O V L2 S2 V2
      not: vasta kun > ei kunnes / vasta kunnes / asti kun @only-after-with(vasta_kun)
    not-until-then.3:
      say: T vasta=only:vasta@only-after-with(vasta) pitkän=long tutkinnan=investigation jälkeen=after | S johtaja=director | V myönsi=admit+PAST | V2@infinitive-first ottaneensa=take+PAST+PARTICIPLE+he@shared-subject | O2 lahjuksia=bribe+PLURAL .
      clauses: 2=O
      also:
        - S V T V2 O2 / S V V2 O2 T
        - T V S V2 O2
    not-until-then.4:
      say: S nämä=this+PLURAL siemenet=seed+PLURAL | V itävät=sprout | L2 vasta=only:vasta>not+until@only-after-with(vasta) , kun=when-link | S2 multa=soil | V2 on=be | C2 tarpeeksi=enough lämmintä=warm .
      also:
        - L2 S2 V2 C2 , S V
        - L2 S2 V2 C2 , V S
    not-until-then.5:
      say: L2 vasta=only:vasta@only-after-with(vasta) kun=when-link | V2 pääsette=reach+you-plural | P2 huipulle=summit+to , | V näette=see+you-plural | O koko=whole näköalan=panorama .
      also:
        - (V O) L2 V2 P2
        - O V L2 V2 P2
      not: kun > kunnes / kuin / milloin @only-after-with(vasta_kun)
    story.1:
      say: T tuskin=no-sooner | S Leo=leo | V oli=AUXILIARY+PAST päässyt=reach+PARTICIPLE | P sillalle=bridge+to , | L2 kun=when-link>than | S2 hän=he | V2 näki=see+PAST | P2 joessa=river+in | O2 pienen=small käden=hand .
    story.2:
      say: S hän=he | V syöksyi=plunge+PAST | M vaistomaisesti=instinctively | P jäätävään=icy veteen=water+into | L2 ja=and | V2 taisteli=fight+PAST | M2 raivokkaasti=fiercely | P2 virtaa=current-water vastaan=against .
      clauses: 2=main
    story.3:
      say: X2@particle-before-focus(vasta) vasta=only:vasta | V2@infinitive-first uituaan=swim+after+he | P2 takaisin=back | S hän=he | V huomasi=notice+PAST | V3@infinitive-first pelastaneensa=rescue+PAST+PARTICIPLE+he | O3 suuren=large nuken=doll .
      clauses: 3=O
    story.4:
      say: S tilanne=situation | V vaikutti=seem+PAST | C naurettavalta=ludicrous , | L2 kunnes=until | S2 Saran=sara+GENITIVE pieni=small tytär=daughter | V2 juoksi=run+PAST | M2 kyynelissä=tear+PLURAL+in | P2 häntä=he kohti=toward .
    story.5:
      say: S hän=she | V on=AUXILIARY etsinyt=search+PARTICIPLE | O tuota=that nukkea=doll | T@duration-after-verb koko=whole>all päivän=day , | L2 joten=so | V2 olet=be+you | T2 nyt=now | C2 hänen=her sankarinsa=hero-brave+her>hero .
      clauses: 2=main
  questions:
    - Mitä Leo nosti joesta? | Nuken. | Lapsen. | Koiran.
    - Kuka ilahtui pelastuksesta eniten? | Saran tytär. | Tomin pikkusisko. | Mian pomo.

likeness:
  title: Vertauksia
  patterns:
    imagined-likeness:
      name: Vertaaminen kuviteltuun
      shape: S V ikään kuin S V+isi
      notes: as-if-with(ikään_kuin) verb-form-after(ikään_kuin,CONDITIONAL)
      forms:
        - ovat → ikään kuin olisivat
        - tiesi → ikään kuin olisi tiennyt
    drawing-a-parallel:
      name: Rinnastaminen
      shape: aivan kuten S V O , samoin S V O
      notes: just-as-with(aivan_kuten) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S hän=he | V puhuu=speak>talk | R kollegoilleen=colleague+PLURAL+to+his | L2 [ ikään=as-if+PART ] kuin=as-if@as-if-with(ikään_kuin) | S2 he=they | V2 olisivat=be+CONDITIONAL | C2 hänen=his alaisiaan=subordinate+PLURAL+his .
      also: R S V L2 S2 V2 C2
      not: olisivat > olivat / olleet / olla @verb-form-after(ikään_kuin,CONDITIONAL)
    imagined-likeness.2:
      say: S hän=she | V hymyili=smile+PAST | M omahyväisesti=smugly , | L2 [ ikään=as-if+PART ] kuin=as-if@as-if-with(ikään_kuin) | V2 olisi=AUXILIARY+CONDITIONAL | V2b tiennyt=know+PARTICIPLE | O2 vastauksen=answer-noun | T2 alusta=beginning+from asti=since:asti .
      also:
        - S V M , L2 V2 (V2b T2) O2
        - S V M , L2 V2 (T2 O2) V2b / M S V , L2 V2 V2b O2 T2
    imagined-likeness.3:
      say: M miksi=why | V katsot=look+you | O minua=i | L2 [ ikään=as-if+PART ] kuin=as-if@as-if-with(ikään_kuin) | V2 olisin=AUXILIARY+CONDITIONAL+i sanonut=say+PARTICIPLE | O2 jotakin=something tahditonta=insensitive ?
      not: olisin sanonut > olin sanonut @verb-form-after(ikään_kuin,CONDITIONAL) / olisin sanoa / olisin sanoin @verb-form-after(olisin,PARTICIPLE)
    imagined-likeness.4:
      say: S vanha=old pesukone=washing-machine | V jyrisee=rumble | L2 [ ikään=as-if+PART ] kuin=as-if@as-if-with(ikään_kuin) | S2 juna=train | V2 kulkisi=pass:kulkea+CONDITIONAL | P2 keittiön=kitchen läpi=through .
      also:
        - S V L2 P2 V2 S2
        - vanha pesukone jyrisee ikään kuin juna kulkisi läpi keittiön.
    imagined-likeness.5:
      say: V käytämme=use+we | O vettä=water | L2 [ ikään=as-if+PART ] kuin=as-if@as-if-with(ikään_kuin) | S2 planeettamme=planet+GENITIVE+our luonnonvarat=resource+PLURAL | V2 olisivat=be+CONDITIONAL | C2 rajattomat=limitless .
      not: kuin > kun / jos / että @fixed-expression(ikään_kuin)
    drawing-a-parallel.1:
      say: L2 aivan_kuten=just-as@just-as-with(aivan_kuten) | S2 juoksija=runner | V2 tarvitsee=need | O2 kestävyyttä=stamina , | L@correlative-opens-main(samoin) [ samoin=thus:samoin ] | S kirjailija=writer | V tarvitsee=need | O kärsivällisyyttä=patience .
      also: L2 S2 V2 O2 , L V S O / S V O , L2 S2 V2 O2
      not: aivan_kuten > aivan_kuinka / aivan_miten / aivan_kun @just-as-with(aivan_kuten)
    drawing-a-parallel.2:
      say: L2 aivan_kuten=just-as@just-as-with(aivan_kuten) | S2 laulu=song | V2 voi=can herättää=evoke | O2 muistoja=memory-recollection+PLURAL , | L@correlative-opens-main(samoin) samoin=thus:samoin | V@verb-before-new-subject voi=can | Vb [ tehdä=do@stand-in-word(tehdä) ] | S@new-subject-last tuttu=familiar tuoksu=smell-noun .
      also:
        - L2 S2 V2 O2 , L V S Vb
        - L2 S2 V2 O2 , L S V Vb
        - tuttu tuoksu voi herättää muistoja, aivan kuten laulu voi.
        - tuttu tuoksu voi herättää muistoja aivan kuten laulu.
        - aivan kuten laulu voi herättää muistoja, tuttu tuoksu voi tehdä samoin.
        - aivan kuten laulu, samoin tuttu tuoksu voi herättää muistoja.
    drawing-a-parallel.3:
      say: L2 aivan_kuten=just-as@just-as-with(aivan_kuten) | S2 loiset=parasite+PLURAL | V2 heikentävät=weaken | O2 puuta=tree , | L@correlative-opens-main(samoin) [ samoin=thus:samoin ] | S vilppi=deceit | V heikentää=weaken | O ystävyyttä=friendship .
      also: L2 S2 V2 O2 , L V S O / S V O , L2 S2 V2 O2
      not: samoin > joten @word-for-this-sense(samoin,joten) / jotta @word-for-this-sense(samoin,jotta) / samaa @word-for-this-sense(samoin,samaa)
    drawing-a-parallel.4:
      say: L2 aivan_kuten=just-as@just-as-with(aivan_kuten) | S2 [ minä=i ] | V2 opin=learn+PAST | M2 edeltäjältäni=predecessor+from+my , | L@correlative-opens-main(samoin) [ samoin=thus:samoin ] | S [ te=you:te+POLITE ] | V opitte=learn | M minulta=i+from .
      also: S V M , L2 S2 V2 M2 / L2 S2 V2 M2 , L V S M
    drawing-a-parallel.5:
      say: S lapset=child+PLURAL | V tarvitsevat=need>rely | M vanhemmiltaan=parent+PLURAL+from+their | O turvaa=reassurance , | L2 aivan_kuten=just-as@just-as-with(aivan_kuten) | S2 kasvit=plant+PLURAL | V2 [ tarvitsevat=need>rely ] | O2 valoa=light .
      also: S V O M , L2 S2 V2 O2 / L2 S2 V2 O2 , S V (M O)
      not: aivan_kuten > aivan_kuinka / aivan_miten / aivan_että @just-as-with(aivan_kuten)
    story.1:
      say: S Tomin=tom+GENITIVE uusi=new harjoittelija=apprentice | V tuijotti=stare+PAST | O palanutta=burn-intransitive+PARTICIPLE>burn kastikettaan=sauce+her | L2 ikään_kuin=as-if | S2 maailma=world | V2 olisi=AUXILIARY+CONDITIONAL loppunut=end-verb:loppua+PARTICIPLE .
    story.2:
      say: L2 aivan_kuten=just-as | S2 lapsi=child | V2 oppii=learn kävelemään=walk | M2 kaatumalla=fall:kaatua+by , | L@correlative-opens-main(samoin) samoin=thus:samoin | S kokki=cook-noun | V oppii=learn | M virheistään=mistake+PLURAL+from .
    story.3:
      say: S Tom=tom>he | V otti_esiin=take-out+PAST | O täysin=completely mustan=black paistinpannun=frying-pan | L2 ja=and | V2 piteli=hold+PAST | O2 sitä=it | L3 ikään_kuin=as-if | S3 se=it | V3 olisi=AUXILIARY+CONDITIONAL ollut=be+PARTICIPLE | C3 kallisarvoinen=precious jalokivi=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: V poltin=burn+PAST+i | O tämän=this | T ensimmäisenä=first päivänäni=day+my kokkina=cook-noun+ESSIVE , | L2 ja=and | E2 palomiesten=firefighter+PLURAL+GENITIVE | V2 täytyi=must+PAST tulla=come | T2 kahdesti=twice .
      clauses: 2=main
    story.5:
      say: S harjoittelija=apprentice>she | V nauroi=laugh+PAST | L2 ja=and | V2 aloitti=begin:aloittaa+PAST | M2 alusta=beginning+from>again , | L3 ja=and | T3 nyt=now | P3 lieden=stove yllä=over:yllä | V3@verb-before-new-subject roikkuu=hang | S3@new-subject-last kaksi=two mustaa=black paistinpannua=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Miksi harjoittelija oli pahoilla mielin? | Hän oli polttanut kastikkeen pohjaan. | Hän oli rikkonut lautasen. | Tom oli huutanut hänelle.
    - Kuka oli pilannut vanhan pannun? | Tom. | Omar. | Nina.

degrees:
  title: Aste-eroja
  patterns:
    even-less-likely:
      name: Vielä epätodennäköisemmän poissulkeminen
      shape: S ei V O , saati sitten O
      notes: let-alone-with(saati) parallel-halves
    correcting-an-impression:
      name: Väärän vaikutelman oikaiseminen
      shape:
        - S ei suinkaan V vaan V
        - S ei V niinkään C kuin C
      notes: far-from-with(ei_suinkaan_…_vaan) not-so-much-with(ei_niinkään_…_kuin)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | V osaa=can:osata | M hädin_tuskin=barely | Vb keittää=boil | O kananmunan=egg , | L2 saati=let-alone@let-alone-with(saati) [ sitten=then ] | V2 valmistaa=prepare | O2 monimutkaista=elaborate:monimutkainen illallista=dinner .
      also:
        - (S M) V Vb O , L2 V2 O2
        - M S V Vb O , L2 V2 O2 / S V Vb M O , L2 V2 O2
      not: saati > anna yksin / yksin / jopa @let-alone-with(saati)
    even-less-likely.2:
      say: E minulla=i+at | V ei=not ole=be>have | S aikaa=time | V2@infinitive-first lukea=read | O2 [ edes=even:edes ] tiivistelmää=synopsis , | O2b saati=let-alone@let-alone-with(saati) [ sitten=then ] koko=whole käsikirjoitusta=screenplay .
      clauses: 2=in-S
      also:
        - minulla ei ole edes aikaa lukea tiivistelmää, saati sitten koko käsikirjoitusta.
        - minulla ei ole aikaa edes lukea tiivistelmää, saati sitten koko käsikirjoitusta.
    even-less-likely.3:
      say: E meillä=we+at | V ei=not ole=be varaa=afford | O [ edes=even:edes ] esikaupunkiasuntoon=suburban+apartment , | Ob saati=let-alone@let-alone-with(saati) [ sitten=then ] taloon=house rannalla=waterfront+on .
      also:
        - meillä ei ole edes varaa esikaupunkiasuntoon, saati sitten taloon rannalla.
        - O E V , Ob
      not: taloon > talo / talon / talolle @verb-takes-case(olla_varaa,ILLATIVE)
    even-less-likely.4:
      say: S edes=even:edes ammattilainen=professional-noun | V ei=not pystyisi=can:pystyä+CONDITIONAL | Vb työskentelemään=work | M sellaisella=such tarkkuudella=precision+with , | Sb@long-phrase-last saati=let-alone@let-alone-with(saati) [ sitten=then ] amatööri=amateur .
      also:
        - S , Sb , V Vb M / M V Vb S , Sb
        - ei edes ammattilainen pystyisi työskentelemään sellaisella tarkkuudella, saati sitten amatööri.
        - M S V Vb , Sb
        - sellaisella tarkkuudella ei edes ammattilainen pystyisi työskentelemään, saati sitten amatööri.
      not: amatööri > amatööriä / amatöörin / amatöörille @subject-case(NOMINATIVE)
    even-less-likely.5:
      say: S hän=he | V ei=not | T koskaan=ever>never | Vb osoittanut=show:osoittaa+PAST | O [ mitään=any:mikään ] katumusta=remorse , | L2 saati=let-alone@let-alone-with(saati) | V2 pyytänyt_anteeksi=apologize+PAST | O2 anteeksiantamatonta=inexcusable käytöstään=behavior+his .
      also:
        - (S V Vb (T O) / T S V Vb O) , L2 V2 O2
        - V S T Vb O , L2 V2 O2
    correcting-an-impression.1:
      say: S kyläläiset=villager+PLURAL | V eivät=not | X suinkaan=far-from@far-from-with(ei_suinkaan_…_vaan) | Vb olleet=be+PAST | C vihamielisiä=hostile | L2 vaan=but-rather | V2 kutsuivat=invite+PAST | O2 meidät=we | V3@infinitive-first jakamaan=share | O3 ateriansa=meal+their .
      clauses: 2=main 3=under-2
      also:
        - S V Vb X C L2 V2 O2 V3 O3
        - V S X Vb C L2 V2 O2 V3 O3
      not: vaan > vain @word-for-this-sense(vaan,vain) / vai / kuin @far-from-with(ei_suinkaan_…_vaan)
    correcting-an-impression.2:
      say: E tällä=this sormuksella=ring+at | V ei=not ole=be | S niinkään=so-degree+much@not-so-much-with(ei_niinkään_…_kuin) rahallista=financial:rahallinen arvoa=value | Sb kuin=as:kuin tunnearvoa=sentimental+value .
      also: tällä sormuksella ei niinkään ole rahallista arvoa kuin tunnearvoa.
      not: kuin > kuten / kun / että @not-so-much-with(ei_niinkään_…_kuin)
    correcting-an-impression.3:
      say: S nämä=this+PLURAL byrokraattiset=bureaucratic menettelyt=procedure+PLURAL | V eivät=not | X suinkaan=far-from@far-from-with(ei_suinkaan_…_vaan) | Vb säästä=save-economize | O aikaa=time | L2 vaan=but-rather | V2 vaikeuttavat=complicate | O2 työtämme=work-noun+our | M2 valtavasti=enormously .
      clauses: 2=main
      also: S V (X Vb) O L2 V2 (O2 M2)
    correcting-an-impression.4:
      say: S hänen=her menestyksensä=success+her | V ei=not | Vb johdu=come:johtua | X@particle-before-focus(niinkään) niinkään=so-degree+much@not-so-much-with(ei_niinkään_…_kuin) | M onnesta=luck+from | Mb kuin=as:kuin tunnollisesta=conscientious työstä=work-noun+from .
      also: S V X Vb M Mb
      not: kuin > kuten / kun / että @not-so-much-with(ei_niinkään_…_kuin)
    correcting-an-impression.5:
      say: S kirjanne=book+your | V ei=not | X suinkaan=far-from@far-from-with(ei_suinkaan_…_vaan) | Vb ole=be | C pinnallinen=superficial | L2 vaan=but-rather | V2 nostaa_esiin=raise-question | O2 syvällisiä=profound kysymyksiä=question+PLURAL epäoikeudenmukaisuudesta=injustice+about .
      clauses: 2=main
      also:
        - S V Vb X C L2 V2 O2
        - V S X Vb C L2 V2 O2
    story.1:
      say: T ennen=before ensimmäistä=first julkista=public luentoaan=lecture+her | S Nina=nina | V ei=not pystynyt=can:pystyä+PAST rentoutumaan=relax , | L2 saati=let-alone sitten=then | V2 nukkumaan=sleep .
    story.2:
      say: V en=not+i pelkää=fear-verb>afraid | O niinkään=so-degree+much puhumista=speak+VERBAL_NOUN | Ob kuin=as:kuin sen=that:se omalaatuisen=eccentric professorin=professor+GENITIVE kysymyksiä=question+PLURAL .
    story.3:
      say: M Ninan=nina+GENITIVE>her kauhuksi=dismay+TRANSLATIVE | S professori=professor | V kurtisti_kulmiaan=frown+PAST | T koko=whole>throughout luennon=lecture ajan=for-duration | L2 ja=and | V2 nosti=raise+PAST | T2 sitten=then | O2 kätensä=hand+his .
      clauses: 2=main
    story.4:
      say: S hän=he | V ei=not | X suinkaan=far-from | Vb arvostellut=criticize+PAST | O Ninan=nina+GENITIVE>her tutkimusta=research | L2 vaan=but-rather | V2 kutsui=call-name+PAST | O2 sitä=it | C2 oivaltavaksi=insightful | L3 ja=and | V3 tarjosi=offer+PAST | O3 yhteistyötä=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: S hän=he | V oli=AUXILIARY+PAST kurtistanut_kulmiaan=frown+PARTICIPLE | L2 vain=only siksi=so:siksi>because , että=that-clause | V2 oli=AUXILIARY+PAST jättänyt=leave-behind+PARTICIPLE | O2 silmälasinsa=glasses+his | P2 junaan=train+into .
  questions:
    - Mitä professori tarjoutui tekemään? | Työskentelemään Ninan kanssa. | Julkaisemaan hänen luentonsa. | Korjaamaan hänen virheensä.
    - Miksi professori oli kurtistanut kulmiaan? | Hänellä ei ollut silmälaseja. | Hän kuuli huonosti. | Hänen päätään särki.
