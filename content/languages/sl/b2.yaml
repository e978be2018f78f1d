imagining:
  title: Domišljija
  patterns:
    unreal-condition:
      name: Ko si zamišljamo drugačne okoliščine
      shape:
        - če bi S V+l , bi S V+l O
        - S bi V+l , če bi V+l O
      notes: unreal-condition-with(če_bi) unreal-result-with(bi) word-never-changes(bi) clitic-second
      forms:
        - imam → bi imel, bi imela
        - sem → bi bil, bi bila
    making-wishes:
      name: Izražanje želja
      shape:
        - ko bi le V+l O !
        - S si želi , da bi V+l
      notes: wish-with(ko_bi_le) wish-with(da_bi) verb-form-after(bi,PARTICIPLE)
  sentences:
    unreal-condition.1:
      say: L2 če=if | V2b bi=CONDITIONAL@unreal-condition-with(če_bi) | V2 imela=have+i | O2 več=more časa=time , | Vb bi=CONDITIONAL@unreal-result-with(bi) | X se=REFLEXIVE | V naučila=learn+i | O še=more:še>other enega=one jezika=language .
      also:
        - L2 V2b (V2 O2) , Vb X (V O) / (V Vb X O / O Vb X V) , L2 V2b V2 O2
        - (V Vb X O / O Vb X V) , L2 V2b O2 V2
      not: bi imela > bi imam / bi imeti @verb-form-after(bi,PARTICIPLE) / imela @word-needed(bi)
    unreal-condition.2:
      say: O kaj=what | Vb bi=CONDITIONAL@unreal-result-with(bi) | V naredil=do:narediti+you , | L2 če=if | V2b bi=CONDITIONAL@unreal-condition-with(če_bi) | V2 bil=be+PARTICIPLE+you | C2 milijonar=millionaire ?
      also:
        - L2 V2b V2 C2 , O Vb V
        - O Vb , L2 V2b V2 C2 , V
      not: bi bil > bi si / bi biti @verb-form-after(bi,PARTICIPLE) / bil bi @clitic-second
    unreal-condition.3:
      say: L2 če=if | V2b bi=CONDITIONAL@unreal-condition-with(če_bi) | V2 imela=have+we+DUAL>be | O2 višji=high+COMPARATIVE plači=salary+DUAL@dual-for-two , | Vb bi=CONDITIONAL | V kupila=buy+we+DUAL | O večje=big+COMPARATIVE stanovanje=apartment .
      also:
        - (V Vb O / O Vb V) , L2 V2b V2 O2
        - L2 V2b V2 O2 , Vb O V
    unreal-condition.4:
      say: S kolesarji=cyclist | Vb bi=CONDITIONAL@unreal-result-with(bi) | X se=REFLEXIVE | V počutili=feel:počutiti_se | C varneje=safe+COMPARATIVE , | L2 če=if | V2b bi=CONDITIONAL | V2 imel=have | S2 ta=this predor=tunnel | O2 boljšo=good+COMPARATIVE razsvetljavo=lighting .
      also:
        - S Vb X (V C) , L2 V2b (V2 S2) O2 / L2 V2b (V2 S2) O2 , Vb X S (V C)
        - L2 V2b (V2 S2) O2 , Vb X V S C / S Vb X , L2 V2b (V2 S2) O2 , (V C) / C Vb X (S V) , L2 V2b (V2 S2) O2
      not: bi se počutili > se bi počutili @word-before-word(bi,se) / bi se počutijo @verb-form-after(bi,PARTICIPLE) / bi počutili @reflexive-verb(se)
    unreal-condition.5:
      say: L2 če=if | V2b bi=CONDITIONAL@unreal-condition-with(če_bi) | S2 čebele=bee | V2 izginile=disappear , | S mnoge=many:mnogi rastlinske=plant:rastlinski vrste=species | Vb ne=not bi=CONDITIONAL | V preživele=survive .
      also:
        - L2 V2b (S2 V2) , (S Vb V / Vb V S) / S Vb V , L2 V2b (S2 V2)
        - S , L2 V2b (S2 V2) , Vb V
    making-wishes.1:
      say: X@particle-first(ko) ko=if:ko>wish@wish-with(ko_bi_le) | Vb bi=CONDITIONAL | Xb le=only:le>wish | V imel=have+i | T zjutraj=in+morning:zjutraj | O več=more energije=energy !
      also:
        - X Vb Xb (V T O / T V O / V O T) / X Vb T Xb V O / X Xb Vb (V T O / T V O / V O T)
        - X Vb (V T O / T V O / V O T) ~Xb
      not: imel > imam / imeti @verb-form-after(bi,PARTICIPLE) / imela @verb-agrees-gender
    making-wishes.2:
      say: V želim=wish+i | X [ si=REFLEXIVE ] , | L2 da=that-clause@wish-with(da_bi) | S2 [ moja=my ] sostanovalka=roommate:sostanovalka | V2b ne=not bi=CONDITIONAL | M2 tako=so-degree glasno=loudly | V2 smrčala=snore .
      clauses: 2=O
      also:
        - V X , L2 (S2 V2b) (M2 V2)
        - V X , L2 V2b (M2 V2) S2
      not: smrčala > smrčati @verb-form-after(bi,PARTICIPLE) / smrčalo / smrčal @verb-agrees-gender
    making-wishes.3:
      say: S Sara=sara | X [ si=REFLEXIVE ] | V želi=wish , | L2 da=that-clause | V2b bi=CONDITIONAL@wish-with(da_bi) | V2 bil=be+PARTICIPLE | S2 njen=her urnik=schedule v=in bolnišnici=hospital | C2 bolj=more:bolj prilagodljiv=flexible .
      clauses: 2=O
      also:
        - S X V , L2 V2b S2 V2 C2
        - Sara si želi, da bi bil v bolnišnici njen urnik bolj prilagodljiv.
        - Sara si želi, da bi bil urnik v bolnišnici bolj prilagodljiv.
      not: bi bil > bil @word-needed(bi) / bi biti @verb-form-after(bi,PARTICIPLE) / bi bila @word-agrees-with(bil,urnik)
    making-wishes.4:
      say: V želiva=wish+we+DUAL | X [ si=REFLEXIVE ] , | L2 da=that-clause | V2b bi=CONDITIONAL@wish-with(da_bi) | X2 lahko=can:lahko | O2 to=this mavrico=rainbow | V2 videl=see+you | M2 z=with nama=we:midva+DUAL .
      clauses: 2=O
      also:
        - V X , L2 V2b (X2 (O2 V2 M2) / O2 X2 V2 M2)
        - V X , L2 V2b (M2 X2 (V2 O2) / O2 X2 M2 V2)
        - V X , L2 V2b (O2 V2 M2) ~X2
    making-wishes.5:
      say: X [ ali=QUESTION ] | Xb si=REFLEXIVE | T kdaj=ever | V@verb-before-clause želite=wish+you+POLITE , | L2 da=that-clause | V2b bi=CONDITIONAL@wish-with(da_bi) | V2 živeli=live | P2 v=in mirnem=quiet:miren predmestju=suburb ?
      clauses: 2=O
      also:
        - X Xb V T , L2 V2b V2 P2
        - X Xb (T V) , L2 V2b P2 V2
        - X (T V) , L2 V2b V2 P2 ~Xb
    story.1:
      say: S Tom=tom | C utrujen=tired in=and potrt=gloomy | V lupi=peel | O krompir=potato | P v=in svoji=his:svoj vroči=hot kuhinji=kitchen .
    story.2:
      say: X@particle-first(ko) ko=if:ko>wish | Vb bi=CONDITIONAL | Xb le=only:le>wish | V imel=have+i | O jahto=yacht | M namesto=instead-of restavracije=restaurant !
    story.3:
      say: L2 če=if | V2b bi=CONDITIONAL | V2 imel=have+you | O2 jahto=yacht , | O kaj=what | Vb bi=CONDITIONAL | V počel=do:početi+you | T ves=all dan=day ?
    story.4:
      say: V odjadral=sail:odjadrati+i | Vb bi=CONDITIONAL | P na=to:na kakšen=some:kakšen otok=island | L2 in=and | R2 vaščanom=villager | V2 kuhal=cook | O2 ribjo=fish:ribji enolončnico=stew .
      clauses: 2=main
    story.5:
      say: X čestitam=congratulations , | T pravkar=just | Vb si=PAST+you | V odprl=open | O še=more:še>other eno=one restavracijo=restaurant !
  questions:
    - Kaj počne Tom, medtem ko sanjari? | Lupi krompir. | Pomiva posodo. | Peče kruh.
    - Kaj bi Tom počel na otoku? | Kuhal bi za ljudi. | Spal bi na plaži. | Gradil bi hišo.

