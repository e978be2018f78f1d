emphasis:
  title: التوكيد
  patterns:
    singling-out:
      name: تخصيص شخص أو شيء
      shape:
        - S هو الذي V2 O2
        - P بالذات V S
      notes: single-out-with(هو_الذي) emphasis-first
      forms: هو الذي، هي التي، هم الذين
    leading-up:
      name: التمهيد للفكرة الأساسية
      shape: ما V2+ه هو C
      notes: lead-up-with(ما) pronoun-repeats-noun(هو)
  sentences:
    singling-out.1:
      say: S نينا=nina | C هي=she+FOCUS@single-out-with(هي_التي) | L2 التي=RELATIVE | V2 وجدت=find | O2 الأحفورة=fossil | P2 قرب=near الجسر=bridge القديم=old .
      clauses: 2=in-C
      also:
        - L2 V2 O2 P2 C S
        - S C L2 V2 P2 O2
      not: هي التي > هو الذي / هي الذي @word-agrees-with(التي,نينا) / هي أنّ @relative-with(التي)
    singling-out.2:
      say: S بساطة{basāṭat}=simplicity هذا=this التصميم=design | C هي=it+FOCUS@single-out-with(هي_التي) | L2 التي=RELATIVE | V2 تجعله=make:جعل+it | C2 بهذا=with:ب+this>so-degree الجمال=beautiful+VERBAL_NOUN .
      clauses: 2=in-C
      also: L2 V2 C2 C S
      not: هي التي > هو الذي / هي الذي @noun-gender(بساطة,FEMININE) / هي أنّ @relative-with(التي)
    singling-out.3:
      say: S أنتِ=you | L2 التي=RELATIVE@single-out-with(التي) | V2 طمأنتِني=reassure+i | L3 عندما=when-link | V3 أردتُ=want+i | V3b إغلاق=close+VERBAL_NOUN | O3 الاستوديو=studio .
      clauses: 2=C 3=under-2
      also: L3 V3 V3b O3 ، S L2 V2
    singling-out.4:
      say: P@emphasis-first في=in طوكيو=tokyo [ بالذات=precisely:بالذات@single-out-with(بالذات) ] | V تعاونّا=collaborate+we | T لأول_مرة=first-time | O في=in>on مشروع=project كبير=large .
      also:
        - P V O T
        - V (T O) P
    singling-out.5:
      say: S سخريته=sarcasm+his ، | Sb@aside-after-phrase لا=not نقده=criticism+his ، | C هي=it+FOCUS@single-out-with(هي_التي) | L2 التي=RELATIVE | V2 تسيء=offend | O2 إلى=to زملائه=colleague+PLURAL+his .
      clauses: 2=in-C
      also:
        - S C L2 V2 O2 ، Sb
        - L2 V2 O2 C S ، Sb
      not: هي التي > هو التي / هي الذي @noun-gender(سخرية,FEMININE) / هي أنّ @relative-with(التي)
    leading-up.1:
      say: L2 ما=what:ما@lead-up-with(ما) | V2 أحتاج=need+i | O2 إليه=to+it | C [ هو=it>be ] غرفة=room واسعة=spacious جيدة{jayyidat}=good التهوية=ventilation .
      clauses: 2=S
      also: ما أحتاج إليه هو غرفة جيدة التهوية واسعة
      not: ما > ماذا @word-for-this-sense(ما,ماذا) / مَن / هل @lead-up-with(ما)
    leading-up.2:
      say: S أكثر=most ما=what:ما@lead-up-with(أكثر_ما) | V2 يعجبنا=admire:أعجب+we | M2 في=in>about نينا=nina | C [ هو=it>be ] صمودها=resilience+her في=in الأوقات=times-period الصعبة=difficult .
      clauses: 2=in-S
      also: صمودها في الأوقات الصعبة هو أكثر ما يعجبنا في نينا
    leading-up.3:
      say: S2 ما=what:ما@lead-up-with(ما) | V2 يقلق{yuqliqu}=worry-someone | O2 الباحثين=researcher+PLURAL | C [ هو=it>be ] فقدان=loss:فقدان التنوع_الحيوي=biodiversity في=in أنهارنا{anhārinā}=river+PLURAL+our .
      clauses: 2=S
      also: فقدان التنوع الحيوي في أنهارنا هو ما يقلق الباحثين
      not: ما يقلق الباحثين > ماذا يقلق الباحثين @word-for-this-sense(ما,ماذا) / ما يقلق الباحثون @object-case(ACCUSATIVE) / ما يقلقون الباحثين @verb-agrees
    leading-up.4:
      say: S كل=all ما=what:ما@lead-up-with(كل_ما) | V2 أريده=want+i+it | T2 بعد=after اجتماع=meeting ممل=tedious | C [ هو=it>be ] نزهة=walk-noun منعشة=refreshing .
      clauses: 2=in-S
      also:
        - T2 ، S V2 C
        - نزهة منعشة كل ما أريده بعد اجتماع ممل
        - S V2 C T2
      not: ما أريده > أريده @word-needed(ما) / ماذا أريده @word-for-this-sense(ما,ماذا) / أنّ أريده @lead-up-with(كل_ما)
    leading-up.5:
      say: L2 ما=what:ما@lead-up-with(ما) | V2 ينبغي=should | V2b أن=LINKER تفعله{tafʿalahu}=do+you+it | T2 أولًا=first-adv | C [ هو=it>be ] فصل=unplug+VERBAL_NOUN | O كل=every الأجهزة=appliance+PLURAL في=in المطبخ=kitchen .
      clauses: 2=S
      also:
        - T2 ، L2 V2 V2b C O
        - L2 V2 T2 V2b C O
        - فصل كل الأجهزة في المطبخ هو ما ينبغي أن تفعله أولًا
    story.1:
      say: T كل=every صباح=morning | V كان=PAST | S السيد_سيلفا=mr-silva | Vb يكتشف=discover | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) شتلة=seedling أخرى=other | V2 قد=PERFECT اختفت=disappear | P2 من=from حديقته{ḥadīqatihi}=garden+his .
      clauses: 2=O
    story.2:
      say: S أنا=i | C متأكد=certain | L2 من=of أنّ=that-clause | S2 كلبك{kalbaka}=dog+your | C2 هو=he+FOCUS | L3 الذي=RELATIVE | V3 يدمّر=destroy | O3 خضراواتي=vegetable+my .
      clauses: 2=O 3=in-C2
    story.3:
      say: V وافق=agree-consent | S توم=tom | M على_مضض=reluctantly | V2 على=on قضاء=spend-time+VERBAL_NOUN | O2 ليلة=night:ليلة باردة=chilly | V3 في=in مراقبة{murāqabat}=watch:راقب+VERBAL_NOUN | O3 الحديقة=garden | M3 معه=with+he .
      clauses: 2=O 3=under-2
    story.4:
      say: L2 ما=what:ما | V2 رأياه=see+they+it | T2 في=in>at منتصف_الليل=midnight | V كان=be+PAST | C جيشًا=army من=of الحلزونات=snail+PLURAL | V3@relative-after-noun يزحف=march-verb | P3 نحو=toward الخس=lettuce .
      clauses: 2=S 3=in-C
    story.5:
      say: T في=in اليوم=day التالي=next:التالي | V تلقّى=receive | S الكلب=dog | O اعتذارًا=apology رسميًا=formal و~=and عظمة=bone هائلة=enormous .
  questions:
    - ما الذي كان يدمّر الخضراوات؟ | الحلزونات. | الحَمام. | كلب توم.
    - علامَ حصل الكلب إلى جانب الاعتذار؟ | على عظمة. | على كرة. | على بطانية.

