people-and-things:
  title: Mennesker og ting
  patterns:
    one-who-does:
      name: At beskrive nogen eller noget ved det, de gør
      shape:
        - S V O , der V …
        - S , som V … , V C
      notes: relative-with(der) relative-with(som) relative-after-noun
    thing-acted-on:
      name: At beskrive noget ved det, man gør med det
      shape:
        - S , som S V , V C
        - S V det O , S V
      notes: relative-with(som) word-for-this-sense(som,der) relative-after-noun
      forms:
        - det dokument, som du sendte → det dokument, du sendte
  sentences:
    one-who-does.1:
      say: S jeg=i | V kender=know-person | O en=INDEFINITE mekaniker=mechanic , | S2 der=RELATIVE@relative-with(der) | V2 reparerer=repair | O2 gamle=old motorcykler=motorcycle+PLURAL .
      clauses: 2=in-O
      not: der reparerer > hvem reparerer @relative-with(der) / reparerer @word-needed(der) / der han reparerer @word-not-needed(han)
    one-who-does.2:
      say: S kvinden=woman+DEFINITE , | S2 der=RELATIVE@relative-with(der) | V2 bor=live | P2 ovenpå=upstairs , | V er=be | C arkitekt=architect .
      clauses: 2=in-S
      also: kvinden ovenpå er arkitekt.
      not: der bor ovenpå > hvem bor ovenpå @relative-with(der) / bor ovenpå @word-needed(der) / der ovenpå bor @place-after-verb
    one-who-does.3:
      say: V er=be | S det=it>this [ her=here>this ] | C den=DEFINITE færge=ferry , | S2 der=RELATIVE@relative-with(der) | V2 sejler=sail>go | P2 til=to øen=island+DEFINITE ?
      clauses: 2=in-C
      also:
        - er det den her færge, der sejler til øen?
        - sejler den her færge til øen?
    one-who-does.4:
      say: S vi=we | V har=have>need brug_for=need | O frivillige=volunteer+PLURAL , | S2 som=RELATIVE@relative-with(som) | V2 taler=speak | O2 to=two sprog=language+PLURAL | M2 flydende=fluently .
      clauses: 2=in-O
      also: S V O , S2 M2 V2 O2
      not: som taler > hvem taler @relative-with(som) / som de taler @word-not-needed(de) / taler @word-needed(som)
    one-who-does.5:
      say: S mine=my naboer=neighbor+PLURAL | V har=have | O en=INDEFINITE hvalp=puppy , | S2 der=RELATIVE@relative-with(der) | V2 gør=bark | T2 hele=whole>all natten=night+DEFINITE .
      clauses: 2=in-O
      not: der gør > at gør / hvad gør @relative-with(der) / der den gør @word-not-needed(den)
    thing-acted-on.1:
      say: S den=DEFINITE tærte=pie , | O2 [ som=RELATIVE@relative-with(som) ] | S2 Tom=tom | V2 har=AUXILIARY | V2b bagt=bake+PARTICIPLE , | V er=be | C lækker=delicious .
      clauses: 2=in-S
      not: som Tom har > der Tom har @word-for-this-sense(som,der) / at Tom har @relative-with(som) / som har Tom @subject-before-verb
    thing-acted-on.2:
      say: S jeg=i | V kan=can | X ikke=not | Vb åbne=open | O det=DEFINITE dokument=document , | O2 [ som=RELATIVE@relative-with(som) ] | S2 du=you | V2 sendte=send+PAST .
      clauses: 2=in-O
      also: O , O2 S2 V2 , V S X Vb
      not: som du sendte > der du sendte @word-for-this-sense(som,der) / hvad du sendte @relative-with(som) / som du sendte det @word-not-needed(det)
    thing-acted-on.3:
      say: S Sara=sara | V har=have>wear | O den=DEFINITE halskæde=necklace | Vb på=on>wear@split-verb(have_på) , | O2 [ som=RELATIVE@relative-with(som) ] | S2 Omar=omar | V2 gav=give+PAST | R2 hende=she+OBJECT .
      clauses: 2=in-O
      also: S V O , O2 S2 V2 R2 , Vb
    thing-acted-on.4:
      say: S den=DEFINITE revisor=accountant , | O2 [ som=RELATIVE@relative-with(som) ] | S2 vi=we | V2 ansatte=hire+PAST , | V er=be | C meget=very pålidelig=reliable .
      clauses: 2=in-S
      not: som vi ansatte > der vi ansatte @word-for-this-sense(som,der) / som vi ansatte ham @word-not-needed(ham) / som ansatte vi @subject-before-verb
    thing-acted-on.5:
      say: P hvor=where | V er=be | S de=DEFINITE+PLURAL souvenirs=souvenir+PLURAL , | O2 [ som=RELATIVE@relative-with(som) ] | S2 du=you | V2 købte=buy+PAST ?
      clauses: 2=in-S
    story.1:
      say: S Mia=mia | V kan=can | X ikke=not | Vb finde=find | O de=DEFINITE+PLURAL handsker=glove+PLURAL , | S2 hun=she | V2 strikkede=knit+PAST | T2 sidste=last-previous vinter=winter .
      clauses: 2=in-O
    story.2:
      say: S hun=she | V spørger=ask | O hr._Silva=mr-silva , | Ob@aside-after-phrase naboen=neighbor+DEFINITE , | S2 der=RELATIVE | V2 bemærker=notice | O2 alt=everything .
      clauses: 2=in-Ob
    story.3:
      say: S jeg=i | V kender=know-person | O en=INDEFINITE tyv=thief , | S2 der=RELATIVE | V2 stjæler=steal | O2 bløde=soft , varme=warm ting=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P i=in hans=his kælder=basement | V sover=sleep | S tre=three bittesmå=tiny+PLURAL killinger=kitten+PLURAL | Pb på=on handskerne=glove+PLURAL+DEFINITE .
    story.5:
      say: S Mia=mia | V tilgiver=forgive | O deres=their mor=mother | L2 og=and | V2 kommer=come>bring | X2 også=also | O2 med=with et=INDEFINITE halstørklæde=scarf | R2 til=to hende=she+OBJECT .
      clauses: 2=main
  questions:
    - Hvor er handskerne? | I en kælder. | I en have. | Under en seng.
    - Hvad kommer Mia med til killingernes mor? | Et halstørklæde. | Lidt mælk. | En pude.

