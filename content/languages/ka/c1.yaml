emphasis:
  title: ხაზგასმა
  patterns:
    singling-out:
      name: პირის ან საგნის გამოყოფა
      shape: სწორედ S V O
      notes: single-out-with(სწორედ) focus-before-verb
      forms: ნინამ იპოვა → სწორედ ნინამ იპოვა
    leading-up:
      name: მთავარ სათქმელამდე მიყვანა
      shape: ის , რაც … V , C+ა
      notes: lead-up-with(რაც) relative-correlative(რაც,ის)
  sentences:
    singling-out.1:
      say: P ძველ=old ხიდთან=bridge+near:-თან | O ნამარხი=fossil | S სწორედ=FOCUS@single-out-with(სწორედ) ნინამ=nina | V იპოვა=find .
      also: (P O S-V)
      not: სწორედ ნინამ > სწორი ნინამ / სწორად ნინამ @single-out-with(სწორედ) / სწორედ ნინა @ergative-doer
    singling-out.2:
      say: O ამ=this დიზაინს=design | S სწორედ=FOCUS@single-out-with(სწორედ) [ მისი=its ] სისადავე=simplicity | V ხდის=make:გახდა | C ასეთ=such>so-degree ლამაზს=beautiful .
      also: (O S-V C)
    singling-out.3:
      say: S სწორედ=FOCUS@single-out-with(სწორედ) თქვენ=you:თქვენ | V დამამშვიდეთ=reassure+i , | L2 როცა=when-link | S2 სტუდიის=studio დახურვა=close:დახურვა | V2 მინდოდა=want+i .
      also: S V , (L2 (S2 V2) / S2 L2 V2) / (L2 (S2 V2) / S2 L2 V2) , S V
      not: სწორედ თქვენ > სწორი თქვენ / სწორად თქვენ / იყავით თქვენ @single-out-with(სწორედ)
    singling-out.4:
      say: P სწორედ=FOCUS@single-out-with(სწორედ) ტოკიოში=tokyo+in | V@verb-after-focus ვითანამშრომლეთ=collaborate+we | T პირველად=first-time | O დიდ=large პროექტზე=project+on .
      also: (P-V T O)
    singling-out.5:
      say: E კოლეგებს=colleague+PLURAL | S [ სწორედ=FOCUS@single-out-with(სწორედ) ] მისი=his სარკაზმი=sarcasm | V სწყინთ=offend:წყენა | Sb [ და=and ] არა=not:არა კრიტიკა=criticism .
      also: S V E Sb / E S Sb V / S Sb V E / E V S Sb
      not: არა > არ / ვერ / ნუ @form-of-word(არ,არა)
    leading-up.1:
      say: S [ ის=that ] , | S2 რაც=what+RELATIVE@lead-up-with(რაც) | V2 მჭირდება=need+i , | C კარგი=good ვენტილაციის=ventilation მქონე=have+PARTICIPLE>with ფართო=spacious ოთახი=room | V ~ა=be .
      clauses: 2=in-S
      also:
        - C V S , S2 V2
        - ის, რაც მჭირდება, ფართო, კარგი ვენტილაციის მქონე ოთახია.
        - ის, რაც მჭირდება, ფართო ოთახია, კარგი ვენტილაციის მქონე.
      not: რაც > რა @word-for-this-sense(რაც,რა) / რასაც / რამაც @relative-word-form
    leading-up.2:
      say: S [ ის=that ] , | S2 რაც=what+RELATIVE@lead-up-with(რაც) | P2 ნინაში=nina+in | M2 ყველაზე=most მეტად=more:მეტად | V2 გვხიბლავს=admire:მოხიბვლა+we , | C მისი=her სიმტკიცე=resilience | V ~ა=be | T რთულ=difficult დროს=times-period .
      clauses: 2=in-S
      also: S , S2 (P2 M2 V2) , (T C-V)
    leading-up.3:
      say: S [ ის=that ] , | S2 რაც=what+RELATIVE@lead-up-with(რაც) | O2 მკვლევრებს=researcher+PLURAL | V2 აწუხებს=worry-someone , | P ჩვენს=our მდინარეებში=river+PLURAL+in | C ბიომრავალფეროვნების=biodiversity დაკარგვა=loss | V ~ა=be .
      clauses: 2=in-S
      also: S , S2 (O2 V2) , (P C-V) / P C V S , S2 (O2 V2)
      not: რაც > რა @word-for-this-sense(რაც,რა) / რასაც / რისიც @relative-word-form
    leading-up.4:
      say: S ერთადერთი=only-adj>all , | S2 რაც=what+RELATIVE@lead-up-with(რაც) | T2 მოსაწყენი=tedious შეხვედრის=meeting შემდეგ=after | V2 მინდა=want+i , | C გამომაფხიზლებელი=refreshing გასეირნება=walk-noun | V ~ა=be .
      clauses: 2=in-S
      also: S , S2 V2 T2 , C V / T2 S , S2 V2 , C V / C V S , S2 (T2 V2)
      not: რაც > რა @word-for-this-sense(რაც,რა) / რასაც / რამაც @relative-word-form
    leading-up.5:
      say: S პირველი=first>first-adv , | O2 რაც=what+RELATIVE@lead-up-with(რაც) | V2 უნდა=should გააკეთოთ=do+you:თქვენ , | P სამზარეულოში=kitchen+in | C ყველა=all>every მოწყობილობის=appliance დენიდან_გამორთვა=unplug | V ~ა=be .
      clauses: 2=in-S
      also: S , O2 V2 , C V P / P C V S , O2 V2
    story.1:
      say: T ყოველ=every დილით=morning | S ბატონი_სილვა=mr-silva | V ამჩნევდა=notice>discover , | L2 რომ=that-clause | P2 მისი=his ბაღიდან=garden+from | S2 კიდევ=more:კიდევ>other ერთი=one ჩითილი=seedling | V2 გამქრალიყო=disappear .
      clauses: 2=O
    story.2:
      say: C დარწმუნებული=certain | V ვარ=be+i , | O2 ჩემს=my ბოსტნეულს=vegetable | S2 სწორედ=FOCUS თქვენი=your:თქვენი ძაღლი=dog | V2 ანადგურებს=destroy .
      clauses: 2=O
    story.3:
      say: S ტომი=tom | M უხალისოდ=reluctantly | V დათანხმდა=agree-consent , | O2 სუსხიანი=chilly ღამე=night | M2 მასთან=he+with ერთად=together | M2b ბაღის=garden დარაჯობაში=watch:დარაჯობა | V2 გაეტარებინა=spend-time .
      clauses: 2=O
    story.4:
      say: S ის=that , | O2 რაც=what+RELATIVE | S2 მათ=they | T2 შუაღამისას=midnight+at | V2 დაინახეს=see , | C სალათის_ფოთლებისკენ=lettuce+toward მწყობრით_მიმავალი=march-verb ლოკოკინების=snail+PLURAL ლაშქარი=army | V იყო=be .
      clauses: 2=in-S
    story.5:
      say: T მეორე=second>next დღეს=day | S ძაღლმა=dog | O ოფიციალური=formal ბოდიში=apology და=and უზარმაზარი=enormous ძვალი=bone | V მიიღო=receive .
  questions:
    - ვინ ანადგურებდა ბოსტნეულს? | ლოკოკინები. | მტრედები. | ტომის ძაღლი.
    - რა მიიღო ძაღლმა ბოდიშის გარდა? | ძვალი. | ბურთი. | საბანი.

