understatement:
  title: თავშეკავებული ნათქვამი
  patterns:
    double-negative:
      name: დასტური საპირისპიროს უარყოფით
      shape: S C არ არის
      notes: double-negative negation-before-verb
      forms:
        - ჩვეულია → უჩვეულო არ არის
        - შესაძლებელია → შეუძლებელი არ არის
    dry-irony:
      name: მშრალი ირონია
      shape:
        - O+ს C ძნელად თუ V
        - S მაინცდამაინც C არ არის
      notes: understatement-with(ძნელად_თუ) understatement-with(მაინცდამაინც)
  sentences:
    double-negative.1:
      say: T წლის=year ამ=this დროს=time | S ფასების=price+PLURAL მერყეობა=fluctuate | C უჩვეულო=unusual@double-negative | V არ=not არის=be .
      also: (T S C V)
      not: არ არის > არის არ @negation-before-verb / ნუ არის @negation-with(არ) / არ არიან @verb-agrees
    double-negative.2:
      say: S თქვენი=your:თქვენი წინადადება=proposal | C ღირსებებს=merit+PLURAL მოკლებული=deprive+PARTICIPLE>without@double-negative | V არ=not არის=be , | L2 მაგრამ=but | S2 უფრო=more რეალისტური=realistic ბიუჯეტი=budget | V2 სჭირდება=need+it .
      clauses: 2=main
      also: S (C V) , L2 (S2 V2)
    double-negative.3:
      say: S [ ამ=this ] ორი=two ოჯახის=family შერიგება=reconciliation | T ახლაც=now+even [ კი=even+PART ] | V არ=not არის=be | C შეუძლებელი=impossible@double-negative .
      also: (S T V C)
      not: არ არის > არის არ @negation-before-verb / ნუ არის / არა არიან @negation-with(არ)
    double-negative.4:
      say: V ვერ=can:ვერ+not ვიტყვი=say+i , | L2 რომ=that-clause | S2 სტუდენტობის=student:სტუდენტობა წლების=year+PLURAL ნოსტალგია=nostalgia | V2 არ=not@double-negative მაქვს=have+i>feel+i .
      clauses: 2=O
      also: V , L2 V2 S2 / S2 L2 V2 , V
      not: ვერ ვიტყვი > ვიტყვი ვერ @negation-before-verb / ვერ თქმა @form-needed(FUTURE) / არა ვიტყვი @negation-with(ვერ)
    double-negative.5:
      say: S ასეთი=such მძიმე=arduous მოგზაურობის=journey რისკები=risk+PLURAL | E ჩვენთვის=we+for | C უცნობი=unaware:უცნობი@double-negative | V არ=not არის=be .
      also: (S E C V)
    dry-irony.1:
      say: S ერთ=one კვირაში=week+in სამი=three ქოლგის=umbrella დაკარგვა=lose | C უტყუარი=infallible მეხსიერების=memory დასტურად=proof+as | M ძნელად=hardly-ironic@understatement-with(ძნელად_თუ) [ თუ=PARTICLE ] | V ჩაითვლება=consider-regard:ჩათვლა+PASSIVE>be .
      also:
        - (S C M-V)
        - სამი ქოლგის ერთ კვირაში დაკარგვა უტყუარი მეხსიერების დასტურად ძნელად თუ ჩაითვლება.
        - სამი ქოლგის დაკარგვა ერთ კვირაში ძნელად თუ ჩაითვლება უტყუარი მეხსიერების დასტურად.
      not: ძნელად > ძნელი / ძნელს / ძნელმა @form-needed(ADVERBIAL)
    dry-irony.2:
      say: S აეროპორტსა=airport და=and ავტომაგისტრალს=highway შორის=between [ მდებარე=lie:მდებარე ] ჩვენი=our სასტუმრო=hotel | C მშვიდი=tranquil | X ნამდვილად=really:ნამდვილად>anything-but@understatement-with(ნამდვილად_არ) | V არ=not იყო=be .
      also:
        - S (C X-V) / S X C V
        - ჩვენი სასტუმრო აეროპორტსა და ავტომაგისტრალს შორის მშვიდი ნამდვილად არ იყო.
    dry-irony.3:
      say: M შენი=your შეტყობინებით=message თუ_ვიმსჯელებთ=judging-by , | S ლაკონიურობა=brevity | X მაინცდამაინც=exactly:მაინცდამაინც@understatement-with(მაინცდამაინც) | C შენი=your ყველაზე=most>great-degree ძლიერი_მხარე=strong-point | V არ=not არის=be .
      also: M , S (X (C V) / C X V) / S , M , X (C V) / S X (C V) , M
      not: არ არის > არის არ @negation-before-verb / არ ხარ @verb-agrees / ნუ არის @negation-with(არ)
    dry-irony.4:
      say: O ორ=two სტაფილოს=carrot და=and ცივ=cold კარტოფილს=potato | C მდიდრულ=opulent ვახშამს=dinner | M ძნელად=hardly-ironic@understatement-with(ძნელად_თუ) [ თუ=PARTICLE ] | V უწოდებ=call-name+you>be .
      also:
        - O (C M-V) / M V O C
        - ცივ კარტოფილს და ორ სტაფილოს მდიდრულ ვახშამს ძნელად თუ უწოდებ.
      not: ძნელად > ძნელი / ძნელს / სიძნელე @form-needed(ADVERBIAL)
    dry-irony.5:
      say: S ტექნიკური=technical ჟარგონით=jargon სავსე=full მისი=her განმარტება=explanation | E დამწყებისთვის=beginner+for | C გამოსადეგი=helpful | V სულაც_არ=anything-but@understatement-with(სულაც_არ) იყო=be .
      also:
        - S (E C V) / E S (C V)
        - მისი ტექნიკური ჟარგონით სავსე განმარტება დამწყებისთვის სულაც არ იყო გამოსადეგი.
        - მისი განმარტება, ტექნიკური ჟარგონით სავსე, დამწყებისთვის სულაც არ იყო გამოსადეგი.
    story.1:
      say: T მრავალსაათიანი=hour:მრავალსაათიანი დაუღალავი=painstaking შრომის=work-noun:შრომა შემდეგ=after | S ომარმა=omar | R სარას=sara | O დაბადების_დღის=birthday სრულიად=completely შავი=black ტორტი=cake | V მიართვა=serve .
    story.2:
      say: C შედევრს=masterpiece | M ძნელად=hardly-ironic თუ=PARTICLE | V უწოდებ=call-name+you>be , | L2 მაგრამ=but | S2 შუაგული=middle | C2 მთლად=entirely:მთლად უგემური=flavor:უგემური+without | V2 არ=not არის=be .
      clauses: 2=main
    story.3:
      say: S აღშფოთებულმა=indignant ომარმა=omar | O ნაჭრის=slice მოჭრა=cut:მოჭრა | V სცადა=try | L2 და=and | S2 დანა=knife | V2 გატყდა=break-intransitive .
      clauses: 2=main
    story.4:
      say: T მერე=then | S ტომი=tom | V მოვიდა=come>arrive | M უნაკლო=impeccable ტორტით=cake+with , | O2 რომელიც=RELATIVE | S2 სარას=sara | T2 ერთი=one კვირით=week ადრე=earlier>beforehand | V2 შეეკვეთა=order .
      clauses: 2=in-M
    story.5:
      say: T ქორწინების=marriage ათი=ten წლის=year შემდეგ=after , | X@aside-after-phrase ჩემო=my ძვირფასო=dear+VOCATIVE , | S ეს=this უბედურება=calamity | C მთლად=wholly მოულოდნელი=unexpected | V არ=not ყოფილა=be .
  questions:
    - რა მოხდა, როცა ომარმა ნაჭრის მოჭრა სცადა? | დანა გატყდა. | თეფში ჩამოვარდა. | ომარმა თითი იტკინა.
    - რატომ მოიტანა ტომმა ტორტი? | სარას ჰქონდა შეკვეთილი. | ომარმა დახმარება სთხოვა. | რესტორანში მორჩა.