arrangements:
  title: Aftaler
  patterns:
    real-condition:
      name: At sige, hvad der sker på en betingelse
      shape:
        - hvis S V , V S O
        - S V O , hvis S V
      notes: condition-with(hvis) verb-first-after-clause present-for-future
    exception-or-requirement:
      name: At nævne den eneste undtagelse eller det eneste krav
      shape:
        - S V , medmindre S V
        - S V , så længe S V
      notes: unless-with(medmindre) as-long-as-with(så_længe)
  sentences:
    real-condition.1:
      say: L2 hvis=if@condition-with(hvis) | S2 det=PLACEHOLDER | V2 regner=rain-verb | T2 i_morgen=tomorrow , | V aflyser=cancel | S vi=we | O skovturen=picnic+DEFINITE .
      also:
        - S V O , L2 S2 V2 T2 / S V O T2 , L2 S2 V2 / T2 V S O , L2 S2 V2
        - V2 S2 T2 , V S O ~L2
        - L2 S2 T2 V2 , V S O
      not: aflyser vi > vi aflyser @verb-first-after-clause / aflyse vi @form-needed(PRESENT) / aflyste vi @tense-matches-time
    real-condition.2:
      say: L2 hvis=if@condition-with(hvis) | S2 du=you | V2 tilmelder=register | O2 dig=REFLEXIVE@reflexive-verb(dig) | T2 i_dag=today , | V får=get | S du=you | O rabat=discount .
      also:
        - S V O , L2 S2 (V2-O2 T2) / L2 S2 T2 V2 O2 , V S O
        - V2 S2 O2 T2 , V S O ~L2
      not: får du rabat > du får rabat @verb-first-after-clause / får rabat @word-needed(du) / få du rabat @form-needed(PRESENT)
    real-condition.3:
      say: V ring=call+IMPERATIVE | T straks=immediately | R [ til=to mig=i+OBJECT ] , | L2 hvis=if@condition-with(hvis) | S2 smerten=pain+DEFINITE | V2 bliver=become | C2 værre=bad+COMPARATIVE .
      also: V (T R) , L2 S2 V2 C2 / L2 S2 V2 C2 , V (T R)
    real-condition.4:
      say: L2 hvis=if@condition-with(hvis) | S2 Leo=leo | V2 får=get | O2 [ sit=his:sin ] visum=visa , | V flyver=fly | S han=he | P til=to Indien=india .
      also:
        - Leo flyver til Indien, hvis han får sit visum.
        - hvis han får sit visum, flyver Leo til Indien.
        - V2 S2 O2 , V S P ~L2
        - får han sit visum, flyver Leo til Indien.
      not: flyver han > han flyver @verb-first-after-clause / fløj han @tense-matches-time / flyver @word-needed(han)
    real-condition.5:
      say: V kan=can | S jeg=i | Vb få=get | O pengene=money+DEFINITE>refund tilbage=back>refund , | L2 hvis=if@condition-with(hvis) | S2 sandalerne=sandal+PLURAL+DEFINITE | X2 ikke=not | V2 passer=fit ?
      also:
        - L2 S2 X2 V2 , V S Vb O
        - V S Vb O , L2 X2 S2 V2 / L2 X2 S2 V2 , V S Vb O
      not: sandalerne ikke passer > sandalerne passer ikke @negation-before-verb-in-subclause / passer sandalerne ikke @subject-before-verb / sandalerne ikke passe @form-needed(PRESENT)
    exception-or-requirement.1:
      say: S jeg=i | V ringer=call | X ikke=not | R [ til=to dig=you+OBJECT ] , | L2 medmindre=unless@unless-with(medmindre) | S2 det=it | V2 haster=be+urgent:haste .
      also: L2 S2 V2 , V S X R
      not: det haster > haster det @subject-before-verb / haster @word-needed(det) / det er haster @word-not-needed(er)
    exception-or-requirement.2:
      say: S du=you | V må=may-allowed | X [ gerne=gladly ] | Vb låne=borrow | O min=my varevogn=van , | L2 så_længe=as-long-as@as-long-as-with(så_længe) | S2 du=you | V2 kører=drive | M2 forsigtigt=carefully .
      also: L2 S2 V2 M2 , V S X Vb O / O V S X Vb , L2 S2 V2 M2
      not: så_længe du kører > så_længe kører du @subject-before-verb / så_lang du kører @as-long-as-with(så_længe) / så_længe end du kører @word-not-needed(end)
    exception-or-requirement.3:
      say: S vi=we | V får=get | X ikke=not | O [ et=INDEFINITE ] bord=table , | L2 medmindre=unless@unless-with(medmindre) | S2 vi=we | V2 har=have | O2 [ en=INDEFINITE ] reservation=reservation .
      also: L2 S2 V2 O2 , V S X O
    exception-or-requirement.4:
      say: S ethvert=any:enhver vandrerhjem=hostel | V er=be | C fint=fine-acceptable , | L2 så_længe=as-long-as@as-long-as-with(så_længe) | S2 det=it | V2 er=be | C2 rent=clean .
      also: L2 S2 V2 C2 , V S C
      not: så_længe det er > så_længe er det @subject-before-verb / så_lang det er @as-long-as-with(så_længe) / så_længe er @word-needed(det)
    exception-or-requirement.5:
      say: S orkestret=orchestra+DEFINITE | V spiller=play-music | P udendørs=outdoors , | L2 medmindre=unless@unless-with(medmindre) | X2 der=PLACEHOLDER | V2 kommer=come>exist | S2@existing-thing-after-verb [ en=INDEFINITE ] storm=storm .
      also: L2 X2 V2 S2 , V S P
      not: der kommer > kommer @word-needed(der) / kommer der @word-before-word(der,kommer) / om der kommer @word-not-needed(om)
    story.1:
      say: L2 hvis=if | S2 du=you | V2 passer_børn=babysit | T2 på=on lørdag=saturday , | V laver=make>cook | S jeg=i | O middag=dinner | R til=to dig=you+OBJECT .
    story.2:
      say: S Nina=nina | V tøver=hesitate , | L2 fordi=because | S2 hun=she | T2 stadig=still | V2 husker=remember | O2 hans=his rædselsfulde=horrible kålsuppe=cabbage+soup .
    story.3:
      say: S Sara=sara og=and jeg=i | V går_glip_af=miss-event | O jazzkoncerten=jazz+concert+DEFINITE , | L2 medmindre=unless | S2 du=you | V2 hjælper=help .
    story.4:
      say: S jeg=i | V kommer=come , | L2 så_længe=as-long-as | S2 du=you | V2 lover=promise | X3 ikke=not | V3 at=INFINITIVE lave_mad=cook !
      clauses: 3=O2
    story.5:
      say: T om=on:om lørdagen=saturday+DEFINITE | V bestiller=order | S Omar=omar | O pizza=pizza , | L2 og=and | S2 hans=his datter=daughter | V2 takker=thank | O2 Nina=nina | M2 varmt=warmly .
      clauses: 2=main
  questions:
    - Hvor vil Omar og Sara hen? | Til koncert. | Til bryllup. | På restaurant.
    - Hvad skal Omar love? | Ikke at lave mad. | Ikke at komme for sent. | Ikke at synge.