whatever-happens:
  title: რაც უნდა მოხდეს
  patterns:
    no-matter-how:
      name: როცა ხარისხს მნიშვნელობა არ აქვს
      shape: რაც უნდა C V , S მაინც V
      notes: no-matter-with(რაც_უნდა) verb-form-after(უნდა,SUBJUNCTIVE)
      forms:
        - დაღლილია → რაც უნდა დაღლილი იყოს
        - რამდენი → რამდენიც უნდა
    covering-every-case:
      name: ყველა შესაძლო შემთხვევა
      shape:
        - სადაც უნდა V , S V
        - V თუ არა , S V
      notes: no-matter-with(-ც_უნდა) whether-or-not-with(თუ_არა)
      forms:
        - რა → რაც უნდა
        - ვინ → ვინც უნდა
        - სად → სადაც უნდა
  sentences:
    no-matter-how.1:
      say: L2 რაც_უნდა=no-matter:რაც_უნდა@no-matter-with(რაც_უნდა) | C2 დაღლილი=tired | V2 იყოს=be+SUBJUNCTIVE , | S სარა=sara | M პაციენტებთან=patient+PLURAL+with | T ყოველთვის=always | C ტაქტიანი=tactful | V ~ა=be .
      also: L2 C2 V2 , (S M T C-V) / S , L2 C2 V2 , (M T C-V) / S (M T C-V) , L2 C2 V2
      not: იყოს > იქნება / იქნებოდა / ყოფნა @verb-form-after(უნდა,SUBJUNCTIVE)
    no-matter-how.2:
      say: M2@opener-first(რამდენიც) რამდენიც=much:რამდენიც>no-matter+much@no-matter-with(რამდენიც_უნდა) | V2 უნდა=PARTICLE>no-matter მაქო=praise+you+i>flatter+you+i , | O [ ჩემს=my ] მანქანას=car | X [ მაინც=nevertheless ] | V არ=not გათხოვებ=lend+i+you .
      also: M2 V2 , (O X V) / (O X V) , M2 V2
      not: მაქო > მაქებ / შემაქებ / ქება @verb-form-after(უნდა,SUBJUNCTIVE)
    no-matter-how.3:
      say: L2 რაც_უნდა=no-matter:რაც_უნდა@no-matter-with(რაც_უნდა) | T2 ხშირად=often | V2 ვწმინდოთ=clean-verb+we+SUBJUNCTIVE | O2 აივანი=balcony , | S მტრედები=pigeon+PLURAL | T ყოველთვის=always | V ბრუნდებიან=return .
      also: (L2-T2-V2 O2) , (S T V) / (S T V) , (L2-T2-V2 O2)
    no-matter-how.4:
      say: S ჟურნალისტმა=journalist | O ყველა=all>every ჭორი=rumor | V უნდა=must შეამოწმოს=check , | L2 რაც_უნდა=no-matter:რაც_უნდა@no-matter-with(რაც_უნდა) | M2 დამაჯერებლად=plausible | V2 ჟღერდეს=sound-verb+SUBJUNCTIVE .
      also:
        - (S O V) , L2 M2 V2 / L2 M2 V2 , (S O V) / S O , L2 M2 V2 , V
        - S , L2 M2 V2 , (O V)
      not: ჟღერდეს > ჟღერს / ჟღერდა / ჟღერა @verb-form-after(უნდა,SUBJUNCTIVE)
    no-matter-how.5:
      say: L2 რაც_უნდა=no-matter:რაც_უნდა@no-matter-with(რაც_უნდა) | C2 დაუძლეველი=daunting | V2 ჩანდეს=seem+SUBJUNCTIVE | S2 ამოცანა=task , | S ეს=this ქალები=woman+PLURAL | O [ მას=it ] | X [ მაინც=nevertheless ] | V შეასრულებენ=finish:შესრულება .
      also: (L2-C2-V2 S2) , S (O X V) / S (O X-V) , (L2-C2-V2 S2)
    covering-every-case.1:
      say: S2@opener-first(რაც) რაც=whatever@no-matter-with(რაც_უნდა) | V2 უნდა=PARTICLE მოხდეს=happen+SUBJUNCTIVE | P2 სამსახურში=job+in>work-noun , | T ყოველთვის=always | V შეგიძლია=can+you | Vb გამენდო=confide+i .
      also: (S2-V2 P2) , (T V) Vb / (T V) Vb , (S2-V2 P2)
      not: მოხდეს > მოხდება / ხდება / მოხდა @verb-form-after(უნდა,SUBJUNCTIVE)
    covering-every-case.2:
      say: S2@opener-first(ვისაც) ვისაც=whoever@no-matter-with(ვისაც_უნდა) | V2 უნდა=PARTICLE შეექმნა=create>design-verb | O2 ეს=this გენიალური=ingenious მექანიზმი=mechanism , | M საათებზე=clock+PLURAL+about:-ზე | O ბევრი=much [ რამ=thing:რამ ] | V სცოდნია=know+EVIDENTIAL@hearsay-form .
      also: (S2-V2 O2) , (M O V)
    covering-every-case.3:
      say: O ინვოისი=invoice | V უნდა=must გადავიხადოთ=pay+we , | V2@verb-first-in-condition მოგვწონს=like+we | L2 თუ=or:თუ>whether+or@whether-or-not-with(თუ_არა) არა=not:არა | S2 შედეგი=result .
      also: (O V) , (V2 (L2 S2) / S2 V2 L2) / (V2 (L2 S2) / S2 V2 L2) , (O V)
      not: თუ არა > თუ არ / და არა / თუ ნუ @whether-or-not-with(თუ_არა)
    covering-every-case.4:
      say: P2@opener-first(სადაც) სადაც=wherever@no-matter-with(სადაც_უნდა) | V2 უნდა=PARTICLE წავიდეს=go+SUBJUNCTIVE , | E მიას=mia | S სახატავი_რვეული=sketchbook და=and რამდენიმე=a-few ფანქარი=pencil | V [ თან=with:თან ] მიაქვს=take:წაღება .
      also:
        - P2 V2 , (E S V) / E , P2 V2 , (S V) / E (S V) , P2 V2
        - სადაც უნდა წავიდეს, მიას რამდენიმე ფანქარი და სახატავი რვეული თან მიაქვს.
        - სადაც უნდა წავიდეს, მიას თან მიაქვს რამდენიმე ფანქარი და სახატავი რვეული.
        - სადაც უნდა წავიდეს, მიას თან სახატავი რვეული და რამდენიმე ფანქარი მიაქვს.
      not: სადაც უნდა წავიდეს > სად უნდა წავიდეს @word-for-this-sense(სადაც,სად) / სადაც უნდა წასვლას / სადაც უნდა წასული @verb-form-after(უნდა,SUBJUNCTIVE)
    covering-every-case.5:
      say: O2@opener-first(რომელი) რომელი=whichever@no-matter-with(-ც_უნდა) მარშრუტიც=itinerary | V2 უნდა=PARTICLE აირჩიოთ=choose+you:თქვენ , | P ნახევარკუნძულზე=peninsula+on | O ორ=two ღამეს=night | V გაატარებთ=spend-time+you:თქვენ .
      also: O2 V2 , (P O V) / (P O V) , O2 V2
    story.1:
      say: S ომარი=omar | R ქალიშვილს=daughter | V დაჰპირდა=promise , | L2 რომ=that-clause | P2 მის=her წვეულებაზე=party+on | O2 გიტარაზე=guitar+on | V2 დაუკრავდა=play-music+he , | S3 რაც=whatever | V3 უნდა=PARTICLE მომხდარიყო=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T2 იმ=that დღეს=day | O2 გიტარა=guitar | M2 ბევრი=much>hard-adv | V2 ეძება=search+he , | L მაგრამ=but>no-matter | X მაინც=nevertheless>no-matter | V ვერ=can:ვერ+not იპოვა=find+he .
      clauses: 2=main
    story.3:
      say: V2@verb-first-in-condition გაქვს=have+you | L2 თუ=or:თუ>whether+or არა=not:არა | S2 ინსტრუმენტი=instrument , | S ათი=ten ბავშვი=child | O კონცერტს=concert | V ელოდება=expect .
    story.4:
      say: S მან=he | R ბავშვებს=child+PLURAL | O ქვაბები=pot+PLURAL და=and ხის=wooden კოვზები=spoon+PLURAL | V დაურიგა=hand-out | L2 და=and | S2 სახელდახელო=spontaneous კონცერტმა=concert | M2 არნახული=phenomenal წარმატებით=success | V2 ჩაიარა=pass:ჩავლა>be .
      clauses: 2=main
    story.5:
      say: S ეს=this>that | C საუკეთესო=good+SUPERLATIVE რამ=thing:რამ | V არის=be , | S2 რაც=RELATIVE | P2 შენი=your ქვაბებიდან=pot+PLURAL+from | T2 ოდესმე=ever | V2 ამოსულა=come:ამოსვლა .
      clauses: 2=in-C
  questions:
    - რა პრობლემა ჰქონდა ომარს? | გიტარა დაეკარგა. | ხელი იტკინა. | სიმღერები დაავიწყდა.
    - რისთვის გამოიყენეს ბავშვებმა ქვაბები? | მუსიკის დასაკრავად. | სუპის მოსახარშად. | კოშკის ასაშენებლად.

