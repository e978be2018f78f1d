first-sentences:
  title: પહેલાં વાક્યો
  patterns:
    who-does-what:
      name: કોણ શું કરે છે
      shape: S O V છે
      notes: object-before-verb verb-last verb-agrees
      forms:
        - હું → બોલું છું
        - તું, તે, તેઓ → બોલે છે
        - અમે, આપણે → બોલીએ છીએ
        - તમે → બોલો છો
    who-someone-is:
      name: કોઈની ઓળખ આપવી
      shape: S C છે
      notes: be-for-identity(છે) complement-before-verb verb-agrees
      forms:
        - હું → છું
        - તું, તે, તેઓ → છે
        - અમે, આપણે → છીએ
        - તમે → છો
  sentences:
    who-does-what.1:
      say: S મિયા=mia | O ચા=tea | V પીએ=drink@verb-agrees છે=PRESENT .
      also: O S V
      not: પીએ છે > છે પીએ @word-before-word(પીએ,છે) / પીઉં છું / પીઓ છો @verb-agrees
    who-does-what.2:
      say: S હું=i | O અંગ્રેજી=english | V બોલું=speak@verb-agrees છું=PRESENT .
      also: O S V
      not: બોલું છું > છું બોલું @word-before-word(બોલું,છું) / બોલે છું / બોલું છે @verb-agrees
    who-does-what.3:
      say: E આપણને=we:આપણે+INCLUSIVE+DATIVE@inclusive-we(આપણે,અમે) | S ટૅક્સી=taxi | V જોઈએ=need:જોઈએ [ છે=PRESENT ] .
      also: S E V
      not: આપણને > અમને @inclusive-we(આપણે,અમે) / આપણું / આપણાથી @experiencer-case(DATIVE)
    who-does-what.4:
      say: S ઓમર=omar | O બ્રેડ=bread | V ખરીદે=buy@verb-agrees છે=PRESENT .
      also: O S V
      not: ખરીદે > ખરીદું / ખરીદો / ખરીદીએ @verb-agrees
    who-does-what.5:
      say: S બાળકો=child+PLURAL@plural-form | O સફરજન=apple | V ખાય=eat@verb-agrees છે=PRESENT .
      also: O S V
    who-someone-is.1:
      say: S સારા=sara | C ડૉક્ટર=doctor | V છે=be@be-for-identity(છે) .
      not: છે > છું / છો / છીએ @verb-agrees
    who-someone-is.2:
      say: S હું=i | C વિદ્યાર્થિની=student+FEMININE | V છું=be@verb-agrees .
      not: છું > છે / છો / છીએ @verb-agrees
    who-someone-is.3:
      say: S તે=he | C શિક્ષક=teacher | V છે=be@be-for-identity(છે) .
    who-someone-is.4:
      say: S આપણે=we:આપણે+INCLUSIVE@inclusive-we(આપણે,અમે) | C પડોશી=neighbor | V છીએ=be@verb-agrees .
      not: છીએ > છું / છે / છો @verb-agrees
    who-someone-is.5:
      say: S તું=you:તું+FAMILIAR [ તો=EMPHASIS ] | C કલાકાર=artist | V છે=be@verb-agrees !
    story.1:
      say: S ટૉમ=tom અને=and મિયા=mia | C પડોશી=neighbor | V છે=be .
    story.2:
      say: S ટૉમ=tom | O માછલી=fish | V રાંધે=cook છે=PRESENT .
    story.3:
      say: S મિયા=mia | O બારી=window | V ખોલે=open છે=PRESENT .
    story.4:
      say: S એક=INDEFINITE બિલાડી=cat | O માછલી=fish | V ચોરી=steal જાય=go>PERFECTIVE છે=PRESENT !
    story.5:
      say: S ટૉમ=tom અને=and મિયા=mia | V હસે=laugh છે=PRESENT .
    story.6:
      say: S તેઓ=they | O બ્રેડ=bread | V ખાય=eat છે=PRESENT .
    story.7:
      say: T હવે=now | S તેઓ=they | C મિત્રો=friend+PLURAL | V છે=be .
  questions:
    - બારી કોણ ખોલે છે? | મિયા. | ટૉમ. | બિલાડી.
    - ટૉમ અને મિયા શું ખાય છે? | બ્રેડ. | માછલી. | સફરજન.

