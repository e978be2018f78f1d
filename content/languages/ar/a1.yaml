first-sentences:
  title: الجمل الأولى
  patterns:
    who-does-what:
      name: مَن يفعل ماذا
      shape:
        - V S O
        - S V O
      notes: verb-first verb-agrees-gender verb-singular-before-subject subject-in-verb
      forms:
        - أنا أشرب، نحن نشرب
        - هو يشرب، هي تشرب
    who-someone-is:
      name: التعريف بشخص
      shape: S C
      notes: no-verb-be adjective-agrees
      forms: هو معلم، هي معلمة
  sentences:
    who-does-what.1:
      say: V تشرب=drink@verb-agrees-gender | S ميا=mia | O الشاي=tea@definite-for-general .
      also: S V O
      not: تشرب > يشرب @verb-agrees-gender / أشرب / نشرب @verb-agrees
    who-does-what.2:
      say: S [ أنا=i ] | V أتكلم=speak+i@subject-in-verb | O الإنجليزية=english .
      also: V S O
      not: أتكلم > يتكلم / تتكلم / نتكلم @verb-agrees
    who-does-what.3:
      say: S [ نحن=we ] | V نحتاج=need+we@subject-in-verb | O [ إلى=to@verb-takes-preposition(احتاج,إلى) ] سيارة_أجرة{sayyārat_ujra}=taxi .
      also: V S O
    who-does-what.4:
      say: V يشتري=buy@verb-agrees-gender | S عمر=omar | O خبزًا=bread+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: S V O
      not: يشتري > تشتري @verb-agrees-gender / أشتري / نشتري @verb-agrees
    who-does-what.5:
      say: V يأكل=eat@verb-singular-before-subject | S الأطفال=child+PLURAL | O التفاح=apple .
      also: الأطفال يأكلون التفاح
      not: يأكل > يأكلون @verb-singular-before-subject / نأكل / تأكلين @verb-agrees
    who-someone-is.1:
      say: S سارة=sara | C طبيبة=doctor+FEMININE@adjective-agrees .
      notes: no-verb-be
      not: طبيبة > أطباء / طبيبات / طبيبان @adjective-agrees
    who-someone-is.2:
      say: S أنا=i | C طالبة=student+FEMININE@form-matches-speaker .
      notes: no-verb-be
      not: طالبة > طالب @form-matches-speaker / طلاب / طالبات @adjective-agrees
    who-someone-is.3:
      say: S هو=he | C معلم=teacher@adjective-agrees .
      notes: no-verb-be
      not: معلم > معلمة / معلمون @adjective-agrees / يكون معلم @no-verb-be
    who-someone-is.4:
      say: S نحن=we | C جيران=neighbor+PLURAL@plural-form .
      notes: no-verb-be
      not: جيران > جار / جارة @plural-form / نكون جيران @no-verb-be
    who-someone-is.5:
      say: S أنتِ=you+FEMININE | C فنانة=artist+FEMININE@form-matches-listener !
      also: C S
      not: فنانة > فنان / فنانات @form-matches-listener / يكون فنانة @no-verb-be
    story.1:
      say: S توم=tom و~=and ميا=mia | C جاران=neighbor+DUAL@dual-for-two .
    story.2:
      say: V يطبخ=cook | S توم=tom | O سمكة=fish .
    story.3:
      say: V تفتح=open | S ميا=mia | O النافذة=window .
    story.4:
      say: V تسرق=steal | S قطة=cat | O السمكة=fish !
    story.5:
      say: V يضحك=laugh@verb-singular-before-subject | S توم=tom و~=and ميا=mia .
    story.6:
      say: V يأكلان=eat+they+DUAL@dual-for-two | O خبزًا=bread .
    story.7:
      say: S هما=they:هما+DUAL | T الآن=now | C صديقان=friend+DUAL .
  questions:
    - مَن يفتح النافذة؟ | ميا. | توم. | القطة.
    - ماذا يأكل توم وميا؟ | خبزًا. | سمكًا. | تفاحًا.

