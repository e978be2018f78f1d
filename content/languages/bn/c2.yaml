understatement:
  title: কমিয়ে বলা
  patterns:
    double-negative:
      name: উল্টোটা অস্বীকার করে হ্যাঁ বলা
      shape:
        - S অ+C নয়
        - S যে V না , তা নয়
      notes: double-negative negation-with(নয়)
      forms:
        - সম্ভব → অসম্ভব নয়
        - স্বাভাবিক → অস্বাভাবিক নয়
    dry-irony:
      name: শুকনো শ্লেষ
      shape:
        - O+কে ঠিক C বলা যায় না
        - S আর যা-ই হোক , C নয়
      notes: understatement-with(ঠিক_…_বলা_যায়_না) understatement-with(আর_যা-ই_হোক)
  sentences:
    double-negative.1:
      say: T বছরের=year এই=this সময়ে=time+at | S দামের=price ওঠানামা=fluctuate | C অস্বাভাবিক=unusual@double-negative | V নয়=be:নয়+not ।
      also: S T C V
      not: নয় > নেই @word-for-this-sense(নয়,নেই) / নই / নন @verb-agrees
    double-negative.2:
      say: P2 আপনার=your:আপনার প্রস্তাবে=proposal+in | L2 [ যে=that-clause ] | S2 [ কোনো=any:কোনো ] গুণ=merit | V2 নেই=be:নেই+not>without , | S তা=it:তা>proposal | V নয়=be:নয়+not@double-negative , | L3 তবে=but:তবে | S3 আরও=more বাস্তবসম্মত=realistic বাজেট=budget | C3 দরকার=need ।
      clauses: 2=in-S 3=main
      also: P2 (L2 S2) V2 , S V , L3 (S3 C3)
    double-negative.3:
      say: S দুই=two পরিবারের=family [ মধ্যে=between ] মিটমাট=reconciliation | T এখনো=still>even+now | C অসম্ভব=impossible@double-negative | V নয়=be:নয়+not ।
      also:
        - T S C V
        - S C V T
        - দুই পরিবারের মধ্যে এখনো মিটমাট অসম্ভব নয়
      not: অসম্ভব নয় > অসম্ভব নেই @word-for-this-sense(নয়,নেই) / অসম্ভব নই / অসম্ভব নও @verb-agrees
    double-negative.4:
      say: M2 ছাত্রজীবনের=student+life জন্য=for | E2 আমার=i | S2 কোনো=any:কোনো>none স্মৃতিকাতরতা=nostalgia | V2 নেই=be:নেই+not>feel , | O [ তা=it:তা>that-clause ] | V বলতে=say পারি=can+i না=not@double-negative ।
      clauses: 2=in-O
      also:
        - E2 M2 S2 V2 , O V / M2 S2 E2 V2 , O V
        - V , (M2 E2) S2 V2
    double-negative.5:
      say: M এমন=such কষ্টসাধ্য=arduous যাত্রার=journey ঝুঁকি=risk সম্পর্কে=about | S আমরা=we | C অসচেতন=unaware@double-negative | V নই=be:নয়+not ।
      also:
        - S M C V
        - S C V M
      not: নই > নেই @word-for-this-sense(নই,নেই) / নন / নও @verb-agrees
    dry-irony.1:
      say: O এক=one সপ্তাহে=week+in তিনটা=three ছাতা=umbrella হারানোকে=lose | X [ ঠিক=exactly>hardly-ironic@understatement-with(ঠিক_…_বলা_যায়_না) ] | C অভ্রান্ত=infallible স্মৃতিশক্তির=memory প্রমাণ=proof | V বলা=call-name>be যায়=POTENTIAL না=not ।
      also: O C X V
      not: বলা > বলতে / বলার / বলি @verb-form-before(যায়,VERBAL_NOUN)
    dry-irony.2:
      say: S বিমানবন্দর=airport আর=and মহাসড়কের=highway মাঝখানে=middle+in>between আমাদের=our হোটেলটা=hotel | X আর_যা-ই_হোক=anything-but@understatement-with(আর_যা-ই_হোক) , | C নিরিবিলি=tranquil | V ছিল=be:আছে+PAST না=not ।
      also: X , S C V
      not: আর_যা-ই_হোক > আর_যা-ই_হবে / আর_কী_হোক / আর_যা-ই_হওয়া @fixed-expression(আর_যা-ই_হোক)
    dry-irony.3:
      say: M তোমার=your মেসেজ=message দেখে=judging-by | V মনে_হচ্ছে=seem>judging-by , | S2 সংক্ষিপ্ততা=brevity | X2 ঠিক=exactly@understatement-with(ঠিক_…_নয়) | C2 তোমার=your সবচেয়ে=most বড়=great-degree গুণ=strong-point | V2 নয়=be:নয়+not ।
      clauses: 2=S
      also:
        - তোমার মেসেজ দেখে মনে হচ্ছে, সংক্ষিপ্ততা তোমার ঠিক সবচেয়ে বড় গুণ নয়
        - M V , C2 X2 S2 V2
        - M V , S2 C2 X2 V2
    dry-irony.4:
      say: O দুটো=two গাজর=carrot আর=and একটা=one ঠান্ডা=cold আলুকে=potato | X [ ঠিক=exactly>hardly-ironic@understatement-with(ঠিক_…_বলা_যায়_না) ] | C রাজকীয়=opulent নৈশভোজ=dinner:নৈশভোজ | V বলা=call-name>be যায়=POTENTIAL না=not ।
      also: O C X V
      not: বলা > বলতে / বলার / বলি @verb-form-before(যায়,VERBAL_NOUN)
    dry-irony.5:
      say: S কারিগরি=technical পরিভাষায়=jargon+in ভরা=full তাঁর=her:তাঁর ব্যাখ্যাটা=explanation | X আর_যা-ই_হোক=anything-but@understatement-with(আর_যা-ই_হোক) , | M নতুন_শিক্ষার্থীর=beginner জন্য=for | C কাজের=helpful | V ছিল=be:আছে+PAST না=not ।
      also:
        - (S M) X , C V / X , S M C V
        - তাঁর কারিগরি পরিভাষায় ভরা ব্যাখ্যাটা আর যা-ই হোক, নতুন শিক্ষার্থীর জন্য কাজের ছিল না
        - তাঁর কারিগরি পরিভাষায় ভরা ব্যাখ্যাটা নতুন শিক্ষার্থীর জন্য আর যা-ই হোক, কাজের ছিল না
        - X , M S C V
    story.1:
      say: T কয়েক=a-few:কয়েক ঘণ্টার=hour অক্লান্ত=painstaking পরিশ্রমের=work-noun:পরিশ্রম পর=after:পর | S ওমর=omar | R সারাকে=sara | O কুচকুচে=completely:কুচকুচে কালো=black একটা=INDEFINITE জন্মদিনের=birthday কেক=cake | V পরিবেশন=serve করল=do ।
    story.2:
      say: O একে=it:এটা | X ঠিক=exactly>hardly-ironic | C মাস্টারপিস=masterpiece | V বলা=call-name>be যায়=POTENTIAL না=not , | L2 তবে=but:তবে | S2 মাঝখানটা=middle | C2 একেবারে=wholly>entirely স্বাদহীন=flavor+without | V2 নয়=be:নয়+not ।
      clauses: 2=main
    story.3:
      say: S ক্ষুব্ধ=indignant ওমর=omar | O এক=one টুকরো=slice কাটার=cut | V চেষ্টা=try করল=do , | L2 আর=and | S2 ছুরিটাই=knife+EMPHASIS | V2 ভেঙে=break-intransitive গেল=PERFECTIVE ।
      clauses: 2=main
    story.4:
      say: T তারপর=then | S টম=tom | M নিখুঁত=impeccable একটা=INDEFINITE কেক=cake নিয়ে=with:নিয়ে | V হাজির=arrive:হাজির_হওয়া হলো=be , | O2 যেটা=RELATIVE | S2 সারা=sara | T2 এক=one সপ্তাহ=week আগেই=beforehand | V2 অর্ডার=order করে=do রেখেছিল=keep ।
      clauses: 2=in-M
    story.5:
      say: X ওগো=dear:ওগো , | T দশ=ten বছর=year সংসার=marriage করার=do পর=after:পর | S এই=this বিপর্যয়=calamity | C একেবারে=wholly অপ্রত্যাশিত=unexpected | V ছিল=be:আছে+PAST না=not ।
  questions:
    - ওমর এক টুকরো কাটতে গেলে কী হলো? | ছুরি ভেঙে গেল। | প্লেট পড়ে গেল। | তার আঙুল কেটে গেল।
    - টম কেন কেক নিয়ে এল? | সারা অর্ডার করেছিল। | ওমর সাহায্য চেয়েছিল। | রেস্তোরাঁয় সেটা বেঁচে গিয়েছিল।

