people-and-things:
  title: মানুষ ও জিনিস
  patterns:
    one-who-does:
      name: কাজ দিয়ে কাউকে বা কিছুকে চেনানো
      shape:
        - যে S V , সে C
        - S O V , যে O V
      notes: relative-correlative(যে,সে) relative-with(যে)
      forms:
        - যে → সে
        - যিনি → তিনি
        - যারা → তারা
        - যেটা → সেটা
    thing-acted-on:
      name: জিনিসটিকে কী করা হয়েছে, তা দিয়ে চেনানো
      shape:
        - S যে O V , সেটা C
        - …+র বানানো S C
      notes: relative-correlative(যে,সেটা) relative-by-verb-form(বানানো)
      forms:
        - টম বানিয়েছে → টমের বানানো
        - আপনি পাঠিয়েছেন → আপনার পাঠানো
  sentences:
    one-who-does.1:
      say: S [ আমি=i ] | O একজন=INDEFINITE মেকানিককে=mechanic | V চিনি=know-person , | S2@relative-after-noun যিনি=RELATIVE+HONORIFIC@relative-with(যিনি) | O2 পুরোনো=old মোটরসাইকেল=motorcycle | V2 মেরামত=repair করেন=do ।
      clauses: 2=in-O
      also:
        - O S V , S2 O2 V2
        - O V S , S2 O2 V2
      not: যিনি > কে @word-for-this-sense(যিনি,কে) / যেটা / যাঁকে @relative-word-form
    one-who-does.2:
      say: S2 যে=RELATIVE@relative-correlative(যে,তিনি) মহিলা=woman | P2 ওপরতলায়=upstairs | V2 থাকেন=live , | S তিনি=she:তিনি>woman | C [ একজন=INDEFINITE ] স্থপতি=architect ।
      clauses: 2=in-S
      also:
        - P2 S2 V2 , S C
        - যিনি ওপরতলায় থাকেন, তিনি একজন স্থপতি
      not: তিনি > যিনি / সেটা / তাঁকে @relative-correlative(যে,তিনি)
    one-who-does.3:
      say: S এটাই=this:এটা+EMPHASIS | X [ কি=QUESTION ] | C সেই=that:সেই ফেরি=ferry , | S2@relative-after-noun যেটা=RELATIVE@relative-with(যেটা) | P2 দ্বীপে=island+to | V2 যায়=go ?
      clauses: 2=in-C
      also:
        - (S2 P2) V2 , S X C / (S2 P2) V2 , C X S
        - S C X , S2 P2 V2
    one-who-does.4:
      say: E আমাদের=we | S [ এমন=such ] স্বেচ্ছাসেবক=volunteer | C দরকার=need , | S2@relative-after-noun যারা=RELATIVE+PLURAL@relative-with(যারা) | O2 দুটো=two ভাষা=language | M2 অনর্গল=fluently | V2 বলতে=speak পারে=can ।
      clauses: 2=in-S
      also:
        - (E S C / S E C) , S2 (O2 M2) V2
        - E C S , S2 (O2 M2) V2 / S2 (O2 M2) V2 , (E S) C
      not: যারা > কারা @word-for-this-sense(যারা,কারা) / যাদের / যাকে @relative-word-form
    one-who-does.5:
      say: E আমার=my প্রতিবেশীদের=neighbor+PLURAL | S একটা=INDEFINITE কুকুরছানা=puppy | V আছে=exist:আছে>have , | S2@relative-after-noun যেটা=RELATIVE@relative-with(যেটা) | T2 সারারাত=whole+night | V2 ঘেউ_ঘেউ=bark করে{kôre}=do ।
      clauses: 2=in-S
    thing-acted-on.1:
      say: S2 টম=tom | O2 যে=RELATIVE@relative-correlative(যে,সেটা) পাইটা=pie | V2 বানিয়েছে=make>bake , | S সেটা=it>pie | C [ খুব=very ] মজার=delicious ।
      clauses: 2=in-S
      also:
        - O2 S2 V2 , S C
        - যে পাইটা টম বানিয়েছে, খুব মজার
        - টম যে পাইটা বানিয়েছে, খুব মজার
      not: যে > কোন @word-for-this-sense(যে,কোন) / যিনি / যাকে @relative-correlative(যে,সেটা)
    thing-acted-on.2:
      say: O আপনার=your:আপনার>you পাঠানো=send+PARTICIPLE@relative-by-verb-form(পাঠানো) ডকুমেন্টটা=document | S [ আমি=i ] | V খুলতে=open | Vb পারছি=can না=not ।
      also:
        - S O V Vb
        - O V Vb S
      not: পাঠানো > পাঠাতে / পাঠিয়ে / পাঠিয়েছেন @relative-by-verb-form(পাঠানো)
    thing-acted-on.3:
      say: S সারা=sara | O ওমরের=omar+GENITIVE দেওয়া=give+PARTICIPLE@relative-by-verb-form(দেওয়া) হারটা=necklace | V পরেছে=wear ।
      also: O (S V)
      not: দেওয়া > দিতে / দিয়েছে / দিয়ে @relative-by-verb-form(দেওয়া)
    thing-acted-on.4:
      say: S2 [ আমরা=we ] | O2 যে=RELATIVE@relative-correlative(যে,তিনি) হিসাবরক্ষককে=accountant | V2 নিয়োগ=hire দিয়েছি=give , | S তিনি=he:তিনি>accountant | C খুব=very নির্ভরযোগ্য=reliable ।
      clauses: 2=in-S
      also: O2 S2 V2 , S C
    thing-acted-on.5:
      say: S2 [ তুমি=you ] | O2 যে=RELATIVE@relative-correlative(যে,সেগুলো) স্যুভেনিরগুলো=souvenir+PLURAL | V2 কিনেছ=buy , | S সেগুলো=they:সেগুলো>souvenir | P কোথায়=where ?
      clauses: 2=in-S
      also:
        - O2 S2 V2 , S P
        - (S2 O2) V2 , P S
        - (S2 O2) V2 , P ~S
    story.1:
      say: O গত=last-previous শীতে=winter নিজের=own বোনা=knit হাতমোজাগুলো=glove+PLURAL | S মিয়া=mia | V খুঁজে=find পাচ্ছে=get না=not ।
    story.2:
      say: S সে=she | O প্রতিবেশী=neighbor সিলভা_সাহেবকে=mr-silva | V জিজ্ঞেস=ask করে{kôre}=do , | S2 যিনি=RELATIVE | O2 সবকিছু=everything | V2 খেয়াল=notice করেন=do ।
      clauses: 2=in-O
    story.3:
      say: S আমি=i | O এক=INDEFINITE চোরকে=thief | V চিনি=know-person , | S2 যে=RELATIVE | O2 নরম=soft আর=and গরম=warm জিনিস=thing | V2 চুরি=steal করে{kôre}=do ।
      clauses: 2=in-O
    story.4:
      say: P তাঁর=his:তাঁর বেজমেন্টে=basement+in | Pb হাতমোজাগুলোর=glove ওপর=on | S তিনটা=three ছোট্ট=tiny বিড়ালছানা=kitten | V ঘুমাচ্ছে=sleep ।
    story.5:
      say: S মিয়া=mia | O তাদের=their মাকে=mother | V মাফ=forgive করে=do দেয়=APPLICATIVE , | L2 আর=and | R2 তাকে=she | O2 একটা=INDEFINITE মাফলারও=scarf+also | V2 এনে=bring দেয়=give ।
      clauses: 2=main
  questions:
    - হাতমোজাগুলো কোথায়? | বেজমেন্টে। | বাগানে। | খাটের নিচে।
    - মিয়া মা বিড়ালকে কী এনে দেয়? | একটা মাফলার। | একটু দুধ। | একটা বালিশ।