daily-life:
  title: الحياة اليومية
  patterns:
    saying-when:
      name: تحديد الزمان
      shape:
        - V S T
        - T V S
      notes: time-after-verb time-marker(في)
    saying-where:
      name: تحديد المكان
      shape:
        - V S P
        - S P
      notes: place-after-verb place-marker(في) no-verb-be
  sentences:
    saying-when.1:
      say: V تركض=run | S نينا=nina | T في=in@time-marker(في) الصباح=morning .
      also:
        - (V S / S V) T
        - T (V S)
        - S T V
      not: في الصباح > الصباح في @word-before-noun(في) / على الصباح @time-marker(في) / في الصباحًا @preposition-takes-case(في,GENITIVE)
    saying-when.2:
      say: S [ أنا=i ] | V أعمل=work+i | T اليوم=today .
      also:
        - T S V
        - S T V
        - V S T
    saying-when.3:
      say: V يفتح=open | S البنك=bank | T في=in>at@time-marker(في) الساعة=oclock التاسعة=nine:تاسع+FEMININE@adjective-after-noun .
      also:
        - S V T
        - T (V S)
        - يفتح البنك في التاسعة
        - البنك يفتح في التاسعة
        - في التاسعة يفتح البنك
        - في التاسعة البنك يفتح
        - يفتح البنك الساعة التاسعة
        - البنك يفتح الساعة التاسعة
        - الساعة التاسعة يفتح البنك
      not: الساعة التاسعة > الساعة التاسع @adjective-agrees / التاسعة الساعة @adjective-after-noun / الساعة تاسعة @definite-repeated
    saying-when.4:
      say: S [ نحن=we ] | V نلعب=play+we | O كرة_القدم{kurat_al-qadam}=soccer | T أيام=day+PLURAL@construct-state الأحد=sunday .
      also:
        - T S V O
        - S V T O
        - S T V O
        - V S (O T)
      not: أيام الأحد > الأيام الأحد / الأحد أيام @construct-state / على أيام الأحد @word-not-needed(على)
    saying-when.5:
      say: S [ هو=he ] | V يكتب=write+he | T في=in>at@time-marker(في) الليل=night .
      also:
        - T S V
        - S T V
        - V S T
      not: في الليل > الليل في @word-before-noun(في) / على الليل @time-marker(في) / في الليلًا @preposition-takes-case(في,GENITIVE)
    saying-where.1:
      say: V تعمل=work | S سارة=sara | P في=in>at@place-marker(في) مستشفى=hospital .
      also:
        - S V P
        - P V S
      not: في مستشفى > مستشفى في @word-before-noun(في) / مستشفى @word-needed(في) / إلى مستشفى @place-marker(في)
    saying-where.2:
      say: S [ أنا=i ] | V أسكن=live:سكنَ+i | P قرب=near@position-noun(قرب) النهر=river .
      also:
        - P V
        - V S P
    saying-where.3:
      say: S المفاتيح=key+PLURAL | P على=on@place-marker(على) الطاولة=table .
      notes: no-verb-be
      also: P S
      not: على الطاولة > الطاولة على @word-before-noun(على) / الطاولة @word-needed(على) / يكونون على الطاولة @no-verb-be
    saying-where.4:
      say: V تنام=sleep | S القطة=cat | P تحت=under@position-noun(تحت) السرير=bed .
      also:
        - S V P
        - P V S
        - (S P) V
        - V P S
      not: تحت السرير > السرير تحت @word-before-noun(تحت) / تحت من السرير @word-not-needed(من) / في تحت السرير @word-not-needed(في)
    saying-where.5:
      say: S نحن=we | P في=in>at@place-marker(في) البيت=home .
      notes: no-verb-be
    story.1:
      say: V يعمل=work | S عمر=omar | P في=in>at مدرسة=school .
    story.2:
      say: T اليوم=today | V يستيقظ=wake-up+he | M متأخرًا=late-adv .
    story.3:
      say: V يتناول=eat:تناول+he | O الفطور=breakfast | P في=in>on الحافلة=bus .
    story.4:
      say: T في=in>at الساعة=oclock الثامنة=eight:ثامن | V يكون=be+he | P في=in الصف=classroom .
    story.5:
      say: L لكنّ=but | S الأطفال=child+PLURAL | V ليسوا=not:ليس+they | P هناك=there .
    story.6:
      say: V تتصل=call | S سارة=sara | T في=in>at الساعة=oclock التاسعة=nine:تاسع .
    story.7:
      say: X يا=VOCATIVE عمر=omar ، | S اليوم=today | C عطلة=holiday !
  questions:
    - أين يتناول عمر الفطور؟ | في الحافلة. | في البيت. | في المدرسة.
    - متى تتصل سارة؟ | في الساعة التاسعة. | في الساعة الثامنة. | في الليل.

yes-and-no:
  title: نعم ولا
  patterns:
    saying-no:
      name: النفي
      shape:
        - لا V S O
        - S ليس C
      notes: negation-with(لا) negative-verb(ليس)
      forms:
        - أنا لستُ، نحن لسنا
        - هو ليس، هي ليست
    yes-no-questions:
      name: سؤال جوابه نعم أو لا
      shape:
        - هل V S O ؟
        - هل S P ؟
      notes: question-with(هل) form-matches-listener
      forms: أنت تتكلم، أنتِ تتكلمين
  sentences:
    saying-no.1:
      say: S [ أنا=i ] | V لا=not@negation-with(لا) آكل=eat+i | O اللحم=meat .
      also: V S O
      not: لا آكل > آكل لا @negation-before-verb / لا يأكل @verb-agrees / ليست آكل @negation-with(لا)
    saying-no.2:
      say: V لا=not@negation-with(لا) تشرب=drink | S ميا=mia | O القهوة=coffee .
      also: S V O
      not: لا تشرب > تشرب لا @negation-before-verb / لا يشرب @verb-agrees-gender / غير تشرب @negation-with(لا)
    saying-no.3:
      say: X آسف=sorry@form-matches-speaker ، | S [ أنا=i ] | V لا=not@negation-with(لا) أفهم=understand+i .
      also:
        - S V ، X
        - أنا آسف، لا أفهم
        - لا أفهم، أنا آسف
    saying-no.4:
      say: S [ نحن=we ] | V لسنا=not:ليس+we@negative-verb(ليس) | C سياحًا=tourist+PLURAL@complement-case(ACCUSATIVE) .
      not: لسنا سياحًا > لا سياحًا @negation-with(ليس) / ليس سياحًا @verb-agrees / لسنا سياح @complement-case(ACCUSATIVE)
    saying-no.5:
      say: S الهاتف=phone | V ليس=not:ليس@negative-verb(ليس) | P في=in الحقيبة=bag .
      also: V S P
      not: ليس > لا @negation-with(ليس) / ليست @verb-agrees-gender / لسنا @verb-agrees
    yes-no-questions.1:
      say: X هل=QUESTION@question-with(هل) | V تتكلمين=speak+you+FEMININE@form-matches-listener | O الإنجليزية=english ؟
      not: هل تتكلمين > تتكلمين هل @question-particle-first(هل) / هل تتكلم @form-matches-listener / ماذا تتكلمين @question-with(هل)
    yes-no-questions.2:
      say: X هل=QUESTION@question-with(هل) | V تحتاجين=need+you+FEMININE | O [ إلى=to ] مساعدة=help-noun ؟
    yes-no-questions.3:
      say: X هل=QUESTION@question-with(هل) | V يتوقف=stop | S القطار=train | P هنا=here ؟
      also: X (S V P / P V S / V P S)
      not: هل يتوقف > يتوقف هل @question-particle-first(هل) / ماذا يتوقف @question-with(هل) / هل تتوقف @verb-agrees-gender
    yes-no-questions.4:
      say: X هل=QUESTION@question-with(هل) | S ليو=leo | P في=in>at الفندق=hotel ؟
      notes: no-verb-be
      not: هل ليو > ليو هل @question-particle-first(هل) / ماذا ليو @question-with(هل) / هل تكون ليو @no-verb-be
    yes-no-questions.5:
      say: X هل=QUESTION@question-with(هل) | V يعرفان=know+they+DUAL@dual-for-two | O العنوان=address ؟
    story.1:
      say: S القطة=cat | V لا=not تأكل=eat ، | L2 ف~=so:ف>and | V2 يتصل=call | S2 السيد_سيلفا=mr-silva | O2 ب~=with:ب سارة=sara .
      clauses: 2=main
    story.2:
      say: X هل=QUESTION | V تحتاج=need | S القطة=cat | O إلى=to دواء=medicine ؟
    story.3:
      say: X آسفة=sorry+FEMININE ، | V لا=not أعرف=know+i .
    story.4:
      say: T في=in المساء=evening | V ترى=see | S سارة=sara | O توم=tom و~=and القطة=cat | P في=in الحديقة=garden .
    story.5:
      say: X يا=VOCATIVE توم=tom ، | Xb@question-particle-first(هل) هل=QUESTION | V تطعم=feed+you | O القطة=cat ؟
    story.6:
      say: X نعم=yes ، | L و~=and | S ميا=mia | Xb أيضًا=also | V تطعم=feed | O القطة=cat .
    story.7:
      say: X يا=VOCATIVE سيد_سيلفا=mr-silva ، | S القطة=cat | V لا=not تحتاج=need | O إلى=to طبيب=doctor !
  questions:
    - أين ترى سارة القطة؟ | في الحديقة. | تحت السرير. | قرب النهر.
    - مَن يطعم القطة؟ | توم وميا. | سارة وعمر. | ليو ونينا.

