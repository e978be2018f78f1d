emphasis:
  title: জোর দেওয়া
  patterns:
    singling-out:
      name: কাউকে বা কিছুকে আলাদা করে দেখানো
      shape:
        - S+ই O V
        - P+ই S V
      notes: single-out-with(-ই)
      forms:
        - নিনা → নিনাই
        - আপনি → আপনিই
        - টোকিওতে → টোকিওতেই
    leading-up:
      name: আসল কথাটা শেষে বলা
      shape: S যা V , তা হলো C
      notes: lead-up-with(যা) relative-correlative(যা,তা) complement-after-verb
  sentences:
    singling-out.1:
      say: S নিনাই=nina+EMPHASIS@single-out-with(-ই) | P পুরোনো=old সেতুর=bridge কাছে=near | O জীবাশ্মটা=fossil | V খুঁজে=find পেয়েছিল=get ।
      also:
        - (S P O) V / (P O) V S
        - S O V P
      not: নিনাই > নিনাকেই / নিনারই / নিনাতেই @subject-case(NOMINATIVE)
    singling-out.2:
      say: S এই=this ডিজাইনের=design সরলতাই=simplicity+EMPHASIS@single-out-with(-ই) | O একে=it:এটা | C এত=so-degree সুন্দর=beautiful | V করে=do>make তুলেছে=PERFECTIVE ।
      also:
        - O C V S
        - ডিজাইনের এই সরলতাই একে এত সুন্দর করে তুলেছে
        - O S C V
      not: সরলতাই > সরলতাকেই / সরলতারই / সরলতাকে @subject-case(NOMINATIVE)
    singling-out.3:
      say: S2 আমি=i | L2 যখন=when-link | O2 স্টুডিওটা=studio | V2 বন্ধ=close করতে=do চেয়েছিলাম=want , | L [ তখন=then:তখন ] | S আপনিই=you:আপনি+EMPHASIS@single-out-with(-ই) | R [ আমাকে=i ] | V ভরসা=reassure দিয়েছিলেন=give ।
      also:
        - (S2 L2 O2) V2 , (L S R V / L R S V / S L R V / L R V S)
        - S R V , (S2 L2) O2 V2 ~L
        - L2 O2 V2 , L S R V ~S2
        - (S2 L2) O2 V2 , L S V R
    singling-out.4:
      say: P টোকিওতেই=tokyo+in+EMPHASIS@single-out-with(-ই) | S [ আমরা=we ] | T প্রথমবার=first-time | Pb [ একটা=INDEFINITE ] বড়=large প্রকল্পে=project+on | M একসঙ্গে=together>collaborate | V কাজ=work>collaborate করেছিলাম=do ।
      also:
        - (P S) (T Pb M) V / S (T Pb M) V P / P T S (Pb M) V
        - টোকিওতেই আমরা প্রথমবার বড় একটা প্রকল্পে একসঙ্গে কাজ করেছিলাম
        - টোকিওতেই আমরা প্রথমবার একসঙ্গে বড় একটা প্রকল্পে কাজ করেছিলাম
        - (S T) P (Pb M) V
      not: টোকিওতেই > টোকিওইতে @word-before-word(-তে,-ই) / টোকিওকেই / টোকিওই @location-case(LOCATIVE)
    singling-out.5:
      say: S তার=his সমালোচনা=criticism নয়=not:নয় , [ তার=his ] বিদ্রূপই=sarcasm+EMPHASIS@single-out-with(-ই) | O সহকর্মীদের=colleague+PLURAL | V আঘাত=offend করে{kôre}=do ।
      also:
        - তার বিদ্রূপই সহকর্মীদের আঘাত করে, তার সমালোচনা নয়
        - সমালোচনা নয়, তার বিদ্রূপই তার সহকর্মীদের আঘাত করে
        - তার সমালোচনা নয়, বিদ্রূপই তার সহকর্মীদের আঘাত করে
        - সমালোচনা নয়, তার বিদ্রূপই সহকর্মীদের আঘাত করে
        - তার বিদ্রূপই তার সহকর্মীদের আঘাত করে, সমালোচনা নয়
        - তার বিদ্রূপই সহকর্মীদের আঘাত করে, সমালোচনা নয়
        - O V S
    leading-up.1:
      say: E2 আমার=i | S2 যা=RELATIVE>what@lead-up-with(যা) | C2 দরকার=need , | S তা=it:তা>what | V [ হলো=be ] | C ভালো=good বাতাস_চলাচলের=ventilation ব্যবস্থাসহ=with:ব্যবস্থাসহ [ একটা=INDEFINITE ] বড়সড়=spacious ঘর=room ।
      clauses: 2=in-S
      also:
        - S2 E2 C2 , S V C
        - আমার যা দরকার, তা হলো ভালো বাতাস চলাচলের ব্যবস্থাসহ বড়সড় একটা ঘর
        - আমার যা দরকার, তা হলো একটা ভালো বাতাস চলাচলের ব্যবস্থাসহ বড়সড় ঘর
        - E2 (C2 C) ~S2 ~S ~V
      not: যা > যিনি / যাকে / কোন @relative-correlative(যা,তা)
    leading-up.2:
      say: S2 নিনার=nina যে=RELATIVE>what@lead-up-with(যে) গুণটা=merit | O2 আমাদের=we | M2 সবচেয়ে=most [ বেশি=more:বেশি ] | V2 মুগ্ধ=admire:মুগ্ধ_করা করে{kôre}=do , | S তা=it:তা>what | V [ হলো=be ] | C কঠিন=difficult সময়ে=times-period+in তার=her মনের_জোর=resilience ।
      clauses: 2=in-S
      also:
        - S2 M2 O2 V2 , S V C
        - O2 S2 M2 V2 , S V C
        - নিনার যে গুণটা আমাদের সবচেয়ে বেশি মুগ্ধ করে, তা হলো তার কঠিন সময়ে মনের জোর
    leading-up.3:
      say: O2 গবেষকদের=researcher+PLURAL | S2 যা=RELATIVE>what@lead-up-with(যা) | V2 ভাবাচ্ছে=worry-someone , | S তা=it:তা>what | V [ হলো=be ] | C আমাদের=our নদীগুলোর=river+PLURAL জীববৈচিত্র্য=biodiversity হ্রাস=loss:হ্রাস ।
      clauses: 2=in-S
      also: S2 O2 V2 , S V C
      not: তা > তিনি / তাকে / কী @relative-correlative(যা,তা)
    leading-up.4:
      say: T2 বিরক্তিকর=tedious মিটিংয়ের=meeting পরে=after | S2 আমি=i | O2 যা=RELATIVE>all@lead-up-with(যা) | V2 চাই=want , | S তা=it:তা>all | V [ হলো=be ] | C শুধু=only [ একটু=a-little ] প্রাণজুড়ানো=refreshing হাঁটাহাঁটি=walk-noun ।
      clauses: 2=in-S
      also:
        - (T2 S2 O2) V2 , S V C
        - বিরক্তিকর মিটিংয়ের পরে আমি শুধু যা চাই, তা হলো একটু প্রাণজুড়ানো হাঁটাহাঁটি
        - বিরক্তিকর মিটিংয়ের পরে আমি শুধু একটু প্রাণজুড়ানো হাঁটাহাঁটি চাই
        - আমি বিরক্তিকর মিটিংয়ের পরে শুধু একটু প্রাণজুড়ানো হাঁটাহাঁটি চাই
    leading-up.5:
      say: T2 প্রথমে=first-adv | E2 আপনার=you:আপনি | O2 যা=RELATIVE>what@lead-up-with(যা) | V2 করা=do উচিত=should , | S তা=it:তা>what | V হলো=be | C রান্নাঘরের=kitchen সব=all>every যন্ত্রের=appliance প্লাগ=unplug খোলা=open ।
      clauses: 2=in-S
      also:
        - (T2 E2 O2) V2 , S V C
        - প্রথমে আপনার রান্নাঘরের সব যন্ত্রের প্লাগ খোলা উচিত
        - আপনার প্রথমে রান্নাঘরের সব যন্ত্রের প্লাগ খোলা উচিত
      not: খোলা > খুলতে / খোলার / খুলে @form-needed(VERBAL_NOUN)
    story.1:
      say: T প্রতিদিন=every+day সকালে=morning | S সিলভা_সাহেব=mr-silva | V দেখতেন=see>discover , | P2 বাগান=garden থেকে=from | S2 আরেকটা=other:আরেক চারা=seedling | V2 উধাও=vanish>disappear হয়ে=become গেছে=PERFECTIVE ।
      clauses: 2=O
    story.2:
      say: S আমি=i | C নিশ্চিত=certain , | S2 আপনার=your:আপনার কুকুরটাই=dog+EMPHASIS | O2 আমার=my সবজি=vegetable | V2 নষ্ট=destroy করছে=do ।
      clauses: 2=O
    story.3:
      say: S টম=tom | M অনিচ্ছা_সত্ত্বেও=reluctantly | T2 এক=one ঠান্ডা=chilly রাতে=night | M2 তাঁর=he:তিনি সঙ্গে=with | O2 বাগান=garden | V2 পাহারা=watch:পাহারা_দেওয়া দিতে=give | V রাজি=agree-consent হলো=be ।
      clauses: 2=O
    story.4:
      say: T2 মাঝরাতে=midnight+at | S2 তাঁরা=they:তাঁরা | O2 যা=RELATIVE>what | V2 দেখলেন=see , | S তা=it:তা>what | V হলো=be | P3 লেটুসের=lettuce দিকে=toward | V3 কুচকাওয়াজ=march-verb করে=do চলা=go:চলা | C শামুকের=snail এক=INDEFINITE বাহিনী=army ।
      clauses: 2=in-S 3=in-C
    story.5:
      say: T পরদিন=next:পরদিন+day | E কুকুরটার=dog ভাগ্যে=luck+in | V জুটল=receive:জোটা | S@new-subject-last আনুষ্ঠানিক=formal ক্ষমাপ্রার্থনা=apology আর=and বিশাল=enormous এক=INDEFINITE হাড়=bone ।
  questions:
    - কে সবজি নষ্ট করছিল? | শামুক। | কবুতর। | টমের কুকুর।
    - ক্ষমাপ্রার্থনা ছাড়া কুকুরটার ভাগ্যে আর কী জুটল? | একটা হাড়। | একটা বল। | একটা কম্বল।

