understatement:
  title: Ironie și subînțelesuri
  patterns:
    double-negative:
      name: Cum spui da negând contrariul
      shape:
        - S nu este imposibil
        - S nu este lipsit de …
        - nu pot spune că nu V
      notes: double-negative
      forms:
        - obișnuit → nu este neobișnuit
        - are merite → nu este lipsit de merite
    dry-irony:
      name: Ironia fină
      shape:
        - S nu este tocmai C
        - S numai C nu este
      notes: understatement-with(nu_tocmai) understatement-with(numai_…_nu)
  sentences:
    double-negative.1:
      say: X nu=not | V este=be | C neobișnuit=unusual@double-negative | L2 ca=that-clause:ca | S2 prețurile=price+PLURAL+DEFINITE | V2 să=SUBJUNCTIVE fluctueze=fluctuate | T2 în=in>at această=this perioadă=time:perioadă a=POSSESSIVE anului=year+GENITIVE .
      clauses: 2=S
      also:
        - T2 , X V C L2 S2 V2 / X V C L2 T2 S2 V2
        - X V C V2 S2 T2 ~L2
      not: ca > că @word-for-this-sense(ca,că) / pentru / de @fixed-pair(ca,să)
    double-negative.2:
      say: S propunerea=proposal+DEFINITE dumneavoastră=your:dumneavoastră+POLITE | X nu=not | V este=be | C lipsită=lack+PARTICIPLE>without@double-negative de=of merite=merit+PLURAL , | L2 dar=but | V2 are=have+it>need nevoie=need | O2 de=of un=INDEFINITE buget=budget mai=COMPARATIVE>more realist=realistic .
      clauses: 2=main
      also: propunerea dumneavoastră nu este fără merite, dar are nevoie de un buget mai realist.
      not: lipsită de > lipsit de @adjective-agrees / lipsită @word-needed(de) / lipsită fără @fixed-pair(lipsită,de)
    double-negative.3:
      say: S o=INDEFINITE împăcare=reconciliation între=between cele=DEFINITE două=two familii=family+PLURAL | X nu=not | V este=be | C imposibilă=impossible@double-negative | T nici=nor>even măcar=even:măcar acum=now .
      also:
        - T S X V C / S X V T C / S T X V C / (T X V C S / X V C (S T))
        - o împăcare între cele două familii nu este imposibilă nici acum.
    double-negative.4:
      say: X nu=not | V pot=can+i | Vb spune=say+INFINITIVE | L2 că=that-clause | X2 nu=not@double-negative | V2 simt=feel+i | O2 nostalgia=nostalgia+DEFINITE anilor=year+PLURAL+GENITIVE de=of studenție=student+time .
      clauses: 2=O
      not: că nu simt > că simt nu @negation-before-verb / ca nu simt @that-clause-with(că) / că fără simt @negation-with(nu)
    double-negative.5:
      say: S riscurile=risk+PLURAL+DEFINITE unei=INDEFINITE+GENITIVE călătorii=journey atât_de=so-degree>such anevoioase=arduous | X nu=not | E ne=we+DATIVE | V sunt=be | C necunoscute=not+familiar>unaware@double-negative .
      also: X E V C S
    dry-irony.1:
      say: V2@clause-before-main să=SUBJUNCTIVE pierzi=lose+you | O2 trei=three umbrele=umbrella+PLURAL | T2 într-o=in+one săptămână=week | X nu=not | V este=be | Xb tocmai=precisely>hardly-ironic@understatement-with(nu_…_tocmai) | C dovada=proof+DEFINITE unei=INDEFINITE+GENITIVE memorii=memory infailibile=infallible .
      clauses: 2=S
      also: V2 T2 O2 X V Xb C / X V Xb C V2 (O2 T2)
    dry-irony.2:
      say: S hotelul=hotel+DEFINITE nostru=our dintre=between:dintre aeroport=airport și=and autostradă=highway | C@focus-before-verb numai=only:numai>anything-but@understatement-with(numai_…_nu) liniștit=quiet>tranquil | V@verb-after-focus nu=not era=be+IMPERFECT .
      also:
        - C V S
        - hotelul nostru dintre autostradă și aeroport numai liniștit nu era.
      not: nu era > era nu @negation-before-verb / nu erau @verb-agrees / fără era @fixed-pair(numai,nu)
    dry-irony.3:
      say: M judecând=judging-by după=after>judging-by mesajul=message+DEFINITE tău=your , | S concizia=brevity+DEFINITE | X nu=not | V este=be | Xb tocmai=precisely>exactly@understatement-with(nu_…_tocmai) | C punctul=strong-point+DEFINITE tău=your forte=strong-point+PART .
      also: S X V Xb C , M / S , M , X V Xb C
      not: punctul tău forte > punctul ta forte @possessive-agrees / tău punctul forte @owner-after-thing / punct tău forte @definite-ending
    dry-irony.4:
      say: S doi=two morcovi=carrot+PLURAL și=and un=INDEFINITE cartof=potato rece=cold | X nu=not | V sunt=be | Xb tocmai=precisely>hardly-ironic@understatement-with(nu_…_tocmai) | C o=INDEFINITE cină=dinner opulentă=opulent .
      also: un cartof rece și doi morcovi nu sunt tocmai o cină opulentă.
      not: nu sunt tocmai > sunt greu / nu sunt abia @understatement-with(nu_…_tocmai) / nu suntem tocmai @verb-agrees
    dry-irony.5:
      say: S explicația=explanation+DEFINITE ei=her , plină=full de=of jargon=jargon tehnic=technical , | C@focus-before-verb numai=only:numai>anything-but@understatement-with(numai_…_nu) utilă=useful>helpful | V@verb-after-focus nu=not a=PAST fost=be | R pentru=for>to un=INDEFINITE începător=beginner .
      also:
        - R , S , C V
        - explicația ei, plină de jargon tehnic, numai utilă pentru un începător nu a fost.
    story.1:
      say: T după=after ore=hour+PLURAL întregi=whole de=of muncă=work-noun migăloasă=painstaking , | S Omar=omar | V i-~=she+DATIVE a=PAST servit=serve | R@receiver-before-object Sarei=sara+DATIVE | O un=INDEFINITE tort=cake aniversar=birthday:aniversar complet=completely negru=black .
    story.2:
      say: X nu=not | V e=be | Xb tocmai=precisely>hardly-ironic | C o=INDEFINITE capodoperă=masterpiece , | L2 dar=but | S2 mijlocul=middle+DEFINITE | X2 nu=not | V2 e=be | C2 cu_totul=entirely:cu_totul lipsit=lack+PARTICIPLE>without de=of gust=flavor:gust .
      clauses: 2=main
    story.3:
      say: M indignat=indignant , | S Omar=omar | V a=PAST încercat=try | Vb să=SUBJUNCTIVE taie=cut | O o=INDEFINITE felie=slice , | L2 iar=and:iar | S2 cuțitul=knife+DEFINITE | V2 s-a=REFLEXIVE+PAST rupt=break-intransitive .
      clauses: 2=main
    story.4:
      say: T apoi=then | V@verb-before-new-subject a=PAST sosit=arrive:a_sosi | S Tom=tom | M cu=with un=INDEFINITE tort=cake impecabil=impeccable , | O2 pe=OBJECT care=RELATIVE | S2 Sara=sara | V2 îl=it+ACCUSATIVE comandase=order+PAST_PERFECT | T2 cu=with o=INDEFINITE săptămână=week înainte=before>beforehand .
      clauses: 2=in-M
    story.5:
      say: T după=after zece=ten ani=year+PLURAL de=of căsnicie=marriage , | Xb@aside-after-phrase dragul=dear+DEFINITE meu=my , | S această=this calamitate=calamity | X nu=not | V era=be+IMPERFECT | C cu_totul=wholly:cu_totul neașteptată=unexpected .
  questions:
    - Ce s-a întâmplat când Omar a încercat să taie o felie? | S-a rupt cuțitul. | A căzut farfuria. | S-a rănit la deget.
    - De ce a adus Tom un tort? | Îl comandase Sara. | Omar ceruse ajutor. | Rămăsese de la restaurant.

