imagining:
  title: التخيّل
  patterns:
    unreal-condition:
      name: تخيّل وضع مختلف
      shape: لو V2 S2 لَ+V S O
      notes: unreal-condition-with(لو) unreal-result-with(لَ) past-form-for-unreal
    making-wishes:
      name: التمني
      shape:
        - ليت S V O
        - يتمنى S لو V2
      notes: wish-with(ليت) subject-after-particle(ليت)
      forms: ليتني، ليتك، ليته، ليتها
  sentences:
    unreal-condition.1:
      say: L2 لو=if:لو@unreal-condition-with(لو) | V2 كان=be+PAST | E2 لديّ=at:لدى+i>have+i | S2 وقت=time أكثر=more | V [ لَ~=CONDITIONAL@unreal-result-with(لَ) ] تعلمتُ=learn+i+PAST | O لغة=language أخرى=other .
      not: لو كان > لو سيكون @past-form-for-unreal / لو أن كان @word-not-needed(أن) / هل كان @unreal-condition-with(لو)
    unreal-condition.2:
      say: O ماذا=what | V [ كنتَ=PAST+you ] ستفعل=do+you+FUTURE | L2 لو=if:لو@unreal-condition-with(لو) | V2 كنتَ=be+you+PAST | C2 مليونيرًا=millionaire ؟
      also: L2 V2 C2 ، O V
    unreal-condition.3:
      say: L2 لو=if:لو | V2 كان=be+PAST | S2 راتبانا=salary+DUAL+our | C2 أعلى=high:عالٍ+COMPARATIVE | V [ لَ~=CONDITIONAL@unreal-result-with(لَ) ] اشترينا=buy+we+PAST | O شقة=apartment أكبر=big+COMPARATIVE .
      not: اشترينا > نشتري / سنشتري / شراء @past-form-for-unreal
    unreal-condition.4:
      say: L2 لو=if:لو@unreal-condition-with(لو) | V2 كانت=be+PAST>have | S2 إضاءة{iḍāʾat}=lighting هذا=this النفق=tunnel | C2 أفضل=good+COMPARATIVE | V [ لَ~=CONDITIONAL ] شعرَ=feel+PAST | S راكبو_الدراجات=cyclist+PLURAL | O بأمان=with:ب+safe+VERBAL_NOUN أكبر=big+COMPARATIVE .
    unreal-condition.5:
      say: L2 لو=if:لو | V2 اختفى=disappear+PAST | S2 النحل=bee+PLURAL | V لَما=CONDITIONAL+not@unreal-result-with(لَما) نجت=survive+PAST | S أنواع=species+PLURAL كثيرة=many من=of النباتات=plant+PLURAL .
      not: لَما نجت > لن نجت / لم نجت @negation-with(لَما) / لَما نجوا @verb-singular-before-subject
    making-wishes.1:
      say: X@particle-first(ليت) ليت=wish:ليت@wish-with(ليت) | E لديّ=at:لدى+i>have+i | S طاقة=energy أكثر=more | T في=in الصباح=morning .
      also: X E T S
      not: ليت > أليت / يليت @word-never-changes(ليت) / ليت إذا @word-not-needed(إذا)
    making-wishes.2:
      say: X@particle-first(ليت) ليت=wish:ليت@wish-with(ليت) | S@subject-after-particle(ليت) زميلتي_في_السكن=roommate+my | V لا=not تشخر=snore | M بهذا=with:ب+this>so-degree الصوت=voice>loudly العالي=loud .
      not: زميلتي_في_السكن لا تشخر > لا تشخر زميلتي_في_السكن @subject-after-particle(ليت) / زميلتي_في_السكن لا يشخر @verb-agrees-gender / إذا زميلتي_في_السكن لا تشخر @word-not-needed(إذا)
    making-wishes.3:
      say: V تتمنى=wish | S سارة=sara | L2 لو=if:لو@wish-with(لو) | V2 كان=be+PAST | S2 جدولها=schedule+her في=in>at المستشفى=hospital | C2 أكثر=more مرونة=flexible+VERBAL_NOUN .
      clauses: 2=O
      also:
        - S V L2 V2 S2 C2
        - تتمنى سارة لو كان جدولها أكثر مرونة في المستشفى
        - سارة تتمنى لو كان جدولها أكثر مرونة في المستشفى
      not: لو كان > إذا كان @wish-with(لو) / لو سيكون @past-form-for-unreal / لو كانت @verb-agrees-gender
    making-wishes.4:
      say: V نتمنى=wish+we | L2 لو=if:لو@wish-with(لو) | V2 تستطيع=can+you | V2b رؤية{ruʾyat}=see+VERBAL_NOUN | O2 قوس_قزح=rainbow هذا=this | M2 معنا=with+we .
      clauses: 2=O
      also: V L2 V2 M2 V2b O2
    making-wishes.5:
      say: X هل=QUESTION | V تتمنين=wish+you | T أحيانًا=sometimes>ever | L2 لو=if:لو@wish-with(لو) | V2 [ كنتِ=PAST+you ] تعيشين=live+you | P2 في=in ضاحية=suburb هادئة=quiet ؟
      clauses: 2=O
      also:
        - X T V L2 V2 P2
        - T ، X V L2 V2 P2
    story.1:
      say: V يقشّر=peel | S توم=tom | O البطاطس=potato | P في=in مطبخه{maṭbakhihi}=kitchen+his الحار=hot:حار | M متعبًا=tired كئيبًا=gloomy .
    story.2:
      say: X@particle-first(ليت) ليت=wish:ليت | E لديّ=at:لدى+i>have+i | S يختًا=yacht | M@instead-with(بدلًا_من) بدلًا_من=instead-of المطعم=restaurant .
    story.3:
      say: L2 لو=if:لو | V2 كان=be+PAST | E2 لديك=at:لدى+you>have+you | S2 يخت=yacht ، | O ماذا=what | V كنتَ=PAST+you ستفعل=do+FUTURE | T طوال=throughout>all اليوم=day ؟
    story.4:
      say: V كنتُ=PAST+i سأبحر=sail+FUTURE | P إلى=to جزيرة=island | L2 و~=and | V2 أطبخ=cook | O2 يخنة{yakhnat}=stew السمك=fish:سمك | R2 للقرويين=for:ل+villager+PLURAL .
      clauses: 2=main
    story.5:
      say: X مبروك=congratulations ، | V لقد=PERFECT فتحتَ=open+you | T للتو=just | O مطعمًا=restaurant آخر=other !
  questions:
    - ماذا يفعل توم وهو يحلم؟ | يقشّر البطاطس. | يغسل الأطباق. | يخبز الخبز.
    - ماذا كان توم سيفعل في الجزيرة؟ | يطبخ للناس. | ينام على الشاطئ. | يبني بيتًا.

