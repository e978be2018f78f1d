emphasis:
  title: Isticanje
  patterns:
    singling-out:
      name: Izdvajanje osobe ili stvari
      shape:
        - upravo je S V O
        - O je V upravo S
      notes: single-out-with(upravo) clitic-second focus-last
    leading-up:
      name: Najava glavne misli
      shape:
        - ono što V jest C
        - sve što V jest C
      notes: lead-up-with(ono_što) form-of-word(je,jest)
  sentences:
    singling-out.1:
      say: X@emphasis-first upravo=precisely:upravo@single-out-with(upravo) | Vc je=AUXILIARY | S Nina=nina | V pronašla=find | O fosil=fossil | P blizu=near starog=old mosta=bridge .
      also:
        - X (Vc S) (P V-O) / O Vc (P V) X S / O P V Vc X S / O Vc X S V P
        - O P Vc V X S
        - O P (V Vc) S / O Vc (P V) S ~X
      not: upravo je Nina > je upravo Nina @clitic-second / upravo je Ninu @subject-case(NOMINATIVE) / upravo je Nina koja @word-not-needed(koja)
    singling-out.2:
      say: X@emphasis-first upravo=precisely:upravo@single-out-with(upravo) | S jednostavnost=simplicity | V čini=make:činiti | O ovaj=this dizajn=design | C tako=so-degree lijepim=beautiful+INSTRUMENTAL .
      also:
        - X S O V C / O C V X S / O X S V C
        - O V C X S
        - O (C V) S ~X
      not: lijepim > lijepa / lijepom / lijepoga @form-of-word(lijep,lijepim)
    singling-out.3:
      say: X@emphasis-first upravo=precisely:upravo@single-out-with(upravo) | Vc ste=AUXILIARY | Oc me=i | S vi=you:vi+POLITE | V ohrabrili=reassure | L2 kad=when-link | V2c sam=AUXILIARY+i | V2 htjela=want:htjeti | V2b zatvoriti=close | O2 studio=studio .
      also:
        - X S Vc Oc V L2 V2c V2 V2b O2 / L2 V2c V2 V2b O2 , X (S Vc-Oc) V
        - V Vc Oc X S L2 V2c V2 V2b O2 / L2 V2c V2 V2b O2 , V Vc Oc X S
        - S Vc Oc V L2 V2c V2 V2b O2 / L2 V2c V2 V2b O2 , (S Vc Oc V / V Vc Oc S) ~X
      not: ste me > me ste @clitic-cluster / ste mi @object-case(ACCUSATIVE) / je me @verb-agrees
    singling-out.4:
      say: X@emphasis-first upravo=precisely:upravo@single-out-with(upravo) | Vc smo=AUXILIARY+we | P u=in Tokiju=tokyo | T prvi_put=first-time | V surađivale=collaborate | O na=on velikom=large projektu=project .
      also:
        - X P Vc T V O / T Vc (V O) X P / O (T Vc) V X P
        - X (Vc P) V T O
        - T Vc V O P / P Vc T V O ~X
    singling-out.5:
      say: O@topic-first kolege=colleague | V@verb-before-new-subject vrijeđa=offend | S@focus-last [ upravo=precisely:upravo@single-out-with(upravo) ] njegov=his sarkazam=sarcasm , | L2 [ a=and:a ] | S2@repeat-left-out ne=not [ njegova=his ] kritika=criticism .
      clauses: 2=main
      also:
        - S , L2 S2 , V O / S V O , L2 S2
        - S O V , L2 S2 / S , L2 S2 , O V
    leading-up.1:
      say: S ono=that:onaj@lead-up-with(ono_što) | S2 što=RELATIVE>what | E2c mi=i+DATIVE | V2 treba=need | V@verb-after-subject jest=be@form-of-word(je,jest) | C prostrana=spacious soba=room s=with dobrom=good ventilacijom=ventilation .
      clauses: 2=in-S
      also:
        - C V S S2 E2c V2
        - V2 E2c C ~S ~S2 ~V
      not: što mi treba > što treba mi @clitic-second / koji mi treba @fixed-pair(ono,što) / mi treba @word-needed(što)
    leading-up.2:
      say: S ono=that:onaj@lead-up-with(ono_čemu) | O2 čemu=RELATIVE+DATIVE>what@verb-takes-case(diviti_se,DATIVE) | V2c se=REFLEXIVE | P2 kod=at>about Nine=nina | M2 najviše=most | V2 divimo=admire+we | V@verb-after-subject jest=be | C njezina=her otpornost=resilience u=in teškim=difficult vremenima=times-period .
      clauses: 2=in-S
      also:
        - S O2 V2c M2 (V2 P2) V C / C V S O2 V2c (P2 M2-V2)
        - S O2 V2c (P2 V2-M2) V C
      not: čemu > što / čega / čime @verb-takes-case(diviti_se,DATIVE)
    leading-up.3:
      say: S ono=that:onaj@lead-up-with(ono_što) | S2 što=RELATIVE>what | V2 zabrinjava=worry-someone | O2 istraživače=researcher | V@verb-after-subject jest=be | C gubitak=loss bioraznolikosti=biodiversity u=in našim=our rijekama=river .
      clauses: 2=in-S
      also:
        - S S2 O2 V2 V C / C V S S2 (V2 O2)
        - O2 V2 C ~S ~S2 ~V
    leading-up.4:
      say: S sve=all@lead-up-with(sve_što) | O2 što=RELATIVE | V2 želim=want+i | T2 nakon=after zamornog=tedious sastanka=meeting | V@verb-after-subject jest=be | C osvježavajuća=refreshing šetnja=walk-noun .
      clauses: 2=in-S
      also: S O2 T2 V2 V C / T2 S O2 V2 V C / C V S O2 (V2 T2)
      not: osvježavajuća šetnja > osvježavajućoj šetnji @complement-case(NOMINATIVE) / osvježavajući šetnja @adjective-agrees / osvježavajuća šetnji @complement-case(NOMINATIVE)
    leading-up.5:
      say: S ono=that:onaj@lead-up-with(ono_što) | O2 što=RELATIVE>what | T2 najprije=first-adv | V2 trebate=should+you+POLITE | V2b učiniti=do:učiniti | V@verb-after-subject jest=be | V3@infinitive-first isključiti=unplug | O3 sve=all>every uređaje=appliance u=in kuhinji=kitchen .
      clauses: 2=in-S 3=C
      also:
        - S O2 V2 (T2 V2b) V V3 O3
        - T2 V2 V3 O3 ~S ~O2 ~V2b ~V
    story.1:
      say: T svako=every jutro=morning | S gospodin_Silva=mr-silva | V otkrio=discover | Vc bi=CONDITIONAL>HABITUAL@past-habit-with(bi) | L2 da=that-clause | E2c mu=he+DATIVE>his | V2c je=AUXILIARY | P2 iz=from vrta=garden | V2 nestala=disappear | S2@new-subject-last još=more:još>other jedna=one sadnica=seedling .
      clauses: 2=O
    story.2:
      say: C siguran=certain | V sam=be+i | L2 da=that-clause | E2c mi=i+DATIVE>my | O2 povrće=vegetable | V2 uništava=destroy | S2@focus-last upravo=precisely:upravo vaš=your:vaš+POLITE pas=dog .
      clauses: 2=O
    story.3:
      say: S Tom=tom | Vc je=AUXILIARY | M nevoljko=reluctantly | V pristao=agree-consent | Vb provesti=spend-time | O prohladnu=chilly noć=night | V2 čuvajući=watch:čuvati+CONVERB | M2 s=with njim=he | O2 vrt=garden .
    story.4:
      say: S ono=that:onaj | O2 što=RELATIVE>what | V2c su=AUXILIARY+they | T2 u=in>at ponoć=midnight | V2 ugledali=see:ugledati | V bila=be+PAST | Vc je=AUXILIARY | C vojska=army puževa=snail | S3 koja=RELATIVE | V3 maršira=march-verb | P3 prema=toward zelenoj_salati=lettuce .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T sljedećeg=next dana=day | S pas=dog | Vc je=AUXILIARY | V primio=receive | O službenu=formal ispriku=apology i=and golemu=enormous kost=bone .
  questions:
    - Tko je uništavao povrće? | Puževi. | Golubovi. | Tomov pas.
    - Što je pas dobio osim isprike? | Kost. | Loptu. | Deku.

