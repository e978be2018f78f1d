imagining:
  title: Představy
  patterns:
    unreal-condition:
      name: Co by bylo, kdyby
      shape:
        - kdybych V+l O , V+l bych O
        - S by V+l , kdyby S V+l
      notes: unreal-condition-with(kdyby) unreal-result-with(by) person-ending-on(kdyby)
      forms:
        - kdybych, kdybys, kdyby, kdybychom, kdybyste
        - bych, bys, by, bychom, byste
    making-wishes:
      name: Přání
      shape:
        - kéž bych V+l O
        - S by si přál , aby S V+l
      notes: wish-with(kéž) subjunctive-for-unreal clitic-second
      forms:
        - mám → kéž bych měl
        - nechrápe → kéž by nechrápal
  sentences:
    unreal-condition.1:
      say: L2 kdybych=if:kdyby+i@unreal-condition-with(kdyby) | V2 měla=have | O2 víc=more času=time+GENITIVE , | V naučila=learn | Vb bych=CONDITIONAL+i se=REFLEXIVE | O další=other:další jazyk=language .
      also: (V Vb O / O Vb V) , L2 V2 O2 / L2 V2 O2 , O Vb V
      not: kdybych měla > kdybych mám / kdybych mít @verb-form-after(kdybych,PARTICIPLE) / jestli měla @word-for-this-sense(kdybych,jestli)
    unreal-condition.2:
      say: O co=what | Vb bys=CONDITIONAL+you@unreal-result-with(bys) | V@verb-after-clitics dělal=do , | L2 kdybys=if:kdyby+you@person-ending-on(kdyby) | V2 byl=be | C2 milionář=millionaire ?
      also: L2 V2 C2 , O Vb V
      not: bys dělal > dělal bys @clitic-second / bys děláš / bys dělat @verb-form-after(bys,PARTICIPLE)
    unreal-condition.3:
      say: L2 kdybychom=if:kdyby+we@person-ending-on(kdyby) | V2 měli=have>be | O2 vyšší=high+COMPARATIVE platy=salary+PLURAL , | V koupili=buy | Vb bychom=CONDITIONAL+we [ si=REFLEXIVE ] | O větší=big+COMPARATIVE byt=apartment .
      also: (V Vb O / O Vb V) , L2 V2 O2 / L2 V2 O2 , O Vb V
      not: koupili bychom si > bychom si koupili @clitic-second / koupili si bychom @clitic-cluster / koupili jsme si @unreal-result-with(bychom)
    unreal-condition.4:
      say: S cyklisté=cyclist+PLURAL | Vb by=CONDITIONAL se=REFLEXIVE | V cítili=feel | M bezpečněji=safe:bezpečně+COMPARATIVE , | L2 kdyby=if:kdyby@unreal-condition-with(kdyby) | V2 měl=have | S2 tento=this tunel=tunnel | O2 lepší=good+COMPARATIVE osvětlení=lighting .
      also: S Vb V M , L2 S2 V2 O2 / L2 (S2 V2) O2 , (S Vb V / V Vb S) M
    unreal-condition.5:
      say: L2 kdyby=if:kdyby@unreal-condition-with(kdyby) | V2 zmizely=disappear | S2 včely=bee+PLURAL , | S mnoho=many druhů=species rostlin=plant+GENITIVE | Vb by=CONDITIONAL | V nepřežilo=not+survive .
      also: L2 (S2 V2) , (S Vb V / V Vb S) / (S Vb V / V Vb S) , L2 (S2 V2)
    making-wishes.1:
      say: X@particle-first(kéž) kéž=wish:kéž@wish-with(kéž) | Vb bych=CONDITIONAL+i | V@verb-after-clitics měl=have | T ráno=morning | O víc=more energie=energy+GENITIVE .
      also: X Vb T V O / X Vb V O T
      not: bych měl > měl bych @clitic-second / bych mít @verb-form-after(bych,PARTICIPLE) / bych měla @form-matches-speaker
    making-wishes.2:
      say: X@particle-first(kéž) kéž=wish:kéž@wish-with(kéž) | Vb by=CONDITIONAL | S [ moje=my ] spolubydlící=roommate | V nechrápala=not+snore | M tak=so-degree hlasitě=loudly .
      also: X Vb S M V / X Vb V S M
      not: nechrápala > nechrápat / nechrápající @verb-form-after(by,PARTICIPLE) / nechrápal @verb-agrees-gender
    making-wishes.3:
      say: S Sára=sara | Vb by=CONDITIONAL si=REFLEXIVE | V přála=wish@wish-with(přála_by_si) , | L2 aby=so-that>that-clause | S2 její=her rozvrh=schedule v=in>at nemocnici=hospital | V2 byl=be | C2 pružnější=flexible+COMPARATIVE .
      clauses: 2=O
      also: S Vb V , L2 V2 S2 C2
      not: aby > že / jestli / co @fixed-pair(přát_si,aby)
    making-wishes.4:
      say: V přáli=wish@wish-with(přáli_bychom_si) | Vb bychom=CONDITIONAL+we si=REFLEXIVE , | L2 abys=so-that+you>you | V2 mohl=can | O2 tuhle=this:tenhle duhu=rainbow | V2c vidět=see | M2 s=with námi=we .
      clauses: 2=O
      also: V Vb , L2 (V2 (O2 V2c M2) / O2 V2 V2c M2 / M2 V2 V2c O2)
    making-wishes.5:
      say: V přejete=wish+you@wish-with(přát_si) | Vb si=REFLEXIVE | T někdy=ever , | L2 abyste=so-that+you>you | V2 bydlela=live:bydlet | P2 na=on>in klidném=quiet:klidný předměstí=suburb ?
      clauses: 2=O
      also: (V Vb T / T Vb V) , L2 (V2 P2)
    story.1:
      say: S unavený=tired a=and zachmuřený=gloomy Tom=tom | V loupe=peel | P ve=in své=his:svůj horké=hot kuchyni=kitchen | O brambory=potato+PLURAL .
    story.2:
      say: X@particle-first(kéž) kéž=wish:kéž | Vb bych=CONDITIONAL+i | V@verb-after-clitics měl=have | M místo=instead-of restaurace=restaurant | O jachtu=yacht .
    story.3:
      say: L2 kdybys=if:kdyby+you | V2 měl=have | O2 jachtu=yacht , | O co=what | Vb bys=CONDITIONAL+you | T celý=whole>all den=day | V@focus-last dělal=do ?
    story.4:
      say: V doplul=sail:doplout | Vb bych=CONDITIONAL+i | P na=to:na nějaký=some ostrov=island | L2 a=and | V2 vařil=cook | V2b bych=CONDITIONAL+i | R2 vesničanům=villager+PLURAL+DATIVE | O2 rybí=fish:rybí guláš=stew .
      clauses: 2=main
    story.5:
      say: X gratuluju=congratulations , | T právě=just | Vb sis=AUXILIARY+you+REFLEXIVE@contraction(jsi,si) | V@verb-after-clitics otevřel=open+PAST | O další=other:další restauraci=restaurant !
  questions:
    - Co Tom při snění dělá? | Loupe brambory. | Myje nádobí. | Peče chléb.
    - Co by Tom dělal na ostrově? | Vařil by lidem. | Spal by na pláži. | Postavil by si dům.

