first-sentences:
  title: პირველი წინადადებები
  patterns:
    who-does-what:
      name: ვინ რას აკეთებს
      shape:
        - S O+ს V
        - S V O+ს
      notes: verb-last object-case(DATIVE) verb-agrees
      forms:
        - ჩაი → ჩაის
        - პური → პურს
        - მე ვსვამ, შენ სვამ, ის სვამს
    who-someone-is:
      name: ვინ ვინ არის
      shape:
        - S C ვარ
        - S C+ა
      notes: complement-before-verb verb-agrees form-of-word(არის,-ა)
      forms:
        - მე ვარ, შენ ხარ, ის არის
        - ჩვენ ვართ, თქვენ ხართ, ისინი არიან
        - ექიმი არის → ექიმია
  sentences:
    who-does-what.1:
      say: S მია=mia | O ჩაის=tea+DATIVE@object-case(DATIVE) | V სვამს=drink@verb-agrees .
      also: (S O V)
      not: ჩაის სვამს > ჩაი სვამს @object-case(DATIVE) / ჩაის ვსვამ / ჩაის სვამენ @verb-agrees
    who-does-what.2:
      say: S [ მე=i ] | M ინგლისურად=english+ADVERBIAL | V ვლაპარაკობ=speak@verb-agrees .
      also: (S M V)
      not: ვლაპარაკობ > ლაპარაკობს / ლაპარაკობ / ლაპარაკობენ @verb-agrees
    who-does-what.3:
      say: E [ ჩვენ=we ] | S ტაქსი=taxi | V გვჭირდება=need@liked-thing-is-subject(გვჭირდება) .
      also: (E S V)
      not: ტაქსი > ტაქსის / ტაქსით / ტაქსიმ @subject-case(NOMINATIVE)
    who-does-what.4:
      say: S ომარი=omar | O პურს=bread+DATIVE@object-case(DATIVE) | V ყიდულობს=buy .
      also: (S O V)
      not: პურს ყიდულობს > პური ყიდულობს / პურის ყიდულობს @object-case(DATIVE) / პურს ვყიდულობ @verb-agrees
    who-does-what.5:
      say: S ბავშვები=child+PLURAL | O ვაშლებს=apple+PLURAL+DATIVE | V ჭამენ=eat@verb-agrees .
      also: (S O V)
      not: ვაშლებს ჭამენ > ვაშლები ჭამენ @object-case(DATIVE) / ვაშლებს ჭამს / ვაშლებს ვჭამ @verb-agrees
    who-someone-is.1:
      say: S სარა=sara | C ექიმი=doctor | V ~ა=be@form-of-word(არის,-ა) .
      also: (S C-V) / S V C / C S V
      not: ექიმი ~ა > ექიმი ვარ / ექიმი ხარ / ექიმი არიან @verb-agrees
    who-someone-is.2:
      say: S [ მე=i ] | C სტუდენტი=student | V ვარ=be@verb-agrees .
      also: (S C-V) / S V C
      not: ვარ > ხარ / არის / ვართ @verb-agrees
    who-someone-is.3:
      say: S [ ის=he ] | C მასწავლებელი=teacher | V ~ა=be@form-of-word(არის,-ა) .
      also: (S C-V)
      not: მასწავლებელი ~ა > მასწავლებელი ვარ / მასწავლებელი ხარ / მასწავლებელი ვართ @verb-agrees
    who-someone-is.4:
      say: S [ ჩვენ=we ] | C მეზობლები=neighbor+PLURAL@plural-form | V ვართ=be@verb-agrees .
      also: (S C-V) / S V C
      not: ვართ > ვარ / ხართ / არიან @verb-agrees
    who-someone-is.5:
      say: S [ შენ=you ] | C მხატვარი=artist | V ხარ=be@verb-agrees !
      also: (S C-V) / S V C
    story.1:
      say: S ტომი=tom და=and მია=mia | C მეზობლები=neighbor+PLURAL | V არიან=be .
    story.2:
      say: S ტომი=tom | O თევზს=fish | V ამზადებს=cook .
    story.3:
      say: S მია=mia | O ფანჯარას=window | V აღებს=open .
    story.4:
      say: S კატა=cat | O თევზს=fish | V იპარავს=steal !
    story.5:
      say: S ტომი=tom და=and მია=mia | V იცინიან=laugh .
    story.6:
      say: S ისინი=they | O პურს=bread | V ჭამენ=eat .
    story.7:
      say: T ახლა=now | S ისინი=they | C მეგობრები=friend+PLURAL | V არიან=be .
  questions:
    - ვინ აღებს ფანჯარას? | მია. | ტომი. | კატა.
    - რას ჭამენ ტომი და მია? | პურს. | თევზს. | ვაშლს.