whatever-happens:
  title: যা-ই ঘটুক
  patterns:
    no-matter-how:
      name: মাত্রা যা-ই হোক, ফল একই
      shape: S যতই C হোক না কেন , S V
      notes: no-matter-with(যতই) verb-form-after(যতই,IMPERATIVE) empty-negative(যতই)
      forms:
        - হয় → যতই হোক
        - শোনায় → যতই শোনাক
    covering-every-case:
      name: সব সম্ভাবনা ধরে বলা
      shape:
        - যা-ই V , S V
        - V বা না V , S V
      notes: no-matter-with(যা-ই) whether-or-not-with(হোক_বা_না_হোক)
      forms:
        - যা → যা-ই
        - যিনি → যিনিই
        - যেখানে → যেখানেই
  sentences:
    no-matter-how.1:
      say: S2 সারা=sara | C2 যতই=no-matter@no-matter-with(যতই) ক্লান্ত=tired | V2 হোক=be [ না_কেন=no-matter+PART ] , | M রোগীদের=patient সঙ্গে=with | S [ সে=she ] | T সবসময়=always | O সংযত=tactful আচরণ=behavior | V করে{kôre}=do>be ।
      also:
        - S2 C2 V2 , (M S T) O V
        - C2 V2 , (M S2 T) O V ~S
        - S2 (M T) O V , S C2 V2 / S C2 V2 , S2 (M T) O V
      not: হোক > হবে / হওয়া / হতে @verb-form-after(যতই,IMPERATIVE)
    no-matter-how.2:
      say: S2 [ তুমি=you ] | M2 যতই=no-matter@no-matter-with(যতই) | V2 তোষামোদ=flatter করো=do [ না_কেন=no-matter+PART ] , | S [ আমি=i ] | R [ তোমাকে=you ] | O [ আমার=my ] গাড়ি=car | V ধার=lend দেব=give না=not ।
      also: (S2 M2) V2 , (S R O) V / (S R O) V , (S2 M2) V2
      not: যতই > ততই / কীভাবে / যাতে @no-matter-with(যতই)
    no-matter-how.3:
      say: S2 [ আমরা=we ] | T2 যতবারই=no-matter+time-occasion>no-matter+often@no-matter-with(যতবারই) | O2 বারান্দা=balcony | V2 পরিষ্কার=clean-verb করি=do [ না_কেন=no-matter+PART ] , | S কবুতরগুলো=pigeon+PLURAL | T প্রতিবার=every+time-occasion>always | V ফিরে=return আসে=come ।
      also:
        - (S2 T2 O2) V2 , (S T) V / (S T) V , (S2 T2) O2 V2
        - (S2 T2) O2 V2 , S V T
    no-matter-how.4:
      say: S2 গুজব=rumor | C2 যতই=no-matter@no-matter-with(যতই) বিশ্বাসযোগ্য=plausible | V2 শোনাক=sound-verb [ না_কেন=no-matter+PART ] , | E সাংবাদিককে=journalist | O [ তা=it:তা ] | V যাচাই=check করতে=do | Vb হবে=must ।
      also:
        - S2 C2 V2 , (E O) V Vb
        - E S2 V Vb , O C2 V2
        - C2 V2 , (E S2) V Vb / E S2 C2 V2 , O V Vb
      not: শোনাক > শোনাবে / শোনানো / শোনাতে @verb-form-after(যতই,IMPERATIVE)
    no-matter-how.5:
      say: S2 কাজটা=task | C2 যতই=no-matter@no-matter-with(যতই) দুঃসাধ্য=daunting | V2 মনে_হোক=seem [ না_কেন=no-matter+PART ] , | S এই=this নারীরা=woman:নারী+PLURAL | O [ তা=it:তা ] | V শেষ=finish করবেনই=do+EMPHASIS ।
      also:
        - S2 C2 V2 , O S V / C2 V2 , S S2 V / S S2 V , O C2 V2
        - C2 V2 , S2 S V / S , S2 C2 V2 , O V
    covering-every-case.1:
      say: P2 অফিসে=office+at>work-noun | S2 যা-ই=whatever@no-matter-with(যা-ই) | V2 ঘটুক=happen [ না_কেন=no-matter+PART ] , | S [ তুমি=you ] | T সবসময়=always | R আমাকে=i | V মন_খুলে=confide বলতে=say পারো=can ।
      also:
        - (P2 S2 V2 / S2 V2 P2) , (S T R) V / (S T R) V , P2 S2 V2
        - S2 P2 V2 , (S T R) V / P2 S2 V2 , (S T) V R
        - অফিসে যা-ই ঘটুক না কেন, তুমি সবসময় মন খুলে আমাকে বলতে পারো
      not: ঘটুক > ঘটা / ঘটতে / ঘটার @verb-form-after(যা-ই,IMPERATIVE)
    covering-every-case.2:
      say: S2 যিনিই=whoever:যিনিই@no-matter-with(যিনিই) | O2 এই=this অভিনব=ingenious যন্ত্রটা=mechanism | V2 ডিজাইন=design-verb করে=do থাকুন=AUXILIARY , | S [ তিনি=he:তিনি>whoever ] | M ঘড়ি=clock সম্পর্কে=about | O অনেক=much [ কিছু=something:কিছু ] | V জানতেন=know ।
      clauses: 2=in-S
      also:
        - (S2 O2) V2 , (S M) O V
        - যিনিই অভিনব এই যন্ত্রটা ডিজাইন করে থাকুন, তিনি ঘড়ি সম্পর্কে অনেক কিছু জানতেন
    covering-every-case.3:
      say: S2 ফলাফল=result | V2 পছন্দ=like:পছন্দ_হওয়া হোক=be@whether-or-not-with(হোক_বা_না_হোক) বা=or না=not হোক=be , | E আমাদের=we | O বিলটা=invoice | V দিতেই=give+EMPHASIS>pay | Vb হবে=must ।
      also:
        - S2 V2 , O E V Vb / (S2 E) V2 , O V Vb / (E O) V Vb , S2 V2
        - E S2 V2 , O V Vb / S2 V2 , O V Vb E
      not: বা না হোক > বা হোক না @negation-before-verb-in-subclause / বা নেই হোক / বা না হওয়া @whether-or-not-with(হোক_বা_না_হোক)
    covering-every-case.4:
      say: S মিয়া=mia | P2 যেখানেই=wherever@no-matter-with(যেখানেই) | V2 যাক=go [ না_কেন=no-matter+PART ] , | O [ একটা=INDEFINITE ] আঁকার_খাতা=sketchbook আর=and কয়েকটা=a-few পেনসিল=pencil | M সঙ্গে=with>take | V নেয়=take ।
      also:
        - (S P2 V2 , / P2 V2 , S) (O M V / M O V / M V O)
        - মিয়া যেখানেই যাক না কেন, কয়েকটা পেনসিল আর একটা আঁকার খাতা সঙ্গে নেয়
        - S (O M) V , P2 V2 / P2 S V2 , (O M) V
        - মিয়া যেখানেই যাক না কেন, সঙ্গে কয়েকটা পেনসিল আর একটা আঁকার খাতা নেয়
      not: যেখানেই > কোথায় / সেখানেই / কোথাও @no-matter-with(যেখানেই)
    covering-every-case.5:
      say: S2 [ আপনি=you:আপনি ] | O2 যে=RELATIVE>whichever ভ্রমণসূচিই=itinerary+EMPHASIS@no-matter-with(যে_…_-ই) | V2 বেছে=choose নিন=take [ না_কেন=no-matter+PART ] , | P উপদ্বীপে=peninsula+on | O দুই=two রাত=night | V কাটাবেন=spend-time+you ।
      also: (S2 O2) V2 , (P O) V / O2 V2 , (S2 P O) V / S2 (P O) V , O2 V2
    story.1:
      say: S ওমর=omar | R মেয়েকে=daughter | V কথা_দিয়েছিল=promise , | S3 যা-ই=whatever | V3 ঘটুক=happen , | P2 তার=her পার্টিতে=party+at | S2 সে=he | O2 গিটার=guitar | V2 বাজাবে=play-music ।
      clauses: 2=O 3=under-2
    story.2:
      say: T সেদিন=that:সেই+day | M2 হাজার=much:হাজার>hard-adv | V2 খুঁজেও=search+even-if | S সে=he | O গিটারটা=guitar | V পেল=find:পাওয়া না=not ।
    story.3:
      say: E2 তোমার=you কাছে=near>with | S2 বাদ্যযন্ত্র=instrument | V2 থাকুক=have বা=or না=not থাকুক=have , | S দশটা=ten বাচ্চা=child | M কনসার্টের=concert আশায়=expect:আশায়_থাকা | V বসে=sit>expect আছে=DURATIVE ।
    story.4:
      say: S সে=he | O হাঁড়ি=pot আর=and কাঠের=wooden চামচ=spoon | V বিলি=hand-out করল=do , | L2 আর=and | S2 সেই=that:সেই স্বতঃস্ফূর্ত=spontaneous কনসার্ট=concert | O2 অভাবনীয়=phenomenal সাফল্য=success | V2 পেল=get>be ।
      clauses: 2=main
    story.5:
      say: P2 তোমার=your হাঁড়ি=pot থেকে=from | T2 আজ=today>ever পর্যন্ত=until | S2 যা=RELATIVE>thing | V2 বেরিয়েছে=exit:বেরোনো>come , | M তার=it:তা>thing মধ্যে=among | S@subject-before-complement এটাই=this:এটা>that | C সেরা=good:সেরা+SUPERLATIVE ।
      clauses: 2=in-M
  questions:
    - ওমরের সমস্যা কী ছিল? | সে গিটার খুঁজে পাচ্ছিল না। | সে হাতে চোট পেয়েছিল। | সে গানগুলো ভুলে গিয়েছিল।
    - বাচ্চারা হাঁড়ি দিয়ে কী করল? | বাজনা বাজাল। | স্যুপ রান্না করল। | মিনার বানাল।

