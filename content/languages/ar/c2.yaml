understatement:
  title: التهوين
  patterns:
    double-negative:
      name: الإثبات بنفي الضد
      shape:
        - ليس من النادر أن V2 S2
        - لا يخلو S من O
      notes: double-negative fixed-expression(لا_يخلو_من)
    dry-irony:
      name: التهكم الخفي
      shape:
        - S ليس بالضبط C
        - S أبعد_ما_يكون_عن C
      notes: understatement-with(ليس_بالضبط) understatement-with(أبعد_ما_يكون_عن)
  sentences:
    double-negative.1:
      say: V ليس=not:ليس | C من=of النادر=rare>unusual@double-negative | L2 أن=LINKER | V2 تتقلب{tataqallaba}=fluctuate | S2 الأسعار=price+PLURAL | T2 في=in>at هذا=this الوقت=time من=of السنة=year .
      clauses: 2=S
      also: (T2 V-C) L2 V2 S2
      not: النادر أن > النادرة أن @word-never-changes(النادر) / نادر أن @form-needed(DEFINITE) / النادر @word-needed(أن)
    double-negative.2:
      say: V لا=not يخلو=lack:خلا>without@double-negative | S اقتراحكِ=proposal+your | O من=of مزايا=merit+PLURAL ، | L2 لكنه=but+it | V2 يحتاج=need | O2 [ إلى=to ] ميزانية=budget أكثر=more واقعية=realistic .
      clauses: 2=main
      also:
        - S V O ، L2 V2 O2
        - لا يخلو اقتراحكِ من مزايا، لكنه يحتاج إلى ميزانية واقعية أكثر
        - اقتراحكِ لا يخلو من مزايا، لكنه يحتاج إلى ميزانية واقعية أكثر
      not: من > دون / على / في @verb-takes-preposition(خلا,من)
    double-negative.3:
      say: S المصالحة=reconciliation بين=between العائلتين=family+two | V ليست=not:ليس | C مستحيلة=impossible@double-negative ، | T حتى=even في_الوقت_الحاضر=now:في_الوقت_الحاضر .
      also:
        - V S C T
        - T (V S) C
        - S (T V) C
      not: ليست مستحيلة > لا مستحيلة / لم مستحيلة @negation-with(ليس) / ليست مستحيل @adjective-agrees
    double-negative.4:
      say: V لا=not أستطيع=can+i | Vb القول=say+VERBAL_NOUN | L2 إنني=that-clause:إنّ+i | V2 لا=not>none@double-negative أشعر=feel | O2 بحنين=with:ب+nostalgia إلى=to>for سنوات=year+PLURAL دراستي=study+VERBAL_NOUN+my>student .
      clauses: 2=O
    double-negative.5:
      say: V لسنا=not:ليس+we | C غافلين=unaware@double-negative | M عن=about>of مخاطر=risk+PLURAL رحلة=journey شاقة=arduous كهذه=such:كهذا .
      not: غافلين عن > غافلون عن @complement-case(ACCUSATIVE) / غافلين إلى / غافلين في @verb-takes-preposition(غافل,عن)
    dry-irony.1:
      say: S إضاعة{iḍāʿat}=lose:أضاع+VERBAL_NOUN ثلاث=three مظلات=umbrella+PLURAL في=in أسبوع=week واحد=one | V ليست=not:ليس>hardly-ironic | X بالضبط=exactly>hardly-ironic@understatement-with(ليست_بالضبط) | C دليلًا=proof:دليل على=on>of ذاكرة=memory لا_تخطئ=infallible:لا_يخطئ .
      also: (V S) (X C)
    dry-irony.2:
      say: V كان=be+PAST | S فندقنا=hotel+our بين=between المطار=airport و~=and الطريق_السريع=highway | C أبعد_ما_يكون=anything-but@understatement-with(أبعد_ما_يكون_عن) عن=from:عن الهدوء=tranquil+VERBAL_NOUN .
      also:
        - S V C
        - كان فندقنا بين الطريق السريع والمطار أبعد ما يكون عن الهدوء
        - فندقنا بين الطريق السريع والمطار كان أبعد ما يكون عن الهدوء
      not: عن الهدوء > عن هادئ @form-needed(VERBAL\_NOUN) / إلى الهدوء / الهدوء @verb-takes-preposition(أبعد,عن)
    dry-irony.3:
      say: M بالنظر_إلى=judging-by رسالتك{risālatika}=message+your ، | V ليس=not:ليس | S الإيجاز=brevity | X بالضبط=exactly@understatement-with(ليس_بالضبط) | C أبرز=great-degree:بارز+SUPERLATIVE نقاط_قوتك{niqāṭ_quwwatika}=strong-point+PLURAL+your .
      also:
        - M ، (V S) (X C)
        - (V S) (X C) ، M
    dry-irony.4:
      say: S جزرتان=carrot+two و~=and حبة{ḥabbat}=piece:حبة بطاطس=potato باردة=cold | V ليست=not:ليس>hardly-ironic | X بالضبط=exactly>hardly-ironic@understatement-with(ليست_بالضبط) | C عشاء=dinner فخمًا=opulent .
      also:
        - S V C X
        - حبة بطاطس باردة وجزرتان ليست بالضبط عشاء فخمًا
        - V S (X C)
      not: ليست > ليسوا @things-plural-as-singular / لا / لم @negation-with(ليس)
    dry-irony.5:
      say: V كان=be+PAST | S شرحها=explanation:شرح+her المليء=full:مليء بالمصطلحات=with:ب+jargon:مصطلحات التقنية=technical | C أبعد_ما_يكون=anything-but@understatement-with(أبعد_ما_يكون_عن) عن=from:عن إفادة{ifādat}=helpful+VERBAL_NOUN | R المبتدئ=beginner .
      also: S V C R
      not: عن إفادة > عن مفيد @form-needed(VERBAL\_NOUN) / عن الإفادة @construct-state / إلى إفادة @verb-takes-preposition(أبعد,عن)
    story.1:
      say: T بعد=after ساعات=hour+PLURAL من=of العمل=work-noun المضني=painstaking ، | V قدّم=serve | S عمر=omar | R ل~=to:ل سارة=sara | O كعكة{kaʿkat}=cake عيد_ميلاد=birthday سوداء=black تمامًا=completely .
    story.2:
      say: V ليست=not:ليس+it>hardly-ironic | C تحفة=masterpiece | X بالضبط=exactly>hardly-ironic ، | L2 لكنّ=but | S2@subject-after-particle(لكنّ) وسطها{wasaṭahā}=middle+its | V2 لا=not يخلو=lack:خلا>without | M2 تمامًا=entirely:تمامًا | O2 من=of النكهة=flavor .
      clauses: 2=main
    story.3:
      say: V حاول=try | S عمر=omar | M ساخطًا=indignant | Vb أن=LINKER يقطع{yaqṭaʿa}=cut | O شريحة=slice ، | L2 ف~=and:ف | V2 انكسر=break-intransitive | S2 السكين=knife .
      clauses: 2=main
    story.4:
      say: L ثم=then | V وصل=arrive | S توم=tom | M ب~=with:ب كعكة=cake لا_تشوبها_شائبة=impeccable ، | V2@relative-after-noun كانت=PAST | S2 سارة=sara | V2b قد=PERFECT طلبتها=order+it | T2 قبل=before>beforehand أسبوع=week .
      clauses: 2=in-M
    story.5:
      say: T بعد=after عشر=ten سنوات=year+PLURAL من=of الزواج=marriage | X@aside-after-phrase يا=VOCATIVE عزيزي=dear+my ، | V لم=not:لم تكن=be | S هذه=this الكارثة=calamity | C غير_متوقعة=unexpected تمامًا=wholly:تمامًا .
  questions:
    - ماذا حدث حين حاول عمر أن يقطع شريحة؟ | انكسر السكين. | سقط الطبق. | جرح إصبعه.
    - لماذا أحضر توم كعكة؟ | لأن سارة كانت قد طلبتها. | لأن عمر استنجد به. | لأنها فاضت عن حاجة المطعم.

