people-and-things:
  title: آدم‌ها و چیزها
  patterns:
    one-who-does:
      name: وصف کسی یا چیزی با کاری که می‌کند
      shape:
        - S+ی که … V ، C V
        - O+ی V که … V
      notes: relative-with(که) relative-after-noun
      forms:
        - زن → زنی که
        - داوطلبان → داوطلبانی که
    thing-acted-on:
      name: وصف چیزی با کاری که بر آن شده
      shape:
        - S+ی که S V ، C V
        - O+ی را که S V ، V
      notes: relative-with(که) relative-after-noun
      forms:
        - حسابدار → حسابداری که
        - سند را → سندی را که
  sentences:
    one-who-does.1:
      say: S [ من=i ] | O مکانیکی=mechanic+INDEFINITE [ را=OBJECT ] | V می‌شناسم=know-person | L2 که=RELATIVE@relative-with(که) | O2 موتورسیکلت‌های=motorcycle+PLURAL قدیمی=old [ را=OBJECT ] | V2 تعمیر=repair می‌کند=repair+PART .
      clauses: 2=in-O
      also:
        - S O L2 O2 V2 V
        - من مکانیکی که موتورسیکلت‌های قدیمی را تعمیر می‌کند را می‌شناسم.
      not: که > چه_کسی / کدام @relative-with(که) / که را @word-not-needed(را)
    one-who-does.2:
      say: S زنی=woman+LINKER | L2 که=RELATIVE@relative-with(که) | P2 [ در=in ] طبقهٔ_بالا=upstairs | V2 زندگی=live می‌کند=live+PART | C معمار=architect | V است=be .
      clauses: 2=in-S
      not: زنی که > زنی @word-needed(که) / زنی چه_کسی @relative-with(که) / که زنی @relative-after-noun
    one-who-does.3:
      say: S این=this | C [ همان=same ] کشتی‌ای=ferry+LINKER | V است=be | L2 که=RELATIVE@relative-with(که) | P2 به=to جزیره=island | V2 می‌رود=go ؟
      clauses: 2=in-C
      also: S C V L2 V2 P2 / C L2 P2 V2 S V
    one-who-does.4:
      say: S [ ما=we ] | O داوطلبانی=volunteer+PLURAL+INDEFINITE | V لازم=need داریم=need+PART | L2 که=RELATIVE@relative-with(که) | O2 دو=two زبان=language را=OBJECT | M2 روان=fluently | V2 صحبت=speak کنند=speak+PART+SUBJUNCTIVE .
      clauses: 2=in-O
      also:
        - S O L2 O2 M2 V2 V
        - S O V L2 M2 O2 V2
      not: کنند > کند / کنیم / کردن @verb-agrees
    one-who-does.5:
      say: S همسایه‌هایم=neighbor+PLURAL+my | O توله‌سگی=puppy+INDEFINITE | V دارند=have | L2 که=RELATIVE@relative-with(که) | T2 تمام{tamām-e}=all:تمام شب=night | V2 پارس=bark می‌کند=bark+PART .
      clauses: 2=in-O
      also: S O L2 T2 V2 V
    thing-acted-on.1:
      say: S پایی=pie+LINKER | L2 که=RELATIVE@relative-with(که) | S2 تام=tom | V2 پخته=bake+PERFECT | C خوشمزه=delicious | V است=be .
      clauses: 2=in-S
      not: پایی که تام پخته > پایی تام پخته @word-needed(که) / پایی چه تام پخته @relative-with(که) / که تام پخته پایی @relative-after-noun
    thing-acted-on.2:
      say: V نمی‌توانم=can+not+i | O سندی=document+LINKER را=OBJECT | L2 که=RELATIVE@relative-with(که) | V2 فرستادید=send+you | Vb باز=open کنم=open+PART .
      clauses: 2=in-O
      also:
        - O L2 V2 V Vb
        - نمی‌توانم سندی که فرستادید را باز کنم.
        - سندی که فرستادید را نمی‌توانم باز کنم.
        - V O Vb L2 V2
    thing-acted-on.3:
      say: S سارا=sara | O گردنبندی=necklace+LINKER را=OBJECT | L2 که=RELATIVE@relative-with(که) | S2 عمر=omar | R2 [ به=to او=she ] | V2 داده=give+PERFECT | V به_گردن=wear:به_گردن_داشتن دارد=wear:به_گردن_داشتن+PART .
      clauses: 2=in-O
      also:
        - S O V L2 S2 R2 V2
        - سارا گردنبندی که عمر به او داده را به گردن دارد.
        - O L2 S2 R2 V2 S V
    thing-acted-on.4:
      say: S حسابداری=accountant+LINKER | L2 که=RELATIVE@relative-with(که) | S2 [ ما=we ] | V2 استخدام=hire کردیم=hire+PART | C خیلی=very قابل‌اعتماد=reliable | V است=be .
      clauses: 2=in-S
      not: حسابداری که > حسابداری @word-needed(که) / حسابداری کدام @relative-with(که) / که حسابداری @relative-after-noun
    thing-acted-on.5:
      say: S سوغاتی‌هایی=souvenir+PLURAL+LINKER | L2 که=RELATIVE@relative-with(که) | V2 خریدی=buy+you | P کجا=where | V هستند=be ؟
      clauses: 2=in-S
      also: P V S L2 V2
      not: سوغاتی‌هایی که > سوغاتی‌هایی @word-needed(که) / سوغاتی‌های که @form-of-word(سوغاتی‌ها,سوغاتی‌هایی) / سوغاتی‌هایی چه @relative-with(که)
    story.1:
      say: S میا=mia | V نمی‌تواند=can+not | O دستکش‌هایی=glove+PLURAL+LINKER را=OBJECT | L2 که=RELATIVE | T2 زمستان{zemestān-e}=winter گذشته=last-previous | V2 بافته=knit+she بود=PAST_PERFECT | Vb پیدا=find کند=find+PART .
      clauses: 2=in-O
    story.2:
      say: R از=from آقای_سیلوا=mr-silva | V می‌پرسد=ask+she ، | X@long-phrase-last همسایه‌ای=neighbor+LINKER | L2 که=RELATIVE | O2 همه‌چیز=everything را=OBJECT | V2 می‌بیند=see>notice .
      clauses: 2=in-X
    story.3:
      say: S من=i | O دزدی=thief+INDEFINITE را=OBJECT | V می‌شناسم=know-person | L2 که=RELATIVE | O2 چیزهای=thing+PLURAL گرم=warm و=and نرم=soft | V2 می‌دزدد=steal .
      clauses: 2=in-O
    story.4:
      say: P در=in زیرزمین{zirzamin-e}=basement او=he>his ، | S سه=three بچه‌گربهٔ=kitten کوچولو=tiny | Pb روی=on دستکش‌ها=glove+PLURAL | V خوابیده‌اند=sleep .
    story.5:
      say: S میا=mia | O مادرشان=mother+their را=OBJECT | V می‌بخشد=forgive | L2 و=and | O2 یک=one>INDEFINITE شال‌گردن=scarf | X2 هم=also | R2 برایش=for+she | V2 می‌آورد=bring .
      clauses: 2=main
  questions:
    - دستکش‌ها کجا هستند؟ | در زیرزمین. | در باغ. | زیر تخت.
    - میا برای گربهٔ مادر چه می‌آورد؟ | شال‌گردن. | کمی شیر. | بالش.