hindsight:
  title: დღევანდელი გადასახედიდან
  patterns:
    another-present:
      name: როგორ შეცვლიდა სხვაგვარი წარსული დღევანდელობას
      shape: O რომ V , ახლა S V
      notes: mixed-condition verb-form-after(რომ,PAST_PERFECT) unreal-result-with(იქნებოდა)
      forms:
        - დაამთავრა → რომ დაემთავრებინა
        - იქნება → იქნებოდა
    deducing-the-past:
      name: დასკვნა მომხდარზე
      shape:
        - როგორც ჩანს , S+ს O V
        - S ალბათ V
        - შესაძლოა , S V
      notes: past-deduction-with(როგორც_ჩანს) hearsay-form possibility-with(შესაძლოა)
      forms:
        - შეჭამა → შეუჭამია
        - გაითიშა → გათიშულა
  sentences:
    another-present.1:
      say: T2 წუხელ=last-night | O2 ტელეფონი=phone | L2 რომ=if:რომ | V2 დამეტენა=charge-battery+i+PAST_PERFECT , | T ახლა=now | C დაკარგულები=lost | V არ=not ვიქნებოდით=be+we+CONDITIONAL@mixed-condition .
      also:
        - ((T2 O2 L2-V2) / T2 L2 O2 V2) , (T C V) / (T C V) , ((T2 O2 L2-V2) / T2 L2 O2 V2)
        - L2 (T2 O2 V2) , (T C V) / (T C V) , L2 (T2 O2 V2) / O2 L2 T2 V2 , (T C V)
      not: ვიქნებოდით > ვართ / ვიყავით / ვიქნებით @form-needed(CONDITIONAL)
    another-present.2:
      say: O2 უკეთესი=good+COMPARATIVE ფეხსაცმელი=shoe | L2 რომ=if:რომ | V2 ჩაგეცვა=wear:ჩაცმა+you+PAST_PERFECT , | T ახლა=now | S ბებერები=blister+PLURAL | V არ=not გექნებოდა=have+you+CONDITIONAL@mixed-condition .
      also:
        - (O2 L2-V2) , (T S V) / (T S V) , (O2 L2-V2)
        - L2 O2 V2 , (T S V) / (T S V) , L2 O2 V2
      not: ჩაგეცვა > ჩაიცვამ / იცვამ / ჩაცმა @verb-form-after(რომ,PAST_PERFECT)
    another-present.3:
      say: O2 შეგირდობა=apprenticeship | L2 რომ=if:რომ | V2 დაემთავრებინა=finish+he+PAST_PERFECT , | T დღეს=today | C დურგალი=carpenter | V იქნებოდა=be+he+CONDITIONAL@mixed-condition .
      also:
        - (O2 L2-V2) , (T C V) / (T C V) , (O2 L2-V2)
        - L2 O2 V2 , (T C V) / (T C V) , L2 O2 V2
      not: იქნებოდა > არის / იქნება / იყოს @form-needed(CONDITIONAL)
    another-present.4:
      say: O2 მემკვიდრეობა=inheritance | L2 რომ=if:რომ | V2 არ=not გაეფლანგათ=squander+they+PAST_PERFECT , | S ხეხილის_ბაღი=orchard | T ისევ=still | C მათი=their>they+own-verb | V იქნებოდა=be+CONDITIONAL>own-verb@mixed-condition .
      also:
        - (O2 L2-V2) , (S T C-V) / (S T C-V) , (O2 L2-V2)
        - L2 O2 V2 , (S T C-V) / (S T C-V) , L2 O2 V2
    another-present.5:
      say: V იქნებოდა=be+CONDITIONAL@mixed-condition | S სარა=sara | T დღეს=today | C ექიმი=doctor , | S2 [ მის=her ] მშობლებს=parent+PLURAL | O2 ამდენი=so-degree:ამდენი+much | L2 რომ=if:რომ | V2 არ=not დაეთმოთ=sacrifice-verb+PAST_PERFECT ?
      also:
        - (V S T C) , S2 (O2 L2) V2 / S2 (O2 L2) V2 , (V S T C)
        - (V S T C) , (L2 S2) (O2 V2) / (L2 S2) (O2 V2) , (V S T C)
    deducing-the-past.1:
      say: X როგორც_ჩანს=seem:როგორც_ჩანს>must-deduction , | O ტორტი=cake | S ვიღაცას=someone+DATIVE | V შეუჭამია=eat+EVIDENTIAL@hearsay-form , | L2 რადგან=because:რადგან | P2 ყველგან=everywhere | S2 ნამცეცები=crumb+PLURAL | V2 ყრია=lie:ყრია>exist .
      also: (X , (O S V) / O , X , S V / S , X , (O V)) , L2 (P2 S2 V2) / L2 (P2 S2 V2) , X , (O S V)
      not: ვიღაცას > ვიღაცამ / ვიღაც / ვიღაცის @subject-case(DATIVE)
    deducing-the-past.2:
      say: V@verb-before-clause შეუძლებელია=impossible>can+not@past-deduction-with(შეუძლებელია) , | E2 შენს=your პასპორტს=passport | V2 ვადა_გასვლოდა=expire , | L3 რადგან=because:რადგან | T3 [ მხოლოდ=only ] შარშან=last-previous+year | V3 განაახლე=renew+you+it .
      clauses: 2=S
      also: (V E2) V2 , L3 (T3 V3) / L3 T3 V3 , V , E2 V2
    deducing-the-past.3:
      say: X შესაძლოა=may:შესაძლოა@possibility-with(შესაძლოა) , | O ქვითარი=receipt | T ოფისის=office დალაგებისას=tidy-verb+while | V დავკარგე=misplace+i .
      also: X , (O T V) / O , X , (T V) / T , X , (O V) / (O T) , X , V
      not: შესაძლოა > შემიძლია / შეძლება / შევძელი @possibility-with(შესაძლოა)
    deducing-the-past.4:
      say: S რადიატორები=radiator+PLURAL | C ცივი=cold | V ~ა=be , | L2 ესე_იგი=so:ესე_იგი , | S2 გათბობა=heating | T2 ღამით=night+during | V2 გათიშულა=stop:გათიშვა+EVIDENTIAL>stop+must-deduction@hearsay-form .
      clauses: 2=main
      also: (S C-V) , L2 , (S2 T2 V2)
      not: გათიშულა > გათიშვა / გათიშული / გაითიშოს @past-deduction-with(გათიშულა)
    deducing-the-past.5:
      say: X შესაძლოა=may:შესაძლოა@possibility-with(შესაძლოა) , | S მთამსვლელები=mountaineer+PLURAL | M რთული=difficult რელიეფის=terrain გამო=because-of | V გაბრუნდნენ=turn-back | P [ უკან=back>turn-back ] .
      also: X , (S M V P) / S , X , (M V P) / M , X , (S V P) / (S M) , X , (V P)
    story.1:
      say: S მიამ=mia | P თავისი=her:თავისი სტუდიის=studio კართან=door+at | O იების=violet+PLURAL თაიგული=bouquet | V იპოვა=find , | L2 მაგრამ=but | S2 ბარათი=note | V2 არ=not ახლდა=exist:ხლება .
      clauses: 2=main
    story.2:
      say: X ალბათ=must-deduction | S მორცხვმა=timid თაყვანისმცემელმა=admirer | V დაგიტოვა=leave-behind+you | L2 და=and | V2 გაიქცა=run-away .
      clauses: 2=main
    story.3:
      say: P2 სამსახურში=job+into>work-noun | T2 დროზე=on-time | L2 რომ=if:რომ | V2 მოვსულიყავი=come+i , | V მეცოდინებოდა=know+i , | C3 ვინ=who | V3 არის=be .
      clauses: 3=O
    story.4:
      say: S ისინი=they | T მთელი=whole>all დღე=day | V მარჩიელობდნენ=speculate , | L2 სანამ=until | V2 არ=not შემოვარდა=rush-in | S2 ომარი=omar , | S3 რომელიც=RELATIVE | O3 სარასთვის=sara+for ნაყიდ=buy+PARTICIPLE საჩუქარს=gift | V3 ეძებდა=look-for .
      clauses: 3=in-S2
    story.5:
      say: S ყვავილები=flower+PLURAL | X ალბათ=must-deduction | P აქ=here | V დამრჩა=remain+i>leave-behind+i , | L2 როცა=when-link>while | O2 თასმას=shoelace | V2 ვიკრავდი=tie+i !
  questions:
    - ვისთვის იყო სინამდვილეში ყვავილები? | სარასთვის. | მიასთვის. | ნინასთვის.
    - სავარაუდოდ, რისთვის დადო ომარმა ყვავილები? | თასმის შესაკრავად. | ზარზე საპასუხოდ. | გასაღების მოსაძებნად.

saying-it-briefly:
  title: მოკლედ თქმა
  patterns:
    act-after-act:
      name: მოქმედებების მოკლედ დაკავშირება
      shape:
        - …ის შემდეგ S O V
        - …ული S O V
      notes: after-with(შემდეგ) relative-by-verb-form(მოტყუებული) shared-subject
      forms:
        - შეაგროვეს → შეგროვების შემდეგ
        - გაიზარდა → გაზრდილი
        - მოატყუეს → მოტყუებული
    accompanying-circumstance:
      name: თანმხლები გარემოება
      shape:
        - S M+ით V
        - S V და თან V
      notes: accompanying-with(-ით) accompanying-with(თან)
      forms:
        - ბუზღუნი → ბუზღუნით
        - თითები გაუშეშდა → თითებგაშეშებული
  sentences:
    act-after-act.1:
      say: T ხელშეკრულების=contract ყოველი=every გვერდის=page გულდასმით_შესწავლის=scrutinize შემდეგ=after@after-with(შემდეგ) | S ქალბატონმა_ნოვაკმა=ms-novak | O [ მას=it ] | Tb ბოლოს_და_ბოლოს=finally:ბოლოს_და_ბოლოს | V ხელი_მოაწერა=sign .
      also: (T S) (O Tb V) / T Tb S (O V) / S (O Tb V) T
    act-after-act.2:
      say: M კანადაში=canada+in გაზრდილი=grow-up+PARTICIPLE@shared-subject , | O გრძელ=long [ და=and ] ცივ=cold ზამთარს=winter | C მიჩვეული=accustomed | V ვარ=be+i .
      also:
        - M , (O C V)
        - კანადაში გაზრდილი, ცივ და გრძელ ზამთარს მიჩვეული ვარ.
        - კანადაში გაზრდილი, მიჩვეული ვარ ცივ და გრძელ ზამთარს.
      not: გაზრდილი > გაზრდა / გაზრდის / გავიზარდო @form-needed(PARTICIPLE)
    act-after-act.3:
      say: T სამზარეულოს=kitchen გარემონტების=renovate+VERBAL_NOUN შემდეგ=after@after-with(შემდეგ) | M ახალი=new ავეჯისთვის=furniture+for | S ფული=money | V აღარ=not:აღარ დაგვრჩა=remain+we .
      also: (T M S V)
      not: გარემონტების > გარემონტება / გარემონტებული / გავარემონტეთ @postposition-takes-case(შემდეგ,GENITIVE)
    act-after-act.4:
      say: T საკმარისი=enough ნიმუშების=specimen+PLURAL შეგროვების=collect+VERBAL_NOUN შემდეგ=after@after-with(შემდეგ) | S მკვლევრები=researcher+PLURAL | P ლაბორატორიაში=laboratory+into | V დაბრუნდნენ=return .
      also: (T S P V)
      not: შეგროვების > შეგროვება / შეგროვებული / შეაგროვეს @postposition-takes-case(შემდეგ,GENITIVE)
    act-after-act.5:
      say: S ერთხელ=once მოტყუებული=cheat-swindle+PARTICIPLE@relative-by-verb-form(მოტყუებული) ტომი=tom | T ახლა=now | O უჩვეულოდ=unusually იაფ=cheap შეთავაზებებს=offer-noun+PLURAL | V უფრთხის=wary:უფრთხის .
      also:
        - (S T O V)
        - ტომი, ერთხელ მოტყუებული, ახლა უჩვეულოდ იაფ შეთავაზებებს უფრთხის.
    accompanying-circumstance.1:
      say: S ლეო=leo | M [ ცალ=one:ცალი ] ხელში=hand+in ჩაბღუჯული=clutch+PARTICIPLE ბილეთით=ticket+INSTRUMENTAL@accompanying-with(-ით) | P ბაქანზე=platform+on | V მირბოდა=run .
      also: (S M P V)
      not: ბილეთით > ბილეთი / ბილეთს / ბილეთმა @accompanying-with(-ით)
    accompanying-circumstance.2:
      say: M სიცივისგან=cold-noun+because-of:-გან გაშეშებული=numb თითებით=finger+PLURAL+INSTRUMENTAL@accompanying-with(-ით) | V ველოდებოდით=wait+we | O ბოლო=last ავტობუსს=bus .
      also: (M V O)
      not: თითებით > თითები / თითებს / თითებმა @accompanying-with(-ით)
    accompanying-circumstance.3:
      say: S ორი=two ხანდაზმული=elderly მეგობარი=friend | P ბაღში=garden+in | V იჯდა=sit | L2 და=and [ თან=while:თან@accompanying-with(თან) ] | O2 ახალგაზრდობას=youth | V2 იხსენებდა=reminisce .
      clauses: 2=main
      also: (S P V) L2 (O2 V2)
    accompanying-circumstance.4:
      say: L2 როცა=when-link>with@when-with(როცა) | P2 ფანჯრის=window გარეთ=outside-of | S2 მანქანები=car+PLURAL | V2 ასიგნალებენ=honk:დასიგნალება , | O სამუშაოზე=work-noun+on | V ვერ=can:ვერ+not ვკონცენტრირდები=concentrate+i .
      also: (L2 (P2 S2 V2) / (P2 S2 L2) V2) , (O V) / (O V) , (L2 (P2 S2 V2) / (P2 S2 L2) V2)
    accompanying-circumstance.5:
      say: S მგზავრები=passenger+PLURAL | M დიდ=big>long დაგვიანებაზე=delay+about:-ზე ბუზღუნით=grumble+INSTRUMENTAL@accompanying-with(-ით) | V ჩამოვიდნენ=descend>leave | P ჩახუთული=stuffy მატარებლიდან=train+from .
      also: (S M V P)
      not: ბუზღუნით > ბუზღუნი / ბუზღუნს / ბუზღუნებს @accompanying-with(-ით)
    story.1:
      say: T ღამით=night+at , | Tb რესტორნის=restaurant დაკეტვის=close შემდეგ=after , | S ტომმა=tom | P ყუთებს=box+PLURAL შორის=among | O რაღაცის=something შრიალი=rustle | V გაიგონა=hear .
    story.2:
      say: S ის=he | M გულის=heart ბაგაბუგითა=pound-beat და=and ტაფით=frying-pan ხელში=hand+in | P ხმაურისკენ=noise+toward | V მიიპარა=creep .
    story.3:
      say: M ქურდის=thief ნაცვლად=instead-of | S მან=he | V იპოვა=find | O უპატრონო=stray კნუტი=kitten , | S2 რომელიც=RELATIVE | O2 პურის=bread ნაჭერს=piece | V2 ღრღნიდა=gnaw .
      clauses: 2=in-O
    story.4:
      say: T ტომის=tom+GENITIVE საუკეთესო=good+SUPERLATIVE თევზის=fish შეჭმის=eat შემდეგ=after | E პატარა=small სტუმარს=guest | P მის=his ქუდში=hat+in | V ჩაეძინა=fall-asleep .
    story.5:
      say: S პაწაწინა=tiny გურმანი=gourmet | T ახლა=now | Tb ყოველ=every საღამოს=evening | P იქ=there | V ვახშმობს=dine | L2 და=and | O2 ანგარიში=bill | T2 არასდროს=never | V2 გადაუხდია=pay .
      clauses: 2=main
  questions:
    - ვინ ხმაურობდა? | კნუტი. | ქურდი. | ზღარბი.
    - სად ჩაეძინა სტუმარს? | ტომის ქუდში. | ყუთში. | ტაფაში.

