imagining:
  title: Zamišljanje
  patterns:
    unreal-condition:
      name: Zamišljanje drukčije situacije
      shape:
        - da S V , S bi V
        - kad bi S V , S bi V
      notes: unreal-condition-with(da) unreal-result-with(bih) clitic-second
      forms:
        - da imam = kad bih imala
        - bih, bi, bi, bismo, biste, bi
    making-wishes:
      name: Izricanje želje
      shape:
        - volio bih da V
        - da bar V
      notes: wish-with(volio_bih_da) verb-form-after(da,PRESENT)
  sentences:
    unreal-condition.1:
      say: L2 da=if:da@unreal-condition-with(da) | V2 imam=have+i | O2 više=more vremena=time , | V naučila=learn | Vc bih=CONDITIONAL+i@unreal-result-with(bih) | O još=more:još>other jedan=one jezik=language .
      also:
        - V Vc O L2 V2 O2
        - L2 V2 O2 , O Vc V
      not: naučila bih > bih naučila @clitic-second / naučila sam @unreal-result-with(bih) / naučio bih @form-matches-speaker
    unreal-condition.2:
      say: O što=what | Vc bi=CONDITIONAL+you@unreal-result-with(bi) | V radio=do | L2 da=if:da@unreal-condition-with(da) | V2 si=be+you | C2 milijunaš=millionaire ?
      also: L2 V2 C2 , O Vc V
      not: bi radio > radio bi @clitic-second / bi raditi @auxiliary-forms-tense(bi,CONDITIONAL) / bi radila @form-matches-listener
    unreal-condition.3:
      say: L2 da=if:da@unreal-condition-with(da) | V2 su=be | E2c nam=we+DATIVE>our | S2 plaće=salary | C2 veće=big+COMPARATIVE>high , | V kupili=buy | Vc bismo=CONDITIONAL+we | O veći=big+COMPARATIVE stan=apartment .
      also: L2 V2 E2c C2 S2 , V Vc O / V Vc O L2 V2 E2c (S2 C2)
      not: kupili bismo > bismo kupili @clitic-second / kupili smo @unreal-result-with(bismo) / kupili bih @verb-agrees
    unreal-condition.4:
      say: S biciklisti=cyclist | Vc bi=CONDITIONAL@unreal-result-with(bi) se=REFLEXIVE | V osjećali=feel:osjećati_se | C sigurnije=safe+COMPARATIVE | L2 da=if:da | S2 ovaj=this tunel=tunnel | V2 ima=have | O2 bolju=good+COMPARATIVE rasvjetu=lighting .
      also: S Vc C V L2 S2 V2 O2 / L2 S2 V2 O2 , S Vc (V C)
    unreal-condition.5:
      say: L2 kad=when-link>if@unreal-condition-with(kad_bi) | V2c bi=CONDITIONAL | S2 pčele=bee | V2 nestale=disappear , | S mnoge=many:mnogi biljne=plant:biljni vrste=species | Vc ne=not bi=CONDITIONAL | V preživjele=survive .
      also: L2 V2c (S2 V2) , (S Vc-V) / S Vc V L2 V2c (S2 V2)
    making-wishes.1:
      say: V volio=like>wish@wish-with(volio_bih_da) | Vc bih=CONDITIONAL+i | L2 da=that-clause | T2 ujutro=in+morning:ujutro | V2 imam=have+i | O2 više=more energije=energy .
      clauses: 2=O
      also: V Vc L2 V2 (O2 T2) / T2 Vc V L2 V2 O2
      not: volio bih > bih volio @clitic-second / voljela bih @form-matches-speaker / volim bih @auxiliary-forms-tense(bih,CONDITIONAL)
    making-wishes.2:
      say: V voljela=like>wish@wish-with(voljela_bih_da) | Vc bih=CONDITIONAL+i | L2 da=that-clause | S2 [ moja=my ] cimerica=roommate:cimerica | V2 ne=not hrče=snore | M2 tako=so-degree glasno=loudly .
      clauses: 2=O
      also: V Vc L2 S2 M2 V2
      not: hrče > hrkati / hrkala @verb-form-after(da,PRESENT) / hrčem @verb-agrees
    making-wishes.3:
      say: S Sara=sara | Vc bi=CONDITIONAL | V voljela=like>wish@wish-with(voljela_bi_da) | L2 da=that-clause | E2c joj=she+DATIVE>her | V2 je=be | S2 raspored=schedule u=in>at bolnici=hospital | C2 fleksibilniji=flexible+COMPARATIVE .
      clauses: 2=O
      also:
        - S Vc V L2 E2c V2 C2 S2
        - Sara bi voljela da joj je u bolnici raspored fleksibilniji.
        - Sara bi voljela da joj je raspored fleksibilniji u bolnici.
      not: joj je > je joj @clitic-cluster / joj biti @verb-form-after(da,PRESENT) / joj @word-needed(je)
    making-wishes.4:
      say: V voljeli=like>wish@wish-with(voljeli_bismo_da) | Vc bismo=CONDITIONAL+we | L2 da=that-clause | V2 možeš=can+you | V2b vidjeti=see | O2 ovu=this dugu=rainbow | M2 s=with nama=we .
      clauses: 2=O
      also: V Vc L2 (V2 (V2b O2 M2) / M2 V2 V2b O2 / O2 V2 (V2b M2))
      not: možeš > moći / mogao @verb-form-after(da,PRESENT) / možete @form-matches-listener
    making-wishes.5:
      say: V poželite=wish:poželjeti+you+POLITE@wish-with(poželjeti_da) [ li=QUESTION ] | T ikad=ever | L2 da=that-clause | V2 živite=live+you+POLITE | P2 u=in mirnom=quiet:miran predgrađu=suburb ?
      clauses: 2=O
    story.1:
      say: M@manner-first umoran=tired i=and potišten=gloomy , | S Tom=tom | V guli=peel | O krumpire=potato | P u=in svojoj=own:svoj>his vrućoj=hot kuhinji=kitchen .
    story.2:
      say: X@particle-first(da_bar) da_bar=wish:da_bar | V@verb-before-object imam=have+i | O jahtu=yacht | M umjesto=instead-of restorana=restaurant .
    story.3:
      say: L2 da=if:da | V2 imaš=have+you | O2 jahtu=yacht , | O što=what | Vc bi=CONDITIONAL+you | V radio=do | T cijeli=whole>all dan=day ?
    story.4:
      say: V otplovio=sail | Vc bih=CONDITIONAL+i | P na=on>to neki=some:neki otok=island | L2 i=and | R2 mještanima=villager | V2 kuhao=cook | O2 riblji=fish:riblji paprikaš=stew .
      clauses: 2=main
    story.5:
      say: X čestitam=congratulations , | T upravo=just | Vc si=AUXILIARY+you | V otvorio=open | O još=more:još>other jedan=one restoran=restaurant !
  questions:
    - Što Tom radi dok sanjari? | Guli krumpire. | Pere posuđe. | Peče kruh.
    - Što bi Tom radio na otoku? | Kuhao bi ljudima. | Spavao bi na plaži. | Gradio bi kuću.

