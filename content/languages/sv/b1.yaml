people-and-things:
  title: Människor och saker
  patterns:
    one-who-does:
      name: Beskriva genom vad någon eller något gör
      shape:
        - S V O som V …
        - S som V … V C
      notes: relative-with(som) relative-after-noun word-never-changes(som)
    thing-acted-on:
      name: Beskriva något genom vad som görs med det
      shape:
        - S V O som S V
        - S som S V … V C
      notes: relative-with(som) relative-word-first
      forms: pajen som Tom bakade → pajen Tom bakade
  sentences:
    one-who-does.1:
      say: S jag=i | V känner=know-person | O en=INDEFINITE mekaniker=mechanic | S2 som=RELATIVE@relative-with(som) | V2 lagar=repair | O2 gamla=old motorcyklar=motorcycle+PLURAL .
      clauses: 2=in-O
      not: som lagar > vem lagar @word-for-this-sense(som,vem) / lagar @word-needed(som) / som han lagar @word-not-needed(han)
    one-who-does.2:
      say: S kvinnan=woman+DEFINITE | S2 som=RELATIVE@relative-with(som) | V2 bor=live | P2 en_trappa_upp=upstairs | V är=be | C arkitekt=architect .
      clauses: 2=in-S
      also: S P2 V C ~S2 ~V2
      not: som bor > vem bor @word-for-this-sense(som,vem) / bor @word-needed(som) / att bor @word-for-this-sense(som,att)
    one-who-does.3:
      say: V är=be | S det_här=this | C färjan=ferry+DEFINITE | S2 som=RELATIVE@relative-with(som) | V2 går=go | P2 till=to ön=island+DEFINITE ?
      clauses: 2=in-C
      also: V S C P2 ~S2 ~V2
      not: som går > att går @word-for-this-sense(som,att) / går @word-needed(som) / vad går @word-for-this-sense(som,vad)
    one-who-does.4:
      say: S vi=we | V behöver=need | O volontärer=volunteer+PLURAL | S2 som=RELATIVE@word-never-changes(som) | V2 talar=speak | O2 två=two språk=language+PLURAL | M2 flytande=fluently .
      clauses: 2=in-O
      also: S V O S2 M2 V2 O2 / O S2 V2 O2 M2 V S
    one-who-does.5:
      say: S mina=my grannar=neighbor+PLURAL | V har=have | O en=INDEFINITE valp=puppy | S2 som=RELATIVE@relative-with(som) | V2 skäller=bark | T2 hela=whole>all natten=night+DEFINITE .
      clauses: 2=in-O
    thing-acted-on.1:
      say: S pajen=pie+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 Tom=tom | V2 bakade=bake+PAST | V är=be | C jättegod=delicious .
      clauses: 2=in-S
      not: som Tom bakade > att Tom bakade @word-for-this-sense(som,att) / vad Tom bakade @word-for-this-sense(som,vad) / Tom bakade som @relative-word-first
    thing-acted-on.2:
      say: S jag=i | V kan=can | X inte=not | Vb öppna=open | O dokumentet=document+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 du=you | V2 skickade=send+PAST .
      clauses: 2=in-O
      also: O O2 S2 V2 V S X Vb
      not: som du skickade > att du skickade @word-for-this-sense(som,att) / vad du skickade @word-for-this-sense(som,vad) / som skickade du @subject-before-verb
    thing-acted-on.3:
      say: S Sara=sara | V har=wear | Vb på_sig=wear+PART | O halsbandet=necklace+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 Omar=omar | V2 gav=give+PAST | R2@receiver-after-verb henne=she+OBJECT .
      clauses: 2=in-O
      also:
        - S V O O2 S2 V2 R2 Vb / S V O Vb O2 S2 V2 R2
        - O O2 S2 V2 R2 V S Vb
    thing-acted-on.4:
      say: S revisorn=accountant+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 vi=we | V2 anställde=hire+PAST | V är=be | C mycket=very pålitlig=reliable .
      clauses: 2=in-S
      not: som vi anställde > vem vi anställde @word-for-this-sense(som,vem) / som vi anställde honom @word-not-needed(honom) / som anställde vi @subject-before-verb
    thing-acted-on.5:
      say: P var=where | V är=be | S souvenirerna=souvenir+PLURAL+DEFINITE | O2 [ som=RELATIVE@relative-with(som) ] | S2 du=you | V2 köpte=buy+PAST ?
      clauses: 2=in-S
    story.1:
      say: S Mia=mia | V kan=can | X inte=not | Vb hitta=find | O vantarna=glove:en_vante+PLURAL+DEFINITE | O2 som=RELATIVE | S2 hon=she | V2 stickade=knit+PAST | T2 förra=last-previous vintern=winter+DEFINITE .
      clauses: 2=in-O
    story.2:
      say: S hon=she | V frågar=ask | O herr_Silva=mr-silva , | Ob@aside-after-phrase grannen=neighbor+DEFINITE | S2 som=RELATIVE | V2 lägger_märke_till=notice:lägga_märke_till | O2 allt=everything .
      clauses: 2=in-Ob
    story.3:
      say: S jag=i | V känner=know-person | O en=INDEFINITE tjuv=thief | S2 som=RELATIVE | V2 stjäl=steal | O2 mjuka=soft , varma=warm saker=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P i=in hans=his källare=basement | V sover=sleep | S tre=three pyttesmå=tiny+PLURAL kattungar=kitten+PLURAL | Pb på=on vantarna=glove:en_vante+PLURAL+DEFINITE .
    story.5:
      say: S Mia=mia | V förlåter=forgive | O deras=their mamma=mother | L2 och=and | V2 ger=give>bring | R2 henne=she+OBJECT | O2 en=INDEFINITE halsduk=scarf | X2@particle-after-focus(också) också=also .
      clauses: 2=main
  questions:
    - Var är vantarna? | I en källare. | I en trädgård. | Under en säng.
    - Vad ger Mia till kattmamman? | En halsduk. | Lite mjölk. | En kudde.

