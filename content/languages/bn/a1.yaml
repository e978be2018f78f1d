first-sentences:
  title: প্রথম বাক্য
  patterns:
    who-does-what:
      name: কে কী করে
      shape: S O V
      notes: subject-first object-before-verb verb-agrees
      forms:
        - আমি → খাই, বলি
        - তুমি → খাও, বলো
        - সে → খায়, বলে
        - আপনি, তিনি → খান, বলেন
    who-someone-is:
      name: কারও পরিচয় দেওয়া
      shape: S C
      notes: no-verb-be subject-before-complement
  sentences:
    who-does-what.1:
      say: S মিয়া=mia | O চা=tea | V খায়=eat>drink@verb-agrees ।
      also: O S V
      not: খায় > খাই / খাও @verb-agrees / খেতে @present-for-habit
    who-does-what.2:
      say: S [ আমি=i ] | O ইংরেজি=english | V বলি=speak@verb-agrees ।
      also: O S V
      not: বলি > বলো / বলে{bôle} / বলেন @verb-agrees
    who-does-what.3:
      say: E আমাদের=we@experiencer-case(GENITIVE) | S [ একটা=INDEFINITE ] ট্যাক্সি=taxi | V লাগবে=need:লাগা ।
      also:
        - S E V
        - আমাদের ট্যাক্সি লাগবে একটা
        - S V E
      not: আমাদের > আমরা / আমি / আমাতে @experiencer-case(GENITIVE)
    who-does-what.4:
      say: S ওমর=omar | O রুটি=bread | V কেনে=buy@verb-agrees ।
      also: O S V
      not: কেনে > কিনি / কেনো @verb-agrees / কিনতে @present-for-habit
    who-does-what.5:
      say: S বাচ্চারা=child+PLURAL@plural-with(-রা) | O আপেল=apple | V খায়=eat@verb-agrees ।
      also: O S V
      not: খায় > খাই / খাও @verb-agrees / খাওয়া @present-for-habit
    who-someone-is.1:
      say: S সারা=sara | C [ একজন=INDEFINITE@classifier-for-noun(-জন,ডাক্তার) ] ডাক্তার=doctor ।
      notes: no-verb-be
      not: একজন ডাক্তার > একজন ডাক্তার আছে / আছে একজন ডাক্তার / একজন ডাক্তার হই @no-verb-be
    who-someone-is.2:
      say: S আমি=i | C [ একজন=INDEFINITE ] ছাত্রী=student:ছাত্রী@form-matches-speaker ।
      notes: no-verb-be
      not: আমি > আমার / আমাকে @subject-case(NOMINATIVE) / আমি আছে @no-verb-be
    who-someone-is.3:
      say: S সে=he | C [ একজন=INDEFINITE@classifier-for-noun(-জন,শিক্ষক) ] শিক্ষক=teacher ।
      notes: no-verb-be
      not: সে > তাকে @subject-case(NOMINATIVE) / সে আছে / সে হই @no-verb-be
    who-someone-is.4:
      say: S আমরা=we@subject-case(NOMINATIVE) | C প্রতিবেশী=neighbor ।
      notes: no-verb-be
      not: আমরা > আমাকে @subject-case(NOMINATIVE) / আমরা আছে / আমরা হও @no-verb-be
    who-someone-is.5:
      say: S তুমি=you | X@particle-second(তো) [ তো=EMPHASIS ] | C [ একজন=INDEFINITE ] শিল্পী=artist !
      notes: no-verb-be
    story.1:
      say: S টম=tom আর=and মিয়া=mia | C প্রতিবেশী=neighbor ।
    story.2:
      say: S টম=tom | O একটা=INDEFINITE মাছ=fish | V রান্না=cook করে{kôre}=do ।
    story.3:
      say: S মিয়া=mia | O জানালা=window | V খোলে=open ।
    story.4:
      say: S একটা=INDEFINITE বিড়াল=cat | O মাছটা=fish+DEFINITE | V চুরি=steal করে{kôre}=do !
    story.5:
      say: S টম=tom আর=and মিয়া=mia | V হাসে=laugh ।
    story.6:
      say: S তারা=they | O রুটি=bread | V খায়=eat ।
    story.7:
      say: T এখন=now | S তারা=they | C বন্ধু=friend ।
  questions:
    - কে জানালা খোলে? | মিয়া। | টম। | বিড়ালটা।
    - টম আর মিয়া কী খায়? | রুটি। | মাছ। | আপেল।