regrets:
  title: Žaljenje
  patterns:
    unreal-past:
      name: Zamišljanje drukčije prošlosti
      shape: da je S V , S bi V
      notes: unreal-past-with(da) verb-form-after(da,PERFECT) unreal-result-with(bi)
      forms:
        - da sam krenula, stigla bih
        - da nisam krenula, ne bih stigla
    past-mistakes:
      name: Što je trebalo učiniti
      shape:
        - trebao sam V O
        - nisam trebao V O
      notes: should-have-with(trebao_sam) verb-form-after(trebati,INFINITIVE) verb-agrees-gender
  sentences:
    unreal-past.1:
      say: L2 da=if:da@unreal-past-with(da) | V2c sam=AUXILIARY+i | V2 krenula=leave:krenuti | T2 ranije=early+COMPARATIVE , | V stigla=arrive>catch-transport | Vc bih=CONDITIONAL+i | O na=on vlak=train .
      also: L2 V2c T2 V2 , V Vc O / V Vc O L2 V2c (V2 T2)
      not: stigla bih > bih stigla @clitic-second / stigla sam @unreal-result-with(bih) / stigao bih @form-matches-speaker
    unreal-past.2:
      say: L2 da=if:da@unreal-past-with(da) | V2c si=AUXILIARY+you | V2 slijedio=follow | O2 recept=recipe , | S palačinke=pancake | Vc ne=not bi=CONDITIONAL | V zagorjele=burn-intransitive .
      also: L2 V2c V2 O2 , Vc (S V) / S Vc V L2 V2c V2 O2
      not: ne bi > bi ne @word-before-word(ne,bi) / neće @unreal-result-with(bi) / ne bih @verb-agrees
    unreal-past.3:
      say: V stigli=arrive | Vc bismo=CONDITIONAL+we | T prije=before>soon | L2 da=if:da@unreal-past-with(da) | V2c smo=AUXILIARY+we | V2 odabrali=choose | O2 drugi=other put=route .
      also: T Vc V L2 V2c V2 O2 / L2 V2c V2 O2 , (V Vc T / T Vc V)
    unreal-past.4:
      say: L2 da=if:da@unreal-past-with(da) | S2 helikopter=helicopter | V2c nije=not+AUXILIARY | V2 došao=come , | S mornari=sailor | Vc bi=CONDITIONAL se=REFLEXIVE | V utopili=drown .
      also:
        - L2 V2c (V2 S2) , S Vc V / S Vc V L2 (S2 V2c-V2)
        - S Vc V L2 V2c S2 V2 / L2 (S2 V2c-V2) , V Vc S
      not: bi se utopili > se bi utopili @clitic-cluster / bi se utopiti @auxiliary-forms-tense(bi,CONDITIONAL) / će se utopili @unreal-result-with(bi)
    unreal-past.5:
      say: Vc bi=CONDITIONAL li=QUESTION | V dala_otkaz=resign+she | L2 da=if:da@unreal-past-with(da) | O2c ju=she | V2c je=AUXILIARY | S2 poslodavac=employer | M2 više=more | V2 plaćao=pay:plaćati ?
      also:
        - Vc V L2 O2c V2c S2 V2 M2 / L2 O2c V2c S2 (M2 V2) , Vc V
        - Vc V L2 O2c V2c M2 V2 S2
    past-mistakes.1:
      say: V trebao=should+PAST@should-have-with(trebao_sam) | Vc sam=AUXILIARY+i | M@adverb-before-verb pažljivije=carefully+COMPARATIVE | Vb pročitati=read:pročitati | O ugovor=contract .
      also: V Vc (M Vb O) / O Vc V (M Vb) / M Vc V Vb O
      not: pročitati > pročitao / pročitam / pročitan @verb-form-after(trebati,INFINITIVE)
    past-mistakes.2:
      say: V trebali=should+PAST@should-have-with(trebali_ste) | Vc ste=AUXILIARY+you+POLITE se=REFLEXIVE | Vb posavjetovati=consult | M s=with liječnikom=doctor | T prije=before uzimanja=take-medicine:uzimati+VERBAL_NOUN ovog=this lijeka=medication .
      also:
        - V Vc (T Vb-M) / T (V Vc) Vb M
        - V Vc (T M-Vb) / T V Vc M Vb / M Vc V Vb T
        - trebali ste posavjetovati se s liječnikom prije uzimanja ovog lijeka.
        - prije uzimanja ovog lijeka trebali ste posavjetovati se s liječnikom.
      not: ste se > se ste @clitic-cluster / ste @reflexive-verb(se) / si se @form-matches-listener
    past-mistakes.3:
      say: Vc nismo=not+AUXILIARY+we | V trebali=should+PAST@should-have-with(nismo_trebali) | Vb potrošiti=spend | O svu=all ušteđevinu=savings | M na=on namještaj=furniture .
      also:
        - Vc V (Vb O M) / Vc O V Vb M
        - O Vc V Vb M / M Vc V Vb O
    past-mistakes.4:
      say: S proizvođač=manufacturer | Vc je=AUXILIARY | V trebao=should+PAST@should-have-with(trebao_je) | Vb upozoriti=warn | O kupce=customer | Ob na=on>about neispravne=faulty kabele=cable .
      also:
        - S Vc (V O) Vb Ob
        - S Vc V Vb Ob O / O Vc S V Vb Ob / Ob (S Vc) V Vb O
      not: je trebao upozoriti > trebao upozoriti @word-needed(je) / je trebala upozoriti @verb-agrees-gender / je trebao upozorio @verb-form-after(trebati,INFINITIVE)
    past-mistakes.5:
      say: Vc jesam=AUXILIARY+i [ li=QUESTION ] | V trebala=should+PAST@should-have-with(trebala_sam) | M@adverb-before-verb mirnije=calmly+COMPARATIVE | Vb reagirati=respond | O na=on>to njezinu=her kritiku=criticism ?
      also: Vc V (M Vb O) / Vc O V (M Vb)
    story.1:
      say: S gospodin_Silva=mr-silva | V vraća=return:vraćati_se | Vc se=REFLEXIVE | P s=from:s dugog=long putovanja=trip | L2 i=and | V2 zatječe=find:zatjecati | O2 svoj=own:svoj>his vrt=garden | C2 pun=full korova=weed .
      clauses: 2=main
    story.2:
      say: X žao_mi_je=sorry:žao_mi_je , | Vc nisam=not+AUXILIARY+i | V smio=may-allowed+PAST>should | Vb zapustiti=neglect | O vaš=your:vaš+POLITE vrt=garden .
    story.3:
      say: T tada=then:tada | P iza=behind živice=hedge | V otkriju=discover+they | O golemu=enormous bundevu=pumpkin .
    story.4:
      say: L2 da=if:da | V2c sam=AUXILIARY+i | V2 bio=be+PAST | P2 ovdje=here , | V iščupao=remove:iščupati | Vc bih=CONDITIONAL+i | O ovu=this biljku=plant | M zajedno=together s=with korovom=weed .
    story.5:
      say: S bundeva=pumpkin | V osvaja=win:osvajati | O nagradu=prize , | L2 a=and:a | S2 Omar=omar | O2c se=self | T2 sada=now | M2 ponosno=proudly | V2 naziva=call-name:nazivati | C2 vrtlarom=gardener+INSTRUMENTAL .
      clauses: 2=main
  questions:
    - Gdje raste bundeva? | Iza živice. | Pokraj ulaza. | Ispod klupe.
    - Zašto je bundeva preživjela? | Omar je zapustio vrt. | Omar ju je svaki dan zalijevao. | Gospodin Silva ju je pokrio.

getting-things-done:
  title: Obavljanje poslova
  patterns:
    having-things-done:
      name: Dati da se što učini
      shape:
        - dao sam V O
        - S će dati V O
      notes: have-done-with(dati) verb-form-after(dati,INFINITIVE)
      forms: popravio sam → dao sam popraviti
    making-and-letting:
      name: Natjerati koga ili mu dopustiti
      shape:
        - S tjera O da V
        - S dopušta R da V
      notes: causative-with(natjerati) permission-with(dopustiti) verb-takes-case(dopustiti,DATIVE)
  sentences:
    having-things-done.1:
      say: V dao=give>CAUSATIVE@have-done-with(dati) | Vc sam=AUXILIARY+i | Vb popraviti=repair | O laptop=laptop | P u=in>at trgovini=store blizu=near tržnice=market .
      also:
        - V Vc O Vb P / O Vc V Vb P / P (V Vc) Vb O
        - V Vc (P Vb) O / O Vc P V Vb
      not: popraviti > popravio / popravim @verb-form-after(dati,INFINITIVE) / da popraviti @word-not-needed(da)
    having-things-done.2:
      say: T sljedeći=next tjedan=week | V dat/dati=give>CAUSATIVE@have-done-with(dati) | Vc ćemo=FUTURE+we | Vb oličiti=paint | O strop=ceiling u=in kuhinji=kitchen .
      also:
        - V Vc (T Vb-O) / O V Vc Vb T
        - sljedeći tjedan ćemo dati oličiti strop u kuhinji.
        - sljedeći ćemo tjedan dati oličiti strop u kuhinji.
        - strop u kuhinji ćemo dati oličiti sljedeći tjedan.
        - V Vc Vb T O / T V Vc O Vb / V Vc O Vb T
        - strop u kuhinji ćemo sljedeći tjedan dati oličiti.
    having-things-done.3:
      say: P gdje=where | V@verb-after-question-word mogu=can+i | Vb dati=give>CAUSATIVE@have-done-with(dati) prevesti=translate | O [ svoju=own:svoj>my ] diplomu=diploma | M na=on>into engleski=english ?
      also:
        - P V O Vb M / P V Vb M O
        - gdje mogu dati svoju diplomu prevesti na engleski?
        - gdje mogu prevesti svoju diplomu na engleski?
        - gdje mogu svoju diplomu prevesti na engleski?
      not: prevesti > prevedem / prevela @verb-form-after(dati,INFINITIVE) / da prevesti @word-not-needed(da)
    having-things-done.4:
      say: V trebali=should | Vc biste=CONDITIONAL+you+POLITE | Vb dati=give>CAUSATIVE@have-done-with(dati) očistiti=clean-verb | O dimnjak=chimney | T prije=before zime=winter .
      also:
        - V Vc (Vb O T) / T (V Vc) Vb O / O Vc (T V-Vb)
        - trebali biste dati dimnjak očistiti prije zime.
    having-things-done.5:
      say: S gospođa_Novak=ms-novak | V dala=give>CAUSATIVE@have-done-with(dati) | Vc je=AUXILIARY | Vb tiskati=print | O nove=new brošure=brochure | M za=for konferenciju=conference .
      also:
        - S (V Vc) (M Vb-O) / S (Vc M) V Vb O / M Vc S V Vb O
        - S (V Vc) O Vb M / O M V Vc Vb S
      not: tiskati > tiskala / tiska @verb-form-after(dati,INFINITIVE) / da tiskati @word-not-needed(da)
    making-and-letting.1:
      say: S klijent=client | Oc nas=we | Vc je=AUXILIARY | V natjerao=CAUSATIVE@causative-with(natjerati) | L2 da=that-clause | T2 tri=three puta=time-occasion | V2 promijenimo=change+we | O2 dizajn=design .
      clauses: 2=O
      also: S Oc Vc V L2 (T2 V2 O2) / S Oc Vc T2 V L2 V2 O2
      not: nas je > nas @word-needed(je) / nam je @verb-takes-case(natjerati,ACCUSATIVE) / nas su @verb-agrees
    making-and-letting.2:
      say: S stanodavka=landlady | Rc mi=i+DATIVE | V dopušta=let:dopuštati@permission-with(dopuštati) | L2 da=that-clause | V2 držim=keep-store+i | O2 bicikl=bicycle | P2 u=in podrumu=cellar .
      clauses: 2=O
      also: S Rc V L2 (V2 O2 P2)
      not: mi dopušta > me dopušta / ja dopušta @verb-takes-case(dopuštati,DATIVE) / mi dopuštam @verb-agrees
    making-and-letting.3:
      say: S ova=this melodija=melody | T uvijek=always | Oc me=i@clitic-cluster | V navede=CAUSATIVE@causative-with(navesti) | L2 da=that-clause | V2 pomislim=think:pomisliti+i | O2 na=on>about [ svoju=own:svoj>my ] suprugu=wife .
      clauses: 2=O
      also:
        - (S Oc T / T Oc S) V L2 V2 O2
        - ova me melodija uvijek navede da pomislim na svoju suprugu.
    making-and-letting.4:
      say: X [ molim_te=please:molim_te ] , | V ne=not daj=give+IMPERATIVE>let@permission-with(dati) | R [ svom=own:svoj>your ] psu=dog+DATIVE | L2 da=that-clause | V2 žvače=chew | O2 tepih=rug .
      clauses: 2=O
      also: V R L2 V2 O2 , X / V , X , R L2 V2 O2 / V R , X , L2 V2 O2
    making-and-letting.5:
      say: S Sara=sara i=and Omar=omar | Vc su=AUXILIARY | T jučer=yesterday | V dopustili=let@permission-with(dopustiti) | R [ svojoj=own:svoj>their ] kćeri=daughter+DATIVE | L2 da=that-clause | V2 ukrasi=decorate | O2 tortu=cake .
      clauses: 2=O
      also:
        - (S (Vc T) / T Vc S) (V R) L2 V2 O2 / S (V Vc) (T R) L2 V2 O2
        - S Vc (T V R) L2 V2 O2 / T S V Vc R L2 V2 O2
      not: ukrasi > ukrasila / ukrašena @verb-form-after(da,PRESENT) / bi ukrasi @word-not-needed(bi)
    story.1:
      say: S Omar=omar | M za=for školski=school:školski koncert=concert | V daje=give:davati>CAUSATIVE | Vb očistiti=clean-verb | O svoje=own:svoj>his jedino=only-adj odijelo=suit .
    story.2:
      say: T prije=before odlaska=leave:odlazak | V dopušta=let:dopuštati+he | R kćeri=daughter | L2 da=that-clause | E2c mu=he+DATIVE>his | P2 u=in>on krilu=lap | V2 jede=eat | O2 trešnje=cherry .
      clauses: 2=O
    story.3:
      say: P na=on sakou=jacket:sako | Vc se=REFLEXIVE | V@verb-before-new-subject pojavi=appear | S@new-subject-last crvena=red mrlja=stain | L2 i=and | S2 Sara=sara | O2c ga=he | V2 natjera=CAUSATIVE | L3 da=that-clause | V3 stoji=stand | M3 mirno=still-motionless .
      clauses: 2=main 3=O2
    story.4:
      say: S ona=she | M smireno=calmly:smireno | V pribode=pin-verb | O tulipan=tulip | P preko=across>over mrlje=stain .
    story.5:
      say: P na=on>at koncertu=concert | Rc mu=he+DATIVE>his | S kolege=colleague | V kažu=say:kazati | L2 da=that-clause | T2 nikad=never | V2c nije=not+AUXILIARY | V2 izgledao=look-seem+he | C2 tako=so-degree elegantno=elegant .
      clauses: 2=O
  questions:
    - Od čega je mrlja? | Od trešanja. | Od juhe od rajčice. | Od crvene boje.
    - Kako Sara rješava problem? | Sakrije mrlju. | Opere sako. | Posudi odijelo.