daily-life:
  title: રોજિંદું જીવન
  patterns:
    saying-when:
      name: ક્યારે તે કહેવું
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-marker(-એ) present-for-habit
      forms:
        - સવાર → સવારે
        - રાત → રાત્રે
        - રવિવાર → રવિવારે
    saying-where:
      name: ક્યાં તે કહેવું
      shape:
        - S P+માં V
        - S P પર V
      notes: place-before-verb place-marker(-માં) word-after-noun(પર)
      forms:
        - હૉસ્પિટલ → હૉસ્પિટલમાં
        - ટેબલ → ટેબલ પર
        - ઘર → ઘરે
  sentences:
    saying-when.1:
      say: S નીના=nina | T સવારે=morning+in@time-marker(-એ) | V દોડે=run છે=PRESENT .
      also: T S V
      not: સવારે > સવાર / સવાર પર / સવારને @time-marker(-એ)
    saying-when.2:
      say: S હું=i | T આજે=today | V કામ=work કરું=do>work@light-verb(કરવું) છું=PRESENT .
      also:
        - T S V
        - હું કામ આજે કરું છું.
    saying-when.3:
      say: S બૅન્ક=bank | T નવ=nine વાગ્યે=oclock+at@time-marker(વાગ્યે) | V ખૂલે=open:ખૂલવું છે=PRESENT .
      also: T S V
      not: નવ વાગ્યે > વાગ્યે નવ @word-before-word(નવ,વાગ્યે) / નવ પર / નવમાં @time-marker(વાગ્યે)
    saying-when.4:
      say: S અમે=we+EXCLUSIVE | T [ દર=every:દર ] રવિવારે=sunday+on@time-marker(-એ) | O ફૂટબૉલ=soccer | V રમીએ=play છીએ=PRESENT .
      also: (S T O) V
      not: રવિવારે > રવિવારમાં / રવિવાર પર / રવિવારને @time-marker(-એ)
    saying-when.5:
      say: S તે=he | T રાત્રે=night+at@time-marker(-એ) | V લખે=write છે=PRESENT .
      also: T S V
      not: રાત્રે > રાત / રાત પર / રાતને @time-marker(-એ)
    saying-where.1:
      say: S સારા=sara | P હૉસ્પિટલમાં=hospital+in@place-marker(-માં) | V કામ=work કરે=do>work છે=PRESENT .
      also: P S V
      not: હૉસ્પિટલમાં > હૉસ્પિટલ / હૉસ્પિટલને / હૉસ્પિટલનો @place-marker(-માં)
    saying-where.2:
      say: S હું=i | P નદી=river પાસે=near@word-after-noun(પાસે) | V રહું=live છું=PRESENT .
      also: P S V
      not: નદી પાસે > પાસે નદી @word-after-noun(પાસે) / નદી / નદીમાં પાસે @place-marker(પાસે)
    saying-where.3:
      say: S ચાવીઓ=key+PLURAL | P ટેબલ=table પર=on@word-after-noun(પર) | V છે=be .
      also: P S V
      not: ટેબલ પર > ટેબલ / ટેબલને / ટેબલમાં પર @place-marker(પર)
    saying-where.4:
      say: S બિલાડી=cat | P પલંગ=bed નીચે=under@word-after-noun(નીચે) | V ઊંઘે=sleep છે=PRESENT .
      also: P S V
    saying-where.5:
      say: S અમે=we+EXCLUSIVE | P ઘરે=home+at@place-marker(-એ) | V છીએ=be .
      not: ઘરે > ઘર / ઘરને / ઘરેમાં @place-marker(-એ)
    story.1:
      say: S ઓમર=omar | P શાળામાં=school+in | V કામ=work કરે=do>work છે=PRESENT .
    story.2:
      say: T આજે=today | S તે=he | Tb મોડો=late-adv | V જાગે=wake-up છે=PRESENT .
    story.3:
      say: S તે=he | P બસમાં=bus+in | O નાસ્તો=breakfast | V કરે=do>eat છે=PRESENT .
    story.4:
      say: T આઠ=eight વાગ્યે=oclock+at | S તે=he | P વર્ગખંડમાં=classroom+in | V છે=be .
    story.5:
      say: L પણ=but | S બાળકો=child+PLURAL | P ત્યાં=there | V નથી=be+not .
    story.6:
      say: S સારા=sara | T નવ=nine વાગ્યે=oclock+at | V ફોન=phone>call કરે=do>call છે=PRESENT .
    story.7:
      say: X ઓમર=omar , | T આજે=today તો=EMPHASIS | S રજા=holiday | V છે=be !
  questions:
    - ઓમર નાસ્તો ક્યાં કરે છે? | બસમાં. | ઘરે. | શાળામાં.
    - સારા ક્યારે ફોન કરે છે? | નવ વાગ્યે. | આઠ વાગ્યે. | રાત્રે.

yes-and-no:
  title: હા અને ના
  patterns:
    saying-no:
      name: નકારમાં કહેવું
      shape:
        - S O V+તો નથી
        - S C નથી
      notes: negative-verb(નથી) verb-form-before(નથી,PARTICIPLE) verb-agrees-gender
      forms:
        - છે → નથી
        - ટૉમ ખાય છે → ટૉમ ખાતો નથી
        - નીના ખાય છે → નીના ખાતી નથી
    yes-no-questions:
      name: “હા” કે “ના” માટે પૂછવું
      shape:
        - S O V ?
        - શું S O V ?
      notes: question-by-intonation question-with(શું)
  sentences:
    saying-no.1:
      say: S હું=i | O માંસ=meat | V ખાતી=eat+FEMININE@verb-agrees-gender | Vb નથી=not@negation-with(નથી) .
      also: (S O) (V Vb)
      not: ખાતી > ખાઉં / ખાવું @verb-form-before(નથી,PARTICIPLE) / ખાતો @verb-agrees-gender
    saying-no.2:
      say: S મિયા=mia | O કૉફી=coffee | V પીતી=drink+FEMININE | Vb નથી=not@negation-with(નથી) .
      also: (S O) (V Vb)
      not: પીતી નથી > પીએ નથી @verb-form-before(નથી,PARTICIPLE) / પીતો નથી @verb-agrees-gender / પીતી નથી છે @word-not-needed(છે)
    saying-no.3:
      say: X માફ_કરજો=sorry , | E [ મને=i+DATIVE ] | V સમજાતું=understand:સમજાવું | Vb નથી=not@negation-with(નથી) .
      also:
        - X , E (V Vb)
        - E (V Vb) , X
    saying-no.4:
      say: S અમે=we+EXCLUSIVE | C પ્રવાસી=tourist | V નથી=be+not@negative-verb(નથી) .
      not: નથી > નથી છીએ @word-not-needed(છીએ) / ના છીએ / ન છીએ @negative-verb(નથી)
    saying-no.5:
      say: S ફોન=phone | P બૅગમાં=bag+in | V નથી=be+not@negative-verb(નથી) .
      also: P S V
      not: નથી > નથી છે @word-not-needed(છે) / ના છે / ન છે @negative-verb(નથી)
    yes-no-questions.1:
      say: X [ શું=QUESTION@question-with(શું) ] | S [ તમે=you+POLITE@polite-you(તમે) ] | O અંગ્રેજી=english | V બોલો=speak છો=PRESENT ?
      also: X O S V
      not: બોલો છો > છો બોલો @question-by-intonation / બોલે છો / બોલું છું @verb-agrees
    yes-no-questions.2:
      say: E [ તને=you:તું+DATIVE ] | S મદદ=help-noun | V જોઈએ=need:જોઈએ છે=PRESENT@question-by-intonation ?
      also:
        - S V E
        - S E V
    yes-no-questions.3:
      say: X [ શું=QUESTION@question-with(શું) ] | S ટ્રેન=train | P અહીં=here | V ઊભી_રહે=stop:ઊભા_રહેવું છે=PRESENT ?
      also: X P S V
      not: શું > કોણ / કોને / કયો @question-with(શું)
    yes-no-questions.4:
      say: X [ શું=QUESTION@question-with(શું) ] | S લિયો=leo | P હોટેલમાં=hotel+in | V છે=be ?
      also: X P S V
      not: શું > છે / કોને / કયું @question-with(શું)
    yes-no-questions.5:
      say: E તેમને=they+DATIVE | S સરનામું=address | V ખબર=know:ખબર_હોવી છે=PRESENT@question-by-intonation ?
      also:
        - S E V
        - S V E
    story.1:
      say: S બિલાડી=cat | V ખાતી=eat | Vb નથી=not , | L2 અને=and | S2 સિલ્વા_સાહેબ=mr-silva | R2 સારાને=sara+to | V2 ફોન=phone>call કરે=do>call છે=PRESENT .
      clauses: 2=main
    story.2:
      say: E બિલાડીને=cat+DATIVE | S દવાની=medicine+of જરૂર=need | V છે=be>need ?
    story.3:
      say: X માફ_કરજો=sorry , | E મને=i+DATIVE | V ખબર=know:ખબર_હોવી નથી=not .
    story.4:
      say: T સાંજે=evening+in | S સારા=sara | P બગીચામાં=garden+in | O ટૉમ=tom અને=and બિલાડીને=cat+OBJECT | V જુએ=see છે=PRESENT .
    story.5:
      say: X ટૉમ=tom , | S તું=you:તું | R બિલાડીને=cat+to | V ખવડાવે=feed છે=PRESENT ?
    story.6:
      say: X હા=yes , | L અને=and | S મિયા=mia પણ=also | R બિલાડીને=cat+to | V ખવડાવે=feed છે=PRESENT .
    story.7:
      say: X સિલ્વા_સાહેબ=mr-silva , | E બિલાડીને=cat+DATIVE | S ડૉક્ટરની=doctor+of જરૂર=need | V નથી=be+not>need+not !
  questions:
    - સારા બિલાડીને ક્યાં જુએ છે? | બગીચામાં. | પલંગ નીચે. | નદી પાસે.
    - બિલાડીને કોણ ખવડાવે છે? | ટૉમ અને મિયા. | સારા અને ઓમર. | લિયો અને નીના.

