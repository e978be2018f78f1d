understatement:
  title: અલ્પોક્તિ
  patterns:
    double-negative:
      name: ઊલટી વાત નકારીને હા કહેવી
      shape:
        - S અશક્ય નથી
        - S M વગરનું નથી
      notes: double-negative negative-verb(નથી)
      forms:
        - શક્ય → અશક્ય નથી
        - સામાન્ય → અસામાન્ય નથી
    dry-irony:
      name: ઠંડા કટાક્ષથી બોલવું
      shape:
        - S કંઈ C ન કહેવાય
        - S બીજું ગમે તે હોય , C તો નહોતું જ
      notes: understatement-with(કંઈ_…_ન_કહેવાય) understatement-with(ભાગ્યે_જ)
  sentences:
    double-negative.1:
      say: T2 વર્ષના=year+of આ=this સમયે=time+at | P2 ભાવમાં=price+in | V2 વધઘટ=fluctuate થવી=happen>fluctuate | C [ એ=that:એ ] અસામાન્ય=unusual@double-negative | V નથી=be+not .
      clauses: 2=S
      also:
        - P2 T2 V2 C V
        - P2 V2 T2 C V
        - ભાવમાં વધઘટ થવી એ વર્ષના આ સમયે અસામાન્ય નથી.
      not: નથી > ન છે / ના છે @negative-verb(નથી) / નથી છે @word-not-needed(છે)
    double-negative.2:
      say: S તમારી=your દરખાસ્ત=proposal | C [ સાવ=completely ] દમ=merit:દમ વગરની=without@double-negative | V નથી=be+not , | L2 પણ=but | E2 [ તેને=it+DATIVE ] | S2 વધારે=more વાસ્તવિક=realistic બજેટની=budget+of જરૂર=need | V2 છે=be>need .
      clauses: 2=main
      not: વગરની > વગરનો / વગરનું / વગરના @adjective-agrees
    double-negative.3:
      say: S બંને=both>two પરિવારો=family+PLURAL વચ્ચે=between સમાધાન=reconciliation | T હજી=still>now [ પણ=also>even ] | C અશક્ય=impossible@double-negative | V નથી=be+not .
      also:
        - T S C V
        - બંને પરિવારો વચ્ચે હજી પણ સમાધાન અશક્ય નથી.
    double-negative.4:
      say: S [ હું=i ] | O એમ=thus:એમ>that-clause | X ન=not:ન@double-negative | V કહી=say | Vb શકું=can | L2 કે=that-clause | E2 મને=i+DATIVE | S2 વિદ્યાર્થીકાળનાં=student+of વર્ષો=year+PLURAL | V2 સાંભરતાં=remember:સાંભરવું>feel+nostalgia | V2b નથી=not .
      clauses: 2=Ob
      also:
        - (S O) (X V) Vb L2 (E2 S2) (V2 V2b)
        - (E2 S2) (V2 V2b) , (O S) (X V) Vb ~L2
        - S (X V) Vb L2 (E2 S2) (V2 V2b) ~O
    double-negative.5:
      say: S અમે=we | M આવી=such કઠિન=arduous મુસાફરીનાં=journey+of જોખમોથી=risk+PLURAL+from | C અજાણ=unaware@double-negative | V નથી=be+not .
      also: M S C V
      not: જોખમોથી > જોખમોને / જોખમોનું / જોખમો @verb-takes-preposition(અજાણ,-થી)
    dry-irony.1:
      say: T2 [ એક=one ] અઠવાડિયામાં=week+in | O2 ત્રણ=three છત્રી=umbrella | V2 ખોવી=lose:ખોવું | X [ એ=that:એ ] કંઈ=hardly-ironic:કંઈ@understatement-with(કંઈ_…_ન_કહેવાય) | C અચૂક=infallible યાદશક્તિની=memory+of સાબિતી=proof | V ન=not:ન કહેવાય=say+PASSIVE>be .
      clauses: 2=S
      also:
        - O2 T2 V2 X C V
        - એક અઠવાડિયામાં ત્રણ છત્રી ખોવી એ અચૂક યાદશક્તિની કંઈ સાબિતી ન કહેવાય.
        - એક અઠવાડિયામાં ત્રણ છત્રી ખોવી એ અચૂક યાદશક્તિની સાબિતી ન કહેવાય.
      not: ન કહેવાય > નથી કહેવાય @negation-with(ન) / ન કહેવું / ન કહીને @understatement-with(કંઈ_…_ન_કહેવાય)
    dry-irony.2:
      say: S એરપોર્ટ=airport અને=and હાઇવે=highway વચ્ચેની=between અમારી=our હોટેલ=hotel | X બીજું_ગમે_તે_હોય=anything-but:બીજું_ગમે_તે_હોય@understatement-with(બીજું_ગમે_તે_હોય) , | C શાંત=tranquil [ તો=EMPHASIS ] | V નહોતી=be+not+PAST [ જ=EMPHASIS ] .
      also:
        - X , S C V
        - હાઇવે અને એરપોર્ટ વચ્ચેની અમારી હોટેલ બીજું ગમે તે હોય, શાંત તો નહોતી જ.
        - અમારી એરપોર્ટ અને હાઇવે વચ્ચેની હોટેલ બીજું ગમે તે હોય, શાંત તો નહોતી જ.
    dry-irony.3:
      say: M તારો=your:તારું સંદેશો=message જોતાં=judging-by:જોતાં , | S ટૂંકાણ=brevity | X [ કંઈ=exactly:કંઈ@understatement-with(કંઈ_…_નથી) ] | C તારી=your:તારું સૌથી=SUPERLATIVE મોટી=great-degree ખૂબી=strong-point | V નથી=be+not .
      also: M , C X S V
    dry-irony.4:
      say: S બે=two ગાજર=carrot અને=and [ એક=one ] ઠંડો=cold બટાકો=potato | X ભાગ્યે_જ=hardly-ironic@understatement-with(ભાગ્યે_જ) | C શાહી=opulent ભોજન=meal>dinner | V કહેવાય=say+PASSIVE>be .
      also:
        - S C X V
        - એક ઠંડો બટાકો અને બે ગાજર ભાગ્યે જ શાહી ભોજન કહેવાય.
        - એક ઠંડો બટાકો અને બે ગાજર શાહી ભોજન ભાગ્યે જ કહેવાય.
      not: કહેવાય > કહેવું / કહે / કહીને @form-needed(PASSIVE)
    dry-irony.5:
      say: M તકનીકી=technical પરિભાષાથી=jargon+with ભરેલી=full | S તેની=her સમજૂતી=explanation | X બીજું_ગમે_તે_હોય=anything-but:બીજું_ગમે_તે_હોય@understatement-with(બીજું_ગમે_તે_હોય) , | R શિખાઉ=beginner માટે=for | C મદદરૂપ=helpful [ તો=EMPHASIS ] | V નહોતી=be+not+PAST [ જ=EMPHASIS ] .
      also:
        - X , M S R C V
        - M S R X , C V
      not: નહોતી > નહોતો / નહોતું @verb-agrees-gender / નથી હતી @negative-verb(નહોતી)
    story.1:
      say: T કલાકોની=hour+PLURAL+of ઝીણવટભરી=painstaking મહેનત=work-noun:મહેનત પછી=after | S ઓમરે=omar+ERGATIVE | R સારાને=sara+to | O જન્મદિવસની=birthday+of સાવ=completely કાળી=black કેક=cake | V પીરસી=serve+PAST .
    story.2:
      say: S આ=this>it | X કંઈ=hardly-ironic:કંઈ | C ઉત્કૃષ્ટ_કૃતિ=masterpiece | V ન=not:ન કહેવાય=say+PASSIVE>be , | L2 પણ=but | S2 વચલો_ભાગ=middle | C2 સાવ=completely>entirely સ્વાદ=flavor વગરનો=without | V2 નથી=be+not .
      clauses: 2=main
    story.3:
      say: S છંછેડાયેલા=indignant ઓમરે=omar+ERGATIVE | O2 એક=one ટુકડો=slice | V2 કાપવાનો=cut+of | V પ્રયત્ન=try કર્યો=do+PAST>try , | L3 અને=and | S3 છરી=knife | V3 તૂટી=break-intransitive ગઈ=go>PERFECTIVE .
      clauses: 2=O 3=main
    story.4:
      say: T પછી=then | S ટૉમ=tom | M એક=INDEFINITE અફલાતૂન=impeccable કેક=cake લઈને=take>with | V આવ્યો=come+PAST>arrive , | O2@relative-word-first જે=RELATIVE | S2 સારાએ=sara+ERGATIVE | T2 અઠવાડિયા=week પહેલાં=before>beforehand | V2 મંગાવી=order હતી=PAST_PERFECT .
      clauses: 2=in-M
    story.5:
      say: X વહાલા=dear , | T દસ=ten વર્ષના=year+of લગ્નજીવન=marriage પછી=after | S આ=this આફત=calamity | C સાવ=wholly અણધારી=unexpected | V નહોતી=be+not+PAST .
  questions:
    - ઓમર ટુકડો કાપવા ગયો ત્યારે શું થયું? | છરી તૂટી ગઈ. | થાળી પડી ગઈ. | તેને આંગળીમાં વાગ્યું.
    - ટૉમ કેક કેમ લાવ્યો? | સારાએ તે મંગાવી હતી. | ઓમરે મદદ માગી હતી. | તે રેસ્ટોરન્ટમાં વધી હતી.