arrangements:
  title: قرار و مدار
  patterns:
    real-condition:
      name: بیان شرط و نتیجه
      shape: اگر S … V ، S … V
      notes: condition-with(اگر) subjunctive-for-future(اگر) present-for-future
      forms:
        - می‌بارد → اگر ببارد
        - می‌گیرد → اگر بگیرد
        - است → اگر باشد
    exception-or-requirement:
      name: بیان تنها استثنا یا شرط لازم
      shape:
        - S … V ، مگر اینکه … V
        - S … V ، به شرطی که … V
      notes: unless-with(مگر_اینکه) provided-with(به_شرطی_که) verb-form-after(مگر_اینکه,SUBJUNCTIVE)
      forms:
        - است → باشد
        - داریم → داشته باشیم
  sentences:
    real-condition.1:
      say: L2 اگر=if@condition-with(اگر) | T2 فردا=tomorrow | V2 باران=rain-verb ببارد=rain-verb+PART+SUBJUNCTIVE ، | O پیک‌نیک=picnic را=OBJECT | V لغو=cancel می‌کنیم=cancel+PART+we .
      also:
        - T2 L2 V2 ، O V / O V L2 T2 V2
        - O L2 T2 V2 V
      not: ببارد > باریده / باریدن @subjunctive-for-future(اگر) / ببارم @verb-agrees
    real-condition.2:
      say: L2 اگر=if@condition-with(اگر) | T2 امروز=today | V2 ثبت‌نام=register کنید=register+PART+you+SUBJUNCTIVE ، | O تخفیف=discount | V می‌گیرید=get+you .
      also: T2 L2 V2 ، O V / O V L2 T2 V2
    real-condition.3:
      say: L2 اگر=if@condition-with(اگر) | S2 درد=pain | C2 بدتر=bad+COMPARATIVE | V2 شد=become ، | T فوراً=immediately | R به=to من=i | V زنگ=call بزنید=call+PART+IMPERATIVE .
      also: (L2 S2) C2 V2 ، (T R) V / (T R) V L2 S2 C2 V2
      not: اگر درد بدتر شد > آیا درد بدتر شد @word-for-this-sense(اگر,آیا) / درد بدتر شد اگر @linker-first / اگر درد بدتر شدن @verb-agrees
    real-condition.4:
      say: L2 اگر=if@condition-with(اگر) | S2 لئو=leo | O2 ویزایش=visa+his را=OBJECT | V2 بگیرد=get+SUBJUNCTIVE ، | P به=to هند=india | V پرواز=fly می‌کند=fly+PART+he .
      also: S2 L2 O2 V2 ، P V / S2 P V L2 O2 V2 / L2 O2 V2 ، S2 P V
      not: بگیرد > خواهد بگیرد / گرفتن @subjunctive-for-future(اگر) / بگیرم @verb-agrees
    real-condition.5:
      say: L2 اگر=if@condition-with(اگر) | S2 صندل‌ها=sandal+PLURAL | V2 اندازه=fit نباشند=fit+PART+not+SUBJUNCTIVE ، | V می‌توانم=can+i | O پولم=money+my>refund را=OBJECT | Vb پس=back:پس بگیرم=get ؟
      also:
        - (L2 S2) V2 ، (V O) Vb / V O Vb L2 S2 V2 / V L2 S2 V2 O Vb
        - O V Vb L2 S2 V2
    exception-or-requirement.1:
      say: S [ من=i ] | R به=to تو=you | V زنگ=call نمی‌زنم=call+PART+not ، | L2 مگر_اینکه=unless@unless-with(مگر_اینکه) | C2 فوری=urgent | V2 باشد=be+it+SUBJUNCTIVE .
      also: (R S V / S V R) ، L2 C2 V2
      not: باشد > است / بودن / خواهد بود @verb-form-after(مگر_اینکه,SUBJUNCTIVE)
    exception-or-requirement.2:
      say: V می‌توانی=can+you>may-allowed | O ون{van-e}=van مرا=i+OBJECT>my | Vb قرض=borrow بگیری=borrow+PART ، | L2 به_شرطی_که=as-long-as@provided-with(به_شرطی_که) | M2 با_دقت=carefully | V2 رانندگی=drive کنی=drive+PART+you+SUBJUNCTIVE .
      also:
        - O V Vb ، L2 M2 V2 / L2 M2 V2 ، (V O) Vb
        - V (O L2-M2-V2) Vb / O L2 M2 V2 V Vb
    exception-or-requirement.3:
      say: S میز=table | V گیرمان_نمی‌آید=get:گیر_آمدن+we+not ، | L2 مگر_اینکه=unless@unless-with(مگر_اینکه) | O2 رزرو=reservation | V2 داشته=have باشیم=SUBJUNCTIVE+we .
      not: داشته باشیم > داریم / داشتن @verb-form-after(مگر_اینکه,SUBJUNCTIVE) / باشیم داشته @word-before-word(داشته,باشیم)
    exception-or-requirement.4:
      say: S هر=any مسافرخانه‌ای=hostel+INDEFINITE | C خوب=fine-acceptable | V است=be ، | L2 به_شرطی_که=as-long-as@provided-with(به_شرطی_که) | C2 تمیز=clean | V2 باشد=be+it+SUBJUNCTIVE .
      also: L2 C2 V2 ، S C V / S ، L2 C2 V2 ، C V
      not: تمیز باشد > تمیز است / تمیز بودن @verb-form-after(به_شرطی_که,SUBJUNCTIVE) / باشد تمیز @verb-last
    exception-or-requirement.5:
      say: S ارکستر=orchestra | P در_فضای_باز=outdoors | V می‌نوازد=play-music ، | L2 مگر_اینکه=unless@unless-with(مگر_اینکه) | S2 طوفان=storm | V2 بشود=become+SUBJUNCTIVE>exist .
      also: P S V ، L2 S2 V2
    story.1:
      say: L2 اگر=if | T2 شنبه=saturday | O2 بچه=child>babysit را=OBJECT | V2 نگه=keep>babysit داری=keep+PART+you ، | R برایت=for+you | O شام=dinner | V می‌پزم=cook:پختن+i .
    story.2:
      say: S نینا=nina | V تردید=hesitate می‌کند=hesitate+PART ، | L2 چون=because | T2 هنوز=still | O2 سوپ{sup-e}=soup کلم{kalam-e}=cabbage افتضاح{eftezāh-e}=horrible او=he>his را=OBJECT | V2 به_یاد=remember:به_یاد_داشتن دارد=remember:به_یاد_داشتن+PART+she .
    story.3:
      say: S من=i و=and سارا=sara | O کنسرت{konsert-e}=concert جاز=jazz را=OBJECT | V از_دست=miss-event می‌دهیم=miss-event+PART ، | L2 مگر_اینکه=unless | S2 تو=you | V2 کمک=help کنی=help+PART .
    story.4:
      say: V می‌آیم=come+i ، | L2 به_شرطی_که=as-long-as | V2 قول=promise بدهی=promise+PART+you | V3 آشپزی=cook نکنی=cook+PART+not !
      clauses: 3=O2
    story.5:
      say: T روز{ruz-e}=day شنبه=saturday | S عمر=omar | O پیتزا=pizza | V سفارش=order می‌دهد=order+PART | L2 و=and | S2 دخترش=daughter+his | M2 به‌گرمی=warmly | O2 از=from نینا=nina | V2 تشکر=thank می‌کند=thank+PART .
      clauses: 2=main
  questions:
    - عمر و سارا می‌خواهند کجا بروند؟ | به کنسرت. | به عروسی. | به رستوران.
    - عمر باید چه قولی بدهد؟ | اینکه آشپزی نکند. | اینکه دیر نکند. | اینکه آواز نخواند.