speeches:
  title: الخطابة
  patterns:
    rhetorical-question:
      name: سؤال لا ينتظر جوابًا
      shape:
        - مَن منا لم V O ؟
        - ما فائدة S ؟
        - كيف لي أن V2 ؟
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: المقابلة بين ضدين
      shape:
        - V S T ، و+V2 T2
        - لم V ل+V2 ، بل ل+V3
      notes: parallel-halves whereas-with(أما)
  sentences:
    rhetorical-question.1:
      say: S مَن=who@rhetorical-question منا=among:من+we | V لم=not:لم>never يستسلم{yastaslim}=succumb | T يومًا=ever>never | O لإغراء=to:ل+temptation | V2@construct-state تأجيل=postpone+VERBAL_NOUN | O2 مهمة=task صعبة=difficult ؟
      clauses: 2=in-O
      also: S V O V2 O2 T
      not: مَن منا > هل مَن منا @word-not-needed(هل) / ماذا منا @word-for-this-sense(مَن,ماذا) / مَن بين نحن @pronoun-in-word
    rhetorical-question.2:
      say: O ماذا=what@rhetorical-question | V ستظن=think+FUTURE | Ob بنا=about:ب+we | S الأجيال_القادمة=posterity | L2 إذا=if | V2 بددنا=squander+we | O2 كل=all>everything ما=RELATIVE | V3 ورثناه=inherit+we+it ؟
      clauses: 3=in-O2
      also:
        - O V S Ob L2 V2 O2 V3
        - L2 V2 O2 V3 ، O V (Ob S)
    rhetorical-question.3:
      say: C ما=what:ما@rhetorical-question | S فائدة{fāʾidat}=use-benefit الموهبة=talent الكبيرة=great-degree | M دون=without مثابرة=tenacity | V2 لإنهاء=for:ل+finish+VERBAL_NOUN | O2 العمل=work-noun ؟
      clauses: 2=in-M
      also: M V2 O2 ، C S
      not: ما فائدة > ما الفائدة @construct-state / هل ما فائدة @word-not-needed(هل) / كيف فائدة @word-for-this-sense(ما,كيف)
    rhetorical-question.4:
      say: C كيف=how@rhetorical-question | E لي=for:ل+i>can+i | L2 أن=LINKER | V2 أتغاضى=condone | O2 عن=about سلوك=behavior قاسٍ=callous كهذا=such:كهذا | L3 ثم=then>and+nevertheless | V3 أسمّي{usammiya}=call-name | O3 نفسي=self | C3 طبيبة=doctor ؟
      clauses: 2=S 3=beside-2
      also: C V2 O2 L3 V3 O3 C3 ~E ~L2
      not: لي أن أتغاضى > لي أتغاضى @word-needed(أن) / لي أن تغاضيتُ / لي أن سأتغاضى @verb-form-after(أن,SUBJUNCTIVE)
    rhetorical-question.5:
      say: X أ~=QUESTION@literary-form(أ) | V تعتقدون=believe:اعتقد+you-plural | M حقًا=really | L2 أنّ=that-clause | S2 الماء=water النظيف=clean | C2 مجرد=only:مجرد سلعة=commodity كغيرها=like-similar:ك+other:غير ؟
      clauses: 2=O
      also: X M V L2 S2 C2
      not: تعتقدون > تعتقدوا @form-needed(INDICATIVE) / تعتقدين @form-matches-listener / ماذا تعتقدون @word-not-needed(ماذا)
    balanced-opposites.1:
      say: V تُبنى=build+PASSIVE | S الثقة=trust-noun | T في=in>during سنوات=year+PLURAL طويلة=long>many ، | L2 لكنها=but+it | V2 تُفقد=lose+PASSIVE@parallel-halves | T2 في=in ثوانٍ=second-time+PLURAL .
      clauses: 2=main
      also: ((V S) T / T V S) ، L2 (V2 T2)
    balanced-opposites.2:
      say: S الشهرة=fame | C صاخبة=loud:صاخب زائلة=ephemeral ، | L2 أما=whereas:أما@parallel-halves | S2 الصداقة=friendship الحقيقية=genuine | C2 ف~=then:ف هادئة=quiet دائمة=lasting .
      clauses: 2=main
      also:
        - الشهرة زائلة صاخبة، أما الصداقة الحقيقية فدائمة هادئة
        - الصداقة الحقيقية هادئة دائمة، أما الشهرة فصاخبة زائلة
        - الشهرة صاخبة وزائلة، أما الصداقة الحقيقية فهادئة دائمة
        - الشهرة صاخبة زائلة، أما الصداقة الحقيقية فهادئة ودائمة
        - الشهرة صاخبة زائلة، وأما الصداقة الحقيقية فهادئة دائمة
        - الشهرة صاخبة زائلة، والصداقة الحقيقية هادئة دائمة
      not: ف~ هادئة > هادئة / و~ هادئة @fixed-pair(أما,ف) / ف~ هادئ @adjective-agrees
    balanced-opposites.3:
      say: V لم=not:لم نأتِ=come+we | L2 ل~=so-that:ل | V2 نتحسر{nataḥassara}=lament | O2 على=on الماضي=past-noun ، | L3 بل=but-rather@parallel-halves ل~=so-that:ل | V3 نستعد{nastaʿidda}=prepare:استعدّ | O3 للمستقبل=for:ل+future .
      clauses: 3=beside-2
      not: بل ل~ نستعد > أم ل~ نستعد @word-for-this-sense(بل,أم) / بل ل~ استعددنا / بل ل~ سنستعد @verb-form-after(ل,SUBJUNCTIVE)
    balanced-opposites.4:
      say: P في=in العزلة=solitude | V تعلمتُ=learn+i | Vb فهم{fahm}=understand+VERBAL_NOUN | O نفسي=self ، | L2 و~=and@parallel-halves | P2 في=in الصحبة=companionship | V2 [ تعلمتُ=learn+i ] | V2b فهم{fahm}=understand+VERBAL_NOUN | O2 الآخرين=other+PLURAL .
      clauses: 2=main
      also:
        - (P V Vb O / V P Vb O / V Vb O P) ، L2 (P2 V2 V2b O2 / V2 P2 V2b O2 / V2 V2b O2 P2)
        - P2 V V2b O2 ، L2 P V2 Vb O
    balanced-opposites.5:
      say: M مع=with كل=every صديق=friend جديد=new | V تتضاءل=diminish | S أحزاننا=sorrow+PLURAL+our | L2 و~=and | V2 تتكاثر=multiply@parallel-halves | S2 أفراحنا=joy+PLURAL+our .
      clauses: 2=main
      also:
        - M (V S) L2 (V2 S2)
        - (V S) L2 (V2 S2) M
        - (M V2-S2-L2-V-S)
        - V S M L2 V2 S2
      not: تتضاءل > يتضاءلون / يتضاءلان @verb-singular-before-subject / نتضاءل @verb-agrees
    story.1:
      say: V نوت=plan-verb | S البلدة=town | Vb هدم=demolish+VERBAL_NOUN | O الجسر=bridge القديم=old المهجور=derelict ، | L2 ف~=so:ف | V2 نهض=stand-up | S2 السيد_سيلفا=mr-silva | L3 ل~=so-that:ل | V3 يتكلم{yatakallama}=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: S مَن=who>which منكم=of+you-plural | V لم=not:لم يتعلم{yataʿallam}=learn | O الصيد=fish-verb+VERBAL_NOUN | P من=from فوق=over ذلك=that الجسر=bridge | T في=in>as طفولته{ṭufūlatihi}=child:طفولة+his ؟
    story.3:
      say: V حمَلَنا=carry+it+we>support+we | T في=in شبابنا{shabābinā}=youth+our ، | L2 و~=and | E2 علينا=on+we>must+we | V2 أن=LINKER نسنده{nusnidahu}=support:أسند+it | T2 في=in شيخوخته{shaykhūkhatihi}=old-age+its .
      clauses: 2=main
    story.4:
      say: T بعد=after تصفيق=applause مدوٍّ=resounding ، | V سأل=ask | S أحدهم=someone:أحد | O2 كم=how-much>how-long | V2 سيستغرق=take-time+FUTURE | S2 التخطيط=plan-verb:خطّط+VERBAL_NOUN للإصلاحات=for:ل+repair-noun+PLURAL .
      clauses: 2=O
    story.5:
      say: V أخرج=take-out>take | S السيد_سيلفا=mr-silva | P من=from حقيبته{ḥaqībatihi}=bag+his | O الرسوم_الهندسية=technical-drawing+PLURAL الدقيقة=meticulous | L2 التي=RELATIVE | V2 كان=PAST قد=PERFECT أنهاها=finish+he+it | T2 قبل=ago>earlier عشرين=twenty سنة=year .
      clauses: 2=in-O
  questions:
    - بماذا ذكّر السيد سيلفا مستمعيه؟ | بتعلم الصيد. | بالمشي إلى المدرسة. | بفيضان كبير.
    - ماذا كان في حقيبته؟ | رسوم للإصلاحات. | صور لزوجته. | حجر من الجسر.

contracts:
  title: العقود
  patterns:
    rights-and-duties:
      name: بيان الحقوق والواجبات
      shape:
        - يحق ل+E S
        - يلتزم S ب+O
        - يتعين على E S
      notes: formal-right-with(يحق) formal-duty-with(يلتزم) formal-duty-with(يتعين_على)
    remote-condition:
      name: التحوط لحالة مستبعدة
      shape: في_حال V2 S2 ، V S
      notes: remote-condition-with(في_حال) form-needed(VERBAL\_NOUN) negation-with(عدم)
      forms: إذا لم يدفع، في حال عدم الدفع
  sentences:
    rights-and-duties.1:
      say: V يحق=entitled:حقّ@formal-right-with(يحق) | E للمستأجر=for:ل+tenant | S استخدام=use+VERBAL_NOUN الحديقة=garden ، | L2 و~=and | V2 يلتزم=obliged:التزم@formal-duty-with(يلتزم) | O2 بصيانتها=with:ب+maintain+VERBAL_NOUN+it .
      clauses: 2=main
      also: E V S ، L2 V2 O2
      not: للمستأجر > المستأجر / بالمستأجر / من المستأجر @verb-takes-preposition(يحق,ل)
    rights-and-duties.2:
      say: V يتعين=require:تعيّن@formal-duty-with(يتعين_على) | E على=on جميع=all:جميع الموظفين=employee+PLURAL | S الالتزام=adhere+VERBAL_NOUN | O بقواعد=with:ب+rule+PLURAL السلامة=safety الصارمة=stringent | P في=in المختبر=laboratory .
      also:
        - V E P S O
        - P V E S O
        - E S O P ~V
      not: يتعين على > يتعينون على @word-never-changes(يتعين) / يتعين إلى / يتعين @verb-takes-preposition(يتعين,على)
    rights-and-duties.3:
      say: V ينص=stipulate@formal-duty-with(ينص_على) | S العقد=contract | L2 على=on أنّ=that-clause | E2 علينا=on+we>must+we | S2 سداد=payment>pay | O2 كل=every فاتورة=invoice | T2@time-marker(في_غضون) في_غضون=within ثلاثين=thirty يومًا=day .
      clauses: 2=O
      also: (V S) L2 E2 (S2-O2 T2)
      not: على أنّ > عن أنّ / إلى أنّ / من أنّ @verb-takes-preposition(نصّ,على)
    rights-and-duties.4:
      say: M بصفتكِ=as:بصفة+you المستفيدة=beneficiary الوحيدة=sole ، | V يحق=entitled:حقّ>have+right-entitlement@formal-right-with(يحق) | E لكِ=for:ل+you | S قبول=accept+VERBAL_NOUN الميراث=inheritance أو=or رفضه=refuse+VERBAL_NOUN+it .
      also: V E (M S)
    rights-and-duties.5:
      say: E لكل=for:ل+every>have+every مشارك=participant | S حق=right-entitlement@formal-right-with(حق_في) في=in>to إخفاء_هويته{ikhfāʾ_huwiyyatihi}=anonymity ، | L2 و~=and | C2 من=of واجب=duty@formal-duty-with(من_واجب) الباحثين=researcher+PLURAL | S2 حمايته=protect+VERBAL_NOUN+it .
      clauses: 2=main
      also: E S ، L2 S2 C2
    remote-condition.1:
      say: L2 في_حال=if:في_حال@remote-condition-with(في_حال) | V2 إخفاق=fail-to+VERBAL_NOUN | S2 أي=any من=of الطرفين=party-contract+DUAL | O2 في=in الوفاء=fulfill+VERBAL_NOUN | O2b بالتزاماته=with:ب+obligation+PLURAL+its التعاقدية=contractual ، | V تنتهي=end-verb | S الاتفاقية=agreement | T فورًا=immediately .
      also:
        - (V S) T L2 V2 S2 O2 O2b
        - L2 V2 S2 O2 O2b ، (S V T / V T S)
        - L2 V2 S2 O2 O2b ، T V S
      not: إخفاق > الإخفاق @construct-state / سيخفق / مخفق @form-needed(VERBAL\_NOUN)
    remote-condition.2:
      say: L2 في_حال=if:في_حال@remote-condition-with(في_حال) | V2 عدم=not:عدم>fail-to@negation-with(عدم) سدادك{sadādika}=repay+VERBAL_NOUN+you | O2 القرض=loan | T2 في_الموعد=on-time ، | V تتراكم=accrue | S فوائد=interest-money+PLURAL إضافية=additional .
      also: V S L2 V2 O2 T2
      not: عدم > لا / لم / ليس @negation-with(عدم)
    remote-condition.3:
      say: L2 في_حال=if:في_حال>case@remote-condition-with(في_حال) | V2 نشوء=arise+VERBAL_NOUN | S2 نزاع=dispute ، | L3 و~=and | S3 هو=it | C3 [ أمر=matter ] مستبعد=unlikely ، | V تتوسط=mediate | S خبيرة=expert+FEMININE مستقلة=independent .
      clauses: 3=under-2
      also: V S L2 V2 S2 ، L3 S3 C3
    remote-condition.4:
      say: L2 إذا=if [ ما=PARTICLE@remote-condition-with(إذا_ما) ] | V2 نشأ=arise | S2 أي=any شك=doubt-noun | M2 في=in>about أصالة{aṣālat}=authenticity اللوحة=painting ، | L@correlative-opens-main(ف) [ ف~=then:ف ] | V سنردّ=refund-verb:ردّ+we+FUTURE | O الثمن=price:ثمن كاملًا=whole .
      also: سنردّ الثمن كاملًا إذا ما نشأ أي شك في أصالة اللوحة
    remote-condition.5:
      say: L2 في_حال=if:في_حال@remote-condition-with(في_حال) | V2 انسحاب=withdraw+VERBAL_NOUN | S2 المشترين=buyer+PLURAL | O2 من=from البيع=sale ، | V يخسرون=forfeit+they | O عربونهم{ʿurbūnahum}=deposit+their | M بلا_رجعة=irrevocably .
      also:
        - L2 V2 S2 O2 ، V M O
        - المشترون يخسرون عربونهم بلا رجعة في حال الانسحاب من البيع
        - في حال الانسحاب من البيع، المشترون يخسرون عربونهم بلا رجعة
      not: انسحاب المشترين > انسحاب المشترون @owner-case(GENITIVE) / الانسحاب المشترين @construct-state / ينسحبون المشترين @form-needed(VERBAL\_NOUN)
    story.1:
      say: L2 قبل=before أن=LINKER | V2 يترك{yatruka}=leave-behind | S2 السيد_سيلفا=mr-silva | O2 قطته{qiṭṭatahu}=cat+his | P2 عند=at>with ميا=mia ، | V ناولها=hand-verb+she | O عقدًا=contract مفصّلًا=detailed .
    story.2:
      say: E للقطة=for:ل+cat | S الحق=right-entitlement>entitled في=in>to الأريكة=sofa ، | L2 و~=and | S2 أنتِ=you | C2 ملزمة=obliged | M2 ب~=with:ب تقديم=serve+VERBAL_NOUN الفطور=breakfast | T2 في=in>at الخامسة=five:خامس .
      clauses: 2=main
    story.3:
      say: L2 في_حال=if:في_حال | V2 عدم=not:عدم>fail-to استيقاظكِ{istīqāẓiki}=wake-up+VERBAL_NOUN+you ، | V ستعبّر=express+FUTURE | S القطة=cat | O عن=about مظلمتها{maẓlimatihā}=grievance+its | M دون=without تأخير=delay .
    story.4:
      say: V أطاعت=obey | S ميا=mia | M باجتهاد=diligently ، | L2 ف~=and:ف | V2 لم=not:لم تتأخر{tataʾakhkhar}=late:تأخّر | T2 قط=never:قط | T2b طوال=throughout أسبوع=week كامل=whole .
      clauses: 2=main
    story.5:
      say: L2 عندما=when-link | V2 عاد=return | S2 السيد_سيلفا=mr-silva ، | V توسّل=beg | R إليه=to+he | S عملاؤها=client+PLURAL+her المندهشون=astonished | L3 أن=LINKER | V3 يمدد{yumaddida}=prolong:مدّد | O3 العقد=contract .
      clauses: 3=O
  questions:
    - بماذا ألزم العقد ميا؟ | بتقديم الفطور في الخامسة. | بسقي الحديقة. | بالاتصال كل مساء.
    - لماذا أراد العملاء أن يستمر العقد؟ | لأن ميا التزمت بمواعيدها أخيرًا. | لأن ميا خفضت أسعارها. | لأنهم أحبوا اللعب مع القطة.