what-happened:
  title: Hvad der skete
  patterns:
    background-and-event:
      name: At sige, hvad der foregik, da noget skete
      shape:
        - S var ved at V O , da S V
        - S V O , mens S V
      notes: background-and-event(mens,da) progressive-with(var_ved_at)
    before-after-doing:
      name: At sætte en handling før eller efter en anden
      shape:
        - S V O , før S V
        - efter at have V+t O V S
      notes: before-with(før) after-with(efter_at) verb-first-after-clause
      forms:
        - pakke ud → efter at have pakket ud
  sentences:
    background-and-event.1:
      say: S jeg=i | V var=be+PAST | Vb ved=PROGRESSIVE@progressive-with(var_ved_at) at=INFINITIVE stryge=iron-verb | O en=INDEFINITE skjorte=shirt , | L2 da=when-link:da | S2 telefonen=phone+DEFINITE | V2 ringede=ring-verb+PAST .
      also:
        - L2 S2 V2 , V S Vb O
        - L2 S V Vb O , V2 S2 / S2 V2 , L2 S V Vb O
      not: da telefonen ringede > når telefonen ringede @word-for-this-sense(da,når) / da telefonen ringer @tense-matches-time / da telefonen ringet @form-needed(PAST)
    background-and-event.2:
      say: S Nina=nina | V slog=hurt-injure+PAST | O sit=her:sin håndled=wrist , | L2 mens=while@background-and-event(mens,slog) | S2 hun=she | V2 spillede=play+PAST | O2 tennis=tennis .
      also:
        - L2 S2 V2 O2 , V S O
        - mens Nina spillede tennis, slog hun sit håndled.
      not: mens hun spillede > under hun spillede @word-for-this-sense(mens,under) / mens spillede hun @subject-before-verb / mens hun spiller @tense-matches-time
    background-and-event.3:
      say: S vi=we | V var=be+PAST | Vb ved=PROGRESSIVE@progressive-with(var_ved_at) at=INFINITIVE krydse=cross | O broen=bridge+DEFINITE , | L2 da=when-link:da | S2 motoren=engine+DEFINITE | V2 gik_i_stå=stop:gå_i_stå+PAST .
      also:
        - L2 S2 V2 , V S Vb O
        - S2 V2 , L2 S V Vb O
    background-and-event.4:
      say: L2 mens=while@background-and-event(mens,trængte) | S2 alle=everyone | V2 sov=sleep+PAST , | V trængte=enter:trænge_ind+PAST | S en=INDEFINITE indbrudstyv=burglar | P ind_i=into huset=house+DEFINITE .
      also:
        - S V P , L2 S2 V2
        - S2 V2 , L2 S V P
      not: trængte en indbrudstyv > en indbrudstyv trængte @verb-first-after-clause / trænger en indbrudstyv @tense-matches-time / trængt en indbrudstyv @form-needed(PAST)
    background-and-event.5:
      say: O hvad=what | V lavede=make+PAST>do | S du=you , | L2 da=when-link:da@when-with(da) | S2 du=you | V2 hørte=hear+PAST | O2 eksplosionen=explosion+DEFINITE ?
      also: L2 S2 V2 O2 , O V S
    before-after-doing.1:
      say: V vask=wash+IMPERATIVE | O [ dine=your ] hænder=hand+PLURAL , | L2 før=before@before-with(før) | S2 du=you | V2 rører=touch | O2 [ ved=at ] såret=wound+DEFINITE .
      also: L2 S2 V2 O2 , V O
      not: før du rører > før rører du @subject-before-verb / foran du rører @word-for-this-sense(før,foran) / før rører @word-needed(du)
    before-after-doing.2:
      say: L2 efter=after@after-with(efter_at) | V2 at=INFINITIVE have=AUXILIARY pakket=unpack+PARTICIPLE | O2 sin=her:sin kuffert=suitcase | V2b ud=out>unpack | V tog=take+PAST | S Mia=mia | O en=INDEFINITE kort=short lur=nap .
      also:
        - S V O L2 V2 O2 V2b
        - S V L2 V2 O2 V2b O
      not: at have pakket > have pakket @word-needed(at) / at pakket @word-needed(have) / at har pakket @verb-form-after(at,INFINITIVE)
    before-after-doing.3:
      say: S jeg=i | V tjekker=check | T altid=always | O vejrudsigten=forecast+DEFINITE , | L2 før=before@before-with(før) | S2 jeg=i | V2 tager=take>go ud=out | V2b at=INFINITIVE fiske=fish-verb .
      also: L2 S2 V2 V2b , V S T O / O V S T , L2 S2 V2 V2b
    before-after-doing.4:
      say: V tilsæt=add+IMPERATIVE | O de=DEFINITE+PLURAL andre=other ingredienser=ingredient+PLURAL , | L2 efter=after@after-with(efter_at) [ at=that-clause ] | S2 smørret=butter+DEFINITE | V2 er=AUXILIARY | V2b smeltet=melt+PARTICIPLE .
      also: L2 S2 V2 V2b , V O
    before-after-doing.5:
      say: S de=they | V diskuterede=discuss+PAST | O aftalen=agreement+DEFINITE , | L2 før=before@before-with(før) | S2 de=they | V2 underskrev=sign+PAST | O2 den=it:den .
      also:
        - L2 S2 V2 O2 , V S O
        - før de underskrev aftalen, diskuterede de den.
        - S V O , L2 S2 V2 ~O2
      not: før de underskrev > før underskrev de @subject-before-verb / før underskrev @word-needed(de) / foran de underskrev @word-for-this-sense(før,foran)
    story.1:
      say: S Leo=leo | V stod_og=PROGRESSIVE ventede=wait+PAST | P i=in>at lufthavnen=airport+DEFINITE | M sammen=together med=with Mia=mia , | L2 da=when-link:da | S2 han=he | V2 opdagede=notice:opdage+PAST | O2 et=INDEFINITE problem=problem .
    story.2:
      say: L2 før=before | S2 jeg=i | V2 tog=take+PAST>leave | P2 hjemmefra=from+home , | V lagde=put+PAST | S@subject-after-verb-second jeg=i | O mit=my pas=passport | P et=INDEFINITE sikkert=safe sted=place , | L3 men=but | P3 hvor=where ?
      clauses: 3=main
    story.3:
      say: L2 efter=after | V2 at=INFINITIVE have=AUXILIARY gennemsøgt=search-through+PARTICIPLE | O2 al=all hans=his bagage=luggage | V sukkede=sigh+PAST | S Mia=mia | L3 og=and | V3 satte=sit-down+PAST sig=REFLEXIVE .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V var=be+PAST | Vb ved=PROGRESSIVE at=INFINITIVE ringe=call | O efter=after en=INDEFINITE taxa=taxi , | L2 da=when-link:da | S2 hun=she | M2 pludselig=suddenly | V2 fnisede=giggle+PAST .
    story.5:
      say: O hvad=what | V har=have>hold | S du=you | P i=in den=DEFINITE>your anden=other hånd=hand ?
  questions:
    - Hvor var passet? | I Leos hånd. | I Leos bagage. | Hjemme hos Leo.
    - Hvad lavede Leo, da Mia fnisede? | Han ringede efter en taxa. | Han købte en billet. | Han åbnede en kuffert.

goals:
  title: Mål
  patterns:
    own-purpose:
      name: At sige, hvad man gør noget for
      shape: S V O for at V
      notes: purpose-with(for_at) verb-form-after(at,INFINITIVE)
    purpose-for-others:
      name: At gøre noget for en andens skyld
      shape:
        - S V O , så S kan V
        - S V O , så S ikke V
      notes: purpose-for-other-with(så) negation-before-verb-in-subclause
  sentences:
    own-purpose.1:
      say: S Tom=tom | V sparer=save-money | O [ penge=money ] | Vb op=up>save-money | L2 for=so-that@purpose-with(for_at) | V2 at=INFINITIVE [ kunne=can ] åbne=open | O2 en=INDEFINITE restaurant=restaurant .
      also:
        - L2 V2 O2 V S O Vb
        - S V O L2 V2 O2 ~Vb
    own-purpose.2:
      say: S jeg=i | V dyrker=do:dyrke | O yoga=yoga | L2 for=so-that@purpose-with(for_at) | V2 at=INFINITIVE mindske=reduce | O2 stress=stress .
      also: L2 V2 O2 V S O / O V S L2 V2 O2
      not: for at mindske > at mindske @word-needed(for) / for mindske @word-needed(at) / for at mindsker @verb-form-after(at,INFINITIVE)
    own-purpose.3:
      say: S Nina=nina | V studerer=study | M flittigt=hard-adv:flittigt | L2 for=so-that@purpose-with(for_at) | V2 at=INFINITIVE få=get | O2 et=INDEFINITE legat=scholarship .
      also: L2 V2 O2 V S M
      not: for at få > så at få @purpose-with(for_at) / for få @word-needed(at) / for at får @verb-form-after(at,INFINITIVE)
    own-purpose.4:
      say: S vi=we | V gik=go+PAST>climb | P op=up på=on bakken=hill+DEFINITE | L2 for=so-that@purpose-with(for_at) | V2 at=INFINITIVE se=watch | O2 solopgangen=sunrise+DEFINITE .
      also: L2 V2 O2 V S P
      not: for at se > for se @word-needed(at) / for at så @verb-form-after(at,INFINITIVE) / at for se @word-before-word(for,at)
    own-purpose.5:
      say: V tryk=press+IMPERATIVE | O på=on den=DEFINITE grønne=green knap=button | L2 for=so-that@purpose-with(for_at) | V2 at=INFINITIVE bekræfte=confirm | O2 betalingen=payment+DEFINITE .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V tal=speak+IMPERATIVE | M langsomt=slowly , | L2 så=so-that:så@purpose-for-other-with(så) | S2 jeg=i | V2 kan=can | V2b oversætte=translate | O2 det_hele=everything:det_hele .
      also: V M , L2 V2 S2 V2b O2
    purpose-for-others.2:
      say: S Omar=omar | V trak=pull+PAST>close | O gardinerne=curtain+PLURAL+DEFINITE | Vb for=PART>close@split-verb(trække_for) , | L2 så=so-that:så@purpose-for-other-with(så) | S2 Sara=sara | V2 kunne=can+PAST | V2b sove=sleep .
      also: S V O Vb , L2 V2 S2 V2b
      not: Sara kunne sove > Sara sove kunne @second-verb-follows / Sara kunne sov / Sara kunne sover @plain-verb-with(kunne)
    purpose-for-others.3:
      say: S jeg=i | V holder=hold | O stigen=ladder+DEFINITE , | L2 så=so-that:så@purpose-for-other-with(så) | S2 du=you | X2 ikke=not | V2 falder=fall [ ned=down ] .
      also:
        - jeg holder stigen, så falder du ikke ned.
        - S V O , L2 X2 S2 V2
      not: du ikke falder ned > du falder ned ikke @negation-before-verb-in-subclause / du ikke falde ned @form-needed(PRESENT) / dig ikke falder ned @subject-case(NOMINATIVE)
    purpose-for-others.4:
      say: S vi=we | V hvisker=whisper , | L2 så=so-that:så@purpose-for-other-with(så) | S2 børnene=child+PLURAL+DEFINITE | X2 ikke=not | V2 hører=hear | O2 os=we+OBJECT .
      also: S V , L2 (X2 S2 V2 O2 / V2 S2 O2 X2)
      not: ikke hører os > ikke os hører @object-after-verb / ikke hører vi @form-of-word(vi,os) / ikke høre os @form-needed(PRESENT)
    purpose-for-others.5:
      say: S hun=she | V tegnede=draw+PAST | O et=INDEFINITE diagram=diagram , | L2 så=so-that:så@purpose-for-other-with(så) | S2 alle=everyone | V2 kunne=can+PAST | V2b forstå=understand | O2 [ det=it ] .
      also: S V O , L2 V2 S2 V2b O2
    story.1:
      say: S Tom=tom | V sælger=sell | O sin=his:sin varevogn=van | L2 for=so-that | V2 at=INFINITIVE købe=buy | O2 udstyr=equipment | R2 til=to>for sin=his:sin nye=new restaurant=restaurant .
    story.2:
      say: T den=DEFINITE første=first aften=evening | V er=be>exist | X der=PLACEHOLDER | S@existing-thing-after-verb ingen=none strøm=electricity | P i=in kvarteret=neighborhood+DEFINITE .
    story.3:
      say: S hr._Silva=mr-silva | V kommer_med=bring:komme_med | O stearinlys=candle+PLURAL , | L2 så=so-that:så | S2 Tom=tom | V2 kan=can | V2b lave_mad=cook .
    story.4:
      say: S det=DEFINITE eneste=only-adj oplyste=bright:oplyst vindue=window i=in>on gaden=street+DEFINITE | V tiltrækker=attract | T snart=soon | O en=INDEFINITE nysgerrig=curious folkemængde=crowd .
    story.5:
      say: T næste=next aften=evening | V slukker=turn-off | S Tom=tom | X selv=self | O lyset=light-lamp+DEFINITE .
  questions:
    - Hvad sælger Tom? | Sin varevogn. | Sit komfur. | Sin lejlighed.
    - Hvad lokker folk hen til restauranten? | Lyset i vinduet. | Duften af maden. | De lave priser.