arrangements:
  title: বন্দোবস্ত
  patterns:
    real-condition:
      name: কোন শর্তে কী হবে
      shape:
        - যদি S V , তাহলে S V
        - S V+লে S V
      notes: condition-with(যদি) condition-with(-লে) clause-before-main
      forms:
        - যদি হয় → হলে
        - যদি করেন → করলে
        - যদি না হয় → না হলে
    exception-or-requirement:
      name: একমাত্র ব্যতিক্রম বা শর্ত জানানো
      shape:
        - না V+লে S V না
        - S V , যদি না S V
      notes: unless-with(না_…_-লে) negation-before-verb-in-subclause provided-with(যদি)
      forms:
        - হয় না → না হলে
        - নেই → না থাকলে
  sentences:
    real-condition.1:
      say: T2 আগামীকাল=tomorrow | L2 যদি=if@condition-with(যদি) | V2 বৃষ্টি=rain-verb হয়=be>rain-verb , | L [ তাহলে=then:তাহলে ] | S [ আমরা=we ] | O পিকনিক=picnic | V বাতিল=cancel করব=do+FUTURE ।
      also:
        - (L2 T2) V2 , L (S O) V
        - S O V , (L2 T2) V2 ~L
        - (L2 T2) V2 , S L O V / T2 V2 L2 , L S O V
      not: হয় > হওয়ার / হওয়া / হতে @verb-form-after(যদি,PRESENT)
    real-condition.2:
      say: T2 আজ=today | V2 নিবন্ধন=register করলে=do+if@condition-with(-লে) | S [ আপনি=you:আপনি ] | O ছাড়=discount | V পাবেন=get+FUTURE ।
      also:
        - S T2 V2 O V
        - S O V , T2 V2 / T2 S V2 O V
      not: করলে > করা / করার / করুক @condition-with(-লে)
    real-condition.3:
      say: S2 ব্যথা=pain | V2 বাড়লে=grow+if>become+bad+if@condition-with(-লে) | T সঙ্গে_সঙ্গে=immediately | O [ আমাকে=i ] | V ফোন=call করবেন=do+IMPERATIVE ।
      also:
        - S2 V2 O T V
        - (O T) V , S2 V2 / O S2 V2 T V
    real-condition.4:
      say: O2 ভিসা=visa | V2 পেলে=get+if@condition-with(-লে) | S লিও=leo | M [ বিমানে=plane>fly ] | P ভারতে=india+to | V যাবে=go+FUTURE>fly ।
      also:
        - (S O2-V2) (M P) V
        - S (M P) V , O2 V2
    real-condition.5:
      say: S2 স্যান্ডেলগুলো=sandal+PLURAL | V2 মাপে=fit না=not@word-before-word(না,হলে) হলে=be+if | X [ কি=QUESTION ] | O টাকা=money>refund ফেরত=back>refund | V পাব=get+FUTURE+i ?
      also:
        - S2 V2 O V X
        - O V X , S2 V2 / S2 V2 O X V
        - স্যান্ডেলগুলো মাপে না হলে টাকা কি ফেরত পাব
      not: না হলে > হলে না @negation-before-verb-in-subclause / হয় না / নয় হলে @condition-with(না_হলে)
    exception-or-requirement.1:
      say: C2 জরুরি=urgent | V2 না=not>unless@unless-with(না_হলে) হলে=be+if | S [ আমি=i ] | O [ তোমাকে=you ] | V ফোন=call করব=do+FUTURE না=not ।
      also: (S O C2-V2) V / S O V , C2 V2
      not: না হলে > হলে না @negation-before-verb-in-subclause / নয় হলে / নেই হলে @unless-with(না_হলে)
    exception-or-requirement.2:
      say: S [ তুমি=you ] | O আমার=my ভ্যানটা=van | V [ ধার=borrow ] নিতে=take>borrow | Vb পারো=may-allowed , | L2 যদি=as-long-as@provided-with(যদি) | M2 সাবধানে=carefully | V2 চালাও=drive+you ।
      also:
        - (S O) V Vb , (L2 M2) V2 / (L2 M2) V2 , (S O) V Vb / S L2 M2 V2 , O V Vb
        - O V Vb , (L2 S) M2 V2 / L2 S M2 V2 , O V Vb
      not: চালাও > চালানোর / চালাতে / চালানো @verb-form-after(যদি,PRESENT)
    exception-or-requirement.3:
      say: S2 বুকিং=reservation | V2 না=not>unless@unless-with(না_থাকলে) থাকলে=have+if | S [ আমরা=we ] | O টেবিল=table | V পাব=get+FUTURE না=not ।
      also:
        - S S2 V2 O V / S O V , S2 V2
        - S2 V2 O S V
      not: না থাকলে > থাকলে না @negation-before-verb-in-subclause / নেই থাকলে / না আছে @unless-with(না_থাকলে)
    exception-or-requirement.4:
      say: C2 পরিষ্কার=clean | V2 হলে=be+if>be+as-long-as@provided-with(হলে) | S যেকোনো=any হোস্টেলই=hostel+EMPHASIS | V চলবে=go:চলা>fine-acceptable ।
      also: S C2 V2 V / S V , C2 V2
    exception-or-requirement.5:
      say: S অর্কেস্ট্রা=orchestra | P খোলা_জায়গায়=outdoors | V বাজাবে=play-music+FUTURE , | L2 যদি=if>unless@unless-with(যদি_না) | X2 না=not | S2 ঝড়=storm | V2 হয়=be>exist ।
      also:
        - (S P) V , (L2 X2 S2 / L2 S2 X2 / S2 L2 X2) V2 / (L2 X2 S2 / L2 S2 X2 / S2 L2 X2) V2 , (S P) V
        - S , (L2 X2 S2 / L2 S2 X2 / S2 L2 X2) V2 , P V
    story.1:
      say: S2 তুমি=you | L2 যদি=if | T2 শনিবারে=saturday+on | V2 বাচ্চা=child>babysit সামলাও=babysit , | S আমি=i | R তোমাকে=you | O রাতের_খাবার=dinner | V রান্না=cook করে=do খাওয়াব=feed ।
    story.2:
      say: S নিনা=nina | V ইতস্তত=hesitate করে{kôre}=do , | L2 কারণ=because | S2 ওমরের=omar>his সেই=that:সেই জঘন্য=horrible বাঁধাকপির=cabbage স্যুপ=soup | E2 তার=she | T2 এখনো=still | V2 মনে_আছে=remember:মনে_থাকা ।
    story.3:
      say: S2 তুমি=you | V2 সাহায্য=help না=not>unless করলে=do+if | S সারা=sara আর=and আমি=i | O জ্যাজ=jazz কনসার্টটা=concert | V মিস=miss-event করব=do ।
    story.4:
      say: S আমি=i | V আসব=come , | L2 যদি=as-long-as | V2 কথা_দাও=promise+you | L3 যে=that-clause | V3 রান্না=cook করবে=do না=not !
      clauses: 3=O2
    story.5:
      say: T শনিবারে=saturday+on | S ওমর=omar | O পিৎজা=pizza | V অর্ডার=order করে{kôre}=do , | L2 আর=and | S2 তার=his মেয়ে=daughter | R2 নিনাকে=nina | M2 আন্তরিকভাবে=warmly | V2 ধন্যবাদ=thank দেয়=give ।
      clauses: 2=main
  questions:
    - ওমর আর সারা কোথায় যেতে চায়? | কনসার্টে। | বিয়েতে। | রেস্তোরাঁয়।
    - ওমরকে কী কথা দিতে হবে? | সে রান্না করবে না। | সে দেরি করবে না। | সে গান গাইবে না।

