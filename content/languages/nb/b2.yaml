imagining:
  title: Tenk om
  patterns:
    unreal-condition:
      name: Tenke seg en annen situasjon
      shape:
        - hvis S hadde O , ville S Vb …
        - S ville Vb O hvis S var C
      notes: unreal-condition-with(hvis) past-form-for-unreal unreal-result-with(ville)
      forms:
        - jeg har → hvis jeg hadde
        - jeg kjøper → jeg ville kjøpe, jeg ville kjøpt
    making-wishes:
      name: Uttrykke et ønske
      shape: S skulle ønske S hadde O
      notes: wish-with(skulle_ønske) past-form-for-unreal
      forms:
        - er → var
        - har → hadde
        - kan → kunne
  sentences:
    unreal-condition.1:
      say: L2 hvis=if | S2 jeg=i | V2 hadde=have+PAST@past-form-for-unreal | O2 mer=more tid=time , | V ville=CONDITIONAL@unreal-result-with(ville) | S jeg=i | Vb lært=learn+PARTICIPLE [ meg=REFLEXIVE ] | O et=INDEFINITE nytt=new+NEUTER>other språk=language .
      also:
        - S V Vb O L2 S2 V2 O2
        - V2 S2 O2 , V S Vb O ~L2
      not: jeg hadde > jeg har @past-form-for-unreal / hadde jeg @subject-before-verb / meg hadde @subject-case(SUBJECT)
    unreal-condition.2:
      say: O hva=what | V ville=CONDITIONAL@unreal-result-with(ville) | S du=you | Vb gjort=do+PARTICIPLE | L2 hvis=if | S2 du=you | V2 var=be+PAST@past-form-for-unreal | C2 millionær=millionaire ?
      also:
        - L2 S2 V2 C2 , O V S Vb
        - V2 S2 C2 , O V S Vb ~L2
      not: hvis du var > hvis du er / hvis du være @past-form-for-unreal / hvis var du @subject-before-verb
    unreal-condition.3:
      say: L2 hvis=if | S2 vi=we>our | V2 hadde=have+PAST>be@past-form-for-unreal | O2 høyere=high+COMPARATIVE lønn=salary , | V ville=CONDITIONAL | S vi=we | Vb kjøpt=buy+PARTICIPLE | O [ en=INDEFINITE ] større=big+COMPARATIVE leilighet=apartment .
      also:
        - S V Vb O L2 S2 V2 O2
        - V2 S2 O2 , V S Vb O ~L2
      not: ville vi kjøpt > vi ville kjøpt @verb-first-after-clause / vil vi kjøpt @unreal-result-with(ville) / ville vi kjøper @one-verb-changes
    unreal-condition.4:
      say: S syklister=cyclist+PLURAL | V ville=CONDITIONAL@unreal-result-with(ville) | Vb føle=feel seg=REFLEXIVE | C tryggere=safe+COMPARATIVE | L2 hvis=if | S2 denne=this tunnelen=tunnel+DEFINITE | V2 hadde=have+PAST | O2 bedre=good+COMPARATIVE belysning=lighting .
      also:
        - L2 S2 V2 O2 , V S Vb C
        - V2 S2 O2 , V S Vb C ~L2
    unreal-condition.5:
      say: L2 hvis=if | S2 biene=bee+PLURAL+DEFINITE | V2 forsvant=disappear+PAST@past-form-for-unreal , | V ville=CONDITIONAL | S mange=many plantearter=plant+species+PLURAL | X ikke=not | Vb overleve=survive .
      also:
        - S V X Vb L2 S2 V2
        - V2 S2 , V S X Vb ~L2
    making-wishes.1:
      say: S jeg=i | V skulle=CONDITIONAL@wish-with(skulle_ønske) | Vb ønske=wish | L2 [ at=that-clause ] | S2 jeg=i | V2 hadde=have+PAST@past-form-for-unreal | O2 mer=more energi=energy | T2 om=in:om morgenen=morning+DEFINITE .
      clauses: 2=O
      also:
        - V Vb L2 S2 V2 O2 T2 ~S
        - om morgenen skulle jeg ønske at jeg hadde mer energi.
      not: jeg hadde > jeg har / jeg ha @past-form-for-unreal / hadde jeg @subject-before-verb
    making-wishes.2:
      say: S [ jeg=i ] | V skulle=CONDITIONAL@wish-with(skulle_ønske) | Vb ønske=wish | L2 [ at=that-clause ] | S2 romkameraten=roommate+DEFINITE min=my | X2 ikke=not | V2 snorket=snore+PAST | M2 så=so-degree høyt=loudly .
      clauses: 2=O
      also: S V Vb L2 X2 S2 V2 M2
      not: ikke snorket > snorket ikke @negation-before-verb-in-subclause / ikke snorker / ikke snorke @past-form-for-unreal
    making-wishes.3:
      say: S Sara=sara | V skulle=CONDITIONAL@wish-with(skulle_ønske) | Vb ønske=wish | L2 [ at=that-clause ] | S2 arbeidstiden=work-noun+time+DEFINITE>schedule [ hennes=her ] | P2 på=on>at sykehuset=hospital+DEFINITE | V2 var=be+PAST@past-form-for-unreal | C2 mer=more fleksibel=flexible .
      clauses: 2=O
      also: S V Vb L2 S2 V2 C2 P2
    making-wishes.4:
      say: S vi=we | V skulle=CONDITIONAL@wish-with(skulle_ønske) | Vb ønske=wish | L2 [ at=that-clause ] | S2 du=you | V2 kunne=can+PAST | V2b se=see | O2 denne=this regnbuen=rainbow+DEFINITE | M2 [ sammen=together ] med=with oss=we+OBJECT .
      clauses: 2=O
      not: kunne se > kan se @past-form-for-unreal / kunne ser @plain-verb-with(kunne) / kunne å se @word-not-needed(å)
    making-wishes.5:
      say: V skulle=CONDITIONAL@wish-with(skulle_ønske) | S du=you | T av_og_til=sometimes>ever | Vb ønske=wish | L2 [ at=that-clause ] | S2 du=you | V2 bodde=live+PAST@past-form-for-unreal | P2 i=in en=INDEFINITE rolig=quiet:rolig forstad=suburb ?
      clauses: 2=O
      also: V S Vb T L2 S2 V2 P2
    story.1:
      say: C trøtt=tired og=and nedstemt=gloomy | V står=stand>PROGRESSIVE | S Tom=tom | Vb og=and skreller=peel | O poteter=potato+PLURAL | P på=on>in det=DEFINITE varme=hot kjøkkenet=kitchen+DEFINITE sitt=his:sin .
    story.2:
      say: S jeg=i | V skulle=CONDITIONAL | Vb ønske=wish | S2 jeg=i | V2 hadde=have+PAST | O2 en=INDEFINITE yacht=yacht | M2 i_stedet_for=instead-of en=INDEFINITE restaurant=restaurant .
      clauses: 2=O
    story.3:
      say: L2 hvis=if | S2 du=you | V2 hadde=have+PAST | O2 en=INDEFINITE yacht=yacht , | O hva=what | V ville=CONDITIONAL | S du=you | Vb gjort=do+PARTICIPLE | T hele=whole>all dagen=day+DEFINITE ?
    story.4:
      say: S jeg=i | V ville=CONDITIONAL | Vb seilt=sail+PARTICIPLE | P til=to en=INDEFINITE øy=island | L2 og=and | V2 laget=make+PARTICIPLE>cook | O2 fiskegryte=fish+stew | R2 til=to>for landsbyboerne=villager+PLURAL+DEFINITE .
      clauses: 2=main
    story.5:
      say: X gratulerer=congratulations , | S du=you | V har=PERFECT | T nettopp=just | Vb åpnet=open+PARTICIPLE | O enda=other:enda_en en=one restaurant=restaurant !
  questions:
    - Hva gjør Tom mens han drømmer? | Han skreller poteter. | Han vasker opp. | Han baker brød.
    - Hva ville Tom gjort på øya? | Laget mat til folk. | Sovet på stranden. | Bygd et hus.

