imagining:
  title: Iztēle
  patterns:
    unreal-condition:
      name: Ja būtu citādi
      shape:
        - ja S V+tu , S V+tu
        - S V+tu , ja S V+tu
      notes: unreal-condition-with(ja_…_-tu) unreal-result-with(-tu)
      forms:
        - būt → būtu
        - darīt → darītu
        - justies → justos
    making-wishes:
      name: Vēlēšanās izteikšana
      shape:
        - kaut S V+tu !
        - S vēlētos , lai S V+tu
      notes: wish-with(kaut) verb-form-after(kaut,CONDITIONAL)
  sentences:
    unreal-condition.1:
      say: L2 ja=if | E2 [ man=i+DATIVE ] | V2 būtu=be+CONDITIONAL>have@unreal-condition-with(būtu) | S2 vairāk=more laika=time+GENITIVE , | S [ es=i ] | V iemācītos=learn:iemācīties+CONDITIONAL@unreal-result-with(-tos) | O vēl=more:vēl>other vienu=one>other valodu=language .
      also: S V O , L2 E2 V2 S2
      not: būtu > ir / bija / būs @form-needed(CONDITIONAL)
    unreal-condition.2:
      say: O ko=what | S [ tu=you ] | V darītu=do+CONDITIONAL@unreal-result-with(-tu) , | L2 ja=if | V2 būtu=be+CONDITIONAL@unreal-condition-with(būtu) | C2 miljonārs=millionaire ?
      also:
        - L2 V2 C2 , O S V / L2 S V2 C2 , O V / O V , L2 S V2 C2
        - O S , L2 V2 C2 , V
      not: būtu > esi / biji / būsi @form-needed(CONDITIONAL)
    unreal-condition.3:
      say: L2 ja=if | S2 [ mūsu=our ] algas=salary+PLURAL | V2 būtu=be+CONDITIONAL@unreal-condition-with(būtu) | C2 augstākas=high+COMPARATIVE , | S [ mēs=we ] | V nopirktu=buy:nopirkt+CONDITIONAL | O lielāku=big+COMPARATIVE dzīvokli=apartment .
      also: (S V O / O S V) , L2 S2 V2 C2
      not: nopirktu > nopirkām / nopirkt / nopērkam @form-needed(CONDITIONAL)
    unreal-condition.4:
      say: S riteņbraucēji=cyclist+PLURAL | V justos=feel+CONDITIONAL@unreal-result-with(-tos) | M drošāk=safe:droši+COMPARATIVE , | L2 ja=if | P2 šajā=this tunelī=tunnel+in | V2@verb-before-new-subject būtu=be+CONDITIONAL>have | S2@existing-thing-after-verb labāks=good+COMPARATIVE apgaismojums=lighting .
      also:
        - S (V M) , L2 (P2 V2 S2 / V2 S2 P2) / L2 (P2 V2 S2 / V2 S2 P2) , S V M / S P2 V M , L2 V2 S2
        - riteņbraucēji justos drošāk, ja apgaismojums šajā tunelī būtu labāks.
        - ja apgaismojums šajā tunelī būtu labāks, riteņbraucēji justos drošāk.
        - riteņbraucēji justos drošāk, ja šajā tunelī apgaismojums būtu labāks.
        - ja šajā tunelī apgaismojums būtu labāks, riteņbraucēji justos drošāk.
        - L2 P2 V2 S2 , S M V
    unreal-condition.5:
      say: L2 ja=if | S2 bites=bee+PLURAL | V2 izzustu=disappear:izzust+CONDITIONAL@unreal-condition-with(-tu) , | S daudzas=many:daudzi augu=plant+PLURAL+GENITIVE sugas=species+PLURAL | V neizdzīvotu=not+survive+CONDITIONAL .
      also:
        - L2 (S2 V2) , (S V) / (S V) , L2 (S2 V2)
        - S , L2 S2 V2 , V
    making-wishes.1:
      say: X@particle-first(kaut) kaut=OPTATIVE>wish@wish-with(kaut) | E [ man=i+DATIVE ] | T no=from>in rītiem=morning+PLURAL | V būtu=be+CONDITIONAL>have | S vairāk=more enerģijas=energy+GENITIVE !
      also: X (T E V S / E V (T S))
      not: būtu > ir / bija / būs @verb-form-after(kaut,CONDITIONAL)
    making-wishes.2:
      say: X@particle-first(kaut) kaut=OPTATIVE>wish@wish-with(kaut) | S [ mana=my ] istabas_biedrene=roommate:istabas_biedrene | V nekrāktu=not+snore+CONDITIONAL | M tik=so-degree skaļi=loudly !
      also: X S M V
      not: nekrāktu > nekrāca / nekrāks / nekrākt @verb-form-after(kaut,CONDITIONAL)
    making-wishes.3:
      say: S Sāra=sara | V vēlētos=wish+CONDITIONAL@wish-with(vēlētos) , | L2 lai=so-that | S2 [ viņas=her ] grafiks=schedule | P2 slimnīcā=hospital+in | V2 būtu=be+CONDITIONAL | C2 elastīgāks=flexible+COMPARATIVE .
      clauses: 2=O
      also: S V , L2 P2 S2 V2 C2
      not: būtu > bija / būs / būt @verb-form-after(lai,CONDITIONAL)
    making-wishes.4:
      say: S [ mēs=we ] | V vēlētos=wish+CONDITIONAL@wish-with(vēlētos) , | L2 lai=so-that | S2 tu=you | V2 varētu=can+CONDITIONAL | V2b redzēt=see | O2 šo=this varavīksni=rainbow | M2 [ kopā=together ] ar=with mums=we .
      clauses: 2=O
      also:
        - S V , L2 S2 (V2 (V2b O2 M2) / O2 V2 (V2b M2) / M2 V2 V2b O2)
        - S V , L2 S2 (O2 M2) V2 V2b / S V , L2 O2 S2 V2 V2b M2
    making-wishes.5:
      say: X [ vai=QUESTION ] | S [ jūs=you:jūs+POLITE ] | T kādreiz=ever | V vēlaties=wish , | L2 kaut=OPTATIVE@wish-with(kaut) | V2 dzīvotu=live+CONDITIONAL | P2 klusā=quiet piepilsētā=suburb+in ?
      clauses: 2=O
      also: X (S (T V) / T S V) , L2 V2 P2 / X T V , L2 S V2 P2
    story.1:
      say: M noguris=tired un=and drūms=gloomy , | S Toms=tom | P savā=own:savs>his karstajā=hot virtuvē=kitchen+in | V mizo=peel | O kartupeļus=potato+PLURAL .
    story.2:
      say: X@particle-first(kaut) kaut=OPTATIVE>wish | E man=i+DATIVE | M restorāna=restaurant+GENITIVE vietā=instead-of | V būtu=be+CONDITIONAL>have | S jahta=yacht !
    story.3:
      say: L2 ja=if | E2 tev=you+DATIVE | V2 būtu=be+CONDITIONAL>have | S2 jahta=yacht , | O ko=what | S tu=you | T visu=all dienu=day | V darītu=do+CONDITIONAL ?
    story.4:
      say: S es=i | V aizburātu=sail:aizburāt+CONDITIONAL | P uz=to kādu=some:kāds salu=island | L2 un=and | V2 gatavotu=cook+CONDITIONAL | R2 ciema_iedzīvotājiem=villager+PLURAL+DATIVE | O2 zivju=fish sautējumu=stew .
      clauses: 2=main
    story.5:
      say: X apsveicu=congratulations , | S tu=you | T nupat=just | V atvēri=open+PAST | O vēl=more:vēl>other vienu=one>other restorānu=restaurant !
  questions:
    - Ko Toms dara, kamēr sapņo? | Mizo kartupeļus. | Mazgā traukus. | Cep maizi.
    - Ko Toms darītu uz salas? | Gatavotu cilvēkiem ēst. | Gulētu pludmalē. | Celtu māju.