what-happened:
  title: কী হয়েছিল
  patterns:
    background-and-event:
      name: ঘটনার সময় কী চলছিল
      shape:
        - S V+ছিলাম , এমন সময় S V+ল
        - S যখন V+ছিল , তখন S V+ল
      notes: background-and-event(করছিলাম,বাজল) when-with(যখন)
      forms:
        - করছি → করছিলাম
        - ঘুমাচ্ছে → ঘুমাচ্ছিল
        - খেলা → খেলার সময়
    before-after-doing:
      name: এক কাজের আগে বা পরে আরেক কাজ
      shape:
        - O V+র আগে S V
        - O V+র পরে S V
      notes: before-with(আগে) after-with(পরে) postposition-takes-case(আগে,GENITIVE)
      forms:
        - করা → করার আগে
        - যাওয়া → যাওয়ার পরে
  sentences:
    background-and-event.1:
      say: S [ আমি=i ] | O [ একটা=INDEFINITE ] শার্ট=shirt | V ইস্ত্রি=iron-verb করছিলাম=do+IMPERFECT@background-and-event(করছিলাম,বাজল) , | L2 এমন_সময়=such+time>when-link | S2 ফোনটা=phone | V2 বাজল=ring-verb+PAST ।
      clauses: 2=main
      also: S O V , L2 V2 S2
      not: করছিলাম > করব @tense-matches-time / করছিল / করছিলে @verb-agrees
    background-and-event.2:
      say: T টেনিস=tennis খেলার=play+GENITIVE সময়=time>while@when-with(সময়) | S নিনা=nina | P কবজিতে=wrist+in | V চোট=hurt-injure পেয়েছে=get ।
      also:
        - S T P V / T P V S / S P V T
        - T P S V
      not: খেলার > খেলছিল / খেলতে / খেলেছে @postposition-takes-case(সময়,GENITIVE)
    background-and-event.3:
      say: S [ আমরা=we ] | O সেতুটা=bridge | V পার=cross হচ্ছিলাম=be+IMPERFECT@background-and-event(হচ্ছিলাম,থেমে_গেল) , | L2 এমন_সময়=such+time>when-link | S2 ইঞ্জিন=engine | V2 থেমে=stop গেল=PERFECTIVE ।
      clauses: 2=main
      also: O S V , L2 S2 V2
    background-and-event.4:
      say: S2 সবাই=everyone | L2 যখন=while | V2 ঘুমাচ্ছিল=sleep+IMPERFECT@background-and-event(ঘুমাচ্ছিল,ঢুকল) , | L [ তখন=then:তখন ] | P বাড়িতে=house+in | S [ একটা=INDEFINITE ] চোর=burglar | V ঢুকল=enter+PAST ।
      also:
        - (S2 L2) V2 , L (P S) V
        - (P S) V , (L2 S2) V2 ~L
        - (S2 L2) V2 , S L P V / (S2 L2) V2 , P L S V
      not: ঘুমাচ্ছিল > ঘুমাবে @tense-matches-time / ঘুমাতে / ঘুমানো @form-needed(IMPERFECT)
    background-and-event.5:
      say: L2 যখন=when-link | O2 বিস্ফোরণের=explosion শব্দ=noise | V2 শুনলেন=hear+PAST+you , | L [ তখন=then:তখন ] | S [ আপনি=you:আপনি ] | O কী=what | V করছিলেন=do+IMPERFECT@background-and-event(করছিলেন,শুনলেন) ?
      also:
        - (L2 O2) V2 , (L S) O V / S (L2 O2) V2 , L O V
        - S O V , L2 O2 V2 ~L
        - L2 S O2 V2 , L O V / (L2 O2) V2 , L O V S / S L O V , L2 O2 V2
    before-after-doing.1:
      say: O2 ক্ষতটা=wound | V2 ছোঁয়ার=touch+GENITIVE | L2 আগে=before@before-with(আগে) | O হাত=hand | V ধুয়ে=wash নাও=AUXILIARY+IMPERATIVE@compound-verb-nuance(নেওয়া) ।
      also: O V O2 V2 L2
      not: ছোঁয়ার আগে > ছোঁয়া আগে / ছুঁতে আগে / আগে ছোঁয়ার @postposition-takes-case(আগে,GENITIVE)
    before-after-doing.2:
      say: O2 স্যুটকেস=suitcase | V2 খালি=empty>unpack করার=do+GENITIVE | L2 পরে=after@after-with(পরে) | S মিয়া=mia | M একটু=a-little>short | V ঘুমিয়ে=sleep>nap নিল=take ।
      also:
        - S O2 V2 L2 M V / O2 V2 L2 M V S
        - S M V O2 V2 L2
      not: করার পরে > করা পরে / করতে পরে / পরে করার @postposition-takes-case(পরে,GENITIVE)
    before-after-doing.3:
      say: V2 মাছ_ধরতে=fish-verb যাওয়ার=go+GENITIVE | L2 আগে=before@before-with(আগে) | S [ আমি=i ] | T সবসময়=always | O [ আবহাওয়ার=meteorological ] পূর্বাভাস=forecast | V দেখে=see>check নিই=AUXILIARY ।
      also:
        - (V2-L2 S T) O V / S T O V V2 L2
        - V2 L2 S O T V
    before-after-doing.4:
      say: S2 মাখন=butter | V2 গলে=melt যাওয়ার=PERFECTIVE+GENITIVE | L2 পরে=after@after-with(পরে) | O বাকি=other:বাকি উপকরণগুলো=ingredient+PLURAL | V যোগ=add করো=do+IMPERATIVE ।
      also: O (S2-V2-L2 V)
    before-after-doing.5:
      say: V2 সই=sign করার=do+GENITIVE | L2 আগে=before@before-with(আগে) | S তারা=they | O চুক্তিটা=agreement নিয়ে=about:নিয়ে | V আলোচনা=discuss করেছে=do ।
      also:
        - (V2-L2 S O) V / S O V V2 L2
        - তারা চুক্তিটা সই করার আগে আলোচনা করেছে
        - চুক্তিটা সই করার আগে তারা আলোচনা করেছে
      not: করার আগে > করা আগে / করতে আগে / আগে করার @postposition-takes-case(আগে,GENITIVE)
    story.1:
      say: S লিও=leo | M মিয়ার=mia সঙ্গে=with | P বিমানবন্দরে=airport+at | V অপেক্ষা=wait করছিল=do , | L2 এমন_সময়=such+time>when-link | S2 সে=he | O2 একটা=INDEFINITE সমস্যা=problem | V2 খেয়াল=notice করল=do ।
      clauses: 2=main
    story.2:
      say: P2 বাড়ি=home থেকে=from | V2 বের_হওয়ার=exit>leave | L2 আগে=before | O পাসপোর্টটা=passport | P একটা=INDEFINITE নিরাপদ=safe জায়গায়=place+in | V রেখেছিলাম=put+i , | L3 কিন্তু=but | P3@fragment-alone কোথায়=where ?
      clauses: 3=main
    story.3:
      say: O2 তার=his সব=all মালপত্র=luggage | V2 ঘাঁটার=search-through | L2 পরে=after | S মিয়া=mia | V3 দীর্ঘশ্বাস=sigh ফেলে=sigh+PART | V বসে=sit-down পড়ল=PERFECTIVE ।
    story.4:
      say: S লিও=leo | O ট্যাক্সি=taxi | V ডাকছিল=call:ডাকা , | L2 এমন_সময়=such+time>when-link | S2 মিয়া=mia>she | M2 হঠাৎ=suddenly | V2 খিলখিল_করে=giggle হেসে=laugh উঠল=PERFECTIVE ।
      clauses: 2=main
    story.5:
      say: S তুমি=you | P অন্য=other হাতে=hand+in | O ওটা=that:ওটা কী=what | V ধরে=hold আছ=DURATIVE ?
  questions:
    - পাসপোর্টটা কোথায় ছিল? | লিওর হাতে। | লিওর মালপত্রের মধ্যে। | লিওর বাড়িতে।
    - মিয়া যখন হেসে উঠল, তখন লিও কী করছিল? | ট্যাক্সি ডাকছিল। | টিকিট কিনছিল। | স্যুটকেস খুলছিল।

goals:
  title: লক্ষ্য
  patterns:
    own-purpose:
      name: কাজের উদ্দেশ্য জানানো
      shape:
        - S O V+র জন্য O V
        - S O V+তে V
      notes: purpose-with(জন্য) purpose-with(-তে)
      forms:
        - খোলা → খোলার জন্য
        - দেখা → দেখতে
    purpose-for-others:
      name: অন্যের সুবিধার জন্য কিছু করা
      shape:
        - S V , যাতে S V
        - S V , যাতে S না V
      notes: purpose-for-other-with(যাতে) verb-form-after(যাতে,PRESENT) negation-before-verb-in-subclause
      forms: শোনে না → যাতে না শোনে
  sentences:
    own-purpose.1:
      say: S টম=tom | O2 [ একটা=INDEFINITE ] রেস্তোরাঁ=restaurant | V2 খোলার=open+GENITIVE | L2 জন্য=for>so-that@purpose-with(জন্য) | O টাকা=money | V জমাচ্ছে=save-money ।
      also:
        - O2 V2 L2 (S O-V) / S O V O2 V2 L2
        - O2 V2 L2 O S V
      not: খোলার জন্য > খুলবে জন্য / খোলা জন্য / জন্য খোলার @postposition-takes-case(জন্য,GENITIVE)
    own-purpose.2:
      say: S [ আমি=i ] | O2 মানসিক_চাপ=stress | V2 কমানোর=reduce+GENITIVE | L2 জন্য=for>so-that@purpose-with(জন্য) | O যোগব্যায়াম=yoga | V করি=do ।
      also:
        - O2 V2 L2 S O V / S O V O2 V2 L2
        - O2 V2 L2 O V S
      not: কমানোর > কমাব / কমাই / কমানো @postposition-takes-case(জন্য,GENITIVE)
    own-purpose.3:
      say: S নিনা=nina | O2 বৃত্তি=scholarship | V2 পাওয়ার=get+GENITIVE | L2 জন্য=for>so-that@purpose-with(জন্য) | M খুব_খেটে=hard-adv | V পড়ছে=study ।
      also: O2 V2 L2 (S M-V) / S M V O2 V2 L2
    own-purpose.4:
      say: S [ আমরা=we ] | O2 সূর্যোদয়=sunrise | V2 দেখতে=watch+so-that@purpose-with(-তে) | P পাহাড়ে=hill+on | V উঠেছিলাম=climb ।
      also:
        - O2 V2 S P V / S P V O2 V2
        - O2 V2 P V S
      not: দেখতে > দেখা / দেখার / দেখি @purpose-with(-তে)
    own-purpose.5:
      say: O2 পেমেন্ট=payment | V2 নিশ্চিত=confirm করতে=do+so-that@purpose-with(-তে) | O সবুজ=green বোতামটা=button | V চাপুন=press+IMPERATIVE ।
      also: O V O2 V2
    purpose-for-others.1:
      say: M ধীরে=slowly | V বলুন=speak+IMPERATIVE , | L2 যাতে=so-that@purpose-for-other-with(যাতে) | S2 [ আমি=i ] | O2 সবকিছু=everything | V2 অনুবাদ=translate করতে=do পারি=can ।
      also:
        - M V , (L2 S2 O2) V2
        - (L2 S2) O2 V2 , M V
      not: যাতে > জন্য @word-for-this-sense(যাতে,জন্য) / যাকে / যার @purpose-for-other-with(যাতে)
    purpose-for-others.2:
      say: S ওমর=omar | O পর্দাগুলো=curtain+PLURAL | V টেনে=pull>close দিল=APPLICATIVE , | L2 যাতে=so-that@purpose-for-other-with(যাতে) | S2 সারা=sara | V2 ঘুমাতে=sleep পারে=can ।
      also:
        - S O V , S2 L2 V2 / (S2 L2) V2 , S O V
        - O V S , L2 S2 V2 / S , (L2 S2) V2 , O V
      not: পারে > পারল / পারতে / পারা @verb-form-after(যাতে,PRESENT)
    purpose-for-others.3:
      say: S [ আমি=i ] | O মইটা=ladder | V ধরে=hold রাখব=keep+FUTURE , | L2 যাতে=so-that@purpose-for-other-with(যাতে) | S2 [ আপনি=you:আপনি ] | V2 পড়ে=fall না=not@negation-before-verb-in-subclause যান=AUXILIARY ।
      also:
        - (S O) V , (S2 L2) V2 / (S2 L2) V2 , S O V
        - আমি মইটা ধরে রাখব, যাতে আপনি না পড়ে যান
        - আপনি যাতে না পড়ে যান, আমি মইটা ধরে রাখব
        - আমি মইটা ধরে রাখব, আপনি যাতে না পড়ে যান
    purpose-for-others.4:
      say: S [ আমরা=we ] | V ফিসফিস=whisper করছি=do , | L2 যাতে=so-that@purpose-for-other-with(যাতে) | S2 বাচ্চারা=child+PLURAL | O2 [ আমাদের=our>we কথা=word:কথা ] | V2 শুনতে=hear না=not পায়=get>can ।
      also:
        - S V , (L2 S2 O2) V2 / (S2 L2) O2 V2 , S V
        - আমরা ফিসফিস করছি, যাতে বাচ্চারা আমাদের কথা না শুনতে পায়
        - আমরা ফিসফিস করছি, বাচ্চারা যাতে আমাদের কথা না শুনতে পায়
      not: না পায় > পায় না @negation-before-verb-in-subclause / পায়নি / না পেতে @verb-form-after(যাতে,PRESENT)
    purpose-for-others.5:
      say: S তিনি=she:তিনি | O [ একটা=INDEFINITE ] রেখাচিত্র=diagram | V আঁকলেন=draw , | L2 যাতে=so-that@purpose-for-other-with(যাতে) | S2 সবাই=everyone | V2 বুঝতে=understand পারে=can ।
      also:
        - S O V , S2 L2 V2 / (S2 L2) V2 , S O V
        - S , (L2 S2) V2 , O V
    story.1:
      say: O2 নতুন=new রেস্তোরাঁর=restaurant যন্ত্রপাতি=equipment | V2 কেনার=buy | L2 জন্য=for>so-that | S টম=tom | O তার=his ভ্যানটা=van | V বিক্রি=sell করে=do দেয়=PERFECTIVE ।
    story.2:
      say: T প্রথম=first সন্ধ্যাতেই=evening+EMPHASIS | P পাড়ায়=neighborhood+in | S বিদ্যুৎ=electricity | V নেই=be:নেই+not>exist+none ।
    story.3:
      say: S সিলভা_সাহেব=mr-silva | O মোমবাতি=candle | V আনেন=bring , | L2 যাতে=so-that | S2 টম=tom | V2 রান্না=cook করতে=do পারে=can ।
    story.4:
      say: S রাস্তার=street একমাত্র=only-adj আলোকিত=bright জানালাটা=window | T শিগগিরই=soon | O কৌতূহলী=curious মানুষের=people ভিড়=crowd | V টেনে=attract আনে=bring ।
    story.5:
      say: T পরদিন=next:পরদিন+day সন্ধ্যায়=evening | S টম=tom নিজেই=self | O বাতিগুলো=light-lamp+PLURAL | V নিভিয়ে=turn-off দেয়=PERFECTIVE ।
  questions:
    - টম কী বিক্রি করে? | তার ভ্যান। | তার চুলা। | তার ফ্ল্যাট।
    - কিসের টানে মানুষ রেস্তোরাঁয় আসে? | জানালার আলোর। | খাবারের গন্ধের। | কম দামের।