speeches:
  title: სიტყვით გამოსვლა
  patterns:
    rhetorical-question:
      name: კითხვა, რომელსაც პასუხი არ სჭირდება
      shape:
        - განა S O V ?
        - ვინ არ V ?
      notes: rhetorical-question question-word-before-verb question-with(განა)
    balanced-opposites:
      name: ორი საპირისპიროს გაწონასწორება
      shape:
        - S C V , S კი — C
        - არა M , არამედ M
      notes: parallel-halves whereas-with(კი)
  sentences:
    rhetorical-question.1:
      say: S რომელი=which>who@rhetorical-question ჩვენგანი=we+among:-განი | V არ=not>never აჰყოლია=succumb+PERFECT | O რთული=difficult საქმის=task:საქმე გადადების=postpone ცდუნებას=temptation ?
      also: O S V
      not: რომელი ჩვენგანი > რომელიც ჩვენგანი @word-for-this-sense(რომელი,რომელიც) / რომელმა ჩვენგანმა / რომელ ჩვენგანს @subject-case(NOMINATIVE)
    rhetorical-question.2:
      say: O რას=what@rhetorical-question | V@verb-after-question-word იფიქრებს=think | M ჩვენზე=we+about:-ზე | S შთამომავლობა=posterity , | L2 თუ=if | V2 გავფლანგავთ=squander+we | O2 ყველაფერს=everything , | O3 რაც=RELATIVE | V3 მემკვიდრეობით_მივიღეთ=inherit+we ?
      clauses: 3=in-O2
      also: (O-V M S) , L2 ((V2 O2) , O3 V3 / O2 , O3 V3 , V2) / L2 ((V2 O2) , O3 V3 / O2 , O3 V3 , V2) , (O-V M S)
    rhetorical-question.3:
      say: S რა=what@rhetorical-question სარგებელი=use-benefit | V აქვს=have>be | E დიდ=great-degree ნიჭს=talent , | L2 თუ=if>without | M2 სამუშაოს=work-noun დასამთავრებლად=finish+so-that | S2 შეუპოვრობა=tenacity | V2 გაკლია=lack+you>without ?
      also: (S-V E) , L2 (M2 S2 V2) / L2 (M2 S2 V2) , (S-V E)
      not: რა სარგებელი > რაც სარგებელი @word-for-this-sense(რა,რაც) / რა სარგებელს / რა სარგებელმა @subject-case(NOMINATIVE)
    rhetorical-question.4:
      say: M როგორ=how@rhetorical-question | V შემიძლია=can+i , | Vb შევიწყნარო=condone | O ასეთი=such გულქვა=callous ქცევა=behavior | L2 და=and | O2 თავს=self | X2 მაინც=nevertheless | C2 ექიმი=doctor | V2 ვუწოდო=call-name ?
      clauses: 2=main
      also:
        - M V , (Vb O) L2 (O2 X2 C2 V2)
    rhetorical-question.5:
      say: X [ განა=QUESTION@rhetorical-question ] | M მართლა=really | V@verb-before-clause გჯერათ=believe+you-plural , | L2 რომ=that-clause | S2 სუფთა=clean წყალი=water | C2 მხოლოდ=only საქონელი=commodity | V2 ~ა=be , | M2 როგორც=as>like-similar ნებისმიერი=any სხვა=other ?
      clauses: 2=O
      also: X M V , L2 S2 , M2 , C2 V2
      not: გჯერათ > გჯერა @form-matches-listener / დაჯერება / დაჯერებული @form-needed(PRESENT)
    balanced-opposites.1:
      say: S ნდობა=trust-noun | T წლობით=year+during | V შენდება=build+PASSIVE , | L2 მაგრამ=but@parallel-halves | T2 წამებში=second-time+PLURAL+in | V2 იკარგება=lose+PASSIVE .
      clauses: 2=main
      also: (S T V) , L2 (T2 V2)
      not: იკარგება > კარგავს @transitive-pair(იკარგება,კარგავს) / დაკარგვა / დაკარგული @parallel-halves
    balanced-opposites.2:
      say: S დიდება=fame | C ხმაურიანი=noisy>loud და=and წარმავალი=ephemeral | V ~ა=be , | S2 ნამდვილი=genuine მეგობრობა=friendship | L2 კი=CONTRAST>whereas@parallel-halves — | C2 წყნარი=quiet და=and ხანგრძლივი=lasting .
      clauses: 2=main
      also:
        - S2 C2 V , S L2 — C
        - დიდება წარმავალი და ხმაურიანია, ნამდვილი მეგობრობა კი — ხანგრძლივი და წყნარი.
        - დიდება ხმაურიანია და წარმავალი, ნამდვილი მეგობრობა კი — წყნარი და ხანგრძლივი.
      not: ნამდვილი მეგობრობა კი > კი ნამდვილი მეგობრობა @particle-second(კი) / ნამდვილ მეგობრობას კი / ნამდვილმა მეგობრობამ კი @subject-case(NOMINATIVE)
    balanced-opposites.3:
      say: S [ ჩვენ=we ] | V მოვედით=come | M არა=not:არა@parallel-halves წარსულის=past-noun დასატირებლად=lament+so-that , | Mb არამედ=but-rather მომავლისთვის=future+for მოსამზადებლად=prepare+so-that .
      also: S M V , Mb / S M , Mb V
      not: არამედ > თუმცა / ხოლო / ვიდრე @fixed-pair(არა,არამედ)
    balanced-opposites.4:
      say: P მარტოობაში=solitude+in | O საკუთარი=own თავის=self გაგება=understand | V ვისწავლე=learn+i , | P2 ურთიერთობაში=companionship+in | L2 კი=CONTRAST>and@parallel-halves — | O2@focus-last სხვების=other+PLURAL [ გაგება=understand ] .
      clauses: 2=main
      also: (P O V) , P2 L2 — O2 / O P V , O2 L2 — P2
    balanced-opposites.5:
      say: M ყოველ=every ახალ=new მეგობართან=friend+with ერთად=together | S [ ჩვენი=our ] დარდი=sorrow | V კლებულობს=diminish , | S2 სიხარული=joy | L2 კი=CONTRAST>and@parallel-halves | V2 მრავლდება=multiply .
      clauses: 2=main
      also: (M S V) , S2 L2 V2 / M S2 V2 , S L2 V
    story.1:
      say: S ქალაქი=town | O ძველი=old , მიტოვებული=derelict ხიდის=bridge დანგრევას=demolish | V აპირებდა=plan-verb , | L2 ამიტომ=so | S2 ბატონი_სილვა=mr-silva | M2 სიტყვის=speech>speak სათქმელად=say+so-that | V2 წამოდგა=stand-up .
      clauses: 2=main
    story.2:
      say: S რომელ=which თქვენგანს=you-plural+among:-განი | V არ=not უსწავლია=learn | T ბავშვობაში=child:ბავშვობა+in | P იმ=that ხიდიდან=bridge+from | O თევზაობა=fish-verb ?
    story.3:
      say: T ჩვენს=our ახალგაზრდობაში=youth+in | S ის=it | V გვედგა_მხარში=support:მხარში_დგომა+we , | T2 მის=its სიბერეში=old-age+in | L2 კი=CONTRAST>and | S2 ჩვენ=we | V2 უნდა=must ამოვუდგეთ_მხარში=support:მხარში_დგომა+it .
      clauses: 2=main
    story.4:
      say: T მქუხარე=resounding ტაშის=applause შემდეგ=after | S ვიღაცამ=someone | V იკითხა=ask , | S2 რამდენი_ხანი=how-long | V2 დასჭირდებოდა=need>take-time | E2 შეკეთების=repair-noun დაგეგმვას=plan-verb:დაგეგმვა .
      clauses: 2=O
    story.5:
      say: S ბატონმა_სილვამ=mr-silva | P ჩანთიდან=bag+from | V ამოიღო=take:ამოღება | O ზედმიწევნითი=meticulous ნახაზები=technical-drawing+PLURAL , | O2 რომლებიც=RELATIVE | T2 ოცი=twenty წლით=year ადრე=earlier | V2 დაემთავრებინა=finish+he .
      clauses: 2=in-O
  questions:
    - რა გაახსენა ბატონმა სილვამ მსმენელებს? | როგორ სწავლობდნენ თევზაობას. | როგორ დადიოდნენ სკოლაში. | დიდი წყალდიდობა.
    - რა ედო მას ჩანთაში? | ხიდის შეკეთების ნახაზები. | ცოლის ფოტოები. | ხიდის ქვა.

contracts:
  title: ხელშეკრულებები
  patterns:
    rights-and-duties:
      name: უფლებები და მოვალეობები
      shape:
        - S უფლებამოსილია , V O
        - S ვალდებულია , V O
      notes: formal-right-with(უფლებამოსილია) formal-duty-with(ვალდებულია) verb-form-after(ვალდებულია,SUBJUNCTIVE)
    remote-condition:
      name: ნაკლებად სავარაუდო შემთხვევის გათვალისწინება
      shape:
        - …ის შემთხვევაში S V
        - იმ შემთხვევაში , თუ S V , S V
      notes: remote-condition-with(შემთხვევაში) postposition-takes-case(შემთხვევაში,GENITIVE)
      forms: თუ არ გადაიხდით → გადაუხდელობის შემთხვევაში
  sentences:
    rights-and-duties.1:
      say: S დამქირავებელი=tenant | C უფლებამოსილი=entitled@formal-right-with(უფლებამოსილია) | V ~ა=be , | V2 ისარგებლოს=use:სარგებლობა | O2 ბაღით=garden | L3 და=and | C3 ვალდებული=obliged@formal-duty-with(ვალდებულია) | V3 ~ა=be , | V4 მოუაროს=maintain | O4 [ მას=it ] .
      clauses: 2=O 3=main 4=O3
      also: S C V , (V2 O2) L3 C3 V3 , (V4 O4)
      not: ისარგებლოს > სარგებლობს / ისარგებლებს / სარგებლობა @verb-form-after(უფლებამოსილია,SUBJUNCTIVE)
    rights-and-duties.2:
      say: S ყველა=all თანამშრომელი=employee | C ვალდებული=obliged>require@formal-duty-with(ვალდებულია) | V ~ა=be , | V2 დაიცვას=adhere+SUBJUNCTIVE | O2 ლაბორატორიის=laboratory უსაფრთხოების=safety მკაცრი=stringent წესები=rule+PLURAL .
      clauses: 2=O
      also:
        - S C V , O2 V2
        - ყველა თანამშრომელი ვალდებულია, დაიცვას ლაბორატორიის მკაცრი უსაფრთხოების წესები.
      not: დაიცვას > იცავს / დაიცავს / დაცვა @verb-form-after(ვალდებულია,SUBJUNCTIVE)
    rights-and-duties.3:
      say: S ხელშეკრულება=contract | V@verb-before-clause ადგენს=stipulate@formal-duty-with(ადგენს) , | L2 რომ=that-clause | O2 თითოეული=every:თითოეული ინვოისი=invoice | T2 ოცდაათი=thirty დღის=day ვადაში=within | V2 უნდა=must გადავიხადოთ=pay+we .
      clauses: 2=O
      also: S V , L2 (O2 T2 V2)
    rights-and-duties.4:
      say: M როგორც=as ერთადერთ=sole მემკვიდრეს=beneficiary , | S უფლება=right-entitlement@formal-right-with(უფლება_გაქვთ) | V გაქვთ=have+you:თქვენ , | V2 მიიღოთ=accept | O2 მემკვიდრეობა=inheritance | L3 ან=or | V3 უარი_თქვათ=refuse | O3 [ მასზე=it+on ] .
      clauses: 2=in-S 3=beside-2
      also:
        - (M , (S V) / (S V) , M) , (V2 O2) L3 (V3 O3)
      not: მიიღოთ > მიიღებთ / იღებთ / მიღებული @form-needed(SUBJUNCTIVE)
    rights-and-duties.5:
      say: E თითოეულ=every:თითოეული მონაწილეს=participant | V აქვს=have | S ანონიმურობის=anonymity უფლება=right-entitlement@formal-right-with(აქვს_უფლება) , | S2 რომლის=RELATIVE დაცვაც=protect | C2 მკვლევრების=researcher+PLURAL მოვალეობა=duty | V2 ~ა=be .
      clauses: 2=in-S
      also: E (V S) , S2 C2 V2
    remote-condition.1:
      say: L2 [ იმ=that შემთხვევაში=case+in@remote-condition-with(იმ_შემთხვევაში) ] , თუ=if | S2 რომელიმე=any:რომელიმე მხარე=party-contract | O2 სახელშეკრულებო=contractual ვალდებულებებს=obligation+PLURAL | V2 არ=not>fail-to შეასრულებს=fulfill , | S შეთანხმება=agreement | T დაუყოვნებლივ=immediately:დაუყოვნებლივ | V შეწყდება=end-verb:შეწყვეტა .
      also: L2 (S2 O2 V2) , (S T V) / S (T V) , L2 (S2 O2 V2)
    remote-condition.2:
      say: M სესხის=loan დროულად=on-time:დროულად გადაუხდელობის=repay:გადაუხდელობა+fail-to შემთხვევაში=case+in>if@remote-condition-with(შემთხვევაში) | V დაგერიცხებათ=accrue+you:თქვენ | S დამატებითი=additional პროცენტი=interest-money .
      also: (M V S)
      not: გადაუხდელობის > გადაუხდელობა / გადაუხდელობას / გადაუხდელობით @postposition-takes-case(შემთხვევაში,GENITIVE)
    remote-condition.3:
      say: M დავის=dispute წარმოშობის=arise ნაკლებად_სავარაუდო=unlikely შემთხვევაში=case+in@remote-condition-with(შემთხვევაში) | S დამოუკიდებელი=independent ექსპერტი=expert | V იშუამავლებს=mediate .
      also: (M S V)
      not: შემთხვევაში > შემთხვევა / შემთხვევით / შემთხვევამ @remote-condition-with(შემთხვევაში)
    remote-condition.4:
      say: L2 [ იმ=that შემთხვევაში=case+in@remote-condition-with(იმ_შემთხვევაში) ] , თუ=if | M2 ნახატის=painting ნამდვილობის=authenticity შესახებ=about | S2 [ რაიმე=any:რაიმე ] ეჭვი=doubt-noun | V2 წარმოიშობა=arise , | O სრულ=whole:სრული ღირებულებას=cost-noun>price | V დავაბრუნებთ=refund-verb+we .
      also: L2 (M2 S2 V2) , (O V) / (O V) , L2 (M2 S2 V2)
      not: იმ შემთხვევაში > ის შემთხვევაში / იმ შემთხვევა / იმ შემთხვევამ @fixed-expression(იმ_შემთხვევაში)
    remote-condition.5:
      say: M ნასყიდობაზე=sale+on უარის_თქმის=withdraw შემთხვევაში=case+in>if@remote-condition-with(შემთხვევაში) | S მყიდველები=buyer+PLURAL | O ბეს=deposit | Mb სამუდამოდ=irrevocably | V დაკარგავენ=forfeit+FUTURE .
      also: (M S) (O Mb V) / S (O Mb V) M
    story.1:
      say: L2 სანამ=before | O2 კატას=cat | R2 მიას=mia | V2 დაუტოვებდა=leave-behind , | S ბატონმა_სილვამ=mr-silva | R მას=she | O დეტალური=detailed ხელშეკრულება=contract | V გადასცა=hand-verb .
    story.2:
      say: E კატას=cat | S დივნით=sofa სარგებლობის=use:სარგებლობა უფლება=right-entitlement>entitled | V აქვს=have , | S2 თქვენ=you:თქვენ | L2 კი=CONTRAST>and | C2 ვალდებული=obliged | V2 ხართ=be , | O3 საუზმე=breakfast | T3 ხუთზე=five+at | V3 მიართვათ=serve .
      clauses: 2=main 3=O2
    story.3:
      say: L2 იმ=that შემთხვევაში=case+in , თუ=if | V2 ვერ=not:ვერ>fail-to გაიღვიძებთ=wake-up+you:თქვენ , | S კატა=cat | O უკმაყოფილებას=grievance | T დაუყოვნებლივ=immediately:დაუყოვნებლივ>without+delay | V გამოხატავს=express .
    story.4:
      say: S მია=mia | M გულმოდგინედ=diligently | V ემორჩილებოდა=obey | O პირობებს=terms | L2 და=and | T2 მთელი=whole კვირა=week | T2b ერთხელაც=once+even>never | V2 არ=not დაუგვიანია=late:დაგვიანება+she .
      clauses: 2=main
    story.5:
      say: L2 როცა=when-link | S2 ბატონი_სილვა=mr-silva | V2 დაბრუნდა=return , | S მიას=mia>her გაოცებული=astonished კლიენტები=client+PLURAL | V შეეხვეწნენ=beg+he , | O3 ხელშეკრულება=contract | V3 გაეგრძელებინა=prolong .
      clauses: 3=O
  questions:
    - რას ავალდებულებდა ხელშეკრულება მიას? | ხუთზე საუზმის მირთმევას. | ბაღის მორწყვას. | ყოველ საღამოს დარეკვას.
    - რატომ უნდოდათ კლიენტებს ხელშეკრულების გაგრძელება? | მია აღარ იგვიანებდა. | მიამ ფასები დასწია. | კატასთან თამაში მოსწონდათ.

