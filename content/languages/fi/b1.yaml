people-and-things:
  title: Ihmisiä ja esineitä
  patterns:
    one-who-does:
      name: Kuvaileminen tekemisen avulla
      shape:
        - S V O , joka V …
        - S , joka V … , V C
      notes: relative-with(joka) relative-after-noun
      forms: joka → jotka
    thing-acted-on:
      name: Tekemisen kohteen kuvaileminen
      shape:
        - S V O , jonka S V
        - S , jonka S V , V C
      notes: relative-with(jonka) relative-word-form
      forms:
        - joka → jonka, jota
        - jotka → jotka, joita
  sentences:
    one-who-does.1:
      say: V tunnen=know-person+i | O mekaanikon=mechanic , | S2 joka=RELATIVE@relative-with(joka) | V2 korjaa=repair | O2 vanhoja=old moottoripyöriä=motorcycle+PLURAL .
      clauses: 2=in-O
      not: joka > jonka / jotka / jota @relative-word-form
    one-who-does.2:
      say: S nainen=woman , | S2 joka=RELATIVE@relative-with(joka) | V2 asuu=live | P2 yläkerrassa=upstairs , | V on=be | C arkkitehti=architect .
      clauses: 2=in-S
      also: S , S2 P2 V2 , V C
      not: joka > että @relative-with(joka) / jotka / jonka @relative-word-form
    one-who-does.3:
      say: V onko=be+QUESTION | S tämä=this | C [ se=that:se ] lautta=ferry , | S2 joka=RELATIVE@relative-with(joka) | V2 menee=go | P2 saareen=island+to ?
      clauses: 2=in-C
      also: onko tämä lautta se, joka menee saareen?
    one-who-does.4:
      say: V tarvitsemme=need+we | O vapaaehtoisia=volunteer+PLURAL , | S2 jotka=RELATIVE+PLURAL@relative-word-form | V2 puhuvat=speak | M2 sujuvasti=fluently | O2 kahta=two kieltä=language .
      clauses: 2=in-O
      also:
        - V O , S2 V2 O2 M2
        - V O , S2 M2 V2 O2
      not: jotka > joka / joita / joiden @relative-word-form
    one-who-does.5:
      say: E naapureillani=neighbor+PLURAL+at+my | V on=be>have | S koiranpentu=puppy , | S2 joka=RELATIVE@relative-with(joka) | V2 haukkuu=bark | T2 koko=whole>all yön=night .
      clauses: 2=in-S
      also: E V S , S2 T2 V2
    thing-acted-on.1:
      say: S piirakka=pie , | O2 jonka=RELATIVE+OBJECT@relative-word-form | S2 Tom=tom | V2 leipoi=bake+PAST , | V on=be | C herkullista=delicious .
      clauses: 2=in-S
      also: S , O2 V2 S2 , V C
      not: jonka > joka / jotka / jolle @relative-word-form
    thing-acted-on.2:
      say: V en=not+i voi=can avata=open | O asiakirjaa=document , | O2 jonka=RELATIVE+OBJECT@relative-word-form | V2 lähetitte=send+PAST+you+POLITE .
      clauses: 2=in-O
      also: O , O2 V2 , V
      not: jonka > joka / joita @relative-word-form / että @relative-with(jonka)
    thing-acted-on.3:
      say: E Saralla=sara+at | V on=be yllään=wear:olla_yllä | S [ se=that:se ] kaulakoru=necklace , | O2 jonka=RELATIVE+OBJECT@relative-word-form | S2 Omar=omar | V2 antoi=give+PAST | R2 [ hänelle=she+to ] .
      clauses: 2=in-S
      also:
        - E V S , O2 S2 R2 V2
        - Saralla on se kaulakoru yllään, jonka Omar antoi hänelle.
        - yllään Saralla on se kaulakoru, jonka Omar antoi hänelle.
    thing-acted-on.4:
      say: S kirjanpitäjä=accountant , | O2 jonka=RELATIVE+OBJECT@relative-word-form | V2 palkkasimme=hire+PAST+we , | V on=be | C hyvin=very luotettava=reliable .
      clauses: 2=in-S
    thing-acted-on.5:
      say: P missä=where | V ovat=be | S [ ne=that:se+PLURAL ] matkamuistot=souvenir+PLURAL , | O2 jotka=RELATIVE+PLURAL@relative-word-form | V2 ostit=buy+PAST+you ?
      clauses: 2=in-S
      also: P S V , O2 V2 / P S , O2 V2 , V
      not: jotka > jonka / joka / joiden @relative-word-form
    story.1:
      say: S Mia=mia | V ei=not löydä=find | O käsineitä=glove+PLURAL , | O2 jotka=RELATIVE | S2 hän=she | V2 neuloi=knit+PAST | T2 viime=last-previous talvena=winter .
      clauses: 2=in-O
    story.2:
      say: S hän=she | V kysyy=ask | O asiaa=matter | R herra_Silvalta=mr-silva+from , naapurilta=neighbor+from , | S2 joka=RELATIVE | V2 huomaa=notice | O2 kaiken=everything .
      clauses: 2=in-R
    story.3:
      say: V tunnen=know-person+i | O varkaan=thief , | S2 joka=RELATIVE | V2 varastaa=steal | O2 pehmeitä=soft , lämpimiä=warm tavaroita=thing:tavara+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P hänen=his kellarissaan=basement+in+his | S kolme=three pikkuruista=tiny kissanpentua=kitten | V nukkuu=sleep | Pb käsineiden=glove+PLURAL päällä=on .
    story.5:
      say: S Mia=mia | V antaa_anteeksi=forgive | R niiden=their:niiden emolle=mother:emo+to | L2 ja=and | V2 tuo=bring | R2 sille=it+to>she | O2 myös=also huivin=scarf .
      clauses: 2=main
  questions:
    - Missä käsineet ovat? | Kellarissa. | Puutarhassa. | Sängyn alla.
    - Mitä Mia tuo kissaemolle? | Huivin. | Maitoa. | Tyynyn.

