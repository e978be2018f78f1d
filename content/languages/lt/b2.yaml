imagining:
  title: Įsivaizduokime
  patterns:
    unreal-condition:
      name: Kas būtų, jeigu būtų
      shape: jei S V+tų , S V+tų
      notes: unreal-condition-with(jei) unreal-result-with(-tų) verb-agrees
      forms:
        - turėti → turėčiau, turėtum, turėtų
        - turėti → turėtume, turėtumėte
    making-wishes:
      name: Norai
      shape:
        - S norėtų V+ti O
        - S norėtų , kad S V+tų
      notes: wish-with(norėčiau) verb-form-after(kad,CONDITIONAL)
  sentences:
    unreal-condition.1:
      say: L2 jei=if | V2 turėčiau=have+i+CONDITIONAL@unreal-condition-with(jei_turėčiau) | O2 daugiau=more laiko=time , | V išmokčiau=learn+i+CONDITIONAL@unreal-result-with(išmokčiau) | O dar=more:dar>other vieną=one kalbą=language .
      also:
        - L2 (V2 O2) , (V O) / (V O) , L2 (V2 O2)
        - jei laiko turėčiau daugiau, išmokčiau dar vieną kalbą.
      not: turėčiau > turėjau / turėti @form-needed(CONDITIONAL) / būčiau turėti @word-not-needed(būčiau)
    unreal-condition.2:
      say: O ką=what | S [ tu=you ] | V darytum=do+CONDITIONAL@unreal-result-with(darytum) , | L2 jei=if | V2 būtum=be+you+CONDITIONAL | C2 milijonierius=millionaire ?
      also: O (S V) , L2 (V2 C2) / L2 (V2 C2) , O S V / O V , L2 S V2 C2 / L2 S V2 C2 , O V
      not: būtum > buvai / būti @form-needed(CONDITIONAL) / būtumėte @verb-agrees
    unreal-condition.3:
      say: L2 jei=if | S2 [ mūsų=our ] atlyginimai=salary+PLURAL | V2 būtų=be+CONDITIONAL@unreal-condition-with(jei_būtų) | C2 didesni=big+COMPARATIVE>high , | V nusipirktume=buy:nusipirkti+we+CONDITIONAL | O didesnį=big+COMPARATIVE butą=apartment .
      also: L2 (S2 V2 C2) , (V O) / (V O) , L2 S2 (V2 C2)
    unreal-condition.4:
      say: S dviratininkai=cyclist+PLURAL | V jaustųsi=feel+CONDITIONAL@unreal-result-with(jaustųsi) | M saugiau=safe:saugiai+COMPARATIVE , | L2 jei=if | P2 šiame=this tunelyje=tunnel+in | V2 būtų=exist+CONDITIONAL>have | S2@new-subject-last geresnis=good+COMPARATIVE apšvietimas=lighting .
      also:
        - S (V M) , L2 (P2 V2-S2) / L2 (P2 V2-S2) , S (V M)
        - dviratininkai jaustųsi saugiau, jei apšvietimas šiame tunelyje būtų geresnis.
        - dviratininkai jaustųsi saugiau, jei šiame tunelyje apšvietimas būtų geresnis.
        - jei apšvietimas šiame tunelyje būtų geresnis, dviratininkai jaustųsi saugiau.
        - jei šiame tunelyje apšvietimas būtų geresnis, dviratininkai jaustųsi saugiau.
        - M V S , L2 P2 V2 S2 / L2 P2 V2 S2 , M V S
      not: būtų > buvo / būti / yra @form-needed(CONDITIONAL)
    unreal-condition.5:
      say: L2 jei=if | S2 bitės=bee+PLURAL | V2 išnyktų=disappear:išnykti+CONDITIONAL@unreal-condition-with(jei_išnyktų) , | S daugelis=many:daugelis augalų=plant+PLURAL rūšių=species | V neišgyventų=not+survive+CONDITIONAL .
      also:
        - L2 (S2 V2) , (S V) / (S V) , L2 (S2 V2)
        - S , L2 (S2 V2) , V
    making-wishes.1:
      say: S [ aš=i ] | V norėčiau=wish+CONDITIONAL@wish-with(norėčiau) | T rytais=morning+PLURAL | Vb turėti=have | O daugiau=more energijos=energy .
      also: S V (T Vb O) / (S T) V (Vb O)
      not: turėti > turėjau / turiu / turėčiau @one-verb-changes
    making-wishes.2:
      say: S [ aš=i ] | V norėčiau=wish+CONDITIONAL@wish-with(norėčiau) , | L2 kad=that-clause | S2 [ mano=my ] kambario_draugė=roommate:kambario_draugė | M2 taip=so-degree garsiai=loudly | V2 neknarktų=not+snore+CONDITIONAL .
      clauses: 2=O
      also: S V , L2 S2 V2 M2
      not: neknarktų > neknarkė / neknarkia / neknarkti @verb-form-after(kad,CONDITIONAL)
    making-wishes.3:
      say: S Sara=sara | V norėtų=wish+CONDITIONAL@wish-with(norėtų) , | L2 kad=that-clause | S2 [ jos=her ] grafikas=schedule:grafikas | P2 ligoninėje=hospital+in | V2 būtų=be+CONDITIONAL | C2 lankstesnis=flexible+more .
      clauses: 2=O
      also:
        - S V , L2 (S2 P2) (V2 C2)
        - S V , L2 S2 V2 (C2 P2)
      not: būtų > buvo / yra / būti @verb-form-after(kad,CONDITIONAL)
    making-wishes.4:
      say: S [ mes=we ] | V norėtume=wish+CONDITIONAL@wish-with(norėtume) , | L2 kad=that-clause | V2 galėtum=can+you+CONDITIONAL | V2b pamatyti=see:pamatyti | O2 šią=this vaivorykštę=rainbow | M2 [ kartu=together ] su=with mumis=we .
      clauses: 2=O
      also: S V , L2 (V2 (V2b O2 M2) / O2 V2 (V2b M2) / M2 V2 V2b O2)
    making-wishes.5:
      say: X [ ar=QUESTION ] | E [ jums=you:jūs+DATIVE ] | T kada_nors=ever | V norisi=wish:norėtis@wish-with(norisi) | Vb gyventi=live | P ramiame=quiet:ramus priemiestyje=suburb+in ?
      also: X (E T V) (Vb P)
      not: gyventi > gyvenote / gyvenate / gyventumėte @one-verb-changes
    story.1:
      say: S pavargęs=tired ir=and paniuręs=gloomy Tomas=tom | P karštoje=hot savo=his:savo virtuvėje=kitchen+in | V skuta=peel | O bulves=potato .
    story.2:
      say: V norėčiau=wish+i | M vietoj=instead-of:vietoj restorano=restaurant | Vb turėti=have | O jachtą=yacht .
    story.3:
      say: L2 jei=if | V2 turėtum=have+you | O2 jachtą=yacht , | O ką=what | T visą=all dieną=day | V veiktum=do:veikti+you ?
    story.4:
      say: V nuplaukčiau=sail:nuplaukti+i | P į=to salą=island | L2 ir=and | V2 virčiau=cook:virti | R2 kaimo_gyventojams=villager | O2 žuvies=fish troškinį=stew .
      clauses: 2=main
    story.5:
      say: X sveikinu=congratulations , | T ką_tik=just | V atidarei=open+you | O dar=more:dar>other vieną=one restoraną=restaurant !
  questions:
    - Ką Tomas daro svajodamas? | Skuta bulves. | Plauna indus. | Kepa duoną.
    - Ką Tomas veiktų saloje? | Gamintų žmonėms valgyti. | Miegotų paplūdimyje. | Statytų namą.