whatever-happens:
  title: مهما حدث
  patterns:
    no-matter-how:
      name: حين لا تغيّر الدرجة شيئًا
      shape:
        - مهما V2 S2 C2 ف+V
        - V O مهما V2 C2
      notes: no-matter-with(مهما) verb-form-after(مهما,PAST)
    covering-every-case:
      name: استيعاب كل الاحتمالات
      shape:
        - أينما V2 S2 V O
        - V O سواء V2 أم لا
      notes: no-matter-with(أينما) whether-or-not-with(سواء) fixed-pair(سواء,أم)
      forms: مهما، أينما، أيًا كان
  sentences:
    no-matter-how.1:
      say: L2 مهما=no-matter@no-matter-with(مهما) | V2 كانت=be+PAST | S2 سارة=sara | C2 متعبة=tired ، | L@correlative-opens-main(ف) [ ف~=then:ف ] | S هي=she | C لبقة=tactful | T دائمًا=always | M مع=with مرضاها=patient+PLURAL+her .
      also:
        - L2 V2 S2 C2 ، L S (T C M / C M T)
        - سارة لبقة دائمًا مع مرضاها مهما كانت متعبة
        - سارة دائمًا لبقة مع مرضاها مهما كانت متعبة
        - سارة لبقة مع مرضاها دائمًا مهما كانت متعبة
        - مهما كانت متعبة، فسارة لبقة دائمًا مع مرضاها
        - سارة، مهما كانت متعبة، لبقة دائمًا مع مرضاها
        - S2 ، L2 V2 C2 ، L S (C T) M
      not: مهما كانت > مهما @word-needed(كانت) / مهما كيف كانت @word-not-needed(كيف) / مهما كان @verb-agrees-gender
    no-matter-how.2:
      say: L2 مهما=no-matter@no-matter-with(مهما) | V2 تملقتَني=flatter+you+i | L@correlative-opens-main(ف) [ ف~=then:ف ] | V لن=not:لن أعيرك{uʿīraka}=lend+i+you | O سيارتي=car+my .
      also: V O L2 V2
      not: مهما > مهما كم @word-not-needed(كم) / كيف / ماذا @no-matter-with(مهما)
    no-matter-how.3:
      say: L2 مهما=no-matter@no-matter-with(مهما) | V2 نظفنا=clean-verb+we | O2 الشرفة=balcony ، | V يعود=return | S الحَمام=pigeon+PLURAL | T دائمًا=always .
      also:
        - L2 V2 O2 ، (S V T / T V S / S T V)
        - ((V S) T / T V S / S T V) L2 V2 O2
        - L2 V2 O2 ، V T S
    no-matter-how.4:
      say: V يجب=must | E على=on الصحفي=journalist | Vb أن=LINKER يتحقق{yataḥaqqaqa}=check | O من=from كل=every شائعة=rumor | L2 مهما=no-matter@no-matter-with(مهما) | V2 بدت=sound-verb+it | C2 معقولة=plausible .
      also:
        - E Vb O L2 V2 C2 ~V
        - L2 V2 C2 ، V E Vb O
        - L2 V2 C2 ، E Vb O ~V
        - يجب أن يتحقق الصحفي من كل شائعة مهما بدت معقولة
        - الصحفي يجب أن يتحقق من كل شائعة مهما بدت معقولة
      not: بدت معقولة > بدا معقولة @noun-gender(شائعة,FEMININE) / كيف بدت معقولة @word-not-needed(كيف) / أن بدت معقولة @word-not-needed(أن)
    no-matter-how.5:
      say: L2 مهما=no-matter@no-matter-with(مهما) | V2 بدت=seem | S2 المهمة=task | C2 شاقة=daunting:شاق ، | L@correlative-opens-main(ف) [ ف~=then:ف ] | V ستنجزها=finish:أنجز+it+FUTURE | S هؤلاء=this+PLURAL النساء=woman+PLURAL .
      also:
        - L2 V2 S2 C2 ، L S V
        - (V S) L2 V2 S2 C2
    covering-every-case.1:
      say: L2 مهما=whatever@no-matter-with(مهما) | V2 حدث=happen | P2 في=in>at العمل=work-noun ، | V يمكنكِ=can:أمكن+you | T دائمًا=always | Vb أن=LINKER تصارحيني=confide:صارح+i .
      also:
        - (V T Vb / V Vb T / T V Vb) L2 V2 P2
        - L2 V2 P2 ، (V Vb T / T V Vb)
      not: مهما حدث > ماذا حدث @no-matter-with(مهما) / مهما حدوث @verb-form-after(مهما,PAST) / مهما أن حدث @word-not-needed(أن)
    covering-every-case.2:
      say: C2 أيًا=whoever:أيًا@no-matter-with(أيًا_كان) | V2 كان=be | S2 مصمم=design-verb+PARTICIPLE هذه=this الآلية=mechanism البارعة=ingenious ، | L@correlative-opens-main(فقد) فقد=then:ف+PERFECT | V كان=PAST يعرف=know | O الكثير=much:الكثير | M عن=about الساعات=clock+PLURAL .
      also:
        - C2 V2 S2 ، L V M O
        - C2 V2 S2 ، V O M ~L
        - مصمم هذه الآلية البارعة، أيًا كان، كان يعرف الكثير عن الساعات
        - كان مصمم هذه الآلية البارعة، أيًا كان، يعرف الكثير عن الساعات
    covering-every-case.3:
      say: E علينا=on+we>must+we | V أن=LINKER ندفع{nadfaʿa}=pay | O الفاتورة=invoice | L2 سواء=whether:سواء@whether-or-not-with(سواء) | V2 أعجبتنا=like:أعجب+we | S2 النتيجة=result | X2@fixed-pair(سواء,أم) أم=or:أم لا=not .
      also:
        - L2 V2 S2 X2 ، E V O
        - علينا أن ندفع الفاتورة أعجبتنا النتيجة أم لا
      not: أم لا > ولا / أم غير / بل لا @fixed-pair(سواء,أم_لا)
    covering-every-case.4:
      say: L2 أينما=wherever@no-matter-with(أينما) | V2 ذهبت=go | S2 ميا=mia | V تأخذ=take | M [ معها=with+she ] | O دفتر_رسم=sketchbook و~=and بضعة{biḍʿat}=a-few أقلام_رصاص=pencil+PLURAL .
      also:
        - (V S2) (M O) L2 V2
        - L2 V2 S2 V O M
        - L2 V2 V S2 M O
        - أينما ذهبت ميا تأخذ معها بضعة أقلام رصاص ودفتر رسم
        - S2 L2 V2 V (M O)
        - L2 V2 ، S2 V M O
        - تأخذ ميا معها بضعة أقلام رصاص ودفتر رسم أينما ذهبت
        - ميا تأخذ معها بضعة أقلام رصاص ودفتر رسم أينما ذهبت
      not: أينما ذهبت > أينما ستذهب @verb-form-after(أينما,PAST) / أينما أن ذهبت @word-not-needed(أن) / ماذا ذهبت @no-matter-with(أينما)
    covering-every-case.5:
      say: C2 أيًا=whichever:أيًا@no-matter-with(أيًا_كان) | V2 كان=be | S2 المسار=itinerary:مسار | L3 الذي=RELATIVE | V3 تختاره=choose+you+it ، | V ستقضي=spend-time+you+FUTURE | O ليلتين=night:ليلة+two | P في=in>on شبه_الجزيرة=peninsula .
      clauses: 3=in-S2
      also:
        - V (O P) C2 V2 S2 L3 V3
        - C2 V2 S2 L3 V3 ، V P O
    story.1:
      say: V وعد=promise | S عمر=omar | R ابنته{ibnatahu}=daughter+his | L2 بأن=that-clause:أن | V2 يعزف{yaʿzifa}=play-music | O2 على=on الغيتار=guitar | P2 في=in>at حفلتها{ḥaflatihā}=party+her | L3 مهما=whatever | V3 حدث=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T في=in ذلك=that اليوم=day | V لم=not:لم يستطع=can+he | Vb العثور=find:عثر+VERBAL_NOUN | O على=on غيتاره{ghītārihi}=guitar+his | L2 مهما=no-matter | V2 بحثَ=search .
    story.3:
      say: L2 سواء=whether:سواء | V2 كانت=be | E2 لديك=at:لدى+you>have+you | S2 آلة=instrument | X2@fixed-pair(سواء,أم) أم=or:أم لا=not ، | L@correlative-opens-main(فإنّ) فإنّ=then:ف | S@subject-after-particle(إنّ) عشرة{ʿasharat}=ten أطفال=child+PLURAL | V ينتظرون=wait>expect | O حفلًا_موسيقيًا=concert .
    story.4:
      say: V وزّع=hand-out+he | O قدورًا=pot+PLURAL و~=and ملاعق=spoon+PLURAL خشبية=wooden ، | L2 ف~=and:ف | V2 نجح=succeed>success | S2 الحفل=concert:حفل العفوي=spontaneous | M2 نجاحًا=success مذهلًا=phenomenal .
      clauses: 2=main
    story.5:
      say: S هذا=this>that | C أفضل=good+SUPERLATIVE شيء=thing | V2@relative-after-noun خرج=exit>come | P2 من=from>out قدورك{qudūrika}=pot+PLURAL+your | T2 على_الإطلاق=ever:على_الإطلاق .
      clauses: 2=in-C
  questions:
    - ماذا كانت مشكلة عمر؟ | أضاع غيتاره. | آذى يده. | نسي الأغاني.
    - ماذا فعل الأطفال بالقدور؟ | عزفوا بها. | طبخوا فيها حساء. | بنوا منها برجًا.

