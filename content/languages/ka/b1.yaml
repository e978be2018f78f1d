people-and-things:
  title: ადამიანები და საგნები
  patterns:
    one-who-does:
      name: დახასიათება მოქმედებით
      shape: S V O , რომელიც … V
      notes: relative-with(რომელიც) relative-after-noun
      forms:
        - რომელი? → რომელიც
        - რომელიც → რომლებიც
    thing-acted-on:
      name: დახასიათება იმით, რაც საგანს უყვეს
      shape: S , რომელიც S V , C V
      notes: relative-word-form relative-after-noun
      forms:
        - ღვეზელი, რომელიც ტომმა გამოაცხო
        - ღვეზელი, რომელსაც ტომი აცხობს
  sentences:
    one-who-does.1:
      say: V ვიცნობ=know-person+i | O მექანიკოსს=mechanic , | S2 რომელიც=RELATIVE@relative-with(რომელიც) | O2 ძველ=old მოტოციკლებს=motorcycle+PLURAL | V2 არემონტებს=repair:გარემონტება .
      clauses: 2=in-O
      also:
        - (V O) , S2 (O2 V2)
        - O , S2 (O2 V2) , V
      not: რომელიც > რომელი @word-for-this-sense(რომელიც,რომელი) / რომელსაც / რომელმაც @relative-word-form
    one-who-does.2:
      say: S ქალი=woman , | S2 რომელიც=RELATIVE@relative-with(რომელიც) | P2 ზემოთ=upstairs | V2 ცხოვრობს=live , | C არქიტექტორი=architect | V ~ა=be .
      clauses: 2=in-S
      also: S , S2 V2 P2 , C V / C V S , S2 (P2 V2)
      not: რომელიც > ვინ @relative-with(რომელიც) / რომლებიც / რომელმაც @relative-word-form
    one-who-does.3:
      say: S ეს=this | C [ ის=that ] ბორანი=ferry | V ~ა=be , | S2 რომელიც=RELATIVE@relative-with(რომელიც) | P2 კუნძულზე=island+on | V2 მიდის=go ?
      clauses: 2=in-C
      also: S C V , S2 (P2 V2)
    one-who-does.4:
      say: E [ ჩვენ=we ] | V გვჭირდება=need | S მოხალისეები=volunteer+PLURAL , | S2 რომლებიც=RELATIVE+PLURAL@relative-word-form | O2 ორ=two ენაზე=language+on | M2 თავისუფლად=fluently | V2 ლაპარაკობენ=speak .
      clauses: 2=in-S
      also: E (V S) , S2 (O2 M2 V2)
      not: რომლებიც > რომელიც / რომლებსაც @relative-word-form / რომლები @word-for-this-sense(რომლებიც,რომლები)
    one-who-does.5:
      say: E [ ჩემს=my ] მეზობლებს=neighbor+PLURAL | V ჰყავთ=have:ყოლა | S ლეკვი=puppy , | S2 რომელიც=RELATIVE@relative-with(რომელიც) | T2 მთელი=whole>all ღამე=night | V2 ყეფს=bark .
      clauses: 2=in-S
      also: E (V S) , S2 (T2 V2)
    thing-acted-on.1:
      say: S ღვეზელი=pie , | O2 რომელიც=RELATIVE@relative-word-form | S2 ტომმა=tom | V2 გამოაცხო=bake , | C გემრიელი=delicious | V ~ა=be .
      clauses: 2=in-S
      also: S , O2 V2 S2 , C V / C V S , O2 (S2 V2)
      not: რომელიც ტომმა > რომელსაც ტომმა / რომელმაც ტომმა @relative-word-form / რომელიც ტომი @ergative-doer
    thing-acted-on.2:
      say: V ვერ=can:ვერ+not ვხსნი=open:გახსნა+i | O დოკუმენტს=document , | O2 რომელიც=RELATIVE@relative-word-form | V2 გამომიგზავნეთ=send:გამოგზავნა+you:თქვენ .
      clauses: 2=in-O
      also: O , O2 V2 , V / O V , O2 V2
      not: რომელიც > რომელსაც / რომელმაც / რომლებიც @relative-word-form
    thing-acted-on.3:
      say: E სარას=sara | V უკეთია=wear:უკეთია | S ყელსაბამი=necklace , | O2 რომელიც=RELATIVE@relative-word-form | S2 ომარმა=omar | V2 აჩუქა=give:ჩუქება+she .
      clauses: 2=in-S
      also: E (V S) , O2 (S2 V2)
    thing-acted-on.4:
      say: S ბუღალტერი=accountant , | O2 რომელიც=RELATIVE@relative-word-form | V2 დავიქირავეთ=hire+we , | C ძალიან=very სანდო=reliable | V ~ა=be .
      clauses: 2=in-S
      also: C V S , O2 V2
      not: რომელიც > რომელსაც / რომელმაც @relative-word-form / ვის @relative-with(რომელიც)
    thing-acted-on.5:
      say: P სად=where | V არის=be | S სუვენირები=souvenir+PLURAL , | O2 რომლებიც=RELATIVE+PLURAL@relative-word-form | V2 იყიდე=buy+you ?
      clauses: 2=in-S
      also: S , O2 V2 , P V / S P V , O2 V2
      not: რომლებიც > რომლებსაც / რომლებმაც / რომელსაც @relative-word-form
    story.1:
      say: S მია=mia | V ვერ=can:ვერ+not პოულობს=find | O ხელთათმანებს=glove+PLURAL , | O2 რომლებიც=RELATIVE | T2 გასულ=last-previous ზამთარს=winter | V2 მოქსოვა=knit+she .
      clauses: 2=in-O
    story.2:
      say: S ის=she | V ეკითხება=ask | R ბატონ_სილვას=mr-silva , მეზობელს=neighbor , | S2 რომელიც=RELATIVE | O2 ყველაფერს=everything | V2 ამჩნევს=notice .
      clauses: 2=in-R
    story.3:
      say: V ვიცნობ=know-person+i | O ერთ=one ქურდს=thief , | S2 რომელიც=RELATIVE | O2 რბილ=soft და=and თბილ=warm ნივთებს=thing+PLURAL | V2 იპარავს=steal .
      clauses: 2=in-O
    story.4:
      say: P მის=his სარდაფში=basement+in | Pb ხელთათმანებზე=glove+PLURAL+on | E სამ=three პაწაწინა=tiny კნუტს=kitten | V სძინავს=sleep .
    story.5:
      say: S მია=mia | R მათ=their დედას=mother | V პატიობს=forgive | L2 და=and | R2 მისთვის=she+for | S2 შარფიც=scarf+also | V2 მოაქვს=bring .
      clauses: 2=main
  questions:
    - სად არის ხელთათმანები? | სარდაფში. | ბაღში. | საწოლის ქვეშ.
    - რა მოაქვს მიას დედა კატისთვის? | შარფი. | რძე. | ბალიში.