arrangements:
  title: Järjestelyjä
  patterns:
    real-condition:
      name: Mitä tapahtuu, jos ehto täyttyy
      shape:
        - jos S V , S V
        - S V , jos S V
      notes: condition-with(jos) present-for-future
    exception-or-requirement:
      name: Ainoa poikkeus tai vaatimus
      shape:
        - S V , ellei S V
        - S V , kunhan S V
      notes: unless-with(ellei) person-ending-on(ellei) provided-with(kunhan)
      forms: ellen, ellet, ellei, ellemme, ellette, elleivät
  sentences:
    real-condition.1:
      say: L2 jos=if@condition-with(jos) | T2 huomenna=tomorrow | V2 sataa=rain-verb , | V perumme=cancel+we | O piknikin=picnic .
      also:
        - L2 (T2 V2) , V O / V O , L2 (T2 V2)
        - L2 (T2 V2) , O V
      not: sataa > satoi @tense-matches-time / sataako @word-not-needed(-ko) / on sataa @present-for-future
    real-condition.2:
      say: L2 jos=if@condition-with(jos) | V2 ilmoittaudutte=register+you+POLITE | T2 tänään=today , | V saatte=get+you+POLITE | O alennuksen=discount .
      also: L2 (V2 T2) , V O / V O , L2 (V2 T2)
    real-condition.3:
      say: V soittakaa=call+IMPERATIVE+POLITE | R [ minulle=i+to ] | T heti=immediately , | L2 jos=if@condition-with(jos) | S2 kipu=pain | V2 pahenee=bad:paha+COMPARATIVE+become .
      also:
        - V (R T) , L2 S2 V2 / L2 S2 V2 , V (R T)
        - L2 S2 V2 , T V R
      not: jos kipu pahenee > jos kipu paheneeko @word-not-needed(-ko) / jos kipu paheta / jos kipu pahenevat @verb-agrees
    real-condition.4:
      say: L2 jos=if@condition-with(jos) | S2 Leo=leo | V2 saa=get | O2 viisuminsa=visa+his , | S hän=he | V lentää=fly | P Intiaan=india+to .
      also:
        - S2 V P , L2 S V2 O2 / L2 S V2 O2 , S2 V P
        - S2 V P , L2 V2 O2 ~S
      not: saa > saada @verb-agrees / saako @word-not-needed(-ko) / on saada @present-for-future
    real-condition.5:
      say: V voinko=can+i+QUESTION | Vb saada=get | O hyvityksen=refund , | L2 jos=if@condition-with(jos) | S2 sandaalit=sandal+PLURAL | V2 eivät=not sovi=fit ?
      also: L2 S2 V2 , V Vb O
      not: jos > joko / joka / kuin @condition-with(jos)
    exception-or-requirement.1:
      say: V en=not+i soita=call | R [ sinulle=you+to ] , | L2 ellei=unless@unless-with(ellei) | S2 asia=matter>it | V2 ole=be | C2 kiireellinen=urgent .
      also:
        - L2 S2 V2 C2 , V R
        - en soita sinulle, ellei ole kiireellinen asia.
      not: ellei asia ole > ellei asia on @verb-form-after(ellei,STEM) / ellei asia ei ole @single-negative(ellei) / ellen asia ole @person-ending-on(ellei)
    exception-or-requirement.2:
      say: V saat=may-allowed+you lainata=borrow | O pakettiautoani=van+my , | L2 kunhan=as-long-as@provided-with(kunhan) | V2 ajat=drive+you | M2 varovasti=carefully .
      also:
        - L2 V2 M2 , V O
        - O V , L2 V2 M2
      not: kunhan ajat > kuinhan ajat @provided-with(kunhan) / kunhan aja / kunhan ajamaan @verb-form-after(kunhan,PRESENT)
    exception-or-requirement.3:
      say: V emme=not+we saa=get | O pöytää=table , | L2 ellei=unless@unless-with(ellei) | E2 meillä=we+at | V2 ole=be>have | S2 varausta=reservation .
      also:
        - L2 E2 V2 S2 , V O
        - O V , L2 E2 V2 S2
        - V O , L2 V2 S2 / L2 V2 S2 , V O ~E2
      not: ole varausta > on varausta @verb-form-after(ellei,STEM) / ole varaus / ole varauksen @negation-case(PARTITIVE)
    exception-or-requirement.4:
      say: S mikä_tahansa=any hostelli=hostel | V kelpaa=fit:kelvata>fine-acceptable , | L2 kunhan=as-long-as@provided-with(kunhan) | S2 se=it | V2 on=be | C2 puhdas=clean .
      also:
        - L2 S2 V2 C2 , S V
        - S V , L2 V2 C2 ~S2
    exception-or-requirement.5:
      say: S orkesteri=orchestra | V soittaa=play-music | P ulkona=outdoors , | L2 ellei=unless@unless-with(ellei) | V2 tule=come>exist | S2 myrskyä=storm .
      also:
        - L2 (V2 S2) , S V P / S V P , L2 S2 V2
        - P S V , L2 V2 S2
      not: ellei tule > ellei tulee @verb-form-after(ellei,STEM) / ellei ei tule @single-negative(ellei) / elleivät tule @person-ending-on(ellei)
    story.1:
      say: L2 jos=if | V2 olet_lapsenvahtina=babysit+you | T2 lauantaina=saturday , | V laitan=cook:laittaa+i | R sinulle=you+for | O illallisen=dinner .
    story.2:
      say: S Nina=nina | V epäröi=hesitate , | L2 koska=because | S2 hän=she | V2 muistaa=remember | T2 yhä=still | O2 Omarin=omar+GENITIVE>his kamalan=horrible kaalikeiton=cabbage+soup .
    story.3:
      say: S Sara=sara ja=and minä=i | V jäämme_paitsi=miss-event | O jazzkonsertista=jazz+concert , | L2 ellet=unless+you | V2 auta=help .
    story.4:
      say: V tulen=come+i , | L2 kunhan=as-long-as | V2 lupaat=promise+you | V2b olla=be laittamatta_ruokaa=cook+ABESSIVE>not+cook !
    story.5:
      say: T lauantaina=saturday | S Omar=omar | V tilaa=order | O pizzaa=pizza , | L2 ja=and | S2 hänen=his tyttärensä=daughter+his | V2 kiittää=thank | O2 Ninaa=nina | M2 lämpimästi=warmly .
      clauses: 2=main
  questions:
    - Minne Omar ja Sara haluavat mennä? | Konserttiin. | Häihin. | Ravintolaan.
    - Mitä Omarin täytyy luvata? | Ettei hän laita ruokaa. | Ettei hän myöhästy. | Ettei hän laula.