regrets:
  title: Anger
  patterns:
    unreal-past:
      name: Tenke seg en annen fortid
      shape:
        - hvis S hadde Vb … , ville S ha Vb …
        - hadde S Vb … , ville S ha Vb …
      notes: unreal-past-with(hadde) unreal-result-with(ville_ha)
      forms:
        - hvis jeg dro → hvis jeg hadde dratt
        - ville rekke → ville ha rukket
    past-mistakes:
      name: Hva som burde vært gjort
      shape:
        - S burde ha Vb O
        - S burde ikke ha Vb O
      notes: should-have-with(burde_ha) verb-form-after(ha,PARTICIPLE)
      forms:
        - bør lese → burde ha lest
  sentences:
    unreal-past.1:
      say: L2 hvis=if | S2 jeg=i | V2 hadde=PAST_PERFECT@unreal-past-with(hadde) | V2b dratt=leave+PARTICIPLE | T2 tidligere=early+COMPARATIVE , | V ville=CONDITIONAL | S jeg=i | Vb [ ha=PERFECT ] rukket=catch-transport+PARTICIPLE | O toget=train+DEFINITE .
      also:
        - S V Vb O L2 S2 V2 V2b T2
        - V2 S2 V2b T2 , V S Vb O ~L2
      not: hadde dratt > har dratt @unreal-past-with(hadde) / hadde dra / hadde drar @verb-form-after(hadde,PARTICIPLE)
    unreal-past.2:
      say: L2 hvis=if | S2 du=you | V2 hadde=PAST_PERFECT@unreal-past-with(hadde) | V2b fulgt=follow+PARTICIPLE | O2 oppskriften=recipe+DEFINITE , | V ville=CONDITIONAL | X ikke=not | S pannekakene=pancake+PLURAL+DEFINITE | Vb [ ha=PERFECT ] blitt=become+PARTICIPLE brent=burn-intransitive+PARTICIPLE .
      also:
        - L2 S2 V2 V2b O2 , V S X Vb
        - S V X Vb L2 S2 V2 V2b O2
        - V2 S2 V2b O2 , V (S X) Vb ~L2
      not: du hadde fulgt > du har fulgt @unreal-past-with(hadde) / du hadde følge @verb-form-after(hadde,PARTICIPLE) / du fulgt hadde @second-verb-follows
    unreal-past.3:
      say: S vi=we | V ville=CONDITIONAL@unreal-result-with(ville_ha) | Vb [ ha=PERFECT ] kommet=arrive+PARTICIPLE | Vc [ frem=arrive+PART ] | T tidligere=earlier>soon | L2 hvis=if | S2 vi=we | V2 hadde=PAST_PERFECT | V2b valgt=choose+PARTICIPLE | O2 en=INDEFINITE annen=other rute=route .
      also:
        - S V Vb T Vc L2 S2 V2 V2b O2
        - L2 S2 V2 V2b O2 , V S Vb (Vc T)
        - V2 S2 V2b O2 , V S Vb (Vc T) ~L2
    unreal-past.4:
      say: L2 hvis=if | S2 helikopteret=helicopter+DEFINITE | X2 ikke=not | V2 hadde=PAST_PERFECT@unreal-past-with(hadde) | V2b kommet=come+PARTICIPLE , | V ville=CONDITIONAL | S sjømennene=sailor+PLURAL+DEFINITE | Vb [ ha=PERFECT ] druknet=drown+PARTICIPLE .
      also:
        - L2 X2 S2 V2 V2b , V S Vb
        - S V Vb L2 (S2 X2) V2 V2b
        - V2 (S2 X2) V2b , V S Vb ~L2
      not: ikke hadde kommet > hadde ikke kommet / hadde kommet ikke @negation-before-verb-in-subclause / ikke har kommet @unreal-past-with(hadde)
    unreal-past.5:
      say: V ville=CONDITIONAL@unreal-result-with(ville_ha) | S hun=she | Vb [ ha=PERFECT ] sagt_opp=resign+PARTICIPLE | L2 hvis=if | S2 arbeidsgiveren=employer+DEFINITE | V2 hadde=PAST_PERFECT | V2b betalt=pay+PARTICIPLE | R2 [ henne=she+OBJECT ] | O2 mer=more ?
      also: L2 S2 V2 V2b R2 O2 , V S Vb
    past-mistakes.1:
      say: S jeg=i | V burde=should+PAST@should-have-with(burde_ha) | Vb [ ha=PERFECT ] lest=read+PARTICIPLE | O kontrakten=contract+DEFINITE | M nøyere=more+carefully:nøye .
      also: O V S Vb M
      not: ha lest > har lest @plain-verb-with(burde) / ha leste @verb-form-after(ha,PARTICIPLE) / å ha lest @word-not-needed(å)
    past-mistakes.2:
      say: S du=you | V burde=should+PAST@should-have-with(burde_ha) | Vb [ ha=PERFECT ] rådført=consult+PARTICIPLE deg=REFLEXIVE | O med=with [ en=INDEFINITE ] lege=doctor | L2 før=before | S2 du=you | V2 tok=take-medicine+PAST | O2 dette=this+NEUTER legemiddelet=medication+DEFINITE .
      also: L2 S2 V2 O2 , V S Vb O
    past-mistakes.3:
      say: S vi=we | V burde=should+PAST@should-have-with(burde_ha) | X ikke=not | Vb [ ha=PERFECT ] brukt=spend+PARTICIPLE | O alle=all sparepengene=savings+DEFINITE [ våre=our ] | M på=on møbler=furniture .
      not: burde ikke ha brukt > ikke burde ha brukt @negation-after-verb / burde ha brukt ikke @word-before-word(ikke,brukt) / burde ikke ha brukte @verb-form-after(ha,PARTICIPLE)
    past-mistakes.4:
      say: S produsenten=manufacturer+DEFINITE | V burde=should+PAST@should-have-with(burde_ha) | Vb [ ha=PERFECT ] advart=warn+PARTICIPLE | O kundene=customer+PLURAL+DEFINITE | M om=about de=DEFINITE+PLURAL defekte=faulty ledningene=cable+PLURAL+DEFINITE .
    past-mistakes.5:
      say: V burde=should+PAST@should-have-with(burde_ha) | S jeg=i | Vb [ ha=PERFECT ] svart=respond+PARTICIPLE | M roligere=more+calmly | O på=on>to kritikken=criticism+DEFINITE hennes=her ?
      also: V S Vb O M
      not: jeg ha svart > ha jeg svart @subject-after-verb-in-question / jeg hadde svart @plain-verb-with(burde) / jeg ha svarte @verb-form-after(ha,PARTICIPLE)
    story.1:
      say: S herr_Silva=mr-silva | V kommer_tilbake=return | P fra=from en=INDEFINITE lang=long reise=journey>trip | L2 og=and | V2 finner=find | O2 hagen=garden+DEFINITE sin=his:sin | C2 full=full av=of ugress=weed .
      clauses: 2=main
    story.2:
      say: X beklager=sorry , | S jeg=i | V burde=should+PAST | Xb ikke=not | Vb ha=PERFECT forsømt=neglect+PARTICIPLE | O hagen=garden+DEFINITE din=your .
    story.3:
      say: T så=then | V oppdager=discover | S de=they | O et=INDEFINITE enormt=enormous+NEUTER gresskar=pumpkin | P bak=behind hekken=hedge+DEFINITE .
    story.4:
      say: L2 hvis=if | S2 jeg=i | V2 hadde=PAST_PERFECT | V2b vært=be+PARTICIPLE | P2 her=here , | V ville=CONDITIONAL | S jeg=i | Vb ha=PERFECT fjernet=remove+PARTICIPLE | O denne=this planten=plant+DEFINITE | M sammen=together med=with ugresset=weed+DEFINITE .
    story.5:
      say: S gresskaret=pumpkin+DEFINITE | V vinner=win | O en=INDEFINITE pris=prize , | L2 og=and | T2 nå=now | V2 kaller=call-name | S2 Omar=omar | O2 seg=REFLEXIVE>self | M2 stolt=proudly | C2 for=for gartner=gardener .
      clauses: 2=main
  questions:
    - Hvor vokser gresskaret? | Bak hekken. | Ved porten. | Under en benk.
    - Hvorfor overlevde gresskarplanten? | Omar forsømte hagen. | Omar vannet den hver dag. | Herr Silva dekket den til.