regrets:
  title: Nožēla
  patterns:
    unreal-past:
      name: Ja būtu bijis citādi
      shape: ja S būtu Vb , S būtu Vb
      notes: unreal-past-with(būtu) verb-form-after(būtu,PARTICIPLE)
      forms:
        - būtu izgājis, būtu izgājusi
        - būtu izgājuši, būtu izgājušas
    past-mistakes:
      name: Ko vajadzēja darīt
      shape:
        - E vajadzēja Vb O
        - E nevajadzēja Vb O
      notes: should-have-with(vajadzēja) experiencer-case(DATIVE)
  sentences:
    unreal-past.1:
      say: L2 ja=if | S2 [ es=i ] | V2 būtu=AUXILIARY+CONDITIONAL@unreal-past-with(būtu_izgājusi) izgājusi=leave:iziet+PARTICIPLE | T2@focus-last agrāk=early+COMPARATIVE , | S [ es=i ] | V būtu=AUXILIARY+CONDITIONAL paspējusi=catch-transport+PARTICIPLE | O uz=to vilcienu=train .
      also:
        - L2 S2 (V2 T2) , S V O / S V O , L2 S2 (V2 T2)
        - ja es būtu agrāk izgājusi, es būtu paspējusi uz vilcienu.
        - es būtu paspējusi uz vilcienu, ja es būtu agrāk izgājusi.
      not: izgājusi > iziet / izgāju @verb-form-after(būtu,PARTICIPLE) / izgājis @form-matches-speaker
    unreal-past.2:
      say: L2 ja=if | S2 [ tu=you ] | V2 būtu=AUXILIARY+CONDITIONAL@unreal-past-with(būtu_ievērojis) ievērojis=follow:ievērot+PARTICIPLE | O2 recepti=recipe , | S pankūkas=pancake+PLURAL | V nebūtu=not+AUXILIARY+CONDITIONAL piedegušas=burn-intransitive+PARTICIPLE .
      also:
        - S V , L2 S2 (V2 O2) / L2 S2 O2 V2 , S V
        - ja tu būtu recepti ievērojis, pankūkas nebūtu piedegušas.
      not: piedegušas > piedeguši @verb-agrees-gender / piedegt / piedega @verb-form-after(nebūtu,PARTICIPLE)
    unreal-past.3:
      say: S [ mēs=we ] | V būtu=AUXILIARY+CONDITIONAL ieradušies=arrive+PARTICIPLE | T@focus-last ātrāk=quickly+COMPARATIVE>soon , | L2 ja=if | V2 būtu=AUXILIARY+CONDITIONAL@unreal-past-with(būtu_izvēlējušies) izvēlējušies=choose+PARTICIPLE | O2 citu=other maršrutu=route .
      also:
        - L2 V2 O2 , S (V T) / L2 S V2 O2 , V T / S T V , L2 V2 O2
        - V T , L2 S V2 O2
        - mēs būtu ātrāk ieradušies, ja būtu izvēlējušies citu maršrutu.
        - ja būtu izvēlējušies citu maršrutu, mēs būtu ātrāk ieradušies.
        - ja mēs būtu izvēlējušies citu maršrutu, būtu ātrāk ieradušies.
    unreal-past.4:
      say: L2 ja=if | S2 helikopters=helicopter | V2 nebūtu=not+AUXILIARY+CONDITIONAL@unreal-past-with(nebūtu_ieradies) ieradies=come:ierasties+PARTICIPLE , | S jūrnieki=sailor+PLURAL | V būtu=AUXILIARY+CONDITIONAL noslīkuši=drown+PARTICIPLE .
      also: S V , L2 (S2 V2) / L2 V2 S2 , S V
      not: nebūtu > nebija / nav / nebūs @form-needed(CONDITIONAL)
    unreal-past.5:
      say: X [ vai=QUESTION ] | S viņa=she | V būtu=AUXILIARY+CONDITIONAL@unreal-past-with(būtu_aizgājusi) aizgājusi=leave+PARTICIPLE>resign | P no=from>resign darba=job>resign , | L2 ja=if | S2 darba_devējs=employer | R2 [ viņai=she+DATIVE ] | V2 būtu=AUXILIARY+CONDITIONAL | V2b maksājis=pay+PARTICIPLE | M2 vairāk=more ?
      also:
        - X S V P , L2 (S2 (R2 V2 V2b / V2 (R2 V2b)) / R2 S2 V2 V2b) M2 / L2 S2 (R2 V2 V2b / V2 (R2 V2b)) M2 , X S V P
        - X S (V P) , L2 S2 (R2 V2) (M2 V2b)
    past-mistakes.1:
      say: E [ man=i+DATIVE ] | V vajadzēja=should:vajadzēt+PAST@should-have-with(vajadzēja) | M@detail-between-verbs uzmanīgāk=carefully+COMPARATIVE | Vb izlasīt=read:izlasīt | O līgumu=contract .
      also: E V (M Vb O) / (E O) V (M Vb)
      not: izlasīt > izlasījis / izlasīju / izlasītu @verb-form-after(vajadzēja,INFINITIVE)
    past-mistakes.2:
      say: E [ jums=you:jūs+POLITE+DATIVE ] | V vajadzēja=should:vajadzēt+PAST@should-have-with(vajadzēja) | Vb konsultēties=consult | O ar=with ārstu=doctor | T@long-phrase-last pirms=before šī=this medikamenta=medication+GENITIVE lietošanas=take-medicine+VERBAL_NOUN .
      also: (E T) V (Vb O) / E V T Vb O / E V O Vb T
    past-mistakes.3:
      say: E [ mums=we+DATIVE ] | V nevajadzēja=not+should:vajadzēt+PAST@should-have-with(nevajadzēja) | Vb iztērēt=spend | O visus=all [ savus=own:savs>our ] ietaupījumus=savings | M mēbelēm=furniture+for .
      also:
        - E V (Vb O M) / O E V Vb M
        - E O V Vb M / (E M) V Vb O
      not: nevajadzēja > nevajadzējām / nevajadzēju / nevajadzējuši @word-never-changes(nevajadzēja)
    past-mistakes.4:
      say: E ražotājam=manufacturer+DATIVE | V vajadzēja=should:vajadzēt+PAST@should-have-with(vajadzēja) | Vb brīdināt=warn | O klientus=customer+PLURAL | Ob par=about bojātajiem=faulty kabeļiem=cable+PLURAL .
      also:
        - E V (Vb O Ob) / Ob E V (Vb O) / E O V Vb Ob
        - E Ob V (Vb O)
      not: ražotājam > ražotājs / ražotāja / ražotājā @experiencer-case(DATIVE)
    past-mistakes.5:
      say: X [ vai=QUESTION ] | E [ man=i+DATIVE ] | V vajadzēja=should:vajadzēt+PAST@should-have-with(vajadzēja) | M@detail-between-verbs mierīgāk=calmly+COMPARATIVE | Vb reaģēt=respond | O uz=to viņas=her kritiku=criticism ?
      also: X (E V (M Vb O) / (E O) V (M Vb))
    story.1:
      say: S Silvas_kungs=mr-silva | V atgriežas=return | P no=from gara=long ceļojuma=trip | L2 un=and | V2 atrod=find | O2 savu=own:savs>his dārzu=garden | C2 pilnu=full ar=with nezālēm=weed+PLURAL .
      clauses: 2=main
    story.2:
      say: X piedodiet=sorry , | E man=i+DATIVE | V nevajadzēja=not+should:vajadzēt+PAST | Vb atstāt_novārtā=neglect | O jūsu=your:jūsu+POLITE dārzu=garden .
    story.3:
      say: T tad=then | S viņi=they | P aiz=behind dzīvžoga=hedge | V atklāj=discover | O milzīgu=enormous ķirbi=pumpkin .
    story.4:
      say: L2 ja=if | S2 es=i | V2 būtu=AUXILIARY+CONDITIONAL bijis=be+PARTICIPLE | P2 šeit=here , | S es=i | V būtu=AUXILIARY+CONDITIONAL izrāvis=remove:izraut+PARTICIPLE | O šo=this augu=plant | M kopā=together ar=with nezālēm=weed+PLURAL .
    story.5:
      say: S ķirbis=pumpkin | V iegūst=win:iegūt | O balvu=prize , | L2 un=and | S2 Omars=omar | T2 tagad=now | M2 lepni=proudly | V2 sauc=call-name | O2 sevi=self | C2 par=as:par dārznieku=gardener .
      clauses: 2=main
  questions:
    - Kur aug ķirbis? | Aiz dzīvžoga. | Pie vārtiem. | Zem sola.
    - Kāpēc ķirbja stāds izdzīvoja? | Omars dārzu atstāja novārtā. | Omars to katru dienu laistīja. | Silvas kungs to apsedza.

