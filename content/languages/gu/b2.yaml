imagining:
  title: કલ્પના
  patterns:
    unreal-condition:
      name: જુદી પરિસ્થિતિની કલ્પના
      shape: જો S હોત તો S V+ત
      notes: unreal-condition-with(હોત) unreal-result-with(-ત) word-never-changes(હોત)
      forms:
        - છે → હોત
        - શીખવું → શીખત
        - જવું → જાત
    making-wishes:
      name: ઇચ્છા વ્યક્ત કરવી
      shape:
        - કાશ S હોત
        - S હોત તો સારું
      notes: wish-with(કાશ) wish-with(તો_સારું) verb-form-after(કાશ,CONDITIONAL)
      forms: શકે છે → શકત
  sentences:
    unreal-condition.1:
      say: L2 [ જો=if ] | E2 મારી=i પાસે=near | S2 વધારે=more સમય=time | V2 હોત=be+CONDITIONAL>have@unreal-condition-with(હોત) | L તો=then:તો+LINKER | S [ હું=i ] | O બીજી=other ભાષા=language | V શીખત=learn+CONDITIONAL@unreal-result-with(-ત) .
      also:
        - (L2 E2) S2 V2 L (S O) V
        - S O V , L2 E2 S2 V2 L
      not: શીખત > શીખીશ / શીખી / શીખવું @unreal-result-with(શીખત)
    unreal-condition.2:
      say: L2 [ જો=if ] | S2 તું=you:તું | C2 કરોડપતિ=millionaire | V2 હોત=be+CONDITIONAL@unreal-condition-with(હોત) | L તો=then:તો+LINKER | O શું=what | V કરત=do+CONDITIONAL ?
      also:
        - S2 L2 C2 V2 L O V
        - O V , L2 S2 C2 V2 L
        - L2 C2 V2 L S2 O V
        - S2 O V , L2 C2 V2 L
      not: હોત > હતો / છે / હોઈશ @unreal-condition-with(હોત)
    unreal-condition.3:
      say: L2 [ જો=if ] | S2 અમારા=our પગાર=salary | C2 વધારે=more>high | V2 હોત=be+CONDITIONAL@unreal-condition-with(હોત) | L તો=then:તો+LINKER | S [ અમે=we ] | O મોટો=big ફ્લૅટ=apartment | V ખરીદત=buy+CONDITIONAL .
      also:
        - S2 L2 C2 V2 L S O V
        - S O V , L2 S2 C2 V2 L
    unreal-condition.4:
      say: L2 [ જો=if ] | P2 આ=this બોગદામાં=tunnel+in | S2 રોશની=lighting | C2 સારી=good | V2 હોત=be+CONDITIONAL>have@unreal-condition-with(હોત) | L તો=then:તો+LINKER | E સાઇકલસવારોને=cyclist+PLURAL+DATIVE | C વધારે=more સલામત=safe | V લાગત=feel:લાગવું+CONDITIONAL .
      also:
        - (L2 P2) (S2 C2) V2 L E C V
        - E C V , L2 P2 (S2 C2) V2 L
        - P2 S2 L2 C2 V2 L E C V
    unreal-condition.5:
      say: L2 [ જો=if ] | S2 મધમાખીઓ=bee+PLURAL | V2 ગાયબ=disappear થઈ=happen>disappear જાત=go+CONDITIONAL>CONDITIONAL@unreal-condition-with(જાત) | L તો=then:તો+LINKER | S છોડની=plant+of ઘણી=many પ્રજાતિઓ=species+PLURAL | V ટકત=survive+CONDITIONAL | X નહીં=not .
      also:
        - (L2 S2) V2 L S (V X)
        - S (V X) , L2 S2 V2 L
        - જો મધમાખીઓ ગાયબ થઈ જાત તો ઘણી છોડની પ્રજાતિઓ ટકત નહીં.
        - જો મધમાખીઓ ગાયબ થઈ જાત તો ઘણી છોડની પ્રજાતિઓ નહીં ટકત.
        - મધમાખીઓ જો ગાયબ થઈ જાત તો ઘણી છોડની પ્રજાતિઓ ટકત નહીં.
      not: ટકત > ટકી / ટકશે / ટકવું @unreal-result-with(ટકત)
    making-wishes.1:
      say: X કાશ=wish:કાશ@wish-with(કાશ) | T સવારે=morning+in | E મારામાં=i+in | S વધારે=more સ્ફૂર્તિ=energy:સ્ફૂર્તિ | V હોત=be+CONDITIONAL>have !
      also: X E T S V
      not: હોત > છે / હશે / હતી @verb-form-after(કાશ,CONDITIONAL)
    making-wishes.2:
      say: S2 મારી=my રૂમમેટ=roommate | M2 આટલા=so-degree:આટલું જોરથી=loudly:જોરથી | O2 નસકોરાં=snore | V2 ન=not:ન બોલાવતી=snore+PART હોત=CONDITIONAL | L તો=then:તો+LINKER | C સારું=good>wish@wish-with(તો_સારું) .
      also:
        - S2 O2 M2 V2 L C
        - મારી રૂમમેટ આટલા જોરથી નસકોરાં બોલાવતી ન હોત તો સારું.
        - મારી રૂમમેટ નસકોરાં આટલા જોરથી બોલાવતી ન હોત તો સારું.
    making-wishes.3:
      say: S સારા=sara | V ઇચ્છે=wish@wish-with(ઇચ્છવું) છે=PRESENT | L2 [ કે=that-clause ] | P2 હૉસ્પિટલમાં=hospital+at | S2 તેનું=her સમયપત્રક=schedule | C2 વધારે=more લવચીક=flexible | V2 હોય=be+SUBJUNCTIVE .
      clauses: 2=O
      also: S V L2 S2 P2 C2 V2
      not: હોય > હતું / હશે / હોવું @subjunctive-for-unreal
    making-wishes.4:
      say: X કાશ=wish:કાશ@wish-with(કાશ) | S તું=you:તું | M અમારી=we સાથે=with | O આ=this મેઘધનુષ=rainbow | V જોઈ=see | Vb શકત=can+CONDITIONAL !
      also: X (S M O) V Vb
      not: શકત > શકીશ / શક્યો / શકવું @verb-form-after(કાશ,CONDITIONAL)
    making-wishes.5:
      say: E તમને=you+DATIVE | T ક્યારેય=ever | P2 શાંત=quiet ઉપનગરમાં=suburb+in | V2 રહેવાનું=live+VERBAL_NOUN | V મન=mind>wish@wish-with(મન_થવું) થાય=happen>wish છે=PRESENT ?
      clauses: 2=O
      also:
        - (E T P2-V2) V
        - તમને શાંત ઉપનગરમાં રહેવાનું મન ક્યારેય થાય છે?
    story.1:
      say: C થાકેલો=tired અને=and ઉદાસ=gloomy | S ટૉમ=tom | P પોતાના=own>his ગરમ=hot રસોડામાં=kitchen+in | O બટાકા=potato+PLURAL | V છોલે=peel છે=PRESENT .
    story.2:
      say: X કાશ=wish:કાશ | E મારી=i પાસે=near | M રેસ્ટોરન્ટને=restaurant બદલે=instead-of | S યૉટ=yacht | V હોત=be+CONDITIONAL>have !
    story.3:
      say: E2 તારી=you:તું પાસે=near | S2 યૉટ=yacht | V2 હોત=be+CONDITIONAL>have | L તો=then:તો+LINKER>if | S તું=you:તું | T આખો=whole>all દિવસ=day | O શું=what | V કરત=do+CONDITIONAL ?
    story.4:
      say: S હું=i | P કોઈ=INDEFINITE ટાપુ=island પર=on | V હંકારી=sail જાત=go+CONDITIONAL>sail | L2 અને=and | R2 ગ્રામજનો=villager+PLURAL માટે=for | O2 માછલીનું=fish+of રસાવાળું_શાક=stew | V2 રાંધત=cook+CONDITIONAL .
      clauses: 2=main
    story.5:
      say: X અભિનંદન=congratulations , | S તેં=you:તું+ERGATIVE | T હમણાં_જ=just | O બીજી=other રેસ્ટોરન્ટ=restaurant | V ખોલી=open નાખી=PERFECTIVE !
  questions:
    - સપનાં જોતી વખતે ટૉમ શું કરે છે? | બટાકા છોલે છે. | વાસણ ધુએ છે. | બ્રેડ બનાવે છે.
    - ટૉમ ટાપુ પર શું કરત? | લોકો માટે રાંધત. | દરિયાકિનારે ઊંઘત. | ઘર બાંધત.

