imagining:
  title: წარმოსახვა
  patterns:
    unreal-condition:
      name: სხვაგვარი ვითარების წარმოდგენა
      shape: S O რომ V , S O V
      notes: unreal-condition-with(რომ) verb-form-after(რომ,SUBJUNCTIVE) unreal-result-with(ვისწავლიდი)
      forms:
        - მაქვს → რომ მქონდეს
        - ვისწავლი → ვისწავლიდი
        - იყიდის → იყიდიდა
    making-wishes:
      name: ნატვრა
      shape: ნეტავ S O V
      notes: wish-with(ნეტავ) verb-form-after(ნეტავ,SUBJUNCTIVE)
      forms:
        - მაქვს → ნეტავ მქონდეს
        - ხვრინავს → ნეტავ არ ხვრინავდეს
  sentences:
    unreal-condition.1:
      say: S2 მეტი=more:მეტი დრო=time | L2 რომ=if:რომ@unreal-condition-with(რომ) | V2 მქონდეს=have+i+SUBJUNCTIVE , | O კიდევ=more:კიდევ>other ერთ=one ენას=language | V ვისწავლიდი=learn+i+CONDITIONAL .
      also:
        - (S2 L2-V2) , (O V) / (O V) , (S2 L2-V2)
        - L2 S2 V2 , (O V) / (O V) , L2 S2 V2
      not: მქონდეს > მაქვს / მექნება / ქონა @verb-form-after(რომ,SUBJUNCTIVE)
    unreal-condition.2:
      say: O რას=what | V გააკეთებდი=do+you+CONDITIONAL@unreal-result-with(გააკეთებდი) , | C2 მილიონერი=millionaire | L2 რომ=if:რომ | V2 იყო=be+you+SUBJUNCTIVE ?
      also:
        - (C2 L2-V2) , O V / O V , L2 V2 C2
        - L2 C2 V2 , O V / O V , L2 C2 V2
    unreal-condition.3:
      say: S2 ჩვენი=our ხელფასები=salary+PLURAL | C2 [ უფრო=more ] მაღალი=high | L2 რომ=if:რომ@unreal-condition-with(რომ) | V2 იყოს=be+SUBJUNCTIVE , | O [ უფრო=more ] დიდ=big ბინას=apartment | V ვიყიდიდით=buy+we+CONDITIONAL .
      also:
        - (S2 (C2 L2) V2 / S2 L2 V2 C2 / C2 L2 V2 S2) , (O V) / (O V) , (S2 (C2 L2) V2 / S2 L2 V2 C2)
        - L2 (S2 C2 V2) , (O V) / (O V) , L2 (S2 C2 V2)
      not: ვიყიდიდით > ვიყიდეთ / ვყიდულობთ / ყიდვა @form-needed(CONDITIONAL)
    unreal-condition.4:
      say: E2 ამ=this გვირაბს=tunnel | S2 უკეთესი=good+COMPARATIVE განათება=lighting | L2 რომ=if:რომ@unreal-condition-with(რომ) | V2 ჰქონდეს=have+SUBJUNCTIVE , | S ველოსიპედისტები=cyclist+PLURAL | O თავს=self | M უფრო=more უსაფრთხოდ=safe+ADVERBIAL | V იგრძნობდნენ=feel+CONDITIONAL .
      also:
        - E2 ((S2 L2) V2 / L2 V2 S2) , S (O M V) / S (O M V) , E2 ((S2 L2) V2 / L2 V2 S2)
        - L2 E2 (S2 V2) , S (O M V) / S (O M V) , L2 E2 (S2 V2) / S , E2 (S2 L2) V2 , (O M V)
      not: ჰქონდეს > აქვს / ექნება @verb-form-after(რომ,SUBJUNCTIVE) / ჰყავდეს @animate-or-thing(ჰყავდეს,ჰქონდეს)
    unreal-condition.5:
      say: S2 ფუტკრები=bee+PLURAL | L2 რომ=if:რომ@unreal-condition-with(რომ) | V2 გაქრნენ=disappear+SUBJUNCTIVE , | S მცენარეების=plant+PLURAL+GENITIVE ბევრი=many სახეობა=species | V ვერ=not:ვერ გადარჩებოდა=survive+CONDITIONAL .
      also:
        - (S2 L2-V2) , (S V) / S V , (S2 L2-V2)
        - L2 S2 V2 , (S V) / S V , L2 S2 V2
    making-wishes.1:
      say: X ნეტავ=wish:ნეტავ+OPTATIVE@wish-with(ნეტავ) | T დილით=morning+in | S მეტი=more:მეტი ენერგია=energy | V მქონდეს=have+i+SUBJUNCTIVE .
      also: X (T S V) / T X (S V)
      not: მქონდეს > მაქვს / ქონა / მექნებოდა @verb-form-after(ნეტავ,SUBJUNCTIVE)
    making-wishes.2:
      say: X ნეტავ=wish:ნეტავ+OPTATIVE@wish-with(ნეტავ) | S ჩემი=my ოთახის_მეზობელი=roommate | M ასე=so-degree:ასე ხმამაღლა=loudly | V არ=not ხვრინავდეს=snore+SUBJUNCTIVE .
      also: X (S M V) / S X (M V)
      not: არ ხვრინავდეს > არ ხვრინავს / არ ხვრინვა @verb-form-after(ნეტავ,SUBJUNCTIVE) / ხვრინავდეს არ @negation-before-verb
    making-wishes.3:
      say: S სარა=sara | V ნატრობს=wish@wish-with(ნატრობს) , | L2 [ რომ=that-clause ] | P2 საავადმყოფოში=hospital+in | S2 უფრო=more მოქნილი=flexible გრაფიკი=schedule | V2 ჰქონდეს=have+she+SUBJUNCTIVE .
      clauses: 2=O
      also: S V , L2 (P2 S2 V2)
    making-wishes.4:
      say: X ნეტავ=wish:ნეტავ+OPTATIVE@wish-with(ნეტავ) | O ამ=this ცისარტყელას=rainbow | M ჩვენთან=we+with ერთად=together | V ხედავდე=see:ხედვა+you+SUBJUNCTIVE .
      also: X (O M V) / O X (M V)
      not: ხედავდე > ხედავ / ხედვა @verb-form-after(ნეტავ,SUBJUNCTIVE) / ხედავდეთ @form-matches-listener
    making-wishes.5:
      say: T ზოგჯერ=sometimes>ever | V ნატრობთ=wish+you:თქვენ , | L2 [ რომ=that-clause ] | P2 წყნარ=quiet გარეუბანში=suburb+in | V2 ცხოვრობდეთ=live+you:თქვენ+SUBJUNCTIVE@subjunctive-for-unreal ?
      clauses: 2=O
      also: (T V) , L2 (P2 V2)
    story.1:
      say: S დაღლილი=tired და=and მოწყენილი=gloomy ტომი=tom | P თავის=his:თავისი ცხელ=hot სამზარეულოში=kitchen+in | O კარტოფილს=potato | V თლის=peel .
    story.2:
      say: X ნეტავ=wish:ნეტავ+OPTATIVE | M რესტორნის=restaurant ნაცვლად=instead-of | S იახტა=yacht | V მქონდეს=have+i .
    story.3:
      say: S2 იახტა=yacht | L2 რომ=if:რომ | V2 გქონდეს=have+you , | T მთელი=whole>all დღე=day | O რას=what | V გააკეთებდი=do+you ?
    story.4:
      say: P კუნძულისკენ=island+to | V გავცურავდი=sail+i | L2 და=and | R2 სოფლელებს=villager+PLURAL | O2 თევზის=fish ჩაშუშულს=stew | V2 მოვუმზადებდი=cook .
      clauses: 2=main
    story.5:
      say: X გილოცავ=congratulations , | T ახლახან=just | O კიდევ=more:კიდევ>other ერთი=one რესტორანი=restaurant | V გახსენი=open:გახსნა+you !
  questions:
    - რას აკეთებს ტომი ოცნებისას? | კარტოფილს თლის. | ჭურჭელს რეცხავს. | პურს აცხობს.
    - რას გააკეთებდა ტომი კუნძულზე? | ხალხს საჭმელს მოუმზადებდა. | პლაჟზე დაიძინებდა. | სახლს ააშენებდა.