getting-things-done:
  title: Darbu kārtošana
  patterns:
    having-things-done:
      name: Darbs, ko uztic citam
      shape:
        - S liek Vb O
        - R V O
      notes: have-done-with(likt) verb-form-after(likt,INFINITIVE) left-unsaid
      forms:
        - es salaboju → man salaboja
        - viņa nodrukāja → viņa lika nodrukāt
    making-and-letting:
      name: Likt vai ļaut kādam rīkoties
      shape:
        - S liek R Vb
        - S ļauj R Vb
      notes: causative-with(likt) permission-with(ļaut) verb-takes-case(ļaut,DATIVE)
  sentences:
    having-things-done.1:
      say: R man=i+DATIVE>i+my@have-done-with(man_salaboja) | V salaboja=repair+PAST | O klēpjdatoru=laptop | P veikalā=store+in pie=at>near tirgus=market .
      also:
        - (R O) V P / P R (V O)
        - (R P O) V / R (P V) O
      not: man > es / mani / mans @have-done-with(man_salaboja)
      notes: left-unsaid
    having-things-done.2:
      say: T nākamnedēļ=next+week:nākamnedēļ | R mums=we+DATIVE@have-done-with(mums_krāsos) | V krāsos=paint+FUTURE | O virtuves=kitchen+GENITIVE griestus=ceiling .
      also:
        - R T V O / R V (O T) / (R O) V T / O R T V
        - (R T O) V
      notes: left-unsaid
    having-things-done.3:
      say: P kur=where | S [ es=i ] | V varu=can | Vb nodot=hand-verb:nodot>CAUSATIVE@have-done-with(nodot) | O [ savu=own:savs>my ] diplomu=diploma | M tulkošanai=translate:tulkot+VERBAL_NOUN+for angļu_valodā=english+in ?
      also: P S V (O Vb M / Vb M O) / P S O V Vb M
      not: nodot > nododu / nodots / nodošu @verb-form-after(varēt,INFINITIVE)
    having-things-done.4:
      say: T pirms=before ziemas=winter | E jums=you:jūs+POLITE+DATIVE | V vajadzētu=should | Vb likt=CAUSATIVE@have-done-with(likt) | Vc iztīrīt=clean-verb:iztīrīt | O skursteni=chimney .
      also:
        - (T E V / E (T V)) (Vb (Vc O) / O Vb Vc) / E V (Vb (Vc O) / O Vb Vc) T / O E V Vb Vc T
        - E V Vb T Vc O / (E O) T V Vb Vc
      not: iztīrīt > iztīrīts / iztīra / iztīrījis @verb-form-after(likt,INFINITIVE)
    having-things-done.5:
      say: S Novākas_kundze=ms-novak | V lika=CAUSATIVE+PAST@have-done-with(likt) | Vb nodrukāt=print:nodrukāt | O jaunas=new brošūras=brochure+PLURAL | M konferencei=conference+for .
      also:
        - S V (M Vb) O / (S M) V Vb O
        - (O M) S V Vb
      not: nodrukāt > nodrukāja / nodrukā / nodrukājusi @verb-form-after(likt,INFINITIVE)
    making-and-letting.1:
      say: S klients=client | R mums=we+DATIVE | V lika=CAUSATIVE+PAST@causative-with(likt) | T@detail-between-verbs trīs=three reizes=time-occasion+PLURAL | Vb mainīt=change | O@object-after-verb dizainu=design .
      also: S (R V) (T Vb O) / S (T R V) Vb O / T S (R V) Vb O
      not: mums > mūs / mēs / mūsos @verb-takes-case(likt,DATIVE)
    making-and-letting.2:
      say: S [ mana=my ] saimniece=landlady | R [ man=i+DATIVE ] | V ļauj=let@permission-with(ļaut) | Vb glabāt=keep-store | O@object-after-verb velosipēdu=bicycle | P pagrabā=cellar+in .
      also: S (R V) (Vb O P) / O S (R V) Vb P / R S V Vb O P
    making-and-letting.3:
      say: S šī=this melodija=melody | R man=i+DATIVE | T vienmēr=always | V liek=CAUSATIVE@causative-with(likt) | Vb domāt=think | O@object-after-verb par=about [ manu=my ] sievu=wife .
      also: (S (R T V) / R S T V / T S (R V)) Vb O
      not: domāt > domāju / domā / domātu @verb-form-after(likt,INFINITIVE)
    making-and-letting.4:
      say: X [ lūdzu=please ] , | V neļauj=not+let+IMPERATIVE@permission-with(ļaut) | R@receiver-after-verb [ savam=own:savs>your ] sunim=dog+DATIVE | Vb grauzt=gnaw>chew | O@object-after-verb paklāju=rug .
      also:
        - (X , V / V , X ,) R (Vb O) / V R (Vb O) , X
        - X , R V Vb O / V R , X , Vb O
      not: sunim > suni / suns / suņa @verb-takes-case(ļaut,DATIVE)
    making-and-letting.5:
      say: S Sāra=sara un=and Omars=omar | T vakar=yesterday | V ļāva=let+PAST@permission-with(ļaut) | R@receiver-after-verb [ savai=own:savs>their ] meitai=daughter+DATIVE | Vb izrotāt=decorate | O@object-after-verb kūku=cake .
      also:
        - (S T) (V R) (Vb O) / S V R (T Vb O / Vb O T)
        - Omars un Sāra vakar ļāva savai meitai izrotāt kūku.
        - vakar Omars un Sāra ļāva savai meitai izrotāt kūku.
        - S R T V Vb O / S R V Vb O T
        - Omars un Sāra vakar savai meitai ļāva izrotāt kūku.
        - Omars un Sāra ļāva savai meitai vakar izrotāt kūku.
        - Omars un Sāra ļāva savai meitai izrotāt kūku vakar.
    story.1:
      say: M skolas=school+GENITIVE koncertam=concert+for | S Omars=omar | V liek=CAUSATIVE | Vb iztīrīt=clean-verb:iztīrīt | O savu=own:savs>his vienīgo=only-adj uzvalku=suit .
    story.2:
      say: T pirms=before aiziešanas=leave+VERBAL_NOUN | S viņš=he | V ļauj=let | R@receiver-after-verb meitai=daughter+DATIVE | Vb ēst=eat | O@object-after-verb ķiršus=cherry+PLURAL | P viņam=he+DATIVE>his klēpī=lap+in .
    story.3:
      say: P uz=on viņa=his žaketes=jacket | V@verb-before-new-subject parādās=appear | S@new-subject-last sarkans=red traips=stain , | L2 un=and | S2 Sāra=sara | V2 liek=CAUSATIVE | R2 viņam=he+DATIVE | V2b stāvēt=stand | M2 nekustīgi=still-motionless+ADVERBIAL .
      clauses: 2=main
    story.4:
      say: S viņa=she | M mierīgi=calmly | V piesprauž=pin-verb | P virs=over traipa=stain | O tulpi=tulip .
    story.5:
      say: P koncertā=concert+in | S kolēģi=colleague+PLURAL | V saka=say , | L2 ka=that-clause | S2 viņš=he | T2 nekad=never | V2 nav=not+AUXILIARY izskatījies=look-seem+PARTICIPLE | C2 tik=so-degree elegants=elegant .
      clauses: 2=O
  questions:
    - No kā rodas traips? | No ķiršiem. | No tomātu zupas. | No sarkanas krāsas.
    - Kā Sāra atrisina problēmu? | Viņa paslēpj traipu. | Viņa izmazgā žaketi. | Viņa aizņemas uzvalku.

cause-and-effect:
  title: Cēlonis un sekas
  patterns:
    degree-and-result:
      name: Pakāpe un tās sekas
      shape: S V tik C , ka S V
      notes: degree-result-with(tik_…_ka)
    growing-together:
      name: Divas lietas, kas mainās reizē
      shape: jo M+āk S V , jo M+āk S V
      notes: the-more-with(jo,jo) comparison-first
      forms: jo vairāk, jo labāk
  sentences:
    degree-and-result.1:
      say: S zupa=soup | V bija=be+PAST | C tik=so-degree@degree-result-with(tik_…_ka) sāļa=salty , | L2 ka=that-clause | S2 neviens=nobody | O2 [ to=it ] | V2 nevarēja=not+can+PAST | V2b ēst=eat .
      also:
        - S V C , L2 (S2 V2 (O2 V2b) / O2 S2 V2 V2b / O2 V2 V2b S2)
        - S V C , L2 (O2 V2 S2 V2b / (S2 O2) V2b V2)
      not: nevarēja > varēja @negative-concord(neviens) / nevarēju / nevarēt @verb-agrees
    degree-and-result.2:
      say: S migla=fog | V bija=be+PAST | C tik=so-degree@degree-result-with(tik_…_ka) bieza=dense , | L2 ka=that-clause | S2 [ mēs=we ] | V2 nevarējām=not+can+PAST | V2b saredzēt=see:saredzēt | O2 tiltu=bridge .
      also: (S V C / V C S) , L2 (S2 V2 (V2b O2) / (S2 O2) V2 V2b)
      not: tik > ļoti / cik / daudz @fixed-pair(tik,ka)
    degree-and-result.3:
      say: S viņa=she | V runāja=speak+PAST | M tik=so-degree@degree-result-with(tik_…_ka) pārliecināti=confidently , | L2 ka=that-clause | S2 investori=investor+PLURAL | V2 ticēja=believe+PAST | O2 katram=every vārdam=word+DATIVE .
      also: S (V M) , L2 S2 (V2 O2)
      not: ka > kas / nekā / ko @fixed-pair(tik,ka)
    degree-and-result.4:
      say: S diena=day | V bija=be+PAST | C tik=so-degree>such@degree-result-with(tik_…_ka) nogurdinoša=exhausting , | L2 ka=that-clause | S2 [ es=i ] | V2 aizmigu=fall-asleep+PAST | T2 vakariņu=dinner+GENITIVE laikā=during .
      also: (S V C / V C S) , L2 (S2 (V2 T2) / T2 S2 V2)
    degree-and-result.5:
      say: V bija=exist+PAST | S@existing-thing-after-verb tik=so-degree@degree-result-with(tik_daudz_…_ka) daudz=many kandidātu=candidate+PLURAL+GENITIVE , | L2 ka=that-clause | S2 intervijas=job-interview:intervija+PLURAL | V2 ilga=last-verb+PAST | T2@duration-after-verb visu=all nedēļu=week .
      also:
        - kandidātu bija tik daudz, ka intervijas ilga visu nedēļu.
        - V S , L2 S2 T2 V2
    growing-together.1:
      say: M2@comparison-first jo=LINKER@the-more-with(jo,jo) vairāk=more | S2 [ es=i ] | V2 vingrinos=practice-verb , | M@comparison-first jo=LINKER pārliecinātāk=confidently+COMPARATIVE | S [ es=i ] | V runāju=speak .
      not: pārliecinātāk > pārliecināti / vispārliecinātāk / pārliecināts @form-needed(COMPARATIVE)
    growing-together.2:
      say: C2@comparison-first jo=LINKER@the-more-with(jo,jo) lielāks=big+COMPARATIVE | V2@verb-after-opener [ ir=be ] | S2 aizdevums=loan , | C@comparison-first jo=LINKER augstāki=high+COMPARATIVE | V@verb-after-opener [ ir=be ] | S ikmēneša=monthly maksājumi=payment+PLURAL .
      also: C2 (S2 V2) , C (S V)
      not: lielāks > liels / lielais / vislielākais @form-needed(COMPARATIVE)
    growing-together.3:
      say: M2@comparison-first jo=LINKER@the-more-with(jo,jo) vairāk=more | S2 [ jūs=you:jūs+POLITE ] | V2 berzēsiet=rub+FUTURE | O2 acis=eye+PLURAL , | M@comparison-first jo=LINKER vairāk=more | S [ tās=they:tās ] | V niezēs=itch+FUTURE .
      also: M2 S2 O2 V2 , M S V
    growing-together.4:
      say: O2@comparison-first jo=LINKER@the-more-with(jo,jo) mazāk=less plastmasas=plastic+GENITIVE | S2 [ mēs=we ] | V2 izmantojam=use , | M@comparison-first jo=LINKER mazāk=less | V kaitējam=harm-verb+we | O videi=environment+DATIVE .
      also:
        - O2 S2 V2 , M O V / O2 V2 , M S2 (V O)
        - jo mazāk mēs izmantojam plastmasas, jo mazāk kaitējam videi.
        - jo mazāk mēs izmantojam plastmasas, jo mazāk videi kaitējam.
        - jo mazāk izmantojam plastmasas, jo mazāk mēs kaitējam videi.
    growing-together.5:
      say: T2@comparison-first jo=LINKER@the-more-with(jo,jo) ilgāk=long-time+COMPARATIVE | V2 turpinājās=last-verb:turpināties+PAST | S2 sausums=drought , | C@comparison-first jo=LINKER dārgāki=expensive+COMPARATIVE | V@verb-after-opener kļuva=become+PAST | S kvieši=wheat .
      also: T2 (V2 S2) , C (V S)
      not: dārgāki > dārgi / vairāk dārgi @form-needed(COMPARATIVE) / dārgāks @adjective-agrees
    story.1:
      say: S Silvas_kunga=mr-silva+GENITIVE kaķis=cat | V uzrāpjas=climb:uzrāpties | P tik=so-degree augstu=high-adv priedē=pine-tree+in , | L2 ka=that-clause | S2 neviens=nobody | O2 to=it | V2 nevar=not+can | V2b aizsniegt=reach:aizsniegt .
    story.2:
      say: M2@comparison-first jo=LINKER skaļāk=loudly+COMPARATIVE | S2 kaimiņi=neighbor+PLURAL | V2 kliedz=shout , | M@comparison-first jo=LINKER tālāk=far+COMPARATIVE | S tas=it | V rāpo=crawl | P pa=along zaru=branch .
    story.3:
      say: S Leo=leo | V uzkāpj=climb | P kokā=tree+in , | L2 bet=but | M2@manner-before-verb tik=so-degree ļoti=very | V2 nobīstas=fear-verb:nobīties>become+scared , | L3 ka=that-clause | V3 nevar=not+can | V3b pakustēties=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S kaķis=cat | V nožāvājas=yawn , | V2 pārkāpj=step-verb:pārkāpt | P2 viņam=he+DATIVE pāri=over:pāri | L3 un=and | V3 nokāpj=descend | M3 vakariņās=dinner+LOCATIVE .
      clauses: 2=main 3=main
    story.5:
      say: S Silvas_kungs=mr-silva | V atnes=bring | O kāpnes=ladder | L2 un=and | V2 apsola=promise | V2b nestāstīt=not+tell:stāstīt | R2 nevienam=none:neviens>any žurnālistam=journalist+DATIVE .
      clauses: 2=main
  questions:
    - Kāpēc Leo pārstāj kustēties? | Viņam ir bail. | Viņš ir savainots. | Viņam ir aizķēries mētelis.
    - Kuram beigās vajag kāpnes? | Leo. | Kaķim. | Kaimiņu bērnam.