regrets:
  title: Apgailestavimai
  patterns:
    unreal-past:
      name: Kas būtų buvę kitaip
      shape: jei S būtų V+ęs , S būtų V+ęs
      notes: unreal-past-with(būčiau_išėjusi) verb-agrees-gender
      forms:
        - išėjau → būčiau išėjęs, būčiau išėjusi
        - atvykome → būtume atvykę, būtume atvykusios
    past-mistakes:
      name: Ką reikėjo padaryti
      shape:
        - E reikėjo V+ti O
        - S turėjo V+ti O
      notes: should-have-with(reikėjo) experiencer-case(DATIVE) one-verb-changes
      forms: reikia → reikėjo → nereikėjo
  sentences:
    unreal-past.1:
      say: L2 jei=if | V2 būčiau=be+i+CONDITIONAL | V2b išėjusi=leave+PARTICIPLE@unreal-past-with(būčiau_išėjusi) | T2 anksčiau=early+COMPARATIVE , | V būčiau=be+i+CONDITIONAL | Vb spėjusi=catch-transport+PARTICIPLE | O į=to traukinį=train .
      also:
        - L2 (V2 (V2b T2) / T2 V2 V2b) , (V-Vb O) / (V-Vb O) , L2 (V2 (V2b T2) / T2 V2 V2b)
        - L2 (V2 (V2b T2) / T2 V2 V2b) , V O Vb
      not: išėjusi > išėjau / išeiti @form-needed(PARTICIPLE) / išėjęs @form-matches-speaker
    unreal-past.2:
      say: L2 jei=if | S2 [ tu=you ] | V2 būtum=be+CONDITIONAL | V2b laikęsis=follow:laikytis+PARTICIPLE@unreal-past-with(būtum_laikęsis) | O2 recepto=recipe , | S blynai=pancake+PLURAL | V nebūtų=not+be+CONDITIONAL | Vb pridegę=burn-intransitive+PARTICIPLE .
      also: L2 S2 (V2 (V2b O2) / O2 V2 V2b) , (S V Vb / V (S Vb)) / (S V-Vb) , L2 S2 V2 (V2b O2)
      not: pridegę > pridegė / pridegti @form-needed(PARTICIPLE) / pridegęs @plural-form
    unreal-past.3:
      say: V būtume=be+we+CONDITIONAL | Vb atvykę=arrive+PARTICIPLE@unreal-past-with(būtume_atvykę) | T anksčiau=early+COMPARATIVE>soon , | L2 jei=if | V2 būtume=be+we+CONDITIONAL | V2b pasirinkę=choose+PARTICIPLE | O2 kitą=other maršrutą=route .
      also:
        - (V (Vb T) / T V Vb) , L2 V2 (V2b O2) / L2 V2 (V2b O2) , (V (Vb T) / T V Vb)
        - (V (Vb T) / T V Vb) , L2 O2 V2 V2b
    unreal-past.4:
      say: L2 jei=if | S2 sraigtasparnis=helicopter | V2 nebūtų=not+be+CONDITIONAL | V2b atskridęs=come:atskristi+PARTICIPLE@unreal-past-with(nebūtų_atskridęs) , | S jūreiviai=sailor+PLURAL | V būtų=be+CONDITIONAL | Vb nuskendę=drown+PARTICIPLE .
      also:
        - L2 (S2 V2-V2b) , (S V-Vb) / S V Vb , L2 (S2 V2-V2b)
        - V Vb S , L2 (S2 V2-V2b) / S , L2 (S2 V2-V2b) , V Vb
      not: nuskendę > nuskendo / nuskęsti @form-needed(PARTICIPLE) / nuskendęs @plural-form
    unreal-past.5:
      say: X [ ar=QUESTION ] | S ji=she | V būtų=be+CONDITIONAL | Vb išėjusi=leave+PARTICIPLE>resign@unreal-past-with(būtų_išėjusi) | P iš=from darbo=job>resign , | L2 jei=if | S2 darbdavys=employer | R2 [ jai=she ] | V2 būtų=be+CONDITIONAL | V2b mokėjęs=pay+PARTICIPLE | M2 daugiau=more ?
      also: X S V (Vb P) , L2 (S2 V2 (R2 V2b M2) / (S2 R2) V2 (V2b M2)) / L2 (S2 V2 (R2 V2b M2) / (S2 R2) V2 (V2b M2)) , X S V Vb P
    past-mistakes.1:
      say: E [ man=i+DATIVE ] | V reikėjo=should:reikėti+PAST@should-have-with(reikėjo) | M atidžiau=carefully:atidžiai+more | Vb perskaityti=read:perskaityti | O sutartį=contract .
      also: (E V) (M Vb O) / (E O) V (M Vb)
      not: man reikėjo > aš reikėjo / mane reikėjo @experiencer-case(DATIVE) / man reikėjau @impersonal-no-subject
    past-mistakes.2:
      say: L2 prieš=before | V2 vartodamas=take-medicine:vartoti+CONVERB | O2 šį=this vaistą=medication | S [ jūs=you:jūs ] | V turėjote=should:turėti+PAST@should-have-with(turėjote) | Vb pasitarti=consult | O su=with gydytoju=doctor .
      also: (L2-V2-O2 S) V (Vb O) / S V (L2-V2-O2 Vb-O) / S V O Vb L2 V2 O2 / O S V Vb L2 V2 O2
      not: pasitarti > pasitarėte / pasitaręs / pasitariate @verb-form-after(turėjote,INFINITIVE)
    past-mistakes.3:
      say: E [ mums=we+DATIVE ] | V nereikėjo=not+should:reikėti+PAST@should-have-with(nereikėjo) | O visų=all [ savo=our:savo ] santaupų=savings | Vb išleisti=spend | R baldams=furniture+DATIVE .
      also: (E V) (O Vb R) / (E O) V Vb R / (E R) V Vb O / O R E V Vb
    past-mistakes.4:
      say: S gamintojas=manufacturer | V turėjo=should:turėti+PAST@should-have-with(turėjo) | Vb įspėti=warn | O klientus=customer+PLURAL | Ob apie=about brokuotus=faulty:brokuotas laidus=cable+PLURAL .
      also: S V (Vb O Ob) / (S Ob) V (Vb O) / (S O) V Vb Ob / (O Ob) V Vb S
      not: įspėti > įspėjo / įspėjęs / įspėtų @verb-form-after(turėjo,INFINITIVE)
    past-mistakes.5:
      say: X [ ar=QUESTION ] | E [ man=i+DATIVE ] | V reikėjo=should:reikėti+PAST@should-have-with(reikėjo) | M ramiau=calmly+more | Vb reaguoti=respond | O į=to jos=her kritiką=criticism ?
      also: X ((E V) (M Vb O) / (E O) V (M Vb))
      not: reaguoti > reagavau / reagavusi / reaguočiau @verb-form-after(reikėjo,INFINITIVE)
    story.1:
      say: S ponas_Silva=mr-silva | V grįžta=return | P iš=from ilgos=long kelionės=trip | L2 ir=and | V2 randa=find | O2 savo=his:savo sodą=garden | C2 pilną=full piktžolių=weed .
      clauses: 2=main
    story.2:
      say: X atsiprašau=sorry , | E man=i | V nereikėjo=not+should:reikėti | Vb apleisti=neglect | O jūsų=your:jūsų sodo=garden .
    story.3:
      say: T tada=then | P už=behind gyvatvorės=hedge | S jie=they | V aptinka=discover:aptikti | O milžinišką=enormous moliūgą=pumpkin .
    story.4:
      say: L2 jei=if | V2 būčiau=be+i+CONDITIONAL | V2b buvęs=be | P2 čia=here , | V būčiau=be+i+CONDITIONAL | Vb išrovęs=remove:išrauti | O šį=this augalą=plant | M kartu=together su=with piktžolėmis=weed .
    story.5:
      say: S moliūgas=pumpkin | V laimi=win | O prizą=prize , | L2 o=and:o | S2 Omaras=omar | T2 dabar=now | M2 išdidžiai=proudly | V2 vadina=call-name | O2 save=self:savęs | C2 sodininku=gardener .
      clauses: 2=main
  questions:
    - Kur auga moliūgas? | Už gyvatvorės. | Prie vartų. | Po suoliuku.
    - Kodėl moliūgas išliko? | Omaras apleido sodą. | Omaras jį kasdien laistė. | Ponas Silva jį uždengė.

getting-things-done:
  title: Tvarkome reikalus
  patterns:
    having-things-done:
      name: Kai darbą atlieka kas nors kitas
      shape:
        - S V O
        - S davė V+ti O
        - R V O
      notes: have-done-with(-si-) have-done-with(duoti) left-unsaid
      forms:
        - sutaisyti → susitaisyti
        - išvalyti → išsivalyti
        - dažysime lubas → mums dažys lubas
    making-and-letting:
      name: Versti ar leisti ką nors daryti
      shape:
        - S verčia O V+ti
        - S leidžia R V+ti
      notes: causative-with(versti) verb-takes-case(versti,ACCUSATIVE) permission-with(leisti) verb-takes-case(leisti,DATIVE)
  sentences:
    having-things-done.1:
      say: S [ aš=i ] | V susitaisiau=repair:susitaisyti+REFLEXIVE@have-done-with(susitaisiau) | O nešiojamąjį_kompiuterį=laptop | P parduotuvėje=store+in netoli=near turgaus=market .
      also: S (V O P) / O S V P / P S V O
      not: susitaisiau > turėjau sutaisytas @have-done-with(susitaisiau) / sutaisiausi @form-of-word(sutaisyti,susitaisyti) / susitaisė @verb-agrees
    having-things-done.2:
      say: T kitą=next savaitę=week | R mums=we+DATIVE@have-done-with(mums_dažys) | V dažys=paint+FUTURE | O virtuvės=kitchen lubas=ceiling .
      also: (T R) (V O) / O (T R V) / R (V O) T / T O R V
      notes: left-unsaid
      not: mums > mes / mus / mumis @receiver-case(DATIVE)
    having-things-done.3:
      say: P kur=where | S [ aš=i ] | V galėčiau=can+CONDITIONAL | Vb išsiversti=translate:išsiversti+REFLEXIVE@have-done-with(išsiversti) | O [ savo=my:savo ] diplomą=diploma | M į=into anglų_kalbą=english ?
      also: P S V (Vb O M) / P S O V Vb M
    having-things-done.4:
      say: T iki=until:iki>before žiemos=winter | E [ jums=you:jūs+DATIVE ] | V reikėtų=should:reikėtų | Vb išsivalyti=clean-verb:išsivalyti+REFLEXIVE@have-done-with(išsivalyti) | O kaminą=chimney .
      also: (E V) (T Vb O) / (T E) V (Vb O) / O E V Vb T / O (T E) V Vb
      not: išsivalyti > išvalytis @form-of-word(išvalyti,išsivalyti) / išsivalote / išvalytas @verb-form-after(reikėtų,INFINITIVE)
    having-things-done.5:
      say: S ponia_Novak=ms-novak | V davė=give+CAUSATIVE@have-done-with(davė) | Vb išspausdinti=print | O naujus=new lankstinukus=brochure+PLURAL | R konferencijai=conference+for .
      also: S V (Vb O R) / (S R) V Vb O / (S O-R) V Vb
      not: išspausdinti > išspausdino / išspausdina / išspausdintų @one-verb-changes
    making-and-letting.1:
      say: S klientas=client | V privertė=make:priversti+CAUSATIVE@causative-with(priversti) | O@object-after-verb mus=we+ACCUSATIVE | T tris=three kartus=time-occasion | Vb keisti=change | Ob dizainą=design .
      also: S (V O) (T Vb Ob) / S (T V O) Vb Ob / T S (V O) Vb Ob / Ob S (V O) Vb T
      not: mus > mums / mes / mumis @verb-takes-case(priversti,ACCUSATIVE)
    making-and-letting.2:
      say: S [ mano=my ] šeimininkė=landlady | V leidžia=let@permission-with(leisti) | R [ man=i+DATIVE ] | Vb laikyti=keep-store | O dviratį=bicycle | P rūsyje=cellar+in .
      also: (S (V R) / R S V) (Vb O P) / O S (V R) (Vb P)
      not: man laikyti > mane laikyti / aš laikyti @verb-takes-case(leisti,DATIVE) / man laikau @one-verb-changes
    making-and-letting.3:
      say: S ši=this melodija=melody | T visada=always | V priverčia=make:priversti+CAUSATIVE@causative-with(priversti) | O@object-after-verb [ mane=i+ACCUSATIVE ] | Vb pagalvoti=think:pagalvoti | Ob apie=about žmoną=wife .
      also: S (T V O) (Vb Ob) / (O S T / T S O) V Vb Ob / T S V O Vb Ob
    making-and-letting.4:
      say: X [ prašau=please ] , | V neleisk=not+let+IMPERATIVE@verb-takes-case(leisti,DATIVE) | R [ savo=your:savo ] šuniui=dog+DATIVE | Vb kramtyti=chew | O kilimo=rug .
      also: X , (V (R Vb O) / R V Vb O) / V R (Vb O) , X / V , X , R (Vb O)
      not: šuniui kramtyti > šunį kramtyti / šuo kramtyti @verb-takes-case(leisti,DATIVE) / šuniui kramto @one-verb-changes
    making-and-letting.5:
      say: T vakar=yesterday | S Sara=sara ir=and Omaras=omar | V leido=let@permission-with(leisti) | R [ savo=their:savo ] dukrai=daughter+DATIVE | Vb papuošti=decorate | O tortą=cake .
      also:
        - (T S) (V R) (Vb O) / S (V R) (T Vb-O) / S R T V Vb O / (T S) (V Vb O) R
        - vakar Omaras ir Sara leido savo dukrai papuošti tortą.
        - Omaras ir Sara vakar leido savo dukrai papuošti tortą.
        - Omaras ir Sara leido savo dukrai papuošti tortą vakar.
    story.1:
      say: T prieš=before>for mokyklos=school koncertą=concert | S Omaras=omar | V atiduoda=give:atiduoti | Vb išvalyti=clean-verb:išvalyti | O vienintelį=only-adj savo=his:savo kostiumą=suit .
    story.2:
      say: L2 prieš=before | V2 išeidamas=leave+CONVERB | S jis=he | V leidžia=let | R dukrai=daughter | Vb valgyti=eat | O vyšnias=cherry | P jam=he>his ant=on kelių=lap .
    story.3:
      say: P ant=on švarko=jacket | V@verb-before-new-subject atsiranda=appear:atsirasti | S@new-subject-last raudona=red dėmė=stain , | L2 ir=and | S2 Sara=sara | V2 priverčia=make:priversti | O2@object-after-verb jį=he | V2b stovėti=stand | M2 ramiai=calmly>still-motionless .
      clauses: 2=main
    story.4:
      say: S ji=she | M šaltakraujiškai=calmly:šaltakraujiškai | V prisega=pin-verb | P ant=on>over dėmės=stain | O tulpę=tulip .
    story.5:
      say: T per=during koncertą=concert | S kolegos=colleague | V sako=say , | L2 kad=that-clause | S2 jis=he | T2 dar=yet niekada=never | V2 neatrodė=not+look-seem | C2 toks=such>so-degree elegantiškas=elegant .
      clauses: 2=O
  questions:
    - Nuo ko atsiranda dėmė? | Nuo vyšnių. | Nuo pomidorų sriubos. | Nuo raudonų dažų.
    - Kaip Sara išsprendžia problemą? | Paslepia dėmę. | Išskalbia švarką. | Pasiskolina kostiumą.

