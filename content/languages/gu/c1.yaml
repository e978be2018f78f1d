emphasis:
  title: ભાર મૂકવો
  patterns:
    singling-out:
      name: કોઈ વ્યક્તિ કે વસ્તુ પર ભાર મૂકવો
      shape: S જ O V
      notes: single-out-with(જ) word-after-noun(જ)
      forms:
        - નીનાએ → નીનાએ જ
        - ટોક્યોમાં → ટોક્યોમાં જ
    leading-up:
      name: મુખ્ય મુદ્દા તરફ લઈ જવું
      shape: E જે V તે છે C
      notes: lead-up-with(જે) relative-correlative(જે,તે)
  sentences:
    singling-out.1:
      say: P જૂના=old પુલ=bridge પાસે=near | O અશ્મિ=fossil | S@focus-before-verb નીનાએ=nina+ERGATIVE જ=EMPHASIS@single-out-with(જ) | V શોધ્યું=find:શોધવું [ હતું=PAST ] .
      also: (P O S) V
      not: નીનાએ જ > નીના જ / નીનાને જ / નીનાથી જ @ergative-doer
    singling-out.2:
      say: S આ=this ડિઝાઇનની=design+of સાદગી=simplicity જ=EMPHASIS@single-out-with(જ) | O તેને=it+OBJECT | C આટલી=so-degree:આટલું સુંદર=beautiful | V બનાવે=make છે=PRESENT .
      also: O S C V
      not: આ ડિઝાઇનની સાદગી જ > જ આ ડિઝાઇનની સાદગી @word-after-noun(જ) / આ ડિઝાઇનની સાદગીએ જ @subject-case(NOMINATIVE) / છે આ ડિઝાઇનની સાદગી જ @word-not-needed(છે)
    singling-out.3:
      say: E2 મારે=i | O2 સ્ટુડિયો=studio | V2 બંધ=close કરવો=do>close હતો=be+PAST>want | L ત્યારે=then:ત્યારે+LINKER>when-link | S તમે=you જ=EMPHASIS@single-out-with(જ) | R [ મને=i+to ] | O ધરપત=reassurance>reassure | V આપી=give>reassure [ હતી=PAST ] .
      also:
        - E2 O2 V2 L (R S O / R O S) V
        - O2 E2 V2 L (S R) O V
        - (S R) O V , E2 O2 V2 L
    singling-out.4:
      say: S આપણે=we:આપણે | T પહેલી_વાર=first-time | P ટોક્યોમાં=tokyo+in જ=EMPHASIS@single-out-with(જ) | O મોટા=large પ્રોજેક્ટ=project પર=on | V સાથે=together>collaborate કામ=work>collaborate કર્યું=do>collaborate [ હતું=PAST ] .
      also:
        - (S T P O) V
        - આપણે પહેલી વાર ટોક્યોમાં જ સાથે મોટા પ્રોજેક્ટ પર કામ કર્યું હતું.
        - આપણે પહેલી વાર મોટા પ્રોજેક્ટ પર સાથે કામ ટોક્યોમાં જ કર્યું હતું.
        - આપણે મોટા પ્રોજેક્ટ પર પહેલી વાર સાથે કામ ટોક્યોમાં જ કર્યું હતું.
        - ટોક્યોમાં જ આપણે પહેલી વાર સાથે મોટા પ્રોજેક્ટ પર કામ કર્યું હતું.
      not: ટોક્યોમાં જ > ટોક્યો જ / ટોક્યોને જ / ટોક્યોનું જ @place-marker(-માં)
    singling-out.5:
      say: Sb તેની=his ટીકા=criticism નહીં=not , | S [ પણ=but ] [ તેનો=his ] કટાક્ષ=sarcasm જ=EMPHASIS@single-out-with(જ) | O સહકર્મીઓને=colleague+PLURAL+OBJECT | V દૂભવે=offend છે=PRESENT .
      also:
        - O Sb , S V
        - તેનો કટાક્ષ જ સહકર્મીઓને દૂભવે છે, તેની ટીકા નહીં.
        - સહકર્મીઓને તેનો કટાક્ષ જ દૂભવે છે, તેની ટીકા નહીં.
        - તેનો કટાક્ષ જ, તેની ટીકા નહીં, સહકર્મીઓને દૂભવે છે.
    leading-up.1:
      say: E2 મને=i+DATIVE | S2 જે=RELATIVE>what@lead-up-with(જે) | V2 જોઈએ=need:જોઈએ [ છે=PRESENT ] | S તે=it>what | V છે=be | C@focus-last સારા=good હવાઉજાસવાળો=ventilation+with મોકળો=spacious ઓરડો=room .
      clauses: 2=in-S
      also:
        - (E2 S2) V2 S (V C)
        - મને જે જોઈએ છે તે છે મોકળો, સારા હવાઉજાસવાળો ઓરડો.
        - મને જે જોઈએ છે તે મોકળો, સારા હવાઉજાસવાળો ઓરડો છે.
        - મને સારા હવાઉજાસવાળો મોકળો ઓરડો જોઈએ છે.
        - જે મને જોઈએ છે તે છે મોકળો, સારા હવાઉજાસવાળો ઓરડો.
      not: જે > શું @word-for-this-sense(જે,શું) / જ્યાં / જેને @relative-correlative(જે,તે)
    leading-up.2:
      say: P2 નીનામાં=nina+in | E2 અમને=we+DATIVE | S2 જે=RELATIVE>what@lead-up-with(જે) | M2 સૌથી_વધારે=most | V2 ગમે=like>admire છે=PRESENT | S તે=it>what | V છે=be | C@focus-last કપરા=difficult:કપરું સમયમાં=times-period+in તેનું=her ખમીર=resilience .
      clauses: 2=in-S
      also:
        - (P2 E2 S2) M2 V2 S (V C)
        - (P2 E2) M2 S2 V2 S (V C)
        - નીનામાં અમને જે સૌથી વધારે ગમે છે તે છે તેનું કપરા સમયમાં ખમીર.
        - અમને નીનામાં જે સૌથી વધારે ગમે છે તે છે તેનું કપરા સમયમાં ખમીર.
    leading-up.3:
      say: O2 સંશોધકોને=researcher+PLURAL+OBJECT | S2 જે=RELATIVE>what@lead-up-with(જે) [ વાત=matter:વાત ] | V2 સતાવે=worry-someone છે=PRESENT | S તે=it>what | V છે=be | C@focus-last આપણી=our:આપણું નદીઓમાં=river+PLURAL+in જૈવવિવિધતાનો=biodiversity+of ઘટાડો=loss:ઘટાડો .
      clauses: 2=in-S
      also:
        - (O2 S2) V2 S (V C)
        - સંશોધકોને જે સતાવે છે તે વાત છે આપણી નદીઓમાં જૈવવિવિધતાનો ઘટાડો.
      not: તે > ત્યાં / ત્યારે / તેમ @relative-correlative(જે,તે)
    leading-up.4:
      say: "T કંટાળાજનક=tedious મીટિંગ=meeting પછી=after | E મને=i+DATIVE | S [ બસ=only:બસ>all ] એક=one>all જ=EMPHASIS@lead-up-with(એક_જ) [ વસ્તુ=thing>all ] | V જોઈએ=want:જોઈએ [ છે=PRESENT ] : | C@focus-last તાજગીભરી=refreshing લટાર=walk-noun ."
      also:
        - "E T S V : C"
        - કંટાળાજનક મીટિંગ પછી મને બસ એક તાજગીભરી લટાર જ જોઈએ છે.
        - કંટાળાજનક મીટિંગ પછી મને બસ તાજગીભરી લટાર જ જોઈએ છે.
        - મને કંટાળાજનક મીટિંગ પછી બસ એક તાજગીભરી લટાર જ જોઈએ છે.
    leading-up.5:
      say: E2 તમારે=you | T2 સૌથી_પહેલાં=first-adv | O2 જે=RELATIVE>what@lead-up-with(જે) | V2 કરવું=do જોઈએ=should | S તે=it>what | V એ=this:એ [ છે=be ] | L3 કે=that-clause | O3 રસોડાના=kitchen+of દરેક=every ઉપકરણનો=appliance+of | V3 પ્લગ=unplug કાઢો=take-out+IMPERATIVE>unplug .
      clauses: 2=in-S 3=C
      also: (E2 T2 O2) V2 S V L3 O3 V3
      not: જે > શું @word-for-this-sense(જે,શું) / જેણે / જો @relative-correlative(જે,તે)
    story.1:
      say: T રોજ=every:રોજ સવારે=morning+in | S સિલ્વા_સાહેબ=mr-silva | V જોતા=see+HABITUAL>discover | L2 કે=that-clause | P2 બગીચામાંથી=garden+from | S2 વધુ=more:વધુ>other એક=one રોપો=seedling | V2 ગાયબ=disappear થયો=happen>disappear છે=PRESENT .
      clauses: 2=O
    story.2:
      say: E મને=i+DATIVE | C ખાતરી=certain:ખાતરી_હોવી | V છે=be | L2 કે=that-clause | S2 તમારો=your કૂતરો=dog જ=EMPHASIS | O2 મારાં=my શાકભાજીનો=vegetable+of | V2 નાશ=destroy કરે=do>destroy છે=PRESENT .
      clauses: 2=O
    story.3:
      say: S ટૉમ=tom | M2 તેમની=he+HONORIFIC સાથે=with | O3 બગીચાની=garden+of | V3 ચોકી=watch:ચોકી_કરવી કરતાં=do>watch | O2 એક=INDEFINITE ઠંડી=chilly રાત=night | V2 વિતાવવા=spend-time | M કમને=reluctantly | V સંમત=agree-consent થયો=happen+PAST>agree-consent .
      clauses: 2=O 3=under-2
    story.4:
      say: T2 મધરાતે=midnight+at | S2 તેમણે=they+ERGATIVE | O2 જે=RELATIVE>what | V2 જોયું=see+PAST | S તે=it>what | V હતી=be+PAST | P3 લેટસ=lettuce તરફ=toward | V3 કૂચ=march-verb કરતી=do+PARTICIPLE>march-verb | C@focus-last ગોકળગાયોની=snail+PLURAL+of સેના=army .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T બીજા=second>next દિવસે=day | O કૂતરાની=dog+of | S વિધિસર=formal માફી=apology | V માગવામાં=ask-for>receive આવી=come>PASSIVE | L2 અને=and | E2 તેને=it+DATIVE>dog | S2 મસમોટું=enormous હાડકું=bone | V2 મળ્યું=receive+PAST .
      clauses: 2=main
  questions:
    - શાકભાજીનો નાશ કોણ કરતું હતું? | ગોકળગાયો. | કબૂતરો. | ટૉમનો કૂતરો.
    - માફી ઉપરાંત કૂતરાને શું મળ્યું? | હાડકું. | દડો. | ધાબળો.