passing-it-on:
  title: At fortælle det videre
  patterns:
    reporting-statements:
      name: At gengive, hvad nogen sagde
      shape:
        - S sagde , at S V
        - S sagde , at S ikke V
      notes: that-clause-with(at) reported-tense-shifts negation-before-verb-in-subclause
      forms:
        - jeg er træt → hun sagde, at hun var træt
    question-inside:
      name: At sætte et spørgsmål ind i en sætning
      shape:
        - S V , hvor S V
        - S V , om S V
      notes: indirect-question-order indirect-question-with(om)
      forms:
        - hvor er apoteket? → ved du, hvor apoteket er?
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V sagde=say+PAST , | L2 [ at=that-clause ] | S2 hun=she | V2 var=be+PAST@reported-tense-shifts | C2 udmattet=exhausted .
      clauses: 2=O
      also: S2 V2 C2 , V S
      not: at hun var > at var hun @subject-before-verb / at var @word-needed(hun) / som hun var @that-clause-with(at)
    reporting-statements.2:
      say: S udlejeren=landlord+DEFINITE | V fortalte=tell+PAST | R [ mig=i+OBJECT ] , | L2 [ at=that-clause ] | S2 huslejen=rent-noun+DEFINITE | V2 inkluderede=include+PAST@reported-tense-shifts | O2 strøm=electricity .
      clauses: 2=O
      also: S2 V2 O2 , V S R
    reporting-statements.3:
      say: S Nina=nina | V siger=say , | L2 [ at=that-clause@that-clause-with(at) ] | S2 hun=she | V2 er=be | C2 allergisk=allergic | M2 over_for=to:over_for jordnødder=peanut+PLURAL .
      clauses: 2=O
      also: S2 V2 C2 M2 , V S
      not: siger , at hun er > taler , at hun er @word-for-this-sense(sige,tale) / siger , at er hun @subject-before-verb / siger , at er @word-needed(hun)
    reporting-statements.4:
      say: S du=you | V sagde=say+PAST>tell | X [ jo=EMPHASIS ] | R [ til=to mig=i+OBJECT ] , | L2 [ at=that-clause ] | S2 sovsen=sauce+DEFINITE | X2 ikke=not | V2 var=be+PAST@reported-tense-shifts | C2 stærk=spicy !
      clauses: 2=O
      not: ikke var stærk > var stærk ikke @negation-before-verb-in-subclause / ikke stærk var @complement-after-verb / ikke været stærk @form-needed(PAST)
    reporting-statements.5:
      say: S flyselskabet=airline+DEFINITE | V meddelte=announce+PAST , | L2 [ at=that-clause ] | S2 flyet=flight+DEFINITE | V2 ville=FUTURE+PAST@reported-tense-shifts | V2b blive=become>be | C2 forsinket=late .
      clauses: 2=O
      also:
        - S2 V2 V2b C2 , V S
        - flyselskabet meddelte, at flyet blev forsinket.
      not: ville blive > ville blev / ville at blive @plain-verb-with(ville) / blive ville @second-verb-follows
    question-inside.1:
      say: V ved=know | S du=you , | P2 hvor=where | S2 [ det=DEFINITE ] nærmeste=near-adj+SUPERLATIVE apotek=pharmacy | V2 er=be@indirect-question-order ?
      clauses: 2=O
      also: P2 V2 S2 , V S
      not: hvor det nærmeste apotek er > hvor er det nærmeste apotek @indirect-question-order / hvor det nærmeste apotek @word-needed(er) / om hvor det nærmeste apotek er @word-not-needed(om)
    question-inside.2:
      say: S Mia=mia | V spurgte=ask+PAST , | L2 om=whether@indirect-question-with(om) | S2 leveringen=delivery+DEFINITE | V2 var=be+PAST | C2 gratis=free-of-charge .
      clauses: 2=O
      not: om leveringen var > hvis leveringen var @word-for-this-sense(om,hvis) / om var leveringen @indirect-question-order / at leveringen var @indirect-question-with(om)
    question-inside.3:
      say: S jeg=i | V kan=can | X ikke=not | Vb huske=remember , | O2 hvor_meget=how-much | S2 forsikringen=insurance+DEFINITE | V2 koster=cost@indirect-question-order .
      clauses: 2=O
      also: O2 S2 V2 , V S X Vb
      not: forsikringen koster > koster forsikringen @indirect-question-order / gør forsikringen koste @word-not-needed(gør) / forsikringen koste @form-needed(PRESENT)
    question-inside.4:
      say: S professoren=professor+DEFINITE | V forklarede=explain+PAST , | M2 hvorfor=why | S2 forsøget=experiment+DEFINITE | V2 mislykkedes=fail+PAST@indirect-question-order .
      clauses: 2=O
      also: M2 S2 V2 , V S
    question-inside.5:
      say: V kunne=can+PAST | S du=you | Vb tjekke=check , | L2 om=whether@indirect-question-with(om) | S2 min=my pakke=package | V2 er=AUXILIARY | V2b kommet=come+PARTICIPLE>arrive ?
      clauses: 2=O
      not: om min pakke er > som min pakke er @indirect-question-with(om) / om er min pakke @indirect-question-order / om min pakke har @auxiliary-choice(komme,er)
    story.1:
      say: S Leo=leo | V fortæller=tell | R Tom=tom , | L2 at=that-clause | X2 der=PLACEHOLDER | V2 kommer=come | S2@existing-thing-after-verb en=INDEFINITE berømt=famous madanmelder=food+critic | T2 i_aften=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V ved=know | X ikke=not , | C2 hvem=who | S2 anmelderen=critic+DEFINITE | V2 er=be , | L3 så=so | S3 alle=all>every gæster=guest+PLURAL | V3 får=get | O3 en=INDEFINITE gratis=free-of-charge dessert=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T ved=at midnat=midnight | V ringer=call | S Leo=leo | L2 og=and | V2 spørger=ask , | L3 om=whether | S3 aftenen=evening+DEFINITE | V3 gik=go+PAST | M3 godt=well .
      clauses: 2=main 3=O2
    story.4:
      say: S alle=everyone | V var=be+PAST | C begejstrede=delighted , | L2 men=but | S2 hvilken=which gæst=guest | V2 var=be+PAST | C2 anmelderen=critic+DEFINITE ?
      clauses: 2=main
    story.5:
      say: X undskyld=sorry , | S jeg=i | V forvekslede=confuse-mix-up+PAST | O datoerne=date+PLURAL+DEFINITE , | L2 og=and | S2 anmelderen=critic+DEFINITE | V2 kommer=come | T2 i_morgen=tomorrow .
      clauses: 2=main
  questions:
    - Hvad giver Tom alle gæsterne? | En dessert. | En kop kaffe. | Rabat.
    - Hvorfor siger Leo undskyld? | Han tog fejl af dagen. | Han glemte at betale. | Han vækkede Tom.

