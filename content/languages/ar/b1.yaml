people-and-things:
  title: الأشخاص والأشياء
  patterns:
    one-who-does:
      name: وصف شخص أو شيء بما يفعله
      shape:
        - ال+S الذي V2 O2 C
        - V O V2 O2
      notes: relative-with(الذي) relative-after-noun definite-repeated
      forms:
        - الرجل الذي يعمل، رجل يعمل
        - الذي، التي، الذين
    thing-acted-on:
      name: وصف شيء بما وقع عليه
      shape: ال+S الذي V2+ه S2 C
      notes: relative-with(الذي) pronoun-repeats-noun(ه)
      forms:
        - الكتاب الذي قرأته
        - الرسالة التي قرأتها
  sentences:
    one-who-does.1:
      say: V أعرف=know-person+i | O ميكانيكيًا=mechanic | V2@relative-after-noun يصلح=repair@no-linker-needed | O2 الدراجات_النارية=motorcycle+PLURAL القديمة=old .
      clauses: 2=in-O
      not: يصلح > الذي يصلح @word-not-needed(الذي) / مَن يصلح @word-not-needed(مَن) / تصلح @verb-agrees-gender
    one-who-does.2:
      say: S المرأة=woman | L2 التي=RELATIVE+FEMININE@relative-with(التي) | V2 تسكن=live:سكنَ | P2 في_الطابق_العلوي=upstairs | C مهندسة_معمارية=architect+FEMININE .
      clauses: 2=in-S
      not: التي > الذي / الذين @word-agrees-with(التي,المرأة) / مَن @relative-with(التي)
    one-who-does.3:
      say: X [ هل=QUESTION ] | S هذه=this | C [ هي=it ] العبّارة=ferry | L2 التي=RELATIVE+FEMININE@relative-with(التي) | V2 تذهب=go | P2 إلى=to الجزيرة=island ؟
      clauses: 2=in-C
      also: هل هذه العبّارة هي التي تذهب إلى الجزيرة؟
    one-who-does.4:
      say: V نحتاج=need+we | O [ إلى=to ] متطوعين=volunteer+PLURAL | V2@relative-after-noun يتكلمون=speak@no-linker-needed | O2 لغتين=language+two | M2 بطلاقة=fluently .
      clauses: 2=in-O
      also: V O V2 M2 O2
      not: يتكلمون > الذين يتكلمون @word-not-needed(الذين) / يتكلم / نتكلم @verb-agrees
    one-who-does.5:
      say: E عند=at>have جيراني=neighbor+PLURAL+my | S جرو=puppy | V2@relative-after-noun ينبح=bark@no-linker-needed | T2 طوال=throughout>all الليل=night .
      clauses: 2=in-S
    thing-acted-on.1:
      say: S الفطيرة=pie | L2 التي=RELATIVE | V2 خبزها=bake+it@pronoun-repeats-noun(ها) | S2 توم=tom | C لذيذة=delicious .
      clauses: 2=in-S
      not: التي خبزها > التي خبزه @noun-gender(فطيرة,FEMININE) / الذي خبزها @word-agrees-with(التي,الفطيرة) / التي خبزتها @verb-agrees-gender
    thing-acted-on.2:
      say: V لا=not أستطيع=can+i | Vb فتح{fatḥ}=open+VERBAL_NOUN | O الوثيقة=document | L2 التي=RELATIVE | V2 أرسلتِها=send+you+it@pronoun-repeats-noun(ها) .
      clauses: 2=in-O
      not: التي أرسلتِها > الذي أرسلتِها @word-agrees-with(التي,الوثيقة) / أنّ أرسلتِها @relative-with(التي) / التي أرسلتِه @noun-gender(وثيقة,FEMININE)
    thing-acted-on.3:
      say: V ترتدي=wear | S سارة=sara | O القلادة=necklace | L2 التي=RELATIVE | V2 أهداها=give:أهدى+it@pronoun-repeats-noun(ها) | R2 لها=to:ل+she | S2 عمر=omar .
      clauses: 2=in-O
      also: (V S) O L2 V2 (R2 S2)
    thing-acted-on.4:
      say: S المحاسب=accountant | L2 الذي=RELATIVE | V2 وظفناه=hire+we+he@pronoun-repeats-noun(ه) | C موثوق=reliable جدًا=very .
      clauses: 2=in-S
    thing-acted-on.5:
      say: C أين=where | S التذكارات=souvenir+PLURAL | L2 التي=RELATIVE@things-plural-as-singular | V2 اشتريتَها=buy+you+it@pronoun-repeats-noun(ها) ؟
      clauses: 2=in-S
      not: التي اشتريتَها > الذين اشتريتَها / التي اشتريتَهم @things-plural-as-singular / اشتريتَها @word-needed(التي)
    story.1:
      say: V لا=not تجد=find | S ميا=mia | O القفازات=glove+PLURAL | L2 التي=RELATIVE | V2 حاكتها=knit+she+it | T2 في=in الشتاء=winter الماضي=last-previous .
      clauses: 2=in-O
    story.2:
      say: V تسأل=ask+she | O السيد_سيلفا=mr-silva ، الجار=neighbor | L2 الذي=RELATIVE | V2 يلاحظ=notice | O2 كل_شيء=everything .
      clauses: 2=in-O
    story.3:
      say: V أعرف=know-person+i | O لصة=thief+FEMININE | V2@relative-after-noun تسرق=steal | O2 الأشياء=thing+PLURAL الناعمة=soft الدافئة=warm .
      clauses: 2=in-O
    story.4:
      say: P في=in قبوه{qabwihi}=basement+his | V تنام=sleep | S ثلاث=three قطط=cat+PLURAL>kitten صغيرة_جدًا=tiny | Pb على=on القفازات=glove+PLURAL .
    story.5:
      say: V تسامح=forgive | S ميا=mia | O أمّ=mother القطط=cat+PLURAL>their | L2 و~=and | V2 تُحضر=bring | R2 لها=to:ل+she | O2 وشاحًا=scarf | X2 أيضًا=also .
      clauses: 2=main
  questions:
    - أين القفازات؟ | في قبو. | في حديقة. | تحت سرير.
    - ماذا تُحضر ميا للقطة الأم؟ | وشاحًا. | بعض الحليب. | وسادة.

