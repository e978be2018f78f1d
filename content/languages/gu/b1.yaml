people-and-things:
  title: લોકો અને વસ્તુઓ
  patterns:
    one-who-does:
      name: કામ પરથી ઓળખ આપવી
      shape:
        - P V+તી S C છે
        - S એવા O V જે … V
      notes: relative-by-verb-form(-તું) relative-before-noun relative-with(જે)
      forms:
        - રહેવું → રહેતો, રહેતી, રહેતું
        - જવું → જતો, જતી, જતું
    thing-acted-on:
      name: વસ્તુ પર થયેલી ક્રિયાથી ઓળખ આપવી
      shape:
        - S+એ V+એલું …
        - S+એ જે O V તે …
      notes: relative-by-verb-form(-એલું) relative-correlative(જે,તે) adjective-agrees
      forms: બનાવવું → બનાવેલો, બનાવેલી, બનાવેલું
  sentences:
    one-who-does.1:
      say: S હું=i | O [ એક=INDEFINITE ] એવા=such:એવું મિકેનિકને=mechanic+OBJECT | V ઓળખું=know-person છું=PRESENT | S2 જે=RELATIVE@relative-with(જે) | O2 જૂની=old મોટરસાઇકલો=motorcycle+PLURAL | V2@relative-after-noun રિપેર=repair કરે=do>repair છે=PRESENT .
      clauses: 2=in-O
      also:
        - O S V S2 O2 V2
        - હું એવા એક મિકેનિકને ઓળખું છું જે જૂની મોટરસાઇકલો રિપેર કરે છે.
        - હું એક મિકેનિકને ઓળખું છું જે જૂની મોટરસાઇકલો રિપેર કરે છે.
        - જે જૂની મોટરસાઇકલો રિપેર કરે છે એવા એક મિકેનિકને હું ઓળખું છું.
        - જૂની મોટરસાઇકલો રિપેર કરે છે એવા એક મિકેનિકને હું ઓળખું છું.
        - જૂની મોટરસાઇકલો રિપેર કરે એવા એક મિકેનિકને હું ઓળખું છું.
        - હું જૂની મોટરસાઇકલો રિપેર કરે છે એવા એક મિકેનિકને ઓળખું છું.
        - હું જૂની મોટરસાઇકલો રિપેર કરે એવા એક મિકેનિકને ઓળખું છું.
        - એવા એક મિકેનિકને, જે જૂની મોટરસાઇકલો રિપેર કરે છે, હું ઓળખું છું.
        - એવા એક મિકેનિકને હું ઓળખું છું જે જૂની મોટરસાઇકલો રિપેર કરે છે.
      not: જે > કોણ @word-for-this-sense(જે,કોણ) / જેને / જેણે @relative-word-form
    one-who-does.2:
      say: P2 ઉપરના_માળે=upstairs | V2 રહેતી=live+PARTICIPLE@relative-by-verb-form(રહેતી) | S સ્ત્રી=woman | C આર્કિટેક્ટ=architect | V છે=be .
      clauses: 2=in-S
      not: રહેતી > રહેતો @adjective-agrees / રહે / રહેવું @relative-by-verb-form(રહેતી)
    one-who-does.3:
      say: S આ=this | P2 ટાપુ=island પર=on>to | V2 જતી=go+PARTICIPLE@relative-by-verb-form(જતી) | C ફેરી=ferry | V છે=be ?
      clauses: 2=in-C
      also:
        - P2 V2 C S V
        - આ ફેરી ટાપુ પર જાય છે?
      not: જતી > જતો @adjective-agrees / જાય / જવું @relative-by-verb-form(જતી)
    one-who-does.4:
      say: E અમને=we+DATIVE | O2 બે=two ભાષા=language | M2 કડકડાટ=fluently | V2 બોલતા=speak+PARTICIPLE@relative-by-verb-form(બોલતા) | S સ્વયંસેવકો=volunteer+PLURAL | V જોઈએ=need:જોઈએ [ છે=PRESENT ] .
      clauses: 2=in-S
      also:
        - E M2 O2 V2 S V
        - (O2 M2) V2 S E V
    one-who-does.5:
      say: E મારા=my પડોશીઓ=neighbor+PLURAL પાસે=near | S [ એક=INDEFINITE ] ગલૂડિયું=puppy | V છે=be>have | S2 જે=RELATIVE@relative-with(જે) | T2 આખી=whole>all રાત=night | V2@relative-after-noun ભસે=bark છે=PRESENT .
      clauses: 2=in-S
    thing-acted-on.1:
      say: S2 ટૉમે=tom+ERGATIVE | V2 બનાવેલી=make+PARTICIPLE>bake@relative-by-verb-form(બનાવેલી) | S પાઇ=pie | C સ્વાદિષ્ટ=delicious | V છે=be .
      clauses: 2=in-S
      not: ટૉમે બનાવેલી > ટૉમ બનાવેલી @ergative-doer / ટૉમે બનાવેલો @adjective-agrees / ટૉમે બનાવતી @relative-by-verb-form(બનાવેલી)
    thing-acted-on.2:
      say: S2 તમે=you | V2 મોકલેલો=send+PARTICIPLE@relative-by-verb-form(મોકલેલો) | O દસ્તાવેજ=document | S હું=i | V ખોલી=open | Vb શકતી=can | Vc નથી=not .
      clauses: 2=in-O
      also: (S2-V2-O S) (V Vb Vc / V Vc Vb / Vc V Vb)
      not: મોકલેલો > મોકલેલી @adjective-agrees / મોકલો / મોકલવો @relative-by-verb-form(મોકલેલો)
    thing-acted-on.3:
      say: S સારાએ=sara+ERGATIVE | S2 ઓમરે=omar+ERGATIVE | R2 [ તેને=she+to ] | V2 આપેલો=give+PARTICIPLE@relative-by-verb-form(આપેલો) | O હાર=necklace | V પહેર્યો=wear+PERFECT છે=PRESENT .
      clauses: 2=in-O
      also: (S (S2 R2)-V2-O) V
    thing-acted-on.4:
      say: S2 આપણે=we:આપણે | O2 જે=RELATIVE@relative-correlative(જે,તે) એકાઉન્ટન્ટને=accountant+OBJECT | V2 [ નોકરીએ=job>hire ] રાખ્યા=keep>hire [ છે=PRESENT ] | S તે=he>accountant | C બહુ=very ભરોસાપાત્ર=reliable | V છે=be .
      clauses: 2=in-S
      also: O2 S2 V2 S C V
      not: જે > કોણ / જ્યાં / જેમ @relative-correlative(જે,તે)
    thing-acted-on.5:
      say: S2 તેં=you:તું+ERGATIVE | V2 ખરીદેલાં=buy+PARTICIPLE@relative-by-verb-form(ખરીદેલાં) | S સંભારણાં=souvenir+PLURAL | P ક્યાં=where | V છે=be ?
      clauses: 2=in-S
      also: P V S2 V2 S
    story.1:
      say: E મિયાને=mia+DATIVE | S2 પોતે=self>she | T2 ગયા=last-previous શિયાળે=winter | V2 ગૂંથેલાં=knit+PARTICIPLE | S હાથમોજાં=glove+PLURAL | V મળતાં=find નથી=not .
      clauses: 2=in-S
    story.2:
      say: S તે=she | O2 બધું=everything | V2 ધ્યાનમાં=attention+in>notice રાખતા=keep+PARTICIPLE>notice | R પડોશી=neighbor સિલ્વા_સાહેબને=mr-silva+to | V પૂછે=ask છે=PRESENT .
      clauses: 2=in-R
    story.3:
      say: S હું=i | O એક=INDEFINITE ચોરને=thief+OBJECT | V ઓળખું=know-person છું=PRESENT | S2 જે=RELATIVE | O2 નરમ=soft અને=and ગરમ=warm વસ્તુઓ=thing+PLURAL | V2 ચોરે=steal છે=PRESENT .
      clauses: 2=in-O
    story.4:
      say: P તેમના=his+HONORIFIC ભોંયરામાં=basement+in | S બિલાડીનાં=cat+of>kitten ત્રણ=three ટચૂકડાં=tiny બચ્ચાં=kitten+PLURAL | Pb હાથમોજાં=glove+PLURAL પર=on | V ઊંઘે=sleep છે=PRESENT .
    story.5:
      say: S મિયા=mia | O તેમની=their માને=mother+OBJECT | V માફ=forgive કરે=do>forgive છે=PRESENT | L2 અને=and | R2 તેના=she માટે=for | O2 સ્કાર્ફ=scarf પણ=also | V2 લાવે=bring છે=PRESENT .
      clauses: 2=main
  questions:
    - હાથમોજાં ક્યાં છે? | ભોંયરામાં. | બગીચામાં. | પલંગ નીચે.
    - મિયા બિલાડી માટે શું લાવે છે? | સ્કાર્ફ. | થોડું દૂધ. | ઓશીકું.