arrangements:
  title: შეთანხმება
  patterns:
    real-condition:
      name: რეალური პირობა
      shape:
        - თუ S V , S V
        - S V , თუ S V
      notes: condition-with(თუ) clause-before-main
      forms: იწვიმებს → თუ იწვიმებს
    exception-or-requirement:
      name: ერთადერთი გამონაკლისი ან მოთხოვნა
      shape:
        - S V , თუ S არ V
        - S V , ოღონდ … V
      notes: unless-with(თუ_არ) provided-with(ოღონდ)
  sentences:
    real-condition.1:
      say: L2 თუ=if@condition-with(თუ) | T2 ხვალ=tomorrow | V2 იწვიმებს=rain-verb+FUTURE , | O პიკნიკს=picnic | V გავაუქმებთ=cancel+we+FUTURE .
      also: (L2 (T2 V2) / T2 L2 V2) , (O V) / (O V) , (L2 (T2 V2) / T2 L2 V2)
      not: იწვიმებს > წვიმდა @tense-matches-time / წვიმდეს / წვიმა @form-needed(FUTURE)
    real-condition.2:
      say: L2 თუ=if@condition-with(თუ) | T2 დღეს=today | V2 დარეგისტრირდებით=register+you:თქვენ+FUTURE , | O ფასდაკლებას=discount | V მიიღებთ=get+you:თქვენ+FUTURE .
      also: (L2 (T2 V2) / T2 L2 V2) , (O V) / (O V) , (L2 (T2 V2) / T2 L2 V2)
      not: დარეგისტრირდებით > დარეგისტრირდეთ / დარეგისტრირება @form-needed(FUTURE) / დარეგისტრირდები @form-matches-listener
    real-condition.3:
      say: L2 თუ=if@condition-with(თუ) | S2 ტკივილი=pain | V2 გაძლიერდება=grow:გაძლიერება+FUTURE>become+bad , | T მაშინვე=immediately | V დამირეკეთ=call+i+IMPERATIVE .
      also: (L2 (S2 V2) / S2 L2 V2) , (T V) / (T V) , (L2 (S2 V2) / S2 L2 V2)
    real-condition.4:
      say: L2 თუ=if@condition-with(თუ) | S2 ლეო=leo | O2 ვიზას=visa | V2 მიიღებს=get+FUTURE , | P ინდოეთში=india+into | V გაფრინდება=fly+he+FUTURE .
      also:
        - (L2 (S2 O2 V2) / S2 L2 (O2 V2) / S2 O2 L2 V2 / O2 L2 V2 S2) , (P V) / (P V) , L2 S2 (O2 V2)
        - ლეო ინდოეთში გაფრინდება, თუ ვიზას მიიღებს.
        - ლეო გაფრინდება ინდოეთში, თუ ვიზას მიიღებს.
        - ლეო გაფრინდება ინდოეთში, თუ მიიღებს ვიზას.
        - თუ ვიზას მიიღებს, ლეო ინდოეთში გაფრინდება.
        - თუ ვიზას მიიღებს, ლეო გაფრინდება ინდოეთში.
        - ლეო ინდოეთში გაფრინდება, ვიზას თუ მიიღებს.
      not: მიიღებს > მიიღოს / მიღება @form-needed(FUTURE) / მივიღებ @verb-agrees
    real-condition.5:
      say: V შემიძლია=can+i | S თანხის_დაბრუნება=refund+get , | L2 თუ=if@condition-with(თუ) | S2 სანდლები=sandal+PLURAL | V2 არ=not მომერგება=fit+FUTURE ?
      also: (L2 (S2 V2) / S2 L2 V2) , (S V) / (S V) , (L2 (S2 V2) / S2 L2 V2)
    exception-or-requirement.1:
      say: V არ=not დაგირეკავ=call+i+you , | L2 თუ=if>unless@unless-with(თუ_არ) | C2 სასწრაფო=urgent | V2 არ=not>unless იქნება=be+FUTURE .
      also: (L2 (C2 V2) / C2 L2 V2) , V / V , (L2 (C2 V2) / C2 L2 V2)
      not: არ იქნება > იქნება არ @negation-before-verb / ნუ იქნება @unless-with(თუ_არ) / არ იყოს @form-needed(FUTURE)
    exception-or-requirement.2:
      say: V შეგიძლია=can+you>may-allowed+you , | O ჩემი=my ფურგონი=van | Vb წაიყვანო=take-somewhere:წაყვანა>borrow , | L2 ოღონდ=as-long-as@provided-with(ოღონდ) | M2 ფრთხილად=carefully | V2 ატარე=drive+IMPERATIVE .
      clauses: 2=main
      also: (V , (O Vb) / O V Vb) , L2 (M2 V2)
      not: ოღონდ > სანამ / ვიდრე / რადგან @provided-with(ოღონდ)
    exception-or-requirement.3:
      say: L2 თუ=if>unless@unless-with(თუ_არ) | S2 ჯავშანი=reservation | V2 არ=not>unless გვექნება=have+we+FUTURE , | O მაგიდას=table | V ვერ=not:ვერ ვიშოვით=get:შოვნა+we .
      also: (L2 (S2 V2) / S2 L2 V2) , (O V) / (O V) , (L2 (S2 V2) / S2 L2 V2)
    exception-or-requirement.4:
      say: S ნებისმიერი=any ჰოსტელი=hostel | C მისაღები=fine-acceptable | V ~ა=be , | L2 ოღონდ=as-long-as@provided-with(ოღონდ) | C2 სუფთა=clean | V2 იყოს=be+SUBJUNCTIVE .
      also: (S C-V) , L2 (C2 V2) / L2 (C2 V2) , (S C-V) / S , L2 C2 V2 , C V
      not: იყოს > ყოფნა @form-needed(SUBJUNCTIVE) / ვიყო / იყვნენ @verb-agrees
    exception-or-requirement.5:
      say: S ორკესტრი=orchestra | P ღია_ცის_ქვეშ=outdoors | V დაუკრავს=play-music+FUTURE , | L2 თუ=if>unless@unless-with(თუ_არ) | S2 ქარიშხალი=storm | V2 არ=not>unless იქნება=exist+FUTURE .
      also:
        - (L2 (S2 V2) / S2 L2 V2) , (S P V) / (S P V) , (L2 (S2 V2) / S2 L2 V2) / S , L2 S2 V2 , P V
        - S , (L2 S2) V2 , (P V)
    story.1:
      say: L2 თუ=if | T2 შაბათს=saturday+on | V2 ბავშვს_მიხედავ=babysit+you , | O ვახშამს=dinner | V მოგიმზადებ=cook+i+you .
    story.2:
      say: S ნინა=nina | V ყოყმანობს=hesitate , | L2 რადგან=because:რადგან | T2 ჯერ_კიდევ=still:ჯერ_კიდევ | V2 ახსოვს=remember:ხსოვნა+she | S2 მისი=his საშინელი=horrible კომბოსტოს=cabbage სუპი=soup .
    story.3:
      say: L2 თუ=if>unless | V2 არ=not დაგვეხმარები=help+you , | S მე=i და=and სარა=sara | O ჯაზის=jazz კონცერტს=concert | V გავაცდენთ=miss-event .
    story.4:
      say: V მოვალ=come+i , | L2 ოღონდ=as-long-as | V2 დამპირდი=promise+IMPERATIVE , | L3 რომ=that-clause | O3 არაფერს=nothing>not | V3 მოამზადებ=cook+you !
      clauses: 2=main 3=O2
    story.5:
      say: T შაბათს=saturday+on | S ომარი=omar | O პიცას=pizza | V უკვეთავს=order , | S2 მისი=his ქალიშვილი=daughter | L2 კი=CONTRAST>and | R2 ნინას=nina | M2 გულითადად=warmly | V2 უხდის_მადლობას=thank .
      clauses: 2=main
  questions:
    - სად უნდათ წასვლა ომარსა და სარას? | კონცერტზე. | ქორწილში. | რესტორანში.
    - რას უნდა დაჰპირდეს ომარი ნინას? | რომ საჭმელს არ მოამზადებს. | რომ არ დაიგვიანებს. | რომ არ იმღერებს.