regrets:
  title: Čeho litujeme
  patterns:
    unreal-past:
      name: Co by se bylo stalo, kdyby
      shape:
        - kdybych byl V+l , V+l bych O
        - kdyby S V+l , S by V+l
      notes: unreal-past-with(kdybych_byl) unreal-result-with(by) clitic-second
      forms:
        - kdybych odešel → kdybych byl odešel
        - stihl bych → byl bych stihl
    past-mistakes:
      name: Co se mělo udělat
      shape:
        - měl jsem V+t O
        - S neměl V+t O
      notes: should-have-with(měl_jsem) verb-form-after(měl_jsem,INFINITIVE)
      forms:
        - měl bych → měl jsem
        - měla by → měla
        - neměli bychom → neměli jsme
  sentences:
    unreal-past.1:
      say: L2 kdybych=if:kdyby+i | V2 byla=AUXILIARY+PAST@unreal-past-with(kdybych_byla) | V2c odešla=leave | T2 dřív=early+COMPARATIVE , | V stihla=catch-transport | Vb bych=CONDITIONAL+i | O [ ten=that ] vlak=train .
      also:
        - L2 V2 (V2c T2) , (V Vb O / O Vb V) / (V Vb O / O Vb V) , L2 V2 (V2c T2)
        - L2 (V2c T2) , (V2 Vb (V O) / O Vb V2 V) / (V2 Vb (V O) / O Vb V2 V) , L2 (V2c T2)
        - L2 (V2c T2) , (V Vb O / O Vb V) / (V Vb O / O Vb V) , L2 (V2c T2) ~V2
      not: stihla bych > stihla jsem @unreal-result-with(bych) / bych stihla @clitic-second / stihnout bych @form-needed(PARTICIPLE)
    unreal-past.2:
      say: L2 kdybys=if:kdyby+you | V2 [ byl=AUXILIARY+PAST@unreal-past-with(kdybys_byl) ] dodržel=follow:dodržet | O2 recept=recipe , | S palačinky=pancake+PLURAL | Vb by=CONDITIONAL se=REFLEXIVE | V nespálily=not+burn-intransitive .
      also:
        - L2 (V2 O2) , (S Vb V / V Vb S) / S Vb V , L2 (V2 O2)
        - kdybys byl recept dodržel, palačinky by se nespálily.
      not: by se > se by @clitic-cluster / bys se @verb-agrees / jsou se @unreal-result-with(by)
    unreal-past.3:
      say: V dorazili=arrive | Vb bychom=CONDITIONAL+we | T dřív=soon+COMPARATIVE , | L2 kdybychom=if:kdyby+we | V2 byli=AUXILIARY+PAST@unreal-past-with(kdybychom_byli) | V2c zvolili=choose:zvolit | O2 jinou=other trasu=route .
      also:
        - L2 V2 V2c O2 , V Vb T / T Vb V , L2 V2 V2c O2 / V2 Vb V T , L2 V2c O2 / L2 V2c O2 , V2 Vb V T
        - L2 V2c O2 , V Vb T / (V Vb T / T Vb V) , L2 V2c O2 ~V2
      not: kdybychom > kdybych @person-ending-on(kdyby) / jestli jsme / když jsme @unreal-condition-with(kdybychom)
    unreal-past.4:
      say: L2 kdyby=if:kdyby@unreal-past-with(kdyby) | V2 nepřiletěl=not+come:přiletět | S2 vrtulník=helicopter , | S námořníci=sailor+PLURAL | Vb by=CONDITIONAL se=REFLEXIVE | V [ byli=AUXILIARY+PAST ] utopili=drown .
      also:
        - L2 S2 V2 , S Vb V / S Vb V , L2 (S2 V2)
        - kdyby nepřiletěl vrtulník, utopili by se námořníci.
        - kdyby vrtulník nepřiletěl, utopili by se námořníci.
    unreal-past.5:
      say: V dala=give>resign | Vb by=CONDITIONAL+she | O výpověď=resign+PART , | L2 kdyby=if:kdyby@unreal-past-with(kdyby) | R2 jí=she+DATIVE | S2 zaměstnavatel=employer | V2 platil=pay:platit | M2 víc=more ?
      also: V Vb O , L2 R2 (V2 S2 M2 / S2 M2 V2) / L2 R2 (S2 V2) M2 , V Vb O
    past-mistakes.1:
      say: V měl=should+PAST@should-have-with(měl_jsem) | Vb jsem=AUXILIARY+i [ si=REFLEXIVE ] | O [ tu=that ] smlouvu=contract | Vc přečíst=read:přečíst | M pozorněji=carefully:pozorně+COMPARATIVE .
      also: V Vb (O Vc M) / O Vb V (Vc M)
      not: přečíst > přečetl / přečtu / přečtený @verb-form-after(měl_jsem,INFINITIVE)
    past-mistakes.2:
      say: V měl=should+PAST@should-have-with(měl_jste) | Vb jste=AUXILIARY+you se=REFLEXIVE | Vc poradit=consult | O s=with lékařem=doctor , | L2 než=before:než | V2b jste=AUXILIARY+you si=REFLEXIVE | V2@verb-after-clitics vzal=take-medicine:vzít_si+PAST | O2 tento=this lék=medication .
      also: (V Vb (Vc O) / O Vb V Vc) , L2 V2b (V2 O2) / L2 V2b (V2 O2) , V Vb (Vc O)
    past-mistakes.3:
      say: V neměli=not+should+PAST@should-have-with(neměli_jsme) | Vb jsme=AUXILIARY+we | Vc utratit=spend | O všechny=all [ své=our:svůj ] úspory=savings | M za=for:za>on nábytek=furniture .
      also: V Vb (Vc O M) / M Vb V Vc O / O Vb V Vc M
      not: neměli jsme > nejsme měli @past-negation-with(neměli) / jsme neměli @clitic-second / neměl jsme @verb-agrees
    past-mistakes.4:
      say: S výrobce=manufacturer | V měl=should+PAST@should-have-with(měl) | O zákazníky=customer+PLURAL | Vc varovat=warn | Ob před=before>about vadnými=faulty kabely=cable+PLURAL .
      also: S V (O Vc Ob) / Ob V S (O Vc) / O V S (Vc Ob) / S O V (Vc Ob)
    past-mistakes.5:
      say: V měla=should+PAST@should-have-with(měla_jsem) | Vb jsem=AUXILIARY+i | O na=to:na její=her kritiku=criticism | Vc reagovat=respond | M klidněji=calmly+COMPARATIVE ?
      also: V Vb (O Vc M) / O Vb V Vc M
      not: reagovat > reagovala / reaguju / reaguje @verb-form-after(měla_jsem,INFINITIVE)
    story.1:
      say: S pan_Silva=mr-silva | Vb se=REFLEXIVE | V vrátí=return | P z=from dlouhé=long cesty=trip | L2 a=and | V2 najde=find | O2 svou=his:svůj zahradu=garden | C2 plnou=full plevele=weed .
      clauses: 2=main
    story.2:
      say: X promiňte=sorry , | V neměl=not+should+PAST | Vb jsem=AUXILIARY+i | O vaši=your:váš zahradu=garden | Vc zanedbávat=neglect .
    story.3:
      say: T potom=then | V objeví=discover+they | P za=behind živým_plotem=hedge | O obrovskou=enormous dýni=pumpkin .
    story.4:
      say: L2 kdybych=if:kdyby+i | P2 tady=here | V2 byl=be , | V vytrhl=remove:vytrhnout | Vb bych=CONDITIONAL+i | O tuhle=this:tenhle rostlinu=plant | M spolu=together s=with plevelem=weed .
    story.5:
      say: S dýně=pumpkin | V vyhraje=win | O cenu=prize | L2 a=and | S2 Omar=omar | V2b si=REFLEXIVE+self | T2 teď=now | M2 hrdě=proudly | V2 říká=say:říkat>call-name | C2 zahradník=gardener .
      clauses: 2=main
  questions:
    - Kde dýně roste? | Za živým plotem. | Vedle branky. | Pod lavičkou.
    - Proč dýně přežila? | Omar zahradu zanedbával. | Omar ji denně zaléval. | Pan Silva ji přikryl.