arrangements:
  title: Överenskommelser
  patterns:
    real-condition:
      name: Säga vad som händer om ett villkor uppfylls
      shape:
        - om S V … V S
        - S V om S V
      notes: condition-with(om) verb-first-after-clause present-for-future
    exception-or-requirement:
      name: Ange det enda undantaget eller kravet
      shape:
        - S V om S inte V
        - S V så länge S V
      notes: unless-with(om_inte) as-long-as-with(så_länge) negation-before-verb-in-subclause
  sentences:
    real-condition.1:
      say: L2 om=if@condition-with(om) | S2 det=PLACEHOLDER | V2 regnar=rain-verb | T2 i_morgon=tomorrow | V ställer=cancel | S vi=we | Vb in=cancel+PART | O picknicken=picnic+DEFINITE .
      also:
        - S V Vb O L2 S2 V2 T2 / S V Vb O T2 L2 S2 V2
        - V2 S2 T2 V S Vb O ~L2
        - T2 V S Vb O L2 S2 V2 / L2 S2 V2 V S Vb O T2 / O V S Vb L2 S2 V2 T2
      not: ställer vi in > vi ställer in @verb-first-after-clause / ställer in vi @split-verb(ställa_in) / ställa vi in @present-for-future
    real-condition.2:
      say: L2 om=if@condition-with(om) | S2 du=you | V2 anmäler=register | O2 dig=REFLEXIVE>register@reflexive-verb(dig) | T2 i_dag=today | V får=get | S du=you | O rabatt=discount .
      also:
        - (S V O / O V S) L2 S2 (V2-O2 T2) / L2 S2 T2 V2 O2 V S O
        - V2 S2 O2 T2 V S O ~L2
      not: får du > du får @verb-first-after-clause / få du @present-for-future / får @word-needed(du)
    real-condition.3:
      say: V ring=call+IMPERATIVE | O [ mig=i+OBJECT ] | T omedelbart=immediately | L2 om=if@condition-with(om) | S2 smärtan=pain+DEFINITE | V2 blir=become | C2 värre=bad+COMPARATIVE .
      also:
        - L2 S2 V2 C2 , V O T
        - V2 S2 C2 , V O T ~L2
    real-condition.4:
      say: L2 om=if@condition-with(om) | S2 Leo=leo | V2 får=get | O2 [ sitt=his:sin ] visum=visa | V flyger=fly | S han=he | P till=to Indien=india .
      also:
        - S2 V P L2 S V2 O2 / L2 S V2 O2 V S2 P
        - V2 S2 O2 V S P ~L2
      not: flyger han > han flyger @verb-first-after-clause / flyga han @present-for-future / flyger @word-needed(han)
    real-condition.5:
      say: V kan=can | S jag=i | Vb få=get | O pengarna=money+DEFINITE>refund tillbaka=back>refund | L2 om=if@condition-with(om) | S2 sandalerna=sandal+PLURAL+DEFINITE | X2 inte=not | V2 passar=fit ?
      also:
        - V S Vb O L2 (S2 X2) V2 / L2 (S2 X2) V2 , V S Vb O
        - kan jag få tillbaka pengarna om sandalerna inte passar?
        - kan jag få tillbaka pengarna om inte sandalerna passar?
        - om sandalerna inte passar, kan jag få tillbaka pengarna?
        - om inte sandalerna passar, kan jag få tillbaka pengarna?
      not: inte passar > passar inte @negation-before-verb-in-subclause / inte passa @form-needed(PRESENT) / gör inte passar @word-not-needed(gör)
    exception-or-requirement.1:
      say: S jag=i | V ringer=call | O@pronoun-early [ dig=you+OBJECT ] | X inte=not | L2 om=if>unless@unless-with(om_inte) | S2 det=it | X2 inte=not>unless | V2 är=be | C2 brådskande=urgent .
      also:
        - S V (O X) L2 (S2 X2) V2 C2 / L2 (S2 X2) V2 C2 V S (O X)
        - V2 S2 X2 C2 V S (O X) ~L2
      not: det inte är > det är inte @negation-before-verb-in-subclause / är det inte @subject-before-verb / inte är @word-needed(det)
    exception-or-requirement.2:
      say: S du=you | V får=may-allowed | Vb låna=borrow | O min=my skåpbil=van | L2 så_länge=as-long-as@as-long-as-with(så_länge) | S2 du=you | V2 kör=drive | M2 försiktigt=carefully .
      also: L2 S2 V2 M2 V S Vb O / O V S Vb L2 S2 V2 M2
      not: du kör > kör du @subject-before-verb / att du kör @word-not-needed(att) / du köra @form-needed(PRESENT)
    exception-or-requirement.3:
      say: S vi=we | V får=get | O inget=none>not bord=table | L2 om=if>unless@unless-with(om_inte) | S2 vi=we | X2 inte=not>unless | V2 har=have | O2 [ en=INDEFINITE ] bokning=reservation .
      also:
        - S V O L2 (S2 X2) V2 O2 / L2 (S2 X2) V2 O2 V S O
        - V2 S2 X2 O2 V S O ~L2
      not: vi inte har > vi har inte @negation-before-verb-in-subclause / har vi inte @subject-before-verb / vi inte ha @form-needed(PRESENT)
    exception-or-requirement.4:
      say: S vilket=any:vilken_som_helst@fixed-pair(vilket,som_helst) vandrarhem=hostel som_helst=any:vilken_som_helst+PART | V går=go>be | C bra=fine-acceptable | L2 så_länge=as-long-as@as-long-as-with(så_länge) | S2 det=it | V2 är=be | C2 rent=clean+NEUTER .
      also:
        - L2 S2 V2 C2 V S C
        - vilket som helst vandrarhem går bra så länge det är rent.
    exception-or-requirement.5:
      say: S orkestern=orchestra+DEFINITE | V spelar=play-music | P utomhus=outdoors | L2 om=if>unless@unless-with(om_inte) | S2 det=PLACEHOLDER | X2 inte=not>unless | V2 blir=become>exist | C2 storm=storm .
      also:
        - S V P L2 (S2 X2) V2 C2 / L2 (S2 X2) V2 C2 V S P
        - V2 S2 X2 C2 V S P ~L2
    story.1:
      say: L2 om=if | S2 du=you | V2 sitter_barnvakt=babysit | T2 på=on lördag=saturday | V lagar=cook:laga | S jag=i | O middag=dinner | R åt=for:åt dig=you+OBJECT .
    story.2:
      say: S Nina=nina | V tvekar=hesitate | L2 eftersom=because | S2 hon=she | T2 fortfarande=still | V2 minns=remember | O2 hans=his hemska=horrible kålsoppa=cabbage+soup .
    story.3:
      say: S Sara=sara och=and jag=i | V missar=miss-event | O jazzkonserten=jazz+concert+DEFINITE | L2 om=if>unless | S2 du=you | X2 inte=not>unless | V2 hjälper_till=help:hjälpa_till .
    story.4:
      say: S jag=i | V kommer=come , | L2 bara=only>as-long-as | S2 du=you | V2 lovar=promise | L3 att=INFINITIVE | X3 inte=not | V3 laga_mat=cook+INFINITIVE !
      clauses: 3=O2
    story.5:
      say: T på=on lördagen=saturday+DEFINITE | V beställer=order | S Omar=omar | O pizza=pizza , | L2 och=and | S2 hans=his dotter=daughter | V2 tackar=thank | O2 Nina=nina | M2 hjärtligt=warmly .
      clauses: 2=main
  questions:
    - Vad vill Omar och Sara göra? | Gå på konsert. | Gå på bröllop. | Gå på restaurang.
    - Vad måste Omar lova? | Att inte laga mat. | Att inte komma för sent. | Att inte sjunga.