daily-life:
  title: রোজকার জীবন
  patterns:
    saying-when:
      name: কখন, তা বলা
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-marker(-এ) present-for-habit
      forms:
        - সকাল → সকালে
        - রাত → রাতে
        - নয়টা → নয়টায়
    saying-where:
      name: কোথায়, তা বলা
      shape:
        - S P V
        - S P আছে
      notes: place-before-verb place-marker(-এ) postposition-takes-case(কাছে,GENITIVE)
      forms:
        - হাসপাতাল → হাসপাতালে
        - বাড়ি → বাড়িতে
        - নদী → নদীর কাছে
        - টেবিল → টেবিলের ওপর
  sentences:
    saying-when.1:
      say: S নিনা=nina | T সকালে=morning+in@time-marker(-এ) | V দৌড়ায়=run ।
      also:
        - T S V
        - S V T
      not: সকালে > সকাল / সকালের / সকালকে @time-case(LOCATIVE)
    saying-when.2:
      say: S [ আমি=i ] | T আজ=today | V কাজ=work করছি=do+PROGRESSIVE@light-verb(করা) ।
      also:
        - T S V
        - S V T
      not: কাজ করছি > কাজ করছে / কাজ করছ @verb-agrees / কাজ করা @form-needed(PROGRESSIVE)
    saying-when.3:
      say: S ব্যাংক=bank | T নয়টায়=nine+oclock+at@time-marker(-য়) | V খোলে=open ।
      also: T S V / S V T
      not: নয়টায় > নয় / নয়টার / নয়টাকে @time-case(LOCATIVE)
    saying-when.4:
      say: S [ আমরা=we ] | T রবিবারে=sunday+on@time-marker(-এ) | O ফুটবল=soccer | V খেলি=play ।
      also:
        - (S T) O V / S O V T
        - S O T V
      not: রবিবারে ফুটবল খেলি > রবিবারকে ফুটবল খেলি @time-marker(-এ) / রবিবারে ফুটবল খেলো / রবিবারে ফুটবল খেলেন @verb-agrees
    saying-when.5:
      say: S সে=he | T রাতে=night+at@time-marker(-এ) | V লেখে=write ।
      also: T S V / S V T
    saying-where.1:
      say: S সারা=sara | P [ একটা=INDEFINITE ] হাসপাতালে=hospital+at@place-marker(-এ) | V কাজ=work করে{kôre}=do ।
      also: P S V / S V P
      not: হাসপাতালে > হাসপাতাল / হাসপাতালকে @location-case(LOCATIVE) / মধ্যে হাসপাতাল @place-marker(-এ)
    saying-where.2:
      say: S [ আমি=i ] | P নদীর=river+GENITIVE কাছে=near@postposition-takes-case(কাছে,GENITIVE) | V থাকি=live ।
      also: P S V / S V P
      not: নদীর কাছে > কাছে নদী / নদী কাছে / নদীকে কাছে @postposition-takes-case(কাছে,GENITIVE)
    saying-where.3:
      say: S চাবিগুলো=key+PLURAL | P টেবিলের=table+GENITIVE ওপর=on@postposition-takes-case(ওপর,GENITIVE) | V [ আছে=be:আছে@be-for-state(আছে) ] ।
      also: P S V / S V P
      not: টেবিলের ওপর > ওপর টেবিল / টেবিল ওপর / টেবিলকে ওপর @postposition-takes-case(ওপর,GENITIVE)
    saying-where.4:
      say: S বিড়ালটা=cat+DEFINITE@definite-ending | P খাটের=bed:খাট+GENITIVE নিচে=under@postposition-takes-case(নিচে,GENITIVE) | V ঘুমায়=sleep ।
      also: P S V / S V P
      not: খাটের নিচে > নিচে খাট / খাট নিচে / খাটকে নিচে @postposition-takes-case(নিচে,GENITIVE)
    saying-where.5:
      say: S আমরা=we | P বাড়িতে=home+at@place-marker(-তে) | V আছি=be:আছে@be-for-state(আছি) ।
      also:
        - S P ~V
        - P V ~S
        - P S V
        - P V S
    story.1:
      say: S ওমর=omar | P একটা=INDEFINITE স্কুলে=school+at | V কাজ=work করে{kôre}=do ।
    story.2:
      say: T আজ=today | S সে=he | Tb দেরিতে=late-adv | V ঘুম_থেকে_ওঠে=wake-up ।
    story.3:
      say: S সে=he | P বাসে=bus+on | O নাশতা=breakfast | V খায়=eat ।
    story.4:
      say: T আটটায়=eight+oclock+at | S সে=he | P ক্লাসরুমে=classroom+in | V পৌঁছায়=reach>be ।
    story.5:
      say: L কিন্তু=but | S বাচ্চারা=child+PLURAL | P সেখানে=there | V নেই=be:নেই+not ।
    story.6:
      say: T নয়টায়=nine+oclock+at | S সারা=sara | V ফোন=call করে{kôre}=do ।
    story.7:
      say: X ওমর=omar , | S আজ=today তো=EMPHASIS | C ছুটির_দিন=holiday !
  questions:
    - ওমর কোথায় নাশতা খায়? | বাসে। | বাড়িতে। | স্কুলে।
    - সারা কখন ফোন করে? | নয়টায়। | আটটায়। | রাতে।

yes-and-no:
  title: হ্যাঁ আর না
  patterns:
    saying-no:
      name: না বলা
      shape:
        - S O V না
        - S C নই
        - S P নেই
      notes: negation-after-verb negative-verb(নই) absence-with(নেই)
      forms:
        - খাই → খাই না
        - আছে → নেই
        - আমি নই, তুমি নও, সে নয়, আপনি নন
    yes-no-questions:
      name: হ্যাঁ-না প্রশ্ন করা
      shape:
        - S কি O V ?
        - S O V ?
      notes: question-with(কি) particle-second(কি) question-by-intonation
  sentences:
    saying-no.1:
      say: S [ আমি=i ] | O মাংস=meat | V খাই=eat | X না=not@negation-with(না) ।
      also: O S V X
      not: খাই না > না খাই @negation-after-verb / খাই নেই / খাই নই @negation-with(না)
    saying-no.2:
      say: S মিয়া=mia | O কফি=coffee | V খায়=eat>drink | X না=not@negation-with(না) ।
      also: O S V X
      not: খায় না > না খায় @negation-after-verb / খায় নেই / খায় নয় @negation-with(না)
    saying-no.3:
      say: X দুঃখিত=sorry , | S [ আমি=i ] | V বুঝতে=understand পারছি=can | Xb না=not@negation-with(না) ।
      also:
        - S V Xb , X
        - X , V Xb S
      not: পারছি না > না পারছি @negation-after-verb / পারছি নেই / পারছি নই @negation-with(না)
    saying-no.4:
      say: S আমরা=we | C পর্যটক=tourist | V নই=be:নয়+not@negative-verb(নই) ।
      not: পর্যটক নই > পর্যটক নেই @word-for-this-sense(নই,নেই) / পর্যটক নও / পর্যটক নন @verb-agrees
    saying-no.5:
      say: S ফোনটা=phone+DEFINITE | P ব্যাগে=bag+in | V নেই=be:নেই+not@absence-with(নেই) ।
      also:
        - P S V
        - P V S / S V P
      not: নেই > আছে নেই / নই / আছে নই @absence-with(নেই)
    yes-no-questions.1:
      say: S আপনি=you:আপনি@polite-you(আপনি) | X [ কি=QUESTION@question-with(কি) ] | O ইংরেজি=english | V বলেন=speak ?
      also:
        - S O (V X)
        - O V X ~S
        - O X S V / O V S
      not: বলেন > বলো / বলি / বলে{bôle} @verb-agrees
    yes-no-questions.2:
      say: E তোমার=you@experiencer-case(GENITIVE) | X [ কি=QUESTION@question-with(কি) ] | S সাহায্য=help-noun | V লাগবে=need:লাগা ?
      also:
        - E S V X
        - S V X ~E
        - S V X E
      not: তোমার কি > কি তোমার @particle-second(কি) / তুমি কি / কি তুমি @experiencer-case(GENITIVE)
    yes-no-questions.3:
      say: S ট্রেনটা=train+DEFINITE | X [ কি=QUESTION@question-with(কি) ] | P এখানে=here | V থামে=stop ?
      also: P X S V / (S P) (V X)
      not: থামে > থামি / থামো @verb-agrees / থামতে @present-for-habit
    yes-no-questions.4:
      say: S লিও=leo | X [ কি=QUESTION@question-with(কি) ] | P হোটেলে=hotel+at | V [ আছে=be:আছে ] ?
      also: P X S V / (S P) V X
    yes-no-questions.5:
      say: S তারা=they | X [ কি=QUESTION@question-with(কি) ] | O ঠিকানাটা=address+DEFINITE | V জানে=know ?
      also:
        - O X S V / (S O) (V X)
        - O V X S
      not: তারা কি > কি তারা @particle-second(কি) / তাদের কি / তাদেরকে কি @subject-case(NOMINATIVE)
    story.1:
      say: S বিড়ালটা=cat+DEFINITE | V খায়=eat না=not , | L2 তাই=so>and | S2 সিলভা_সাহেব=mr-silva | O2 সারাকে=sara | V2 ফোন=call করেন=do ।
      clauses: 2=main
    story.2:
      say: E বিড়ালটার=cat | X কি=QUESTION | S ওষুধ=medicine | V লাগবে=need:লাগা ?
    story.3:
      say: X দুঃখিত=sorry , | S আমি=i | V জানি=know না=not ।
    story.4:
      say: T সন্ধ্যায়=evening+in | S সারা=sara | P বাগানে=garden+in | O টম=tom আর=and বিড়ালটাকে=cat | V দেখে{dêkhe}=see ।
    story.5:
      say: X টম=tom , | S তুমি=you | Xb কি=QUESTION | O বিড়ালটাকে=cat | V খাওয়াও=feed ?
    story.6:
      say: X হ্যাঁ=yes , | L আর=and | S মিয়াও=mia+also | O বিড়ালটাকে=cat | V খাওয়ায়=feed ।
    story.7:
      say: X সিলভা_সাহেব=mr-silva , | E বিড়ালটার=cat | S ডাক্তার=doctor | V লাগবে=need:লাগা না=not !
  questions:
    - সারা বিড়ালটাকে কোথায় দেখে? | বাগানে। | খাটের নিচে। | নদীর কাছে।
    - বিড়ালটাকে কারা খাওয়ায়? | টম আর মিয়া। | সারা আর ওমর। | লিও আর নিনা।