regrets:
  title: Obžalovanje
  patterns:
    unreal-past:
      name: Ko si zamišljamo drugačno preteklost
      shape:
        - če bi S V+l , bi S V+l O
        - če S ne bi V+l , bi S V+l
      notes: unreal-past-with(če_bi) time-from-context perfective-for-whole
      forms:
        - Nisem odšla prej. → če bi odšla prej
        - bi odšla = bi bila odšla
    past-mistakes:
      name: Kaj bi bilo treba storiti
      shape:
        - S bi moral V+ti O
        - S ne bi smel V+ti O
      notes: should-have-with(moral_bi) should-have-with(ne_bi_smel) time-from-context
  sentences:
    unreal-past.1:
      say: L2 če=if | V2b bi=CONDITIONAL@unreal-past-with(če_bi) | V2 odšla=leave+i | T2 prej=early+COMPARATIVE , | Vb bi=CONDITIONAL | V ujela=catch-transport+i | O vlak=train .
      also:
        - L2 V2b (V2 T2) , Vb (V O) / (V Vb O / O Vb V) , L2 V2b (V2 T2)
        - O Vb , L2 V2b (V2 T2) , V
      not: bi odšla > sem odšla @unreal-past-with(če_bi) / bi oditi @verb-form-after(bi,PARTICIPLE) / odšla bi @clitic-second
      notes: time-from-context
    unreal-past.2:
      say: L2 če=if | V2b bi=CONDITIONAL@unreal-past-with(če_bi) | V2 upošteval=follow:upoštevati+you | O2 recept=recipe , | X se=REFLEXIVE | S palačinke=pancake | Vb ne=not bi=CONDITIONAL | V zažgale=burn-intransitive .
      also:
        - S X Vb V , L2 V2b (V2 O2) / L2 V2b (V2 O2) , X (S Vb) V
        - L2 V2b V2 O2 , X Vb V S / S X , L2 V2b V2 O2 , Vb V
      not: ne bi zažgale > niso bi zažgale @negation-with(ne) / ne bi zažgati @verb-form-after(bi,PARTICIPLE) / ne bi zažgali @verb-agrees-gender
    unreal-past.3:
      say: V prispela=arrive+we+DUAL | Vb bi=CONDITIONAL | T prej=soon+COMPARATIVE , | L2 če=if | V2b bi=CONDITIONAL@unreal-past-with(če_bi) | V2 izbrala=choose+we+DUAL | O2 drugo=other pot=route .
      also:
        - T Vb V , L2 V2b V2 O2 / L2 V2b V2 O2 , Vb (V T)
        - (V Vb T / T Vb V) , L2 V2b O2 V2
    unreal-past.4:
      say: L2 če=if | S2 helikopter=helicopter | V2b ne=not bi=CONDITIONAL@unreal-past-with(če_bi) | V2 prišel=come , | Vb bi=CONDITIONAL | S mornarji=sailor | V utonili=drown .
      also:
        - L2 (S2 V2b V2 / V2b V2 S2) , Vb S V / S Vb V , L2 (S2 V2b V2 / V2b V2 S2)
        - L2 V2b S2 V2 , Vb S V / S Vb V , L2 V2b S2 V2 / L2 (S2 V2b V2 / V2b V2 S2) , Vb V S / S Vb , L2 (S2 V2b V2 / V2b V2 S2) , V
      not: bi mornarji utonili > so mornarji utonili @unreal-result-with(bi) / bi mornarji utoniti @verb-form-after(bi,PARTICIPLE) / mornarji utonili bi @clitic-second
    unreal-past.5:
      say: X [ ali=QUESTION ] | Vb bi=CONDITIONAL | V dala=give+she>resign+she | O odpoved=resign , | L2 če=if | V2b bi=CONDITIONAL@unreal-past-with(če_bi) | R2 ji=she+DATIVE | S2 delodajalec=employer | V2 plačeval=pay:plačevati | O2 več=more ?
      also:
        - X Vb V O , L2 V2b R2 S2 O2 V2 / L2 V2b R2 S2 (V2 O2) , X Vb V O
        - X Vb , L2 V2b R2 S2 (V2 O2) , V O / (X Vb O V / V Vb O) , L2 V2b R2 S2 (V2 O2)
    past-mistakes.1:
      say: O@topic-first pogodbo=contract | Vb bi=CONDITIONAL | V moral=should+i@should-have-with(bi_moral) | Vc prebrati=read:prebrati | M pozorneje=carefully:pozorno+COMPARATIVE .
      also:
        - O Vb V M Vc / V Vb (O Vc M) / M Vb V Vc O
        - M Vb V O Vc / Vc Vb V O M / M Vb O V Vc
      not: bi moral prebrati > bi moram prebrati @verb-form-after(bi,PARTICIPLE) / bi moral prebral @verb-form-after(moral,INFINITIVE) / moral bi prebrati @clitic-second
    past-mistakes.2:
      say: L2 preden=before:preden | V2b ste=PAST+you+POLITE | V2 vzeli=take-medicine:vzeti | O2 to=this zdravilo=medication , | Vb bi=CONDITIONAL | X se=REFLEXIVE | V@verb-after-clitics morali=should@should-have-with(bi_morali) | Vc posvetovati=consult | M z=with zdravnikom=doctor .
      also:
        - L2 V2b (V2 O2) , Vb X V (Vc M) / (V Vb X (Vc M) / Vc Vb X V M / M Vb X V Vc) , L2 V2b (V2 O2)
        - V Vb X , L2 V2b V2 O2 , Vc M
    past-mistakes.3:
      say: Vb ne=not bi=CONDITIONAL | V smela=may-allowed+we+DUAL>should+we@should-have-with(ne_bi_smela) | Vc porabiti=spend | O vseh=all [ svojih=our:svoj ] prihrankov=savings | M za=for pohištvo=furniture .
      also:
        - Vb V (Vc O M) / O Vb V Vc M / M Vb V Vc O
        - O Vb V M Vc / M Vb V O Vc
      not: smela porabiti > smeva porabiti @verb-form-after(bi,PARTICIPLE) / smela porabila / smela porabiva @verb-form-after(smela,INFINITIVE)
    past-mistakes.4:
      say: S proizvajalec=manufacturer | Vb bi=CONDITIONAL | V moral=should@should-have-with(bi_moral) | O kupce=customer:kupec | Vc opozoriti=warn | Ob na=about:na okvarjene=faulty:okvarjen kable=cable .
      also:
        - S Vb V (O Vc Ob) / Ob Vb (S V) (O Vc) / S Vb O V Vc Ob / O Vb (S V) Vc Ob
        - O Vb (S V) Ob Vc / S Vb Ob V (O Vc)
      not: bi moral > bi mora / bi morati @verb-form-after(bi,PARTICIPLE) / moral @word-needed(bi)
    past-mistakes.5:
      say: X [ ali=QUESTION ] | Vb bi=CONDITIONAL | Xb se=REFLEXIVE | V morala=should+i@should-have-with(bi_morala) | O na=to:na njeno=her kritiko=criticism | Vc odzvati=respond | M mirneje=calmly+COMPARATIVE ?
      also:
        - X Vb Xb (V (O Vc M) / O V (Vc M))
        - V Vb Xb (O Vc M) / O Vb Xb V (Vc M)
    story.1:
      say: S gospod_Silva=mr-silva | X se=REFLEXIVE | V vrne=return | P z=from:z dolgega=long potovanja=trip | L2 in=and | V2 najde=find | O2 svoj=his:svoj vrt=garden | C2@complement-after-object poln=full plevela=weed .
      clauses: 2=main
    story.2:
      say: C žal=sorry:žal_mi_je | E mi=i+DATIVE | V je=be , | V2b ne=not bi=CONDITIONAL | V2 smel=may-allowed+i>should+i | V2c zanemariti=neglect | O2 vašega=your:vaš vrta=garden .
      clauses: 2=main
    story.3:
      say: T potem=then | P za=behind živo_mejo=hedge | V odkrijeta=discover+they+DUAL | O ogromno=enormous bučo=pumpkin .
    story.4:
      say: L2 če=if | V2b bi=CONDITIONAL | V2 bil=be+PARTICIPLE+i | P2 tukaj=here , | Vb bi=CONDITIONAL | O to=this rastlino=plant | V odstranil=remove+i | M skupaj=together s=with plevelom=weed .
    story.5:
      say: S buča=pumpkin | V osvoji=win:osvojiti | O nagrado=prize | L2 in=and | S2 Omar=omar | X2 se=REFLEXIVE>self | T2 zdaj=now | M2 ponosno=proudly | V2 razglaša=call-name:razglašati | C2 za=as:za vrtnarja=gardener .
      clauses: 2=main
  questions:
    - Kje raste buča? | Za živo mejo. | Ob vratih. | Pod klopjo.
    - Zakaj je buča preživela? | Omar je zanemaril vrt. | Omar jo je vsak dan zalival. | Gospod Silva jo je pokril.