what-happened:
  title: Det som hände
  patterns:
    background-and-event:
      name: Säga vad som pågick när något hände
      shape:
        - S stod och Vb när S V
        - medan S V … V S
      notes: background-and-event(medan,när) progressive-with(stod_och) simple-form-for-progress
      forms: strök → stod och strök, höll på att stryka
    before-after-doing:
      name: Säga vad som sker före och efter
      shape:
        - S V innan S V
        - efter att ha Vb+t … V S
      notes: before-with(innan) after-with(efter_att) verb-first-after-clause
      forms: packa → efter att ha packat
  sentences:
    background-and-event.1:
      say: S jag=i | V stod=stand+PAST>PROGRESSIVE@progressive-with(stod_och) | Vb och=and strök=iron-verb+PAST | O en=INDEFINITE skjorta=shirt | L2 när=when-link | S2 telefonen=phone+DEFINITE | V2 ringde=ring-verb+PAST .
      also:
        - L2 S2 V2 V S Vb O / S2 V2 L2 S V Vb O / L2 S V Vb O V2 S2
        - jag strök en skjorta när telefonen ringde.
        - när telefonen ringde strök jag en skjorta.
        - telefonen ringde när jag strök en skjorta.
        - när jag strök en skjorta ringde telefonen.
      not: stod och strök > var strykande @progressive-with(stod_och) / stod strök @word-needed(och) / stod och stryka @form-needed(PAST)
    background-and-event.2:
      say: S Nina=nina | V skadade=hurt-injure+PAST | O handleden=wrist+DEFINITE | L2 när=when-link>while@when-with(när) | S2 hon=she | V2 spelade=play+PAST@simple-form-for-progress | O2 tennis=tennis .
      also: L2 S2 V2 O2 V S O / L2 S V2 O2 V S2 O
      not: hon spelade > hon var spelande @simple-form-for-progress / spelade hon @subject-before-verb / hon spelar @tense-matches-time
    background-and-event.3:
      say: S vi=we | V var=be+PAST | P på_väg=way-route:på_väg>cross@progressive-with(på_väg) över=over>cross bron=bridge+DEFINITE | L2 när=when-link@when-with(när) | S2 motorn=engine+DEFINITE | V2 stannade=stop+PAST .
      also: L2 S2 V2 V S P / S2 V2 L2 S V P / L2 S V P V2 S2
    background-and-event.4:
      say: L2 medan=while@background-and-event(medan,tog_sig_in) | S2 alla=everyone | V2 sov=sleep+PAST | V tog=enter:ta_sig_in+PAST | Vb sig=REFLEXIVE>enter | S en=INDEFINITE inbrottstjuv=burglar | P in_i=into huset=house+DEFINITE .
      also: L2 S2 V2 V S Vb P / S V Vb P L2 S2 V2
      not: medan alla sov > under alla sov @word-for-this-sense(medan,under) / medan sov alla @subject-before-verb / medan alla sover @tense-matches-time
    background-and-event.5:
      say: O vad=what | V gjorde=do+PAST@simple-form-for-progress | S du=you | L2 när=when-link | S2 du=you | V2 hörde=hear+PAST | O2 explosionen=explosion+DEFINITE ?
      also: L2 S2 V2 O2 , O V S
    before-after-doing.1:
      say: V tvätta=wash+IMPERATIVE | O händerna=hand+PLURAL+DEFINITE | L2 innan=before:innan@before-with(innan) | S2 du=you | V2 rör=touch | O2 [ vid=at ] såret=wound+DEFINITE .
      also: L2 S2 V2 O2 , V O
      not: innan du rör > innan rör du @subject-before-verb / framför du rör @word-for-this-sense(innan,framför) / innan du röra @form-needed(PRESENT)
    before-after-doing.2:
      say: L2 efter=after@after-with(efter_att) att=INFINITIVE | V2 ha=PERFECT+INFINITIVE packat_upp=unpack+SUPINE | O2 sin=her:sin resväska=suitcase | V tog=take+PAST | S Mia=mia | O en=INDEFINITE [ kort=short ] tupplur=nap .
      also: S V O L2 V2 O2 / S V , L2 V2 O2 , O
      not: tog Mia > Mia tog @verb-first-after-clause / tagit Mia / ta Mia @form-needed(PAST)
    before-after-doing.3:
      say: S jag=i | V kollar=check:kolla | T alltid=always | O prognosen=forecast+DEFINITE | L2 innan=before:innan@before-with(innan) | S2 jag=i | V2 [ åker=go:åka och=and ] fiskar=fish-verb .
      also: L2 S2 V2 V S T O / (O V S T / T V S O) L2 S2 V2
    before-after-doing.4:
      say: V tillsätt=add+IMPERATIVE | O de=DEFINITE andra=other ingredienserna=ingredient+PLURAL+DEFINITE | L2 när=when-link>after | S2 smöret=butter+DEFINITE | V2 [ har=PERFECT@after-with(har_smält) ] smält=melt+SUPINE .
      also: L2 S2 V2 , V O
    before-after-doing.5:
      say: S de=they | V diskuterade=discuss+PAST | O avtalet=agreement+DEFINITE | L2 innan=before:innan@before-with(innan) | S2 de=they | V2 skrev_under=sign+PAST | O2 [ det=it ] .
      also:
        - L2 S2 V2 O2 V S O
        - L2 S2 V2 O V S O2
        - O V S L2 S2 V2 O2
      not: innan de skrev_under > innan skrev_under de @subject-before-verb / innan skrev_under @word-needed(de) / förut de skrev_under @word-for-this-sense(innan,förut)
    story.1:
      say: S Leo=leo | V stod=stand+PAST>PROGRESSIVE och=and väntade=wait+PAST | P på=on>at flygplatsen=airport+DEFINITE | M med=with Mia=mia | L2 när=when-link | S2 han=he | V2 upptäckte=discover+PAST>notice | O2 ett=INDEFINITE problem=problem .
    story.2:
      say: L2 innan=before:innan | S2 jag=i | V2 åkte=go:åka+PAST>leave | P2 hemifrån=home:hemifrån | V lade=put+PAST | S jag=i | O passet=passport+DEFINITE | P på=on>in ett=INDEFINITE säkert=safe ställe=place , | L3 men=but | P3 var=where ?
      clauses: 3=main
    story.3:
      say: L2 efter=after att=INFINITIVE | V2 ha=PERFECT+INFINITIVE letat_igenom=search-through+SUPINE | O2 allt=all hans=his bagage=luggage | V suckade=sigh+PAST | S Mia=mia | L3 och=and | V3 satte_sig=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V höll_på=PROGRESSIVE+PAST att=INFINITIVE ringa=call | O efter=after en=INDEFINITE taxi=taxi | L2 när=when-link | S2 hon=she | M2@adverb-before-verb plötsligt=suddenly | V2 fnissade=giggle+PAST .
    story.5:
      say: O vad=what | V håller=hold | S du=you | P i=in den=DEFINITE andra=other handen=hand+DEFINITE ?
  questions:
    - Var fanns passet? | I Leos hand. | I Leos bagage. | Hemma hos Leo.
    - Vad höll Leo på med när Mia fnissade? | Han ringde efter en taxi. | Han köpte en biljett. | Han öppnade en resväska.