cause-and-effect:
  title: Uzrok i posljedica
  patterns:
    degree-and-result:
      name: Koliko je jak učinak
      shape:
        - S je tako C da S V
        - S V toliko O da S V
      notes: degree-result-with(tako) fixed-pair(tako,da)
    growing-together:
      name: Dvije stvari koje se mijenjaju zajedno
      shape:
        - što više V , to više V
        - što je S C , to je S C
      notes: the-more-with(što,to) form-needed(COMPARATIVE)
  sentences:
    degree-and-result.1:
      say: S juha=soup | Vc je=AUXILIARY | V bila=be+PAST | C tako=so-degree@degree-result-with(tako) slana=salty | L2 da=that-clause | O2c je=she>it | S2 nitko=nobody | V2c nije=not+AUXILIARY | V2 mogao=can | V2b jesti=eat .
      also:
        - S Vc V C L2 O2c V2c V2 V2b S2
        - S Vc V C L2 O2c V2c (S2 V2) V2b / C Vc V S L2 O2c S2 V2c V2 V2b
        - tako je slana bila juha da je nitko nije mogao jesti.
      not: nitko nije mogao > nitko mogao @negative-concord(nitko) / nitko ne mogao @past-negation-with(nije) / nitko nije mogli @verb-agrees
    degree-and-result.2:
      say: S magla=fog | Vc je=AUXILIARY | V bila=be+PAST | C tako=so-degree@degree-result-with(tako) gusta=dense | L2 da=that-clause | V2c nismo=not+AUXILIARY+we | V2 mogli=can | V2b vidjeti=see | O2 most=bridge .
      also:
        - S Vc V C L2 O2 V2c V2 V2b
        - (S Vc V C / V Vc C S) L2 V2c V2 (O2 V2b)
        - tako je gusta bila magla da nismo mogli vidjeti most.
      not: tako gusta da > takav gusta da @word-for-this-sense(tako,takav) / tako gusta nego @fixed-pair(tako,da) / tako gusto da @adjective-agrees
    degree-and-result.3:
      say: V govorila=speak+she | Vc je=AUXILIARY | M tako=so-degree@degree-result-with(tako) samouvjereno=confidently | L2 da=that-clause | V2c su=AUXILIARY | S2 ulagači=investor | V2 povjerovali=believe:povjerovati | O2 svakoj=every riječi=word .
      also:
        - M (Vc V) L2 V2c S2 V2 O2
        - tako je samouvjereno govorila da su ulagači povjerovali svakoj riječi.
        - V Vc M L2 V2c S2 O2 V2
    degree-and-result.4:
      say: S dan=day | Vc je=AUXILIARY | V bio=be+PAST | C tako=so-degree>such@degree-result-with(tako) naporan=exhausting | L2 da=that-clause | V2c sam=AUXILIARY+i | V2 zaspala=fall-asleep | T2 za=at:za večerom=dinner .
      also:
        - (S Vc V C / V Vc C S) L2 V2c (V2 T2)
        - tako je naporan bio dan da sam zaspala za večerom.
      not: da sam zaspala > da zaspala sam @clitic-second / nego sam zaspala @fixed-pair(tako,da) / da sam zaspao @form-matches-speaker
    degree-and-result.5:
      say: V bilo=be+PAST>exist | Vc je=AUXILIARY | O toliko=so-degree:toliko+many@degree-result-with(toliko) kandidata=candidate+GENITIVE | L2 da=that-clause | V2c su=AUXILIARY | S2 razgovori=job-interview:razgovor | V2 trajali=last-verb | T2 cijeli=whole>all tjedan=week .
      also:
        - (V Vc O / O Vc V) L2 V2c S2 (V2 T2)
        - kandidata je bilo toliko da su razgovori trajali cijeli tjedan.
        - toliko je bilo kandidata da su razgovori trajali cijeli tjedan.
        - toliko je kandidata bilo da su razgovori trajali cijeli tjedan.
    growing-together.1:
      say: L2 što=as:što@the-more-with(što,to) | M2@comparison-first više=more | V2 vježbam=practice-verb+i , | L@correlative-opens-main(to) [ to=that ] | M@comparison-first samouvjerenije=confidently+COMPARATIVE | V govorim=speak+i .
      also: L2 M2 V2 , L V M / V L M L2 M2 V2
      not: što više > što mnogo @form-needed(COMPARATIVE) / da više / nego više @fixed-pair(što,to)
    growing-together.2:
      say: L2 što=as:što@the-more-with(što,to) | V2 je=be | S2 kredit=loan | C2 veći=big+COMPARATIVE , | L@correlative-opens-main(to) to=that | V su=be | S mjesečne=monthly rate=payment:rata | C više=high+COMPARATIVE .
      also:
        - L2 V2 (S2 C2) , (L V (S C) / S V C / C V S) ~L
        - što je kredit veći, mjesečne su rate više.
        - što je veći kredit, mjesečne su rate više.
      not: veći > velik / najveći @form-needed(COMPARATIVE) / veća @adjective-agrees
    growing-together.3:
      say: L2 što=as:što@the-more-with(što,to) | M2@comparison-first više=more | V2 trljate=rub+you+POLITE | O2 oči=eye , | L@correlative-opens-main(to) to=that | Vb će=FUTURE+they | Oc vas=you+POLITE | M više=more | V@verb-after-clitics svrbjeti=itch .
      also:
        - L2 M2 V2 O2 , (M Vb Oc V / L Vb Oc V M) ~L
        - L2 M2 (V2 O2) , L (M Vb-Oc) V
        - L2 M2 V2 , L Vb Oc (O2 M-V)
    growing-together.4:
      say: L2 što=as:što@the-more-with(što,to) | O2@comparison-first manje=less plastike=plastic | V2 koristimo=use+we , | L@correlative-opens-main(to) [ to=that ] | M@comparison-first manje=less | V štetimo=harm-verb+we | O okolišu=environment+DATIVE .
      also:
        - što manje koristimo plastike, to manje štetimo okolišu.
        - L2 O2 V2 , L M O V
    growing-together.5:
      say: L2 što=as:što@the-more-with(što,to) | V2c je=AUXILIARY | S2 suša=drought | T2 dulje=long-time+COMPARATIVE | V2 trajala=last-verb , | L@correlative-opens-main(to) to=that | Vc je=AUXILIARY | S pšenica=wheat | V postajala=become:postajati | C skuplja=expensive+COMPARATIVE .
      also:
        - L2 V2c (S2 (T2 V2) / T2 (S2 V2)) , (L Vc (S (V C) / C V S) / S Vc V C) ~L
        - L2 V2c (S2 (T2 V2) / T2 (S2 V2)) , (L C Vc (V S) / C Vc (V S)) ~L
      not: skuplja > skupa @form-needed(COMPARATIVE) / skuplji / skuplje @adjective-agrees
    story.1:
      say: S mačka=cat gospodina_Silve=mr-silva+GENITIVE | V popne=climb | Vc se=REFLEXIVE | M tako=so-degree visoko=high-adv | P na=on>up bor=pine-tree | L2 da=that-clause | O2c je=she>it | S2 nitko=nobody | V2 ne=not može=can | V2b dohvatiti=reach:dohvatiti .
    story.2:
      say: L2 što=as:što | S2 susjedi=neighbor | M2 glasnije=loudly+COMPARATIVE | V2 viču=shout , | L@correlative-opens-main(to) to=that | S ona=she>it | M dalje=far+COMPARATIVE | V puže=crawl | P po=along:po grani=branch .
    story.3:
      say: S Leo=leo | Vc se=REFLEXIVE | V popne=climb | P na=on stablo=tree , | L2 ali=but | V2c se=REFLEXIVE | M2 toliko=so-degree:toliko | V2 uplaši=scared:uplašiti_se | L3 da=that-clause | V3c se=REFLEXIVE | V3 ne=not može=can+he | V3b pomaknuti=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S mačka=cat | V zijevne=yawn:zijevnuti , | V2 prijeđe=cross:prijeći>step-verb | P2 preko=across>over njega=he | L3 i=and | V3 siđe=descend | P3 na=on>for večeru=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S gospodin_Silva=mr-silva | V donese=bring | O ljestve=ladder | L2 i=and | V2 obeća=promise | L3 da=that-clause | V3c neće=not+FUTURE | V3 reći=tell | R3 nijednom=none>any novinaru=journalist .
      clauses: 2=main 3=O2
  questions:
    - Zašto se Leo više ne miče? | Uplašio se. | Ozlijedio se. | Zapeo mu je kaput.
    - Komu na kraju trebaju ljestve? | Leu. | Mački. | Susjedovu djetetu.