regrets:
  title: અફસોસ
  patterns:
    unreal-past:
      name: જુદા ભૂતકાળની કલ્પના
      shape: જો S V+યું હોત તો S V+યું હોત
      notes: unreal-past-with(-યું_હોત) word-never-changes(હોત) ergative-doer
      forms:
        - નીકળી → નીકળી હોત
        - આવ્યું → આવ્યું હોત
    past-mistakes:
      name: શું કરવું જોઈતું હતું
      shape: E+એ O V+વું જોઈતું હતું
      notes: should-have-with(જોઈતું_હતું) verb-agrees-with-object
      forms:
        - કરાર → વાંચવો જોઈતો હતો
        - સલાહ → લેવી જોઈતી હતી
  sentences:
    unreal-past.1:
      say: L2 [ જો=if ] | S2 હું=i | T2 વહેલી=early | V2 નીકળી=leave હોત=CONDITIONAL@unreal-past-with(હોત) | L તો=then:તો+LINKER | S [ મેં=i+ERGATIVE ] | O ટ્રેન=train | V પકડી=catch-transport [ લીધી=take>PERFECTIVE ] હોત=CONDITIONAL .
      also:
        - (L2 S2) T2 V2 L (S O) V
        - S O V , L2 S2 T2 V2 L
      not: નીકળી હોત > નીકળી હતી / નીકળીશ @unreal-past-with(હોત) / નીકળ્યો હોત @verb-agrees-gender
    unreal-past.2:
      say: L2 [ જો=if ] | S2 તેં=you:તું+ERGATIVE | M2 રેસિપી=recipe મુજબ=in-accordance-with | V2 કર્યું=do>follow હોત=CONDITIONAL@unreal-past-with(હોત) | L તો=then:તો+LINKER | S પૂડલા=pancake+PLURAL | V બળ્યા=burn-intransitive | X ન=not:ન | Vb હોત=CONDITIONAL .
      also:
        - (L2 S2) M2 V2 L S (V X) Vb
        - S (V X) Vb , L2 S2 M2 V2 L
      not: તેં > તું / તને / તારે @ergative-doer
    unreal-past.3:
      say: L2 [ જો=if ] | S2 આપણે=we:આપણે | O2 બીજો=other રસ્તો=route | V2 પસંદ=choose કર્યો=do>choose હોત=CONDITIONAL@unreal-past-with(હોત) | L તો=then:તો+LINKER | T જલદી=soon | V પહોંચ્યાં=arrive હોત=CONDITIONAL .
      also:
        - S2 L2 O2 V2 L T V
        - L2 O2 V2 L S2 T V
        - S2 T V , L2 O2 V2 L
    unreal-past.4:
      say: L2 [ જો=if ] | S2 હેલિકૉપ્ટર=helicopter | X2 ન=not:ન | V2 આવ્યું=come | V2b હોત=CONDITIONAL@unreal-past-with(હોત) | L તો=then:તો+LINKER | S ખલાસીઓ=sailor+PLURAL | V ડૂબી=drown ગયા=go>PERFECTIVE હોત=CONDITIONAL .
      also:
        - (L2 S2) (X2 V2) V2b L S V
        - S V , L2 S2 (X2 V2) V2b L
      not: ગયા હોત > ગયા છે / જશે / જાય છે @unreal-result-with(હોત)
    unreal-past.5:
      say: L2 [ જો=if ] | S2 [ તેના=her ] માલિકે=employer+ERGATIVE | R2 [ તેને=she+to ] | O2 વધારે=more પગાર=salary>pay | V2 આપ્યો=give>pay હોત=CONDITIONAL@unreal-past-with(હોત) | L તો=then:તો+LINKER | S તેણે=she+ERGATIVE | V રાજીનામું=resign આપ્યું=give>resign હોત=CONDITIONAL ?
      also:
        - (L2 S2 R2) O2 V2 L S V
        - S V , L2 S2 R2 O2 V2 L
    past-mistakes.1:
      say: E મારે=i | O કરાર=contract | M વધારે=more કાળજીથી=carefully | V વાંચવો=read | Vb જોઈતો=should@should-have-with(જોઈતો_હતો) હતો=PAST .
      also: (E O M) V Vb
      not: જોઈતો હતો > જોઈતી હતી / જોઈતા હતા @verb-agrees-with-object / જોઈએ હતો @should-have-with(જોઈતો_હતો)
    past-mistakes.2:
      say: O2 આ=this દવા=medication | V2 લેતાં=take-medicine | L2 પહેલાં=before | E તમારે=you | O ડૉક્ટરની=doctor+of | V સલાહ=advice>consult લેવી=take>consult | Vb જોઈતી=should@should-have-with(જોઈતી_હતી) હતી=PAST .
      also:
        - E O2 V2 L2 O V Vb
        - તમારે ડૉક્ટરની સલાહ આ દવા લેતાં પહેલાં લેવી જોઈતી હતી.
      not: જોઈતી હતી > જોઈતા હતા / જોઈતો હતો @verb-agrees-with-object / જોઈએ હતી @should-have-with(જોઈતી_હતી)
    past-mistakes.3:
      say: E આપણે=we:આપણે | O [ આપણી=our:આપણું ] બધી=all બચત=savings | M ફર્નિચર=furniture પાછળ=behind>on | V ખર્ચવી=spend | Vb જોઈતી=should@should-have-with(જોઈતી_નહોતી) | Vc નહોતી=not+PAST .
      also: (E O M) (V Vb Vc / V Vc Vb / Vc V Vb)
    past-mistakes.4:
      say: E ઉત્પાદકે=manufacturer+ERGATIVE | O ગ્રાહકોને=customer+PLURAL+OBJECT | M ખામીવાળા=faulty કેબલ=cable વિશે=about | V ચેતવવા=warn | Vb જોઈતા=should@should-have-with(જોઈતા_હતા) હતા=PAST .
      also: (E O M) V Vb
      not: ચેતવવા > ચેતવ્યા / ચેતવી / ચેતવતા @verb-form-before(જોઈતા,INFINITIVE)
    past-mistakes.5:
      say: E મારે=i | O તેમની=her+HONORIFIC ટીકાનો=criticism+of | Ob જવાબ=answer-noun>respond | M વધારે=more શાંતિથી=calmly | V આપવો=give>respond | Vb જોઈતો=should@should-have-with(જોઈતો_હતો) હતો=PAST ?
      also:
        - (E O) (Ob M) V Vb
        - O Ob E M V Vb
        - E M O Ob V Vb
    story.1:
      say: S સિલ્વા_સાહેબ=mr-silva | P લાંબા=long પ્રવાસેથી=trip+from | V પાછા=back>return ફરે=return છે=PRESENT | L2 અને=and | O2 પોતાનો=own>his બગીચો=garden | C2 નીંદણથી=weed+with ભરેલો=full | V2 જુએ=see>find છે=PRESENT .
      clauses: 2=main
    story.2:
      say: X માફ_કરજો=sorry , | E મારે=i | O તમારા=your બગીચાની=garden+of | V ઉપેક્ષા=neglect કરવી=do>neglect | Vb જોઈતી=should નહોતી=not+PAST .
    story.3:
      say: T પછી=then | E તેમને=they+DATIVE | P વાડ=hedge પાછળ=behind | S એક=INDEFINITE મસમોટું=enormous કોળું=pumpkin | V મળી=find>discover આવે=come>PERFECTIVE છે=PRESENT .
    story.4:
      say: L2 જો=if | S2 હું=i | P2 અહીં=here | V2 હોત=be+CONDITIONAL | L તો=then:તો+LINKER | S મેં=i+ERGATIVE | M નીંદણની=weed સાથે=together+with | O આ=this છોડ=plant પણ=also | V કાઢી=remove નાખ્યો=PERFECTIVE હોત=CONDITIONAL .
    story.5:
      say: E કોળાને=pumpkin+DATIVE | S ઇનામ=prize | V મળે=receive>win છે=PRESENT , | L2 અને=and | S2 ઓમર=omar | T2 હવે=now | M2 ગર્વથી=proudly | O2 પોતાને=self+OBJECT | C2 માળી=gardener | V2 કહે=call-name છે=PRESENT .
      clauses: 2=main
  questions:
    - કોળું ક્યાં ઊગ્યું છે? | વાડ પાછળ. | ઝાંપાની બાજુમાં. | બાંકડા નીચે.
    - કોળાનો છોડ કેમ બચી ગયો? | ઓમરે બગીચાનું ધ્યાન ન રાખ્યું. | ઓમરે તેને રોજ પાણી પાયું. | સિલ્વા સાહેબે તેને ઢાંક્યો.

getting-things-done:
  title: કામ કરાવવું
  patterns:
    having-things-done:
      name: બીજા પાસે કામ કરાવવું
      shape: S+એ O V+આવ્યું
      notes: have-done-with(-આવ) verb-agrees-with-object
      forms:
        - કરવું → કરાવવું
        - રંગવું → રંગાવવું
        - છાપવું → છપાવવું
    making-and-letting:
      name: કોઈ પાસે કરાવવું કે કરવા દેવું
      shape:
        - S E પાસે O V+આવે છે
        - S R+ને V+વા દે છે
      notes: causative-with(-આવ) permission-with(દેવું)
      forms:
        - બદલવું → બદલાવવું
        - રાખવું → રાખવા દેવું
  sentences:
    having-things-done.1:
      say: S મેં=i+ERGATIVE | P બજાર=market પાસેની=near દુકાનમાં=store+in | O [ મારું=my ] લૅપટૉપ=laptop | V રિપેર=repair કરાવ્યું=do+CAUSATIVE>repair+CAUSATIVE@have-done-with(કરાવવું) .
      also: (S P O) V
      not: કરાવ્યું > કરાવ્યો / કરાવી @verb-agrees-with-object / થયું @have-done-with(કરાવવું)
    having-things-done.2:
      say: S અમે=we | T આવતા=next અઠવાડિયે=week | O રસોડાની=kitchen+of છત=ceiling | V રંગાવીશું=paint+CAUSATIVE+FUTURE@have-done-with(રંગાવવું) .
      also: (S T O) V
    having-things-done.3:
      say: S [ હું=i ] | O મારા=my ડિપ્લોમાનો=diploma+of | M અંગ્રેજીમાં=english+into | Ob અનુવાદ=translate | P ક્યાં=where | V કરાવી=do+CAUSATIVE>translate+CAUSATIVE@have-done-with(કરાવવું) | Vb શકું=can ?
      also:
        - (S O-(M Ob)) P V Vb
        - S P O M Ob V Vb
        - S O P M Ob V Vb
        - S M O Ob P V Vb
    having-things-done.4:
      say: E તમારે=you | T શિયાળા=winter પહેલાં=before | O [ તમારી=your ] ચીમની=chimney | V સાફ=clean-verb કરાવવી=do+CAUSATIVE>clean-verb+CAUSATIVE@have-done-with(કરાવવું) | Vb જોઈએ=should .
      also: (E T O) V Vb
      not: કરાવવી > કરાવવો / કરાવવું @verb-agrees-with-object / કરાવો @verb-form-before(જોઈએ,INFINITIVE)
    having-things-done.5:
      say: S નોવાક_મેડમે=ms-novak+ERGATIVE | M પરિષદ=conference માટે=for | O નવી=new પુસ્તિકાઓ=brochure+PLURAL | V છપાવી=print+CAUSATIVE+PAST@have-done-with(છપાવવું) .
      also: (S M O) V
      not: છપાવી > છપાઈ @have-done-with(છપાવવું) / છાપાવી @stem-changes(છાપવું) / છપાવ્યાં @verb-agrees-with-object
    making-and-letting.1:
      say: S ગ્રાહકે=client+ERGATIVE | E@doer-before-verb અમારી=we પાસે=near | T ત્રણ=three વાર=time-occasion | O ડિઝાઇન=design | V બદલાવી=change+CAUSATIVE+PAST@causative-with(બદલાવવું) .
      also:
        - S (E T O) V
        - T S E O V
        - E S (T O) V
      not: અમારી પાસે > અમે પાસે @postposition-takes-case(પાસે,POSSESSIVE) / પાસે અમારી @word-after-noun(પાસે) / અમે @word-needed(પાસે)
    making-and-letting.2:
      say: S [ મારાં=my ] મકાનમાલિક=landlady | R મને=i+to | P ભોંયરામાં=cellar+in | O સાઇકલ=bicycle | V રાખવા=keep-store | Vb દે=let:દેવું@permission-with(દેવું) છે=PRESENT .
      also:
        - (S R) (P O) V Vb
        - S (P O) R V Vb
      not: રાખવા > રાખવું / રાખું / રાખતી @form-of-word(રાખવું,રાખવા)
    making-and-letting.3:
      say: S આ=this ધૂન=melody | R [ મને=i+to ] | T હંમેશાં=always | O મારી=my પત્નીની=wife+of | V યાદ=memory-recollection>think અપાવે=give+CAUSATIVE>think+CAUSATIVE@causative-with(અપાવવું) છે=PRESENT .
      also:
        - (S R T) O V
        - આ ધૂન મને મારી પત્નીની યાદ હંમેશાં અપાવે છે.
    making-and-letting.4:
      say: X [ કૃપા_કરીને=please ] | R તારા=your:તારું કૂતરાને=dog+to | O ગાલીચો=rug | V ચાવવા=chew | Xb ન=not:ન | Vb દેતો=let:દેવું+IMPERATIVE@permission-with(દેવું) .
      also:
        - (X R) O (V Xb) Vb
        - X O R (V Xb) Vb
        - R O (V Xb) Vb , X
    making-and-letting.5:
      say: S સારા=sara અને=and ઓમરે=omar+ERGATIVE | T ગઈકાલે=yesterday | R [ પોતાની=own>their ] દીકરીને=daughter+to | O કેક=cake | V સજાવવા=decorate | Vb દીધી=let:દેવું+PAST@permission-with(દેવું) .
      also:
        - T S R O V Vb
        - S R T O V Vb
        - S R O T V Vb
      not: સજાવવા > સજાવવું / સજાવે / સજાવતી @form-of-word(સજાવવું,સજાવવા)
    story.1:
      say: S ઓમર=omar | M શાળાની=school+of કૉન્સર્ટ=concert માટે=for | O પોતાનો=own>his એકમાત્ર=only-adj સૂટ=suit | V સાફ=clean-verb કરાવે=do+CAUSATIVE>clean-verb છે=PRESENT .
    story.2:
      say: V2 નીકળતાં=leave | L2 પહેલાં=before | S તે=he | R દીકરીને=daughter+to | P પોતાના=own>his ખોળામાં=lap+in બેસીને=sit+CONVERB | O ચેરી=cherry | V ખાવા=eat | Vb દે=let:દેવું છે=PRESENT .
    story.3:
      say: P તેના=his જૅકેટ=jacket પર=on | S લાલ=red ડાઘ=stain | V પડે=fall>appear છે=PRESENT , | L2 અને=and | S2 સારા=sara | O2 તેને=he+OBJECT | C2 સ્થિર=still-motionless | V2 ઊભો=stand રાખે=keep>CAUSATIVE છે=PRESENT .
      clauses: 2=main
    story.4:
      say: S તે=she | M શાંતિથી=calmly | P ડાઘ=stain ઉપર=over | O ટ્યૂલિપનું=tulip+of ફૂલ=flower | V પિનથી_લગાવી=pin-verb દે=PERFECTIVE છે=PRESENT .
    story.5:
      say: P કૉન્સર્ટમાં=concert+in | S તેના=his સહકર્મીઓ=colleague+PLURAL | V કહે=say છે=PRESENT | L2 કે=that-clause | S2 તે=he | C2 આટલો=so-degree:આટલું છટાદાર=elegant | T2 ક્યારેય=ever>never | V2 દેખાયો=look-seem નથી=not .
      clauses: 2=O
  questions:
    - ડાઘ શાનાથી પડે છે? | ચેરીથી. | ટામેટાંના સૂપથી. | લાલ રંગથી.
    - સારા સમસ્યા કેવી રીતે ઉકેલે છે? | તે ડાઘ ઢાંકી દે છે. | તે જૅકેટ ધોઈ નાખે છે. | તે સૂટ ઉછીનો લાવે છે.