speeches:
  title: Discursuri
  patterns:
    rhetorical-question:
      name: Întrebarea care nu așteaptă răspuns
      shape:
        - cine nu a V … ?
        - la ce V S fără … ?
        - chiar V că … ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Două contrarii puse în cumpănă
      shape:
        - S V M , dar V M
        - S V , iar S V
        - nu … , ci …
      notes: parallel-halves whereas-with(iar) word-for-this-sense(ci,dar)
  sentences:
    rhetorical-question.1:
      say: S cine=who dintre=among:dintre noi=we | X nu=not | V a=PAST cedat=succumb | T niciodată=never | O ispitei=temptation+DATIVE@verb-takes-case(a_ceda,DATIVE) | V2@infinitive-first de=of a=INFINITIVE amâna=postpone | O2 o=INDEFINITE sarcină=task grea=difficult ?
      clauses: 2=in-O
      also:
        - S X V O V2 O2 T
        - S T X V O V2 O2
      not: nu a cedat > a cedat @negative-concord(niciodată) / a nu cedat @negation-before-verb / nu au cedat @verb-agrees
      notes: rhetorical-question
    rhetorical-question.2:
      say: O ce=what | V va=FUTURE crede=think | S posteritatea=posterity+DEFINITE | M despre=about noi=we | L2 dacă=if | V2 irosim=squander+we | O2 tot=all>everything | O3 ce=RELATIVE | V3@verb-after-opener am=PAST+we moștenit=inherit ?
      clauses: 3=in-O2
      also: O V M S L2 V2 O2 O3 V3 / L2 V2 O2 O3 V3 , O V (S M) / S O V M L2 V2 O2 O3 V3
      not: va crede posteritatea > va posteritatea crede @verbs-together / vor crede posteritatea @verb-agrees / va creadă posteritatea @verb-form-after(va,INFINITIVE)
      notes: rhetorical-question
    rhetorical-question.3:
      say: M la=to ce=what | V folosește=use>use-benefit | S un=INDEFINITE mare=great-degree talent=talent | Mb fără=without tenacitatea=tenacity+DEFINITE | V2@infinitive-first de=of a=INFINITIVE termina=finish | O2 munca=work-noun+DEFINITE ?
      clauses: 2=in-Mb
      also:
        - Mb V2 O2 , M V S / S Mb V2 O2 M V
        - la ce folosește un talent mare fără tenacitatea de a termina munca?
        - fără tenacitatea de a termina munca, la ce folosește un talent mare?
      notes: rhetorical-question
    rhetorical-question.4:
      say: M cum=how | V aș=CONDITIONAL+i putea=can | Vb să=SUBJUNCTIVE tolerez=condone | O un=INDEFINITE comportament=behavior atât_de=so-degree>such insensibil=callous | L2 și=and | V2 să=SUBJUNCTIVE mă=REFLEXIVE+i>self [ mai=still:mai>nevertheless ] numesc=call-name | C2 medic=doctor ?
      clauses: 2=main
      also: M Vb O L2 V2 C2 ~V
      notes: rhetorical-question
    rhetorical-question.5:
      say: X chiar=really:chiar | V credeți=believe+you-plural | L2 că=that-clause | S2 apa=water+DEFINITE curată=clean | V2 este=be | C2 [ doar=only ] o=INDEFINITE marfă=commodity ca=like-similar oricare=any:oricare alta=other ?
      clauses: 2=O
      also: V X L2 S2 V2 C2
      not: oricare alta > oricare altul @word-agrees-with(alta,marfă) / oricine alta @word-for-this-sense(oricare,oricine) / alta oricare @word-before-word(oricare,alta)
      notes: rhetorical-question
    balanced-opposites.1:
      say: S încrederea=trust-noun+DEFINITE | V se=PASSIVE clădește=build:a_clădi | T în=in>during mulți=many ani=year+PLURAL , | L2 dar=but@contrast-with(dar) | V2 se=PASSIVE pierde=lose | T2 în=in [ câteva=a-few ] secunde=second-time+PLURAL .
      clauses: 2=main
      also: încrederea se clădește în ani mulți, dar se pierde în câteva secunde.
      not: se pierde > pierde @passive-with(se) / pierde se @pronoun-before-verb / se pierd @verb-agrees
      notes: parallel-halves
    balanced-opposites.2:
      say: S faima=fame+DEFINITE | V este=be | C zgomotoasă=noisy>loud și=and efemeră=ephemeral , | L2 pe_când=whereas@whereas-with(pe_când) | S2 prietenia=friendship+DEFINITE adevărată=true>genuine | V2 este=be | C2 tăcută=quiet:tăcut și=and durabilă=lasting .
      clauses: 2=main
      also:
        - L2 S V C , S2 V2 C2 / S2 V2 C2 , L2 S V C
        - faima este efemeră și zgomotoasă, pe când prietenia adevărată este durabilă și tăcută.
        - faima este efemeră și zgomotoasă, pe când prietenia adevărată este tăcută și durabilă.
        - faima este zgomotoasă și efemeră, pe când prietenia adevărată este durabilă și tăcută.
        - S V C , L2 S2 , C2 ~V2
      notes: parallel-halves
    balanced-opposites.3:
      say: X nu=not | V am=PAST+we venit=come | L2 [ ca=so-that ] | V2 să=SUBJUNCTIVE deplângem=lament | O2 trecutul=past-noun+DEFINITE , | L3 ci=but-rather@word-for-this-sense(ci,dar) [ ca=so-that ] | V3 să=SUBJUNCTIVE pregătim=prepare | O3 viitorul=future+DEFINITE .
      clauses: 3=beside-2
      also: V X L2 V2 O2 , L3 V3 O3
      not: ci > iar / deși / încât @fixed-pair(nu,ci)
    balanced-opposites.4:
      say: P în=in singurătate=solitude | V am=PAST+i învățat=learn | Vb să=SUBJUNCTIVE mă=REFLEXIVE+i înțeleg=understand | O [ pe=OBJECT mine=i>self ] , | L2 iar=and:iar@whereas-with(iar) | P2 în=in tovărășie=companionship | V2 [ am=PAST+i învățat=learn ] | V2b să=SUBJUNCTIVE ~-i=they+ACCUSATIVE înțeleg=understand | O2 pe=OBJECT ceilalți=other:celălalt+PLURAL .
      clauses: 2=main
      also:
        - (P V Vb O / V Vb O P / V P Vb O) , L2 P2 V2 V2b O2
        - (P V Vb O / V Vb O P) , L2 V2 V2b O2 P2
        - P V Vb O , L2 P2 , O2 ~V2b
      notes: parallel-halves
    balanced-opposites.5:
      say: M cu=with fiecare=every prieten=friend nou=new , | S tristețile=sorrow+PLURAL+DEFINITE [ noastre=our ] | V scad=diminish , | L2 iar=and:iar@whereas-with(iar) | S2 bucuriile=joy+PLURAL+DEFINITE [ noastre=our ] | V2 se=REFLEXIVE înmulțesc=multiply .
      clauses: 2=main
      also:
        - S V M , L2 S2 V2 / S V , L2 S2 V2 M / M , S2 V2 , L2 S V
        - cu fiecare nou prieten, tristețile noastre scad, iar bucuriile noastre se înmulțesc.
        - tristețile noastre scad, iar bucuriile noastre se înmulțesc cu fiecare nou prieten.
        - cu fiecare nou prieten, bucuriile noastre se înmulțesc, iar tristețile noastre scad.
      not: iar > ci @word-for-this-sense(iar,ci) / decât / nici @whereas-with(iar)
    story.1:
      say: S orașul=town+DEFINITE | V plănuia=plan-verb+IMPERFECT | Vb să=SUBJUNCTIVE demoleze=demolish | O vechiul=old+DEFINITE pod=bridge părăginit=derelict , | L2 așa_că=so | S2 domnul_Silva=mr-silva | V2 s-a=REFLEXIVE+PAST ridicat=stand-up | V3 să=SUBJUNCTIVE vorbească=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: S care=which dintre=among:dintre>of dumneavoastră=you-plural:dumneavoastră+POLITE | X nu=not | V a=PAST învățat=learn | T de=from:de>as copil=child | Vb să=SUBJUNCTIVE pescuiască=fish-verb | P de_pe=from:de_pe podul=bridge+DEFINITE acela=that ?
    story.3:
      say: S el=it:el | O ne-~=we+ACCUSATIVE | V a=PAST sprijinit=support | T la=at>in tinerețea=youth+DEFINITE noastră=our , | L2 iar=and:iar | S2 noi=we | V2 trebuie=must | V2b să=SUBJUNCTIVE ~-l=it+ACCUSATIVE sprijinim=support | T2 la=at>in bătrânețea=old-age+DEFINITE lui=its:lui .
      clauses: 2=main
    story.4:
      say: T după=after aplauze=applause răsunătoare=resounding , | S cineva=someone | V a=PAST întrebat=ask | T2 cât=how-much>how-long | V2 ar=CONDITIONAL dura=take-time | S2 planificarea=plan-verb:a_planifica+VERBAL_NOUN reparațiilor=repair-noun+PLURAL+GENITIVE .
      clauses: 2=O
    story.5:
      say: S domnul_Silva=mr-silva | V a=PAST scos=take-out>take | P din=from:din geantă=bag | O planurile=plan+PLURAL+DEFINITE>technical-drawing minuțioase=meticulous:minuțios | O2 pe=OBJECT care=RELATIVE | V2@verb-after-opener le=they+ACCUSATIVE terminase=finish+he+PAST_PERFECT | T2 cu=with douăzeci=twenty de=LINKER ani=year+PLURAL înainte=before>earlier .
      clauses: 2=in-O
  questions:
    - Ce le-a amintit domnul Silva ascultătorilor? | Cum au învățat să pescuiască. | Drumul spre școală. | O mare inundație.
    - Ce avea în geantă? | Planuri pentru reparații. | Fotografii cu soția lui. | O piatră din pod.

contracts:
  title: Contracte
  patterns:
    rights-and-duties:
      name: Drepturi și obligații
      shape:
        - S are dreptul de a V O
        - S este obligat să V O
      notes: formal-right-with(a_avea_dreptul) formal-duty-with(a_fi_obligat_să)
      forms: are dreptul să folosească, are dreptul de a folosi
    remote-condition:
      name: Cum prevezi un caz puțin probabil
      shape:
        - în cazul în care S V , S va V
        - în eventualitatea … , S va V
      notes: remote-condition-with(în_cazul_în_care) remote-condition-with(în_eventualitatea)
  sentences:
    rights-and-duties.1:
      say: S chiriașul=tenant+DEFINITE | V are=have>entitled dreptul=right-entitlement+DEFINITE>entitled@formal-right-with(are_dreptul) | Vb să=SUBJUNCTIVE folosească=use | O grădina=garden+DEFINITE | L2 și=and | V2 este=be | C2 obligat=obliged@formal-duty-with(este_obligat_să) | V2b să=SUBJUNCTIVE o=it+ACCUSATIVE întrețină=maintain .
      clauses: 2=main
      not: să o întrețină > să întrețină o @pronoun-before-verb / să o întreține @verb-form-after(să,SUBJUNCTIVE) / să îl întrețină @word-agrees-with(o,grădina)
    rights-and-duties.2:
      say: S toți=all angajații=employee+PLURAL+DEFINITE | V sunt=be | C obligați=obliged>require@formal-duty-with(sunt_obligați_să) | Vb să=SUBJUNCTIVE respecte=adhere | O regulile=rule+PLURAL+DEFINITE stricte=stringent de=of siguranță=safety ale=POSSESSIVE laboratorului=laboratory+GENITIVE .
      also: toți angajații sunt obligați să respecte regulile de siguranță stricte ale laboratorului.
      not: obligați să > obligat să @adjective-agrees / obligați @word-needed(să) / obligați că @formal-duty-with(obligați_să)
    rights-and-duties.3:
      say: S contractul=contract+DEFINITE | V prevede=stipulate@formal-duty-with(prevede) | L2 că=that-clause | V2 trebuie=must | V2b să=SUBJUNCTIVE plătim=pay+we | O2 fiecare=every factură=invoice | T2 în_termen_de=within treizeci=thirty de=LINKER zile=day+PLURAL .
      clauses: 2=O
      also: S V L2 (V2 V2b T2 O2 / T2 V2 V2b O2)
    rights-and-duties.4:
      say: M în_calitate_de=as:în_calitate_de unică=sole beneficiară=beneficiary+FEMININE , | V aveți=have+you+POLITE | O dreptul=right-entitlement+DEFINITE@formal-right-with(dreptul_de_a) | V2@infinitive-first de=of a=INFINITIVE accepta=accept sau=or [ de=of ] a=INFINITIVE refuza=refuse | O2 moștenirea=inheritance+DEFINITE .
      clauses: 2=in-O
      also:
        - V O V2 O2 , M / V O , M , V2 O2
        - în calitate de beneficiară unică, aveți dreptul de a accepta sau de a refuza moștenirea.
        - în calitate de unică beneficiară, aveți dreptul de a refuza sau de a accepta moștenirea.
        - în calitate de unică beneficiară, aveți dreptul de a accepta sau refuza moștenirea.
        - în calitate de beneficiară unică, aveți dreptul de a accepta sau refuza moștenirea.
        - aveți dreptul de a accepta sau de a refuza moștenirea, în calitate de beneficiară unică.
        - aveți dreptul de a accepta sau refuza moștenirea, în calitate de unică beneficiară.
        - V , M , O V2 O2
    rights-and-duties.5:
      say: S fiecare=every participant=participant | V are=have | O dreptul=right-entitlement+DEFINITE@formal-right-with(are_dreptul_la) la=to anonimat=anonymity , | O2 pe=OBJECT care=RELATIVE | S2 cercetătorii=researcher+PLURAL+DEFINITE | V2 au=have | O2b datoria=duty+DEFINITE | V2b să=SUBJUNCTIVE ~-l=it+ACCUSATIVE protejeze=protect .
      clauses: 2=in-O
      also: S V O , O2 V2 O2b V2b S2
      not: să ~-l protejeze > să protejeze @pronoun-repeats-noun(îl) / să o protejeze @word-agrees-with(îl,dreptul) / să ~-l protejează @verb-form-after(să,SUBJUNCTIVE)
    remote-condition.1:
      say: L2 în=in cazul=case+DEFINITE>if@remote-condition-with(în_cazul_în_care) în=in care=LINKER | S2 oricare=any:oricare dintre=among:dintre părți=party-contract+PLURAL | X2 nu=not>fail-to | V2 își=REFLEXIVE+DATIVE>its îndeplinește=fulfill | O2 obligațiile=obligation+PLURAL+DEFINITE contractuale=contractual , | S acordul=agreement+DEFINITE | V va=FUTURE înceta=end-verb:a_înceta | T imediat=immediately .
      also: S V T L2 S2 X2 V2 O2
      not: în care > în ce / de care / care @fixed-expression(în_cazul_în_care)
    remote-condition.2:
      say: L2 în_cazul_în_care=if:în_cazul_în_care@remote-condition-with(în_cazul_în_care) | X2 nu=not>fail-to | V2 restituiți=repay+you+POLITE | O2 împrumutul=loan+DEFINITE | T2 la_timp=on-time , | V@verb-before-new-subject se=REFLEXIVE vor=FUTURE acumula=accrue | S@new-subject-last dobânzi=interest-money+PLURAL suplimentare=additional .
      also:
        - L2 X2 V2 T2 O2 , V S / V S L2 X2 V2 (O2 T2)
        - L2 X2 V2 (O2 T2) , S V / S V L2 X2 V2 (O2 T2)
      not: se vor acumula > se va acumula @verb-agrees / vor se acumula @word-before-word(se,vor) / se vor acumulat @verb-form-after(vor,INFINITIVE)
    remote-condition.3:
      say: M în=in eventualitatea=case:eventualitate+DEFINITE@remote-condition-with(în_eventualitatea) puțin_probabilă=unlikely a=POSSESSIVE unui=INDEFINITE+GENITIVE litigiu=dispute:litigiu , | S o=INDEFINITE expertă=expert+FEMININE independentă=independent | V va=FUTURE media=mediate .
      also: M , V S / (S V) M
      not: a unui > al unui @word-agrees-with(a,eventualitatea) / unui @word-needed(a) / a un @form-needed(GENITIVE)
    remote-condition.4:
      say: L2 în_cazul_în_care=if:în_cazul_în_care@remote-condition-with(în_cazul_în_care) | V2 apare=appear>arise | S2 vreo=any îndoială=doubt-noun cu_privire_la=with-regard-to>about autenticitatea=authenticity+DEFINITE tabloului=painting+GENITIVE , | V vom=FUTURE+we rambursa=refund-verb | O prețul=price+DEFINITE | M integral=whole:integral .
      also: L2 V2 S2 , V M O / V (O M) L2 V2 S2
    remote-condition.5:
      say: L2 dacă=if | V2 s-ar=REFLEXIVE+CONDITIONAL@remote-condition-with(dacă_s-ar_retrage) retrage=withdraw | P2 din=from:din vânzare=sale , | S cumpărătorii=buyer+PLURAL+DEFINITE | V ar=CONDITIONAL pierde=forfeit | M irevocabil=irrevocably | O avansul=deposit+DEFINITE .
      also: L2 V2 P2 , S V O M / L2 (S V2) P2 , V (M O) / S V (M O) L2 V2 P2 / S , L2 V2 P2 , V (M O)
    story.1:
      say: L2 înainte=before de=of | V2@infinitive-first a=INFINITIVE ~-și=REFLEXIVE+DATIVE>his lăsa=leave-behind | O2 pisica=cat+DEFINITE | P2 la=at>with Mia=mia , | S domnul_Silva=mr-silva | R i-~=she+DATIVE | V a=PAST înmânat=hand-verb | O un=INDEFINITE contract=contract detaliat=detailed .
    story.2:
      say: S pisica=cat+DEFINITE | V are=have>entitled dreptul=right-entitlement+DEFINITE>entitled | O la=to canapea=sofa , | L2 iar=and:iar | S2 dumneavoastră=you:dumneavoastră+POLITE | V2 sunteți=be | C2 obligată=obliged | V2b să=SUBJUNCTIVE serviți=serve | O2 micul_dejun=breakfast+DEFINITE | T2 la=at ora=oclock cinci=five .
      clauses: 2=main
    story.3:
      say: L2 în_cazul_în_care=if:în_cazul_în_care | X2 nu=not>fail-to | V2 vă=REFLEXIVE+you treziți=wake-up , | S pisica=cat+DEFINITE | V își=REFLEXIVE+DATIVE>its va=FUTURE exprima=express | O nemulțumirea=grievance+DEFINITE | M fără=without întârziere=delay .
    story.4:
      say: S Mia=mia | V s-a=REFLEXIVE+PAST supus=obey | M cu_sârguință=diligently | L2 și=and , | T2 timp_de=for-duration o=INDEFINITE săptămână=week întreagă=whole , | X2 nu=not | V2 a=PAST întârziat=late:a_întârzia | T2b niciodată=never .
      clauses: 2=main
    story.5:
      say: L2 când=when-link | S2 domnul_Silva=mr-silva | V2 s-a=REFLEXIVE+PAST întors=return , | S clienții=client+PLURAL+DEFINITE ei=her uimiți=astonished | O l-~=he+ACCUSATIVE | V au=PAST implorat=beg | V3 să=SUBJUNCTIVE prelungească=prolong | O3 contractul=contract+DEFINITE .
      clauses: 3=Ob
  questions:
    - Ce o obliga contractul pe Mia să facă? | Să servească micul dejun la ora cinci. | Să ude grădina. | Să sune în fiecare seară.
    - De ce voiau clienții prelungirea contractului? | Mia era în sfârșit punctuală. | Mia scăzuse prețurile. | Le plăcea să se joace cu pisica.

