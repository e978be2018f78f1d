understatement:
  title: Underdrivelse
  patterns:
    double-negative:
      name: At sige ja ved at nægte det modsatte
      shape:
        - S er ikke u+C
        - S er ikke uden …
      notes: double-negative negation-after-verb
      forms:
        - mulig → ikke umulig
        - sædvanlig → ikke usædvanlig
    dry-irony:
      name: At tale med tør ironi
      shape:
        - S er ikke ligefrem C
        - S er næppe C
        - S er alt andet end C
      notes: understatement-with(ikke_ligefrem) understatement-with(næppe) far-from-with(alt_andet_end)
  sentences:
    double-negative.1:
      say: S det=PLACEHOLDER | V er=be | X ikke=not | C usædvanligt=unusual@double-negative , | L2 at=that-clause | S2 priserne=price+PLURAL+DEFINITE | V2 svinger=fluctuate | T2 på=on>at denne=this tid=time af=of året=year+DEFINITE .
      clauses: 2=Sb
      also:
        - T2 V S X C , L2 S2 V2 / S V X C , L2 S2 T2 V2
        - L2 S2 V2 T2 , V X C ~S
        - S V X C , S2 V2 T2 ~L2
      not: er ikke usædvanligt > ikke er usædvanligt / er usædvanligt ikke @negation-after-verb / er ingen usædvanligt @negation-with(ikke)
    double-negative.2:
      say: S dit=your forslag=proposal | V er=be | X ikke=not | C uden=without@double-negative kvaliteter=merit+PLURAL , | L2 men=but | S2 [ det=it ] | V2 kræver=require>need | O2 et=INDEFINITE mere=more realistisk=realistic budget=budget .
      clauses: 2=main
      not: ikke uden > uden ikke @word-before-word(ikke,uden) / ingen uden @negation-with(ikke) / ikke uden ingen @word-not-needed(ingen)
    double-negative.3:
      say: S [ en=INDEFINITE ] forsoning=reconciliation mellem=between de=DEFINITE+PLURAL to=two familier=family+PLURAL | V er=be | X ikke=not | C umulig=impossible@double-negative , | T selv=even nu=now .
      also: T V S X C / S V T X C
    double-negative.4:
      say: S jeg=i | V kan=can | X ikke=not | Vb sige=say , | L2 [ at=that-clause ] | S2 jeg=i | X2 ikke=not>none@double-negative | V2 føler=feel | O2 nostalgi=nostalgia | M2 ved_tanken_om=about:ved_tanken_om>for mine=my studieår=student+year+PLURAL .
      clauses: 2=O
    double-negative.5:
      say: S vi=we | V er=be | X ikke=not | C uvidende=unaware@double-negative | M om=about>of risikoen=risk+DEFINITE ved=at>of så=so-degree>such anstrengende=arduous en=INDEFINITE rejse=journey .
      also: vi er ikke uvidende om risikoen ved en så anstrengende rejse.
      not: er ikke uvidende > ikke er uvidende / er uvidende ikke @negation-after-verb / er ingen uvidende @negation-with(ikke)
    dry-irony.1:
      say: V2 at=INFINITIVE miste=lose | O2 tre=three paraplyer=umbrella+PLURAL | T2 på=on>in én=one uge=week | V er=be | X næppe=hardly-ironic@understatement-with(næppe) | C [ et=INDEFINITE ] bevis=proof på=on>of en=INDEFINITE ufejlbarlig=infallible hukommelse=memory .
      clauses: 2=S
    dry-irony.2:
      say: S vores=our hotel=hotel mellem=between lufthavnen=airport+DEFINITE og=and motorvejen=highway+DEFINITE | V var=be+PAST | C alt=everything>anything-but@far-from-with(alt_andet_end) andet=other end=than fredeligt=tranquil .
      also: vores hotel mellem motorvejen og lufthavnen var alt andet end fredeligt.
      not: alt andet end > alt andet men / alt andet som / alt anden end @fixed-expression(alt_andet_end)
    dry-irony.3:
      say: M at_dømme=judging-by efter=after din=your besked=message | V er=be | S korthed=brevity | X ikke=not ligefrem=exactly:ligefrem@understatement-with(ikke_ligefrem) | C din=your største=great-degree+SUPERLATIVE styrke=strong-point .
      also:
        - S V X C , M / S V M X C
        - efter din besked at dømme er korthed ikke ligefrem din største styrke.
        - M V C X S / C V X S , M
      not: ikke ligefrem > ligefrem ikke @word-before-word(ikke,ligefrem) / ikke ligeud / ingen ligefrem @understatement-with(ikke_ligefrem)
    dry-irony.4:
      say: S to=two gulerødder=carrot+PLURAL og=and en=INDEFINITE kold=cold kartoffel=potato | V er=be | X næppe=hardly-ironic@understatement-with(næppe) | C en=INDEFINITE overdådig=opulent middag=dinner .
      also: en kold kartoffel og to gulerødder er næppe en overdådig middag.
      not: er næppe > næppe er @verb-second / er hårdt @understatement-with(næppe) / er ikke næppe @single-negative(næppe)
    dry-irony.5:
      say: S hendes=her forklaring=explanation , | Cb@aside-after-phrase fuld=full af=of teknisk=technical jargon=jargon , | V var=be+PAST | C alt=everything>anything-but@far-from-with(alt_andet_end) andet=other end=than nyttig=helpful | M for=for>to en=INDEFINITE begynder=beginner .
      also:
        - M V S , Cb , C / S , Cb , V M C
        - Cb V S C M
    story.1:
      say: T efter=after timers=hour+PLURAL+POSSESSIVE møjsommeligt=painstaking arbejde=work-noun | V serverede=serve+PAST | S Omar=omar | O en=INDEFINITE helt=completely sort=black fødselsdagskage=birthday+cake | R for=for Sara=sara .
    story.2:
      say: S den=it:den | V er=be | X næppe=hardly-ironic | C et=INDEFINITE mesterværk=masterpiece , | L2 men=but | S2 midten=middle+DEFINITE | V2 er=be | X2 ikke=not | C2 helt=entirely uden=without smag=flavor .
      clauses: 2=main
    story.3:
      say: M forarget=indignant | V forsøgte=try+PAST | S Omar=omar | Vb at=INFINITIVE skære=cut | O et=INDEFINITE stykke=piece>slice , | L2 og=and | S2 kniven=knife+DEFINITE | V2 knækkede=break-intransitive+PAST .
      clauses: 2=main
    story.4:
      say: T så=then | V kom=come+PAST>arrive | S Tom=tom | M med=with en=INDEFINITE fejlfri=impeccable kage=cake , | O2 som=RELATIVE | S2 Sara=sara | V2 havde=AUXILIARY+PAST | V2b bestilt=order+PARTICIPLE | T2 en=INDEFINITE uge=week i_forvejen=beforehand:i_forvejen .
      clauses: 2=in-M
    story.5:
      say: T efter=after ti=ten års=year+POSSESSIVE ægteskab=marriage , | Xb@aside-after-phrase min=my kære=dear , | V var=be+PAST | S denne=this katastrofe=calamity | X ikke=not | C helt=wholly uventet=unexpected .
  questions:
    - Hvad skete der, da Omar forsøgte at skære et stykke? | Kniven knækkede. | Tallerkenen faldt ned. | Han skar sig i fingeren.
    - Hvorfor kom Tom med en kage? | Sara havde bestilt den. | Omar havde ringet efter hjælp. | Den var tilovers fra restauranten.