at-work:
  title: På arbejde
  patterns:
    asking-someone-to:
      name: At bede nogen om at gøre noget
      shape:
        - S beder O om at V
        - S vil have , at S V
      notes: ask-someone-with(om_at) verb-takes-preposition(bede,om)
      forms:
        - bede → bad, har bedt
        - om at komme → om ikke at komme
    how-long-since:
      name: At sige hvor længe og siden hvornår
      shape:
        - S har V+t i T
        - S har V+t siden T
      notes: perfect-for-continuing duration-with(i) since-with(siden)
  sentences:
    asking-someone-to.1:
      say: S fru_Novak=ms-novak | V bad=ask-request+PAST | O Mia=mia | L2 [ om=about@ask-someone-with(om_at) | V2 at=INFINITIVE ] forberede=prepare | O2 en=INDEFINITE præsentation=presentation .
      clauses: 2=Ob
      not: bad Mia om at > spurgte Mia om at @word-for-this-sense(bede,spørge) / bad Mia til at @verb-takes-preposition(bede,om) / bad Mia om @word-needed(at)
    asking-someone-to.2:
      say: S min=my chef=boss | V bad=ask-request+PAST>tell-instruct | O mig=i+OBJECT | L2 [ om=about@ask-someone-with(om_at) | V2 at=INFINITIVE ] opdatere=update | O2 hjemmesiden=website+DEFINITE .
      clauses: 2=Ob
      not: mig om at opdatere > jeg om at opdatere @form-of-word(jeg,mig) / mig om at opdaterer @verb-form-after(at,INFINITIVE) / mig om opdatere @word-needed(at)
    asking-someone-to.3:
      say: V vil=want | S du=you | Vb have=have>want , | L2 [ at=that-clause@ask-someone-with(vil_have_at) ] | S2 jeg=i | V2 deltager=attend | O2 i=in@verb-takes-preposition(deltage,i) mødet=meeting+DEFINITE ?
      clauses: 2=O
      not: at jeg deltager > mig at deltage @ask-someone-with(vil_have_at) / at deltager jeg @subject-before-verb / at jeg deltage @form-needed(PRESENT)
    asking-someone-to.4:
      say: S Omar=omar | V bad=ask-request+PAST>tell-instruct | O sine=his:sin elever=student:en_elev+PLURAL | L2 om=about@ask-someone-with(om_at) | X2 ikke=not | V2 at=INFINITIVE afbryde=interrupt | O2 [ ham=he+OBJECT ] .
      clauses: 2=Ob
      also: Omar bad sine elever ikke afbryde ham.
      not: ikke at afbryde > at afbryde ikke @negation-before-verb-in-subclause / ikke afbryde @word-needed(at) / ikke at afbryder @verb-form-after(at,INFINITIVE)
    asking-someone-to.5:
      say: V bed=ask-request+IMPERATIVE | O dem=they+OBJECT | X@adverb-after-verb [ venligst=please:venligst ] | L2 [ om=about@ask-someone-with(om_at) | V2 at=INFINITIVE ] levere=deliver | O2 varerne=goods+DEFINITE | T2 på=on mandag=monday .
      clauses: 2=Ob
      also:
        - X V O L2 V2 O2 T2
        - bed dem venligst om at levere varerne mandag.
        - V O L2 V2 O2 T2 , X
    how-long-since.1:
      say: S Sara=sara | V har=AUXILIARY@perfect-for-continuing | Vb arbejdet=work+PARTICIPLE | P på=on>at denne=this klinik=clinic | T i=for-duration@duration-with(i) seks=six år=year+PLURAL .
      also:
        - S V Vb T P / T V S Vb P / P V S Vb T / S V T Vb P
        - Sara har arbejdet seks år på denne klinik.
      not: i seks år > for seks år @duration-with(i) / siden seks år @word-for-this-sense(i,siden) / om seks år @word-for-this-sense(i,om)
    how-long-since.2:
      say: T hvor_længe=how-long | V har=AUXILIARY@perfect-for-continuing | S du=you | Vb været=be+PARTICIPLE | C journalist=journalist ?
      not: har du været > er du været @auxiliary-choice(være,har) / du har været @verb-after-question-word / har du være @verb-form-after(har,PARTICIPLE)
    how-long-since.3:
      say: S vi=we | V har=AUXILIARY | Vb ventet=wait+PARTICIPLE | O på=on>for din=your beslutning=decision | T siden=since@since-with(siden) i_tirsdags=last-previous+tuesday .
      also: T V S Vb O / S V T Vb O / S V Vb T O
      not: har ventet > venter @perfect-for-continuing / har vente @verb-form-after(har,PARTICIPLE) / har været ventet @word-not-needed(været)
    how-long-since.4:
      say: S han=he | V har=AUXILIARY | Vb været=be+PARTICIPLE | C arbejdsløs=unemployed , | L2 siden=since@since-with(siden) | S2 fabrikken=factory+DEFINITE | V2 lukkede=close+PAST .
      also: L2 S2 V2 , V S Vb C
    how-long-since.5:
      say: S jeg=i | V har=AUXILIARY | Vb analyseret=analyze+PARTICIPLE | O de_her=this:den_her+PLURAL resultater=result+PLURAL | T i=for-duration@duration-with(i) tre=three timer=hour+PLURAL .
      also: T V S Vb O / O V S Vb T / S V T Vb O
      not: i tre timer > for tre timer / til tre timer @duration-with(i) / siden tre timer @word-for-this-sense(i,siden)
    story.1:
      say: S fru_Novak=ms-novak | V beder=ask-request | O Mia=mia | L2 om=about | V2 at=INFINITIVE designe=design-verb | O2 et=INDEFINITE logo=logo | R2 til=to>for et=INDEFINITE bageri=bakery .
      clauses: 2=Ob
    story.2:
      say: S jeg=i | V har=AUXILIARY | Vb tegnet=draw+PARTICIPLE | T siden=since i_mandags=last-previous+monday , | L2 og=and | S2 alle=all>every idéerne=idea+PLURAL+DEFINITE | V2 er=be | C2 ubrugelige=useless !
      clauses: 2=main
    story.3:
      say: S fru_Novak=ms-novak | V afviser=reject | O ti=ten tegninger=drawing+PLURAL , | L2 men=but | V2 stirrer=stare | O2 på=on>at en=INDEFINITE enkel=plain brun=brown cirkel=circle .
      clauses: 2=main
    story.4:
      say: S jeg=i | V vil=want | Vb have=have>want , | L2 at=that-clause | S2 du=you | V2 sender=send | O2 denne=this pragtfulde=magnificent småkage=cookie | R2 til=to bageren=baker+DEFINITE .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V nikker=nod | L2 og=and | V2 takker=thank | M2 i_sit_stille_sind=secretly:i_sit_stille_sind | O2 den=DEFINITE kaffekop=coffee+cup , | S3 der=RELATIVE | V3 efterlod=leave-behind+PAST | O3 mærket=mark+DEFINITE .
      clauses: 2=main 3=in-O2
  questions:
    - Hvem har brug for et logo? | En bager. | En læge. | En frisør.
    - Hvor stammede den brune cirkel fra? | En kaffekop. | En ødelagt kuglepen. | En småkage med chokolade.