speeches:
  title: ભાષણો
  patterns:
    rhetorical-question:
      name: જવાબ ન માગતો પ્રશ્ન પૂછવો
      shape:
        - કોણ V નથી ?
        - S શા કામનું ?
        - શું S ખરેખર V ?
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: બે વિરોધી વાતને સામસામે મૂકવી
      shape:
        - S T V , પણ T V
        - V+વા નહીં , પણ V+વા S V
      notes: parallel-halves contrast-with(પણ)
  sentences:
    rhetorical-question.1:
      say: S@subject-first આપણામાંથી=we:આપણે+among કોણ=who@rhetorical-question | O2 અઘરું=difficult કામ=task | V2 મુલતવી=postpone રાખવાની=keep+of>postpone | O લાલચને=temptation+to | T ક્યારેય=ever>never | V વશ=succumb | Vb નથી=not | Vc થયું=happen>succumb ?
      clauses: 2=in-O
      also:
        - (S O2-V2-O T) V (Vb Vc)
        - આપણામાંથી અઘરું કામ મુલતવી રાખવાની લાલચને કોણ ક્યારેય વશ નથી થયું?
        - આપણામાંથી અઘરું કામ મુલતવી રાખવાની લાલચને કોણ ક્યારેય વશ થયું નથી?
      not: કોણ > કોણે / કોને / કોનું @subject-case(NOMINATIVE)
    rhetorical-question.2:
      say: L2 [ જો=if ] | S2 આપણે=we:આપણે | V3 વારસામાં=inheritance+in>inherit મળેલું=receive+PARTICIPLE>inherit | O2 બધું=everything | V2 વેડફી=squander નાખીશું=PERFECTIVE+FUTURE | L તો=then:તો+LINKER | S ભાવિ_પેઢી=posterity | M આપણા=we:આપણે વિશે=about | O શું=what@rhetorical-question | V વિચારશે=think+FUTURE ?
      clauses: 3=in-O2
      also:
        - (L2 S2 V3-O2) V2 L (S M) O V
        - S M O V , L2 S2 V3 O2 V2 L
    rhetorical-question.3:
      say: O2 કામ=work-noun | V2 પૂરું=finish કરવાની=do+of>finish | M ખંત=tenacity વગર=without | S મોટી=great-degree પ્રતિભા=talent | C શા=what@rhetorical-question કામની=work-noun+of>use-benefit ?
      clauses: 2=in-M
      also: S O2 V2 M C
      notes: no-verb-be
      not: શા કામની > શા કામનો / શા કામનું @adjective-agrees / કોણ કામની @fixed-expression(શા_કામનું)
    rhetorical-question.4:
      say: O2 આવું=such નિષ્ઠુર=callous વર્તન=behavior | V2 ચલાવી=condone લઈને=take+CONVERB>condone [ પણ=also>nevertheless ] | S [ હું=i ] | O પોતાને=self+OBJECT | C ડૉક્ટર=doctor | M કેવી_રીતે=how@rhetorical-question | V કહી=call-name | Vb શકું=can ?
      also:
        - (O2-V2 S) (O-C M) V Vb
        - (O2-V2 S) O M C V Vb
    rhetorical-question.5:
      say: X [ શું=QUESTION@rhetorical-question ] | S તમે=you-plural | M ખરેખર=really | V માનો=believe છો=PRESENT | L2 કે=that-clause | S2 ચોખ્ખું=clean પાણી=water | M2 બીજી=other વસ્તુઓ=thing+PLURAL જેવી=like-similar | C2 ફક્ત=only [ એક=INDEFINITE ] જણસ=commodity | V2 છે=be ?
      clauses: 2=O
      also:
        - X M S V L2 S2 M2 C2 V2
        - શું તમે ખરેખર માનો છો કે ચોખ્ખું પાણી ફક્ત બીજી વસ્તુઓ જેવી એક જણસ છે?
        - શું તમે ખરેખર માનો છો કે ચોખ્ખું પાણી બીજી વસ્તુઓ જેવી એક જણસ છે?
      not: શું > કોણ / કયું / જે @question-with(શું)
    balanced-opposites.1:
      say: S વિશ્વાસ=trust-noun | T [ ઘણાં=many ] વર્ષોમાં=year+PLURAL+in | V બંધાય=build+PASSIVE@parallel-halves છે=PRESENT , | L2 પણ=but | T2 સેકન્ડોમાં=second-time+PLURAL+in | V2 તૂટે=break-intransitive>lose છે=PRESENT .
      clauses: 2=main
      also:
        - T S V , L2 T2 V2
        - S V T , L2 V2 T2
      not: બંધાય > બાંધે / બાંધવું / બાંધીને @form-needed(PASSIVE)
    balanced-opposites.2:
      say: S ખ્યાતિ=fame | C બોલકી=loud:બોલકું અને=and ક્ષણિક=ephemeral | V [ હોય=HABITUAL ] છે=be , | L2 જ્યારે=whereas@parallel-halves | S2 સાચી=genuine મિત્રતા=friendship | C2 શાંત=quiet અને=and કાયમી=lasting | V2 [ હોય=HABITUAL ] છે=be .
      clauses: 2=main
      also:
        - S2 C2 V2 , L2 S C V
        - S C V , L2 S2 C2 ~V2
        - ખ્યાતિ ક્ષણિક અને બોલકી હોય છે, જ્યારે સાચી મિત્રતા કાયમી અને શાંત હોય છે.
        - ખ્યાતિ ક્ષણિક અને બોલકી હોય છે, જ્યારે સાચી મિત્રતા શાંત અને કાયમી હોય છે.
        - ખ્યાતિ બોલકી અને ક્ષણિક હોય છે, જ્યારે સાચી મિત્રતા કાયમી અને શાંત હોય છે.
    balanced-opposites.3:
      say: S આપણે=we:આપણે | O2 ભૂતકાળનો=past-noun+of | V2 શોક=lament કરવા=do+so-that>lament | X2 નહીં=not@parallel-halves , | L3 [ પણ=but>but-rather ] | O3 ભવિષ્યની=future+of | V3 તૈયારી=prepare:તૈયારી_કરવી કરવા=do+so-that>prepare | V આવ્યાં=come છીએ=PRESENT .
      clauses: 3=beside-2
      also:
        - O2 V2 X2 , L3 (S O3-V3) V
        - S O3 V3 V , O2 V2 X2
      not: શોક કરવા નહીં > શોક કરવું નહીં / શોક કરે નહીં @parallel-halves / શોક કરવા ના @negation-with(નહીં)
    balanced-opposites.4:
      say: M એકાંતમાં=solitude+in@parallel-halves | S હું=i | O પોતાને=self+OBJECT | V સમજતાં=understand | Vb શીખ્યો=learn+PAST , | L2 અને=and | M2 સંગાથમાં=companionship+in | O2 બીજાઓને=other+PLURAL+OBJECT | V2 [ સમજતાં=understand શીખ્યો=learn+PAST ] .
      clauses: 2=main
      also:
        - S M O V Vb , L2 M2 O2 V2
        - (M S) O L2 M2 O2 V Vb
    balanced-opposites.5:
      say: M દરેક=every નવા=new મિત્ર=friend સાથે=with | S આપણાં=our:આપણું દુઃખ=sorrow | V ઘટે=diminish@parallel-halves છે=PRESENT | L2 અને=and | S2 [ આપણો=our:આપણું ] આનંદ=joy | V2 વધે=multiply છે=PRESENT .
      clauses: 2=main
      also:
        - S M V L2 S2 V2
        - M S2 V2 L2 S V
      not: ઘટે > ઘટાડે @transitive-pair(ઘટવું,ઘટાડવું) / ઘટવું / ઘટીને @parallel-halves
    story.1:
      say: S નગરપાલિકા=town:નગરપાલિકા | O જૂનો=old જર્જરિત=derelict પુલ=bridge | V તોડી_પાડવાનું=demolish | Vb વિચારતી=plan-verb:વિચારવું હતી=PAST , | L2 એટલે=so | S2 સિલ્વા_સાહેબ=mr-silva | M2 બોલવા=speak+so-that | V2 ઊભા=stand-up થયા=happen+PAST>stand-up .
      clauses: 2=main
    story.2:
      say: S@subject-first તમારામાંથી=you-plural+among કોણ=who>which | T નાનપણમાં=child:નાનપણ+in | P એ=that:એ પુલ=bridge પરથી=from:પરથી | V માછલી=fish>fish-verb પકડતાં=catch>fish-verb | Vb નથી=not શીખ્યું=learn ?
    story.3:
      say: T આપણી=our:આપણું યુવાનીમાં=youth+in | S તેણે=it+ERGATIVE | R આપણને=we:આપણે+to | V ટેકો=support આપ્યો=give+PAST>support , | L2 અને=and | T2 તેના=its ઘડપણમાં=old-age+in | E2 આપણે=we:આપણે | R2 તેને=it+to | V2 ટેકો=support આપવો=give>support જ=EMPHASIS | V2b જોઈએ=should>must .
      clauses: 2=main
    story.4:
      say: T જોરદાર=resounding તાળીઓ=applause પછી=after | S કોઈકે=someone+ERGATIVE | V પૂછ્યું=ask+PAST | L2 કે=that-clause | M2 સમારકામના=repair-noun+of આયોજનમાં=plan:આયોજન+in>plan-verb | S2 કેટલો_સમય=how-long | V2 લાગશે=take-time:લાગવું+FUTURE .
      clauses: 2=O
    story.5:
      say: S સિલ્વા_સાહેબે=mr-silva+ERGATIVE | P બૅગમાંથી=bag+from | T2 વીસ=twenty વર્ષ=year અગાઉ=earlier | V2 પૂરા=finish કરેલા=do+PARTICIPLE>finish | O ઝીણવટભર્યા=meticulous નકશા=technical-drawing+PLURAL | V કાઢ્યા=take-out+PAST>take .
      clauses: 2=in-O
  questions:
    - સિલ્વા સાહેબે શ્રોતાઓને શાની યાદ અપાવી? | માછલી પકડતાં શીખ્યાની. | ચાલીને શાળાએ જવાની. | મોટા પૂરની.
    - તેમની બૅગમાં શું હતું? | સમારકામના નકશા. | તેમની પત્નીના ફોટા. | પુલનો એક પથ્થર.

contracts:
  title: કરારો
  patterns:
    rights-and-duties:
      name: હક અને ફરજ જણાવવાં
      shape:
        - S V+વા હકદાર છે
        - E+એ O V+વાનું રહેશે
      notes: formal-right-with(હકદાર) formal-duty-with(-વાનું_રહેશે) formal-duty-with(બંધાયેલું)
      forms: કરવું → કરવાનું રહેશે
    remote-condition:
      name: અસંભવિત સંજોગ માટે જોગવાઈ
      shape:
        - જો S V+એ તો S V+શે
        - V+વાના સંજોગોમાં S V+શે
      notes: remote-condition-with(જો) remote-condition-with(સંજોગોમાં) subjunctive-for-unreal
  sentences:
    rights-and-duties.1:
      say: S ભાડૂત=tenant | O2 બગીચો=garden | V2 વાપરવા=use | C હકદાર=entitled@formal-right-with(હકદાર) | V [ છે=be ] | L3 અને=and | O4 તેને=it+OBJECT | V4 જાળવવા=maintain | C3 બંધાયેલો=obliged@formal-duty-with(બંધાયેલો) | V3 છે=be .
      clauses: 3=main 4=under-3
      also: O2 V2 S C V L3 O4 V4 C3 V3
      not: વાપરવા > વાપરવું / વાપરે / વાપર્યો @form-of-word(વાપરવું,વાપરવા)
    rights-and-duties.2:
      say: E બધા=all કર્મચારીઓએ=employee+PLURAL+ERGATIVE | O પ્રયોગશાળાના=laboratory+of સલામતીના=safety+of કડક=stringent નિયમોનું=rule+PLURAL+of | V પાલન=adhere કરવાનું=do>adhere | Vb રહેશે=remain+FUTURE>require@formal-duty-with(-વાનું_રહેશે) .
      also:
        - O E V Vb
        - બધા કર્મચારીઓએ પ્રયોગશાળાના કડક સલામતીના નિયમોનું પાલન કરવાનું રહેશે.
        - પ્રયોગશાળાના સલામતીના કડક નિયમોનું પાલન બધા કર્મચારીઓએ કરવાનું રહેશે.
        - પ્રયોગશાળાના કડક સલામતીના નિયમોનું બધા કર્મચારીઓએ પાલન કરવાનું રહેશે.
      not: કરવાનું > કરવાના @verb-agrees-with-object / કરે / કર્યું @formal-duty-with(-વાનું_રહેશે)
    rights-and-duties.3:
      say: P કરારમાં=contract+in | V ઠરાવેલું=stipulate છે=PRESENT | L2 કે=that-clause | E2 અમારે=we | O2 દરેક=every બિલ=invoice | T2 ત્રીસ=thirty દિવસની=day અંદર=within | V2 ચૂકવવાનું=pay | V2b રહેશે=remain+FUTURE>must@formal-duty-with(-વાનું_રહેશે) .
      clauses: 2=S
      also: P V L2 (E2 O2 T2) V2 V2b
    rights-and-duties.4:
      say: M એકમાત્ર=sole લાભાર્થી=beneficiary તરીકે=as | E તમને=you+DATIVE | O2 વારસો=inheritance | V2 સ્વીકારવાનો=accept+of કે=or:કે નકારવાનો=reject+of>refuse | S અધિકાર=right-entitlement@formal-right-with(અધિકાર) | V છે=be>have .
      clauses: 2=in-S
      also:
        - E M O2 V2 S V
        - M O2 V2 (E S) V
        - એકમાત્ર લાભાર્થી તરીકે તમને વારસો નકારવાનો કે સ્વીકારવાનો અધિકાર છે.
      not: તમને > તમે / તમારાથી / તમારું @experiencer-case(DATIVE)
    rights-and-duties.5:
      say: E દરેક=every સહભાગીને=participant+DATIVE | S ઓળખની_ગુપ્તતાનો=anonymity+of અધિકાર=right-entitlement@formal-right-with(અધિકાર) | V છે=be>have , | S2@relative-word-first જેનું=RELATIVE+of રક્ષણ=protect કરવું=do>protect [ એ=that:એ ] | C2 સંશોધકોની=researcher+PLURAL+of ફરજ=duty@formal-duty-with(ફરજ) | V2 છે=be>have .
      clauses: 2=in-S
      also: દરેક સહભાગીને ઓળખની ગુપ્તતાનો અધિકાર છે, જેનું રક્ષણ કરવું એ ફરજ સંશોધકોની છે.
    remote-condition.1:
      say: L2 [ જો=if@remote-condition-with(જો) ] | S2 કોઈ_પણ=any પક્ષકાર=party-contract | O2 કરાર_મુજબની=contractual જવાબદારીઓ=obligation+PLURAL | V2 નિભાવવામાં=fulfill+in | V2b ચૂકે=fail-to+SUBJUNCTIVE | L તો=then:તો+LINKER | S કરાર=agreement | T તરત=immediately | V સમાપ્ત=end-verb:સમાપ્ત_થવું થશે=happen+FUTURE>end-verb .
      also: (L2 S2) O2 V2 V2b L (S T) V
      not: ચૂકે > ચૂકત / ચૂકવું / ચૂકીને @form-needed(SUBJUNCTIVE)
    remote-condition.2:
      say: L2 [ જો=if@remote-condition-with(જો) ] | S2 [ તમે=you ] | O2 લોન=loan | T2 સમયસર=on-time | V2 ભરપાઈ=repay કરવામાં=do+in>repay | V2b ચૂકો=fail-to+SUBJUNCTIVE | L તો=then:તો+LINKER | S વધારાનું=additional વ્યાજ=interest-money | V ચડશે=accrue+FUTURE .
      also: (L2 S2) (O2 T2) V2 V2b L S V
      not: ચૂકો તો > ચૂકો @word-needed(તો) / ચૂકત તો @form-needed(SUBJUNCTIVE) / ચૂકે તો @verb-agrees
    remote-condition.3:
      say: M વિવાદ=dispute થવાના=happen+of અસંભવિત=unlikely સંજોગોમાં=case+PLURAL+in@remote-condition-with(સંજોગોમાં) | S [ એક=INDEFINITE ] સ્વતંત્ર=independent નિષ્ણાત=expert | V મધ્યસ્થી=mediate કરશે=do+FUTURE>mediate .
      also: S M V
      not: થવાના > થવું / થઈને @form-of-word(થવું,થવાના) / થવાની @possessive-agrees
    remote-condition.4:
      say: L2 [ જો=if@remote-condition-with(જો) ] | M2 ચિત્રની=painting+of અસલિયત=authenticity વિશે=about | S2 [ કોઈ=any:કોઈ ] શંકા=doubt-noun | V2 ઊભી=arise થાય=happen+SUBJUNCTIVE>arise | L તો=then:તો+LINKER | S [ અમે=we ] | O પૂરી=whole:પૂરું કિંમત=price:કિંમત | V પરત=refund-verb કરીશું=do+FUTURE>refund-verb .
      also:
        - (L2 M2) S2 V2 L (S O) V
        - M2 S2 L2 V2 L (S O) V
    remote-condition.5:
      say: L2 [ જો=if@remote-condition-with(જો) ] | S2 ખરીદદારો=buyer+PLURAL | P2 સોદામાંથી=sale:સોદો+from | V2 ખસી=withdraw જાય=go+SUBJUNCTIVE>withdraw | L તો=then:તો+LINKER | S [ તેઓ=they ] | O [ પોતાની=own>their ] ડિપોઝિટ=deposit | M કાયમ_માટે=irrevocably | V ગુમાવશે=forfeit+FUTURE .
      also: (L2 S2) P2 V2 L S (O M) V
    story.1:
      say: O2 પોતાની=own>his બિલાડી=cat | P2 મિયા=mia પાસે=near | V2 મૂકતાં=leave-behind | L2 પહેલાં=before | S સિલ્વા_સાહેબે=mr-silva+ERGATIVE | R તેને=she+to | O વિગતવાર=detailed કરાર=contract | V સોંપ્યો=hand-verb+PAST .
    story.2:
      say: S બિલાડી=cat | C સોફાની=sofa+of હકદાર=entitled | V છે=be , | L2 અને=and | S2 તમે=you | T3 પાંચ=five વાગ્યે=oclock | O3 નાસ્તો=breakfast | V3 પીરસવા=serve | C2 બંધાયેલાં=obliged | V2 છો=be .
      clauses: 2=main 3=under-2
    story.3:
      say: L2 જો=if | S2 તમે=you | V2 જાગવામાં=wake-up+in | V2b ચૂકો=fail-to | L તો=then:તો+LINKER | S બિલાડી=cat | M વિના=without:વિના વિલંબે=delay | O પોતાની=own>its ફરિયાદ=grievance | V વ્યક્ત=express કરશે=do+FUTURE>express .
    story.4:
      say: S મિયાએ=mia+ERGATIVE | M ખંતથી=diligently | V કરાર=contract પાળ્યો=obey+PAST , | L2 અને=and | T2 આખું=whole અઠવાડિયું=week | S2 તે=she | T2b ક્યારેય=ever>never | C2 મોડી=late | V2 ન=not:ન પડી=fall+PAST>be .
      clauses: 2=main
    story.5:
      say: S2 સિલ્વા_સાહેબ=mr-silva | V2 પાછા=back>return ફર્યા=return+PAST | L ત્યારે=then:ત્યારે+LINKER>when-link | S મિયાના=mia+of>her ચકિત=astonished ગ્રાહકોએ=client+PLURAL+ERGATIVE | R તેમને=he+HONORIFIC+to | O3 કરાર=contract | V3 લંબાવવા=prolong | V આજીજી=beg કરી=do+PAST>beg .
      clauses: 3=O
  questions:
    - કરાર મુજબ મિયાએ શું કરવાનું હતું? | પાંચ વાગ્યે નાસ્તો પીરસવાનો હતો. | બગીચામાં પાણી પાવાનું હતું. | રોજ સાંજે ફોન કરવાનો હતો.
    - ગ્રાહકો કરાર ચાલુ રહે એમ કેમ ઇચ્છતા હતા? | મિયા આખરે સમયસર આવતી હતી. | મિયાએ ભાવ ઘટાડ્યા હતા. | તેમને બિલાડી સાથે રમવું ગમતું હતું.