goals:
  title: Mål
  patterns:
    own-purpose:
      name: Säga vad syftet är
      shape:
        - S V O för att V …
        - för att V … V S
      notes: purpose-with(för_att) verb-form-after(för_att,INFINITIVE)
    purpose-for-others:
      name: Göra något för någon annans skull
      shape:
        - S V så att S kan V
        - S V för att S ska V
      notes: purpose-for-other-with(så_att) negation-before-verb-in-subclause
  sentences:
    own-purpose.1:
      say: S Tom=tom | V sparar=save-money | O [ pengar=money ] | L2 för=so-that@purpose-with(för_att) att=INFINITIVE | V2 öppna=open+INFINITIVE | O2 [ en=INDEFINITE ] restaurang=restaurant .
      also: L2 V2 O2 V S O
      not: för att öppna > för öppna @word-needed(att) / för att öppnar @verb-form-after(för_att,INFINITIVE) / så att öppna @word-for-this-sense(för_att,så_att)
    own-purpose.2:
      say: S jag=i | V gör=do | O yoga=yoga | L2 för=so-that@purpose-with(för_att) att=INFINITIVE | V2 minska=reduce+INFINITIVE | O2 stressen=stress+DEFINITE .
      also: L2 V2 O2 V S O / O V S L2 V2 O2
      not: för att minska > att minska @word-needed(för) / för minska @word-needed(att) / för att minskar @verb-form-after(för_att,INFINITIVE)
    own-purpose.3:
      say: S Nina=nina | V pluggar=study:plugga | M hårt=hard-adv | L2 för=so-that@purpose-with(för_att) att=INFINITIVE | V2 få=get+INFINITIVE | O2 [ ett=INDEFINITE ] stipendium=scholarship .
      also: L2 V2 O2 V S M
    own-purpose.4:
      say: S vi=we | V gick=climb:gå_upp+PAST | Vb upp=climb:gå_upp+PART | P på=on kullen=hill+DEFINITE | L2 för=so-that@purpose-with(för_att) att=INFINITIVE | V2 se=see+INFINITIVE>watch | O2 soluppgången=sunrise+DEFINITE .
      also: L2 V2 O2 V S Vb P
      not: för att se > till se @purpose-with(för_att) / för se @word-needed(att) / för att såg @verb-form-after(för_att,INFINITIVE)
    own-purpose.5:
      say: V tryck=press+IMPERATIVE | O på=on [ den=DEFINITE ] gröna=green knappen=button+DEFINITE | L2 för=so-that@purpose-with(för_att) att=INFINITIVE | V2 bekräfta=confirm+INFINITIVE | O2 betalningen=payment+DEFINITE .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V tala=speak+IMPERATIVE | M långsamt=slowly | L2 så=so-that:så_att@purpose-for-other-with(så_att) [ att=that-clause ] | S2 jag=i | V2 kan=can översätta=translate | O2 allt=everything .
      not: jag kan översätta > kan jag översätta @subject-before-verb / jag kan översätter @plain-verb-with(kan) / jag kunna översätta @form-needed(PRESENT)
      also: tala långsamt, så kan jag översätta allt.
    purpose-for-others.2:
      say: S Omar=omar | V drog=close:dra_för+PAST | Vb för=close:dra_för+PART | O gardinerna=curtain+PLURAL+DEFINITE | L2 så=so-that:så_att@purpose-for-other-with(så_att) [ att=that-clause ] | S2 Sara=sara | V2 kunde=can+PAST sova=sleep .
      also: Omar drog för gardinerna, så kunde Sara sova.
    purpose-for-others.3:
      say: S jag=i | V håller=hold | O [ i=in ] stegen=ladder+DEFINITE | L2 så=so-that:så_att@purpose-for-other-with(så_att) [ att=that-clause ] | S2 du=you | X2 inte=not | V2 ramlar=fall .
      also:
        - S V O L2 X2 S2 V2
        - jag håller i stegen, så ramlar du inte.
      not: du inte ramlar > du ramlar inte @negation-before-verb-in-subclause / inte ramlar du @subject-before-verb / du inte ramla @form-needed(PRESENT)
    purpose-for-others.4:
      say: S vi=we | V viskar=whisper | L2 för=so-that@purpose-for-other-with(för_att) att=that-clause | S2 barnen=child+PLURAL+DEFINITE | X2 inte=not | V2 ska=FUTURE höra=hear | O2 [ oss=we+OBJECT ] .
      also: S V L2 (S2 X2) V2 O2 / L2 (S2 X2) V2 O2 V S
      not: inte ska höra > ska inte höra @negation-before-verb-in-subclause / inte höra @word-needed(ska) / inte ska hörde @plain-verb-with(ska)
    purpose-for-others.5:
      say: S hon=she | V ritade=draw+PAST | O ett=INDEFINITE diagram=diagram | L2 för=so-that@purpose-for-other-with(för_att) att=that-clause | S2 alla=everyone | V2 skulle=FUTURE+PAST [ kunna=can ] förstå=understand .
      also: L2 S2 V2 V S O
    story.1:
      say: S Tom=tom | V säljer=sell | O sin=his:sin skåpbil=van | L2 för_att=so-that | V2 köpa=buy+INFINITIVE | O2 utrustning=equipment | R2 till=to>for sin=his:sin nya=new restaurang=restaurant .
    story.2:
      say: T första=first kvällen=evening+DEFINITE | V finns=exist | X det=PLACEHOLDER | S@existing-thing-after-verb ingen=none el=electricity | P i=in kvarteret=neighborhood+DEFINITE .
    story.3:
      say: S herr_Silva=mr-silva | V kommer_med=bring:komma_med | O ljus=candle+PLURAL | L2 så_att=so-that:så_att | S2 Tom=tom | V2 kan=can laga_mat=cook .
    story.4:
      say: S det=DEFINITE enda=only-adj upplysta=bright:upplyst fönstret=window+DEFINITE på=on gatan=street+DEFINITE | V lockar=attract | T snart=soon | O en=INDEFINITE nyfiken=curious folkmassa=crowd .
    story.5:
      say: T nästa=next kväll=evening | V släcker=turn-off | S Tom=tom | O lamporna=light-lamp+PLURAL+DEFINITE | M själv=self .
  questions:
    - Vad säljer Tom? | Sin skåpbil. | Sin spis. | Sin lägenhet.
    - Vad lockar folk till restaurangen? | Ljuset i fönstret. | Doften av mat. | De låga priserna.

passing-it-on:
  title: Att berätta vidare
  patterns:
    reporting-statements:
      name: Återge vad någon har sagt
      shape: S sa att S V+de
      notes: that-clause-with(att) reported-tense-shifts negation-before-verb-in-subclause
      forms:
        - är → var
        - ska → skulle
    question-inside:
      name: Lägga in en fråga i en mening
      shape:
        - S V var S V
        - S V om S V
      notes: indirect-question-order indirect-question-with(om)
      forms: var ligger apoteket? → vet du var apoteket ligger?
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V sa=say+PAST | L2 [ att=that-clause ] | S2 hon=she | V2 var=be+PAST@reported-tense-shifts | C2 utmattad=exhausted .
      clauses: 2=O
      also: S2 V2 C2 , V S / S V2 C2 , V S2
      not: att hon var > att var hon @subject-before-verb / som hon var @word-for-this-sense(att,som) / att hon vara @reported-tense-shifts
    reporting-statements.2:
      say: S hyresvärden=landlord+DEFINITE | V sa=say+PAST>tell | R till=to mig=i+OBJECT | L2 [ att=that-clause ] | S2 elen=electricity+DEFINITE | V2 ingick=include:ingå+PAST@reported-tense-shifts | P2 i=in hyran=rent-noun+DEFINITE .
      clauses: 2=O
      also:
        - S V L2 S2 V2 P2 / S2 V2 P2 , V (S R / S) ~R
        - hyresvärden sa mig att elen ingick i hyran.
    reporting-statements.3:
      say: S Nina=nina | V säger=say | L2 [ att=that-clause@that-clause-with(att) ] | S2 hon=she | V2 är=be | C2 allergisk=allergic | M2 mot=against>to jordnötter=peanut+PLURAL .
      clauses: 2=O
      also: S2 V2 C2 M2 , V S / S V2 C2 M2 , V S2
      not: att hon är > att är hon @subject-before-verb / att är @word-needed(hon) / som hon är @word-for-this-sense(att,som)
    reporting-statements.4:
      say: S du=you | V sa=say+PAST>tell | X [ ju=EMPHASIS ] | L2 att=that-clause | S2 såsen=sauce+DEFINITE | X2 inte=not | V2 var=be+PAST@reported-tense-shifts | C2 stark=spicy !
      clauses: 2=O
      also: S V X (L2 X2 S2 / S2 X2) V2 C2 ~L2
    reporting-statements.5:
      say: S flygbolaget=airline+DEFINITE | V meddelade=announce+PAST | L2 att=that-clause | S2 flyget=flight+DEFINITE | V2 skulle=FUTURE+PAST@reported-tense-shifts bli=become>be | C2 försenat=late:försenad .
      clauses: 2=O
      also: flygbolaget meddelade att flyget blir försenat.
      not: flyget skulle bli > skulle flyget bli @subject-before-verb / flyget skulle blir @plain-verb-with(skulle) / flyget bli skulle @word-before-word(skulle,bli)
    question-inside.1:
      say: V vet=know | S du=you | P2 var=where@indirect-question-order | S2 närmaste=near-adj+SUPERLATIVE apotek=pharmacy | V2 ligger=lie>be ?
      clauses: 2=O
      also: P2 V2 S2 , V S
      not: var närmaste apotek ligger > var ligger närmaste apotek @indirect-question-order / där närmaste apotek ligger @word-for-this-sense(var,där) / att var närmaste apotek ligger @word-not-needed(att)
    question-inside.2:
      say: S Mia=mia | V frågade=ask+PAST | L2 om=whether@indirect-question-with(om) | S2 leveransen=delivery+DEFINITE | V2 var=be+PAST | C2 gratis=free-of-charge .
      clauses: 2=O
      not: om leveransen var > om var leveransen @indirect-question-order / att leveransen var @word-for-this-sense(om,att) / leveransen var @word-needed(om)
    question-inside.3:
      say: S jag=i | V minns=remember | X inte=not | O2 hur_mycket=how-much@indirect-question-order | S2 försäkringen=insurance+DEFINITE | V2 kostar=cost .
      clauses: 2=O
      also: O2 S2 V2 V S X
      not: försäkringen kostar > kostar försäkringen @indirect-question-order / att försäkringen kostar @word-not-needed(att) / försäkringen kosta @form-needed(PRESENT)
    question-inside.4:
      say: S professorn=professor+DEFINITE | V förklarade=explain+PAST | M2 varför=why@indirect-question-order | S2 experimentet=experiment+DEFINITE | V2 misslyckades=fail+PAST .
      clauses: 2=O
      also: M2 S2 V2 V S
    question-inside.5:
      say: V skulle=CONDITIONAL | S du=you | Vb kunna=can | Vc kolla=check:kolla | L2 om=whether@indirect-question-with(om) | S2 mitt=my paket=package | V2 [ har=PERFECT ] kommit=come+SUPINE>arrive ?
      clauses: 2=O
    story.1:
      say: S Leo=leo | V berättar=tell | R för=for>to Tom=tom | L2 att=that-clause | S2 en=INDEFINITE känd=famous matkritiker=food+critic | V2 kommer=come | T2 i_kväll=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V vet=know | X inte=not | C2 vem=who | S2 kritikern=critic+DEFINITE | V2 är=be , | L3 så=so | S3 varje=every gäst=guest | V3 får=get | O3 en=INDEFINITE gratis=free-of-charge efterrätt=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T vid=at midnatt=midnight | V ringer=call | S Leo=leo | L2 och=and | V2 frågar=ask | L3 om=whether | S3 kvällen=evening+DEFINITE | V3 gick=go+PAST | M3 bra=well .
      clauses: 2=main 3=O2
    story.4:
      say: S alla=everyone | V@verb-second var=be+PAST | C förtjusta=delighted , | L2 men=but | S2 vilken=which gäst=guest | V2 var=be+PAST | C2 kritikern=critic+DEFINITE ?
      clauses: 2=main
    story.5:
      say: X förlåt=sorry , | S jag=i | V blandade_ihop=confuse-mix-up+PAST | O datumen=date+PLURAL+DEFINITE , | L2 och=and | S2 kritikern=critic+DEFINITE | V2 kommer=come | T2 i_morgon=tomorrow .
      clauses: 2=main
  questions:
    - Vad ger Tom varje gäst? | En efterrätt. | En kopp kaffe. | Rabatt.
    - Varför ber Leo om ursäkt? | Han tog fel på dag. | Han glömde att betala. | Han väckte Tom.