family:
  title: العائلة
  patterns:
    having-something:
      name: التعبير عمّا تملك
      shape:
        - عند E S
        - ليس عند E S
      notes: have-as-existence(عند) pronoun-in-word
      forms:
        - عندي، عندنا
        - عندك، عنده، عندها
    whose-it-is:
      name: لمن هذا الشيء
      shape:
        - هذا C+ي
        - هذا C سارة
      notes: construct-state possessive-ending
      forms:
        - زوج سارة، باب البيت
        - بيتي، بيتك، بيته، بيتها، بيتنا
  sentences:
    having-something.1:
      say: E عند=at>have@have-as-existence(عند) توم=tom | S كلب=dog .
      also: توم عنده كلب
      not: عند توم كلب > عنده توم كلب @have-as-existence(عند) / عند توم كلبًا @subject-case(NOMINATIVE) / عند من توم كلب @word-not-needed(من)
    having-something.2:
      say: E لي=for:ل+i>have+i@have-as-existence(ل) | S أخ=older-brother أكبر=big+COMPARATIVE@adjective-after-noun .
      not: أخ أكبر > أخًا أكبر @subject-case(NOMINATIVE) / أخ كبرى / أخ الأكبر @adjective-agrees
    having-something.3:
      say: X [ هل=QUESTION ] | E عندكِ=at+you>have+you@have-as-existence(عند) | S أطفال=child+PLURAL ؟
    having-something.4:
      say: E عندهما=at+they+DUAL>have+they@have-as-existence(عند) | S ابنة=daughter .
      also: هما عندهما ابنة
      not: عندهما > عند هما @pronoun-in-word / عندها @dual-for-two / عند @pronoun-in-word
    having-something.5:
      say: V ليس=not:ليس@absence-with(ليس) | E عندنا=at+we>have+we@have-as-existence(عند) | S سيارة=car .
      also: لا سيارة عندنا
      not: ليس عندنا > لا عندنا @negation-with(ليس) / لسنا عندنا @absence-with(ليس) / عندنا ليس @negation-first
    whose-it-is.1:
      say: S هذه=this+FEMININE | C عائلتي=family+my@possessive-ending .
      notes: no-verb-be
      not: عائلتي > عائلة أنا / العائلتي / أنا عائلة @possessive-ending
    whose-it-is.2:
      say: S عمر=omar | X@pronoun-repeats-noun(هو) [ هو=he ] | C زوج=husband@construct-state سارة=sara .
      also: C X S
      not: زوج سارة > سارة زوج @owner-after-thing / الزوج سارة @construct-state / زوج من سارة @word-not-needed(من)
    whose-it-is.3:
      say: X [ هل=QUESTION ] | S هذه=this+FEMININE | C مظلتك=umbrella+your@possessive-ending ؟
    whose-it-is.4:
      say: S أمها=mother+her@possessive-ending | C ممرضة=nurse+FEMININE .
      not: أمها > أمّ هي / الأمها / ها أمّ @possessive-ending
    whose-it-is.5:
      say: E عند=at>have والدينا{wālidaynā}=parent+DUAL+our@possessive-ending | S مزرعة=farm .
    story.1:
      say: V تجد=find | S ميا=mia | O صورة=photo | P في=in كتاب=book السيد_سيلفا=mr-silva .
    story.2:
      say: P في=in الصورة=photo | S@no-verb-be رجل=man شاب=young | Pb على=on دراجة_نارية=motorcycle .
    story.3:
      say: X هل=QUESTION | S هذا=this | C ابنك=son+your ؟
    story.4:
      say: X لا=no ، | S هذا=this>that | C أنا=i !
    story.5:
      say: S الدراجة_النارية=motorcycle | P في=in مرآبي=garage+my ، | L2 و~=and | E2 عندي=at+i>have+i | S2 المفتاح=key .
      clauses: 2=main
    story.6:
      say: X هل=QUESTION | E عندكِ=at+you>have+you | S وقت=time | T اليوم=today ؟
    story.7:
      say: T بعد_الظهر=afternoon | V يرى=see | S الجيران=neighbor+PLURAL | O ميا=mia و~=and السيد_سيلفا=mr-silva | P على=on الدراجة_النارية=motorcycle !
  questions:
    - أين تجد ميا الصورة؟ | في كتاب. | في حقيبة. | في المرآب.
    - مَن الرجل الذي في الصورة؟ | السيد سيلفا. | ابن السيد سيلفا. | زوج سارة.