speeches:
  title: Taler
  patterns:
    rhetorical-question:
      name: At stille et spørgsmål, der ikke kræver svar
      shape:
        - hvem har aldrig V+t O ?
        - hvad nytter S uden … ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: At afveje to modsætninger
      shape:
        - S V O , men S V O
        - ikke for at V , men for at V
      notes: parallel-halves contrast-with(men)
  sentences:
    rhetorical-question.1:
      say: S hvem=who@rhetorical-question af=of>among os=we+OBJECT | V har=AUXILIARY | T aldrig=never | Vb givet_efter=succumb+PARTICIPLE | O for=for>to fristelsen=temptation+DEFINITE | L2 til=to | V2 at=INFINITIVE udskyde=postpone | O2 en=INDEFINITE svær=difficult opgave=task ?
      clauses: 2=in-O
      also: hvem af os har ikke givet efter for fristelsen til at udskyde en svær opgave?
      not: har aldrig > aldrig har @verb-after-question-word / har ikke aldrig @single-negative(aldrig) / er aldrig @auxiliary-choice(give_efter,har)
    rhetorical-question.2:
      say: O hvad=what@rhetorical-question | V vil=FUTURE | S eftertiden=posterity+DEFINITE | Vb tænke=think | Ob om=about os=we+OBJECT , | L2 hvis=if | S2 vi=we | V2 formøbler=squander | O2 alt=everything , | O3 [ hvad=RELATIVE ] | S3 vi=we | V3 har=AUXILIARY | V3b arvet=inherit+PARTICIPLE ?
      clauses: 3=in-O2
      also: L2 S2 V2 O2 , O3 S3 V3 V3b , O V S Vb Ob
    rhetorical-question.3:
      say: O hvad=what@rhetorical-question | V nytter=be:nytte+use-benefit | S [ et=INDEFINITE ] stort=great-degree talent=talent | M uden=without vedholdenhed=tenacity | L2 til=to | V2 at=INFINITIVE fuldføre=finish:fuldføre | O2 arbejdet=work-noun+DEFINITE ?
      clauses: 2=in-M
      not: hvad nytter > hvad nytte / hvilken nytter / hvad bruger @fixed-expression(hvad_nytter)
    rhetorical-question.4:
      say: M hvordan=how@rhetorical-question | V skulle=must+PAST>CONDITIONAL | S jeg=i | Vb kunne=can billige=condone | O [ en=INDEFINITE ] så=so-degree>such hjerteløs=callous opførsel=behavior | L2 og=and | X2 stadig=still>nevertheless | V2@verb-before-object kalde=call-name | O2 mig=self:sig | C2 læge=doctor ?
      clauses: 2=main
      also:
        - hvordan skulle jeg kunne billige så hjerteløs en opførsel og stadig kalde mig læge?
        - hvordan kunne jeg billige en så hjerteløs opførsel og stadig kalde mig læge?
        - hvordan kunne jeg billige så hjerteløs en opførsel og stadig kalde mig læge?
        - hvordan skulle jeg billige en så hjerteløs opførsel og stadig kunne kalde mig læge?
      not: skulle jeg kunne > jeg skulle kunne @verb-after-question-word / skulle jeg at kunne / skulle jeg kunnet @plain-verb-with(skulle)
    rhetorical-question.5:
      say: V tror=believe | S I=you-plural | X virkelig=really@rhetorical-question , | L2 [ at=that-clause ] | S2 rent=clean vand=water | X2 bare=only:bare | V2 er=be | C2 en=INDEFINITE vare=commodity som=like-similar alle=all>any andre=other ?
      clauses: 2=O
    balanced-opposites.1:
      say: S tillid=trust-noun | V opbygges=build:opbygge+PASSIVE | T over=over>during mange=many år=year+PLURAL , | L2 men=but@parallel-halves | S2 [ den=it:den ] | V2 mistes=lose+PASSIVE | T2 på=on>in sekunder=second-time+PLURAL .
      clauses: 2=main
      not: mistes > mister / miste @form-needed(PASSIVE) / er mistes @word-not-needed(er)
    balanced-opposites.2:
      say: S berømmelse=fame | V er=be | C larmende=loud:larmende og=and flygtig=ephemeral , | L2 mens=whereas@parallel-halves | S2 ægte=genuine venskab=friendship | V2 er=be | C2 stille=quiet og=and varigt=lasting .
      also:
        - L2 S V C , V2 S2 C2 / S2 V2 C2 , L2 S V C / L2 S2 V2 C2 , V S C
        - berømmelse er flygtig og larmende, mens ægte venskab er varigt og stille.
        - berømmelse er flygtig og larmende, mens ægte venskab er stille og varigt.
        - berømmelse er larmende og flygtig, mens ægte venskab er varigt og stille.
    balanced-opposites.3:
      say: S vi=we | V er=AUXILIARY | X ikke=not | Vb kommet=come+PARTICIPLE | L2 for=so-that | V2 at=INFINITIVE begræde=lament | O2 fortiden=past-noun+DEFINITE , | L3 men=but-rather@parallel-halves for=so-that | V3 at=INFINITIVE forberede=prepare os=REFLEXIVE | O3 på=on>for fremtiden=future+DEFINITE .
      clauses: 3=beside-2
      also: S V Vb , X L2 V2 O2 , L3 V3 O3
      not: men for at forberede > end for at forberede @fixed-pair(ikke,men) / men for forberede @word-needed(at) / men for at forbereder @verb-form-after(at,INFINITIVE)
    balanced-opposites.4:
      say: M i=in ensomheden=solitude+DEFINITE | V lærte=learn+PAST | S jeg=i | Vb at=INFINITIVE forstå=understand | O mig=REFLEXIVE selv=self , | L2 og=and@parallel-halves | M2 i=in fællesskabet=companionship:et_fællesskab+DEFINITE | V2 [ lærte=learn+PAST | S2 jeg=i ] | V2b at=INFINITIVE forstå=understand | O2 andre=other+PLURAL .
      clauses: 2=main
      also:
        - S V Vb O M , L2 (S2 V2 V2b O2 M2 / M2 V2 S2 V2b O2)
        - M V S Vb O , L2 S2 V2 V2b O2 M2
    balanced-opposites.5:
      say: M med=with hver=every ny=new ven=friend | V mindskes=diminish | S vores=our sorger=sorrow+PLURAL , | L2 og=and@parallel-halves | S2 vores=our glæder=joy+PLURAL | V2 mangedobles=multiply .
      clauses: 2=main
      also:
        - M V S L2 V2 S2 / S V , L2 S2 V2 M / M V2 S2 , L2 S V
        - S V M , L2 S2 V2
      not: mindskes vores sorger > vores sorger mindskes @subject-after-verb-second / mindske vores sorger @form-needed(PRESENT) / er mindskes vores sorger @word-not-needed(er)
    story.1:
      say: S byen=town+DEFINITE | V planlagde=plan-verb+PAST | Vb at=INFINITIVE rive=demolish | O den=DEFINITE forfaldne=derelict gamle=old bro=bridge | Vc ned=down>demolish , | L2 så=so | S2 hr._Silva=mr-silva | V2 rejste=stand-up+PAST sig=REFLEXIVE | L3 for=so-that | V3 at=INFINITIVE tale=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: S hvem=who>which af=of jer=you-plural+OBJECT | V lærte=learn+PAST | X ikke=not | Vb at=INFINITIVE fiske=fish-verb | P fra=from den=that:den bro=bridge | T som=as barn=child ?
    story.3:
      say: S den=it:den | V bar=carry+PAST>support | O os=we+OBJECT | T i=in vores=our ungdom=youth , | L2 og=and | S2 vi=we | V2 må=must:måtte | V2b støtte=support | O2 den=it:den | T2 i=in dens=its alderdom=old-age .
      clauses: 2=main
    story.4:
      say: T efter=after et=INDEFINITE bragende=resounding bifald=applause | V spurgte=ask+PAST | S nogen=someone , | T2 hvor_lang_tid=how-long:hvor_lang_tid | S2 det=PLACEHOLDER | V2 ville=FUTURE+PAST | V2b tage=take-time | V2c at=INFINITIVE planlægge=plan-verb | O2 reparationerne=repair-noun+PLURAL+DEFINITE .
      clauses: 2=O
    story.5:
      say: P op=up af=of>from tasken=bag+DEFINITE | V tog=take+PAST | S hr._Silva=mr-silva | O de=DEFINITE+PLURAL minutiøse=meticulous tegninger=technical-drawing+PLURAL , | S2 han=he | V2 havde=AUXILIARY+PAST | V2b gjort_færdige=finish+PARTICIPLE | T2 tyve=twenty år=year+PLURAL tidligere=earlier .
      clauses: 2=in-O
  questions:
    - Hvad mindede hr. Silva tilhørerne om? | Dengang de lærte at fiske. | Turen til skole. | En stor oversvømmelse.
    - Hvad havde han i tasken? | Tegninger til reparationerne. | Billeder af sin kone. | En sten fra broen.

contracts:
  title: Kontrakter
  patterns:
    rights-and-duties:
      name: At fastslå rettigheder og pligter
      shape:
        - S er berettiget til at V
        - S er forpligtet til at V
        - S har ret til O
      notes: formal-right-with(berettiget_til) formal-duty-with(forpligtet_til) verb-linker(til_at)
    remote-condition:
      name: At tage højde for et usandsynligt tilfælde
      shape:
        - skulle S V O , V S …
        - såfremt S V , V S …
      notes: remote-condition-with(skulle) verb-first-in-condition verb-first-after-clause
  sentences:
    rights-and-duties.1:
      say: S lejeren=tenant+DEFINITE | V er=be | C berettiget=entitled@formal-right-with(berettiget_til) | Vb til=to at=INFINITIVE benytte=use:benytte | O haven=garden+DEFINITE | L2 og=and | V2 [ er=be ] | C2 forpligtet=obliged@formal-duty-with(forpligtet_til) | V2b til=to at=INFINITIVE vedligeholde=maintain | O2 den=it:den .
      clauses: 2=main
      also: S V C2 V2b O L2 V2 C Vb O2
      not: berettiget til at > berettiget at @word-needed(til) / berettiget til @word-needed(at) / berettiget for at @formal-right-with(berettiget_til)
    rights-and-duties.2:
      say: S alle=all medarbejdere=employee+PLURAL | V har=have>require | O pligt=duty>require@formal-duty-with(har_pligt_til) | Vb til=to at=INFINITIVE overholde=adhere | Ob laboratoriets=laboratory+DEFINITE+POSSESSIVE strenge=stringent sikkerhedsregler=safety+rule+PLURAL .
      not: har pligt til > er pligt til / har pligt af @formal-duty-with(har_pligt_til) / har pligt @word-needed(til)
    rights-and-duties.3:
      say: S kontrakten=contract+DEFINITE | V fastsætter=stipulate , | L2 at=that-clause | S2 vi=we | V2 skal=must@formal-duty-with(skal) | V2b betale=pay | O2 hver=every faktura=invoice | T2 inden_for=within tredive=thirty dage=day+PLURAL .
      clauses: 2=O
      also:
        - S V , L2 S2 T2 V2 V2b O2
        - S V , S2 V2 V2b O2 T2 ~L2
    rights-and-duties.4:
      say: M som=as eneste=sole arving=beneficiary | V har=have | S du=you | O ret=right-entitlement@formal-right-with(har_ret_til) | Vb til=to at=INFINITIVE acceptere=accept eller=or afslå=refuse:afslå | Ob arven=inheritance+DEFINITE .
      also:
        - S V (M O-Vb-Ob)
        - som eneste arving har du ret til at afslå eller acceptere arven.
      not: ret til at > ret at @word-needed(til) / rigtig til at / ret for at @formal-right-with(har_ret_til)
    rights-and-duties.5:
      say: S enhver=every:enhver deltager=participant | V har=have | O [ en=INDEFINITE ] ret=right-entitlement@formal-right-with(har_ret_til) til=to anonymitet=anonymity , | O2b som=RELATIVE | S2 forskerne=researcher+PLURAL+DEFINITE | V2 har=have | O2 pligt=duty@formal-duty-with(har_pligt_til) | V2b til=to at=INFINITIVE beskytte=protect .
      clauses: 2=in-O
      also: enhver deltager har ret til anonymitet, som forskerne har en pligt til at beskytte.
    remote-condition.1:
      say: V2@verb-first-in-condition skulle=must+PAST>if@remote-condition-with(skulle) | S2 en=one>any af=of parterne=party-contract+PLURAL+DEFINITE | V2b undlade=fail-to | V2c at=INFINITIVE opfylde=fulfill | O2 sine=its:sin kontraktlige=contractual forpligtelser=obligation+PLURAL , | V ophører=end-verb:ophøre | S aftalen=agreement+DEFINITE | T straks=immediately .
      also: S V T , V2 S2 V2b V2c O2
      not: ophører aftalen > aftalen ophører @verb-first-after-clause / ophøre aftalen / ophørt aftalen @form-needed(PRESENT)
    remote-condition.2:
      say: V2@verb-first-in-condition skulle=must+PAST>if@remote-condition-with(skulle) | S2 du=you | V2b undlade=fail-to | V2c at=INFINITIVE tilbagebetale=repay | O2 lånet=loan+DEFINITE | T2 rettidigt=on-time:rettidigt , | V påløber=accrue | X [ der=PLACEHOLDER ] | S@existing-thing-after-verb yderligere=additional renter=interest-money+PLURAL .
      also:
        - V2 S2 V2b T2 V2c O2 , V X S / S V , V2 S2 V2b V2c O2 T2
        - undlader du at tilbagebetale lånet rettidigt, påløber der yderligere renter.
      not: skulle du undlade > du skulle undlade @verb-first-in-condition / skulle du undlader / skulle du undladt @plain-verb-with(skulle)
    remote-condition.3:
      say: V2@verb-first-in-condition skulle=must+PAST>case@remote-condition-with(skulle) | X2 der=PLACEHOLDER | M2 [ mod_forventning=unlikely:mod_forventning ] | V2b opstå=arise | S2@existing-thing-after-verb en=INDEFINITE tvist=dispute , | V vil=FUTURE | S en=INDEFINITE uafhængig=independent ekspert=expert | Vb mægle=mediate .
      also:
        - S V Vb , V2 X2 M2 V2b S2
        - V2 S2 M2 V2b , V S Vb ~X2
        - V2 X2 V2b S2 M2 , V S Vb
    remote-condition.4:
      say: V2@verb-first-in-condition skulle=must+PAST>if@remote-condition-with(skulle) | X2 der=PLACEHOLDER | V2b opstå=arise | S2@existing-thing-after-verb tvivl=doubt-noun | M2 om=about maleriets=painting+DEFINITE+POSSESSIVE ægthed=authenticity , | V refunderer=refund-verb | S vi=we | O hele=whole prisen=price+DEFINITE .
      also:
        - S V O , V2 X2 V2b S2 M2
        - opstår der tvivl om maleriets ægthed, refunderer vi hele prisen.
      not: skulle der opstå > der skulle opstå @verb-first-in-condition / skulle der opstår / skulle der at opstå @plain-verb-with(skulle)
    remote-condition.5:
      say: L2 såfremt=if:såfremt@remote-condition-with(såfremt) | S2 køberne=buyer+PLURAL+DEFINITE | V2 skulle=CONDITIONAL | V2b trække=withdraw sig=REFLEXIVE | P2 fra=from handlen=sale:en_handel+DEFINITE , | V ville=CONDITIONAL | S de=they | M uigenkaldeligt=irrevocably | Vb fortabe=forfeit | O deres=their depositum=deposit .
      also:
        - L2 S2 V2 V2b P2 , V S Vb O M / S2 V (M Vb-O) , L2 S V2 V2b P2
        - V2 S2 V2b P2 , V S (M Vb-O) ~L2
        - L2 S V2 V2b P2 , V S2 M Vb O
    story.1:
      say: L2 før=before | S2 hr._Silva=mr-silva | V2 efterlod=leave-behind+PAST | O2 sin=his:sin kat=cat | P2 hos=with:hos Mia=mia , | V rakte=hand-verb+PAST | S han=he | R hende=she+OBJECT | O en=INDEFINITE detaljeret=detailed kontrakt=contract .
    story.2:
      say: S katten=cat+DEFINITE | V er=be | C berettiget=entitled | M til=to sofaen=sofa+DEFINITE , | L2 og=and | S2 du=you | V2 er=be | C2 forpligtet=obliged | V2b til=to at=INFINITIVE servere=serve | O2 morgenmad=breakfast | T2 klokken=oclock fem=five .
      clauses: 2=main
    story.3:
      say: V2@verb-first-in-condition skulle=must+PAST>if | S2 du=you | V2b undlade=fail-to | V2c at=INFINITIVE vågne=wake-up , | V vil=FUTURE | S katten=cat+DEFINITE | M uden=without ophold=delay:et_ophold | Vb udtrykke=express | O sin=its:sin utilfredshed=grievance .
    story.4:
      say: S Mia=mia | V adlød=obey+PAST | M pligtskyldigt=diligently , | L2 og=and | T2 i=for-duration en=INDEFINITE hel=whole uge=week | V2 kom=come+PAST>be | S2 hun=she | T2b aldrig=never | T2c for_sent=late:for_sent .
      clauses: 2=main
    story.5:
      say: L2 da=when-link:da | S2 hr._Silva=mr-silva | V2 vendte_tilbage=return+PAST , | V tryglede=beg+PAST | S hendes=her forbløffede=astonished kunder=client+PLURAL | O ham=he+OBJECT | L3 om=about | V3 at=INFINITIVE forlænge=prolong | O3 kontrakten=contract+DEFINITE .
      clauses: 3=Ob
  questions:
    - Hvad forpligtede kontrakten Mia til? | At servere morgenmad klokken fem. | At vande haven. | At ringe hver aften.
    - Hvorfor ville kunderne have kontrakten forlænget? | Mia kom endelig til tiden. | Mia havde sat sine priser ned. | De kunne lide at lege med katten.