in-what-order:
  title: Kojim redom
  patterns:
    earlier-past:
      name: Što se dogodilo još prije
      shape:
        - kad je S V , S je već V
        - već smo bili V O
      notes: earlier-past-with(već) auxiliary-forms-tense(bio_sam,PAST_PERFECT)
      forms: zaustavili smo → bili smo zaustavili
    time-limits:
      name: Kad što počinje ili završava
      shape:
        - S V čim S V
        - S V dok S ne V
      notes: as-soon-as-with(čim) until-with(dok_ne) empty-negative(dok)
  sentences:
    earlier-past.1:
      say: L2 kad=when-link | V2c sam=AUXILIARY+i | V2 stigao=reach | P2 do=to:do veleposlanstva=embassy , | T već=already@earlier-past-with(već) | Vc je=AUXILIARY | V bilo=be+PAST+it | C zatvoreno=closed>close .
      also: L2 V2c V2 P2 , V Vc T C / T Vc V C L2 V2c V2 P2
      not: je bilo > bilo @word-needed(je) / je bila @verb-agrees-gender / će biti @tense-matches-time
    earlier-past.2:
      say: S Mia=mia | Vc je=AUXILIARY | V uvidjela=realize:uvidjeti | L2 da=that-clause | V2c je=AUXILIARY@reported-tense-stays | V2 pogrešno_shvatila=misunderstand+she | O2 klijentovo=client+POSSESSIVE pitanje=question .
      clauses: 2=O
      also: S Vc V L2 V2c O2 V2
    earlier-past.3:
      say: L2 kad=when-link | V2c je=AUXILIARY | V2 stigao=arrive | S2 vodoinstalater=plumber , | T već=already | Vc smo=AUXILIARY+we | V [ bili=PAST_PERFECT@earlier-past-with(bili_smo) ] zaustavili=stop:zaustaviti>fix | O curenje=leak-noun .
      also: L2 V2c (V2 S2) , (T Vc V O / O Vc T V) / (T Vc V O / O Vc T V) L2 V2c (V2 S2)
      not: smo bili zaustavili > bili zaustavili @word-needed(smo) / smo bili zaustaviti @auxiliary-forms-tense(bili_smo,PAST_PERFECT) / smo bio zaustavili @verb-agrees
    earlier-past.4:
      say: Vc jesi=AUXILIARY+you [ li=QUESTION ] | T ikad=ever | V koristila=use | O mikroskop=microscope | L2 prije=before@earlier-past-with(prije_nego_što) nego=than [ što=that-clause:što ] | V2c si=AUXILIARY+you | V2 počela=start | V2b studirati=study | O2 biologiju=biology ?
      also: L2 V2c V2 V2b O2 , Vc T V O / Vc (T L2-V2c-V2-V2b-O2) V O / Vc V (T O) L2 V2c V2 V2b O2
    earlier-past.5:
      say: S putnici=passenger | Vc su=AUXILIARY | V bili=be+PAST | C bijesni=furious | L2 jer=because | V2c su=AUXILIARY | E2c im=they+DATIVE>their | V2 nestale=vanish@perfective-for-whole | S2 stvari=belongings .
      also: S Vc V C L2 V2c E2c S2 V2
      not: su im nestale > im su nestale @clitic-cluster / su im nestali @verb-agrees-gender / su im nestati @auxiliary-forms-tense(biti,PERFECT)
    time-limits.1:
      say: V nazvat=call | Vc ću=FUTURE+i | Oc te=you | L2 čim=as-soon-as@as-soon-as-with(čim) | V2 završi=end-verb | S2 seminar=seminar .
      also: V Vc Oc L2 S2 V2 / L2 (V2 S2) , V Vc Oc
      not: završi > će završiti / završiti / završio @verb-form-after(čim,PRESENT)
    time-limits.2:
      say: M lagano=gently | V miješaj=stir+IMPERATIVE | O smjesu=mixture | L2 dok=until:dok@until-with(dok_ne) | V2 ne=not@empty-negative(dok) postane=become+it | C2 glatka=smooth .
      also:
        - (M V O) L2 V2 C2 / L2 V2 C2 , M V O
        - L2 V2 C2 , (M V O)
      not: ne postane > ne postati / neće postati @verb-form-after(dok_ne,PRESENT) / ne postaje @form-needed(PERFECTIVE)
    time-limits.3:
      say: L2 čim=as-soon-as@as-soon-as-with(čim) | V2c se=REFLEXIVE | V2 pojavila=appear | S2 dirigentica=conductor:dirigentica , | S publika=audience | Vc je=AUXILIARY | V počela=begin | Vb pljeskati=clap .
      also:
        - L2 V2c S2 V2 , S Vc V Vb / S Vc V Vb L2 V2c (V2 S2)
        - S Vc , L2 V2c (V2 S2) , V Vb
    time-limits.4:
      say: V ne=not možemo=can+we | Vb započeti=start:započeti | O projekt=project | L2 dok=until:dok@until-with(dok_ne) | V2 ne=not@empty-negative(dok) primimo=receive+we | O2 uplatu=payment .
      also:
        - O V Vb L2 V2 O2 / L2 V2 O2 , (O V-Vb)
        - V O Vb L2 V2 O2
      not: ne primimo > primimo @empty-negative(dok) / ne primiti / nećemo primiti @verb-form-after(dok_ne,PRESENT)
    time-limits.5:
      say: S pješaci=pedestrian | Vc su=AUXILIARY | M strpljivo=patiently | V čekali=wait | L2 dok=until:dok | V2c se=REFLEXIVE | P2 na=on semaforu=traffic-light | V2 nije=not+AUXILIARY@empty-negative(dok) pojavilo=appear>become | S2@new-subject-last zeleno=green .
      also:
        - S Vc (M V) L2 V2c (P2 V2 S2)
        - L2 V2c (P2 V2-S2) , S Vc M V
    story.1:
      say: S Nina=nina | Vc je=AUXILIARY | V radila=work | O na=on diplomskom_radu=thesis | L2 dok=until:dok | E2c joj=she+DATIVE>her | V2c se=REFLEXIVE | T2 u=in>at zoru=dawn | S2 laptop=laptop | M2 odjednom=suddenly | V2 nije=not+AUXILIARY pokvario=break-down .
    story.2:
      say: T nikad=never | Vc nije=not+AUXILIARY | V napravila=make+she | O sigurnosnu_kopiju=backup | L2 pa=so | V2c je=AUXILIARY | M2 u=in suzama=tear | V2 nazvala=call+she | O2 Toma=tom .
      clauses: 2=main
    story.3:
      say: L2 čim=as-soon-as | V2c je=AUXILIARY | V2 čuo=hear+he | O2 vijest=news , | V donio=bring+he | Rc joj=she+DATIVE | Vc je=AUXILIARY | O ispisani=print:ispisati primjerak=copy .
    story.4:
      say: V zaboravila=forget+she | Vc je=AUXILIARY | L2 da=that-clause | R2c mu=he+DATIVE | V2c je=AUXILIARY | T2 u=in>on nedjelju=sunday | V2 poslala=send+she | O2 radnu_verziju=draft .
      clauses: 2=O
    story.5:
      say: O ništa=nothing | Vc nisam=not+AUXILIARY+i | V razumio=understand , | L2 ali=but | O2c ga=he>it | M2 ponosno=proudly | V2 pokazujem=show:pokazivati+i | R2 svakom=every gostu=guest>customer !
      clauses: 2=main
  questions:
    - Što je Nina zaboravila? | Da Tom ima radnu verziju. | Svoju lozinku. | Datum ispita.
    - Što Tom radi s diplomskim radom? | Pokazuje ga gostima. | Ispravlja pogreške u njemu. | Zapisuje recepte po njemu.