getting-things-done:
  title: Opravki
  patterns:
    having-things-done:
      name: Ko damo kaj narediti
      shape:
        - S je dal V+ti O
        - O sem dal V+ti
      notes: have-done-with(dati) verb-form-after(dati,INFINITIVE)
      forms:
        - popravil sem → dal sem popraviti
        - prevedem → dam prevesti
    making-and-letting:
      name: Ko koga k čemu pripravimo ali mu kaj dovolimo
      shape:
        - S R dovoli V+ti O
        - S O prisili , da V
      notes: causative-with(prisiliti) permission-with(dovoliti) verb-takes-case(dovoliti,DATIVE)
      forms:
        - spomniti se → spomniti koga
  sentences:
    having-things-done.1:
      say: O@topic-first prenosnik=laptop | Vb sem=PAST+i | V dal=give+CAUSATIVE@have-done-with(dati) | Vc popraviti=repair | P v=in trgovini=store blizu=near tržnice=market .
      also:
        - V Vb (Vc O) P / P Vb V (Vc O) / O Vb V P Vc
        - O Vb P V Vc / V Vb O P Vc / P Vb O V Vc
      not: dal popraviti > imel popraviti @have-done-with(dati) / dal popravljen / dal popravil @verb-form-after(dati,INFINITIVE)
    having-things-done.2:
      say: T naslednji=next teden=week | Vb bova=FUTURE+we+DUAL | V dala=give+CAUSATIVE@have-done-with(dati) | Vc prebeliti=paint:prebeliti | O kuhinjski=kitchen:kuhinjski strop=ceiling .
      also:
        - T Vb (V O) Vc / O Vb (V Vc T / T V Vc / V T Vc)
        - T Vb V Vc O / V Vb (Vc O) T / V Vb T Vc O / Vc Vb V O T
      not: dala prebeliti > naredila prebeliti @have-done-with(dati) / dala prebeljen / dala prebelila @verb-form-after(dati,INFINITIVE)
    having-things-done.3:
      say: P kje=where | X lahko=can:lahko | V@verb-before-object dam=give+CAUSATIVE+i@have-done-with(dati) | O [ svojo=my:svoj ] diplomo=diploma | Vb prevesti=translate | M v=into angleščino=english ?
      also:
        - P X V Vb (O M) / P X O V Vb M
        - P X V O M Vb / P O X V Vb M
    having-things-done.4:
      say: T pred=before zimo=winter | Vb bi=CONDITIONAL | V morali=should+you+POLITE | Vc dati=give+CAUSATIVE@have-done-with(dati) | Vd očistiti=clean-verb | O dimnik=chimney .
      also:
        - T Vb V (Vc O) Vd / O Vb V (T Vc Vd / Vc T Vd / Vc Vd T) / V Vb (Vc Vd O T / Vc O Vd T / T Vc Vd O) / O Vb T V Vc Vd
        - T Vb O V Vc Vd / V Vb (O T) Vc Vd / V Vb O Vc Vd T / V Vb T Vc O Vd / V Vb Vc (O T) Vd / V Vb Vc T Vd O
    having-things-done.5:
      say: S gospa_Novak=ms-novak | Vb je=PAST | V dala=give+CAUSATIVE@have-done-with(dati) | Vc natisniti=print | O nove=new brošure=brochure | M za=for konferenco=conference .
      also:
        - S Vb (M V) Vc O / M Vb (S V) Vc O / S Vb V O (M Vc) / O M Vb (V Vc S / S V Vc)
        - M Vb S V O Vc / S Vb M V O Vc / S Vb O M V Vc / S Vb O V Vc M / S Vb V M Vc O / O Vb S V Vc M
      not: dala natisniti > imela natisniti @have-done-with(dati) / dala natisnila / dala natisne @verb-form-after(dati,INFINITIVE)
    making-and-letting.1:
      say: S naročnik=client:naročnik | O nas=we | Vb je=PAST | V prisilil=make:prisiliti+CAUSATIVE@causative-with(prisiliti) , | L2 da=that-clause | V2b smo=PAST+we | O2 zasnovo=design | T2 trikrat=three+time-occasion | V2 spremenili=change .
      clauses: 2=Ob
      also:
        - S O Vb V , L2 V2b (O2 T2 V2)
        - S O Vb T2 V , L2 V2b (V2 O2)
      not: nas je prisilil > nas je naredil @causative-with(prisiliti) / nam je prisilil @verb-takes-case(prisiliti,ACCUSATIVE) / je nas prisilil @word-before-word(nas,je)
    making-and-letting.2:
      say: S [ moja=my ] najemodajalka=landlady | R mi=i+DATIVE@verb-takes-case(dovoliti,DATIVE) | V dovoli=let@permission-with(dovoliti) | Vb hraniti=keep-store | O kolo=bicycle | P v=in kleti=cellar .
      also:
        - S R V (Vb O P) / O R S V Vb P
        - S R O V Vb P / P R S V Vb O
      not: mi dovoli hraniti > me dovoli hraniti @verb-takes-case(dovoliti,DATIVE) / dovoli mi hraniti @clitic-second / mi dovoli hranim @verb-form-after(dovoliti,INFINITIVE)
    making-and-letting.3:
      say: S ta=this melodija=melody | O me=i | T vedno=always | V spomni=remember:spomniti+CAUSATIVE>think@causative-with(spomniti) | Ob na=about:na [ mojo=my ] ženo=wife .
      also:
        - T O (S V) Ob / Ob O T V S / S O V T Ob
        - S O T Ob V / S O Ob T V / Ob O S T V
    making-and-letting.4:
      say: X [ prosim=please ] , | V ne=not dovoli=let+IMPERATIVE@permission-with(dovoliti) | R [ svojemu=your:svoj ] psu=dog+DATIVE , | L2 da=that-clause | V2 žveči=chew | O2 preprogo=rug .
      clauses: 2=O
      also:
        - X , R V , L2 V2 O2 / (V R) , L2 V2 O2 , X / V , X , R , L2 V2 O2 / (V R) , X , L2 V2 O2
        - X , V R , L2 O2 V2
      not: svojemu psu , da žveči > svojega psa , da žveči @verb-takes-case(dovoliti,DATIVE) / svojemu psu , da žvečijo / svojemu psu , da žvečiš @verb-agrees
    making-and-letting.5:
      say: S Sara=sara in=and Omar=omar | Vb sta=PAST+DUAL | T včeraj=yesterday | R [ svoji=their:svoj ] hčerki=daughter+DATIVE | V dovolila=let@permission-with(dovoliti) | Vc okrasiti=decorate | O torto=cake .
      also:
        - (S Vb (T R V) / T Vb S (R V) / R Vb S T V) Vc O / S Vb (R V) Vc O T
        - Omar in Sara sta včeraj svoji hčerki dovolila okrasiti torto.
        - S Vb (T R V) O Vc / T Vb S (R V) O Vc / T Vb R S V Vc O / O Vb S (T R) V Vc
        - včeraj sta Omar in Sara svoji hčerki dovolila okrasiti torto.
        - Omar in Sara sta včeraj dovolila svoji hčerki okrasiti torto.
        - Omar in Sara sta svoji hčerki včeraj dovolila okrasiti torto.
    story.1:
      say: S Omar=omar | V da=give+CAUSATIVE | M za=for šolski=school:šolski koncert=concert | Vb očistiti=clean-verb | O svojo=his:svoj edino=only-adj obleko=suit .
    story.2:
      say: T pred=before odhodom=leave:odhod | V dovoli=let+he | R hčerki=daughter , | L2 da=that-clause | P2 v=in njegovem=his naročju=lap | V2 je=eat | O2 češnje=cherry .
      clauses: 2=O
    story.3:
      say: P na=on suknjiču=jacket | X se=REFLEXIVE | V@verb-before-new-subject pojavi=appear | S@new-subject-last rdeč=red madež=stain | L2 in=and | S2 Sara=sara | R2 mu=he+DATIVE | V2 ukaže=tell-instruct:ukazati , | L3 naj=should:naj | V3 stoji=stand | C3 pri_miru=still-motionless:pri_miru .
      clauses: 2=main 3=O2
    story.4:
      say: P čez=over:čez madež=stain | M mirno=calmly | V pripne=pin-verb+she | O tulipan=tulip .
    story.5:
      say: P na=at:na koncertu=concert | S sodelavci=colleague | V pravijo=say:praviti , | L2 da=that-clause | T2 še=yet nikoli=never | V2b ni=not+PAST | V2 bil=be+PAST+he videti=look-seem | C2 tako=so-degree eleganten=elegant .
      clauses: 2=O
  questions:
    - Kaj povzroči madež? | Češnje. | Paradižnikova juha. | Rdeča barva.
    - Kako Sara reši težavo? | Skrije madež. | Opere suknjič. | Izposodi si obleko.

cause-and-effect:
  title: Vzrok in posledica
  patterns:
    degree-and-result:
      name: Kako močan je učinek
      shape:
        - S je tako C , da S V
        - toliko S V , da S V
      notes: degree-result-with(tako) fixed-pair(tako,da)
      forms:
        - tako slan, tako samozavestno
        - toliko kandidatov
    growing-together:
      name: Ko se dve stvari spreminjata hkrati
      shape:
        - čim M V , tem M V
        - M ko V , M V
      notes: the-more-with(čim,tem) comparison-first form-needed(COMPARATIVE)
      forms:
        - veliko → več; malo → manj
        - zelo → bolj; dolgo → dlje
  sentences:
    degree-and-result.1:
      say: S juha=soup | Vb je=PAST | V bila=be+PAST | C tako=so-degree@degree-result-with(tako) slana=salty , | L2 da=that-clause | O2 je=it:ona+GENITIVE@negation-case(GENITIVE) | S2 nihče=nobody | V2b ni=not+PAST | V2 mogel=can | V2c jesti=eat .
      also: (S Vb V C / C Vb V S) , L2 O2 (S2 V2b V2 V2c / V2b S2 V2 V2c / V2b V2 S2 V2c / V2b V2 V2c S2)
      not: tako slana , da > zelo slana , da @fixed-pair(tako,da) / tako slana , ki @fixed-pair(tako,da) / tako slan , da @adjective-agrees
    degree-and-result.2:
      say: S megla=fog | Vb je=PAST | V bila=be+PAST | C tako=so-degree@degree-result-with(tako) gosta=dense , | L2 da=that-clause | V2b nisva=not+PAST+we+DUAL | V2 videla=see | O2 mostu=bridge .
      also:
        - (S Vb V C / C Vb V S) , L2 (V2b V2 O2 / O2 V2b V2)
        - (V Vb C S / C S Vb V) , L2 (V2b V2 O2 / O2 V2b V2)
      not: tako gosta , da > zelo gosta , da / tako gosta , kot / kako gosta , da @fixed-pair(tako,da)
    degree-and-result.3:
      say: V govorila=speak+she | Vb je=PAST | M tako=so-degree@degree-result-with(tako) samozavestno=confidently , | L2 da=that-clause | V2b so=PAST | S2 vlagatelji=investor | V2 verjeli=believe | O2 vsaki=every besedi=word .
      also:
        - (V Vb M / M Vb V) , L2 V2b S2 (V2 O2)
        - (V Vb M / M Vb V) , L2 V2b (O2 V2 S2 / V2 S2 O2)
    degree-and-result.4:
      say: S dan=day | Vb je=PAST | V bil=be+PAST | C tako=so-degree>such@degree-result-with(tako) naporen=exhausting , | L2 da=that-clause | V2b sem=PAST+i | V2 zaspala=fall-asleep | T2 pri=at večerji=dinner .
      also: (S Vb V C / V Vb C S / C S Vb V / C Vb V S) , L2 V2b (V2 T2)
    degree-and-result.5:
      say: S kandidatov=candidate+PLURAL+GENITIVE@number-takes-form(toliko,GENITIVE) | Vb je=PAST | V bilo=be+PAST>exist | M@focus-last toliko=so-degree:toliko+many@degree-result-with(toliko) , | L2 da=that-clause | V2b so=PAST | S2 razgovori=job-interview | V2 trajali=last-verb | T2 ves=all teden=week .
      also:
        - (V Vb M S / M S Vb V / M Vb V S / S Vb V M) , L2 V2b (S2 V2) T2
        - (V Vb M S / M S Vb V / M Vb V S / S Vb V M) , L2 V2b S2 T2 V2
      not: je bilo toliko > so bili toliko @word-agrees-with(je_bilo,toliko) / je bilo tako @word-for-this-sense(toliko,tako) / je bilo koliko @word-for-this-sense(toliko,koliko)
    growing-together.1:
      say: M2@comparison-first [ čim=as:čim@the-more-with(čim,tem) ] več=more | V2 vadim=practice-verb+i , | M@comparison-first [ tem=so-degree:tem ] bolj=more:bolj samozavestno=confidently | V govorim=speak+i .
      not: čim več > čim veliko / čim največ @form-needed(COMPARATIVE) / več čim @word-before-word(čim,več)
    growing-together.2:
      say: C2@comparison-first [ čim=as:čim@the-more-with(čim,tem) ] večje=big+COMPARATIVE | V2 je=be | S2 posojilo=loan , | C@comparison-first [ tem=so-degree:tem ] višji=high+COMPARATIVE | V@verb-after-focus so=be | S mesečni=monthly obroki=payment:obrok .
      also:
        - C2 S2 , C S ~V ~V2
        - C2 S2 , C V S ~V2
      not: višji > visoki / najvišji @form-needed(COMPARATIVE) / višja @adjective-agrees
    growing-together.3:
      say: M2@comparison-first bolj=more:bolj@the-more-with(bolj_ko,bolj) [ ko=as:ko ] | X2 si=REFLEXIVE>your | V2b boste=FUTURE+you+POLITE | V2 drgnili=rub | O2 oči=eye , | M@comparison-first bolj=more:bolj | O@pronoun-before-verb vas=you:vi+POLITE | Vb bodo=FUTURE+they | V@verb-after-clitics srbele=itch .
      also:
        - M2 X2 V2b O2 V2 , M O Vb V
        - M2 V2b (V2 O2) , M O Vb V ~X2
        - M2 X2 V2b (V2 O2) , M Vb V / M2 V2b V2 O2 , M Vb V ~O ~X2
    growing-together.4:
      say: O2@comparison-first [ čim=as:čim@the-more-with(čim,tem) ] manj=less plastike=plastic | V2 uporabljamo=use+we , | M@comparison-first [ tem=so-degree:tem ] manj=less | V škodujemo=harm-verb+we | O okolju=environment@verb-takes-case(škodovati,DATIVE) .
      also:
        - O2 V2 , M O V
        - čim manj uporabljamo plastike, tem manj škodujemo okolju.
      not: manj plastike > malo plastike / najmanj plastike @form-needed(COMPARATIVE) / manj plastika @number-takes-form(manj,GENITIVE)
    growing-together.5:
      say: T2@comparison-first dlje=long-time+COMPARATIVE [ ko=as:ko@in-step-with(dlje_ko) ] | V2b je=PAST | V2 trajala=last-verb | S2 suša=drought , | C@comparison-first dražja=expensive+COMPARATIVE | Vb@verb-after-focus je=PAST | V postajala=become:postajati | S pšenica=wheat .
      also: T2 V2b (V2 S2) , C Vb (V S)
    story.1:
      say: S mačka=cat gospoda_Silve=mr-silva | V spleza=climb | P tako=so-degree visoko=high-adv na=on bor=pine-tree , | L2 da=that-clause | O2 je=it:ona+GENITIVE | S2 nihče=nobody | V2 ne=not more=can | V2b doseči=reach .
    story.2:
      say: M2@comparison-first glasneje=loudly+COMPARATIVE ko=as:ko | S2 sosedje=neighbor | V2 kričijo=shout , | M@comparison-first dlje=far+COMPARATIVE | V@verb-after-focus leze=crawl:lesti+it | P po=along:po veji=branch .
    story.3:
      say: S Leo=leo | V spleza=climb | P na=on drevo=tree , | L2 a=but:a | X2 se=REFLEXIVE | M2@manner-before-verb tako=so-degree | V2 prestraši=scared:prestrašiti_se+become , | L3 da=that-clause | X3 se=REFLEXIVE | V3 ne=not more=can+he | V3b premakniti=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S mačka=cat | V zazeha=yawn , | V2 stopi=step-verb | P2 čezenj=over:čez+he | L3 in=and | X3 se=REFLEXIVE | V3 spusti=descend | P3 na=for:na večerjo=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S gospod_Silva=mr-silva | V prinese=bring | O lestev=ladder | L2 in=and | V2 obljubi=promise , | L3 da=that-clause | V3b ne=not bo=FUTURE | V3 povedal=tell | R3 nobenemu=none>any novinarju=journalist .
      clauses: 2=main 3=O2
  questions:
    - Zakaj se Leo ne premakne več? | Strah ga je. | Poškodovan je. | Zataknil se mu je plašč.
    - Kdo na koncu potrebuje lestev? | Leo. | Mačka. | Sosedov otrok.