hindsight:
  title: ফিরে দেখা
  patterns:
    another-present:
      name: অতীত অন্য রকম হলে আজ কী হতো
      shape: S V+লে এখন S V+ত
      notes: mixed-condition unreal-result-with(-ত)
    deducing-the-past:
      name: কী ঘটেছিল, তা অনুমান করা
      shape:
        - S নিশ্চয়ই V+এছে
        - S V+এ থাকতে পারে
      notes: past-deduction-with(নিশ্চয়ই) past-deduction-with(থাকতে_পারে)
      forms: গেছেন → গিয়ে থাকতে পারেন
  sentences:
    another-present.1:
      say: S2 [ আমি=i ] | T2 গত_রাতে=last-night | O2 ফোনটা=phone | V2 চার্জ=charge-battery দিলে=give+if | T এখন=now | S [ আমরা=we ] | V পথ=way-route>lost হারাতাম=lose+CONDITIONAL>lost@mixed-condition না=not ।
      also:
        - (S2 T2 O2) V2 (T S) V
        - (T S) V , (S2 T2) O2 V2
      not: হারাতাম > হারিয়েছি / হারালাম @unreal-result-with(-তাম) / হারাত @verb-agrees
    another-present.2:
      say: O2 [ আরও=more ] ভালো=good জুতা=shoe | V2 পরলে=wear+if | T এখন=now | P [ তোমার=your>you ] পায়ে=foot+on | S ফোসকা=blister | V থাকত=exist+CONDITIONAL>have@mixed-condition না=not ।
      also:
        - O2 V2 P T S V
        - (T P) S V , O2 V2
        - আরও ভালো জুতা পরলে তোমার এখন পায়ে ফোসকা থাকত না
      not: থাকত না > ছিল না / নেই @unreal-result-with(-ত) / থাকতাম না @verb-agrees
    another-present.3:
      say: O2 শিক্ষানবিশি=apprenticeship | V2 শেষ=finish করলে=do+if | S সে=he | T আজ=today | C [ একজন=INDEFINITE ] কাঠমিস্ত্রি=carpenter | V হতো=be+CONDITIONAL@mixed-condition ।
      also:
        - O2 V2 T S C V / S O2 V2 T C V
        - (S T) C V , O2 V2
      not: হতো > হলো / ছিল @unreal-result-with(হতো) / হতাম @verb-agrees
    another-present.4:
      say: S2 তারা=they | L2 যদি=if | O2 উত্তরাধিকারের=inheritance সম্পদ=resource>inheritance | V2 উড়িয়ে=squander না=not দিত=PERFECTIVE+CONDITIONAL , | L [ তাহলে=then:তাহলে ] | S ফলের_বাগানটা=orchard | T এখনো=still | C তাদেরই=their+EMPHASIS>they | V থাকত=remain+CONDITIONAL>own-verb@mixed-condition ।
      also:
        - (S2 L2 O2) V2 , L (S T) C V
        - (S T) C V , (S2 L2) O2 V2 ~L
        - (S2 L2) O2 V2 , L S C T V
        - (L2 O2) V2 , L (S T) C V ~S2
    another-present.5:
      say: S2 বাবা-মা=parent | M2 এত=so-degree | V2 ত্যাগ_স্বীকার=sacrifice-verb না=not করলে=do+if | S সারা=sara | X [ কি=QUESTION ] | T আজ=today | C ডাক্তার=doctor | V হতো=be+CONDITIONAL@mixed-condition ?
      also:
        - S2 M2 V2 (S X T) C V / S2 M2 V2 (S T) C V X / S X T C V , S2 M2 V2
        - S X S2 M2 V2 T C V
    deducing-the-past.1:
      say: S কেউ=someone | X নিশ্চয়ই=must-deduction@past-deduction-with(নিশ্চয়ই) | O কেকটা=cake | V খেয়েছে=eat+PERFECT , | L2 কারণ=because | P2 সব_জায়গায়=everywhere | S2 গুঁড়ো=crumb | V2 [ পড়ে=lie ] আছে=exist:আছে ।
      also: (S X O) V , L2 (P2 S2 V2 / S2 V2 P2)
      not: খেয়েছে > খেতে / খাওয়া @form-needed(PERFECT) / খেয়েছি @verb-agrees
    deducing-the-past.2:
      say: S তোমার=your পাসপোর্টের=passport মেয়াদ=expire | V শেষ=end-verb>expire হতেই=be+EMPHASIS | Vb পারে=can@past-deduction-with(হতেই_পারে_না) না=not , | L2 কারণ=because | S2 [ তুমি=you ] | T2 গত=last-previous বছরই=year+only | O2 [ সেটা=it ] | V2 নবায়ন=renew করেছ=do ।
      also: S V Vb , L2 (S2 T2 O2) V2
    deducing-the-past.3:
      say: T অফিস=office গোছানোর=tidy-verb সময়=time>while | S [ আমি=i ] | X হয়তো=perhaps>may@past-deduction-with(হয়তো) | O রসিদটা=receipt | V ভুল_জায়গায়=misplace রেখেছি=put+PERFECT ।
      also:
        - (T S X O) V
        - (S X) O V T
    deducing-the-past.4:
      say: S রেডিয়েটরগুলো=radiator+PLURAL | C ঠান্ডা=cold , | L2 তার_মানে=so:তার_মানে | T2 রাতে=night+at | X2 নিশ্চয়ই=must-deduction@past-deduction-with(নিশ্চয়ই) | S2 হিটিং=heating | V2 বন্ধ=stop:বন্ধ_হওয়া হয়ে=become গিয়েছিল=PAST_PERFECT ।
      clauses: 2=main
      also:
        - S C , L2 (T2 X2 S2) V2
        - S C , L2 (X2 S2) V2 T2
      not: হয়ে গিয়েছিল > হওয়া গিয়েছিল / হয় গিয়েছিল @linking-verb-form(হয়ে) / হয়ে গিয়েছিলাম @verb-agrees
    deducing-the-past.5:
      say: M দুর্গম=difficult:দুর্গম পথের=path>terrain কারণে=because-of | S পর্বতারোহীরা=mountaineer+PLURAL | V ফিরে=turn-back গিয়ে=go | Vb থাকতে=AUXILIARY পারেন=may:পারা@past-deduction-with(থাকতে_পারেন) ।
      also:
        - S M V Vb / M V Vb S
        - S V Vb M
      not: গিয়ে > গেছেন / যাওয়া / গেলেন @linking-verb-form(গিয়ে)
    story.1:
      say: S মিয়া=mia | P স্টুডিওর=studio দরজায়=door+at | O ভায়োলেট=violet ফুলের=flower একটা=INDEFINITE তোড়া=bouquet | V পেল=find:পাওয়া , | L2 কিন্তু=but | S2 কোনো=any:কোনো>none চিরকুট=note | V2 ছিল=exist:আছে+PAST না=not ।
      clauses: 2=main
    story.2:
      say: X নিশ্চয়ই=must-deduction | S কোনো=any:কোনো লাজুক=timid অনুরাগী=admirer | R2 তোমার=you জন্য=for | O2 এগুলো=they:এগুলো | V2 রেখে=put>leave-behind | V পালিয়েছে=run-away ।
    story.3:
      say: T2 সময়মতো=on-time | P2 কাজে=work-noun+to | V2 এলে=come+if | V জানতে=know পারতাম=can+i | S3 লোকটা=man>it | C3 কে=who ।
      clauses: 3=O
    story.4:
      say: S তারা=they | T সারাদিন=whole+day | V জল্পনা=speculate করল=do , | T2 শেষে=end+at>until | O3 সারার=sara উপহারটা=gift | V3 খুঁজতে_খুঁজতে=look-for | S2 ওমর=omar | V2 ছুটে=rush-in এল=come ।
      clauses: 2=main 3=under-2
    story.5:
      say: T জুতার_ফিতা=shoelace বাঁধার=tie সময়=time>while | X নিশ্চয়ই=must-deduction | O ফুলগুলো=flower+PLURAL | P এখানে=here | V রেখে=leave-behind গিয়েছিলাম=go+i !
  questions:
    - ফুলগুলো আসলে কার জন্য ছিল? | সারার জন্য। | মিয়ার জন্য। | নিনার জন্য।
    - ওমর সম্ভবত কেন ফুলগুলো নামিয়ে রেখেছিল? | জুতার ফিতা বাঁধতে। | ফোন ধরতে। | চাবি খুঁজতে।

saying-it-briefly:
  title: অল্প কথায়
  patterns:
    act-after-act:
      name: এক কাজের সঙ্গে পরের কাজ জোড়া
      shape:
        - O V+এ S O V
        - V+য় S C
      notes: linking-verb-form(করে) shared-subject reason-with(হওয়ায়)
      forms:
        - করা → করে
        - দেখা → দেখে
        - হওয়া → হওয়ায়
    accompanying-circumstance:
      name: একই সময়ে আর কী চলছে
      shape:
        - S V+তে V+তে V
        - S O V+এ V
      notes: accompanying-with(করতে_করতে) linking-verb-form(ধরে)
      forms:
        - করা → করতে করতে
        - ধরা → ধরে
        - বসা → বসে
  sentences:
    act-after-act.1:
      say: O2 চুক্তির=contract প্রতিটি=every পৃষ্ঠা=page | V2@converb-before-main খুঁটিয়ে=scrutinize দেখে=see+CONVERB@linking-verb-form(দেখে) | S নোভাক_ম্যাডাম=ms-novak | T অবশেষে=finally | V সই=sign করলেন=do ।
      also:
        - (O2-V2 S T) V
        - O2 V2 T V S
      not: দেখে > দেখবে / দেখার / দেখি @linking-verb-form(দেখে)
    act-after-act.2:
      say: P2 কানাডায়=canada+in | V2 বড়=grow-up হওয়ায়=become+because@reason-with(হওয়ায়) | S আমি=i | M দীর্ঘ=long , কনকনে=icy>cold শীতে=winter+in | C অভ্যস্ত=accustomed ।
      also:
        - S P2 V2 M C / P2 V2 M S C
        - কানাডায় বড় হওয়ায় আমি কনকনে, দীর্ঘ শীতে অভ্যস্ত
        - আমি কানাডায় বড় হওয়ায় কনকনে, দীর্ঘ শীতে অভ্যস্ত
        - S M C , P2 V2
    act-after-act.3:
      say: O2 রান্নাঘর=kitchen | V2 সংস্কার=renovate করার=do+GENITIVE | L2 পর=after:পর@after-with(পর) | E আমাদের=we | S নতুন=new আসবাব=furniture কেনার=buy টাকা=money | V ছিল=exist:আছে+PAST>have না=not ।
      also:
        - O2 V2 L2 S E V / E O2 V2 L2 S V
        - O2 V2 L2 S V E / E S V O2 V2 L2
    act-after-act.4:
      say: O2 যথেষ্ট=enough নমুনা=specimen | V2@converb-before-main সংগ্রহ=collect করে=do+CONVERB@linking-verb-form(করে) | S গবেষকেরা=researcher+PLURAL | P গবেষণাগারে=laboratory+to | V ফিরলেন=return ।
      also:
        - S O2 V2 P V / O2 V2 P V S
        - S P V O2 V2
      not: করে > করার / করি / করুন @linking-verb-form(করে)
    act-after-act.5:
      say: T2 একবার=once | V2@converb-before-main ঠকে=cheat-swindle:ঠকা+PASSIVE@linking-verb-form(ঠকে) | S টম=tom | T এখন=now | M অস্বাভাবিক=unusually সস্তা=cheap অফারের=offer-noun:অফার ব্যাপারে=about:ব্যাপারে | C সতর্ক=wary ।
      also:
        - S T2 V2 (T M) C / T2 V2 (S T M) C
        - T2 V2 (T M) C S
      not: ঠকে > ঠকতে / ঠকার / ঠকবে @linking-verb-form(ঠকে)
    accompanying-circumstance.1:
      say: P2 এক=one হাতে=hand+in | O2 টিকিট=ticket | V2 আঁকড়ে=clutch ধরে=hold+CONVERB@accompanying-with(ধরে) | S লিও=leo | P প্ল্যাটফর্ম=platform দিয়ে=along:দিয়ে | V দৌড়াল=run ।
      also:
        - (P2 O2) V2 (S P V / P V S) / S (P2 O2) V2 P V
        - S P (P2 O2) V2 V / S P V , (P2 O2) V2
      not: ধরে > ধরার / ধরবে / ধরি @linking-verb-form(ধরে)
    accompanying-circumstance.2:
      say: M ঠান্ডায়=cold-noun+in অবশ=numb আঙুল=finger নিয়ে=with:নিয়ে@accompanying-with(নিয়ে) | S [ আমরা=we ] | Mb শেষ=last বাসের=bus জন্য=for | V অপেক্ষা=wait করছিলাম=do ।
      also:
        - (M S Mb) V
        - S Mb V , M
    accompanying-circumstance.3:
      say: S দুই=two বয়স্ক=elderly বন্ধু=friend | P2 বাগানে=garden+in | V2 বসে=sit+CONVERB@accompanying-with(বসে) | O [ তাঁদের=their:তাঁদের ] যৌবনের=youth | V স্মৃতিচারণ=reminisce করছিলেন=do ।
      also:
        - P2 V2 (S O-V)
        - বয়স্ক দুই বন্ধু বাগানে বসে তাঁদের যৌবনের স্মৃতিচারণ করছিলেন
        - বাগানে বসে বয়স্ক দুই বন্ধু তাঁদের যৌবনের স্মৃতিচারণ করছিলেন
        - P2 S V2 O V / S O V P2 V2
      not: বসে > বসতে / বসবে / বসি @linking-verb-form(বসে)
    accompanying-circumstance.4:
      say: P2 জানালার=window বাইরে=outside-of | S2 গাড়িগুলো=car+PLURAL | V2 হর্ন=honk বাজাতে=play-music>honk থাকলে=DURATIVE+when-link@accompanying-with(-তে_থাকলে) | S [ আমি=i ] | P কাজে=work-noun+on | V মন=concentrate দিতে=give | Vb পারি=can না=not ।
      also:
        - (P2 S2) V2 (S P) V Vb / S P V Vb , (P2 S2) V2
        - S (P2 S2) V2 P V Vb
    accompanying-circumstance.5:
      say: M2 দীর্ঘ=long বিলম্ব=delay:বিলম্ব নিয়ে=about:নিয়ে | V2 গজগজ=grumble করতে_করতে=do+while@accompanying-with(করতে_করতে) | S যাত্রীরা=passenger+PLURAL | P গুমোট=stuffy ট্রেন=train থেকে=from | V নামলেন=descend>leave ।
      also:
        - S (M2-V2 P) V / M2 V2 P (S V)
        - S P V M2 V2 / P S M2 V2 V
      not: করতে_করতে > করা_করা / করার / করছে_করছে @accompanying-with(করতে_করতে)
    story.1:
      say: T2 রাতে=night+at | O2 রেস্তোরাঁ=restaurant | V2 বন্ধ=close করে=do | S টম=tom | V শুনল=hear , | P3 বাক্সগুলোর=box মধ্যে=among | S3 কিছু_একটা=something | V3 খসখস=rustle করছে=do ।
      clauses: 3=O
    story.2:
      say: M দুরুদুরু=pound-beat:দুরুদুরু_করা বুকে=heart:বুক , | Mb হাতে=hand+in ফ্রাইপ্যান=frying-pan নিয়ে=with:নিয়ে | S সে=he | P শব্দটার=noise দিকে=toward | V পা_টিপে_টিপে_এগোল=creep ।
    story.3:
      say: M চোরের=thief বদলে=instead-of | S সে=he | V দেখল=see>find , | S2 একটা=INDEFINITE বেওয়ারিশ=stray বিড়ালছানা=kitten | O2 এক=one টুকরো=piece রুটি=bread | V2 কামড়াচ্ছে=gnaw ।
      clauses: 2=O
    story.4:
      say: O2 টমের=tom সেরা=good:সেরা+SUPERLATIVE মাছটা=fish | V2 খেয়ে=eat | S ছোট্ট=tiny>small অতিথি=guest | P তার=his টুপির=hat ভেতরে=in:ভেতরে | V ঘুমিয়ে=fall-asleep পড়ল=PERFECTIVE ।
    story.5:
      say: S খুদে=tiny:খুদে ভোজনরসিকটি=gourmet | T এখন=now | Tb প্রতি=every সন্ধ্যায়=evening | P সেখানেই=there | V ভোজ_সারে=dine , | L2 অথচ=but:অথচ>and | T2 কখনো=ever>never | O2 বিল=bill | V2 দেয়নি=give+not>pay ।
      clauses: 2=main
  questions:
    - শব্দটা কে করছিল? | একটা বিড়ালছানা। | একটা চোর। | একটা শজারু।
    - অতিথি কোথায় ঘুমিয়ে পড়ল? | টমের টুপির ভেতরে। | একটা বাক্সে। | ফ্রাইপ্যানে।