what-happened:
  title: Mitä sattui
  patterns:
    background-and-event:
      name: Mitä oli meneillään, kun jotakin tapahtui
      shape:
        - S oli V+massa/mässä O , kun S V
        - sillä aikaa kun S V , S V
      notes: progressive-with(-massa) when-with(kun)
      forms:
        - silittää → olin silittämässä
        - tehdä → olitte tekemässä
    before-after-doing:
      name: Ennen jotakin ja jonkin jälkeen
      shape:
        - S V , ennen kuin S V
        - kun S on V+nut/nyt , S V
      notes: before-with(ennen_kuin) after-with(sen_jälkeen_kun)
  sentences:
    background-and-event.1:
      say: V olin=be+PAST+i silittämässä=iron-verb+PROGRESSIVE@background-and-event(olin_silittämässä,soi) | O paitaa=shirt , | L2 kun=when-link | S2 puhelin=phone | V2 soi=ring-verb+PAST .
      also:
        - L2 S2 V2 , V O / L2 V O , S2 V2 / S2 V2 , L2 V O
        - silitin paitaa, kun puhelin soi.
        - kun puhelin soi, silitin paitaa.
        - kun silitin paitaa, puhelin soi.
        - puhelin soi, kun silitin paitaa.
        - olin paitaa silittämässä, kun puhelin soi.
      not: silittämässä > silittää / silitin / silittämään @progressive-with(-mässä)
    background-and-event.2:
      say: S Nina=nina | V satutti=hurt-injure+PAST | O ranteensa=wrist+her , | L2 kun=when-link>while | S2 hän=she | V2 oli=be+PAST pelaamassa=play+PROGRESSIVE@background-and-event(oli_pelaamassa,satutti) | O2 tennistä=tennis .
      also:
        - L2 S V2 O2 , S2 V O / L2 S2 V2 O2 , S V O / S V2 O2 , L2 S2 V O
        - S V O , L2 V2 O2 ~S2
        - L2 V2 O2 , S V O ~S2
        - Nina satutti ranteensa, kun hän oli tennistä pelaamassa.
    background-and-event.3:
      say: V olimme=be+PAST+we ylittämässä=cross+PROGRESSIVE@background-and-event(olimme_ylittämässä,sammui) | O siltaa=bridge , | L2 kun=when-link | S2 moottori=engine | V2 sammui=stop:sammua+PAST .
      also:
        - L2 S2 V2 , V O / L2 V O , S2 V2 / S2 V2 , L2 V O
        - ylitimme siltaa, kun moottori sammui.
        - kun moottori sammui, ylitimme siltaa.
        - kun ylitimme siltaa, moottori sammui.
        - moottori sammui, kun ylitimme siltaa.
        - olimme siltaa ylittämässä, kun moottori sammui.
      not: ylittämässä > ylittää / ylitimme @progressive-with(-mässä) / ylittämassa @vowel-harmony
    background-and-event.4:
      say: L2 sillä_aikaa_kun=while@background-and-event(nukkuivat,tunkeutui) | S2 kaikki=everyone | V2 nukkuivat=sleep+PAST , | P taloon=house+into | V@verb-before-new-subject tunkeutui=enter:tunkeutua+PAST | S@new-subject-last murtovaras=burglar .
      also: L2 S2 V2 , S V P / (P V S / S V P) , L2 S2 V2
    background-and-event.5:
      say: O mitä=what | V olitte=be+PAST+you+POLITE tekemässä=do+PROGRESSIVE@background-and-event(olitte_tekemässä,kuulitte) , | L2 kun=when-link | V2 kuulitte=hear+PAST+you+POLITE | O2 räjähdyksen=explosion ?
      also: L2 V2 O2 , O V
      not: tekemässä > tehdä / tekemään @progressive-with(-mässä) / tehdämässä @stem-changes(tehdä)
    before-after-doing.1:
      say: V pese=wash+IMPERATIVE | O kätesi=hand+PLURAL+your , | L2 ennen=before@before-with(ennen_kuin) kuin=than | V2 kosket=touch+you | O2 haavaan=wound+ILLATIVE .
      also: L2 V2 O2 , V O
      not: ennen kuin > ennen @word-needed(kuin) / ennen kun / ennen että @fixed-expression(ennen_kuin)
    before-after-doing.2:
      say: L2 [ sen=it jälkeen=after@after-with(sen_jälkeen_kun) ] kun=when-link | S2 Mia=mia | V2 oli=AUXILIARY+PAST purkanut=unpack+PARTICIPLE | O2 matkalaukkunsa=suitcase+her , | S hän=she | V otti=take+PAST | O lyhyet=short nokoset=nap .
      also:
        - S2 V O , L2 S V2 O2 / L2 S V2 O2 , S2 V O
        - S2 V O , L2 V2 O2 ~S
        - L2 V2 O2 , S2 V O ~S
        - kun Mia oli purkanut matkalaukkunsa, hän otti sen jälkeen lyhyet nokoset.
    before-after-doing.3:
      say: V tarkistan=check+i | T aina=always | O sääennusteen=forecast , | L2 ennen=before@before-with(ennen_kuin) kuin=than | V2 lähden=leave+i>go kalastamaan=fish-verb .
      also:
        - V O T , L2 V2 / L2 V2 , V (T O) / T L2 V2 , V O
        - T V O , L2 V2 / L2 V2 , T V O / O V T , L2 V2
      not: kuin lähden > lähden @word-needed(kuin) / kuin lähteä / kuin lähtemässä @verb-form-after(ennen_kuin,PRESENT)
    before-after-doing.4:
      say: L2 [ sen=it jälkeen=after@after-with(sen_jälkeen_kun) ] kun=when-link | S2 voi=butter | V2 on=AUXILIARY sulanut=melt+PARTICIPLE , | V lisää=add+IMPERATIVE | O muut=other:muu ainekset=ingredient+PLURAL .
      also:
        - V O , L2 S2 V2
        - kun voi on sulanut, lisää sen jälkeen muut ainekset.
      not: sen jälkeen kun > jälkeen / se jälkeen kun / sen jälkeen että @fixed-expression(sen_jälkeen_kun)
    before-after-doing.5:
      say: S he=they | V keskustelivat=discuss+PAST | O sopimuksesta=agreement+about , | L2 ennen=before@before-with(ennen_kuin) kuin=than | V2 allekirjoittivat=sign+PAST+they | O2 sen=it .
      also: L2 V2 O2 , S V O
    story.1:
      say: S Leo=leo | V oli=be+PAST odottamassa=wait+PROGRESSIVE | P lentokentällä=airport+at | M Mian=mia kanssa=with , | L2 kun=when-link | S2 hän=he | V2 huomasi=notice+PAST | O2 ongelman=problem .
    story.2:
      say: L2 ennen=before kuin=than | V2 lähdin=leave+PAST+i | P2 kotoa=home+from , | V laitoin=put+PAST+i | O passini=passport+my | P varmaan=certain>safe paikkaan=place+into , | L3 mutta=but | P3 mihin=where-to>where ?
      clauses: 3=main
    story.3:
      say: L2 kun=when-link>after | S2 Mia=mia | V2 oli=AUXILIARY+PAST penkonut=search-through+PARTICIPLE | O2 kaikki=all Leon=leo+GENITIVE>his matkatavarat=luggage , | S hän=she | V huokaisi=sigh+PAST | L3 ja=and | V3 istuutui=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V oli=be+PAST soittamassa=call+PROGRESSIVE | O taksia=taxi , | L2 kun=when-link | S2 Mia=mia>she | V2 alkoi=begin+PAST | M2 yhtäkkiä=suddenly | V2b kikattaa=giggle .
    story.5:
      say: O mitä=what | S sinä=you | V pitelet=hold | P toisessa=other kädessäsi=hand+in+your ?
  questions:
    - Missä passi oli? | Leon kädessä. | Leon matkatavaroissa. | Leon kotona.
    - Mitä Leo oli tekemässä, kun Mia alkoi kikattaa? | Soittamassa taksia. | Ostamassa lippua. | Avaamassa matkalaukkua.

goals:
  title: Tavoitteita
  patterns:
    own-purpose:
      name: Mitä varten teet jotakin
      shape:
        - S V O V+kseen O
        - S V P V+maan/mään O
      notes: purpose-with(-kse-) shared-subject purpose-with(-maan)
      forms:
        - avata → avatakseni, avataksesi, avatakseen
        - katsoa → mennä katsomaan
    purpose-for-others:
      name: Tekeminen toisen vuoksi
      shape:
        - S V , jotta S V+isi
        - S V , jotta S V
      notes: purpose-for-other-with(jotta)
      forms:
        - voi → jotta voisi
        - jotta et → jottet
  sentences:
    own-purpose.1:
      say: S Tom=tom | V säästää=save-money | O [ rahaa=money ] | V2@infinitive-first avatakseen=open+so-that+he@purpose-with(-kse-) | O2 ravintolan=restaurant .
      also:
        - V2 O2 S V O
        - O2 V2 S V O / S V O O2 V2
      not: avatakseen > avata / jotta avata @purpose-with(-kse-) / avatakseni @shared-subject
    own-purpose.2:
      say: V harrastan=do:harrastaa+i | O joogaa=yoga | V2@infinitive-first vähentääkseni=reduce+so-that+i@purpose-with(-kse-) | O2 stressiä=stress .
      also:
        - V2 O2 V O
        - O2 V2 V O / V O O2 V2
      not: vähentääkseni > vähentää @purpose-with(-kse-) / vähentääkseen / vähentääksesi @shared-subject
    own-purpose.3:
      say: S Nina=nina | V opiskelee=study | M ahkerasti=hard-adv | V2@infinitive-first saadakseen=get+so-that+she@purpose-with(-kse-) | O2 stipendin=scholarship .
      also:
        - (V2 O2) S V M / S V M O2 V2
        - S M V V2 O2 / (V2 O2) S M V
    own-purpose.4:
      say: V kiipesimme=climb+PAST+we | P kukkulalle=hill+to | V2@infinitive-first katsomaan=watch+so-that@purpose-with(-maan) | O2 auringonnousua=sunrise .
      also:
        - V P O2 V2 / V V2 O2 P
        - P V V2 O2 / (V2 O2) V P
      not: katsomaan > katsoa / katsomasta / jotta katsoa @purpose-with(-maan)
    own-purpose.5:
      say: V painakaa=press+IMPERATIVE+POLITE | O vihreää=green painiketta=button | V2@infinitive-first vahvistaaksenne=confirm+so-that+you@purpose-with(-kse-) | O2 maksun=payment .
      also:
        - (V2 O2) V O
        - V O O2 V2
    purpose-for-others.1:
      say: V puhukaa=speak+IMPERATIVE+POLITE | M hitaasti=slowly , | L2 jotta=so-that@purpose-for-other-with(jotta) | V2 voin=can+i kääntää=translate | O2 kaiken=everything .
      also:
        - L2 V2 O2 , V M
        - puhukaa hitaasti, jotta voin kaiken kääntää.
      not: jotta voin > varten voin / jotka voin @purpose-for-other-with(jotta) / jotta voida @verb-agrees
    purpose-for-others.2:
      say: S Omar=omar | V sulki=close+PAST | O verhot=curtain+PLURAL , | L2 jotta=so-that@purpose-for-other-with(jotta) | S2 Sara=sara | V2 voisi=can+CONDITIONAL nukkua=sleep .
      also: L2 S2 V2 , S V O
      not: voisi > voida / voisin / voisivat @verb-agrees
    purpose-for-others.3:
      say: V pitelen=hold+i | O tikkaita=ladder , | L2 jotta=so-that@purpose-for-other-with(jotta) | V2 ette=not+you+POLITE putoa=fall .
      also: L2 V2 , V O
      not: ette putoa > ei putoatte @person-ending-on(ei) / ette putoatte / ette putoaa @verb-form-after(ette,STEM)
    purpose-for-others.4:
      say: V kuiskaamme=whisper+we , | L2 jotta=so-that@purpose-for-other-with(jotta) | S2 lapset=child+PLURAL | V2 eivät=not kuulisi=hear+CONDITIONAL | O2 [ meitä=we ] .
      also:
        - L2 S2 V2 O2 , V
        - kuiskaamme, jotta lapset eivät meitä kuulisi.
        - kuiskaamme, jotta eivät lapset kuulisi meitä.
    purpose-for-others.5:
      say: S hän=she | V piirsi=draw+PAST | O kaavion=diagram , | L2 jotta=so-that@purpose-for-other-with(jotta) | S2 kaikki=everyone | V2 ymmärtäisivät=understand+CONDITIONAL .
      also: L2 S2 V2 , S V O
      not: ymmärtäisivät > ymmärtääkseen / ymmärtämään / ymmärtämässä @form-needed(CONDITIONAL)
    story.1:
      say: S Tom=tom | V myy=sell | O pakettiautonsa=van+his | V2@infinitive-first ostaakseen=buy+so-that+he | O2 laitteita=equipment | P2 uuteen=new ravintolaansa=restaurant+for+his .
    story.2:
      say: T ensimmäisenä=first iltana=evening | P naapurustossa=neighborhood+in | V ei=not>none ole=exist | S sähköä=electricity .
    story.3:
      say: S herra_Silva=mr-silva | V tuo=bring | O kynttilöitä=candle+PLURAL , | L2 jotta=so-that | S2 Tom=tom | V2 voi=can laittaa_ruokaa=cook .
    story.4:
      say: S kadun=street+GENITIVE ainoa=only-adj valaistu=bright:valaistu ikkuna=window | V houkuttelee=attract | T pian=soon | P paikalle=place+to | O uteliaan=curious väkijoukon=crowd .
    story.5:
      say: T seuraavana=next iltana=evening | S Tom=tom | V sammuttaa=turn-off | O valot=light-lamp+PLURAL | M itse=self .
  questions:
    - Mitä Tom myy? | Pakettiautonsa. | Lietensä. | Asuntonsa.
    - Mikä tuo ihmiset ravintolaan? | Valo ikkunassa. | Ruoan tuoksu. | Edulliset hinnat.