reports:
  title: ანგარიშები
  patterns:
    naming-an-action:
      name: მოქმედება, როგორც საგანი
      shape: …ის S O V
      notes: form-needed(VERBAL_NOUN) action-as-noun-with(შემოწმება) object-case(GENITIVE)
      forms:
        - აღჭურვილობას ამოწმებენ → აღჭურვილობის შემოწმება
        - თეატრი დაანგრიეს → თეატრის დანგრევა
    formal-links:
      name: აზრების ოფიციალურად დაკავშირება
      shape:
        - …ის გათვალისწინებით S V
        - …ის თანახმად S V
      notes: formal-link-with(თანახმად) postposition-takes-case(თანახმად,GENITIVE)
      forms: გამო, თაობაზე, თანახმად, გათვალისწინებით, თვალსაზრისით
  sentences:
    naming-an-action.1:
      say: E ძველი=old ხიდის=bridge+GENITIVE რესტავრაციას=restoration@action-as-noun-with(რესტავრაცია) | S სულ_მცირე=at-least ორი=two წელი=year | V დასჭირდება=need>take-time .
      also: (E S V)
      not: ხიდის > ხიდი / ხიდს / ხიდმა @object-case(GENITIVE)
    naming-an-action.2:
      say: S თეატრის=theater+GENITIVE დანგრევამ=demolition+ERGATIVE@action-as-noun-with(დანგრევა) | O ადგილობრივი=local მცხოვრებლების=resident+PLURAL საჩივრების=complaint+PLURAL ტალღა=wave | V გამოიწვია=provoke .
      also: (S O V)
      not: დანგრევამ > დანგრევა / დანგრევას @ergative-doer / დაანგრიეს @form-needed(VERBAL_NOUN)
    naming-an-action.3:
      say: S აღჭურვილობის=equipment+GENITIVE რეგულარული=regular შემოწმება=inspection@action-as-noun-with(შემოწმება) | M არსებითად=substantially | V ამცირებს=reduce | O ავარიის=accident ალბათობას=likelihood .
      also: (S M V O)
      not: აღჭურვილობის > აღჭურვილობა / აღჭურვილობას / აღჭურვილობამ @object-case(GENITIVE)
    naming-an-action.4:
      say: O უნივერსიტეტთან=university+with ჩვენს=our თანამშრომლობას=collaboration | S ახალი=new სახეობის=species აღმოჩენა=discovery@action-as-noun-with(აღმოჩენა) | V მოჰყვა=follow:მოყოლა>lead-to .
      also:
        - (O S V)
        - ჩვენს თანამშრომლობას უნივერსიტეტთან ახალი სახეობის აღმოჩენა მოჰყვა.
        - ჩვენს თანამშრომლობას უნივერსიტეტთან მოჰყვა ახალი სახეობის აღმოჩენა.
        - ახალი სახეობის აღმოჩენა მოჰყვა ჩვენს თანამშრომლობას უნივერსიტეტთან.
    naming-an-action.5:
      say: S ბორნის=ferry მიმოსვლის=service-transport შეჩერებამ=suspension@action-as-noun-with(შეჩერება) | O რამდენიმე=a-few სოფელი=village | C სრულიად=completely იზოლირებული=isolated | V დატოვა=leave-in-state .
      also: S (O C V) / O S C V
    formal-links.1:
      say: M კონსტრუქციული=structural დაზიანების=damage გათვალისწინებით=in-view-of@formal-link-with(გათვალისწინებით) , | S ბიბლიოთეკა=library | T გაურკვეველი_ვადით=indefinitely | C დაკეტილი=closed | V დარჩება=remain .
      also: (M S) (T C V) / S (T C V) , M
      not: დაზიანების > დაზიანება / დაზიანებას / დაზიანებით @postposition-takes-case(გათვალისწინებით,GENITIVE)
    formal-links.2:
      say: V გწერთ=write+i | M [ იმ=that ] ინვოისის=invoice თაობაზე=with-regard-to@formal-link-with(თაობაზე) , | O2 რომელიც=RELATIVE | T2 გასულ=last-previous კვირას=week | V2 გამომიგზავნეთ=send:გამოგზავნა+you:თქვენ .
      clauses: 2=in-M
      also: (V M) , O2 (T2 V2)
    formal-links.3:
      say: M ტექნიკური=technical გაუმართაობის=malfunction გამო=owing-to@formal-link-with(გამო) | S თქვენი=your:თქვენი ვიზიტის=appointment გადადება=postpone | V მოგვიხდა=must:მოუხდება+we .
      also: (M S V)
      not: გაუმართაობის გამო > გაუმართაობა გამო / გაუმართაობას გამო @postposition-takes-case(გამო,GENITIVE) / გაუმართაობის რადგან @word-for-this-sense(გამო,რადგან)
    formal-links.4:
      say: M ახალი=new წესების=rule+PLURAL თანახმად=in-accordance-with@formal-link-with(თანახმად) , | S ყველა=all განმცხადებელმა=applicant | O ერთი_და_იგივე=same:ერთი_და_იგივე კრიტერიუმები=criterion+PLURAL | V უნდა=must დააკმაყოფილოს=meet-satisfy .
      also: (M S O V)
      not: წესების > წესები / წესებს / წესებით @postposition-takes-case(თანახმად,GENITIVE)
    formal-links.5:
      say: M ღირებულების=cost-noun თვალსაზრისით=in-terms-of@formal-link-with(თვალსაზრისით) , | P [ ამ=this ] ორ=two ვარიანტს=option შორის=between | S განსხვავება=difference | C უმნიშვნელო=negligible | V ~ა=be .
      also:
        - (M P S) C V / (P S) C V M / (M P) C S V
        - M S C V P / S C V (M P)
    story.1:
      say: S ნინას=nina+GENITIVE ანგარიშმა=report | V აჩვენა=show , | L2 რომ=that-clause | S2 ველური=wild:ველური მცენარეულობის=vegetation მოცილება=removal | E2 ქალაქის=town ფუტკრებისთვის=bee+PLURAL+for | C2 საზიანო=detrimental | V2 იყო=be .
      clauses: 2=O
    story.2:
      say: M ამ=this შედეგების=result+PLURAL გათვალისწინებით=in-view-of | V გირჩევთ=recommend+i , | V2 შექმნათ=create | O2 მდელო=meadow , | P3 სადაც=where-link+RELATIVE | S3 მინდვრის_ყვავილები=wildflower+PLURAL | V3 გაიხარებს=flourish .
      clauses: 2=O 3=in-O2
    story.3:
      say: M ფინანსური=financial შეზღუდვების=constraint+PLURAL გამო=owing-to | S ქალაქმა=town | O მხოლოდ=only პრიზის=prize დაწესება=offer:დაწესება | V შეძლო=can | R იმ=that ბაღისთვის=garden+for , | P2 სადაც=where-link+RELATIVE | S2 ყველაზე=most მეტი=more:მეტი ფუტკარი=bee | V2 იქნებოდა=exist .
      clauses: 2=in-R
    story.4:
      say: T ორმოცი=forty ბაღის=garden მეთოდური=methodical შემოწმების=inspection შემდეგ=after | S მსაჯებმა=judge-contest+PLURAL | O გადაწყვეტილება=decision | V გამოაცხადეს=announce .
    story.5:
      say: C გამარჯვებული=winner | V აღმოჩნდა=turn-out>be | S@new-subject-last ომარი=omar , | E2 რომელსაც=RELATIVE | T2 აპრილიდან=april+since | S2 ბალახის=grass გაკრეჭა=cut:გაკრეჭა | M2 უბრალოდ=simply | V2 ავიწყდებოდა=forget .
      clauses: 2=in-S
  questions:
    - რატომ არ შექმნა ქალაქმა მდელო? | ფული არ ჰყოფნიდა. | მიწა არ ჰყოფნიდა. | ანგარიშს არ ენდო.
    - რატომ გაიმარჯვა ომარმა? | ბალახი არ გაუკრეჭია. | ვარდები დარგო. | ფუტკრები იყიდა.