regrets:
  title: الندم
  patterns:
    unreal-past:
      name: تخيّل ماضٍ مختلف
      shape:
        - لو V2 S2 لَ+V S
        - لو V2 S2 لَما V S
      notes: unreal-past-with(لو) unreal-result-with(لَ) negation-with(لَما)
    past-mistakes:
      name: ما كان ينبغي فعله
      shape:
        - كان على E أن Vb O
        - ما كان ينبغي أن Vb O
      notes: should-have-with(كان_على) word-never-changes(كان) verb-form-after(أن,SUBJUNCTIVE)
      forms: كان عليّ، كان عليك، كان علينا
  sentences:
    unreal-past.1:
      say: L2 لو=if:لو@unreal-past-with(لو) | V2 غادرتُ=leave+i | T2 أبكر=early+COMPARATIVE | V [ لَ~=CONDITIONAL ] أدركتُ=catch-transport:أدرك+i | O القطار=train .
      not: أدركتُ > سأدرك / إدراك @past-form-for-unreal / أدركوا @verb-agrees
    unreal-past.2:
      say: L2 لو=if:لو@unreal-past-with(لو) | V2 اتبعتَ=follow:اتّبع+you | O2 الوصفة=recipe | V لَما=CONDITIONAL+not احترقت=burn-intransitive | S الفطائر=pancake+PLURAL .
      not: لَما > لن / لم / ليس @negation-with(لَما)
    unreal-past.3:
      say: L2 لو=if:لو@unreal-past-with(لو) | V2 اخترنا=choose+we | O2 طريقًا=route آخر=other | V [ لَ~=CONDITIONAL ] وصلنا=arrive+we | T أبكر=early+COMPARATIVE>soon .
    unreal-past.4:
      say: L2 لو=if:لو@unreal-past-with(لو) | V2 لم=not:لم تأتِ=come+JUSSIVE | S2 المروحية=helicopter | V [ لَ~=CONDITIONAL ] غرق=drown | S البحّارة=sailor+PLURAL .
      not: لم تأتِ > لم تأتي / لم أتت @verb-form-after(لم,JUSSIVE) / لن تأتي @past-negation-with(لم)
    unreal-past.5:
      say: X هل=QUESTION | V كانت=PAST+she@unreal-result-with(كانت_ستستقيل) ستستقيل=resign+FUTURE | L2 لو=if:لو | V2 دفع=pay | R2 لها=to:ل+she | S2 صاحب_العمل=employer | O2 أكثر=more ؟
      also:
        - X V L2 V2 S2 R2 O2
        - L2 V2 (R2 S2) O2 ، X V
    past-mistakes.1:
      say: V كان=PAST@should-have-with(كان_عليّ) | E عليّ=on+i>should+i | Vb أن=LINKER أقرأ{aqraʾa}=read | O العقد=contract | M بعناية=carefully أكبر=big+COMPARATIVE>more .
      also: V E Vb M O
      not: كان عليّ أن أقرأ > كنتُ عليّ أن أقرأ @word-never-changes(كان) / كان عليّ أن قرأتُ @verb-form-after(أن,SUBJUNCTIVE) / كان عليّ أقرأ @word-needed(أن)
    past-mistakes.2:
      say: V كان=PAST@should-have-with(كان_عليك) | E عليك=on+you>should+you | Vb أن=LINKER تستشير{tastashīra}=consult | O طبيبًا=doctor | L2 قبل=before | V2 تناوُل=take-medicine+VERBAL_NOUN | O2 هذا=this الدواء=medication .
      also:
        - L2 V2 O2 ، V E Vb O
        - V E L2 V2 O2 Vb O
    past-mistakes.3:
      say: V ما=not:ما كان=PAST ينبغي=should@should-have-with(ما_كان_ينبغي) | Vb أن=LINKER ننفق{nunfiqa}=spend+we | O كل=all مدخراتنا{muddakharātinā}=savings+our | M على=on الأثاث=furniture .
      also: V Vb M O
      not: ينبغي أن ننفق > ننبغي أن ننفق @word-never-changes(ينبغي) / ينبغي أن أنفقنا @verb-form-after(أن,SUBJUNCTIVE) / ينبغي ننفق @word-needed(أن)
    past-mistakes.4:
      say: V كان=PAST@should-have-with(كان_على) | E على=on>should الشركة_المصنّعة=manufacturer | Vb أن=LINKER تحذّر{tuḥadhdhira}=warn | O الزبائن=customer+PLURAL | Ob من=from>about الأسلاك=cable+PLURAL المعيبة=faulty .
    past-mistakes.5:
      say: X هل=QUESTION | V كان=PAST@should-have-with(كان_عليّ) | E عليّ=on+i>should+i | Vb أن=LINKER أردّ{arudda}=respond:ردّ | O على=on>to نقدها{naqdihā}=criticism+her | M بهدوء=calmly أكثر=more ؟
      also: X V E Vb M O
      not: كان عليّ أن أردّ > كنتُ عليّ أن أردّ @word-never-changes(كان) / كان عليّ أن رددتُ / كان عليّ أن سأردّ @verb-form-after(أن,SUBJUNCTIVE)
    story.1:
      say: V يعود=return | S السيد_سيلفا=mr-silva | P من=from رحلة=trip طويلة=long | L2 ف~=and:ف | V2 يجد=find | O2 حديقته{ḥadīqatahu}=garden+his | C2 مليئة=full:مليء بالأعشاب_الضارة=with:ب+weed+PLURAL .
      clauses: 2=main
    story.2:
      say: S أنا=i | C آسف=sorry ، | V2 ما=not:ما كان=PAST ينبغي=should | V2b أن=LINKER أُهمل{uhmila}=neglect+i | O2 حديقتك{ḥadīqataka}=garden+your .
      clauses: 2=main
    story.3:
      say: L ثم=then | V يكتشفان=discover+they+DUAL | O يقطينة=pumpkin هائلة=enormous | P خلف=behind السياج=hedge:سياج .
    story.4:
      say: L2 لو=if:لو | V2 كنتُ=be+i | P2 هنا=here | V لَ~=CONDITIONAL أزلتُ=remove+i | O هذه=this النبتة=plant:نبتة | M مع=with الأعشاب_الضارة=weed+PLURAL .
    story.5:
      say: V تفوز=win | S اليقطينة=pumpkin | O ب~=with:ب جائزة=prize ، | L2 و~=and | S2 عمر=omar | T2 الآن=now | V2 يسمّي=call-name | O2 نفسه{nafsahu}=self | M2 بفخر=proudly | C2 بستانيًا=gardener .
      clauses: 2=main
  questions:
    - أين تنمو اليقطينة؟ | خلف السياج. | بجانب البوابة. | تحت مقعد.
    - لماذا نجت نبتة اليقطين؟ | لأن عمر أهمل الحديقة. | لأن عمر سقاها كل يوم. | لأن السيد سيلفا غطاها.

getting-things-done:
  title: إنجاز الأمور
  patterns:
    having-things-done:
      name: تكليف غيرك بعمل
      shape:
        - كلّف S O ب+V2 O2
        - V O عند P
      notes: have-done-with(كلّف) verb-takes-preposition(كلّف,ب) left-unsaid
      forms:
        - كلّفتُ نجارًا بإصلاح الباب
        - أصلحتُ سيارتي عند الميكانيكي
    making-and-letting:
      name: حمل شخص على فعل أو السماح له به
      shape:
        - جعل S O Vb
        - سمح S ل+R ب+V2
      notes: causative-with(جعل) permission-with(سمح) permission-with(ترك)
  sentences:
    having-things-done.1:
      say: V أصلحتُ=repair+i | O حاسوبي_المحمول=laptop+my | P في=in>at متجر=store قرب=near السوق=market .
      notes: left-unsaid
      also: P V O
    having-things-done.2:
      say: V سنكلّف=ask-request:كلّف+we+FUTURE@have-done-with(كلّف) | O عاملًا=worker | V2 ب~=with:ب طلاء=paint+VERBAL_NOUN | O2 سقف=ceiling المطبخ=kitchen | T الأسبوع=week القادم=next .
      also:
        - T V O V2 O2
        - V (O T) V2 O2
      not: ب~ طلاء > ب~ يطلي @verb-form-after(ب,VERBAL\_NOUN) / على طلاء / عن طلاء @verb-takes-preposition(كلّف,ب)
    having-things-done.3:
      say: P أين=where | V أجد=find+i>can+i | S2 مَن=RELATIVE@have-done-with(أجد_مَن) | V2 يترجم=translate | O2 شهادتي=diploma+my | M2 إلى=to>into الإنجليزية=english ؟
      clauses: 2=O
    having-things-done.4:
      say: V ينبغي=should | Vb أن=LINKER تكلّف{tukallifa}=ask-request:كلّف+you@have-done-with(كلّف) | O أحدًا=someone:أحد | V2 ب~=with:ب تنظيف=clean-verb+VERBAL_NOUN | O2 مدخنتك{madkhanatika}=chimney+your | T قبل=before الشتاء=winter .
      also:
        - (T V) Vb O V2 O2
        - V Vb (O T) V2 O2
      not: ب~ تنظيف > ب~ ينظف / ب~ نظيفة @verb-form-after(ب,VERBAL\_NOUN) / على تنظيف @verb-takes-preposition(كلّف,ب)
    having-things-done.5:
      say: V طلبت=ask-for@have-done-with(طلب) | S السيدة_نوفاك=ms-novak | V2 طباعة{ṭibāʿat}=print+VERBAL_NOUN | O2 كتيّبات=brochure+PLURAL جديدة=new | M2 للمؤتمر=for:ل+conference .
      clauses: 2=O
      also:
        - S V V2 O2 M2
        - طبعت السيدة نوفاك كتيّبات جديدة للمؤتمر
        - السيدة نوفاك طبعت كتيّبات جديدة للمؤتمر
      not: طباعة > الطباعة @construct-state / مطبوعة / طبعت @form-needed(VERBAL\_NOUN)
    making-and-letting.1:
      say: V جعلَنا=make:جعل+we@causative-with(جعل) | S العميل=client | Vb نغيّر=change | O التصميم=design | T ثلاث=three مرات=time-occasion+PLURAL .
      also:
        - S V Vb O T
        - (V S) Vb T O
      not: نغيّر > أن نغيّر @word-not-needed(أن) / يغيّر @verb-agrees / تغيير @verb-form-after(جعل,PRESENT)
    making-and-letting.2:
      say: V تسمح=let@permission-with(سمح) | R لي=to:ل+i | S صاحبة_البيت{ṣāḥibat_al-bayt}=landlady | V2 ب~=with:ب وضع{waḍʿ}=put+VERBAL_NOUN>keep-store | O2 دراجتي=bicycle+my | P2 في=in القبو=cellar .
      also:
        - S V R V2 O2 P2
        - V S R V2 O2 P2
      not: تسمح لي > تسمحني / تسمح بي / تسمح عليّ @verb-takes-preposition(سمح,ل)
    making-and-letting.3:
      say: S هذا=this اللحن=melody | V يجعلني=make:جعل+i@causative-with(جعل) | T دائمًا=always | Vb أفكر=think:فكّر | O في=in>about زوجتي=wife+my .
      also:
        - (S V T) Vb O
        - (S V) Vb (O T)
      not: أفكر > أن أفكر @word-not-needed(أن) / يفكر @verb-agrees / التفكير @verb-form-after(جعل,PRESENT)
    making-and-letting.4:
      say: X من_فضلك=please | V لا=not تترك{tatruk}=let:ترك@permission-with(ترك) | O كلبك{kalbaka}=dog+your | Vb يمضغ=chew | Ob السجادة=rug .
      also:
        - V O Vb Ob X
        - V X O Vb Ob
    making-and-letting.5:
      say: V تركت=let:ترك@permission-with(ترك) | S سارة=sara و~=and عمر=omar | O ابنتهما{ibnatahumā}=daughter+their | Vb تزيّن=decorate | Ob الكعكة=cake | T أمس=yesterday .
      also:
        - T V S O Vb Ob
        - V S (T O) Vb Ob
    story.1:
      say: V يكلّف=ask-request:كلّف | S عمر=omar | O أحدًا=someone:أحد | V2 ب~=with:ب تنظيف=clean-verb+VERBAL_NOUN | O2 بدلته{badlatihi}=suit+his الوحيدة=only-adj | M من_أجل=for حفل=concert:حفل المدرسة=school .
    story.2:
      say: T قبل=before المغادرة=leave+VERBAL_NOUN | V يترك=let:ترك+he | O ابنته{ibnatahu}=daughter+his | Vb تأكل=eat | Ob الكرز=cherry | P في=in>on حضنه{ḥiḍnihi}=lap+his .
    story.3:
      say: V تظهر=appear | S بقعة=stain حمراء=red | P على=on سترته{sutratihi}=jacket+his ، | L2 ف~=and:ف | V2 تجعله=make:جعل+he | S2 سارة=sara | V2b يقف=stand | M2 ساكنًا=still-motionless .
      clauses: 2=main
    story.4:
      say: V تثبّت=pin-verb+she | M بهدوء=calmly | O زهرة{zahrat}=flower توليب=tulip | P فوق=over البقعة=stain .
    story.5:
      say: P في=in>at الحفل=concert:حفل | V يقول=say | S زملاؤه=colleague+PLURAL+his | L2 إنه=that-clause:إنّ+he | V2 لم=not:لم يبدُ=look-seem | T2 قط=never:قط | C2 بهذه=with:ب+this>so-degree الأناقة=elegant+VERBAL_NOUN .
      clauses: 2=O
  questions:
    - ما سبب البقعة؟ | الكرز. | حساء الطماطم. | طلاء أحمر.
    - كيف تحل سارة المشكلة؟ | تخفي البقعة. | تغسل السترة. | تستعير بدلة.