family:
  title: পরিবার
  patterns:
    having-something:
      name: কার কী আছে
      shape:
        - E+র S আছে
        - E+র S নেই
      notes: have-as-existence(আছে) experiencer-case(GENITIVE) absence-with(নেই)
      forms:
        - আমি → আমার
        - আপনি → আপনার
        - তারা → তাদের
        - টম → টমের
    whose-it-is:
      name: কোনটা কার
      shape:
        - S …+র C
        - …+র S C
      notes: owner-before-thing owner-case(GENITIVE)
      forms:
        - সারা → সারার
        - ওমর → ওমরের
        - তুমি → তোমার
        - সে → তার
  sentences:
    having-something.1:
      say: E টমের=tom+GENITIVE | S একটা=INDEFINITE কুকুর=dog | V আছে=exist:আছে>have@have-as-existence(আছে) ।
      also:
        - টমের কুকুর আছে
        - টমের কুকুর আছে একটা
        - S E V / S V E
      not: টমের > টম / টমকে / টমে @experiencer-case(GENITIVE)
    having-something.2:
      say: E আমার=i+GENITIVE | S [ একজন=INDEFINITE ] বড়_ভাই=older-brother | V আছে=exist:আছে>have@have-as-existence(আছে) ।
      also:
        - আমার বড় ভাই আছে একজন
        - S V E
      not: আমার > আমি / আমাকে / আমরা @experiencer-case(GENITIVE)
    having-something.3:
      say: E আপনার=you:আপনি+GENITIVE | X [ কি=QUESTION ] | S ছেলেমেয়ে=child:ছেলেমেয়ে | V আছে=exist:আছে>have@have-as-existence(আছে) ?
      also:
        - E S V X
        - S V X E / E S X V
        - S V X ~E
      not: আপনার > আপনি / আপনাকে @experiencer-case(GENITIVE) / তোমার @polite-you(আপনি)
    having-something.4:
      say: E তাদের=they+GENITIVE | S [ একটা=INDEFINITE ] মেয়ে=daughter | V আছে=exist:আছে>have@have-as-existence(আছে) ।
      also:
        - তাদের মেয়ে আছে একটা
        - S V E
    having-something.5:
      say: E আমাদের=we+GENITIVE | S গাড়ি=car | V নেই=be:নেই+not>have+not@absence-with(নেই) ।
      also:
        - S E V
        - S V E
      not: নেই > আছে না / না আছে / নই @absence-with(নেই)
    whose-it-is.1:
      say: S এটা=this:এটা | C আমার=my@owner-before-thing পরিবার=family ।
      notes: no-verb-be
      also: C S
      not: আমার পরিবার > আমি পরিবার / আমাকে পরিবার / পরিবার আমি @owner-case(GENITIVE)
    whose-it-is.2:
      say: S ওমর=omar | C সারার=sara+GENITIVE@owner-case(GENITIVE) স্বামী=husband ।
      notes: no-verb-be
      also: C S
      not: সারার স্বামী > সারা স্বামী / সারাকে স্বামী / স্বামী সারা @owner-case(GENITIVE)
    whose-it-is.3:
      say: S এটা=this:এটা | X [ কি=QUESTION ] | C তোমার=your@owner-before-thing ছাতা=umbrella ?
      also: S C X / C X S
      not: তোমার > তুমি / তোমাকে @owner-case(GENITIVE) / আপনি @form-matches-listener
    whose-it-is.4:
      say: S তার=her@owner-before-thing মা=mother | C [ একজন=INDEFINITE ] নার্স=nurse ।
      notes: no-verb-be
    whose-it-is.5:
      say: E আমাদের=our@owner-before-thing বাবা-মায়ের=parent+GENITIVE | S [ একটা=INDEFINITE ] খামার=farm | V আছে=exist:আছে>have ।
      also:
        - আমাদের বাবা-মায়ের খামার আছে একটা
        - S V E
      not: আমাদের বাবা-মায়ের > আমরা বাবা-মায়ের @owner-case(GENITIVE) / বাবা-মায়ের আমাদের @owner-before-thing / আমাদের বাবা-মা @experiencer-case(GENITIVE)
    story.1:
      say: S মিয়া=mia | P সিলভা_সাহেবের=mr-silva বইয়ের=book ভেতরে=in:ভেতরে | O একটা=INDEFINITE ছবি=photo | V পায়=find:পাওয়া ।
    story.2:
      say: P ছবিতে=photo+in | S একজন=INDEFINITE তরুণ=young>young+man | Pb মোটরসাইকেলে=motorcycle+on | V বসে=sit আছে=be:আছে ।
    story.3:
      say: S এটা=this:এটা | X কি=QUESTION | C আপনার=your:আপনার ছেলে=son ?
    story.4:
      say: X না=no , | S ওটা=that:ওটা | C আমি=i !
    story.5:
      say: S মোটরসাইকেলটা=motorcycle | P আমার=my গ্যারেজে=garage+in | V আছে=be:আছে , | L2 আর=and | S2 চাবিটা=key | E2 আমার=i কাছে=near>with | V2 আছে=exist:আছে>have ।
      clauses: 2=main
    story.6:
      say: T আজ=today | X কি=QUESTION | E আপনার=you:আপনি | S সময়=time | V আছে=exist:আছে>have ?
    story.7:
      say: T বিকেলে=afternoon+in | S প্রতিবেশীরা=neighbor+PLURAL | O মিয়া=mia আর=and সিলভা_সাহেবকে=mr-silva | P মোটরসাইকেলে=motorcycle+on | V দেখে{dêkhe}=see !
  questions:
    - মিয়া ছবিটা কোথায় পায়? | একটা বইয়ের ভেতরে। | একটা ব্যাগে। | গ্যারেজে।
    - ছবির তরুণটি কে? | সিলভা সাহেব। | সিলভা সাহেবের ছেলে। | সারার স্বামী।