getting-things-done:
  title: Zařizujeme
  patterns:
    having-things-done:
      name: Necháváme si něco udělat
      shape:
        - nechal jsem si V+t O
        - S nechá V+t O
      notes: have-done-with(nechat_si) verb-form-after(nechat,INFINITIVE)
      forms:
        - opravím → nechám si opravit
        - vytiskla → nechala vytisknout
    making-and-letting:
      name: Někoho přimět, nebo mu něco dovolit
      shape:
        - S nutí O V+t
        - S dovolí R V+t
        - S nechá O V+t
      notes: causative-with(nutit) permission-with(dovolit) verb-takes-case(dovolit,DATIVE)
      forms:
        - donutil mě
        - nechal mě
        - dovolil mi
  sentences:
    having-things-done.1:
      say: V nechal=let+PAST+CAUSATIVE@have-done-with(nechat_si) | Vb jsem=AUXILIARY+i [ si=REFLEXIVE ] | Vc opravit=repair | O notebook=laptop | P v=in>at obchodě=store blízko=near trhu=market .
      also: V Vb (Vc O P) / O Vb V Vc P / P Vb V (Vc O)
      not: opravit > opravil / opravím / opraven @verb-form-after(nechal,INFINITIVE)
    having-things-done.2:
      say: T příští=next týden=week | Vb [ si=REFLEXIVE ] | V necháme=let+CAUSATIVE+we@have-done-with(nechat_si) | Vc vymalovat=paint | O strop=ceiling | P v=in kuchyni=kitchen .
      also: T Vb V (P Vc O) / V Vb (T Vc O-P) / V Vb T (P Vc) O / O P Vb (T V-Vc) / P Vb T V Vc O
    having-things-done.3:
      say: P kde=where | Vb [ si=REFLEXIVE ] | V můžu=can+i | Vc nechat=let+CAUSATIVE@have-done-with(nechat_si) | Vd přeložit=translate | O diplom=diploma | M do=into angličtiny=english ?
      also: P Vb V (Vc (Vd O M) / O Vc Vd M)
      not: nechat přeložit > nechám přeložit @verb-form-after(můžu,INFINITIVE) / nechat přeložím @verb-form-after(nechat,INFINITIVE) / mít přeložit @have-done-with(nechat_si)
    having-things-done.4:
      say: V měl=should | Vb byste=CONDITIONAL+you [ si=REFLEXIVE ] | T před=before zimou=winter | Vc nechat=let+CAUSATIVE@have-done-with(nechat_si) | Vd vyčistit=clean-verb | O komín=chimney .
      also: V Vb Vc (Vd O T) / V Vb (T O Vc-Vd) / T Vb V Vc (Vd O) / O Vb V (T Vc-Vd)
    having-things-done.5:
      say: S paní_Nováková=ms-novak | V nechala=let+PAST+CAUSATIVE@have-done-with(nechat) | M na=for:na konferenci=conference | Vc vytisknout=print | O nové=new brožury=brochure+PLURAL .
      also: S V (M Vc O) / M (S V) Vc O / O M V (S Vc) / S M V Vc O
      not: vytisknout > vytiskla / vytiskne / vytiskly @verb-form-after(nechala,INFINITIVE)
    making-and-letting.1:
      say: S klient=client | O nás=we+ACCUSATIVE | V donutil=make:donutit+CAUSATIVE+PAST@causative-with(donutit) | T třikrát=three+time-occasion | Vc změnit=change | Ob návrh=design .
      also: S O V (T Vc Ob) / S O T V Vc Ob / T O S V Vc Ob / Ob O S V (Vc T)
      not: nás donutil > nám donutil / my donutil @verb-takes-case(donutit,ACCUSATIVE) / donutil nás @clitic-second
    making-and-letting.2:
      say: S [ moje=my ] paní_domácí=landlady | R mi=i+DATIVE | V dovoluje=let:dovolovat@permission-with(dovolovat) | Vc nechávat=keep-store | O kolo=bicycle | P ve=in sklepě=cellar .
      also: S R V (Vc O P) / O R S V Vc P / P R S V Vc O
      not: mi dovoluje > já dovoluje / mnou dovoluje @verb-takes-case(dovolovat,DATIVE) / dovoluje mi @clitic-second
    making-and-letting.3:
      say: S tahle=this:tenhle melodie=melody | O mě=i+ACCUSATIVE | T vždycky=always | V přiměje=make:přimět+CAUSATIVE@causative-with(přimět) | Vc myslet=think | Ob na=on>about [ mou=my ] manželku=wife .
      also: S O V T Vc Ob / T O S V Vc Ob / S O T V Ob Vc
    making-and-letting.4:
      say: V nenechávej=not+let:nechávat+IMPERATIVE@permission-with(nechat) | X [ prosím=please ] | O [ svého=your:svůj ] psa=dog+ACCUSATIVE | Vc kousat=chew | Ob koberec=rug .
      also: X , V O Vc Ob / V O Vc Ob , X / V O X Vc Ob
    making-and-letting.5:
      say: S Sára=sara a=and Omar=omar | T včera=yesterday | V dovolili=let:dovolit+PAST@permission-with(dovolit) | R [ své=their:svůj ] dceři=daughter+DATIVE | Vc ozdobit=decorate | O dort=cake .
      also:
        - S (T V R) Vc O / T (S V R) Vc O / S V R Vc O T
        - Omar a Sára včera dovolili své dceři ozdobit dort.
        - včera Omar a Sára dovolili své dceři ozdobit dort.
      not: dceři > dceru / dcera / dcerou @verb-takes-case(dovolit,DATIVE)
    story.1:
      say: S Omar=omar | Vb si=REFLEXIVE | V nechá=let+CAUSATIVE | M na=for:na školní=school:školní koncert=concert | Vc vyčistit=clean-verb | O svůj=his:svůj jediný=only-adj oblek=suit .
    story.2:
      say: T před=before odchodem=leave:odchod | V dovolí=let:dovolit+he | R dceři=daughter+DATIVE , | L2 aby=so-that | E2 mu=he+DATIVE>his | P2 na=on klíně=lap | V2 jedla=eat | O2 třešně=cherry+PLURAL .
      clauses: 2=O
    story.3:
      say: P na=on saku=jacket | Vb se=REFLEXIVE | E mu=he+DATIVE>his | V@verb-before-new-subject objeví=appear | S@new-subject-last červená=red skvrna=stain | L2 a=and | S2 Sára=sara | O2 ho=he | V2 přiměje=make:přimět+CAUSATIVE | V2c stát=stand | M2 bez_hnutí=still-motionless:bez_hnutí .
      clauses: 2=main
    story.4:
      say: M klidně=calmly | E mu=he+DATIVE | P přes=over:přes skvrnu=stain | V přišpendlí=pin-verb+she | O tulipán=tulip .
    story.5:
      say: P na=on>at koncertě=concert | S jeho=his kolegové=colleague+PLURAL | V říkají=say:říkat , | L2 že=that-clause | T2 nikdy=never | V2 nevypadal=not+look-seem+PAST+he | C2 tak=so-degree elegantně=elegant .
      clauses: 2=O
  questions:
    - Od čeho je ta skvrna? | Od třešní. | Od rajské polévky. | Od červené barvy.
    - Jak Sára problém vyřeší? | Skvrnu zakryje. | Sako vypere. | Půjčí si oblek.

cause-and-effect:
  title: Příčina a následek
  patterns:
    degree-and-result:
      name: Jak silný je účinek
      shape: S V tak C , že S V O
      notes: degree-result-with(tak) fixed-pair(tak,že) clitic-second
      forms:
        - tak slaná, že …
        - tak sebejistě, že …
        - tolik lidí, že …
    growing-together:
      name: Dvě věci, které se mění spolu
      shape:
        - čím M V , tím M V
        - čím C V S , tím C V S
      notes: the-more-with(čím,tím) comparison-first form-needed(COMPARATIVE)
      forms:
        - hodně → čím víc
        - málo → čím méně
        - dlouho → čím déle
        - velký → čím větší
  sentences:
    degree-and-result.1:
      say: S polévka=soup | V byla=be+PAST | C tak=so-degree@degree-result-with(tak) slaná=salty , | L2 že=that-clause | O2 ji=she>it | S2 nikdo=nobody | V2 nemohl=not+can+PAST | V2c jíst=eat .
      also: S V C , L2 O2 (V2 (S2 V2c) / S2 V2c V2)
      not: tak slaná , že > tak slaná , co / tak slaná , jak @fixed-pair(tak,že) / velmi slaná , že @degree-result-with(tak)
    degree-and-result.2:
      say: S mlha=fog | V byla=be+PAST | C tak=so-degree@degree-result-with(tak) hustá=dense , | L2 že=that-clause | V2b jsme=AUXILIARY+we | V2@verb-after-clitics neviděli=not+see+PAST | O2 most=bridge .
      also: (S V C / V C S) , L2 V2b (V2 O2)
      not: že jsme neviděli > že neviděli jsme @clitic-second / co jsme neviděli / jak jsme neviděli @fixed-pair(tak,že)
    degree-and-result.3:
      say: V mluvila=speak+PAST+she | M tak=so-degree@degree-result-with(tak) sebejistě=confidently , | L2 že=that-clause | S2 investoři=investor+PLURAL | V2 věřili=believe+PAST | O2 každému=every slovu=word+DATIVE .
      also: V M , L2 (S2 O2 V2 / V2 S2 O2 / O2 S2 V2)
    degree-and-result.4:
      say: V@verb-before-object byl=be+PAST | S@clitic-second to=it | C tak=so-degree>such@degree-result-with(tak) vyčerpávající=exhausting den=day , | L2 že=that-clause | V2b jsem=AUXILIARY+i | V2@verb-after-clitics usnula=fall-asleep+PAST | T2 u=at večeře=dinner .
      also: (V S) C , L2 V2b (V2 T2)
    degree-and-result.5:
      say: V bylo=be+PAST>exist | S tolik=so-degree+many:tolik@degree-result-with(tolik) kandidátů=candidate+GENITIVE , | L2 že=that-clause | S2 pohovory=job-interview+PLURAL | V2 trvaly=last-verb+PAST | T2 celý=whole>all týden=week .
      also: kandidátů bylo tolik, že pohovory trvaly celý týden.
      not: kandidátů > kandidáti / kandidáty / kandidát @number-takes-form(tolik,GENITIVE)
    growing-together.1:
      say: M2@comparison-first čím=LINKER@the-more-with(čím,tím) víc=more | V2 cvičím=practice-verb+i , | M@comparison-first tím=thus:tím sebejistěji=confidently+COMPARATIVE | V@verb-after-focus mluvím=speak+i .
      also:
        - V M , M2 V2
        - čím víc cvičím, tím mluvím sebejistěji.
      not: tím sebejistěji > tím sebejistě @form-needed(COMPARATIVE) / tak sebejistěji / to sebejistěji @fixed-pair(čím,tím)
    growing-together.2:
      say: C2@comparison-first čím=LINKER@the-more-with(čím,tím) větší=big+COMPARATIVE | V2 je=be | S2 půjčka=loan , | C@comparison-first tím=thus:tím vyšší=high+COMPARATIVE | V@verb-after-focus jsou=be | S měsíční=monthly splátky=payment:splátka+PLURAL .
      also:
        - C2 (V2 S2) , C (V S) / S V C , C2 V2 S2
        - C2 S2 , C S ~V ~V2
        - C2 S2 , C V S ~V2
        - čím je půjčka větší, tím jsou měsíční splátky vyšší.
        - čím je půjčka větší, tím vyšší jsou měsíční splátky.
      not: čím větší > čím velká / čím největší @form-needed(COMPARATIVE) / jak větší @fixed-pair(čím,tím)
    growing-together.3:
      say: M2@comparison-first čím=LINKER@the-more-with(čím,tím) víc=more | V2b si=REFLEXIVE | V2@verb-after-clitics budete=FUTURE+you | V2c mnout=rub | O2 oči=eye+PLURAL , | M@comparison-first tím=thus:tím víc=more | V@verb-after-focus budou=FUTURE+they | Vc svědit=itch .
      also:
        - M2 V2b (V2 O2) V2c , M V Vc
        - čím víc si budete mnout oči, tím budou víc svědit.
        - čím víc si budete mnout oči, tím budou svědit víc.
    growing-together.4:
      say: O2@comparison-first čím=LINKER@the-more-with(čím,tím) méně=less plastu=plastic+GENITIVE | V2 používáme=use+we , | M@comparison-first tím=thus:tím méně=less | V škodíme=harm-verb+we | O životnímu_prostředí=environment+DATIVE .
      also:
        - O2 V2 , M O V / (O V) M , O2 V2
        - čím méně používáme plastu, tím méně škodíme životnímu prostředí.
    growing-together.5:
      say: T2@comparison-first čím=LINKER@the-more-with(čím,tím) déle=long-time+COMPARATIVE | S2 sucho=drought | V2 trvalo=last-verb+PAST , | C@comparison-first tím=thus:tím dražší=expensive+COMPARATIVE | V@verb-after-focus byla=be+PAST>become | S pšenice=wheat .
      also:
        - T2 (S2 V2) , C (V S) / S V C , T2 (S2 V2)
        - čím déle sucho trvalo, tím byla pšenice dražší.
        - čím déle trvalo sucho, tím byla pšenice dražší.
      not: dražší > drahá / nejdražší @form-needed(COMPARATIVE) / drahější @form-of-word(drahý,dražší)
    story.1:
      say: S kočka=cat pana_Silvy=mr-silva+GENITIVE | V vyleze=climb | P na=up:na borovici=pine-tree | M tak=so-degree vysoko=high-adv , | L2 že=that-clause | O2@pronoun-early na=on ni=she>it | S2 nikdo=nobody | V2 nedosáhne=not+reach:dosáhnout .
    story.2:
      say: M2@comparison-first čím=LINKER hlasitěji=loudly+COMPARATIVE | S2 sousedé=neighbor+PLURAL | V2 křičí=shout , | M@comparison-first tím=thus:tím dál=far+COMPARATIVE | V@verb-after-focus leze=crawl+it | P po=along:po větvi=branch .
    story.3:
      say: S Leo=leo | V vyleze=climb | P na=to:na strom=tree , | L2 ale=but | V2 dostane=get>become | O2 takový=such>so-degree strach=fear>scared , | L3 že=that-clause | V3b se=REFLEXIVE | V3@verb-after-clitics nemůže=not+can+he | V3c pohnout=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S kočka=cat | V zívne=yawn , | V2 překročí=step-verb:překročit+over | O2 ho=he | L3 a=and | V3 sleze=descend | M3 na=for:na večeři=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S pan_Silva=mr-silva | V přinese=bring | O žebřík=ladder | L2 a=and | V2 slíbí=promise , | L3 že=that-clause | O3 to=it | V3@verb-after-clitics neřekne=not+tell | R3 žádným=none>any novinářům=journalist+PLURAL+DATIVE .
      clauses: 2=main 3=O2
  questions:
    - Proč se Leo přestane hýbat? | Má strach. | Je zraněný. | Zachytil se mu kabát.
    - Kdo nakonec potřebuje žebřík? | Leo. | Kočka. | Dítě od sousedů.