whatever-happens:
  title: Što god bilo
  patterns:
    no-matter-how:
      name: Kad stupanj ništa ne mijenja
      shape:
        - koliko god S bio C , S V
        - ma koliko V , S V
      notes: no-matter-with(koliko_god) verb-form-after(koliko_god,PARTICIPLE)
      forms: umorna je → koliko god bila umorna
    covering-every-case:
      name: Obuhvaćanje svih mogućnosti
      shape:
        - što god V , S V
        - V S ili ne , S V
      notes: no-matter-with(god) whether-or-not-with(ili_ne)
      forms: tko god, što god, kamo god, koji god
  sentences:
    no-matter-how.1:
      say: L2 koliko=how-much>how god=no-matter:god@no-matter-with(koliko_god) | S2 Sara=sara | V2 bila=be+PARTICIPLE | C2 umorna=tired , | T@time-first uvijek=always | V je=be+she@clitic-second | C obzirna=tactful | M prema=toward>with [ svojim=own:svoj>her ] pacijentima=patient .
      also: L2 (C2 (S2 V2) / S2 C2 V2) , T V C M / L2 (V2 C2) , S2 V (T-C M) / S2 V (T-C M) , L2 (V2 C2) / L2 S2 V2 C2 , M V T C
      not: bila umorna > biti umorna @verb-form-after(koliko_god,PARTICIPLE) / bio umorna @verb-agrees-gender / bila umoran @adjective-agrees
    no-matter-how.2:
      say: L2 koliko=how-much>much god=no-matter:god@no-matter-with(koliko_god) | R2c mi=i+DATIVE | V2 laskao=flatter+PARTICIPLE , | Vc neću=not+FUTURE+i | Rc ti=you+DATIVE | V posuditi=lend | O [ svoj=own:svoj>my ] auto=car .
      also:
        - L2 R2c V2 , O Rc Vc V / (Vc Rc V O / O Rc Vc V) , L2 R2c V2
        - L2 R2c V2 , Vc Rc O V
      not: mi laskao > me laskao @verb-takes-case(laskati,DATIVE) / laskao mi @clitic-second / mi laskati @verb-form-after(koliko_god,PARTICIPLE)
    no-matter-how.3:
      say: L2 koliko=how-much>how god=no-matter:god@no-matter-with(koliko_god) | T2 često=often | V2 čistili=clean-verb:čistiti+PARTICIPLE | O2 balkon=balcony , | S golubovi=pigeon | Vc se=REFLEXIVE | T uvijek=always | V vrate=return .
      also:
        - S Vc T V , L2 T2 V2 O2 / L2 T2 V2 O2 , T Vc (V S)
        - L2 T2 O2 V2 , S Vc T V / S Vc , L2 T2 V2 O2 , T V
    no-matter-how.4:
      say: S novinar=journalist | V mora=must | Vb provjeriti=check | O svaku=every glasinu=rumor , | L2 ma=no-matter:ma@no-matter-with(ma_koliko) koliko=how-much>how | M2 uvjerljivo=plausible | V2 zvučala=sound-verb+PARTICIPLE .
      also: S (V-Vb O) , L2 (M2 V2) / L2 (M2 V2) , S V Vb O / S O , L2 (M2 V2) , V Vb / O , L2 (M2 V2) , S V Vb
      not: zvučala > zvučao / zvučalo @verb-agrees-gender / zvučati @verb-form-after(ma_koliko,PARTICIPLE)
    no-matter-how.5:
      say: L2 ma=no-matter:ma@no-matter-with(ma_koliko) koliko=how-much>how | V2c se=REFLEXIVE | S2 zadatak=task | V2 činio=seem+PARTICIPLE | C2 zastrašujućim=daunting , | S ove=this žene=woman | Vc će=FUTURE | Oc ga=he>it | V završiti=finish .
      also:
        - L2 V2c (S2 V2 C2) , S Vc Oc V / S Vc V S2 , L2 V2c (V2 C2) ~Oc
        - ma koliko se zadatak činio zastrašujućim, ove će ga žene završiti.
        - S Vc Oc V , L2 V2c S2 V2 C2 / L2 C2 V2c (S2 V2) , S Vc Oc V
        - ove će žene završiti zadatak, ma koliko se činio zastrašujućim.
        - ove će žene završiti zadatak, ma koliko se zastrašujućim činio.
        - ma koliko se zadatak zastrašujućim činio, ove će ga žene završiti.
        - ma koliko se zastrašujućim činio zadatak, ove će ga žene završiti.
        - ma koliko se zastrašujućim zadatak činio, ove će ga žene završiti.
    covering-every-case.1:
      say: S2@opener-first(što_god) što_god=whatever@no-matter-with(god) | V2c se=REFLEXIVE | V2 dogodilo=happen+PARTICIPLE | P2 na=on>at poslu=work-noun , | T uvijek=always | Rc mi=i+DATIVE@clitic-second | Vb se=REFLEXIVE | V@verb-after-clitics možeš=can+you | Vd povjeriti=confide .
      also: S2 V2c (V2 P2) , (T Rc Vb V / V Rc Vb T) Vd / (T Rc Vb V / V Rc Vb T) Vd , S2 V2c (V2 P2)
      not: mi se možeš > se mi možeš @clitic-cluster / me se možeš @verb-takes-case(povjeriti_se,DATIVE) / mi se moći @verb-agrees
    covering-every-case.2:
      say: S2@opener-first(tko_god) tko_god=whoever@no-matter-with(god) | V2c [ je=AUXILIARY ] | V2 osmislio=design-verb | O2 ovaj=this domišljati=ingenious mehanizam=mechanism , | V znao=know | Vc je=AUXILIARY | O mnogo=much | Ob o=about satovima=clock .
      clauses: 2=S
      also:
        - S2 V2c V2 O2 , (O Vc V Ob / Ob Vc (V O))
        - S2 V2c V2 O2 , (O Vc Ob V / V Vc Ob O)
    covering-every-case.3:
      say: V moramo=must+we | Vb platiti=pay | O račun=invoice , | V2@verb-first-in-condition sviđao=like:sviđati_se+PARTICIPLE | E2c nam=we+DATIVE | V2c se=REFLEXIVE | S2 rezultat=result | X2@whether-or-not-with(ili_ne) ili=or>whether ne=not .
      also: (O V-Vb) , V2 E2c V2c (S2 X2) / V2 E2c V2c (S2 X2) , (O V-Vb)
      not: sviđao nam se > sviđao se nam @clitic-cluster / sviđali nam se @liked-thing-is-subject(sviđati_se) / sviđati nam se @form-needed(PARTICIPLE)
    covering-every-case.4:
      say: P2@opener-first(kamo_god) kamo_god=wherever@no-matter-with(god) | V2 išla=go+PARTICIPLE , | S Mia=mia | V nosi=carry>take | O blok_za_crtanje=sketchbook i=and nekoliko=a-few olovaka=pencil .
      also:
        - P2 S V2 , V O / S V O P2 V2 / S , P2 V2 , V O
        - kamo god išla, Mia nosi nekoliko olovaka i blok za crtanje.
        - kamo god Mia išla, nosi nekoliko olovaka i blok za crtanje.
    covering-every-case.5:
      say: O2@opener-first(koju_god) koju_god=whichever@no-matter-with(god) rutu=itinerary | V2 odabrali=choose+PARTICIPLE , | V provest=spend-time | Vc ćete=FUTURE+you+POLITE | O dvije=two noći=night | P na=on poluotoku=peninsula .
      also:
        - O2 V2 , (V Vc P O / O V Vc P) / V Vc (O P) , O2 V2
        - O2 V2 , P V Vc O
      not: rutu odabrali > ruta odabrali @object-case(ACCUSATIVE) / rutu odabrati @verb-form-after(koju_god,PARTICIPLE) / rutu odabrao @form-matches-listener
    story.1:
      say: S Omar=omar | Vc je=AUXILIARY | V obećao=promise | R kćeri=daughter | L2 da=that-clause | V2c će=FUTURE | P2 na=on>at njezinoj=her zabavi=party | V2 svirati=play-music | O2 gitaru=guitar , | S3@opener-first(što_god) što_god=whatever | V3c se=REFLEXIVE | V3 dogodilo=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T tog=that dana=day | Vc nije=not+AUXILIARY | V mogao=can+he | Vb pronaći=find | O gitaru=guitar , | L2 koliko=how-much>how god=no-matter:god | O2c je=she>it | V2 tražio=search .
    story.3:
      say: V2@verb-first-in-condition imao=have+PARTICIPLE | S2 ti=you | O2 instrument=instrument | X2@whether-or-not-with(ili_ne) ili=or>whether ne=not , | S desetero=ten:desetero djece=child | V očekuje=expect | O koncert=concert .
    story.4:
      say: V podijelio=hand-out+he | Vc je=AUXILIARY | O lonce=pot i=and drvene=wooden žlice=spoon , | L2 a=and:a | S2 spontani=spontaneous koncert=concert | V2 bio=be+PAST | V2c je=AUXILIARY | C2 fenomenalan=phenomenal uspjeh=success .
      clauses: 2=main
    story.5:
      say: S to=that | V je=be | C nešto=something>thing najbolje=good+SUPERLATIVE | S2 što=RELATIVE | V2c je=AUXILIARY | T2 ikad=ever | V2 izašlo=exit>come | P2 iz=from>out tvojih=your lonaca=pot .
      clauses: 2=in-C
  questions:
    - Kakav je problem imao Omar? | Izgubio je gitaru. | Ozlijedio je ruku. | Zaboravio je pjesme.
    - Što su djeca radila s loncima? | Svirala su. | Kuhala su juhu. | Gradila su toranj.