at-home:
  title: বাড়িতে
  patterns:
    describing-things:
      name: কোনটা কেমন
      shape: S+টা C
      notes: no-verb-be definite-ending complement-after-subject
      forms:
        - রান্নাঘর → রান্নাঘরটা
        - তোয়ালে → তোয়ালেগুলো
    what-is-there:
      name: কোথায় কী আছে
      shape:
        - P S আছে
        - P S নেই
      notes: existence-with(আছে) place-first absence-with(নেই)
      forms: আছে → নেই
  sentences:
    describing-things.1:
      say: S রান্নাঘরটা=kitchen+DEFINITE@definite-ending | C ছোট=small ।
      notes: no-verb-be
      not: ছোট > ছোট আছি / হই ছোট / ছোট হও @no-verb-be
    describing-things.2:
      say: S পানিটা=water+DEFINITE@definite-ending | C ঠান্ডা=cold ।
      notes: no-verb-be
      not: পানিটা > পানিটার / পানিটাকে @subject-case(NOMINATIVE) / পানিটা হই @no-verb-be
    describing-things.3:
      say: S আপনার=your:আপনার বাড়িটা=house+DEFINITE@definite-ending | C [ খুব=very ] সুন্দর=beautiful !
      notes: no-verb-be
      also:
        - C S
        - বাড়িটা আপনার খুব সুন্দর
    describing-things.4:
      say: S তোয়ালেগুলো=towel+PLURAL@plural-with(-গুলো) | X [ কি=QUESTION ] | C পরিষ্কার=clean ?
      notes: no-verb-be
      also: S C X
      not: তোয়ালেগুলো কি পরিষ্কার > তোয়ালেগুলো কি পরিষ্কারগুলো @word-never-changes(পরিষ্কার) / কি তোয়ালেগুলো পরিষ্কার @particle-second(কি) / তোয়ালেগুলোর কি পরিষ্কার @subject-case(NOMINATIVE)
    describing-things.5:
      say: S আমি=i | C খুব=very@word-before-word(খুব,ক্লান্ত) ক্লান্ত=tired ।
      notes: no-verb-be
      also: C S
      not: আমি খুব > আমার খুব / আমাকে খুব @subject-case(NOMINATIVE) / আমি আছে খুব @no-verb-be
    what-is-there.1:
      say: P বাগানে=garden+in | S [ একটা=INDEFINITE ] গাছ=tree | V আছে=exist:আছে@existence-with(আছে) ।
      also:
        - S (P V) / P V S
        - বাগানে গাছ আছে একটা
      not: বাগানে একটা গাছ আছে > বাগান একটা গাছ আছে @location-case(LOCATIVE) / বাগানে একটা গাছ আছি / বাগানে একটা গাছ আছ @verb-agrees
    what-is-there.2:
      say: P তাকের=shelf+GENITIVE ওপর=on | S কাপ=cup | V আছে=exist:আছে@existence-with(আছে) ।
      also: S (P V) / P V S
      not: আছে > আছি / আছ / আছেন @verb-agrees
    what-is-there.3:
      say: P বাথরুমে=bathroom+in | X [ কি=QUESTION ] | S শাওয়ার=shower | V আছে=exist:আছে@existence-with(আছে) ?
      also:
        - P S V X / S V X P
        - P S X V / S X P V
    what-is-there.4:
      say: P ফ্রিজে=fridge+in | S দুধ=milk | V নেই=be:নেই+not>exist+none@absence-with(নেই) ।
      also: S (P V)
      not: নেই > আছে না / না আছে / নই @absence-with(নেই)
    what-is-there.5:
      say: P আমার=my ঘরে=room+in | S [ একটা=INDEFINITE ] ইঁদুর=mouse | V [ আছে=exist:আছে@existence-with(আছে) ] !
      also:
        - S (P V)
        - আমার ঘরে ইঁদুর আছে একটা
    story.1:
      say: S মিয়ার=mia ফ্ল্যাটটা=apartment | C সুন্দর=nice , | L2 কিন্তু=but | S2 কোনো=any:কোনো>none চেয়ার=chair | V2 নেই=be:নেই+not>exist+not ।
      clauses: 2=main
    story.2:
      say: S আজ=today | C তার=her জন্মদিন=birthday , | L2 আর=and | S2 সে=she | C2 একা=alone ।
      clauses: 2=main
    story.3:
      say: T সন্ধ্যায়=evening+in | S সে=she | O একটা=INDEFINITE শব্দ=noise | V শোনে=hear ।
    story.4:
      say: P দরজায়=door+at | S@new-subject-last লোকজন=people:লোকজন !
    story.5:
      say: S তারা=they | C তার=her প্রতিবেশী=neighbor ।
    story.6:
      say: S টম=tom | O একটা=INDEFINITE কেক=cake | V আনে=bring , | L2 আর=and | S2 সবাই=everyone | O2 একটা_করে=one+every চেয়ার=chair | V2 আনে=bring ।
      clauses: 2=main
    story.7:
      say: T এখন=now | S ফ্ল্যাটটা=apartment | C মানুষে=people ভরা=full , | L2 আর=and | S2 মিয়া=mia | C2 খুশি=happy ।
      clauses: 2=main
  questions:
    - দরজায় কারা? | মিয়ার প্রতিবেশীরা। | মিয়ার বাবা-মা। | মিয়ার বড় ভাই।
    - সবাই কী আনে? | চেয়ার। | কাপ। | বই।