cause-and-effect:
  title: السبب والنتيجة
  patterns:
    degree-and-result:
      name: بيان شدة الأثر
      shape: V S C إلى_درجة أنّ S2 V2
      notes: degree-result-with(إلى_درجة_أنّ) subject-after-particle(أنّ)
    growing-together:
      name: أمران يتغيران معًا
      shape: كلما V2 S2 V S
      notes: in-step-with(كلما) verb-form-after(كلما,PAST)
      forms: كلما قرأتَ أكثر فهمتَ أكثر
  sentences:
    degree-and-result.1:
      say: V كان=be+PAST | S الحساء=soup | C مالحًا=salty | L2 إلى_درجة{ilā_darajat}=so-degree@degree-result-with(إلى_درجة_أنّ) أنّ=that-clause | S2@subject-after-particle(أنّ) أحدًا=anyone:أحد>nobody | V2 لم=not:لم يستطع=can | V2b أكله{aklahu}=eat+VERBAL_NOUN+it .
      also: S V C L2 S2 V2 V2b
      not: أنّ أحدًا > أحدًا @word-needed(أنّ) / أنّ أحد @preposition-takes-case(أنّ,ACCUSATIVE) / التي أحدًا @degree-result-with(إلى_درجة_أنّ)
    degree-and-result.2:
      say: V كان=be+PAST | S الضباب=fog | C كثيفًا=dense | L2 إلى_درجة{ilā_darajat}=so-degree@degree-result-with(إلى_درجة_أنّ) أننا=that-clause+we | V2 لم=not:لم نستطع=can | V2b رؤية{ruʾyat}=see+VERBAL_NOUN | O2 الجسر=bridge .
      also: S V C L2 V2 V2b O2
      not: أننا > أنّ @subject-after-particle(أنّ) / أنّ نحن @pronoun-in-word / التي @degree-result-with(إلى_درجة_أنّ)
    degree-and-result.3:
      say: V تكلمت=speak+she | M بثقة=confidently | L2 إلى_درجة{ilā_darajat}=so-degree@degree-result-with(إلى_درجة_أنّ) أنّ=that-clause | S2@subject-after-particle(أنّ) المستثمرين=investor+PLURAL | V2 صدّقوا=believe | O2 كل=every كلمة=word .
      not: المستثمرين صدّقوا > المستثمرون صدّقوا @preposition-takes-case(أنّ,ACCUSATIVE) / صدّق المستثمرون @subject-after-particle(أنّ) / المستثمرين صدّق @verb-agrees
    degree-and-result.4:
      say: V كان=be+PAST | C يومًا=day مرهقًا=exhausting | L2 حتى=until>such@degree-result-with(حتى_إنّ) إنني=that-clause:إنّ+i | V2 غفوتُ=fall-asleep | T2 أثناء=during:أثناء>at العشاء=dinner .
      also: V C L2 T2 V2
    degree-and-result.5:
      say: V كان=be+PAST>exist | S المرشحون=candidate+PLURAL | C كثيرين=many | L2 إلى_درجة{ilā_darajat}=so-degree@degree-result-with(إلى_درجة_أنّ) أنّ=that-clause | S2@subject-after-particle(أنّ) المقابلات=job-interview+PLURAL | V2 دامت=last-verb | T2 طوال=throughout>all الأسبوع=week .
    growing-together.1:
      say: L2 كلما=every+when-link@in-step-with(كلما) | V2 تدربتُ=practice-verb+i+PAST | M2 أكثر=more | V تكلمتُ=speak+i+PAST | M بثقة=confidently أكبر=big+COMPARATIVE>more .
      also:
        - كلما تدربتُ تكلمتُ بثقة أكثر
        - L2 V2 V M ~M2
      not: كلما تدربتُ > كلما سأتدرب / كلما التدرب @verb-form-after(كلما,PAST) / كل تدربتُ @in-step-with(كلما)
    growing-together.2:
      say: L2 كلما=every+when-link@in-step-with(كلما) | V2 كبُر=grow:كبُر>big | S2 القرض=loan | V ارتفعت=rise>high | S الأقساط=payment:قسط+PLURAL الشهرية=monthly .
      not: كبُر القرض > الأكبر القرض / القرض أكبر / سيكبر القرض @verb-form-after(كلما,PAST)
    growing-together.3:
      say: L2 كلما=every+when-link@in-step-with(كلما) | V2 فركتَ=rub+you+PAST | O2 عينيك=eye+DUAL+your | V زادت=grow:زاد>more | S الحكة=itch+VERBAL_NOUN .
    growing-together.4:
      say: L2 كلما=every+when-link@in-step-with(كلما) | V2 قلّ=diminish:قلّ>less | S2 استخدامنا=use+VERBAL_NOUN+our للبلاستيك=of:ل+plastic | V قلّ=diminish:قلّ>less | S إضرارنا=harm-verb+VERBAL_NOUN+our بالبيئة=with:ب+environment .
    growing-together.5:
      say: L2 كلما=every+when-link@in-step-with(كلما) | V2 طال=last-verb:طال+long-time | S2 الجفاف=drought | V ارتفع=rise>become+expensive | S سعر=price القمح=wheat .
      not: طال الجفاف > الأطول الجفاف / الجفاف أطول @verb-form-after(كلما,PAST) / طالت الجفاف @verb-agrees-gender
    story.1:
      say: V تتسلق=climb | S قطة{qiṭṭat}=cat السيد_سيلفا=mr-silva | O شجرة{shajarat}=tree صنوبر=pine-tree | P إلى=to ارتفاع=high+VERBAL_NOUN>high-adv | V2@relative-after-noun لا=not يستطيع=can | S2 أحد=anyone:أحد>nobody | V2b بلوغه{bulūghahu}=reach+VERBAL_NOUN+it .
      clauses: 2=in-P
    story.2:
      say: L2 كلما=every+when-link | V2 علا=rise:علا>loudly | S2 صراخ=shout+VERBAL_NOUN الجيران=neighbor+PLURAL | V زحفت=crawl+it | M أبعد=far+COMPARATIVE | P على=on>along الغصن=branch .
    story.3:
      say: V يتسلق=climb | S ليو=leo | O الشجرة=tree ، | L2 لكنه=but+he | V2 يخاف=fear-verb:خاف>become+scared | L3 إلى_درجة{ilā_darajat}=so-degree أنه=that-clause+he | V3 لا=not يستطيع=can | V3b التحرك=move+VERBAL_NOUN .
      clauses: 2=main 3=under-2
    story.4:
      say: V تتثاءب=yawn | S القطة=cat | L2 و~=and | V2 تخطو=step-verb:خطا | P2 فوقه=over+he | L3 ثم=then>and | V3 تنزل=descend | M3 للعشاء=for:ل+dinner .
      clauses: 2=main 3=main
    story.5:
      say: V يُحضر=bring | S السيد_سيلفا=mr-silva | O سلّمًا=ladder | L2 و~=and | V2 يَعِد=promise | L3 بألّا=LINKER+not | V3 يخبر{yukhbira}=tell | R3 أي=any صحفي=journalist .
      clauses: 2=main 3=O2
  questions:
    - لماذا يتوقف ليو عن الحركة؟ | لأنه خائف. | لأنه مصاب. | لأن معطفه عالق.
    - مَن يحتاج إلى السلّم في النهاية؟ | ليو. | القطة. | ابن أحد الجيران.