speeches:
  title: বক্তৃতা
  patterns:
    rhetorical-question:
      name: যে প্রশ্নের উত্তর লাগে না
      shape:
        - কে V+নি ?
        - … কী লাভ ?
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: দুই বিপরীতের ভারসাম্য
      shape:
        - S V M , কিন্তু V M
        - … নয় , … V
      notes: parallel-halves focus-last
  sentences:
    rhetorical-question.1:
      say: P আমাদের=we মধ্যে=among | S কে=who@rhetorical-question | T কখনো=ever>never | R কঠিন=difficult কাজ=task পিছিয়ে=postpone দেওয়ার=give প্রলোভনের=temptation কাছে=near>to | V হার_মানেনি=succumb+not ?
      also:
        - P S R T V / S P T R V
        - P T S R V / R P S T V
        - আমাদের কে কখনো কঠিন কাজ পিছিয়ে দেওয়ার প্রলোভনের কাছে হার মানেনি
      not: কে > কাকে / কার / কাদের @subject-case(NOMINATIVE)
    rhetorical-question.2:
      say: O2 উত্তরাধিকারসূত্রে=inherit পাওয়া=get সবকিছু=everything | V2 উড়িয়ে=squander দিলে=PERFECTIVE+if | S ভবিষ্যৎ_প্রজন্ম=posterity | M আমাদের=we সম্পর্কে=about | O কী=what@rhetorical-question | V ভাববে=think ?
      also:
        - O2 V2 M S O V / S M O V , O2 V2 / O2 V2 M O V S
        - O2 V2 S O V M
    rhetorical-question.3:
      say: S2 কাজ=work-noun শেষ=finish করার=do অধ্যবসায়=tenacity | V2 না=not>without থাকলে=have+if>without | M বড়=great-degree প্রতিভা=talent দিয়ে=with:দিয়ে | C@focus-last কী=what@rhetorical-question লাভ=use-benefit ?
      also:
        - M C , S2 V2 / S2 V2 C M
        - কাজ শেষ করার অধ্যবসায় না থাকলে বড় প্রতিভা দিয়ে লাভ কী
        - বড় প্রতিভা দিয়ে লাভ কী, কাজ শেষ করার অধ্যবসায় না থাকলে
        - C M , S2 V2
      not: কী লাভ > কে লাভ / যা লাভ / কাকে লাভ @fixed-expression(কী_লাভ)
    rhetorical-question.4:
      say: O2 এমন=such নির্মম=callous আচরণকে=behavior | V2 প্রশ্রয়=condone দিয়েও=give+nevertheless | S [ আমি=i ] | M কীভাবে=how@rhetorical-question | O নিজেকে=self | C ডাক্তার=doctor | V বলি=call-name ?
      also: O2 V2 (S M O) C V / (O2-V2 S) O C (M V) / (S M) O2 V2 O C V / S O2 V2 M O C V
    rhetorical-question.5:
      say: S আপনারা=you-plural:আপনারা | X কি=QUESTION@rhetorical-question | M সত্যিই=really | V বিশ্বাস=believe করেন=do | L2 [ যে=that-clause ] | S2 বিশুদ্ধ=clean:বিশুদ্ধ পানি=water | M2 আর_দশটা=other:আর_দশটা জিনিসের=thing মতো=like-similar | C2 নিছক=only:নিছক পণ্য=commodity ?
      clauses: 2=O
      also:
        - (S X M / M X S / S M X) V L2 (S2 M2) C2
        - S M V L2 S2 M2 C2 ~X
        - M X V L2 (S2 M2) C2 ~S
        - S M V X L2 (S2 M2) C2
        - আপনারা কি সত্যিই বিশ্বাস করেন যে বিশুদ্ধ পানি নিছক আর দশটা জিনিসের মতো পণ্য
      not: কি > কী @word-for-this-sense(কি,কী) / কোন / যদি @question-with(কি)
    balanced-opposites.1:
      say: S আস্থা=trust-noun | V গড়ে_ওঠে=build:গড়ে_ওঠা | T@focus-last বহু=many:বহু বছরে=year+in , | L2 কিন্তু=but | V2 হারিয়ে=lose যায়=PERFECTIVE | T2@focus-last কয়েক=a-few:কয়েক সেকেন্ডে=second-time+in@parallel-halves ।
      clauses: 2=main
      also: (S V T / S T V / T S V) , L2 (V2 T2)
      not: সেকেন্ডে > সেকেন্ডকে / সেকেন্ডের / সেকেন্ডরা @time-case(LOCATIVE)
    balanced-opposites.2:
      say: S খ্যাতি=fame | C সরব=loud:সরব ও=and:ও ক্ষণস্থায়ী=ephemeral , | L2 অথচ=whereas:অথচ | S2 সত্যিকারের=genuine বন্ধুত্ব=friendship | C2 নীরব=quiet:নীরব@parallel-halves ও=and:ও দীর্ঘস্থায়ী=lasting ।
      clauses: 2=main
      also:
        - খ্যাতি ক্ষণস্থায়ী ও সরব, অথচ সত্যিকারের বন্ধুত্ব দীর্ঘস্থায়ী ও নীরব
        - খ্যাতি সরব ও ক্ষণস্থায়ী, অথচ সত্যিকারের বন্ধুত্ব দীর্ঘস্থায়ী ও নীরব
        - খ্যাতি ক্ষণস্থায়ী ও সরব, অথচ সত্যিকারের বন্ধুত্ব নীরব ও দীর্ঘস্থায়ী
        - S2 C2 , L2 S C
    balanced-opposites.3:
      say: S [ আমরা=we ] | M অতীত=past-noun নিয়ে=about:নিয়ে আক্ষেপ=lament করতে=do+so-that নয়=not:নয়@parallel-halves , | Mb [ বরং=but-rather ] ভবিষ্যতের=future প্রস্তুতি=prepare:প্রস্তুতি_নেওয়া নিতে=take+so-that | V এসেছি=come ।
      also:
        - S V M , Mb
        - অতীত নিয়ে আক্ষেপ করতে নয়, বরং আমরা ভবিষ্যতের প্রস্তুতি নিতে এসেছি
        - অতীত নিয়ে আক্ষেপ করতে নয়, বরং আমরা এসেছি ভবিষ্যতের প্রস্তুতি নিতে
        - M , Mb S V
        - M , Mb V S
      not: নিতে > নেওয়া / নেওয়ার / নিই @purpose-with(-তে)
    balanced-opposites.4:
      say: P নির্জনতায়=solitude+in | S [ আমি=i ] | O নিজেকে=self | V বুঝতে=understand শিখেছি=learn , | L2 আর=and | P2 মানুষের=people সান্নিধ্যে=companionship:সান্নিধ্য+in@parallel-halves | O2 অন্যদের=other+PLURAL | V2 [ বুঝতে=understand শিখেছি=learn ] ।
      clauses: 2=main
      also:
        - (P S) O V , L2 P2 (O2 V2)
        - S O P V , L2 (P2 O2) V2 / O S P V , L2 (P2 O2) V2
    balanced-opposites.5:
      say: M প্রতিটি=every নতুন=new বন্ধুর=friend সঙ্গে=with | S আমাদের=our দুঃখ=sorrow | V কমে=diminish , | L2 [ আর=and ] | S2 আনন্দ=joy | V2 বাড়ে=multiply@parallel-halves ।
      clauses: 2=main
      also:
        - প্রতিটি নতুন বন্ধুর সঙ্গে আমাদের আনন্দ বাড়ে, আর দুঃখ কমে
        - আমাদের প্রতিটি নতুন বন্ধুর সঙ্গে দুঃখ কমে, আর আনন্দ বাড়ে
        - S M V , L2 S2 V2 / M S V , L2 V2 S2
      not: বাড়ে > বাড়ায় @transitive-pair(বাড়া,বাড়ানো) / বাড়তে / বাড়া @parallel-halves
    story.1:
      say: S পৌরসভা=town:পৌরসভা | O জরাজীর্ণ=derelict পুরোনো=old সেতুটি=bridge ভেঙে_ফেলার=demolish | V পরিকল্পনা=plan-verb করছিল=do , | L2 তাই=so | S2 সিলভা_সাহেব=mr-silva | M2 কিছু=something:কিছু বলতে=speak+so-that | V2 উঠে=stand-up দাঁড়ালেন=stand ।
      clauses: 2=main
    story.2:
      say: P আপনাদের=you-plural:আপনারা মধ্যে=among | S কে=who>which | T ছোটবেলায়=child:ছোটবেলা+in | Pb ওই=that সেতু=bridge থেকে=from | V মাছ_ধরতে=fish-verb শেখেননি=learn+not ?
    story.3:
      say: T আমাদের=our যৌবনে=youth+in | S সেতুটি=bridge>it | O আমাদের=we | V ভার_বয়েছে=support:ভার_বওয়া , | T2 তার=its:তার বার্ধক্যে=old-age+in | E2 আমাদেরই=we+EMPHASIS | O2 তার=its:তার>it | V2 ভার_নিতে=support:ভার_নেওয়া হবে=must ।
      clauses: 2=main
    story.4:
      say: T তুমুল=resounding করতালির=applause পর=after:পর | S একজন=someone:একজন | V জিজ্ঞেস=ask করলেন=do , | M2 মেরামতের=repair-noun পরিকল্পনা=plan-verb করতে=do | T2 কতদিন=how-long | V2 লাগবে=take-time:লাগা ।
      clauses: 2=O
    story.5:
      say: S সিলভা_সাহেব=mr-silva | P ব্যাগ=bag থেকে=from | O সেই=that:সেই নিখুঁত=meticulous নকশাগুলো=technical-drawing | V বের=take-out>take করলেন=do , | O2 যেগুলো=RELATIVE | S2 তিনি=he:তিনি | T2 বিশ=twenty বছর=year আগেই=earlier | V2 শেষ=finish করেছিলেন=do ।
      clauses: 2=in-O
  questions:
    - সিলভা সাহেব শ্রোতাদের কিসের কথা মনে করিয়ে দিলেন? | মাছ ধরতে শেখার। | হেঁটে স্কুলে যাওয়ার। | এক ভয়াবহ বন্যার।
    - তাঁর ব্যাগে কী ছিল? | মেরামতের নকশা। | তাঁর স্ত্রীর ছবি। | সেতুর একটা পাথর।

contracts:
  title: চুক্তিপত্র
  patterns:
    rights-and-duties:
      name: অধিকার ও দায়িত্ব জানানো
      shape:
        - S O V+তে বাধ্য
        - E+র V+র অধিকার রয়েছে
      notes: formal-duty-with(বাধ্য) formal-right-with(অধিকার)
      forms:
        - করা → করতে বাধ্য
        - করা → করার অধিকার
    remote-condition:
      name: অসম্ভাব্য পরিস্থিতির ব্যবস্থা রাখা
      shape:
        - S V+তে ব্যর্থ হলে S V+বে
        - যদি কখনো S V , সে ক্ষেত্রে S V+বে
      notes: remote-condition-with(ব্যর্থ_হলে) remote-condition-with(সে_ক্ষেত্রে)
  sentences:
    rights-and-duties.1:
      say: S ভাড়াটিয়া=tenant | C বাগান=garden ব্যবহারের=use অধিকারী=entitled@formal-right-with(অধিকারী) | L2 এবং=and:এবং | O2 তা=it:তা | V2 রক্ষণাবেক্ষণ=maintain করতে=do বাধ্য=obliged@formal-duty-with(বাধ্য) ।
      clauses: 2=main
      not: করতে > করা / করেন / করার @verb-form-before(বাধ্য,INFINITIVE)
    rights-and-duties.2:
      say: S সকল=all:সকল কর্মী=employee | O গবেষণাগারের=laboratory কঠোর=stringent নিরাপত্তা=safety বিধি=rule:বিধি | V মেনে_চলতে=adhere বাধ্য=obliged>require@formal-duty-with(বাধ্য) ।
      also:
        - O S V
        - গবেষণাগারের কঠোর নিরাপত্তা বিধি মেনে চলতে সকল কর্মী বাধ্য
      not: মেনে_চলতে > মেনে_চলা / মেনে_চলার / মেনে_চললে @verb-form-before(বাধ্য,INFINITIVE)
    rights-and-duties.3:
      say: P চুক্তিতে=contract+in | S শর্ত=terms>stipulate | V রয়েছে=exist:রওয়া>stipulate | L2 [ যে=that-clause ] | E2 আমাদের=we | O2 প্রতিটি=every বিল=invoice | T2 ত্রিশ=thirty দিনের=day মধ্যে=within | V2 পরিশোধ=pay:পরিশোধ_করা করতে=do হবে=must@formal-duty-with(করতে_হবে) ।
      clauses: 2=O
      also:
        - P S V L2 (E2 O2 T2) V2
        - P S V L2 (O2 T2) V2 E2
    rights-and-duties.4:
      say: M একমাত্র=sole উত্তরাধিকারী=beneficiary হিসেবে=as | E আপনার=you:আপনি | S [ এই=this ] সম্পত্তি=inheritance:সম্পত্তি গ্রহণ=accept বা=or প্রত্যাখ্যান=refuse করার=do অধিকার=right-entitlement@formal-right-with(অধিকার) | V রয়েছে=exist:রওয়া>have ।
      also:
        - M S (E V)
        - একমাত্র উত্তরাধিকারী হিসেবে আপনার এই সম্পত্তি প্রত্যাখ্যান বা গ্রহণ করার অধিকার রয়েছে
        - E M S V
      not: করার > করা / করেন / করলে @verb-takes-case(অধিকার,GENITIVE)
    rights-and-duties.5:
      say: E প্রত্যেক=every:প্রত্যেক অংশগ্রহণকারীর=participant | S পরিচয়_গোপন_রাখার=anonymity:পরিচয়_গোপন_রাখা অধিকার=right-entitlement@formal-right-with(অধিকার) | V রয়েছে=exist:রওয়া>have , | S2 যা=RELATIVE রক্ষা=protect করা=do | C2 গবেষকদের=researcher দায়িত্ব=duty ।
      clauses: 2=in-S
      also: S (E V) , S2 C2
    remote-condition.1:
      say: S2 কোনো=any:কোনো পক্ষ=party-contract | O2 চুক্তিগত=contractual দায়িত্ব=obligation পালনে=fulfill+in | V2 ব্যর্থ=fail-to হলে=be+if@remote-condition-with(ব্যর্থ_হলে) | S চুক্তিটি=agreement | T অবিলম্বে=immediately:অবিলম্বে | V বাতিল=cancel>end-verb হবে=PASSIVE ।
      also:
        - (S2 O2) V2 (S T) V
        - (S T) V , S2 O2 V2
      not: হলে > হওয়া / হতে / হওয়ার @condition-with(-লে)
    remote-condition.2:
      say: S2 আপনি=you:আপনি | T2 সময়মতো=on-time | O2 ঋণ=loan পরিশোধে=repay+in | V2 ব্যর্থ=fail-to হলে=be+if@remote-condition-with(ব্যর্থ_হলে) | S অতিরিক্ত=additional সুদ=interest-money | V যোগ=accrue হবে=be ।
      also:
        - T2 O2 S2 V2 S V
        - T2 O2 V2 S V ~S2
        - আপনি ঋণ সময়মতো পরিশোধে ব্যর্থ হলে অতিরিক্ত সুদ যোগ হবে
        - T2 S2 O2 V2 S V / S V , S2 T2 O2 V2
      not: পরিশোধে > পরিশোধের / পরিশোধকে / পরিশোধ থেকে @verb-takes-case(ব্যর্থ_হওয়া,LOCATIVE)
    remote-condition.3:
      say: L2 যদি=if>case | X2 একান্তই=unlikely:একান্তই | S2 [ কোনো=any:কোনো ] বিরোধ=dispute | V2 দেখা_দেয়=arise>dispute , | L [ সে_ক্ষেত্রে=that:সে+case>then@remote-condition-with(সে_ক্ষেত্রে) ] | S [ একজন=INDEFINITE ] নিরপেক্ষ=independent বিশেষজ্ঞ=expert | V মধ্যস্থতা=mediate করবেন=do ।
      also:
        - (L2 X2 S2) V2 , L S V
        - S V , L2 X2 S2 V2
      not: দেখা_দেয় > দেখা_দেওয়ার / দেখা_দিতে / দেখা_দেওয়া @verb-form-after(যদি,PRESENT)
    remote-condition.4:
      say: M2 ছবিটির=painting মৌলিকত্ব=authenticity নিয়ে=about:নিয়ে | S2 [ কোনো=any:কোনো ] সন্দেহ=doubt-noun | V2 দেখা_দিলে=arise+if@remote-condition-with(দেখা_দিলে) | S [ আমরা=we ] | O পুরো=whole মূল্য=price:মূল্য | V ফেরত=refund-verb দেব=give ।
      also:
        - M2 S2 V2 O S V
        - S O V , M2 S2 V2 / S M2 S2 V2 O V / S2 M2 V2 S O V
    remote-condition.5:
      say: S2 ক্রেতারা=buyer+PLURAL | L2 যদি=if | P2 কেনাবেচা=sale:কেনাবেচা থেকে=from | V2 সরে_দাঁড়ান=withdraw , | L [ সে_ক্ষেত্রে=that:সে+case>then@remote-condition-with(সে_ক্ষেত্রে) ] | S [ তাঁরা=they:তাঁরা ] | M চিরতরে=irrevocably | O জামানত=deposit | V খোয়াবেন=forfeit ।
      also:
        - (S2 L2) P2 V2 , L (S M O) V
        - S2 P2 L2 V2 , L (S M O) V
    story.1:
      say: O2 বিড়ালটাকে=cat | P2 মিয়ার=mia কাছে=near>with | V2 রেখে=leave-behind যাওয়ার=go | L2 আগে=before | S সিলভা_সাহেব=mr-silva | R তার=her>she হাতে=hand+in | O একটি=INDEFINITE বিস্তারিত=detailed চুক্তিপত্র=contract:চুক্তিপত্র | V ধরিয়ে=hand-verb:ধরিয়ে_দেওয়া দিলেন=give ।
    story.2:
      say: S বিড়াল=cat | C সোফা=sofa ব্যবহারের=use অধিকারী=entitled , | L2 এবং=and:এবং | S2 আপনি=you:আপনি | T2 ভোর=dawn পাঁচটায়=five+oclock+at | O2 নাশতা=breakfast | V2 পরিবেশন=serve করতে=do বাধ্য=obliged ।
      clauses: 2=main
    story.3:
      say: S2 আপনি=you:আপনি | V2 ঘুম_থেকে_উঠতে=wake-up ব্যর্থ=fail-to হলে=be+if | S বিড়াল=cat | T অবিলম্বে=immediately:অবিলম্বে>without+delay | O তার=its:তার অসন্তোষ=grievance | V প্রকাশ=express করবে=do ।
    story.4:
      say: S মিয়া=mia | M নিষ্ঠার_সঙ্গে=diligently | V সব=all মানল=obey , | L2 আর=and | T2 পুরো=whole এক=one সপ্তাহ=week | E2 তার=she | T2b একবারও=once+even>never | V2 দেরি=late হলো=be না=not ।
      clauses: 2=main
    story.5:
      say: S2 সিলভা_সাহেব=mr-silva | V2 ফিরলে=return+when-link | S মিয়ার=mia>her বিস্মিত=astonished ক্লায়েন্টরা=client+PLURAL | R তাঁকে=he:তিনি | O চুক্তির=contract মেয়াদ_বাড়াতে=prolong | V মিনতি=beg করলেন=do ।
  questions:
    - চুক্তি অনুযায়ী মিয়াকে কী করতে হতো? | পাঁচটায় নাশতা দিতে হতো। | বাগানে পানি দিতে হতো। | প্রতি সন্ধ্যায় ফোন করতে হতো।
    - ক্লায়েন্টরা কেন চুক্তির মেয়াদ বাড়াতে চাইলেন? | মিয়া অবশেষে সময়মতো আসছিল। | মিয়া পারিশ্রমিক কমিয়েছিল। | বিড়ালটার সঙ্গে খেলতে তাঁদের ভালো লাগত।