research:
  title: સંશોધન
  patterns:
    to-what-extent:
      name: વાત કેટલી હદે સાચી છે તે કહેવું
      shape:
        - S V કે S કેટલી હદે V
        - જેટલી હદે V , તેટલી હદે C છે
      notes: extent-with(કેટલી_હદે) fixed-pair(જેટલી,તેટલી)
    denying-an-inference:
      name: ઉતાવળા તારણને નકારવું
      shape:
        - S V એનો અર્થ એ નથી કે S V
        - M પરથી સાબિત થતું નથી કે S V
      notes: deny-inference-with(અર્થ_એ_નથી_કે) content-after-verb
  sentences:
    to-what-extent.1:
      say: S [ આ=this ] અભ્યાસ=study-noun | V તપાસે=examine છે=PRESENT | L2 કે=that-clause | S2 ઊંઘનો=sleep-noun+of અભાવ=lack-noun | O2 બૌદ્ધિક=cognitive ક્ષમતાને=ability+OBJECT | M2 કેટલી=how-much હદે=extent+to@extent-with(કેટલી_હદે) | V2 અસર=affect કરે=do>affect છે=PRESENT .
      clauses: 2=O
      also: S V L2 (S2 O2 M2) V2
      not: કેટલી > કેટલો / કેટલું @noun-gender(હદ,FEMININE) / જેટલી @word-for-this-sense(કેટલી,જેટલી)
    to-what-extent.2:
      say: S અમે=we | T હજી=yet | V જાણતાં=know | Vb નથી=not | L2 કે=that-clause | S2 ઘોંઘાટ=noise:ઘોંઘાટ | O2 વ્હેલ=whale વચ્ચેના=between સંદેશાવ્યવહારને=communication+OBJECT | M2 કેટલી=how-much હદે=extent+to@extent-with(કેટલી_હદે) | V2 અવરોધે=hinder છે=PRESENT .
      clauses: 2=O
      also: (S T) (V Vb) L2 (S2 O2 M2) V2
    to-what-extent.3:
      say: S પરિકલ્પના=hypothesis | M2 જેટલી=as:જેટલું હદે=extent+to@extent-with(જેટલી_હદે) | V2 ચકાસી=test-verb શકાય=can+PASSIVE , | M તેટલી=so-degree:તેટલું [ હદે=extent+to ] જ=EMPHASIS>only | C ઉપયોગી=useful | V છે=be .
      also:
        - M2 V2 , (S M) C V
        - S M C V , M2 V2
        - M2 S V2 , M C V
        - પરિકલ્પના જેટલી હદે ચકાસી શકાય, તેટલી જ હદે ઉપયોગી છે.
        - જેટલી હદે પરિકલ્પના ચકાસી શકાય, તેટલી જ હદે ઉપયોગી છે.
        - પરિકલ્પના તેટલી જ હદે ઉપયોગી છે, જેટલી હદે ચકાસી શકાય.
      not: તેટલી > કેટલી / ત્યારે @fixed-pair(જેટલી,તેટલી) / તેટલો @noun-gender(હદ,FEMININE)
    to-what-extent.4:
      say: S2 મારા=my [ પોતાના=own ] પૂર્વગ્રહો=preconception+PLURAL | O2 પરિણામોને=result+PLURAL+OBJECT | M2 કેટલી=how-much હદે=degree+to@extent-with(કેટલી_હદે) | V2 વિકૃત=skew કરી=do>skew શકે=can , | O તે=that:તે>degree | S મેં=i+ERGATIVE | V ઓછું=less>underestimate આંક્યું=estimate:આંકવું>underestimate [ હતું=PAST_PERFECT ] .
      clauses: 2=Ob
      also: (S2 O2 M2) V2 , (O S) V
    to-what-extent.5:
      say: S તમારી=your આગાહીઓની=forecast+PLURAL+of ચોકસાઈ=accuracy | O હવામાનના=meteorological સ્થાનિક=local ડેટા=data પર=on | M કેટલી=how-much હદે=extent+to@extent-with(કેટલી_હદે) | V આધાર=depend રાખે=keep>depend છે=PRESENT ?
      also:
        - (S O M) V
        - તમારી આગાહીઓની ચોકસાઈ સ્થાનિક હવામાનના ડેટા પર કેટલી હદે આધાર રાખે છે?
        - તમારી આગાહીઓની ચોકસાઈ કેટલી હદે સ્થાનિક હવામાનના ડેટા પર આધાર રાખે છે?
      not: હદે > હદ / હદને / હદનું @extent-with(કેટલી_હદે)
    denying-an-inference.1:
      say: S બે=two વસ્તુ=thing વચ્ચેના=between સહસંબંધનો=correlation+of અર્થ=meaning>mean@deny-inference-with(અર્થ_એ_નથી_કે) | V એ=that:એ નથી=be+not>mean+not | L2 કે=that-clause | S2 એક=one | C2 બીજીનું=other+of કારણ=reason>cause | V2 છે=be>cause .
      clauses: 2=C
      also: બે વસ્તુ વચ્ચેના સહસંબંધનો એ અર્થ નથી કે એક બીજીનું કારણ છે.
      not: સહસંબંધનો > સહસંબંધની / સહસંબંધનું @noun-gender(અર્થ,MASCULINE) / સહસંબંધ @possession-with(-નો)
    denying-an-inference.2:
      say: S2 [ કોઈ=INDEFINITE ] નામાંકિત=eminent પ્રોફેસર=professor | O2 સિદ્ધાંતને=theory+to | V2 ટેકો=support આપે=give>support | S એનો=that:એ+of અર્થ=meaning>mean@deny-inference-with(અર્થ_એ_નથી_કે) | V એ=that:એ નથી=be+not>mean+not | L3 કે=that-clause | S3 તે=it | C3 સાચો=correct | V3 છે=be .
      clauses: 3=C
      also:
        - O2 S2 V2 S V L3 S3 C3 V3
        - કોઈ નામાંકિત પ્રોફેસર સિદ્ધાંતને ટેકો આપે એનો એ અર્થ નથી કે તે સાચો છે.
      not: એનો > એની / એનું @noun-gender(અર્થ,MASCULINE) / એને @possession-with(-નો)
    denying-an-inference.3:
      say: S ફેરફાર=change-noun | C લગભગ=almost ન=not:ન>imperceptible વરતાય=notice:વરતાવું>imperceptible એવો=such:એવું | V છે=be , | L2 પણ=but | M2 તેના=it પરથી=from:પરથી>follow-logically | S2 [ એવું=such:એવું>that-clause ] | V2 ફલિત=follow-logically@deny-inference-with(ફલિત_થતું_નથી) | V2b થતું=happen>follow-logically | V2c નથી=not | L3 કે=that-clause | S3 [ આપણે=we:આપણે ] | O3 તેને=it+OBJECT | V3 અવગણી=ignore શકીએ=can .
      clauses: 2=main 3=C2
      also: S C V , L2 M2 S2 V2 (V2b V2c) L3 (S3 O3) V3
    denying-an-inference.4:
      say: S2 આ=this પુરાવશેષો=artifact+PLURAL | P2 અહીં=here | V2 મળવાથી=find+because-of | S એ=that:એ>that-clause | V સાબિત=prove@deny-inference-with(સાબિત_થતું_નથી) | Vb થતું=happen>prove | Vc નથી=not | L3 કે=that-clause | S3 તે=they:તે | P3 અહીં=here [ જ=EMPHASIS ] | V3 બન્યા=become>make હતા=PAST .
      clauses: 3=C
      also:
        - (S2 P2) V2 S V (Vb Vc) L3 S3 P3 V3
        - (S2 P2) V2 S3 P3 V3 , S V (Vb Vc) ~L3
        - (S2 P2) V2 V (Vb Vc) L3 S3 P3 V3 ~S
      not: થતું નથી > થાય નથી @verb-form-before(નથી,PARTICIPLE) / થતું નથી છે @word-not-needed(છે) / થતી નથી @form-needed(NEUTER)
    denying-an-inference.5:
      say: M આવા=such નજીવા=meager પુરાવા=evidence પરથી=from:પરથી | S એવું=such:એવું તારણ=conclude@deny-inference-with(તારણ_ન_કાઢી_શકાય) | X ન=not:ન | V કાઢી=take-out>conclude | Vb શકાય=can+PASSIVE | L2 કે=that-clause | S2 આ=this ખાદ્ય_ઉમેરણ=food-additive | C2 બિનહાનિકારક=harmless | V2 છે=be .
      clauses: 2=C
      also:
        - M S (X V) Vb L2 S2 C2 V2
        - આવા નજીવા પુરાવા પરથી તારણ ન કાઢી શકાય કે આ ખાદ્ય ઉમેરણ બિનહાનિકારક છે.
        - આવા નજીવા પુરાવા પરથી તારણ કાઢી ન શકાય કે આ ખાદ્ય ઉમેરણ બિનહાનિકારક છે.
        - (M S2-C2-V2-S) (X V) Vb ~L2
    story.1:
      say: S નીના=nina | V માપી=measure રહી=PROGRESSIVE હતી=PAST | L2 કે=that-clause | S2 રંગ=color | O2 મધમાખીઓના=bee+PLURAL+of વર્તનને=behavior+OBJECT | M2 કેટલી=how-much હદે=extent+to | V2 પ્રભાવિત=influence-verb કરે=do>influence-verb છે=PRESENT .
      clauses: 2=O
    story.2:
      say: S તેનાં=her પરિણામો=result+PLURAL | C સાવ=completely સ્પષ્ટ=unequivocal | V લાગતાં=seem હતાં=PAST , | L2 કારણ_કે=because | S2 લગભગ=almost દરેક=every મધમાખી=bee | P2 સારાની=sara+of વાડ=fence પાસેનાં=near વાદળી=blue ફૂલો=flower+PLURAL તરફ=to | V2 ઊડી=fly જતી=go>HABITUAL હતી=PAST .
    story.3:
      say: S2 એ=they:એ | P2 ત્યાં=there | V2 ભેગી=gather થાય=happen>gather છે=PRESENT | M એ=that:એ હકીકતથી=fact+from | V સાબિત=prove થતું=happen>prove નથી=not | L3 કે=that-clause | E3 તેમને=they+DATIVE | S3 વાદળી=blue રંગ=color | V3 વધારે=more>prefer ગમે=like>prefer છે=PRESENT .
      clauses: 2=in-M 3=S
    story.4:
      say: T પછી=then | V ખબર=turn-out પડી=fall+PAST>turn-out | L2 કે=that-clause | S2 સારાની=sara+of નાની=small દીકરી=daughter | M2 ચોરીછૂપીથી=surreptitiously | R2 મધમાખીઓને=bee+PLURAL+to | O2 ખાંડનું=sugar+of પાણી=water | V2 પીરસતી=serve હતી=PAST .
      clauses: 2=S
    story.5:
      say: S નીનાએ=nina+ERGATIVE | O પોતાની=own>her કાર્યપદ્ધતિ=methodology | V સુધારી=revise+PAST | L2 અને=and | P2 પ્રકાશિત=publish લેખમાં=article+in | O2 પોતાની=own>her સૌથી=SUPERLATIVE નાની=small>young સહકર્મીનો=colleague+of | V2 આભાર=thank માન્યો=believe+PAST>thank .
      clauses: 2=main
  questions:
    - મધમાખીઓ વાડ પાસે કેમ ભેગી થતી હતી? | એક બાળકી તેમને ખાંડનું પાણી આપતી હતી. | તેમને વાદળી ફૂલો વધારે ગમતાં હતાં. | ત્યાં પવન નહોતો.
    - નીનાએ લેખમાં કોનો આભાર માન્યો? | સારાની દીકરીનો. | પોતાના પ્રોફેસરનો. | સિલ્વા સાહેબનો.