in-what-order:
  title: ترتيب الأحداث
  patterns:
    earlier-past:
      name: ما كان قد حدث من قبل
      shape: كان S قد Vb O
      notes: earlier-past-with(كان_قد) verb-agrees
      forms: كنتُ قد خرجتُ، كانت قد خرجت، كنا قد خرجنا
    time-limits:
      name: متى يبدأ الأمر ومتى ينتهي
      shape:
        - V O حالما V2 S2
        - V O حتى V2 S2
      notes: as-soon-as-with(حالما) until-with(حتى)
  sentences:
    earlier-past.1:
      say: L2 عندما=when-link | V2 وصلتُ=reach:وصل+i | P2 [ إلى=to ] السفارة=embassy | V كانت=PAST+it@earlier-past-with(كانت_قد) [ قد=already:قد ] أُغلقت=close+PASSIVE .
      also:
        - كانت السفارة قد أُغلقت عندما وصلتُ
        - V L2 V2 P2
        - عندما وصلتُ كانت السفارة قد أُغلقت
        - السفارة كانت قد أُغلقت عندما وصلتُ
      not: كانت قد أُغلقت > كانت أُغلقت قد @word-before-word(قد,أُغلقت) / كان قد أُغلق @verb-agrees-gender / ستكون قد أُغلقت @tense-matches-time
    earlier-past.2:
      say: V أدركت=realize | S ميا=mia | L2 أنها=that-clause+she | V2 [ كانت=PAST@earlier-past-with(كانت_قد) ] [ قد=PERFECT ] أساءت_فهم{asāʾat_fahm}=misunderstand | O2 سؤال=question العميل=client .
      clauses: 2=O
      also: S V L2 V2 O2
    earlier-past.3:
      say: L2 عندما=when-link | V2 وصل=arrive | S2 السباك=plumber | V كنا=PAST+we@earlier-past-with(كنا_قد) [ قد=already:قد ] أصلحنا=fix | O التسرّب=leak-noun .
      also: V O L2 V2 S2
      not: كنا قد أصلحنا > كان قد أصلحنا @verb-agrees / كنا أصلحنا قد @word-before-word(قد,أصلحنا) / سنكون قد أصلحنا @tense-matches-time
    earlier-past.4:
      say: X هل=QUESTION | V [ كنتِ=PAST+you@earlier-past-with(كنتِ_قد) قد=PERFECT>ever ] استخدمتِ=use+you | O مجهرًا=microscope | L2 قبل=before أن=LINKER | V2 تبدئي=start+you | V2b دراسة{dirāsat}=study+VERBAL_NOUN | O2 علم_الأحياء=biology ؟
      also: L2 V2 V2b O2 ، X V O
    earlier-past.5:
      say: V كان=be+PAST | S الركاب=passenger+PLURAL | C غاضبين=furious | L2 لأنّ=because | S2@subject-after-particle(لأنّ) أغراضهم{aghrāḍahum}=belongings+their | V2 [ كانت=PAST@earlier-past-with(كانت_قد) ] [ قد=PERFECT ] اختفت=vanish:اختفى .
      also: L2 S2 V2 ، V S C
      not: كانت قد اختفت > كانت قد اختفوا @things-plural-as-singular / كانت اختفت قد @word-before-word(قد,اختفت) / كانت قد اختفاء @verb-form-after(قد,PAST)
    time-limits.1:
      say: V سأتصل=call+i+FUTURE | O بك=with:ب+you | L2 حالما=as-soon-as@as-soon-as-with(حالما) | V2 تنتهي=end-verb | S2 الندوة=seminar .
      also: L2 V2 S2 V O
      not: حالما تنتهي > حالما ستنتهي @present-for-future / حالما انتهاء @verb-form-after(حالما,PRESENT) / قريبًا ما تنتهي @as-soon-as-with(حالما)
    time-limits.2:
      say: V حرّكْ=stir+IMPERATIVE | O الخليط=mixture | M برفق=gently | L2 حتى=until@until-with(حتى) | V2 يصبح{yuṣbiḥa}=become+it | C2 ناعمًا=smooth .
      also:
        - V M O L2 V2 C2
        - M V O L2 V2 C2
      not: يصبح > سيصبح / أصبح @verb-form-after(حتى,SUBJUNCTIVE) / تصبحي @verb-agrees
    time-limits.3:
      say: L2 ما_إن=as-soon-as:ما_إن@as-soon-as-with(ما_إن) | V2 ظهرت=appear | S2 قائدة_الأوركسترا{qāʾidat_al-ūrkistrā}=conductor+FEMININE | L@correlative-opens-main(حتى) حتى=until>then | V بدأ=begin | S الجمهور=audience | Vb يصفّق=clap .
      also: بدأ الجمهور يصفّق ما إن ظهرت قائدة الأوركسترا
      not: حتى > إلى / لكي / لأنّ @fixed-pair(ما_إن,حتى)
    time-limits.4:
      say: V لا=not نستطيع=can+we | Vb بدء=start+VERBAL_NOUN | O المشروع=project | L2 حتى=until@until-with(حتى) | V2 نتسلم{natasallama}=receive:تسلّم+we | O2 الدفعة=payment:دفعة .
      also: L2 V2 O2 ، V Vb O
    time-limits.5:
      say: V انتظر=wait | S المشاة=pedestrian+PLURAL | M بصبر=patiently | L2 حتى=until@until-with(حتى) | V2 أصبحت=become | S2 إشارة_المرور{ishārat_al-murūr}=traffic-light | C2 خضراء=green .
      also:
        - M V S L2 V2 S2 C2
        - V M S L2 V2 S2 C2
    story.1:
      say: V عملت=work | S نينا=nina | O على=on أطروحتها{uṭrūḥatihā}=thesis+her | L2 حتى=until | V2 تعطّل=break-down | S2 حاسوبها=laptop:حاسوب+her | M2 فجأة=suddenly | T2 عند=at الفجر=dawn .
    story.2:
      say: V لم=not:لم تكن=PAST+she قد=PERFECT أنشأت=create>make | O نسخة_احتياطية=backup | T قط=never:قط ، | L2 ف~=so:ف | V2 اتصلت=call | O2 ب~=with:ب توم=tom | M2 باكية=cry+PARTICIPLE>tear .
      clauses: 2=main
    story.3:
      say: L2 حالما=as-soon-as | V2 سمع=hear+he | O2 الخبر=news | V أحضر=bring | R لها=to:ل+she | O نسخة=copy مطبوعة=print+PARTICIPLE .
    story.4:
      say: V كانت=PAST+she قد=PERFECT نسيت=forget | L2 أنها=that-clause+she | V2 أرسلت=send | R2 إليه=to+he | O2 مسودة=draft | T2 يوم=day الأحد=sunday .
      clauses: 2=O
    story.5:
      say: V لم=not:لم أفهم{afham}=understand+i | O شيئًا=thing>nothing ، | L2 لكنني=but+i | V2 أعرضها=show:عرضَ+it | M2 بفخر=proudly | R2 على=on>to كل=every زبون=customer !
      clauses: 2=main
  questions:
    - ما الذي نسيته نينا؟ | أنّ لدى توم مسودة. | كلمة المرور. | موعد امتحانها.
    - ماذا يفعل توم بالأطروحة؟ | يعرضها على الزبائن. | يصحح أخطاءها. | يكتب عليها الوصفات.