research:
  title: البحث العلمي
  patterns:
    to-what-extent:
      name: بيان مدى صحة الأمر
      shape:
        - V S مدى O
        - إلى أي مدى V S ؟
        - S C بقدر_ما V2
      notes: extent-with(مدى) extent-with(بقدر_ما) construct-state
    denying-an-inference:
      name: رفض استنتاج متسرع
      shape: S لا يعني أنّ S2 V2
      notes: deny-inference-with(لا_يعني_أنّ) subject-after-particle(أنّ)
  sentences:
    to-what-extent.1:
      say: V تبحث=examine:بحثَ | S الدراسة=study-noun | O مدى=extent@extent-with(مدى) | V2@construct-state تأثير=affect+VERBAL_NOUN | S2 نقص=lack-noun النوم=sleep-noun | O2 في=in القدرة=ability المعرفية=cognitive .
      clauses: 2=in-O
      also: S V O V2 S2 O2
      not: مدى تأثير > المدى تأثير / مدى التأثير @construct-state / مدى يؤثر @form-needed(VERBAL\_NOUN)
    to-what-extent.2:
      say: V لا=not نعرف=know+we | T بعدُ=yet | M2 إلى=to أي=which مدى=extent@extent-with(إلى_أي_مدى) | V2 يعيق=hinder | S2 الضجيج=noise:ضجيج | O2 التواصل=communication بين=between الحيتان=whale+PLURAL .
      clauses: 2=O
      also:
        - V T M2 S2 V2 O2
        - V M2 V2 S2 O2 T
      not: أي مدى > ماذا مدى @word-for-this-sense(أي,ماذا) / أي المدى @form-needed(INDEFINITE) / مدى أي @word-before-noun(أي)
    to-what-extent.3:
      say: V لا=not تفيد=useful:أفاد | S الفرضية=hypothesis | L2 إلا=only:إلا بقدر_ما=extent:بقدر_ما@extent-with(بقدر_ما) | V2 يمكن=can:أمكن | S2 اختبارها=test-verb+VERBAL_NOUN+it .
      also: S V L2 V2 S2
      not: إلا بقدر_ما > إلا بقدر @word-needed(ما) / إلا كم @extent-with(بقدر_ما) / أو بقدر_ما @fixed-pair(لا,إلا)
    to-what-extent.4:
      say: V [ كنتُ=PAST+i قد=PERFECT ] استهنتُ=underestimate+i | O بمدى=with:ب+extent>degree@extent-with(مدى) | V2@construct-state قدرة{qudrat}=ability>can | S2 أفكاري_المسبقة=preconception+PLURAL+my | O2 على=on تشويه=skew+VERBAL_NOUN النتائج=result+PLURAL .
      clauses: 2=in-O
    to-what-extent.5:
      say: M إلى=to أي=which مدى=extent@extent-with(إلى_أي_مدى) | V تعتمد=depend | S دقة{diqqat}=accuracy تنبؤاتكِ{tanabbuʾātiki}=forecast:تنبؤ+PLURAL+your | O على=on البيانات=data الجوية=meteorological المحلية=local ؟
      also:
        - M S V O
        - S ، M V O
    denying-an-inference.1:
      say: S الارتباط=correlation بين=between أمرين=matter+two>thing+two | V لا=not يعني=mean@deny-inference-with(لا_يعني_أنّ) | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) أحدهما{aḥadahumā}=one:أحد+they | V2 يسبب=cause | O2 الآخر=other .
      clauses: 2=O
      also: V S L2 S2 V2 O2
      not: يعني أنّ > تعني أنّ @verb-agrees-gender / يعني الذي @that-clause-with(أنّ) / يعنيان أنّ @verb-agrees
    denying-an-inference.2:
      say: S [ مجرد=only:مجرد ] تأييد=support:أيّد+VERBAL_NOUN أستاذ=professor بارز=eminent لنظرية=for:ل+theory | V لا=not يعني=mean@deny-inference-with(لا_يعني_أنّ) | L2 أنها=that-clause+it | C2@no-verb-be صحيحة=correct .
      clauses: 2=O
      also: V S L2 C2
      not: أنها > أنه @noun-gender(نظرية,FEMININE) / أنّ هي / أنّ @pronoun-in-word
    denying-an-inference.3:
      say: S التغيير=change-noun | V لا=not يكاد=almost:كاد يُلحظ=notice:لحظ+PASSIVE>imperceptible ، | L2 لكنّ=but | S2@subject-after-particle(لكنّ) ذلك=that | V2 لا=not يعني=mean>follow-logically@deny-inference-with(لا_يعني_أنّ) | L3 أننا=that-clause+we | V3 نستطيع=can | V3b تجاهله{tajāhulahu}=ignore+VERBAL_NOUN+it .
      clauses: 2=main 3=O2
      also:
        - لا يكاد التغيير يُلحظ، لكنّ ذلك لا يعني أننا نستطيع تجاهله
        - التغيير يكاد لا يُلحظ، لكنّ ذلك لا يعني أننا نستطيع تجاهله
        - يكاد التغيير لا يُلحظ، لكنّ ذلك لا يعني أننا نستطيع تجاهله
    denying-an-inference.4:
      say: S العثور=find:عثر+VERBAL_NOUN على=on هذه=this القطع_الأثرية=artifact+PLURAL هنا=here | V لا=not يثبت=prove@deny-inference-with(لا_يثبت_أنّ) | L2 أنها=that-clause+they | V2 صُنعت=make+PASSIVE | P2 هنا=here .
      clauses: 2=O
      also:
        - V S L2 V2 P2
        - العثور هنا على هذه القطع الأثرية لا يثبت أنها صُنعت هنا
      not: أنها صُنعت > أنهم صُنعوا @things-plural-as-singular / أنّ صُنعت @subject-after-particle(أنّ) / صُنعت @word-needed(أنها)
    denying-an-inference.5:
      say: V لا=not يستطيع=can@deny-inference-with(لا_يستطيع_أن_يستنتج) | S المرء=one-general | Vb أن=LINKER يستنتج{yastantija}=conclude | M من=from أدلة=evidence+PLURAL ضئيلة=meager:ضئيل كهذه=such:كهذا | L2 أنّ=that-clause | S2 هذه=this المادة_المضافة=food-additive | C2 غير_مؤذية=harmless .
      clauses: 2=O
      also:
        - (V S) Vb (M L2-S2-C2)
        - M ، (V S) Vb L2 S2 C2
    story.1:
      say: V كانت=PAST | S نينا=nina | Vb تقيس=measure | O مدى=extent | V2@construct-state تأثير=influence-verb+VERBAL_NOUN | S2 اللون=color | O2 في=in سلوك=behavior النحل=bee+PLURAL .
      clauses: 2=in-O
    story.2:
      say: V بدت=seem | S نتائجها=result+PLURAL+her | C قاطعة=unequivocal ، | L2 إذ=because:إذ | V2 طار=fly | S2 النحل=bee+PLURAL كله=every+it تقريبًا=almost | P2 إلى=to الزهور=flower+PLURAL الزرقاء=blue بجانب=next-to سياج=fence سارة=sara .
    story.3:
      say: S تجمّعه=gather+VERBAL_NOUN+its هناك=there | V لا=not يثبت=prove | L2 أنه=that-clause+it>they | V2 يفضّل=prefer | O2 الأزرق=blue .
      clauses: 2=O
    story.4:
      say: V تبيّن=turn-out | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) ابنة{ibnat}=daughter سارة=sara الصغيرة=small | V2 كانت=PAST تقدّم=serve | R2 للنحل=to:ل+bee+PLURAL | O2 ماء=water بالسكر=with:ب+sugar | M2 خلسة=surreptitiously .
      clauses: 2=S
    story.5:
      say: V راجعت=revise | S نينا=nina | O منهجيتها{manhajiyyatahā}=methodology+her | L2 و~=and | V2 شكرت=thank | O2 أصغر=young:صغير+SUPERLATIVE زميلاتها{zamīlātihā}=colleague+PLURAL+her | P2 في=in المقال=article المنشور=publish+PARTICIPLE .
      clauses: 2=main
  questions:
    - لماذا تجمّع النحل عند السياج؟ | لأن طفلة قدمت له ماء بالسكر. | لأنه يفضّل الزهور الزرقاء. | لأن الريح لا تهب هناك.
    - مَن شكرت نينا في مقالها؟ | ابنة سارة. | أستاذها. | السيد سيلفا.