arrangements:
  title: الترتيبات
  patterns:
    real-condition:
      name: الشرط وجوابه
      shape:
        - إذا V2 S2 ف+س+V O
        - V O إذا V2 S2
      notes: condition-with(إذا) verb-form-after(إذا,PAST) correlative-opens-main(ف)
      forms: إذا درستَ فستنجح
    exception-or-requirement:
      name: الاستثناء الوحيد أو الشرط الوحيد
      shape:
        - لن V إلا_إذا V2
        - V O بشرط_أن V2
        - S C ما_دام C2
      notes: unless-with(إلا_إذا) unless-with(ما_لم) as-long-as-with(ما_دام)
  sentences:
    real-condition.1:
      say: L2 إذا=if@condition-with(إذا) | V2 أمطرت=rain-verb+PAST@verb-form-after(إذا,PAST) | T2 غدًا=tomorrow | L@correlative-opens-main(ف) [ ف~=then:ف ] | V سنلغي=cancel+we+FUTURE | O النزهة=picnic .
      also:
        - T2 L2 V2 L V O
        - سنلغي النزهة إذا أمطرت غدًا
        - سنلغي النزهة غدًا إذا أمطرت
        - L2 V2 L V O T2
        - T2 V O L2 V2
      not: إذا أمطرت > إذا ستمطر @verb-form-after(إذا,PAST) / هل أمطرت @word-for-this-sense(إذا,هل) / إذا أن أمطرت @word-not-needed(أن)
    real-condition.2:
      say: L2 إذا=if@condition-with(إذا) | V2 سجّلتَ=register+you+PAST | T2 اليوم=today | L@correlative-opens-main(ف) [ ف~=then:ف ] | V ستحصل=get+you+FUTURE | O على=on خصم=discount .
      also:
        - ستحصل على خصم إذا سجّلتَ اليوم
        - T2 L2 V2 L V O
      not: سجّلتَ > ستسجّل / تسجيل / سوف تسجّل @verb-form-after(إذا,PAST)
    real-condition.3:
      say: V اتصِل=call+IMPERATIVE | O بي=with:ب+i | T فورًا=immediately | L2 إذا=if@condition-with(إذا) | V2 اشتدّ=grow:اشتدّ+PAST>become+bad | S2 الألم=pain .
      also:
        - V T O L2 V2 S2
        - L2 V2 S2 ، V O T
        - L2 V2 S2 ، V T O
    real-condition.4:
      say: L2 إذا=if@condition-with(إذا) | V2 حصل=get+PAST | S2 ليو=leo | O2 على=on تأشيرته{taʾshīratihi}=visa+his | L@correlative-opens-main(ف) [ ف~=then:ف ] | V سيطير=fly+he+FUTURE | P إلى=to الهند=india .
      also:
        - سيطير ليو إلى الهند إذا حصل على تأشيرته
        - ليو سيطير إلى الهند إذا حصل على تأشيرته
        - إذا حصل على تأشيرته فسيطير ليو إلى الهند
        - S2 L2 V2 O2 L V P
      not: ف~ سيطير > و~ سيطير / ثم سيطير @correlative-opens-main(ف) / ف~ ستطير @verb-agrees-gender
    real-condition.5:
      say: X [ هل=QUESTION ] | V يمكنني=can:أمكن+i | S استرداد_المبلغ=refund | L2 إذا=if@condition-with(إذا) | V2 لم=not:لم يناسبني{yunāsibnī}=fit+i | S2 الصندل=sandal ؟
      also: L2 V2 S2 ، X V S
    exception-or-requirement.1:
      say: V لن=not:لن أتصل{attaṣila}=call+i | O بكِ=with:ب+you | L2 إلا_إذا=unless@unless-with(إلا_إذا) | V2 كان=be+PAST | S2 الأمر=matter>it | C2 عاجلًا=urgent .
      not: كان > كانت @verb-agrees-gender / سيكون / أن يكون{yakūna} @verb-form-after(إذا,PAST)
    exception-or-requirement.2:
      say: V يمكنكِ=may-allowed:أمكن+you | Vb استعارة{istiʿārat}=borrow+VERBAL_NOUN | O شاحنتي=van:شاحنة+my | L2 بشرط_أن=on-condition-that>as-long-as@provided-with(بشرط_أن) | V2 تقودي=drive+you+SUBJUNCTIVE | M2 بحذر=carefully:بحذر .
      also: L2 V2 M2 ، V Vb O
      not: تقودي > تقودين / قدتِ / قودي @verb-form-after(أن,SUBJUNCTIVE)
    exception-or-requirement.3:
      say: V لن=not:لن نحصل{naḥṣula}=get+we | O على=on طاولة=table | L2 ما_لم=unless:ما_لم@unless-with(ما_لم) | V2 يكن=be+JUSSIVE | E2 لدينا=at:لدى+we>have+we | S2 حجز=reservation .
      also: L2 V2 E2 S2 ، V O
      not: يكن > يكون / كان / سيكون @verb-form-after(لم,JUSSIVE)
    exception-or-requirement.4:
      say: S أي=any نُزُل=hostel | C مقبول=fine-acceptable | L2 ما_دام=as-long-as+it@as-long-as-with(ما_دام) | C2@complement-case(ACCUSATIVE) نظيفًا=clean+ACCUSATIVE .
      also:
        - S L2 C2 C
        - L2 C2 ، S C
      not: نظيفًا > نظيف @complement-case(ACCUSATIVE) / نظيفة @adjective-agrees / أن نظيفًا @word-not-needed(أن)
    exception-or-requirement.5:
      say: V ستعزف=play-music+FUTURE | S الأوركسترا=orchestra | P في_الهواء_الطلق=outdoors | L2 إلا_إذا=unless@unless-with(إلا_إذا) | V2 هبّت=blow>exist | S2 عاصفة=storm .
      also: S V P L2 V2 S2
    story.1:
      say: L2 إذا=if | V2 اعتنيتِ=babysit:اعتنى+you | O2 ب~=with:ب ابنتي=daughter+my | T2 يوم=day السبت=saturday | L@correlative-opens-main(ف) ف~=then:ف | V سأطبخ=cook+i+FUTURE | R لكِ=for:ل+you | O العشاء=dinner .
    story.2:
      say: V تتردد=hesitate | S نينا=nina | L2 لأنها=because+she | V2 ما_زالت=still | V2b تتذكر=remember | O2 حساء=soup الملفوف=cabbage الفظيع=horrible | L3 الذي=RELATIVE | V3 طبخه=cook+he+it .
      clauses: 3=in-O2
    story.3:
      say: V سنفوّت=miss-event+FUTURE | S أنا=i و~=and سارة=sara | O حفل=concert:حفل الجاز=jazz | L2 ما_لم=unless:ما_لم | V2 تساعدينا=help+you+we .
    story.4:
      say: V سآتي=come+i+FUTURE | L2 بشرط_أن=on-condition-that>as-long-as | V2 تعدني{taʿidanī}=promise+you+i | V2b بألّا=LINKER+not تطبخ{taṭbukha}=cook !
    story.5:
      say: T يوم=day السبت=saturday | V يطلب=order | S عمر=omar | O بيتزا=pizza ، | L2 و~=and | S2 ابنته=daughter+his | V2 تشكر=thank | O2 نينا=nina | M2 بحرارة=warmly .
      clauses: 2=main
  questions:
    - إلى أين يريد عمر وسارة أن يذهبا؟ | إلى حفل موسيقي. | إلى زفاف. | إلى مطعم.
    - بماذا يجب أن يعد عمر؟ | بألّا يطبخ. | بألّا يتأخر. | بألّا يغني.

