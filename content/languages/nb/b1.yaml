people-and-things:
  title: Mennesker og ting
  patterns:
    one-who-does:
      name: Beskrive noen eller noe ut fra hva de gjør
      shape:
        - S V O som V …
        - S som V … , V C
      notes: relative-with(som) word-never-changes(som) relative-after-noun
    thing-acted-on:
      name: Beskrive noe ut fra hva som gjøres med det
      shape:
        - S V O som S V
        - S V O S V
      notes: relative-with(som) relative-after-noun
      forms:
        - paien som Tom bakte → paien Tom bakte
  sentences:
    one-who-does.1:
      say: S jeg=i | V kjenner=know-person | O en=INDEFINITE mekaniker=mechanic | S2 som=RELATIVE@relative-with(som) | V2 reparerer=repair | O2 gamle=old+PLURAL motorsykler=motorcycle+PLURAL .
      clauses: 2=in-O
      not: som reparerer > hvem reparerer @word-for-this-sense(som,hvem) / reparerer @word-needed(som) / som reparere @form-needed(PRESENT)
    one-who-does.2:
      say: S kvinnen=woman+DEFINITE | S2 som=RELATIVE@relative-with(som) | V2 bor=live | P2 ovenpå=upstairs , | V er=be | C arkitekt=architect .
      clauses: 2=in-S
      also: kvinnen ovenpå er arkitekt.
      not: som bor ovenpå > hvem bor ovenpå @word-for-this-sense(som,hvem) / som ovenpå bor @place-after-verb / bor ovenpå @word-needed(som)
    one-who-does.3:
      say: V er=be | S dette=this | C fergen=ferry+DEFINITE | S2 som=RELATIVE@relative-with(som) | V2 går=go:gå | P2 til=to øya=island+DEFINITE ?
      clauses: 2=in-C
      also: er dette fergen til øya?
      not: som går > at går @word-for-this-sense(som,at) / hva går @relative-with(som) / går som @relative-word-first
    one-who-does.4:
      say: S vi=we | V trenger=need | O frivillige=volunteer+PLURAL | S2 som=RELATIVE@word-never-changes(som) | V2 snakker=speak | O2 to=two språk=language+PLURAL | M2 flytende=fluently .
      clauses: 2=in-O
      also: S V O S2 M2 V2 O2
    one-who-does.5:
      say: S naboene=neighbor+PLURAL+DEFINITE [ mine=my ] | V har=have | O [ en=INDEFINITE ] valp=puppy | S2 som=RELATIVE@relative-with(som) | V2 bjeffer=bark | T2 hele=whole>all natten=night+DEFINITE .
      clauses: 2=in-O
    thing-acted-on.1:
      say: S paien=pie+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 Tom=tom | V2 bakte=bake+PAST , | V er=be | C deilig=delicious .
      clauses: 2=in-S
      not: som Tom bakte > at Tom bakte @word-for-this-sense(som,at) / hva Tom bakte @relative-with(som) / Tom som bakte @relative-word-first
    thing-acted-on.2:
      say: S jeg=i | V kan=can | X ikke=not | Vb åpne=open | O dokumentet=document+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 du=you | V2 sendte=send+PAST .
      clauses: 2=in-O
      also: O O2 S2 V2 , V S X Vb
      not: som du sendte > som sendte du @subject-before-verb / at du sendte @word-for-this-sense(som,at) / som du sendte den @word-not-needed(den)
    thing-acted-on.3:
      say: S Sara=sara | V har=have>wear | Vb på=on [ seg=REFLEXIVE ] | O halskjedet=necklace+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 Omar=omar | V2 ga=give+PAST | R2 henne=she+OBJECT .
      clauses: 2=in-O
      also:
        - S V O O2 S2 V2 R2 , Vb
        - O O2 S2 V2 R2 , V S Vb
    thing-acted-on.4:
      say: S regnskapsføreren=accountant+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 vi=we | V2 ansatte=hire+PAST , | V er=be | C veldig=very pålitelig=reliable .
      clauses: 2=in-S
      not: som vi ansatte > hvem vi ansatte @word-for-this-sense(som,hvem) / som vi ansatte ham @word-not-needed(ham) / som ansatte vi @subject-before-verb
    thing-acted-on.5:
      say: P hvor=where | V er=be | S suvenirene=souvenir+PLURAL+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 du=you | V2 kjøpte=buy+PAST ?
      clauses: 2=in-S
      not: som du kjøpte > som kjøpte du @subject-before-verb / som du kjøpte dem @word-not-needed(dem) / hva du kjøpte @relative-with(som)
    story.1:
      say: S Mia=mia | V finner=find | X ikke=not | O hanskene=glove+PLURAL+DEFINITE | O2 som=RELATIVE | S2 hun=she | V2 strikket=knit+PAST | T2 forrige=last-previous vinter=winter .
      clauses: 2=in-O
    story.2:
      say: S hun=she | V spør=ask | O herr_Silva=mr-silva , | Ob@aside-after-phrase naboen=neighbor+DEFINITE | S2 som=RELATIVE | V2 legger_merke_til=notice:legge_merke_til | O2 alt=everything .
      clauses: 2=in-Ob
    story.3:
      say: S jeg=i | V kjenner=know-person | O en=INDEFINITE tyv=thief | S2 som=RELATIVE | V2 stjeler=steal | O2 myke=soft , varme=warm ting=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P i=in kjelleren=basement+DEFINITE hans=his | V ligger=lie>PROGRESSIVE | S tre=three bitte_små=tiny+PLURAL kattunger=kitten+PLURAL | Vb og=and sover=sleep | Pb på=on hanskene=glove+PLURAL+DEFINITE .
    story.5:
      say: S Mia=mia | V tilgir=forgive | O moren=mother+DEFINITE deres=their | L2 og=and | V2 tar_med=bring | O2 et=INDEFINITE skjerf=scarf | R2 til=to henne=she+OBJECT | X2 i_tillegg=also:i_tillegg .
      clauses: 2=main
  questions:
    - Hvor er hanskene? | I en kjeller. | I en hage. | Under en seng.
    - Hva tar Mia med til kattemoren? | Et skjerf. | Litt melk. | En pute.