in-what-order:
  title: V jakém pořadí
  patterns:
    earlier-past:
      name: Co se stalo už předtím
      shape:
        - když S V+l , už jsme V+li O
        - S V+l , že V+l O
      notes: earlier-past-with(už) perfective-for-whole reported-tense-stays
    time-limits:
      name: Kdy něco začíná nebo končí
      shape:
        - jakmile S V , V O
        - V O , dokud S ne+V
      notes: as-soon-as-with(jakmile) until-with(dokud) empty-negative(dokud)
      forms:
        - obdržíme → dokud neobdržíme
        - bude → dokud nebude
  sentences:
    earlier-past.1:
      say: L2 když=when-link | V2b jsem=AUXILIARY+i | V2@verb-after-clitics dorazil=reach+PAST | P2 na=to:na velvyslanectví=embassy , | T už=already@earlier-past-with(už) | V bylo=be+PAST+it | C zavřené=closed>close .
      also: L2 V2b (V2 P2) , (T V) C / (T V) C , L2 V2b (V2 P2)
      not: bylo > bude / je @tense-matches-time / byla @verb-agrees-gender
    earlier-past.2:
      say: S Mia=mia | Vb si=REFLEXIVE | V uvědomila=realize+PAST , | L2 že=that-clause | M2@manner-before-verb špatně=bad:špatně>misunderstand | V2 pochopila=understand:pochopit+PAST>misunderstand@perfective-for-whole | O2 klientovu=client+POSSESSIVE otázku=question .
      clauses: 2=O
      also: S Vb V , L2 (M2 V2 O2)
      not: pochopila > měla pochopila @word-not-needed(měla) / pochopit @form-needed(PAST) / pochopilo @verb-agrees-gender
    earlier-past.3:
      say: L2 když=when-link | V2 dorazil=arrive+PAST | S2 instalatér=plumber , | T už=already@earlier-past-with(už) | Vb jsme=AUXILIARY+we | V@verb-after-clitics měli=have+PAST+RESULTATIVE | O únik_vody=leak-noun | C spravený=fix+PARTICIPLE .
      also: L2 (V2 S2) , (V Vb (T O) C / T Vb V (O C) / O (Vb T) V C) / (V Vb (T O) C / T Vb V (O C) / O (Vb T) V C) , L2 (V2 S2)
    earlier-past.4:
      say: V používala=use+PAST | Vb jsi=AUXILIARY+you | T někdy=ever | O mikroskop=microscope , | L2 než=before:než@before-with(než) | V2b jsi=AUXILIARY+you | V2@verb-after-clitics začala=start+PAST | V2c studovat=study | O2 biologii=biology ?
      also: V Vb O T , L2 V2b V2 V2c O2 / L2 V2b V2 V2c O2 , V Vb T O / V Vb T , L2 V2b V2 V2c O2 , O
    earlier-past.5:
      say: S cestující=passenger+PLURAL | V byli=be+PAST | C rozzuření=furious , | L2 protože=because | S2 jejich=their věci=belongings | V2 zmizely=vanish+PAST@perfective-for-whole .
      also: S V C , L2 V2 S2 / L2 (S2 V2) , (S V) C
      not: zmizely > měly zmizely @word-not-needed(měly) / zmizeli @verb-agrees-gender / zmizet @form-needed(PAST)
    time-limits.1:
      say: V zavolám=call+FUTURE+i | R ti=you+DATIVE , | L2 jakmile=as-soon-as@as-soon-as-with(jakmile) | S2 seminář=seminar | V2 skončí=end-verb+FUTURE .
      also: V R , L2 V2 S2 / L2 (S2 V2) , V R
      not: skončí > bude skončit @future-with(skončí) / skončil @tense-matches-time / skončit @verb-agrees
    time-limits.2:
      say: O@topic-first směs=mixture | M zlehka=gently | V míchej=stir+IMPERATIVE , | L2 dokud=until@until-with(dokud) | V2 nebude=not+be+FUTURE>become@empty-negative(dokud) | C2 hladká=smooth .
      also: (O M V) , L2 V2 C2 / L2 (O V2) C2 , (M V) / L2 V2 C2 , (O M V)
      not: dokud nebude > dokud ne bude @negative-in-verb / do nebude @until-with(dokud) / dokud nebudou @verb-agrees
    time-limits.3:
      say: L2 jakmile=as-soon-as@as-soon-as-with(jakmile) | V2b se=REFLEXIVE | V2@verb-after-clitics objevila=appear+PAST | S2@new-subject-last dirigentka=conductor:dirigentka , | S publikum=audience | V začalo=begin+PAST | Vc tleskat=clap .
      also: L2 V2b (V2 S2) , (S V) Vc / S V Vc , L2 V2b (V2 S2)
    time-limits.4:
      say: V nemůžeme=not+can+we | Vc zahájit=start:zahájit | O projekt=project , | L2 dokud=until | V2 neobdržíme=not+receive+we>receive+we@empty-negative(dokud) | O2 platbu=payment .
      also: (V (Vc O) / O (V Vc)) , L2 (V2 O2) / L2 (V2 O2) , (V (Vc O) / O (V Vc))
      not: neobdržíme > obdržíme @empty-negative(dokud) / nebudeme obdržet @future-with(neobdržíme) / neobdržet @verb-agrees
    time-limits.5:
      say: S chodci=pedestrian+PLURAL | M trpělivě=patiently | V čekali=wait+PAST , | L2 dokud=until | P2 na=on semaforu=traffic-light | V2 nenaskočila=not+appear:naskočit+PAST>become@empty-negative(dokud) | S2@new-subject-last zelená=green .
      also: S (M V) , L2 (P2 V2 S2) / L2 (P2 V2) S2 , S (M V)
    story.1:
      say: S Nina=nina | V pracovala=work+PAST | O na=on diplomové_práci=thesis , | L2 dokud=until | V2b se=REFLEXIVE | E2 jí=she+DATIVE>her | T2 za=at:za úsvitu=dawn | M2 najednou=suddenly | V2 neporouchal=not+break-down+PAST>break-down | S2@new-subject-last notebook=laptop .
    story.2:
      say: T nikdy=never | Vb si=REFLEXIVE | V@verb-after-clitics neudělala=not+make+PAST+she | O zálohu=backup , | L2 a_tak=so:a_tak | M2@manner-before-verb v=in slzách=tear+PLURAL | V2 zavolala=call+PAST+she | R2 Tomovi=tom+DATIVE .
      clauses: 2=main
    story.3:
      say: L2 jakmile=as-soon-as | O2@topic-first tu=that zprávu=news | V2 uslyšel=hear:uslyšet+PAST+he , | V přinesl=bring+PAST+he | R jí=she+DATIVE | O vytištěnou=print+PARTICIPLE kopii=copy .
    story.4:
      say: V zapomněla=forget+PAST+she , | L2 že=that-clause | R2 mu=he+DATIVE | T2 v=on:v neděli=sunday | V2 poslala=send+PAST+she | O2 koncept=draft .
      clauses: 2=O
    story.5:
      say: O@emphasis-first ničemu=nothing+DATIVE | Vb jsem=AUXILIARY+i | V@verb-after-clitics nerozuměl=not+understand+PAST , | L2 ale=but | M2 hrdě=proudly | O2 to=it | V2@verb-after-clitics ukazuju=show:ukazovat+i | R2 každému=every zákazníkovi=customer+DATIVE !
      clauses: 2=main
  questions:
    - Na co Nina zapomněla? | Že Tom má koncept. | Na své heslo. | Na termín zkoušky.
    - Co Tom s diplomovou prací dělá? | Ukazuje ji zákazníkům. | Opravuje v ní chyby. | Píše si na ni recepty.