arrangements:
  title: ગોઠવણ
  patterns:
    real-condition:
      name: શરત પ્રમાણે શું થશે તે કહેવું
      shape: જો S V તો S V
      notes: condition-with(જો) correlative-opens-main(તો) word-needed(તો)
      forms: જો વરસાદ પડશે તો → વરસાદ પડશે તો
    exception-or-requirement:
      name: એકમાત્ર અપવાદ કે શરત જણાવવી
      shape:
        - S V , સિવાય કે S V
        - S V , બસ S V
      notes: unless-with(સિવાય_કે) provided-with(બસ) verb-form-after(સિવાય_કે,SUBJUNCTIVE)
      forms:
        - છે → હોય
        - આવશે → આવે
  sentences:
    real-condition.1:
      say: L2 [ જો=if@condition-with(જો) ] | T2 કાલે=tomorrow | S2 વરસાદ=rain>rain-verb | V2 પડશે=fall+FUTURE>rain-verb | L તો=then:તો+LINKER | S [ આપણે=we:આપણે ] | O પિકનિક=picnic | V રદ=cancel કરીશું=do+FUTURE>cancel .
      also:
        - (L2 T2 S2) V2 L (S O) V
        - (S O) V , L2 (T2 S2) V2 L
        - S (L2 T2) S2 V2 L O V
      not: તો > કે / જો / તેમ @fixed-pair(જો,તો)
    real-condition.2:
      say: L2 [ જો=if@condition-with(જો) ] | S2 [ તમે=you ] | T2 આજે=today | V2 નોંધણી=register કરાવશો=do+CAUSATIVE+FUTURE>register | L તો=then:તો+LINKER | E [ તમને=you+DATIVE ] | S ડિસ્કાઉન્ટ=discount | V મળશે=receive+FUTURE>get .
      also:
        - (L2 S2 T2) V2 L E S V
        - E S V , (L2 S2 T2) V2 L
      not: કરાવશો તો > કરાવશો @word-needed(તો) / કરાવશો કે @fixed-pair(જો,તો) / કરાવશે તો @verb-agrees
    real-condition.3:
      say: L2 [ જો=if@condition-with(જો) ] | S2 દુખાવો=pain | V2 વધે=grow+SUBJUNCTIVE>become+bad | L તો=then:તો+LINKER | R [ મને=i+to ] | T તરત=immediately | V ફોન=phone>call કરજો=do+IMPERATIVE>call .
      also:
        - (L2 S2) V2 L (R T) V
        - (R T) V , L2 S2 V2 L
      not: વધે તો > વધે @word-needed(તો) / વધવું તો / વધતો તો @form-needed(SUBJUNCTIVE)
    real-condition.4:
      say: L2 [ જો=if@condition-with(જો) ] | E2 લિયોને=leo+DATIVE | S2 વિઝા=visa | V2 મળશે=receive+FUTURE>get | L તો=then:તો+LINKER | S [ તે=he ] | M [ વિમાનમાં=plane+in>fly ] | P ભારત=india | V જશે=go+FUTURE>fly .
      also:
        - (L2 E2) S2 V2 L S (M P) V
        - S (M P) V , (L2 E2) S2 V2 L
        - E2 S2 L2 V2 L S (M P) V
    real-condition.5:
      say: L2 [ જો=if@condition-with(જો) ] | S2 સૅન્ડલ=sandal | V2 માપનાં=fit:માપનું_હોવું ન=not:ન હોય=be+SUBJUNCTIVE>fit | L તો=then:તો+LINKER | E [ મને=i+DATIVE ] | S રિફંડ=refund | V મળી=receive>get | Vb શકે=can ?
      also:
        - (L2 S2) V2 L E S V Vb
        - E L2 S2 V2 L S V Vb
        - E S V Vb , L2 S2 V2 L
    exception-or-requirement.1:
      say: S [ હું=i ] | R તને=you:તું+to | O ફોન=phone>call | X નહીં=not | V કરું=do>call , | L2 સિવાય_કે=unless@unless-with(સિવાય_કે) | S2 તાકીદનું=urgent કામ=work-noun>it | V2 હોય=be+SUBJUNCTIVE .
      also:
        - (S R) O (X V) , L2 S2 V2
        - L2 S2 V2 , S R O (X V)
        - હું તને ફોન નહીં કરું, સિવાય કે કામ તાકીદનું હોય.
        - હું તને ફોન કરું નહીં, સિવાય કે કામ તાકીદનું હોય.
        - સિવાય કે કામ તાકીદનું હોય, હું તને ફોન નહીં કરું.
      not: હોય > હોવું / હોતું / હતું @verb-form-after(સિવાય_કે,SUBJUNCTIVE)
    exception-or-requirement.2:
      say: S તું=you:તું | O મારી=my વૅન=van | V લઈ=take>borrow [ જઈ=go>borrow ] | Vb શકે=can>may-allowed [ છે=PRESENT ] , | L2 બસ=only:બસ>as-long-as@provided-with(બસ) | M2 કાળજીથી=carefully | V2 ચલાવજે=drive+IMPERATIVE+you .
      clauses: 2=main
      also: (S O) V Vb , (L2 M2-V2)
    exception-or-requirement.3:
      say: E આપણને=we:આપણે+DATIVE | S ટેબલ=table | X નહીં=not | V મળે=receive>get , | L2 સિવાય_કે=unless@unless-with(સિવાય_કે) | S2 [ આપણું=our:આપણું>we ] બુકિંગ=reservation | V2 હોય=be+SUBJUNCTIVE>have .
      also:
        - (E S) (X V) , L2 S2 V2
        - L2 S2 V2 , E S (X V)
        - બુકિંગ વગર આપણને ટેબલ નહીં મળે.
        - આપણને બુકિંગ વગર ટેબલ નહીં મળે.
      not: સિવાય_કે > વગર / જેથી / છતાં @unless-with(સિવાય_કે)
    exception-or-requirement.4:
      say: S કોઈ_પણ=any હૉસ્ટેલ=hostel | V ચાલશે=work-function+FUTURE>be+fine-acceptable , | L2 બસ=only:બસ>as-long-as@provided-with(બસ) | S2 [ તે=it ] | C2 ચોખ્ખી=clean | V2 હોવી=be જોઈએ=should .
      clauses: 2=main
      also:
        - S V , S2 L2 C2 V2
        - હૉસ્ટેલ કોઈ પણ ચાલશે, બસ તે ચોખ્ખી હોવી જોઈએ.
        - S V , S2 C2 V2 L2
    exception-or-requirement.5:
      say: S વાદ્યવૃંદ=orchestra | P ખુલ્લામાં=outdoors | V વગાડશે=play-music+FUTURE , | L2 સિવાય_કે=unless@unless-with(સિવાય_કે) | S2 વાવાઝોડું=storm | V2 આવે=come+SUBJUNCTIVE>exist .
      also:
        - P S V , L2 S2 V2
        - L2 S2 V2 , S P V
        - S , L2 S2 V2 , P V
      not: આવે > આવવું / આવતું / આવીને @verb-form-after(સિવાય_કે,SUBJUNCTIVE)
    story.1:
      say: L2 જો=if | S2 તું=you:તું | T2 શનિવારે=saturday+on | O2 મારી=my દીકરીને=daughter+OBJECT>babysit | V2 સાચવે=babysit:સાચવવું | L તો=then:તો+LINKER | S હું=i | R તારા=you:તું માટે=for | O રાતનું_જમવાનું=dinner | V બનાવીશ=make+FUTURE>cook .
    story.2:
      say: S નીના=nina | V ખચકાય=hesitate છે=PRESENT , | L2 કારણ_કે=because | E2 તેને=she+DATIVE | S2 ઓમરનો=omar+of>his કોબીનો=cabbage+of ભયંકર=horrible સૂપ=soup | T2 હજી=still | V2 યાદ=remember છે=PRESENT .
    story.3:
      say: S2 તું=you:તું | V2 મદદ=help નહીં=not કરે=do>help | L તો=then:તો+LINKER>unless | S હું=i અને=and સારા=sara | O જાઝ=jazz કૉન્સર્ટ=concert | V ચૂકી=miss-event જઈશું=go+FUTURE>PERFECTIVE .
    story.4:
      say: S હું=i | V આવીશ=come+FUTURE , | L2 બસ=only:બસ>as-long-as | S2 તું=you:તું | O2 ન=not:ન રાંધવાનું=cook+of | V2 વચન=promise આપ=give+IMPERATIVE>promise !
      clauses: 2=main
    story.5:
      say: T શનિવારે=saturday+on | S ઓમર=omar | O પિઝા=pizza | V મંગાવે=order છે=PRESENT , | L2 અને=and | S2 તેની=his દીકરી=daughter | M2 ઉમળકાથી=warmly | O2 નીનાનો=nina+of | V2 આભાર=thank માને=believe>thank છે=PRESENT .
      clauses: 2=main
  questions:
    - ઓમર અને સારાને ક્યાં જવું છે? | કૉન્સર્ટમાં. | લગ્નમાં. | રેસ્ટોરન્ટમાં.
    - ઓમરે શાનું વચન આપવું પડશે? | ન રાંધવાનું. | મોડા ન પડવાનું. | ન ગાવાનું.