food:
  title: খাওয়াদাওয়া
  patterns:
    liking-things:
      name: পছন্দের কথা বলা
      shape:
        - E+র S ভালো লাগে
        - S O পছন্দ করি
      notes: liked-thing-is-subject(ভালো_লাগা) experiencer-case(GENITIVE) like-with(পছন্দ_করা)
      forms:
        - আমি → আমার ভালো লাগে
        - তুমি → তোমার ভালো লাগে
    wanting-and-ordering:
      name: চাওয়া ও অর্ডার করা
      shape:
        - S O চাই
        - R+কে O দিন
      notes: want-with(চাওয়া) request-with(দয়া_করে)
      forms:
        - আমি → চাই
        - তুমি → চাও
        - সে → চায়
        - আপনি → চান
  sentences:
    liking-things.1:
      say: E আমার=i+GENITIVE | S চকলেট=chocolate | V ভালো=good লাগে=like:ভালো_লাগা@liked-thing-is-subject(ভালো_লাগা) ।
      also:
        - S E V / S V E
        - S V ~E
      not: আমার চকলেট ভালো লাগে > আমি চকলেট ভালো লাগে @experiencer-case(GENITIVE) / আমার চকলেট ভালো লাগি / আমি চকলেট ভালো লাগি @liked-thing-is-subject(ভালো_লাগা)
    liking-things.2:
      say: E তোমার=you+GENITIVE | X [ কি=QUESTION ] | S পনির=cheese | V ভালো=good লাগে=like:ভালো_লাগা@liked-thing-is-subject(ভালো_লাগা) ?
      also:
        - S X E V / (E S) V X / S V E
        - S V X ~E
        - S V X E
      not: লাগে > লাগো / লাগি / লাগেন @liked-thing-is-subject(ভালো_লাগা)
    liking-things.3:
      say: S আমার=my মেয়ে=daughter | O সবজি=vegetable | V পছন্দ=like@like-with(পছন্দ_করা) করে{kôre}=do না=not ।
      also: O S V
      not: করে না > না করে{kôre} @negation-after-verb / করি না @verb-agrees / করে{kôre} নেই @negation-with(না)
    liking-things.4:
      say: E আমাদের=we+GENITIVE | S এই=this রেস্তোরাঁটা=restaurant | V ভালো=good লাগে=like:ভালো_লাগা@liked-thing-is-subject(ভালো_লাগা) ।
      also:
        - S E V / S V E
        - S V ~E
      not: আমাদের এই রেস্তোরাঁটা ভালো লাগে > আমরা এই রেস্তোরাঁটা ভালো লাগে @experiencer-case(GENITIVE) / আমাদের এই রেস্তোরাঁটা ভালো লাগি / আমরা এই রেস্তোরাঁটা ভালো লাগি @liked-thing-is-subject(ভালো_লাগা)
    liking-things.5:
      say: S বাচ্চারা=child+PLURAL | O আইসক্রিম=ice-cream | M [ খুব=very ] | V ভালোবাসে=love@like-with(ভালোবাসা) ।
      also: O S M V / S M O V
    wanting-and-ordering.1:
      say: S [ আমি=i ] | O [ একটা=INDEFINITE ] স্যান্ডউইচ=sandwich | V চাই=want@want-with(চাওয়া) ।
      also:
        - O V S
        - O S V
        - আমি স্যান্ডউইচ চাই একটা
      not: চাই > চায় / চাও / চান @verb-agrees
    wanting-and-ordering.2:
      say: S আপনি=you:আপনি | X [ কি=QUESTION ] | O চিনি=sugar | V চান=want@want-with(চাওয়া) ?
      also:
        - S O V X / O X S V
        - O V X ~S
        - O V X S
      not: চান > চাও / চায় / চাইতে @verb-agrees
    wanting-and-ordering.3:
      say: S সে=she | O ভাত=rice | V চায়=want@want-with(চাওয়া) না=not ।
      also: O S V
      not: চায় না > না চায় @negation-after-verb / চাও না @verb-agrees / চায় নেই @negation-with(না)
    wanting-and-ordering.4:
      say: R [ আমাকে=i@receiver-marker(-কে) ] | O [ একটা=INDEFINITE ] সালাদ=salad | V দিন=give+IMPERATIVE>want , | X [ প্লিজ=please:প্লিজ@request-with(প্লিজ) ] ।
      also:
        - (X R) O V
        - O (R V) , X / X O (R V)
      not: আমাকে একটা সালাদ দিন > আমি একটা সালাদ দিন @receiver-marker(-কে) / আমাকে একটা সালাদ দিই / আমাকে একটা সালাদ দিতে @command-form
    wanting-and-ordering.5:
      say: X [ দয়া_করে=please@request-with(দয়া_করে) ] | R [ আমাদের=we ] | O জুস=juice | V দিন=give+IMPERATIVE>want ।
      also:
        - R X O V / R O V , X
        - X O (R V) / O (R V) , X
    story.1:
      say: E সারার=sara | S খিদে=hunger>hungry | V পেয়েছে=get , | S2 সে=she | O2 স্যুপ=soup | V2 চায়=want ।
      clauses: 2=main
    story.2:
      say: S ওমর=omar | V রান্না=cook করে{kôre}=do , | L2 কিন্তু=but | S2 তার=his স্যুপ=soup | C2 খুব=very নোনতা=salty ।
      clauses: 2=main
    story.3:
      say: S আমার=my স্যুপ=soup | X কি=QUESTION | E তোমার=you | V ভালো=good লাগছে=like:ভালো_লাগা ?
    story.4:
      say: E আমার=i | S বাটিটা=bowl | V ভালো=good লাগছে=like:ভালো_লাগা ।
    story.5:
      say: S ওমর=omar | O স্যুপটা=soup | V চেখে=taste-verb দেখে{dêkhe}=see , | L2 তারপর=then>and | P2 একটা=INDEFINITE রেস্তোরাঁয়=restaurant | V2 ফোন=call করে{kôre}=do ।
      clauses: 2=main
    story.6:
      say: R আমাদের=we | O একটা=INDEFINITE পিৎজা=pizza | V দিন=give+IMPERATIVE>want , | X প্লিজ=please:প্লিজ ।
    story.7:
      say: S ওয়েটার=waiter | T আগে_থেকেই=already:আগে_থেকেই | O তাদের=their ঠিকানা=address | V জানে=know ।
  questions:
    - সারার কী ভালো লাগে? | বাটিটা। | স্যুপটা। | রুটিটা।
    - ওমর কী অর্ডার করে? | পিৎজা। | সালাদ। | ভাত।