regrets:
  title: სინანული
  patterns:
    unreal-past:
      name: სხვაგვარი წარსულის წარმოდგენა
      shape: S O რომ V , S O V
      notes: unreal-past-with(რომ) verb-form-after(რომ,PAST_PERFECT) unreal-result-with(მივუსწრებდი)
      forms:
        - გავედი → რომ გავსულიყავი
        - ავირჩიეთ → რომ აგვერჩია
        - მივუსწრებ → მივუსწრებდი
    past-mistakes:
      name: რა უნდა გაკეთებულიყო
      shape: S+ს O უნდა V
      notes: should-have-with(უნდა_წამეკითხა) verb-form-after(უნდა,PAST_PERFECT) subject-case(DATIVE)
      forms:
        - უნდა წავიკითხო → უნდა წამეკითხა
        - არ უნდა დავხარჯოთ → არ უნდა დაგვეხარჯა
  sentences:
    unreal-past.1:
      say: T2 [ უფრო=more ] ადრე=early | L2 რომ=if:რომ | V2 გავსულიყავი=leave+i+PAST_PERFECT@unreal-past-with(რომ_გავსულიყავი) , | O მატარებელს=train | V მივუსწრებდი=catch-transport+i+CONDITIONAL .
      also:
        - (T2 L2-V2) , (O V) / (O V) , (T2 L2-V2)
        - L2 T2 V2 , (O V) / (O V) , L2 T2 V2
      not: გავსულიყავი > გავალ / გავდივარ / გასვლა @verb-form-after(რომ,PAST_PERFECT)
    unreal-past.2:
      say: O2 რეცეპტი=recipe | L2 რომ=if:რომ | V2 დაგეცვა=follow:დაცვა+you+PAST_PERFECT@unreal-past-with(რომ_დაგეცვა) , | S ბლინები=pancake+PLURAL | V არ=not დაიწვებოდა=burn-intransitive+CONDITIONAL .
      also:
        - (O2 L2-V2) , (S V) / (S V) , (O2 L2-V2)
        - L2 O2 V2 , (S V) / (S V) , L2 O2 V2
      not: დაიწვებოდა > დაიწვა / დაიწვება / იწვის @form-needed(CONDITIONAL)
    unreal-past.3:
      say: O2 სხვა=other მარშრუტი=route | L2 რომ=if:რომ | V2 აგვერჩია=choose+we+PAST_PERFECT@unreal-past-with(რომ_აგვერჩია) , | T უფრო=more მალე=soon | V ჩავიდოდით=arrive+we+CONDITIONAL .
      also:
        - (O2 L2-V2) , (T V) / (T V) , (O2 L2-V2)
        - L2 O2 V2 , (T V) / (T V) , L2 O2 V2
      not: აგვერჩია > ავირჩევთ / ვირჩევთ / არჩევა @verb-form-after(რომ,PAST_PERFECT)
    unreal-past.4:
      say: S2 ვერტმფრენი=helicopter | L2 რომ=if:რომ | V2 არ=not მოსულიყო=come+PAST_PERFECT@unreal-past-with(რომ_არ_მოსულიყო) , | S მეზღვაურები=sailor+PLURAL | V დაიხრჩობოდნენ=drown+CONDITIONAL .
      also:
        - (S2 L2-V2) , (S V) / (S V) , (S2 L2-V2)
        - L2 S2 V2 , (S V) / (S V) , L2 S2 V2 / S , S2 L2 V2 , V
    unreal-past.5:
      say: V წავიდოდა=go+she+CONDITIONAL>resign+she | P სამსახურიდან=job+from>resign , | S2 დამსაქმებელს=employer+DATIVE@subject-case(DATIVE) | R2 [ მისთვის=she+for ] | O2 მეტი=more:მეტი | L2 რომ=if:რომ | V2 გადაეხადა=pay+PAST_PERFECT ?
      also:
        - (V P) , S2 (R2 O2 L2) V2 / S2 (R2 O2 L2) V2 , (V P)
        - (V P) , (L2 S2) R2 (O2 V2) / (L2 S2) R2 (O2 V2) , (V P)
    past-mistakes.1:
      say: O ხელშეკრულება=contract | M უფრო=more ყურადღებით=carefully:ყურადღებით | V უნდა=should წამეკითხა=read+i+PAST_PERFECT@should-have-with(უნდა_წამეკითხა) .
      also: (O M V)
      not: წამეკითხა > წავიკითხე / წავიკითხავდი / წამიკითხავს @verb-form-after(უნდა,PAST_PERFECT)
    past-mistakes.2:
      say: T ამ=this მედიკამენტის=medication მიღებამდე=take-medicine:მიღება+before:-მდე | R ექიმისთვის=doctor+for | O [ რჩევა=advice>consult ] | V უნდა=should გეკითხათ=ask+you:თქვენ+PAST_PERFECT>consult+you@should-have-with(უნდა_გეკითხათ) .
      also: (T R O V)
    past-mistakes.3:
      say: O მთელი=whole>all [ ჩვენი=our ] დანაზოგი=savings | M ავეჯზე=furniture+on | V არ=not უნდა=should დაგვეხარჯა=spend+we+PAST_PERFECT@should-have-with(არ_უნდა_დაგვეხარჯა) .
      also:
        - (O M V)
        - ჩვენი მთელი დანაზოგი ავეჯზე არ უნდა დაგვეხარჯა.
        - ჩვენი მთელი დანაზოგი არ უნდა დაგვეხარჯა ავეჯზე.
        - არ უნდა დაგვეხარჯა ჩვენი მთელი დანაზოგი ავეჯზე.
        - ავეჯზე ჩვენი მთელი დანაზოგი არ უნდა დაგვეხარჯა.
        - ავეჯზე არ უნდა დაგვეხარჯა ჩვენი მთელი დანაზოგი.
      not: დაგვეხარჯა > დავხარჯეთ / დავხარჯავდით / დაგვიხარჯავს @verb-form-after(უნდა,PAST_PERFECT)
    past-mistakes.4:
      say: S მწარმოებელს=manufacturer+DATIVE@subject-case(DATIVE) | O კლიენტები=customer+PLURAL | M გაუმართავი=faulty კაბელების=cable+PLURAL შესახებ=about | V უნდა=should გაეფრთხილებინა=warn+PAST_PERFECT .
      also: (S O M V)
      not: მწარმოებელს > მწარმოებელი / მწარმოებელმა / მწარმოებლად @subject-case(DATIVE)
    past-mistakes.5:
      say: O მის=her კრიტიკაზე=criticism+on | M უფრო=more მშვიდად=calmly | V უნდა=should მეპასუხა=respond+i+PAST_PERFECT@should-have-with(უნდა_მეპასუხა) ?
      also: (O M V)
    story.1:
      say: S ბატონი_სილვა=mr-silva | P ხანგრძლივი=long:ხანგრძლივი მოგზაურობიდან=trip+from | V ბრუნდება=return | L2 და=and | S2 ბაღი=garden | C2 სარეველებით=weed+PLURAL სავსე=full | V2 ხვდება=meet:დახვედრა>find .
      clauses: 2=main
    story.2:
      say: X მაპატიეთ=forgive>sorry , | O თქვენი=your:თქვენი ბაღი=garden | V არ=not უნდა=should მიმეტოვებინა=neglect+i .
    story.3:
      say: T მერე=then | S ისინი=they | P ცოცხალი_ღობის=hedge უკან=behind | O უზარმაზარ=enormous გოგრას=pumpkin | V პოულობენ=find>discover .
    story.4:
      say: P2 აქ=here | L2 რომ=if:რომ | V2 ვყოფილიყავი=be+i , | O ამ=this მცენარეს=plant | M სარეველებთან=weed+with ერთად=together | V მოვაშორებდი=remove+i .
    story.5:
      say: S გოგრა=pumpkin | O პრიზს=prize | V იგებს=win , | S2 ომარი=omar | L2 კი=CONTRAST>and | T2 ახლა=now | M2 ამაყად=proudly | V2 უწოდებს=call-name | O2 თავს=self | C2 მებაღეს=gardener .
      clauses: 2=main
  questions:
    - სად იზრდება გოგრა? | ცოცხალი ღობის უკან. | ჭიშკართან. | სკამის ქვეშ.
    - რატომ გადარჩა გოგრა? | ომარმა ბაღი მიატოვა. | ომარი ყოველდღე რწყავდა. | ბატონმა სილვამ გადახურა.