passing-it-on:
  title: Sana kiertää
  patterns:
    reporting-statements:
      name: Mitä joku sanoi
      shape: S V , että S V
      notes: that-clause-with(että) reported-tense-stays
      forms: olen uupunut → hän sanoi, että hän on uupunut
    question-inside:
      name: Kysymys lauseen sisällä
      shape:
        - S V , missä S V
        - S V , V+ko/kö S
      notes: indirect-question-with(-ko) question-word-first
      forms: onko se ilmainen? → hän kysyi, onko se ilmainen
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V sanoi=say+PAST , | L2 että=that-clause@that-clause-with(että) | S2 [ hän=she ] | V2 on=be@reported-tense-stays | C2 uupunut=exhausted .
      clauses: 2=O
      not: että hän on > joka hän on @that-clause-with(että) / että hän olen / että hän olla @verb-agrees
    reporting-statements.2:
      say: S vuokranantaja=landlord | V kertoi=tell+PAST | R [ minulle=i+to ] , | L2 että=that-clause@that-clause-with(että) | S2 vuokra=rent-noun | V2 sisältää=include@reported-tense-stays | O2 sähkön=electricity .
      clauses: 2=O
      also: R S V , L2 S2 V2 O2
      not: että > joka / tuo / kuin @that-clause-with(että)
    reporting-statements.3:
      say: S Nina=nina | V sanoo=say , | L2 että=that-clause@that-clause-with(että) | S2 [ hän=she ] | V2 on=be | C2 allerginen=allergic | M2 maapähkinöille=peanut+PLURAL+to .
      clauses: 2=O
      also: S V , L2 S2 V2 M2 C2
    reporting-statements.4:
      say: S [ sinähän=you+EMPHASIS ] | V sanoit=say+PAST+you>tell | R [ minulle=i+to ] , | L2 että=that-clause@that-clause-with(että) | S2 kastike=sauce | V2 ei=not ole=be@reported-tense-stays | C2 tulista=spicy !
      clauses: 2=O
      also:
        - S R V , L2 S2 V2 C2
        - sinähän sanoit minulle, että ei kastike ole tulista!
    reporting-statements.5:
      say: S lentoyhtiö=airline | V ilmoitti=announce+PAST , | L2 että=that-clause@that-clause-with(että) | S2 lento=flight | V2 on=be@reported-tense-stays | C2 myöhässä=late .
      clauses: 2=O
      not: lento on > lento olla / lento olevan / lento ovat @verb-agrees
    question-inside.1:
      say: V tiedättekö=know+you+POLITE+QUESTION , | P2 missä=where@indirect-question-with(missä) | S2 lähin=near-adj:lähin+SUPERLATIVE apteekki=pharmacy | V2 on=be ?
      clauses: 2=O
      also: V , P2 V2 S2
    question-inside.2:
      say: S Mia=mia | V kysyi=ask+PAST , | V2 onko=be+QUESTION>be+whether@indirect-question-with(-ko) | S2 toimitus=delivery | C2 ilmainen=free-of-charge .
      clauses: 2=O
      not: onko toimitus > toimitus onko @verb-first-in-question / jos onko toimitus @word-not-needed(jos) / ovatko toimitus @verb-agrees
    question-inside.3:
      say: V en=not+i muista=remember , | M2 kuinka=how>how-much@indirect-question-with(kuinka_paljon) paljon=much>how-much | S2 vakuutus=insurance | V2 maksaa=cost .
      clauses: 2=O
      also: V , M2 V2 S2
    question-inside.4:
      say: S professori=professor | V selitti=explain+PAST , | M2 miksi=why@indirect-question-with(miksi) | S2 koe=experiment | V2 epäonnistui=fail+PAST .
      clauses: 2=O
      not: miksi koe epäonnistui > miksi koe epäonnistuiko / miksi epäonnistuiko koe @word-not-needed(-ko) / takia koe epäonnistui @indirect-question-with(miksi)
    question-inside.5:
      say: V voisitteko=can+CONDITIONAL+you+QUESTION | Vb tarkistaa=check , | V2 onko=AUXILIARY+QUESTION>whether@indirect-question-with(-ko) | S2 pakettini=package+my | V2b saapunut=arrive+PARTICIPLE ?
      clauses: 2=O
      not: onko pakettini > pakettini onko @verb-first-in-question / jos onko pakettini @word-not-needed(jos) / olenko pakettini @verb-agrees
    story.1:
      say: S Leo=leo | V kertoo=tell | R Tomille=tom+to , | L2 että=that-clause | S2 kuuluisa=famous ruokakriitikko=food+critic | V2 on=be tulossa=come | T2 tänä_iltana=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V ei=not tiedä=know , | C2 kuka=who | S2 kriitikko=critic | V2 on=be , | L3 joten=so | S3 jokainen=every:jokainen vieras=guest | V3 saa=get | O3 ilmaisen=free-of-charge jälkiruoan=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T keskiyöllä=midnight+at | S Leo=leo | V soittaa=call | L2 ja=and | V2 kysyy=ask , | V3 menikö=go+PAST+QUESTION>go+whether | S3 ilta=evening | M3 hyvin=well .
      clauses: 2=main 3=O2
    story.4:
      say: S kaikki=everyone | V olivat=be+PAST | C ihastuneita=delighted , | L2 mutta=but | S2 kuka=who>which vieraista=guest+PLURAL+from | V2 oli=be+PAST | C2 kriitikko=critic ?
      clauses: 2=main
    story.5:
      say: X anteeksi=sorry , | V sekoitin=confuse-mix-up+PAST+i | O päivämäärät=date+PLURAL , | L2 ja=and | S2 kriitikko=critic | V2 tuleekin=come+CONTRAST | T2 huomenna=tomorrow .
      clauses: 2=main
  questions:
    - Mitä Tom antaa jokaiselle vieraalle? | Jälkiruoan. | Kahvin. | Alennuksen.
    - Miksi Leo pyytää anteeksi? | Hän erehtyi päivästä. | Hän unohti maksaa. | Hän herätti Tomin.