making-a-case:
  title: إقامة الحجة
  patterns:
    adding-a-point:
      name: إضافة حجة أقوى
      shape:
        - S ليس C فحسب ، بل Cb أيضًا
        - لا V S O فحسب ، بل Ob أيضًا
      notes: not-only-with(فحسب,بل)
    one-or-none:
      name: أحد الأمرين أو لا هذا ولا ذاك
      shape:
        - إما … أو …
        - لا … ولا …
      notes: either-or-with(إما) neither-nor-with(ولا)
  sentences:
    adding-a-point.1:
      say: S هذه=this الشقة=apartment | V ليست=not:ليس | C مريحة=cozy فحسب=only:فحسب ، | L2 بل=but-rather>but@not-only-with(فحسب,بل) | C2@repeat-left-out ميسورة_التكلفة{maysūrat_at-taklifa}=affordable | X2 [ أيضًا=also ] .
      clauses: 2=main
      also: (V S) C ، L2 (C2 X2)
      not: بل > إلا / أو / لأنّ @not-only-with(فحسب,بل)
    adding-a-point.2:
      say: S الطاقة=energy الشمسية=solar | V ليست=not:ليس | C أنظف=clean+COMPARATIVE | M من=than الفحم=coal | X فحسب=only:فحسب ، | L2 بل=but-rather>but@not-only-with(فحسب,بل) | C2@repeat-left-out أرخص=cheap+COMPARATIVE | X2 [ أيضًا=also ] .
      clauses: 2=main
      also:
        - (V S) C M X ، L2 (C2 X2)
        - (V S) C X ، L2 C2 (M X2)
        - (V S) C X ، L2 X2 C2 M
    adding-a-point.3:
      say: V لم=not:لم تحددي=identify+you | O المشكلة=problem | X فحسب=only:فحسب ، | L2 بل=but-rather>but@not-only-with(فحسب,بل) | V2 وجدتِ=find+you | O2 حلًا=solution | X2 [ أيضًا=also ] .
      clauses: 2=main
      also:
        - V O X ، L2 V2 X2 O2
        - V O X ، L2 X2 V2 O2
      not: بل > إلا / أو / لأنّ @not-only-with(فحسب,بل)
    adding-a-point.4:
      say: V لا=not تحمي=protect | S اللقاحات=vaccine+PLURAL | O أطفالنا{aṭfālanā}=child+PLURAL+our فحسب=only:فحسب ، | Ob بل=but-rather>but@not-only-with(فحسب,بل) المجتمع=community كله{kullahu}=all+it>whole | X [ أيضًا=also ] .
      also:
        - S V O ، Ob X
        - لا تحمي اللقاحات أطفالنا فحسب، بل أيضًا المجتمع كله
        - اللقاحات لا تحمي أطفالنا فحسب، بل أيضًا المجتمع كله
    adding-a-point.5:
      say: S [ هي=she ] | V ليست=not:ليس | C زميلتي=colleague+my فحسب=only:فحسب ، | L2 بل=but-rather>but@not-only-with(فحسب,بل) | C2@repeat-left-out أقرب=close-adj:قريب+SUPERLATIVE صديقاتي=friend+PLURAL+my | X2 [ أيضًا=also ] .
      clauses: 2=main
      also:
        - V C ، L2 S (C2 X2)
        - S V C ، L2 X2 C2
      not: بل > إلا / أم / لأنّ @not-only-with(فحسب,بل)
    one-or-none.1:
      say: V يمكننا=can:أمكن+we | L2 [ إما=either@either-or-with(إما) ] | V2 تأجيل=postpone+VERBAL_NOUN | O2 المؤتمر=conference | L3 أو=or | V3 عقده=hold-event:عقدَ+VERBAL_NOUN+it | M3 عبر_الإنترنت=online .
      clauses: 2=S 3=beside-2
      not: أو > أم / ولا / بل @fixed-pair(إما,أو)
    one-or-none.2:
      say: V ليس=not:ليس | E لديّ=at:لدى+i>have+i | S [ لا=neither ] الوقت=time ولا=nor@neither-nor-with(ولا) الطاقة=energy | M للشجار=for:ل+argument-quarrel .
      also: ليس لديّ لا الطاقة ولا الوقت للشجار
    one-or-none.3:
      say: V يمكنكِ=can:أمكن+you | Vb تقديم=submit+VERBAL_NOUN | O طلبكِ{ṭalabiki}=application+your | M [ إما=either@either-or-with(إما) ] عبر_الإنترنت=online | Mb أو=or شخصيًا=in-person .
      also: يمكنكِ تقديم طلبكِ إما شخصيًا أو عبر الإنترنت
      not: أو > أم / ولا / بل @fixed-pair(إما,أو)
    one-or-none.4:
      say: V لم=not:لم يردّ{yarudda}=answer:ردّ | S [ لا=neither ] البائع=seller ولا=nor@neither-nor-with(ولا) الشركة_المصنّعة=manufacturer | O على=on شكواي=complaint+my .
      also:
        - V O S
        - لم يردّ البائع على شكواي ولا الشركة المصنّعة
      not: ولا > ولم / ولن / أم @neither-nor-with(ولا)
    one-or-none.5:
      say: L إما=either@either-or-with(إما) أنّ=that-clause | S ميزان_الحرارة=thermometer هذا=this | C معطل=faulty:معطل | L2 أو=or [ أنّ=that-clause ] | E2 لديك=at:لدى+you>have+you | S2 حمّى=fever شديدة=high:شديد .
      clauses: 2=main
      also:
        - L E2 S2 L2 S C
        - إما ميزان الحرارة هذا معطل أو لديك حمّى شديدة
    story.1:
      say: V لا=not تحتوي=contain | S حلوى=dessert توم=tom الجديدة=new | O على=on الخوخ=peach فحسب=only:فحسب ، | Ob بل=but-rather>but على=on الزيتون=olive أيضًا=also .
    story.2:
      say: V لا=not>neither تستطيع=can | S ميا=mia ولا=nor ليو=leo | Vb أكل{akl}=eat+VERBAL_NOUN | O أكثر=more من=than ملعقة=spoonful واحدة=one .
    story.3:
      say: X بصراحة=frankly ، | E عليك=on+you>must+you | L2 إما=either أن=LINKER | V2 تغيّر{tughayyira}=change | O2 الوصفة=recipe | L3 وإما=or:وإما أن=LINKER | V3 تجد{tajida}=find | O3 أصدقاء=friend+PLURAL أشجع=brave+COMPARATIVE .
      clauses: 2=S 3=beside-2
    story.4:
      say: V يستاء=resent>offended | S توم=tom | M قليلًا=slightly ، | L2 ف~=and:ف | V2 يضيف=add | O2 بعض=some الخل=vinegar | L3 و~=and | V3 يقدّم=serve | O3 الحلوى=dessert | C3 على_أنها=as:على_أنّ سلطة=salad .
      clauses: 2=main 3=main
    story.5:
      say: V يأكل=eat | S أصدقاؤه=friend+PLURAL+his | O كل_شيء=everything | L2 و~=and | V2 يصفونه=describe+he>call-name+he | C2 ب~=as:ب العبقري=genius .
      clauses: 2=main
  questions:
    - ماذا يضيف توم إلى الطبق؟ | الخل. | العسل. | القشدة.
    - ما رأي ميا وليو في السلطة؟ | تعجبهما كثيرًا. | حامضة أكثر من اللازم. | حلوة أكثر من اللازم.