cause-and-effect:
  title: Priežastis ir pasekmė
  patterns:
    degree-and-result:
      name: Koks stiprus poveikis
      shape:
        - S V toks C , kad S V
        - S V taip M , kad S V
      notes: degree-result-with(toks_…_kad) word-for-this-sense(toks,taip)
      forms:
        - tirštas, sūri → toks tirštas, tokia sūri
        - užtikrintai → taip užtikrintai
        - daug → tiek daug
    growing-together:
      name: Du kartu kintantys dalykai
      shape: kuo M S V , tuo M S V
      notes: the-more-with(kuo,tuo) comparison-first form-needed(COMPARATIVE)
  sentences:
    degree-and-result.1:
      say: S sriuba=soup | V buvo=be | C tokia=such>so-degree@degree-result-with(tokia_…_kad) sūri=salty , | L2 kad=that-clause | S2 niekas=nobody | V2 negalėjo=not+can | O2 [ jos=it:ji ] | V2b valgyti=eat .
      also: (S V C / S C V / C V S) , L2 (S2 (V2 O2 V2b) / O2 S2 (V2 V2b) / O2 (V2 V2b) S2)
      not: tokia sūri , kad > toks sūri , kad @adjective-agrees / tokia sūri , negu / tokia sūri , kas @degree-result-with(tokia_…_kad)
    degree-and-result.2:
      say: S rūkas=fog | V buvo=be | C toks=such>so-degree@degree-result-with(toks_…_kad) tirštas=dense , | L2 kad=that-clause | S2 [ mes=we ] | V2 nematėme=not+see | O2 tilto=bridge .
      also: (S V C / S C V / C V S / V C S) , L2 (S2 (V2 O2) / O2 S2 V2)
    degree-and-result.3:
      say: S ji=she | V kalbėjo=speak | M taip=so-degree@degree-result-with(taip_…_kad) užtikrintai=confidently , | L2 kad=that-clause | S2 investuotojai=investor+PLURAL | V2 patikėjo=believe:patikėti | O2 kiekvienu=every žodžiu=word .
      also: (S (V M) / M S V / V S M) , L2 S2 (V2 O2)
      not: taip > tokia @word-for-this-sense(taip,tokia) / toks @word-for-this-sense(taip,toks) / kaip @word-for-this-sense(taip,kaip)
    degree-and-result.4:
      say: S diena=day | V buvo=be | C tokia=such@degree-result-with(tokia_…_kad) varginanti=exhausting , | L2 kad=that-clause | S2 [ aš=i ] | V2 užmigau=fall-asleep | T2 per=during vakarienę=dinner .
      also: (S V C / S C V / C V S / V C S) , L2 (S2 (V2 T2) / T2 S2 V2)
      not: tokia > toks / tokią / tokios @adjective-agrees
    degree-and-result.5:
      say: S kandidatų=candidate+PLURAL+GENITIVE | V buvo=exist | M tiek=so-degree:tiek@degree-result-with(tiek_…_kad) [ daug=many ] , | L2 kad=that-clause | S2 pokalbiai=job-interview:pokalbis+PLURAL | V2 truko=last-verb | T2 visą=all savaitę=week .
      also:
        - (S V M / V M S / M (S V)) , L2 (S2 (V2 T2) / T2 V2 S2)
        - (S V M / V M S / M (S V)) , L2 T2 S2 V2
      not: kandidatų > kandidatai / kandidatus / kandidatas @number-takes-form(tiek_daug,GENITIVE)
    growing-together.1:
      say: M2@comparison-first kuo=as:kuo@the-more-with(kuo,tuo) daugiau=more | V2 praktikuojuosi=practice-verb:praktikuotis+i , | M@comparison-first tuo=so-degree:tuo užtikrinčiau=confidently+more | V@verb-after-focus kalbu=speak+i .
      also:
        - V M , M2 V2
        - M V , M2 V2
        - kuo daugiau praktikuojuosi, tuo kalbu užtikrinčiau.
      not: tuo užtikrinčiau > tuo užtikrintai / tuo užtikrinčiausiai @form-needed(COMPARATIVE) / toks užtikrinčiau @fixed-pair(kuo,tuo)
    growing-together.2:
      say: C2@comparison-first kuo=as:kuo@the-more-with(kuo,tuo) didesnė=big+COMPARATIVE | S2 paskola=loan , | C@comparison-first tuo=so-degree:tuo didesnės=big+COMPARATIVE>high | S mėnesinės=monthly įmokos=payment:įmoka+PLURAL .
      also:
        - S C , C2 S2
        - kuo paskola didesnė, tuo didesnės mėnesinės įmokos.
        - kuo paskola didesnė, tuo mėnesinės įmokos didesnės.
        - kuo didesnė paskola, tuo mėnesinės įmokos didesnės.
      not: kuo didesnė > kuo didelė / kuo didžiausia @form-needed(COMPARATIVE) / kaip didesnė @fixed-pair(kuo,tuo)
    growing-together.3:
      say: M2@comparison-first kuo=as:kuo@the-more-with(kuo,tuo) daugiau=more | V2 trinsite=rub+you+FUTURE | O2 akis=eye+PLURAL , | M@comparison-first tuo=so-degree:tuo labiau=more:labiau | O [ jas=they:jos+ACCUSATIVE ] | V niežės=itch+FUTURE .
      also:
        - M2 (V2 O2) , M (O V)
        - kuo labiau trinsite akis, tuo daugiau jas niežės.
        - O2 V M , M2 O V2
    growing-together.4:
      say: M2@comparison-first kuo=as:kuo@the-more-with(kuo,tuo) mažiau=less | O2 plastiko=plastic | V2 naudojame=use:naudoti+we , | M@comparison-first tuo=so-degree:tuo mažiau=less | V kenkiame=harm-verb+we | O aplinkai=environment+DATIVE@verb-takes-case(kenkti,DATIVE) .
      also:
        - M2 (O2 V2) , M (V O)
        - (O V) M , M2 (O2 V2)
      not: tuo mažiau > tuo mažai / tuo mažiausiai @form-needed(COMPARATIVE) / negu mažiau @fixed-pair(kuo,tuo)
    growing-together.5:
      say: T2@comparison-first kuo=as:kuo@the-more-with(kuo,tuo) ilgiau=long-time+COMPARATIVE | V2 truko=last-verb | S2 sausra=drought , | C@comparison-first tuo=so-degree:tuo brangesni=expensive+more | V darėsi=become:darytis | S kviečiai=wheat .
      also:
        - T2 (V2 S2) , C (V S)
        - kuo ilgiau truko sausra, tuo kviečiai darėsi brangesni.
        - kuo sausra truko ilgiau, tuo kviečiai darėsi brangesni.
        - S V C , T2 (V2 S2)
        - kuo ilgiau sausra truko, tuo kviečiai darėsi brangesni.
    story.1:
      say: S pono_Silvos=mr-silva katė=cat | V įlipa=climb:įlipti | P į=into pušį=pine-tree | M taip=so-degree aukštai=high-adv , | L2 kad=that-clause | S2 niekas=nobody | V2 negali=not+can | O2 jos=it:ji | V2b pasiekti=reach .
    story.2:
      say: M2@comparison-first kuo=as:kuo garsiau=loudly+COMPARATIVE | V2 šaukia=shout | S2 kaimynai=neighbor , | M@comparison-first tuo=so-degree:tuo toliau=far+COMPARATIVE | S ji=it:ji | V ropoja=crawl | P šaka=branch+along .
    story.3:
      say: S Leo=leo | V įlipa=climb:įlipti | P į=into medį=tree , | L2 bet=but | M2 taip=so-degree | V2 išsigąsta=scared:išsigąsti , | L3 kad=that-clause | V3 negali=not+can | V3b pajudėti=move:pajudėti .
      clauses: 2=main 3=under-2
    story.4:
      say: S katė=cat | V nusižiovauja=yawn:nusižiovauti , | V2 perlipa=step-verb:perlipti | P2 per=over:per jį=he | L3 ir=and | V3 nusileidžia=descend:nusileisti | V3b vakarieniauti=dine>dinner .
      clauses: 2=main 3=main
    story.5:
      say: S ponas_Silva=mr-silva | V atneša=bring | O kopėčias=ladder | L2 ir=and | V2 pažada=promise | O2 nieko=nothing | V2b nepasakoti=not+tell:pasakoti | R2 žurnalistams=journalist .
      clauses: 2=main
  questions:
    - Kodėl Leo nebejuda? | Jis išsigandęs. | Jis susižeidęs. | Užkliuvo jo paltas.
    - Kam galiausiai prireikia kopėčių? | Leo. | Katei. | Kaimynų vaikui.