whatever-happens:
  title: ગમે તે થાય
  patterns:
    no-matter-how:
      name: પ્રમાણથી ફરક પડતો નથી તે કહેવું
      shape: S ગમે તેટલું C હોય , S V
      notes: no-matter-with(ગમે_તેટલું) verb-form-after(ગમે_તેટલું,SUBJUNCTIVE)
      forms: ગમે તેટલો, ગમે તેટલી, ગમે તેટલું
    covering-every-case:
      name: દરેક શક્યતાને આવરી લેવી
      shape:
        - ગમે તે V , S V
        - S જ્યાં પણ V ત્યાં V
        - V કે ન V , S V
      notes: no-matter-with(ગમે_તે) no-matter-with(જ્યાં_પણ) whether-or-not-with(કે_ન)
  sentences:
    no-matter-how.1:
      say: S2 સારા=sara | C2 ગમે_તેટલી=no-matter:ગમે_તેટલું@no-matter-with(ગમે_તેટલી) થાકેલી=tired | V2 હોય=be+SUBJUNCTIVE , | S [ તે=she ] | M દર્દીઓ=patient+PLURAL સાથે=with | T હંમેશાં=always | C વિવેકી=tactful | V રહે=remain>be છે=PRESENT .
      also:
        - S2 C2 V2 , (S M T) C V
        - S C2 V2 , S2 (M T) C V
      not: હોય > હોવું / હોઈ / હોત @verb-form-after(ગમે_તેટલી,SUBJUNCTIVE)
    no-matter-how.2:
      say: S2 તું=you:તું | O2 મારી=my>i | M2 ગમે_તેટલી=no-matter:ગમે_તેટલું+much@no-matter-with(ગમે_તેટલી) | V2 ખુશામત=flatter કરે=do+SUBJUNCTIVE>flatter , | S [ હું=i ] | R [ તને=you:તું+to ] | O [ મારી=my ] ગાડી=car | X નહીં=not | V આપું=give>lend .
      also:
        - S2 (O2 M2) V2 , (S R O) (X V)
        - તું મારી ખુશામત ગમે તેટલી કરે, હું તને મારી ગાડી નહીં આપું.
      not: ગમે_તેટલી > ગમે_તેટલો / ગમે_તેટલા @noun-gender(ખુશામત,FEMININE) / તેટલી @no-matter-with(ગમે_તેટલી)
    no-matter-how.3:
      say: S2 [ અમે=we ] | O2 બાલ્કની=balcony | T2 ગમે_તેટલી=no-matter:ગમે_તેટલું@no-matter-with(ગમે_તેટલી) વાર=time-occasion>often | V2 સાફ=clean-verb કરીએ=do+SUBJUNCTIVE>clean-verb , | S કબૂતરો=pigeon+PLURAL | T [ હંમેશાં=always ] | V પાછાં=back>return આવે=come>return છે=PRESENT .
      also: (S2 O2 T2) V2 , (S T) V
    no-matter-how.4:
      say: S2 અફવા=rumor | C2 ગમે_તેટલી=no-matter:ગમે_તેટલું@no-matter-with(ગમે_તેટલી) માનવા_જેવી=plausible | V2 લાગે=sound-verb , | E પત્રકારે=journalist+ERGATIVE | O [ તેને=it+OBJECT ] | V તપાસવી=check [ જ=EMPHASIS ] | Vb પડે=must:પડવું .
      also:
        - S2 C2 V2 , O E V Vb
        - E , S2 C2 V2 , O V Vb
    no-matter-how.5:
      say: S2 કામ=task | C2 ગમે_તેટલું=no-matter:ગમે_તેટલું@no-matter-with(ગમે_તેટલું) કપરું=daunting | V2 લાગે=seem , | S આ=this સ્ત્રીઓ=woman+PLURAL | O [ તેને=it+OBJECT ] | V પૂરું=finish કરશે=do+FUTURE>finish .
      also: (S2 C2) V2 , (S O) V
      not: લાગે > લાગવું / લાગીને / લાગતો @verb-form-after(ગમે_તેટલું,SUBJUNCTIVE)
    covering-every-case.1:
      say: P2 કામ=work-noun પર=at | S2 ગમે_તે=whatever:ગમે_તે@no-matter-with(ગમે_તે) | V2 થાય=happen+SUBJUNCTIVE , | S તું=you:તું | R મને=i+to | T હંમેશાં=always | V મનની=mind+of>confide વાત=matter:વાત>confide કહી=tell>confide | Vb શકે=can [ છે=PRESENT ] .
      also:
        - P2 S2 V2 , (S R T) V Vb
        - (S R T) V Vb , P2 S2 V2
        - કામ પર ગમે તે થાય, તું હંમેશાં મનની વાત મને કહી શકે છે.
      not: ગમે_તે > શું / કોણ / તેમ @no-matter-with(ગમે_તે)
    covering-every-case.2:
      say: S2 જેણે=whoever+ERGATIVE@no-matter-with(જેણે_પણ) [ પણ=also ] | O2 આ=this કરામતી=ingenious યંત્ર=mechanism | V2 ડિઝાઇન=design-verb કર્યું=do+PAST>design-verb , | S તે=he>whoever | M ઘડિયાળો=clock+PLURAL વિશે=about | O ઘણું=much | V જાણતો=know હતો=PAST .
      clauses: 2=in-S
      also:
        - O2 S2 V2 , S M O V
        - S M O V , S2 O2 V2
    covering-every-case.3:
      say: E2 [ આપણને=we:આપણે+DATIVE ] | S2 પરિણામ=result | V2 ગમે=like કે=whether@whether-or-not-with(કે_ન) ન=not:ન ગમે=like , | E [ આપણે=we:આપણે ] | O બિલ=invoice | V ચૂકવવું=pay | Vb પડશે=must:પડવું .
      also:
        - (E2 S2) V2 , (E O) V Vb
        - E O V Vb , (E2 S2) V2
        - આપણને પરિણામ ગમે કે ન ગમે, પણ આપણે બિલ ચૂકવવું પડશે.
        - પરિણામ આપણને ગમે કે ન ગમે, પણ આપણે બિલ ચૂકવવું પડશે.
      not: કે ન > કે નથી @negation-with(ન) / જો ન / પણ ન @whether-or-not-with(કે_ન)
    covering-every-case.4:
      say: S2 મિયા=mia | P2 જ્યાં_પણ=wherever@no-matter-with(જ્યાં_પણ) | V2 જાય=go , | P [ ત્યાં=there>wherever ] | O સ્કેચબુક=sketchbook અને=and થોડીક=a-few પેન્સિલો=pencil+PLURAL | V લઈ=take જાય=go>take છે=PRESENT .
      also:
        - P2 S2 V2 , P O V
        - P2 V2 , P S2 O V
        - મિયા જ્યાં પણ જાય, ત્યાં થોડીક પેન્સિલો અને સ્કેચબુક લઈ જાય છે.
        - જ્યાં પણ મિયા જાય, ત્યાં થોડીક પેન્સિલો અને સ્કેચબુક લઈ જાય છે.
      not: જ્યાં_પણ > ક્યાં / જે_પણ / જેમ @relative-correlative(જ્યાં,ત્યાં)
    covering-every-case.5:
      say: S2 તમે=you | O2 જે_પણ=whichever@no-matter-with(જે_પણ) પ્રવાસમાર્ગ=itinerary | V2 પસંદ=choose કરો=do>choose , | S [ તમે=you ] | P દ્વીપકલ્પ=peninsula પર=on | O બે=two રાત=night | V વિતાવશો=spend-time+FUTURE .
      also: (S2 O2) V2 , (S P O) V
    story.1:
      say: S ઓમરે=omar+ERGATIVE | R દીકરીને=daughter+to | V વચન=promise આપ્યું=give+PAST>promise | L2 કે=that-clause | S3 ગમે_તે=whatever:ગમે_તે | V3 થાય=happen , | S2 પોતે=self>he | P2 તેની=her પાર્ટીમાં=party+in | O2 ગિટાર=guitar | V2 વગાડશે=play-music+FUTURE .
      clauses: 2=O 3=under-2
    story.2:
      say: T એ=that:એ દિવસે=day | M2 ગમે_તેટલું=no-matter:ગમે_તેટલું>no-matter+hard-adv | V2 શોધવા=search | L2 છતાં=despite | E તેને=he+DATIVE | S ગિટાર=guitar | V ન=not:ન મળ્યું=find+PAST .
    story.3:
      say: E2 તારી=you:તું પાસે=near | S2 વાદ્ય=instrument | V2 હોય=be>have કે=whether ન=not:ન હોય=be>have , | S દસ=ten બાળકો=child+PLURAL | O કૉન્સર્ટની=concert+of | V રાહ=wait>expect જુએ=look>expect છે=PRESENT .
    story.4:
      say: S તેણે=he+ERGATIVE | O તપેલીઓ=pot+PLURAL અને=and લાકડાની=wooden ચમચીઓ=spoon+PLURAL | V વહેંચી=hand-out+PAST , | L2 અને=and | E2 એ=that:એ સ્વયંસ્ફુરિત=spontaneous કૉન્સર્ટને=concert+DATIVE | S2 જબરદસ્ત=phenomenal સફળતા=success | V2 મળી=receive+PAST>be .
      clauses: 2=main
    story.5:
      say: P2 તારી=your:તારું તપેલીઓમાંથી=pot+PLURAL+from | T2 આજ=today>ever સુધીમાં=until | V2 નીકળેલી=come:નીકળવું+PARTICIPLE | C સૌથી=SUPERLATIVE સારી=good વસ્તુ=thing | S આ=this>that જ=EMPHASIS | V છે=be .
      clauses: 2=in-C
  questions:
    - ઓમરની સમસ્યા શી હતી? | તેનું ગિટાર ખોવાઈ ગયું હતું. | તેને હાથમાં વાગ્યું હતું. | તે ગીતો ભૂલી ગયો હતો.
    - બાળકોએ તપેલીઓનું શું કર્યું? | તેનાથી સંગીત વગાડ્યું. | તેમાં સૂપ બનાવ્યો. | તેનો મિનારો બનાવ્યો.