adding-detail:
  title: إضافة التفاصيل
  patterns:
    owner-or-place:
      name: الوصف بالملكية أو بالمكان
      shape:
        - ال+S الذي V2 S2+ه
        - ال+S الذي V2 فيه
      notes: whose-with(ه) where-clause-with(فيه) pronoun-repeats-noun(ه)
      forms:
        - الرجل الذي سافر ابنه
        - البيت الذي أسكن فيه
    extra-information:
      name: إضافة معلومة عابرة
      shape:
        - S ، الذي V2 O2 ، V O
        - S ، وهو C2 ، V O
      notes: extra-information relative-with(الذي) where-clause-with(حيث)
  sentences:
    owner-or-place.1:
      say: E لديّ=at:لدى+i>have+i | S زميلة=colleague+FEMININE | V2@relative-after-noun تعزف=play-music | S2 ابنتها=daughter+her>daughter+whose-link@whose-with(ها) | O2 [ على=on ] التشيلو=cello .
      clauses: 2=in-S
      also: E S S2 V2 O2
      not: تعزف ابنتها > التي تعزف ابنتها @word-not-needed(التي) / تعزف ابنة @whose-with(ها) / تعزف ابنته @noun-gender(زميلة,FEMININE)
    owner-or-place.2:
      say: S هذا=this | C [ هو=it ] الكوخ=cottage | L2 الذي=RELATIVE | V2 قضينا=spend-time+we | P2 فيه=in+it>where-link@where-clause-with(فيه) | O2 صيفنا{ṣayfanā}=summer+our الأول=first | M2 معًا=together .
      clauses: 2=in-C
      also: S C L2 V2 (P2 O2 M2)
      not: الذي قضينا فيه > أين قضينا @where-clause-with(فيه) / الذي قضينا @word-needed(فيه) / الذي قضينا فيها @noun-gender(كوخ,MASCULINE)
    owner-or-place.3:
      say: V سيتلقى=receive+FUTURE | S الركاب=passenger+PLURAL | L2 الذين=RELATIVE+PLURAL | V2 أُلغيت=cancel+PASSIVE | S2 رحلاتهم=flight+PLURAL+their>flight+whose-link@whose-with(هم) | O تعويضًا=compensation .
      clauses: 2=in-S
      also: V O S L2 V2 S2
      not: الذين أُلغيت رحلاتهم > الذين أُلغيت رحلات @whose-with(هم) / الذي أُلغيت رحلاتهم @word-agrees-with(الذين,الركاب) / لمن أُلغيت رحلاتهم @relative-with(الذين)
    owner-or-place.4:
      say: X هل=QUESTION | V تعرفين=know+you | O مكانًا=place | V2@relative-after-noun يمكنني=can:أمكن+i | V2b أن=LINKER أستأجر{astaʾjira}=rent-verb | P2 منه=from+it>where-link@where-clause-with(منه) | O2 دراجة_نارية=scooter:دراجة_نارية ؟
      clauses: 2=in-O
      also:
        - X V O V2 V2b O2 P2
        - هل تعرفين مكانًا أستأجر منه دراجة نارية؟
        - هل تعرفين مكانًا أستأجر دراجة نارية منه؟
    owner-or-place.5:
      say: V حاور=interview-verb | S ليو=leo | O مؤلفًا=author | V2@relative-after-noun أصبحت=become | S2 روايته=novel+his>novel+whose-link@whose-with(ه) الأولى=first | C2 من=of الأكثر_مبيعًا=bestseller:الأكثر_مبيعًا .
      clauses: 2=in-O
      also: (V S) O (V2 S2) C2
    extra-information.1:
      say: S جاري=neighbor+my ، | L2 و~=and@extra-information | S2 هو=he | C2 مهندس=engineer متقاعد=retired ، | V أصلح=repair | O تلسكوبي=telescope+my .
      clauses: 2=in-S
      also:
        - V S ، L2 S2 C2 ، O
        - (V S) O ، L2 S2 C2
      not: و~ هو > مَن هو @word-not-needed(مَن) / و~ هي @noun-gender(جار,MASCULINE) / و~ يكون @no-verb-be
    extra-information.2:
      say: S الطاحونة=mill القديمة=old ، | L2 التي=RELATIVE@extra-information | V2 ظلت=remain:ظلّ>be | C2 خالية=empty:خالٍ | T2 لعقود=for:ل+decade+PLURAL ، | V أصبحت=become>be | T الآن=now | C متحفًا=museum .
      clauses: 2=in-S
      also:
        - S ، L2 V2 (C2 T2) ، V (T C)
        - V S ، L2 V2 (C2 T2) ، C T
        - V S ، L2 V2 (C2 T2) ، T C
        - T V S ، L2 V2 (C2 T2) ، C
        - S ، L2 V2 (C2 T2) ، T V C
      not: التي > الذي @word-agrees-with(التي,الطاحونة) / أي / مَن @relative-with(التي)
    extra-information.3:
      say: S السيدة_نوفاك=ms-novak ، | L2 التي=RELATIVE@extra-information | T2 قلما=seldom | V2 تمدح=praise | O2 أحدًا=anyone:أحد ، | V وصفت=describe>call-name | O رسمي{rasmī}=sketch:رسم+my | C بأنه=that-clause+it تحفة=masterpiece .
      clauses: 2=in-S
      also: V S ، L2 T2 V2 O2 ، O C
    extra-information.4:
      say: S هذا=this القماش=fabric ، | L2 الذي=RELATIVE@extra-information | V2 اشتريتُه=buy+i+it | P2 من=from>in الهند=india ، | V صُبغ=dye+PASSIVE | M يدويًا=by+hand .
      clauses: 2=in-S
      also: V S ، L2 V2 P2 ، M
    extra-information.5:
      say: V يعود=return | S ليو=leo | T كثيرًا=often | P إلى=to القاهرة=cairo ، | L2 حيث=where-link@where-clause-with(حيث) | V2 درسَ=study+he | O2 الصحافة=journalism | T2 يومًا_ما=once-formerly .
      clauses: 2=in-P
      also: (V S) (T P) ، L2 V2 (O2 T2)
      not: حيث > أين @word-for-this-sense(حيث,أين) / الذي / ماذا @where-clause-with(حيث)
    story.1:
      say: V تجد=find | S ميا=mia ، | L2 التي=RELATIVE | V2 تعشق=adore | O2 الكتب=book+PLURAL القديمة=old ، | O صورة=photo | P داخل=in:داخل أحدها{aḥadihā}=one:أحد+they | Pb في=in>at السوق=market .
      clauses: 2=in-S
    story.2:
      say: V تظهر=appear>show | P فيها=in+it | S امرأة=woman شابة=young | Pb في=in رواق=porch المنزل=house | L2 الذي=RELATIVE | V2 يسكن=live:سكنَ | P2 فيه=in+it>where-link | S2 السيد_سيلفا=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: V تحمل=carry>bring | S ميا=mia | O الصورة=photo | R إلى=to السيد_سيلفا=mr-silva ، | L2 ف~=and:ف | V2 يتأملها=gaze+it | M2 في=in صمت=silence .
      clauses: 2=main
    story.4:
      say: S هذه=this | C زوجتي=wife+my | L2 التي=RELATIVE | V2 أعرتُ=lend+i | R2 أحدهم{aḥadahum}=someone:أحد | O2 كتابها{kitābahā}=book+her>book+whose-link المفضل=favorite | T2 قبل=ago أربعين=forty سنة=year .
      clauses: 2=in-C
    story.5:
      say: T في=in الصباح=morning التالي=next:التالي | V يجد=find+he | O ذلك=that الكتاب=book | P في=in رواقه{riwāqihi}=porch+his | M مع=with رسالة=message>note من=from ميا=mia .
  questions:
    - ماذا كان قد حدث للكتاب؟ | أعاره السيد سيلفا. | باعته زوجته. | أخذه لص.
    - ماذا يجد السيد سيلفا في الصباح التالي؟ | كتاب زوجته المفضل. | صورة أخرى. | رسالة قديمة.

decisions:
  title: القرارات
  patterns:
    action-left-out:
      name: استبدال فعل أو تركه
      shape:
        - V O بدلًا_من V2 O2
        - V O دون V2 O2
      notes: instead-with(بدلًا_من) without-doing-with(دون) form-needed(VERBAL\_NOUN)
      forms: دون قراءة، دون أن يقرأ
    preferring-an-action:
      name: تفضيل فعل على آخر
      shape: أفضّل O على Ob
      notes: preference-with(أفضّل) verb-takes-preposition(فضّل,على) form-needed(VERBAL\_NOUN)
  sentences:
    action-left-out.1:
      say: L2 بدلًا_من=instead-of@instead-with(بدلًا_من) | V2 شراء=buy+VERBAL_NOUN | O2 حاسوب_محمول=laptop جديد=new ، | V أصلحتُ=repair+i | O القديم=old .
      also: V O L2 V2 O2
      not: شراء > أشتري / اشتريتُ @form-needed(VERBAL\_NOUN) / الشراء @construct-state
    action-left-out.2:
      say: V وقّع=sign+he | O عقد_الإيجار=lease | L2 دون=without@without-doing-with(دون_أن) أن=LINKER | V2 يستشير{yastashīra}=consult | O2 محاميًا=lawyer .
      also: L2 V2 O2 ، V O
      not: أن يستشير > يستشير @word-needed(أن) / أن استشار @verb-form-after(أن,SUBJUNCTIVE) / أن لم يستشير @word-not-needed(لم)
    action-left-out.3:
      say: V ينبغي=should | Vb أن=LINKER نتعاون{nataʿāwana}=cooperate+we | L2 بدلًا_من=instead-of@instead-with(بدلًا_من) | V2 تبادُل=swap+VERBAL_NOUN>each-other | O2 اللوم=blame+VERBAL_NOUN .
      also: L2 V2 O2 ، V Vb
    action-left-out.4:
      say: X [ هل=QUESTION ] | V تستطيع=can+you | Vb فهم{fahm}=understand+VERBAL_NOUN | O هذا=this الفيلم=movie | L2 دون=without@without-doing-with(دون) | V2 قراءة{qirāʾat}=read+VERBAL_NOUN | O2 الترجمة=subtitle ؟
      also: L2 V2 O2 ، X V Vb O
    action-left-out.5:
      say: L2 بدلًا_من=instead-of@instead-with(بدلًا_من) | V2 بيع=sell+VERBAL_NOUN | O2 البيانو=piano ، | V تبرّعا=donate+they+DUAL | O به=with:ب+it | R لمدرسة=to:ل+school .
      also:
        - L2 V2 O2 ، V R O
        - V O R L2 V2 O2
      not: بيع > يبيعان / باعا @form-needed(VERBAL\_NOUN) / البيع @construct-state
    preferring-an-action.1:
      say: V أفضّل=prefer+i@preference-with(أفضّل) | O المشي=walk+VERBAL_NOUN | L2 على=on>than | V2 ركوب=take-transport+VERBAL_NOUN | O2 حافلة=bus مزدحمة=crowded .
      not: على ركوب > من ركوب / إلى ركوب @verb-takes-preposition(فضّل,على) / على أركب @form-needed(VERBAL\_NOUN)
    preferring-an-action.2:
      say: X [ هل=QUESTION ] | V تفضّلين=prefer+you@preference-with(تفضّلين) | V2 تقطيع=chop+VERBAL_NOUN | O2 البصل=onion | L3 أم=or:أم | V3 تقشير=peel+VERBAL_NOUN | O3 البطاطس=potato ؟
      clauses: 2=O 3=beside-2
      also: X V V3 O3 L3 V2 O2
    preferring-an-action.3:
      say: V يفضّل=prefer@preference-with(يفضّل) | S كثير=many من=of الموظفين=employee+PLURAL | O العمل=work+VERBAL_NOUN | P في=in>at البيت=home | L2 على=on>than | V2 التنقل=commute+VERBAL_NOUN | T2 كل=every يوم=day .
      also: S V O P L2 V2 T2
    preferring-an-action.4:
      say: V نفضّل=prefer+we@preference-with(نفضّل) | V2 خسارة{khasārat}=lose:خسر+VERBAL_NOUN | O2 المال=money | L3 على=on>than | V3 خداع=deceive+VERBAL_NOUN | O3 عملائنا=client+PLURAL+our .
      clauses: 2=O
      not: على خداع > من خداع / إلى خداع @verb-takes-preposition(فضّل,على) / على نخدع @form-needed(VERBAL\_NOUN)
    preferring-an-action.5:
      say: V تفضّل=prefer@preference-with(تفضّل) | S سارة=sara | V2 حل=solve+VERBAL_NOUN | O2 المشكلات=problem+PLURAL | L3 على=on>than | V3 الشكوى=complain+VERBAL_NOUN | O3 منها=from+they>about+they .
      clauses: 2=O
      also: S V V2 O2 L3 V3 O3
      not: على الشكوى منها > إلى الشكوى منها @verb-takes-preposition(فضّل,على) / على تشتكي منها @form-needed(VERBAL\_NOUN) / على الشكوى منهم @things-plural-as-singular
    story.1:
      say: V يعرض=offer | S مستشفى=hospital مرموق=prestigious في=in كندا=canada | R على=on>to سارة=sara | O وظيفة{waẓīfat}=job مديرة=director | M براتب=with:ب+salary مجزٍ=well-paid .
    story.2:
      say: L2 بدلًا_من=instead-of أن=LINKER | V2 تحتفل{taḥtafila}=celebrate ، | V تكنس=sweep+she | O الشرفة=terrace | L3 دون=without أن=LINKER | V3 تقول{taqūla}=say | O3 كلمة=word .
    story.3:
      say: X بصراحة=frankly ، | V أفضّل=prefer+i | V2 علاج=treat-medically+VERBAL_NOUN | O2 المرضى=patient+PLURAL | L3 على=on>than | V3 الجلوس=sit+VERBAL_NOUN | P3 في=in الاجتماعات=meeting+PLURAL | T3 طوال=throughout>all اليوم=day .
      clauses: 2=O
    story.4:
      say: L إذن=then:إذن | V لنبقَ=stay+we+JUSSIVE | P في=in البلدة=town | L2 التي=RELATIVE | V2 تشعرين=feel+you | P2 فيها=in+it>where-link | O2 بالسعادة=with:ب+happiness>happy .
      clauses: 2=in-P
    story.5:
      say: V تشعر=feel>be | S سارة=sara | O بالارتياح=relieved+VERBAL_NOUN ، | L2 و~=and | V2 يعترف=confess | S2 عمر=omar | L3 بأنه=that-clause+he | V3 أضاع=lose:أضاع | O3 جوازات_سفرهم{jawāzāt_safarihim}=passport+PLURAL+their | X3 على_أي_حال=anyway .
      clauses: 2=main 3=O2
  questions:
    - لماذا لا تريد سارة الوظيفة؟ | لأنها تفضّل علاج المرضى. | لأن الراتب منخفض. | لأن كندا شديدة البرودة.
    - بماذا يعترف عمر؟ | بأنه أضاع جوازات السفر. | بأنه اشترى التذاكر. | بأنه يخاف من الطيران.