research:
  title: Cercetare
  patterns:
    to-what-extent:
      name: În ce măsură este adevărat ceva
      shape:
        - S V în ce măsură S V O
        - S V C în măsura în care V
      notes: extent-with(în_ce_măsură) extent-with(în_măsura_în_care)
    denying-an-inference:
      name: Cum respingi o concluzie pripită
      shape:
        - faptul că S V nu înseamnă că V
        - de aici nu rezultă că V
      notes: deny-inference-with(nu_înseamnă_că) deny-inference-with(nu_rezultă_că)
  sentences:
    to-what-extent.1:
      say: S studiul=study-noun+DEFINITE | V examinează=examine | M2 în=in ce=what măsură=extent@extent-with(în_ce_măsură) | S2 lipsa=lack-noun+DEFINITE somnului=sleep-noun+GENITIVE | V2 afectează=affect | O2 capacitatea=ability+DEFINITE cognitivă=cognitive .
      clauses: 2=O
      also:
        - S V M2 V2 S2 O2
        - studiul examinează cât afectează lipsa somnului capacitatea cognitivă.
      not: în ce măsură > la ce măsură / în ce măsura / în cât măsură @fixed-expression(în_ce_măsură)
    to-what-extent.2:
      say: T încă=yet | X nu=not | V știm=know+we | M2 în=in ce=what>which măsură=extent@extent-with(în_ce_măsură) | S2 zgomotul=noise+DEFINITE | V2 îngreunează=hinder | O2 comunicarea=communication+DEFINITE dintre=between:dintre balene=whale+PLURAL .
      clauses: 2=O
      also: (T X-V) M2 (S2 V2) O2
    to-what-extent.3:
      say: S o=INDEFINITE ipoteză=hypothesis | V este=be | C utilă=useful | M doar=only în=in măsura=extent+DEFINITE@extent-with(în_măsura_în_care) | M2 în=in care=RELATIVE | V2 poate=can+it | V2b fi=be+PASSIVE testată=test-verb .
      clauses: 2=in-M
      also: M M2 V2 V2b (V C S / V S C)
      not: în care > că / în ce / care @fixed-expression(în_măsura_în_care)
    to-what-extent.4:
      say: V subestimasem=underestimate+i+PAST_PERFECT | O măsura=extent+DEFINITE>degree@extent-with(măsura_în_care) | M2 în=in care=RELATIVE | S2 propriile=own+DEFINITE [ mele=my ] prejudecăți=preconception+PLURAL | V2 puteau=can+IMPERFECT | V2b denatura=skew+INFINITIVE | O2 rezultatele=result+PLURAL+DEFINITE .
      clauses: 2=in-O
    to-what-extent.5:
      say: M în=in ce=what>which măsură=extent@extent-with(în_ce_măsură) | V depinde=depend | S exactitatea=accuracy+DEFINITE prognozelor=forecast+PLURAL+GENITIVE dumneavoastră=your:dumneavoastră+POLITE | O de=of>on@verb-takes-preposition(a_depinde,de) datele=data+DEFINITE meteorologice=meteorological locale=local ?
      also:
        - M S V O / S M V O / M V O S
        - cât depinde exactitatea prognozelor dumneavoastră de datele meteorologice locale?
      not: în ce măsură > la ce măsură / în ce măsura / în cât măsură @fixed-expression(în_ce_măsură)
    denying-an-inference.1:
      say: S o=INDEFINITE corelație=correlation între=between două=two lucruri=thing+PLURAL | X nu=not | V înseamnă=mean@deny-inference-with(nu_înseamnă_că) | L2 că=that-clause | S2 unul=one | V2 îl=it+ACCUSATIVE provoacă=cause | O2 pe=OBJECT celălalt=other:celălalt .
      clauses: 2=O
      not: că > ca / să / ce @that-clause-with(că)
    denying-an-inference.2:
      say: S simplul=plain+DEFINITE>only fapt=fact | L2 că=that-clause>because | S2 un=INDEFINITE profesor=professor eminent=eminent | V2 susține=support:a_susține | O2 o=INDEFINITE teorie=theory | X nu=not | V înseamnă=mean@deny-inference-with(nu_înseamnă_că) | L3 că=that-clause | S3 [ ea=it:ea ] | V3 este=be | C3 corectă=correct .
      clauses: 2=in-S 3=O
      also: simplul fapt că un eminent profesor susține o teorie nu înseamnă că ea este corectă.
    denying-an-inference.3:
      say: S schimbarea=change-noun+DEFINITE | V este=be | C aproape=almost imperceptibilă=imperceptible , | L2 dar=but | P2 [ de=from:de aici=here ] | X2 nu=not | V2 rezultă=follow-logically@deny-inference-with(nu_rezultă_că) | L3 că=that-clause | O3 o=it+ACCUSATIVE | V3@verb-after-clitics putem=can+we | V3b ignora=ignore+INFINITIVE .
      clauses: 2=main 3=S2
      also: S V C , L2 X2 V2 P2 L3 O3 V3 V3b
      not: o putem ignora > putem o ignora / putem ignora o @word-before-word(o,putem) / îl putem ignora @word-agrees-with(o,schimbarea)
    denying-an-inference.4:
      say: S găsirea=find+VERBAL_NOUN acestor=this+GENITIVE artefacte=artifact+PLURAL aici=here | X nu=not | V dovedește=prove@deny-inference-with(nu_dovedește_că) | L2 că=that-clause | V2 au=PAST+they fost=be+PASSIVE făcute=make | P2 aici=here .
      clauses: 2=O
      also: S X V L2 P2 V2
      not: fost făcute > fost făcut / fost făcuți @word-agrees-with(făcute,artefacte) / făcute fost @word-before-word(fost,făcute)
    denying-an-inference.5:
      say: M din=from:din dovezi=evidence atât_de=so-degree>such firave=meager:firav | X nu=not | V se=IMPERSONAL>one-general poate=can | Vb conchide=conclude+INFINITIVE@deny-inference-with(nu_se_poate_conchide_că) | L2 că=that-clause | S2 acest=this aditiv_alimentar=food-additive | V2 este=be | C2 inofensiv=harmless .
      clauses: 2=S
      also: X V Vb M L2 S2 V2 C2 / X V Vb L2 S2 V2 C2 M
    story.1:
      say: S Nina=nina | V măsura=measure+IMPERFECT | M2 în=in ce=what grad=degree>extent | V2 influențează=influence-verb | S2 culoarea=color+DEFINITE | O2 comportamentul=behavior+DEFINITE albinelor=bee+PLURAL+GENITIVE .
      clauses: 2=O
    story.2:
      say: S rezultatele=result+PLURAL+DEFINITE ei=her | V păreau=seem+IMPERFECT | C fără_echivoc=unequivocal , | L2 fiindcă=because:fiindcă | S2 aproape=almost toate=all>every albinele=bee+PLURAL+DEFINITE | V2 zburau=fly+IMPERFECT | P2 la=to florile=flower+PLURAL+DEFINITE albastre=blue de=LINKER lângă=next-to gardul=fence+DEFINITE Sarei=sara+GENITIVE .
    story.3:
      say: S faptul=fact+DEFINITE | L2 că=that-clause | V2 se=REFLEXIVE adună=gather+they | P2 acolo=there | X nu=not | V dovedește=prove | L3 că=that-clause | V3 preferă=prefer+they | O3 albastrul=blue+DEFINITE .
      clauses: 2=in-S 3=O
    story.4:
      say: V s-a=REFLEXIVE+PAST dovedit=turn-out | L2 că=that-clause | S2 fetița=daughter:fetiță+small+DEFINITE Sarei=sara+GENITIVE | V2 le=they+DATIVE servea=serve+IMPERFECT | M2 pe_furiș=surreptitiously | R2 albinelor=bee+PLURAL+DATIVE | O2 apă=water cu=with zahăr=sugar .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V și-~=REFLEXIVE+DATIVE>her a=PAST revizuit=revise | O metodologia=methodology+DEFINITE | L2 și=and , | P2 în=in articolul=article+DEFINITE publicat=publish , | V2 i-~=she+DATIVE a=PAST mulțumit=thank | R2 celei_mai=SUPERLATIVE+DATIVE tinere=young colege=colleague+FEMININE .
      clauses: 2=main
  questions:
    - De ce se adunau albinele lângă gard? | Un copil le dădea apă cu zahăr. | Preferau florile albastre. | Acolo nu bătea vântul.
    - Cui i-a mulțumit Nina în articol? | Fiicei Sarei. | Profesorului ei. | Domnului Silva.