making-a-case:
  title: Obrazlaganje
  patterns:
    adding-a-point:
      name: Dodavanje jačeg argumenta
      shape:
        - S nije samo C nego i C
        - ne samo da V nego i V
      notes: not-only-with(ne_samo,nego_i) word-for-this-sense(nego,ali)
    one-or-none:
      name: Jedno od dvoga ili nijedno
      shape:
        - ili … ili …
        - ne V ni … ni …
      notes: either-or-with(ili) neither-nor-with(ni) negative-concord(ni)
  sentences:
    adding-a-point.1:
      say: S ovaj=this stan=apartment | V nije=not+be | C samo=only ugodan=cozy | Cb nego=but-rather>but@not-only-with(ne_samo,nego_i) i=and>also povoljan=affordable .
      also: V S C Cb
      not: nego i > ali i @word-for-this-sense(nego,ali) / nego ni / a i @fixed-pair(ne_samo,nego_i)
    adding-a-point.2:
      say: S solarna=solar energija=energy | V nije=not+be | C samo=only čišća=clean+COMPARATIVE | Cb nego=but-rather>but@not-only-with(ne_samo,nego_i) i=and>also jeftinija=cheap+COMPARATIVE | M od=than:od ugljena=coal .
      also: S V C M Cb
    adding-a-point.3:
      say: L@linker-first ne=not samo=only@not-only-with(ne_samo_da,nego_i) da=that-clause | Vc ste=AUXILIARY+you+POLITE | V utvrdili=identify | O problem=problem | L2 nego=but-rather>but | V2c ste=AUXILIARY+you+POLITE | V2 pronašli=find | X2@particle-before-focus(i) i=and>also | O2 rješenje=solution .
      clauses: 2=main
      also:
        - L Vc V O L2 V2c X2 (V2 O2)
        - L Vc O V L2 V2c X2 (V2 O2)
      not: nego ste pronašli > ali ste pronašli @word-for-this-sense(nego,ali) / nego pronašli ste @clitic-second / nego ste pronaći @auxiliary-forms-tense(biti,PERFECT)
    adding-a-point.4:
      say: S cjepiva=vaccine | V ne=not štite=protect | O samo=only našu=our djecu=child+PLURAL | Ob nego=but-rather>but@not-only-with(ne_samo,nego_i) [ i=and>also ] cijelu=whole zajednicu=community .
      also: cjepiva štite ne samo našu djecu nego i cijelu zajednicu.
      not: nego i > ali i @word-for-this-sense(nego,ali) / nego ni / a i @fixed-pair(ne_samo,nego_i)
    adding-a-point.5:
      say: S [ ona=she ] | V nije=not+be | C samo=only moja=my kolegica=colleague:kolegica | Cb nego=but-rather>but@not-only-with(ne_samo,nego_i) i=and>also najbliža=close-adj+SUPERLATIVE prijateljica=friend:prijateljica .
      also: ona nije samo kolegica nego i moja najbliža prijateljica.
    one-or-none.1:
      say: V možemo=can+we | L [ ili=either@either-or-with(ili) ] | Vb odgoditi=postpone | O konferenciju=conference | L2 ili=or | O2c je=she>it | V2 održati=hold-event | M2 putem_interneta=online .
      clauses: 2=main
      also:
        - (V O) L Vb L2 O2c V2 M2
        - (V O) L Vb L2 V2 M2 ~O2c
        - (L V) Vb O L2 (O2c (V2 M2) / V2 O2c M2)
    one-or-none.2:
      say: V nemam=not+have+i@negative-concord(ni) | O [ ni=neither ] vremena=time ni=nor@neither-nor-with(ni) energije=energy | M za=for svađu=argument-quarrel .
      also:
        - M V O / V M O / O V M
        - nemam ni energije ni vremena za svađu.
        - za svađu nemam ni energije ni vremena.
      not: nemam > imam @negative-concord(ni) / ne imam / nisam imam @contraction(ne,imam)
    one-or-none.3:
      say: O@topic-first prijavu=application | V možete=can+you+POLITE | Vb predati=submit | M [ ili=either ] putem_interneta=online ili=or@either-or-with(ili) osobno=in-person .
      also:
        - V (Vb O) M
        - prijavu možete predati ili osobno ili putem interneta.
        - možete predati prijavu ili osobno ili putem interneta.
      not: ili osobno > ni osobno / nego osobno / ali osobno @fixed-pair(ili,ili)
    one-or-none.4:
      say: S ni=neither prodavač=seller ni=nor@neither-nor-with(ni) proizvođač=manufacturer | Vc nisu=not+AUXILIARY@negative-concord(ni) | V odgovorili=answer | O na=on moju=my pritužbu=complaint .
      also:
        - O (S Vc-V)
        - ni proizvođač ni prodavač nisu odgovorili na moju pritužbu.
        - Vc V O S
      not: nisu > su @negative-concord(ni) / ne @past-negation-with(nisu) / ne su @contraction(ne,su)
    one-or-none.5:
      say: L ili=either@either-or-with(ili) | V je=be | S ovaj=this toplomjer=thermometer | C neispravan=faulty | L2 ili=or | V2 imaš=have+you | O2 visoku=high temperaturu=fever .
      clauses: 2=main
      also:
        - L V C S L2 V2 O2 / L2 V2 O2 L V S C
        - S V C L2 V2 O2 ~L
        - ovaj je toplomjer neispravan ili imaš visoku temperaturu.
    story.1:
      say: S Tomov=tom+POSSESSIVE novi=new desert=dessert | V ne=not sadržava=contain | O samo=only breskve=peach | Ob nego=but-rather>but i=and>also masline=olive .
    story.2:
      say: S ni=neither Mia=mia ni=nor Leo=leo | V ne=not mogu=can | Vb pojesti=eat:pojesti | O više=more od=than:od jedne=one žlice=spoonful .
    story.3:
      say: X iskreno=frankly , | V moraš=must+you | L ili=either | Vb promijeniti=change | O recept=recipe | L2 ili=or | V2 pronaći=find | O2 hrabrije=brave+COMPARATIVE prijatelje=friend .
      clauses: 2=main
    story.4:
      say: M@manner-first pomalo=somewhat>slightly uvrijeđen=offended , | S Tom=tom | V doda=add | O malo=a-little>some octa=vinegar | L2 i=and | V2 posluži=serve | O2 desert=dessert | C2 kao=as salatu=salad .
      clauses: 2=main
    story.5:
      say: S prijatelji=friend | O sve=everything | V pojedu=eat:pojesti | L2 i=and | V2 nazovu=call-name | O2c ga=he | C2 genijem=genius+INSTRUMENTAL .
      clauses: 2=main
  questions:
    - Što Tom dodaje u jelo? | Ocat. | Med. | Vrhnje.
    - Što Mia i Leo misle o salati? | Oduševljeni su. | Prekisela je. | Preslatka je.