diplomacy:
  title: કુનેહ
  patterns:
    softened-disagreement:
      name: નરમાશથી અસંમત થવું
      shape:
        - S V , પણ S C તો નહીં હોય ને
        - કદાચ S V , પણ S V+તું લાગતું નથી
      notes: soften-with(કદાચ) soften-with(કંઈક_અંશે) soften-with(લાગતું_નથી)
    tactful-refusal:
      name: વિવેકથી ના પાડવી
      shape:
        - S V , પણ દિલગીરી સાથે V+વું પડશે
        - અમને ખેદ છે કે S V નથી
      notes: tactful-refusal-with(ખેદ_છે) tactful-refusal-with(કમનસીબે)
  sentences:
    softened-disagreement.1:
      say: X પૂરા_આદર_સાથે=with-all-due-respect@soften-with(પૂરા_આદર_સાથે) , | E મને=i+DATIVE | V પ્રશ્ન=question>wonder થાય=happen>wonder છે=PRESENT | L2 કે=that-clause>whether | S2 આ=this યુક્તિ=tactic | M2 કંઈક_અંશે=somewhat | C2 ઊંધી=counterproductive:ઊંધું તો=SOFTENER | V2 નહીં=not પડે=fall>be+may [ ને=SOFTENER ] .
      clauses: 2=C
      also: X , E V L2 M2 S2 C2 V2
      not: મને > હું / મેં / મારું @experiencer-case(DATIVE)
    softened-disagreement.2:
      say: S [ હું=i ] | O તારી=your:તારું અકળામણ=frustration | V સમજું=understand છું=PRESENT , | L2 પણ=but | E2 મને=i+DATIVE | C2 ખાતરી=certain:ખાતરી_હોવી@soften-with(ખાતરી_નથી) | V2 નથી=be+not | L3 કે=that-clause | S3 તેણે=he+ERGATIVE | M3 દ્વેષથી=malice+because-of | O3 [ આવું=such>act ] | V3 કર્યું=do>act [ હોય=SUBJUNCTIVE ] .
      clauses: 2=main 3=O2
      also: (S O) V , L2 E2 C2 V2 L3 (S3 M3 O3) V3
    softened-disagreement.3:
      say: S તારી=your:તારું>you વાત=matter:વાત>you | C સાચી=right-person | V હોઈ=be શકે=can>may@soften-with(હોઈ_શકે) , | L2 પણ=but | S2 [ વધુ=more:વધુ ] સમાધાનકારી=conciliatory સૂર=tone | R2 આપણને=we:આપણે+to | M2 વધારે=more | O2 મદદ=help | X2 નહીં=not | V2 કરે=do>help ?
      clauses: 2=main
      also:
        - S C V , L2 (S2 R2) M2 O2 (X2 V2)
        - તારી વાત સાચી હોઈ શકે છે, પણ વધુ સમાધાનકારી સૂર આપણને વધારે મદદ નહીં કરે?
        - તારી વાત સાચી હોઈ શકે, પણ વધારે સમાધાનકારી સૂર આપણને વધુ મદદ નહીં કરે?
        - તારી વાત સાચી હોઈ શકે છે, પણ વધારે સમાધાનકારી સૂર આપણને વધુ મદદ નહીં કરે?
      not: હોઈ શકે > હોવું શકે / છે શકે @form-of-word(હોવું,હોઈ) / હોઈ શકું @verb-agrees
    softened-disagreement.4:
      say: S અમે=we | O આ=this બાબતને=matter+OBJECT | M જરા=slightly@soften-with(જરા) જુદી_રીતે=differently | V જોઈએ=see છીએ=PRESENT , | L2 કારણ_કે=because | S2 નફાકારકતા=profitability | C2 અમારી=our એકમાત્ર=sole ચિંતા=concern | V2 નથી=be+not .
      also: (S O) M V , L2 (S2 C2) V2
    softened-disagreement.5:
      say: X કદાચ=perhaps@soften-with(કદાચ) | S મારી=my>i ભૂલ=mistake>mistaken | V [ થતી=happen>be ] હોય=be+SUBJUNCTIVE , | L2 પણ=but | S2 આ=this આંકડા=figure-number+PLURAL | O2 તમારો=your દાવો=claim-noun | V2 પુરવાર=substantiate કરતા=do>substantiate | V2b લાગતા=seem | V2c નથી=not .
      clauses: 2=main
      also:
        - (X S) V , L2 (S2 O2) V2 (V2b V2c)
        - મારી કદાચ ભૂલ થતી હોય, પણ આ આંકડા તમારો દાવો પુરવાર કરતા લાગતા નથી.
        - મારી કદાચ ભૂલ થતી હોય, પણ આ આંકડા તમારો દાવો પુરવાર કરતા નથી લાગતા.
      not: લાગતા > લાગે / લાગવું @verb-form-before(નથી,PARTICIPLE) / લાગતી @verb-agrees
    tactful-refusal.1:
      say: S2 હું=i | O2 તમારા=your ઉદાર=generous પ્રસ્તાવની=proposition+of | V2 કદર=appreciate કરું=do>appreciate છું=PRESENT , | L છતાં=nevertheless+LINKER>although | M દિલગીરી=regret:દિલગીરી@tactful-refusal-with(દિલગીરી_સાથે) સાથે=with | E [ મારે=i ] | V ના=no>decline પાડવી=decline+PART | Vb પડશે=must:પડવું .
      also:
        - (S2 O2) V2 , L (M E) V Vb
        - તમારા ઉદાર પ્રસ્તાવની કદર હું કરું છું, છતાં દિલગીરી સાથે મારે ના પાડવી પડશે.
      not: પાડવી > પાડવો @word-agrees-with(પાડવી,ના) / પાડું / પાડી @verb-form-before(પડશે,INFINITIVE)
    tactful-refusal.2:
      say: E અમને=we+DATIVE | V ખેદ=regret:ખેદ_હોવો@tactful-refusal-with(ખેદ_છે) છે=PRESENT | L2 કે=that-clause | T2 આ=this વર્ષે=year | S2 અમે=we | R2 તમારા=your ઉત્સવને=festival+to | O2 આર્થિક=financial>subsidize સહાય=help-noun:સહાય>subsidize આપવાની=give+of>subsidize | C2 સ્થિતિમાં=state+in>able | V2 નથી=be+not .
      clauses: 2=O
      also: E V L2 (T2 S2 R2) O2 C2 V2
      not: આપવાની > આપવાનો @word-agrees-with(આપવાની,સ્થિતિ) / આપવું / આપીએ @form-of-word(આપવું,આપવાની)
    tactful-refusal.3:
      say: S તમારો=your વિશ્વાસ=trust-noun | O મને=i+OBJECT | V સ્પર્શી=touch:સ્પર્શવું>touched ગયો=go>PERFECTIVE [ છે=PRESENT ] , | L2 પણ=but | S2 હું=i | C2 મધ્યસ્થી=intermediary | V2 ન=not:ન બનવાનું=become>act | V2b પસંદ=prefer@soften-with(પસંદ_કરીશ) કરીશ=do+FUTURE>prefer .
      clauses: 2=main
      also: (S O) V , L2 (S2 C2-V2) V2b
    tactful-refusal.4:
      say: S હું=i | M ખુશીથી=gladly | O સંચયનું=anthology+of | Ob સંપાદન=edit | V કરત=do+CONDITIONAL>edit , | L2 પણ=but | X2 કમનસીબે=unfortunately@tactful-refusal-with(કમનસીબે) | S2 મારું=my સમયપત્રક=schedule | C2 ભરચક=crowded>full | V2 છે=be .
      clauses: 2=main
      also:
        - (S M O-Ob) V , L2 (X2 S2) C2 V2
        - S O M Ob V , L2 X2 S2 C2 V2
      not: કરત > કર્યું / કરવું / કરીને @unreal-result-with(કરત)
    tactful-refusal.5:
      say: S2 અમે=we | C2 ભાવિ=future-adj સહયોગના=collaboration+of વિરોધી=averse | V2 નથી=be+not , | L છતાં=nevertheless+LINKER>although | X કમનસીબે=unfortunately@tactful-refusal-with(કમનસીબે) | O આ=this શરતો=terms | V સ્વીકારી=accept | Vb શકીએ=can તેમ=thus નથી=not .
      also: (S2 C2) V2 , L (X O) V Vb
    story.1:
      say: O2 પોતાને=self+OBJECT | C2 ગિટારનો=guitar+of ઉસ્તાદ=virtuoso | V2 ગણતા=consider-regard+PARTICIPLE | S ઓમરે=omar+ERGATIVE | P3 ટૉમની=tom+of રેસ્ટોરન્ટમાં=restaurant+in | T3 રોજ=every:રોજ સાંજે=evening | V3 વગાડવાની=play-music+of | V ઑફર=offer કરી=do+PAST>offer .
      clauses: 2=in-S 3=O
    story.2:
      say: S2 હું=i | O2 તારી=your:તારું ઑફરની=offer-noun+of | V2 કદર=value-verb કરું=do>value-verb છું=PRESENT , | L છતાં=nevertheless+LINKER>although | O તારા=your:તારું પરિવારને=family+OBJECT | M તારા=your:તારું સંગાથથી=companionship+from | V વંચિત=deprive ન=not:ન રાખી=keep>deprive શકું=can .
    story.3:
      say: S તેં=you:તું+ERGATIVE | O અમારો=our આટલો=so-degree:આટલું વિચાર=idea>thoughtful | V કર્યો=do+PAST>be , | L2 પણ=but | X2 કદાચ=perhaps | S2 તું=you:તું | O2 અમારા=our ત્યાગને=sacrifice+OBJECT | M2 જરા=slightly | V2 વધારે=more>overestimate આંકે=estimate:આંકવું>overestimate છે=PRESENT .
      clauses: 2=main
    story.4:
      say: T આખરે=finally | S ટૉમે=tom+ERGATIVE | V કબૂલ્યું=confess+PAST | L2 કે=that-clause | S2 ઓમરનાં=omar+of કરુણ=melancholy ગીતોએ=song+PLURAL+ERGATIVE | T2 એક_વાર=once | O2 બે=two ગ્રાહકોને=customer+PLURAL+OBJECT | V2 રડાવ્યા=cry+CAUSATIVE હતા=PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: T હવે=now | S ઓમર=omar | Tb ફક્ત=only બંધ_થવાના_સમયે=closing-time+at | V વગાડે=play-music છે=PRESENT , | L2 અને=and | S2 મહેમાનો=guest+PLURAL | T2 મિનિટોમાં=minute+PLURAL+within | V2 વિખેરાઈ=disperse જાય=go>PERFECTIVE છે=PRESENT .
      clauses: 2=main
  questions:
    - ટૉમે પહેલાં કેમ ના પાડી? | ઓમરનાં ગીતોએ ગ્રાહકોને રડાવ્યા હતા. | ઓમર બહુ પૈસા માગતો હતો. | રેસ્ટોરન્ટ બહુ નાની હતી.
    - હવે ઓમર ક્યારે વગાડે છે? | બંધ થવાના સમયે. | બપોરના ભોજન વખતે. | ફક્ત જન્મદિવસે.

