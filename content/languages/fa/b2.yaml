imagining:
  title: خیال‌پردازی
  patterns:
    unreal-condition:
      name: فرض کردن وضعی دیگر
      shape: اگر S … می+V ، S … می+V
      notes: unreal-condition-with(اگر) past-form-for-unreal
      forms:
        - می‌خریم → می‌خریدیم
        - دارم → داشتم
        - است → بود
    making-wishes:
      name: آرزو کردن
      shape: کاش S … می+V
      notes: wish-with(کاش) past-form-for-unreal
      forms:
        - دارم → کاش داشتم
        - می‌توانی → کاش می‌توانستی
  sentences:
    unreal-condition.1:
      say: L2 اگر=if@unreal-condition-with(اگر) | O2 وقت{vaght-e}=time بیشتری=more | V2 داشتم=have+i+PAST@past-form-for-unreal ، | O زبان{zabān-e}=language دیگری=other+INDEFINITE | V یاد=learn می‌گرفتم=learn+PART+i+IMPERFECT .
      also:
        - O V L2 O2 V2
        - O2 L2 V2 ، O V
      not: می‌گرفتم > می‌گیرم / گرفته‌ام / بگیرم @unreal-result-with(می‌گرفتم)
    unreal-condition.2:
      say: L2 اگر=if | C2 میلیونر=millionaire | V2 بودی=be+you+PAST@past-form-for-unreal ، | O چه_کار=what | V می‌کردی=do+you+IMPERFECT ؟
      also: O V L2 C2 V2 / C2 V2 ، O V ~L2
      not: بودی > هستی / باشی / خواهی بود @past-form-for-unreal
    unreal-condition.3:
      say: L2 اگر=if | S2 حقوقمان=salary+our | C2 بالاتر=high+COMPARATIVE | V2 بود=be+PAST ، | O آپارتمان{āpārtemān-e}=apartment بزرگ‌تری=big+COMPARATIVE+INDEFINITE | V می‌خریدیم=buy+we+IMPERFECT@unreal-result-with(می‌خریدیم) .
      also: S2 L2 C2 V2 ، O V / O V L2 S2 C2 V2
      not: می‌خریدیم > می‌خریم / خریده‌ایم / خریدن @unreal-result-with(می‌خریدیم)
    unreal-condition.4:
      say: L2 اگر=if | S2 این=this تونل=tunnel | O2 روشنایی{rowshanāyi-ye}=lighting بهتری=good+COMPARATIVE | V2 داشت=have+PAST@past-form-for-unreal ، | S دوچرخه‌سوارها=cyclist+PLURAL | O احساس{ehsās-e}=feel امنیت{amniyat-e}=safety:امنیت>safe بیشتری=more | V می‌کردند=feel+PART+IMPERFECT .
      also: S2 L2 O2 V2 ، S O V / S O V L2 S2 O2 V2 / S L2 S2 O2 V2 ، O V
    unreal-condition.5:
      say: L2 اگر=if | S2 زنبورها=bee+PLURAL | V2 ناپدید=disappear می‌شدند=disappear+PART+IMPERFECT@past-form-for-unreal ، | S بسیاری=many:بسیاری از=of گونه‌های=species+PLURAL گیاهی=plant:گیاهی | V زنده=survive نمی‌ماندند=survive+PART+not+IMPERFECT .
      also: S2 L2 V2 ، S V / S V L2 S2 V2 / S L2 S2 V2 ، V
    making-wishes.1:
      say: X کاش=wish:کاش@wish-with(کاش) | T صبح‌ها=morning+PLURAL | O انرژی{enerzhi-ye}=energy بیشتری=more | V داشتم=have+i+PAST .
      also: T X O V / X O T V
      not: داشتم > دارم / داشتن / خواهم داشت @past-form-for-unreal
    making-wishes.2:
      say: X کاش=wish:کاش@wish-with(کاش) | S هم‌اتاقی‌ام=roommate+my | M این‌قدر=so-degree:این‌قدر بلند=loudly | V خروپف=snore نمی‌کرد=snore+PART+not+IMPERFECT .
      also: S X M V
      not: نمی‌کرد > نمی‌کند / نکرد @verb-form-after(کاش,IMPERFECT) / نمی‌کردم @verb-agrees
    making-wishes.3:
      say: S سارا=sara | V@verb-before-clause آرزو=wish می‌کند=wish+PART | L2 [ که=that-clause ] | X2 [ کاش=wish:کاش ] | S2 برنامه‌اش=schedule+her | P2 در=at بیمارستان=hospital | C2 منعطف‌تر=flexible+COMPARATIVE | V2 بود=be+PAST@past-form-for-unreal .
      clauses: 2=O
      also: S V L2 X2 P2 S2 C2 V2
    making-wishes.4:
      say: X کاش=wish:کاش@wish-with(کاش) | V می‌توانستی=can+you+IMPERFECT | O این=this رنگین‌کمان=rainbow را=OBJECT | M با=with ما=we | Vb ببینی=see .
      also: X (V O M) Vb
      not: می‌توانستی > می‌توانی / توانستی / توانستن @verb-form-after(کاش,IMPERFECT)
    making-wishes.5:
      say: T هیچ‌وقت=ever:هیچ‌وقت | V@verb-before-clause آرزو=wish می‌کنید=wish+PART+you | L2 [ که=that-clause ] | X2 [ کاش=wish:کاش ] | P2 در=in حومه‌ای=suburb+INDEFINITE آرام=quiet | V2 زندگی=live می‌کردید=live+PART+you+IMPERFECT@past-form-for-unreal ؟
      clauses: 2=O
    story.1:
      say: S تام=tom ، | M خسته=tired و=and دلگرفته=gloomy ، | P در=in آشپزخانهٔ=kitchen داغش=hot+his | O سیب‌زمینی=potato | V پوست=peel می‌کند{mikanad}=peel+PART .
    story.2:
      say: X کاش=wish:کاش | M به‌جای=instead-of رستوران=restaurant | O یک=one>INDEFINITE قایق_تفریحی=yacht | V داشتم=have+i .
    story.3:
      say: L2 اگر=if | O2 قایق_تفریحی=yacht | V2 داشتی=have+you ، | T تمام{tamām-e}=all:تمام روز=day | O چه_کار=what | V می‌کردی=do+you ؟
    story.4:
      say: M با=with قایق=boat>sail | P به=to جزیره‌ای=island+INDEFINITE | V می‌رفتم=go+i>sail | L2 و=and | R2 برای=for روستایی‌ها=villager+PLURAL | O2 خورش{khoresh-e}=stew ماهی=fish | V2 می‌پختم=cook:پختن .
      clauses: 2=main
    story.5:
      say: X مبارک_باشد=congratulations ، | T همین_الان=just | O یک=one رستوران{resturān-e}=restaurant دیگر=other | V باز=open کردی=open+PART+you !
  questions:
    - تام هنگام خیال‌بافی چه کار می‌کند؟ | سیب‌زمینی پوست می‌کند. | ظرف می‌شوید. | نان می‌پزد.
    - اگر تام به جزیره می‌رفت، چه کار می‌کرد؟ | برای مردم غذا می‌پخت. | در ساحل می‌خوابید. | خانه می‌ساخت.

