imagining:
  title: কল্পনা
  patterns:
    unreal-condition:
      name: অন্য রকম পরিস্থিতি কল্পনা করা
      shape:
        - যদি S V+ত , তাহলে S V+ত
        - S V+লে S V+ত
      notes: unreal-condition-with(যদি) unreal-result-with(-তাম) past-form-for-unreal
      forms:
        - আছে → যদি থাকত, থাকলে
        - শিখব → শিখতাম
    making-wishes:
      name: ইচ্ছা প্রকাশ করা
      shape: ইশ , S যদি V+ত !
      notes: wish-with(যদি) past-form-for-unreal negation-before-verb-in-subclause
      forms:
        - আছে → যদি থাকত
        - ডাকে → যদি না ডাকত
  sentences:
    unreal-condition.1:
      say: E2 আমার=i | L2 যদি=if@unreal-condition-with(যদি) | S2 আরও=more সময়=time | V2 থাকত=have+CONDITIONAL , | L [ তাহলে=then:তাহলে ] | S [ আমি=i ] | O আরেকটা=other:আরেক ভাষা=language | V শিখতাম=learn+CONDITIONAL@unreal-result-with(-তাম) ।
      also:
        - L2 E2 S2 V2 , L S O V
        - S O V , (L2 E2) S2 V2 ~L
        - L2 S2 V2 , L S O V ~E2
        - L2 S2 V2 E2 , L S O V / E2 S2 L2 V2 , L S O V / (E2 L2) S2 V2 , S L O V
      not: থাকত > আছে / থাকবে / ছিল @verb-form-after(যদি,CONDITIONAL)
    unreal-condition.2:
      say: C2 কোটিপতি=millionaire | V2 হলে=be+if@unreal-condition-with(-লে) | S তুমি=you | O কী=what | V করতে=do+CONDITIONAL@unreal-result-with(-তে) ?
      also:
        - S (C2-V2 O-V) / C2 V2 O V S
        - C2 V2 O V ~S
        - O V , S C2 V2
    unreal-condition.3:
      say: S2 [ আমাদের=our ] বেতন=salary | C2 [ আরও=more ] বেশি=more:বেশি>high | V2 হলে=be+if | S [ আমরা=we ] | O [ আরও=more ] বড়=big ফ্ল্যাট=apartment | V কিনতাম=buy+CONDITIONAL@unreal-result-with(-তাম) ।
      also: S O V , S2 C2 V2
      not: কিনতাম > কিনলাম / কিনেছি @unreal-result-with(-তাম) / কিনত @verb-agrees
    unreal-condition.4:
      say: P2 এই=this টানেলে=tunnel+in | S2 [ আরও=more ] ভালো=good আলোর_ব্যবস্থা=lighting | V2 থাকলে=have+if | S সাইকেলচালকেরা=cyclist+PLURAL | C [ বেশি=more:বেশি ] নিরাপদ=safe | V বোধ=feel করত=do+CONDITIONAL@unreal-result-with(-ত) ।
      also:
        - S C V , P2 S2 V2
        - এই টানেলে ভালো আলোর ব্যবস্থা থাকলে সাইকেলচালকেরা আরও বেশি নিরাপদ বোধ করত
        - S P2 S2 V2 C V / S2 P2 V2 S C V
        - এই টানেলে ভালো আলোর ব্যবস্থা থাকলে সাইকেলচালকেরা আরও নিরাপদ বোধ করত
        - এই টানেলে আলোর ব্যবস্থা আরও ভালো থাকলে সাইকেলচালকেরা বেশি নিরাপদ বোধ করত
    unreal-condition.5:
      say: S2 মৌমাছি=bee | V2 হারিয়ে=disappear গেলে=PERFECTIVE+if | S অনেক=many প্রজাতির=species গাছ=plant | V বাঁচত=survive+CONDITIONAL@unreal-result-with(-ত) না=not ।
      also:
        - S V S2 V2
        - S S2 V2 V
      not: গেলে > গেল / যাওয়া / যায় @unreal-condition-with(-লে)
    making-wishes.1:
      say: X [ ইশ=wish:ইশ ] , | T সকালে=morning+in | L@linker-before-verb যদি=if>wish@wish-with(যদি) | E [ আমার=i ] | S আরও=more শক্তি=energy | V থাকত=have+CONDITIONAL !
      also:
        - X , (T L E) S V / X , (L E) S V T
        - X , (T E) S L V
      not: থাকত > আছে / থাকবে / ছিল @verb-form-after(যদি,CONDITIONAL)
    making-wishes.2:
      say: X [ ইশ=wish:ইশ ] , | S আমার=my রুমমেট=roommate | L@linker-before-verb যদি=if>wish@wish-with(যদি) | M এত=so-degree জোরে=loudly | V নাক=nose>snore না=not@negation-before-verb-in-subclause ডাকত=snore+CONDITIONAL !
      also:
        - X , L S M V
        - X , S M L V
      not: না ডাকত > ডাকত না @negation-before-verb-in-subclause / ডাকেনি / না ডাকল @verb-form-after(যদি,CONDITIONAL)
    making-wishes.3:
      say: S সারা=sara | V ভাবে=think>wish , | P2 হাসপাতালে=hospital+at | S2 [ তার=her ] সময়সূচিটা=schedule | L2@linker-before-verb যদি=if>wish@wish-with(যদি) | C2 আরেকটু=more+a-little নমনীয়=flexible | V2 হতো=be+CONDITIONAL !
      clauses: 2=O
      also:
        - S V , (P2 S2 L2) C2 V2
        - সারা ভাবে, তার হাসপাতালে সময়সূচিটা যদি আরেকটু নমনীয় হতো
    making-wishes.4:
      say: X [ ইশ=wish:ইশ ] , | S [ তুমি=you ] | L@linker-before-verb যদি=if>wish@wish-with(যদি) | M আমাদের=we সঙ্গে=with | O এই=this রংধনুটা=rainbow | V দেখতে=see পারতে=can+CONDITIONAL !
      also:
        - X , (S L) (M O) V / X , O (S L) M V / X , M (S L) O V
        - X , S (M O) L V
      not: পারতে > পারবে / পেরেছ @verb-form-after(যদি,CONDITIONAL) / পারতাম @verb-agrees
    making-wishes.5:
      say: E আপনার=you:আপনি | X [ কি=QUESTION ] | T কখনো=ever | V মনে_হয়=seem>wish , | L2@linker-before-verb যদি=if>wish@wish-with(যদি) | P2 [ কোনো=any:কোনো ] শান্ত=quiet শহরতলিতে=suburb+in | V2 থাকতেন=live+CONDITIONAL+you ?
      clauses: 2=O
      also:
        - (E X T / T X E / E T X) V , (L2 P2) V2
        - E T V X , (L2 P2) V2
    story.1:
      say: S ক্লান্ত=tired আর=and মনমরা=gloomy টম=tom | P গরম=hot রান্নাঘরে=kitchen+in | O আলুর=potato খোসা=peel | V ছাড়াচ্ছে=peel+PART ।
    story.2:
      say: X ইশ=wish:ইশ , | M রেস্তোরাঁর=restaurant বদলে=instead-of | E আমার=i | L@linker-before-verb যদি=if>wish | S একটা=INDEFINITE ইয়ট=yacht | V থাকত=have+CONDITIONAL !
    story.3:
      say: S2 ইয়ট=yacht | V2 থাকলে=have+if | S তুমি=you | T সারাদিন=whole+day | O কী=what | V করতে=do+CONDITIONAL ?
    story.4:
      say: M পাল_তুলে=sail | P কোনো=any:কোনো দ্বীপে=island+to | V যেতাম=go+i>sail+i | L2 আর=and | R2 গ্রামবাসীদের=villager জন্য=for | O2 মাছের=fish ঝোল=stew | V2 রান্না=cook করতাম=do ।
      clauses: 2=main
    story.5:
      say: X অভিনন্দন=congratulations , | S তুমি=you | T এইমাত্র=just | O আরেকটা=other:আরেক রেস্তোরাঁ=restaurant | V খুলে=open ফেললে=PERFECTIVE !
  questions:
    - স্বপ্ন দেখতে দেখতে টম কী করছে? | আলুর খোসা ছাড়াচ্ছে। | থালাবাসন ধুচ্ছে। | রুটি বানাচ্ছে।
    - দ্বীপে গিয়ে টম কী করত? | মানুষের জন্য রান্না করত। | সৈকতে ঘুমাত। | বাড়ি বানাত।