making-a-case:
  title: Argumentujeme
  patterns:
    adding-a-point:
      name: Přidáváme silnější argument
      shape:
        - S V nejen C , ale i C
        - nejenže V O , ale také V O
      notes: not-only-with(nejen,ale_i) not-only-with(nejenže,ale_také)
    one-or-none:
      name: Jedno ze dvou, nebo ani jedno
      shape:
        - V buď O , nebo O
        - ne+V ani O , ani O
      notes: either-or-with(buď) neither-nor-with(ani) negative-concord(ani)
  sentences:
    adding-a-point.1:
      say: S tento=this byt=apartment | V je=be | C nejen=not+only:nejen@not-only-with(nejen,ale_i) útulný=cozy , | Cb ale=but i=also:i cenově_dostupný=affordable .
      also: tento byt je nejen cenově dostupný, ale i útulný.
      not: nejen útulný , ale i > nejen útulný , a i / nejen útulný , nebo i / jen útulný , ale i @not-only-with(nejen,ale_i)
    adding-a-point.2:
      say: S solární=solar energie=energy | V je=be | C nejen=not+only:nejen@not-only-with(nejen,ale_i) čistší=clean+COMPARATIVE , | Cb ale=but i=also:i levnější=cheap+COMPARATIVE | M než=than uhlí=coal .
      also:
        - solární energie je nejen levnější, ale i čistší než uhlí.
        - solární energie je nejen čistší než uhlí, ale i levnější.
    adding-a-point.3:
      say: L@linker-first nejenže=not+only:nejenže@not-only-with(nejenže,ale_také) | Vb jste=AUXILIARY+you | V@verb-after-clitics odhalila=identify+PAST | O problém=problem , | L2 ale=but | X2@adverb-before-verb také=also | V2b jste=AUXILIARY+you | V2@verb-after-clitics našla=find+PAST | O2 řešení=solution .
      clauses: 2=main
      also:
        - L Vb (V O) , L2 (X2 V2b V2 O2 / V2 V2b X2 O2)
        - L Vb (V O) , L2 X2 V2 O2 ~V2b
      not: nejenže jste odhalila > nejenže odhalila jste @clitic-second / nejenže jste odhalil @form-matches-listener / ne jste odhalila @not-only-with(nejenže,ale_také)
    adding-a-point.4:
      say: S vakcíny=vaccine+PLURAL | V chrání=protect | O nejen=not+only:nejen@not-only-with(nejen,ale_i) naše=our děti=child+PLURAL , | Ob ale=but [ i=also:i ] celou=whole komunitu=community .
      also: vakcíny nejen chrání naše děti, ale i celou komunitu.
      not: ale i celou > ale i celá / ale i celé @adjective-agrees / nebo i celou @not-only-with(nejen,ale_i)
    adding-a-point.5:
      say: V je=be+she | C nejen=not+only:nejen@not-only-with(nejen,ale_i) moje=my kolegyně=colleague:kolegyně , | Cb ale=but i=also:i [ moje=my ] nejbližší=close-adj+SUPERLATIVE přítelkyně=friend:přítelkyně .
    one-or-none.1:
      say: O@topic-first konferenci=conference | V můžeme=can+we | X@fixed-pair(buď,nebo) [ buď=either@either-or-with(buď) ] | Vc odložit=postpone , | L2 nebo=or | O2 [ ji=she>it ] | V2 uspořádat=hold-event | M2 online=online .
      clauses: 2=main
      also: (V X (Vc O) / V O X Vc / X V (Vc O)) , L2 O2 V2 M2 / (O V X V2 / V X V2 O / V O X V2) M2 , L2 O2 Vc
      not: nebo > ani / ale / a @fixed-pair(buď,nebo)
    one-or-none.2:
      say: M@topic-first na=for:na hádku=argument-quarrel | V nemám=not+have+i | O [ ani=neither ] čas=time , ani=nor@negative-concord(ani) energii=energy .
      also:
        - V (O M)
        - na hádku nemám ani energii, ani čas.
        - nemám ani energii, ani čas na hádku.
        - nemám na hádku ani energii, ani čas.
      not: nemám > mám @negative-concord(ani) / ne mám @negative-in-verb / nemít @verb-agrees
    one-or-none.3:
      say: O@topic-first [ svou=your:svůj ] žádost=application | V můžete=can+you | Vc podat=submit | M [ buď=either@either-or-with(buď) ] online=online , nebo=or osobně=in-person .
      also:
        - V (O Vc) M / Vc O V M
        - svou žádost můžete podat buď osobně, nebo online.
        - můžete podat svou žádost buď osobně, nebo online.
        - můžete svou žádost podat buď osobně, nebo online.
        - svou žádost můžete buď podat online, nebo osobně.
    one-or-none.4:
      say: O@topic-first na=to:na mou=my stížnost=complaint | V neodpověděl=not+answer+PAST | S@new-subject-last [ ani=neither ] prodejce=seller , ani=nor@neither-nor-with(ani) výrobce=manufacturer .
      also:
        - S (O V)
        - na mou stížnost neodpověděl ani výrobce, ani prodejce.
        - ani výrobce, ani prodejce neodpověděl na mou stížnost.
        - ani výrobce, ani prodejce na mou stížnost neodpověděl.
      not: neodpověděl > odpověděl @negative-concord(ani) / ne odpověděl @negative-in-verb / neodpověděla @verb-agrees-gender
    one-or-none.5:
      say: L@linker-first buď=either@either-or-with(buď) | V je=be | S tenhle=this:tenhle teploměr=thermometer | C vadný=faulty , | L2 nebo=or | V2 máš=have+you | O2 vysokou=high horečku=fever .
      clauses: 2=main
      also: (L S V C / S V L C / L V C S) , L2 V2 O2 / L V2 O2 , L2 (V (S C) / S V C)
    story.1:
      say: S Tomův=tom+POSSESSIVE nový=new dezert=dessert | V obsahuje=contain | O nejen=not+only:nejen broskve=peach+PLURAL , | Ob ale=but i=also:i olivy=olive+PLURAL .
    story.2:
      say: S ani=neither Mia=mia , ani=nor Leo=leo | V nedokážou=not+can:dokázat | Vc sníst=eat:sníst | O víc=more než=than jednu=one lžíci=spoonful .
    story.3:
      say: X upřímně_řečeno=frankly , | V musíš=must+you | Xb@fixed-pair(buď,nebo) buď=either | Vc změnit=change | O recept=recipe , | L2 nebo=or | V2b si=REFLEXIVE | V2@verb-after-clitics najít=find | O2 odvážnější=brave+COMPARATIVE přátele=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: S trochu=slightly uražený=offended Tom=tom | V přidá=add | O kapku=some:kapka octa=vinegar | L2 a=and | V2 podává=serve | O2 dezert=dessert | C2 jako=as salát=salad .
      clauses: 2=main
    story.5:
      say: S přátelé=friend+PLURAL | O všechno=everything | V snědí=eat:sníst | L2 a=and | V2 nazvou=call-name | O2 ho=he | C2 géniem=genius+INSTRUMENTAL .
      clauses: 2=main
  questions:
    - Co Tom do jídla přidá? | Ocet. | Med. | Smetanu.
    - Co Mia a Leo salátu říkají? | Moc jim chutná. | Je příliš kyselý. | Je příliš sladký.