literature:
  title: સાહિત્ય
  patterns:
    setting-a-scene:
      name: દૃશ્ય ખડું કરવું
      shape: P S V+તું હતું
      notes: place-first imperfective-for-ongoing
      forms:
        - ઝગમગવું → ઝગમગતું હતું
        - ફૂંકાવું → ફૂંકાતો હતો
    foreshadowing:
      name: આવનારી ઘટનાનો અણસાર
      shape:
        - E+ને ક્યાં ખબર હતી કે S V+શે
        - S V+વાનો હતો
      notes: foreshadow-with(-વાનો_હતો) foreshadow-with(ક્યાં_ખબર_હતી)
      forms: સમજવું → સમજવાનો હતો, સમજવાની હતી
  sentences:
    setting-a-scene.1:
      say: P ચાંદનીમાં=moonlight+in | S તળાવ=lake | V ઝગમગતું=shimmer@imperfective-for-ongoing હતું=PAST , | L2 અને=and | P2 ખીણમાં=valley+in | S2 દૂરનો=distant ઘંટ=bell | V2 ગુંજતો=echo-verb હતો=PAST .
      clauses: 2=main
      also: (P S) V , L2 (P2 S2) V2
      not: ઝગમગતું હતું > ઝગમગતો હતો / ઝગમગતી હતી @verb-agrees-gender / ઝગમગે હતું @form-needed(IMPERFECT)
    setting-a-scene.2:
      say: P વાડીના=orchard+of છેડે=end+at | S લાકડાના=wooden ખખડધજ=rickety દાદરવાળું=staircase+with [ એક=INDEFINITE ] સાદું=austere ઘર=house | V [ ઊભું=stand@lasting-state(ઊભું) ] હતું=be+PAST>stand .
      also:
        - S P V
        - P V S
        - વાડીના છેડે ખખડધજ લાકડાના દાદરવાળું એક સાદું ઘર ઊભું હતું.
        - વાડીના છેડે એક લાકડાના ખખડધજ દાદરવાળું સાદું ઘર ઊભું હતું.
        - વાડીના છેડે એક ખખડધજ લાકડાના દાદરવાળું સાદું ઘર ઊભું હતું.
        - ખખડધજ લાકડાના દાદરવાળું એક સાદું ઘર વાડીના છેડે ઊભું હતું.
      not: ઊભું હતું > ઊભો હતો / ઊભી હતી / ઊભા હતા @noun-gender(ઘર,NEUTER)
    setting-a-scene.3:
      say: P બહાર=outside-adv | S તોફાની_પવન=gale | V ફૂંકાતો=blow@imperfective-for-ongoing હતો=PAST , | L2 જ્યારે=whereas>while | P2 અંદર=inside-adv | S2 મુસાફરો=traveler+PLURAL | P2b ટમટમતી=flicker:ટમટમવું મીણબત્તીની=candle આસપાસ=around | V2 ટોળે=crowd>huddle વળ્યા=turn>huddle હતા=PAST .
      clauses: 2=main
      also: (P S) V , L2 (P2 S2 P2b) V2
    setting-a-scene.4:
      say: P ઊંઘતા=sleep+PARTICIPLE શહેરથી=town+from ઊંચે=high-adv>high , | Pb લોખંડની=iron+of નકશીદાર=ornate બાલ્કની=balcony પર=on | S [ એક=INDEFINITE ] એકાકી=solitary ઘુવડ=owl | V બેઠું=perch@lasting-state(બેઠું_હતું) હતું=PAST .
      also:
        - (P Pb S) V
        - ઊંઘતા શહેરથી ઊંચે, નકશીદાર લોખંડની બાલ્કની પર એક એકાકી ઘુવડ બેઠું હતું.
        - ઊંઘતા શહેરથી ઊંચે, એક એકાકી ઘુવડ નકશીદાર લોખંડની બાલ્કની પર બેઠું હતું.
        - એક એકાકી ઘુવડ ઊંઘતા શહેરથી ઊંચે નકશીદાર લોખંડની બાલ્કની પર બેઠું હતું.
    setting-a-scene.5:
      say: S ભરતી=tide | V ઓસરતી=ebb@imperfective-for-ongoing હતી=PAST , | L2 અને=and | P2 ખાલી=empty બંદરમાં=harbor+in | S2 મીઠાની=salt+of ગંધ=smell-noun>smell | V2 આવતી=come>smell હતી=PAST .
      clauses: 2=main
      also: S V , L2 S2 P2 V2
      not: ઓસરતી > ઓસરતો @verb-agrees-gender / ઓસરે / ઓસરવું @form-needed(IMPERFECT)
    foreshadowing.1:
      say: E તેને=she+DATIVE | X ક્યાં=where>not@foreshadow-with(ક્યાં_ખબર_હતી) | V ખબર=know:ખબર_હોવી હતી=PAST | L2 કે=that-clause | S2 આ=this નજીવી_વાત=trifle | O2 તેના=her જીવનની=life+of દિશા=course-direction | V2 બદલી=change નાખશે=PERFECTIVE+FUTURE .
      clauses: 2=O
      also:
        - X V E L2 S2 O2 V2
        - E X V L2 O2 S2 V2
      not: નાખશે > નાખ્યું / નાખવું @form-needed(FUTURE) / નાખીશ @verb-agrees
    foreshadowing.2:
      say: T વર્ષો=year+PLURAL પછી=later | S તે=he | O તેનું=her ગૂઢ=inscrutable સ્મિત=smile-noun | V યાદ=remember:યાદ_કરવું કરવાનો=do>remember@foreshadow-with(-વાનો_હતો) [ હતો=PAST ] | L2 અને=and | T2 આખરે=finally | O2 તેનો=its અર્થ=meaning | V2 સમજવાનો=understand હતો=PAST .
      clauses: 2=main
      also: (T S) O V L2 (T2 O2) V2
      not: સમજવાનો > સમજવાની @verb-agrees-gender / સમજશે / સમજે @foreshadow-with(-વાનો_હતો)
    foreshadowing.3:
      say: T ત્યારે=at-that-time | E અમારામાંથી=we+among કોઈને=anyone:કોઈ+DATIVE>nobody | V શંકા=suspect@foreshadow-with(શંકા_નહોતી) નહોતી=not+PAST | L2 કે=that-clause | S2 હળવો=gentle વરસાદ=rain | O2 સદીના=century+of [ સૌથી=SUPERLATIVE મોટા=big ] પૂરનાં=flood+of | V2 એંધાણ=herald આપતો=give>herald હતો=PAST .
      clauses: 2=O
      also: E T V L2 S2 O2 V2
    foreshadowing.4:
      say: T તેમના=their પરિવારો=family+PLURAL વચ્ચેના=between અણબનાવ=rift પહેલાં=before | S એ=it:એ | C તેમનો=their છેલ્લો=last સહિયારો=together:સહિયારું ઉનાળો=summer | V બનવાનો=become>be@foreshadow-with(-વાનો_હતો) હતો=PAST .
      also:
        - S T C V
        - તેમના પરિવારો વચ્ચેના અણબનાવ પહેલાં એ તેમનો સહિયારો છેલ્લો ઉનાળો બનવાનો હતો.
        - એ તેમના પરિવારો વચ્ચેના અણબનાવ પહેલાં તેમનો સહિયારો છેલ્લો ઉનાળો બનવાનો હતો.
      not: બનવાનો > બનવાની @verb-agrees-gender / બનશે / બને @foreshadow-with(-વાનો_હતો)
    foreshadowing.5:
      say: S સમય=time | T આખરે=eventually | O મને=i+OBJECT | V સાચી=vindicate ઠેરવવાનો=vindicate+PART@foreshadow-with(-વાનો_હતો) હતો=PAST , | L2 પણ=but | T2 એ=that:એ સાંજે=evening | O2 મારી=my ચેતવણીનો=warning+of | S2 ઉપહાસ=derision | V2 થયો=happen+PAST>receive .
      clauses: 2=main
      also: (S T O) V , L2 (T2 O2) S2 V2
    story.1:
      say: P નદી=river પર=over | S ધુમ્મસ=fog | V છવાયું=lie:છવાવું હતું=PAST , | L2 અને=and | S2 એક=INDEFINITE ઉદાસ=forlorn આકૃતિ=figure-person | O3 છેલ્લી=last બસની=bus+of | V3 રાહ=wait જોતી=look>wait | V2 બેઠી=sit હતી=PAST .
      clauses: 2=main 3=under-2
    story.2:
      say: S એ=it:એ | C લિયો=leo | V હતો=be+PAST , | S2 જે=RELATIVE | S3 નવ=nine પ્રકાશકોએ=publisher+PLURAL+ERGATIVE | V3 નકારેલી=reject+PARTICIPLE | M2 નવલકથા=novel માટે=for | V2 જીવ=soul:જીવ>brood બાળતો=burn>brood હતો=PAST .
      clauses: 2=in-C 3=in-M2
    story.3:
      say: S તે=he | O હસ્તપ્રત=manuscript | P બાંકડા=bench પર=on | V મૂકી=leave-behind ગયો=go>PERFECTIVE ; | E2 તેને=he+DATIVE | X2 ક્યાં=where>not | V2 ખબર=know:ખબર_હોવી હતી=PAST | L3 કે=that-clause | S3 એ=it:એ | T3 અઠવાડિયામાં=week+within | V3 પાછી=back>return ફરશે=return+FUTURE .
      clauses: 2=main 3=O2
    story.4:
      say: S એ=it:એ | E બસના=bus+of ડ્રાઇવરને=driver+DATIVE | V મળી=find+PAST ; | S2 તેણે=he+ERGATIVE>driver | T3 રાતોરાત=overnight | V3 વાંચીને=read+CONVERB | O2 તે=it | R2 પોતાની=own>his સંપાદક=editor દીકરીને=daughter+to | V2 સોંપી=hand-verb+PAST .
      clauses: 2=main 3=under-2
    story.5:
      say: S એ=it:એ | M એક=INDEFINITE કરાર=contract અને=and | O2 બીજો_ભાગ=sequel | V2 માગતી=ask-for+PARTICIPLE>demand | Mb ડ્રાઇવરની=driver+of ચિઠ્ઠી=note સાથે=with | V પાછી=back>return ફરી=return+PAST .
      clauses: 2=in-Mb
  questions:
    - લિયો હસ્તપ્રત ક્યાં મૂકી ગયો? | બાંકડા પર. | બસમાં. | પુસ્તકાલયમાં.
    - સંપાદક કોણ હતું? | ડ્રાઇવરની દીકરી. | ડ્રાઇવરની પત્ની. | મિયાની એક મિત્ર.