in-a-meeting:
  title: في اجتماع
  patterns:
    said-or-believed:
      name: ما يُقال وما يُعتقد
      shape:
        - يُقال إنّ S2 C2
        - من المتوقع أن V2 S2
      notes: hearsay-with(يُقال) form-needed(PASSIVE) subject-after-particle(أنّ)
      forms: يُقال، يُعتقد، يُذكر، يُقدَّر
    recommending-and-insisting:
      name: التوصية والإصرار
      shape:
        - أقترح أن V2 O2
        - يصرّ S على أن V2 S2
      notes: demand-takes-form(SUBJUNCTIVE) verb-takes-preposition(أصرّ,على) verb-takes-preposition(طالبَ,ب)
  sentences:
    said-or-believed.1:
      say: V يُقال=say+PASSIVE@hearsay-with(يُقال) | L2 إنّ=that-clause:إنّ | S2 المديرة=director الجديدة=new | C2 متطلبة=demanding:متطلّب جدًا=very .
      clauses: 2=S
      not: يُقال إنّ > تُقال إنّ @word-never-changes(يُقال) / يُقال التي / يُقال إلى @that-clause-with(إنّ)
    said-or-believed.2:
      say: C من=of المتوقع=expect+PARTICIPLE@hearsay-with(من_المتوقع) | L2 أن=LINKER | V2 ترتفع{tartafiʿa}=rise | S2 أرباحنا=profit+PLURAL+our | M2 بشكل_ملحوظ=significantly | T2 السنة=year القادمة=next .
      clauses: 2=S
      also:
        - C L2 V2 S2 T2 M2
        - T2 C L2 V2 S2 M2
        - S2 C L2 V2 (M2 T2)
        - C T2 L2 V2 S2 M2
      not: المتوقع أن > المتوقعة أن @word-never-changes(المتوقع) / المتوقع @word-needed(أن) / المتوقع إلى @verb-linker(أن)
    said-or-believed.3:
      say: V يُعتقد=believe:اعتقد+PASSIVE@hearsay-with(يُعتقد) | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) سلكًا=cable معيبًا=faulty | V2 سبّب=cause | O2 الحريق=fire-blaze .
      clauses: 2=S
      not: يُعتقد أنّ > يكون يُعتقد أنّ @word-not-needed(يكون) / يُعتقد الذي @that-clause-with(أنّ) / يُعتقد @word-needed(أنّ)
    said-or-believed.4:
      say: V تفيد=report-verb@hearsay-with(تفيد_التقارير) | S التقارير=report+PLURAL | L2 بأنّ=that-clause | S2@subject-after-particle(أنّ) المؤسستين=corporation+two | V2 تخططان=plan-verb:خطّط+DUAL | O2 للاندماج=for:ل+merger .
      clauses: 2=O
      also: S V L2 S2 V2 O2
    said-or-believed.5:
      say: V يُقدَّر=estimate+PASSIVE@hearsay-with(يُقدَّر) | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) المشروع=project | V2 سيستغرق=take-time+FUTURE | O2 عقدًا=decade [ من=of الزمن=time:زمن ] .
      clauses: 2=S
    recommending-and-insisting.1:
      say: V أنصحكِ=recommend:نصح+i+you | L2 بأن=that-clause:أن | V2 تنشئي=create+SUBJUNCTIVE>make@demand-takes-form(SUBJUNCTIVE) | O2 نسخة_احتياطية=backup من=of بياناتكِ{bayānātiki}=data+your .
      clauses: 2=O
      not: تنشئي > تنشئين / أنشأتِ / ستنشئين @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.2:
      say: V تصرّ=insist | S السيدة_نوفاك=ms-novak | L2 على=on@verb-takes-preposition(أصرّ,على) أن=that-clause:أن | V2 يلتزم{yaltazima}=adhere>be+punctual | S2 كل=every موظف=employee | O2 بالمواعيد=with:ب+appointment+PLURAL>punctual .
      clauses: 2=O
      also:
        - S V L2 V2 S2 O2
        - (V S) L2 V2 O2 S2
    recommending-and-insisting.3:
      say: V أقترح=suggest+i | L2 أن=that-clause:أن | V2 نؤجل{nuʾajjila}=postpone+we@demand-takes-form(SUBJUNCTIVE) | O2 الحملة=campaign الدعائية=advertising | T2 حتى=until الربيع=spring .
      clauses: 2=O
      not: نؤجل > أجّلنا / سنؤجل / مؤجل @demand-takes-form(SUBJUNCTIVE)
    recommending-and-insisting.4:
      say: V طالبَ=demand | S العمال=worker+PLURAL | L2 بأن=that-clause:أن | V2 ترفع{tarfaʿa}=raise@demand-takes-form(SUBJUNCTIVE) | S2 الشركة=company | O2 أجورهم{ujūrahum}=wage+PLURAL+their .
      clauses: 2=O
      also: V S S2 L2 V2 O2
      not: ترفع > رفعت / سترفع @demand-takes-form(SUBJUNCTIVE) / ترفعين @verb-agrees
    recommending-and-insisting.5:
      say: X [ هل=QUESTION ] | V تنصحينني=recommend:نصح+you+i | L2 بأن=that-clause:أن | V2 أبحث{abḥatha}=look-for+i@demand-takes-form(SUBJUNCTIVE) | O2 عن=about>for مورّد=supplier آخر=other ؟
      clauses: 2=O
    story.1:
      say: V يُقال=say+PASSIVE | L2 إنّ=that-clause:إنّ | S2@subject-after-particle(إنّ) العميل=client الجديد=new ، | L3 و~=and | S3 هو=he | C3 مصرفي=banker ثري=wealthy ، | V2 يكره=hate | O2 الانتظار=wait+VERBAL_NOUN .
      clauses: 2=S 3=in-S2
    story.2:
      say: V أُصرّ=insist+i | L2 على=on أن=that-clause:أن | V2 تكوني=be+you | P2 هنا=here | T2 غدًا=tomorrow | T2b في=in>at تمام=precisely:تمام الساعة=oclock التاسعة=nine:تاسع .
      clauses: 2=O
    story.3:
      say: V تصل=arrive | S ميا=mia | M متأخرة=late-adv عشرين=twenty دقيقة=minute ، | L2 و~=and | V2 تدخل=enter | M2 بتوتر=nervously | P2 قاعة_اجتماعات{qāʿat_ijtimāʿāt}=conference-room خالية=empty:خالٍ .
      clauses: 2=main
    story.4:
      say: X هل=QUESTION | V خسرنا=lose:خسر+we | O العميل=client | M بسببي=because-of+i ؟
    story.5:
      say: V يُتوقع=expect+PASSIVE | S وصوله=arrive+VERBAL_NOUN+he | T في=in>at العاشرة=ten:عاشر ، | L2 لكنني=but+i | V2 قلتُ=say | O2 التاسعة=nine:تاسع | L3 لأنني=because+i | V3 أعرفكِ=know+you | M3 جيدًا=well .
      clauses: 2=main 3=under-2
  questions:
    - كم تأخرت ميا؟ | عشرين دقيقة. | خمس دقائق. | ساعة.
    - لماذا العميل غير موجود؟ | لأن الاجتماع يبدأ لاحقًا. | لأنه غادر. | لأن القطار فاته.