in-what-order:
  title: Kaj je bilo prej
  patterns:
    earlier-past:
      name: Kaj se je zgodilo že prej
      shape:
        - ko je S V+l , je S že V+l O
        - S je V+l , da je V+l O
      notes: earlier-past-with(že) perfective-for-whole auxiliary-forms-tense(biti,PAST)
    time-limits:
      name: Kdaj se kaj začne ali konča
      shape:
        - V O , takoj ko S V
        - V O , dokler S ne V
      notes: as-soon-as-with(takoj_ko) until-with(dokler_ne) empty-negative(dokler)
  sentences:
    earlier-past.1:
      say: L2 ko=when-link | V2b sem=PAST+i | V2 prišel=come>reach | P2 do=to:do veleposlaništva=embassy , | Vb je=PAST | V bilo=be+PAST+it | T že=already@earlier-past-with(že) | C zaprto=closed>close .
      also:
        - L2 V2b V2 P2 , Vb T V C / V Vb T C , L2 V2b V2 P2
        - T Vb V C , L2 V2b V2 P2
      not: je bilo že zaprto > je že zaprto @tense-matches-time / bilo že zaprto @word-needed(je) / je bilo že zaprt @adjective-agrees
    earlier-past.2:
      say: S Mia=mia | Vb je=PAST | V ugotovila=realize , | L2 da=that-clause | V2b je=PAST+she | M2 narobe=misunderstand+PART | V2 razumela=understand>misunderstand@earlier-past-with(je_razumela) | O2 strankino=client+POSSESSIVE vprašanje=question .
      clauses: 2=O
      also:
        - S Vb V , L2 V2b (M2 V2 O2)
        - L2 V2b M2 V2 O2 , Vb (V S)
    earlier-past.3:
      say: L2 ko=when-link | V2b je=PAST | V2@verb-before-new-subject prišel=arrive:priti | S2@new-subject-last vodovodar=plumber , | Vb smo=PAST+we | O puščanje=leak-noun | T že=already@earlier-past-with(že) | V odpravili=fix:odpraviti@perfective-for-whole .
      also:
        - L2 V2b (V2 S2) , Vb (O T V / T V O) / (O Vb T V / T Vb V O) , L2 V2b (V2 S2)
        - L2 V2b (V2 S2) , Vb T O V / O Vb , L2 V2b (V2 S2) , T V
      not: že odpravili > že odpravimo / že odpraviti @auxiliary-forms-tense(smo,PAST) / že imeli odpravili @word-not-needed(imeli)
    earlier-past.4:
      say: X [ ali=QUESTION ] | Vb si=PAST+you | T [ že=already@earlier-past-with(že) ] kdaj=ever | V uporabljala=use | O mikroskop=microscope , | L2 preden=before:preden | V2b si=PAST+you | V2 začela=start | V2c študirati=study | O2 biologijo=biology ?
      also:
        - X Vb O (T V) , L2 V2b V2 V2c O2 / L2 V2b V2 V2c O2 , X Vb T V O / X Vb , L2 V2b V2 V2c O2 , T V O
        - L2 V2b V2 V2c O2 , X Vb O T V / X Vb T , L2 V2b V2 V2c O2 , V O / X Vb T O V , L2 V2b V2 V2c O2
        - ali si že uporabljala mikroskop, preden si začela študirati biologijo?
    earlier-past.5:
      say: S potniki=passenger | Vb so=PAST | V bili=be+PAST | C besni=furious , | L2 ker=because | V2b so=PAST | S2 njihove=their stvari=belongings | V2 izginile=vanish@perfective-for-whole .
      also:
        - S Vb V C , L2 V2b V2 S2 / L2 V2b (S2 V2) , Vb (V S) C
        - C Vb V S , L2 V2b (S2 V2)
      not: izginile > izginili @verb-agrees-gender / izginejo @auxiliary-forms-tense(so,PAST) / imele izginile @word-not-needed(imele)
    time-limits.1:
      say: V poklicala=call | O te=you | Vb bom=FUTURE+i , | L2 takoj=immediately>as-soon-as@as-soon-as-with(takoj_ko) ko=when-link>as-soon-as | X2 se=REFLEXIVE | S2 seminar=seminar | V2 konča=end-verb .
      also:
        - V O Vb , L2 X2 V2 S2 / L2 X2 (S2 V2) , O Vb V
        - ko se seminar konča, te bom takoj poklicala.
        - takoj te bom poklicala, ko se seminar konča.
        - takoj te bom poklicala, ko se konča seminar.
        - ko se konča seminar, te bom takoj poklicala.
      not: takoj ko > takoj @word-needed(ko) / takoj kdaj / kmalu ko @fixed-expression(takoj_ko)
    time-limits.2:
      say: O@topic-first zmes=mixture | M nežno=gently | V mešaj=stir+IMPERATIVE , | L2 dokler=until@until-with(dokler_ne) | V2 ne=not@empty-negative(dokler) postane=become+it | C2 gladka=smooth .
      also: (O M V) , L2 V2 C2 / (M V) , L2 O V2 C2 / L2 V2 C2 , (O M V / M V O)
      not: dokler ne postane > dokler postane @empty-negative(dokler) / do ne postane @word-for-this-sense(dokler,do) / dokler postane ne @negation-before-verb
    time-limits.3:
      say: L2 takoj=immediately>as-soon-as@as-soon-as-with(takoj_ko) ko=when-link>as-soon-as | X2 se=REFLEXIVE | V2b je=PAST | V2@verb-before-new-subject pojavila=appear | S2@new-subject-last dirigentka=conductor:dirigentka , | Vb je=PAST | S občinstvo=audience | V začelo=begin | Vc ploskati=clap .
      also:
        - L2 X2 V2b (V2 S2) , Vb (S V) Vc / S Vb V Vc , L2 X2 V2b (V2 S2)
        - ko se je pojavila dirigentka, je občinstvo takoj začelo ploskati.
        - S Vb , L2 X2 V2b (V2 S2) , V Vc
        - občinstvo je takoj začelo ploskati, ko se je pojavila dirigentka.
        - ko se je dirigentka pojavila, je občinstvo takoj začelo ploskati.
    time-limits.4:
      say: O@topic-first projekta=project | V ne=not moreva=can+we+DUAL | Vb začeti=start , | L2 dokler=until@until-with(dokler_ne) | V2 ne=not@empty-negative(dokler) prejmeva=receive+we+DUAL | O2 plačila=payment .
      also: (O V Vb / V Vb O) , L2 (V2 O2) / L2 (V2 O2) , (O V Vb / V Vb O)
      not: dokler ne prejmeva > dokler prejmeva @empty-negative(dokler) / do ne prejmeva @word-for-this-sense(dokler,do) / dokler ne prejeti @verb-agrees
    time-limits.5:
      say: S pešci=pedestrian | Vb so=PAST | M potrpežljivo=patiently | V čakali=wait , | L2 dokler=until@until-with(dokler_ne) | S2 semafor=traffic-light | V2b ni=not+PAST@empty-negative(dokler) | V2 pokazal=show>become | O2 zelene=green luči=light-lamp .
      also:
        - (S Vb (M V) / M Vb S V) , L2 (S2 V2b) V2 O2 / L2 (S2 V2b) V2 O2 , Vb S M V
        - L2 (S2 V2b) V2 O2 , Vb S V M / M Vb V S , L2 (S2 V2b) V2 O2
    story.1:
      say: S Nina=nina | Vb je=PAST | V pisala=write>work | O diplomsko_nalogo=thesis , | L2 dokler=until | X2 se=REFLEXIVE | E2 ji=she+DATIVE>her | V2b ni=not+PAST@empty-negative(dokler) | T2 ob=at:ob zori=dawn | M2 nenadoma=suddenly | V2@verb-before-new-subject pokvaril=break-down | S2@new-subject-last prenosnik=laptop .
    story.2:
      say: T nikoli=never | Vb ni=not+PAST | V naredila=make+she | O varnostne_kopije=backup , | L2 zato=so | V2b je=PAST | M2 v=in solzah=tear | V2 poklicala=call+she | O2 Toma=tom .
      clauses: 2=main
    story.3:
      say: L2 takoj_ko=as-soon-as | V2b je=PAST | V2 slišal=hear+he | O2 novico=news , | R ji=she+DATIVE | Vb je=PAST | V prinesel=bring+he | O natisnjen=print izvod=copy .
    story.4:
      say: V pozabila=forget+she | Vb je=PAST , | L2 da=that-clause | R2 mu=he+DATIVE | V2b je=PAST | T2 v=on:v nedeljo=sunday | V2 poslala=send+she | O2 osnutek=draft .
      clauses: 2=O
    story.5:
      say: O@emphasis-first ničesar=nothing | Vb nisem=not+PAST+i | V razumel=understand , | L2 a=but:a | O2 ga=it:on | M2 ponosno=proudly | V2 kažem=show:kazati+i | R2 vsakemu=every gostu=guest>customer !
      clauses: 2=main
  questions:
    - Kaj je Nina pozabila? | Da ima Tom osnutek. | Svoje geslo. | Datum izpita.
    - Kaj Tom počne z diplomsko nalogo? | Kaže jo gostom. | Popravlja napake v njej. | Nanjo piše recepte.

