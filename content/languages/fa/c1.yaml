emphasis:
  title: تأکید
  patterns:
    singling-out:
      name: برجسته کردن یک شخص یا چیز
      shape: این C است که … V
      notes: single-out-with(این_…_است_که) verb-agrees
      forms:
        - نینا → این نینا بود که
        - شما → این شما بودید که
    leading-up:
      name: مقدمه‌چینی برای نکتهٔ اصلی
      shape:
        - آنچه … V ، C است
        - چیزی که … V ، C است
      notes: lead-up-with(آنچه) verb-last
  sentences:
    singling-out.1:
      say: S [ این=this@single-out-with(این_…_بود_که) ] | C نینا=nina | V بود=be+PAST | L2 که=RELATIVE | O2 فسیل=fossil را=OBJECT | P2 نزدیک{nazdik-e}=near پل{pol-e}=bridge قدیمی=old | V2 پیدا=find کرد=find+PART .
      clauses: 2=in-C
      also:
        - S C V L2 P2 O2 V2
        - (O2 P2) C V2 ~V ~L2
      not: نینا بود که > بود نینا که @complement-before-verb / نینا بود چه_کسی @single-out-with(این_…_بود_که) / نینا را بود که @word-not-needed(را)
    singling-out.2:
      say: C سادگی{sādegi-ye}=simplicity این=this طرح=design | V است=be@single-out-with(است_که) | L2 که=RELATIVE | O2 آن=it را=OBJECT | C2 این‌قدر=so-degree:این‌قدر زیبا=beautiful | V2 می‌کند=do>make .
      clauses: 2=in-C
      also:
        - این سادگی طرح است که آن را این‌قدر زیبا می‌کند.
        - سادگی این طرح است که این‌قدر آن را زیبا می‌کند.
    singling-out.3:
      say: L3 وقتی=when-link | V3 می‌خواستم=want+i | O3 آتلیه=studio را=OBJECT | V3b ببندم=close ، | S [ این=this@single-out-with(این_…_بودید_که) ] | C شما=you:شما | V بودید=be+PAST | L2 که=RELATIVE | R2 به=to من=i | V2 دلگرمی=reassure دادید=reassure+PART .
      clauses: 2=in-C
      also: S C V L2 L3 (V3 O3) V3b R2 V2 / S C V L2 R2 V2 L3 V3 O3 V3b / L3 O3 V3 V3b ، S C V L2 R2 V2
      not: بودید > بود / است / بودم @verb-agrees
    singling-out.4:
      say: P در=in توکیو=tokyo | V بود=be+PAST@single-out-with(بود_که) | L2 که=that-clause | T2 [ برای=for ] اولین_بار=first-time | O2 در=in>on پروژه‌ای=project+INDEFINITE بزرگ=large | V2 همکاری=collaborate کردیم=collaborate+PART+we .
      also: P V L2 O2 T2 V2 / T2 P V L2 O2 V2
      not: بود که > بود کجا / بود چه / بود اینکه @single-out-with(بود_که)
    singling-out.5:
      say: S [ این=this@single-out-with(این_…_است_که) ] | C طعنه‌هایش=sarcasm+PLURAL+his | V است=be | L2 که=RELATIVE | O2 همکارانش=colleague+PLURAL+his را=OBJECT | V2 می‌رنجاند=offend ، | Cb@long-phrase-last نه=not انتقادهایش=criticism+PLURAL+his .
      clauses: 2=in-C
      also: S C V ، Cb ، L2 O2 V2 / S C ، Cb ، V L2 O2 V2
    leading-up.1:
      say: S آنچه=what:آنچه@lead-up-with(آنچه) | S2 [ من=i ] | V2 لازم=need دارم=need+PART | C اتاقی=room+INDEFINITE جادار=spacious با=with تهویهٔ=ventilation خوب=good | V است=be .
      clauses: 2=in-S
      not: آنچه > چه @word-for-this-sense(آنچه,چه) / کدام / چیست @lead-up-with(آنچه)
    leading-up.2:
      say: S آنچه=what:آنچه@lead-up-with(آنچه) | M2 بیش_از_همه=most:بیش_از_همه | P2 در=in>about نینا=nina | V2 تحسین=admire می‌کنیم=admire+PART+we | C تاب‌آوری‌اش=resilience+her در=in دوران{dowrān-e}=times-period سخت=difficult | V است=be .
      clauses: 2=in-S
      also: S P2 M2 V2 C V / P2 S M2 V2 C V
    leading-up.3:
      say: S آنچه=what:آنچه@lead-up-with(آنچه) | O2 پژوهشگران=researcher+PLURAL را=OBJECT | V2 نگران=worry-someone می‌کند=worry-someone+PART | C نابودی{nābudi-ye}=loss تنوع_زیستی=biodiversity در=in رودخانه‌هایمان=river+PLURAL+our | V است=be .
      clauses: 2=in-S
      also: آنچه که پژوهشگران را نگران می‌کند نابودی تنوع زیستی در رودخانه‌هایمان است.
      not: آنچه > چه @word-for-this-sense(آنچه,چه) / کدام / که @lead-up-with(آنچه)
    leading-up.4:
      say: S تنها=only-adj>all چیزی=thing+LINKER@lead-up-with(تنها_چیزی_که) | L2 که=RELATIVE | T2 بعد_از=after جلسه‌ای=meeting+INDEFINITE کسل‌کننده=tedious | V2 می‌خواهم=want+i | C [ یک=one>INDEFINITE ] پیاده‌روی{piyāde-ravi-ye}=walk-noun نشاط‌بخش=refreshing | V است=be .
      clauses: 2=in-S
      also: T2 ، S L2 V2 C V
      not: چیزی که > چیزی @word-needed(که) / چیزی چه / چیزی کدام @relative-with(که)
    leading-up.5:
      say: S اولین=first:اولین>first-adv کاری=task+LINKER>what@lead-up-with(کاری_که) | L2 که=RELATIVE | V2 باید=should:باید | V2b بکنید=do+you | C این=this | V است=be | L3 که=that-clause | O3 همهٔ=all>every وسایل_برقی{vasāyel-e_barghi-ye}=appliance+PLURAL آشپزخانه=kitchen را=OBJECT | V3 از_برق=unplug بکشید=unplug+PART .
      clauses: 2=in-S 3=in-C
    story.1:
      say: S آقای_سیلوا=mr-silva | T هر=every روز=day صبح=morning | V@verb-before-clause می‌دید=see>discover | L2 که=that-clause | S2 نشای=seedling دیگری=other+INDEFINITE | P2 از=from باغش=garden+his | V2 ناپدید=disappear شده=disappear+PART است=PERFECT .
      clauses: 2=O
    story.2:
      say: V@verb-before-clause مطمئنم=certain+be+i | S2 این=this | C2 سگ{sag-e}=dog | V2 شماست=you:شما+be>your | L3 که=RELATIVE | O3 سبزیجاتم=vegetable+my را=OBJECT | V3 نابود=destroy می‌کند=destroy+PART .
      clauses: 2=O 3=in-C2
    story.3:
      say: S تام=tom | M با_اکراه=reluctantly | V@verb-before-clause قبول=agree-consent کرد=agree-consent+PART | O2 شبی=night+INDEFINITE سرد=chilly را=OBJECT | M2 با=with او=he | M2b به=to پاییدن{pāyidan-e}=watch:پاییدن باغ=garden | V2 بگذراند=spend-time .
      clauses: 2=O
    story.4:
      say: S آنچه=what:آنچه | T2 نیمه‌شب=midnight | V2 دیدند=see+they | C لشکری=army+INDEFINITE از=of حلزون‌ها=snail+PLURAL | V بود=be | L3 که=RELATIVE | P3 به‌طرف=toward کاهوها=lettuce+PLURAL | V3 رژه=march-verb می‌رفت=march-verb+PART .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T روز{ruz-e}=day بعد=next ، | S یک=one>INDEFINITE عذرخواهی{ozrkhāhi-ye}=apology رسمی=formal و=and استخوانی=bone+INDEFINITE غول‌پیکر=enormous | C نصیب{nasib-e}=receive:نصیب_شدن سگ=dog | V شد=become>receive .
  questions:
    - چه چیزی سبزیجات را نابود می‌کرد؟ | حلزون‌ها. | کبوترها. | سگ تام.
    - جز عذرخواهی چه چیزی نصیب سگ شد؟ | استخوان. | توپ. | پتو.