cause-and-effect:
  title: કારણ અને અસર
  patterns:
    degree-and-result:
      name: અસર કેટલી પ્રબળ છે તે કહેવું
      shape: S એટલું C હતું કે S V
      notes: degree-result-with(એટલું_…_કે) adjective-agrees
      forms: એટલો, એટલી, એટલું, એટલા
    growing-together:
      name: સાથે બદલાતી બે બાબતો
      shape:
        - S જેટલું V , તેટલું V
        - જેમ જેમ S V , તેમ તેમ S V
      notes: the-more-with(જેટલું,તેટલું) the-more-with(જેમ_જેમ,તેમ_તેમ)
  sentences:
    degree-and-result.1:
      say: S સૂપ=soup | C એટલો=so-degree@degree-result-with(એટલો_…_કે) ખારો=salty | V હતો=be+PAST | L2 કે=that-clause | S2 કોઈ=anyone:કોઈ>nobody | O2 [ તે=it ] | V2 ખાઈ=eat | X2 ન=not:ન | V2b શક્યું=can+PAST .
      also: (S C) V L2 (S2 O2) (V2 X2) V2b
      not: એટલો > એટલી @adjective-agrees / જેટલો / કેટલો @degree-result-with(એટલો_…_કે)
    degree-and-result.2:
      say: S ધુમ્મસ=fog | C એટલું=so-degree@degree-result-with(એટલું_…_કે) ગાઢ=dense | V હતું=be+PAST | L2 કે=that-clause | S2 અમે=we | O2 પુલ=bridge | V2 જોઈ=see | X2 ન=not:ન | V2b શક્યાં=can+PAST .
      also: (S C) V L2 (S2 O2) (V2 X2) V2b
      not: કે > જે / જો / કરતાં @fixed-pair(એટલું,કે)
    degree-and-result.3:
      say: S તેઓ=she+HONORIFIC | M એટલા=so-degree@degree-result-with(એટલા_…_કે) આત્મવિશ્વાસથી=confidently | V બોલ્યાં=speak+PAST | L2 કે=that-clause | S2 રોકાણકારોએ=investor+PLURAL+ERGATIVE | O2 દરેક=every શબ્દ=word | V2 માની=believe લીધો=take>PERFECTIVE .
      also: (S M) V L2 (S2 O2) V2
    degree-and-result.4:
      say: S દિવસ=day | C એટલો=so-degree>such@degree-result-with(એટલો_…_કે) થકવનારો=exhausting | V હતો=be+PAST | L2 કે=that-clause | S2 [ હું=i ] | T2 [ રાત્રે=night+at>dinner ] જમતી=dine>dinner વખતે=during:વખતે | V2 ઊંઘી=fall-asleep ગઈ=go+PAST>fall-asleep .
      also: (S C) V L2 (S2 T2) V2
    degree-and-result.5:
      say: S ઉમેદવારો=candidate+PLURAL | C એટલા=so-degree@degree-result-with(એટલા_…_કે) [ બધા=all>many ] | V હતા=exist+PAST | L2 કે=that-clause | S2 ઇન્ટરવ્યૂ=job-interview | T2 આખું=whole>all અઠવાડિયું=week | V2 ચાલ્યા=last-verb+PAST .
      also: (S C) V L2 (S2 T2) V2
      not: એટલા > એટલું / એટલી @adjective-agrees / જેટલા @degree-result-with(એટલા_…_કે)
    growing-together.1:
      say: S2 હું=i | M2 જેટલો=as:જેટલું@the-more-with(જેટલું,તેટલું) [ વધારે=more ] | V2 મહાવરો=practice-verb કરું=do>practice-verb [ છું=PRESENT ] , | M તેટલા=so-degree:તેટલું વધારે=more આત્મવિશ્વાસથી=confidently | V બોલું=speak છું=PRESENT .
      also:
        - M2 S2 V2 , M V
        - M2 V2 , (S2 M) V
        - હું મહાવરો જેટલો વધારે કરું છું, તેટલા વધારે આત્મવિશ્વાસથી બોલું છું.
        - જેટલો હું વધારે મહાવરો કરું છું, તેટલા વધારે આત્મવિશ્વાસથી બોલું છું.
        - જેટલો વધારે મહાવરો હું કરું છું, તેટલા વધારે આત્મવિશ્વાસથી બોલું છું.
      not: જેટલો > કેટલો / આટલો / જ્યાં @the-more-with(જેટલું,તેટલું)
    growing-together.2:
      say: S2 લોન=loan | C2 જેટલી=as:જેટલું@the-more-with(જેટલું,તેટલું) મોટી=big | V2 [ હોય=be ] , | S માસિક=monthly હપતા=payment:હપતો+PLURAL | C તેટલા=so-degree:તેટલું ઊંચા=high | V [ હોય=be ] .
      also:
        - (S2 C2) V2 , (S C) V
        - જેટલી લોન મોટી હોય, તેટલા માસિક હપતા ઊંચા હોય.
        - લોન જેટલી મોટી હોય, તેટલા માસિક હપતા ઊંચા હોય.
        - જેટલી મોટી લોન હોય, તેટલા માસિક હપતા ઊંચા હોય.
    growing-together.3:
      say: S2 [ તમે=you ] | O2 આંખો=eye+PLURAL | M2 જેટલી=as:જેટલું@the-more-with(જેટલું,તેટલું) [ વધારે=more ] | V2 ચોળશો=rub+FUTURE , | M તેટલી=so-degree:તેટલું [ વધારે=more ] | S ખંજવાળ=itch | V આવશે=come+FUTURE>itch .
      also:
        - (S2 O2 M2) V2 , (M S) V
        - તમે જેટલી આંખો વધારે ચોળશો, તેટલી વધારે ખંજવાળ આવશે.
        - તમે આંખો જેટલી વધારે ચોળશો, તેટલી ખંજવાળ વધારે આવશે.
        - તમે જેટલી વધારે આંખો ચોળશો, તેટલી ખંજવાળ વધારે આવશે.
      not: તેટલી > કેટલી / ત્યાં @the-more-with(જેટલું,તેટલું) / તેટલો @adjective-agrees
    growing-together.4:
      say: S2 આપણે=we:આપણે | O2 પ્લાસ્ટિક=plastic | M2 જેટલું=as:જેટલું@the-more-with(જેટલું,તેટલું) ઓછું=less | V2 વાપરીશું=use+FUTURE , | O પર્યાવરણને=environment+to | M તેટલું=so-degree:તેટલું ઓછું=less | V નુકસાન=harm-verb કરીશું=do+FUTURE>harm-verb .
      also:
        - (S2 O2 M2) V2 , (O M) V
        - આપણે જેટલું ઓછું પ્લાસ્ટિક વાપરીશું, તેટલું પર્યાવરણને ઓછું નુકસાન કરીશું.
        - આપણે જેટલું ઓછું પ્લાસ્ટિક વાપરીશું, તેટલું ઓછું નુકસાન પર્યાવરણને કરીશું.
        - આપણે પ્લાસ્ટિક જેટલું ઓછું વાપરીશું, તેટલું પર્યાવરણને ઓછું નુકસાન કરીશું.
        - આપણે પ્લાસ્ટિક જેટલું ઓછું વાપરીશું, તેટલું ઓછું નુકસાન પર્યાવરણને કરીશું.
        - જેટલું ઓછું પ્લાસ્ટિક આપણે વાપરીશું, તેટલું ઓછું નુકસાન પર્યાવરણને કરીશું.
        - જેટલું આપણે ઓછું પ્લાસ્ટિક વાપરીશું, તેટલું પર્યાવરણને ઓછું નુકસાન કરીશું.
    growing-together.5:
      say: L2 જેમ_જેમ=as:જેમ_જેમ@the-more-with(જેમ_જેમ,તેમ_તેમ) | S2 દુકાળ=drought | T2 લાંબો=long>long-time | V2 ચાલ્યો=last-verb+PAST , | L તેમ_તેમ=thus+LINKER | S ઘઉં=wheat | C [ વધારે=more ] મોંઘા=expensive | V થતા=become:થવું ગયા=go+PAST>PROGRESSIVE .
      also: (L2 S2) T2 V2 , (L S) C V
      not: તેમ_તેમ > કેમ / ત્યાં / કરતાં @fixed-pair(જેમ_જેમ,તેમ_તેમ)
    story.1:
      say: S સિલ્વા_સાહેબની=mr-silva+of બિલાડી=cat | P ચીડના_ઝાડ=pine-tree પર=on | M એટલી=so-degree ઊંચે=high-adv | V ચડી=climb જાય=go>PERFECTIVE છે=PRESENT | L2 કે=that-clause | S2 કોઈ=anyone:કોઈ>nobody | P2 તેના=it સુધી=until | V2 પહોંચી=reach | V2b શકતું=can નથી=not .
    story.2:
      say: S2 પડોશીઓ=neighbor+PLURAL | M2 જેટલા=as:જેટલું મોટેથી=loudly | V2 બૂમો_પાડે=shout છે=PRESENT , | S તે=it | P ડાળી=branch પર=on | M તેટલી=so-degree:તેટલું દૂર=far | V સરકે=crawl છે=PRESENT .
    story.3:
      say: S લિયો=leo | P ઝાડ=tree પર=on | V ચડે=climb છે=PRESENT , | L2 પણ=but | M2 એટલો=so-degree | V2 ડરી=fear-verb>scared જાય=go>become છે=PRESENT | L3 કે=that-clause | V3 હલી=move | V3b શકતો=can નથી=not .
      clauses: 2=main 3=under-2
    story.4:
      say: S બિલાડી=cat | V બગાસું=yawn ખાય=eat>yawn છે=PRESENT , | O2 તેને=he+OBJECT | V2 ઓળંગે=cross>step-verb છે=PRESENT | L3 અને=and | M3 જમવા=dine>dinner+for | V3 નીચે=down ઊતરે=descend છે=PRESENT .
      clauses: 2=main 3=main
    story.5:
      say: S સિલ્વા_સાહેબ=mr-silva | O નિસરણી=ladder | V લાવે=bring છે=PRESENT | L2 અને=and | R3 કોઈ_પણ=any પત્રકારને=journalist+to | V3 ન=not:ન કહેવાનું=tell+VERBAL_NOUN | V2 વચન=promise આપે=give>promise છે=PRESENT .
      clauses: 2=main 3=O2
  questions:
    - લિયો કેમ અટકી જાય છે? | તે ડરી ગયો છે. | તેને વાગ્યું છે. | તેનો કોટ ભરાઈ ગયો છે.
    - છેવટે નિસરણીની જરૂર કોને પડે છે? | લિયોને. | બિલાડીને. | પડોશીના બાળકને.