what-happened:
  title: რა მოხდა
  patterns:
    background-and-event:
      name: რა ხდებოდა, როცა რაღაც მოხდა
      shape: S O V+დი , როცა S V
      notes: background-and-event(ვაუთოებდი,დარეკა) imperfective-for-ongoing
      forms:
        - ვაუთოებ → ვაუთოებდი
        - თამაშობს → თამაშობდა
    before-after-doing:
      name: ერთი მოქმედება მეორემდე ან მის შემდეგ
      shape:
        - სანამ O V , O V
        - …ის შემდეგ S O V
        - T+მდე S O V
      notes: before-with(სანამ) before-with(-მდე) after-with(შემდეგ)
      forms:
        - წასვლა → წასვლამდე
        - წასვლა → წასვლის შემდეგ
  sentences:
    background-and-event.1:
      say: O პერანგს=shirt | V ვაუთოებდი=iron-verb+i+IMPERFECT@background-and-event(ვაუთოებდი,დარეკა) , | L2 როცა=when-link | S2 ტელეფონმა=phone | V2 დარეკა=ring-verb+AORIST .
      also:
        - (O V) , (L2 (S2 V2) / S2 L2 V2) / (L2 (S2 V2) / S2 L2 V2) , (O V)
        - როცა პერანგს ვაუთოებდი, ტელეფონმა დარეკა.
        - პერანგს როცა ვაუთოებდი, ტელეფონმა დარეკა.
        - როცა ვაუთოებდი პერანგს, ტელეფონმა დარეკა.
        - ტელეფონმა დარეკა, როცა პერანგს ვაუთოებდი.
      not: პერანგს ვაუთოებდი > პერანგი ვაუთოებდი @object-case(DATIVE) / პერანგს დავაუთოებ / პერანგს ვაუთოებ @tense-matches-time
    background-and-event.2:
      say: S ნინამ=nina | O მაჯა=wrist | V იტკინა=hurt-injure+AORIST , | L2 როცა=when-link>while | O2 ჩოგბურთს=tennis | V2 თამაშობდა=play+she+IMPERFECT@imperfective-for-ongoing .
      also: (S O V) , (L2 (O2 V2) / O2 L2 V2) / (L2 (O2 V2) / O2 L2 V2) , (S O V) / S , L2 (O2 V2) , (O V)
      not: ჩოგბურთს თამაშობდა > ჩოგბურთი თამაშობდა @object-case(DATIVE) / ჩოგბურთს თამაშობს / ჩოგბურთს ითამაშებს @tense-matches-time
    background-and-event.3:
      say: P ხიდზე=bridge+on | V გადავდიოდით=cross+we+IMPERFECT@imperfective-for-ongoing , | L2 როცა=when-link | S2 ძრავა=engine | V2 გაჩერდა=stop+AORIST .
      also:
        - (P V) , (L2 (S2 V2) / S2 L2 V2) / (L2 (S2 V2) / S2 L2 V2) , (P V)
        - როცა ხიდზე გადავდიოდით, ძრავა გაჩერდა.
        - ხიდზე როცა გადავდიოდით, ძრავა გაჩერდა.
        - როცა გადავდიოდით ხიდზე, ძრავა გაჩერდა.
        - ძრავა გაჩერდა, როცა ხიდზე გადავდიოდით.
      not: გადავდიოდით > გადავალთ / გადავდივართ @tense-matches-time / გადასვლა @form-needed(IMPERFECT)
    background-and-event.4:
      say: L2 სანამ=while | E2 ყველას=everyone | V2 ეძინა=sleep+PAST@background-and-event(ეძინა,შევიდა) , | P სახლში=house+into | S ქურდი=burglar | V შევიდა=enter+AORIST .
      also:
        - L2 (E2 V2) , (P S V) / (P S V) , L2 (E2 V2) / S , L2 E2 V2 , (P V)
        - E2 L2 V2 , (P S V)
    background-and-event.5:
      say: O რას=what | V აკეთებდით=do+you:თქვენ+IMPERFECT@imperfective-for-ongoing , | L2 როცა=when-link | O2 აფეთქების=explosion+GENITIVE ხმა=voice | V2 გაიგონეთ=hear+you:თქვენ+AORIST ?
      also: O V , (L2 (O2 V2) / O2 L2 V2) / (L2 (O2 V2) / O2 L2 V2) , O V
    before-after-doing.1:
      say: L2 სანამ=before@before-with(სანამ) | O2 ჭრილობას=wound | V2 შეეხები=touch+you+FUTURE , | O ხელები=hand+PLURAL | V დაიბანე=wash+IMPERATIVE .
      also: (O V) , (L2 (O2 V2) / O2 L2 V2) / (L2 (O2 V2) / O2 L2 V2) , (O V)
      not: სანამ > წინ / წინა / წინათ @before-with(სანამ)
    before-after-doing.2:
      say: T ჩემოდნის=suitcase+GENITIVE ამოლაგების=unpack+VERBAL_NOUN შემდეგ=after@after-with(შემდეგ) | S მიამ=mia | Tb ცოტა=a-little>short ხნით=time:ხანი | V წაიძინა=nap+AORIST .
      also: (T S Tb V)
      not: ამოლაგების შემდეგ > ამოლაგება შემდეგ / შემდეგ ამოლაგება / ამოლაგებას შემდეგ @postposition-takes-case(შემდეგ,GENITIVE)
    before-after-doing.3:
      say: T სათევზაოდ=fish-verb+so-that წასვლამდე=go+before:-მდე@before-with(-მდე) | Tb ყოველთვის=always | V ვამოწმებ=check+i | O პროგნოზს=forecast .
      also: (T Tb V O)
      not: წასვლამდე > წასვლა სანამ / წასვლა წინ / მივდივარ წინ @before-with(-მდე)
    before-after-doing.4:
      say: L2 მას=it შემდეგ=after@after-with(მას_შემდეგ) , რაც=LINKER | S2 კარაქი=butter | V2 გადნება=melt+FUTURE , | O დანარჩენი=other:დანარჩენი ინგრედიენტები=ingredient+PLURAL | V დაამატე=add+IMPERATIVE .
      also:
        - L2 (S2 V2) , (O V) / (O V) L2 (S2 V2)
        - დანარჩენი ინგრედიენტები მას შემდეგ დაამატე, რაც კარაქი გადნება.
        - დანარჩენი ინგრედიენტები მას შემდეგ დაამატე, რაც გადნება კარაქი.
    before-after-doing.5:
      say: T ხელის=hand>sign მოწერამდე=sign+before:-მდე@before-with(-მდე) | S [ მათ=they ] | O შეთანხმება=agreement | V განიხილეს=discuss .
      also: (T S O V)
    story.1:
      say: S ლეო=leo | M მიასთან=mia+with ერთად=together | P აეროპორტში=airport+in | V იცდიდა=wait:დაცდა , | L2 როცა=when-link | O2 პრობლემა=problem | V2 შეამჩნია=notice+he .
    story.2:
      say: T სახლიდან=home+from გამოსვლამდე=leave:გამოსვლა+before:-მდე | O პასპორტი=passport | P საიმედო=safe:საიმედო ადგილას=place+in | V შევინახე=keep-store+i>put+i , | L2 მაგრამ=but | P2 სად=where ?
      clauses: 2=main
    story.3:
      say: T მთელი=whole>all მისი=his ბარგის=luggage გაჩხრეკის=search-through შემდეგ=after | S მიამ=mia | V ამოიოხრა=sigh | L2 და=and | V2 დაჯდა=sit-down .
      clauses: 2=main
    story.4:
      say: S ლეო=leo | O ტაქსის=taxi | V იძახებდა=call:გამოძახება , | L2 როცა=when-link | S2 მიამ=mia>she | M2 უცებ=suddenly | V2 ჩაიხითხითა=giggle .
    story.5:
      say: P მეორე=second>other ხელში=hand+in | S რა=what | V გიჭირავს=hold+you ?
  questions:
    - სად იყო პასპორტი? | ლეოს ხელში. | ლეოს ბარგში. | ლეოს სახლში.
    - რას აკეთებდა ლეო, როცა მიამ ჩაიხითხითა? | ტაქსის იძახებდა. | ბილეთს ყიდულობდა. | ჩემოდანს ხსნიდა.

goals:
  title: მიზნები
  patterns:
    own-purpose:
      name: რისთვის აკეთებთ
      shape:
        - S V , რომ O V
        - S …ის სა…ად V
      notes: purpose-with(რომ) verb-form-after(რომ,SUBJUNCTIVE) purpose-with(სა-…-ად)
      forms:
        - გახსნის → რომ გახსნას
        - ნახვა → სანახავად
        - შემცირება → შესამცირებლად
    purpose-for-others:
      name: სხვისთვის გაკეთება
      shape: S V , რომ S V
      notes: purpose-for-other-with(რომ) subjunctive-for-unreal
      forms:
        - ვხატავ, რომ ყველამ გაიგოს
        - დავხატე, რომ ყველას გაეგო
  sentences:
    own-purpose.1:
      say: S ტომი=tom | O ფულს=money | V აგროვებს=save-money , | L2 რომ=so-that@purpose-with(რომ) | O2 რესტორანი=restaurant | V2 გახსნას=open:გახსნა+SUBJUNCTIVE .
      also:
        - (S O V) , (L2 (O2 V2) / O2 L2 V2) / O2 L2 V2 , S (O V) / S , O2 L2 V2 , (O V)
        - L2 (O2 V2) , S (O V)
      not: რესტორანი გახსნას > რესტორანი გახსნის / რესტორანი ხსნის @verb-form-after(რომ,SUBJUNCTIVE) / რესტორანს გახსნას @object-case(NOMINATIVE)
    own-purpose.2:
      say: M სტრესის=stress+GENITIVE შესამცირებლად=reduce+so-that@purpose-with(შესამცირებლად) | O იოგას=yoga | V ვაკეთებ=do+i .
      also: (M O V)
      not: სტრესის შესამცირებლად > სტრესს შესამცირებლად / სტრესი შესამცირებლად @object-case(GENITIVE) / სტრესის შემცირება @purpose-with(შესამცირებლად)
    own-purpose.3:
      say: S ნინა=nina | M ბეჯითად=hard-adv | V სწავლობს=study , | L2 რათა=so-that:რათა@purpose-with(რათა) | O2 სტიპენდია=scholarship | V2 მიიღოს=get+SUBJUNCTIVE .
      also:
        - (S M V) , L2 (O2 V2) / L2 (O2 V2) , S (M V)
        - S , L2 (O2 V2) , (M V)
      not: მიიღოს > მიიღებს / იღებს / მიღება @verb-form-after(რათა,SUBJUNCTIVE)
    own-purpose.4:
      say: M მზის_ამოსვლის=sunrise+GENITIVE სანახავად=see+so-that>watch+so-that@purpose-with(სანახავად) | P გორაზე=hill+on | V ავედით=climb+we .
      also: (M P V)
    own-purpose.5:
      say: M გადახდის=payment+GENITIVE დასადასტურებლად=confirm+so-that@purpose-with(დასადასტურებლად) | O მწვანე=green ღილაკს=button | V დააჭირეთ=press+IMPERATIVE .
      also: (M O V)
      not: დასადასტურებლად > დადასტურება / ადასტურებთ / დაადასტუროთ @purpose-with(დასადასტურებლად)
    purpose-for-others.1:
      say: M ნელა=slowly | V ილაპარაკეთ=speak+IMPERATIVE , | L2 რომ=so-that@purpose-for-other-with(რომ) | O2 ყველაფრის=everything+GENITIVE თარგმნა=translate+VERBAL_NOUN | V2 შევძლო=can+i+SUBJUNCTIVE .
      also:
        - (M V) , (L2 (O2 V2) / O2 L2 V2) / O2 L2 V2 , (M V)
        - L2 (O2 V2) , (M V)
      not: შევძლო > შევძლებ / შეძლება / შევძელი @verb-form-after(რომ,SUBJUNCTIVE)
    purpose-for-others.2:
      say: S ომარმა=omar | O ფარდები=curtain+PLURAL | V ჩამოაფარა=close:ჩამოფარება , | L2 რომ=so-that@purpose-for-other-with(რომ) | S2 სარას=sara+DATIVE | V2 დაეძინა=sleep:დაძინება+PAST_PERFECT .
      also:
        - (S O V) , (L2 (S2 V2) / S2 L2 V2) / S2 L2 V2 , S (O V)
        - L2 (S2 V2) , S (O V) / S , (S2 L2) V2 , (O V)
    purpose-for-others.3:
      say: O კიბეს=ladder | V დავიჭერ=hold+i+FUTURE , | L2 რომ=so-that@purpose-for-other-with(რომ) | V2 არ=not ჩამოვარდეთ=fall:ჩამოვარდნა+you:თქვენ+SUBJUNCTIVE .
      also: V O , L2 V2 / L2 V2 , (O V)
      not: არ ჩამოვარდეთ > არ ჩამოვარდებით / არ ჩამოვარდნა @verb-form-after(რომ,SUBJUNCTIVE) / ნუ ჩამოვარდეთ @negation-with(არ)
    purpose-for-others.4:
      say: V ვჩურჩულებთ=whisper+we , | L2 რომ=so-that@purpose-for-other-with(რომ) | S2 ბავშვებმა=child+PLURAL+ERGATIVE | V2 არ=not გაიგონონ=hear+SUBJUNCTIVE .
      also:
        - V , (L2 V2 S2 / S2 L2 V2) / S2 L2 V2 , V
        - L2 (S2 V2) , V
      not: ბავშვებმა არ გაიგონონ > ბავშვებს არ გაიგონონ @subject-case(ERGATIVE) / ბავშვებმა არ გაიგონებენ / ბავშვებმა არ გაგონება @verb-form-after(რომ,SUBJUNCTIVE)
    purpose-for-others.5:
      say: S [ მან=she ] | O სქემა=diagram | V დახატა=draw , | L2 რომ=so-that@purpose-for-other-with(რომ) | S2 ყველას=everyone+DATIVE | V2 გაეგო=understand+PAST_PERFECT .
      also:
        - (S O V) , (L2 (S2 V2) / S2 L2 V2) / S2 L2 V2 , S (O V)
        - L2 (S2 V2) , S (O V) / S , (S2 L2) V2 , (O V)
    story.1:
      say: S ტომი=tom | O ფურგონს=van | V ყიდის=sell , | L2 რომ=so-that | R2 თავისი=his:თავისი ახალი=new რესტორნისთვის=restaurant+for | O2 აღჭურვილობა=equipment | V2 იყიდოს=buy .
    story.2:
      say: T პირველ=first საღამოს=evening | P უბანში=neighborhood+in | S დენი=electricity | V არ=not არის=exist .
    story.3:
      say: E ბატონ_სილვას=mr-silva | S სანთლები=candle+PLURAL | V მოაქვს=bring , | L2 რომ=so-that | S2 ტომმა=tom | O2 საჭმლის=food მომზადება=cook | V2 შეძლოს=can .
    story.4:
      say: S ქუჩაში=street+in ერთადერთი=only-adj განათებული=bright ფანჯარა=window | T მალე=soon | O ცნობისმოყვარე=curious ხალხს=crowd | V იზიდავს=attract .
    story.5:
      say: T მეორე=second>next საღამოს=evening | S ტომი=tom | O შუქს=light-lamp | M@focus-before-verb თვითონ=self:თვითონ | V აქრობს=turn-off .
  questions:
    - რას ყიდის ტომი? | ფურგონს. | ქურას. | ბინას.
    - რა იზიდავს ხალხს რესტორანში? | სინათლე ფანჯარაში. | საჭმლის სუნი. | დაბალი ფასები.