family:
  title: પરિવાર
  patterns:
    having-something:
      name: પાસે શું છે તે કહેવું
      shape:
        - E પાસે S છે
        - E+ને S છે
      notes: have-as-existence(છે) possession-with(પાસે) experiencer-first
      forms:
        - ગાડી → મારી પાસે ગાડી છે
        - ભાઈ → મારે ભાઈ છે, તેને ભાઈ છે
    whose-it-is:
      name: કોનું છે તે કહેવું
      shape:
        - S મારો C છે
        - S સારાનો C છે
      notes: owner-before-thing possession-with(-નો) possessive-agrees
      forms:
        - પતિ → સારાનો પતિ
        - છત્રી → સારાની છત્રી
        - ઘર → સારાનું ઘર
        - હું → મારો, મારી, મારું
  sentences:
    having-something.1:
      say: E ટૉમ=tom પાસે=near@possession-with(પાસે) | S [ એક=INDEFINITE ] કૂતરો=dog | V છે=be>have@have-as-existence(છે) .
      not: ટૉમ પાસે > પાસે ટૉમ @word-after-noun(પાસે) / ટૉમે / ટૉમથી @possession-with(પાસે)
    having-something.2:
      say: E મારે=i@form-of-word(હું,મારે) | S [ એક=INDEFINITE ] મોટો_ભાઈ=older-brother | V છે=be>have@have-as-existence(છે) .
      not: મારે > હું / મેં / મારામાં @have-as-existence(છે)
    having-something.3:
      say: E તમારે=you+POLITE@form-of-word(તમે,તમારે) | S બાળકો=child+PLURAL | V છે=be>have@have-as-existence(છે) ?
      also:
        - S V E
        - S E V
    having-something.4:
      say: E તેમને=they+DATIVE@experiencer-case(DATIVE) | S [ એક=INDEFINITE ] દીકરી=daughter | V છે=be>have .
      not: તેમને > તેઓ / તેમણે / તેમનાથી @experiencer-case(DATIVE)
    having-something.5:
      say: E અમારી=we પાસે=near@possession-with(પાસે) | S ગાડી=car | V નથી=be+not>have+not@absence-with(નથી) .
      also:
        - S E V
        - S V E
      not: અમારી પાસે > અમે પાસે / અમને પાસે @postposition-takes-case(પાસે,POSSESSIVE) / પાસે અમારી @word-after-noun(પાસે)
    whose-it-is.1:
      say: S આ=this | C મારો=my@possessive-agrees પરિવાર=family | V છે=be .
      also:
        - S V C
        - આ પરિવાર મારો છે.
      not: મારો > મારી / મારા @possessive-agrees / હું @owner-case(POSSESSIVE)
    whose-it-is.2:
      say: S ઓમર=omar | C સારાનો=sara+of@possession-with(-નો) પતિ=husband | V છે=be .
      also: C S V
      not: સારાનો > સારાની / સારાનું @possessive-agrees / સારાને @possession-with(-નો)
    whose-it-is.3:
      say: S આ=this | C તારી=your:તારું@possessive-agrees છત્રી=umbrella | V છે=be ?
      also: આ છત્રી તારી છે?
      not: તારી > તારો / તારું @possessive-agrees / તું @owner-case(POSSESSIVE)
    whose-it-is.4:
      say: S તેનાં=her+HONORIFIC@possessive-agrees મમ્મી=mother:મમ્મી | C નર્સ=nurse | V છે=be .
    whose-it-is.5:
      say: E અમારાં=our@possessive-agrees માબાપ=parent પાસે=near | S [ એક=INDEFINITE ] ખેતર=farm | V છે=be>have .
    story.1:
      say: E મિયાને=mia+DATIVE | P સિલ્વા_સાહેબના=mr-silva+of પુસ્તકમાંથી=book+from | S એક=INDEFINITE ફોટો=photo | V મળે=find છે=PRESENT .
    story.2:
      say: P ફોટામાં=photo+in | S એક=INDEFINITE યુવાન=young+man | Pb મોટરસાઇકલ=motorcycle પર=on | V બેઠો=sit>be છે=PRESENT .
    story.3:
      say: S આ=this | C તમારો=your દીકરો=son | V છે=be ?
    story.4:
      say: X ના=no , | S એ=that:એ તો=EMPHASIS | C હું=i | V છું=be !
    story.5:
      say: S મોટરસાઇકલ=motorcycle | P મારા=my ગૅરેજમાં=garage+in | V છે=be , | L2 અને=and | S2 ચાવી=key | E2 મારી=i પાસે=near | V2 છે=be>have .
      clauses: 2=main
    story.6:
      say: T આજે=today | E તમારી=you પાસે=near | S સમય=time | V છે=be>have ?
    story.7:
      say: T બપોરે=afternoon+in | S પડોશીઓ=neighbor+PLURAL | O મિયા=mia અને=and સિલ્વા_સાહેબને=mr-silva+OBJECT | P મોટરસાઇકલ=motorcycle પર=on | V જુએ=see છે=PRESENT !
  questions:
    - મિયાને ફોટો ક્યાંથી મળે છે? | પુસ્તકમાંથી. | બૅગમાંથી. | ગૅરેજમાંથી.
    - ફોટામાંનો માણસ કોણ છે? | સિલ્વા સાહેબ. | સિલ્વા સાહેબનો દીકરો. | સારાનો પતિ.