hindsight:
  title: بعد فوات الأوان
  patterns:
    another-present:
      name: كيف كان ماضٍ مختلف سيغيّر الحاضر
      shape:
        - لو V2 O2 لَكان S C الآن
        - لو V2 O2 لَما كان S C الآن
      notes: mixed-condition unreal-past-with(لو) unreal-result-with(لَ)
    deducing-the-past:
      name: استنتاج ما حدث
      shape:
        - لا_بد أنّ S2 V2 O2
        - ربما V S O
      notes: past-deduction-with(لا_بد_أنّ) possibility-with(ربما) form-needed(PAST)
      forms: لا يمكن أن يكون قد خرج
  sentences:
    another-present.1:
      say: L2 لو=if:لو | V2 شحنتُ=charge-battery+i | O2 هاتفي=phone+my | T2 البارحة=last-night | V لَما=CONDITIONAL+not@mixed-condition كنا=be+we | C تائهَين=lost+DUAL | T الآن=now .
      also: L2 V2 (O2 T2) V (C T)
      not: لَما كنا > لن كنا / لم كنا @negation-with(لَما) / لَما سنكون @past-form-for-unreal
    another-present.2:
      say: L2 لو=if:لو | V2 لبستِ=wear:لبس+you | O2 حذاء=shoe أفضل=good+COMPARATIVE | V لَما=CONDITIONAL+not@mixed-condition كانت=be | E لديكِ=at:لدى+you>have+you | S بثور=blister+PLURAL | T الآن=now .
      also:
        - L2 V2 O2 V E T S
        - L2 V2 O2 V T E S
    another-present.3:
      say: L2 لو=if:لو | V2 أنهى=finish+he | O2 تدريبه_المهني{tadrībahu_al-mihanī}=apprenticeship+his | V لَكان=CONDITIONAL+be+he@mixed-condition | T اليوم=today | C نجارًا=carpenter .
      also: L2 V2 O2 V C T
      not: لَكان > لَيكون / لَسيكون @past-form-for-unreal / لَكانت @verb-agrees-gender
    another-present.4:
      say: L2 لو=if:لو | V2 لم=not:لم يبددوا=squander+they | O2 ميراثهم{mīrāthahum}=inheritance+their | V لَظلّ=CONDITIONAL+remain:ظلّ>still@mixed-condition | S البستان=orchard | C ملكهم{milkahum}=own-verb+VERBAL_NOUN+their | T [ حتى=until اليوم=today ] .
      also: L2 V2 O2 V S T C
      not: يبددوا > يبددون / بددوا / سيبددون @verb-form-after(لم,JUSSIVE)
    another-present.5:
      say: X هل=QUESTION | V كانت=PAST | S سارة=sara | Vb ستكون=be+FUTURE@mixed-condition | C طبيبة=doctor | T اليوم=today | L2 لو=if:لو | V2 لم=not:لم يضحِّ=sacrifice-verb | S2 والداها=parent+DUAL+her | O2 بالكثير=with:ب+much:الكثير ؟
      also:
        - X V S (Vb T C / T Vb C) L2 V2 S2 O2
        - L2 V2 S2 O2 ، X V S Vb (C T)
        - X V Vb S (C T) L2 V2 S2 O2
    deducing-the-past.1:
      say: V لا_بد=must-deduction@past-deduction-with(لا_بد_أنّ) | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) أحدًا=someone:أحد | V2 أكل=eat | O2 الكعكة=cake ، | L3 لأنّ=because | S3 الفتات=crumb | P3 في_كل_مكان=everywhere .
      clauses: 2=C
      also: L3 S3 P3 ، V L2 S2 V2 O2
      not: لا_بد أنّ أحدًا > يجب أنّ أحدًا @word-for-this-sense(لا_بد,يجب) / لا_بد أنّ أحد @preposition-takes-case(أنّ,ACCUSATIVE) / لا_بد أحدًا @word-needed(أنّ)
    deducing-the-past.2:
      say: V لا=not يمكن=can:أمكن@past-deduction-with(لا_يمكن_أن) | L2 أن=LINKER | V2 يكون{yakūna}=AUXILIARY | S2 جواز_سفرك{jawāz_safarika}=passport+your | V2b [ قد=PERFECT ] انتهى=end-verb>expire ، | L3 لأنك=because+you | V3 جددتَه=renew+it | T3 السنة=year الماضية=last-previous فقط=only .
      clauses: 2=S
      also:
        - S2 V L2 V2 V2b ، L3 V3 T3
        - لا يمكن أن يكون جواز سفرك قد انتهى، لأنك جددتَه فقط السنة الماضية
        - V L2 V2 V2b S2 ، L3 V3 T3
    deducing-the-past.3:
      say: X ربما=perhaps>may@possibility-with(ربما) | V أضعتُ=misplace+i | O الإيصال=receipt | L2 بينما=while | V2 كنتُ=PAST+i أرتّب=tidy-verb | O2 المكتب=office .
      also:
        - L2 V2 O2 ، X V O
        - ربما أضعتُ الإيصال بينما أرتّب المكتب
      not: أضعتُ > سأضيع @tense-matches-time / أن أضعتُ @word-not-needed(أن) / إضاعة @form-needed(PAST)
    deducing-the-past.4:
      say: S المدافئ=radiator+PLURAL | C باردة=cold ، | L2 ف~=so:ف | V2 لا_بد=must-deduction@past-deduction-with(لا_بد_أنّ) | L3 أنّ=that-clause | S3@subject-after-particle(أنّ) التدفئة=heating | V3 توقفت=stop | T3 خلال=during الليل=night .
      clauses: 2=main 3=C2
      not: التدفئة توقفت > توقفت التدفئة @subject-after-particle(أنّ) / التدفئة توقّف @verb-agrees-gender / التدفئة توقفوا @verb-agrees
    deducing-the-past.5:
      say: X ربما=perhaps>may@possibility-with(ربما) | V رجع=turn-back | S متسلقو_الجبال=mountaineer+PLURAL | M بسبب=because-of التضاريس=terrain الصعبة=difficult .
      also:
        - (M X) V S
        - X V M S
    story.1:
      say: V وجدت=find | S ميا=mia | O باقة{bāqat}=bouquet بنفسج=violet | P عند=at باب=door الاستوديو=studio ، | L2 لكن=but:لكن | V2 لم=not:لم>none تكن=be>exist | P2 معها=with+it | S2 رسالة=message>note .
      clauses: 2=main
    story.2:
      say: V لا_بد=must-deduction | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) معجبًا=admirer خجولًا=timid | V2 تركها=leave-behind+they | R2 لكِ=for:ل+you | L3 و~=and | V3 هرب=run-away .
      clauses: 2=C 3=beside-2
    story.3:
      say: L2 لو=if:لو | V2 أتيتُ=come+i | P2 إلى=to العمل=work-noun | T2 في_الموعد=on-time | V لَ~=CONDITIONAL عرفتُ=know+i | C3 مَن=who | S3 هو=he>it .
      clauses: 3=O
    story.4:
      say: V ظلتا=remain:ظلّ+they تتكهنان=speculate | T طوال=throughout>all اليوم=day ، | L2 حتى=until | V2 اندفع=rush-in | S2 عمر=omar | P2 إلى=to الداخل=inside | V3 باحثًا=look-for+PARTICIPLE | O3 عن=about>for هديته{hadiyyatihi}=gift+his ل~=for:ل سارة=sara .
      clauses: 3=under-2
    story.5:
      say: V لا_بد=must-deduction | L2 أنني=that-clause+i | V2 تركتُ=leave-behind | O2 الزهور=flower+PLURAL | P2 هنا=here | L3 و~=and>while | S3 أنا=i | V3 أربط=tie | O3 رباط_حذائي=shoelace+my !
      clauses: 2=C 3=under-2
  questions:
    - لمن كانت الزهور في الحقيقة؟ | لسارة. | لميا. | لنينا.
    - لماذا وضع عمر الزهور على الأرجح؟ | ليربط رباط حذائه. | ليرد على هاتفه. | ليبحث عن مفاتيحه.

saying-it-briefly:
  title: الإيجاز
  patterns:
    act-after-act:
      name: وصل فعل بما يليه بإيجاز
      shape:
        - بعد V2 O2 ، V S O
        - بعدما V2 O2 ، V S O
      notes: after-with(بعد) form-needed(VERBAL\_NOUN) shared-subject
      forms: بعد أن جمعوا، بعد جمع
    accompanying-circumstance:
      name: الحال المصاحبة للفعل
      shape:
        - V S P V2 O2
        - V S P و+S2 C2
      notes: accompanying-with(و) form-needed(ACCUSATIVE) shared-subject
      forms: خرج ضاحكًا، خرج يضحك، خرج وهو يضحك
  sentences:
    act-after-act.1:
      say: L2 بعد=after | V2 تدقيق=scrutinize+VERBAL_NOUN@shared-subject | O2 كل=every صفحة=page من=of العقد=contract ، | V وقّعته=sign+it | S السيدة_نوفاك=ms-novak | T أخيرًا=finally .
      also:
        - L2 V2 O2 ، (T V S / V T S / S V T)
        - L2 V2 O2 ، (T S) V
        - (V S T / T V S / S V T) L2 V2 O2
      not: تدقيق > دققت / تدقق @verb-form-after(بعد,VERBAL\_NOUN) / التدقيق @construct-state
    act-after-act.2:
      say: L2 بحكم=because-of:بحكم@reason-with(بحكم) | V2 نشأتي=grow-up+VERBAL_NOUN+my | P2 في=in كندا=canada ، | S أنا=i | C معتادة=accustomed | M على=on>to الشتاء=winter الطويل=long البارد=cold .
      also:
        - S C M L2 V2 P2
        - S L2 V2 P2 C M
        - بحكم نشأتي في كندا، أنا معتادة على الشتاء البارد الطويل
        - أنا معتادة على الشتاء البارد الطويل بحكم نشأتي في كندا
    act-after-act.3:
      say: L2 بعد=after | V2 ترميم=renovate+VERBAL_NOUN@after-with(بعد) | O2 المطبخ=kitchen ، | V لم=not:لم>none يبقَ=remain | E لدينا=at:لدى+we>have+we | S مال=money | M لأثاث=for:ل+furniture جديد=new .
      also:
        - V E S M L2 V2 O2
        - V E L2 V2 O2 S M
        - L2 V2 O2 ، V S E M
      not: ترميم > رممنا / نرمم @verb-form-after(بعد,VERBAL\_NOUN) / الترميم @construct-state
    act-after-act.4:
      say: L2 بعد=after | V2 جمع=collect+VERBAL_NOUN@shared-subject | O2 عينات=specimen+PLURAL كافية=enough:كافٍ ، | V عادت=return | S الباحثات=researcher+PLURAL+FEMININE | P إلى=to المختبر=laboratory .
      also:
        - V S P L2 V2 O2
        - V S L2 V2 O2 P
      not: جمع > جمعن / يجمعن @verb-form-after(بعد,VERBAL\_NOUN) / الجمع @construct-state
    act-after-act.5:
      say: L2 بعد=after | V2 تعرّضه{taʿarruḍihi}=suffer:تعرّض+VERBAL_NOUN+his@shared-subject للغش=to:ل+cheat-swindle+VERBAL_NOUN | T2 مرة=once ، | V أصبح=become>be+now | S توم=tom | C حذرًا=wary | M من=of العروض=offer-noun+PLURAL الرخيصة=cheap على_غير_العادة=unusually .
      also:
        - (V S) C M L2 V2 T2
        - (V S) ، L2 V2 T2 ، C M
        - L2 V2 T2 ، S V C M
    accompanying-circumstance.1:
      say: V ركض=run | S ليو=leo | P على_طول=along الرصيف=platform | V2 قابضًا=clutch:قبض+PARTICIPLE@accompanying-with(قابضًا) | O2 على=on تذكرته{tadhkaratihi}=ticket+his | M2 بيد=with:ب+hand واحدة=one .
      also:
        - (V S) P V2 (O2 M2)
        - (V S) V2 O2 M2 P
      not: قابضًا > قابض @form-needed(ACCUSATIVE) / قابضين / قابضة @adjective-agrees
    accompanying-circumstance.2:
      say: V انتظرنا=wait+we | O الحافلة=bus الأخيرة=last | L2 و~=and>while@accompanying-with(و) | S2 أصابعنا=finger+PLURAL+our | C2 خدِرة=numb | M2 من=from>because-of البرد=cold-noun .
      also: V O L2 S2 M2 C2
      not: خدِرة > خدِرون / خدِرين @things-plural-as-singular / خدِر @form-needed(FEMININE)
    accompanying-circumstance.3:
      say: V جلس=sit | S الصديقان=friend+two المسنّان=elderly | P في=in الحديقة=garden | V2 يستعيدان=reminisce:استعاد+DUAL@accompanying-with(يستعيدان) | O2 ذكريات=memory-recollection+PLURAL شبابهما{shabābihimā}=youth+their .
      also:
        - P V S V2 O2
        - V S V2 O2 P
    accompanying-circumstance.4:
      say: V لا=not أستطيع=can+i | Vb التركيز=concentrate+VERBAL_NOUN | O على=on عملي=work-noun+my | L2 و~=and>with@accompanying-with(و) | S2 السيارات=car+PLURAL | V2 تزمّر=honk | P2 خارج=outside-of نافذتي=window+my .
      also: V Vb O L2 S2 P2 V2
    accompanying-circumstance.5:
      say: V غادر=leave | S الركاب=passenger+PLURAL | O القطار=train الخانق=stuffy | V2 متذمرين=grumble+PARTICIPLE@accompanying-with(متذمرين) | O2 من=from>about التأخير=delay الطويل=long .
      not: متذمرين > متذمرون @form-needed(ACCUSATIVE) / متذمرًا @adjective-agrees / المتذمرين @form-needed(INDEFINITE)
    story.1:
      say: L2 بعد=after | V2 إغلاق=close+VERBAL_NOUN>closed | O2 المطعم=restaurant | T2 ليلًا=night ، | V سمع=hear | S توم=tom | O شيئًا=something:شيء | V3@relative-after-noun يخشخش=rustle | P3 بين=among الصناديق=box+PLURAL .
      clauses: 3=in-O
    story.2:
      say: V تسلّل=creep+he | P نحو=toward الصوت=noise:صوت | L2 و~=and>while | S2 قلبه=heart+his | V2 يخفق=pound-beat | L3 و~=and | P3 في=in يده{yadihi}=hand+his | S3@new-subject-last مقلاة=frying-pan .
      clauses: 3=beside-2
    story.3:
      say: M بدلًا_من=instead-of لص=thief ، | V وجد=find+he | O قطة_صغيرة=kitten ضالة=stray | V2@relative-after-noun تقضم=gnaw | O2 قطعة{qiṭʿat}=piece خبز=bread .
      clauses: 2=in-O
    story.4:
      say: L2 بعد=after | V2 التهام=eat:التهم+VERBAL_NOUN | O2 أفضل=good+SUPERLATIVE سمكة=fish عند=at توم=tom ، | V غفت=fall-asleep | S الضيفة=guest الصغيرة=small | P في=in قبعته{qubbaʿatihi}=hat+his .
    story.5:
      say: S الذوّاقة=gourmet الصغيرة=small>tiny | V تتعشى=dine | P هناك=there | T الآن=now | Tb كل=every مساء=evening ، | L2 و~=and | V2 لم=not:لم تدفع{tadfaʿ}=pay | O2 فاتورة=bill | T2 قط=never:قط .
      clauses: 2=main
  questions:
    - ما مصدر الصوت؟ | قطة صغيرة. | لص. | قنفذ.
    - أين غفت الزائرة؟ | في قبعة توم. | في صندوق. | في المقلاة.