daily-life:
  title: ყოველდღიურობა
  patterns:
    saying-when:
      name: როდის ხდება
      shape:
        - S T V
        - T S V
      notes: time-before-verb time-first present-for-habit
      forms:
        - დილა → დილით
        - ღამე → ღამით
        - ცხრა საათი → ცხრა საათზე
        - კვირა → კვირაობით
    saying-where:
      name: სად ხდება
      shape:
        - S P+ში V
        - S P+ზე V
      notes: place-before-verb place-marker(-ში) place-marker(-ზე)
      forms:
        - სახლი → სახლში
        - მაგიდა → მაგიდაზე
        - საწოლი → საწოლის ქვეშ
  sentences:
    saying-when.1:
      say: S ნინა=nina | T დილით=morning+in@time-case(INSTRUMENTAL) | V დარბის=run .
      also: (S T V)
      not: დილით > დილაში / დილის / დილამ @time-case(INSTRUMENTAL)
    saying-when.2:
      say: S [ მე=i ] | T დღეს=today | V ვმუშაობ=work@verb-agrees .
      also: (S T V)
      not: ვმუშაობ > მუშაობს / მუშაობ / მუშაობენ @verb-agrees
    saying-when.3:
      say: S ბანკი=bank | T ცხრა=nine საათზე=oclock+at@time-marker(-ზე) | V იღება=open .
      also: (S T V)
      not: ცხრა საათზე > ცხრა საათის @time-marker(-ზე) / ცხრა საათებზე @singular-after-number / საათზე ცხრა @word-before-noun(ცხრა)
    saying-when.4:
      say: S [ ჩვენ=we ] | T კვირაობით=sunday+HABITUAL@time-marker(-ობით) | O ფეხბურთს=soccer | V ვთამაშობთ=play .
      also: (S T O V)
      not: ფეხბურთს ვთამაშობთ > ფეხბურთი ვთამაშობთ / ფეხბურთში ვთამაშობთ @object-case(DATIVE) / ფეხბურთს თამაშობენ @verb-agrees
    saying-when.5:
      say: S [ ის=he ] | T ღამით=night+at@time-case(INSTRUMENTAL) | V წერს=write .
      also: (S T V)
      not: ღამით > ღამის / ღამემ / ღამესთან @time-case(INSTRUMENTAL)
    saying-where.1:
      say: S სარა=sara | P საავადმყოფოში=hospital+in@place-marker(-ში) | V მუშაობს=work .
      also: (S P V)
      not: საავადმყოფოში > საავადმყოფო / საავადმყოფოს / საავადმყოფოდ @place-marker(-ში)
    saying-where.2:
      say: S [ მე=i ] | P მდინარესთან=river+at@place-marker(-თან) [ ახლოს=near ] | V ვცხოვრობ=live .
      also:
        - (S P V)
        - მე ახლოს ვცხოვრობ მდინარესთან.
      not: მდინარესთან > მდინარე / მდინარეში / მდინარით @place-marker(-თან)
    saying-where.3:
      say: S გასაღებები=key+PLURAL | P მაგიდაზე=table+on@place-marker(-ზე) | V ~ა=be@things-plural-as-singular .
      also: (S P-V) / S V P
    saying-where.4:
      say: E კატას=cat+DATIVE@experiencer-case(DATIVE) | P საწოლის=bed+GENITIVE ქვეშ=under@postposition-takes-case(ქვეშ,GENITIVE) | V სძინავს=sleep .
      also: (E P V)
      not: საწოლის ქვეშ > ქვეშ საწოლი / საწოლი ქვეშ / საწოლით ქვეშ @postposition-takes-case(ქვეშ,GENITIVE)
    saying-where.5:
      say: S [ ჩვენ=we ] | P სახლში=home+in@place-marker(-ში) | V ვართ=be .
      also: (S P-V) / S V P
      not: სახლში > სახლი / სახლს / სახლით @place-marker(-ში)
    story.1:
      say: S ომარი=omar | P სკოლაში=school+in | V მუშაობს=work .
    story.2:
      say: T დღეს=today | S ის=he | Tb გვიან=late-adv | V იღვიძებს=wake-up .
    story.3:
      say: S ის=he | P ავტობუსში=bus+in | V საუზმობს=eat:საუზმობა+breakfast .
    story.4:
      say: T რვა=eight საათზე=oclock+at | S ის=he | P კლასში=classroom+in | V ~ა=be .
    story.5:
      say: L მაგრამ=but | S ბავშვები=child+PLURAL | P იქ=there | V არ=not არიან=be .
    story.6:
      say: T ცხრა=nine საათზე=oclock+at | S სარა=sara | V რეკავს=call .
    story.7:
      say: X ომარ=omar+VOCATIVE , | T დღეს=today | C უქმე_დღე=holiday | V ~ა=be !
  questions:
    - სად საუზმობს ომარი? | ავტობუსში. | სახლში. | სკოლაში.
    - როდის რეკავს სარა? | ცხრა საათზე. | რვა საათზე. | ღამით.

yes-and-no:
  title: კი და არა
  patterns:
    saying-no:
      name: უარყოფა
      shape: S O არ V
      notes: negation-with(არ) negation-before-verb
      forms:
        - ვჭამ → არ ვჭამ
        - ჩანთაშია → ჩანთაში არ არის
    yes-no-questions:
      name: კითხვა პასუხით „კი“ ან „არა“
      shape:
        - S O V ?
        - S P V ?
      notes: question-by-intonation polite-you(თქვენ)
      forms: ლაპარაკობთ. → ლაპარაკობთ?
  sentences:
    saying-no.1:
      say: S [ მე=i ] | O ხორცს=meat | V არ=not@negation-with(არ) ვჭამ=eat .
      also: (S O V)
      not: არ ვჭამ > ვჭამ არ @negation-before-verb / ნუ ვჭამ @negation-with(არ) / არ ჭამს @verb-agrees
    saying-no.2:
      say: S მია=mia | O ყავას=coffee | V არ=not@negation-with(არ) სვამს=drink .
      also: (S O V)
      not: ყავას არ სვამს > არ ყავას სვამს / ყავას სვამს არ @negation-before-verb / ყავა არ სვამს @object-case(DATIVE)
    saying-no.3:
      say: X ბოდიში=sorry , | V არ=not@negation-with(არ) მესმის=understand:ესმის+i .
      also: V , X
    saying-no.4:
      say: S [ ჩვენ=we ] | C ტურისტები=tourist+PLURAL | V არ=not@negation-with(არ) ვართ=be .
      also: (S C V)
      not: არ ვართ > ვართ არ @negation-before-verb / არ ვარ / არ არიან @verb-agrees
    saying-no.5:
      say: S ტელეფონი=phone | P ჩანთაში=bag+in | V არ=not@negation-with(არ) არის=be .
      also: (S P V)
      not: არ არის > არის არ @negation-before-verb / არ @word-needed(არის) / ნუ არის @negation-with(არ)
    yes-no-questions.1:
      say: S [ თქვენ=you:თქვენ+POLITE@polite-you(თქვენ) ] | M ინგლისურად=english+ADVERBIAL | V ლაპარაკობთ=speak@question-by-intonation ?
      also: (S M V)
      not: ლაპარაკობთ > ლაპარაკობ @form-matches-listener / ლაპარაკობს / ვლაპარაკობთ @verb-agrees
    yes-no-questions.2:
      say: S დახმარება=help-noun | V გჭირდება=need+you@question-by-intonation ?
      also: V S
      not: დახმარება > დახმარებას / დახმარების / დახმარებით @subject-case(NOMINATIVE)
    yes-no-questions.3:
      say: S მატარებელი=train | P აქ=here | V ჩერდება=stop@question-by-intonation ?
      also: (S P V)
      not: ჩერდება > ვჩერდები / ჩერდები / ჩერდებიან @verb-agrees
    yes-no-questions.4:
      say: S ლეო=leo | P სასტუმროში=hotel+in | V ~ა=be@question-by-intonation ?
      also: (S P-V)
    yes-no-questions.5:
      say: S [ მათ=they+ERGATIVE@subject-case(ERGATIVE) ] | O მისამართი=address | V იციან=know@question-by-intonation ?
      also: (S O V)
      not: მისამართი იციან > მისამართს იციან @verb-takes-case(იციან,NOMINATIVE) / მისამართი იცის / მისამართი ვიცით @verb-agrees
    story.1:
      say: S კატა=cat | V არ=not ჭამს=eat | L2 და=and | S2 ბატონი_სილვა=mr-silva | R2 სარას=sara | V2 ურეკავს=call .
      clauses: 2=main
    story.2:
      say: E კატას=cat | S წამალი=medicine | V სჭირდება=need ?
    story.3:
      say: X ბოდიში=sorry , | V არ=not ვიცი=know+i .
    story.4:
      say: T საღამოს=evening+in | S სარა=sara | P ბაღში=garden+in | O ტომსა=tom და=and კატას=cat | V ხედავს=see:ხედვა .
    story.5:
      say: X ტომ=tom+VOCATIVE , | S შენ=you | O კატას=cat | V აჭმევ=feed ?
    story.6:
      say: X კი=yes:კი , | L და=and | S მიაც=mia+also | V აჭმევს=feed | O კატას=cat .
    story.7:
      say: X ბატონო_სილვა=mr-silva+VOCATIVE , | E კატას=cat | S ექიმი=doctor | V არ=not სჭირდება=need !
  questions:
    - სად ხედავს სარა კატას? | ბაღში. | საწოლის ქვეშ. | მდინარესთან.
    - ვინ აჭმევს კატას? | ტომი და მია. | სარა და ომარი. | ლეო და ნინა.