at-home:
  title: ઘરમાં
  patterns:
    describing-things:
      name: વસ્તુ કેવી છે
      shape: S C છે
      notes: complement-before-verb adjective-agrees word-never-changes(સુંદર)
      forms:
        - ઓરડો → નાનો
        - બારી → નાની
        - રસોડું → નાનું
    what-is-there:
      name: ક્યાં શું છે તે કહેવું
      shape:
        - P S છે
        - P S નથી
      notes: place-first existence-with(છે) absence-with(નથી)
      forms:
        - બગીચો → બગીચામાં
        - મારો ઓરડો → મારા ઓરડામાં
  sentences:
    describing-things.1:
      say: S રસોડું=kitchen | C નાનું=small+NEUTER@adjective-agrees | V છે=be .
      not: નાનું > નાનો / નાની / નાના @noun-gender(રસોડું,NEUTER)
    describing-things.2:
      say: S પાણી=water | C ઠંડું=cold+NEUTER@adjective-agrees | V છે=be .
      not: ઠંડું > ઠંડી / ઠંડો / ઠંડા @noun-gender(પાણી,NEUTER)
    describing-things.3:
      say: S તમારું=your ઘર=house | C સુંદર=beautiful@word-never-changes(સુંદર) | V છે=be !
      also: C V S
    describing-things.4:
      say: S ટુવાલ=towel | C ચોખ્ખા=clean+PLURAL@adjective-agrees | V છે=be ?
    describing-things.5:
      say: S હું=i | C બહુ=very થાકેલી=tired+FEMININE@adjective-agrees | V છું=be .
      not: થાકેલી > થાકેલો / થાકેલું / થાકેલા @adjective-agrees
    what-is-there.1:
      say: P બગીચામાં=garden+in | S [ એક=INDEFINITE ] ઝાડ=tree | V છે=exist@existence-with(છે) .
      also: S P V
      not: બગીચામાં > બગીચોમાં @postposition-takes-case(-માં,OBLIQUE) / બગીચો / બગીચાથી @place-marker(-માં)
    what-is-there.2:
      say: P છાજલી=shelf પર=on | S કપ=cup | V છે=exist@existence-with(છે) .
      also: S P V
    what-is-there.3:
      say: P બાથરૂમમાં=bathroom+in | S શાવર=shower | V છે=exist@existence-with(છે) ?
      also: S (P V)
    what-is-there.4:
      say: P ફ્રિજમાં=fridge+in | S દૂધ=milk | V નથી=exist+not@absence-with(નથી) .
      also: S (P V)
      not: નથી > ના છે / ન છે @absence-with(નથી) / નથી છે @word-not-needed(છે)
    what-is-there.5:
      say: P મારા=my+OBLIQUE ઓરડામાં=room+in | S ઉંદર=mouse | V છે=exist@existence-with(છે) !
      also: S (P V)
      not: મારા ઓરડામાં > મારો ઓરડામાં / મારા ઓરડોમાં @postposition-takes-case(-માં,OBLIQUE) / મારા ઓરડા @place-marker(-માં)
    story.1:
      say: S મિયાનો=mia+of ફ્લૅટ=apartment | C સરસ=nice | V છે=be , | L2 પણ=but | S2 ખુરશીઓ=chair+PLURAL | V2 નથી=exist+not .
      clauses: 2=main
    story.2:
      say: T આજે=today | S તેનો=her જન્મદિવસ=birthday | V છે=be , | L2 અને=and | S2 તે=she | C2 એકલી=alone | V2 છે=be .
      clauses: 2=main
    story.3:
      say: T સાંજે=evening+in | E તેને=she+DATIVE | S કંઈક=some:કંઈક અવાજ=noise | V સંભળાય=hear:સંભળાવું છે=PRESENT .
    story.4:
      say: P દરવાજે=door+at | S લોકો=people | V ઊભા=stand>exist છે=PRESENT !
    story.5:
      say: S તેઓ=they | C તેના=her પડોશીઓ=neighbor+PLURAL | V છે=be .
    story.6:
      say: S ટૉમ=tom | O કેક=cake | V લાવે=bring છે=PRESENT , | L2 અને=and | S2 બધા=everyone | O2 એક_એક=one@doubling ખુરશી=chair | V2 લાવે=bring છે=PRESENT .
      clauses: 2=main
    story.7:
      say: T હવે=now | S ફ્લૅટ=apartment | C ભરેલો=full | V છે=be , | L2 અને=and | S2 મિયા=mia | C2 ખુશ=happy | V2 છે=be .
      clauses: 2=main
  questions:
    - દરવાજે કોણ છે? | મિયાના પડોશીઓ. | મિયાનાં માબાપ. | મિયાનો મોટો ભાઈ.
    - બધા શું લાવે છે? | ખુરશી. | કપ. | પુસ્તક.