adding-detail:
  title: Přidáváme podrobnosti
  patterns:
    owner-or-place:
      name: Popis podle vlastníka nebo místa
      shape:
        - V O , jehož S V
        - V O , kde V O
      notes: whose-with(jehož) where-clause-with(kde) relative-word-first
      forms:
        - muž, jehož dcera
        - žena, jejíž dcera
        - lidé, jejichž dcera
    extra-information:
      name: Informace dodaná mimochodem
      shape: S , který V C , V O
      notes: extra-information relative-word-form relative-after-noun
      forms:
        - soused, který
        - paní, která
        - látka, kterou
        - Káhira, kde
  sentences:
    owner-or-place.1:
      say: V mám=have+i | O kolegyni=colleague:kolegyně , | S2 jejíž=whose-link+FEMININE@whose-with(jejíž) dcera=daughter | V2 hraje=play-music | O2 na=on violoncello=cello .
      clauses: 2=in-O
      also: V O , S2 O2 V2
      not: jejíž > jehož / jejichž @word-agrees-with(jejíž,kolegyně) / čí @word-for-this-sense(jejíž,čí)
    owner-or-place.2:
      say: S tohle=this:tenhle | V je=be | C [ ta=that ] chalupa=cottage , | P2 kde=where-link@where-clause-with(kde) | V2b jsme=AUXILIARY+we | M2 spolu=together | V2@verb-before-object strávili=spend-time+PAST | O2 [ své=our:svůj ] první=first léto=summer .
      clauses: 2=in-C
      also: S V C , P2 V2b V2 (M2 O2)
    owner-or-place.3:
      say: S cestující=passenger+PLURAL , | S2 jejichž=whose-link+PLURAL@whose-with(jejichž) lety=flight+PLURAL | V2 byly=be+PAST | V2c zrušeny=cancel+PASSIVE , | V obdrží=receive+FUTURE | O odškodnění=compensation .
      clauses: 2=in-S
      also: O V S , S2 V2 V2c
      not: jejichž > čí @word-for-this-sense(jejichž,čí) / kteří / kterým @whose-with(jejichž)
    owner-or-place.4:
      say: V znáte=know:znát+you | O [ nějaké=some ] místo=place , | P2 kde=where-link@where-clause-with(kde) | V2b si=REFLEXIVE | V2@verb-after-clitics můžu=can+i | V2c půjčit=borrow>rent-verb | O2 skútr=scooter ?
      clauses: 2=in-O
      also: V O , P2 V2b V2 O2 V2c
      not: kde > kam @word-for-this-sense(kde,kam) / které / že @where-clause-with(kde)
    owner-or-place.5:
      say: S Leo=leo | V vyzpovídal=interview-verb+PAST | O autora=author , | S2 jehož=whose-link+MASCULINE@whose-with(jehož) první=first román=novel | V2b se=REFLEXIVE | V2 stal=become+PAST | C2 bestsellerem=bestseller .
      clauses: 2=in-O
      not: jehož > jejíž / jejichž @word-agrees-with(jehož,autor) / čí @word-for-this-sense(jehož,čí)
    extra-information.1:
      say: S [ můj=my ] soused=neighbor , | S2 který=RELATIVE@extra-information | V2 je=be | C2 inženýr=engineer v_důchodu=retired , | E mi=i+DATIVE>my | V opravil=repair+PAST | O dalekohled=telescope .
      clauses: 2=in-S
      also:
        - O E V S , S2 V2 C2
        - soused, který je inženýr v důchodu, opravil můj dalekohled.
      not: který > kdo @word-for-this-sense(který,kdo) / kterého / která @relative-word-form
    extra-information.2:
      say: S starý=old mlýn=mill , | S2 který=RELATIVE@extra-information | V2 byl=be+PAST | T2 [ celá=whole>for ] desetiletí=decade+PLURAL | C2 prázdný=empty , | V je=be | T dnes=today>now | C muzeem=museum+INSTRUMENTAL .
      clauses: 2=in-S
      also: S , S2 (V2 (T2 C2) / T2 V2 C2) , (V T) C / T V S , S2 V2 (T2 C2) , C
    extra-information.3:
      say: S paní_Nováková=ms-novak , | S2 která=RELATIVE@extra-information | T2 zřídka=seldom | O2 někoho=someone>anyone | V2 chválí=praise , | V nazvala=call-name+PAST | O mou=my skicu=sketch | C mistrovským_dílem=masterpiece+INSTRUMENTAL .
      clauses: 2=in-S
      also: S , S2 (T2 O2 V2) , (V O) C
      not: která > který / kterou @relative-word-form / kdo @word-for-this-sense(která,kdo)
    extra-information.4:
      say: S tato=this látka=fabric , | O2 kterou=RELATIVE+ACCUSATIVE@extra-information | V2b jsem=AUXILIARY+i | V2@verb-after-clitics koupil=buy+PAST | P2 v=in Indii=india , | V byla=be+PAST | Vc barvena=dye+PASSIVE | M ručně=by+hand:ručně .
      clauses: 2=in-S
      also: S , O2 V2b (V2 P2) , V (Vc M)
      not: kterou > která / který / které @relative-word-form
    extra-information.5:
      say: S Leo=leo | Vb se=REFLEXIVE | T často=often | V vrací=return:vracet_se | P do=to Káhiry=cairo , | P2 kde=where-link@extra-information | T2 kdysi=once-formerly | V2 studoval=study+PAST+he | O2 žurnalistiku=journalism .
      clauses: 2=in-P
      also: (S Vb (T V) / T Vb S V) P , P2 (T2 V2) O2 / P , P2 T2 V2 O2 , Vb S (T V)
    story.1:
      say: S Mia=mia , | S2 která=RELATIVE | V2 zbožňuje=adore | O2 staré=old knihy=book+PLURAL , | V najde=find | P na=on>at trhu=market | Pb v=in jedné=one z=of nich=they | O fotografii=photo:fotografie .
      clauses: 2=in-S
    story.2:
      say: V@verb-before-new-subject je=be>show | P na=on ní=she>it | S mladá=young žena=woman | Pb na=on verandě=porch domu=house , | P2 kde=where-link | V2 bydlí=live:bydlet | S2 pan_Silva=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | V přinese=bring | O fotografii=photo:fotografie | R panu_Silvovi=mr-silva+DATIVE , | S2 který=RELATIVE | O2@pronoun-early na=on>at ni=she>it | M2 mlčky=silently>silence | V2 hledí=gaze .
      clauses: 2=in-R
    story.4:
      say: S to=this:to | V je=be | C moje=my žena=wife:žena , | O2 jejíž=whose-link oblíbenou=favorite knihu=book | V2b jsem=AUXILIARY+i | T2 před=ago čtyřiceti=forty lety=year+PLURAL | R2 někomu=someone+DATIVE | V2@focus-last půjčil=lend+PAST .
      clauses: 2=in-C
    story.5:
      say: T druhý=second>next den=day ráno=morning | V najde=find+he | O tu=that knihu=book | P na=on své=his:svůj verandě=porch | M i=also:i se=with vzkazem=note od=from:od Mii=mia .
  questions:
    - Co se s knihou kdysi stalo? | Pan Silva ji půjčil. | Jeho žena ji prodala. | Vzal ji zloděj.
    - Co najde pan Silva druhý den ráno? | Oblíbenou knihu své ženy. | Další fotografii. | Starý dopis.