what-happened:
  title: શું બન્યું
  patterns:
    background-and-event:
      name: ઘટના વખતે શું ચાલતું હતું તે કહેવું
      shape: S V+તો હતો ત્યારે S V+યો
      notes: background-and-event(-તો_હતો,-યો) when-with(ત્યારે) verb-agrees-gender
      forms: રમવું → રમતો હતો, રમતી હતી, રમતા હતા
    before-after-doing:
      name: એક ક્રિયાની પહેલાં કે પછી બીજી
      shape:
        - V+તાં પહેલાં S V
        - V+યા પછી S V
      notes: before-with(પહેલાં) after-with(પછી) clause-before-main
      forms:
        - જવું → જતાં પહેલાં
        - કરવું → કર્યા પછી
  sentences:
    background-and-event.1:
      say: S2 હું=i | O2 શર્ટને=shirt+to | V2 ઇસ્ત્રી=iron-verb કરતો=do+IMPERFECT>iron-verb@background-and-event(કરતો_હતો,વાગ્યો) હતો=PAST | L ત્યારે=then:ત્યારે+LINKER>when-link | S ફોન=phone | V વાગ્યો=ring-verb+PAST .
      also: S V L S2 O2 V2
      not: કરતો હતો > કરું છું @tense-matches-time / કરે હતો @form-needed(IMPERFECT) / કરતી હતી @verb-agrees-gender
    background-and-event.2:
      say: S2 નીના=nina | O2 ટેનિસ=tennis | V2 રમતી=play+IMPERFECT@background-and-event(રમતી_હતી,થઈ) હતી=PAST | L ત્યારે=then:ત્યારે+LINKER>while | E [ તેને=she+DATIVE ] | P કાંડામાં=wrist+in | V ઈજા=hurt-injure:ઈજા_થવી થઈ=happen+PAST>hurt-injure .
      also:
        - S2 O2 V2 L P E V
        - E P V L S2 O2 V2
      not: રમતી હતી > રમતો હતો @verb-agrees-gender / રમશે @tense-matches-time / રમે હતી @form-needed(IMPERFECT)
    background-and-event.3:
      say: S2 અમે=we | O2 પુલ=bridge | V2 ઓળંગતાં=cross+IMPERFECT@imperfective-for-ongoing હતાં=PAST | L ત્યારે=then:ત્યારે+LINKER>when-link | S એન્જિન=engine | V બંધ=stop:બંધ_પડવું પડ્યું=fall+PAST>stop .
      also: S V L S2 O2 V2
    background-and-event.4:
      say: S2 બધા=everyone | V2 ઊંઘતા=sleep+IMPERFECT@background-and-event(ઊંઘતા_હતા,ઘૂસ્યો) હતા=PAST | L ત્યારે=then:ત્યારે+LINKER>while | P ઘરમાં=house+in | S [ એક=INDEFINITE ] ચોર=burglar | V ઘૂસ્યો=enter:ઘૂસવું+PAST .
      also: (S2-V2-L P S) V
      not: ઊંઘતા હતા > ઊંઘશે @tense-matches-time / ઊંઘે હતા @form-needed(IMPERFECT) / ઊંઘતો હતો @verb-agrees
    background-and-event.5:
      say: S2 [ તમે=you ] | O2 ધડાકો=explosion | V2 સાંભળ્યો=hear+PAST | L ત્યારે=then:ત્યારે+LINKER>when-link | S [ તમે=you ] | O શું=what | V કરતા=do+IMPERFECT@background-and-event(કરતા_હતા,સાંભળ્યો) હતા=PAST ?
      also: S O V , S2 O2 V2 L
    before-after-doing.1:
      say: O2 ઘાને=wound+to | V2 અડતાં=touch | L2 પહેલાં=before@before-with(પહેલાં) | O [ તારા=your:તારું ] હાથ=hand | V ધોજે=wash+IMPERATIVE .
      also:
        - O O2 V2 L2 V
        - O V , O2 V2 L2
      not: અડતાં > અડવું / અડીને / અડશે @form-of-word(અડવું,અડતાં)
    before-after-doing.2:
      say: O2 સૂટકેસ=suitcase | V2 ખાલી=unpack કર્યા=do>unpack | L2 પછી=after@after-with(પછી) | S મિયાએ=mia+ERGATIVE | O [ એક=INDEFINITE ] નાનું=small>short ઝોકું=nap | V ખાધું=eat+PAST>take .
      also: S O2 V2 L2 O V
      not: કર્યા > કરવું / કરે / કર્યું @form-of-word(કરવું,કર્યા)
    before-after-doing.3:
      say: V2 માછલી=fish>fish-verb પકડવા=catch>fish-verb | V2b જતાં=go | L2 પહેલાં=before@before-with(પહેલાં) | S હું=i | T હંમેશાં=always | O [ હવામાનની=meteorological ] આગાહી=forecast | V જોઉં=see>check છું=PRESENT .
      also:
        - (V2-V2b-L2 S T) O V
        - (V2-V2b-L2 S) O T V
        - S (T O) V2 V2b L2 V
    before-after-doing.4:
      say: S2 માખણ=butter | V2 પીગળ્યા=melt | L2 પછી=after@after-with(પછી) | O બીજી=other સામગ્રી=ingredient | V ઉમેરજે=add+IMPERATIVE .
      also: O S2 V2 L2 V
      not: પીગળ્યા પછી > પછી પીગળ્યા @word-before-word(પીગળ્યા,પછી) / પીગળવું પછી / પીગળતું પછી @form-of-word(પીગળવું,પીગળ્યા)
    before-after-doing.5:
      say: V2 સહી=sign કરતાં=do>sign | L2 પહેલાં=before@before-with(પહેલાં) | S તેમણે=they+ERGATIVE | O કરારની=agreement+of | V ચર્ચા=discuss કરી=do+PAST>discuss .
      also:
        - S V2 L2 O V
        - તેમણે કરારની ચર્ચા સહી કરતાં પહેલાં કરી.
    story.1:
      say: S2 લિયો=leo | M2 મિયા=mia સાથે=with | P2 એરપોર્ટ=airport પર=at | V2 રાહ=wait જોતો=look>wait હતો=PAST | L ત્યારે=then:ત્યારે+LINKER>when-link | S એક=INDEFINITE સમસ્યા=problem | E તેના=his>he | V ધ્યાનમાં=attention+in>notice આવી=come+PAST>notice .
    story.2:
      say: P2 ઘરેથી=home+from | V2 નીકળતાં=leave | L2 પહેલાં=before | S મેં=i+ERGATIVE | O મારો=my પાસપોર્ટ=passport | P સલામત=safe જગ્યાએ=place+at | V મૂક્યો=put હતો=PAST , | L3 પણ=but | P3@fragment-alone ક્યાં=where ?
      clauses: 3=main
    story.3:
      say: O2 તેનો=his બધો=all સામાન=luggage | V2 ફંફોસ્યા=search-through | L2 પછી=after | S મિયા=mia | V3 નિસાસો=sigh નાખીને=CONVERB>sigh | V બેસી=sit-down ગઈ=go>PERFECTIVE .
    story.4:
      say: S2 લિયો=leo | O2 ટૅક્સી=taxi | V2 બોલાવતો=call:બોલાવવું હતો=PAST | L ત્યારે=then:ત્યારે+LINKER>when-link | S મિયા=mia>she | M અચાનક=suddenly | V હસી=laugh>giggle પડી=fall>PERFECTIVE .
    story.5:
      say: S તેં=you:તું+ERGATIVE | P બીજા=other હાથમાં=hand+in | O શું=what | V પકડ્યું=hold છે=PRESENT ?
  questions:
    - પાસપોર્ટ ક્યાં હતો? | લિયોના હાથમાં. | લિયોના સામાનમાં. | લિયોના ઘરે.
    - મિયા હસી ત્યારે લિયો શું કરતો હતો? | ટૅક્સી બોલાવતો હતો. | ટિકિટ ખરીદતો હતો. | સૂટકેસ ખોલતો હતો.