at-home:
  title: في البيت
  patterns:
    describing-things:
      name: وصف الأشياء
      shape: S C
      notes: no-verb-be adjective-agrees things-plural-as-singular
      forms: البيت صغير، الغرفة صغيرة، البيوت صغيرة
    what-is-there:
      name: ماذا يوجد في المكان
      shape:
        - يوجد S P
        - P S
      notes: existence-with(يوجد) absence-with(لا_يوجد)
      forms: يوجد باب، توجد نافذة
  sentences:
    describing-things.1:
      say: S المطبخ=kitchen | C صغير=small@adjective-agrees .
      notes: no-verb-be
      not: صغير > صغيرة / صغار @adjective-agrees / صغيرًا @form-needed(NOMINATIVE)
    describing-things.2:
      say: S الماء=water | C بارد=cold@adjective-agrees .
      notes: no-verb-be
      not: بارد > باردة @noun-gender(ماء,MASCULINE) / يكون بارد @no-verb-be / باردون @adjective-agrees
    describing-things.3:
      say: S منزلك=house+your | C جميل=beautiful@adjective-agrees !
      also: C S
      not: جميل > جميلة / جميلات @adjective-agrees / جميلًا @form-needed(NOMINATIVE)
    describing-things.4:
      say: X [ هل=QUESTION ] | S المناشف=towel+PLURAL | C نظيفة=clean+FEMININE@things-plural-as-singular ؟
      not: نظيفة > نظيفون / نظيفين @things-plural-as-singular / نظيف @form-needed(FEMININE)
    describing-things.5:
      say: S أنا=i | C متعبة=tired+FEMININE@form-matches-speaker جدًا=very@word-before-word(متعبة,جدًا) .
    what-is-there.1:
      say: V توجد=exist@existence-with(توجد) | S شجرة=tree | P في=in الحديقة=garden .
      also:
        - (V P) S
        - P S ~V
      not: توجد > توجدين / يوجدون @verb-agrees / عند @word-for-this-sense(توجد,عند)
    what-is-there.2:
      say: V توجد=exist@existence-with(توجد) | S أكواب=cup+PLURAL | P على=on الرف=shelf .
      also:
        - (V P) S
        - P S ~V
      not: توجد > يوجدون / يوجدان @verb-singular-before-subject / نوجد @verb-agrees
    what-is-there.3:
      say: X [ هل=QUESTION ] | V يوجد=exist@existence-with(يوجد) | S دش=shower | P في=in الحمّام=bathroom ؟
      also:
        - X (V P) S
        - X P S ~V
    what-is-there.4:
      say: V لا=not>none@absence-with(لا_يوجد) يوجد=exist | S حليب=milk | P في=in الثلاجة=fridge .
      also:
        - (V P) S
        - لا حليب في الثلاجة
      not: لا يوجد > يوجد لا @negation-before-verb / لا توجد @verb-agrees-gender / غير يوجد @negation-with(لا)
    what-is-there.5:
      say: V يوجد=exist@existence-with(يوجد) | S فأر=mouse | P في=in غرفتي=room+my !
      also:
        - (V P) S
        - P S ~V
    story.1:
      say: S شقة{shaqqat}=apartment ميا=mia | C لطيفة=nice ، | L2 لكن=but:لكن | V2 لا=not>none توجد=exist | P2 فيها=in+it | S2 كراسٍ=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: S اليوم=today | C عيد_ميلادها{ʿīd_mīlādihā}=birthday+her ، | L2 و~=and | S2 هي=she | C2 وحيدة=alone .
      clauses: 2=main
    story.3:
      say: T في=in المساء=evening | V تسمع=hear+she | O ضجة=noise .
    story.4:
      say: V يوجد=exist | S أناس=people | P عند=at الباب=door !
    story.5:
      say: S إنهم=EMPHASIS+they | C جيرانها=neighbor+PLURAL+her .
    story.6:
      say: V يُحضر=bring | S توم=tom | O كعكة=cake ، | L2 و~=and | V2 يُحضر=bring | S2 كل=every>everyone واحد=one | O2 كرسيًا=chair .
      clauses: 2=main
    story.7:
      say: T الآن=now | S الشقة=apartment | C ممتلئة=full ، | L2 و~=and | S2 ميا=mia | C2 سعيدة=happy .
      clauses: 2=main
  questions:
    - مَن عند الباب؟ | جيران ميا. | والدا ميا. | أخو ميا الأكبر.
    - ماذا يُحضر كل واحد؟ | كرسيًا. | كوبًا. | كتابًا.