family:
  title: ოჯახი
  patterns:
    having-something:
      name: რა გაქვთ და ვინ გყავთ
      shape:
        - E+ს S ჰყავს
        - E+ს S აქვს
      notes: animate-or-thing(ჰყავს,აქვს) experiencer-case(DATIVE)
      forms:
        - მყავს, გყავს, ჰყავს
        - მაქვს, გაქვს, აქვს
    whose-it-is:
      name: ვისია
      shape:
        - S ჩემი C V
        - S …ის C V
      notes: owner-before-thing owner-case(GENITIVE)
      forms:
        - მე → ჩემი
        - შენ → შენი
        - ის → მისი
        - ჩვენ → ჩვენი
        - ტომი → ტომის
        - სარა → სარას
  sentences:
    having-something.1:
      say: E ტომს=tom+DATIVE@experiencer-case(DATIVE) | S ძაღლი=dog | V ჰყავს=have:ყოლა@animate-or-thing(ჰყავს,აქვს) .
      also: (E S V)
      not: ტომს ძაღლი ჰყავს > ტომს ძაღლი აქვს @animate-or-thing(ჰყავს,აქვს) / ტომი ძაღლი ჰყავს / ტომმა ძაღლი ჰყავს @experiencer-case(DATIVE)
    having-something.2:
      say: E [ მე=i ] | S უფროსი_ძმა=older-brother | V მყავს=have:ყოლა@animate-or-thing(მყავს,მაქვს) .
      also: (E S V)
      not: მყავს > მაქვს @animate-or-thing(მყავს,მაქვს) / ჰყავს / გყავს @word-agrees-with(მყავს,მე)
    having-something.3:
      say: E [ თქვენ=you:თქვენ+POLITE ] | S შვილები=child:შვილი+PLURAL | V გყავთ=have:ყოლა@animate-or-thing(გყავთ,გაქვთ) ?
      also: (E S V)
      not: გყავთ > გაქვთ @animate-or-thing(გყავთ,გაქვთ) / გყავს @form-matches-listener / ჰყავთ @word-agrees-with(გყავთ,თქვენ)
    having-something.4:
      say: E [ მათ=they+DATIVE@experiencer-case(DATIVE) ] | S ქალიშვილი=daughter | V ჰყავთ=have:ყოლა .
      also: (E S V)
      not: ჰყავთ > აქვთ @animate-or-thing(ჰყავთ,აქვთ) / ჰყავს / გვყავს @word-agrees-with(ჰყავთ,მათ)
    having-something.5:
      say: E [ ჩვენ=we ] | S მანქანა=car | V არ=not გვყავს=have:ყოლა@word-for-this-sense(გვყავს,გვაქვს) .
      also: (E S V)
    whose-it-is.1:
      say: S ეს=this | C ჩემი=my@owner-before-thing ოჯახი=family | V ~ა=be .
      also:
        - (S C-V)
        - ეს ოჯახი ჩემია.
      not: ჩემი > მე @possession-with(ჩემი) / ჩემს / ჩემმა @possessive-agrees
    whose-it-is.2:
      say: S ომარი=omar | C სარას=sara+GENITIVE@owner-case(GENITIVE) ქმარი=husband | V ~ა=be .
      also: (S C-V) / C S V / S V C
      not: სარას ქმარი > ქმარი სარა @owner-before-thing / სარა ქმარი / სარამ ქმარი @owner-case(GENITIVE)
    whose-it-is.3:
      say: S ეს=this | C შენი=your@owner-before-thing ქოლგა=umbrella | V ~ა=be ?
      also:
        - (S C-V)
        - ეს ქოლგა შენია?
        - შენია ეს ქოლგა?
      not: შენი > შენ @possession-with(შენი) / შენს / შენმა @possessive-agrees
    whose-it-is.4:
      say: S მისი=her@owner-before-thing დედა=mother | C ექთანი=nurse | V ~ა=be .
      also:
        - (S C-V)
        - დედამისი ექთანია.
    whose-it-is.5:
      say: E ჩვენს=our@possessive-agrees მშობლებს=parent+PLURAL+DATIVE | S ფერმა=farm | V აქვთ=have .
      also: (E S V)
      not: ჩვენს მშობლებს > ჩვენი მშობლებს / ჩვენმა მშობლებს @possessive-agrees / ჩვენი მშობლები @experiencer-case(DATIVE)
    story.1:
      say: S მია=mia | P ბატონი_სილვას=mr-silva+GENITIVE წიგნში=book+in | O ფოტოს=photo | V პოულობს=find .
    story.2:
      say: P ფოტოზე=photo+on | S ახალგაზრდა=young კაცი=man | Pb მოტოციკლზე=motorcycle+on | V ზის=sit>be .
    story.3:
      say: S ეს=this | C თქვენი=your:თქვენი ვაჟი=son | V ~ა=be ?
    story.4:
      say: X არა=no , | S ეს=this>that | C მე=i | V ვარ=be !
    story.5:
      say: S მოტოციკლი=motorcycle | P ჩემს=my ავტოფარეხში=garage+in | V ~ა=be | L2 და=and | S2 გასაღებიც=key+also | V2 მაქვს=have+i .
      clauses: 2=main
    story.6:
      say: T დღეს=today | S დრო=time | V გაქვთ=have+you:თქვენ ?
    story.7:
      say: T ნაშუადღევს=afternoon+in | S მეზობლები=neighbor+PLURAL | O მიასა=mia და=and ბატონ_სილვას=mr-silva | P მოტოციკლზე=motorcycle+on | V ხედავენ=see:ხედვა !
  questions:
    - სად პოულობს მია ფოტოს? | წიგნში. | ჩანთაში. | ავტოფარეხში.
    - ვინ არის ფოტოზე? | ბატონი სილვა. | ბატონი სილვას ვაჟი. | სარას ქმარი.