in-what-order:
  title: ઘટનાઓનો ક્રમ
  patterns:
    earlier-past:
      name: તે પહેલાં શું બની ચૂક્યું હતું
      shape:
        - S V ત્યારે S V+ઈ ગયું હતું
        - S+એ O V+યું હતું
      notes: earlier-past-with(-યું_હતું) auxiliary-forms-tense(હતું,PAST_PERFECT)
      forms:
        - બંધ થઈ → બંધ થઈ ગઈ હતી
        - કર્યું → કરી દીધું હતું
    time-limits:
      name: કંઈક ક્યારે શરૂ કે પૂરું થાય તે કહેવું
      shape:
        - S V કે તરત S V
        - S V ત્યાં સુધી S V
      notes: as-soon-as-with(કે_તરત) until-with(ત્યાં_સુધી) clause-before-main
  sentences:
    earlier-past.1:
      say: S2 હું=i | P2 એમ્બેસી=embassy | V2 પહોંચ્યો=reach+PAST | L ત્યારે=then:ત્યારે+LINKER>when-link | S [ તે=it ] | V બંધ=close:બંધ_થવું થઈ=happen>close ગઈ=go>already હતી=PAST_PERFECT@earlier-past-with(ગઈ_હતી) .
      also:
        - હું પહોંચ્યો ત્યારે એમ્બેસી બંધ થઈ ગઈ હતી.
        - P2 S2 V2 L S V
      not: ગઈ હતી > ગઈ છે @tense-matches-time / ગયો હતો @verb-agrees-gender / દીધી હતી @word-for-this-sense(ગઈ,દીધી)
    earlier-past.2:
      say: E મિયાને=mia+DATIVE | V સમજાયું=realize+PAST | L2 [ કે=that-clause ] | S2 તે=she | O2 ગ્રાહકનો=client+of પ્રશ્ન=question | V2 ખોટો=mistaken>misunderstand સમજી=understand>misunderstand હતી=PAST_PERFECT@earlier-past-with(સમજી_હતી) .
      clauses: 2=S
      also: E V L2 O2 S2 V2
    earlier-past.3:
      say: S2 પ્લમ્બર=plumber | V2 આવ્યો=come+PAST>arrive | L ત્યારે=then:ત્યારે+LINKER>when-link | S અમે=we | O ગળતર=leak-noun | V ઠીક=fix કરી=do>fix દીધું=PERFECTIVE>already હતું=PAST_PERFECT@earlier-past-with(દીધું_હતું) .
      also:
        - S2 V2 L O S V
        - S S2 V2 L O V
      not: દીધું હતું > દીધું છે / દઈશું @tense-matches-time / દીધા હતા @verb-agrees-with-object
    earlier-past.4:
      say: O2 જીવવિજ્ઞાન=biology | V2 ભણવાનું=study | V2b શરૂ=start કરતાં=do>start | L2 પહેલાં=before | S તેં=you:તું+ERGATIVE | T ક્યારેય=ever | O માઇક્રોસ્કોપ=microscope | V વાપર્યું=use હતું=PAST_PERFECT@earlier-past-with(વાપર્યું_હતું) ?
      also:
        - (S O2-V2-V2b-L2) (T O) V
        - S T O2 V2 V2b L2 O V
    earlier-past.5:
      say: S મુસાફરો=passenger+PLURAL | C ધૂંઆપૂંઆ=furious | V હતા=be+PAST , | L2 કારણ_કે=because | S2 તેમનો=their સામાન=belongings | V2 ગાયબ=vanish થઈ=happen>vanish ગયો=go>PERFECTIVE હતો=PAST_PERFECT@earlier-past-with(ગયો_હતો) .
      not: ગયો હતો > ગયા હતા / ગઈ હતી @verb-agrees / જાય હતો @earlier-past-with(ગયો_હતો)
    time-limits.1:
      say: S2 સેમિનાર=seminar | V2 પૂરો=end-verb થશે=happen+FUTURE>end-verb | L કે_તરત=as-soon-as+LINKER@as-soon-as-with(કે_તરત) | S [ હું=i ] | R તને=you:તું+to | V ફોન=phone>call કરીશ=do+FUTURE>call .
      also:
        - (S2-V2-L S R) V
        - S R V , S2 V2 L
      not: થશે > થવું / થતો / થઈ @form-needed(FUTURE)
    time-limits.2:
      say: S2 મિશ્રણ=mixture | C2 એકરસ=smooth | V2 થાય=become:થવું | L ત્યાં_સુધી=until:ત્યાં_સુધી+LINKER@until-with(ત્યાં_સુધી) | O [ તેને=it+OBJECT ] | M હળવેથી=gently | V હલાવજે=stir+IMPERATIVE .
      also:
        - S2 C2 V2 L M O V
        - O M V , S2 C2 V2 L
        - જ્યાં સુધી મિશ્રણ એકરસ થાય ત્યાં સુધી તેને હળવેથી હલાવજે.
        - મિશ્રણ જ્યાં સુધી એકરસ થાય ત્યાં સુધી તેને હળવેથી હલાવજે.
        - જ્યાં સુધી મિશ્રણ એકરસ થાય ત્યાં સુધી હળવેથી તેને હલાવજે.
      not: ત્યાં_સુધી > સુધી / જ્યાં_સુધી / ક્યાં_સુધી @until-with(ત્યાં_સુધી)
    time-limits.3:
      say: S2 સંગીત_સંચાલક=conductor | V2 દેખાયાં=appear+PAST | L કે_તરત=as-soon-as+LINKER@as-soon-as-with(કે_તરત) | S શ્રોતાઓ=audience | V તાળીઓ=applause>clap પાડવા=clap+PART | Vb લાગ્યા=begin:લાગવું+PAST .
      also: S S2 V2 L V Vb
    time-limits.4:
      say: E2 [ અમને=we+DATIVE ] | S2 પૈસા=money>payment | X2 ન=not:ન | V2 મળે=receive | L ત્યાં_સુધી=until:ત્યાં_સુધી+LINKER@until-with(ત્યાં_સુધી) | S [ અમે=we ] | O પ્રોજેક્ટ=project | V શરૂ=start | Xb નહીં=not | Vb કરી=do>start | Vc શકીએ=can .
      also:
        - (E2-S2-X2-V2-L S O) V (Xb Vb Vc / Vb Xb Vc / Vb Vc Xb)
        - જ્યાં સુધી અમને પૈસા ન મળે ત્યાં સુધી અમે પ્રોજેક્ટ શરૂ નહીં કરી શકીએ.
        - જ્યાં સુધી અમને પૈસા ન મળે ત્યાં સુધી અમે પ્રોજેક્ટ શરૂ કરી શકીએ નહીં.
        - અમને જ્યાં સુધી પૈસા ન મળે ત્યાં સુધી અમે પ્રોજેક્ટ શરૂ નહીં કરી શકીએ.
        - અમને પૈસા મળે નહીં ત્યાં સુધી અમે પ્રોજેક્ટ શરૂ ન કરી શકીએ.
        - અમને પૈસા મળે ત્યાં સુધી અમે પ્રોજેક્ટ શરૂ નહીં કરી શકીએ.
        - જ્યાં સુધી અમને પૈસા ન મળે ત્યાં સુધી અમે પ્રોજેક્ટ શરૂ કરી નહીં શકીએ.
        - જ્યાં સુધી અમને પૈસા નહીં મળે ત્યાં સુધી અમે પ્રોજેક્ટ શરૂ ન કરી શકીએ.
      not: ત્યાં_સુધી > સુધી / જ્યાં / ક્યાં_સુધી @until-with(ત્યાં_સુધી)
    time-limits.5:
      say: S2 સિગ્નલ=traffic-light | C2 લીલું=green | V2 થયું=become:થવું+PAST | L ત્યાં_સુધી=until:ત્યાં_સુધી+LINKER@until-with(ત્યાં_સુધી) | S રાહદારીઓએ=pedestrian+PLURAL+ERGATIVE | M ધીરજથી=patiently | V રાહ=wait જોઈ=look+PAST>wait .
      also: (S2-C2-V2-L S M) V
    story.1:
      say: T2 પરોઢે=dawn+at | S2 લૅપટૉપ=laptop | M2 અચાનક=suddenly | V2 બગડ્યું=break-down+PAST | L ત્યાં_સુધી=until:ત્યાં_સુધી+LINKER | S નીનાએ=nina+ERGATIVE | O પોતાના=own>her શોધનિબંધ=thesis પર=on | V કામ=work કર્યું=do+PAST>work .
    story.2:
      say: S તેણે=she+ERGATIVE | T ક્યારેય=ever>never | O બૅકઅપ=backup | V લીધું=take>make નહોતું=not+PAST_PERFECT , | L2 એટલે=so | M2 રડતાં_રડતાં=cry>tear | R2 ટૉમને=tom+to | V2 ફોન=phone>call કર્યો=do+PAST>call .
      clauses: 2=main
    story.3:
      say: O2 સમાચાર=news | V2 સાંભળ્યા=hear+PAST | L કે_તરત=as-soon-as+LINKER | S તે=he | R તેના=she માટે=for | O છાપેલી=print+PARTICIPLE નકલ=copy | V લાવ્યો=bring+PAST .
    story.4:
      say: S તે=she | V ભૂલી=forget ગઈ=go>PERFECTIVE હતી=PAST_PERFECT | L2 કે=that-clause | S2 તેણે=she+ERGATIVE | T2 રવિવારે=sunday+on | R2 ટૉમને=tom+to>he | O2 મુસદ્દો=draft | V2 મોકલ્યો=send હતો=PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: E મને=i+DATIVE | S કંઈ=anything:કંઈ>nothing | V સમજાયું=understand:સમજાવું નહીં=not , | L2 પણ=but | S2 હું=i | R2 દરેક=every ગ્રાહકને=customer+to | O2 એ=it:એ | M2 ગર્વથી=proudly | V2 બતાવું=show છું=PRESENT !
      clauses: 2=main
  questions:
    - નીના શું ભૂલી ગઈ હતી? | ટૉમ પાસે મુસદ્દો છે તે. | પોતાનો પાસવર્ડ. | પરીક્ષાની તારીખ.
    - ટૉમ શોધનિબંધનું શું કરે છે? | ગ્રાહકોને બતાવે છે. | તેની ભૂલો સુધારે છે. | તેના પર રેસિપી લખે છે.