hindsight:
  title: Naknadna pamet
  patterns:
    another-present:
      name: Kako bi drukčija prošlost promijenila sadašnjost
      shape: da je S V , sada bi V
      notes: mixed-condition unreal-past-with(da) unreal-result-with(bi)
    deducing-the-past:
      name: Zaključivanje o tome što se dogodilo
      shape:
        - mora da je S V
        - možda je S V
        - nije moguće da je S V
      notes: past-deduction-with(mora_da) word-never-changes(mora_da) possibility-with(možda)
  sentences:
    another-present.1:
      say: L2 da=if:da@mixed-condition | V2c sam=AUXILIARY+i | T2 sinoć=last-night | V2 napunio=charge-battery | O2 mobitel=phone:mobitel , | T sada=now | Vc ne=not bismo=CONDITIONAL+we | V bili=be+PARTICIPLE | C izgubljeni=lost .
      also:
        - L2 V2c (T2 V2 O2) , (T Vc) V C / (T Vc) V C L2 V2c (T2 V2 O2) / L2 V2c T2 V2 O2 , Vc V C T
        - L2 V2c (T2 V2 O2) , Vc V (T C)
      not: ne bismo bili > bismo ne bili @word-before-word(ne,bismo) / ne bismo biti @auxiliary-forms-tense(bismo,CONDITIONAL) / ne bih bili @verb-agrees
    another-present.2:
      say: L2 da=if:da@mixed-condition | V2c si=AUXILIARY+you | V2 nosila=wear | O2 bolje=good+COMPARATIVE cipele=shoe , | T sada=now | Vc ne=not bi=CONDITIONAL+you | V imala=have | O žuljeve=blister .
      also:
        - L2 V2c V2 O2 , Vc (T V O) / (T Vc) V O L2 V2c V2 O2
        - Vc (T V O) L2 V2c V2 O2
      not: da si nosila > da nosila si @clitic-second / da nosila @word-needed(si) / da si nosio @form-matches-listener
    another-present.3:
      say: T danas=today | Vc bi=CONDITIONAL+he@mixed-condition | V bio=be+PARTICIPLE | C stolar=carpenter | L2 da=if:da | V2c je=AUXILIARY | V2 završio=finish+he | O2 naukovanje=apprenticeship .
      also: V Vc (T C) L2 V2c V2 O2 / L2 V2c V2 O2 , (T Vc V C / V Vc (T C))
    another-present.4:
      say: L2 da=if:da@mixed-condition | V2c nisu=not+AUXILIARY+they | V2 protratili=squander | O2 [ svoje=own:svoj>their ] nasljedstvo=inheritance , | T još=still | Vc bi=CONDITIONAL@clitic-second | V posjedovali=own-verb+they | O voćnjak=orchard .
      also:
        - T Vc V O L2 V2c V2 O2
        - L2 V2c V2 O2 , (V Vc T O / O Vc T V)
      not: još bi posjedovali > bi još posjedovali @clitic-second / još posjedovali @word-needed(bi) / još bi posjeduju @auxiliary-forms-tense(bi,CONDITIONAL)
    another-present.5:
      say: Vc bi=CONDITIONAL@mixed-condition li=QUESTION | S Sara=sara | T danas=today | V bila=be+PARTICIPLE | C liječnica=doctor:liječnica | L2 da=if:da | S2 njezini=her roditelji=parent | V2c nisu=not+AUXILIARY | O2 toliko=so-degree:toliko+much | V2 žrtvovali=sacrifice-verb ?
      also:
        - Vc ((S T) V C / S V C T) L2 S2 V2c (O2 V2) / L2 S2 V2c (O2 V2) , Vc (S T) V C
        - Vc (S T) V C L2 V2c S2 (O2 V2)
    deducing-the-past.1:
      say: X mora_da=must-deduction:mora_da@past-deduction-with(mora_da) | Vc je=AUXILIARY | S netko=someone | V pojeo=eat:pojesti | O tortu=cake | L2 jer=because | P2 posvuda=everywhere | V2 ima=have>exist | O2 mrvica=crumb .
      also:
        - (X-Vc S) V O L2 (P2 V2 O2)
        - X Vc (O V S / O S V / S O V) L2 (P2 V2 O2)
        - (X-Vc S) V O , (P2 V2 O2) ~L2
      not: je netko pojeo > netko pojeo @word-needed(je) / je netko pojesti @auxiliary-forms-tense(biti,PERFECT) / netko pojeo je @clitic-second
    deducing-the-past.2:
      say: V nije=not+be | C moguće=possible>can@past-deduction-with(nije_moguće_da) | L2 da=that-clause | E2c ti=you+DATIVE>your | V2c je=AUXILIARY | S2 putovnica=passport | V2 istekla=expire | L3 jer=because | V3c si=AUXILIARY+you | O3c je=she>it | V3 obnovio=renew | T3 tek=only:tek prošle=last-previous godine=year .
      clauses: 2=S
      also:
        - V C L2 E2c V2c (S2 V2) L3 V3c O3c (V3 T3)
        - V C L2 E2c V2c (S2 V2) , (V3 V3c O3c T3 / T3 V3c O3c V3) ~L3
    deducing-the-past.3:
      say: X možda=perhaps>may@possibility-with(možda) | Vc sam=AUXILIARY+i | V zametnuo=misplace | O račun=receipt | L2 dok=while | V2c sam=AUXILIARY+i | V2 pospremao=tidy-verb | O2 ured=office .
      also:
        - (X Vc O V / O Vc X V) L2 V2c V2 O2 / L2 V2c V2 O2 , X Vc V O / X Vc , L2 V2c V2 O2 , V O
        - L2 V2c V2 O2 , (X Vc O V / O Vc X V)
      not: možda sam zametnuo > možda zametnuo @word-needed(sam) / mogu sam zametnuo @word-for-this-sense(možda,mogu) / možda sam zametnuti @auxiliary-forms-tense(biti,PERFECT)
    deducing-the-past.4:
      say: S radijatori=radiator | V su=be | C hladni=cold | L2 pa=so | V2c je=AUXILIARY | S2 grijanje=heating | X2 sigurno=must-deduction@past-deduction-with(sigurno) | V2 stalo=stop | T2 tijekom=during noći=night .
      clauses: 2=main
      also:
        - S V C L2 V2c ((S2 X2) (V2 T2) / (X2 T2) (V2 S2) / S2 T2 X2 V2 / X2 V2 S2 T2)
        - S V C , (S2 V2c X2 (V2 T2) / S2 V2c T2 X2 V2 / X2 V2c (S2 V2 T2)) ~L2
      not: stalo > stao / stala @verb-agrees-gender / stati @auxiliary-forms-tense(biti,PERFECT)
    deducing-the-past.5:
      say: S planinari=mountaineer | Vc su=AUXILIARY se=REFLEXIVE | X možda=perhaps>may@possibility-with(možda) | V vratili=turn-back | M zbog=because-of teškog=difficult terena=terrain .
      also:
        - S Vc (X M) V / X Vc S (V M) / M (S Vc) X V
        - X Vc M S V / S Vc V X M
    story.1:
      say: S Mia=mia | Vc je=AUXILIARY | P pred=in-front:pred vratima=door svog=own:svoj>her studija=studio | V pronašla=find | O buket=bouquet ljubičica=violet , | L2 ali=but | O2 poruke=note | V2c nije=not+AUXILIARY | V2 bilo=be+PAST>exist .
      clauses: 2=main
    story.2:
      say: X mora_da=must-deduction:mora_da | Rc ti=you+DATIVE | Oc ih=they | Vc je=AUXILIARY | V@verb-before-new-subject ostavio=leave-behind | S@new-subject-last neki=some:neki sramežljivi=timid obožavatelj=admirer | L2 i=and | V2 pobjegao=run-away .
      clauses: 2=main
    story.3:
      say: L2 da=if:da | V2c sam=AUXILIARY+i | T2 na_vrijeme=on-time | V2 došla=come | P2 na=on>to posao=work-noun , | V znala=know | Vc bih=CONDITIONAL+i | C3 tko=who | V3 je=be | S3 to=it .
      clauses: 3=O
    story.4:
      say: V nagađale=speculate | Vc su=AUXILIARY+they | T cijeli=whole>all dan=day , | L2 sve_dok=until:sve_dok | V2c nije=not+AUXILIARY | V2 uletio=rush-in | S2@new-subject-last Omar=omar | V3 tražeći=look-for+CONVERB | O3 svoj=own:svoj>his dar=gift za=for Saru=sara .
      clauses: 3=under-2
    story.5:
      say: X mora_da=must-deduction:mora_da | Vc sam=AUXILIARY+i | P ovdje=here | V ostavio=leave-behind | O cvijeće=flower:cvijeće | L2 dok=while | V2c sam=AUXILIARY+i | V2 vezao=tie | O2 vezicu=shoelace !
  questions:
    - Za koga je zapravo bilo cvijeće? | Za Saru. | Za Miju. | Za Ninu.
    - Zašto je Omar vjerojatno odložio cvijeće? | Da zaveže vezicu. | Da se javi na telefon. | Da potraži ključeve.

saying-it-briefly:
  title: Ukratko
  patterns:
    act-after-act:
      name: Sažeto povezivanje uzastopnih radnji
      shape: V+vši O , S V
      notes: after-with(-vši) shared-subject perfective-for-whole
      forms:
        - proučiti → proučivši
        - prikupiti → prikupivši
        - odrasti → odrastavši
    accompanying-circumstance:
      name: Što se događa u isto vrijeme
      shape: S V , V+ći O
      notes: accompanying-with(-ći) shared-subject imperfective-for-ongoing
      forms:
        - gunđaju → gunđajući
        - stišću → stišćući
  sentences:
    act-after-act.1:
      say: V2 proučivši=scrutinize+CONVERB@shared-subject | O2 svaku=every stranicu=page ugovora=contract , | S gospođa_Novak=ms-novak | X napokon=finally | Oc [ ga=he>it ] | Vc je=AUXILIARY | V potpisala=sign .
      also:
        - V2 O2 , S Oc Vc X V / S , V2 O2 , X Oc Vc V / V2 O2 , X Oc Vc S V
        - S Oc Vc , V2 O2 , X V
      not: proučivši > proučiti / proučila / proučena @form-needed(CONVERB)
    act-after-act.2:
      say: V2 odrastavši=grow-up+CONVERB@shared-subject | P2 u=in Kanadi=canada , | V navikla=accustomed:naviknuti | Vc sam=AUXILIARY+i | O na=on>to duge=long , hladne=cold zime=winter .
      also:
        - V Vc O , V2 P2
        - odrastavši u Kanadi, navikla sam na hladne, duge zime.
        - V2 P2 , O (V Vc)
      not: navikla sam > sam navikla @clitic-second / navikao sam @form-matches-speaker / navikla @word-needed(sam)
    act-after-act.3:
      say: V2 preuredivši=renovate+CONVERB@shared-subject | O2 kuhinju=kitchen , | V ostali=remain | Vc smo=AUXILIARY+we | C bez=without>none novca=money | M za=for novi=new namještaj=furniture .
      also: V Vc C M , V2 O2
    act-after-act.4:
      say: V2 prikupivši=collect:prikupiti+CONVERB@after-with(-vši) | O2 dovoljno=enough uzoraka=specimen , | S istraživačice=researcher:istraživačica | Vc su=AUXILIARY se=REFLEXIVE | V vratile=return | P u=to laboratorij=laboratory .
      also:
        - S Vc V P , V2 O2 / S Vc , V2 O2 , V P
        - V2 O2 , S V Vc P / S , V2 O2 , V Vc P
      not: prikupivši > prikupiti / prikupile / prikupljene @form-needed(CONVERB)
    act-after-act.5:
      say: T2 jednom=once | V2@shared-subject prevaren=cheat-swindle+PASSIVE , | S Tom=tom | V je=be | T sada=now | C oprezan=wary | M s=with neobično=unusually jeftinim=cheap ponudama=offer-noun .
      also:
        - (T2 V2) , (S V T / T V S) C M / S V , T2 V2 , T C M / S , T2 V2 , T V C M
        - (T2 V2) , S V T M C
    accompanying-circumstance.1:
      say: S Leo=leo | Vc je=AUXILIARY | V trčao=run | P duž=along perona=platform | V2 stišćući=clutch+CONVERB@accompanying-with(-ći) | O2 kartu=ticket | P2 u=in [ jednoj=one ] ruci=hand .
      also:
        - S Vc V P (V2 O2 P2) / V2 (O2 P2) , S Vc V P / S Vc , V2 (O2 P2) , V P
        - S Vc P V V2 (O2 P2)
      not: stišćući > stiskati / stišće / stisnut @form-needed(CONVERB)
    accompanying-circumstance.2:
      say: V čekale=wait | Vc smo=AUXILIARY+we | O posljednji=last autobus=bus , | M prstiju=finger+GENITIVE@accompanying-with(prstiju_ukočenih) ukočenih=numb | Mb od=from:od>because-of hladnoće=cold-noun .
      also:
        - M Mb , V Vc O
        - čekale smo posljednji autobus, ukočenih prstiju od hladnoće.
        - O (Vc V) , M Mb
    accompanying-circumstance.3:
      say: S dva=two postarija=elderly prijatelja=friend | V sjedila=sit | Vc su=AUXILIARY | P u=in vrtu=garden | V2 prisjećajući=reminisce+CONVERB@accompanying-with(-ći) | V2c se=REFLEXIVE | O2 [ svoje=own:svoj>their ] mladosti=youth .
      also:
        - (S Vc (V P) / P Vc V S) V2 V2c O2 / V2 V2c O2 , S (V Vc) P
        - dva su postarija prijatelja sjedila u vrtu prisjećajući se svoje mladosti.
        - P V Vc S V2 V2c O2
        - dva su postarija prijatelja u vrtu sjedila prisjećajući se svoje mladosti.
        - prisjećajući se svoje mladosti, dva su postarija prijatelja sjedila u vrtu.
      not: prisjećajući se > prisjećati se @form-needed(CONVERB) / prisjećajući @reflexive-verb(se) / prisjećajuća se @word-never-changes(prisjećajući)
    accompanying-circumstance.4:
      say: V ne=not mogu=can+i | Vc se=REFLEXIVE | Vb usredotočiti=concentrate | O na=on posao=work-noun | L2 dok=while>with@accompanying-with(dok) | E2c [ mi=i+DATIVE>my ] | S2 auti=car | V2 trube=honk | P2 pod=under:pod>outside-of prozorom=window .
      also:
        - V Vc Vb O L2 E2c (S2 V2 P2) / L2 E2c (S2 V2 P2) , V Vc Vb O
        - (O Vc V Vb / V Vc O Vb) L2 E2c (S2 V2 P2)
    accompanying-circumstance.5:
      say: S putnici=passenger | Vc su=AUXILIARY | V izašli=exit>leave | P iz=from zagušljivog=stuffy vlaka=train | V2 gunđajući=grumble+CONVERB@accompanying-with(-ći) | M2 zbog=because-of>about dugog=long kašnjenja=delay .
      also: V2 M2 , S Vc V P / S Vc , V2 M2 , V P / S Vc P V V2 M2
      not: gunđajući > gunđati / gunđanje @form-needed(CONVERB) / gunđajućih @word-never-changes(gunđajući)
    story.1:
      say: V2 zatvorivši=close+CONVERB | T2 navečer=evening:navečer>night | O2 restoran=restaurant , | S Tom=tom | Vc je=AUXILIARY | V čuo=hear | L3 kako=that-clause:kako | S3 nešto=something | V3 šuška=rustle | P3 među=among kutijama=box .
      clauses: 3=O
    story.2:
      say: V šuljao=creep+he | Vc se=REFLEXIVE | P prema=toward zvuku=noise:zvuk | M s=with tavom=frying-pan u=in ruci=hand | L2 dok=while | E2c mu=he+DATIVE>his | V2c je=AUXILIARY | S2 srce=heart | V2 lupalo=pound-beat .
    story.3:
      say: M@manner-first umjesto=instead-of lopova=thief | V pronašao=find+he | Vc je=AUXILIARY | O zalutalog=stray mačića=kitten | L2 kako=as:kako | V2 gricka=gnaw | O2 komad=piece kruha=bread .
    story.4:
      say: V2 pojevši=eat:pojesti+CONVERB | O2 Tomovu=tom+POSSESSIVE najbolju=good+SUPERLATIVE ribu=fish , | S mali=small:mali gost=guest | V zaspao=fall-asleep | Vc je=AUXILIARY | P u=in njegovoj=his kapi=hat .
    story.5:
      say: S sićušni=tiny gurman=gourmet | T sada=now | P ondje=there | V večera=dine | Tb svake=every večeri=evening , | L2 a=and:a | T2 nikad=never | V2c nije=not+AUXILIARY | V2 platio=pay | O2 račun=bill .
      clauses: 2=main
  questions:
    - Tko je šuškao? | Mačić. | Lopov. | Jež.
    - Gdje je posjetitelj zaspao? | U Tomovoj kapi. | U kutiji. | U tavi.