getting-things-done:
  title: Å få ting gjort
  patterns:
    having-things-done:
      name: Få noe gjort
      shape: S får Vb O
      notes: have-done-with(få) verb-form-after(få,PARTICIPLE)
      forms:
        - å reparere → å få reparert
        - å male → å få malt
    making-and-letting:
      name: Få eller la noen gjøre noe
      shape:
        - S får O til å V …
        - S lar O V …
      notes: causative-with(få_…_til_å) permission-with(la) plain-verb-with(la)
      forms:
        - å få → får → fikk
        - å la → lar → lot
  sentences:
    having-things-done.1:
      say: S jeg=i | V fikk=get+PAST>CAUSATIVE@have-done-with(fikk) | Vb reparert=repair+PARTICIPLE | O laptopen=laptop+DEFINITE [ min=my ] | P i=in>at en=INDEFINITE butikk=store nær=near markedet=market+DEFINITE .
      also: (S V O Vb P / P V S (Vb O) / O V S Vb P)
      not: fikk reparert > fikk reparerte / fikk reparerer @verb-form-after(fikk,PARTICIPLE) / gjorde reparert @have-done-with(fikk)
    having-things-done.2:
      say: S vi=we | V skal=FUTURE | Vb få=get>CAUSATIVE@have-done-with(få) | Vc malt=paint+PARTICIPLE | O kjøkkentaket=kitchen+ceiling+DEFINITE | T [ i=in ] neste=next uke=week .
      also:
        - (S V Vb O Vc T / T V S Vb (Vc O) / O V S Vb Vc T)
        - vi får malt kjøkkentaket i neste uke.
        - vi får kjøkkentaket malt i neste uke.
        - i neste uke får vi malt kjøkkentaket.
        - i neste uke får vi kjøkkentaket malt.
      not: få malt > få malte @verb-form-after(få,PARTICIPLE) / får malt @plain-verb-with(skal) / få å malt @word-not-needed(å)
    having-things-done.3:
      say: P hvor=where | V kan=can | S jeg=i | Vb få=get>CAUSATIVE@have-done-with(få) | Vc oversatt=translate+PARTICIPLE | O vitnemålet=diploma+DEFINITE [ mitt=my ] | M til=to>into engelsk=english ?
      also: P V S Vb O Vc M
      not: få oversatt > få oversetter / få oversatte @verb-form-after(få,PARTICIPLE) / gjøre oversatt @have-done-with(få)
    having-things-done.4:
      say: S du=you | V bør=should | Vb få=get>CAUSATIVE@have-done-with(få) | Vc feid=sweep+PARTICIPLE>clean-verb | O skorsteinen=chimney+DEFINITE | T før=before vinteren=winter+DEFINITE .
      also: (S V Vb O Vc T / T V S Vb (Vc O) / O V S Vb Vc T)
    having-things-done.5:
      say: S fru_Novak=ms-novak | V fikk=get+PAST>CAUSATIVE@have-done-with(fikk) | Vb trykt=print:trykke+PARTICIPLE | O nye=new+PLURAL brosjyrer=brochure+PLURAL | M til=to>for konferansen=conference+DEFINITE .
      also: (S V O Vb M / M V S (Vb O))
    making-and-letting.1:
      say: S kunden=client+DEFINITE | V fikk=get+PAST>CAUSATIVE@causative-with(få_…_til_å) | O oss=we+OBJECT | L2 til=to | V2@infinitive-first å=INFINITIVE endre=change | O2 designet=design+DEFINITE | T2@duration-after-verb tre=three ganger=time-occasion+PLURAL .
      clauses: 2=Ob
      also:
        - tre ganger fikk kunden oss til å endre designet.
        - kunden fikk oss tre ganger til å endre designet.
      not: fikk oss til å > gjorde oss til å @word-for-this-sense(fikk,gjorde) / fikk oss å @word-needed(til) / fikk vi til å @object-case(OBJECT)
    making-and-letting.2:
      say: S husvertinnen=landlady+DEFINITE [ min=my ] | V lar=let@permission-with(lar) | O meg=i+OBJECT | V2@infinitive-first oppbevare=keep-store | O2 sykkelen=bicycle+DEFINITE | P2 i=in kjelleren=cellar+DEFINITE .
      clauses: 2=Ob
      also: husvertinnen lar meg oppbevare sykkelen min i kjelleren.
      not: meg oppbevare > meg å oppbevare @word-not-needed(å) / meg oppbevarer @plain-verb-with(lar) / jeg oppbevare @object-case(OBJECT)
    making-and-letting.3:
      say: S denne=this melodien=melody+DEFINITE | V får=get>CAUSATIVE@causative-with(få_…_til_å) | O meg=i+OBJECT | T alltid=always | L2 til=to | V2@infinitive-first å=INFINITIVE tenke=think:tenke | O2 på=on>about kona=wife+DEFINITE mi=my+FEMININE .
      clauses: 2=Ob
      also: S V T O L2 V2 O2
    making-and-letting.4:
      say: X ikke=not | V la=let+IMPERATIVE@permission-with(la) | O hunden=dog+DEFINITE [ din=your ] | V2@infinitive-first tygge=chew | O2 [ på=on ] teppet=rug+DEFINITE , | Xb [ er_du_snill=please:er_du_snill ] .
      clauses: 2=Ob
      also: V X O V2 O2 , Xb
    making-and-letting.5:
      say: S Sara=sara og=and Omar=omar | V lot=let+PAST@permission-with(lot) | O datteren=daughter+DEFINITE [ sin=their:sin ] | V2@infinitive-first pynte=decorate | O2 kaken=cake+DEFINITE | T i_går=yesterday .
      clauses: 2=Ob
      also:
        - T V S O V2 O2
        - Omar og Sara lot datteren sin pynte kaken i går.
        - i går lot Omar og Sara datteren sin pynte kaken.
        - S V T O V2 O2
      not: pynte > å pynte @word-not-needed(å) / pyntet / pynter @plain-verb-with(lot)
    story.1:
      say: S Omar=omar | V får=get>CAUSATIVE | Vb renset=clean-verb:rense+PARTICIPLE | O sin=his:sin eneste=only-adj dress=suit | M til=to>for skolekonserten=school+concert+DEFINITE .
    story.2:
      say: L2 før=before | S2 han=he | V2 drar=leave , | V lar=let | S han=he | O datteren=daughter+DEFINITE | V3@infinitive-first spise=eat | O3 kirsebær=cherry+PLURAL | P3 på=on fanget=lap+DEFINITE hans=his .
      clauses: 3=Ob
    story.3:
      say: S en=INDEFINITE rød=red flekk=stain | V dukker_opp=appear | P på=on jakken=jacket+DEFINITE , | L2 og=and | S2 Sara=sara | V2 får=get>CAUSATIVE | O2 ham=he+OBJECT | L3 til=to | V3@infinitive-first å=INFINITIVE stå=stand | C3 stille=still-motionless .
      clauses: 2=main 3=O2b
    story.4:
      say: M rolig=calmly | V fester=pin-verb | S hun=she | O en=INDEFINITE tulipan=tulip | P over=over flekken=stain+DEFINITE .
    story.5:
      say: P på=on>at konserten=concert+DEFINITE | V sier=say | S kollegene=colleague+PLURAL+DEFINITE | L2 at=that-clause | S2 han=he | T2 aldri=never | V2 har=PERFECT | V2b sett=look-seem+PARTICIPLE | C2 så=so-degree elegant=elegant | V2c ut=look-seem+PART .
      clauses: 2=O
  questions:
    - Hva kommer flekken av? | Kirsebær. | Tomatsuppe. | Rød maling.
    - Hvordan løser Sara problemet? | Hun skjuler flekken. | Hun vasker jakken. | Hun låner en dress.

cause-and-effect:
  title: Årsak og virkning
  patterns:
    degree-and-result:
      name: Si hvor sterk virkningen er
      shape: S V så C at S V …
      notes: degree-result-with(så_…_at) fixed-pair(så,at)
    growing-together:
      name: To ting som endrer seg i takt
      shape: jo mer S V , desto mer V S
      notes: the-more-with(jo,desto) comparison-first subject-after-verb-second
      forms:
        - stor → jo større
        - høy → desto høyere
  sentences:
    degree-and-result.1:
      say: S suppen=soup+DEFINITE | V var=be+PAST | C så=so-degree@degree-result-with(så_…_at) salt=salty | L2 at=that-clause | S2 ingen=nobody | V2 kunne=can+PAST | V2b spise=eat | O2 den=it:den .
      not: så salt at > slik salt at @word-for-this-sense(så,slik) / veldig salt at / så salt som @fixed-pair(så,at)
    degree-and-result.2:
      say: S tåken=fog+DEFINITE | V var=be+PAST | C så=so-degree@degree-result-with(så_…_at) tett=dense | L2 at=that-clause | S2 vi=we | X2 ikke=not | V2 kunne=can+PAST | V2b se=see | O2 broen=bridge+DEFINITE .
      also: S V C L2 S2 V2 X2 V2b O2
    degree-and-result.3:
      say: S hun=she | V snakket=speak+PAST | M så=so-degree@degree-result-with(så_…_at) selvsikkert=confidently | L2 at=that-clause | S2 investorene=investor+PLURAL+DEFINITE | V2 trodde=believe+PAST | O2 [ på=on ] hvert=every+NEUTER ord=word .
      not: at investorene trodde > at trodde investorene @subject-before-verb / enn investorene trodde / å investorene trodde @fixed-pair(så,at)
    degree-and-result.4:
      say: S det=it | V var=be+PAST | C en=INDEFINITE så=so-degree>such@degree-result-with(så_…_at) slitsom=exhausting dag=day | L2 at=that-clause | S2 jeg=i | V2 sovnet=fall-asleep+PAST | T2 under=during>at middagen=dinner+DEFINITE .
    degree-and-result.5:
      say: S det=PLACEHOLDER | V var=be+PAST>exist | Sb@existing-thing-after-verb så=so-degree@degree-result-with(så_…_at) mange=many kandidater=candidate+PLURAL | L2 at=that-clause | S2 intervjuene=job-interview:et_intervju+PLURAL+DEFINITE | V2 varte=last-verb+PAST | T2 hele=whole>all uken=week+DEFINITE .
      not: så mange > slike mange @word-for-this-sense(så,slike) / mange så @word-before-word(så,mange) / for mange @fixed-pair(så,at)
    growing-together.1:
      say: M2@comparison-first jo=LINKER@the-more-with(jo,desto) mer=more | S2 jeg=i | V2 øver=practice-verb , | M@comparison-first desto=LINKER sikrere=more+confidently:sikkert | V snakker=speak | S jeg=i .
      also: jeg snakker sikrere jo mer jeg øver.
      not: desto sikrere snakker jeg > desto sikrere jeg snakker @subject-after-verb-second / desto snakker jeg sikrere @comparison-first / desto sikrest snakker jeg @comparative-with(-ere)
    growing-together.2:
      say: C2@comparison-first jo=LINKER@the-more-with(jo,desto) større=big+COMPARATIVE | S2 lånet=loan+DEFINITE | V2 er=be , | C@comparison-first desto=LINKER høyere=high+COMPARATIVE | V er=be | S de=DEFINITE+PLURAL månedlige=monthly avdragene=payment:et_avdrag+PLURAL+DEFINITE .
      also: de månedlige avdragene er høyere jo større lånet er.
      not: jo større lånet er > jo større er lånet @subject-before-verb / det større lånet er @fixed-pair(jo,desto) / jo stort lånet er @comparative-with(større)
    growing-together.3:
      say: M2@comparison-first jo=LINKER@the-more-with(jo,desto) mer=more | S2 du=you | V2 gnir=rub | O2 [ deg=REFLEXIVE ] | P2 i=in øynene=eye+PLURAL+DEFINITE , | M@comparison-first desto=LINKER mer=more | V klør=itch | S de=they .
      also: jo mer du gnir øynene, desto mer klør de.
    growing-together.4:
      say: O2@comparison-first jo=LINKER@the-more-with(jo,desto) mindre=less plast=plastic | S2 vi=we | V2 bruker=use , | M@comparison-first desto=LINKER mindre=less | V skader=harm-verb | S vi=we | O miljøet=environment+DEFINITE .
      also:
        - vi skader miljøet mindre jo mindre plast vi bruker.
        - jo mindre vi bruker plast, desto mindre skader vi miljøet.
    growing-together.5:
      say: T2@comparison-first jo=LINKER@the-more-with(jo,desto) lenger=long-time+COMPARATIVE | S2 tørken=drought+DEFINITE | V2 varte=last-verb+PAST , | C@comparison-first desto=LINKER dyrere=more+expensive | V ble=become+PAST | S hveten=wheat+DEFINITE .
      also: hveten ble dyrere jo lenger tørken varte.
      not: dyrere ble hveten > dyrere hveten ble @subject-after-verb-second / dyr ble hveten @comparative-with(-ere) / ble hveten dyrere @comparison-first
    story.1:
      say: S katten=cat+DEFINITE til=to>of herr_Silva=mr-silva | V klatrer=climb | M så=so-degree høyt=high-adv | P opp=up i=in en=INDEFINITE furu=pine-tree | L2 at=that-clause | S2 ingen=nobody | V2 kan=can | V2b nå=reach | O2 den=it:den .
    story.2:
      say: M2@comparison-first jo=LINKER høyere=loudly+COMPARATIVE | S2 naboene=neighbor+PLURAL+DEFINITE | V2 roper=shout , | M@comparison-first desto=LINKER lenger=far+COMPARATIVE | V kryper=crawl | S den=it:den | P utover=along:utover grenen=branch+DEFINITE .
    story.3:
      say: S Leo=leo | V klatrer=climb | P opp=up i=in treet=tree+DEFINITE , | L2 men=but | V2 blir=become | C2 så=so-degree redd=scared | L3 at=that-clause | S3 han=he | X3 ikke=not | V3 kan=can | V3b røre_seg=move:røre_seg .
      clauses: 2=main 3=under-2
    story.4:
      say: S katten=cat+DEFINITE | V gjesper=yawn , | V2 tråkker=step-verb | P2 over=over ham=he+OBJECT | L3 og=and | V3 klatrer=climb>descend ned=down | M3 til=to>for middag=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S herr_Silva=mr-silva | V henter=bring:hente | O en=INDEFINITE stige=ladder | L2 og=and | V2 lover=promise | V2b å=INFINITIVE ikke=not si=say>tell | O2 noe=anything | R2 til=to noen=any journalister=journalist+PLURAL .
      clauses: 2=main
  questions:
    - Hvorfor slutter Leo å bevege seg? | Han er redd. | Han er skadet. | Frakken hans sitter fast.
    - Hvem trenger stigen til slutt? | Leo. | Katten. | Et nabobarn.