regrets:
  title: আফসোস
  patterns:
    unreal-past:
      name: অন্য রকম অতীত কল্পনা করা
      shape:
        - S V+লে S V+ত
        - যদি S V+ত , তাহলে S V+ত
      notes: unreal-past-with(-লে_…_-তাম) unreal-result-with(-তাম)
      forms:
        - পারিনি → পারতাম
        - এসেছে → না এলে
    past-mistakes:
      name: কী করা উচিত ছিল
      shape:
        - E+র O V উচিত ছিল
        - E+র O V উচিত হয়নি
      notes: should-have-with(উচিত_ছিল) experiencer-case(GENITIVE)
      forms:
        - পড়া উচিত → পড়া উচিত ছিল
        - করা উচিত নয় → করা উচিত হয়নি
  sentences:
    unreal-past.1:
      say: T2 [ আরও=more ] আগে=early | V2 বের_হলে=exit+if>leave+if@unreal-past-with(-লে_…_-তাম) | S [ আমি=i ] | O ট্রেনটা=train | V ধরতে=catch-transport পারতাম=can+CONDITIONAL ।
      also:
        - S T2 V2 O V / T2 V2 O S V / S O V , T2 V2
        - T2 V2 O V S
      not: পারতাম > পারলাম / পেরেছি / পেরেছিলাম @unreal-result-with(-তাম)
    unreal-past.2:
      say: S2 [ তুমি=you ] | L2 যদি=if@unreal-past-with(যদি) | O2 রেসিপিটা=recipe | V2 অনুসরণ=follow করতে=do+CONDITIONAL , | L [ তাহলে=then:তাহলে ] | S প্যানকেকগুলো=pancake+PLURAL | V পুড়ত=burn-intransitive+CONDITIONAL না=not ।
      also:
        - (S2 L2 O2) V2 , L S V
        - S V , (S2 L2) O2 V2 ~L
        - (S2 L2) O2 V2 , S L V
      not: পুড়ত না > পোড়েনি / পুড়ল না @unreal-result-with(-ত) / না পুড়ত @negation-after-verb
    unreal-past.3:
      say: O2 অন্য=other পথ=route | V2 বেছে=choose নিলে=take+if@unreal-past-with(-লে_…_-তাম) | S [ আমরা=we ] | T [ আরও=more ] আগে=early>soon | V পৌঁছাতাম=arrive+CONDITIONAL ।
      also:
        - S O2 V2 T V / S T V , O2 V2
        - O2 V2 T V S
    unreal-past.4:
      say: S2 হেলিকপ্টার=helicopter | V2 না=not এলে=come+if@unreal-past-with(না_এলে) | S নাবিকেরা=sailor+PLURAL | V ডুবে=sink-verb>drown মারা_যেত=die+CONDITIONAL>drown ।
      also: S (S2-V2 V)
      not: না এলে > এলে না @negation-before-verb-in-subclause / আসেনি / না এসেছিল @unreal-condition-with(-লে)
    unreal-past.5:
      say: S2 মালিক=employer | R2 [ তাকে=she ] | O2 [ আরও=more ] বেশি=more:বেশি বেতন=salary>pay | V2 দিলে=give+if>pay+if@unreal-past-with(-লে_…_-ত) | X [ কি=QUESTION ] | S সে=she | V চাকরি=job>resign ছাড়ত=resign+CONDITIONAL ?
      also:
        - (S2 R2) O2 V2 (S X V / X S V / S V X) / S X V , S2 R2 O2 V2
        - S2 O2 R2 V2 (S X) V / S X S2 R2 O2 V2 V
        - মালিক তাকে আরও বেতন দিলে কি সে চাকরি ছাড়ত
        - মালিক তাকে আরও বেতন দিলে সে কি চাকরি ছাড়ত
        - মালিক তাকে বেতন আরও বেশি দিলে কি সে চাকরি ছাড়ত
        - মালিক তাকে বেতন আরও বেশি দিলে সে কি চাকরি ছাড়ত
    past-mistakes.1:
      say: E [ আমার=i+GENITIVE ] | O চুক্তিটা=contract | M আরও=more মন_দিয়ে=carefully:মন_দিয়ে | V পড়া=read+VERBAL_NOUN | Vb উচিত=should@should-have-with(উচিত_ছিল) ছিল=PAST ।
      also:
        - (E O M) V Vb / E Vb (O M) V / (O M) V Vb E
        - O M V E Vb
      not: উচিত ছিল > উচিত ছিলাম / উচিত ছিলে / উচিত ছিলেন @word-never-changes(উচিত_ছিল)
    past-mistakes.2:
      say: O2 এই=this ওষুধ=medication | V2 খাওয়ার=eat>take-medicine | L2 আগে=before | E আপনার=you:আপনি+GENITIVE | O ডাক্তারের=doctor পরামর্শ=advice>consult | V নেওয়া=take+VERBAL_NOUN>consult | Vb উচিত=should@should-have-with(উচিত_ছিল) ছিল=PAST ।
      also:
        - E (O2-V2-L2 O-V-Vb) / E Vb O2 V2 L2 O V / O2 V2 L2 O V (E Vb)
        - O2 V2 L2 E Vb O V
      not: নেওয়া > নিতে / নিয়েছেন / নিতেন @verb-form-before(উচিত,VERBAL_NOUN)
    past-mistakes.3:
      say: E আমাদের=we+GENITIVE | M আসবাবের=furniture পেছনে=behind>on | O সব=all সঞ্চয়=savings | V খরচ=spend করা=do+VERBAL_NOUN | Vb উচিত=should@should-have-with(উচিত_হয়নি) হয়নি=PAST+not ।
      also:
        - (E M O) V Vb / (O M) V E Vb / E Vb (M O) V
        - (M O) V Vb E
    past-mistakes.4:
      say: E প্রস্তুতকারকের=manufacturer+GENITIVE | M ত্রুটিপূর্ণ=faulty তারগুলো=cable:তার+PLURAL সম্পর্কে=about | O ক্রেতাদের=buyer>customer | V সতর্ক=warn করা=do+VERBAL_NOUN | Vb উচিত=should@should-have-with(উচিত_ছিল) ছিল=PAST ।
      also:
        - (E M O) V Vb / E Vb (O M) V
        - (M O) V E Vb
      not: করা > করতে / করেছে / করার @verb-form-before(উচিত,VERBAL_NOUN)
    past-mistakes.5:
      say: E আমার=i+GENITIVE | X [ কি=QUESTION ] | M আরও=more শান্তভাবে=calmly | O তাঁর=her:তাঁর সমালোচনার=criticism | V জবাব=respond দেওয়া=give+VERBAL_NOUN | Vb উচিত=should@should-have-with(উচিত_ছিল) ছিল=PAST ?
      also:
        - E X O M V Vb / E (M O) V Vb X / E X Vb M O V
        - আমার কি তাঁর সমালোচনার জবাব আরও শান্তভাবে দেওয়া উচিত ছিল
        - তাঁর সমালোচনার জবাব কি আমার আরও শান্তভাবে দেওয়া উচিত ছিল
        - O X E M V Vb / O E X M V Vb
        - আমার তাঁর সমালোচনার জবাব আরও শান্তভাবে দেওয়া উচিত ছিল কি
        - তাঁর সমালোচনার জবাব আমার কি আরও শান্তভাবে দেওয়া উচিত ছিল
    story.1:
      say: P2 দীর্ঘ=long সফর=trip থেকে=from | V2 ফিরে=return | S সিলভা_সাহেব=mr-silva | V দেখেন=see>find , | S3 তাঁর=his:তাঁর বাগান=garden | C3 আগাছায়=weed ভরা=full ।
      clauses: 3=O
    story.2:
      say: S আমি=i | C দুঃখিত=sorry , | S2 আপনার=your:আপনার বাগানের=garden অযত্ন=neglect করা=do | E2 আমার=i | V2 উচিত=should হয়নি=PAST+not ।
      clauses: 2=main
    story.3:
      say: T তারপর=then | S তাঁরা=they:তাঁরা | P ঝোপের_বেড়ার=hedge পেছনে=behind | O বিশাল=enormous একটা=INDEFINITE মিষ্টিকুমড়া=pumpkin | V আবিষ্কার=discover করেন=do ।
    story.4:
      say: S2 আমি=i | P2 এখানে=here | V2 থাকলে=stay+if>be+if | M আগাছার=weed সঙ্গে=with | O এই=this গাছটাও=plant+also | V তুলে=remove ফেলতাম=PERFECTIVE+CONDITIONAL ।
    story.5:
      say: S মিষ্টিকুমড়াটা=pumpkin | O পুরস্কার=prize | V পায়=get>win , | L2 আর=and | S2 ওমর=omar | T2 এখন=now | M2 গর্ব_করে=proudly | O2 নিজেকে=self | C2 মালী=gardener | V2 বলে{bôle}=call-name ।
      clauses: 2=main
  questions:
    - মিষ্টিকুমড়াটা কোথায় হয়েছে? | ঝোপের বেড়ার পেছনে। | গেটের পাশে। | বেঞ্চের নিচে।
    - গাছটা কেন বেঁচে গেল? | ওমর বাগানের যত্ন নেয়নি। | ওমর প্রতিদিন পানি দিয়েছে। | সিলভা সাহেব সেটা ঢেকে রেখেছিলেন।

getting-things-done:
  title: কাজ করিয়ে নেওয়া
  patterns:
    having-things-done:
      name: অন্যকে দিয়ে কাজ করানো
      shape: S O করাই
      notes: have-done-with(করানো)
      forms:
        - করা → করানো
        - করেছি → করিয়েছি
        - করছি → করাচ্ছি
        - করতে → করাতে
    making-and-letting:
      name: কাউকে বাধ্য করা বা করতে দেওয়া
      shape:
        - S E দিয়ে O V
        - S R+কে O V+তে দেয়
      notes: causative-with(দিয়ে_…_করানো) permission-with(-তে_দেওয়া)
      forms:
        - করেছেন → করিয়েছেন
        - রাখা → রাখতে দেওয়া
  sentences:
    having-things-done.1:
      say: S [ আমি=i ] | P বাজারের=market কাছের=near-adj [ একটা=INDEFINITE ] দোকানে=store+at | O [ আমার=my ] ল্যাপটপটা=laptop | V মেরামত=repair করিয়েছি=do:করানো+CAUSATIVE@have-done-with(করানো) ।
      also: (S P O) V / S O V P
      not: করিয়েছি > হয়েছি / পেয়েছি @have-done-with(করানো) / করিয়েছে @verb-agrees
    having-things-done.2:
      say: S [ আমরা=we ] | T আগামী=next সপ্তাহে=week | O রান্নাঘরের=kitchen সিলিং=ceiling | V রং=paint করাচ্ছি=do:করানো+CAUSATIVE@have-done-with(করানো) ।
      also: (S T O) V / S O V T
      not: করাচ্ছি > হচ্ছি / আছি @have-done-with(করানো) / করাচ্ছে @verb-agrees
    having-things-done.3:
      say: S [ আমি=i ] | O [ আমার=my ] সনদটা=diploma | P কোথায়=where | M ইংরেজিতে=english+in | V অনুবাদ=translate করাতে=do:করানো+CAUSATIVE@have-done-with(করানো) | Vb পারি=can ?
      also:
        - (S O P) M V Vb / S O M P V Vb
        - O M (S P) V Vb / O S M P V Vb / (S O) M V Vb P / S P M O V Vb
    having-things-done.4:
      say: T শীতের=winter আগে=before | E আপনার=you:আপনি | O চিমনিটা=chimney | V পরিষ্কার=clean-verb করানো=do:করানো+CAUSATIVE@have-done-with(করানো) | Vb উচিত=should ।
      also:
        - E (T O) V Vb / E Vb (T O) V
        - O (E T) V Vb / T O E V Vb
      not: করানো > করাতে / করিয়েছেন / করাবেন @verb-form-before(উচিত,VERBAL_NOUN)
    having-things-done.5:
      say: S নোভাক_ম্যাডাম=ms-novak | M সম্মেলনের=conference জন্য=for | O নতুন=new পুস্তিকা=brochure | V ছাপিয়েছেন=print:ছাপানো+CAUSATIVE@have-done-with(ছাপানো) ।
      also:
        - M S O V / S O V M / M O V S
        - S O M V
    making-and-letting.1:
      say: S ক্লায়েন্ট=client | E আমাদের=we দিয়ে=by:দিয়ে | T তিনবার=three+time-occasion | O ডিজাইনটা=design | V পরিবর্তন=change:পরিবর্তন_করা করিয়েছেন=do:করানো+CAUSATIVE@causative-with(করানো) ।
      also:
        - S (E T O) V / O S (E T) V / S E O V T
        - E S (T O) V
      not: আমাদের দিয়ে > আমরা দিয়ে / দিয়ে আমরা / আমরা @causative-with(আমাদের_দিয়ে)
    making-and-letting.2:
      say: S [ আমার=my ] বাড়িওয়ালি=landlady | R আমাকে=i | P বেজমেন্টে=cellar+in | O সাইকেল=bicycle | V রাখতে=keep-store | Vb দেন=let:দেওয়া@permission-with(-তে_দেওয়া) ।
      also:
        - S R O P V Vb
        - বাড়িওয়ালি আমাকে বেজমেন্টে আমার সাইকেল রাখতে দেন
        - বাড়িওয়ালি আমাকে আমার সাইকেল বেজমেন্টে রাখতে দেন
        - R S (P O) V Vb / S P R O V Vb / S R O V Vb P
      not: রাখতে > রাখা / রাখি / রাখার @verb-form-before(দেওয়া,INFINITIVE)
    making-and-letting.3:
      say: S এই=this সুরটা=melody | T সবসময়=always | R [ আমাকে=i ] | O [ আমার=my ] স্ত্রীর=wife কথা=about:কথা | V মনে=mind>think করিয়ে=do:করানো+CAUSATIVE@causative-with(করানো) দেয়=APPLICATIVE ।
      also:
        - S R T O V / T S R O V
        - S R O T V
    making-and-letting.4:
      say: X [ দয়া_করে=please ] | R [ তোমার=your ] কুকুরকে=dog | O কার্পেটটা=rug | V চিবাতে=chew | Vb দিয়ো=let:দেওয়া+IMPERATIVE@permission-with(-তে_দেওয়া) না=not ।
      also:
        - R X O V Vb / R O V Vb , X / X O R V Vb
        - O R V Vb , X
      not: চিবাতে > চিবানো / চিবায় / চিবাবে @verb-form-before(দেওয়া,INFINITIVE)
    making-and-letting.5:
      say: S সারা=sara আর=and ওমর=omar | T গতকাল=yesterday | R [ তাদের=their ] মেয়েকে=daughter | O কেকটা=cake | V সাজাতে=decorate | Vb দিয়েছিল=let:দেওয়া@permission-with(-তে_দেওয়া) ।
      also:
        - (S T) (R O) V Vb / S R T O V Vb
        - ওমর আর সারা গতকাল তাদের মেয়েকে কেকটা সাজাতে দিয়েছিল
        - S R O T V Vb / S R O V Vb T
        - গতকাল ওমর আর সারা তাদের মেয়েকে কেকটা সাজাতে দিয়েছিল
    story.1:
      say: M স্কুলের=school কনসার্টের=concert জন্য=for | S ওমর=omar | O তার=his একমাত্র=only-adj স্যুটটা=suit | V পরিষ্কার=clean-verb করায়=do:করানো+CAUSATIVE ।
    story.2:
      say: V2 বের_হওয়ার=exit>leave | L2 আগে=before | S সে=he | R মেয়েকে=daughter | P কোলে=lap+on বসে=sit | O চেরি=cherry | V খেতে=eat | Vb দেয়=let:দেওয়া ।
    story.3:
      say: P তার=his কোটে=coat>jacket | S একটা=INDEFINITE লাল=red দাগ=stain | V দেখা_দেয়=appear , | L2 আর=and | S2 সারা=sara | O2 তাকে=he | M2 স্থিরভাবে=still-motionless | V2 দাঁড়=stand করিয়ে=CAUSATIVE রাখে=keep ।
      clauses: 2=main
    story.4:
      say: S সে=she | M শান্তভাবে=calmly | P দাগের=stain ওপর=over | O একটা=INDEFINITE টিউলিপ=tulip | V পিন_দিয়ে_আটকে=pin-verb দেয়=APPLICATIVE ।
    story.5:
      say: P কনসার্টে=concert+at | S সহকর্মীরা=colleague+PLURAL | V বলেন=say , | E2 তাকে=he | T2 আগে=earlier কখনো=ever>never | C2 এত=so-degree পরিপাটি=elegant | V2 দেখায়নি=look-seem+not ।
      clauses: 2=O
  questions:
    - দাগটা কিসের? | চেরির। | টমেটোর স্যুপের। | লাল রঙের।
    - সারা কীভাবে সমস্যার সমাধান করে? | দাগটা ঢেকে দেয়। | কোটটা ধুয়ে দেয়। | একটা স্যুট ধার করে।