at-work:
  title: Töissä
  patterns:
    asking-someone-to:
      name: Pyytäminen ja käskeminen
      shape:
        - S pyytää O+a/ä V+maan/mään
        - S käskee E+n V
        - S haluaa , että S V
      notes: ask-someone-with(-maan) verb-takes-case(pyytää,PARTITIVE)
      forms:
        - Mia valmistelee → pyysin Miaa valmistelemaan
        - minä päivitän → hän käski minun päivittää
    how-long-since:
      name: Kuinka kauan ja mistä lähtien
      shape:
        - S on V+nut/nyt T
        - S on V+nut/nyt T+sta/stä lähtien
      notes: perfect-for-continuing since-with(lähtien)
      forms:
        - tiistai → tiistaista lähtien
        - siitä lähtien, kun …
  sentences:
    asking-someone-to.1:
      say: S rouva_Novak=ms-novak | V pyysi=ask-request+PAST | O Miaa=mia+PARTITIVE | V2@infinitive-first valmistelemaan=prepare:valmistella+ILLATIVE@ask-someone-with(-maan) | O2 esityksen=presentation .
      also: S V O O2 V2
      not: valmistelemaan > valmistella / valmistelee / valmistelemasta @ask-someone-with(-maan)
    asking-someone-to.2:
      say: S pomoni=boss+my | V käski=tell-instruct+PAST | E2@doer-before-verb minun=i+GENITIVE@verb-takes-case(käskeä,GENITIVE) | V2@verb-before-object päivittää=update+INFINITIVE | O2 verkkosivuston=website .
      clauses: 2=O
      not: minun päivittää > minä päivittää @verb-takes-case(käskeä,GENITIVE) / minun päivitän / minun päivitä @form-needed(INFINITIVE)
    asking-someone-to.3:
      say: V haluatteko=want+you+POLITE+QUESTION , | L2 että=that-clause@ask-someone-with(että) | V2 osallistun=attend+i | O2 kokoukseen=meeting+ILLATIVE ?
      clauses: 2=O
      not: että osallistun > minut osallistua / minua osallistua @ask-someone-with(että) / että osallistua @verb-agrees
    asking-someone-to.4:
      say: S Omar=omar | V kielsi=tell-instruct:kieltää+NEGATIVE+PAST>tell-instruct | O oppilaitaan=student:oppilas+PLURAL+his | V2@infinitive-first keskeyttämästä=interrupt+ELATIVE>not+interrupt@fixed-pair(kieltää,-mästä) | O2 [ häntä=he ] .
    asking-someone-to.5:
      say: V pyytäkää=ask-request+IMPERATIVE+POLITE | X@adverb-after-verb [ ystävällisesti=please:ystävällisesti ] | O heitä=they+PARTITIVE | V2@infinitive-first toimittamaan=deliver+ILLATIVE@ask-someone-with(-maan) | O2 tavarat=goods | T2 maanantaina=monday .
      also:
        - (V (X O) / X V O) V2 (O2 T2)
        - (V (X O) / X V O) T2 V2 O2
      not: heitä toimittamaan > he toimittamaan @verb-takes-case(pyytää,PARTITIVE) / heitä toimittaa / heitä toimittavat @ask-someone-with(-maan)
    how-long-since.1:
      say: S Sara=sara | V on=AUXILIARY | Vb työskennellyt=work+PARTICIPLE@perfect-for-continuing | P tällä=this klinikalla=clinic+at | T@duration-after-verb kuusi=six vuotta=year .
      also: S V (Vb T) P / T S V Vb P / P S V (Vb T)
      not: on työskennellyt > on työskennellä / on työskentelee @auxiliary-forms-tense(olla,PERFECT) / ovat työskennellyt @verb-agrees
    how-long-since.2:
      say: T kuinka=how>how-long kauan=long-time>how-long | V olette=AUXILIARY+you+POLITE ollut=be+PARTICIPLE@perfect-for-continuing | C toimittajana=journalist+ESSIVE ?
      also: kuinka kauan olette toimittajana ollut?
    how-long-since.3:
      say: V olemme=AUXILIARY+we | Vb odottaneet=wait+PARTICIPLE@perfect-for-continuing | O päätöstänne=decision+your | T tiistaista=tuesday+from lähtien=since@since-with(lähtien) .
      also: V (Vb T) O / T V Vb O / O V (Vb T)
      not: tiistaista > tiistai / tiistain / tiistaina @postposition-takes-case(lähtien,ELATIVE)
    how-long-since.4:
      say: S hän=he | V on=AUXILIARY ollut=be+PARTICIPLE | C työttömänä=unemployed+ESSIVE | T siitä=it+from lähtien=since@since-with(siitä_lähtien) , | L2 kun=when-link | O2@topic-first tehdas=factory | V2 suljettiin=close+PASSIVE+PAST .
      also: T , L2 O2 V2 , S V C
      not: siitä lähtien > lähtien @word-needed(siitä) / sen lähtien / se lähtien @postposition-takes-case(lähtien,ELATIVE)
    how-long-since.5:
      say: V olen=AUXILIARY+i | Vb analysoinut=analyze+PARTICIPLE@perfect-for-continuing | O näitä=this+PLURAL tuloksia=result+PLURAL | T@duration-after-verb kolme=three tuntia=hour .
      also: V (Vb T) O / T V Vb O / O V (Vb T)
    story.1:
      say: S rouva_Novak=ms-novak | V pyytää=ask-request | O Miaa=mia | V2@infinitive-first suunnittelemaan=design-verb | R2 leipomolle=bakery+for | O2 logon=logo .
    story.2:
      say: V olen=AUXILIARY+i piirtänyt=draw+PARTICIPLE | T maanantaista=monday+from lähtien=since , | L2 ja=and | S2 jokainen=every:jokainen idea=idea | V2 on=be | C2 kelvoton=useless !
      clauses: 2=main
    story.3:
      say: S rouva_Novak=ms-novak | V hylkää=reject | O kymmenen=ten piirustusta=drawing | L2 mutta=but | V2 jää=stay tuijottamaan=stare | O2 yksinkertaista=plain ruskeaa=brown ympyrää=circle .
      clauses: 2=main
    story.4:
      say: V haluan=want+i , | L2 että=that-clause | V2 lähetätte=send+you+POLITE | O2 tämän=this upean=magnificent keksin=cookie | R2 leipurille=baker+to .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V nyökkää=nod | L2 ja=and | V2 kiittää=thank | M2 salaa=secretly | O2 kahvikuppia=coffee+cup , | S3 joka=RELATIVE | V3 jätti=leave-behind+PAST | O3 jäljen=mark .
      clauses: 2=main 3=in-O2
  questions:
    - Kuka tarvitsee logon? | Leipuri. | Lääkäri. | Kampaaja.
    - Mistä ruskea ympyrä oli peräisin? | Kahvikupista. | Rikkinäisestä kynästä. | Suklaakeksistä.