arrangements:
  title: Avtaler
  patterns:
    real-condition:
      name: Si hva som skjer på en betingelse
      shape:
        - hvis S V … , V S O
        - S V O hvis S ikke V
      notes: condition-with(hvis) verb-first-after-clause negation-before-verb-in-subclause
    exception-or-requirement:
      name: Nevne det ene unntaket eller kravet
      shape:
        - S V … med mindre S V …
        - S V … så lenge S V …
      notes: unless-with(med_mindre) as-long-as-with(så_lenge)
  sentences:
    real-condition.1:
      say: L2 hvis=if@condition-with(hvis) | S2 det=PLACEHOLDER | V2 regner=rain-verb | T2 i_morgen=tomorrow , | V avlyser=cancel@present-for-future | S vi=we | O pikniken=picnic+DEFINITE .
      also:
        - S V O L2 S2 V2 T2
        - V2 S2 T2 , V S O ~L2
        - vi avlyser pikniken i morgen hvis det regner.
        - hvis det regner, avlyser vi pikniken i morgen.
        - O V S L2 S2 V2 T2
        - i morgen avlyser vi pikniken hvis det regner.
      not: avlyser vi > vi avlyser @verb-first-after-clause / avlyste vi @tense-matches-time / avlyse vi @form-needed(PRESENT)
    real-condition.2:
      say: L2 hvis=if@condition-with(hvis) | S2 du=you | V2 melder=register | O2 deg=REFLEXIVE@reflexive-verb(deg) | V2b på=register+PART | T2 i_dag=today , | V får=get | S du=you | O rabatt=discount .
      also:
        - (S V O / O V S) L2 S2 V2 O2 V2b T2
        - V2 S2 O2 V2b T2 , V S O ~L2
      not: får du > du får @verb-first-after-clause / fikk du @tense-matches-time / få du @form-needed(PRESENT)
    real-condition.3:
      say: V ring=call+IMPERATIVE | O [ meg=i+OBJECT ] | T straks=immediately | L2 hvis=if@condition-with(hvis) | S2 smertene=pain+PLURAL+DEFINITE | V2 blir=become | C2 verre=bad+COMPARATIVE .
      also:
        - L2 S2 V2 C2 , V O T
        - V2 S2 C2 , V O T ~L2
    real-condition.4:
      say: L2 hvis=if@condition-with(hvis) | S2 Leo=leo | V2 får=get | O2 visum=visa , | V flyr=fly | S han=he | P til=to India=india .
      also:
        - V2 S2 O2 , V S P ~L2
        - Leo flyr til India hvis han får visum.
        - hvis han får visum, flyr Leo til India.
        - får han visum, flyr Leo til India.
      not: hvis Leo får > hvis får Leo @subject-before-verb / hvis Leo få @form-needed(PRESENT) / Leo hvis får @linker-first
    real-condition.5:
      say: V kan=can | S jeg=i | Vb få=get | O pengene=money+DEFINITE>refund | M tilbake=back | L2 hvis=if@condition-with(hvis) | S2 sandalene=sandal+PLURAL+DEFINITE | X2 ikke=not | V2 passer=fit ?
      also:
        - V S Vb (O M) L2 (S2 X2) V2
        - L2 (S2 X2) V2 , V S Vb (O M)
      not: sandalene ikke passer > sandalene passer ikke @negation-before-verb-in-subclause / passer sandalene ikke @subject-before-verb / sandalene ikke passe @form-needed(PRESENT)
    exception-or-requirement.1:
      say: S jeg=i | V ringer=call | O [ deg=you+OBJECT ] | X ikke=not | L2 med_mindre=unless@unless-with(med_mindre) | S2 det=it | V2 haster=be:haste+urgent .
      also:
        - S V X O L2 S2 V2
        - L2 S2 V2 , V S O X
        - L2 S2 V2 , V S X O
      not: med_mindre det haster > med_mindre haster det @subject-before-verb / med_mindre haster @word-needed(det) / mindre det haster @fixed-expression(med_mindre)
    exception-or-requirement.2:
      say: S du=you | V kan=can>may-allowed | Vb låne=borrow | O varebilen=van+DEFINITE min=my | L2 så_lenge=as-long-as@as-long-as-with(så_lenge) | S2 du=you | V2 kjører=drive | M2 forsiktig=carefully .
      also:
        - L2 S2 V2 M2 , V S Vb O
        - O V S Vb L2 S2 V2 M2
      not: så_lenge du kjører > så_lenge kjører du @subject-before-verb / så_lang du kjører / som_lenge du kjører @fixed-expression(så_lenge)
    exception-or-requirement.3:
      say: S vi=we | V får=get | X ikke=not | O bord=table | L2 med_mindre=unless@unless-with(med_mindre) | S2 vi=we | V2 har=have | O2 [ en=INDEFINITE ] reservasjon=reservation .
      also:
        - L2 S2 V2 O2 , V S X O
        - O V S X L2 S2 V2 O2
    exception-or-requirement.4:
      say: S [ et=INDEFINITE ] hvilket_som_helst=any:hvilken_som_helst+NEUTER vandrerhjem=hostel | V er=be | C greit=fine-acceptable+NEUTER | L2 så_lenge=as-long-as@as-long-as-with(så_lenge) | S2 det=it | V2 er=be | C2 rent=clean+NEUTER .
      also: L2 S2 V2 C2 , V S C
      not: det er rent > er det rent @subject-before-verb / det rent er @complement-after-verb / er rent @word-needed(det)
    exception-or-requirement.5:
      say: S orkesteret=orchestra+DEFINITE | V spiller=play-music | P utendørs=outdoors | L2 med_mindre=unless@unless-with(med_mindre) | S2 det=PLACEHOLDER | V2 blir=become>exist | C2 storm=storm .
      also: L2 S2 V2 C2 , V S P
    story.1:
      say: L2 hvis=if | S2 du=you | V2 sitter_barnevakt=babysit | T2 på=on lørdag=saturday , | V skal=FUTURE | S jeg=i | Vb lage=make>cook | O middag=dinner | R til=to deg=you+OBJECT .
    story.2:
      say: S Nina=nina | V nøler=hesitate | L2 fordi=because | S2 hun=she | T2 fortsatt=still | V2 husker=remember | O2 den=DEFINITE fryktelige=horrible kålsuppen=cabbage+soup+DEFINITE hans=his .
    story.3:
      say: S Sara=sara og=and jeg=i | V går_glipp_av=miss-event | O jazzkonserten=jazz+concert+DEFINITE | L2 med_mindre=unless | S2 du=you | V2 hjelper=help | O2 oss=we+OBJECT .
    story.4:
      say: S jeg=i | V kommer=come | L2 så_lenge=as-long-as | S2 du=you | V2 lover=promise | V2b å=INFINITIVE ikke=not lage_mat=cook !
    story.5:
      say: T på=on lørdag=saturday | V bestiller=order | S Omar=omar | O pizza=pizza , | L2 og=and | S2 datteren=daughter+DEFINITE hans=his | V2 takker=thank | O2 Nina=nina | M2 hjertelig=warmly .
      clauses: 2=main
  questions:
    - Hvor vil Omar og Sara gå? | På konsert. | I bryllup. | På restaurant.
    - Hva må Omar love? | Å ikke lage mat. | Å ikke komme for sent. | Å ikke synge.