in-what-order:
  title: Kādā secībā
  patterns:
    earlier-past:
      name: Kas bija noticis iepriekš
      shape: kad S V , S jau bija Vb
      notes: earlier-past-with(bija) auxiliary-forms-tense(būt,PAST_PERFECT)
      forms:
        - viņš bija pārpratis, viņa bija pārpratusi
        - mēs bijām pārpratuši
    time-limits:
      name: Kad kaut kas sākas vai beidzas
      shape:
        - S V , tiklīdz S V
        - S V , līdz S V
        - S ne+V , kamēr S ne+V
      notes: as-soon-as-with(tiklīdz) until-with(līdz)
  sentences:
    earlier-past.1:
      say: L2 kad=when-link | S2 [ es=i ] | V2 nonācu=reach:nonākt+PAST | P2 līdz=until>to vēstniecībai=embassy , | S tā=it | T jau=already | V bija=AUXILIARY+PAST@earlier-past-with(bija) | Vb slēgta=close:slēgt+PARTICIPLE .
      also: L2 S2 V2 P2 , S V T Vb / S (T V) Vb , L2 S2 V2 P2
    earlier-past.2:
      say: S Mija=mia | V saprata=realize+PAST , | L2 ka=that-clause | V2 bija=AUXILIARY+PAST@earlier-past-with(bija) | V2b pārpratusi=misunderstand+PARTICIPLE | O2 klienta=client+GENITIVE jautājumu=question .
      clauses: 2=O
      also:
        - S V , L2 (V2 O2) V2b
        - S V , L2 (V2b O2) ~V2
        - Mija saprata, ka pārprata klienta jautājumu.
      not: pārpratusi > pārprata / pārprast @verb-form-after(bija,PARTICIPLE) / pārpratis @verb-agrees-gender
    earlier-past.3:
      say: L2 kad=when-link | V2@verb-before-new-subject ieradās=arrive+PAST | S2@new-subject-last santehniķis=plumber , | S [ mēs=we ] | T jau=already | V bijām=AUXILIARY+PAST@earlier-past-with(bijām) | Vb novērsuši=fix:novērst+PARTICIPLE | O noplūdi=leak-noun .
      also: L2 (V2 S2) , (S (T V) (Vb O) / (S O) (T V) Vb) / (S (T V) (Vb O) / (S O) (T V) Vb) , L2 (V2 S2)
      not: bijām > esam / būsim @tense-matches-time / bija @verb-agrees
    earlier-past.4:
      say: X [ vai=QUESTION ] | S [ tu=you ] | T kādreiz=ever | V biji=AUXILIARY+PAST@earlier-past-with(biji) | Vb izmantojusi=use+PARTICIPLE | O mikroskopu=microscope , | L2 pirms=before | V2 sāki=start+you+PAST | V2b studēt=study | O2 bioloģiju=biology ?
      also:
        - X S (T V) (Vb O) , L2 V2 V2b O2 / L2 V2 V2b O2 , X S (T V) Vb O / L2 S V2 V2b O2 , X (T V) Vb O / X , L2 V2 V2b O2 , S (T V) Vb O / X S , L2 V2 V2b O2 , (T V) Vb O
        - X (T V) Vb O , L2 S V2 V2b O2
    earlier-past.5:
      say: S pasažieri=passenger+PLURAL | V bija=be+PAST | C nikni=furious , | L2 jo=because | S2 viņu=their mantas=belongings | V2 bija=AUXILIARY+PAST@earlier-past-with(bija) pazudušas=vanish+PARTICIPLE .
      also:
        - S V C , L2 V2 S2
        - pasažieri bija nikni, jo viņu mantas pazuda.
        - pasažieri bija nikni, jo pazuda viņu mantas.
      not: pazudušas > pazuda / pazust @verb-form-after(bija,PARTICIPLE) / pazuduši @verb-agrees-gender
    time-limits.1:
      say: S [ es=i ] | R [ tev=you+DATIVE ] | V piezvanīšu=call:piezvanīt+FUTURE , | L2 tiklīdz=as-soon-as@as-soon-as-with(tiklīdz) | S2 seminārs=seminar | V2 beigsies=end-verb+FUTURE .
      also: S (R V) , L2 (S2 V2) / L2 (S2 V2) , S (R V)
      not: beigsies > beidzās @tense-matches-time / beigties / beigšos @verb-agrees
    time-limits.2:
      say: M@manner-before-verb viegli=gently | V maisi=stir+IMPERATIVE | O masu=mixture , | L2 līdz=until@until-with(līdz) | S2 [ tā=it ] | V2 kļūst=become | C2 viendabīga=smooth .
      also:
        - (M V O) , L2 S2 V2 C2
        - L2 S2 V2 C2 , M V O
      not: līdz > uz / kopš / pie @until-with(līdz)
    time-limits.3:
      say: L2 tiklīdz=as-soon-as@as-soon-as-with(tiklīdz) | V2@verb-before-new-subject parādījās=appear+PAST | S2@new-subject-last diriģente=conductor:diriģente , | S publika=audience | V sāka=begin+PAST | Vb aplaudēt=clap .
      also:
        - L2 S2 V2 , S V Vb / S V Vb , L2 (S2 V2)
        - S , L2 (S2 V2) , V Vb
    time-limits.4:
      say: S [ mēs=we ] | V nevaram=not+can | Vb sākt=start | O projektu=project , | L2 kamēr=while>until@until-with(kamēr_…_ne-) | V2 neesam=not+AUXILIARY+we saņēmuši=receive+PARTICIPLE | O2 maksājumu=payment .
      also:
        - (S V (Vb O) / (S O) (V Vb)) , L2 (V2 O2) / L2 (V2 O2) , (S V (Vb O) / (S O) (V Vb)) / L2 S V2 O2 , V Vb O
        - V Vb O , L2 S V2 O2
        - mēs nevaram sākt projektu, kamēr neesam maksājumu saņēmuši.
      not: neesam > esam @until-with(kamēr_…_ne-) / nav / neesmu @verb-agrees
    time-limits.5:
      say: S gājēji=pedestrian+PLURAL | M pacietīgi=patiently | V gaidīja=wait+PAST , | L2 līdz=until@until-with(līdz) | P2 luksoforā=traffic-light+in | V2@verb-before-new-subject parādījās=appear+PAST>become | S2@new-subject-last zaļā=green gaisma=light-lamp .
      also: S (M V) , L2 (P2 V2 S2 / V2 (S2 P2) / S2 V2 P2) / L2 P2 V2 S2 , S (M V)
    story.1:
      say: S Nīna=nina | V strādāja=work+PAST | O pie=at>on sava=own:savs>her diplomdarba=thesis , | L2 līdz=until | T2 rītausmā=dawn+in | S2 viņas=her klēpjdators=laptop | M2 pēkšņi=suddenly | V2 sabojājās=break-down+PAST .
    story.2:
      say: S viņa=she | T nekad=never | V nebija=not+AUXILIARY+PAST veidojusi=make:veidot+PARTICIPLE | O rezerves_kopiju=backup , | L2 tāpēc=so | M2 ar=with asarām=tear+PLURAL acīs=eye+PLURAL+in | V2 piezvanīja=call:piezvanīt+PAST | R2 Tomam=tom+DATIVE .
      clauses: 2=main
    story.3:
      say: L2 tiklīdz=as-soon-as | S2 viņš=he | V2 izdzirdēja=hear:izdzirdēt+PAST | O2 šo=this ziņu=news , | S viņš=he | V atnesa=bring+PAST | R viņai=she+DATIVE | O izdrukātu=print+PARTICIPLE eksemplāru=copy .
    story.4:
      say: S viņa=she | V bija=AUXILIARY+PAST aizmirsusi=forget+PARTICIPLE , | L2 ka=that-clause | T2 svētdien=sunday:svētdien+on | V2 bija=AUXILIARY+PAST nosūtījusi=send:nosūtīt+PARTICIPLE | R2 viņam=he+DATIVE | O2 melnrakstu=draft .
      clauses: 2=O
    story.5:
      say: S es=i | O@pronoun-before-verb neko=nothing | V nesapratu=not+understand+PAST , | L2 bet=but | M2@manner-before-verb lepni=proudly | V2 rādu=show:rādīt+i | O2 to=it | R2 katram=every klientam=customer+DATIVE !
      clauses: 2=main
  questions:
    - Ko Nīna bija aizmirsusi? | Ka Tomam ir melnraksts. | Savu paroli. | Eksāmena datumu.
    - Ko Toms dara ar diplomdarbu? | Rāda to klientiem. | Labo tajā kļūdas. | Raksta uz tā receptes.