then-and-now:
  title: Før og nu
  patterns:
    past-habits:
      name: At fortælle om tidligere vaner
      shape:
        - S plejede at V O
        - S V+ede O før i tiden
      notes: past-habit-with(plejede_at) past-habit-with(før_i_tiden)
    start-stop-become:
      name: At begynde, holde op og blive
      shape:
        - S begynder at V
        - S holder op med at V
        - S bliver C
      notes: start-stop-with(begynde_at) start-stop-with(holde_op_med_at) become-with(blive)
  sentences:
    past-habits.1:
      say: S jeg=i | V plejede=HABITUAL+PAST@past-habit-with(plejede_at) | Vb at=INFINITIVE spille=play-music | O fløjte=flute | T hver=every dag=day .
      also: T V S Vb O / S V T Vb O
      not: plejede at spille > plejede spille @word-needed(at) / brugte at spille @past-habit-with(plejede_at) / plejede at spiller @verb-form-after(at,INFINITIVE)
    past-habits.2:
      say: T før_i_tiden=formerly:før_i_tiden@past-habit-with(før_i_tiden) | V konstruerede=design-verb:konstruere+PAST | S hr._Silva=mr-silva | O motorer=engine+PLURAL til=to>for skibe=ship+PLURAL .
      also: S V (T O)
    past-habits.3:
      say: S vi=we | V plejede=HABITUAL+PAST@past-habit-with(plejede_at) | Vb at=INFINITIVE svømme=swim | P ved=at>near vandfaldet=waterfall+DEFINITE .
      also: P V S Vb
      not: plejede at svømme > plejede svømme @word-needed(at) / plejede til at svømme @word-not-needed(til) / plejede at svømmer @verb-form-after(at,INFINITIVE)
    past-habits.4:
      say: V samlede=collect+PAST | S du=you | O [ på=on@verb-takes-preposition(samle,på) ] postkort=postcard+PLURAL | T før_i_tiden=formerly:før_i_tiden@past-habit-with(før_i_tiden) ?
      also: V S T O
    past-habits.5:
      say: S mine=my forældre=parent+PLURAL | V plejede=HABITUAL+PAST@past-habit-with(plejede_at) | X ikke=not | Vb at=INFINITIVE låse=lock | O døren=door+DEFINITE .
      not: plejede ikke at låse > ikke plejede at låse / plejede at låse ikke @negation-after-verb / plejede ikke låse @word-needed(at)
    start-stop-become.1:
      say: S Mia=mia | V er=AUXILIARY@auxiliary-choice(begynde,er) | Vb begyndt=start+PARTICIPLE@start-stop-with(begynde_at) | Vc at=INFINITIVE gå=go | P i=in>to fitnesscenter=gym .
      not: begyndt at gå > begyndt gå @word-needed(at) / begyndt gående @start-stop-with(begynde_at) / begyndt at går @verb-form-after(at,INFINITIVE)
    start-stop-become.2:
      say: V er=AUXILIARY | S jeres=your:jeres datter=daughter | Vb holdt=stop-doing+PARTICIPLE@start-stop-with(holde_op_med_at) op=stop-doing+PART | Vc med=with at=INFINITIVE hoste=cough | T om=at:om natten=night+DEFINITE ?
      also: er jeres datter holdt op at hoste om natten?
      not: op med at hoste > med at hoste @word-needed(op) / op fra at hoste @verb-takes-preposition(holde_op,med) / op med at hoster @verb-form-after(at,INFINITIVE)
    start-stop-become.3:
      say: S Nina=nina | V vil=want | X [ gerne=gladly ] | Vb blive=become@become-with(blive) | C forsker=researcher@no-article | T efter=after endt_uddannelse=graduation:endt_uddannelse .
      also:
        - T V S X Vb C
        - S V T X Vb C
    start-stop-become.4:
      say: S jeg=i | V holdt=stop-doing+PAST@start-stop-with(holde_op_med_at) | Vb op=stop-doing+PART | Vc med=with at=INFINITIVE barbere=shave mig=REFLEXIVE@reflexive-verb(mig) , | L2 fordi=because | S2 jeg=i | V2 ville=want+PAST | V2b have=have>want | O2 skæg=beard .
      also: L2 S2 V2 V2b O2 , V S Vb Vc
      not: med at barbere mig > med barbere mig @word-needed(at) / med at barberede mig @verb-form-after(at,INFINITIVE) / med at barbere sig @reflexive-verb(mig)
    start-stop-become.5:
      say: S klimaet=climate+DEFINITE | P i=in denne=this region=region | V@verb-after-subject bliver=become@become-with(blive) | C mere=more tørt=dry .
      also: P V S C / S V C P
    story.1:
      say: S hr._Silva=mr-silva | V plejede=HABITUAL+PAST | Vb at=INFINITIVE danse=dance | M med=with sin=his:sin kone=wife | P ved=at>next-to springvandet=fountain+DEFINITE .
    story.2:
      say: T efter=after hendes=her>she død=die+VERBAL_NOUN | V holdt=stop-doing+PAST | S han=he | Vb op=stop-doing+PART | Vc med=with at=INFINITIVE komme=come>go | P der=there | L2 og=and | V2 blev=become+PAST | C2 ensom=lonely .
      clauses: 2=main
    story.3:
      say: T en=one søndag=sunday | V tager=take-somewhere | S Omar=omar | O ham=he+OBJECT | Vb med=take-somewhere+PART | P derhen=there:derhen | L2 og=and | V2 begynder=start | V2b at=INFINITIVE spille=play-music | O2 hendes=her yndlingssang=favorite+song .
      clauses: 2=main
    story.4:
      say: S Omars=omar+POSSESSIVE lille=small datter=daughter | V griber=grab | O hr._Silvas=mr-silva+POSSESSIVE hænder=hand+PLURAL , | L2 og=and | S2 de=they | V2 danser=dance .
      clauses: 2=main
    story.5:
      say: S min=my kone=wife | V plejede=HABITUAL+PAST | X også=also | Vb at=INFINITIVE træde=step-verb | O mig=i+OBJECT | P over=over>on fødderne=foot+PLURAL+DEFINITE !
  questions:
    - Hvor plejede hr. Silva og hans kone at danse? | Ved springvandet. | På broen. | I deres have.
    - Hvem danser med hr. Silva nu? | Omars datter. | Omars kone. | Omars mor.