passing-it-on:
  title: ნათქვამის გადმოცემა
  patterns:
    reporting-statements:
      name: სხვისი ნათქვამის გადმოცემა
      shape: S+მა თქვა , რომ S … V
      notes: that-clause-with(რომ) content-after-verb
      forms:
        - ამბობს → თქვა
        - მითხრა, გითხრა, უთხრა
    question-inside:
      name: კითხვა წინადადების შიგნით
      shape:
        - S V , სად V S
        - S V , V თუ არა S
      notes: question-word-before-verb indirect-question-with(თუ_არა)
      forms: მოვიდა? → მოვიდა თუ არა
  sentences:
    reporting-statements.1:
      say: S სარამ=sara | V თქვა=say , | L2 [ რომ=that-clause@that-clause-with(რომ) ] | C2 გადაღლილი=exhausted | V2 იყო=be+she .
      clauses: 2=O
      also: (S V) , (L2 (C2 V2) / C2 L2 V2)
      not: სარამ თქვა > სარა თქვა / სარას თქვა @ergative-doer / სარამ ვთქვი @verb-agrees
    reporting-statements.2:
      say: S ბინის_პატრონმა=landlord | V მითხრა=tell+i@pronoun-in-word , | L2 [ რომ=that-clause ] | P2 ქირაში=rent-noun+in | S2 დენიც=electricity+also | V2 შედიოდა=enter>include .
      clauses: 2=O
      also: (S V) , L2 (P2 S2 V2)
      not: ბინის_პატრონმა მითხრა > ბინის_პატრონი მითხრა / ბინის_პატრონს მითხრა @ergative-doer / ბინის_პატრონმა მითხარი @verb-agrees
    reporting-statements.3:
      say: S ნინა=nina | V ამბობს=say , | L2 [ რომ=that-clause@that-clause-with(რომ) ] | M2 მიწის_თხილზე=peanut+on | S2 ალერგია=allergic:ალერგია | V2 აქვს=have+she>be+she .
      clauses: 2=O
      also: S V , L2 (M2 S2 V2)
      not: ნინა ამბობს , რომ > ნინამ ამბობს , რომ @subject-case(NOMINATIVE) / ნინა ამბობს , რაც / ნინა ამბობს , რას @that-clause-with(რომ)
    reporting-statements.4:
      say: S [ შენ=you ] | V მითხარი=tell+i , | L2 [ რომ=that-clause@that-clause-with(რომ) ] | S2 სოუსი=sauce | C2 ცხარე=spicy | V2 არ=not იყო=be !
      clauses: 2=O
      also: (S V) , L2 (S2 C2 V2)
    reporting-statements.5:
      say: S ავიაკომპანიამ=airline | V გამოაცხადა=announce , | L2 [ რომ=that-clause@that-clause-with(რომ) ] | S2 რეისი=flight | V2 დაიგვიანებდა=late:დაგვიანება+CONDITIONAL .
      clauses: 2=O
      also: (S V) , L2 (S2 V2)
    question-inside.1:
      say: V იცით=know+you:თქვენ , | P2 სად=where@question-word-before-verb | V2 არის=be | S2 უახლოესი=near-adj+SUPERLATIVE აფთიაქი=pharmacy ?
      clauses: 2=O
      also: V , S2 P2 V2 / (S2 P2-V2) , V / S2 V , P2 V2
      not: სად არის > არის სად @question-word-before-verb / სადაც არის @word-for-this-sense(სად,სადაც) / სად @word-needed(არის)
    question-inside.2:
      say: S მიამ=mia | V იკითხა=ask , | C2 უფასო=free-of-charge | V2 იყო=be | L2 თუ=whether@indirect-question-with(თუ_არა) არა=whether+PART | S2 მიტანა=delivery .
      clauses: 2=O
      also:
        - S V , (C2 V2-L2 S2)
        - მიამ იკითხა, მიტანა უფასო თუ იყო.
        - S V , C2 V2 S2 L2 / (C2 S2) V2 L2 , (S V)
        - მიამ იკითხა, უფასო თუ იყო მიტანა.
      not: იყო თუ არა > იყო ან არა / იყო არა / იყო თუ არ @indirect-question-with(თუ_არა)
    question-inside.3:
      say: V@verb-before-clause არ=not მახსოვს=remember:ხსოვნა+i , | M2 რა=what>how-much@question-word-before-verb | V2 ღირს=cost | S2 დაზღვევა=insurance .
      clauses: 2=O
      also: V , S2 M2 V2 / (S2 M2-V2) , V / S2 V , M2 V2
    question-inside.4:
      say: S პროფესორმა=professor | V@verb-before-clause ახსნა=explain , | M2 რატომ=why@question-word-before-verb | V2 ჩავარდა=fail | S2 ექსპერიმენტი=experiment .
      clauses: 2=O
      also: (S V) , (S2 M2-V2) / (S2 M2-V2) , (S V)
      not: რატომ ჩავარდა > ჩავარდა რატომ @question-word-before-verb / რატომ რომ ჩავარდა @word-not-needed(რომ) / რატომ ჩავარდნენ @verb-agrees
    question-inside.5:
      say: V შეგიძლიათ=can+you:თქვენ | Vb შეამოწმოთ=check , | V2@verb-before-new-subject მოვიდა=come>arrive | L2 თუ=whether@indirect-question-with(თუ_არა) არა=whether+PART | S2 ჩემი=my ამანათი=package ?
      clauses: 2=O
      also:
        - V Vb , S2 V2 L2 / (S2 V2-L2) , V Vb
        - შეგიძლიათ შეამოწმოთ, ჩემი ამანათი თუ მოვიდა?
        - V Vb , V2 S2 L2
    story.1:
      say: S ლეო=leo | R ტომს=tom | V ეუბნება=tell , | L2 რომ=that-clause | T2 ამ_საღამოს=tonight:ამ_საღამოს | S2 ცნობილი=famous კულინარიული=cooking:კულინარიული>food კრიტიკოსი=critic | V2 მოდის=come .
      clauses: 2=O
    story.2:
      say: S ტომმა=tom | V არ=not იცის=know , | C2 ვინ=who | V2 არის=be | S2 კრიტიკოსი=critic , | L3 ამიტომ=so | S3 ყველა=all>every სტუმარი=guest | O3 უფასო=free-of-charge დესერტს=dessert | V3 იღებს=get .
      clauses: 2=O 3=main
    story.3:
      say: T შუაღამისას=midnight+at | S ლეო=leo | V რეკავს=call | L2 და=and | V2 კითხულობს=ask , | M3 კარგად=well | V3 ჩაიარა=pass:ჩავლა>go | L3 თუ_არა=whether | S3 საღამომ=evening .
      clauses: 2=main 3=O2
    story.4:
      say: S ყველა=everyone | C აღფრთოვანებული=delighted | V იყო=be , | L2 მაგრამ=but | S2 რომელი=which სტუმარი=guest | V2 იყო=be | C2 კრიტიკოსი=critic ?
      clauses: 2=main
    story.5:
      say: X ბოდიში=sorry , | S თარიღები=date+PLURAL | V ამერია=confuse-mix-up+i , | S2 კრიტიკოსი=critic | T2 ხვალ=tomorrow | V2 მოდის=come .
      clauses: 2=main
  questions:
    - რას აძლევს ტომი ყველა სტუმარს? | დესერტს. | ყავას. | ფასდაკლებას.
    - რატომ იხდის ლეო ბოდიშს? | დღე შეეშალა. | გადახდა დაავიწყდა. | ტომი გააღვიძა.