cause-and-effect:
  title: কারণ ও ফল
  patterns:
    degree-and-result:
      name: প্রভাব কতটা, তা বলা
      shape: S এত C যে S V
      notes: degree-result-with(এত_…_যে) fixed-pair(এত,যে)
    growing-together:
      name: একসঙ্গে বদলায় যে দুটি জিনিস
      shape: S যত V , S তত V
      notes: the-more-with(যত,তত) fixed-pair(যত,তত)
  sentences:
    degree-and-result.1:
      say: S স্যুপটা=soup | C এত=so-degree@degree-result-with(এত_…_যে) নোনতা=salty | V [ ছিল=be:আছে+PAST ] | L2 যে=that-clause | S2 কেউ=anyone>nobody | V2 খেতে=eat পারেনি=can+not ।
      also: S V C L2 S2 V2 / C V S L2 S2 V2
      not: এত > খুব / যত / সবচেয়ে @fixed-pair(এত,যে)
    degree-and-result.2:
      say: S কুয়াশা=fog | C এত=so-degree@degree-result-with(এত_…_যে) ঘন=dense | V [ ছিল=be:আছে+PAST ] | L2 যে=that-clause | S2 [ আমরা=we ] | O2 সেতুটা=bridge | V2 দেখতে=see পাইনি=get+not>can+not ।
      also:
        - (S C) V L2 (S2 O2) V2
        - S V C L2 (S2 O2) V2
      not: যে > যাতে / যা / যদি @fixed-pair(এত,যে)
    degree-and-result.3:
      say: S তিনি=she:তিনি | M এত=so-degree@degree-result-with(এত_…_যে) আত্মবিশ্বাসের_সঙ্গে=confidently | V বললেন=speak | L2 যে=that-clause | S2 বিনিয়োগকারীরা=investor+PLURAL | O2 প্রতিটি=every কথা=word:কথা | V2 বিশ্বাস=believe করলেন=do ।
      also:
        - (S M) V L2 (S2 O2) V2
        - M V S L2 S2 O2 V2
    degree-and-result.4:
      say: S দিনটা=day | C এমন=such@degree-result-with(এমন_…_যে) ক্লান্তিকর=exhausting | V ছিল=be:আছে+PAST | L2 যে=that-clause | S2 [ আমি=i ] | T2 রাতে=night>dinner খেতে=eat>dinner বসে=sit | V2 ঘুমিয়ে=fall-asleep পড়েছিলাম=PERFECTIVE ।
      also:
        - S (C V) L2 (S2 T2) V2
        - C V S L2 (S2 T2) V2
        - দিনটা এমন ক্লান্তিকর ছিল যে রাতে আমি খেতে বসে ঘুমিয়ে পড়েছিলাম
    degree-and-result.5:
      say: S এত=so-degree@degree-result-with(এত_…_যে) [ বেশি=many:বেশি ] প্রার্থী=candidate | V ছিল=exist:আছে+PAST | L2 যে=that-clause | T2 পুরো=whole সপ্তাহ=week [ ধরে=for-duration ] | S2 ইন্টারভিউ=job-interview | V2 চলেছে=last-verb ।
      also:
        - S V L2 S2 (T2 V2)
        - প্রার্থী এত বেশি ছিল যে পুরো সপ্তাহ ধরে ইন্টারভিউ চলেছে
        - প্রার্থী এত বেশি ছিল যে ইন্টারভিউ পুরো সপ্তাহ ধরে চলেছে
      not: এত > খুব / যত / সবচেয়ে @fixed-pair(এত,যে)
    growing-together.1:
      say: S2 [ আমি=i ] | M2 যত=as:যত>more@the-more-with(যত,তত) [ বেশি=more:বেশি ] | V2 অনুশীলন=practice-verb করি=do , | M তত=so-degree:তত>more [ বেশি=more:বেশি ] আত্মবিশ্বাসের_সঙ্গে=confidently | V কথা=talk বলি=speak ।
      also: M2 S2 V2 , M V / M2 V2 , (S2 M) V
      not: তত > কত / খুব / সবচেয়ে @fixed-pair(যত,তত)
    growing-together.2:
      say: S2 ঋণ=loan | C2 যত=as:যত>more@the-more-with(যত,তত) বড়=big , | S মাসিক=monthly কিস্তি=payment:কিস্তি | C তত=so-degree:তত>more বেশি=more:বেশি>high ।
      also:
        - (S2 C2) , (S C)
        - ঋণ যত বেশি, মাসিক কিস্তি তত বড়
        - যত বেশি ঋণ, তত বড় মাসিক কিস্তি
      not: যত > কত / খুব / আরও @fixed-pair(যত,তত)
    growing-together.3:
      say: S2 [ আপনি=you:আপনি ] | O2 চোখ=eye | M2 যত=as:যত>more@the-more-with(যত,তত) [ বেশি=more:বেশি ] | V2 ডলবেন=rub , | M তত=so-degree:তত>more [ বেশি=more:বেশি ] | V চুলকাবে=itch ।
      also:
        - (S2 O2 M2) V2 , M V / S2 M2 V2 , (O2 M) V
        - M2 S2 V2 , (O2 M) V
    growing-together.4:
      say: S2 আমরা=we | M2 যত=as:যত@the-more-with(যত,তত) কম=less | O2 প্লাস্টিক=plastic | V2 ব্যবহার=use করি=do , | O পরিবেশের=environment | M তত=so-degree:তত কম=less | V ক্ষতি=harm-verb করি=do ।
      also:
        - (S2 M2 O2) V2 , (O M) V
        - (M2 O2) V2 , (O M) V ~S2
        - আমরা যত কম প্লাস্টিক ব্যবহার করি, পরিবেশের ক্ষতি তত কম করি
        - (M2 O2) V2 , (S2 O M) V
        - আমরা প্লাস্টিক যত কম ব্যবহার করি, পরিবেশের ক্ষতি তত কম করি
        - যত কম প্লাস্টিক ব্যবহার করি, পরিবেশের ক্ষতি তত কম করি
    growing-together.5:
      say: S2 খরা=drought | C2 যত=as:যত>more@the-more-with(যত,তত) দীর্ঘ=long>long-time | V2 হলো=become>last-verb , | S গমের=wheat দাম=price>expensive | M তত=so-degree:তত>more | V বাড়ল=rise>become ।
      also:
        - S2 C2 V2 , (M S V / M V S)
        - C2 (S2 V2) , (S M) V
        - যত খরা দীর্ঘ হলো, তত গমের দাম বাড়ল
      not: তত > কত / খুব / সবচেয়ে @fixed-pair(যত,তত)
    story.1:
      say: S সিলভা_সাহেবের=mr-silva বিড়ালটা=cat | P পাইনগাছের=pine-tree এত=so-degree উঁচুতে=high-adv | V ওঠে=climb | L2 যে=that-clause | S2 কেউ=anyone>nobody | O2 তার=its:তার>it | V2 নাগাল=reach:নাগাল_পাওয়া পায়=get না=not ।
    story.2:
      say: S2 প্রতিবেশীরা=neighbor+PLURAL | M2 যত=as:যত জোরে=loudly | V2 চেঁচায়=shout , | S সেটা=it | P ডাল=branch বেয়ে=along:বেয়ে | Pb তত=so-degree:তত দূরে=far | V সরে_যায়=move:সরে_যাওয়া>crawl ।
    story.3:
      say: S লিও=leo | P গাছে=tree | V ওঠে=climb , | L2 কিন্তু=but | O2 এত=so-degree ভয়=fear>scared | V2 পায়=get>become | L3 যে=that-clause | V3 নড়তেই=move+EMPHASIS পারে=can না=not ।
      clauses: 2=main 3=under-2
    story.4:
      say: S বিড়ালটা=cat | V হাই_তোলে=yawn , | T2 তারপর=then | O3 লিওকে=leo>he | V3 ডিঙিয়ে=step-verb:ডিঙানো+over | M2 রাতের_খাবার=dinner খেতে=eat | V2 নেমে=descend যায়=go ।
      clauses: 2=main 3=under-2
    story.5:
      say: S সিলভা_সাহেব=mr-silva | O মই=ladder | V আনেন=bring | L2 আর=and | V2 কথা_দেন=promise | L3 যে=that-clause | R3 কোনো=any:কোনো সাংবাদিককে=journalist | V3 বলবেন=tell না=not ।
      clauses: 2=main 3=O2
  questions:
    - লিও কেন আর নড়ে না? | সে ভয় পেয়েছে। | সে চোট পেয়েছে। | তার কোট আটকে গেছে।
    - শেষ পর্যন্ত মই কার দরকার হয়? | লিওর। | বিড়ালটার। | প্রতিবেশীর বাচ্চার।