whatever-happens:
  title: هرچه پیش آید
  patterns:
    no-matter-how:
      name: وقتی اندازه فرقی نمی‌کند
      shape: S هرقدر هم C باشد ، … V
      notes: no-matter-with(هرقدر_هم) subjunctive-for-unreal
    covering-every-case:
      name: در نظر گرفتن همهٔ حالت‌ها
      shape:
        - هر … V ، S … V
        - چه … V چه نـ+V ، S … V
      notes: no-matter-with(هر) whether-or-not-with(چه_…_چه)
      forms:
        - کس → هر کس
        - جا → هر جا
  sentences:
    no-matter-how.1:
      say: S سارا=sara | L2 هرقدر=no-matter:هرقدر@no-matter-with(هرقدر_هم) [ هم=EMPHASIS ] | C2 خسته=tired | V2 باشد=be+SUBJUNCTIVE ، | T همیشه=always | M با=with بیمارانش=patient+PLURAL+her | C باملاحظه=tactful | V است=be+she .
      also:
        - (S L2) C2 V2 ، (T M) C V / L2 C2 V2 ، S (T M) C V / S (T M) C V ، L2 C2 V2
        - سارا هرقدر خسته هم باشد، همیشه با بیمارانش باملاحظه است.
        - هرقدر سارا خسته هم باشد، همیشه با بیمارانش باملاحظه است.
      not: هرقدر > چقدر @word-for-this-sense(هرقدر,چقدر) / چطور @no-matter-with(هرقدر_هم) / از هرقدر @word-not-needed(از)
    no-matter-how.2:
      say: L2 هرقدر=no-matter:هرقدر@no-matter-with(هرقدر_هم) [ هم=EMPHASIS ] | V2 چاپلوسی=flatter کنی=flatter+PART+you+SUBJUNCTIVE ، | O ماشینم=car+my را=OBJECT | R به=to تو=you | V قرض=lend نمی‌دهم=lend+PART+not+i .
      also:
        - L2 V2 ، R O V / (O R) V ، L2 V2
        - هرقدر چاپلوسی هم کنی، ماشینم را به تو قرض نمی‌دهم.
      not: کنی > کردن / کن / کرده @verb-form-after(هرقدر_هم,SUBJUNCTIVE)
    no-matter-how.3:
      say: L2 هرقدر=no-matter:هرقدر@no-matter-with(هرقدر_هم) [ هم=EMPHASIS ] | O2 بالکن=balcony را=OBJECT | V2 تمیز=clean-verb کنیم=clean-verb+PART+we ، | S کبوترها=pigeon+PLURAL | T همیشه=always | V برمی‌گردند=return .
      also:
        - (L2 O2) V2 ، (S T) V / (S T) V ، L2 O2 V2 / S L2 O2 V2 ، T V
        - هرقدر بالکن را تمیز هم کنیم، کبوترها همیشه برمی‌گردند.
    no-matter-how.4:
      say: S روزنامه‌نگار=journalist | V باید=must | O هر=every شایعه‌ای=rumor+INDEFINITE را=OBJECT | Vb بررسی=check کند=check+PART ، | L2 هرقدر=no-matter:هرقدر@no-matter-with(هرقدر_هم) [ هم=EMPHASIS ] | C2 باورپذیر=plausible | V2 به_نظر=sound-verb برسد=sound-verb+PART+it .
      also:
        - S O V Vb ، L2 C2 V2 / S V O ، L2 C2 V2 ، Vb / L2 C2 V2 ، S (V O) Vb / S O ، L2 C2 V2 ، V Vb
        - روزنامه‌نگار باید هر شایعه‌ای را بررسی کند، هرقدر باورپذیر هم به نظر برسد.
        - روزنامه‌نگار باید هر شایعه‌ای را، هرقدر باورپذیر هم به نظر برسد، بررسی کند.
        - O ، L2 C2 V2 ، S V Vb
    no-matter-how.5:
      say: S2 کار=task | L2 هرقدر=no-matter:هرقدر@no-matter-with(هرقدر_هم) [ هم=EMPHASIS ] | C2 دشوار=daunting | V2 به_نظر=seem برسد=seem+PART+SUBJUNCTIVE ، | S این=this زنان=woman+PLURAL | O آن=it را=OBJECT | V تمام=finish می‌کنند=finish+PART .
      also:
        - (L2 S2) C2 V2 ، (S O) V / S O V ، (L2 S2) C2 V2
        - کار هرقدر دشوار هم به نظر برسد، این زنان آن را تمام می‌کنند.
        - این زنان کار را تمام می‌کنند، هرقدر هم دشوار به نظر برسد.
        - این زنان کار را، هرقدر هم دشوار به نظر برسد، تمام می‌کنند.
        - هرقدر هم دشوار به نظر برسد، این زنان کار را تمام می‌کنند.
        - این زنان آن کار را تمام می‌کنند، هرقدر هم دشوار به نظر برسد.
        - این زنان آن کار را، هرقدر هم دشوار به نظر برسد، تمام می‌کنند.
        - S ، (L2 S2) C2 V2 ، O V
      not: هرقدر > چقدر @word-for-this-sense(هرقدر,چقدر) / چطور @no-matter-with(هرقدر_هم) / از هرقدر @word-not-needed(از)
    covering-every-case.1:
      say: S2 هر=any>whatever@no-matter-with(هر) اتفاقی=happen+INDEFINITE | P2 سر{sar-e}=at:سر کار=work-noun | V2 بیفتد=happen+PART+SUBJUNCTIVE ، | T همیشه=always | V می‌توانی=can+you | M با=with من=i | Vb درددل=confide کنی=confide+PART .
      also: (S2 P2) V2 ، (T V) M Vb / (T V) M Vb ، (S2 P2) V2
      not: بیفتد > افتادن / بیفت @form-needed(SUBJUNCTIVE) / بیفتی @verb-agrees
    covering-every-case.2:
      say: S هر_کس=whoever@no-matter-with(هر_کس) | L2 [ که=RELATIVE ] | O2 این=this سازوکار{sāzokār-e}=mechanism مبتکرانه=ingenious را=OBJECT | V2 طراحی=design-verb کرده=design-verb+PART ، | M دربارهٔ=about ساعت‌ها=clock+PLURAL | O چیزهای=thing+PLURAL زیادی=much:زیاد | V می‌دانسته=know+EVIDENTIAL .
      clauses: 2=in-S
      also: S L2 O2 V2 ، O M V
      not: هر_کس > چه_کسی @word-for-this-sense(هر_کس,چه_کسی) / هر @no-matter-with(هر_کس) / هر_کس را @word-not-needed(را)
    covering-every-case.3:
      say: L2 چه=whether:چه@whether-or-not-with(چه_…_چه) | O2 نتیجه=result را=OBJECT | V2 بپسندیم=like:پسندیدن+we+SUBJUNCTIVE | L3 [ و=and ] چه=whether:چه>or | V3 نپسندیم=like:پسندیدن+not ، | V باید=must | O فاکتور=invoice را=OBJECT | Vb پرداخت=pay کنیم=pay+PART+we .
      clauses: 3=beside-2
      also: (L2 O2) V2 L3 V3 ، (V O) Vb / (V O) Vb ، (L2 O2) V2 L3 V3
      not: و چه > و اگر / و آیا / و که @whether-or-not-with(چه_…_چه)
    covering-every-case.4:
      say: S میا=mia | P2 هر_جا=wherever@no-matter-with(هر_جا) [ که=LINKER ] | V2 می‌رود=go ، | O [ یک=one ] دفتر_طراحی=sketchbook و=and چند=a-few مداد=pencil | M [ با=with خودش=self>she ] | V می‌برد=take:بردن .
      also:
        - (S P2) V2 ، (O M) V
        - میا هر جا که می‌رود، چند مداد و یک دفتر طراحی با خودش می‌برد.
    covering-every-case.5:
      say: O2 هر=any>whichever@no-matter-with(هر) برنامهٔ_سفری=itinerary+INDEFINITE [ را=OBJECT ] | V2 انتخاب=choose کنید=choose+PART+you ، | O دو=two شب=night [ را=OBJECT ] | P در=in شبه‌جزیره=peninsula | V می‌گذرانید=spend-time+you .
      also: O2 V2 ، P O V / (O P) V ، O2 V2
    story.1:
      say: S عمر=omar | R به=to دخترش=daughter+his | V قول=promise داد=promise+PART | L2 که=that-clause | S3 هر=any>whatever اتفاقی=happen+INDEFINITE | V3 بیفتد=happen+PART ، | P2 در=at مهمانی{mehmāni-ye}=party او=she>her | O2 گیتار=guitar | V2 بزند=play-music:زدن+he .
      clauses: 2=O 3=under-2
    story.2:
      say: T آن=that روز=day | L2 هرچه=whatever>no-matter | V2 گشت=search+he ، | V نتوانست=can+not+he | O گیتارش=guitar+his را=OBJECT | Vb پیدا=find کند=find+PART .
    story.3:
      say: L2 چه=whether:چه | O2 ساز=instrument | V2 داشته=have باشی=SUBJUNCTIVE+you | L3 چه=whether:چه>or | V3 نداشته=have+not باشی=SUBJUNCTIVE ، | S ده=ten بچه=child | C منتظر{montazer-e}=expect:منتظر_بودن کنسرت=concert | V هستند=be>expect .
      clauses: 3=beside-2
    story.4:
      say: S او=he | O قابلمه=pot و=and قاشق{ghāshogh-e}=spoon چوبی=wooden | V پخش=hand-out کرد=hand-out+PART | L2 و=and | S2 آن=that کنسرت{konsert-e}=concert فی‌البداهه=spontaneous | O2 موفقیتی=success+INDEFINITE خارق‌العاده=phenomenal | V2 داشت=have>be .
      clauses: 2=main
    story.5:
      say: S این=this>that | C بهترین=good+SUPERLATIVE چیزی=thing+LINKER | V است=be | L2 که=RELATIVE | T2 تابه‌حال=ever | P2 از=from قابلمه‌هایت=pot+PLURAL+your | V2 بیرون=out آمده=come .
      clauses: 2=in-C
  questions:
    - مشکل عمر چه بود؟ | گیتارش را گم کرده بود. | دستش آسیب دیده بود. | آهنگ‌ها را فراموش کرده بود.
    - بچه‌ها با قابلمه‌ها چه کار کردند؟ | آهنگ زدند. | سوپ پختند. | برج ساختند.