hindsight:
  title: પાછળ વળીને જોતાં
  patterns:
    another-present:
      name: ભૂતકાળ જુદો હોત તો આજે શું હોત
      shape: જો S+એ V+યું હોત તો આજે S C હોત
      notes: mixed-condition unreal-past-with(-યું_હોત) unreal-result-with(હોત)
    deducing-the-past:
      name: શું બન્યું હશે તેનું અનુમાન
      shape:
        - S V+યું હશે
        - S કદાચ V+યું હોય
      notes: past-deduction-with(-યું_હશે) possibility-with(કદાચ)
      forms:
        - ખાધી → ખાધી હશે
        - થયું → થયું હશે
  sentences:
    another-present.1:
      say: L2 [ જો=if ] | S2 મેં=i+ERGATIVE | T2 ગઈ_રાત્રે=last-night | O2 [ મારો=my ] ફોન=phone | V2 ચાર્જ=charge-battery કર્યો=do>charge-battery હોત=CONDITIONAL | L તો=then:તો+LINKER | T અત્યારે=now:અત્યારે@mixed-condition | S આપણે=we:આપણે | C ભૂલાં=lost | X ન=not:ન | V પડ્યાં=fall>lost | Vb હોત=be+CONDITIONAL .
      also:
        - (L2 S2 T2) O2 V2 L (T S) C (X V) Vb
        - L2 S2 O2 T2 V2 L (T S) C (X V) Vb
        - (T S) C (X V) Vb , L2 S2 T2 O2 V2 L
    another-present.2:
      say: L2 [ જો=if ] | S2 તેં=you:તું+ERGATIVE | O2 સારાં=good જૂતાં=shoe+PLURAL | V2 પહેર્યાં=wear હોત=CONDITIONAL | L તો=then:તો+LINKER | T અત્યારે=now:અત્યારે | E [ તને=you:તું+DATIVE ] | S ફોલ્લા=blister+PLURAL | V ન=not:ન હોત=be+CONDITIONAL>have@mixed-condition .
      also:
        - (L2 S2) O2 V2 L (T E) S V
        - (T E) S V , L2 S2 O2 V2 L
      not: ન હોત > નથી / નહોતા / ન હશે @mixed-condition
    another-present.3:
      say: L2 [ જો=if ] | S2 તેણે=he+ERGATIVE | O2 [ પોતાની=own>his ] તાલીમ=apprenticeship | V2 પૂરી=finish કરી=do>finish હોત=CONDITIONAL | L તો=then:તો+LINKER | T આજે=today | S [ તે=he ] | C સુથાર=carpenter | V હોત=be+CONDITIONAL@mixed-condition .
      also:
        - (L2 S2) O2 V2 L (T S) C V
        - (T S) C V , L2 S2 O2 V2 L
      not: સુથાર હોત > સુથાર છે / સુથાર હતો / સુથાર હશે @mixed-condition
    another-present.4:
      say: L2 [ જો=if ] | S2 તેમણે=they+ERGATIVE | O2 [ પોતાનો=own>their ] વારસો=inheritance | V2 વેડફ્યો=squander | X2 ન=not:ન | V2b હોત=CONDITIONAL | L તો=then:તો+LINKER | S [ તેઓ=they ] | T હજી=still | C વાડીના=orchard+of માલિક=own-verb | V હોત=be+CONDITIONAL>own-verb@mixed-condition .
      also:
        - (L2 S2) O2 (V2 X2) V2b L (S T) C V
        - (S T) C V , L2 S2 O2 (V2 X2) V2b L
    another-present.5:
      say: L2 [ જો=if ] | S2 સારાનાં=sara+of માબાપે=parent+ERGATIVE | O2 આટલો=so-degree:આટલું+much | O2b ભોગ=sacrifice-verb | X2 ન=not:ન | V2 આપ્યો=give>sacrifice-verb | V2b હોત=CONDITIONAL | L તો=then:તો+LINKER | T આજે=today | S તે=she>sara | C ડૉક્ટર=doctor | V હોત=be+CONDITIONAL@mixed-condition ?
      also: (L2 S2) O2 O2b (X2 V2) V2b L (T S) C V
      not: આપ્યો હોત > આપ્યો હતો / આપ્યો છે / આપશે @unreal-past-with(હોત)
    deducing-the-past.1:
      say: S કોઈકે=someone+ERGATIVE | O કેક=cake | V ખાધી=eat | Vb હશે=must-deduction@past-deduction-with(હશે) , | L2 કારણ_કે=because | P2 બધે=everywhere | S2 ભૂકો=crumb | V2 [ પડ્યો=lie ] છે=exist .
      also: (S O) V Vb , L2 (P2 S2) V2
      not: ખાધી હશે > ખાય હશે / ખાધી પડશે @past-deduction-with(ખાધી_હશે) / ખાધો હશે @verb-agrees-with-object
    deducing-the-past.2:
      say: S તારા=your:તારું પાસપોર્ટની=passport+of મુદત=expire | V પૂરી=end-verb>expire | X ન=not:ન | Vb થઈ=happen>expire | Vc હોય=be+SUBJUNCTIVE>can@past-deduction-with(ન_થઈ_હોય) , | L2 કારણ_કે=because | S2 તેં=you:તું+ERGATIVE | O2 [ તે=it ] | T2 ગયા=last-previous વર્ષે=year જ=EMPHASIS>only | V2 રિન્યૂ=renew કરાવ્યો=do+CAUSATIVE>renew [ હતો=PAST ] .
      also: S V (X Vb) Vc , L2 (S2 O2 T2) V2
    deducing-the-past.3:
      say: O2 ઑફિસ=office | V2 ગોઠવતી=tidy-verb | L2 વખતે=while:વખતે | S મેં=i+ERGATIVE | X [ કદાચ=perhaps>may ] | O રસીદ=receipt | V આડે_હાથે=misplace મૂકી=put>misplace [ દીધી=PERFECTIVE ] | Vb હશે=PRESUMPTIVE>may@past-deduction-with(હશે) .
      also: (O2-V2-L2 S X O) V Vb
      not: હશે > હોઈશ / હશો @verb-agrees-with-object / શકું @past-deduction-with(હશે)
    deducing-the-past.4:
      say: S રેડિયેટર=radiator | C ઠંડાં=cold | V છે=be , | L2 એટલે=so | T2 રાત=night દરમિયાન=during | S2 હીટિંગ=heating | V2 બંધ=stop:બંધ_થવું થયું=happen>stop | V2b હશે=must-deduction@past-deduction-with(હશે) .
      clauses: 2=main
      also: S C V , L2 S2 T2 V2 V2b
      not: થયું હશે > થાય હશે / થયું પડશે / થયું શકે @past-deduction-with(થયું_હશે)
    deducing-the-past.5:
      say: S પર્વતારોહકો=mountaineer+PLURAL | X [ કદાચ=perhaps>may ] | M કપરા=difficult:કપરું ભૂપ્રદેશને=terrain કારણે=because-of | V પાછા=back>turn-back વળ્યા=turn>turn-back | Vb હશે=PRESUMPTIVE>may@past-deduction-with(હશે) .
      also: (S X M) V Vb
    story.1:
      say: E મિયાને=mia+DATIVE | P સ્ટુડિયોના=studio+of દરવાજે=door+at | S વાયોલેટનો=violet+of ગુલદસ્તો=bouquet | V મળ્યો=find+PAST , | L2 પણ=but | S2 કોઈ=any:કોઈ ચિઠ્ઠી=note | V2 નહોતી=exist+not+PAST .
      clauses: 2=main
    story.2:
      say: S કોઈ=INDEFINITE શરમાળ=timid ચાહક=admirer | R2 તારા=you:તું માટે=for | O2 એ=it:એ>they | V2 મૂકીને=leave-behind+CONVERB | V ભાગી=run-away ગયો=go>run-away | Vb હશે=must-deduction .
    story.3:
      say: L2 જો=if | S2 હું=i | T2 સમયસર=on-time | P2 કામ=work-noun પર=on | V2 આવી=come હોત=CONDITIONAL | L તો=then:તો+LINKER | E મને=i+DATIVE | V ખબર=know:ખબર_હોવી હોત=CONDITIONAL | L3 કે=that-clause | S3 એ=it:એ | C3 કોણ=who | V3 છે=be .
      clauses: 3=O
    story.4:
      say: S તેઓ=they | T આખો=whole>all દિવસ=day | V અટકળો=speculate કરતી=do>speculate રહી=DURATIVE , | L2 ત્યાં=then:ત્યાં>until | R3 સારા=sara માટેની=for | O3 ભેટ=gift | V3 શોધતો=look-for+PARTICIPLE | S2 ઓમર=omar | V2 ધસી=rush-in આવ્યો=come+PAST>rush-in .
      clauses: 2=main 3=in-S2
    story.5:
      say: O2 બૂટની_દોરી=shoelace | V2 બાંધતી=tie | L2 વખતે=while:વખતે | S મેં=i+ERGATIVE | O ફૂલ=flower | P અહીં=here | V મૂક્યાં=leave-behind | Vb હશે=must-deduction !
  questions:
    - ફૂલ ખરેખર કોના માટે હતાં? | સારા માટે. | મિયા માટે. | નીના માટે.
    - ઓમરે ફૂલ નીચે કેમ મૂક્યાં હશે? | બૂટની દોરી બાંધવા. | ફોન ઉપાડવા. | ચાવીઓ શોધવા.

saying-it-briefly:
  title: ટૂંકમાં કહેવું
  patterns:
    act-after-act:
      name: એક ક્રિયાને બીજી સાથે ટૂંકમાં જોડવી
      shape:
        - O V+ઈને S V
        - V+યા પછી S V
      notes: linking-verb-form(-ઈને) shared-subject after-with(પછી)
      forms:
        - ચકાસવું → ચકાસીને
        - કરવું → કરીને, કર્યા પછી
    accompanying-circumstance:
      name: સાથે ચાલતી ક્રિયા ઉમેરવી
      shape:
        - S V+તાં V+તાં V
        - S O V+ઈને V
      notes: accompanying-with(-તાં) doubling shared-subject
      forms: બબડવું → બબડતાં બબડતાં
  sentences:
    act-after-act.1:
      say: O2 કરારનું=contract+of દરેક=every પાનું=page | V2 ચકાસીને=scrutinize+CONVERB@linking-verb-form(ચકાસીને) | S નોવાક_મેડમે=ms-novak+ERGATIVE | T આખરે=finally | O [ તેના=it પર=on ] | V સહી=sign કરી=do+PAST>sign .
      also:
        - (O2-V2 S T) O V
        - (O2-V2 S) O T V
      not: ચકાસીને > ચકાસવું / ચકાસે / ચકાસતું @linking-verb-form(ચકાસીને)
    act-after-act.2:
      say: P2 કેનેડામાં=canada+in | V2 ઊછરી=grow-up હોવાથી=be+because@reason-with(હોવાથી) | S [ હું=i ] | M લાંબા=long , ઠંડા=cold શિયાળાથી=winter+with | C ટેવાયેલી=accustomed | V છું=be .
      also:
        - S P2 V2 M C V
        - P2 V2 M S C V
        - કેનેડામાં ઊછરી હોવાથી હું ઠંડા, લાંબા શિયાળાથી ટેવાયેલી છું.
    act-after-act.3:
      say: O2 રસોડું=kitchen | V2 નવું=new>renovate કરાવ્યા=do+CAUSATIVE>renovate | L2 પછી=after@after-with(પછી) | E અમારી=we પાસે=near | M નવા=new ફર્નિચર=furniture માટે=for | S પૈસા=money | V બચ્યા=remain:બચવું+PAST | X નહીં=not .
      also:
        - O2 V2 L2 (E M) S (V X)
        - E O2 V2 L2 M S (V X)
      not: કરાવ્યા > કરાવવું / કરાવતું / કરાવીશું @form-of-word(કરાવવું,કરાવ્યા)
    act-after-act.4:
      say: O2 પૂરતા=enough નમૂના=specimen+PLURAL | V2@converb-before-main ભેગા=collect કરીને=do+CONVERB>collect@linking-verb-form(કરીને) | S સંશોધકો=researcher+PLURAL | P પ્રયોગશાળામાં=laboratory+in | V પાછાં=back>return ફર્યાં=return+PAST .
      also: S O2 V2 P V
      not: કરીને > કરવું / કરે / કરવાને @linking-verb-form(કરીને)
    act-after-act.5:
      say: T2 એક_વાર=once | V2 છેતરાયા=cheat-swindle+PASSIVE | L2 પછી=after@after-with(પછી) | S ટૉમ=tom | T હવે=now | M અસામાન્ય_રીતે=unusually સસ્તી=cheap ઑફરોથી=offer-noun+PLURAL+from | C સાવધ=wary | V રહે=remain>be છે=PRESENT .
      also: (T2-V2-L2 S T) M C V
    accompanying-circumstance.1:
      say: S લિયો=leo | P2 એક=one હાથમાં=hand+in | O2 ટિકિટ=ticket | V2 જકડીને=clutch+CONVERB@accompanying-with(જકડીને) | P પ્લૅટફૉર્મ=platform પર=on | V દોડ્યો=run+PAST .
      also: (S (P2 O2)-V2 P) V
      not: જકડીને > જકડવું / જકડે / જકડ્યો @accompanying-with(જકડીને)
    accompanying-circumstance.2:
      say: M2 ઠંડીથી=cold-noun+because-of | V2 ઠૂંઠવાયેલી=numb:ઠૂંઠવાયેલું | M આંગળીઓ=finger+PLURAL સાથે=with@accompanying-with(સાથે) | S અમે=we | O છેલ્લી=last બસની=bus+of | V રાહ=wait જોઈ=look+PAST>wait .
      clauses: 2=in-M
      also: S M2 V2 M O V
    accompanying-circumstance.3:
      say: S બંને=both>two વૃદ્ધ=elderly મિત્રો=friend+PLURAL | O2 યુવાનીની=youth+of યાદો=memory-recollection+PLURAL | V2 વાગોળતા=reminisce+PARTICIPLE@accompanying-with(વાગોળતા) | P બગીચામાં=garden+in | V બેઠા=sit [ હતા=PAST ] .
      also:
        - (S O2-V2 P) V
        - બંને વૃદ્ધ મિત્રો બગીચામાં બેઠા યુવાનીની યાદો વાગોળતા હતા.
      not: વાગોળતા > વાગોળે / વાગોળવું @accompanying-with(વાગોળતા) / વાગોળતી @verb-agrees
    accompanying-circumstance.4:
      say: P2 [ મારી=my ] બારીની=window બહાર=outside-of | S2 ગાડીઓ=car+PLURAL | V2 હૉર્ન=honk વગાડતી=play-music>honk@accompanying-with(વગાડતી_હોય) હોય=SUBJUNCTIVE | L ત્યારે=then:ત્યારે+LINKER>with | S હું=i | O કામ=work-noun પર=on | Ob ધ્યાન=attention>concentrate | V આપી=give>concentrate | Vb શકતો=can | Vc નથી=not .
      also: (S (P2 S2)-V2-L) O Ob (V Vb Vc / V Vc Vb / Vc V Vb)
    accompanying-circumstance.5:
      say: S મુસાફરો=passenger+PLURAL | M2 લાંબા=long વિલંબ=delay વિશે=about | V2 બબડતાં_બબડતાં=grumble@accompanying-with(બબડતાં_બબડતાં) | P ગૂંગળાવતી=stuffy ટ્રેનમાંથી=train+from | V ઊતર્યા=descend+PAST>leave .
      also: (S M2-V2 P) V
      not: બબડતાં_બબડતાં > બબડવું / બબડે / બબડ્યું @accompanying-with(બબડતાં_બબડતાં)
    story.1:
      say: T2 રાત્રે=night+at | O2 રેસ્ટોરન્ટ=restaurant | V2 બંધ=close કર્યા=do>close | L2 પછી=after | S ટૉમે=tom+ERGATIVE | P ખોખાં=box+PLURAL વચ્ચે=among | O કંઈક=something | C સળવળતું=rustle+PARTICIPLE | V સાંભળ્યું=hear+PAST .
    story.2:
      say: M ધડકતા=pound-beat+PARTICIPLE હૃદયે=heart+with , | P2 હાથમાં=hand+in | O2 તવો=frying-pan | V2 લઈને=take+CONVERB | S તે=he | P અવાજ=noise તરફ=toward | V દબાતે_પગલે=creep ગયો=go+PAST>creep .
    story.3:
      say: M ચોરને=thief બદલે=instead-of | E તેને=he+DATIVE | O2 બ્રેડનો=bread+of ટુકડો=piece | V2 કરડતું=gnaw+PARTICIPLE | S એક=INDEFINITE રખડતું=stray બિલાડીનું_બચ્ચું=kitten | V મળ્યું=find+PAST .
      clauses: 2=in-S
    story.4:
      say: O2 ટૉમની=tom+of સૌથી=SUPERLATIVE સારી=good માછલી=fish | V2 ખાઈને=eat+CONVERB | S નાનકડો=small:નાનકડું મહેમાન=guest | P તેની=his ટોપીમાં=hat+in | V ઊંઘી=fall-asleep ગયો=go+PAST>fall-asleep .
    story.5:
      say: S એ=that:એ ટચૂકડો=tiny સ્વાદરસિયો=gourmet | T હવે=now | Tb રોજ=every:રોજ સાંજે=evening | P ત્યાં=there | V જમે=dine છે=PRESENT | L2 અને=and | S2 તેણે=he+ERGATIVE>gourmet | T2 ક્યારેય=ever>never | O2 બિલ=bill | V2 ચૂકવ્યું=pay નથી=not .
      clauses: 2=main
  questions:
    - અવાજ કોણ કરતું હતું? | બિલાડીનું બચ્ચું. | ચોર. | શેળો.
    - મહેમાન ક્યાં ઊંઘી ગયો? | ટૉમની ટોપીમાં. | ખોખામાં. | તવામાં.