in-what-order:
  title: কোনটা আগে, কোনটা পরে
  patterns:
    earlier-past:
      name: আরও আগে যা ঘটেছিল
      shape: S যখন V , ততক্ষণে S V+এছিল
      notes: earlier-past-with(-এছিল) already-with(ততক্ষণে)
      forms:
        - গেছে → গিয়েছিল
        - বুঝেছে → বুঝেছিল
        - করেছি → করেছিলাম
    time-limits:
      name: কখন শুরু, কখন শেষ
      shape:
        - S V+লেই S V
        - না V পর্যন্ত S V
      notes: as-soon-as-with(-লেই) until-with(পর্যন্ত) empty-negative(পর্যন্ত)
      forms:
        - হলে → হলেই
        - আসা → আসার সঙ্গে সঙ্গে
        - হওয়া → না হওয়া পর্যন্ত
  sentences:
    earlier-past.1:
      say: S2 [ আমি=i ] | L2 যখন=when-link | P2 দূতাবাসে=embassy | V2 পৌঁছালাম=reach , | T [ ততক্ষণে=already:ততক্ষণে ] | S [ সেটা=it ] | V বন্ধ=close:বন্ধ_হওয়া হয়ে=become গিয়েছিল=PAST_PERFECT@earlier-past-with(গিয়েছিল) ।
      also: (S2 L2 P2) V2 , (T S) V
      not: গিয়েছিল > যাবে @tense-matches-time / গিয়েছিলাম / গিয়েছিলে @verb-agrees
    earlier-past.2:
      say: S মিয়া=mia | V টের_পেল=realize:টের_পাওয়া | L2 [ যে=that-clause ] | S2 [ সে=she ] | O2 ক্লায়েন্টের=client প্রশ্নটা=question | V2 ভুল=misunderstand বুঝেছিল=understand+PAST_PERFECT@earlier-past-with(-এছিল) ।
      clauses: 2=O
      also: S V L2 O2 S2 V2
      not: বুঝেছিল > বুঝেছিলাম / বুঝেছিলে @verb-agrees / বুঝতে @form-needed(PAST_PERFECT)
    earlier-past.3:
      say: S2 কলমিস্ত্রি=plumber | L2 যখন=when-link | V2 এলেন=come>arrive , | T ততক্ষণে=already:ততক্ষণে | S [ আমরা=we ] | O ফুটোটা=leak-noun | V ঠিক=fix করে=do ফেলেছিলাম=PAST_PERFECT@earlier-past-with(-এছিলাম) ।
      also:
        - (S2 L2) V2 , (T S O) V
        - (T S) O V , (S2 L2) V2
      not: ফেলেছিলাম > ফেলব @tense-matches-time / ফেলেছিল / ফেলেছিলে @verb-agrees
    earlier-past.4:
      say: O2 জীববিজ্ঞান=biology পড়া=study | V2 শুরু=start করার=do | L2 আগে=before | S তুমি=you | X [ কি=QUESTION ] | T কখনো=ever | O মাইক্রোস্কোপ=microscope | V ব্যবহার=use করেছিলে=do+PAST_PERFECT@earlier-past-with(-এছিলে) ?
      also:
        - S X O2 V2 L2 T O V / O2 V2 L2 (X S T O V / S T O V X) / S X T O V O2 V2 L2 / S O2 V2 L2 (X T-O-V)
        - O2 V2 L2 X T O V ~S
        - O2 V2 L2 S X O T V / O2 V2 L2 T X S O V / O2 V2 L2 S T X O V / S X T O2 V2 L2 O V
        - O2 V2 L2 T (X O-V) ~S
    earlier-past.5:
      say: S যাত্রীরা=passenger+PLURAL | C ক্ষিপ্ত=furious | V ছিলেন=be:আছে+PAST , | L2 কারণ=because | S2 [ তাঁদের=their:তাঁদের ] জিনিসপত্র=belongings | V2 উধাও=vanish হয়ে=become গিয়েছিল=PAST_PERFECT@earlier-past-with(গিয়েছিল) ।
    time-limits.1:
      say: S2 সেমিনার=seminar | V2 শেষ=end-verb হলেই=be+as-soon-as@as-soon-as-with(-লেই) | S [ আমি=i ] | O তোমাকে=you | V ফোন=call করব=do+FUTURE ।
      also:
        - (S2-V2 S O) V / S O V S2 V2
        - S2 V2 S V O
      not: হলেই > হওয়াই / হয়ই / হওয়ার @as-soon-as-with(-লেই)
    time-limits.2:
      say: C2 মসৃণ=smooth | V2 না=not@empty-negative(পর্যন্ত) হওয়া=become | L2 পর্যন্ত=until@until-with(পর্যন্ত) | O মিশ্রণটা=mixture | M আস্তে_আস্তে=gently | V নাড়ো=stir+IMPERATIVE ।
      also:
        - O C2 V2 L2 M V / C2 V2 L2 M O V / (O M) V , C2 V2 L2
        - মসৃণ হওয়া পর্যন্ত মিশ্রণটা আস্তে আস্তে নাড়ো
        - মিশ্রণটা মসৃণ হওয়া পর্যন্ত আস্তে আস্তে নাড়ো
        - মসৃণ হওয়া পর্যন্ত আস্তে আস্তে মিশ্রণটা নাড়ো
        - মিশ্রণটা আস্তে আস্তে নাড়ো, মসৃণ হওয়া পর্যন্ত
      not: না হওয়া > হওয়া না @negation-before-verb-in-subclause / না হয় / না হতে @verb-form-before(পর্যন্ত,VERBAL_NOUN)
    time-limits.3:
      say: S2 সংগীত_পরিচালক=conductor | V2 আসার=come+GENITIVE>appear | L2 সঙ্গে_সঙ্গে=as-soon-as@as-soon-as-with(সঙ্গে_সঙ্গে) | S দর্শকেরা=audience | V হাততালি=clap দিতে=give | Vb@verbs-together শুরু=begin করলেন=do ।
      also:
        - S S2 V2 L2 V Vb
        - S V Vb S2 V2 L2 / S2 V2 L2 V Vb S
      not: আসার > এলেন / আসতে / আসেন @postposition-takes-case(সঙ্গে_সঙ্গে,GENITIVE)
    time-limits.4:
      say: O2 পেমেন্ট=payment | V2 না=not পাওয়া=receive | L2 পর্যন্ত=until@until-with(পর্যন্ত) | S [ আমরা=we ] | O প্রকল্পটা=project | V শুরু=start করতে=do | Vb পারব=can না=not ।
      also: (O2-V2-L2 S O) V Vb / S O V Vb O2 V2 L2
    time-limits.5:
      say: S2 সিগন্যাল=traffic-light | C2 সবুজ=green | V2 [ না=not@empty-negative(পর্যন্ত) ] হওয়া=become | L2 পর্যন্ত=until@until-with(পর্যন্ত) | S পথচারীরা=pedestrian+PLURAL | M ধৈর্য_ধরে=patiently | V অপেক্ষা=wait করলেন=do ।
      also:
        - S (S2-C2-V2-L2 M) V / S M V S2 C2 V2 L2
        - S2 C2 V2 L2 M (S V)
    story.1:
      say: S নিনা=nina | O থিসিস=thesis নিয়ে=about:নিয়ে | V কাজ=work করে=do যাচ্ছিল=continue:যাওয়া , | L2 যতক্ষণ_না=until:যতক্ষণ_না | T2 ভোরে=dawn+at | S2 তার=her ল্যাপটপটা=laptop | M2 হঠাৎ=suddenly | V2 নষ্ট=break-down হলো=become ।
    story.2:
      say: S সে=she | T কখনো=ever>never | O ব্যাকআপ=backup | V রাখেনি=keep+not>make+not , | L2 তাই=so | M2 কাঁদতে_কাঁদতে=cry>tear | O2 টমকে=tom | V2 ফোন=call করল=do ।
      clauses: 2=main
    story.3:
      say: O2 খবরটা=news | V2 শোনার=hear | L2 সঙ্গে_সঙ্গে=as-soon-as | S টম=tom>he | R তাকে=she | O একটা=INDEFINITE ছাপানো=print:ছাপানো কপি=copy | V এনে=bring দিল=give ।
    story.4:
      say: S নিনা=nina>she | V ভুলেই=forget গিয়েছিল=PAST_PERFECT | L2 যে=that-clause | T2 রবিবারে=sunday+on | S2 সে=she | R2 টমকে=tom>he | O2 একটা=INDEFINITE খসড়া=draft | V2 পাঠিয়েছিল=send ।
      clauses: 2=O
    story.5:
      say: S আমি=i | O কিছুই=anything>nothing | V বুঝিনি=understand+not , | L2 কিন্তু=but | R2 সব=all>every কাস্টমারকে=customer | M2 গর্ব_করে=proudly | V2 দেখাচ্ছি=show+i !
      clauses: 2=main
  questions:
    - নিনা কী ভুলে গিয়েছিল? | টমের কাছে একটা খসড়া আছে। | তার পাসওয়ার্ড। | তার পরীক্ষার তারিখ।
    - টম থিসিসটা নিয়ে কী করছে? | কাস্টমারদের দেখাচ্ছে। | ভুলগুলো ঠিক করছে। | তার ওপর রেসিপি লিখছে।