adding-detail:
  title: Pojedinosti
  patterns:
    owner-or-place:
      name: Opis po vlasniku ili mjestu
      shape:
        - O čiji S V
        - O gdje S V
      notes: whose-with(čiji) possessive-agrees where-clause-with(gdje)
      forms:
        - čiji roman, čija kći, čije dijete
        - kućica gdje = kućica u kojoj
    extra-information:
      name: Usputni podatak
      shape: S , koji V … , V O
      notes: extra-information relative-word-form
  sentences:
    owner-or-place.1:
      say: V imam=have+i | O kolegicu=colleague:kolegica | S2 čija=whose-link@whose-with(čija) kći=daughter | V2 svira=play-music | O2 violončelo=cello .
      clauses: 2=in-O
      not: čija > čiji / čiju @possessive-agrees / koja @whose-with(čija)
    owner-or-place.2:
      say: S ovo=this | V je=be | C kućica=cottage | P2 u=in kojoj=RELATIVE+LOCATIVE>where-link@where-clause-with(u_kojoj) | V2c smo=AUXILIARY+we | M2 zajedno=together | V2 proveli=spend-time | O2 [ svoje=own:svoj>our ] prvo=first ljeto=summer .
      clauses: 2=in-C
      also: S V C P2 V2c (M2 V2 O2)
      not: u kojoj > u koju @location-case(LOCATIVE) / u kojem @relative-word-form / kojoj @word-needed(u)
    owner-or-place.3:
      say: S putnici=passenger | S2 čiji=whose-link@whose-with(čiji) | V2c su=AUXILIARY | S2b letovi=flight | V2 otkazani=cancel+PASSIVE | V dobit=get>receive | Vc će=FUTURE | O odštetu=compensation .
      clauses: 2=in-S
      also: S S2 S2b V2c V2 V Vc O
      not: čiji > čija / čije @possessive-agrees / koji @whose-with(čiji)
    owner-or-place.4:
      say: V znate=know+you+POLITE [ li=QUESTION ] | O [ neko=some:neki ] mjesto=place | P2 gdje=where-link@where-clause-with(gdje) | V2 mogu=can+i | V2b unajmiti=rent-verb | O2 skuter=scooter ?
      clauses: 2=in-O
      also: V P2 V2 V2b O2 ~O
    owner-or-place.5:
      say: S Leo=leo | Vc je=AUXILIARY | V intervjuirao=interview-verb | O autora=author | S2 čiji=whose-link@whose-with(čiji) | V2c je=AUXILIARY | S2b prvi=first roman=novel | V2 postao=become | C2 uspješnica=bestseller .
      clauses: 2=in-O
      also: S Vc V O S2 S2b V2c V2 C2
    extra-information.1:
      say: S moj=my susjed=neighbor , | S2 koji=RELATIVE@extra-information | V2 je=be | C2 umirovljeni=retired inženjer=engineer , | V popravio=repair | Rc mi=i+DATIVE>my | Vc je=AUXILIARY | O teleskop=telescope .
      clauses: 2=in-S
      also:
        - O Rc Vc V S , S2 V2 C2
        - S , C2 , V Rc Vc O ~S2 ~V2
        - susjed, koji je umirovljeni inženjer, popravio mi je teleskop.
        - susjed, koji je umirovljeni inženjer, popravio je moj teleskop.
        - moj mi je susjed, koji je umirovljeni inženjer, popravio teleskop.
        - moj mi je susjed, umirovljeni inženjer, popravio teleskop.
      not: popravio mi je > mi je popravio @clitic-second / popravio je mi @clitic-cluster / popravila mi je @verb-agrees-gender
    extra-information.2:
      say: S stari=old mlin=mill , | S2 koji=RELATIVE@extra-information | V2c je=AUXILIARY | T2 desetljećima=decade+INSTRUMENTAL | V2 bio=be+PAST | C2 prazan=empty , | T sada=now | V je=be@clitic-cluster | C muzej=museum .
      clauses: 2=in-S
      also:
        - S , S2 V2c V2 (C2 T2) , T V C / T V S , S2 V2c T2 V2 C2 , C
        - S , T2 C2 , T V C ~S2 ~V2c ~V2
        - stari je mlin, koji je desetljećima bio prazan, sada muzej.
      not: koji > koja / kojeg @relative-word-form / tko @word-for-this-sense(koji,tko)
    extra-information.3:
      say: S gospođa_Novak=ms-novak , | S2 koja=RELATIVE@extra-information | T2 rijetko=seldom | O2 koga=anyone:tko | V2 hvali=praise , | V nazvala=call-name | Vc je=AUXILIARY | O moju=my skicu=sketch | C remek-djelom=masterpiece+INSTRUMENTAL .
      clauses: 2=in-S
      also:
        - S , S2 T2 (O2 V2) , (V Vc O / O (Vc V)) C
        - gospođa Novak, koja rijetko koga hvali, moju je skicu nazvala remek-djelom.
    extra-information.4:
      say: S ova=this tkanina=fabric , | O2 koju=RELATIVE+ACCUSATIVE@extra-information | V2c sam=AUXILIARY+i | V2 kupio=buy | P2 u=in Indiji=india , | V obojena=dye+PASSIVE | Vc je=AUXILIARY | M ručno=by+hand:ručno .
      clauses: 2=in-S
      also:
        - S , O2 V2c (V2 P2) , (V Vc M / M Vc V)
        - ova je tkanina, koju sam kupio u Indiji, ručno obojena.
        - ova je tkanina, koju sam kupio u Indiji, obojena ručno.
      not: koju > koja / koji / kojoj @relative-word-form
    extra-information.5:
      say: S Leo=leo | Vc se=REFLEXIVE | T često=often | V vraća=return:vraćati_se | P u=to Kairo=cairo , | P2 gdje=where-link@extra-information | V2c je=AUXILIARY | T2 nekad=once-formerly | V2 studirao=study+he | O2 novinarstvo=journalism .
      clauses: 2=in-P
      also: (S Vc (T V) / T Vc S V) P , P2 V2c (T2 V2) O2
    story.1:
      say: S Mia=mia , | S2 koja=RELATIVE | V2 obožava=adore | O2 stare=old knjige=book , | P na=on>at tržnici=market | Pb u=in jednoj=one od=of njih=they | V pronalazi=find:pronalaziti | O fotografiju=photo .
      clauses: 2=in-S
    story.2:
      say: S fotografija=photo>it | V prikazuje=portray>show | O mladu=young ženu=woman | P na=on trijemu=porch kuće=house | P2 u=in kojoj=RELATIVE>where-link | V2 živi=live | S2@new-subject-last gospodin_Silva=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V donosi=bring:donositi | O fotografiju=photo | R gospodinu_Silvi=mr-silva , | S2 koji=RELATIVE | O2c je=she>it | M2 u=in tišini=silence | V2 promatra=gaze .
      clauses: 2=in-R
    story.4:
      say: S ovo=this | V je=be | C moja=my supruga=wife , | O2 čiju=whose-link | V2c sam=AUXILIARY+i | O2b omiljenu=favorite knjigu=book | R2@receiver-before-verb nekomu=someone | V2 posudio=lend | T2 prije=ago četrdeset=forty godina=year .
      clauses: 2=in-C
    story.5:
      say: T sljedećeg=next jutra=morning | P na=on svom=own:svoj>his trijemu=porch | V pronalazi=find:pronalaziti+he | O tu=that knjigu=book | M s=with Mijinom=mia+POSSESSIVE porukom=note .
  questions:
    - Što se bilo dogodilo s knjigom? | Gospodin Silva ju je nekomu posudio. | Njegova ju je supruga prodala. | Ukrao ju je lopov.
    - Što gospodin Silva pronalazi sljedećeg jutra? | Supruginu omiljenu knjigu. | Još jednu fotografiju. | Staro pismo.