decisions:
  title: Rozhodnutí
  patterns:
    action-left-out:
      name: Místo něčeho nebo bez něčeho
      shape:
        - místo abych V+l O , V O
        - V O , aniž by V+l O
      notes: instead-with(místo_aby) without-doing-with(aniž) single-negative(aniž)
      forms:
        - místo abych, místo abychom, místo aby
        - aniž bych, aniž bys, aniž by
    preferring-an-action:
      name: Čemu dáváme přednost
      shape:
        - raději bych V+l , než V+l
        - S raději V O , než aby V+l
      notes: preference-with(raději) than-with(než)
      forms: rád, ráda, rádi → raději
  sentences:
    action-left-out.1:
      say: L2 místo=instead-of@instead-with(místo_aby) abych=so-that+i>i | V2b [ si=REFLEXIVE ] | V2 koupila=buy | O2 nový=new notebook=laptop , | V opravila=repair+PAST | Vb jsem=AUXILIARY+i | O [ ten=that ] starý=old .
      also:
        - V Vb O , L2 V2b V2 O2
        - opravila jsem ten starý notebook, místo abych si koupila nový.
        - místo abych si koupila nový, opravila jsem ten starý notebook.
        - místo abych koupila nový notebook, opravila jsem si ten starý.
        - opravila jsem si ten starý notebook, místo abych koupila nový.
      not: koupila > koupit / koupím @verb-form-after(abych,PARTICIPLE) / koupil @form-matches-speaker
    action-left-out.2:
      say: V podepsal=sign+PAST+he | O nájemní_smlouvu=lease , | L2 aniž=without:aniž@without-doing-with(aniž) | V2b [ by=CONDITIONAL ] se=REFLEXIVE | V2 poradil=consult | O2 s=with právníkem=lawyer .
      also: (V O) , L2 V2b (V2 O2) / L2 V2b V2 O2 , V O
      not: aniž by se poradil > bez by se poradil @word-for-this-sense(aniž,bez) / aniž by se poradit @verb-form-after(by,PARTICIPLE) / aniž se by poradil @clitic-cluster
    action-left-out.3:
      say: V měli=should | Vb bychom=CONDITIONAL+we | Vc spolupracovat=cooperate , | L2 místo=instead-of@instead-with(místo_aby) abychom=so-that+we>we | V2b se=REFLEXIVE | M2 [ navzájem=each-other ] | V2 obviňovali=blame .
      also: V Vb Vc , L2 V2b V2 M2 / L2 V2b (M2 V2) , V Vb Vc
    action-left-out.4:
      say: V rozumíš=understand+you | O tomuhle=this:tenhle filmu=movie+DATIVE , | L2 aniž=without:aniž@without-doing-with(aniž) | V2b bys=CONDITIONAL+you | V2@verb-after-clitics četl=read | O2 titulky=subtitle+PLURAL ?
      also: (O V) , L2 V2b (V2 O2) / L2 V2b V2 O2 , V O
      not: aniž bys četl > bez číst @word-for-this-sense(aniž,bez) / aniž četl bys @clitic-second / aniž bys číst @verb-form-after(bys,PARTICIPLE)
    action-left-out.5:
      say: L2 místo=instead-of@instead-with(místo_aby) aby=so-that+they>they | O2@topic-first [ svůj=their:svůj ] klavír=piano | V2 prodali=sell , | V darovali=donate+PAST+they | O ho=it:on | R škole=school+DATIVE .
      also: L2 V2 O2 , V O R / (O2 V) R , L2 O V2 / V R O2 , L2 O V2
    preferring-an-action.1:
      say: M@comment-first raději=prefer:raději@preference-with(raději) | Vb bych=CONDITIONAL+i | V@verb-after-clitics šla=go>walk | Mb pěšky=walk , | L2 než=than | V2 jela=take-transport | M2 přeplněným=crowded autobusem=bus .
      also: (V Vb (M Mb) / M Vb (V Mb)) , L2 (V2 M2)
      not: než > jako / že / od @than-with(než)
    preferring-an-action.2:
      say: V@verb-first-no-subject chceš=want+you | M raději=prefer:raději@preference-with(raději) | Vc krájet=chop | O cibuli=onion , | L2 nebo=or | V2 loupat=peel | O2 brambory=potato+PLURAL ?
      clauses: 2=main
      also: (M V Vc O / V Vc M O) , L2 V2 O2 / (V M) V2 O2 , L2 Vc O
    preferring-an-action.3:
      say: S mnoho=many zaměstnanců=employee+GENITIVE | M raději=prefer:raději@preference-with(raději) | V pracuje=work | P doma=at+home:doma , | L2 než=than aby=so-that>than | T2 každý=every den=day | V2 dojíždělo=commute .
      also: S (M V P) , L2 (T2 V2) / L2 S (T2 V2) , (M V) P / L2 (T2 V2) , S (M V) P
      not: než aby > jako aby / že aby / od aby @than-with(než)
    preferring-an-action.4:
      say: M@comment-first raději=prefer:raději@preference-with(raději) | Vb bychom=CONDITIONAL+we | V@verb-after-clitics přišli=lose:přijít_o | O o=lose:přijít_o+PART peníze=money , | L2 než=than | L2b abychom=so-that+we>we | V2 klamali=deceive | O2 [ své=our:svůj ] klienty=client+PLURAL .
      also:
        - (M Vb V O / V Vb M O) , L2 L2b (V2 O2) / L2 L2b (V2 O2) , (M Vb V O / V Vb M O)
        - (M Vb V O / V Vb M O) , L2 (V2 O2) ~L2b
      not: raději bychom přišli > raději přišli bychom @clitic-second / raději bychom přijít @verb-form-after(bychom,PARTICIPLE) / raději bychom přišel @verb-agrees
    preferring-an-action.5:
      say: S Sára=sara | O@topic-before-comment problémy=problem+PLURAL | M raději=prefer:raději@preference-with(raději) | V řeší=solve , | L2 než=than aby=so-that>than | V2b si=REFLEXIVE | O2@topic-before-comment na=on>about ně=they | V2 stěžovala=complain .
      also:
        - (S (O M V) / O S M V) , L2 V2b (O2 V2)
        - L2 V2b O2 V2 , S (O M V)
    story.1:
      say: S prestižní=prestigious nemocnice=hospital v=in Kanadě=canada | V nabídne=offer | R Sáře=sara+DATIVE | O dobře_placené=well-paid místo=place>job ředitelky=director:ředitelka .
    story.2:
      say: L2 místo=instead-of aby=so-that+she>she | V2 slavila=celebrate , | V zametá=sweep+she | O terasu=terrace , | L3 aniž=without:aniž | V3b by=CONDITIONAL | V3@verb-after-clitics řekla=say | O3 slovo=word .
    story.3:
      say: X upřímně_řečeno=frankly , | M@comment-first raději=prefer:raději | Vb bych=CONDITIONAL+i | V@verb-after-clitics léčila=treat-medically | O pacienty=patient+PLURAL , | L2 než=than | T2 celý=whole>all den=day | V2 seděla=sit | P2 na=on>in poradách=meeting+PLURAL .
    story.4:
      say: L tak=then:tak | V zůstaňme=stay+IMPERATIVE+we | P ve=in městě=town , | P2 kde=where-link | V2 jsi=be+you | C2 šťastná=happy .
      clauses: 2=in-P
    story.5:
      say: E Sáře=sara+DATIVE | Vb se=REFLEXIVE | V@verb-after-clitics uleví=relieved:ulevit_se | L2 a=and | S2 Omar=omar | V2 přizná=confess , | L3 že=that-clause | X3 stejně=anyway | V3 ztratil=lose+PAST+he | O3 jejich=their pasy=passport+PLURAL .
      clauses: 2=main 3=O2
  questions:
    - Proč Sára to místo nechce? | Raději léčí pacienty. | Plat je nízký. | V Kanadě je příliš chladno.
    - Co Omar přizná? | Že ztratil pasy. | Že koupil letenky. | Že se bojí létat.

in-a-meeting:
  title: Na poradě
  patterns:
    said-or-believed:
      name: Co se říká nebo soudí
      shape:
        - S V prý C
        - V se , že S V
      notes: hearsay-with(prý) hearsay-with(říká_se) clitic-second
      forms:
        - říkat → říká se
        - očekávat → očekává se
        - odhadovat → odhaduje se
    recommending-and-insisting:
      name: Doporučujeme a trváme na svém
      shape:
        - V , abyste V+l O
        - S trvá na tom , aby S V+l
      notes: ask-someone-with(aby) demand-takes-form(CONDITIONAL) person-ending-on(aby)
      forms: abych, abys, aby, abychom, abyste, aby
  sentences:
    said-or-believed.1:
      say: S nová=new ředitelka=director:ředitelka | V je=be | X prý=EVIDENTIAL>say@hearsay-with(prý) | C velmi=very náročná=demanding .
      also: S X V C / X (V S) C
    said-or-believed.2:
      say: V očekává=expect@hearsay-with(očekává_se) | Vb se=REFLEXIVE+IMPERSONAL , | L2 že=that-clause | S2 naše=our zisky=profit+PLURAL | T2 příští=next rok=year | M2 výrazně=significantly | V2 vzrostou=rise+FUTURE .
      clauses: 2=S
      also: V Vb , L2 (S2 (T2 M2 V2) / T2 (S2 M2 V2)) / T2 Vb V , L2 S2 M2 V2
      not: očekává se > se očekává @clitic-second / očekávají se / očekávat se @fixed-expression(očekává_se)
    said-or-believed.3:
      say: V předpokládá=believe:předpokládat@hearsay-with(předpokládá_se) | Vb se=REFLEXIVE+IMPERSONAL , | L2 že=that-clause | O2@topic-first požár=fire-blaze | V2 způsobil=cause+PAST | S2@new-subject-last vadný=faulty kabel=cable .
      clauses: 2=S
      also: V Vb , L2 S2 V2 O2
      not: předpokládá se > se předpokládá @clitic-second / je předpokládá / předpokládají se @fixed-expression(předpokládá_se)
    said-or-believed.4:
      say: S obě=both>two korporace=corporation+PLURAL | X údajně=EVIDENTIAL>report-verb@hearsay-with(údajně) | V plánují=plan-verb | O fúzi=merger .
      also: S V X O / X (S V) O / O X V S / S X O V
    said-or-believed.5:
      say: V odhaduje=estimate@hearsay-with(odhaduje_se) | Vb se=REFLEXIVE+IMPERSONAL , | L2 že=that-clause | S2 projekt=project | V2 potrvá=take-time+FUTURE | T2 deset=ten>decade let=year>decade .
      clauses: 2=S
      also: V Vb , L2 V2 S2 T2
      not: odhaduje se > se odhaduje @clitic-second / je odhaduje / odhadují se @fixed-expression(odhaduje_se)
    recommending-and-insisting.1:
      say: V doporučuji=recommend+i , | L2 abyste=so-that+you>that-clause+you@ask-someone-with(aby) | V2b [ si=REFLEXIVE ] | V2 udělala=make | O2 zálohu=backup [ svých=your:svůj ] dat=data+GENITIVE .
      clauses: 2=O
      not: udělala > uděláte / udělá @verb-form-after(abyste,PARTICIPLE) / udělal @form-matches-listener
    recommending-and-insisting.2:
      say: S paní_Nováková=ms-novak | V trvá=insist | O na=on tom=it>insist@fixed-expression(trvat_na_tom) , | L2 aby=so-that>that-clause@demand-takes-form(CONDITIONAL) | V2 byl=be | S2 každý=every zaměstnanec=employee | C2 dochvilný=punctual .
      also: S V O , L2 S2 V2 C2 / S V O , L2 C2 V2 S2
      not: byl > je / být / bude @verb-form-after(aby,PARTICIPLE)
    recommending-and-insisting.3:
      say: V navrhuji=suggest+i , | L2 abychom=so-that+we>that-clause+we@person-ending-on(aby) | V2 odložili=postpone | O2 reklamní=advertising:reklamní kampaň=campaign | T2 na=to:na>until jaro=spring .
      clauses: 2=O
      also: V , L2 (O2 V2 T2)
    recommending-and-insisting.4:
      say: S dělníci=worker+PLURAL | V požadovali=demand+PAST , | L2 aby=so-that>that-clause@demand-takes-form(CONDITIONAL) | R2 [ jim=they+DATIVE>their ] | S2 firma=company | V2 zvýšila=raise | O2 mzdy=wage+PLURAL .
      clauses: 2=O
      also: S V , L2 R2 (S2 O2 V2 / V2 S2 O2)
      not: zvýšila > zvýší / zvýšit @verb-form-after(aby,PARTICIPLE) / zvýšili @verb-agrees
    recommending-and-insisting.5:
      say: V doporučujete=recommend+you | R [ mi=i+DATIVE ] , | L2 abych=so-that+i>that-clause+i@person-ending-on(aby) | V2 hledal=look-for | O2 jiného=other dodavatele=supplier ?
      clauses: 2=O
    story.1:
      say: S nový=new klient=client , bohatý=wealthy bankéř=banker , | X prý=EVIDENTIAL>say | V nesnáší=hate | O čekání=wait+VERBAL_NOUN .
    story.2:
      say: V trvám=insist+i | O na=on tom=it>insist , | L2 abyste=so-that+you>that-clause+you | P2@place-before-verb tady=here | T2 zítra=tomorrow | V2 byla=be | T2b@focus-last přesně=precisely v=at:v devět=nine hodin=hour>oclock .
    story.3:
      say: S Mia=mia | V dorazí=arrive | T s=with dvacetiminutovým=twenty+minute zpožděním=delay>late-adv | L2 a=and | M2 nervózně=nervously | V2 vstoupí=enter | P2 do=into prázdné=empty zasedací_místnosti=conference-room .
      clauses: 2=main
    story.4:
      say: V přišly=lose:přijít_o+PAST | Vb jsme=AUXILIARY+we | M kvůli=because-of mně=i | O o=lose:přijít_o+PART klienta=client ?
    story.5:
      say: V očekáváme=expect+we | O ho=he | T v=at:v deset=ten , | L2 ale=but | V2 řekla=say+PAST | V2b jsem=AUXILIARY+i | T2 v=at:v devět=nine , | L3 protože=because | O3 vás=you:vy | M3 dobře=well | V3 znám=know:znát+i .
      clauses: 2=main 3=under-2
  questions:
    - Jaké má Mia zpoždění? | Dvacet minut. | Pět minut. | Hodinu.
    - Proč tam klient není? | Schůzka začíná později. | Už odešel. | Ujel mu vlak.