making-a-case:
  title: Viedokļa pamatošana
  patterns:
    adding-a-point:
      name: Vēl viens, svarīgāks arguments
      shape: S V ne tikai C , bet arī C
      notes: not-only-with(ne_tikai,bet_arī)
    one-or-none:
      name: Viens no diviem vai neviens
      shape:
        - vai nu … , vai …
        - S ne+V ne O , ne O
      notes: either-or-with(vai_nu_…_vai) neither-nor-with(ne_…_ne) negative-concord(ne_…_ne)
  sentences:
    adding-a-point.1:
      say: S šis=this dzīvoklis=apartment | V ir=be | C ne=not tikai=only@not-only-with(ne_tikai,bet_arī) mājīgs=cozy , | Cb bet=but arī=also nedārgs=affordable .
      also:
        - šis dzīvoklis ir ne tikai nedārgs, bet arī mājīgs.
        - šis ir ne tikai mājīgs, bet arī nedārgs dzīvoklis.
        - šis dzīvoklis ne tikai ir mājīgs, bet arī nedārgs.
      not: bet > un / vai / nekā @fixed-pair(ne_tikai,bet_arī)
    adding-a-point.2:
      say: S saules=solar enerģija=energy | V ir=be | C ne=not tikai=only@not-only-with(ne_tikai,bet_arī) tīrāka=clean+COMPARATIVE , | Cb bet=but arī=also lētāka=cheap+COMPARATIVE | M nekā=than ogles=coal .
      also:
        - S V C M , Cb
        - saules enerģija ir ne tikai lētāka, bet arī tīrāka nekā ogles.
        - saules enerģija ne tikai ir tīrāka, bet arī lētāka nekā ogles.
    adding-a-point.3:
      say: S [ jūs=you:jūs+POLITE ] | X@particle-before-focus(ne_tikai) ne=not tikai=only@not-only-with(ne_tikai,bet_arī) | V konstatējāt=identify+PAST | O problēmu=problem , | L2 bet=but | X2@particle-before-focus(arī) arī=also | V2 atradāt=find+you+PAST | O2 risinājumu=solution .
      clauses: 2=main
      also:
        - S X V O , L2 V2 X2 O2
        - S X (O V) , L2 X2 (O2 V2)
      not: ne > nē / nav / nekā @fixed-pair(ne_tikai,bet_arī)
    adding-a-point.4:
      say: S vakcīnas=vaccine+PLURAL | V aizsargā=protect | O ne=not tikai=only@not-only-with(ne_tikai,bet_arī) mūsu=our bērnus=child+PLURAL , | Ob bet=but [ arī=also ] visu=whole sabiedrību=community .
      also: vakcīnas ne tikai aizsargā mūsu bērnus, bet arī visu sabiedrību.
      not: bet > un / vai / nekā @fixed-pair(ne_tikai,bet_arī)
    adding-a-point.5:
      say: S viņa=she | V ir=be | C ne=not tikai=only@not-only-with(ne_tikai,bet_arī) mana=my kolēģe=colleague:kolēģe , | Cb bet=but arī=also [ mana=my ] tuvākā=close-adj+SUPERLATIVE draudzene=friend:draudzene .
      also:
        - viņa ne tikai ir mana kolēģe, bet arī mana tuvākā draudzene.
        - viņa ir ne tikai kolēģe, bet arī mana tuvākā draudzene.
    one-or-none.1:
      say: S [ mēs=we ] | V varam=can | O@object-between-verbs konferenci=conference | L vai_nu=either@either-or-with(vai_nu_…_vai) | Vb atlikt=postpone , | L2 vai=or | V2 rīkot=hold-event | M2 tiešsaistē=online .
      clauses: 2=main
      also:
        - S V L (Vb O) , L2 V2 M2 / (S O) V L Vb , L2 V2 M2 / (S (V O) / O S V) L V2 M2 , L2 Vb / S V L V2 O M2 , L2 Vb
        - S L V Vb O , L2 V2 M2 / S V O L Vb , L2 M2 V2
        - (S V (Vb O) / (S O) V Vb) L2 V2 M2 ~L
    one-or-none.2:
      say: E man=i+DATIVE | V nav=not+be>not+have | S ne=neither@neither-nor-with(ne_…_ne) laika=time+GENITIVE , ne=nor spēka=strength+GENITIVE>energy | M strīdam=argument-quarrel+for .
      also:
        - (E M) V S
        - man nav ne spēka, ne laika strīdam.
        - E V M S
        - strīdam man nav ne spēka, ne laika.
        - man strīdam nav ne spēka, ne laika.
      not: nav > ir @negative-concord(ne_…_ne) / neesmu / nebūt @absence-with(nav)
    one-or-none.3:
      say: S [ jūs=you:jūs+POLITE ] | V varat=can | Vb iesniegt=submit | O [ savu=own:savs>your ] pieteikumu=application | M vai_nu=either@either-or-with(vai_nu_…_vai) tiešsaistē=online , vai=or klātienē=in-person .
      also:
        - ((S O) V Vb / S V O Vb) M
        - jūs varat iesniegt savu pieteikumu vai nu klātienē, vai tiešsaistē.
        - savu pieteikumu jūs varat iesniegt vai nu klātienē, vai tiešsaistē.
        - jūs varat iesniegt savu pieteikumu tiešsaistē vai klātienē.
        - jūs varat savu pieteikumu iesniegt vai nu klātienē, vai tiešsaistē.
        - jūs savu pieteikumu varat iesniegt vai nu klātienē, vai tiešsaistē.
        - savu pieteikumu jūs varat iesniegt tiešsaistē vai klātienē.
        - jūs varat iesniegt savu pieteikumu klātienē vai tiešsaistē.
      not: vai > un / ne / bet @fixed-pair(vai_nu,vai)
    one-or-none.4:
      say: S ne=neither@neither-nor-with(ne_…_ne) pārdevējs=seller , ne=nor ražotājs=manufacturer | V neatbildēja=not+answer+PAST | O uz=to manu=my sūdzību=complaint .
      also:
        - O (V S) / S O V
        - ne ražotājs, ne pārdevējs neatbildēja uz manu sūdzību.
        - uz manu sūdzību neatbildēja ne ražotājs, ne pārdevējs.
        - ne ražotājs, ne pārdevējs uz manu sūdzību neatbildēja.
      not: neatbildēja > atbildēja @negative-concord(ne_…_ne) / neatbildēju / neatbildēt @verb-agrees
    one-or-none.5:
      say: L@linker-first vai_nu=either@either-or-with(vai_nu_…_vai) | S šis=this termometrs=thermometer | V ir=be | C bojāts=faulty , | L2 vai=or [ arī=also ] | E2 tev=you+DATIVE | V2 [ ir=be>have ] | S2 augsta=high temperatūra=fever:temperatūra .
      clauses: 2=main
      also:
        - L E2 V2 S2 , L2 S V C / S L V C , L2 E2 V2 S2
        - S V C , L2 E2 V2 S2 ~L
    story.1:
      say: P Toma=tom+GENITIVE jaunajā=new desertā=dessert+in | V@verb-before-new-subject ir=be>contain | S@existing-thing-after-verb ne=not tikai=only persiki=peach+PLURAL , | Sb@new-subject-last bet=but arī=also olīvas=olive+PLURAL .
    story.2:
      say: S ne=neither Mija=mia , ne=nor Leo=leo | V nevar=not+can | Vb apēst=eat:apēst | O vairāk=more par=than:par vienu=one karoti=spoonful .
    story.3:
      say: X atklāti_sakot=frankly , | E tev=you+DATIVE | L vai_nu=either | V jāmaina=must+change | O recepte=recipe , | L2 vai=or | V2 jāatrod=must+find | O2 drosmīgāki=brave+COMPARATIVE draugi=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: M mazliet=slightly aizvainots=offended , | S Toms=tom | V pievieno=add | O nedaudz=some etiķa=vinegar+GENITIVE | L2 un=and | V2 pasniedz=serve | O2 desertu=dessert | C2 kā=as salātus=salad .
      clauses: 2=main
    story.5:
      say: S draugi=friend+PLURAL | V apēd=eat:apēst | O visu=everything | L2 un=and | V2 sauc=call-name | O2 viņu=he+ACCUSATIVE | C2 par=as:par ģēniju=genius .
      clauses: 2=main
  questions:
    - Ko Toms pievieno ēdienam? | Etiķi. | Medu. | Krējumu.
    - Ko Mija un Leo domā par salātiem? | Tie viņiem ļoti garšo. | Tie ir par skābu. | Tie ir par saldu.