shopping:
  title: কেনাকাটা
  patterns:
    what-kind:
      name: কী রকম, তা বলা
      shape: S একটা … O V
      notes: adjective-before-noun word-never-changes(সাদা) definite-ending
      forms:
        - শার্ট → একটা সাদা শার্ট
        - জামা → লাল জামাটা
    counting-and-amounts:
      name: গোনা ও পরিমাণ
      shape: S …+টা O V
      notes: classifier-needed(-টা) singular-after-number
      forms:
        - তিন → তিনটা
        - ছয় → ছয়টা
        - দুই বোতল পানি
  sentences:
    what-kind.1:
      say: S [ আমি=i ] | O [ একটা=INDEFINITE ] সাদা=white@adjective-before-noun শার্ট=shirt | V চাই=want ।
      also:
        - আমি সাদা একটা শার্ট চাই
        - O (S V)
      not: সাদা শার্ট > শার্ট সাদা @adjective-before-noun / সাদার শার্ট / সাদাকে শার্ট @word-never-changes(সাদা)
    what-kind.2:
      say: E নিনার=nina+GENITIVE | S নতুন=new@adjective-before-noun জুতা=shoe | C দরকার=need ।
      also:
        - E C S / S C E
        - S E C
      not: নতুন জুতা > নতুনের জুতা / নতুনগুলো জুতা @word-never-changes(নতুন) / জুতা নতুনের @adjective-before-noun
    what-kind.3:
      say: E আপনার=you:আপনি [ কাছে=near>with ] | X [ কি=QUESTION ] | S [ একটা=INDEFINITE ] বড়=big@adjective-before-noun বাক্স=box | V আছে=exist:আছে>have ?
      also:
        - E S V X / S V X E
        - আপনার কাছে কি বড় একটা বাক্স আছে
        - আপনার কাছে বড় একটা বাক্স আছে কি
        - আপনার কি একটা বড় বাক্স আছে
        - বড় একটা বাক্স আছে কি আপনার কাছে
        - S X E V
    what-kind.4:
      say: S সে=she | O লাল=red@adjective-before-noun জামাটা=dress+DEFINITE | V পছন্দ=like করে{kôre}=do ।
      also: O S V
      not: লাল জামাটা > লালটা জামা @definite-ending / জামা লালটা @adjective-before-noun / লালকে জামাটা @word-never-changes(লাল)
    what-kind.5:
      say: S এটা=this:এটা>that | C [ বেশ=rather ] ভালো=good@adjective-before-noun দাম=price ।
      notes: no-verb-be
      also: C S
    counting-and-amounts.1:
      say: S টম=tom | O তিনটা=three+CLASSIFIER@classifier-needed(-টা) টমেটো=tomato | V কেনে=buy ।
      also:
        - O S V
        - টম টমেটো কেনে তিনটা
      not: তিনটা টমেটো > তিন টমেটো @classifier-needed(-টা) / তিনজন টমেটো @classifier-for-noun(-টা,টমেটো) / তিনটা টমেটোগুলো @singular-after-number
    counting-and-amounts.2:
      say: E আমাদের=we+GENITIVE | S ছয়টা=six+CLASSIFIER@classifier-needed(-টা) ডিম=egg | V লাগবে=need:লাগা ।
      also:
        - S (E V)
        - S V ~E
        - আমাদের ডিম লাগবে ছয়টা
      not: ছয়টা ডিম > ছয় ডিম @classifier-needed(-টা) / ছয়জন ডিম @classifier-for-noun(-টা,ডিম) / ছয়টা ডিমগুলো @singular-after-number
    counting-and-amounts.3:
      say: R [ আমাকে=i ] | O দুই=two বোতল=bottle@classifier-for-noun(বোতল,পানি) পানি=water | V দিন=give+IMPERATIVE>want ।
      also:
        - O (R V)
        - আমাকে পানি দিন দুই বোতল
      not: দুই বোতল > দুই বোতলগুলো @singular-after-number / দুজন বোতল / দুই বোতলকে @classifier-for-noun(বোতল,পানি)
    counting-and-amounts.4:
      say: P এই=this রাস্তায়=street+on | S অনেক=many দোকান=store@singular-after-number | V [ আছে=exist:আছে ] ।
      also:
        - S (P V)
        - এই রাস্তায় দোকান আছে অনেক
        - এই রাস্তায় দোকান অনেক
    counting-and-amounts.5:
      say: E আমার=i [ কাছে=near>with ] | S অল্প=a-little:অল্প@word-before-noun(অল্প) [ কিছু=some ] টাকা=money | V আছে=exist:আছে>have ।
      also:
        - S (E V)
        - আমার কাছে কিছু টাকা আছে
        - আমার কাছে টাকা আছে অল্প কিছু
    story.1:
      say: S লিও=leo | O একটা=INDEFINITE নতুন=new কোট=coat | V চায়=want ।
    story.2:
      say: S সে=he আর=and মিয়া=mia | P একটা=INDEFINITE দামি=expensive দোকানে=store+in | V এসেছে=come>be ।
    story.3:
      say: S লিও=leo | O পাঁচটা=five কালো=black কোট=coat আর=and চারটা=four নীল=blue কোট=coat | V পরে{pore}=wear>try-on দেখে{dêkhe}=see>try-on ।
    story.4:
      say: S এই=this কোটগুলো=coat+PLURAL | E তার=he | V ভালো=good লাগে=like:ভালো_লাগা না=not ।
    story.5:
      say: T তারপর=then | S সে=he | P চেয়ারের=chair ওপর=on | O একটা=INDEFINITE বাদামি=brown কোট=coat | V দেখে{dêkhe}=see ।
    story.6:
      say: S আমি=i | O এই=this সুন্দর=beautiful কোটটা=coat | V চাই=want !
    story.7:
      say: X লিও=leo , | S ওটা=that:ওটা তো=EMPHASIS | C তোমার=your পুরোনো=old কোট=coat ।
  questions:
    - লিও কয়টা কালো কোট পরে দেখে? | পাঁচটা। | চারটা। | দুটো।
    - লিওর কোন কোটটা ভালো লাগে? | তার পুরোনো কোটটা। | একটা নীল কোট। | মিয়ার কোটটা।

getting-to-know-you:
  title: আলাপ-পরিচয়
  patterns:
    asking-what-who:
      name: কী আর কে দিয়ে প্রশ্ন
      shape:
        - S কী V ?
        - S কে ?
      notes: question-word-in-place word-for-this-sense(কী,কি)
      forms: কে → কার, কাকে
    asking-where-when:
      name: কোথায় আর কখন দিয়ে প্রশ্ন
      shape:
        - S কোথায় V ?
        - S কখন V ?
      notes: question-word-in-place question-word-before-verb
  sentences:
    asking-what-who.1:
      say: S [ তুমি=you ] | O কী=what [ নিয়ে=about:নিয়ে ] | V পড়ো=study ?
      also: O V S
      not: পড়ো > পড়ি / পড়ে{pôṛe} / পড়তে @verb-agrees
    asking-what-who.2:
      say: S আপনার=your:আপনার নাম=name | C কী=what@word-for-this-sense(কী,কি) ?
      notes: no-verb-be
      also:
        - আপনার কী নাম
        - কী নাম আপনার
        - নাম কী আপনার
      not: কী > কে @word-for-this-sense(কী,কে) / কোন @word-for-this-sense(কী,কোন) / কী আছেন @no-verb-be
    asking-what-who.3:
      say: S ওই=that লম্বা=tall মহিলা=woman | C কে=who ?
      notes: no-verb-be
      also:
        - C S
        - লম্বা ওই মহিলা কে
      not: কে > কাকে @subject-case(NOMINATIVE) / কোন @word-for-this-sense(কে,কোন) / কে আছি @no-verb-be
    asking-what-who.4:
      say: S এই=this শব্দটার=word+GENITIVE মানে=meaning>mean | C কী=what ?
      notes: no-verb-be
      also:
        - এই শব্দটার কী মানে
        - কী মানে এই শব্দটার
        - শব্দটার মানে কী
        - শব্দটার কী মানে
    asking-what-who.5:
      say: E কার=who+GENITIVE@experiencer-case(GENITIVE) | S প্রশ্ন=question | V আছে=exist:আছে>have ?
      also: S (E V)
      not: কার > কে / কাকে / কারা @experiencer-case(GENITIVE)
    asking-where-when.1:
      say: S [ তুমি=you ] | P কোথায়=where | V থাকো=live ?
      also: P (V S) / S V P
      not: কোথায় থাকো > কোথায় থাকি / কোথায় থাকে @verb-agrees / কি কোথায় থাকো @word-not-needed(কি)
    asking-where-when.2:
      say: S পার্টি=party | T কখন=when | V শুরু=start:শুরু_হওয়া হবে=be+FUTURE ?
      also: T (S V) / S V T
      not: কখন > যখন @word-for-this-sense(কখন,যখন) / কখনো @word-for-this-sense(কখন,কখনো) / কি কখন @word-not-needed(কি)
    asking-where-when.3:
      say: S টয়লেটটা=restroom+DEFINITE | P কোথায়=where ?
      notes: no-verb-be
      also: P S
      not: কোথায় > যেখানে @word-for-this-sense(কোথায়,যেখানে) / কি কোথায় @word-not-needed(কি) / কোথায় আছি @no-verb-be
    asking-where-when.4:
      say: S লাইব্রেরি=library | T কখন=when | V বন্ধ=close:বন্ধ_হওয়া হয়=be@transitive-pair(বন্ধ_হওয়া,বন্ধ_করা) ?
      also: T (S V) / S V T
    asking-where-when.5:
      say: S আমাদের=our অতিথিরা=guest+PLURAL | P কোথায়=where ?
      notes: no-verb-be
      also: P S
    story.1:
      say: S লিও=leo | P ট্রেনে=train+on | M একজন=INDEFINITE মহিলার=woman সঙ্গে=with | V কথা=talk বলে{bôle}=say ।
    story.2:
      say: S আপনি=you:আপনি | P কোথায়=where | V কাজ=work করেন=do ?
    story.3:
      say: S আমি=i | P পুরোনো=old সেতুর=bridge কাছে=near | Pb একটা=INDEFINITE অফিসে=office+in | V কাজ=work করি=do ।
    story.4:
      say: S আমার=my ছোট_বোনও=younger-sister+also | P সেখানে=there | V কাজ=work করে{kôre}=do , | L2 আর=and | S2 তার=her বস=boss | C2 খুব=very কড়া=strict !
      clauses: 2=main
    story.5:
      say: S আপনার=your:আপনার ছোট_বোনের=younger-sister নাম=name | C কী=what ?
    story.6:
      say: S তার=her নাম=name | C মিয়া=mia ।
    story.7:
      say: S আমিই=i+EMPHASIS | C তার=her সেই=that:সেই খুব=very কড়া=strict বস=boss ।
  questions:
    - অফিসটা কোথায়? | সেতুর কাছে। | লাইব্রেরির কাছে। | হোটেলের কাছে।
    - ট্রেনের মহিলাটি কে? | মিয়ার বস। | মিয়ার ডাক্তার। | মিয়ার প্রতিবেশী।