research:
  title: კვლევა
  patterns:
    to-what-extent:
      name: რამდენად არის მართალი
      shape:
        - S V , რამდენად V S O
        - S იმდენად V , რამდენადაც S V
      notes: extent-with(რამდენად) question-word-before-verb fixed-pair(იმდენად,რამდენადაც)
    denying-an-inference:
      name: ნაჩქარევი დასკვნის უარყოფა
      shape:
        - S არ ნიშნავს , რომ S V
        - აქედან არ გამომდინარეობს , რომ S V
      notes: deny-inference-with(არ_ნიშნავს) that-clause-with(რომ)
  sentences:
    to-what-extent.1:
      say: S კვლევა=study-noun | V@verb-before-clause შეისწავლის=examine , | M2 რამდენად=how-much:რამდენად>extent@extent-with(რამდენად) | V2 მოქმედებს=affect:მოქმედება | S2 ძილის=sleep-noun ნაკლებობა=lack-noun | O2 კოგნიტიურ=cognitive უნარზე=ability+on .
      clauses: 2=O
      also:
        - S V , (M2-V2 S2 O2)
      not: რამდენად > რამდენი / რამდენმა / რამდენის @extent-with(რამდენად)
    to-what-extent.2:
      say: T ჯერ=yet | V არ=not ვიცით=know+we , | M2 რამდენად=how-much:რამდენად>extent@extent-with(რამდენად) | V2 აფერხებს=hinder | S2 ხმაური=noise | O2 ვეშაპებს=whale+PLURAL შორის=between კომუნიკაციას=communication .
      clauses: 2=O
      also:
        - T V , (M2-V2 S2 O2) / (M2-V2 S2 O2) , T V
        - ჯერ არ ვიცით, რამდენად აფერხებს ხმაური კომუნიკაციას ვეშაპებს შორის.
    to-what-extent.3:
      say: S ჰიპოთეზა=hypothesis | M მხოლოდ=only იმდენად=so-degree:იმდენად>extent@extent-with(იმდენად) | V არის=be | C სასარგებლო=useful , | L2 რამდენადაც=as:რამდენადაც>that-clause | S2 მისი=its>it შემოწმება=test-verb | V2 შეიძლება=can:შეიძლება .
      also: S (M V C) , L2 (S2 V2)
      not: რამდენადაც > რამდენი / როგორ / ვიდრე @fixed-pair(იმდენად,რამდენადაც)
    to-what-extent.4:
      say: V@verb-before-clause სათანადოდ_ვერ_შევაფასე=underestimate+i , | M2 რამდენად=how-much:რამდენად>degree@extent-with(რამდენად) | V2 შეეძლო=can | E2 ჩემს=my [ საკუთარ=own ] წინასწარ_განწყობას=preconception | S2 შედეგების=result+PLURAL დამახინჯება=skew .
      clauses: 2=O
      also: V , (M2-V2 E2 S2) / (M2-V2 E2) S2 , V
    to-what-extent.5:
      say: M რამდენად=how-much:რამდენად>extent@extent-with(რამდენად) | V არის=be | C დამოკიდებული=depend+PARTICIPLE | S თქვენი=your:თქვენი პროგნოზების=forecast+PLURAL სიზუსტე=accuracy | O ადგილობრივ=local მეტეოროლოგიურ=meteorological მონაცემებზე=data+on ?
      also: M V (C S O) / S M V (C O) / (M-C-V S) O / S O M V C
      not: რამდენად > რამდენი / რამდენს @extent-with(რამდენად) / რამდენადაც @word-for-this-sense(რამდენად,რამდენადაც)
    denying-an-inference.1:
      say: S ორ=two მოვლენას=thing:მოვლენა შორის=between კორელაცია=correlation | V არ=not ნიშნავს=mean@deny-inference-with(არ_ნიშნავს) , | L2 რომ=that-clause | S2 ერთი=one | O2 მეორეს=second>other | V2 იწვევს=cause .
      clauses: 2=O
      also:
        - S V , L2 S2 V2 O2
        - კორელაცია ორ მოვლენას შორის არ ნიშნავს, რომ ერთი მეორეს იწვევს.
        - კორელაცია ორ მოვლენას შორის არ ნიშნავს, რომ ერთი იწვევს მეორეს.
      not: არ ნიშნავს , რომ > ნიშნავს არ , რომ @negation-before-verb / არ ნიშნავს , რაც / არ ნიშნავს , რას @that-clause-with(რომ)
    denying-an-inference.2:
      say: S [ მხოლოდ=only ] ის=that>because , | L2 რომ=that-clause>because | O2 თეორიას=theory | S2 გამოჩენილი=eminent პროფესორი=professor | V2 უჭერს_მხარს=support , | V არ=not ნიშნავს=mean@deny-inference-with(არ_ნიშნავს) , | L3 რომ=that-clause | S3 [ იგი=it:იგი ] | C3 სწორი=correct | V3 ~ა=be .
      clauses: 2=in-S 3=O
      also: S , L2 (O2 S2 V2) , V , L3 S3 C3 V3
    denying-an-inference.3:
      say: S ცვლილება=change-noun | C თითქმის=almost შეუმჩნეველი=imperceptible | V ~ა=be , | L2 მაგრამ=but | P2 აქედან=here+from | V2@verb-before-clause არ=not გამომდინარეობს=follow-logically@deny-inference-with(არ_გამომდინარეობს) , | L3 რომ=that-clause | S3 მისი=its>it უგულებელყოფა=ignore | V3 შეგვიძლია=can+we .
      clauses: 2=main 3=S2
      also: S C V , L2 P2 V2 , L3 V3 S3
      not: აქედან > აქ / აქამდე / აქეთ @source-marker(-დან)
    denying-an-inference.4:
      say: S ამ=this არტეფაქტების=artifact+PLURAL აქ=here პოვნა=find | V არ=not ამტკიცებს=prove@deny-inference-with(არ_ამტკიცებს) , | L2 რომ=that-clause | S2 [ ისინი=they ] | P2 აქვე=here+EMPHASIS | V2 დამზადდა=make:დამზადება+PASSIVE .
      clauses: 2=O
      also:
        - S V , L2 (S2 P2 V2)
        - აქ ამ არტეფაქტების პოვნა არ ამტკიცებს, რომ ისინი აქვე დამზადდა.
      not: რომ > რაც / რას / რომელიც @that-clause-with(რომ)
    denying-an-inference.5:
      say: M ასეთი=such მწირი=meager მტკიცებულებებიდან=evidence+from | V@verb-before-clause ვერ=can:ვერ+not დავასკვნით=conclude+we>conclude+one-general@deny-inference-with(ვერ_დავასკვნით) , | L2 რომ=that-clause | S2 ეს=this საკვები_დანამატი=food-additive | C2 უვნებელი=harmless | V2 ~ა=be .
      clauses: 2=O
      also: (M V) , L2 (S2 C2-V2)
    story.1:
      say: S ნინა=nina | V@verb-before-clause ზომავდა=measure , | M2 რამდენად=how-much:რამდენად>extent | V2 მოქმედებს=influence-verb:მოქმედება | S2 ფერი=color | O2 ფუტკრების=bee+PLURAL ქცევაზე=behavior+on .
      clauses: 2=O
    story.2:
      say: S შედეგები=result+PLURAL | C ცალსახა=unequivocal | V ჩანდა=seem , | L2 რადგან=because:რადგან | S2 თითქმის=almost ყველა=all>every ფუტკარი=bee | P2 სარას=sara+GENITIVE ღობესთან=fence+at ამოსული=grow:ამოსვლა+PARTICIPLE ლურჯი=blue ყვავილებისკენ=flower+PLURAL+to | V2 მიფრინავდა=fly .
    story.3:
      say: S ის=that ფაქტი=fact , | L2 რომ=that-clause | S2 ისინი=they | P2 იქ=there | V2 გროვდებიან=gather , | V არ=not ამტკიცებს=prove , | L3 რომ=that-clause | S3 ლურჯი=blue | V3 ურჩევნიათ=prefer+they .
      clauses: 2=in-S 3=O
    story.4:
      say: V@verb-before-clause აღმოჩნდა=turn-out , | L2 რომ=that-clause | S2 სარას=sara+GENITIVE პატარა=small გოგონა=daughter:გოგონა | R2 ფუტკრებს=bee+PLURAL | M2 მალულად=surreptitiously | O2 შაქრიან=sugar:შაქრიანი წყალს=water | V2 ასმევდა=drink+CAUSATIVE>serve .
      clauses: 2=S
    story.5:
      say: S ნინამ=nina | O მეთოდოლოგიას=methodology | V გადახედა=revise | L2 და=and | P2 გამოქვეყნებულ=publish+PARTICIPLE სტატიაში=article+in | R2 თავის=her:თავისი ყველაზე=most ახალგაზრდა=young კოლეგას=colleague | V2 მადლობა_გადაუხადა=thank .
      clauses: 2=main
  questions:
    - რატომ გროვდებოდნენ ფუტკრები ღობესთან? | ბავშვი შაქრიან წყალს ასმევდა. | ლურჯი ყვავილები ერჩივნათ. | იქ ქარი არ ქროდა.
    - ვის გადაუხადა ნინამ მადლობა სტატიაში? | სარას ქალიშვილს. | თავის პროფესორს. | ბატონ სილვას.