reports:
  title: અહેવાલો
  patterns:
    naming-an-action:
      name: ક્રિયાને સંજ્ઞા તરીકે વાપરવી
      shape:
        - M+થી S V
        - O V+વાથી S V
      notes: action-as-noun-with(-વું) reason-with(-થી) possessive-agrees
      forms:
        - તપાસવું → સાધનોની તપાસ
        - શોધવું → પ્રજાતિની શોધ
        - તોડી પાડવું → તોડી પાડવાથી
    formal-links:
      name: વિચારોને ઔપચારિક રીતે જોડવા
      shape:
        - M+ને લીધે S V
        - M મુજબ S V
        - M+ની દૃષ્ટિએ S V
      notes: formal-link-with(મુજબ) formal-link-with(-ની_દૃષ્ટિએ) word-after-noun(લીધે)
      forms:
        - ખામી → ખામીને લીધે
        - બિલ → બિલના સંદર્ભે
  sentences:
    naming-an-action.1:
      say: M જૂના=old પુલના=bridge+of જીર્ણોદ્ધારમાં=restoration+in@action-as-noun-with(જીર્ણોદ્ધાર) | S ઓછામાં_ઓછાં=at-least બે=two વર્ષ=year | V લાગશે=take-time:લાગવું+FUTURE .
      also: S V M
      not: પુલના > પુલને @possession-with(-ના) / પુલની / પુલનું @possessive-agrees
    naming-an-action.2:
      say: O2 નાટ્યગૃહ=theater | V2 તોડી_પાડવાથી=demolish+because-of>demolition@action-as-noun-with(તોડી_પાડવું) | E સ્થાનિક=local રહેવાસીઓ=resident+PLURAL તરફથી=from:તરફથી | S ફરિયાદોનો=complaint+PLURAL+of ધોધ=waterfall>wave | V વરસ્યો=rain-verb:વરસવું+PAST>provoke .
      also: E O2 V2 S V
      not: તોડી_પાડવાથી > તોડી_પાડવું / તોડી_પાડે / તોડી_પાડતું @reason-with(-વાથી)
    naming-an-action.3:
      say: S સાધનોની=equipment+of નિયમિત=regular તપાસ=inspection@action-as-noun-with(તપાસ) | O અકસ્માતની=accident+of સંભાવના=likelihood | M ઘણે_અંશે=substantially | V ઘટાડે=reduce છે=PRESENT .
      also: S M O V
      not: સાધનોની > સાધનોનો / સાધનોનું / સાધનોના @possessive-agrees
    naming-an-action.4:
      say: M યુનિવર્સિટી=university સાથેના=with અમારા=our સહયોગથી=collaboration+because-of | S [ એક=INDEFINITE ] નવી=new પ્રજાતિની=species+of શોધ=discovery@action-as-noun-with(શોધ) | V થઈ=happen+PAST>lead-to .
      also:
        - S M V
        - અમારા યુનિવર્સિટી સાથેના સહયોગથી એક નવી પ્રજાતિની શોધ થઈ.
    naming-an-action.5:
      say: M ફેરી=ferry સેવાની=service-transport+of મોકૂફીથી=suspension+because-of@action-as-noun-with(મોકૂફી) | S કેટલાંક=several>a-few ગામો=village+PLURAL | C સાવ=completely સંપર્કવિહોણાં=isolated | V બન્યાં=become>leave-in-state [ છે=PRESENT ] .
      also: S M C V
    formal-links.1:
      say: M માળખાકીય=structural નુકસાનને=damage+OBJECT જોતાં=in-view-of@formal-link-with(જોતાં) | S પુસ્તકાલય=library | T અચોક્કસ_મુદત_સુધી=indefinitely | C બંધ=closed | V રહેશે=remain+FUTURE .
      also:
        - (M S) T C V
        - M T S C V
    formal-links.2:
      say: S2 તમે=you | T2 ગયા=last-previous અઠવાડિયે=week | V2 મોકલેલા=send+PARTICIPLE | M બિલના=invoice+of સંદર્ભે=with-regard-to@formal-link-with(સંદર્ભે) | S [ હું=i ] | V લખી=write રહી=PROGRESSIVE છું=PRESENT .
      clauses: 2=in-M
      also: (S (S2 T2)-V2-M) V
    formal-links.3:
      say: M તકનીકી=technical ખામીને=malfunction લીધે=owing-to@formal-link-with(-ને_લીધે) | E અમારે=we | O તમારી=your એપોઇન્ટમેન્ટ=appointment | V મુલતવી=postpone રાખવી=keep>postpone | Vb પડી=must:પડવું [ છે=PRESENT ] .
      also: (M E O) V Vb
      not: ખામીને લીધે > લીધે ખામીને @word-after-noun(લીધે) / ખામીથી લીધે / ખામીનું લીધે @fixed-expression(-ને_લીધે)
    formal-links.4:
      say: M નવા=new નિયમો=rule+PLURAL મુજબ=in-accordance-with@formal-link-with(મુજબ) | E બધા=all અરજદારોએ=applicant+PLURAL+ERGATIVE | O સરખા=same માપદંડો=criterion+PLURAL | V સંતોષવા=meet-satisfy | Vb પડશે=must:પડવું .
      also: E M O V Vb
      not: નવા નિયમો મુજબ > મુજબ નવા નિયમો @word-after-noun(મુજબ) / નવા નિયમોથી મુજબ @word-not-needed(-થી) / નવા નિયમોમાં મુજબ @word-not-needed(-માં)
    formal-links.5:
      say: M ખર્ચની=cost-noun+of દૃષ્ટિએ=in-terms-of@formal-link-with(-ની_દૃષ્ટિએ) | S બંને=both>two વિકલ્પો=option+PLURAL વચ્ચેનો=between તફાવત=difference | C નજીવો=negligible | V છે=be .
      also: S M C V
      not: ખર્ચની > ખર્ચનો / ખર્ચને / ખર્ચથી @fixed-expression(-ની_દૃષ્ટિએ)
    story.1:
      say: S નીનાના=nina+of અહેવાલે=report+ERGATIVE | V બતાવ્યું=show+PAST | L2 કે=that-clause | S2 જંગલી=wild વનસ્પતિ=vegetation કાઢી=remove>removal નાખવી=PERFECTIVE | M2 શહેરની=town+of મધમાખીઓ=bee+PLURAL માટે=for | C2 હાનિકારક=detrimental | V2 છે=be .
      clauses: 2=O
    story.2:
      say: M આ=this પરિણામો=result+PLURAL જોતાં=in-view-of | S હું=i | O2 એવું=such:એવું ઘાસનું_મેદાન=meadow | V2 બનાવવાની=create+of | V ભલામણ=recommend કરું=do>recommend છું=PRESENT | P3 જ્યાં=where-link>where | S3 જંગલી_ફૂલો=wildflower+PLURAL | V3 ફાલી=flourish શકે=can .
      clauses: 2=O 3=in-O2
    story.3:
      say: M આર્થિક=financial મર્યાદાઓને=constraint+PLURAL લીધે=owing-to | S નગરપાલિકા=town:નગરપાલિકા | R સૌથી_વધારે=most મધમાખીવાળા=bee+with બગીચા=garden માટે=for | O ફક્ત=only ઇનામ=prize જ=EMPHASIS | V રાખી=keep>offer | Vb શકી=can+PAST .
    story.4:
      say: T ચાળીસ=forty બગીચાની=garden+of પદ્ધતિસર=methodical તપાસ=inspection પછી=after | S નિર્ણાયકોએ=judge-contest+PLURAL+ERGATIVE | O પોતાનો=own>their નિર્ણય=decision | V જાહેર=announce કર્યો=do+PAST>announce .
    story.5:
      say: S વિજેતા=winner | V હતો=be+PAST | C@focus-last ઓમર=omar , | S2 જે=RELATIVE | T2 એપ્રિલથી=april+since | X2 બસ=simply | O3 ઘાસ=grass | V3 કાપવાનું=cut | V2 ભૂલી=forget ગયો=go>PERFECTIVE હતો=PAST_PERFECT .
      clauses: 2=in-C 3=O2
  questions:
    - નગરપાલિકાએ ઘાસનું મેદાન કેમ ન બનાવ્યું? | પૈસા નહોતા. | જમીન નહોતી. | અહેવાલ પર શંકા હતી.
    - ઓમર કેમ જીત્યો? | તેણે ઘાસ કાપ્યું નહોતું. | તેણે ગુલાબ વાવ્યાં હતાં. | તેણે મધમાખીઓ ખરીદી હતી.