reports:
  title: التقارير
  patterns:
    naming-an-action:
      name: التعبير عن الحدث باسم
      shape: V S O
      notes: action-as-noun-with(ترميم) construct-state
      forms:
        - رمّم، ترميم
        - اكتشف، اكتشاف
        - أغلق، إغلاق
    formal-links:
      name: ربط الأفكار بأسلوب رسمي
      shape:
        - نظرًا_إلى M ، V S
        - وفقًا ل+M ، V S
        - من_حيث M ، S C
      notes: formal-link-with(نظرًا_إلى) formal-link-with(بخصوص) formal-link-with(من_حيث)
  sentences:
    naming-an-action.1:
      say: V سيستغرق=take-time+FUTURE | S ترميم=restoration@action-as-noun-with(ترميم) الجسر=bridge القديم=old | O سنتين=year+two | M على_الأقل=at-least .
      also: (V S) (O M)
      not: ترميم > الترميم @construct-state / يرمم @form-needed(VERBAL\_NOUN) / ترميم من @word-not-needed(من)
    naming-an-action.2:
      say: V أثار=provoke | S هدم=demolition@action-as-noun-with(هدم) المسرح=theater | O موجة=wave من=of شكاوى=complaint+PLURAL السكان=resident+PLURAL المحليين=local .
      also:
        - S V O
        - أثار هدم المسرح موجة شكاوى من السكان المحليين
        - هدم المسرح أثار موجة شكاوى من السكان المحليين
      not: هدم > الهدم @construct-state / يهدم / مهدوم @form-needed(VERBAL\_NOUN)
    naming-an-action.3:
      say: V يقلل=reduce:قلّل | S الفحص=inspection:فحص@action-as-noun-with(الفحص) المنتظم=regular للمعدات=of:ل+equipment | O احتمال=likelihood [ وقوع=happen:وقع+VERBAL_NOUN ] حادث=accident | M إلى_حد_كبير=substantially .
      also: (V S) (O M)
    naming-an-action.4:
      say: V أدّى=lead-to | S تعاوننا=collaboration+our مع=with الجامعة=university | O إلى=to اكتشاف=discovery@action-as-noun-with(اكتشاف) نوع=species جديد=new .
      also: S V O
      not: اكتشاف > الاكتشاف @construct-state / نكتشف / اكتشفنا @form-needed(VERBAL\_NOUN)
    naming-an-action.5:
      say: V ترك=leave-in-state | S تعليق=suspension@action-as-noun-with(تعليق) خدمة{khidmat}=service-transport العبّارات=ferry+PLURAL | O عدة{ʿiddat}=several>a-few قرى=village+PLURAL | C معزولة=isolated تمامًا=completely .
      also:
        - S V O C
        - ترك تعليق خدمة العبّارات قرى عدة معزولة تمامًا
        - تعليق خدمة العبّارات ترك قرى عدة معزولة تمامًا
    formal-links.1:
      say: M نظرًا_إلى=in-view-of@formal-link-with(نظرًا_إلى) الأضرار=damage+PLURAL الهيكلية=structural ، | V ستبقى=remain+FUTURE | S المكتبة=library | C مغلقة=closed | T إلى_أجل_غير_مسمى{ilā_ajal_ghayr_musammā}=indefinitely .
      also:
        - (V S) C T M
        - M ، S V C T
        - (V S) ، M ، C T
      not: نظرًا_إلى > نظرًا_من / نظرًا_على / نظرًا_عن @fixed-expression(نظرًا_إلى)
    formal-links.2:
      say: V أكتب=write+i | R [ إليك=to+you ] | M بخصوص=with-regard-to@formal-link-with(بخصوص) الفاتورة=invoice | L2 التي=RELATIVE | V2 أرسلتَها=send+you+it | T2 الأسبوع=week الماضي=last-previous .
      clauses: 2=in-M
      also: M L2 V2 T2 ، V R
    formal-links.3:
      say: M بسبب=owing-to@reason-with(بسبب) عطل=malfunction تقني=technical ، | V اضطررنا=must:اضطُرّ+we | Vb إلى=to تأجيل=postpone+VERBAL_NOUN | O موعدك{mawʿidika}=appointment+your .
      also:
        - V Vb O M
        - V M Vb O
      not: بسبب > لأنّ @word-for-this-sense(بسبب,لأنّ) / بسبب عن @word-not-needed(عن) / بالسبب @construct-state
    formal-links.4:
      say: M وفقًا=in-accordance-with@formal-link-with(وفقًا) للقواعد=to:ل+rule+PLURAL الجديدة=new ، | V [ يجب=must ] | E على=on جميع=all:جميع المتقدمين=applicant+PLURAL | Vb استيفاء=meet-satisfy+VERBAL_NOUN | O المعايير=criterion+PLURAL نفسها{nafsihā}=same .
      also:
        - V E Vb O M
        - V E ، M ، Vb O
      not: للقواعد > بالقواعد / مع القواعد / عن القواعد @verb-takes-preposition(وفقًا,ل)
    formal-links.5:
      say: M من_حيث=in-terms-of@formal-link-with(من_حيث) التكلفة=cost-noun ، | S الفرق=difference بين=between الخيارين=option+two | C ضئيل=negligible .
      also: S (C M)
      not: من_حيث > في_حيث / من_أين / على_حيث @fixed-expression(من_حيث)
    story.1:
      say: V أظهر=show | S تقرير=report نينا=nina | L2 أنّ=that-clause | S2 إزالة{izālat}=removal النباتات=plant+PLURAL>vegetation البرية=wild | C2 ضارة=detrimental | M2 ب~=with:ب>to نحل=bee+PLURAL البلدة=town .
      clauses: 2=O
    story.2:
      say: M نظرًا_إلى=in-view-of هذه=this النتائج=result+PLURAL ، | V أوصي=recommend+i | V2 ب~=with:ب إنشاء=create+VERBAL_NOUN | O2 مرج=meadow | V3@relative-after-noun تزدهر=flourish | P3 فيه=in+it>where-link | S3 الزهور_البرية=wildflower+PLURAL .
      clauses: 2=O 3=in-O2
    story.3:
      say: M بسبب=owing-to القيود=constraint+PLURAL المالية=financial ، | V لم=not:لم تستطع=can | S البلدة=town | Vb إلا=only:إلا تقديم=offer:قدّم+VERBAL_NOUN | O جائزة=prize | R للحديقة=for:ل+garden الأكثر=most نحلًا=bee+PLURAL .
    story.4:
      say: T بعد=after فحص=inspection:فحص منهجي=methodical ل~=of:ل أربعين=forty حديقة=garden ، | V أعلن=announce | S الحكام=judge-contest+PLURAL | O قرارهم{qarārahum}=decision+their .
    story.5:
      say: V كان=be+PAST | S الفائز=winner | C عمر=omar ، | L2 الذي=RELATIVE | V2 نسي=forget | M2 ببساطة=simply | V2b أن=LINKER يجزّ{yajuzza}=cut:جزّ | O2 العشب=grass | T2 منذ=since أبريل=april .
      clauses: 2=in-C
  questions:
    - لماذا لم تنشئ البلدة مرجًا؟ | لقلة المال. | لقلة الأراضي. | لشكها في التقرير.
    - لماذا فاز عمر؟ | لأنه لم يجزّ العشب. | لأنه زرع وردًا. | لأنه اشترى نحلًا.