getting-things-done:
  title: საქმეების მოგვარება
  patterns:
    having-things-done:
      name: სხვისი ხელით გაკეთება
      shape: S O V+ინა
      notes: have-done-with(-ინ-) form-needed(CAUSATIVE)
      forms:
        - შევაკეთე → შევაკეთებინე
        - დაბეჭდა → დააბეჭდინა
        - შევღებავთ → შევაღებინებთ
    making-and-letting:
      name: იძულება და ნების დართვა
      shape:
        - S R+ს O V+ინა
        - S R+ს უფლებას აძლევს , O V
      notes: causative-with(-ინ-) permission-with(უფლებას_აძლევს)
      forms:
        - შევცვალეთ → შეგვაცვლევინა
        - ვფიქრობ → მაფიქრებს
  sentences:
    having-things-done.1:
      say: O [ ჩემი=my ] ლეპტოპი=laptop | P ბაზრის=market+GENITIVE ახლოს=near , | Pb მაღაზიაში=store+in | V შევაკეთებინე=repair+i+CAUSATIVE@have-done-with(-ინ-) .
      also: (O P Pb V)
      not: შევაკეთებინე > მქონდა შეკეთება / გავაკეთე შეკეთებული @have-done-with(-ინ-) / მქონდა შევაკეთებინე @word-not-needed(მქონდა)
    having-things-done.2:
      say: T მომავალ=next კვირას=week | O სამზარეულოს=kitchen+GENITIVE ჭერს=ceiling | V შევაღებინებთ=paint+we+CAUSATIVE@have-done-with(-ინ-) .
      also: (T O V)
      not: ჭერს შევაღებინებთ > ჭერი შევაღებინებთ @object-case(DATIVE) / ჭერს გვაქვს შეღებვა @have-done-with(-ინ-) / ჭერი შევაღებინეთ @tense-matches-time
    having-things-done.3:
      say: P სად=where | V შემიძლია=can+i | O [ ჩემი=my ] დიპლომი=diploma | M ინგლისურად=english+into | Vb ვათარგმნინო=translate+CAUSATIVE@have-done-with(-ინ-) ?
      also: P V (O M Vb) / O P V (M Vb) / O M P V Vb
    having-things-done.4:
      say: O საკვამური=chimney | T ზამთრამდე=winter+before:-მდე | V უნდა=should გააწმენდინოთ=clean-verb+you:თქვენ+CAUSATIVE@have-done-with(-ინ-) .
      also: (O T V)
      not: გააწმენდინოთ > გააწმენდინებთ / გააწმენდინეთ @verb-form-after(უნდა,SUBJUNCTIVE) / გააწმენდინო @form-matches-listener
    having-things-done.5:
      say: S ქალბატონმა_ნოვაკმა=ms-novak | M კონფერენციისთვის=conference+for | O ახალი=new ბროშურები=brochure+PLURAL | V დააბეჭდინა=print+CAUSATIVE@have-done-with(-ინ-) .
      also: (S M O V)
    making-and-letting.1:
      say: S კლიენტმა=client | O დიზაინი=design | T სამჯერ=three+time-occasion | V შეგვაცვლევინა=change+we+CAUSATIVE@causative-with(-ევინ-) .
      also: (S O T V)
      not: შეგვაცვლევინა > შევცვალეთ / შეიცვალეთ / გააკეთა შეცვლა @causative-with(-ევინ-)
    making-and-letting.2:
      say: S ბინის_პატრონი=landlady | O უფლებას=right-entitlement>let | V მაძლევს=give+i>let+i@permission-with(უფლებას_მაძლევს) , | O2 ველოსიპედი=bicycle | P2 სარდაფში=cellar+in | V2 შევინახო=keep-store+SUBJUNCTIVE .
      also: S (O V) , (O2 P2 V2)
      not: შევინახო > შევინახავ / შენახვა / შენახული @form-needed(SUBJUNCTIVE)
    making-and-letting.3:
      say: S ეს=this მელოდია=melody | T ყოველთვის=always | O [ ჩემს=my ] ცოლზე=wife+about:-ზე | V მაფიქრებს=think+i+CAUSATIVE@causative-with(მაფიქრებს) .
      also: (S T O V)
      not: მაფიქრებს > ვფიქრობ / ფიქრი / აკეთებს ფიქრი @causative-with(მაფიქრებს)
    making-and-letting.4:
      say: X [ გთხოვ=please:გთხოვ ] , | R [ შენს=your ] ძაღლს=dog | O ხალიჩა=rug | V არ=not დააღეჭინო=chew+let+CAUSATIVE@permission-with(-ინ-) .
      also: X , (R O V) / (R O V) , X
    making-and-letting.5:
      say: T გუშინ=yesterday | S სარამ=sara და=and ომარმა=omar | R [ თავიანთ=their:თავიანთი ] ქალიშვილს=daughter | O ტორტის=cake მორთვის=decorate უფლება=right-entitlement>let | V მისცეს=give>let@permission-with(უფლება_მისცეს) .
      also:
        - (T S R O V)
        - გუშინ ომარმა და სარამ თავიანთ ქალიშვილს ტორტის მორთვის უფლება მისცეს.
        - ომარმა და სარამ გუშინ თავიანთ ქალიშვილს ტორტის მორთვის უფლება მისცეს.
        - გუშინ ომარმა და სარამ თავიანთ ქალიშვილს მისცეს ტორტის მორთვის უფლება.
    story.1:
      say: S ომარი=omar | M სკოლის=school კონცერტისთვის=concert+for | O თავის=his:თავისი ერთადერთ=only-adj კოსტიუმს=suit | V აწმენდინებს=clean-verb+CAUSATIVE .
    story.2:
      say: T გასვლამდე=leave+before:-მდე | S ის=he | R ქალიშვილს=daughter | V ნებას_რთავს=let , | P2 მის=his კალთაში=lap+in | O2 ალუბალი=cherry | V2 ჭამოს=eat .
      clauses: 2=O
    story.3:
      say: P პიჯაკზე=jacket+on | S წითელი=red ლაქა=stain | V ჩნდება=appear:გაჩენა | L2 და=and | S2 სარა=sara | O2 ომარს=omar>he | M2 უძრავად=still-motionless | V2 აყენებს=stand:დაყენება+CAUSATIVE .
      clauses: 2=main
    story.4:
      say: S ის=she | P ლაქაზე=stain+on | M მშვიდად=calmly | V აბნევს=pin-verb | O ტიტას=tulip .
    story.5:
      say: P კონცერტზე=concert+on | S კოლეგები=colleague+PLURAL | V ამბობენ=say , | L2 რომ=that-clause | S2 ომარი=omar>he | C2 ასეთი=such>so-degree ელეგანტური=elegant | T2 არასდროს=never | V2 ყოფილა=be>look-seem .
      clauses: 2=O
  questions:
    - რისგან ჩნდება ლაქა? | ალუბლისგან. | პომიდვრის სუპისგან. | წითელი საღებავისგან.
    - როგორ აგვარებს სარა პრობლემას? | ლაქას მალავს. | პიჯაკს რეცხავს. | სხვა კოსტიუმს შოულობს.

cause-and-effect:
  title: მიზეზი და შედეგი
  patterns:
    degree-and-result:
      name: ხარისხი და შედეგი
      shape:
        - S ისეთი C V , რომ S V
        - S ისე M V , რომ S V
      notes: degree-result-with(რომ) fixed-pair(ისეთი,რომ)
      forms:
        - ისეთი მლაშე
        - ისე თავდაჯერებით
        - იმდენი კანდიდატი
    growing-together:
      name: ორი რამ, რაც ერთად იცვლება
      shape: რაც უფრო M V , მით უფრო M V
      notes: the-more-with(რაც_უფრო,მით_უფრო) comparison-first
  sentences:
    degree-and-result.1:
      say: S სუპი=soup | C ისეთი=such:ისეთი>so-degree@degree-result-with(ისეთი) მლაშე=salty | V იყო=be , | L2 რომ=that-clause | S2 ვერავინ=nobody:ვერავინ+can:ვერ | V2 შეჭამა=eat+it .
      also: (S C V) , L2 S2 V2
      not: ისეთი > როგორი / ისეთმა / ვიდრე @fixed-pair(ისეთი,რომ)
    degree-and-result.2:
      say: S ნისლი=fog | C ისეთი=such:ისეთი>so-degree@degree-result-with(ისეთი) სქელი=dense | V იყო=be , | L2 რომ=that-clause | O2 ხიდს=bridge | V2 ვერ=can:ვერ+not ვხედავდით=see:ხედვა+we .
      also: (S C V) , L2 (O2 V2)
      not: რომ > რაც / ვიდრე / რას @fixed-pair(ისეთი,რომ)
    degree-and-result.3:
      say: S [ ის=she ] | M ისე=so-degree@degree-result-with(ისე) თავდაჯერებით=confidently | V ლაპარაკობდა=speak , | L2 რომ=that-clause | S2 ინვესტორებმა=investor+PLURAL | O2 ყოველი=every სიტყვა=word | V2 დაუჯერეს=believe .
      also: (S M-V) , L2 (S2 O2 V2)
    degree-and-result.4:
      say: C ისეთი=such:ისეთი@degree-result-with(ისეთი) დამღლელი=exhausting დღე=day | V იყო=be , | L2 რომ=that-clause | T2 ვახშამზე=dinner+on | V2 ჩამეძინა=fall-asleep+i .
      also:
        - C V , L2 V2 T2
        - დღე ისეთი დამღლელი იყო, რომ ვახშამზე ჩამეძინა.
    degree-and-result.5:
      say: S იმდენი=so-degree:იმდენი+many@degree-result-with(იმდენი) კანდიდატი=candidate | V იყო=exist , | L2 რომ=that-clause | S2 გასაუბრებები=job-interview+PLURAL | T2 მთელი=whole>all კვირა=week | V2 გაგრძელდა=last-verb .
      also:
        - S V , L2 (S2 T2 V2)
        - კანდიდატი იმდენი იყო, რომ გასაუბრებები მთელი კვირა გაგრძელდა.
      not: იმდენი კანდიდატი > იმდენი კანდიდატები @singular-after-number / ისე კანდიდატი / იმდენად კანდიდატი @degree-result-with(იმდენი)
    growing-together.1:
      say: M2@comparison-first რაც=LINKER@the-more-with(რაც_უფრო,მით_უფრო) [ უფრო=more ] მეტს=more:მეტი | V2 ვვარჯიშობ=practice-verb+i , | M@comparison-first მით=so-degree:მით უფრო=more თავდაჯერებით=confidently | V ვლაპარაკობ=speak+i .
      also: M V , M2 V2
      not: მით > ის / მას / ვიდრე @fixed-pair(რაც,მით)
    growing-together.2:
      say: C2@comparison-first რაც=LINKER@the-more-with(რაც_უფრო,მით_უფრო) უფრო=more დიდი=big | V2 ~ა=be | S2 სესხი=loan , | C@comparison-first მით=so-degree:მით [ უფრო=more ] მაღალი=high | V ~ა=be | S ყოველთვიური=monthly შენატანი=payment:შენატანი .
      also:
        - (C2-V2 S2) , (C-V S)
        - რაც უფრო დიდი სესხია, მით უფრო მაღალია ყოველთვიური შენატანი.
        - რაც უფრო დიდი სესხია, მით უფრო მაღალი ყოველთვიური შენატანია.
      not: რაც > რა / რომელი / ვიდრე @fixed-pair(რაც,მით)
    growing-together.3:
      say: M2@comparison-first რაც=LINKER@the-more-with(რაც_უფრო,მით_უფრო) [ უფრო=more ] მეტად=more:მეტად | V2 მოისრესთ=rub+you:თქვენ | O2 თვალებს=eye+PLURAL , | M@comparison-first მით=so-degree:მით უფრო=more | V აგექავებათ=itch .
      also: (M2 O2) V2 , M V
    growing-together.4:
      say: O2@comparison-first რაც=LINKER@the-more-with(რაც,მით) [ უფრო=more ] ნაკლებ=less პლასტმასს=plastic | V2 ვიყენებთ=use+we , | M@comparison-first მით=so-degree:მით ნაკლებად=less+ADVERBIAL | V ვაზიანებთ=harm-verb+we | O გარემოს=environment .
      also:
        - O2 V2 , O M V
      not: მით > ის / ვიდრე / მას @fixed-pair(რაც,მით)
    growing-together.5:
      say: T2@comparison-first რაც=LINKER@the-more-with(რაც_უფრო,მით_უფრო) უფრო=more დიდხანს=long-time | V2 გრძელდებოდა=last-verb | S2 გვალვა=drought , | C@comparison-first მით=so-degree:მით უფრო=more ძვირი=expensive | V ხდებოდა=become | S ხორბალი=wheat .
      also: (T2-V2 S2) , (C-V S)
    story.1:
      say: S ბატონი_სილვას=mr-silva+GENITIVE კატა=cat | P ფიჭვზე=pine-tree+on | M ისე=so-degree მაღლა=high-adv | V ადის=climb , | L2 რომ=that-clause | S2 ვერავინ=nobody:ვერავინ+can:ვერ | V2 სწვდება=reach:მიწვდომა+it .
    story.2:
      say: M2@comparison-first რაც=LINKER უფრო=more ხმამაღლა=loudly | V2 ყვირიან=shout | S2 მეზობლები=neighbor+PLURAL , | M@comparison-first მით=so-degree:მით უფრო=more შორს=far | V მიცოცავს=crawl | S ის=it | P ტოტზე=branch+on .
    story.3:
      say: S ლეო=leo | P ხეზე=tree+on | V ადის=climb , | L2 მაგრამ=but | M2 ისე=so-degree | V2 ეშინია=fear-verb>scared , | L3 რომ=that-clause | V3 ვეღარ=can:ვეღარ+not ინძრევა=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S კატა=cat | V ამთქნარებს=yawn , | O2 ლეოს=leo>he | P2 ზედ=over:ზედ | V2 აბიჯებს=step-verb | L3 და=and | M3 სავახშმოდ=dinner+for | V3 ჩამოდის=descend .
      clauses: 2=main 3=main
    story.5:
      say: E ბატონ_სილვას=mr-silva | S კიბე=ladder | V მოაქვს=bring | L2 და=and | R2 ლეოს=leo | V2 ჰპირდება=promise , | L3 რომ=that-clause | R3 ჟურნალისტებს=journalist+PLURAL | O3 არაფერს=nothing>not | V3 ეტყვის=tell .
      clauses: 2=main 3=O2
  questions:
    - რატომ ვეღარ ინძრევა ლეო? | ეშინია. | დაშავებულია. | პალტო ტოტს გამოედო.
    - ვის სჭირდება ბოლოს კიბე? | ლეოს. | კატას. | მეზობლის ბავშვს.