diplomacy:
  title: الدبلوماسية
  patterns:
    softened-disagreement:
      name: المخالفة بلطف
      shape:
        - قد V C ، لكنّ S2 V2
        - لعل S C ، لكنّ S2 V2
      notes: soften-with(قد) soften-with(لعل) soften-with(بعض_الشيء)
    tactful-refusal:
      name: الرفض بلباقة
      shape:
        - يؤسفني أن V2
        - V O ، لكنني للأسف لا V2
      notes: tactful-refusal-with(يؤسفني) tactful-refusal-with(للأسف)
  sentences:
    softened-disagreement.1:
      say: X@comment-first مع_كامل_الاحترام=with-all-due-respect ، | V أتساءل=wonder+i@soften-with(أتساءل) | L2 عمّا_إذا=about+whether | V2 كان=be | S2 هذا=this التكتيك=tactic | V2b قد=may يأتي=come | O2 بنتائج_عكسية=counterproductive:نتائج_عكسية | M2 بعض_الشيء=somewhat .
      clauses: 2=O
      also:
        - V ، X ، L2 V2 S2 V2b O2 M2
        - V L2 V2 S2 V2b O2 M2 ، X
        - مع كامل الاحترام، أتساءل عمّا إذا كان هذا التكتيك يأتي بنتائج عكسية بعض الشيء
        - X ، V L2 V2 S2 V2b M2 O2
      not: قد يأتي > قد سيأتي @verb-form-after(قد,PRESENT) / قد أن يأتي @word-not-needed(أن) / قد تأتي @verb-agrees-gender
    softened-disagreement.2:
      say: V أتفهّم=understand:تفهّم+i | O إحباطكِ{iḥbāṭaki}=frustration+your ، | L2 لكنني=but+i | V2 لستُ=not:ليس+i@soften-with(لستُ_متأكدًا) | C2 متأكدًا=certain | L3 [ من=of ] أنه=that-clause+he | V3 تصرّف=act | M3 بدافع=because-of:بدافع الخبث=malice .
      clauses: 2=main 3=O2
      not: لستُ متأكدًا > لستُ متأكد @complement-case(ACCUSATIVE) / لا متأكدًا @negation-with(ليس) / ليس متأكدًا @verb-agrees
    softened-disagreement.3:
      say: V قد=may@soften-with(قد) تكون=be+you | C محقًا=right-person ، | L2 لكن=but:لكن | X2 ألن=QUESTION+not | V2 تساعدنا{tusāʿidanā}=help+we | S2 نبرة=tone تصالحية=conciliatory | M2 أكثر=more ؟
      clauses: 2=main
      also:
        - V C ، L2 X2 V2 M2 S2
        - قد تكون محقًا، لكن ألن تساعدنا نبرة أكثر تصالحية؟
    softened-disagreement.4:
      say: S [ نحن=we ] | V نرى=see+we | O الأمر=matter | M بشكل_مختلف=differently قليلًا=slightly@soften-with(قليلًا) ، | L2 لأنّ=because | S2@subject-after-particle(لأنّ) الربحية=profitability | V2 ليست=not:ليس | C2 شاغلنا{shāghilanā}=concern+our الوحيد=sole .
      also: L2 S2 V2 C2 ، S V O M
    softened-disagreement.5:
      say: S لعلّي=perhaps:لعل+i@soften-with(لعل) | C مخطئ=mistaken ، | L2 لكن=but:لكن | V2 لا=not يبدو=seem | L3 أنّ=that-clause | S3@subject-after-particle(أنّ) هذه=this الأرقام=figure-number+PLURAL | V3 تثبت=substantiate | O3 ادعاءكِ{iddiʿāʾaki}=claim-noun+your .
      clauses: 2=main 3=S2
      also: لعلّي مخطئ، لكن يبدو أنّ هذه الأرقام لا تثبت ادعاءكِ
      not: لعلّي مخطئ > لعل أنا مخطئ @pronoun-in-word / لعلّي مخطئًا @form-needed(NOMINATIVE) / لعلّي مخطئة @form-matches-speaker
    tactful-refusal.1:
      say: M مع=with>although تقديري=appreciate+VERBAL_NOUN+i لعرضك=for:ل+proposition+your الكريم=generous ، | V يؤسفني=regret:آسَفَ+i@tactful-refusal-with(يؤسفني) | L2 أن=LINKER | V2 أعتذر{aʿtadhira}=decline+i | O2 [ عنه=about+it ] .
      clauses: 2=S
      also: V L2 V2 O2 ، M
      not: يؤسفني أن > يؤسفني @word-needed(أن) / يؤسف لي أن @verb-takes-direct-object(يؤسف) / يؤسفني إلى @verb-linker(أن)
    tactful-refusal.2:
      say: V يؤسفنا=regret:آسَفَ+we@tactful-refusal-with(يؤسفنا) | L2 أننا=that-clause+we | C2@no-verb-be غير=not:غير قادرين=able | M2 على=on دعم=subsidize+VERBAL_NOUN مهرجانكم{mahrajānikum}=festival+your | T2 هذه=this السنة=year .
      clauses: 2=S
      also:
        - V L2 (T2 C2) M2
        - (T2 V) L2 C2 M2
      not: غير قادرين > غير قادرون @preposition-takes-case(غير,GENITIVE) / لا قادرين / لم قادرين @negation-with(غير)
    tactful-refusal.3:
      say: S أنا=i | C متأثرة=touched | M بثقتكما=by:ب+trust-noun+your ، | L2 لكنني=but+i | V2 أفضّل=prefer@tactful-refusal-with(أفضّل_ألّا) | L3 ألّا=LINKER+not | V3 أكون{akūna}=be>act | C3 وسيطة=intermediary .
      clauses: 2=main 3=O2
      not: ألّا أكون > ألّا كنتُ @verb-form-after(ألّا,SUBJUNCTIVE) / ليس أكون / عدم أكون @negation-with(ألّا)
    tactful-refusal.4:
      say: V [ كان=PAST ] يسعدني=happy:أسعد+i>gladly+i@tactful-refusal-with(كان_يسعدني) | Vb أن=LINKER أحرر{uḥarrira}=edit | O المختارات=anthology ، | L2 لكنّ=but | S2 جدولي=schedule+my | C2 ممتلئ=full | X2 للأسف=unfortunately .
      clauses: 2=main
      also: V Vb O ، L2 (S2 X2) C2
    tactful-refusal.5:
      say: L2 مع_أننا=although+we | V2 لا=not نمانع=averse:مانعَ | O2 التعاون=collaboration مستقبلًا=future-adj ، | L@correlative-opens-main(فإنّ) [ فإننا=then:ف+we ] | X للأسف=unfortunately@tactful-refusal-with(للأسف) | V لا=not نستطيع=can | Vb قبول=accept+VERBAL_NOUN | O هذه=this الشروط=terms .
      also:
        - L2 V2 O2 ، L V (X Vb-O)
        - (X V Vb O / V X Vb O / V Vb O X) ، L2 V2 O2
    story.1:
      say: V عرضَ=offer | S عمر=omar ، | L2 الذي=RELATIVE | V2 كان=PAST يعتبر=consider-regard | O2 نفسه{nafsahu}=self | C2 عازف=virtuoso غيتار=guitar بارعًا=virtuoso+PART ، | L3 أن=LINKER | V3 يعزف{yaʿzifa}=play-music | P3 في=in مطعم=restaurant توم=tom | T3 كل=every مساء=evening .
      clauses: 2=in-S 3=O
    story.2:
      say: M مع=with>although تقديري=value-verb+VERBAL_NOUN+i لعرضك=for:ل+offer-noun+your ، | V لا=not يسعني=can:وسِع+i | Vb أن=LINKER أحرم{aḥrima}=deprive | O عائلتك{ʿāʾilataka}=family+your | Ob من=of صحبتك{ṣuḥbatika}=companionship+your .
    story.3:
      say: S هذا=this>that | C لطف=nice+VERBAL_NOUN>thoughtful منك=of+you ، | L2 لكن=but:لكن | S2 لعلك=perhaps:لعل+you | V2 تبالغ=exaggerate>overestimate | M2 قليلًا=slightly | O2 في=in تقدير=estimate+VERBAL_NOUN تضحيتنا{taḍḥiyatinā}=sacrifice+our .
      clauses: 2=main
    story.4:
      say: V اعترف=confess | S توم=tom | T أخيرًا=finally | L2 بأنّ=that-clause | S2@subject-after-particle(أنّ) أغاني=song+PLURAL عمر=omar الحزينة=melancholy | V2 أبكت=cry:أبكى+CAUSATIVE | O2 زبونين=customer+two | T2 ذات_مرة=once:ذات_مرة .
      clauses: 2=O
    story.5:
      say: T الآن=now | V لا=not يعزف=play-music | S عمر=omar | Tb إلا=only:إلا عند=at موعد_الإغلاق=closing-time ، | L2 ف~=and:ف | V2 يتفرق=disperse | S2 الضيوف=guest+PLURAL | T2 في_غضون=within دقائق=minute+PLURAL .
      clauses: 2=main
  questions:
    - لماذا رفض توم في البداية؟ | لأن أغاني عمر أبكت بعض الزبائن. | لأن عمر طلب مالًا كثيرًا. | لأن المطعم صغير جدًا.
    - متى يعزف عمر الآن؟ | عند موعد الإغلاق. | وقت الغداء. | في أعياد الميلاد فقط.