food:
  title: ખાણીપીણી
  patterns:
    liking-things:
      name: શું ગમે છે તે કહેવું
      shape:
        - E+ને S ગમે છે
        - E+ને S ભાવે છે
      notes: liked-thing-is-subject(ગમવું) experiencer-case(DATIVE)
      forms:
        - હું, તું, અમે → મને, તને, અમને
        - ચૉકલેટ, ચા → ભાવે છે
        - ઘર, સંગીત → ગમે છે
    wanting-and-ordering:
      name: માગવું અને ઑર્ડર આપવો
      shape:
        - E+ને S જોઈએ છે
        - R+ને O આપો ને
      notes: want-with(જોઈએ) liked-thing-is-subject(જોઈએ) request-with(ને)
      forms: જોઈએ છે → નથી જોઈતો, નથી જોઈતી, નથી જોઈતું
  sentences:
    liking-things.1:
      say: E મને=i+DATIVE@experiencer-case(DATIVE) | S ચૉકલેટ=chocolate | V ભાવે=like:ભાવવું@liked-thing-is-subject(ભાવવું) [ છે=PRESENT ] .
      also: S E V
      not: મને > હું / મેં / મારું @experiencer-case(DATIVE)
    liking-things.2:
      say: E [ તને=you:તું+DATIVE ] | S ચીઝ=cheese | V ભાવે=like:ભાવવું@liked-thing-is-subject(ભાવવું) [ છે=PRESENT ] ?
      also: S (E V)
      not: તને > તું / તેં / તારાથી @experiencer-case(DATIVE)
    liking-things.3:
      say: E મારી=my દીકરીને=daughter+DATIVE | S શાકભાજી=vegetable | V ભાવતાં=like:ભાવવું@liked-thing-is-subject(ભાવવું) | Vb નથી=not .
      also: (E S) (V Vb)
    liking-things.4:
      say: E અમને=we+DATIVE | S આ=this રેસ્ટોરન્ટ=restaurant | V ગમે=like@liked-thing-is-subject(ગમવું) છે=PRESENT .
      also: S E V
      not: ગમે છે > ગમીએ છીએ / ગમે છીએ / ગમું છું @liked-thing-is-subject(ગમવું)
    liking-things.5:
      say: E બાળકોને=child+PLURAL+DATIVE@experiencer-case(DATIVE) | S આઇસક્રીમ=ice-cream | M બહુ=very>love | V ભાવે=like:ભાવવું>love [ છે=PRESENT ] .
      also: S E M V
    wanting-and-ordering.1:
      say: E મને=i+DATIVE | S [ એક=INDEFINITE ] સૅન્ડવિચ=sandwich | V જોઈએ=want:જોઈએ@want-with(જોઈએ) [ છે=PRESENT ] .
      also: S E V
      not: મને > હું / મેં / મારાથી @experiencer-case(DATIVE)
    wanting-and-ordering.2:
      say: E [ તમને=you+DATIVE ] | S ખાંડ=sugar | V જોઈએ=want:જોઈએ@want-with(જોઈએ) [ છે=PRESENT ] ?
      also: S (E V)
      not: જોઈએ છે > જોઈએ છો / જોઈએ છું / જોઈઓ છો @liked-thing-is-subject(જોઈએ)
    wanting-and-ordering.3:
      say: E તેને=she+DATIVE | S ભાત=rice | Vb નથી=not | V જોઈતો=want:જોઈએ@liked-thing-is-subject(જોઈએ) .
      also: (E S) (V Vb)
      not: જોઈતો > જોઈતી @liked-thing-is-subject(જોઈએ) / જોઈએ @form-needed(PARTICIPLE) / જોઈતો છે @word-not-needed(છે)
    wanting-and-ordering.4:
      say: R [ મને=i+DATIVE ] | O [ એક=INDEFINITE ] સલાડ=salad | V આપો=give+IMPERATIVE>want | X [ ને=please:ને@request-with(ને) ] .
      also: O R V X
    wanting-and-ordering.5:
      say: R અમને=we+DATIVE | O જ્યૂસ=juice | V આપો=give+IMPERATIVE>want | X [ ને=please:ને@request-with(ને) ] .
      also: O R V X
      not: અમને > અમે / અમારે / અમારાથી @receiver-case(DATIVE)
    story.1:
      say: E સારાને=sara+DATIVE | S ભૂખ=hunger>hungry | V લાગી=feel:લાગવું>be છે=PRESENT | L2 અને=and | S2 સૂપ=soup | V2 જોઈએ=want:જોઈએ છે=PRESENT .
      clauses: 2=main
    story.2:
      say: S ઓમર=omar | V રાંધે=cook છે=PRESENT , | L2 પણ=but | S2 તેનો=his સૂપ=soup | C2 બહુ=very ખારો=salty | V2 છે=be .
      clauses: 2=main
    story.3:
      say: E તને=you:તું+DATIVE | S મારો=my સૂપ=soup | V ગમ્યો=like+PAST ?
    story.4:
      say: E મને=i+DATIVE | S વાટકો=bowl | V ગમ્યો=like+PAST .
    story.5:
      say: S ઓમર=omar | O સૂપ=soup | V ચાખે=taste-verb છે=PRESENT | L2 અને=and | P2 રેસ્ટોરન્ટમાં=restaurant+in | V2 ફોન=phone>call કરે=do>call છે=PRESENT .
      clauses: 2=main
    story.6:
      say: E અમને=we+DATIVE | S એક=one પિઝા=pizza | V જોઈએ=want:જોઈએ છે=PRESENT .
    story.7:
      say: E વેઇટરને=waiter+DATIVE | S તેમનું=their સરનામું=address | T પહેલેથી=already | V ખબર=know:ખબર_હોવી છે=PRESENT .
  questions:
    - સારાને શું ગમે છે? | વાટકો. | સૂપ. | બ્રેડ.
    - ઓમર શું મંગાવે છે? | પિઝા. | સલાડ. | ભાત.