research:
  title: Forskning
  patterns:
    to-what-extent:
      name: At sige, i hvor høj grad noget gælder
      shape:
        - S V , i hvilket omfang S V O
        - S V i det omfang , S V
      notes: extent-with(i_hvilket_omfang) extent-with(i_hvor_høj_grad) indirect-question-order
    denying-an-inference:
      name: At afvise en forhastet slutning
      shape:
        - at S V , betyder ikke , at S V
        - deraf følger ikke , at S V
      notes: deny-inference-with(betyder_ikke) that-clause-with(at)
  sentences:
    to-what-extent.1:
      say: S studiet=study-noun+DEFINITE | V undersøger=examine , | M2 i=in>to hvilket=which omfang=extent@extent-with(i_hvilket_omfang) | S2 søvnmangel=sleep-noun+lack-noun | V2 påvirker=affect | O2 [ de=DEFINITE+PLURAL ] kognitive=cognitive evner=ability+PLURAL .
      clauses: 2=O
      not: hvilket omfang søvnmangel påvirker > hvilken omfang søvnmangel påvirker @noun-gender(omfang,NEUTER) / hvilket omfang påvirker søvnmangel @indirect-question-order / hvordan omfang søvnmangel påvirker @extent-with(i_hvilket_omfang)
    to-what-extent.2:
      say: S vi=we | V ved=know | T endnu=yet | X ikke=not , | M2 i=in>to hvor=how:hvor>which høj=high grad=degree>extent@extent-with(i_hvor_høj_grad) | S2 støj=noise:støj | V2 hæmmer=hinder | O2 kommunikationen=communication+DEFINITE mellem=between hvaler=whale+PLURAL .
      clauses: 2=O
      also: (S V X T / T V S X) , M2 S2 V2 O2 / M2 S2 V2 O2 , V S (T X)
      not: i hvor høj grad > i hvordan høj grad / på hvor høj grad @fixed-expression(i_hvor_høj_grad) / i hvor højt grad @adjective-agrees
    to-what-extent.3:
      say: S en=INDEFINITE hypotese=hypothesis | V er=be | X kun=only | C nyttig=useful | M i=in>to det=DEFINITE omfang=extent@extent-with(i_det_omfang) , | S2 den=it:den | V2 kan=can | V2b testes=test-verb+PASSIVE .
      clauses: 2=in-M
      also: S V C X M , S2 V2 V2b / X M , S2 V2 V2b , V S C / X M , S V2 V2b , V S2 C
    to-what-extent.4:
      say: S jeg=i | V havde=AUXILIARY+PAST | Vb undervurderet=underestimate+PARTICIPLE , | M2 i=in>to hvor=how:hvor høj=high grad=degree@extent-with(i_hvor_høj_grad) | S2 mine=my [ egne=own ] fordomme=preconception+PLURAL | V2 kunne=can+PAST | V2b skævvride=skew | O2 resultaterne=result+PLURAL+DEFINITE .
      clauses: 2=O
      also: M2 S2 V2 V2b O2 , V S Vb
    to-what-extent.5:
      say: M i=in>to hvilket=which omfang=extent@extent-with(i_hvilket_omfang) | V afhænger=depend | S nøjagtigheden=accuracy+DEFINITE af=of dine=your vejrudsigter=forecast+PLURAL | O af=of>on lokale=local meteorologiske=meteorological data=data ?
      not: hvilket omfang > hvilken omfang @noun-gender(omfang,NEUTER) / hvor omfang / hvordan omfang @extent-with(i_hvilket_omfang)
    denying-an-inference.1:
      say: S [ en=INDEFINITE ] korrelation=correlation mellem=between to=two ting=thing+PLURAL | V betyder=mean@deny-inference-with(betyder_ikke) | X ikke=not , | L2 [ at=that-clause ] | S2 den=DEFINITE ene=one | V2 forårsager=cause | O2 den=DEFINITE anden=other .
      clauses: 2=O
      not: betyder ikke > mener ikke @word-for-this-sense(betyde,mene) / ikke betyder @negation-after-verb / gør ikke betyde @word-not-needed(gør)
    denying-an-inference.2:
      say: L2 at=that-clause>because | S2 en=INDEFINITE fremtrædende=eminent professor=professor | V2 støtter=support | O2 en=INDEFINITE teori=theory , | V betyder=mean@deny-inference-with(betyder_ikke) | X ikke=not , | L3 [ at=that-clause ] | S3 den=it:den | V3 er=be | C3 rigtig=correct .
      clauses: 2=S 3=O
      not: betyder ikke > mener ikke @word-for-this-sense(betyde,mene) / ikke betyder @verb-first-after-clause / betyder ingen @negation-with(ikke)
    denying-an-inference.3:
      say: S ændringen=change-noun+DEFINITE | V er=be | C næsten=almost umærkelig=imperceptible , | L2 men=but | M2 deraf=from+it | V2 følger=follow-logically@deny-inference-with(deraf_følger_ikke) | X2 ikke=not , | L3 at=that-clause | S3 vi=we | V3 kan=can | V3b ignorere=ignore | O3 den=it:den .
      clauses: 2=main 3=S2
    denying-an-inference.4:
      say: L2 at=that-clause | S2 disse=this+PLURAL genstande=artifact+PLURAL | V2 er=be+PASSIVE | V2b fundet=find+PARTICIPLE | P2 her=here , | V beviser=prove@deny-inference-with(beviser_ikke) | X ikke=not , | L3 [ at=that-clause ] | S3 de=they | V3 er=be+PASSIVE | V3b fremstillet=make:fremstille+PARTICIPLE | P3 her=here .
      clauses: 2=S 3=O
      not: beviser ikke > ikke beviser @verb-first-after-clause / gør ikke bevise @word-not-needed(gør) / beviser ingen @negation-with(ikke)
    denying-an-inference.5:
      say: S man=one-general | V kan=can | X ikke=not | M ud=out fra=from så=so-degree>such spinkle=meager beviser=evidence+PLURAL | Vb konkludere=conclude@deny-inference-with(kan_ikke_konkludere) , | L2 at=that-clause | S2 dette=this tilsætningsstof=food-additive | V2 er=be | C2 uskadeligt=harmless .
      clauses: 2=O
      also:
        - (S V X Vb M / M V S X Vb / S V M X Vb) , L2 S2 V2 C2 / S V X Vb , L2 S2 V2 C2 , M
        - (S V X M Vb / M V S X Vb) , S2 V2 C2 ~L2
    story.1:
      say: S Nina=nina | V målte=measure+PAST , | M2 i=in>to hvilket=which omfang=extent | S2 farver=color+PLURAL | V2 påvirker=influence-verb | O2 biers=bee+PLURAL+POSSESSIVE adfærd=behavior:en_adfærd .
      clauses: 2=O
    story.2:
      say: S hendes=her resultater=result+PLURAL | V virkede=seem+PAST | C entydige=unequivocal , | L2 eftersom=because:eftersom | S2 næsten=almost alle=all>every bierne=bee+PLURAL+DEFINITE | V2 fløj=fly+PAST | P2 hen=DIRECTIONAL til=to de=DEFINITE+PLURAL blå=blue blomster=flower+PLURAL ved=at>next-to Saras=sara+POSSESSIVE hegn=fence .
    story.3:
      say: L2 at=that-clause>fact | S2 de=they | V2 samles=gather | P2 der=there , | V beviser=prove | X ikke=not , | L3 at=that-clause | S3 de=they | V3 foretrækker=prefer | O3 blåt=blue .
      clauses: 2=S 3=O
    story.4:
      say: S det=PLACEHOLDER | V viste=turn-out+PAST sig=REFLEXIVE , | L2 at=that-clause | S2 Saras=sara+POSSESSIVE lille=small datter=daughter | M2 i_smug=surreptitiously | V2 havde=AUXILIARY+PAST | V2b serveret=serve+PARTICIPLE | O2 sukkervand=sugar+water | R2 for=for bierne=bee+PLURAL+DEFINITE .
      clauses: 2=Sb
    story.5:
      say: S Nina=nina | V reviderede=revise+PAST | O sin=her:sin metodik=methodology | L2 og=and | V2 takkede=thank+PAST | O2 sin=her:sin yngste=young+SUPERLATIVE kollega=colleague | P2 i=in den=DEFINITE udgivne=publish+PARTICIPLE artikel=article .
      clauses: 2=main
  questions:
    - Hvorfor samledes bierne ved hegnet? | Et barn gav dem sukkervand. | De foretrak blå blomster. | Der var læ.
    - Hvem takkede Nina i sin artikel? | Saras datter. | Sin professor. | Hr. Silva.