then-and-now:
  title: Ennen ja nyt
  patterns:
    past-habits:
      name: Entiset tavat
      shape:
        - E+lla/llä oli tapana V O
        - S V+i ennen O
      notes: past-habit-with(oli_tapana) past-habit-with(ennen)
      forms: soitin → minulla oli tapana soittaa
    start-stop-become:
      name: Alkaminen, loppuminen ja muuttuminen
      shape:
        - S alkaa V
        - S lakkaa V+masta/mästä
        - S tulee C+ksi
      notes: start-stop-with(alkaa) fixed-pair(lakata,-masta) complement-case(TRANSLATIVE)
      forms:
        - yskiä → alkaa yskiä, lakkaa yskimästä
        - tutkija → tulla tutkijaksi
  sentences:
    past-habits.1:
      say: E minulla=i+at | V oli=be+PAST tapana=habit+ESSIVE@past-habit-with(oli_tapana) | Vb soittaa=play-music | O huilua=flute | T joka=every päivä=day .
      also:
        - E V (Vb T) O / T E V Vb O
        - O E V Vb T
        - minulla oli joka päivä tapana soittaa huilua.
      not: minulla oli tapana > minä olin tapana / minulle oli tapana @experiencer-case(ADESSIVE) / minulla olin tapana @word-never-changes(oli_tapana)
    past-habits.2:
      say: S herra_Silva=mr-silva | V suunnitteli=design-verb+PAST | T ennen=formerly@past-habit-with(ennen) | O moottoreita=engine+PLURAL | P laivoihin=ship+PLURAL+for .
      also:
        - (S V T / T S V) (O P) / S V O P T
        - S T V (O P) / S V P T O
    past-habits.3:
      say: E meillä=we+at | V oli=be+PAST tapana=habit+ESSIVE@past-habit-with(oli_tapana) | Vb uida=swim | P vesiputouksen=waterfall lähellä=near .
      also: P E V Vb
      not: uida > uimme / uimaan / uineet @verb-form-after(oli_tapana,INFINITIVE)
    past-habits.4:
      say: V keräsittekö=collect+PAST+you+QUESTION | T ennen=formerly@past-habit-with(ennen) | O postikortteja=postcard+PLURAL ?
      also: V O T
    past-habits.5:
      say: E vanhemmillani=parent+PLURAL+at+my | V ei=not ollut=be+PAST tapana=habit+ESSIVE@past-habit-with(oli_tapana) | Vb lukita=lock | O oveaan=door+their .
      also: O E V Vb
      not: ei ollut > eivät olleet / ei olleet @word-never-changes(ei_ollut) / ei oli @past-negation-with(ei_ollut)
    start-stop-become.1:
      say: S Mia=mia | V on=AUXILIARY alkanut=start+PARTICIPLE@start-stop-with(alkaa) | Vb käydä=go:käydä | P kuntosalilla=gym+at .
      not: käydä > käy / käymässä / käynyt @verb-form-after(alkaa,INFINITIVE)
    start-stop-become.2:
      say: V onko=AUXILIARY+QUESTION | S tyttärenne=daughter+your | Vb lakannut=stop-doing+PARTICIPLE@start-stop-with(lakata) | Vc yskimästä=cough+ELATIVE@fixed-pair(lakata,-mästä) | T öisin=night+at ?
      also:
        - V S Vb T Vc
        - V S T Vb Vc
      not: yskimästä > yskiä / yskimään / yskii @fixed-pair(lakata,-mästä)
    start-stop-become.3:
      say: S Nina=nina | V haluaa=want | Vb tulla=come>become | C tutkijaksi=researcher+TRANSLATIVE@complement-case(TRANSLATIVE) | T valmistumisensa=graduation+her jälkeen=after .
      also:
        - T S V Vb C / S V T Vb C / S V Vb T C
        - S V (C T) / T S V C ~Vb
        - T V S Vb C
      not: tutkijaksi > tutkija / tutkijaa / tutkijan @complement-case(TRANSLATIVE)
    start-stop-become.4:
      say: V lakkasin=stop-doing+PAST+i@start-stop-with(lakata) | Vb ajamasta_partaani=shave+ELATIVE@fixed-pair(lakata,-masta) , | L2 koska=because | V2 halusin=want+PAST+i | V2b [ kasvattaa=grow:kasvattaa ] | O2 parran=beard .
      also: L2 V2 V2b O2 , V Vb
    start-stop-become.5:
      say: S tämän=this seudun=region+GENITIVE ilmasto=climate | V on=be muuttumassa=change-intransitive+PROGRESSIVE>become@become-with(muuttua) | C kuivemmaksi=dry+COMPARATIVE+TRANSLATIVE .
      not: kuivemmaksi > kuivempi / kuivempaa / kuivemman @complement-case(TRANSLATIVE)
    story.1:
      say: E herra_Silvalla=mr-silva+at | V oli=be+PAST tapana=habit+ESSIVE | Vb tanssia=dance | M vaimonsa=wife+his kanssa=with | P suihkulähteen=fountain vieressä=next-to .
    story.2:
      say: L2 kun=when-link>after | S2 vaimo=wife>she | V2 kuoli=die+PAST , | S herra_Silva=mr-silva>he | V lakkasi=stop-doing+PAST | Vb käymästä=go:käydä | P siellä=there | L3 ja=and | V3 tuli=come+PAST>become | C3 yksinäiseksi=lonely .
      clauses: 3=main
    story.3:
      say: T eräänä=one:eräs sunnuntaina=sunday | S Omar=omar | V vie=take-somewhere | O hänet=he | P sinne=there+to | L2 ja=and | V2 alkaa=start | V2b soittaa=play-music | O2 vaimon=wife+GENITIVE>her lempilaulua=favorite:lempi-+song .
      clauses: 2=main
    story.4:
      say: S Omarin=omar+GENITIVE pieni=small tytär=daughter | V tarttuu=grab | O herra_Silvan=mr-silva+GENITIVE käsiin=hand+PLURAL , | L2 ja=and | S2 he=they | V2 tanssivat=dance .
      clauses: 2=main
    story.5:
      say: E vaimollanikin=wife+at+my+also | V oli=be+PAST tapana=habit+ESSIVE | Vb astua=step-verb | P jaloilleni=foot+PLURAL+on+my !
  questions:
    - Missä herra Silvalla ja hänen vaimollaan oli tapana tanssia? | Suihkulähteen vieressä. | Sillalla. | Omassa puutarhassaan.
    - Kuka tanssii nyt herra Silvan kanssa? | Omarin tytär. | Omarin vaimo. | Omarin äiti.