regrets:
  title: پشیمانی
  patterns:
    unreal-past:
      name: فرض کردن گذشته‌ای دیگر
      shape: اگر S … V+ه بود ، S … می+V
      notes: unreal-past-with(اگر_…_بود) auxiliary-forms-tense(بودن,PAST_PERFECT)
      forms:
        - نیامد → اگر نیامده بود
        - رسیدم → می‌رسیدم
    past-mistakes:
      name: کاری که باید انجام می‌شد
      shape: S باید O می+Vb
      notes: should-have-with(باید) form-needed(IMPERFECT)
      forms:
        - باید بخوانم → باید می‌خواندم
        - نباید خرج کنیم → نباید خرج می‌کردیم
  sentences:
    unreal-past.1:
      say: L2 اگر=if | T2 زودتر=early+COMPARATIVE | V2 راه_افتاده=leave:راه_افتادن بودم=PAST_PERFECT+i@unreal-past-with(افتاده_بودم) ، | O به=to قطار=train | V می‌رسیدم=catch-transport+i+IMPERFECT .
      also: T2 L2 V2 ، O V / O V L2 T2 V2
      not: می‌رسیدم > می‌رسم / برسم / رسیده‌ام @unreal-result-with(می‌رسیدم)
    unreal-past.2:
      say: L2 اگر=if | O2 دستور_پخت=recipe را=OBJECT | V2 رعایت=follow:رعایت_کردن کرده=follow:رعایت_کردن+PART بودی=PAST_PERFECT+you@unreal-past-with(کرده_بودی) ، | S پنکیک‌ها=pancake+PLURAL | V نمی‌سوختند=burn-intransitive+not+IMPERFECT .
      also: O2 L2 V2 ، S V / S V L2 O2 V2 / S L2 O2 V2 V
    unreal-past.3:
      say: L2 اگر=if | O2 مسیر{masir-e}=route دیگری=other+INDEFINITE [ را=OBJECT ] | V2 انتخاب=choose کرده=choose+PART بودیم=PAST_PERFECT+we@unreal-past-with(کرده_بودیم) ، | T زودتر=soon+COMPARATIVE | V می‌رسیدیم=arrive+we+IMPERFECT .
      also: O2 L2 V2 ، T V / T V L2 O2 V2
      not: بودیم > هستیم / داشتیم / باشیم @auxiliary-forms-tense(بودیم,PAST_PERFECT)
    unreal-past.4:
      say: L2 اگر=if | S2 بالگرد=helicopter | V2 نیامده=come+not بود=PAST_PERFECT@unreal-past-with(نیامده_بود) ، | S ملوان‌ها=sailor+PLURAL | V غرق=drown می‌شدند=drown+PART+IMPERFECT .
      also: S2 L2 V2 ، S V / S V L2 S2 V2 / S L2 S2 V2 V
      not: نیامده بود > آمده نبود @negation-with(نیامده) / نیامد بود @verb-form-before(بود,PARTICIPLE) / نیاید @unreal-past-with(نیامده_بود)
    unreal-past.5:
      say: L2 اگر=if | S2 کارفرمایش=employer+her | O2 حقوق{hoghugh-e}=salary بیشتری=more | R2 [ به=to او=she ] | V2 داده=give>pay بود=PAST_PERFECT@unreal-past-with(داده_بود) ، | V استعفا=resign می‌داد=resign+PART+she+IMPERFECT ؟
      also: (L2 S2) (O2 R2) V2 ، V / V L2 S2 (O2 R2) V2
    past-mistakes.1:
      say: V باید=should:باید@should-have-with(باید) | O قرارداد=contract را=OBJECT | M با_دقت{bā_deghghat-e}=carefully بیشتری=more | Vb می‌خواندم=read+i+IMPERFECT .
      also: V M O Vb / O (V M) Vb
      not: می‌خواندم > خواندم / می‌خوانم / خوانده‌ام @form-needed(IMPERFECT)
    past-mistakes.2:
      say: V باید=should:باید@should-have-with(باید) | T قبل_از=before خوردن{khordan-e}=take-medicine این=this دارو=medication | O با=with پزشک=doctor | Vb مشورت=consult می‌کردید=consult+PART+you+IMPERFECT .
      also:
        - T (V O) Vb / V O T Vb
        - V O Vb T
    past-mistakes.3:
      say: V نباید=should:باید+not@should-have-with(نباید) | O همهٔ=all پس‌اندازمان=savings+our را=OBJECT | M برای=for اثاث=furniture | Vb خرج=spend می‌کردیم=spend+PART+we+IMPERFECT .
      also:
        - (V O M) Vb
        - نباید همهٔ پس‌اندازمان را خرج اثاث می‌کردیم.
      not: می‌کردیم > کردیم / می‌کنیم / کرده‌ایم @form-needed(IMPERFECT)
    past-mistakes.4:
      say: S تولیدکننده=manufacturer | V باید=should:باید@should-have-with(باید) | M دربارهٔ=about کابل‌های=cable+PLURAL معیوب=faulty | R به=to مشتری‌ها=customer+PLURAL | Vb هشدار=warn می‌داد=warn+PART+IMPERFECT .
      also: S (V M R) Vb / M S V R Vb
      not: می‌داد > می‌دهد / دادن @form-needed(IMPERFECT) / می‌دادم @verb-agrees
    past-mistakes.5:
      say: V باید=should:باید@should-have-with(باید) | M با_آرامش{bā_ārāmesh-e}=calmly بیشتری=more | O به=to انتقادش=criticism+her | Vb پاسخ=respond می‌دادم=respond+PART+i+IMPERFECT ؟
      also: (V O M) Vb
    story.1:
      say: S آقای_سیلوا=mr-silva | P از=from سفری=trip+INDEFINITE طولانی=long | V برمی‌گردد=return | L2 و=and | O2 باغش=garden+his را=OBJECT | C2 پر=full از=of علف_هرز=weed | V2 می‌بیند=see>find .
      clauses: 2=main
    story.2:
      say: X ببخشید=sorry ، | V نباید=should:باید+not | O از=from باغتان=garden+your | Vb غفلت=neglect می‌کردم=neglect+PART+i .
    story.3:
      say: T بعد=then | P پشت{posht-e}=behind پرچین=hedge | O یک=one>INDEFINITE کدوتنبل{kadu-tanbal-e}=pumpkin غول‌پیکر=enormous | V پیدا=find>discover می‌کنند=find+PART+they .
    story.4:
      say: L2 اگر=if | S2 من=i | P2 اینجا=here | V2 بودم=be ، | O این=this گیاه=plant را=OBJECT | M همراه{hamrāh-e}=with:همراه علف‌های_هرز=weed+PLURAL | V می‌کندم=remove+i .
    story.5:
      say: S کدوتنبل=pumpkin | O جایزه=prize | V می‌برد=win:بردن | L2 و=and | S2 عمر=omar | T2 حالا=now | M2 با_افتخار=proudly | O2 خودش=self را=OBJECT | C2 باغبان=gardener | V2 می‌نامد=call-name .
      clauses: 2=main
  questions:
    - کدوتنبل کجا رشد کرده است؟ | پشت پرچین. | کنار دروازه. | زیر نیمکت.
    - چرا بوتهٔ کدوتنبل زنده ماند؟ | عمر از باغ غفلت کرد. | عمر هر روز به آن آب داد. | آقای سیلوا رویش را پوشاند.

getting-things-done:
  title: انجام کارها
  patterns:
    having-things-done:
      name: سپردن کار به دیگران
      shape: S O را داد Vb+ند
      notes: have-done-with(دادن) people-in-general-with(کنند)
      forms:
        - تعمیر کردم → دادم تعمیر کنند
    making-and-letting:
      name: وادار کردن و اجازه دادن
      shape:
        - S O را مجبور کرد که … V
        - S اجازه می‌دهد که … V
      notes: causative-with(مجبور_کردن) permission-with(اجازه_دادن) form-needed(SUBJUNCTIVE)
  sentences:
    having-things-done.1:
      say: O لپ‌تاپم=laptop+my را=OBJECT | V@helper-before-verb دادم=give+i>CAUSATIVE@have-done-with(دادن) | P در=at مغازه‌ای=store+INDEFINITE نزدیک{nazdik-e}=near بازار=market | Vb تعمیر=repair کنند=repair+PART+SUBJUNCTIVE .
      also: (O V P) Vb
      not: کنند > کردن / می‌کنند @verb-form-after(دادم,SUBJUNCTIVE) / کنم @people-in-general-with(کنند)
    having-things-done.2:
      say: T هفتهٔ=week بعد=next | V@helper-before-verb می‌دهیم=give+we>CAUSATIVE@have-done-with(دادن) | O سقف{saghf-e}=ceiling آشپزخانه=kitchen را=OBJECT | Vb رنگ=paint کنند=paint+PART+SUBJUNCTIVE .
      also: (T V O) Vb
      not: می‌دهیم > داریم / می‌گیریم / می‌سازیم @have-done-with(دادن)
    having-things-done.3:
      say: P کجا=where | V می‌توانم=can+i | O مدرکم=diploma+my را=OBJECT | Vb بدهم=give>CAUSATIVE+translate@have-done-with(دادن) | M@manner-after-object به=to>into انگلیسی=english | Vc ترجمه=translate کنند=translate+PART+SUBJUNCTIVE ؟
      also: P V Vb O M Vc / (O P) V Vb M Vc
    having-things-done.4:
      say: V بهتر_است=should | T قبل_از=before زمستان=winter | Vb بدهید=give+you>CAUSATIVE@have-done-with(دادن) | O2 دودکشتان=chimney+your را=OBJECT | V2 تمیز=clean-verb کنند=clean-verb+PART+SUBJUNCTIVE .
      clauses: 2=O
      also: (V T) (Vb O2) V2 / V O2 T Vb V2 / V Vb (O2 T) V2 / O2 V T Vb V2
    having-things-done.5:
      say: S خانم_نواک=ms-novak | V@helper-before-verb داد=give>CAUSATIVE+print@have-done-with(دادن) | M برای=for همایش=conference | O بروشورهای=brochure+PLURAL جدیدی=new+INDEFINITE | Vb چاپ=print کنند=print+PART+SUBJUNCTIVE .
      also: S (V M O) Vb / M S (V O) Vb
      not: کنند > کردن / می‌کنند / کرده @verb-form-after(داد,SUBJUNCTIVE)
    making-and-letting.1:
      say: S مشتری=client | O ما=we را=OBJECT | V مجبور=obliged:مجبور>CAUSATIVE@causative-with(مجبور_کردن) کرد=do | O2 طرح=design را=OBJECT | T2 سه=three بار=time-occasion | V2 تغییر=change بدهیم=change+PART+SUBJUNCTIVE .
      also: (S O) V (O2 T2) V2 / S (T2 O) V O2 V2
      not: بدهیم > دادن / می‌دهیم @verb-form-after(مجبور_کردن,SUBJUNCTIVE) / بدهد @verb-agrees
    making-and-letting.2:
      say: S صاحب‌خانه‌ام=landlady+my | R [ به=to من=i ] | V اجازه=let@permission-with(اجازه_دادن) می‌دهد=let+PART | O2 دوچرخه‌ام=bicycle+my را=OBJECT | P2 در=in زیرزمین=cellar | V2 نگه=keep-store دارم=keep-store+PART .
      clauses: 2=O
      also: S R V P2 O2 V2
    making-and-letting.3:
      say: S این=this آهنگ=melody | T همیشه=always | O مرا=i+OBJECT | M [ به=to ] یاد{yād-e}=memory:یاد>think همسرم=wife+my | V می‌اندازد=throw:انداختن>CAUSATIVE+think@causative-with(به_یاد_انداختن) .
      also: T S O M V / S O T M V
      not: می‌اندازد > می‌افتد @transitive-pair(افتادن,انداختن) / می‌اندازم / انداختن @verb-agrees
    making-and-letting.4:
      say: X [ لطفاً=please ] | V نگذار=let:گذاشتن+not+IMPERATIVE@permission-with(گذاشتن) | S2 سگت=dog+your | O2 قالیچه=rug را=OBJECT | V2 بجود=chew+SUBJUNCTIVE .
      clauses: 2=O
      also: V S2 O2 V2 ، X
      not: بجود > جویدن / می‌جود @verb-form-after(نگذار,SUBJUNCTIVE) / بجوی @verb-agrees
    making-and-letting.5:
      say: S سارا=sara و=and عمر=omar | T دیروز=yesterday | V اجازه=let@permission-with(اجازه_دادن) دادند=let+PART | S2 دخترشان=daughter+their | O2 کیک=cake را=OBJECT | V2 تزیین=decorate کند=decorate+PART+SUBJUNCTIVE .
      clauses: 2=O
      also:
        - (S T) V (S2 O2) V2 / S V (S2 T) O2 V2
        - عمر و سارا دیروز اجازه دادند دخترشان کیک را تزیین کند.
        - دیروز عمر و سارا اجازه دادند دخترشان کیک را تزیین کند.
    story.1:
      say: S عمر=omar | M برای=for کنسرت{konsert-e}=concert مدرسه=school | O تنها=only-adj کت‌وشلوارش=suit+his را=OBJECT | V@helper-before-verb می‌دهد=give>CAUSATIVE+clean-verb | Vb تمیز=clean-verb کنند=clean-verb+PART .
    story.2:
      say: T قبل_از=before رفتن=leave ، | V اجازه=let می‌دهد=let+PART+he | S2 دخترش=daughter+his | P2 روی=on زانوی=lap او=he>his | O2 گیلاس=cherry | V2 بخورد=eat .
      clauses: 2=O
    story.3:
      say: S لکهٔ=stain قرمزی=red+INDEFINITE | P روی=on کتش=jacket+his | V ظاهر=appear می‌شود=appear+PART | L2 و=and | S2 سارا=sara | O2 او=he را=OBJECT | V2 مجبور=obliged:مجبور>CAUSATIVE می‌کند=do | M3 بی‌حرکت=still-motionless | V3 بایستد=stand .
      clauses: 2=main 3=under-2
    story.4:
      say: S سارا=sara>she | M با_آرامش=calmly | O لاله‌ای=tulip+INDEFINITE | P روی=on>over لکه=stain | V سنجاق=pin-verb می‌کند=pin-verb+PART .
    story.5:
      say: P در=at کنسرت=concert ، | S همکارانش=colleague+PLURAL+his | V می‌گویند=say | L2 که=that-clause | S2 او=he | T2 هیچ‌وقت=never | C2 این‌قدر=so-degree:این‌قدر شیک=elegant | V2 نبوده=be+not>look-seem است=PERFECT .
      clauses: 2=O
  questions:
    - لکه از چیست؟ | از گیلاس. | از سوپ گوجه‌فرنگی. | از رنگ قرمز.
    - سارا چطور مشکل را حل می‌کند؟ | لکه را پنهان می‌کند. | کت را می‌شوید. | کت‌وشلوار قرض می‌گیرد.