careful-claims:
  title: ფრთხილი მტკიცება
  patterns:
    tendencies-and-appearances:
      name: ტენდენციები და შთაბეჭდილებები
      shape:
        - S O V ხოლმე
        - როგორც ჩანს , S O V
      notes: tendency-with(ხოლმე) seeming-with(როგორც_ჩანს)
    partial-denial:
      name: ნაწილობრივი უარყოფა
      shape:
        - S ყოველთვის არ V
        - საქმე ის არ არის , რომ …
      notes: partial-denial-with(ყოველთვის_არ) partial-denial-with(ბოლომდე_არ) negation-before-verb
  sentences:
    tendencies-and-appearances.1:
      say: O მჯდომარე=sedentary სამუშაოს=job:სამუშაო მქონე=have+PARTICIPLE>with ადამიანებს=person+PLURAL>people | S ზურგის=back-body ტკივილი=pain და=and დაღლილობა=fatigue | V აწუხებთ=worry-someone>suffer ხოლმე=tend@tendency-with(ხოლმე) .
      also:
        - (O S V)
        - მჯდომარე სამუშაოს მქონე ადამიანებს დაღლილობა და ზურგის ტკივილი აწუხებთ ხოლმე.
        - მჯდომარე სამუშაოს მქონე ადამიანებს აწუხებთ ხოლმე დაღლილობა და ზურგის ტკივილი.
    tendencies-and-appearances.2:
      say: X როგორც=as ჩანს=seem@seeming-with(როგორც_ჩანს) , | S ახალი=new წამალი=medicine | O ტკივილს=pain | M სერიოზული=serious გვერდითი_მოვლენების=side-effect+PLURAL გარეშე=without | V ამსუბუქებს=alleviate .
      also: (X , S / S , X ,) (O M V) / S (O M V) , X
      not: როგორც ჩანს > როგორ ჩანს / როგორც ხედავს / როგორც ჩანან @fixed-expression(როგორც_ჩანს)
    tendencies-and-appearances.3:
      say: L2 როცა=when-link | M2 სწრაფად=quickly | V2 უნდა=must გადავწყვიტო=decide+i , | O [ ჩემს=my ] ინტუიციას=intuition | V ვენდობი=trust+i ხოლმე=tend@tendency-with(ხოლმე) .
      also: (L2 (M2 V2) / M2 L2 V2) , (O V) / (O V) , L2 (M2 V2)
      not: ვენდობი ხოლმე > ნდობა ხოლმე / ვენდო ხოლმე @present-for-habit / ვენდობი ხოლო @word-for-this-sense(ხოლმე,ხოლო)
    tendencies-and-appearances.4:
      say: X როგორც=as ჩანს=seem@seeming-with(როგორც_ჩანს) , | S ეს=this ნახატი=painting | O ყანიდან=field+from მომავალი=come+PARTICIPLE>return გლეხების=peasant+PLURAL ოჯახს=family | V ასახავს=portray .
      also: (X , S / S , X ,) (O V) / S (O V) , X
      not: როგორც ჩანს > როგორ ჩანს / როგორც უყურებს / როგორც ჩანდეს @fixed-expression(როგორც_ჩანს)
    tendencies-and-appearances.5:
      say: S მოსწავლეები=student:მოსწავლე+PLURAL | T უფრო=more ხშირად=often>likely | V ოცნებობენ=daydream [ ხოლმე=tend@tendency-with(ხოლმე) ] , | L2 როცა=when-link | S2 გაკვეთილები=lesson+PLURAL | C2 გრძელი=long და=and ერთფეროვანი=monotonous | V2 ~ა=be .
      also:
        - L2 S2 C2 V2 , (S T V) / (S T V) , L2 S2 C2 V2
        - მოსწავლეები უფრო ხშირად ოცნებობენ ხოლმე, როცა გაკვეთილები ერთფეროვანი და გრძელია.
        - S , L2 S2 C2 V2 , (T V) / S2 L2 C2 V2 , (S T V)
        - როცა გაკვეთილები ერთფეროვანი და გრძელია, მოსწავლეები უფრო ხშირად ოცნებობენ ხოლმე.
        - მოსწავლეები უფრო ხშირად ოცნებობენ ხოლმე, როცა გაკვეთილები გრძელია და ერთფეროვანი.
        - როცა გაკვეთილები გრძელია და ერთფეროვანი, მოსწავლეები უფრო ხშირად ოცნებობენ ხოლმე.
    partial-denial.1:
      say: S ძვირი=expensive მასალა=material | T ყოველთვის=always>necessarily@partial-denial-with(ყოველთვის_არ) | V არ=not არის=be | M იაფზე=cheap+than:-ზე | C გამძლე=durable .
      also:
        - S (M-C T V) / S T V C M / T V S M C
        - S T C V M / T S M C V
      not: არ არის > არის არ @negation-before-verb / არა @word-needed(არის) / ნუ არის @negation-with(არ)
    partial-denial.2:
      say: S საქმე=matter:საქმე | C ის=that | V არ=not@partial-denial-with(საქმე_ის_არ_არის) არის=be , | L2 რომ=that-clause | C2 ცინიკოსი=cynical:ცინიკოსი | V2 ვარ=be+i ; | X3 უბრალოდ=simply , | S3 სარწმუნო=credible მტკიცებულება=evidence | V3 მჭირდება=need+i .
      clauses: 2=in-C 3=main
      also: S (C V) , L2 C2 V2 ; (X3 S3 V3)
    partial-denial.3:
      say: S ყველაფერი=everything , | S2 რისი=RELATIVE გაკეთებაც=do+VERBAL_NOUN | E2 კომპანიას=company | M2 კანონიერად=legally | V2 შეუძლია=can , | C ეთიკური=ethical | V როდია=not:როდი+be@partial-denial-with(როდი) .
      clauses: 2=in-S
      also:
        - S , S2 (E2 M2 V2) , (C V) / S V C , S2 (E2 M2 V2)
        - ყველაფერი, რისი კანონიერად გაკეთებაც კომპანიას შეუძლია, ეთიკური როდია.
        - ყველაფერი, რისი კანონიერად გაკეთებაც შეუძლია კომპანიას, ეთიკური როდია.
    partial-denial.4:
      say: M ბოლომდე=entirely:ბოლომდე@partial-denial-with(ბოლომდე_არ) | V არ=not ვართ=be+we | C დარწმუნებული=convinced , | L2 რომ=that-clause | S2 უპირატესობები=advantage+PLURAL | O2 ნაკლს=drawback | V2 გადაწონის=outweigh .
      clauses: 2=O
      also: (M V C) , L2 (S2 O2 V2)
      not: არ ვართ > ვართ არ @negation-before-verb / ნუ ვართ / არავინ ვართ @negation-with(არ)
    partial-denial.5:
      say: S ყველაზე=most მცოდნე=knowledgeable ექსპერტები=expert+PLURAL | T ყოველთვის=always@partial-denial-with(ყოველთვის_არ) | V არ=not არიან=be | C საუკეთესო=good+SUPERLATIVE მასწავლებლები=teacher+PLURAL .
      also:
        - S (T C) V
        - T V S C
      not: არ არიან > არიან არ @negation-before-verb / არ არის @verb-agrees / ნუ არიან @negation-with(არ)
    story.1:
      say: S აღელვებულმა=apprehensive ლეომ=leo | R სარას=sara | M თავისი=his:თავისი რომანის=novel პირველ=first თავზე=chapter+about:-ზე | O გულწრფელი=candid აზრი=opinion | V ჰკითხა=ask>ask-request .
    story.2:
      say: S თავი=chapter | C ცუდი=bad | V კი=EMPHASIS არ=not არის=be , | L2 მაგრამ=but | S2 შენი=your გმირი_ქალი=heroine | C2 საშინლად=terribly სარკასტული=sarcastic | V2 ~ა=be ხოლმე=tend .
      clauses: 2=main
    story.3:
      say: S ეს=this>that | X მაინცდამაინც=necessarily:მაინცდამაინც | C ნაკლი=flaw | V არ=not არის=be , | L2 რადგან=because:რადგან | S2 ის=she | T2 ყოველდღე=every+day | O2 ადამიანების=person+PLURAL სიცოცხლესაც=life:სიცოცხლე+also | V2 იხსნის=save:ხსნა .
    story.4:
      say: S სარამ=sara | O კითხვა=read | V გააგრძელა=continue | L2 და=and | V2 აღმოაჩინა=discover , | L3 რომ=that-clause | E3 გმირ_ქალს=heroine | S3 გულმავიწყი=forgetful , გიტარიანი=guitar+with ქმარი=husband | V3 ჰყავდა=have:ყოლა .
      clauses: 2=main 3=O2
    story.5:
      say: X ახლა_რომ_ვუფიქრდები=on-reflection , | S ის=she | C ძალიან=very გამჭრიახი=perceptive და=and უსაზღვრო=immense მოთმინების=patience მქონე=have+PARTICIPLE>with ქალი=woman | V ჩანს=seem .
  questions:
    - რას იწუნებს სარა თავიდან? | გმირი ქალის სარკაზმს. | გაწელილ სიუჟეტს. | გრძელ აღწერებს.
    - რატომ იცვლის სარა აზრს? | საკუთარ თავს ცნობს. | ლეო თავს ხელახლა წერს. | ომარი წიგნს აქებს.

