imagining:
  title: تصور
  patterns:
    unreal-condition:
      name: مختلف صورت حال کا تصور
      shape: اگر S V+تا تو S V+تا
      notes: unreal-condition-with(اگر_…_ہوتا) unreal-result-with(کرتا) fixed-pair(اگر,تو)
      forms:
        - ہونا ← ہوتا، ہوتی، ہوتے، ہوتیں
        - کرنا ← کرتا، کرتی، کرتے، کرتیں
    making-wishes:
      name: تمنا کرنا
      shape: کاش S V+تا
      notes: wish-with(کاش) verb-form-after(کاش,CONDITIONAL) negation-with(نہ)
      forms:
        - ہے ← کاش ہوتا
        - دیکھ سکتے ہو ← کاش دیکھ سکتے
  sentences:
    unreal-condition.1:
      say: L2 اگر=if | E2 میرے=my>i پاس=next-to | S2 زیادہ=more وقت=time | V2 ہوتا=be+CONDITIONAL>have@unreal-condition-with(ہوتا) | L تو=then:تو | S [ میں{maiṅ}=i ] | O ایک=one اور=other:اور زبان=language | V سیکھتی=learn+CONDITIONAL@unreal-result-with(سیکھتی) ۔
      also:
        - E2 L2 S2 V2 L S O V
        - E2 S2 V2 L S O V ~L2
        - S O V L2 E2 S2 V2 ~L
        - اگر میرے پاس وقت زیادہ ہوتا تو میں ایک اور زبان سیکھتی۔
        - اگر میرے پاس زیادہ وقت ہوتا تو میں ایک زبان اور سیکھتی۔
        - L2 E2 S2 V2 ، S O V ~L
        - میرے پاس وقت زیادہ ہوتا تو میں ایک اور زبان سیکھتی۔
      not: ہوتا > ہے / ہوگا @unreal-condition-with(ہوتا) / ہوتی @noun-gender(وقت,MASCULINE)
    unreal-condition.2:
      say: L2 اگر=if | S2 تم=you | C2 کروڑ_پتی=millionaire | V2 ہوتے=be+CONDITIONAL@unreal-condition-with(ہوتے) | L تو=then:تو | O کیا=what | V کرتے=do+CONDITIONAL ؟
      also:
        - S2 L2 C2 V2 L O V
        - S2 C2 V2 L O V ~L2
        - S2 O V L2 C2 V2 / O V L2 S2 C2 V2 ~L
        - L2 C2 V2 L S2 O V
      not: کرتے > کرو گے / کرنا @unreal-result-with(کرتے) / کرتا @verb-agrees
    unreal-condition.3:
      say: L2 اگر=if | S2 ہماری=our تنخواہیں=salary+PLURAL | C2 زیادہ=more>high | V2 ہوتیں=be+CONDITIONAL@unreal-condition-with(ہوتیں) | L تو=then:تو | S [ ہم=we ] | O بڑا=big فلیٹ=apartment | V خریدتے=buy+CONDITIONAL ۔
      also:
        - S2 L2 C2 V2 L S O V
        - S2 C2 V2 L S O V ~L2
        - S O V L2 S2 C2 V2 ~L
        - L2 S2 C2 V2 ، S O V ~L
      not: ہوتیں > ہوتے @noun-gender(تنخواہ,FEMININE) / ہیں / ہونا @unreal-condition-with(ہوتیں)
    unreal-condition.4:
      say: L2 اگر=if | P2 اس{is}=this سرنگ=tunnel میں=in | S2 روشنی=lighting | C2 بہتر=good:بہتر | V2 ہوتی=be+CONDITIONAL>have@unreal-condition-with(ہوتی) | L تو=then:تو | S سائیکل_سوار=cyclist | O [ خود=self کو=OBJECT ] | C زیادہ=more محفوظ=safe | V محسوس=feel کرتے=do+CONDITIONAL ۔
      also:
        - (L2 P2) (S2 C2) V2 L S O C V
        - P2 (S2 C2) V2 L S O C V ~L2
        - S O C V L2 P2 (S2 C2) V2 ~L
        - S L2 P2 (S2 C2) V2 L O C V / L2 S2 P2 C2 V2 L S O C V
    unreal-condition.5:
      say: L2 اگر=if | S2 شہد_کی_مکھیاں=bee+PLURAL | V2 غائب=disappear ہو=be جاتیں=PERFECTIVE+CONDITIONAL@unreal-condition-with(جاتیں) | L تو=then:تو | S پودوں=plant+PLURAL کی=of بہت_سی=many انواع=species+PLURAL | V زندہ=survive نہ=not:نہ رہتیں=remain+CONDITIONAL ۔
      also:
        - S2 L2 V2 L S V
        - S2 V2 L S V ~L2
        - S V L2 S2 V2 ~L
        - اگر شہد کی مکھیاں غائب ہو جاتیں تو بہت سی پودوں کی انواع زندہ نہ رہتیں۔
        - L2 S2 V2 ، S V ~L
        - شہد کی مکھیاں غائب ہو جاتیں تو بہت سی پودوں کی انواع زندہ نہ رہتیں۔
    making-wishes.1:
      say: X کاش=wish:کاش@wish-with(کاش) | T صبح=morning [ کے=of وقت=time ] | E مجھ=i+OBLIQUE میں=in | S زیادہ=more توانائی=energy | V ہوتی=be+CONDITIONAL>have ۔
      also:
        - X E T S V
        - کاش صبح کے وقت مجھ میں توانائی زیادہ ہوتی۔
        - T X E S V
        - کاش مجھ میں صبح کے وقت توانائی زیادہ ہوتی۔
      not: ہوتی > ہے / ہوگی @verb-form-after(کاش,CONDITIONAL) / ہوتا @noun-gender(توانائی,FEMININE)
    making-wishes.2:
      say: X کاش=wish:کاش@wish-with(کاش) | S میری=my روم_میٹ=roommate | M اتنے=so-degree زور_سے=loudly | V خراٹے=snore نہ=not:نہ لیتی=take+CONDITIONAL ۔
      also:
        - کاش میری روم میٹ خراٹے اتنے زور سے نہ لیتی۔
        - S X M V
      not: لیتی > لیتی ہے / لینا @verb-form-after(کاش,CONDITIONAL) / لیتا @verb-agrees-gender
    making-wishes.3:
      say: S سارہ=sara | V سوچتی=think>wish ہے=AUXILIARY | L2 [ کہ=that-clause ] | X2 کاش=wish:کاش@wish-with(کاش) | P2 ہسپتال=hospital میں=in>at | S2 اس=she>her کا=of شیڈول=schedule | C2 زیادہ=more لچکدار=flexible | V2 ہوتا=be+CONDITIONAL ۔
      clauses: 2=O
      also:
        - S V L2 X2 S2 P2 C2 V2
        - سارہ سوچتی ہے کہ کاش اس کا ہسپتال میں شیڈول زیادہ لچکدار ہوتا۔
    making-wishes.4:
      say: X کاش=wish:کاش@wish-with(کاش) | S تم=you | M ہمارے=we ساتھ=with | O یہ=this دھنک=rainbow | V دیکھ=see سکتے=can+CONDITIONAL ۔
      also:
        - X (S O M / O S M) V
        - S X (M O) V / X M S O V
      not: سکتے > سکتے ہو / سکنا @verb-form-after(کاش,CONDITIONAL) / سکتا @verb-agrees
    making-wishes.5:
      say: X [ کیا=QUESTION ] | S آپ=you:آپ | T کبھی=ever | V سوچتی=think>wish ہیں=AUXILIARY | L2 [ کہ=that-clause ] | X2 کاش=wish:کاش@wish-with(کاش) | S2 [ آپ=you:آپ ] | P2 [ کسی=INDEFINITE ] پرسکون=quiet:پرسکون نواحی_علاقے=suburb میں=in | V2 رہتیں=live+CONDITIONAL ؟
      clauses: 2=O
      also:
        - X T S V L2 X2 S2 P2 V2
        - (S X T V / S T V X) L2 X2 S2 P2 V2 / S T V L2 X2 S2 P2 V2 X
    story.1:
      say: S تھکا_ہوا=tired اور=and اداس=gloomy ٹام=tom | P اپنے=own>his گرم=hot باورچی_خانے=kitchen میں=in | O آلو=potato | V چھیل=peel رہا=PROGRESSIVE ہے=AUXILIARY ۔
    story.2:
      say: X کاش=wish:کاش | E میرے=my>i پاس=next-to | M ریستوران=restaurant کے_بجائے=instead-of | S ایک=INDEFINITE بادبانی_کشتی=yacht | V ہوتی=be+CONDITIONAL>have ۔
    story.3:
      say: L2 اگر=if | E2 تمہارے=your>you پاس=next-to | S2 بادبانی_کشتی=yacht | V2 ہوتی=be>have | L تو=then:تو | S تم=you | T سارا=all دن=day | O کیا=what | V کرتے=do+CONDITIONAL ؟
    story.4:
      say: S میں{maiṅ}=i | M کشتی=boat>sail لے=take کر=CONVERB | P کسی=INDEFINITE جزیرے=island پر=on>to | V جاتا=go>sail | L2 اور=and | R2 گاؤں_والوں=villager+PLURAL کے_لیے=for | O2 مچھلی=fish کا=of سالن=stew | V2 پکاتا=cook+CONDITIONAL ۔
      clauses: 2=main
    story.5:
      say: X مبارک_ہو=congratulations ، | S تم=you نے=ERGATIVE | T ابھی_ابھی=just | O ایک=one اور=other:اور ریستوران=restaurant | V کھول=open لیا=PERFECTIVE ہے=AUXILIARY !
  questions:
    - خواب دیکھتے ہوئے ٹام کیا کر رہا ہے؟ | آلو چھیل رہا ہے۔ | برتن دھو رہا ہے۔ | روٹی پکا رہا ہے۔
    - ٹام جزیرے پر کیا کرتا؟ | لوگوں کے لیے کھانا پکاتا۔ | ساحل پر سوتا۔ | گھر بناتا۔