diplomacy:
  title: Diplomati
  patterns:
    softened-disagreement:
      name: At være uenig på en mild måde
      shape:
        - jeg er ikke sikker på , at S V
        - måske V S , men S V …
      notes: soften-with(måske) soften-with(med_al_respekt) soften-with(en_smule)
    tactful-refusal:
      name: At sige nej med takt
      shape:
        - selvom S V O , må jeg desværre V
        - S vil helst ikke V
      notes: tactful-refusal-with(desværre) soften-with(helst_ikke)
  sentences:
    softened-disagreement.1:
      say: X med_al_respekt=with-all-due-respect@soften-with(med_al_respekt) | V spekulerer=wonder | S jeg=i | Vb på=wonder+PART , | L2 om=whether | S2 denne=this taktik=tactic | X2 [ ikke=not ] | V2 kunne=can+PAST>may | V2b være=be | C2 en_anelse=somewhat@soften-with(en_anelse) kontraproduktiv=counterproductive .
      clauses: 2=O
      also: (X V S / X , S V / S V X) Vb , L2 (S2 X2) V2 V2b C2 / S V Vb , L2 (S2 X2) V2 V2b C2 , X
      not: om denne taktik > hvis denne taktik @word-for-this-sense(om,hvis) / enten denne taktik @indirect-question-with(om) / denne taktik @word-needed(om)
    softened-disagreement.2:
      say: S jeg=i | V forstår=understand | O din=your frustration=frustration , | L2 men=but | S2 [ jeg=i ] | V2 er=be | X2 ikke=not | C2 sikker=certain@soften-with(ikke_sikker_på) på=on , | L3 [ at=that-clause ] | S3 han=he | V3 handlede=act+PAST | M3 af=of>because-of ondskab=malice .
      clauses: 2=main 3=O2
      not: er ikke sikker på > ikke er sikker på @negation-after-verb / er ikke sikker til @verb-takes-preposition(være_sikker,på) / er ikke sikkert på @adjective-agrees
    softened-disagreement.3:
      say: S du=you | V kan=can>may | X meget_vel=quite-possibly@soften-with(kan_meget_vel) | Vb have=have>be | O ret=right-person , | L2 men=but | V2 ville=CONDITIONAL | S2 en=INDEFINITE mere=more forsonlig=conciliatory tone=tone | X2 ikke=not | V2b hjælpe=help | O2 os=we+OBJECT | M2 mere=more ?
      clauses: 2=main
      also: S V X Vb O , L2 V2 X2 S2 V2b O2 M2
    softened-disagreement.4:
      say: S vi=we | V ser=see | M en_smule=slightly@soften-with(en_smule) anderledes=differently | O på=on sagen=matter+DEFINITE , | L2 da=because:da | S2 rentabilitet=profitability | X2 ikke=not | V2 er=be | C2 vores=our eneste=sole hensyn=concern .
      also:
        - S V O M , L2 S2 X2 V2 C2 / L2 S2 X2 V2 C2 , V S (M O)
        - vi ser sagen en smule anderledes, da rentabilitet ikke er vores eneste hensyn.
    softened-disagreement.5:
      say: X måske=perhaps@soften-with(måske) | V tager=take>be | S jeg=i | Vb fejl=mistaken:tage_fejl , | L2 men=but | S2 disse=this+PLURAL tal=figure-number+PLURAL | V2 synes=seem:synes | X2 ikke=not | V2b at=INFINITIVE underbygge=substantiate | O2 din=your påstand=claim-noun .
      clauses: 2=main
      also: (S V X / X S V) Vb , L2 S2 V2 X2 V2b O2
      not: synes ikke at underbygge > ikke synes at underbygge / synes at underbygge ikke @negation-after-verb / synes ikke at underbygger @verb-form-after(at,INFINITIVE)
    tactful-refusal.1:
      say: L2 selvom=although | S2 jeg=i | V2 sætter_pris_på=appreciate | O2 dit=your generøse=generous tilbud=proposition , | V må=must:måtte | S jeg=i | X desværre=unfortunately>regret@tactful-refusal-with(desværre) | Vb takke_nej=decline .
      also: (S V X / X V S) Vb , L2 S2 V2 O2
      not: må jeg desværre > jeg må desværre / desværre jeg må @verb-first-after-clause / må jeg bange @tactful-refusal-with(desværre)
    tactful-refusal.2:
      say: S vi=we | V beklager=regret@tactful-refusal-with(vi_beklager) , | L2 [ at=that-clause ] | S2 vi=we | X2 ikke=not | V2 har=have>be | O2 mulighed=possibility>able | V2b for=for at=INFINITIVE yde_tilskud=subsidize | R2 til=to jeres=your:jeres festival=festival | T2 i_år=this+year .
      clauses: 2=O
      also:
        - S V , L2 S2 (T2 X2) V2 O2 V2b R2
        - S V , S2 V2 X2 O2 V2b R2 T2
      not: ikke har mulighed for > har ikke mulighed for @negation-before-verb-in-subclause / ikke har mulighed @word-needed(for) / ikke er mulighed for @fixed-expression(have_mulighed_for)
    tactful-refusal.3:
      say: S jeg=i | V er=be | C rørt=touched | M over=over>by jeres=your:jeres tillid=trust-noun , | L2 men=but | S2 [ jeg=i ] | V2 vil=want>prefer | X2 helst=gladly+SUPERLATIVE>prefer@soften-with(helst_ikke) ikke=not | V2b optræde=act:optræde | C2 som=as mellemmand=intermediary .
      clauses: 2=main
      not: helst ikke optræde > ikke helst optræde @word-before-word(helst,ikke) / bedst ikke optræde @word-for-this-sense(helst,bedst) / helst ikke at optræde @plain-verb-with(vil)
    tactful-refusal.4:
      say: S jeg=i | V ville=CONDITIONAL | X gerne=gladly | Vb redigere=edit | O antologien=anthology+DEFINITE , | L2 men=but | X2 desværre=unfortunately@tactful-refusal-with(desværre) | V2 er=be | S2 min=my kalender=schedule | C2 fuld=full .
      clauses: 2=main
      also: S V X Vb O , L2 (S2 V2 X2 C2 / S2 V2 C2 , X2)
    tactful-refusal.5:
      say: L2 selvom=although | S2 vi=we | X2 ikke=not | V2 er=be | C2 afvisende=averse | M2 over_for=to:over_for [ et=INDEFINITE ] fremtidigt=future-adj samarbejde=collaboration , | V kan=can | S vi=we | X desværre=unfortunately@tactful-refusal-with(desværre) | Xb ikke=not | Vb acceptere=accept | O disse=this+PLURAL vilkår=terms .
      also: (S V X / X V S) Xb Vb O , L2 S2 X2 V2 C2 M2
    story.1:
      say: S Omar=omar , | S2 som=RELATIVE | V2 anså=consider-regard+PAST | O2 sig=REFLEXIVE selv=self | C2 for=for en=INDEFINITE virtuos=virtuoso på=on guitar=guitar , | V tilbød=offer+PAST | Vb at=INFINITIVE spille=play-music | P på=on>in Toms=tom+POSSESSIVE restaurant=restaurant | T hver=every aften=evening .
      clauses: 2=in-S
    story.2:
      say: M2@opener-first(hvor) hvor=how:hvor>although meget=much | S2 jeg=i | X2 end=no-matter:end>although | V2 værdsætter=value-verb | O2 dit=your tilbud=offer-noun , | V kan=can | S jeg=i | X ikke=not | Vb berøve=deprive | R din=your familie=family | O dit=your selskab=companionship .
    story.3:
      say: S det=it>that | V er=be | C betænksomt=thoughtful af=of dig=you+OBJECT , | L2 men=but | X2 måske=perhaps | V2 overvurderer=overestimate | S2 du=you | O2 vores=our offer=sacrifice | M2 en_smule=slightly .
      clauses: 2=main
    story.4:
      say: T til_sidst=eventually>finally | V tilstod=confess+PAST | S Tom=tom , | L2 at=that-clause | S2 Omars=omar+POSSESSIVE melankolske=melancholy sange=song+PLURAL | T2 engang=once-formerly>once | V2 havde=AUXILIARY+PAST | V2b fået=get+CAUSATIVE+PARTICIPLE | O2 to=two kunder=customer+PLURAL | V2c til=to at=INFINITIVE græde=cry .
      clauses: 2=O
    story.5:
      say: T nu=now | V spiller=play-music | S Omar=omar | Tb kun=only ved=at lukketid=closing-time , | L2 og=and | S2 gæsterne=guest+PLURAL+DEFINITE | V2 forsvinder=disappear>disperse | T2 på=on>within få=few minutter=minute+PLURAL .
      clauses: 2=main
  questions:
    - Hvorfor sagde Tom nej i første omgang? | Omars sange havde fået kunder til at græde. | Omar forlangte for mange penge. | Restauranten var for lille.
    - Hvornår spiller Omar nu? | Ved lukketid. | Til frokost. | Kun til fødselsdage.