food:
  title: الطعام
  patterns:
    liking-things:
      name: التعبير عمّا تحب
      shape: أحب ال+O
      notes: like-with(أحب) definite-for-general
      forms: أحب، تحب، تحبين، يحب، نحب
    wanting-and-ordering:
      name: الرغبة والطلب
      shape:
        - أريد O
        - أريد O من_فضلك
      notes: want-with(أريد) object-case(ACCUSATIVE) request-with(من_فضلك)
      forms:
        - 'عصير: أريد عصيرًا'
        - 'سلطة: أريد سلطة'
  sentences:
    liking-things.1:
      say: S [ أنا=i ] | V أحب=like+i@like-with(أحب) | O الشوكولاتة=chocolate@definite-for-general .
      also: V S O
      not: أحب الشوكولاتة > أحب شوكولاتة @definite-for-general / يحب الشوكولاتة @verb-agrees / أحب إلى الشوكولاتة @verb-takes-direct-object(أحب)
    liking-things.2:
      say: X [ هل=QUESTION ] | V تحبين=like+you+FEMININE@like-with(تحبين) | O الجبن=cheese@definite-for-general ؟
      not: تحبين الجبن > تحبين جبن @definite-for-general / تحب الجبن / تحبان الجبن @form-matches-listener
    liking-things.3:
      say: S ابنتي=daughter+my | V لا=not تحب=like@like-with(تحب) | O الخضراوات=vegetable .
      also: V S O
    liking-things.4:
      say: S [ نحن=we ] | V نحب=like+we@like-with(نحب) | O هذا=this@word-before-noun(هذا) المطعم=restaurant .
      also:
        - V S O
        - نحن نحب المطعم هذا
      not: هذا المطعم > هذا مطعم @form-needed(DEFINITE) / هذه المطعم @noun-gender(مطعم,MASCULINE) / على هذا المطعم @verb-takes-direct-object(نحب)
    liking-things.5:
      say: V يحب=love@verb-singular-before-subject | S الأطفال=child+PLURAL | O المثلجات=ice-cream .
      also: الأطفال يحبون المثلجات
      not: يحب > يحبون @verb-singular-before-subject / نحب / تحبين @verb-agrees
    wanting-and-ordering.1:
      say: S [ أنا=i ] | V أريد=want+i@want-with(أريد) | O شطيرة=sandwich .
    wanting-and-ordering.2:
      say: X [ هل=QUESTION ] | V تريدين=want+you+FEMININE@want-with(تريدين) | O سكرًا=sugar+ACCUSATIVE ؟
      not: تريدين سكرًا > تريد سكرًا @form-matches-listener / تريدين سكر @object-case(ACCUSATIVE) / تريدين إلى سكر @verb-takes-direct-object(تريدين)
    wanting-and-ordering.3:
      say: S [ هي=she ] | V لا=not تريد=want+she@want-with(تريد) | O أرزًا=rice+ACCUSATIVE .
      not: تريد أرزًا > يريد أرزًا @verb-agrees-gender / تريدين أرزًا @verb-agrees / تريد أرز @object-case(ACCUSATIVE)
    wanting-and-ordering.4:
      say: V أريد=want+i@want-with(أريد) | O سلطة=salad | X من_فضلك=please .
      also:
        - X ، V O
        - V X O
    wanting-and-ordering.5:
      say: V نريد=want+we@want-with(نريد) | O عصيرًا=juice+ACCUSATIVE@object-case(ACCUSATIVE) | X من_فضلكِ=please+FEMININE .
      also:
        - X ، V O
        - V X O
      not: عصيرًا > عصير @object-case(ACCUSATIVE) / إلى عصير @verb-takes-direct-object(نريد) / أن عصيرًا @word-not-needed(أن)
    story.1:
      say: S سارة=sara | C جائعة=hungry | L2 و~=and | V2 تريد=want | O2 حساء=soup .
      clauses: 2=main
    story.2:
      say: V يطبخ=cook | S عمر=omar ، | L2 لكنّ=but | S2 حساءه{ḥasāʾahu}=soup+his | C2 مالح=salty جدًا=very .
      clauses: 2=main
    story.3:
      say: X هل=QUESTION | V يعجبكِ=like:أعجب+you@liked-thing-is-subject(يعجب) | S حسائي=soup+my ؟
    story.4:
      say: V يعجبني=like:أعجب+i@liked-thing-is-subject(يعجب) | S الوعاء=bowl .
    story.5:
      say: V يتذوق=taste-verb | S عمر=omar | O الحساء=soup | L2 و~=and | V2 يتصل=call | O2 ب~=with:ب مطعم=restaurant .
      clauses: 2=main
    story.6:
      say: V نريد=want+we | O بيتزا=pizza | X من_فضلك=please .
    story.7:
      say: S النادل=waiter | V يعرف=know | O عنوانهما{ʿunwānahumā}=address+their | T مسبقًا=beforehand>already .
  questions:
    - ما الذي يعجب سارة؟ | الوعاء. | الحساء. | الخبز.
    - ماذا يطلب عمر؟ | بيتزا. | سلطة. | أرزًا.