reports:
  title: প্রতিবেদন
  patterns:
    naming-an-action:
      name: কাজকে বিশেষ্য করে বলা
      shape: …+র S O V
      notes: action-as-noun-with(সংস্কার) owner-before-thing
      forms:
        - সংস্কার করা → সেতুর সংস্কার
        - ভেঙে ফেলা → ভেঙে ফেলার ফলে
        - বন্ধ থাকা → বন্ধ থাকায়
    formal-links:
      name: আনুষ্ঠানিক ভাষায় কথা জোড়া
      shape:
        - …+র পরিপ্রেক্ষিতে S V
        - … অনুযায়ী S V
      notes: formal-link-with(পরিপ্রেক্ষিতে) word-after-noun(অনুযায়ী)
      forms:
        - ক্ষতি → ক্ষতির পরিপ্রেক্ষিতে
        - ত্রুটি → ত্রুটির কারণে
        - নিয়ম → নিয়ম অনুযায়ী
  sentences:
    naming-an-action.1:
      say: M পুরোনো=old সেতুটির=bridge সংস্কারে=restoration+in@action-as-noun-with(সংস্কার) | S অন্তত=at-least দুই=two বছর=year [ সময়=time ] | V লাগবে=take-time:লাগা ।
      also:
        - M V S / S V M
        - পুরোনো সেতুটির সংস্কারে সময় লাগবে অন্তত দুই বছর
      not: সংস্কারে > সংস্কারকে / সংস্কারের / সংস্কারেরা @verb-takes-case(লাগা,LOCATIVE)
    naming-an-action.2:
      say: M থিয়েটারটি=theater ভেঙে_ফেলার=demolition@action-as-noun-with(ভেঙে_ফেলা) ফলে=because-of:ফলে | P স্থানীয়=local বাসিন্দাদের=resident মধ্যে=among | S অভিযোগের=complaint ঝড়=storm>wave | V উঠেছিল=rise:ওঠা>provoke ।
      also: M S V P / P M S V
      not: ভেঙে_ফেলার > ভেঙে_ফেলতে / ভেঙে_ফেলল / ভেঙে_ফেলে @postposition-takes-case(ফলে,GENITIVE)
    naming-an-action.3:
      say: S যন্ত্রপাতির=equipment নিয়মিত=regular পরিদর্শন=inspection@action-as-noun-with(পরিদর্শন) | O দুর্ঘটনার=accident সম্ভাবনা=likelihood | M অনেকটাই=substantially | V কমায়=reduce ।
      also:
        - S M O V
        - নিয়মিত যন্ত্রপাতির পরিদর্শন দুর্ঘটনার সম্ভাবনা অনেকটাই কমায়
        - S O V M
      not: যন্ত্রপাতির > যন্ত্রপাতিরা / যন্ত্রপাতিকের @owner-case(GENITIVE) / যন্ত্রপাতির থেকে @word-not-needed(থেকে)
    naming-an-action.4:
      say: M বিশ্ববিদ্যালয়ের=university সঙ্গে=with আমাদের=our যৌথ_কাজের=collaboration@action-as-noun-with(যৌথ_কাজ) ফলে=because-of:ফলে | S [ একটি=INDEFINITE ] নতুন=new প্রজাতির=species আবিষ্কার=discovery | V [ সম্ভব=possible>lead-to ] হয়েছে=be ।
      also:
        - বিশ্ববিদ্যালয়ের সঙ্গে আমাদের যৌথ কাজের ফলে নতুন একটি প্রজাতির আবিষ্কার সম্ভব হয়েছে
        - আমাদের বিশ্ববিদ্যালয়ের সঙ্গে যৌথ কাজের ফলে একটি নতুন প্রজাতির আবিষ্কার সম্ভব হয়েছে
        - S V M
    naming-an-action.5:
      say: M ফেরি=ferry চলাচল=service-transport বন্ধ_থাকায়=suspension+because-of@action-as-noun-with(বন্ধ_থাকা) | S কয়েকটি=a-few গ্রাম=village | C সম্পূর্ণ=completely বিচ্ছিন্ন=isolated | V হয়ে=become>leave-in-state পড়েছে=PERFECTIVE ।
      also:
        - M C V S
        - S M C V / S C V M
      not: বন্ধ_থাকায় > বন্ধ_থাকি / বন্ধ_থাকার / বন্ধ_থাকাকে @reason-with(থাকায়)
    formal-links.1:
      say: M কাঠামোগত=structural ক্ষতির=damage পরিপ্রেক্ষিতে=in-view-of@formal-link-with(পরিপ্রেক্ষিতে) | S লাইব্রেরি=library | T অনির্দিষ্টকালের_জন্য=indefinitely | C বন্ধ=closed | V থাকবে=remain ।
      also:
        - (M S T) C V
        - M S C V T
      not: ক্ষতির > ক্ষতি / ক্ষতিকে / ক্ষতিতে @postposition-takes-case(পরিপ্রেক্ষিতে,GENITIVE)
    formal-links.2:
      say: T2 গত=last-previous সপ্তাহে=week | E2 আপনার=you:আপনি | V2 পাঠানো=send+PARTICIPLE | M বিল=invoice প্রসঙ্গে=with-regard-to@formal-link-with(প্রসঙ্গে) | S [ আমি=i ] | V লিখছি=write ।
      clauses: 2=in-M
      also:
        - S (T2 E2) V2 M V / E2 T2 V2 M S V
        - (T2 E2) V2 M V S / S V (T2 E2) V2 M
    formal-links.3:
      say: M কারিগরি=technical ত্রুটির=malfunction কারণে=owing-to@formal-link-with(কারণে) | S [ আমরা=we ] | O আপনার=your:আপনার অ্যাপয়েন্টমেন্ট=appointment | V পিছিয়ে=postpone দিতে=give | Vb বাধ্য=obliged>must হয়েছি=be ।
      also:
        - (M S O) V Vb
        - S O V Vb M
      not: ত্রুটির কারণে > ত্রুটি কারণে / ত্রুটিকে কারণে / কারণে ত্রুটির @postposition-takes-case(কারণে,GENITIVE)
    formal-links.4:
      say: M নতুন=new নিয়ম=rule অনুযায়ী=in-accordance-with@formal-link-with(অনুযায়ী) | E সব=all আবেদনকারীকে=applicant | O একই=same মানদণ্ড=criterion | V পূরণ=meet-satisfy করতে=do | Vb হবে=must ।
      also:
        - E M O V Vb
        - M O E V Vb
    formal-links.5:
      say: M খরচের=cost-noun দিক_থেকে=in-terms-of@formal-link-with(দিক_থেকে) | S দুটি=two বিকল্পের=option [ মধ্যে=between ] পার্থক্য=difference | C নগণ্য=negligible ।
      also:
        - S M C
        - দুটি বিকল্পের মধ্যে খরচের দিক থেকে পার্থক্য নগণ্য
        - S C M
      not: খরচের > খরচ / খরচে / খরচকে @postposition-takes-case(দিক_থেকে,GENITIVE)
    story.1:
      say: P নিনার=nina রিপোর্টে=report+in | V দেখা=see>show গেল=PASSIVE , | S2 বুনো=wild গাছপালা=vegetation অপসারণ=removal | M2 শহরের=town মৌমাছিদের=bee জন্য=for | C2 ক্ষতিকর=detrimental ।
      clauses: 2=S
    story.2:
      say: M এই=this ফলাফলের=result পরিপ্রেক্ষিতে=in-view-of | S আমি=i | O একটি=INDEFINITE তৃণভূমি=meadow তৈরির=create | V সুপারিশ=recommend:সুপারিশ_করা করছি=do , | P2 যেখানে=where-link>where | S2 বুনোফুল=wildflower | V2 বেড়ে_উঠতে=flourish পারবে=can ।
      clauses: 2=in-O
    story.3:
      say: M আর্থিক=financial সীমাবদ্ধতার=constraint কারণে=owing-to | S পৌরসভা=town:পৌরসভা | R সবচেয়ে=most বেশি=many:বেশি মৌমাছি=bee থাকা=have বাগানের=garden জন্য=for | O শুধু=only একটা=INDEFINITE পুরস্কারই=prize | V ঘোষণা=announce>offer করতে=do পারল=can ।
    story.4:
      say: T চল্লিশটি=forty বাগানের=garden পদ্ধতিগত=methodical পরিদর্শন=inspection শেষে=end+at>after | S বিচারকেরা=judge-contest+PLURAL | O তাঁদের=their:তাঁদের সিদ্ধান্ত=decision | V ঘোষণা=announce করলেন=do ।
    story.5:
      say: C বিজয়ী=winner | V হলো=be | S@new-subject-last ওমর=omar , | S2 যে=RELATIVE | T2 এপ্রিল=april থেকে=since | O2 ঘাস=grass কাটার=cut কথা=about:কথা | X2 স্রেফ=simply | V2 ভুলে=forget গিয়েছিল=PAST_PERFECT ।
      clauses: 2=in-S
  questions:
    - পৌরসভা কেন তৃণভূমি তৈরি করল না? | টাকার অভাব ছিল। | জমির অভাব ছিল। | রিপোর্ট নিয়ে সন্দেহ ছিল।
    - ওমর কেন জিতল? | সে ঘাস কাটেনি। | সে গোলাপ লাগিয়েছিল। | সে মৌমাছি কিনেছিল।