negotiating:
  title: მოლაპარაკება
  patterns:
    setting-terms:
      name: პირობების დაყენება
      shape: S O V იმ პირობით , რომ S O V
      notes: provided-with(იმ_პირობით) clause-after-main
    taking-precautions:
      name: თავის დაზღვევა
      shape:
        - S V იმ შემთხვევისთვის , თუ S V
        - S უნდა V , თორემ S V
      notes: in-case-with(იმ_შემთხვევისთვის) otherwise-with(თორემ)
  sentences:
    setting-terms.1:
      say: O ხელშეკრულებას=contract | V ხელს_მოვაწერთ=sign+we | M იმ_პირობით=on-condition-that@provided-with(იმ_პირობით) , | L2 რომ=that-clause | O2 წყალგაყვანილობას=plumbing | V2 შეაკეთებთ=repair+you:თქვენ+FUTURE .
      also: (O V M) , L2 (O2 V2) / M , L2 (O2 V2) , (O V)
      not: რომ > რაც / რომელიც / რას @fixed-pair(იმ_პირობით,რომ)
    setting-terms.2:
      say: O ცვლას=shift | V გაგიცვლი=swap+i+you | M იმ_პირობით=provided-that@provided-with(იმ_პირობით) , | L2 რომ=that-clause | R2 მენეჯერს=manager | T2 წინასწარ=beforehand | V2 ეტყვი=tell+you+FUTURE .
      also: (O V M) , L2 (R2 T2 V2) / M , L2 (R2 T2 V2) , (O V)
      not: ეტყვი > თქმა / ეუბნებოდი / ნათქვამი @form-needed(FUTURE)
    setting-terms.3:
      say: E მნახველებს=visitor+PLURAL | S ლაბორატორიაში=laboratory+into შესვლა=enter | V შეუძლიათ=can>may-allowed | M იმ_პირობით=on-condition-that@provided-with(იმ_პირობით) , | L2 რომ=that-clause | O2 უსაფრთხოების=safety წესებს=rule+PLURAL | V2 დაიცავენ=comply+they .
      also: (E S V M) , L2 (O2 V2) / M , L2 (O2 V2) , (E S V)
    setting-terms.4:
      say: S [ მან=she ] | O სახლი=house | R ქალაქს=town | V უანდერძა=bequeath | M იმ_პირობით=on-condition-that@provided-with(იმ_პირობით) , | L2 რომ=that-clause | S2 [ ის=it ] | C2 ბიბლიოთეკა=library | V2 გახდებოდა=become+CONDITIONAL .
      also:
        - S (O R V M) , L2 S2 (C2 V2)
        - M , L2 S2 (C2 V2) , S (O R V)
    setting-terms.5:
      say: S ბანკი=bank | O პროექტს=project | V დააფინანსებს=finance-verb | M იმ_პირობით=provided-that@provided-with(იმ_პირობით) , | L2 რომ=that-clause | O2 [ მას=it ] | S2 გამოცდილი=experienced ინჟინერი=engineer | V2 გაუწევს_ზედამხედველობას=oversee .
      also:
        - S (O V M) , L2 (O2 S2 V2) / O S (V M) , L2 O2 S2 V2
        - M , L2 (O2 S2 V2) , S (O V)
      not: იმ_პირობით > ის_პირობა / იმ_პირობას / იმ_პირობის @fixed-expression(იმ_პირობით)
    taking-precautions.1:
      say: O შეთანხმების=agreement ასლი=copy | V შეინახეთ=keep+IMPERATIVE | M იმ=that შემთხვევისთვის=case+for>in-case@in-case-with(იმ_შემთხვევისთვის) , | L2 თუ=if>in-case | S2 კონტრაქტორი=contractor | V2 გადაიფიქრებს=change-mind .
      also: (O V M) , L2 (S2 V2) / M , L2 (S2 V2) , (O V)
      not: იმ შემთხვევისთვის > ის შემთხვევა / იმ შემთხვევის / იმ შემთხვევა @in-case-with(იმ_შემთხვევისთვის)
    taking-precautions.2:
      say: O ჯავშანი=booking | T დღესვე=today+EMPHASIS | V უნდა=must დავადასტუროთ=confirm+we , | L2 თორემ=otherwise@otherwise-with(თორემ) | O2 ბეს=deposit | V2 დავკარგავთ=forfeit+we .
      clauses: 2=main
      also: (O T V) , L2 (O2 V2)
      not: თორემ > არამედ / სხვა / გარდა @otherwise-with(თორემ)
    taking-precautions.3:
      say: O რამდენიმე=a-few ნიმუში=sample | V მოვიტანე=bring+i | M იმ=that შემთხვევისთვის=case+for>in-case@in-case-with(იმ_შემთხვევისთვის) , | L2 თუ=if>in-case | E2 კლიენტებს=client+PLURAL | S2 ფერების=color+PLURAL შედარება=compare | V2 მოუნდებათ=want+FUTURE .
      also: (O V M) , L2 (E2 S2 V2) / M , L2 (E2 S2 V2) , (O V)
    taking-precautions.4:
      say: P ამ=this ბაზარში=market+in | V უნდა=must შეევაჭრო=haggle+you , | L2 თორემ=otherwise@otherwise-with(თორემ) | O2 ორჯერ=twice მეტს=more:მეტი>much | V2 გადაიხდი=pay+you .
      clauses: 2=main
      also: (P V) , L2 (O2 V2)
      not: თორემ > არამედ / ნაცვლად / გარეშე @otherwise-with(თორემ)
    taking-precautions.5:
      say: X [ გთხოვთ=please:გთხოვთ ] , | O მოთხოვნები=requirement+PLURAL | M გარკვევით=clearly | V ჩამოაყალიბეთ=formulate+IMPERATIVE , | L2 თორემ=otherwise@otherwise-with(თორემ) | T2 თავიდანვე=outset:თავიდანვე+from | S2 გაუგებრობები=misunderstanding+PLURAL | V2 იქნება=exist+FUTURE .
      clauses: 2=main
      also: (X , (O M V) / (O M V) , X) , L2 (T2 S2 V2)
    story.1:
      say: E მიას=mia | S ბატონი_სილვას=mr-silva+GENITIVE ცარიელი=empty სახელოსნოს=workshop ქირაობა=rent-verb | V უნდოდა=want , | L2 მაგრამ=but | V2 შიშობდა=fear-verb , | L3 რომ=that-clause | S3 ფასი=price | C3 ხელმიუწვდომელი=prohibitive | V3 იქნებოდა=be .
      clauses: 2=main 3=O2
    story.2:
      say: S მან=she | O ვრცელი=elaborate:ვრცელი სიტყვა=speech | V მოამზადა=prepare | M იმ=that შემთხვევისთვის=case+for>in-case , | L2 თუ=if>in-case | S2 შევაჭრება=haggle | V2 მოუხდებოდა=must:მოუხდება+she .
    story.3:
      say: V შეგიძლიათ=can+you:თქვენ>may-allowed+you | M უფასოდ=for-free | Vb გამოიყენოთ=use+it | Mb იმ_პირობით=on-condition-that , | L2 რომ=that-clause | T2 კვირაობით=sunday+HABITUAL | M2 ჩემთან=i+with ერთად=together | O2 ჩაის=tea | V2 დალევთ=drink:დალევა+you:თქვენ .
    story.4:
      say: O ტორტის=cake მოტანის=bring უფლება=right-entitlement>let | V უნდა=must მომცეთ=give+you:თქვენ+i , | L2 თორემ=otherwise | O2 თქვენს=your:თქვენი შეთავაზებას=offer-noun | V2 ვერ=can:ვერ+not მივიღებ=accept+i .
      clauses: 2=main
    story.5:
      say: S მათი=their საკვირაო=sunday:საკვირაო ჩაი=tea | C ერთადერთი=only-adj შეხვედრა=meeting>appointment | V გახდა=become , | P2 რომელზეც=RELATIVE+on | S2 მია=mia | T2 არასდროს=never | V2 იგვიანებდა=late:დაგვიანება .
      clauses: 2=in-C
  questions:
    - რა უნდა ბატონ სილვას სანაცვლოდ? | კვირაობით ერთად ყოფნა. | ბაღში დახმარება. | მცირე ქირა.
    - რას ითხოვს მია დაჟინებით? | ტორტის მოტანას. | კედლების შეღებვას. | ხელშეკრულების გაფორმებას.