diplomacy:
  title: დიპლომატია
  patterns:
    softened-disagreement:
      name: რბილად შეკამათება
      shape:
        - იქნებ ვცდები , მაგრამ S V
        - S C ხომ არ V ?
      notes: soften-with(იქნებ) soften-with(ხომ_არ)
    tactful-refusal:
      name: ტაქტიანი უარი
      shape: S V , მაგრამ , სამწუხაროდ , O ვერ V
      notes: tactful-refusal-with(სამწუხაროდ) tactful-refusal-with(ვერ)
      forms: არ მივიღებთ → სამწუხაროდ, ვერ მივიღებთ
  sentences:
    softened-disagreement.1:
      say: X დიდი_პატივისცემის_მიუხედავად=with-all-due-respect , | V@verb-before-clause ვფიქრობ=wonder+i , | S2 ეს=this ტაქტიკა=tactic | C2 რამდენადმე=somewhat კონტრპროდუქტიული=counterproductive | V2 ხომ=SOFTENER>whether+may@soften-with(ხომ_არ) არ=not არის=be .
      clauses: 2=O
      also:
        - X , V , (S2 C2 V2) / V , S2 (C2 V2) , X
        - დიდი პატივისცემის მიუხედავად, ეს ტაქტიკა რამდენადმე კონტრპროდუქტიული ხომ არ არის?
        - დიდი პატივისცემის მიუხედავად, ხომ არ არის ეს ტაქტიკა რამდენადმე კონტრპროდუქტიული?
      not: ხომ არ > არ ხომ @word-before-word(ხომ,არ) / ხომ ნუ / ხოლო არ @soften-with(ხომ_არ)
    softened-disagreement.2:
      say: S შენი=your გულისწყრომა=frustration | V მესმის=understand:ესმის+i , | L2 მაგრამ=but | C2 დარწმუნებული=certain | V2 არ=not@soften-with(დარწმუნებული_არ_ვარ) ვარ=be+i , | L3 რომ=that-clause | S3 [ ის=he ] | M3 ბოროტი_განზრახვით=malice+INSTRUMENTAL | V3 მოიქცა=act | M3b [ ასე=thus:ასე ] .
      clauses: 2=main 3=O2
      also: (S V) , L2 (C2 V2) , L3 S3 (M3 V3 M3b)
    softened-disagreement.3:
      say: X@comment-first სავსებით_შესაძლებელია=quite-possibly+may@soften-with(სავსებით_შესაძლებელია) , | C მართალი=right-person | V იყო=be+you+SUBJUNCTIVE , | L2 მაგრამ=but | S2 უფრო=more შემრიგებლური=conciliatory ტონი=tone | M2 მეტად=more:მეტად | V2 [ ხომ=SOFTENER ] არ=not დაგვეხმარებოდა=help+we+CONDITIONAL ?
      clauses: 2=main
      also: X , (C V) , L2 (S2 M2 V2)
      not: ხომ არ > არ ხომ @word-before-word(ხომ,არ) / ხომ ნუ / ხომ არა @soften-with(ხომ_არ)
    softened-disagreement.4:
      say: S [ ჩვენ=we ] | O საკითხს=matter | M ოდნავ=slightly@soften-with(ოდნავ) სხვაგვარად=differently | V ვხედავთ=see:ხედვა , | L2 რადგან=because:რადგან | S2 მომგებიანობა=profitability | C2 ჩვენი=our ერთადერთი=sole საზრუნავი=concern | V2 არ=not არის=be .
      also: S (O M V) , L2 (S2 C2 V2) / L2 (S2 C2 V2) , S (O M V)
    softened-disagreement.5:
      say: X იქნებ=perhaps@soften-with(იქნებ) | V ვცდები=mistaken:ცდება+i , | L2 მაგრამ=but | S2 ეს=this ციფრები=figure-number+PLURAL | O2 თქვენს=your:თქვენი მტკიცებას=claim-noun | X2@adverb-before-verb თითქოს=as-if>seem | V2 არ=not ადასტურებს=substantiate .
      clauses: 2=main
      also: X V , L2 (S2 O2 X2 V2)
      not: მაგრამ > არამედ / ვიდრე / გარდა @contrast-with(მაგრამ)
    tactful-refusal.1:
      say: O თქვენს=your:თქვენი გულუხვ=generous შეთავაზებას=proposition | M [ ძალიან=very ] | V ვაფასებ=appreciate+i , | L2 მაგრამ=but>although , | X2 სამწუხაროდ=unfortunately>regret@tactful-refusal-with(სამწუხაროდ) , | V2 უარი=decline+PART უნდა=must გითხრათ=say+i>decline .
      clauses: 2=main
      also:
        - (O M-V) , L2 , (X2 , V2 / V2 , X2)
        - თქვენს გულუხვ შეთავაზებას ძალიან ვაფასებ, მაგრამ, სამწუხაროდ, უნდა გითხრათ უარი.
      not: სამწუხაროდ > სამწუხარო / წუხილი / სამწუხაროს @form-needed(ADVERBIAL)
    tactful-refusal.2:
      say: V@verb-before-clause ვწუხვართ=regret+we@tactful-refusal-with(ვწუხვართ) , | L2 რომ=that-clause | T2 წელს=this+year | S2 თქვენი=your:თქვენი ფესტივალის=festival სუბსიდირების=subsidize შესაძლებლობა=possibility>able | V2 არ=not გვაქვს=have+we .
      clauses: 2=O
      also: V , L2 (T2 S2 V2)
    tactful-refusal.3:
      say: S თქვენი=your:თქვენი ნდობა=trust-noun | V გულს_მიჩუყებს=touched:გულის_აჩუყება+i , | L2 მაგრამ=but | V2 მირჩევნია=prefer+i@soften-with(მირჩევნია) , | C3 შუამავალი=intermediary | V3 არ=not ვიყო=be+SUBJUNCTIVE>act .
      clauses: 2=main 3=S2
      also: (S V) , L2 (V2 , (C3 V3) / C3 V2 V3 / C3 V3 , V2)
      not: ვიყო > ვარ / ვიქნები / ყოფნა @verb-form-after(მირჩევნია,SUBJUNCTIVE)
    tactful-refusal.4:
      say: O ანთოლოგიას=anthology | M სიამოვნებით=gladly | V დავარედაქტირებდი=edit+i+CONDITIONAL , | L2 მაგრამ=but , | X2 სამწუხაროდ=unfortunately@tactful-refusal-with(სამწუხაროდ) , | S2 გადატვირთული=full:გადატვირთული გრაფიკი=schedule | V2 მაქვს=have+i .
      clauses: 2=main
      also:
        - (O M V) , L2 , (X2 , (S2 V2) / S2 V2 , X2)
        - ანთოლოგიას სიამოვნებით დავარედაქტირებდი, მაგრამ, სამწუხაროდ, გრაფიკი გადატვირთული მაქვს.
    tactful-refusal.5:
      say: L2 თუმცა=although | C2 სამომავლო=future-adj თანამშრომლობის=collaboration წინააღმდეგი=averse | V2 არ=not ვართ=be+we , | O ამ=this პირობებს=terms , | X სამწუხაროდ=unfortunately@tactful-refusal-with(სამწუხაროდ) , | V ვერ=can:ვერ+not მივიღებთ=accept+we .
      also: L2 (C2 V2) , (O , X , V / X , (O V)) / (C2 V2) , L2 (O , X , V / X , (O V)) / (O , X , V / X , (O V)) , L2 (C2 V2)
      not: ვერ მივიღებთ > მივიღებთ ვერ @negation-before-verb / ვერ მიღება / ვერ მივიღოთ @form-needed(FUTURE)
    story.1:
      say: S ომარმა=omar , | S2 რომელიც=RELATIVE | O2 თავს=self | C2 გიტარის=guitar ვირტუოზად=virtuoso | V2 მიიჩნევდა=consider-regard , | R ტომს=tom | V შესთავაზა=offer , | L3 რომ=that-clause | P3 მის=his რესტორანში=restaurant+in | T3 ყოველ=every საღამოს=evening | V3 დაუკრავდა=play-music .
      clauses: 2=in-S 3=O
    story.2:
      say: O შენს=your შეთავაზებას=offer-noun | M ძალიან=very | V ვაფასებ=value-verb+i , | L2 მაგრამ=but>although | R2 ოჯახს=family | O2 შენთან=you+with ურთიერთობას=companionship | V2 ვერ=can:ვერ+not მოვაკლებ=deprive+i .
      clauses: 2=main
    story.3:
      say: C ძალიან=very ყურადღებიანი=thoughtful | V ხარ=be+you , | L2 მაგრამ=but | O2 ჩვენს=our მსხვერპლს=sacrifice , | X2 მგონი=perhaps:მგონი , | M2 ოდნავ=slightly | V2 აზვიადებ=exaggerate+you>overestimate+you .
      clauses: 2=main
    story.4:
      say: T ბოლოს=finally | S ტომმა=tom | V აღიარა=confess , | L2 რომ=that-clause | T2 ერთხელ=once | S2 ომარის=omar+GENITIVE სევდიანმა=melancholy სიმღერებმა=song+PLURAL | O2 ორი=two კლიენტი=customer | V2 აატირა=cry+CAUSATIVE .
      clauses: 2=O
    story.5:
      say: T ახლა=now | S ომარი=omar | Tb მხოლოდ=only დაკეტვის_დროს=closing-time | V უკრავს=play-music | L2 და=and | S2 სტუმრები=guest+PLURAL | T2 რამდენიმე=a-few წუთში=minute+in | V2 იშლებიან=disperse .
      clauses: 2=main
  questions:
    - რატომ თქვა ტომმა თავიდან უარი? | ომარის სიმღერებმა კლიენტები აატირა. | ომარი ბევრ ფულს ითხოვდა. | რესტორანი მეტისმეტად პატარა იყო.
    - როდის უკრავს ახლა ომარი? | დაკეტვის დროს. | სადილის დროს. | მხოლოდ დაბადების დღეებზე.