at-work:
  title: På jobbet
  patterns:
    asking-someone-to:
      name: Be eller säga åt någon att göra något
      shape:
        - S ber O att V
        - S säger åt R att V
        - S vill att S ska V
      notes: ask-someone-with(att) verb-form-after(att,INFINITIVE)
      forms:
        - be → ber, bad
        - säga åt → säger åt, sa åt
    how-long-since:
      name: Säga hur länge och sedan när
      shape:
        - S har Vb+t i …
        - S har Vb+t sedan …
      notes: perfect-for-continuing duration-with(i) since-with(sedan)
  sentences:
    asking-someone-to.1:
      say: S fru_Novak=ms-novak | V bad=ask-request+PAST@word-for-this-sense(be,fråga) | R Mia=mia | L2 [ att=INFINITIVE@ask-someone-with(att) ] | V2 förbereda=prepare+INFINITIVE | O2 en=INDEFINITE presentation=presentation .
      clauses: 2=O
      not: bad Mia att förbereda > frågade Mia att förbereda @word-for-this-sense(be,fråga) / bad Mia att förbereder @verb-form-after(att,INFINITIVE) / bad Mia till förbereda @ask-someone-with(att)
    asking-someone-to.2:
      say: S min=my chef=boss | V sa=tell-instruct+PAST | R åt=tell-instruct+PART mig=i+OBJECT | L2 att=INFINITIVE@ask-someone-with(att) | V2 uppdatera=update+INFINITIVE | O2 webbplatsen=website+DEFINITE .
      clauses: 2=O
      not: mig att uppdatera > jag att uppdatera @form-of-word(jag,mig) / mig att uppdaterar / mig att uppdaterade @verb-form-after(att,INFINITIVE)
    asking-someone-to.3:
      say: V vill=want | S du=you | L2 att=that-clause@ask-someone-with(att) | S2 jag=i | V2 ska=FUTURE vara_med=attend:vara_med | P2 på=on mötet=meeting+DEFINITE ?
      clauses: 2=O
      also: V S S2 V2 P2 ~L2
      not: att jag ska vara_med > mig att vara_med @subject-case(NOMINATIVE) / att jag vara_med @word-needed(ska) / att ska jag vara_med @subject-before-verb
    asking-someone-to.4:
      say: S Omar=omar | V sa=tell-instruct+PAST | R åt=tell-instruct+PART sina=his:sin elever=student:en_elev+PLURAL | L2 att=INFINITIVE@ask-someone-with(att) | X2 inte=not | V2 avbryta=interrupt+INFINITIVE | O2 [ honom=he+OBJECT ] .
      clauses: 2=O
    asking-someone-to.5:
      say: X [ var_snäll_och=please:var_snäll_och ] | V be=ask-request+IMPERATIVE | R dem=they+OBJECT | L2 [ att=INFINITIVE@ask-someone-with(att) ] | V2 leverera=deliver+INFINITIVE | O2 varorna=goods+DEFINITE | T2 på=on måndag=monday .
      clauses: 2=O
      also: X V R L2 T2 V2 O2
    how-long-since.1:
      say: S Sara=sara | V har=PERFECT@perfect-for-continuing | Vb jobbat=work+SUPINE | P på=on>at den_här=this kliniken=clinic+DEFINITE | T i=for-duration@duration-with(i) sex=six år=year+PLURAL .
      also:
        - T V S Vb P / S V (Vb T) P / P V S Vb T
        - Sara har jobbat sex år på den här kliniken.
        - Sara har jobbat på den här kliniken sex år.
      not: i sex år > för sex år / om sex år @duration-with(i) / sex år i @word-before-noun(i)
    how-long-since.2:
      say: T hur_länge=how-long | V har=PERFECT@perfect-for-continuing | S du=you | Vb varit=be+SUPINE | C journalist=journalist ?
      not: har du varit > du har varit @verb-after-question-word / är du varit @auxiliary-forms-tense(har,PERFECT) / har du vara @verb-form-after(har,SUPINE)
    how-long-since.3:
      say: S vi=we | V har=PERFECT | Vb väntat=wait+SUPINE | O på=on>for ditt=your beslut=decision | T sedan=since@since-with(sedan) i_tisdags=tuesday .
      also:
        - T V S Vb O / S V (Vb T) O / O V S Vb T
        - ditt beslut har vi väntat på sedan i tisdags.
    how-long-since.4:
      say: S han=he | V har=PERFECT | Vb varit=be+SUPINE | C arbetslös=unemployed | L2 sedan=since@since-with(sedan) | S2 fabriken=factory+DEFINITE | V2 stängde=close+PAST .
      also: L2 S2 V2 V S Vb C / S V L2 S2 V2 Vb C
      not: sedan fabriken stängde > sedan stängde fabriken @subject-before-verb / sedan fabriken stänger @tense-matches-time / för sedan fabriken stängde @word-not-needed(för)
    how-long-since.5:
      say: S jag=i | V har=PERFECT@perfect-for-continuing | Vb analyserat=analyze+SUPINE | O de_här=this+PLURAL resultaten=result+PLURAL+DEFINITE | T i=for-duration@duration-with(i) tre=three timmar=hour+PLURAL .
      also: T V S Vb O / O V S Vb T / S V T Vb O
    story.1:
      say: S fru_Novak=ms-novak | V ber=ask-request | R Mia=mia | V2 formge=design-verb:formge+INFINITIVE | O2 en=INDEFINITE logotyp=logo | R2 åt=for:åt ett=INDEFINITE bageri=bakery .
      clauses: 2=O
    story.2:
      say: S jag=i | V har=PERFECT ritat=draw+SUPINE | T sedan=since i_måndags=monday , | L2 och=and | S2 varenda=every:varenda idé=idea | V2 är=be | C2 värdelös=useless !
      clauses: 2=main
    story.3:
      say: S fru_Novak=ms-novak | V förkastar=reject | O tio=ten teckningar=drawing+PLURAL | L2 men=but | V2 stirrar=stare | O2 på=on>at en=INDEFINITE enkel=plain brun=brown cirkel=circle .
      clauses: 2=main
    story.4:
      say: S jag=i | V vill=want | L2 att=that-clause | S2 du=you | V2 skickar=send | O2 den_här=this fantastiska=magnificent kakan=cookie+DEFINITE | R2 till=to bagaren=baker+DEFINITE .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V nickar=nod | L2 och=and | V2 tackar=thank | M2 i_smyg=secretly | O2 kaffekoppen=coffee+cup+DEFINITE | S3 som=RELATIVE | V3 lämnade=leave-behind+PAST | O3 märket=mark+DEFINITE .
      clauses: 2=main 3=in-O2
  questions:
    - Vem behöver en logotyp? | En bagare. | En läkare. | En frisör.
    - Var kom den bruna cirkeln ifrån? | En kaffekopp. | En trasig penna. | En kaka med choklad.