literature:
  title: Litteratur
  patterns:
    setting-a-scene:
      name: At sætte scenen
      shape:
        - P V+ede S
        - S V+ede P , og S V+ede
      notes: place-first subject-after-verb-second new-subject-last
    foreshadowing:
      name: At antyde, hvad der skal ske
      shape:
        - lidet anede S , at S skulle V
        - T skulle S V O
      notes: foreshadow-with(skulle) literary-form(lidet)
  sentences:
    setting-a-scene.1:
      say: S søen=lake+DEFINITE | V glitrede=shimmer+PAST@past-with(-ede) | P i=in måneskinnet=moonlight+DEFINITE , | L2 og=and | S2 en=INDEFINITE fjern=distant klokke=bell | V2 gav=give+PAST>echo-verb | O2 genlyd=echo-verb | P2 gennem=through dalen=valley+DEFINITE .
      clauses: 2=main
      also: (S V P / P V S) , L2 (S2 V2 O2 P2 / P2 V2 S2 O2) / S2 V2 O2 P2 , L2 S V P
    setting-a-scene.2:
      say: P for=at:for enden=end+DEFINITE af=of frugthaven=orchard+DEFINITE | V lå=lie+PAST>stand@be-for-state(lå) | S@new-subject-last et=INDEFINITE spartansk=austere hus=house med=with en=INDEFINITE vakkelvorn=rickety trætrappe=wooden+staircase .
      also: S V P
      not: lå et spartansk hus > et spartansk hus lå @subject-after-verb-second / lagde et spartansk hus @transitive-pair(ligge,lægge) / ligget et spartansk hus @form-needed(PAST)
    setting-a-scene.3:
      say: P udenfor=outside-adv | V blæste=blow+PAST | S en=INDEFINITE kuling=gale , | L2 mens=while@whereas-with(mens) | S2 de=DEFINITE+PLURAL rejsende=traveler+PLURAL | P2 indenfor=inside-adv | V2 krøb_sammen=huddle+PAST | P2b omkring=around et=INDEFINITE blafrende=flicker+PARTICIPLE stearinlys=candle .
      also:
        - (P V S / S V P) , L2 S2 (P2 V2 P2b / V2 (P2 P2b))
        - S2 V2 P2 P2b , L2 S V P / S2 P2 V2 P2b , L2 S V P
      not: udenfor blæste en kuling > udenfor en kuling blæste @subject-after-verb-second / udenfor var blæsende en kuling @simple-form-for-progress / udenfor blæser en kuling @tense-matches-time
    setting-a-scene.4:
      say: P højt=high over=over den=DEFINITE sovende=sleep+PARTICIPLE by=town | V sad=perch+PAST | S en=INDEFINITE enlig=solitary ugle=owl | Pb på=on en=INDEFINITE udsmykket=ornate altan=balcony af=of jern=iron .
      also:
        - S V (P Pb) / P , Pb , V S / Pb P V S
        - Pb V S P
      not: sad en enlig ugle > en enlig ugle sad @subject-after-verb-second / satte en enlig ugle @transitive-pair(sidde,sætte) / siddet en enlig ugle @form-needed(PAST)
    setting-a-scene.5:
      say: S tidevandet=tide+DEFINITE | V trak=pull+PAST>ebb sig=REFLEXIVE tilbage=back>ebb , | L2 og=and | S2 den=DEFINITE tomme=empty havn=harbor | V2 lugtede=smell+PAST | M2 af=of@verb-takes-preposition(lugte,af) salt=salt .
      clauses: 2=main
      also: S2 V2 M2 , L2 S V
    foreshadowing.1:
      say: M@emphasis-first lidet=little-amount:lidet>not@literary-form(lidet) | V anede=know:ane+PAST | S hun=she , | L2 [ at=that-clause ] | S2 denne=this bagatel=trifle | V2 skulle=FUTURE+PAST@foreshadow-with(skulle) | V2b ændre=change | O2 hendes=her livs=life+POSSESSIVE kurs=course-direction .
      clauses: 2=O
      not: lidet anede hun > lidet hun anede @subject-after-verb-second / lille anede hun @word-for-this-sense(lidet,lille) / lidet gjorde hun ane @word-not-needed(gjorde)
    foreshadowing.2:
      say: T [ mange=many ] år=year+PLURAL senere=later | V skulle=FUTURE+PAST@foreshadow-with(skulle) | S han=he | Vb huske=remember | O hendes=her uudgrundelige=inscrutable smil=smile-noun | L2 og=and | X2 endelig=finally | V2@verb-before-object forstå=understand | O2 dets=its betydning=meaning .
      clauses: 2=main
      also: S V (T Vb-O) L2 X2 V2 O2
      not: skulle han huske > han skulle huske @subject-after-verb-second / skulle han at huske / skulle han husker @plain-verb-with(skulle)
    foreshadowing.3:
      say: S ingen=nobody af=of os=we+OBJECT | V anede=suspect:ane+PAST | T dengang=at-that-time , | L2 [ at=that-clause ] | S2 den=DEFINITE blide=gentle regn=rain | V2 varslede=herald+PAST@foreshadow-with(varslede) | O2 århundredets=century+DEFINITE+POSSESSIVE oversvømmelse=flood .
      clauses: 2=O
      also: T V S , L2 S2 V2 O2
    foreshadowing.4:
      say: S det=it | V skulle=FUTURE+PAST@foreshadow-with(skulle) | Vb blive=become>be | C deres=their sidste=last sommer=summer sammen=together | T før=before bruddet=rift+DEFINITE mellem=between deres=their familier=family+PLURAL .
      not: skulle blive > skulle at blive / skulle bliver / skulle blevet @plain-verb-with(skulle)
    foreshadowing.5:
      say: S tiden=time+DEFINITE | V skulle=FUTURE+PAST@foreshadow-with(skulle) | T til_sidst=eventually | Vb give=give>vindicate | R mig=i+OBJECT | O ret=vindicate , | L2 men=but | T2 den=that:den aften=evening | V2 blev=PASSIVE+PAST | S2 min=my advarsel=warning | V2b mødt=meet+PARTICIPLE>receive | M2 med=with hån=derision .
      clauses: 2=main
      also: (S V (T Vb-R-O) / T V S Vb R O) , L2 (T2 V2 S2 V2b M2 / S2 V2 (T2 V2b-M2))
    story.1:
      say: S tågen=fog+DEFINITE | V lå=lie+PAST | P over=over floden=river+DEFINITE , | L2 og=and | S2 en=INDEFINITE fortabt=forlorn skikkelse=figure-person | V2 sad=sit+PAST | V2b og=and ventede=wait+PAST | O2 på=on>for den=DEFINITE sidste=last bus=bus .
      clauses: 2=main
    story.2:
      say: S det=it | V var=be+PAST | C Leo=leo , | S2 der=RELATIVE | V2 grublede=brood+PAST | O2 over=over>about den=DEFINITE roman=novel , | O3 som=RELATIVE | S3 ni=nine forlag=publisher+PLURAL | T3 allerede=already | V3 havde=AUXILIARY+PAST | V3b afvist=reject+PARTICIPLE .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S han=he | V efterlod=leave-behind+PAST | O manuskriptet=manuscript+DEFINITE | P på=on bænken=bench+DEFINITE | L2 uden=without>not | V2 at=INFINITIVE ane=know:ane , | L3 at=that-clause | S3 det=it | V3 skulle=FUTURE+PAST | V3b vende_tilbage=return | T3 inden_for=within en=INDEFINITE uge=week .
      clauses: 3=O2
    story.4:
      say: S buschaufføren=bus+driver+DEFINITE | V fandt=find+PAST | O det=it , | V2 læste=read+PAST | O2 det=it | T2 på_én_nat=overnight | L3 og=and | V3 gav=give+PAST>hand-verb | O3 det=it | R3 til=to sin=his:sin datter=daughter , | S4 som=RELATIVE | V4 var=be+PAST | C4 redaktør=editor .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S det=it | V kom=come+PAST>return tilbage=back>return | M med=with en=INDEFINITE kontrakt=contract og=and en=INDEFINITE seddel=note fra=from chaufføren=driver+DEFINITE , | S2 der=RELATIVE | V2 krævede=demand+PAST | O2 en=INDEFINITE fortsættelse=sequel .
      clauses: 2=in-M
  questions:
    - Hvor efterlod Leo sit manuskript? | På en bænk. | I bussen. | På biblioteket.
    - Hvem var redaktøren? | Chaufførens datter. | Chaufførens kone. | En af Mias veninder.