what-happened:
  title: ماذا حدث
  patterns:
    background-and-event:
      name: ما كان يجري حين وقع حدث
      shape:
        - كان S Vb عندما V2 S2
        - بينما كان S2 V2b ، V S
      notes: progressive-with(كان) background-and-event(كنتُ_أكوي,رنّ)
      forms: كنتُ أكتب، كنا نكتب، كانت تكتب
    before-after-doing:
      name: فعل قبل فعل أو بعده
      shape:
        - V O قبل أن V2
        - بعد أن V2 ، V S
      notes: before-with(قبل_أن) after-with(بعد_أن)
      forms:
        - قبل أن يخرج، قبل الخروج
        - بعد أن خرج، بعد الخروج
  sentences:
    background-and-event.1:
      say: V كنتُ=PAST+i@progressive-with(كان) أكوي=iron-verb | O قميصًا=shirt | L2 عندما=when-link | V2 رنّ=ring-verb | S2 الهاتف=phone .
      also:
        - L2 V2 S2 V O
        - رنّ الهاتف عندما كنتُ أكوي قميصًا
        - عندما كنتُ أكوي قميصًا رنّ الهاتف
      not: كنتُ أكوي > أكون أكوي @tense-matches-time / كان أكوي / كنتُ يكوي @verb-agrees
    background-and-event.2:
      say: V آذت=hurt-injure | S نينا=nina | O معصمها{miʿṣamahā}=wrist+her | L2 بينما=while | V2 كانت=PAST+she@progressive-with(كان) تلعب=play | O2 التنس=tennis .
      also:
        - S V O L2 V2 O2
        - L2 V2 O2 ، V S O
        - بينما كانت نينا تلعب التنس آذت معصمها
        - بينما نينا تلعب التنس آذت معصمها
        - L2 V2 O2 ، S V O
        - S ، L2 V2 O2 ، V O
        - L2 S V2 O2 V O
        - L2 V2 S O2 V O
        - آذت نينا معصمها بينما تلعب التنس
    background-and-event.3:
      say: V كنا=PAST+we@progressive-with(كان) نعبر=cross | O الجسر=bridge | L2 عندما=when-link | V2 توقّف=stop | S2 المحرك=engine .
      also:
        - L2 V2 S2 V O
        - توقّف المحرك عندما كنا نعبر الجسر
        - عندما كنا نعبر الجسر توقّف المحرك
      not: كنا نعبر > نكون نعبر @tense-matches-time / كان نعبر / كنا يعبر @verb-agrees
    background-and-event.4:
      say: L2 بينما=while@when-with(بينما) | V2 كان=be+PAST | S2 الجميع=everyone | C2 نائمين=sleep+PARTICIPLE ، | V دخلَ=enter | S لص=burglar | P المنزل=house .
      also:
        - L2 V2 S2 C2 ، V P S
        - V (S P) L2 V2 S2 C2
    background-and-event.5:
      say: O ماذا=what | V كنتَ=PAST+you@progressive-with(كان) تفعل=do | L2 عندما=when-link | V2 سمعتَ=hear+you | O2 الانفجار=explosion ؟
      also: L2 V2 O2 ، O V
      not: كنتَ تفعل > تكون تفعل @tense-matches-time / كان تفعل @verb-agrees / كنتَ تفعلين @form-matches-listener
    before-after-doing.1:
      say: V اغسل=wash+IMPERATIVE | O يديك=hand+DUAL+your | L2 قبل=before@before-with(قبل_أن) أن=LINKER | V2 تلمس{talmisa}=touch+you | O2 الجرح=wound .
      also: L2 V2 O2 ، V O
      not: أن تلمس > تلمس @word-needed(أن) / أن لمستَ / أن ستلمس @verb-form-after(قبل_أن,SUBJUNCTIVE)
    before-after-doing.2:
      say: L2 بعد=after@after-with(بعد_أن) أن=LINKER | V2 أفرغت=unpack | S2 ميا=mia | O2 حقيبتها{ḥaqībatahā}=suitcase+her ، | V أخذت=take | O قيلولة=nap قصيرة=short .
      also:
        - V S2 O L2 V2 O2
        - S2 V O L2 V2 O2
        - L2 V2 O2 ، V S2 O
        - S2 ، L2 V2 O2 ، V O
        - V S2 ، L2 V2 O2 ، O
        - L2 V2 O2 ، S2 V O
      not: بعد أن > بعد @word-needed(أن) / أن بعد @word-before-word(بعد,أن) / خلف أن @word-for-this-sense(بعد,خلف)
    before-after-doing.3:
      say: V أراجع=check:راجع+i | T دائمًا=always | O النشرة_الجوية=forecast | L2 قبل=before@before-with(قبل) | V2 الذهاب=go+VERBAL_NOUN | P2 إلى=to الصيد=fish-verb+VERBAL_NOUN .
      also:
        - (V O T / T V O) L2 V2 P2
        - L2 V2 P2 ، (V (O T) / T V O)
        - T L2 V2 P2 V O
      not: الذهاب > أذهب / سأذهب / ذهبتُ @verb-form-after(قبل,VERBAL\_NOUN)
    before-after-doing.4:
      say: L2 بعد=after@after-with(بعد_أن) أن=LINKER | V2 تذوب{tadhūba}=melt | S2 الزبدة=butter ، | V أضف=add+IMPERATIVE | O المكونات=ingredient+PLURAL الأخرى=other .
      also: V O L2 V2 S2
    before-after-doing.5:
      say: V ناقشا=discuss+they+DUAL | O الاتفاقية=agreement | L2 قبل=before@before-with(قبل) | V2 توقيعها{tawqīʿihā}=sign+VERBAL_NOUN+it .
      also: L2 V2 ، V O
    story.1:
      say: V كان=PAST | S ليو=leo | Vb ينتظر=wait | P في=in>at المطار=airport | M مع=with ميا=mia | L2 عندما=when-link | V2 لاحظ=notice+he | O2 مشكلة=problem .
    story.2:
      say: L2 قبل=before أن=LINKER | V2 أغادر{ughādira}=leave | O2 البيت=home | V وضعتُ=put+i | O جواز_سفري=passport+my | P في=in مكان=place آمن=safe ، | L3 لكن=but:لكن | P3 أين=where ؟
      clauses: 3=main
    story.3:
      say: L2 بعد=after أن=LINKER | V2 فتشت=search-through | S2 ميا=mia | O2 كل=all أمتعته{amtiʿatihi}=luggage+his ، | V تنهدت=sigh | L3 و~=and | V3 جلست=sit-down .
      clauses: 3=main
    story.4:
      say: V كان=PAST | S ليو=leo | Vb يطلب=order>call | O سيارة_أجرة{sayyārat_ujra}=taxi | L2 عندما=when-link | V2 ضحكت=laugh+she>giggle+she | M2 فجأة=suddenly .
    story.5:
      say: O ماذا=what | V تمسك=hold+you | P في=in يدك{yadika}=hand+your الأخرى=other ؟
  questions:
    - أين كان جواز السفر؟ | في يد ليو. | في أمتعة ليو. | في بيت ليو.
    - ماذا كان ليو يفعل عندما ضحكت ميا؟ | كان يطلب سيارة أجرة. | كان يشتري تذكرة. | كان يفتح حقيبة.

goals:
  title: الأهداف
  patterns:
    own-purpose:
      name: بيان الغرض من الفعل
      shape:
        - V S O ل+V2 O2
        - V S O لكي V2 O2
      notes: purpose-with(ل) purpose-with(لكي) verb-form-after(لكي,SUBJUNCTIVE)
    purpose-for-others:
      name: فعل شيء من أجل غيرك
      shape:
        - V O لكي V2 S2
        - V O حتى لا V2 S2
      notes: purpose-for-other-with(لكي) purpose-for-other-with(حتى) verb-form-after(حتى,SUBJUNCTIVE)
  sentences:
    own-purpose.1:
      say: V يدّخر=save-money | S توم=tom | O [ المال=money ] | L2 ل~=so-that:ل@purpose-with(ل) | V2 يفتح{yaftaḥa}=open | O2 مطعمًا=restaurant .
      also:
        - S V O L2 V2 O2
        - L2 V2 O2 ، V S O
        - L2 V2 O2 ، S V O
        - L2 V2 S O2 ، V O
      not: يفتح > سيفتح @verb-form-after(ل,SUBJUNCTIVE) / تفتح{taftaḥa} @verb-agrees-gender / يفتحون @verb-agrees
    own-purpose.2:
      say: V أمارس=do:مارس+i | O اليوغا=yoga | L2 ل~=so-that:ل@purpose-with(ل) | V2 تخفيف=reduce:خفّف+VERBAL_NOUN | O2 التوتر=stress .
      also: L2 V2 O2 V O
    own-purpose.3:
      say: V تدرس=study | S نينا=nina | M بجد=hard-adv | L2 لكي=so-that@purpose-with(لكي) | V2 تحصل{taḥṣula}=get | O2 على=on منحة=scholarship .
      also:
        - S V M L2 V2 O2
        - L2 V2 O2 ، (V S) M
        - L2 V2 S O2 V M
        - V M S L2 V2 O2
      not: لكي تحصل > لكي حصلت / لكي الحصول @verb-form-after(لكي,SUBJUNCTIVE) / إلى تحصل @purpose-with(لكي)
    own-purpose.4:
      say: V تسلقنا=climb+we | O التل=hill | L2 ل~=so-that:ل@purpose-with(ل) | V2 نشاهد{nushāhida}=watch | O2 الشروق=sunrise .
      also: L2 V2 O2 V O
      not: ل~ نشاهد > ل~ شاهدنا / ل~ سنشاهد @verb-form-after(ل,SUBJUNCTIVE) / إلى نشاهد @purpose-with(ل)
    own-purpose.5:
      say: V اضغط=press+IMPERATIVE | O [ على=on ] الزر=button الأخضر=green | L2 ل~=so-that:ل@purpose-with(ل) | V2 تأكيد=confirm+VERBAL_NOUN | O2 الدفع=payment:الدفع .
      also: L2 V2 O2 ، V O
    purpose-for-others.1:
      say: V تكلّمْ=speak+IMPERATIVE | M ببطء=slowly | L2 لكي=so-that@purpose-for-other-with(لكي) | V2 أستطيع{astaṭīʿa}=can+i | V2b ترجمة{tarjamat}=translate+VERBAL_NOUN | O2 كل_شيء=everything .
      also: L2 V2 V2b O2 ، V M
      not: لكي أستطيع > لكي استطعتُ / لكي سأستطيع @verb-form-after(لكي,SUBJUNCTIVE) / إلى أستطيع @purpose-for-other-with(لكي)
    purpose-for-others.2:
      say: V أغلق=close | S عمر=omar | O الستائر=curtain+PLURAL | L2 لكي=so-that@purpose-for-other-with(لكي) | V2 تستطيع{tastaṭīʿa}=can | S2 سارة=sara | V2b النوم=sleep+VERBAL_NOUN .
      also:
        - S V O L2 V2 S2 V2b
        - L2 V2 S2 V2b ، V S O
        - L2 V2 S2 V2b ، S V O
      not: تستطيع > استطاعت / ستستطيع @verb-form-after(لكي,SUBJUNCTIVE) / تستطيعين @verb-agrees
    purpose-for-others.3:
      say: V سأمسك=hold+i+FUTURE | O السلّم=ladder | L2 حتى=so-that:حتى@purpose-for-other-with(حتى) | V2 لا=not تسقط{tasquṭa}=fall+you .
      also: L2 V2 ، V O
      not: لا > لن / ليس / لم @negation-with(لا)
    purpose-for-others.4:
      say: S [ نحن=we ] | V نهمس=whisper+we | L2 حتى=so-that:حتى@purpose-for-other-with(حتى) | V2 لا=not يسمعنا{yasmaʿanā}=hear+we | S2 الأطفال=child+PLURAL .
      also: L2 V2 S2 ، S V
    purpose-for-others.5:
      say: V رسمت=draw+she | O مخططًا=diagram:مخطط | L2 لكي=so-that@purpose-for-other-with(لكي) | V2 يفهم{yafhama}=understand | S2 الجميع=everyone .
      also: L2 V2 S2 ، V O
    story.1:
      say: V يبيع=sell | S توم=tom | O شاحنته{shāḥinatahu}=van:شاحنة+his | L2 ل~=so-that:ل | V2 يشتري{yashtariya}=buy | O2 معدات=equipment | R2 ل~=for:ل مطعمه{maṭʿamihi}=restaurant+his الجديد=new .
    story.2:
      say: T في=in المساء=evening الأول=first | V لا=not>none توجد=exist | S كهرباء=electricity | P في=in الحي=neighborhood .
    story.3:
      say: V يُحضر=bring | S السيد_سيلفا=mr-silva | O شموعًا=candle+PLURAL | L2 لكي=so-that | V2 يستطيع{yastaṭīʿa}=can | S2 توم=tom | V2b أن=LINKER يطبخ{yaṭbukha}=cook .
    story.4:
      say: T سرعان_ما=soon:سرعان_ما | V تجذب=attract | S النافذة=window المضيئة=bright الوحيدة=only-adj في=in الشارع=street | O حشدًا=crowd من=of الفضوليين=curious+PLURAL .
    story.5:
      say: T في=in المساء=evening التالي=next:التالي | V يطفئ=turn-off | S توم=tom | O المصابيح=light-lamp+PLURAL | M بنفسه=self .
  questions:
    - ماذا يبيع توم؟ | شاحنته. | موقده. | شقته.
    - ما الذي يجذب الناس إلى المطعم؟ | الضوء في النافذة. | رائحة الطعام. | الأسعار المنخفضة.