in-what-order:
  title: I hvilken rekkefølge
  patterns:
    earlier-past:
      name: Hva som hadde skjedd før
      shape:
        - da S V … , hadde S Vb O
        - S V at S hadde Vb O
      notes: earlier-past-with(hadde) verb-form-after(hadde,PARTICIPLE)
      forms:
        - har stengt → hadde stengt
    time-limits:
      name: Si når noe begynner eller slutter
      shape:
        - S V så snart S V
        - S V til S V …
        - S V ikke før S V …
      notes: as-soon-as-with(så_snart) until-with(til) only-after-with(ikke_…_før)
  sentences:
    earlier-past.1:
      say: L2 da=when-link:da | S2 jeg=i | V2 kom=come+PAST>reach | P2 til=to ambassaden=embassy+DEFINITE , | V hadde=PAST_PERFECT@earlier-past-with(hadde) | S den=it:den | T allerede=already | Vb stengt=close:stenge+PARTICIPLE .
      also:
        - L2 S2 V2 P2 , V S Vb T
        - ambassaden hadde allerede stengt da jeg kom til den.
        - ambassaden hadde allerede stengt da jeg kom.
        - S V T Vb L2 S2 V2 P2
        - da jeg kom, hadde ambassaden allerede stengt.
        - da jeg kom til den, hadde ambassaden allerede stengt.
        - ambassaden hadde stengt allerede da jeg kom.
      not: hadde den allerede stengt > den hadde allerede stengt @verb-first-after-clause / har den allerede stengt @earlier-past-with(hadde) / hadde den allerede stengte @verb-form-after(hadde,PARTICIPLE)
    earlier-past.2:
      say: S Mia=mia | V innså=realize+PAST | L2 [ at=that-clause ] | S2 hun=she | V2 hadde=PAST_PERFECT@earlier-past-with(hadde) | V2b misforstått=misunderstand+PARTICIPLE | O2 kundens=client+DEFINITE+GENITIVE spørsmål=question .
      clauses: 2=O
      not: hadde misforstått > hadde misforstå @verb-form-after(hadde,PARTICIPLE) / misforstått @word-needed(hadde) / var misforstått @auxiliary-choice(misforstå,ha)
    earlier-past.3:
      say: L2 da=when-link:da | S2 rørleggeren=plumber+DEFINITE | V2 kom=come+PAST>arrive , | V hadde=PAST_PERFECT@earlier-past-with(hadde) | S vi=we | T allerede=already | Vb fikset=fix+PARTICIPLE | O lekkasjen=leak-noun+DEFINITE .
      also:
        - L2 S2 V2 , V S Vb O T
        - S V (T Vb-O) L2 S2 V2
    earlier-past.4:
      say: V hadde=PAST_PERFECT@earlier-past-with(hadde) | S du=you | T [ noen_gang=ever ] | Vb brukt=use+PARTICIPLE | O [ et=INDEFINITE ] mikroskop=microscope | L2 før=before | S2 du=you | V2 begynte=start+PAST | V2b å=INFINITIVE studere=study | O2 biologi=biology ?
      also:
        - V S Vb O T L2 S2 V2 V2b O2
        - L2 S2 V2 V2b O2 , V S (T Vb-O)
    earlier-past.5:
      say: S passasjerene=passenger+PLURAL+DEFINITE | V var=be+PAST | C rasende=furious | L2 fordi=because | S2 eiendelene=belongings+DEFINITE [ deres=their ] | V2 hadde=PAST_PERFECT@earlier-past-with(hadde) | V2b forsvunnet=vanish+PARTICIPLE .
      also: L2 S2 V2 V2b , V S C
      not: hadde forsvunnet > hadde forsvinne @verb-form-after(hadde,PARTICIPLE) / forsvunnet hadde @second-verb-follows / forsvunnet @word-needed(hadde)
    time-limits.1:
      say: S jeg=i | V ringer=call@present-for-future | O [ deg=you+OBJECT ] | L2 så_snart=as-soon-as@as-soon-as-with(så_snart) | S2 seminaret=seminar+DEFINITE | V2 er=be | C2 slutt=end>end-verb .
      also: L2 S2 V2 C2 , V S O
      not: så_snart seminaret er > så_snart er seminaret @subject-before-verb / snart seminaret er / som_snart seminaret er @fixed-expression(så_snart)
    time-limits.2:
      say: V rør=stir+IMPERATIVE | M forsiktig=carefully>gently | O [ i=in ] blandingen=mixture+DEFINITE | L2 til=until@until-with(til) | S2 den=it:den | V2 blir=become | C2 jevn=smooth .
      also:
        - V O M L2 S2 V2 C2
        - rør forsiktig til blandingen blir jevn.
    time-limits.3:
      say: L2 så_snart=as-soon-as@as-soon-as-with(så_snart) | S2 dirigenten=conductor+DEFINITE | V2 viste=show+PAST>appear seg=REFLEXIVE , | V begynte=begin+PAST | S publikum=audience | Vb å=INFINITIVE klappe=clap .
      also: S V Vb L2 S2 V2
      not: begynte publikum > publikum begynte @verb-first-after-clause / begynner publikum @tense-matches-time / begynt publikum @form-needed(PAST)
    time-limits.4:
      say: S vi=we | V kan=can | X ikke=not | Vb starte=start:starte | O prosjektet=project+DEFINITE | L2 før=before>until@word-for-this-sense(før,til) | S2 vi=we | V2 har=PERFECT | V2b mottatt=receive+PARTICIPLE | O2 betalingen=payment+DEFINITE .
      also:
        - L2 S2 V2 V2b O2 , V S X Vb O
        - O V S X Vb L2 S2 V2 V2b O2
        - ikke før vi har mottatt betalingen, kan vi starte prosjektet.
      not: før vi har > til vi har @word-for-this-sense(før,til) / foran vi har @word-for-this-sense(før,foran) / før har vi @subject-before-verb
    time-limits.5:
      say: S fotgjengerne=pedestrian+PLURAL+DEFINITE | V ventet=wait+PAST | M tålmodig=patiently | L2 til=until@until-with(til) | S2 trafikklyset=traffic-light+DEFINITE | V2 ble=become+PAST | C2 grønt=green+NEUTER .
      also: M V S L2 S2 V2 C2
    story.1:
      say: S Nina=nina | V jobbet=work+PAST | O med=with>on avhandlingen=thesis+DEFINITE sin=her:sin | L2 helt_til=until | S2 laptopen=laptop+DEFINITE | M2 plutselig=suddenly | V2 gikk_i_stykker=break-down+PAST | T2 ved=at daggry=dawn .
    story.2:
      say: S hun=she | V hadde=PAST_PERFECT | T aldri=never | Vb tatt=take+PARTICIPLE>make | O sikkerhetskopi=backup , | L2 så=so | S2 hun=she | V2 ringte=call+PAST | M2 gråtende=cry+PARTICIPLE>tear | R2 til=to Tom=tom .
      clauses: 2=main
    story.3:
      say: L2 så_snart=as-soon-as | S2 han=he | V2 hørte=hear+PAST | O2 nyheten=news+DEFINITE , | V kom=come+PAST>bring | S han=he | O med=with en=INDEFINITE utskrift=print+copy:en_utskrift | R til=to henne=she+OBJECT .
    story.4:
      say: S hun=she | V hadde=PAST_PERFECT | Vb glemt=forget+PARTICIPLE | L2 at=that-clause | S2 hun=she | V2 hadde=PAST_PERFECT | V2b sendt=send+PARTICIPLE | R2 ham=he+OBJECT | O2 et=INDEFINITE utkast=draft | T2 på=on søndag=sunday .
      clauses: 2=O
    story.5:
      say: S jeg=i | V forsto=understand+PAST | O ingenting=nothing , | L2 men=but | S2 jeg=i | V2 har=PERFECT | M2 stolt=proudly | V2b vist=show+PARTICIPLE | O2 det=it | R2 til=to alle=all>every kundene=customer+PLURAL+DEFINITE !
      clauses: 2=main
  questions:
    - Hva hadde Nina glemt? | At Tom hadde et utkast. | Passordet sitt. | Datoen for eksamen.
    - Hva har Tom gjort med avhandlingen? | Vist den til kundene. | Rettet feilene i den. | Skrevet oppskrifter på den.