careful-claims:
  title: التحفظ في الحكم
  patterns:
    tendencies-and-appearances:
      name: وصف الميول والظواهر
      shape:
        - يميل S إلى V2
        - غالبًا_ما V S
        - يبدو أنّ S2 V2
      notes: tendency-with(يميل_إلى) tendency-with(غالبًا_ما) seeming-with(يبدو_أنّ)
    partial-denial:
      name: نفي جزء من الفكرة
      shape:
        - S ليس بالضرورة C
        - ليس كل S C
      notes: partial-denial-with(ليس_بالضرورة) partial-denial-with(ليس_كل) complement-case(ACCUSATIVE)
  sentences:
    tendencies-and-appearances.1:
      say: T غالبًا_ما=often:غالبًا>tend@tendency-with(غالبًا_ما) | V يعاني=suffer | S أصحاب=people:أصحاب الوظائف=job+PLURAL المكتبية=sedentary:مكتبي | O [ من=from ] آلام=pain+PLURAL الظَّهر=back-body و~=and الإرهاق=fatigue .
      also: غالبًا ما يعاني أصحاب الوظائف المكتبية من الإرهاق وآلام الظَّهر
    tendencies-and-appearances.2:
      say: V يبدو=seem@seeming-with(يبدو_أنّ) | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) الدواء=medicine الجديد=new | V2 يخفف=alleviate | O2 الألم=pain | L3 دون=without أن=LINKER | V3 يسبب{yusabbiba}=cause | O3 آثارًا_جانبية=side-effect+PLURAL خطيرة=serious:خطير .
      clauses: 2=S 3=under-2
      not: يبدو أنّ > تبدو أنّ @word-never-changes(يبدو) / يبدو إلى / يبدو الذي @that-clause-with(أنّ)
    tendencies-and-appearances.3:
      say: V أميل=tend+i@tendency-with(أميل_إلى) | V2 إلى=to الثقة=trust+VERBAL_NOUN | O2 بحدسي=with:ب+intuition+my | L3 عندما=when-link | V3 أضطر=must:اضطُرّ+i | V3b إلى=to اتخاذ_قرار=decide:اتخذ_قرارًا+VERBAL_NOUN | M3 بسرعة=quickly .
      clauses: 2=O
      also: L3 V3 V3b M3 ، V V2 O2
      not: إلى الثقة > إلى أثق @form-needed(VERBAL\_NOUN) / الثقة / في الثقة @verb-takes-preposition(مالَ,إلى)
    tendencies-and-appearances.4:
      say: V يبدو=seem@seeming-with(يبدو_أنّ) | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) هذه=this اللوحة=painting | V2 تصوّر=portray | O2 عائلة=family من=of الفلاحين=peasant+PLURAL | V3@relative-after-noun عائدة=return+PARTICIPLE | P3 من=from الحقول=field+PLURAL .
      clauses: 2=S 3=in-O2
      not: يبدو أنّ > تبدو أنّ @word-never-changes(يبدو) / يبدو إلى / يبدو التي @that-clause-with(أنّ)
    tendencies-and-appearances.5:
      say: V يميل=tend>likely@tendency-with(يميل_إلى) | S الطلاب=student+PLURAL | M أكثر=more | O إلى=to الشرود=daydream+VERBAL_NOUN | L2 عندما=when-link | V2 تكون=be | S2 الدروس=lesson+PLURAL | C2 طويلة=long و~=and رتيبة=monotonous .
      also:
        - V S O M L2 V2 S2 C2
        - L2 V2 S2 C2 ، V S (M O)
        - يميل الطلاب أكثر إلى الشرود عندما تكون الدروس رتيبة وطويلة
        - عندما تكون الدروس رتيبة وطويلة، يميل الطلاب أكثر إلى الشرود
    partial-denial.1:
      say: S المواد=material+PLURAL الغالية=expensive | V ليست=not:ليس | X بالضرورة=necessarily@partial-denial-with(ليست_بالضرورة) | C أمتن=durable+COMPARATIVE | M من=than الرخيصة=cheap .
      also:
        - V S X C M
        - (V S) C (M X)
      not: ليست > ليسوا @things-plural-as-singular / لا / لم @negation-with(ليس)
    partial-denial.2:
      say: V ليس=not:ليس@partial-denial-with(ليس_الأمر_أنّ) | S الأمر=matter | L2 أنني=that-clause+i | C2@no-verb-be سيئة_الظن{sayyiʾat_aẓ-ẓann}=cynical:سيئ_الظن ، | L3 بل=but-rather | V3 أحتاج=need+i | X3 فقط=only>simply | O3 إلى=to دليل=evidence موثوق=credible .
      clauses: 2=C 3=main
      also:
        - (V S) L2 C2 ، L3 (V3 (X3 O3) / X3 V3 O3)
        - V S L2 C2 ، V3 (X3 O3) ~L3
    partial-denial.3:
      say: V ليس=not:ليس@partial-denial-with(ليس_كل) | S كل=all>everything ما=RELATIVE | V2 يجوز=may-allowed>can | E2 للشركة=for:ل+company | S2 فعله{fiʿluhu}=do+VERBAL_NOUN+it | M2 قانونًا=legally | C أخلاقيًا=ethical .
      clauses: 2=in-S
      also: V S V2 (E2 M2) S2 C
      not: أخلاقيًا > أخلاقي @complement-case(ACCUSATIVE) / أخلاقيون / أخلاقيات @adjective-agrees
    partial-denial.4:
      say: V لسنا=not:ليس+we | C مقتنعين=convinced | M تمامًا=entirely:تمامًا@partial-denial-with(تمامًا) | L2 بأنّ=that-clause | S2@subject-after-particle(أنّ) المزايا=advantage+PLURAL | V2 تفوق=outweigh | O2 العيوب=drawback+PLURAL .
      clauses: 2=O
      also: V M C L2 S2 V2 O2
      not: لسنا مقتنعين > لسنا مقتنعون @complement-case(ACCUSATIVE) / لا مقتنعين @negation-with(ليس) / ليس مقتنعين @verb-agrees
    partial-denial.5:
      say: S أوسع=spacious+SUPERLATIVE>most الخبراء=expert+PLURAL اطلاعًا=knowledgeable+VERBAL_NOUN | V ليسوا=not:ليس | T دائمًا=always@partial-denial-with(ليسوا_دائمًا) | C أفضل=good+SUPERLATIVE المعلمين=teacher+PLURAL .
      also: S V C T
    story.1:
      say: V سأل=ask>ask-request | S ليو=leo | R سارة=sara | M متوجسًا=apprehensive | O عن=about رأيها{raʾyihā}=opinion+her الصريح=candid في=in الفصل=chapter الأول=first من=of روايته{riwāyatihi}=novel+his .
    story.2:
      say: V ليس=not:ليس | S الأمر=matter | L2 أنّ=that-clause | S2 الفصل=chapter | C2 سيئ=bad ، | L3 لكنّ=but | S3@subject-after-particle(لكنّ) بطلتك{baṭalataka}=heroine+your | V3 تميل=tend | O3 إلى=to السخرية=sarcasm>sarcastic اللاذعة=sharp:لاذع>terribly .
      clauses: 2=C 3=main
    story.3:
      say: S هذا=this>that | V ليس=not:ليس | C عيبًا=flaw | X بالضرورة=necessarily ، | L2 ف~=because:ف | S2 هي=she | X2 أيضًا=also | V2 تنقذ=save | O2 الأرواح=soul+PLURAL>life | T2 كل=every يوم=day .
    story.4:
      say: V واصلت=continue | S سارة=sara | O القراءة=read+VERBAL_NOUN | L2 ف~=and:ف | V2 اكتشفت=discover | L3 أنّ=that-clause | E3 للبطلة=for:ل+heroine>have+heroine | S3 زوجًا=husband كثير_النسيان=forgetful | V4@relative-after-noun يملك=have>with | O4 غيتارًا=guitar .
      clauses: 2=main 3=O2 4=in-S3
    story.5:
      say: X@comment-first بعد_التفكير=on-reflection ، | V يبدو=seem | L2 أنها=that-clause+she | C2@no-verb-be امرأة=woman فطنة=perceptive جدًا=very ذات=with:ذات صبر=patience هائل=immense .
      clauses: 2=S
  questions:
    - ما الذي تنتقده سارة في البداية؟ | سخرية البطلة. | بطء الأحداث. | طول الوصف.
    - لماذا تغيّر سارة رأيها؟ | لأنها ترى نفسها في البطلة. | لأن ليو يعيد كتابة الفصل. | لأن عمر يمدح الكتاب.