in-what-order:
  title: რა თანმიმდევრობით
  patterns:
    earlier-past:
      name: რა მოხდა მანამდე
      shape:
        - როცა S V , S უკვე C იყო
        - როცა S V , S უკვე C მქონდა
      notes: earlier-past-with(დაკეტილი_იყო) form-needed(PARTICIPLE) already-with(უკვე)
      forms:
        - დაიკეტა → დაკეტილი იყო
        - შევაკეთეთ → შეკეთებული გვქონდა
    time-limits:
      name: როდის იწყება და როდემდე გრძელდება
      shape:
        - როგორც კი S V , S V
        - S V , სანამ S არ V
      notes: as-soon-as-with(როგორც_კი) until-with(სანამ) empty-negative(სანამ)
  sentences:
    earlier-past.1:
      say: L2 როცა=when-link | P2 საელჩოში=embassy+into | V2 მივედი=reach:მისვლა+i , | S [ ის=it ] | T უკვე=already | C დაკეტილი=close+PARTICIPLE | V იყო=be+PAST@earlier-past-with(დაკეტილი_იყო) .
      also: (L2 (P2 V2) / P2 L2 V2) , S (T C-V) / S T C V , (L2 (P2 V2) / P2 L2 V2)
      not: დაკეტილი იყო > დაკეტილი არის @tense-matches-time / დაკეტვა იყო / დაიკეტა იყო @form-needed(PARTICIPLE)
    earlier-past.2:
      say: S მია=mia | V მიხვდა=realize , | L2 რომ=that-clause | O2 კლიენტის=client+GENITIVE შეკითხვა=question | M2 არასწორად=mistaken:არასწორი>misunderstand | V2 გაეგო=understand+PAST_PERFECT>misunderstand+she@earlier-past-with(გაეგო) .
      clauses: 2=O
      also: (S V) , L2 (O2 M2 V2)
    earlier-past.3:
      say: L2 როცა=when-link | S2 სანტექნიკოსი=plumber | V2 მოვიდა=come>arrive , | S გაჟონვა=leak-noun | T უკვე=already | C აღმოფხვრილი=fix:აღმოფხვრა+PARTICIPLE | V გვქონდა=have+we+PAST@earlier-past-with(აღმოფხვრილი_გვქონდა) .
      also: (L2 (S2 V2) / S2 L2 V2) , (S T C V) / (S T C V) , (L2 (S2 V2) / S2 L2 V2)
      not: გვქონდა > გვაქვს / გვექნება @tense-matches-time / გვყავდა @animate-or-thing(გვყავდა,გვქონდა)
    earlier-past.4:
      say: L2 სანამ=before | O2 ბიოლოგიის=biology სწავლას=study | V2 დაიწყებდი=start+you , | S მიკროსკოპი=microscope | T [ ოდესმე=ever ] | V გქონდა=have+you+PAST@earlier-past-with(გქონდა_გამოყენებული) | C გამოყენებული=use+PARTICIPLE ?
      also:
        - L2 (O2 V2) , (S T V C) / (S T V C) , L2 (O2 V2)
        - O2 L2 V2 , (S T V C)
    earlier-past.5:
      say: S მგზავრები=passenger+PLURAL | C გაცოფებულები=furious | V იყვნენ=be , | L2 რადგან=because:რადგან | S2 [ მათი=their ] ნივთები=belongings | V2 გამქრალიყო=vanish+PAST_PERFECT@earlier-past-with(გამქრალიყო) .
      also:
        - (S C V) , L2 (S2 V2) / L2 (S2 V2) , (S C-V)
        - S , L2 (S2 V2) , C V
      not: გამქრალიყო > გამქრალი / გაქრობა / გაქრეს @form-needed(PAST_PERFECT)
    time-limits.1:
      say: L2 როგორც_კი=as-soon-as@as-soon-as-with(როგორც_კი) | S2 სემინარი=seminar | V2 დამთავრდება=end-verb+FUTURE , | V დაგირეკავ=call+i+you .
      also: L2 V2 S2 , V / V , (L2 (S2 V2) / S2 L2 V2) / S2 L2 V2 , V
      not: დამთავრდება > დამთავრდა @tense-matches-time / დამთავრება @form-needed(FUTURE) / დაამთავრებს @transitive-pair(დამთავრდება,დაამთავრებს)
    time-limits.2:
      say: O ნარევს=mixture | M ნელა=gently | V ურიე=stir+IMPERATIVE , | L2 სანამ=until@until-with(სანამ) | C2 ერთგვაროვანი=smooth | V2 [ არ=not@empty-negative(სანამ) ] გახდება=become .
      also:
        - (O M V) , L2 (C2 V2) / L2 (C2 V2) , (O M V)
        - (O M V) , C2 L2 V2 / O , L2 (C2 V2) , (M V)
      not: სანამ > როდემდე / როდის / წინ @until-with(სანამ)
    time-limits.3:
      say: L2 როგორც_კი=as-soon-as@as-soon-as-with(როგორც_კი) | S2 დირიჟორი=conductor | V2 გამოჩნდა=appear , | S მაყურებელმა=audience | O ტაშის_დაკვრა=clap | V დაიწყო=begin .
      also:
        - (L2 (S2 V2) / S2 L2 V2) , (S O V) / S (O V) , L2 (S2 V2)
        - S , L2 (S2 V2) , (O V)
    time-limits.4:
      say: O პროექტს=project | V ვერ=can:ვერ+not დავიწყებთ=start+we , | L2 სანამ=until | O2 თანხას=payment:თანხა | V2 არ=not@empty-negative(სანამ) მივიღებთ=receive+we .
      also: (O V) , (L2 (O2 V2) / O2 L2 V2) / (L2 (O2 V2) / O2 L2 V2) , (O V)
      not: არ მივიღებთ > მივიღებთ არ @negation-before-verb / არ მივიღეთ @tense-matches-time / არ მიღება @form-needed(FUTURE)
    time-limits.5:
      say: S ქვეითები=pedestrian+PLURAL | M მოთმინებით=patiently | V იცდიდნენ=wait:დაცდა , | L2 სანამ=until@until-with(სანამ) | P2 შუქნიშანზე=traffic-light+on | S2 მწვანე=green | V2 არ=not@empty-negative(სანამ) აინთო=appear:ანთება>become .
      also:
        - (S M V) , L2 (P2 S2 V2) / L2 (P2 S2 V2) , (S M V)
        - S , L2 (P2 S2 V2) , (M V)
    story.1:
      say: S ნინა=nina | O სადიპლომო_ნაშრომზე=thesis+on | V მუშაობდა=work , | L2 სანამ=until | T2 განთიადისას=dawn+at | S2 ლეპტოპი=laptop | M2 უცებ=suddenly | V2 არ=not გაუფუჭდა=break-down .
    story.2:
      say: O სარეზერვო_ასლი=backup | T არასდროს=never | V გაეკეთებინა=make+she+PAST_PERFECT , | L2 ამიტომ=so | R2 ტომს=tom | M2 ტირილით=cry>tear | V2 დაურეკა=call+she .
      clauses: 2=main
    story.3:
      say: L2 როგორც_კი=as-soon-as | S2 ტომმა=tom>he | O2 ეს=this ამბავი=news | V2 გაიგო=hear:გაგება , | R ნინას=nina>she | O დაბეჭდილი=print+PARTICIPLE ასლი=copy | V მოუტანა=bring .
    story.4:
      say: E ნინას=nina>she | V დავიწყებოდა=forget+PAST_PERFECT , | L2 რომ=that-clause | T2 კვირას=sunday+on | R2 მას=he | O2 შავი_ვარიანტი=draft | V2 გაუგზავნა=send+she .
      clauses: 2=S
    story.5:
      say: O ვერაფერი=nothing:ვერაფერი | V გავიგე=understand+i , | L2 მაგრამ=but | R2 ყველა=all>every კლიენტს=customer | M2 ამაყად=proudly | V2 ვაჩვენებ=show+i+it !
      clauses: 2=main
  questions:
    - რა დაავიწყდა ნინას? | რომ ტომს შავი ვარიანტი ჰქონდა. | პაროლი. | გამოცდის თარიღი.
    - რას უშვრება ტომი ნაშრომს? | კლიენტებს აჩვენებს. | შეცდომებს უსწორებს. | ზედ რეცეპტებს აწერს.