making-a-case:
  title: যুক্তি দেওয়া
  patterns:
    adding-a-point:
      name: আরও জোরালো কথা যোগ করা
      shape:
        - S শুধু C নয় , C+ও
        - S শুধু O V+নি , O+ও V
      notes: not-only-with(শুধু_…_নয়,-ও)
      forms:
        - সস্তা → সস্তাও
        - সমাধান → সমাধানও
    one-or-none:
      name: দুটির একটি, বা কোনোটিই নয়
      shape:
        - হয় … নয়তো …
        - …+ও V না , …+ও V না
      notes: either-or-with(হয়_…_নয়তো) neither-nor-with(-ও_নেই) negative-concord(কেউই)
  sentences:
    adding-a-point.1:
      say: S এই=this ফ্ল্যাটটা=apartment | C শুধু=only@not-only-with(শুধু_…_নয়,-ও) আরামদায়ক=cozy | V নয়=be:নয়+not , | C2@focus-last সাশ্রয়ীও=affordable+also ।
      clauses: 2=main
      not: নয় > নেই @word-for-this-sense(নয়,নেই) / নই / নও @verb-agrees
    adding-a-point.2:
      say: S সৌরশক্তি=solar+energy | M কয়লার=coal চেয়ে=than | C শুধু=only@not-only-with(শুধু_…_নয়,-ও) পরিচ্ছন্নই=clean:পরিচ্ছন্ন+EMPHASIS | V নয়=be:নয়+not , | C2@focus-last সস্তাও=cheap+also ।
      clauses: 2=main
      also:
        - M S C V , C2 / S C V , M C2
        - সৌরশক্তি শুধু কয়লার চেয়ে পরিচ্ছন্নই নয়, সস্তাও
    adding-a-point.3:
      say: S [ আপনি=you:আপনি ] | X@particle-before-focus(শুধু) শুধু=only@not-only-with(শুধু,-ও) | O সমস্যাটা=problem | V চিহ্নিত=identify করেননি=do+not , | O2 সমাধানও=solution+also | V2 [ খুঁজে=find ] বের=find:বের_করা করেছেন=do ।
      clauses: 2=main
      also: S O X V , O2 V2
      not: করেননি > করেছেন না / না করেছেন @past-negation-with(-নি) / করিনি @verb-agrees
    adding-a-point.4:
      say: S টিকা=vaccine | O শুধু=only@not-only-with(শুধু_…_নয়,-ও) আমাদের=our বাচ্চাদের=child নয়=not:নয় , | Ob পুরো=whole সমাজকেও=community+also | V রক্ষা=protect করে{kôre}=do ।
      also:
        - O , S Ob V
        - S O , V Ob
    adding-a-point.5:
      say: S সে=she | C শুধু=only@not-only-with(শুধু_…_নয়,-ও) আমার=my সহকর্মী=colleague | V নয়=be:নয়+not , | C2@focus-last [ আমার=my ] সবচেয়ে=most ঘনিষ্ঠ=close-adj বন্ধুও=friend+also ।
      clauses: 2=main
      also: সে আমার শুধু সহকর্মী নয়, আমার সবচেয়ে ঘনিষ্ঠ বন্ধুও
      not: নয় > নেই @word-for-this-sense(নয়,নেই) / নই / নও @verb-agrees
    one-or-none.1:
      say: S [ আমরা=we ] | O সম্মেলনটা=conference | L [ হয়=either@either-or-with(হয়_…_নয়তো) ] | V পিছিয়ে=postpone দিতে=give পারি=can , | L2 নয়তো=or:নয়তো | M2 অনলাইনে=online | V2 [ আয়োজন=hold-event ] করতে=do>hold-event পারি=can ।
      clauses: 2=main
      also:
        - (S O L) V , L2 M2 V2
        - আমরা সম্মেলনটা হয় অনলাইনে আয়োজন করতে পারি, নয়তো পিছিয়ে দিতে পারি
        - আমরা সম্মেলনটা হয় পিছিয়ে দিতে, নয়তো অনলাইনে আয়োজন করতে পারি
        - আমরা হয় সম্মেলনটা পিছিয়ে দিতে, নয়তো অনলাইনে আয়োজন করতে পারি
      not: নয়তো > নাকি @word-for-this-sense(নয়তো,নাকি) / এবং / কিন্তু @fixed-pair(হয়,নয়তো)
    one-or-none.2:
      say: E আমার=i | S তর্ক=argument-quarrel করার=do সময়ও=time+also>time+neither@neither-nor-with(-ও_নেই) | V নেই=be:নেই+not>have+not , | S2 শক্তিও=energy+also>energy+nor | V2 নেই=be:নেই+not>have+not ।
      clauses: 2=main
      also:
        - S E V , S2 V2
        - আমার তর্ক করার শক্তিও নেই, সময়ও নেই
        - তর্ক করার আমার সময়ও নেই, শক্তিও নেই
        - S V , S2 V2 E / S V E , S2 V2
        - তর্ক করার শক্তিও আমার নেই, সময়ও নেই
      not: শক্তিও নেই > শক্তিও আছে না / শক্তিও নই / শক্তিও না আছে @absence-with(নেই)
    one-or-none.3:
      say: S [ আপনি=you:আপনি ] | M [ হয়=either@either-or-with(হয়_…_অথবা) ] অনলাইনে=online অথবা=or:অথবা সশরীরে=in-person | O [ আপনার=your:আপনার ] আবেদন=application | V জমা=submit দিতে=give | Vb পারেন=can ।
      also:
        - (S M O) V Vb / S O V Vb M
        - আপনি হয় সশরীরে অথবা অনলাইনে আপনার আবেদন জমা দিতে পারেন
        - আপনি আপনার আবেদন হয় সশরীরে অথবা অনলাইনে জমা দিতে পারেন
        - আপনার আবেদন আপনি হয় সশরীরে অথবা অনলাইনে জমা দিতে পারেন
    one-or-none.4:
      say: S বিক্রেতা=seller বা=or>nor প্রস্তুতকারক=manufacturer কেউই=anyone>neither@negative-concord(কেউই) | O আমার=my অভিযোগের=complaint | V উত্তর=answer দেয়নি=give+not ।
      also:
        - প্রস্তুতকারক বা বিক্রেতা কেউই আমার অভিযোগের উত্তর দেয়নি
        - আমার অভিযোগের উত্তর বিক্রেতা বা প্রস্তুতকারক কেউই দেয়নি
        - আমার অভিযোগের উত্তর প্রস্তুতকারক বা বিক্রেতা কেউই দেয়নি
        - O V S
      not: দেয়নি > দিয়েছে @negative-concord(কেউই) / দিয়েছে না / না দিয়েছে @past-negation-with(-নি)
    one-or-none.5:
      say: L [ হয়=either@either-or-with(হয়_…_নয়তো) ] | S এই=this থার্মোমিটারটা=thermometer | C নষ্ট=faulty:নষ্ট , | L2 নয়তো=or:নয়তো | E2 তোমার=you | S2 অনেক=much>high জ্বর=fever ।
      clauses: 2=main
      also:
        - L E2 S2 , L2 S C
        - S L C , L2 E2 S2
        - হয় এই থার্মোমিটারটা নষ্ট, নয়তো তোমার জ্বর অনেক
    story.1:
      say: P টমের=tom নতুন=new মিষ্টিতে=dessert+in | S শুধু=only পিচ=peach নয়=not:নয় , জলপাইও=olive+also | V আছে=exist:আছে>contain ।
    story.2:
      say: S মিয়া=mia বা=or>nor লিও=leo কেউই=anyone>neither | O এক=one চামচের=spoonful বেশি=more:বেশি | V খেতে=eat পারে=can না=not ।
    story.3:
      say: X সত্যি_বলতে=frankly , | E তোমাকে=you | L হয়=either | O রেসিপি=recipe | V বদলাতে=change হবে=must , | L2 নয়তো=or:নয়তো | O2 আরও=more সাহসী=brave বন্ধু=friend | V2 খুঁজতে=look-for>find হবে=must ।
      clauses: 2=main
    story.4:
      say: C2 একটু=slightly মনঃক্ষুণ্ন=offended | V2 হয়ে=become>offended | S টম=tom | O কিছুটা=somewhat>some সিরকা=vinegar | V মেশায়=add:মেশানো | L3 আর=and | O3 মিষ্টিটা=dessert | M3 সালাদ=salad হিসেবে=as | V3 পরিবেশন=serve করে{kôre}=do ।
      clauses: 3=main
    story.5:
      say: S বন্ধুরা=friend+PLURAL | O সবটা=all>everything | V খেয়ে=eat নেয়=PERFECTIVE | L2 আর=and | O2 তাকে=he | C2 জিনিয়াস=genius | V2 বলে{bôle}=call-name ।
      clauses: 2=main
  questions:
    - টম খাবারটায় কী মেশায়? | সিরকা। | মধু। | ক্রিম।
    - সালাদটা মিয়া আর লিওর কেমন লাগে? | খুব ভালো। | বেশি টক। | বেশি মিষ্টি।