drama:
  title: დრამა
  patterns:
    instant-succession:
      name: ერთი მოვლენა მეორის კვალდაკვალ
      shape:
        - V თუ არა , S მაშინვე V
        - S O ძლივს V , რომ S V
      notes: as-soon-as-with(თუ_არა) fixed-expression(თუ_არა)
      forms: ჩავსხედით → ჩავსხედით თუ არა
    not-until-then:
      name: მხოლოდ მაშინ და არა ადრე
      shape: მხოლოდ მაშინ V , როცა S V
      notes: only-after-with(მხოლოდ_მაშინ) focus-before-verb
      forms: გადახდის შემდეგ → მხოლოდ გადახდის შემდეგ
  sentences:
    instant-succession.1:
      say: P2 კანოეში=canoe+into | V2 ჩავსხედით=sit-down:ჩაჯდომა+we>climb+we | L2 თუ_არა=no-sooner@as-soon-as-with(თუ_არა) , | S [ მან=it ] | O ჩაძირვა=sink-verb | V დაიწყო=begin .
      also:
        - (P2 V2-L2) , S (O V)
        - S (O V) , (P2 V2-L2)
      not: ჩავსხედით თუ_არა > თუ_არა ჩავსხედით @linker-after-verb / ჩავსხედით თუ_არ / ჩავსხედით ან_არა @fixed-expression(თუ_არა)
    instant-succession.2:
      say: S2 ქარიშხალმა=storm | O2 ქალაქს=town | V2 მიაღწია=reach | L2@linker-after-verb თუ_არა=no-sooner@as-soon-as-with(თუ_არა) , | S შუქმა=light-lamp | O ციმციმი=flicker | V დაიწყო=begin .
      also: (S2 O2 V2-L2) , S (O V) / S (O V) , (S2 O2 V2-L2)
      not: მიაღწია თუ_არა > თუ_არა მიაღწია @linker-after-verb / მიაღწია თუ_ვერ / მიაღწია არა @fixed-expression(თუ_არა)
    instant-succession.3:
      say: O2 ჭიშკარი=gate | V2 გავაღე=open+i | L2 თუ_არა=no-sooner>hardly@as-soon-as-with(თუ_არა) , | S გააფთრებული=ferocious ბატი=goose | V თავს_დამესხა=attack+i .
      also: (O2 V2-L2) , (S V) / (S V) , (O2 V2-L2)
    instant-succession.4:
      say: O2 აქციები=share-stock+PLURAL | V2 იყიდეს=buy+they | L2 თუ_არა=no-sooner@as-soon-as-with(თუ_არა) , | S ფასი=price | V მკვეთრად_დაეცა=plummet .
      also: (O2 V2-L2) , (S V) / S V , (O2 V2-L2)
      not: იყიდეს თუ_არა > თუ_არა იყიდეს @linker-after-verb / იყიდეს თუ_არ @fixed-expression(თუ_არა) / იყიდიან თუ_არა @tense-matches-time
    instant-succession.5:
      say: S ტომმა=tom | O თევზის=fish მაგიდაზე=table+on დადება=put | M ძლივს=barely@as-soon-as-with(ძლივს_მოასწრო) | V მოასწრო=manage:მოსწრება>barely , | L2 რომ=when-link:რომ | S2 კატა=cat | P2 [ ზედ=on:ზედ+it ] | V2 დაახტა=pounce .
      also:
        - S (O M-V) , L2 (S2 P2 V2)
        - ტომმა მაგიდაზე თევზის დადება ძლივს მოასწრო, რომ კატა ზედ დაახტა.
    not-until-then.1:
      say: T@focus-before-verb მხოლოდ=only@only-after-with(მხოლოდ) გადახდის=pay+VERBAL_NOUN შემდეგ=after | V მივხვდი=realize+i , | C2 რა=what>how გულუბრყვილო=naive | V2 ვყოფილვარ=be+i+EVIDENTIAL@hearsay-form .
      clauses: 2=O
      also: C2 V2 , T V
      not: გადახდის შემდეგ > გადახდა შემდეგ / შემდეგ გადახდა / გადახდას შემდეგ @postposition-takes-case(შემდეგ,GENITIVE)
    not-until-then.2:
      say: O ციხესიმაგრის=castle სილუეტი=silhouette | T@focus-before-verb მხოლოდ=only>not მაშინ=then:მაშინ>until@only-after-with(მხოლოდ_მაშინ) | V დავინახეთ=see+we , | L2 როცა=when-link>until | S2 ნისლი=fog | V2 გაიფანტა=clear-disperse .
      also:
        - (O T V) , L2 (S2 V2) / L2 (S2 V2) , (O T-V) / T , L2 (S2 V2) , (V O)
        - S2 L2 V2 , (O T-V) / (O T V) , S2 L2 V2
      not: როცა > როდის / სანამ / ვიდრე @fixed-pair(მაშინ,როცა)
    not-until-then.3:
      say: S დირექტორმა=director | O ქრთამის=bribe აღება=take | T@focus-before-verb მხოლოდ=only@only-after-with(მხოლოდ) ხანგრძლივი=long:ხანგრძლივი გამოძიების=investigation შემდეგ=after | V აღიარა=admit .
      also: (S O T V)
    not-until-then.4:
      say: S ეს=this თესლი=seed | T [ მანამ=until:მანამ@only-after-with(მანამ_არ) ] | V არ=not გაღივდება=sprout , | L2 სანამ=until | S2 ნიადაგი=soil | M2 საკმარისად=enough | V2 არ=not@empty-negative(სანამ) გათბება=warm:გათბობა .
      also: (S T V) , L2 (S2 M2 V2) / L2 (S2 M2 V2) , (S T V)
    not-until-then.5:
      say: O მთელ=whole პანორამას=panorama | T@focus-before-verb მხოლოდ=only მაშინ=then:მაშინ@only-after-with(მხოლოდ_მაშინ) | V დაინახავთ=see+you-plural , | L2 როცა=when-link | O2 მწვერვალს=summit | V2 მიაღწევთ=reach+you-plural .
      also:
        - (O T V) , L2 (O2 V2) / L2 (O2 V2) , (O T-V) / T , L2 (O2 V2) , (V O)
        - O2 L2 V2 , (O T-V) / (O T V) , O2 L2 V2
      not: როცა > როდის / სანამ / რაც @fixed-pair(მაშინ,როცა)
    story.1:
      say: S2 ლეო=leo | P2 ხიდთან=bridge+at | V2 მივიდა=reach:მისვლა | L2@linker-after-verb თუ_არა=no-sooner , | P მდინარეში=river+in | O პატარა=small ხელი=hand | V დაინახა=see+he .
    story.2:
      say: S ის=he | M ინსტინქტურად=instinctively | V გადახტა=plunge | P ყინულივით_ცივ=icy წყალში=water+into | L2 და=and | M2 გააფთრებით=fiercely | V2 შეებრძოლა=fight | O2 დინებას=current-water .
      clauses: 2=main
    story.3:
      say: T მხოლოდ=only უკან=back გამოცურვის=swim შემდეგ=after | V შეამჩნია=notice+he , | L2 რომ=that-clause | O2 დიდი=large თოჯინა=doll | V2 გადაერჩინა=rescue+he .
      clauses: 2=O
    story.4:
      say: S სიტუაცია=situation | C სასაცილო=ludicrous | V ჩანდა=seem , | L2 სანამ=until | S2 სარას=sara+GENITIVE პატარა=small გოგონა=daughter:გოგონა | M2 ტირილით=cry>tear | V2 არ=not გამოიქცა=run:გამოქცევა | P2 მისკენ=he+toward .
    story.5:
      say: O ამ=this>that თოჯინას=doll | T მთელი=whole>all დღე=day | V ეძებდა=search+she , | L2 ასე_რომ=so:ასე_რომ , | T2 ახლა=now | C2 მისი=her გმირი=hero | V2 ხარ=be+you .
      clauses: 2=main
  questions:
    - რა გადაარჩინა ლეომ მდინარეში? | თოჯინა. | ბავშვი. | ძაღლი.
    - ვის გაუხარდა ეს ყველაზე მეტად? | სარას ქალიშვილს. | ტომის უმცროს დას. | მიას უფროსს.

likeness:
  title: მსგავსება
  patterns:
    imagined-likeness:
      name: წარმოსახვითთან შედარება
      shape: S ისე V , თითქოს S V
      notes: as-if-with(თითქოს) subjunctive-for-unreal
      forms:
        - არის → თითქოს იყოს
        - გადის → თითქოს გადიოდეს
    drawing-a-parallel:
      name: პარალელის გავლება
      shape: როგორც S V , ისე S V
      notes: just-as-with(როგორც) fixed-pair(როგორც,ისე) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S [ ის=he ] | R კოლეგებს=colleague+PLURAL | M [ ისე=thus>as-if ] | V ესაუბრება=talk , | L2 თითქოს=as-if@as-if-with(თითქოს) | C2 [ მისი=his ] ხელქვეითები=subordinate+PLURAL | V2 იყვნენ=be+they+SUBJUNCTIVE .
      also: S (R M V) , L2 (C2 V2)
      not: თითქოს > თითქმის @word-for-this-sense(თითქოს,თითქმის) / როგორ / მსგავსად @as-if-with(თითქოს)
    imagined-likeness.2:
      say: S [ მან=she ] | M თვითკმაყოფილად=smugly | V გაიღიმა=smile , | L2 თითქოს=as-if@as-if-with(თითქოს) | O2 პასუხი=answer-noun | T2 თავიდანვე=beginning:თავიდანვე+from | V2 სცოდნოდა=know+she+PAST_PERFECT .
      also: (S M V) , L2 (O2 T2 V2)
    imagined-likeness.3:
      say: M რატომ=why | V მიყურებ=look+you+i | Mb [ ისე=thus>as-if ] , | L2 თითქოს=as-if@as-if-with(თითქოს) | O2 რაღაც=something უტაქტო=insensitive | V2 მეთქვას=say+i+SUBJUNCTIVE ?
      also:
        - (M-V Mb) , L2 (O2 V2)
        - რატომ მიყურებ ისე, თითქოს უტაქტო რაღაც მეთქვას?
    imagined-likeness.4:
      say: S ძველი=old სარეცხი_მანქანა=washing-machine | M [ ისე=thus>as-if ] | V გრუხუნებს=rumble , | L2 თითქოს=as-if@as-if-with(თითქოს) | P2 სამზარეულოში=kitchen+in | S2 მატარებელი=train | V2 გადიოდეს=pass+SUBJUNCTIVE .
      also: (S M V) , L2 (P2 S2 V2)
      not: გადიოდეს > გავლა / გამავალი @form-needed(SUBJUNCTIVE) / გადიოდნენ @verb-agrees
    imagined-likeness.5:
      say: O წყალს=water | M [ ისე=thus>as-if ] | V ვიყენებთ=use+we , | L2 თითქოს=as-if@as-if-with(თითქოს) | S2 [ ჩვენი=our ] პლანეტის=planet რესურსები=resource+PLURAL | C2 ამოუწურავი=limitless | V2 იყოს=be+SUBJUNCTIVE .
      also: (O M V) , L2 (S2 C2 V2)
      not: თითქოს > თითქმის @word-for-this-sense(თითქოს,თითქმის) / როგორ / ვიდრე @as-if-with(თითქოს)
    drawing-a-parallel.1:
      say: L2 როგორც=just-as@just-as-with(როგორც) | E2 მორბენალს=runner | V2 სჭირდება=need | S2 გამძლეობა=stamina , | L@correlative-opens-main(ისე) ისე=thus | V სჭირდება=need | E მწერალს=writer | S მოთმინება=patience .
      also:
        - L2 (E2 V2 S2) , L (V E S) / (E S L-V) , L2 E2 (V2 S2) / L2 E2 (V2 S2) , L E — S ~V
        - (E S L-V) , L2 E2 — S2 ~V2
      not: ისე > ისეთი / მით / იმდენი @fixed-pair(როგორც,ისე)
    drawing-a-parallel.2:
      say: L2 როგორც=just-as@just-as-with(როგორც) | E2 სიმღერას=song | V2 შეუძლია=can | S2 მოგონებების=memory-recollection+PLURAL აღძვრა=evoke , | L@correlative-opens-main(ისე) ისე=thus | V შეუძლია=can | S [ ეს=this@stand-in-word(ეს) ] | E ნაცნობ=familiar სუნსაც=smell-noun+also .
      also: L2 (E2 V2 S2) , L (V S E)
    drawing-a-parallel.3:
      say: L2 როგორც=just-as@just-as-with(როგორც) | S2 პარაზიტები=parasite+PLURAL | V2 ასუსტებენ=weaken | O2 ხეს=tree , | L@correlative-opens-main(ისე) ისე=thus | V ასუსტებს=weaken | S ტყუილი=deceit | O მეგობრობას=friendship .
      also:
        - L2 (S2 V2 O2) , L (V S O) / S (O L V) , L2 (S2 V2 O2)
        - L2 (S2 V2 O2) , L S — O ~V
        - S (O L V) , L2 S2 — O2 ~V2
      not: როგორც > როგორი / რაც / ვიდრე @fixed-pair(როგორც,ისე)
    drawing-a-parallel.4:
      say: L2 როგორც=just-as@just-as-with(როგორც) | S2 [ მე=i ] | V2 ვისწავლე=learn | M2 [ ჩემი=my ] წინამორბედისგან=predecessor+from:-გან , | L@correlative-opens-main(ისე) ისე=thus | V ისწავლით=learn+FUTURE | S [ თქვენ=you:თქვენ ] | M ჩემგან=i+from:-გან .
      also: L2 S2 (V2 M2) , L (V S M) / L2 S2 (V2 M2) , S (L-V M) / S (M L V) , L2 S2 (V2 M2)
      not: ისე > ისეთი / მით / ვიდრე @fixed-pair(როგორც,ისე)
    drawing-a-parallel.5:
      say: E ბავშვებს=child+PLURAL | S მშობლებისგან=parent+PLURAL+from:-გან გამხნევება=reassurance | M ისევე=thus:ისევე>just-as@just-as-with(ისევე) | V სჭირდებათ=need>rely , | L2 როგორც=just-as | E2@parallel-halves მცენარეებს=plant+PLURAL — | S2 სინათლე=light .
      also:
        - (E S M V) , L2 E2 — S2
        - L2 E2 — S2 , (E S M V) / M , L2 E2 — S2 , (E S V)
      notes: repeat-left-out
    story.1:
      say: S ტომის=tom+GENITIVE ახალი=new შეგირდი=apprentice | O თავის=her:თავისი დამწვარ=burn+PARTICIPLE სოუსს=sauce | M ისე=thus>as-if | V მიშტერებოდა=stare , | L2 თითქოს=as-if | S2 ქვეყანა=world:ქვეყანა | V2 დაქცეულიყო=end-verb:დაქცევა .
    story.2:
      say: L2 როგორც=just-as | S2 ბავშვი=child | V2 სწავლობს=learn | O2 სიარულს=walk:სიარული | M2 დაცემით=fall+INSTRUMENTAL , | L@correlative-opens-main(ისე) ისე=thus | V სწავლობს=learn | S მზარეული=cook-noun | M შეცდომებით=mistake+PLURAL+INSTRUMENTAL .
    story.3:
      say: S მან=he | O სრულიად=completely შავი=black ტაფა=frying-pan | V გამოიღო=take-out | L2 და=and | M2 ისე=thus>as-if | V2 დაიჭირა=hold+it , | L3 თითქოს=as-if | C3 ძვირფასი=precious ქვა=gem:ქვა | V3 ყოფილიყო=be+it .
      clauses: 2=main 3=under-2
    story.4:
      say: O ეს=this | T მზარეულად=cook-noun+as მუშაობის=work პირველ=first დღეს=day | V დავწვი=burn+i | L2 და=and | E2 მეხანძრეებს=firefighter+PLURAL | T2 ორჯერ=twice | V2 მოუხდათ=must:მოუხდება | S2 მოსვლა=come .
      clauses: 2=main
    story.5:
      say: S შეგირდმა=apprentice>she | V გაიცინა=laugh | L2 და=and | M2 თავიდან=again:თავიდან | V2 დაიწყო=begin , | P3 ქურის=stove ზემოთ=over | L3 კი=CONTRAST>and | T3 ახლა=now | S3 ორი=two შავი=black ტაფა=frying-pan | V3 ჰკიდია=hang .
      clauses: 2=main 3=main
  questions:
    - რატომ იყო შეგირდი შეწუხებული? | სოუსი დაეწვა. | თეფში გაუტყდა. | ტომმა უყვირა.
    - ვინ გააფუჭა ძველი ტაფა? | ტომმა. | ომარმა. | ნინამ.