the-news:
  title: Nyhederne
  patterns:
    what-was-done:
      name: At sige, hvad der blev gjort ved noget
      shape: S blev V+t af E
      notes: passive-with(blive) agent-with(af)
      forms:
        - beskadige → bliver beskadiget
        - anholde → blev anholdt
        - opdage → er blevet opdaget
    people-in-general:
      name: At sige, hvad folk i almindelighed gør
      shape:
        - man V O
        - P V man O
        - folk V O
      notes: people-in-general-with(man) people-in-general-with(folk)
  sentences:
    what-was-done.1:
      say: S den=DEFINITE gamle=old bro=bridge | V blev=PASSIVE+PAST@passive-with(blev) | Vb beskadiget=damage-verb+PARTICIPLE | E af=by@agent-with(af) stormen=storm+DEFINITE .
      not: beskadiget af > beskadige af / beskadiger af @verb-form-after(blev,PARTICIPLE) / beskadiget hos @agent-with(af)
    what-was-done.2:
      say: S to=two mænd=man+PLURAL | V blev=PASSIVE+PAST@passive-with(blev) | Vb anholdt=arrest+PARTICIPLE | P ved=at grænsen=border+DEFINITE | T i_går=yesterday .
      also: T V S Vb P / S V T Vb P / S V Vb T P / P V S (Vb T)
      not: blev anholdt > blev anholde @verb-form-after(blev,PARTICIPLE) / bliver anholdt @tense-matches-time / fik anholdt @passive-with(blev)
    what-was-done.3:
      say: S biblioteket=library+DEFINITE | V bliver=PASSIVE@passive-with(bliver) | Vb genopbygget=rebuild+PARTICIPLE | T næste=next år=year .
      also: T V S Vb / S V T Vb
      not: bliver genopbygget > bliver genopbygge @verb-form-after(bliver,PARTICIPLE) / vil genopbygget @passive-with(bliver) / genopbygget bliver @verb-second
    what-was-done.4:
      say: S en=INDEFINITE sjælden=rare edderkop=spider | V er=AUXILIARY | Vb [ blevet=PASSIVE+PARTICIPLE@passive-with(er_blevet) ] opdaget=discover+PARTICIPLE | P i=in en=INDEFINITE hule=cave .
      also: P V S Vb
    what-was-done.5:
      say: S vi=we | V blev=PASSIVE+PAST@passive-with(blev) | X ikke=not | Vb advaret=warn+PARTICIPLE | O om=about risikoen=risk+DEFINITE .
      not: blev ikke advaret > ikke blev advaret / blev advaret ikke @negation-after-verb / blev ikke advare @verb-form-after(blev,PARTICIPLE)
    people-in-general.1:
      say: P i=in Indien=india | V laver=make>cook | S man=one-general>people@people-in-general-with(man) | O mad=food>cook | M med=with mange=many forskellige=different krydderier=spice+PLURAL .
      also:
        - S V O M P
        - S V P O M / S V O P M
      not: laver man > man laver @subject-after-verb-second / laver mand @word-for-this-sense(man,mand) / laver @word-needed(man)
    people-in-general.2:
      say: S folk=people@people-in-general-with(folk) | V spilder=waste | O en=INDEFINITE enorm=enormous>huge mængde=amount mad=food .
    people-in-general.3:
      say: S man=one-general@people-in-general-with(man) | V skal=must>should | X ikke=not | Vb tro=believe | O på=on@verb-takes-preposition(tro,på) alle=all>every overskrifter=headline+PLURAL .
      not: man skal ikke > mand skal ikke @word-for-this-sense(man,mand) / skal ikke @word-needed(man) / man ikke skal @negation-after-verb
    people-in-general.4:
      say: M hvordan=how | V fejrer=celebrate | S man=one-general>people@people-in-general-with(man) | T normalt=normally | O [ et=INDEFINITE ] bryllup=wedding | P her=here ?
      also:
        - M V S O P T
        - M V S P T O / M V S O T P
      not: fejrer man > man fejrer @verb-after-question-word / fejrer @word-needed(man) / fejrer sig @people-in-general-with(man)
    people-in-general.5:
      say: P i=in landsbyer=village+PLURAL ved_kysten=coastal | V spiser=eat | S folk=people@people-in-general-with(folk) | X generelt=generally | O mere=more fisk=fish .
      also:
        - S V X O P / X V S O P / S P V X O / X V S P O
        - S V X P O
    story.1:
      say: S folk=people | V læser=read | T sjældent=rarely | O Leos=leo+POSSESSIVE seriøse=serious:seriøs artikler=article+PLURAL om=about økonomi=economy .
    story.2:
      say: T en_dag=one-day | V klatrer=climb | S han=he | P op=up i=in et=INDEFINITE træ=tree | L2 for=so-that | V2 at=INFINITIVE redde=rescue | O2 en=INDEFINITE papegøje=parrot | L3 og=and | V3 kan=can | X3 ikke=not | V3b komme_ned=descend .
      clauses: 3=main
    story.3:
      say: S papegøjen=parrot+DEFINITE | V flyver=fly | P hjem=home , | L2 men=but | S2 Leo=leo | V2 bliver=PASSIVE | V2b reddet=rescue+PARTICIPLE | E2 af=by brandmænd=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T næste=next morgen=morning | V bliver=PASSIVE | S hans=his billede=photo | Vb trykt=print+PARTICIPLE | P i=in alle=all>every aviser=newspaper+PLURAL .
    story.5:
      say: T efter=after ti=ten år=year+PLURAL | V er=be | S jeg=i | Tb endelig=finally | C en=INDEFINITE berømthed=celebrity !
  questions:
    - Hvad handler Leos artikler om? | Økonomi. | Vilde dyr. | Berømte mennesker.
    - Hvad sker der med papegøjen? | Den flyver hjem. | Brandmændene fanger den. | Den bliver i træet.

guessing:
  title: At gætte
  patterns:
    what-may-be:
      name: At sige, hvad der måske er sandt
      shape:
        - S V måske O
        - måske V S O
        - S kan V
      notes: possibility-with(måske) possibility-with(kan)
    must-or-seems:
      name: At sige, hvad der må være eller virker sandt
      shape:
        - S må være C
        - S virker C
      notes: deduction-with(må) seeming-with(virker)
  sentences:
    what-may-be.1:
      say: S nøglerne=key+PLURAL+DEFINITE | V ligger=lie>be | X måske=perhaps>may@possibility-with(måske) | P i=in din=your rygsæk=backpack .
      also:
        - X (V S) P
        - X S V P
      not: ligger måske > måske ligger @verb-second / ligge måske @form-needed(PRESENT) / måske @word-needed(ligger)
    what-may-be.2:
      say: S du=you | V har=have | X måske=perhaps>may@possibility-with(måske) | O en=INDEFINITE mild=mild infektion=infection .
      also:
        - X (V S) O
        - X S V O
    what-may-be.3:
      say: X der=PLACEHOLDER | V kan=can>may@possibility-with(kan) | Vb komme=come>exist | S@existing-thing-after-verb [ en=INDEFINITE ] snestorm=snowstorm | T i_aften=tonight .
      also: T V X Vb S / X V T Vb S
      not: der kan komme > der kan kommer / der kan at komme @plain-verb-with(kan) / kan komme @word-needed(der)
    what-may-be.4:
      say: V spis=eat+IMPERATIVE | X ikke=not | O de=that:den+PLURAL svampe=mushroom+PLURAL , | L2 [ for=because:for ] | S2 de=they | V2 kan=can>may@possibility-with(kan) | V2b være=be | C2 giftige=poisonous .
      clauses: 2=main
      not: kan være > kan er / kan at være @plain-verb-with(kan) / være kan @verb-second
    what-may-be.5:
      say: S vi=we | V når=reach | X måske=perhaps>may@possibility-with(måske) | Xb ikke=not | O havnen=harbor+DEFINITE | T før=before solnedgang=sunset .
      also:
        - X V S Xb O T / X S Xb V O T
        - T V S X Xb O / O V S X Xb T
      not: når måske ikke > måske når ikke / måske ikke når @verb-second / når ikke måske @word-before-word(måske,ikke)
    must-or-seems.1:
      say: S du=you | V må=must-deduction@deduction-with(må) | Vb være=be | C meget=very stolt=proud | M af=of din=your datter=daughter .
      not: må være > må er / må at være @plain-verb-with(må) / må @word-needed(være)
    must-or-seems.2:
      say: S fru_Novak=ms-novak | V virker=seem@seeming-with(virker) | C tilfreds=satisfied | M med=with mine=my fremskridt=progress+PLURAL .
      not: virker tilfreds > virker sig tilfreds @word-not-needed(sig) / virker være tilfreds @word-not-needed(være) / kigger tilfreds @seeming-with(virker)
    must-or-seems.3:
      say: X der=PLACEHOLDER | V må=must-deduction@deduction-with(må) | Vb være=be>exist | S@existing-thing-after-verb [ en=INDEFINITE ] fejl=mistake | P i=in disse=this+PLURAL beregninger=calculation+PLURAL .
      also: P V X Vb S
      not: der må være > må være @word-needed(der) / der må er / der må at være @plain-verb-with(må)
    must-or-seems.4:
      say: S priserne=price+PLURAL+DEFINITE | P på=on>at dette=this hotel=hotel | V@verb-after-subject virker=seem@seeming-with(virker) | C rimelige=reasonable .
      also: P V S C / S V C P
      not: virker rimelige > virker rimelig / virker rimeligt @adjective-agrees / rimelige virker @complement-after-verb
    must-or-seems.5:
      say: S det_her=this:den_her armbånd=bracelet | V er=be | C meget=very billigt=cheap , | L2 så=so | S2 det=it | V2 må=must-deduction@deduction-with(må) | V2b være=be | C2 falsk=fake .
      clauses: 2=main
      also: S V C , L2 V2 S2 V2b C2
    story.1:
      say: S Sara=sara | V kommer=come | P hjem=home | L2 og=and | V2 finder=find | O2 en=INDEFINITE mærkelig=strange sort=black genstand=object | P2 på=on bordet=table+DEFINITE .
      clauses: 2=main
    story.2:
      say: S hun=she | V tænker=think , | L2 at=that-clause | S2 det=it | X2 måske=perhaps>may | V2 er=be | C2 en=INDEFINITE sten=rock | M2 til=to>for Omars=omar+POSSESSIVE lektion=lesson om=about vulkaner=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S den_her=this:den_her | V må=must-deduction | Vb være=be | C en=INDEFINITE million=million år=year+PLURAL gammel=old !
    story.4:
      say: S Omar=omar | V virker=seem | C flov=embarrassed | L2 og=and | V2 sætter=put:sætte | M2 stille=quietly | O2 et=INDEFINITE stearinlys=candle | P2 på=on den=it:den .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V kysser=kiss | O ham=he+OBJECT | L2 og=and | V2 spiser=eat | M2 tappert=bravely | O2 et=INDEFINITE stykke=piece af=of sin=her:sin fødselsdagskage=birthday+cake .
      clauses: 2=main
  questions:
    - Hvad tror Sara, at genstanden er? | En sten. | En hat. | Et stykke legetøj.
    - Hvad er genstanden i virkeligheden? | En kage. | En lampe. | Et brød.