adding-detail:
  title: বিবরণ যোগ করা
  patterns:
    owner-or-place:
      name: কার বা কোথায়, তা দিয়ে চেনানো
      shape:
        - S V , যার S V
        - S C , যেখানে S V
      notes: whose-with(যার) where-clause-with(যেখানে)
      forms:
        - যে → যার
        - যিনি → যাঁর
        - যাঁরা → যাঁদের
    extra-information:
      name: কথার ফাঁকে বাড়তি তথ্য দেওয়া
      shape:
        - S , যিনি C , O V
        - S V , যেখানে S V
      notes: extra-information relative-with(যিনি) relative-by-verb-form(কেনা)
      forms: ভারত থেকে কিনেছি → ভারত থেকে কেনা কাপড়
  sentences:
    owner-or-place.1:
      say: E আমার=i | S একজন=INDEFINITE সহকর্মী=colleague | V আছেন=exist:আছে>have , | S2@relative-after-noun যাঁর=whose-link:যাঁর@whose-with(যাঁর) মেয়ে=daughter | O2 চেলো=cello | V2 বাজায়=play-music ।
      clauses: 2=in-S
      not: যাঁর > কার @word-for-this-sense(যাঁর,কার) / যিনি / যাঁকে @relative-word-form
    owner-or-place.2:
      say: S এটাই=this:এটা+EMPHASIS | C সেই=that:সেই কুটির=cottage , | P2@relative-word-first যেখানে=where-link@where-clause-with(যেখানে) | S2 [ আমরা=we ] | M2 একসঙ্গে=together | O2 [ আমাদের=our ] প্রথম=first গ্রীষ্ম=summer | V2 কাটিয়েছিলাম=spend-time ।
      clauses: 2=in-C
      also:
        - S C , P2 (S2 M2 O2) V2
        - P2 (S2 M2 O2) V2 , (S C)
      not: যেখানে > কোথায় @word-for-this-sense(যেখানে,কোথায়) / যেটা / যার @where-clause-with(যেখানে)
    owner-or-place.3:
      say: S2 যে=RELATIVE@relative-correlative(যে,তাঁরা) যাত্রীদের=passenger+GENITIVE ফ্লাইট=flight | V2 বাতিল=cancel হয়েছে=PASSIVE , | S তাঁরা=they:তাঁরা>passenger | O ক্ষতিপূরণ=compensation | V পাবেন=receive ।
      clauses: 2=in-S
      also: S O V , S2 V2
    owner-or-place.4:
      say: S আপনি=you:আপনি | X [ কি=QUESTION ] | O এমন=such [ কোনো=any:কোনো ] জায়গা=place | V চেনেন=know:চেনা , | P2@relative-word-first যেখানে=where-link@where-clause-with(যেখানে) | S2 [ আমি=i ] | O2 স্কুটার=scooter | V2 ভাড়া=rent-verb নিতে=take পারি=can ?
      clauses: 2=in-O
      also:
        - S O (V X) , P2 S2 O2 V2 / O X S V , P2 S2 O2 V2
        - O (V X) , P2 S2 O2 V2 ~S
        - P2 S2 O2 V2 , (S X O V / O X S V / S O V X)
      not: যেখানে > কোথায় @word-for-this-sense(যেখানে,কোথায়) / যেটা / যাকে @where-clause-with(যেখানে)
    owner-or-place.5:
      say: S লিও=leo | O [ এমন=such ] একজন=INDEFINITE লেখকের=author | V সাক্ষাৎকার=interview-verb নিয়েছে=take , | S2@relative-after-noun যাঁর=whose-link:যাঁর@whose-with(যাঁর) প্রথম=first উপন্যাস=novel | C2 বেস্টসেলার=bestseller | V2 হয়েছিল=become ।
      clauses: 2=in-O
      also: O V S , S2 C2 V2 / S2 C2 V2 , S O V
    extra-information.1:
      say: S আমার=my প্রতিবেশী=neighbor , | S2@relative-after-noun যিনি=RELATIVE+HONORIFIC@extra-information | C2 [ একজন=INDEFINITE ] অবসরপ্রাপ্ত=retired প্রকৌশলী=engineer , | O [ আমার=my ] টেলিস্কোপটা=telescope | V মেরামত=repair করে=do দিয়েছেন=APPLICATIVE ।
      clauses: 2=in-S
      also:
        - S O V , S2 C2
        - আমার অবসরপ্রাপ্ত প্রকৌশলী প্রতিবেশী আমার টেলিস্কোপটা মেরামত করে দিয়েছেন
        - S , C2 , O V ~S2
      not: যিনি > কে @word-for-this-sense(যিনি,কে) / যেটা / যাঁকে @relative-word-form
    extra-information.2:
      say: T2 কয়েক=a-few:কয়েক দশক=decade [ ধরে=for-duration ] | C2 খালি=empty | V2@relative-before-noun পড়ে=lie>be থাকা=stay+PARTICIPLE@relative-by-verb-form(থাকা) | S পুরোনো=old আটাকলটা=mill | T এখন=now | C [ একটা=INDEFINITE ] জাদুঘর=museum ।
      clauses: 2=in-S
      also: T T2 C2 V2 S C
      not: থাকা > থাকতে / থাকলে / থাকার @relative-by-verb-form(থাকা)
    extra-information.3:
      say: S নোভাক_ম্যাডাম=ms-novak , | S2@relative-after-noun যিনি=RELATIVE+HONORIFIC@extra-information | T2 কদাচিৎ=seldom | O2 কারও=anyone | V2 প্রশংসা=praise করেন=do , | O আমার=my স্কেচটাকে=sketch | C মাস্টারপিস=masterpiece | V বলেছেন=call-name ।
      clauses: 2=in-S
      also:
        - S , S2 T2 O2 V2 , O V C
        - S , S2 O2 T2 V2 , O C V / S O C V , S2 T2 O2 V2
        - নোভাক ম্যাডাম, যিনি কারও প্রশংসা কদাচিৎ করেন, আমার স্কেচটাকে মাস্টারপিস বলেছেন
    extra-information.4:
      say: P2 ভারত=india থেকে=from | V2@relative-before-noun কেনা=buy+PARTICIPLE@relative-by-verb-form(কেনা) | S [ আমার=my>i ] এই=this কাপড়টা=fabric | M হাতে=hand+by | V রং=dye করা=do+PARTICIPLE ।
      clauses: 2=in-S
      also:
        - আমার ভারত থেকে কেনা এই কাপড়টা হাতে রং করা
        - ভারত থেকে আমার কেনা এই কাপড়টা হাতে রং করা
      not: কেনা > কিনতে / কেনার / কিনলে @relative-by-verb-form(কেনা)
    extra-information.5:
      say: S লিও=leo | T প্রায়ই=often | P কায়রোতে=cairo+to | V ফিরে=return যায়=go , | P2@relative-word-first যেখানে=where-link@extra-information | S2 [ সে=he ] | T2 একসময়=once-formerly | O2 সাংবাদিকতা=journalism | V2 পড়েছিল=study ।
      clauses: 2=in-P
      also:
        - (S T P / T S P / S P T) V , P2 (S2 T2) O2 V2
        - S T V P , P2 (S2 T2) O2 V2
        - S P , P2 (S2 T2) O2 V2 , T V
    story.1:
      say: S পুরোনো=old বইয়ের=book ভক্ত=admirer:ভক্ত>adore মিয়া=mia | P বাজারে=market+at | Pb একটা=one বইয়ের=book ভেতরে=in:ভেতরে | O একটা=INDEFINITE ছবি=photo | V পায়=find:পাওয়া ।
    story.2:
      say: S2 সিলভা_সাহেব=mr-silva | P2 যে=RELATIVE বাড়িতে=house+in | V2 থাকেন=live , | P ছবিতে=photo+in>it | Pb সেটারই=it+EMPHASIS বারান্দায়=porch+on | O এক=INDEFINITE তরুণীকে=young:তরুণী>young+woman | V দেখা=see>show যাচ্ছে=PASSIVE ।
      clauses: 2=in-Pb
    story.3:
      say: S মিয়া=mia | O ছবিটা=photo | R সিলভা_সাহেবকে=mr-silva | V এনে=bring দেয়=give , | S2 তিনি=he:তিনি>mr-silva | M2 নীরবে=silence+in | P2 সেটার=it দিকে=toward | V2 তাকিয়ে=gaze থাকেন=stay ।
      clauses: 2=main
    story.4:
      say: S ইনি=this:ইনি | C আমার=my স্ত্রী=wife , | O2 যাঁর=whose-link:যাঁর প্রিয়=favorite বইটা=book | S2 আমি=i | T2 চল্লিশ=forty বছর=year আগে=ago | R2 একজনকে=someone:একজন | V2 ধার=lend দিয়েছিলাম=give ।
      clauses: 2=in-C
    story.5:
      say: T পরদিন=next:পরদিন+day সকালে=morning | S তিনি=he:তিনি | P বারান্দায়=porch+on | M মিয়ার=mia একটা=INDEFINITE চিরকুটসহ=note+with | O সেই=that:সেই বইটা=book | V পান=find:পাওয়া ।
  questions:
    - বইটার কী হয়েছিল? | সিলভা সাহেব সেটা ধার দিয়েছিলেন। | তাঁর স্ত্রী সেটা বিক্রি করেছিলেন। | চোর সেটা নিয়ে গিয়েছিল।
    - পরদিন সকালে সিলভা সাহেব কী পান? | স্ত্রীর প্রিয় বইটা। | আরেকটা ছবি। | একটা পুরোনো চিঠি।

decisions:
  title: সিদ্ধান্ত
  patterns:
    action-left-out:
      name: একটি কাজ বাদ দেওয়া বা বদলানো
      shape:
        - O না V+এ S V
        - O V+র বদলে S V
      notes: without-doing-with(না_করে) instead-with(বদলে) negation-before-verb-in-subclause
      forms:
        - কেনা → না কিনে, কেনার বদলে
        - পড়া → না পড়ে
    preferring-an-action:
      name: এক কাজের চেয়ে আরেক কাজ বেশি পছন্দ
      shape:
        - V+র চেয়ে S বরং V
        - S V+র চেয়ে V+তে বেশি পছন্দ করে
      notes: preference-with(চেয়ে_…_বরং) postposition-takes-case(চেয়ে,GENITIVE)
      forms: চড়া → চড়ার চেয়ে
  sentences:
    action-left-out.1:
      say: O2 নতুন=new ল্যাপটপ=laptop | V2 কেনার=buy+GENITIVE | L2 বদলে=instead-of@instead-with(বদলে) | S [ আমি=i ] | O পুরোনোটাই=old+EMPHASIS | V মেরামত=repair করেছি=do ।
      also:
        - S (O2-V2-L2 O-V) / O2 V2 L2 O S V
        - O2 V2 L2 O V S
      not: কেনার > কিনতে / কিনে / কিনেছি @postposition-takes-case(বদলে,GENITIVE)
    action-left-out.2:
      say: S সে=he | O2 উকিলের=lawyer পরামর্শ=advice>consult | V2 না=not>without@without-doing-with(না_নিয়ে) নিয়েই=take>consult | P ভাড়ার_চুক্তিতে=lease | V সই=sign করেছে=do ।
      also:
        - O2 V2 S P V / S P (O2-V2 V)
        - O2 V2 P (S V) / P S O2 V2 V
      not: না নিয়েই > নিয়েই না @negation-before-verb-in-subclause / নিতে ছাড়া / নেই নিয়েই @without-doing-with(না_নিয়ে)
    action-left-out.3:
      say: O2 একে_অপরকে=each-other | V2 দোষ=blame না=not>instead-of@instead-with(না_দিয়ে) দিয়ে=give | E আমাদের=we | V সহযোগিতা=cooperate করা=do | Vb উচিত=should ।
      also:
        - E O2 V2 V Vb / E Vb O2 V2 V / O2 V2 E Vb V
        - E V Vb , O2 V2
    action-left-out.4:
      say: S তুমি=you | X [ কি=QUESTION ] | O2 সাবটাইটেল=subtitle | V2 না=not>without@without-doing-with(না_পড়ে) পড়ে=read | O এই=this সিনেমাটা=movie | V বুঝতে=understand পারো=can ?
      also:
        - S X O O2 V2 V / O2 V2 (S X) O V / O (X S) O2 V2 V / (S O2-V2 O) V X / S O2 V2 X O V
        - O2 V2 X O V ~S
        - O X O2 V2 V / (O O2-V2) V X ~S
        - S X O V O2 V2 / S O X O2 V2 V
      not: না পড়ে > পড়ে না @negation-before-verb-in-subclause / পড়তে ছাড়া / না পড়তে @without-doing-with(না_পড়ে)
    action-left-out.5:
      say: S তারা=they | O2 [ তাদের=their ] পিয়ানোটা=piano | V2 বিক্রি=sell না=not>instead-of@instead-with(না_করে) করে=do | R [ একটা=INDEFINITE ] স্কুলে=school+to | V দান=donate করেছে=do ।
      also:
        - O2 V2 S R V / O2 S V2 R V
        - O2 V2 R V S / S V2 O2 R V / V2 S O2 R V
    preferring-an-action.1:
      say: M ভিড়ের=crowd>crowded বাসে=bus চড়ার=take-transport+GENITIVE চেয়ে=than@preference-with(চেয়ে) | S [ আমি=i ] | X বরং=but-rather>prefer | V হাঁটব=walk+FUTURE ।
      also:
        - S (M X) V / M X S V
        - S X V M
      not: চড়ার > চড়তে / চড়ব / চড়ি @postposition-takes-case(চেয়ে,GENITIVE)
    preferring-an-action.2:
      say: S [ তুমি=you | X কি=QUESTION ] | O পেঁয়াজ=onion | V কাটতে=chop চাও=want>prefer , | L2 নাকি=or:নাকি@preference-with(নাকি) | O2 আলুর=potato খোসা=peel | V2 ছাড়াতে=peel+PART ?
      clauses: 2=main
      also:
        - S O V , L2 O2 V2 ~X
        - তুমি কি আলুর খোসা ছাড়াতে চাও, নাকি পেঁয়াজ কাটতে
        - তুমি কি পেঁয়াজ কাটতে, নাকি আলুর খোসা ছাড়াতে চাও
        - তুমি আলুর খোসা ছাড়াতে চাও, নাকি পেঁয়াজ কাটতে
        - তুমি পেঁয়াজ কাটতে, নাকি আলুর খোসা ছাড়াতে চাও
    preferring-an-action.3:
      say: S অনেক=many কর্মী=employee | M প্রতিদিন=every+day যাতায়াত=commute করার=do+GENITIVE চেয়ে=than@preference-with(চেয়ে) | O বাড়িতে=home+at [ বসে=sit ] কাজ=work করতে=do | V [ বেশি=more:বেশি>prefer ] পছন্দ=like>prefer করেন=do ।
      also:
        - M S O V / S O M V
        - M O V S / S O V M
        - অনেক কর্মী প্রতিদিন যাতায়াত করার চেয়ে বাড়িতে বসে কাজ করা বেশি পছন্দ করেন
        - প্রতিদিন যাতায়াত করার চেয়ে অনেক কর্মী বাড়িতে বসে কাজ করা বেশি পছন্দ করেন
      not: করার > করা / করছেন / করলে @postposition-takes-case(চেয়ে,GENITIVE)
    preferring-an-action.4:
      say: M ক্লায়েন্টদের=client+PLURAL ঠকানোর=deceive+GENITIVE চেয়ে=than@preference-with(চেয়ে) | S [ আমরা=we ] | X বরং=but-rather>prefer | O লোকসান=loss:লোকসান>money | V দেব=give+FUTURE>lose ।
      also:
        - S (M X) O V / M X S O V
        - S X O V M
      not: ঠকানোর > ঠকাতে / ঠকাব / ঠকাই @postposition-takes-case(চেয়ে,GENITIVE)
    preferring-an-action.5:
      say: S সারা=sara | M সমস্যা=problem নিয়ে=about:নিয়ে অভিযোগ=complain করার=do+GENITIVE চেয়ে=than@preference-with(চেয়ে) | O [ সেগুলোর=they:সেগুলো ] সমাধান=solve করতে=do | V [ বেশি=more:বেশি>prefer ] পছন্দ=like>prefer করে{kôre}=do ।
      also:
        - M S O V
        - M O (S V)
    story.1:
      say: S কানাডার=canada একটা=INDEFINITE নামকরা=prestigious হাসপাতাল=hospital | R সারাকে=sara | O মোটা_বেতনে=well-paid পরিচালকের=director চাকরির=job | V প্রস্তাব=offer দেয়=give ।
    story.2:
      say: V2 উদযাপন=celebrate করার=do | L2 বদলে=instead-of | S সে=she | O3 কোনো=any:কোনো কথা=word:কথা | V3 না=not>without বলে=say | O ছাদ=terrace | V ঝাড়ু=sweep দেয়=give ।
    story.3:
      say: X সত্যি_বলতে=frankly , | M সারাদিন=whole+day মিটিংয়ে=meeting+in বসে=sit থাকার=stay চেয়ে=than | S আমি=i | Xb বরং=but-rather>prefer | O রোগীদের=patient | V চিকিৎসা=treat-medically করব=do ।
    story.4:
      say: L তাহলে=then:তাহলে | P2 যে=RELATIVE শহরে=town+in | S2 তুমি=you | C2 সুখে=happiness+in>happy | V2 আছ=be:আছে , | S আমরা=we | P সেখানেই=there>town | V থাকি=stay ।
      clauses: 2=in-P
    story.5:
      say: S সারা=sara | C নিশ্চিন্ত=relieved | V হয়=be , | L2 আর=and | S2 ওমর=omar | V2 স্বীকার=confess করে{kôre}=do | L3 যে=that-clause | O3 তাদের=their পাসপোর্টগুলো=passport | S3 সে=he | M3 এমনিতেও=anyway | V3 হারিয়ে=lose ফেলেছে=PERFECTIVE ।
      clauses: 2=main 3=O2
  questions:
    - সারা কেন চাকরিটা চায় না? | সে রোগীদের চিকিৎসা করতে বেশি পছন্দ করে। | বেতন কম। | কানাডায় খুব বেশি ঠান্ডা।
    - ওমর কী স্বীকার করে? | সে পাসপোর্টগুলো হারিয়ে ফেলেছে। | সে টিকিট কিনে ফেলেছে। | সে বিমানে চড়তে ভয় পায়।