making-a-case:
  title: Å argumentere
  patterns:
    adding-a-point:
      name: Legge til et sterkere poeng
      shape: S V ikke bare C , men også C
      notes: not-only-with(ikke_bare,men_også)
    one-or-none:
      name: Én av to eller ingen av dem
      shape:
        - S V enten … eller …
        - S V verken … eller …
      notes: either-or-with(enten_…_eller) neither-nor-with(verken_…_eller) single-negative(verken)
  sentences:
    adding-a-point.1:
      say: S denne=this leiligheten=apartment+DEFINITE | V er=be | C ikke=not bare=only@not-only-with(ikke_bare,men_også) koselig=cozy , | Cb men=but [ også=also ] rimelig=affordable .
      also:
        - denne leiligheten er ikke bare koselig, men rimelig også.
        - denne leiligheten er ikke bare rimelig, men også koselig.
        - ikke bare er denne leiligheten koselig, men også rimelig.
      not: er ikke bare > ikke er bare @negation-after-verb / er bare ikke @word-before-word(ikke,bare) / er ingen bare @word-for-this-sense(ikke,ingen)
    adding-a-point.2:
      say: S solenergi=solar:en_solenergi+energy | V er=be | C ikke=not bare=only@not-only-with(ikke_bare,men_også) renere=clean+COMPARATIVE , | Cb men=but [ også=also ] billigere=cheap+COMPARATIVE | M enn=than kull=coal .
      also:
        - S V C M , Cb
        - solenergi er ikke bare renere enn kull, men billigere også.
        - solenergi er ikke bare billigere, men også renere enn kull.
        - ikke bare er solenergi renere, men også billigere enn kull.
        - ikke bare er solenergi renere enn kull, men også billigere.
        - solenergi er ikke bare billigere enn kull, men også renere.
        - solenergi er ikke bare renere, men billigere enn kull også.
      not: men også > eller også / enn også @fixed-pair(ikke_bare,men_også) / også men @word-before-word(men,også)
    adding-a-point.3:
      say: S du=you | V identifiserte=identify+PAST | X ikke=not bare=only@not-only-with(ikke_bare,men_også) | O problemet=problem+DEFINITE , | L2 men=but | V2 fant=find+PAST | X2 også=also | O2 en=INDEFINITE løsning=solution .
      clauses: 2=main
      also:
        - (S V X / X V S / S X V) O , L2 V2 (X2 O2)
    adding-a-point.4:
      say: S vaksiner=vaccine+PLURAL | V beskytter=protect | O ikke=not bare=only@not-only-with(ikke_bare,men_også) barna=child+PLURAL+DEFINITE våre=our , | Ob men=but [ også=also ] hele=whole samfunnet=community:et_samfunn+DEFINITE .
      also:
        - vaksiner beskytter ikke bare barna våre, men hele samfunnet også.
        - ikke bare beskytter vaksiner barna våre, men også hele samfunnet.
    adding-a-point.5:
      say: S hun=she | V er=be | C ikke=not bare=only@not-only-with(ikke_bare,men_også) min=my kollega=colleague , | Cb men=but [ også=also ] min=my nærmeste=close-adj+SUPERLATIVE venn=friend .
      also:
        - hun er ikke bare min kollega, men min nærmeste venn også.
        - ikke bare er hun min kollega, men også min nærmeste venn.
      not: ikke bare > bare ikke @word-before-word(ikke,bare) / ikke eneste @word-for-this-sense(bare,eneste) / ikke @word-needed(bare)
    one-or-none.1:
      say: S vi=we | V kan=can | L enten=either@either-or-with(enten_…_eller) | Vb utsette=postpone | O konferansen=conference+DEFINITE | L2 eller=or | V2@verb-before-object holde=hold-event | O2 den=it:den | P2 på_nettet=online .
      clauses: 2=main
      also:
        - L V S Vb O L2 V2 O2 P2
        - vi kan enten holde konferansen på nettet eller utsette den.
        - S V Vb O L2 V2 O2 P2 ~L
        - vi kan holde konferansen på nettet eller utsette den.
    one-or-none.2:
      say: S jeg=i | V har=have | O verken=neither@neither-nor-with(verken_…_eller) tid=time | Ob eller=nor energi=energy | M til=to>for [ en=INDEFINITE ] krangel=argument-quarrel .
      also: jeg har verken energi eller tid til en krangel.
      not: verken tid eller > verken tid og / verken tid men @fixed-pair(verken,eller) / tid verken eller @word-before-noun(verken)
    one-or-none.3:
      say: S du=you | V kan=can | Vb levere=submit | O søknaden=application+DEFINITE | M [ enten=either@either-or-with(enten_…_eller) ] på_nettet=online | Mb eller=or personlig=in-person .
      also:
        - O V S Vb M Mb
        - du kan levere søknaden enten personlig eller på nettet.
        - du kan enten levere søknaden på nettet eller personlig.
        - du kan enten levere søknaden personlig eller på nettet.
        - søknaden kan du levere enten personlig eller på nettet.
      not: eller > ellers @word-for-this-sense(eller,ellers) / enten / men @fixed-pair(enten,eller)
    one-or-none.4:
      say: S verken=neither@neither-nor-with(verken_…_eller) selgeren=seller+DEFINITE eller=nor produsenten=manufacturer+DEFINITE | V svarte=answer+PAST | O på=on klagen=complaint+DEFINITE min=my .
      also:
        - verken produsenten eller selgeren svarte på klagen min.
        - klagen min svarte verken selgeren eller produsenten på.
      not: eller produsenten svarte > eller produsenten svarte ikke @single-negative(verken) / verken produsenten svarte / men produsenten svarte @fixed-pair(verken,eller)
    one-or-none.5:
      say: L@linker-takes-first-place(enten) enten=either@either-or-with(enten_…_eller) | V er=be | S dette=this+NEUTER termometeret=thermometer+DEFINITE | C defekt=faulty , | L2 eller=or | L2b@linker-before-verb så=then | V2 har=have | S2 du=you | O2 høy=high feber=fever .
      clauses: 2=main
      also:
        - S V L C , L2 L2b V2 S2 O2
        - (L V S / S V L) C , L2 S2 V2 O2 ~L2b
        - enten har du høy feber, eller så er dette termometeret defekt.
        - enten har du høy feber, eller dette termometeret er defekt.
        - du har enten høy feber, eller så er dette termometeret defekt.
    story.1:
      say: S Toms=tom+GENITIVE nye=new dessert=dessert | V inneholder=contain | O ikke=not bare=only fersken=peach , | Ob men=but også=also oliven=olive .
    story.2:
      say: S verken=neither Mia=mia eller=nor Leo=leo | V klarer=manage>can | Vb å=INFINITIVE spise=eat | O mer=more enn=than én=one skje=spoonful .
    story.3:
      say: X ærlig_talt=frankly , | S du=you | V må=must | L enten=either | Vb endre=change | O oppskriften=recipe+DEFINITE | L2 eller=or | V2@verb-before-object finne=find | O2 modigere=brave+COMPARATIVE venner=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: C litt=slightly fornærmet=offended | V tilsetter=add:tilsette | S Tom=tom | O en_skvett=some:en_skvett eddik=vinegar | L2 og=and | V2 serverer=serve | O2 desserten=dessert+DEFINITE | C2 som=as salat=salad .
      clauses: 2=main
    story.5:
      say: S vennene=friend+PLURAL+DEFINITE | V spiser=eat opp=up | O alt=everything | L2 og=and | V2 kaller=call-name | O2 ham=he+OBJECT | C2 et=INDEFINITE geni=genius .
      clauses: 2=main
  questions:
    - Hva tilsetter Tom i retten? | Eddik. | Honning. | Fløte.
    - Hva synes Mia og Leo om salaten? | De elsker den. | Den er for sur. | Den er for søt.