in-what-order:
  title: Kas po ko
  patterns:
    earlier-past:
      name: Kas buvo įvykę anksčiau
      shape: kai S V , S jau buvo V+ęs
      notes: earlier-past-with(buvo_užsidariusi) auxiliary-forms-tense(buvo,PAST_PERFECT) verb-agrees-gender
      forms: dingo → buvo dingęs, dingusi, dingę, dingusios
    time-limits:
      name: Kada kas prasideda ar baigiasi
      shape:
        - S V , kai tik S V
        - S V , kol S V
        - S ne+V , kol S ne+V
      notes: as-soon-as-with(kai_tik) until-with(kol) tense-matches-time
  sentences:
    earlier-past.1:
      say: L2 kai=when-link | V2 pasiekiau=reach+i | O2 ambasadą=embassy , | S ji=it:ji | T jau=already | V buvo=be+AUXILIARY | Vb užsidariusi=close:užsidaryti+PARTICIPLE@earlier-past-with(buvo_užsidariusi) .
      also:
        - L2 (V2 O2) , S (T V) Vb / S (T V) Vb , L2 V2 O2
        - kai pasiekiau ambasadą, ji jau užsidarė.
      not: užsidariusi > užsidarė / užsidaryti @form-needed(PARTICIPLE) / užsidaręs @verb-agrees-gender
    earlier-past.2:
      say: S Mija=mia | V suvokė=realize:suvokti , | L2 kad=that-clause | V2 buvo=be+she+AUXILIARY | V2b ne_taip_supratusi=misunderstand+PARTICIPLE@earlier-past-with(buvo_supratusi) | O2 kliento=client klausimą=question .
      clauses: 2=O
      also: S V , L2 (O2 V2) V2b
    earlier-past.3:
      say: L2 kai=when-link | V2@verb-before-new-subject atvyko=arrive | S2@new-subject-last santechnikas=plumber , | S [ mes=we ] | T jau=already | V buvome=be+AUXILIARY | Vb sutvarkę=fix+PARTICIPLE@earlier-past-with(buvome_sutvarkę) | O nuotėkį=leak-noun .
      also:
        - L2 (V2 S2) , (S (T V) (Vb O) / (S O) (T V) Vb) / (S (T V) (Vb O) / (S O) (T V) Vb) , L2 (V2 S2)
        - kai atvyko santechnikas, mes jau sutvarkėme nuotėkį.
        - kai santechnikas atvyko, mes jau sutvarkėme nuotėkį.
      not: sutvarkę > sutvarkėme / sutvarkome @form-needed(PARTICIPLE) / sutvarkęs @plural-form
    earlier-past.4:
      say: X [ ar=QUESTION ] | V buvai=be+you+AUXILIARY | T [ kada_nors=ever ] | Vb naudojusis=use+PARTICIPLE@earlier-past-with(buvai_naudojusis) | O mikroskopu=microscope | L2 prieš=before | V2 pradėdama=start+CONVERB | V2b studijuoti=study | O2 biologiją=biology ?
      also: X ((V T) (Vb O) L2 V2 V2b O2 / L2 V2 V2b O2 (V T) (Vb O)) / L2 V2 V2b O2 , X (V T) Vb O
    earlier-past.5:
      say: S keleiviai=passenger+PLURAL | V buvo=be | C įsiutę=furious , | L2 nes=because | S2 [ jų=their ] daiktai=belongings | V2 buvo=be+AUXILIARY | V2b dingę=vanish+PARTICIPLE@earlier-past-with(buvo_dingę) .
      also: S V C , L2 V2 V2b S2
      not: dingę > dingti / dingsta @form-needed(PARTICIPLE) / dingusios @verb-agrees-gender
    time-limits.1:
      say: S [ aš=i ] | V paskambinsiu=call:paskambinti+FUTURE | R [ tau=you ] , | L2 kai_tik=as-soon-as@as-soon-as-with(kai_tik) | V2 baigsis=end-verb+FUTURE | S2 seminaras=seminar .
      also:
        - S (V R) , L2 (V2 S2) / L2 (V2 S2) , S (V R)
        - R S V , L2 (V2 S2)
      not: baigsis > baigėsi @tense-matches-time / baigtis @verb-agrees / baigs @transitive-pair(baigtis,baigti)
    time-limits.2:
      say: M atsargiai=carefully>gently | V maišyk=stir+IMPERATIVE | O masę=mixture:masė , | L2 kol=until@until-with(kol) | S2 [ ji=it:ji ] | V2 taps=become+FUTURE | C2 vientisa=smooth .
      also: (M V O) , L2 S2 (V2 C2) / L2 S2 V2 C2 , M V O
    time-limits.3:
      say: L2 kai_tik=as-soon-as@as-soon-as-with(kai_tik) | V2@verb-before-new-subject pasirodė=appear | S2@new-subject-last dirigentė=conductor:dirigentė , | S publika=audience | V pradėjo=begin | Vb ploti=clap .
      also:
        - L2 (V2 S2) , S (V Vb) / S V Vb , L2 (V2 S2)
        - S , L2 (V2 S2) , V Vb
      not: kai_tik pasirodė > kai_tik pasirodys @tense-matches-time / kai_tik pasirodyti @verb-agrees / kaip_tik pasirodė @word-for-this-sense(kai_tik,kaip_tik)
    time-limits.4:
      say: S [ mes=we ] | V negalime=not+can | Vb pradėti=start | O projekto=project , | L2 kol=until@until-with(kol) | V2 negausime=not+receive+we+FUTURE@empty-negative(kol) | O2 apmokėjimo=payment:apmokėjimas .
      also:
        - (S V (Vb O) / (S O) (V Vb)) , L2 (V2 O2) / L2 (V2 O2) , (S V Vb O / (S O) (V Vb)) / L2 S V2 O2 , V Vb O
        - S V Vb O , L2 (V2 O2) / V Vb O , L2 S (V2 O2)
      not: kol negausime > kol negauti @verb-agrees / prieš negausime / nuo negausime @until-with(kol)
    time-limits.5:
      say: S pėstieji=pedestrian+PLURAL | M kantriai=patiently | V laukė=wait , | L2 kol=until@until-with(kol) | V2@verb-before-new-subject užsidegs=appear:užsidegti+FUTURE>become | S2@new-subject-last žalia=green [ šviesoforo=traffic-light ] šviesa=light-lamp .
      also:
        - (S (M V) / M S V) , L2 (V2 S2) / L2 V2 S2 , S M V
        - pėstieji kantriai laukė, kol užsidegs šviesoforo žalia šviesa.
      not: kol > prieš / nuo / per @until-with(kol)
    story.1:
      say: S Nina=nina | V rašė=write>work | O baigiamąjį_darbą=thesis , | L2 kol=until | T2 paryčiais=dawn:paryčiai | M2 staiga=suddenly | V2@verb-before-new-subject sugedo=break-down | S2@new-subject-last jos=her kompiuteris=laptop:kompiuteris .
    story.2:
      say: O@topic-first atsarginės_kopijos=backup | S ji=she | T niekada=never | V nebuvo=not+be+AUXILIARY | Vb pasidariusi=make:pasidaryti , | L2 tad=so:tad | M2 verkdama=cry>tear | V2 paskambino=call:paskambinti | R2 Tomui=tom .
      clauses: 2=main
    story.3:
      say: L2 vos=as-soon-as:vos | V2 išgirdęs=hear:išgirsti+PARTICIPLE | O2 naujieną=news , | S jis=he | V atnešė=bring | R jai=she | O išspausdintą=print kopiją=copy .
    story.4:
      say: S ji=she | V buvo=be+AUXILIARY | Vb pamiršusi=forget , | L2 kad=that-clause | T2 sekmadienį=sunday | V2 nusiuntė=send:nusiųsti | R2 jam=he | O2 juodraštį=draft .
      clauses: 2=O
    story.5:
      say: O nieko=nothing | V nesupratau=not+understand+i , | L2 bet=but | M2 išdidžiai=proudly | V2 rodau=show:rodyti+i | O2 jį=it:jis | R2 kiekvienam=every klientui=customer !
      clauses: 2=main
  questions:
    - Ką Nina buvo pamiršusi? | Kad Tomas turi juodraštį. | Savo slaptažodį. | Egzamino datą.
    - Ką Tomas daro su jos darbu? | Rodo jį klientams. | Taiso jo klaidas. | Rašo ant jo receptus.