degrees:
  title: მეტ-ნაკლებობა
  patterns:
    even-less-likely:
      name: კიდევ უფრო საეჭვოს გამორიცხვა
      shape:
        - O კი არა , O+ც ვერ V
        - არათუ O , O+ც ვერ V
      notes: let-alone-with(კი_არა) let-alone-with(არათუ)
      forms: სახლს კი არა, ბინასაც ვერ გავწვდებით
    correcting-an-impression:
      name: მცდარი შთაბეჭდილების გასწორება
      shape:
        - S კი არ V , პირიქით , V
        - S იმდენად C არ V , რამდენადაც C
      notes: far-from-with(პირიქით) not-so-much-with(იმდენად) fixed-pair(იმდენად,რამდენადაც)
  sentences:
    even-less-likely.1:
      say: E ომარს=omar | X@let-alone-with(კი_არა) დახვეწილი=elaborate ვახშმის=dinner მომზადება=prepare კი_არა=let-alone:კი_არა@let-alone-with(კი_არა) , | S კვერცხის=egg მოხარშვაც=boil+even | M ძლივს=barely | V შეუძლია=can .
      also: X , E (S M-V) / E X , M V S / E (S M-V) , X
      not: კი_არა > კი_არ / თუ_არა / კი_ვერ @let-alone-with(კი_არა)
    even-less-likely.2:
      say: X@emphasis-first მთელი=whole სცენარის=screenplay კი_არა=let-alone:კი_არა@let-alone-with(კი_არა) , | S მოკლე_შინაარსის=synopsis წაკითხვის=read დროც=time+even | V არ=not მაქვს=have+i .
      also: S V , X
    even-less-likely.3:
      say: X@emphasis-first სანაპიროზე=waterfront+on სახლს=house კი_არა=let-alone:კი_არა@let-alone-with(კი_არა) , | O გარეუბნის=suburban ბინასაც=apartment+even | V ვერ=can:ვერ+not გავწვდებით=afford+we .
      also: X , V O / O V , X
      not: სახლს კი_არა > კი_არა სახლს @word-after-noun(კი_არა) / სახლს თუ_არა / სახლს კი_არ @let-alone-with(კი_არა)
    even-less-likely.4:
      say: X@emphasis-first არათუ=let-alone@let-alone-with(არათუ) მოყვარული=amateur , | S პროფესიონალიც=professional-noun+even [ კი=even+PART ] | V ვერ=can:ვერ+not იმუშავებდა=work+CONDITIONAL | M ასეთი=such სიზუსტით=precision+with .
      also: X , S M V / M X , S V / (S-V M) , X / S M V , X
      not: არათუ > არამედ / თორემ / ვიდრე @let-alone-with(არათუ)
    even-less-likely.5:
      say: S [ მას=he ] | X@let-alone-with(კი_არა) [ თავისი=his:თავისი ] უპატიებელი=inexcusable საქციელისთვის=behavior:საქციელი+for ბოდიშის_მოხდა=apologize კი_არა=let-alone:კი_არა@let-alone-with(კი_არა) , | O სინანულიც=remorse+even | T არასდროს=never | V გამოუხატავს=express+PERFECT>show .
      also: X , S (O T-V) / S X , T V O / S (O T-V) , X
    correcting-an-impression.1:
      say: S სოფლელები=villager+PLURAL | M მტრულად=hostile | V კი=EMPHASIS>far-from არ=not>far-from შეგვხვდნენ=meet>be , | L2 პირიქით=far-from@far-from-with(პირიქით) , | P2 სადილზე=meal+on | V2 დაგვპატიჟეს=invite+we .
      clauses: 2=main
      also: (S M-V) , L2 , (P2 V2)
    correcting-an-impression.2:
      say: S ამ=this ბეჭდის=ring ღირებულება=value | C იმდენად=so-degree:იმდენად@not-so-much-with(იმდენად) ფინანსური=financial | V არ=not არის=be , | Cb რამდენადაც=as:რამდენადაც სენტიმენტალური=sentimental .
      also: S V C , Cb
      not: რამდენადაც > რამდენი / როგორ / რაც @fixed-pair(იმდენად,რამდენადაც)
    correcting-an-impression.3:
      say: S ეს=this ბიუროკრატიული=bureaucratic პროცედურები=procedure+PLURAL | O დროს=time | V [ კი=EMPHASIS ] არ=not ზოგავს=save-economize , | L2 [ პირიქით=far-from@far-from-with(პირიქით) ] , | O2 სამუშაოს=work-noun | M2 უკიდურესად=enormously | V2 გვირთულებს=complicate+we .
      clauses: 2=main
      also: S (O V) , L2 , (O2 M2 V2)
      not: კი არ ზოგავს > არ კი ზოგავს @word-before-word(კი,არ) / კი ზოგავს არ @negation-before-verb / კი ნუ ზოგავს @negation-with(არ)
    correcting-an-impression.4:
      say: S მისი=her წარმატება=success | C იმდენად=so-degree:იმდენად@not-so-much-with(იმდენად) იღბლის=luck+GENITIVE შედეგი=result | V არ=not არის=be>come , | Cb რამდენადაც=as:რამდენადაც კეთილსინდისიერი=conscientious შრომისა=work-noun:შრომა+GENITIVE .
      also: S V C , Cb / C V S , Cb
      not: იმდენად > იმდენი / ისეთი / მით @fixed-pair(იმდენად,რამდენადაც)
    correcting-an-impression.5:
      say: S თქვენი=your:თქვენი წიგნი=book | C ზედაპირული=superficial | V [ კი=EMPHASIS ] არ=not არის=be , | L2 [ პირიქით=far-from@far-from-with(პირიქით) ] , | M2 უსამართლობის=injustice შესახებ=about | O2 ღრმა=profound კითხვებს=question:კითხვა+PLURAL | V2 წამოჭრის=raise-question .
      clauses: 2=main
      also: (S C-V) , L2 , (M2 O2 V2)
    story.1:
      say: T პირველი=first საჯარო=public ლექციის=lecture წინ=before:წინ | S ნინამ=nina | X@let-alone-with(კი_არა) დაძინება=sleep:დაძინება კი_არა=let-alone:კი_არა , | O დასვენებაც=relax+even | V ვერ=not:ვერ შეძლო=can .
    story.2:
      say: O იმდენად=so-degree:იმდენად ლაპარაკის=speak | V არ=not მეშინია=fear-verb+i>afraid+i , | Ob რამდენადაც=as:რამდენადაც იმ=that ახირებული=eccentric პროფესორის=professor შეკითხვების=question+PLURAL .
    story.3:
      say: S ნინა=nina>her | V შეშფოთდა=dismay , | L2 რადგან=because:რადგან | S2 პროფესორი=professor | T2 მთელი=whole ლექციის=lecture განმავლობაში=throughout | V2 შუბლს_იჭმუხნიდა=frown , | T3 მერე=then | L3 კი=CONTRAST>and | O3 ხელი=hand | V3 ასწია=raise .
      clauses: 3=beside-2
    story.4:
      say: S მან=he | O ნინას=nina>her კვლევა=research | V კი=EMPHASIS არ=not გააკრიტიკა=criticize , | L2 პირიქით=far-from , | C2 ღრმა=insightful | V2 უწოდა=call-name+it | L3 და=and | O3 თანამშრომლობა=collaborate | V3 შესთავაზა=offer .
      clauses: 2=main 3=main
    story.5:
      say: O შუბლს=frown+PART | M@focus-before-verb მხოლოდ=only იმიტომ=because | V იჭმუხნიდა=frown+he , | L2 რომ=because+PART | S2 სათვალე=glasses | P2 მატარებელში=train+in | V2 დარჩენოდა=remain>leave-behind .
  questions:
    - რა შესთავაზა პროფესორმა ნინას? | ერთად მუშაობა. | ლექციის გამოქვეყნება. | შეცდომების გასწორება.
    - რატომ იჭმუხნიდა პროფესორი შუბლს? | სათვალე არ ჰქონდა. | კარგად არ ესმოდა. | თავი სტკიოდა.