diplomacy:
  title: Diplomație
  patterns:
    softened-disagreement:
      name: Cum contrazici cu blândețe
      shape:
        - mă întreb dacă nu cumva S V
        - poate că V , dar S V
      notes: soften-with(nu_cumva) soften-with(poate_că)
    tactful-refusal:
      name: Cum refuzi cu tact
      shape:
        - oricât aș V O , mă tem că V
        - aș V , dar , din păcate , S V
      notes: tactful-refusal-with(mă_tem_că) tactful-refusal-with(din_păcate)
  sentences:
    softened-disagreement.1:
      say: X@comment-first cu_tot_respectul=with-all-due-respect , | V mă=REFLEXIVE+i întreb=wonder@soften-with(mă_întreb_dacă) | L2 dacă=whether | S2 această=this tactică=tactic | X2 [ nu=not ] | V2 ar=CONDITIONAL putea=can>may | V2b fi=be+INFINITIVE | C2 oarecum=somewhat contraproductivă=counterproductive .
      clauses: 2=O
      also: V , X , L2 S2 X2 V2 V2b C2 / V L2 S2 X2 V2 V2b C2 , X
      not: dacă > că / să / sau @indirect-question-with(dacă)
    softened-disagreement.2:
      say: R îți=you+DATIVE>your | V@verb-after-clitics înțeleg=understand+i | O frustrarea=frustration+DEFINITE , | L2 dar=but | X2 nu=not | V2 sunt=be+i | C2 sigur=certain@soften-with(nu_sunt_sigur_că) | L3 că=that-clause | V3 a=PAST+he acționat=act | M3 din=from:din>because-of răutate=malice .
      clauses: 2=main 3=O2
      not: sigur că > sigură că @form-matches-speaker / sigur ca @that-clause-with(că) / sigur de că @word-not-needed(de)
    softened-disagreement.3:
      say: V [ se=REFLEXIVE ] poate=may@soften-with(se_poate_să) | Vb să=SUBJUNCTIVE ai=have+you | O dreptate=right-person:a_avea_dreptate , | L2 dar=but | X2 nu=not | O2 ne-~=we+ACCUSATIVE | V2@verb-after-clitics ar=CONDITIONAL ajuta=help | M2 mai_mult=more | S2 un=INDEFINITE ton=tone mai=COMPARATIVE>more împăciuitor=conciliatory ?
      clauses: 2=main
      also:
        - V Vb O , L2 S2 X2 O2 V2 M2
        - V Vb O , L2 X2 O2 V2 S2 M2
        - poate ai dreptate, dar nu ne-ar ajuta mai mult un ton mai împăciuitor?
        - poate ai dreptate, dar un ton mai împăciuitor nu ne-ar ajuta mai mult?
    softened-disagreement.4:
      say: S [ noi=we ] | V vedem=see | O chestiunea=matter+DEFINITE | M puțin=slightly@soften-with(puțin) altfel=differently , | L2 întrucât=because:întrucât | S2 rentabilitatea=profitability+DEFINITE | X2 nu=not | V2 este=be | C2 singura=only-adj>sole [ noastră=our ] preocupare=concern .
      also: S V M O , L2 S2 X2 V2 C2 / L2 S2 X2 V2 C2 , S V (O M)
    softened-disagreement.5:
      say: X poate=perhaps@soften-with(poate) [ că=that-clause ] | V mă=REFLEXIVE+i înșel=mistaken:a_se_înșela , | L2 dar=but | S2 aceste=this+PLURAL cifre=figure-number+PLURAL | X2 nu=not | V2 par=seem | V2b să=SUBJUNCTIVE susțină=substantiate:a_susține | O2 afirmația=claim-noun+DEFINITE dumneavoastră=your:dumneavoastră+POLITE .
      clauses: 2=main
      also: poate că mă înșel, dar aceste cifre par să nu susțină afirmația dumneavoastră.
      not: par să susțină > părem să susțină @verb-agrees / par să susțin @verb-form-after(să,SUBJUNCTIVE) / par susțină @word-needed(să)
    tactful-refusal.1:
      say: M2@opener-first(oricât) oricât=no-matter:oricât>although | V2 aș=CONDITIONAL+i aprecia=appreciate | O2 propunerea=proposition+DEFINITE dumneavoastră=your:dumneavoastră+POLITE generoasă=generous , | V mă=REFLEXIVE+i tem=fear-verb>regret@tactful-refusal-with(mă_tem_că) | L3 că=that-clause | V3 trebuie=must | V3b să=SUBJUNCTIVE [ o=it+ACCUSATIVE ] refuz=decline+i .
      clauses: 3=O
      also: V L3 V3 V3b , M2 V2 O2
      not: mă tem că > tem că @reflexive-verb(mă) / mă tem de @that-clause-with(că) / sunt frică că @tactful-refusal-with(mă_tem_că)
    tactful-refusal.2:
      say: V regretăm=regret+we@tactful-refusal-with(regretăm_că) | L2 că=that-clause | X2 nu=not | V2 suntem=be+we | C2 în_măsură=able:în_măsură | V2b să=SUBJUNCTIVE subvenționăm=subsidize | O2 festivalul=festival+DEFINITE dumneavoastră=your:dumneavoastră+POLITE | T2 anul=year+DEFINITE acesta=this .
      clauses: 2=O
      also:
        - V L2 (T2 X2 V2 C2 V2b O2 / X2 V2 C2 (T2 V2b) O2) / T2 , V L2 X2 V2 C2 V2b O2
        - V L2 X2 V2 C2 V2b T2 O2
    tactful-refusal.3:
      say: V sunt=be+i | C mișcată=touched:mișcat | M@detail-after-description de=by:de încrederea=trust-noun+DEFINITE voastră=your:vostru , | L2 dar=but | V2 aș=CONDITIONAL+i prefera=prefer@tactful-refusal-with(aș_prefera_să_nu) | V2b să=SUBJUNCTIVE nu=not fiu=be>act | C2 intermediară=intermediary+FEMININE .
      clauses: 2=main
      not: să nu fiu > nu să fiu @word-before-word(să,nu) / să nu sunt @verb-form-after(să,SUBJUNCTIVE) / nu fiu @word-needed(să)
    tactful-refusal.4:
      say: V aș=CONDITIONAL+i edita=edit | M cu_plăcere=gladly | O antologia=anthology+DEFINITE , | L2 dar=but , | X2 din_păcate=unfortunately@tactful-refusal-with(din_păcate) , | V2 am=have+i | O2 programul=schedule+DEFINITE | C2@complement-after-object plin=full .
      clauses: 2=main
      also: (V (M O) / M V O) , (L2 , X2 , V2 O2 C2 / L2 V2 O2 C2 , X2 / L2 V2 , X2 , O2 C2)
      not: aș edita > aș editez / aș editat @verb-form-after(aș,INFINITIVE) / aș să edita @word-not-needed(să)
    tactful-refusal.5:
      say: L2 deși=although | X2 nu=not | V2 suntem=be+we | C2 împotriva=against>averse unei=INDEFINITE+GENITIVE colaborări=collaboration viitoare=future-adj , | Xb din_păcate=unfortunately@tactful-refusal-with(din_păcate) | X nu=not | V putem=can+we | Vb accepta=accept+INFINITIVE | O aceste=this+PLURAL condiții=terms .
      also:
        - L2 X2 V2 C2 , (X V Vb O , Xb / X V , Xb , Vb O / X V Vb , Xb , O) / Xb , X V Vb O , L2 X2 V2 C2
        - deși nu suntem împotriva unei viitoare colaborări, din păcate nu putem accepta aceste condiții.
        - (X V Vb O , Xb / X V , Xb , Vb O / X V Vb , Xb , O) , L2 X2 V2 C2
        - din păcate, nu putem accepta aceste condiții, deși nu suntem împotriva unei viitoare colaborări.
        - deși nu suntem împotriva unei viitoare colaborări, nu putem, din păcate, accepta aceste condiții.
        - deși nu suntem împotriva unei viitoare colaborări, nu putem accepta aceste condiții, din păcate.
    story.1:
      say: S Omar=omar , | S2 care=RELATIVE | V2 se=REFLEXIVE>self considera=consider-regard+IMPERFECT | C2 un=INDEFINITE virtuoz=virtuoso al=POSSESSIVE chitarei=guitar+GENITIVE , | V s-a=REFLEXIVE+PAST oferit=offer | Vb să=SUBJUNCTIVE cânte=play-music | T în=in fiecare=every seară=evening | P în=in restaurantul=restaurant+DEFINITE lui=GENITIVE Tom=tom .
      clauses: 2=in-S
    story.2:
      say: M2@opener-first(oricât) oricât=no-matter:oricât>although | R2 ți-~=you+DATIVE>your | V2@verb-after-clitics aș=CONDITIONAL+i prețui=value-verb | O2 oferta=offer-noun+DEFINITE , | X nu=not | V aș=CONDITIONAL+i putea=can | Vb să=SUBJUNCTIVE ~-ți=you+DATIVE>your lipsesc=deprive:a_lipsi | O familia=family+DEFINITE | Ob de=of compania=companionship:companie+DEFINITE ta=your .
    story.3:
      say: V e=be | C drăguț=nice>thoughtful | M@detail-after-description din=from:din partea=side+DEFINITE ta=your>you , | L2 dar=but | X2 poate=perhaps că=that-clause | R2 ne=we+DATIVE>our | V2@verb-after-clitics supraestimezi=overestimate+you | M2 puțin=slightly | O2 sacrificiul=sacrifice+DEFINITE .
      clauses: 2=main
    story.4:
      say: S Tom=tom | V a=PAST mărturisit=confess | T în_cele_din_urmă=finally:în_cele_din_urmă | L2 că=that-clause | S2 melodiile=melody+PLURAL+DEFINITE>song melancolice=melancholy ale=POSSESSIVE lui=GENITIVE Omar=omar | V2 făcuseră=make+PAST_PERFECT | T2 odată=once-formerly:odată>once | O2 doi=two clienți=customer+PLURAL | V3 să=SUBJUNCTIVE plângă=cry .
      clauses: 2=O 3=O2b
    story.5:
      say: T acum=now | S Omar=omar | V cântă=play-music | Tb doar=only la=at ora_închiderii=closing-time , | L2 iar=and:iar | S2 clienții=customer+PLURAL+DEFINITE>guest | V2 se=REFLEXIVE împrăștie=disperse | T2 în=in>within câteva=a-few minute=minute+PLURAL .
      clauses: 2=main
  questions:
    - De ce a refuzat Tom la început? | Melodiile lui Omar făcuseră niște clienți să plângă. | Omar cerea prea mulți bani. | Restaurantul era prea mic.
    - Când cântă Omar acum? | La ora închiderii. | La prânz. | Doar la zile de naștere.