passing-it-on:
  title: কথা পৌঁছে দেওয়া
  patterns:
    reporting-statements:
      name: কে কী বলেছে, তা জানানো
      shape: S বলল যে S V
      notes: that-clause-with(যে) reported-tense-stays content-after-verb
      forms: আমি ক্লান্ত → সারা বলল যে সে ক্লান্ত
    question-inside:
      name: বাক্যের ভেতরে প্রশ্ন
      shape:
        - S V S কোথায়
        - S V S C কি না
      notes: indirect-question-with(কি_না) question-word-in-place
      forms: ডেলিভারি কি ফ্রি? → ডেলিভারি ফ্রি কি না
  sentences:
    reporting-statements.1:
      say: S সারা=sara | V বলল=say+PAST | L2 [ যে=that-clause@that-clause-with(যে) ] | S2 সে=she | C2 [ ভীষণ=terribly>exhausted ] ক্লান্ত=tired>exhausted ।
      clauses: 2=O
      notes: reported-tense-stays
      not: যে সে > যা সে @word-for-this-sense(যে,যা) / যে তাকে / যে তার @subject-case(NOMINATIVE)
    reporting-statements.2:
      say: S বাড়িওয়ালা=landlord | R আমাকে=i | V বলেছিলেন=tell+PAST | L2 [ যে=that-clause ] | S2 বিদ্যুৎ=electricity [ বিল=bill ] | P2 ভাড়ার=rent-noun মধ্যেই=within | V2 [ ধরা=hold>include ] আছে=be:আছে@reported-tense-stays ।
      clauses: 2=O
      also:
        - (S R) V L2 (S2 P2) V2
        - বাড়িওয়ালা আমাকে বলেছিলেন যে বিদ্যুৎ বিল ভাড়ার মধ্যেই ধরা
        - বাড়িওয়ালা আমাকে বলেছিলেন যে ভাড়ার মধ্যেই বিদ্যুৎ বিল ধরা
    reporting-statements.3:
      say: S নিনা=nina | V বলছে=say | L2 [ যে=that-clause@that-clause-with(যে) ] | E2 তার=she+GENITIVE | M2 চিনাবাদামে=peanut+in | S2 অ্যালার্জি=allergic:অ্যালার্জি | V2 [ আছে=be:আছে ] ।
      clauses: 2=O
      also: S V L2 M2 E2 S2 V2 / S V L2 E2 S2 V2 M2
    reporting-statements.4:
      say: S তুমি=you [ তো=EMPHASIS ] | R আমাকে=i | V বলেছিলে=tell+PAST | L2 [ যে=that-clause ] | S2 সসটা=sauce | C2 ঝাল=spicy | V2 নয়=be:নয়+not@reported-tense-stays !
      clauses: 2=O
      also:
        - R S V L2 S2 C2 V2
        - S V R L2 S2 C2 V2
        - তুমি আমাকে তো বলেছিলে যে সসটা ঝাল নয়
        - আমাকে তো বলেছিলে যে সসটা ঝাল নয়
        - আমাকে তো তুমি বলেছিলে যে সসটা ঝাল নয়
      not: আমাকে > আমি / আমার / আমরা @receiver-marker(-কে)
    reporting-statements.5:
      say: S বিমান_সংস্থা=airline | V ঘোষণা=announce করল=do+PAST | L2 [ যে=that-clause ] | S2 ফ্লাইট=flight | T2 দেরিতে=late-adv>late | V2 ছাড়বে=leave:ছাড়া+FUTURE@reported-tense-stays ।
      clauses: 2=O
      also: S V L2 T2 S2 V2 / S V L2 S2 V2 T2
      not: ছাড়বে > ছাড়ত / ছাড়তে @reported-tense-stays / ছাড়ব @verb-agrees
    question-inside.1:
      say: S [ আপনি=you:আপনি | X কি=QUESTION ] | V জানেন=know , | S2 সবচেয়ে=most কাছের=near-adj ফার্মেসিটা=pharmacy | P2 কোথায়=where@indirect-question-with(কোথায়) ?
      clauses: 2=O
      also:
        - S2 P2 , S (X V) / S V X , S2 P2
        - S V , S2 P2 / S2 P2 , S V ~X
        - S2 P2 V X ~S
        - V X , S2 P2 ~S
        - S X V , P2 S2
    question-inside.2:
      say: S মিয়া=mia | V জিজ্ঞেস=ask করল=do | S2 ডেলিভারি=delivery | C2 ফ্রি=free-of-charge | L2 কি_না=whether@indirect-question-with(কি_না) ।
      clauses: 2=O
      also: S2 C2 L2 (S V) / S S2 C2 L2 V
      not: ডেলিভারি ফ্রি কি_না > কি_না ডেলিভারি ফ্রি @linker-last / যদি ডেলিভারি ফ্রি / ডেলিভারি যদি ফ্রি @word-for-this-sense(কি_না,যদি)
    question-inside.3:
      say: S2 বিমার=insurance খরচ=cost-noun>cost | C2 কত=how-much@indirect-question-with(কত) , | E [ আমার=i ] | V মনে_পড়ছে=remember না=not ।
      clauses: 2=S
      also:
        - E V S2 C2
        - বিমার কত খরচ, আমার মনে পড়ছে না
        - E S2 C2 V / S2 C2 V E
        - আমার মনে পড়ছে না বিমার কত খরচ
    question-inside.4:
      say: S2 পরীক্ষাটা=experiment | M2 কেন=why@indirect-question-with(কেন) | V2 ব্যর্থ=fail হলো=be+PAST , | S অধ্যাপক=professor | O [ তা=it:তা@stand-in-word(তা) ] | V বুঝিয়ে=explain বললেন=say ।
      clauses: 2=O
      also:
        - (S2 M2) V2 , (S O V / O S V / O V S)
        - S V (S2 M2) V2 ~O
        - S (S2 M2) V2 O V
      not: কেন > কারণ @word-for-this-sense(কেন,কারণ) / জন্য / কারণে @indirect-question-with(কেন)
    question-inside.5:
      say: S2 আমার=my পার্সেলটা=package | V2 এসেছে=come>arrive | L2 কি_না=whether@indirect-question-with(কি_না) , | X [ একটু=a-little>please ] | V দেখবেন=see+you>check+you ?
      clauses: 2=O
      also:
        - X V , S2 V2 L2
        - X S2 V2 L2 V
      not: এসেছে কি_না > কি_না এসেছে @linker-last / যদি এসেছে / এসেছে যদি @word-for-this-sense(কি_না,যদি)
    story.1:
      say: S লিও=leo | R টমকে=tom | V বলে{bôle}=tell | L2 যে=that-clause | T2 আজ_রাতে=tonight | S2 একজন=INDEFINITE বিখ্যাত=famous খাদ্য=food:খাদ্য সমালোচক=critic | V2 আসছেন=come ।
      clauses: 2=O
    story.2:
      say: S টম=tom | V জানে=know না=not | S2 সমালোচক=critic | C2 কে=who , | L3 তাই=so | S3 সব=all>every অতিথিই=guest+EMPHASIS | O3 ফ্রি=free-of-charge মিষ্টি=dessert | V3 পান=get ।
      clauses: 2=O 3=main
    story.3:
      say: T মাঝরাতে=midnight+at | S লিও=leo | V2 ফোন=call করে=do | V জানতে=know>ask চায়=want>ask | S3 সন্ধ্যাটা=evening | M3 ভালো=well | V3 গেল=go | L3 কি_না=whether ।
      clauses: 3=O
    story.4:
      say: S সবাই=everyone | C খুব_খুশি=delighted | V হয়েছেন=be , | L2 কিন্তু=but | C2 সমালোচক=critic | V2 ছিলেন=be:আছে+PAST | S2 কোন=which অতিথি=guest ?
      clauses: 2=main
    story.5:
      say: X দুঃখিত=sorry , | S আমি=i | O তারিখ=date | V গুলিয়ে=confuse-mix-up ফেলেছিলাম=PERFECTIVE , | S2 সমালোচক=critic | V2 আসবেন=come | T2@focus-last আগামীকাল=tomorrow ।
      clauses: 2=main
  questions:
    - টম সব অতিথিকে কী দেয়? | মিষ্টি। | কফি। | ছাড়।
    - লিও কেন ক্ষমা চায়? | সে ভুল দিন বলেছিল। | সে বিল দিতে ভুলে গিয়েছিল। | সে টমের ঘুম ভাঙিয়েছিল।