making-a-case:
  title: Argumentai
  patterns:
    adding-a-point:
      name: Dar svaresnis argumentas
      shape:
        - S V ne tik C , bet ir C
        - S ne tik V O , bet ir V O
      notes: not-only-with(ne_tik,bet_ir) parallel-halves
    one-or-none:
      name: Vienas iš dviejų arba nė vienas
      shape:
        - S V arba O , arba O
        - S ne+V nei O , nei O
      notes: either-or-with(arba) neither-nor-with(nei) negative-concord(nei)
  sentences:
    adding-a-point.1:
      say: S šis=this butas=apartment | V [ yra=be ] | C ne=not@not-only-with(ne_tik,bet_ir) tik=only jaukus=cozy , | Cb bet=but ir=also:ir nebrangus=affordable .
      also: šis butas yra ne tik nebrangus, bet ir jaukus.
      not: ne tik > tik ne @word-before-word(ne,tik) / nei tik / ne vos @not-only-with(ne_tik,bet_ir)
    adding-a-point.2:
      say: S saulės=solar energija=energy | V [ yra=be ] | C ne=not@not-only-with(ne_tik,bet_ir) tik=only švaresnė=clean+COMPARATIVE , | Cb bet=but ir=also:ir pigesnė=cheap+COMPARATIVE | M už=than:už anglį=coal .
      also:
        - S V C M , Cb / S M V C , Cb
        - saulės energija yra ne tik pigesnė, bet ir švaresnė už anglį.
        - saulės energija yra ne tik pigesnė už anglį, bet ir švaresnė.
    adding-a-point.3:
      say: S [ jūs=you:jūs ] | X@particle-before-focus(ne_tik) ne=not@not-only-with(ne_tik,bet_ir) tik=only | V nustatėte=identify | O problemą=problem , | L2 bet=but ir=also:ir | V2 radote=find | O2 sprendimą=solution .
      clauses: 2=main
      also: S X (V O) , L2 (V2 O2)
      not: bet ir > ir bet @word-before-word(bet,ir) / bet nei / arba ir @not-only-with(ne_tik,bet_ir)
    adding-a-point.4:
      say: S skiepai=vaccine | V saugo=protect | O ne=not@not-only-with(ne_tik,bet_ir) tik=only mūsų=our vaikus=child+PLURAL , | Ob bet=but ir=also:ir visą=whole bendruomenę=community .
      also:
        - S O V , Ob
        - O , Ob V S
      not: bet ir visą bendruomenę > bet ir visai bendruomenei @object-case(ACCUSATIVE) / ir bet visą bendruomenę @word-before-word(bet,ir) / bet nei visą bendruomenę @not-only-with(ne_tik,bet_ir)
    adding-a-point.5:
      say: S ji=she | V [ yra=be ] | C ne=not@not-only-with(ne_tik,bet_ir) tik=only mano=my kolegė=colleague:kolegė , | Cb bet=but ir=also:ir artimiausia=close-adj+SUPERLATIVE draugė=friend:draugė .
      also:
        - ji yra ne tik kolegė, bet ir mano artimiausia draugė.
        - ji yra ne tik kolegė, bet ir artimiausia mano draugė.
    one-or-none.1:
      say: S [ mes=we ] | V galime=can | X@particle-before-focus(arba) [ arba=either@either-or-with(arba) ] | Vb atidėti=postpone | O konferenciją=conference , | L2 arba=or | V2 surengti=hold-event | O2 [ ją=it:ji ] | M2 internetu=online .
      clauses: 2=main
      also:
        - (S V (X Vb O / O X Vb / X O Vb) / (S O) V X Vb) , L2 (V2 O2) M2
        - mes galime arba surengti konferenciją internetu, arba ją atidėti.
        - (S V X Vb O / (S O) V X Vb) , L2 (V2 O2 M2)
    one-or-none.2:
      say: S [ aš=i ] | V neturiu=not+have@negative-concord(nei) | O nei=neither@neither-nor-with(nei) laiko=time , nei=nor jėgų=strength+PLURAL>energy | R ginčams=argument-quarrel+for .
      also:
        - (S R) V O / O (S R) V / S V R O
        - aš neturiu nei jėgų, nei laiko ginčams.
        - ginčams aš neturiu nei jėgų, nei laiko.
        - aš neturiu laiko nei jėgų ginčams.
      not: neturiu nei laiko > turiu nei laiko @negative-concord(nei) / neturiu nei laiką @negation-case(GENITIVE) / neturiu arba laiko @neither-nor-with(nei)
    one-or-none.3:
      say: O@topic-first prašymą=application | S [ jūs=you:jūs ] | V galite=can | Vb pateikti=submit | M [ arba=either ] internetu=online , arba=or@either-or-with(arba) asmeniškai=in-person .
      also:
        - S (V Vb O) M / O Vb S V M / Vb O S V M
        - prašymą jūs galite pateikti arba asmeniškai, arba internetu.
        - jūs galite pateikti prašymą arba asmeniškai, arba internetu.
        - S V M Vb O / (S O) V M Vb
      not: arba asmeniškai > nei asmeniškai / bet asmeniškai / negu asmeniškai @either-or-with(arba)
    one-or-none.4:
      say: S nei=neither@neither-nor-with(nei) pardavėjas=seller , nei=nor gamintojas=manufacturer | V neatsakė=not+answer@negative-concord(nei) | O į=to mano=my skundą=complaint .
      also:
        - S O V / O (S V)
        - nei gamintojas, nei pardavėjas neatsakė į mano skundą.
        - į mano skundą neatsakė nei gamintojas, nei pardavėjas.
        - nei gamintojas, nei pardavėjas į mano skundą neatsakė.
      not: nei gamintojas neatsakė > nei gamintojas atsakė @negative-concord(nei) / arba gamintojas neatsakė / negu gamintojas neatsakė @neither-nor-with(nei)
    one-or-none.5:
      say: L@particle-first(arba) arba=either@either-or-with(arba) | S šis=this termometras=thermometer | C sugedęs=faulty , | L2 arba=or | S2 [ tu=you ] | M2 smarkiai=heavily>high | V2 karščiuoji=have+fever .
      clauses: 2=main
      also: L (S C) , L2 S2 (M2 V2) / L S2 (M2 V2) , L2 (S C) / S C L2 S2 M2 V2 ~L
    story.1:
      say: P naujajame=new Tomo=tom deserte=dessert+in | V yra=exist>contain | S@new-subject-last ne=not tik=only persikų=peach , bet=but ir=also:ir alyvuogių=olive .
    story.2:
      say: S nei=neither Mija=mia , nei=nor Leo=leo | V negali=not+can | Vb suvalgyti=eat:suvalgyti | O daugiau=more kaip=than:kaip vieno=one šaukšto=spoonful .
    story.3:
      say: X atvirai=frankly kalbant=speak , | V turi=must+you | Xb@particle-before-focus(arba) arba=either | Vb pakeisti=change:pakeisti | O receptą=recipe , | L2 arba=or | V2 susirasti=find:susirasti | O2 drąsesnių=brave+COMPARATIVE draugų=friend .
      clauses: 2=main
    story.4:
      say: S šiek_tiek=slightly įsižeidęs=offended Tomas=tom | V įpila=add:įpilti | O acto=vinegar | L2 ir=and | V2 patiekia=serve | O2 desertą=dessert | C2 kaip=as salotas=salad .
      clauses: 2=main
    story.5:
      say: S draugai=friend | O viską=everything | V suvalgo=eat:suvalgyti | L2 ir=and | V2 pavadina=call-name:pavadinti | O2 jį=he | C2 genijumi=genius .
      clauses: 2=main
  questions:
    - Ko Tomas įpila į patiekalą? | Acto. | Medaus. | Grietinėlės.
    - Ką Mija ir Leo mano apie salotas? | Jos labai skanios. | Jos per rūgščios. | Jos per saldžios.