literature:
  title: ლიტერატურა
  patterns:
    setting-a-scene:
      name: გარემოს დახატვა
      shape:
        - P S V
        - P V S
      notes: place-first imperfective-for-ongoing adjective-before-noun
      forms:
        - ქრის → ქროდა
        - დგას → იდგა
    foreshadowing:
      name: მომავალზე მინიშნება
      shape: S+მა რა იცოდა , რომ S O V+და
      notes: foreshadow-with(შეცვლიდა) form-needed(CONDITIONAL)
      forms:
        - შეცვლის → შეცვლიდა
        - გაიხსენებს → გაიხსენებდა
  sentences:
    setting-a-scene.1:
      say: S ტბა=lake | P მთვარის_შუქზე=moonlight+on | V ლივლივებდა=shimmer+IMPERFECT@imperfective-for-ongoing | L2 და=and | P2 ხეობაში=valley+in | S2 შორეული=distant ზარი=bell | V2 გუგუნებდა=echo-verb+IMPERFECT .
      clauses: 2=main
      also: (S P V) L2 (P2 S2 V2)
      not: ტბა > ტბამ / ტბას / ტბად @subject-case(NOMINATIVE)
    setting-a-scene.2:
      say: P ხეხილის_ბაღის=orchard ბოლოში=end+in | V@verb-before-new-subject იდგა=stand+PAST@existence-with(იდგა) | S პირქუში=austere სახლი=house | M ხის=wooden მორყეული=rickety კიბით=staircase+with .
      also:
        - P S V M / (P S-M V)
        - ხეხილის ბაღის ბოლოში იდგა პირქუში სახლი მორყეული ხის კიბით.
      not: იდგა > იდგნენ / ვიდექი @verb-agrees / დგომა @form-needed(PAST)
    setting-a-scene.3:
      say: P გარეთ=outside-adv | S გრიგალი=gale | V ქროდა=blow+IMPERFECT@imperfective-for-ongoing , | P2 შიგნით=inside-adv | L2 კი=CONTRAST>while | S2 მოგზაურები=traveler+PLURAL | P2b მოციმციმე=flicker+PARTICIPLE სანთლის=candle გარშემო=around | V2 შეყუჟულიყვნენ=huddle .
      clauses: 2=main
      also: (P S V) , (P2 L2 (S2 P2b V2) / S2 L2 P2 (P2b V2))
    setting-a-scene.4:
      say: P მძინარე=asleep>sleep ქალაქის=town ზემოთ=over , | Pb მაღლა=high-adv>high , | Pc რკინის=iron მოჩუქურთმებულ=ornate აივანზე=balcony+on | S ეული=solitary@literary-form(ეული) ბუ=owl | V შემომჯდარიყო=perch .
      also: (P Pb) , (Pc S V) / S (P Pb) , (Pc V)
    setting-a-scene.5:
      say: S წყალი=water>tide | V უკან_იხევდა=ebb+IMPERFECT@imperfective-for-ongoing | L2 და=and | P2 ცარიელ=empty ნავსადგურში=harbor+in | S2 მარილის=salt სუნი=smell-noun>smell | V2 იდგა=stand>smell .
      clauses: 2=main
      also: (S V) L2 (P2 S2 V2) / (P2 S2 V2) L2 S V
      not: მარილის სუნი > მარილი სუნი @owner-case(GENITIVE) / მარილის სუნმა / მარილის სუნს @subject-case(NOMINATIVE)
    foreshadowing.1:
      say: S [ მან=she ] | O რა=what>not@rhetorical-question | V იცოდა=know , | L2 რომ=that-clause | S2 ეს=this წვრილმანი=trifle | O2 მისი=her ცხოვრების=life გეზს=course-direction | V2 შეცვლიდა=change+CONDITIONAL@foreshadow-with(შეცვლიდა) .
      clauses: 2=O
      also: (S O-V) , L2 (S2 O2 V2)
      not: შეცვლიდა > შეცვალოს / შეცვლა / შეცვლილი @form-needed(CONDITIONAL)
    foreshadowing.2:
      say: T წლების=year+PLURAL შემდეგ=later | S [ ის=he ] | O მის=her ამოუცნობ=inscrutable ღიმილს=smile-noun | V გაიხსენებდა=remember+CONDITIONAL@foreshadow-with(გაიხსენებდა) | L2 და=and | T2 ბოლოს=finally | O2 მის=its მნიშვნელობას=meaning | V2 გაიგებდა=understand+CONDITIONAL .
      clauses: 2=main
      also: (T S) (O V) L2 (T2 O2 V2)
      not: გაიხსენებდა > გაიხსენოს / გახსენება / გაიხსენა @form-needed(CONDITIONAL)
    foreshadowing.3:
      say: T მაშინ=at-that-time | S არც_ერთი=nobody:არც_ერთი ჩვენგანი=we+among:-განი | V არ=not ეჭვობდა=suspect , | L2 რომ=that-clause | S2 წყნარი=gentle წვიმა=rain | O2 საუკუნის=century წყალდიდობას=flood | V2 მოასწავებდა=herald@foreshadow-with(მოასწავებდა) .
      clauses: 2=O
      also: (T S V) , L2 (S2 O2 V2)
    foreshadowing.4:
      say: T ოჯახებს=family+PLURAL შორის=between განხეთქილებამდე=rift+before:-მდე | S ეს=this>it | C მათი=their ერთად=together გატარებული=spend-time+PARTICIPLE ბოლო=last ზაფხული=summer | V იქნებოდა=be+CONDITIONAL@foreshadow-with(იქნებოდა) .
      also:
        - (T S) (C V) / S (C V) T
        - ეს მათი ბოლო ერთად გატარებული ზაფხული იქნებოდა ოჯახებს შორის განხეთქილებამდე.
        - ოჯახებს შორის განხეთქილებამდე ეს მათი ბოლო ერთად გატარებული ზაფხული იქნებოდა.
    foreshadowing.5:
      say: S დრო=time | T საბოლოოდ=eventually | V გამამართლებდა=vindicate+i+CONDITIONAL@foreshadow-with(გამამართლებდა) , | L2 მაგრამ=but | T2 იმ=that საღამოს=evening | O2 ჩემს=my გაფრთხილებას=warning | M2 დაცინვით=derision+with | V2 შეხვდნენ=meet+they>receive .
      clauses: 2=main
      also: (S T V) , L2 (T2 O2 M2 V2)
      not: გამამართლებდა > გამამართლოს / გამართლება @form-needed(CONDITIONAL) / გამამართლებდნენ @verb-agrees
    story.1:
      say: P მდინარეზე=river+on | S ნისლი=fog | V იწვა=lie , | S2 მიუსაფარი=forlorn ფიგურა=figure-person | L2 კი=CONTRAST>and | M2 ბოლო=last ავტობუსის=bus მოლოდინში=wait:მოლოდინი | V2 იჯდა=sit .
      clauses: 2=main
    story.2:
      say: S ეს=this>it | C ლეო=leo | V იყო=be | L2 და=and | V2 დარდობდა=brood | O2 რომანზე=novel+about:-ზე , | O3 რომელიც=RELATIVE | T3 უკვე=already | S3 ცხრა=nine გამომცემელს=publisher | V3 დაეწუნებინა=reject .
      clauses: 2=main 3=in-O2
    story.3:
      say: S მან=he | O ხელნაწერი=manuscript | P სკამზე=bench+on | V დატოვა=leave-behind | L2 და=and | V2 არც=not:არც იცოდა=know , | L3 რომ=that-clause | S3 ის=it | T3 ერთ=one კვირაში=week+in | V3 დაუბრუნდებოდა=return .
      clauses: 2=main 3=O2
    story.4:
      say: S ავტობუსის=bus მძღოლმა=driver | O ის=it | V იპოვა=find , | T2 ერთ_ღამეში=overnight | V2 წაიკითხა=read+it | L3 და=and | R3 თავის=his:თავისი რედაქტორ=editor ქალიშვილს=daughter | V3 გადასცა=hand-verb+it .
      clauses: 2=main 3=main
    story.5:
      say: S ხელნაწერი=manuscript>it | V დაბრუნდა=return | M ხელშეკრულებითა=contract+with და=and ბარათით=note+with , | P2 რომელშიც=RELATIVE+in | S2 მძღოლი=driver | O2 გაგრძელებას=sequel | V2 მოითხოვდა=demand .
      clauses: 2=in-M
  questions:
    - სად დატოვა ლეომ ხელნაწერი? | სკამზე. | ავტობუსში. | ბიბლიოთეკაში.
    - ვინ იყო რედაქტორი? | მძღოლის ქალიშვილი. | მძღოლის ცოლი. | მიას მეგობარი.