making-a-case:
  title: દલીલ કરવી
  patterns:
    adding-a-point:
      name: વધુ મજબૂત મુદ્દો ઉમેરવો
      shape: S ફક્ત C જ નહીં , C પણ છે
      notes: not-only-with(જ_નહીં,પણ) word-before-word(જ,નહીં)
    one-or-none:
      name: બેમાંથી એક, અથવા એકેય નહીં
      shape:
        - કાં તો … અથવા …
        - ન તો … ન …
      notes: either-or-with(કાં_તો_…_અથવા) neither-nor-with(ન_તો_…_ન)
  sentences:
    adding-a-point.1:
      say: S આ=this ફ્લૅટ=apartment | C ફક્ત=only હૂંફાળો=cozy જ=EMPHASIS@not-only-with(જ_નહીં,પણ) નહીં=not , | Cb કિફાયતી=affordable પણ=also | V છે=be .
      also:
        - આ ફ્લૅટ ફક્ત હૂંફાળો જ નહીં, પણ કિફાયતી છે.
        - આ ફ્લૅટ હૂંફાળો જ નહીં, કિફાયતી પણ છે.
        - આ ફ્લૅટ ફક્ત હૂંફાળો નહીં, કિફાયતી પણ છે.
      not: હૂંફાળો જ નહીં > જ હૂંફાળો નહીં @word-before-word(હૂંફાળો,જ) / હૂંફાળો જ ના @not-only-with(જ_નહીં,પણ) / હૂંફાળી જ નહીં @adjective-agrees
    adding-a-point.2:
      say: S સૌર=solar ઊર્જા=energy | M કોલસા=coal કરતાં=than | C ફક્ત=only સ્વચ્છ=clean:સ્વચ્છ જ=EMPHASIS@not-only-with(જ_નહીં,પણ) નહીં=not , | Cb સસ્તી=cheap પણ=also | V છે=be .
      also:
        - M S C , Cb V
        - S C , M Cb V
        - સૌર ઊર્જા કોલસા કરતાં સ્વચ્છ જ નહીં, સસ્તી પણ છે.
        - કોલસા કરતાં સૌર ઊર્જા સ્વચ્છ જ નહીં, સસ્તી પણ છે.
        - સૌર ઊર્જા સ્વચ્છ જ નહીં, કોલસા કરતાં સસ્તી પણ છે.
        - સૌર ઊર્જા કોલસા કરતાં ફક્ત સ્વચ્છ નહીં, સસ્તી પણ છે.
        - સૌર ઊર્જા કોલસા કરતાં ફક્ત સ્વચ્છ જ નહીં, પણ સસ્તી છે.
    adding-a-point.3:
      say: S તમે=you | X [ ફક્ત=only ] | O સમસ્યા=problem | V ઓળખી=identify જ=EMPHASIS@not-only-with(જ_નથી,પણ) નથી=not , | O2 ઉકેલ=solution પણ=also | V2 શોધ્યો=find:શોધવું છે=PRESENT .
      clauses: 2=main
      also:
        - S O X V , O2 V2
        - તમે ફક્ત સમસ્યા જ ઓળખી નથી, ઉકેલ પણ શોધ્યો છે.
        - તમે ફક્ત સમસ્યા જ નથી ઓળખી, ઉકેલ પણ શોધ્યો છે.
    adding-a-point.4:
      say: S રસીઓ=vaccine+PLURAL | O [ ફક્ત=only ] આપણાં=our:આપણું બાળકોનું=child+PLURAL+of જ=EMPHASIS@not-only-with(જ_નહીં,પણ) નહીં=not , | Ob આખા=whole સમાજનું=community+of [ પણ=also ] | V રક્ષણ=protect કરે=do>protect છે=PRESENT .
      also:
        - રસીઓ ફક્ત આપણાં બાળકોનું જ નહીં, પણ આખા સમાજનું રક્ષણ કરે છે.
        - O , Ob S V
        - રસીઓ ફક્ત આપણાં જ બાળકોનું નહીં, આખા સમાજનું પણ રક્ષણ કરે છે.
        - રસીઓ ફક્ત આપણાં બાળકોનું જ નહીં, આખા સમાજનું રક્ષણ પણ કરે છે.
      not: જ નહીં > જ / જ ના / જ વગર @not-only-with(જ_નહીં,પણ)
    adding-a-point.5:
      say: S તે=she | C ફક્ત=only મારી=my સહકર્મી=colleague જ=EMPHASIS@not-only-with(જ_નહીં,પણ) નહીં=not , | Cb [ મારી=my ] સૌથી=SUPERLATIVE નજીકની=close-adj મિત્ર=friend પણ=also | V છે=be .
      also:
        - તે મારી ફક્ત સહકર્મી જ નહીં, મારી સૌથી નજીકની મિત્ર પણ છે.
        - તે ફક્ત મારી સહકર્મી જ નહીં, પણ મારી સૌથી નજીકની મિત્ર છે.
        - તે મારી સહકર્મી જ નહીં, મારી સૌથી નજીકની મિત્ર પણ છે.
        - તે ફક્ત મારી સહકર્મી નહીં, મારી સૌથી નજીકની મિત્ર પણ છે.
      not: જ નહીં > જ / જ ના / જ વગર @not-only-with(જ_નહીં,પણ)
    one-or-none.1:
      say: S આપણે=we:આપણે | L [ કાં_તો=either@either-or-with(કાં_તો_…_અથવા) ] | O પરિષદ=conference | V મુલતવી=postpone રાખી=keep>postpone | Vb શકીએ=can | L2 અથવા=or | M2 ઑનલાઇન=online | V2 યોજી=hold-event | V2b શકીએ=can .
      clauses: 2=main
      also:
        - (S L O) V Vb L2 M2 V2 V2b
        - (S L O) M2 V2 V2b L2 V Vb
        - આપણે કાં તો પરિષદ મુલતવી રાખી શકીએ અથવા તો ઑનલાઇન યોજી શકીએ.
        - આપણે પરિષદ કાં તો મુલતવી રાખી શકીએ અથવા તો ઑનલાઇન યોજી શકીએ.
        - કાં તો આપણે પરિષદ મુલતવી રાખી શકીએ અથવા તો ઑનલાઇન યોજી શકીએ.
      not: અથવા > પણ / એટલે / તો @fixed-pair(કાં_તો,અથવા)
    one-or-none.2:
      say: E મારી=i પાસે=near | M ઝઘડા=argument-quarrel માટે=for | S ન_તો=neither@neither-nor-with(ન_તો_…_ન) સમય=time | V છે=be>have , | Sb ન=nor શક્તિ=energy:શક્તિ .
      also:
        - (E M) (S V , Sb / S , Sb V)
        - મારી પાસે ઝઘડા માટે ન તો શક્તિ છે, ન સમય.
        - મારી પાસે ઝઘડા માટે ન સમય છે, ન તો શક્તિ.
        - મારી પાસે ઝઘડા માટે ન તો સમય છે, ન તો શક્તિ.
        - મારી પાસે ઝઘડા માટે ન તો સમય છે અને ન તો શક્તિ.
        - મારી પાસે ઝઘડા માટે ન તો સમય છે અને ન શક્તિ.
        - ઝઘડા માટે મારી પાસે ન તો સમય છે, ન તો શક્તિ.
        - ઝઘડા માટે મારી પાસે ન તો સમય છે અને ન શક્તિ.
        - ઝઘડા માટે મારી પાસે ન તો સમય છે અને ન તો શક્તિ.
      not: ન શક્તિ > પણ શક્તિ / અને શક્તિ / તો શક્તિ @fixed-pair(ન_તો,ન)
    one-or-none.3:
      say: S તમે=you | O [ તમારી=your ] અરજી=application | M [ કાં_તો=either ] ઑનલાઇન=online | Mb અથવા=or@either-or-with(અથવા) રૂબરૂ=in-person | V જમા=submit કરાવી=do+CAUSATIVE>submit | Vb શકો=can [ છો=PRESENT ] .
      also:
        - (S O M-Mb) V Vb
        - તમે તમારી અરજી કાં તો રૂબરૂ અથવા ઑનલાઇન જમા કરાવી શકો છો.
        - તમારી અરજી તમે કાં તો રૂબરૂ અથવા ઑનલાઇન જમા કરાવી શકો છો.
        - (S O) M V Vb Mb
    one-or-none.4:
      say: O મારી=my ફરિયાદનો=complaint+of | Ob જવાબ=answer-noun>answer | S ન_તો=neither@neither-nor-with(ન_તો_…_ન) વેપારીએ=seller+ERGATIVE | V આપ્યો=give+PAST>answer , | Sb@long-phrase-last ન=nor ઉત્પાદકે=manufacturer+ERGATIVE .
      also:
        - S , Sb O Ob V
        - S O Ob V , Sb
        - O S Ob V , Sb
        - O Ob S , Sb V
        - O S , Sb Ob V
        - ન તો ઉત્પાદકે, ન વેપારીએ મારી ફરિયાદનો જવાબ આપ્યો.
        - મારી ફરિયાદનો જવાબ ન તો ઉત્પાદકે આપ્યો, ન વેપારીએ.
    one-or-none.5:
      say: L [ કાં_તો=either@either-or-with(કાં_તો_…_અથવા) ] | S આ=this થર્મોમીટર=thermometer | C ખામીવાળું=faulty | V છે=be | L2 અથવા=or | E2 તને=you:તું+DATIVE | S2 ભારે=heavy-intense>high તાવ=fever | V2 છે=be>have .
      clauses: 2=main
      also:
        - S L C V L2 E2 S2 V2
        - L E2 S2 V2 L2 S C V
      not: અથવા > પણ / એટલે / અને @fixed-pair(કાં_તો,અથવા)
    story.1:
      say: P ટૉમની=tom+of નવી=new મીઠાઈમાં=dessert+in | S ફક્ત=only પીચ=peach જ=EMPHASIS નહીં=not , | Sb ઑલિવ=olive પણ=also | V છે=be>contain .
    story.2:
      say: S મિયા=mia કે=or:કે>nor લિયો=leo , એકેય=neither:એકેય | O એક=one ચમચીથી=spoonful+than વધારે=more | V ખાઈ=eat | Vb શકતાં=can નથી=not .
    story.3:
      say: X સાચું_કહું_તો=frankly , | E તારે=you:તું | L કાં_તો=either | O રેસિપી=recipe | V બદલવી=change | Vb પડશે=must:પડવું | L2 અથવા=or | O2 વધારે=more બહાદુર=brave મિત્રો=friend+PLURAL | V2 શોધવા=find:શોધવું | V2b પડશે=must:પડવું .
      clauses: 2=main
    story.4:
      say: M જરા=slightly નારાજ=offended થઈને=CONVERB | S ટૉમ=tom | O થોડો=some સરકો=vinegar | V ઉમેરે=add છે=PRESENT | L2 અને=and | O2 મીઠાઈને=dessert+OBJECT | C2 સલાડ=salad તરીકે=as | V2 પીરસે=serve છે=PRESENT .
      clauses: 2=main
    story.5:
      say: S તેના=his મિત્રો=friend+PLURAL | O બધું=everything | V ખાઈ=eat જાય=go>PERFECTIVE છે=PRESENT | L2 અને=and | O2 તેને=he+OBJECT | C2 જિનિયસ=genius | V2 કહે=call-name છે=PRESENT .
      clauses: 2=main
  questions:
    - ટૉમ વાનગીમાં શું ઉમેરે છે? | સરકો. | મધ. | મલાઈ.
    - મિયા અને લિયોને સલાડ કેવું લાગે છે? | બહુ સરસ. | વધારે પડતું ખાટું. | વધારે પડતું ગળ્યું.