in-town:
  title: শহরে
  patterns:
    going-and-coming:
      name: কোথাও যাওয়া, কোথাও থেকে আসা
      shape:
        - S P+এ V
        - S P থেকে V
      notes: destination-marker(-এ) source-marker(থেকে) place-before-verb
      forms:
        - বাজার → বাজারে
        - স্টেশন → স্টেশন থেকে
    giving-instructions:
      name: নির্দেশ দেওয়া
      shape:
        - O V
        - O V না
      notes: command-form form-matches-listener negative-command-with(না)
      forms:
        - তুমি → খোলো, দেখো, করো
        - আপনি → খুলুন, দেখুন, করুন
        - তুমি → ভুলো না
        - আপনি → ভুলবেন না
  sentences:
    going-and-coming.1:
      say: S টম=tom | P বাজারে=market+to@destination-marker(-এ) | V যায়=go ।
      also: P S V
      not: বাজারে যায় > বাজারকে যায় / বাজারের যায় @destination-case(LOCATIVE) / বাজারে যাই @verb-agrees
    going-and-coming.2:
      say: S এই=this ট্রেনটা=train | P প্যারিস=paris থেকে=from@source-marker(থেকে) | V আসে=come ।
      also:
        - P S V / S V P
        - ট্রেনটা প্যারিস থেকে আসে
      not: প্যারিস থেকে > থেকে প্যারিস @word-after-noun(থেকে) / প্যারিসকে থেকে / প্যারিসকে @source-marker(থেকে)
    going-and-coming.3:
      say: S এই=this বাসটা=bus | X [ কি=QUESTION ] | P বিমানবন্দরে=airport+to@destination-marker(-এ) | V যায়=go ?
      also:
        - (S P) V X / P X S V
        - S P X V
    going-and-coming.4:
      say: S [ আমরা=we ] | T শনিবারে=saturday+on | P সৈকতে=beach+to@destination-marker(-এ) | V যাই=go ।
      also:
        - T S P V / S P (T V)
        - P (S T) V
      not: সৈকতে যাই > সৈকতকে যাই / সৈকতের যাই @destination-case(LOCATIVE) / সৈকতে যায় @verb-agrees
    going-and-coming.5:
      say: S [ আমি=i ] | P স্টেশন=station থেকে=from@source-marker(থেকে) | Pb অফিসে=office+to | M হেঁটে=walk | V যাই=go>walk ।
      also:
        - (S P) (Pb M) V / S M P Pb V / P Pb S M V
        - S P M V Pb
    giving-instructions.1:
      say: X [ দয়া_করে=please ] | O দরজাটা=door+DEFINITE | V খুলুন=open+IMPERATIVE+POLITE@command-form ।
      also: O X V / O V , X
      not: খুলুন > খোলো @form-matches-listener / খুলতে / খুলি @command-form
    giving-instructions.2:
      say: P মোড়ে=corner+at [ গিয়ে=go ] | Pb ডানে=right-direction | V ঘুরুন=turn+IMPERATIVE+POLITE@command-form ।
      also: Pb V P
      not: ঘুরুন > ঘোরো @form-matches-listener / ঘুরতে / ঘোরা @command-form
    giving-instructions.3:
      say: O ম্যাপটা=map+DEFINITE | V দেখো=look:দেখা+IMPERATIVE+FAMILIAR@command-form ।
      also: V O
      not: দেখো > দেখুন @form-matches-listener / দেখতে / দেখে{dêkhe} @command-form
    giving-instructions.4:
      say: O [ তোমার=your ] টিকিটটা=ticket | V [ নিতে=take ] ভুলো=forget:ভোলা+IMPERATIVE না=not@negative-command-with(না) !
      also: V O
      not: ভুলো না > না ভুলো @negation-after-verb / ভুলো নেই / ভুলো নয় @negative-command-with(না)
    giving-instructions.5:
      say: X [ দয়া_করে=please ] | P এখানে=here | V অপেক্ষা=wait করুন=do+IMPERATIVE+POLITE@command-form ।
      also: P X V / P V , X
    story.1:
      say: S মিয়া=mia | M টমের=tom কুকুরটাকে=dog নিয়ে=with:নিয়ে | P পার্কে=park+to | V যায়=go ।
    story.2:
      say: S সে=she | O বাড়ির=home পথ=way-route | V ভুলে=forget যায়=AUXILIARY | L2 আর=and | O2 টমকে=tom | V2 ফোন=call করে{kôre}=do ।
      clauses: 2=main
    story.3:
      say: V চিন্তা=worry কোরো=do+IMPERATIVE না=not , | P2 কুকুরটার=dog পিছু_পিছু=behind:পিছু_পিছু | V2 যাও=go+IMPERATIVE>follow ।
      clauses: 2=main
    story.4:
      say: S কুকুরটা=dog | P পার্ক=park থেকে=from | M দৌড়ে=run | Pb বাজারে=market+to | V যায়=go>run ।
    story.5:
      say: P সেখানে=there | S কুকুরটা=dog | V2 বসে=sit | Pb একটা=INDEFINITE বড়=big হাড়ের=bone দিকে=toward | V তাকিয়ে=look থাকে=stay ।
    story.6:
      say: S মিয়া=mia | T দশ=ten মিনিট=minute | V অপেক্ষা=wait করে{kôre}=do , | T2 তারপর=then | O2 হাড়টা=bone | V2 কেনে=buy ।
      clauses: 2=main
    story.7:
      say: T এবার=now:এবার | E কুকুরটার=dog | S বাড়ির=home পথ=way-route | V মনে_পড়ে{mone_pôṛe}=remember !
  questions:
    - কুকুরটা দৌড়ে কোথায় যায়? | বাজারে। | স্টেশনে। | সৈকতে।
    - মিয়া কী কেনে? | একটা হাড়। | একটা ম্যাপ। | একটা টিকিট।