layers:
  title: შრეები
  patterns:
    nested-clauses:
      name: აზრი აზრის შიგნით
      shape: S V , რომ S , რომელიც … V , C V
      notes: nested-clauses relative-after-noun relative-word-form
    the-aside:
      name: ჩართული შენიშვნა
      shape:
        - S , უნდა ითქვას , M V
        - S , სხვათა შორის , O V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V@verb-before-clause ვეჭვობ=suspect+i , | L2 [ რომ=that-clause ] | S2 კაცმა=man , | S3 რომელმაც=RELATIVE+ERGATIVE@nested-clauses | O3 ეს=this ანტიკვარული=antique საათი=clock | V3 მოგვყიდა=sell+we , | O2 მისი=its წარმომავლობის=origin მთელი=whole ამბავი=story:ამბავი | V2 შეთხზა=fabricate .
      clauses: 2=O 3=in-S2
      also: V , L2 S2 , S3 (O3 V3) , (O2 V2)
      not: რომელმაც > რომელიც / რომელსაც / რომლებმაც @relative-word-form
    nested-clauses.2:
      say: S კურატორმა=curator | V@verb-before-clause აღიარა=admit , | L2 [ რომ=that-clause ] | S2 ლარნაკი=vase , | O3 რომელიც=RELATIVE@nested-clauses | S3 მუზეუმმა=museum | V3 იყიდა=buy , | C2 ასლი=copy-imitation | V2 იყო=be .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , O3 (S3 V3) , (C2 V2)
      not: რომელიც > რომელსაც / რომელმაც / რომლებიც @relative-word-form
    nested-clauses.3:
      say: V იცი=know+you , | T2 ისევ=still | P2 საავადმყოფოში=hospital+in | V2@verb-after-focus არიან=be | L2@linker-after-verb [ თუ_არა=whether ] | S2 მძღოლები=driver+PLURAL , | S3 რომელთა=whose-link+RELATIVE@nested-clauses სატვირთოებიც=truck+PLURAL | T3 გუშინ=yesterday | O3 ერთმანეთს=each-other | V3 შეეჯახა=collide ?
      clauses: 2=O 3=in-S2
      also: V , (T2 P2 V2-L2) S2 , S3 (T3 O3 V3) / V , S2 , S3 (T3 O3 V3) , (T2 P2 V2-L2)
    nested-clauses.4:
      say: C მოხარული=glad | V ვარ=be+i , | L2 რომ=that-clause | S2 თავი=chapter , | O3 რომელსაც=RELATIVE+DATIVE@nested-clauses | S3 [ ჩემი=my ] რედაქტორი=editor | C3 ზედმეტად=superfluous | V3 მიიჩნევდა=consider-regard , | C2 მკითხველების=reader+PLURAL ფავორიტი=favorite:ფავორიტი | V2 გახდა=become .
      clauses: 2=O 3=in-S2
      also: C V , L2 (S2 , O3 (S3 C3 V3) , (C2 V2) / C2 V2 S2 , O3 (S3 C3 V3))
      not: რომელსაც > რომელიც / რომელმაც / რომლებსაც @relative-word-form
    nested-clauses.5:
      say: S ექიმები=doctor+PLURAL | V@verb-before-clause გვაფრთხილებენ=warn , | L2 [ რომ=that-clause ] | S2 ადამიანები=person+PLURAL>people , | E3 რომლებსაც=RELATIVE+DATIVE@nested-clauses | M3 მეტისმეტად=too ცოტა=little-amount | V3 სძინავთ=sleep , | M2 ინფექციებისკენ=infection+PLURAL+to | C2 უფრო=more მიდრეკილები=prone | V2 არიან=be .
      clauses: 2=O 3=in-S2
      also: S V , L2 (S2 , E3 (M3 V3) , (M2 C2 V2) / M2 C2 V2 S2 , E3 (M3 V3))
    the-aside.1:
      say: O გადაწყვეტილება=decision , | X@aside-after-phrase უნდა=must ითქვას=say+PASSIVE@fixed-expression(უნდა_ითქვას) , | M მეტისმეტად=too სწრაფად=quickly და=and [ ყოველგვარი=any:ყოველგვარი ] კონსულტაციის=consultation გარეშე=without | V მიიღეს=make:მიღება+they .
      also: X , (O M V) / O , X , V M / O (M V) , X
      not: ითქვას > ითქმის / თქმა / ითქვა @verb-form-after(უნდა,SUBJUNCTIVE)
    the-aside.2:
      say: S ჩემმა=my უფროსმა_ძმამ=older-brother , | S2 რომელიც=RELATIVE , | X2@aside-after-phrase სხვათა_შორის=incidentally@extra-information , | O2 გრძელ=long გამოსვლებს=speech:გამოსვლა+PLURAL | V2 ვერ_იტანს=abhor , | T თითქმის=almost ორი=two საათი=hour | V ილაპარაკა=speak .
      clauses: 2=in-S
      also: S , (S2 , X2 , (O2 V2) / S2 O2 , X2 , V2 / S2 (O2 V2) , X2) , (T V)
      not: სხვათა_შორის > სხვა_შორის / შორის_სხვათა / სხვათა_შუაში @fixed-expression(სხვათა_შორის)
    the-aside.3:
      say: S მთის=mountain გზა=road , | L2 როგორც=as@extra-information | X2 ალბათ=probably | V2 გახსოვთ=remember:ხსოვნა+you:თქვენ , | C ცნობილი=famous>notoriously | V ~ა=be | M იმით=that+INSTRUMENTAL , | L3 რომ=that-clause | T3 ზამთარში=winter+in | C3 სახიფათო=treacherous | V3 ~ა=be .
      clauses: 3=in-M
      also: (S , L2 X2 V2 , / L2 X2 V2 , S) (C V M / M C V) , L3 (T3 C3-V3)
      not: როგორც > როგორ / როგორი / ვიდრე @word-needed(როგორც)
    the-aside.4:
      say: S დედასთან=mother+with მისი=her მსგავსება=resemblance , | L2@linker-first [ და=and ] | V2 არ=not ვაზვიადებ=exaggerate+i@extra-information , | C მართლა=really განსაცვიფრებელი=uncanny | V ~ა=be .
      also:
        - S C V , L2 V2
        - მისი მსგავსება დედასთან, და არ ვაზვიადებ, მართლა განსაცვიფრებელია.
        - მისი დედასთან მსგავსება, და არ ვაზვიადებ, მართლა განსაცვიფრებელია.
        - მისი მსგავსება დედასთან მართლა განსაცვიფრებელია, და არ ვაზვიადებ.
    the-aside.5:
      say: S ჩვენი=our მეთოდი=method , | L2 თუ=if@extra-information | O2 მას=it | C2 მეთოდი=method | V2 შეიძლება=can:შეიძლება | V2b ეწოდოს=call-name+PASSIVE , | T თავიდან=at-first | C საკმაოდ=rather ქაოსური=haphazard | V იყო=be .
      also: S , L2 ((O2 C2 V2) V2b / (O2 V2) V2b C2) , (T C V) / T S , L2 (O2 C2 V2) V2b , (C V) / (S T) C V , L2 (O2 C2 V2) V2b
    story.1:
      say: S ლეო=leo | V@verb-before-clause შიშობდა=fear-verb , | L2 რომ=that-clause | E2 მეგობრებს=friend+PLURAL , | S3 რომლებმაც=RELATIVE | O3 პერსონაჟები=character-story+PLURAL | V3 შთააგონეს=inspire , | S2 თავიანთი=their:თავიანთი პორტრეტები=portrait+PLURAL | V2 ეწყინებოდათ=resent .
      clauses: 2=O 3=in-E2
    story.2:
      say: S რომანი=novel , | X@aside-after-phrase უნდა=must ვაღიაროთ=admit , | O მათ=their ყველა=all უცნაურობას=idiosyncrasy | M დაწვრილებით=in-detail | V აღწერდა=describe .
    story.3:
      say: S ლეო=leo>his | V შეძრწუნდა=consternation , | L2 როცა=when-link | S2 ქალბატონმა_ნოვაკმა=ms-novak , მისი=his ქედმაღალი=haughty დედოფლის=queen პროტოტიპმა=model-original , | O2 შეხვედრა=meet>see | V2 სთხოვა=ask-request+he .
    story.4:
      say: V ვფიქრობ=think+i , | L2 რომ=that-clause | S2 დედოფალი=queen , | O3 რომელსაც=RELATIVE | S3 ყველა=everyone | C3 რთულს=difficult | V3 უწოდებს=call-name , | C2 თქვენი=your:თქვენი ერთადერთი=sole გონიერი=sensible პერსონაჟი=character-story | V2 ~ა=be .
      clauses: 2=O 3=in-S2
    story.5:
      say: T მერე=then | S მან=she | M ყოველგვარი=any:ყოველგვარი საყვედურის=reproach გარეშე=without | V გადასცა=hand-verb | R ლეოს=leo>he | O მართლწერის=spelling ორმოცი=forty შეცდომის=mistake სია=list .
  questions:
    - როგორი იყო დედოფალი ქალბატონი ნოვაკის აზრით? | გონიერი. | სასტიკი. | მოსაწყენი.
    - რა გადასცა მან ლეოს? | შეცდომების სია. | ადვოკატის წერილი. | წიგნი ავტოგრაფისთვის.