at-work:
  title: কর্মস্থলে
  patterns:
    asking-someone-to:
      name: কাউকে কিছু করতে বলা
      shape: S R+কে O V+তে বললেন
      notes: ask-someone-with(-তে_বলা) receiver-marker(-কে)
      forms:
        - করুন → করতে বললেন
        - করবেন না → করতে নিষেধ করলেন
    how-long-since:
      name: কত দিন ধরে, কবে থেকে
      shape:
        - S T ধরে V+ছি
        - S T থেকে V+ছি
      notes: duration-with(ধরে) since-with(থেকে) present-for-continuing
      forms:
        - ছয় বছর → ছয় বছর ধরে
        - মঙ্গলবার → মঙ্গলবার থেকে
  sentences:
    asking-someone-to.1:
      say: S নোভাক_ম্যাডাম=ms-novak | R মিয়াকে=mia | O2 [ একটা=INDEFINITE ] প্রেজেন্টেশন=presentation | V2 তৈরি=prepare করতে=do+INFINITIVE@ask-someone-with(-তে) | V বললেন=say>ask-request ।
      clauses: 2=O
      also:
        - R S O2 V2 V / S R V O2 V2 / R O2 V2 V S
        - S O2 V2 R V
      not: করতে > করা / করার / করছে @ask-someone-with(-তে)
    asking-someone-to.2:
      say: S [ আমার=my ] বস=boss | R আমাকে=i | O2 ওয়েবসাইটটা=website | V2 আপডেট=update করতে=do+INFINITIVE@ask-someone-with(-তে) | V বলেছেন=tell-instruct ।
      clauses: 2=O
      also:
        - (R S O2) V2 V / S R V O2 V2
        - S O2 V2 R V
      not: আমাকে > আমি / আমরা / আমিকে @form-of-word(আমি,আমাকে)
    asking-someone-to.3:
      say: S আপনি=you:আপনি | X [ কি=QUESTION ] | V চান=want | L2 [ যে=that-clause ] | S2 আমি=i | P2 মিটিংয়ে=meeting+in | V2 [ উপস্থিত=attend ] থাকি=stay>attend@verb-form-after(চান_যে,PRESENT) ?
      clauses: 2=O
      also:
        - S X V L2 P2 S2 V2
        - S V X L2 (S2 P2) V2 / S2 P2 V2 , S X V
    asking-someone-to.4:
      say: S ওমর=omar | R [ তার=his ] ছাত্রদের=student+PLURAL | T2 কথার=word:কথা>interrupt মধ্যে=within | V2 বাধা=interrupt দিতে=give+INFINITIVE@ask-someone-with(-তে) | V নিষেধ=tell-instruct:নিষেধ_করা+not করল=do ।
      clauses: 2=O
      also:
        - S R V T2 V2 / S T2 V2 R V
        - ওমর ছাত্রদের তার কথার মধ্যে বাধা দিতে নিষেধ করল
        - R S T2 V2 V / T2 V2 S R V
      not: দিতে > দেয় / দাও / দিচ্ছে @ask-someone-with(-তে)
    asking-someone-to.5:
      say: X [ দয়া_করে=please ] | R তাদের=they | T2 সোমবার=monday | O2 মালগুলো=goods | V2 পৌঁছে=deliver দিতে=give+INFINITIVE@ask-someone-with(-তে) | V বলুন=say+IMPERATIVE>ask-request ।
      clauses: 2=O
      also:
        - (X R) (T2 O2) V2 V / (X R) V (T2 O2) V2 / R (T2 O2) V2 V , X
        - X (T2 O2) V2 R V / X (T2 O2) R V2 V / X O2 R T2 V2 V
    how-long-since.1:
      say: S সারা=sara | T ছয়=six বছর=year [ ধরে=for-duration@duration-with(ধরে) ] | P এই=this ক্লিনিকে=clinic+at | V কাজ=work করছে=do+PROGRESSIVE@present-for-continuing ।
      also: (S T P) V / S P V T
      not: ছয় বছর ধরে > ধরে ছয় বছর @word-after-noun(ধরে) / ছয় বছর জন্য / জন্য ছয় বছর @word-for-this-sense(ধরে,জন্য)
    how-long-since.2:
      say: S [ আপনি=you:আপনি ] | T কতদিন=how-long [ ধরে=for-duration@duration-with(ধরে) ] | O সাংবাদিকতা=journalism>journalist | V করছেন=do+PROGRESSIVE>be ?
      also: T S O V / S O (T V) / T O V S
    how-long-since.3:
      say: S [ আমরা=we ] | T মঙ্গলবার=tuesday থেকে=since@since-with(থেকে) | M আপনার=your:আপনার সিদ্ধান্তের=decision জন্য=for | V অপেক্ষা=wait করছি=do+PROGRESSIVE ।
      also:
        - (S T M) V / S M V T
        - (S T) V M
      not: মঙ্গলবার থেকে > থেকে মঙ্গলবার @word-after-noun(থেকে) / মঙ্গলবার ধরে @word-for-this-sense(থেকে,ধরে) / মঙ্গলবার চেয়ে @since-with(থেকে)
    how-long-since.4:
      say: S2 কারখানাটা=factory | V2 বন্ধ=close:বন্ধ_হওয়া হওয়ার=be+GENITIVE | L2 পর=after:পর থেকে=since@since-with(পর_থেকে) | S সে=he | C বেকার=unemployed ।
      also: S (S2-V2-L2 C)
      not: হওয়ার > হলো / হতে / হয়েছে @postposition-takes-case(পর,GENITIVE)
    how-long-since.5:
      say: S [ আমি=i ] | T তিন=three ঘণ্টা=hour [ ধরে=for-duration@duration-with(ধরে) ] | O এই=this ফলাফলগুলো=result+PLURAL | V বিশ্লেষণ=analyze করছি=do+PROGRESSIVE ।
      also: (S T O) V / S O V T
    story.1:
      say: S নোভাক_ম্যাডাম=ms-novak | R মিয়াকে=mia | O2 একটা=INDEFINITE বেকারির=bakery লোগো=logo | V2 ডিজাইন=design-verb করতে=do | V বলেন=say>ask-request ।
      clauses: 2=O
    story.2:
      say: T সোমবার=monday থেকে=since | V আঁকছি=draw+i , | L2 অথচ=but:অথচ>and | S2 সব=all>every আইডিয়াই=idea+EMPHASIS | C2 বাজে=useless !
      clauses: 2=main
    story.3:
      say: S নোভাক_ম্যাডাম=ms-novak | O দশটা=ten ছবি=drawing | V বাতিল=reject করেন=do , | L2 কিন্তু=but | P2 একটা=INDEFINITE সাদামাটা=plain বাদামি=brown বৃত্তের=circle দিকে=toward | V2 তাকিয়ে=stare থাকেন=stay ।
      clauses: 2=main
    story.4:
      say: S আমি=i | V চাই=want | S2 আপনি=you:আপনি | O2 এই=this চমৎকার=magnificent বিস্কুটটা=cookie | R2 বেকারিওয়ালাকে=baker+to | V2 পাঠান=send ।
      clauses: 2=O
    story.5:
      say: S মিয়া=mia | V মাথা=head>nod নাড়ে=nod , | L3 আর=and | S2 যে=RELATIVE কফির=coffee কাপ=cup | O2 দাগটা=mark | V2 ফেলেছিল=leave-behind:ফেলা , | R3 সেটাকে=it>cup | M3 মনে_মনে=secretly:মনে_মনে | V3 ধন্যবাদ=thank দেয়=give ।
      clauses: 3=main 2=in-R3
  questions:
    - কার লোগো দরকার? | একজন বেকারিওয়ালার। | একজন ডাক্তারের। | একজন নাপিতের।
    - বাদামি বৃত্তটা কোথা থেকে এসেছিল? | কফির কাপ থেকে। | ভাঙা কলম থেকে। | চকলেট বিস্কুট থেকে।