regrets:
  title: پچھتاوے
  patterns:
    unreal-past:
      name: مختلف ماضی کا تصور
      shape: اگر S V+ا ہوتا تو S V+تا
      notes: unreal-past-with(کیا_ہوتا) fixed-pair(اگر,تو) negation-with(نہ)
      forms:
        - نکلنا ← نکلا ہوتا، نکلی ہوتی
        - کرنا ← میں نے کیا ہوتا
    past-mistakes:
      name: کیا کرنا چاہیے تھا
      shape: E کو O V+نا چاہیے تھا
      notes: should-have-with(چاہیے_تھا) experiencer-case(DATIVE) verb-agrees-with-object
      forms: پڑھنا چاہیے ← پڑھنا چاہیے تھا
  sentences:
    unreal-past.1:
      say: L2 اگر=if | S2 میں{maiṅ}=i | T2 جلدی=early | V2 نکلی=leave+PARTICIPLE ہوتی=AUXILIARY+CONDITIONAL@unreal-past-with(نکلی_ہوتی) | L تو=then:تو | O ٹرین=train | V پکڑ=catch-transport لیتی=PERFECTIVE+CONDITIONAL ۔
      also:
        - S2 L2 T2 V2 L O V / L2 T2 V2 L S2 O V
        - S2 T2 V2 L O V ~L2
        - S2 O V L2 T2 V2 / O V L2 S2 T2 V2 ~L
        - T2 V2 L S2 O V ~L2
      not: نکلی ہوتی > نکلی ہوں / نکلنا ہوتی @unreal-past-with(نکلی_ہوتی) / نکلا ہوتا @form-matches-speaker
    unreal-past.2:
      say: L2 اگر=if | S2 تم=you نے=ERGATIVE | O2 ترکیب=recipe پر=on | V2 عمل=follow:عمل_کرنا کیا{kiyā}=do+PARTICIPLE ہوتا=AUXILIARY+CONDITIONAL@unreal-past-with(کیا_ہوتا) | L تو=then:تو | S پین_کیک=pancake | V نہ=not:نہ جلتے=burn-intransitive+CONDITIONAL ۔
      also:
        - (L2 S2 O2) V2 L S V
        - S2 O2 V2 L S V ~L2
        - S V L2 S2 O2 V2 ~L
        - L2 S2 O2 V2 ، S V ~L
      not: کیا ہوتا > کیا ہے / کیا ہوگا / کرتا ہوتا @unreal-past-with(کیا_ہوتا)
    unreal-past.3:
      say: L2 اگر=if | S2 ہم=we نے=ERGATIVE | O2 [ کوئی=INDEFINITE ] دوسرا=other راستہ=route | V2 چنا=choose+PARTICIPLE ہوتا=AUXILIARY+CONDITIONAL@unreal-past-with(چنا_ہوتا) | L تو=then:تو | S [ ہم=we ] | T جلد=soon | V پہنچ=arrive جاتے=PERFECTIVE+CONDITIONAL ۔
      also:
        - S2 L2 O2 V2 L S T V
        - S2 O2 V2 L S T V ~L2
        - S T V L2 S2 O2 V2 ~L
        - L2 O2 V2 L S T V ~S2
        - L2 O2 S2 V2 L S T V
        - اگر ہم نے دوسرا کوئی راستہ چنا ہوتا تو ہم جلد پہنچ جاتے۔
    unreal-past.4:
      say: L2 اگر=if | S2 ہیلی_کاپٹر=helicopter | V2 نہ=not:نہ آیا=come+PARTICIPLE ہوتا=AUXILIARY+CONDITIONAL@unreal-past-with(آیا_ہوتا) | L تو=then:تو | S ملاح=sailor | V ڈوب=drown گئے=PERFECTIVE ہوتے=AUXILIARY+CONDITIONAL ۔
      also:
        - S2 L2 V2 L S V
        - S2 V2 L S V ~L2
        - S V L2 S2 V2 ~L
        - اگر ہیلی کاپٹر آیا نہ ہوتا تو ملاح ڈوب گئے ہوتے۔
        - ہیلی کاپٹر آیا نہ ہوتا تو ملاح ڈوب گئے ہوتے۔
        - L2 S2 V2 ، S V ~L
      not: گئے ہوتے > گئے ہیں / جائیں گے / جانا ہوتے @unreal-result-with(گئے_ہوتے)
    unreal-past.5:
      say: L2 اگر=if | S2 [ اس=she>her کے=of ] آجر=employer نے=ERGATIVE | R2 [ اسے=she+DATIVE ] | O2 زیادہ=more تنخواہ=salary>pay | V2 دی=give>pay ہوتی=AUXILIARY+CONDITIONAL@unreal-past-with(دی_ہوتی) | L تو=then:تو | X [ کیا=QUESTION ] | S وہ=she | V استعفیٰ=resign دیتی=give+CONDITIONAL ؟
      also:
        - (L2 S2) R2 O2 V2 L (X S V / S V X)
        - S2 R2 O2 V2 L X S V ~L2
        - X S V L2 S2 R2 O2 V2 ~L
        - (L2 S2 R2 / L2 R2 S2) O2 V2 L (X S) V
        - S2 R2 O2 V2 L S V X ~L2
        - اگر اس کے آجر نے اسے تنخواہ زیادہ دی ہوتی تو کیا وہ استعفیٰ دیتی؟
    past-mistakes.1:
      say: E مجھے=i+DATIVE | O معاہدہ=contract | M زیادہ=more غور_سے=carefully:غور_سے | V پڑھنا=read چاہیے=should تھا=AUXILIARY+PAST@should-have-with(چاہیے_تھا) ۔
      also: (O E M / E M O) V
      not: پڑھنا چاہیے تھا > پڑھ چاہیے تھا / پڑھتا چاہیے تھا @verb-form-before(چاہیے,INFINITIVE) / پڑھنا تھا چاہیے @word-before-word(چاہیے,تھا)
    past-mistakes.2:
      say: E آپ=you:آپ کو=DATIVE | O2 یہ=this دوا=medication | V2 لینے=take-medicine | L2 سے_پہلے=before | R ڈاکٹر=doctor سے=with:سے | V مشورہ=consult کرنا=do چاہیے=should تھا=AUXILIARY+PAST@should-have-with(چاہیے_تھا) ۔
      also:
        - O2 V2 L2 E R V
        - E R O2 V2 L2 V
      not: چاہیے تھا > چاہیے تھے / چاہیے تھی @verb-agrees-with-object / چاہتے تھا @should-have-with(چاہیے_تھا)
    past-mistakes.3:
      say: E ہمیں=we+DATIVE | O [ اپنی=own>our ] ساری=all جمع_پونجی=savings | M فرنیچر=furniture پر=on | V خرچ=spend نہیں=not کرنی=do چاہیے=should تھی=AUXILIARY+PAST@should-have-with(چاہیے_تھی) ۔
      also:
        - (E O M) V
        - ہمیں اپنی ساری جمع پونجی فرنیچر پر نہیں خرچ کرنی چاہیے تھی۔
      not: ہمیں > ہم / ہمارے / ہم سے @experiencer-case(DATIVE)
    past-mistakes.4:
      say: E بنانے_والی_کمپنی=manufacturer کو=DATIVE | M خراب=faulty تاروں=cable+PLURAL کے_بارے_میں=about | O گاہکوں=customer+PLURAL کو=OBJECT | V خبردار=warn کرنا=do چاہیے=should تھا=AUXILIARY+PAST@should-have-with(چاہیے_تھا) ۔
      also: (E O M / M E O) V
    past-mistakes.5:
      say: X [ کیا=QUESTION ] | E مجھے=i+DATIVE | O ان=she+HONORIFIC>her کی=of تنقید=criticism کا=of جواب=answer-noun>respond | M زیادہ=more تحمل_سے=calmly:تحمل_سے | V دینا=give>respond چاہیے=should تھا=AUXILIARY+PAST@should-have-with(چاہیے_تھا) ؟
      also:
        - X (E M O / O E M) V / E (O M) V X
        - کیا مجھے ان کی تنقید کا زیادہ تحمل سے جواب دینا چاہیے تھا؟
        - E X (O M) V
        - مجھے ان کی تنقید کا زیادہ تحمل سے جواب دینا چاہیے تھا کیا؟
    story.1:
      say: S سلوا_صاحب=mr-silva | P لمبے=long سفر=trip سے=from | V لوٹتے=return ہیں=AUXILIARY | L2 تو=then:تو>and | O2 اپنا=own>his باغ=garden | C2 جھاڑ_جھنکاڑ=weed سے=with:سے بھرا=full | V2 پاتے=find ہیں=AUXILIARY ۔
      clauses: 2=main
    story.2:
      say: X معاف_کیجیے=sorry ، | E مجھے=i+DATIVE | O آپ=you:آپ>your کے=of باغ=garden سے=from | V غفلت=neglect نہیں=not برتنی=neglect+PART چاہیے=should تھی=AUXILIARY+PAST ۔
    story.3:
      say: T پھر=then | E انہیں=they+DATIVE | P باڑ=hedge کے_پیچھے=behind | S ایک=INDEFINITE بہت_بڑا=enormous کدو=pumpkin | V ملتا=find:ملنا>discover ہے=AUXILIARY ۔
    story.4:
      say: L2 اگر=if | S2 میں{maiṅ}=i | P2 یہاں=here | V2 ہوتا=be+CONDITIONAL | L تو=then:تو | M جھاڑ_جھنکاڑ=weed کے_ساتھ=with | O یہ=this پودا=plant بھی=also | V اکھاڑ=remove:اکھاڑنا دیتا=PERFECTIVE+CONDITIONAL ۔
    story.5:
      say: S کدو=pumpkin | O انعام=prize | V جیت=win لیتا=PERFECTIVE ہے=AUXILIARY ، | L2 اور=and | T2 اب=now | S2 عمر=omar | M2 فخر_سے=proudly | O2 خود=self کو=OBJECT | C2 باغبان=gardener | V2 کہتا=call-name ہے=AUXILIARY ۔
      clauses: 2=main
  questions:
    - کدو کہاں اگا ہے؟ | باڑ کے پیچھے۔ | پھاٹک کے پاس۔ | بینچ کے نیچے۔
    - کدو کا پودا کیوں بچ گیا؟ | عمر نے باغ سے غفلت برتی۔ | عمر اسے روز پانی دیتا رہا۔ | سلوا صاحب نے اسے ڈھک دیا تھا۔

getting-things-done:
  title: کام کروانا
  patterns:
    having-things-done:
      name: کوئی کام کسی سے کروانا
      shape: S O V+وانا
      notes: have-done-with(کروانا) verb-agrees-with-object
      forms:
        - کرنا ← کروانا
        - چھاپنا ← چھپوانا
        - بنانا ← بنوانا
    making-and-letting:
      name: کسی سے کرانا یا اسے کرنے دینا
      shape:
        - S E سے O V+وانا
        - S R کو O V+نے دینا
      notes: causative-with(کروانا) permission-with(دینا) verb-form-before(دینا,OBLIQUE)
      forms:
        - بدلنا ← بدلوانا
        - رکھنا ← رکھنے دینا
  sentences:
    having-things-done.1:
      say: S میں{maiṅ}=i نے=ERGATIVE | O [ اپنا=own>my ] لیپ_ٹاپ=laptop | P بازار=market کے_قریب=near [ ایک=INDEFINITE ] دکان=store سے=from>at | V ٹھیک=repair:ٹھیک_کرنا کروایا=do+CAUSATIVE+PAST@have-done-with(کروانا) ۔
      also: (S O P) V
      not: کروایا > کروائی / کروائے @verb-agrees-with-object / ہوا @have-done-with(کروانا)
    having-things-done.2:
      say: S ہم=we | T اگلے=next ہفتے=week | O باورچی_خانے=kitchen کی=of چھت=ceiling [ پر=on ] | V رنگ=paint کروا=do+CAUSATIVE@have-done-with(کروانا) رہے=PROGRESSIVE ہیں=AUXILIARY ۔
      also: (S T O) V
      not: کروا > کروانا / کروائے @verb-form-before(رہے,STEM) / ہو @have-done-with(کروانا)
    having-things-done.3:
      say: S میں{maiṅ}=i | O [ اپنی=own>my ] سند=diploma کا=of | M انگریزی=english [ میں=into ] | Ob ترجمہ=translate | P کہاں=where [ سے=from ] | V کروا=do+CAUSATIVE@have-done-with(کروانا) سکتی=can ہوں=AUXILIARY ؟
      also:
        - S (O (M Ob) P / P O (M Ob) / O M P Ob / M O Ob P) V / O (M Ob) S P V
        - S O P M Ob V / O S M Ob P V / P S O M Ob V
    having-things-done.4:
      say: E آپ=you:آپ کو=DATIVE | T سردیوں=winter سے_پہلے=before | O [ اپنی=own>your ] چمنی=chimney | V صاف=clean-verb کروانی=do+CAUSATIVE@have-done-with(کروانا) چاہیے=should ۔
      also: (E T O) V
    having-things-done.5:
      say: S نوواک_صاحبہ=ms-novak نے=ERGATIVE | M کانفرنس=conference کے_لیے=for | O نئے=new کتابچے=brochure+PLURAL | V چھپوائے=print+CAUSATIVE+PAST@have-done-with(چھپوانا) ۔
      also: (S M O) V
      not: چھپوائے > چھپے @have-done-with(چھپوانا) / چھپوائی / چھپوایا @verb-agrees-with-object
    making-and-letting.1:
      say: S کلائنٹ=client نے=ERGATIVE | E@doer-before-verb ہم=we سے=by | T تین=three بار=time-occasion | O ڈیزائن=design | V بدلوایا=change+CAUSATIVE+PAST@causative-with(بدلوانا) ۔
      also:
        - S (E T O) V / E S (T O) V / T S E O V
        - S (T O) E V / S T E O V / S O E T V
      not: ہم سے > ہم / ہم نے / ہم پر @verb-takes-preposition(بدلوانا,سے)
    making-and-letting.2:
      say: S میری=my مکان_مالکن=landlady | R مجھے=i+DATIVE | O [ اپنی=own>my ] سائیکل=bicycle | P تہ_خانے=cellar میں=in | V رکھنے=keep-store دیتی=let@permission-with(دینا) ہیں=AUXILIARY ۔
      also:
        - (S R) (O P) V
        - S O R P V / S P R O V
      not: رکھنے > رکھنا / رکھتی / رکھوں @verb-form-before(دینا,OBLIQUE)
    making-and-letting.3:
      say: S یہ=this دھن=melody | R مجھے=i+DATIVE | T ہمیشہ=always | O [ میری=my ] بیوی=wife کی=of | V یاد=memory-recollection>think دلاتی=give+CAUSATIVE@causative-with(دلانا) ہے=AUXILIARY ۔
      also: (S R T) O V
    making-and-letting.4:
      say: X [ مہربانی_کر_کے=please:مہربانی_کر_کے ] | R اپنے=own>your کتے=dog کو=DATIVE | O قالین=rug | V مت=not:مت چبانے=chew دو=let+IMPERATIVE@permission-with(دینا) ۔
      also:
        - R X O V / R O V ، X
        - مہربانی کر کے اپنے کتے کو قالین چبانے مت دو۔
        - X O R V
        - اپنے کتے کو مہربانی کر کے قالین چبانے مت دو۔
        - اپنے کتے کو قالین چبانے مت دو، مہربانی کر کے۔
    making-and-letting.5:
      say: T کل=yesterday | S سارہ=sara اور=and عمر=omar نے=ERGATIVE | R اپنی=own>their بیٹی=daughter کو=DATIVE | O کیک=cake | V سجانے=decorate دیا=let+PAST@permission-with(دینا) ۔
      also:
        - S (T R) O V
        - کل عمر اور سارہ نے اپنی بیٹی کو کیک سجانے دیا۔
        - عمر اور سارہ نے کل اپنی بیٹی کو کیک سجانے دیا۔
        - (T S) O R V / S R O T V
      not: سجانے دیا > سجانا دیا @verb-form-before(دینا,OBLIQUE) / سجانے دی @verb-agrees-with-object / سجانے لیا @permission-with(دینا)
    story.1:
      say: S عمر=omar | M اسکول=school کے=of کنسرٹ=concert کے_لیے=for | O اپنا=own>his اکلوتا=only-adj:اکلوتا سوٹ=suit | V دھلواتا=wash+CAUSATIVE>clean-verb ہے=AUXILIARY ۔
    story.2:
      say: V2 نکلنے=leave | L2 سے_پہلے=before | S وہ=he | R بیٹی=daughter کو=DATIVE | P اپنی=own>his گود=lap میں=in>on | O چیریاں=cherry+PLURAL | V کھانے=eat دیتا=let ہے=AUXILIARY ۔
    story.3:
      say: P اس=he>his کے=of کوٹ=jacket:کوٹ پر=on | S ایک=INDEFINITE لال=red داغ=stain | V نمودار=appear ہوتا=be ہے=AUXILIARY ، | L2 اور=and | S2 سارہ=sara | O2 اسے=he | C2 ساکت=still-motionless | V2 کھڑا=stand کر=do دیتی=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main
    story.4:
      say: S وہ=she | M اطمینان_سے=calmly | P داغ=stain کے_اوپر=over | O ایک=INDEFINITE گل_لالہ=tulip | V ٹانک=pin-verb:ٹانکنا دیتی=PERFECTIVE ہے=AUXILIARY ۔
    story.5:
      say: P کنسرٹ=concert میں=in>at | S اس=he>his کے=of ساتھی=colleague | V کہتے=say ہیں=AUXILIARY | L2 کہ=that-clause | S2 وہ=he | C2 اتنا=so-degree خوش_پوش=elegant | T2 پہلے=earlier کبھی=ever>never | V2 نہیں=not لگا=look-seem ۔
      clauses: 2=O
  questions:
    - داغ کس چیز سے لگتا ہے؟ | چیریوں سے۔ | ٹماٹر کے سوپ سے۔ | لال رنگ سے۔
    - سارہ مسئلہ کیسے حل کرتی ہے؟ | داغ چھپا دیتی ہے۔ | کوٹ دھو دیتی ہے۔ | کسی سے سوٹ مانگ لاتی ہے۔