at-home:
  title: სახლში
  patterns:
    describing-things:
      name: როგორია
      shape:
        - S C+ა
        - S C ვარ
      notes: complement-before-verb form-of-word(არის,-ა)
      forms:
        - ცივი → ცივია
        - პატარა → პატარაა
    what-is-there:
      name: სად რა არის
      shape:
        - P S არის
        - P S+ა
        - P S არ არის
      notes: place-first existence-with(არის) absence-with(არ_არის)
  sentences:
    describing-things.1:
      say: S სამზარეულო=kitchen | C პატარა=small | V ~ა=be@form-of-word(არის,-ა) .
      also: (S C-V) / C S V
      not: პატარა ~ა > პატარა @word-needed(-ა) / პატარა ვარ / პატარა არიან @verb-agrees
    describing-things.2:
      say: S წყალი=water | C ცივი=cold | V ~ა=be@form-of-word(არის,-ა) .
      also: (S C-V) / C S V
      not: წყალი > წყალს / წყლის / წყალმა @subject-case(NOMINATIVE)
    describing-things.3:
      say: S თქვენი=your:თქვენი სახლი=house | C ლამაზი=beautiful | V ~ა=be@form-of-word(არის,-ა) !
      also: (S C-V)
      not: ლამაზი ~ა > ლამაზი @word-needed(-ა) / ლამაზი ხართ / ლამაზი არიან @verb-agrees
    describing-things.4:
      say: S პირსახოცები=towel+PLURAL | C სუფთა=clean | V ~ა=be@things-plural-as-singular ?
      also: (S C-V) / C S V
    describing-things.5:
      say: S [ მე=i ] | C ძალიან=very@word-before-word(ძალიან,დაღლილი) დაღლილი=tired | V ვარ=be .
      also:
        - (S C-V) / S V C
        - მე დაღლილი ვარ ძალიან.
        - მე ძალიან ვარ დაღლილი.
      not: ვარ > ხარ / არის / ვართ @verb-agrees
    what-is-there.1:
      say: P ბაღში=garden+in | S ხე=tree | V დგას=stand>exist@existence-with(დგას) .
      also: (P S V)
      not: ბაღში > ბაღი / ბაღს / ბაღით @place-marker(-ში)
    what-is-there.2:
      say: P თაროზე=shelf+on | S ფინჯნები=cup+PLURAL | V ~ა=be>exist@things-plural-as-singular .
      also: S V P / (S P-V)
    what-is-there.3:
      say: P სააბაზანოში=bathroom+in | S შხაპი=shower | V არის=exist@existence-with(არის) ?
      also: (P S V)
      not: შხაპი არის > შხაპს არის @subject-case(NOMINATIVE) / შხაპი ჰყავს @existence-with(არის) / შხაპი არიან @verb-agrees
    what-is-there.4:
      say: P მაცივარში=fridge+in | S რძე=milk | V არ=not@absence-with(არ_არის) არის=exist .
      also: (P S V)
      not: არ არის > არის არ / არ / ნუ არის @absence-with(არ_არის)
    what-is-there.5:
      say: P ჩემს=my ოთახში=room+in | S თაგვი=mouse | V ~ა=be>exist@existence-with(-ა) !
      also: S V P / (S P-V)
    story.1:
      say: S მიას=mia+GENITIVE ბინა=apartment | C კარგი=nice | V ~ა=be , | L2 მაგრამ=but | P2 იქ=there | S2 სკამები=chair+PLURAL | V2 არ=not არის=exist .
      clauses: 2=main
    story.2:
      say: T დღეს=today | C მისი=her დაბადების_დღე=birthday | V ~ა=be | L2 და=and | S2 ის=she | C2 მარტო=alone | V2 ~ა=be .
      clauses: 2=main
    story.3:
      say: T საღამოს=evening+in | E მას=she | S ხმაური=noise | V ესმის=hear:ესმის .
    story.4:
      say: P კართან=door+at | S ხალხი=people | V ~ა=be>exist !
    story.5:
      say: S ისინი=they | C მისი=her მეზობლები=neighbor+PLURAL | V არიან=be .
    story.6:
      say: E ტომს=tom | S ტორტი=cake | V მოაქვს=bring | L2 და=and | E2 ყველას=everyone | S2 თითო=one:თითო სკამი=chair | V2 მოაქვს=bring .
      clauses: 2=main
    story.7:
      say: T ახლა=now | S ბინა=apartment | C სავსე=full | V ~ა=be | L2 და=and | S2 მია=mia | C2 ბედნიერი=happy | V2 ~ა=be .
      clauses: 2=main
  questions:
    - ვინ არის კართან? | მიას მეზობლები. | მიას მშობლები. | მიას უფროსი ძმა.
    - რა მოაქვს ყველას? | სკამი. | ფინჯანი. | წიგნი.