passing-it-on:
  title: نقل الكلام
  patterns:
    reporting-statements:
      name: نقل ما قاله شخص
      shape:
        - قال S إنّ S2 C2
        - V S أنّ S2 V2
      notes: reported-tense-stays fixed-pair(قال,إنّ) that-clause-with(أنّ)
      forms:
        - قال إنه متعب
        - أخبرني أنه متعب
    question-inside:
      name: سؤال داخل جملة
      shape:
        - V S أين S2
        - V S عمّا إذا كان S2 C2
      notes: indirect-question-with(ما_إذا) question-word-first
  sentences:
    reporting-statements.1:
      say: V قالت=say | S سارة=sara | L2 إنها=that-clause:إنّ+she@fixed-pair(قال,إنّ) | C2@no-verb-be منهكة=exhausted .
      clauses: 2=O
      notes: reported-tense-stays
      also: S V L2 C2
      not: إنها > إنّ هي / إنّ @pronoun-in-word / التي @that-clause-with(إنّ)
    reporting-statements.2:
      say: V أخبرني=tell+i | S المالك=landlord | L2 أنّ=that-clause@that-clause-with(أنّ) | S2@subject-after-particle(أنّ) الإيجار=rent-noun | V2 يشمل=include@reported-tense-stays | O2 الكهرباء=electricity .
      clauses: 2=O
      also: S V L2 S2 V2 O2
      not: أنّ الإيجار يشمل > أنّ يشمل الإيجار @subject-after-particle(أنّ) / الذي الإيجار يشمل @that-clause-with(أنّ) / أنّ الإيجار تشمل @verb-agrees-gender
    reporting-statements.3:
      say: V تقول=say | S نينا=nina | L2 إنّ=that-clause:إنّ@fixed-pair(قال,إنّ) | E2 لديها=at:لدى+she>she | S2 حساسية=allergic:حساسية | M2@verb-takes-preposition(حساسية,من) من=from الفول_السوداني=peanut .
      clauses: 2=O
      also: S V L2 E2 S2 M2
    reporting-statements.4:
      say: V قلتَ=say+you>tell+you | R لي=to:ل+i | L2 إنّ=that-clause:إنّ | S2@subject-after-particle(إنّ) الصلصة=sauce | V2 ليست=not:ليس@reported-tense-stays | C2 حارة=spicy !
      clauses: 2=O
    reporting-statements.5:
      say: V أعلنت=announce | S شركة_الطيران{sharikat_aṭ-ṭayarān}=airline | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) الرحلة=flight | V2 ستتأخر=late:تأخّر+FUTURE@reported-tense-stays .
      clauses: 2=O
      also: S V L2 S2 V2
      not: أنّ الرحلة ستتأخر > أنّ ستتأخر الرحلة @subject-after-particle(أنّ) / الذي الرحلة ستتأخر @that-clause-with(أنّ) / أنّ الرحلة سيتأخر @verb-agrees-gender
    question-inside.1:
      say: X [ هل=QUESTION ] | V تعرفين=know+you | C2 أين=where@indirect-question-with(أين) | S2 أقرب=near-adj+SUPERLATIVE صيدلية=pharmacy ؟
      clauses: 2=O
    question-inside.2:
      say: V سألت=ask | S ميا=mia | L2 عمّا_إذا=about+whether@indirect-question-with(عمّا_إذا) | V2 كان=be | S2 التوصيل=delivery | C2 مجانيًا=free-of-charge .
      clauses: 2=O
      also: S V L2 V2 S2 C2
      not: عمّا_إذا كان > أنّ كان @indirect-question-with(عمّا_إذا) / عمّا_إذا @word-needed(كان) / عمّا_إذا كانت @verb-agrees-gender
    question-inside.3:
      say: V لا=not أتذكر=remember+i | O2 كم=how-much@indirect-question-with(كم) | V2 يكلّف=cost | S2 التأمين=insurance .
      clauses: 2=O
      not: كم > أنّ كم @word-not-needed(أنّ) / هل كم @word-not-needed(هل) / كم كثيرًا @word-not-needed(كثيرًا)
    question-inside.4:
      say: V شرحت=explain | S الأستاذة=professor+FEMININE | M2 لماذا=why@indirect-question-with(لماذا) | V2 فشلت=fail | S2 التجربة=experiment .
      clauses: 2=O
      also: S V M2 V2 S2
    question-inside.5:
      say: X هل=QUESTION | V يمكنك=can:أمكن+you | Vb التحقق=check+VERBAL_NOUN | L2 مما_إذا=from+whether@indirect-question-with(مما_إذا) | V2 كان=AUXILIARY | S2 طردي=package+my | V2b [ قد=PERFECT ] وصل=arrive ؟
      clauses: 2=O
      also: X V Vb L2 V2 V2b S2
      not: مما_إذا > الذي / ماذا @indirect-question-with(مما_إذا) / مما_إذا هل @word-not-needed(هل)
    story.1:
      say: V يخبر=tell | S ليو=leo | R توم=tom | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) أحد=one:أحد نقاد=critic+PLURAL الطعام=food المشهورين=famous | V2 سيأتي=come+FUTURE | T2 الليلة=tonight .
      clauses: 2=O
    story.2:
      say: V لا=not يعرف=know | S توم=tom | C2 مَن=who | S2 الناقد=critic ، | L3 لذلك=so | V3 يحصل=get | S3 كل=every ضيف=guest | O3 على=on حلوى=dessert مجانية=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T في=in>at منتصف_الليل=midnight | V يتصل=call | S ليو=leo | L2 و~=and | V2 يسأل=ask | L3 هل=whether:هل | V3 سارت=go:سار | S3 الأمسية=evening:أمسية | M3 على_ما_يرام=well:على_ما_يرام .
      clauses: 2=main 3=O2
    story.4:
      say: V كان=be+PAST | S الجميع=everyone | C مسرورين=delighted ، | L2 لكن=but:لكن | S2 أي=which الضيوف=guest+PLURAL | V2 كان=be+PAST | C2 الناقد=critic ؟
      clauses: 2=main
    story.5:
      say: X آسف=sorry ، | V خلطتُ=confuse-mix-up+i | O بين=between التواريخ=date+PLURAL ، | L2 و~=and | S2 الناقدة=critic+FEMININE | V2 ستأتي=come+FUTURE | T2 غدًا=tomorrow .
      clauses: 2=main
  questions:
    - ماذا يقدّم توم لكل ضيف؟ | حلوى. | قهوة. | خصمًا.
    - لماذا يعتذر ليو؟ | لأنه أخطأ في اليوم. | لأنه نسي أن يدفع. | لأنه أيقظ توم.