literature:
  title: الأدب
  patterns:
    setting-a-scene:
      name: رسم المشهد
      shape:
        - كان S Vb P ، و+S2 V2
        - P V S
      notes: progressive-with(كان) place-first accompanying-with(و)
    foreshadowing:
      name: التلميح إلى ما سيأتي
      shape:
        - لم يكن S يدري أنّ S2 س+V2
        - T س+V O
      notes: foreshadow-with(س) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: V كانت=PAST@progressive-with(كان) | S البحيرة=lake | Vb تتلألأ=shimmer | P في=in ضوء_القمر=moonlight ، | L2 و~=and | S2 صدى=voice:صدى>echo-verb جرس=bell بعيد=distant | V2 يتردد=echo-verb:تردّد | P2 في=in>through الوادي=valley .
      clauses: 2=main
      also:
        - ((V S) Vb P / P V S Vb) ، L2 ((S2 V2) P2 / (P2 V2) S2)
        - V Vb S P ، L2 (S2 V2) P2
      not: تتلألأ > يتلألأ @verb-agrees-gender / أن تتلألأ @word-not-needed(أن) / تتلألئين @verb-agrees
    setting-a-scene.2:
      say: P في=in>at نهاية{nihāyat}=end البستان=orchard | V@verb-before-new-subject انتصب=stand:انتصب@literary-form(انتصب) | S@new-subject-last منزل=house متقشف=austere ذو=with:ذو درج=staircase خشبي=wooden متهالك=rickety .
      also:
        - V (P S)
        - في نهاية البستان انتصب منزل متقشف ذو درج متهالك خشبي
      not: ذو > ذات / ذي / ذا @word-agrees-with(ذو,منزل)
    setting-a-scene.3:
      say: P في_الخارج=outside-adv | V كانت=PAST@progressive-with(كان) تهبّ=blow | S ريح_عاتية=gale ، | L2 بينما=while | V2 تحلّق=huddle:تحلّق | S2 المسافرون=traveler+PLURAL | P2 في_الداخل=inside-adv | P2b حول=around شمعة=candle مرتعشة=flicker:ارتعش+PARTICIPLE .
      also:
        - (P V S / V (S P)) ، L2 (V2 S2 (P2 P2b) / P2 V2 S2 P2b)
        - في الخارج كانت ريح عاتية تهبّ، بينما تحلّق المسافرون في الداخل حول شمعة مرتعشة
        - كانت ريح عاتية تهبّ في الخارج، بينما تحلّق المسافرون في الداخل حول شمعة مرتعشة
    setting-a-scene.4:
      say: P عاليًا=high-adv>high فوق=over البلدة=town النائمة=sleep+PARTICIPLE ، | V@verb-before-new-subject جثمت=perch@literary-form(جثم) | S بومة=owl وحيدة=solitary:وحيد | Pb على=on شرفة=balcony حديدية=iron مزخرفة=ornate .
      also:
        - V S (P Pb)
        - P ، (Pb V) S
        - P ، S V Pb
        - عاليًا فوق البلدة النائمة، جثمت بومة وحيدة على شرفة مزخرفة حديدية
        - فوق البلدة النائمة، جثمت بومة وحيدة عاليًا على شرفة حديدية مزخرفة
      not: جثمت > جثموا / جثمتا / جثمنا @verb-agrees
    setting-a-scene.5:
      say: V كان=PAST@progressive-with(كان) | S المد=tide | Vb ينحسر=ebb ، | L2 و~=and | S2 رائحة{rāʾiḥat}=smell-noun الملح=salt | V2 تفوح=smell | P2 من=from الميناء=harbor الخالي=empty:خالٍ .
      clauses: 2=main
      also: (V S) Vb ، L2 ((S2 V2) P2 / (P2 V2) S2)
      not: ينحسر > تنحسر @verb-agrees-gender / أن ينحسر @word-not-needed(أن) / انحسار @verb-form-after(كان,PRESENT)
    foreshadowing.1:
      say: V لم=not:لم تكن=PAST+she تدري=know:درى | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) هذا=this الأمر_التافه=trifle | V2 سيغيّر=change+FUTURE@foreshadow-with(سيغيّر) | O2 مسار=course-direction حياتها{ḥayātihā}=life+her .
      clauses: 2=O
      not: لم تكن تدري > لم تكون تدري / لم كانت تدري @verb-form-after(لم,JUSSIVE) / لم تكن يدري @verb-agrees-gender
    foreshadowing.2:
      say: T بعد=after>later سنوات=year+PLURAL ، | V سيتذكر=remember+he+FUTURE@foreshadow-with(سيتذكر) | O ابتسامتها{ibtisāmatahā}=smile-noun+her الغامضة=inscrutable | L2 و~=and | V2 يفهم=understand | O2 معناها=meaning+its | T2 أخيرًا=finally .
      clauses: 2=main
      also: (T V O / V (T O)) L2 (V2 (O2 T2) / T2 V2 O2)
    foreshadowing.3:
      say: V لم=not:لم يخطر{yakhṭur}=suspect:خطرَ | E لأحد=to:ل+anyone:أحد>nobody منا=of+we | T آنذاك=at-that-time | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) المطر=rain الخفيف=gentle:خفيف | V2 [ كان=PAST ] ينذر=herald:أنذر@foreshadow-with(ينذر) | O2 بفيضان=with:ب+flood القرن=century .
      clauses: 2=S
      also: (T V) E L2 S2 V2 O2
      not: بفيضان > إلى فيضان / على فيضان / عن فيضان @verb-takes-preposition(أنذر,ب)
    foreshadowing.4:
      say: V كان=PAST | C مقدّرًا=FUTURE+PARTICIPLE@foreshadow-with(كان_مقدّرًا) | L2 أن=LINKER | V2 يكون{yakūna}=be | S2 [ ذلك=that>it ] | C2 صيفهن{ṣayfahunna}=summer+their+FEMININE الأخير=last معًا=together | T2 قبل=before القطيعة=rift بين=between عائلاتهن{ʿāʾilātihinna}=family+PLURAL+their .
      clauses: 2=S
      also:
        - كان ذلك سيكون صيفهن الأخير معًا قبل القطيعة بين عائلاتهن
        - سيكون ذلك صيفهن الأخير معًا قبل القطيعة بين عائلاتهن
        - كان ذلك صيفهن الأخير معًا قبل القطيعة بين عائلاتهن
      not: أن يكون > يكون @word-needed(أن) / أن سيكون @verb-form-after(أن,SUBJUNCTIVE) / أن تكون{takūna} @verb-agrees-gender
    foreshadowing.5:
      say: V سينصفني=vindicate+i+FUTURE@foreshadow-with(سينصفني) | S الزمن=time:زمن | T في_النهاية=eventually ، | L2 لكنّ=but | S2@subject-after-particle(لكنّ) تحذيري=warning+my | V2 قوبل=meet+PASSIVE>receive | T2 [ في=in ] ذلك=that المساء=evening | M2 بالاستهزاء=with:ب+derision .
      clauses: 2=main
      also: ((V S) T / T (V S)) ، L2 (S2 V2 (T2 M2) / (S2 T2) V2 M2)
    story.1:
      say: V كان=PAST | S الضباب=fog | Vb يخيّم=lie:خيّم | P على=on>over النهر=river ، | L2 و~=and | S2 شخص=person>figure-person بائس=forlorn | V2 يجلس=sit | M2 منتظرًا=wait+PARTICIPLE | O2 الحافلة=bus الأخيرة=last .
      clauses: 2=main
    story.2:
      say: V كان=be+PAST | S ذلك=that>it | C ليو=leo ، | V2 يفكر=think:فكّر>brood مغتمًا=brood+PARTICIPLE | O2 في=in>about الرواية=novel | L3 التي=RELATIVE | V3 رفضها=reject+it | S3 تسعة{tisʿat}=nine ناشرين=publisher+PLURAL .
      clauses: 3=in-O2
    story.3:
      say: V ترك=leave-behind+he | O المخطوطة=manuscript | P على=on المقعد=bench ، | L2 و~=and | S2 هو=he | V2 لا=not يدري=know:درى | L3 أنها=that-clause+it | V3 ستعود=return+FUTURE | T3 في_غضون=within أسبوع=week .
      clauses: 3=O2
    story.4:
      say: V وجدها=find+it | S سائق=driver الحافلة=bus ، | L2 ف~=and:ف | V2 قرأها=read+it | T2 في=in ليلة=night:ليلة>overnight واحدة=one | L3 و~=and | V3 سلّمها=hand-verb:سلّم+it | R3 إلى=to ابنته{ibnatihi}=daughter+his المحررة=editor .
      clauses: 2=main 3=main
    story.5:
      say: V عادت=return+it | M مع=with عقد=contract و~=and رسالة=message>note من=from السائق=driver | V2@relative-after-noun يطالب=demand | P2 فيها=in+it | O2 ب~=with:ب جزء_ثانٍ=sequel .
      clauses: 2=in-M
  questions:
    - أين ترك ليو مخطوطته؟ | على مقعد. | في الحافلة. | في المكتبة.
    - مَن كانت المحررة؟ | ابنة السائق. | زوجة السائق. | صديقة لميا.