food:
  title: საჭმელი
  patterns:
    liking-things:
      name: რა მოგწონთ
      shape:
        - E S მიყვარს
        - E S მომწონს
      notes: liked-thing-is-subject(მიყვარს) experiencer-case(DATIVE)
      forms:
        - მიყვარს, გიყვარს, უყვარს
        - მომწონს, მოგწონს, მოსწონს
    wanting-and-ordering:
      name: სურვილი და შეკვეთა
      shape:
        - E S მინდა
        - S მინდა , თუ_შეიძლება
      notes: want-with(მინდა) liked-thing-is-subject(მინდა) request-with(თუ_შეიძლება)
      forms:
        - მინდა, გინდა, უნდა
        - გვინდა, გინდათ, უნდათ
  sentences:
    liking-things.1:
      say: E [ მე=i ] | S შოკოლადი=chocolate | V მიყვარს=love>like@liked-thing-is-subject(მიყვარს) .
      also: (E S V)
      not: შოკოლადი მიყვარს > შოკოლადს მიყვარს @liked-thing-is-subject(მიყვარს) / შოკოლადი უყვარს / შოკოლადი გიყვარს @word-agrees-with(მიყვარს,მე)
    liking-things.2:
      say: E [ შენ=you ] | S ყველი=cheese | V გიყვარს=love>like@liked-thing-is-subject(გიყვარს) ?
      also: (E S V)
      not: ყველი გიყვარს > ყველს გიყვარს @liked-thing-is-subject(გიყვარს) / ყველი მიყვარს / ყველი უყვარს @word-agrees-with(გიყვარს,შენ)
    liking-things.3:
      say: E ჩემს=my ქალიშვილს=daughter+DATIVE@experiencer-case(DATIVE) | S ბოსტნეული=vegetable | V არ=not უყვარს=love>like .
      also: (E S V)
    liking-things.4:
      say: E [ ჩვენ=we ] | S ეს=this რესტორანი=restaurant | V მოგვწონს=like@liked-thing-is-subject(მოგვწონს) .
      also: (E S V)
      not: ეს რესტორანი > ამ რესტორანს / ეს რესტორანს @liked-thing-is-subject(მოგვწონს) / ამ რესტორანი @word-agrees-with(ეს,რესტორანი)
    liking-things.5:
      say: E ბავშვებს=child+PLURAL+DATIVE@experiencer-case(DATIVE) | S ნაყინი=ice-cream | M [ ძალიან=very ] | V უყვართ=love .
      also: (E S M-V) / (E S V) M
      not: ბავშვებს > ბავშვები / ბავშვებმა / ბავშვებით @experiencer-case(DATIVE)
    wanting-and-ordering.1:
      say: E [ მე=i ] | S სენდვიჩი=sandwich | V მინდა=want@want-with(მინდა) .
      also: (E S V)
      not: სენდვიჩი მინდა > სენდვიჩს მინდა @liked-thing-is-subject(მინდა) / სენდვიჩი უნდა / სენდვიჩი გინდა @word-agrees-with(მინდა,მე)
    wanting-and-ordering.2:
      say: S შაქარი=sugar | V გინდათ=want+you:თქვენ@want-with(გინდათ) ?
      also: V S
      not: შაქარი გინდათ > შაქარს გინდათ / შაქარმა გინდათ @liked-thing-is-subject(გინდათ) / შაქარი გინდა @form-matches-listener
    wanting-and-ordering.3:
      say: E [ მას=she+DATIVE@experiencer-case(DATIVE) ] | S ბრინჯი=rice | V არ=not უნდა=want .
      also: (E S V)
      not: მას ბრინჯი > მან ბრინჯი / ის ბრინჯს @experiencer-case(DATIVE) / მას ბრინჯს @liked-thing-is-subject(უნდა)
    wanting-and-ordering.4:
      say: E [ მე=i ] | S სალათა=salad | V მინდა=want , | X [ თუ_შეიძლება=please@request-with(თუ_შეიძლება) ] .
      also: (E S V) , X / X , (E S V)
    wanting-and-ordering.5:
      say: E [ ჩვენ=we ] | S წვენი=juice | V გვინდა=want , | X [ თუ_შეიძლება=please@request-with(თუ_შეიძლება) ] .
      also: (E S V) , X / X , (E S V)
      not: გვინდა > მინდა / უნდათ / გინდათ @word-agrees-with(გვინდა,ჩვენ)
    story.1:
      say: E სარას=sara | V შია=be+hungry | L2 და=and | S2 სუპი=soup | V2 უნდა=want .
      clauses: 2=main
    story.2:
      say: S ომარი=omar | O საჭმელს=food | V ამზადებს=cook , | L2 მაგრამ=but | S2 მისი=his სუპი=soup | C2 ძალიან=very მლაშე=salty | V2 ~ა=be .
      clauses: 2=main
    story.3:
      say: S ჩემი=my სუპი=soup | V მოგწონს=like+you ?
    story.4:
      say: S ჯამი=bowl | V მომწონს=like+i .
    story.5:
      say: S ომარი=omar | O სუპს=soup | V სინჯავს=taste-verb | L2 და=and | P2 რესტორანში=restaurant+in | V2 რეკავს=call .
      clauses: 2=main
    story.6:
      say: S პიცა=pizza | V გვინდა=want+we , | X თუ_შეიძლება=please .
    story.7:
      say: S მიმტანმა=waiter | O მათი=their მისამართი=address | T უკვე=already | V იცის=know .
  questions:
    - რა მოსწონს სარას? | ჯამი. | სუპი. | პური.
    - რას უკვეთავს ომარი? | პიცას. | სალათას. | ბრინჯს.

shopping:
  title: საყიდლები
  patterns:
    what-kind:
      name: როგორი
      shape: E თეთრი S V
      notes: adjective-before-noun adjective-agrees
      forms:
        - პერანგი → თეთრი პერანგი
        - პერანგს → თეთრ პერანგს
    counting-and-amounts:
      name: თვლა და რაოდენობა
      shape:
        - S სამ O+ს V
        - E ექვსი S V
      notes: singular-after-number word-before-noun(სამი)
      forms:
        - ერთი კვერცხი → ექვსი კვერცხი
        - მაღაზიები → ბევრი მაღაზია
        - სამი პომიდორი → სამ პომიდორს
  sentences:
    what-kind.1:
      say: E [ მე=i ] | S თეთრი=white@adjective-before-noun პერანგი=shirt | V მინდა=want .
      also: (E S V)
      not: თეთრი > თეთრ / თეთრმა / თეთრს @adjective-agrees
    what-kind.2:
      say: E ნინას=nina | S ახალი=new@adjective-before-noun ფეხსაცმელი=shoe | V სჭირდება=need .
      also: (E S V)
      not: ახალი > ახალ / ახალმა / ახლები @adjective-agrees
    what-kind.3:
      say: S დიდი=big@adjective-before-noun ყუთი=box | V გაქვთ=have+you:თქვენ ?
      also: V S
      not: დიდი ყუთი > დიდ ყუთი / დიდმა ყუთი @adjective-agrees / დიდ ყუთს @subject-case(NOMINATIVE)
    what-kind.4:
      say: E [ მას=she ] | S წითელი=red@adjective-before-noun კაბა=dress | V მოსწონს=like .
      also: (E S V)
    what-kind.5:
      say: S [ ეს=this>that ] | C კარგი=good@adjective-before-noun ფასი=price | V ~ა=be .
      also:
        - C V S
        - ეს ფასი კარგია.
    counting-and-amounts.1:
      say: S ტომი=tom | O სამ=three პომიდორს=tomato@singular-after-number | V ყიდულობს=buy .
      also: (S O V)
      not: სამ პომიდორს > სამ პომიდვრებს @singular-after-number / პომიდორს სამ @word-before-noun(სამ) / სამი პომიდორს @word-agrees-with(სამ,პომიდორს)
    counting-and-amounts.2:
      say: E [ ჩვენ=we ] | S ექვსი=six კვერცხი=egg@singular-after-number | V გვჭირდება=need .
      also: (E S V)
      not: ექვსი კვერცხი > ექვსი კვერცხები @singular-after-number / ექვს კვერცხი @word-agrees-with(ექვსი,კვერცხი) / ექვს კვერცხს @subject-case(NOMINATIVE)
    counting-and-amounts.3:
      say: E [ მე=i ] | S ორი=two ბოთლი=bottle@singular-after-number წყალი=water | V მინდა=want .
      also:
        - (E S V)
        - მე წყალი მინდა, ორი ბოთლი.
        - მე წყალი ორი ბოთლი მინდა.
      not: ორი ბოთლი > ორი ბოთლები @singular-after-number / ბოთლი ორი @word-before-noun(ორი) / ორ ბოთლი @word-agrees-with(ორი,ბოთლი)
    counting-and-amounts.4:
      say: P ამ=this ქუჩაზე=street+on | S ბევრი=many მაღაზია=store@singular-after-number | V ~ა=be>exist .
      also:
        - S V P / P V S
        - ამ ქუჩაზე მაღაზია ბევრია.
        - ამ ქუჩაზე ბევრია მაღაზია.
        - მაღაზია ამ ქუჩაზე ბევრია.
      not: ბევრი მაღაზია > ბევრი მაღაზიები @singular-after-number / ბევრ მაღაზია / ბევრმა მაღაზია @word-agrees-with(ბევრი,მაღაზია)
    counting-and-amounts.5:
      say: E [ მე=i ] | S ცოტა=a-little@word-before-noun(ცოტა) ფული=money | V მაქვს=have .
      also:
        - (E S V)
        - მე ფული ცოტა მაქვს.
        - მე ფული მაქვს ცოტა.
    story.1:
      say: E ლეოს=leo | S ახალი=new პალტო=coat | V უნდა=want .
    story.2:
      say: S ის=he და=and მია=mia | P ძვირ=expensive მაღაზიაში=store+in | V არიან=be .
    story.3:
      say: S ლეო=leo | O ხუთ=five შავ=black და=and ოთხ=four ლურჯ=blue პალტოს=coat | V იზომებს=try-on .
    story.4:
      say: E მას=he | S ეს=this პალტოები=coat+PLURAL | V არ=not მოსწონს=like .
    story.5:
      say: T მერე=then | S ის=he | P სკამზე=chair+on | O ყავისფერ=brown პალტოს=coat | V ხედავს=see:ხედვა .
    story.6:
      say: S ეს=this ლამაზი=beautiful პალტო=coat | V მინდა=want+i !
    story.7:
      say: X ლეო=leo+VOCATIVE , | S ეგ=that:ეგ | C შენი=your ძველი=old პალტო=coat | V ~ა=be .
  questions:
    - რამდენ შავ პალტოს იზომებს ლეო? | ხუთს. | ოთხს. | ორს.
    - რომელი პალტო მოსწონს ლეოს? | თავისი ძველი პალტო. | ლურჯი პალტო. | მიას პალტო.