at-work:
  title: في العمل
  patterns:
    asking-someone-to:
      name: أن تطلب من شخص فعل شيء
      shape: طلب S من R أن V2 O2
      notes: ask-someone-with(أن) verb-takes-preposition(طلب,من) verb-form-after(أن,SUBJUNCTIVE)
      forms:
        - طلب مني أن أذهب
        - طلب مني ألّا أذهب
    how-long-since:
      name: المدة ونقطة البداية
      shape: V S P منذ T
      notes: since-with(منذ) present-for-continuing
  sentences:
    asking-someone-to.1:
      say: V طلبت=ask-request | S السيدة_نوفاك=ms-novak | R من=from@verb-takes-preposition(طلب,من) ميا=mia | L2 أن=LINKER@ask-someone-with(أن) | V2 تُعدّ{tuʿidda}=prepare | O2 عرضًا=presentation .
      clauses: 2=O
      also: S V R L2 V2 O2
      not: من ميا أن > ميا أن / على ميا أن @verb-takes-preposition(طلب,من) / من ميا @word-needed(أن)
    asking-someone-to.2:
      say: V طلبت=ask-request>tell-instruct | R مني=from+i | S مديرتي=boss+my | L2 أن=LINKER@ask-someone-with(أن) | V2 أحدّث{uḥadditha}=update | O2 الموقع=website .
      clauses: 2=O
      also: (V S) R L2 V2 O2
    asking-someone-to.3:
      say: X [ هل=QUESTION ] | V تريدين=want+you | R [ مني=from+i ] | L2 أن=LINKER@ask-someone-with(أن) | V2 أحضر{aḥḍura}=attend+i | O2 الاجتماع=meeting ؟
      clauses: 2=O
      not: أن أحضر > إلى أحضر @ask-someone-with(أن) / أن حضرتُ / أن سأحضر @verb-form-after(أن,SUBJUNCTIVE)
    asking-someone-to.4:
      say: V طلبَ=ask-request>tell-instruct | S عمر=omar | R من=from طلابه{ṭullābihi}=student+PLURAL+his | L2 ألّا=LINKER+not@contraction(أن,لا) | V2 يقاطعوه=interrupt+SUBJUNCTIVE+he .
      clauses: 2=O
      also: S V R L2 V2
      not: يقاطعوه > يقاطعونه / قاطعوه @verb-form-after(ألّا,SUBJUNCTIVE) / يقاطعه{yuqāṭiʿahu} @verb-agrees
    asking-someone-to.5:
      say: X من_فضلك=please | V اطلب=ask-request+IMPERATIVE | R منهم=from+they | L2 أن=LINKER@ask-someone-with(أن) | V2 يسلّموا=deliver+SUBJUNCTIVE | O2 البضائع=goods | T2 [ يوم=day ] الاثنين=monday .
      clauses: 2=O
      also:
        - V R L2 V2 O2 T2 X
        - V R X L2 V2 O2 T2
        - V X R L2 V2 O2 T2
        - X V R L2 V2 T2 O2
        - V R L2 V2 T2 O2 X
    how-long-since.1:
      say: V تعمل=work@present-for-continuing | S سارة=sara | P في=in>at هذه=this العيادة=clinic | T منذ=since>for-duration@since-with(منذ) ست=six سنوات=year+PLURAL .
      also:
        - (V S) (P T)
        - T (V S) P
        - S T V P
        - P V S T
      not: منذ ست > قبل ست @word-for-this-sense(منذ,قبل) / إلى ست @since-with(منذ) / منذ ستة @number-opposite-gender
    how-long-since.2:
      say: T منذ=since@since-with(منذ) متى=when>how-long | V تعمل=work+you>be+you@present-for-continuing | C صحفيًا=journalist ؟
    how-long-since.3:
      say: S [ نحن=we ] | V ننتظر=wait+we@present-for-continuing | O قرارك{qarāraka}=decision+your | T منذ=since@since-with(منذ) [ يوم=day ] الثلاثاء=tuesday .
      also:
        - T S V O
        - S V T O
        - S T V O
      not: منذ > منذ على @word-not-needed(على) / منذ أن @word-not-needed(أن) / لمدة @word-for-this-sense(منذ,لمدة)
    how-long-since.4:
      say: S هو=he | C عاطل_عن_العمل=unemployed | L2 منذ=since@since-with(منذ) [ أن=LINKER ] | V2 أُغلق=close+PASSIVE | S2 المصنع=factory .
      also:
        - L2 V2 S2 ، S C
        - S L2 V2 S2 C
    how-long-since.5:
      say: S [ أنا=i ] | V أحلل=analyze+i@present-for-continuing | O هذه=this النتائج=result+PLURAL | T منذ=since>for-duration ثلاث=three ساعات=hour+PLURAL .
      also:
        - T S V O
        - S V T O
        - S T V O
      not: أحلل > سأحلل / أكون أحلل @present-for-continuing / يحلل @verb-agrees
    story.1:
      say: V تطلب=ask-request | S السيدة_نوفاك=ms-novak | R من=from ميا=mia | L2 أن=LINKER | V2 تصمم{tuṣammima}=design-verb | O2 شعارًا=logo | R2 ل~=for:ل مخبز=bakery .
      clauses: 2=O
    story.2:
      say: S أنا=i | V أرسم=draw | T منذ=since يوم=day الاثنين=monday ، | L2 و~=and | S2 كل=every الأفكار=idea+PLURAL | C2 عديمة_الفائدة{ʿadīmat_al-fāʾida}=useless !
      clauses: 2=main
    story.3:
      say: V ترفض=reject | S السيدة_نوفاك=ms-novak | O عشرة{ʿasharat}=ten رسوم=drawing+PLURAL ، | L2 لكنها=but+she | V2 تحدّق=stare | O2 في=in>at دائرة=circle بنية=brown بسيطة=plain .
      clauses: 2=main
    story.4:
      say: V أريد=want+i | R منكِ=from+you | L2 أن=LINKER | V2 ترسلي=send | O2 قطعة{qiṭʿat}=piece البسكويت=cookie الرائعة=magnificent هذه=this | R2 إلى=to الخباز=baker .
      clauses: 2=O
    story.5:
      say: V تومئ=nod | S ميا=mia | L2 و~=and | V2 تشكر=thank | M2 في_سرها{fī_sirrihā}=secretly | O2 كوب=cup القهوة=coffee | L3 الذي=RELATIVE | V3 ترك=leave-behind | O3 الأثر=mark .
      clauses: 2=main 3=in-O2
  questions:
    - مَن يحتاج إلى شعار؟ | خباز. | طبيب. | حلاق.
    - من أين جاءت الدائرة البنية؟ | من كوب قهوة. | من قلم مكسور. | من بسكويت بالشوكولاتة.