making-a-case:
  title: დასაბუთება
  patterns:
    adding-a-point:
      name: უფრო ძლიერი არგუმენტის დამატება
      shape: S არა მხოლოდ C V , არამედ C+ც
      notes: not-only-with(არა_მხოლოდ,არამედ) word-for-this-sense(არამედ,მაგრამ)
      forms:
        - იაფი → იაფიც
        - საზოგადოებას → საზოგადოებასაც
    one-or-none:
      name: ერთ-ერთი ან არც ერთი
      shape:
        - ან … , ან …
        - არც … V და არც …
      notes: either-or-with(ან) neither-nor-with(არც)
  sentences:
    adding-a-point.1:
      say: S ეს=this ბინა=apartment | C არა=not:არა მხოლოდ=only@not-only-with(არა_მხოლოდ,არამედ) მყუდრო=cozy | V ~ა=be , | Cb არამედ=but-rather>but ხელმისაწვდომიც=affordable+also .
      not: არამედ > თუმცა / ვიდრე / ხოლო @fixed-pair(არა_მხოლოდ,არამედ)
    adding-a-point.2:
      say: S მზის=solar ენერგია=energy | M ქვანახშირზე=coal+than:-ზე | C არა=not:არა მხოლოდ=only@not-only-with(არა_მხოლოდ,არამედ) სუფთა=clean | V ~ა=be , | Cb არამედ=but-rather>but იაფიც=cheap+also .
      also:
        - მზის ენერგია არა მხოლოდ სუფთაა ქვანახშირზე, არამედ იაფიც.
        - მზის ენერგია არა მხოლოდ ქვანახშირზე სუფთაა, არამედ იაფიც.
        - მზის ენერგია არა მხოლოდ სუფთაა, არამედ ქვანახშირზე იაფიც.
        - M S C V , Cb
      not: არა მხოლოდ > არ მხოლოდ / ვერ მხოლოდ / მხოლოდ არა @fixed-expression(არა_მხოლოდ)
    adding-a-point.3:
      say: S [ თქვენ=you:თქვენ ] | X არა=not:არა მხოლოდ=only@not-only-with(არა_მხოლოდ,არამედ) | O პრობლემა=problem | V გამოავლინეთ=identify , | L2 არამედ=but-rather>but | O2 გამოსავალიც=solution+also | V2 იპოვეთ=find .
      clauses: 2=main
      also: S (X (O V) / O X V) , L2 (O2 V2)
    adding-a-point.4:
      say: S ვაქცინები=vaccine+PLURAL | V იცავს=protect | O არა=not:არა მხოლოდ=only@not-only-with(არა_მხოლოდ,არამედ) ჩვენს=our შვილებს=child:შვილი+PLURAL , | Ob არამედ=but-rather>but მთელ=whole საზოგადოებასაც=community+also .
      also: S O V , Ob / S O , Ob V
      not: არამედ > ხოლო / თუმცა / ან @fixed-pair(არა_მხოლოდ,არამედ)
    adding-a-point.5:
      say: S [ ის=she ] | C არა=not:არა მხოლოდ=only@not-only-with(არა_მხოლოდ,არამედ) ჩემი=my კოლეგა=colleague | V ~ა=be , | Cb არამედ=but-rather>but უახლოესი=close-adj+SUPERLATIVE მეგობარიც=friend+also .
      also:
        - ის ჩემი არა მხოლოდ კოლეგაა, არამედ უახლოესი მეგობარიც.
        - ის არა მხოლოდ კოლეგაა, არამედ ჩემი უახლოესი მეგობარიც.
    one-or-none.1:
      say: V შეგვიძლია=can+we , | O კონფერენცია=conference | Vb [ ან=either@either-or-with(ან) ] გადავდოთ=postpone , | Vc ან=or ონლაინ=online ჩავატაროთ=hold-event .
      also:
        - O V Vb , Vc / V Vb O , Vc
        - შეგვიძლია, ან კონფერენცია გადავდოთ, ან ონლაინ ჩავატაროთ.
        - შეგვიძლია, კონფერენცია ან გადავდოთ, ან ჩავატაროთ ონლაინ.
        - შეგვიძლია, ან გადავდოთ კონფერენცია, ან ჩავატაროთ ონლაინ.
        - შეგვიძლია, კონფერენცია ან ონლაინ ჩავატაროთ, ან გადავდოთ.
        - კონფერენცია შეგვიძლია ან ონლაინ ჩავატაროთ, ან გადავდოთ.
        - კონფერენცია შეგვიძლია ან გადავდოთ, ან ჩავატაროთ ონლაინ.
    one-or-none.2:
      say: M კამათისთვის=argument-quarrel+for | S არც=neither@neither-nor-with(არც) დრო=time | V მაქვს=have+i | Sb [ და=and ] არც=nor ენერგია=energy .
      also:
        - S V M Sb / S V Sb M / M S Sb V / S Sb V M
        - კამათისთვის არც ენერგია მაქვს და არც დრო.
        - არც ენერგია მაქვს კამათისთვის და არც დრო.
        - კამათისთვის არც ენერგია და არც დრო მაქვს.
      not: არც დრო > არა დრო / არ დრო / ნურც დრო @neither-nor-with(არც)
    one-or-none.3:
      say: O განაცხადი=application | V შეგიძლიათ=can+you:თქვენ | Vb წარადგინოთ=submit | M [ ან=either@either-or-with(ან) ] ონლაინ=online , | Mb ან=or პირადად=in-person .
      also:
        - V (O Vb) M , Mb / (O V) (M , Mb Vb / M Vb , Mb)
        - განაცხადი შეგიძლიათ წარადგინოთ პირადად ან ონლაინ.
        - განაცხადი შეგიძლიათ წარადგინოთ ან პირადად, ან ონლაინ.
        - შეგიძლიათ, განაცხადი ან პირადად, ან ონლაინ წარადგინოთ.
        - შეგიძლიათ, განაცხადი წარადგინოთ ან პირადად, ან ონლაინ.
      not: ან პირადად > ვიდრე პირადად / არც პირადად / არამედ პირადად @either-or-with(ან)
    one-or-none.4:
      say: O ჩემს=my საჩივარს=complaint | S არც=neither@neither-nor-with(არც) გამყიდველმა=seller | V უპასუხა=answer | Sb [ და=and ] არც=nor მწარმოებელმა=manufacturer .
      also:
        - S V O Sb / S Sb V O / O S Sb V
        - ჩემს საჩივარს არც მწარმოებელმა უპასუხა და არც გამყიდველმა.
        - არც მწარმოებელმა და არც გამყიდველმა უპასუხა ჩემს საჩივარს.
      not: არც მწარმოებელმა > არ მწარმოებელმა / ან მწარმოებელმა @neither-nor-with(არც) / არც მწარმოებელი @ergative-doer
    one-or-none.5:
      say: L@particle-first(ან) ან=either@either-or-with(ან) | S ეს=this თერმომეტრი=thermometer | V ~ა=be | C გაუმართავი=faulty , | L2 ან=or | S2 მაღალი=high სიცხე=fever | V2 გაქვს=have+you .
      clauses: 2=main
      also: L S (V C) , L2 (S2 V2) / L2 (S2 V2) , L S (V C)
    story.1:
      say: S ტომის=tom+GENITIVE ახალი=new დესერტი=dessert | V შეიცავს=contain | O არა=not:არა მხოლოდ=only ატამს=peach , | Ob არამედ=but-rather>but ზეთისხილსაც=olive+also .
    story.2:
      say: O ერთ=one კოვზზე=spoonful+than:-ზე მეტს=more:მეტი | S ვერც=neither:ვერც+can:ვერ მია=mia | V ჭამს=eat | Sb და=and ვერც=nor:ვერც ლეო=leo .
    story.3:
      say: X სიმართლე_გითხრა=frankly , | L@linker-first ან=either | O რეცეპტი=recipe | V უნდა=must შეცვალო=change+you , | L2 ან=or | O2 უფრო=more მამაცი=brave მეგობრები=friend+PLURAL | V2 იპოვო=find .
      clauses: 2=main
    story.4:
      say: S ოდნავ=slightly განაწყენებული=offended ტომი=tom | O ცოტა=some ძმარს=vinegar | V ამატებს=add | L2 და=and | O2 დესერტს=dessert | C2 სალათად=salad+as | V2 სთავაზობს=offer>serve | R2 მათ=they .
      clauses: 2=main
    story.5:
      say: S მეგობრები=friend+PLURAL | O ყველაფერს=everything | V ჭამენ=eat | L2 და=and | O2 მას=he | C2 გენიოსს=genius | V2 უწოდებენ=call-name .
      clauses: 2=main
  questions:
    - რას უმატებს ტომი კერძს? | ძმარს. | თაფლს. | ნაღებს.
    - რას ფიქრობენ მია და ლეო სალათაზე? | ძალიან მოსწონთ. | მეტისმეტად მჟავეა. | მეტისმეტად ტკბილია.