shopping:
  title: التسوق
  patterns:
    what-kind:
      name: الصفة والموصوف
      shape:
        - V O …
        - V ال+O ال…
      notes: adjective-after-noun adjective-agrees definite-repeated
      forms:
        - بيت كبير، البيت الكبير
        - غرفة كبيرة، الغرفة الكبيرة
    counting-and-amounts:
      name: العدد والكمية
      shape:
        - V ثلاث O
        - V قليل من O
      notes: number-opposite-gender number-takes-form(ثلاث,PLURAL) dual-for-two
      forms:
        - كتاب، كتابان، ثلاثة كتب
        - بيضة، بيضتان، ثلاث بيضات
  sentences:
    what-kind.1:
      say: V أريد=want+i | O قميصًا=shirt أبيض=white@adjective-after-noun .
      not: قميصًا أبيض > أبيض قميصًا @adjective-after-noun / قميصًا بيضاء / قميصًا الأبيض @adjective-agrees
    what-kind.2:
      say: V تحتاج=need | S نينا=nina | O إلى=to حذاء=shoe جديد=new@adjective-after-noun .
      also: S V O
    what-kind.3:
      say: X [ هل=QUESTION ] | E عندك=at+you>have+you | S صندوق=box كبير=big@adjective-after-noun ؟
      not: صندوق كبير > كبير صندوق @adjective-after-noun / صندوق كبيرة / صندوق كبيرًا @adjective-agrees
    what-kind.4:
      say: V يعجبها=like:أعجب+she@liked-thing-is-subject(يعجب) | S الفستان=dress الأحمر=red@definite-repeated .
      also: S V
      not: الفستان الأحمر > الأحمر الفستان @adjective-after-noun / الفستان الحمراء @noun-gender(فستان,MASCULINE) / فستان الأحمر @adjective-agrees
    what-kind.5:
      say: S هذا=this>that | C سعر=price جيد=good@adjective-after-noun .
    counting-and-amounts.1:
      say: V يشتري=buy | S توم=tom | O ثلاث=three@number-opposite-gender حبات=piece:حبة+PLURAL@classifier-for-noun(حبة,طماطم) طماطم=tomato .
      also: S V O
      not: ثلاث حبات > ثلاثة حبات @number-opposite-gender / ثلاث حبة @number-takes-form(ثلاث,PLURAL) / ثالث حبات @word-for-this-sense(ثلاث,ثالث)
    counting-and-amounts.2:
      say: V نحتاج=need+we | O [ إلى=to ] ست=six@number-opposite-gender بيضات=egg+PLURAL .
      not: ست بيضات > ستة بيضات @number-opposite-gender / ست بيضة / ست بيضتين @number-takes-form(ست,PLURAL)
    counting-and-amounts.3:
      say: V أريد=want+i | O زجاجتين=bottle+two@dual-for-two من=of الماء=water .
      not: زجاجتين > اثنين زجاجات / اثنين زجاجة @dual-for-two / زجاجتان @object-case(ACCUSATIVE)
    counting-and-amounts.4:
      say: V توجد=exist | S متاجر=store+PLURAL كثيرة=many@things-plural-as-singular | P في=in>on هذا=this الشارع=street .
      also:
        - (V P) S
        - S V P
        - P S ~V
        - توجد متاجر كثيرة في الشارع هذا
    counting-and-amounts.5:
      say: E عندي=at+i>have+i | S قليل=a-little من=of@partitive-amount(من) المال=money .
    story.1:
      say: V يريد=want | S ليو=leo | O معطفًا=coat جديدًا=new .
    story.2:
      say: S هو=he و~=and ميا=mia | P في=in متجر=store غالٍ=expensive .
    story.3:
      say: V يجرّب=try-on | S ليو=leo | O خمسة{khamsat}=five معاطف=coat+PLURAL سوداء=black و~=and أربعة{arbaʿat}=four معاطف=coat+PLURAL زرقاء=blue .
    story.4:
      say: V لا=not تعجبه=like:أعجب+he | S هذه=this المعاطف=coat+PLURAL .
    story.5:
      say: L ثم=then | V يرى=see+he | O معطفًا=coat بنيًا=brown | P على=on كرسي=chair .
    story.6:
      say: V أريد=want+i | O هذا=this المعطف=coat الجميل=beautiful !
    story.7:
      say: X يا=VOCATIVE ليو=leo ، | S هذا=this>that | C معطفك=coat+your القديم=old .
  questions:
    - كم معطفًا أسود يجرّب ليو؟ | خمسة. | أربعة. | اثنين.
    - أي معطف يعجب ليو؟ | معطفه القديم. | معطف أزرق. | معطف ميا.

getting-to-know-you:
  title: التعارف
  patterns:
    asking-what-who:
      name: السؤال عن الأشياء والأشخاص
      shape:
        - ماذا V S ؟
        - ما S ؟
        - مَن S ؟
      notes: question-word-first no-verb-be
      forms: ماذا تقرأ؟ ما هذا؟ مَن هذا؟
    asking-where-when:
      name: السؤال عن المكان والزمان
      shape:
        - أين S ؟
        - أين V S ؟
        - متى V S ؟
      notes: question-word-first verb-after-question-word
  sentences:
    asking-what-who.1:
      say: O ماذا=what | V تدرسين=study+you+FEMININE@form-matches-listener ؟
      not: ماذا تدرسين > هل ماذا تدرسين @word-not-needed(هل) / ماذا تدرس / ماذا تدرسون @form-matches-listener
    asking-what-who.2:
      say: C ما=what:ما@word-for-this-sense(ما,ماذا) | S اسمكِ=name+your ؟
      notes: no-verb-be
      not: ما > مَن @word-for-this-sense(ما,مَن) / هل ما @word-not-needed(هل) / أي @word-for-this-sense(ما,أي)
    asking-what-who.3:
      say: C مَن=who | S تلك=that+FEMININE المرأة=woman الطويلة=tall ؟
      also: مَن المرأة الطويلة تلك؟
      not: مَن تلك > ماذا تلك @word-for-this-sense(مَن,ماذا) / مَن ذلك @noun-gender(امرأة,FEMININE) / هل مَن تلك @word-not-needed(هل)
    asking-what-who.4:
      say: O ماذا=what | V تعني=mean | S هذه=this الكلمة=word ؟
      also:
        - S O V
        - ماذا تعني الكلمة هذه؟
    asking-what-who.5:
      say: A مَن=who | E@have-as-existence(عند) عنده=at+he>have | S سؤال=question ؟
    asking-where-when.1:
      say: P أين=where | V تسكنين=live:سكنَ+you+FEMININE ؟
      not: أين تسكنين > هل أين تسكنين @word-not-needed(هل) / في أين تسكنين @word-not-needed(في) / أين تسكن @form-matches-listener
    asking-where-when.2:
      say: T متى=when@word-for-this-sense(متى,عندما) | V تبدأ=start | S الحفلة=party ؟
      also: S T V
      not: متى تبدأ > عندما تبدأ @word-for-this-sense(متى,عندما) / هل متى تبدأ @word-not-needed(هل) / في متى تبدأ @word-not-needed(في)
    asking-where-when.3:
      say: C أين=where | S دورة_المياه{dawrat_al-miyāh}=restroom ؟
      notes: no-verb-be
      not: أين > حيث @word-for-this-sense(أين,حيث) / هل أين @word-not-needed(هل) / في أين @word-not-needed(في)
    asking-where-when.4:
      say: T متى=when | V تغلق=close | S المكتبة=library | O [ أبوابها{abwābahā}=door+PLURAL+its ] ؟
      also: S T V O
    asking-where-when.5:
      say: C أين=where | S ضيوفنا=guest+PLURAL+our ؟
      not: أين > حيث @word-for-this-sense(أين,حيث) / هل أين @word-not-needed(هل) / عند أين @word-not-needed(عند)
    story.1:
      say: V يتحدث=talk | S ليو=leo | M مع=with امرأة=woman | P في=in>on القطار=train .
    story.2:
      say: P أين=where | V تعملين=work+you+FEMININE ؟
    story.3:
      say: V أعمل=work+i | P في=in مكتب=office | Pb قرب=near الجسر=bridge القديم=old .
    story.4:
      say: S أختي_الصغرى=younger-sister+my | V تعمل=work | P هناك=there | X أيضًا=also ، | L2 و~=and | S2 مديرتها=boss+her | C2 صارمة=strict جدًا=very !
      clauses: 2=main
    story.5:
      say: C ما=what:ما | S اسم=name أختك_الصغرى{ukhtika_aṣ-ṣughrā}=younger-sister+your ؟
    story.6:
      say: S اسمها=name+her | C ميا=mia .
    story.7:
      say: S أنا=i | C مديرتها=boss+her الصارمة=strict جدًا=very .
  questions:
    - أين المكتب؟ | قرب الجسر. | قرب المكتبة. | قرب الفندق.
    - مَن المرأة التي في القطار؟ | مديرة ميا. | طبيبة ميا. | جارة ميا.