literature:
  title: Literatură
  patterns:
    setting-a-scene:
      name: Cum zugrăvești un cadru
      shape:
        - P V S
        - S V P , iar S V P
      notes: imperfective-for-ongoing place-first new-subject-last
      forms:
        - a sclipi → sclipea
        - a se înălța → se înălța
    foreshadowing:
      name: Cum lași să se întrevadă ce va urma
      shape: S avea să V O
      notes: foreshadow-with(avea_să) literary-form(avea_să)
      forms:
        - va schimba → avea să schimbe
        - vor fi → aveau să fie
  sentences:
    setting-a-scene.1:
      say: S lacul=lake+DEFINITE | V sclipea=shimmer+IMPERFECT@imperfective-for-ongoing | P în=in lumina_lunii=moonlight , | L2 iar=and:iar | S2 un=INDEFINITE clopot=bell îndepărtat=distant | V2 răsuna=echo-verb+IMPERFECT | P2 prin=through vale=valley .
      clauses: 2=main
      also: (S V P / P (S V)) , L2 (S2 V2 P2 / P2 (V2 S2))
      not: sclipea > sclipeau @verb-agrees / era sclipind / sclipit @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P la=at capătul=end:capăt+DEFINITE livezii=orchard+GENITIVE | V@verb-before-new-subject se=REFLEXIVE ridica=rise+IMPERFECT>stand@imperfective-for-ongoing | S@new-subject-last o=INDEFINITE casă=house austeră=austere , cu=with [ o=INDEFINITE ] scară=staircase șubredă=rickety de_lemn=wooden .
      also:
        - S , V P
        - la capătul livezii se ridica o casă austeră, cu o scară de lemn șubredă.
        - la capătul livezii se ridica o casă austeră, cu o șubredă scară de lemn.
        - o casă austeră, cu o scară de lemn șubredă, se ridica la capătul livezii.
      not: se ridica > ridica @reflexive-verb(se) / se ridicau @verb-agrees / ridica se @pronoun-before-verb
    setting-a-scene.3:
      say: P afară=outside-adv | V@verb-before-new-subject sufla=blow+IMPERFECT@imperfective-for-ongoing | S@new-subject-last vijelia=gale+DEFINITE , | L2 iar=and:iar>while | P2 înăuntru=inside-adv | S2 călătorii=traveler+PLURAL+DEFINITE | V2 se=REFLEXIVE ghemuiau=huddle+IMPERFECT | P2b în_jurul=around unei=INDEFINITE+GENITIVE lumânări=candle pâlpâitoare=flicker .
      clauses: 2=main
      also: (P (V S) / S V P) , L2 ((P2 S2) V2 P2b / S2 V2 P2 P2b / P2 V2 S2 P2b)
      not: se ghemuiau > se ghemuia @verb-agrees / ghemuiau @reflexive-verb(se) / se ghemuind @form-needed(IMPERFECT)
    setting-a-scene.4:
      say: P sus=high-adv>high , deasupra=over:deasupra orașului=town+GENITIVE adormit=asleep>sleep , | S o=INDEFINITE bufniță=owl solitară=solitary | V stătea=sit:a_sta+IMPERFECT>perch@imperfective-for-ongoing [ cocoțată=perch+PARTICIPLE ] | Pb pe=on un=INDEFINITE balcon=balcony de=of fier=iron ornamentat=ornate .
      also: P , Pb , (V S) / P , V (S Pb) / S V Pb , P / S V P , Pb / Pb , P , V S
    setting-a-scene.5:
      say: S mareea=tide+DEFINITE | V se=REFLEXIVE retrăgea=ebb+IMPERFECT@imperfective-for-ongoing , | L2 iar=and:iar | S2 portul=harbor+DEFINITE pustiu=empty:pustiu | V2 mirosea=smell+IMPERFECT | M2 a=of:a@verb-takes-preposition(a_mirosi,a) sare=salt .
      clauses: 2=main
      also: V S , L2 S2 V2 M2 / S2 V2 M2 , L2 S V
    foreshadowing.1:
      say: S [ ea=she ] | X [ nici=nor>even ] nu=not | V bănuia=suspect+IMPERFECT>know | L2 că=that-clause | S2 acest=this fleac=trifle | V2 avea=have+IMPERFECT>FUTURE@foreshadow-with(avea_să) | V2b să=SUBJUNCTIVE ~-i=she+DATIVE>her schimbe=change | O2 cursul=course-direction+DEFINITE vieții=life+GENITIVE .
      clauses: 2=O
      also: X V S L2 S2 V2 V2b O2
      not: avea să > aveau să @verb-agrees / avea @word-needed(să) / ar să @foreshadow-with(avea_să)
    foreshadowing.2:
      say: T peste=over>later ani=year+PLURAL , | S [ el=he ] | V avea=have+IMPERFECT>FUTURE@foreshadow-with(avea_să) | Vb să=SUBJUNCTIVE ~-și=REFLEXIVE amintească=remember | O zâmbetul=smile-noun+DEFINITE ei=her de_nepătruns=inscrutable | L2 și=and | V2 să=SUBJUNCTIVE [ ~-i=it+DATIVE>its ] înțeleagă=understand | T2 în_sfârșit=finally | O2 sensul=meaning+DEFINITE .
      clauses: 2=main
      also: (T , S V Vb O / S V Vb T O) L2 (V2 (T2 O2) / T2 V2 O2)
    foreshadowing.3:
      say: S niciunul=none>nobody dintre=among:dintre>of noi=we | X nu=not@negative-concord(niciunul) | V bănuia=suspect+IMPERFECT | T pe_atunci=at-that-time | L2 că=that-clause | S2 ploaia=rain+DEFINITE blândă=gentle | V2 vestea=herald+IMPERFECT@foreshadow-with(vestea) | O2 inundația=flood+DEFINITE secolului=century+GENITIVE .
      clauses: 2=O
      also:
        - T , S X V L2 S2 V2 O2
        - S T X V L2 S2 V2 O2
      not: nu bănuia > bănuia @negative-concord(niciunul) / bănuia nu @negation-before-verb / nu bănuiau @verb-agrees
    foreshadowing.4:
      say: V avea=have+IMPERFECT>FUTURE@foreshadow-with(avea_să) | Vb să=SUBJUNCTIVE fie=be | C ultima=last [ lor=their ] vară=summer împreună=together | T înaintea=before:înaintea rupturii=rift+GENITIVE dintre=between:dintre familiile=family+PLURAL+DEFINITE lor=their .
      also: T , V Vb C
      not: să fie > să este / să era @verb-form-after(să,SUBJUNCTIVE) / fie @word-needed(să)
    foreshadowing.5:
      say: S timpul=time+DEFINITE | V avea=have+IMPERFECT>FUTURE@foreshadow-with(avea_să) | Vb să=SUBJUNCTIVE ~-mi=i+DATIVE dea=give>vindicate | O dreptate=vindicate+PART | T până_la_urmă=eventually , | L2 dar=but | T2 în=in seara=evening+DEFINITE aceea=that | S2 avertismentul=warning+DEFINITE meu=my | V2 a=PAST fost=be+PASSIVE primit=receive | M2 cu=with batjocură=derision .
      clauses: 2=main
      also: (S V Vb (O T) / T , S V Vb O / S (V T) Vb O) , L2 (T2 S2 V2 M2 / S2 V2 (M2 T2))
    story.1:
      say: S ceața=fog+DEFINITE | V zăcea=lie+IMPERFECT | P peste=over râu=river , | L2 iar=and:iar | S2 o=INDEFINITE siluetă=figure-person deznădăjduită=forlorn | V2 ședea=sit+IMPERFECT | V3 așteptând=wait+GERUND | O3 ultimul=last autobuz=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: V era=be+IMPERFECT | C Leo=leo , | V2 frământându-se=brood+GERUND | M2 din_pricina=because-of:din_pricina>about romanului=novel+GENITIVE | O3 pe=OBJECT care=RELATIVE | V3@verb-after-opener îl=it+ACCUSATIVE respinseseră=reject+PAST_PERFECT | T3 deja=already | S3 nouă=nine edituri=publisher+PLURAL .
      clauses: 3=in-M2
    story.3:
      say: V a=PAST+he lăsat=leave-behind | O manuscrisul=manuscript+DEFINITE | P pe=on bancă=bench , | L2 fără=without>not | V2 să=SUBJUNCTIVE știe=know | L3 că=that-clause | S3 acesta=it | V3 avea=have+IMPERFECT>FUTURE | V3b să=SUBJUNCTIVE se=REFLEXIVE întoarcă=return | T3 într-o=in+INDEFINITE>within săptămână=week .
      clauses: 3=O2
    story.4:
      say: S șoferul=driver+DEFINITE autobuzului=bus+GENITIVE | O l-~=it+ACCUSATIVE | V a=PAST găsit=find , | O2 l-~=it+ACCUSATIVE | V2@verb-after-clitics a=PAST citit=read | T2 peste_noapte=overnight | L3 și=and | R3b i=she+DATIVE@pronoun-repeats-noun(i) | O3 l-~=it+ACCUSATIVE | V3@verb-after-clitics a=PAST dat=give>hand-verb | R3@receiver-after-verb fiicei=daughter+DATIVE sale=his:său , redactoare=editor+FEMININE la=at o=INDEFINITE editură=publisher .
      clauses: 2=main 3=main
    story.5:
      say: S manuscrisul=manuscript+DEFINITE>it | V s-a=REFLEXIVE+PAST întors=return | M cu=with un=INDEFINITE contract=contract și=and cu=with un=INDEFINITE bilețel=note | P2 în=in care=RELATIVE | S2 șoferul=driver+DEFINITE | V2 cerea=demand+IMPERFECT | O2 o=INDEFINITE continuare=sequel .
      clauses: 2=in-M
  questions:
    - Unde și-a lăsat Leo manuscrisul? | Pe o bancă. | În autobuz. | La bibliotecă.
    - Cine era redactoarea? | Fiica șoferului. | Soția șoferului. | O prietenă a Miei.