decisions:
  title: Odluke
  patterns:
    action-left-out:
      name: Zamijenjena ili izostavljena radnja
      shape:
        - umjesto da V , S V
        - S V a da ne V
      notes: instead-with(umjesto_da) without-doing-with(a_da_ne) verb-form-after(umjesto_da,PRESENT)
    preferring-an-action:
      name: Što bismo radije
      shape:
        - radije bih V nego V
        - S radije V nego da V
      notes: preference-with(radije) fixed-pair(radije,nego)
  sentences:
    action-left-out.1:
      say: L2 umjesto=instead-of@instead-with(umjesto_da) da=that-clause | V2 kupim=buy+i | O2 novi=new laptop=laptop , | V popravila=repair | Vc sam=AUXILIARY+i | O stari=old .
      also:
        - V Vc O L2 V2 O2
        - popravila sam stari laptop umjesto da kupim novi.
        - umjesto da kupim novi, popravila sam stari laptop.
        - L2 V2 O2 , O Vc V
      not: da kupim > kupim @word-needed(da) / da kupiti / da kupila @verb-form-after(umjesto_da,PRESENT)
    action-left-out.2:
      say: V potpisao=sign+he | Vc je=AUXILIARY | O ugovor_o_najmu=lease | L2 a_da=without:a_da_ne@without-doing-with(a_da_ne) | V2c se=REFLEXIVE | V2 nije=not+AUXILIARY posavjetovao=consult | M2 s=with odvjetnikom=lawyer .
      also: O (V Vc) L2 V2c V2 M2
      not: se nije posavjetovao > se posavjetovao @word-needed(nije) / nije posavjetovao se @clitic-second / se nije posavjetovati @auxiliary-forms-tense(biti,PERFECT)
    action-left-out.3:
      say: V trebali=should | Vc bismo=CONDITIONAL+we | Vb surađivati=cooperate | L2 umjesto=instead-of@instead-with(umjesto_da) da=that-clause | V2 okrivljujemo=blame+we | O2 jedni_druge=each-other .
      also: V Vc Vb L2 O2 V2 / L2 (V2 O2) , V Vc Vb
    action-left-out.4:
      say: V možeš=can+you [ li=QUESTION ] | Vb razumjeti=understand | O ovaj=this film=movie | L2 a_da=without:a_da_ne@without-doing-with(a_da_ne) | V2 ne=not čitaš=read+you | O2 titlove=subtitle ?
      also: V O Vb L2 V2 O2
      not: ne čitaš > ne čitati / ne čitao @verb-form-after(a_da,PRESENT) / čitaš ne @negation-before-verb
    action-left-out.5:
      say: L2 umjesto=instead-of@instead-with(umjesto_da) da=that-clause | V2 prodaju=sell+they | O2 [ svoj=own:svoj>their ] klavir=piano , | V donirali=donate | Vc su=AUXILIARY+they | Oc ga=he>it | R školi=school+DATIVE .
      also:
        - (V Vc (O2 R) / O2 Vc V R) L2 Oc V2 / L2 Oc V2 , (O2 Vc V / V Vc O2) R
        - L2 V2 O2 , R Vc Oc V
    preferring-an-action.1:
      say: M radije=gladly+COMPARATIVE>prefer@preference-with(radije) | Vc bih=CONDITIONAL+i | V pješačila=walk:pješačiti | L2 nego=than | V2c se=REFLEXIVE | V2 vozila=take-transport | M2 prepunim=crowded autobusom=bus .
      also: M Vc V L2 V2c M2 V2
      not: radije bih pješačila > rado bih pješačila @fixed-pair(radije,nego) / bih radije pješačila @clitic-second / radije bih pješačiti @auxiliary-forms-tense(bih,CONDITIONAL)
    preferring-an-action.2:
      say: Vc bi=CONDITIONAL+you li=QUESTION | M radije=gladly+COMPARATIVE>prefer@preference-with(radije) | V sjeckala=chop | O luk=onion | L2 ili=or | V2 gulila=peel | O2 krumpire=potato ?
      clauses: 2=main
      also: Vc M V2 O2 L2 V O
    preferring-an-action.3:
      say: S mnogi=many:mnogi zaposlenici=employee | M radije=gladly+COMPARATIVE>prefer@preference-with(radije) | V rade=work | P od=from:od kuće=house>home | L2 nego=than [ da=that-clause ] | T2 svaki=every dan=day | V2 putuju_na_posao=commute .
      also:
        - S M V P L2 V2 T2
        - S (M P V / V M P) L2 (T2 V2)
    preferring-an-action.4:
      say: M radije=gladly+COMPARATIVE>prefer@preference-with(radije) | Vc bismo=CONDITIONAL+we | V izgubili=lose | O novac=money | L2 nego=than | V2 obmanuli=deceive | O2 [ svoje=own:svoj>our ] klijente=client .
      also: M Vc (O V) L2 (O2 V2)
      not: nego obmanuli > od obmanuli / kao obmanuli @fixed-pair(radije,nego) / nego obmanuo @verb-agrees
    preferring-an-action.5:
      say: S Sara=sara | M radije=gladly+COMPARATIVE>prefer@preference-with(radije) | V rješava=solve | O probleme=problem | L2 nego=than [ da=that-clause ] | V2c se=REFLEXIVE | O2 [ na=on>about njih=they ] | V2 žali=complain .
      also: (S M V O / S O M V) L2 V2c (O2 V2)
      not: radije > rado / najradije / vrlo @fixed-pair(radije,nego)
    story.1:
      say: S ugledna=prestigious bolnica=hospital u=in Kanadi=canada | V nudi=offer:nuditi | R Sari=sara | O dobro_plaćeno=well-paid mjesto=place>job ravnateljice=director:ravnateljica .
    story.2:
      say: L2 umjesto=instead-of da=that-clause | V2 slavi=celebrate , | S ona=she | M bez=without ijedne=any:ijedan riječi=word | V mete=sweep | O terasu=terrace .
    story.3:
      say: X iskreno=frankly , | M radije=gladly+COMPARATIVE>prefer | Vc bih=CONDITIONAL+i | V liječila=treat-medically | O pacijente=patient | L2 nego=than | T2 cijeli=whole>all dan=day | V2 sjedila=sit | P2 na=on>in sastancima=meeting .
    story.4:
      say: L onda=then | V ostanimo=stay+IMPERATIVE+we | P u=in gradu=town | P2 u=in kojem=RELATIVE>where-link | V2 si=be+you | C2 sretna=happy .
      clauses: 2=in-P
    story.5:
      say: E Sari=sara+DATIVE | V lakne=relieved:laknuti , | L2 a=and:a | S2 Omar=omar | V2 prizna=confess | L3 da=that-clause | V3c je=AUXILIARY | X3 ionako=anyway | V3 izgubio=lose+he | O3 njihove=their putovnice=passport .
      clauses: 2=main 3=O2
  questions:
    - Zašto Sara ne želi taj posao? | Radije liječi pacijente. | Plaća je niska. | U Kanadi je prehladno.
    - Što Omar priznaje? | Da je izgubio putovnice. | Da je kupio karte. | Da se boji letenja.

in-a-meeting:
  title: Na sastanku
  patterns:
    said-or-believed:
      name: Što se govori ili vjeruje
      shape:
        - priča se da S V
        - S navodno V
      notes: hearsay-with(priča_se) people-in-general-with(se) that-clause-with(da)
      forms: vjeruje se, očekuje se, procjenjuje se
    recommending-and-insisting:
      name: Preporuke i zahtjevi
      shape:
        - predlažem da V
        - S zahtijeva da S V
      notes: ask-someone-with(da) verb-form-after(da,PRESENT)
      forms: biti → da budem, da budeš, da bude
  sentences:
    said-or-believed.1:
      say: V priča=say:pričati@hearsay-with(priča_se) | Vc se=IMPERSONAL | L2 da=that-clause | V2 je=be | S2 nova=new direktorica=director:direktorica | C2 vrlo=very zahtjevna=demanding .
      clauses: 2=S
      also:
        - S2 V2 , V Vc , C2 ~L2
        - nova je direktorica, priča se, vrlo zahtjevna.
        - pričaju da je nova direktorica vrlo zahtjevna.
      not: priča se > se priča @clitic-second / pričaju se @form-needed(SINGULAR) / pričati se @form-needed(PRESENT)
    said-or-believed.2:
      say: V očekuje=expect@hearsay-with(očekuje_se) | Vc se=IMPERSONAL | L2 da=that-clause | V2c će=FUTURE | S2 naša=our dobit=profit | T2 sljedeće=next godine=year | M2 znatno=significantly | V2 porasti=rise .
      clauses: 2=S
      also:
        - V Vc L2 V2c (S2 T2 M2-V2) / T2 (V Vc) L2 V2c S2 M2 V2
        - V Vc L2 V2c S2 (T2 V2-M2)
        - naša će dobit, očekuje se, sljedeće godine znatno porasti.
    said-or-believed.3:
      say: V vjeruje=believe@hearsay-with(vjeruje_se) | Vc se=IMPERSONAL | L2 da=that-clause | V2c je=AUXILIARY | O2@topic-before-comment požar=fire-blaze | V2 uzrokovao=cause | S2@new-subject-last neispravan=faulty kabel=cable .
      clauses: 2=S
      also:
        - V Vc L2 V2c S2 V2 O2
        - O2 V2c , V Vc , V2 S2 / S2 V2c , V Vc , V2 O2 ~L2
      not: vjeruje se da > se vjeruje da @clitic-second / vjeruje se @word-needed(da) / vjeruju se da @form-needed(SINGULAR)
    said-or-believed.4:
      say: V izvještava=report-verb@hearsay-with(izvještava_se) | Vc se=IMPERSONAL | L2 da=that-clause | S2 dvije=two korporacije=corporation | V2 planiraju=plan-verb | O2 spajanje=merger .
      clauses: 2=S
      also: S2 , V Vc , V2 O2 ~L2
    said-or-believed.5:
      say: V procjenjuje=estimate@hearsay-with(procjenjuje_se) | Vc se=IMPERSONAL | L2 da=that-clause | V2c će=FUTURE | S2 projekt=project | V2 trajati=take-time | T2 [ jedno=one ] desetljeće=decade .
      clauses: 2=S
      also: S2 V2c , V Vc , V2 T2 ~L2
      not: se da će > se će @word-needed(da) / se što će @word-for-this-sense(da,što) / se će da @clitic-second
    recommending-and-insisting.1:
      say: V preporučujem=recommend+i | Rc [ vam=you+POLITE+DATIVE ] | L2 da=that-clause@ask-someone-with(da) | V2 napravite=make+you+POLITE | O2 sigurnosnu_kopiju=backup [ svojih=own:svoj>your ] podataka=data .
      clauses: 2=O
    recommending-and-insisting.2:
      say: S gospođa_Novak=ms-novak | V inzistira=insist | L2 da=that-clause | S2 svaki=every zaposlenik=employee | V2 bude=be+PERFECTIVE@form-of-word(biti,bude) | C2 točan=punctual .
      clauses: 2=O
      not: bude > biti / bio @verb-form-after(da,PRESENT) / budu @verb-agrees
    recommending-and-insisting.3:
      say: V predlažem=suggest:predlagati+i | L2 da=that-clause@verb-form-after(da,PRESENT) | V2 odgodimo=postpone+we | O2 reklamnu=advertising:reklamni kampanju=campaign | T2 do=until proljeća=spring .
      clauses: 2=O
      also: V L2 (V2 O2 T2)
      not: da odgodimo > odgodimo @word-needed(da) / da odgodili / da ćemo odgodimo @verb-form-after(da,PRESENT)
    recommending-and-insisting.4:
      say: S radnici=worker | Vc su=AUXILIARY | V zahtijevali=demand | L2 da=that-clause@ask-someone-with(da) | R2c [ im=they+DATIVE>their ] | S2 tvrtka=company | V2 poveća=raise:povećati | O2 plaće=wage .
      clauses: 2=O
      not: poveća > povećati / povećala @verb-form-after(da,PRESENT) / povećaju @verb-agrees
    recommending-and-insisting.5:
      say: V preporučujete=recommend+you+POLITE [ li=QUESTION ] | Rc [ mi=i+DATIVE ] | L2 da=that-clause@ask-someone-with(da) | V2 potražim=look-for:potražiti+i | O2 drugog=other dobavljača=supplier ?
      clauses: 2=O
    story.1:
      say: V priča=say:pričati | Vc se=IMPERSONAL | L2 da=that-clause | S2 novi=new klijent=client , imućan=wealthy bankar=banker , | V2 mrzi=hate | V2b čekati=wait .
      clauses: 2=S
    story.2:
      say: V inzistiram=insist+i | L2 da=that-clause | T2 sutra=tomorrow | V2 budete=be+PERFECTIVE+you | P2 ovdje=here | T2b točno=precisely u=in>at devet=nine sati=oclock .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V stiže=arrive:stizati | T s=with dvadeset=twenty minuta=minute zakašnjenja=delay:zakašnjenje>late-adv | L2 i=and | M2 nervozno=nervously | V2 ulazi=enter:ulaziti | P2 u=into praznu=empty dvoranu_za_sastanke=conference-room .
      clauses: 2=main
    story.4:
      say: Vc jesmo=AUXILIARY+we li=QUESTION | M zbog=because-of mene=i | V izgubile=lose | O klijenta=client ?
    story.5:
      say: V očekujemo=expect+we | Oc ga=he | T u=in>at deset=ten , | L2 ali=but | V2 rekla=say | V2c sam=AUXILIARY+i | O2 devet=nine | L3 jer=because | O3c vas=you+POLITE | M3 dobro=well | V3 poznajem=know-person+i>know .
      clauses: 2=main 3=under-2
  questions:
    - Koliko Mia kasni? | Dvadeset minuta. | Pet minuta. | Sat vremena.
    - Zašto klijenta nema? | Sastanak počinje poslije. | Već je otišao. | Zakasnio je na vlak.