then-and-now:
  title: بين الأمس واليوم
  patterns:
    past-habits:
      name: الحديث عن عادات الماضي
      shape: كان S Vb O
      notes: past-habit-with(كان) verb-agrees
      forms:
        - كنتُ ألعب، كنا نلعب
        - كان يلعب، كانت تلعب
    start-stop-become:
      name: البدء والتوقف والتحول
      shape:
        - بدأ S Vb
        - توقف S عن Vb
        - أصبح S C
      notes: start-stop-with(بدأ) verb-takes-preposition(توقف,عن) become-with(أصبح)
  sentences:
    past-habits.1:
      say: V كنتُ=PAST+i@past-habit-with(كان) | Vb أعزف=play-music | O [ على=on ] الناي=flute | T كل=every يوم=day .
      also:
        - (T V) Vb O
        - V Vb T O
      not: كنتُ أعزف > كان أعزف / كنتُ يعزف @verb-agrees / أكون أعزف @past-habit-with(كان)
    past-habits.2:
      say: V كان=PAST@past-habit-with(كان) | S السيد_سيلفا=mr-silva | Vb يصمم=design-verb | O محركات=engine+PLURAL السفن=ship+PLURAL .
      also:
        - S V Vb O
        - V Vb S O
    past-habits.3:
      say: V كنا=PAST+we@past-habit-with(كان) | Vb نسبح=swim | P قرب=near الشلال=waterfall .
      also: P V Vb
      not: كنا نسبح > كان نسبح @verb-agrees / كنا السباحة @verb-form-after(كان,PRESENT) / كنا أن نسبح @word-not-needed(أن)
    past-habits.4:
      say: X [ هل=QUESTION ] | V كنتِ=PAST+you@past-habit-with(كان) | Vb تجمعين=collect | O البطاقات_البريدية=postcard+PLURAL ؟
      not: تجمعين > تجمع @form-matches-listener / أن تجمعي @word-not-needed(أن) / تجمعي @form-needed(INDICATIVE)
    past-habits.5:
      say: V لم=not:لم يكن=PAST+JUSSIVE@past-habit-with(لم_يكن) | S والداي=parent+DUAL+my | Vb يقفلان=lock+DUAL | O بابهما{bābahumā}=door+their .
    start-stop-become.1:
      say: V بدأت=start@start-stop-with(بدأ) | S ميا=mia | Vb تذهب=go | P إلى=to الصالة_الرياضية=gym .
      also: S V Vb P
      not: تذهب > ذهبت / ستذهب @verb-form-after(بدأ,PRESENT) / يذهب @verb-agrees-gender
    start-stop-become.2:
      say: X [ هل=QUESTION ] | V توقفت=stop-doing@start-stop-with(توقف) | S ابنتكما=daughter+your+DUAL | O عن=from:عن السعال=cough+VERBAL_NOUN | T ليلًا=night+at ؟
      also:
        - X S V O T
        - X V S T O
      not: عن السعال > عن تسعل @verb-form-after(عن,VERBAL\_NOUN) / على السعال / السعال @verb-takes-preposition(توقف,عن)
    start-stop-become.3:
      say: V تريد=want | S نينا=nina | Vb أن=LINKER تصبح{tuṣbiḥa}=become@become-with(أصبح) | C باحثة=researcher | T بعد=after التخرج=graduation .
      also:
        - (T (V S) / (V S) T) Vb C
        - S V Vb C T
        - (V S) Vb T C
        - S T V Vb C
    start-stop-become.4:
      say: V توقفتُ=stop-doing+i@start-stop-with(توقف) | O عن=from:عن الحلاقة=shave+VERBAL_NOUN | L2 لأنني=because+i | V2 أردتُ=want | V2b إطلاق=let:أطلق+VERBAL_NOUN>grow | O2 لحيتي=beard+my .
      also: L2 V2 V2b O2 ، V O
    start-stop-become.5:
      say: V يصبح=become@become-with(أصبح) | S المناخ=climate | P في=in هذه=this المنطقة=region | C أكثر=more جفافًا=dry+VERBAL_NOUN .
      also:
        - (V S) C P
        - S P V C
        - P (V S) C
      not: أكثر جفافًا > أكثر جاف @form-needed(VERBAL\_NOUN) / أكثر جفاف @form-needed(ACCUSATIVE) / إلى أكثر جفافًا @word-not-needed(إلى)
    story.1:
      say: V كان=PAST | S السيد_سيلفا=mr-silva | Vb يرقص=dance | M مع=with زوجته{zawjatihi}=wife+his | P بجانب=next-to النافورة=fountain .
    story.2:
      say: T بعد=after وفاتها{wafātihā}=die:توفي+VERBAL_NOUN+she | V توقّف=stop-doing+he | O عن=from:عن الذهاب=go+VERBAL_NOUN | P إلى=to هناك=there | L2 و~=and | V2 أصبح=become | C2 وحيدًا=lonely .
      clauses: 2=main
    story.3:
      say: T في=in أحد=one:أحد أيام=day+PLURAL الأحد=sunday | V يأخذه=take-somewhere+he | S عمر=omar | P إلى=to هناك=there | L2 و~=and | V2 يبدأ=start | V2b بعزف=play-music+VERBAL_NOUN | O2 أغنيتها{ughniyatihā}=song+her المفضلة=favorite .
      clauses: 2=main
    story.4:
      say: V تمسك=grab | S ابنة{ibnat}=daughter عمر=omar الصغيرة=small | O بيدَي=hand+DUAL السيد_سيلفا=mr-silva ، | L2 و~=and | V2 يرقصان=dance+they .
      clauses: 2=main
    story.5:
      say: S زوجتي=wife+my | X أيضًا=also | V كانت=PAST | Vb تدوس=step-verb | P على=on قدميّ=foot+DUAL+my !
  questions:
    - أين كان السيد سيلفا وزوجته يرقصان؟ | بجانب النافورة. | على الجسر. | في حديقتهما.
    - مَن ترقص مع السيد سيلفا الآن؟ | ابنة عمر. | زوجة عمر. | أم عمر.

the-news:
  title: الأخبار
  patterns:
    what-was-done:
      name: الإخبار بما وقع على شيء
      shape:
        - V S P
        - س+V S T
      notes: form-needed(PASSIVE) passive-with(اكتُشف)
      forms:
        - اكتَشَفَ، اُكتُشِفَ
        - يَكتَشِف، يُكتَشَف
    people-in-general:
      name: ما يفعله الناس عمومًا
      shape:
        - V الناس O
        - V المرء O
      notes: people-in-general-with(الناس) people-in-general-with(المرء) verb-singular-before-subject
  sentences:
    what-was-done.1:
      say: V أُصيب=hit:أصاب+PASSIVE>damage-verb@passive-with(أُصيب) | S الجسر=bridge القديم=old | O بأضرار=with:ب+damage+PLURAL>damage-verb | M بسبب=because-of>by العاصفة=storm .
      also:
        - S V O M
        - M (V S) O
        - (V S) M O
      not: أُصيب > أُصيبت @verb-agrees-gender / أُصيبوا @verb-agrees / يكون أُصيب @word-not-needed(يكون)
    what-was-done.2:
      say: V اعتُقل=arrest+PASSIVE@passive-with(اعتُقل) | S رجلان=man+two@subject-case(NOMINATIVE) | P عند=at الحدود=border | T أمس=yesterday .
      also:
        - V (S P T)
        - T V (S P)
        - P V (S T)
        - اعتُقل رجلان اثنان عند الحدود أمس
      not: اعتُقل رجلان > اعتُقل اثنان رجلان @word-not-needed(اثنان) / اعتُقلوا رجلان @verb-singular-before-subject / اعتُقلت رجلان @verb-agrees-gender
    what-was-done.3:
      say: V سيُعاد=rebuild+PASSIVE+FUTURE@passive-with(يُعاد) | S بناء=build+VERBAL_NOUN>rebuild المكتبة=library | T السنة=year القادمة=next .
      also:
        - (T V) S
        - S V T
    what-was-done.4:
      say: V اكتُشف=discover+PASSIVE@passive-with(اكتُشف) | S عنكبوت=spider نادر=rare | P في=in كهف=cave .
      also:
        - (V P) S
        - S V P
    what-was-done.5:
      say: V لم=not:لم نُحذَّر=warn+we+PASSIVE@passive-with(نُحذَّر) | O من=from>about المخاطر=risk+PLURAL .
      not: لم نُحذَّر > لم حُذّرنا @verb-form-after(لم,JUSSIVE) / ليس حُذّرنا @past-negation-with(لم) / لم نكون نُحذَّر @word-not-needed(نكون)
    people-in-general.1:
      say: P في=in الهند=india | V يطبخ=cook | S الناس=people@people-in-general-with(الناس) | M ب~=with:ب توابل=spice كثيرة=many متنوعة=different:متنوع .
      also:
        - V S (P M)
        - الناس في الهند يطبخون بتوابل كثيرة متنوعة
        - في الهند الناس يطبخون بتوابل كثيرة متنوعة
        - في الهند يطبخون بتوابل كثيرة متنوعة
        - في الهند يطبخ الناس بتوابل متنوعة كثيرة
        - يطبخ الناس في الهند بتوابل متنوعة كثيرة
        - يطبخون في الهند بتوابل كثيرة متنوعة
        - الناس يطبخون في الهند بتوابل كثيرة متنوعة
        - الناس يطبخون بتوابل كثيرة متنوعة في الهند
        - الناس في الهند يطبخون بتوابل متنوعة كثيرة
      not: يطبخ الناس > يطبخون الناس / يطبخان الناس @verb-singular-before-subject / تطبخين الناس @verb-agrees
    people-in-general.2:
      say: V يهدر=waste | S الناس=people@people-in-general-with(الناس) | O كمية=amount ضخمة=huge من=of الطعام=food .
      also: الناس يهدرون كمية ضخمة من الطعام
      not: يهدر الناس > يهدرون الناس @verb-singular-before-subject / الناس يهدر / تهدرون الناس @verb-agrees
    people-in-general.3:
      say: V لا=not ينبغي=should | Vb أن=LINKER يصدّق{yuṣaddiqa}=believe | S المرء=one-general@people-in-general-with(المرء) | O كل=every عنوان=headline .
      also:
        - ينبغي أن لا يصدّق المرء كل عنوان
        - S V Vb O
        - المرء ينبغي أن لا يصدّق كل عنوان
      not: يصدّق المرء > يصدّق مرء @definite-for-general / يصدّقون{yuṣaddiqūna} المرء @verb-agrees / تصدّق{tuṣaddiqa} المرء @verb-agrees-gender
    people-in-general.4:
      say: M كيف=how | V يحتفل=celebrate | S الناس=people@people-in-general-with(الناس) | T عادةً=normally | O ب~=with:ب الزفاف=wedding | P هنا=here ؟
      also:
        - M V S (T O P)
        - T M V S (O P)
        - M V T S (O P)
        - P M V S (T O)
    people-in-general.5:
      say: P في=in القرى=village+PLURAL الساحلية=coastal | V يأكل=eat | S الناس=people@people-in-general-with(الناس) | X عمومًا=generally | O سمكًا=fish:سمك أكثر=more .
      also:
        - V S (P X O)
        - P V S O X
        - (P X) V S O
        - X V S (P O)
        - P V X S O
    story.1:
      say: T نادرًا_ما=rarely | V يقرأ=read | S الناس=people | O مقالات=article+PLURAL ليو=leo الجادة=serious عن=about الاقتصاد=economy .
    story.2:
      say: T ذات_يوم=one-day | V يتسلق=climb+he | O شجرة=tree | L2 ل~=so-that:ل | V2 ينقذ{yunqidha}=rescue | O2 ببغاء=parrot ، | L3 ف~=and:ف | V3 لا=not يستطيع=can | V3b النزول=descend+VERBAL_NOUN .
      clauses: 3=main
    story.3:
      say: V يطير=fly | S الببغاء=parrot | P إلى=to بيته{baytihi}=home+its ، | L2 أما=but:أما | A2@topic-first ليو=leo | L2b ف~=then:ف | V2 ينقذه=rescue+he | S2 رجال_الإطفاء=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T في=in الصباح=morning التالي=next:التالي | V تُنشر=publish+PASSIVE>print | S صورته=photo+his | P في=in كل=every الصحف=newspaper+PLURAL .
    story.5:
      say: T بعد=after عشر=ten سنوات=year+PLURAL | V أصبحتُ=become+i>be+i | Tb أخيرًا=finally | C من=of المشاهير=celebrity:مشاهير !
  questions:
    - ما موضوع مقالات ليو؟ | الاقتصاد. | الحيوانات البرية. | المشاهير.
    - ماذا يحدث للببغاء؟ | يطير إلى بيته. | يمسكه رجال الإطفاء. | يبقى على الشجرة.