layers:
  title: الطبقات
  patterns:
    nested-clauses:
      name: فكرة داخل فكرة
      shape: V أنّ S2 الذي V3 O3 V2 O2
      notes: nested-clauses relative-with(الذي) subject-after-particle(أنّ)
    the-aside:
      name: الجملة المعترضة
      shape:
        - S ، والحق_يقال ، V O
        - S ، كما V2 ، C
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V أظن=think+i>suspect+i | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) الرجل=man | L3 الذي=RELATIVE@nested-clauses | V3 باعنا=sell+we | O3 هذه=this الساعة=clock العتيقة=antique | V2 اختلق=fabricate | O2 قصة{qiṣṣat}=story أصلها{aṣlihā}=origin+its كلها{kullahā}=all+it>whole .
      clauses: 2=O 3=in-S2
      not: الرجل الذي > الرجل التي / الرجل الذين @word-agrees-with(الذي,الرجل) / رجلًا الذي @form-needed(DEFINITE)
    nested-clauses.2:
      say: V اعترفت=admit | S أمينة_المتحف{amīnat_al-matḥaf}=curator | L2 بأنّ=that-clause | S2@subject-after-particle(أنّ) المزهرية=vase | L3 التي=RELATIVE@nested-clauses | V3 اشتراها=buy+it | S3 المتحف=museum | V2 [ كانت=be+PAST ] | C2 نسخة_مقلدة=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V L2 S2 L3 V3 S3 V2 C2
      not: التي اشتراها > الذي اشتراها @word-agrees-with(التي,المزهرية) / التي اشتراه @noun-gender(مزهرية,FEMININE) / التي اشترتها @verb-agrees-gender
    nested-clauses.3:
      say: X هل=QUESTION | V تعرفين=know+you | L2 ما_إذا=whether | V2 كان=be | S2 السائقون=driver+PLURAL | L3 الذين=RELATIVE@nested-clauses | V3 اصطدمت=collide | S3 شاحناتهم=truck+PLURAL+their | T3 أمس=yesterday | V2b ما_زالوا=still | P2 في=in المستشفى=hospital ؟
      clauses: 2=O 3=in-S2
      also: X V L2 V2 S2 L3 V3 T3 S3 V2b P2
    nested-clauses.4:
      say: V يسرّني=glad:سرّ+i | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) الفصل=chapter | L3 الذي=RELATIVE@nested-clauses | V3 اعتبرته=consider-regard+it | S3 محررتي=editor+my | C3 زائدًا=superfluous | V2 أصبح=become | C2 المفضل=favorite لدى=at:لدى القراء=reader+PLURAL .
      clauses: 2=S 3=in-S2
    nested-clauses.5:
      say: V يحذّر=warn | S الأطباء=doctor+PLURAL | L2 من=from أنّ=that-clause | S2 [ الأشخاص=people:أشخاص ] | L3 الذين=RELATIVE@nested-clauses | V3 ينامون=sleep | M3 أقل=less>little-amount من=than اللازم=necessary:لازم>too | C2 أكثر=more عرضة=prone | M2 للعدوى=to:ل+infection .
      clauses: 2=O 3=in-S2
      also:
        - يحذّر الأطباء من أنّ الأشخاص الذين ينامون أقل من اللازم عرضة أكثر للعدوى
        - يحذّر الأطباء من أنّ الأشخاص الذين ينامون أقل من اللازم عرضة للعدوى أكثر
      not: الذين ينامون > الذي ينامون / التي ينامون @word-agrees-with(الذين,الأشخاص) / الذين ينامان @verb-agrees
    the-aside.1:
      say: S القرار=decision ، | X@aside-after-phrase والحق_يقال=truth:حق+say>must+say@fixed-expression(والحق_يقال) ، | V اتُّخذ=make:اتخذ+PASSIVE | M بسرعة=quickly مفرطة=too:مفرط و~=and دون=without أي=any تشاور=consultation .
      also:
        - V S ، X ، M
        - X ، (V S) M
        - (V S) M ، X
        - S V ، X ، M
        - القرار، والحق يقال، اتُّخذ دون أي تشاور وبسرعة مفرطة
      not: اتُّخذ > اتُّخذت @verb-agrees-gender / اتُّخذوا / اتُّخذا @verb-agrees
    the-aside.2:
      say: S أخي_الأكبر=older-brother+my ، | L2 الذي=RELATIVE@extra-information | V2 يمقت=abhor | X2@aside-after-phrase بالمناسبة=incidentally | O2 الخطابات=speech+PLURAL الطويلة=long ، | V تكلّم=speak | T ساعتين=hour+two تقريبًا=almost .
      clauses: 2=in-S
      also:
        - S ، L2 (X2 V2-O2) ، V T
        - V S ، L2 (V2 (X2 O2) / X2 V2 O2) ، T
        - S ، L2 V2 O2 X2 ، V T
        - V S ، L2 V2 O2 X2 ، T
        - أخي الأكبر، الذي يمقت بالمناسبة الخطابات الطويلة، تكلّم تقريبًا ساعتين
      not: الذي > التي / الذين @word-agrees-with(الذي,أخي) / أنّ @relative-with(الذي)
    the-aside.3:
      say: S الطريق=road الجبلي=mountain ، | L2 كما=as:كما@extra-information | V2 تذكرين=remember:ذكر+you | X2 على_الأرجح=probably ، | C معروف=know+PARTICIPLE>notoriously بخطورته=dangerous+VERBAL_NOUN+its>treacherous | T في=in الشتاء=winter .
      also:
        - L2 V2 X2 ، S (C T)
        - S (C T) ، L2 V2 X2
        - S T ، L2 V2 X2 ، C
      not: كما تذكرين > مثل تذكرين @word-for-this-sense(كما,مثل) / كما تذكري @form-needed(INDICATIVE) / كيف تذكرين @word-for-this-sense(كما,كيف)
    the-aside.4:
      say: S شبهها=resemblance:شبَه+her بأمها=with:ب+mother+her ، | L2 و~=and@extra-information | V2 لا=not أبالغ=exaggerate+i ، | C عجيب=uncanny | M حقًا=really .
      also:
        - S ، L2 V2 ، M C
        - S (C M) ، L2 V2
    the-aside.5:
      say: V كانت=be+PAST | S طريقتنا=method+our ، | L2 إن=if:إن@extra-information | V2 جازت=may-allowed>can | S2 تسميتها=call-name+VERBAL_NOUN+it | C2 طريقة=method ، | C عشوائية=haphazard نوعًا_ما=rather | T في_البداية=at-first .
      also:
        - S ، L2 V2 S2 C2 ، V (C T)
        - (T V S / V S T) ، L2 V2 S2 C2 ، C
        - (V S) (C T) ، L2 V2 S2 C2
        - V S ، L2 V2 S2 C2 ، T C
        - كانت طريقتنا، إن جازت تسميتها طريقة، نوعًا ما عشوائية في البداية
    story.1:
      say: V خشي=fear-verb | S ليو=leo | L2 أن=that-clause:أن | V2 يستاء{yastāʾa}=resent | S2 الأصدقاء=friend+PLURAL | L3 الذين=RELATIVE | V3 ألهموه=inspire+he | O3 شخصياته{shakhṣiyyātihi}=character-story+PLURAL+his | O2 من=from صورهم{ṣuwarihim}=portrait+PLURAL+their في=in الرواية=novel .
      clauses: 2=O 3=in-S2
    story.2:
      say: S الرواية=novel ، | X@aside-after-phrase والحق_يقال=truth:حق+say>must+admit ، | V وصفت=describe | O كل=all طباعهم_الغريبة{ṭibāʿihim_al-gharība}=idiosyncrasy+PLURAL+their | M بالتفصيل=in-detail .
    story.3:
      say: V أصابه=hit:أصاب+he | S الذهول=consternation | L2 حين=when-link:حين | V2 طلبت=ask-request | S2 السيدة_نوفاك=ms-novak ، نموذج=model-original ملكته{malikatihi}=queen+his المتعجرفة=haughty ، | L3 أن=LINKER | V3 تراه=see+he .
      clauses: 3=O2
    story.4:
      say: V أظن=think+i | L2 أنّ=that-clause | S2 الملكة=queen ، | L3 التي=RELATIVE | V3 يصفها=describe+she>call-name | S3 الجميع=everyone | C3 بأنها=that-clause+she صعبة=difficult ، | C2 هي=she>be شخصيتك=character-story+your العاقلة=sensible الوحيدة=sole .
      clauses: 2=O 3=in-S2
    story.5:
      say: L ثم=then | V ناولته=hand-verb+she+he ، | M@aside-after-phrase دون=without كلمة{kalimat}=word لوم=reproach ، | O قائمة=list ب~=with:ب أربعين=forty خطأ=mistake إملائيًا=spelling .
  questions:
    - ما رأي السيدة نوفاك في الملكة؟ | إنها عاقلة. | إنها قاسية. | إنها مملة.
    - ماذا أعطت ليو؟ | قائمة أخطاء. | رسالة من محاميها. | كتابًا ليوقّعه.