near-misses:
  title: ბეწვზე
  patterns:
    deciding-factor:
      name: რამ გადაწყვიტა ყველაფერი
      shape: რომ არა S , S O V
      notes: were-it-not-with(რომ_არა) form-needed(CONDITIONAL)
      forms: რომ არა სუბსიდია, თეატრი დაიხურებოდა
    on-the-verge:
      name: რაც სადაცაა მოხდება
      shape:
        - S …ის ზღვარზე V
        - ის-ის იყო , უნდა V
        - S ლამის V
      notes: on-the-verge-with(ზღვარზე) on-the-verge-with(ის-ის_იყო) nearly-with(ლამის)
  sentences:
    deciding-factor.1:
      say: L2 რომ=if:რომ არა=not:არა@were-it-not-with(რომ_არა) | S2@focus-last ყოველწლიური=annual სუბსიდია=subsidy , | S თეატრი=theater | T დიდი_ხნის_წინ=long-ago | V დაიხურებოდა=close:დახურვა+CONDITIONAL .
      also:
        - (L2 S2) , (S T V) / (S T V) , (L2 S2)
        - S , (L2 S2) , (T V)
      not: რომ არა > რომ არ / არა რომ / რომ ვერ @fixed-expression(რომ_არა)
    deciding-factor.2:
      say: L2 რომ=if:რომ არა=not:არა@were-it-not-with(რომ_არა) | S2@focus-last თქვენი=your:თქვენი ბრძნული=wise რჩევა=counsel , | O იმ=that ხელშეკრულებას=contract | V ხელს_მოვაწერდი=sign+i+CONDITIONAL .
      also: (L2 S2) , (O V) / (O V) , (L2 S2)
      not: ხელს_მოვაწერდი > ხელი_მოვაწერე / ხელს_ვაწერ / ხელი_მოვაწერო @form-needed(CONDITIONAL)
    deciding-factor.3:
      say: L2 რომ=if:რომ არა=not:არა@were-it-not-with(რომ_არა) | S2@focus-last ჭურჭლის=dishes რეცხვის=wash:რეცხვა ყოველდღიური=daily ჯაფა=drudgery , | S ჩემი=my სამსახური=job | C იდეალური=perfect | V იქნებოდა=be+CONDITIONAL .
      also:
        - (L2 S2) , (S C V) / (S C V) , (L2 S2)
        - S , (L2 S2) , (C V)
        - რომ არა ყოველდღიური ჭურჭლის რეცხვის ჯაფა, ჩემი სამსახური იდეალური იქნებოდა.
        - რომ არა ჭურჭლის ყოველდღიური რეცხვის ჯაფა, ჩემი სამსახური იდეალური იქნებოდა.
    deciding-factor.4:
      say: L2 რომ=if:რომ>without არა=not:არა>without@were-it-not-with(რომ_არა) | S2@focus-last ჩვენი=our მეკარის=goalkeeper საოცარი=remarkable სიმარდე=agility , | O ფინალს=final-match | V წავაგებდით=lose-game+we+CONDITIONAL .
      also: (L2 S2) , (O V) / (O V) , (L2 S2)
      not: წავაგებდით > წავაგეთ / ვაგებთ / წავაგოთ @form-needed(CONDITIONAL)
    deciding-factor.5:
      say: L2 რომ=if:რომ არა=not:არა@were-it-not-with(რომ_არა) | S2@focus-last [ მისი=his ] მორცხვობა=timidity , | M მისი=his მუსიკალური=music:მუსიკალური ნიჭის=aptitude შესახებ=about | E ყველას=everyone | V ეცოდინებოდა=know+CONDITIONAL .
      also: (L2 S2) , (M E V) / (M E V) , (L2 S2)
    on-the-verge.1:
      say: S კომპანია=company | C გაკოტრების=collapse-noun ზღვარზე=verge+on@on-the-verge-with(ზღვარზე) | V იყო=be , | L2 როცა=when-link | S2 ქველმოქმედმა=philanthropist | O2 [ მისი=its ] ვალები=debt+PLURAL | V2 გადაიხადა=pay .
      also: (S C V) , L2 (S2 O2 V2) / L2 (S2 O2 V2) , S (C V) / L2 S (C V) , (S2 O2 V2)
      not: გაკოტრების > გაკოტრება / გაკოტრებას / გაკოტრდა @form-needed(GENITIVE)
    on-the-verge.2:
      say: P ამ=this მდინარეებში=river+PLURAL+in | T ოდესღაც=formerly | M უხვად=plenty:უხვად>teem | V@verb-before-new-subject იყო=exist>teem | S თევზი=fish , | S2 რომელიც=RELATIVE | T2 ახლა=now | C2 გადაშენების=extinction პირას=verge:პირი+at@on-the-verge-with(პირას) | V2 არის=be .
      clauses: 2=in-S
      also: (P T) (M-V S) , S2 (T2 C2 V2)
    on-the-verge.3:
      say: T ის-ის_იყო=about-to:ის-ის_იყო>verge@on-the-verge-with(ის-ის_იყო) , | O თანაშემწე=assistant | V უნდა=must დამეტუქსა=rebuke+i+PAST_PERFECT , | L2 როცა=when-link | O2 საკუთარი=own შეცდომა=mistake | V2 შევამჩნიე=notice+i .
      also: (T , (O V) / O T V) , L2 (O2 V2)
      not: დამეტუქსა > დავტუქსე / დავტუქსავ / დატუქსვა @verb-form-after(უნდა,PAST_PERFECT)
    on-the-verge.4:
      say: T მრავალწლიანი=year:მრავალწლიანი ვარაუდების=conjecture+PLURAL შემდეგ=after | S მეცნიერები=scientist+PLURAL | C საიდუმლოს=mystery ამოხსნის=unravel ზღვარზე=verge+on@on-the-verge-with(ზღვარზე) | V არიან=be .
      also: (T S) (C V) / S (C V) T
      not: ამოხსნის > ამოხსნა / ამოხსნით / ხსნიან @form-needed(GENITIVE)
    on-the-verge.5:
      say: S [ ამ=this ] ამბავმა=news | O [ ის=she ] | M ისე=so-degree | V გაახარა=elated:გახარება , | L2 რომ=that-clause | X2 ლამის=almost:ლამის>verge@nearly-with(ლამის) | V2 ატირდა=cry+she>tear .
      also: (S O M-V) , L2 X2 V2
    story.1:
      say: E ტომს=tom | T ის-ის_იყო=about-to:ის-ის_იყო>verge | V უნდა=must ჩასძინებოდა=fall-asleep , | L2 როცა=when-link | S2 მისმა=his ძაღლმა=dog | M2 გამწარებით=hysterically:გამწარებით | V2 დაიწყო=begin | O2 ყეფა=bark .
    story.2:
      say: S ტომმა=tom>he | O ცხოველი=animal | V ვერ=can:ვერ+not>unable დაამშვიდა=calm-verb | L2 და=and | M2 უხალისოდ=reluctantly | V2 გაჰყვა=follow+it | P2 რესტორნისკენ=restaurant+to .
      clauses: 2=main
    story.3:
      say: P სამზარეულოში=kitchen+in , | Pb ცხელ=hot ქურაზე=stove+on , | S შეტრუსული=singe+PARTICIPLE პირსახოცი=towel | T სადაცაა=about-to | V აალდებოდა=catch-fire .
    story.4:
      say: L2 რომ=if:რომ არა=not:არა | S2@focus-last მისი=his გმირი=heroic:გმირი ძაღლი=dog , | S ტომი=tom | O ყველაფერს=everything | V დაკარგავდა=lose .
    story.5:
      say: L თუმცა=however | S გმირს=hero-brave | R ქურისთვის=stove+for | O ყურადღება=attention>ignore | V არც=not:არც მიუქცევია=give:მიქცევა>ignore | L2 და=and | M2 ნაღვლიანად=wistfully | V2 შესცქეროდა=gaze | O2 მაცივარს=refrigerator .
      clauses: 2=main
  questions:
    - რა იყო აალების პირას? | პირსახოცი. | ფარდა. | მენიუ.
    - რა აინტერესებდა სინამდვილეში ძაღლს? | მაცივარი. | კვამლი. | ქუჩის კატა.

economy:
  title: სიტყვაძუნწობა
  patterns:
    leaving-out-repeats:
      name: გამეორების გამოტოვება
      shape: S O V , S კი — O
      notes: repeat-left-out parallel-halves particle-second(კი)
    former-and-latter:
      name: ნახსენებზე რიგით მითითება
      shape:
        - პირველი C V , მეორე კი — C
        - S და S , შესაბამისად , O და O V
      notes: former-latter-with(პირველი,მეორე) respectively-with(შესაბამისად) stand-in-word(ეს_უკანასკნელი)
  sentences:
    leaving-out-repeats.1:
      say: S ზოგი=some:ზოგი+people | O ბედნიერებას=happiness | P სპონტანურობაში=spontaneity+in | V პოულობს=find , | S2 ზოგი=some:ზოგი>other | L2 კი=CONTRAST>and@repeat-left-out — | P2 საგულდაგულოდ=carefully:საგულდაგულოდ დაგეგმილ=plan-verb:დაგეგმვა+PARTICIPLE რუტინაში=routine+in .
      clauses: 2=main
      also: (S O) (P V) , S2 L2 — P2 / S (P V) O , S2 L2 — P2 / S V O P , S2 L2 — P2
      not: რუტინაში > რუტინა / რუტინამ / რუტინის @parallel-halves
    leaving-out-repeats.2:
      say: E ჩემს=my უმცროს_დას=younger-sister | S მეცნიერების=science ნიჭი=knack | V აქვს=have , | E2 მე=i | L2 კი=CONTRAST>and@repeat-left-out — | S2 კულინარიისა=cooking+GENITIVE .
      clauses: 2=main
      also: E V S , E2 L2 — S2
      not: მე კი > კი მე @particle-second(კი) / ჩემი კი / ჩემმა კი @parallel-halves
    leaving-out-repeats.3:
      say: S პირველმა=first კრიტიკოსმა=critic | O რომანს=novel | C ლირიკული=lyrical | V უწოდა=call-name , | S2 მეორემ=second@repeat-left-out — | C2 სენტიმენტალური=sentimental , | S3 მესამემ=third | L3 [ კი=CONTRAST>and ] — | C3 მოსაწყენი=tedious .
      clauses: 2=main 3=main
      also: (S O) (C V) , S2 — C2 , S3 L3 — C3
      not: მეორემ > მეორე / მეორედ / მეორეში @ergative-doer
    leaving-out-repeats.4:
      say: R პრეზენტაციას=presentation | O ორი=two საათი=hour | V დავუთმეთ=allot+we , | R2 შეკითხვებს=question+PLURAL | L2 [ კი=CONTRAST>and@repeat-left-out ] — | O2 მხოლოდ=only ათი=ten წუთი=minute .
      clauses: 2=main
      also: (R O V) , R2 L2 — O2 / R — O , R2 L2 O2 V / R2 (O2 V) , R L2 — O
    leaving-out-repeats.5:
      say: V შეეძლო=can+she , | M შეხვედრის=meeting ასაცილებლად=avoid:აცილება+so-that | O ავადმყოფობა=illness | Vb მოემიზეზებინა=feign:მომიზეზება , | L2 მაგრამ=but | V2 არ=not ისურვა=wish:სურვილი+she>choose+she@repeat-left-out .
      clauses: 2=main
      also: (V M) (O Vb) , L2 V2 / V , (O Vb) M , L2 V2
    former-and-latter.1:
      say: 'S კატა=cat და=and ძაღლი=dog | V მყავს=have:ყოლა+i : | S2 პირველი=former-first@former-latter-with(პირველი,მეორე) | C2 ზარმაცი=lazy | V2 ~ა=be , | S3 მეორე=latter | L3 [ კი=CONTRAST>and ] — | C3 ენერგიული=energetic .'
      clauses: 2=main 3=main
      also: 'V S : S2 C2 V2 , S3 L3 — C3'
      not: მეორე > ორი / ორჯერ @former-latter-with(პირველი,მეორე) / მეორემ @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: E მთავარ=main შენობასა=building და=and მინაშენს=annex , | X შესაბამისად=respectively@respectively-with(შესაბამისად) , | S ოცი=twenty და=and თორმეტი=twelve ოთახი=room | V აქვს=have .
      also: E V , X , S / E (S V) , X
      not: შესაბამისად > შესაბამისი / შესაბამისობა / შესაბამისმა @form-needed(ADVERBIAL)
    former-and-latter.3:
      say: L2 თუ=if | M2 მლიქვნელობასა=flattery და=and გულწრფელ=candid კრიტიკას=criticism შორის=between | V2 უნდა=must ავირჩიო=choose+i , | S [ ეს=this ] უკანასკნელი=latter:უკანასკნელი@stand-in-word(ეს_უკანასკნელი) | V მირჩევნია=prefer+i .
      also:
        - (L2 (M2 V2) / M2 L2 V2) , (S V)
        - (S V) , L2 (M2 V2)
      not: ეს უკანასკნელი > ამ უკანასკნელს / ამ უკანასკნელმა / ეს უკანასკნელს @liked-thing-is-subject(მირჩევნია)
    former-and-latter.4:
      say: S მათი=their ვაჟი=son და=and ქალიშვილი=daughter , | X შესაბამისად=respectively@respectively-with(შესაბამისად) , | O ზოოლოგიასა=zoology და=and ანთროპოლოგიას=anthropology | V სწავლობენ=study .
      also: S V , X , O / S (O V) , X
    former-and-latter.5:
      say: V განვიხილეთ=consider+we | O ხეც=wood+also>wood+both [ და=and ] ფოლადიც=steel+also , | L2 მაგრამ=but | C2 საკმარისად=sufficiently გამძლე=durable | S2@focus-before-verb მხოლოდ=only [ ეს=this ] უკანასკნელი=latter:უკანასკნელი@stand-in-word(ეს_უკანასკნელი) | V2 იყო=be .
      clauses: 2=main
      also:
        - (V O) , L2 (C2 S2 V2)
        - ხეც განვიხილეთ და ფოლადიც, მაგრამ საკმარისად გამძლე მხოლოდ ეს უკანასკნელი იყო.
        - ხეც განვიხილეთ და ფოლადიც, მაგრამ მხოლოდ ეს უკანასკნელი იყო საკმარისად გამძლე.
    story.1:
      say: 'S ტომი=tom და=and ომარი=omar | P სუპების=soup კონკურსში=contest+in | V ჩაერთნენ=take-part:ჩართვა : | S2 პირველი=former-first — | M2@manner-after-subject თავდაჯერებით=confidently , | S3 მეორე=latter | L3 კი=CONTRAST>and — | M3@manner-after-subject შეცდომით=by-mistake .'
      clauses: 2=main 3=main
    story.2:
      say: S ტომმა=tom | O იშვიათი=rare სანელებლების=spice+PLURAL შთამბეჭდავი=formidable კოლექცია=collection | V მოიტანა=bring , | S2 ომარმა=omar | L2 კი=CONTRAST>and — | O2 ერთადერთი=sole ხახვი=onion .
      clauses: 2=main
    story.3:
      say: M ყველას=everyone გასაოცრად=amazement , | S მზარეულმა=cook-noun და=and მასწავლებელმა=teacher , | X შესაბამისად=respectively , | O მეორე=second და=and პირველი=first ადგილი=place | V დაიკავეს=finish-rank .
    story.4:
      say: E ომარს=omar | V თავზარი_დაეცა=aghast:თავზარის_დაცემა , | L2 როცა=when-link | V2 აღმოაჩინა=discover , | L3 რომ=that-clause | R3 მსაჯებისთვის=judge-contest+PLURAL | O3 ტომის=tom+GENITIVE სათადარიგო=spare ქვაბი=pot | V3 მიეტანა=carry:მიტანა+he .
      clauses: 3=O2
    story.5:
      say: S ტომი=tom | O საკუთარ=own თავთან=self წაგებას=lose-game | M დიდსულოვნად=magnanimous | V შეხვდა=meet>be , | L2 ამიტომ=so | O2 მედალი=medal | S2 თვითონ=self:თვითონ>he | V2 დაიტოვა=keep:დატოვება , | O3@parallel-halves ყვავილები=flower+PLURAL | L3 კი=CONTRAST>and — | S3@focus-last ომარმა=omar .
      clauses: 2=main 3=main
  questions:
    - რატომ გაიმარჯვა ომარმა? | შეცდომით ტომის სუპი მიიტანა. | იშვიათი სანელებლები გამოიყენა. | მსაჯებს ხახვი უყვარდათ.
    - რა დაიტოვა ომარმა? | ყვავილები. | მედალი. | ქვაბი.