reports:
  title: Izvješća
  patterns:
    naming-an-action:
      name: Radnja izrečena imenicom
      shape: S+nje … V O
      notes: action-as-noun-with(-nje) owner-case(GENITIVE)
      forms:
        - rušiti kazalište → rušenje kazališta
        - obnoviti most → obnova mosta
        - otkriti vrstu → otkriće vrste
    formal-links:
      name: Povezivanje u službenom stilu
      shape:
        - s obzirom na M S V
        - u skladu s M S V
      notes: formal-link-with(s_obzirom_na) preposition-takes-case(u_skladu_s,INSTRUMENTAL) preposition-takes-case(zbog,GENITIVE)
  sentences:
    naming-an-action.1:
      say: S obnova=restoration@action-as-noun-with(obnova) starog=old mosta=bridge+GENITIVE | V trajat=take-time | Vc će=FUTURE | T najmanje=at-least dvije=two godine=year .
      also: T V Vc S
      not: starog mosta > stari most / starom mostu @owner-case(GENITIVE) / od starog mosta @word-not-needed(od)
    naming-an-action.2:
      say: S rušenje=demolition@action-as-noun-with(-nje) kazališta=theater+GENITIVE | V izazvalo=provoke | Vc je=AUXILIARY | O val=wave pritužbi=complaint lokalnih=local stanovnika=resident .
      also:
        - S Vc V O / O V Vc S
        - rušenje je kazališta izazvalo val pritužbi lokalnih stanovnika.
      not: rušenje kazališta > rušenje kazalište @owner-case(GENITIVE) / rušiti kazališta / rušeći kazališta @form-needed(VERBAL_NOUN)
    naming-an-action.3:
      say: S redovit=regular pregled=inspection@action-as-noun-with(pregled) opreme=equipment+GENITIVE | M bitno=substantially | V smanjuje=reduce:smanjivati | O vjerojatnost=likelihood nesreće=accident .
      also: S V M O
      not: opreme > opremu / oprema / opremi @owner-case(GENITIVE)
    naming-an-action.4:
      say: S naša=our suradnja=collaboration sa=with@form-by-next-sound(sa) sveučilištem=university | V dovela=lead-to | Vc je=AUXILIARY | O do=to:do otkrića=discovery@action-as-noun-with(otkriće) nove=new vrste=species .
      also:
        - S Vc V O / O V Vc S
        - naša je suradnja sa sveučilištem dovela do otkrića nove vrste.
    naming-an-action.5:
      say: S obustava=suspension@action-as-noun-with(obustava) trajektne=ferry:trajektni linije=service-transport | V ostavila=leave-in-state | Vc je=AUXILIARY | O nekoliko=a-few sela=village | C potpuno=completely odsječenima=isolated .
      also:
        - S Vc (V O) C / S O Vc V C
        - S (V Vc) C O
        - obustava je trajektne linije ostavila nekoliko sela potpuno odsječenima.
        - obustava trajektne linije nekoliko je sela ostavila potpuno odsječenima.
    formal-links.1:
      say: M@manner-first s_obzirom_na=in-view-of@formal-link-with(s_obzirom_na) konstrukcijska=structural oštećenja=damage , | S knjižnica=library | Vc će=FUTURE | V ostati=remain | C zatvorena=closed | T do_daljnjega=indefinitely .
      also:
        - M , S Vc (T V) C / S Vc (T V-C) M / S Vc , M , (T V-C)
        - M , S Vc V T C / S Vc V T C M
      not: konstrukcijska oštećenja > konstrukcijskih oštećenja / konstrukcijskim oštećenjima @preposition-takes-case(s_obzirom_na,ACCUSATIVE) / konstrukcijski oštećenja @adjective-agrees
    formal-links.2:
      say: V pišem=write+i | Rc [ vam=you+POLITE+DATIVE ] | M u_vezi_s=with-regard-to@formal-link-with(u_vezi_s) računom=invoice | O2 koji=RELATIVE | V2c ste=AUXILIARY+you+POLITE | V2 poslali=send | T2 prošli=last-previous tjedan=week .
      clauses: 2=in-M
      also: V Rc M O2 V2c T2 V2
      not: računom > račun / računa / računu @preposition-takes-case(u_vezi_s,INSTRUMENTAL)
    formal-links.3:
      say: M@manner-first zbog=owing-to@preposition-takes-case(zbog,GENITIVE) tehničkog=technical kvara=malfunction | V morali=must | Vc smo=AUXILIARY+we | Vb odgoditi=postpone | O vaš=your:vaš+POLITE termin=appointment .
      also:
        - M Vc V Vb O / V Vc (M Vb-O) / O (V Vc) Vb M
        - zbog tehničkog smo kvara morali odgoditi vaš termin.
        - M V Vc O Vb / O Vc M V Vb
        - vaš smo termin morali odgoditi zbog tehničkog kvara.
        - vaš smo termin zbog tehničkog kvara morali odgoditi.
        - zbog tehničkog kvara vaš smo termin morali odgoditi.
    formal-links.4:
      say: M@manner-first u_skladu_s=in-accordance-with@formal-link-with(u_skladu_s) novim=new pravilima=rule | S svi=all pristupnici=applicant | V moraju=must | Vb zadovoljiti=meet-satisfy | O iste=same kriterije=criterion .
      also: S (M V) Vb O / S V Vb O M
      not: novim pravilima > nova pravila / novih pravila @preposition-takes-case(u_skladu_s,INSTRUMENTAL) / nova pravilima @adjective-agrees
    formal-links.5:
      say: M@manner-first u_pogledu=in-terms-of@formal-link-with(u_pogledu) troškova=cost-noun | S razlika=difference između=between dviju=two mogućnosti=option | C zanemariva=negligible | V je=be@clitic-cluster .
      also:
        - M S V C / S (M C-V) / S V (M C) / S M V C
        - u pogledu troškova razlika je između dviju mogućnosti zanemariva.
        - M C V S
    story.1:
      say: S Ninino=nina+POSSESSIVE izvješće=report | V pokazalo=show | Vc je=AUXILIARY | L2 da=that-clause | V2 je=be | S2 uklanjanje=removal divljeg=wild raslinja=vegetation | C2 štetno=detrimental | M2 za=for gradske=urban>town pčele=bee .
      clauses: 2=O
    story.2:
      say: M@manner-first s_obzirom_na=in-view-of ove=this rezultate=result , | V preporučujem=recommend+i | O stvaranje=create:stvarati+VERBAL_NOUN livade=meadow | P2 na=on kojoj=RELATIVE>where | V2 može=can | V2b bujati=flourish | S2@new-subject-last poljsko_cvijeće=wildflower .
      clauses: 2=in-O
    story.3:
      say: M@manner-first zbog=owing-to financijskih=financial ograničenja=constraint | S grad=town | Vc je=AUXILIARY | V mogao=can | Vb ponuditi=offer | O samo=only nagradu=prize za=for vrt=garden s=with najviše=most pčela=bee .
    story.4:
      say: T nakon=after sustavnog=methodical pregleda=inspection četrdeset=forty vrtova=garden | S suci=judge-contest | Vc su=AUXILIARY | V objavili=announce | O odluku=decision .
    story.5:
      say: C pobjednik=winner | Vc je=AUXILIARY | V bio=be+PAST | S@new-subject-last Omar=omar , | S2 koji=RELATIVE | V2c je=AUXILIARY | T2 od=since travnja=april | X2 jednostavno=simply | V2 zaboravljao=forget:zaboravljati | V2b pokositi=cut:pokositi | O2 travu=grass .
      clauses: 2=in-S
  questions:
    - Zašto grad nije uredio livadu? | Nije imao novca. | Nije imao zemljišta. | Sumnjao je u izvješće.
    - Zašto je Omar pobijedio? | Nije kosio travu. | Posadio je ruže. | Kupio je pčele.