making-a-case:
  title: Utemeljevanje
  patterns:
    adding-a-point:
      name: Ko dodamo še močnejši razlog
      shape:
        - S ni samo C , ampak tudi C
        - S ne V le O , temveč tudi O
      notes: not-only-with(ne_samo,ampak_tudi) negation-before-verb negation-case(GENITIVE)
    one-or-none:
      name: Eno od dvojega ali nič
      shape:
        - S V bodisi O bodisi O
        - ali V S ali pa V O
        - S ne V niti O niti O
      notes: either-or-with(bodisi) neither-nor-with(niti) negative-concord(niti)
  sentences:
    adding-a-point.1:
      say: S to=this stanovanje=apartment | V ni=be+not | C samo=only@not-only-with(ne_samo,ampak_tudi) prijetno=cozy , | Cb ampak=but tudi=also cenovno_ugodno=affordable .
      also: to stanovanje ni samo cenovno ugodno, ampak tudi prijetno.
      not: ni samo prijetno , ampak > ni sam prijetno , ampak @word-for-this-sense(samo,sam) / ni samo prijetno , vendar / ni samo prijetno , in @not-only-with(ne_samo,ampak_tudi)
    adding-a-point.2:
      say: S sončna=solar energija=energy | V ni=be+not | C le=only:le@not-only-with(ne_le,temveč_tudi) čistejša=clean+COMPARATIVE , | Cb temveč=but:temveč tudi=also cenejša=cheap+COMPARATIVE | M od=than:od premoga=coal .
      also:
        - S V C M , Cb
        - sončna energija ni le cenejša, temveč tudi čistejša od premoga.
        - S M V C , Cb
        - sončna energija ni le cenejša od premoga, temveč tudi čistejša.
      not: temveč tudi > toda tudi / in tudi @not-only-with(ne_le,temveč_tudi) / tudi temveč @word-before-word(temveč,tudi)
    adding-a-point.3:
      say: O@topic-first težave=problem@negation-case(GENITIVE) | Vb niste=not+PAST+you+POLITE | X@particle-before-focus(samo) samo=only@not-only-with(ne_samo,ampak_tudi) | V prepoznali=identify , | L2 ampak=but | V2b ste=PAST+you+POLITE | V2 našli=find | X2@particle-before-focus(tudi) tudi=also | O2 rešitev=solution .
      clauses: 2=main
      also:
        - (O Vb X V / Vb X V O) , L2 (V2b (V2 X2) O2 / X2 V2 O2) ~V2b
        - (O Vb X V / Vb X V O / Vb V X O) , L2 (V2b X2 O2 V2 / V2b (V2 X2) O2)
    adding-a-point.4:
      say: S cepiva=vaccine | V ne=not varujejo=protect | O le=only:le@not-only-with(ne_le,temveč_tudi) naših=our otrok=child+PLURAL@negation-case(GENITIVE) , | Ob temveč=but:temveč [ tudi=also ] celotno=whole:celoten skupnost=community .
      also: cepiva ne varujejo le otrok, temveč tudi celotno skupnost.
    adding-a-point.5:
      say: V ni=be+not+she | C samo=only@not-only-with(ne_samo,ampak_tudi) moja=my sodelavka=colleague:sodelavka , | Cb ampak=but tudi=also [ moja=my ] najboljša=good+SUPERLATIVE>close-adj prijateljica=friend:prijateljica .
      also: ni samo sodelavka, ampak tudi moja najboljša prijateljica.
      not: ni samo > ne samo @negative-verb(ni) / ni sama @word-for-this-sense(samo,sama) / samo ni @word-before-word(ni,samo)
    one-or-none.1:
      say: O@topic-first konferenco=conference | X lahko=can:lahko | L@linker-before-verb [ ali=or>either@either-or-with(ali) ] | V preloživa=postpone+we+DUAL | L2 ali=or@either-or-with(ali_pa) [ pa=or+PART ] | O2 [ jo=it:ona ] | V2 izvedeva=hold-event+we+DUAL | M2 po_spletu=online .
      clauses: 2=main
      also:
        - (O X L V / X L V O / X O L V / L X V O) L2 O2 (V2 M2) / O X L V2 M2 L2 O2 V
        - (X L V2 O M2 / X O L V2 M2) L2 O2 V
    one-or-none.2:
      say: V nimam=have+not+i@negative-concord(niti) | O niti=neither@neither-nor-with(niti) časa=time | Ob niti=nor energije=energy | M za=for prepir=argument-quarrel .
      also:
        - V (O Ob) M / M V (O Ob) / O Ob V M
        - nimam časa niti energije za prepir.
        - za prepir nimam časa niti energije.
        - V M (O Ob) / (O Ob) M V
      not: nimam niti časa > imam niti časa @negative-concord(niti) / nimam niti čas @negation-case(GENITIVE) / nimam bodisi časa @neither-nor-with(niti)
    one-or-none.3:
      say: O@topic-first vlogo=application | X lahko=can:lahko | V oddate=submit+you+POLITE | M bodisi=either@either-or-with(bodisi) po_spletu=online | Mb bodisi=either>or osebno=in-person .
      also:
        - (O X V / X V O / X O V) (M Mb)
        - O X (M Mb) V / V X O (M Mb) / (M Mb) X V O
      not: bodisi po_spletu > niti po_spletu / oba po_spletu @either-or-with(bodisi) / bodite po_spletu @word-never-changes(bodisi)
    one-or-none.4:
      say: S niti=neither@neither-nor-with(niti) prodajalec=seller | Sb niti=nor proizvajalec=manufacturer | Vb nista=not+PAST+DUAL@negative-concord(niti) | V odgovorila=answer | O na=to:na mojo=my pritožbo=complaint .
      also:
        - (S Sb) Vb V O / O Vb V (S Sb) / O (S Sb) Vb V / (S Sb) O Vb V
        - prodajalec niti proizvajalec nista odgovorila na mojo pritožbo.
        - (S Sb) Vb O V
      not: nista > sta @negative-concord(niti) / ne / ne sta @past-negation-with(nista)
    one-or-none.5:
      say: L@linker-first ali=or>either@either-or-with(ali) | V je=be | S ta=this termometer=thermometer | C pokvarjen=faulty | L2 ali=or [ pa=or+PART ] | V2 imaš=have+you | O2 visoko=high vročino=fever .
      clauses: 2=main
      also:
        - L V2 O2 L2 V S C / S V C L2 V2 O2 ~L
        - L V C S L2 V2 O2 / S V L C L2 V2 O2
    story.1:
      say: S Tomova=tom+POSSESSIVE nova=new sladica=dessert | V ne=not vsebuje=contain | O samo=only breskev=peach , | Ob ampak=but tudi=also olive=olive .
    story.2:
      say: S niti=neither Mia=mia | Sb niti=nor Leo=leo | V ne=not moreta=can+DUAL | Vb pojesti=eat:pojesti | O več=more kot=than eno=one žlico=spoonful .
    story.3:
      say: X odkrito_povedano=frankly , | V moraš=must+you | L@linker-before-verb ali=or>either | Vb spremeniti=change | O recept=recipe | L2 ali=or pa=or+PART | V2 najti=find | O2 pogumnejše=brave+COMPARATIVE prijatelje=friend .
      clauses: 2=main
    story.4:
      say: S Tom=tom | C nekoliko=slightly užaljen=offended | V doda=add | O malo=a-little>some kisa=vinegar | L2 in=and | O2 sladico=dessert | V2 postreže=serve | C2 kot=as solato=salad .
      clauses: 2=main
    story.5:
      say: S prijatelja=friend+DUAL | V pojesta=eat:pojesti+DUAL | O vse=everything | L2 in=and | O2 ga=he | V2 razglasita=call-name:razglasiti | C2 za=as:za genija=genius .
      clauses: 2=main
  questions:
    - Kaj Tom doda jedi? | Kis. | Med. | Smetano.
    - Kaj Mia in Leo mislita o solati? | Navdušena sta. | Prekisla je. | Presladka je.