cause-and-effect:
  title: سبب اور نتیجہ
  patterns:
    degree-and-result:
      name: بتانا کہ اثر کتنا شدید ہے
      shape: S اتنا C V کہ S V
      notes: degree-result-with(اتنا_…_کہ) adjective-agrees
      forms: اتنا نمکین، اتنی گھنی، اتنے امیدوار
    growing-together:
      name: دو چیزوں کا ساتھ ساتھ بدلنا
      shape: S جتنا M V ، S اتنا ہی M V
      notes: the-more-with(جتنا,اتنا) adjective-agrees
      forms:
        - جتنا ← اتنا
        - جتنی ← اتنی
        - جتنے ← اتنے
  sentences:
    degree-and-result.1:
      say: S سوپ=soup | C اتنا=so-degree@degree-result-with(اتنا_…_کہ) نمکین=salty | V تھا=be+PAST | L2 کہ=that-clause | S2 کوئی=someone>nobody | O2 [ اسے=it ] | X2 نہ=not:نہ | V2 کھا=eat | V2b سکا=can+PAST ۔
      also:
        - S C V L2 (S2 O2) (X2 V2) V2b
        - C S V L2 S2 O2 (X2 V2) V2b
      not: اتنا > اتنی @adjective-agrees / جتنا / کتنا @fixed-pair(اتنا,کہ)
    degree-and-result.2:
      say: S دھند=fog | C اتنی=so-degree@degree-result-with(اتنی_…_کہ) گھنی=dense | V تھی=be+PAST | L2 کہ=that-clause | S2 ہم=we | O2 پل=bridge | X2 نہ=not:نہ | V2 دیکھ=see | V2b سکے=can+PAST ۔
      also:
        - (S C) V L2 S2 O2 (X2 V2) V2b
        - S C V L2 O2 S2 (X2 V2) V2b
      not: تھی کہ > تھی تاکہ / تھی کے / تھی کیونکہ @fixed-pair(اتنی,کہ)
    degree-and-result.3:
      say: S وہ=she | M اتنے=so-degree@degree-result-with(اتنے_…_کہ) اعتماد_سے=confidently | V بولیں=speak+PAST | L2 کہ=that-clause | S2 سرمایہ_کاروں=investor+PLURAL نے=ERGATIVE | O2 ہر=every لفظ=word پر=on | V2 یقین=believe کر=do لیا=PERFECTIVE ۔
      also:
        - S M V L2 O2 S2 V2
        - M S V L2 S2 O2 V2
    degree-and-result.4:
      say: S دن=day | C اتنا=so-degree>such@degree-result-with(اتنا_…_کہ) تھکا_دینے_والا=exhausting | V تھا=be+PAST | L2 کہ=that-clause | S2 میں{maiṅ}=i | T2 رات_کے_کھانے=dinner پر=at [ ہی=EMPHASIS ] | V2 سو=fall-asleep گئی=PERFECTIVE+PAST ۔
      also:
        - (S C) V L2 (S2 T2) V2
        - دن اتنا تھکا دینے والا تھا کہ میں رات کے کھانے ہی پر سو گئی۔
    degree-and-result.5:
      say: S امیدوار=candidate | C اتنے=so-degree@degree-result-with(اتنے_…_کہ) [ زیادہ=more>many ] | V تھے=exist+PAST | L2 کہ=that-clause | S2 انٹرویو=job-interview | T2 پورا=whole>all ہفتہ=week | V2 جاری=last-verb رہے=remain+PAST ۔
      also: (S C) V L2 (S2 T2) V2
      not: اتنے > اتنی @adjective-agrees / جتنے / کتنے @fixed-pair(اتنے,کہ)
    growing-together.1:
      say: S2 میں{maiṅ}=i | M2 جتنی=as:جتنا@the-more-with(جتنی,اتنے) [ زیادہ=more ] | V2 مشق=practice-verb کرتی=do ہوں=AUXILIARY ، | M اتنے=so-degree [ ہی=EMPHASIS ] [ زیادہ=more ] اعتماد_سے=confidently | V بولتی=speak ہوں=AUXILIARY ۔
      also:
        - M2 S2 V2 ، M V / M2 V2 ، (S2 M) V
        - جتنی زیادہ مشق میں کرتی ہوں، اتنے ہی زیادہ اعتماد سے بولتی ہوں۔
        - میں مشق جتنی زیادہ کرتی ہوں، اتنے ہی زیادہ اعتماد سے بولتی ہوں۔
      not: جتنی > کتنی / بہت / جو @the-more-with(جتنی,اتنے)
    growing-together.2:
      say: S2 قرض=loan | C2 جتنا=as:جتنا@the-more-with(جتنا,اتنی) بڑا=big | V2 ہو=be+SUBJUNCTIVE ، | S ماہانہ=monthly قسطیں=payment:قسط+PLURAL | C اتنی=so-degree [ ہی=EMPHASIS ] زیادہ=more>high | V ہوتی=be ہیں=AUXILIARY ۔
      also:
        - (S2 C2) V2 ، (S C) V
        - جتنا قرض بڑا ہو، اتنی ہی ماہانہ قسطیں زیادہ ہوتی ہیں۔
        - جتنا قرض بڑا ہو، ماہانہ قسطیں اتنی ہی زیادہ ہوتی ہیں۔
        - جتنا قرض بڑا ہو، اتنی ہی زیادہ ماہانہ قسطیں ہوتی ہیں۔
        - جتنا بڑا قرض ہو، اتنی ہی ماہانہ قسطیں زیادہ ہوتی ہیں۔
        - قرض جتنا بڑا ہو، اتنی ہی ماہانہ قسطیں زیادہ ہوتی ہیں۔
      not: اتنی > کتنی / جتنی @the-more-with(جتنا,اتنی) / اتنے @adjective-agrees
    growing-together.3:
      say: S2 [ آپ=you:آپ ] | O2 [ اپنی=own>your ] آنکھیں=eye+PLURAL | M2 جتنا=as:جتنا@the-more-with(جتنا,اتنی) [ زیادہ=more ] | V2 ملیں{maleṅ}=rub گے=FUTURE ، | P [ ان=they میں=in ] | M اتنی=so-degree [ ہی=EMPHASIS ] [ زیادہ=more ] | V خارش=itch ہوگی=be+FUTURE ۔
      also: (S2 O2 M2) V2 ، (P M) V
    growing-together.4:
      say: S2 ہم=we | M2 جتنا=as:جتنا@the-more-with(جتنا,اتنا) کم=less | O2 پلاسٹک=plastic | V2 استعمال=use کریں=do گے=FUTURE ، | O ماحول=environment کو=OBJECT | M اتنا=so-degree [ ہی=EMPHASIS ] کم=less | V نقصان=harm-verb پہنچائیں=harm-verb+PART گے=FUTURE ۔
      also:
        - (S2 M2 O2) V2 ، (O M) V
        - جتنا ہم کم پلاسٹک استعمال کریں گے، اتنا ہی ماحول کو کم نقصان پہنچائیں گے۔
        - ہم جتنا کم پلاسٹک استعمال کریں گے، اتنا ہی ماحول کو کم نقصان پہنچائیں گے۔
        - جتنا کم پلاسٹک ہم استعمال کریں گے، اتنا ہی ماحول کو کم نقصان پہنچائیں گے۔
        - (M2 O2) V2 ، (S2 O M) V
    growing-together.5:
      say: S2 خشک_سالی=drought | T2 جتنی=as:جتنا@the-more-with(جتنی,اتنی) لمبی=long>long-time | V2 چلی=last-verb:چلنا+PAST ، | S گندم=wheat | C اتنی=so-degree [ ہی=EMPHASIS ] مہنگی=expensive | V ہوتی=become:ہونا گئی=DURATIVE+PAST ۔
      also:
        - (S2 T2) V2 ، (S C) V
        - خشک سالی جتنی لمبی چلی، اتنی ہی گندم مہنگی ہوتی گئی۔
        - جتنی لمبی خشک سالی چلی، اتنی ہی گندم مہنگی ہوتی گئی۔
        - جتنی خشک سالی لمبی چلی، اتنی ہی گندم مہنگی ہوتی گئی۔
      not: جتنی لمبی > کتنی لمبی / بہت لمبی @the-more-with(جتنی,اتنی) / جتنے لمبی @adjective-agrees
    story.1:
      say: S سلوا_صاحب=mr-silva کی=of بلی=cat | P چیڑ_کے_درخت=pine-tree پر=on | M اتنا=so-degree اوپر=high-adv | V چڑھ=climb جاتی=PERFECTIVE ہے=AUXILIARY | L2 کہ=that-clause | S2 کوئی=someone>nobody | P2 اس=it تک=to:تک | V2 نہیں=not پہنچ=reach سکتا=can ۔
    story.2:
      say: S2 پڑوسی=neighbor | M2 جتنا=as:جتنا زور_سے=loudly | V2 چیختے=shout ہیں=AUXILIARY ، | S وہ=it | P شاخ=branch پر=on>along | M اتنا=so-degree ہی=EMPHASIS دور=far | V رینگتی=crawl جاتی=DURATIVE ہے=AUXILIARY ۔
    story.3:
      say: S لیو=leo | P درخت=tree پر=on | V چڑھتا=climb ہے=AUXILIARY ، | L2 لیکن=but | M2 اتنا=so-degree | V2 ڈر=fear-verb>scared جاتا=PERFECTIVE>become ہے=AUXILIARY | L3 کہ=that-clause | V3 ہل=move بھی=also>even نہیں=not سکتا=can ۔
      clauses: 2=main 3=under-2
    story.4:
      say: S بلی=cat | V جمائی=yawn لیتی=take ہے=AUXILIARY ، | P2 اس=he کے_اوپر=over سے=from | V2 گزرتی=pass>step-verb ہے=AUXILIARY | L3 اور=and | M3 رات_کے_کھانے=dinner کے_لیے=for | V3 اتر=descend جاتی=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main 3=main
    story.5:
      say: S سلوا_صاحب=mr-silva | O سیڑھی=ladder | V لاتے=bring ہیں=AUXILIARY | L2 اور=and | V2 وعدہ=promise کرتے=do ہیں=AUXILIARY | L3 کہ=that-clause | R3 کسی=any:کوئی صحافی=journalist کو=to | V3 نہیں=not بتائیں=tell گے=FUTURE ۔
      clauses: 2=main 3=O2
  questions:
    - لیو ہلنا کیوں بند کر دیتا ہے؟ | وہ ڈر جاتا ہے۔ | وہ زخمی ہو جاتا ہے۔ | اس کا کوٹ پھنس جاتا ہے۔
    - آخر میں سیڑھی کی ضرورت کسے پڑتی ہے؟ | لیو کو۔ | بلی کو۔ | پڑوسی کے بچے کو۔