careful-claims:
  title: તોળીને બોલવું
  patterns:
    tendencies-and-appearances:
      name: વલણ અને આભાસ વર્ણવવાં
      shape:
        - S V+તા હોય છે
        - S V+તું હોય એવું લાગે છે
      notes: tendency-with(-તું_હોય_છે) seeming-with(એવું_લાગે_છે)
      forms: પીડાય છે → પીડાતા હોય છે
    partial-denial:
      name: વાતનો અમુક ભાગ જ નકારવો
      shape:
        - એવું નથી કે S V
        - S C હોય એ જરૂરી નથી
      notes: partial-denial-with(એવું_નથી_કે) partial-denial-with(જરૂરી_નથી)
      forms: હોય છે → હોતું નથી
  sentences:
    tendencies-and-appearances.1:
      say: S બેઠાડુ=sedentary નોકરીવાળા=job+with લોકો=people | M પીઠના=back-body+of દુખાવા=pain અને=and થાકથી=fatigue+from | V પીડાતા=suffer | Vb હોય=be+HABITUAL>tend@tendency-with(હોય_છે) છે=PRESENT .
      also:
        - M S V Vb
        - બેઠાડુ નોકરીવાળા લોકો પીઠના દુખાવા અને થાકથી પીડાય છે.
      not: પીડાતા > પીડાવું / પીડાય @form-needed(PARTICIPLE) / પીડાતી @verb-agrees
    tendencies-and-appearances.2:
      say: S2 નવી=new દવા=medicine | O3 ગંભીર=serious આડઅસરો=side-effect+PLURAL | V3 [ કર્યા=do>cause ] | L3 વગર=without | O2 દુખાવો=pain | V2 હળવો=alleviate કરતી=do>alleviate હોય=SUBJUNCTIVE | V એવું=such:એવું લાગે=seem@seeming-with(એવું_લાગે_છે) છે=PRESENT .
      clauses: 2=S 3=under-2
      also:
        - (S2 O3-V3-L3 O2) V2 V
        - નવી દવા ગંભીર આડઅસરો કર્યા વગર દુખાવો હળવો કરતી લાગે છે.
        - ગંભીર આડઅસરો કર્યા વગર નવી દવા દુખાવો હળવો કરતી લાગે છે.
        - V , S2 O3 V3 L3 O2 V2
      not: એવું લાગે > કેવું લાગે / એવું લગાડે / એટલું જુએ @seeming-with(એવું_લાગે_છે)
    tendencies-and-appearances.3:
      say: E2 [ મારે=i ] | M2 ઝડપથી=quickly | V2 નક્કી=decide કરવું=do>decide | V2b પડે=must:પડવું | L ત્યારે=then:ત્યારે+LINKER>when-link | S [ હું=i ] | O [ મારી=my ] કોઠાસૂઝ=intuition પર=on | V ભરોસો=trust કરતી=do>trust | Vb હોઉં=be+HABITUAL>tend@tendency-with(હોઉં_છું) છું=PRESENT .
      also:
        - (E2 M2) V2 V2b L (S O) V Vb
        - S M2 V2 V2b L O V Vb
      not: હોઉં છું > હોય છે / હોય છું / હોઈએ છું @verb-agrees
    tendencies-and-appearances.4:
      say: S2 આ=this ચિત્ર=painting | P3 ખેતરેથી=field+from | V3 પાછા=back>return ફરતા=return+PARTICIPLE | O2 ખેડૂત=peasant પરિવારને=family+OBJECT | V2 દર્શાવતું=portray | V [ હોય=SUBJUNCTIVE એવું=such:એવું ] લાગે=seem@seeming-with(લાગે_છે) છે=PRESENT .
      clauses: 2=S 3=in-O2
      also: P3 V3 O2 S2 V2 V
    tendencies-and-appearances.5:
      say: S2 પાઠ=lesson | C2 લાંબા=long અને=and એકધારા=monotonous | V2 હોય=be | L ત્યારે=then:ત્યારે+LINKER>when-link | S3 વિદ્યાર્થીઓ=student+PLURAL | V3 દિવાસ્વપ્ન=daydream જુએ=see>daydream | S એવી=such:એવું શક્યતા=possibility>likely@tendency-with(શક્યતા) | C વધારે=more>more+likely | V [ હોય=HABITUAL ] છે=be .
      clauses: 3=in-S
      also:
        - પાઠ એકધારા અને લાંબા હોય ત્યારે વિદ્યાર્થીઓ દિવાસ્વપ્ન જુએ એવી શક્યતા વધારે હોય છે.
        - પાઠ લાંબા અને એકધારા હોય ત્યારે વિદ્યાર્થીઓ દિવાસ્વપ્ન જુએ એવી વધારે શક્યતા હોય છે.
        - S3 S2 C2 V2 L V3 S C V
    partial-denial.1:
      say: S2 મોંઘી=expensive સામગ્રી=material | M2 સસ્તી=cheap [ સામગ્રી=material ] કરતાં=than | C2 વધારે=more ટકાઉ=durable | V2 હોય=be+SUBJUNCTIVE | C એ=that:એ જરૂરી=necessary>necessarily@partial-denial-with(જરૂરી_નથી) | V નથી=be+not .
      clauses: 2=S
      also:
        - (S2 M2) C2 V2 C V
        - C V , S2 M2 C2 V2
      not: હોય > હોઈ / હોતી / હોત @form-needed(SUBJUNCTIVE)
    partial-denial.2:
      say: V એવું=such:એવું@partial-denial-with(એવું_નથી_કે) નથી=be+not | L2 કે=that-clause | S2 હું=i | C2 વાંકદેખી=cynical | V2 છું=be ; | E3 મને=i+DATIVE | X3 બસ=simply | S3 વિશ્વસનીય=credible પુરાવા=evidence+PLURAL | V3 જોઈએ=need:જોઈએ [ છે=PRESENT ] .
      clauses: 2=S 3=main
      also:
        - V L2 S2 C2 V2 ; X3 E3 S3 V3
        - S2 C2 V2 V ; (E3 X3) S3 V3 ~L2
      not: એવું નથી > એવું ના / કેવું નથી / જેવું નથી @partial-denial-with(એવું_નથી_કે)
    partial-denial.3:
      say: S2 કંપની=company | M2 કાયદેસર=legally | O2 [ જે=RELATIVE>everything ] | V2 કરી=do શકે=can | S તે=that:તે બધું=everything [ જ=EMPHASIS ] | C નૈતિક=ethical | V હોતું=be+HABITUAL@partial-denial-with(બધું_…_નથી) | Vb નથી=not .
      clauses: 2=in-S
      also:
        - (S2 M2 O2) V2 S C (V Vb)
        - (S2 M2 O2) V2 S C Vb ~V
        - S , (O2 S2) M2 V2 , C (V Vb)
    partial-denial.4:
      say: E અમને=we+DATIVE | S પૂરેપૂરી=entirely@partial-denial-with(પૂરેપૂરી_…_નથી) ખાતરી=convinced:ખાતરી_હોવી | V નથી=be+not | L2 કે=that-clause | S2 ફાયદા=advantage+PLURAL | M2 ગેરફાયદા=drawback+PLURAL કરતાં=than | C2 વધારે=more>outweigh | V2 છે=be>outweigh .
      clauses: 2=O
      also: E S V L2 M2 S2 C2 V2
    partial-denial.5:
      say: S સૌથી=most:સૌથી જાણકાર=knowledgeable નિષ્ણાતો=expert+PLURAL | T હંમેશાં=always@partial-denial-with(હંમેશાં_…_નથી) | C સૌથી=SUPERLATIVE સારા=good શિક્ષકો=teacher+PLURAL | V હોતા=be+HABITUAL | Vb નથી=not .
      also: (S T) C (V Vb)
      not: હોતા નથી > હોય નથી @verb-form-before(નથી,PARTICIPLE) / હોતું નથી @verb-agrees / હોતા નથી છે @word-not-needed(છે)
    story.1:
      say: M મનમાં=mind+in>feel ફફડાટ=fear:ફફડાટ>apprehensive સાથે=with | S લિયોએ=leo+ERGATIVE | R સારા=sara પાસે=near | O પોતાની=own>his નવલકથાના=novel+of પહેલા=first પ્રકરણ=chapter વિશે=about નિખાલસ=candid અભિપ્રાય=opinion | V માગ્યો=ask-for+PAST>ask-request .
    story.2:
      say: V એવું=such:એવું નથી=be+not | L2 કે=that-clause | S2 પ્રકરણ=chapter | C2 ખરાબ=bad | V2 છે=be , | L3 પણ=but | S3 તારી=your:તારું નાયિકા=heroine | O3 અતિશય=terribly કટાક્ષ=sarcasm>sarcastic | V3 કરતી=do>be હોય=be+HABITUAL>tend છે=PRESENT .
      clauses: 2=S 3=main
    story.3:
      say: S2 એ=that:એ | C2 ખામી=flaw જ=EMPHASIS | V2 હોય=be | C એવું=such:એવું જરૂરી=necessary>necessarily | V નથી=be+not , | L3 કારણ_કે=because | S3 તે=she | T3 રોજ=every:રોજ+day | O3 જીવ=life:જીવ પણ=also | V3 બચાવે=save છે=PRESENT .
      clauses: 2=S
    story.4:
      say: S સારા=sara | V વાંચતી=read | Vb રહી=stay+PAST>continue | L2 અને=and | E2 તેને=she+DATIVE>sara | V2 ખબર=know:ખબર_પડવી>discover પડી=fall+PAST>discover | L3 કે=that-clause | E3 નાયિકાને=heroine+DATIVE | S3 ગિટારવાળો=guitar+with ભુલકણો=forgetful પતિ=husband | V3 છે=be>have .
      clauses: 2=main 3=O2
    story.5:
      say: X ફરી_વિચારતાં=on-reflection , | S તે=she | C અપાર=immense ધીરજવાળી=patience+with , બહુ=very ચકોર=perceptive સ્ત્રી=woman | V લાગે=seem છે=PRESENT .
  questions:
    - સારા શરૂઆતમાં શાની ટીકા કરે છે? | નાયિકાના કટાક્ષની. | વાર્તાની ધીમી ગતિની. | લાંબાં વર્ણનોની.
    - સારા પોતાનો મત કેમ બદલે છે? | તેને નાયિકામાં પોતાની જાત દેખાય છે. | લિયો પ્રકરણ ફરી લખે છે. | ઓમર પુસ્તકનાં વખાણ કરે છે.