careful-claims:
  title: মেপে বলা
  patterns:
    tendencies-and-appearances:
      name: প্রবণতা আর আপাত ধারণা
      shape:
        - …+র V+র প্রবণতা আছে
        - S V বলে মনে হয়
      notes: tendency-with(প্রবণতা) seeming-with(বলে_মনে_হয়) tendency-with(করে_থাকি)
      forms:
        - করি → করে থাকি
        - ভোগেন → ভুগে থাকেন
    partial-denial:
      name: আংশিক অস্বীকার করা
      shape:
        - S V , এমন নয়
        - এমন নয় যে S C
      notes: partial-denial-with(এমন_নয়) negation-with(নয়)
  sentences:
    tendencies-and-appearances.1:
      say: S2 যাঁরা=RELATIVE+PLURAL>people | M2 বসে=sit>sedentary | V2 কাজ=work>job করেন=do , | S তাঁরা=they:তাঁরা>people | T [ সাধারণত=usually>tend ] | M পিঠের=back-body ব্যথা=pain ও=and:ও ক্লান্তিতে=fatigue+in | V ভুগে=suffer থাকেন=HABITUAL@tendency-with(ভুগে_থাকেন) ।
      clauses: 2=in-S
      also: (S2 M2) V2 , (S T) M V
      not: ভুগে > ভোগা / ভুগি / ভোগার @linking-verb-form(ভুগে)
    tendencies-and-appearances.2:
      say: S2 নতুন=new ওষুধটি=medicine | M2 গুরুতর=serious পার্শ্বপ্রতিক্রিয়া=side-effect ছাড়াই=without | O2 ব্যথা=pain | V2 উপশম=alleviate করে{kôre}=do | L2@quotative-after-quote(বলে) বলে=QUOTATIVE | V মনে_হচ্ছে=seem@seeming-with(বলে_মনে_হচ্ছে) ।
      clauses: 2=S
      also:
        - M2 S2 O2 V2 L2 V
        - V , (S2 M2) O2 V2 ~L2
        - S2 O2 M2 V2 L2 V
        - S2 V M2 O2 V2 / (S2 M2) O2 V2 V ~L2
      not: বলে > বলা / বলতে / বলার @quotative-after-quote(বলে)
    tendencies-and-appearances.3:
      say: M2 তাড়াতাড়ি=quickly | V2 সিদ্ধান্ত=decide নিতে=take হলে=must+when-link | S [ আমি=i ] | T [ সাধারণত=usually>tend ] | P [ নিজের=own ] মনের_কথার=intuition ওপর=on | V ভরসা=trust করে=do থাকি=HABITUAL@tendency-with(করে_থাকি) ।
      also:
        - (M2-V2 S T) P V
        - (S T) P V , M2 V2 / M2 V2 S P T V
        - সিদ্ধান্ত তাড়াতাড়ি নিতে হলে আমি সাধারণত নিজের মনের কথার ওপর ভরসা করে থাকি
    tendencies-and-appearances.4:
      say: V মনে_হচ্ছে=seem@seeming-with(মনে_হচ্ছে) , | P2 এই=this ছবিতে=painting+in | P3 মাঠ=field থেকে=from | V3 ফেরা=return+PARTICIPLE | O2 [ একটি=INDEFINITE ] কৃষক=peasant পরিবারকে=family | V2 ফুটিয়ে_তোলা=portray হয়েছে=PASSIVE ।
      clauses: 2=S 3=in-O2
      also:
        - P2 V P3 V3 O2 V2 / P2 P3 V3 O2 V2 V / V , P3 V3 O2 P2 V2
        - মনে হচ্ছে, এই ছবিতে একটি মাঠ থেকে ফেরা কৃষক পরিবারকে ফুটিয়ে তোলা হয়েছে
    tendencies-and-appearances.5:
      say: S2 ক্লাস=lesson | C2 দীর্ঘ=long ও=and:ও একঘেয়ে=monotonous | V2 হলে=be+when-link | S শিক্ষার্থীদের=student:শিক্ষার্থী দিবাস্বপ্ন=daydream দেখার=see প্রবণতা=tend:প্রবণতা>likely@tendency-with(প্রবণতা) | V বাড়ে=rise>more+be ।
      also:
        - ক্লাস একঘেয়ে ও দীর্ঘ হলে শিক্ষার্থীদের দিবাস্বপ্ন দেখার প্রবণতা বাড়ে
        - S V S2 C2 V2
      not: দেখার > দেখতে / দেখা / দেখবে @verb-takes-case(প্রবণতা,GENITIVE)
    partial-denial.1:
      say: S2 দামি=expensive উপকরণ=material | M2 সস্তাগুলোর=cheap+PLURAL চেয়ে=than | C2 [ বেশি=more:বেশি ] টেকসই=durable | V2 হবেই=be+EMPHASIS>necessarily , | C এমন=such>necessarily@partial-denial-with(এমন_নয়) | V নয়=be:নয়+not ।
      clauses: 2=S
      also:
        - M2 S2 C2 V2 , C V
        - C V , (S2 M2) C2 V2
      not: নয় > নেই @word-for-this-sense(নয়,নেই) / নই / নও @verb-agrees
    partial-denial.2:
      say: C এমন=such>be@partial-denial-with(এমন_নয়_যে) | V নয়=be:নয়+not | L2 যে=that-clause | S2 আমি=i | C2 সন্দেহপ্রবণ=cynical ; | E3 আমার=i | X3 শুধু=only>simply | S3 বিশ্বাসযোগ্য=credible প্রমাণ=evidence | C3 দরকার=need ।
      clauses: 2=S 3=main
      also:
        - (C V L2 S2 C2 / S2 L2 C2 , C V) ; (E3 X3 S3 C3 / X3 E3 S3 C3 / E3 X3 C3 S3 / E3 C3 X3 S3)
        - (S2 C2 , C V / C V , S2 C2) ; E3 X3 S3 C3 ~L2
        - C V L2 S2 C2 ; X3 S3 (E3 C3)
    partial-denial.3:
      say: S2 [ একটি=INDEFINITE ] কোম্পানি=company | M2 আইনত=legally | O2 যা=RELATIVE>everything | V2 করতে=do পারে=can , | S [ তার=it:তা+GENITIVE ] সবই=all>everything@partial-denial-with(সবই_…_নয়) | C নৈতিক=ethical | V নয়=be:নয়+not ।
      clauses: 2=in-S
      also: (S2 M2 O2) V2 , S C V
    partial-denial.4:
      say: S2 সুবিধাগুলো=advantage+PLURAL | O2 অসুবিধাকে=drawback | V2 ছাপিয়ে=outweigh যাবে=go | L2 কি_না=whether>that-clause , | S আমরা=we | C পুরোপুরি=entirely@partial-denial-with(পুরোপুরি_…_নই) নিশ্চিত=convinced | V নই=be:নয়+not ।
      clauses: 2=O
      also:
        - S C V , S2 O2 V2 L2
        - S , S2 O2 V2 L2 , C V
      not: নই > নেই @word-for-this-sense(নই,নেই) / নন / নও @verb-agrees
    partial-denial.5:
      say: S সবচেয়ে=most জ্ঞানী=knowledgeable বিশেষজ্ঞরা=expert+PLURAL | T সবসময়=always@partial-denial-with(সবসময়_…_না) | C সেরা=good:সেরা+SUPERLATIVE শিক্ষক=teacher | V হন=be না=not ।
      also:
        - T S C V
        - S C T V
      not: হন না > না হন @negation-after-verb / হন নেই / হন নয় @negation-with(না)
    story.1:
      say: M শঙ্কিত=apprehensive মনে=mind+in>feel | S লিও=leo | Mb তার=his উপন্যাসের=novel প্রথম=first অধ্যায়=chapter নিয়ে=about:নিয়ে | O সারার=sara খোলামেলা=candid মতামত=opinion | V চাইল=ask-for>ask-request ।
    story.2:
      say: S2 অধ্যায়টা=chapter | L2 যে=that-clause | C2 খারাপ=bad , | S তা=it:তা | V নয়=be:নয়+not , | L3 তবে=but:তবে | E3 তোমার=your নায়িকার=heroine | S3 ভীষণ=terribly খোঁচা_দিয়ে=sarcastic:খোঁচা_দেওয়া কথা=talk বলার=say প্রবণতা=tend:প্রবণতা | V3 আছে=be:আছে ।
      clauses: 2=in-S 3=main
    story.3:
      say: S2 সেটা=that:সেটা | C2 দোষ=flaw | V2 হতেই=be হবে=must>necessarily , | C এমন=such>necessarily | V নয়=be:নয়+not , | L3 কারণ=because | S3 সে=she | T3 প্রতিদিন=every+day | O3 মানুষের=people জীবনও=life+also | V3 বাঁচায়=save ।
      clauses: 2=S
    story.4:
      say: V2 পড়তে_পড়তে=read+continue | S সারা=sara | V আবিষ্কার=discover করল=do , | E3 নায়িকার=heroine | S3 গিটারওয়ালা=guitar+with এক=INDEFINITE ভুলোমনা=forgetful স্বামী=husband | V3 আছে=exist:আছে>have ।
      clauses: 3=O
    story.5:
      say: X ভেবে_দেখলে=on-reflection , | E তাকে=she | C খুবই=very বিচক্ষণ=perceptive আর=and অসীম=immense ধৈর্যের=patience এক=INDEFINITE নারী=woman:নারী বলে=QUOTATIVE | V মনে_হয়=seem ।
  questions:
    - সারা প্রথমে কিসের সমালোচনা করে? | নায়িকার খোঁচা দিয়ে কথা বলার। | কাহিনির ধীর গতির। | দীর্ঘ বর্ণনার।
    - সারা কেন মত বদলায়? | নায়িকার মধ্যে সে নিজেকে চিনতে পারে। | লিও অধ্যায়টা নতুন করে লেখে। | ওমর বইটার প্রশংসা করে।