in-what-order:
  title: پہلے کیا، بعد میں کیا
  patterns:
    earlier-past:
      name: جو پہلے ہی ہو چکا تھا
      shape:
        - S V چکا تھا
        - S نے O V+ا تھا
      notes: earlier-past-with(چکا_تھا) auxiliary-forms-tense(تھا,PAST_PERFECT) verb-form-before(چکنا,STEM)
      forms:
        - ہونا ← ہو چکا تھا، ہو چکی تھی، ہو چکے تھے
        - سمجھنا ← سمجھا تھا
    time-limits:
      name: کوئی کام کب شروع یا ختم ہوتا ہے
      shape:
        - جیسے_ہی S V ، S V
        - S V+تے ہی S V
        - S V جب_تک S نہ V+ے
      notes: as-soon-as-with(جیسے_ہی) until-with(جب_تک) empty-negative(جب_تک)
      forms: ختم ہونا ← ختم ہوتے ہی، ختم ہونے تک
  sentences:
    earlier-past.1:
      say: L2 جب=when-link | S2 میں{maiṅ}=i | P2 سفارت_خانے=embassy | V2 پہنچا=reach+PAST | L تو=then:تو | S وہ=it | T [ پہلے_ہی=already ] | V بند=close:بند_ہونا ہو=be چکا=PERFECT@earlier-past-with(چکا_تھا) تھا=AUXILIARY+PAST ۔
      also:
        - S2 P2 V2 L S T V ~L2
        - (L2 S2) P2 V2 L (S T) V
        - (L2 S2) P2 V2 ، S T V / S T V L2 S2 P2 V2 ~L
      not: ہو چکا تھا > ہو چکا ہے @tense-matches-time / ہونا چکا تھا @verb-form-before(چکنا,STEM) / ہو چکی تھی @noun-gender(سفارت_خانہ,MASCULINE)
    earlier-past.2:
      say: E میا=mia کو=DATIVE | V احساس=realize ہوا=be+PAST | L2 [ کہ=that-clause ] | S2 اس=she نے=ERGATIVE | O2 کلائنٹ=client کا=of سوال=question | V2 غلط=misunderstand سمجھا=understand تھا=AUXILIARY+PAST@earlier-past-with(سمجھا_تھا) ۔
      clauses: 2=S
      also:
        - E V L2 O2 S2 V2
        - میا کو احساس ہوا کہ اس نے کلائنٹ کا سوال غلط سمجھا۔
    earlier-past.3:
      say: L2 جب=when-link | S2 پلمبر=plumber | V2 پہنچا=arrive+PAST | L تو=then:تو | S ہم=we | T [ پہلے_ہی=already ] | O رساؤ=leak-noun | V ٹھیک=fix کر=do چکے=PERFECT@earlier-past-with(چکے_تھے) تھے=AUXILIARY+PAST ۔
      also:
        - S2 V2 L S (T O) V ~L2
        - (L2 S2) V2 L (S T O) V
        - (L2 S2) V2 ، S (T O) V / S (T O) V L2 S2 V2 ~L
      not: کر چکے تھے > کر چکے ہیں @tense-matches-time / کیے چکے تھے @verb-form-before(چکنا,STEM) / کر چکا تھا @verb-agrees
    earlier-past.4:
      say: X [ کیا=QUESTION ] | S تم=you نے=ERGATIVE | O2 حیاتیات=biology | V2 پڑھنا=study شروع=start کرنے=do | L2 سے_پہلے=before | T کبھی=ever | O خوردبین=microscope | V استعمال=use کی=do تھی=AUXILIARY+PAST@earlier-past-with(کی_تھی) ؟
      also:
        - (X O2-V2-L2) (S T) O V / (S O2-V2-L2) T O V X / X S T O2 V2 L2 O V / X S O2 V2 L2 O T V
        - S X O2 V2 L2 T O V / O2 V2 L2 X S O T V / S T O2 V2 L2 O V X / X S T O V O2 V2 L2
    earlier-past.5:
      say: S مسافر=passenger | C آگ_بگولا=furious | V تھے=be+PAST | L2 کیونکہ=because | S2 ان=they>their کا=of سامان=belongings | V2 غائب=vanish ہو=be گیا=PERFECTIVE تھا=AUXILIARY+PAST@earlier-past-with(گیا_تھا) ۔
      also:
        - L2 S2 V2 ، S C V
        - S2 L2 V2 ، S C V
      not: گیا تھا > گئے تھے / گئی تھی @verb-agrees / تھا گیا @word-before-word(گیا,تھا)
    time-limits.1:
      say: S2 سیمینار=seminar | V2 ختم=end-verb ہوتے=be | L2 ہی=EMPHASIS>as-soon-as@as-soon-as-with(ہوتے_ہی) | S [ میں{maiṅ}=i ] | R تمہیں=you+DATIVE | V فون=call کروں=do گی=FUTURE ۔
      also:
        - S (R S2-V2-L2) V
        - S R V S2 V2 L2 / S2 V2 L2 R S V
      not: ہوتے ہی > ہوتا ہی / ہوگا ہی / ہونا ہی @as-soon-as-with(ہوتے_ہی)
    time-limits.2:
      say: O آمیزے=mixture کو=OBJECT | M آہستہ_آہستہ=gently | V ہلاتے=stir رہو=DURATIVE+IMPERATIVE | L2 جب_تک=until@until-with(جب_تک) | S2 [ وہ=it ] | C2 یکجان=smooth | V2 نہ=not:نہ@empty-negative(جب_تک) ہو=become:ہونا [ جائے=PERFECTIVE+SUBJUNCTIVE ] ۔
      also:
        - M O V L2 S2 C2 V2 / L2 S2 C2 V2 ، (O M) V
        - O L2 S2 C2 V2 ، M V
      not: نہ ہو جائے > مت ہو جائے @word-for-this-sense(نہ,مت) / نہ ہو جانا / نہ ہو جانے @subjunctive-for-future(جب_تک)
    time-limits.3:
      say: L2 جیسے_ہی=as-soon-as@as-soon-as-with(جیسے_ہی) | S2 کنڈکٹر=conductor | V2 نمودار=appear ہوئی=be+PAST ، | S حاضرین=audience | V تالیاں=clap بجانے=clap+PART لگے=begin:لگنا+PAST ۔
      also: S2 L2 V2 ، S V / S V L2 S2 V2
      not: جیسے_ہی > کیسے / کی_طرح / کے_بعد @as-soon-as-with(جیسے_ہی)
    time-limits.4:
      say: L2 جب_تک=until@until-with(جب_تک) | E2 [ ہمیں=we+DATIVE ] | S2 ادائیگی=payment | V2 موصول=receive:موصول_ہونا نہ=not:نہ@empty-negative(جب_تک) ہو=be+SUBJUNCTIVE ، | S ہم=we | O منصوبہ=project | V شروع=start نہیں=not کر=do سکتے=can ۔
      also:
        - (L2 E2 S2) V2 ، S O V / S O V L2 (E2 S2) V2
        - L2 E2 S2 V2 ، O S V / S L2 E2 S2 V2 ، O V
        - جب تک ہمیں ادائیگی موصول نہ ہو، ہم منصوبہ نہیں شروع کر سکتے۔
        - جب تک ہمیں ادائیگی موصول نہ ہو، ہم منصوبہ شروع کر نہیں سکتے۔
        - جب تک ہمیں ادائیگی نہ موصول ہو، ہم منصوبہ شروع نہیں کر سکتے۔
    time-limits.5:
      say: S راہگیر=pedestrian | S2 ٹریفک_سگنل=traffic-light | C2 ہرا=green | V2 ہونے=become:ہونا | L2 تک=until:تک@until-with(تک) | M صبر_سے=patiently | V انتظار=wait کرتے=do رہے=DURATIVE+PAST ۔
      also: (S2 C2 V2 L2 S M / S M S2 C2 V2 L2) V
    story.1:
      say: S نینا=nina | O اپنے=own>her مقالے=thesis پر=on | V کام=work کرتی=do رہی=DURATIVE ، | L2 یہاں_تک_کہ=until:یہاں_تک_کہ | T2 صبح=morning سویرے=dawn | S2 اس=she>her کا=of لیپ_ٹاپ=laptop | M2 اچانک=suddenly | V2 خراب=break-down ہو=be گیا=PERFECTIVE ۔
    story.2:
      say: S اس=she نے=ERGATIVE | T کبھی=ever>never | O بیک_اپ=backup | V نہیں=not بنایا=make تھا=AUXILIARY+PAST ، | L2 اس_لیے=so | M2 روتے=cry>tear ہوئے=PARTICIPLE | R2 ٹام=tom کو=to | V2 فون=call کیا{kiyā}=do+PAST ۔
      clauses: 2=main
    story.3:
      say: O2 خبر=news | V2 سنتے=hear | L2 ہی=EMPHASIS>as-soon-as | S وہ=he | R اس=she کے_لیے=for | O ایک=INDEFINITE چھپی=print:چھپنا ہوئی=PARTICIPLE نقل=copy | V لے_آیا=bring:لے_آنا ۔
    story.4:
      say: S وہ=she | V بھول=forget چکی=PERFECT تھی=AUXILIARY+PAST | L2 کہ=that-clause | S2 اس=she نے=ERGATIVE | T2 اتوار=sunday کو=on:کو | R2 اسے=he+DATIVE | O2 مسودہ=draft | V2 بھیجا=send تھا=AUXILIARY+PAST ۔
      clauses: 2=O
    story.5:
      say: S میں{maiṅ}=i | O کچھ=something>nothing بھی=EMPHASIS | V نہیں=not سمجھا=understand+PAST ، | L2 لیکن=but | O2 اسے{ise}=this>it | M2 فخر_سے=proudly | R2 ہر=every گاہک=customer کو=to | V2 دکھاتا=show رہا=DURATIVE ہوں=AUXILIARY+i !
      clauses: 2=main
  questions:
    - نینا کیا بھول چکی تھی؟ | یہ کہ ٹام کے پاس مسودہ ہے۔ | اپنا پاس ورڈ۔ | اپنے امتحان کی تاریخ۔
    - ٹام مقالے کا کیا کرتا رہا ہے؟ | اسے گاہکوں کو دکھاتا رہا ہے۔ | اس کی غلطیاں ٹھیک کرتا رہا ہے۔ | اس پر کھانوں کی ترکیبیں لکھتا رہا ہے۔