layers:
  title: વાતમાં વાત
  patterns:
    nested-clauses:
      name: એક વિચારની અંદર બીજો મૂકવો
      shape:
        - S V કે જે S V તે V
        - S V કે V+એલું S V
      notes: nested-clauses relative-correlative(જે,તે) relative-by-verb-form(-એલું)
      forms:
        - વેચવું → વેચનાર
        - ખરીદવું → ખરીદેલું
    the-aside:
      name: વચ્ચે આડવાત ઉમેરવી
      shape:
        - S , કહેવું પડે , V
        - S , જેને … V , V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: E મને=i+DATIVE | V શંકા=suspect છે=PRESENT | L2 કે=that-clause@nested-clauses | R3 આપણને=we:આપણે+to | O3 આ=this પુરાણી=antique ઘડિયાળ=clock | V3 વેચનાર=sell+PARTICIPLE | S2 માણસે=man+ERGATIVE | O2 તેના=its મૂળની=origin+of આખી=whole વાર્તા=story | V2 ઉપજાવી=fabricate [ કાઢી=fabricate+PART ] છે=PRESENT .
      clauses: 2=O 3=in-S2
      also:
        - E V L2 O3 R3 V3 S2 O2 V2
        - E V L2 O2 R3 O3 V3 S2 V2
      not: વેચનાર > વેચે / વેચવું / વેચશે @relative-by-verb-form(વેચનાર)
    nested-clauses.2:
      say: S ક્યુરેટરે=curator+ERGATIVE | V કબૂલ્યું=admit+PAST | L2 કે=that-clause@nested-clauses | S3 સંગ્રહાલયે=museum+ERGATIVE | V3 ખરીદેલી=buy+PARTICIPLE | S2 ફૂલદાની=vase | C2 નકલ=copy-imitation | V2 હતી=be+PAST .
      clauses: 2=O 3=in-S2
      not: સંગ્રહાલયે ખરીદેલી > સંગ્રહાલય ખરીદેલી @ergative-doer / સંગ્રહાલયે ખરીદેલું @adjective-agrees / સંગ્રહાલયે ખરીદે @relative-by-verb-form(ખરીદેલી)
    nested-clauses.3:
      say: E તને=you:તું+DATIVE | V ખબર=know:ખબર_હોવી છે=PRESENT | L2 [ કે=that-clause@nested-clauses ] | S3 જેમની=whose-link+PLURAL ટ્રકો=truck+PLURAL | T3 ગઈકાલે=yesterday | V3 અથડાઈ=collide [ હતી=PAST ] | S2 તે=that:તે ડ્રાઇવરો=driver+PLURAL | T2 હજી=still | P2 હૉસ્પિટલમાં=hospital+in | V2 છે=be | L2b કે_નહીં=whether ?
      clauses: 2=O 3=in-S2
      also:
        - E V L2 (S3 T3) V3 S2 (T2 P2) V2 L2b
        - (S3 T3) V3 S2 T2 P2 V2 L2b , E V
        - E V L2 S2 , (S3 T3) V3 , (T2 P2) V2 L2b
        - E V L2 (S3 T3) V3 S2 T2 P2 V2 ~L2b
    nested-clauses.4:
      say: E મને=i+DATIVE | C આનંદ=joy>glad | V છે=be | L2 કે=that-clause@nested-clauses | S3 મારાં=my સંપાદકે=editor+ERGATIVE | O3 જે=RELATIVE પ્રકરણને=chapter+OBJECT | C3 બિનજરૂરી=superfluous | V3 ગણ્યું=consider-regard [ હતું=PAST ] | S2 તે=it>chapter | C2 વાચકોનું=reader+PLURAL+of મનપસંદ=favorite | V2 બન્યું=become+PAST .
      clauses: 2=O 3=in-S2
      also:
        - E C V L2 O3 S3 C3 V3 S2 C2 V2
        - મને આનંદ છે કે જે પ્રકરણને મારાં સંપાદકે બિનજરૂરી ગણ્યું તે વાચકોનું મનપસંદ બન્યું હતું.
      not: જે > કયા / જ્યાં / જેમ @relative-correlative(જે,તે)
    nested-clauses.5:
      say: S ડૉક્ટરો=doctor+PLURAL | V ચેતવે=warn છે=PRESENT | L2 કે=that-clause@nested-clauses | S3 જે=RELATIVE લોકો=people | M3 બહુ=very>too ઓછું=little-amount | V3 ઊંઘે=sleep છે=PRESENT | E2 તેમને=they+DATIVE>people | M2 ચેપ=infection લાગવાની=catch:લાગવું+of | S2 શક્યતા=possibility>prone | C2 વધારે=more>prone | V2 [ હોય=HABITUAL ] છે=be .
      clauses: 2=O 3=in-E2
      also:
        - S V L2 S3 M3 V3 E2 M2 C2 S2 V2
        - ડૉક્ટરો ચેતવે છે કે જે લોકો બહુ ઓછું ઊંઘે તેમને ચેપ લાગવાની શક્યતા વધારે હોય છે.
        - ડૉક્ટરો ચેતવે છે કે લોકો જે બહુ ઓછું ઊંઘે છે તેમને ચેપ લાગવાની શક્યતા વધારે હોય છે.
    the-aside.1:
      say: S [ આ=this ] નિર્ણય=decision , | X@aside-after-phrase કહેવું=say પડે=must:પડવું , | M બહુ=very>too ઉતાવળે=quickly:ઉતાવળે અને=and કોઈ_પણ=any મસલત=consultation વગર=without | V લેવાયો=take+PASSIVE>make [ હતો=PAST ] .
      also:
        - X , S M V
        - S M V , X
        - આ નિર્ણય, કહેવું પડે, કોઈ પણ મસલત વગર અને બહુ ઉતાવળે લેવાયો હતો.
        - કહેવું પડે, આ નિર્ણય કોઈ પણ મસલત વગર અને બહુ ઉતાવળે લેવાયો હતો.
      not: કહેવું પડે > કહે પડે / કહી પડે / કહ્યું પડે @verb-form-before(પડે,INFINITIVE)
    the-aside.2:
      say: S મારો=my મોટો_ભાઈ=older-brother , | S2@relative-word-first જે=RELATIVE@extra-information | X2 આમ_તો=incidentally | O2 લાંબાં=long ભાષણોને=speech+PLURAL+OBJECT | V2 ધિક્કારે=abhor છે=PRESENT , | T લગભગ=almost બે=two કલાક=hour [ સુધી=for-duration ] | V બોલ્યો=speak+PAST .
      clauses: 2=in-S
      also:
        - S , (S2 X2 O2) V2 , T V
        - S T V , S2 X2 O2 V2
      not: જે > કોણ @word-for-this-sense(જે,કોણ) / જેણે / જેનો @relative-word-form
    the-aside.3:
      say: S પહાડનો=mountain+of રસ્તો=road , | X@aside-after-phrase તમને=you+DATIVE [ કદાચ=perhaps>probably ] યાદ=remember હશે=PRESUMPTIVE [ તેમ=thus>as ] , | T શિયાળામાં=winter+in | M જોખમી=treacherous હોવા=be માટે=for | C કુખ્યાત=notoriously:કુખ્યાત | V છે=be .
      also: X , (S T) M C V
    the-aside.4:
      say: S તેની=her મા=mother સાથેનું=with તેનું=her સામ્ય=resemblance , | X@aside-after-phrase [ અને=and ] હું=i અતિશયોક્તિ=exaggerate નથી=not કરતો=do>exaggerate , | C ખરેખર=really અજબ=uncanny | V છે=be .
      also:
        - S C V , X
        - તેની મા સાથેનું તેનું સામ્ય, અને હું અતિશયોક્તિ કરતો નથી, ખરેખર અજબ છે.
        - તેનું તેની મા સાથેનું સામ્ય, અને હું અતિશયોક્તિ નથી કરતો, ખરેખર અજબ છે.
        - તેનું તેની મા સાથેનું સામ્ય, અને હું અતિશયોક્તિ કરતો નથી, ખરેખર અજબ છે.
        - તેની મા સાથેનું તેનું સામ્ય ખરેખર અજબ છે, અને હું અતિશયોક્તિ કરતો નથી.
        - તેનું તેની મા સાથેનું સામ્ય ખરેખર અજબ છે, અને હું અતિશયોક્તિ કરતો નથી.
        - તેનું તેની મા સાથેનું સામ્ય ખરેખર અજબ છે, અને હું અતિશયોક્તિ નથી કરતો.
    the-aside.5:
      say: S અમારી=our પદ્ધતિ=method , | L2 [ જો=if ] | O2 તેને=it+OBJECT | C2 પદ્ધતિ=method | V2 કહી=call-name શકાય=can+PASSIVE@extra-information | L2b તો=then:તો , | T શરૂઆતમાં=at-first | C ખાસ્સી=rather અવ્યવસ્થિત=haphazard:અવ્યવસ્થિત | V હતી=be+PAST .
      also:
        - (S , (L2 O2) C2 V2 L2b , T / T S , (L2 O2) C2 V2 L2b ,) C V
        - (L2 O2) C2 V2 L2b , (S T) C V
        - (S T) C V , (L2 O2) C2 V2 L2b
      not: કહી શકાય > કહેવું શકાય / કહે શકાય / કહ્યું શકાય @form-of-word(કહેવું,કહી)
    story.1:
      say: E લિયોને=leo+DATIVE | V ડર=fear>fear-verb હતો=PAST | L2 કે=that-clause | O3 તેનાં=his પાત્રોની=character-story+PLURAL+of | V3 પ્રેરણા=inspire બનેલા=become+PARTICIPLE>inspire | S2 મિત્રો=friend+PLURAL | M2 પોતાના=own>their ચિત્રણથી=portrait+from | V2 નારાજ=resent થશે=happen+FUTURE>resent .
      clauses: 2=O 3=in-S2
    story.2:
      say: P નવલકથામાં=novel+in , | X@aside-after-phrase કબૂલવું=admit પડે=must:પડવું , | O તેમની=their બધી=all ખાસિયતો=idiosyncrasy+PLURAL | M વિગતવાર=in-detail | V વર્ણવી=describe હતી=PAST .
    story.3:
      say: S નોવાક_મેડમે=ms-novak+ERGATIVE , | S2 જે=RELATIVE | C2 તેની=his ઘમંડી=haughty રાણીની=queen+of પ્રેરણા=model-original | V2 હતાં=be+PAST , | O તેને=he+OBJECT | M મળવા=meet>see | V બોલાવ્યો=invite+PAST>ask-request , | L3 અને=and | S3 તે=he | V3 ગભરાઈ=consternation:ગભરાવું ગયો=go>PERFECTIVE .
      clauses: 2=in-S 3=main
    story.4:
      say: E મને=i+DATIVE | V લાગે=seem>think છે=PRESENT | L2 કે=that-clause | S2 રાણી=queen , | O3@relative-word-first જેને=RELATIVE+OBJECT | S3 બધા=everyone | C3 આકરી=difficult:આકરું | V3 કહે=call-name છે=PRESENT , | C2 તમારું=your એકમાત્ર=sole સમજદાર=sensible પાત્ર=character-story | V2 છે=be .
      clauses: 2=S 3=in-S2
    story.5:
      say: T પછી=then , | M ઠપકાના=reproach+of એક=one પણ=also શબ્દ=word વગર=without , | S તેમણે=she+HONORIFIC+ERGATIVE | R તેને=he+to | O જોડણીની=spelling+of ચાળીસ=forty ભૂલોની=mistake+PLURAL+of યાદી=list | V સોંપી=hand-verb+PAST .
  questions:
    - નોવાક મેડમને રાણી કેવી લાગી? | સમજદાર. | ક્રૂર. | કંટાળાજનક.
    - તેમણે લિયોને શું આપ્યું? | ભૂલોની યાદી. | પોતાના વકીલનો પત્ર. | સહી કરવા માટે પુસ્તક.