in-town:
  title: في المدينة
  patterns:
    going-and-coming:
      name: الذهاب إلى مكان والمجيء منه
      shape:
        - V S إلى P
        - V S من P
      notes: destination-marker(إلى) source-marker(من)
    giving-instructions:
      name: الأمر والنهي
      shape:
        - V O
        - لا V O
      notes: command-form form-matches-listener negative-command-with(لا)
      forms:
        - افتح، افتحي، افتحوا
        - لا تفتح، لا تفتحي، لا تفتحوا
  sentences:
    going-and-coming.1:
      say: V يذهب=go | S توم=tom | P إلى=to@destination-marker(إلى) السوق=market .
      also:
        - S V P
        - P V S
      not: إلى السوق > السوق @word-needed(إلى) / السوق إلى @word-before-noun(إلى) / على السوق @destination-marker(إلى)
    going-and-coming.2:
      say: V يأتي=come | S هذا=this القطار=train | P من=from@source-marker(من) باريس=paris .
      also:
        - S V P
        - P V S
        - يأتي القطار هذا من باريس
        - القطار هذا يأتي من باريس
      not: من باريس > باريس من @word-before-noun(من) / عن باريس @source-marker(من) / منذ باريس @word-for-this-sense(من,منذ)
    going-and-coming.3:
      say: X [ هل=QUESTION ] | V تذهب=go | S هذه=this الحافلة=bus | P إلى=to@destination-marker(إلى) المطار=airport ؟
      also:
        - X S V P
        - X V P S
        - S X V P
        - هل تذهب الحافلة هذه إلى المطار؟
      not: إلى المطار > المطار @word-needed(إلى) / المطار إلى @word-before-noun(إلى) / على المطار @destination-marker(إلى)
    going-and-coming.4:
      say: V نذهب=go+we | P إلى=to@destination-marker(إلى) الشاطئ=beach | T أيام=day+PLURAL السبت=saturday .
      also:
        - (T V) P
        - P V T
    going-and-coming.5:
      say: V أمشي=walk+i | P من=from@source-marker(من) المحطة=station | Pb إلى=to@destination-marker(إلى) المكتب=office .
      also:
        - V Pb P
        - P V Pb
        - P Pb V
    giving-instructions.1:
      say: V افتحي=open+IMPERATIVE+FEMININE@command-form | O الباب=door | X من_فضلكِ=please .
      also:
        - X ، V O
        - V X O
      not: افتحي > افتح / افتحا @form-matches-listener / تفتحي @command-form
    giving-instructions.2:
      say: V انعطِف=turn+IMPERATIVE@command-form | P يمينًا=right-direction | Pb عند=at الزاوية=corner .
      also: (Pb V) P
    giving-instructions.3:
      say: V انظر=look+IMPERATIVE@command-form | O إلى=to>at@verb-takes-preposition(نظر,إلى) الخريطة=map .
      not: انظر > انظري / انظروا @form-matches-listener / ناظر @command-form
    giving-instructions.4:
      say: V لا=not@negative-command-with(لا) تنسَ=forget+JUSSIVE@verb-form-after(لا,JUSSIVE) | O تذكرتك{tadhkarataka}=ticket+your !
      not: لا تنسَ > لا انسَ @verb-form-after(لا,JUSSIVE) / ليس تنسَ @negative-command-with(لا) / لا تنسي @form-matches-listener
    giving-instructions.5:
      say: V انتظروا=wait+IMPERATIVE+PLURAL@form-matches-listener | P هنا=here | X من_فضلكم=please+PLURAL .
      also:
        - X ، V P
        - V X P
    story.1:
      say: V تذهب=go | S ميا=mia | P إلى=to الحديقة=park | M مع=with كلب=dog توم=tom .
    story.2:
      say: V تنسى=forget+she | O طريق=way-route البيت=home | L2 و~=and | V2 تتصل=call | O2 ب~=with:ب توم=tom .
      clauses: 2=main
    story.3:
      say: V لا=not تقلقي=worry+JUSSIVE ، | V2 اتبعي=follow+IMPERATIVE | O2 الكلب=dog .
      clauses: 2=main
    story.4:
      say: V يركض=run | S الكلب=dog | P من=from الحديقة=park | Pb إلى=to السوق=market .
    story.5:
      say: P هناك=there | V يجلس=sit | S الكلب=dog | L2 و~=and | V2 ينظر=look | O2 إلى=to>at عظمة=bone كبيرة=big .
      clauses: 2=main
    story.6:
      say: V تنتظر=wait | S ميا=mia | T عشر=ten دقائق=minute+PLURAL | L2 ثم=then | V2 تشتري=buy | O2 العظمة=bone .
      clauses: 2=main
    story.7:
      say: T الآن=now | V يتذكر=remember | S الكلب=dog | O طريق=way-route البيت=home !
  questions:
    - إلى أين يركض الكلب؟ | إلى السوق. | إلى المحطة. | إلى الشاطئ.
    - ماذا تشتري ميا؟ | عظمة. | خريطة. | تذكرة.