research:
  title: গবেষণা
  patterns:
    to-what-extent:
      name: কতটা সত্য, তা বলা
      shape:
        - S কতটা V , তা S V
        - যতটুকু V , ততটুকুই C
      notes: extent-with(কতটা) fixed-pair(যতটুকু,ততটুকু)
    denying-an-inference:
      name: তাড়াহুড়োর সিদ্ধান্ত নাকচ করা
      shape:
        - … মানে এই নয় যে S V
        - … বলেই যে S C , তা নয়
      notes: deny-inference-with(মানে_এই_নয়_যে) deny-inference-with(বলেই_যে_…_তা_নয়)
  sentences:
    to-what-extent.1:
      say: S2 ঘুমের=sleep-noun অভাব=lack-noun | O2 বুদ্ধিবৃত্তিক=cognitive ক্ষমতাকে=ability | M2 কতটা=how-much:কতটা>extent@extent-with(কতটা) | V2 প্রভাবিত=affect করে{kôre}=do , | P গবেষণাটিতে=study-noun+in | O [ তা=it:তা>extent ] | V খতিয়ে=examine দেখা=see হয়েছে=PASSIVE ।
      clauses: 2=in-O
      also:
        - S2 (O2 M2) V2 , (P O V / O P V / O V P) / P S2 (O2 M2) V2 , O V
        - P V , S2 (O2 M2) V2
      not: কতটা > কয়টা @word-for-this-sense(কতটা,কয়টা) / কতজন / ততটা @extent-with(কতটা)
    to-what-extent.2:
      say: S2 শব্দদূষণ=noise:শব্দদূষণ | P2 তিমিদের=whale+PLURAL [ মধ্যে=between ] যোগাযোগে=communication+in | M2 কতটা=how-much:কতটা>extent@extent-with(কতটা) | V2 বাধা=hinder দেয়=give , | O [ তা=it:তা>extent ] | S [ আমরা=we ] | T এখনো=yet | V জানি=know না=not ।
      clauses: 2=in-O
      also:
        - (S2 P2) M2 V2 , (O S T) V
        - (S T) V , (S2 P2 M2) V2 ~O
        - S2 M2 P2 V2 , (O S T) V
      not: কতটা > কয়টা @word-for-this-sense(কতটা,কয়টা) / কতজন / কোনটা @extent-with(কতটা)
    to-what-extent.3:
      say: O2 [ একটি=INDEFINITE ] অনুকল্প=hypothesis | M2 যতটুকু=as:যতটুকু>extent@extent-with(যতটুকু) | V2 পরীক্ষা=test-verb করা=do যায়=POTENTIAL>can , | S [ সেটি=it ] | M ততটুকুই=so-degree:ততটুকু+only | C কাজের=useful ।
      also:
        - O2 M C , (M2 S) V2 / O2 M2 V2 , M S C
        - M2 V2 , O2 M C / M2 O2 V2 , (S M) C
      not: ততটুকুই > কতটুকু / যতটুকুই / যেটুকু @fixed-pair(যতটুকু,ততটুকু)
    to-what-extent.4:
      say: S2 আমার=my নিজের=own পূর্বধারণা=preconception | O2 ফলাফলকে=result | M2 কতটা=how-much:কতটা>degree@extent-with(কতটা) | V2 বিকৃত=skew করতে=do পারে=can , | O [ তা=it:তা>degree ] | S [ আমি=i ] | V খাটো_করে=underestimate দেখেছিলাম=see ।
      clauses: 2=in-O
      also:
        - S2 (O2 M2) V2 , (O S) V
        - S V , S2 (O2 M2) V2
        - নিজের পূর্বধারণা ফলাফলকে কতটা বিকৃত করতে পারে, তা আমি খাটো করে দেখেছিলাম
        - আমার পূর্বধারণা ফলাফলকে কতটা বিকৃত করতে পারে, তা আমি খাটো করে দেখেছিলাম
    to-what-extent.5:
      say: S আপনার=your:আপনার পূর্বাভাসের=forecast নির্ভুলতা=accuracy | P স্থানীয়=local আবহাওয়ার=meteorological তথ্যের=data ওপর=on | M কতটা=how-much:কতটা>extent@extent-with(কতটা) | V নির্ভর=depend করে{kôre}=do ?
      also:
        - S M (P V) / P S M V
        - P M V S
    denying-an-inference.1:
      say: S দুটি=two জিনিসের=thing [ মধ্যে=between ] পারস্পরিক_সম্পর্ক=correlation থাকার=exist মানে=meaning>mean@deny-inference-with(মানে_এই_নয়_যে) | C এই=this>mean | V নয়=be:নয়+not | L2 যে=that-clause | S2 একটি=one | C2 অন্যটির=other কারণ=reason>cause ।
      clauses: 2=in-C
      not: নয় > নেই @word-for-this-sense(নয়,নেই) / নই / নন @verb-agrees
    denying-an-inference.2:
      say: S2 [ একজন=INDEFINITE ] বিশিষ্ট=eminent অধ্যাপক=professor | O2 [ কোনো=any:কোনো ] তত্ত্ব=theory | V2 সমর্থন=support করেন=do | L2 বলেই=because:বলে+only@deny-inference-with(বলেই_যে_…_তা_নয়) | L3 যে=that-clause | S3 সেটি=it | C3 সঠিক=correct , | S তা=it:তা>mean | V নয়=be:নয়+not ।
      clauses: 3=in-S 2=under-3
      also:
        - (S2 O2) V2 L2 (L3 S3) C3 , S V
        - (S2 O2) V2 L2 S3 C3 , S V ~L3
    denying-an-inference.3:
      say: S পরিবর্তনটা=change-noun | M প্রায়=almost | V চোখেই=eye+in>imperceptible পড়ে{pôṛe}=fall>imperceptible না=not , | L2 কিন্তু=but | S2 তার=its:তার মানে=meaning>follow-logically@deny-inference-with(তার_মানে_এই_নয়_যে) | C2 এই=this>follow-logically | V2 নয়=be:নয়+not | L3 যে=that-clause | S3 [ আমরা=we ] | O3 সেটা=it | V3 উপেক্ষা=ignore করতে=do পারি=can ।
      clauses: 2=main 3=in-C2
      also:
        - S M V , L2 S2 C2 V2 L3 O3 S3 V3
        - S M V , S2 C2 V2 L3 (S3 O3) V3 ~L2
      not: যে > যা @word-for-this-sense(যে,যা) / যাতে / যদি @that-clause-with(যে)
    denying-an-inference.4:
      say: O2 এই=this প্রত্নবস্তুগুলো=artifact+PLURAL | P2 এখানে=here | V2 পাওয়া=find:পাওয়া গেছে=PASSIVE | L2 বলেই=because:বলে+only | V প্রমাণ=prove@deny-inference-with(প্রমাণ_হয়_না) হয়=PASSIVE না=not | L3 যে=that-clause | S3 [ এগুলো=they:এগুলো ] | P3 এখানে=here | V3 তৈরি=make:তৈরি_হওয়া [ হয়েছিল=PASSIVE ] ।
      clauses: 3=S
      also: (O2 P2) V2 L2 V L3 (S3 P3) V3
    denying-an-inference.5:
      say: M এত=so-degree>such সামান্য=meager প্রমাণ=evidence থেকে=from | V [ এই=this ] সিদ্ধান্তে=conclude আসা=come যায়=POTENTIAL>can@deny-inference-with(সিদ্ধান্তে_আসা_যায়_না) না=not | L2 যে=that-clause | S2 [ এই=this ] খাদ্য_সংযোজকটি=food-additive | C2 নিরাপদ=safe>harmless ।
      clauses: 2=O
      also:
        - এত সামান্য প্রমাণ থেকে এই খাদ্য সংযোজকটি যে নিরাপদ, এই সিদ্ধান্তে আসা যায় না
        - S2 L2 C2 , M V
      not: আসা > আসতে / আসার / আসি @verb-form-before(যায়,VERBAL_NOUN)
    story.1:
      say: S2 রং=color | O2 মৌমাছির=bee আচরণকে=behavior | M2 কতটা=how-much:কতটা>extent | V2 প্রভাবিত=influence-verb করে{kôre}=do , | S নিনা=nina | O তা=it:তা>extent | V মেপে=measure দেখছিল=see ।
      clauses: 2=in-O
    story.2:
      say: S তার=her ফলাফল=result | C দ্ব্যর্থহীন=unequivocal | V মনে_হচ্ছিল=seem , | L2 কারণ=because | S2 প্রায়=almost সব=all>every মৌমাছিই=bee | P2 সারার=sara বেড়ার=fence পাশের=next-to নীল=blue ফুলগুলোর=flower দিকে=toward | V2 উড়ে=fly যাচ্ছিল=go ।
    story.3:
      say: S2 ওরা=they:ওরা | P2 ওখানে=there:ওখানে | V2 জড়ো=gather হয়=be | L2 বলেই=because:বলে>fact | V প্রমাণ=prove হয়=PASSIVE না=not | L3 যে=that-clause | S3 ওরা=they:ওরা | O3 নীল=blue রং=color | V3 বেশি=more:বেশি>prefer পছন্দ=like>prefer করে{kôre}=do ।
      clauses: 3=S
    story.4:
      say: V দেখা_গেল=turn-out , | S2 সারার=sara ছোট্ট=tiny>small মেয়েটা=daughter | M2 লুকিয়ে_লুকিয়ে=surreptitiously | R2 মৌমাছিদের=bee | O2 চিনির=sugar পানি=water | V2 খাওয়াচ্ছিল=feed>serve ।
      clauses: 2=S
    story.5:
      say: S নিনা=nina | O তার=her গবেষণাপদ্ধতি=methodology | V সংশোধন=revise করল=do | L2 এবং=and:এবং | P2 প্রকাশিত=publish+PARTICIPLE প্রবন্ধে=article+in | R2 তার=her কনিষ্ঠতম=young:কনিষ্ঠ+SUPERLATIVE সহকর্মীকে=colleague | V2 ধন্যবাদ=thank দিল=give ।
      clauses: 2=main
  questions:
    - মৌমাছিরা কেন বেড়ার পাশে জড়ো হতো? | একটি বাচ্চা তাদের চিনির পানি দিত। | তারা নীল ফুল বেশি পছন্দ করত। | সেখানে বাতাস ছিল না।
    - নিনা প্রবন্ধে কাকে ধন্যবাদ দিল? | সারার মেয়েকে। | তার অধ্যাপককে। | সিলভা সাহেবকে।