adding-detail:
  title: Flere detaljer
  patterns:
    owner-or-place:
      name: Beskrive ved eier eller sted
      shape:
        - S V O som har …
        - S V O hvis … V
        - S V C der S V …
      notes: whose-with(som_har) literary-form(hvis) where-clause-with(der)
    extra-information:
      name: Gi en opplysning i forbifarten
      shape:
        - S , som V … , V O
        - S V P , der S V …
      notes: extra-information word-needed(som)
  sentences:
    owner-or-place.1:
      say: S jeg=i | V har=have | O en=INDEFINITE kollega=colleague | S2 som=RELATIVE>whose-link@whose-with(som_har) | V2 har=have | O2 en=INDEFINITE datter=daughter | S3 som=RELATIVE | V3 spiller=play-music | O3 cello=cello .
      clauses: 2=in-O 3=in-O2
      not: kollega som har > kollega hvem har @word-for-this-sense(som,hvem) / kollega har @word-needed(som) / kollega som hun har @word-not-needed(hun)
    owner-or-place.2:
      say: S dette=this | V er=be | C hytta=cottage+DEFINITE | P2 der=where-link@where-clause-with(der) | S2 vi=we | V2 tilbrakte=spend-time+PAST | O2 vår=our første=first sommer=summer | M2 sammen=together .
      clauses: 2=in-C
      also: S V C P2 S2 M2 V2 O2
      not: der vi tilbrakte > der tilbrakte vi @subject-before-verb / dit vi tilbrakte @word-for-this-sense(der,dit) / at vi tilbrakte @where-clause-with(der)
    owner-or-place.3:
      say: S passasjerer=passenger+PLURAL | S2 som=RELATIVE>whose-link@relative-with(som) | V2 fikk=get+PAST | O2 flyet=plane+DEFINITE>flight [ sitt=their:sin@own-possessive(sitt) ] | V2b kansellert=cancel:kansellere+PARTICIPLE , | V vil=FUTURE | Vb motta=receive | O erstatning=compensation .
      clauses: 2=in-S
      also: S S2 V2 V2b O2 , V Vb O
    owner-or-place.4:
      say: V vet=know | S du=you | O [ om=about ] et=INDEFINITE sted=place | P2 [ der=where-link@where-clause-with(der) ] | S2 jeg=i | V2 kan=can | V2b leie=rent-verb | O2 [ en=INDEFINITE ] scooter=scooter ?
      clauses: 2=in-O
      not: der jeg kan > der kan jeg @subject-before-verb / dit jeg kan @word-for-this-sense(der,dit) / hva jeg kan @where-clause-with(der)
    owner-or-place.5:
      say: S Leo=leo | V intervjuet=interview-verb+PAST | O en=INDEFINITE forfatter=author | S2 hvis=whose-link@literary-form(hvis) første=first roman=novel | V2 ble=become+PAST | C2 [ en=INDEFINITE ] bestselger=bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S naboen=neighbor+DEFINITE [ min=my ] , | S2 som=RELATIVE@extra-information | V2 er=be | C2 pensjonert=retired ingeniør=engineer , | V reparerte=repair+PAST | O teleskopet=telescope+DEFINITE mitt=my .
      clauses: 2=in-S
      not: som er > hvem er @word-for-this-sense(som,hvem) / som han er @word-not-needed(han) / at er @word-for-this-sense(som,at)
    extra-information.2:
      say: S den=DEFINITE gamle=old møllen=mill+DEFINITE , | S2 som=RELATIVE@extra-information | V2 sto=stand+PAST>be | C2 tom=empty | T2 i=for-duration [ flere=several ] tiår=decade+PLURAL , | V er=be | T nå=now | C [ et=INDEFINITE ] museum=museum .
      clauses: 2=in-S
      also:
        - S , S2 (V2-C2 T2) , V (T C)
        - T V S , S2 (V2-C2 T2) , C
    extra-information.3:
      say: S fru_Novak=ms-novak , | S2 som=RELATIVE@extra-information | T2 sjelden=seldom | V2 roser=praise | O2 noen=anyone , | V kalte=call-name+PAST | O skissen=sketch+DEFINITE min=my | C et=INDEFINITE mesterverk=masterpiece .
      clauses: 2=in-S
      not: som sjelden roser > som roser sjelden @frequency-before-verb / hvem sjelden roser @word-for-this-sense(som,hvem) / sjelden roser @word-needed(som)
    extra-information.4:
      say: S dette=this+NEUTER stoffet=fabric+DEFINITE , | O2 som=RELATIVE@extra-information | S2 jeg=i | V2 kjøpte=buy+PAST | P2 i=in India=india , | V ble=become+PAST>PASSIVE | Vb farget=dye+PARTICIPLE | M for=for>by hånd=hand .
      clauses: 2=in-S
      also: S S2 V2 P2 , V Vb M ~O2
      not: som jeg kjøpte > som jeg kjøpte det @word-not-needed(det) / som kjøpte jeg @subject-before-verb / hva jeg kjøpte @word-for-this-sense(som,hva)
    extra-information.5:
      say: S Leo=leo | V reiser=travel>return | T ofte=often | P tilbake=back til=to Kairo=cairo , | P2 der=where-link@extra-information | S2 han=he | T2 en_gang=once-formerly | V2 studerte=study+PAST | O2 journalistikk=journalism .
      clauses: 2=in-P
      also: (S V T / T V S) P , P2 S2 (T2 V2-O2)
    story.1:
      say: S Mia=mia , | S2 som=RELATIVE | V2 elsker=love>adore | O2 gamle=old+PLURAL bøker=book+PLURAL , | V finner=find | O et=INDEFINITE bilde=photo | P i=in en=one av=of dem=they+OBJECT | Pb på=on>at markedet=market+DEFINITE .
      clauses: 2=in-S
    story.2:
      say: S det=it | V viser=show | O en=INDEFINITE ung=young kvinne=woman | P på=on verandaen=porch+DEFINITE til=to>of huset=house+DEFINITE | P2 der=where-link | S2 herr_Silva=mr-silva | V2 bor=live .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V tar_med=bring | O bildet=photo+DEFINITE | R til=to herr_Silva=mr-silva , | S2 som=RELATIVE | V2 betrakter=gaze | O2 det=it | M2 i=in stillhet=silence .
      clauses: 2=in-R
    story.4:
      say: S dette=this | V er=be | C kona=wife+DEFINITE mi=my+FEMININE , | L2 og=and | O2@emphasis-first favorittboken=favorite+book+DEFINITE hennes=her | V2 lånte=lend+PAST | S2 jeg=i | V2b bort=lend+PART | R2 til=to noen=someone | T2 for=ago+PART førti=forty år=year+PLURAL siden=ago .
      clauses: 2=main
    story.5:
      say: T neste=next morgen=morning | V finner=find | S han=he | O den=that boken=book+DEFINITE | P på=on verandaen=porch+DEFINITE , | M med=with en=INDEFINITE lapp=note fra=from Mia=mia .
  questions:
    - Hva hadde skjedd med boken? | Herr Silva hadde lånt den bort. | Kona hans hadde solgt den. | En tyv hadde tatt den.
    - Hva finner herr Silva neste morgen? | Favorittboken til kona. | Enda et bilde. | Et gammelt brev.