negotiating:
  title: التفاوض
  patterns:
    setting-terms:
      name: وضع شروط الاتفاق
      shape:
        - V O بشرط_أن V2 O2
        - V O شريطة_أن V2 O2
      notes: provided-with(بشرط_أن) provided-with(على_أن) verb-form-after(أن,SUBJUNCTIVE)
    taking-precautions:
      name: الاحتياط لما قد يسوء
      shape:
        - V O تحسبًا لأن V2 S2
        - V O ، وإلا ف+س+V2
      notes: in-case-with(تحسبًا) otherwise-with(وإلا)
  sentences:
    setting-terms.1:
      say: V سنوقّع=sign+we+FUTURE | O العقد=contract | L2 بشرط_أن=on-condition-that@provided-with(بشرط_أن) | V2 تصلح{tuṣliḥa}=repair+you | O2 السباكة=plumbing .
      also: L2 V2 O2 ، V O
      not: تصلح > أصلحتَ / ستصلح / إصلاح @verb-form-after(أن,SUBJUNCTIVE)
    setting-terms.2:
      say: V سأتبادل=swap+i+FUTURE | O المناوبات=shift+PLURAL | M معكِ=with+you | L2 شريطة_أن=provided-that@provided-with(شريطة_أن) | V2 تخبري=tell+you | R2 المديرة=manager | T2 مسبقًا=beforehand .
      also:
        - V (O M) L2 V2 (R2 T2)
        - L2 V2 R2 T2 ، V (O M)
      not: تخبري > تخبرين / أخبري / أخبرتِ @verb-form-after(أن,SUBJUNCTIVE)
    setting-terms.3:
      say: V يجوز=may-allowed | E للزوار=for:ل+visitor+PLURAL | S دخول=enter+VERBAL_NOUN المختبر=laboratory | L2 بشرط_أن=on-condition-that@provided-with(بشرط_أن) | V2 يمتثلوا=comply+they | O2 لقواعد=to:ل+rule+PLURAL السلامة=safety .
      also:
        - V S E L2 V2 O2
        - L2 V2 O2 ، V E S
      not: يمتثلوا > يمتثلون / سيمتثلون / الامتثال @verb-form-after(أن,SUBJUNCTIVE)
    setting-terms.4:
      say: V أوصت=bequeath+she | O بمنزلها=with:ب+house+her | R للبلدة=to:ل+town | L2 على_أن=on-condition-that:على_أن@provided-with(على_أن) | V2 يصبح{yuṣbiḥa}=become+it | C2 مكتبة=library .
      also: V R O L2 V2 C2
    setting-terms.5:
      say: V سيموّل=finance-verb+FUTURE | S البنك=bank | O المشروع=project | L2 شريطة_أن=provided-that@provided-with(شريطة_أن) | V2 يشرف{yushrifa}=oversee | O2 عليه=on+it | S2 مهندس=engineer متمرس=experienced .
      also:
        - (V S) O L2 V2 (O2 S2)
        - L2 V2 O2 S2 ، (V S) O
    taking-precautions.1:
      say: V احتفظي=keep+IMPERATIVE | O بنسخة=with:ب+copy من=of الاتفاقية=agreement | L2 تحسبًا=in-case@in-case-with(تحسبًا) لأن=for:ل+LINKER | V2 يغيّر{yughayyira}=change>change-mind | S2 المقاول=contractor | O2 رأيه{raʾyahu}=opinion+his>change-mind .
      also: L2 V2 S2 O2 ، V O
      not: لأن يغيّر > يغيّر @word-needed(لأن) / لأن غيّر / لأن سيغيّر @verb-form-after(أن,SUBJUNCTIVE)
    taking-precautions.2:
      say: V يجب=must | Vb أن=LINKER نؤكد{nuʾakkida}=confirm+we | O الحجز=booking | T اليوم=today ، | L2 وإلا=otherwise@otherwise-with(وإلا) [ ف~=then:ف ] | V2 سنخسر=forfeit+we+FUTURE | O2 العربون=deposit .
      clauses: 2=main
      also: (T V Vb O / V Vb T O / V T Vb O) ، L2 V2 O2
      not: وإلا > إلا / إلا_إذا / ولا @otherwise-with(وإلا)
    taking-precautions.3:
      say: V أحضرتُ=bring+i | O بضع=a-few عينات=sample+PLURAL | L2 في_حال=in-case:في_حال@in-case-with(في_حال) | V2 أراد=want | S2 العملاء=client+PLURAL | V2b مقارنة{muqāranat}=compare+VERBAL_NOUN | O2 الألوان=color+PLURAL .
      also: L2 V2 S2 V2b O2 ، V O
    taking-precautions.4:
      say: E عليكِ=on+you>must+you | V أن=LINKER تساومي=haggle | P في=in>at هذا=this السوق=market ، | L2 وإلا=otherwise@otherwise-with(وإلا) | V2 دفعتِ=pay+you | O2 الضِّعف=twice:ضِعف .
      clauses: 2=main
      also: (P E) V ، L2 V2 O2
      not: وإلا > إلا / ولا / وإلى @otherwise-with(وإلا)
    taking-precautions.5:
      say: X من_فضلكم=please | V صوغوا=formulate+IMPERATIVE | O متطلباتكم{mutaṭallabātikum}=requirement+PLURAL+your | M بوضوح=clearly ، | L2 وإلا=otherwise@otherwise-with(وإلا) [ ف~=then:ف ] | V2 سيقع=happen:وقع+FUTURE>exist | S2 سوء_تفاهم=misunderstanding | T2 منذ=since>from البداية=outset .
      clauses: 2=main
      also:
        - (X V (O M) / V (O M) X) ، L2 V2 (S2 T2)
        - V X O M ، L2 V2 (S2 T2)
    story.1:
      say: V أرادت=want | S ميا=mia | Vb استئجار=rent-verb+VERBAL_NOUN | O ورشة{warshat}=workshop السيد_سيلفا=mr-silva الفارغة=empty ، | L2 لكنها=but+she | V2 خشيت=fear-verb | L3 أن=LINKER | V3 يكون{yakūna}=be | S3 السعر=price | C3 باهظًا=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V أعدّت=prepare+she | O خطابًا=speech متقنًا=elaborate | L2 تحسبًا=in-case لأن=for:ل+LINKER | V2 تضطر{tuḍṭarra}=must:اضطُرّ | V2b إلى=to مساومته{musāwamatihi}=haggle+VERBAL_NOUN+he .
    story.3:
      say: V يمكنكِ=may-allowed:أمكن+you | Vb استخدامها=use+VERBAL_NOUN+it | M مجانًا=for-free ، | L2 بشرط_أن=on-condition-that | V2 تشربي=drink+you | O2 الشاي=tea | M2 معي=with+i | T2 أيام=day+PLURAL الأحد=sunday .
    story.4:
      say: V يجب=must | Vb أن=LINKER تسمح{tasmaḥa}=let+you | R لي=to:ل+i | O ب~=with:ب إحضار=bring+VERBAL_NOUN الكعكة=cake ، | L2 وإلا=otherwise ف~=then:ف | V2 لن=not:لن أستطيع{astaṭīʿa}=can+i | V2b قبول=accept+VERBAL_NOUN | O2 عرضك{ʿarḍika}=offer-noun+your .
      clauses: 2=main
    story.5:
      say: V أصبح=become | S شاي=tea الأحد=sunday | C الموعد=appointment الوحيد=only-adj | L2 الذي=RELATIVE | V2 لم=not:لم تتأخر{tataʾakhkhar}=late:تأخّر | O2 عنه=from:عن+it>for | S2 ميا=mia | T2 قط=never:قط .
      clauses: 2=in-C
  questions:
    - ماذا يريد السيد سيلفا في المقابل؟ | صحبة أيام الأحد. | مساعدة في الحديقة. | إيجارًا بسيطًا.
    - علامَ تصرّ ميا؟ | على إحضار الكعكة. | على طلاء الجدران. | على توقيع عقد.