free-time:
  title: وقت الفراغ
  patterns:
    being-able:
      name: التعبير عن الاستطاعة
      shape: يستطيع S أن Vb
      notes: ability-with(يستطيع) verb-linker(أن) verb-form-after(أن,SUBJUNCTIVE)
      forms: أستطيع أن أسبح، أستطيع السباحة
    how-often:
      name: التعبير عن التكرار
      shape:
        - V S دائمًا
        - V كل T
      notes: frequency-after-verb present-for-habit
      forms: دائمًا، كثيرًا، أحيانًا، كل يوم
  sentences:
    being-able.1:
      say: V أستطيع=can+i@ability-with(أستطيع) | Vb أن=LINKER@verb-linker(أن) أسبح{asbaḥa}=swim+i .
      not: أن أسبح > أن يسبح @verb-agrees / إلى أسبح @verb-linker(أن) / أن سبحتُ @verb-form-after(أن,SUBJUNCTIVE)
    being-able.2:
      say: V يستطيع=can@ability-with(يستطيع) | S عمر=omar | Vb أن=LINKER@verb-linker(أن) يعزف{yaʿzifa}=play-music | O [ على=on ] الغيتار=guitar .
      also: S V Vb O
    being-able.3:
      say: X [ هل=QUESTION ] | V تستطيع=can+you@ability-with(تستطيع) | Vb أن=LINKER ترقص{tarquṣa}=dance+you ؟
      not: أن ترقص > أن ترقصي @form-matches-listener / إلى ترقص @verb-linker(أن) / أن ارقص @verb-form-after(أن,SUBJUNCTIVE)
    being-able.4:
      say: V لا=not يستطيع=can@ability-with(يستطيع) | S أبي=father+my | Vb الغناء=sing+VERBAL_NOUN@action-as-noun-with(الغناء) .
      also: S V Vb
    being-able.5:
      say: V نستطيع=can+we@ability-with(نستطيع) | Vb أن=LINKER نأتي{naʾtiya}=come+we | T غدًا=tomorrow .
      also: (T V) Vb
      not: أن نأتي > أن يأتي @verb-agrees / أن أتينا / أن سنأتي @verb-form-after(أن,SUBJUNCTIVE)
    how-often.1:
      say: V يسافر=travel | S ليو=leo | T كثيرًا=often@form-needed(ACCUSATIVE) .
      also: S V T
      not: كثيرًا > كثير @form-needed(ACCUSATIVE) / كثيرة / كثيرون @word-never-changes(كثيرًا)
    how-often.2:
      say: S [ أنا=i ] | V أقرأ=read+i | T كل=every@number-takes-form(كل,SINGULAR) يوم=day .
      also: (T S) V
      not: كل يوم > يوم كل @word-before-noun(كل) / كل أيام @number-takes-form(كل,SINGULAR) / كل يومًا @preposition-takes-case(كل,GENITIVE)
    how-often.3:
      say: V نشاهد=watch+we | T أحيانًا=sometimes | O أفلامًا=movie+PLURAL قديمة=old@things-plural-as-singular .
      also:
        - T V O
        - V O T
    how-often.4:
      say: V تستمع=listen+she | T دائمًا=always | O إلى=to الموسيقى=music | P في=in السيارة=car .
      also:
        - V (T O P)
        - T V (O P)
        - P (V T O / T V O / V O T)
      not: دائمًا > دائمة @word-never-changes(دائمًا) / دائم @form-needed(ACCUSATIVE) / كل دائمًا @word-not-needed(كل)
    how-often.5:
      say: V تلعبان=play+they+DUAL@dual-for-two | O التنس=tennis | T مرة=once في=in>every الأسبوع=week .
      also: (T V) O
    story.1:
      say: V تذهب=go | S نينا=nina | T كثيرًا=often | P إلى=to النهر=river ، | L2 لكنها=but+she | V2 لا=not تستطيع=can | V2b السباحة=swim+VERBAL_NOUN .
      clauses: 2=main
    story.2:
      say: V يسبح=swim | S السيد_سيلفا=mr-silva | P هناك=there | T كل=every صباح=morning .
    story.3:
      say: X هل=QUESTION | V تستطيع=can+you | Vb أن=LINKER تعلّمني{tuʿallimanī}=teach+i ؟
    story.4:
      say: 'X نعم=yes ، | L لكنني=but+i | Xb أيضًا=also | V أحتاج=need | O إلى=to مساعدة=help-noun : | V2 لا=not أستطيع=can+i | V2b إرسال=send+VERBAL_NOUN | O2 الصور=photo+PLURAL .'
      clauses: 2=main
    story.5:
      say: V يتدربان=practice-verb+they+DUAL | M معًا=together | T كل=every سبت=saturday .
    story.6:
      say: T الآن=now | V تستطيع=can | S نينا=nina | Vb السباحة=swim+VERBAL_NOUN .
    story.7:
      say: L و~=and | S السيد_سيلفا=mr-silva | V يرسل=send | O عشرين=twenty صورة=photo@singular-after-number ل~=of:ل قطته{qiṭṭatihi}=cat+his | T كل=every يوم=day !
  questions:
    - متى تتدرب نينا مع السيد سيلفا؟ | كل سبت. | كل صباح. | كل أحد.
    - ماذا في صور السيد سيلفا؟ | قطته. | حديقته. | النهر.