adding-detail:
  title: Sīkākas ziņas
  patterns:
    owner-or-place:
      name: Raksturojums pēc piederības vai vietas
      shape:
        - S V O , kura/kuras S V
        - S V O , kur S V
      notes: whose-with(kura) where-clause-with(kur)
      forms:
        - autors, kura …
        - kolēģe, kuras …
        - pasažieri, kuru …
    extra-information:
      name: Piebilde garāmejot
      shape: S , kurš V O , V O
      notes: extra-information relative-word-form
  sentences:
    owner-or-place.1:
      say: E man=i+DATIVE | V ir=be>have | S kolēģe=colleague:kolēģe , | S2 kuras=whose-link+FEMININE@whose-with(kuras) meita=daughter | V2 spēlē=play-music | O2 čellu=cello .
      clauses: 2=in-S
      not: kuras > kura / kurš / kuru @relative-word-form
    owner-or-place.2:
      say: S šis=this | V ir=be | C [ tas=that ] namiņš=cottage , | P2 kur=where-link@where-clause-with(kur) | S2 [ mēs=we ] | M2 kopā=together | V2 pavadījām=spend-time+PAST | O2 [ savu=own:savs>our ] pirmo=first vasaru=summer .
      clauses: 2=in-C
      also: S V C , P2 S2 V2 (M2 O2)
    owner-or-place.3:
      say: S pasažieri=passenger+PLURAL , | S2 kuru=whose-link+PLURAL@whose-with(kuru) reisi=flight+PLURAL | V2 [ tika=PASSIVE+PAST ] atcelti=cancel+PARTICIPLE , | V saņems=receive+FUTURE | O kompensāciju=compensation .
      clauses: 2=in-S
      also: O V S , S2 V2
      not: kuru > kuri / kura / kurus @relative-word-form
    owner-or-place.4:
      say: X [ vai=QUESTION ] | S [ jūs=you:jūs+POLITE ] | V zināt=know | O [ kādu=some:kāds ] vietu=place , | P2 kur=where-link@where-clause-with(kur) | S2 [ es=i ] | V2 varētu=can+CONDITIONAL | V2b noīrēt=rent-verb | O2 motorolleru=scooter ?
      clauses: 2=in-O
      also: X S V O , P2 S2 V2 O2 V2b
    owner-or-place.5:
      say: S Leo=leo | V intervēja=interview-verb+PAST | O autoru=author , | S2 kura=whose-link+MASCULINE@whose-with(kura) pirmais=first romāns=novel | V2 kļuva=become+PAST | C2 par=as:par bestselleru=bestseller .
      clauses: 2=in-O
      not: kura > kurš / kuru / kuras @relative-word-form
    extra-information.1:
      say: S mans=my kaimiņš=neighbor , | S2 [ kurš=RELATIVE@extra-information | V2 ir=be ] | C2 pensionēts=retired inženieris=engineer , | V salaboja=repair+PAST | O manu=my teleskopu=telescope .
      clauses: 2=in-S
      also:
        - O V S , S2 V2 C2
        - S , S2 V2 C2 , O V
      not: kurš > kuru / kura / kuram @relative-word-form
    extra-information.2:
      say: S vecās=old dzirnavas=mill , | S2 kas=RELATIVE@extra-information | T2 gadu=year+PLURAL>decade desmitiem=ten+PLURAL>decade | V2 stāvēja=stand+PAST>be | C2 tukšas=empty , | T tagad=now | V ir=be | C muzejs=museum .
      clauses: 2=in-S
      also: S , S2 (T2 V2 C2 / V2 (T2 C2)) , (T V C / V (T C)) / T S , S2 (T2 V2 C2 / V2 C2 T2) , V C
    extra-information.3:
      say: S Novākas_kundze=ms-novak , | S2 kura=RELATIVE@extra-information | T2 reti=seldom | O2@pronoun-before-verb kādu=anyone | V2 slavē=praise , | V nosauca=call-name:nosaukt+PAST | O manu=my skici=sketch | C par=as:par šedevru=masterpiece .
      clauses: 2=in-S
      also:
        - S , S2 (T2 (O2 V2) / O2 (T2 V2)) , (V O) C
        - S , S2 T2 (O2 V2) , (O C V / V C O) / O S , S2 T2 (O2 V2) , V C / O C V S , S2 T2 (O2 V2)
      not: kura > kurš / kuru / kurai @relative-word-form
    extra-information.4:
      say: S šis=this audums=fabric , | O2 kuru=RELATIVE+ACCUSATIVE@extra-information | S2 [ es=i ] | V2 nopirku=buy:nopirkt+PAST | P2 Indijā=india+in , | V [ ir=AUXILIARY ] | Vb krāsots=dye+PASSIVE | M ar=with>by rokām=hand+PLURAL .
      clauses: 2=in-S
      also:
        - S , O2 S2 (V2 P2) , V (Vb M)
        - S , O2 S2 (V2 P2) , M V Vb
      not: kuru > kurš / kuram / kura @relative-word-form
    extra-information.5:
      say: S Leo=leo | T bieži=often | V atgriežas=return | P Kairā=cairo+LOCATIVE , | P2 kur=where-link@extra-information | S2 [ viņš=he ] | T2 kādreiz=once-formerly | V2 studēja=study+PAST | O2 žurnālistiku=journalism .
      clauses: 2=in-P
      also: (S T) V P , P2 ((S2 T2) V2 O2 / S2 V2 (T2 O2))
    story.1:
      say: S Mija=mia , | S2 kura=RELATIVE | V2 dievina=adore | O2 vecas=old grāmatas=book+PLURAL , | P tirgū=market+in | Pb vienā=one+in no=of tām=they:tās | V atrod=find | O fotogrāfiju=photo .
      clauses: 2=in-S
    story.2:
      say: P tajā=it+in | V@verb-before-new-subject redzama=see+PASSIVE>show | S@existing-thing-after-verb jauna=young sieviete=woman | Pb uz=on tās=that mājas=house+GENITIVE lieveņa=porch , | P2 kurā=where-link:kurā | V2 dzīvo=live | S2@new-subject-last Silvas_kungs=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Mija=mia | V aiznes=bring:aiznest | O fotogrāfiju=photo | R Silvas_kungam=mr-silva+DATIVE , | S2 kurš=RELATIVE | M2 klusējot=silently>silence | O2 tajā=it+in | V2 raugās=gaze .
      clauses: 2=in-R
    story.4:
      say: S tā=that>this | V ir=be | C mana=my sieva=wife , | O2 kuras=whose-link mīļāko=favorite grāmatu=book | S2 es=i | T2 pirms=ago četrdesmit=forty gadiem=year+PLURAL | R2@pronoun-before-verb kādam=someone+DATIVE | V2 aizdevu=lend+PAST .
      clauses: 2=in-C
    story.5:
      say: T nākamajā=next rītā=morning+in | S viņš=he | P uz=on sava=own:savs>his lieveņa=porch | V atrod=find | O šo=this>that grāmatu=book | M kopā=together ar=with zīmīti=note no=from Mijas=mia .
  questions:
    - Kas bija noticis ar grāmatu? | Silvas kungs to bija aizdevis. | Viņa sieva to bija pārdevusi. | To bija paņēmis zaglis.
    - Ko Silvas kungs atrod nākamajā rītā? | Sievas mīļāko grāmatu. | Vēl vienu fotogrāfiju. | Vecu vēstuli.