adding-detail:
  title: વિગત ઉમેરવી
  patterns:
    owner-or-place:
      name: માલિક કે સ્થળ પરથી ઓળખ આપવી
      shape:
        - S V જેની S V
        - S C છે જ્યાં S V
      notes: whose-with(જેનું) where-clause-with(જ્યાં) possessive-agrees
      forms:
        - જેનો, જેની, જેનું
        - જેમનો, જેમની, જેમનું
    extra-information:
      name: સાથે વધારાની માહિતી આપવી
      shape:
        - S , જે C છે , તે V
        - O V+તું S V
      notes: extra-information relative-correlative(જે,તે) relative-by-verb-form(-એલું)
  sentences:
    owner-or-place.1:
      say: E મારે=i | S એક=INDEFINITE સહકર્મી=colleague | V છે=be>have | S2@relative-word-first જેની=whose-link@whose-with(જેની) દીકરી=daughter | O2 ચેલો=cello | V2 વગાડે=play-music છે=PRESENT .
      clauses: 2=in-S
      not: જેની > જેનો @possessive-agrees / કોની @word-for-this-sense(જેની,કોની) / જેણે @whose-with(જેની)
    owner-or-place.2:
      say: S આ=this | C એ=that:એ [ જ=EMPHASIS ] બંગલી=cottage | V છે=be | P2@relative-word-first જ્યાં=where-link@where-clause-with(જ્યાં) | S2 અમે=we | O2 [ અમારો=our ] પહેલો=first ઉનાળો=summer | M2 સાથે=together | V2 વિતાવ્યો=spend-time [ હતો=PAST ] .
      clauses: 2=in-C
      also: S C V P2 (S2 O2 M2) V2
      not: જ્યાં > ક્યાં @word-for-this-sense(જ્યાં,ક્યાં) / જેનો / જેણે @where-clause-with(જ્યાં)
    owner-or-place.3:
      say: S2@relative-word-first જેમની=whose-link+PLURAL@whose-with(જેમની) ફ્લાઇટ=flight | V2 રદ=cancel થઈ=happen>cancel [ છે=PRESENT ] | E તે=that:તે મુસાફરોને=passenger+PLURAL+DATIVE | S વળતર=compensation | V મળશે=receive+FUTURE .
      clauses: 2=in-E
      also:
        - E S V S2 V2
        - E , S2 V2 , S V
      not: જેમની > જેમનો @possessive-agrees / કોની @word-for-this-sense(જેમની,કોની) / જેઓ @whose-with(જેમની)
    owner-or-place.4:
      say: S તમે=you | O એવી=such:એવું [ કોઈ=INDEFINITE ] જગ્યા=place | V જાણો=know છો=PRESENT | P2@relative-word-first જ્યાં=where-link@where-clause-with(જ્યાં) | S2 [ હું=i ] | O2 સ્કૂટર=scooter | V2 ભાડે=rent-verb લઈ=take>rent-verb | V2b શકું=can ?
      clauses: 2=in-O
      also:
        - (S P2-S2-O2-V2-V2b-O) V
        - તમે કોઈ એવી જગ્યા જાણો છો જ્યાં હું સ્કૂટર ભાડે લઈ શકું?
        - તમે કોઈ જગ્યા જાણો છો જ્યાં હું સ્કૂટર ભાડે લઈ શકું?
        - (S S2-O2-V2-V2b-O) V ~P2
        - O S V P2 S2 O2 V2 V2b
    owner-or-place.5:
      say: S લિયોએ=leo+ERGATIVE | O [ એક=INDEFINITE ] લેખકનો=author+of | V ઇન્ટરવ્યૂ=interview-verb લીધો=take+PAST>interview-verb | S2@relative-word-first જેમની=whose-link+HONORIFIC@whose-with(જેમની) પહેલી=first નવલકથા=novel | C2 બેસ્ટસેલર=bestseller | V2 બની=become [ હતી=PAST ] .
      clauses: 2=in-O
    extra-information.1:
      say: S મારા=my પડોશીએ=neighbor+ERGATIVE , | S2@relative-word-first જે=RELATIVE@extra-information | C2 નિવૃત્ત=retired ઇજનેર=engineer | V2 છે=be , | O મારું=my ટેલિસ્કોપ=telescope | V રિપેર=repair કર્યું=do+PAST>repair .
      clauses: 2=in-S
      also:
        - O S , S2 C2 V2 , V
        - (S O) V , S2 C2 V2
      not: જે > કોણ @word-for-this-sense(જે,કોણ) / જેણે / જેને @relative-word-form
    extra-information.2:
      say: T2 દાયકાઓ=decade+PLURAL સુધી=for-duration | C2 ખાલી=empty | V2 રહેલી=remain+PARTICIPLE>be@relative-by-verb-form(રહેલી) | S જૂની=old ઘંટી=mill | T હવે=now | C સંગ્રહાલય=museum | V છે=be .
      clauses: 2=in-S
      also: S , T2 C2 V2 , T C V
      not: રહેલી > રહેલો @adjective-agrees / રહે / રહેવું @relative-by-verb-form(રહેલી)
    extra-information.3:
      say: T2 ભાગ્યે_જ=seldom | O2 કોઈનાં=anyone:કોઈ+of | V2 વખાણ=praise કરતાં=do+PARTICIPLE>praise@extra-information | S નોવાક_મેડમે=ms-novak+ERGATIVE | O મારા=my સ્કેચને=sketch+OBJECT | C ઉત્કૃષ્ટ_કૃતિ=masterpiece | V ગણાવ્યો=call-name:ગણાવવું+PAST .
      clauses: 2=in-S
      also:
        - O2 T2 V2 S O C V
        - O T2 O2 V2 S C V
    extra-information.4:
      say: S આ=this કાપડ=fabric , | O2@relative-word-first જે=RELATIVE@extra-information | S2 મેં=i+ERGATIVE | P2 ભારતમાં=india+in | V2 ખરીદ્યું=buy [ હતું=PAST ] , | Sb [ તે=it ] | M હાથથી=hand+by | V રંગેલું=dye+PARTICIPLE છે=PRESENT .
      clauses: 2=in-S
      also:
        - S , O2 P2 S2 V2 , Sb M V
        - S M V , O2 S2 P2 V2
        - આ કાપડ મેં ભારતમાં ખરીદ્યું હતું, જે હાથથી રંગેલું છે.
      not: જે > કયું @word-for-this-sense(જે,કયું) / જેણે / જેનું @relative-word-form
    extra-information.5:
      say: S લિયો=leo | T ઘણી_વાર=often | P કૈરો=cairo | V પાછો=back>return જાય=go>return છે=PRESENT , | P2@relative-word-first જ્યાં=where-link@extra-information | S2 તે=he | T2 એક_સમયે=once-formerly | O2 પત્રકારત્વ=journalism | V2 ભણ્યો=study હતો=PAST .
      clauses: 2=in-P
      also: (S T P) V , P2 (S2 T2) O2 V2
    story.1:
      say: M2 જૂનાં=old પુસ્તકોની=book+PLURAL+of | C2@relative-before-noun શોખીન=adore:શોખીન_હોવું | E મિયાને=mia+DATIVE | P બજારમાં=market+in | Pb આવા=such>they એક=one પુસ્તકમાંથી=book+from>in | S ફોટો=photo | V મળે=find છે=PRESENT .
      clauses: 2=in-E
    story.2:
      say: P તેમાં=it+in , | S2 સિલ્વા_સાહેબ=mr-silva | P2 જ્યાં=where-link | V2 રહે=live છે=PRESENT | Pb તે=that:તે ઘરના=house+of ઓટલા=porch પર=on | S એક=INDEFINITE યુવાન=young સ્ત્રી=woman | V દેખાય=appear>show છે=PRESENT .
      clauses: 2=in-Pb
    story.3:
      say: S મિયા=mia | O ફોટો=photo | R સિલ્વા_સાહેબ=mr-silva પાસે=near>to | V લાવે=bring છે=PRESENT , | S2 જેઓ=RELATIVE | O2 તેને=it+OBJECT | M2 ચૂપચાપ=silently>silence | V2 જોઈ=look>gaze રહે=DURATIVE છે=PRESENT .
      clauses: 2=in-R
    story.4:
      say: S આ=this | C મારી=my પત્ની=wife | V છે=be , | O2@relative-word-first જેનું=whose-link મનપસંદ=favorite પુસ્તક=book | S2 મેં=i+ERGATIVE | T2 ચાળીસ=forty વર્ષ=year પહેલાં=ago | R2 કોઈકને=someone+to | V2 વાંચવા=read>lend આપ્યું=give>lend હતું=PAST .
      clauses: 2=in-C
    story.5:
      say: T બીજી=second>next સવારે=morning | E તેમને=he+HONORIFIC+DATIVE | P ઓટલા=porch પર=on | M મિયાની=mia+of ચિઠ્ઠી=note સાથે=with | S એ=that:એ પુસ્તક=book | V મળે=find છે=PRESENT .
  questions:
    - પુસ્તકનું શું થયું હતું? | સિલ્વા સાહેબે તે કોઈને વાંચવા આપ્યું હતું. | તેમની પત્નીએ તે વેચી દીધું હતું. | ચોર તે લઈ ગયો હતો.
    - બીજી સવારે સિલ્વા સાહેબને શું મળે છે? | પત્નીનું મનપસંદ પુસ્તક. | બીજો એક ફોટો. | એક જૂનો પત્ર.