getting-to-know-you:
  title: გაცნობა
  patterns:
    asking-what-who:
      name: კითხვები „რა“ და „ვინ“
      shape:
        - რას V ?
        - ვინ V S ?
      notes: question-word-before-verb
      forms:
        - რა → რას
        - ვინ → ვის
    asking-where-when:
      name: კითხვები „სად“ და „როდის“
      shape:
        - სად V S ?
        - როდის V S ?
      notes: question-word-before-verb verb-after-question-word
  sentences:
    asking-what-who.1:
      say: S [ შენ=you ] | O რას=what+DATIVE@object-case(DATIVE) | V სწავლობ=study ?
      also: O V S
      not: რას სწავლობ > სწავლობ რას @question-word-before-verb / რა სწავლობ @object-case(DATIVE) / რას სწავლობს @verb-agrees
    asking-what-who.2:
      say: C რა=what | V გქვიათ=call-name:რქმევა+you:თქვენ>your+name@fixed-expression(რა_გქვიათ) ?
      not: რა გქვიათ > გქვიათ რა @question-word-before-verb / როგორ გქვიათ @word-for-this-sense(რა,როგორ) / რა გქვია @form-matches-listener
    asking-what-who.3:
      say: C ვინ=who@question-word-before-verb | V არის=be | S ის=that მაღალი=tall ქალი=woman ?
      also: S C V
      not: ვინ არის > არის ვინ @question-word-before-verb / ვის არის @complement-case(NOMINATIVE) / ვინ არიან @verb-agrees
    asking-what-who.4:
      say: O რას=what+DATIVE@object-case(DATIVE) | V ნიშნავს=mean | S ეს=this სიტყვა=word ?
      also: S O V
    asking-what-who.5:
      say: E ვის=who+DATIVE@experiencer-case(DATIVE) | V აქვს=have | S შეკითხვა=question ?
      also: S E V
      not: ვის აქვს > ვინ აქვს @experiencer-case(DATIVE) / აქვს ვის @question-word-before-verb / ვის ჰყავს @animate-or-thing(ჰყავს,აქვს)
    asking-where-when.1:
      say: S [ შენ=you ] | P სად=where@question-word-before-verb | V ცხოვრობ=live ?
      also: P V S
      not: სად ცხოვრობ > ცხოვრობ სად @question-word-before-verb / სად ცხოვრობს / სად ვცხოვრობ @verb-agrees
    asking-where-when.2:
      say: T როდის=when@question-word-before-verb | V იწყება=start | S წვეულება=party ?
      also: S T V
      not: როდის იწყება > იწყება როდის @question-word-before-verb / როცა იწყება @word-for-this-sense(როდის,როცა) / როდის იწყებს @transitive-pair(იწყება,იწყებს)
    asking-where-when.3:
      say: P სად=where@question-word-before-verb | V არის=be | S საპირფარეშო=restroom ?
      also: S P V
      not: არის საპირფარეშო > საპირფარეშო არის @question-word-before-verb / საპირფარეშო @word-needed(არის) / არიან საპირფარეშო @verb-agrees
    asking-where-when.4:
      say: T როდის=when@question-word-before-verb | V იკეტება=close | S ბიბლიოთეკა=library ?
      also: S T V
    asking-where-when.5:
      say: P სად=where@question-word-before-verb | V არიან=be | S ჩვენი=our სტუმრები=guest+PLURAL ?
      also: S P V
      not: სად არიან > არიან სად @question-word-before-verb / სად არის @verb-agrees / სადაც არიან @word-for-this-sense(სად,სადაც)
    story.1:
      say: S ლეო=leo | P მატარებელში=train+in | R ერთ=one ქალს=woman | V ესაუბრება=talk .
    story.2:
      say: P სად=where | V მუშაობთ=work+you:თქვენ ?
    story.3:
      say: P ოფისში=office+in | V ვმუშაობ=work+i , | Pb ძველ=old ხიდთან=bridge+at ახლოს=near .
    story.4:
      say: S ჩემი=my უმცროსი_დაც=younger-sister+also | P იქ=there | V მუშაობს=work | L2 და=and | S2 მისი=her უფროსი=boss | C2 ძალიან=very მკაცრი=strict | V2 ~ა=be !
      clauses: 2=main
    story.5:
      say: C რა=what | V ჰქვია=call-name:რქმევა>name | E თქვენს=your:თქვენი უმცროს_დას=younger-sister ?
    story.6:
      say: E მას=she>her | C მია=mia | V ჰქვია=call-name:რქმევა>name .
    story.7:
      say: C მისი=her ძალიან=very მკაცრი=strict უფროსი=boss | S@focus-before-verb მე=i | V ვარ=be .
  questions:
    - სად არის ოფისი? | ხიდთან. | ბიბლიოთეკასთან. | სასტუმროსთან.
    - ვის ესაუბრება ლეო მატარებელში? | მიას უფროსს. | მიას ექიმს. | მიას მეზობელს.