at-work:
  title: სამსახურში
  patterns:
    asking-someone-to:
      name: თხოვნა და დავალება
      shape: S R+ს სთხოვა , O V
      notes: subjunctive-for-unreal receiver-case(DATIVE) no-linker-needed
      forms:
        - სთხოვს, მოამზადოს
        - სთხოვა, მოემზადებინა
    how-long-since:
      name: რამდენი ხანია და როდიდან
      shape:
        - S T+ა P V
        - S T+დან V
      notes: present-for-continuing duration-with(ექვსი_წელია) since-with(-დან)
      forms:
        - ექვსი წელი → ექვსი წელია
        - სამშაბათი → სამშაბათიდან
  sentences:
    asking-someone-to.1:
      say: S ქალბატონმა_ნოვაკმა=ms-novak | R მიას=mia | V სთხოვა=ask-request , | O2 პრეზენტაცია=presentation | V2 მოემზადებინა=prepare+PAST_PERFECT@ask-someone-with(მოემზადებინა) .
      clauses: 2=O
      also: (S R V) , (O2 V2)
      not: მოემზადებინა > ამზადებს / მოამზადებს / მომზადებული @ask-someone-with(მოემზადებინა)
    asking-someone-to.2:
      say: S [ ჩემმა=my ] უფროსმა=boss | O ვებგვერდის=website+GENITIVE განახლება=update+VERBAL_NOUN@ask-someone-with(განახლება) | V დამავალა=tell-instruct+i .
      also: (S O V)
      not: ვებგვერდის განახლება > ვებგვერდი განახლება / ვებგვერდს განახლება @object-case(GENITIVE) / ვებგვერდის განვაახლებ @form-needed(VERBAL_NOUN)
    asking-someone-to.3:
      say: V გინდათ=want+you:თქვენ , | L2 [ რომ=that-clause ] | O2 შეხვედრას=meeting | V2 დავესწრო=attend+i+SUBJUNCTIVE@subjunctive-for-unreal ?
      clauses: 2=O
      also:
        - V , (L2 V2 O2 / O2 L2 V2) / O2 V , L2 V2
        - O2 V2 , V ~L2
      not: დავესწრო > დავესწრები / ვესწრები / დასწრება @form-needed(SUBJUNCTIVE)
    asking-someone-to.4:
      say: S ომარმა=omar | R [ თავის=his:თავისი ] მოსწავლეებს=student:მოსწავლე+PLURAL | V უთხრა=tell>tell-instruct , | O2 [ სიტყვა=word ] | V2 არ=not შეეწყვეტინებინათ=interrupt+PAST_PERFECT@ask-someone-with(შეეწყვეტინებინათ) .
      clauses: 2=O
      also: (S R V) , (O2 V2)
    asking-someone-to.5:
      say: X [ თუ_შეიძლება=please ] , | V სთხოვეთ=ask-request+IMPERATIVE | R [ მათ=they ] , | O2 საქონელი=goods | T2 ორშაბათს=monday+on | V2 მოიტანონ=deliver+SUBJUNCTIVE@ask-someone-with(მოიტანონ) .
      clauses: 2=O
      also: X , (V R) , (O2 T2 V2) / (V R) , (O2 T2 V2) , X / (V R) , X , (O2 T2 V2)
    how-long-since.1:
      say: S სარა=sara | T ექვსი=six წელია=year+be>year+for-duration@duration-with(ექვსი_წელია) | P ამ=this კლინიკაში=clinic+in | V მუშაობს=work@present-for-continuing .
      also: (S T P V)
      not: მუშაობს > იმუშავებს / უმუშავია / იმუშაოს @present-for-continuing
    how-long-since.2:
      say: T@question-word-first რამდენი=how-much>how-long ხანია=time:ხანი+be>how-long , | C ჟურნალისტი=journalist | V@verb-last ხართ=be+you:თქვენ@present-for-continuing ?
      also: C T V / T V C
      not: ხართ > იქნებით / იყოთ @present-for-continuing / ხარ @form-matches-listener
    how-long-since.3:
      say: O თქვენს=your:თქვენი გადაწყვეტილებას=decision | T სამშაბათიდან=tuesday+since@since-with(-დან) | V ველოდებით=wait+we .
      also: (O T V)
      not: სამშაბათიდან > სამშაბათისგან / სამშაბათის / სამშაბათმა @since-with(-დან)
    how-long-since.4:
      say: L2 [ მას=it შემდეგ=after ] , რაც=since:რაც@since-with(რაც) | S2 ქარხანა=factory | V2 დაიხურა=close:დახურვა , | S [ ის=he ] | C უმუშევარი=unemployed | V ~ა=be .
      also:
        - L2 (S2 V2) , (S C-V) / S C V L2 (S2 V2)
        - რაც ქარხანა დაიხურა, მას შემდეგ ის უმუშევარია.
        - რაც ქარხანა დაიხურა, ის მას შემდეგ უმუშევარია.
        - ქარხანა რაც დაიხურა, მას შემდეგ ის უმუშევარია.
        - ის, მას შემდეგ, რაც ქარხანა დაიხურა, უმუშევარია.
    how-long-since.5:
      say: T სამი=three საათია=hour+be>hour+for-duration@duration-with(სამი_საათია) , | O ამ=this შედეგებს=result+PLURAL | V ვაანალიზებ=analyze+i@present-for-continuing .
      also: (T O V)
    story.1:
      say: S ქალბატონი_ნოვაკი=ms-novak | R მიას=mia | V სთხოვს=ask-request , | R2 საცხობისთვის=bakery+for | O2 ლოგო=logo | V2 შექმნას=create>design-verb .
      clauses: 2=O
    story.2:
      say: T ორშაბათიდან=monday+since | V ვხატავ=draw+i | L2 და=and | S2 ყველა=all>every იდეა=idea | C2 უვარგისი=useless | V2 ~ა=be !
      clauses: 2=main
    story.3:
      say: S ქალბატონი_ნოვაკი=ms-novak | O ათ=ten ნახატს=drawing | V იწუნებს=reject , | L2 მაგრამ=but | O2 უბრალო=plain ყავისფერ=brown წრეს=circle | V2 აშტერდება=stare .
      clauses: 2=main
    story.4:
      say: V მინდა=want+i , | O2 ეს=this დიდებული=magnificent ორცხობილა=cookie | R2 მცხობელს=baker | V2 გაუგზავნოთ=send+you:თქვენ .
      clauses: 2=O
    story.5:
      say: S მია=mia | V თავს_უქნევს=nod | L2 და=and | M2 გულში=heart+in>secretly | V2 მადლობას_უხდის=thank | R2 ყავის=coffee ფინჯანს=cup , | S3 რომელმაც=RELATIVE | O3 ეს=this კვალი=mark | V3 დატოვა=leave-behind .
      clauses: 2=main 3=in-R2
  questions:
    - ვის სჭირდება ლოგო? | მცხობელს. | ექიმს. | პარიკმახერს.
    - რამ დატოვა ყავისფერი წრე? | ყავის ფინჯანმა. | გატეხილმა კალამმა. | შოკოლადის ორცხობილამ.