decisions:
  title: નિર્ણયો
  patterns:
    action-left-out:
      name: એક ક્રિયાને બદલે કે તેના વગર
      shape:
        - V+વાને બદલે S V
        - V+યા વગર S V
      notes: instead-with(-ને_બદલે) without-doing-with(વગર)
      forms:
        - ખરીદવું → ખરીદવાને બદલે
        - વાંચવું → વાંચ્યા વગર
    preferring-an-action:
      name: એક કરતાં બીજી ક્રિયા પસંદ કરવી
      shape: S V+વા કરતાં V+વાનું પસંદ કરે છે
      notes: preference-with(પસંદ_કરવું) than-with(કરતાં)
      forms:
        - જવું → જવા કરતાં
        - ચાલવું → ચાલવાનું
  sentences:
    action-left-out.1:
      say: O2 નવું=new લૅપટૉપ=laptop | V2 ખરીદવાને=buy | L2 બદલે=instead-of@instead-with(-ને_બદલે) | S મેં=i+ERGATIVE | O જૂનું=old | V રિપેર=repair કર્યું=do+PAST>repair .
      also:
        - S O2 V2 L2 O V
        - નવું ખરીદવાને બદલે મેં જૂનું લૅપટૉપ રિપેર કર્યું.
        - મેં નવું ખરીદવાને બદલે જૂનું લૅપટૉપ રિપેર કર્યું.
      not: ખરીદવાને > ખરીદવું / ખરીદીને / ખરીદું @form-of-word(ખરીદવું,ખરીદવાને)
    action-left-out.2:
      say: S તેણે=he+ERGATIVE | O2 વકીલની=lawyer+of | V2 સલાહ=advice>consult [ લીધા=take>consult ] | L2 વગર=without@without-doing-with(વગર) | O ભાડાકરાર=lease પર=on | V સહી=sign કરી=do+PAST>sign .
      also: (S O2-V2-L2 O) V
      not: લીધા > લેવું / લઈને / લીધી @form-of-word(લેવું,લીધા)
    action-left-out.3:
      say: E આપણે=we:આપણે | R2 એકબીજાને=each-other+to | V2 દોષ=blame દેવાને=give:દેવું>blame | L2 બદલે=instead-of@instead-with(-ને_બદલે) | V સહકાર=cooperate આપવો=give>cooperate | Vb જોઈએ=should .
      also: R2 V2 L2 E V Vb
    action-left-out.4:
      say: S તું=you:તું | O2 સબટાઇટલ=subtitle | V2 [ વાંચ્યા=read ] | L2 વગર=without@without-doing-with(વગર) | O આ=this ફિલ્મ=movie | V સમજી=understand | Vb શકે=can [ છે=PRESENT ] ?
      also: (S O2-V2-L2 O) V Vb
      not: વાંચ્યા > વાંચવું / વાંચીને / વાંચે @form-of-word(વાંચવું,વાંચ્યા)
    action-left-out.5:
      say: O2 [ પોતાનો=own>their ] પિયાનો=piano | V2 વેચવાને=sell | L2 બદલે=instead-of@instead-with(-ને_બદલે) | S તેમણે=they+ERGATIVE | O [ તે=it ] | R [ એક=INDEFINITE ] શાળાને=school+to | V દાનમાં=donate આપ્યો=give+PAST>donate .
      also:
        - (S O2-V2-L2) (O R) V
        - (S V2-L2) (O2 R) V
    preferring-an-action.1:
      say: S હું=i | P2 ભરચક=crowded બસમાં=bus+in | V2 જવા=go>take-transport | L2 કરતાં=than@preference-with(કરતાં) | O ચાલવાનું=walk+VERBAL_NOUN | V પસંદ=prefer કરીશ=do+FUTURE>prefer .
      also: P2 V2 L2 S O V
      not: જવા કરતાં > કરતાં જવા @word-before-word(જવા,કરતાં) / જવું કરતાં / જાઉં કરતાં @verb-form-before(કરતાં,OBLIQUE)
    preferring-an-action.2:
      say: S [ તું=you:તું ] | O2 ડુંગળી=onion | V2 સમારવાનું=chop+VERBAL_NOUN | V પસંદ=prefer@preference-with(પસંદ_કરવું) કરીશ=do+FUTURE>prefer | L3 કે=or:કે | O3 બટાકા=potato+PLURAL | V3 છોલવાનું=peel+VERBAL_NOUN ?
      clauses: 2=O 3=beside-2
      also:
        - S O2 V2 L3 O3 V3 V
        - S O3 V3 V L3 O2 V2
        - S O3 V3 L3 O2 V2 V
    preferring-an-action.3:
      say: S ઘણા=many કર્મચારીઓ=employee+PLURAL | T2 રોજ=every:રોજ+day | V2 આવજા=commute કરવા=do>commute | L2 કરતાં=than@preference-with(કરતાં) | P3 ઘરેથી=home+from | V3 કામ=work કરવાનું=do+VERBAL_NOUN>work | V પસંદ=prefer કરે=do>prefer છે=PRESENT .
      clauses: 3=O
      also: T2 V2 L2 S P3 V3 V
    preferring-an-action.4:
      say: S અમે=we | O2 [ અમારા=our ] ગ્રાહકોને=client+PLURAL+OBJECT | V2 છેતરવા=deceive | L2 કરતાં=than@preference-with(કરતાં) | O3 પૈસા=money | V3 ગુમાવવાનું=lose+VERBAL_NOUN | V પસંદ=prefer કરીશું=do+FUTURE>prefer .
      clauses: 3=O
      also: O2 V2 L2 (S O3-V3) V
      not: ગુમાવવાનું > ગુમાવીએ / ગુમાવતા / ગુમાવ્યા @form-needed(VERBAL_NOUN)
    preferring-an-action.5:
      say: S સારા=sara | M2 સમસ્યાઓ=problem+PLURAL વિશે=about | V2 ફરિયાદ=complain કરવા=do>complain | L2 કરતાં=than@preference-with(કરતાં) | O3 [ તેને=they:તે+OBJECT ] | V3 ઉકેલવાનું=solve+VERBAL_NOUN | V પસંદ=prefer કરે=do>prefer છે=PRESENT .
      clauses: 3=O
      also: M2 V2 L2 S O3 V3 V
      not: કરવા કરતાં > કરવું કરતાં / કરી કરતાં @verb-form-before(કરતાં,OBLIQUE) / કરવા સૌથી @than-with(કરતાં)
    story.1:
      say: S કેનેડાની=canada+of એક=INDEFINITE પ્રતિષ્ઠિત=prestigious હૉસ્પિટલ=hospital | R સારાને=sara+to | C ડિરેક્ટર=director તરીકે=as | O સારા_પગારની=well-paid નોકરી=job | V ઑફર=offer કરે=do>offer છે=PRESENT .
    story.2:
      say: V2 ઉજવણી=celebrate:ઉજવણી_કરવી કરવાને=do>celebrate | L2 બદલે=instead-of | S તે=she | O3 એક=one શબ્દ=word પણ=also | V3 બોલ્યા=speak>say | L3 વગર=without | O અગાસી=terrace | V વાળે=sweep છે=PRESENT .
    story.3:
      say: X સાચું_કહું_તો=frankly , | T2 આખો=whole>all દિવસ=day | P2 મીટિંગોમાં=meeting+PLURAL+in | V2 બેસવા=sit | L2 કરતાં=than | S હું=i | O3 દર્દીઓની=patient+PLURAL+of | V3 સારવાર=treat-medically કરવાનું=do>treat-medically | V પસંદ=prefer કરીશ=do+FUTURE>prefer .
      clauses: 3=O
    story.4:
      say: L તો_પછી=then:તો_પછી | P2 જ્યાં=where-link | S2 તું=you:તું | C2 ખુશ=happy | V2 છે=be | P એ=that:એ જ=EMPHASIS શહેરમાં=town+in | S આપણે=we:આપણે | V રહીએ=stay .
      clauses: 2=in-P
    story.5:
      say: E સારાને=sara+DATIVE | S હાશ=relieved:હાશ_થવી | V થાય=happen>be છે=PRESENT , | L2 અને=and | S2 ઓમર=omar | V2 કબૂલે=confess છે=PRESENT | L3 કે=that-clause | X3 આમેય=anyway | S3 તેણે=he+ERGATIVE | O3 તેમના=their પાસપોર્ટ=passport | V3 ખોઈ=lose:ખોવું નાખ્યા=PERFECTIVE છે=PRESENT .
      clauses: 2=main 3=O2
  questions:
    - સારાને એ નોકરી કેમ નથી જોઈતી? | તેને દર્દીઓની સારવાર કરવી વધારે ગમે છે. | પગાર ઓછો છે. | કેનેડામાં બહુ ઠંડી છે.
    - ઓમર શું કબૂલે છે? | તેણે પાસપોર્ટ ખોઈ નાખ્યા છે. | તેણે ટિકિટો ખરીદી લીધી છે. | તેને વિમાનમાં ડર લાગે છે.

in-a-meeting:
  title: મીટિંગમાં
  patterns:
    said-or-believed:
      name: શું કહેવાય કે મનાય છે
      shape:
        - કહેવાય છે કે S V
        - અંદાજ છે કે S V
      notes: hearsay-with(કહેવાય_છે) that-clause-with(કે)
      forms:
        - કહેવું → કહેવાય છે
        - માનવું → મનાય છે
    recommending-and-insisting:
      name: ભલામણ અને આગ્રહ
      shape:
        - મારી ભલામણ છે કે S V+ઓ
        - S આગ્રહ રાખે છે કે S V+એ
      notes: demand-takes-form(SUBJUNCTIVE) content-after-verb
      forms:
        - હું → રાખું
        - તે → રાખે
        - આપણે → રાખીએ
        - તમે → રાખો
  sentences:
    said-or-believed.1:
      say: V કહેવાય=say+PASSIVE@hearsay-with(કહેવાય_છે) છે=PRESENT | L2 [ કે=that-clause ] | S2 નવાં=new ડિરેક્ટર=director | C2 બહુ=very કડક=demanding | V2 છે=be .
      clauses: 2=S
      also: નવાં ડિરેક્ટર બહુ કડક કહેવાય છે.
      not: કહેવાય > કહેવાઓ / કહેવાઉં / કહીને @hearsay-with(કહેવાય_છે)
    said-or-believed.2:
      say: S એવી=such:એવું અપેક્ષા=expect@hearsay-with(અપેક્ષા_છે) | V છે=be>expect | L2 કે=that-clause | T2 આવતા=next વર્ષે=year | S2 આપણો=our:આપણું નફો=profit | M2 નોંધપાત્ર_રીતે=significantly | V2 વધશે=rise+FUTURE .
      clauses: 2=C
      also:
        - S V L2 S2 T2 M2 V2
        - (S2 T2) M2 V2 S V ~L2
        - અપેક્ષા છે કે આવતા વર્ષે આપણો નફો નોંધપાત્ર રીતે વધશે.
        - અપેક્ષા છે કે આપણો નફો આવતા વર્ષે નોંધપાત્ર રીતે વધશે.
    said-or-believed.3:
      say: V એવું=such:એવું મનાય=believe+PASSIVE@hearsay-with(મનાય_છે) છે=PRESENT | L2 કે=that-clause | M2 ખામીવાળા=faulty કેબલને=cable કારણે=because-of>cause | S2 આગ=fire-blaze | V2 લાગી=catch-fire:આગ_લાગવી>cause [ હતી=PAST ] .
      clauses: 2=S
      also:
        - V L2 S2 M2 V2
        - (M2 S2) V2 V ~L2
        - મનાય છે કે ખામીવાળા કેબલને કારણે આગ લાગી હતી.
        - મનાય છે કે આગ ખામીવાળા કેબલને કારણે લાગી હતી.
      not: મનાય > મનાઓ / માનીને @hearsay-with(મનાય_છે) / માનાય @stem-changes(માનવું)
    said-or-believed.4:
      say: S અહેવાલ=report>report-verb@hearsay-with(અહેવાલ_છે) | V છે=be>report-verb | L2 કે=that-clause | S2 બંને=both>two કંપનીઓ=corporation+PLURAL | O2 વિલીનીકરણની=merger+of | V2 યોજના=plan>plan-verb બનાવી=make>plan-verb રહી=PROGRESSIVE છે=PRESENT .
      clauses: 2=C
    said-or-believed.5:
      say: S અંદાજ=estimate@hearsay-with(અંદાજ_છે) | V છે=be>estimate | L2 કે=that-clause | P2 પ્રોજેક્ટમાં=project+in | S2 [ એક=one ] દાયકો=decade | V2 લાગશે=take-time:લાગવું+FUTURE .
      clauses: 2=C
      not: કે > જો / જે / જેથી @that-clause-with(કે)
    recommending-and-insisting.1:
      say: S મારી=my>i ભલામણ=recommend | V છે=be>recommend | L2 કે=that-clause | S2 [ તમે=you ] | O2 [ તમારા=your ] ડેટાનું=data+of બૅકઅપ=backup | V2 લો=take+SUBJUNCTIVE>make@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=C
      also: S V L2 O2 S2 V2
      not: લો > લીધું / લેતાં @demand-takes-form(SUBJUNCTIVE) / લે @verb-agrees
    recommending-and-insisting.2:
      say: S નોવાક_મેડમ=ms-novak | V આગ્રહ=insist રાખે=keep>insist છે=PRESENT | L2 કે=that-clause | S2 દરેક=every કર્મચારી=employee | T2 સમયસર=on-time>punctual | V2 આવે=come+SUBJUNCTIVE>be@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      not: આવે > આવવું / આવ્યો / આવતો @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.3:
      say: S મારું=my>i સૂચન=suggest:સૂચન_કરવું | V છે=be>suggest | L2 કે=that-clause | S2 [ આપણે=we:આપણે ] | O2 જાહેરાતની=advertising+of ઝુંબેશ=campaign | T2 વસંત=spring સુધી=until | V2 મુલતવી=postpone રાખીએ=keep+SUBJUNCTIVE>postpone@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=C
      also: S V L2 (S2 O2 T2) V2
    recommending-and-insisting.4:
      say: S કામદારોએ=worker+PLURAL+ERGATIVE | V માગણી=demand કરી=do+PAST>demand | L2 કે=that-clause | S2 કંપની=company | O2 [ તેમનું=their ] વેતન=wage | V2 વધારે=raise+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: S V L2 O2 S2 V2
      not: વધારે > વધાર્યું / વધારતી @demand-takes-form(SUBJUNCTIVE) / વધે @transitive-pair(વધવું,વધારવું)
    recommending-and-insisting.5:
      say: S [ તમે=you ] | V એવી=such:એવું ભલામણ=recommend કરો=do>recommend છો=PRESENT | L2 કે=that-clause | S2 હું=i | O2 બીજો=other સપ્લાયર=supplier | V2 શોધું=look-for+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ?
      clauses: 2=O
      also:
        - હું બીજો સપ્લાયર શોધું એવી તમે ભલામણ કરો છો?
        - તમે ભલામણ કરો છો કે હું બીજો સપ્લાયર શોધું?
        - તમે હું બીજો સપ્લાયર શોધું એવી ભલામણ કરો છો?
    story.1:
      say: V કહેવાય=say+PASSIVE છે=PRESENT | L2 કે=that-clause | E2 નવા=new ગ્રાહકને=client+DATIVE , | S3 જે=RELATIVE | C3 ધનવાન=wealthy બૅન્કર=banker | V3 છે=be , | M2 રાહ=wait જોવાથી=look+from>wait | V2 નફરત=hate છે=PRESENT .
      clauses: 2=S 3=in-E2
    story.2:
      say: S મારો=my>i આગ્રહ=insist | V છે=be>insist | L2 કે=that-clause | S2 તમે=you | T2 કાલે=tomorrow | T2b બરાબર=precisely નવ=nine વાગ્યે=oclock | P2 અહીં=here | V2 હાજર=attend>be રહો=stay+SUBJUNCTIVE>be .
      clauses: 2=C
    story.3:
      say: S મિયા=mia | T વીસ=twenty મિનિટ=minute મોડી=late-adv | V પહોંચે=arrive છે=PRESENT | L2 અને=and | M2 ગભરાતાં_ગભરાતાં=nervously | P2 ખાલી=empty સભાખંડમાં=conference-room+in | V2 પ્રવેશે=enter છે=PRESENT .
      clauses: 2=main
    story.4:
      say: M મારા=i કારણે=because-of | S આપણે=we:આપણે | O ગ્રાહક=client | V ગુમાવ્યો=lose+PAST ?
    story.5:
      say: S તેઓ=he+HONORIFIC | T દસ=ten વાગ્યે=oclock | V આવવાના=come+FUTURE>expect છે=PRESENT , | L2 પણ=but | S2 મેં=i+ERGATIVE | O2 નવનું=nine+of | V2 કહ્યું=say+PAST , | L3 કારણ_કે=because | S3 હું=i | O3 તમને=you+OBJECT | M3 સારી_રીતે=well | V3 ઓળખું=know-person>know છું=PRESENT .
      clauses: 2=main 3=under-2
  questions:
    - મિયા કેટલી મોડી પડે છે? | વીસ મિનિટ. | પાંચ મિનિટ. | એક કલાક.
    - ગ્રાહક ત્યાં કેમ નથી? | મીટિંગ પછીથી શરૂ થવાની છે. | તેઓ નીકળી ગયા છે. | તેઓ ટ્રેન ચૂકી ગયા છે.