adding-detail:
  title: Daugiau smulkmenų
  patterns:
    owner-or-place:
      name: Apibūdinimas pagal savininką ar vietą
      shape:
        - S V O , kurio S V
        - S V O , kur S V
      notes: whose-with(kurio) where-clause-with(kur) relative-word-form
      forms:
        - kuris, kuri, kurie → kurio, kurios, kurių
        - kur → kuriame, kurioje
    extra-information:
      name: Papildoma informacija
      shape: S , kuris V O , V O
      notes: extra-information relative-after-noun relative-word-form
  sentences:
    owner-or-place.1:
      say: S [ aš=i ] | V turiu=have | O kolegę=colleague:kolegė , | S2 kurios=whose-link+FEMININE@whose-with(kurios) dukra=daughter | V2 groja=play-music | O2 violončele=cello .
      clauses: 2=in-O
      also: S V O , S2 O2 V2
      not: kurios > kurio / kuri / kurią @relative-word-form
    owner-or-place.2:
      say: S tai=this:tai | C [ tas=that ] namelis=cottage , | P2 kuriame=RELATIVE+LOCATIVE>where-link@where-clause-with(kuriame) | M2 kartu=together | V2 praleidome=spend-time+we | O2 pirmąją=first [ savo=our:savo ] vasarą=summer .
      clauses: 2=in-C
      also:
        - S C , P2 (M2 V2 O2)
        - tai tas namelis, kuriame kartu praleidome savo pirmąją vasarą.
        - tai tas namelis, kuriame praleidome savo pirmąją vasarą kartu.
        - tai tas namelis, kuriame praleidome kartu savo pirmąją vasarą.
      not: kuriame > kurioje / kuris / kurį @relative-word-form
    owner-or-place.3:
      say: S keleiviai=passenger+PLURAL , | S2 kurių=whose-link+PLURAL@whose-with(kurių) skrydžiai=flight+PLURAL | V2 [ buvo=be+AUXILIARY ] | V2b atšaukti=cancel+PASSIVE , | V gaus=receive+FUTURE | O kompensaciją=compensation .
      clauses: 2=in-S
      also: O V S , S2 V2 V2b / S , S2 V2 V2b , O V
      not: kurių > kurie / kurio / kuriuos @relative-word-form
    owner-or-place.4:
      say: X [ ar=QUESTION ] | V žinote=know+you | O [ vietą=place ] , | P2 kur=where-link@where-clause-with(kur) | V2 galėčiau=can+i+CONDITIONAL | V2b išsinuomoti=rent-verb | O2 motorolerį=scooter ?
      clauses: 2=in-O
      also: X V O , P2 (V2 O2) V2b
    owner-or-place.5:
      say: S Leo=leo | V kalbino=interview-verb | O autorių=author , | S2 kurio=whose-link@whose-with(kurio) pirmasis=first romanas=novel | V2 tapo=become | C2 bestseleriu=bestseller+INSTRUMENTAL .
      clauses: 2=in-O
      also: S V O , S2 C2 V2
    extra-information.1:
      say: S mano=my kaimynas=neighbor , | C@aside-after-phrase į_pensiją_išėjęs=retired@extra-information inžinierius=engineer , | V sutaisė=repair:sutaisyti | R man=i>my | O teleskopą=telescope .
      also:
        - S , C , (V R O) / (O R) V S , C / C , S , (V R) O
        - kaimynas, į pensiją išėjęs inžinierius, sutaisė mano teleskopą.
    extra-information.2:
      say: S senasis=old+DEFINITE malūnas=mill , | S2 kuris=RELATIVE@extra-information | T2 dešimtmečius=decade+PLURAL+for-duration | V2 stovėjo=stand>be | C2 tuščias=empty , | T dabar=now | V [ yra=be ] | C muziejus=museum .
      clauses: 2=in-S
      also: S , S2 (T2 V2 C2) , (T V) C / T S , S2 (T2 V2 C2) , V C
      not: kuris > kurį / kuri @relative-word-form / kas @word-for-this-sense(kuris,kas)
    extra-information.3:
      say: S ponia_Novak=ms-novak , | S2 kuri=RELATIVE@extra-information | T2 retai=seldom | O2@pronoun-before-verb ką=anyone:kas | V2 giria=praise , | V pavadino=call-name:pavadinti | O mano=my eskizą=sketch | C šedevru=masterpiece+INSTRUMENTAL .
      clauses: 2=in-S
      also: S , S2 T2 O2 V2 , (V O C) / O S , S2 T2 O2 V2 , V C
      not: kuri > kuris / kurią / kurios @relative-word-form
    extra-information.4:
      say: S šis=this audinys=fabric , | O2 kurį=RELATIVE+ACCUSATIVE@extra-information | V2 pirkau=buy+i | P2 Indijoje=india+in , | V [ buvo=be+AUXILIARY ] | Vb dažytas=dye+PASSIVE | M rankomis=hand+by .
      clauses: 2=in-S
      also:
        - S , O2 (V2 P2) , V (Vb M)
        - S , O2 (V2 P2) , M V Vb
      not: kurį > kuris / kurią @relative-word-form / kad @word-for-this-sense(kurį,kad)
    extra-information.5:
      say: S Leo=leo | T dažnai=often | V grįžta=return | P į=to Kairą=cairo , | P2 kur=where-link@extra-information | T2 kadaise=once-formerly | V2 studijavo=study+he | O2 žurnalistiką=journalism .
      clauses: 2=in-P
      also: (S T) V P , P2 (T2 V2 O2) / P , P2 T2 V2 O2 , S (T V)
    story.1:
      say: S Mija=mia , | S2 kuri=RELATIVE | V2 dievina=adore | O2 senas=old knygas=book , | P turguje=market+in | Pb vienoje=one+in iš=from jų=they:jos | V randa=find | O nuotrauką=photo .
      clauses: 2=in-S
    story.2:
      say: P joje=it:ji+in | V@verb-before-new-subject matyti=see>show | S jauna=young moteris=woman | Pb prieangyje=porch+in to=that namo=house , | P2 kuriame=RELATIVE>where-link | V2 gyvena=live | S2 ponas_Silva=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Mija=mia | V atneša=bring | O nuotrauką=photo | R ponui_Silvai=mr-silva , | L2 ir=and | S2 šis=this | M2 tylėdamas=silence:tylėti | O2 į=to ją=it:ji | V2 žvelgia=gaze .
      clauses: 2=main
    story.4:
      say: S tai=this:tai | C mano=my žmona=wife , | O2 kurios=whose-link mėgstamiausią=favorite knygą=book | T2 prieš=ago keturiasdešimt=forty metų=year | R2 kažkam=someone | V2 paskolinau=lend+i .
      clauses: 2=in-C
    story.5:
      say: T kitą=next rytą=morning | P savo=his:savo prieangyje=porch+in | S jis=he | V randa=find | O tą=that knygą=book | M su=with Mijos=mia rašteliu=note .
  questions:
    - Kas buvo nutikę knygai? | Ponas Silva buvo ją paskolinęs. | Jo žmona buvo ją pardavusi. | Ją buvo pavogęs vagis.
    - Ką ponas Silva randa kitą rytą? | Mėgstamiausią žmonos knygą. | Dar vieną nuotrauką. | Seną laišką.

decisions:
  title: Sprendimai
  patterns:
    action-left-out:
      name: Pakeistas ar praleistas veiksmas
      shape:
        - užuot V+ęs O , S V O
        - S V O ne+V+ęs
        - S V O ne+V+damas
      notes: instead-with(užuot) verb-form-after(užuot,PARTICIPLE) without-doing-with(nepasitaręs) shared-subject
      forms:
        - pirko → užuot pirkęs, pirkusi, pirkę
        - skaityti → neskaitydamas, neskaitydama
    preferring-an-action:
      name: Ką mieliau darytumėte
      shape:
        - S verčiau V+tų , negu V+tų
        - S mieliau V , negu V
      notes: preference-with(verčiau) preference-with(mieliau) than-with(negu)
  sentences:
    action-left-out.1:
      say: L2 užuot=instead-of@instead-with(užuot) | V2 pirkusi=buy+PARTICIPLE | O2 naują=new nešiojamąjį_kompiuterį=laptop , | S [ aš=i ] | V sutaisiau=repair:sutaisyti | O senąjį=old+DEFINITE .
      also:
        - L2 V2 O2 , S O V / S (V O) , L2 V2 O2 / S , L2 V2 O2 , V O
        - aš sutaisiau senąjį nešiojamąjį kompiuterį, užuot pirkusi naują.
        - užuot pirkusi naują, aš sutaisiau senąjį nešiojamąjį kompiuterį.
      not: pirkusi > pirkti / pirkau @verb-form-after(užuot,PARTICIPLE) / pirkęs @form-matches-speaker
    action-left-out.2:
      say: S jis=he | V pasirašė=sign | O nuomos_sutartį=lease | V2 nepasitaręs=without+consult+PARTICIPLE@without-doing-with(nepasitaręs) | O2 su=with teisininku=lawyer .
      also:
        - (S (V O) / O S V) (V2 O2) / (S V2-O2) (V O)
        - (S O2-V2) (V O)
      not: nepasitaręs > be pasitarti @without-doing-with(nepasitaręs) / nepasitarusi @verb-agrees-gender / nepasitarti @form-needed(PARTICIPLE)
    action-left-out.3:
      say: L2 užuot=instead-of@instead-with(užuot) | V2 kaltinę=blame+PARTICIPLE | O2 vieni_kitus=each-other , | S [ mes=we ] | V turėtume=should:turėti+CONDITIONAL | Vb bendradarbiauti=cooperate .
      also: L2 O2 V2 , S V Vb / S V Vb , L2 (V2 O2) / S , L2 (V2 O2) , V Vb
    action-left-out.4:
      say: X [ ar=QUESTION ] | S [ tu=you ] | V gali=can | Vb suprasti=understand | O šį=this filmą=movie | V2 neskaitydamas=without+read+CONVERB@without-doing-with(neskaitydamas) | O2 subtitrų=subtitle ?
      also: X ((S V (Vb O) / (S O) V Vb) (V2 O2) / (S V2-O2) V Vb O / S V V2 O2 Vb O)
      not: neskaitydamas > be skaityti / neskaityti @without-doing-with(neskaitydamas) / neskaitydama @form-matches-listener
    action-left-out.5:
      say: L2 užuot=instead-of@instead-with(užuot) | V2 pardavę=sell+PARTICIPLE | O2 [ savo=their:savo ] pianiną=piano , | S jie=they | V padovanojo=donate | O [ jį=it:jis ] | R mokyklai=school .
      also:
        - L2 (V2 O2) , S (V O R) / S , L2 (V2 O2) , (V O) R / S (V O2) R , L2 (O V2) / L2 (O V2) , S (V O2) R
        - (S (V O2 R) / O2 S V R) , L2 (O V2) / L2 (O V2) , (S (V O2 R) / O2 S V R) / S (V O) R , L2 V2 O2
      not: pardavę > parduoti / pardavė @verb-form-after(užuot,PARTICIPLE) / pardavęs @plural-form
    preferring-an-action.1:
      say: S [ aš=i ] | M verčiau=prefer:verčiau@preference-with(verčiau) | V eisiu=walk+FUTURE | Mb [ pėsčiomis=walk:eiti_pėsčiomis ] , | L2 negu=than | V2 važiuosiu=take-transport+FUTURE | M2 sausakimšu=crowded autobusu=bus .
      also: (S M) (V Mb) , L2 (V2 M2)
      not: negu > už @word-for-this-sense(negu,už) / kad / nuo @than-with(negu)
    preferring-an-action.2:
      say: X [ ar=QUESTION ] | S [ tu=you ] | M mieliau=gladly+COMPARATIVE>prefer@preference-with(mieliau) | V pjaustytum=chop+CONDITIONAL | O svogūnus=onion+PLURAL , | L2 ar=or:ar | V2 skustum=peel+CONDITIONAL | O2 bulves=potato+PLURAL ?
      clauses: 2=main
      also: X (S M) ((V O) , L2 (V2 O2) / V2 O2 , L2 V O)
    preferring-an-action.3:
      say: S daugelis=many:daugelis darbuotojų=employee+PLURAL | M mieliau=gladly+COMPARATIVE>prefer@preference-with(mieliau) | V dirba=work | P namuose=home+in , | L2 negu=than | T2 kasdien=every+day:kasdien | V2 važinėja=commute | P2 [ į=to darbą=work-noun>commute ] .
      also:
        - S M (V P) , L2 (T2 V2 P2)
        - S (V P) M , L2 (T2 V2 P2)
      not: mieliau > mielai / mieliausiai @form-needed(COMPARATIVE) / mielesnis @form-needed(ADVERBIAL)
    preferring-an-action.4:
      say: S [ mes=we ] | M verčiau=prefer:verčiau@preference-with(verčiau) | V prarastume=lose+CONDITIONAL | O pinigus=money , | L2 negu=than | V2 apgautume=deceive+CONDITIONAL | O2 [ savo=our:savo ] klientus=client+PLURAL .
      also: (S M) (V O) , L2 (V2 O2)
      not: negu apgautume > už apgautume @word-for-this-sense(negu,už) / nuo apgautume @than-with(negu) / negu apgautų @verb-agrees
    preferring-an-action.5:
      say: S Sara=sara | M mieliau=gladly+COMPARATIVE>prefer@preference-with(mieliau) | V sprendžia=solve | O problemas=problem+PLURAL , | L2 negu=than | O2 jomis=they:jos+INSTRUMENTAL@verb-takes-case(skųstis,INSTRUMENTAL) | V2 skundžiasi=complain .
      also:
        - (S M (V O) / (S O) M V) , L2 (O2 V2)
        - S (V O) M , L2 (O2 V2)
    story.1:
      say: S prestižinė=prestigious Kanados=canada ligoninė=hospital | V pasiūlo=offer | R Sarai=sara | O gerai_mokamą=well-paid direktorės=director:direktorė darbą=job .
    story.2:
      say: L2 užuot=instead-of | V2 šventusi=celebrate+PARTICIPLE , | S ji=she | V šluoja=sweep | O terasą=terrace | V3 netardama=without+say:tarti+CONVERB | O3 nė=even:nė žodžio=word .
    story.3:
      say: X atvirai=frankly kalbant=speak , | M verčiau=prefer:verčiau | V gydysiu=treat-medically+i | O pacientus=patient , | L2 negu=than | T2 visą=all dieną=day | V2 sėdėsiu=sit | P2 susirinkimuose=meeting+in .
    story.4:
      say: L tada=then | V likime=stay+we+IMPERATIVE | P mieste=town+in , | P2 kuriame=RELATIVE>where-link | V2 esi=be+you | C2 laiminga=happy .
      clauses: 2=in-P
    story.5:
      say: E Sarai=sara | V palengvėja=relieved:palengvėti , | L2 o=and:o | S2 Omaras=omar | V2 prisipažįsta=confess , | L3 kad=that-clause | X3 vis_tiek=anyway | V3 pametė=lose:pamesti | O3 jų=their pasus=passport .
      clauses: 2=main 3=O2
  questions:
    - Kodėl Sara nenori to darbo? | Jai labiau patinka gydyti pacientus. | Atlyginimas mažas. | Kanadoje per šalta.
    - Ką prisipažįsta Omaras? | Kad pametė pasus. | Kad nupirko bilietus. | Kad bijo skraidyti.