diplomacy:
  title: কূটনীতি
  patterns:
    softened-disagreement:
      name: নরম সুরে দ্বিমত জানানো
      shape:
        - … , তবে S কি C হবে না ?
        - … , তবে S V বলে মনে হয় না
      notes: soften-with(হয়তো) soften-with(মনে_হয়_না) contrast-with(তবে)
    tactful-refusal:
      name: কৌশলে না বলা
      shape:
        - S C হলেও S V+তে পারছি না
        - …+র পক্ষে S সম্ভব হচ্ছে না
      notes: tactful-refusal-with(পারছি_না) tactful-refusal-with(সম্ভব_হচ্ছে_না)
  sentences:
    softened-disagreement.1:
      say: X সম্মান_রেখেই_বলছি=with-all-due-respect@soften-with(সম্মান_রেখেই_বলছি) , | M2 এই=this কৌশলে=tactic+in | C2 কিছুটা=somewhat হিতে_বিপরীত=counterproductive | V2 হতে=be পারে=may:পারা | L2 কি_না=whether | V ভাবছি=wonder+i ।
      clauses: 2=O
      also: X , V M2 C2 V2 L2
      not: কি_না > যদি @word-for-this-sense(কি_না,যদি) / যাতে / যদিও @indirect-question-with(কি_না)
    softened-disagreement.2:
      say: O তোমার=your হতাশা=frustration | S [ আমি=i ] | V বুঝি=understand , | L2 তবে=but:তবে | S3 সে=he | M3 বিদ্বেষ=malice থেকে=from>because-of | V3 কাজটা=task>act করেছে=do | L3 কি_না=whether , | S2 [ আমি=i ] | C2 নিশ্চিত=certain | V2 নই=be:নয়+not@soften-with(নিশ্চিত_নই) ।
      clauses: 2=main 3=O2
      also:
        - (O S) V , L2 ((S3 M3) V3 L3 , S2 C2 V2 / S2 C2 V2 S3 M3 V3 L3)
        - তোমার হতাশা আমি বুঝি, তবে সে কাজটা বিদ্বেষ থেকে করেছে কি না, আমি নিশ্চিত নই
        - আমি তোমার হতাশা বুঝি, তবে সে কাজটা বিদ্বেষ থেকে করেছে কি না, আমি নিশ্চিত নই
        - আমি তোমার হতাশা বুঝি, তবে আমি নিশ্চিত নই সে কাজটা বিদ্বেষ থেকে করেছে কি না
      not: নই > নেই @word-for-this-sense(নই,নেই) / নও / নন @verb-agrees
    softened-disagreement.3:
      say: S তোমার=your>you কথা=word:কথা | X হয়তো=perhaps>may@soften-with(হয়তো) | C ঠিক=right-person , | L2 তবে=but:তবে | M2 আরেকটু=more+a-little নরম=conciliatory সুরে=tone+in বললে=say+if | X2 কি=QUESTION | E2 আমাদের=we | S2 বেশি=more:বেশি লাভ=use-benefit>help | V2 হতো=be+CONDITIONAL>help না=not ?
      clauses: 2=main
      also:
        - (S X) C , L2 M2 (X2 E2 S2 V2 / E2 X2 S2 V2 / E2 S2 V2 X2)
        - (S X) C , L2 M2 E2 S2 V2 ~X2
    softened-disagreement.4:
      say: S [ আমরা=we ] | O বিষয়টা=matter | M একটু=slightly@soften-with(একটু) অন্যভাবে=differently | V দেখি=see , | L2 কারণ=because | S2 মুনাফাই=profitability+EMPHASIS | C2 আমাদের=our একমাত্র=sole বিবেচ্য_বিষয়=concern | V2 নয়=be:নয়+not ।
      also:
        - (S O M / O S M / S M O) V , L2 S2 C2 V2
        - (S O) M V , L2 C2 S2 V2
    softened-disagreement.5:
      say: X হয়তো=perhaps@soften-with(হয়তো) | E আমারই=i+EMPHASIS | V ভুল=mistaken হচ্ছে=be , | L2 তবে=but:তবে | S3 এই=this সংখ্যাগুলো=figure-number+PLURAL | O3 আপনার=your:আপনার দাবি=claim-noun | V3 প্রমাণ=substantiate করে{kôre}=do | L3@quotative-after-quote(বলে) বলে=QUOTATIVE | V2 মনে_হয়=seem না=not ।
      clauses: 2=main 3=S2
      also:
        - E X V , L2 S3 O3 V3 L3 V2
        - (X E) V , L2 V2 S3 O3 V3 ~L3
        - (X E) V , L2 O3 S3 V3 L3 V2
      not: বলে > বলা / বলতে / বলার @quotative-after-quote(বলে)
    tactful-refusal.1:
      say: M আপনার=your:আপনার উদার=generous প্রস্তাবের=proposition জন্য=for | S আমি=i | C কৃতজ্ঞ=appreciate , | L2 তবে=but:তবে>although | X2 দুর্ভাগ্যবশত=unfortunately>regret | O2 [ তা=it:তা>proposition ] | V2 গ্রহণ=accept>decline করতে=do পারছি=can@tactful-refusal-with(পারছি_না) না=not ।
      clauses: 2=main
      also: (M S) C , L2 (X2 O2) V2 / M C , L2 X2 (S O2) V2
      not: পারছি না > না পারছি @negation-after-verb / পারছি নয় @negation-with(না) / পারছে না @verb-agrees
    tactful-refusal.2:
      say: S আমরা=we | C দুঃখিত=sorry>regret | L2 [ যে=that-clause ] | T2 এ=this:এ বছর=year | S2 আপনাদের=your:আপনাদের উৎসবে=festival+in অনুদান=subsidize দেওয়া=give | E2 [ আমাদের=we পক্ষে=for:পক্ষে ] | C2 সম্ভব=possible>able@tactful-refusal-with(সম্ভব_হচ্ছে_না) | V2 হচ্ছে=be না=not ।
      clauses: 2=O
      also:
        - S C L2 (T2 S2 E2) C2 V2
        - আমরা দুঃখিত যে আপনাদের উৎসবে এ বছর অনুদান দেওয়া আমাদের পক্ষে সম্ভব হচ্ছে না
        - আমরা দুঃখিত যে এ বছর আপনাদের উৎসবে আমাদের পক্ষে অনুদান দেওয়া সম্ভব হচ্ছে না
      not: দেওয়া > দিতে / দেওয়ার / দিই @form-needed(VERBAL_NOUN)
    tactful-refusal.3:
      say: M তোমাদের=your:তোমাদের আস্থায়=trust-noun+by | S আমি=i | C অভিভূত=touched , | L2 তবে=but:তবে | S2 মধ্যস্থতাকারী=intermediary না=not হওয়াই=be+EMPHASIS>act | C2 ভালো=good>prefer | V2 মনে_করছি=think:মনে_করা+i>prefer@tactful-refusal-with(না_হওয়াই_ভালো) ।
      clauses: 2=main
      also:
        - S M C , L2 S2 C2 V2
        - (M S) C , L2 V2 S2 C2 / M C , L2 S S2 C2 V2
      not: না হওয়াই > হওয়াই না @negation-before-verb-in-subclause / নয় হওয়াই / নেই হওয়াই @negation-with(না)
    tactful-refusal.4:
      say: S [ আমি=i ] | M সানন্দে=gladly | O সংকলনটি=anthology | V সম্পাদনা=edit করতাম=do+CONDITIONAL , | L2 কিন্তু=but | X2 দুর্ভাগ্যবশত=unfortunately@tactful-refusal-with(দুর্ভাগ্যবশত) | P2 [ আমার=my ] হাতে=hand+in>schedule | S2 [ একদম=completely:একদম>full ] সময়=time>schedule | V2 নেই=be:নেই+not ।
      clauses: 2=main
      also:
        - (S M O) V , L2 (X2 P2) S2 V2
        - আমি সানন্দে সংকলনটি সম্পাদনা করতাম, কিন্তু দুর্ভাগ্যবশত আমার হাতে সময় একদম নেই
    tactful-refusal.5:
      say: M2 ভবিষ্যতে=future+in>future-adj যৌথ_কাজে=collaboration+in | S2 আমরা=we | C2 অনাগ্রহী=averse | V2 না=not হলেও=be+although | X দুর্ভাগ্যবশত=unfortunately | O এই=this শর্তগুলো=terms | V গ্রহণ=accept করতে=do পারছি=can+we@tactful-refusal-with(পারছি_না) না=not ।
      also:
        - (M2 S2) C2 V2 (X O) V / M2 C2 V2 (X S2 O) V
        - M2 C2 V2 (X O) V ~S2
    story.1:
      say: S ওমর=omar | O নিজেকে=self | C গিটারের=guitar ওস্তাদ=virtuoso | V মনে_করত=consider-regard , | L2 তাই=so | O2 টমের=tom রেস্তোরাঁয়=restaurant+in প্রতি=every সন্ধ্যায়=evening বাজানোর=play-music | V2 প্রস্তাব=offer দিল=give ।
      clauses: 2=main
    story.2:
      say: O তোমার=your প্রস্তাবের=offer-noun | V কদর=value-verb করি=do+i , | L2 তবে=but:তবে>although | O2 তোমার=your পরিবারকে=family | P2 তোমার=your সঙ্গ=companionship থেকে=from | V2 বঞ্চিত=deprive করতে=do পারব=can+i না=not ।
      clauses: 2=main
    story.3:
      say: S তুমি=you | C খুবই=very বিবেচক=thoughtful , | L2 তবে=but:তবে | O2 আমাদের=our ত্যাগটাকে=sacrifice | X2 হয়তো=perhaps | M2 একটু=slightly | V2 বড়_করে=overestimate দেখছ=see+you ।
      clauses: 2=main
    story.4:
      say: S টম=tom | T অবশেষে=finally | V স্বীকার=confess করল=do , | S2 ওমরের=omar করুণ=melancholy গান=song | T2 একবার=once | O2 দুজন=two কাস্টমারকে=customer | V2 কাঁদিয়ে=cry+CAUSATIVE ছেড়েছিল=PERFECTIVE ।
      clauses: 2=O
    story.5:
      say: T এখন=now | S ওমর=omar | Tb শুধু=only রেস্তোরাঁ=restaurant বন্ধের_সময়=closing-time | V বাজায়=play-music , | L2 আর=and | S2 অতিথিরা=guest+PLURAL | T2 কয়েক=a-few:কয়েক মিনিটেই=minute+within | V2 যে_যার_পথে_চলে_যান=disperse ।
      clauses: 2=main
  questions:
    - টম প্রথমে কেন রাজি হয়নি? | ওমরের গান কাস্টমারদের কাঁদিয়েছিল। | ওমর অনেক বেশি টাকা চেয়েছিল। | রেস্তোরাঁটা খুব ছোট ছিল।
    - ওমর এখন কখন বাজায়? | রেস্তোরাঁ বন্ধের সময়। | দুপুরের খাবারের সময়। | শুধু জন্মদিনে।