the-last-word:
  title: ბოლო სიტყვა
  patterns:
    conceding-then-returning:
      name: დათმობა და საკუთარ აზრთან დაბრუნება
      shape: მართალია , S V , მაგრამ S მაინც V
      notes: concede-return-with(მართალია,მაგრამ) comment-first
    all-the-more:
      name: მიზეზი, რომელიც ნათქვამს აძლიერებს
      shape: S მით უფრო C V , რომ S V
      notes: all-the-more-with(მით_უფრო) fixed-expression(მით_უფრო)
  sentences:
    conceding-then-returning.1:
      say: X მართალია=admittedly@concede-return-with(მართალია,მაგრამ) , | S მეთოდი=method | C მოძველებული=outmoded | V ~ა=be , | L2 მაგრამ=but | X2 მაინც=nevertheless>still | M2 ნებისმიერ=any სხვაზე=other+than:-ზე | M2b უკეთ=well+COMPARATIVE | V2 მუშაობს=work-function+it .
      clauses: 2=main
      also: (X , S / S , X ,) C V , L2 (X2 M2 M2b V2)
      not: მაგრამ > არამედ / ვიდრე / თორემ @fixed-pair(მართალია,მაგრამ)
    conceding-then-returning.2:
      say: X მართალია=admittedly>true@concede-return-with(მართალია,მაგრამ) , | S ბევრი=many ამოცანის=task ავტომატიზება=automate | V შეიძლება=can:შეიძლება , | L2 მაგრამ=but | S2 ადამიანური=human განსჯა=judgment | X2 [ მაინც=nevertheless ] | C2 უმთავრესი=paramount | V2 რჩება=remain .
      clauses: 2=main
      also: X , (S V) , L2 (S2 X2 C2 V2)
    conceding-then-returning.3:
      say: V შეიძლება=may@concede-return-with(შეიძლება,მაგრამ) | S [ ის=he ] | C განდეგილი=recluse | Vb იყოს=be+SUBJUNCTIVE , | L2 მაგრამ=but | M2 მეზობლის=neighbor დახმარებაზე=help+on | O2 უარი=refuse+PART | T2 არასდროს=never | V2 უთქვამს=say+PERFECT>refuse .
      clauses: 2=main
      also: ((V S) (C Vb) / S C V Vb) , L2 ((M2 O2 T2-V2) / (M2 T2) O2 V2)
    conceding-then-returning.4:
      say: V@verb-before-clause ვაღიარებ=concede+i@concede-return-with(ვაღიარებ,მაგრამ) , | L2 [ რომ=that-clause ] | C2 დაღლილი=tired | V2 იყავი=be+you , | L3 მაგრამ=but | S3 ეს=this>that | O3 შენს=your დამამცირებელ=disparaging შენიშვნებს=remark+PLURAL | V3 არ=not ამართლებს=excuse-verb .
      clauses: 2=O 3=main
      also: V , L2 (C2 V2) , L3 (S3 O3 V3)
      not: მაგრამ > არამედ / ვიდრე / მიუხედავად @contrast-with(მაგრამ)
    conceding-then-returning.5:
      say: 'X რა_თქმა_უნდა=of-course@concede-return-with(რა_თქმა_უნდა,მაგრამ) , | S ეჭვები=qualm+PLURAL | V გვქონდა=have+we , | L2 მაგრამ=but | S2 ფაქტი=fact | C2 ფაქტად=fact+as | V2 რჩება=remain : | S3 გეგმამ=plan | V3 გაამართლა=succeed .'
      clauses: 2=main 3=main
      also: '(X , (S V) / S , X , V) , L2 S2 (C2 V2) : (S3 V3)'
      not: ფაქტად > ფაქტს / ფაქტით / ფაქტმა @fixed-expression(ფაქტი_ფაქტად_რჩება)
    all-the-more.1:
      say: S მისი=her წარმატება=success | C მით_უფრო=all-the-more@all-the-more-with(მით_უფრო) საოცარი=remarkable | V ~ა=be , | L2 რომ=because:რომ | C2 მისაბაძი=emulate+PARTICIPLE | S2 არავინ=nobody | V2 ჰყავდა=have:ყოლა+she .
      also: (S C-V) , L2 (C2 S2-V2)
      not: მით_უფრო > რაც_უფრო / ის_უფრო / უფრო_მით @fixed-expression(მით_უფრო)
    all-the-more.2:
      say: S სიჩუმე=silence | C მით_უფრო=all-the-more@all-the-more-with(მით_უფრო) შემაშფოთებელი=unnerving | V იყო=be , | L2 რომ=because:რომ | S2 სახლი=house | M2 ბავშვებით=child+PLURAL | C2 სავსე=full | V2 იყო=be .
      also: (S C V) , L2 (S2 M2 C2 V2)
    all-the-more.3:
      say: O თქვენს=your:თქვენი სტუმრობას=visit-noun | M მით_უფრო=all-the-more@all-the-more-with(მით_უფრო) | V ვაფასებ=value-verb+i , | L2 რომ=because:რომ | C2 ასეთი=such>so-degree დაკავებული=busy | V2 ხართ=be+you:თქვენ .
      also: (O M V) , L2 (C2 V2)
      not: მით_უფრო > რაც_უფრო / ყველა_უფრო / უფრო_მით @fixed-expression(მით_უფრო)
    all-the-more.4:
      say: S შეცდომა=mistake | C მით_უფრო=all-the-more@all-the-more-with(მით_უფრო) ირონიული=ironic | V ~ა=be , | L2 რომ=because:რომ | P2 სიზუსტის=accuracy შესახებ=about [ დაწერილ=write+PARTICIPLE ] წიგნში=book+in | V2 გვხვდება=meet>appear .
      also: (S C-V) , L2 (P2 V2)
    all-the-more.5:
      say: S ეს=this ბიბლიოთეკა=library | M მით_უფრო=all-the-more@all-the-more-with(მით_უფრო) | V გვჭირდება=need+we , | L2 რომ=because:რომ | P2 სიახლოვეს=vicinity+in | S2 სხვა=other | V2 არ=not არის=exist .
      also: (S M V) , L2 (P2 S2 V2)
      not: რომ > გამო / რაც / ვიდრე @fixed-pair(მით_უფრო,რომ)
    story.1:
      say: T ქალაქში=town+into ჩამოსვლიდან=arrive:ჩამოსვლა+from ათი=ten წლის=year შემდეგ=after | S მიამ=mia | O ყველა=all მეგობარი=friend | P ვახშამზე=dinner+on | V დაპატიჟა=invite .
    story.2:
      say: X მართალია=admittedly , | T ხშირად=often | V გალოდინებდით=wait+i+you-plural+CAUSATIVE , | L2 მაგრამ=but | T2 ამ_საღამოს=tonight:ამ_საღამოს | C2 პირველი=first | V2 მოვედი=come+i>arrive+i .
      clauses: 2=main
    story.3:
      say: S თქვენი=your:თქვენი მეგობრობა=friendship | C მით_უფრო=all-the-more ძვირფასი=precious | V ~ა=be , | L2 რომ=because:რომ | P2 აქ=here | T2 ჩამოსვლისას=come:ჩამოსვლა+while | C2 უცხო=stranger | V2 ვიყავი=be+i .
    story.4:
      say: M უსიტყვო=tacit შეთანხმებით=agreement+INSTRUMENTAL , | S არავის=nobody | V უხსენებია=mention , | L2 რომ=that-clause | S2 ლეომ=leo | R2 მიას=mia>her | O2 საათი=watch-noun | M2 ერთი=one საათით=hour | P2 წინ=ahead | V2 გადაუწია=set-clock .
      clauses: 2=O
    story.5:
      say: V შეიძლება=may | T ყოველთვის=always | C პუნქტუალური=punctual | Vb არ=not იყოთ=be+you:თქვენ , | X ძვირფასო=dear მია=mia+VOCATIVE , | L2 მაგრამ=but | S2 თქვენი=your:თქვენი>you ლოდინი=wait-noun | T2 ყოველთვის=always | V2 ღირდა=cost>worth .
      clauses: 2=main
  questions:
    - რას აღნიშნავდა მია? | ქალაქში გატარებულ ათ წელს. | დაბადების დღეს. | ახალი სტუდიის გახსნას.
    - რატომ მოვიდა ის პირველი? | ლეომ საათი გადაუწია. | ტაქსით მოვიდა. | სხვებს გზა აებნათ.