layers:
  title: Lag på lag
  patterns:
    nested-clauses:
      name: At lægge én tanke ind i en anden
      shape: S V , at S , der V … , V O
      notes: nested-clauses relative-after-noun
    the-aside:
      name: At indskyde en sidebemærkning
      shape:
        - S V , som S V , C
        - S V – det skal siges – …
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S jeg=i | V har=have>suspect [ en=INDEFINITE ] mistanke=suspect om=about , | L2 [ at=that-clause ] | S2 manden=man+DEFINITE , | S3 der=RELATIVE@nested-clauses | V3 solgte=sell+PAST | R3 os=we+OBJECT | O3 dette=this antikke=antique ur=clock , | V2 opdigtede=fabricate+PAST | O2 hele=whole historien=story+DEFINITE om=about>of dets=its oprindelse=origin .
      clauses: 2=O 3=in-S2
      not: der solgte > hvem solgte @relative-with(der) / solgte @word-needed(der) / der han solgte @word-not-needed(han)
    nested-clauses.2:
      say: S kuratoren=curator+DEFINITE | V indrømmede=admit+PAST , | L2 [ at=that-clause ] | S2 den=DEFINITE vase=vase , | O3 [ som=RELATIVE@nested-clauses ] | S3 museet=museum+DEFINITE | V3 havde=AUXILIARY+PAST | V3b købt=buy+PARTICIPLE , | V2 var=be+PAST | C2 en=INDEFINITE kopi=copy-imitation .
      clauses: 2=O 3=in-S2
      not: som museet havde købt > der museet havde købt @word-for-this-sense(som,der) / som museet købt havde @second-verb-follows / som museet havde købt den @word-not-needed(den)
    nested-clauses.3:
      say: V ved=know | S du=you , | L2 om=whether | S2 de=DEFINITE+PLURAL chauffører=driver+PLURAL , | S3 hvis=whose-link@nested-clauses lastbiler=truck+PLURAL | V3 stødte_sammen=collide+PAST | T3 i_går=yesterday , | T2 stadig=still | V2 er=be | P2 på=on>in hospitalet=hospital+DEFINITE ?
      clauses: 2=O 3=in-S2
      also: V S , L2 S2 , S3 T3 V3 , T2 V2 P2
      not: stadig er > er stadig @frequency-before-verb / de stadig er @word-not-needed(de) / stadig være @form-needed(PRESENT)
    nested-clauses.4:
      say: S jeg=i | V er=be | C glad=glad for=for , | L2 [ at=that-clause ] | S2 det=DEFINITE kapitel=chapter , | O3 som=RELATIVE@nested-clauses | S3 min=my redaktør=editor | V3 anså=consider-regard+PAST | C3 for=for overflødigt=superfluous , | V2 blev=become+PAST | C2 læsernes=reader+PLURAL+DEFINITE+POSSESSIVE favorit=favorite:en_favorit .
      clauses: 2=O 3=in-S2
      also:
        - S V C , L2 S2 , S3 V3 C3 , V2 C2 ~O3
        - jeg er glad for, at det kapitel, min redaktør anså som overflødigt, blev læsernes favorit.
    nested-clauses.5:
      say: S læger=doctor+PLURAL | V advarer=warn om=about , | L2 at=that-clause | S2 folk=people , | S3 der=RELATIVE@nested-clauses | V3 sover=sleep | M3 for=too lidt=little-amount , | V2 er=be | C2 mere=more modtagelige=prone | M2 for=for>to infektioner=infection+PLURAL .
      clauses: 2=O 3=in-S2
      also: folk, der sover for lidt, er mere modtagelige for infektioner, advarer læger.
    the-aside.1:
      say: S beslutningen=decision+DEFINITE | V blev=PASSIVE+PAST , | X@aside-after-phrase det=it skal=must siges=say+PASSIVE@fixed-expression(det_skal_siges) , | Vb truffet=make:træffe+PARTICIPLE | M for=too hurtigt=quickly og=and uden=without [ nogen=any ] høring=consultation .
      also:
        - S , X , V Vb M / S V Vb M , X / X , S V Vb M / S V Vb , X , M
        - beslutningen blev, det skal siges, truffet uden nogen høring og for hurtigt.
        - beslutningen blev, skal det siges, truffet for hurtigt og uden nogen høring.
        - beslutningen, skal det siges, blev truffet for hurtigt og uden nogen høring.
        - beslutningen blev truffet for hurtigt og uden nogen høring, skal det siges.
      not: det skal siges > det skal sige @form-needed(PASSIVE) / det skal sagt @form-needed(PASSIVE) / det siges skal @verb-second
    the-aside.2:
      say: S min=my storebror=older-brother , | S2 som=RELATIVE | X2 i_øvrigt=incidentally@extra-information | V2 afskyr=abhor | O2 lange=long taler=speech+PLURAL , | V talte=speak+PAST | T [ i=for-duration>for ] næsten=almost to=two timer=hour+PLURAL .
      clauses: 2=in-S
      also: min storebror, som i øvrigt afskyr lange taler, talte næsten i to timer.
      not: som i_øvrigt afskyr > som afskyr i_øvrigt @adverb-before-verb / hvem i_øvrigt afskyr @word-for-this-sense(som,hvem) / i_øvrigt afskyr @word-needed(som)
    the-aside.3:
      say: S bjergvejen=mountain+road+DEFINITE | V er=be , | L2 som=as@extra-information | S2 du=you | X2 sikkert=probably:sikkert | V2 husker=remember , | C notorisk=notoriously lumsk=treacherous | T om=in:om vinteren=winter+DEFINITE .
      also:
        - L2 S2 X2 V2 , V S C T / S V C T , L2 S2 X2 V2 / T V S , L2 S2 X2 V2 , C
        - L2 S2 X2 V2 , V S T C / T V S C , L2 S2 X2 V2 / S , L2 S2 X2 V2 , V C T
      not: som du sikkert husker > som du husker sikkert @adverb-before-verb / som husker du sikkert @subject-before-verb / hvordan du sikkert husker @word-for-this-sense(som,hvordan)
    the-aside.4:
      say: S hendes=her lighed=resemblance med=with>to moren=mother+DEFINITE | V er=be – | L2@linker-first og=and@extra-information | S2 jeg=i | V2 overdriver=exaggerate | X2 ikke=not – | C ligefrem=really:ligefrem uhyggelig=uncanny .
      clauses: 2=main
      also: S – L2 S2 V2 X2 – V C / S V C , L2 S2 V2 X2
    the-aside.5:
      say: S vores=our metode=method , | L2 hvis=if@extra-information | S2 man=one-general | V2 kan=can | V2b kalde=call-name | O2 det=it | C2 en=INDEFINITE metode=method , | V@verb-second var=be+PAST | C temmelig=rather tilfældig=haphazard | T i_begyndelsen=at-first .
      also: S , L2 S2 V2 V2b O2 C2 , V T C / T V S , L2 S2 V2 V2b O2 C2 , C / S V , L2 S2 V2 V2b O2 C2 , (C T) / (S V (C T) / T V S C) , L2 S2 V2 V2b O2 C2
    story.1:
      say: S Leo=leo | V frygtede=fear-verb+PAST , | L2 at=that-clause | S2 de=DEFINITE+PLURAL venner=friend+PLURAL , | S3 der=RELATIVE | V3 havde=AUXILIARY+PAST | V3b inspireret=inspire+PARTICIPLE | O3 til=to hans=his figurer=character-story+PLURAL , | V2 ville=FUTURE+PAST | V2b tage=take>resent | O2 deres=their portrætter=portrait+PLURAL | V2c ilde_op=resent+PART .
      clauses: 2=O 3=in-S2
    story.2:
      say: S romanen=novel+DEFINITE | V beskrev=describe+PAST , | X@aside-after-phrase det=it må=must:måtte indrømmes=admit+PASSIVE , | O alle=all deres=their særheder=idiosyncrasy+PLURAL | M i_detaljer=in-detail .
    story.3:
      say: M til=to hans=his bestyrtelse=consternation | V bad=ask-request+PAST | S fru_Novak=ms-novak , | Sb@aside-after-phrase forbilledet=model-original+DEFINITE for=for hans=his hovmodige=haughty dronning=queen , | Vb om=about at=INFINITIVE møde=meet>see | O ham=he+OBJECT .
    story.4:
      say: S jeg=i | V synes=think:synes , | L2 at=that-clause | S2 dronningen=queen+DEFINITE , | O3 som=RELATIVE | S3 alle=everyone | V3 kalder=call-name | C3 vanskelig=difficult:vanskelig , | V2 er=be | C2 din=your eneste=sole fornuftige=sensible figur=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T så=then | V rakte=hand-verb+PAST | S hun=she | R ham=he+OBJECT , | M@aside-after-phrase uden=without et=INDEFINITE bebrejdende=reproach:bebrejdende ord=word , | O en=INDEFINITE liste=list over=over>of fyrre=forty stavefejl=spelling+mistake+PLURAL .
  questions:
    - Hvad syntes fru Novak om dronningen? | At hun var fornuftig. | At hun var grusom. | At hun var kedelig.
    - Hvad gav hun Leo? | En liste over fejl. | Et brev fra sin advokat. | En bog, han skulle signere.

near-misses:
  title: På et hængende hår
  patterns:
    deciding-factor:
      name: At nævne det, der gjorde hele forskellen
      shape:
        - havde det ikke været for M , ville S have V+t
        - hvis det ikke var for M , ville S V
      notes: were-it-not-with(havde_det_ikke_været_for) verb-first-in-condition
    on-the-verge:
      name: At være lige ved at ske
      shape:
        - S er lige ved at V
        - S er på nippet til at V
        - S er på randen af …
      notes: on-the-verge-with(lige_ved_at) on-the-verge-with(på_nippet_til) on-the-verge-with(på_randen_af)
  sentences:
    deciding-factor.1:
      say: V2@verb-first-in-condition var=be+PAST@were-it-not-with(var_det_ikke_for) | S2 det=PLACEHOLDER | X2 ikke=not | M2 for=for det=DEFINITE årlige=annual tilskud=subsidy , | V var=AUXILIARY+PAST | S teatret=theater+DEFINITE | Vb lukket=close+PARTICIPLE | T for_længst=long-ago .
      also: V2 S2 X2 M2 , V S T Vb / S V (Vb T) , V2 S2 X2 M2
      not: var det ikke for > det var ikke for @verb-first-in-condition / er det ikke for @past-form-for-unreal / var ikke for @word-needed(det)
    deciding-factor.2:
      say: V2@verb-first-in-condition havde=AUXILIARY+PAST@were-it-not-with(havde_det_ikke_været_for) | S2 det=PLACEHOLDER | X2 ikke=not | V2b været=be+PARTICIPLE | M2 for=for dit=your kloge=wise råd=counsel , | V havde=AUXILIARY+PAST | S jeg=i | Vb underskrevet=sign+PARTICIPLE | O den=that:den kontrakt=contract .
      also: S V Vb O , V2 S2 X2 V2b M2
      not: havde det ikke været > det havde ikke været @verb-first-in-condition / har det ikke været @unreal-past-with(havde) / havde det ikke være @verb-form-after(havde,PARTICIPLE)
    deciding-factor.3:
      say: L2 hvis=if@were-it-not-with(hvis_det_ikke_var_for) | S2 det=PLACEHOLDER | X2 ikke=not | V2 var=be+PAST | M2 for=for det=DEFINITE daglige=daily slid=drudgery med=with>of opvasken=dishes+DEFINITE , | V ville=CONDITIONAL | S mit=my job=job | Vb være=be | C perfekt=perfect .
      also:
        - S V Vb C , L2 (S2 X2) V2 M2 / L2 X2 S2 V2 M2 , V S Vb C
        - V2 S2 X2 M2 , V S Vb C ~L2
    deciding-factor.4:
      say: M uden=without@were-it-not-with(uden) vores=our målmands=goalkeeper+POSSESSIVE bemærkelsesværdige=remarkable smidighed=agility | V ville=CONDITIONAL | S vi=we | Vb have=AUXILIARY tabt=lose-game+PARTICIPLE | O finalen=final-match+DEFINITE .
      also:
        - S V Vb O M
        - S V M Vb O
    deciding-factor.5:
      say: L2 hvis=if@were-it-not-with(hvis_det_ikke_var_for) | S2 det=PLACEHOLDER | X2 ikke=not | V2 var=be+PAST | M2 for=for hans=his generthed=timidity , | V ville=CONDITIONAL | S alle=everyone | Vb kende=know:kende | O [ til=to>about ] hans=his anlæg=aptitude for=for musik=music .
      also:
        - S V Vb O , L2 (S2 X2) V2 M2 / L2 X2 S2 V2 M2 , V S Vb O
        - V2 S2 X2 M2 , V S Vb O ~L2
      not: det ikke var > det var ikke @negation-before-verb-in-subclause / det ikke er @past-form-for-unreal / ikke var @word-needed(det)
    on-the-verge.1:
      say: S firmaet=company+DEFINITE | V var=be+PAST | C på=on randen=verge+DEFINITE@on-the-verge-with(på_randen_af) af=of [ et=INDEFINITE ] sammenbrud=collapse-noun , | L2 da=when-link:da | S2 en=INDEFINITE filantrop=philanthropist | V2 betalte=pay+PAST | O2 dets=its gæld=debt .
      also:
        - L2 S2 V2 O2 , V S C
        - L2 S V C , V2 S2 O2
      not: på randen af > til randen af / på rand af / på randen @fixed-expression(på_randen_af)
    on-the-verge.2:
      say: S disse=this+PLURAL floder=river+PLURAL | V vrimlede=teem+PAST | T engang=once-formerly>formerly | M med=with fisk=fish+PLURAL , | S2 som=RELATIVE | T2 nu=now | V2 er=be | C2 på=on randen=verge+DEFINITE@on-the-verge-with(på_randen_af) af=of udryddelse=extinction .
      clauses: 2=in-M
      also: (S V T / T V S) M , S2 (T2 V2-C2)
    on-the-verge.3:
      say: S jeg=i | V var=be+PAST | C på_nippet=verge:på_nippet@on-the-verge-with(på_nippet_til) | Vb til=to at=INFINITIVE irettesætte=rebuke | O min=my assistent=assistant , | L2 da=when-link:da | S2 jeg=i | V2 opdagede=notice:opdage+PAST | O2 min=my egen=own fejl=mistake .
      also:
        - L2 S2 V2 O2 , V S C Vb O
        - L2 S V C Vb O , V2 S2 O2 / S2 V2 O2 , L2 S V C Vb O
      not: til at irettesætte > at irettesætte @word-needed(til) / til irettesætte @word-needed(at) / til at irettesatte @verb-form-after(at,INFINITIVE)
    on-the-verge.4:
      say: T efter=after [ mange=many ] års=year+POSSESSIVE gisninger=conjecture+PLURAL | V er=be | S forskerne=scientist+PLURAL+DEFINITE | C på_nippet=verge:på_nippet@on-the-verge-with(på_nippet_til) | Vb til=to at=INFINITIVE opklare=unravel | O mysteriet=mystery+DEFINITE .
      also: S V (T C-Vb-O)
    on-the-verge.5:
      say: S hun=she | V var=be+PAST | C så=so-degree henrykt=elated | M over=over>by nyheden=news+DEFINITE , | L2 [ at=that-clause ] | S2 hun=she | V2 var=be+PAST | C2 [ lige=just ] ved=about-to>verge@on-the-verge-with(lige_ved_at) | V2b at=INFINITIVE græde=cry>tear .
      not: ved at græde > ved græde @word-needed(at) / ved at græder / ved at græd @verb-form-after(at,INFINITIVE)
    story.1:
      say: S Tom=tom | V var=be+PAST | C lige=just ved=about-to>verge | Vb at=INFINITIVE falde_i_søvn=fall-asleep , | L2 da=when-link:da | S2 hans=his hund=dog | V2 begyndte=begin+PAST | V2b at=INFINITIVE gø=bark | M2 hysterisk=hysterically .
    story.2:
      say: M ude_af_stand_til=unable at=INFINITIVE berolige=calm-verb dyret=animal+DEFINITE | V fulgte=follow+PAST | S han=he | Mb modvilligt=reluctantly | O efter=after det=it | P hen=DIRECTIONAL til=to restauranten=restaurant+DEFINITE .
    story.3:
      say: P i=in køkkenet=kitchen+DEFINITE | V var=be+PAST | S et=INDEFINITE svedet=singe+PARTICIPLE viskestykke=towel:et_viskestykke på=on det=DEFINITE varme=hot komfur=stove | C lige=just ved=about-to | Vb at=INFINITIVE bryde_i_brand=catch-fire .
    story.4:
      say: V2@verb-first-in-condition havde=AUXILIARY+PAST | S2 det=PLACEHOLDER | X2 ikke=not | V2b været=be+PARTICIPLE | M2 for=for hans=his heltemodige=heroic hund=dog , | V ville=CONDITIONAL | S Tom=tom | Vb have=AUXILIARY mistet=lose+PARTICIPLE | O alt=everything .
    story.5:
      say: S helten=hero-brave+DEFINITE | V havde=AUXILIARY+PAST | X imidlertid=however | Vb ignoreret=ignore+PARTICIPLE | O komfuret=stove+DEFINITE | L2 og=and | V2 betragtede=gaze+PAST | M2 længselsfuldt=wistfully | O2 køleskabet=refrigerator+DEFINITE .
      clauses: 2=main
  questions:
    - Hvad var ved at bryde i brand? | Et viskestykke. | Et gardin. | Et menukort.
    - Hvad var hunden i virkeligheden interesseret i? | Køleskabet. | Røgen. | En kat udenfor.