shopping:
  title: ખરીદી
  patterns:
    what-kind:
      name: કેવું તે કહેવું
      shape: E+ને મોટું S જોઈએ છે
      notes: adjective-before-noun adjective-agrees word-never-changes(લાલ)
      forms:
        - કોટ → નવો કોટ
        - છત્રી → નવી છત્રી
        - ખોખું → નવું ખોખું
        - જૂતાં → નવાં જૂતાં
    counting-and-amounts:
      name: સંખ્યા અને જથ્થો
      shape: S ત્રણ O V
      notes: word-before-noun(ત્રણ) plural-form
      forms:
        - ઈંડું → છ ઈંડાં
        - વાટકો → બે વાટકા
        - દુકાન → ઘણી દુકાનો
  sentences:
    what-kind.1:
      say: E મને=i+DATIVE | S [ એક=INDEFINITE ] સફેદ=white@adjective-before-noun શર્ટ=shirt | V જોઈએ=want:જોઈએ [ છે=PRESENT ] .
      also: S E V
    what-kind.2:
      say: E નીનાને=nina+DATIVE | S નવાં=new@adjective-agrees જૂતાં=shoe+PLURAL | V જોઈએ=need:જોઈએ [ છે=PRESENT ] .
      also: S E V
      not: નવાં > નવું / નવો / નવી @adjective-agrees
    what-kind.3:
      say: E તમારી=you પાસે=near | S મોટું=big@adjective-agrees ખોખું=box | V છે=be>have ?
      also: S (E V)
      not: મોટું > મોટો / મોટી / મોટા @noun-gender(ખોખું,NEUTER)
    what-kind.4:
      say: E તેને=she+DATIVE | S લાલ=red@word-never-changes(લાલ) ડ્રેસ=dress | V ગમે=like છે=PRESENT .
      also: S E V
    what-kind.5:
      say: S એ=that:એ | C સારો=good@adjective-agrees ભાવ=price | V છે=be .
      also: એ ભાવ સારો છે.
      not: સારો > સારી / સારું / સારાં @noun-gender(ભાવ,MASCULINE)
    counting-and-amounts.1:
      say: S ટૉમ=tom | O ત્રણ=three@word-before-noun(ત્રણ) ટામેટાં=tomato+PLURAL | V ખરીદે=buy છે=PRESENT .
      also: O S V
      not: ટામેટાં > ટામેટું / ટામેટો / ટામેટુંઓ @form-of-word(ટામેટું,ટામેટાં)
    counting-and-amounts.2:
      say: E આપણને=we:આપણે+DATIVE | S છ=six ઈંડાં=egg+PLURAL@plural-form | V જોઈએ=need:જોઈએ [ છે=PRESENT ] .
      also: S E V
      not: ઈંડાં > ઈંડું @plural-form / ઈંડો / ઈંડે @form-of-word(ઈંડું,ઈંડાં)
    counting-and-amounts.3:
      say: E મને=i+DATIVE | S પાણીની=water+of બે=two@word-before-noun(બે) બોટલ=bottle | V જોઈએ=want:જોઈએ [ છે=PRESENT ] .
      also:
        - S E V
        - મને બે પાણીની બોટલ જોઈએ છે.
        - મને બે બોટલ પાણીની જોઈએ છે.
        - બે પાણીની બોટલ મને જોઈએ છે.
    counting-and-amounts.4:
      say: P આ=this શેરીમાં=street+in | S ઘણી=many@adjective-agrees દુકાનો=store+PLURAL | V છે=exist .
      also:
        - S P V
        - આ શેરીમાં દુકાનો ઘણી છે.
      not: ઘણી > ઘણો / ઘણું / ઘણાં @noun-gender(દુકાન,FEMININE)
    counting-and-amounts.5:
      say: E મારી=i પાસે=near | S થોડા=a-little@adjective-agrees પૈસા=money | V છે=be>have .
      also: S (E V)
      not: થોડા > થોડું / થોડી / થોડો @word-agrees-with(થોડા,પૈસા)
    story.1:
      say: E લિયોને=leo+DATIVE | S નવો=new કોટ=coat | V જોઈએ=want:જોઈએ છે=PRESENT .
    story.2:
      say: S તે=he અને=and મિયા=mia | P એક=INDEFINITE મોંઘી=expensive દુકાનમાં=store+in | V છે=be .
    story.3:
      say: S લિયો=leo | O પાંચ=five કાળા=black અને=and ચાર=four વાદળી=blue કોટ=coat | V પહેરી=wear>try-on જુએ=see>try-on છે=PRESENT .
    story.4:
      say: E તેને=he+DATIVE | S આ=this કોટ=coat | V ગમતા=like | Vb નથી=not .
    story.5:
      say: T પછી=then | S તે=he | P ખુરશી=chair પર=on | O એક=INDEFINITE કથ્થઈ=brown કોટ=coat | V જુએ=see છે=PRESENT .
    story.6:
      say: E મને=i+DATIVE | S આ=this સુંદર=beautiful કોટ=coat | V જોઈએ=want:જોઈએ છે=PRESENT !
    story.7:
      say: X લિયો=leo , | S એ=that:એ તો=EMPHASIS | C તારો=your:તારું જૂનો=old કોટ=coat | V છે=be .
  questions:
    - લિયો કેટલા કાળા કોટ પહેરી જુએ છે? | પાંચ. | ચાર. | બે.
    - લિયોને કયો કોટ ગમે છે? | પોતાનો જૂનો કોટ. | વાદળી કોટ. | મિયાનો કોટ.

getting-to-know-you:
  title: ઓળખાણ
  patterns:
    asking-what-who:
      name: શું અને કોણ પૂછવું
      shape:
        - S શું V ?
        - S કોણ છે ?
      notes: question-word-in-place question-word-before-verb
      forms: કોણ → કોને, કોનું
    asking-where-when:
      name: ક્યાં અને ક્યારે પૂછવું
      shape:
        - S ક્યાં V ?
        - S ક્યારે V ?
      notes: question-word-in-place question-word-before-verb
  sentences:
    asking-what-who.1:
      say: S તું=you:તું | O શું=what | V ભણે=study છે=PRESENT ?
      also: O V S
      not: શું > કોણ @word-for-this-sense(શું,કોણ) / જે @word-for-this-sense(શું,જે) / કોને @word-for-this-sense(શું,કોને)
    asking-what-who.2:
      say: S તમારું=your નામ=name | C શું=what | V [ છે=be ] ?
      also:
        - તમારું શું નામ છે?
        - શું નામ છે તમારું?
        - શું છે તમારું નામ?
      not: શું > કોણ @word-for-this-sense(શું,કોણ) / જે @word-for-this-sense(શું,જે) / કોને @word-for-this-sense(શું,કોને)
    asking-what-who.3:
      say: S પેલાં=that ઊંચાં=tall બહેન=woman:બહેન | C કોણ=who | V છે=be ?
      also: C V S
    asking-what-who.4:
      say: S આ=this શબ્દનો=word+of અર્થ=meaning>mean | C શું=what | V [ છે=be>mean ] ?
      also:
        - આ શબ્દનો શું અર્થ છે?
        - C V S
        - શું અર્થ છે આ શબ્દનો?
    asking-what-who.5:
      say: E કોને=who+DATIVE@experiencer-case(DATIVE) | S પ્રશ્ન=question | V છે=be>have ?
      also: S E V
      not: કોને > કોણ / કોણે / કોનાથી @experiencer-case(DATIVE)
    asking-where-when.1:
      say: S તું=you:તું | P ક્યાં=where | V રહે=live છે=PRESENT ?
      also: P V S
      not: ક્યાં > જ્યાં @word-for-this-sense(ક્યાં,જ્યાં) / કયું @word-for-this-sense(ક્યાં,કયું) / ક્યાં પર @word-not-needed(પર)
    asking-where-when.2:
      say: S પાર્ટી=party | T ક્યારે=when | V શરૂ=start:શરૂ_થવું થાય=happen>start છે=PRESENT ?
      also:
        - T (S V)
        - પાર્ટી શરૂ ક્યારે થાય છે?
      not: ક્યારે > જ્યારે @word-for-this-sense(ક્યારે,જ્યારે) / કયું @word-for-this-sense(ક્યારે,કયું) / ક્યારે પર @word-not-needed(પર)
    asking-where-when.3:
      say: S શૌચાલય=restroom | P ક્યાં=where | V છે=be ?
      also: P V S
      not: ક્યાં > જ્યાં @word-for-this-sense(ક્યાં,જ્યાં) / કોણ @word-for-this-sense(ક્યાં,કોણ) / ક્યાં માં @word-not-needed(માં)
    asking-where-when.4:
      say: S પુસ્તકાલય=library | T ક્યારે=when | V બંધ=close:બંધ_થવું થાય=happen>close છે=PRESENT ?
      also:
        - T (S V)
        - પુસ્તકાલય બંધ ક્યારે થાય છે?
    asking-where-when.5:
      say: S આપણા=our:આપણું+INCLUSIVE મહેમાનો=guest+PLURAL | P ક્યાં=where | V છે=be ?
      also: P V S
    story.1:
      say: S લિયો=leo | P ટ્રેનમાં=train+in | M એક=INDEFINITE બહેન=woman:બહેન સાથે=with | V વાત=talk કરે=do>talk છે=PRESENT .
    story.2:
      say: S તમે=you | P ક્યાં=where | V કામ=work કરો=do>work છો=PRESENT ?
    story.3:
      say: S હું=i | P જૂના=old પુલ=bridge પાસે=near | Pb એક=INDEFINITE ઑફિસમાં=office+in | V કામ=work કરું=do>work છું=PRESENT .
    story.4:
      say: S મારી=my નાની_બહેન=younger-sister પણ=also | P ત્યાં=there | V કામ=work કરે=do>work છે=PRESENT , | L2 અને=and | S2 તેનાં=her બૉસ=boss | C2 બહુ=very કડક=strict | V2 છે=be !
      clauses: 2=main
    story.5:
      say: S તમારી=your નાની_બહેનનું=younger-sister+of નામ=name | C શું=what | V છે=be ?
    story.6:
      say: S તેનું=her નામ=name | C મિયા=mia | V છે=be .
    story.7:
      say: S હું=i જ=EMPHASIS | C તેની=her બહુ=very કડક=strict બૉસ=boss | V છું=be .
  questions:
    - ઑફિસ ક્યાં છે? | પુલ પાસે. | પુસ્તકાલય પાસે. | હોટેલ પાસે.
    - ટ્રેનમાં મળેલાં બહેન કોણ છે? | મિયાનાં બૉસ. | મિયાનાં ડૉક્ટર. | મિયાનાં પડોશી.