negotiating:
  title: વાટાઘાટ
  patterns:
    setting-terms:
      name: કરારની શરતો મૂકવી
      shape:
        - S એ શરતે V કે S V+એ
        - S V+એ એ શરતે S V
      notes: provided-with(એ_શરતે) subjunctive-for-unreal
    taking-precautions:
      name: અગમચેતી રાખવી
      shape:
        - S V , રખેને S V+એ
        - S V , નહીંતર S V+શે
      notes: in-case-with(રખેને) otherwise-with(નહીંતર)
  sentences:
    setting-terms.1:
      say: S અમે=we | M એ_શરતે=on-condition-that@provided-with(એ_શરતે) | O કરાર=contract પર=on | V સહી=sign કરીશું=do+FUTURE>sign | L2 કે=that-clause | S2 તમે=you | O2 પાઇપલાઇન=plumbing | V2 રિપેર=repair કરો=do+SUBJUNCTIVE>repair .
      also:
        - (S M O) V L2 S2 O2 V2
        - S O V , M L2 S2 O2 V2
        - (S2-O2-V2-M S O) V ~L2
      not: કરો > કરવું / કરતા @form-needed(SUBJUNCTIVE) / કરે @verb-agrees
    setting-terms.2:
      say: S2 [ તું=you:તું ] | R2 મૅનેજરને=manager+to | T2 અગાઉથી=beforehand | V2 કહે=tell+SUBJUNCTIVE | L2 એ_શરતે=provided-that@provided-with(એ_શરતે) | S હું=i | M તારી=you:તું સાથે=with | O પાળીની=shift+of | V અદલાબદલી=swap કરીશ=do+FUTURE>swap .
      also:
        - (S2 R2 T2) V2 L2 (S M) O V
        - S M O V , S2 (R2 T2) V2 L2
        - S S2 (R2 T2) V2 L2 M O V
        - તું મૅનેજરને અગાઉથી કહે એ શરતે હું પાળીની અદલાબદલી તારી સાથે કરીશ.
      not: કહે > કહેવું / કહેતી @form-needed(SUBJUNCTIVE) / કહું @verb-agrees
    setting-terms.3:
      say: S મુલાકાતીઓ=visitor+PLURAL | O2 સલામતીના=safety+of નિયમોનું=rule+PLURAL+of | V2 પાલન=comply કરે=do+SUBJUNCTIVE>comply | L2 એ_શરતે=on-condition-that@provided-with(એ_શરતે) | P પ્રયોગશાળામાં=laboratory+in | V પ્રવેશી=enter | Vb શકે=can>may-allowed [ છે=PRESENT ] .
      also: (S O2-V2-L2 P) V Vb
    setting-terms.4:
      say: S તેણે=she+ERGATIVE | O [ પોતાનું=own>her ] ઘર=house | R શહેરને=town+to | M એ_શરતે=on-condition-that@provided-with(એ_શરતે) | V વારસામાં=inheritance+in>bequeath આપ્યું=give+PAST>bequeath | L2 કે=that-clause | S2 તે=it | C2 પુસ્તકાલય=library | V2 બને=become+SUBJUNCTIVE .
      also:
        - S (O R M) V L2 S2 C2 V2
        - S (O R) V , M L2 S2 C2 V2
        - S2 C2 V2 M S (O R) V ~L2
        - S (O R) S2 C2 V2 M V ~L2
      not: બને > બનવું / બન્યું / બનતું @form-needed(SUBJUNCTIVE)
    setting-terms.5:
      say: S2 [ કોઈ=INDEFINITE ] અનુભવી=experienced ઇજનેર=engineer | V2 દેખરેખ=oversee રાખે=keep+SUBJUNCTIVE>oversee | L2 એ_શરતે=provided-that@provided-with(એ_શરતે) | S બૅન્ક=bank | R પ્રોજેક્ટને=project+to | V ધિરાણ=finance-verb આપશે=give+FUTURE>finance-verb .
      also:
        - (S2-V2-L2 S R) V
        - S R V , S2 V2 L2
    taking-precautions.1:
      say: O કરારની=agreement+of [ એક=one ] નકલ=copy | V રાખજો=keep+IMPERATIVE , | L2 રખેને=in-case@in-case-with(રખેને) | S2 કૉન્ટ્રાક્ટર=contractor | V2 વિચાર=idea>change-mind બદલે=change+SUBJUNCTIVE>change-mind .
      also:
        - L2 S2 V2 , O V
        - એક કરારની નકલ રાખજો, રખેને કૉન્ટ્રાક્ટર વિચાર બદલે.
      not: બદલે > બદલવું / બદલીને / બદલ્યો @verb-form-after(રખેને,SUBJUNCTIVE)
    taking-precautions.2:
      say: E આપણે=we:આપણે | T આજે=today | O બુકિંગ=booking | V પાકું=confirm કરવું=do>confirm | Vb પડશે=must:પડવું , | L2 નહીંતર=otherwise@otherwise-with(નહીંતર) | O2 [ આપણી=our:આપણું ] ડિપોઝિટ=deposit | V2 ગુમાવીશું=forfeit+FUTURE+we .
      clauses: 2=main
      also: (E T O) V Vb , L2 O2 V2
      not: નહીંતર > વગર / સિવાય / બદલે @otherwise-with(નહીંતર)
    taking-precautions.3:
      say: S [ હું=i ] | O થોડાક=a-few નમૂના=sample+PLURAL | V લાવી=bring છું=PRESENT , | L2 કદાચ=perhaps>in-case@in-case-with(કદાચ) | E2 ગ્રાહકોને=client+PLURAL+DATIVE | O2 રંગો=color+PLURAL | V2 સરખાવવા=compare હોય=be+SUBJUNCTIVE>want [ તો=then:તો ] .
      also:
        - S O V , E2 L2 O2 V2
        - (L2 E2) O2 V2 , S O V
    taking-precautions.4:
      say: P આ=this બજારમાં=market+in | E [ તારે=you:તું ] | V ભાવતાલ=haggle કરવો=do>haggle | Vb પડશે=must:પડવું , | L2 નહીંતર=otherwise@otherwise-with(નહીંતર) | S2 [ તું=you:તું ] | O2 બમણા=twice:બમણું પૈસા=money | V2 ચૂકવીશ=pay+FUTURE .
      clauses: 2=main
      also: E P V Vb , L2 S2 O2 V2
      not: નહીંતર > વગર / સિવાય / કરતાં @otherwise-with(નહીંતર)
    taking-precautions.5:
      say: X [ કૃપા_કરીને=please ] | O તમારી=your જરૂરિયાતો=requirement+PLURAL | M સ્પષ્ટ=clearly [ રીતે=ADVERBIAL ] | V રજૂ=formulate કરો=do+IMPERATIVE>formulate , | L2 નહીંતર=otherwise@otherwise-with(નહીંતર) | T2 શરૂઆતથી=outset+from [ જ=EMPHASIS ] | S2 ગેરસમજ=misunderstanding | V2 થશે=happen+FUTURE>exist .
      clauses: 2=main
      also: (X O M) V , L2 (T2 S2) V2
    story.1:
      say: E મિયાને=mia+DATIVE | O સિલ્વા_સાહેબની=mr-silva+of ખાલી=empty વર્કશૉપ=workshop | V ભાડે=rent-verb લેવી=take>rent-verb હતી=be+PAST>want , | L2 પણ=but | V2 ડર=fear>fear-verb હતો=PAST | L3 કે=that-clause | S3 ભાડું=rent-noun>price | C3 ગજા_બહારનું=prohibitive | V3 હશે=be+FUTURE .
      clauses: 2=main 3=O2
    story.2:
      say: L2 રખેને=in-case | M2 તેમની=he+HONORIFIC સાથે=with | V2 ભાવતાલ=haggle કરવો=do>haggle | V2b પડે=must:પડવું , | L એમ_વિચારીને=think+LINKER>in-case | S તેણે=she+ERGATIVE | O વિસ્તૃત=elaborate ભાષણ=speech | V તૈયાર=prepare કર્યું=do+PAST>prepare .
    story.3:
      say: S તમે=you | O તે=it | M મફતમાં=for-free | V વાપરી=use | Vb શકો=can>may-allowed છો=PRESENT , | L2 એ_શરતે=on-condition-that કે=that-clause | T2 દર=every:દર રવિવારે=sunday+on | M2 મારી=i સાથે=with | O2 ચા=tea | V2 પીઓ=drink+you .
    story.4:
      say: E તમારે=you | R મને=i+to | O કેક=cake | V લાવવા=bring | Vb દેવી=let:દેવું | Vc પડશે=must:પડવું , | L2 નહીંતર=otherwise | S2 હું=i | O2 તમારી=your ઑફર=offer-noun | V2 સ્વીકારી=accept નહીં=not શકું=can .
      clauses: 2=main
    story.5:
      say: S રવિવારની=sunday+of તેમની=their ચા=tea | C એકમાત્ર=only-adj એવી=such:એવું મુલાકાત=appointment:મુલાકાત | V બની=become+PAST | P2 જેમાં=RELATIVE+in | S2 મિયા=mia | T2 ક્યારેય=ever>never | C2 મોડી=late | V2 ન=not:ન પડી=fall+PAST>be .
      clauses: 2=in-C
  questions:
    - સિલ્વા સાહેબને બદલામાં શું જોઈએ છે? | રવિવારે સંગાથ. | બગીચામાં મદદ. | થોડું ભાડું.
    - મિયા શાનો આગ્રહ રાખે છે? | કેક લાવવાનો. | દીવાલો રંગવાનો. | કરાર કરવાનો.

drama:
  title: નાટકીય વળાંક
  patterns:
    instant-succession:
      name: એક ઘટના પછી તરત બીજી
      shape:
        - S હજી V+યું જ હતું ત્યાં S V
        - S V+તાંની સાથે જ S V
      notes: as-soon-as-with(ત્યાં_તો) as-soon-as-with(-તાંની_સાથે_જ)
      forms: બેસવું → બેસતાંની સાથે જ
    not-until-then:
      name: કંઈક કેટલું મોડું બન્યું તેના પર ભાર
      shape:
        - V+યા પછી જ S V
        - S V ત્યારે જ S V
      notes: only-after-with(પછી_જ) only-after-with(ત્યારે_જ)
  sentences:
    instant-succession.1:
      say: S2 અમે=we | P2 નાવડીમાં=canoe+into | V2 બેઠાં=sit+PAST>climb | L કે_તરત=no-sooner+LINKER@as-soon-as-with(કે_તરત) [ જ=EMPHASIS ] | S [ તે=it ] | V ડૂબવા=sink-verb | Vb લાગી=begin:લાગવું+PAST .
      also: P2 S2 V2 L S V Vb
      not: કે_તરત > કરતાં / સુધી / વગર @as-soon-as-with(કે_તરત)
    instant-succession.2:
      say: S2 વાવાઝોડું=storm | P2 શહેરમાં=town+in | V2 પહોંચતાંની=reach | L2 સાથે=with>no-sooner@as-soon-as-with(-તાંની_સાથે_જ) [ જ=EMPHASIS ] | S લાઇટો=light-lamp+PLURAL | V ઝબૂકવા=flicker | Vb લાગી=begin:લાગવું+PAST .
      also: P2 S2 V2 L2 S V Vb
      not: પહોંચતાંની > પહોંચવું / પહોંચે / પહોંચતું @as-soon-as-with(-તાંની_સાથે_જ)
    instant-succession.3:
      say: S2 મેં=i+ERGATIVE | T2 [ હજી=still>hardly ] | O2 ઝાંપો=gate | V2 ખોલ્યો=open [ જ=EMPHASIS ] હતો=PAST_PERFECT | L ત્યાં_તો=when-link:ત્યાં_તો+LINKER@as-soon-as-with(ત્યાં_તો) | S [ એક=INDEFINITE ] ખૂંખાર=ferocious હંસે=goose+ERGATIVE | O મારા=i પર=on | V હુમલો=attack કર્યો=do+PAST>attack .
      also: (S2 T2 O2) V2 L (S O) V
      not: ત્યાં_તો > કરતાં / ક્યારે / સુધી @as-soon-as-with(ત્યાં_તો)
    instant-succession.4:
      say: S2 તેમણે=they+ERGATIVE | O2 શેર=share-stock | V2 ખરીદ્યા=buy+PAST | L કે_તરત=no-sooner+LINKER@as-soon-as-with(કે_તરત) [ જ=EMPHASIS ] | S ભાવ=price | V ગગડી=plummet ગયો=go>PERFECTIVE .
    instant-succession.5:
      say: S2 ટૉમે=tom+ERGATIVE | O2 માછલી=fish | P2 ટેબલ=table પર=on | M2 [ માંડ=barely ] | V2 મૂકી=put [ હતી=PAST_PERFECT ] | L ત્યાં_તો=when-link:ત્યાં_તો+LINKER@as-soon-as-with(ત્યાં_તો) | S બિલાડીએ=cat+ERGATIVE | O [ તેના=it પર=on ] | V તરાપ=pounce મારી=hit+PAST>pounce .
      also: S2 (O2 P2 M2) V2 L (S O) V
    not-until-then.1:
      say: V2 પૈસા=money>pay ચૂકવ્યા=pay | L2 પછી=after જ=EMPHASIS>only@only-after-with(પછી_જ) | E મને=i+DATIVE | V સમજાયું=realize+PAST | L3 [ કે=that-clause ] | S3 હું=i | C3 કેટલો=how-much>how ભોળો=naive | V3 હતો=be+PAST .
      clauses: 3=S
      also: E V2 L2 V L3 S3 C3 V3
      not: ચૂકવ્યા પછી જ > પછી જ ચૂકવ્યા @word-before-word(ચૂકવ્યા,પછી) / ચૂકવવું પછી જ / ચૂકવતો પછી જ @form-of-word(ચૂકવવું,ચૂકવ્યા)
    not-until-then.2:
      say: S2 ધુમ્મસ=fog | V2 હટ્યું=clear-disperse+PAST | L ત્યારે=then:ત્યારે+LINKER>until જ=EMPHASIS@only-after-with(ત્યારે_જ) | E અમને=we+DATIVE | S કિલ્લાનો=castle+of ઓળો=silhouette | V દેખાયો=appear+PAST>see .
      also: (S2-V2-L E S) V
      not: ત્યારે જ > સુધી જ / ક્યારે જ / સુધી નહીં @only-after-with(ત્યારે_જ)
    not-until-then.3:
      say: T લાંબી=long તપાસ=investigation પછી=after જ=EMPHASIS>only@only-after-with(પછી_જ) | S ડિરેક્ટરે=director+ERGATIVE | O2 લાંચ=bribe | V2 લીધાનું=take+VERBAL_NOUN | V કબૂલ્યું=admit+PAST .
      clauses: 2=O
      also: (T S O2-V2) V
    not-until-then.4:
      say: S2 માટી=soil | C2 પૂરતી=enough ગરમ=warm | V2 થશે=become:થવું+FUTURE>be | L ત્યારે=then:ત્યારે+LINKER>until જ=EMPHASIS@only-after-with(ત્યારે_જ) | S આ=this બીજ=seed | V ઊગશે=sprout+FUTURE .
      also: S S2 C2 V2 L V
    not-until-then.5:
      say: S2 [ તમે=you-plural ] | P2 શિખર=summit પર=on | V2 પહોંચશો=reach+FUTURE | L ત્યારે=then:ત્યારે+LINKER>when-link જ=EMPHASIS>only@only-after-with(ત્યારે_જ) | E [ તમને=you-plural+DATIVE ] | S આખો=whole નજારો=panorama | V દેખાશે=appear+FUTURE>see .
      also:
        - (S2-P2-V2-L E S) V
        - જ્યારે તમે શિખર પર પહોંચશો ત્યારે જ તમને આખો નજારો દેખાશે.
        - તમે જ્યારે શિખર પર પહોંચશો ત્યારે જ તમને આખો નજારો દેખાશે.
        - જ્યારે તમે શિખર પર પહોંચશો ત્યારે જ આખો નજારો તમને દેખાશે.
        - તમને આખો નજારો ત્યારે જ દેખાશે જ્યારે તમે શિખર પર પહોંચશો.
      not: ત્યારે જ > ક્યારે જ / સુધી જ / જ્યારે જ @only-after-with(ત્યારે_જ)
    story.1:
      say: S2 લિયો=leo | P2 પુલ=bridge પર=on | V2 પહોંચ્યો=reach+PAST | L કે_તરત=no-sooner+LINKER | S તેણે=he+ERGATIVE | P નદીમાં=river+in | O એક=INDEFINITE નાનો=small હાથ=hand | V જોયો=see+PAST .
    story.2:
      say: S તેણે=he+ERGATIVE | M સહજપણે=instinctively | P ઠંડાગાર=icy પાણીમાં=water+into | V ઝંપલાવ્યું=plunge+PAST | L2 અને=and | P2 વહેણ=current-water સામે=against | M2 ઝનૂનથી=fiercely | V2 ઝઝૂમ્યો=fight:ઝઝૂમવું+PAST .
      clauses: 2=main
    story.3:
      say: M2 તરીને=swim+CONVERB | V2 પાછા=back આવ્યા=come | L2 પછી=after જ=EMPHASIS>only | E તેના=his>he | V ધ્યાનમાં=attention+in>notice આવ્યું=come+PAST>notice | L3 કે=that-clause | S3 તેણે=he+ERGATIVE | O3 એક=INDEFINITE મોટી=large ઢીંગલી=doll | V3 બચાવી=rescue હતી=PAST_PERFECT .
      clauses: 3=S
    story.4:
      say: S પરિસ્થિતિ=situation | C હાસ્યાસ્પદ=ludicrous | V લાગતી=seem હતી=PAST , | L2 ત્યાં_તો=when-link:ત્યાં_તો>until | S2 સારાની=sara+of નાની=small દીકરી=daughter | M2 રડતાં_રડતાં=cry>tear | P2 તેની=he તરફ=toward | V2 દોડી=run આવી=come+PAST .
      clauses: 2=main
    story.5:
      say: S તે=she | T આખો=whole>all દિવસ=day | O એ=that:એ ઢીંગલી=doll | V શોધતી=search હતી=PAST , | L2 એટલે=so | T2 હવે=now | S2 તું=you:તું | C2 તેનો=her હીરો=hero-brave>hero | V2 છે=be .
      clauses: 2=main
  questions:
    - લિયોએ નદીમાંથી શું બહાર કાઢ્યું? | ઢીંગલી. | બાળક. | કૂતરો.
    - આ બચાવથી સૌથી વધારે ખુશ કોણ થયું? | સારાની દીકરી. | ટૉમની નાની બહેન. | મિયાનાં બૉસ.