in-a-meeting:
  title: Susirinkime
  patterns:
    said-or-believed:
      name: Kas sakoma ar manoma
      shape: V+ma , kad S V O
      notes: hearsay-with(sakoma) impersonal-no-subject that-clause-with(kad)
      forms:
        - sako → sakoma
        - mano → manoma
        - tikisi → tikimasi
    recommending-and-insisting:
      name: Rekomendacijos ir reikalavimai
      shape:
        - S siūlo R V+ti O
        - S reikalauja , kad S V+tų O
      notes: advice-with(rekomenduoti) demand-takes-form(CONDITIONAL)
  sentences:
    said-or-believed.1:
      say: V sakoma=say+PASSIVE+IMPERSONAL@hearsay-with(sakoma) , | L2 [ kad=that-clause ] | S2 naujoji=new+DEFINITE direktorė=director:direktorė | V2 [ yra=be ] | C2 labai=very reikli=demanding .
      clauses: 2=S
      also: S2 , V , V2 C2
      not: sakoma > sakomas / sakomi / sakomos @form-needed(NEUTER)
    said-or-believed.2:
      say: V tikimasi=expect+PASSIVE+IMPERSONAL@hearsay-with(tikimasi) , | L2 [ kad=that-clause ] | T2 kitais=next metais=year | S2 mūsų=our pelnas=profit | M2 gerokai=significantly | V2 išaugs=rise:išaugti+FUTURE .
      clauses: 2=S
      also:
        - V , L2 (T2 (S2 M2-V2) / S2 (T2 M2 V2) / T2 S2 V2 M2) / T2 V , L2 S2 M2 V2
        - S2 , V , (T2 M2-V2) / (T2 S2) , V , M2 V2
    said-or-believed.3:
      say: V manoma=think+PASSIVE+IMPERSONAL>believe@hearsay-with(manoma) , | L2 [ kad=that-clause ] | O2@topic-first gaisrą=fire-blaze | V2 sukėlė=cause | S2@new-subject-last netvarkingas=faulty:netvarkingas laidas=cable .
      clauses: 2=S
      also: V , L2 S2 (V2 O2) / O2 , V , V2 S2 / S2 , V , V2 O2
      not: manoma > manomas / manomi / manomą @form-needed(NEUTER)
    said-or-believed.4:
      say: V pranešama=report-verb+PASSIVE+IMPERSONAL@hearsay-with(pranešama) , | L2 [ kad=that-clause ] | S2 [ šios=this ] dvi=two korporacijos=corporation+PLURAL | V2 planuoja=plan-verb | O2 susijungimą=merger .
      clauses: 2=S
      also: V , L2 (S2 O2 V2 / O2 V2 S2) / S2 , V , V2 O2
    said-or-believed.5:
      say: V skaičiuojama=estimate+PASSIVE+IMPERSONAL@hearsay-with(skaičiuojama) , | L2 [ kad=that-clause ] | S2 projektas=project | V2 užtruks=take-time+FUTURE | T2@duration-after-verb dešimtmetį=decade .
      clauses: 2=S
      also: V , L2 S2 T2 V2 / S2 , V , V2 T2
      not: skaičiuojama , kad > skaičiuojamas , kad / skaičiuojami , kad @form-needed(NEUTER) / skaičiuojama , kas @that-clause-with(kad)
    recommending-and-insisting.1:
      say: S [ aš=i ] | V rekomenduoju=recommend@advice-with(rekomenduoti) | R [ jums=you:jūs+DATIVE ] | V2 pasidaryti=make:pasidaryti+INFINITIVE | O2 atsarginę=spare>backup duomenų=data kopiją=copy>backup .
      clauses: 2=O
      also:
        - S (V R) (V2 O2)
        - aš rekomenduoju jums pasidaryti duomenų atsarginę kopiją.
        - aš jums rekomenduoju pasidaryti duomenų atsarginę kopiją.
      not: jums pasidaryti > jus pasidaryti @receiver-case(DATIVE) / jums pasidarote @form-needed(INFINITIVE) / jums kad pasidaryti @word-not-needed(kad)
    recommending-and-insisting.2:
      say: S ponia_Novak=ms-novak | V reikalauja=insist , | L2 kad=that-clause | S2 kiekvienas=every darbuotojas=employee | V2 būtų=be+CONDITIONAL@demand-takes-form(CONDITIONAL) | C2 punktualus=punctual .
      clauses: 2=O
      also: S V , L2 (S2 C2 V2 / C2 V2 S2)
      not: būtų > būti / yra / buvo @demand-takes-form(CONDITIONAL)
    recommending-and-insisting.3:
      say: S [ aš=i ] | V siūlau=suggest@suggestion-with(siūlau) | V2 atidėti=postpone+INFINITIVE | O2 reklamos=advertising kampaniją=campaign | T2 iki=until:iki pavasario=spring .
      clauses: 2=O
      also: S V (V2 O2 T2) / (S O2) V V2 T2
    recommending-and-insisting.4:
      say: S darbininkai=worker+PLURAL | V reikalavo=demand , | L2 kad=that-clause | S2 įmonė=company | V2 pakeltų=raise+CONDITIONAL@demand-takes-form(CONDITIONAL) | R2 [ jiems=they>their ] | O2 algas=wage+PLURAL .
      clauses: 2=O
      also:
        - S V , L2 (S2 (V2 R2 O2) / R2 S2 V2 O2)
        - S V , L2 R2 O2 V2 S2
      not: pakeltų > pakelti / pakėlė / pakelia @demand-takes-form(CONDITIONAL)
    recommending-and-insisting.5:
      say: X [ ar=QUESTION ] | S [ jūs=you:jūs ] | V rekomenduojate=recommend@advice-with(rekomenduoti) | R [ man=i+DATIVE ] | V2 ieškoti=look-for+INFINITIVE | O2 kito=other tiekėjo=supplier ?
      clauses: 2=O
      also: X S (V R) (V2 O2)
    story.1:
      say: V sakoma=say+PASSIVE , | L2 kad=that-clause | S2 naujasis=new klientas=client , turtingas=wealthy bankininkas=banker , | V2 nekenčia=hate | V2b laukti=wait .
      clauses: 2=S
    story.2:
      say: V reikalauju=insist+i , | L2 kad=that-clause | T2 rytoj=tomorrow | V2 būtumėte=be+you | P2 čia=here | T2b lygiai=precisely devintą=nine:devintas valandą=oclock .
      clauses: 2=O
    story.3:
      say: S Mija=mia | V pavėluoja=late:pavėluoti>arrive+late-adv | T dvidešimt=twenty minučių=minute | L2 ir=and | M2 nervingai=nervously | V2 įžengia=enter:įžengti | P2 į=into tuščią=empty posėdžių_salę=conference-room .
      clauses: 2=main
    story.4:
      say: X ar=QUESTION | M dėl=because-of manęs=i | V praradome=lose+we | O klientą=client ?
    story.5:
      say: O jo=he | V laukiama=wait+PASSIVE>expect | T@focus-last dešimtą=ten:dešimtas , | L2 bet=but | V2 pasakiau=say:pasakyti+i | T2@focus-last devintą=nine:devintas , | L3 nes=because | M3 gerai=well | O3 jus=you:jūs | V3 pažįstu=know:pažinoti+i .
      clauses: 2=main 3=under-2
  questions:
    - Kiek pavėluoja Mija? | Dvidešimt minučių. | Penkias minutes. | Valandą.
    - Kodėl kliento nėra? | Susitikimas prasidės vėliau. | Jis jau išėjo. | Jis nespėjo į traukinį.