in-a-meeting:
  title: মিটিংয়ে
  patterns:
    said-or-believed:
      name: যা শোনা যায় বা মনে করা হয়
      shape:
        - শোনা যায় , S C
        - S V বলে আশা করা হচ্ছে
      notes: hearsay-with(শোনা_যায়) hearsay-with(নাকি) quotative-after-quote(বলে)
      forms:
        - আশা করি → আশা করা হচ্ছে
        - ধারণা করি → ধারণা করা হচ্ছে
    recommending-and-insisting:
      name: পরামর্শ দেওয়া ও জোর করা
      shape:
        - S R O V+র পরামর্শ দিই
        - S V , S যেন V
      notes: verb-takes-case(পরামর্শ_দেওয়া,GENITIVE) ask-someone-with(যেন)
      forms:
        - রাখা → রাখার পরামর্শ
        - বাড়ানো → বাড়ানোর দাবি
  sentences:
    said-or-believed.1:
      say: V শোনা=hear>say@hearsay-with(শোনা_যায়) যায়=PASSIVE , | S2 নতুন=new পরিচালক=director | X2 [ নাকি=EVIDENTIAL@hearsay-with(নাকি) ] | C2 খুব=very খুঁতখুঁতে=demanding ।
      clauses: 2=S
      also: S2 X2 C2 , V / S2 , V , X2 C2
      not: শোনা > শোনে / শোনার / শুনল @verb-form-before(যায়,VERBAL_NOUN)
    said-or-believed.2:
      say: T2 আগামী=next বছর=year | S2 আমাদের=our মুনাফা=profit | M2 উল্লেখযোগ্যভাবে=significantly | V2 বাড়বে=rise | L2@quotative-after-quote(বলে) বলে=QUOTATIVE | V আশা=expect@hearsay-with(আশা_করা_হচ্ছে) করা=do হচ্ছে=PASSIVE ।
      clauses: 2=S
      also:
        - S2 T2 M2 V2 L2 V
        - V , (T2 S2) M2 V2 ~L2
        - (T2 S2) M2 V2 , V ~L2
        - T2 M2 S2 V2 L2 V
      not: বাড়বে বলে > বলে বাড়বে / বাড়বে বলা / বাড়বে বলতে @quotative-after-quote(বলে)
    said-or-believed.3:
      say: V ধারণা=believe:ধারণা_করা@hearsay-with(ধারণা_করা_হচ্ছে) করা=do হচ্ছে=PASSIVE , | M2 [ একটা=INDEFINITE ] ত্রুটিপূর্ণ=faulty তার=cable:তার থেকে=from>cause | S2 আগুন=fire-blaze | V2 লেগেছিল=catch-fire:আগুন_লাগা>cause ।
      clauses: 2=S
      also:
        - V , S2 (M2 V2)
        - (M2 S2) V2 , V
    said-or-believed.4:
      say: S2 প্রতিষ্ঠান=corporation দুটি=two+DEFINITE | O2 একীভূত_হওয়ার=merger | V2 পরিকল্পনা=plan-verb করছে=do | L2@quotative-after-quote(বলে) বলে=QUOTATIVE | V জানা=know>report-verb@hearsay-with(জানা_গেছে) গেছে=PASSIVE ।
      clauses: 2=S
      also:
        - V , S2 O2 V2 ~L2
        - দুটি প্রতিষ্ঠান একীভূত হওয়ার পরিকল্পনা করছে বলে জানা গেছে
        - জানা গেছে, দুটি প্রতিষ্ঠান একীভূত হওয়ার পরিকল্পনা করছে
        - S2 O2 V2 , V ~L2
      not: করছে বলে > বলে করছে / করছে বলা / করছে বলতে @quotative-after-quote(বলে)
    said-or-believed.5:
      say: P2 প্রকল্পটিতে=project+in | S2 এক=one দশক=decade [ সময়=time ] | V2 লাগবে=take-time:লাগা | L2@quotative-after-quote(বলে) বলে=QUOTATIVE | V অনুমান=estimate@hearsay-with(অনুমান_করা_হচ্ছে) করা=do হচ্ছে=PASSIVE ।
      clauses: 2=S
      also:
        - V , P2 S2 V2 ~L2
        - P2 S2 V2 , V ~L2
    recommending-and-insisting.1:
      say: S [ আমি=i ] | R [ আপনাকে=you:আপনি ] | O2 [ আপনার=your:আপনার ] ডেটার=data:ডেটা ব্যাকআপ=backup | V2 রাখার=keep+GENITIVE>make | V পরামর্শ=recommend@verb-takes-case(পরামর্শ_দেওয়া,GENITIVE) দেব=give ।
      clauses: 2=O
      also:
        - R S O2 V2 V / S R V O2 V2
        - S O2 V2 R V / O2 V2 (S R) V
      not: রাখার > রাখা / রাখেন / রাখছেন @verb-takes-case(পরামর্শ_দেওয়া,GENITIVE)
    recommending-and-insisting.2:
      say: S নোভাক_ম্যাডাম=ms-novak | V জোর_দিয়ে=insist বলেন=say , | S2 প্রত্যেক=every:প্রত্যেক কর্মী=employee | L2 যেন=that-clause:যেন@ask-someone-with(যেন) | T2 সময়মতো=on-time>punctual | V2 আসেন=come>be ।
      clauses: 2=O
      also:
        - S V , L2 S2 T2 V2
        - S V , S2 T2 L2 V2
        - নোভাক ম্যাডাম জোর দিয়ে বলেন, প্রত্যেক কর্মী সময়মতো আসবেন
        - নোভাক ম্যাডাম জোর দিয়ে বলেন, প্রত্যেক কর্মী সময়মতো আসুন
      not: আসেন > আসবেন / আসতে / আসুন @verb-form-after(যেন,PRESENT)
    recommending-and-insisting.3:
      say: S [ আমি=i ] | O2 বিজ্ঞাপনের=advertising প্রচারণাটা=campaign | T2 বসন্ত=spring পর্যন্ত=until | V2 পিছিয়ে=postpone দেওয়ার=give+GENITIVE | V প্রস্তাব=suggest@verb-takes-case(প্রস্তাব_করা,GENITIVE) করছি=do ।
      clauses: 2=O
      also:
        - (S O2 T2) V2 V / S V O2 T2 V2
        - (O2 T2) V2 V S
    recommending-and-insisting.4:
      say: S শ্রমিকেরা=worker+PLURAL | R কোম্পানির=company কাছে=near>to | O2 [ তাঁদের=their:তাঁদের ] মজুরি=wage | V2 বাড়ানোর=raise+GENITIVE | V দাবি=demand@verb-takes-case(দাবি_করা,GENITIVE) করলেন=do ।
      clauses: 2=O
      also:
        - R S O2 V2 V / S O2 V2 V R / R O2 V2 V S
        - S O2 V2 R V
        - শ্রমিকেরা তাঁদের কোম্পানির কাছে মজুরি বাড়ানোর দাবি করলেন
      not: বাড়ানোর > বাড়ায় / বাড়াবে / বাড়াচ্ছে @verb-takes-case(দাবি_করা,GENITIVE)
    recommending-and-insisting.5:
      say: S আপনি=you:আপনি | X [ কি=QUESTION ] | R [ আমাকে=i ] | O2 অন্য=other সরবরাহকারী=supplier | V2 খোঁজার=look-for+GENITIVE | V পরামর্শ=recommend@verb-takes-case(পরামর্শ_দেওয়া,GENITIVE) দিচ্ছেন=give ?
      clauses: 2=O
      also:
        - S R O2 V2 V X / R X S O2 V2 V / S R X O2 V2 V
        - R O2 V2 V X ~S
    story.1:
      say: S নতুন=new ক্লায়েন্ট=client | C একজন=INDEFINITE ধনী=wealthy ব্যাংকার=banker , | S2 তিনি=he:তিনি>client | X2 নাকি=EVIDENTIAL>say | O2 অপেক্ষা=wait করা=do | M2 খুবই=very>hate | V2 অপছন্দ=hate করেন=do ।
      clauses: 2=main
    story.2:
      say: S আমি=i | V জোর_দিয়ে=insist বলছি=say , | T2 আগামীকাল=tomorrow | T2b ঠিক=precisely নয়টায়=nine+oclock+at | S2 আপনি=you:আপনি | P2 এখানে=here | V2 থাকবেন=stay>be ।
      clauses: 2=O
    story.3:
      say: S মিয়া=mia | T2 বিশ=twenty মিনিট=minute দেরিতে=late-adv | V2 পৌঁছে=arrive | M ভয়ে_ভয়ে=nervously | P খালি=empty সভাকক্ষে=conference-room | V ঢোকে=enter ।
    story.4:
      say: M আমার=i কারণে=because-of | X কি=QUESTION | S আমরা=we | O ক্লায়েন্টকে=client | V হারালাম=lose ?
    story.5:
      say: E তাঁর=he:তিনি | T দশটায়=ten+oclock+at | V আসার=come কথা=expect:কথা_থাকা , | L2 কিন্তু=but | O3 আপনাকে=you:আপনি | M3 ভালো_করে=well:ভালো_করে | V3 চিনি=know:চেনা+i | L3 বলেই=because:বলে | O2 নয়টা=nine+oclock | V2 বলেছিলাম=say+i ।
      clauses: 2=main 3=under-2
  questions:
    - মিয়ার কত দেরি হয়? | বিশ মিনিট। | পাঁচ মিনিট। | এক ঘণ্টা।
    - ক্লায়েন্ট সেখানে নেই কেন? | মিটিং আরও পরে শুরু হবে। | তিনি চলে গেছেন। | তিনি ট্রেন মিস করেছেন।