literature:
  title: সাহিত্য
  patterns:
    setting-a-scene:
      name: দৃশ্য আঁকা
      shape:
        - P S V+ছিল
        - P V S
      notes: place-first imperfective-for-ongoing new-subject-last
    foreshadowing:
      name: পরের ঘটনার আভাস দেওয়া
      shape: S তখনো জানত না যে S V+বে
      notes: foreshadow-with(তখনো_জানত_না) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: P জ্যোৎস্নায়=moonlight+in | S হ্রদটি=lake | V ঝিলমিল=shimmer করছিল=do+IMPERFECT@imperfective-for-ongoing , | L2 আর=and | P2 উপত্যকা=valley জুড়ে=across>through | V2 প্রতিধ্বনিত=echo-verb হচ্ছিল=be+IMPERFECT | S2@new-subject-last দূরের=distant ঘণ্টাধ্বনি=bell:ঘণ্টাধ্বনি ।
      clauses: 2=main
      also:
        - (P S V / S P V / P V S) , L2 (P2 V2 S2 / P2 S2 V2 / S2 P2 V2)
        - (P S) V , L2 S2 V2 P2
      not: করছিল > করছিলাম / করছিলেন / করছিলে @verb-agrees
    setting-a-scene.2:
      say: P ফলের_বাগানের=orchard শেষ_প্রান্তে=end:শেষ_প্রান্ত+at | V@verb-before-new-subject দাঁড়িয়ে=stand ছিল=DURATIVE@lasting-state(দাঁড়িয়ে_ছিল) | S@new-subject-last নড়বড়ে=rickety কাঠের=wooden সিঁড়িওয়ালা=staircase+with [ একটি=INDEFINITE ] নিরাভরণ=austere বাড়ি=house ।
      also:
        - (P S) V
        - ফলের বাগানের শেষ প্রান্তে দাঁড়িয়ে ছিল নড়বড়ে কাঠের সিঁড়িওয়ালা নিরাভরণ একটি বাড়ি
        - S V P / S P V
        - ফলের বাগানের শেষ প্রান্তে একটি নড়বড়ে কাঠের সিঁড়িওয়ালা নিরাভরণ বাড়ি দাঁড়িয়ে ছিল
        - ফলের বাগানের শেষ প্রান্তে দাঁড়িয়ে ছিল একটি নড়বড়ে কাঠের সিঁড়িওয়ালা নিরাভরণ বাড়ি
        - ফলের বাগানের শেষ প্রান্তে নড়বড়ে কাঠের সিঁড়িওয়ালা নিরাভরণ একটি বাড়ি দাঁড়িয়ে ছিল
        - ফলের বাগানের শেষ প্রান্তে ছিল নড়বড়ে কাঠের সিঁড়িওয়ালা একটি নিরাভরণ বাড়ি
        - ফলের বাগানের শেষ প্রান্তে দাঁড়িয়ে ছিল কাঠের নড়বড়ে সিঁড়িওয়ালা একটি নিরাভরণ বাড়ি
      not: দাঁড়িয়ে > দাঁড়াতে / দাঁড়ায় / দাঁড়াল @lasting-state(দাঁড়িয়ে_ছিল)
    setting-a-scene.3:
      say: P বাইরে=outside-adv | S ঝোড়ো_হাওয়া=gale | V বইছিল=blow+IMPERFECT@imperfective-for-ongoing , | L2 আর=and>while | P2 ভেতরে=inside-adv | S2 পথিকেরা=traveler+PLURAL | P2b মিটমিটে=flicker:মিটমিটে মোমবাতি=candle ঘিরে=around:ঘিরে | V2 জড়সড়=huddle হয়ে=become বসে=sit ছিল=DURATIVE ।
      clauses: 2=main
      also:
        - P (S V) , L2 ((P2 S2) P2b V2 / P2 P2b (S2 V2))
        - P S V , L2 (P2 S2) V2 P2b
        - বাইরে ঝোড়ো হাওয়া বইছিল, আর ভেতরে পথিকেরা জড়সড় হয়ে মিটমিটে মোমবাতি ঘিরে বসে ছিল
    setting-a-scene.4:
      say: P ঘুমন্ত=asleep>sleep শহরের=town অনেক=much>high ওপরে=over | Pb নকশাদার=ornate লোহার=iron বারান্দায়=balcony+on | V@verb-before-new-subject বসে=perch ছিল=DURATIVE@lasting-state(বসে_ছিল) | S@new-subject-last এক=INDEFINITE নিঃসঙ্গ=solitary প্যাঁচা=owl ।
      also:
        - P (Pb S) V / S P Pb V
        - ঘুমন্ত শহরের অনেক ওপরে নকশাদার লোহার বারান্দায় বসে ছিল নিঃসঙ্গ এক প্যাঁচা
        - ঘুমন্ত শহরের অনেক ওপরে লোহার নকশাদার বারান্দায় বসে ছিল এক নিঃসঙ্গ প্যাঁচা
        - P S V Pb
        - ঘুমন্ত শহরের অনেক ওপরে নকশাদার লোহার বারান্দায় নিঃসঙ্গ এক প্যাঁচা বসে ছিল
        - ঘুমন্ত শহরের অনেক ওপরে লোহার নকশাদার বারান্দায় এক নিঃসঙ্গ প্যাঁচা বসে ছিল
        - ঘুমন্ত শহরের অনেক ওপরে এক নকশাদার লোহার বারান্দায় নিঃসঙ্গ প্যাঁচা বসে ছিল
      not: বসে > বসতে / বসার / বসবে @lasting-state(বসে_ছিল)
    setting-a-scene.5:
      say: S জোয়ারের=tide পানি=water | V নেমে=ebb যাচ্ছিল=IMPERFECT@imperfective-for-ongoing , | L2 আর=and | P2 জনশূন্য=empty:জনশূন্য বন্দরে=harbor+in | V2 ভাসছিল=smell:গন্ধ_ভাসা | S2@new-subject-last নোনা=salty:নোনা>salt গন্ধ=smell-noun ।
      clauses: 2=main
      also:
        - S V , L2 (P2 S2 V2 / S2 V2 P2)
        - V S , L2 P2 (V2 S2) / S V , L2 S2 P2 V2
    foreshadowing.1:
      say: S সে=she | T [ তখনো=at-that-time+even>not@foreshadow-with(তখনো_জানত_না) ] | V জানত=know না=not | L2 [ যে=that-clause ] | S2 এই=this তুচ্ছ_ব্যাপারটাই=trifle+EMPHASIS | O2 তার=her জীবনের=life গতিপথ=course-direction | V2 বদলে{bodle}=change দেবে=PERFECTIVE+FUTURE ।
      clauses: 2=O
      also: (S T) V L2 S2 (O2 V2) / S2 L2 O2 V2 , (S T) V
      not: দেবে > দিতে / দেওয়া @form-needed(FUTURE) / দেব @verb-agrees
    foreshadowing.2:
      say: T বহু=many:বহু বছর=year পরে=later | S মেয়েটির=woman:মেয়ে>her রহস্যময়=inscrutable হাসি=smile-noun | E তার=he | V মনে_পড়বে=remember+FUTURE@foreshadow-with(মনে_পড়বে) , | L2 আর=and | T2 অবশেষে=finally | S2 [ সে=he ] | O2 এর=its মানে=meaning | V2 বুঝবে=understand+FUTURE ।
      clauses: 2=main
      also:
        - T (S E V / E S V / E V S) , L2 (T2 S2 O2) V2
        - E T S V , L2 (T2 S2 O2) V2
    foreshadowing.3:
      say: T তখন=at-that-time | S আমাদের=we কেউ=anyone>nobody | V সন্দেহও=suspect+even করেনি=do+not | L2 [ যে=that-clause ] | S2 [ সেই=that:সেই ] মৃদু=gentle বৃষ্টি=rain | V2 [ ছিল=be:আছে+PAST>herald ] | C2 শতাব্দীর=century ভয়াবহতম=horrible:ভয়াবহ+SUPERLATIVE বন্যার=flood পূর্বাভাস=forecast>herald@foreshadow-with(পূর্বাভাস) ।
      clauses: 2=O
      also: (T S) V L2 S2 (V2 C2)
      not: করেনি > করেছিল না / না করেছিল @past-negation-with(-নি) / করোনি @verb-agrees
    foreshadowing.4:
      say: T দুই=two>their পরিবারের=family সম্পর্কে_ফাটল_ধরার=rift:সম্পর্কে_ফাটল_ধরা আগে=before | S সেটাই=it+EMPHASIS | V হতে=be চলেছিল=about-to:চলা@foreshadow-with(হতে_চলেছিল) | C তাদের=their একসঙ্গে=together কাটানো=spend-time শেষ=last গ্রীষ্ম=summer ।
      also:
        - T S C V / S V T C / S T C V
        - দুই পরিবারের সম্পর্কে ফাটল ধরার আগে সেটাই হতে চলেছিল একসঙ্গে কাটানো তাদের শেষ গ্রীষ্ম
        - দুই পরিবারের সম্পর্কে ফাটল ধরার আগে সেটাই হবে তাদের একসঙ্গে কাটানো শেষ গ্রীষ্ম
        - তাদের দুই পরিবারের সম্পর্কে ফাটল ধরার আগে সেটাই হতে চলেছিল একসঙ্গে কাটানো শেষ গ্রীষ্ম
        - দুই পরিবারের সম্পর্কে ফাটল ধরার আগে সেটাই একসঙ্গে কাটানো তাদের শেষ গ্রীষ্ম হতে চলেছিল
      not: হতে > হওয়া / হবে / হয় @verb-form-before(চলেছিল,INFINITIVE)
    foreshadowing.5:
      say: S সময়=time | T একদিন=one-day>eventually | O আমাকে=i | V সঠিক=correct>vindicate প্রমাণ=prove>vindicate করবে=do+FUTURE@foreshadow-with(করবে) , | L2 কিন্তু=but | T2 সেই=that:সেই সন্ধ্যায়=evening | E2 আমার=my সতর্কবাণীর=warning ভাগ্যে=luck+in | V2 জুটেছিল=receive:জোটা | S2@new-subject-last উপহাস=derision ।
      clauses: 2=main
      also: (S T O / T S O / S O T) V , L2 (T2 E2) (V2 S2)
    story.1:
      say: P নদীর=river ওপর=over | S কুয়াশা=fog | V জমে=lie:জমে_থাকা ছিল=DURATIVE , | L2 আর=and | M2 শেষ=last বাসের=bus অপেক্ষায়=wait-noun+in>wait | V2 বসে=sit ছিল=DURATIVE | S2@new-subject-last এক=INDEFINITE বিষণ্ন=forlorn ছায়ামূর্তি=figure-person ।
      clauses: 2=main
    story.2:
      say: S সে=he>it | C লিও=leo ; | O3 যে=RELATIVE উপন্যাস=novel | S3 নয়জন=nine প্রকাশক=publisher | T3 এর_মধ্যেই=already | V3 ফিরিয়ে=decline>reject দিয়েছেন=PERFECTIVE , | M2 সেটা=it>novel নিয়েই=about:নিয়ে | V2 মন_খারাপ=brood করছিল=do ।
      clauses: 2=main 3=in-M2
    story.3:
      say: O পাণ্ডুলিপিটা=manuscript | S সে=he | P বেঞ্চেই=bench+on | V রেখে=leave-behind গেল=go ; | V2 তখনো=at-that-time+even জানত=know না=not , | T3 এক=one সপ্তাহের=week মধ্যেই=within | S3 সেটা=it | V3 ফিরে=return আসবে=come ।
      clauses: 2=main 3=O2
    story.4:
      say: S বাসচালক=bus+driver | O2 সেটা=it | V2 পেয়ে=find:পাওয়া | T এক_রাতেই=overnight | V পড়ে=read ফেললেন=PERFECTIVE , | L3 তারপর=then>and | R3 তাঁর=his:তাঁর সম্পাদক=editor মেয়ের=daughter হাতে=hand+in | V3 তুলে=hand-verb:তুলে_দেওয়া দিলেন=give ।
      clauses: 3=main
    story.5:
      say: S সেটা=it | V ফিরে=return এল=come | M@long-phrase-last একটি=INDEFINITE চুক্তিপত্র=contract:চুক্তিপত্র আর=and চালকের=driver চিরকুট=note নিয়ে=with:নিয়ে , | P2 যাতে=RELATIVE+in>note | V2 ছিল=be:আছে+PAST>demand | S2@new-subject-last পরের_পর্বের=sequel দাবি=demand:দাবি ।
      clauses: 2=in-M
  questions:
    - লিও পাণ্ডুলিপিটা কোথায় রেখে গিয়েছিল? | বেঞ্চে। | বাসে। | লাইব্রেরিতে।
    - সম্পাদক কে ছিলেন? | চালকের মেয়ে। | চালকের স্ত্রী। | মিয়ার এক বন্ধু।