two-sides:
  title: બે બાજુ
  patterns:
    contrasting-facts:
      name: બે હકીકતનો તફાવત બતાવવો
      shape: S V , જ્યારે S V
      notes: whereas-with(જ્યારે) parallel-halves
    despite-obstacles:
      name: અવરોધ છતાં શું સાચું રહે છે
      shape:
        - M છતાં S V
        - S V+એ તોપણ S V
      notes: despite-with(છતાં) even-if-with(તોપણ) word-after-noun(છતાં)
  sentences:
    contrasting-facts.1:
      say: S ઓમર=omar | C આશાવાદી=optimist | V છે=be , | L2 જ્યારે=whereas@whereas-with(જ્યારે) | S2 તેની=his પત્ની=wife | C2 નિરાશાવાદી=pessimist | V2 [ છે=be ] .
      clauses: 2=main
      not: જ્યારે > ક્યારે / દરમિયાન / કરતાં @whereas-with(જ્યારે)
    contrasting-facts.2:
      say: E મને=i+DATIVE | S સમકાલીન=contemporary સ્થાપત્ય=architecture | V ગમે=like છે=PRESENT , | L2 જ્યારે=whereas@whereas-with(જ્યારે) | E2 [ મારા=my ] મોટા_ભાઈને=older-brother+DATIVE | S2 મધ્યકાલીન=medieval કિલ્લા=castle+PLURAL | V2 [ વધારે=more>prefer ] ગમે=like>prefer છે=PRESENT .
      clauses: 2=main
      also: E2 S2 V2 , L2 E S V
    contrasting-facts.3:
      say: S શહેરી=urban વસ્તી=population | V વધી=grow રહી=PROGRESSIVE છે=PRESENT , | L2 જ્યારે=whereas@whereas-with(જ્યારે) | S2 ગ્રામીણ=rural [ વસ્તી=population ] | V2 ઘટી=shrink રહી=PROGRESSIVE છે=PRESENT .
      clauses: 2=main
      also: S2 V2 , L2 S V
      not: જ્યારે > ક્યારે / બદલે / કરતાં @whereas-with(જ્યારે)
    contrasting-facts.4:
      say: S તારો=your:તારું>you પગાર=salary | C નિશ્ચિત=fixed | V છે=be>have , | L2 જ્યારે=whereas@whereas-with(જ્યારે) | S2 મારી=my આવક=income | T2 દર=every:દર મહિને=month | V2 બદલાય=change-intransitive છે=PRESENT .
      clauses: 2=main
      also:
        - S C V , L2 T2 S2 V2
        - S2 T2 V2 , L2 S C V
        - તારો નિશ્ચિત પગાર છે, જ્યારે મારી આવક દર મહિને બદલાય છે.
        - તારો નિશ્ચિત પગાર છે, જ્યારે દર મહિને મારી આવક બદલાય છે.
    contrasting-facts.5:
      say: S ઘુવડ=owl | T સામાન્ય_રીતે=usually | Tb રાત્રે=night+at | V શિકાર=hunt કરે=do>hunt છે=PRESENT , | L2 જ્યારે=whereas@whereas-with(જ્યારે) | S2 ગરુડ=eagle | T2 દિવસે=daytime+in | V2 [ શિકાર=hunt કરે=do>hunt છે=PRESENT ] .
      clauses: 2=main
      also:
        - T S Tb V , L2 S2 T2 V2
        - (S T) Tb , L2 S2 T2 V
      not: જ્યારે > ક્યારે / વગર / કરતાં @whereas-with(જ્યારે)
    despite-obstacles.1:
      say: M ભારે=heavy-intense વરસાદ=rain છતાં=despite@despite-with(છતાં) | S તેણે=she+ERGATIVE | O [ પોતાની=own>her ] પહેલી=first મૅરેથોન=marathon | V પૂરી=finish કરી=do+PAST>finish .
      also:
        - S (M O) V
        - M O S V
      not: વરસાદ છતાં > છતાં વરસાદ @word-after-noun(છતાં) / વરસાદ જોકે / વરસાદ ભલે @despite-with(છતાં)
    despite-obstacles.2:
      say: S2 કોઈ=anyone:કોઈ>nobody | O2 મારી=my નવલકથા=novel | V2 પ્રકાશિત=publish ન=not:ન કરે=do>publish | L તોપણ=even-if+LINKER@even-if-with(તોપણ) | S હું=i | V લખતો=write | Vb રહીશ=stay+FUTURE>continue .
      also:
        - (S (S2 O2)-V2-L) V Vb
        - S V Vb , (S2 O2) V2 L
        - જો કોઈ મારી નવલકથા પ્રકાશિત ન કરે તોપણ હું લખતો રહીશ.
        - જો મારી નવલકથા કોઈ પ્રકાશિત ન કરે તોપણ હું લખતો રહીશ.
      not: તોપણ > જોકે / વગર / જો @even-if-with(તોપણ)
    despite-obstacles.3:
      say: M સાધારણ=modest-small પેન્શન=pension છતાં=despite@despite-with(છતાં) | S તેઓ=he+HONORIFIC | T હંમેશાં=always | R પડોશીઓને=neighbor+PLURAL+to | Mb ઉદારતાથી=generously | V મદદ=help કરે=do>help છે=PRESENT .
      also: (M S) (T R Mb) V
    despite-obstacles.4:
      say: S2 નિયમો=rule+PLURAL | C2 વાહિયાત=absurd | V2 લાગે=seem | L તોપણ=even-if+LINKER@even-if-with(તોપણ) | E તમારે=you-plural | O [ તે=they:તે ] | V પાળવા=obey | Vb પડશે=must:પડવું .
      also:
        - E S2 C2 V2 L O V Vb
        - S2 C2 V2 L O E V Vb
        - O C2 V2 L (E S2) V Vb
        - E S2 V Vb , O C2 V2 L
        - જો નિયમો વાહિયાત લાગે તોપણ તમારે તે પાળવા પડશે.
      not: તોપણ > જોકે / વગર / જો @even-if-with(તોપણ)
    despite-obstacles.5:
      say: M કેટલીક=several અડચણો=setback+PLURAL છતાં=despite@despite-with(છતાં) | S અમે=we | Mb પરિણામ=outcome વિશે=about | T હજી=still | C આશાવાદી=optimistic | V છીએ=be .
      also:
        - M (S Mb T) C V
        - S M (Mb T) C V
    story.1:
      say: E નીનાને=nina+DATIVE | O તારા=star+PLURAL | V જોવા=watch છે=be>want , | L2 જ્યારે=whereas | E2 લિયોને=leo+DATIVE | P2 સગડી=fireplace પાસે=near | V2 બેસી=sit>stay રહેવું=stay છે=be>want .
      clauses: 2=main
    story.2:
      say: E2 મારે=i | M2 એકલાં=alone | V2 જવું=go | V2b પડે=must:પડવું | L તોપણ=even-if+LINKER | S હું=i | P ટેકરી=hill પર=on | V જઈશ=go+FUTURE .
    story.3:
      say: M ઠંડાગાર=icy પવન=wind છતાં=despite | S લિયો=leo | O તેનું=her ટેલિસ્કોપ=telescope | V ઊંચકે=carry છે=PRESENT | L2 અને=and | T2 સતત=constantly | V2 બબડે=grumble છે=PRESENT .
      clauses: 2=main
    story.4:
      say: P ટોચ=top પર=at | S તે=he | Pb ટેલિસ્કોપમાંથી=telescope+through | V જુએ=look છે=PRESENT | L2 અને=and | M2 આશ્ચર્યથી=amazement+with | S2 તેનો=his શ્વાસ=gasp | V2 થંભી=gasp+PART જાય=go>PERFECTIVE છે=PRESENT .
      clauses: 2=main
    story.5:
      say: T બે=two કલાક=hour પછી=later | E નીનાને=nina+DATIVE | M ગમે_તેમ_કરીને=desperately | P ઘરે=home+to | V જવું=go છે=be>want , | L2 જ્યારે=whereas | S2 લિયો=leo | O2 નીકળવાની=leave+of | V2 ના=no>refuse પાડે=refuse+PART છે=PRESENT .
      clauses: 2=main
  questions:
    - ઉપર જતાં લિયો શું કરે છે? | ટેલિસ્કોપ ઊંચકે છે. | ગીત ગાય છે. | ફોટા પાડે છે.
    - છેવટે ઘરે કોને જવું છે? | નીનાને. | લિયોને. | બંનેને.