making-a-case:
  title: دلیل دینا
  patterns:
    adding-a-point:
      name: اس سے بڑی بات کا اضافہ
      shape: S نہ_صرف C بلکہ C بھی V
      notes: not-only-with(نہ_صرف,بلکہ) particle-after-focus(بھی)
    one-or-none:
      name: دو میں سے ایک، یا کوئی بھی نہیں
      shape:
        - یا تو … یا …
        - نہ … نہ …
      notes: either-or-with(یا_تو_…_یا) neither-nor-with(نہ_…_نہ) single-negative(نہ)
  sentences:
    adding-a-point.1:
      say: S یہ=this فلیٹ=apartment | L نہ=not:نہ صرف=only@not-only-with(نہ_صرف,بلکہ) | C آرام_دہ=cozy | V [ ہے=be ] | L2 بلکہ=but-rather>but | C2 کم_خرچ=affordable | X2@particle-after-focus(بھی) بھی=also | V2 ہے=be ۔
      clauses: 2=main
      also:
        - S L C2 V L2 C X2 V2 / L S C V L2 C2 X2 V2
      not: بلکہ > کیونکہ / یا / تاکہ @not-only-with(نہ_صرف,بلکہ)
    adding-a-point.2:
      say: S شمسی=solar توانائی=energy | M کوئلے=coal سے=than | L نہ=not:نہ صرف=only@not-only-with(نہ_صرف,بلکہ) | C [ زیادہ=more ] صاف=clean | V [ ہے=be ] | L2 بلکہ=but-rather>but | C2 سستی=cheap بھی=also | V2 ہے=be ۔
      clauses: 2=main
      also:
        - S L (M C V L2 / C V L2 M) C2 V2
        - شمسی توانائی نہ صرف صاف ہے بلکہ کوئلے سے زیادہ سستی بھی ہے۔
        - L S M C V L2 C2 V2 / M S L C V L2 C2 V2
        - شمسی توانائی کوئلے سے نہ صرف صاف ہے بلکہ زیادہ سستی بھی ہے۔
        - شمسی توانائی نہ صرف کوئلے سے صاف ہے بلکہ زیادہ سستی بھی ہے۔
      not: بلکہ سستی بھی > بلکہ بھی سستی / بھی بلکہ سستی @particle-after-focus(بھی) / یا سستی بھی @not-only-with(نہ_صرف,بلکہ)
    adding-a-point.3:
      say: S آپ=you:آپ نے=ERGATIVE | L نہ=not:نہ صرف=only@not-only-with(نہ_صرف,بلکہ) | O مسئلے=problem کی=of | V نشاندہی=identify کی=do+PAST | L2 بلکہ=but-rather>but | O2 حل=solution بھی=also | V2 نکالا=take-out+PAST>find ۔
      clauses: 2=main
      also:
        - (L S O / S O L) V L2 O2 V2
        - آپ نے صرف مسئلے کی نشاندہی نہیں کی بلکہ حل بھی نکالا۔
        - آپ نے مسئلے کی صرف نشاندہی نہیں کی بلکہ حل بھی نکالا۔
      not: نہ صرف > مت صرف / صرف نہ / نہیں صرف @fixed-expression(نہ_صرف)
    adding-a-point.4:
      say: S ویکسین=vaccine | L نہ=not:نہ صرف=only@not-only-with(نہ_صرف,بلکہ) | O ہمارے=our بچوں=child+PLURAL کی=of | Lb بلکہ=but-rather>but | Ob پورے=whole معاشرے=community کی=of [ بھی=also ] | V حفاظت=protect کرتی=do ہے=AUXILIARY ۔
      also:
        - ویکسین نہ صرف ہمارے بچوں کی بلکہ پورے معاشرے کی حفاظت بھی کرتی ہے۔
        - ویکسین نہ صرف ہمارے بچوں کی حفاظت کرتی ہے بلکہ پورے معاشرے کی بھی۔
        - ویکسین نہ صرف ہمارے بچوں بلکہ پورے معاشرے کی بھی حفاظت کرتی ہے۔
        - ویکسین نہ صرف ہمارے بچوں بلکہ پورے معاشرے کی حفاظت بھی کرتی ہے۔
    adding-a-point.5:
      say: S وہ=she | L نہ=not:نہ صرف=only@not-only-with(نہ_صرف,بلکہ) | C میری=my ساتھی=colleague | V [ ہے=be ] | L2 بلکہ=but-rather>but | C2 [ میری=my ] سب_سے=SUPERLATIVE قریبی=close-adj دوست=friend بھی=also | V2 ہے=be ۔
      clauses: 2=main
      also: L S C V L2 C2 V2
    one-or-none.1:
      say: S ہم=we | L یا=or>either@either-or-with(یا_تو_…_یا) [ تو=EMPHASIS ] | O کانفرنس=conference | V ملتوی=postpone کر=do سکتے=can ہیں=AUXILIARY | L2 یا=or | O2 [ اسے=it ] | M2 آن_لائن=online | V2 [ منعقد=hold-event ] کر=do سکتے=can ہیں=AUXILIARY ۔
      clauses: 2=main
      also:
        - (S L O) V L2 O2 M2 V2 / (S L) O M2 V2 L2 O2 V
        - ہم یا تو کانفرنس ملتوی یا آن لائن منعقد کر سکتے ہیں۔
        - ہم کانفرنس یا تو ملتوی یا آن لائن منعقد کر سکتے ہیں۔
    one-or-none.2:
      say: E میرے=my>i پاس=next-to | M بحث=argument-quarrel کے_لیے=for | S نہ=neither@neither-nor-with(نہ_…_نہ) وقت=time | V ہے=be>have | L2 [ اور=and ] | S2 نہ=nor توانائی=energy ۔
      clauses: 2=main
      also:
        - (E M) (S V L2 S2 / S2 V L2 S / S L2 S2 V)
        - E S V L2 S2 M
        - میرے پاس نہ بحث کے لیے وقت ہے اور نہ توانائی۔
      not: نہ توانائی > مت توانائی / یا توانائی / توانائی نہ @neither-nor-with(نہ_…_نہ)
    one-or-none.3:
      say: S آپ=you:آپ | O [ اپنی=own>your ] درخواست=application | L [ یا_تو=either@either-or-with(یا_تو_…_یا) ] | M آن_لائن=online | Lb یا=or | Mb ذاتی_طور_پر=in-person | V جمع=submit کرا=do+CAUSATIVE سکتی=can ہیں=AUXILIARY ۔
      also:
        - (S O) L (M Lb Mb V / Mb Lb M V / M V Lb Mb / Mb V Lb M) / S L (M Lb Mb / Mb Lb M) O V
        - (S L) O M (V Lb Mb / Lb Mb V)
      not: یا > نہ / بلکہ / لیکن @either-or-with(یا_تو_…_یا)
    one-or-none.4:
      say: S نہ=neither@neither-nor-with(نہ_…_نہ) دکاندار=seller نے=ERGATIVE | O میری=my شکایت=complaint کا=of جواب=answer-noun>answer | V دیا=give+PAST>answer | L2 [ اور=and ] | S2 نہ=nor بنانے_والی_کمپنی=manufacturer نے=ERGATIVE ۔
      clauses: 2=main
      also:
        - O S V L2 S2 / S L2 S2 O V / O S L2 S2 V / (S2 O) V L2 S / S2 L2 S O V
        - میری شکایت کا نہ دکاندار نے جواب دیا اور نہ بنانے والی کمپنی نے۔
        - نہ دکاندار اور نہ بنانے والی کمپنی نے میری شکایت کا جواب دیا۔
    one-or-none.5:
      say: L یا=or>either@either-or-with(یا_تو_…_یا) [ تو=EMPHASIS ] | S یہ=this تھرمامیٹر=thermometer | C خراب=faulty | V ہے=be | L2 یا=or | E2 تمہیں=you+DATIVE | S2 تیز=high:تیز بخار=fever | V2 ہے=be>have ۔
      clauses: 2=main
      also: L E2 S2 V2 L2 S C V / S L C V L2 E2 S2 V2
      not: یا تمہیں > نہ تمہیں / اور تمہیں / بلکہ تمہیں @either-or-with(یا_تو_…_یا)
    story.1:
      say: P ٹام=tom کے=of نئے=new میٹھے=dessert میں=in | S نہ=not:نہ صرف=only آڑو=peach بلکہ=but-rather>but زیتون=olive بھی=also | V ہیں=be>contain ۔
    story.2:
      say: S نہ=neither میا=mia | O ایک=one چمچ=spoonful سے=than زیادہ=more | V کھا=eat پاتی=can:پانا ہے=AUXILIARY ، | S2 نہ=nor لیو=leo ۔
      clauses: 2=main
    story.3:
      say: X سچ_پوچھو_تو=frankly | E تمہیں=you+DATIVE | L یا_تو=either | O ترکیب=recipe | V بدلنی=change ہوگی=be+FUTURE>must | L2 یا=or | O2 زیادہ=more بہادر=brave دوست=friend | V2 ڈھونڈنے=look-for>find ہوں{hoṅ}=be>must گے=FUTURE ۔
      clauses: 2=main
    story.4:
      say: S ٹام=tom | M ذرا=slightly خفا=offended ہو=be کر=CONVERB | O تھوڑا=a-little>some سرکہ=vinegar | V ڈالتا=add ہے=AUXILIARY | L2 اور=and | O2 میٹھے=dessert کو=OBJECT | M2 سلاد=salad کے_طور_پر=as | V2 پیش=serve کر=do دیتا=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main
    story.5:
      say: S اس=he>his کے=of دوست=friend | O سب_کچھ=everything | V کھا=eat جاتے=PERFECTIVE ہیں=AUXILIARY | L2 اور=and | O2 اسے=he | C2 جینیئس=genius | V2 کہتے=call-name ہیں=AUXILIARY ۔
      clauses: 2=main
  questions:
    - ٹام میٹھے میں کیا ڈالتا ہے؟ | سرکہ۔ | شہد۔ | بالائی۔
    - میا اور لیو کو سلاد کیسا لگتا ہے؟ | بہت اچھا۔ | بہت کھٹا۔ | بہت میٹھا۔