likeness:
  title: સામ્ય
  patterns:
    imagined-likeness:
      name: કાલ્પનિક વાત સાથે સરખામણી
      shape: S એવી રીતે V જાણે S V+યું હોય
      notes: as-if-with(જાણે) verb-form-after(જાણે,SUBJUNCTIVE)
      forms:
        - છે → હોય
        - કહ્યું છે → કહ્યું હોય
    drawing-a-parallel:
      name: બે વાતનું સામ્ય બતાવવું
      shape: જેમ S V , તેમ S V
      notes: just-as-with(જેમ) fixed-pair(જેમ,તેમ)
  sentences:
    imagined-likeness.1:
      say: S તે=he | M [ પોતાના=own>his ] સહકર્મીઓ=colleague+PLURAL સાથે=with | Mb એવી_રીતે=thus:એવી_રીતે>as-if | V વાત=talk કરે=do>talk છે=PRESENT | L2 જાણે=as-if@as-if-with(જાણે) | S2 [ તેઓ=they ] | C2 તેના=his તાબેદાર=subordinate | V2 હોય=be+SUBJUNCTIVE .
      also:
        - (S M Mb) V L2 S2 C2 V2
        - (S M) V , L2 S2 C2 V2 ~Mb
        - S M (L2 S2) C2 V2 Mb V
        - S M S2 C2 V2 Mb V ~L2
      not: હોય > હોવું / હોઈ / હોતા @verb-form-after(જાણે,SUBJUNCTIVE)
    imagined-likeness.2:
      say: S તે=she | M ગુમાનથી=smugly | V મલકાઈ=smile+PAST , | L2 જાણે=as-if@as-if-with(જાણે) | T2 શરૂઆતથી=beginning+from [ જ=EMPHASIS ] | O2 જવાબ=answer-noun | V2 જાણતી=know હોય=SUBJUNCTIVE .
      also: (S M) V , L2 (T2 O2) V2
      not: જાણે > તરીકે / જેવી / જેટલી @as-if-with(જાણે)
    imagined-likeness.3:
      say: S તું=you:તું | P મારી=i સામે=toward:સામે | Mb એવી_રીતે=thus:એવી_રીતે>as-if | M કેમ=why | V જુએ=look છે=PRESENT | L2 જાણે=as-if@as-if-with(જાણે) | S2 મેં=i+ERGATIVE | O2 કંઈક=something અવિચારી=insensitive | V2 કહ્યું=say હોય=SUBJUNCTIVE ?
      also:
        - (S P Mb M) V L2 S2 O2 V2
        - (S P M) V , L2 S2 O2 V2 ~Mb
        - (S P L2-S2-O2-V2-Mb) M V
        - (S P S2-O2-V2-Mb) M V ~L2
    imagined-likeness.4:
      say: S જૂનું=old વૉશિંગ_મશીન=washing-machine | M એવું=such:એવું>as-if | V ધણધણે=rumble છે=PRESENT | L2 જાણે=as-if@as-if-with(જાણે) | P2 રસોડામાંથી=kitchen+through | S2 ટ્રેન=train | V2 પસાર=pass થતી=happen>pass હોય=SUBJUNCTIVE .
      also:
        - S M V L2 S2 P2 V2
        - S V , L2 (P2 S2) V2 ~M
        - (S L2-(P2 S2)-V2-M) V
        - (S (P2 S2)-V2-M) V ~L2
    imagined-likeness.5:
      say: S આપણે=we:આપણે | O પાણી=water | M એવી_રીતે=thus:એવી_રીતે>as-if | V વાપરીએ=use છીએ=PRESENT | L2 જાણે=as-if@as-if-with(જાણે) | S2 આપણા=our:આપણું ગ્રહનાં=planet+of સંસાધનો=resource+PLURAL | C2 અખૂટ=limitless | V2 હોય=be+SUBJUNCTIVE .
      also:
        - (S O M) V L2 S2 C2 V2
        - (S O) V , L2 S2 C2 V2 ~M
        - (S O L2-S2-C2-V2-M) V
        - (S O S2-C2-V2-M) V ~L2
      not: હોય > હોવું / હોઈ / હોતાં @verb-form-after(જાણે,SUBJUNCTIVE)
    drawing-a-parallel.1:
      say: L2 [ જેમ=just-as@just-as-with(જેમ) ] | E2 દોડવીરને=runner+DATIVE | S2 દમની=stamina+of જરૂર=need | V2 [ હોય=HABITUAL ] છે=be>need , | L તેમ=thus+LINKER | E લેખકને=writer+DATIVE | S ધીરજની=patience+of જરૂર=need | V [ હોય=HABITUAL ] છે=be>need .
      also: E2 L2 S2 V2 , L E S V
      not: તેમ > ત્યાં / કેમ / ત્યારે @fixed-pair(જેમ,તેમ)
    drawing-a-parallel.2:
      say: L2 [ જેમ=just-as@just-as-with(જેમ) ] | S2 ગીત=song | O2 યાદો=memory-recollection+PLURAL | V2 જગાડી=evoke શકે=can છે=PRESENT , | L તેમ=thus+LINKER | S પરિચિત=familiar ગંધ=smell-noun પણ=also | V [ જગાડી=evoke શકે=can છે=PRESENT ] .
      also: S2 L2 O2 V2 , L S V
    drawing-a-parallel.3:
      say: L2 [ જેમ=just-as@just-as-with(જેમ) ] | S2 પરોપજીવીઓ=parasite+PLURAL | O2 ઝાડને=tree+OBJECT | V2 નબળું=weaken પાડે=weaken+PART છે=PRESENT , | L તેમ=thus+LINKER | S કપટ=deceit | O મિત્રતાને=friendship+OBJECT | V નબળી=weaken પાડે=weaken+PART છે=PRESENT .
      also: S2 L2 O2 V2 , L S O V
      not: જેમ > કેમ / જ્યાં / જો @fixed-pair(જેમ,તેમ)
    drawing-a-parallel.4:
      say: L2 [ જેમ=just-as@just-as-with(જેમ) ] | S2 હું=i | P2 મારાં=my પુરોગામી=predecessor પાસેથી=from:પાસેથી | V2 શીખી=learn+PAST , | L તેમ=thus+LINKER | S તમે=you | P મારી=i પાસેથી=from:પાસેથી | V શીખશો=learn+FUTURE .
      also: (L2 S2 P2) V2 , L (S P) V
      not: તેમ > ત્યાં / કેમ / તેટલો @fixed-pair(જેમ,તેમ)
    drawing-a-parallel.5:
      say: L2 જેમ=just-as@just-as-with(જેમ) | S2 છોડ=plant | O2 પ્રકાશ=light પર=on | V2 આધાર=rely રાખે=keep>rely છે=PRESENT , | L તેમ=thus+LINKER | S બાળકો=child+PLURAL | M ધરપત=reassurance માટે=for | O માબાપ=parent પર=on | V આધાર=rely રાખે=keep>rely છે=PRESENT .
      also:
        - (L2 S2) O2 V2 , L (S M O) V
        - S (M O) V , L2 S2 O2 V2 L
        - S (M O) V , L2 S2 O2 V2 ~L
        - S2 O2 V2 , L (S M O) V ~L2
    story.1:
      say: S ટૉમની=tom+of નવી=new તાલીમાર્થી=apprentice | O પોતાના=own>her બળેલા=burn-intransitive+PARTICIPLE>burn સૉસને=sauce+OBJECT | V એમ=thus:એમ તાકી=stare રહી=DURATIVE | L2 જાણે=as-if | S2 દુનિયાનો=world+of અંત=ending | V2 આવી=come>end-verb ગયો=go>PERFECTIVE હોય=SUBJUNCTIVE .
    story.2:
      say: L2 જેમ=just-as | S2 બાળક=child | M2 પડીને=fall+CONVERB | O2 ચાલતાં=walk | V2 શીખે=learn છે=PRESENT , | L તેમ=thus+LINKER | S રસોઇયો=cook-noun | M ભૂલોમાંથી=mistake+PLURAL+through | V શીખે=learn છે=PRESENT .
    story.3:
      say: S તેણે=he+ERGATIVE | O સાવ=completely કાળો=black તવો=frying-pan | V કાઢ્યો=take-out+PAST | L2 અને=and | O2 તેને=it+OBJECT | V2 એમ=thus:એમ પકડ્યો=hold+PAST | L3 જાણે=as-if | C3 કીમતી=precious રત્ન=gem | V3 હોય=be+SUBJUNCTIVE .
      clauses: 2=main 3=under-2
    story.4:
      say: T રસોઇયા=cook-noun તરીકેના=as પહેલા=first દિવસે=day+on | S મેં=i+ERGATIVE | O આ=this | V બાળ્યો=burn હતો=PAST , | L2 અને=and | E2 બંબાવાળાઓએ=firefighter+PLURAL+ERGATIVE | T2 બે_વાર=twice | V2 આવવું=come | V2b પડ્યું=must:પડવું હતું=PAST .
      clauses: 2=main
    story.5:
      say: S તેણે=she+ERGATIVE | V3 હસીને=laugh+CONVERB | M ફરી=again | V શરૂ=begin કર્યું=do+PAST>begin , | L2 અને=and | T2 હવે=now | P2 ચૂલા=stove ઉપર=over | S2 બે=two કાળા=black તવા=frying-pan+PLURAL | V2 લટકે=hang છે=PRESENT .
      clauses: 2=main
  questions:
    - તાલીમાર્થી કેમ દુઃખી હતી? | તેનાથી સૉસ બળી ગયો હતો. | તેનાથી થાળી તૂટી ગઈ હતી. | ટૉમ તેના પર ખિજાયો હતો.
    - જૂનો તવો કોણે બગાડ્યો હતો? | ટૉમે. | ઓમરે. | નીનાએ.