adding-detail:
  title: დაზუსტება
  patterns:
    owner-or-place:
      name: დახასიათება კუთვნილებით ან ადგილით
      shape:
        - … , რომლის S+ც … V
        - … , სადაც S V
      notes: whose-with(რომლის) where-clause-with(სადაც)
      forms:
        - მისი ქალიშვილი → რომლის ქალიშვილიც
        - სად? → სადაც
    extra-information:
      name: გაკვრით დამატებული ცნობა
      shape: S , რომელიც … V , O V
      notes: extra-information relative-after-noun relative-word-form
  sentences:
    owner-or-place.1:
      say: V@verb-before-new-subject მყავს=have:ყოლა+i | S კოლეგა=colleague , | S2 რომლის=whose-link+RELATIVE@whose-with(რომლის) ქალიშვილიც=daughter | O2 ჩელოზე=cello+on | V2 უკრავს=play-music .
      clauses: 2=in-S
      also: (V S) , S2 (O2 V2)
      not: რომლის > რომელიც / რომელმაც / რომელი @whose-with(რომლის)
    owner-or-place.2:
      say: S ეს=this | C [ ის=that ] აგარაკი=cottage | V ~ა=be , | P2 სადაც=where-link+RELATIVE@where-clause-with(სადაც) | O2 [ ჩვენი=our ] პირველი=first ზაფხული=summer | V2 გავატარეთ=spend-time+we | M2 ერთად=together .
      clauses: 2=in-C
      also: S C V , P2 (O2 V2 M2)
      not: სადაც > სად @word-for-this-sense(სადაც,სად) / რომელიც / საით @where-clause-with(სადაც)
    owner-or-place.3:
      say: S მგზავრები=passenger+PLURAL , | S2 რომელთა=whose-link+RELATIVE+PLURAL@whose-with(რომელთა) რეისებიც=flight+PLURAL | V2 გაუქმდა=cancel+PASSIVE , | O კომპენსაციას=compensation | V მიიღებენ=receive .
      clauses: 2=in-S
      also: S , S2 V2 , V O / O V S , S2 V2
    owner-or-place.4:
      say: V იცით=know+you:თქვენ | O ადგილი=place , | P2 სადაც=where-link+RELATIVE@where-clause-with(სადაც) | S2 მოპედის=scooter ქირაობა=rent-verb | V2 შემიძლია=can+i ?
      clauses: 2=in-O
      also: (V O) , P2 (S2 V2)
      not: სადაც > რომელიც / რომლის / რაც @where-clause-with(სადაც)
    owner-or-place.5:
      say: S ლეომ=leo | V ინტერვიუ_აიღო=interview-verb | O ავტორისგან=author+from:-გან , | S2 რომლის=whose-link+RELATIVE@whose-with(რომლის) პირველი=first რომანიც=novel | C2 ბესტსელერი=bestseller | V2 გახდა=become .
      clauses: 2=in-O
      also: S (V O) , S2 (C2 V2)
    extra-information.1:
      say: S [ ჩემმა=my ] მეზობელმა=neighbor , | S2 რომელიც=RELATIVE@extra-information | C2 პენსიაზე_გასული=retired ინჟინერი=engineer | V2 ~ა=be , | O ტელესკოპი=telescope | V შემიკეთა=repair+APPLICATIVE .
      clauses: 2=in-S
      also: S , S2 C2 V2 , V O / O (V S) , S2 C2 V2
      not: რომელიც > რომელმაც / რომელსაც / რომლებიც @relative-word-form
    extra-information.2:
      say: S ძველი=old წისქვილი=mill , | S2 რომელიც=RELATIVE@extra-information | T2 ათწლეულების=decade+PLURAL განმავლობაში=for-duration | C2 ცარიელი=empty | V2 იყო=be , | T ახლა=now | C მუზეუმი=museum | V ~ა=be .
      clauses: 2=in-S
      also: S , S2 (T2 C2 V2) , (T C-V) / T S , S2 (T2 C2 V2) , C V
    extra-information.3:
      say: S ქალბატონმა_ნოვაკმა=ms-novak , | S2 რომელიც=RELATIVE@extra-information | T2 იშვიათად=seldom | V2 აქებს=praise | O2 ვინმეს=anyone , | O ჩემს=my ესკიზს=sketch | C შედევრი=masterpiece | V უწოდა=call-name .
      clauses: 2=in-S
      also: S , S2 (T2 V2 O2) , (O C V)
      not: რომელიც > რომელმაც / რომლის @relative-word-form / ვინ @relative-with(რომელიც)
    extra-information.4:
      say: S ეს=this ქსოვილი=fabric , | O2 რომელიც=RELATIVE@extra-information | P2 ინდოეთში=india+in | V2 ვიყიდე=buy+i , | M ხელით=hand+INSTRUMENTAL | V არის=be | C შეღებილი=dye+PARTICIPLE .
      clauses: 2=in-S
      also: S , O2 (P2 V2) , (M V C)
      not: რომელიც > რომელსაც / რომელმაც / რომლებიც @relative-word-form
    extra-information.5:
      say: S ლეო=leo | T ხშირად=often | V ბრუნდება=return | P კაიროში=cairo+into , | P2 სადაც=where-link+RELATIVE@extra-information | T2 ოდესღაც=once-formerly | O2 ჟურნალისტიკას=journalism | V2 სწავლობდა=study+he .
      clauses: 2=in-P
      also: (S (T V P) / T (S V) P) , P2 (T2 O2 V2)
    story.1:
      say: S მია=mia , | S2 რომელიც=RELATIVE | O2 ძველ=old წიგნებს=book+PLURAL | V2 აღმერთებს=adore , | P ბაზარში=market+in | Pb ერთ-ერთ=one:ერთ-ერთი მათგანში=they+in | O ფოტოს=photo | V პოულობს=find .
      clauses: 2=in-S
    story.2:
      say: P ფოტოზე=photo+on>it | S ახალგაზრდა=young ქალი=woman | V ჩანს=appear:ჩანს>show | Pb იმ=that სახლის=house პარმაღზე=porch+on , | P2 სადაც=where-link+RELATIVE | S2 ბატონი_სილვა=mr-silva | V2 ცხოვრობს=live .
      clauses: 2=in-Pb
    story.3:
      say: E მიას=mia | S ფოტო=photo | V მიაქვს=bring:მიტანა | R ბატონ_სილვასთან=mr-silva+at , | S2 რომელიც=RELATIVE | O2 მას=it | M2 უსიტყვოდ=silently>silence | V2 დასცქერის=gaze .
      clauses: 2=in-R
    story.4:
      say: S ეს=this | C ჩემი=my ცოლი=wife | V ~ა=be , | O2 რომლის=whose-link+RELATIVE საყვარელი=favorite წიგნიც=book | T2 ორმოცი=forty წლის=year წინ=ago | R2 ვიღაცას=someone | V2 ვათხოვე=lend+i .
      clauses: 2=in-C
    story.5:
      say: T მეორე=second>next დილით=morning | S ის=he | O იმ=that წიგნს=book | P თავის=his:თავისი პარმაღზე=porch+on | V პოულობს=find , | M მიას=mia+GENITIVE ბარათთან=note+with ერთად=together .
  questions:
    - რა ბედი ეწია წიგნს? | ბატონმა სილვამ ვიღაცას ათხოვა. | მისმა ცოლმა გაყიდა. | ქურდმა წაიღო.
    - რას პოულობს ბატონი სილვა მეორე დილით? | ცოლის საყვარელ წიგნს. | კიდევ ერთ ფოტოს. | ძველ წერილს.