drama:
  title: الإثارة
  patterns:
    instant-succession:
      name: حدث يعقب آخر مباشرة
      shape:
        - ما_إن V2 S2 حتى V S
        - لم يكد S Vb حتى V2 S2
      notes: as-soon-as-with(ما_إن) fixed-pair(ما_إن,حتى) fixed-pair(لم_يكد,حتى)
    not-until-then:
      name: تأكيد تأخر الحدث
      shape:
        - لم V S إلا بعد أن V2
        - لن V S إلا عندما V2
      notes: only-after-with(إلا_بعد) fixed-pair(لم,إلا)
  sentences:
    instant-succession.1:
      say: L2 ما_إن=no-sooner@as-soon-as-with(ما_إن) | V2 ركبنا=take-transport+we>climb+we | O2 الزورق=canoe | L@correlative-opens-main(حتى) حتى=until>than | V بدأ=begin+it | Vb يغرق=sink-verb .
      also:
        - ما إن ركبنا حتى بدأ الزورق يغرق
        - بدأ الزورق يغرق ما إن ركبنا
      not: حتى > من / إلى / لكي @fixed-pair(ما_إن,حتى)
    instant-succession.2:
      say: L2 ما_إن=no-sooner@as-soon-as-with(ما_إن) | V2 بلغت=reach | S2 العاصفة=storm | O2 البلدة=town | L@correlative-opens-main(حتى) حتى=until>than | V بدأت=begin | S المصابيح=light-lamp+PLURAL | Vb تومض=flicker .
      also:
        - بدأت المصابيح تومض ما إن بلغت العاصفة البلدة
        - L2 V2 S2 O2 L V Vb S
        - S V Vb L2 V2 S2 O2 ~L
    instant-succession.3:
      say: V لم=not:لم أكد{akad}=almost:كاد+i>hardly+i@as-soon-as-with(لم_أكد) | Vb أفتح=open | O البوابة=gate | L2 حتى=until>when-link | V2 هاجمتني=attack+i | S2 إوزة=goose شرسة=ferocious .
      not: أكد > أكاد / كدتُ @verb-form-after(لم,JUSSIVE) / يكد @verb-agrees
    instant-succession.4:
      say: L2 ما_إن=no-sooner@as-soon-as-with(ما_إن) | V2 اشتروا=buy+they | O2 الأسهم=share-stock+PLURAL | L@correlative-opens-main(حتى) حتى=until>than | V هوى=plummet | S السعر=price .
      also:
        - هوى السعر ما إن اشتروا الأسهم
        - S V L2 V2 O2 ~L
      not: حتى > من / إلى / لأنّ @fixed-pair(ما_إن,حتى)
    instant-succession.5:
      say: V لم=not:لم يكد=almost:كاد>barely@as-soon-as-with(لم_يكد) | S توم=tom | Vb يضع=put | O السمكة=fish | P على=on الطاولة=table | L2 حتى=until>when-link | V2 انقضّت=pounce | O2 عليها=on+it | S2 القطة=cat .
      also:
        - (V S) Vb O P L2 V2 (O2 S2)
        - V Vb S O P L2 V2 (O2 S2)
    not-until-then.1:
      say: V لم=not:لم أدرك{udrik}=realize+i | O مدى=extent سذاجتي=naive+VERBAL_NOUN+my | L2 إلا=only:إلا@only-after-with(إلا_بعد) بعد=after أن=LINKER | V2 دفعتُ=pay+i .
      not: لم أدرك > أدركتُ @fixed-pair(لم,إلا) / لم أدركتُ @verb-form-after(لم,JUSSIVE) / لن أدرك{udrika} @past-negation-with(لم)
    not-until-then.2:
      say: V لم=not:لم نرَ=see+we | O خيال=silhouette القلعة=castle | L2 إلا=only:إلا>until@only-after-with(إلا_حين) حين=when-link:حين | V2 انقشع=clear-disperse | S2 الضباب=fog .
      not: لم نرَ > رأينا @fixed-pair(لم,إلا) / لم نرى / لم رأينا @verb-form-after(لم,JUSSIVE)
    not-until-then.3:
      say: V لم=not:لم يعترف{yaʿtarif}=admit | S المدير=director | O بتلقّي=with:ب+receive+VERBAL_NOUN>take الرشاوى=bribe+PLURAL | T إلا=only:إلا@only-after-with(إلا_بعد) بعد=after تحقيق=investigation طويل=long .
      also: S V O T
    not-until-then.4:
      say: V لن=not:لن تنبت{tanbuta}=sprout | S هذه=this البذور=seed+PLURAL | L2 حتى=until@until-with(حتى) | V2 تصبح{tuṣbiḥa}=become>be | S2 التربة=soil | C2 دافئة=warm بما_يكفي=enough .
      also:
        - S V L2 V2 S2 C2
        - L2 V2 S2 C2 ، V S
    not-until-then.5:
      say: V لن=not:لن تريا=see+you-plural+DUAL | O المنظر=panorama:منظر كاملًا=whole | L2 إلا=only:إلا@only-after-with(إلا_عندما) عندما=when-link | V2 تبلغان=reach+DUAL | O2 القمة=summit .
      not: لن تريا > ستريان @fixed-pair(لن,إلا) / لن تريان / لن رأيتما @verb-form-after(لن,SUBJUNCTIVE)
    story.1:
      say: L2 ما_إن=no-sooner | V2 بلغ=reach | S2 ليو=leo | O2 الجسر=bridge | L@correlative-opens-main(حتى) حتى=until>than | V رأى=see+he | O يدًا=hand صغيرة=small | P في=in النهر=river .
    story.2:
      say: V غاص=plunge+he | M غريزيًا=instinctively | P في=in>into الماء=water القارس=icy | L2 و~=and | V2 صارع=fight:صارع | O2 التيار=current-water | M2 بشراسة=fiercely .
      clauses: 2=main
    story.3:
      say: V لم=not:لم يلاحظ{yulāḥiẓ}=notice+he | L2 أنه=that-clause+he | V2 أنقذ=rescue | O2 دمية=doll كبيرة=large | L3 إلا=only:إلا بعد=after أن=LINKER | V3 عاد=return>back | M3 سابحًا=swim+PARTICIPLE .
      clauses: 2=O
    story.4:
      say: V بدا=seem | S الموقف=situation:موقف | C سخيفًا=ludicrous | L2 حتى=until | V2 جاءت=come:جاء | S2 ابنة{ibnat}=daughter سارة=sara الصغيرة=small | V2b تركض=run | P2 نحوه=toward+he | M2 باكية=cry+PARTICIPLE>tear .
    story.5:
      say: V ظلت=remain:ظلّ+she تبحث=search | O عن=about>for تلك=that الدمية=doll | T طوال=throughout>all اليوم=day ، | L2 ف~=so:ف | S2 أنت=you | T2 الآن=now | C2 بطلها=hero+her .
      clauses: 2=main
  questions:
    - ماذا أخرج ليو من النهر؟ | دمية. | طفلًا. | كلبًا.
    - مَن كانت أسعد الناس بالإنقاذ؟ | ابنة سارة. | أخت توم الصغرى. | مديرة ميا.

likeness:
  title: التشبيه
  patterns:
    imagined-likeness:
      name: التشبيه بشيء متخيَّل
      shape: V S كأنّ S2 C2
      notes: as-if-with(كأنّ) subject-after-particle(كأنّ)
      forms: كأنني، كأنه، كأنها، كأنهم
    drawing-a-parallel:
      name: عقد المماثلة
      shape: كما V2 S2 O2 ، كذلك V S O
      notes: just-as-with(كما) parallel-halves
  sentences:
    imagined-likeness.1:
      say: V يتحدث=talk+he | R إلى=to زملائه=colleague+PLURAL+his | L2 كأنهم=as-if+they@as-if-with(كأنّ) | C2@no-verb-be مرؤوسوه=subordinate+PLURAL+his .
      not: كأنهم مرؤوسوه > كأنّ هم مرؤوسوه @pronoun-in-word / كأنهم مرؤوسيه @form-needed(NOMINATIVE) / كأنه مرؤوسوه @plural-form
    imagined-likeness.2:
      say: V ابتسمت=smile+she | M بزهو=smugly | L2 كأنها=as-if+she@as-if-with(كأنّ) | V2 [ كانت=PAST ] تعرف=know | O2 الجواب=answer-noun | T2 منذ=since>from البداية=beginning .
      also: V M L2 V2 T2 O2
    imagined-likeness.3:
      say: M لماذا=why | V تنظرين=look+you | O إليّ=to+i>at+i | L2 كأنني=as-if+i@as-if-with(كأنّ) | V2 قلتُ=say | O2 شيئًا=something:شيء جارحًا=insensitive:جارح ؟
      not: كأنني > كأنّ @subject-after-particle(كأنّ) / مثل إذا @as-if-with(كأنّ) / كأنّ أنا @pronoun-in-word
    imagined-likeness.4:
      say: V تهدر=rumble | S الغسالة=washing-machine القديمة=old | L2 كأنّ=as-if@as-if-with(كأنّ) | S2@subject-after-particle(كأنّ) قطارًا=train | V2 يمرّ=pass | P2 عبر=through المطبخ=kitchen .
      also: S V L2 S2 V2 P2
      not: قطارًا يمرّ > قطار يمرّ @preposition-takes-case(كأنّ,ACCUSATIVE) / يمرّ قطار @subject-after-particle(كأنّ) / قطارًا تمرّ @verb-agrees-gender
    imagined-likeness.5:
      say: S [ نحن=we ] | V نستخدم=use+we | O الماء=water | L2 كأنّ=as-if@as-if-with(كأنّ) | S2 موارد=resource+PLURAL كوكبنا{kawkabinā}=planet+our | C2 بلا_حدود=limitless .
    drawing-a-parallel.1:
      say: L2 كما=just-as@just-as-with(كما) | V2 يحتاج=need | S2 العدّاء=runner | O2 إلى=to الجَلَد=stamina ، | L@correlative-opens-main(كذلك) [ كذلك=thus:كذلك ] | V يحتاج=need | S الكاتب=writer | O إلى=to الصبر=patience .
      also:
        - (V S) O L2 V2 S2 O2
        - L2 V2 S2 O2 ، (L S V O / V S L O)
        - L2 V2 S2 O2 ، (V S O L / S L V O)
      not: كما > مثل @word-for-this-sense(كما,مثل) / كيف / كم @just-as-with(كما)
    drawing-a-parallel.2:
      say: L2 كما=just-as@just-as-with(كما) | V2 تستحضر=evoke | S2 الأغنية=song | O2 الذكريات=memory-recollection+PLURAL ، | L@correlative-opens-main(كذلك) كذلك=thus:كذلك | V تفعل=do>can | S الرائحة=smell-noun المألوفة=familiar .
      also:
        - L2 V2 S2 O2 ، (V S) L
        - L2 V2 S2 O2 ، L S V
        - L2 V2 S2 O2 ، V S ~L
        - تستحضر الرائحة المألوفة الذكريات كما تفعل الأغنية
        - الرائحة المألوفة تستحضر الذكريات كما تفعل الأغنية
    drawing-a-parallel.3:
      say: L2 كما=just-as@just-as-with(كما) | V2 تُضعف=weaken | S2 الطفيليات=parasite+PLURAL | O2 الشجرة=tree ، | L@correlative-opens-main(كذلك) [ كذلك=thus:كذلك ] | V يُضعف=weaken | S الخداع=deceit | O الصداقة=friendship .
      also:
        - (V S) O L2 V2 S2 O2
        - L2 V2 S2 O2 ، (L S V O / V S O L)
        - L2 V2 S2 O2 ، (V S L O / S L V O)
      not: كما > مثل @word-for-this-sense(كما,مثل) / كيف / كم @just-as-with(كما)
    drawing-a-parallel.4:
      say: L2 كما=just-as@just-as-with(كما) | V2 تعلمتُ=learn+i | O2 من=from سابقتي=predecessor:سابق+my ، | V ستتعلم=learn+FUTURE | S [ أنت=you ] | O مني=from+i .
      also:
        - (V S) O L2 V2 O2
        - L2 V2 O2 ، S V O
    drawing-a-parallel.5:
      say: V يعتمد=rely | S الأطفال=child+PLURAL | O على=on والديهم{wālidayhim}=parent+their | M طلبًا=ask-for+VERBAL_NOUN>for للطمأنينة=for:ل+reassurance ، | L2 كما=just-as@just-as-with(كما) | V2 تعتمد=rely | S2 النباتات=plant+PLURAL | O2 على=on الضوء=light .
      also:
        - L2 V2 S2 O2 ، V S O M
        - (V S M O / M V S O) ، L2 V2 S2 O2
      not: كما > مثل @word-for-this-sense(كما,مثل) / كيف / كم @just-as-with(كما)
    story.1:
      say: V حدّقت=stare | S المتدربة=apprentice الجديدة=new عند=at توم=tom | O في=in>at صلصتها{ṣalṣatihā}=sauce+her المحروقة=burn+PARTICIPLE | L2 كأنّ=as-if | S2@subject-after-particle(كأنّ) العالم=world | V2 قد=PERFECT انتهى=end-verb .
    story.2:
      say: L2 كما=just-as | V2 يتعلم=learn | S2 الطفل=child | O2 المشي=walk+VERBAL_NOUN | M2 ب~=by:ب السقوط=fall+VERBAL_NOUN ، | L@correlative-opens-main(كذلك) كذلك=thus:كذلك | V يتعلم=learn | S الطباخ=cook-noun | M من=from>through الأخطاء=mistake+PLURAL .
    story.3:
      say: V أخرج=take-out+he | O مقلاة=frying-pan سوداء=black تمامًا=completely ، | V2 ممسكًا=hold+PARTICIPLE | O2 بها=with:ب+it | L3 كأنها=as-if+it | C3@no-verb-be جوهرة=gem ثمينة=precious .
      clauses: 3=under-2
    story.4:
      say: V أحرقتُ=burn+i | O هذه=this | T في=in>on أول=first يوم=day لي=for:ل+i>my طباخًا=cook-noun ، | L2 و~=and | V2 اضطُرّ=must:اضطُرّ | S2 رجال_الإطفاء=firefighter+PLURAL | V2b إلى=to المجيء=come:جاء+VERBAL_NOUN | T2 مرتين=twice .
      clauses: 2=main
    story.5:
      say: V ضحكت=laugh+she | L2 و~=and | V2 بدأت=begin | M2 من_جديد=again:من_جديد ، | L3 و~=and | T3 الآن=now | V3 تتدلى=hang:تدلّى | P3 فوق=over الموقد=stove | S3 مقلاتان=frying-pan+two سوداوان=black .
      clauses: 2=main 3=main
  questions:
    - لماذا كانت المتدربة منزعجة؟ | لأنها أحرقت الصلصة. | لأنها كسرت طبقًا. | لأن توم صرخ في وجهها.
    - مَن الذي أتلف المقلاة القديمة؟ | توم. | عمر. | نينا.