in-town:
  title: શહેરમાં
  patterns:
    going-and-coming:
      name: ક્યાંક જવું અને ક્યાંકથી આવવું
      shape:
        - S P V
        - S P+થી V
      notes: place-before-verb destination-marker(-એ) source-marker(-થી)
      forms:
        - ઘર → ઘરે
        - બજાર → બજારમાં
        - પેરિસ → પેરિસથી
    giving-instructions:
      name: સૂચના આપવી
      shape:
        - O V+ઓ
        - O V+તો નહીં
      notes: command-form form-matches-listener negative-command-with(નહીં)
      forms:
        - તું → ખોલ, જો
        - તમે → ખોલો, જુઓ
  sentences:
    going-and-coming.1:
      say: S ટૉમ=tom | P બજારમાં=market+to:માં@destination-marker(-માં) | V જાય=go છે=PRESENT .
      also: P S V
      not: બજારમાં > બજારને / બજારનું / બજારના @destination-marker(-માં)
    going-and-coming.2:
      say: S આ=this ટ્રેન=train | P પેરિસથી=paris+from@source-marker(-થી) | V આવે=come છે=PRESENT .
      also: P S V
      not: પેરિસથી > પેરિસને / પેરિસનું @source-marker(-થી) / થી પેરિસ @word-after-noun(-થી)
    going-and-coming.3:
      say: S આ=this બસ=bus | P એરપોર્ટ=airport | V જાય=go છે=PRESENT ?
      also: P S V
    going-and-coming.4:
      say: S અમે=we | T [ દર=every:દર ] શનિવારે=saturday+on | P દરિયાકિનારે=beach+to@destination-marker(-એ) | V જઈએ=go છીએ=PRESENT .
      also: (S T P) V
      not: દરિયાકિનારે > દરિયાકિનારો / દરિયાકિનારાને / દરિયાકિનારાનું @destination-marker(-એ)
    going-and-coming.5:
      say: S હું=i | P સ્ટેશનથી=station+from@source-marker(-થી) | Pb ઑફિસ=office [ સુધી=until>to ] | M ચાલીને=walk+CONVERB | V જાઉં=go>walk છું=PRESENT .
      also:
        - (S P-Pb M) V
        - (S P) M Pb V
        - P S Pb M V
    giving-instructions.1:
      say: X [ જરા=please:જરા@request-with(જરા) ] | O દરવાજો=door | V ખોલો=open+IMPERATIVE+POLITE@command-form .
      also: O (X V)
      not: ખોલો > ખોલ @form-matches-listener / ખોલવું @command-form / ખૂલો @transitive-pair(ખૂલવું,ખોલવું)
    giving-instructions.2:
      say: P નાકા=corner પર=at | Pb જમણે=right-direction | V વળો=turn+IMPERATIVE+POLITE@command-form .
      not: વળો > વળ @form-matches-listener / વળતો / વળી @command-form
    giving-instructions.3:
      say: O નકશો=map | V જો=look+IMPERATIVE+FAMILIAR@command-form .
      also: V O
      not: જો > જોવું / જોતો / જોઈ @command-form
    giving-instructions.4:
      say: O [ તારી=your:તારું ] ટિકિટ=ticket | V ભૂલતો=forget+IMPERATIVE | X નહીં=not@negative-command-with(નહીં) !
      also: O X V
      not: ભૂલતો નહીં > ભૂલતી નહીં / ભૂલતું નહીં @form-matches-listener / ભૂલતો મત @negative-command-with(નહીં)
    giving-instructions.5:
      say: X [ કૃપા_કરીને=please ] | P અહીં=here | V રાહ=wait જુઓ=look+IMPERATIVE>wait@command-form .
      also:
        - P X V
        - P V , X
    story.1:
      say: S મિયા=mia | M ટૉમના=tom+of કૂતરા=dog સાથે=with | P બાગમાં=park+in | V જાય=go છે=PRESENT .
    story.2:
      say: S તે=she | O ઘરનો=home+of રસ્તો=way-route | V ભૂલી=forget જાય=go>PERFECTIVE છે=PRESENT | L2 અને=and | R2 ટૉમને=tom+to | V2 ફોન=phone>call કરે=do>call છે=PRESENT .
      clauses: 2=main
    story.3:
      say: V ચિંતા=worry ન=not:ન કર=do+IMPERATIVE>worry , | P2 કૂતરાની=dog પાછળ=behind | V2 ચાલ=walk+IMPERATIVE>follow .
      clauses: 2=main
    story.4:
      say: S કૂતરો=dog | P બાગથી=park+from | Pb બજાર=market સુધી=until>to | V દોડે=run છે=PRESENT .
    story.5:
      say: P ત્યાં=there | S કૂતરો=dog | V બેસે=sit છે=PRESENT | L2 અને=and | P2 એક=INDEFINITE મોટા=big હાડકા=bone સામે=toward:સામે | V2 જુએ=look છે=PRESENT .
      clauses: 2=main
    story.6:
      say: S મિયા=mia | T દસ=ten મિનિટ=minute | V રાહ=wait જુએ=look>wait છે=PRESENT | L2 અને=and | T2 પછી=then | O2 હાડકું=bone | V2 ખરીદે=buy છે=PRESENT .
      clauses: 2=main
    story.7:
      say: T હવે=now | E કૂતરાને=dog+DATIVE | S ઘરનો=home+of રસ્તો=way-route | V યાદ=remember આવે=come>remember છે=PRESENT !
  questions:
    - કૂતરો દોડીને ક્યાં જાય છે? | બજારમાં. | સ્ટેશને. | દરિયાકિનારે.
    - મિયા શું ખરીદે છે? | હાડકું. | નકશો. | ટિકિટ.