two-sides:
  title: Dvi pusės
  patterns:
    contrasting-facts:
      name: Dviejų faktų priešinimas
      shape: S V O , o S V O
      notes: whereas-with(o) parallel-halves repeat-left-out
    despite-obstacles:
      name: Kas galioja nepaisant kliūties
      shape:
        - nepaisant M , S V O
        - S V , net jei S V
      notes: despite-with(nepaisant) preposition-takes-case(nepaisant,GENITIVE) even-if-with(net_jei)
  sentences:
    contrasting-facts.1:
      say: S Omaras=omar | V [ yra=be ] | C optimistas=optimist , | L2 o=whereas@whereas-with(o) | S2 [ jo=his ] žmona=wife – | C2 pesimistė=pessimist:pesimistė .
      clauses: 2=main
      also: S – C , L2 S2 V C2 / S2 V C2 , L2 S – C
      not: o jo > kol jo @word-for-this-sense(o,kol) / negu jo @whereas-with(o) / o savo @word-for-this-sense(jo,savo)
    contrasting-facts.2:
      say: E man=i+DATIVE | V patinka=like | S šiuolaikinė=contemporary architektūra=architecture , | L2 o=whereas@whereas-with(o) | S2 [ mano=my ] vyresnis_brolis=older-brother | V2 labiau_mėgsta=prefer | O2 viduramžių=medieval pilis=castle+PLURAL .
      clauses: 2=main
      also:
        - E (V S) , L2 S2 (V2 O2) / S2 V2 O2 , L2 E V S
        - S (E V) , L2 S2 (V2 O2)
    contrasting-facts.3:
      say: S miesto=urban gyventojų=population+GENITIVE | V daugėja=multiply>grow , | L2 o=whereas@whereas-with(o) | S2 kaimo=rural gyventojų=population+GENITIVE | V2 mažėja=shrink .
      clauses: 2=main
      also:
        - S2 V2 , L2 S V / V S , L2 (S2 V2)
        - miesto gyventojų daugėja, o kaimo – mažėja.
        - S V , L2 V2 S2
        - kaimo gyventojų mažėja, o miesto – daugėja.
      not: o > negu / arba / kad @whereas-with(o)
    contrasting-facts.4:
      say: S tu=you | V gauni=get>have | O pastovų=fixed atlyginimą=salary , | L2 o=whereas@whereas-with(o) | S2 mano=my pajamos=income | T2 kas=every:kas mėnesį=month | V2 keičiasi=change-intransitive .
      clauses: 2=main
      also:
        - (S V O / V O) , L2 (S2 (T2 V2) / T2 S2 V2) / S2 (T2 V2) , L2 S V O ~S
        - S O V , L2 S2 (T2 V2)
    contrasting-facts.5:
      say: S pelėdos=owl+PLURAL | T paprastai=usually | V medžioja=hunt | Tb naktį=night , | L2 o=whereas@whereas-with(o) | S2 ereliai=eagle+PLURAL – | T2 dieną=daytime .
      clauses: 2=main
      also:
        - (S T) (V Tb) , L2 S2 – T2 / S V T Tb , L2 S2 – T2 / (S2 T) V T2 , L2 S – Tb
        - Tb T V S , L2 T2 – S2 / T Tb V S , L2 T2 – S2 / S Tb T V , L2 S2 – T2
      notes: repeat-left-out
      not: o ereliai > ereliai o @linker-between-clauses / negu ereliai / kad ereliai @whereas-with(o)
    despite-obstacles.1:
      say: M nepaisant=despite@despite-with(nepaisant) smarkaus=heavy-intense lietaus=rain+GENITIVE , | S ji=she | V įveikė=finish:įveikti | O [ savo=her:savo ] pirmąjį=first maratoną=marathon .
      also:
        - M , (S O) V / S (V O) , M / S , M , V O
        - nepaisant smarkaus lietaus, ji įveikė pirmąjį savo maratoną.
        - ji įveikė pirmąjį savo maratoną, nepaisant smarkaus lietaus.
      not: smarkaus lietaus > smarkus lietus / smarkų lietų / smarkiam lietui @preposition-takes-case(nepaisant,GENITIVE)
    despite-obstacles.2:
      say: S [ aš=i ] | V rašysiu=write+FUTURE | M toliau=far+COMPARATIVE>continue , | L2 net_jei=even-if@even-if-with(net_jei) | S2 niekas=nobody | V2 neišleis=not+publish+FUTURE | O2 mano=my romano=novel .
      also: S (V M) , L2 (S2 (V2 O2) / O2 (S2 V2)) / L2 (S2 (V2 O2) / O2 (S2 V2)) , S (V M)
      not: net_jei niekas neišleis > nepaisant niekas neišleis @word-for-this-sense(net_jei,nepaisant) / net_jei niekas išleis @negative-concord(niekas) / net_jei niekas neišleisti @verb-agrees
    despite-obstacles.3:
      say: M nepaisant=despite@despite-with(nepaisant) kuklios=modest-small pensijos=pension+GENITIVE , | S jis=he | T visada=always | Mb dosniai=generously | V padeda=help | R [ savo=his:savo ] kaimynams=neighbor+PLURAL+DATIVE .
      also:
        - M , (S T (Mb V R) / (S R) T (Mb V)) / S T (Mb V R) , M / S , M , T Mb V R
        - nepaisant savo kuklios pensijos, jis visada dosniai padeda kaimynams.
        - M , (S Mb T V R / T S Mb V R / S V R T Mb / S V T Mb R)
      not: kuklios pensijos > kukli pensija / kuklią pensiją / kukliai pensijai @preposition-takes-case(nepaisant,GENITIVE)
    despite-obstacles.4:
      say: S [ jūs=you-plural ] | V privalote=must:privalėti | Vb laikytis=obey:laikytis | O taisyklių=rule+PLURAL , | L2 net_jei=even-if@even-if-with(net_jei) | S2 [ jos=they:jos ] | V2 atrodo=seem | C2 absurdiškos=absurd .
      also: (S V (Vb O) / (S O) (V Vb)) , L2 S2 (V2 C2) / L2 S2 V2 C2 , (S V (Vb O) / O S V Vb)
    despite-obstacles.5:
      say: M nepaisant=despite@despite-with(nepaisant) kelių=several nesėkmių=setback+PLURAL+GENITIVE , | O@topic-before-comment dėl=about:dėl baigties=outcome | S [ mes=we ] | T vis_dar=still | V esame=be | C@complement-after-verb nusiteikę_optimistiškai=optimistic:nusiteikęs_optimistiškai .
      also:
        - M , (S (T V) C O / (S O) (T V) C) / (S (T V) C O / (S O) T V C) , M / S , M , T V C O
        - M , (S T C O / (S O) T C) ~V
    story.1:
      say: S Nina=nina | V nori=want | Vb stebėti=watch:stebėti | O žvaigždes=star , | L2 o=whereas | S2 Leo=leo | V2 nori=want | V2b likti=stay | P2 prie=at>next-to židinio=fireplace .
      clauses: 2=main
    story.2:
      say: V lipsiu=climb+i>go | P ant=on>up kalvos=hill , | L2 net_jei=even-if | V2 teks=must:tekti | V2b eiti=go | M2 vienai=alone .
    story.3:
      say: M nepaisydamas=despite ledinio=icy vėjo=wind , | S Leo=leo | V neša=carry | O jos=her teleskopą=telescope | L2 ir=and | T2 nuolat=constantly | V2 bamba=grumble .
      clauses: 2=main
    story.4:
      say: P viršūnėje=top+in | S jis=he | V pažvelgia=look:pažvelgti | M pro=through:pro teleskopą=telescope | L2 ir=and | V2 aikteli=gasp | M2 iš=from nuostabos=amazement .
      clauses: 2=main
    story.5:
      say: T po=after>later dviejų=two valandų=hour | S Nina=nina | M žūtbūt=desperately | V nori=want | Vb eiti=go | P namo=home:namo , | L2 o=whereas | S2 Leo=leo | V2 atsisako=refuse | V2b trauktis=leave:trauktis .
      clauses: 2=main
  questions:
    - Ką Leo daro lipdamas į kalvą? | Neša teleskopą. | Dainuoja dainą. | Fotografuoja.
    - Kas galiausiai nori namo? | Nina. | Leo. | Abu.