then-and-now:
  title: მაშინ და ახლა
  patterns:
    past-habits:
      name: ძველი ჩვევები
      shape: ადრე S O V ხოლმე
      notes: form-needed(IMPERFECT) imperfective-for-ongoing past-habit-with(ხოლმე)
      forms:
        - ვუკრავ → ვუკრავდი
        - ვცურავთ → ვცურავდით ხოლმე
    start-stop-become:
      name: დაწყება, შეწყვეტა და გახდომა
      shape:
        - S+მა O დაიწყო
        - S+მა O შეწყვიტა
        - S C ხდება
      notes: start-stop-with(დაიწყო) form-needed(VERBAL_NOUN) become-with(ხდება)
      forms:
        - დადის → სიარული დაიწყო
        - ხდება, გახდება, გახდა
  sentences:
    past-habits.1:
      say: T [ ადრე=earlier ] | Tb ყოველდღე=every+day | V ვუკრავდი=play-music+i+IMPERFECT@past-habit-with(ვუკრავდი) | O ფლეიტაზე=flute+on .
      also: (T Tb V O)
      not: ვუკრავდი > დავუკარი / დაკვრა / დავუკრა @past-habit-with(ვუკრავდი)
    past-habits.2:
      say: S ბატონი_სილვა=mr-silva | T [ ადრე=earlier ] | O გემების=ship+PLURAL+GENITIVE ძრავებს=engine+PLURAL | V აპროექტებდა=design-verb+IMPERFECT@past-habit-with(აპროექტებდა) .
      also: (S T O V)
      not: ბატონი_სილვა > ბატონმა_სილვამ / ბატონ_სილვას / ბატონი_სილვამ @subject-case(NOMINATIVE)
    past-habits.3:
      say: S [ ჩვენ=we ] | P ჩანჩქერთან=waterfall+near:-თან | V ვცურავდით=swim+IMPERFECT [ ხოლმე=HABITUAL@past-habit-with(ხოლმე) ] .
      also: (S P V)
      not: ვცურავდით > ცურავდნენ / ვცურავდი @verb-agrees / ცურვა @form-needed(IMPERFECT)
    past-habits.4:
      say: T [ ადრე=earlier ] | O ღია_ბარათებს=postcard+PLURAL | V აგროვებდით=collect+you:თქვენ+IMPERFECT@past-habit-with(აგროვებდით) ?
      also: (T O V)
      not: ღია_ბარათებს აგროვებდით > ღია_ბარათები აგროვებდით @object-case(DATIVE) / ღია_ბარათებს აგროვებდი @form-matches-listener / ღია_ბარათებს შეგროვება @form-needed(IMPERFECT)
    past-habits.5:
      say: S [ ჩემი=my ] მშობლები=parent+PLURAL | T [ ადრე=earlier ] | O კარს=door | V არ=not კეტავდნენ=lock+IMPERFECT@past-habit-with(კეტავდნენ) .
      also: (S T O V)
    start-stop-become.1:
      say: S მიამ=mia | P სპორტდარბაზში=gym+into | O სიარული=go:სიარული+VERBAL_NOUN | V დაიწყო=start@start-stop-with(დაიწყო) .
      also: (S P O V)
      not: სიარული > დადის / იარა @form-needed(VERBAL_NOUN) / სიარულს @object-case(NOMINATIVE)
    start-stop-become.2:
      say: S თქვენმა=your:თქვენი ქალიშვილმა=daughter | T ღამით=night+at | O ხველა=cough+VERBAL_NOUN | V შეწყვიტა=stop-doing@start-stop-with(შეწყვიტა) ?
      also: (S T O V)
      not: ხველა > ახველებს / ახველებდა @form-needed(VERBAL_NOUN) / ხველას @object-case(NOMINATIVE)
    start-stop-become.3:
      say: E ნინას=nina | V უნდა=want , | T სწავლის_დამთავრების=graduation შემდეგ=after | C მკვლევარი=researcher | Vb გახდეს=become+SUBJUNCTIVE@become-with(გახდეს) .
      also: E V , (T C Vb) / (T E) V , (C Vb) / (T E) C V Vb
      not: გახდეს > გახდება / ხდება / გახდა @form-needed(SUBJUNCTIVE)
    start-stop-become.4:
      say: O პარსვა=shave+VERBAL_NOUN | V შევწყვიტე=stop-doing+i@start-stop-with(შევწყვიტე) , | L2 რადგან=because:რადგან | S2 წვერი=beard | V2 მინდოდა=want+i .
      also: (O V) , L2 (S2 V2) / L2 (S2 V2) , (O V)
    start-stop-become.5:
      say: P ამ=this რეგიონში=region+in | S კლიმატი=climate | C [ უფრო=more ] მშრალი=dry | V ხდება=become@become-with(ხდება) .
      also: (P S C V)
    story.1:
      say: S ბატონი_სილვა=mr-silva | M ცოლთან=wife+with ერთად=together | P შადრევანთან=fountain+at | V ცეკვავდა=dance ხოლმე=HABITUAL .
    story.2:
      say: T ცოლის=wife>she გარდაცვალების=die შემდეგ=after | S მან=he | P იქ=there | O სიარული=go:სიარული | V შეწყვიტა=stop-doing | L2 და=and | C2 მარტოსული=lonely | V2 გახდა=become .
      clauses: 2=main
    story.3:
      say: T ერთ=one კვირადღეს=sunday:კვირადღე | E ომარს=omar | S ის=he | P იქ=there | V მიჰყავს=take-somewhere:წაყვანა | L2 და=and | O2 მისი=his ცოლის=wife>her საყვარელი=favorite სიმღერის=song დაკვრას=play-music | V2 იწყებს=start .
      clauses: 2=main
    story.4:
      say: S ომარის=omar+GENITIVE პატარა=small გოგონა=daughter:გოგონა | R ბატონ_სილვას=mr-silva | O ხელებს=hand+PLURAL | V ჰკიდებს=grab:მოკიდება | L2 და=and | S2 ისინი=they | V2 ცეკვავენ=dance .
      clauses: 2=main
    story.5:
      say: S ჩემი=my ცოლიც=wife+also | P ფეხებზე=foot+PLURAL+on | V მაბიჯებდა=step-verb ხოლმე=HABITUAL !
  questions:
    - სად ცეკვავდნენ ხოლმე ბატონი სილვა და მისი ცოლი? | შადრევანთან. | ხიდზე. | თავიანთ ბაღში.
    - ვინ ცეკვავს ახლა ბატონ სილვასთან? | ომარის ქალიშვილი. | ომარის ცოლი. | ომარის დედა.