near-misses:
  title: على حافة الحدث
  patterns:
    deciding-factor:
      name: تسمية ما صنع الفرق
      shape: لولا S2 لَ+V S
      notes: were-it-not-with(لولا) unreal-result-with(لَ) past-form-for-unreal
    on-the-verge:
      name: مقاربة الحدوث
      shape:
        - كان S على_وشك C
        - كاد S Vb
      notes: on-the-verge-with(على_وشك) nearly-with(كاد)
  sentences:
    deciding-factor.1:
      say: L2 لولا=without:لولا>not+for@were-it-not-with(لولا) | S2 الدعم=subsidy السنوي=annual | V [ لَ~=CONDITIONAL ] أُغلق=close+PASSIVE | S المسرح=theater | T منذ_زمن_بعيد=long-ago .
      not: لولا > لو / لو لم @were-it-not-with(لولا) / لولا من @word-not-needed(من)
    deciding-factor.2:
      say: L2 لولا=without:لولا>not+for@were-it-not-with(لولا) | S2 مشورتكِ=counsel+your الحكيمة=wise | V [ لَ~=CONDITIONAL ] وقّعتُ=sign+i | O ذلك=that العقد=contract .
      not: وقّعتُ > سأوقّع / توقيع @past-form-for-unreal / أن وقّعتُ @word-not-needed(أن)
    deciding-factor.3:
      say: L2 لولا=without:لولا>not+for@were-it-not-with(لولا) | S2 عناء=drudgery:عناء غسل{ghasl}=wash+VERBAL_NOUN الأطباق=dishes يوميًا=daily | V لَكانت=CONDITIONAL+be | S وظيفتي=job+my | C مثالية=perfect .
    deciding-factor.4:
      say: L2 لولا=without:لولا@were-it-not-with(لولا) | S2 رشاقة{rashāqat}=agility حارسة_مرمانا{ḥārisat_marmānā}=goalkeeper+our اللافتة=remarkable | V [ لَ~=CONDITIONAL ] خسرنا=lose-game+we | O المباراة_النهائية=final-match .
      not: لولا > لو / إلا / لكن @were-it-not-with(لولا)
    deciding-factor.5:
      say: L2 لولا=without:لولا>if+not@were-it-not-with(لولا) | S2 خجله=timidity+his | V [ لَ~=CONDITIONAL ] عرف=know | S الجميع=everyone | O موهبته{mawhibatahu}=talent+his>aptitude+his الموسيقية=music .
    on-the-verge.1:
      say: V كانت=be+PAST | S الشركة=company | C على_وشك=on+verge@on-the-verge-with(على_وشك) الانهيار=collapse-noun | L2 عندما=when-link | V2 سددت=pay:سدّد | S2 محسنة=philanthropist+FEMININE | O2 ديونها{duyūnahā}=debt+PLURAL+its .
      also:
        - (V S) C L2 V2 (S2 O2)
        - L2 V2 S2 O2 V S C
        - عندما كانت الشركة على وشك الانهيار سددت محسنة ديونها
      not: على_وشك الانهيار > على_وشك تنهار @form-needed(VERBAL\_NOUN) / في_وشك الانهيار @fixed-expression(على_وشك) / على_وشك من الانهيار @word-not-needed(من)
    on-the-verge.2:
      say: V كانت=PAST | S هذه=this الأنهار=river+PLURAL | Vb تعجّ=teem | T سابقًا=formerly | O بأسماك=with:ب+fish+PLURAL | V2@relative-after-noun باتت=become:بات>be | T2 الآن=now | C2 على_وشك=on+verge@on-the-verge-with(على_وشك) الانقراض=extinction .
      clauses: 2=in-O
      also: ((V S) (Vb T) / T V S Vb) O V2 (T2 C2)
    on-the-verge.3:
      say: V كنتُ=be+i+PAST | C على_وشك=on+verge@on-the-verge-with(على_وشك) توبيخ=rebuke+VERBAL_NOUN | O مساعدي=assistant+my | L2 عندما=when-link | V2 لاحظتُ=notice+i | O2 خطئي=mistake+my .
      also:
        - L2 V2 O2 V C O
        - لاحظتُ خطئي عندما كنتُ على وشك توبيخ مساعدي
        - عندما كنتُ على وشك توبيخ مساعدي لاحظتُ خطئي
      not: توبيخ > أوبّخ / وبّختُ @form-needed(VERBAL\_NOUN) / التوبيخ @construct-state
    on-the-verge.4:
      say: T بعد=after سنوات=year+PLURAL من=of التخمين=conjecture ، | V يوشك=about-to:أوشك>verge@on-the-verge-with(يوشك) | S العلماء=scientist+PLURAL | Vb أن=LINKER يفكّوا=unravel | O اللغز=mystery .
      also:
        - V S Vb O T
        - V S ، T ، Vb O
      not: يفكّوا > يفكّون / فكّوا / سيفكّون @verb-form-after(أن,SUBJUNCTIVE)
    on-the-verge.5:
      say: V ابتهجت=elated:ابتهج+she | M بالخبر=by:ب+news | L2 حتى=until>so-degree | V2 كادت=almost:كاد+she>verge@nearly-with(كاد) | V2b تبكي=cry>tear .
    story.1:
      say: V كان=be+PAST | S توم=tom | C على_وشك=on+verge النوم=sleep+VERBAL_NOUN>fall-asleep | L2 عندما=when-link | V2 بدأ=begin | S2 كلبه=dog+his | V2b ينبح=bark | M2 بشكل_هستيري=hysterically .
    story.2:
      say: V عجز=unable:عجز+he | O عن=from:عن تهدئة{tahdiʾat}=calm-verb+VERBAL_NOUN الحيوان=animal ، | L2 ف~=so:ف | V2 تبعه=follow+it | M2 على_مضض=reluctantly | P2 إلى=to المطعم=restaurant .
      clauses: 2=main
    story.3:
      say: P في=in المطبخ=kitchen ، | V كانت=PAST | S منشفة=towel ملفوحة=singe+PARTICIPLE على=on الموقد=stove الساخن=hot | Vb توشك=about-to:أوشك أن=LINKER تشتعل{tashtaʿila}=catch-fire .
    story.4:
      say: L2 لولا=without:لولا>not+for | S2 الكلب=dog البطل=hero-brave>heroic | V لَ~=CONDITIONAL خسر=lose:خسر | S توم=tom | O كل_شيء=everything .
    story.5:
      say: L غير_أنّ=however | S@subject-after-particle(أنّ) البطل=hero-brave | V كان=PAST قد=PERFECT تجاهل=ignore | O الموقد=stove | L2 و~=and | V2 راح=begin:راح يتأمل=gaze | O2 الثلاجة=refrigerator | M2 بحنين=wistfully .
      clauses: 2=main
  questions:
    - ما الذي كان يوشك أن يشتعل؟ | منشفة. | ستارة. | قائمة طعام.
    - ما الذي كان يهم الكلب حقًا؟ | الثلاجة. | الدخان. | قطة في الخارج.

economy:
  title: الاقتصاد في الكلام
  patterns:
    leaving-out-repeats:
      name: حذف المكرر
      shape: V S O P ، و+S2 P2
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: الإحالة إلى ما سبق بالترتيب
      shape:
        - الأول C و+الثاني C2
        - V S O على_التوالي
      notes: former-latter-with(الأول,الثاني) respectively-with(على_التوالي)
      forms:
        - الأول، الأولى
        - الثاني، الثانية
  sentences:
    leaving-out-repeats.1:
      say: V يجد=find | S بعض=some الناس=people | O السعادة=happiness | P في=in العفوية=spontaneity ، | L2 و~=and | S2 آخرون=other+PLURAL@repeat-left-out | P2 في=in روتين=routine مخطط=plan-verb:خطّط+PARTICIPLE بعناية=carefully .
      clauses: 2=main
      also: S V O P ، L2 S2 P2
      not: آخرون > آخرين @subject-case(NOMINATIVE) / أخرى @plural-form / آخرون يجد @verb-agrees
    leaving-out-repeats.2:
      say: E لأختي_الصغرى=for:ل+younger-sister+my>have+younger-sister | S براعة=knack في=in العلوم=science+PLURAL ، | L2 و~=and | E2 لي=for:ل+i | S2 مثلها=like-similar+it@stand-in-word(مثلها) في=in الطبخ=cooking .
      clauses: 2=main
      also:
        - لأختي الصغرى براعة في العلوم، ولي في الطبخ
        - لأختي الصغرى براعة في العلوم، ولي في الطبخ مثلها
      not: لي مثلها > لي مثله @noun-gender(براعة,FEMININE) / لي مثل هي @pronoun-in-word / لي مثلهم @noun-gender(براعة,FEMININE)
    leaving-out-repeats.3:
      say: V اعتبر=consider-regard>call-name | S الناقد=critic الأول=first | O الرواية=novel | C شاعرية=lyrical ، | L2 و~=and | S2 الثاني=second@repeat-left-out | C2 عاطفية=sentimental ، | L3 و~=and | S3 الثالث=third | C3 مملة=tedious .
      clauses: 2=main 3=main
      also: S V O C ، L2 S2 C2 ، L3 S3 C3
      not: عاطفية > عاطفيًا / عاطفيين @adjective-agrees / العاطفية @form-needed(INDEFINITE)
    leaving-out-repeats.4:
      say: V خصصنا=allot+we | O ساعتين=hour+two | R للعرض=to:ل+presentation | L@repeat-left-out و~=and | Ob عشر=ten دقائق=minute+PLURAL فقط=only | Rb للأسئلة=to:ل+question+PLURAL .
      also:
        - V (O R) L (Ob Rb)
        - V (Ob Rb) L (O R)
        - خصصنا ساعتين للعرض وفقط عشر دقائق للأسئلة
    leaving-out-repeats.5:
      say: V كان=PAST | C بإمكانها=can:بإمكان+she | S التظاهر=feign+VERBAL_NOUN بالمرض=with:ب+illness | L2 ل~=so-that:ل | V2 تتجنب{tatajannaba}=avoid | O2 الاجتماع=meeting ، | L3 لكنها=but+she | V3 اختارت=choose | V3b ألّا=LINKER+not تفعل{tafʿala}=do@stand-in-word(تفعل) .
      clauses: 3=main
      also: L2 V2 O2 ، V C S ، L3 V3 V3b
      not: ألّا تفعل > ألّا @word-needed(تفعل) / ليس تفعل @negation-with(ألّا) / ألّا فعلت @verb-form-after(ألّا,SUBJUNCTIVE)
    former-and-latter.1:
      say: E عندي=at+i>have+i | S قطة=cat و~=and كلب=dog ، | S2 الأولى=former-first@former-latter-with(الأولى,الثاني) | C2 كسولة=lazy | L3 و~=and | S3 الثاني=latter | C3 نشيط=energetic .
      clauses: 2=main 3=main
      not: الأولى > الأول @noun-gender(قطة,FEMININE) / أولى @form-needed(DEFINITE) / الواحدة @former-latter-with(الأولى,الثاني)
    former-and-latter.2:
      say: V يضم=contain:ضمّ>have | S المبنى=building الرئيسي=main و~=and الملحق=annex | O عشرين=twenty [ غرفة=room ] و~=and اثنتي_عشرة=twelve غرفة=room | M على_التوالي=respectively@respectively-with(على_التوالي) .
      also:
        - V S M O
        - يضم الملحق والمبنى الرئيسي اثنتي عشرة غرفة وعشرين غرفة على التوالي
    former-and-latter.3:
      say: L2 إذا=if | V2 كان=be | E2 عليّ=on+i>must+i | S2 الاختيار=choose+VERBAL_NOUN | O2 بين=between الإطراء=flattery و~=and النقد=criticism الصريح=candid ، | L@correlative-opens-main(فإنّ) فإنني=then:ف+i | V أفضّل=prefer | O الثاني=latter@former-latter-with(الأول,الثاني) .
      also:
        - L2 V2 E2 S2 O2 ، V O ~L
        - V O L2 V2 E2 S2 O2 ~L
      not: الثاني > الثانية @noun-gender(نقد,MASCULINE) / ثانٍ @form-needed(DEFINITE) / اثنان @former-latter-with(الأول,الثاني)
    former-and-latter.4:
      say: V يدرس=study | S ابنهما=son+their و~=and ابنتهما=daughter+their | O علم_الحيوان=zoology و~=and علم_الإنسان=anthropology | M على_التوالي=respectively@respectively-with(على_التوالي) .
      also:
        - V S M O
        - ابنهما وابنتهما يدرسان علم الحيوان وعلم الإنسان على التوالي
      not: يدرس > يدرسان / يدرسون @verb-singular-before-subject / ندرس @verb-agrees
    former-and-latter.5:
      say: V فكرنا=consider+we | O في=in الخشب=wood و~=and الفولاذ=steel ، | L2 لكنّ=but | S2@subject-after-particle(لكنّ) الثاني=latter@former-latter-with(الأول,الثاني) وحده=only:وحده | V2 كان=be+PAST | C2 متينًا=durable بما_يكفي=sufficiently .
      clauses: 2=main
      also: فكرنا في الخشب والفولاذ، لكنّ الثاني كان وحده متينًا بما يكفي
    story.1:
      say: V شارك=take-part | S توم=tom و~=and عمر=omar | O في=in مسابقة{musābaqat}=contest الحساء=soup ، | S2 الأول=former-first | M2@repeat-left-out بثقة=confidently | L3 و~=and | S3 الثاني=latter | M3@repeat-left-out بالخطأ=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: V جاء=come:جاء>bring | S توم=tom | O ب~=with:ب مجموعة=collection هائلة=formidable من=of التوابل=spice النادرة=rare ، | L2 و~=and | S2 عمر=omar | O2 ب~=with:ب بصلة=onion واحدة=one>sole .
      clauses: 2=main
    story.3:
      say: M لدهشة{li-dahshat}=to:ل+amazement الجميع=everyone ، | V حلّ=finish-rank | S الطباخ=cook-noun و~=and المعلم=teacher | P في=in المركزين=place:مركز+DUAL الثاني=second و~=and الأول=first | Mb على_التوالي=respectively .
    story.4:
      say: V صُعق=aghast:صُعق | S عمر=omar | L2 حين=when-link:حين | V2 اكتشف=discover | L3 أنه=that-clause+he | V3 حمل=carry | R3 إلى=to الحكام=judge-contest+PLURAL | O3 قِدر=pot توم=tom الاحتياطية=spare .
      clauses: 3=O2
    story.5:
      say: V تقبّل{taqabbala}=accept:تقبّلَ | S توم=tom | M بشهامة=with:ب+magnanimous+VERBAL_NOUN | O خسارته{khasāratahu}=lose-game+VERBAL_NOUN+his أمام=in-front>to نفسه{nafsihi}=self ، | L2 ف~=so:ف | V2 احتفظ=keep | S2 هو=he | O2 بالميدالية=with:ب+medal | L3 و~=and | S3 عمر=omar | O3 بالزهور=with:ب+flower+PLURAL .
      clauses: 2=main 3=main
  questions:
    - لماذا فاز عمر؟ | لأنه قدّم حساء توم بالخطأ. | لأنه استعمل توابل نادرة. | لأن الحكام يحبون البصل.
    - بماذا احتفظ عمر؟ | بالزهور. | بالميدالية. | بالقِدر.