the-news:
  title: Uutisia
  patterns:
    what-was-done:
      name: Mitä jollekin tehtiin
      shape:
        - O V+ttiin P
        - O on V+ttu/tty P
      notes: passive-with(-ttiin) topic-first object-case(NOMINATIVE)
      forms:
        - pidättää → pidätetään, pidätettiin
        - löytää → on löydetty
        - varoitettiin → ei varoitettu
        - vaurioittaa → vaurioitua
    people-in-general:
      name: Mitä ihmiset yleensä tekevät
      shape:
        - P V+taan/tään O
        - O ei pidä V
      notes: people-in-general-with(-taan)
      forms:
        - laittaa → laitetaan
        - syödä → syödään
        - juhlia → juhlitaan
  sentences:
    what-was-done.1:
      say: S vanha=old silta=bridge | V vaurioitui=damage-verb:vaurioitua+PAST@transitive-pair(vaurioitua,vaurioittaa) | M myrskyssä=storm+in>by+storm .
      also: M (S V)
      not: vaurioitui myrskyssä > vaurioitti myrskyssä @transitive-pair(vaurioitua,vaurioittaa) / vaurioitui myrskyltä / vaurioitui myrskyn @form-needed(INESSIVE)
    what-was-done.2:
      say: O@topic-first kaksi=two miestä=man | V pidätettiin=arrest+PASSIVE+PAST@passive-with(-ttiin) | T eilen=yesterday | P rajalla=border+at .
      also:
        - O V P T / P V (T O) / T V (P O) / T P V O / T O V P
        - P T V O / P O V T / T P O V
      not: pidätettiin > pidätetään @tense-matches-time / oli pidätettiin @word-not-needed(oli) / pidättettiin @stem-changes(pidättää)
    what-was-done.3:
      say: O@topic-first kirjasto=library@object-case(NOMINATIVE) | V rakennetaan=build+PASSIVE>rebuild@passive-with(-taan) | M uudelleen=again>rebuild | T ensi=next:ensi vuonna=year .
      also: O V T M / T O V M / T V (O M)
      not: kirjasto rakennetaan > kirjaston rakennetaan @object-case(NOMINATIVE) / kirjasto rakennettiin @tense-matches-time / kirjasto rakentetaan @stem-changes(rakentaa)
    what-was-done.4:
      say: P luolasta=cave+from | V on=AUXILIARY löydetty=discover+PASSIVE+PARTICIPLE@passive-with(on_löydetty) | O harvinainen=rare hämähäkki=spider@object-case(NOMINATIVE) .
      also:
        - O V P / V O P
        - harvinainen hämähäkki on luolasta löydetty.
    what-was-done.5:
      say: O@topic-first meitä=we+PARTITIVE | V ei=not varoitettu=warn+PASSIVE+PAST@passive-with(ei_varoitettu) | M riskeistä=risk+PLURAL+about .
      also:
        - M O V / M V O
        - meitä ei riskeistä varoitettu.
        - riskeistä ei meitä varoitettu.
        - ei meitä varoitettu riskeistä.
      not: ei varoitettu > emme varoitettu @word-never-changes(ei) / ei varoitettiin / ei varoitti @past-negation-with(ei_varoitettu)
    people-in-general.1:
      say: P Intiassa=india+in | V käytetään=use+PASSIVE>people+cook@people-in-general-with(-tään) | M ruoanlaitossa=cooking+in>cook | O monia=many [ erilaisia=different ] mausteita=spice+PLURAL .
      also: P V O M / (P M) V O / M V P O
      not: käytetään > käytetä / käyttävät @people-in-general-with(-tään) / käyttetään @stem-changes(käyttää)
    people-in-general.2:
      say: O@topic-first ruokaa=food | V haaskataan=waste+PASSIVE>people+waste@people-in-general-with(-taan) | M valtavia=huge määriä=amount+PLURAL .
      also: M O V
    people-in-general.3:
      say: O@topic-first jokaista=every:jokainen otsikkoa=headline | V ei=not pidä=should:pitää>one-general+should@people-in-general-with(ei_pidä) uskoa=believe .
      also:
        - V O
        - ei jokaista otsikkoa pidä uskoa.
        - ei pidä jokaista otsikkoa uskoa.
      not: pidä uskoa > pitää uskoa @verb-form-after(ei,STEM) / pidä uskotaan / pidä uskoo @verb-form-after(ei_pidä,INFINITIVE)
    people-in-general.4:
      say: M miten=how:miten | P täällä=here | T tavallisesti=normally | V juhlitaan=celebrate+PASSIVE>people+celebrate@people-in-general-with(-taan) | O häitä=wedding ?
      also:
        - M (P V (T O) / O (P T V) / P O (T V) / T V O P)
        - M (T P V O / T V P O / P T O V)
      not: juhlitaan > juhlia / juhlivat @people-in-general-with(-taan) / juhlitään @vowel-harmony
    people-in-general.5:
      say: P rannikon=coastal kylissä=village+PLURAL+in | V syödään=eat+PASSIVE>people+eat@people-in-general-with(-dään) | T yleensä=generally | O enemmän=more kalaa=fish .
      also:
        - T P V O / P T V O
        - rannikon kylissä syödään yleensä kalaa enemmän.
        - rannikon kylissä syödään kalaa yleensä enemmän.
        - kalaa syödään yleensä enemmän rannikon kylissä.
        - T V P O
        - kalaa syödään rannikon kylissä yleensä enemmän.
        - rannikon kylissä kalaa syödään yleensä enemmän.
        - yleensä rannikon kylissä syödään kalaa enemmän.
        - yleensä kalaa syödään enemmän rannikon kylissä.
      not: syödään > syödä / syövät @people-in-general-with(-dään) / on syödään @word-not-needed(on)
    story.1:
      say: O@topic-first Leon=leo+GENITIVE vakavia=serious talousartikkeleita=economy+article+PLURAL | V luetaan=read+PASSIVE>people+read | T harvoin=rarely .
    story.2:
      say: T eräänä_päivänä=one-day | S hän=he | V kiipeää=climb | P puuhun=tree+into | V2@infinitive-first pelastamaan=rescue+so-that | O2 papukaijaa=parrot | L3 eikä=and+not | V3 pääse=reach>can+descend alas=down>descend .
      clauses: 3=main
    story.3:
      say: S papukaija=parrot | V lentää=fly | P kotiin=home+to , | L2 mutta=but | O2@emphasis-first Leon=leo+OBJECT | V2@verb-before-new-subject pelastavat=rescue | S2@new-subject-last palomiehet=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T seuraavana=next aamuna=morning | O@topic-before-comment hänen=his valokuvansa=photo+his | V on=AUXILIARY painettu=print:painaa+PASSIVE | P joka=every sanomalehteen=newspaper+into .
    story.5:
      say: T kymmenen=ten vuoden=year jälkeen=after | V olen=be+i | Tb vihdoin=finally | C julkkis=celebrity !
  questions:
    - Mitä Leon artikkelit käsittelevät? | Taloutta. | Villieläimiä. | Kuuluisia ihmisiä.
    - Mitä papukaijalle tapahtuu? | Se lentää kotiin. | Palomiehet ottavat sen kiinni. | Se jää puuhun.

guessing:
  title: Arvailuja
  patterns:
    what-may-be:
      name: Mikä saattaa olla totta
      shape: S saattaa V
      notes: possibility-with(saattaa) verb-form-after(saattaa,INFINITIVE)
      forms:
        - on → saattaa olla
        - ovat → saattavat olla
        - emme ehdi → emme ehkä ehdi
    must-or-seems:
      name: Mikä on varmaan totta tai vaikuttaa siltä
      shape:
        - S V varmaan C
        - E+n täytyy olla C
        - S vaikuttaa C+lta/ltä
      notes: deduction-with(täytyy) seeming-with(vaikuttaa) complement-case(ABLATIVE)
      forms:
        - tyytyväinen → vaikuttaa tyytyväiseltä
        - se on → sen täytyy olla
  sentences:
    what-may-be.1:
      say: S avaimet=key+PLURAL | V saattavat=may@possibility-with(saattaa) olla=be | P repussasi=backpack+in+your .
      also: P S V
      not: saattavat olla > saattavat ovat / saattavat ole @verb-form-after(saattaa,INFINITIVE) / saatat olla @verb-agrees
    what-may-be.2:
      say: E teillä=you:te+POLITE+at | V saattaa=may@possibility-with(saattaa) olla=be>have | S lievä=mild tulehdus=infection .
      not: saattaa olla > saatatte olla @word-never-changes(saattaa) / saattaa on / saattaa olette @verb-form-after(saattaa,INFINITIVE)
    what-may-be.3:
      say: T tänä_iltana=tonight | V saattaa=may@possibility-with(saattaa) tulla=come>exist | S lumimyrsky=snowstorm .
      also:
        - S V T / V S T
        - T S V
        - lumimyrsky saattaa tänä iltana tulla.
    what-may-be.4:
      say: V älkää=not+IMPERATIVE+PLURAL syökö=eat | O noita=that+PLURAL sieniä=mushroom+PLURAL , | L2 koska=because | S2 ne=they:ne | V2 voivat=can>may@possibility-with(voida) olla=be | C2 myrkyllisiä=poisonous .
      also: L2 S2 V2 C2 , V O
      not: voivat olla > voivat ovat / voivat ole @verb-form-after(voida,INFINITIVE) / voitte olla @verb-agrees
    what-may-be.5:
      say: V emme=not+we | X ehkä=perhaps>may@possibility-with(ehkä) | Vb ehdi=reach:ehtiä | P satamaan=harbor+to | T ennen=before auringonlaskua=sunset .
      also:
        - (V X Vb / X V Vb / V Vb X) (P T) / T V X Vb P / P V X Vb T
        - T X V Vb P / X V T Vb P / V X T Vb P
    must-or-seems.1:
      say: V olette=be+you+POLITE | X varmaan=probably:varmaan>must-deduction@deduction-with(varmaan) | C hyvin=very ylpeä=proud | M tyttärestänne=daughter+of+your .
      also:
        - (V X) (C M)
        - M V X C
    must-or-seems.2:
      say: S rouva_Novak=ms-novak | V vaikuttaa=seem@seeming-with(vaikuttaa) | C tyytyväiseltä=satisfied+ABLATIVE@complement-case(ABLATIVE) | M edistymiseeni=progress+with+my .
      also: S V M C / M S V C
      not: tyytyväiseltä > tyytyväinen / tyytyväistä / tyytyväiseksi @complement-case(ABLATIVE)
    must-or-seems.3:
      say: P näissä=this+PLURAL laskelmissa=calculation+PLURAL+in | V täytyy=must-deduction@deduction-with(täytyy) olla=exist | S virhe=mistake .
      not: täytyy olla > täytyy on / täytyy ole @verb-form-after(täytyy,INFINITIVE) / täytyvät olla @word-never-changes(täytyy)
    must-or-seems.4:
      say: S tämän=this hotellin=hotel+GENITIVE hinnat=price+PLURAL | V vaikuttavat=seem@seeming-with(vaikuttaa) | C kohtuullisilta=reasonable+PLURAL+ABLATIVE .
      not: kohtuullisilta > kohtuulliset / kohtuullisia @complement-case(ABLATIVE) / kohtuulliselta @adjective-agrees
    must-or-seems.5:
      say: S tämä=this rannekoru=bracelet | V on=be | C hyvin=very halpa=cheap , | L2 joten=so | S2 sen=it+GENITIVE@subject-case(GENITIVE) | V2 täytyy=must-deduction@deduction-with(täytyy) olla=be | C2 väärennetty=fake .
      clauses: 2=main
      also: tämä on hyvin halpa rannekoru, joten sen täytyy olla väärennetty.
    story.1:
      say: S Sara=sara | V tulee=come | P kotiin=home+to | L2 ja=and | V2 löytää=find | P2 pöydältä=table+from | O2 oudon=strange mustan=black esineen=object .
      clauses: 2=main
    story.2:
      say: S hän=she | V ajattelee=think , | L2 että=that-clause | S2 se=it | V2 saattaa=may olla=be | C2 kivi=rock | M2 Omarin=omar+GENITIVE tulivuoriaiheista=volcano+about oppituntia=lesson varten=for .
      clauses: 2=O
    story.3:
      say: S tämän=this+GENITIVE | V täytyy=must-deduction olla=be | C miljoona=million vuotta=year vanha=old !
    story.4:
      say: S Omar=omar | V vaikuttaa=seem | C nolostuneelta=embarrassed | L2 ja=and | V2 laittaa=put | M2 hiljaa=quietly | P2 sen=it päälle=on | O2 kynttilän=candle .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V suutelee=kiss | O häntä=he | L2 ja=and | V2 syö=eat | M2 urheasti=bravely | O2 palan=piece syntymäpäiväkakkuaan=birthday+cake+her .
      clauses: 2=main
  questions:
    - Mikä esine Saran mielestä saattaa olla? | Kivi. | Hattu. | Lelu.
    - Mikä esine oikeasti on? | Kakku. | Lamppu. | Leipä.