decisions:
  title: Avgjørelser
  patterns:
    action-left-out:
      name: Erstatte eller sløyfe en handling
      shape:
        - i stedet for å V O V S …
        - S V O uten å V …
      notes: instead-with(i_stedet_for_å) without-doing-with(uten_å) shared-subject
    preferring-an-action:
      name: Foretrekke én handling fremfor en annen
      shape:
        - S vil heller Vb enn å V
        - S foretrekker å Vb fremfor å V
      notes: preference-with(heller_…_enn) preference-with(foretrekke_…_fremfor)
      forms:
        - gjerne → heller → helst
  sentences:
    action-left-out.1:
      say: L2 i_stedet_for=instead-of@instead-with(i_stedet_for_å) | V2@infinitive-first å=INFINITIVE kjøpe=buy | O2 [ en=INDEFINITE ] ny=new laptop=laptop | V reparerte=repair+PAST | S jeg=i | O den=DEFINITE gamle=old .
      also: S V O L2 V2 O2
      not: reparerte jeg > jeg reparerte @verb-first-after-clause / reparert jeg @form-needed(PAST) / reparerte @word-needed(jeg)
    action-left-out.2:
      say: S han=he | V signerte=sign+PAST | O leiekontrakten=lease+DEFINITE | L2 uten=without@without-doing-with(uten_å) | V2@infinitive-first å=INFINITIVE rådføre=consult seg=REFLEXIVE | O2 med=with [ en=INDEFINITE ] advokat=lawyer .
      also: L2 V2 O2 V S O
      not: å rådføre > rådføre @word-needed(å) / rådførende @form-needed(INFINITIVE) / at rådføre @word-for-this-sense(å,at)
    action-left-out.3:
      say: S vi=we | V bør=should | Vb samarbeide=cooperate | L2 i_stedet_for=instead-of@instead-with(i_stedet_for_å) | V2@infinitive-first å=INFINITIVE skylde=blame:skylde_på | O2 på=on hverandre=each-other .
      also: L2 V2 O2 V S Vb
      not: å skylde > å skylder @verb-form-after(å,INFINITIVE) / skyldende @form-needed(INFINITIVE) / og skylde @word-for-this-sense(å,og)
    action-left-out.4:
      say: V kan=can | S du=you | Vb forstå=understand | O denne=this filmen=movie+DEFINITE | L2 uten=without@without-doing-with(uten_å) | V2@infinitive-first å=INFINITIVE lese=read | O2 undertekstene=subtitle+PLURAL+DEFINITE ?
    action-left-out.5:
      say: L2 i_stedet_for=instead-of@instead-with(i_stedet_for_å) | V2@infinitive-first å=INFINITIVE selge=sell | O2 pianoet=piano+DEFINITE [ sitt=their:sin ] | V donerte=donate+PAST | S de=they | O det=it | R til=to en=INDEFINITE skole=school .
      also:
        - de donerte pianoet sitt til en skole i stedet for å selge det.
        - i stedet for å selge det donerte de pianoet sitt til en skole.
    preferring-an-action.1:
      say: S jeg=i | V vil=want | X heller=gladly+COMPARATIVE>prefer@preference-with(heller_…_enn) | Vb gå=walk | L2 enn=than | V2@infinitive-first [ å=INFINITIVE ] ta=take-transport | O2 en=INDEFINITE overfylt=crowded buss=bus .
      also:
        - S V Vb X L2 V2 O2
        - X L2 V2 O2 V S Vb
        - jeg går heller enn å ta en overfylt buss.
      not: heller gå enn > heller gå som @fixed-pair(heller,enn) / bedre gå enn @word-for-this-sense(heller,bedre) / heller går enn @plain-verb-with(vil)
    preferring-an-action.2:
      say: V vil=want | S du=you | X [ helst=gladly+SUPERLATIVE>prefer@preference-with(helst) ] | Vb hakke=chop | O løken=onion+DEFINITE | L2 eller=or | V2@verb-before-object skrelle=peel | O2 potetene=potato+PLURAL+DEFINITE ?
      clauses: 2=main
      also: vil du helst skrelle potetene eller hakke løken?
    preferring-an-action.3:
      say: S mange=many ansatte=employee+PLURAL | V foretrekker=prefer@preference-with(foretrekke_…_fremfor) | Vb å=INFINITIVE jobbe=work | P hjemme=at+home | L2 fremfor=than:fremfor | V2@infinitive-first å=INFINITIVE pendle=commute | T2 hver=every dag=day .
      also: L2 V2 T2 V S Vb P
      not: fremfor å pendle > til å pendle @fixed-pair(foretrekke,fremfor) / fremfor pendlende @form-needed(INFINITIVE) / fremfor å pendler @verb-form-after(å,INFINITIVE)
    preferring-an-action.4:
      say: S vi=we | V vil=want | X heller=gladly+COMPARATIVE>prefer@preference-with(heller_…_enn) | Vb tape=lose:tape | O penger=money | L2 enn=than | V2@infinitive-first [ å=INFINITIVE ] lure=deceive | O2 kundene=client+PLURAL+DEFINITE [ våre=our ] .
      also:
        - S V Vb O X L2 V2 O2
        - X L2 V2 O2 V S Vb O
        - vi taper heller penger enn å lure kundene våre.
        - vi taper penger heller enn å lure kundene våre.
      not: vil heller tape > heller vil tape @verb-second / vil heller taper @plain-verb-with(vil) / vil ganske tape @word-for-this-sense(heller,ganske)
    preferring-an-action.5:
      say: S Sara=sara | V foretrekker=prefer@preference-with(foretrekke_…_fremfor) | Vb å=INFINITIVE løse=solve | O problemer=problem+PLURAL | L2 fremfor=than:fremfor | V2@infinitive-first å=INFINITIVE klage=complain | O2 over=over>about dem=they+OBJECT .
      also: fremfor å klage over problemer foretrekker Sara å løse dem.
    story.1:
      say: S et=INDEFINITE prestisjefylt=prestigious sykehus=hospital i=in Canada=canada | V tilbyr=offer | R Sara=sara | O en=INDEFINITE godt_betalt=well-paid jobb=job | C som=as direktør=director .
    story.2:
      say: L2 i_stedet_for=instead-of | V2@infinitive-first å=INFINITIVE feire=celebrate | V feier=sweep | S hun=she | O terrassen=terrace+DEFINITE | L3 uten=without | V3@infinitive-first å=INFINITIVE si=say | O3 et=INDEFINITE ord=word .
    story.3:
      say: S jeg=i | V vil=want | X ærlig_talt=frankly | Xb heller=gladly+COMPARATIVE>prefer | Vb behandle=treat-medically | O pasienter=patient+PLURAL | L2 enn=than | V2@infinitive-first å=INFINITIVE sitte=sit | P2 i=in møter=meeting+PLURAL | T2 hele=whole>all dagen=day+DEFINITE .
    story.4:
      say: L@linker-takes-first-place(da) da=then:da | V blir=stay | S vi=we | P i=in byen=town+DEFINITE | P2 der=where-link | S2 du=you | V2 er=be | C2 lykkelig=happy:lykkelig .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V er=be | C lettet=relieved , | L2 og=and | S2 Omar=omar | V2 tilstår=confess | L3 at=that-clause | S3 han=he | X3 uansett=anyway | V3 har=PERFECT | V3b mistet=lose+PARTICIPLE | O3 passene=passport+PLURAL+DEFINITE deres=their .
      clauses: 2=main 3=O2
  questions:
    - Hvorfor vil ikke Sara ha jobben? | Hun vil heller behandle pasienter. | Lønnen er lav. | Det er for kaldt i Canada.
    - Hva tilstår Omar? | At han har mistet passene. | At han har kjøpt billettene. | At han er redd for å fly.

in-a-meeting:
  title: På møte
  patterns:
    said-or-believed:
      name: Hva som sies eller antas
      shape:
        - S skal være C
        - det V+s at S V …
        - S V+s å Vb
      notes: hearsay-with(skal) hearsay-with(det_antas) passive-with(-s)
      forms:
        - å si → det sies
        - å anta → det antas
    recommending-and-insisting:
      name: Anbefale og kreve
      shape:
        - S anbefaler at S V O
        - S krever at S skal Vb O
      notes: that-clause-with(at) necessity-with(skal) verb-takes-preposition(insistere,på)
  sentences:
    said-or-believed.1:
      say: S den=DEFINITE nye=new direktøren=director+DEFINITE | V skal=EVIDENTIAL>say@hearsay-with(skal) | X visstnok=EVIDENTIAL@hearsay-with(visstnok) | Vb være=be | C svært=very:svært krevende=demanding .
      also:
        - X V S Vb C
        - S V Vb C ~X
        - den nye direktøren er visstnok svært krevende.
        - visstnok er den nye direktøren svært krevende.
      not: skal visstnok være > skal visstnok er @plain-verb-with(skal) / skal visstnok å være @word-not-needed(å) / visstnok skal være @verb-second
    said-or-believed.2:
      say: S overskuddet=profit+DEFINITE [ vårt=our ] | V forventes=expect+PASSIVE@hearsay-with(forventes) | Vb å=INFINITIVE øke=rise:øke | M betydelig=significantly | T neste=next år=year .
      also:
        - T V S Vb M
        - S T V Vb M
      not: forventes å øke > forventer å øke @passive-with(-s) / forventes å øker @verb-form-after(å,INFINITIVE) / er forventes å øke @word-not-needed(er)
    said-or-believed.3:
      say: S det=PLACEHOLDER | V antas=believe:anta+PASSIVE@hearsay-with(det_antas) | L2 at=that-clause | S2 en=INDEFINITE defekt=faulty ledning=cable | V2 forårsaket=cause+PAST | O2 brannen=fire-blaze+DEFINITE .
      clauses: 2=Sb
      also: S2 V2 O2 , V S ~L2
      not: det antas > antas @word-needed(det) / det antar @passive-with(-s) / det er antas @word-not-needed(er)
    said-or-believed.4:
      say: S det=PLACEHOLDER | V meldes=report-verb+PASSIVE@hearsay-with(det_meldes) | L2 at=that-clause | S2 de=DEFINITE+PLURAL to=two konsernene=corporation+PLURAL+DEFINITE | V2 planlegger=plan-verb | O2 [ en=INDEFINITE ] fusjon=merger .
      clauses: 2=Sb
      also: S2 V2 O2 , V S ~L2
    said-or-believed.5:
      say: S det=PLACEHOLDER | V anslås=estimate+PASSIVE@hearsay-with(det_anslås) | L2 at=that-clause | S2 prosjektet=project+DEFINITE | V2 vil=FUTURE | V2b ta=take-time | O2 et=INDEFINITE tiår=decade .
      clauses: 2=Sb
      also: S2 V2 V2b O2 , V S ~L2
    recommending-and-insisting.1:
      say: S jeg=i | V anbefaler=recommend | L2 [ at=that-clause@ask-someone-with(at) ] | S2 du=you | V2 tar=take>make | O2 [ en=INDEFINITE ] sikkerhetskopi=backup av=of dataene=data+DEFINITE [ dine=your ] .
      clauses: 2=O
      not: at du tar > at du ta @form-needed(PRESENT) / at tar du @subject-before-verb / som du tar @word-for-this-sense(at,som)
    recommending-and-insisting.2:
      say: S fru_Novak=ms-novak | V insisterer=insist | L2 på=on@verb-takes-preposition(insistere,på) at=that-clause | S2 alle=all>every ansatte=employee+PLURAL | V2 skal=must:skulle | V2b være=be | C2 punktlige=punctual+PLURAL .
      clauses: 2=O
      not: på at > om at @verb-takes-preposition(insistere,på) / på å @word-for-this-sense(at,å) / at på @word-before-word(på,at)
    recommending-and-insisting.3:
      say: S jeg=i | V foreslår=suggest | L2 [ at=that-clause@that-clause-with(at) ] | S2 vi=we | V2 utsetter=postpone | O2 reklamekampanjen=advertising+campaign+DEFINITE | T2 til=until våren=spring+DEFINITE .
      clauses: 2=O
      not: vi utsetter > vi utsette @form-needed(PRESENT) / utsetter vi @subject-before-verb / oss utsetter @subject-case(SUBJECT)
    recommending-and-insisting.4:
      say: S arbeiderne=worker+PLURAL+DEFINITE | V krevde=demand+PAST | L2 at=that-clause | S2 firmaet=company+DEFINITE | V2 skulle=must:skulle+PAST@ask-someone-with(skulle) | V2b heve=raise | O2 lønnen=wage+DEFINITE [ deres=their ] .
      clauses: 2=O
    recommending-and-insisting.5:
      say: V anbefaler=recommend | S du=you | L2 [ at=that-clause@that-clause-with(at) ] | S2 jeg=i | V2 leter=look-for | O2 etter=look-for+PART en=INDEFINITE annen=other leverandør=supplier ?
      clauses: 2=O
    story.1:
      say: S den=DEFINITE nye=new kunden=client+DEFINITE , en=INDEFINITE velstående=wealthy bankmann=banker , | V skal=EVIDENTIAL>say | X visstnok=EVIDENTIAL | Vb hate=hate | O å=INFINITIVE vente=wait .
    story.2:
      say: S jeg=i | V insisterer=insist | L2 på=on at=that-clause | S2 du=you | V2 er=be | P2 her=here | T2 presis=precisely:presis klokken=oclock ni=nine | T2b i_morgen=tomorrow .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V kommer=come>arrive | T tjue=twenty minutter=minute+PLURAL for=too sent=late-adv | L2 og=and | V2 går=go:gå>enter | M2 nervøst=nervously | P2 inn_i=into et=INDEFINITE tomt=empty+NEUTER møterom=conference-room .
      clauses: 2=main
    story.4:
      say: V har=PERFECT | S vi=we | Vb mistet=lose+PARTICIPLE | O kunden=client+DEFINITE | M på_grunn_av=because-of meg=i+OBJECT ?
    story.5:
      say: S han=he | V ventes=expect:vente+PASSIVE | T klokken=oclock ti=ten , | L2 men=but | S2 jeg=i | V2 sa=say+PAST | O2 ni=nine | L3 fordi=because | S3 jeg=i | V3 kjenner=know-person>know | O3 deg=you+OBJECT | M3 godt=well .
      clauses: 2=main 3=under-2
  questions:
    - Hvor mye for sent kommer Mia? | Tjue minutter. | Fem minutter. | En time.
    - Hvorfor er ikke kunden der? | Møtet begynner senere. | Han har allerede gått. | Han rakk ikke toget.