careful-claims:
  title: Oprezne tvrdnje
  patterns:
    tendencies-and-appearances:
      name: Sklonosti i dojmovi
      shape:
        - S je sklon V
        - čini se da S V
      notes: tendency-with(biti_sklon) verb-takes-case(sklon,DATIVE) seeming-with(čini_se)
      forms: sklon, sklona, skloni → skloniji
    partial-denial:
      name: Nijekanje samo dijela tvrdnje
      shape:
        - S nije nužno C
        - nije da V
      notes: partial-denial-with(nije_nužno) partial-denial-with(nije_da)
      forms: nije uvijek, nije sasvim, nije sve
  sentences:
    tendencies-and-appearances.1:
      say: S ljudi=people sa=with sjedilačkim=sedentary poslovima=job | C skloni=prone>tend@tendency-with(biti_sklon) | V su=be@clitic-cluster | O bolovima=pain u=in leđima=back-body i=and umoru=fatigue+DATIVE .
      also:
        - S V C O
        - ljudi sa sjedilačkim poslovima skloni su umoru i bolovima u leđima.
        - ljudi sa sjedilačkim poslovima su skloni umoru i bolovima u leđima.
      not: umoru > umor / umora / umorom @verb-takes-case(sklon,DATIVE)
    tendencies-and-appearances.2:
      say: V čini=seem@seeming-with(čini_se) | Vc se=REFLEXIVE | L2 da=that-clause | S2 novi=new lijek=medicine | V2 ublažava=alleviate | O2 bol=pain | V3 ne=not>without uzrokujući=cause+CONVERB | O3 ozbiljne=serious nuspojave=side-effect .
      clauses: 2=S 3=under-2
      also: S2 , V Vc , V2 O2 V3 O3 ~L2
      not: čini se da > čini da @reflexive-verb(se) / se čini da @clitic-second / čine se da @form-needed(SINGULAR)
    tendencies-and-appearances.3:
      say: C sklona=prone>tend@tendency-with(biti_sklon) | V sam=be+i | Vb vjerovati=trust | O [ svojoj=own:svoj>my ] intuiciji=intuition | L2 kad=when-link | V2 moram=must+i | M2@adverb-before-verb brzo=quickly | V2b odlučiti=decide .
      also:
        - C V Vb O L2 (V2 V2b M2 / M2 V2 V2b) / L2 V2 (M2 V2b) , C V Vb O
        - L2 M2 V2 V2b , C V Vb O
      not: sklona sam vjerovati > sklon sam vjerovati @form-matches-speaker / sklona sam vjerujem @verb-form-after(sklona_sam,INFINITIVE) / sam sklona vjerovati @clitic-second
    tendencies-and-appearances.4:
      say: V čini=seem@seeming-with(čini_se) | Vc se=REFLEXIVE | L2 da=that-clause | S2 ova=this slika=painting | V2 prikazuje=portray | O2 obitelj=family seljaka=peasant | S3 koja=RELATIVE | V3c se=REFLEXIVE | V3 vraća=return:vraćati_se | P3 s=from:s polja=field .
      clauses: 2=S 3=in-O2
      also: S2 , V Vc , V2 O2 S3 V3c V3 P3 ~L2
    tendencies-and-appearances.5:
      say: S učenici=student:učenik | V su=be | C skloniji=prone+COMPARATIVE>likely@tendency-with(biti_sklon) | O sanjarenju=daydream+VERBAL_NOUN | L2 kad=when-link | V2 su=be | S2 satovi=lesson | C2 dugi=long i=and jednolični=monotonous .
      also:
        - L2 V2 S2 C2 , S V C O
        - učenici su skloniji sanjarenju kad su satovi jednolični i dugi.
        - kad su satovi jednolični i dugi, učenici su skloniji sanjarenju.
        - S V , L2 V2 S2 C2 , C O
    partial-denial.1:
      say: S skupi=expensive materijali=material | V nisu=not+be | X nužno=necessarily@partial-denial-with(nisu_nužno) | C izdržljiviji=durable+COMPARATIVE | M od=than:od jeftinih=cheap .
      also: V (S X) C M
      not: nisu nužno > ne su nužno @contraction(ne,su) / nisu nužni @word-never-changes(nužno) / nije nužno @verb-agrees
    partial-denial.2:
      say: V nije=not+be@partial-denial-with(nije_da) | L2 da=that-clause | V2 sam=be+i | C2 cinična=cynical , | X3 samo=only>simply | V3 trebam=need+i | O3 vjerodostojne=credible dokaze=evidence .
      clauses: 2=S 3=main
      also:
        - V L2 V2 C2 , V3 X3 O3
        - nisam cinična, samo trebam vjerodostojne dokaze.
      not: nije da sam > nisam da sam @fixed-expression(nije_da) / nije sam @word-needed(da) / nije sam da @clitic-second
    partial-denial.3:
      say: V@negation-first nije=not+be@partial-denial-with(nije_sve) | C etično=ethical | S@long-phrase-last sve=everything | O2 što=RELATIVE | S2 tvrtka=company | V2 može=can | M2@adverb-before-verb zakonito=legally | V2b učiniti=do:učiniti .
      clauses: 2=in-S
      also: V C S O2 S2 (M2 V2-V2b) / V S O2 S2 (V2 (M2 V2b) / M2 V2 V2b) C
    partial-denial.4:
      say: V nismo=not+be+we | X sasvim=entirely@partial-denial-with(nismo_sasvim) | C uvjereni=convinced | L2 da=that-clause | S2 prednosti=advantage | V2 nadmašuju=outweigh | O2 nedostatke=drawback .
      clauses: 2=O
    partial-denial.5:
      say: S najupućeniji=knowledgeable+SUPERLATIVE stručnjaci=expert | V nisu=not+be | T@frequency-after-verb uvijek=always@partial-denial-with(nisu_uvijek) | C najbolji=good+SUPERLATIVE učitelji=teacher .
      also: V (S T) C
      not: nisu uvijek > ne su uvijek @contraction(ne,su) / nije uvijek @verb-agrees / ne uvijek @negation-with(nisu)
    story.1:
      say: M@manner-first pomalo=somewhat zabrinut=apprehensive , | S Leo=leo | Vc je=AUXILIARY | V zamolio=ask-request | O Saru=sara | Ob za=for iskreno=candid mišljenje=opinion o=about prvom=first poglavlju=chapter svog=own:svoj>his romana=novel .
    story.2:
      say: V nije=not+be | L2 da=that-clause | V2 je=be | S2 poglavlje=chapter | C2 loše=bad , | L3 ali=but | S3 tvoja=your junakinja=heroine | V3 zna=know>tend@tendency-with(znati) | V3b biti=be+INFINITIVE | C3 strašno=terribly sarkastična=sarcastic .
      clauses: 2=S 3=main
    story.3:
      say: S to=that | V nije=not+be | X nužno=necessarily | C mana=flaw | L2 jer=because | S2 ona=she | T2 svaki=every dan=day | X2@particle-before-focus(i) i=and>also | V2 spašava=save:spašavati | O2 živote=life .
    story.4:
      say: S Sara=sara | Vc je=AUXILIARY | V nastavila=continue | Vb čitati=read | L2 i=and | V2 otkrila=discover | L3 da=that-clause | S3 junakinja=heroine | V3 ima=have | O3 zaboravnog=forgetful muža=husband s=with gitarom=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X kad_bolje_razmislim=on-reflection , | V čini=seem | Vc se=REFLEXIVE | L2 da=that-clause | V2 je=be | S2 ona=she | C2 vrlo=very pronicljiva=perceptive žena=woman neizmjernog=immense strpljenja=patience .
      clauses: 2=S
  questions:
    - Što Sara isprva kritizira? | Junakinjin sarkazam. | Sporu radnju. | Duge opise.
    - Zašto se Sara predomisli? | Prepozna samu sebe. | Leo preradi poglavlje. | Omar pohvali knjigu.