what-happened:
  title: Det som skjedde
  patterns:
    background-and-event:
      name: Si hva som pågikk da noe skjedde
      shape:
        - S holdt på å Vb O da S V
        - mens S V , V S …
      notes: background-and-event(holdt_på_å,da) when-with(mens) verb-first-after-clause
    before-after-doing:
      name: Si hva som skjer før eller etter noe annet
      shape:
        - S V O før S V …
        - etter at S V … , V S O
        - etter å ha Vb O , V S …
      notes: before-with(før) after-with(etter_at) after-with(etter_å_ha)
  sentences:
    background-and-event.1:
      say: S jeg=i | V holdt=hold+PAST>PROGRESSIVE@progressive-with(holdt_på_å) | Vb på=on å=INFINITIVE stryke=iron-verb | O en=INDEFINITE skjorte=shirt | L2 da=when-link:da@background-and-event(holdt_på_å,da) | S2 telefonen=phone+DEFINITE | V2 ringte=ring-verb+PAST .
      also:
        - L2 S2 V2 , V S Vb O
        - telefonen ringte da jeg holdt på å stryke en skjorte.
        - da jeg holdt på å stryke en skjorte, ringte telefonen.
      not: holdt på å stryke > holdt å stryke @word-needed(på) / holder på å stryke @tense-matches-time / holdt på å strøket @verb-form-after(å,INFINITIVE)
    background-and-event.2:
      say: S Nina=nina | V skadet=hurt-injure+PAST | O håndleddet=wrist+DEFINITE | L2 mens=while@when-with(mens) | S2 hun=she | V2 spilte=play+PAST | O2 tennis=tennis .
      also:
        - L2 S2 V2 O2 , V S O
        - mens Nina spilte tennis, skadet hun håndleddet.
      not: mens hun spilte > under hun spilte @word-for-this-sense(mens,under) / mens spilte hun @subject-before-verb / mens hun var spilte @word-not-needed(var)
    background-and-event.3:
      say: S vi=we | V var=be+PAST | C på=on vei=way-route>cross | P over=across broen=bridge+DEFINITE | L2 da=when-link:da@background-and-event(var_på_vei,da) | S2 motoren=engine+DEFINITE | V2 stoppet=stop+PAST .
      also:
        - L2 S2 V2 , V S C P
        - motoren stoppet da vi var på vei over broen.
        - da vi var på vei over broen, stoppet motoren.
    background-and-event.4:
      say: L2 mens=while@when-with(mens) | S2 alle=everyone | V2 sov=sleep+PAST , | V kom=come+PAST>enter | S en=INDEFINITE innbruddstyv=burglar | P inn_i=into huset=house+DEFINITE .
      also: S V P L2 S2 V2
      not: sov , kom en innbruddstyv > sov , en innbruddstyv kom @verb-first-after-clause / sover , kom en innbruddstyv @tense-matches-time / var sov , kom en innbruddstyv @word-not-needed(var)
    background-and-event.5:
      say: O hva=what | V holdt=hold+PAST>do@progressive-with(holdt_på_med) | S du=you | Vb på=on>PROGRESSIVE med=with | L2 da=when-link:da | S2 du=you | V2 hørte=hear+PAST | O2 eksplosjonen=explosion+DEFINITE ?
      also: L2 S2 V2 O2 , O V S Vb
    before-after-doing.1:
      say: V vask=wash+IMPERATIVE | O hendene=hand+PLURAL+DEFINITE | L2 før=before@before-with(før) | S2 du=you | V2 rører=touch | O2 såret=wound+DEFINITE .
      also: L2 S2 V2 O2 , V O
      not: før du rører > foran du rører @word-for-this-sense(før,foran) / før rører du @subject-before-verb / før rører @word-needed(du)
    before-after-doing.2:
      say: L2 etter=after@after-with(etter_å_ha) | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b pakket=unpack+PARTICIPLE ut=out>unpack | O2 [ av=of ] kofferten=suitcase+DEFINITE | V tok=take+PAST | S Mia=mia | O en=INDEFINITE liten=small>short lur=nap .
      also:
        - S V O L2 V2 V2b O2
        - etter å ha pakket kofferten ut tok Mia en liten lur.
        - Mia tok en liten lur etter å ha pakket kofferten ut.
      not: å ha pakket > å pakket @word-needed(ha) / at ha pakket @word-for-this-sense(å,at) / å ha pakker @verb-form-after(ha,PARTICIPLE)
    before-after-doing.3:
      say: S jeg=i | V sjekker=check | T alltid=always | O værmeldingen=forecast+DEFINITE | L2 før=before@before-with(før) | S2 jeg=i | V2 drar=go | V2b [ ut=out ] og=and fisker=fish-verb .
      also:
        - L2 S2 V2 V2b , V S T O
        - O V S T L2 S2 V2 V2b
    before-after-doing.4:
      say: V tilsett=add:tilsette+IMPERATIVE | O de=DEFINITE+PLURAL andre=other+PLURAL ingrediensene=ingredient+PLURAL+DEFINITE | L2 etter=after@after-with(etter_at) [ at=that-clause ] | S2 smøret=butter+DEFINITE | V2 har=PERFECT | V2b smeltet=melt+PARTICIPLE .
      also: L2 S2 V2 V2b , V O
      not: etter at smøret har > etterpå smøret har @word-for-this-sense(etter_at,etterpå) / etter å smøret har @word-for-this-sense(at,å) / etter at har smøret @subject-before-verb
    before-after-doing.5:
      say: S de=they | V diskuterte=discuss+PAST | O avtalen=agreement+DEFINITE | L2 før=before@before-with(før) | S2 de=they | V2 signerte=sign+PAST | O2 [ den=it:den ] .
      also:
        - L2 S2 V2 O2 , V S O
        - før de signerte avtalen, diskuterte de den.
      not: før de signerte > før signerte @word-needed(de) / før signerte de @subject-before-verb / før de signere @form-needed(PAST)
    story.1:
      say: S Leo=leo | V sto=stand+PAST>PROGRESSIVE | Vb og=and ventet=wait+PAST | P på=on>at flyplassen=airport+DEFINITE | M sammen=together med=with Mia=mia | L2 da=when-link:da | S2 han=he | V2 oppdaget=discover+PAST>notice | O2 et=INDEFINITE problem=problem .
    story.2:
      say: L2 før=before | S2 jeg=i | V2 dro=leave+PAST | P2 hjemmefra=from+home , | V la=put+PAST | S jeg=i | O passet=passport+DEFINITE | P på=on>in et=INDEFINITE trygt=safe sted=place , | L3 men=but | P3@fragment-alone hvor=where ?
      clauses: 3=main
    story.3:
      say: L2 etter=after | V2@infinitive-first å=INFINITIVE ha=PERFECT | V2b gjennomsøkt=search-through+PARTICIPLE | O2 all=all bagasjen=luggage+DEFINITE hans=his | V sukket=sigh+PAST | S Mia=mia | L3 og=and | V3 satte_seg=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V holdt=hold+PAST>PROGRESSIVE | Vb på=on å=INFINITIVE ringe=call | O etter=after taxi=taxi | L2 da=when-link:da | S2 hun=she | M2 plutselig=suddenly | V2 fniste=giggle+PAST .
    story.5:
      say: O hva=what | V holder=hold | S du=you | P i=in den=DEFINITE andre=other hånden=hand+DEFINITE ?
  questions:
    - Hvor var passet? | I hånden til Leo. | I bagasjen til Leo. | Hjemme hos Leo.
    - Hva holdt Leo på med da Mia fniste? | Han ringte etter taxi. | Han kjøpte billett. | Han åpnet en koffert.

goals:
  title: Mål
  patterns:
    own-purpose:
      name: Si hva hensikten er
      shape:
        - S V O for å V …
        - for å V … V S O
      notes: purpose-with(for_å) verb-form-after(å,INFINITIVE)
    purpose-for-others:
      name: Gjøre noe for andres skyld
      shape:
        - S V O slik at S kan Vb
        - S V O så S ikke V
        - S V O for at S skal Vb
      notes: purpose-for-other-with(slik_at) purpose-for-other-with(for_at) negation-before-verb-in-subclause
  sentences:
    own-purpose.1:
      say: S Tom=tom | V sparer=save-money | O [ penger=money ] | L2 for=for>so-that@purpose-with(for_å) | V2@infinitive-first å=INFINITIVE åpne=open | O2 [ en=INDEFINITE ] restaurant=restaurant .
      also: L2 V2 O2 V S O
      not: for å åpne > for åpne @word-needed(å) / for at åpne @word-for-this-sense(for_å,for_at) / å åpne @word-needed(for)
    own-purpose.2:
      say: S jeg=i | V gjør=do | O yoga=yoga | L2 for=for>so-that@purpose-with(for_å) | V2@infinitive-first å=INFINITIVE redusere=reduce | O2 stress=stress .
      also: (L2 V2 O2 V S O / O V S L2 V2 O2)
      not: for å redusere > til å redusere @purpose-with(for_å) / for å reduserer @verb-form-after(å,INFINITIVE) / å redusere @word-needed(for)
    own-purpose.3:
      say: S Nina=nina | V studerer=study | M hardt=hard-adv | L2 for=for>so-that@purpose-with(for_å) | V2@infinitive-first å=INFINITIVE få=get | O2 [ et=INDEFINITE ] stipend=scholarship .
      also: L2 V2 O2 V S M
    own-purpose.4:
      say: S vi=we | V gikk=walk+PAST>climb | P opp=up [ på=on ] åsen=hill+DEFINITE | L2 for=for>so-that@purpose-with(for_å) | V2@infinitive-first å=INFINITIVE se=see>watch | O2 soloppgangen=sunrise+DEFINITE .
      also:
        - L2 V2 O2 V S P
        - vi gikk opp åsen for å se på soloppgangen.
        - for å se på soloppgangen gikk vi opp åsen.
      not: for å se > for å så @verb-form-after(å,INFINITIVE) / for se @word-needed(å) / å for se @word-before-word(for,å)
    own-purpose.5:
      say: V trykk=press+IMPERATIVE | O [ på=on ] den=DEFINITE grønne=green knappen=button+DEFINITE | L2 for=for>so-that@purpose-with(for_å) | V2@infinitive-first å=INFINITIVE bekrefte=confirm | O2 betalingen=payment+DEFINITE .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V snakk=speak+IMPERATIVE | M sakte=slowly , | L2 slik=thus>so-that@purpose-for-other-with(slik_at) at=that-clause>so-that | S2 jeg=i | V2 kan=can | V2b oversette=translate | O2 alt=everything .
      not: at jeg kan > at kan jeg @subject-before-verb / å jeg kan @word-for-this-sense(at,å) / at meg kan @subject-case(SUBJECT)
    purpose-for-others.2:
      say: S Omar=omar | V trakk=pull+PAST>close | Vb for=close:trekke_for+PART@split-verb(trekke_for) | O gardinene=curtain+PLURAL+DEFINITE , | L2 slik=thus>so-that@purpose-for-other-with(slik_at) at=that-clause>so-that | S2 Sara=sara | V2 kunne=can+PAST | V2b sove=sleep .
      also: S V O Vb , L2 S2 V2 V2b
    purpose-for-others.3:
      say: S jeg=i | V skal=FUTURE | Vb holde=hold | O stigen=ladder+DEFINITE , | L2 så=so-that:så@purpose-for-other-with(så) | S2 du=you | X2 ikke=not | V2 faller=fall .
      also: S V Vb O , L2 X2 S2 V2
      not: du ikke faller > deg ikke faller @subject-case(SUBJECT) / du ikke falle @form-needed(PRESENT) / ikke faller @word-needed(du)
    purpose-for-others.4:
      say: S vi=we | V hvisker=whisper | L2 for=for>so-that@purpose-for-other-with(for_at) at=that-clause>so-that | S2 barna=child+PLURAL+DEFINITE | X2 ikke=not | V2 skal=FUTURE | V2b høre=hear | O2 [ oss=we+OBJECT ] .
      also:
        - S V L2 X2 S2 V2 V2b O2
        - L2 (S2 X2) V2 V2b O2 , V S
      not: at barna ikke skal > å barna ikke skal @word-for-this-sense(for_at,for_å) / at barna skal ikke @negation-before-verb-in-subclause / at skal barna ikke @subject-before-verb
    purpose-for-others.5:
      say: S hun=she | V tegnet=draw+PAST | O et=INDEFINITE diagram=diagram | L2 for=for>so-that@purpose-for-other-with(for_at) at=that-clause>so-that | S2 alle=everyone | V2 skulle=FUTURE+PAST | V2b kunne=can forstå=understand .
      also:
        - L2 S2 V2 V2b , V S O
        - hun tegnet et diagram for at alle kunne forstå.
        - hun tegnet et diagram for at alle skulle forstå.
        - for at alle skulle forstå, tegnet hun et diagram.
    story.1:
      say: S Tom=tom | V selger=sell | O varebilen=van+DEFINITE sin=his:sin | L2 for=for>so-that | V2@infinitive-first å=INFINITIVE kjøpe=buy | O2 utstyr=equipment | M2 til=to>for den=DEFINITE nye=new restauranten=restaurant+DEFINITE .
    story.2:
      say: T den=DEFINITE første=first kvelden=evening+DEFINITE | V er=be>exist | S det=PLACEHOLDER | X ikke=not>none | Sb@existing-thing-after-verb strøm=electricity | P i=in nabolaget=neighborhood+DEFINITE .
    story.3:
      say: S herr_Silva=mr-silva | V kommer_med=bring:komme_med | O stearinlys=candle+PLURAL , | L2 slik_at=so-that | S2 Tom=tom | V2 kan=can | V2b lage_mat=cook .
    story.4:
      say: S det=DEFINITE eneste=only-adj opplyste=bright:opplyst vinduet=window+DEFINITE i=in>on gaten=street+DEFINITE | V tiltrekker_seg=attract | T snart=soon | O en=INDEFINITE nysgjerrig=curious folkemengde=crowd .
    story.5:
      say: T neste=next kveld=evening | V slår=turn-off | S Tom=tom | Vb av=turn-off+PART | O lyset=light-lamp+DEFINITE | X selv=self .
  questions:
    - Hva selger Tom? | Varebilen sin. | Komfyren sin. | Leiligheten sin.
    - Hva får folk til å komme til restauranten? | Lyset i vinduet. | Lukten av mat. | De lave prisene.