in-town:
  title: ქალაქში
  patterns:
    going-and-coming:
      name: წასვლა და მოსვლა
      shape:
        - S P+ში მიდის
        - S P+დან მოდის
      notes: destination-marker(-ში) source-marker(-დან) motion-verb-kind(მიდის)
      forms:
        - მიდის, მოდის, დადის
        - ბაზარი → ბაზარში
        - პარიზი → პარიზიდან
        - ოფისი → ოფისამდე
    giving-instructions:
      name: მითითების მიცემა
      shape:
        - O V , თუ_შეიძლება
        - O არ V
      notes: command-form form-matches-listener negative-command-with(არ)
      forms:
        - გააღე → გააღეთ
        - შეხედე → შეხედეთ
        - გააღე → არ გააღო
        - გააღეთ → არ გააღოთ
  sentences:
    going-and-coming.1:
      say: S ტომი=tom | P ბაზარში=market+into@destination-marker(-ში) | V მიდის=go .
      also: (S P V)
      not: ბაზარში > ბაზარი / ბაზრის / ბაზრით @destination-marker(-ში)
    going-and-coming.2:
      say: S ეს=this მატარებელი=train | P პარიზიდან=paris+from@source-marker(-დან) | V მოდის=come .
      also: (S P V)
      not: პარიზიდან > პარიზი / პარიზისგან / პარიზმა @source-marker(-დან)
    going-and-coming.3:
      say: S ეს=this ავტობუსი=bus | P აეროპორტში=airport+into@destination-marker(-ში) | V მიდის=go ?
      also: (S P V)
    going-and-coming.4:
      say: S [ ჩვენ=we ] | T შაბათობით=saturday+HABITUAL | P პლაჟზე=beach+on@destination-marker(-ზე) | V დავდივართ=go:სიარული@motion-verb-kind(დავდივართ) .
      also: (S T P V)
      not: პლაჟზე > პლაჟი / პლაჟს / პლაჟის @destination-marker(-ზე)
    going-and-coming.5:
      say: S [ მე=i ] | P სადგურიდან=station+from@source-marker(-დან) | Pb ოფისამდე=office+TERMINATIVE@destination-marker(-მდე) | M ფეხით=foot>walk | V მივდივარ=go>walk .
      also:
        - S (P-Pb M V) / S (P Pb M-V) / P Pb S M V
        - S P (M V Pb) / P S (Pb M V)
      not: სადგურიდან > სადგური / სადგურისგან / სადგურს @source-marker(-დან)
    giving-instructions.1:
      say: O კარი=door | V გააღეთ=open+IMPERATIVE@command-form , | X [ თუ_შეიძლება=please ] .
      also: V O , X / X , (O V) / V , X , O
      not: კარი გააღეთ > კარს გააღეთ @object-case(NOMINATIVE) / კარი გააღე @form-matches-listener / კარი გაღება @command-form
    giving-instructions.2:
      say: P კუთხეში=corner+in | Pb მარჯვნივ=right-direction | V მოუხვიეთ=turn+IMPERATIVE@command-form .
      also: (P Pb V)
      not: მოუხვიეთ > მოუხვიე @form-matches-listener / მოხვევა / უხვევს @command-form
    giving-instructions.3:
      say: O რუკას=map+DATIVE@verb-takes-case(შეხედე,DATIVE) | V შეხედე=look:შეხედვა+IMPERATIVE@command-form .
      also: V O
      not: რუკას შეხედე > რუკა შეხედე @verb-takes-case(შეხედე,DATIVE) / რუკას შეხედვა @command-form / რუკას შეხედეთ @form-matches-listener
    giving-instructions.4:
      say: S [ შენი=your ] ბილეთი=ticket | V არ=not@negative-command-with(არ) დაგავიწყდეს=forget+IMPERATIVE !
      also: V S
    giving-instructions.5:
      say: P აქ=here | V დაიცადეთ=wait:დაცდა+IMPERATIVE@command-form , | X [ თუ_შეიძლება=please ] .
      also: V P , X / X , (P V) / V , X , P
      not: დაიცადეთ > დაიცადე @form-matches-listener / დაცდა / იცდიან @command-form
    story.1:
      say: S მია=mia | M ტომის=tom+GENITIVE ძაღლთან=dog+with ერთად=together | P პარკში=park+into | V მიდის=go .
    story.2:
      say: E მას=she | S სახლის=home+GENITIVE გზა=way-route | V ავიწყდება=forget | L2 და=and | R2 ტომს=tom | V2 ურეკავს=call .
      clauses: 2=main
    story.3:
      say: V ნუ=not:ნუ ნერვიულობ=worry+IMPERATIVE , | O2 ძაღლს=dog | V2 გაჰყევი=follow+IMPERATIVE .
      clauses: 2=main
    story.4:
      say: S ძაღლი=dog | P პარკიდან=park+from | Pb ბაზრისკენ=market+to | V გარბის=run .
    story.5:
      say: P იქ=there | S ძაღლი=dog | V ჯდება=sit | L2 და=and | O2 დიდ=big ძვალს=bone | V2 უყურებს=look .
      clauses: 2=main
    story.6:
      say: S მია=mia | T ათ=ten წუთს=minute | V იცდის=wait:დაცდა | L2 და=and | T2 მერე=then | O2 ძვალს=bone | V2 ყიდულობს=buy .
      clauses: 2=main
    story.7:
      say: T ახლა=now | E ძაღლს=dog | S სახლის=home+GENITIVE გზა=way-route | V ახსენდება=remember !
  questions:
    - საით გარბის ძაღლი? | ბაზრისკენ. | სადგურისკენ. | პლაჟისკენ.
    - რას ყიდულობს მია? | ძვალს. | რუკას. | ბილეთს.