two-sides:
  title: দুই দিক
  patterns:
    contrasting-facts:
      name: দুটি তথ্যের তফাত দেখানো
      shape: S C , অন্যদিকে S C
      notes: whereas-with(অন্যদিকে) linker-between-clauses parallel-halves
    despite-obstacles:
      name: বাধা সত্ত্বেও যা বদলায় না
      shape:
        - … সত্ত্বেও S V
        - S V+লেও S V
      notes: despite-with(সত্ত্বেও) even-if-with(-লেও)
      forms:
        - বৃষ্টি → বৃষ্টি সত্ত্বেও
        - না করলে → না করলেও
  sentences:
    contrasting-facts.1:
      say: S ওমর=omar | C আশাবাদী=optimist , | L2 অন্যদিকে=whereas@whereas-with(অন্যদিকে) | S2 তার=his স্ত্রী=wife | C2 নৈরাশ্যবাদী=pessimist ।
      clauses: 2=main
      also: S C , S2 L2 C2
      not: অন্যদিকে > অন্যদিক / সত্ত্বেও / চেয়ে @whereas-with(অন্যদিকে)
    contrasting-facts.2:
      say: S আমি=i | O সমকালীন=contemporary স্থাপত্য=architecture | V পছন্দ=like করি=do , | L2 অন্যদিকে=whereas@whereas-with(অন্যদিকে) | S2 আমার=my বড়_ভাই=older-brother | O2 মধ্যযুগীয়=medieval দুর্গ=castle | V2 [ বেশি=more:বেশি>prefer ] পছন্দ=like>prefer করে{kôre}=do ।
      clauses: 2=main
      also:
        - S (O V) , (L2 S2) (O2 V2)
        - S O V , L2 O2 S2 V2
    contrasting-facts.3:
      say: S শহরের=urban জনসংখ্যা=population | V বাড়ছে=grow , | L2 অন্যদিকে=whereas@whereas-with(অন্যদিকে) | S2 গ্রামের=rural জনসংখ্যা=population | V2 কমছে=shrink ।
      clauses: 2=main
      also:
        - S2 V2 , L2 S V / S V , L2 V2 S2
        - S V , S2 L2 V2
      not: অন্যদিকে > অন্যদিক / সত্ত্বেও / চেয়ে @whereas-with(অন্যদিকে)
    contrasting-facts.4:
      say: S তোমার=your>you বেতন=salary | C বাঁধা=fixed , | L2 অথচ=whereas:অথচ@whereas-with(অথচ) | S2 আমার=my আয়=income | T2 প্রতি=every মাসে=month | V2 বদলায়=change-intransitive ।
      clauses: 2=main
      also:
        - S C , L2 (T2 S2 V2 / S2 V2 T2)
        - তোমার বাঁধা বেতন, অথচ আমার আয় প্রতি মাসে বদলায়
        - তোমার বাঁধা বেতন, অথচ প্রতি মাসে আমার আয় বদলায়
        - S2 T2 V2 , L2 S C
      not: অথচ > অথবা @word-for-this-sense(অথচ,অথবা) / সত্ত্বেও / ছাড়া @whereas-with(অথচ)
    contrasting-facts.5:
      say: S প্যাঁচা=owl | T সাধারণত=usually | Tb রাতে=night+at | V শিকার=hunt করে{kôre}=do , | L2 অন্যদিকে=whereas@whereas-with(অন্যদিকে) | S2 ঈগল=eagle | V2 [ শিকার=hunt ] করে{kôre}=do>hunt | T2@focus-last দিনের_বেলা=daytime ।
      clauses: 2=main
      also:
        - (S T) (Tb V) , L2 S2 (V2 T2)
        - (S T) Tb V , S2 L2 (T2 V2)
        - (S T) (Tb V) , L2 S2 T2 ~V2
    despite-obstacles.1:
      say: M প্রবল=heavy-intense বৃষ্টি=rain সত্ত্বেও=despite@despite-with(সত্ত্বেও) | S সে=she | O [ তার=her ] প্রথম=first ম্যারাথন=marathon | V শেষ=finish করেছে=do ।
      also:
        - S M O V / S O (M V)
        - M O V S
      not: প্রবল বৃষ্টি সত্ত্বেও > সত্ত্বেও প্রবল বৃষ্টি @word-after-noun(সত্ত্বেও) / প্রবল বৃষ্টিকে সত্ত্বেও / প্রবল বৃষ্টিতে সত্ত্বেও @postposition-takes-case(সত্ত্বেও,NOMINATIVE)
    despite-obstacles.2:
      say: S2 কেউ=anyone>nobody | O2 আমার=my উপন্যাস=novel | V2 প্রকাশ=publish না=not করলেও=do+even-if@even-if-with(-লেও) | S [ আমি=i ] | V লিখে=write যাব=go>continue ।
      also:
        - O2 S2 V2 S V / S V , (S2 O2) V2
        - S S2 O2 V2 V
      not: না করলেও > করলেও না @negation-before-verb-in-subclause / না করতেও / না করাও @even-if-with(-লেও)
    despite-obstacles.3:
      say: S2 পেনশন=pension | C2 সামান্য=modest-small | V2 হওয়া=be>despite | L2 সত্ত্বেও=despite@despite-with(সত্ত্বেও) | S তিনি=he:তিনি | T সবসময়=always | O প্রতিবেশীদের=neighbor+PLURAL | M উদারভাবে=generously | V সাহায্য=help করেন=do ।
      also:
        - S2 C2 V2 L2 (S T O M) V / S S2 C2 V2 L2 (T O M) V
        - C2 S2 L2 S (T O M) V ~V2
        - S2 C2 V2 L2 S O M V T / S T (O M) V , S2 C2 V2 L2 / C2 S2 V2 L2 S (T O M) V
        - S C2 S2 L2 (T O M) V ~V2
    despite-obstacles.4:
      say: O নিয়মগুলো=rule+PLURAL | C2 উদ্ভট=absurd | V2 মনে_হলেও=seem+even-if@even-if-with(-লেও) | E তোমাদের=you-plural | V মানতে=obey | Vb হবে=must ।
      also:
        - (O C2-V2 E) V Vb / (E O) V Vb , C2 V2
        - O C2 V2 V Vb E
      not: মনে_হলেও > মনে_হতেও / মনে_হওয়াও / মনে_হওয়ার @even-if-with(-লেও)
    despite-obstacles.5:
      say: M বেশ_কয়েকটা=several ধাক্কা=setback সত্ত্বেও=despite@despite-with(সত্ত্বেও) | S আমরা=we | T এখনো=still | Mb ফলাফল=outcome নিয়ে=about:নিয়ে | C আশাবাদী=optimistic ।
      also:
        - M (S T Mb) C / S M (T Mb) C
        - S (T Mb) C , M / M S T C Mb
    story.1:
      say: S নিনা=nina | O আকাশের_তারা=star | V দেখতে=watch চায়=want , | L2 অন্যদিকে=whereas | S2 লিও=leo | P2 ফায়ারপ্লেসের=fireplace পাশে=next-to | V2 থাকতে=stay চায়=want ।
      clauses: 2=main
    story.2:
      say: M2 একা=alone | V2 যেতে=go হলেও=must+even-if | S আমি=i | P পাহাড়ে=hill | V উঠব=climb>go ।
    story.3:
      say: M কনকনে=icy বাতাস=wind সত্ত্বেও=despite | S লিও=leo | O নিনার=nina>her টেলিস্কোপটা=telescope | V বয়ে=carry নিয়ে=take যায়=go | L2 আর=and | T2 সারাক্ষণ=constantly | V2 গজগজ=grumble করে{kôre}=do ।
      clauses: 2=main
    story.4:
      say: P চূড়ায়=top+at উঠে=climb | P2 টেলিস্কোপে=telescope | V2 চোখ=eye>look রেখে=put>look | S সে=he | M বিস্ময়ে=amazement+in | V হাঁ_হয়ে_যায়=gasp ।
    story.5:
      say: T দুই=two ঘণ্টা=hour পরে=later | S নিনা=nina | M মরিয়া_হয়ে=desperately | P বাড়ি=home | V ফিরতে=return>go চায়=want , | L2 অথচ=whereas:অথচ | S2 লিও=leo | C2 যেতে=go>leave রাজি=agree-consent>refuse | V2 নয়=be:নয়+not>refuse ।
      clauses: 2=main
  questions:
    - ওঠার পথে লিও কী করে? | টেলিস্কোপটা বয়ে নিয়ে যায়। | গান গায়। | ছবি তোলে।
    - শেষে কে বাড়ি ফিরতে চায়? | নিনা। | লিও। | দুজনেই।