passing-it-on:
  title: Å fortelle videre
  patterns:
    reporting-statements:
      name: Gjengi hva noen har sagt
      shape:
        - S sa at S V C
        - S sa at S ikke V C
      notes: that-clause-with(at) reported-tense-shifts
      forms:
        - jeg er trøtt → hun sa at hun var trøtt
        - vil → ville
    question-inside:
      name: Sette et spørsmål inn i en setning
      shape:
        - vet du hvor S V ?
        - S spurte om S V C
      notes: indirect-question-order indirect-question-with(om)
      forms:
        - hvor er apoteket? → vet du hvor apoteket er?
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V sa=say+PAST | L2 [ at=that-clause ] | S2 hun=she | V2 var=be+PAST@reported-tense-shifts | C2 utslitt=exhausted .
      clauses: 2=O
      also: S2 V2 C2 , V S ~L2
      not: at hun var > som hun var @word-for-this-sense(at,som) / at var hun @subject-before-verb / at hun være @form-needed(PAST)
    reporting-statements.2:
      say: S utleieren=landlord+DEFINITE | V fortalte=tell+PAST | R [ meg=i+OBJECT ] | L2 [ at=that-clause ] | S2 strøm=electricity | V2 var=be+PAST@reported-tense-shifts | C2 inkludert=include+PARTICIPLE | P2 i=in husleien=rent-noun+DEFINITE .
      clauses: 2=O
      also:
        - utleieren fortalte meg at husleien var inkludert strøm.
        - S2 V2 C2 P2 , V S R ~L2
    reporting-statements.3:
      say: S Nina=nina | V sier=say | L2 [ at=that-clause@that-clause-with(at) ] | S2 hun=she | V2 er=be | C2 allergisk=allergic | M2 mot=against>to peanøtter=peanut+PLURAL .
      clauses: 2=O
      also: S2 V2 C2 M2 , V S ~L2
      not: sier at hun er > snakker at hun er @word-for-this-sense(sier,snakker) / sier at er @word-needed(hun) / sier at er hun @subject-before-verb
    reporting-statements.4:
      say: S du=you | V sa=say+PAST>tell | X [ jo=EMPHASIS ] | L2 [ at=that-clause ] | S2 sausen=sauce+DEFINITE | X2 ikke=not | V2 var=be+PAST@reported-tense-shifts | C2 sterk=spicy !
      clauses: 2=O
      also:
        - S V X L2 (X2 S2 V2 / S2 V2 X2) C2
        - S2 V2 X2 C2 , V S X ~L2
    reporting-statements.5:
      say: S flyselskapet=airline+DEFINITE | V meldte=announce:melde+PAST | L2 [ at=that-clause ] | S2 flyet=plane+DEFINITE>flight | V2 ville=FUTURE+PAST@reported-tense-shifts | V2b bli=become>be | C2 forsinket=late .
      clauses: 2=O
      also: S2 V2 V2b C2 , V S ~L2
      not: flyet ville bli > ville flyet bli @subject-before-verb / flyet ville å bli @word-not-needed(å) / flyet bli ville @second-verb-follows
    question-inside.1:
      say: V vet=know | S du=you | P2@opener-first(hvor) hvor=where@indirect-question-order | S2 nærmeste=near-adj+SUPERLATIVE apotek=pharmacy | V2 er=be ?
      clauses: 2=O
      not: hvor nærmeste apotek er > hvor er nærmeste apotek @indirect-question-order / der nærmeste apotek er @word-for-this-sense(hvor,der) / at hvor nærmeste apotek er @word-not-needed(at)
    question-inside.2:
      say: S Mia=mia | V spurte=ask+PAST | L2 om=whether@indirect-question-with(om) | S2 leveringen=delivery+DEFINITE | V2 var=be+PAST | C2 gratis=free-of-charge .
      clauses: 2=O
      not: om leveringen var > hvis leveringen var @word-for-this-sense(om,hvis) / om var leveringen @indirect-question-order / at leveringen var @indirect-question-with(om)
    question-inside.3:
      say: S jeg=i | V husker=remember | X ikke=not | M2@opener-first(hvor_mye) hvor_mye=how-much@indirect-question-order | S2 forsikringen=insurance+DEFINITE | V2 koster=cost .
      clauses: 2=O
      also: M2 S2 V2 , V S X
      not: hvor_mye forsikringen koster > hvor_mye koster forsikringen @indirect-question-order / hvor_mange forsikringen koster @word-for-this-sense(hvor_mye,hvor_mange) / at hvor_mye forsikringen koster @word-not-needed(at)
    question-inside.4:
      say: S professoren=professor+DEFINITE | V forklarte=explain+PAST | M2@opener-first(hvorfor) hvorfor=why@indirect-question-order | S2 forsøket=experiment+DEFINITE | V2 mislyktes=fail+PAST .
      clauses: 2=O
      also: M2 S2 V2 , V S
    question-inside.5:
      say: V kunne=can+PAST | S du=you | Vb sjekke=check | L2 om=whether@indirect-question-with(om) | S2 pakken=package+DEFINITE [ min=my ] | V2 har=PERFECT | V2b kommet=come+PARTICIPLE>arrive ?
      clauses: 2=O
      not: om pakken min har > om har pakken min @indirect-question-order / har pakken min @word-needed(om) / enten pakken min har @word-for-this-sense(om,enten)
    story.1:
      say: S Leo=leo | V forteller=tell | R Tom=tom | L2 at=that-clause | S2 en=INDEFINITE berømt=famous matkritiker=food+critic | V2 kommer=come | T2 i_kveld=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V vet=know | X ikke=not | C2@opener-first(hvem) hvem=who | S2 kritikeren=critic+DEFINITE | V2 er=be , | L3 så=so | S3 alle=all>every gjestene=guest+PLURAL+DEFINITE | V3 får=get | O3 gratis=free-of-charge dessert=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T ved=at midnatt=midnight | V ringer=call | S Leo=leo | L2 og=and | V2 spør=ask | L3 om=whether | S3 kvelden=evening+DEFINITE | V3 gikk=go:gå+PAST | M3 bra=well:bra .
      clauses: 2=main 3=O2
    story.4:
      say: S alle=everyone | V var=be+PAST | C storfornøyde=delighted:storfornøyd+PLURAL , | L2 men=but | S2 hvilken=which gjest=guest | V2 var=be+PAST | C2 kritikeren=critic+DEFINITE ?
      clauses: 2=main
    story.5:
      say: X beklager=sorry , | S jeg=i | V forvekslet=confuse-mix-up+PAST | O datoene=date+PLURAL+DEFINITE , | L2 og=and | S2 kritikeren=critic+DEFINITE | V2 kommer=come | T2 i_morgen=tomorrow .
      clauses: 2=main
  questions:
    - Hva gir Tom alle gjestene? | Dessert. | Kaffe. | Rabatt.
    - Hvorfor ber Leo om unnskyldning? | Han tok feil av dagen. | Han glemte å betale. | Han vekket Tom.