negotiating:
  title: দর-কষাকষি
  patterns:
    setting-terms:
      name: শর্ত বেঁধে দেওয়া
      shape:
        - S এই শর্তে V যে S V+বে
        - S V , যদি S V
      notes: provided-with(এই_শর্তে_…_যে) provided-with(যদি)
    taking-precautions:
      name: আগে থেকে সাবধান হওয়া
      shape:
        - যদি S V , সেই ভেবে S V
        - S V , নইলে S V
      notes: in-case-with(যদি) otherwise-with(নইলে)
  sentences:
    setting-terms.1:
      say: S [ আমরা=we ] | M এই_শর্তে=on-condition-that@provided-with(এই_শর্তে_…_যে) | P চুক্তিতে=contract | V সই=sign করব=do | L2 যে=that-clause | S2 [ আপনি=you:আপনি ] | O2 পানির_লাইন=plumbing | V2 মেরামত=repair করবেন=do ।
      also: (S M P) V L2 (S2 O2) V2 / (S P) V M L2 (S2 O2) V2
      not: করবেন > করার / করা / করাকে @form-needed(FUTURE)
    setting-terms.2:
      say: S [ আমি=i ] | M তোমার=you সঙ্গে=with | O শিফট=shift | V অদলবদল=swap করব=do , | L2 যদি=provided-that@provided-with(যদি) | S2 [ তুমি=you ] | R2 ম্যানেজারকে=manager | T2 আগেই=beforehand | V2 জানাও=tell:জানানো ।
      also:
        - (S M) O V , (L2 S2) (R2 T2) V2 / (L2 S2) (R2 T2) V2 , (S M) O V
        - S O M V , (L2 S2) (R2 T2) V2 / (L2 S2) (R2 T2) V2 , S O M V / (S M) O V , S2 R2 L2 T2 V2 / S2 R2 L2 T2 V2 , (S M) O V
      not: জানাও > জানিয়ে / জানানো / জানানোর @verb-form-after(যদি,PRESENT)
    setting-terms.3:
      say: O2 নিরাপত্তার=safety নিয়ম=rule | V2 মেনে_চলার=comply+GENITIVE | L2 শর্তে=on-condition-that:শর্তে@provided-with(শর্তে) | S দর্শনার্থীরা=visitor+PLURAL | P গবেষণাগারে=laboratory | V ঢুকতে=enter | Vb পারবেন=may-allowed ।
      also: S (O2-V2-L2 P) V Vb / O2 V2 L2 P V Vb S / S P V Vb O2 V2 L2
      not: মেনে_চলার > মেনে_চলতে / মেনে_চলা / মেনে_চলাকে @postposition-takes-case(শর্তে,GENITIVE)
    setting-terms.4:
      say: S তিনি=she:তিনি | O [ তাঁর=her:তাঁর ] বাড়িটা=house | M এই_শর্তে=on-condition-that@provided-with(এই_শর্তে_…_যে) | R পৌরসভাকে=town:পৌরসভা+to | V উইল=bequeath করে=do দিয়েছিলেন=APPLICATIVE | L2 যে=that-clause | S2 সেটা=it | C2 লাইব্রেরি=library | V2 হবে=become ।
      also:
        - S (O M R) V L2 S2 C2 V2 / S (O R) V M L2 S2 C2 V2 / O S (M R) V L2 S2 C2 V2
        - M S (O R) V L2 S2 C2 V2
    setting-terms.5:
      say: S ব্যাংক=bank | P প্রকল্পটিতে=project+in | V অর্থায়ন=finance-verb করবে=do , | L2 যদি=provided-that@provided-with(যদি) | S2 [ একজন=INDEFINITE ] অভিজ্ঞ=experienced প্রকৌশলী=engineer | O2 [ সেটি=it ] | V2 তদারক=oversee করেন=do ।
      also:
        - (S P) V , (L2 S2 O2) V2 / (L2 S2) O2 V2 , (S P) V
        - (L2 S2 O2) V2 , (S P) V
    taking-precautions.1:
      say: O চুক্তির=agreement [ একটা=INDEFINITE ] কপি=copy | V রেখে=keep দিন=AUXILIARY+IMPERATIVE , | L2 যদি=in-case@in-case-with(যদি) | S2 ঠিকাদার=contractor | V2 মত_বদলান=change-mind ।
      also: O V , S2 L2 V2 / (L2 S2) V2 , O V
      not: মত_বদলান > মত_বদলানোর / মত_বদলাতে / মত_বদলানো @verb-form-after(যদি,PRESENT)
    taking-precautions.2:
      say: E [ আমাদের=we ] | T আজই=today+EMPHASIS | O বুকিং=booking | V নিশ্চিত=confirm করতে=do | Vb হবে=must , | L2 নইলে=otherwise@otherwise-with(নইলে) | O2 জামানত=deposit | V2 খোয়াব=forfeit+we ।
      clauses: 2=main
      also: (E T O) V Vb , L2 O2 V2 / (T O) V Vb , L2 E O2 V2
      not: নইলে > নাকি @word-for-this-sense(নইলে,নাকি) / ছাড়া / নেই @otherwise-with(নইলে)
    taking-precautions.3:
      say: S2 ক্লায়েন্টরা=client+PLURAL | L2 যদি=in-case@in-case-with(যদি_…_সেই_ভেবে) | O2 রংগুলো=color+PLURAL | V2 মিলিয়ে=compare দেখতে=see চান=want , | L সেই_ভেবে=that:সেই+think>in-case | S [ আমি=i ] | O কয়েকটা=a-few নমুনা=sample | V এনেছি=bring ।
      also:
        - L2 S2 O2 V2 , L S O V / S O V , (L2 S2) O2 V2 L
        - S O V , (L2 S2) O2 V2 ~L
        - (S2 L2) O2 V2 , S L O V / S , (S2 L2) O2 V2 , L O V / S2 O2 L2 V2 , L S O V / (S2 L2) O2 V2 , L O S V
    taking-precautions.4:
      say: P এই=this বাজারে=market+at | E [ তোমাকে=you ] | V দরাদরি=haggle করতে=do | Vb হবে=must , | L2 নইলে=otherwise@otherwise-with(নইলে) | O2 দ্বিগুণ=twice:দ্বিগুণ দাম=price | V2 দিতে=give>pay হবে=must ।
      clauses: 2=main
      also:
        - E P V Vb , L2 O2 V2 / P V Vb , L2 E O2 V2
        - এই বাজারে তোমাকে দরাদরি করতে হবে, নইলে দাম দ্বিগুণ দিতে হবে
      not: নইলে > নাকি @word-for-this-sense(নইলে,নাকি) / ছাড়া / নেই @otherwise-with(নইলে)
    taking-precautions.5:
      say: X [ দয়া_করে=please ] | O [ আপনাদের=your:আপনাদের ] চাহিদাগুলো=requirement+PLURAL | M স্পষ্ট_করে=clearly | V [ গুছিয়ে=formulate ] বলুন=say+IMPERATIVE , | L2 নইলে=otherwise@otherwise-with(নইলে) | T2 শুরু=outset থেকেই=from | S2 ভুল_বোঝাবুঝি=misunderstanding | V2 হবে=be>exist ।
      clauses: 2=main
      also: (X O M) V , L2 (T2 S2) V2
    story.1:
      say: S মিয়া=mia | O সিলভা_সাহেবের=mr-silva খালি=empty ওয়ার্কশপটা=workshop | V ভাড়া=rent-verb নিতে=take চাইছিল=want , | L2 কিন্তু=but | V2 ভয়=fear-verb পাচ্ছিল=get | L3 যে=that-clause | S3 ভাড়াটা=rent-noun>price | C3 সাধ্যের_বাইরে=prohibitive | V3 হবে=be ।
      clauses: 2=main 3=O2
    story.2:
      say: L2 যদি=in-case | M2 তাঁর=he:তিনি সঙ্গে=with | V2 দরাদরি=haggle করতে=do হয়=must , | L সেই_ভেবে=that:সেই+think>in-case | S সে=she | O জমকালো=elaborate একটা=INDEFINITE বক্তৃতা=speech | V তৈরি=prepare করল=do ।
    story.3:
      say: S আপনি=you:আপনি | O ওটা=it:ওটা | M বিনা_পয়সায়=for-free | V ব্যবহার=use করতে=do পারেন=may-allowed , | L2 তবে=but:তবে এই_শর্তে=on-condition-that যে=that-clause | T2 প্রতি=every রবিবার=sunday | M2 আমার=i সঙ্গে=with | O2 চা=tea | V2 খাবেন=eat+you>drink ।
    story.4:
      say: O কেকটা=cake | R আমাকেই=i+EMPHASIS | V আনতে=bring দিতে=let:দেওয়া হবে=must , | L2 নইলে=otherwise | O2 আপনার=your:আপনার প্রস্তাব=offer-noun | S2 আমি=i | V2 গ্রহণ=accept করতে=do পারব=can না=not ।
      clauses: 2=main
    story.5:
      say: S তাঁদের=their:তাঁদের রবিবারের=sunday চা-ই=tea+EMPHASIS | V হয়ে=become উঠল=PERFECTIVE | C একমাত্র=only-adj অ্যাপয়েন্টমেন্ট=appointment , | P2 যেখানে=where-link>for | S2 মিয়া=mia | T2 কখনো=ever>never | V2 দেরি=late করত=do না=not ।
      clauses: 2=in-C
  questions:
    - সিলভা সাহেব বিনিময়ে কী চান? | রবিবারে একটু সঙ্গ। | বাগানের কাজে সাহায্য। | সামান্য ভাড়া।
    - মিয়া কী নিয়ে জোর করে? | সে কেক আনবে। | সে দেয়াল রং করবে। | চুক্তি সই করতে হবে।