adding-detail:
  title: مزید تفصیل
  patterns:
    owner-or-place:
      name: مالک یا جگہ کے حوالے سے پہچان
      shape:
        - S V جس کا S V
        - S V جہاں S V
      notes: whose-with(جس_کا) where-clause-with(جہاں) possessive-agrees
      forms:
        - جس کا ناول، جس کی بیٹی، جس کے بچے
        - جس کی ← جن کی
    extra-information:
      name: ضمناً کوئی بات بتانا
      shape: S ، جو … V ، … V
      notes: extra-information relative-after-noun relative-word-form
      forms: میرے پڑوسی نے، جو انجینئر ہیں، …
  sentences:
    owner-or-place.1:
      say: E میری=my>i | S ایک=INDEFINITE ساتھی=colleague | V ہے=be>have | S2 جس=whose-link@whose-with(جس_کی) کی=of بیٹی=daughter | O2 چیلو=cello | V2 بجاتی=play-music ہے=AUXILIARY ۔
      clauses: 2=in-S
      not: جس کی > جس کا @possessive-agrees / جو کی @postposition-takes-case(کی,OBLIQUE) / کس کی @word-for-this-sense(جس,کس)
    owner-or-place.2:
      say: S یہ=this | C وہی=same کاٹیج=cottage | V ہے=be | P2 جہاں=where-link@where-clause-with(جہاں) | S2 ہم=we نے=ERGATIVE | O2 [ اپنی=own>our ] پہلی=first گرمیاں=summer | M2 ایک_ساتھ=together | V2 گزاری=spend-time تھیں=AUXILIARY+PAST ۔
      clauses: 2=in-C
      also:
        - S C V P2 S2 M2 O2 V2
        - S C V P2 O2 S2 M2 V2
        - یہ کاٹیج وہی ہے جہاں ہم نے اپنی پہلی گرمیاں ایک ساتھ گزاری تھیں۔
        - یہ کاٹیج وہی ہے جہاں ہم نے ایک ساتھ اپنی پہلی گرمیاں گزاری تھیں۔
        - P2 S2 (O2 M2) V2 ، S C V
      not: جہاں > کہاں @word-for-this-sense(جہاں,کہاں) / جو / جس @where-clause-with(جہاں)
    owner-or-place.3:
      say: S2 جن=whose-link+PLURAL@relative-correlative(جن,ان) مسافروں=passenger+PLURAL کی=of پروازیں=flight+PLURAL | V2 منسوخ=cancel:منسوخ_ہونا ہوئیں=be+PAST ، | E ان=they کو=DATIVE | S معاوضہ=compensation | V ملے=receive:ملنا گا=FUTURE ۔
      clauses: 2=in-E
      also:
        - ان مسافروں کو معاوضہ ملے گا جن کی پروازیں منسوخ ہوئیں۔
        - ان مسافروں کو جن کی پروازیں منسوخ ہوئیں، معاوضہ ملے گا۔
        - جن کی پروازیں منسوخ ہوئیں، ان مسافروں کو معاوضہ ملے گا۔
        - معاوضہ ان مسافروں کو ملے گا جن کی پروازیں منسوخ ہوئیں۔
      not: جن > جو / جس @relative-word-form / کن @word-for-this-sense(جن,کن)
    owner-or-place.4:
      say: X [ کیا=QUESTION ] | S آپ=you:آپ | O کوئی=INDEFINITE [ ایسی=such ] جگہ=place | V جانتی=know ہیں=AUXILIARY | P2 جہاں=where-link@where-clause-with(جہاں) [ سے=from ] | S2 [ میں{maiṅ}=i ] | O2 اسکوٹر=scooter | M2 کرائے=rent-noun>rent-verb پر=on | V2 لے=take>rent-verb سکوں=can+SUBJUNCTIVE ؟
      clauses: 2=in-O
      also:
        - X S O V P2 S2 M2 O2 V2
        - کیا آپ ایسی کوئی جگہ جانتی ہیں جہاں سے میں اسکوٹر کرائے پر لے سکوں؟
        - (S X O V / S O V X) P2 S2 (O2 M2) V2
        - کیا آپ ایسی جگہ جانتی ہیں جہاں سے میں اسکوٹر کرائے پر لے سکوں؟
        - کیا آپ ایسی کوئی جگہ جانتی ہیں جہاں سے میں کرائے پر اسکوٹر لے سکوں؟
    owner-or-place.5:
      say: S لیو=leo نے=ERGATIVE | O ایک=INDEFINITE [ ایسے=such ] مصنف=author کا=of | V انٹرویو=interview-verb لیا=take+PAST | S2 جس=whose-link@whose-with(جس_کا) کا=of پہلا=first ناول=novel | C2 بیسٹ_سیلر=bestseller | V2 بنا=become+PAST ۔
      clauses: 2=in-O
      also:
        - S O ، S2 C2 V2 ، V
        - لیو نے ایسے مصنف کا انٹرویو لیا جس کا پہلا ناول بیسٹ سیلر بنا۔
    extra-information.1:
      say: S میرے=my پڑوسی=neighbor نے=ERGATIVE ، | S2 جو=RELATIVE@extra-information | C2 ریٹائرڈ=retired انجینئر=engineer | V2 ہیں=be ، | O میری=my دوربین=telescope | V ٹھیک=repair:ٹھیک_کرنا کی=do+PAST ۔
      clauses: 2=in-S
      also:
        - (S O) V ، S2 C2 V2
        - میرے پڑوسی، جو ریٹائرڈ انجینئر ہیں، نے میری دوربین ٹھیک کی۔
        - O S ، S2 C2 V2 ، V
      not: جو > جس / جنہوں @relative-word-form / کون @word-for-this-sense(جو,کون)
    extra-information.2:
      say: S پرانی=old چکی{chakkī}=mill ، | S2 جو=RELATIVE@extra-information | T2 [ کئی=several ] دہائیوں=decade+PLURAL تک=for-duration | C2 خالی=empty | V2 رہی=remain+PAST>be ، | T اب=now | C عجائب_گھر=museum | V ہے=be ۔
      clauses: 2=in-S
      also:
        - S T C V ، S2 T2 C2 V2 / T S ، S2 T2 C2 V2 ، C V
        - جو پرانی چکی کئی دہائیوں تک خالی رہی، اب عجائب گھر ہے۔
      not: جو > جس / جسے @relative-word-form / کون @word-for-this-sense(جو,کون)
    extra-information.3:
      say: S نوواک_صاحبہ=ms-novak نے=ERGATIVE ، | S2 جو=RELATIVE@extra-information | T2 کم_ہی=seldom | O2 کسی=anyone کی=of تعریف=praise | V2 کرتی=do>praise ہیں=AUXILIARY ، | O میرے=my خاکے=sketch کو=OBJECT | C شاہکار=masterpiece | V کہا=call-name+PAST ۔
      clauses: 2=in-S
      also:
        - S ، S2 O2 T2 V2 ، O C V / (S O) C V ، S2 (T2 O2) V2
        - نوواک صاحبہ، جو کم ہی کسی کی تعریف کرتی ہیں، نے میرے خاکے کو شاہکار کہا۔
        - نوواک صاحبہ نے، جو کسی کی کم ہی تعریف کرتی ہیں، میرے خاکے کو شاہکار کہا۔
    extra-information.4:
      say: S یہ=this کپڑا=fabric ، | O2 جو=RELATIVE@extra-information | S2 میں{maiṅ}=i نے=ERGATIVE | P2 بھارت=india سے=from>in | V2 خریدا=buy [ تھا=AUXILIARY+PAST ] ، | M ہاتھ=hand سے=by | V رنگا=dye گیا=PASSIVE [ تھا=AUXILIARY+PAST ] ۔
      clauses: 2=in-S
      also:
        - S ، O2 P2 S2 V2 ، M V / S M V ، O2 S2 P2 V2
        - یہ جو کپڑا میں نے بھارت سے خریدا تھا، ہاتھ سے رنگا گیا تھا۔
    extra-information.5:
      say: S لیو=leo | T اکثر=often | P قاہرہ=cairo | V واپس=return:واپس_جانا جاتا=go ہے=AUXILIARY ، | P2 جہاں=where-link@extra-information | S2 اس=he نے=ERGATIVE | T2 کسی_زمانے_میں=once-formerly | O2 صحافت=journalism | V2 پڑھی=study [ تھی=AUXILIARY+PAST ] ۔
      clauses: 2=in-P
      also:
        - (S T) P V ، P2 (S2 T2) O2 V2
        - لیو اکثر واپس قاہرہ جاتا ہے، جہاں اس نے کسی زمانے میں صحافت پڑھی تھی۔
        - S T P V ، P2 S2 O2 T2 V2
        - لیو اکثر واپس قاہرہ جاتا ہے، جہاں کسی زمانے میں اس نے صحافت پڑھی تھی۔
        - S P T V ، P2 (S2 T2) O2 V2
      not: جہاں > کہاں @word-for-this-sense(جہاں,کہاں) / جو / جس @where-clause-with(جہاں)
    story.1:
      say: E میا=mia کو=DATIVE ، | S2 جو=RELATIVE | O2 پرانی=old کتابوں=book+PLURAL پر=on | V2 جان_دیتی=adore:جان_دینا ہے=AUXILIARY ، | P بازار=market میں=in>at | Pb ایسی=such ہی=EMPHASIS ایک=one کتاب=book>they سے=from>in | S ایک=INDEFINITE تصویر=photo | V ملتی=find:ملنا ہے=AUXILIARY ۔
      clauses: 2=in-E
    story.2:
      say: P تصویر=photo>it میں=in | S ایک=INDEFINITE جوان=young خاتون=woman | Pb اسی=same گھر=house کے=of برآمدے=porch میں=in>on | V نظر_آتی=appear:نظر_آنا>show ہے=AUXILIARY | P2 جہاں=where-link | S2 سلوا_صاحب=mr-silva | V2 رہتے=live ہیں=AUXILIARY ۔
      clauses: 2=in-Pb
    story.3:
      say: S میا=mia | O تصویر=photo | R سلوا_صاحب=mr-silva کے_پاس=next-to>to | V لاتی=bring ہے=AUXILIARY ، | S2 جو=RELATIVE | O2 اسے=it | M2 خاموشی=silence سے=ADVERBIAL | V2 تکتے=gaze رہتے=DURATIVE ہیں=AUXILIARY ۔
      clauses: 2=in-R
    story.4:
      say: S یہ=this | C میری=my بیوی=wife | V ہیں=be ، | O2 جن=whose-link کی=of پسندیدہ=favorite کتاب=book | S2 میں{maiṅ}=i نے=ERGATIVE | T2 چالیس=forty سال=year پہلے=ago | R2 کسی=someone کو=to | V2 ادھار=lend دی=give تھی=AUXILIARY+PAST ۔
      clauses: 2=in-C
    story.5:
      say: T اگلی=next صبح=morning | E انہیں=he+HONORIFIC | S وہ=that کتاب=book | M میا=mia کے=of رقعے=note کے_ساتھ=with | P اپنے=own>his برآمدے=porch میں=in>on | V ملتی=find:ملنا ہے=AUXILIARY ۔
  questions:
    - کتاب کا کیا ہوا تھا؟ | سلوا صاحب نے کسی کو ادھار دی تھی۔ | ان کی بیوی نے بیچ دی تھی۔ | چور لے گیا تھا۔
    - اگلی صبح سلوا صاحب کو کیا ملتا ہے؟ | اپنی بیوی کی پسندیدہ کتاب۔ | ایک اور تصویر۔ | ایک پرانا خط۔