cause-and-effect:
  title: علت و معلول
  patterns:
    degree-and-result:
      name: بیان شدت و نتیجه
      shape: S آن‌قدر C V که S … V
      notes: degree-result-with(آن‌قدر_…_که)
    growing-together:
      name: دو چیز که با هم تغییر می‌کنند
      shape: هرچه C+تر V ، S C+تر V
      notes: in-step-with(هرچه) form-needed(COMPARATIVE)
  sentences:
    degree-and-result.1:
      say: S سوپ=soup | M آن‌قدر=so-degree@degree-result-with(آن‌قدر_…_که) | C شور=salty | V بود=be+PAST | L2 که=that-clause | S2 هیچ‌کس=nobody | V2 نتوانست=can+not | O2 [ آن=it را=OBJECT ] | V2b بخورد=eat .
      also: (S M) C V L2 S2 (V2 O2) V2b
      not: آن‌قدر شور > چقدر شور @word-for-this-sense(آن‌قدر,چقدر) / شور آن‌قدر @word-before-word(آن‌قدر,شور) / آن‌قدر شورترین @degree-result-with(آن‌قدر_…_که)
    degree-and-result.2:
      say: S مه=fog | M آن‌قدر=so-degree@degree-result-with(آن‌قدر_…_که) | C غلیظ=dense | V بود=be+PAST | L2 که=that-clause | V2 نمی‌توانستیم=can+not+we | O2 پل=bridge را=OBJECT | V2b ببینیم=see .
      also: (S M) C V L2 (V2 O2) V2b
      not: که > اینکه / از / چه @fixed-pair(آن‌قدر,که)
    degree-and-result.3:
      say: S [ او=she ] | M آن‌قدر=so-degree@degree-result-with(آن‌قدر_…_که) با_اطمینان=confidently | V صحبت=speak کرد=speak+PART | L2 که=that-clause | S2 سرمایه‌گذارها=investor+PLURAL | O2 همهٔ=all>every حرف‌هایش=word:حرف+PLURAL+her را=OBJECT | V2 باور=believe کردند=believe+PART .
      also: S M V L2 O2 S2 V2
    degree-and-result.4:
      say: C چنان=such:چنان@degree-result-with(چنان_…_که) روز{ruz-e}=day خسته‌کننده‌ای=exhausting+INDEFINITE | V بود=be+PAST | L2 که=that-clause | T2 سر{sar-e}=at:سر شام=dinner | V2 خوابم=fall-asleep:خواب_بردن+i@person-ending-on(خواب) برد=fall-asleep:خواب_بردن+PART .
      also: روز چنان خسته‌کننده‌ای بود که سر شام خوابم برد.
    degree-and-result.5:
      say: S داوطلب‌ها=candidate+PLURAL | M آن‌قدر=so-degree@degree-result-with(آن‌قدر_…_که) | C زیاد=many | V بودند=be>exist | L2 که=that-clause | S2 مصاحبه‌ها=job-interview+PLURAL | T2 تمام{tamām-e}=all:تمام هفته=week | V2 طول=last-verb کشید=last-verb+PART .
      also: (S M) C V L2 (S2 T2) V2
      not: که > اینکه / از / چه @fixed-pair(آن‌قدر,که)
    growing-together.1:
      say: L2 هرچه=whatever@in-step-with(هرچه) | M2 بیشتر=more | V2 تمرین=practice-verb می‌کنم=practice-verb+PART+i ، | M با_اطمینان{bā_etminān-e}=confidently بیشتری=more | V صحبت=speak می‌کنم=speak+PART+i .
      not: هرچه بیشتر > هرچه بیشترین / هرچه خیلی @form-needed(COMPARATIVE) / بیشتر هرچه @word-before-word(هرچه,بیشتر)
    growing-together.2:
      say: L2 هرچه=whatever@in-step-with(هرچه) | S2 وام=loan | C2 بزرگ‌تر=big+COMPARATIVE | V2 باشد=be+SUBJUNCTIVE ، | S قسط‌های=payment:قسط+PLURAL ماهانه=monthly | C بالاتر=high+COMPARATIVE | V است=be .
      also: S2 L2 C2 V2 ، S C V
      not: بزرگ‌تر > بزرگ / بزرگ‌ترین / خیلی بزرگ @form-needed(COMPARATIVE)
    growing-together.3:
      say: L2 هرچه=whatever@in-step-with(هرچه) | M2 بیشتر=more | O2 چشم‌هایتان=eye+PLURAL+your را=OBJECT | V2 بمالید=rub+you+SUBJUNCTIVE ، | M بیشتر=more | V می‌خارند=itch+they .
      also: (L2 O2) M2 V2 ، M V
    growing-together.4:
      say: L2 هرچه=whatever@in-step-with(هرچه) | M2 کمتر=less | O2 [ از=from ] پلاستیک=plastic | V2 استفاده=use کنیم=use+PART+we ، | M کمتر=less | O به=to محیط‌زیست=environment | V آسیب=harm-verb می‌زنیم=harm-verb+PART+we .
      also: L2 (M2 O2) V2 ، (M O) V
    growing-together.5:
      say: L2 هرچه=whatever@in-step-with(هرچه) | S2 خشکسالی=drought | M2 بیشتر=more>long-time | V2 طول=last-verb می‌کشید=last-verb+PART ، | S گندم=wheat | C گران‌تر=expensive+COMPARATIVE | V می‌شد=become .
      also: (S2 L2 M2 / L2 M2 S2) V2 ، S C V
      not: گران‌تر > گران / گران‌ترین @form-needed(COMPARATIVE) / از گران‌تر @word-not-needed(از)
    story.1:
      say: S گربهٔ=cat آقای_سیلوا=mr-silva | M آن‌قدر=so-degree | P از=from یک=one>INDEFINITE کاج=pine-tree | V بالا=climb می‌رود=climb+PART | L2 که=that-clause | S2 دست{dast-e}=hand هیچ‌کس=nobody | O2 به=to آن=it | V2 نمی‌رسد=reach+not .
    story.2:
      say: L2 هرچه=whatever | S2 همسایه‌ها=neighbor+PLURAL | M2 بلندتر=loudly+COMPARATIVE | V2 داد=shout می‌زنند=shout+PART ، | S گربه=cat>it | P روی=on>along شاخه=branch | M جلوتر=ahead+COMPARATIVE>far | V می‌خزد=crawl .
    story.3:
      say: S لئو=leo | P از=from درخت=tree | V بالا=climb می‌رود=climb+PART ، | L2 اما=but | M2 آن‌قدر=so-degree | V2 می‌ترسد=fear-verb>scared | L3 که=that-clause | V3 نمی‌تواند=can+not+he | V3b تکان=move بخورد=move+PART .
      clauses: 2=main 3=under-2
    story.4:
      say: S گربه=cat | V خمیازه=yawn می‌کشد=yawn+PART ، | P2 از=from روی=on>over او=he | V2 رد=pass>step-verb می‌شود=pass+PART | L3 و=and | M3 برای=for شام=dinner | V3 پایین=descend می‌آید=descend+PART .
      clauses: 2=main 3=main
    story.5:
      say: S آقای_سیلوا=mr-silva | O نردبان=ladder | V می‌آورد=bring | L2 و=and | V2 قول=promise می‌دهد=promise+PART | R3 به=to هیچ=none>any روزنامه‌نگاری=journalist+INDEFINITE | O3 چیزی=anything | V3 نگوید=tell+not .
      clauses: 2=main 3=O2
  questions:
    - چرا لئو دیگر تکان نمی‌خورد؟ | ترسیده است. | زخمی شده است. | پالتویش گیر کرده است.
    - در آخر چه کسی نردبان لازم دارد؟ | لئو. | گربه. | بچهٔ همسایه.