negotiating:
  title: Pregovori
  patterns:
    setting-terms:
      name: Postavljanje uvjeta
      shape:
        - S će V pod uvjetom da V
        - S će V uz uvjet da V
      notes: provided-with(pod_uvjetom_da) verb-form-after(da,PRESENT)
    taking-precautions:
      name: Za svaki slučaj
      shape:
        - S V za slučaj da S V
        - S V , inače će V
      notes: in-case-with(za_slučaj_da) otherwise-with(inače)
  sentences:
    setting-terms.1:
      say: V potpisat=sign | Vc ćemo=FUTURE+we | O ugovor=contract | L2 pod_uvjetom=on-condition-that@provided-with(pod_uvjetom_da) da=that-clause | V2 popravite=repair+you+POLITE | O2 vodovodne_instalacije=plumbing .
      also: L2 V2 O2 , V Vc O
      not: da popravite > popravite @word-needed(da) / da popraviti @verb-form-after(da,PRESENT) / što popravite @fixed-expression(pod_uvjetom_da)
    setting-terms.2:
      say: V zamijenit=swap | Vc ću=FUTURE+i | O smjenu=shift | M s=with tobom=you | L2 uz_uvjet=provided-that@provided-with(uz_uvjet_da) da=that-clause | T2 unaprijed=beforehand | V2 kažeš=tell:kazati+you | R2 voditeljici=manager:voditeljica .
      also: V Vc (O M) L2 (T2 V2 R2) / L2 (T2 V2 R2) , V Vc (O M)
    setting-terms.3:
      say: S posjetitelji=visitor | V smiju=may-allowed | Vb ući=enter | P u=into laboratorij=laboratory | L2 pod_uvjetom=on-condition-that@provided-with(pod_uvjetom_da) da=that-clause | V2 poštuju=comply+they | O2 sigurnosna=safety:sigurnosni pravila=rule .
      also:
        - (S P) V Vb L2 V2 O2 / L2 V2 O2 , S V Vb P
        - S V P Vb L2 V2 O2
        - L2 S V2 O2 , V Vb P
      not: poštuju > poštovati / poštovali @verb-form-after(da,PRESENT) / poštuje @verb-agrees
    setting-terms.4:
      say: M oporučno=bequeath+PART | Vc je=AUXILIARY | V ostavila=bequeath+she | O kuću=house | R gradu=town | L2 pod_uvjetom=on-condition-that@provided-with(pod_uvjetom_da) da=that-clause | V2 postane=become+it | C2 knjižnica=library .
      also:
        - (M Vc (V O R) / O Vc (M-V R) / R Vc (M-V O) / O M Vc V R) L2 V2 C2 / L2 V2 C2 , (O Vc M V R / M Vc V (O R))
        - (V Vc (O R) / O (Vc V) R / R Vc V O) L2 V2 C2 ~M
    setting-terms.5:
      say: S banka=bank | Vc će=FUTURE | V financirati=finance-verb | O projekt=project | L2 uz_uvjet=provided-that@provided-with(uz_uvjet_da) da=that-clause | O2c ga=he>it | V2 nadzire=oversee | S2@new-subject-last iskusan=experienced inženjer=engineer .
      also:
        - S Vc (V O) L2 O2c (V2 S2) / L2 O2c (V2 S2) , S Vc V O
        - L2 (O V2 S2 / S2 V2 O) , S Vc O2c V
      not: ga nadzire > nadzire ga @clitic-second / ga nadzirati @verb-form-after(da,PRESENT) / mu nadzire @object-case(ACCUSATIVE)
    taking-precautions.1:
      say: V sačuvajte=keep:sačuvati+IMPERATIVE+POLITE | O primjerak=copy ugovora=agreement | L2 za_slučaj_da=in-case@in-case-with(za_slučaj_da) | V2c se=REFLEXIVE | S2 izvođač=contractor | V2 predomisli=change-mind .
      also:
        - L2 V2c S2 V2 , V O
        - V O L2 V2c V2 S2
      not: se izvođač predomisli > izvođač predomisli se @clitic-second / izvođač predomisli @reflexive-verb(se) / se izvođač predomisliti @verb-form-after(da,PRESENT)
    taking-precautions.2:
      say: V moramo=must+we | T danas=today | Vb potvrditi=confirm | O rezervaciju=booking , | L2 inače=otherwise@otherwise-with(inače) | V2c ćemo=FUTURE+we | V2 izgubiti=forfeit | O2 polog=deposit .
      clauses: 2=main
      also:
        - (V (T Vb O) / T V Vb O / O V (Vb T)) , L2 V2c V2 O2
        - (V (T Vb O) / T V Vb O / O (V T) Vb / O V Vb T) , L2 V2c (V2 O2)
      not: inače ćemo izgubiti > ćemo inače izgubiti @clitic-second / inače izgubiti @word-needed(ćemo) / inače ćemo izgubimo @verb-form-after(ćemo,INFINITIVE)
    taking-precautions.3:
      say: V donijela=bring | Vc sam=AUXILIARY+i | O nekoliko=a-few uzoraka=sample | L2 za_slučaj_da=in-case@in-case-with(za_slučaj_da) | S2 klijenti=client | V2 žele=want | V2b usporediti=compare | O2 boje=color .
      also:
        - L2 S2 V2 V2b O2 , V Vc O
        - O (Vc V) L2 S2 V2 V2b O2
        - nekoliko sam uzoraka donijela za slučaj da klijenti žele usporediti boje.
    taking-precautions.4:
      say: P na=on>at ovoj=this tržnici=market | V moraš=must+you | Vc se=REFLEXIVE | Vb cjenkati=haggle , | L2 inače=otherwise@otherwise-with(inače) | V2c ćeš=FUTURE+you | V2 platiti=pay | M2 dvaput=twice više=more>much .
      clauses: 2=main
      also:
        - (P Vc V Vb / V Vc (Vb P)) , L2 V2c V2 M2
        - na ovoj se tržnici moraš cjenkati, inače ćeš platiti dvaput više.
        - P (V Vc) Vb , L2 V2c M2 V2
    taking-precautions.5:
      say: X [ molim_vas=please:molim_vas ] , | M jasno=clearly | V formulirajte=formulate+IMPERATIVE | O [ svoje=own:svoj>your ] zahtjeve=requirement , | L2 inače=otherwise@otherwise-with(inače) | V2c će=FUTURE | T2 od=from:od početka=outset | V2 biti=be+INFINITIVE>exist | O2 nesporazuma=misunderstanding .
      clauses: 2=main
      also: (X , (M V O) / (M V) O , X) , L2 V2c (T2 V2 O2 / (V2 O2) T2)
      not: inače će > će inače @clitic-second / inače @word-needed(će) / inače ćete @impersonal-no-subject
    story.1:
      say: S Mia=mia | Vc je=AUXILIARY | V željela=want | Vb unajmiti=rent-verb | O praznu=empty radionicu=workshop gospodina_Silve=mr-silva , | L2 ali=but | V2c se=REFLEXIVE | V2 bojala=fear-verb | L3 da=that-clause | V3c će=FUTURE | S3 cijena=price | V3 biti=be+INFINITIVE | C3 previsoka=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V pripremila=prepare+she | Vc je=AUXILIARY | O razrađen=elaborate govor=speech | L2 za_slučaj_da=in-case | V2c se=REFLEXIVE | M2 s=with njim=he | V2 bude=FUTURE morala=must | V2b cjenkati=haggle .
    story.3:
      say: V možete=can+you+POLITE>may-allowed | Oc je=she>it | Vb koristiti=use | M besplatno=for-free , | L2 pod_uvjetom=on-condition-that da=that-clause | T2 nedjeljom=sunday+INSTRUMENTAL | M2 sa=with mnom=i | V2 pijete=drink+you | O2 čaj=tea .
    story.4:
      say: V morate=must+you+POLITE | Rc mi=i+DATIVE | Vb dopustiti=let | L2 da=that-clause | V2 donosim=bring:donositi+i | O2 kolač=cake:kolač , | L3 inače=otherwise | V3 ne=not mogu=can+i | V3b prihvatiti=accept | O3 vašu=your:vaš+POLITE ponudu=offer-noun .
      clauses: 2=O 3=main
    story.5:
      say: S njihov=their nedjeljni=sunday:nedjeljni čaj=tea | V postao=become | Vc je=AUXILIARY | C jedini=only-adj dogovor=appointment:dogovor | P2 na=on>for koji=RELATIVE | S2 Mia=mia | T2 nikad=never | V2c nije=not+AUXILIARY | V2 kasnila=late:kasniti .
      clauses: 2=in-C
  questions:
    - Što gospodin Silva želi zauzvrat? | Društvo nedjeljom. | Pomoć u vrtu. | Malu najamninu.
    - Na čemu Mia inzistira? | Da donosi kolač. | Da oliči zidove. | Da potpišu ugovor.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Jedan događaj odmah za drugim
      shape:
        - tek što je S V , S je V
        - jedva je V , a već je V
      notes: as-soon-as-with(tek_što) perfective-for-whole clitic-second
    not-until-then:
      name: Isticanje da se što događa tek kasno
      shape:
        - tek kad S V , S V
        - S neće V sve dok ne V
      notes: only-after-with(tek) word-for-this-sense(tek,samo) empty-negative(sve_dok)
  sentences:
    instant-succession.1:
      say: L2 tek_što=no-sooner@as-soon-as-with(tek_što) | V2c smo=AUXILIARY+we | V2 ušli=enter>climb | P2 u=into kanu=canoe , | V počeo=begin+it | Vc je=AUXILIARY | Vb tonuti=sink-verb .
      also:
        - V Vc Vb L2 V2c V2 P2
        - tek što smo ušli, kanu je počeo tonuti.
        - kanu je počeo tonuti tek što smo ušli.
      not: počeo je tonuti > je počeo tonuti @clitic-second / nego počeo je tonuti @word-not-needed(nego) / počeo je potonuti @verb-form-after(početi,IMPERFECTIVE)
    instant-succession.2:
      say: L2 tek_što=no-sooner@as-soon-as-with(tek_što) | V2c je=AUXILIARY | S2 oluja=storm | V2 stigla=reach | P2 do=to:do grada=town , | S svjetla=light-lamp | Vc su=AUXILIARY | V počela=begin | Vb treperiti=flicker .
      also: L2 V2c (S2 V2 P2 / P2 V2 S2) , (S Vc V Vb / V Vc Vb S) / S Vc V Vb L2 V2c S2 V2 P2
    instant-succession.3:
      say: L2 tek_što=no-sooner>hardly@as-soon-as-with(tek_što) | V2c sam=AUXILIARY+i | V2 otvorio=open | O2 dvorišna_vrata=gate , | V@verb-before-new-subject napala=attack | Oc me=i | Vc [ je=AUXILIARY ] | S@new-subject-last ratoborna=ferocious guska=goose .
      also:
        - L2 V2c V2 O2 , S Oc Vc V / (V Oc Vc S / S (V Oc-Vc)) L2 V2c V2 O2
        - tek što sam otvorio dvorišna vrata, ratoborna me je guska napala.
      not: sam otvorio > otvorio sam @clitic-second / otvorio @word-needed(sam) / sam otvorila @form-matches-speaker
    instant-succession.4:
      say: L2 tek_što=no-sooner@as-soon-as-with(tek_što) | V2c su=AUXILIARY+they | V2 kupili=buy | O2 dionice=share-stock , | S cijena=price | Vc se=REFLEXIVE | V strmoglavila=plummet .
      also: L2 V2c V2 O2 , V Vc S / S Vc V L2 V2c V2 O2
      not: su kupili > kupili su @clitic-second / će kupiti @tense-matches-time / su kupiti @auxiliary-forms-tense(biti,PERFECT)
    instant-succession.5:
      say: S Tom=tom | Vc je=AUXILIARY | X jedva=barely@as-soon-as-with(jedva) | V stavio=put | O ribu=fish | P na=on stol=table , | L2 a=and:a>when-link | S2 mačka=cat | V2c se=REFLEXIVE | T2 [ već=already ] | V2 bacila=pounce | P2 na=on nju=she>it .
      clauses: 2=main
      also: (S Vc X / X Vc S) (V O) P , L2 S2 V2c T2 (V2 P2)
    not-until-then.1:
      say: L2 tek=only:tek@only-after-with(tek) nakon=after što=that-clause:što | V2c sam=AUXILIARY+i | V2 platio=pay , | V shvatio=realize | Vc sam=AUXILIARY+i | M3 koliko=how-much>how | V3c sam=AUXILIARY+i | V3 bio=be+PAST | C3 naivan=naive .
      clauses: 3=O
      also: L2 V2c V2 , V Vc M3 V3c C3 V3 / V Vc M3 V3c (V3 C3) L2 V2c V2 / M3 V3c (V3 C3) , V Vc L2 V2c V2
      not: nakon što sam platio > nakon sam platio @word-needed(što) / nakon što platio sam @clitic-second / nakon što platim @tense-matches-time
    not-until-then.2:
      say: L2 tek=only:tek>until@only-after-with(tek) kad=when-link | V2c se=REFLEXIVE | S2 magla=fog | V2 razišla=clear-disperse , | V ugledali=see:ugledati | Vc smo=AUXILIARY+we | O obris=silhouette dvorca=castle .
      also: L2 V2c V2 S2 , V Vc O / (V Vc O / O (V Vc)) L2 V2c (S2 V2)
      not: se magla razišla > magla razišla se @clitic-second / magla razišla @reflexive-verb(se) / se magla razišao @verb-agrees-gender
    not-until-then.3:
      say: T tek=only:tek@only-after-with(tek) nakon=after duge=long istrage=investigation | S direktor=director | Vc je=AUXILIARY | V priznao=admit | L2 da=that-clause | V2c je=AUXILIARY | V2 primao=receive:primati>take | O2 mito=bribe .
      clauses: 2=O
      also:
        - (T Vc S / S Vc T) V L2 V2c V2 O2 / S Vc V L2 V2c V2 O2 T
        - tek je nakon duge istrage direktor priznao da je primao mito.
        - S Vc V T L2 V2c V2 O2
    not-until-then.4:
      say: S ove=this sjemenke=seed | Vc neće=not+FUTURE | V proklijati=sprout | L2 [ sve=all ] dok=until:dok | S2 tlo=soil | V2 ne=not@empty-negative(dok) bude=be+PERFECTIVE | C2 dovoljno=enough toplo=warm .
      also: L2 S2 V2 C2 , S Vc V
      not: ne bude > ne biti / ne budu @verb-agrees / bude ne @negation-before-verb
    not-until-then.5:
      say: L2 tek=only:tek@only-after-with(tek) kad=when-link | V2 stignete=reach+you-plural | P2 na=on vrh=summit , | V vidjet=see | Vc ćete=FUTURE+you-plural | O cijelu=whole panoramu=panorama .
      also: (V-Vc O) L2 V2 P2
    story.1:
      say: L2 tek_što=no-sooner | V2c je=AUXILIARY | V2 stigao=reach | P2 do=to:do mosta=bridge , | S Leo=leo | Vc je=AUXILIARY | P u=in rijeci=river | V ugledao=see:ugledati | O malenu=small ruku=hand .
    story.2:
      say: M nagonski=instinctively | Vb je=AUXILIARY | V@verb-after-clitics skočio=plunge+he | P u=into ledenu=icy vodu=water | L2 i=and | M2 žestoko=fiercely | V2c se=REFLEXIVE | V2 borio=fight | O2 protiv=against struje=current-water .
      clauses: 2=main
    story.3:
      say: L2 tek=only:tek kad=when-link>after | V2c je=AUXILIARY | V2 doplivao=swim:doplivati+he | P2 natrag=back , | V primijetio=notice+he | Vc je=AUXILIARY | L3 da=that-clause | V3c je=AUXILIARY | V3 spasio=rescue+he | O3 veliku=large lutku=doll .
      clauses: 3=O
    story.4:
      say: S situacija=situation | Vc se=REFLEXIVE | V činila=seem | C smiješnom=ludicrous | L2 sve_dok=until:sve_dok | R2c mu=he+DATIVE | M2 u=in suzama=tear | V2c nije=not+AUXILIARY | V2 pritrčala=run:pritrčati+come | S2@new-subject-last Sarina=sara+POSSESSIVE mala=small:mali kći=daughter .
    story.5:
      say: T cijeli=whole>all dan=day | V traži=search+she | O tu=that lutku=doll | L2 pa=so | V2 si=be+you | T2 sada=now | C2 njezin=her junak=hero .
      clauses: 2=main
  questions:
    - Što je Leo izvukao iz rijeke? | Lutku. | Dijete. | Psa.
    - Koga je spašavanje najviše razveselilo? | Sarinu kćer. | Tomovu mlađu sestru. | Mijinu šeficu.