at-work:
  title: På jobben
  patterns:
    asking-someone-to:
      name: Be noen om å gjøre noe
      shape:
        - S ber O om å V …
        - S vil at S skal Vb …
      notes: ask-someone-with(om_å) word-for-this-sense(be,spørre)
      forms:
        - å be → ber → ba → har bedt
    how-long-since:
      name: Si hvor lenge og siden når
      shape:
        - S har Vb P i seks år
        - S har Vb O siden …
      notes: perfect-for-continuing duration-with(i) since-with(siden)
  sentences:
    asking-someone-to.1:
      say: S fru_Novak=ms-novak | V ba=ask-request+PAST | O Mia=mia | L2 [ om=about@ask-someone-with(om_å) | V2@infinitive-first å=INFINITIVE ] forberede=prepare | O2 en=INDEFINITE presentasjon=presentation .
      clauses: 2=Ob
      not: om å forberede > om forberede @word-needed(å) / om at forberede @word-for-this-sense(å,at) / om å forberedte @verb-form-after(å,INFINITIVE)
    asking-someone-to.2:
      say: S sjefen=boss+DEFINITE [ min=my ] | V ba=tell-instruct+PAST | O meg=i+OBJECT | L2 [ om=about@ask-someone-with(om_å) | V2@infinitive-first å=INFINITIVE ] oppdatere=update | O2 nettsiden=website+DEFINITE .
      clauses: 2=Ob
      not: ba meg > ba jeg @object-case(OBJECT) / ba til meg @verb-takes-direct-object(be) / sa meg @word-for-this-sense(ba,sa)
    asking-someone-to.3:
      say: V vil=want | S du=you | L2 [ at=that-clause@ask-someone-with(at_…_skal) ] | S2 jeg=i | V2 skal=FUTURE | V2b delta=attend | P2 på=on møtet=meeting+DEFINITE ?
      clauses: 2=O
      also: vil du at jeg skal på møtet?
      not: at jeg skal > meg å @ask-someone-with(at_…_skal) / at skal jeg @subject-before-verb / at meg skal @subject-case(SUBJECT)
    asking-someone-to.4:
      say: S Omar=omar | V ba=tell-instruct+PAST | O elevene=student:en_elev+PLURAL+DEFINITE [ sine=his:sin ] | L2 [ om=about@ask-someone-with(om_å) | V2@infinitive-first å=INFINITIVE ] ikke=not avbryte=interrupt | O2 [ ham=he+OBJECT ] .
      clauses: 2=Ob
      also: Omar ba elevene sine om ikke å avbryte ham.
    asking-someone-to.5:
      say: X [ vennligst=please:vennligst ] | V be=ask-request+IMPERATIVE | O dem=they+OBJECT | L2 [ om=about@ask-someone-with(om_å) | V2@infinitive-first å=INFINITIVE ] levere=deliver | O2 varene=goods+DEFINITE | T2 [ på=on ] mandag=monday .
      clauses: 2=Ob
      also: V O X L2 V2 O2 T2
    how-long-since.1:
      say: S Sara=sara | V har=PERFECT@perfect-for-continuing | Vb jobbet=work+PARTICIPLE | P på=on>at denne=this klinikken=clinic+DEFINITE | T i=for-duration@duration-with(i) seks=six år=year+PLURAL .
      also:
        - (S V Vb T P / T V S Vb P / P V S Vb T)
        - Sara har i seks år jobbet på denne klinikken.
        - Sara har jobbet på denne klinikken seks år.
        - Sara har jobbet seks år på denne klinikken.
        - seks år har Sara jobbet på denne klinikken.
        - på denne klinikken har Sara jobbet seks år.
      not: i seks år > for seks år @word-for-this-sense(i,for) / siden seks år @word-for-this-sense(i,siden) / om seks år @duration-with(i)
    how-long-since.2:
      say: T hvor_lenge=how-long | V har=PERFECT@perfect-for-continuing | S du=you | Vb vært=be+PARTICIPLE | C journalist=journalist ?
      not: har du vært > du har vært @verb-after-question-word / er du vært @auxiliary-choice(være,har) / har du være @verb-form-after(har,PARTICIPLE)
    how-long-since.3:
      say: S vi=we | V har=PERFECT | Vb ventet=wait+PARTICIPLE | O på=on>for@verb-takes-preposition(vente,på) beslutningen=decision+DEFINITE din=your | T siden=since@since-with(siden) tirsdag=tuesday .
      also:
        - (T V S Vb O / S V Vb T O)
        - S V T Vb O
      not: har ventet > venter @perfect-for-continuing / har vente @verb-form-after(har,PARTICIPLE) / har vært ventet @word-not-needed(vært)
    how-long-since.4:
      say: S han=he | V har=PERFECT | Vb vært=be+PARTICIPLE | C arbeidsledig=unemployed | L2 siden=since@since-with(siden) | S2 fabrikken=factory+DEFINITE | V2 stengte=close:stenge+PAST .
      also: L2 S2 V2 , V S Vb C
    how-long-since.5:
      say: S jeg=i | V har=PERFECT | Vb analysert=analyze+PARTICIPLE | O disse=this+PLURAL resultatene=result+PLURAL+DEFINITE | T i=for-duration@duration-with(i) tre=three timer=hour+PLURAL .
      also:
        - (T V S Vb O / O V S Vb T)
        - S V T Vb O
    story.1:
      say: S fru_Novak=ms-novak | V ber=ask-request | O Mia=mia | L2 om=about | V2@infinitive-first å=INFINITIVE designe=design-verb | O2 en=INDEFINITE logo=logo | R2 for=for et=INDEFINITE bakeri=bakery .
      clauses: 2=Ob
    story.2:
      say: S jeg=i | V har=PERFECT | Vb tegnet=draw+PARTICIPLE | T siden=since mandag=monday , | L2 og=and | S2 alle=all>every ideene=idea+PLURAL+DEFINITE | V2 er=be | C2 ubrukelige=useless+PLURAL !
      clauses: 2=main
    story.3:
      say: S fru_Novak=ms-novak | V forkaster=reject:forkaste | O ti=ten tegninger=drawing+PLURAL , | L2 men=but | V2 stirrer=stare | O2 på=on>at en=INDEFINITE enkel=plain , brun=brown sirkel=circle .
      clauses: 2=main
    story.4:
      say: S jeg=i | V vil=want | L2 at=that-clause | S2 du=you | V2 skal=FUTURE | V2b sende=send | O2 denne=this praktfulle=magnificent kjeksen=cookie+DEFINITE | R2 til=to bakeren=baker+DEFINITE .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V nikker=nod | L2 og=and | V2 takker=thank | M2 i_sitt_stille_sinn=secretly:i_sitt_stille_sinn | O2 kaffekoppen=coffee+cup+DEFINITE | S3 som=RELATIVE | V3 etterlot=leave-behind:etterlate+PAST | O3 merket=mark+DEFINITE .
      clauses: 2=main 3=in-O2
  questions:
    - Hvem trenger en logo? | En baker. | En lege. | En frisør.
    - Hvor kom den brune sirkelen fra? | Fra en kaffekopp. | Fra en ødelagt penn. | Fra en sjokoladekjeks.