hindsight:
  title: نگاه به گذشته
  patterns:
    another-present:
      name: اگر گذشته طور دیگری بود، امروز چه می‌شد
      shape: اگر S … V+ه بود ، حالا … V
      notes: mixed-condition past-form-for-unreal
    deducing-the-past:
      name: حدس زدن آنچه رخ داده
      shape:
        - S باید O Vb+ه باشد
        - ممکن است S Vb+ه باشد
      notes: past-deduction-with(باید_…_باشد) verb-form-before(باشد,PARTICIPLE)
      forms:
        - خورده است → باید خورده باشد
        - برگشته‌اند → ممکن است برگشته باشند
  sentences:
    another-present.1:
      say: L2 اگر=if@mixed-condition | T2 دیشب=last-night | O2 تلفنم=phone+my را=OBJECT | V2 شارژ=charge-battery کرده=charge-battery+PART بودم=PAST_PERFECT+i ، | T حالا=now | C سرگردان=lost | V نبودیم=be+not+we .
      also: (L2 T2 O2) V2 ، T C V / T C V L2 (T2 O2) V2
      not: نبودیم > نیستیم / نباشیم / نبوده‌ایم @past-form-for-unreal
    another-present.2:
      say: L2 اگر=if@mixed-condition | O2 کفش{kafsh-e}=shoe بهتری=good+COMPARATIVE | V2 پوشیده=wear بودی=PAST_PERFECT+you ، | T حالا=now | S پاهایت=foot+PLURAL+your>you | O تاول=blister | V نداشت=have+not+PAST .
      also: (L2 O2) V2 ، (T S) O V / (T S) O V L2 O2 V2
    another-present.3:
      say: L2 اگر=if@mixed-condition | O2 کارآموزی‌اش=apprenticeship+his را=OBJECT | V2 تمام=finish کرده=finish+PART بود=PAST_PERFECT+he ، | T امروز=today | C نجار=carpenter | V بود=be+he+PAST .
      also: O2 L2 V2 ، T C V / T C V L2 O2 V2
      not: نجار بود > نجار است / نجار باشد / نجار خواهد بود @past-form-for-unreal
    another-present.4:
      say: L2 اگر=if@mixed-condition | O2 ارثشان=inheritance+their را=OBJECT | V2 به_باد=squander نداده=squander+PART+not بودند=PAST_PERFECT+they ، | T هنوز=still | C صاحب{sāheb-e}=own-verb باغ_میوه=orchard | V بودند=own-verb+PART+they .
      also: O2 L2 V2 ، T C V / T C V L2 O2 V2
      not: نداده بودند > داده نبودند @negation-with(نداده) / ندهند / نمی‌دهند @unreal-past-with(نداده_بودند)
    another-present.5:
      say: L2 اگر=if@mixed-condition | S2 پدر_و_مادرش=parent+her | M2 آن‌قدر=so-degree | V2 فداکاری=sacrifice-verb نکرده=sacrifice-verb+PART+not بودند=PAST_PERFECT ، | X [ آیا=QUESTION ] | S سارا=sara | T امروز=today | C پزشک=doctor | V بود=be+PAST ؟
      also: L2 S2 M2 V2 ، X T S C V / X S L2 S2 M2 V2 ، T C V / X (S T) C V L2 S2 M2 V2 / X L2 S2 M2 V2 ، (S T) C V
    deducing-the-past.1:
      say: S کسی=someone | V باید=must-deduction@past-deduction-with(باید_…_باشد) | O کیک=cake را=OBJECT | Vb خورده=eat باشد=SUBJUNCTIVE ، | L2 چون=because | S2 خرده‌هایش=crumb+PLURAL+its | P2 همه‌جا=everywhere | V2 هست=exist:هست .
      also: (S V O) Vb ، L2 (S2 P2) V2 / L2 (S2 P2) V2 ، (S V O) Vb
      not: خورده باشد > خورده است @verb-form-after(باید,SUBJUNCTIVE) / خورد باشد @verb-form-before(باشد,PARTICIPLE) / باشد خورده @word-before-word(خورده,باشد)
    deducing-the-past.2:
      say: V امکان=possibility>can@past-deduction-with(امکان_ندارد) ندارد=have+not | S گذرنامه‌ات=passport+your | Vb منقضی=expire شده=expire+PART باشد=SUBJUNCTIVE ، | L2 چون=because | T2 [ همین=only:همین ] سال{sāl-e}=year گذشته=last-previous | O2 [ آن=it را=OBJECT ] | V2 تمدید=renew کردی=renew+PART+you .
      also: (V S) Vb ، L2 (T2 O2) V2 / L2 (T2 O2) V2 ، (V S) Vb
    deducing-the-past.3:
      say: V ممکن_است=may@past-deduction-with(ممکن_است_…_باشم) | T هنگام=during>while مرتب=tidy-verb کردن{kardan-e}=tidy-verb+PART دفتر=office | O رسید=receipt را=OBJECT | Vb گم=misplace کرده=misplace+PART باشم=SUBJUNCTIVE+i .
      also: (V T O) Vb
      not: باشم > هستم / دارم / بودن @verb-form-after(ممکن_است,SUBJUNCTIVE)
    deducing-the-past.4:
      say: S رادیاتورها=radiator+PLURAL | C سرد=cold | V هستند=be ، | L2 [ پس=so:پس ] | S2 شوفاژ=heating:شوفاژ | V2 باید=must-deduction@past-deduction-with(باید_…_باشد) | T2 در_طول=during:در_طول شب=night | V2b خاموش=stop:خاموش_شدن شده=stop:خاموش_شدن+PART باشد=SUBJUNCTIVE .
      clauses: 2=main
      also: S C V ، L2 (S2 V2 T2) V2b
    deducing-the-past.5:
      say: V ممکن_است=may@past-deduction-with(ممکن_است_…_باشند) | S کوهنوردان=mountaineer+PLURAL | M به‌خاطر=because-of زمین{zamin-e}=terrain صعب‌العبور=difficult:صعب‌العبور | Vb برگشته=turn-back باشند=SUBJUNCTIVE .
      also: (V S M) Vb
      not: برگشته باشند > برگشته‌اند / برگشتند @verb-form-after(ممکن_است,SUBJUNCTIVE) / برگشته باشد @verb-agrees
    story.1:
      say: S میا=mia | P جلوی=in-front در{dar-e}=door آتلیه‌اش=studio+her | O یک=one دسته‌گل{daste-gol-e}=bouquet بنفشه=violet | V پیدا=find کرد=find+PART ، | L2 اما=but | S2 یادداشتی=note+INDEFINITE | P2 کنارش=next-to+it | V2 نبود=be+not>exist .
      clauses: 2=main
    story.2:
      say: X@comment-first حتماً=must-deduction:حتماً | S خاطرخواهی=admirer+INDEFINITE خجالتی=timid | O آن‌ها=they را=OBJECT | R برایت=for+you | V گذاشته=leave-behind | L2 و=and | V2 فرار=run-away کرده=run-away+PART است=PERFECT .
      clauses: 2=main
    story.3:
      say: L2 اگر=if | T2 به‌موقع=on-time | P2 سر{sar-e}=at:سر کار=work-noun | V2 آمده=come بودم=PAST_PERFECT+i ، | V می‌دانستم=know+i | V3 کیست=who+be .
      clauses: 3=O
    story.4:
      say: T تمام{tamām-e}=all:تمام روز=day | V گمانه‌زنی=speculate کردند=speculate+PART+they | L2 تا_اینکه=until:تا_اینکه | S2 عمر=omar ، | M2 در=in جست‌وجوی=look-for:جست‌وجو_کردن هدیه‌اش=gift+his برای=for سارا=sara ، | V2 سراسیمه=rush-in وارد_شد=rush-in+PART .
    story.5:
      say: X@comment-first حتماً=must-deduction:حتماً | L2 وقتی=while | O2 بند_کفشم=shoelace+my را=OBJECT | V2 می‌بستم=tie+i ، | O گل‌ها=flower+PLURAL را=OBJECT | P اینجا=here | V جا_گذاشته‌ام=leave-behind:جا_گذاشتن+i !
  questions:
    - گل‌ها در واقع برای چه کسی بود؟ | سارا. | میا. | نینا.
    - عمر احتمالاً چرا گل‌ها را زمین گذاشته بود؟ | تا بند کفشش را ببندد. | تا تلفنش را جواب بدهد. | تا دنبال کلیدهایش بگردد.