then-and-now:
  title: Förr och nu
  patterns:
    past-habits:
      name: Berätta om gamla vanor
      shape:
        - S brukade Vb O
        - S brukade inte Vb O
      notes: past-habit-with(brukade) plain-verb-with(brukade)
      forms: brukar spela → brukade spela
    start-stop-become:
      name: Börja, sluta och bli
      shape:
        - S börjar Vb
        - S slutar Vb
        - S blir C
      notes: start-stop-with(börja) start-stop-with(sluta) become-with(bli)
      forms: bli → blir, blev, har blivit
  sentences:
    past-habits.1:
      say: S jag=i | V brukade=HABITUAL+PAST@past-habit-with(brukade) | Vb spela=play-music | O flöjt=flute | T varje=every dag=day .
      also: T V S Vb O / O V S Vb T / S V T Vb O
      not: brukade spela > brukade spelar / brukade spelat @plain-verb-with(brukade) / använde spela @word-for-this-sense(brukade,använde)
    past-habits.2:
      say: T förr=formerly@past-habit-with(förr) | V konstruerade=design-verb+PAST | S herr_Silva=mr-silva | O motorer=engine+PLURAL till=to>for fartyg=ship+PLURAL .
      also: S V (T O) / O V S T
    past-habits.3:
      say: S vi=we | V brukade=HABITUAL+PAST@past-habit-with(brukade) | Vb simma=swim | P nära=near vattenfallet=waterfall+DEFINITE .
      also: P V S Vb
      not: brukade simma > brukade simmar / brukade simmat @plain-verb-with(brukade) / simma brukade @helper-before-verb
    past-habits.4:
      say: V brukade=HABITUAL+PAST@past-habit-with(brukade) | S du=you | Vb samla=collect | O [ på=on ] vykort=postcard+PLURAL ?
    past-habits.5:
      say: S mina=my föräldrar=parent+PLURAL | V brukade=HABITUAL+PAST@past-habit-with(brukade) | X inte=not | Vb låsa=lock | O dörren=door+DEFINITE .
      also: O V (S X) Vb
      not: brukade inte låsa > inte brukade låsa / brukade låsa inte @negation-after-verb / brukade inte låser @plain-verb-with(brukade)
    start-stop-become.1:
      say: S Mia=mia | V har=PERFECT börjat=start+SUPINE@start-stop-with(börja) | Vb [ att=INFINITIVE ] gå=go | P på=on>to gym=gym .
      not: gå > går / gående / gått @verb-form-after(börja,INFINITIVE)
    start-stop-become.2:
      say: V har=PERFECT | S er=your:er dotter=daughter | Vb slutat=stop-doing+SUPINE@start-stop-with(sluta) | Vc hosta=cough | T på=on>at nätterna=night+PLURAL+DEFINITE ?
      not: slutat hosta > stannat hosta @word-for-this-sense(sluta,stanna) / slutat hostar / slutat hostande @verb-form-after(sluta,INFINITIVE)
    start-stop-become.3:
      say: S Nina=nina | V vill=want | Vb bli=become@become-with(bli) | C forskare=researcher | T efter=after examen=graduation .
      also: T V S Vb C / S V T Vb C
    start-stop-become.4:
      say: S jag=i | V slutade=stop-doing+PAST@start-stop-with(sluta) | Vb raka=shave mig=REFLEXIVE@reflexive-verb(mig) | L2 eftersom=because | S2 jag=i | V2 ville=want+PAST ha=have | O2 skägg=beard .
      also: L2 S2 V2 O2 V S Vb
      not: slutade raka mig > stannade raka mig @word-for-this-sense(sluta,stanna) / slutade rakade mig @verb-form-after(sluta,INFINITIVE) / slutade raka sig @reflexive-verb(mig)
    start-stop-become.5:
      say: S klimatet=climate+DEFINITE i=in den_här=this regionen=region+DEFINITE | V blir=become@become-with(bli) | C [ allt=everything>more ] torrare=dry+COMPARATIVE .
      also:
        - i den här regionen blir klimatet allt torrare.
        - klimatet blir allt torrare i den här regionen.
    story.1:
      say: S herr_Silva=mr-silva | V brukade=HABITUAL+PAST dansa=dance | M med=with sin=his:sin fru=wife | P vid=at>next-to fontänen=fountain+DEFINITE .
    story.2:
      say: L2 när=when-link>after | S2 hon=she | V2 hade=PAST_PERFECT dött=die+SUPINE | V slutade=stop-doing+PAST | S han=he | Vb gå=go | P dit=there:dit | L3 och=and | V3 blev=become+PAST | C3 ensam=lonely .
      clauses: 3=main
    story.3:
      say: T en=one söndag=sunday | V tar=take-somewhere | S Omar=omar | Vb med=take-somewhere+PART | O honom=he+OBJECT | P dit=there:dit | L2 och=and | V2 börjar=start | V2b spela=play-music | O2 hennes=her favoritlåt=favorite+song .
      clauses: 2=main
    story.4:
      say: S Omars=omar+GENITIVE lilla=small dotter=daughter | V tar_tag_i=grab | O herr_Silvas=mr-silva+GENITIVE händer=hand+PLURAL , | L2 och=and | S2 de=they | V2 dansar=dance .
      clauses: 2=main
    story.5:
      say: S min=my fru=wife | V brukade=HABITUAL+PAST | X också=also | Vb trampa=step-verb | O mig=i+OBJECT>my | P på=on fötterna=foot+PLURAL+DEFINITE !
  questions:
    - Var brukade herr Silva och hans fru dansa? | Vid fontänen. | På bron. | I sin trädgård.
    - Vem dansar med herr Silva nu? | Omars dotter. | Omars fru. | Omars mamma.