near-misses:
  title: અણીના સમયે
  patterns:
    deciding-factor:
      name: નિર્ણાયક બાબત જણાવવી
      shape: S ન હોત તો S V+યું હોત
      notes: were-it-not-with(ન_હોત_તો) unreal-result-with(હોત)
    on-the-verge:
      name: બનવાની તૈયારીમાં હોવું
      shape:
        - S V+વાની અણી પર છે
        - S V+વાનો જ હતો ત્યાં S V
      notes: on-the-verge-with(અણી_પર) on-the-verge-with(તૈયારીમાં)
      forms: ઉકેલવું → ઉકેલવાની અણી પર
  sentences:
    deciding-factor.1:
      say: L2 [ જો=if ] | S2 વાર્ષિક=annual અનુદાન=subsidy | V2 ન=not:ન હોત=be+CONDITIONAL@were-it-not-with(ન_હોત_તો) | L તો=then:તો+LINKER | S નાટ્યગૃહ=theater | T ક્યારનું=long-ago | V બંધ=close:બંધ_થવું થઈ=happen>close ગયું=go>PERFECTIVE હોત=CONDITIONAL .
      also:
        - (L2 S2) V2 L (S T) V
        - (S T) V , L2 S2 V2 L
      not: ન હોત > નથી હોત @negation-with(ન) / ન હશે / નહોતું @were-it-not-with(ન_હોત_તો)
    deciding-factor.2:
      say: L2 [ જો=if ] | S2 તમારી=your શાણી=wise સલાહ=counsel | V2 ન=not:ન હોત=be+CONDITIONAL@were-it-not-with(ન_હોત_તો) | L તો=then:તો+LINKER | S મેં=i+ERGATIVE | O એ=that:એ કરાર=contract પર=on | V સહી=sign કરી=do>sign [ દીધી=PERFECTIVE ] હોત=CONDITIONAL .
      also:
        - (L2 S2) V2 L (S O) V
        - S O V , L2 S2 V2 L
      not: દીધી હોત > દીધી છે / દીધી હશે / દઈશ @unreal-result-with(હોત)
    deciding-factor.3:
      say: L2 [ જો=if ] | S2 વાસણ=dishes ધોવાનું=wash+of રોજનું=daily વૈતરું=drudgery | V2 ન=not:ન હોત=be+CONDITIONAL@were-it-not-with(ન_હોત_તો) | L તો=then:તો+LINKER | S મારી=my નોકરી=job | C ઉત્તમ=perfect | V હોત=be+CONDITIONAL .
      also:
        - S2 L2 V2 L S C V
        - જો રોજનું વાસણ ધોવાનું વૈતરું ન હોત તો મારી નોકરી ઉત્તમ હોત.
        - S C V , L2 S2 V2 L
        - રોજનું વાસણ ધોવાનું વૈતરું જો ન હોત તો મારી નોકરી ઉત્તમ હોત.
    deciding-factor.4:
      say: M અમારી=our ગોલકીપરની=goalkeeper+of નોંધપાત્ર=remarkable ચપળતા=agility વગર=without@were-it-not-with(વગર) | S અમે=we | O ફાઇનલ=final-match | V હારી=lose-game ગયાં=go>PERFECTIVE હોત=CONDITIONAL .
      also:
        - S M O V
        - M O S V
    deciding-factor.5:
      say: L2 [ જો=if ] | S2 તેનું=his શરમાળપણું=timidity | V2 ન=not:ન હોત=be+CONDITIONAL@were-it-not-with(ન_હોત_તો) | L તો=then:તો+LINKER | S બધા=everyone | M તેની=his સંગીતની=music+of આવડત=aptitude વિશે=about | V જાણતા=know હોત=CONDITIONAL .
      also:
        - (L2 S2) V2 L (S M) V
        - જો તેનું શરમાળપણું ન હોત તો બધા સંગીતની તેની આવડત વિશે જાણતા હોત.
        - (S M) V , L2 S2 V2 L
        - જો તેનું શરમાળપણું ન હોત તો સંગીતની તેની આવડત વિશે બધા જાણતા હોત.
      not: ન હોત > નથી હોત @negation-with(ન) / ન હશે / ન હોવું @were-it-not-with(ન_હોત_તો)
    on-the-verge.1:
      say: S2 કંપની=company | C2 પતનની=collapse-noun+of અણી=verge@on-the-verge-with(અણી_પર) પર=on | V2 હતી=be+PAST | L ત્યારે=then:ત્યારે+LINKER>when-link | S [ એક=INDEFINITE ] દાનવીરે=philanthropist+ERGATIVE | O તેનું=its દેવું=debt | V ચૂકવ્યું=pay+PAST .
      also: S2 C2 V2 L O S V
      not: પતનની > પતનનો / પતનનું @noun-gender(અણી,FEMININE) / પતનથી @possession-with(-ની)
    on-the-verge.2:
      say: S આ=this નદીઓ=river+PLURAL | T અગાઉ=formerly | M એવી=such:એવું માછલીઓથી=fish+PLURAL+with | V ઊભરાતી=teem હતી=PAST | S2 જે=RELATIVE | T2 હવે=now | C2 લુપ્ત=extinction:લુપ્ત_થવું થવાની=happen+of>extinction અણી=verge@on-the-verge-with(અણી_પર) પર=on | V2 છે=be .
      clauses: 2=in-M
      also:
        - T S M V S2 T2 C2 V2
        - S2 T2 C2 V2 M (S T) V
        - આ નદીઓ અગાઉ માછલીઓથી ઊભરાતી હતી જે હવે લુપ્ત થવાની અણી પર છે.
        - અગાઉ આ નદીઓ માછલીઓથી ઊભરાતી હતી જે હવે લુપ્ત થવાની અણી પર છે.
        - T2 C2 V2 M (S T) V ~S2
    on-the-verge.3:
      say: S2 હું=i | R2 [ મારા=my ] મદદનીશને=assistant+to | V2 ઠપકો=reproach>rebuke આપવાની=give+about-to>rebuke+verge@on-the-verge-with(-વાની_જ_હતી) [ જ=EMPHASIS ] હતી=be+PAST | L ત્યાં=when-link:ત્યાં+LINKER | E મને=i+DATIVE | S મારી=my [ પોતાની=own ] ભૂલ=mistake | V દેખાઈ=appear+PAST>notice .
      also: (S2 R2) V2 L (E S) V
      not: આપવાની > આપવાનો @verb-agrees-gender / આપવું / આપીશ @on-the-verge-with(-વાની_જ_હતી)
    on-the-verge.4:
      say: T વર્ષોની=year+PLURAL+of અટકળો=conjecture+PLURAL પછી=after | S વૈજ્ઞાનિકો=scientist+PLURAL | O2 રહસ્ય=mystery | V2 ઉકેલવાની=unravel+of | C અણી=verge@on-the-verge-with(અણી_પર) પર=on | V છે=be .
      clauses: 2=in-C
      also: S T O2 V2 C V
      not: ઉકેલવાની > ઉકેલવાનો @noun-gender(અણી,FEMININE) / ઉકેલવું / ઉકેલે @form-of-word(ઉકેલવું,ઉકેલવાની)
    on-the-verge.5:
      say: M સમાચારથી=news+by | S તે=she | C એટલી=so-degree ખુશખુશાલ=elated | V હતી=be+PAST | L2 કે=that-clause | C2 રડી=cry>tear પડવાની=fall+of>tear તૈયારીમાં=about-to>verge@on-the-verge-with(તૈયારીમાં) | V2 હતી=be+PAST .
      also: S M C V L2 C2 V2
    story.1:
      say: S2 ટૉમ=tom | C2 ઊંઘવાની=sleep+of>fall-asleep તૈયારીમાં=about-to>verge | V2 હતો=be+PAST | L ત્યાં=when-link:ત્યાં+LINKER | S તેનો=his કૂતરો=dog | M બેફામ=hysterically | V ભસવા=bark | Vb લાગ્યો=begin:લાગવું+PAST .
    story.2:
      say: O2 પ્રાણીને=animal+OBJECT | V2 શાંત=calm-verb ન=not:ન પાડી=calm-verb+PART શકવાથી=can+because>unable | S તે=he | M કમને=reluctantly | Pb તેની=it પાછળ=behind | P રેસ્ટોરન્ટ=restaurant સુધી=until>to | V ગયો=go+PAST>follow .
    story.3:
      say: P રસોડામાં=kitchen+in | S ગરમ=hot ચૂલા=stove પરનો=on દાઝેલો=singe+PARTICIPLE ટુવાલ=towel | C સળગવાની=catch-fire+of તૈયારીમાં=about-to | V હતો=be+PAST .
    story.4:
      say: S2 તેનો=his પરાક્રમી=heroic કૂતરો=dog | V2 ન=not:ન હોત=be+CONDITIONAL | L તો=then:તો+LINKER | S ટૉમે=tom+ERGATIVE | O બધું=everything | V ગુમાવ્યું=lose હોત=CONDITIONAL .
    story.5:
      say: L જોકે=however | S એ=that:એ હીરો=hero-brave તો=EMPHASIS | O2 ચૂલાને=stove+OBJECT | V2 અવગણીને=ignore+CONVERB | M ઝંખનાથી=wistfully | O ફ્રિજને=refrigerator+OBJECT | V જોઈ=look>gaze રહ્યો=PROGRESSIVE હતો=PAST .
  questions:
    - શું સળગવાની તૈયારીમાં હતું? | ટુવાલ. | પડદો. | મેનુ.
    - કૂતરાને ખરેખર શેમાં રસ હતો? | ફ્રિજમાં. | ધુમાડામાં. | બહારની બિલાડીમાં.

economy:
  title: શબ્દોની કરકસર
  patterns:
    leaving-out-repeats:
      name: પુનરાવર્તન ટાળવું
      shape: S O V , અને S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: ક્રમ પ્રમાણે ફરી ઉલ્લેખ કરવો
      shape:
        - પહેલું C અને બીજું C
        - S અને S અનુક્રમે O અને O V
      notes: former-latter-with(પહેલું,બીજું) respectively-with(અનુક્રમે)
      forms:
        - પહેલો, પહેલી, પહેલું
        - બીજો, બીજી, બીજું
  sentences:
    leaving-out-repeats.1:
      say: E કેટલાક=several>some લોકોને=people+DATIVE | P સહજતામાં=spontaneity+in | S સુખ=happiness | V મળે=find છે=PRESENT , | L2 તો=and:તો | E2 બીજાઓને=other+PLURAL+DATIVE | P2@repeat-left-out કાળજીથી=carefully ગોઠવેલી=plan-verb:ગોઠવવું+PARTICIPLE દિનચર્યામાં=routine+in .
      clauses: 2=main
      also:
        - E S P V , L2 E2 P2
        - E P , L2 E2 P2 S V
      not: બીજાઓને > બીજાઓ / બીજાઓએ / બીજાઓનું @parallel-halves
    leaving-out-repeats.2:
      say: E મારી=my નાની_બહેનને=younger-sister+DATIVE | P વિજ્ઞાનમાં=science+in | S ફાવટ=knack | V છે=be>have , | L2 અને=and | E2 મને=i+DATIVE | P2@repeat-left-out રસોઈમાં=cooking+in .
      clauses: 2=main
      also:
        - E P L2 E2 P2 S V
        - E2 P2 S V , L2 E P
      not: મને > હું / મેં / મારું @parallel-halves
    leaving-out-repeats.3:
      say: S પહેલા=first સમીક્ષકે=critic+ERGATIVE | O નવલકથાને=novel+OBJECT | C કાવ્યમય=lyrical | V કહી=call-name+PAST , | S2 બીજાએ=second+ERGATIVE@repeat-left-out | C2 ભાવુક=sentimental:ભાવુક | L3 અને=and | S3 ત્રીજાએ=third+ERGATIVE | C3 કંટાળાજનક=tedious .
      clauses: 2=main 3=main
      also:
        - O S C V , S2 C2 L3 S3 C3
        - (S O) C , S2 C2 L3 S3 C3 V
      not: બીજાએ > બીજો / બીજાનો / બીજાથી @ergative-doer
    leaving-out-repeats.4:
      say: S અમે=we | R પ્રેઝન્ટેશન=presentation માટે=for | O બે=two કલાક=hour | V ફાળવ્યા=allot+PAST , | L2 અને=and | R2 પ્રશ્નો=question+PLURAL માટે=for | O2 ફક્ત=only દસ=ten મિનિટ=minute@repeat-left-out .
      clauses: 2=main
      also:
        - (S R O) V , L2 (R2 O2)
        - S R O L2 R2 O2 V
    leaving-out-repeats.5:
      say: S તે=she | O2 મીટિંગ=meeting | V2 ટાળવા=avoid+so-that | O માંદગીનો=illness+of | V ઢોંગ=feign કરી=do>feign | Vb શકી=can હોત=CONDITIONAL , | L3 પણ=but | S3 [ તેણે=she+ERGATIVE ] | O3 એમ=thus:એમ>choose@stand-in-word(એમ) | V3 ન=not:ન કર્યું=do+PAST>choose .
      clauses: 3=main
      also: (S O2-V2) O V Vb , L3 (S3 O3) V3
    former-and-latter.1:
      say: E મારી=i પાસે=near | S [ એક=one ] બિલાડી=cat અને=and [ એક=one ] કૂતરો=dog | V છે=be>have ; | S2 પહેલી=former-first@former-latter-with(પહેલી,બીજો) | C2 આળસુ=lazy | V2 [ છે=be>lazy ] | L3 અને=and | S3 બીજો=latter | C3 સ્ફૂર્તિલો=energetic .
      clauses: 2=main 3=main
      also: E S V ; S2 C2 L3 S3 C3 V2
      not: બીજો > બીજી / બીજું @noun-gender(કૂતરો,MASCULINE) / બે @former-latter-with(પહેલી,બીજો)
    former-and-latter.2:
      say: P મુખ્ય=main મકાન=building અને=and ઉપભવનમાં=annex+in | M અનુક્રમે=respectively@respectively-with(અનુક્રમે) | S વીસ=twenty અને=and બાર=twelve ઓરડા=room+PLURAL | V છે=be>have .
      not: અનુક્રમે > અનુક્રમ / અનુક્રમને / અનુક્રમનું @respectively-with(અનુક્રમે)
    former-and-latter.3:
      say: L2 [ જો=if ] | E2 [ મારે=i ] | M2 ખુશામત=flattery અને=and નિખાલસ=candid ટીકા=criticism વચ્ચે=between | V2 પસંદગી=choose:પસંદગી_કરવી કરવી=do>choose | V2b પડે=must:પડવું | L તો=then:તો+LINKER | S હું=i | O બીજો=latter@former-latter-with(પહેલો,બીજો) વિકલ્પ=option>latter | V પસંદ=prefer કરું=do>prefer .
      also: (L2 E2 M2) V2 V2b L (S O) V
    former-and-latter.4:
      say: S તેમનો=their દીકરો=son અને=and દીકરી=daughter | M અનુક્રમે=respectively@respectively-with(અનુક્રમે) | O પ્રાણીશાસ્ત્ર=zoology અને=and માનવશાસ્ત્ર=anthropology | V ભણે=study છે=PRESENT .
      also: S O M V
      not: અનુક્રમે > અનુક્રમ / અનુક્રમને / અનુક્રમનો @respectively-with(અનુક્રમે)
    former-and-latter.5:
      say: S અમે=we | O લાકડું=wood અને=and સ્ટીલ=steel બંનેનો=both+of | V વિચાર=idea>consider કર્યો=do+PAST>consider , | L2 પણ=but | S2 [ ફક્ત=only ] બીજું=latter@former-latter-with(પહેલું,બીજું) જ=EMPHASIS | C2 પૂરતું=sufficiently ટકાઉ=durable | V2 હતું=be+PAST .
      clauses: 2=main
      also:
        - O S V , L2 S2 C2 V2
        - અમે લાકડું અને સ્ટીલ બંનેનો વિચાર કર્યો, પણ ફક્ત બીજું પૂરતું ટકાઉ હતું.
    story.1:
      say: S ટૉમ=tom અને=and ઓમરે=omar+ERGATIVE | P સૂપની=soup+of સ્પર્ધામાં=contest+in | V ભાગ=part>take-part લીધો=take+PAST>take-part , | S2 પહેલાએ=former-first+ERGATIVE | M2@manner-after-subject આત્મવિશ્વાસથી=confidently | L3 અને=and | S3 બીજાએ=latter+ERGATIVE | M3@manner-after-subject ભૂલથી=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S ટૉમ=tom | O દુર્લભ=rare મસાલાઓનો=spice+PLURAL+of જબરદસ્ત=formidable સંગ્રહ=collection | V લાવ્યો=bring+PAST , | L2 અને=and | S2 ઓમર=omar | O2 એક=one>sole જ=EMPHASIS ડુંગળી=onion .
      clauses: 2=main
    story.3:
      say: M બધાના=everyone+of આશ્ચર્ય=amazement વચ્ચે=among | S રસોઇયો=cook-noun અને=and શિક્ષક=teacher | Mb અનુક્રમે=respectively | C બીજા=second અને=and પહેલા=first | V ક્રમે=finish-rank આવ્યા=come+PAST>finish-rank .
    story.4:
      say: S3 પોતે=self>he | R3 નિર્ણાયકો=judge-contest+PLURAL પાસે=near>to | O3 ટૉમની=tom+of વધારાની=spare તપેલી=pot | V3 લઈ=take>carry ગયો=go>carry હતો=PAST_PERFECT | V2 એ=that:એ જાણીને=know+CONVERB>discover | S ઓમર=omar | V ડઘાઈ=aghast:ડઘાવું ગયો=go+PAST>be .
      clauses: 3=O2
    story.5:
      say: S ટૉમે=tom+ERGATIVE | O પોતાની=self જ=EMPHASIS સામેની=against હાર=lose-game:હાર | M દરિયાદિલીથી=magnanimous+ADVERBIAL | V સ્વીકારી=accept+PAST>be , | L2 એટલે=so | S2 તેણે=he+ERGATIVE | O2 ચંદ્રક=medal | V2 રાખ્યો=keep+PAST | L3 અને=and | S3 ઓમરે=omar+ERGATIVE | O3 ફૂલો=flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - ઓમર કેમ જીત્યો? | તેણે ભૂલથી ટૉમનો સૂપ પીરસ્યો. | તેણે દુર્લભ મસાલા વાપર્યા. | નિર્ણાયકોને ડુંગળી બહુ ભાવતી હતી.
    - ઓમરે શું રાખ્યું? | ફૂલો. | ચંદ્રક. | તપેલી.