degrees:
  title: الدرجات
  patterns:
    even-less-likely:
      name: استبعاد ما هو أبعد احتمالًا
      shape:
        - لا V S O ، فضلًا_عن Ob
        - لا V S O ، فكيف ب+Ob
      notes: let-alone-with(فضلًا_عن) let-alone-with(ناهيك_عن)
    correcting-an-impression:
      name: تصحيح انطباع خاطئ
      shape:
        - لا V S ، بل V2 O2
        - S ليس C بقدر_ما هو C2
      notes: far-from-with(بل) not-so-much-with(بقدر_ما)
  sentences:
    even-less-likely.1:
      say: V لا=not يكاد=almost:كاد>barely | S عمر=omar | Vb يستطيع=can سلق=boil:سلقَ+VERBAL_NOUN | O بيضة=egg ، | L2 فضلًا_عن=let-alone@let-alone-with(فضلًا_عن) | V2 إعداد=prepare+VERBAL_NOUN | O2 عشاء=dinner متقن=elaborate .
      also:
        - S V Vb O ، L2 V2 O2
        - يكاد عمر لا يستطيع سلق بيضة، فضلًا عن إعداد عشاء متقن
        - عمر يكاد لا يستطيع سلق بيضة، فضلًا عن إعداد عشاء متقن
      not: فضلًا_عن إعداد > فضلًا_عن يُعدّ @form-needed(VERBAL\_NOUN) / فضلًا_إلى إعداد / فضلًا_في إعداد @fixed-expression(فضلًا_عن)
    even-less-likely.2:
      say: V ليس=not:ليس | E لديّ=at:لدى+i>have+i | S وقت=time | V2 لقراءة{li-qirāʾat}=for:ل+read+VERBAL_NOUN | O2 الملخص=synopsis ، | O2b ناهيك_عن=let-alone:ناهيك_عن@let-alone-with(ناهيك_عن) السيناريو=screenplay كاملًا=whole .
    even-less-likely.3:
      say: V لا=not نقدر=afford:قدَرَ+we | O على=on [ ثمن=price:ثمن ] شقة=apartment في_الضواحي=suburban ، | Ob فضلًا_عن=let-alone@let-alone-with(فضلًا_عن) منزل=house على=on الواجهة_البحرية=waterfront .
      not: فضلًا_عن > فضلًا / فضلًا_إلى / فضلًا_في @fixed-expression(فضلًا_عن)
    even-less-likely.4:
      say: S حتى=even المحترف=professional-noun | V لا=not يستطيع=can | Vb العمل=work+VERBAL_NOUN | M بهذه=with:ب+this>such الدقة=precision ، | Sb@long-phrase-last ناهيك_عن=let-alone:ناهيك_عن@let-alone-with(ناهيك_عن) الهاوي=amateur .
      also:
        - V S Vb M ، Sb
        - S ، Sb ، V Vb M
    even-less-likely.5:
      say: V لم=not:لم يُظهر{yuẓhir}=show+he | O أي=any ندم=remorse | T [ قط=never:قط ] ، | L2 فضلًا_عن=let-alone@let-alone-with(فضلًا_عن) أن=LINKER | V2 يعتذر{yaʿtadhira}=apologize | O2 عن=about>for سلوكه{sulūkihi}=behavior+his الذي=RELATIVE لا_يُغتفر=inexcusable .
      also: V T O ، L2 V2 O2
      not: أن يعتذر > يعتذر @word-needed(أن) / أن اعتذار / أن سيعتذر @verb-form-after(أن,SUBJUNCTIVE)
    correcting-an-impression.1:
      say: V لم=not:لم>far-from يكن=be | S القرويون=villager+PLURAL | C عدائيين=hostile | M [ إطلاقًا=entirely:إطلاقًا>far-from ] ، | L2 بل=but-rather@far-from-with(بل) | V2 دعَونا=invite+we | O2 إلى=to مشاركتهم{mushārakatihim}=share:شارك+VERBAL_NOUN+they طعامهم{ṭaʿāmahum}=food+their>meal+their .
      clauses: 2=main
      also: V S M C ، L2 V2 O2
      not: بل > إلا / أم / أو @far-from-with(بل)
    correcting-an-impression.2:
      say: S قيمة{qīmat}=value هذا=this الخاتم=ring | V ليست=not:ليس | C مالية=financial | L2 بقدر_ما=as:بقدر_ما@not-so-much-with(بقدر_ما) | S2 هي=it | C2 عاطفية=sentimental .
      also: V S C L2 S2 C2
      not: بقدر_ما هي > بقدر هي @word-needed(ما) / بقدر_ما هو @noun-gender(قيمة,FEMININE) / كم هي @not-so-much-with(بقدر_ما)
    correcting-an-impression.3:
      say: S هذه=this الإجراءات=procedure+PLURAL البيروقراطية=bureaucratic | V لا=not>far-from توفّر=save-economize | O الوقت=time ، | L2 بل=but-rather@far-from-with(بل) | V2 تعقّد=complicate | O2 عملنا{ʿamalanā}=work-noun+our | M2 إلى_حد_هائل=enormously .
      clauses: 2=main
      also: (V S) O ، L2 V2 (O2 M2)
    correcting-an-impression.4:
      say: V لا=not يعود=return>come | S نجاحها=success+her | O إلى=to الحظ=luck | L2 بقدر_ما=as:بقدر_ما@not-so-much-with(بقدر_ما) | V2 يعود=return>come | O2 إلى=to العمل=work-noun المخلص=conscientious .
      also: S V O L2 V2 O2
      not: بقدر_ما > بقدر @word-needed(ما) / كم / مثل @not-so-much-with(بقدر_ما)
    correcting-an-impression.5:
      say: S كتابكِ=book+your | C بعيد_كل_البعد_عن=far-from@far-from-with(بعيد_كل_البعد_عن) السطحية=superficial+VERBAL_NOUN ، | L2 بل=but-rather | V2 يطرح=raise-question | O2 أسئلة=question+PLURAL عميقة=profound عن=about الظلم=injustice .
      clauses: 2=main
    story.1:
      say: T قبل=before محاضرتها{muḥāḍaratihā}=lecture+her العامة=public الأولى=first ، | V لم=not:لم تستطع=can | S نينا=nina | Vb الاسترخاء=relax+VERBAL_NOUN ، | Vc فضلًا_عن=let-alone النوم=sleep+VERBAL_NOUN .
    story.2:
      say: V لا=not أخاف=afraid:خاف+i | O من=of الكلام=speak+VERBAL_NOUN | L2 بقدر_ما=as:بقدر_ما | V2 أخاف=afraid:خاف+i | O2 من=of أسئلة{asʾilat}=question+PLURAL ذلك=that الأستاذ=professor الغريب_الأطوار=eccentric .
    story.3:
      say: M لسوء_حظها{li-sūʾ_ḥaẓẓihā}=bad+luck+her>dismay+her ، | V ظلّ=remain:ظلّ | S الأستاذ=professor | C عابسًا=frown+PARTICIPLE | T طوال=throughout المحاضرة=lecture ، | L2 ثم=then | V2 رفع=raise | O2 يده{yadahu}=hand+his .
      clauses: 2=main
    story.4:
      say: V لم=not:لم>far-from ينتقد{yantaqid}=criticize+he | O بحثها{baḥthahā}=research+her ، | L2 بل=but-rather>far-from | V2 وصفه=describe+it>call-name+it | C2 ب~=as:ب العمق=profound+VERBAL_NOUN>insightful | L3 و~=and | V3 عرضَ=offer | R3 عليها=on+she | O3 التعاون=collaborate+VERBAL_NOUN .
      clauses: 2=main 3=main
    story.5:
      say: V لم=not:لم يكن=be+he | C عابسًا=frown+PARTICIPLE | L2 إلا=only:إلا لأنه=because+he | V2 ترك=leave-behind | O2 نظارته{naẓẓāratahu}=glasses+his | P2 في=in>on القطار=train .
  questions:
    - ماذا عرض الأستاذ؟ | أن يعمل مع نينا. | أن ينشر محاضرتها. | أن يصحح أخطاءها.
    - لماذا كان الأستاذ عابسًا؟ | لأن نظارته لم تكن معه. | لأنه لم يكن يسمع جيدًا. | لأن رأسه كان يؤلمه.