what-happened:
  title: چه اتفاقی افتاد
  patterns:
    background-and-event:
      name: اتفاقی در میان کاری دیگر
      shape:
        - داشتم O می+Vb که S V
        - وقتی S می+V ، S V
      notes: background-and-event(داشتم,که) imperfective-for-ongoing
      forms:
        - اتو کردم → داشتم اتو می‌کردم
    before-after-doing:
      name: کاری قبل یا بعد از کار دیگر
      shape:
        - قبل از اینکه … V ، … V
        - بعد از T ، S … V
      notes: before-with(قبل_از) after-with(بعد_از) verb-form-after(قبل_از_اینکه,SUBJUNCTIVE)
      forms:
        - قبل از اینکه بروم → قبل از رفتن
  sentences:
    background-and-event.1:
      say: S [ من=i ] | V داشتم=PROGRESSIVE+PAST>iron-verb@background-and-event(داشتم,که) | O پیراهنی=shirt+INDEFINITE [ را=OBJECT ] | Vb اتو=iron-verb می‌کردم=iron-verb+PART+IMPERFECT | L2 که=when-link:که | S2 تلفن=phone | V2 زنگ=ring-verb زد=ring-verb+PART .
      also:
        - S O V Vb L2 S2 V2
        - S O Vb L2 S2 V2 ~V
        - S2 L2 V2 ، S V O Vb
        - S2 L2 V2 ، S O Vb ~V
      not: می‌کردم > کردم / کنم @verb-form-after(داشتم,IMPERFECT) / می‌کنم @tense-matches-time
    background-and-event.2:
      say: L2 وقتی=while | S2 نینا=nina | O2 تنیس=tennis | V2 بازی=play می‌کرد=play+PART+IMPERFECT@imperfective-for-ongoing ، | S مچ_دستش=wrist+her | V آسیب=hurt-injure:آسیب_دیدن دید=hurt-injure:آسیب_دیدن+PART .
      also:
        - S2 L2 O2 V2 ، S V / S2 S V L2 O2 V2 / S2 S L2 O2 V2 V
        - L2 O2 V2 ، S2 S V
    background-and-event.3:
      say: S [ ما=we ] | V داشتیم=PROGRESSIVE+PAST>cross@background-and-event(داشتیم,که) | P از=from پل=bridge | Vb عبور=cross می‌کردیم=cross+PART+IMPERFECT | L2 که=when-link:که | S2 موتور=engine | V2 خاموش=stop:خاموش_شدن شد=stop:خاموش_شدن+PART .
      also:
        - S P V Vb L2 S2 V2
        - S P Vb L2 S2 V2 ~V
        - S2 L2 V2 ، S V P Vb
        - S2 L2 V2 ، S P Vb ~V
      not: داشتیم > داریم @tense-matches-time / بودیم @word-for-this-sense(داشتیم,بودیم) / داشت @verb-agrees
    background-and-event.4:
      say: L2 وقتی=while@when-with(وقتی) | S2 همه=everyone | C2 خواب=asleep>sleep | V2 بودند=be+PAST>sleep ، | S دزدی=burglar+INDEFINITE | P وارد{vāred-e}=enter خانه=house | V شد=enter+PART .
      also: S L2 S2 C2 V2 P V / S P V L2 S2 C2 V2
    background-and-event.5:
      say: L2 وقتی=when-link | O2 صدای=noise انفجار=explosion را=OBJECT | V2 شنیدید=hear+you ، | V [ داشتید=PROGRESSIVE+PAST>do@progressive-with(داشتید) ] | O چه_کار=what | Vb می‌کردید=do+you+IMPERFECT ؟
      also: L2 O2 V2 ، O V Vb / (V O) Vb L2 O2 V2
      not: می‌کردید > کردید / کنید @verb-form-after(داشتید,IMPERFECT) / می‌کنید @tense-matches-time
    before-after-doing.1:
      say: L2 قبل_از=before@before-with(قبل_از_اینکه) اینکه=that-clause:اینکه | O2 به=to زخم=wound | V2 دست=touch بزنی=touch+PART+you+SUBJUNCTIVE ، | O دست‌هایت=hand+PLURAL+your را=OBJECT | V بشوی{beshuy}=wash+IMPERATIVE .
      also:
        - O L2 O2 V2 V / O V L2 O2 V2
        - قبل از دست زدن به زخم، دست‌هایت را بشوی.
        - دست‌هایت را قبل از دست زدن به زخم بشوی.
        - دست‌هایت را بشوی، قبل از دست زدن به زخم.
        - قبل از اینکه دست به زخم بزنی، دست‌هایت را بشوی.
        - دست‌هایت را قبل از اینکه دست به زخم بزنی بشوی.
      not: بزنی > می‌زنی / زدی / زدن @verb-form-after(قبل_از_اینکه,SUBJUNCTIVE)
    before-after-doing.2:
      say: S میا=mia | T بعد_از=after@after-with(بعد_از) خالی=unpack کردن{kardan-e}=unpack+PART+INFINITIVE چمدانش=suitcase+her | O چرت{chort-e}=nap کوتاهی=short+INDEFINITE | V زد=hit>take .
      also: T ، S O V
      not: کردن > کرد / کند / می‌کند @verb-form-after(بعد_از,INFINITIVE)
    before-after-doing.3:
      say: S [ من=i ] | T همیشه=always | Tb قبل_از=before@before-with(قبل_از) [ رفتن=go+INFINITIVE به=to ] ماهیگیری=fish-verb | O پیش‌بینی_هوا=forecast:پیش‌بینی_هوا را=OBJECT | V بررسی=check می‌کنم=check+PART .
      also:
        - (S T Tb) O V / S O (T Tb) V / S T O Tb V / (S Tb) O T V
        - من همیشه قبل از ماهیگیری رفتن پیش‌بینی هوا را بررسی می‌کنم.
        - من همیشه قبل از به ماهیگیری رفتن پیش‌بینی هوا را بررسی می‌کنم.
        - من قبل از ماهیگیری رفتن همیشه پیش‌بینی هوا را بررسی می‌کنم.
        - من قبل از به ماهیگیری رفتن همیشه پیش‌بینی هوا را بررسی می‌کنم.
    before-after-doing.4:
      say: L2 بعد_از=after@after-with(بعد_از_اینکه) اینکه=that-clause:اینکه | S2 کره=butter | V2 آب=melt شد=melt+PART ، | O مواد{mavādd-e}=ingredient+PLURAL دیگر=other را=OBJECT | V اضافه=add کن=add+PART+IMPERATIVE .
      also:
        - O L2 S2 V2 V
        - O V ، L2 S2 V2 / S2 L2 V2 ، O V
      not: بعد_از اینکه > بعد_از @word-needed(اینکه) / اینکه بعد_از @word-before-word(بعد_از,اینکه) / پشت اینکه @word-for-this-sense(بعد_از,پشت)
    before-after-doing.5:
      say: S [ آن‌ها=they ] | T قبل_از=before@before-with(قبل_از) امضا=sign کردن{kardan-e}=sign+PART+INFINITIVE توافق‌نامه=agreement | O دربارهٔ=about آن=it | V بحث=discuss کردند=discuss+PART .
      also:
        - T ، S O V
        - آن‌ها قبل از امضا کردن آن دربارهٔ توافق‌نامه بحث کردند.
        - آن‌ها دربارهٔ توافق‌نامه قبل از امضا کردن آن بحث کردند.
        - آن‌ها قبل از امضا کردن دربارهٔ توافق‌نامه بحث کردند.
        - آن‌ها قبل از امضا دربارهٔ توافق‌نامه بحث کردند.
        - آن‌ها دربارهٔ توافق‌نامه قبل از امضا بحث کردند.
        - آن‌ها دربارهٔ توافق‌نامه قبل از امضا کردن بحث کردند.
        - قبل از امضا کردن آن، آن‌ها دربارهٔ توافق‌نامه بحث کردند.
        - قبل از امضا کردن، آن‌ها دربارهٔ توافق‌نامه بحث کردند.
        - قبل از امضا، آن‌ها دربارهٔ توافق‌نامه بحث کردند.
        - آن‌ها قبل از امضا کردن دربارهٔ آن توافق‌نامه بحث کردند.
    story.1:
      say: S لئو=leo | M با=with میا=mia | P در=at فرودگاه=airport | V منتظر=wait:منتظر_بودن بود=wait:منتظر_بودن+PART | L2 که=when-link:که | C2 متوجه{motavajjeh-e}=notice مشکلی=problem+INDEFINITE | V2 شد=notice+PART+he .
    story.2:
      say: T قبل_از=before بیرون_آمدن=leave:بیرون_آمدن از=from خانه=home ، | O گذرنامه‌ام=passport+my را=OBJECT | P جای=place امنی=safe+INDEFINITE | V گذاشتم=put+i ، | L2 اما=but | P2@fragment-alone کجا=where ؟
      clauses: 2=main
    story.3:
      say: S میا=mia | T بعد_از=after گشتن{gashtan-e}=search-through همهٔ=all بارهای=luggage+PLURAL او=he>his | V آه=sigh کشید=sigh+PART | L2 و=and | V2 نشست=sit-down .
      clauses: 2=main
    story.4:
      say: S لئو=leo | V داشت=PROGRESSIVE+PAST>call | R به=to تاکسی=taxi | Vb زنگ=call می‌زد=call+PART | L2 که=when-link:که | S2 میا=mia>she | M2 ناگهان=suddenly | V2 ریز=giggle+PART خندید=giggle .
    story.5:
      say: P در=in دست{dast-e}=hand دیگرت=other+your | O چه=what | V داری=have+you>hold ؟
  questions:
    - گذرنامه کجا بود؟ | در دست لئو. | در بارهای لئو. | در خانهٔ لئو.
    - وقتی میا خندید، لئو داشت چه کار می‌کرد؟ | به تاکسی زنگ می‌زد. | بلیت می‌خرید. | چمدانی را باز می‌کرد.