two-sides:
  title: Dvije strane
  patterns:
    contrasting-facts:
      name: Suprotstavljanje dviju činjenica
      shape: S V , dok S V
      notes: whereas-with(dok) clitic-second
    despite-obstacles:
      name: Što vrijedi unatoč prepreci
      shape:
        - unatoč M S V
        - S V čak i ako S V
      notes: despite-with(unatoč) preposition-takes-case(unatoč,DATIVE) even-if-with(čak_i_ako)
      forms: kiša → unatoč kiši
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V je=be | C optimist=optimist , | L2 dok=whereas@whereas-with(dok) | V2 je=be | S2 njegova=his supruga=wife | C2 pesimistica=pessimist:pesimistica .
      also:
        - L2 V S C , S2 V2 C2 / L2 V2 S2 C2 , S V C
        - dok je Omar optimist, njegova je supruga pesimistica.
      not: dok je njegova supruga > dok njegova supruga je @clitic-second / tijekom je njegova supruga @word-for-this-sense(dok,tijekom) / dok je njegov supruga @possessive-agrees
    contrasting-facts.2:
      say: S [ ja=i ] | V volim=like | O suvremenu=contemporary arhitekturu=architecture , | L2 dok=whereas@whereas-with(dok) | S2 [ moj=my ] stariji=old+COMPARATIVE brat=older-brother:brat | V2 više_voli=prefer | O2 srednjovjekovne=medieval dvorce=castle .
      also: L2 S V O , S2 V2 O2 / L2 S2 V2 O2 , S V O
    contrasting-facts.3:
      say: S gradsko=urban stanovništvo=population | V raste=grow , | L2 dok=whereas@whereas-with(dok) | V2c se=REFLEXIVE | S2 seosko=rural | V2 smanjuje=shrink .
      also: L2 S V , S2 V2c V2 / L2 V2c S2 V2 , S V
      not: dok se seosko smanjuje > dok seosko smanjuje se @clitic-second / dok seosko smanjuje @reflexive-verb(se) / tijekom se seosko smanjuje @word-for-this-sense(dok,tijekom)
      notes: repeat-left-out
    contrasting-facts.4:
      say: S [ ti=you ] | V imaš=have | O fiksnu=fixed plaću=salary , | L2 dok=whereas@whereas-with(dok) | V2c se=REFLEXIVE | S2 moji=my prihodi=income | V2 mijenjaju=change-intransitive | T2 svaki=every mjesec=month .
      also:
        - S V O , L2 V2c S2 T2 V2 / L2 S V O , S2 V2c (V2 T2)
        - L2 V2c S2 (V2 T2) , S V O
        - dok ti imaš fiksnu plaću, moji se prihodi mijenjaju svaki mjesec.
        - dok ti imaš fiksnu plaću, moji se prihodi svaki mjesec mijenjaju.
    contrasting-facts.5:
      say: S sove=owl | T obično=usually | V love=hunt | Tb noću=night+INSTRUMENTAL , | L2 dok=whereas@whereas-with(dok) | S2 orlovi=eagle | V2 love=hunt | T2 danju=in+daytime:danju .
      also:
        - (S V T / T S V) Tb , L2 S2 V2 T2 / L2 S T V Tb , S2 V2 T2 / L2 S2 V2 T2 , S T V Tb
        - S T (V Tb) , L2 S2 (V2 T2)
      not: dok > tijekom @word-for-this-sense(dok,tijekom) / nego @word-for-this-sense(dok,nego) / dok da @word-not-needed(da)
    despite-obstacles.1:
      say: M@manner-first unatoč=despite@despite-with(unatoč) jakoj=heavy-intense kiši=rain+DATIVE | V završila=finish+she | Vc je=AUXILIARY | O svoj=own:svoj>her prvi=first maraton=marathon .
      also:
        - M Vc V O / V Vc (O M) / O (V Vc) M
        - svoj je prvi maraton završila unatoč jakoj kiši.
        - unatoč jakoj kiši završila je prvi maraton.
        - završila je prvi maraton unatoč jakoj kiši.
      not: jakoj kiši > jaka kiša / jaku kišu / jakom kišom @preposition-takes-case(unatoč,DATIVE)
    despite-obstacles.2:
      say: V nastavit=continue | Vc ću=FUTURE+i | Vb pisati=write | L2 čak_i_ako=even-if@even-if-with(čak_i_ako) | S2 nitko=nobody | V2 ne=not objavi=publish | O2 moj=my roman=novel .
      also:
        - V Vc Vb L2 O2 S2 V2 / L2 (S2-V2 O2) , V Vc Vb
        - V Vc Vb L2 S2 O2 V2
      not: ne objavi > objavi @negative-concord(nitko) / ne objaviti / ne objave @verb-agrees
    despite-obstacles.3:
      say: M@manner-first unatoč=despite@preposition-takes-case(unatoč,DATIVE) skromnoj=modest-small mirovini=pension+DATIVE | T uvijek=always | Mb velikodušno=generously | V pomaže=help:pomagati+he | R [ svojim=own:svoj>his ] susjedima=neighbor .
      also: M (T (Mb V R) / R T Mb V) / (T Mb V R / R T Mb V / T V R Mb) M
      not: skromnoj mirovini > skromna mirovina / skromnu mirovinu @preposition-takes-case(unatoč,DATIVE) / skromna mirovini @adjective-agrees
    despite-obstacles.4:
      say: V morate=must+you-plural | Vb poštovati=obey | O pravila=rule | L2 čak_i_ako=even-if@even-if-with(čak_i_ako) | V2c se=REFLEXIVE | V2 čine=seem+they | C2 besmislenima=absurd .
      also:
        - O V Vb L2 V2c V2 C2 / L2 V2c V2 C2 , (O V-Vb)
        - V O Vb L2 V2c V2 C2
    despite-obstacles.5:
      say: M@manner-first unatoč=despite@despite-with(unatoč) nekoliko=several neuspjeha=setback | T i_dalje=still:i_dalje | V smo=be+we@clitic-cluster | C optimistični=optimistic | Mb u_pogledu=in-terms-of>about ishoda=outcome .
      also:
        - T V C (Mb M) / M V T C Mb / T V M C Mb
        - M T V Mb C / M Mb T V C
    story.1:
      say: S Nina=nina | V želi=want | Vb gledati=watch | O zvijezde=star , | L2 dok=whereas | S2 Leo=leo | V2 želi=want | V2b ostati=stay | P2 uz=next-to:uz kamin=fireplace .
    story.2:
      say: V idem=go+i | P na=on>up brdo=hill | L2 čak_i_ako=even-if | V2 moram=must+i | V2b ići=go | M2 sama=alone .
    story.3:
      say: M@manner-first unatoč=despite ledenom=icy vjetru=wind | S Leo=leo | V nosi=carry | O njezin=her teleskop=telescope | L2 i=and | T2 neprestano=constantly | V2 gunđa=grumble .
      clauses: 2=main
    story.4:
      say: P na=on>at vrhu=top | V pogleda=look:pogledati+he | Pb kroz=through teleskop=telescope | L2 i=and | M2 od=from:od čuđenja=amazement | V2 ostane_bez_daha=gasp .
      clauses: 2=main
    story.5:
      say: T dva=two sata=hour poslije=later | S Nina=nina | M očajnički=desperately | V želi=want | Vb ići=go | P kući=house>home , | L2 dok=whereas | S2 Leo=leo | V2 odbija=refuse:odbijati | V2b otići=leave .
  questions:
    - Što Leo radi na putu prema vrhu? | Nosi teleskop. | Pjeva pjesmu. | Fotografira.
    - Tko na kraju želi ići kući? | Nina. | Leo. | Oboje.