two-sides:
  title: To sider
  patterns:
    contrasting-facts:
      name: Sette to forhold opp mot hverandre
      shape: S V C , mens S V C
      notes: whereas-with(mens) subject-before-verb
    despite-obstacles:
      name: Det som gjelder til tross for en hindring
      shape:
        - til tross for … V S O
        - S V O selv om S V …
      notes: despite-with(til_tross_for) even-if-with(selv_om) subject-after-verb-second
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V er=be | C optimist=optimist , | L2 mens=whereas@whereas-with(mens) | S2 kona=wife+DEFINITE [ hans=his ] | V2 er=be | C2 pessimist=pessimist .
      also:
        - L2 S2 V2 C2 , V S C
        - mens Omar er optimist, er kona hans pessimist.
        - kona hans er pessimist, mens Omar er optimist.
      not: mens kona hans er > mens er kona hans @subject-before-verb / mens kona si er @word-for-this-sense(hans,si) / under kona hans er @word-for-this-sense(mens,under)
    contrasting-facts.2:
      say: S jeg=i | V liker=like | O moderne=contemporary arkitektur=architecture , | L2 mens=whereas@whereas-with(mens) | S2 storebroren=older-brother+DEFINITE min=my | V2 foretrekker=prefer | O2 middelalderslott=medieval+castle+PLURAL .
      also:
        - L2 S2 V2 O2 , V S O
        - mens jeg liker moderne arkitektur, foretrekker storebroren min middelalderslott.
        - storebroren min foretrekker middelalderslott, mens jeg liker moderne arkitektur.
    contrasting-facts.3:
      say: S befolkningen=population+DEFINITE | P i=in byene=town+PLURAL+DEFINITE>urban | V vokser=grow , | L2 mens=whereas@whereas-with(mens) | S2 befolkningen=population+DEFINITE | P2 på=on landsbygda=countryside+DEFINITE>rural | V2 krymper=shrink .
      also:
        - (S (P V) / P V S) , L2 S2 (P2 V2)
        - L2 S2 P2 V2 , V S P
        - mens befolkningen i byene vokser, krymper befolkningen på landsbygda.
        - befolkningen på landsbygda krymper, mens befolkningen i byene vokser.
        - mens befolkningen vokser i byene, krymper befolkningen på landsbygda.
    contrasting-facts.4:
      say: S du=you | V har=have | O fast=fixed lønn=salary , | L2 mens=whereas@whereas-with(mens) | S2 inntekten=income+DEFINITE min=my | V2 varierer=change-intransitive:variere | T2 hver=every måned=month .
      also:
        - L2 S2 V2 T2 , V S O
        - mens du har fast lønn, varierer inntekten min hver måned.
        - inntekten min varierer hver måned, mens du har fast lønn.
      not: mens inntekten min varierer > mens varierer inntekten min @subject-before-verb / mens at inntekten min varierer @word-not-needed(at) / inntekten min mens varierer @linker-first
    contrasting-facts.5:
      say: S ugler=owl+PLURAL | V jakter=hunt | T vanligvis=usually | Tb om=at:om natten=night+DEFINITE , | L2 mens=whereas@whereas-with(mens) | S2 ørner=eagle+PLURAL | V2 jakter=hunt | T2 om=in:om dagen=day+DEFINITE>daytime .
      also:
        - T V S Tb , L2 S2 V2 T2
        - L2 S2 V2 T2 , V S T Tb
        - mens ugler vanligvis jakter om natten, jakter ørner om dagen.
        - ørner jakter om dagen, mens ugler vanligvis jakter om natten.
      not: mens ørner jakter > mens jakter ørner @subject-before-verb / ørner mens jakter @linker-first / mens ørner jakte @form-needed(PRESENT)
    despite-obstacles.1:
      say: M til_tross_for=despite@despite-with(til_tross_for) det=DEFINITE kraftige=heavy-intense regnet=rain+DEFINITE | V fullførte=finish+PAST | S hun=she | O sin=her:sin første=first maraton=marathon .
      also: S V O M
      not: fullførte hun > hun fullførte @subject-after-verb-second / fullført hun @form-needed(PAST) / men fullførte hun @word-not-needed(men)
    despite-obstacles.2:
      say: S jeg=i | V skal=FUTURE | Vb fortsette=continue | Vc å=INFINITIVE skrive=write | L2 selv_om=even-if@even-if-with(selv_om) | S2 ingen=nobody | V2 gir_ut=publish | O2 romanen=novel+DEFINITE min=my .
      also: L2 S2 V2 O2 , V S Vb Vc
      not: selv_om ingen > til_tross_for ingen @word-for-this-sense(selv_om,til_tross_for) / selv_om ingen ikke @single-negative(ingen) / selv ingen @fixed-expression(selv_om)
    despite-obstacles.3:
      say: M til_tross_for=despite@despite-with(til_tross_for) sin=his:sin beskjedne=modest-small pensjon=pension | V hjelper=help | S han=he | T alltid=always | O naboene=neighbor+PLURAL+DEFINITE | Mb sjenerøst=generously .
      also: (M V S T Mb O / S V T (O Mb) M)
    despite-obstacles.4:
      say: S dere=you-plural | V må=must | Vb følge=follow>obey | O reglene=rule+PLURAL+DEFINITE | L2 selv_om=even-if@even-if-with(selv_om) | S2 de=they | V2 virker=seem | C2 absurde=absurd+PLURAL .
      also:
        - L2 S2 V2 C2 , V S Vb O
        - O V S Vb L2 S2 V2 C2
      not: selv_om de virker > selv_om virker de @subject-before-verb / selv de virker @fixed-expression(selv_om) / til_tross_for de virker @word-for-this-sense(selv_om,til_tross_for)
    despite-obstacles.5:
      say: M til_tross_for=despite@despite-with(til_tross_for) flere=several tilbakeslag=setback+PLURAL | V er=be | S vi=we | T fortsatt=still | C optimistiske=optimistic+PLURAL | Mb med_tanke_på=about:med_tanke_på utfallet=outcome+DEFINITE .
      also:
        - (S V T C Mb M / S V M T C Mb)
        - T V S C Mb M
    story.1:
      say: S Nina=nina | V vil=want | Vb se_på=watch | O stjernene=star+PLURAL+DEFINITE , | L2 mens=whereas | S2 Leo=leo | V2 vil=want | V2b bli=stay | P2 ved=at>next-to peisen=fireplace+DEFINITE .
    story.2:
      say: S jeg=i | V går=go:gå | P opp=up på=on åsen=hill+DEFINITE | L2 selv_om=even-if | S2 jeg=i | V2 må=must | V2b gå=go:gå | M2 alene=alone .
    story.3:
      say: M til_tross_for=despite den=DEFINITE iskalde=icy vinden=wind+DEFINITE | V bærer=carry | S Leo=leo | O teleskopet=telescope+DEFINITE hennes=her , | L2 og=and | S2 han=he | V2 murrer=grumble | T2 hele_tiden=constantly:hele_tiden .
      clauses: 2=main
    story.4:
      say: P på=on>at toppen=top+DEFINITE | V ser=look | S han=he | Pb gjennom=through teleskopet=telescope+DEFINITE | L2 og=and | V2 gisper=gasp | M2 av=of>in forbløffelse=amazement .
      clauses: 2=main
    story.5:
      say: T to=two timer=hour+PLURAL senere=later | V vil=want | S Nina=nina | M for_alt_i_verden=desperately:for_alt_i_verden | P hjem=home , | L2 mens=whereas | S2 Leo=leo | V2 nekter=refuse | V2b å=INFINITIVE dra=leave .
  questions:
    - Hva gjør Leo på veien opp? | Han bærer teleskopet. | Han synger en sang. | Han tar bilder.
    - Hvem vil hjem til slutt? | Nina. | Leo. | Begge to.