guessing:
  title: التخمين
  patterns:
    what-may-be:
      name: التعبير عن الاحتمال
      shape:
        - قد V S
        - قد لا V S
        - ربما S C
      notes: possibility-with(قد) verb-form-after(قد,PRESENT) possibility-with(ربما)
    must-or-seems:
      name: الاستنتاج والانطباع
      shape:
        - لا_بد أنّ S2 C2
        - يبدو S C
      notes: deduction-with(لا_بد_أنّ) seeming-with(يبدو) complement-case(ACCUSATIVE)
  sentences:
    what-may-be.1:
      say: V قد=may@possibility-with(قد) تكون=be | S المفاتيح=key+PLURAL | P في=in حقيبة_ظهرك{ḥaqībat_ẓahrika}=backpack+your .
      also: S V P
      not: قد تكون > قد @word-needed(تكون) / قد أن تكون @word-not-needed(أن) / قد يكونون @verb-singular-before-subject
    what-may-be.2:
      say: X ربما=perhaps>may@possibility-with(ربما) | E لديكِ=at:لدى+you>have+you | S عدوى=infection خفيفة=mild .
      also: E X S
    what-may-be.3:
      say: V قد=may@possibility-with(قد) تهبّ=blow>exist | S عاصفة_ثلجية=snowstorm | T الليلة=tonight .
      also:
        - (T V) S
        - S V T
      not: قد تهبّ > قد ستهبّ @verb-form-after(قد,PRESENT) / قد أن تهبّ @word-not-needed(أن) / تهبّ قد @word-before-word(قد,تهبّ)
    what-may-be.4:
      say: V لا=not تأكلا=eat+DUAL | O ذلك=that الفطر=mushroom ، | L2 لأنه=because+it | V2 قد=may@possibility-with(قد) يكون=be | C2 سامًا=poisonous .
      also: L2 V2 C2 ، V O
    what-may-be.5:
      say: V قد=may@word-before-word(قد,لا) لا=not نصل=reach:وصل+we | P [ إلى=to ] الميناء=harbor | T قبل=before الغروب=sunset .
      also: (T V) P
      not: قد لا > لا قد @word-before-word(قد,لا) / قد لن / قد ليس @negation-with(لا)
    must-or-seems.1:
      say: V لا_بد=must-deduction@deduction-with(لا_بد_أنّ) | L2 أنكِ=that-clause+you | C2@no-verb-be فخورة=proud | M2 جدًا=very | M2b ب~=with:ب>of ابنتكِ{ibnatiki}=daughter+your .
      clauses: 2=C
      also: V L2 C2 M2b M2
      not: لا_بد أنكِ > يجب أنكِ @word-for-this-sense(لا_بد,يجب) / بد أنكِ @fixed-expression(لا_بد) / لا_بد أنّ أنتِ @pronoun-in-word
    must-or-seems.2:
      say: V تبدو=seem@seeming-with(تبدو) | S السيدة_نوفاك=ms-novak | C راضية=satisfied | M عن=about>with تقدمي=progress+my .
      also: S V C M
      not: تبدو > تبدين / أبدو @verb-agrees / يبدو @verb-agrees-gender
    must-or-seems.3:
      say: V لا_بد=must-deduction@deduction-with(لا_بد_أنّ) | L2 أنّ=that-clause | P2 هناك=there>exist | S2@existence-with(هناك) خطأ=mistake | P2b في=in هذه=this الحسابات=calculation+PLURAL .
      clauses: 2=C
      also:
        - P2b V L2 P2 S2
        - V L2 P2 P2b S2
        - V L2 P2b S2 ~P2
    must-or-seems.4:
      say: V تبدو=seem@seeming-with(تبدو) | S الأسعار=price+PLURAL | P في=in>at هذا=this الفندق=hotel | C معقولة=reasonable .
      also:
        - (V S) C P
        - S P V C
        - P (V S) C
    must-or-seems.5:
      say: S هذا=this السوار=bracelet | C رخيص=cheap جدًا=very ، | L2 ف~=so:ف | V2 لا_بد=must-deduction@deduction-with(لا_بد_أنّ) | L3 أنه=that-clause+it | C3@no-verb-be مزيف=fake .
      clauses: 2=main 3=C2
      not: لا_بد أنه > يجب أنه @word-for-this-sense(لا_بد,يجب) / لا_بد أنها @noun-gender(سوار,MASCULINE) / لا_بد أنّ @pronoun-in-word
    story.1:
      say: V تعود=return>come | S سارة=sara | P إلى=to البيت=home | L2 ف~=and:ف | V2 تجد=find | O2 شيئًا=object أسود=black غريبًا=strange | P2 على=on الطاولة=table .
      clauses: 2=main
    story.2:
      say: V تظن=think+she | L2 أنه=that-clause+it | V2 قد=may يكون=be | C2 صخرة=rock | M2 ل~=for:ل درس=lesson عمر=omar عن=about البراكين=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: V لا_بد=must-deduction | L2 أنّ=that-clause | S2 عمرها{ʿumrahā}=life:عُمْر+its>old | C2 مليون=million سنة=year !
      clauses: 2=C
    story.4:
      say: V يبدو=seem | S عمر=omar | C محرجًا=embarrassed | L2 و~=and | V2 يضع=put | P2 عليها=on+it | O2 شمعة=candle | M2 بهدوء=quietly .
      clauses: 2=main
    story.5:
      say: V تقبّله=kiss+he | S سارة=sara | L2 و~=and | V2 تأكل=eat | M2 بشجاعة=bravely | O2 قطعة=piece من=of كعكة{kaʿkat}=cake عيد_ميلادها{ʿīd_mīlādihā}=birthday+her .
      clauses: 2=main
  questions:
    - ماذا تظن سارة ذلك الشيء؟ | صخرة. | قبعة. | لعبة.
    - ما ذلك الشيء في الحقيقة؟ | كعكة. | مصباح. | رغيف خبز.