likeness:
  title: Sličnost
  patterns:
    imagined-likeness:
      name: Usporedba s nečim zamišljenim
      shape: S V kao da S V
      notes: as-if-with(kao_da) clitic-second
      forms:
        - kao da zna
        - kao da je znala
    drawing-a-parallel:
      name: Povlačenje usporedbe
      shape: kao što S V , tako i S V
      notes: just-as-with(kao_što) fixed-pair(kao_što,tako)
  sentences:
    imagined-likeness.1:
      say: M s=with kolegama=colleague | V razgovara=talk+he | L2 kao_da=as-if@as-if-with(kao_da) | V2 su=be+they | E2c [ mu=he+DATIVE>his ] | C2 podređeni=subordinate .
      also: V M L2 V2 E2c C2
      not: su mu > mu su @clitic-cluster / bi mu @verb-form-after(kao_da,PRESENT) / mu @word-needed(su)
    imagined-likeness.2:
      say: M samodopadno=smugly | Vb se=REFLEXIVE | V@verb-after-clitics nasmiješila=smile+she , | L2 kao_da=as-if@as-if-with(kao_da) | V2c je=AUXILIARY | T2 od=from:od početka=beginning | V2 znala=know+she | O2 odgovor=answer-noun .
      also: (M Vb V / V Vb M) , L2 V2c (T2 V2 O2)
    imagined-likeness.3:
      say: M zašto=why | Oc me=i | V gledaš=look+you | L2 kao_da=as-if@as-if-with(kao_da) | V2c sam=AUXILIARY+i | V2 rekao=say | O2 nešto=something netaktično=insensitive ?
      also: M Oc V L2 V2c O2 V2
      not: sam rekao > rekao sam @clitic-second / sam rekla @form-matches-speaker / rekao @word-needed(sam)
    imagined-likeness.4:
      say: S stara=old perilica=washing-machine | V tutnji=rumble | L2 kao_da=as-if@as-if-with(kao_da) | P2 kroz=through kuhinju=kitchen | V2 prolazi=pass | S2@new-subject-last vlak=train .
      also: S V L2 (P2 V2 S2)
      not: prolazi > prolaziti / prolazio @verb-form-after(kao_da,PRESENT) / prolaze @verb-agrees
    imagined-likeness.5:
      say: V trošimo=spend:trošiti+we>use | O vodu=water | L2 kao_da=as-if@as-if-with(kao_da) | V2 su=be | S2 resursi=resource našeg=our planeta=planet | C2 neograničeni=limitless .
      also: O V L2 V2 S2 C2
    drawing-a-parallel.1:
      say: L2 kao_što=just-as@just-as-with(kao_što) | E2 trkaču=runner+DATIVE | V2 treba=need | S2 izdržljivost=stamina , | L@correlative-opens-main(tako) tako=thus | E [ i=and>also ] piscu=writer+DATIVE | V treba=need | S strpljenje=patience .
      also:
        - piscu treba strpljenje kao što trkaču treba izdržljivost.
        - L2 E2 V2 S2 , L E S ~V
        - L2 E2 V2 S2 , E V S ~L
      not: piscu > pisca / piscem / pisci @experiencer-case(DATIVE)
    drawing-a-parallel.2:
      say: L2 kao_što=just-as@just-as-with(kao_što) | S2 pjesma=song | V2 može=can | V2b probuditi=evoke | O2 uspomene=memory-recollection , | L@correlative-opens-main(tako) tako=thus | O [ to=that ] | V može=can | S@new-subject-last i=and>also poznat=familiar miris=smell-noun .
      also:
        - L2 S2 V2 V2b O2 , L S (O V)
        - L2 S2 V2 V2b O2 , (O V S / S O V) / S V V2b O2 , L2 O V2 S2 ~L
    drawing-a-parallel.3:
      say: L2 kao_što=just-as@just-as-with(kao_što) | S2 nametnici=parasite | V2 slabe=weaken | O2 stablo=tree , | L@correlative-opens-main(tako) tako=thus [ i=and>also ] | S obmana=deceit | V slabi=weaken | O prijateljstvo=friendship .
      also:
        - S V O L2 S2 V2 O2 ~L
        - L2 S2 V2 O2 , S V O ~L
        - kao što nametnici slabe stablo, i obmana slabi prijateljstvo.
      not: tako > takav / nego / toliki @fixed-pair(kao_što,tako)
    drawing-a-parallel.4:
      say: L2 kao_što=just-as@just-as-with(kao_što) | V2c sam=AUXILIARY | S2 [ ja=i ] | V2 učila=learn:učiti | M2 od=from:od [ svoje=own:svoj>my ] prethodnice=predecessor:prethodnica , | L@correlative-opens-main(tako) tako=thus | Vc ćete=FUTURE | S [ i=and>also ] vi=you:vi+POLITE | V učiti=learn:učiti | M od=from:od mene=i .
      also:
        - L2 V2c S2 V2 M2 , L Vc S M V / S Vc V M L2 V2c S2 V2 M2 ~L
        - L2 V2c S2 V2 M2 , S Vc V M ~L
      not: od mene > od me @form-of-word(ja,mene) / od ja / od meni @preposition-takes-case(od,GENITIVE)
    drawing-a-parallel.5:
      say: S djeca=child+PLURAL | Vc se=REFLEXIVE | M za=for utjehu=reassurance | V oslanjaju=rely | O na=on roditelje=parent , | L2 [ baš=exactly ] kao_što=just-as@just-as-with(kao_što) | V2c se=REFLEXIVE | S2 biljke=plant | V2 oslanjaju=rely | O2 na=on svjetlost=light .
      also:
        - S Vc V O M , L2 V2c S2 V2 O2 / L2 V2c S2 V2 O2 , S Vc (M V-O)
        - (M Vc S V O / S Vc V M O) , L2 V2c S2 V2 O2
    story.1:
      say: S Tomova=tom+POSSESSIVE nova=new naučnica=apprentice:naučnica | V zurila=stare | Vc je=AUXILIARY | O u=in>at svoj=own:svoj>her zagorjeli=burn-intransitive>burn umak=sauce | L2 kao_da=as-if | V2 je=be | S2 kraj=end>end-verb svijeta=world .
    story.2:
      say: L2 kao_što=just-as | S2 dijete=child | V2 uči=learn:učiti | V2b hodati=walk | M2 padajući=fall:padati+CONVERB , | L@correlative-opens-main(tako) tako=thus | S i=and>also kuhar=cook-noun | V uči=learn:učiti | M na=on>through pogreškama=mistake .
    story.3:
      say: V izvadio=take-out+he | Vc je=AUXILIARY | O potpuno=completely crnu=black tavu=frying-pan | V2 držeći=hold+CONVERB | O2c je=she>it | L3 kao_da=as-if | V3 je=be+it | C3 dragocjen=precious dragulj=gem .
      clauses: 3=under-2
    story.4:
      say: O@topic-first ovu=this | Vc sam=AUXILIARY+i | V spalio=burn | T prvog=first dana=day kao=as kuhar=cook-noun , | L2 a=and:a | S2 vatrogasci=firefighter | V2c su=AUXILIARY | V2 morali=must | V2b doći=come | T2 dvaput=twice .
      clauses: 2=main
    story.5:
      say: V nasmijala=laugh:nasmijati_se+she | Vc se=REFLEXIVE | L2 i=and | V2 počela=begin | M2 ispočetka=again:ispočetka , | L3 a=and:a | T3 sada=now | P3 iznad=over štednjaka=stove | V3 vise=hang | S3@new-subject-last dvije=two crne=black tave=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Zašto je naučnica bila uzrujana? | Zagorio joj je umak. | Razbila je tanjur. | Tom je vikao na nju.
    - Tko je uništio staru tavu? | Tom. | Omar. | Nina.