layers:
  title: Straturi
  patterns:
    nested-clauses:
      name: O idee în interiorul alteia
      shape: V că S care V O V O
      notes: nested-clauses that-clause-with(că) relative-after-noun
    the-aside:
      name: Cum strecori o remarcă
      shape:
        - S , trebuie spus , V
        - S , după cum V , V C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V bănuiesc=suspect+i | L2 că=that-clause | S2 bărbatul=man+DEFINITE | S3 care=RELATIVE@nested-clauses | R3 ne-~=we+DATIVE | V3 a=PAST vândut=sell | O3 acest=this ceas=clock de_epocă=antique | V2 a=PAST născocit=fabricate | O2 toată=all>whole povestea=story+DEFINITE originii=origin+GENITIVE [ lui=its:lui ] .
      clauses: 2=O 3=in-S2
      not: care > cine @word-for-this-sense(care,cine) / pe care @word-not-needed(pe) / care el @word-not-needed(el)
    nested-clauses.2:
      say: S curatoarea=curator+FEMININE+DEFINITE | V a=PAST recunoscut=admit | L2 că=that-clause | S2 vaza=vase+DEFINITE | O3 pe=OBJECT care=RELATIVE@nested-clauses | V3@verb-after-opener o=it+ACCUSATIVE cumpărase=buy+PAST_PERFECT | S3 muzeul=museum+DEFINITE | V2 era=be+IMPERFECT | C2 [ o=INDEFINITE ] copie=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V L2 S2 O3 S3 V3 V2 C2
      not: pe care o > pe care @pronoun-repeats-noun(o) / pe care îl @word-agrees-with(o,vaza) / care o @object-marker(pe)
    nested-clauses.3:
      say: V știi=know+you | L2 dacă=whether | S2 șoferii=driver+PLURAL+DEFINITE | S3 ale=POSSESSIVE căror=whose-link@nested-clauses camioane=truck+PLURAL | V3 s-au=REFLEXIVE+PAST ciocnit=collide | T3 ieri=yesterday | V2 sunt=be | T2 încă=still | P2 în=in spital=hospital ?
      clauses: 2=O 3=in-S2
      also: V L2 S2 S3 V3 T3 T2 V2 P2 / V L2 (V2 T2) P2 S2 S3 V3 T3
      not: ale căror > ai căror @word-agrees-with(ale,camioane) / ale cărui @word-agrees-with(căror,șoferii) / care @whose-with(ale_căror)
    nested-clauses.4:
      say: V mă=REFLEXIVE+i bucur=glad:a_se_bucura | L2 că=that-clause | S2 acel=that capitol=chapter | O3 pe=OBJECT care=RELATIVE@nested-clauses | S3 redactoarea=editor+FEMININE+DEFINITE [ mea=my ] | V3 îl=it+ACCUSATIVE considera=consider-regard+IMPERFECT | C3 de_prisos=superfluous | V2 a=PAST devenit=become | C2 preferatul=favorite+DEFINITE cititorilor=reader+PLURAL+GENITIVE .
      clauses: 2=O 3=in-S2
      also: V L2 S2 O3 V3 (C3 S3) V2 C2
    nested-clauses.5:
      say: S medicii=doctor+PLURAL+DEFINITE | V avertizează=warn | L2 că=that-clause | S2 oamenii=people+DEFINITE | S3 care=RELATIVE@nested-clauses | V3 dorm=sleep | M3 prea=too puțin=little-amount | V2 sunt=be | C2 mai=COMPARATIVE>more predispuși=prone | M2@detail-after-description la=to infecții=infection+PLURAL .
      clauses: 2=O 3=in-S2
    the-aside.1:
      say: S decizia=decision+DEFINITE , | X@aside-after-phrase trebuie=must spus=say+PARTICIPLE@word-never-changes(spus) , | V a=PAST fost=be+PASSIVE luată=take>make | M prea=too repede=quickly și=and fără=without [ nicio=none>any ] consultare=consultation .
      also:
        - X , S V M / S V , X , M / S V M , X
        - decizia, trebuie spus, a fost luată fără nicio consultare și prea repede.
      not: spus > spune / spunând / să spus @fixed-expression(trebuie_spus)
    the-aside.2:
      say: S fratele=older-brother+DEFINITE meu=my mai_mare=older-brother+PART , | S2 care=RELATIVE@extra-information , | X2@aside-after-phrase apropo=incidentally , | V2 detestă=abhor | O2 discursurile=speech+PLURAL+DEFINITE lungi=long , | V a=PAST vorbit=speak | T@duration-after-verb aproape=almost două=two ore=hour+PLURAL .
      clauses: 2=in-S
      also: S , S2 V2 , X2 , O2 , V T / S , S2 V2 O2 , X2 , V T / X2 , S , S2 V2 O2 , V T
      not: care > cine @word-for-this-sense(care,cine) / pe care @word-not-needed(pe) / că @relative-with(care)
    the-aside.3:
      say: S drumul=road+DEFINITE de=of munte=mountain , | L2 după_cum=as:după_cum@extra-information | X2 probabil=probably | V2 vă=REFLEXIVE+you amintiți=remember+POLITE , | V este=be | C cunoscut=familiar>notoriously ca=as [ fiind=be+GERUND ] periculos=dangerous>treacherous | T iarna=winter+DEFINITE .
      also: (S , L2 (X2 V2) , / L2 (X2 V2) , S) V C T / S V C T , L2 (X2 V2) / T , S , L2 (X2 V2) , V C / S V , L2 (X2 V2) , C T / L2 (X2 V2) , T S V C
    the-aside.4:
      say: S asemănarea=resemblance+DEFINITE [ ei=her ] cu=with>to mama=mother+DEFINITE sa=her:său , | X@aside-after-phrase și=and nu=not exagerez=exaggerate+i , | V este=be | C de-a_dreptul=really:de-a_dreptul stranie=uncanny .
      also: S V , X , C / S V C , X
    the-aside.5:
      say: S metoda=method+DEFINITE noastră=our , | L2 dacă=if@extra-information | V2 se=IMPERSONAL>one-general poate=can | V2b numi=call-name+INFINITIVE | C2 metodă=method , | V era=be+IMPERFECT | C destul_de=rather haotică=haphazard | T la_început=at-first .
      also: S , L2 V2 V2b C2 , (V T) C / T , S , L2 V2 V2b C2 , V C / S V (C T) , L2 V2 V2b C2
      not: se poate numi > poate se numi / poate numi se @word-before-word(se,poate) / se poate numită @verb-form-after(poate,INFINITIVE)
    story.1:
      say: S Leo=leo | V se=REFLEXIVE temea=fear-verb+IMPERFECT | L2 că=that-clause | S2 prietenii=friend+PLURAL+DEFINITE | S3 care=RELATIVE | R3 îi=he+DATIVE>his | V3 inspiraseră=inspire+PAST_PERFECT | O3 personajele=character-story+PLURAL+DEFINITE | V2 îi=he+DATIVE vor=FUTURE purta_pică=resent | M2 pentru=for portretele=portrait+PLURAL+DEFINITE lor=their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S romanul=novel+DEFINITE , | X@aside-after-phrase trebuie=must recunoscut=admit+PARTICIPLE , | R le=they+DATIVE>their | V descria=describe+IMPERFECT | M în_detaliu=in-detail | O toate=all ciudățeniile=idiosyncrasy+PLURAL+DEFINITE .
    story.3:
      say: M spre=toward>to consternarea=consternation+DEFINITE lui=his , | S doamna_Novak=ms-novak , | Sb@aside-after-phrase modelul=model-original+DEFINITE reginei=queen+GENITIVE sale=his:său trufașe=haughty , | V a=PAST cerut=ask-for>ask-request | Vb să=SUBJUNCTIVE ~-l=he+ACCUSATIVE vadă=see .
    story.4:
      say: V cred=think+i | L2 că=that-clause | S2 regina=queen+DEFINITE , | O3 pe=OBJECT care=RELATIVE | S3 toată_lumea=everyone | V3 o=she+ACCUSATIVE numește=call-name | C3 dificilă=difficult:dificil , | V2 este=be | C2 singurul=only-adj>sole dumneavoastră=your:dumneavoastră+POLITE personaj=character-story chibzuit=sensible .
      clauses: 2=O 3=in-S2
    story.5:
      say: T apoi=then , | M fără=without un=INDEFINITE cuvânt=word de=of reproș=reproach , | R i-~=he+DATIVE | V@verb-after-clitics a=PAST+she înmânat=hand-verb | O o=INDEFINITE listă=list cu=with patruzeci=forty de=LINKER greșeli=mistake+PLURAL de=of ortografie=spelling .
  questions:
    - Ce credea doamna Novak despre regină? | Că era chibzuită. | Că era crudă. | Că era plictisitoare.
    - Ce i-a dat lui Leo? | O listă de greșeli. | O scrisoare de la avocatul ei. | O carte pentru autograf.