economy:
  title: Sproglig økonomi
  patterns:
    leaving-out-repeats:
      name: At udelade gentagelser
      shape: S V O og S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: At henvise tilbage i rækkefølge
      shape:
        - førstnævnte C og sidstnævnte C
        - S og S V henholdsvis O og O
      notes: former-latter-with(førstnævnte,sidstnævnte) respectively-with(henholdsvis)
  sentences:
    leaving-out-repeats.1:
      say: S nogle=some [ mennesker=people:mennesker ] | V finder=find | O lykken=happiness+DEFINITE | P i=in spontanitet=spontaneity | L2 og=and | S2 andre=other+PLURAL@repeat-left-out | P2 i=in en=INDEFINITE nøje=carefully:nøje planlagt=plan-verb+PARTICIPLE rutine=routine .
      clauses: 2=main
      also: S V O P , S2 P2 ~L2
      not: andre i > anden i / andet i @plural-form / andre gør i @word-not-needed(gør)
    leaving-out-repeats.2:
      say: S min=my lillesøster=younger-sister | V har=have | O flair=knack | M for=for videnskab=science | L2 og=and | S2 jeg=i@repeat-left-out | M2@manner-after-subject for=for madlavning=cooking .
      clauses: 2=main
      also: S2 V O M2 L2 S M
      not: jeg for > mig for @subject-case(NOMINATIVE) / jeg gør for @word-not-needed(gør) / jeg @word-needed(for)
    leaving-out-repeats.3:
      say: S den=DEFINITE første=first anmelder=critic | V kaldte=call-name+PAST | O romanen=novel+DEFINITE | C lyrisk=lyrical , | S2 den=DEFINITE anden=second@repeat-left-out | C2 sentimental=sentimental | L3 og=and | S3 den=DEFINITE tredje=third | C3 kedelig=tedious .
      clauses: 2=main 3=main
      also: S V O C , S2 C2 , S3 C3 ~L3
    leaving-out-repeats.4:
      say: S vi=we | V afsatte=allot+PAST | O to=two timer=hour+PLURAL | M til=to præsentationen=presentation+DEFINITE | L2 og=and@repeat-left-out | O2@parallel-halves kun=only ti=ten minutter=minute+PLURAL | M2@parallel-halves til=to spørgsmål=question+PLURAL .
      clauses: 2=main
      also: M V S O L2 M2 O2 / S V O2 M2 L2 O M
    leaving-out-repeats.5:
      say: S hun=she | V kunne=can+PAST | Vb have=AUXILIARY foregivet=feign+PARTICIPLE | O sygdom=illness | L2 for=so-that | V2 at=INFINITIVE undgå=avoid | O2 mødet=meeting+DEFINITE , | L3 men=but | S3 [ hun=she ] | V3 valgte=choose+PAST | V3b at=INFINITIVE lade_være=not+do@stand-in-word(lade_være) .
      clauses: 3=main
      also: L2 V2 O2 V S Vb O , L3 S3 V3 V3b
      not: valgte at lade_være > valgte ikke at / valgte at ikke @stand-in-word(lade_være) / valgte lade_være @word-needed(at)
    former-and-latter.1:
      say: S jeg=i | V har=have | O en=INDEFINITE kat=cat og=and en=INDEFINITE hund=dog ; | S2 førstnævnte=former-first@former-latter-with(førstnævnte,sidstnævnte) | V2 [ er=be ] | C2 doven=lazy | L3 og=and | S3 sidstnævnte=latter | C3 energisk=energetic .
      clauses: 2=main 3=main
      also:
        - jeg har en hund og en kat; førstnævnte er energisk og sidstnævnte doven.
        - S V O ; S2 V2 C2 , S3 C3 ~L3
    former-and-latter.2:
      say: S hovedbygningen=main+building+DEFINITE og=and annekset=annex+DEFINITE | V har=have | X@particle-before-focus(henholdsvis) henholdsvis=respectively@respectively-with(henholdsvis) | O tyve=twenty og=and tolv=twelve værelser=room+PLURAL .
      also:
        - hovedbygningen og annekset har tyve henholdsvis tolv værelser.
        - annekset og hovedbygningen har henholdsvis tolv og tyve værelser.
      not: har henholdsvis > henholdsvis har @verb-second / har henhold / har respektfuldt @respectively-with(henholdsvis)
    former-and-latter.3:
      say: L2 hvis=if | S2 jeg=i | V2 skal=must | V2b vælge=choose | O2 mellem=between smiger=flattery og=and ærlig=candid kritik=criticism , | V foretrækker=prefer | S jeg=i | O [ det=DEFINITE ] sidstnævnte=latter@former-latter-with(førstnævnte,sidstnævnte) .
      also:
        - V2 S2 V2b O2 , V S O ~L2
        - S V O , L2 S2 V2 V2b O2
      not: sidstnævnte > senere / sidst / sent @former-latter-with(førstnævnte,sidstnævnte)
    former-and-latter.4:
      say: S deres=their søn=son og=and datter=daughter | V studerer=study | X@particle-before-focus(henholdsvis) henholdsvis=respectively@respectively-with(henholdsvis) | O zoologi=zoology og=and antropologi=anthropology .
      also:
        - deres søn og datter studerer zoologi henholdsvis antropologi.
        - deres datter og søn studerer henholdsvis antropologi og zoologi.
      not: studerer henholdsvis > henholdsvis studerer @verb-second / studerer forholdsvis @word-for-this-sense(henholdsvis,forholdsvis) / studerer henhold @respectively-with(henholdsvis)
    former-and-latter.5:
      say: S vi=we | V overvejede=consider+PAST | O [ både=both ] træ=wood og=and stål=steel , | L2 men=but | S2 kun=only [ det=DEFINITE ] sidstnævnte=latter@former-latter-with(førstnævnte,sidstnævnte) | V2 var=be+PAST | C2 tilstrækkeligt=sufficiently holdbart=durable .
      clauses: 2=main
    story.1:
      say: S Tom=tom og=and Omar=omar | V deltog=take-part+PAST | O i=in suppekonkurrencen=soup+contest+DEFINITE , | S2 førstnævnte=former-first | M2@manner-after-subject selvsikkert=confidently | L3 og=and | S3 sidstnævnte=latter | M3@manner-after-subject ved_en_fejl=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V medbragte=bring:medbringe+PAST | O en=INDEFINITE imponerende=formidable samling=collection sjældne=rare krydderier=spice+PLURAL | L2 og=and | S2 Omar=omar | O2 et=INDEFINITE enkelt=sole:enkelt løg=onion .
      clauses: 2=main
    story.3:
      say: M til=to alles=everyone+POSSESSIVE forbløffelse=amazement | V blev=become+PAST>finish-rank | S kokken=cook-noun+DEFINITE og=and læreren=teacher+DEFINITE | X@particle-before-focus(henholdsvis) henholdsvis=respectively | C nummer=number to=two>second og=and nummer=number et=one>first .
    story.4:
      say: S Omar=omar | V opdagede=discover+PAST | M forfærdet=aghast , | L2 at=that-clause | S2 han=he | V2 havde=AUXILIARY+PAST | V2b båret=carry+PARTICIPLE | O2 Toms=tom+POSSESSIVE ekstra=spare gryde=pot | R2 hen=DIRECTIONAL til=to dommerne=judge-contest+PLURAL+DEFINITE .
      clauses: 2=O
    story.5:
      say: S Tom=tom | V tog=take+PAST>be | O det=PLACEHOLDER | M storsindet=magnanimous | Vb at=INFINITIVE tabe=lose-game | R til=to sig=REFLEXIVE selv=self , | L2 så=so | S2 han=he | V2 beholdt=keep+PAST | O2 medaljen=medal+DEFINITE | L3 og=and | S3 Omar=omar | O3 blomsterne=flower+PLURAL+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Hvorfor vandt Omar? | Han serverede Toms suppe ved en fejl. | Han brugte sjældne krydderier. | Dommerne elskede løg.
    - Hvad beholdt Omar? | Blomsterne. | Medaljen. | Gryden.