the-last-word:
  title: الكلمة الأخيرة
  patterns:
    conceding-then-returning:
      name: التسليم بأمر ثم العودة إلى رأيك
      shape:
        - صحيح أنّ S2 C2 ، لكنّ S3 V3
        - قد V C ، غير_أنّ S2 V2
      notes: concede-return-with(صحيح_أنّ,لكنّ) contrast-with(غير_أنّ)
    all-the-more:
      name: سبب يزيد الأمر قوة
      shape:
        - مما V2 O2 أنّ S3 V3
        - V O أكثر لأنّ S2 C2
      notes: all-the-more-with(مما_يزيد) all-the-more-with(لا_سيما_أنّ)
  sentences:
    conceding-then-returning.1:
      say: C صحيح=true>admittedly@concede-return-with(صحيح_أنّ,لكنّ) | L2 أنّ=that-clause | S2 الطريقة=method | C2 بالية=outmoded ، | L3 لكنها=but+it | V3 ما_زالت=still | V3b تعمل=work-function | M3 أفضل=well+COMPARATIVE من=than غيرها{ghayrihā}=other:غير+it .
      clauses: 2=S 3=main
      not: صحيح أنّ > صحيحة أنّ @word-never-changes(صحيح) / صحيح التي / صحيح إلى @that-clause-with(أنّ)
    conceding-then-returning.2:
      say: C صحيح=true@concede-return-with(صحيح_أنّ,غير_أنّ) | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) مهام=task+PLURAL كثيرة=many | V2 يمكن=can:أمكن | V2b أتمتتها=automate+VERBAL_NOUN+it ، | L3 غير_أنّ=however>but | S3@subject-after-particle(أنّ) التقدير=judgment:تقدير البشري=human | V3 يبقى=remain | C3 بالغ_الأهمية=paramount .
      clauses: 2=S 3=main
    conceding-then-returning.3:
      say: V قد=may@concede-return-with(قد,لكنّ) يكون=be+he | C منعزلًا=recluse ، | L2 لكنه=but+he | V2 لم=not:لم يرفض{yarfuḍ}=refuse | T2 قط=never:قط | O2 مساعدة{musāʿadat}=help+VERBAL_NOUN جار=neighbor .
      clauses: 2=main
      also: V C ، L2 V2 O2 T2
      not: يكون منعزلًا > يكون منعزل @complement-case(ACCUSATIVE) / منعزلًا @word-needed(يكون) / سيكون منعزلًا @verb-form-after(قد,PRESENT)
    conceding-then-returning.4:
      say: V أسلّم=concede+i@concede-return-with(أسلّم,لكنّ) | L2 بأنك=that-clause+you | V2 كنتَ=be+PAST | C2 متعبًا=tired ، | L3 لكنّ=but | S3@subject-after-particle(لكنّ) ذلك=that | V3 لا=not يبرر=excuse-verb | O3 ملاحظاتك{mulāḥaẓātika}=remark+PLURAL+your المهينة=disparaging .
      clauses: 2=O 3=main
      not: بأنك > بأنّ @subject-after-particle(أنّ) / بأنّ أنت @pronoun-in-word / الذي @that-clause-with(أنّ)
    conceding-then-returning.5:
      say: X طبعًا=of-course@concede-return-with(طبعًا,لكن) | V كانت=be+PAST | E لدينا=at:لدى+we>have+we | S تحفظات=qualm:تحفُّظ+PLURAL ، | L2 لكن=but:لكن | V2 تبقى=remain | S2 الحقيقة=fact | L3 أنّ=that-clause | S3@subject-after-particle(أنّ) الخطة=plan | V3 نجحت=succeed .
      clauses: 2=main 3=C2
      also: (X V E S / V E (X S)) ، L2 (V2 S2) L3 S3 V3
    all-the-more.1:
      say: C مما=of+RELATIVE@all-the-more-with(مما_يزيد) | V2 يزيد=grow:زاد>all-the-more | O2 نجاحها{najāḥahā}=success+her | M2 تميزًا=remarkable:متميز+VERBAL_NOUN | L3 أنها=that-clause+she>because+she | V3 لم=not:لم تجد{tajid}=find>have | O3 أحدًا=anyone:أحد>nobody | V4@relative-after-noun تقتدي=emulate به=with:ب+he .
      clauses: 2=in-C 3=S 4=in-O3
      also:
        - لم تجد أحدًا تقتدي به، مما يزيد نجاحها تميزًا
        - مما يزيد تميز نجاحها أنها لم تجد أحدًا تقتدي به
        - V2 O2 M2 L3 V3 O3 V4 ~C
      not: تميزًا > تميز @form-needed(ACCUSATIVE) / متميز / يتميز @form-needed(VERBAL\_NOUN)
    all-the-more.2:
      say: C مما=of+RELATIVE@all-the-more-with(مما_زاد) | V2 زاد=grow:زاد>all-the-more | O2 الصمت=silence | M2 رهبة=fear:رهبة>unnerving | L3 أنّ=that-clause>because | S3@subject-after-particle(أنّ) المنزل=house | V3 كان=be+PAST | C3 مليئًا=full:مليء بالأطفال=with:ب+child+PLURAL .
      clauses: 2=in-C 3=S
      also:
        - كان المنزل مليئًا بالأطفال، مما زاد الصمت رهبة
        - المنزل كان مليئًا بالأطفال، مما زاد الصمت رهبة
        - V2 O2 M2 L3 S3 V3 C3 ~C
    all-the-more.3:
      say: V أقدّر=value-verb+i | O زيارتكِ{ziyārataki}=visit-noun+your | M أكثر=more>all-the-more@all-the-more-with(أكثر_لأنّ) | L2 لأنكِ=because+you | C2@no-verb-be مشغولة=busy جدًا=very>so-degree .
      also:
        - L2 C2 ، V O M
        - V M O L2 C2
      not: لأنكِ مشغولة > لأنّ أنتِ مشغولة @pronoun-in-word / لأنكِ مشغول @form-matches-listener / بسبب مشغولة @word-for-this-sense(لأنّ,بسبب)
    all-the-more.4:
      say: C مما=of+RELATIVE@all-the-more-with(مما_يزيد) | V2 يزيد=grow:زاد>all-the-more | O2 الخطأ=mistake | M2 مفارقة=ironic:مفارقة | L3 أنه=that-clause+it>because+it | V3 يظهر=appear | P3 في=in كتاب=book عن=about الدقة=accuracy .
      clauses: 2=in-C 3=S
      also: V2 O2 M2 L3 V3 P3 ~C
      not: أنه > أنّ @subject-after-particle(أنّ) / أنها @noun-gender(خطأ,MASCULINE) / أنّ هو @pronoun-in-word
    all-the-more.5:
      say: V تزداد=grow:ازداد>all-the-more | S حاجتنا=need+VERBAL_NOUN+we | O إلى=to هذه=this المكتبة=library ، | L2 لا_سيما=all-the-more:لا_سيما@all-the-more-with(لا_سيما_أنّ) أنه=that-clause>because | V2 لا=not>none يوجد=exist | S2 غيرها=other:غير+it | P2 في=in الجوار=vicinity .
      also:
        - (V S) O ، L2 V2 (S2 P2)
        - S O V ، L2 V2 (S2 P2)
    story.1:
      say: T بعد=after عشر=ten سنوات=year+PLURAL من=from وصولها{wuṣūlihā}=arrive+VERBAL_NOUN+her إلى=to البلدة=town ، | V دعت=invite | S ميا=mia | O جميع=all:جميع أصدقائها=friend+PLURAL+her | P إلى=to العشاء=dinner .
    story.2:
      say: C صحيح=true>admittedly | L2 أنني=that-clause+i | T2 كثيرًا_ما=often | V2 جعلتُكم=make:جعل+you-plural | V2b تنتظرون=wait ، | L3 لكنني=but+i | V3 كنتُ=be+PAST | T3 الليلة=tonight | C3 أول=first الواصلين=arrive+PARTICIPLE .
      clauses: 2=S 3=main
    story.3:
      say: C مما=of+RELATIVE | V2 يزيد=grow:زاد>all-the-more | O2 صداقتكم{ṣadāqatakum}=friendship+your | M2 قيمة=value>precious | L3 أنني=that-clause+i>because+i | V3 أتيتُ=come | P3 إلى=to هنا=here | M3 غريبة=stranger .
      clauses: 2=in-C 3=S
    story.4:
      say: M باتفاق=by:ب+agreement:اتفاق ضمني=tacit ، | V لم=not:لم يذكر{yadhkur}=mention | S أحد=anyone:أحد>nobody | L2 أنّ=that-clause | S2@subject-after-particle(أنّ) ليو=leo | V2 كان=PAST قد=PERFECT قدّم=set-clock:قدّم+ahead | O2 ساعتها{sāʿatahā}=watch-noun+her | M2 ساعة=hour كاملة=whole .
      clauses: 2=O
    story.5:
      say: V قد=may لا=not تلتزمين=adhere+you>punctual+you | O بالمواعيد=with:ب+appointment+PLURAL>punctual | T دائمًا=always | X يا=VOCATIVE عزيزتي=dear+my ميا=mia ، | L2 لكنكِ=but+you | V2 كنتِ=be+PAST | T2 دائمًا=always | C2 جديرة=worth بالانتظار=with:ب+wait-noun .
      clauses: 2=main
  questions:
    - بماذا كانت ميا تحتفل؟ | بمرور عشر سنوات في البلدة. | بعيد ميلادها. | بالاستوديو الجديد.
    - لماذا وصلت قبل الجميع؟ | لأن ليو غيّر الوقت في ساعتها. | لأنها ركبت سيارة أجرة. | لأن الآخرين ضلوا الطريق.