adding-detail:
  title: Podrobnosti
  patterns:
    owner-or-place:
      name: Opis po lastniku ali kraju
      shape:
        - S V O , čigar S V
        - S V O , katere S V
        - S V C , kjer V O
      notes: whose-with(čigar) relative-word-form where-clause-with(kjer)
      forms:
        - avtor → čigar, katerega
        - sodelavka → katere
        - potniki → katerih
    extra-information:
      name: Podatek, dodan mimogrede
      shape:
        - S , ki V C , V O
        - S V P , kjer V O
      notes: extra-information word-never-changes(ki) clitic-second
  sentences:
    owner-or-place.1:
      say: V imam=have+i | O sodelavko=colleague:sodelavka , | S2 katere=whose-link:kateri+FEMININE@whose-with(katere) hčerka=daughter | V2 igra=play-music | O2 violončelo=cello .
      clauses: 2=in-O
      also: O V , S2 V2 O2
      not: katere > katera / katerega @relative-word-form / čigava @word-for-this-sense(katere,čigava)
    owner-or-place.2:
      say: S to=this | V je=be | C koča=cottage , | P2 kjer=where-link@where-clause-with(kjer) | V2b sva=PAST+we+DUAL | M2 skupaj=together | V2 preživela=spend-time | O2 [ svoje=our:svoj ] prvo=first poletje=summer .
      clauses: 2=in-C
      also:
        - S V C , P2 V2b (M2 V2 O2)
        - C , P2 V2b (M2 V2 O2) , V S
      not: kjer > kje @word-for-this-sense(kjer,kje) / kamor @word-for-this-sense(kjer,kamor) / ki @where-clause-with(kjer)
    owner-or-place.3:
      say: S potniki=passenger , | S2 katerih=whose-link:kateri+PLURAL@whose-with(katerih) leti=flight | V2b so=PAST | V2 bili=be+PAST | V2c odpovedani=cancel+PASSIVE , | Vb bodo=FUTURE | V prejeli=receive | O odškodnino=compensation .
      clauses: 2=in-S
      also:
        - O Vb V S , S2 V2b V2 V2c
        - S , S2 V2b V2 V2c , Vb O V
        - S , S2 V2b V2c , Vb V O / O Vb V S , S2 V2b V2c ~V2
      not: katerih > kateri / katerega @relative-word-form / čigavi @word-for-this-sense(katerih,čigavi)
    owner-or-place.4:
      say: X [ ali=QUESTION ] | V poznate=know:poznati+you+POLITE | O [ kakšen=some:kakšen ] kraj=place , | P2 kjer=where-link@where-clause-with(kjer) | X2 lahko=can:lahko | V2 najamem=rent-verb+i | O2 skuter=scooter ?
      clauses: 2=in-O
      also: X V O , P2 X2 O2 V2
    owner-or-place.5:
      say: S Leo=leo | Vb je=PAST | V intervjuval=interview-verb | O avtorja=author , | S2 čigar=whose-link@whose-with(čigar) prvi=first roman=novel | V2b je=PAST | V2 postal=become | C2 uspešnica=bestseller .
      clauses: 2=in-O
      also:
        - O , S2 V2b V2 C2 , Vb (V S)
        - S Vb O , S2 V2b V2 C2 , V
    extra-information.1:
      say: S [ moj=my ] sosed=neighbor , | S2 [ ki=RELATIVE@extra-information | V2 je=be ] | C2 upokojeni=retired inženir=engineer , | R mi=i+DATIVE>my | Vb je=PAST | V popravil=repair | O teleskop=telescope .
      clauses: 2=in-S
      also:
        - O R Vb V S , S2 V2 C2 / S , S2 V2 C2 , R Vb O V
        - O R Vb S , S2 V2 C2 , V
        - sosed, ki je upokojeni inženir, je popravil moj teleskop.
        - sosed, ki je upokojeni inženir, mi je popravil moj teleskop.
      not: ki > kdo / kar @relative-with(ki) / ki on @word-not-needed(on)
    extra-information.2:
      say: S stari=old mlin=mill , | S2 ki=RELATIVE@extra-information | V2b je=PAST | V2 bil=be+PAST | T2 desetletja=decade+PLURAL | C2 prazen=empty , | V je=be | T zdaj=now | C muzej=museum .
      clauses: 2=in-S
      also:
        - S , S2 V2b (V2 C2 T2 / T2 V2 C2) , V T C / T V S , S2 V2b V2 (T2 C2) , C
        - S , S2 V2b (V2 (T2 C2) / T2 V2 C2) , V C T / T V S , S2 V2b T2 V2 C2 , C
        - stari mlin, desetletja prazen, je zdaj muzej.
      not: ki je bil > kdo je bil / kaj je bil @relative-with(ki) / ki bil je @clitic-second
    extra-information.3:
      say: S gospa_Novak=ms-novak , | S2 ki=RELATIVE@extra-information | T2 redko=seldom | O2 koga=anyone:kdo | V2 pohvali=praise , | Vb je=PAST | O mojo=my skico=sketch | V označila=call-name:označiti | C za=as:za mojstrovino=masterpiece .
      clauses: 2=in-S
      also:
        - S , S2 T2 (O2 V2) , Vb (O V) C / O Vb S , S2 T2 O2 V2 , V C
        - S , S2 O2 T2 V2 , Vb (O V) C / S , S2 T2 O2 V2 , Vb O C V / O Vb (C V) S , S2 T2 O2 V2
    extra-information.4:
      say: S ta=this tkanina=fabric , | L2 ki=RELATIVE@extra-information | V2b sem=PAST+i | O2 jo=it:ona@pronoun-repeats-noun(jo) | V2@verb-after-clitics kupil=buy | P2 v=in Indiji=india , | Vb je=PAST | V [ bila=be+PAST ] | M ročno=hand:ročno+by | C barvana=dye+PASSIVE .
      clauses: 2=in-S
      also: S , L2 V2b O2 (V2 P2) , Vb V (M C)
      not: sem jo > sem @pronoun-repeats-noun(jo) / sem ga @noun-gender(tkanina,FEMININE) / jo sem @word-before-word(sem,jo)
    extra-information.5:
      say: S Leo=leo | X se=REFLEXIVE | T pogosto=often | V vrača=return:vračati_se | P v=to:v Kairo=cairo , | P2 kjer=where-link@extra-information | V2b je=PAST | T2 nekoč=once-formerly | V2 študiral=study+he | O2 novinarstvo=journalism .
      clauses: 2=in-P
      also:
        - (S X T V / T X S V) P , P2 V2b (T2 V2) O2 / P , P2 V2b T2 V2 O2 , X S T V / S X P , P2 V2b T2 V2 O2 , T V
        - S X V T P , P2 V2b (T2 V2) O2 / T X V S P , P2 V2b T2 V2 O2
    story.1:
      say: S Mia=mia , | S2 ki=RELATIVE | V2 obožuje=adore | O2 stare=old knjige=book , | P na=at:na tržnici=market | Pb v=in eni=one od=of njih=they | V najde=find | O fotografijo=photo .
      clauses: 2=in-S
    story.2:
      say: V prikazuje=show:prikazovati+it | O mlado=young žensko=woman | P na=on verandi=porch hiše=house , | P2 kjer=where-link | V2 živi=live | S2@new-subject-last gospod_Silva=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V prinese=bring | O fotografijo=photo | R gospodu_Silvi=mr-silva , | S2 ki=RELATIVE | M2 molče=silently>silence | V2 zre=gaze | O2@object-after-verb vanjo=into+it:ona .
      clauses: 2=in-R
    story.4:
      say: S to=this | V je=be | C moja=my žena=wife , | O2 katere=whose-link:kateri najljubšo=favorite knjigo=book | V2b sem=PAST+i | T2 pred=ago štiridesetimi=forty leti=year | R2 nekomu=someone | V2 posodil=lend .
      clauses: 2=in-C
    story.5:
      say: T naslednje=next jutro=morning | P na=on verandi=porch | V najde=find+he | O tisto=that knjigo=book | M z=with Miinim=mia+POSSESSIVE listkom=note .
  questions:
    - Kaj se je zgodilo s knjigo? | Gospod Silva jo je posodil. | Njegova žena jo je prodala. | Odnesel jo je tat.
    - Kaj gospod Silva najde naslednje jutro? | Ženino najljubšo knjigo. | Še eno fotografijo. | Staro pismo.