free-time:
  title: નવરાશનો સમય
  patterns:
    being-able:
      name: શું કરી શકો છો તે કહેવું
      shape:
        - E+ને V+તાં આવડે છે
        - S V+ઈ શકે છે
      notes: skill-or-possibility(આવડવું,શકવું) experiencer-case(DATIVE) helper-after-verb
      forms:
        - તરવું → મને તરતાં આવડે છે
        - આવવું → હું આવી શકું છું
    how-often:
      name: કેટલી વાર તે કહેવું
      shape: S T O V
      notes: frequency-before-verb present-for-habit
      forms: હંમેશાં, રોજ, ઘણી વાર, ક્યારેક
  sentences:
    being-able.1:
      say: E મને=i+DATIVE | V તરતાં=swim | Vb આવડે=can:આવડવું@skill-or-possibility(આવડવું,શકવું) [ છે=PRESENT ] .
      also: V E Vb
      not: મને > હું / મેં / મારું @experiencer-case(DATIVE)
    being-able.2:
      say: E ઓમરને=omar+DATIVE | O ગિટાર=guitar | V વગાડતાં=play-music | Vb આવડે=can:આવડવું@ability-with(આવડવું) [ છે=PRESENT ] .
      also:
        - O V E Vb
        - O E V Vb
      not: વગાડતાં > રમતાં @word-for-this-sense(વગાડવું,રમવું) / વગાડે / વગાડી @form-of-word(વગાડવું,વગાડતાં)
    being-able.3:
      say: E તને=you:તું+DATIVE | V નાચતાં=dance | Vb આવડે=can:આવડવું@ability-with(આવડવું) [ છે=PRESENT ] ?
      also: V (E Vb)
    being-able.4:
      say: E મારા=my પિતાને=father+DATIVE | V ગાતાં=sing | Vb આવડતું=can:આવડવું@ability-with(આવડવું) | Vc નથી=not .
      also: (E V) (Vb Vc)
    being-able.5:
      say: S [ અમે=we ] | T કાલે=tomorrow | V આવી=come | Vb શકીશું=can+FUTURE@skill-or-possibility(આવડવું,શકવું) .
      also: T S V Vb
      not: આવી > આવવું / આવીએ / આવતાં @form-of-word(આવવું,આવી)
    how-often.1:
      say: S લિયો=leo | T ઘણી_વાર=often | V મુસાફરી=travel કરે=do>travel@present-for-habit છે=PRESENT .
      also:
        - T S V
        - લિયો મુસાફરી ઘણી વાર કરે છે.
    how-often.2:
      say: S હું=i | T રોજ=every:રોજ+day | V વાંચું=read@present-for-habit છું=PRESENT .
      also: T S V
      not: વાંચું > વાંચતી / વાંચવું @present-for-habit / વાંચે @verb-agrees
    how-often.3:
      say: S અમે=we | T ક્યારેક=sometimes | O જૂની=old ફિલ્મો=movie+PLURAL | V જોઈએ=watch@present-for-habit છીએ=PRESENT .
      also: (S T O) V
    how-often.4:
      say: S તેઓ=she+HONORIFIC@honorific-form(તેઓ) | P ગાડીમાં=car+in | T હંમેશાં=always | O સંગીત=music | V સાંભળે=listen@present-for-habit છે=PRESENT .
      also:
        - (S P T) O V
        - S T O P V
        - S P O T V
      not: સાંભળે > સાંભળતાં / સાંભળવું @present-for-habit / સાંભળો @verb-agrees
    how-often.5:
      say: S તેઓ=they | T અઠવાડિયામાં=week+in એક=one>once વાર=time-occasion>once | O ટેનિસ=tennis | V રમે=play@present-for-habit છે=PRESENT .
      also: (S T O) V
      not: એક વાર > વાર એક @word-before-word(એક,વાર) / એક સમય @word-for-this-sense(વાર,સમય) / એક @word-needed(વાર)
    story.1:
      say: S નીના=nina | T ઘણી_વાર=often | P નદીએ=river+to | V જાય=go છે=PRESENT , | L2 પણ=but | E2 તેને=she+DATIVE | V2 તરતાં=swim | V2b આવડતું=can:આવડવું નથી=not .
      clauses: 2=main
    story.2:
      say: S સિલ્વા_સાહેબ=mr-silva | T રોજ=every:રોજ સવારે=morning+in | P ત્યાં=there | V તરે=swim છે=PRESENT .
    story.3:
      say: S તમે=you | R મને=i+DATIVE | V શીખવી=teach | Vb શકશો=can+FUTURE ?
    story.4:
      say: "X હા=yes , | L પણ=but | E મનેય=i+also | S મદદ=help-noun | V જોઈએ=need:જોઈએ છે=PRESENT : | E2 મને=i+DATIVE | O2 ફોટા=photo+PLURAL | V2 મોકલતાં=send | V2b આવડતું=can:આવડવું નથી=not ."
      clauses: 2=main
    story.5:
      say: S તેઓ=they | T દર=every:દર શનિવારે=saturday+on | M સાથે=together | V મહાવરો=practice-verb કરે=do>practice-verb છે=PRESENT .
    story.6:
      say: T હવે=now | E નીનાને=nina+DATIVE | V તરતાં=swim | Vb આવડે=can:આવડવું છે=PRESENT .
    story.7:
      say: L અને=and | S સિલ્વા_સાહેબ=mr-silva | T રોજ=every:રોજ+day | O પોતાની=own>his બિલાડીના=cat+of વીસ=twenty ફોટા=photo+PLURAL | V મોકલે=send છે=PRESENT !
  questions:
    - નીના અને સિલ્વા સાહેબ ક્યારે ક્યારે સાથે મહાવરો કરે છે? | દર શનિવારે. | રોજ સવારે. | દર રવિવારે.
    - સિલ્વા સાહેબના ફોટામાં શું હોય છે? | તેમની બિલાડી. | તેમનો બગીચો. | નદી.