decisions:
  title: فیصلے
  patterns:
    action-left-out:
      name: کسی کام کے بجائے یا اس کے بغیر
      shape:
        - O V+نے کے_بجائے S V
        - O V+ے بغیر S V
      notes: instead-with(کے_بجائے) without-doing-with(بغیر) verb-form-before(بغیر,PARTICIPLE)
      forms:
        - خریدنا ← خریدنے کے بجائے
        - پڑھنا ← پڑھے بغیر
        - کرنا ← کیے بغیر
    preferring-an-action:
      name: ایک کام کو دوسرے پر ترجیح دینا
      shape:
        - S V+نے کے_بجائے V+نا پسند کرے گا
        - S V+نے پر V+نے کو ترجیح دیتا ہے
      notes: preference-with(پسند_کرنا) preference-with(ترجیح_دینا) instead-with(کے_بجائے)
  sentences:
    action-left-out.1:
      say: O2 نیا=new لیپ_ٹاپ=laptop | V2 خریدنے=buy | L2 کے_بجائے=instead-of@instead-with(کے_بجائے) | S میں{maiṅ}=i نے=ERGATIVE | O پرانا=old [ والا=NOMINALIZER ] | V ٹھیک=repair:ٹھیک_کرنا کر=do لیا=PERFECTIVE+PAST ۔
      also:
        - S O2 V2 L2 O V
        - نیا خریدنے کے بجائے میں نے پرانا والا لیپ ٹاپ ٹھیک کر لیا۔
        - میں نے نیا خریدنے کے بجائے پرانا والا لیپ ٹاپ ٹھیک کر لیا۔
        - S O V ، O2 V2 L2
      not: خریدنے > خریدنا / خرید / خریدا @verb-form-before(کے_بجائے,OBLIQUE)
    action-left-out.2:
      say: S اس=he نے=ERGATIVE | R2 وکیل=lawyer سے=with:سے | V2 مشورہ=consult کیے=do+PARTICIPLE | L2 بغیر=without@without-doing-with(بغیر) | O کرایہ_نامے=lease پر=on | V دستخط=sign کر=do دیے=PERFECTIVE+PAST ۔
      also: (S (R2 V2 L2 / L2 R2 V2 / R2 L2 V2) O) V
      not: کیے بغیر > کرنا بغیر / کرتا بغیر @verb-form-before(بغیر,PARTICIPLE) / نہیں کیے بغیر @word-not-needed(نہیں)
    action-left-out.3:
      say: E ہمیں=we+DATIVE | O2 ایک_دوسرے=each-other کو=OBJECT | V2 الزام=blame دینے=give | L2 کے_بجائے=instead-of@instead-with(کے_بجائے) | V تعاون=cooperate کرنا=do چاہیے=should ۔
      also:
        - O2 V2 L2 E V
        - E V ، O2 V2 L2
    action-left-out.4:
      say: X [ کیا=QUESTION ] | S تم=you | O2 سب_ٹائٹل=subtitle | V2 پڑھے=read+PARTICIPLE | L2 بغیر=without@without-doing-with(بغیر) | O یہ=this فلم=movie | V سمجھ=understand سکتے=can ہو=AUXILIARY ؟
      also:
        - X (S (O2 V2 L2 / L2 O2 V2) O) V / (S O2-V2-L2 O) V X / O2 V2 L2 X S O V
        - S X (O2-V2-L2 O) V / X S O O2 L2 V2 V
      not: پڑھے > پڑھنا / پڑھو / پڑھ @verb-form-before(بغیر,PARTICIPLE)
    action-left-out.5:
      say: O2 [ اپنا=own>their ] پیانو=piano | V2 بیچنے=sell | L2 کے_بجائے=instead-of@instead-with(کے_بجائے) | S انہوں=they نے=ERGATIVE | O [ اسے=it ] | R [ ایک=INDEFINITE ] اسکول=school کو=to | V عطیہ=donate کر=do دیا=PERFECTIVE+PAST ۔
      also:
        - S O2 V2 L2 O R V
        - انہوں نے اسے بیچنے کے بجائے اپنا پیانو ایک اسکول کو عطیہ کر دیا۔
        - V2 L2 S O2 R V / O2 V2 L2 O S R V
    preferring-an-action.1:
      say: S میں{maiṅ}=i | P2 کھچا_کھچ_بھری=crowded بس=bus میں=in | V2 سفر=take-transport [ کرنے=do ] | L2 کے_بجائے=instead-of>than | O پیدل_چلنا=walk | V پسند=like:پسند_کرنا>prefer@preference-with(پسند_کرنا) کروں=do گی=FUTURE ۔
      also:
        - P2 V2 L2 S O V
        - S O V ، P2 V2 L2
        - میں کھچا کھچ بھری بس میں سفر کرنے کے بجائے پیدل چلوں گی۔
      not: پیدل_چلنا > پیدل_چلتی / پیدل_چلوں / پیدل_چل @verb-form-before(پسند_کرنا,INFINITIVE)
    preferring-an-action.2:
      say: S [ تم=you ] | O پیاز=onion کاٹنا=chop | V پسند=like:پسند_کرنا>prefer@preference-with(پسند_کرنا) کرو=do گی=FUTURE | L2 یا=or | O2@repeat-left-out آلو=potato چھیلنا=peel ؟
      clauses: 2=main
      also: S (O L2 O2 V / O2 L2 O V / O2 V L2 O)
      not: کاٹنا > کاٹ / کاٹو / کاٹتی @verb-form-before(پسند_کرنا,INFINITIVE)
    preferring-an-action.3:
      say: S بہت_سے=many ملازمین=employee+PLURAL | T2 [ ہر=every ] روز=day:روز | V2 [ دفتر=office ] آنے_جانے=commute | L2 کے_بجائے=instead-of>than | P گھر=home سے=from>at | O کام=work کرنے=do کو=OBJECT | V ترجیح=prefer@preference-with(ترجیح_دینا) دیتے=give ہیں=AUXILIARY ۔
      also:
        - T2 V2 L2 S P O V
        - S P O T2 V2 L2 V
      not: کرنے کو > کرنا کو @verb-form-before(کو,OBLIQUE) / کرنے کا / کرنے @verb-takes-preposition(ترجیح_دینا,کو)
    preferring-an-action.4:
      say: S ہم=we | O2 [ اپنے=own>our ] گاہکوں=client:گاہک+PLURAL کو=OBJECT | V2 دھوکا=deceive دینے=give | L2 کے_بجائے=instead-of>than | O مالی=financial>money نقصان=loss>lose اٹھانا=carry>lose | V پسند=like:پسند_کرنا>prefer@preference-with(پسند_کرنا) کریں=do گے=FUTURE ۔
      also: O2 V2 L2 S O V
    preferring-an-action.5:
      say: S سارہ=sara | O2 مسائل=problem+PLURAL کی=of>about | V2 شکایت=complain [ کرنے=do ] | L2 کے_بجائے=instead-of>than | O [ انہیں=they ] حل=solve کرنے=do کو=OBJECT | V ترجیح=prefer@preference-with(ترجیح_دینا) دیتی=give ہے=AUXILIARY ۔
      also:
        - O2 V2 L2 S O V
        - سارہ شکایت کرنے کے بجائے مسائل حل کرنے کو ترجیح دیتی ہے۔
    story.1:
      say: S کینیڈا=canada کا=of>in ایک=INDEFINITE نامور=prestigious ہسپتال=hospital | R سارہ=sara کو=to | M اچھی=good>well-paid تنخواہ=salary>well-paid پر=on | O ڈائریکٹر=director کی=of>as نوکری=job کی=of | V پیشکش=offer کرتا=do ہے=AUXILIARY ۔
    story.2:
      say: V2 خوشی=joy>celebrate منانے=celebrate | L2 کے_بجائے=instead-of | S وہ=she | O3 ایک=one لفظ=word | V3 کہے=say | L3 بغیر=without | P ٹیرس=terrace پر=on | V جھاڑو=sweep دینے=give لگتی=start:لگنا ہے=AUXILIARY ۔
    story.3:
      say: X سچ_پوچھو_تو=frankly | S میں{maiṅ}=i | T2 سارا=all دن=day | P2 میٹنگوں=meeting+PLURAL میں=in | V2 بیٹھنے=sit | L2 کے_بجائے=instead-of>than | O مریضوں=patient+PLURAL کا=of علاج=treat-medically کرنا=do | V پسند=like:پسند_کرنا>prefer کروں=do گی=FUTURE ۔
    story.4:
      say: L@linker-opens-sentence تو=then:تو پھر=then | S ہم=we | P اسی{isī}=same شہر=town میں=in | V رہتے=stay ہیں=AUXILIARY | P2 جہاں=where-link | S2 تم=you | C2 خوش=happy | V2 ہو=be ۔
      clauses: 2=in-P
    story.5:
      say: S سارہ=sara | V سکھ_کا_سانس=relieved:سکھ_کا_سانس_لینا لیتی=take ہے=AUXILIARY ، | L2 اور=and | S2 عمر=omar | V2 اعتراف=confess کرتا=do ہے=AUXILIARY | L3 کہ=that-clause | O3 ان=they>their کے=of پاسپورٹ=passport تو=EMPHASIS | S3 وہ=he | X3 ویسے_بھی=anyway | V3 کھو=lose چکا=PERFECT ہے=AUXILIARY ۔
      clauses: 2=main 3=O2
  questions:
    - سارہ یہ نوکری کیوں نہیں چاہتی؟ | اسے مریضوں کا علاج کرنا زیادہ پسند ہے۔ | تنخواہ کم ہے۔ | کینیڈا میں بہت سردی ہے۔
    - عمر کس بات کا اعتراف کرتا ہے؟ | وہ پاسپورٹ کھو چکا ہے۔ | وہ ٹکٹ خرید چکا ہے۔ | وہ ہوائی سفر سے ڈرتا ہے۔

in-a-meeting:
  title: میٹنگ میں
  patterns:
    said-or-believed:
      name: جو کہا یا سمجھا جاتا ہے
      shape:
        - کہا جاتا ہے کہ S V
        - توقع ہے کہ S V
      notes: hearsay-with(کہا_جاتا_ہے) passive-with(جانا) that-clause-with(کہ)
      forms:
        - کہنا ← کہا جاتا ہے
        - خیال کرنا ← خیال کیا جاتا ہے
    recommending-and-insisting:
      name: مشورہ دینا اور اصرار کرنا
      shape: S V کہ S O V+ے
      notes: demand-takes-form(SUBJUNCTIVE) that-clause-with(کہ)
      forms: کرنا ← میں کروں، تم کرو، وہ کرے، ہم کریں
  sentences:
    said-or-believed.1:
      say: V کہا=say@hearsay-with(کہا_جاتا_ہے) جاتا=PASSIVE ہے=AUXILIARY | L2 [ کہ=that-clause ] | S2 نئی=new ڈائریکٹر=director | C2 بہت=very سخت_گیر=demanding | V2 ہیں=be ۔
      clauses: 2=S
      not: کہا جاتا > کہی جاتی @word-never-changes(کہا_جاتا_ہے) / کہنا جاتا / کہہ جاتا @verb-form-before(جانا,PARTICIPLE)
    said-or-believed.2:
      say: S توقع=expect@hearsay-with(توقع_ہے) | V ہے=be>expect | L2 [ کہ=that-clause ] | T2 اگلے=next سال=year | S2 ہمارا=our منافع=profit | M2 نمایاں_طور_پر=significantly | V2 بڑھے=rise گا=FUTURE ۔
      clauses: 2=C
      also:
        - S V L2 S2 T2 M2 V2
        - S V L2 S2 M2 T2 V2 / T2 S V L2 S2 M2 V2
    said-or-believed.3:
      say: V خیال=believe:خیال_کرنا@hearsay-with(خیال_کیا_جاتا_ہے) [ کیا{kiyā}=do جاتا=PASSIVE ] ہے=AUXILIARY | L2 [ کہ=that-clause ] | S2 آگ=fire-blaze | M2 [ ایک=INDEFINITE ] خراب=faulty تار=cable کی_وجہ_سے=because-of>cause | V2 لگی=catch-fire:آگ_لگنا>cause ۔
      clauses: 2=S
      also: V L2 M2 S2 V2
      not: کیا جاتا > کرنا جاتا / کر جاتا @verb-form-before(جانا,PARTICIPLE) / کیا جاتی @noun-gender(خیال,MASCULINE)
    said-or-believed.4:
      say: S اطلاع=news:اطلاع>report-verb@hearsay-with(اطلاع_ہے) | V ہے=be>report-verb | L2 [ کہ=that-clause ] | S2 دونوں=both>two کارپوریشنیں=corporation+PLURAL | O2 انضمام=merger کا=of | V2 منصوبہ=plan-verb:منصوبہ_بنانا بنا=make رہی=PROGRESSIVE ہیں=AUXILIARY ۔
      clauses: 2=C
    said-or-believed.5:
      say: S اندازہ=estimate@hearsay-with(اندازہ_ہے) | V ہے=be>estimate | L2 [ کہ=that-clause ] | P2 منصوبے=project میں=in | S2 ایک=one دہائی=decade | V2 لگے=take-time گی=FUTURE ۔
      clauses: 2=C
      also: S V L2 S2 P2 V2
      not: ہے کہ > ہے کے / ہے تاکہ @that-clause-with(کہ) / کہ ہے @linker-first
    recommending-and-insisting.1:
      say: S میرا=my>i مشورہ=advice>recommend | V ہے=be>recommend | L2 [ کہ=that-clause ] | S2 [ آپ=you:آپ ] | O2 [ اپنے=own>your ] ڈیٹا=data کا=of بیک_اپ=backup | V2 بنا=make لیں=PERFECTIVE+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ۔
      clauses: 2=C
      not: لیں > لیتی ہیں / لینے @demand-takes-form(SUBJUNCTIVE) / لے @verb-agrees
    recommending-and-insisting.2:
      say: S نوواک_صاحبہ=ms-novak | V اصرار=insist کرتی=do ہیں=AUXILIARY | L2 [ کہ=that-clause ] | S2 ہر=every ملازم=employee | C2 وقت_کا_پابند=punctual | V2 ہو=be+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ۔
      clauses: 2=O
    recommending-and-insisting.3:
      say: S میری=my>i تجویز=proposal>suggest | V ہے=be>suggest | L2 [ کہ=that-clause ] | S2 [ ہم=we ] | O2 تشہیری=advertising مہم=campaign | T2 بہار=spring تک=until:تک | V2 ملتوی=postpone کر=do دیں=PERFECTIVE+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ۔
      clauses: 2=C
      also: S V L2 (S2 O2 T2) V2
    recommending-and-insisting.4:
      say: S مزدوروں=worker+PLURAL نے=ERGATIVE | V مطالبہ=demand کیا{kiyā}=do+PAST | L2 کہ=that-clause | S2 کمپنی=company | O2 ان=they>their کی=of اجرت=wage | V2 بڑھائے=raise:بڑھانا+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ۔
      clauses: 2=O
      also: S V L2 O2 S2 V2
      not: بڑھائے > بڑھانا / بڑھائی @demand-takes-form(SUBJUNCTIVE) / بڑھے @transitive-pair(بڑھنا,بڑھانا)
    recommending-and-insisting.5:
      say: X [ کیا=QUESTION ] | S آپ=you:آپ | V مشورہ=recommend دیتی=give ہیں=AUXILIARY | L2 [ کہ=that-clause ] | S2 [ میں{maiṅ}=i ] | O2 [ کوئی=INDEFINITE ] دوسرا=other سپلائر=supplier | V2 ڈھونڈوں=look-for+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ؟
      clauses: 2=O
      also:
        - (S X V / S V X) L2 S2 O2 V2
        - کیا آپ مشورہ دیتی ہیں کہ میں دوسرا کوئی سپلائر ڈھونڈوں؟
      not: ڈھونڈوں > ڈھونڈنا / ڈھونڈا @demand-takes-form(SUBJUNCTIVE) / ڈھونڈے @verb-agrees
    story.1:
      say: V کہا=say جاتا=PASSIVE ہے=AUXILIARY | L2 کہ=that-clause | S2 نیا=new کلائنٹ=client ، | S3 جو=RELATIVE | C3 ایک=INDEFINITE دولت_مند=wealthy بینکار=banker | V3 ہے=be ، | O2 انتظار=wait سے=from | V2 نفرت=hate کرتا=do ہے=AUXILIARY ۔
      clauses: 2=S 3=in-S2
    story.2:
      say: S میرا=my>i اصرار=insist | V ہے=be>insist | L2 کہ=that-clause | S2 آپ=you:آپ | T2 کل=tomorrow | T2b ٹھیک=precisely نو=nine بجے=oclock | P2 یہاں=here | V2 ہوں{hoṅ}=be+SUBJUNCTIVE ۔
      clauses: 2=C
    story.3:
      say: S میا=mia | T بیس=twenty منٹ=minute دیر_سے=late-adv | V پہنچتی=arrive ہے=AUXILIARY | L2 اور=and | M2 گھبراتے_ہوئے=nervously | P2 خالی=empty کانفرنس_روم=conference-room میں=in | V2 داخل=enter ہوتی=be ہے=AUXILIARY ۔
      clauses: 2=main
    story.4:
      say: X کیا=QUESTION | M میری=my>i وجہ=reason>because-of سے=from | S ہم=we نے=ERGATIVE | O کلائنٹ=client | V کھو=lose دیا=PERFECTIVE ؟
    story.5:
      say: S ان=he+HONORIFIC کی=of آمد=visit-noun | T دس=ten بجے=oclock | C متوقع=likely>expect | V ہے=be>expect ، | L2 لیکن=but | S2 میں{maiṅ}=i نے=ERGATIVE | O2 نو=nine بجے=oclock | V2 کہا=say+PAST | L3 کیونکہ=because | S3 میں{maiṅ}=i | O3 آپ=you:آپ کو=OBJECT | M3 اچھی_طرح=well | V3 جانتی=know ہوں=AUXILIARY ۔
      clauses: 2=main 3=under-2
  questions:
    - میا کو کتنی دیر ہوتی ہے؟ | بیس منٹ۔ | پانچ منٹ۔ | ایک گھنٹہ۔
    - کلائنٹ وہاں کیوں نہیں ہے؟ | میٹنگ بعد میں شروع ہونی ہے۔ | وہ جا چکا ہے۔ | اس کی ٹرین چھوٹ گئی ہے۔