then-and-now:
  title: তখন আর এখন
  patterns:
    past-habits:
      name: আগের অভ্যাসের কথা বলা
      shape: S O V+তাম
      notes: past-habit-with(-তাম) verb-agrees
      forms: করা → করতাম, করতে, করত, করতেন
    start-stop-become:
      name: শুরু করা, থামা আর বদলে যাওয়া
      shape:
        - S V+তে শুরু করেছে
        - S O বন্ধ করেছে
        - S C হয়ে যাচ্ছে
      notes: start-stop-with(শুরু_করা) start-stop-with(বন্ধ_করা) become-with(হওয়া)
      forms: যাওয়া → যেতে শুরু করা
  sentences:
    past-habits.1:
      say: S [ আমি=i ] | T [ আগে=formerly:আগে ] | Tb প্রতিদিন=every+day | O বাঁশি=flute | V বাজাতাম=play-music+HABITUAL@past-habit-with(-তাম) ।
      also:
        - T (S Tb) O V / (S T) O V Tb / Tb S O V
        - Tb S T O V / (S T) O Tb V / S Tb T O V
      not: বাজাতাম > বাজাত / বাজাতেন @verb-agrees / বাজানো @past-habit-with(-তাম)
    past-habits.2:
      say: S সিলভা_সাহেব=mr-silva | T [ একসময়=formerly ] | O জাহাজের=ship ইঞ্জিন=engine | V ডিজাইন=design-verb করতেন=do+HABITUAL@past-habit-with(-তেন) ।
      also:
        - T S O V
        - S O T V
      not: করতেন > করতাম @verb-agrees / করার / করুন @past-habit-with(-তেন)
    past-habits.3:
      say: S [ আমরা=we ] | P ঝরনার=waterfall কাছে=near | V সাঁতার=swim কাটতাম=swim+PART+HABITUAL@past-habit-with(-তাম) ।
      also: P S V / S V P
    past-habits.4:
      say: S আপনি=you:আপনি | X [ কি=QUESTION ] | T আগে=formerly:আগে | O পোস্টকার্ড=postcard | V সংগ্রহ=collect করতেন=do+HABITUAL@past-habit-with(-তেন) ?
      also:
        - (S T) O V X / S T X O V / T S X O V
        - T X S O V
        - S (X O-V) ~T
        - T X O V / T O V X ~S
        - O V X ~S ~T
        - S X O T V
    past-habits.5:
      say: S [ আমার=my ] বাবা-মা=parent | P দরজায়=door+on | V তালা=lock দিতেন=give+HABITUAL@past-habit-with(-তেন) না=not ।
      also: P S V
      not: দিতেন না > না দিতেন @negation-after-verb / দিতেননি @negation-with(না) / দিতাম না @verb-agrees
    start-stop-become.1:
      say: S মিয়া=mia | P জিমে=gym+to | V যেতে=go+INFINITIVE | Vb@verbs-together শুরু=start@start-stop-with(শুরু_করা) করেছে=do ।
      also:
        - P V Vb S
        - P S V Vb
      not: যেতে > যায় / যাচ্ছে / যাওয়ার @verb-form-before(শুরু_করা,INFINITIVE)
    start-stop-become.2:
      say: S তোমাদের=your:তোমাদের মেয়ের=daughter রাতের=night কাশি=cough:কাশি | X [ কি=QUESTION ] | V বন্ধ=stop-doing:বন্ধ_হওয়া@start-stop-with(বন্ধ_হওয়া) হয়েছে=be ?
      also:
        - S V X
        - তোমাদের মেয়ের কি রাতের কাশি বন্ধ হয়েছে
    start-stop-become.3:
      say: S নিনা=nina | T গ্র্যাজুয়েশনের=graduation পরে=after | C গবেষক=researcher | V হতে=become@become-with(হওয়া) | Vb চায়=want ।
      also: T S C V Vb / S C V Vb T
      not: হতে > হয় / হবে / হওয়ার @verb-form-before(চাওয়া,INFINITIVE)
    start-stop-become.4:
      say: S [ আমি=i ] | O শেভ=shave করা=do+VERBAL_NOUN | V বন্ধ=stop-doing@start-stop-with(বন্ধ_করা) করেছি=do , | L2 কারণ=because | O2 দাড়ি=beard | V2 রাখতে=keep চেয়েছিলাম=want+i ।
      also: O V , L2 S O2 V2
      not: করা > করি / করার / করব @verb-form-before(বন্ধ_করা,VERBAL_NOUN)
    start-stop-become.5:
      say: S এই=this অঞ্চলের=region জলবায়ু=climate | C [ আরও=more ] শুষ্ক=dry | V হয়ে=become@become-with(হয়ে_যাওয়া) যাচ্ছে=AUXILIARY+PROGRESSIVE ।
    story.1:
      say: S সিলভা_সাহেব=mr-silva | P ফোয়ারার=fountain পাশে=next-to | M স্ত্রীর=wife সঙ্গে=with | V নাচতেন=dance+HABITUAL ।
    story.2:
      say: S2 স্ত্রী=wife>she | V2 মারা_যাওয়ার=die | L2 পরে=after | S তিনি=he:তিনি | O সেখানে=there যাওয়া=go | V বন্ধ=stop-doing করেন=do | L3 আর=and | C3 নিঃসঙ্গ=lonely | V3 হয়ে=become পড়েন=PERFECTIVE ।
      clauses: 3=main
    story.3:
      say: T এক=one রবিবারে=sunday | S ওমর=omar | O তাঁকে=he:তিনি | P সেখানে=there | V নিয়ে=take-somewhere যায়=go | L2 আর=and | O2 তাঁর=his:তাঁর স্ত্রীর=wife>her প্রিয়=favorite গানটা=song | V2 বাজাতে=play-music শুরু=start করে{kôre}=do ।
      clauses: 2=main
    story.4:
      say: S ওমরের=omar ছোট্ট=tiny>small মেয়েটা=daughter | O সিলভা_সাহেবের=mr-silva হাত=hand | V চেপে=grab ধরে{dhôre}=hold , | L2 তারপর=then>and | S2 দুজনে=two>they | V2 নাচে=dance ।
      clauses: 2=main
    story.5:
      say: S আমার=my স্ত্রীও=wife+also | O আমার=my পা=foot | V মাড়িয়ে=step-verb দিত=PERFECTIVE+HABITUAL !
  questions:
    - সিলভা সাহেব আর তাঁর স্ত্রী কোথায় নাচতেন? | ফোয়ারার পাশে। | সেতুর ওপর। | নিজেদের বাগানে।
    - এখন সিলভা সাহেবের সঙ্গে কে নাচে? | ওমরের মেয়ে। | ওমরের স্ত্রী। | ওমরের মা।