goals:
  title: هدف‌ها
  patterns:
    own-purpose:
      name: بیان هدف کار
      shape:
        - S … V تا … V
        - برای M … V
      notes: purpose-with(تا) verb-form-after(تا,SUBJUNCTIVE) verb-form-after(برای,INFINITIVE)
      forms:
        - تا بگیرد → برای گرفتن
    purpose-for-others:
      name: انجام کاری به‌خاطر دیگری
      shape: S … V تا S … V
      notes: purpose-for-other-with(تا) verb-form-after(تا,SUBJUNCTIVE)
      forms:
        - می‌تواند → تا بتواند
        - نمی‌افتید → تا نیفتید
  sentences:
    own-purpose.1:
      say: S تام=tom | O [ پول=money ] | V پس‌انداز=save-money می‌کند=save-money+PART | L2 تا=so-that@purpose-with(تا) | O2 [ یک=one>INDEFINITE ] رستوران=restaurant | V2 باز=open کند=open+PART+SUBJUNCTIVE .
      not: باز کند > باز کردن / باز می‌کند / باز کرد @verb-form-after(تا,SUBJUNCTIVE)
    own-purpose.2:
      say: S [ من=i ] | M برای=for>so-that@purpose-with(برای) کم=reduce:کم_کردن کردن{kardan-e}=reduce:کم_کردن+PART+INFINITIVE استرس=stress | O یوگا=yoga | V می‌کنم=do .
      also:
        - M S O V / S O V M
        - S O M V
      not: کردن > کنم / می‌کنم / کردم @verb-form-after(برای,INFINITIVE)
    own-purpose.3:
      say: S نینا=nina | M سخت=hard-adv | V درس=study می‌خواند=study+PART | L2 تا=so-that@purpose-with(تا) | O2 بورسیه=scholarship | V2 بگیرد=get+SUBJUNCTIVE .
      not: بگیرد > گرفتن / می‌گیرد / گرفت @verb-form-after(تا,SUBJUNCTIVE)
    own-purpose.4:
      say: S [ ما=we ] | P از=from تپه=hill | V بالا=climb رفتیم=climb+PART | L2 تا=so-that@purpose-with(تا) | O2 طلوع=sunrise را=OBJECT | V2 تماشا=watch کنیم=watch+PART+SUBJUNCTIVE .
      also: ما از تپه رفتیم بالا تا طلوع را تماشا کنیم.
    own-purpose.5:
      say: M برای=for>so-that@purpose-with(برای) تأیید{ta'yid-e}=confirm پرداخت=payment ، | O دکمهٔ=button سبز=green را=OBJECT | V فشار=press دهید=press+PART+IMPERATIVE .
      also:
        - O M V
        - O V M
    purpose-for-others.1:
      say: M آهسته=slowly | V صحبت=speak کنید=speak+PART+IMPERATIVE | L2 تا=so-that@purpose-for-other-with(تا) | S2 [ من=i ] | V2 [ بتوانم=can+SUBJUNCTIVE ] | O2 همه‌چیز=everything را=OBJECT | V2b ترجمه=translate کنم=translate+PART .
      also:
        - M V L2 S2 O2 V2 V2b
        - M V L2 O2 S2 V2 V2b
    purpose-for-others.2:
      say: S عمر=omar | O پرده‌ها=curtain+PLURAL را=OBJECT | V کشید=pull>close | L2 تا=so-that@purpose-for-other-with(تا) | S2 سارا=sara | V2 [ بتواند=can+SUBJUNCTIVE ] | V2b بخوابد=sleep+SUBJUNCTIVE .
      also: O S V L2 S2 V2 V2b
      not: بتواند > توانستن / توانسته @verb-form-after(تا,SUBJUNCTIVE) / بتوانم @verb-agrees
    purpose-for-others.3:
      say: S [ من=i ] | O نردبان=ladder را=OBJECT | V نگه=hold می‌دارم=hold+PART | L2 تا=so-that@purpose-for-other-with(تا) | S2 [ شما=you:شما ] | V2 نیفتید=fall+not+SUBJUNCTIVE .
      also: O S V L2 S2 V2
      not: نیفتید > نمی‌افتید / نیفتادن @verb-form-after(تا,SUBJUNCTIVE) / نیفتد @verb-agrees
    purpose-for-others.4:
      say: S [ ما=we ] | V پچ‌پچ=whisper می‌کنیم=whisper+PART | L2 تا=so-that@purpose-for-other-with(تا) | S2 بچه‌ها=child+PLURAL | O2 صدایمان=voice+our>we را=OBJECT | V2 نشنوند=hear+not+SUBJUNCTIVE .
      also: S V L2 O2 S2 V2
      not: نشنوند > نمی‌شنوند / نشنیدن @verb-form-after(تا,SUBJUNCTIVE) / نشنود @verb-agrees
    purpose-for-others.5:
      say: S [ او=she ] | O نموداری=diagram+INDEFINITE | V کشید=draw | L2 تا=so-that@purpose-for-other-with(تا) | S2 همه=everyone | V2 [ بتوانند=can+SUBJUNCTIVE ] | V2b بفهمند=understand+SUBJUNCTIVE .
    story.1:
      say: S تام=tom | O ونش=van+his را=OBJECT | V می‌فروشد=sell | L2 تا=so-that | R2 برای=for رستوران{resturān-e}=restaurant جدیدش=new+his | O2 تجهیزات=equipment | V2 بخرد=buy .
    story.2:
      say: T شب{shab-e}=evening اول=first ، | P در=in محله=neighborhood | S برق=electricity | V نیست=exist:هست+not .
    story.3:
      say: S آقای_سیلوا=mr-silva | O شمع=candle | V می‌آورد=bring | L2 تا=so-that | S2 تام=tom | V2 بتواند=can | V2b آشپزی=cook کند=cook+PART .
    story.4:
      say: S تنها=only-adj پنجرهٔ=window روشن{rowshan-e}=bright خیابان=street | T خیلی=very زود=soon | O جمعیت{jam'iyat-e}=crowd کنجکاوی=curious+INDEFINITE را=OBJECT | V جذب=attract می‌کند=attract+PART .
    story.5:
      say: T شب{shab-e}=evening بعد=next ، | S تام=tom خودش=self | O چراغ‌ها=light-lamp+PLURAL را=OBJECT | V خاموش=turn-off می‌کند=turn-off+PART .
  questions:
    - تام چه چیزی را می‌فروشد؟ | ونش را. | اجاقش را. | آپارتمانش را.
    - چه چیزی مردم را به رستوران می‌کشاند؟ | نور پنجره. | بوی غذا. | قیمت‌های پایین.

passing-it-on:
  title: نقل‌قول
  patterns:
    reporting-statements:
      name: نقل حرف دیگران
      shape: S به R گفت که S … V
      notes: that-clause-with(که) reported-tense-stays
    question-inside:
      name: پرسش درون جمله
      shape:
        - S V که S کجا V
        - S V که آیا S … V
      notes: indirect-question-with(آیا) question-word-in-place reported-tense-stays
  sentences:
    reporting-statements.1:
      say: S سارا=sara | V گفت=say | L2 [ که=that-clause ] | C2 خسته‌وکوفته=exhausted | V2 است=be+she@reported-tense-stays .
      clauses: 2=O
      not: که خسته‌وکوفته است > که است خسته‌وکوفته @verb-last / که خسته‌وکوفته بودن @reported-tense-stays / را که خسته‌وکوفته است @word-not-needed(را)
    reporting-statements.2:
      say: S صاحب‌خانه=landlord | R [ به=to من=i ] | V گفت=tell | L2 [ که=that-clause ] | S2 اجاره=rent-noun | C2 شامل{shāmel-e}=include برق=electricity [ هم=also ] | V2 می‌شود=include+PART@reported-tense-stays .
      clauses: 2=O
      also: R S V L2 S2 C2 V2
      not: به من گفت > من گفت / از من گفت @verb-takes-preposition(گفتن,به) / به من صحبت کرد @word-for-this-sense(گفتن,صحبت_کردن)
    reporting-statements.3:
      say: S نینا=nina | V می‌گوید=say | L2 [ که=that-clause@that-clause-with(که) ] | M2 به=to بادام‌زمینی=peanut | O2 حساسیت=allergic:حساسیت_داشتن | V2 دارد=have+she>be .
      clauses: 2=O
      also: S V L2 O2 (M2 V2)
    reporting-statements.4:
      say: S [ تو=you ] | R [ به=to من=i ] | V گفتی=tell | L2 [ که=that-clause ] | S2 سس=sauce | C2 تند=spicy | V2 نیست=be+not@reported-tense-stays !
      clauses: 2=O
    reporting-statements.5:
      say: S شرکت_هواپیمایی=airline | V اعلام=announce کرد=announce+PART | L2 [ که=that-clause ] | S2 پرواز=flight | O2 تأخیر=delay>late | V2 خواهد=FUTURE@reported-tense-stays داشت=have>be .
      clauses: 2=O
      not: خواهد داشت > خواست داشت @reported-tense-stays / داشت خواهد @word-before-word(خواهد,داشت) / خواهم داشت @verb-agrees
    question-inside.1:
      say: S [ شما=you:شما ] | V می‌دانید=know | L2 [ که=that-clause ] | S2 نزدیک‌ترین=near-adj+SUPERLATIVE داروخانه=pharmacy | V2 کجاست=where+be@question-word-in-place ؟
      clauses: 2=O
      not: کجاست > کجا @word-needed(است) / کجاست است @word-not-needed(است) / را کجاست @word-not-needed(را)
    question-inside.2:
      say: S میا=mia | V پرسید=ask | L2 [ که=that-clause ] [ آیا=whether@indirect-question-with(آیا) ] | S2 ارسال=delivery | C2 رایگان=free-of-charge | V2 است=be@reported-tense-stays .
      clauses: 2=O
      not: آیا > اگر @word-for-this-sense(آیا,اگر) / آیا را @word-not-needed(را) / تا @indirect-question-with(آیا)
    question-inside.3:
      say: V@verb-before-clause یادم_نمی‌آید=remember:به_یاد_آمدن+i+not | L2 [ که=that-clause ] | S2 بیمه=insurance | M2 چقدر=how-much@question-word-in-place | V2 هزینه=cost دارد=cost+PART .
      clauses: 2=O
      also: V L2 M2 S2 V2
    question-inside.4:
      say: S استاد=professor | V@verb-before-clause توضیح=explain داد=explain+PART | L2 [ که=that-clause ] | M2 چرا=why@indirect-question-with(چرا) | S2 آزمایش=experiment | V2 شکست=fail خورد=fail+PART .
      clauses: 2=O
      also: S V L2 S2 M2 V2
      not: چرا > چون @word-for-this-sense(چرا,چون) / برای @word-for-this-sense(چرا,برای) / چرا را @word-not-needed(را)
    question-inside.5:
      say: V ممکن_است=may>can | Vb بررسی=check کنید=check+PART+you | L2 [ که=that-clause ] | S2 بسته‌ام=package+my | V2 رسیده=arrive [ است=PERFECT ] | X2@question-by-alternatives(یا_نه) [ یا=or>whether@indirect-question-with(یا_نه) نه=not ] ؟
      clauses: 2=O
    story.1:
      say: S لئو=leo | R به=to تام=tom | V می‌گوید=tell | L2 که=that-clause | T2 امشب=tonight | S2 یک=one>INDEFINITE منتقد{montaghed-e}=critic معروف{ma'ruf-e}=famous غذا=food | V2 می‌آید=come .
      clauses: 2=O
    story.2:
      say: S تام=tom | V نمی‌داند=know+not | S2 منتقد=critic | V2 کیست=who+be ، | L3 برای_همین=so | S3 هر=every مهمان=guest | O3 یک=one دسر{deser-e}=dessert رایگان=free-of-charge | V3 می‌گیرد=get .
      clauses: 2=O 3=main
    story.3:
      say: T نیمه‌شب=midnight | S لئو=leo | V زنگ=call می‌زند=call+PART | L2 و=and | V2 می‌پرسد=ask | L3 که=that-clause آیا=whether | S3 شب=evening | M3 خوب=well | V3 گذشته=go:گذشتن است=PERFECT .
      clauses: 2=main 3=O2
    story.4:
      say: S همه=everyone | C خیلی=very خوشحال=delighted | V بودند=be ، | L2 اما=but | S2 منتقد=critic | C2 کدام=which مهمان=guest | V2 بود=be ؟
      clauses: 2=main
    story.5:
      say: X ببخشید=sorry ، | O تاریخ‌ها=date+PLURAL را=OBJECT | V اشتباه=confuse-mix-up گرفتم=confuse-mix-up+PART+i ؛ | S2 منتقد=critic | T2 فردا=tomorrow | V2 می‌آید=come .
      clauses: 2=main
  questions:
    - تام به هر مهمان چه می‌دهد؟ | دسر. | قهوه. | تخفیف.
    - چرا لئو عذرخواهی می‌کند؟ | روز را اشتباه گرفته بود. | فراموش کرده بود پول بدهد. | تام را بیدار کرده بود.

at-work:
  title: سر کار
  patterns:
    asking-someone-to:
      name: خواستن کاری از دیگری
      shape:
        - S از R خواست که O V
        - S به R گفت که O V
      notes: demand-takes-form(SUBJUNCTIVE) verb-takes-preposition(خواستن,از)
    how-long-since:
      name: بیان مدت و زمان شروع
      shape:
        - S T است که … V
        - S از T … V
      notes: duration-with(است_که) since-with(از) present-for-continuing
  sentences:
    asking-someone-to.1:
      say: S خانم_نواک=ms-novak | R از=from میا=mia | V خواست=ask-request | L2 [ که=that-clause ] | O2 [ یک=one>INDEFINITE ] ارائه=presentation | V2 آماده=prepare کند=prepare+PART+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      not: از میا خواست > از میا پرسید @word-for-this-sense(خواستن,پرسیدن) / به میا خواست / میا خواست @verb-takes-preposition(خواستن,از)
    asking-someone-to.2:
      say: S رئیسم=boss+my | R [ به=to من=i ] | V گفت=tell-instruct | L2 [ که=that-clause ] | O2 وب‌سایت=website را=OBJECT | V2 به‌روز=update کنم=update+PART+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
    asking-someone-to.3:
      say: V می‌خواهید=want+you | L2 [ که=that-clause ] | S2 [ من=i ] | P2 در=in جلسه=meeting | V2 شرکت=attend کنم=attend+PART+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ؟
      clauses: 2=O
      also: V L2 P2 S2 V2
      not: کنم > کردن / می‌کنم @demand-takes-form(SUBJUNCTIVE) / کنید @verb-agrees
    asking-someone-to.4:
      say: S عمر=omar | R به=to شاگردانش=student:شاگرد+PLURAL+his | V گفت=tell-instruct | L2 [ که=that-clause ] | O2 حرفش=remark+his>he را=OBJECT | V2 قطع=interrupt نکنند=interrupt+PART+not+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
    asking-someone-to.5:
      say: X [ لطفاً=please ] | R از=from آن‌ها=they | V بخواهید=ask-request+IMPERATIVE | L2 [ که=that-clause ] | O2 کالاها=goods+PLURAL را=OBJECT | T2 دوشنبه=monday | V2 تحویل=deliver بدهند=deliver+PART+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: (X R) V L2 (O2 T2) V2 / R V L2 (O2 T2) V2 ، X
      not: بدهند > دادن / می‌دهند / دادند @demand-takes-form(SUBJUNCTIVE)
    how-long-since.1:
      say: S سارا=sara | T شش=six سال=year است=be>for-duration@duration-with(است_که) [ که=LINKER ] | P در=at این=this درمانگاه=clinic | V کار=work می‌کند=work+PART@present-for-continuing .
      also:
        - T S P V
        - S P T V
      not: می‌کند > کرد / کند @present-for-continuing / می‌کنم @verb-agrees
    how-long-since.2:
      say: S [ شما=you:شما ] | T چند_وقت=how-long است=be>for-duration@duration-with(است_که) [ که=LINKER ] | C روزنامه‌نگار=journalist | V هستید=be ؟
      also: T S C V
      not: هستید > بودید / باشید @present-for-continuing / هستم @verb-agrees
    how-long-since.3:
      say: S [ ما=we ] | T از=since@since-with(از) سه‌شنبه=tuesday | C منتظر{montazer-e}=wait:منتظر_بودن تصمیمتان=decision+your | V هستیم=be>wait@present-for-continuing .
      also: T S C V
      not: از سه‌شنبه > سه‌شنبه از @word-before-noun(از) / به سه‌شنبه @since-with(از) / از_وقتی سه‌شنبه @word-for-this-sense(از,از_وقتی)
    how-long-since.4:
      say: L2 از_وقتی=since:از_وقتی@since-with(از_وقتی) [ که=LINKER ] | S2 کارخانه=factory | V2 تعطیل=close:تعطیل_شدن شده=close:تعطیل_شدن+PART ، | S [ او=he ] | C بیکار=unemployed | V است=be@present-for-continuing .
      also: S L2 S2 V2 ، C V / S C V L2 S2 V2
    how-long-since.5:
      say: S [ من=i ] | T سه=three ساعت=hour است=be>for-duration@duration-with(است_که) [ که=LINKER ] | V [ دارم=PROGRESSIVE>analyze ] | O این=this نتایج=result+PLURAL را=OBJECT | Vb تحلیل=analyze می‌کنم=analyze+PART .
      also: (S T) (V O) Vb / S O T V Vb
    story.1:
      say: S خانم_نواک=ms-novak | R از=from میا=mia | V می‌خواهد=ask-request | R2 برای=for یک=one>INDEFINITE نانوایی=bakery | O2 لوگو=logo | V2 طراحی=design-verb کند=design-verb+PART .
      clauses: 2=O
    story.2:
      say: T از=since دوشنبه=monday | V دارم=PROGRESSIVE طرح=sketch می‌کشم=draw+i | L2 و=and | S2 همهٔ=all>every ایده‌ها=idea+PLURAL | C2 بی‌فایده=useless | V2 است=be !
      clauses: 2=main
    story.3:
      say: S خانم_نواک=ms-novak | O ده=ten طرح=drawing:طرح را=OBJECT | V رد=reject می‌کند=reject+PART ، | L2 اما=but | O2 به=to یک=one>INDEFINITE دایرهٔ=circle سادهٔ=plain قهوه‌ای=brown | V2 خیره=stare می‌شود=stare+PART .
      clauses: 2=main
    story.4:
      say: V می‌خواهم=want+i | O2 این=this کلوچهٔ=cookie فوق‌العاده=magnificent را=OBJECT | R2 برای=for نانوا=baker | V2 بفرستید=send+you .
      clauses: 2=O
    story.5:
      say: S میا=mia | V سر_تکان=nod می‌دهد=nod+PART | L2 و=and | M2 در_دل=secretly:در_دل | O2 از=from فنجان{fenjān-e}=cup قهوه‌ای=coffee+LINKER | L3 که=RELATIVE | O3 آن=that لکه=mark را=OBJECT | V3 به_جا=leave-behind:به_جا_گذاشتن گذاشته=leave-behind:به_جا_گذاشتن+PART | V2 تشکر=thank می‌کند=thank+PART .
      clauses: 2=main 3=in-O2
  questions:
    - چه کسی لوگو لازم دارد؟ | یک نانوا. | یک پزشک. | یک آرایشگر.
    - دایرهٔ قهوه‌ای از کجا آمده بود؟ | از فنجان قهوه. | از خودکار خراب. | از کلوچهٔ شکلاتی.

then-and-now:
  title: گذشته و حال
  patterns:
    past-habits:
      name: گفتن از عادت‌های گذشته
      shape: S قبلاً O می+V
      notes: past-habit-with(می‌کرد) imperfective-for-ongoing
      forms:
        - زدم → می‌زدم
        - قفل نکردند → قفل نمی‌کردند
    start-stop-become:
      name: شروع، پایان و تغییر
      shape:
        - S شروع کرد به O
        - S دیگر نمی+V
        - S C می‌شود
      notes: start-stop-with(شروع_کردن) new-situation(دیگر) become-with(شدن)
  sentences:
    past-habits.1:
      say: S [ من=i ] | T [ قبلاً=formerly:قبلاً ] | Tb هر=every روز=day | O فلوت=flute | V می‌زدم=play-music:زدن+IMPERFECT@past-habit-with(می‌زدم) .
      also: T (S Tb) O V
      not: می‌زدم > می‌زنم / بزنم @past-habit-with(می‌زدم) / می‌زد @verb-agrees
    past-habits.2:
      say: S آقای_سیلوا=mr-silva | T [ قبلاً=formerly:قبلاً ] | R برای=for کشتی‌ها=ship+PLURAL | O موتور=engine | V طراحی=design-verb می‌کرد=design-verb+PART+IMPERFECT@past-habit-with(می‌کرد) .
      also: (S T) (R O) V
    past-habits.3:
      say: S [ ما=we ] | T [ قبلاً=formerly:قبلاً ] | P نزدیک{nazdik-e}=near آبشار=waterfall | V شنا=swim می‌کردیم=swim+PART+IMPERFECT@past-habit-with(می‌کردیم) .
      also: (S T P) V
      not: می‌کردیم > می‌کنیم / کنیم @past-habit-with(می‌کردیم) / می‌کردند @verb-agrees
    past-habits.4:
      say: S [ شما=you:شما ] | T [ قبلاً=formerly:قبلاً ] | O کارت‌پستال=postcard | V جمع=collect می‌کردید=collect+PART+IMPERFECT@past-habit-with(می‌کردید) ؟
      also: T S O V
    past-habits.5:
      say: S پدر_و_مادرم=parent+my | T [ قبلاً=formerly:قبلاً ] | O در{dar-e}=door خانه‌شان=house+their را=OBJECT | V قفل=lock نمی‌کردند=lock+PART+not+IMPERFECT@past-habit-with(می‌کردند) .
      also: (S T O) V
      not: نمی‌کردند > نمی‌کنند / نکنند @tense-matches-time / نمی‌کرد @verb-agrees
    start-stop-become.1:
      say: S میا=mia | V شروع=start@start-stop-with(شروع_کردن) کرده=start+PART [ است=PERFECT ] | O@verb-takes-preposition(شروع_کردن,به) به=to باشگاه=gym رفتن=go+INFINITIVE .
      also:
        - میا شروع به باشگاه رفتن کرده است.
      not: رفتن > می‌رود / رفت / رفته @verb-form-after(به,INFINITIVE)
    start-stop-become.2:
      say: S دخترتان=daughter+your | X دیگر=other>stop-doing@new-situation(دیگر) | T شب‌ها=night+PLURAL | V سرفه=cough نمی‌کند=cough+PART+not ؟
      also: S T X V / T S X V / X (S T) V
    start-stop-become.3:
      say: S نینا=nina | V می‌خواهد=want | T بعد_از=after فارغ‌التحصیلی=graduation | C پژوهشگر=researcher | Vb بشود=become+SUBJUNCTIVE@become-with(شدن) .
      also:
        - (S T) V C Vb
        - S V C Vb T
      not: بشود > شدن / می‌شود @verb-form-after(خواستن,SUBJUNCTIVE) / بکند @become-with(شدن)
    start-stop-become.4:
      say: S [ من=i ] | O از=from اصلاح=shave [ کردن=shave+PART+INFINITIVE ] | V دست=stop-doing@start-stop-with(دست_کشیدن) کشیدم=stop-doing+PART ، | L2 چون=because | V2 می‌خواستم=want+i | O2 ریش=beard | V2b بگذارم=put>want .
      also:
        - L2 V2 O2 V2b ، S O V / S L2 V2 O2 V2b ، O V
        - S O V ، L2 O2 V2 / L2 O2 V2 ، S O V / S L2 O2 V2 ، O V ~V2b
        - L2 S V2 O2 V2b ، O V
      not: از اصلاح کردن > از اصلاح کنم / از اصلاح کردم @verb-form-after(از,INFINITIVE) / اصلاح کردن @verb-takes-preposition(دست_کشیدن,از)
    start-stop-become.5:
      say: S آب‌وهوای=climate این=this منطقه=region | V [ دارد=PROGRESSIVE>become ] | C خشک‌تر=dry+COMPARATIVE | Vb می‌شود=become@become-with(شدن) .
      not: می‌شود > می‌کند / می‌گیرد @become-with(شدن) / شدن @verb-agrees
    story.1:
      say: S آقای_سیلوا=mr-silva | M با=with همسرش=wife+his | P کنار=next-to فواره=fountain | V می‌رقصید=dance+IMPERFECT .
    story.2:
      say: L2 بعد_از=after اینکه=that-clause:اینکه | S2 همسرش=wife+his>she | V2 از_دنیا_رفت=die:از_دنیا_رفتن ، | X دیگر=other>stop-doing | P به=to آنجا=there | V نرفت=go+not+he | L3 و=and | C3 تنها=lonely | V3 شد=become .
      clauses: 3=main
    story.3:
      say: T یک=one روز{ruz-e}=day یکشنبه=sunday ، | S عمر=omar | O او=he را=OBJECT | P به=to آنجا=there | V می‌برد=take-somewhere | L2 و=and | V2 شروع=start می‌کند=start+PART | O2@verb-takes-preposition(شروع_کردن,به) به=to نواختن{navākhtan-e}=play-music آهنگ{āhang-e}=song محبوب{mahbub-e}=favorite همسر{hamsar-e}=wife>her او=he .
      clauses: 2=main
    story.4:
      say: S دختر{dokhtar-e}=daughter کوچک{kuchek-e}=small عمر=omar | O دست‌های=hand+PLURAL آقای_سیلوا=mr-silva را=OBJECT | V می‌گیرد=grab | L2 و=and | M2 با_هم=together | V2 می‌رقصند=dance+they .
      clauses: 2=main
    story.5:
      say: S همسرم=wife+my | X هم=also | O پایم=foot+my را=OBJECT | V لگد=step-verb:لگد_کردن می‌کرد=step-verb:لگد_کردن+PART !
  questions:
    - آقای سیلوا و همسرش کجا می‌رقصیدند؟ | کنار فواره. | روی پل. | در باغشان.
    - حالا چه کسی با آقای سیلوا می‌رقصد؟ | دختر عمر. | همسر عمر. | مادر عمر.

the-news:
  title: اخبار
  patterns:
    what-was-done:
      name: گفتن آنچه بر چیزی واقع شده
      shape: S … V شد
      notes: passive-with(شدن)
      forms:
        - دستگیر کردند → دستگیر شدند
        - کشف کرده است → کشف شده است
        - داد → داده شد
        - آسیب زد → آسیب دید
    people-in-general:
      name: گفتن از کار مردم به‌طور کلی
      shape:
        - مردم O V+ند
        - نباید O Vb
      notes: people-in-general-with(مردم) verb-agrees impersonal-no-subject
      forms:
        - نباید باور کنی → نباید باور کرد
  sentences:
    what-was-done.1:
      say: S پل{pol-e}=bridge قدیمی=old | M بر_اثر=by:بر_اثر@reason-with(بر_اثر) طوفان=storm | V آسیب=damage-verb:آسیب_دیدن دید=damage-verb:آسیب_دیدن+PART@passive-with(آسیب_دیدن) .
      also: M S V
      not: دید > زد @transitive-pair(آسیب_دیدن,آسیب_زدن) / کرد @fixed-expression(آسیب_دیدن) / دیدم @verb-agrees
    what-was-done.2:
      say: T دیروز=yesterday | S دو=two مرد=man | P در=at مرز=border | V دستگیر=arrest شدند=become>PASSIVE@passive-with(شدن) .
      also: (T S P) V
      not: شدند > شدیم / شدن @verb-agrees / شدند بودند @word-not-needed(بودند)
    what-was-done.3:
      say: S کتابخانه=library | T سال{sāl-e}=year بعد=next | V بازسازی=rebuild خواهد=FUTURE شد=become>PASSIVE@passive-with(شدن) .
      also: T S V
      not: خواهد شد > خواهد بود @passive-with(شدن) / خواهد بشود @one-verb-changes / شد خواهد @word-before-word(خواهد,شد)
    what-was-done.4:
      say: S عنکبوت{ankabut-e}=spider کمیابی=rare+INDEFINITE | P در=in غاری=cave+INDEFINITE | V کشف=discover شده=become>PASSIVE@passive-with(شدن) [ است=PERFECT ] .
      also: P S V
    what-was-done.5:
      say: M دربارهٔ=about خطرها=risk+PLURAL | R به=to ما=we | V هشدار=warn داده=warn+PART+PARTICIPLE نشد=become+not>PASSIVE@passive-with(شدن) .
      also: R M V
      not: داده نشد > داد نشد @verb-form-before(شدن,PARTICIPLE) / نداده شد @negation-with(نشد) / نشد داده @word-before-word(داده,نشد)
    people-in-general.1:
      say: P در=in هند=india | S مردم=people@people-in-general-with(مردم) | M با=with ادویه‌های=spice+PLURAL مختلف{mokhtalef-e}=different زیادی=many | V آشپزی=cook می‌کنند=cook+PART .
      also:
        - S P M V
        - مردم هند با ادویه‌های مختلف زیادی آشپزی می‌کنند.
        - P M V ~S
      not: می‌کنند > می‌کند / می‌کنم / کردن @verb-agrees
    people-in-general.2:
      say: S مردم=people@people-in-general-with(مردم) | O مقدار{meghdār-e}=amount عظیمی=huge+INDEFINITE غذا=food [ را=OBJECT ] | V هدر=waste می‌دهند=waste+PART .
      not: می‌دهند > می‌دهد / می‌دهم / دادن @verb-agrees
    people-in-general.3:
      say: V نباید=should:باید+not | O هر=every تیتری=headline+INDEFINITE را=OBJECT | Vb باور=believe کرد=believe+PART+IMPERSONAL>one-general@people-in-general-with(نباید_باور_کرد) .
      also: O V Vb
      not: کرد > کردن / می‌کند / کرده @form-of-word(کردن,کرد)
    people-in-general.4:
      say: S [ مردم=people@people-in-general-with(مردم) ] | P اینجا=here | T معمولاً=normally | O عروسی=wedding را=OBJECT | M چطور=how | V جشن=celebrate می‌گیرند=celebrate+PART ؟
      also:
        - (S P T) (O M) V / (S P) O T M V
        - M (S P T) O V / O (S P T) M V / (S T) O P M V / (S P) M T O V
    people-in-general.5:
      say: P در=in روستاهای=village+PLURAL ساحلی=coastal | S مردم=people@people-in-general-with(مردم) | T عموماً=generally | M بیشتر=more | O ماهی=fish | V می‌خورند=eat .
      also:
        - (P S T) (M O) V
        - (P T) (M O) V ~S
        - مردم روستاهای ساحلی عموماً بیشتر ماهی می‌خورند.
        - عموماً مردم روستاهای ساحلی بیشتر ماهی می‌خورند.
        - مردم روستاهای ساحلی عموماً ماهی بیشتر می‌خورند.
    story.1:
      say: S مردم=people | T به‌ندرت=rarely | O مقاله‌های=article+PLURAL جدی{jeddi-ye}=serious لئو=leo دربارهٔ=about اقتصاد=economy را=OBJECT | V می‌خوانند=read .
    story.2:
      say: T یک_روز=one-day | S او=he | M برای=for>so-that نجات{nejāt-e}=rescue یک=one>INDEFINITE طوطی=parrot | P از=from درختی=tree+INDEFINITE | V بالا=climb می‌رود=climb+PART | L2 و=and | V2 نمی‌تواند=can+not | V2b پایین=descend بیاید=descend+PART .
      clauses: 2=main
    story.3:
      say: S طوطی=parrot | P به‌طرف=toward خانه=home | V پرواز=fly می‌کند=fly+PART ، | L2 اما=but | O2@emphasis-first لئو=leo را=OBJECT | S2 آتش‌نشان‌ها=firefighter+PLURAL | V2 نجات=rescue می‌دهند=rescue+PART .
      clauses: 2=main
    story.4:
      say: T صبح{sobh-e}=morning روز{ruz-e}=day بعد=next ، | S عکسش=photo+his | P در=in همهٔ=all>every روزنامه‌ها=newspaper+PLURAL | V چاپ=print می‌شود=become>PASSIVE .
    story.5:
      say: T بعد_از=after ده=ten سال=year ، | Tb بالاخره=finally | C آدم_مشهوری=celebrity+INDEFINITE | V شدم=become+i>be !
  questions:
    - مقاله‌های لئو دربارهٔ چیست؟ | اقتصاد. | حیوانات وحشی. | آدم‌های مشهور.
    - طوطی چه می‌شود؟ | به‌طرف خانه پرواز می‌کند. | آتش‌نشان‌ها آن را می‌گیرند. | روی درخت می‌ماند.

guessing:
  title: حدس زدن
  patterns:
    what-may-be:
      name: بیان احتمال
      shape:
        - شاید S … V
        - ممکن است S … Vb
      notes: possibility-with(شاید) possibility-with(ممکن_است) verb-form-after(ممکن_است,SUBJUNCTIVE)
      forms:
        - هستند → باشند
        - دارید → داشته باشید
    must-or-seems:
      name: نتیجه‌گیری و برداشت
      shape:
        - S باید C باشد
        - S C به نظر می‌رسد
      notes: deduction-with(باید) seeming-with(به_نظر_رسیدن)
  sentences:
    what-may-be.1:
      say: X شاید=perhaps>may@possibility-with(شاید) | S کلیدها=key+PLURAL | P در=in کوله‌پشتی‌ات=backpack+your | V باشند=be+SUBJUNCTIVE .
      also: S X P V
    what-may-be.2:
      say: V ممکن_است=may@possibility-with(ممکن_است) | S [ شما=you:شما ] | O عفونت{ofunat-e}=infection خفیفی=mild+INDEFINITE | Vb داشته=have باشید=SUBJUNCTIVE .
      also: S V O Vb
      not: داشته باشید > دارید / داشتن @verb-form-after(ممکن_است,SUBJUNCTIVE) / داشته باشد @verb-agrees
    what-may-be.3:
      say: V ممکن_است=may@possibility-with(ممکن_است) | T امشب=tonight | S کولاک=snowstorm | Vb بشود=become+SUBJUNCTIVE>exist .
      also:
        - T V S Vb
        - T S V Vb / V S T Vb
      not: بشود > می‌شود / شدن / شد @verb-form-after(ممکن_است,SUBJUNCTIVE)
    what-may-be.4:
      say: O آن=that قارچ‌ها=mushroom+PLURAL را=OBJECT | V نخورید=eat+not+IMPERATIVE ، | L2 چون=because | V2 ممکن_است=may@possibility-with(ممکن_است) | C2 سمی=poisonous | V2b باشند=be+they+SUBJUNCTIVE .
      also: L2 V2 C2 V2b ، O V / O L2 V2 C2 V2b V
    what-may-be.5:
      say: V ممکن_است=may@possibility-with(ممکن_است) | T قبل_از=before غروب=sunset | P به=to بندر=harbor | Vb نرسیم=reach+not+we+SUBJUNCTIVE .
      also: T V P Vb / V P T Vb / (V T) Vb P
      not: نرسیم > نمی‌رسیم / نرسیدن / نرسیدیم @verb-form-after(ممکن_است,SUBJUNCTIVE)
    must-or-seems.1:
      say: X@comment-first حتماً=must-deduction:حتماً@deduction-with(حتماً) | O به=to دخترتان=daughter+your | M خیلی=very | V افتخار=proud:افتخار_کردن می‌کنید=proud:افتخار_کردن+PART+you .
      also: X M O V / O X M V
    must-or-seems.2:
      say: S خانم_نواک=ms-novak | M از=from پیشرفتم=progress+my | C راضی=satisfied | V به_نظر=seem@seeming-with(به_نظر_رسیدن) می‌رسد=seem+PART .
      also:
        - M S C V
        - S C M V
        - خانم نواک از پیشرفتم به نظر راضی می‌رسد.
      not: به_نظر می‌رسد > به_نظر می‌کند / می‌رسد به_نظر @fixed-expression(به_نظر_رسیدن) / به_نظر می‌رسم @verb-agrees
    must-or-seems.3:
      say: V باید=must-deduction@deduction-with(باید) | P در=in این=this محاسبات=calculation+PLURAL | S اشتباهی=mistake+INDEFINITE | Vb باشد=be+SUBJUNCTIVE>exist .
      also: (V P S) Vb
      not: باشد > است / هست / بودن @verb-form-after(باید,SUBJUNCTIVE)
    must-or-seems.4:
      say: S قیمت‌های=price+PLURAL این=this هتل=hotel | C معقول=reasonable | V به_نظر=seem@seeming-with(به_نظر_رسیدن) می‌رسد=seem+PART .
      also: قیمت‌های این هتل به نظر معقول می‌رسد.
    must-or-seems.5:
      say: S این=this دستبند=bracelet | C خیلی=very ارزان=cheap | V است=be ، | L2 [ پس=so:پس ] | V2 باید=must-deduction@deduction-with(باید) | C2 تقلبی=fake | V2b باشد=be+it+SUBJUNCTIVE .
      clauses: 2=main
      not: تقلبی باشد > تقلبی است / تقلبی بودن @verb-form-after(باید,SUBJUNCTIVE) / باشد تقلبی @verb-last
    story.1:
      say: S سارا=sara | P به=to خانه=home | V می‌آید=come | L2 و=and | P2 روی=on میز=table | O2 شیء{shey'-e}=object سیاه{siyāh-e}=black:سیاه عجیبی=strange+INDEFINITE | V2 پیدا=find می‌کند=find+PART .
      clauses: 2=main
    story.2:
      say: V فکر=think می‌کند=think+PART+she | X2 شاید=perhaps>may | C2 سنگی=rock+INDEFINITE | M2 برای=for درس{dars-e}=lesson عمر=omar دربارهٔ=about آتشفشان‌ها=volcano+PLURAL | V2 باشد=be+it .
      clauses: 2=O
    story.3:
      say: S این=this | V باید=must-deduction | O یک=one میلیون=million سال=year قدمت=old:قدمت | Vb داشته=have>be باشد=SUBJUNCTIVE !
    story.4:
      say: S عمر=omar | C خجالت‌زده=embarrassed | V به_نظر=seem می‌رسد=seem+PART | L2 و=and | M2 آرام=quietly | O2 شمعی=candle+INDEFINITE | P2 روی=on آن=it | V2 می‌گذارد=put .
      clauses: 2=main
    story.5:
      say: S سارا=sara | O او=he را=OBJECT | V می‌بوسد=kiss | L2 و=and | M2 شجاعانه=bravely | O2 تکه‌ای=piece+INDEFINITE از=of کیک{keyk-e}=cake تولدش=birthday+her را=OBJECT | V2 می‌خورد=eat .
      clauses: 2=main
  questions:
    - سارا فکر می‌کند آن شیء چیست؟ | سنگ. | کلاه. | اسباب‌بازی.
    - آن شیء در واقع چیست؟ | کیک. | چراغ. | یک قرص نان.

obstacles:
  title: مانع‌ها
  patterns:
    too-or-enough:
      name: بیان زیادی یا کافی بودن
      shape:
        - S برای M زیادی C V
        - S آن‌قدر C هست که … V
      notes: too-much-with(زیادی) enough-with(آن‌قدر_…_که) enough-with(کافی)
    against-expectation:
      name: بیان آنچه برخلاف انتظار است
      shape: با اینکه S … V ، S … V
      notes: although-with(با_اینکه) clause-before-main
  sentences:
    too-or-enough.1:
      say: S این=this خیابان=street | M برای=for اتوبوس=bus | C زیادی=too@too-much-with(زیادی) باریک=narrow | V است=be .
      also:
        - M S C V
        - این خیابان زیادی برای اتوبوس باریک است.
        - S C V M
      not: زیادی باریک > باریک زیادی @word-before-word(زیادی,باریک) / زیادی از باریک @word-not-needed(از) / زیادی باریک‌ترین @too-much-with(زیادی)
    too-or-enough.2:
      say: S چاقو=knife | C آن‌قدر=so-degree>enough@enough-with(آن‌قدر_…_که) تیز=sharp | V نیست=be+not | L2 که=that-clause | O2 آناناس=pineapple را=OBJECT | V2 ببرد{beborad}=cut+SUBJUNCTIVE .
      not: ببرد > بریدن / برید / بریده @form-needed(SUBJUNCTIVE)
    too-or-enough.3:
      say: S [ من=i ] | M برای=for بازی{bāzi-ye}=play شطرنج=chess | O حوصلهٔ=patience کافی=enough@enough-with(کافی) | V ندارم=have+not .
      also:
        - S O M V / M S O V
        - S O V M
      not: حوصلهٔ کافی > کافی حوصلهٔ @adjective-after-noun / حوصلهٔ بس @word-for-this-sense(کافی,بس) / حوصلهٔ از کافی @word-not-needed(از)
    too-or-enough.4:
      say: P در=in اقیانوس=ocean | M بیش‌ازحد=too:بیش‌ازحد+much@too-much-with(بیش‌ازحد) | S پلاستیک=plastic | V وجود=exist دارد=exist+PART .
      also: P S M V / (M S) P V
    too-or-enough.5:
      say: S پسرتان=son+your | C آن‌قدر=so-degree>enough@enough-with(آن‌قدر_…_که) بزرگ=big>old | V هست=be | L2 که=that-clause | M2 تنها=alone | V2 سفر=travel کند=travel+PART+SUBJUNCTIVE ؟
    against-expectation.1:
      say: L2 با_اینکه=although@although-with(با_اینکه) | S2 راه=path | C2 پرشیب=steep | V2 بود=be+PAST ، | S [ ما=we ] | P به=to قله=top:قله | V رسیدیم=reach .
      also:
        - S L2 S2 C2 V2 ، P V / S P V ، L2 S2 C2 V2 / L2 S2 C2 V2 ، S V P
        - S2 L2 C2 V2 ، S P V
        - با وجود راه پرشیب، ما به قله رسیدیم.
        - ما با وجود راه پرشیب به قله رسیدیم.
      not: با_اینکه > با_وجود @word-for-this-sense(با_اینکه,با_وجود) / با @although-with(با_اینکه) / با_اینکه از @word-not-needed(از)
    against-expectation.2:
      say: S [ او=she ] | L2 با_اینکه=although@although-with(با_اینکه) | C2 بااستعداد=talented | V2 است=be ، | O اعتمادبه‌نفس{e'temād-be-nafs-e}=confidence زیادی=much:زیاد | V ندارد=have+not .
      also:
        - L2 S C2 V2 ، O V / L2 C2 V2 ، S O V / S O V ، L2 C2 V2
        - او با وجود بااستعداد بودن، اعتمادبه‌نفس زیادی ندارد.
        - با وجود بااستعداد بودن، او اعتمادبه‌نفس زیادی ندارد.
      not: با_اینکه بااستعداد است > با_وجود بااستعداد است @word-for-this-sense(با_اینکه,با_وجود) / با_اینکه بااستعداد بودن @verb-agrees / با_اینکه است بااستعداد @verb-last
    against-expectation.3:
      say: L2 با_اینکه=although@although-with(با_اینکه) | S2 حرفه‌ام=profession+my | T2 اغلب=often | C2 پراسترس=stressful | V2 است=be ، | C عاشقش=love+it | V هستم=be+i>love .
      also: S2 L2 T2 C2 V2 ، C V / L2 T2 S2 C2 V2 ، C V / C V ، L2 S2 T2 C2 V2
    against-expectation.4:
      say: S [ آن‌ها=they ] | L2 با_اینکه=although@although-with(با_اینکه) | T2 اغلب=often | V2 دعوا=argue می‌کنند=argue+PART ، | O به=to یکدیگر=each-other | V احترام=respect-verb می‌گذارند=respect-verb+PART .
      also: L2 S T2 V2 ، O V / L2 T2 V2 ، S O V / S O V ، L2 T2 V2
      not: با_اینکه > با_وجود @word-for-this-sense(با_اینکه,با_وجود) / با @although-with(با_اینکه) / با_اینکه از @word-not-needed(از)
    against-expectation.5:
      say: L2 با_اینکه=although@although-with(با_اینکه) | O2 کلاه_ایمنی=helmet | V2 داشتم=have+i>wear ، | S [ او=he ] | O مرا=i+OBJECT | V شناخت=recognize .
      also: S L2 O2 V2 ، O V / S O V ، L2 O2 V2 / S O L2 O2 V2 V
    story.1:
      say: S رستوران{resturān-e}=restaurant تام=tom | M برای=for جشن{jashn-e}=party:جشن تولد{tavallod-e}=birthday نینا=nina | C زیادی=too کوچک=small | V است=be .
    story.2:
      say: L2 با_اینکه=although | R2 برای=for همه=everyone | O2 غذای=food کافی=enough | V2 دارد=have+he ، | O فقط=only دوازده=twelve صندلی=chair | V دارد=have+he .
    story.3:
      say: S آقای_سیلوا=mr-silva | L2 با_اینکه=although | O2 از=from موسیقی{musighi-ye}=music بلند=loud | V2 متنفر=hate است=hate+PART ، | M سخاوتمندانه=generously | O باغش=garden+his را=OBJECT | V پیشنهاد=offer می‌کند=offer+PART .
    story.4:
      say: T نیمه‌شب=midnight | S دانشجوها=student+PLURAL | C خسته‌تر=tired+COMPARATIVE از=than آن=that>too | V هستند=be | L2 که=that-clause | V2 برقصند=dance | L3 و=and | S3 موسیقی=music | V3 قطع=stop:قطع_شدن می‌شود=stop:قطع_شدن+PART .
      clauses: 3=main
    story.5:
      say: O@fragment-alone فقط=only یک=one آهنگ{āhang-e}=song دیگر=other>more ، | X لطفاً=please ، | L2 و=and | M2@fragment-alone کمی=a-little بلندتر=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - تام چه چیزی به اندازهٔ کافی ندارد؟ | صندلی. | غذا. | بشقاب.
    - نیمه‌شب چه کسی باز هم موسیقی می‌خواهد؟ | آقای سیلوا. | نینا. | دانشجوها.