near-misses:
  title: La un pas
  patterns:
    deciding-factor:
      name: Ce a fost hotărâtor
      shape:
        - dacă nu ar fi S , S ar V
        - fără … , ar fi V
      notes: were-it-not-with(dacă_nu_ar_fi) unreal-past-with(ar_fi)
      forms: dacă nu ar fi → dacă nu ar fi fost
    on-the-verge:
      name: Când ceva e pe cale să se întâmple
      shape:
        - S este în pragul …
        - S este pe punctul de a V
      notes: on-the-verge-with(în_pragul) on-the-verge-with(pe_punctul_de_a) preposition-takes-case(în_pragul,GENITIVE)
  sentences:
    deciding-factor.1:
      say: L2 dacă=if | X2 nu=not | V2 ar=CONDITIONAL fi=be@were-it-not-with(dacă_nu_ar_fi) | S2@existing-thing-after-verb subvenția=subsidy+DEFINITE anuală=annual , | S teatrul=theater+DEFINITE | V s-ar=REFLEXIVE+CONDITIONAL fi=PERFECT închis=close | T de_mult=long-ago:de_mult .
      also:
        - L2 X2 V2 S2 , (S T V / T V S) / S V T L2 X2 V2 S2
        - S , L2 X2 V2 S2 , V T / S T V L2 X2 V2 S2
      not: nu ar fi > nu ar fi pentru @word-not-needed(pentru) / ar nu fi @negation-before-verb / nu ar fie @verb-form-after(ar,INFINITIVE)
    deciding-factor.2:
      say: L2 dacă=if | X2 nu=not | V2 ar=CONDITIONAL fi=PERFECT fost=be@were-it-not-with(dacă_nu_ar_fi_fost) | S2@existing-thing-after-verb sfatul=advice+DEFINITE>counsel dumneavoastră=your:dumneavoastră+POLITE înțelept=wise , | V aș=CONDITIONAL+i fi=PERFECT semnat=sign | O acel=that contract=contract .
      also:
        - V O L2 X2 V2 S2
        - dacă nu ar fi sfatul dumneavoastră înțelept, aș fi semnat acel contract.
      not: fi fost > fi fost pentru @word-not-needed(pentru) / avea fost @were-it-not-with(dacă_nu_ar_fi_fost) / fost @word-needed(fi)
    deciding-factor.3:
      say: L2 dacă=if | X2 nu=not | V2 ar=CONDITIONAL fi=be@were-it-not-with(dacă_nu_ar_fi) | S2@existing-thing-after-verb corvoada=drudgery+DEFINITE zilnică=daily a=POSSESSIVE spălatului=wash+VERBAL_NOUN+GENITIVE vaselor=dishes+GENITIVE , | S slujba=job:slujbă+DEFINITE mea=my | V ar=CONDITIONAL fi=be | C perfectă=perfect .
      also: S V C L2 X2 V2 S2
    deciding-factor.4:
      say: M fără=without@were-it-not-with(fără) agilitatea=agility+DEFINITE remarcabilă=remarkable a=POSSESSIVE portăriței=goalkeeper+FEMININE+GENITIVE [ noastre=our ] , | V am=CONDITIONAL+we fi=PERFECT pierdut=lose-game | O finala=final-match+DEFINITE .
      also: V O M
      not: fi pierdut > avea pierdut @unreal-past-with(am_fi_pierdut) / fi pierde @verb-form-after(am_fi,PARTICIPLE) / fi pierdute @word-never-changes(pierdut)
    deciding-factor.5:
      say: L2 dacă=if | X2 nu=not | V2 ar=CONDITIONAL fi=be@were-it-not-with(dacă_nu_ar_fi) | S2@existing-thing-after-verb timiditatea=timidity+DEFINITE [ lui=his ] , | S toată_lumea=everyone | V ar=CONDITIONAL ști=know | O despre=about aptitudinile=aptitude+PLURAL+DEFINITE lui=his pentru=for muzică=music .
      also: S V O L2 X2 V2 S2 / L2 X2 V2 S2 , V S O
    on-the-verge.1:
      say: S firma=company+DEFINITE | V era=be+IMPERFECT | C în=in>on pragul=verge+DEFINITE@on-the-verge-with(în_pragul) prăbușirii=collapse-noun+GENITIVE | L2 când=when-link | S2 o=INDEFINITE filantroapă=philanthropist+FEMININE | R2 [ i-~=it+DATIVE>its ] | V2 a=PAST plătit=pay | O2 datoriile=debt+PLURAL+DEFINITE .
      also:
        - L2 S2 R2 V2 O2 , S V C
        - S V C L2 R2 V2 (S2 O2)
      not: prăbușirii > prăbușirea / prăbușire / la prăbușire @preposition-takes-case(în_pragul,GENITIVE)
    on-the-verge.2:
      say: S aceste=this+PLURAL râuri=river+PLURAL | V mișunau=teem+IMPERFECT | T odinioară=formerly:odinioară | M de=of>with pești=fish+PLURAL | S2 care=RELATIVE | T2 acum=now | V2 sunt=be | C2 pe_cale=verge:pe_cale@on-the-verge-with(pe_cale_de) de=of dispariție=extinction .
      clauses: 2=in-M
      also: (S (V T) / T , S V) M S2 (T2 V2 C2 / V2 (T2 C2))
    on-the-verge.3:
      say: V eram=be+i+IMPERFECT | C pe=on punctul=verge:pe_punctul@on-the-verge-with(pe_punctul_de_a) | Vb de=of a=INFINITIVE [ ~-mi=i+DATIVE>my ] mustra=rebuke | O asistentul=assistant+DEFINITE | L2 când=when-link | V2 am=PAST+i observat=notice | O2 propria=own+DEFINITE [ mea=my ] greșeală=mistake .
      also: L2 V2 O2 , V C Vb O
      not: mustra > mustru / mustrând / mustrat @verb-form-after(de_a,INFINITIVE)
    on-the-verge.4:
      say: T după=after ani=year+PLURAL de=of presupuneri=conjecture+PLURAL , | S oamenii_de_știință=scientist+PLURAL+DEFINITE | V sunt=be | C pe=on cale=verge:pe_cale@on-the-verge-with(pe_cale_să) | Vb să=SUBJUNCTIVE deslușească=unravel | O misterul=mystery+DEFINITE .
      also: S V C Vb O , T / S , T , V C Vb O
      not: pe cale > pe calea / în cale / la cale @fixed-expression(pe_cale_să)
    on-the-verge.5:
      say: S [ ea=she ] | V era=be+IMPERFECT | C atât_de=so-degree încântată=delighted>elated | M@detail-after-description de=by:de veste=news , | L2 încât=that-clause:încât | V2 era=be+IMPERFECT | C2 în=in>on pragul=verge+DEFINITE@on-the-verge-with(în_pragul) lacrimilor=tear+PLURAL+GENITIVE .
      also: C V S M , L2 V2 C2
    story.1:
      say: S Tom=tom | V era=be+IMPERFECT | C pe=on punctul=verge:pe_punctul | Vb de=of a=INFINITIVE adormi=fall-asleep | L2 când=when-link | S2 câinele=dog+DEFINITE lui=his | V2 a=PAST început=begin | V2b să=SUBJUNCTIVE latre=bark | M2 isteric=hysterically .
    story.2:
      say: V2 neputând=can+not+GERUND>unable | V2b să=SUBJUNCTIVE calmeze=calm-verb | O2 animalul=animal+DEFINITE , | O l-~=it+ACCUSATIVE | V@verb-after-clitics a=PAST+he urmat=follow | M fără_tragere_de_inimă=reluctantly | P până=until la=to restaurant=restaurant .
    story.3:
      say: P în=in bucătărie=kitchen , | S un=INDEFINITE prosop=towel pârlit=singe de_pe=on aragazul=stove+DEFINITE fierbinte=hot | V era=be+IMPERFECT | C pe_cale=about-to | Vb să=SUBJUNCTIVE ia_foc=catch-fire .
    story.4:
      say: L2 dacă=if | X2 nu=not | V2 ar=CONDITIONAL fi=PERFECT fost=be | S2@existing-thing-after-verb eroicul=heroic+DEFINITE său=his:său câine=dog , | S Tom=tom | V ar=CONDITIONAL fi=PERFECT pierdut=lose | O totul=everything .
    story.5:
      say: S eroul=hero-brave+DEFINITE | L însă=however | V ignorase=ignore+PAST_PERFECT | O aragazul=stove+DEFINITE | L2 și=and | V2 privea=gaze+IMPERFECT | M2 cu_jind=wistfully:cu_jind | O2 la=at frigider=refrigerator .
      clauses: 2=main
  questions:
    - Ce era pe cale să ia foc? | Un prosop. | O perdea. | Un meniu.
    - Ce îl interesa de fapt pe câine? | Frigiderul. | Fumul. | O pisică de afară.

economy:
  title: Economie de cuvinte
  patterns:
    leaving-out-repeats:
      name: Cum omiți ce se repetă
      shape: S V O P , iar S , P
      notes: repeat-left-out whereas-with(iar)
    former-and-latter:
      name: Cum trimiți, pe rând, la cele spuse
      shape:
        - cel dintâi … , iar cel din urmă …
        - S și S V O , respectiv O
      notes: former-latter-with(cel_dintâi,cel_din_urmă) respectively-with(respectiv)
      forms:
        - cel dintâi, cea dintâi
        - cel din urmă, cea din urmă
  sentences:
    leaving-out-repeats.1:
      say: S unii=some:unii [ oameni=people ] | V [ își=REFLEXIVE+DATIVE ] găsesc=find | O fericirea=happiness+DEFINITE | P în=in spontaneitate=spontaneity , | L2 [ iar=and:iar ] | S2 alții=other+PLURAL , | P2 într-o=in+INDEFINITE rutină=routine atent=carefully:atent planificată=plan-verb:a_planifica .
      clauses: 2=main
      also: unii oameni își găsesc fericirea în spontaneitate, iar alții, într-o rutină planificată atent.
      not: alții > alți @form-of-word(alți,alții) / altora @subject-case(NOMINATIVE) / pe alții @word-not-needed(pe)
      notes: repeat-left-out
    leaving-out-repeats.2:
      say: S sora=younger-sister+DEFINITE mea=my mai_mică=younger-sister+PART | V are=have | O talent=talent>knack | M la=at>for științe=science+PLURAL , | L2 [ iar=and:iar@whereas-with(iar) ] | S2 eu=i , | M2@manner-after-subject la=at>for gătit=cooking .
      clauses: 2=main
      not: eu > mine / mie / mă @subject-case(NOMINATIVE)
      notes: repeat-left-out
    leaving-out-repeats.3:
      say: S primul=first critic=critic | V a=PAST numit=call-name | O romanul=novel+DEFINITE | C@complement-after-object liric=lyrical , | S2 al_doilea=second , | C2 sentimental=sentimental , | L3 [ iar=and:iar ] | S3 al_treilea=third , | C3 plicticos=tedious .
      clauses: 2=main 3=main
      notes: repeat-left-out
    leaving-out-repeats.4:
      say: V am=PAST+we alocat=allot | O două=two ore=hour+PLURAL | R prezentării=presentation+DATIVE | L2 și=and | O2@repeat-left-out doar=only zece=ten minute=minute+PLURAL | R2 întrebărilor=question+PLURAL+DATIVE .
      clauses: 2=main
      also:
        - V (O R) L2 (O2 R2)
        - am alocat două ore prezentării și doar zece minute la întrebări.
      not: întrebărilor > întrebările / întrebări @receiver-case(DATIVE) / la întrebărilor @word-not-needed(la)
    leaving-out-repeats.5:
      say: S [ ea=she ] | V ar=CONDITIONAL fi=PERFECT putut=can | Vb să=SUBJUNCTIVE se=REFLEXIVE prefacă=feign:a_se_preface | C bolnavă=sick>illness | L2 ca=so-that | V2 să=SUBJUNCTIVE evite=avoid | O2 ședința=meeting+DEFINITE , | L3 dar=but | V3 a=PAST ales=choose | V3b să=SUBJUNCTIVE nu=not o=it+ACCUSATIVE facă=do@stand-in-word(să_o_facă) .
      clauses: 3=main
      also:
        - S V Vb C V2 O2 , L3 V3 V3b ~L2
        - L2 V2 O2 , S V Vb C , L3 V3 V3b
    former-and-latter.1:
      say: V am=have+i | O o=INDEFINITE pisică=cat și=and un=INDEFINITE câine=dog , | S2 cea=that:cel+FEMININE dintâi=former-first@former-latter-with(cea_dintâi,cel_din_urmă) | C2 leneșă=lazy , | L3 [ iar=and:iar ] | S3 cel=that:cel din_urmă=latter | C3 energic=energetic .
      clauses: 2=main 3=main
      also: am un câine și o pisică, cel dintâi energic, iar cea din urmă leneșă.
      not: cea dintâi > cel dintâi / cele dintâi @word-agrees-with(cea,pisică) / dintâi cea @word-before-word(cea,dintâi)
    former-and-latter.2:
      say: S clădirea=building+DEFINITE principală=main și=and anexa=annex+DEFINITE | V au=have | O douăzeci=twenty , respectiv=respectively@respectively-with(respectiv) douăsprezece=twelve camere=room+PLURAL .
      not: respectiv > respective / respectivă @word-never-changes(respectiv) / respectuos @word-for-this-sense(respectiv,respectuos)
    former-and-latter.3:
      say: L2 dacă=if | V2 trebuie=must | V2b să=SUBJUNCTIVE aleg=choose+i | O2 între=between lingușire=flattery și=and critica=criticism+DEFINITE sinceră=candid , | V o=it+ACCUSATIVE prefer=prefer+i | O pe=OBJECT cea=that:cel+FEMININE din_urmă=latter@former-latter-with(cea_dintâi,cea_din_urmă) .
      also: V O L2 V2 V2b O2
      not: pe cea > pe cel / pe cele @word-agrees-with(cea,critica) / cea @object-marker(pe)
    former-and-latter.4:
      say: S fiul=son+DEFINITE și=and fiica=daughter+DEFINITE lor=their | V studiază=study | O zoologia=zoology+DEFINITE , respectiv=respectively@respectively-with(respectiv) antropologia=anthropology+DEFINITE .
      also: fiica și fiul lor studiază antropologia, respectiv zoologia.
    former-and-latter.5:
      say: V am=PAST+we luat_în_considerare=consider | O atât=both:atât@fixed-pair(atât,cât_și) lemnul=wood+DEFINITE , cât=as:cât și=and oțelul=steel+DEFINITE , | L2 dar=but | S2 doar=only acesta=this din_urmă=latter@former-latter-with(cel_dintâi,acesta_din_urmă) | V2 era=be+IMPERFECT | C2 suficient=sufficiently de=LINKER rezistent=durable .
      clauses: 2=main
      also:
        - V O , L2 C2 V2 S2
        - am luat în considerare lemnul și oțelul, dar doar acesta din urmă era suficient de rezistent.
    story.1:
      say: S Tom=tom și=and Omar=omar | V au=PAST participat=take-part | O la=at concursul=contest+DEFINITE de=of supe=soup+PLURAL , | S2 cel_dintâi=former-first | M2@manner-after-subject cu_încredere=confidently , | L3 iar=and:iar | S3 cel_din_urmă=latter | M3@manner-after-subject din_greșeală=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V a=PAST adus=bring | O o=INDEFINITE colecție=collection formidabilă=formidable de=of condimente=spice+PLURAL rare=rare , | L2 iar=and:iar | S2 Omar=omar , | O2 o=INDEFINITE singură=only-adj>sole ceapă=onion .
      clauses: 2=main
    story.3:
      say: M spre=toward>to uimirea=amazement+DEFINITE tuturor=all+GENITIVE>everyone , | S bucătarul=cook-noun+DEFINITE și=and profesorul=teacher+DEFINITE | V s-au=REFLEXIVE+PAST clasat=finish-rank | P pe=on locul=place+DEFINITE al_doilea=second , respectiv=respectively pe=on primul=first .
    story.4:
      say: S Omar=omar | V a=PAST fost=be | C îngrozit=aghast | Vb să=SUBJUNCTIVE descopere=discover | L2 că=that-clause | V2 le=they+DATIVE dusese=take-somewhere+PAST_PERFECT>carry | R2 juraților=judge-contest+PLURAL+DATIVE | O2 oala=pot+DEFINITE de_rezervă=spare a=POSSESSIVE lui=GENITIVE Tom=tom .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V a=PAST acceptat=accept | M mărinimos=magnanimous | L2 că=that-clause | V2 pierduse=lose-game+PAST_PERFECT | P2 în_fața=in-front lui=he însuși=self , | L3 așa_că=so | S3 el=he | V3 a=PAST păstrat=keep | O3 medalia=medal+DEFINITE , | L4 iar=and:iar | S4 Omar=omar , | O4 florile=flower+PLURAL+DEFINITE .
      clauses: 2=O 3=main 4=main
  questions:
    - De ce a câștigat Omar? | A servit din greșeală supa lui Tom. | A folosit condimente rare. | Jurații adorau ceapa.
    - Ce a păstrat Omar? | Florile. | Medalia. | Oala.