saying-it-briefly:
  title: کوتاه گفتن
  patterns:
    act-after-act:
      name: پیوند کوتاه دو کار پیاپی
      shape: S پس از T O V
      notes: after-with(پس_از) verb-form-after(پس_از,INFINITIVE) ezafe-link
      forms:
        - جمع کردند و برگشتند → پس از جمع کردن برگشتند
    accompanying-circumstance:
      name: افزودن آنچه هم‌زمان جریان دارد
      shape:
        - S M … V
        - S درحالی‌که … V ، … V
      notes: accompanying-with(درحالی‌که) accompanying-with(ـان)
      forms:
        - غر می‌زنند → غرغرکنان
        - بلیت در دست دارد → بلیت‌به‌دست
  sentences:
    act-after-act.1:
      say: S خانم_نواک=ms-novak | T پس_از=after:پس_از@after-with(پس_از) موشکافی=scrutinize [ در=in ] تک‌تک{tak-tak-e}=every:تک‌تک صفحه‌های=page+PLURAL قرارداد=contract ، | Tb بالاخره=finally | O آن=it را=OBJECT | V امضا=sign کرد=sign+PART .
      also:
        - (S T Tb) O V / (S T) O Tb V
        - S Tb O T V
      not: پس_از > پس @fixed-expression(پس_از) / پس_از اینکه @word-not-needed(اینکه) / وقتی @word-for-this-sense(پس_از,وقتی)
    act-after-act.2:
      say: S من=i | L2 که=RELATIVE@reason-with(که) | P2 در=in کانادا=canada | V2 بزرگ=grow-up شده‌ام=grow-up+PART+PERFECT ، | O به=to زمستان‌های=winter+PLURAL طولانی=long و=and سرد=cold | V عادت=habit>accustomed دارم=have>be .
      clauses: 2=in-S
      also: من که در کانادا بزرگ شده‌ام، به زمستان‌های سرد و طولانی عادت دارم.
    act-after-act.3:
      say: T پس_از=after:پس_از@after-with(پس_از) نوسازی{nowsāzi-ye}=renovate آشپزخانه=kitchen ، | X [ دیگر=other>remain ] | O پولی=money+INDEFINITE | M برای=for اثاث{asās-e}=furniture جدید=new | V نداشتیم=have+not+we .
      also: T ، (X O M) V
      not: پس_از > پس_از اینکه @word-not-needed(اینکه) / وقتی @word-for-this-sense(پس_از,وقتی) / پشت @word-for-this-sense(پس_از,پشت)
    act-after-act.4:
      say: S پژوهشگران=researcher+PLURAL | T پس_از=after:پس_از@after-with(پس_از) جمع=collect کردن{kardan-e}=collect+PART+INFINITIVE نمونه‌های=specimen+PLURAL کافی=enough | P به=to آزمایشگاه=laboratory | V برگشتند=return .
      also:
        - (T S) (P V)
        - پژوهشگران نمونه‌های کافی جمع کرده، به آزمایشگاه برگشتند.
      not: کردن > کردند / کرده / کنند @verb-form-after(پس_از,INFINITIVE)
    act-after-act.5:
      say: S تام=tom | L2 که=RELATIVE@reason-with(که) | T2 یک_بار=once | V2 سرش_کلاه_رفته=cheat-swindle:سر_کسی_کلاه_رفتن+PASSIVE ، | T حالا=now | M در_برابر=against پیشنهادهای=offer-noun+PLURAL بیش‌ازحد=unusually ارزان=cheap | C محتاط=wary | V است=be .
      clauses: 2=in-S
      also: T S L2 T2 V2 ، M C V / S L2 T2 V2 ، M T C V
    accompanying-circumstance.1:
      say: S لئو=leo | L2 درحالی‌که=while:درحالی‌که@accompanying-with(درحالی‌که) | O2 بلیتش=ticket+his را=OBJECT | M2 محکم=clutch | P2 در=in یک=one دست=hand | V2 گرفته=clutch+PART بود=PAST_PERFECT ، | P در_امتداد=along سکو=platform | V می‌دوید=run .
      also: (S L2) O2 (M2 P2) V2 ، P V / S P V ، L2 O2 (M2 P2) V2 / L2 O2 (M2 P2) V2 ، S P V / S L2 P2 O2 M2 V2 ، P V
      not: درحالی‌که > هنگام @word-for-this-sense(درحالی‌که,هنگام) / با / پس_از @accompanying-with(درحالی‌که)
    accompanying-circumstance.2:
      say: M با=with@accompanying-with(با) انگشتانی=finger+PLURAL بی‌حس=numb از=from>because-of سرما=cold-noun ، | C منتظر{montazer-e}=wait:منتظر_ماندن آخرین=last اتوبوس=bus | V ماندیم=wait:منتظر_ماندن+PART+we .
      also:
        - C V ، M
        - با انگشتانی از سرما بی‌حس، منتظر آخرین اتوبوس ماندیم.
      not: با > درحالی‌که @word-for-this-sense(با,درحالی‌که) / وقتی / که @accompanying-with(با)
    accompanying-circumstance.3:
      say: S دو=two دوست{dust-e}=friend سالخورده=elderly | P در=in باغ=garden | V نشسته=sit@lasting-state(نشسته_بودند) بودند=PAST_PERFECT | L2 و=and | O2 از=from>about جوانی‌شان=youth+their | V2 یاد=reminisce می‌کردند=reminisce+PART+IMPERFECT@imperfective-for-ongoing .
      clauses: 2=main
      also: P S V L2 O2 V2
    accompanying-circumstance.4:
      say: M با=with@accompanying-with(با) بوق=honk [ زدن{zadan-e}=honk+PART+INFINITIVE ] ماشین‌ها=car+PLURAL پشت{posht-e}=behind>outside-of پنجره‌ام=window+my ، | V نمی‌توانم=can+not+i | O روی=on کارم=work-noun+my | Vb تمرکز=concentrate کنم=concentrate+PART .
      also: M ، O V Vb / V M O Vb / V O Vb M
      not: زدن > می‌زنند / بزنند / زدند @verb-form-after(با,INFINITIVE)
    accompanying-circumstance.5:
      say: S مسافران=passenger+PLURAL ، | M غرغرکنان=grumble:غرغر_کردن+PARTICIPLE@accompanying-with(غرغرکنان) از=from>about تأخیر{ta'khir-e}=delay طولانی=long ، | P از=from قطار{ghatār-e}=train دم‌کرده=stuffy | V پیاده=leave:پیاده_شدن شدند=leave:پیاده_شدن+PART .
      also: M ، S P V / S P V ، M
    story.1:
      say: T شب=night ، | S تام=tom | Tb پس_از=after:پس_از بستن{bastan-e}=close>closed رستوران=restaurant ، | P از=from میان{miyān-e}=among جعبه‌ها=box+PLURAL | O صدای=noise خش‌خشی=rustle+INDEFINITE | V شنید=hear .
    story.2:
      say: M با=with قلبی=heart+INDEFINITE پرتپش=pound-beat:پرتپش و=and ماهیتابه‌ای=frying-pan+INDEFINITE در=in دست=hand ، | Mb پاورچین=creep | P به‌طرف=toward صدا=noise | V رفت=creep+PART+he .
    story.3:
      say: M به‌جای=instead-of دزد=thief ، | O بچه‌گربهٔ=kitten ولگردی=stray+INDEFINITE | V پیدا=find کرد=find+PART+he | L2 که=RELATIVE | O2 تکه‌ای=piece+INDEFINITE نان=bread را=OBJECT | V2 می‌جوید=gnaw .
      clauses: 2=in-O
    story.4:
      say: S مهمان{mehmān-e}=guest کوچک=small | T پس_از=after:پس_از خوردن{khordan-e}=eat بهترین=good+SUPERLATIVE ماهی{māhi-ye}=fish تام=tom ، | P در=in کلاه{kolāh-e}=hat او=he>his | V به_خواب=fall-asleep رفت=fall-asleep+PART .
    story.5:
      say: S این=this خوش‌خوراک{khosh-khorāk-e}=gourmet کوچولو=tiny | T حالا=now | Tb هر=every شب=evening | P آنجا=there | V شام=dine می‌خورد=dine+PART | L2 و=and | T2 هیچ‌وقت=never | O2 صورت‌حسابی=bill+INDEFINITE | V2 پرداخت=pay نکرده=pay+PART+not است=PERFECT .
      clauses: 2=main
  questions:
    - صدا از چه بود؟ | از یک بچه‌گربه. | از یک دزد. | از یک جوجه‌تیغی.
    - مهمان کجا به خواب رفت؟ | در کلاه تام. | در یک جعبه. | در ماهیتابه.

reports:
  title: گزارش‌ها
  patterns:
    naming-an-action:
      name: بیان کار به‌صورت اسم
      shape: S O V
      notes: action-as-noun-with(تخریبِ_تئاتر) ezafe-link
      forms:
        - پل را مرمت می‌کنند → مرمتِ پل
        - تئاتر را تخریب کردند → تخریبِ تئاتر
    formal-links:
      name: پیوند رسمی مطالب
      shape:
        - با توجه به M ، S … V
        - طبق M ، S … V
      notes: formal-link-with(با_توجه_به) manner-first
      forms:
        - دربارهٔ → در خصوص
        - به‌خاطر → به‌دلیل
  sentences:
    naming-an-action.1:
      say: S مرمت{marammat-e}=restoration@ezafe-link پل{pol-e}=bridge قدیمی=old | T دست‌کم=at-least دو=two سال=year | V طول=take-time خواهد=FUTURE کشید=take-time+PART .
      also: T S V
      not: مرمت پل قدیمی > پل قدیمی مرمت @ezafe-link / مرمت پل قدیمی را @word-not-needed(را) / مرمت می‌کند پل قدیمی @word-not-needed(می‌کند)
    naming-an-action.2:
      say: S تخریب{takhrib-e}=demolition@ezafe-link تئاتر=theater | O موجی=wave+INDEFINITE از=of شکایت‌های=complaint+PLURAL ساکنان{sākenān-e}=resident+PLURAL محلی=local را=OBJECT | V برانگیخت=provoke .
      not: تخریب تئاتر > تئاتر تخریب @ezafe-link / تخریب به تئاتر @word-not-needed(به) / تخریب کرد تئاتر @word-not-needed(کرد)
    naming-an-action.3:
      say: S بازرسی{bāzrasi-ye}=inspection@ezafe-link منظم{monazzam-e}=regular تجهیزات=equipment | O احتمال{ehtemāl-e}=likelihood حادثه=accident:حادثه را=OBJECT | M تا_حد_زیادی=substantially | V کاهش=reduce می‌دهد=reduce+PART .
      also: S M O V
      not: بازرسی منظم تجهیزات > منظم بازرسی تجهیزات @adjective-after-noun / بازرسی منظم به تجهیزات @word-not-needed(به) / بازرسی منظم تجهیزات را @word-not-needed(را)
    naming-an-action.4:
      say: S همکاری{hamkāri-ye}=collaboration@ezafe-link ما=we>our با=with دانشگاه=university | O به=to کشف{kashf-e}=discovery گونه‌ای=species+INDEFINITE جدید=new | V منجر=lead-to شد=lead-to+PART .
      also:
        - S V O
        - همکاری ما با دانشگاه منجر به کشف گونه‌ای جدید شد.
    naming-an-action.5:
      say: S تعلیق{ta'ligh-e}=suspension@ezafe-link تردد{taraddod-e}=service-transport کشتی‌ها=ferry+PLURAL | O چند=a-few روستا=village را=OBJECT | M کاملاً=completely | C منزوی=isolated | V کرده=leave-in-state [ است=PERFECT ] .
      also: S M O C V
    formal-links.1:
      say: M با_توجه_به=in-view-of@formal-link-with(با_توجه_به) آسیب‌های=damage+PLURAL سازه‌ای=structural ، | S کتابخانه=library | T تا_اطلاع_ثانوی=indefinitely | C بسته=closed | V خواهد=FUTURE ماند=remain .
      also:
        - (M S T) C V
        - S T C V ، M
      not: با_توجه_به > با_توجه / با_توجه از @fixed-expression(با_توجه_به) / چون @word-for-this-sense(با_توجه_به,چون)
    formal-links.2:
      say: O [ این=this نامه=letter>write را=OBJECT ] | M در_خصوص=with-regard-to@formal-link-with(در_خصوص) فاکتوری=invoice+LINKER | V می‌نویسم=write+i | L2 که=RELATIVE | T2 هفتهٔ=week گذشته=last-previous | V2 فرستادید=send+you .
      clauses: 2=in-M
      also: (O M-L2-T2-V2) V
    formal-links.3:
      say: M به‌دلیل=owing-to@formal-link-with(به‌دلیل) نقص{naghs-e}=malfunction فنی=technical ، | V ناچار=must:ناچار_شدن شدیم=must:ناچار_شدن+PART+we | O نوبتتان=appointment+your را=OBJECT | Vb به_تعویق=postpone:به_تعویق_انداختن بیندازیم=postpone:به_تعویق_انداختن+PART .
      also: (M V O) Vb
      not: به‌دلیل > چون @word-for-this-sense(به‌دلیل,چون) / به‌دلیل از @word-not-needed(از) / به‌دلیل اینکه @word-not-needed(اینکه)
    formal-links.4:
      say: M طبق=in-accordance-with@formal-link-with(طبق) قوانین{ghavānin-e}=rule+PLURAL جدید=new ، | S همهٔ=all متقاضیان=applicant+PLURAL | V باید=must | O معیارهای=criterion+PLURAL یکسانی=same:یکسان را=OBJECT | Vb احراز=meet-satisfy کنند=meet-satisfy+PART .
      also: (M S) (V O) Vb / S V M O Vb
    formal-links.5:
      say: M از_نظر=in-terms-of@formal-link-with(از_نظر) هزینه=cost-noun ، | S تفاوت{tafāvot-e}=difference [ بین=between ] دو=two گزینه=option | C ناچیز=negligible | V است=be .
      also:
        - S M C V
        - S C V ، M
      not: از_نظر هزینه > هزینه از_نظر @word-before-noun(از_نظر) / از_نظر به هزینه @word-not-needed(به) / از_نظر هزینه را @word-not-needed(را)
    story.1:
      say: S گزارش{gozāresh-e}=report نینا=nina | V@verb-before-clause نشان=show داد=show+PART | L2 که=that-clause | S2 حذف{hazf-e}=removal پوشش_گیاهی{pushesh-e_giyāhi-ye}=vegetation وحشی=wild | R2 برای=for>to زنبورهای=bee+PLURAL شهر=town | C2 زیان‌بار=detrimental | V2 است=be .
      clauses: 2=O
    story.2:
      say: M با_توجه_به=in-view-of این=this نتایج=result+PLURAL ، | O ایجاد{ijād-e}=create چمنزاری=meadow+INDEFINITE را=OBJECT | V توصیه=recommend می‌کنم=recommend+PART+i | L2 که=RELATIVE | S2 گل‌های_وحشی=wildflower+PLURAL | V2 بتوانند=can | P2 در=in آن=it>where-link | V2b رشد=flourish کنند=flourish+PART .
      clauses: 2=in-O
    story.3:
      say: M به‌دلیل=owing-to محدودیت‌های=constraint+PLURAL مالی=financial ، | S شهرداری=town:شهرداری | X فقط=only | V توانست=can | R برای=for باغی=garden+INDEFINITE با=with بیشترین=most زنبور=bee | O جایزه‌ای=prize+INDEFINITE | Vb بگذارد=put>offer .
    story.4:
      say: S داوران=judge-contest+PLURAL | T پس_از=after:پس_از بازرسی{bāzrasi-ye}=inspection روشمند{raveshmand-e}=methodical چهل=forty باغ=garden ، | O تصمیم{tasmim-e}=decision خود=self>their را=OBJECT | V اعلام=announce کردند=announce+PART .
    story.5:
      say: S برنده=winner | C عمر=omar | V بود=be | L2 که=RELATIVE | T2 از=since آوریل=april | X2 صرفاً=simply | V2 فراموش=forget کرده=forget+PART بود=PAST_PERFECT | O2 چمنش=grass+his را=OBJECT | V2b کوتاه=cut:کوتاه_کردن کند=cut:کوتاه_کردن+PART .
      clauses: 2=in-C
  questions:
    - چرا شهرداری چمنزار ایجاد نکرد؟ | پول نداشت. | زمین نداشت. | به گزارش شک داشت.
    - چرا عمر برنده شد؟ | چمنش را کوتاه نکرده بود. | گل سرخ کاشته بود. | زنبور خریده بود.

careful-claims:
  title: سنجیده سخن گفتن
  patterns:
    tendencies-and-appearances:
      name: بیان گرایش‌ها و ظواهر
      shape:
        - S معمولاً O V
        - به نظر می‌رسد که S … V
      notes: tendency-with(معمولاً) seeming-with(به_نظر_می‌رسد)
    partial-denial:
      name: رد بخشی از یک ادعا
      shape:
        - S لزوماً C نیست
        - نه اینکه C باشم ؛ … V
      notes: partial-denial-with(لزوماً_…_نیست) partial-denial-with(نه_اینکه)
  sentences:
    tendencies-and-appearances.1:
      say: S کسانی=people:کسان+LINKER | L2 که=RELATIVE | O2 شغل{shoghl-e}=job کم‌تحرکی=sedentary+INDEFINITE | V2 دارند=have>with | T معمولاً=usually>tend@tendency-with(معمولاً) | O از=from درد{dard-e}=pain کمر=back-body و=and خستگی=fatigue | V رنج=suffer می‌برند=suffer+PART .
      clauses: 2=in-S
      also:
        - T S L2 O2 V2 O V
        - کسانی که شغل کم‌تحرکی دارند معمولاً از خستگی و درد کمر رنج می‌برند.
        - کسانی که شغل کم‌تحرکی دارند معمولاً از کمر درد و خستگی رنج می‌برند.
    tendencies-and-appearances.2:
      say: V به_نظر=seem@seeming-with(به_نظر_می‌رسد) می‌رسد=seem+PART | S2 داروی=medicine جدید=new | O2 درد=pain را=OBJECT | M2 بدون=without [ ایجاد{ijād-e}=create>cause ] عوارض_جانبی{avārez-e_jānebi-ye}=side-effect+PLURAL جدی=serious | V2 تسکین=alleviate می‌دهد=alleviate+PART .
      clauses: 2=S
      also: (V S2) (O2 M2) V2 / V S2 O2 V2 ، M2
      not: به_نظر می‌رسد > به_نظر می‌کند / به_نظر رسیدن @fixed-expression(به_نظر_می‌رسد) / آن به_نظر می‌رسد @word-not-needed(آن)
    tendencies-and-appearances.3:
      say: L2 وقتی=when-link | V2 باید=must | M2 سریع=quickly | V2b تصمیم=decide بگیرم=decide+PART+i ، | T معمولاً=usually>tend@tendency-with(معمولاً) | O به=to شهودم=intuition+my | V اعتماد=trust می‌کنم=trust+PART+i .
      also: L2 (V2 M2) V2b ، (T O) V / T L2 (V2 M2) V2b ، O V / T O V L2 V2 M2 V2b
      not: می‌کنم > کردن / کنم / کرده @present-for-habit
    tendencies-and-appearances.4:
      say: V به_نظر=seem@seeming-with(به_نظر_می‌رسد) می‌رسد=seem+PART | S2 این=this تابلو=painting | O2 خانواده‌ای=family+INDEFINITE دهقان=peasant را=OBJECT | T2 هنگام=during برگشتن=return از=from کشتزار=field | V2 به_تصویر=portray می‌کشد=portray+PART .
      clauses: 2=S
      also: S2 V O2 T2 V2
      not: به_نظر می‌رسد > به_نظر می‌کند / به_نظر رسیدن / به_نظر می‌رسم @fixed-expression(به_نظر_می‌رسد)
    tendencies-and-appearances.5:
      say: L2 وقتی=when-link | S2 درس‌ها=lesson+PLURAL | C2 طولانی=long و=and یکنواخت=monotonous | V2 باشند=be ، | S احتمال{ehtemāl-e}=likelihood>likely@tendency-with(احتمال_…_بیشتر_است) خیال‌بافی{khiyālbāfi-ye}=daydream شاگردان=student:شاگرد+PLURAL | C بیشتر=more | V است=be .
      also:
        - S L2 S2 C2 V2 C V / S C V L2 S2 C2 V2
        - وقتی درس‌ها یکنواخت و طولانی باشند، احتمال خیال‌بافی شاگردان بیشتر است.
        - S2 L2 C2 V2 ، S C V
    partial-denial.1:
      say: S مواد{mavādd-e}=material+PLURAL گران=expensive | X لزوماً=necessarily@partial-denial-with(لزوماً_…_نیستند) | M@standard-before-adjective از=than مواد{mavādd-e}=material+PLURAL ارزان=cheap | C بادوام‌تر=durable+COMPARATIVE | V نیستند=be+not .
      also: (S X) (M C) V / S M X C V
      not: لزوماً > لازم @word-for-this-sense(لزوماً,لازم) / لزوم @form-needed(ADVERBIAL) / نه لزوماً @word-not-needed(نه)
    partial-denial.2:
      say: X@negation-first نه=not@partial-denial-with(نه_اینکه) اینکه=that-clause:اینکه | C بدبین=cynical | V باشم=be+i+SUBJUNCTIVE ؛ | X2 فقط=only>simply | O2 شواهد{shavāhed-e}=evidence معتبر=credible | V2 لازم=need دارم=need+PART+i .
      clauses: 2=main
      not: باشم > بودن / باش / بوده @verb-form-after(نه_اینکه,SUBJUNCTIVE)
    partial-denial.3:
      say: S هر=every>everything کاری=task+LINKER | L2 که=RELATIVE | S2 شرکتی=company+INDEFINITE | M2 قانوناً=legally | V2 می‌تواند=can | V2b بکند=do | X [ لزوماً=necessarily@partial-denial-with(لزوماً_…_نیست) ] | C اخلاقی=ethical | V نیست=be+not .
      clauses: 2=in-S
      also: S L2 (S2 V2 M2 / M2 S2 V2) V2b X C V / X S L2 S2 (M2 V2) V2b C V
    partial-denial.4:
      say: S [ ما=we ] | M کاملاً=entirely@partial-denial-with(کاملاً_…_نشده‌ایم) | C قانع=convinced | V@verb-before-clause نشده‌ایم=become+not>be | L2 [ که=that-clause ] | S2 مزایا=advantage+PLURAL | O2 بر=on:بر معایب=drawback+PLURAL | V2 می‌چربد=outweigh .
    partial-denial.5:
      say: S داناترین=knowledgeable+SUPERLATIVE کارشناسان=expert+PLURAL | T همیشه=always@partial-denial-with(همیشه_…_نیستند) | C بهترین=good+SUPERLATIVE معلمان=teacher+PLURAL | V نیستند=be+not .
      also: T S C V
      not: نیستند > نه هستند @negation-with(نیستند) / نیست / نیستیم @verb-agrees
    story.1:
      say: S لئو=leo ، | M دلواپس=apprehensive ، | O نظر{nazar-e}=opinion صادقانهٔ=candid سارا=sara را=OBJECT | Mb دربارهٔ=about فصل{fasl-e}=chapter اول{avval-e}=first رمانش=novel+his | V خواست=ask-request .
    story.2:
      say: X@negation-first نه=not اینکه=that-clause:اینکه | S این=this فصل=chapter | C بد=bad | V باشد=be ، | L2 اما=but | S2 قهرمان{ghahremān-e}=heroine:قهرمان داستانت=story+your | T2 معمولاً=usually>tend | C2 بدجوری=terribly طعنه‌زن=sarcastic | V2 است=be .
      clauses: 2=main
    story.3:
      say: S این=this>that | X لزوماً=necessarily | C عیب=flaw | V نیست=be+not ، | L2 چون=because | S2 او=she | T2 هر=every روز=day | O2 جان{jān-e}=life:جان مردم=people را=OBJECT | X2 هم=also | V2 نجات=save می‌دهد=save+PART .
    story.4:
      say: S سارا=sara | O به=to خواندن=read | V ادامه=continue داد=continue+PART | L2 و=and | V2 فهمید=realize>discover | L3 که=that-clause | S3 قهرمان{ghahremān-e}=heroine:قهرمان داستان=story | O3 شوهری=husband+INDEFINITE فراموشکار=forgetful و=and گیتاربه‌دست=guitar+in+hand | V3 دارد=have .
      clauses: 2=main 3=O2
    story.5:
      say: X خوب_که_فکر_می‌کنم=on-reflection ، | C زنی=woman+INDEFINITE بسیار=very:بسیار تیزبین=perceptive با=with صبری=patience:صبر+INDEFINITE بی‌کران=immense | V به_نظر=seem می‌رسد=seem+PART+she .
  questions:
    - سارا در ابتدا از چه چیزی انتقاد می‌کند؟ | از طعنه‌های قهرمان داستان. | از کندی داستان. | از توصیف‌های طولانی.
    - چرا نظر سارا عوض می‌شود؟ | خودش را در داستان می‌بیند. | لئو فصل را بازنویسی می‌کند. | عمر از کتاب تعریف می‌کند.

negotiating:
  title: مذاکره
  patterns:
    setting-terms:
      name: تعیین شرط‌های توافق
      shape: S … V ، به شرط آنکه … V
      notes: provided-with(به_شرط_آنکه) provided-with(مشروط_بر_اینکه) verb-form-after(به_شرط_آنکه,SUBJUNCTIVE)
    taking-precautions:
      name: پیشگیری از مشکلات احتمالی
      shape:
        - … V ، مبادا S … V
        - … V ؛ وگرنه … V
      notes: in-case-with(مبادا) otherwise-with(وگرنه)
  sentences:
    setting-terms.1:
      say: S [ ما=we ] | O قرارداد=contract را=OBJECT | V امضا=sign می‌کنیم=sign+PART ، | L2 به_شرط_آنکه=on-condition-that:به_شرط_آنکه@provided-with(به_شرط_آنکه) | O2 لوله‌کشی=plumbing را=OBJECT | V2 تعمیر=repair کنید=repair+PART+you+SUBJUNCTIVE .
      also: (S O L2-O2-V2) V
      not: کنید > می‌کنید / کردن / کردید @verb-form-after(به_شرط_آنکه,SUBJUNCTIVE)
    setting-terms.2:
      say: O شیفتم=shift+my را=OBJECT | M با=with تو=you | V عوض=swap می‌کنم=swap+PART+i ، | L2 به_شرطی_که=provided-that:به_شرطی_که@provided-with(به_شرطی_که) | T2 از_قبل=beforehand | R2 به=to مدیر=manager | V2 بگویی=tell+you+SUBJUNCTIVE .
      also:
        - (O M) V ، L2 (T2 R2) V2 / L2 (T2 R2) V2 ، (O M) V
        - O (M L2-T2-R2-V2) V
      not: بگویی > می‌گویی / گفتن / بگو @verb-form-after(به_شرطی_که,SUBJUNCTIVE)
    setting-terms.3:
      say: S بازدیدکنندگان=visitor+PLURAL | V می‌توانند=can>may-allowed | P وارد{vāred-e}=enter آزمایشگاه=laboratory | Vb شوند=enter+PART ، | L2 به_شرط_آنکه=on-condition-that:به_شرط_آنکه@provided-with(به_شرط_آنکه) | O2 قوانین{ghavānin-e}=rule+PLURAL ایمنی=safety را=OBJECT | V2 رعایت=comply کنند=comply+PART+they .
      also: (S L2-O2-V2) V P Vb / S V L2 O2 V2 P Vb
    setting-terms.4:
      say: S [ او=she ] | O خانه‌اش=house+her را=OBJECT | R برای=for>to شهر=town | V به_ارث=bequeath گذاشت=bequeath+PART ، | L2 به_شرط_آنکه=on-condition-that:به_شرط_آنکه@provided-with(به_شرط_آنکه) | C2 کتابخانه=library | V2 شود=become+it+SUBJUNCTIVE .
      also:
        - (S O L2-C2-V2) R V
        - S R O V ، L2 C2 V2 / S O R L2 C2 V2 V
    setting-terms.5:
      say: S بانک=bank | O پروژه=project را=OBJECT | V تأمین_مالی=finance-verb می‌کند=finance-verb+PART ، | L2 مشروط_بر_اینکه=provided-that@provided-with(مشروط_بر_اینکه) | S2 مهندسی=engineer+INDEFINITE باتجربه=experienced | O2 بر=on:بر آن=it | V2 نظارت=oversee کند=oversee+PART+SUBJUNCTIVE .
      also: (S O L2-S2-O2-V2) V
      not: کند > کردن / کرد / می‌کند @verb-form-after(مشروط_بر_اینکه,SUBJUNCTIVE)
    taking-precautions.1:
      say: O نسخه‌ای=copy+INDEFINITE از=of توافق‌نامه=agreement [ را=OBJECT ] | V نگه=keep دارید=keep+PART+IMPERATIVE ، | L2 مبادا=in-case@in-case-with(مبادا) | S2 پیمانکار=contractor | O2 نظرش=opinion+his>change-mind را=OBJECT | V2 عوض=change-mind کند=change-mind+PART+SUBJUNCTIVE .
      also: از توافق‌نامه نسخه‌ای نگه دارید، مبادا پیمانکار نظرش را عوض کند.
      not: کند > می‌کند / کردن / خواهد کرد @verb-form-after(مبادا,SUBJUNCTIVE)
    taking-precautions.2:
      say: V باید=must | T امروز=today | O رزرو=booking را=OBJECT | Vb تأیید=confirm کنیم=confirm+PART+we ؛ | L2 وگرنه=otherwise@otherwise-with(وگرنه) | O2 بیعانه‌مان=deposit+our را=OBJECT | V2 از_دست=forfeit می‌دهیم=forfeit+PART+we .
      clauses: 2=main
      also: (V T O) Vb ؛ L2 O2 V2
      not: وگرنه > مگر_اینکه @word-for-this-sense(وگرنه,مگر_اینکه) / بدون / به‌جای @otherwise-with(وگرنه)
    taking-precautions.3:
      say: S [ من=i ] | O چند=a-few نمونه=sample | V آورده‌ام=bring+PERFECT ، | X2 شاید=perhaps>in-case@in-case-with(شاید) | S2 مشتری‌ها=client+PLURAL | V2 بخواهند=want+SUBJUNCTIVE | O2 رنگ‌ها=color+PLURAL را=OBJECT | V2b مقایسه=compare کنند=compare+PART .
      clauses: 2=main
      also: S O V ، (X2 S2) (V2 O2) V2b / X2 S2 V2 O2 V2b ، S O V
    taking-precautions.4:
      say: P در=at این=this بازار=market | V باید=must | Vb چانه=haggle بزنی=haggle+PART+you ؛ | L2 وگرنه=otherwise@otherwise-with(وگرنه) | M2 دو_برابر=twice:دو_برابر | V2 پول=money>pay می‌دهی=give+you .
      clauses: 2=main
      also: V P Vb ؛ L2 M2 V2
      not: وگرنه > مگر_اینکه @word-for-this-sense(وگرنه,مگر_اینکه) / بدون / مبادا @otherwise-with(وگرنه)
    taking-precautions.5:
      say: X [ لطفاً=please ] | O خواسته‌هایتان=requirement+PLURAL+your را=OBJECT | M واضح=clearly | V بیان=formulate کنید=formulate+PART+IMPERATIVE ؛ | L2 وگرنه=otherwise@otherwise-with(وگرنه) | T2 از=from [ همان=same ] ابتدا=outset | S2 سوءتفاهم=misunderstanding | V2 پیش=arise>exist می‌آید=arise+PART .
      clauses: 2=main
      also: (X O M / X M O / O X M) V ؛ L2 (T2 S2) V2
    story.1:
      say: S میا=mia | V می‌خواست=want | O کارگاه{kārgāh-e}=workshop خالی{khāli-ye}=empty آقای_سیلوا=mr-silva را=OBJECT | Vb اجاره=rent-verb کند=rent-verb+PART ، | L2 اما=but | V2@verb-before-clause می‌ترسید=fear-verb | S3 قیمتش=price+its | C3 سرسام‌آور=prohibitive | V3 باشد=be .
      clauses: 2=main 3=O2
    story.2:
      say: O سخنرانی{sokhanrāni-ye}=speech مفصلی=elaborate+INDEFINITE | V آماده=prepare کرد=prepare+PART+she ، | L2 چون=because | X2 شاید=perhaps>in-case | V2 مجبور=obliged:مجبور>must می‌شد=become | M2 با=with او=he | V2b چانه=haggle بزند=haggle+PART .
    story.3:
      say: V می‌توانید=can+you>may-allowed | M مجانی=for-free | O از=from آن=it | Vb استفاده=use کنید=use+PART ، | L2 به_شرطی_که=on-condition-that | T2 یکشنبه‌ها=sunday+PLURAL | M2 با=with من=i | O2 چای=tea | V2 بنوشید=drink+you .
    story.4:
      say: V باید=must | Vb اجازه=let بدهید=let+PART+you | O2 کیک=cake را=OBJECT | S2@focus-before-verb من=i | V2 بیاورم=bring ؛ | L3 وگرنه=otherwise | V3 نمی‌توانم=can+not+i | O3 پیشنهادتان=offer-noun+your را=OBJECT | V3b بپذیرم=accept .
      clauses: 2=O 3=main
    story.5:
      say: S چای{chāy-e}=tea یکشنبه‌هایشان=sunday+PLURAL+their | C تنها=only-adj قراری=appointment:قرار+LINKER | V شد=become | L2 که=RELATIVE | S2 میا=mia | T2 هیچ‌وقت=never | M2 برایش=for+it | V2 دیر=late نکرد=do+not>be .
      clauses: 2=in-C
  questions:
    - آقای سیلوا در عوض چه می‌خواهد؟ | هم‌صحبتی در یکشنبه‌ها. | کمک در باغ. | اجاره‌ای مختصر.
    - میا بر چه چیزی اصرار دارد؟ | آوردن کیک. | رنگ کردن دیوارها. | امضای قرارداد.

drama:
  title: ماجرا
  patterns:
    instant-succession:
      name: اتفاقی درست پس از اتفاق دیگر
      shape:
        - هنوز S نـ+V+ه بود که S … V
        - همین‌که S V ، S … V
      notes: as-soon-as-with(هنوز_…_که) as-soon-as-with(همین‌که)
    not-until-then:
      name: تأکید بر دیر رخ دادن چیزی
      shape:
        - تازه بعد از اینکه … V ، … V
        - تا S نـ+V ، S نـ+V
      notes: only-after-with(تازه) empty-negative(تا)
  sentences:
    instant-succession.1:
      say: T هنوز=yet>no-sooner@as-soon-as-with(هنوز_…_که) | P سوار{savār-e}=climb:سوار_شدن قایق=canoe:قایق | V نشده=become+not>climb بودیم=PAST_PERFECT+we | L2 که=when-link:که>than | V2 شروع=begin کرد=begin+PART+it | O2@verb-takes-preposition(شروع_کردن,به) به=to غرق_شدن=sink-verb .
      also:
        - هنوز سوار قایق نشده بودیم که شروع به غرق شدن کرد.
        - هنوز سوار نشده بودیم که قایق شروع به غرق شدن کرد.
        - هنوز سوار نشده بودیم که قایق شروع کرد به غرق شدن.
      not: نشده بودیم که > شده بودیم که @empty-negative(هنوز_…_که) / نشده بودیم از @fixed-pair(هنوز,که) / نمی‌شویم که @tense-matches-time
    instant-succession.2:
      say: L2 همین‌که=no-sooner:همین‌که@as-soon-as-with(همین‌که) | S2 طوفان=storm | P2 به=to شهر=town | V2 رسید=reach ، | S چراغ‌ها=light-lamp+PLURAL | O به=to سوسو_زدن=flicker | V افتادند=fall>begin .
      also: S2 L2 P2 V2 ، S O V / L2 S2 V2 P2 ، S O V / S L2 S2 P2 V2 O V
    instant-succession.3:
      say: T هنوز=yet>hardly@as-soon-as-with(هنوز_…_که) | O دروازه=gate را=OBJECT | V باز=open نکرده=open+PART+not بودم=PAST_PERFECT+i | L2 که=when-link:که | S2 غازی=goose+INDEFINITE وحشی=ferocious | O2 به=to من=i | V2 حمله=attack کرد=attack+PART .
      also: O T V L2 S2 O2 V2
      not: نکرده بودم > کرده بودم @empty-negative(هنوز_…_که) / کرده نبودم @negation-with(نکرده) / نمی‌کنم @tense-matches-time
    instant-succession.4:
      say: L2 همین‌که=no-sooner:همین‌که@as-soon-as-with(همین‌که) | O2 سهام=share-stock+PLURAL را=OBJECT | V2 خریدند=buy+they ، | S قیمتش=price+its | V سقوط=plummet کرد=plummet+PART .
      also: O2 L2 V2 ، S V
      not: همین‌که > به‌محض @word-for-this-sense(همین‌که,به‌محض) / هنوز / هنگام @as-soon-as-with(همین‌که)
    instant-succession.5:
      say: S تام=tom | T تازه=just:تازه>barely@as-soon-as-with(تازه_…_که) | O ماهی=fish را=OBJECT | P روی=on میز=table | V گذاشته=put بود=PAST_PERFECT | L2 که=when-link:که | S2 گربه=cat | P2 رویش=on+it | V2 پرید=pounce .
      also: (S T O) P V L2 S2 (P2 V2)
    not-until-then.1:
      say: X تازه=only:تازه@only-after-with(تازه) | L2 بعد_از=after اینکه=that-clause:اینکه | V2 پول=money>pay دادم=give+i ، | V فهمیدم=realize+i | C3@complement-before-verb چقدر=how-much>how ساده‌لوح=naive | V3 بوده‌ام=be+i+PERFECT .
      clauses: 3=O
      also: L2 V2 ، X V C3 V3
      not: بعد_از اینکه > بعد_از @word-needed(اینکه) / اینکه بعد_از @word-before-word(بعد_از,اینکه) / پشت اینکه @word-for-this-sense(بعد_از,پشت)
    not-until-then.2:
      say: L2 تا=until@empty-negative(تا) | S2 مه=fog | V2 کنار{kenār}=clear-disperse نرفت=clear-disperse+PART+not ، | O شبح{shabah-e}=silhouette قلعه=castle را=OBJECT | V ندیدیم=see+not+we .
      also: O L2 S2 V2 V / O V L2 S2 V2
      not: نرفت > نرفتن @verb-agrees / نمی‌رود / نخواهد رفتن @tense-matches-time
    not-until-then.3:
      say: S مدیر=director | T تنها=only:تنها@only-after-with(تنها_پس_از) پس_از=after:پس_از تحقیقاتی=investigation+INDEFINITE طولانی=long | O به=to گرفتن{gereftan-e}=take:گرفتن رشوه=bribe | V اعتراف=admit کرد=admit+PART .
      also:
        - T S O V
        - مدیر تنها پس از تحقیقاتی طولانی به رشوه گرفتن اعتراف کرد.
        - تنها پس از تحقیقاتی طولانی مدیر به رشوه گرفتن اعتراف کرد.
        - S O T V
    not-until-then.4:
      say: L2 تا=until@empty-negative(تا) | S2 خاک=soil | M2 به_اندازهٔ_کافی=sufficiently>enough | C2 گرم=warm | V2 نشود=become+not>be ، | S این=this بذرها=seed+PLURAL | V جوانه=sprout نمی‌زنند=sprout+PART+not .
      also:
        - S L2 S2 M2 C2 V2 V / S V L2 S2 M2 C2 V2
        - S2 L2 M2 C2 V2 ، S V
      not: نشود > نشدن / نمی‌شود @subjunctive-for-future(تا) / نشوند @verb-agrees
    not-until-then.5:
      say: L2 فقط=only@only-after-with(فقط_وقتی) وقتی=when-link | P2 به=to قله=summit | V2 برسید=reach+you-plural+SUBJUNCTIVE ، | O کل=whole چشم‌انداز=panorama را=OBJECT | V خواهید=FUTURE+you-plural دید=see .
      also: O L2 P2 V2 V / L2 V2 P2 ، O V
    story.1:
      say: S لئو=leo | L2 همین‌که=no-sooner:همین‌که | P2 به=to پل=bridge | V2 رسید=reach ، | O دست{dast-e}=hand کوچکی=small+INDEFINITE | P در=in رودخانه=river | V دید=see .
    story.2:
      say: M بی‌اختیار=instinctively | P در=in>into آب{āb-e}=water یخ=icy | V شیرجه=plunge زد=plunge+PART+he | L2 و=and | M2 سرسختانه=fiercely | O2 با=with>against جریان{jaryān-e}=current-water آب=water | V2 جنگید=fight .
      clauses: 2=main
    story.3:
      say: X تازه=only:تازه | L2 بعد_از=after اینکه=that-clause:اینکه | M2 شناکنان=swim+PARTICIPLE | V2 برگشت=return+he>back ، | V@verb-before-clause متوجه=notice شد=notice+PART | L3 که=that-clause | O3 عروسک{arusak-e}=doll بزرگی=large+INDEFINITE را=OBJECT | V3 نجات=rescue داده=rescue+PART است=PERFECT .
      clauses: 3=O
    story.4:
      say: S وضعیت=situation | C مضحک=ludicrous | V@verb-last به_نظر=seem می‌رسید=seem+PART | L2 تا_اینکه=until:تا_اینکه | S2 دختر{dokhtar-e}=daughter کوچک{kuchek-e}=small سارا=sara | M2 اشک‌ریزان=tear:اشک‌ریزان | P2 به‌طرف=toward او=he | V2 دوید=run .
    story.5:
      say: T تمام{tamām-e}=all:تمام روز=day | O دنبال{donbāl-e}=search+PART این=this>that عروسک=doll | V گشته=search+she است=PERFECT ، | L2 پس=so:پس | T2 حالا=now | S2 تو=you | C2 قهرمانش=hero+her | V2 هستی=be .
      clauses: 2=main
  questions:
    - لئو چه چیزی را از رودخانه بیرون کشید؟ | یک عروسک. | یک بچه. | یک سگ.
    - چه کسی بیش از همه از این نجات خوشحال شد؟ | دختر سارا. | خواهر کوچک‌تر تام. | رئیس میا.

likeness:
  title: شباهت
  patterns:
    imagined-likeness:
      name: تشبیه به چیزی خیالی
      shape: S طوری … V که انگار … V
      notes: as-if-with(انگار) fixed-pair(طوری,که)
    drawing-a-parallel:
      name: همانند دانستن دو چیز
      shape: همان‌طور که S … V ، S هم … V
      notes: just-as-with(همان‌طور_که) particle-after-focus(هم)
  sentences:
    imagined-likeness.1:
      say: S [ او=he ] | M طوری=thus:طوری>as-if | R با=with>to همکارانش=colleague+PLURAL+his | V حرف=talk می‌زند=talk+PART | L2 [ که=that-clause ] انگار=as-if@as-if-with(انگار) | C2 زیردستانش=subordinate+PLURAL+his | V2 هستند=be+they .
      also:
        - S R M V L2 C2 V2
        - او با همکارانش حرف می‌زند، انگار که زیردستانش هستند.
        - او با همکارانش مثل زیردستانش حرف می‌زند.
        - او طوری با همکارانش حرف می‌زند انگار که زیردستانش هستند.
        - او با همکارانش طوری حرف می‌زند انگار که زیردستانش هستند.
      not: انگار > مثل @word-for-this-sense(انگار,مثل) / اگر / مثل اگر @as-if-with(انگار)
    imagined-likeness.2:
      say: S [ او=she ] | M مغرورانه=smugly | V لبخند=smile زد=smile+PART ، | L2 انگار=as-if@as-if-with(انگار) | O2 جواب=answer-noun را=OBJECT | T2 از=from ابتدا=beginning | V2 می‌دانست=know+she .
      also:
        - S M V ، L2 T2 O2 V2
        - S ، L2 (O2 T2) V2 ، M V
      not: انگار > مثل @word-for-this-sense(انگار,مثل) / به‌عنوان / مثل اگر @as-if-with(انگار)
    imagined-likeness.3:
      say: M چرا=why | Mb طوری=thus:طوری>as-if | O به=to من=i | V نگاه=look می‌کنی=look+PART+you | L2 [ که=that-clause ] انگار=as-if@as-if-with(انگار) | O2 حرف{harf-e}=remark>something برخورنده‌ای=insensitive+INDEFINITE | V2 زده‌ام=hit+i>say ؟
      also:
        - M O Mb V L2 O2 V2
        - چرا طوری به من نگاه می‌کنی انگار که حرف برخورنده‌ای زده‌ام؟
        - چرا به من طوری نگاه می‌کنی انگار که حرف برخورنده‌ای زده‌ام؟
    imagined-likeness.4:
      say: S ماشین_لباسشویی{māshin-e_lebāsshuyi-ye}=washing-machine قدیمی=old | M چنان=such:چنان>as-if | V غرش=rumble می‌کند=rumble+PART | L2 [ که=that-clause ] انگار=as-if@as-if-with(انگار) | S2 قطاری=train+INDEFINITE | P2 از=from>through [ وسط{vasat-e}=middle ] آشپزخانه=kitchen | V2 رد=pass می‌شود=pass+PART .
      also:
        - S M V L2 P2 S2 V2
        - ماشین لباسشویی قدیمی چنان غرش می‌کند انگار که قطاری از وسط آشپزخانه رد می‌شود.
        - ماشین لباسشویی قدیمی غرش می‌کند، انگار که قطاری از وسط آشپزخانه رد می‌شود.
    imagined-likeness.5:
      say: S [ ما=we ] | M طوری=thus:طوری>as-if | O از=from آب=water | V استفاده=use می‌کنیم=use+PART | L2 [ که=that-clause ] انگار=as-if@as-if-with(انگار) | S2 منابع{manābe'-e}=resource+PLURAL سیاره‌مان=planet+our | C2 بی‌پایان=limitless | V2 است=be .
      also:
        - S O M V L2 S2 C2 V2
        - ما طوری از آب استفاده می‌کنیم انگار که منابع سیاره‌مان بی‌پایان است.
        - ما از آب طوری استفاده می‌کنیم انگار که منابع سیاره‌مان بی‌پایان است.
        - ما از آب استفاده می‌کنیم، انگار که منابع سیاره‌مان بی‌پایان است.
      not: انگار > اگر / مثل اگر / به‌عنوان @as-if-with(انگار)
    drawing-a-parallel.1:
      say: L2 همان‌طور=just-as@just-as-with(همان‌طور_که) که=just-as+PART | S2 دونده=runner | O2 به=to استقامت=stamina | V2 نیاز=need:نیاز_داشتن دارد=need:نیاز_داشتن+PART ، | S نویسنده=writer | X [ هم=also>thus ] | O به=to حوصله=patience | V نیاز=need:نیاز_داشتن دارد=need:نیاز_داشتن+PART .
      also:
        - S X O V ، L2 S2 O2 V2
        - S X ، L2 S2 O2 V2 ، O V
        - همان‌طور که دونده نیاز به استقامت دارد، نویسنده هم نیاز به حوصله دارد.
      not: همان‌طور که > مثل که / چطور که @just-as-with(همان‌طور_که) / که همان‌طور @word-before-word(همان‌طور,که)
    drawing-a-parallel.2:
      say: L2 همان‌طور=just-as@just-as-with(همان‌طور_که) که=just-as+PART | S2 [ یک=one>INDEFINITE ] آهنگ=song | V2 می‌تواند=can | O2 خاطرات=memory-recollection+PLURAL را=OBJECT | V2b زنده=evoke کند=evoke+PART ، | S بویی=smell-noun+INDEFINITE آشنا=familiar | X هم=also>thus | V@verb-last می‌تواند=can .
      also:
        - L2 S2 O2 V2 V2b ، S X V / S X V O2 V2b ، L2 S2 V2
        - L2 S2 V2 ، S X V O2 V2b
    drawing-a-parallel.3:
      say: L2 همان‌طور=just-as@just-as-with(همان‌طور_که) که=just-as+PART | S2 انگل‌ها=parasite+PLURAL | O2 درخت=tree را=OBJECT | V2 ضعیف=weaken می‌کنند=weaken+PART ، | S فریب=deceit | X [ هم=also>thus ] | O دوستی=friendship را=OBJECT | V ضعیف=weaken می‌کند=weaken+PART .
      also:
        - S X O V ، L2 S2 O2 V2
        - S X ، L2 S2 O2 V2 ، O V
      not: فریب هم > هم فریب @particle-after-focus(هم) / فریب را هم @word-not-needed(را) / مثل فریب هم @word-not-needed(مثل)
    drawing-a-parallel.4:
      say: L2 همان‌طور=just-as@just-as-with(همان‌طور_که) که=just-as+PART | S2 [ من=i ] | M2 از=from سلف{salaf-e}=predecessor خودم=own+my | V2 یاد=learn گرفتم=learn+PART ، | S شما=you:شما | X [ هم=also>thus ] | M از=from من=i | V یاد=learn خواهید=FUTURE گرفت=learn+PART .
      also: S X M V ، L2 S2 M2 V2 / S X L2 S2 M2 V2 ، M V
      not: همان‌طور که > مثل که / چطور که @just-as-with(همان‌طور_که) / که همان‌طور @word-before-word(همان‌طور,که)
    drawing-a-parallel.5:
      say: S بچه‌ها=child+PLURAL | M برای=for دلگرمی=reassurance | O به=to پدر_و_مادرشان=parent+their | V متکی=rely هستند=rely+PART ، | L2 همان‌طور=just-as@just-as-with(همان‌طور_که) که=just-as+PART | S2 گیاهان=plant+PLURAL | O2 به=to نور=light | V2 متکی=rely هستند=rely+PART .
      also:
        - (S O M / M S O) V ، L2 S2 O2 V2 / L2 S2 O2 V2 ، S (M O) V
        - S ، L2 S2 O2 V2 ، M O V
        - بچه‌ها برای دلگرمی متکی به پدر و مادرشان هستند، همان‌طور که گیاهان متکی به نور هستند.
        - همان‌طور که گیاهان متکی به نور هستند، بچه‌ها برای دلگرمی متکی به پدر و مادرشان هستند.
    story.1:
      say: S شاگرد{shāgerd-e}=apprentice جدید{jadid-e}=new تام=tom | M طوری=thus:طوری>as-if | O به=to سس{sos-e}=sauce سوخته‌اش=burn:سوختن+her | V خیره=stare شده=stare+PART بود=PAST_PERFECT | L2 که=that-clause انگار=as-if | S2 دنیا=world | V2 به_آخر=end-verb:به_آخر_رسیدن رسیده=end-verb:به_آخر_رسیدن+PART است=PERFECT .
    story.2:
      say: L2 همان‌طور_که=just-as | S2 بچه=child | M2 با=with>by افتادن=fall | O2 راه_رفتن=walk:راه_رفتن را=OBJECT | V2 یاد=learn می‌گیرد=learn+PART ، | S آشپز=cook-noun | X هم=also>thus | M از=from>through اشتباهاتش=mistake+PLURAL | V یاد=learn می‌گیرد=learn+PART .
    story.3:
      say: S تام=tom>he | O ماهیتابه‌ای=frying-pan+INDEFINITE کاملاً=completely سیاه=black:سیاه | V بیرون=take-out آورد=take-out+PART | L2 و=and | O2 آن=it را=OBJECT | M2 طوری=thus:طوری>as-if | V2 نگه=hold داشت=hold+PART | L3 که=that-clause انگار=as-if | C3 جواهری=gem+INDEFINITE ارزشمند=precious | V3 است=be .
      clauses: 2=main 3=under-2
    story.4:
      say: O این=this را=OBJECT | T روز{ruz-e}=day اول{avval-e}=first آشپزی‌ام=cooking+my>cook-noun | V سوزاندم=burn+i | L2 و=and | S2 آتش‌نشان‌ها=firefighter+PLURAL | V2 مجبور=obliged:مجبور>must شدند=become | T2 دو_بار=twice | V2b بیایند=come .
      clauses: 2=main
    story.5:
      say: S شاگرد=apprentice>she | V خندید=laugh | L2 و=and | M2 دوباره=again | V2 شروع=begin کرد=begin+PART ، | L3 و=and | T3 حالا=now | S3 دو=two ماهیتابهٔ=frying-pan سیاه=black:سیاه | P3 بالای=over اجاق=stove | V3 آویزان=hang است=hang+PART .
      clauses: 2=main 3=main
  questions:
    - چرا شاگرد ناراحت بود؟ | سس را سوزانده بود. | بشقابی را شکسته بود. | تام سرش داد زده بود.
    - ماهیتابهٔ قدیمی را چه کسی خراب کرده بود؟ | تام. | عمر. | نینا.

degrees:
  title: کم و بیش
  patterns:
    even-less-likely:
      name: رد کردن چیزی از آن هم بعیدتر
      shape:
        - S … نمی+V ، چه رسد به O
        - S … نمی+V ، چه رسد به اینکه … V
      notes: let-alone-with(چه_رسد_به) verb-form-after(چه_رسد_به_اینکه,SUBJUNCTIVE)
    correcting-an-impression:
      name: اصلاح برداشت نادرست
      shape:
        - S نه‌تنها … نـ+V ، بلکه … V
        - S بیش از آنکه C باشد ، C است
      notes: far-from-with(نه‌تنها_…_نیست) not-so-much-with(بیش_از_آنکه)
  sentences:
    even-less-likely.1:
      say: S عمر=omar | M به‌زحمت=barely | V می‌تواند=can | O [ یک=one ] تخم‌مرغ=egg | Vb آب‌پز=boil کند=boil+PART ، | L2 چه_رسد_به=let-alone@let-alone-with(چه_رسد_به) اینکه=that-clause:اینکه | O2 شام{shām-e}=dinner مفصلی=elaborate+INDEFINITE | V2 آماده=prepare کند=prepare+PART+SUBJUNCTIVE .
      also:
        - S (M V O) Vb ، L2 O2 V2
        - عمر به‌زحمت می‌تواند یک تخم‌مرغ آب‌پز کند، چه رسد به آماده کردن شام مفصلی.
      not: آماده کند > آماده کردن / آماده می‌کند / آماده کرد @verb-form-after(چه_رسد_به_اینکه,SUBJUNCTIVE)
    even-less-likely.2:
      say: S [ من=i ] | O وقت{vaght-e}=time خواندن{khāndan-e}=read خلاصه=synopsis را=OBJECT | X [ هم=also>even ] | V ندارم=have+not ، | Ob@long-phrase-last چه_رسد=let-alone@let-alone-with(چه_رسد_به) به=let-alone+PART کل=whole فیلم‌نامه=screenplay .
      not: چه_رسد به > چه_رسد از / چه_رسید به / چه_رسد با @fixed-expression(چه_رسد_به)
    even-less-likely.3:
      say: S [ ما=we ] | O از_پس=afford+PART [ هزینهٔ=cost-noun ] آپارتمانی=apartment+INDEFINITE در=in حومه=suburb>suburban | X [ هم=also>even ] | V برنمی‌آییم=afford+not ، | Ob@long-phrase-last چه_رسد_به=let-alone@let-alone-with(چه_رسد_به) خانه‌ای=house+INDEFINITE لب_آب=waterfront .
    even-less-likely.4:
      say: S [ حتی=even ] یک=one>INDEFINITE حرفه‌ای=professional-noun [ هم=also ] | V نمی‌توانست=can+not | M با=with چنین=such دقتی=precision+INDEFINITE | Vb کار=work کند=work+PART ، | Sb@long-phrase-last چه_رسد=let-alone@let-alone-with(چه_رسد_به) به=let-alone+PART [ یک=one>INDEFINITE ] آماتور=amateur .
      also: S M V Vb ، Sb / M S V Vb ، Sb
      not: چه_رسد به > چه_رسد از / چه_رسید به / چه_رسد در @fixed-expression(چه_رسد_به)
    even-less-likely.5:
      say: S [ او=he ] | T هیچ‌وقت=never | O ابراز{ebrāz-e}=express>show پشیمانی=remorse | V نکرد=express+PART+not>show ، | L2 چه_رسد_به=let-alone@let-alone-with(چه_رسد_به) اینکه=that-clause:اینکه | M2 برای=for رفتار{raftār-e}=behavior نابخشودنی‌اش=inexcusable+his | V2 عذرخواهی=apologize کند=apologize+PART+SUBJUNCTIVE .
      also: T S O V ، L2 M2 V2
    correcting-an-impression.1:
      say: S روستاییان=villager+PLURAL | X نه‌تنها=not+only:نه‌تنها>far-from@far-from-with(نه‌تنها_…_نداشتند) | O رفتار{raftār-e}=behavior خصمانه‌ای=hostile+INDEFINITE | V نداشتند=have+not>be ، | L2 بلکه=but-rather | O2 [ ما=we را=OBJECT ] | V2 دعوت=invite کردند=invite+PART | O3 در=in غذایشان=meal+their | V3 شریک=share شویم=share+PART .
      clauses: 2=main 3=under-2
      also: X S O V ، L2 O2 V2 O3 V3
    correcting-an-impression.2:
      say: S ارزش{arzesh-e}=value این=this انگشتر=ring | L2 بیش_از=more:بیش+than@not-so-much-with(بیش_از_آنکه) آنکه=that-clause:آنکه | C2 مالی=financial | V2 باشد=be+SUBJUNCTIVE ، | C احساسی=sentimental | V است=be .
      also: L2 S C2 V2 ، C V / S C V ، L2 C2 V2
      not: باشد > بودن / بود / است @verb-form-after(بیش_از_آنکه,SUBJUNCTIVE)
    correcting-an-impression.3:
      say: S این=this رویه‌های=procedure+PLURAL اداری=bureaucratic | X نه‌تنها=not+only:نه‌تنها>far-from@far-from-with(نه‌تنها_…_نمی‌کنند) | O در=in وقت=time | V صرفه‌جویی=save-economize نمی‌کنند=save-economize+PART+not ، | L2 بلکه=but-rather | O2 کارمان=work-noun+our را=OBJECT | M2 به‌شدت=enormously | V2 پیچیده=complicate می‌کنند=complicate+PART .
      clauses: 2=main
      also: (S X) O V ، L2 (O2 M2) V2
      not: بلکه > اما / چون / یا @fixed-pair(نه‌تنها,بلکه)
    correcting-an-impression.4:
      say: S موفقیتش=success+her | L2 بیش_از=more:بیش+than@not-so-much-with(بیش_از_آنکه) آنکه=that-clause:آنکه | C2 نتیجهٔ=result>from شانس=luck | V2 باشد=be+SUBJUNCTIVE>come ، | C نتیجهٔ=result>from کار{kār-e}=work-noun متعهدانه=conscientious | V است=be>come .
      also: L2 S C2 V2 ، C V / S C V ، L2 C2 V2
    correcting-an-impression.5:
      say: S کتابتان=book+your | X نه‌تنها=not+only:نه‌تنها>far-from@far-from-with(نه‌تنها_…_نیست) | C سطحی=superficial | V نیست=be+not ، | L2 بلکه=but-rather | O2 سؤال‌های=question+PLURAL عمیقی=profound+INDEFINITE | M2 دربارهٔ=about بی‌عدالتی=injustice | V2 مطرح=raise-question می‌کند=raise-question+PART .
      clauses: 2=main
      also: (S X) C V ، L2 (O2 M2) V2
      not: بلکه > اما / وگرنه / یا @fixed-pair(نه‌تنها,بلکه)
    story.1:
      say: S نینا=nina | T قبل_از=before اولین=first:اولین سخنرانی{sokhanrāni-ye}=lecture عمومی‌اش=public+her | V نمی‌توانست=can+not | Vb آرام=relax شود=relax+PART ، | L2 چه_رسد_به=let-alone اینکه=that-clause:اینکه | V2 بخوابد=sleep .
    story.2:
      say: L2 بیش_از=more:بیش+than آنکه=that-clause:آنکه | O2 از=of صحبت=speak کردن=speak+PART | V2 بترسم=fear-verb+i>afraid ، | O از=of سؤال‌های=question+PLURAL آن=that استاد{ostād-e}=professor عجیب‌وغریب=eccentric | V می‌ترسم=fear-verb+i>afraid .
    story.3:
      say: M از=from بخت{bakht-e}=luck:بخت>dismay بد{bad-e}=bad نینا=nina>her ، | S استاد=professor | T در_طول=throughout سخنرانی=lecture | V اخم=frown کرده=frown+PART بود=PAST_PERFECT | L2 و=and | T2 بعد=then | O2 دستش=hand+his را=OBJECT | V2 بالا=raise برد=raise+PART .
      clauses: 2=main
    story.4:
      say: S او=he | X نه‌تنها=not+only:نه‌تنها>far-from | O از=from پژوهش{pazhuhesh-e}=research نینا=nina>her | V انتقاد=criticize نکرد=criticize+PART+not ، | L2 بلکه=but-rather | O2 آن=it را=OBJECT | C2 هوشمندانه=insightful | V2 خواند=call-name:خواندن | L3 و=and | O3 پیشنهاد{pishnahād-e}=offer-noun همکاری=collaborate | V3 داد=give>offer .
      clauses: 2=main 3=main
    story.5:
      say: X فقط=only | M برای=for>because این=this | V اخم=frown کرده=frown+PART بود=PAST_PERFECT+he | L2 که=that-clause | O2 عینکش=glasses+his را=OBJECT | P2 در=in قطار=train | V2 جا_گذاشته=leave-behind:جا_گذاشتن بود=PAST_PERFECT .
  questions:
    - استاد چه پیشنهادی داد؟ | همکاری با نینا. | انتشار سخنرانی او. | اصلاح اشتباه‌های او.
    - چرا استاد اخم کرده بود؟ | عینکش همراهش نبود. | خوب نمی‌شنید. | سردرد داشت.