decisions:
  title: Odločitve
  patterns:
    action-left-out:
      name: Ko dejanje zamenjamo ali izpustimo
      shape:
        - namesto da bi V+l O , je V+l O
        - S V O , ne da bi V+l
      notes: instead-with(namesto_da_bi) without-doing-with(ne_da_bi) verb-form-after(bi,PARTICIPLE)
    preferring-an-action:
      name: Ko ima eno dejanje prednost pred drugim
      shape:
        - S raje V , kot da V
        - raje bi V+l , kot da bi V+l
      notes: preference-with(raje) than-with(kot) word-never-changes(raje)
      forms:
        - rad, rada → raje → najraje
  sentences:
    action-left-out.1:
      say: L2 namesto=instead-of@instead-with(namesto_da_bi) da=that-clause | V2b bi=CONDITIONAL | V2 kupila=buy | O2 nov=new prenosnik=laptop , | Vb sem=PAST+i | V popravila=repair | O starega=old .
      also:
        - (V Vb O / O Vb V) , L2 V2b V2 O2 / L2 V2b V2 O2 , Vb O V
        - namesto da kupim nov prenosnik, sem popravila starega.
        - L2 V2b O2 V2 , Vb (V O)
        - popravila sem starega, namesto da kupim nov prenosnik.
      not: da bi kupila > bi kupila @word-needed(da) / da bi kupiti / da bi kupim @verb-form-after(bi,PARTICIPLE)
    action-left-out.2:
      say: V podpisal=sign+he | Vb je=PAST | O najemno_pogodbo=lease , | L2 ne=not>without@without-doing-with(ne_da_bi) da=that-clause>without | V2b bi=CONDITIONAL | X2 se=REFLEXIVE | V2@verb-after-clitics posvetoval=consult | M2 z=with odvetnikom=lawyer .
      also:
        - (V Vb O / O Vb V) , L2 V2b X2 (V2 M2) / L2 V2b X2 V2 M2 , Vb (V O)
        - O Vb , L2 V2b X2 V2 M2 , V
      not: ne da bi > brez bi @without-doing-with(ne_da_bi) / ne da @word-needed(bi) / ne bi da @fixed-expression(ne_da_bi)
    action-left-out.3:
      say: V morali=should+we | Vb bi=CONDITIONAL | Vc sodelovati=cooperate , | L2 namesto=instead-of@instead-with(namesto_da) da=that-clause | V2 krivimo=blame+we | O2 drug_drugega=each-other .
      also: (V Vb Vc / Vc Vb V) , L2 (V2 O2) / L2 (V2 O2) , Vb V Vc
    action-left-out.4:
      say: X [ ali=QUESTION ] | Xb [ lahko=can:lahko ] | V razumeš=understand+you | O ta=this film=movie , | L2 ne=not>without@without-doing-with(ne_da_bi) da=that-clause>without | V2b bi=CONDITIONAL | V2 bral=read | O2 podnapise=subtitle ?
      also:
        - X (Xb O) V , L2 V2b V2 O2 / X Xb , L2 V2b V2 O2 , V O
        - L2 V2b V2 O2 , X Xb V O / X Xb V O , L2 V2b O2 V2
        - ali lahko razumeš ta film, ne da bereš podnapise?
      not: ne da bi bral > brez brati @without-doing-with(ne_da_bi) / ne da bi brati / ne da bi bereš @verb-form-after(bi,PARTICIPLE)
    action-left-out.5:
      say: L2 namesto=instead-of@instead-with(namesto_da_bi) da=that-clause | V2b bi=CONDITIONAL | O2 [ svoj=their:svoj ] klavir=piano | V2 prodala=sell , | Vb sta=PAST+they+DUAL | O ga=it:on | V podarila=donate | R šoli=school .
      also:
        - L2 V2b (O2 V2) , Vb O (V R)
        - svoj klavir sta podarila šoli, namesto da bi ga prodala.
        - namesto da bi ga prodala, sta svoj klavir podarila šoli.
        - namesto da bi ga prodala, sta podarila svoj klavir šoli.
        - namesto da bi ga prodala, sta šoli podarila svoj klavir.
        - svoj klavir sta, namesto da bi ga prodala, podarila šoli.
        - podarila sta svoj klavir šoli, namesto da bi ga prodala.
        - šoli sta podarila svoj klavir, namesto da bi ga prodala.
        - (V Vb O R / R Vb O V) , L2 V2b (O2 V2)
    preferring-an-action.1:
      say: M@manner-before-verb raje=prefer:raje@preference-with(raje) | V grem=go+i>walk+i peš=walk:iti_peš , | L2 kot=than [ da=that-clause ] | X2 se=REFLEXIVE | V2 peljem=take-transport+i | M2 s=by:z prepolnim=crowded avtobusom=bus .
      also:
        - M , L2 X2 V2 M2 , V
        - grem raje peš, kot da se peljem s prepolnim avtobusom.
        - M V , L2 X2 M2 V2 / L2 X2 (V2 M2) , M V
        - kot da se peljem s prepolnim avtobusom, grem raje peš.
      not: raje > rada / rad @preference-with(raje) / bolj raje @word-not-needed(bolj)
    preferring-an-action.2:
      say: Vb@verb-first-in-question bi=CONDITIONAL | M raje=prefer:raje@preference-with(raje) | V sekljala=chop+you | O čebulo=onion | L2 ali=or | V2 lupila=peel | O2 krompir=potato ?
      clauses: 2=main
      also:
        - Vb M V2 O2 L2 V O / M Vb V O L2 V2 O2 / Vb M O V L2 O2 V2
        - Vb M O V L2 V2 O2
    preferring-an-action.3:
      say: S mnogi=many:mnogi zaposleni=employee | M raje=prefer:raje@preference-with(raje) | V delajo=work | P doma=at+home:doma , | L2 kot=than [ da=that-clause ] | X2 se=REFLEXIVE | T2 vsak=every dan=day | V2 vozijo=commute | P2 v=to:v službo=job>commute .
      also:
        - S (M V P / V M P / M P V) , L2 X2 (T2 V2 P2 / V2 T2 P2 / V2 P2 T2)
        - S M V P , L2 X2 T2 P2 V2 / S M , L2 X2 T2 V2 P2 , V P
      not: raje delajo > raje delati @verb-agrees / radi delajo @preference-with(raje) / bolj raje delajo @word-not-needed(bolj)
    preferring-an-action.4:
      say: M@manner-before-verb raje=prefer:raje@preference-with(raje) | V izgubimo=lose+we | O denar=money , | L2 kot=than@than-with(kot) da=that-clause | V2b bi=CONDITIONAL | V2 prevarali=deceive | O2 [ svoje=our:svoj ] stranke=client .
      also:
        - M (V O) , L2 V2b (V2 O2) / M , L2 V2b V2 O2 , V O
        - (O M V / V M O) , L2 V2b (V2 O2) / L2 V2b V2 O2 , M V O
      not: kot da bi prevarali > od da bi prevarali @than-with(kot) / kot da bi prevarati @verb-form-after(bi,PARTICIPLE) / kot da prevarali @word-needed(bi)
    preferring-an-action.5:
      say: S Sara=sara | O težave=problem | M raje=prefer:raje@preference-with(raje) | V rešuje=solve , | L2 kot=than [ da=that-clause ] | X2 se=REFLEXIVE | O2@object-before-verb nad=about:nad njimi=they | V2 pritožuje=complain .
      also:
        - S (O M V / M V O / M O V) , L2 X2 (O2 V2)
        - O S M V , L2 X2 (O2 V2) / S V M O , L2 X2 (O2 V2)
    story.1:
      say: S ugledna=prestigious bolnišnica=hospital v=in Kanadi=canada | V ponudi=offer | R Sari=sara | O dobro_plačano=well-paid mesto=job:delovno_mesto direktorice=director:direktorica .
    story.2:
      say: L2 namesto=instead-of da=that-clause | V2b bi=CONDITIONAL | V2 praznovala=celebrate , | V pometa=sweep+she | O teraso=terrace , | L3 ne=not>without da=that-clause>without | V3b bi=CONDITIONAL | V3 rekla=say | O3 besedo=word .
    story.3:
      say: X odkrito_povedano=frankly , | M@manner-before-verb raje=prefer:raje | V zdravim=treat-medically+i | O paciente=patient , | L2 kot=than da=that-clause | T2 ves=all dan=day | V2 sedim=sit+i | P2 na=in:na sestankih=meeting .
    story.4:
      say: L potem=then pa=EMPHASIS | V ostaniva=stay+we+DUAL+IMPERATIVE | P v=in mestu=town , | P2 kjer=where-link | V2 si=be+you | C2 srečna=happy .
      clauses: 2=in-P
    story.5:
      say: E Sari=sara+DATIVE | V odleže=relieved:odleči , | S2 Omar=omar | L2 pa=and:pa+CONTRAST | V2 prizna=confess , | L3 da=that-clause | V3b je=PAST | X3 tako_ali_tako=anyway | V3 izgubil=lose+he | O3 njuna=their:njun potna_lista=passport+DUAL .
      clauses: 2=main 3=O2
  questions:
    - Zakaj Sara noče te službe? | Raje zdravi paciente. | Plača je nizka. | V Kanadi je premrzlo.
    - Kaj prizna Omar? | Da je izgubil potna lista. | Da je kupil karte. | Da se boji letenja.

in-a-meeting:
  title: Na sestanku
  patterns:
    said-or-believed:
      name: Kaj se govori ali domneva
      shape:
        - S naj bi V+l O
        - V+jo , da S V
      notes: hearsay-with(naj_bi) verb-form-after(bi,PARTICIPLE) people-in-general-with(-jo)
      forms:
        - je zahtevna → naj bi bila zahtevna
        - ocenjevati → ocenjujejo, ocenjuje se
    recommending-and-insisting:
      name: Priporočanje in vztrajanje
      shape:
        - priporočam , da V O
        - S zahteva , da S V O
      notes: ask-someone-with(da) demand-takes-form(PRESENT) clitic-second
  sentences:
    said-or-believed.1:
      say: S nova=new direktorica=director:direktorica | Vb naj=EVIDENTIAL>say@hearsay-with(naj_bi) bi=CONDITIONAL | V bila=be+PARTICIPLE | C zelo=very zahtevna=demanding .
      also: C Vb V S
      not: naj bi bila > naj bi biti / naj bi je @verb-form-after(bi,PARTICIPLE) / naj bila @word-needed(bi)
    said-or-believed.2:
      say: S naš=our dobiček=profit | Vb naj=EVIDENTIAL>expect@hearsay-with(naj_bi) bi=CONDITIONAL | T naslednje=next leto=year | M znatno=significantly | V narasel=rise .
      also:
        - T Vb (S M V / M V S) / S Vb M V T
        - S Vb M T V / S Vb T V M / T Vb S V M / T Vb M S V
      not: narasel > naraste / narasti @verb-form-after(bi,PARTICIPLE) / naraslo @word-agrees-with(narasel,dobiček)
    said-or-believed.3:
      say: V domnevajo=believe:domnevati@hearsay-with(domnevajo) , | L2 da=that-clause | V2b je=PAST | O2 požar=fire-blaze | V2@verb-before-new-subject povzročil=cause | S2@new-subject-last okvarjen=faulty:okvarjen kabel=cable .
      clauses: 2=O
      also:
        - V , L2 V2b S2 V2 O2
        - V , L2 V2b S2 O2 V2
    said-or-believed.4:
      say: S korporaciji=corporation+DUAL+two@dual-for-two | Vb naj=EVIDENTIAL>report-verb@hearsay-with(naj_bi) bi=CONDITIONAL | V načrtovali=plan-verb:načrtovati | O združitev=merger .
      also:
        - O Vb (V S)
        - S Vb O V
      not: naj bi načrtovali > naj bi načrtovati @verb-form-after(bi,PARTICIPLE) / naj načrtovali @word-needed(bi) / naj bi načrtovala @verb-agrees-gender
    said-or-believed.5:
      say: V ocenjujejo=estimate@people-in-general-with(-jo) , | L2 da=that-clause | V2b bo=FUTURE | S2 projekt=project | V2 trajal=take-time | T2 desetletje=decade .
      clauses: 2=O
      also:
        - V , L2 V2b V2 S2 T2
        - V , L2 V2b S2 T2 V2
    recommending-and-insisting.1:
      say: V priporočam=recommend+i | R [ vam=you:vi+POLITE+DATIVE ] , | L2 da=that-clause | V2 naredite=make+you+POLITE@demand-takes-form(PRESENT) | O2 varnostno_kopijo=backup [ svojih=your:svoj ] podatkov=data .
      clauses: 2=O
      not: da naredite > da narediti / da naredili @demand-takes-form(PRESENT) / ki naredite @word-for-this-sense(da,ki)
      also:
        - priporočam vam narediti varnostno kopijo svojih podatkov.
        - V R , L2 O2 V2
    recommending-and-insisting.2:
      say: S gospa_Novak=ms-novak | V vztraja=insist , | L2 da=that-clause | V2 morajo=must@necessity-with(morati) | V2b biti=be | S2 vsi=all>every zaposleni=employee | C2 točni=punctual .
      clauses: 2=O
      also:
        - S V , L2 (S2 V2) V2b C2
        - S V , L2 V2 V2b C2 S2
    recommending-and-insisting.3:
      say: V predlagam=suggest+i , | L2 da=that-clause | O2 oglaševalsko=advertising:oglaševalski kampanjo=campaign | V2 preložimo=postpone+we@demand-takes-form(PRESENT) | T2 na=to:na>until pomlad=spring .
      clauses: 2=O
      also:
        - V , L2 V2 O2 T2
        - V , L2 (O2 T2 V2 / T2 V2 O2)
      not: preložimo > preložili / preložil @demand-takes-form(PRESENT) / smo preložimo @word-not-needed(smo)
    recommending-and-insisting.4:
      say: S delavci=worker | Vb so=PAST | V zahtevali=demand , | L2 da=that-clause | R2 [ jim=they+DATIVE>their ] | S2 podjetje=company | V2 zviša=raise:zvišati@demand-takes-form(PRESENT) | O2 plače=wage .
      clauses: 2=O
      also:
        - S Vb V , L2 R2 S2 O2 V2
        - S Vb V , L2 R2 V2 S2 O2
      not: zviša > zvišati / zvišalo @demand-takes-form(PRESENT) / zvišajo @verb-agrees
    recommending-and-insisting.5:
      say: X [ ali=QUESTION ] | R [ mi=i+DATIVE ] | V priporočate=recommend+you+POLITE , | L2 da=that-clause | V2 poiščem=look-for:poiskati+i@demand-takes-form(PRESENT) | O2 drugega=other dobavitelja=supplier ?
      clauses: 2=O
      also: X R V , L2 O2 V2 / V R , L2 V2 O2
    story.1:
      say: S novi=new naročnik=client:naročnik , premožen=wealthy bankir=banker , | X menda=say:menda+EVIDENTIAL@hearsay-with(menda) | V sovraži=hate | O čakanje=wait:čakanje .
    story.2:
      say: V zahtevam=demand+i>insist+i , | L2 da=that-clause | V2 ste=be+you+POLITE | T2 jutri=tomorrow | P2 tukaj=here | T2b@focus-last točno=precisely ob=at:ob devetih=nine+oclock .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V pride=arrive:priti | T dvajset=twenty minut=minute prepozno=too+late-adv | L2 in=and | M2@manner-before-verb živčno=nervously | V2 vstopi=enter | P2 v=into prazno=empty sejno_sobo=conference-room .
      clauses: 2=main
    story.4:
      say: Vb sva=PAST+we+DUAL | O naročnika=client:naročnik | V izgubili=lose | M@focus-last zaradi=because-of mene=i ?
    story.5:
      say: V prišel=come+he | Vb naj=EVIDENTIAL>expect bi=CONDITIONAL | T ob=at:ob desetih=ten , | L2 a=but:a | V2b sem=PAST+i | V2 rekla=say | O2 ob=at:ob devetih=nine , | L3 ker=because | O3 vas=you:vi+POLITE | M3 dobro=well | V3 poznam=know:poznati+i .
      clauses: 2=main 3=under-2
  questions:
    - Koliko zamudi Mia? | Dvajset minut. | Pet minut. | Eno uro.
    - Zakaj naročnika ni? | Sestanek se začne pozneje. | Naročnik je že odšel. | Zamudil je vlak.