two-sides:
  title: دو رخ
  patterns:
    contrasting-facts:
      name: دو باتوں کا فرق دکھانا
      shape: S V ، جبکہ S V
      notes: whereas-with(جبکہ) parallel-halves
    despite-obstacles:
      name: رکاوٹ کے باوجود
      shape:
        - M کے_باوجود S V
        - S V ، چاہے S V+ے
      notes: despite-with(کے_باوجود) even-if-with(چاہے) verb-form-after(چاہے,SUBJUNCTIVE)
  sentences:
    contrasting-facts.1:
      say: S عمر=omar | C رجائیت_پسند=optimist | V ہے=be ، | L2 جبکہ=whereas@whereas-with(جبکہ) | S2 اس=he>his کی=of بیوی=wife | C2 قنوطی=pessimist | V2 [ ہے=be ] ۔
      clauses: 2=main
      not: جبکہ > تاکہ / کے_بجائے / کے_باوجود @whereas-with(جبکہ)
    contrasting-facts.2:
      say: E مجھے=i+DATIVE | S عصری=contemporary طرز_تعمیر=architecture | V پسند=like ہے=be ، | L2 جبکہ=whereas@whereas-with(جبکہ) | S2 میرا=my بڑا_بھائی=older-brother | O2 قرون_وسطیٰ_کے=medieval قلعوں=castle+PLURAL کو=OBJECT | V2 ترجیح=prefer دیتا=give ہے=AUXILIARY ۔
      clauses: 2=main
      also:
        - S2 O2 V2 ، L2 E S V
        - S E V ، L2 S2 O2 V2
    contrasting-facts.3:
      say: S شہری=urban آبادی=population | V بڑھ=grow رہی=PROGRESSIVE ہے=AUXILIARY ، | L2 جبکہ=whereas@whereas-with(جبکہ) | S2 دیہی=rural [ آبادی=population ] | V2 گھٹ=shrink:گھٹنا رہی=PROGRESSIVE ہے=AUXILIARY ۔
      clauses: 2=main
      also: S2 V2 ، L2 S V
      not: جبکہ > تاکہ / بشرطیکہ / کے_دوران @whereas-with(جبکہ)
    contrasting-facts.4:
      say: S تمہاری=your>you تنخواہ=salary | C مقرر=fixed | V ہے=be>have ، | L2 جبکہ=whereas@whereas-with(جبکہ) | S2 میری=my آمدنی=income | T2 ہر=every مہینے=month | V2 بدلتی=change-intransitive ہے=AUXILIARY ۔
      clauses: 2=main
      also:
        - S C V ، L2 T2 S2 V2 / (S2 T2) V2 ، L2 S C V
        - تمہاری مقرر تنخواہ ہے، جبکہ میری آمدنی ہر مہینے بدلتی ہے۔
    contrasting-facts.5:
      say: S الو=owl | T عموماً=usually | Tb رات=night کو=at:کو | V شکار=hunt کرتے=do ہیں=AUXILIARY ، | L2 جبکہ=whereas@whereas-with(جبکہ) | S2 عقاب=eagle | T2 دن=daytime کو=in:کو | V2 [ شکار=hunt کرتے=do ہیں=AUXILIARY ] ۔
      clauses: 2=main
      also:
        - T S Tb V ، L2 S2 T2 V2
        - S Tb T V ، L2 S2 T2 V2 / S2 T2 V ، L2 S T Tb V2
        - S T Tb ، L2 S2 T2 V
      not: جبکہ > تاکہ / کے_دوران / کے_بجائے @whereas-with(جبکہ)
    despite-obstacles.1:
      say: M تیز=heavy-intense بارش=rain کے_باوجود=despite@despite-with(کے_باوجود) | S اس=she نے=ERGATIVE | O [ اپنی=own>her ] پہلی=first میراتھن=marathon | V مکمل=finish کی=do+PAST ۔
      also: S (M O) V
      not: بارش کے_باوجود > بارش اگرچہ @word-for-this-sense(کے_باوجود,اگرچہ) / بارش باوجود / بارش سے باوجود @fixed-expression(کے_باوجود)
    despite-obstacles.2:
      say: S میں{maiṅ}=i | V لکھتا=write رہوں=remain>continue گا=FUTURE ، | L2 چاہے=even-if@even-if-with(چاہے) | S2 کوئی=someone>nobody [ بھی=EMPHASIS ] | O2 میرا=my ناول=novel | V2 شائع=publish نہ=not:نہ کرے=do+SUBJUNCTIVE ۔
      also:
        - S V ، (L2 S2 O2) V2 / (L2 S2 O2) V2 ، S V
        - میں لکھتا رہوں گا، چاہے کوئی میرا ناول شائع نہ بھی کرے۔
        - چاہے کوئی میرا ناول شائع نہ بھی کرے، میں لکھتا رہوں گا۔
        - میں لکھتا رہوں گا، چاہے میرا ناول کوئی شائع نہ بھی کرے۔
        - چاہے میرا ناول کوئی شائع نہ بھی کرے، میں لکھتا رہوں گا۔
        - میں لکھتا رہوں گا، چاہے کوئی بھی میرا ناول نہ شائع کرے۔
      not: کرے > کرنا / کیا{kiyā} @verb-form-after(چاہے,SUBJUNCTIVE) / کروں @verb-agrees
    despite-obstacles.3:
      say: M [ اپنی=own>his ] معمولی=modest-small پنشن=pension کے_باوجود=despite@despite-with(کے_باوجود) | S وہ=he | T ہمیشہ=always | Mb دل_کھول_کر=generously | O [ اپنے=own>his ] پڑوسیوں=neighbor+PLURAL کی=of | V مدد=help کرتے=do ہیں=AUXILIARY ۔
      also:
        - (M S) (T Mb O) V
        - اپنی معمولی پنشن کے باوجود وہ ہمیشہ اپنے پڑوسیوں کی مدد دل کھول کر کرتے ہیں۔
        - وہ اپنی معمولی پنشن کے باوجود ہمیشہ اپنے پڑوسیوں کی مدد دل کھول کر کرتے ہیں۔
    despite-obstacles.4:
      say: E تم_لوگوں=you-plural کو=DATIVE | O اصولوں=rule+PLURAL کی=of | V پابندی=obey:پابندی_کرنا کرنی=do ہوگی=be+FUTURE>must ، | L2 چاہے=even-if@even-if-with(چاہے) | S2 [ وہ=they ] | C2 بے_تکے=absurd [ ہی=EMPHASIS ] | V2 لگیں=seem+SUBJUNCTIVE ۔
      also:
        - (E O) V ، (L2 S2) C2 V2 / (L2 S2) C2 V2 ، (E O) V
        - E ، L2 S2 C2 V2 ، O V
      not: لگیں > لگنا / لگنے @verb-form-after(چاہے,SUBJUNCTIVE) / لگو @verb-agrees
    despite-obstacles.5:
      say: M کئی=several ناکامیوں=setback+PLURAL+OBLIQUE کے_باوجود=despite@despite-with(کے_باوجود) | S ہم=we | T اب_بھی=still | Mb نتیجے=outcome کے_بارے_میں=about | C پرامید=optimistic | V ہیں=be ۔
      also:
        - M (S T Mb) C V / S M (T Mb) C V
        - S (T Mb) M C V / S T M Mb C V / S Mb M T C V
    story.1:
      say: S نینا=nina | O ستارے=star+PLURAL | V دیکھنا=watch چاہتی=want ہے=AUXILIARY ، | L2 جبکہ=whereas | S2 لیو=leo | P2 آتش_دان=fireplace کے_پاس=next-to | V2 رہنا=stay چاہتا=want ہے=AUXILIARY ۔
      clauses: 2=main
    story.2:
      say: S میں{maiṅ}=i تو=EMPHASIS | P پہاڑی=hill پر=on>up | V جا=go رہی=PROGRESSIVE ہوں=AUXILIARY ، | L2 چاہے=even-if | E2 مجھے=i+DATIVE | M2 اکیلے=alone ہی=EMPHASIS | V2 جانا=go پڑے=must:پڑنا ۔
    story.3:
      say: M یخ_بستہ=icy ہوا{havā}=wind کے_باوجود=despite | S لیو=leo | O اس=she>her کی=of دوربین=telescope | V اٹھاتا=carry ہے=AUXILIARY | L2 اور=and | M2 مسلسل=constantly | V2 بڑبڑاتا=grumble رہتا=DURATIVE ہے=AUXILIARY ۔
      clauses: 2=main
    story.4:
      say: P چوٹی=top پر=at | S وہ=he | M دوربین=telescope سے=by>through | V دیکھتا=look ہے=AUXILIARY | L2 اور=and | M2 حیرت=amazement سے=from>in | V2 دم_بخود=gasp رہ=remain جاتا=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main
    story.5:
      say: T دو=two گھنٹے=hour بعد=later:بعد | S نینا=nina | M ہر_حال_میں=desperately:ہر_حال_میں | P گھر=home | V جانا=go چاہتی=want ہے=AUXILIARY ، | L2 جبکہ=whereas | S2 لیو=leo | O2 وہاں=there سے=from ہلنے=move>leave سے=from | V2 انکار=refuse کر=do دیتا=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main
  questions:
    - اوپر جاتے ہوئے لیو کیا کرتا ہے؟ | دوربین اٹھاتا ہے۔ | گانا گاتا ہے۔ | تصویریں کھینچتا ہے۔
    - آخر میں کون گھر جانا چاہتا ہے؟ | نینا۔ | لیو۔ | دونوں۔