layers:
  title: স্তরের ভেতর স্তর
  patterns:
    nested-clauses:
      name: এক কথার ভেতরে আরেক কথা
      shape: S V , যে S V , সে O V
      notes: nested-clauses relative-correlative(যে,সে) content-after-verb
    the-aside:
      name: কথার ফাঁকে মন্তব্য
      shape: S , … , O V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: E আমার=i | V সন্দেহ=suspect:সন্দেহ_হওয়া [ হয়=be ] , | S3 যে=RELATIVE@nested-clauses লোকটা=man | R3 আমাদের=we কাছে=near>to | O3 এই=this পুরোনো_আমলের=antique ঘড়িটা=clock | V3 বিক্রি=sell করেছে=do , | S2 সে=he>man | O2 এর=its উৎসের=origin পুরো=whole গল্পটাই=story | V2 বানিয়ে=fabricate বলেছে=say ।
      clauses: 2=O 3=in-S2
      also:
        - E V , (S3 R3 O3) V3 , (S2 O2) V2
        - আমার সন্দেহ হয়, যে লোকটা আমাদের কাছে এই পুরোনো আমলের ঘড়িটা বিক্রি করেছে, সে তার উৎসের পুরো গল্পটাই বানিয়ে বলেছে
        - আমার সন্দেহ হয়, যে লোকটা আমাদের কাছে পুরোনো আমলের এই ঘড়িটা বিক্রি করেছে, সে এর উৎসের পুরো গল্পটাই বানিয়ে বলেছে
        - (S3 R3 O3) V3 , E V , S2 O2 V2
      not: সে > তাকে / তার / কে @relative-correlative(যে,সে)
    nested-clauses.2:
      say: S কিউরেটর=curator | V স্বীকার=admit করলেন=do , | S3 জাদুঘর=museum | O3 যে=RELATIVE@nested-clauses ফুলদানিটা=vase | V3 কিনেছিল=buy , | S2 সেটা=it>vase | V2 [ ছিল=be:আছে+PAST ] | C2 নকল=copy-imitation ।
      clauses: 2=O 3=in-S2
      also:
        - S V , (S3 O3) V3 , S2 (V2 C2)
        - (S3 O3) V3 , S2 (V2 C2) , S V
      not: সেটা > যেটা / তিনি / কোনটা @relative-correlative(যে,সেটা)
    nested-clauses.3:
      say: S [ তুমি=you | X কি=QUESTION ] | V জানো=know , | T3 গতকাল=yesterday | P3 যে=RELATIVE@nested-clauses চালকদের=driver ট্রাকে=truck+in | V3 ধাক্কা_লেগেছিল=collide , | S2 তাঁরা=they:তাঁরা>driver | T2 এখনো=still | P2 হাসপাতালে=hospital+in | V2 আছেন=be:আছে | L2 কি_না=whether ?
      clauses: 2=O 3=in-S2
      also:
        - S (X V) , (T3 P3) V3 , S2 T2 P2 V2 L2 / (T3 P3) V3 , S2 T2 P2 V2 L2 , S (X V)
        - S V , (T3 P3) V3 , S2 T2 P2 V2 L2 / (T3 P3) V3 , S2 T2 P2 V2 L2 , S V ~X
        - S X V , (T3 P3) V3 , (T2 S2 P2 / S2 P2 T2) V2 L2
        - তুমি কি জানো, যে চালকদের গতকাল ট্রাকে ধাক্কা লেগেছিল, তাঁরা এখনো হাসপাতালে আছেন কি না
    nested-clauses.4:
      say: S আমি=i | C খুশি=glad | L2 [ যে=that-clause ] | S3 [ আমার=my ] সম্পাদক=editor | O3 যে=RELATIVE@nested-clauses অধ্যায়টাকে=chapter | C3 অপ্রয়োজনীয়=superfluous | V3 মনে_করেছিলেন=consider-regard , | S2 সেটাই=it+EMPHASIS>chapter | C2 পাঠকদের=reader [ সবচেয়ে=most ] প্রিয়=favorite | V2 হয়েছে=become ।
      clauses: 2=O 3=in-S2
      also: S C L2 , O3 S3 C3 V3 , S2 C2 V2
    nested-clauses.5:
      say: S ডাক্তাররা=doctor+PLURAL | V সতর্ক=warn করেন=do | L2 [ যে=that-clause ] | S3 যাঁরা=RELATIVE+PLURAL>people@nested-clauses | M3 খুব=very>too কম=little-amount | V3 ঘুমান=sleep , | S2 তাঁদের=their:তাঁদের সংক্রমণের=infection ঝুঁকি=risk>prone | C2 বেশি=more:বেশি ।
      clauses: 2=O 3=in-S2
      also:
        - S V L2 M3 (S3 V3) , S2 C2
        - ডাক্তাররা সতর্ক করেন যে যাঁরা খুব কম ঘুমান, সংক্রমণের ঝুঁকি তাঁদের বেশি
      not: তাঁদের > তাঁরা / যাঁদের / কাদের @relative-correlative(যাঁরা,তাঁদের)
    the-aside.1:
      say: O সিদ্ধান্তটা=decision , | X@aside-after-phrase বলতেই=say+EMPHASIS@fixed-expression(বলতেই_হয়) হয়=must , | M বড্ড=too:বড্ড তাড়াতাড়ি=quickly এবং=and:এবং [ কোনো=any:কোনো ] আলোচনা=consultation ছাড়াই=without | V নেওয়া=take>make হয়েছে=PASSIVE ।
      also:
        - X , O (M V) / O , X , V M / X , M O V
        - সিদ্ধান্তটা, বলতেই হয়, কোনো আলোচনা ছাড়াই এবং বড্ড তাড়াতাড়ি নেওয়া হয়েছে
        - বলতেই হয়, সিদ্ধান্তটা কোনো আলোচনা ছাড়াই এবং বড্ড তাড়াতাড়ি নেওয়া হয়েছে
        - O M V , X
      not: বলতেই > বলাই / বলিই / বলারই @fixed-expression(বলতেই_হয়)
    the-aside.2:
      say: S আমার=my বড়_ভাই=older-brother , | S2@relative-after-noun যে=RELATIVE@extra-information | X2 [ কিনা=incidentally:কিনা ] | O2 লম্বা=long:লম্বা বক্তৃতা=speech | V2 দুচোখে_দেখতে_পারে_না=abhor:দুচোখে_দেখতে_না_পারা , | T প্রায়=almost দুই=two ঘণ্টা=hour [ ধরে=for-duration ] | V কথা=talk বলল=speak ।
      clauses: 2=in-S
      also: S , S2 X2 O2 V2 , V T
      not: যে > কে @word-for-this-sense(যে,কে) / যাকে / যেটা @relative-word-form
    the-aside.3:
      say: S পাহাড়ি=mountain:পাহাড়ি রাস্তাটা=road , | X@aside-after-phrase আপনার=you:আপনি হয়তো=perhaps>probably মনে_আছে=remember:মনে_থাকা@extra-information , | T শীতকালে=winter:শীতকাল+in | C বিপজ্জনক=treacherous বলে=QUOTATIVE কুখ্যাত=notoriously:কুখ্যাত ।
      also:
        - X , (S T) C / (S T) C , X
        - T S , X , C
        - হয়তো আপনার মনে আছে, পাহাড়ি রাস্তাটা শীতকালে বিপজ্জনক বলে কুখ্যাত
        - পাহাড়ি রাস্তাটা, হয়তো আপনার মনে আছে, শীতকালে বিপজ্জনক বলে কুখ্যাত
      not: আপনার > আপনি @experiencer-case(GENITIVE) / তোমার / তুমি @polite-you(আপনি)
    the-aside.4:
      say: S মায়ের=mother সঙ্গে=with তার=her মিল=resemblance , | X@aside-after-phrase [ আমি=i ] [ একটুও=a-little+even ] বাড়িয়ে=exaggerate@extra-information বলছি=say না=not , | C সত্যিই=really অবিশ্বাস্য=uncanny ।
      also:
        - X , S C / S C , X
        - তার মায়ের সঙ্গে মিল, আমি একটুও বাড়িয়ে বলছি না, সত্যিই অবিশ্বাস্য
    the-aside.5:
      say: S আমাদের=our পদ্ধতিটা=method , | L2 যদি=if@extra-information | O2 একে=it:এটা | C2 [ আদৌ=even:আদৌ ] পদ্ধতি=method | V2 বলা=call-name যায়=POTENTIAL>can , | T প্রথম_দিকে=at-first | C বেশ=rather এলোমেলো=haphazard | V ছিল=be:আছে+PAST ।
      also:
        - S , (L2 O2) C2 V2 , T (C V) / T S , (L2 O2) C2 V2 , (C V) / (S T) C V , (L2 O2) C2 V2
        - (L2 O2) C2 V2 , (S T) C V
        - আমাদের পদ্ধতিটা, যদি আদৌ একে পদ্ধতি বলা যায়, প্রথম দিকে বেশ এলোমেলো ছিল
    story.1:
      say: S লিও=leo | V ভয়=fear-verb পাচ্ছিল=get , | M3 যে=RELATIVE বন্ধুদের=friend অনুপ্রেরণায়=inspire:অনুপ্রেরণা | O3 চরিত্রগুলো=character-story | V3 গড়া=build>inspire , | S2 তারা=they>friend | M2 নিজেদের=own প্রতিকৃতি=portrait দেখে=see | V2 ক্ষুব্ধ=resent হবে=be ।
      clauses: 2=O 3=in-S2
    story.2:
      say: P উপন্যাসটিতে=novel+in , | X@aside-after-phrase স্বীকার=admit করতেই=do হয়=must , | O তাদের=their সব=all বাতিক=idiosyncrasy | M বিস্তারিতভাবে=in-detail | V বর্ণনা=describe করা=do হয়েছিল=PASSIVE ।
    story.3:
      say: M লিওর=leo>his আতঙ্ক=consternation বাড়িয়ে=raise | S নোভাক_ম্যাডাম=ms-novak , | M2 যাঁর=whose-link:যাঁর আদলে=model-original | S2 অহংকারী=haughty রানির=queen চরিত্রটি=character-story | V2 গড়া=build>model-original , | Mb তার=he সঙ্গে=with | V দেখা=meet>see করতে=do চাইলেন=want>ask-request ।
      clauses: 2=in-S
    story.4:
      say: E আমার=i | V মনে_হয়=seem>think , | O3 যে=RELATIVE রানিকে=queen | S3 সবাই=everyone | C3 কঠিন=difficult মানুষ=person:মানুষ | V3 বলে{bôle}=call-name , | S2 তিনিই=she:তিনি>queen | C2 আপনার=your:আপনার একমাত্র=sole বিচক্ষণ=sensible চরিত্র=character-story ।
      clauses: 2=O 3=in-S2
    story.5:
      say: T তারপর=then | O2 অনুযোগের=reproach একটি=one কথাও=word:কথা+even | V2 না=not>without বলে=say>word | S তিনি=she:তিনি | R লিওর=leo>he হাতে=hand+in | O চল্লিশটি=forty বানান=spelling ভুলের=mistake তালিকা=list | V ধরিয়ে=hand-verb:ধরিয়ে_দেওয়া দিলেন=give ।
  questions:
    - রানিকে নোভাক ম্যাডামের কেমন মনে হয়েছিল? | বিচক্ষণ। | নিষ্ঠুর। | একঘেয়ে।
    - তিনি লিওকে কী দিলেন? | ভুলের তালিকা। | তাঁর উকিলের চিঠি। | সই করার জন্য একটি বই।