the-news:
  title: খবর
  patterns:
    what-was-done:
      name: কী করা হয়েছে, তা বলা
      shape:
        - O V+আ হয়েছে
        - S C হয়েছে
      notes: passive-with(হওয়া) verb-form-before(হওয়া,VERBAL_NOUN)
      forms:
        - করেছে → করা হয়েছে
        - বানাবে → বানানো হবে
        - করেনি → করা হয়নি
    people-in-general:
      name: লোকে সাধারণত কী করে
      shape:
        - লোকে O V
        - O V+আ হয়
      notes: people-in-general-with(লোকে) present-for-habit impersonal-no-subject
  sentences:
    what-was-done.1:
      say: M ঝড়ে=storm+by@agent-with(-এ) | S পুরোনো=old সেতুটা=bridge | V ক্ষতিগ্রস্ত=damage-verb হয়েছে=PASSIVE@passive-with(হওয়া) ।
      also:
        - S M V / M V S
        - S V M
      not: হয়েছে > হওয়া @form-needed(PERFECT) / হয়েছি / হয়েছ @verb-agrees
    what-was-done.2:
      say: T গতকাল=yesterday | P সীমান্তে=border+at | O দুজন=two লোককে=man | V গ্রেপ্তার=arrest করা=do+VERBAL_NOUN | Vb হয়েছে=PASSIVE@passive-with(হওয়া) ।
      also:
        - (T P O) V Vb
        - (P O) V Vb T / (T O) V Vb P
      not: করা > করার / করি / করব @verb-form-before(হয়েছে,VERBAL_NOUN)
    what-was-done.3:
      say: T আগামী=next বছর=year | O লাইব্রেরিটা=library | V নতুন_করে=again:নতুন_করে>rebuild বানানো=make+VERBAL_NOUN>rebuild | Vb হবে=PASSIVE+FUTURE@passive-with(হওয়া) ।
      also: O (T V-Vb)
    what-was-done.4:
      say: P [ একটা=INDEFINITE ] গুহায়=cave+in | S [ একটা=INDEFINITE ] বিরল=rare মাকড়সা=spider | V আবিষ্কৃত=discover+PARTICIPLE হয়েছে=PASSIVE@passive-with(হওয়া) ।
      also:
        - S (P V)
        - একটা গুহায় বিরল একটা মাকড়সা আবিষ্কৃত হয়েছে
        - বিরল একটা মাকড়সা একটা গুহায় আবিষ্কৃত হয়েছে
    what-was-done.5:
      say: O আমাদের=we | M ঝুঁকি=risk সম্পর্কে=about | V সতর্ক=warn করা=do+VERBAL_NOUN | Vb হয়নি=PASSIVE+not@passive-with(হওয়া) ।
      also:
        - M O V Vb
        - M V Vb O
      not: হয়নি > হইনি @word-never-changes(হয়নি) / হয়েছে না / না হয়েছে @past-negation-with(-নি)
    people-in-general.1:
      say: P ভারতে=india+in | S লোকে=one-general>people@people-in-general-with(লোকে) | M অনেক=many রকম=kind:রকম>different মসলা=spice দিয়ে=with:দিয়ে | V রান্না=cook করে{kôre}=do ।
      also:
        - S P M V / P M S V
        - (P S) V M
      not: লোকে > লোকের / লোককে / একের @people-in-general-with(লোকে)
    people-in-general.2:
      say: S মানুষ=people@people-in-general-with(মানুষ) | O বিপুল=huge পরিমাণ=amount খাবার=food | V অপচয়=waste করে{kôre}=do ।
      also: O S V
      not: করে > করি / করো @verb-agrees / করা @present-for-habit
    people-in-general.3:
      say: O সব=all>every শিরোনাম=headline | V বিশ্বাস=believe করা=do+VERBAL_NOUN | Vb উচিত=should নয়=not:নয় ।
      notes: impersonal-no-subject
      not: করা > করতে / করার / করবে @verb-form-before(উচিত,VERBAL_NOUN)
    people-in-general.4:
      say: P এখানে=here | S লোকে=one-general>people@people-in-general-with(লোকে) | T সাধারণত=normally | M কীভাবে=how | O বিয়ে=wedding | V উদযাপন=celebrate করে{kôre}=do ?
      also:
        - (P S T) (M O) V / (P T) M S O V
        - (P T) O S M V / (S P) O T M V
    people-in-general.5:
      say: P উপকূলীয়=coastal গ্রামগুলোতে=village+PLURAL+in | S মানুষ=people@people-in-general-with(মানুষ) | T সাধারণত=generally | O মাছ=fish | M বেশি=more:বেশি | V খায়=eat ।
      also:
        - (P S T) (O M) V
        - (P S T) O V M
    story.1:
      say: O অর্থনীতি=economy নিয়ে=about:নিয়ে লিওর=leo গুরুগম্ভীর=serious:গুরুগম্ভীর প্রবন্ধগুলো=article+PLURAL | S লোকে=one-general>people | T খুব_কমই=rarely | V পড়ে{pôṛe}=read ।
    story.2:
      say: T একদিন=one-day | O2 একটা=INDEFINITE টিয়াকে=parrot | V2 উদ্ধার=rescue করতে=do+so-that | S সে=he | P গাছে=tree | V ওঠে=climb , | L3 কিন্তু=but | V3 আর=again:আর নামতে=descend পারে=can না=not ।
      clauses: 3=main
    story.3:
      say: S টিয়াটা=parrot | M উড়ে=fly | P বাড়ি=home | V চলে_যায়=leave>fly , | L2 কিন্তু=but | O2 লিওকে=leo | M2 দমকলকর্মীদের=firefighter সাহায্যে=help-noun>by | V2 উদ্ধার=rescue করা=do হয়=PASSIVE ।
      clauses: 2=main
    story.4:
      say: T পরদিন=next:পরদিন+day সকালে=morning | P সব=all>every পত্রিকায়=newspaper+in | O তার=his ছবি=photo | V ছাপা=print হয়=PASSIVE ।
    story.5:
      say: T দশ=ten বছর=year পরে=after | Tb অবশেষে=finally | S আমি=i | C তারকা=celebrity | V হলাম=become>be !
  questions:
    - লিওর প্রবন্ধগুলো কী নিয়ে? | অর্থনীতি নিয়ে। | বুনো প্রাণী নিয়ে। | বিখ্যাত মানুষদের নিয়ে।
    - টিয়াটার কী হয়? | সেটা উড়ে বাড়ি চলে যায়। | দমকলকর্মীরা সেটাকে ধরে। | সেটা গাছেই থাকে।

guessing:
  title: আন্দাজ
  patterns:
    what-may-be:
      name: কী হতে পারে, তা বলা
      shape:
        - S V+তে পারে
        - S হয়তো V
      notes: possibility-with(-তে_পারে) possibility-with(হয়তো)
      forms:
        - আছে → থাকতে পারে
        - হবে → হতে পারে
    must-or-seems:
      name: কী নিশ্চিত আর কী মনে হচ্ছে
      shape:
        - S নিশ্চয়ই C
        - মনে হচ্ছে S C
      notes: deduction-with(নিশ্চয়ই) seeming-with(মনে_হচ্ছে)
  sentences:
    what-may-be.1:
      say: S চাবিগুলো=key+PLURAL | P তোমার=your ব্যাকপ্যাকে=backpack+in | V থাকতে=exist>be | Vb পারে=may:পারা@possibility-with(-তে_পারে) ।
      also:
        - P S V Vb
        - S V Vb P / P V Vb S
      not: থাকতে > আছে / থাকে / থাকা @verb-form-before(পারে,INFINITIVE)
    what-may-be.2:
      say: E আপনার=you:আপনি | X@adverb-before-verb হয়তো=perhaps>may@possibility-with(হয়তো) | S হালকা=mild সংক্রমণ=infection | V হয়েছে=be>have ।
      also: X E S V / E S (X V)
    what-may-be.3:
      say: T আজ_রাতে=tonight | S তুষারঝড়=snowstorm | V হতে=be>exist | Vb পারে=may:পারা@possibility-with(-তে_পারে) ।
      also: S (T V-Vb)
      not: হতে > হবে / হয় / হওয়া @verb-form-before(পারে,INFINITIVE)
    what-may-be.4:
      say: O ওই=that মাশরুমগুলো=mushroom+PLURAL | V খেয়ো=eat+IMPERATIVE না=not , | L2 [ কারণ=because ] | S2 [ ওগুলো=they:ওগুলো ] | C2 বিষাক্ত=poisonous | V2 হতে=be | V2b পারে=may:পারা@possibility-with(-তে_পারে) ।
      also: V O , L2 S2 C2 V2 V2b
      not: হতে পারে > হয় পারে @verb-form-before(পারে,INFINITIVE) / পারে @word-needed(হতে) / হতে পারো @verb-agrees
    what-may-be.5:
      say: S [ আমরা=we ] | X@adverb-before-verb হয়তো=perhaps>may@possibility-with(হয়তো) | T সূর্যাস্তের=sunset আগে=before | P বন্দরে=harbor | V পৌঁছাতে=reach পারব=can না=not ।
      also:
        - (S X T) P V / (S X) P T V
        - (S T) P X V / S T P V X
    must-or-seems.1:
      say: S আপনি=you:আপনি | X নিশ্চয়ই=must-deduction@deduction-with(নিশ্চয়ই) | M [ আপনার=your:আপনার ] মেয়েকে=daughter নিয়ে=about:নিয়ে | C খুব=very গর্বিত=proud ।
      also:
        - (S X M) C / (S X) C M
        - (M X) C ~S
      not: নিশ্চয়ই > উচিত / দরকার / হতে_হবে @deduction-with(নিশ্চয়ই)
    must-or-seems.2:
      say: V মনে_হচ্ছে=seem@seeming-with(মনে_হচ্ছে) | S2 নোভাক_ম্যাডাম=ms-novak | M2 আমার=my অগ্রগতিতে=progress+in | C2 সন্তুষ্ট=satisfied ।
      clauses: 2=S
      also: (V S2 M2) C2 / (S2 M2) C2 V
      not: মনে_হচ্ছে > মনে_হচ্ছেন / মনে_হচ্ছি / মনে_হচ্ছ @word-never-changes(মনে_হচ্ছে)
    must-or-seems.3:
      say: P এই=this হিসাবে=calculation+in | X নিশ্চয়ই=must-deduction@deduction-with(নিশ্চয়ই) | S [ কোনো=any:কোনো ] ভুল=mistake | V আছে=exist:আছে ।
      also:
        - X P S V / P S (X V) / X S V P
        - X S P V
    must-or-seems.4:
      say: S এই=this হোটেলের=hotel ভাড়া=rent-noun>price | C ন্যায্য=reasonable [ বলেই=QUOTATIVE ] | V মনে_হচ্ছে=seem@seeming-with(মনে_হচ্ছে) ।
      also:
        - মনে হচ্ছে এই হোটেলের ভাড়া ন্যায্য
        - এই হোটেলের ভাড়া মনে হচ্ছে ন্যায্য
    must-or-seems.5:
      say: S এই=this ব্রেসলেটটা=bracelet | C খুব=very সস্তা=cheap , | L2 [ তাই=so ] | S2 [ এটা=it:এটা ] | X2 নিশ্চয়ই=must-deduction@deduction-with(নিশ্চয়ই) | C2 নকল=fake ।
      clauses: 2=main
      also:
        - S C , L2 X2 S2 C2
        - S C , S2 L2 X2 C2
      not: নিশ্চয়ই নকল > নকল উচিত / নকল দরকার / উচিত নকল @deduction-with(নিশ্চয়ই)
    story.1:
      say: S সারা=sara | P2 বাড়ি=home | V2 ফিরে=return>come | P টেবিলের=table ওপর=on | O একটা=INDEFINITE অদ্ভুত=strange কালো=black বস্তু=object | V দেখতে=see>find পায়=get>find ।
    story.2:
      say: S সে=she | V ভাবে=think , | S2 ওটা=it:ওটা | X2 হয়তো=perhaps>may | C2 আগ্নেয়গিরি=volcano নিয়ে=about:নিয়ে ওমরের=omar ক্লাসের=lesson জন্য=for আনা=bring পাথর=rock ।
      clauses: 2=O
    story.3:
      say: S এটা=this:এটা | X নিশ্চয়ই=must-deduction | C দশ_লাখ=million বছরের=year পুরোনো=old !
    story.4:
      say: E ওমরকে=omar | C বিব্রত=embarrassed | V মনে_হয়=seem , | S2 সে=he | M2 চুপচাপ=silently>quietly | P2 ওটার=it:ওটা ওপর=on | O2 একটা=INDEFINITE মোমবাতি=candle | V2 বসায়=put:বসানো ।
      clauses: 2=main
    story.5:
      say: S সারা=sara | O তাকে=he | V চুমু=kiss দেয়=give | L2 আর=and | M2 সাহস_করে=bravely | O2 নিজের=own জন্মদিনের=birthday কেকের=cake এক=one টুকরো=piece | V2 খায়=eat ।
      clauses: 2=main
  questions:
    - সারা বস্তুটাকে কী মনে করে? | পাথর। | টুপি। | খেলনা।
    - বস্তুটা আসলে কী? | কেক। | বাতি। | পাউরুটি।