then-and-now:
  title: Før og nå
  patterns:
    past-habits:
      name: Fortelle om gamle vaner
      shape:
        - S pleide å Vb O
        - før V S O
      notes: past-habit-with(pleide_å) past-habit-with(før)
      forms:
        - jeg pleier å spille → jeg pleide å spille
    start-stop-become:
      name: Begynne, slutte og bli
      shape:
        - S begynner å Vb
        - S slutter å Vb
        - S blir C
      notes: start-stop-with(begynne_å) start-stop-with(slutte_å) become-with(bli)
      forms:
        - å bli → blir → ble → har blitt
  sentences:
    past-habits.1:
      say: S jeg=i | V pleide=HABITUAL+PAST@past-habit-with(pleide_å) | Vb [ å=INFINITIVE ] spille=play-music | O fløyte=flute | T hver=every dag=day .
      also:
        - T V S Vb O
        - O V S Vb T
      not: pleide å spille > pleide å spiller @verb-form-after(å,INFINITIVE) / pleide til å spille @word-not-needed(til) / pleid å spille @form-needed(PAST)
    past-habits.2:
      say: T før=formerly@past-habit-with(før) | V konstruerte=design-verb:konstruere+PAST | S herr_Silva=mr-silva | O motorer=engine+PLURAL til=to>for skip=ship+PLURAL .
      also: S V (O T)
      not: konstruerte herr_Silva > herr_Silva konstruerte @subject-after-verb-second / konstruerer herr_Silva @tense-matches-time / konstruert herr_Silva @form-needed(PAST)
    past-habits.3:
      say: S vi=we | V pleide=HABITUAL+PAST@past-habit-with(pleide_å) | Vb [ å=INFINITIVE ] svømme=swim | P ved=at>near fossen=waterfall+DEFINITE .
      also: P V S Vb
    past-habits.4:
      say: V samlet=collect+PAST | S du=you | O [ på=on@verb-takes-preposition(samle,på) ] postkort=postcard+PLURAL | T før=formerly@past-habit-with(før) ?
      also: V S T O
    past-habits.5:
      say: S foreldrene=parent+PLURAL+DEFINITE mine=my | V pleide=HABITUAL+PAST@past-habit-with(pleide_å) | X ikke=not | Vb [ å=INFINITIVE ] låse=lock | O døren=door+DEFINITE .
      also:
        - foreldrene mine pleide å ikke låse døren.
        - O V (S X) Vb
      not: pleide ikke å låse > ikke pleide å låse @negation-after-verb / pleide å låse ikke @word-before-word(ikke,låse) / pleide ikke å låst @verb-form-after(å,INFINITIVE)
    start-stop-become.1:
      say: S Mia=mia | V har=PERFECT | Vb begynt=start+PARTICIPLE@start-stop-with(begynne_å) | Vc [ å=INFINITIVE gå=go:gå ] | P på=on>to treningssenter=gym .
      not: å gå > å går @verb-form-after(å,INFINITIVE) / gående @form-needed(INFINITIVE) / og gå @word-for-this-sense(å,og)
    start-stop-become.2:
      say: V har=PERFECT | S datteren=daughter+DEFINITE deres=your:deres | Vb sluttet=stop-doing+PARTICIPLE@start-stop-with(slutte_å) | Vc å=INFINITIVE hoste=cough | T om=at:om natten=night+DEFINITE ?
      not: å hoste > å hoster @verb-form-after(å,INFINITIVE) / hostende @form-needed(INFINITIVE) / til hoste @word-for-this-sense(å,til)
    start-stop-become.3:
      say: S Nina=nina | V vil=want | Vb bli=become@become-with(bli) | C forsker=researcher | T etter=after studiene=study-noun:et_studium+PLURAL+DEFINITE>graduation .
      also:
        - T V S Vb C
        - S V T Vb C
      not: vil bli > vil blir @plain-verb-with(vil) / vil å bli @word-not-needed(å) / vil få @word-for-this-sense(bli,få)
    start-stop-become.4:
      say: S jeg=i | V sluttet=stop-doing+PAST@start-stop-with(slutte_å) | Vb å=INFINITIVE barbere=shave | O meg=REFLEXIVE@reflexive-verb(meg) | L2 fordi=because | S2 jeg=i | V2 ville=want+PAST | V2b ha=have | O2 skjegg=beard .
      also: L2 S2 V2 V2b O2 , V S Vb O
    start-stop-become.5:
      say: S klimaet=climate+DEFINITE | P i=in denne=this regionen=region+DEFINITE | V blir=become@become-with(blir) | C tørrere=dry+COMPARATIVE .
      also: (P V S C / S V C P)
    story.1:
      say: S herr_Silva=mr-silva | V pleide=HABITUAL+PAST | Vb å=INFINITIVE danse=dance | M med=with kona=wife+DEFINITE si=his:sin+FEMININE | P ved=at>next-to fontenen=fountain+DEFINITE .
    story.2:
      say: L2 etter=after at=that-clause | S2 hun=she | V2 døde=die+PAST , | V sluttet=stop-doing+PAST | S han=he | Vb å=INFINITIVE gå=go:gå | P dit=there:dit | L3 og=and | V3 ble=become+PAST | C3 ensom=lonely .
      clauses: 3=main
    story.3:
      say: T en=one søndag=sunday | V tar=take-somewhere | S Omar=omar | O ham=he+OBJECT | Vb med=take-somewhere+PART | P dit=there:dit | L2 og=and | V2 begynner=start | V2b å=INFINITIVE spille=play-music | O2 favorittsangen=favorite+song+DEFINITE hennes=her .
      clauses: 2=main
    story.4:
      say: S Omars=omar+GENITIVE lille=small+DEFINITE datter=daughter | V griper=grab | O hendene=hand+PLURAL+DEFINITE til=to>of herr_Silva=mr-silva , | L2 og=and | S2 de=they | V2 danser=dance .
      clauses: 2=main
    story.5:
      say: S kona=wife+DEFINITE mi=my+FEMININE | V pleide=HABITUAL+PAST | X også=also | Vb å=INFINITIVE tråkke=step-verb | O meg=i+OBJECT | P på=on føttene=foot+PLURAL+DEFINITE !
  questions:
    - Hvor pleide herr Silva og kona å danse? | Ved fontenen. | På broen. | I hagen sin.
    - Hvem danser med herr Silva nå? | Datteren til Omar. | Kona til Omar. | Moren til Omar.