obstacles:
  title: Esteitä
  patterns:
    too-or-enough:
      name: Liikaa tai tarpeeksi
      shape:
        - S V liian C
        - S V tarpeeksi C
        - P on liikaa S+a/ä
      notes: too-much-with(liian) enough-with(tarpeeksi)
      forms: liian kapea, liikaa muovia
    against-expectation:
      name: Jokin pitää paikkansa siitä huolimatta
      shape:
        - vaikka S V , S V
        - S V , vaikka S V
      notes: although-with(vaikka)
  sentences:
    too-or-enough.1:
      say: S tämä=this katu=street | V on=be | C liian=too@too-much-with(liian) kapea=narrow | M bussille=bus+for .
      also:
        - S V M C / M S V C
        - tämä on liian kapea katu bussille.
        - tämä on bussille liian kapea katu.
      not: liian kapea > kapea liian @word-before-word(liian,kapea) / liikaa kapea / paljon kapea @too-much-with(liian)
    too-or-enough.2:
      say: S veitsi=knife | V ei=not ole=be | C tarpeeksi=enough@enough-with(tarpeeksi) terävä=sharp | M ananaksen=pineapple+GENITIVE leikkaamiseen=cut+VERBAL_NOUN+for .
      also: S V M C / M S V C
    too-or-enough.3:
      say: E minulla=i+at | V ei=not ole=be>have | S tarpeeksi=enough@enough-with(tarpeeksi) kärsivällisyyttä=patience | V2@infinitive-first pelata=play | O2 shakkia=chess .
      also:
        - minulla ei ole kärsivällisyyttä pelata shakkia.
        - minulla ei ole kärsivällisyyttä tarpeeksi pelata shakkia.
        - E V S O2 V2
      not: kärsivällisyyttä > kärsivällisyys / kärsivällisyyden / kärsivällisyydestä @number-takes-form(tarpeeksi,PARTITIVE)
    too-or-enough.4:
      say: P valtameressä=ocean+in | V on=exist | S liikaa=too:liikaa+much@too-much-with(liikaa) muovia=plastic .
      also:
        - valtameressä on muovia liikaa.
        - muovia on valtameressä liikaa.
        - muovia on liikaa valtameressä.
        - S V P
      not: liikaa muovia > liian muovia @word-for-this-sense(liikaa,liian) / liikaa muovi / liikaa muovin @number-takes-form(liikaa,PARTITIVE)
    too-or-enough.5:
      say: V onko=be+QUESTION | S poikanne=son+your | C tarpeeksi=enough@enough-with(tarpeeksi) vanha=old | V2@infinitive-first matkustamaan=travel | M2 yksin=alone ?
      also: V S C M2 V2
    against-expectation.1:
      say: L2 vaikka=although@although-with(vaikka) | S2 polku=path | V2 oli=be+PAST | C2 jyrkkä=steep , | V pääsimme=reach+PAST+we | P huipulle=top+to .
      also:
        - V P , L2 S2 V2 C2
        - L2 S2 V2 C2 , P V / P V , L2 S2 V2 C2
      not: vaikka > huolimatta / huolimatta että @although-with(vaikka) / vaikka että @word-not-needed(että)
    against-expectation.2:
      say: L2 vaikka=although@although-with(vaikka) | S2 hän=she | V2 on=be | C2 lahjakas=talented , | E hänellä=she+at | V ei=not ole=be>have | S paljon=much itseluottamusta=confidence .
      also:
        - E V S , L2 S2 V2 C2
        - vaikka hän on lahjakas, hänellä ei ole itseluottamusta paljon.
        - vaikka hän on lahjakas, itseluottamusta hänellä ei ole paljon.
        - vaikka hän on lahjakas, ei hänellä ole paljon itseluottamusta.
        - hänellä ei ole itseluottamusta paljon, vaikka hän on lahjakas.
    against-expectation.3:
      say: V rakastan=love+i | O ammattiani=profession+my , | L2 vaikka=although@although-with(vaikka) | S2 se=it | V2 on=be | T2 usein=often | C2 stressaava=stressful .
      also:
        - V O , L2 S2 (V2 T2) C2 / L2 S2 (V2 T2) C2 , V O
        - V O , L2 (T2 S2 V2 C2 / S2 V2 C2 T2) / L2 T2 S2 V2 C2 , V O
      not: vaikka > huolimatta / vaan @although-with(vaikka) / vaikka että @word-not-needed(että)
    against-expectation.4:
      say: L2 vaikka=although@although-with(vaikka) | S2 he=they | V2 riitelevät=argue | T2 usein=often , | S he=they | V kunnioittavat=respect-verb | O toisiaan=each-other .
      also:
        - L2 S2 (V2 T2) , S V O / S V O , L2 S2 (V2 T2)
        - S V O , L2 (V2 T2) ~S2
        - L2 T2 S2 V2 , S V O / S V O , L2 T2 S2 V2
    against-expectation.5:
      say: S hän=he | V tunnisti=recognize+PAST | O minut=i , | L2 vaikka=although@although-with(vaikka) | E2 minulla=i+at | V2 oli=be+PAST>wear | S2 kypärä=helmet | P2 [ päässä=head+in>wear ] .
      also: S V O , L2 E2 V2 (S2 P2) / L2 E2 V2 (S2 P2) , S V O
      not: vaikka > huolimatta / jopa että / vaan @although-with(vaikka)
    story.1:
      say: S Tomin=tom+GENITIVE ravintola=restaurant | V on=be | C liian=too pieni=small | M Ninan=nina+GENITIVE syntymäpäiväjuhliin=birthday+party+for .
    story.2:
      say: L2 vaikka=although | E2 hänellä=he+at | V2 on=be>have | S2 tarpeeksi=enough ruokaa=food | R2 kaikille=everyone+for , | E hänellä=he+at | V on=be>have | S vain=only kaksitoista=twelve tuolia=chair .
    story.3:
      say: L2 vaikka=although | S2 herra_Silva=mr-silva | V2 vihaa=hate | O2 äänekästä=loud musiikkia=music , | S hän=he | V tarjoaa=offer | M anteliaasti=generously | O puutarhaansa=garden+his .
    story.4:
      say: T keskiyöllä=midnight+at | S opiskelijat=student+PLURAL | V ovat=be | C liian=too väsyneitä=tired | V2@infinitive-first tanssimaan=dance , | L3 ja=and | S3 musiikki=music | V3 lakkaa=stop:lakata .
      clauses: 3=main
    story.5:
      say: O@fragment-alone vielä=more:vielä yksi=one laulu=song , | X@aside-after-phrase kiitos=thank-you>please , | L2 ja=and | M2@fragment-alone vähän=a-little kovempaa=loudly:kovaa+COMPARATIVE !
      clauses: 2=main
  questions:
    - Mitä Tomilla ei ole tarpeeksi? | Tuoleja. | Ruokaa. | Lautasia.
    - Kuka haluaa keskiyöllä lisää musiikkia? | Herra Silva. | Nina. | Opiskelijat.