free-time:
  title: თავისუფალი დრო
  patterns:
    being-able:
      name: რა შეგიძლიათ
      shape:
        - S O ვიცი
        - E S შემიძლია
      notes: ability-with(შემიძლია) skill-or-possibility(ვიცი,შემიძლია) form-needed(VERBAL_NOUN)
      forms:
        - ვცურავ → ცურვა ვიცი
        - შემიძლია, შეგიძლია, შეუძლია
        - მღერის → ვერ მღერის
    how-often:
      name: რა სიხშირით
      shape: S T O V
      notes: frequency-before-verb present-for-habit
      forms:
        - ყოველთვის, ხშირად, ზოგჯერ
        - დღე → ყოველდღე
  sentences:
    being-able.1:
      say: S [ მე=i ] | O ცურვა=swim+VERBAL_NOUN | V ვიცი=know>can@skill-or-possibility(ვიცი,შემიძლია) .
      also: (S O V)
      not: ცურვა > ვცურავ / ცურავს @form-needed(VERBAL_NOUN) / ცურვას @verb-takes-case(ვიცი,NOMINATIVE)
    being-able.2:
      say: E ომარს=omar | S გიტარაზე=guitar+on დაკვრა=play-music+VERBAL_NOUN | V შეუძლია=can@ability-with(შეუძლია) .
      also:
        - (E S V)
        - ომარს შეუძლია დაკვრა გიტარაზე.
        - ომარს გიტარაზე შეუძლია დაკვრა.
        - გიტარაზე ომარს შეუძლია დაკვრა.
        - ომარს დაკვრა შეუძლია გიტარაზე.
      not: დაკვრა შეუძლია > უკრავს შეუძლია @form-needed(VERBAL_NOUN) / დაკვრას შეუძლია @subject-case(NOMINATIVE) / დაკვრა შემიძლია @word-agrees-with(შეუძლია,ომარს)
    being-able.3:
      say: S [ შენ=you ] | O ცეკვა=dance+VERBAL_NOUN | V იცი=know>can@skill-or-possibility(იცი,შეგიძლია) ?
      also: (S O V)
      not: ცეკვა იცი > ცეკვავს იცი @form-needed(VERBAL_NOUN) / ცეკვას იცი @verb-takes-case(იცი,NOMINATIVE) / ცეკვა იცის @verb-agrees
    being-able.4:
      say: S მამაჩემი=father+my | V ვერ=can:ვერ+not@negation-with(ვერ) მღერის=sing .
      also: V S
    being-able.5:
      say: E [ ჩვენ=we ] | T ხვალ=tomorrow | V შეგვიძლია=can@ability-with(შეგვიძლია) | S მოსვლა=come+VERBAL_NOUN .
      also: (E T V S)
      not: მოსვლა > მოდის / მოვდივართ @form-needed(VERBAL_NOUN) / მოსვლას @subject-case(NOMINATIVE)
    how-often.1:
      say: S ლეო=leo | T ხშირად=often@adverb-with(-ად) | V მოგზაურობს=travel .
      also: (S T V)
      not: ხშირად მოგზაურობს > ხშირი მოგზაურობს @adverb-with(-ად) / ხშირად ვმოგზაურობ / ხშირად მოგზაურობენ @verb-agrees
    how-often.2:
      say: S [ მე=i ] | T ყოველდღე=every+day | V ვკითხულობ=read@present-for-habit .
      also: (S T V)
      not: ვკითხულობ > კითხულობს / კითხულობ @verb-agrees / კითხვა @present-for-habit
    how-often.3:
      say: S [ ჩვენ=we ] | T ზოგჯერ=sometimes | O ძველ=old ფილმებს=movie+PLURAL | V ვუყურებთ=watch@present-for-habit .
      also: (S T O V)
      not: ძველ ფილმებს > ძველი ფილმები / ძველ ფილმები @object-case(DATIVE) / ძველი ფილმებს @adjective-agrees
    how-often.4:
      say: S [ ის=she ] | P მანქანაში=car+in | T ყოველთვის=always | O მუსიკას=music | V უსმენს=listen@present-for-habit .
      also: (S P T O V)
      not: მუსიკას > მუსიკა / მუსიკაზე / მუსიკის @verb-takes-case(უსმენს,DATIVE)
    how-often.5:
      say: S [ ისინი=they ] | T კვირაში=week+in ერთხელ=once@word-before-word(კვირაში,ერთხელ) | O ჩოგბურთს=tennis | V თამაშობენ=play .
      also:
        - (S T O V)
        - ისინი ერთხელ კვირაში ჩოგბურთს თამაშობენ.
        - ისინი ჩოგბურთს ერთხელ კვირაში თამაშობენ.
        - ისინი ჩოგბურთს თამაშობენ ერთხელ კვირაში.
        - ისინი თამაშობენ ჩოგბურთს ერთხელ კვირაში.
      not: კვირაში ერთხელ > კვირაში ერთი / კვირა ერთხელ / კვირაზე ერთხელ @fixed-expression(კვირაში_ერთხელ)
    story.1:
      say: S ნინა=nina | T ხშირად=often | V დადის=go:სიარული | P მდინარეზე=river+on , | L2 მაგრამ=but | O2 ცურვა=swim | V2 არ=not იცის=know>can .
      clauses: 2=main
    story.2:
      say: S ბატონი_სილვა=mr-silva | P იქ=there | T ყოველ=every დილით=morning | V ცურავს=swim .
    story.3:
      say: V შეგიძლიათ=can+you:თქვენ | Vb მასწავლოთ=teach+i ?
    story.4:
      say: 'X დიახ=yes , | L მაგრამ=but | S დახმარება=help-noun | E მეც=i+also | V მჭირდება=need : | O2 ფოტოებს=photo+PLURAL | V2 ვერ=can:ვერ+not ვგზავნი=send+i .'
      clauses: 2=main
    story.5:
      say: S ისინი=they | T ყოველ=every შაბათს=saturday | M ერთად=together | V ვარჯიშობენ=practice-verb .
    story.6:
      say: T ახლა=now | S ნინამ=nina | O ცურვა=swim | V იცის=know>can .
    story.7:
      say: S ბატონი_სილვა=mr-silva | L კი=CONTRAST>and | T ყოველდღე=every+day | O თავისი=his:თავისი კატის=cat+GENITIVE ოც=twenty ფოტოს=photo | V გზავნის=send !
  questions:
    - როდის ვარჯიშობენ ერთად ნინა და ბატონი სილვა? | ყოველ შაბათს. | ყოველ დილით. | ყოველ კვირადღეს.
    - რა არის ბატონი სილვას ფოტოებზე? | მისი კატა. | მისი ბაღი. | მდინარე.