the-news:
  title: Nyhetene
  patterns:
    what-was-done:
      name: Si hva som ble gjort med noe
      shape:
        - S ble Vb av …
        - S skal Vb+s
      notes: passive-with(bli) passive-with(-s) agent-with(av)
      forms:
        - å skade → ble skadet
        - å bygge → skal bygges
    people-in-general:
      name: Si hva folk flest gjør
      shape:
        - man V O
        - folk V O
      notes: people-in-general-with(man) people-in-general-with(folk)
  sentences:
    what-was-done.1:
      say: S den=DEFINITE gamle=old broen=bridge+DEFINITE | V ble=become+PAST>PASSIVE@passive-with(ble) | Vb skadet=damage-verb+PARTICIPLE | E av=by@agent-with(av) stormen=storm+DEFINITE .
      also: stormen skadet den gamle broen.
      not: skadet av > skade av @verb-form-after(ble,PARTICIPLE) / skades av @verb-form-after(ble,PARTICIPLE) / skadet hos @agent-with(av)
    what-was-done.2:
      say: S to=two menn=man+PLURAL | V ble=become+PAST>PASSIVE@passive-with(ble) | Vb arrestert=arrest+PARTICIPLE | P på=on>at grensen=border+DEFINITE | T i_går=yesterday .
      also: (T V S Vb P / P V S Vb T / S V T Vb P / S V Vb T P)
      not: ble arrestert > ble arrestere / ble arresterer @verb-form-after(ble,PARTICIPLE) / blir arrestert @tense-matches-time
    what-was-done.3:
      say: S biblioteket=library+DEFINITE | V skal=FUTURE | Vb gjenoppbygges=rebuild+PASSIVE@passive-with(-s) | T neste=next år=year .
      also:
        - T V S Vb
        - S V T Vb
      not: gjenoppbygges > gjenoppbygge / gjenoppbygd @passive-with(-s) / å gjenoppbygges @word-not-needed(å)
    what-was-done.4:
      say: S en=INDEFINITE sjelden=rare edderkopp=spider | V er=be>PERFECT | Vb [ blitt=become+PARTICIPLE>PASSIVE@passive-with(er_blitt) ] oppdaget=discover+PARTICIPLE | P i=in en=INDEFINITE hule=cave .
      also: P V S Vb
    what-was-done.5:
      say: S vi=we | V ble=become+PAST>PASSIVE@passive-with(ble) | X ikke=not | Vb advart=warn+PARTICIPLE | M om=about risikoen=risk+DEFINITE .
      also: risikoen ble vi ikke advart om.
      not: ble ikke advart > ikke ble advart @negation-after-verb / ble advart ikke @word-before-word(ikke,advart) / ble ikke advare @verb-form-after(ble,PARTICIPLE)
    people-in-general.1:
      say: P i=in India=india | V lager=make>cook | S man=one-general>people@people-in-general-with(man) | O mat=food>cook | M med=with mange=many forskjellige=different+PLURAL krydder=spice+PLURAL .
      also: S V O (M P)
      not: lager man > man lager @subject-after-verb-second / lager mann @word-for-this-sense(man,mann) / lager @word-needed(man)
    people-in-general.2:
      say: S folk=people@people-in-general-with(folk) | V kaster=throw>waste | O enorme=enormous+PLURAL>huge mengder=amount+PLURAL mat=food .
      also: O V S
    people-in-general.3:
      say: S man=one-general@people-in-general-with(man) | V bør=should | X ikke=not | Vb tro=believe | O [ på=on@verb-takes-preposition(tro,på) ] alle=all>every overskrifter=headline+PLURAL .
      not: man bør ikke > mann bør ikke @word-for-this-sense(man,mann) / man ikke bør @negation-after-verb / bør ikke @word-needed(man)
    people-in-general.4:
      say: M hvordan=how | V feirer=celebrate | S man=one-general>people@people-in-general-with(man) | T vanligvis=usually>normally | O bryllup=wedding | P her=here ?
      also: M V S O (P T)
      not: feirer man > man feirer @verb-after-question-word / feirer mann @word-for-this-sense(man,mann) / feire man @form-needed(PRESENT)
    people-in-general.5:
      say: P i=in landsbyer=village+PLURAL langs=along kysten=coast+DEFINITE>coastal | V spiser=eat | S folk=people@people-in-general-with(folk) | T som_regel=generally | O mer=more fisk=fish .
      also: (P V T S O / S P V T O / S V T O P / T V S (P O))
    story.1:
      say: S folk=people | V leser=read | T sjelden=rarely | O Leos=leo+GENITIVE seriøse=serious:seriøs artikler=article+PLURAL om=about økonomi=economy .
    story.2:
      say: T en_dag=one-day | V klatrer=climb | S han=he | P opp=up i=in et=INDEFINITE tre=tree | L2 for=for>so-that | V2@infinitive-first å=INFINITIVE redde=rescue | O2 en=INDEFINITE papegøye=parrot , | L3 men=but>and | V3 kommer_seg=come:komme_seg>can | X3 ikke=not | P3 ned=down>descend .
      clauses: 3=main
    story.3:
      say: S papegøyen=parrot+DEFINITE | V flyr=fly | P hjem=home , | L2 men=but | S2 Leo=leo | V2 blir=become>PASSIVE | V2b reddet=rescue+PARTICIPLE | E2 av=by brannmenn=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T neste=next morgen=morning | V blir=become>PASSIVE | S bildet=photo+DEFINITE av=of ham=he+OBJECT>his | Vb trykt=print:trykke+PARTICIPLE | P i=in alle=all>every avisene=newspaper+PLURAL+DEFINITE .
    story.5:
      say: T etter=after ti=ten år=year+PLURAL | V er=be | S jeg=i | Tb endelig=finally | C kjendis=celebrity !
  questions:
    - Hva handler Leos artikler om? | Økonomi. | Ville dyr. | Kjente mennesker.
    - Hva skjer med papegøyen? | Den flyr hjem. | Brannmennene fanger den. | Den blir sittende i treet.

guessing:
  title: Å gjette
  patterns:
    what-may-be:
      name: Si hva som kan være sant
      shape:
        - S kan Vb …
        - S V kanskje …
      notes: possibility-with(kan) possibility-with(kanskje)
    must-or-seems:
      name: Si hva som må være eller virker sant
      shape:
        - S må være C
        - S virker C
      notes: deduction-with(må) seeming-with(virker)
  sentences:
    what-may-be.1:
      say: S nøklene=key+PLURAL+DEFINITE | V kan=may@possibility-with(kan) | Vb ligge=lie>be | P i=in ryggsekken=backpack+DEFINITE din=your .
      also: P V S Vb
      not: kan ligge > kan ligger @plain-verb-with(kan) / kan å ligge @word-not-needed(å) / kan legge @transitive-pair(ligge,legge)
    what-may-be.2:
      say: S du=you | V kan=may@possibility-with(kan) | Vb ha=have | O en=INDEFINITE mild=mild infeksjon=infection .
      not: kan ha > kan har @plain-verb-with(kan) / kan å ha @word-not-needed(å) / ha kan @verb-second
    what-may-be.3:
      say: S det=PLACEHOLDER | V kan=may@possibility-with(kan) | Vb bli=become>exist | C snøstorm=snowstorm | T i_kveld=tonight .
      also: T V S Vb C
    what-may-be.4:
      say: X ikke=not | V spis=eat+IMPERATIVE | O de=that+PLURAL soppene=mushroom+PLURAL+DEFINITE , | L2 [ for=because:for ] | S2 de=they | V2 kan=may@possibility-with(kan) | V2b være=be | C2 giftige=poisonous+PLURAL .
      clauses: 2=main
      also: V X O , L2 S2 V2 V2b C2
    what-may-be.5:
      say: S vi=we | V når=reach | X kanskje=perhaps>may@possibility-with(kanskje) | Xb ikke=not | O havnen=harbor+DEFINITE | T før=before solnedgang=sunset .
      also:
        - (X V S Xb O T / X S Xb V O T)
        - (T V S X Xb O / O V S X Xb T)
      not: når kanskje ikke > kanskje når ikke / kanskje ikke når @verb-second / når ikke kanskje @word-before-word(kanskje,ikke)
    must-or-seems.1:
      say: S du=you | V må=must-deduction@deduction-with(må) | Vb være=be | C veldig=very stolt=proud | M av=of datteren=daughter+DEFINITE din=your .
      also: datteren din må du være veldig stolt av.
      not: må være > må er @plain-verb-with(må) / må å være @word-not-needed(å) / må @word-needed(være)
    must-or-seems.2:
      say: S fru_Novak=ms-novak | V virker=seem@seeming-with(virker) | C fornøyd=satisfied | M med=with fremgangen=progress+DEFINITE min=my .
      not: virker fornøyd > virker fornøyde @adjective-agrees / virker er fornøyd @word-not-needed(er) / ligner fornøyd @word-for-this-sense(virker,ligner)
    must-or-seems.3:
      say: S det=PLACEHOLDER | V må=must-deduction@deduction-with(må) | Vb være=be>exist | Sb@existing-thing-after-verb [ en=INDEFINITE ] feil=mistake | P i=in disse=this+PLURAL beregningene=calculation+PLURAL+DEFINITE .
      also: P V S Vb Sb
      not: det må være > må være @word-needed(det) / det må er @plain-verb-with(må) / det være må @verb-second
    must-or-seems.4:
      say: S prisene=price+PLURAL+DEFINITE | P på=on>at dette=this+NEUTER hotellet=hotel+DEFINITE | V virker=seem@seeming-with(virker) | C rimelige=reasonable+PLURAL .
      also: (P V S C / S V C P)
    must-or-seems.5:
      say: S dette=this+NEUTER armbåndet=bracelet+DEFINITE | V er=be | C veldig=very billig=cheap , | L2 så=so | S2 det=it | V2 må=must-deduction@deduction-with(må) | V2b være=be | C2 falskt=fake+NEUTER .
      clauses: 2=main
    story.1:
      say: S Sara=sara | V kommer=come | P hjem=home | L2 og=and | V2 finner=find | O2 en=INDEFINITE rar=strange , svart=black gjenstand=object | P2 på=on bordet=table+DEFINITE .
      clauses: 2=main
    story.2:
      say: S hun=she | V tror=think | L2 at=that-clause | S2 det=it | V2 kan=may | V2b være=be | C2 en=INDEFINITE stein=rock | M2 til=to>for Omars=omar+GENITIVE skoletime=lesson:en_skoletime om=about vulkaner=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S denne=this | V må=must-deduction | Vb være=be | C en=INDEFINITE million=million år=year+PLURAL gammel=old !
    story.4:
      say: S Omar=omar | V virker=seem | C flau=embarrassed | L2 og=and | V2 setter=put:sette | M2 stille=quietly | O2 et=INDEFINITE lys=candle:et_lys | P2 på=on den=it:den .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V kysser=kiss | O ham=he+OBJECT | L2 og=and | V2 spiser=eat | M2 tappert=bravely | O2 et=INDEFINITE stykke=piece av=of bursdagskaken=birthday+cake+DEFINITE sin=her:sin .
      clauses: 2=main
  questions:
    - Hva tror Sara at gjenstanden er? | En stein. | En hatt. | En leke.
    - Hva er gjenstanden egentlig? | En kake. | En lampe. | Et brød.