goals:
  title: ધ્યેય
  patterns:
    own-purpose:
      name: કામનો હેતુ જણાવવો
      shape: S V+વા માટે O V
      notes: purpose-with(માટે) verb-form-before(માટે,OBLIQUE)
      forms:
        - ખોલવું → ખોલવા માટે
        - જોવું → જોવા
    purpose-for-others:
      name: બીજા કોઈ ખાતર કંઈક કરવું
      shape: S V , જેથી S V+ઈ શકે
      notes: purpose-for-other-with(જેથી) verb-form-after(જેથી,SUBJUNCTIVE) negation-with(ન)
      forms:
        - હું → શકું
        - તે → શકે
        - તમે → શકો
  sentences:
    own-purpose.1:
      say: S ટૉમ=tom | O2 રેસ્ટોરન્ટ=restaurant | V2 ખોલવા=open@purpose-with(-વા_માટે) | L2 [ માટે=for>so-that ] | O પૈસા=money | V બચાવે=save-money છે=PRESENT .
      also:
        - (S O2-V2-L2) O V
        - S O O2 V2 L2 V
      not: ખોલવા > ખોલવું / ખોલીને / ખોલી @verb-form-before(માટે,OBLIQUE)
    own-purpose.2:
      say: S હું=i | O2 તણાવ=stress | V2 ઘટાડવા=reduce@purpose-with(-વા_માટે) | L2 [ માટે=for>so-that ] | O યોગ=yoga | V કરું=do છું=PRESENT .
      also: (S O2-V2-L2 O) V
      not: ઘટાડવા > ઘટાડવું / ઘટાડીને / ઘટાડી @verb-form-before(માટે,OBLIQUE)
    own-purpose.3:
      say: S નીના=nina | O2 શિષ્યવૃત્તિ=scholarship | V2 મેળવવા=get@purpose-with(-વા_માટે) | L2 [ માટે=for>so-that ] | M મહેનતથી=hard-adv | V ભણે=study છે=PRESENT .
      also:
        - O2 V2 L2 S M V
        - S M O2 V2 L2 V
    own-purpose.4:
      say: S અમે=we | O2 સૂર્યોદય=sunrise | V2 જોવા=watch@purpose-with(-વા_માટે) | L2 [ માટે=for>so-that ] | P ટેકરી=hill [ પર=on ] | V ચડ્યાં=climb+PAST .
      also: (S O2-V2-L2 P) V
    own-purpose.5:
      say: O2 ચુકવણી=payment | V2 પાકી=confirm કરવા=do>confirm@purpose-with(-વા_માટે) | L2 [ માટે=for>so-that ] | O લીલું=green બટન=button | V દબાવો=press+IMPERATIVE .
      also: O (O2-V2-L2 V)
      not: કરવા માટે > માટે કરવા @word-before-word(કરવા,માટે) / કરવું માટે / કરતા માટે @verb-form-before(માટે,OBLIQUE)
    purpose-for-others.1:
      say: M ધીમે=slowly | V બોલો=speak+IMPERATIVE , | L2 જેથી=so-that@purpose-for-other-with(જેથી) | S2 [ હું=i ] | O2 બધી=all>everything વાતનો=matter:વાત+of>everything | V2 અનુવાદ=translate કરી=do>translate | V2b શકું=can+SUBJUNCTIVE .
      also:
        - M V , L2 O2 S2 V2 V2b
        - ધીમે બોલો, જેથી બધી વાતનો અનુવાદ હું કરી શકું.
      not: શકું > શકે @verb-agrees / શકવા / શક્યો @verb-form-after(જેથી,SUBJUNCTIVE)
    purpose-for-others.2:
      say: S ઓમરે=omar+ERGATIVE | O પડદા=curtain+PLURAL | V બંધ=close કર્યા=do+PAST>close , | L2 જેથી=so-that@purpose-for-other-with(જેથી) | S2 સારા=sara | V2 ઊંઘી=sleep | V2b શકે=can+SUBJUNCTIVE .
      not: શકે > શકું @verb-agrees / શકવા / શકવું @verb-form-after(જેથી,SUBJUNCTIVE)
    purpose-for-others.3:
      say: S હું=i | O નિસરણી=ladder | V પકડી=hold રાખીશ=keep+FUTURE>hold , | L2 જેથી=so-that@purpose-for-other-with(જેથી) | S2 [ તમે=you ] | V2 પડી=fall | X2 ન=not:ન | V2b જાઓ=go+SUBJUNCTIVE>PERFECTIVE .
      also: (S O) V , L2 S2 (V2 X2) V2b
      not: ન જાઓ > નથી જાઓ @negation-with(ન) / ન જવા @verb-form-after(જેથી,SUBJUNCTIVE) / ન જાય @verb-agrees
    purpose-for-others.4:
      say: S અમે=we | V ગુસપુસ=whisper કરીએ=do>whisper છીએ=PRESENT , | L2 જેથી=so-that@purpose-for-other-with(જેથી) | S2 બાળકો=child+PLURAL | O2 [ અમને=we+OBJECT ] | V2 સાંભળે=hear+SUBJUNCTIVE | X2 નહીં=not .
      also: S V , L2 (S2 O2) (V2 X2)
    purpose-for-others.5:
      say: S તેમણે=she+HONORIFIC+ERGATIVE | O [ એક=INDEFINITE ] આકૃતિ=diagram | V દોરી=draw+PAST , | L2 જેથી=so-that@purpose-for-other-with(જેથી) | S2 બધા=everyone | V2 સમજી=understand | V2b શકે=can+SUBJUNCTIVE .
    story.1:
      say: R2 નવી=new રેસ્ટોરન્ટ=restaurant માટે=for | O2 સાધનો=equipment | V2 ખરીદવા=buy+so-that | S ટૉમ=tom | O પોતાની=own>his વૅન=van | V વેચી=sell દે=PERFECTIVE છે=PRESENT .
    story.2:
      say: T પહેલી=first જ=EMPHASIS સાંજે=evening+on | P મહોલ્લામાં=neighborhood+in | S વીજળી=electricity | V નથી=exist+not .
    story.3:
      say: S સિલ્વા_સાહેબ=mr-silva | O મીણબત્તીઓ=candle+PLURAL | V લાવે=bring છે=PRESENT , | L2 જેથી=so-that | S2 ટૉમ=tom | V2 રાંધી=cook | V2b શકે=can .
    story.4:
      say: S શેરીની=street+of એકમાત્ર=only-adj ઝળહળતી=bright બારી=window | T જોતજોતામાં=soon:જોતજોતામાં | O જિજ્ઞાસુ=curious લોકોના=people+of ટોળાને=crowd+OBJECT | V આકર્ષે=attract છે=PRESENT .
    story.5:
      say: T બીજી=second>next સાંજે=evening | S ટૉમ=tom | M પોતે=self જ=EMPHASIS | O લાઇટો=light-lamp+PLURAL | V બંધ=turn-off કરી=do>turn-off દે=PERFECTIVE છે=PRESENT .
  questions:
    - ટૉમ શું વેચે છે? | પોતાની વૅન. | પોતાનો ચૂલો. | પોતાનો ફ્લૅટ.
    - લોકો શાને લીધે રેસ્ટોરન્ટમાં આવે છે? | બારીના પ્રકાશને લીધે. | રસોઈની સુગંધને લીધે. | ઓછા ભાવને લીધે.

passing-it-on:
  title: વાત પહોંચાડવી
  patterns:
    reporting-statements:
      name: કોઈએ કહેલું જણાવવું
      shape: S+એ કહ્યું કે S V
      notes: that-clause-with(કે) reported-tense-stays content-after-verb
      forms: “સૉસ તીખો નથી” → તેં કહ્યું કે સૉસ તીખો નથી
    question-inside:
      name: વાક્યની અંદર પ્રશ્ન મૂકવો
      shape:
        - S V કે S ક્યાં V
        - S V કે S V કે નહીં
      notes: indirect-question-with(કે_નહીં) question-word-in-place reported-tense-stays
  sentences:
    reporting-statements.1:
      say: S સારાએ=sara+ERGATIVE | V કહ્યું=say+PAST | L2 [ કે=that-clause ] | S2 તે=she | C2 સાવ=completely>exhausted થાકેલી=tired>exhausted | V2 છે=be@reported-tense-stays .
      clauses: 2=O
      not: કહ્યું કે > કહી કે / કહ્યો કે @form-needed(NEUTER) / કહ્યું જો @that-clause-with(કે)
    reporting-statements.2:
      say: S મકાનમાલિકે=landlord+ERGATIVE | R મને=i+to | V કહ્યું=tell+PAST | L2 [ કે=that-clause ] | P2 ભાડામાં=rent-noun+in | S2 વીજળી=electricity | V2 સામેલ=include:સામેલ_હોવું છે=PRESENT@reported-tense-stays .
      clauses: 2=O
      also: (S R) V L2 (P2 S2) V2
    reporting-statements.3:
      say: S નીના=nina | V કહે=say છે=PRESENT | L2 [ કે=that-clause@that-clause-with(કે) ] | E2 તેને=she+DATIVE | S2 મગફળીની=peanut+of એલર્જી=allergic:એલર્જી_હોવી | V2 છે=be .
      clauses: 2=O
      not: કે > જે / જો / જેમ @that-clause-with(કે)
    reporting-statements.4:
      say: S તેં=you:તું+ERGATIVE [ તો=EMPHASIS ] | R [ મને=i+to ] | V કહ્યું=tell [ હતું=PAST ] | L2 [ કે=that-clause ] | S2 સૉસ=sauce | C2 તીખો=spicy | V2 નથી=be+not@reported-tense-stays !
      clauses: 2=O
      also:
        - R S V L2 S2 C2 V2
        - તેં મને તો કહ્યું હતું કે સૉસ તીખો નથી!
    reporting-statements.5:
      say: S એરલાઇને=airline+ERGATIVE | V જાહેર=announce કર્યું=do+PAST>announce | L2 [ કે=that-clause ] | S2 ફ્લાઇટ=flight | C2 મોડી=late | V2 પડશે=fall+FUTURE>be@reported-tense-stays .
      clauses: 2=O
      not: પડશે > પડત @reported-tense-stays / પડવું / પડતી @form-needed(FUTURE)
    question-inside.1:
      say: E તમને=you+DATIVE | V ખબર=know:ખબર_હોવી છે=PRESENT | L2 [ કે=that-clause@indirect-question-with(કે) ] | S2 [ સૌથી=SUPERLATIVE ] નજીકની=near-adj દવાની_દુકાન=pharmacy | P2 ક્યાં=where | V2 છે=be ?
      clauses: 2=O
      also:
        - S2 P2 V2 , E V
        - E S2 P2 V2 V
      not: ક્યાં > જ્યાં @word-for-this-sense(ક્યાં,જ્યાં) / કોણ @word-for-this-sense(ક્યાં,કોણ) / ક્યાં પર @word-not-needed(પર)
    question-inside.2:
      say: S મિયાએ=mia+ERGATIVE | V પૂછ્યું=ask+PAST | L2 [ કે=that-clause ] | S2 ડિલિવરી=delivery | C2 મફત=free-of-charge | V2 છે=be | L2b કે_નહીં=whether@indirect-question-with(કે_નહીં) .
      clauses: 2=O
      also: (S S2-C2-V2-L2b) V
      not: કે_નહીં > જો / અથવા / તો @indirect-question-with(કે_નહીં)
    question-inside.3:
      say: E [ મને=i+DATIVE ] | V યાદ=remember | Vb નથી=not | L2 [ કે=that-clause@indirect-question-with(કે) ] | S2 વીમાનો=insurance+of ખર્ચ=cost | C2 કેટલો=how-much | V2 છે=be>cost .
      clauses: 2=O
      also:
        - E Vb V L2 S2 C2 V2
        - S2 C2 V2 , E V Vb
        - મને યાદ નથી કે વીમાનો કેટલો ખર્ચ છે.
        - E S2 C2 V2 (V Vb)
        - મને નથી યાદ કે વીમાનો કેટલો ખર્ચ છે.
        - વીમાનો કેટલો ખર્ચ છે, મને યાદ નથી.
    question-inside.4:
      say: S પ્રોફેસરે=professor+ERGATIVE | V સમજાવ્યું=explain+PAST | L2 [ કે=that-clause@indirect-question-with(કે) ] | S2 પ્રયોગ=experiment | M2 કેમ=why | C2 નિષ્ફળ=fail | V2 ગયો=go+PAST>fail .
      clauses: 2=O
      also: S V L2 (M2 S2 C2 / S2 C2 M2) V2
    question-inside.5:
      say: S [ તમે=you ] | V તપાસી=check | Vb શકશો=can+FUTURE | L2 [ કે=that-clause ] | S2 મારું=my પાર્સલ=package | V2 આવ્યું=come>arrive [ છે=PRESENT ] | L2b કે_નહીં=whether@indirect-question-with(કે_નહીં) ?
      clauses: 2=O
      also: (S S2-V2-L2b) V Vb
      not: કે_નહીં > જો / અથવા / તો @indirect-question-with(કે_નહીં)
    story.1:
      say: S લિયો=leo | R ટૉમને=tom+to | V કહે=tell છે=PRESENT | L2 કે=that-clause | T2 આજે_રાત્રે=tonight | S2 વાનગીઓના=food:વાનગી+of એક=INDEFINITE પ્રખ્યાત=famous સમીક્ષક=critic | V2 આવશે=come+FUTURE .
      clauses: 2=O
    story.2:
      say: E ટૉમને=tom+DATIVE | V ખબર=know:ખબર_હોવી નથી=not | L2 કે=that-clause | S2 સમીક્ષક=critic | C2 કોણ=who | V2 છે=be , | L3 એટલે=so | E3 દરેક=every મહેમાનને=guest+DATIVE | S3 મફત=free-of-charge મીઠાઈ=dessert | V3 મળે=receive>get છે=PRESENT .
      clauses: 2=O 3=main
    story.3:
      say: T મધરાતે=midnight+at | S લિયો=leo | V3 ફોન=phone>call કરીને=do+CONVERB>call | V પૂછે=ask છે=PRESENT | L2 કે=that-clause | S2 સાંજ=evening | C2 સારી=good>well | V2 ગઈ=go+PAST | L2b કે_નહીં=whether .
      clauses: 2=O
    story.4:
      say: S બધા=everyone | C ખુશખુશાલ=delighted | V હતા=be+PAST , | L2 પણ=but | S2 કયા=which મહેમાન=guest | C2 સમીક્ષક=critic | V2 હતા=be+PAST ?
      clauses: 2=main
    story.5:
      say: X માફ_કરજે=sorry , | S મેં=i+ERGATIVE | O તારીખોમાં=date+PLURAL+in | V ગોટાળો=confuse-mix-up કર્યો=do+PAST>confuse-mix-up ; | S2 સમીક્ષક=critic તો=EMPHASIS | T2 કાલે=tomorrow | V2 આવવાનાં=come+FUTURE છે=PRESENT .
      clauses: 2=main
  questions:
    - ટૉમ દરેક મહેમાનને શું આપે છે? | મીઠાઈ. | કૉફી. | ડિસ્કાઉન્ટ.
    - લિયો કેમ માફી માગે છે? | તેણે ખોટો દિવસ કહ્યો. | તે પૈસા ચૂકવવાનું ભૂલી ગયો. | તેણે ટૉમને જગાડ્યો.