drama:
  title: নাটকীয়তা
  patterns:
    instant-succession:
      name: একটার ঠিক পরেই আরেকটা
      shape:
        - S V+তে না V+তেই S V
        - S V+তেই S V
      notes: as-soon-as-with(-তেই) empty-negative(-তে_না_-তেই)
      forms:
        - ওঠা → উঠতে না উঠতেই
        - খোলা → খুলতেই
    not-until-then:
      name: তার আগে নয়, এ কথায় জোর দেওয়া
      shape:
        - V+র পরেই S V
        - V+লে তবেই S V
      notes: only-after-with(পরেই) only-after-with(তবেই)
      forms:
        - পরে → পরেই
        - তবে → তবেই
  sentences:
    instant-succession.1:
      say: S2 আমরা=we | P2 ডিঙিতে=canoe+in | V2 উঠতে=climb না=not>no-sooner উঠতেই=climb+EMPHASIS@as-soon-as-with(উঠতে_না_উঠতেই) | S সেটা=it | V ডুবতে=sink-verb শুরু=begin করল=do ।
      also:
        - P2 S2 V2 S V
        - P2 V2 S V ~S2
        - আমরা ডিঙিতে উঠতেই সেটা ডুবতে শুরু করল
        - ডিঙিতে উঠতেই সেটা ডুবতে শুরু করল
      not: উঠতে না > ওঠা না / উঠতে নয় / উঠতে নেই @fixed-expression(উঠতে_না_উঠতেই)
    instant-succession.2:
      say: S2 ঝড়=storm | P2 শহরে=town | V2 পৌঁছাতেই=reach+as-soon-as@as-soon-as-with(-তেই) | S বাতিগুলো=light-lamp+PLURAL | V মিটমিট=flicker করতে=do লাগল=begin:লাগা ।
      also:
        - P2 S2 V2 S V
        - (S2 P2) V2 V S / S S2 P2 V2 V
      not: পৌঁছাতেই > পৌঁছানোই / পৌঁছাবেই / পৌঁছানোর @as-soon-as-with(-তেই)
    instant-succession.3:
      say: S2 [ আমি=i ] | O2 গেটটা=gate | V2 খুলতে=open না=not>hardly খুলতেই=open+EMPHASIS@as-soon-as-with(খুলতে_না_খুলতেই) | S [ একটা=INDEFINITE ] হিংস্র=ferocious রাজহাঁস=goose | O আমাকে=i | V আক্রমণ=attack করল=do ।
      also:
        - (S2 O2) V2 (S O) V
        - আমি গেটটা খুলতেই একটা হিংস্র রাজহাঁস আমাকে আক্রমণ করল
        - আমি গেটটা খুলতে না খুলতেই হিংস্র একটা রাজহাঁস আমাকে আক্রমণ করল
        - আমি গেটটা খুলতেই হিংস্র একটা রাজহাঁস আমাকে আক্রমণ করল
    instant-succession.4:
      say: S2 তারা=they | O2 শেয়ারগুলো=share-stock+PLURAL | V2 কিনতে=buy না=not>no-sooner কিনতেই=buy+EMPHASIS@as-soon-as-with(কিনতে_না_কিনতেই) | S দাম=price | M হুড়মুড়_করে=plummet | V পড়ে=fall>plummet গেল=PERFECTIVE ।
      also:
        - (S2 O2) V2 (S M) V
        - তারা শেয়ারগুলো কিনতেই দাম হুড়মুড় করে পড়ে গেল
        - তারা শেয়ারগুলো কিনতেই হুড়মুড় করে দাম পড়ে গেল
      not: কিনতে না > কেনা না / কিনতে নয় / কিনতে নেই @fixed-expression(কিনতে_না_কিনতেই)
    instant-succession.5:
      say: S টম=tom | T সবে=hardly>barely@as-soon-as-with(সবে_…_অমনি) | O মাছটা=fish | P টেবিলে=table+on | V রেখেছে=put , | L2 অমনি=immediately:অমনি>when-link | S2 বিড়ালটা=cat | P2 সেটার=it ওপর=on | V2 ঝাঁপিয়ে=pounce পড়ল=PERFECTIVE ।
      clauses: 2=main
      also:
        - (S T O P) V , L2 (S2 P2 V2 / P2 S2 V2 / S2 V2 P2)
        - (S T) (O P) V , S2 L2 P2 V2
    not-until-then.1:
      say: V2 টাকা=money>pay দেওয়ার=give>pay | L2 পরেই=after+only@only-after-with(পরেই) | V বুঝলাম=understand+i>realize , | S3 [ আমি=i ] | C3 কত=how-much>how বোকা=naive | V3 ছিলাম=be:আছে+PAST ।
      clauses: 3=O
      also:
        - (V2-L2 S3) V , C3 V3 / V2 L2 V , C3 (S3 V3)
        - S3 C3 V3 , V2 L2 V
      not: দেওয়ার > দিতে / দিলাম / দেওয়া @postposition-takes-case(পরে,GENITIVE)
    not-until-then.2:
      say: S2 কুয়াশা=fog | V2 কেটে=clear-disperse যাওয়ার=PERFECTIVE | L2 পরেই=after+only>until@only-after-with(পরেই) | S [ আমরা=we ] | O দুর্গের=castle অবয়ব=silhouette | V দেখতে=see পেলাম=get ।
      also:
        - S S2 V2 L2 O V / S O V S2 V2 L2 / S2 V2 L2 O S V
        - S2 V2 L2 O V S
      not: যাওয়ার > যেতে / গেল / যাওয়া @postposition-takes-case(পরে,GENITIVE)
    not-until-then.3:
      say: T দীর্ঘ=long তদন্তের=investigation পরেই=after+only@only-after-with(পরেই) | S পরিচালক=director | O ঘুষ=bribe নেওয়ার=take কথা=about:কথা | V স্বীকার=admit করলেন=do ।
      also:
        - S T O V / T O V S / S O V T
        - T O S V
    not-until-then.4:
      say: S2 মাটি=soil | C2 যথেষ্ট=enough গরম=warm | V2 না=not হওয়া=be | L2 পর্যন্ত=until@until-with(পর্যন্ত) | S এই=this বীজগুলো=seed+PLURAL | V গজাবে=sprout না=not ।
      also:
        - S (S2-C2-V2-L2 V)
        - S2 C2 V2 L2 V S
    not-until-then.5:
      say: P2 চূড়ায়=summit | V2 পৌঁছালে=reach+when-link | L তবেই=then:তবে+only@only-after-with(তবেই) | S [ তোমরা=you-plural ] | O পুরো=whole দৃশ্যটা=panorama | V দেখতে=see পাবে=get ।
      also: S P2 V2 L O V / P2 V2 L O S V
      not: পৌঁছালে > পৌঁছানো / পৌঁছাতে / পৌঁছানোর @condition-with(-লে)
    story.1:
      say: P2 সেতুতে=bridge | V2 পৌঁছাতে=reach না=not>no-sooner পৌঁছাতেই=reach+EMPHASIS | S লিও=leo | P নদীতে=river+in | O ছোট=small একটা=INDEFINITE হাত=hand | V দেখতে=see পেল=get ।
    story.2:
      say: S সে=he | M কিছু_না_ভেবেই=instinctively | P কনকনে=icy ঠান্ডা=cold পানিতে=water+in | V ঝাঁপ=plunge দিল=give | L2 আর=and | M2 স্রোতের=current-water বিরুদ্ধে=against | M2b প্রাণপণে=fiercely | V2 লড়ল=fight ।
      clauses: 2=main
    story.3:
      say: V2 সাঁতরে=swim:সাঁতরানো ফেরার=return>back | L2 পরেই=after+only | S সে=he | V খেয়াল=notice করল=do , | S3 সে=he | V3 উদ্ধার=rescue করেছে=do | O3@focus-last একটা=INDEFINITE বড়=large পুতুল=doll ।
      clauses: 3=O
    story.4:
      say: S পরিস্থিতিটা=situation | C হাস্যকরই=ludicrous | V মনে_হচ্ছিল=seem , | L2 যতক্ষণ_না=until:যতক্ষণ_না | S2 সারার=sara ছোট্ট=tiny>small মেয়েটা=daughter | M2 কাঁদতে_কাঁদতে=cry>tear | P2 তার=he দিকে=toward | V2 দৌড়ে=run এল=come ।
    story.5:
      say: S ও=she:ও | T সারাদিন=whole+day ধরে=for-duration | O পুতুলটা=doll | V খুঁজছে=search , | L2 তাই=so | S2 তুমি=you | T2 এখন=now | C2 ওর=her:ওর নায়ক=hero ।
      clauses: 2=main
  questions:
    - লিও নদী থেকে কী তুলে আনল? | একটা পুতুল। | একটা বাচ্চা। | একটা কুকুর।
    - এই উদ্ধারে কে সবচেয়ে খুশি হলো? | সারার মেয়ে। | টমের ছোট বোন। | মিয়ার বস।

likeness:
  title: সাদৃশ্য
  patterns:
    imagined-likeness:
      name: কল্পিত কিছুর সঙ্গে তুলনা
      shape: S এমনভাবে V , যেন S V
      notes: as-if-with(যেন) fixed-pair(এমনভাবে,যেন)
    drawing-a-parallel:
      name: মিল দেখানো
      shape: S যেমন V , S+ও তেমনি V
      notes: just-as-with(যেমন) fixed-pair(যেমন,তেমনি)
  sentences:
    imagined-likeness.1:
      say: S সে=he | M সহকর্মীদের=colleague সঙ্গে=with | Mb এমনভাবে=thus:এমনভাবে>as-if | V কথা=talk বলে{bôle}=say , | L2 যেন=as-if@as-if-with(যেন) | S2 তারা=they | C2 [ তার=his ] অধীনস্থ=subordinate ।
      also:
        - (S M Mb) V , (L2 S2) C2
        - সে তার সহকর্মীদের সঙ্গে এমনভাবে কথা বলে, যেন তারা অধীনস্থ
      not: যেন > মতো @word-for-this-sense(যেন,মতো) / যদি / হিসেবে @as-if-with(যেন)
    imagined-likeness.2:
      say: S সে=she | O আত্মতৃপ্তির=smugly:আত্মতৃপ্তি হাসি=smile-noun | V হাসল=smile:হাসা , | L2 যেন=as-if@as-if-with(যেন) | T2 শুরু=beginning থেকেই=from | O2 উত্তরটা=answer-noun | V2 জানত=know ।
      also:
        - S O V , (L2 T2 O2) V2
        - O V , L2 (S T2 O2) V2 / O V S , L2 (T2 O2) V2
    imagined-likeness.3:
      say: S তুমি=you | P আমার=i দিকে=toward | M এমনভাবে=thus:এমনভাবে>as-if | V তাকাচ্ছ=look | Mb কেন=why , | L2 যেন=as-if@as-if-with(যেন) | S2 [ আমি=i ] | O2 বেফাঁস=insensitive কিছু=something:কিছু | V2 বলেছি=say ?
      also:
        - (S (P M Mb) V / S (P M) V Mb / Mb S (P M) V) , (L2 S2) O2 V2
        - (P M) V Mb , L2 S2 O2 V2 ~S
        - Mb (P M) V , (L2 S2) O2 V2 / (P M Mb) V , L2 S2 O2 V2 ~S
        - তুমি আমার দিকে এমনভাবে তাকাচ্ছ কেন, যেন আমি কিছু বেফাঁস বলেছি
        - তুমি কেন আমার দিকে এমনভাবে তাকাচ্ছ, যেন আমি কিছু বেফাঁস বলেছি
      not: যেন > মতো @word-for-this-sense(যেন,মতো) / যদি / হিসেবে @as-if-with(যেন)
    imagined-likeness.4:
      say: S পুরোনো=old ওয়াশিং_মেশিনটা=washing-machine | V [ এমন=such ] ঘড়ঘড়=rumble করে{kôre}=do , | L2 যেন=as-if@as-if-with(যেন) | P2 রান্নাঘরের=kitchen ভেতর_দিয়ে=through | S2 [ একটা=INDEFINITE ] ট্রেন=train | V2 যাচ্ছে=go>pass ।
      also: S V , (L2 P2 S2) V2
    imagined-likeness.5:
      say: S [ আমরা=we ] | M এমনভাবে=thus:এমনভাবে>as-if | O পানি=water | V ব্যবহার=use করি=do , | L2 যেন=as-if@as-if-with(যেন) | S2 আমাদের=our গ্রহের=planet সম্পদ=resource | C2 অফুরন্ত=limitless ।
      also: (S M O) V , (L2 S2) C2
      not: যেন > মতো @word-for-this-sense(যেন,মতো) / যদি / যাতে @as-if-with(যেন)
    drawing-a-parallel.1:
      say: E2 দৌড়বিদের=runner | L2 যেমন=just-as@just-as-with(যেমন) | S2 দম=stamina | C2 দরকার=need , | E লেখকেরও=writer+also | L [ তেমনি=thus ] | S ধৈর্য=patience | C দরকার=need ।
      also:
        - (E2 L2) (S2 C2) , (E L) (S C)
        - (E2 L2) S2 C2 , E L S ~C
      not: তেমনি > কেমন / যেমন / যেন @fixed-pair(যেমন,তেমনি)
    drawing-a-parallel.2:
      say: S2 গান=song | L2 যেমন=just-as@just-as-with(যেমন) | O2 স্মৃতি=memory-recollection | V2 জাগাতে=evoke পারে=can , | S চেনা=familiar গন্ধও=smell-noun+also | L তেমনি=thus | V পারে=can ।
      also:
        - (S2 L2) O2 V2 , (S L V / L S V / L V S)
        - S2 O2 L2 V2 , (S L) V
        - (S2 L2) O2 V2 , S V ~L
    drawing-a-parallel.3:
      say: S2 পরজীবী=parasite | L2 যেমন=just-as@just-as-with(যেমন) | O2 গাছকে=tree | V2 দুর্বল=weaken করে{kôre}=do , | S প্রতারণাও=deceit+also | L [ তেমনি=thus ] | O বন্ধুত্বকে=friendship | V দুর্বল=weaken করে{kôre}=do ।
      also: (S2 L2 O2 / L2 S2 O2 / S2 O2 L2) V2 , (S L O / L S O / S O L) V
      not: যেমন > কেমন / মতো / যদি @fixed-pair(যেমন,তেমনি)
    drawing-a-parallel.4:
      say: S2 আমি=i | L2 যেমন=just-as@just-as-with(যেমন) | P2 [ আমার=my ] পূর্বসূরির=predecessor কাছে=near>from | V2 শিখেছি=learn , | S আপনিও=you:আপনি+also | L [ তেমনি=thus ] | P আমার=i কাছে=near>from | V শিখবেন=learn ।
      also: (S2 L2 P2) V2 , (S L P) V
      not: তেমনি > কেমন / মতো / যেন @fixed-pair(যেমন,তেমনি)
    drawing-a-parallel.5:
      say: S2 গাছ=plant | L2 যেমন=just-as@just-as-with(যেমন) | P2 আলোর=light ওপর=on | V2 নির্ভর=rely করে{kôre}=do , | S বাচ্চারাও=child+also | L তেমনি=thus | M ভরসার=reassurance জন্য=for | P বাবা-মায়ের=parent ওপর=on | V নির্ভর=rely করে{kôre}=do ।
      also:
        - (S2 L2) P2 V2 , (S L) (M P) V
        - S (M P) V , (S2 L2) P2 V2 ~L
        - (S2 L2) P2 V2 , S (M P) V ~L
        - (S2 L2) P2 V2 , (L M S / M S L / S M L) P V
    story.1:
      say: S টমের=tom নতুন=new শিক্ষানবিশ=apprentice | P তার=her পোড়া=burn-intransitive>burn সসের=sauce দিকে=toward | M এমনভাবে=thus:এমনভাবে>as-if | V তাকিয়ে=stare রইল=remain:রওয়া , | L2 যেন=as-if | S2 পৃথিবীটাই=world+EMPHASIS | V2 শেষ=end-verb হয়ে=become গেছে=PERFECTIVE ।
    story.2:
      say: S2 বাচ্চা=child | L2 যেমন=just-as | M2 আছাড়_খেতে_খেতে=fall:আছাড়_খাওয়া | V2 হাঁটতে=walk শেখে=learn , | S রাঁধুনিও=cook-noun+also | L তেমনি=thus | M ভুল=mistake করতে_করতে=do+while | V শেখে=learn ।
    story.3:
      say: S টম=tom>he | O2 কুচকুচে=completely:কুচকুচে কালো=black একটা=INDEFINITE ফ্রাইপ্যান=frying-pan | V2 বের=take-out করে=do | M এমনভাবে=thus:এমনভাবে>as-if | V ধরল=hold , | L3 যেন=as-if | S3 সেটা=it | C3 কোনো=any:কোনো মূল্যবান=precious রত্ন=gem ।
    story.4:
      say: T রাঁধুনি=cook-noun হিসেবে=as প্রথম=first দিনেই=day+on | S আমি=i | O এটা=this:এটা | V পুড়িয়েছিলাম=burn , | L2 আর=and | E2 দমকলকর্মীদের=firefighter | T2 দুবার=twice | V2 আসতে=come হয়েছিল=must ।
      clauses: 2=main
    story.5:
      say: S মেয়েটি=woman:মেয়ে>she | V2 হেসে=laugh | T আবার=again | V শুরু=begin করল=do , | L3 আর=and | T3 এখন=now | P3 চুলার=stove ওপর=over | S3 দুটো=two কালো=black ফ্রাইপ্যান=frying-pan | V3 ঝোলে=hang ।
      clauses: 3=main
  questions:
    - শিক্ষানবিশের মন খারাপ ছিল কেন? | সে সস পুড়িয়ে ফেলেছিল। | সে প্লেট ভেঙে ফেলেছিল। | টম তাকে ধমক দিয়েছিল।
    - পুরোনো ফ্রাইপ্যানটা কে নষ্ট করেছিল? | টম। | ওমর। | নিনা।