the-news:
  title: Nyheterna
  patterns:
    what-was-done:
      name: Säga vad som gjordes med något
      shape:
        - S V+s av …
        - S blev Vb+d
      notes: passive-with(-s) agent-with(av) passive-with(bli)
      forms:
        - skadade → skadades
        - har upptäckt → har upptäckts
        - varna → blev varnad
    people-in-general:
      name: Säga vad folk i allmänhet gör
      shape:
        - man V O
        - P V man O
      notes: people-in-general-with(man) people-in-general-with(folk)
  sentences:
    what-was-done.1:
      say: S [ den=DEFINITE ] gamla=old bron=bridge+DEFINITE | V skadades=damage-verb+PAST+PASSIVE@passive-with(-s) | E@doer-after-verb av=by@agent-with(av) stormen=storm+DEFINITE .
      not: skadades av > skadade av @form-needed(PASSIVE) / skadades hos @agent-with(av) / var skadades av @word-not-needed(var)
    what-was-done.2:
      say: S två=two män=man+PLURAL | V greps=arrest+PAST+PASSIVE@passive-with(-s) | P vid=at gränsen=border+DEFINITE | T i_går=yesterday .
      also: T V S P / S V T P / P V (S T)
      not: greps > grep @form-needed(PASSIVE) / blev greps @word-not-needed(blev) / grips @tense-matches-time
    what-was-done.3:
      say: S biblioteket=library+DEFINITE | V ska=FUTURE | Vb återuppbyggas=rebuild+PASSIVE@passive-with(-s) | T nästa=next år=year .
      also:
        - T V S Vb / S V T Vb
        - biblioteket ska vara återuppbyggt nästa år.
        - nästa år ska biblioteket vara återuppbyggt.
      not: återuppbyggas > återuppbygga / återuppbyggt @form-needed(PASSIVE) / vara återuppbyggas @word-not-needed(vara)
    what-was-done.4:
      say: S en=INDEFINITE sällsynt=rare spindel=spider | V har=PERFECT | Vb upptäckts=discover+SUPINE+PASSIVE@passive-with(-s) | P i=in en=INDEFINITE grotta=cave .
      also: P V S Vb
    what-was-done.5:
      say: S vi=we | V blev=become+PAST>PASSIVE@passive-with(bli) | X inte=not | Vb varnade=warn+PARTICIPLE+PLURAL | O för=for>about@verb-takes-preposition(varna,för) riskerna=risk+PLURAL+DEFINITE .
      also:
        - riskerna blev vi inte varnade för.
        - O V S X Vb
    people-in-general.1:
      say: P i=in Indien=india | V lagar=cook | S man=one-general>people@people-in-general-with(man) | O mat=food>cook | M med=with många=many olika=different kryddor=spice+PLURAL .
      also: S V O (M P) / S V P O M
      not: lagar man > man lagar @verb-second / lagar @word-needed(man) / laga man @present-for-habit
    people-in-general.2:
      say: S folk=people:folk@people-in-general-with(folk) | V slänger=waste:slänga | O enorma=huge mängder=amount+PLURAL mat=food .
      also: O V S
    people-in-general.3:
      say: S man=one-general@people-in-general-with(man) | V ska=should:ska | X inte=not | Vb tro=believe | O [ på=on ] varje=every rubrik=headline .
      also: varje rubrik ska man inte tro på.
      not: man ska inte > ska inte @word-needed(man) / man inte ska @negation-after-verb / sig ska inte @people-in-general-with(man)
    people-in-general.4:
      say: M hur=how | V firar=celebrate | S man=one-general>people@people-in-general-with(man) | T vanligtvis=normally | O [ ett=INDEFINITE ] bröllop=wedding | P här=here ?
      also: M V S O (T P)
      not: firar man > man firar @verb-after-question-word / firar sig @people-in-general-with(man) / fira man @present-for-habit
    people-in-general.5:
      say: P i=in kustbyar=coast+village+PLURAL>coastal+village | V äter=eat | S man=one-general>people@people-in-general-with(man) | T i_allmänhet=generally | O mer=more fisk=fish .
      also: S V T O P / T V S (O P) / P V S O T / S V O P T / S V P T O
    story.1:
      say: S folk=people:folk | V läser=read | T sällan=rarely | O Leos=leo+GENITIVE seriösa=serious:seriös artiklar=article+PLURAL om=about ekonomi=economy .
    story.2:
      say: T en_dag=one-day | V klättrar=climb | S han=he | P upp=up i=in ett=INDEFINITE träd=tree | L2 för_att=so-that | V2 rädda=rescue+INFINITIVE | O2 en=INDEFINITE papegoja=parrot | L3 och=and | V3 kan=can | X3 inte=not | V3b komma_ner=descend .
      clauses: 3=main
    story.3:
      say: S papegojan=parrot+DEFINITE | V flyger=fly | P hem=home:hem , | L2 men=but | S2 Leo=leo | V2 räddas=rescue+PASSIVE | E2@doer-after-verb av=by brandmän=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T nästa=next morgon=morning | V trycks=print+PASSIVE | S hans=his foto=photo | P i=in alla=all>every tidningar=newspaper+PLURAL .
    story.5:
      say: T efter=after tio=ten år=year+PLURAL | V är=be | S jag=i | X äntligen=finally:äntligen | C kändis=celebrity !
  questions:
    - Vad handlar Leos artiklar om? | Ekonomi. | Vilda djur. | Kända personer.
    - Vad händer med papegojan? | Den flyger hem. | Brandmännen fångar den. | Den stannar i trädet.

guessing:
  title: Gissningar
  patterns:
    what-may-be:
      name: Säga vad som kan stämma
      shape:
        - S kan Vb
        - S V kanske …
        - S kanske V …
      notes: possibility-with(kan) possibility-with(kanske)
    must-or-seems:
      name: Säga vad som måste eller verkar stämma
      shape:
        - S måste vara C
        - S verkar C
      notes: deduction-with(måste) seeming-with(verkar) adjective-agrees
  sentences:
    what-may-be.1:
      say: S nycklarna=key+PLURAL+DEFINITE | V@verb-after-subject ligger=lie>be | X kanske=perhaps>may@possibility-with(kanske) | P i=in din=your ryggsäck=backpack .
      also: S X V P / X (S V) P / P V (S X) / S V P , X
    what-may-be.2:
      say: S du=you | V kan=may@possibility-with(kan) | Vb ha=have | O en=INDEFINITE lindrig=mild infektion=infection .
      not: kan ha > kan att ha / kan har @plain-verb-with(kan) / ha kan @helper-before-verb
    what-may-be.3:
      say: S det=PLACEHOLDER | V kan=may@possibility-with(kan) | Vb bli=become>exist | C [ en=INDEFINITE ] snöstorm=snowstorm | T i_natt=tonight:i_natt .
      also: T V S Vb C / S V T Vb C
      not: det kan bli > kan bli @word-needed(det) / det kan blir / det kan att bli @plain-verb-with(kan)
    what-may-be.4:
      say: V ät=eat+IMPERATIVE | X inte=not | O de_där=that+PLURAL svamparna=mushroom+PLURAL+DEFINITE , | L2@linker-between-clauses [ för=because:för ] | S2 de=they | V2 kan=may@possibility-with(kan) vara=be | C2 giftiga=poisonous+PLURAL .
      clauses: 2=main
      not: kan vara > kan är / kan att vara @plain-verb-with(kan) / kan @word-needed(vara)
    what-may-be.5:
      say: S vi=we | V@verb-after-subject når=reach | X kanske=perhaps>may@possibility-with(kanske) | Xb inte=not | O hamnen=harbor+DEFINITE | T före=before solnedgången=sunset+DEFINITE .
      also:
        - (S X Xb V / X V S Xb / X S Xb V) O T / T (V S X Xb / X S Xb V) O
        - O V S X Xb T
    must-or-seems.1:
      say: S du=you | V måste=must-deduction@deduction-with(måste) | Vb vara=be | C mycket=very stolt=proud | M över=over>of din=your dotter=daughter .
      not: måste vara > måste är / måste att vara @plain-verb-with(måste) / måste @word-needed(vara)
    must-or-seems.2:
      say: S fru_Novak=ms-novak | V verkar=seem@seeming-with(verkar) [ vara=be ] | C nöjd=satisfied | M med=with mina=my framsteg=progress+PLURAL .
    must-or-seems.3:
      say: X det=PLACEHOLDER | V måste=must-deduction@deduction-with(måste) | Vb finnas=exist | S@existing-thing-after-verb ett=INDEFINITE fel=mistake:ett_fel | P i=in de_här=this+PLURAL beräkningarna=calculation+PLURAL+DEFINITE .
      also: P V X Vb S / P V Vb S / S V X Vb P / S V Vb P ~X
      not: det måste finnas > det måste finns / det måste att finnas @plain-verb-with(måste) / måste finnas @word-needed(det)
    must-or-seems.4:
      say: S priserna=price+PLURAL+DEFINITE på=on>at det_här=this hotellet=hotel+DEFINITE | V verkar=seem@seeming-with(verkar) | C rimliga=reasonable+PLURAL .
      also:
        - på det här hotellet verkar priserna rimliga.
        - priserna verkar rimliga på det här hotellet.
      not: verkar rimliga > verkar rimlig / verkar rimligt @adjective-agrees / rimliga verkar @verb-second
    must-or-seems.5:
      say: S det_här=this armbandet=bracelet+DEFINITE | V är=be | C väldigt=very:väldigt billigt=cheap , | L2 så=so | S2 det=it | V2 måste=must-deduction@deduction-with(måste) vara=be | C2 oäkta=fake .
      clauses: 2=main
    story.1:
      say: S Sara=sara | V kommer=come | P hem=home:hem | L2 och=and | V2 hittar=find | O2 ett=INDEFINITE konstigt=strange svart=black föremål=object | P2 på=on bordet=table+DEFINITE .
      clauses: 2=main
    story.2:
      say: S hon=she | V tror=believe>think | L2 att=that-clause | S2 det=it | V2 kan=may vara=be | C2 en=INDEFINITE sten=rock | M2 till=to>for Omars=omar+GENITIVE lektion=lesson om=about vulkaner=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S den_här=this | V måste=must-deduction vara=be | C en_miljon=million år=year+PLURAL gammal=old !
    story.4:
      say: S Omar=omar | V verkar=seem | C generad=embarrassed | L2 och=and | V2 sätter=put:sätta | M2 tyst=quietly | O2 ett=INDEFINITE ljus=candle | P2 på=on den=it:den .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V kysser=kiss | O honom=he+OBJECT | L2 och=and | V2 äter=eat | M2 tappert=bravely | O2 en=INDEFINITE bit=piece av=of sin=her:sin födelsedagstårta=birthday+cake .
      clauses: 2=main
  questions:
    - Vad tror Sara att föremålet är? | En sten. | En hatt. | En leksak.
    - Vad är föremålet egentligen? | En tårta. | En lampa. | En limpa.