obstacles:
  title: Hindringer
  patterns:
    too-or-enough:
      name: Si at noe er for mye eller nok
      shape:
        - S er for C for …
        - S er C nok til å V
      notes: too-much-with(for) enough-with(nok) fixed-pair(nok,til_å)
      forms:
        - gammel → for gammel → gammel nok
    against-expectation:
      name: Si at noe gjelder likevel
      shape:
        - selv om S V C , V S O
        - S V O selv om S V C
      notes: although-with(selv_om) verb-first-after-clause
  sentences:
    too-or-enough.1:
      say: S denne=this gaten=street+DEFINITE | V er=be | C for=too@too-much-with(for) smal=narrow | M for=for [ en=INDEFINITE ] buss=bus .
      also:
        - M V S C
        - denne gaten er for smal til en buss.
      not: for smal > til smal @word-for-this-sense(for,til) / for mye smal @word-not-needed(mye) / for smalt @adjective-agrees
    too-or-enough.2:
      say: S kniven=knife+DEFINITE | V er=be | X ikke=not | C skarp=sharp nok=enough@enough-with(nok) | L2 til=to | V2@infinitive-first å=INFINITIVE skjære=cut [ opp=up ] | O2 ananasen=pineapple+DEFINITE .
      also: kniven er ikke skarp nok til å skjære ananasen opp.
      not: skarp nok til > nok skarp til @word-before-word(skarp,nok) / skarp nok @word-needed(til) / skarpt nok til @adjective-agrees
    too-or-enough.3:
      say: S jeg=i | V har=have | X ikke=not | O [ nok=enough@enough-with(nok) ] tålmodighet=patience | L2 til=to | V2@infinitive-first [ å=INFINITIVE spille=play ] | O2 sjakk=chess .
      also: jeg har ikke tålmodighet nok til å spille sjakk.
    too-or-enough.4:
      say: S det=PLACEHOLDER | V er=be>exist | Sb@existing-thing-after-verb for=too@too-much-with(for) mye=much plast=plastic | P i=in havet=ocean+DEFINITE .
      also: P V S Sb
      not: for mye > for mange @word-for-this-sense(mye,mange) / mye for @word-before-word(for,mye) / til mye @word-for-this-sense(for,til)
    too-or-enough.5:
      say: V er=be | S sønnen=son+DEFINITE din=your | C gammel=old nok=enough@enough-with(nok) | L2 til=to | V2@infinitive-first å=INFINITIVE reise=travel | M2 alene=alone ?
    against-expectation.1:
      say: L2 selv_om=although@although-with(selv_om) | S2 stien=path+DEFINITE | V2 var=be+PAST | C2 bratt=steep , | V nådde=reach+PAST | S vi=we | O toppen=top+DEFINITE .
      also: S V O L2 S2 V2 C2
      not: nådde vi > vi nådde @verb-first-after-clause / nådd vi @form-needed(PAST) / nådde @word-needed(vi)
    against-expectation.2:
      say: L2 selv_om=although@although-with(selv_om) | S2 hun=she | V2 er=be | C2 talentfull=talented , | V har=have | S hun=she | X ikke=not | O mye=much selvtillit=confidence .
      also:
        - S V X O , L2 S2 V2 C2
        - O V S X , L2 S2 V2 C2
      not: har hun ikke > hun har ikke / hun ikke har @verb-first-after-clause / har ikke @word-needed(hun)
    against-expectation.3:
      say: S jeg=i | V elsker=love | O yrket=profession+DEFINITE mitt=my , | L2 selv_om=although@although-with(selv_om) | S2 det=it | T2 ofte=often | V2 er=be | C2 stressende=stressful .
      also:
        - L2 S2 T2 V2 C2 , V S O
        - selv om yrket mitt ofte er stressende, elsker jeg det.
      not: selv_om det ofte er > selv_om er det ofte @subject-before-verb / selv det ofte er @fixed-expression(selv_om) / selv_om ofte er @word-needed(det)
    against-expectation.4:
      say: L2 selv_om=although@although-with(selv_om) | S2 de=they | T2 ofte=often | V2 krangler=argue , | V respekterer=respect-verb | S de=they | O hverandre=each-other .
      also:
        - L2 S2 V2 T2 , V S O
        - S V O , L2 S2 (T2 V2)
    against-expectation.5:
      say: S han=he | V kjente=recognize+PAST | O meg=i+OBJECT | Vb igjen=recognize+PART@split-verb(kjenne_igjen) | L2 selv_om=although@although-with(selv_om) | S2 jeg=i | V2 hadde=have+PAST>wear | V2b [ på=on>wear ] | O2 hjelm=helmet .
      also:
        - S V (O Vb) L2 S2 V2 (V2b O2)
        - L2 S2 V2 (V2b O2) , V S (O Vb)
    story.1:
      say: S Toms=tom+GENITIVE restaurant=restaurant | V er=be | C for=too liten=small | M til=to>for Ninas=nina+GENITIVE bursdagsfest=birthday+party .
    story.2:
      say: L2 selv_om=although | S2 han=he | V2 har=have | O2 nok=enough mat=food | R2 til=to>for alle=everyone , | V har=have | S han=he | X bare=only | O tolv=twelve stoler=chair+PLURAL .
    story.3:
      say: L2 selv_om=although | S2 herr_Silva=mr-silva | V2 hater=hate | O2 høy=loud musikk=music , | V tilbyr=offer | S han=he | R dem=they+OBJECT | M sjenerøst=generously | O hagen=garden+DEFINITE sin=his:sin .
    story.4:
      say: T ved=at midnatt=midnight | V er=be | S studentene=student+PLURAL+DEFINITE | C for=too slitne=tired:sliten+PLURAL | L2 til=to | V2@infinitive-first å=INFINITIVE danse=dance , | L3 og=and | S3 musikken=music+DEFINITE | V3 stopper=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone bare=only én=one sang=song til=more:til , | X@aside-after-phrase vær_så_snill=please , | L2 og=and | M2@fragment-alone litt=a-little høyere=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Hva har ikke Tom nok av? | Stoler. | Mat. | Tallerkener.
    - Hvem vil ha mer musikk ved midnatt? | Herr Silva. | Nina. | Studentene.