decisions:
  title: გადაწყვეტილებები
  patterns:
    action-left-out:
      name: მოქმედების ჩანაცვლება ან გამოტოვება
      shape:
        - …ის ნაცვლად S O V
        - S O …ის გარეშე V
      notes: instead-with(ნაცვლად) without-doing-with(გარეშე) postposition-takes-case(ნაცვლად,GENITIVE)
      forms:
        - ყიდვა → ყიდვის ნაცვლად
        - წაკითხვა → წაკითხვის გარეშე
    preferring-an-action:
      name: ერთი მოქმედების მეორეზე მჯობინება
      shape:
        - მირჩევნია , … V , ვიდრე … V
        - E+ს O+ს S ურჩევნია
      notes: preference-with(მირჩევნია) than-with(ვიდრე) verb-form-after(მირჩევნია,SUBJUNCTIVE)
      forms: მირჩევნია, გირჩევნია, ურჩევნია
  sentences:
    action-left-out.1:
      say: M ახალი=new ლეპტოპის=laptop ყიდვის=buy+VERBAL_NOUN ნაცვლად=instead-of@instead-with(ნაცვლად) | O ძველი=old | V შევაკეთე=repair+i .
      also: (M O V)
      not: ყიდვის > ყიდვა / ვიყიდე / ყიდვას @postposition-takes-case(ნაცვლად,GENITIVE)
    action-left-out.2:
      say: S [ მან=he ] | O ქირავნობის_ხელშეკრულებას=lease | M იურისტთან=lawyer+with კონსულტაციის=consultation>consult გარეშე=without@without-doing-with(გარეშე) | V მოაწერა_ხელი=sign .
      also: (S O M V)
    action-left-out.3:
      say: M ერთმანეთის=each-other დადანაშაულების=blame+VERBAL_NOUN ნაცვლად=instead-of@instead-with(ნაცვლად) | V უნდა=should ვითანამშრომლოთ=cooperate+we .
      also: V M
      not: დადანაშაულების > დადანაშაულება / ვადანაშაულებთ / დადანაშაულებას @postposition-takes-case(ნაცვლად,GENITIVE)
    action-left-out.4:
      say: V შეგიძლია=can+you , | O ეს=this ფილმი=movie | M სუბტიტრების=subtitle+PLURAL [ წაკითხვის=read+VERBAL_NOUN ] გარეშე=without@without-doing-with(გარეშე) | Vb გაიგო=understand ?
      also: V , (O M Vb) / O V (M Vb) / M V (O Vb) / (O M) V Vb
      not: წაკითხვის > წაკითხვა / კითხულობ / წაკითხვით @postposition-takes-case(გარეშე,GENITIVE)
    action-left-out.5:
      say: M გაყიდვის=sell+VERBAL_NOUN ნაცვლად=instead-of@instead-with(ნაცვლად) | S [ მათ=they ] | O პიანინო=piano | R სკოლას=school | V აჩუქეს=donate .
      also: (M S O R V)
    preferring-an-action.1:
      say: V მირჩევნია=prefer+i@preference-with(მირჩევნია) , | M2 ფეხით=foot>walk | V2 წავიდე=go+SUBJUNCTIVE>walk , | L3 ვიდრე=than | M3 გადაჭედილი=crowded ავტობუსით=bus | V3 ვიმგზავრო=take-transport+SUBJUNCTIVE .
      clauses: 2=S
      also:
        - (V , (M2 V2) / M2 V V2 / M2 V2 V) , L3 (M3 V3)
        - L3 (M3 V3) , (V , (M2 V2) / M2 V2 V)
      not: ვიდრე > როგორც / უფრო / რაც @than-with(ვიდრე)
    preferring-an-action.2:
      say: S ხახვის=onion დაჭრა=chop+VERBAL_NOUN | V გირჩევნია=prefer+you@preference-with(გირჩევნია) | Sb თუ=or:თუ კარტოფილის=potato გათლა=peel+VERBAL_NOUN ?
      also:
        - V S Sb / S Sb V
        - კარტოფილის გათლა გირჩევნია თუ ხახვის დაჭრა?
      not: ხახვის დაჭრა > ხახვი დაჭრა / ხახვმა დაჭრა @object-case(GENITIVE) / ხახვის ჭრი @form-needed(VERBAL_NOUN)
    preferring-an-action.3:
      say: E ბევრ=many თანამშრომელს=employee | O ყოველდღე=every+day სამსახურში_სიარულს=commute+DATIVE>commute+than@than-with(-ს) | S სახლიდან=home+from მუშაობა=work+VERBAL_NOUN | V ურჩევნია=prefer .
      also:
        - (E O S V)
        - ბევრ თანამშრომელს სახლიდან მუშაობა ურჩევნია სამსახურში სიარულს ყოველდღე.
    preferring-an-action.4:
      say: V გვირჩევნია=prefer+we@preference-with(გვირჩევნია) , | O2 ფული=money | V2 დავკარგოთ=lose+SUBJUNCTIVE , | L3 ვიდრე=than | O3 [ ჩვენი=our ] კლიენტები=client+PLURAL | V3 მოვატყუოთ=deceive+SUBJUNCTIVE .
      clauses: 2=S
      also:
        - (V , (O2 V2) / O2 V V2 / O2 V2 V) , L3 (O3 V3)
        - L3 (O3 V3) , (V , (O2 V2) / O2 V2 V)
      not: დავკარგოთ > დავკარგავთ / დავკარგეთ / დაკარგვა @verb-form-after(გვირჩევნია,SUBJUNCTIVE)
    preferring-an-action.5:
      say: E სარას=sara | O პრობლემებზე=problem+PLURAL+about:-ზე წუწუნს=complain:წუწუნი+DATIVE>complain+than@than-with(-ს) | S [ მათი=their>they ] მოგვარება=solve+VERBAL_NOUN | V ურჩევნია=prefer .
      also: (E O) (S V) / E V O S
    story.1:
      say: S კანადის=canada+GENITIVE ერთი=one პრესტიჟული=prestigious საავადმყოფო=hospital | R სარას=sara | O დირექტორის=director მაღალანაზღაურებად=well-paid თანამდებობას=job:თანამდებობა | V სთავაზობს=offer .
    story.2:
      say: M აღნიშვნის=celebrate ნაცვლად=instead-of | S ის=she | Mb ხმის_ამოუღებლად=without+say+word | V გვის=sweep | O ტერასას=terrace .
    story.3:
      say: X სიმართლე_გითხრა=frankly , | V მირჩევნია=prefer+i , | O2 პაციენტებს=patient+PLURAL | V2 ვუმკურნალო=treat-medically , | L3 ვიდრე=than | T3 მთელი=whole>all დღე=day | P3 შეხვედრებზე=meeting+PLURAL+on | V3 ვიჯდე=sit .
      clauses: 2=S
    story.4:
      say: L მაშინ=then:მაშინ | V დავრჩეთ=stay+we | P იმ=that ქალაქში=town+in , | P2 სადაც=where-link+RELATIVE | C2 ბედნიერი=happy | V2 ხარ=be+you .
      clauses: 2=in-P
    story.5:
      say: S სარა=sara | O შვებას=relieved:შვება | V გრძნობს=feel>be , | S2 ომარი=omar | L2 კი=CONTRAST>and | V2 აღიარებს=confess , | L3 რომ=that-clause | O3 მათი=their პასპორტები=passport+PLURAL | X3 ისედაც=anyway:ისედაც | V3 დაკარგა=lose+he .
      clauses: 2=main 3=O2
  questions:
    - რატომ არ უნდა სარას ეს სამსახური? | პაციენტების მკურნალობა ურჩევნია. | ხელფასი დაბალია. | კანადაში ძალიან ცივა.
    - რას აღიარებს ომარი? | რომ პასპორტები დაკარგა. | რომ ბილეთები იყიდა. | რომ ფრენის ეშინია.

in-a-meeting:
  title: თათბირზე
  patterns:
    said-or-believed:
      name: რას ამბობენ და რას ფიქრობენ
      shape:
        - ამბობენ , რომ S … V
        - მოსალოდნელია , რომ S … V
      notes: hearsay-with(ამბობენ) people-in-general-with(ამბობენ) that-clause-with(რომ)
      forms: ამბობენ, მიიჩნევენ, იუწყებიან, ვარაუდობენ
    recommending-and-insisting:
      name: რჩევა და მოთხოვნა
      shape: S V , რომ S O V
      notes: demand-takes-form(SUBJUNCTIVE) content-after-verb
      forms:
        - შექმნით → გირჩევთ, შექმნათ
        - არის → მოითხოვს, იყოს
  sentences:
    said-or-believed.1:
      say: V ამბობენ=say+they@hearsay-with(ამბობენ) , | L2 [ რომ=that-clause ] | S2 ახალი=new დირექტორი=director | C2 ძალიან=very მომთხოვნი=demanding | V2 ~ა=be .
      clauses: 2=O
      also:
        - V , L2 C2 V2 S2 / S2 , V , L2 C2 V2
        - S2 C2 V2 , V ~L2
      not: ამბობენ > თქმა / ნათქვამი / სათქმელი @hearsay-with(ამბობენ)
    said-or-believed.2:
      say: V@verb-before-clause მოსალოდნელია=expect:მოსალოდნელია@hearsay-with(მოსალოდნელია) , | L2 რომ=that-clause | T2 მომავალ=next წელს=year | S2 ჩვენი=our მოგება=profit | M2 მნიშვნელოვნად=significantly | V2 გაიზრდება=rise+FUTURE .
      clauses: 2=S
      also: V , L2 (T2 S2 M2 V2) / T2 V , L2 (S2 M2 V2)
      not: გაიზრდება > გაიზარდა @tense-matches-time / გაზრდა @form-needed(FUTURE) / გაზრდის @transitive-pair(გაიზრდება,გაზრდის)
    said-or-believed.3:
      say: V@verb-before-clause მიიჩნევენ=believe:მიჩნევა+they@hearsay-with(მიიჩნევენ) , | L2 [ რომ=that-clause ] | O2 ხანძარი=fire-blaze | S2@focus-before-verb გაუმართავმა=faulty კაბელმა=cable | V2 გამოიწვია=cause .
      clauses: 2=O
      also: V , L2 (O2 S2 V2)
      not: რომ > რაც / რას / რომელიც @that-clause-with(რომ)
    said-or-believed.4:
      say: V@verb-before-clause იუწყებიან=report-verb+they@hearsay-with(იუწყებიან) , | L2 [ რომ=that-clause ] | S2 [ ეს=this ] ორი=two კორპორაცია=corporation | O2 შერწყმას=merger | V2 გეგმავს=plan-verb:დაგეგმვა .
      clauses: 2=O
      also: V , L2 (S2 O2 V2)
    said-or-believed.5:
      say: V@verb-before-clause ვარაუდობენ=estimate+they@hearsay-with(ვარაუდობენ) , | L2 [ რომ=that-clause ] | E2 პროექტს=project | S2 ათი=ten>decade წელი=year>decade | V2 დასჭირდება=need>take-time .
      clauses: 2=O
      also:
        - V , L2 (E2 S2 V2)
        - E2 , V , L2 (S2 V2)
    recommending-and-insisting.1:
      say: V გირჩევთ=recommend+i , | L2 [ რომ=that-clause ] | O2 [ თქვენი=your:თქვენი ] მონაცემების=data სარეზერვო_ასლი=backup | V2 გააკეთოთ=make+you:თქვენ+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also:
        - V , L2 V2 O2
        - O2 V V2 ~L2
      not: გააკეთოთ > გააკეთებთ / აკეთებთ / გაკეთება @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: S ქალბატონი_ნოვაკი=ms-novak | V@verb-before-clause დაჟინებით_მოითხოვს=insist , | L2 [ რომ=that-clause ] | S2 ყველა=all>every თანამშრომელი=employee | C2 პუნქტუალური=punctual | V2 იყოს=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: S V , L2 (S2 C2 V2)
      not: იყოს > არის / იქნება / ყოფნა @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.3:
      say: V@verb-before-clause გთავაზობთ=suggest+i , | L2 [ რომ=that-clause ] | O2 სარეკლამო=advertising:სარეკლამო კამპანია=campaign | T2 გაზაფხულამდე=spring+until:-მდე | V2 გადავდოთ=postpone+we+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: V , L2 (O2 T2 V2)
      not: გადავდოთ > გადავდებთ / გადავდეთ / გადადება @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.4:
      say: S მუშებმა=worker+PLURAL | V@verb-before-clause მოითხოვეს=demand , | L2 [ რომ=that-clause ] | S2 კომპანიას=company+DATIVE | O2 [ მათი=their ] ხელფასები=wage+PLURAL | V2 გაეზარდა=raise:გაზრდა+PAST_PERFECT@demand-takes-form(PAST_PERFECT) .
      clauses: 2=O
      also: S V , L2 (S2 O2 V2)
    recommending-and-insisting.5:
      say: V მირჩევთ=recommend+you:თქვენ , | L2 [ რომ=that-clause ] | O2 სხვა=other მომწოდებელი=supplier | V2 მოვძებნო=look-for+i+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ?
      clauses: 2=O
      also:
        - V , (L2 V2 O2 / O2 L2 V2)
        - O2 V V2 ~L2
    story.1:
      say: V ამბობენ=say+they , | L2 რომ=that-clause | E2 ახალ=new კლიენტს=client , მდიდარ=wealthy ბანკირს=banker , | S2 ლოდინი=wait | V2 სძულს=hate .
      clauses: 2=O
    story.2:
      say: V@verb-before-clause დაჟინებით_მოვითხოვ=insist+i , | L2 რომ=that-clause | T2 ხვალ=tomorrow | T2b ზუსტად=precisely ცხრა=nine საათზე=oclock+at | P2 აქ=here | V2 იყოთ=be+you:თქვენ .
      clauses: 2=O
    story.3:
      say: S მია=mia | T ოცი=twenty წუთის=minute დაგვიანებით=delay>late-adv | V მოდის=come>arrive | L2 და=and | M2 ნერვიულად=nervously | V2 შედის=enter | P2 ცარიელ=empty სათათბირო_ოთახში=conference-room .
      clauses: 2=main
    story.4:
      say: O კლიენტი=client | M ჩემ=i გამო=because-of | V დავკარგეთ=lose+we ?
    story.5:
      say: O მას=he | T ათზე=ten+at | V ველოდებით=expect+we , | L2 მაგრამ=but | O2 ცხრა=nine | V2 გითხარით=say+i , | L3 რადგან=because:რადგან | M3 კარგად=well | V3 გიცნობთ=know:ცნობა+i+you:თქვენ .
      clauses: 2=main 3=under-2
  questions:
    - რამდენით იგვიანებს მია? | ოცი წუთით. | ხუთი წუთით. | ერთი საათით.
    - რატომ არ არის კლიენტი ადგილზე? | შეხვედრა უფრო გვიან იწყება. | უკვე წავიდა. | მატარებელს ვერ მიუსწრო.