in-what-order:
  title: ترتیب اتفاق‌ها
  patterns:
    earlier-past:
      name: آنچه پیش‌تر رخ داده بود
      shape: وقتی S V ، S O V+ه بود
      notes: earlier-past-with(بود) verb-form-before(بود,PARTICIPLE)
      forms:
        - شد → شده بود
        - کردیم → کرده بودیم
    time-limits:
      name: بیان زمان شروع یا پایان
      shape:
        - به‌محض اینکه S V ، … V
        - … V تا S V
        - تا S نـ+V ، … نمی+V
      notes: as-soon-as-with(به‌محض_اینکه) until-with(تا) empty-negative(تا)
  sentences:
    earlier-past.1:
      say: L2 وقتی=when-link | P2 به=to سفارت=embassy | V2 رسیدم=reach+i ، | T [ دیگر=already:دیگر ] | V تعطیل=close:تعطیل_شدن شده=close:تعطیل_شدن+PART بود=PAST_PERFECT+it@earlier-past-with(شده_بود) .
      also:
        - L2 V2 P2 ، T V
        - وقتی رسیدم، سفارت دیگر تعطیل شده بود.
        - سفارت وقتی رسیدم دیگر تعطیل شده بود.
        - وقتی به سفارت رسیدم، دیگر تعطیل بود.
        - وقتی رسیدم، سفارت دیگر تعطیل بود.
      not: شده بود > شد بود @verb-form-before(بود,PARTICIPLE) / شده داشت @auxiliary-forms-tense(بود,PAST_PERFECT) / می‌شود @tense-matches-time
    earlier-past.2:
      say: S میا=mia | V متوجه=realize:متوجه_شدن شد=realize:متوجه_شدن+PART | L2 [ که=that-clause ] | O2 سؤال{so'āl-e}=question مشتری=client را=OBJECT | V2 اشتباه=misunderstand فهمیده=misunderstand+PART [ بود=PAST_PERFECT+she@earlier-past-with(فهمیده_بود) ] .
      clauses: 2=O
    earlier-past.3:
      say: L2 وقتی=when-link | S2 لوله‌کش=plumber | V2 رسید=arrive ، | S [ ما=we ] | T [ دیگر=already:دیگر ] | O نشتی=leak-noun را=OBJECT | V برطرف=fix:برطرف_کردن کرده=fix:برطرف_کردن+PART بودیم=PAST_PERFECT@earlier-past-with(کرده_بودیم) .
      also: L2 S2 V2 ، (S T O) V / S L2 S2 V2 ، (T O) V / S (T O) V L2 S2 V2
      not: کرده بودیم > کردیم بودیم @verb-form-before(بودیم,PARTICIPLE) / کرده داشتیم @auxiliary-forms-tense(بودیم,PAST_PERFECT) / کرده بود @verb-agrees
    earlier-past.4:
      say: T قبل_از=before [ شروع{shoru'-e}=start ] تحصیل=study:تحصیل_کردن [ در=in ] زیست‌شناسی=biology ، | Tb [ هیچ‌وقت=ever:هیچ‌وقت ] | O از=from میکروسکوپ=microscope | V استفاده=use کرده=use+PART بودی=PAST_PERFECT+you@earlier-past-with(کرده_بودی) ؟
      also:
        - Tb (T O) V / T O Tb V
        - Tb O V T
    earlier-past.5:
      say: S مسافران=passenger+PLURAL | C خشمگین=furious | V بودند=be+PAST ، | L2 چون=because | S2 وسایلشان=belongings+their | V2 غیب=vanish شده=vanish+PART بود=PAST_PERFECT@earlier-past-with(شده_بود) .
      also:
        - L2 S2 V2 ، S C V / S L2 S2 V2 C V
        - مسافران خشمگین بودند، چون وسایلشان غیب شد.
      not: شده بود > شد بود @verb-form-before(بود,PARTICIPLE) / شده داشت @auxiliary-forms-tense(بود,PAST_PERFECT) / بود شده @word-before-word(شده,بود)
    time-limits.1:
      say: L2 به‌محض=as-soon-as@as-soon-as-with(به‌محض_اینکه) اینکه=as-soon-as+PART | S2 سمینار=seminar | V2 تمام=end-verb شود=end-verb+PART+SUBJUNCTIVE ، | R به=to تو=you | V زنگ=call می‌زنم=call+PART+i .
      also:
        - R V L2 S2 V2 / (S2 L2) V2 ، (R V)
        - R L2 S2 V2 V
      not: به‌محض اینکه > به‌محض @word-needed(اینکه) / اینکه به‌محض / به‌محض از @fixed-expression(به‌محض_اینکه)
    time-limits.2:
      say: O مخلوط=mixture را=OBJECT | M به‌آرامی=gently | V هم=stir بزن=stir+PART+IMPERATIVE | L2 تا=until@until-with(تا) | C2 یکدست=smooth | V2 شود=become+it+SUBJUNCTIVE .
      also: M O V L2 C2 V2
      not: شود > شدن / می‌شود / خواهد شد @subjunctive-for-future(تا)
    time-limits.3:
      say: L2 به‌محض=as-soon-as@as-soon-as-with(به‌محض_اینکه) اینکه=as-soon-as+PART | S2 رهبر_ارکستر=conductor | V2 ظاهر=appear شد=appear+PART ، | S تماشاگران=audience | V شروع=begin کردند=begin+PART | O@verb-takes-preposition(شروع_کردن,به) به=to دست_زدن=clap .
      also:
        - S2 L2 V2 ، S V O / S L2 S2 V2 V O / S V O L2 S2 V2
        - به‌محض اینکه رهبر ارکستر ظاهر شد، تماشاگران شروع به دست زدن کردند.
        - تماشاگران به‌محض اینکه رهبر ارکستر ظاهر شد، شروع به دست زدن کردند.
    time-limits.4:
      say: L2 تا=until@empty-negative(تا) | O2 پول=money>payment را=OBJECT | V2 دریافت=receive نکنیم=receive+PART+not+we ، | V نمی‌توانیم=can+not+we | O پروژه=project را=OBJECT | Vb شروع=start کنیم=start+PART .
      also: (L2 O2) V2 ، (V O) Vb / (V O) Vb L2 O2 V2 / (V L2-O2-V2 O) Vb
      not: نکنیم > نکردن / نخواهیم کردن @subjunctive-for-future(تا) / نه کنیم @negative-in-verb
    time-limits.5:
      say: S عابران=pedestrian+PLURAL | M صبورانه=patiently | V منتظر=wait:منتظر_ماندن ماندند=wait:منتظر_ماندن+PART | L2 تا=until@until-with(تا) | S2 چراغ_راهنمایی=traffic-light | C2 سبز=green | V2 شود=become+SUBJUNCTIVE .
      also: L2 S2 C2 V2 ، S M V / S L2 S2 C2 V2 M V
    story.1:
      say: S نینا=nina | O روی=on پایان‌نامه‌اش=thesis+her | V کار=work کرد=work+PART | L2 تا_اینکه=until:تا_اینکه | T2 سپیده‌دم=dawn | S2 لپ‌تاپش=laptop+her | M2 ناگهان=suddenly | V2 خراب=break-down شد=break-down+PART .
    story.2:
      say: S او=she | T هیچ‌وقت=never | O نسخهٔ_پشتیبان=backup | V نگرفته=get+not>make بود=PAST_PERFECT ، | L2 برای_همین=so | M2 اشک‌ریزان=tear:اشک‌ریزان | R2 به=to تام=tom | V2 زنگ=call زد=call+PART .
      clauses: 2=main
    story.3:
      say: S تام=tom>he | L2 به‌محض_اینکه=as-soon-as | O2 خبر=news را=OBJECT | V2 شنید=hear ، | O یک=one>INDEFINITE نسخهٔ=copy چاپ‌شده=print+PARTICIPLE | R برایش=for+she | V آورد=bring .
    story.4:
      say: S نینا=nina>she | V@verb-before-clause فراموش=forget کرده=forget+PART بود=PAST_PERFECT | L2 که=that-clause | T2 یکشنبه=sunday | O2 پیش‌نویسی=draft+INDEFINITE | R2 برای=for او=he | V2 فرستاده=send بود=PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: S من=i | O هیچ‌چیز=nothing | V نفهمیدم=understand+not ، | L2 اما=but | M2 با_افتخار=proudly | O2 آن=it را=OBJECT | R2 به=to همهٔ=all>every مشتری‌ها=customer+PLURAL | V2 نشان=show داده‌ام=show+PART !
      clauses: 2=main
  questions:
    - نینا چه چیزی را فراموش کرده بود؟ | اینکه تام یک پیش‌نویس دارد. | رمز عبورش را. | تاریخ امتحانش را.
    - تام در این مدت با پایان‌نامه چه کرده است؟ | آن را به مشتری‌ها نشان داده است. | غلط‌هایش را گرفته است. | رویش دستور پخت نوشته است.

making-a-case:
  title: استدلال
  patterns:
    adding-a-point:
      name: افزودن نکته‌ای قوی‌تر
      shape: S نه‌تنها C V ، بلکه C هم V
      notes: not-only-with(نه‌تنها,بلکه) particle-after-focus(هم)
    one-or-none:
      name: یکی از دو یا هیچ‌کدام
      shape:
        - یا … V یا … V
        - نه O V و نه O
      notes: either-or-with(یا_…_یا) neither-nor-with(نه_…_نه) single-negative(نه)
  sentences:
    adding-a-point.1:
      say: S این=this آپارتمان=apartment | X نه‌تنها=not+only:نه‌تنها@not-only-with(نه‌تنها,بلکه) | C دنج=cozy | V است=be ، | L2 بلکه=but-rather>but | C2 مقرون‌به‌صرفه=affordable | X2 هم=also | V2 هست=be .
      clauses: 2=main
      also:
        - X S C V ، L2 C2 X2 V2 / S X C2 V ، L2 C X2 V2
        - (S X C / X S C) ، L2 C2 X2 V2 / S X C2 ، L2 C X2 V2 ~V
        - S X C ، L2 C2 (X2 V / V) / S X C2 ، L2 C (X2 V / V) ~V2 ~X2
        - S X C V ، L2 C2 V2 / S X C V2 ، L2 C2 (X2 V / V) ~X2
      not: بلکه > اما / چون / یا @fixed-pair(نه‌تنها,بلکه)
    adding-a-point.2:
      say: S انرژی{enerzhi-ye}=energy خورشیدی=solar | X نه‌تنها=not+only:نه‌تنها@not-only-with(نه‌تنها,بلکه) | M@standard-before-adjective از=than زغال‌سنگ=coal | C پاک‌تر=clean:پاک+COMPARATIVE | V است=be ، | L2 بلکه=but-rather>but | C2 ارزان‌تر=cheap+COMPARATIVE | X2 هم=also | V2 هست=be .
      clauses: 2=main
      also:
        - (S X) (M C) V ، L2 C2 X2 V2 / S M X C V ، L2 C2 X2 V2 / S X C V ، L2 (M C2) X2 V2
        - ((S X) (M C) / S M X C) ، L2 C2 X2 V2 / S X C ، L2 (M C2) X2 V2 ~V
        - S (X M C / X C M / M X C) ، L2 C2 (X2 V / V) / S X C ، L2 (M C2) (X2 V / V) ~V2 ~X2
        - S X (M C) V ، L2 C2 V2 / S X (M C) V2 ، L2 C2 (X2 V / V) ~X2
    adding-a-point.3:
      say: S [ شما=you:شما ] | X نه‌تنها=not+only:نه‌تنها@not-only-with(نه‌تنها,بلکه) | O مشکل=problem را=OBJECT | V شناسایی=identify کردید=identify+PART ، | L2 بلکه=but-rather>but | O2 راه‌حلی=solution+INDEFINITE | X2 [ هم=also ] | V2 پیدا=find کردید=find+PART .
      clauses: 2=main
      also: X S O V ، L2 O2 X2 V2
      not: بلکه راه‌حلی هم > اما راه‌حلی هم / یا راه‌حلی هم @fixed-pair(نه‌تنها,بلکه) / بلکه هم راه‌حلی @particle-after-focus(هم)
    adding-a-point.4:
      say: S واکسن‌ها=vaccine+PLURAL | X نه‌تنها=not+only:نه‌تنها@not-only-with(نه‌تنها,بلکه) | O از=from بچه‌هایمان=child+PLURAL+our ، | Ob بلکه=but-rather>but از=from کل=whole جامعه=community | V محافظت=protect می‌کنند=protect+PART .
      also: S X O V ، Ob
      not: بلکه > اما / چون / یا @fixed-pair(نه‌تنها,بلکه)
    adding-a-point.5:
      say: S [ او=she ] | X نه‌تنها=not+only:نه‌تنها@not-only-with(نه‌تنها,بلکه) | C همکارم=colleague+my | V است=be ، | L2 بلکه=but-rather>but | C2 نزدیک‌ترین=close-adj+SUPERLATIVE دوستم=friend+my | X2 هم=also | V2 هست=be .
      clauses: 2=main
      also:
        - او نه‌تنها همکارم، بلکه نزدیک‌ترین دوستم است.
        - S X C ، L2 C2 X2 (V / V2) ~V ~V2
        - X S C V ، L2 C2 X2 V2
        - S X C V ، L2 C2 V2 / S X C V2 ، L2 C2 (X2 V / V) ~X2
    one-or-none.1:
      say: V می‌توانیم=can+we | L@either-or-with(یا_…_یا) [ یا=either@either-or-with(یا_…_یا) ] | O همایش=conference را=OBJECT | Vb عقب=postpone بیندازیم=postpone+PART | L2 یا=or | O2 [ آن=it را=OBJECT ] | M2 آنلاین=online | V2 برگزار=hold-event کنیم=hold-event+PART .
      clauses: 2=main
      also: (V L O) Vb L2 O2 M2 V2 / V (L O) M2 V2 L2 O2 Vb
    one-or-none.2:
      say: M برای=for جروبحث=argument-quarrel | O نه=neither@neither-nor-with(نه_…_نه) وقت=time | V دارم=have+i | Ob@repeat-left-out و=and نه=nor:نه انرژی=energy .
      also:
        - M O Ob V / O V Ob M / O M V Ob / O Ob M V
        - برای جروبحث نه وقت دارم نه انرژی.
        - برای جروبحث نه وقت نه انرژی دارم.
        - نه وقت دارم نه انرژی برای جروبحث.
        - نه وقت برای جروبحث دارم نه انرژی.
        - نه وقت نه انرژی برای جروبحث دارم.
        - برای جروبحث نه انرژی دارم و نه وقت.
        - برای جروبحث نه انرژی دارم نه وقت.
        - نه انرژی و نه وقت برای جروبحث دارم.
        - برای جروبحث وقت و انرژی ندارم.
        - وقت و انرژی برای جروبحث ندارم.
        - وقت و انرژی جروبحث ندارم.
        - نه وقت و نه انرژی جروبحث دارم.
        - نه وقت جروبحث دارم و نه انرژی.
      not: دارم > ندارم @single-negative(نه) / هستم @word-for-this-sense(دارم,هستم) / داشتن @verb-agrees
    one-or-none.3:
      say: V می‌توانید=can+you | O درخواستتان=application+your را=OBJECT | M [ یا=either@either-or-with(یا_…_یا) ] آنلاین=online | Mb یا=or حضوری=in-person | Vb ارائه=submit دهید=submit+PART .
      also:
        - (V O) M (Mb Vb) / V M Mb O Vb
        - می‌توانید درخواستتان را یا حضوری یا آنلاین ارائه دهید.
    one-or-none.4:
      say: S نه=neither@neither-nor-with(نه_…_نه) فروشنده=seller | O به=to شکایتم=complaint+my | V جواب=answer داد=answer+PART | Sb@repeat-left-out [ و=and ] نه=nor:نه تولیدکننده=manufacturer .
      also:
        - S Sb O V / O S (V Sb)
        - نه تولیدکننده به شکایتم جواب داد و نه فروشنده.
        - نه تولیدکننده و نه فروشنده به شکایتم جواب داد.
        - نه فروشنده جواب شکایتم را داد و نه تولیدکننده.
        - نه فروشنده و نه تولیدکننده جواب شکایتم را داد.
        - نه تولیدکننده جواب شکایتم را داد و نه فروشنده.
        - نه تولیدکننده و نه فروشنده جواب شکایتم را داد.
        - جواب شکایتم را نه فروشنده داد و نه تولیدکننده.
        - نه فروشنده شکایتم را جواب داد و نه تولیدکننده.
        - نه فروشنده و نه تولیدکننده شکایتم را جواب داد.
      not: نه فروشنده > یا فروشنده / نیست فروشنده @neither-nor-with(نه_…_نه) / نه فروشنده را @word-not-needed(را)
    one-or-none.5:
      say: L@either-or-with(یا_…_یا) یا=either@either-or-with(یا_…_یا) | S این=this دماسنج=thermometer | C خراب=faulty:خراب | V است=be | L2 یا=or | S2 [ تو=you ] | O2 تب{tab-e}=fever بالایی=high+INDEFINITE | V2 داری=have .
      clauses: 2=main
      also:
        - L S2 O2 V2 L2 S C V
        - S L C V L2 S2 O2 V2
        - S C V L2 S2 O2 V2 ~L
      not: است یا > است نه / است اما / است بلکه @either-or-with(یا_…_یا)
    story.1:
      say: S دسر{deser-e}=dessert جدید{jadid-e}=new تام=tom | X نه‌تنها=not+only:نه‌تنها | O هلو=peach ، | Ob بلکه=but-rather>but زیتون=olive هم=also | V دارد=contain .
    story.2:
      say: S نه=neither میا=mia | V می‌تواند=can | O بیشتر=more از=than یک=one قاشق=spoonful | Vb بخورد=eat | Sb@repeat-left-out و_نه=nor لئو=leo .
    story.3:
      say: X راستش=frankly ، | L@either-or-with(یا_…_یا) یا=either | V باید=must | O دستور_پخت=recipe را=OBJECT | Vb تغییر=change بدهی=change+PART+you | L2 یا=or | O2 دوستان{dustān-e}=friend+PLURAL شجاع‌تری=brave+COMPARATIVE | V2 پیدا=find کنی=find+PART .
      clauses: 2=main
    story.4:
      say: S تام=tom ، | M کمی=slightly دلخور=offended ، | O مقداری=some سرکه=vinegar | V اضافه=add می‌کند=add+PART | L2 و=and | O2 دسر=dessert را=OBJECT | M2 به‌عنوان=as سالاد=salad | V2 سرو=serve می‌کند=serve+PART .
      clauses: 2=main
    story.5:
      say: S دوستانش=friend+PLURAL+his | O همه‌اش=all+its>everything را=OBJECT | V می‌خورند=eat | L2 و=and | O2 او=he را=OBJECT | C2 نابغه=genius | V2 می‌نامند=call-name .
      clauses: 2=main
  questions:
    - تام چه چیزی به غذا اضافه می‌کند؟ | سرکه. | عسل. | خامه.
    - نظر میا و لئو دربارهٔ سالاد چیست؟ | خیلی دوستش دارند. | زیادی ترش است. | زیادی شیرین است.

adding-detail:
  title: افزودن جزئیات
  patterns:
    owner-or-place:
      name: وصف با مالکیت یا مکان
      shape:
        - O+ی V که S+ش … V
        - C+ی V که در آن … V
      notes: whose-with(که_…_ـش) where-clause-with(که_…_در_آن)
    extra-information:
      name: افزودن توضیح گذرا
      shape: S ، که … V ، O V
      notes: extra-information relative-after-noun
  sentences:
    owner-or-place.1:
      say: S [ من=i ] | O همکاری=colleague+INDEFINITE | V دارم=have | L2 که=whose-link | S2 دخترش=daughter+her@whose-with(که_…_ـش) | O2 ویولن‌سل=cello | V2 می‌نوازد=play-music .
      clauses: 2=in-O
      not: که دخترش > که دختر @possessive-ending / چه_کسی دخترش @whose-with(که_…_ـش) / که دخترش را @word-not-needed(را)
    owner-or-place.2:
      say: S این=this | C [ همان=same ] کلبه‌ای=cottage+LINKER | V است=be | L2 که=RELATIVE>where-link | O2 اولین=first:اولین تابستانمان=summer+our را=OBJECT | M2 با_هم=together | P2 [ در=in آن=it>where-link@where-clause-with(که_…_در_آن) ] | V2 گذراندیم=spend-time+we .
      clauses: 2=in-C
      also: S C V L2 (O2 M2 P2) V2
      not: که > کجا / کدام / چه @where-clause-with(که_…_در_آن)
    owner-or-place.3:
      say: S مسافرانی=passenger+PLURAL+LINKER | L2 که=whose-link | S2 پروازشان=flight+their@whose-with(که_…_ـشان) | V2 لغو=cancel شده=become>PASSIVE | O غرامت=compensation | V دریافت=receive خواهند=FUTURE کرد=receive+PART .
      clauses: 2=in-S
      also: S O V L2 S2 V2
      not: پروازشان > پرواز / پروازش @whose-with(که_…_ـشان) / پروازشان را @word-not-needed(را)
    owner-or-place.4:
      say: O جایی=place+INDEFINITE [ را=OBJECT ] | V می‌شناسید=know:شناختن+you | L2 که=RELATIVE>where-link@where-clause-with(که) | V2 بتوانم=can+i+SUBJUNCTIVE | P2 [ آنجا=there>where-link ] | O2 اسکوتر=scooter | V2b کرایه=rent-verb:کرایه_کردن کنم=rent-verb:کرایه_کردن+PART ؟
      clauses: 2=in-O
      also:
        - O V L2 P2 V2 O2 V2b / O L2 (V2 P2) O2 V2b V
        - O V L2 V2 O2 P2 V2b
    owner-or-place.5:
      say: S لئو=leo | O با=with نویسنده‌ای=author+INDEFINITE | V مصاحبه=interview-verb کرد=interview-verb+PART | L2 که=whose-link | S2 اولین=first:اولین رمانش=novel+his@whose-with(که_…_ـش) | C2 پرفروش=bestseller:پرفروش | V2 شد=become .
      clauses: 2=in-O
      also: S O L2 S2 C2 V2 V
    extra-information.1:
      say: S همسایه‌ام=neighbor+my ، | L2 که=RELATIVE@extra-information | C2 مهندس{mohandes-e}=engineer بازنشسته=retired | V2 است=be ، | O تلسکوپم=telescope+my را=OBJECT | V تعمیر=repair کرد=repair+PART .
      clauses: 2=in-S
      also: O S ، L2 C2 V2 ، V
      not: که > چه_کسی / کدام / چه @word-needed(که)
    extra-information.2:
      say: S آسیاب{āsiyāb-e}=mill قدیمی=old ، | L2 که=RELATIVE@extra-information | T2 چند=a-few دهه=decade | C2 خالی=empty | V2 بود=be+PAST ، | T حالا=now | C موزه=museum | V است=be .
      clauses: 2=in-S
      also: T S ، L2 T2 C2 V2 ، C V
      not: که > کدام / چه / آنچه @word-needed(که)
    extra-information.3:
      say: S خانم_نواک=ms-novak ، | L2 که=RELATIVE@extra-information | T2 به‌ندرت=seldom | O2 از=from کسی=anyone | V2 تعریف=praise می‌کند=praise+PART ، | O طرحم=sketch+my را=OBJECT | C شاهکار=masterpiece | V نامید=call-name .
      clauses: 2=in-S
      also: S ، L2 O2 T2 V2 ، O C V / O S ، L2 T2 O2 V2 ، C V
    extra-information.4:
      say: S این=this پارچه=fabric ، | L2 که=RELATIVE@extra-information | O2 [ آن=it را=OBJECT ] | P2 از=from>in هند=india | V2 خریدم=buy+i ، | M با=with>by دست=hand | V رنگ=dye شده=become>PASSIVE [ است=PERFECT ] .
      clauses: 2=in-S
      also: S ، L2 P2 O2 V2 ، M V
      not: که > کدام / چه / آنچه @word-needed(که)
    extra-information.5:
      say: S لئو=leo | T اغلب=often | P به=to قاهره=cairo | V برمی‌گردد=return ، | L2 جایی_که=where-link@extra-information | T2 زمانی=once-formerly | P2 [ در=in آن=it>where-link ] | O2 روزنامه‌نگاری=journalism | V2 می‌خواند{mikhānd}=study:خواندن+he .
      clauses: 2=in-P
      also: (S T) P V ، L2 (T2 P2) O2 V2 / (S T) P ، L2 (T2 P2) O2 V2 ، V / S T V P ، L2 (T2 P2) O2 V2
    story.1:
      say: S میا=mia ، | L2 که=RELATIVE | C2 عاشق{āshegh-e}=adore کتاب‌های=book+PLURAL قدیمی=old | V2 است=be>adore ، | P در=at بازار=market | Pb لای=in:لای یکی=one از=of آن‌ها=they | O عکسی=photo+INDEFINITE | V پیدا=find می‌کند=find+PART .
      clauses: 2=in-S
    story.2:
      say: S عکس=photo>it | O زن{zan-e}=woman جوانی=young+INDEFINITE را=OBJECT | P در=in ایوان{eyvān-e}=porch خانه‌ای=house+LINKER | V نشان=show می‌دهد=show+PART | L2 که=RELATIVE | S2 آقای_سیلوا=mr-silva | P2 در=in آن=it>where-link | V2 زندگی=live می‌کند=live+PART .
      clauses: 2=in-P
    story.3:
      say: S میا=mia | O عکس=photo را=OBJECT | R برای=for>to آقای_سیلوا=mr-silva | V می‌آورد=bring | L2 و=and | S2 او=he | M2 در=in سکوت=silence | O2 به=to آن=it | V2 چشم=gaze می‌دوزد=gaze+PART .
      clauses: 2=main
    story.4:
      say: S این=this | C همسرم=wife+my | V است=be | L2 که=whose-link | O2 کتاب{ketāb-e}=book محبوبش=favorite+her را=OBJECT | T2 چهل=forty سال{sāl-e}=year پیش=ago | R2 به=to کسی=someone | V2 قرض=lend دادم=lend+PART+i .
      clauses: 2=in-C
    story.5:
      say: T صبح{sobh-e}=morning روز{ruz-e}=day بعد=next ، | S او=he | O همان=same>that کتاب=book را=OBJECT | M با=with یادداشتی=note+INDEFINITE از=from میا=mia | P در=in ایوانش=porch+his | V پیدا=find می‌کند=find+PART .
  questions:
    - چه بر سر کتاب آمده بود؟ | آقای سیلوا آن را قرض داده بود. | همسرش آن را فروخته بود. | دزد آن را برده بود.
    - آقای سیلوا صبح روز بعد چه پیدا می‌کند؟ | کتاب محبوب همسرش را. | یک عکس دیگر. | یک نامهٔ قدیمی.

decisions:
  title: تصمیم‌ها
  patterns:
    action-left-out:
      name: جایگزین کردن یا کنار گذاشتن یک کار
      shape:
        - S به‌جای M O V
        - S بدون اینکه … V ، O V
      notes: instead-with(به‌جای) without-doing-with(بدون) verb-form-after(بدون_اینکه,SUBJUNCTIVE)
      forms:
        - به‌جای خریدن → به‌جای اینکه بخرم
    preferring-an-action:
      name: ترجیح دادن کاری به کار دیگر
      shape:
        - S ترجیح می‌دهد … Vb تا اینکه … V
        - S O را به M ترجیح می‌دهد
      notes: preference-with(ترجیح_دادن) than-with(تا_اینکه) verb-takes-preposition(ترجیح_دادن,به)
  sentences:
    action-left-out.1:
      say: M به‌جای=instead-of@instead-with(به‌جای) خریدن{kharidan-e}=buy+INFINITIVE لپ‌تاپ{laptāp-e}=laptop جدید=new ، | O [ همان=same ] قدیمی=old را=OBJECT | V تعمیر=repair کردم=repair+PART+i .
      also: O M V / O V M
      not: خریدن > خریدم / بخرم / می‌خرم @verb-form-after(به‌جای,INFINITIVE)
    action-left-out.2:
      say: S [ او=he ] | L2 بدون=without@without-doing-with(بدون_اینکه) اینکه=that-clause:اینکه | O2 با=with وکیل=lawyer | V2 مشورت=consult کند=consult+PART+SUBJUNCTIVE ، | O اجاره‌نامه=lease را=OBJECT | V امضا=sign کرد=sign+PART .
      also:
        - L2 O2 V2 ، S O V / S O L2 O2 V2 V / S O V ، L2 O2 V2
        - او بدون مشورت با وکیل اجاره‌نامه را امضا کرد.
        - او اجاره‌نامه را بدون مشورت با وکیل امضا کرد.
        - بدون مشورت با وکیل، او اجاره‌نامه را امضا کرد.
        - او بدون مشورت کردن با وکیل اجاره‌نامه را امضا کرد.
        - او اجاره‌نامه را بدون مشورت کردن با وکیل امضا کرد.
        - بدون مشورت کردن با وکیل، او اجاره‌نامه را امضا کرد.
      not: کند > کردن / می‌کند @verb-form-after(بدون_اینکه,SUBJUNCTIVE) / نکند @single-negative(بدون)
    action-left-out.3:
      say: V باید=should:باید | M به‌جای=instead-of@instead-with(به‌جای) سرزنش{sarzanesh-e}=blame یکدیگر=each-other ، | Vb همکاری=cooperate کنیم=cooperate+PART+we .
      also: M ، V Vb / V Vb M
    action-left-out.4:
      say: V می‌توانی=can+you | O این=this فیلم=movie را=OBJECT | M بدون=without@without-doing-with(بدون) [ خواندن{khāndan-e}=read+INFINITIVE ] زیرنویس=subtitle | Vb بفهمی=understand ؟
      also: (V O M) Vb / V O Vb M
      not: خواندن > بخوانی / می‌خوانی / خوانده @verb-form-after(بدون,INFINITIVE)
    action-left-out.5:
      say: S [ آن‌ها=they ] | M به‌جای=instead-of@instead-with(به‌جای) فروختن{forukhtan-e}=sell+INFINITIVE پیانویشان=piano+their ، | O آن=it را=OBJECT | R به=to مدرسه‌ای=school+INDEFINITE | V اهدا=donate کردند=donate+PART .
      also:
        - M ، S O R V / S M ، O V R
        - آن‌ها پیانویشان را به‌جای فروختن به مدرسه‌ای اهدا کردند.
        - آن‌ها پیانویشان را به‌جای فروختن آن به مدرسه‌ای اهدا کردند.
        - آن‌ها به‌جای فروختن، پیانویشان را به مدرسه‌ای اهدا کردند.
        - آن‌ها به‌جای فروختن آن، پیانویشان را به مدرسه‌ای اهدا کردند.
    preferring-an-action.1:
      say: S [ من=i ] | V@helper-before-verb ترجیح=prefer@preference-with(ترجیح_دادن) می‌دهم=prefer+PART | Vb پیاده=walk بروم=walk+PART+SUBJUNCTIVE | L2 تا=than:تا [ اینکه=that-clause:اینکه ] | C2 سوار{savār-e}=take-transport اتوبوس{otobus-e}=bus شلوغ=crowded | V2 شوم=take-transport+PART .
      also: من ترجیح می‌دهم پیاده بروم تا اینکه اتوبوس شلوغ سوار شوم.
      not: بروم > رفتن / می‌روم / رفتم @verb-form-after(ترجیح_می‌دهم,SUBJUNCTIVE)
    preferring-an-action.2:
      say: V@helper-before-verb ترجیح=prefer@preference-with(ترجیح_دادن) می‌دهی=prefer+PART+you | O پیازها=onion+PLURAL را=OBJECT | Vb خرد=chop کنی=chop+PART | L2 یا=or | O2 سیب‌زمینی‌ها=potato+PLURAL را=OBJECT | V2 پوست=peel بکنی{bekani}=peel+PART ؟
      clauses: 2=main
      also: V O2 V2 L2 O Vb
    preferring-an-action.3:
      say: S بسیاری=many:بسیاری از=of کارمندان=employee+PLURAL | O کار=work در=at خانه=home را=OBJECT | M به=to>than@verb-takes-preposition(ترجیح_دادن,به) رفت‌وآمد{raft-o-āmad-e}=commute هرروزه=daily:هرروزه>every+day | V ترجیح=prefer می‌دهند=prefer+PART .
      also: S O V M / O S M V
      not: را به > را تا / را که @verb-takes-preposition(ترجیح_دادن,به) / به @word-needed(را)
    preferring-an-action.4:
      say: S [ ما=we ] | V@helper-before-verb ترجیح=prefer@preference-with(ترجیح_دادن) می‌دهیم=prefer+PART | Vb ضرر=loss:ضرر>lose+money کنیم=do+SUBJUNCTIVE | L2 تا=than:تا [ اینکه=that-clause:اینکه ] | O2 مشتری‌هایمان=client+PLURAL+our را=OBJECT | V2 فریب=deceive بدهیم=deceive+PART .
      not: بدهیم > دادن / می‌دهیم / دادیم @verb-form-after(تا_اینکه,SUBJUNCTIVE)
    preferring-an-action.5:
      say: S سارا=sara | O حل=solve کردن{kardan-e}=solve+PART+INFINITIVE مشکلات=problem+PLURAL را=OBJECT | M به=to>than@verb-takes-preposition(ترجیح_دادن,به) شکایت=complain از=from>about آن‌ها=they | V ترجیح=prefer می‌دهد=prefer+PART .
      also:
        - S O V M
        - سارا حل مشکلات را به شکایت کردن از آن‌ها ترجیح می‌دهد.
        - سارا حل مشکلات را به شکایت از آن‌ها ترجیح می‌دهد.
    story.1:
      say: S بیمارستانی=hospital+INDEFINITE معتبر=prestigious در=in کانادا=canada | O شغل{shoghl-e}=job پردرآمدی=well-paid+INDEFINITE به‌عنوان=as مدیر=director | R به=to سارا=sara | V پیشنهاد=offer می‌کند=offer+PART .
    story.2:
      say: S او=she | M به‌جای=instead-of جشن=celebrate گرفتن=celebrate+PART ، | L2 بدون=without اینکه=that-clause:اینکه | O2 کلمه‌ای=word+INDEFINITE | V2 بگوید=say ، | O تراس=terrace را=OBJECT | V جارو=sweep می‌کند=sweep+PART .
    story.3:
      say: X راستش=frankly ، | V@helper-before-verb ترجیح=prefer می‌دهم=prefer+PART+i | O بیماران=patient+PLURAL را=OBJECT | Vb درمان=treat-medically کنم=treat-medically+PART | L2 تا_اینکه=than:تا_اینکه | T2 تمام{tamām-e}=all:تمام روز=day | P2 در=in جلسه=meeting | V2 بنشینم=sit .
    story.4:
      say: L پس=then:پس | X@particle-first(بیا) بیا=come>VOLITIONAL | P در=in همین=same:همین شهری=town+LINKER | V بمانیم=stay+we | L2 که=RELATIVE | P2 در=in آن=it>where-link | C2 خوشحال=happy | V2 هستی=be+you .
      clauses: 2=in-P
    story.5:
      say: S خیال{khiyāl-e}=mind:خیال سارا=sara | C آسوده=relieved | V می‌شود=become>be | L2 و=and | S2 عمر=omar | V2 اعتراف=confess می‌کند=confess+PART | L3 که=that-clause | X3 به‌هرحال=anyway | O3 گذرنامه‌هایشان=passport+PLURAL+their را=OBJECT | V3 گم=lose کرده=lose+PART+he است=PERFECT .
      clauses: 2=main 3=O2
  questions:
    - چرا سارا این شغل را نمی‌خواهد؟ | درمان بیماران را ترجیح می‌دهد. | حقوقش کم است. | کانادا زیادی سرد است.
    - عمر به چه چیزی اعتراف می‌کند؟ | گذرنامه‌ها را گم کرده است. | بلیت‌ها را خریده است. | از پرواز می‌ترسد.

in-a-meeting:
  title: در جلسه
  patterns:
    said-or-believed:
      name: آنچه می‌گویند یا گمان می‌کنند
      shape: گفته می‌شود که S … V
      notes: hearsay-with(گفته_می‌شود) content-after-verb
      forms:
        - می‌گویند → گفته می‌شود
        - انتظار دارند → انتظار می‌رود
        - گمان می‌کنند → گمان می‌رود
    recommending-and-insisting:
      name: توصیه و اصرار
      shape: S توصیه می‌کند که … V
      notes: demand-takes-form(SUBJUNCTIVE) content-after-verb
  sentences:
    said-or-believed.1:
      say: V گفته=say می‌شود=become>PASSIVE@hearsay-with(گفته_می‌شود) | L2 [ که=that-clause ] | S2 مدیر{modir-e}=director جدید=new | C2 خیلی=very پرتوقع=demanding | V2 است=be .
      clauses: 2=S
      not: گفته می‌شود > گفت می‌شود / گفتن می‌شود @verb-form-before(می‌شود,PARTICIPLE) / گفته می‌کند @passive-with(شدن)
    said-or-believed.2:
      say: V@verb-before-clause انتظار=expect می‌رود=go>PASSIVE@hearsay-with(انتظار_می‌رود) | L2 [ که=that-clause ] | S2 سودمان=profit+our | T2 سال{sāl-e}=year بعد=next | M2 به‌طور_چشمگیری=significantly | V2 بالا=rise برود=rise+PART+SUBJUNCTIVE .
      clauses: 2=S
      also:
        - V L2 T2 S2 M2 V2 / T2 V L2 S2 M2 V2
        - V L2 S2 M2 T2 V2
    said-or-believed.3:
      say: V@verb-before-clause گمان=believe:گمان_کردن می‌رود=go>PASSIVE@hearsay-with(گمان_می‌رود) | L2 [ که=that-clause ] | S2 [ یک=one>INDEFINITE ] کابل{kābl-e}=cable معیوب=faulty | C2 باعث{bā'es-e}=cause آتش‌سوزی=fire-blaze | V2 شده=cause+PART [ باشد=SUBJUNCTIVE ] .
      clauses: 2=S
      not: گمان می‌رود > می‌رود گمان / گمان می‌روند / گمان می‌دهد @fixed-expression(گمان_می‌رود)
    said-or-believed.4:
      say: V@verb-before-clause گزارش=report-verb شده=become>PASSIVE@hearsay-with(گزارش_شده) [ است=PERFECT ] | L2 [ که=that-clause ] | S2 [ این=this ] دو=two شرکت=corporation | O2 قصد{ghasd-e}=intention>plan-verb ادغام=merger | V2 دارند=have>plan-verb .
      clauses: 2=S
    said-or-believed.5:
      say: V@verb-before-clause برآورد=estimate می‌شود=become>PASSIVE@hearsay-with(برآورد_می‌شود) | L2 [ که=that-clause ] | S2 پروژه=project | T2 یک=one دهه=decade | V2 طول=take-time بکشد=take-time+PART+SUBJUNCTIVE .
      clauses: 2=S
      also: برآورد می‌شود که آن پروژه یک دهه طول بکشد.
      not: برآورد می‌شود > آن برآورد می‌شود @word-not-needed(آن) / برآورد است @passive-with(شدن) / برآورد می‌شوم @impersonal-no-subject
    recommending-and-insisting.1:
      say: S [ من=i ] | V توصیه=recommend می‌کنم=recommend+PART | L2 [ که=that-clause ] | M2 از=of داده‌هایتان=data+your | O2 نسخهٔ_پشتیبان=backup | V2 بگیرید=get+you+SUBJUNCTIVE>make@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: S V L2 O2 M2 V2
      not: بگیرید > می‌گیرید / گرفتن / گرفتید @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: S خانم_نواک=ms-novak | V اصرار=insist دارد=insist+PART | L2 [ که=that-clause ] | S2 همهٔ=all>every کارمندان=employee+PLURAL | C2 وقت‌شناس=punctual | V2 باشند=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
    recommending-and-insisting.3:
      say: S [ من=i ] | V پیشنهاد=suggest می‌کنم=suggest+PART | L2 [ که=that-clause ] | O2 کارزار{kārzār-e}=campaign تبلیغاتی=advertising:تبلیغاتی را=OBJECT | T2 تا=until بهار=spring | V2 عقب=postpone بیندازیم=postpone+PART+we@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: S V L2 T2 O2 V2
    recommending-and-insisting.4:
      say: S کارگران=worker+PLURAL | V درخواست=demand کردند=demand+PART | L2 [ که=that-clause ] | S2 شرکت=company | O2 دستمزدشان=wage+their را=OBJECT | V2 بالا=raise ببرد=raise+PART+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) .
      clauses: 2=O
      also: S V L2 O2 S2 V2
      not: ببرد > می‌برد / برد / بردن @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.5:
      say: S [ شما=you:شما ] | V توصیه=recommend می‌کنید=recommend+PART | L2 [ که=that-clause ] | O2 دنبال{donbāl-e}=look-for+PART تأمین‌کنندهٔ=supplier دیگری=other+INDEFINITE | V2 بگردم=look-for+i+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ؟
      clauses: 2=O
      also: S V L2 V2 O2
      not: بگردم > می‌گردم / گشتن / گشتم @demand-takes-form(SUBJUNCTIVE)
    story.1:
      say: V گفته=say می‌شود=become>PASSIVE | S2 مشتری{moshtari-ye}=client جدید=new ، بانکداری=banker+INDEFINITE ثروتمند=wealthy ، | O2 از=from انتظار=wait-noun>wait | V2 متنفر=hate است=hate+PART .
      clauses: 2=S
    story.2:
      say: V اصرار=insist دارم=insist+PART+i | L2 که=that-clause | T2 فردا=tomorrow | T2b دقیقاً=precisely ساعت{sā'at-e}=oclock نه{noh}=nine | P2 اینجا=here | V2 باشید=be+you .
      clauses: 2=O
    story.3:
      say: S میا=mia | T بیست=twenty دقیقه=minute دیر=late-adv | V می‌رسد=arrive | L2 و=and | M2 با_اضطراب=nervously | P2 وارد{vāred-e}=enter اتاق_جلسهٔ{otāgh-e_jalase-ye}=conference-room خالی=empty | V2 می‌شود=enter+PART .
      clauses: 2=main
    story.4:
      say: M به‌خاطر=because-of من=i | O مشتری=client را=OBJECT | V از_دست=lose:از_دست_دادن دادیم=lose:از_دست_دادن+PART+we ؟
    story.5:
      say: V@helper-before-verb قرار_است=expect:قرار_بودن | T ساعت{sā'at-e}=oclock ده=ten | Vb بیاید=come+he ، | L2 اما=but | S2 من=i | V2 گفتم=say | O2@focus-last نه{noh}=nine ، | L3 چون=because | O3 شما=you:شما را=OBJECT | M3 خوب=well | V3 می‌شناسم=know:شناختن+i .
      clauses: 2=main 3=under-2
  questions:
    - میا چقدر دیر می‌رسد؟ | بیست دقیقه. | پنج دقیقه. | یک ساعت.
    - چرا مشتری آنجا نیست؟ | جلسه دیرتر شروع می‌شود. | آمده و رفته است. | از قطار جا مانده است.

two-sides:
  title: دو روی سکه
  patterns:
    contrasting-facts:
      name: مقابل هم گذاشتن دو واقعیت
      shape: S … V ، درحالی‌که S … V
      notes: whereas-with(درحالی‌که) parallel-halves
    despite-obstacles:
      name: آنچه با وجود مانع برقرار است
      shape:
        - با وجود M ، S … V
        - حتی اگر S … V ، S … V
      notes: despite-with(با_وجود) even-if-with(حتی_اگر)
  sentences:
    contrasting-facts.1:
      say: S عمر=omar | C خوش‌بین=optimist | V است=be ، | L2 درحالی‌که=whereas@whereas-with(درحالی‌که) | S2 همسرش=wife+his | C2 بدبین=pessimist | V2 است=be .
      also:
        - L2 S C V ، S2 C2 V2 / L2 S2 C2 V2 ، S C V
        - S C V ، L2 S2 C2 ~V2
      not: درحالی‌که > به‌جای / با_وجود / هنگام @whereas-with(درحالی‌که)
    contrasting-facts.2:
      say: S [ من=i ] | O معماری{me'māri-ye}=architecture معاصر=contemporary [ را=OBJECT ] | V دوست=like دارم=like+PART ، | L2 درحالی‌که=whereas@whereas-with(درحالی‌که) | S2 برادر_بزرگ‌ترم=older-brother+my | O2 قلعه‌های=castle+PLURAL قرون‌وسطایی=medieval را=OBJECT | V2 ترجیح=prefer می‌دهد=prefer+PART .
      also: L2 S O V ، S2 O2 V2 / L2 S2 O2 V2 ، S O V / S2 O2 V2 ، L2 S O V
    contrasting-facts.3:
      say: S جمعیت{jam'iyat-e}=population شهری=urban | V افزایش=grow می‌یابد=grow+PART ، | L2 درحالی‌که=whereas@whereas-with(درحالی‌که) | S2 جمعیت{jam'iyat-e}=population روستایی=rural | V2 کاهش=shrink می‌یابد=shrink+PART .
      also: L2 S V ، S2 V2 / L2 S2 V2 ، S V / S2 V2 ، L2 S V
      not: درحالی‌که > به‌جای / با_وجود / هنگام @whereas-with(درحالی‌که)
    contrasting-facts.4:
      say: S [ تو=you ] | O حقوق{hoghugh-e}=salary ثابت=fixed | V داری=have ، | L2 درحالی‌که=whereas@whereas-with(درحالی‌که) | S2 درآمد{darāmad-e}=income من=i>my | T2 هر=every ماه=month | V2 تغییر=change-intransitive می‌کند=change-intransitive+PART .
      also: S O V ، L2 T2 S2 V2 / L2 S O V ، (S2 T2) V2 / L2 S2 T2 V2 ، S O V / S2 T2 V2 ، L2 S O V
      not: درحالی‌که > به‌جای / با_وجود @whereas-with(درحالی‌که) / درحالی‌که اینکه @word-not-needed(اینکه)
    contrasting-facts.5:
      say: S جغدها=owl+PLURAL | T معمولاً=usually | Tb شب‌ها=night+PLURAL | V شکار=hunt می‌کنند=hunt+PART ، | L2 درحالی‌که=whereas@whereas-with(درحالی‌که) | S2 عقاب‌ها=eagle+PLURAL | T2 روزها=daytime+PLURAL | V2 شکار=hunt می‌کنند=hunt+PART .
      also:
        - (S T) Tb V ، L2 S2 T2 V2 / L2 (S T) Tb V ، S2 T2 V2 / L2 S2 T2 V2 ، S T Tb V / S2 T2 V2 ، L2 S T Tb V
        - S Tb T V ، L2 S2 T2 V2
    despite-obstacles.1:
      say: S [ او=she ] | M با_وجود=despite@despite-with(با_وجود) باران{bārān-e}=rain شدید=heavy-intense ، | O اولین=first:اولین ماراتنش=marathon+her را=OBJECT | V تمام=finish کرد=finish+PART .
      also:
        - M ، S O V / S O M V
        - S O V ، M
      not: با_وجود > با_اینکه @word-for-this-sense(با_وجود,با_اینکه) / با_وجود از @word-not-needed(از) / حتی_اگر @word-for-this-sense(با_وجود,حتی_اگر)
    despite-obstacles.2:
      say: L2 حتی_اگر=even-if@even-if-with(حتی_اگر) | S2 هیچ‌کس=nobody | O2 رمانم=novel+my را=OBJECT | V2 منتشر=publish نکند=publish+PART+not ، | O به=to نوشتن=write | V ادامه=continue می‌دهم=continue+PART+i .
      also: L2 O2 S2 V2 ، O V / O V ، L2 (S2 O2) V2
      not: نکند > کند @negative-concord(هیچ‌کس) / نکردن @verb-form-after(حتی_اگر,SUBJUNCTIVE) / نکنم @verb-agrees
    despite-obstacles.3:
      say: S [ او=he ] | M با_وجود=despite@despite-with(با_وجود) مستمری{mostamarri-ye}=pension ناچیزش=modest-small+his ، | T همیشه=always | Mb سخاوتمندانه=generously | O به=to همسایه‌هایش=neighbor+PLURAL+his | V کمک=help می‌کند=help+PART .
      also: (S M) (T Mb O) V / S T M (Mb O) V
    despite-obstacles.4:
      say: V باید=must | O از=from قوانین=rule+PLURAL | Vb اطاعت=obey کنید=obey+PART+you-plural ، | L2 حتی_اگر=even-if@even-if-with(حتی_اگر) | C2 بی‌معنی=absurd | V2 به_نظر=seem برسند=seem+PART+they+SUBJUNCTIVE .
      also:
        - O V Vb ، L2 C2 V2 / L2 C2 V2 ، (V O) Vb / V O ، L2 C2 V2 ، Vb / O ، L2 C2 V2 ، V Vb
        - حتی اگر قوانین بی‌معنی به نظر برسند، باید اطاعت کنید.
    despite-obstacles.5:
      say: M با_وجود=despite@despite-with(با_وجود) چندین=several ناکامی=setback ، | T هنوز=still | Mb به=to>about نتیجه=outcome | C خوش‌بین=optimistic | V هستیم=be+we .
      also: M ، Mb T C V / T M Mb C V / T Mb C V ، M
      not: با_وجود > با_اینکه @word-for-this-sense(با_وجود,با_اینکه) / با_وجود از @word-not-needed(از) / حتی_اگر @word-for-this-sense(با_وجود,حتی_اگر)
    story.1:
      say: S نینا=nina | V@helper-before-verb می‌خواهد=want | O ستاره‌ها=star+PLURAL را=OBJECT | Vb تماشا=watch کند=watch+PART ، | L2 درحالی‌که=whereas | S2 لئو=leo | V2 می‌خواهد=want | P2 کنار=next-to شومینه=fireplace | V2b بماند=stay .
    story.2:
      say: S من=i | P بالای=over>up تپه=hill | V می‌روم=go ، | L2 حتی_اگر=even-if | V2 مجبور=obliged:مجبور>must باشم=be+i | M2 تنها=alone | V2b بروم=go .
    story.3:
      say: S لئو=leo | M با_وجود=despite باد{bād-e}=wind سوزناک=icy:سوزناک ، | O تلسکوپ{teleskop-e}=telescope او=she>her را=OBJECT | V حمل=carry می‌کند=carry+PART | L2 و=and | T2 مدام=constantly | V2 غر=grumble می‌زند=grumble+PART .
      clauses: 2=main
    story.4:
      say: P بالای=top تپه=hill ، | M با=with>through تلسکوپ=telescope | V نگاه=look می‌کند=look+PART+he | L2 و=and | M2 از=from شگفتی=amazement | V2 نفسش=gasp+he بند_می‌آید=gasp+PART .
      clauses: 2=main
    story.5:
      say: T دو=two ساعت=hour بعد=later ، | S نینا=nina | M بی‌صبرانه=desperately:بی‌صبرانه | V@helper-before-verb می‌خواهد=want | P به=to خانه=home | Vb برود=go ، | L2 درحالی‌که=whereas | S2 لئو=leo | V2 حاضر=ready:حاضر>refuse نیست=be+not | V2b برود=leave .
  questions:
    - لئو در راه بالا رفتن چه کار می‌کند؟ | تلسکوپ را حمل می‌کند. | آواز می‌خواند. | عکس می‌گیرد.
    - در آخر چه کسی می‌خواهد به خانه برود؟ | نینا. | لئو. | هر دو.