obstacles:
  title: Hinder
  patterns:
    too-or-enough:
      name: Säga att något är för mycket eller tillräckligt
      shape:
        - S är för C för …
        - S är tillräckligt C för att V
      notes: too-much-with(för) enough-with(tillräckligt)
    against-expectation:
      name: Säga att något gäller ändå
      shape:
        - trots att S V … V S
        - S V trots att S V
      notes: although-with(trots_att) verb-first-after-clause
  sentences:
    too-or-enough.1:
      say: S den_här=this gatan=street+DEFINITE | V är=be | C för=too@too-much-with(för) smal=narrow | M för=for en=INDEFINITE buss=bus .
      also: M V S C
      not: för smal > för mycket smal @word-not-needed(mycket) / till smal @too-much-with(för) / för smalt @adjective-agrees
    too-or-enough.2:
      say: S kniven=knife+DEFINITE | V är=be | X inte=not | C tillräckligt=enough@enough-with(tillräckligt) vass=sharp | L2 för=so-that att=INFINITIVE | V2 skära=cut+INFINITIVE | O2 ananasen=pineapple+DEFINITE .
      also:
        - L2 V2 O2 V (S X) C
        - kniven är inte tillräckligt vass att skära ananasen.
      not: tillräckligt vass > vass tillräckligt @word-before-word(tillräckligt,vass) / tillräcklig vass @word-never-changes(tillräckligt) / tillräckligt vasst @adjective-agrees
    too-or-enough.3:
      say: S jag=i | V har=have | X inte=not | O tillräckligt=enough@enough-with(tillräckligt) [ med=with ] tålamod=patience | L2 för=so-that att=INFINITIVE | V2 spela=play+INFINITIVE | O2 schack=chess .
      also:
        - jag har inte tålamod tillräckligt för att spela schack.
        - L2 V2 O2 V S X O
        - jag har inte tillräckligt med tålamod att spela schack.
    too-or-enough.4:
      say: X det=PLACEHOLDER | V finns=exist | S@existing-thing-after-verb för=too@too-much-with(för_mycket) mycket=much plast=plastic | P i=in havet=ocean+DEFINITE .
      also: P V X S / P V S / S V X P / S V P ~X
      not: för mycket > för många @word-for-this-sense(mycket,många) / mycket för @word-before-word(för,mycket) / till mycket @too-much-with(för)
    too-or-enough.5:
      say: V är=be | S din=your son=son | C tillräckligt=enough@enough-with(tillräckligt) gammal=old | L2 [ för=so-that ] att=INFINITIVE | V2 resa=travel+INFINITIVE | M2 ensam=alone ?
    against-expectation.1:
      say: L2 trots=although@although-with(trots_att) att=that-clause | S2 stigen=path+DEFINITE | V2 var=be+PAST | C2 brant=steep | V nådde=reach+PAST | S vi=we | O toppen=top+DEFINITE .
      also:
        - (S V O / O V S) L2 S2 V2 C2 / S V , L2 S2 V2 C2 , O
        - stigen var brant, men vi nådde toppen.
      not: nådde vi > vi nådde @verb-first-after-clause / men nådde vi @word-not-needed(men) / nått vi @form-needed(PAST)
    against-expectation.2:
      say: L2 trots=although@although-with(trots_att) att=that-clause | S2 hon=she | V2 är=be | C2 begåvad=talented | V har=have | S hon=she | X inte=not | O [ så=so-degree ] mycket=much självförtroende=confidence .
      also: S V X O L2 S2 V2 C2 / S V , L2 S2 V2 C2 , X O
      not: trots att hon är > trots hon är @word-needed(att) / trots att är hon @subject-before-verb / trots som hon är @fixed-pair(trots,att)
    against-expectation.3:
      say: S jag=i | V älskar=love | O mitt=my yrke=profession | L2 trots=although@although-with(trots_att) att=that-clause | S2 det=it | T2 ofta=often | V2 är=be | C2 stressigt=stressful .
      also: L2 S2 (T2 V2-C2) V S O / O V S L2 S2 T2 V2 C2 / S V O L2 S2 V2 C2 T2
    against-expectation.4:
      say: L2 fastän=although:fastän@although-with(fastän) | S2 de=they | T2 ofta=often | V2 grälar=argue | V respekterar=respect-verb | S de=they | O varandra=each-other .
      also: L2 S2 (T2 V2) V S O / S V O L2 S2 (T2 V2)
      not: respekterar de > de respekterar @verb-first-after-clause / utan respekterar de @word-not-needed(utan) / respektera de @form-needed(PRESENT)
    against-expectation.5:
      say: S han=he | V kände=recognize+PAST | Vb igen=recognize+PART | O mig=i+OBJECT | L2 trots=although@although-with(trots_att) att=that-clause | S2 jag=i | V2 hade=wear+PAST | O2 hjälm=helmet | V2b [ på_mig=wear+PART ] .
      also: S V Vb O L2 S2 V2 (O2 V2b) / L2 S2 V2 (O2 V2b) V S Vb O
    story.1:
      say: S Toms=tom+GENITIVE restaurang=restaurant | V är=be | C för=too liten=small | M för=for Ninas=nina+GENITIVE födelsedagsfest=birthday+party .
    story.2:
      say: L2 trots_att=although | S2 han=he | V2 har=have | O2 tillräckligt=enough med=with mat=food | R2 till=to>for alla=everyone | V har=have | S han=he | O bara=only tolv=twelve stolar=chair+PLURAL .
    story.3:
      say: L2 trots_att=although | S2 herr_Silva=mr-silva | V2 hatar=hate | O2 hög=high>loud musik=music | V erbjuder=offer | S han=he | M generöst=generously | O sin=his:sin trädgård=garden .
    story.4:
      say: T vid=at midnatt=midnight | V är=be | S studenterna=student+PLURAL+DEFINITE | C för=too trötta=tired | L2 för_att=so-that | V2 dansa=dance+INFINITIVE , | L3 och=and | S3 musiken=music+DEFINITE | V3 tystnar=stop:tystna .
      clauses: 3=main
    story.5:
      say: O@fragment-alone bara=only en=one låt=song till=more:till , | X@aside-after-phrase är_du_snäll=please:är_du_snäll , | L2 och=and | M2@fragment-alone lite=a-little högre=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Vad har Tom inte tillräckligt av? | Stolar. | Mat. | Tallrikar.
    - Vem vill höra mer musik vid midnatt? | Herr Silva. | Nina. | Studenterna.