obstacles:
  title: Forhindringer
  patterns:
    too-or-enough:
      name: At sige, at noget er for meget eller nok
      shape:
        - S er for C til …
        - S er C nok til at V
      notes: too-much-with(for) enough-with(nok) verb-linker(til_at)
      forms:
        - smal → for smal
        - skarp → skarp nok
    against-expectation:
      name: At sige, at noget gælder alligevel
      shape:
        - selvom S V , V S O
        - S V O , selvom S V
      notes: although-with(selvom) verb-first-after-clause
  sentences:
    too-or-enough.1:
      say: S den_her=this:den_her gade=street | V er=be | C for=too@too-much-with(for) smal=narrow | M til=to>for en=INDEFINITE bus=bus .
      not: for smal > til smal @too-much-with(for) / for meget smal @word-not-needed(meget) / smal for @word-before-word(for,smal)
    too-or-enough.2:
      say: S kniven=knife+DEFINITE | V er=be | X ikke=not | C skarp=sharp nok=enough@enough-with(nok) | L2 til=to | V2 at=INFINITIVE skære=cut | O2 ananassen=pineapple+DEFINITE .
      not: skarp nok til at > nok skarp til at @word-before-word(skarp,nok) / skarp nok at @word-needed(til) / skarp nok til @word-needed(at)
    too-or-enough.3:
      say: S jeg=i | V har=have | X ikke=not | O tålmodighed=patience [ nok=enough@enough-with(nok) ] | L2 til=to | V2 at=INFINITIVE spille=play | O2 skak=chess .
      also: jeg har ikke nok tålmodighed til at spille skak.
    too-or-enough.4:
      say: X der=PLACEHOLDER | V er=be>exist | S@existing-thing-after-verb for=too@too-much-with(for) meget=much plastik=plastic | P i=in havet=ocean+DEFINITE .
      also: P V X S
      not: for meget > for mange @word-for-this-sense(meget,mange) / til meget @too-much-with(for) / meget for @word-before-word(for,meget)
    too-or-enough.5:
      say: V er=be | S din=your søn=son | C gammel=old nok=enough@enough-with(nok) | L2 til=to | V2 at=INFINITIVE rejse=travel | M2 alene=alone ?
      not: gammel nok til at > nok gammel til at @word-before-word(gammel,nok) / gammel nok at @word-needed(til) / gammel nok til @word-needed(at)
    against-expectation.1:
      say: L2 selvom=although@although-with(selvom) | S2 stien=path+DEFINITE | V2 var=be+PAST | C2 stejl=steep , | V nåede=reach+PAST | S vi=we | O toppen=top+DEFINITE .
      also: S V O , L2 S2 V2 C2
      not: nåede vi > vi nåede @verb-first-after-clause / nåede @word-needed(vi) / nået vi @form-needed(PAST)
    against-expectation.2:
      say: L2 selvom=although@although-with(selvom) | S2 hun=she | V2 er=be | C2 talentfuld=talented , | V har=have | S hun=she | X ikke=not | O meget=much selvtillid=confidence .
      also:
        - S V X O , L2 S2 V2 C2
        - O V S X , L2 S2 V2 C2
      not: har hun ikke > hun har ikke / hun ikke har / ikke har hun @verb-first-after-clause
    against-expectation.3:
      say: S jeg=i | V elsker=love | O mit=my fag=profession , | L2 selvom=although@although-with(selvom) | S2 det=it | T2 ofte=often | V2 er=be | C2 stressende=stressful .
      also:
        - L2 S2 T2 V2 C2 , V S O
        - selvom mit fag ofte er stressende, elsker jeg det.
      not: det ofte er > det er ofte @frequency-before-verb / er det ofte @subject-before-verb / ofte er @word-needed(det)
    against-expectation.4:
      say: L2 selvom=although@although-with(selvom) | S2 de=they | T2 ofte=often | V2 skændes=argue , | V respekterer=respect-verb | S de=they | O hinanden=each-other .
      also: S V O , L2 S2 (T2 V2) / L2 S2 V2 T2 , V S O
    against-expectation.5:
      say: S han=he | V genkendte=recognize+PAST | O mig=i+OBJECT , | L2 selvom=although@although-with(selvom) | S2 jeg=i | V2 havde=have+PAST>wear | O2 hjelm=helmet | V2b på=on>wear@split-verb(have_på) .
      also: L2 S2 V2 O2 V2b , V S O
    story.1:
      say: S Toms=tom+POSSESSIVE restaurant=restaurant | V er=be | C for=too lille=small | M til=to>for Ninas=nina+POSSESSIVE fødselsdagsfest=birthday+party .
    story.2:
      say: L2 selvom=although | S2 han=he | V2 har=have | O2 mad=food nok=enough | R2 til=to>for alle=everyone , | V har=have | S han=he | O kun=only tolv=twelve stole=chair+PLURAL .
    story.3:
      say: L2 selvom=although | S2 hr._Silva=mr-silva | V2 hader=hate | O2 høj=loud musik=music , | V tilbyder=offer | S han=he | M gavmildt=generously | O sin=his:sin have=garden .
    story.4:
      say: T ved=at midnat=midnight | V er=be | S de=DEFINITE+PLURAL studerende=student+PLURAL | C for=too trætte=tired | L2 til=to | V2 at=INFINITIVE danse=dance , | L3 og=and | S3 musikken=music+DEFINITE | V3 stopper=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone bare=only:bare én=one sang=song mere=more , | X@aside-after-phrase tak=thank-you>please , | L2 og=and | M2@fragment-alone lidt=a-little højere=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Hvad har Tom ikke nok af? | Stole. | Mad. | Tallerkener.
    - Hvem vil have mere musik ved midnat? | Hr. Silva. | Nina. | De studerende.