degrees:
  title: Stupnjevanje
  patterns:
    even-less-likely:
      name: Isključivanje još manje vjerojatnoga
      shape: S ne V ni O , a kamoli O
      notes: let-alone-with(a_kamoli) repeat-left-out
    correcting-an-impression:
      name: Ispravljanje pogrešnog dojma
      shape:
        - ne samo da ne V nego V
        - S nije toliko C koliko C
      notes: far-from-with(ne_samo_da_ne) not-so-much-with(ne_toliko) fixed-pair(toliko,koliko)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | X jedva=barely | V zna=know>can | Vb skuhati=boil | O jaje=egg , | L2 a_kamoli=let-alone@let-alone-with(a_kamoli) | V2 pripremiti=prepare | O2 složenu=elaborate:složen večeru=dinner .
      clauses: 2=main
      also:
        - S X (V O) Vb , L2 V2 O2
        - S V X Vb O , L2 V2 O2
      not: pripremiti > pripremio / pripremim / pripremljen @form-needed(INFINITIVE)
    even-less-likely.2:
      say: V nemam=not+have+i | O vremena=time | Vb pročitati=read:pročitati | Ob [ ni=nor>even ] sažetak=synopsis , | L2 a_kamoli=let-alone@let-alone-with(a_kamoli) | O2@repeat-left-out cijeli=whole scenarij=screenplay .
      clauses: 2=main
      also:
        - V O Ob Vb , L2 O2
        - nemam vremena ni pročitati sažetak, a kamoli cijeli scenarij.
    even-less-likely.3:
      say: V ne=not možemo=can+we | Rc [ si=self+DATIVE ] | Vb priuštiti=afford | O [ ni=nor>even ] stan=apartment u=in predgrađu=suburb>suburban , | L2 a_kamoli=let-alone@let-alone-with(a_kamoli) | O2@repeat-left-out kuću=house na=on obali=waterfront .
      clauses: 2=main
      also:
        - O V Rc Vb , L2 O2
        - (O Rc V Vb / V Vb Rc O) , L2 O2
      not: kuću > kuća / kući / kućom @object-case(ACCUSATIVE)
    even-less-likely.4:
      say: S [ čak=even ] ni=nor>even profesionalac=professional-noun | Vc ne=not bi=CONDITIONAL | V mogao=can | Vb raditi=work | M s=with takvom=such preciznošću=precision , | L2 a_kamoli=let-alone@let-alone-with(a_kamoli) | S2@repeat-left-out amater=amateur .
      clauses: 2=main
      also:
        - M (S Vc-V-Vb) , L2 S2 / S , L2 S2 , Vc V Vb M
        - S (Vc V M / M Vc V) Vb , L2 S2
      not: ne bi > bi @negative-concord(ni) / bi ne @word-before-word(ne,bi) / ne bih @verb-agrees
    even-less-likely.5:
      say: T nikad=never | Vc nije=not+AUXILIARY | V pokazao=show+he | O nikakvo=none:nikakav>any kajanje=remorse , | L2 a_kamoli=let-alone@let-alone-with(a_kamoli) | V2c se=REFLEXIVE | V2 ispričao=apologize | M2 za=for [ svoje=own:svoj>his ] neoprostivo=inexcusable ponašanje=behavior .
      clauses: 2=main
      also:
        - Vc T V O , L2 V2c V2 M2
        - nikad nije pokazao kajanje, a kamoli se ispričao za svoje neoprostivo ponašanje.
    correcting-an-impression.1:
      say: S mještani=villager | L ne_samo_da=far-from:ne_samo_da_ne@far-from-with(ne_samo_da_ne) | Vc nisu=not+AUXILIARY | V bili=be+PAST | C neprijazni=hostile | L2 nego=but-rather | V2c su=AUXILIARY | O2c nas=we | V2 pozvali=invite | L3 da=that-clause | M3 s=with njima=they>their | V3 podijelimo=share+we | O3 obrok=meal .
      clauses: 2=main 3=O2
      also: (S L) Vc V C L2 V2c O2c V2 L3 (M3 V3 O3 / V3 (M3 O3))
      not: nego su nas > ali su nas @word-for-this-sense(nego,ali) / nego nas @word-needed(su) / nego su nam @object-case(ACCUSATIVE)
    correcting-an-impression.2:
      say: S vrijednost=value ovog=this prstena=ring | V nije=not+be | C toliko=so-degree:toliko+much@not-so-much-with(ne_toliko) financijska=financial | Cb koliko=as:koliko sentimentalna=sentimental .
      also: V S C Cb
      not: koliko > kao / od / kolika @fixed-pair(toliko,koliko)
    correcting-an-impression.3:
      say: S ovi=this birokratski=bureaucratic postupci=procedure | L ne_samo_da=far-from:ne_samo_da_ne@far-from-with(ne_samo_da_ne) | V ne=not štede=save-economize | O vrijeme=time | L2 nego=but-rather | E2c [ nam=we+DATIVE>our ] | M2 silno=enormously | V2 otežavaju=complicate | O2 posao=work-noun .
      clauses: 2=main
      also: (S L) V O L2 E2c (M2-V2 O2) / S L E2c V O L2 M2 V2 O2
    correcting-an-impression.4:
      say: S njezin=her uspjeh=success | V ne=not proizlazi=come:proizlaziti | M toliko=so-degree:toliko+much@not-so-much-with(ne_toliko) iz=from sreće=luck | Mb koliko=as:koliko iz=from savjesnog=conscientious rada=work-noun:rad .
      also:
        - njezin uspjeh proizlazi ne toliko iz sreće koliko iz savjesnog rada.
        - V S M Mb
      not: toliko > takav / mnogo / vrlo @fixed-pair(toliko,koliko)
    correcting-an-impression.5:
      say: S vaša=your:vaš+POLITE knjiga=book | L ne_samo_da=far-from:ne_samo_da_ne@far-from-with(ne_samo_da_ne) | V nije=not+be | C površna=superficial | L2 nego=but-rather | V2 otvara=raise-question | O2 duboka=profound pitanja=question o=about nepravdi=injustice .
      clauses: 2=main
      also: L S V C L2 V2 O2
    story.1:
      say: T prije=before svog=own:svoj>her prvog=first javnog=public predavanja=lecture | S Nina=nina | Vc se=REFLEXIVE | V nije=not+AUXILIARY mogla=can | Vb opustiti=relax , | L2 a_kamoli=let-alone | V2 spavati=sleep .
      clauses: 2=main
    story.2:
      say: V ne=not bojim=fear-verb+i>afraid | Vc se=REFLEXIVE | O toliko=so-degree:toliko+much govora=speech>speak | Ob koliko=as:koliko pitanja=question onog=that:onaj ekscentričnog=eccentric profesora=professor .
    story.3:
      say: X@comment-first na=on>to njezin=her užas=dismay , | S profesor=professor | Vc se=REFLEXIVE | V mrštio=frown | T tijekom_cijelog=throughout predavanja=lecture , | L2 a=and:a | T2 onda=then | V2c je=AUXILIARY | V2 podigao=raise | O2 ruku=hand .
      clauses: 2=main
    story.4:
      say: L ne_samo_da=far-from:ne_samo_da_ne | Vc nije=not+AUXILIARY | V kritizirao=criticize+he | O njezino=her istraživanje=research | L2 nego=but-rather | O2c ga=he>it | V2c je=AUXILIARY | V2 nazvao=call-name | C2 pronicljivim=insightful | L3 i=and | V3 ponudio=offer | O3 suradnju=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V mrštio=frown+he | Vc se=REFLEXIVE | L2 samo=only zato_što=because:zato_što | V2c je=AUXILIARY | V2 ostavio=leave-behind+he | O2 naočale=glasses | P2 u=in vlaku=train .
  questions:
    - Što je profesor ponudio? | Da će surađivati s Ninom. | Da će objaviti njezino predavanje. | Da će ispraviti njezine pogreške.
    - Zašto se profesor mrštio? | Nije imao naočale. | Nije dobro čuo. | Boljela ga je glava.