at-work:
  title: કામ પર
  patterns:
    asking-someone-to:
      name: કોઈને કંઈક કરવા કહેવું
      shape: S+એ R+ને O V+વા કહ્યું
      notes: ask-someone-with(-વા) receiver-marker(-ને) negation-with(ન)
      forms: કરવું → કરવા કહ્યું, કરવાનું કહ્યું
    how-long-since:
      name: કેટલા સમયથી અને ક્યારથી
      shape: S T+થી V છે
      notes: since-with(-થી) present-for-continuing
      forms:
        - છ વર્ષ → છ વર્ષથી
        - મંગળવાર → મંગળવારથી
        - ત્યારે → ત્યારથી
  sentences:
    asking-someone-to.1:
      say: S નોવાક_મેડમે=ms-novak+ERGATIVE | R મિયાને=mia+to | O2 પ્રેઝન્ટેશન=presentation | V2 તૈયાર=prepare કરવા=do>prepare@ask-someone-with(-વા) | V કહ્યું=ask-request+PAST .
      clauses: 2=O
      also: (S R O2-V2) V
      not: કરવા > કરે / કરતી / કર્યું @ask-someone-with(-વા)
    asking-someone-to.2:
      say: S [ મારાં=my ] બૉસે=boss+ERGATIVE | R મને=i+to | O2 વેબસાઇટ=website | V2 અપડેટ=update કરવાનું=do+VERBAL_NOUN>update@ask-someone-with(-વાનું) | V કહ્યું=tell-instruct+PAST .
      clauses: 2=O
      also: (S R O2-V2) V
      not: મને > હું / મેં / મારાથી @receiver-marker(-ને)
    asking-someone-to.3:
      say: S તમે=you | V ઇચ્છો=want છો=PRESENT | L2 [ કે=that-clause ] | S2 હું=i | P2 મીટિંગમાં=meeting+in | V2 હાજર=attend રહું=stay+SUBJUNCTIVE>attend@subjunctive-for-unreal ?
      clauses: 2=O
      also: S V L2 P2 S2 V2
    asking-someone-to.4:
      say: S ઓમરે=omar+ERGATIVE | R [ પોતાના=own>his ] વિદ્યાર્થીઓને=student+PLURAL+to | V2 વચ્ચે=between>interrupt ન=not:ન બોલવા=speak>interrupt@ask-someone-with(-વા) | V કહ્યું=tell-instruct+PAST .
      clauses: 2=O
      also: (S R V2) V
      not: ન બોલવા > નથી બોલવા @negation-with(ન) / ન બોલ્યા / ન બોલી @ask-someone-with(-વા)
    asking-someone-to.5:
      say: X [ કૃપા_કરીને=please ] | R તેમને=they+to | T2 સોમવારે=monday+on | O2 માલ=goods | V2 પહોંચાડવા=deliver@ask-someone-with(-વા) | V કહેજો=ask-request+IMPERATIVE .
      clauses: 2=O
      also:
        - (X R (T2 O2)-V2) V
        - R (T2 O2) V2 V , X
    how-long-since.1:
      say: S સારા=sara | T છ=six વર્ષથી=year+since>year+for-duration@since-with(-થી) | P આ=this દવાખાનામાં=clinic+in | V કામ=work કરે=do>work છે=PRESENT@present-for-continuing .
      also: (S T P) V
      not: વર્ષથી > વર્ષને / વર્ષનું / વર્ષ પર @since-with(-થી)
    how-long-since.2:
      say: S [ તમે=you ] | T કેટલા=how-much>how-long સમયથી=time+since>how-long@since-with(-થી) | C પત્રકાર=journalist | V છો=be@present-for-continuing ?
      also:
        - T S C V
        - S C T V
    how-long-since.3:
      say: S અમે=we | T મંગળવારથી=tuesday+since@since-with(-થી) | O તમારા=your નિર્ણયની=decision+of | V રાહ=wait જોઈએ=look>wait છીએ=PRESENT .
      also:
        - (S T O) V
        - અમે તમારા નિર્ણયની રાહ મંગળવારથી જોઈએ છીએ.
        - તમારા નિર્ણયની રાહ અમે મંગળવારથી જોઈએ છીએ.
      not: મંગળવારથી > મંગળવારમાં / મંગળવારને / મંગળવાર @since-with(-થી)
    how-long-since.4:
      say: S2 કારખાનું=factory | V2 બંધ=close:બંધ_થવું થયું=happen+PAST>close | L ત્યારથી=since+LINKER@since-with(ત્યારથી) | S તે=he | C બેરોજગાર=unemployed | V છે=be .
      also:
        - S S2 V2 L C V
        - S C V , S2 V2 L
      not: ત્યારથી > ત્યારે / ક્યારથી / ત્યાં @since-with(ત્યારથી)
    how-long-since.5:
      say: S હું=i | T ત્રણ=three કલાકથી=hour+since>hour+for-duration@since-with(-થી) | O આ=this પરિણામોનું=result+PLURAL+of | V વિશ્લેષણ=analyze કરી=do>analyze રહી=PROGRESSIVE છું=PRESENT .
      also:
        - (S T O) V
        - હું આ પરિણામોનું વિશ્લેષણ ત્રણ કલાકથી કરી રહી છું.
        - આ પરિણામોનું વિશ્લેષણ હું ત્રણ કલાકથી કરી રહી છું.
    story.1:
      say: S નોવાક_મેડમ=ms-novak | R મિયાને=mia+to | R2 એક=INDEFINITE બેકરી=bakery માટે=for | O2 લોગો=logo | V2 ડિઝાઇન=design-verb કરવા=do>design-verb | V કહે=ask-request છે=PRESENT .
      clauses: 2=O
    story.2:
      say: S હું=i | T સોમવારથી=monday+since | V દોરી=draw રહી=PROGRESSIVE છું=PRESENT , | L2 અને=and | S2 દરેક=every વિચાર=idea | C2 નકામો=useless | V2 છે=be !
      clauses: 2=main
    story.3:
      say: S નોવાક_મેડમ=ms-novak | O દસ=ten ચિત્રો=drawing+PLURAL | V નકારે=reject છે=PRESENT , | L2 પણ=but | O2 એક=INDEFINITE સાદા=plain કથ્થઈ=brown વર્તુળને=circle+OBJECT | V2 તાકી=stare રહે=DURATIVE છે=PRESENT .
      clauses: 2=main
    story.4:
      say: S હું=i | V ઇચ્છું=want છું=PRESENT | L2 કે=that-clause | S2 તમે=you | O2 આ=this શાનદાર=magnificent કૂકી=cookie | R2 બેકરીવાળાને=baker+to | V2 મોકલો=send .
      clauses: 2=O
    story.5:
      say: S મિયા=mia | V માથું=head>nod હલાવે=nod છે=PRESENT | L2 અને=and | O3 નિશાન=mark | V3 પાડનાર=leave-behind:પાડવું+PARTICIPLE | O2 કૉફીના=coffee+of કપનો=cup+of | M2 મનોમન=secretly:મનોમન | V2 આભાર=thank માને=believe>thank છે=PRESENT .
      clauses: 2=main 3=in-O2
  questions:
    - લોગો કોને જોઈએ છે? | બેકરીવાળાને. | ડૉક્ટરને. | વાળ કાપનારને.
    - કથ્થઈ વર્તુળ શાનાથી બન્યું? | કૉફીના કપથી. | તૂટેલી પેનથી. | ચૉકલેટની કૂકીથી.