the-news:
  title: ახალი ამბები
  patterns:
    what-was-done:
      name: რა დაემართა საგანს
      shape:
        - S V+და
        - O V+ეს
      notes: transitive-pair(დაზიანდა,დააზიანა) passive-with(აშენდება) left-unsaid
      forms:
        - დააზიანა → დაზიანდა
        - ააშენებს → აშენდება
        - პოლიციამ დააკავა → დააკავეს
    people-in-general:
      name: რას აკეთებს ხალხი ზოგადად
      shape:
        - P O V+ენ
        - ხალხი O V
      notes: people-in-general-with(ამზადებენ) people-in-general-with(ხალხი)
      forms:
        - ჭამს → ჭამენ
        - ხალხი ჭამს
  sentences:
    what-was-done.1:
      say: S ძველი=old ხიდი=bridge | M ქარიშხლისგან=storm+by:-გან | V დაზიანდა=damage-verb+PASSIVE@passive-with(დაზიანდა) .
      also: (S M V)
      not: დაზიანდა > დააზიანა @transitive-pair(დაზიანდა,დააზიანა) / იყო დაზიანდა @word-not-needed(იყო) / დაზიანდნენ @verb-agrees
    what-was-done.2:
      say: T გუშინ=yesterday | P საზღვარზე=border+on | O ორი=two კაცი=man | V დააკავეს=arrest+they@left-unsaid .
      also: (T P O V)
      not: კაცი დააკავეს > კაცები დააკავეს @singular-after-number / კაცს დააკავეს @object-case(NOMINATIVE) / კაცი იყო დააკავეს @word-not-needed(იყო)
    what-was-done.3:
      say: S ბიბლიოთეკა=library | T მომავალ=next წელს=year | M ხელახლა=again:ხელახლა>rebuild | V აშენდება=build+PASSIVE+FUTURE>rebuild@passive-with(აშენდება) .
      also: (S T M V)
      not: აშენდება > აშენდა @tense-matches-time / იქნება აშენდება @word-not-needed(იქნება) / აშენება @passive-with(აშენდება)
    what-was-done.4:
      say: P გამოქვაბულში=cave+in | O იშვიათი=rare ობობა=spider | V აღმოაჩინეს=discover+they@left-unsaid .
      also: (P O V)
    what-was-done.5:
      say: O [ ჩვენ=we ] | M რისკების=risk+PLURAL შესახებ=about | V არ=not გაგვაფრთხილეს=warn+they@left-unsaid .
      also: (O M V)
    people-in-general.1:
      say: P ინდოეთში=india+in | O [ საჭმელს=food ] | M ბევრი=many სხვადასხვა=different სანელებლით=spice+with | V ამზადებენ=cook+they>cook+people@people-in-general-with(ამზადებენ) .
      also:
        - (P O M V)
        - ინდოეთში საჭმელს სხვადასხვა სანელებლით ამზადებენ.
    people-in-general.2:
      say: S ხალხი=people@people-in-general-with(ხალხი) | O უზარმაზარი=huge რაოდენობის=amount+GENITIVE საჭმელს=food | V ყრის=waste .
      also: (S O V)
      not: ხალხი > ხალხმა / ხალხს / ხალხით @subject-case(NOMINATIVE)
    people-in-general.3:
      say: S ადამიანმა=one-general+ERGATIVE@people-in-general-with(ადამიანი) | O ყველა=all>every სათაური=headline | V არ=not უნდა=should დაიჯეროს=believe .
      also: (S O V)
      not: დაიჯეროს > იჯერებს / დაჯერება @verb-form-after(უნდა,SUBJUNCTIVE) / დაიჯერონ @verb-agrees
    people-in-general.4:
      say: T ჩვეულებრივ=normally , | M როგორ=how | V აღნიშნავენ=celebrate+they>celebrate+people@people-in-general-with(აღნიშნავენ) | P აქ=here | O ქორწილს=wedding ?
      also: (T M-V P O)
    people-in-general.5:
      say: P ზღვისპირა=coastal სოფლებში=village+PLURAL+in , | T ზოგადად=generally , | O მეტ=more:მეტი თევზს=fish | V ჭამენ=eat+they>eat+people@people-in-general-with(ჭამენ) .
      also: (P T O V)
      not: თევზს ჭამენ > თევზს ჭამა / თევზს იჭმება @people-in-general-with(ჭამენ) / თევზი ჭამენ @object-case(DATIVE)
    story.1:
      say: O ეკონომიკის=economy შესახებ=about ლეოს=leo+GENITIVE სერიოზულ=serious სტატიებს=article+PLURAL | T იშვიათად=rarely | V კითხულობენ=read+they>read+people .
    story.2:
      say: T ერთ_დღეს=one-day | S ის=he | M თუთიყუშის=parrot გადასარჩენად=rescue+so-that | P ხეზე=tree+on | V ადის=climb | L2 და=and | V2 ვეღარ=can:ვეღარ+not ჩამოდის=descend .
      clauses: 2=main
    story.3:
      say: S თუთიყუში=parrot | P შინ=home:შინ | V მიფრინავს=fly , | O2 ლეოს=leo | L2 კი=CONTRAST>but | S2 მეხანძრეები=firefighter+PLURAL | V2 შველიან=rescue:შველა .
      clauses: 2=main
    story.4:
      say: T მეორე=second>next დილით=morning | S მისი=his ფოტო=photo | P ყველა=all>every გაზეთში=newspaper+in | V იბეჭდება=print+PASSIVE .
    story.5:
      say: T ათი=ten წლის=year შემდეგ=after , | Tb როგორც_იქნა=finally:როგორც_იქნა , | C ცნობილი_ადამიანი=celebrity | V ვარ=be+i !
  questions:
    - რის შესახებ არის ლეოს სტატიები? | ეკონომიკის. | გარეული ცხოველების. | ცნობილი ადამიანების.
    - რა ემართება თუთიყუშს? | შინ მიფრინავს. | მეხანძრეები იჭერენ. | ხეზე რჩება.

guessing:
  title: ვარაუდი
  patterns:
    what-may-be:
      name: რა შეიძლება იყოს
      shape: S შეიძლება P Vb
      notes: possibility-with(შეიძლება) verb-form-after(შეიძლება,SUBJUNCTIVE)
      forms:
        - არის → შეიძლება იყოს
        - გაქვთ → შეიძლება გქონდეთ
    must-or-seems:
      name: დასკვნა და შთაბეჭდილება
      shape:
        - S ალბათ C V
        - S C უნდა იყოს
        - S C ჩანს
      notes: deduction-with(ალბათ) deduction-with(უნდა_იყოს) seeming-with(ჩანს)
  sentences:
    what-may-be.1:
      say: S გასაღებები=key+PLURAL | V შეიძლება=may@possibility-with(შეიძლება) | P შენს=your ზურგჩანთაში=backpack+in | Vb იყოს=be+SUBJUNCTIVE .
      also:
        - V (S P Vb) / S V Vb P / (S P V-Vb)
        - P V S Vb
      not: იყოს > ყოფნა / ყოფილი @verb-form-after(შეიძლება,SUBJUNCTIVE) / ვიყო @verb-agrees
    what-may-be.2:
      say: V შეიძლება=may@possibility-with(შეიძლება) | S მსუბუქი=mild ინფექცია=infection | Vb გქონდეთ=have+you:თქვენ+SUBJUNCTIVE .
      also: (S V-Vb)
      not: გქონდეთ > ქონა @verb-form-after(შეიძლება,SUBJUNCTIVE) / გყავდეთ @animate-or-thing(გყავდეთ,გქონდეთ) / გქონდეს @form-matches-listener
    what-may-be.3:
      say: T ამაღამ=tonight | V შეიძლება=may@possibility-with(შეიძლება) | S ქარბუქი=snowstorm | Vb იყოს=exist+SUBJUNCTIVE .
      also: V (T S Vb) / (T S V-Vb) / S V T Vb
      not: შეიძლება > შეუძლია / შემიძლია / შეძლებს @possibility-with(შეიძლება)
    what-may-be.4:
      say: O ის=that სოკო=mushroom | V არ=not ჭამოთ=eat+IMPERATIVE , | L2 [ რადგან=because:რადგან ] | V2 შეიძლება=may@possibility-with(შეიძლება) | C2 შხამიანი=poisonous | V2b იყოს=be+SUBJUNCTIVE .
      also: (O V) , L2 (V2 (C2 V2b) / C2 V2 V2b)
    what-may-be.5:
      say: V შეიძლება=may@possibility-with(შეიძლება) | T მზის_ჩასვლამდე=sunset+before:-მდე | P ნავსადგურამდე=harbor+TERMINATIVE | Vb ვერ=not:ვერ მივაღწიოთ=reach+we+SUBJUNCTIVE .
      also: V (T P Vb) / T V (P Vb) / P V (T Vb) / (T P) V Vb
      not: ვერ მივაღწიოთ > ვერ მიღწევა @verb-form-after(შეიძლება,SUBJUNCTIVE) / მივაღწიოთ ვერ @negation-before-verb / ნუ მივაღწიოთ @negation-with(ვერ)
    must-or-seems.1:
      say: X ალბათ=must-deduction@deduction-with(ალბათ) | M ძალიან=very | V ამაყობთ=proud:ამაყობა+you:თქვენ | O [ თქვენი=your:თქვენი ] ქალიშვილით=daughter+INSTRUMENTAL .
      also: (X M-V O)
      not: ქალიშვილით > ქალიშვილი / ქალიშვილის / ქალიშვილს @verb-takes-case(ამაყობთ,INSTRUMENTAL)
    must-or-seems.2:
      say: S ქალბატონი_ნოვაკი=ms-novak | M ჩემი=my წინსვლით=progress+with | C კმაყოფილი=satisfied | V ჩანს=seem@seeming-with(ჩანს) .
      also: (S M C-V) / S V (M C)
      not: ჩანს > ხედავს / უყურებს @seeming-with(ჩანს) / ჩანან @verb-agrees
    must-or-seems.3:
      say: P ამ=this გამოთვლებში=calculation+PLURAL+in | S შეცდომა=mistake | V უნდა=must-deduction:უნდა@deduction-with(უნდა_იყოს) იყოს=exist+SUBJUNCTIVE .
      also: (P S V)
      not: იყოს > არის / ყოფილი / ყოფნა @verb-form-after(უნდა,SUBJUNCTIVE)
    must-or-seems.4:
      say: P ამ=this სასტუმროში=hotel+in | S ფასები=price+PLURAL | C მისაღები=reasonable | V ჩანს=seem@seeming-with(ჩანს) .
      also: (P S C-V) / P C S V / (P S) V C
    must-or-seems.5:
      say: S ეს=this სამაჯური=bracelet | C ძალიან=very იაფი=cheap | V ~ა=be , | L2 [ ამიტომ=so ] | C2 ყალბი=fake | V2 უნდა=must-deduction:უნდა@deduction-with(უნდა_იყოს) იყოს=be+SUBJUNCTIVE .
      clauses: 2=main
      also: (S C-V) , L2 (C2 V2)
    story.1:
      say: S სარა=sara | P სახლში=home+into | V მოდის=come | L2 და=and | P2 მაგიდაზე=table+on | O2 უცნაურ=strange შავ=black საგანს=object | V2 პოულობს=find .
      clauses: 2=main
    story.2:
      say: V ფიქრობს=think+she , | L2 რომ=that-clause | S2 ეს=this>it | V2 შეიძლება=may | C2 ქვა=rock | V2b იყოს=be | M2 ომარის=omar+GENITIVE გაკვეთილისთვის=lesson+for ვულკანების=volcano+PLURAL შესახებ=about .
      clauses: 2=O
    story.3:
      say: S ეს=this | X ალბათ=must-deduction | C მილიონი=million წლისა=year+GENITIVE | V ~ა=be !
    story.4:
      say: S ომარი=omar | C დარცხვენილი=embarrassed | V ჩანს=seem | L2 და=and | P2 ზედ=on:ზედ+it | M2 ჩუმად=quietly | V2 არჭობს=put:ჩარჭობა | O2 სანთელს=candle .
      clauses: 2=main
    story.5:
      say: S სარა=sara | O მას=he | V კოცნის=kiss | L2 და=and | M2 მამაცურად=bravely | V2 ჭამს=eat | O2 თავისი=her:თავისი დაბადების_დღის=birthday ტორტის=cake ნაჭერს=piece .
      clauses: 2=main
  questions:
    - რა ჰგონია სარას ეს საგანი? | ქვა. | ქუდი. | სათამაშო.
    - რა არის ეს საგანი სინამდვილეში? | ტორტი. | ლამპა. | პური.