near-misses:
  title: অল্পের জন্য
  patterns:
    deciding-factor:
      name: যার জন্য সব বদলে গেল
      shape: S না থাকলে S V+ত
      notes: were-it-not-with(না_থাকলে) unreal-result-with(-ত)
    on-the-verge:
      name: ঘটার ঠিক মুখে
      shape:
        - S …+র দ্বারপ্রান্তে
        - S V+তে যাচ্ছিল
        - E+র V+র উপক্রম হলো
      notes: on-the-verge-with(দ্বারপ্রান্তে) on-the-verge-with(-তে_যাচ্ছিল) on-the-verge-with(উপক্রম)
  sentences:
    deciding-factor.1:
      say: S2 বার্ষিক=annual অনুদান=subsidy | V2 না=not থাকলে=exist+if>be@were-it-not-with(না_থাকলে) | S থিয়েটারটি=theater | T অনেক_আগেই=long-ago | V বন্ধ=close:বন্ধ_হওয়া হয়ে=become যেত=CONDITIONAL ।
      also:
        - S2 V2 T (S V) / S S2 V2 T V
        - S T V , S2 V2
      not: না থাকলে > থাকলে না @negation-before-verb-in-subclause / নেই থাকলে / না থাকা @were-it-not-with(না_থাকলে)
    deciding-factor.2:
      say: O2 আপনার=your:আপনার বিচক্ষণ=wise পরামর্শ=counsel | V2 না=not পেলে=get+if>be@were-it-not-with(না_পেলে) | S [ আমি=i ] | P ওই=that চুক্তিতে=contract | V সই=sign করে=do ফেলতাম=PERFECTIVE+CONDITIONAL ।
      also:
        - S O2 V2 P V / O2 V2 P S V
        - S P V , O2 V2
      not: ফেলতাম > ফেললাম / ফেলেছি @unreal-result-with(-তাম) / ফেলত @verb-agrees
    deciding-factor.3:
      say: S2 থালাবাসন=dishes ধোয়ার=wash রোজকার=daily খাটুনিটা=drudgery | V2 না=not থাকলে=exist+if>be@were-it-not-with(না_থাকলে) | S আমার=my চাকরিটা=job | C নিখুঁত=perfect | V হতো=be+CONDITIONAL ।
      also:
        - S2 V2 S V C / S C V , S2 V2
        - রোজকার থালাবাসন ধোয়ার খাটুনিটা না থাকলে আমার চাকরিটা নিখুঁত হতো
        - S S2 V2 C V
    deciding-factor.4:
      say: S2 [ আমাদের=our ] গোলরক্ষকের=goalkeeper অসাধারণ=remarkable ক্ষিপ্রতা=agility | V2 না=not>without থাকলে=exist+if>without@were-it-not-with(না_থাকলে) | S [ আমরা=we ] | P ফাইনালে=final-match+in | V হেরে=lose-game যেতাম=CONDITIONAL ।
      also:
        - S2 V2 P S V / S P V , S2 V2
        - S S2 V2 P V
      not: যেতাম > গেলাম / গেছি @unreal-result-with(-তাম) / যেত @verb-agrees
    deciding-factor.5:
      say: S2 লাজুক_স্বভাবটা=timidity | V2 না=not থাকলে=exist+if>be@were-it-not-with(না_থাকলে) | S সবাই=everyone | O তার=his সংগীত=music:সংগীত প্রতিভার=aptitude কথা=about:কথা | V জানত=know+CONDITIONAL ।
      also:
        - S2 V2 O S V
        - তার লাজুক স্বভাবটা না থাকলে সবাই সংগীত প্রতিভার কথা জানত
        - S O V , S2 V2
        - তার লাজুক স্বভাবটা না থাকলে সংগীত প্রতিভার কথা সবাই জানত
    on-the-verge.1:
      say: S2 কোম্পানিটি=company | L2 যখন=when-link | P2 পতনের=collapse-noun দ্বারপ্রান্তে=verge+on@on-the-verge-with(দ্বারপ্রান্তে) , | L [ তখন=then:তখন ] | S একজন=INDEFINITE দানবীর=philanthropist | O [ এর=its ] দেনা=debt | V পরিশোধ=pay:পরিশোধ_করা করলেন=do ।
      also:
        - (S2 L2) P2 , L (S O V / O V S)
        - (S2 L2) P2 , S L O V
      not: পতনের > পতন / পতনে / পতনকে @postposition-takes-case(দ্বারপ্রান্তে,GENITIVE)
    on-the-verge.2:
      say: P2 এসব=this:এসব নদীতে=river+in | T2 একসময়=formerly | S2 যেসব=RELATIVE মাছ=fish | V2 গিজগিজ=teem করত=do , | S সেগুলো=they:সেগুলো>fish | T এখন=now | P বিলুপ্তির=extinction দ্বারপ্রান্তে=verge+on@on-the-verge-with(দ্বারপ্রান্তে) ।
      clauses: 2=in-S
      also: (P2 T2 S2) V2 , (S T) P
    on-the-verge.3:
      say: S [ আমি=i ] | O [ আমার=my ] সহকারীকে=assistant | V বকা=rebuke দিতে=give যাচ্ছিলাম=go>verge@on-the-verge-with(-তে_যাচ্ছিলাম) , | L2 এমন_সময়=such+time>when-link | O2 নিজের=own ভুলটা=mistake | V2 খেয়াল=notice করলাম=do+i ।
      clauses: 2=main
      also:
        - আমি সহকারীকে বকা দিতে যাচ্ছিলাম, এমন সময় আমার নিজের ভুলটা খেয়াল করলাম
        - O V , L2 S O2 V2 / O S V , L2 O2 V2
        - S O V , L2 V2 O2
      not: দিতে > দেওয়া / দেওয়ার / দিই @verb-form-before(যাচ্ছিলাম,INFINITIVE)
    on-the-verge.4:
      say: T বহু=many:বহু বছরের=year জল্পনার=conjecture পর=after:পর | S বিজ্ঞানীরা=scientist+PLURAL | P রহস্যটি=mystery ভেদ=unravel করার=do দ্বারপ্রান্তে=verge+on@on-the-verge-with(দ্বারপ্রান্তে) | V [ পৌঁছেছেন=reach>be ] ।
      also:
        - S T P V / T P V S
        - T P S V
      not: করার > করতে / করা / করছেন @postposition-takes-case(দ্বারপ্রান্তে,GENITIVE)
    on-the-verge.5:
      say: M খবরটা=news শুনে=hear | S সে=she | C এতটাই=so-degree উচ্ছ্বসিত=elated | V হলো=be | L2 যে=that-clause | E2 [ তার=she ] | S2 কেঁদে=cry>tear ফেলার=PERFECTIVE উপক্রম=about-to>verge@on-the-verge-with(উপক্রম) | V2 হলো=be ।
      also: S M C V L2 E2 S2 V2
    story.1:
      say: S টম=tom | V ঘুমিয়ে=fall-asleep পড়তে=PERFECTIVE যাচ্ছিল=go>verge , | L2 এমন_সময়=such+time>when-link | S2 তার=his কুকুরটা=dog | M2 পাগলের_মতো=hysterically | V2 ঘেউ_ঘেউ=bark করতে=do লাগল=begin:লাগা ।
      clauses: 2=main
    story.2:
      say: O2 প্রাণীটাকে=animal | V2 শান্ত=calm-verb করতে=do না=not পেরে=can>unable | S সে=he | M অনিচ্ছা_সত্ত্বেও=reluctantly | Mb ওটার=it:ওটা পিছু_পিছু=behind:পিছু_পিছু>follow | P রেস্তোরাঁয়=restaurant+to | V গেল=go>follow ।
    story.3:
      say: P রান্নাঘরে=kitchen+in | Pb গরম=hot চুলার=stove ওপর=on একটা=INDEFINITE ঝলসানো=singe তোয়ালেতে=towel | S আগুন_ধরার=catch-fire উপক্রম=about-to | V হয়েছিল=be ।
    story.4:
      say: S2 বীর=heroic কুকুরটা=dog | V2 না=not থাকলে=exist+if>be | S টম=tom | O সবকিছু=everything | V হারাত=lose+CONDITIONAL ।
    story.5:
      say: S বীরটি=hero-brave | L অবশ্য=however | O2 চুলাকে=stove | V2 উপেক্ষা=ignore করে=do | M করুণ_চোখে=wistfully | P ফ্রিজের=refrigerator দিকে=toward | V তাকিয়ে=gaze ছিল=DURATIVE ।
  questions:
    - কিসে আগুন ধরার উপক্রম হয়েছিল? | তোয়ালেতে। | পর্দায়। | মেনুতে।
    - কুকুরটার আসল আগ্রহ ছিল কিসে? | ফ্রিজে। | ধোঁয়ায়। | বাইরের একটা বিড়ালে।

economy:
  title: মিতভাষণ
  patterns:
    leaving-out-repeats:
      name: পুনরাবৃত্তি বাদ দেওয়া
      shape: S O V P , আর S P
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: ক্রম ধরে আগের কথায় ফেরা
      shape:
        - প্রথমটা C , দ্বিতীয়টা C
        - S যথাক্রমে … ও … V
      notes: former-latter-with(প্রথমটা,দ্বিতীয়টা) respectively-with(যথাক্রমে)
  sentences:
    leaving-out-repeats.1:
      say: S কেউ=someone>some+people | O সুখ=happiness | V খুঁজে=find পায়=get | P@focus-last স্বতঃস্ফূর্ততায়=spontaneity+in , | L2 [ আর=and ] | S2 কেউ=someone>other | P2 যত্ন_করে=carefully:যত্ন_করে সাজানো=plan-verb:সাজানো রুটিনে=routine+in@repeat-left-out ।
      clauses: 2=main
      also:
        - S P O V , L2 S2 P2 / S P , L2 S2 P2 O V
        - S O P V , L2 S2 P2
      not: রুটিনে > রুটিনকে / রুটিনের / রুটিনরা @location-case(LOCATIVE)
    leaving-out-repeats.2:
      say: S আমার=my ছোট_বোনের=younger-sister দক্ষতা=knack | P বিজ্ঞানে=science+in , | L2 [ আর=and ] | S2 আমার=my>i@repeat-left-out | P2 রান্নায়=cooking+in ।
      clauses: 2=main
      also:
        - আমার ছোট বোনের বিজ্ঞানে দক্ষতা, আর আমার রান্নায়
        - P S , L2 P2 S2
      not: আর আমার > আর আমি / আর আমাকে / আর আমরা @owner-case(GENITIVE)
    leaving-out-repeats.3:
      say: S প্রথম=first সমালোচক=critic | O উপন্যাসটিকে=novel | V বললেন=call-name | C@focus-last কাব্যিক=lyrical , | S2 দ্বিতীয়জন=second@repeat-left-out | C2 আবেগপ্রবণ=sentimental , | L3 [ আর=and ] | S3 তৃতীয়জন=third | C3 বিরক্তিকর=tedious ।
      clauses: 2=main 3=main
      also: (S O) (V C) , S2 C2 , L3 S3 C3 / (S O) C , S2 C2 , L3 S3 C3 V
      not: দ্বিতীয়জন > দ্বিতীয়জনকে / দ্বিতীয়জনের / দ্বিতীয়টিতে @subject-case(NOMINATIVE)
    leaving-out-repeats.4:
      say: S [ আমরা=we ] | R প্রেজেন্টেশনের=presentation জন্য=for | O দুই=two ঘণ্টা=hour | V বরাদ্দ=allot করেছি=do , | L2 [ আর=and ] | R2@emphasis-first প্রশ্নের=question জন্য=for | O2@focus-last মাত্র=only:মাত্র দশ=ten মিনিট=minute@repeat-left-out ।
      clauses: 2=main
      also:
        - (S R) (O V) , L2 R2 O2 / S R O L2 R2 O2 V
        - S O V R , L2 O2 R2 / S O R V , L2 (O2 R2)
    leaving-out-repeats.5:
      say: M মিটিং=meeting এড়াতে=avoid+so-that | S সে=she | O অসুখের=illness | V ভান=feign করতে=do পারত=can , | L2 কিন্তু=but | O2 [ তা=it:তা>feign@stand-in-word(তা) ] | V2 করেনি=do+not>choose+not ।
      clauses: 2=main
      also:
        - S M O V , L2 O2 V2 / M O V , L2 (S O2) V2
        - S O V M , L2 O2 V2
    former-and-latter.1:
      say: E আমার=i | S একটা=INDEFINITE বিড়াল=cat আর=and [ একটা=INDEFINITE ] কুকুর=dog | V আছে=exist:আছে>have ; | S2 প্রথমটা=former-first@former-latter-with(প্রথমটা,দ্বিতীয়টা) | C2 অলস=lazy , | S3 দ্বিতীয়টা=latter | C3 চটপটে=energetic ।
      clauses: 2=main 3=main
      also: E V S ; S2 C2 , S3 C3
      not: দ্বিতীয়টা > দুই @former-latter-with(প্রথমটা,দ্বিতীয়টা) / দ্বিতীয়টাকে / দ্বিতীয়টার @subject-case(NOMINATIVE)
    former-and-latter.2:
      say: P মূল=main ভবন=building ও=and:ও বর্ধিত_ভবনে=annex+in | M যথাক্রমে=respectively@respectively-with(যথাক্রমে) | S বিশটি=twenty ও=and:ও বারোটি=twelve ঘর=room | V আছে=exist:আছে>have ।
      also:
        - P V M S
        - মূল ভবন ও বর্ধিত ভবনে ঘর আছে যথাক্রমে বিশটি ও বারোটি
        - মূল ভবন ও বর্ধিত ভবনে যথাক্রমে ঘর আছে বিশটি ও বারোটি
      not: যথাক্রমে > ক্রমশ @word-for-this-sense(যথাক্রমে,ক্রমশ) / যথাক্রম / যথাক্রমের @respectively-with(যথাক্রমে)
    former-and-latter.3:
      say: P2 তোষামোদ=flattery আর=and খোলামেলা=candid সমালোচনার=criticism মধ্যে=between | V2 বেছে=choose নিতে=take হলে=must+if | S [ আমি=i ] | O দ্বিতীয়টাই=latter+EMPHASIS@former-latter-with(প্রথমটা,দ্বিতীয়টা) | V [ বেশি=more:বেশি>prefer ] পছন্দ=like>prefer করব=do ।
      also:
        - S P2 V2 O V / P2 V2 O S V
        - S O V , P2 V2
    former-and-latter.4:
      say: S তাঁদের=their:তাঁদের ছেলে=son ও=and:ও মেয়ে=daughter | M যথাক্রমে=respectively@respectively-with(যথাক্রমে) | O প্রাণিবিদ্যা=zoology ও=and:ও নৃবিজ্ঞান=anthropology | V পড়ছে=study ।
      also: S V M O
      not: যথাক্রমে > ক্রমশ @word-for-this-sense(যথাক্রমে,ক্রমশ) / যথাক্রম / যথাক্রমের @respectively-with(যথাক্রমে)
    former-and-latter.5:
      say: S [ আমরা=we ] | O কাঠ=wood ও=and:ও ইস্পাত=steel [ দুটোই=both ] | V বিবেচনা=consider করেছিলাম=do , | L2 কিন্তু=but | S2 [ শুধু=only ] দ্বিতীয়টাই=latter+EMPHASIS@former-latter-with(প্রথমটা,দ্বিতীয়টা) | C2 যথেষ্ট=sufficiently টেকসই=durable | V2 ছিল=be:আছে+PAST ।
      clauses: 2=main
      also: (S O) V , L2 (S2 C2 V2 / S2 V2 C2 / C2 V2 S2)
    story.1:
      say: S টম=tom আর=and ওমর=omar | P স্যুপ=soup প্রতিযোগিতায়=contest+in | V অংশ=take-part নিল=take ; | S2 প্রথমজন=former-first:প্রথমজন | M2@manner-after-subject আত্মবিশ্বাসের_সঙ্গে=confidently , | S3 দ্বিতীয়জন=latter:দ্বিতীয়জন | M3@manner-after-subject ভুল_করে=by-mistake ।
      clauses: 2=main 3=main
    story.2:
      say: S টম=tom | V আনল=bring | O@focus-last বিরল=rare সব=all মসলার=spice বিরাট=formidable সংগ্রহ=collection , | L2 আর=and | S2 ওমর=omar | O2 একটিমাত্র=sole:একটিমাত্র পেঁয়াজ=onion ।
      clauses: 2=main
    story.3:
      say: M সবাইকে=everyone অবাক=surprised>amazement করে=do | S রাঁধুনি=cook-noun ও=and:ও শিক্ষক=teacher | Mb যথাক্রমে=respectively | C দ্বিতীয়=second ও=and:ও প্রথম=first | V হলো=become>finish-rank ।
    story.4:
      say: S ওমর=omar | M হতভম্ব=aghast হয়ে=become | V আবিষ্কার=discover করল=do , | R2 বিচারকদের=judge-contest কাছে=near>to | S2 সে=he | O2 টমের=tom বাড়তি=spare হাঁড়িটাই=pot+EMPHASIS | V2 বয়ে=carry নিয়ে=take গিয়েছিল=go ।
      clauses: 2=O
    story.5:
      say: O নিজের=self কাছে=near>to হারটা=lose-game:হার | S টম=tom | M উদার=magnanimous মনে=mind+in | V মেনে=accept:মেনে_নেওয়া>be নিল=take , | L2 তাই=so | S2 সে=he | V2 রাখল=keep | O2@focus-last পদকটা=medal , | L3 আর=and | S3 ওমর=omar | O3 ফুলগুলো=flower+PLURAL ।
      clauses: 2=main 3=main
  questions:
    - ওমর কেন জিতল? | সে ভুল করে টমের স্যুপ পরিবেশন করেছিল। | সে বিরল মসলা ব্যবহার করেছিল। | বিচারকেরা পেঁয়াজ ভালোবাসতেন।
    - ওমর কী রাখল? | ফুলগুলো। | পদকটা। | হাঁড়িটা।