then-and-now:
  title: ત્યારે અને અત્યારે
  patterns:
    past-habits:
      name: જૂની ટેવોની વાત
      shape:
        - S O V+તો હતો
        - S O V+તો નહોતો
      notes: past-habit-with(-તો_હતો) verb-agrees-gender
      forms: વગાડવું → વગાડતો હતો, વગાડતી હતી, વગાડતાં હતાં
    start-stop-become:
      name: શરૂ કરવું, બંધ કરવું અને બનવું
      shape:
        - S+એ V+વાનું શરૂ કર્યું
        - S+એ V+વાનું બંધ કર્યું
        - S C બને છે
      notes: start-stop-with(શરૂ_કરવું) action-as-noun-with(-વાનું) become-with(બનવું)
      forms:
        - જવું → જવાનું
        - ખાંસવું → ખાંસતી બંધ થઈ
  sentences:
    past-habits.1:
      say: S હું=i | T રોજ=every:રોજ+day | O વાંસળી=flute | V વગાડતી=play-music+HABITUAL@past-habit-with(-તી_હતી) [ હતી=PAST ] .
      also: (S T O) V
      not: હું > મેં / મને / મારે @subject-case(NOMINATIVE)
    past-habits.2:
      say: S સિલ્વા_સાહેબ=mr-silva | R જહાજો=ship+PLURAL માટે=for | O એન્જિન=engine | V ડિઝાઇન=design-verb કરતા=do+HABITUAL>design-verb@past-habit-with(-તા_હતા) [ હતા=PAST ] .
      also: (S R O) V
    past-habits.3:
      say: S આપણે=we:આપણે | P ધોધ=waterfall પાસે=near | V તરતાં=swim+HABITUAL@past-habit-with(-તાં_હતાં) [ હતાં=PAST ] .
      also: P S V
      not: તરતાં > તરીએ / તરવું @past-habit-with(-તાં_હતાં) / તરતો @verb-agrees
    past-habits.4:
      say: S તમે=you | O પોસ્ટકાર્ડ=postcard | V ભેગાં=collect કરતાં=do+HABITUAL>collect@past-habit-with(-તાં_હતાં) [ હતાં=PAST ] ?
      also: O S V
      not: કરતાં > કરો / કરવું @past-habit-with(-તાં_હતાં) / કરતો @verb-agrees
    past-habits.5:
      say: S મારાં=my માબાપ=parent | O દરવાજાને=door+to | Ob તાળું=lock | V મારતાં=hit+HABITUAL>lock@past-habit-with(-તાં) | Vb નહોતાં=not+PAST .
      also: (S O) Ob (V Vb)
    start-stop-become.1:
      say: S મિયાએ=mia+ERGATIVE | P જિમ=gym | V જવાનું=go+VERBAL_NOUN | Vb શરૂ=start@start-stop-with(શરૂ_કરવું) કર્યું=do>start [ છે=PRESENT ] .
      also: P V S Vb
      not: જવાનું > જાય / જતી / ગયું @form-needed(VERBAL_NOUN)
    start-stop-become.2:
      say: S તમારી=your દીકરી=daughter | T રાત્રે=night+at | V ખાંસતી=cough+PARTICIPLE | Vb બંધ=stop-doing:બંધ_થવું@start-stop-with(બંધ_થવું) થઈ=happen+PAST>stop-doing ?
      also: T (S V) Vb
    start-stop-become.3:
      say: S નીના=nina | T ગ્રૅજ્યુએશન=graduation પછી=after | C સંશોધક=researcher | V બનવા=become@become-with(બનવું) | Vb માગે=want:માગવું છે=PRESENT .
      also: T S C V Vb
      not: બનવા > બને / બનતી / બનશે @form-of-word(બનવું,બનવા)
    start-stop-become.4:
      say: S મેં=i+ERGATIVE | V દાઢી=beard>shave કરવાનું=do+VERBAL_NOUN>shave | Vb બંધ=stop-doing@start-stop-with(બંધ_કરવું) કર્યું=do+PAST>stop-doing , | L2 કારણ_કે=because | E2 [ મારે=i ] | O2 દાઢી=beard | V2 વધારવી=raise>want હતી=be+PAST>want .
      not: કરવાનું > કરું / કરતો / કરીશ @form-needed(VERBAL_NOUN)
    start-stop-become.5:
      say: S આ=this પ્રદેશની=region+of આબોહવા=climate | C [ વધારે=more ] સૂકી=dry | V બનતી=become@become-with(બનવું) જાય=go>PROGRESSIVE છે=PRESENT .
    story.1:
      say: S સિલ્વા_સાહેબ=mr-silva | M પોતાની=own>his પત્ની=wife સાથે=with | P ફુવારા=fountain પાસે=near>next-to | V નાચતા=dance હતા=PAST .
    story.2:
      say: S2 પત્ની=wife>she | V2 ગુજરી=die ગયા=go>PERFECTIVE | L2 પછી=after | S તેમણે=he+HONORIFIC+ERGATIVE | P ત્યાં=there | V જવાનું=go | Vb બંધ=stop-doing કર્યું=do+PAST>stop-doing | L3 અને=and | C3 એકલવાયા=lonely | V3 બની=become ગયા=go>PERFECTIVE .
      clauses: 3=main
    story.3:
      say: T એક=one રવિવારે=sunday | S ઓમર=omar | O તેમને=he+HONORIFIC+OBJECT | P ત્યાં=there | V લઈ=take-somewhere જાય=go>take-somewhere છે=PRESENT | L2 અને=and | O2 તેમની=his+HONORIFIC પત્નીનું=wife+of>her મનપસંદ=favorite ગીત=song | V2 વગાડવા=play-music | V2b લાગે=start:લાગવું છે=PRESENT .
      clauses: 2=main
    story.4:
      say: S ઓમરની=omar+of નાની=small દીકરી=daughter | O સિલ્વા_સાહેબના=mr-silva+of હાથ=hand | V પકડે=grab છે=PRESENT , | L2 અને=and | S2 બંને=both>they | V2 નાચે=dance છે=PRESENT .
      clauses: 2=main
    story.5:
      say: S મારી=my પત્ની=wife પણ=also | P મારા=my પગ=foot પર=on | V પગ=foot>step-verb મૂકી=put>step-verb દેતી=HABITUAL હતી=PAST !
  questions:
    - સિલ્વા સાહેબ અને તેમનાં પત્ની ક્યાં નાચતાં હતાં? | ફુવારા પાસે. | પુલ પર. | પોતાના બગીચામાં.
    - હવે સિલ્વા સાહેબ સાથે કોણ નાચે છે? | ઓમરની દીકરી. | ઓમરની પત્ની. | ઓમરની મા.