two-sides:
  title: ორი მხარე
  patterns:
    contrasting-facts:
      name: ორი ფაქტის დაპირისპირება
      shape:
        - S V , ხოლო S V
        - S V , S კი V
      notes: whereas-with(ხოლო) whereas-with(კი) particle-second(კი)
    despite-obstacles:
      name: დაბრკოლების მიუხედავად
      shape:
        - …ის მიუხედავად S მაინც V
        - S V , თუნდაც S V
      notes: despite-with(მიუხედავად) even-if-with(თუნდაც) verb-form-after(თუნდაც,SUBJUNCTIVE)
      forms: წვიმა → წვიმის მიუხედავად
  sentences:
    contrasting-facts.1:
      say: S ომარი=omar | C ოპტიმისტი=optimist | V ~ა=be , | S2 [ მისი=his ] ცოლი=wife | L2 კი=CONTRAST>whereas@whereas-with(კი) | C2 პესიმისტი=pessimist | V2 [ ~ა=be ] .
      clauses: 2=main
      not: მისი ცოლი კი > კი მისი ცოლი @particle-second(კი) / მისი ცოლი ხოლო @linker-first / ვიდრე მისი ცოლი @whereas-with(კი)
      also: ომარი ოპტიმისტია, ხოლო მისი ცოლი პესიმისტია.
    contrasting-facts.2:
      say: E [ მე=i ] | S თანამედროვე=contemporary არქიტექტურა=architecture | V მომწონს=like , | L2 ხოლო=whereas@whereas-with(ხოლო) | E2 [ ჩემს=my ] უფროს_ძმას=older-brother | S2 შუა_საუკუნეების=medieval ციხესიმაგრეები=castle+PLURAL | V2 ურჩევნია=prefer .
      clauses: 2=main
      also: E (S V) , L2 E2 (S2 V2) / E2 (S2 V2) , L2 E (S V)
    contrasting-facts.3:
      say: S ქალაქის=urban მოსახლეობა=population | V იზრდება=grow , | L2 ხოლო=whereas@whereas-with(ხოლო) | S2 სოფლის=rural [ მოსახლეობა=population ] | V2 მცირდება=shrink .
      clauses: 2=main
      also:
        - (S V) , L2 S2 V2 / S2 V2 , L2 S V
        - ქალაქის მოსახლეობა იზრდება, სოფლის მოსახლეობა კი მცირდება.
        - სოფლის მოსახლეობა მცირდება, ქალაქის მოსახლეობა კი იზრდება.
      not: ხოლო > კი @particle-second(კი) / არამედ / ხოლმე @whereas-with(ხოლო)
    contrasting-facts.4:
      say: E [ შენ=you ] | S ფიქსირებული=fixed ხელფასი=salary | V გაქვს=have , | S2 ჩემი=my შემოსავალი=income | L2 კი=CONTRAST>whereas@whereas-with(კი) | T2 ყოველთვე=every+month | V2 იცვლება=change-intransitive .
      clauses: 2=main
      also: E (S V) , S2 L2 (T2 V2)
    contrasting-facts.5:
      say: S ბუები=owl+PLURAL , | T ჩვეულებრივ=usually , | Tb ღამით=night+at | V ნადირობენ=hunt , | S2 არწივები=eagle+PLURAL | L2 კი=CONTRAST>whereas@whereas-with(კი) | T2 დღისით=daytime | V2 [ ნადირობენ=hunt ] .
      clauses: 2=main
      also: (S T) (Tb V) , S2 L2 (T2 V2)
      not: არწივები კი > კი არწივები @particle-second(კი) / არამედ არწივები / არწივები ვიდრე @whereas-with(კი)
    despite-obstacles.1:
      say: M ძლიერი=heavy-intense წვიმის=rain+GENITIVE მიუხედავად=despite@despite-with(მიუხედავად) , | S [ მან=she ] | O [ თავისი=her:თავისი ] პირველი=first მარათონი=marathon | V დაასრულა=finish:დასრულება .
      also:
        - (M S O V)
        - მიუხედავად ძლიერი წვიმის, მან თავისი პირველი მარათონი დაასრულა.
        - მიუხედავად ძლიერი წვიმის, მან დაასრულა თავისი პირველი მარათონი.
      not: წვიმის > წვიმა / წვიმას / წვიმით @postposition-takes-case(მიუხედავად,GENITIVE)
    despite-obstacles.2:
      say: O წერას=write+VERBAL_NOUN | X [ მაინც=nevertheless ] | V გავაგრძელებ=continue+i , | L2 თუნდაც=even-if@even-if-with(თუნდაც) | O2 ჩემი=my რომანი=novel | S2 არავინ=nobody | V2 გამოაქვეყნოს=publish+SUBJUNCTIVE .
      also: (O X V) , L2 (O2 S2-V2) / L2 (O2 S2-V2) , (O X V)
      not: გამოაქვეყნოს > გამოაქვეყნებს / აქვეყნებს / გამოქვეყნება @verb-form-after(თუნდაც,SUBJUNCTIVE)
    despite-obstacles.3:
      say: M მოკრძალებული=modest-small პენსიის=pension+GENITIVE მიუხედავად=despite@despite-with(მიუხედავად) , | S [ ის=he ] | O მეზობლებს=neighbor+PLURAL | T ყოველთვის=always | Mb გულუხვად=generously | V ეხმარება=help .
      also:
        - (M S O T Mb V)
        - მიუხედავად მოკრძალებული პენსიის, ის მეზობლებს ყოველთვის გულუხვად ეხმარება.
        - მიუხედავად მოკრძალებული პენსიის, ის ყოველთვის გულუხვად ეხმარება მეზობლებს.
    despite-obstacles.4:
      say: O წესებს=rule+PLURAL | V უნდა=must დაემორჩილოთ=obey+you-plural , | L2 თუნდაც=even-if@even-if-with(თუნდაც) | C2 აბსურდულად=absurd | V2 გეჩვენებოდეთ=seem:მოჩვენება+SUBJUNCTIVE .
      also: (O V) , L2 (C2 V2) / L2 (C2 V2) , (O V) / O , L2 C2 V2 , V
      not: გეჩვენებოდეთ > გეჩვენებათ / მოგეჩვენებათ / მოჩვენება @verb-form-after(თუნდაც,SUBJUNCTIVE)
    despite-obstacles.5:
      say: M რამდენიმე=several წარუმატებლობის=setback+GENITIVE მიუხედავად=despite@despite-with(მიუხედავად) , | O შედეგს=outcome | T მაინც=nevertheless>still | Mb ოპტიმისტურად=optimistic+ADVERBIAL | V ვუყურებთ=look+we>be+we .
      also:
        - M , (O T Mb V) / (O T Mb-V) , M
        - მიუხედავად რამდენიმე წარუმატებლობის, შედეგს მაინც ოპტიმისტურად ვუყურებთ.
    story.1:
      say: E ნინას=nina | S ვარსკვლავების=star+PLURAL ყურება=watch | V უნდა=want , | E2 ლეოს=leo | L2 კი=CONTRAST>whereas | P2 ბუხართან=fireplace+at | S2 დარჩენა=stay | V2 უნდა=want .
      clauses: 2=main
    story.2:
      say: P გორაზე=hill+on | X მაინც=nevertheless | V ავალ=climb+i>go+i , | L2 თუნდაც=even-if | M2 მარტო=alone | V2 მომიხდეს=must:მოუხდება+i | S2 წასვლა=go .
    story.3:
      say: M ყინულივით_ცივი=icy ქარის=wind მიუხედავად=despite , | E ლეოს=leo | S მისი=her ტელესკოპი=telescope | V მიაქვს=carry:წაღება | L2 და=and | T2 გამუდმებით=constantly | V2 ბუზღუნებს=grumble .
      clauses: 2=main
    story.4:
      say: P მწვერვალზე=top+on | S ის=he | Pb ტელესკოპში=telescope+into | V იხედება=look:ჩახედვა | L2 და=and | M2 გაოცებისგან=amazement+from:-გან | V2 სუნთქვა_ეკვრის=gasp .
      clauses: 2=main
    story.5:
      say: T ორი=two საათის=hour შემდეგ=later | E ნინას=nina | M საშინლად=desperately | V უნდა=want | S შინ=home:შინ წასვლა=go , | S2 ლეო=leo | L2 კი=CONTRAST>whereas | O2 წასვლაზე=go>leave | V2 უარს_ამბობს=refuse .
      clauses: 2=main
  questions:
    - რას აკეთებს ლეო ასვლისას? | ტელესკოპი მიაქვს. | მღერის. | ფოტოებს იღებს.
    - ვის უნდა ბოლოს შინ წასვლა? | ნინას. | ლეოს. | ორივეს.