decisions:
  title: Lēmumi
  patterns:
    action-left-out:
      name: Aizstāta vai izlaista darbība
      shape:
        - tā vietā , lai V+tu O , S V
        - S V , ne+V+ot O
      notes: instead-with(tā_vietā) without-doing-with(ne-_…_-ot)
      forms:
        - lasīt → nelasot
        - konsultēties → nekonsultējoties
    preferring-an-action:
      name: Ko darītu labāk
      shape: S labāk V , nekā V
      notes: preference-with(labāk_…_nekā) parallel-halves
  sentences:
    action-left-out.1:
      say: L2 tā_vietā=instead-of:tā_vietā@instead-with(tā_vietā) , lai=so-that>instead-of | V2 pirktu=buy+CONDITIONAL | O2 jaunu=new klēpjdatoru=laptop , | S [ es=i ] | V salaboju=repair+PAST | O veco=old+DEFINITE .
      also:
        - S V O L2 V2 O2 / S L2 V2 O2 , V O
        - es salaboju veco klēpjdatoru tā vietā, lai pirktu jaunu.
        - tā vietā, lai pirktu jaunu, es salaboju veco klēpjdatoru.
      not: pirktu > pirkt / pērkot / pirku @verb-form-after(lai,CONDITIONAL)
    action-left-out.2:
      say: S viņš=he | V parakstīja=sign+PAST | O īres_līgumu=lease , | V2@infinitive-first nekonsultējoties=not+consult+CONVERB>without+consult@without-doing-with(ne-_…_-oties) | O2 ar=with juristu=lawyer .
      also: V2 O2 , S V O / S , V2 O2 , V O / (S O) V , V2 O2 / S V O , O2 V2
      not: nekonsultējoties > bez konsultēties / nekonsultēties / bez konsultējoties @without-doing-with(ne-_…_-oties)
    action-left-out.3:
      say: E mums=we+DATIVE | V vajadzētu=should | Vb sadarboties=cooperate , | L2 nevis=instead-of:nevis@instead-with(nevis) | V2 vainot=blame | O2 citam_citu=each-other:cits_citu .
      clauses: 2=main
      also: E V Vb , L2 O2 V2
    action-left-out.4:
      say: X [ vai=QUESTION ] | S [ tu=you ] | V vari=can | Vb saprast=understand | O šo=this filmu=movie , | V2@infinitive-first nelasot=not+read+CONVERB>without+read@without-doing-with(ne-_…_-ot) | O2 subtitrus=subtitle ?
      also:
        - X (S V (Vb O) / (S O) V Vb) , (V2 O2) / X S , V2 O2 , V Vb O / X , V2 O2 , S V Vb O
        - V2 O2 , X S V Vb O
      not: nelasot > bez lasīt / nelasīt / bez lasot @without-doing-with(ne-_…_-ot)
    action-left-out.5:
      say: L2 tā_vietā=instead-of:tā_vietā@instead-with(tā_vietā) , lai=so-that>instead-of | O2 [ savas=own:savs>their ] klavieres=piano | V2@focus-last pārdotu=sell+CONDITIONAL , | S viņi=they | O tās=it | V ziedoja=donate+PAST | R skolai=school+DATIVE .
      also:
        - L2 (O2 V2) , S (O V) R / S L2 (O2 V2) , (O V) R / S (V O2) R L2 (O V2)
        - S V R O2 L2 (O V2) / L2 (O V2) , S (O2 V R)
    preferring-an-action.1:
      say: S es=i | M labāk=well+COMPARATIVE>prefer@preference-with(labāk_…_nekā) | V ietu=go+CONDITIONAL>walk | Mb kājām=foot+INSTRUMENTAL>walk , | L2 nekā=than | V2 brauktu=take-transport+CONDITIONAL | M2 ar=with pārpildītu=crowded autobusu=bus .
      also:
        - (S (M V) / M S V) Mb , L2 V2 M2
        - M V Mb , L2 V2 M2 ~S
        - S M Mb V , L2 V2 M2
      not: labāk > labi / labs / vislabāk @fixed-pair(labāk,nekā)
    preferring-an-action.2:
      say: X [ vai=QUESTION ] | S [ tu=you ] | M labāk=well+COMPARATIVE>prefer@preference-with(labāk) | V grieztu=chop+CONDITIONAL | O sīpolus=onion+PLURAL | L2 vai=or | V2 mizotu=peel+CONDITIONAL | O2 kartupeļus=potato+PLURAL ?
      clauses: 2=main
      also: X (S M) (V O L2 V2 O2 / V2 O2 L2 V O)
    preferring-an-action.3:
      say: S daudzi=many:daudzi darbinieki=employee+PLURAL | M labprātāk=gladly+COMPARATIVE>prefer@preference-with(labprātāk_…_nekā) | V strādā=work | P mājās=home+LOCATIVE , | L2 nekā=than | T2 katru=every dienu=day | V2 braukā=go:braukāt>commute uz=to>commute darbu=work-noun>commute .
      also:
        - S M (V P) , L2 (T2 V2)
        - M S V P , L2 (T2 V2) / S V P M , L2 (T2 V2)
      not: nekā > par / no / ka @than-with(nekā)
    preferring-an-action.4:
      say: S [ mēs=we ] | M labāk=well+COMPARATIVE>prefer@preference-with(labāk_…_nekā) | V zaudētu=lose:zaudēt+CONDITIONAL | O naudu=money , | L2 nekā=than | V2 maldinātu=deceive+CONDITIONAL | O2 [ savus=own:savs>our ] klientus=client+PLURAL .
      also:
        - (S M) V O , L2 (V2 O2)
        - S M O V , L2 (V2 O2)
      not: maldinātu > maldinot / maldināja / maldināšana @parallel-halves
    preferring-an-action.5:
      say: S Sāra=sara | M labprātāk=gladly+COMPARATIVE>prefer@preference-with(labprātāk_…_nekā) | V risina=solve | O problēmas=problem+PLURAL , | L2 nekā=than | O2 [ par=about tām=they:tās ] | V2 sūdzas=complain .
      also: (S M (V O) / (S O) M V) , L2 (O2 V2)
    story.1:
      say: S kāda=some:kāds prestiža=prestigious Kanādas=canada+GENITIVE slimnīca=hospital | V piedāvā=offer | R Sārai=sara+DATIVE | O labi_atalgotu=well-paid direktores=director:direktore+GENITIVE amatu=job:amats .
    story.2:
      say: L2 tā_vietā=instead-of:tā_vietā , lai=so-that>instead-of | V2 svinētu=celebrate+CONDITIONAL , | S viņa=she | V slauka=sweep | O terasi=terrace , | V3@infinitive-first nesakot=not+say+CONVERB>without+say | O3 ne=not vārda=word+GENITIVE .
    story.3:
      say: X atklāti_sakot=frankly , | S es=i | M labāk=well+COMPARATIVE>prefer | V ārstētu=treat-medically+CONDITIONAL | O pacientus=patient+PLURAL , | L2 nekā=than | T2 visu=all dienu=day | V2 sēdētu=sit+CONDITIONAL | P2 sanāksmēs=meeting+PLURAL+in .
    story.4:
      say: L tad=then | V paliksim=stay+we+IMPERATIVE@suggestion-with(paliksim) | P pilsētā=town+in , | P2 kur=where-link | S2 tu=you | V2 esi=be | C2 laimīga=happy .
      clauses: 2=in-P
    story.5:
      say: S Sāra=sara | V jūtas=feel>be | C atvieglota=relieved , | L2 un=and | S2 Omars=omar | V2 atzīstas=confess , | L3 ka=that-clause | X3 tik_un_tā=anyway | V3 ir=AUXILIARY pazaudējis=lose+PARTICIPLE | O3 viņu=their pases=passport+PLURAL .
      clauses: 2=main 3=O2
  questions:
    - Kāpēc Sāra negrib šo darbu? | Viņa labprātāk ārstē pacientus. | Alga ir zema. | Kanādā ir pārāk auksts.
    - Ko Omars atzīst? | Viņš ir pazaudējis pases. | Viņš ir nopircis biļetes. | Viņam ir bail lidot.

in-a-meeting:
  title: Sanāksmē
  patterns:
    said-or-believed:
      name: Ko runā vai uzskata
      shape:
        - S V+ot C
        - tiek uzskatīts , ka S V
      notes: hearsay-form hearsay-with(tiek_uzskatīts)
      forms:
        - ir → esot
        - plāno → plānojot
    recommending-and-insisting:
      name: Ieteikumi un prasības
      shape:
        - S V R Vb O
        - S V , lai S V+tu
      notes: verb-form-after(ieteikt,INFINITIVE) demand-takes-form(CONDITIONAL)
  sentences:
    said-or-believed.1:
      say: S jaunā=new direktore=director:direktore | V esot=be+EVIDENTIAL>be+say@hearsay-form | C ļoti=very prasīga=demanding .
      also: C V S
      not: esot > būt / būdama / esoša @form-of-word(būt,esot)
    said-or-believed.2:
      say: V [ ir=AUXILIARY ] gaidāms=expect+PASSIVE@hearsay-with(gaidāms) , | L2 ka=that-clause | T2 nākamgad=next+year:nākamgad | S2 mūsu=our peļņa=profit | M2 ievērojami=significantly | V2 pieaugs=rise+FUTURE .
      clauses: 2=S
      also:
        - V , L2 ((T2 S2) (M2 V2) / S2 (M2 V2) T2 / T2 M2 V2 S2)
        - T2 V , L2 S2 (M2 V2)
      not: pieaugs > pieauga @tense-matches-time / pieaugt / pieaugsim @verb-agrees
    said-or-believed.3:
      say: V tiek=PASSIVE uzskatīts=believe:uzskatīt+PARTICIPLE@hearsay-with(tiek_uzskatīts) , | L2 ka=that-clause | O2@topic-first ugunsgrēku=fire-blaze | V2@verb-before-new-subject izraisīja=cause+PAST | S2@new-subject-last bojāts=faulty kabelis=cable .
      clauses: 2=S
      also:
        - V , L2 S2 V2 O2
        - V , L2 S2 O2 V2
        - uzskata, ka ugunsgrēku izraisīja bojāts kabelis.
        - uzskata, ka bojāts kabelis izraisīja ugunsgrēku.
      not: uzskatīts > uzskatīt / uzskata / uzskatīja @verb-form-after(tiek,PARTICIPLE)
    said-or-believed.4:
      say: S abas=both>two korporācijas=corporation+PLURAL | V plānojot=plan-verb+EVIDENTIAL>plan-verb+report-verb@hearsay-form | O apvienošanos=merger .
      also: O V S
    said-or-believed.5:
      say: V tiek=PASSIVE lēsts=estimate+PARTICIPLE@hearsay-with(tiek_lēsts) , | L2 ka=that-clause | S2 projekts=project | V2 aizņems=take-time+FUTURE | T2@duration-after-verb desmit=ten>decade gadus=year+PLURAL>decade .
      clauses: 2=S
      also: S2 , V , V2 T2 ~L2
    recommending-and-insisting.1:
      say: S [ es=i ] | R [ jums=you:jūs+POLITE+DATIVE ] | V iesaku=recommend | Vb izveidot=make:izveidot@verb-form-after(ieteikt,INFINITIVE) | O@object-after-verb [ savu=own:savs>your ] datu=data+GENITIVE rezerves_kopiju=backup .
      also: (S (R V) / R S V) Vb O
    recommending-and-insisting.2:
      say: S Novākas_kundze=ms-novak | V uzstāj=insist , | L2 lai=so-that>that-clause | S2 katrs=every darbinieks=employee | V2 būtu=be+CONDITIONAL@demand-takes-form(CONDITIONAL) | C2 punktuāls=punctual .
      clauses: 2=O
      also: S V , L2 C2 V2 S2
      not: būtu > būt / būs / bija @demand-takes-form(CONDITIONAL)
    recommending-and-insisting.3:
      say: S [ es=i ] | V ierosinu=suggest | Vb atlikt=postpone@verb-form-after(ierosināt,INFINITIVE) | O reklāmas=advertising kampaņu=campaign | T@focus-last līdz=until pavasarim=spring .
      also:
        - S V (O Vb T) / O S V Vb T
        - S O V Vb T
      not: atlikt > atliktu / atlika / atlikts @verb-form-after(ierosināt,INFINITIVE)
    recommending-and-insisting.4:
      say: S strādnieki=worker+PLURAL | V pieprasīja=demand+PAST , | L2 lai=so-that>that-clause | S2 uzņēmums=company | V2 paaugstinātu=raise:paaugstināt+CONDITIONAL@demand-takes-form(CONDITIONAL) | O2 [ viņu=their ] algas=wage+PLURAL .
      clauses: 2=O
      also: S V , L2 S2 O2 V2
      not: paaugstinātu > paaugstināt / paaugstināja / paaugstinās @demand-takes-form(CONDITIONAL)
    recommending-and-insisting.5:
      say: X [ vai=QUESTION ] | S [ jūs=you:jūs+POLITE ] | R [ man=i+DATIVE ] | V iesakāt=recommend | Vb meklēt=look-for@verb-form-after(ieteikt,INFINITIVE) | O@object-after-verb citu=other piegādātāju=supplier ?
      also: X S V R Vb O
    story.1:
      say: S jaunais=new klients=client , turīgs=wealthy baņķieris=banker , | V ienīstot=hate+EVIDENTIAL>hate+say@hearsay-form | O gaidīšanu=wait+VERBAL_NOUN .
    story.2:
      say: S es=i | V uzstāju=insist , | L2 lai=so-that>that-clause | S2 jūs=you:jūs+POLITE | T2 rīt=tomorrow | V2 būtu=be+CONDITIONAL | P2 šeit=here | T2b@focus-last tieši=precisely pulksten=oclock deviņos=nine+at .
      clauses: 2=O
    story.3:
      say: S Mija=mia | V ierodas=arrive | T@focus-last divdesmit=twenty minūtes=minute+PLURAL par=too:par vēlu=late-adv | L2 un=and | M2@manner-before-verb nervozi=nervously | V2 ieiet=enter | P2 tukšā=empty sanāksmju_telpā=conference-room+in .
      clauses: 2=main
    story.4:
      say: X vai=QUESTION | S mēs=we | M manis=i+GENITIVE dēļ=because-of | V esam=AUXILIARY zaudējušas=lose:zaudēt+PARTICIPLE | O klientu=client ?
    story.5:
      say: S viņš=he | V ir=AUXILIARY gaidāms=expect+PASSIVE | T@focus-last desmitos=ten+at , | L2 bet=but | S2 es=i | V2 teicu=say+PAST | O2 deviņos=nine+at , | L3 jo=because | O3 jūs=you:jūs+POLITE | M3 labi=well | V3 pazīstu=know-person+i>know+know-person+i .
      clauses: 2=main 3=under-2
  questions:
    - Cik daudz Mija nokavē? | Divdesmit minūtes. | Piecas minūtes. | Stundu.
    - Kāpēc klienta tur nav? | Sanāksme sākas vēlāk. | Viņš jau ir aizgājis. | Viņš nokavēja vilcienu.