obstacles:
  title: العقبات
  patterns:
    too-or-enough:
      name: الزيادة عن الحد والكفاية
      shape:
        - S أكبر من أن V2
        - S C بما_يكفي ل+V2
      notes: too-much-with(أكبر_من_أن) too-much-with(أكثر_من_اللازم) enough-with(بما_يكفي)
    against-expectation:
      name: ما يصح رغم المتوقع
      shape:
        - مع_أنّ S2 C2 ، فإنّ S V
        - V O رغم أنّ S2 C2
      notes: although-with(مع_أنّ) although-with(رغم_أنّ) subject-after-particle(أنّ)
  sentences:
    too-or-enough.1:
      say: S هذا=this الشارع=street | C أضيق=narrow+COMPARATIVE>too+narrow@too-much-with(أضيق_من_أن) | L2 من=than أن=LINKER | V2 تمرّ{tamurra}=pass | P2 فيه=in+it | S2 حافلة=bus .
      also: S C L2 V2 S2 P2
      not: أضيق من أن > ضيق من أن @form-needed(COMPARATIVE) / أضيق من @word-needed(أن) / أضيق إلى أن @too-much-with(أضيق_من_أن)
    too-or-enough.2:
      say: S السكين=knife | V ليس=not:ليس | C حادًا=sharp | M بما_يكفي=enough@enough-with(بما_يكفي) | L2 ل~=so-that:ل | V2 قطع{qaṭʿ}=cut+VERBAL_NOUN | O2 الأناناس=pineapple .
      also: V S C M L2 V2 O2
      not: حادًا بما_يكفي > حادًا كافٍ / كافيًا حادًا @enough-with(بما_يكفي) / حاد بما_يكفي @complement-case(ACCUSATIVE)
    too-or-enough.3:
      say: V ليس=not:ليس | E لديّ=at:لدى+i>have+i | S صبر=patience كافٍ=enough:كافٍ@enough-with(كافٍ) | L2 ل~=so-that:ل | V2 لعب{laʿib}=play+VERBAL_NOUN | O2 الشطرنج=chess .
      not: صبر كافٍ > كافٍ صبر @adjective-after-noun / صبر كافية / صبر الكافي @adjective-agrees
    too-or-enough.4:
      say: V يوجد=exist | P في=in المحيط=ocean | S@new-subject-last بلاستيك=plastic أكثر_من_اللازم=too@too-much-with(أكثر_من_اللازم) .
      also:
        - V S P
        - P V S
        - يوجد بلاستيك في المحيط أكثر من اللازم
        - P S ~V
    too-or-enough.5:
      say: X [ هل=QUESTION ] | S ابنكِ=son+your | C كبير=big>old | M بما_يكفي=enough@enough-with(بما_يكفي) | L2 ل~=so-that:ل | V2 يسافر{yusāfira}=travel | M2 وحده=alone:وحده ؟
    against-expectation.1:
      say: L2 مع_أنّ=although@although-with(مع_أنّ) | S2@subject-after-particle(أنّ) الدرب=path | V2 كان=be+PAST | C2 شديد_الانحدار=steep ، | L@correlative-opens-main(فقد) [ فقد=then:ف+PERFECT ] | V وصلنا=reach:وصل+we | P [ إلى=to ] القمة=top .
      also: V P L2 S2 V2 C2
      not: مع_أنّ الدرب كان > مع_أنّ كان الدرب @subject-after-particle(أنّ) / مع الدرب كان / رغم الدرب كان @word-needed(أنّ)
    against-expectation.2:
      say: L2 مع_أنها=although+she@although-with(مع_أنّ) | C2@no-verb-be موهوبة=talented ، | L@correlative-opens-main(فإنّ) [ فإنها=then:ف+she ] | V لا=not تثق=trust>confidence | O بنفسها=self | M كثيرًا=much .
      also:
        - V (O M) L2 C2
        - L2 C2 ، L V M O
        - هي لا تثق بنفسها كثيرًا مع أنها موهوبة
        - هي لا تثق كثيرًا بنفسها مع أنها موهوبة
        - مع أنها موهوبة، هي لا تثق بنفسها كثيرًا
      not: مع_أنها > مع_أنّ هي @pronoun-in-word / مع_أنه @adjective-agrees / مع هي @word-needed(أنّ)
    against-expectation.3:
      say: V أحب=love+i | O مهنتي=profession+my | L2 رغم=despite>although@although-with(رغم_أنّ) أنها=that-clause+it | C2@no-verb-be مجهدة=stressful | T2 غالبًا=often:غالبًا .
      also:
        - V O L2 T2 C2
        - L2 (C2 T2) ، V O
    against-expectation.4:
      say: L2 مع_أنهما=although+they+DUAL@although-with(مع_أنّ) | V2 يتشاجران=argue | T2 كثيرًا=often ، | V يحترم=respect-verb | S كل=every>each-other منهما=of+they | O الآخر=other>each-other .
      also:
        - (V S) O L2 V2 T2
        - L2 V2 T2 ، S V O
    against-expectation.5:
      say: V عرفني=recognize:عرف+he+i | L2 رغم=despite>although@although-with(رغم_أنّ) أنني=that-clause+i | V2 كنتُ=PAST أرتدي=wear | O2 خوذة=helmet .
      also:
        - L2 V2 O2 ، V
        - عرفني رغم أنني أرتدي خوذة
      not: رغم أنني > رغم @word-needed(أنني) / رغم أنّ @subject-after-particle(أنّ) / رغم أنا @word-needed(أنّ)
    story.1:
      say: S مطعم=restaurant توم=tom | C أصغر=small+COMPARATIVE>too+small | L2 من=than أن=LINKER | V2 يتسع{yattasiʿa}=fit:اتسع | O2 ل~=for:ل حفلة{ḥaflat}=party عيد_ميلاد=birthday نينا=nina .
    story.2:
      say: L2 مع_أنّ=although | E2 لديه=at:لدى+he>have+he | S2 طعامًا=food يكفي=suffice>enough الجميع=everyone ، | L@correlative-opens-main(ف) ف~=then:ف | V ليس=not:ليس | E لديه=at:لدى+he>have+he | S إلا=only:إلا اثنا_عشر=twelve كرسيًا=chair .
    story.3:
      say: L2 مع_أنّ=although | S2@subject-after-particle(أنّ) السيد_سيلفا=mr-silva | V2 يكره=hate | O2 الموسيقى=music الصاخبة=loud:صاخب ، | L@correlative-opens-main(فإنّ) فإنه=then:ف+he | V يعرض=offer | O حديقته{ḥadīqatahu}=garden+his | M بسخاء=generously .
    story.4:
      say: T في=in>at منتصف_الليل=midnight | V يعجز=unable:عجز | S الطلاب=student+PLURAL | O عن=from:عن الرقص=dance+VERBAL_NOUN | M من=from شدة{shiddat}=strength:شدة>too التعب=tired+VERBAL_NOUN ، | L2 ف~=and:ف | V2 تتوقف=stop | S2 الموسيقى=music .
      clauses: 2=main
    story.5:
      say: O@fragment-alone أغنية=song واحدة=one أخرى=other>more فقط=only | X@aside-after-phrase من_فضلك=please ، | L2 و~=and | M2 بصوت=with:ب+voice>loudly أعلى=loud+COMPARATIVE قليلًا=a-little !
      clauses: 2=main
  questions:
    - ما الذي ينقص توم؟ | الكراسي. | الطعام. | الأطباق.
    - مَن يريد مزيدًا من الموسيقى في منتصف الليل؟ | السيد سيلفا. | نينا. | الطلاب.