free-time:
  title: অবসর
  patterns:
    being-able:
      name: কী পারেন, তা বলা
      shape: S O V+তে পারি
      notes: ability-with(পারা) verb-form-before(পারা,INFINITIVE) one-verb-changes
      forms:
        - নাচা → নাচতে পারি
        - গাওয়া → গাইতে পারি
        - বাজানো → বাজাতে পারি
    how-often:
      name: কত ঘন ঘন, তা বলা
      shape: S T O V
      notes: frequency-before-verb present-for-habit
      forms:
        - সবসময়, প্রায়ই, মাঝে মাঝে
        - দিন → প্রতিদিন
        - সপ্তাহ → সপ্তাহে একবার
  sentences:
    being-able.1:
      say: S [ আমি=i ] | V সাঁতার=swim কাটতে=swim+PART | Vb পারি=can@ability-with(পারা) ।
      also:
        - আমি সাঁতার পারি
        - V S Vb
      not: কাটতে পারি > কাটি পারি / কাটে পারি @verb-form-before(পারা,INFINITIVE) / কাটতে পারে @verb-agrees
    being-able.2:
      say: S ওমর=omar | O গিটার=guitar | V বাজাতে=play-music+INFINITIVE | Vb পারে=can@ability-with(পারা) ।
      also: O S V Vb
      not: বাজাতে > বাজায় / বাজাই @verb-form-before(পারা,INFINITIVE) / খেলতে @word-for-this-sense(বাজানো,খেলা)
    being-able.3:
      say: S তুমি=you | X [ কি=QUESTION ] | V নাচতে=dance+INFINITIVE | Vb পারো=can@ability-with(পারা) ?
      also:
        - S V Vb X / V Vb S
        - V Vb X ~S
        - V Vb X S
      not: নাচতে পারো > নাচো পারো @verb-form-before(পারা,INFINITIVE) / নাচতে পারি / নাচতে পারে @verb-agrees
    being-able.4:
      say: S [ আমার=my ] বাবা=father | V [ গান=song ] গাইতে=sing+INFINITIVE | Vb পারেন=can+HONORIFIC@honorific-form(পারেন) না=not ।
      not: গাইতে পারেন না > গাইতে না পারেন @negation-after-verb / গাইবেন পারেন না @verb-form-before(পারা,INFINITIVE) / গাইতে পারি না @verb-agrees
    being-able.5:
      say: S [ আমরা=we ] | T আগামীকাল=tomorrow | V আসতে=come+INFINITIVE | Vb পারি=can@ability-with(পারা) ।
      also:
        - T S V Vb
        - S V Vb T
    how-often.1:
      say: S লিও=leo | T@frequency-before-verb প্রায়ই=often | V ভ্রমণ=travel করে{kôre}=do@present-for-habit ।
      also: T S V
      not: করে > করি / করো @verb-agrees / করতে @present-for-habit
    how-often.2:
      say: S [ আমি=i ] | T প্রতিদিন=every+day | V পড়ি=read@present-for-habit ।
      also: T S V / S V T
      not: প্রতিদিন পড়ি > প্রতিদিন পড়া @present-for-habit / প্রতিদিন পড়ো / প্রতিদিন পড়েন @verb-agrees
    how-often.3:
      say: S [ আমরা=we ] | T@frequency-before-verb মাঝে_মাঝে=sometimes@doubling | O পুরোনো=old সিনেমা=movie | V দেখি=watch ।
      also: (S T O) V / S O V T
    how-often.4:
      say: S তিনি=she:তিনি | T@frequency-before-verb সবসময়=always | P গাড়িতে=car+in | O গান=music | V শোনেন=listen@present-for-habit ।
      also:
        - (S T P) O V
        - (S T) O V P
      not: গান শোনেন > গানে শোনেন / গানের শোনেন @verb-takes-direct-object(শোনা) / গান শুনি @verb-agrees
    how-often.5:
      say: S তারা=they | T সপ্তাহে=week+in@word-before-word(সপ্তাহে,একবার) একবার=once | O টেনিস=tennis | V খেলে{khêle}=play ।
      also:
        - T S O V / S O (T V)
        - O S T V
      not: সপ্তাহে একবার > সপ্তাহ একবার / একবার সপ্তাহ / সপ্তাহকে একবার @time-case(LOCATIVE)
    story.1:
      say: S নিনা=nina | T প্রায়ই=often | P নদীতে=river+to | V যায়=go , | L2 কিন্তু=but | S2 সে=she | V2 সাঁতার=swim কাটতে=swim+PART পারে=can না=not ।
      clauses: 2=main
    story.2:
      say: S সিলভা_সাহেব=mr-silva | T প্রতিদিন=every+day সকালে=morning | P সেখানে=there | V সাঁতার=swim কাটেন=swim+PART ।
    story.3:
      say: S আপনি=you:আপনি | X কি=QUESTION | O আমাকে=i | V শেখাতে=teach | Vb পারবেন=can ?
    story.4:
      say: "X হ্যাঁ=yes , | L কিন্তু=but | E আমারও=i+also | S সাহায্য=help-noun | V লাগবে=need:লাগা : | S2 আমি=i | O2 ছবি=photo | V2 পাঠাতে=send পারি=can না=not ।"
      clauses: 2=main
    story.5:
      say: S তারা=they | T প্রতি=every শনিবার=saturday | M একসঙ্গে=together | V অনুশীলন=practice-verb করে{kôre}=do ।
    story.6:
      say: T এখন=now | S নিনা=nina | V সাঁতার=swim কাটতে=swim+PART পারে=can ।
    story.7:
      say: L আর=and | S সিলভা_সাহেব=mr-silva | T প্রতিদিন=every+day | O তাঁর=his:তাঁর বিড়ালের=cat বিশটা=twenty ছবি=photo | V পাঠান=send !
  questions:
    - নিনা আর সিলভা সাহেব কবে একসঙ্গে অনুশীলন করেন? | প্রতি শনিবার। | প্রতিদিন সকালে। | প্রতি রবিবার।
    - সিলভা সাহেব কিসের ছবি পাঠান? | তাঁর বিড়ালের। | তাঁর বাগানের। | নদীর।