two-sides:
  title: Divas puses
  patterns:
    contrasting-facts:
      name: Divu faktu pretstatīšana
      shape:
        - S V C , turpretī S V C
        - S V O , savukārt S V O
      notes: whereas-with(turpretī) parallel-halves
    despite-obstacles:
      name: Par spīti šķēršļiem
      shape:
        - par spīti M , S V
        - S V , pat ja S V
      notes: despite-with(par_spīti) preposition-takes-case(par_spīti,DATIVE) even-if-with(pat_ja)
      forms: lietus → par spīti lietum
  sentences:
    contrasting-facts.1:
      say: S Omars=omar | V ir=be | C optimists=optimist , | L2 turpretī=whereas@whereas-with(turpretī) | S2 [ viņa=his ] sieva=wife | V2 [ ir=be ] | C2 pesimiste=pessimist:pesimiste .
      clauses: 2=main
      also: S V C , S2 L2 V2 C2
      not: turpretī > pretī / pret / nekā @whereas-with(turpretī)
    contrasting-facts.2:
      say: E man=i+DATIVE | V patīk=like | S mūsdienu=contemporary arhitektūra=architecture , | L2 savukārt=whereas:savukārt@whereas-with(savukārt) | S2 [ mans=my ] vecākais_brālis=older-brother | V2 dod_priekšroku=prefer | O2 viduslaiku=medieval pilīm=castle+PLURAL+DATIVE .
      clauses: 2=main
      also:
        - E V S , S2 L2 V2 O2 / S2 V2 O2 , (L2 E) V S
        - E V S , (L2 S2) O2 V2
    contrasting-facts.3:
      say: S pilsētu=urban iedzīvotāju_skaits=population | V aug=grow , | L2 turpretī=whereas@whereas-with(turpretī) | S2 lauku=rural iedzīvotāju_skaits=population | V2 sarūk=shrink .
      clauses: 2=main
      also:
        - S V , S2 L2 V2 / S2 V2 , (L2 S) V
        - pilsētu iedzīvotāju skaits aug, turpretī lauku – sarūk.
      not: turpretī > pretī / pret / nekā @whereas-with(turpretī)
    contrasting-facts.4:
      say: E tev=you+DATIVE | V ir=be>have | S fiksēta=fixed alga=salary , | L2 turpretī=whereas@whereas-with(turpretī) | S2 mani=my ienākumi=income | T2 katru=every mēnesi=month | V2 mainās=change-intransitive .
      clauses: 2=main
      also: E V S , ((L2 S2) (T2 V2) / L2 T2 S2 V2) / S2 (T2 V2) , L2 E V S
      not: mainās > maina @transitive-pair(mainīties,mainīt) / mainīties / mainos @verb-agrees
    contrasting-facts.5:
      say: S pūces=owl+PLURAL | T parasti=usually | V medī=hunt | Tb@focus-last naktī=night+in , | L2 savukārt=whereas:savukārt@whereas-with(savukārt) | S2 ērgļi=eagle+PLURAL | V2 [ medī=hunt ] | T2@focus-last dienā=daytime+in .
      clauses: 2=main
      also:
        - ((S T) V Tb / S V T Tb) , (L2 S2) V2 T2 / Tb T V S , (L2 T2) V2 S2
        - S2 V T2 , (L2 S) T V2 Tb
    despite-obstacles.1:
      say: M par_spīti=despite@despite-with(par_spīti) stiprajam=heavy-intense lietum=rain+DATIVE , | S viņa=she | V pabeidza=finish+PAST | O [ savu=own:savs>her ] pirmo=first maratonu=marathon .
      also: S , M , V O / (S V O / O S V) , M
      not: lietum > lietus / lietu / lietū @preposition-takes-case(par_spīti,DATIVE)
    despite-obstacles.2:
      say: S [ es=i ] | V turpināšu=continue+FUTURE | Vb rakstīt=write , | L2 pat_ja=even-if@even-if-with(pat_ja) | S2 neviens=nobody | V2 nepublicēs=not+publish+FUTURE | O2 manu=my romānu=novel .
      also: S V Vb , L2 (S2 (V2 O2) / O2 (S2 V2)) / L2 (S2 (V2 O2) / O2 (S2 V2)) , S V Vb
    despite-obstacles.3:
      say: M par_spīti=despite@despite-with(par_spīti) [ savai=own:savs>his ] pieticīgajai=modest-small pensijai=pension+DATIVE , | S viņš=he | T vienmēr=always | Mb dāsni=generously | V palīdz=help | R [ saviem=own:savs>his ] kaimiņiem=neighbor+PLURAL+DATIVE .
      also: (M , S / S , M ,) (T Mb V R / T V (R Mb) / R T (Mb V)) / S (T Mb V R / T V R Mb / R T Mb V) , M
      not: pensijai > pensija / pensiju / pensijas @preposition-takes-case(par_spīti,DATIVE)
    despite-obstacles.4:
      say: E jums=you-plural+DATIVE | V [ ir=AUXILIARY ] jāievēro=must+obey:ievērot | O noteikumi=rule+PLURAL , | L2 pat_ja=even-if@even-if-with(pat_ja) | S2 tie=they:tie | V2 šķiet=seem | C2 absurdi=absurd .
      also: (E O) V , L2 S2 V2 C2 / L2 S2 V2 C2 , E (V O) / L2 O V2 C2 , (E S2) V
      not: pat_ja > par_spīti / neskatoties / pat_vai @even-if-with(pat_ja)
    despite-obstacles.5:
      say: M par_spīti=despite@despite-with(par_spīti) vairākām=several neveiksmēm=setback+PLURAL+DATIVE , | S [ mēs=we ] | O uz=to>about iznākumu=outcome | T joprojām=still | V raugāmies=look:raudzīties>be | Mb@focus-last optimistiski=optimistic+ADVERBIAL .
      also: (M , S / S , M ,) (O T (V Mb) / T (V O Mb)) / S (O T V Mb / T (V O Mb)) , M / M , O S T V Mb
    story.1:
      say: S Nīna=nina | V grib=want | Vb vērot=watch:vērot | O zvaigznes=star+PLURAL , | L2 turpretī=whereas | S2 Leo=leo | V2 grib=want | V2b palikt=stay | P2 pie=at>next-to kamīna=fireplace .
      clauses: 2=main
    story.2:
      say: S es=i | V kāpšu=climb:kāpt+FUTURE>go | P pakalnā=hill+in , | L2 pat_ja=even-if | E2 man=i+DATIVE | V2 būs=AUXILIARY+FUTURE jāiet=must+go | M2 vienai=alone .
    story.3:
      say: M par_spīti=despite ledainajam=icy vējam=wind+DATIVE , | S Leo=leo | V nes=carry | O viņas=her teleskopu=telescope | L2 un=and | T2@frequency-before-verb nemitīgi=constantly | V2 kurn=grumble .
      clauses: 2=main
    story.4:
      say: P virsotnē=top+in | S viņš=he | V ieskatās=look:ieskatīties | Pb teleskopā=telescope+in | L2 un=and | V2 noelšas=gasp | M2 aiz=because-of:aiz izbrīna=amazement .
      clauses: 2=main
    story.5:
      say: T pēc=after>later divām=two stundām=hour+PLURAL | S Nīna=nina | M izmisīgi=desperately | V grib=want | Vb iet=go | P mājās=home , | L2 turpretī=whereas | S2 Leo=leo | V2 atsakās=refuse | V2b aiziet=leave .
      clauses: 2=main
  questions:
    - Ko Leo dara ceļā augšup? | Nes teleskopu. | Dzied dziesmu. | Fotografē.
    - Kurš beigās grib iet mājās? | Nīna. | Leo. | Abi.