the-last-word:
  title: છેલ્લી વાત
  patterns:
    conceding-then-returning:
      name: સામેની વાત સ્વીકારીને પોતાના મુદ્દા પર આવવું
      shape:
        - કબૂલ કે S V , પણ S V
        - S ભલે C હોય , પણ S V
      notes: concede-return-with(કબૂલ_કે,પણ) concede-return-with(ભલે,પણ)
    all-the-more:
      name: વાતને વધુ પ્રબળ બનાવતું કારણ
      shape:
        - S એટલા માટે વધારે C છે કે S V
        - S V એટલે તો S વધારે V
      notes: all-the-more-with(એટલા_માટે_વધારે) fixed-pair(એટલા_માટે,કે)
  sentences:
    conceding-then-returning.1:
      say: X કબૂલ=admittedly@concede-return-with(કબૂલ_કે,પણ) [ કે=that-clause ] | S પદ્ધતિ=method | C જૂનવાણી=outmoded | V છે=be , | L2 પણ=but | S2 [ તે=it ] | T2 હજી=still | M2 બીજી=other કોઈ_પણ=any [ પદ્ધતિ=method>other ] કરતાં=than | M2b સારી_રીતે=well | V2 ચાલે=work-function છે=PRESENT .
      clauses: 2=main
      also:
        - X S C V , L2 (S2 T2 M2) M2b V2
        - કબૂલ કે પદ્ધતિ જૂનવાણી છે, પણ તે હજી કોઈ પણ બીજી પદ્ધતિ કરતાં સારી રીતે ચાલે છે.
        - કબૂલ કે પદ્ધતિ જૂનવાણી છે, પણ હજી તે કોઈ પણ બીજી પદ્ધતિ કરતાં સારી રીતે ચાલે છે.
      not: પણ > વગર / સિવાય / જેથી @concede-return-with(કબૂલ_કે,પણ)
    conceding-then-returning.2:
      say: C [ એ=that:એ ] સાચું=true@concede-return-with(સાચું_છે_કે,છતાં) | V [ છે=be ] | L2 કે=that-clause | S2 ઘણાં=many કામ=task | V2 સ્વચાલિત=automate કરી=do>automate શકાય=can+PASSIVE [ છે=PRESENT ] , | L3 છતાં=nevertheless>but | S3 માનવીય=human વિવેકબુદ્ધિ=judgment | C3 સર્વોપરી=paramount | V3 રહે=remain છે=PRESENT .
      clauses: 2=S 3=main
      also: S2 V2 C V , L3 S3 C3 V3 ~L2
    conceding-then-returning.3:
      say: S તે=he | X ભલે=may:ભલે@concede-return-with(ભલે,પણ) | C એકાંતવાસી=recluse | V હોય=be+SUBJUNCTIVE , | L2 પણ=but | S2 તેણે=he+ERGATIVE | R3 પડોશીને=neighbor+to | V3 મદદ=help કરવાની=do+of>help | T2 ક્યારેય=ever>never | O2 ના=no>refuse | V2 પાડી=refuse+PART | V2b નથી=not .
      clauses: 2=main 3=in-O2
      also: (S X C / X S C / S C X) V , L2 (S2 R3-V3 T2) O2 (V2 V2b)
      not: હોય > હોવું / હોઈ / હોતો @verb-form-after(ભલે,SUBJUNCTIVE)
    conceding-then-returning.4:
      say: S [ હું=i ] | V માનું=concede@concede-return-with(માનું_છું,પણ) છું=PRESENT | L2 [ કે=that-clause ] | S2 તું=you:તું | C2 થાકેલો=tired | V2 હતો=be+PAST , | L3 પણ=but | M3 તેનાથી=that:તે+by | S3 તારી=your:તારું અપમાનજનક=disparaging ટિપ્પણીઓ=remark+PLURAL | C3 વાજબી=reasonable>excuse-verb | V3 ઠરતી=excuse-verb:વાજબી_ઠરવું | V3b નથી=not .
      clauses: 2=O 3=main
      also:
        - S V L2 S2 C2 V2 , L3 (M3 S3) C3 (V3 V3b)
        - S2 C2 V2 , S V , L3 M3 S3 C3 (V3 V3b)
    conceding-then-returning.5:
      say: X અલબત્ત=of-course@concede-return-with(અલબત્ત,પણ) | E અમને=we+DATIVE | S ખચકાટ=qualm [ તો=EMPHASIS ] | V હતો=be+PAST>have , | L2 પણ=but | S2 હકીકત=fact | V2 એ=that:એ છે=be>remain | L3 કે=that-clause | S3 યોજના=plan | V3 સફળ=succeed થઈ=happen+PAST>succeed .
      clauses: 2=main 3=C2
      also: E (X S) V , L2 S2 V2 L3 S3 V3
      not: પણ > વગર / સિવાય / જેથી @concede-return-with(અલબત્ત,પણ)
    all-the-more.1:
      say: S તેની=her સફળતા=success | M એટલા_માટે=so:એટલા_માટે>because@all-the-more-with(એટલા_માટે_વધારે) | C વધારે=all-the-more નોંધપાત્ર=remarkable | V છે=be | L2 કે=that-clause>because | E2 તેની=she સામે=in-front:સામે | M2 અનુસરવા=emulate જેવું=like-similar | S2 કોઈ=anyone:કોઈ>nobody | V2 નહોતું=be+not+PAST>have .
      also:
        - (S M C / S C M / M S C) V L2 (E2 M2) S2 V2
        - (E2 M2) S2 V2 , (M S) C V ~L2
        - તેની સામે અનુસરવા જેવું કોઈ નહોતું, એટલા માટે તો તેની સફળતા વધારે નોંધપાત્ર છે.
        - S M C V L2 E2 S2 M2 V2
      not: કે > જે / જો / તો @fixed-pair(એટલા_માટે,કે)
    all-the-more.2:
      say: S2 ઘર=house | C2 બાળકોથી=child+PLURAL+with ભરેલું=full | V2 હતું=be+PAST | L એટલે=so+LINKER>because [ તો=EMPHASIS ] | S શાંતિ=silence | C વધારે=all-the-more@all-the-more-with(એટલે_તો_…_વધારે) બિહામણી=unnerving | V [ લાગતી=seem>be ] હતી=be+PAST .
      also: S S2 C2 V2 L C V
      not: એટલે > કારણે / લીધે / એટલું @consequence-with(એટલે)
    all-the-more.3:
      say: S હું=i | O તમારી=your મુલાકાતની=visit-noun+of | M એટલા_માટે=so:એટલા_માટે>because@all-the-more-with(એટલા_માટે_વધારે) | Mb વધારે=all-the-more | V કદર=value-verb કરું=do>value-verb છું=PRESENT | L2 કે=that-clause>because | S2 તમે=you | C2 આટલાં=so-degree:આટલું વ્યસ્ત=busy | V2 છો=be .
      also:
        - (S O M) Mb V L2 S2 C2 V2
        - હું તમારી મુલાકાતની કદર એટલા માટે વધારે કરું છું કે તમે આટલાં વ્યસ્ત છો.
        - હું તમારી મુલાકાતની વધારે કદર એટલા માટે કરું છું કે તમે આટલાં વ્યસ્ત છો.
        - S2 C2 V2 , (M S O) Mb V ~L2
        - તમે આટલાં વ્યસ્ત છો, એટલા માટે હું તમારી મુલાકાતની કદર વધારે કરું છું.
    all-the-more.4:
      say: S [ આ=this ] ભૂલ=mistake | M એટલા_માટે=so:એટલા_માટે>because@all-the-more-with(એટલા_માટે_વધારે) | C વધારે=all-the-more વિડંબનાભરી=ironic | V છે=be | L2 કે=that-clause>because | S2 [ તે=it ] | P2 ચોકસાઈ=accuracy વિશેના=about પુસ્તકમાં=book+in | V2 આવે=come>appear છે=PRESENT .
      also:
        - (S C M / M S C) V L2 S2 P2 V2
        - (S P2) V2 , (M S2) C V ~L2
        - S2 P2 V2 , (M S) C V ~L2
        - આ ભૂલ ચોકસાઈ વિશેના પુસ્તકમાં આવે છે, એટલા માટે તો તે વધારે વિડંબનાભરી છે.
      not: કે > જે / જો / તો @fixed-pair(એટલા_માટે,કે)
    all-the-more.5:
      say: P2 આસપાસમાં=around+in>vicinity | S2 બીજું=other [ કોઈ=any:કોઈ ] પુસ્તકાલય=library>other | V2 નથી=exist+not | L એટલે=so+LINKER>because [ તો=EMPHASIS ] | E આપણને=we:આપણે+DATIVE | O આ=this પુસ્તકાલયની=library+of | M વધારે=all-the-more@all-the-more-with(એટલે_તો_…_વધારે) | S જરૂર=need | V છે=be>need .
      also:
        - (P2 S2) V2 L (E O) (M S) V
        - આસપાસમાં કોઈ બીજું પુસ્તકાલય નથી એટલે તો આપણને આ પુસ્તકાલયની વધારે જરૂર છે.
        - આસપાસમાં કોઈ બીજું પુસ્તકાલય નથી એટલે તો આ પુસ્તકાલયની આપણને વધારે જરૂર છે.
    story.1:
      say: P2 શહેરમાં=town+in | V2 આવ્યાનાં=come+of>arrive | T દસ=ten વર્ષ=year પછી=after | S મિયાએ=mia+ERGATIVE | O પોતાના=own>her બધા=all મિત્રોને=friend+PLURAL+OBJECT | M જમવા=dine>dinner | V બોલાવ્યા=invite+PAST .
      clauses: 2=in-T
    story.2:
      say: X કબૂલ=admittedly કે=that-clause | S મેં=i+ERGATIVE | R તમને=you-plural+to | T ઘણી_વાર=often | V રાહ=wait જોવડાવી=look+CAUSATIVE>wait છે=PRESENT , | L2 પણ=but | T2 આજે_રાત્રે=tonight | S2 હું=i | C2 સૌથી=SUPERLATIVE પહેલી=first | V2 પહોંચી=arrive છું=PRESENT .
      clauses: 2=main
    story.3:
      say: S તમારી=your મિત્રતા=friendship | M એટલા_માટે=so:એટલા_માટે>because | C વધારે=all-the-more કીમતી=precious | V છે=be | L2 કે=that-clause>because | S2 હું=i | P2 અહીં=here | C2 અજાણી_વ્યક્તિ=stranger તરીકે=as | V2 આવી=come હતી=PAST .
    story.4:
      say: M મૂક=tacit સંમતિથી=agreement:સંમતિ+by | S કોઈએ=anyone:કોઈ+ERGATIVE>nobody | V ઉલ્લેખ=mention ન=not:ન કર્યો=do+PAST>mention | L2 કે=that-clause | S2 લિયોએ=leo+ERGATIVE | O2 તેની=her ઘડિયાળ=watch-noun | M2 એક=one કલાક=hour આગળ=ahead | V2 કરી=do>set-clock દીધી=PERFECTIVE હતી=PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: X વહાલાં=dear મિયા=mia , | S તમે=you | Xb ભલે=may:ભલે | T હંમેશાં=always | Tb સમયસર=on-time>punctual | V ન=not:ન આવો=come>be , | L2 પણ=but | S2 તમારી=your>you પ્રતીક્ષા=wait-noun | T2 હંમેશાં=always | C2 સાર્થક=worth:સાર્થક | V2 રહી=remain>be છે=PRESENT .
      clauses: 2=main
  questions:
    - મિયા શાની ઉજવણી કરતી હતી? | શહેરમાં દસ વર્ષ થયાની. | પોતાના જન્મદિવસની. | નવા સ્ટુડિયોની.
    - તે સૌથી પહેલી કેમ પહોંચી? | લિયોએ તેની ઘડિયાળનો સમય બદલ્યો હતો. | તે ટૅક્સીમાં આવી હતી. | બીજા બધા રસ્તો ભૂલી ગયા હતા.