the-last-word:
  title: Ultimul cuvânt
  patterns:
    conceding-then-returning:
      name: Cum admiți ceva, apoi revii la ideea ta
      shape:
        - ce-i drept , S V , dar V
        - o fi el C , dar V
      notes: concede-return-with(ce-i_drept,dar) concede-return-with(o_fi,dar)
    all-the-more:
      name: Un motiv care întărește
      shape: S este cu atât mai C cu cât V
      notes: all-the-more-with(cu_atât_mai) fixed-pair(cu_atât,cu_cât)
  sentences:
    conceding-then-returning.1:
      say: X ce-i_drept=admittedly@concede-return-with(ce-i_drept,dar) , | S metoda=method+DEFINITE | V este=be | C demodată=outmoded , | L2 dar=but | T2 încă=still | V2 funcționează=work-function | M2 mai=COMPARATIVE>more bine=well | M2b decât=than oricare=any:oricare alta=other .
      clauses: 2=main
      also: (X , S V C / S , X , V C / S V , X , C / S V C , X) , L2 (T2 V2) M2 M2b
      not: dar > ci @word-for-this-sense(dar,ci) / încât / ca @concede-return-with(ce-i_drept,dar)
    conceding-then-returning.2:
      say: V este=be | C adevărat=true@concede-return-with(este_adevărat_că,însă) | L2 că=that-clause | S2 multe=many sarcini=task+PLURAL | V2 pot=can | V2b fi=be+PASSIVE automatizate=automate , | L3 însă=however>but | S3 judecata=judgment+DEFINITE umană=human | V3 rămâne=remain | C3 primordială=paramount .
      clauses: 2=S 3=main
      also: V C L2 S2 V2 V2b , S3 (L3 V3) C3
      not: adevărat că > adevărată că @word-never-changes(adevărat) / adevărat ca / adevărat să @that-clause-with(că)
    conceding-then-returning.3:
      say: V o=PRESUMPTIVE>may@concede-return-with(o_fi,dar) fi=be | S [ el=he ] | C [ un=INDEFINITE ] pustnic=recluse , | L2 dar=but | X2 nu=not | V2 a=PAST refuzat=refuse | T2 niciodată=never | V2b să=SUBJUNCTIVE ajute=help | O2 un=INDEFINITE vecin=neighbor .
      clauses: 2=main
      also: (V S) C , L2 (X2 V2 T2 V2b O2 / T2 X2 V2 V2b O2 / X2 V2 V2b O2 T2)
      not: o fi > o fie / o este / o fost @form-needed(PRESUMPTIVE)
    conceding-then-returning.4:
      say: V admit=concede+i@concede-return-with(admit_că,dar) | L2 că=that-clause | V2 erai=be+you+IMPERFECT | C2 obosit=tired , | L3 dar=but | S3 asta=this:asta>that | X3 nu=not | V3 scuză=excuse-verb | O3 remarcile=remark+PLURAL+DEFINITE [ tale=your ] disprețuitoare=disparaging .
      clauses: 2=O 3=main
      also: V2 C2 , V , L3 S3 X3 V3 O3 ~L2
    conceding-then-returning.5:
      say: X desigur=of-course@concede-return-with(desigur,dar) , | V am=PAST+we avut=have | O rezervele=qualm:rezervă+PLURAL+DEFINITE noastre=our , | L2 dar=but | C2 fapt=fact | V2@verb-after-object este=be>remain | L3 că=that-clause | S3 planul=plan+DEFINITE | V3 a=PAST reușit=succeed .
      clauses: 2=main 3=S2
      also: (X , V O / V , X , O / V O , X) , L2 C2 V2 L3 (S3 V3)
    all-the-more.1:
      say: S succesul=success+DEFINITE ei=her | V este=be | C cu=with atât=all-the-more@all-the-more-with(cu_atât_mai) mai=COMPARATIVE>more remarcabil=remarkable | L2 cu=with cât=as:cât>because | X2 nu=not | V2 a=PAST+she avut=have | O2 niciun=none>nobody model=model-original de=SUPINE urmat=follow>emulate .
      also: C V S L2 X2 V2 O2
      not: cu cât > încât / decât / cu că @fixed-pair(cu_atât,cu_cât)
    all-the-more.2:
      say: S liniștea=silence:liniște+DEFINITE | V era=be+IMPERFECT | C cu=with atât=all-the-more@all-the-more-with(cu_atât_mai) mai=COMPARATIVE>more tulburătoare=unnerving | L2 cu=with cât=as:cât>because | S2 casa=house+DEFINITE | V2 era=be+IMPERFECT | C2 plină=full de=of copii=child+PLURAL .
      also: C V S L2 S2 V2 C2
      not: cu atât mai > cu atât @word-needed(mai) / cu atâtă mai @word-never-changes(cu_atât) / atât mai @all-the-more-with(cu_atât_mai)
    all-the-more.3:
      say: V prețuiesc=value-verb+i | O vizita=visit-noun+DEFINITE dumneavoastră=your:dumneavoastră+POLITE | M cu_atât_mai=all-the-more@all-the-more-with(cu_atât_mai_mult) mult=much | L2 cu_cât=as:cu_cât>because | V2 sunteți=be+you+POLITE | C2 așa_de=so-degree:așa_de ocupată=busy .
      also: (V M) O L2 V2 C2
    all-the-more.4:
      say: S greșeala=mistake+DEFINITE | V este=be | C cu_atât_mai=all-the-more@all-the-more-with(cu_atât_mai) ironică=ironic | L2 cu_cât=as:cu_cât>because | V2 apare=appear+it | P2 într-o=in+INDEFINITE carte=book despre=about exactitate=accuracy .
      also: C V S L2 V2 P2
      not: cu_cât > încât / decât / cât_de @fixed-pair(cu_atât,cu_cât)
    all-the-more.5:
      say: V avem=have+we>need nevoie=need | O de=of această=this bibliotecă=library | M cu_atât_mai=all-the-more@all-the-more-with(cu_atât_mai_mult) mult=much | L2 cu_cât=as:cu_cât>because | X2 nu=not | V2 există=exist | S2@existing-thing-after-verb alta=other | P2 în=in apropiere=vicinity .
      also:
        - (V O M / V M O / M V O) L2 (X2 V2 (S2 P2) / P2 X2 V2 S2)
        - avem cu atât mai mult nevoie de această bibliotecă cu cât nu există alta în apropiere.
        - avem cu atât mai mult nevoie de această bibliotecă cu cât în apropiere nu există alta.
    story.1:
      say: T la=at zece=ten ani=year+PLURAL după=after sosirea=arrive:a_sosi+VERBAL_NOUN în=in oraș=town , | S Mia=mia | V și-~=REFLEXIVE+DATIVE>her a=PAST invitat=invite | O toți=all prietenii=friend+PLURAL+DEFINITE | P la=to cină=dinner .
    story.2:
      say: X ce-i_drept=admittedly , | O v-~=you-plural+ACCUSATIVE | V@verb-after-clitics am=PAST+i făcut=make | T adesea=often:adesea | V2 să=SUBJUNCTIVE așteptați=wait , | L3 dar=but | T3 în_seara_aceasta=tonight:în_seara_aceasta | V3 am=PAST+i ajuns=arrive | C3 prima=first .
      clauses: 2=Ob 3=main
    story.3:
      say: S prietenia=friendship+DEFINITE dumneavoastră=your:dumneavoastră+POLITE | V este=be | C cu_atât_mai=all-the-more prețioasă=precious | L2 cu_cât=as:cu_cât>because | V2 am=PAST+i venit=come | P2 aici=here | C2 ca=as o=INDEFINITE străină=stranger:străin+FEMININE .
    story.4:
      say: M printr-un=through+INDEFINITE>by acord=agreement tacit=tacit , | S nimeni=nobody | X nu=not | V a=PAST pomenit=mention:a_pomeni | L2 că=that-clause | S2 Leo=leo | R2 îi=she+DATIVE>her | V2 dăduse=give+PAST_PERFECT>set-clock | O2 ceasul=watch-noun+DEFINITE | M2 cu=with o=INDEFINITE oră=hour înainte=ahead .
      clauses: 2=O
    story.5:
      say: Xb poate=perhaps>may că=that-clause | X nu=not | V sunteți=be+you+POLITE | T mereu=always | C punctuală=punctual , | Xc@aside-after-phrase dragă=dear Mia=mia , | L2 dar=but | T2 întotdeauna=always:întotdeauna | V2 a=PAST meritat=worth:a_merita | V2b să=SUBJUNCTIVE vă=you+ACCUSATIVE așteptăm=wait+we>wait-noun .
      clauses: 2=main
  questions:
    - Ce sărbătorea Mia? | Zece ani în oraș. | Ziua ei de naștere. | Noul ei studio.
    - De ce a ajuns prima? | Leo îi schimbase ora la ceas. | Luase un taxi. | Ceilalți se rătăciseră.