degrees:
  title: વધારે અને ઓછું
  patterns:
    even-less-likely:
      name: વધુ અસંભવ વાતને નકારવી
      shape:
        - V+વાની વાત તો દૂર , S O પણ V નથી
        - O તો શું , O પણ V નથી
      notes: let-alone-with(તો_દૂર) let-alone-with(તો_શું)
    correcting-an-impression:
      name: ખોટી છાપ સુધારવી
      shape:
        - V+વાને બદલે S ઊલટું V
        - S C કરતાં C વધારે છે
      notes: far-from-with(ઊલટું) not-so-much-with(કરતાં_…_વધારે)
  sentences:
    even-less-likely.1:
      say: O2 ભાતભાતનું=elaborate:ભાતભાતનું ભોજન=meal>dinner | V2 બનાવવાની=make>prepare | L2 વાત=matter:વાત તો_દૂર=let-alone@let-alone-with(તો_દૂર) , | S ઓમર=omar | O ઈંડું=egg [ પણ=also ] | M માંડ=barely | V બાફી=boil | Vb શકે=can [ છે=PRESENT ] .
      also:
        - O2 V2 L2 , (S O M) V Vb
        - S O2 V2 L2 , O M V Vb
        - S (O M) V Vb , O2 V2 L2
      not: બનાવવાની > બનાવવાનો @word-agrees-with(બનાવવાની,વાત) / બનાવે / બનાવીને @form-needed(VERBAL_NOUN)
    even-less-likely.2:
      say: X આખી=whole પટકથા=screenplay તો_શું=let-alone:તો_શું@let-alone-with(તો_શું) , | E મારી=i પાસે=near | O2 સારાંશ=synopsis | V2 વાંચવાનો=read+of પણ=also | S સમય=time | V નથી=be+not>have+not .
      clauses: 2=in-S
      also:
        - E X , O2 V2 S V
        - X , O2 V2 (E S) V
        - આખી પટકથા તો શું, મારી પાસે સારાંશ પણ વાંચવાનો સમય નથી.
        - આખી પટકથા તો શું, મારી પાસે સારાંશ વાંચવાનો સમય પણ નથી.
        - E O2 V2 S V , X
        - મારી પાસે આખી પટકથા તો શું, સારાંશ પણ વાંચવાનો સમય નથી.
        - મારી પાસે આખી પટકથા તો શું, સારાંશ વાંચવાનો સમય પણ નથી.
      not: તો_શું > તો_કોણ / તોપણ / એકલી @let-alone-with(તો_શું)
    even-less-likely.3:
      say: X કિનારા=waterfront પરનું=on ઘર=house તો_દૂર=let-alone@let-alone-with(તો_દૂર) , | E આપણને=we:આપણે+DATIVE | S ઉપનગરનો=suburban ફ્લૅટ=apartment પણ=also | V પોસાતો=afford | Vb નથી=not .
      also:
        - X , (E S) (V Vb)
        - E X , S (V Vb)
        - E S (V Vb) , X
    even-less-likely.4:
      say: X બિનવ્યાવસાયિક=amateur તો_શું=let-alone:તો_શું@let-alone-with(તો_શું) , | S [ કોઈ=INDEFINITE ] વ્યાવસાયિક=professional-noun પણ=also>even | M આવી=such ચોકસાઈથી=precision+with | O કામ=work | Xb ન=not:ન | V કરી=do>work | Vb શકે=can .
      also:
        - X , (S M) O (Xb V) Vb
        - M X , S O (Xb V) Vb
      not: તો_શું > તો_કોણ / તો_ક્યારે / એકલો @let-alone-with(તો_શું)
    even-less-likely.5:
      say: M2 [ પોતાના=own>his ] અક્ષમ્ય=inexcusable વર્તન=behavior માટે=for | V2 માફી=apologize માગવાની=ask-for>apologize | L2 વાત=matter:વાત તો_દૂર=let-alone@let-alone-with(તો_દૂર) , | S તેણે=he+ERGATIVE | T ક્યારેય=ever>never | O પસ્તાવો=remorse પણ=also | V બતાવ્યો=show | Vb નથી=not .
      also:
        - M2 V2 L2 , (S T O) (V Vb)
        - S M2 V2 L2 , T O (V Vb)
        - S T O (V Vb) , M2 V2 L2
    correcting-an-impression.1:
      say: V2 વેરભાવ=hostile:વેરભાવ_રાખવો રાખવાને=keep>be | L2 બદલે=instead-of>far-from | S ગ્રામજનોએ=villager+PLURAL+ERGATIVE | X [ ઊલટું=far-from@far-from-with(ઊલટું) ] | O અમને=we+OBJECT | M [ પોતાની=own>their ] સાથે=with>share જમવા=dine>meal | V બોલાવ્યા=invite+PAST .
      also:
        - V2 L2 (S X O) M V
        - S V2 L2 (X O) M V
      not: રાખવાને > રાખવું / રાખીને / રાખે @form-of-word(રાખવું,રાખવાને)
    correcting-an-impression.2:
      say: S આ=this વીંટીનું=ring+of મૂલ્ય=value | M આર્થિક=financial કરતાં=than@not-so-much-with(કરતાં_…_વધારે) | C ભાવનાત્મક=sentimental | Mb વધારે=more>much | V છે=be .
      also:
        - S M Mb C V
        - આ વીંટીનું આર્થિક કરતાં ભાવનાત્મક મૂલ્ય વધારે છે.
        - આ વીંટીનું ભાવનાત્મક મૂલ્ય આર્થિક કરતાં વધારે છે.
      not: કરતાં > કરતું @word-never-changes(કરતાં) / સૌથી / તરીકે @than-with(કરતાં)
    correcting-an-impression.3:
      say: O2 સમય=time | V2 બચાવવાને=save-economize | L2 બદલે=instead-of>far-from | S આ=this અમલદારશાહી=bureaucratic પ્રક્રિયાઓ=procedure+PLURAL | X [ ઊલટું=far-from@far-from-with(ઊલટું) ] | O અમારું=our કામ=work-noun | M ખૂબ=enormously | V ગૂંચવે=complicate છે=PRESENT .
      also:
        - O2 V2 L2 (S X O) M V
        - S O2 V2 L2 (X O) M V
        - (S O2-V2-L2) X M O V
      not: બચાવવાને > બચાવવું / બચાવીને / બચાવે @form-of-word(બચાવવું,બચાવવાને)
    correcting-an-impression.4:
      say: S તેની=her સફળતા=success | M નસીબ=luck કરતાં=than@not-so-much-with(કરતાં_…_વધારે) | Mb નિષ્ઠાભર્યા=conscientious કામને=work-noun+to | Mc વધારે=more>much | V આભારી=owing-to:આભારી>come છે=PRESENT .
      also: (S M) (Mb Mc) V
    correcting-an-impression.5:
      say: C2 છીછરું=superficial | V2 હોવાની=be | L2 વાત=matter:વાત તો_દૂર=let-alone>far-from@far-from-with(તો_દૂર) , | S તમારું=your પુસ્તક=book | M અન્યાય=injustice વિશે=about | O ગહન=profound પ્રશ્નો=question+PLURAL | V ઉઠાવે=raise-question છે=PRESENT .
      also:
        - S C2 V2 L2 , M O V
        - C2 V2 L2 , M S O V
        - છીછરું હોવાની વાત તો દૂર, તમારું પુસ્તક ગહન પ્રશ્નો અન્યાય વિશે ઉઠાવે છે.
    story.1:
      say: T પોતાના=own>her પહેલા=first જાહેર=public વ્યાખ્યાન=lecture પહેલાં=before | S નીના=nina | X ઊંઘવાનું=sleep તો_દૂર=let-alone , | V આરામ=relax પણ=also ન=not:ન કરી=do>relax શકી=can+PAST .
    story.2:
      say: E મને=i+DATIVE | M બોલવા=speak કરતાં=than | Mb પેલા=that ધૂની=eccentric પ્રોફેસરના=professor+of પ્રશ્નોનો=question+PLURAL+of | S વધારે=more ડર=fear>afraid | V છે=be .
    story.3:
      say: X@comment-first તેના=her કમનસીબે=unfortunately>dismay , | S પ્રોફેસરે=professor+ERGATIVE | T આખા=whole>throughout વ્યાખ્યાન=lecture દરમિયાન=during | V ભવાં=frown ચડાવેલાં=frown+PART રાખ્યાં=keep+PAST>DURATIVE | L2 અને=and | T2 પછી=then | O2 હાથ=hand | V2 ઊંચો=high>raise કર્યો=do+PAST>raise .
      clauses: 2=main
    story.4:
      say: O2 તેના=her સંશોધનની=research+of | V2 ટીકા=criticize કરવાને=do>criticize | L2 બદલે=instead-of>far-from | S તેમણે=he+HONORIFIC+ERGATIVE | X ઊલટું=far-from | O તેને=it+OBJECT | C સૂઝભર્યું=insightful | V કહ્યું=call-name+PAST | L3 અને=and | O3 સાથે=together>collaborate કામ=work>collaborate કરવાની=do+of>collaborate | V3 ઑફર=offer કરી=do+PAST>offer .
      clauses: 3=main
    story.5:
      say: S તેમણે=he+HONORIFIC+ERGATIVE | M ફક્ત=only એટલા_માટે=so:એટલા_માટે>because | V ભવાં=frown ચડાવ્યાં=frown+PART હતાં=PAST | L2 કે=that-clause>because | S2 તેઓ=he+HONORIFIC | O2 ચશ્માં=glasses | P2 ટ્રેનમાં=train+in | V2 ભૂલી=forget>leave-behind આવ્યા=come>PERFECTIVE હતા=PAST_PERFECT .
  questions:
    - પ્રોફેસરે શું કરવાની ઑફર કરી? | નીના સાથે કામ કરવાની. | તેનું વ્યાખ્યાન છાપવાની. | તેની ભૂલો સુધારવાની.
    - પ્રોફેસરે ભવાં કેમ ચડાવ્યાં હતાં? | તેમની પાસે ચશ્માં નહોતાં. | તેમને બરાબર સંભળાતું નહોતું. | તેમનું માથું દુખતું હતું.