obstacles:
  title: დაბრკოლებები
  patterns:
    too-or-enough:
      name: მეტისმეტი და საკმარისი
      shape:
        - S M+თვის მეტისმეტად C V
        - S საკმარისად C V
      notes: too-much-with(მეტისმეტად) enough-with(საკმარისად)
      forms:
        - საკმარისი მოთმინება
        - საკმარისად ბასრი
    against-expectation:
      name: მოლოდინის საწინააღმდეგოდ
      shape:
        - მიუხედავად იმისა , რომ S V , S მაინც V
        - S V , თუმცა S V
      notes: although-with(მიუხედავად_იმისა) although-with(თუმცა)
  sentences:
    too-or-enough.1:
      say: S ეს=this ქუჩა=street | M ავტობუსისთვის=bus+for | C მეტისმეტად=too@too-much-with(მეტისმეტად) ვიწრო=narrow | V ~ა=be .
      also: (S M C-V)
      not: მეტისმეტად > მეტისმეტს / ბევრი / მეტი @too-much-with(მეტისმეტად)
    too-or-enough.2:
      say: S დანა=knife | M ანანასის=pineapple+GENITIVE გასაჭრელად=cut+so-that | C საკმარისად=enough+ADVERBIAL@enough-with(საკმარისად) ბასრი=sharp | V არ=not არის=be .
      also: (S M C V)
      not: საკმარისად > საკმარისი / საკმარის / კმარა @form-needed(ADVERBIAL)
    too-or-enough.3:
      say: M ჭადრაკის=chess+GENITIVE სათამაშოდ=play+so-that | S საკმარისი=enough@enough-with(საკმარისი) მოთმინება=patience | V არ=not მაქვს=have+i .
      also:
        - (M S V)
        - ჭადრაკის სათამაშოდ მოთმინება საკმარისი არ მაქვს.
        - ჭადრაკის სათამაშოდ მოთმინება არ მაქვს საკმარისი.
      not: საკმარისი > საკმარის / საკმარისმა @adjective-agrees / კმარა @enough-with(საკმარისი)
    too-or-enough.4:
      say: P ოკეანეში=ocean+in | S მეტისმეტად=too@too-much-with(მეტისმეტად) ბევრი=much პლასტმასი=plastic | V ~ა=be>exist .
      also:
        - S V P
        - ოკეანეში პლასტმასი მეტისმეტად ბევრია.
        - პლასტმასი ოკეანეში მეტისმეტად ბევრია.
        - ოკეანეში მეტისმეტად ბევრია პლასტმასი.
        - პლასტმასი მეტისმეტად ბევრია ოკეანეში.
    too-or-enough.5:
      say: S თქვენი=your:თქვენი ვაჟი=son | C საკმარისად=enough+ADVERBIAL@enough-with(საკმარისად) დიდი=big>old | V ~ა=be , | L2 რომ=so-that | M2 მარტომ=alone+ERGATIVE | V2 იმოგზაუროს=travel+SUBJUNCTIVE ?
      also: (S C-V) , (L2 (M2 V2) / M2 L2 V2)
    against-expectation.1:
      say: L2 მიუხედავად=despite>although@although-with(მიუხედავად_იმისა) იმისა=that+GENITIVE , რომ=that-clause | S2 ბილიკი=path | C2 ციცაბო=steep | V2 იყო=be , | P მწვერვალამდე=top+TERMINATIVE | X [ მაინც=nevertheless ] | V მივაღწიეთ=reach+we .
      also:
        - L2 (S2 C2 V2) , (P X V) / (P X V) , L2 (S2 C2 V2)
      not: იმისა > ის / იმას / იმით @preposition-takes-case(მიუხედავად,GENITIVE)
    against-expectation.2:
      say: L2 მიუხედავად=despite>although@although-with(მიუხედავად_იმისა) იმისა=that+GENITIVE , რომ=that-clause | C2 ნიჭიერი=talented | V2 ~ა=be+she , | S დიდი=big>much თავდაჯერება=confidence | V არ=not აქვს=have+she .
      also:
        - L2 C2 V2 , V S / (S V) , L2 C2 V2
        - მიუხედავად იმისა, რომ ნიჭიერია, თავდაჯერება დიდი არ აქვს.
      not: მიუხედავად იმისა , რომ > მიუხედავად / მიუხედავად ის , რომ / მიუხედავად იმისა , რას @although-with(მიუხედავად_იმისა\,_რომ)
    against-expectation.3:
      say: S ჩემი=my პროფესია=profession | V მიყვარს=love+i , | L2 თუმცა=although@although-with(თუმცა) | S2 [ ის=it ] | T2 ხშირად=often | C2 სტრესული=stressful | V2 ~ა=be .
      also:
        - (S V) , L2 (S2 T2 C2-V2) / L2 S2 T2 C2 V2 , (S V)
        - ჩემი პროფესია ხშირად სტრესულია, თუმცა ის მიყვარს.
        - თუმცა ჩემი პროფესია ხშირად სტრესულია, ის მიყვარს.
      not: თუმცა > მიუხედავად / არამედ / გარდა @although-with(თუმცა)
    against-expectation.4:
      say: L2 მიუხედავად=despite>although@although-with(მიუხედავად_იმისა) იმისა=that+GENITIVE , რომ=that-clause | T2 ხშირად=often | V2 ჩხუბობენ=argue+they , | O ერთმანეთს=each-other | V პატივს_სცემენ=respect-verb+they .
      also: L2 (T2 V2) , (O V) / (O V) , L2 (T2 V2)
    against-expectation.5:
      say: S [ მან=he ] | X [ მაინც=nevertheless>even ] | V მიცნო=recognize+i , | L2 თუმცა=although@although-with(თუმცა) | S2 ჩაფხუტი=helmet | V2 მეხურა=wear:ახურავს+i .
      also: (S X-V) , L2 (S2 V2) / L2 (S2 V2) , (S X-V) / S2 V2 , L2 S X V
    story.1:
      say: S ტომის=tom+GENITIVE რესტორანი=restaurant | M ნინას=nina+GENITIVE დაბადების_დღის=birthday წვეულებისთვის=party+for | C მეტისმეტად=too პატარა=small | V ~ა=be .
    story.2:
      say: L2 მიუხედავად=despite>although იმისა=that , რომ=that-clause | S2 ყველასთვის=everyone+for საკმარისი=enough საჭმელი=food | V2 აქვს=have+he , | S სკამი=chair მხოლოდ=only თორმეტი=twelve | V აქვს=have+he .
    story.3:
      say: L2 მიუხედავად=despite>although იმისა=that , რომ=that-clause | E2 ბატონ_სილვას=mr-silva | S2 ხმამაღალი=loud მუსიკა=music | V2 სძულს=hate , | S ის=he | M გულუხვად=generously | V სთავაზობს=offer | R მათ=they | O თავის=his:თავისი ბაღს=garden .
    story.4:
      say: T შუაღამისას=midnight+at | S სტუდენტები=student+PLURAL | M საცეკვაოდ=dance+so-that | C მეტისმეტად=too დაღლილები=tired | V არიან=be | L2 და=and | S2 მუსიკა=music | V2 ჩერდება=stop .
      clauses: 2=main
    story.5:
      say: O@fragment-alone კიდევ=more:კიდევ ერთი=one სიმღერა=song , | X თუ_შეიძლება=please , | L2 და=and | M2@fragment-alone ცოტა=a-little უფრო=more ხმამაღლა=loudly !
      clauses: 2=main
  questions:
    - რა არ ჰყოფნის ტომს? | სკამები. | საჭმელი. | თეფშები.
    - ვის უნდა შუაღამისას კიდევ მუსიკა? | ბატონ სილვას. | ნინას. | სტუდენტებს.