degrees:
  title: মাত্রাভেদ
  patterns:
    even-less-likely:
      name: আরও অসম্ভব কিছু নাকচ করা
      shape: … তো দূরের কথা , S O+ও V না
      notes: let-alone-with(দূরের_কথা) topic-first
    correcting-an-impression:
      name: ভুল ধারণা শুধরে দেওয়া
      shape:
        - … তো দূরে থাক , S বরং V
        - S যতটা না C , তার চেয়ে বেশি C
      notes: far-from-with(দূরে_থাক) not-so-much-with(যতটা_না)
  sentences:
    even-less-likely.1:
      say: A@topic-first জমকালো=elaborate রাতের_খাবার=dinner [ তৈরি=prepare করা=do ] [ তো=EMPHASIS ] দূরের_কথা=let-alone@let-alone-with(দূরের_কথা) , | S ওমর=omar | O [ একটা=one ] ডিমও=egg+even | M ঠিকমতো=correctly:ঠিকমতো>barely | V সেদ্ধ=boil করতে=do | Vb পারে=can না=not ।
      also:
        - A , (S O M) V Vb / S A , (O M) V Vb
        - S (O M) V Vb , A
      not: করা > করার / করবে / করি @verb-form-before(দূরের_কথা,VERBAL_NOUN)
    even-less-likely.2:
      say: A@topic-first পুরো=whole চিত্রনাট্য=screenplay [ তো=EMPHASIS ] দূরের_কথা=let-alone@let-alone-with(দূরের_কথা) , | S সারসংক্ষেপ=synopsis পড়ার=read সময়ও=time+even | E আমার=i | V নেই=be:নেই+not>have+not ।
      also:
        - A , E S V / A , S V E
        - (E S) V , A / E A , S V
      not: দূরের_কথা > দূর_কথা / কাছের_কথা / দূরের_শব্দ @fixed-expression(দূরের_কথা)
    even-less-likely.3:
      say: A@topic-first পানির_ধারে=waterfront বাড়ি=house [ তো=EMPHASIS ] দূরের_কথা=let-alone@let-alone-with(দূরের_কথা) , | S শহরতলির=suburban ফ্ল্যাট=apartment কেনার=buy সামর্থ্যও=afford+even | E আমাদের=we | V নেই=be:নেই+not>can+not ।
      also:
        - A , E S V / A , S V E
        - (E S) V , A / E A , S V
    even-less-likely.4:
      say: A@topic-first অপেশাদার=amateur [ তো=EMPHASIS ] দূরের_কথা=let-alone@let-alone-with(দূরের_কথা) , | S [ একজন=INDEFINITE ] পেশাদারও=professional-noun+even | M এত=so-degree>such সূক্ষ্মভাবে=precision:সূক্ষ্মভাবে | V কাজ=work করতে=do | Vb পারতেন=can না=not ।
      also:
        - A , M S V Vb
        - S M V Vb , A
        - একজন অপেশাদার তো দূরের কথা, পেশাদারও এত সূক্ষ্মভাবে কাজ করতে পারতেন না
      not: দূরের_কথা > দূর_কথা / কাছের_কথা / দূরের_শব্দ @fixed-expression(দূরের_কথা)
    even-less-likely.5:
      say: A@topic-first [ নিজের=own ] অমার্জনীয়=inexcusable আচরণের=behavior জন্য=for ক্ষমা=apologize চাওয়া=ask-for [ তো=EMPHASIS ] দূরের_কথা=let-alone@let-alone-with(দূরের_কথা) , | S সে=he | T কখনো=ever>never | O [ কোনো=any:কোনো ] অনুশোচনাও=remorse+even | V দেখায়নি=show+not ।
      also:
        - A , T S O V / S A , T O V / A , S O T V
        - S T O V , A
    correcting-an-impression.1:
      say: A@topic-first বৈরী=hostile আচরণ=behavior [ তো=EMPHASIS ] দূরে_থাক=far-from@far-from-with(দূরে_থাক) , | S গ্রামবাসীরা=villager+PLURAL | X [ বরং=but-rather ] | O আমাদের=we | M তাঁদের=they:তাঁরা সঙ্গে=with>share খেতে=eat>meal | V ডাকলেন=invite:ডাকা ।
      also:
        - A , (S X) (O M) V / S A , X (O M) V
        - A , S O X M V
      not: দূরে_থাক > দূরে_থাকি / দূর_থেকে / কাছে_থাক @fixed-expression(দূরে_থাক)
    correcting-an-impression.2:
      say: S এই=this আংটির=ring মূল্য=value | C যতটা=as:যতটা>so-degree@not-so-much-with(যতটা_না) না=not আর্থিক=financial , | Cb তার=it:তা চেয়ে=than বেশি=more:বেশি আবেগের=sentimental:আবেগের ।
      also:
        - এই আংটির মূল্য যতটা আর্থিক, তার চেয়ে বেশি আবেগের
        - এই আংটির যতটা না আর্থিক মূল্য, তার চেয়ে বেশি আবেগের
      not: যতটা > কতটা / যখন / যেটা @not-so-much-with(যতটা_না)
    correcting-an-impression.3:
      say: A@topic-first সময়=time বাঁচানো=save-economize [ তো=EMPHASIS ] দূরে_থাক=far-from@far-from-with(দূরে_থাক) , | S এসব=this:এসব আমলাতান্ত্রিক=bureaucratic প্রক্রিয়া=procedure | X [ বরং=but-rather ] | O আমাদের=our কাজ=work-noun | V ভীষণ=enormously জটিল=complicate করে=do তোলে=PERFECTIVE ।
      also: A , X S O V / A , S O X V / S A , (X O) V
      not: বাঁচানো > বাঁচায় / বাঁচানোর / বাঁচালে @verb-form-before(দূরে_থাক,VERBAL_NOUN)
    correcting-an-impression.4:
      say: S তার=her সাফল্য=success | M যতটা=as:যতটা>so-degree@not-so-much-with(যতটা_না) না=not ভাগ্য=luck থেকে=from , | Mb তার=it:তা চেয়ে=than বেশি=more:বেশি একনিষ্ঠ=conscientious পরিশ্রম=work-noun:পরিশ্রম থেকে=from | V এসেছে=come ।
      also:
        - S (M V) , Mb
        - তার সাফল্য যতটা না ভাগ্য থেকে, তার চেয়ে বেশি এসেছে একনিষ্ঠ পরিশ্রম থেকে
        - S V M , Mb
        - তার সাফল্য যতটা না এসেছে ভাগ্য থেকে, তার চেয়ে বেশি একনিষ্ঠ পরিশ্রম থেকে
    correcting-an-impression.5:
      say: A@topic-first ভাসা-ভাসা=superficial হওয়া=be [ তো=EMPHASIS ] দূরে_থাক=far-from@far-from-with(দূরে_থাক) , | S আপনার=your:আপনার বইটি=book | X [ বরং=but-rather ] | M অবিচার=injustice নিয়ে=about:নিয়ে | O গভীর=profound প্রশ্ন=question | V তোলে=raise-question ।
      also: A , (S X M) O V / S A , X M O V
    story.1:
      say: T প্রথম=first প্রকাশ্য=public বক্তৃতার=lecture আগে=before | A@topic-before-comment ঘুমানো=sleep তো=EMPHASIS দূরের_কথা=let-alone , | S নিনা=nina | V স্থির=still-motionless>relax হয়ে=become বসতেও=sit+even>relax পারছিল=can না=not ।
    story.2:
      say: S আমার=my>i ভয়=fear>afraid | C যতটা=as:যতটা না=not বলা=speak নিয়ে=about:নিয়ে , | Cb তার=it:তা চেয়ে=than বেশি=more:বেশি ওই=that খামখেয়ালি=eccentric অধ্যাপকের=professor প্রশ্ন=question নিয়ে=about:নিয়ে ।
    story.3:
      say: M নিনাকে=nina>her হতাশ=dismay:হতাশ করে=do | S অধ্যাপক=professor | T পুরো=whole বক্তৃতা=lecture জুড়ে=throughout:জুড়ে | V ভুরু_কুঁচকে=frown রইলেন=remain:রওয়া , | T2 তারপর=then | O2 হাত=hand | V2 তুললেন=raise:তোলা ।
      clauses: 2=main
    story.4:
      say: A@topic-first সমালোচনা=criticize তো=EMPHASIS দূরে_থাক=far-from , | S তিনি=he:তিনি | O তার=her গবেষণাকে=research | C অন্তর্দৃষ্টিপূর্ণ=insightful | V বললেন=call-name | L2 আর=and | O2 একসঙ্গে_কাজ_করার=collaborate | V2 প্রস্তাব=offer দিলেন=give ।
      clauses: 2=main
    story.5:
      say: O2 চশমাটা=glasses | P2 ট্রেনে=train+on | V2 ফেলে=leave-behind:ফেলে_আসা এসেছিলেন=come | L2 বলেই=because:বলে+only | S তিনি=he:তিনি | V ভুরু_কুঁচকে=frown ছিলেন=PAST ।
  questions:
    - অধ্যাপক কী প্রস্তাব দিলেন? | নিনার সঙ্গে কাজ করার। | তার বক্তৃতা ছাপানোর। | তার ভুল শুধরে দেওয়ার।
    - অধ্যাপক কেন ভুরু কুঁচকে ছিলেন? | তাঁর সঙ্গে চশমা ছিল না। | তিনি ভালো শুনতে পাচ্ছিলেন না। | তাঁর মাথা ধরেছিল।