two-sides:
  title: Dve plati
  patterns:
    contrasting-facts:
      name: Nasprotje med dvema dejstvoma
      shape:
        - S V O , medtem ko S V O
        - S V O , S pa V O
      notes: whereas-with(medtem_ko) whereas-with(pa) particle-second(pa)
    despite-obstacles:
      name: Kaj velja kljub oviri
      shape:
        - kljub M S V O
        - S V , tudi če S V
      notes: despite-with(kljub) preposition-takes-case(kljub,DATIVE) even-if-with(tudi_če)
      forms:
        - dež → kljub dežju
        - pokojnina → kljub pokojnini
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V je=be | C optimist=optimist , | L2 medtem_ko=whereas@whereas-with(medtem_ko) | V2 je=be | S2 njegova=his žena=wife | C2 pesimistka=pessimist:pesimistka .
      also:
        - L2 V2 S2 C2 , V S C / L2 V S C , V2 S2 C2
        - S2 V2 C2 , L2 V S C
      not: medtem_ko je njegova žena > medtem_ko njegova žena je @clitic-second / med je njegova žena @word-for-this-sense(medtem_ko,med) / medtem_ko je svoja žena @word-for-this-sense(njegova,svoja)
    contrasting-facts.2:
      say: E@emphasis-first meni=i+DATIVE | V je=be>like | C všeč=like:biti_všeč | S sodobna=contemporary arhitektura=architecture , | S2 [ moj=my ] starejši_brat=older-brother | L2 pa=whereas:pa+CONTRAST@whereas-with(pa) | V2 ima=prefer+PART | M2 raje=prefer | O2 srednjeveške=medieval gradove=castle .
      clauses: 2=main
      also:
        - E V (C S) , S2 L2 (V2 M2) O2
        - (S V E C / S V C E) , S2 L2 (V2 M2) O2 / E V C S , S2 V2 L2 M2 O2
    contrasting-facts.3:
      say: S mestno=urban prebivalstvo=population | V narašča=grow:naraščati , | S2 podeželsko=rural [ prebivalstvo=population ] | L2 pa=whereas:pa+CONTRAST@whereas-with(pa) | X2 se=REFLEXIVE | V2 krči=shrink .
      clauses: 2=main
      also: S V , S2 X2 L2 V2 / S2 X2 V2 , S L2 V / V S , V2 L2 X2 S2
      not: pa se krči > se krči pa @particle-second(pa) / pa krči se @clitic-second / pa krči @reflexive-verb(se)
    contrasting-facts.4:
      say: S ti=you | V imaš=have | O stalno=fixed plačo=salary , | L2 medtem_ko=whereas@whereas-with(medtem_ko) | X2 se=REFLEXIVE | S2 moj=my dohodek=income | T2 vsak=every mesec=month | V2 spreminja=change-intransitive .
      also:
        - (S V O / V O) , L2 X2 S2 (T2 V2) / L2 X2 S2 (T2 V2) , (S V) O / L2 (S V) O , X2 S2 (T2 V2) ~S
        - S2 X2 (T2 V2) , L2 (S V) O / (S V O / V O) , L2 X2 T2 (V2 S2) ~S
    contrasting-facts.5:
      say: S sove=owl | T navadno=usually | V lovijo=hunt | Tb@focus-last ponoči=at+night:ponoči , | S2 orli=eagle | L2 pa=whereas:pa+CONTRAST@whereas-with(pa) | V2 [ lovijo=hunt ] | T2@focus-last podnevi=in+daytime:podnevi .
      clauses: 2=main
      also:
        - (S V T / T S V) Tb , S2 L2 V2 T2
        - Tb T V S , T2 L2 V2 S2 / S T Tb V , S2 L2 T2 V2
      not: orli pa lovijo > orli lovijo pa @particle-second(pa) / orli pa loviti / orli pa lovi @verb-agrees
    despite-obstacles.1:
      say: M kljub=despite@despite-with(kljub) močnemu=heavy-intense dežju=rain@preposition-takes-case(kljub,DATIVE) | Vb je=PAST | V pretekla=run:preteči+she>finish+she | O svoj=her:svoj prvi=first maraton=marathon .
      also:
        - O Vb (V M) / V Vb O M
        - M Vb O V / V Vb M O
        - kljub močnemu dežju je pretekla prvi maraton.
      not: kljub močnemu dežju > kljub močnega dežja / kljub močnemu dež @preposition-takes-case(kljub,DATIVE) / čeprav močnemu dežju @word-for-this-sense(kljub,čeprav)
    despite-obstacles.2:
      say: V pisal=write | Vb bom=FUTURE+i | M naprej=ahead>continue , | L2 tudi=also>even-if@even-if-with(tudi_če) če=if>even-if | O2 mojega=my romana=novel | S2 nihče=nobody | V2 ne=not objavi=publish .
      also:
        - (V Vb M / M Vb V) , L2 (O2 S2 V2 / S2 V2 O2 / O2 V2 S2 / S2 O2 V2) / L2 (O2 S2 V2 / S2 V2 O2 / O2 V2 S2) , Vb (V M)
        - L2 S2 O2 V2 , Vb (V M)
    despite-obstacles.3:
      say: M kljub=despite@despite-with(kljub) skromni=modest-small pokojnini=pension | T vedno=always | Mb velikodušno=generously | V pomaga=help+he | R [ svojim=his:svoj ] sosedom=neighbor .
      also:
        - M (R T Mb V / T R Mb V / T V R Mb) / (R T Mb V / T Mb V R) M / R M T Mb V
        - M T Mb R V / M T V Mb R / T M Mb V R / M R T V Mb
      not: kljub skromni pokojnini > kljub skromne pokojnine / kljub skromni pokojnina @preposition-takes-case(kljub,DATIVE) / čeprav skromni pokojnini @word-for-this-sense(kljub,čeprav)
    despite-obstacles.4:
      say: O@topic-first pravila=rule | V morate=must+you-plural | Vb upoštevati=obey:upoštevati , | L2 tudi=also>even-if@even-if-with(tudi_če) če=if>even-if | X2 se=REFLEXIVE | V2 zdijo=seem+they | C2 nesmiselna=absurd .
      also:
        - (V Vb) O , L2 X2 V2 C2 / L2 X2 V2 C2 , V (O Vb)
        - V O Vb , L2 X2 V2 C2 / L2 X2 V2 C2 , O V Vb / O V , L2 X2 V2 C2 , Vb
        - O , L2 X2 V2 C2 , V Vb
      not: tudi če > kljub če / tudi ali @even-if-with(tudi_če) / tudi @word-needed(če)
    despite-obstacles.5:
      say: M kljub=despite@despite-with(kljub) več=several neuspehom=setback | V smo=be+we | Mb@detail-before-description glede=about:glede izida=outcome | T še=still [ vedno=still+PART ] | C optimistični=optimistic .
      also:
        - M V T (C Mb) / Mb V (M T C / T C M) / T V C Mb M
        - T V M (C Mb) / T V Mb C M
    story.1:
      say: S Nina=nina | V hoče=want | Vb opazovati=watch:opazovati | O zvezde=star , | S2 Leo=leo | L2 pa=whereas:pa+CONTRAST | V2 hoče=want | V2b ostati=stay | P2 ob=next-to kaminu=fireplace .
      clauses: 2=main
    story.2:
      say: P na=on>up hrib=hill | V grem=go+i , | L2 tudi_če=even-if | V2 moram=must+i | V2b iti=go | M2 sama=alone .
    story.3:
      say: M kljub=despite ledenemu=icy vetru=wind | S Leo=leo | V nese=carry:nesti | O njen=her teleskop=telescope | L2 in=and | T2 nenehno=constantly | V2 godrnja=grumble .
      clauses: 2=main
    story.4:
      say: P na=at:na vrhu=top | V pogleda=look:pogledati+he | Pb skozi=through teleskop=telescope | L2 in=and | M2 od=because-of:od začudenja=amazement | V2 zajame_sapo=gasp .
      clauses: 2=main
    story.5:
      say: T dve=two uri=hour+DUAL pozneje=later | V hoče=want | S Nina=nina | M na_vsak_način=desperately | P domov=home:domov , | L2 medtem_ko=whereas | S2 Leo=leo | V2 noče=want+not>refuse | V2b oditi=leave .
  questions:
    - Kaj počne Leo na poti navzgor? | Nese teleskop. | Poje pesem. | Fotografira.
    - Kdo hoče na koncu domov? | Nina. | Leo. | Oba.