the-last-word:
  title: Det sidste ord
  patterns:
    conceding-then-returning:
      name: At indrømme noget og så vende tilbage til sin pointe
      shape:
        - ganske vist V S C , men S V …
        - S V måske nok C , men S V …
      notes: concede-return-with(ganske_vist,men) subject-after-verb-second
    all-the-more:
      name: At give en grund, der forstærker
      shape: S er så meget desto mere C , fordi S V
      notes: all-the-more-with(så_meget_desto_mere) reason-with(fordi)
  sentences:
    conceding-then-returning.1:
      say: X ganske_vist=admittedly@concede-return-with(ganske_vist,men) | V er=be | S metoden=method+DEFINITE | C forældet=outmoded , | L2 men=but | S2 [ den=it:den ] | V2 virker=work-function | T2 stadig=still | M2@manner-after-verb bedre=well+COMPARATIVE end=than nogen=any anden=other .
      clauses: 2=main
      also: S V X C , L2 S2 V2 T2 M2
      not: er metoden forældet , men > metoden forældet er , men @verb-second / er metoden forældet , end / er metoden forældet , eller @fixed-pair(ganske_vist,men)
    conceding-then-returning.2:
      say: S det=PLACEHOLDER | V er=be | C rigtigt=correct>true@concede-return-with(det_er_rigtigt,men) , | L2 [ at=that-clause ] | S2 mange=many opgaver=task+PLURAL | V2 kan=can | V2b automatiseres=automate+PASSIVE , | L3 men=but | S3 menneskelig=human dømmekraft=judgment | V3 forbliver=remain | C3 altafgørende=paramount .
      clauses: 2=Sb 3=main
    conceding-then-returning.3:
      say: S han=he | V er=be | X måske=perhaps>may@concede-return-with(måske_nok,men) [ nok=admittedly:nok ] | C [ en=INDEFINITE ] eneboer=recluse , | L2 men=but | S2 [ han=he ] | V2 har=AUXILIARY | T2 aldrig=never | V2b nægtet=refuse+PARTICIPLE | V2c at=INFINITIVE hjælpe=help | O2 en=INDEFINITE nabo=neighbor .
      clauses: 2=main
      also: måske er han en eneboer, men han har aldrig nægtet at hjælpe en nabo.
      not: men han har aldrig > men har han aldrig @linker-between-clauses / men han aldrig har @frequency-after-verb / eller han har aldrig @concede-return-with(måske_nok,men)
    conceding-then-returning.4:
      say: S jeg=i | V medgiver=concede@concede-return-with(jeg_medgiver,men) , | L2 [ at=that-clause ] | S2 du=you | V2 var=be+PAST | C2 træt=tired , | L3 men=but | S3 det=it>that | V3 undskylder=excuse-verb | X3 ikke=not | O3 dine=your nedsættende=disparaging bemærkninger=remark+PLURAL .
      clauses: 2=O 3=main
      not: det undskylder ikke > det ikke undskylder @negation-after-verb / det undskylder ingen @negation-with(ikke) / det gør ikke undskylde @word-not-needed(gør)
    conceding-then-returning.5:
      say: X selvfølgelig=of-course@concede-return-with(selvfølgelig,men) | V havde=have+PAST | S vi=we | O [ vores=our ] betænkeligheder=qualm+PLURAL , | L2 men=but | S2 faktum=fact | V2 er=be>remain , | L3 [ at=that-clause ] | S3 planen=plan+DEFINITE | V3 lykkedes=succeed+PAST .
      clauses: 2=main 3=C2
      also: S V X O , L2 S2 V2 , L3 S3 V3
    all-the-more.1:
      say: S hendes=her succes=success | V er=be | C så=so-degree meget=much desto=all-the-more@all-the-more-with(så_meget_desto_mere) mere=more bemærkelsesværdig=remarkable , | L2 fordi=because | S2 hun=she | X2 ikke=not | V2 havde=have+PAST | O2 nogen=anyone>nobody | V2b at=INFINITIVE efterligne=emulate .
      also:
        - L2 S2 X2 V2 O2 V2b , V S C
        - hendes succes er desto mere bemærkelsesværdig, fordi hun ikke havde nogen at efterligne.
        - hendes succes er så meget mere bemærkelsesværdig, fordi hun ikke havde nogen at efterligne.
        - fordi hun ikke havde nogen at efterligne, er hendes succes desto mere bemærkelsesværdig.
        - fordi hun ikke havde nogen at efterligne, er hendes succes så meget mere bemærkelsesværdig.
      not: desto mere > desto mest / desto meget / mere desto @fixed-expression(så_meget_desto_mere)
    all-the-more.2:
      say: S stilheden=silence+DEFINITE | V var=be+PAST | C så=so-degree meget=much desto=all-the-more@all-the-more-with(så_meget_desto_mere) mere=more foruroligende=unnerving , | L2 fordi=because | S2 huset=house+DEFINITE | V2 var=be+PAST | C2 fuldt=full af=of børn=child+PLURAL .
      also:
        - L2 S2 V2 C2 , V S C
        - stilheden var desto mere foruroligende, fordi huset var fuldt af børn.
        - stilheden var så meget mere foruroligende, fordi huset var fuldt af børn.
        - fordi huset var fuldt af børn, var stilheden desto mere foruroligende.
        - fordi huset var fuldt af børn, var stilheden så meget mere foruroligende.
    all-the-more.3:
      say: S jeg=i | V værdsætter=value-verb | O dit=your besøg=visit-noun | M så=so-degree meget=much desto=all-the-more@all-the-more-with(så_meget_desto_mere) mere=more , | L2 fordi=because | S2 du=you | V2 har=have>be | C2 så=so-degree travlt=busy@fixed-expression(have_travlt) .
      also:
        - L2 S2 V2 C2 , V S O M
        - jeg værdsætter dit besøg desto mere, fordi du har så travlt.
        - jeg værdsætter dit besøg så meget mere, fordi du har så travlt.
        - fordi du har så travlt, værdsætter jeg dit besøg desto mere.
        - fordi du har så travlt, værdsætter jeg dit besøg så meget mere.
        - S V M O , L2 S2 V2 C2
      not: desto mere > desto flere @word-for-this-sense(mere,flere) / desto mest / det mere @fixed-expression(så_meget_desto_mere)
    all-the-more.4:
      say: S fejlen=mistake+DEFINITE | V er=be | C så=so-degree meget=much desto=all-the-more@all-the-more-with(så_meget_desto_mere) mere=more ironisk=ironic , | L2 fordi=because | S2 den=it:den | V2 optræder=appear:optræde | P2 i=in en=INDEFINITE bog=book om=about nøjagtighed=accuracy .
      also:
        - L2 S2 V2 P2 , V S C / L2 S V2 P2 , V S2 C
        - fejlen er desto mere ironisk, fordi den optræder i en bog om nøjagtighed.
        - fejlen er så meget mere ironisk, fordi den optræder i en bog om nøjagtighed.
        - fordi den optræder i en bog om nøjagtighed, er fejlen desto mere ironisk.
        - fordi fejlen optræder i en bog om nøjagtighed, er den desto mere ironisk.
        - fordi den optræder i en bog om nøjagtighed, er fejlen så meget mere ironisk.
      not: så meget desto mere > alt det mere / så mange desto mere @fixed-expression(så_meget_desto_mere) / så meget desto @word-needed(mere)
    all-the-more.5:
      say: S vi=we | V har=have>need | M så=so-degree meget=much desto=all-the-more@all-the-more-with(så_meget_desto_mere) mere=more | Vb brug_for=need | O dette=this bibliotek=library , | L2 fordi=because | X2@existence-with(der_er) der=PLACEHOLDER | X2b ikke=not | V2 er=be>exist | S2@existing-thing-after-verb andre=other+PLURAL | P2 i=in nærheden=vicinity+DEFINITE .
      also:
        - S V Vb O M , L2 X2 X2b V2 S2 P2 / L2 X2 X2b V2 S2 P2 , V S (M Vb-O)
        - vi har desto mere brug for dette bibliotek, fordi der ikke er andre i nærheden.
        - vi har så meget mere brug for dette bibliotek, fordi der ikke er andre i nærheden.
        - vi har brug for dette bibliotek desto mere, fordi der ikke er andre i nærheden.
        - fordi der ikke er andre i nærheden, har vi desto mere brug for dette bibliotek.
        - fordi der ikke er andre i nærheden, har vi så meget mere brug for dette bibliotek.
    story.1:
      say: T ti=ten år=year+PLURAL efter=after sin=her:sin ankomst=arrive+VERBAL_NOUN til=to>in byen=town+DEFINITE | V inviterede=invite+PAST | S Mia=mia | O alle=all sine=her:sin venner=friend+PLURAL | P til=to middag=dinner .
    story.2:
      say: X ganske_vist=admittedly | V har=AUXILIARY | S jeg=i | T ofte=often | Vb ladet=let+PARTICIPLE | O jer=you-plural+OBJECT | Vc vente=wait , | L2 men=but | T2 i_aften=tonight | V2 var=be+PAST | S2 jeg=i | C2 den=DEFINITE første=first , | S3 der=RELATIVE | V3 kom=come+PAST>arrive .
      clauses: 2=main 3=in-C2
    story.3:
      say: S jeres=your:jeres venskab=friendship | V er=be | C så=so-degree meget=much desto=all-the-more mere=more dyrebart=precious , | L2 fordi=because | S2 jeg=i | V2 kom=come+PAST | P2 hertil=here:hertil | M2 som=as fremmed=stranger .
    story.4:
      say: M efter=after>by stiltiende=tacit aftale=agreement | V nævnte=mention+PAST | S ingen=nobody , | L2 at=that-clause | S2 Leo=leo | V2 havde=AUXILIARY+PAST | V2b stillet=set-clock+PARTICIPLE | O2 hendes=her ur=watch-noun | M2 en=INDEFINITE time=hour frem=ahead .
      clauses: 2=O
    story.5:
      say: S du=you | V er=be | X måske=perhaps>may | Xb ikke=not | T altid=always | C punktlig=punctual , | Xc kære=dear Mia=mia , | L2 men=but | S2 du=you | V2 har=AUXILIARY | T2 altid=always | V2b været=be+PARTICIPLE | C2 ventetiden=wait-noun+DEFINITE værd=worth .
      clauses: 2=main
  questions:
    - Hvad fejrede Mia? | Ti år i byen. | Sin fødselsdag. | Sin nye tegnestue.
    - Hvorfor kom hun først? | Leo havde stillet hendes ur frem. | Hun havde taget en taxa. | De andre var faret vild.