the-news:
  title: સમાચાર
  patterns:
    what-was-done:
      name: શું કરવામાં આવ્યું તે કહેવું
      shape: S V+વામાં આવ્યું
      notes: passive-with(-વામાં_આવવું) verb-agrees
      forms:
        - બાંધવું → બાંધવામાં આવ્યું, બાંધવામાં આવશે
        - નુકસાન કરવું → નુકસાન થવું
    people-in-general:
      name: લોકો સામાન્ય રીતે શું કરે છે
      shape:
        - લોકો O V છે
        - O V+વું જોઈએ
      notes: people-in-general-with(લોકો) present-for-habit left-unsaid
  sentences:
    what-was-done.1:
      say: M વાવાઝોડાથી=storm+by@agent-with(-થી) | E જૂના=old પુલને=bridge+DATIVE | V નુકસાન=damage-verb:નુકસાન_થવું થયું=happen+PAST>damage-verb@transitive-pair(થવું,કરવું) .
      also: E M V
      not: થયું > કર્યું @transitive-pair(થવું,કરવું) / થયો / થઈ @word-agrees-with(થયું,નુકસાન)
    what-was-done.2:
      say: T ગઈકાલે=yesterday | P સરહદ=border પર=at | O બે=two માણસોની=man+PLURAL+of | V ધરપકડ=arrest કરવામાં=do>arrest@passive-with(-વામાં_આવવું) આવી=come+PAST>PASSIVE .
      also:
        - (T P O) V
        - બે માણસોની ધરપકડ ગઈકાલે સરહદ પર કરવામાં આવી.
        - ગઈકાલે બે માણસોની ધરપકડ સરહદ પર કરવામાં આવી.
        - સરહદ પર બે માણસોની ધરપકડ ગઈકાલે કરવામાં આવી.
      not: કરવામાં > કરવું / કરે / કર્યામાં @passive-with(-વામાં_આવવું)
    what-was-done.3:
      say: S પુસ્તકાલય=library | T આવતા=next વર્ષે=year | M ફરી=again>rebuild | V બાંધવામાં=build>rebuild@passive-with(-વામાં_આવવું) આવશે=come+FUTURE>PASSIVE .
      also: T (S M) V
      not: બાંધવામાં આવશે > બાંધવું આવશે / બાંધવામાં હશે / બાંધવામાં જશે @passive-with(-વામાં_આવવું)
    what-was-done.4:
      say: P [ એક=INDEFINITE ] ગુફામાંથી=cave+from | S [ એક=INDEFINITE ] દુર્લભ=rare કરોળિયો=spider | V મળી=find>discover@fixed-expression(મળી_આવવું) આવ્યો=come>PERFECTIVE [ છે=PRESENT ] .
      also: S P V
    what-was-done.5:
      say: O અમને=we+OBJECT | M જોખમો=risk+PLURAL વિશે=about | V ચેતવવામાં=warn@passive-with(-વામાં_આવવું) | Vb આવ્યાં=come>PASSIVE | Vc નહોતાં=not+PAST .
      also: (O M) V (Vb Vc)
    people-in-general.1:
      say: P ભારતમાં=india+in | S લોકો=people@people-in-general-with(લોકો) | M ઘણા=many જુદા_જુદા=different મસાલાથી=spice+with | V રાંધે=cook છે=PRESENT .
      also:
        - S P M V
        - P M S V
        - ભારતમાં લોકો જુદા જુદા ઘણા મસાલાથી રાંધે છે.
        - લોકો ભારતમાં જુદા જુદા ઘણા મસાલાથી રાંધે છે.
    people-in-general.2:
      say: S લોકો=people@people-in-general-with(લોકો) | M [ બહુ=very>huge ] મોટા=big>huge પ્રમાણમાં=amount+in | O ખોરાક=food | V બગાડે=waste છે=PRESENT .
      also:
        - S O M V
        - M S O V
      not: બગાડે છે > બગાડો છો / બગાડીએ છીએ / બગાડું છું @verb-agrees
    people-in-general.3:
      say: E [ માણસે=one-general+ERGATIVE@people-in-general-with(માણસ) ] | O દરેક=every મથાળા=headline પર=on | Ob વિશ્વાસ=trust-noun>believe | X ન=not:ન | V કરવો=do>believe | Vb જોઈએ=should .
      also: (E O) Ob (X V) Vb
      not: માણસે > માણસ / એક / માણસનું @people-in-general-with(માણસે)
    people-in-general.4:
      say: P અહીં=here | S લોકો=people@people-in-general-with(લોકો) | T સામાન્ય_રીતે=normally | O લગ્ન=wedding | M કેવી_રીતે=how | V ઊજવે=celebrate છે=PRESENT ?
      also:
        - (P S T) (O M) V
        - (P S) O T M V
    people-in-general.5:
      say: P દરિયાકાંઠાનાં=coastal ગામોમાં=village+PLURAL+in | S લોકો=people@people-in-general-with(લોકો) | T સામાન્ય_રીતે=generally | M વધારે=more | O માછલી=fish | V ખાય=eat છે=PRESENT .
      also: (P S T) (M O) V
      not: ખાય છે > ખાઓ છો / ખાઈએ છીએ / ખાઉં છું @verb-agrees
    story.1:
      say: O અર્થતંત્ર=economy વિશેના=about લિયોના=leo+of ગંભીર=serious લેખો=article+PLURAL | S લોકો=people | T ભાગ્યે_જ=rarely | V વાંચે=read છે=PRESENT .
    story.2:
      say: T એક_દિવસ=one-day | S તે=he | O2 પોપટને=parrot+OBJECT | V2 બચાવવા=rescue+so-that | P ઝાડ=tree પર=on | V ચડે=climb છે=PRESENT | L3 અને=and | V3 ઊતરી=descend | V3b શકતો=can નથી=not .
      clauses: 3=main
    story.3:
      say: S પોપટ=parrot | M ઊડીને=fly+CONVERB | P ઘરે=home+to | V જાય=go>fly છે=PRESENT , | L2 પણ=but | O2 લિયોને=leo+OBJECT | E2 બંબાવાળાઓ=firefighter+PLURAL દ્વારા=by | V2 બચાવવામાં=rescue આવે=come>PASSIVE છે=PRESENT .
      clauses: 2=main
    story.4:
      say: T બીજી=second>next સવારે=morning | P દરેક=every છાપામાં=newspaper+in | S તેનો=his ફોટો=photo | V છપાય=print+PASSIVE છે=PRESENT .
    story.5:
      say: T દસ=ten વર્ષ=year પછી=after | Tb આખરે=finally | S હું=i | C સેલિબ્રિટી=celebrity | V બન્યો=become+PAST>be !
  questions:
    - લિયોના લેખો શાના વિશે હોય છે? | અર્થતંત્ર વિશે. | જંગલી પ્રાણીઓ વિશે. | પ્રખ્યાત લોકો વિશે.
    - પોપટનું શું થાય છે? | તે ઊડીને ઘરે જાય છે. | બંબાવાળા તેને પકડે છે. | તે ઝાડ પર જ રહે છે.

guessing:
  title: અનુમાન
  patterns:
    what-may-be:
      name: શું શક્ય છે તે કહેવું
      shape:
        - S કદાચ V+એ
        - S V+ઈ શકે
      notes: possibility-with(કદાચ) possibility-with(હોઈ_શકે) subjunctive-for-unreal
      forms: છે → કદાચ હોય, હોઈ શકે
    must-or-seems:
      name: શું હશે કે શું લાગે છે તે કહેવું
      shape:
        - S C હશે
        - S C લાગે છે
      notes: deduction-with(હશે) deduction-with(હોવું_જોઈએ) seeming-with(લાગવું)
      forms: છે → હશે, હોવું જોઈએ
  sentences:
    what-may-be.1:
      say: S ચાવીઓ=key+PLURAL | X કદાચ=perhaps>may@possibility-with(કદાચ) | P તારા=your:તારું બૅકપૅકમાં=backpack+in | V હોય=be+SUBJUNCTIVE .
      also: (S X P) V
      not: હોય > હોવું / હોઈ @form-needed(SUBJUNCTIVE) / હોઉં @verb-agrees
    what-may-be.2:
      say: E તમને=you+DATIVE | S હળવો=mild ચેપ=infection | V હોઈ=be>have | Vb શકે=can>may@possibility-with(હોઈ_શકે) [ છે=PRESENT ] .
      not: હોઈ શકે > હોવું શકે / હશે શકે @form-of-word(હોવું,હોઈ) / હોઈ શકો @verb-agrees
    what-may-be.3:
      say: T આજે_રાત્રે=tonight | S બરફનું_તોફાન=snowstorm | V આવી=come>exist | Vb શકે=can>may@possibility-with(શકે) [ છે=PRESENT ] .
      also: S T V Vb
    what-may-be.4:
      say: O પેલાં=that મશરૂમ=mushroom | V ખાતાં=eat+IMPERATIVE | X નહીં=not , | L2 [ કારણ_કે=because ] | S2 [ તે=they:તે ] | C2 ઝેરી=poisonous | V2 હોઈ=be | V2b શકે=can>may@possibility-with(હોઈ_શકે) .
      also: O X V , L2 S2 C2 V2 V2b
    what-may-be.5:
      say: S [ આપણે=we:આપણે ] | X કદાચ=perhaps>may@possibility-with(કદાચ) | T સૂર્યાસ્ત=sunset પહેલાં=before | P બંદરે=harbor+to | V ન=not:ન પહોંચીએ=reach+SUBJUNCTIVE .
      also: (S X T P) V
      not: ન પહોંચીએ > નથી પહોંચીએ @negation-with(ન) / ન પહોંચે / ન પહોંચું @verb-agrees
    must-or-seems.1:
      say: E તમને=you+DATIVE | M [ તમારી=your ] દીકરી=daughter પર=on | S બહુ=very ગર્વ=proud:ગર્વ_હોવો | V હશે=be+must-deduction@deduction-with(હશે) .
      also:
        - M E S V
        - E S V M
      not: હશે > હશો @verb-agrees / હોવો પડશે / હોવું @deduction-with(હશે)
    must-or-seems.2:
      say: S નોવાક_મેડમ=ms-novak | M મારી=my પ્રગતિથી=progress+with | C સંતુષ્ટ=satisfied | V લાગે=seem@seeming-with(લાગવું) છે=PRESENT .
      also: M S C V
    must-or-seems.3:
      say: P આ=this ગણતરીઓમાં=calculation+PLURAL+in | S [ કોઈ=INDEFINITE ] ભૂલ=mistake | V હોવી=exist | Vb જોઈએ=should>must-deduction@deduction-with(હોવી_જોઈએ) .
      also: S P V Vb
      not: હોવી > હોવો @noun-gender(ભૂલ,FEMININE) / છે / હોય @verb-form-before(જોઈએ,INFINITIVE)
    must-or-seems.4:
      say: S આ=this હોટેલના=hotel+of ભાવ=price | C વાજબી=reasonable | V લાગે=seem@seeming-with(લાગવું) છે=PRESENT .
      not: લાગે > લગાડે / જુએ @seeming-with(લાગવું) / લાગો @verb-agrees
    must-or-seems.5:
      say: S આ=this કડું=bracelet | C બહુ=very સસ્તું=cheap | V છે=be , | L2 એટલે=so | S2 [ તે=it ] | C2 નકલી=fake [ જ=EMPHASIS ] | V2 હશે=be+must-deduction@deduction-with(હશે) .
      clauses: 2=main
    story.1:
      say: S સારા=sara | P ઘરે=home+to | V આવે=come છે=PRESENT | L2 અને=and | P2 ટેબલ=table પર=on | O2 એક=INDEFINITE વિચિત્ર=strange કાળી=black વસ્તુ=object | V2 જુએ=see>find છે=PRESENT .
      clauses: 2=main
    story.2:
      say: E તેને=she+DATIVE | V લાગે=seem>think છે=PRESENT | L2 કે=that-clause | S2 એ=it:એ | X2 કદાચ=perhaps>may | C2 ઓમરના=omar+of જ્વાળામુખી=volcano વિશેના=about પાઠ=lesson માટેનો=for પથ્થર=rock | V2 હોય=be+SUBJUNCTIVE .
      clauses: 2=S
    story.3:
      say: S આ=this તો=EMPHASIS | C દસ_લાખ=million વર્ષ=year જૂનો=old | V હશે=be+must-deduction !
    story.4:
      say: S ઓમર=omar | C ભોંઠો=embarrassed પડેલો=fall+PARTICIPLE>embarrassed | V લાગે=seem છે=PRESENT | L2 અને=and | M2 ધીમેથી=quietly | P2 તેના=it પર=on | O2 મીણબત્તી=candle | V2 મૂકે=put છે=PRESENT .
      clauses: 2=main
    story.5:
      say: S સારા=sara | O તેને=he+OBJECT | V ચૂમે=kiss છે=PRESENT | L2 અને=and | M2 હિંમતથી=bravely | O2 પોતાના=own>her જન્મદિવસની=birthday+of કેકનો=cake+of ટુકડો=piece | V2 ખાય=eat છે=PRESENT .
      clauses: 2=main
  questions:
    - સારાને એ વસ્તુ શું લાગે છે? | પથ્થર. | ટોપી. | રમકડું.
    - એ વસ્તુ ખરેખર શું છે? | કેક. | દીવો. | બ્રેડ.