the-last-word:
  title: শেষ কথা
  patterns:
    conceding-then-returning:
      name: একটি কথা মেনে নিজের কথায় ফেরা
      shape:
        - S C বটে , তবে S V
        - মানছি S C , তবু S V
      notes: concede-return-with(বটে,তবে) concede-return-with(মানছি,কিন্তু)
    all-the-more:
      name: যে কারণে মাত্রা আরও বাড়ে
      shape:
        - S V বলে S আরও বেশি C
        - S আরও বেশি C , কারণ S V
      notes: all-the-more-with(আরও_বেশি) reason-with(বলে)
  sentences:
    conceding-then-returning.1:
      say: S পদ্ধতিটা=method | C সেকেলে=outmoded | X@particle-last(বটে) বটে=admittedly:বটে@concede-return-with(বটে,তবে) , | L2 তবে=but:তবে | T2 এখনো=still | M2 অন্য=other যেকোনোটার=any চেয়ে=than | M2b ভালো=well | V2 কাজ=work-function করে{kôre}=do ।
      clauses: 2=main
      also:
        - S C X , L2 M2 T2 M2b V2
        - S C X , L2 M2 M2b V2 T2 / S C X , L2 T2 V2 M2 M2b
      not: তবে > যাতে / নইলে / ছাড়া @concede-return-with(বটে,তবে)
    conceding-then-returning.2:
      say: S [ এটা=it:এটা>true ] | C সত্যি=true@concede-return-with(সত্যি,তবু) | L2 [ যে=that-clause ] | O2 অনেক=many কাজ=task | V2 স্বয়ংক্রিয়=automate করা=do যায়=POTENTIAL>can , | L3 তবু=nevertheless>but | S3 মানুষের=people>human বিচারবুদ্ধিই=judgment+EMPHASIS | C3 সবার_ওপরে=paramount | V3 [ থাকে=remain ] ।
      clauses: 2=in-S 3=main
      also:
        - S C L2 O2 V2 , L3 (C3 V3 S3 / S3 V3 C3)
        - O2 V2 , S C , L3 S3 C3 V3 ~L2
    conceding-then-returning.3:
      say: S সে=he | C নিভৃতচারী=recluse | V হতে=be পারে=may:পারা@concede-return-with(হতে_পারে,কিন্তু) , | L2 কিন্তু=but | O2 [ কোনো=any:কোনো ] প্রতিবেশীকে=neighbor সাহায্য=help করতে=do | T2 কখনো=ever>never | V2 অস্বীকার=refuse:অস্বীকার_করা করেনি=do+not ।
      clauses: 2=main
      also:
        - (S C V / V S C) , L2 (O2 T2) V2
        - C V , L2 (S O2 T2) V2 / S V C , L2 (O2 T2) V2
      not: হতে পারে > হয় পারে / হওয়া পারে @verb-form-before(পারে,INFINITIVE) / হতে পারি @verb-agrees
    conceding-then-returning.4:
      say: V মানছি=concede+i@concede-return-with(মানছি,কিন্তু) | L2 [ যে=that-clause ] | S2 [ তুমি=you ] | C2 ক্লান্ত=tired | V2 ছিলে=be:আছে+PAST , | L3 কিন্তু=but | M3 তাতে=that:তা+by | S3 তোমার=your অপমানজনক=disparaging মন্তব্যগুলো=remark+PLURAL | V3 মাফ=excuse-verb হয়ে=become যায়=PERFECTIVE না=not ।
      clauses: 2=O 3=main
      also:
        - V L2 S2 C2 V2 , L3 S3 M3 V3
        - S2 C2 V2 V , L3 M3 S3 V3 ~L2
        - S2 L2 C2 V2 V , L3 (M3 S3) V3
    conceding-then-returning.5:
      say: E আমাদের=we | S দ্বিধা=qualm | X@adverb-before-verb অবশ্যই=of-course@concede-return-with(অবশ্যই,তবু) | V ছিল=exist:আছে+PAST>have , | L2 তবু=nevertheless>but | S2 সত্য=fact | C2 এটাই=this:এটা+EMPHASIS>remain | L3 যে=that-clause | S3 পরিকল্পনাটা=plan | V3 সফল=succeed হয়েছে=be ।
      clauses: 2=main 3=in-C2
      also:
        - (E S X V / X E S V / E X S V / E S V X / S E X V) , L2 (S2 C2) L3 S3 V3
        - (E S X V / X E S V / E X S V) , L2 S3 V3 , (S2 C2) ~L3
      not: তবু > যাতে / সত্ত্বেও / ছাড়া @concede-return-with(অবশ্যই,তবু)
    all-the-more.1:
      say: S তার=her সাফল্য=success | C আরও_বেশি=all-the-more@all-the-more-with(আরও_বেশি) অসাধারণ=remarkable , | L2 কারণ=because | S2 অনুসরণ=emulate করার=do মতো=like-similar কেউ=anyone>nobody | E2 তার=she [ সামনে=in-front ] | V2 ছিল=exist:আছে+PAST>have না=not ।
      also:
        - S C , L2 (E2 S2 V2 / S2 V2 E2)
        - S C , L2 S2 V2 ~E2
    all-the-more.2:
      say: S2 বাড়িটা=house | C2 বাচ্চায়=child+in ভরা=full | V2 [ ছিল=be:আছে+PAST ] | L2 বলে=because:বলে | S নীরবতাটা=silence | C আরও_বেশি=all-the-more@all-the-more-with(আরও_বেশি) অস্বস্তিকর=unnerving | V লাগছিল=feel:লাগা>be ।
      also: S (S2-C2-V2-L2 C-V)
      not: ছিল বলে > বলে ছিল @linker-last / ছিল কারণে / ছিল বলতে @reason-with(বলে)
    all-the-more.3:
      say: S2 আপনি=you:আপনি | C2 এত=so-degree ব্যস্ত=busy | L2 বলেই=because:বলে+EMPHASIS | S আপনার=your:আপনার আসাটা=visit-noun:আসা | E আমার=i কাছে=near>to | C আরও_বেশি=all-the-more@all-the-more-with(আরও_বেশি) মূল্যবান=precious>value-verb ।
      also:
        - S2 C2 L2 E S C / (S E) C , S2 C2 L2
        - (S E) S2 C2 L2 C / S S2 C2 L2 E C
      not: বলেই > কারণেই / বলতেই / বলাই @reason-with(বলে)
    all-the-more.4:
      say: P2 নির্ভুলতা=accuracy নিয়ে=about:নিয়ে লেখা=write+PARTICIPLE বইয়ে=book+in | V2 আছে=be:আছে>appear | L2 বলে=because:বলে | S ভুলটা=mistake | C আরও_বেশি=all-the-more@all-the-more-with(আরও_বেশি) পরিহাসের=ironic ।
      also:
        - S P2 V2 L2 C / P2 S V2 L2 C
        - S C , P2 V2 L2
        - P2 V2 L2 C S
    all-the-more.5:
      say: P2 আশপাশে=vicinity+in | S2 আর=other:আর কোনোটা=any:কোনো>none | V2 নেই=be:নেই+not>exist | L2 বলে=because:বলে | S এই=this লাইব্রেরিটা=library | E আমাদের=we | C আরও_বেশি=all-the-more@all-the-more-with(আরও_বেশি) দরকার=need ।
      also:
        - (P2 S2) V2 L2 (S E) C / (S E) C , P2 S2 V2 L2
        - (S E) P2 S2 V2 L2 C / (P2 S2) V2 L2 E C S
      not: নেই বলে > বলে নেই @linker-last / নেই কারণে / নেই বলতে @reason-with(বলে)
    story.1:
      say: T শহরে=town+in আসার=come>arrive দশ=ten বছর=year পর=after:পর | S মিয়া=mia | O তার=her সব=all বন্ধুকে=friend | M রাতের_খাবারের=dinner | V দাওয়াত=invite দিল=give ।
    story.2:
      say: X মানছি=admittedly , | S আমি=i | O আপনাদের=you-plural:আপনারা | T প্রায়ই=often | V অপেক্ষা=wait করিয়েছি=do:করানো+CAUSATIVE , | L2 কিন্তু=but | T2 আজ_রাতে=tonight | S2 আমিই=i+EMPHASIS | M2 সবার=everyone>first আগে=before>first | V2 পৌঁছেছি=arrive ।
      clauses: 2=main
    story.3:
      say: P2 এখানে=here | M2 অচেনা_মানুষ=stranger হয়ে=become>as | V2 এসেছিলাম=come+i | L2 বলেই=because:বলে | S আপনাদের=your:আপনাদের বন্ধুত্ব=friendship | C আরও_বেশি=all-the-more মূল্যবান=precious ।
    story.4:
      say: M এক=INDEFINITE নীরব=tacit বোঝাপড়ায়=agreement:বোঝাপড়া+by | S কেউ=anyone>nobody | V উল্লেখ=mention করল=do না=not | L2 যে=that-clause | S2 লিও=leo | O2 মিয়ার=mia>her ঘড়িটা=watch-noun | M2 এক=one ঘণ্টা=hour | V2 এগিয়ে=ahead রেখেছিল=keep>set-clock ।
      clauses: 2=O
    story.5:
      say: X প্রিয়=dear মিয়া=mia , | S আপনি=you:আপনি | T সবসময়=always | C সময়নিষ্ঠ=punctual | V না-ও=not+even হতে=be পারেন=may:পারা , | L2 কিন্তু=but | S2 আপনার=you:আপনি জন্য=for অপেক্ষা=wait-noun | T2 বরাবরই=always:বরাবর | C2 সার্থক=worth:সার্থক | V2 হয়েছে=be ।
      clauses: 2=main
  questions:
    - মিয়া কী উদযাপন করছিল? | শহরে আসার দশ বছর। | তার জন্মদিন। | তার নতুন স্টুডিও।
    - সে কেন সবার আগে পৌঁছাল? | লিও তার ঘড়ির সময় বদলে দিয়েছিল। | সে ট্যাক্সিতে এসেছিল। | অন্যরা পথ হারিয়েছিল।