two-sides:
  title: وجهان
  patterns:
    contrasting-facts:
      name: المقابلة بين حقيقتين
      shape:
        - S C ، أما S2 ف+C2
        - V S ، بينما V2 S2
      notes: whereas-with(أما) fixed-pair(أما,ف) whereas-with(بينما)
    despite-obstacles:
      name: ما يصح رغم العقبات
      shape:
        - رغم M V S
        - V S حتى_لو V2 S2
      notes: despite-with(رغم) even-if-with(حتى_لو)
  sentences:
    contrasting-facts.1:
      say: S عمر=omar | C متفائل=optimist ، | L2 أما=whereas:أما@whereas-with(أما) | S2 زوجته=wife+his | C2 ف~=then:ف@fixed-pair(أما,ف) متشائمة=pessimist .
      clauses: 2=main
      also:
        - عمر متفائل، وزوجته متشائمة
        - عمر متفائل، وأما زوجته فمتشائمة
      not: ف~ متشائمة > متشائمة / و~ متشائمة @fixed-pair(أما,ف) / ف~ متشائم @adjective-agrees
    contrasting-facts.2:
      say: S [ أنا=i ] | V أحب=like+i | O العمارة=architecture المعاصرة=contemporary ، | L2 أما=whereas:أما@whereas-with(أما) | S2 أخي_الأكبر=older-brother+my | V2 ف~=then:ف يفضّل=prefer | O2 قلاع=castle+PLURAL العصور_الوسطى=medieval .
      clauses: 2=main
      also:
        - أنا أحب العمارة المعاصرة، وأخي الأكبر يفضّل قلاع العصور الوسطى
        - أنا أحب العمارة المعاصرة، ويفضّل أخي الأكبر قلاع العصور الوسطى
        - أنا أحب العمارة المعاصرة، وأما أخي الأكبر فيفضّل قلاع العصور الوسطى
      not: ف~ يفضّل > يفضّل / و~ يفضّل / ثم يفضّل @fixed-pair(أما,ف)
    contrasting-facts.3:
      say: V يتزايد=grow:تزايد | S سكان=population المدن=town:مدينة+PLURAL>urban ، | L2 بينما=whereas@whereas-with(بينما) | V2 يتناقص=shrink:تناقص | S2 سكان=population الريف=countryside>rural .
      also:
        - L2 V2 S2 ، V S
        - V2 S2 ، L2 V S
        - L2 V S ، V2 S2
    contrasting-facts.4:
      say: E لديك=at:لدى+you>have+you | S راتب=salary ثابت=fixed ، | L2 بينما=whereas@whereas-with(بينما) | V2 يتغير=change-intransitive | S2 دخلي=income+my | T2 كل=every شهر=month .
      also:
        - E S ، L2 S2 V2 T2
        - L2 (V2 S2) T2 ، E S
        - (V2 S2) T2 ، L2 E S
        - L2 E S ، (V2 S2) T2
    contrasting-facts.5:
      say: V يصطاد=hunt | S البوم=owl+PLURAL | T عادةً=usually | Tb ليلًا=night+at ، | L2 أما=whereas:أما@whereas-with(أما) | S2 النسور=eagle+PLURAL | V2 ف~=then:ف تصطاد=hunt | T2 نهارًا=daytime+in .
      clauses: 2=main
      also:
        - ((V S) (T Tb) / T V S Tb / S T V Tb) ، L2 S2 V2 T2
        - T S V Tb ، L2 S2 V2 T2
        - يصطاد البوم عادةً ليلًا، وتصطاد النسور نهارًا
        - يصطاد البوم عادةً ليلًا، والنسور تصطاد نهارًا
        - البوم يصطاد عادةً ليلًا، والنسور تصطاد نهارًا
        - يصطاد البوم عادةً ليلًا، وأما النسور فتصطاد نهارًا
        - يصطاد البوم عادةً ليلًا، أما النسور فنهارًا
      not: ف~ تصطاد > تصطاد / و~ تصطاد @fixed-pair(أما,ف) / ف~ يصطادون @things-plural-as-singular
    despite-obstacles.1:
      say: M رغم=despite@despite-with(رغم) المطر=rain الغزير=heavy-intense ، | V أنهت=finish+she | O أول=first ماراثون=marathon لها=for:ل+she>her .
      also:
        - V O M
        - V ، M ، O
        - على رغم المطر الغزير، أنهت أول ماراثون لها
        - أنهت أول ماراثون لها على رغم المطر الغزير
      not: رغم > رغم من @word-not-needed(من) / رغم على @word-not-needed(على) / حتى_لو @word-for-this-sense(رغم,حتى_لو)
    despite-obstacles.2:
      say: V سأواصل=continue+i+FUTURE | O الكتابة=write+VERBAL_NOUN | L2 حتى_لو=even-if@even-if-with(حتى_لو) | V2 لم=not:لم ينشر{yanshur}=publish | S2 أحد=anyone:أحد>nobody | O2 روايتي=novel+my .
      also:
        - V O L2 V2 O2 S2
        - L2 V2 (S2 O2) ، V O
      not: حتى_لو > رغم @word-for-this-sense(حتى_لو,رغم) / حتى @word-needed(لو) / حتى_لو أنّ @word-not-needed(أنّ)
    despite-obstacles.3:
      say: M رغم=despite@despite-with(رغم) معاشه{maʿāshihi}=pension+his المتواضع=modest-small ، | V يساعد=help+he | O جيرانه{jīrānahu}=neighbor+PLURAL+his | T دائمًا=always | Mb بسخاء=generously .
      also:
        - M ، (V O Mb T / V T O Mb / T V O Mb)
        - (V O (T Mb) / V T O Mb / T V O Mb) M
    despite-obstacles.4:
      say: V يجب=must | Vb أن=LINKER تلتزموا=obey:التزم+you-plural | O بالقواعد=with:ب+rule+PLURAL | L2 حتى_لو=even-if@even-if-with(حتى_لو) | V2 بدت=seem+they+PAST | C2 سخيفة=absurd .
      also: L2 V2 C2 ، V Vb O
      not: حتى_لو بدت > رغم بدت @word-for-this-sense(حتى_لو,رغم) / حتى_لو بدوا @things-plural-as-singular / حتى بدت @word-needed(لو)
    despite-obstacles.5:
      say: M رغم=despite@despite-with(رغم) عدة{ʿiddat}=several انتكاسات=setback+PLURAL ، | V ما_زلنا=still+we | C متفائلين=optimistic | Mb بشأن=about:بشأن النتيجة=outcome .
      also:
        - V C Mb M
        - V M C Mb
        - رغم انتكاسات عدة، ما زلنا متفائلين بشأن النتيجة
        - ما زلنا متفائلين بشأن النتيجة رغم انتكاسات عدة
    story.1:
      say: V تريد=want | S نينا=nina | Vb مشاهدة{mushāhadat}=watch+VERBAL_NOUN | O النجوم=star+PLURAL ، | L2 أما=whereas:أما | S2 ليو=leo | V2 ف~=then:ف يريد=want | V2b البقاء=stay+VERBAL_NOUN | P2 بجانب=next-to المدفأة=fireplace .
      clauses: 2=main
    story.2:
      say: V سأصعد=climb:صعد+i+FUTURE>go+i | P التل=hill | L2 حتى_لو=even-if | V2 اضطررتُ=must:اضطُرّ+i | V2b إلى=to الذهاب=go+VERBAL_NOUN | M2 وحدي=alone:وحده .
    story.3:
      say: M رغم=despite الريح=wind القارسة=icy ، | V يحمل=carry | S ليو=leo | O تلسكوبها{tiliskūbahā}=telescope+her | L2 و~=and | S2 هو=he | V2 يتذمر=grumble | M2 باستمرار=constantly .
    story.4:
      say: P عند=at القمة=top | V ينظر=look+he | M عبر=through التلسكوب=telescope | L2 ف~=and:ف | V2 يشهق=gasp | M2 من=from>in الدهشة=amazement .
      clauses: 2=main
    story.5:
      say: T بعد=after>later ساعتين=hour+two | V تريد=want | S نينا=nina | M بشدة=desperately | Vb أن=LINKER تعود{taʿūda}=return>go | P إلى=to البيت=home ، | L2 بينما=whereas | V2 يرفض=refuse | S2 ليو=leo | O2 المغادرة=leave+VERBAL_NOUN .
  questions:
    - ماذا يفعل ليو في طريق الصعود؟ | يحمل التلسكوب. | يغني أغنية. | يلتقط صورًا.
    - مَن يريد العودة إلى البيت في النهاية؟ | نينا. | ليو. | كلاهما.