obstacles:
  title: અવરોધો
  patterns:
    too-or-enough:
      name: વધારે પડતું કે પૂરતું
      shape:
        - S M માટે વધારે પડતું C છે
        - S V એટલું C છે
      notes: too-much-with(વધારે_પડતું) enough-with(પૂરતું) enough-with(એટલું)
      forms: પૂરતો, પૂરતી, પૂરતું
    against-expectation:
      name: છતાં પણ વાત સાચી છે તે કહેવું
      shape:
        - S V , છતાં S V
        - S C હોવા છતાં … V
      notes: contrast-with(છતાં) although-with(હોવા_છતાં)
      forms: છે → હોવા છતાં
  sentences:
    too-or-enough.1:
      say: S આ=this શેરી=street | M બસ=bus માટે=for | C વધારે_પડતી=too@too-much-with(વધારે_પડતી) સાંકડી=narrow | V છે=be .
      also: M S C V
    too-or-enough.2:
      say: S છરી=knife | O2 અનાનસ=pineapple | V2 કાપી=cut શકે=can | C એટલી=so-degree>enough@enough-with(એટલી) ધારદાર=sharp | V નથી=be+not .
      also:
        - O2 V2 C S V
        - અનાનસ કાપી શકે એટલી છરી ધારદાર નથી.
      not: એટલી > એટલો @adjective-agrees / કેટલી / બહુ @enough-with(એટલી)
    too-or-enough.3:
      say: E મારામાં=i+in | O2 ચેસ=chess | V2 રમવા=play [ માટે=for ] | S પૂરતી=enough@enough-with(પૂરતી) ધીરજ=patience | V નથી=be+not>have+not .
      also:
        - O2 V2 (E S) V
        - મારામાં ચેસ રમવા માટે ધીરજ પૂરતી નથી.
        - ચેસ રમવા માટે મારામાં ધીરજ પૂરતી નથી.
      not: પૂરતી > પૂરતો / પૂરતું / પૂરતા @noun-gender(ધીરજ,FEMININE)
    too-or-enough.4:
      say: P મહાસાગરમાં=ocean+in | S વધારે_પડતું=too+much@too-much-with(વધારે_પડતું) પ્લાસ્ટિક=plastic | V છે=exist .
      also:
        - S P V
        - મહાસાગરમાં પ્લાસ્ટિક વધારે પડતું છે.
      not: વધારે_પડતું > વધારે_પડતો / વધારે_પડતી / વધારે_પડતા @noun-gender(પ્લાસ્ટિક,NEUTER)
    too-or-enough.5:
      say: S તમારો=your દીકરો=son | M2 એકલો=alone | V2 મુસાફરી=travel કરી=do>travel શકે=can | C એટલો=so-degree>enough@enough-with(એટલો) મોટો=big>old | V છે=be ?
      also:
        - M2 V2 C (S V)
        - તમારો દીકરો મુસાફરી એકલો કરી શકે એટલો મોટો છે?
    against-expectation.1:
      say: S2 કેડી=path | C2 સીધા_ચઢાણવાળી=steep | V2 હતી=be+PAST , | L છતાં=nevertheless+LINKER>although@contrast-with(છતાં) | S અમે=we | P ટોચ=top પર=on | V પહોંચ્યાં=reach+PAST .
      also: (S2 C2) V2 , L (S P) V
      not: છતાં > વગર / સિવાય / બદલે @contrast-with(છતાં)
    against-expectation.2:
      say: S2 [ તે=she ] | C2 પ્રતિભાશાળી=talented | V2 હોવા=be | L2 છતાં=despite>although@although-with(હોવા_છતાં) | E તેનામાં=she+in | M બહુ=very>much | S આત્મવિશ્વાસ=confidence | V નથી=be+not>have+not .
      also:
        - S2 C2 V2 L2 E S M V
        - E C2 V2 L2 M S V
      not: હોવા > હોવું / હોવી / હોઈ @form-of-word(હોવું,હોવા)
    against-expectation.3:
      say: S2 મારો=my વ્યવસાય=profession | T2 ઘણી_વાર=often | C2 તણાવભર્યો=stressful | V2 હોય=be છે=PRESENT , | L છતાં=nevertheless+LINKER>although@contrast-with(છતાં) | E મને=i+DATIVE | S [ તે=it ] | V [ બહુ=very>love ] ગમે=like>love છે=PRESENT .
      also:
        - (S2 T2) C2 V2 , L (E S) V
        - (S T2) C2 V2 , L (E S2) V
    against-expectation.4:
      say: S2 તેઓ=they | T2 ઘણી_વાર=often | V2 ઝઘડે=argue છે=PRESENT , | L છતાં=nevertheless+LINKER>although@contrast-with(છતાં) | R એકબીજાને=each-other+to | V માન=respect-verb આપે=give>respect-verb છે=PRESENT .
      also:
        - T2 S2 V2 , L R V
        - T2 V2 , L S2 R V
    against-expectation.5:
      say: S2 મેં=i+ERGATIVE | O2 હેલ્મેટ=helmet | V2 પહેરી=wear હોવા=be>PERFECT | L2 છતાં=despite>although@although-with(હોવા_છતાં) | S તેણે=he+ERGATIVE | O મને=i+OBJECT | V ઓળખી=recognize લીધો=take>PERFECTIVE .
      also: (S2-O2-V2-L2 S O) V
      not: હોવા > હોવું / હોવી / હોતી @form-of-word(હોવું,હોવા)
    story.1:
      say: M નીનાના=nina+of જન્મદિવસની=birthday+of પાર્ટી=party માટે=for | S ટૉમની=tom+of રેસ્ટોરન્ટ=restaurant | C બહુ=very>too નાની=small | V પડે=fall>be છે=PRESENT .
    story.2:
      say: E2 તેની=he પાસે=near | R2 બધા=everyone માટે=for | S2 પૂરતું=enough ખાવાનું=food:ખાવાનું | V2 છે=be>have , | L છતાં=nevertheless+LINKER>although | S ફક્ત=only બાર=twelve ખુરશી=chair | V છે=be>have .
    story.3:
      say: E2 સિલ્વા_સાહેબને=mr-silva+DATIVE | M2 ઘોંઘાટિયા=loud સંગીતથી=music+from | V2 નફરત=hate છે=PRESENT , | L છતાં=nevertheless+LINKER>although | S તેઓ=he+HONORIFIC | M ઉદારતાથી=generously | O પોતાનો=own>his બગીચો=garden | V વાપરવા=use>offer આપે=give>offer છે=PRESENT .
    story.4:
      say: T મધરાતે=midnight+at | S વિદ્યાર્થીઓ=student+PLURAL | V2 નાચી=dance ન=not:ન શકે=can | M એટલા=so-degree>too | V થાકી=tired:થાકવું જાય=go>be છે=PRESENT , | L3 અને=and | S3 સંગીત=music | V3 અટકે=stop છે=PRESENT .
      clauses: 3=main
    story.5:
      say: O બસ=only:બસ હજી=still>more એક=one ગીત=song | V વગાડો=play-music+IMPERATIVE | X ને=please:ને , | L2 અને=and | M2@fragment-alone જરા=a-little:જરા મોટેથી=loudly !
      clauses: 2=main
  questions:
    - ટૉમ પાસે શું પૂરતું નથી? | ખુરશીઓ. | ખાવાનું. | થાળીઓ.
    - મધરાતે કોને હજી સંગીત સાંભળવું છે? | સિલ્વા સાહેબને. | નીનાને. | વિદ્યાર્થીઓને.