two-sides:
  title: Dvě strany
  patterns:
    contrasting-facts:
      name: Dvě skutečnosti proti sobě
      shape:
        - S V O , kdežto S V O
        - zatímco S V , S V
      notes: whereas-with(kdežto) whereas-with(zatímco) parallel-halves
    despite-obstacles:
      name: Co platí navzdory překážce
      shape:
        - navzdory M V O
        - V , i kdyby S V+l
      notes: despite-with(navzdory) preposition-takes-case(navzdory,DATIVE) even-if-with(i_kdyby)
      forms:
        - déšť → navzdory dešti
        - nezdary → navzdory nezdarům
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V je=be | C optimista=optimist , | L2 kdežto=whereas@whereas-with(kdežto) | S2 jeho=his manželka=wife | V2 [ je=be ] | C2 pesimistka=pessimist:pesimistka .
      clauses: 2=main
      also: S2 V C2 , L2 S V2 C
      not: kdežto > kde / během / přes @whereas-with(kdežto)
    contrasting-facts.2:
      say: S já=i | V mám=have>like | Vc ráda=like+FEMININE | O současnou=contemporary architekturu=architecture , | L2 kdežto=whereas@whereas-with(kdežto) | S2 [ můj=my ] starší_bratr=older-brother | V2 dává_přednost=prefer | O2 středověkým=medieval hradům=castle+PLURAL+DATIVE .
      clauses: 2=main
      also:
        - S2 V2 O2 , L2 S V Vc O
        - V Vc O , L2 S2 V2 O2 ~S
    contrasting-facts.3:
      say: S městská=urban populace=population | V roste=grow , | L2 zatímco=whereas:zatímco@whereas-with(zatímco) | S2 venkovská=rural [ populace=population ] | V2 klesá=shrink:klesat .
      also: L2 S V , S2 V2 / L2 S2 V2 , S V / S2 V2 , L2 S V
      not: zatímco > během @word-for-this-sense(zatímco,během) / mezi / proti @whereas-with(zatímco)
    contrasting-facts.4:
      say: S ty=you | V máš=have | O pevný=fixed plat=salary , | L2 kdežto=whereas@whereas-with(kdežto) | S2 můj=my příjem=income | V2b se=REFLEXIVE | T2 každý=every měsíc=month | V2 mění=change-intransitive .
      clauses: 2=main
      also:
        - S V O , L2 S2 V2b V2 T2 / S2 V2b (T2 V2) , L2 S V O
        - V O , L2 S2 V2b (T2 V2) ~S
    contrasting-facts.5:
      say: S sovy=owl+PLURAL | T obvykle=usually | V loví=hunt | Tb@focus-last v=at:v noci=night , | L2 zatímco=whereas:zatímco@whereas-with(zatímco) | S2 orli=eagle+PLURAL | V2 [ loví=hunt ] | T2@focus-last ve=in dne=daytime .
      also:
        - S V T Tb , L2 S2 V2 T2 / L2 S (T V) Tb , S2 V2 T2
        - S2 V T2 , L2 S (T V2) Tb / L2 S2 V T2 , S (T V2) Tb
      not: zatímco > kdy / mezi / proti @whereas-with(zatímco)
    despite-obstacles.1:
      say: M navzdory=despite@despite-with(navzdory) silnému=heavy-intense dešti=rain+DATIVE | V dokončila=finish+PAST+she | O [ svůj=her:svůj ] první=first maraton=marathon .
      also: (M V O)
      not: silnému dešti > silný déšť / silného deště / silným deštěm @preposition-takes-case(navzdory,DATIVE)
    despite-obstacles.2:
      say: V budu=FUTURE+i | Vc psát=write | M dál=far+COMPARATIVE>continue , | L2 i_kdyby=even-if:i_kdyby@even-if-with(i_kdyby) | O2@topic-first můj=my román=novel | S2 nikdo=nobody | V2 nevydal=not+publish .
      also: (V (Vc M) / Vc V M / M V Vc) , L2 (O2 (S2 V2) / S2 (O2 V2)) / L2 (O2 (S2 V2) / S2 (O2 V2)) , (V (Vc M) / Vc V M / M V Vc)
      not: nevydal > vydal @negative-concord(nikdo) / nevydá / nevydat @verb-form-after(kdyby,PARTICIPLE)
    despite-obstacles.3:
      say: M navzdory=despite@despite-with(navzdory) [ svému=his:svůj ] skromnému=modest-small důchodu=pension+DATIVE | T vždycky=always | Mb štědře=generously | V pomáhá=help:pomáhat+he | O [ svým=his:svůj ] sousedům=neighbor+PLURAL+DATIVE .
      also: M (T Mb V O) / (T (Mb V O) / O T (Mb V)) M
    despite-obstacles.4:
      say: V musíte=must+you-plural | Vc dodržovat=obey:dodržovat | O pravidla=rule+PLURAL , | L2 i_když=even-if@even-if-with(i_když) | V2b se=REFLEXIVE | V2@verb-after-clitics zdají=seem+they | C2 absurdní=absurd .
      also: (O V) Vc , L2 V2b V2 C2 / L2 V2b V2 C2 , (V (Vc O) / O V Vc)
    despite-obstacles.5:
      say: M navzdory=despite@despite-with(navzdory) několika=several nezdarům=setback+PLURAL+DATIVE | V jsme=be+we | Mb ohledně=with-regard-to>about výsledku=outcome | T stále=still:stále | C optimističtí=optimistic .
      also: M (V (Mb T-C) / V T Mb C / T V (C Mb)) / (V (Mb T-C) / T V (C Mb) / Mb V T C) M / Mb V M T C
      not: nezdarům > nezdary / nezdarů / nezdarech @preposition-takes-case(navzdory,DATIVE)
    story.1:
      say: S Nina=nina | V chce=want | Vc pozorovat=watch:pozorovat | O hvězdy=star+PLURAL , | L2 kdežto=whereas | S2 Leo=leo | V2 chce=want | V2c zůstat=stay | P2 u=at>next-to krbu=fireplace .
      clauses: 2=main
    story.2:
      say: P na=up:na ten=that kopec=hill | V půjdu=go+FUTURE+i , | L2 i_kdybych=even-if:i_kdyby+i | V2 musela=must | V2c jít=go | M2 sama=alone .
    story.3:
      say: M navzdory=despite ledovému=icy větru=wind | E jí=she+DATIVE>her | S Leo=leo | V nese=carry | O dalekohled=telescope | L2 a=and | T2@frequency-before-verb neustále=constantly | V2 reptá=grumble .
      clauses: 2=main
    story.4:
      say: P na=on>at vrcholu=top | Vb se=REFLEXIVE | V@verb-after-clitics podívá=look:podívat_se+he | M dalekohledem=telescope+through | L2 a=and | M2 úžasem=amazement+INSTRUMENTAL | V2 zalapá_po_dechu=gasp .
      clauses: 2=main
    story.5:
      say: T o=by:o dvě=two hodiny=hour později=later | V chce=want | S Nina=nina | M zoufale=desperately | P domů=home:domů , | L2 kdežto=whereas | S2 Leo=leo | V2 odmítá=refuse:odmítat | V2c odejít=leave .
      clauses: 2=main
  questions:
    - Co dělá Leo cestou nahoru? | Nese dalekohled. | Zpívá písničku. | Fotografuje.
    - Kdo chce nakonec domů? | Nina. | Leo. | Oba.