obstacles:
  title: বাধাবিপত্তি
  patterns:
    too-or-enough:
      name: বেশি, নাকি যথেষ্ট
      shape:
        - S M+র জন্য খুব বেশি C
        - S V+র মতো C
      notes: too-much-with(খুব_বেশি) enough-with(-র_মতো)
      forms:
        - কাটা → কাটার মতো
        - খেলা → খেলার মতো
    against-expectation:
      name: বাধা সত্ত্বেও যা সত্যি
      shape:
        - যদিও S V , তবু S V
        - S V+লেও S V
      notes: although-with(যদিও) although-with(-লেও)
      forms:
        - হলে → হলেও
        - করলে → করলেও
  sentences:
    too-or-enough.1:
      say: S এই=this রাস্তাটা=street | M বাসের=bus জন্য=for | C খুব=very বেশি=more:বেশি>too@too-much-with(খুব_বেশি) সরু=narrow ।
      also:
        - M S C / S C M
        - এই রাস্তাটা বাসের জন্য বেশি সরু
        - এই রাস্তাটা বাসের জন্য খুব সরু
        - বাসের জন্য এই রাস্তাটা বেশি সরু
        - বাসের জন্য এই রাস্তাটা খুব সরু
      not: বাসের জন্য > বাস জন্য / জন্য বাসের / বাসকে জন্য @postposition-takes-case(জন্য,GENITIVE)
    too-or-enough.2:
      say: S ছুরিটা=knife | M আনারস=pineapple কাটার=cut+GENITIVE মতো=like-similar>enough@enough-with(-র_মতো) | C [ যথেষ্ট=enough ] ধারালো=sharp | V নয়=be:নয়+not ।
      also:
        - M C V S
        - M S C V
      not: কাটার > কাটবে / কাটা / কাটে @postposition-takes-case(মতো,GENITIVE)
    too-or-enough.3:
      say: S দাবা=chess খেলার=play+GENITIVE মতো=like-similar>enough@enough-with(-র_মতো) [ যথেষ্ট=enough ] ধৈর্য=patience | E আমার=i | V নেই=be:নেই+not>have+not ।
      also:
        - E S V / S V E
        - দাবা খেলার মতো আমার যথেষ্ট ধৈর্য নেই
        - আমার দাবা খেলার যথেষ্ট ধৈর্য নেই
        - দাবা খেলার যথেষ্ট ধৈর্য আমার নেই
      not: খেলার > খেলেন / খেলা / খেলি @postposition-takes-case(মতো,GENITIVE)
    too-or-enough.4:
      say: P সমুদ্রে=ocean+in | S অতিরিক্ত=too@too-much-with(অতিরিক্ত) প্লাস্টিক=plastic | V [ আছে=exist:আছে ] ।
      also: S (P V)
    too-or-enough.5:
      say: S আপনার=your:আপনার ছেলে=son | X [ কি=QUESTION ] | M একা=alone ভ্রমণ=travel করার=do+GENITIVE মতো=like-similar>enough@enough-with(-র_মতো) | C বড়=big>old | V [ হয়েছে=become>be ] ?
      also:
        - S M C V X / S M X C V
        - M S X C V
    against-expectation.1:
      say: L2 যদিও=although@although-with(যদিও) | S2 পথটা=path | C2 খাড়া=steep | V2 ছিল=be:আছে+PAST , | L [ তবু=nevertheless+CONTRAST ] | S [ আমরা=we ] | P চূড়ায়=top | V পৌঁছেছিলাম=reach ।
      also:
        - (L2 S2) C2 V2 , (L S) P V
        - S P V , (L2 S2) C2 V2 ~L
        - (L2 S2) C2 V2 , L P S V / S2 C2 V2 L2 , L S P V
      not: যদিও > যদি @word-for-this-sense(যদিও,যদি) / সত্ত্বেও @word-for-this-sense(যদিও,সত্ত্বেও) / যাতে @although-with(যদিও)
    against-expectation.2:
      say: C2 প্রতিভাবান=talented | V2 হলেও=be+although@although-with(-লেও) | E তার=she+GENITIVE | S তেমন=such:তেমন>much আত্মবিশ্বাস=confidence | V নেই=be:নেই+not>have+not ।
      also:
        - C2 V2 S (E V)
        - প্রতিভাবান হলেও তার আত্মবিশ্বাস তেমন নেই
        - E S V , C2 V2
      not: হলেও > হয় / হওয়া / হতে @although-with(-লেও)
    against-expectation.3:
      say: S [ আমি=i ] | O আমার=my পেশাকে=profession | V ভালোবাসি=love , | L2 যদিও=although@although-with(যদিও) | P2 এতে=it:এটা+in | T2 প্রায়ই=often | S2 মানসিক_চাপ=stress>stressful | V2 থাকে=exist>be ।
      also:
        - (S O) V , L2 (P2 T2) S2 V2 / L2 (P2 T2) S2 V2 , (S O) V
        - P2 L2 T2 S2 V2 , (S O) V / (S O) V , L2 P2 S2 T2 V2
    against-expectation.4:
      say: S তারা=they | T2 প্রায়ই=often | V2 ঝগড়া=argue করলেও=do+although@although-with(-লেও) | O একে_অপরকে=each-other | V সম্মান=respect-verb করে{kôre}=do ।
      also:
        - T2 V2 (S O) V / T2 S V2 O V
        - S O V , T2 V2
      not: করলেও > করা / করার / করতে @although-with(-লেও)
    against-expectation.5:
      say: S2 আমি=i | O2 হেলমেট=helmet | V2 পরে{pore}=wear থাকলেও=stay+although@although-with(-লেও) | S সে=he | O আমাকে=i | V চিনতে=recognize পেরেছিল=can ।
      also:
        - S2 O2 V2 O S V / S O V , S2 O2 V2
        - O2 V2 (S O) V ~S2
        - S S2 O2 V2 O V / O2 S2 V2 S O V
    story.1:
      say: M নিনার=nina জন্মদিনের=birthday পার্টির=party জন্য=for | S টমের=tom রেস্তোরাঁটা=restaurant | C খুবই=very>too ছোট=small ।
    story.2:
      say: M2 সবার=everyone জন্য=for | S2 যথেষ্ট=enough খাবার=food | V2 থাকলেও=have+although | E তার=he | S চেয়ার=chair | V আছে=exist:আছে>have | M@focus-last মাত্র=only:মাত্র বারোটা=twelve ।
    story.3:
      say: S সিলভা_সাহেব=mr-silva | O2 জোরে=loudly>loud গানবাজনা=music:গানবাজনা | V2 অপছন্দ=hate করলেও=do+although | M উদারভাবে=generously | O নিজের=own বাগানটা=garden | V ছেড়ে_দেন=offer:ছেড়ে_দেওয়া ।
    story.4:
      say: T মাঝরাতে=midnight+at | E ছাত্রছাত্রীদের=student:ছাত্রছাত্রী | S আর=more:আর নাচার=dance মতো=like-similar>enough শক্তি=energy>tired | V থাকে=remain>be না=not , | S2 গানও=music+also | V2 থেমে=stop যায়=PERFECTIVE ।
      clauses: 2=main
    story.5:
      say: O@fragment-alone আর=more:আর মাত্র=only:মাত্র একটা=one গান=song , | X প্লিজ=please:প্লিজ , | L2 আর=and | M2@fragment-alone আরেকটু=more+a-little জোরে=loudly !
      clauses: 2=main
  questions:
    - টমের কাছে কী যথেষ্ট নেই? | চেয়ার। | খাবার। | প্লেট।
    - মাঝরাতে কে আরও গান চান? | সিলভা সাহেব। | নিনা। | ছাত্রছাত্রীরা।
