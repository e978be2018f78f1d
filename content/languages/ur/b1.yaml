people-and-things:
  title: لوگ اور چیزیں
  patterns:
    one-who-does:
      name: کسی کی پہچان اس کے کام سے
      shape:
        - S O V جو … V
        - جو S … V وہ C ہے
      notes: relative-with(جو) relative-correlative(جو,وہ) relative-word-first
      forms: جو ← جس نے، جس کو، جن کو
    thing-acted-on:
      name: کسی چیز کی پہچان اس پر کیے گئے کام سے
      shape:
        - جو O S نے V وہ C ہے
        - S وہ O V جو S نے V
      notes: relative-correlative(جو,وہ) verb-agrees-with-object
      forms:
        - جو پائی ٹام نے بنائی
        - جو ← جس کو، جسے
  sentences:
    one-who-does.1:
      say: S میں{maiṅ}=i | O ایک=INDEFINITE [ ایسے=such ] مکینک=mechanic کو=OBJECT | V جانتا=know-person ہوں=AUXILIARY | S2 جو=RELATIVE@relative-with(جو) | O2 پرانی=old موٹر_سائیکلیں=motorcycle+PLURAL | V2 ٹھیک=repair:ٹھیک_کرنا کرتا=do ہے=AUXILIARY ۔
      clauses: 2=in-O
      also:
        - O S V S2 O2 V2
        - S O S2 O2 V2 ، V
        - میں ایسے مکینک کو جانتا ہوں جو پرانی موٹر سائیکلیں ٹھیک کرتا ہے۔
      not: جو > کون @word-for-this-sense(جو,کون) / جس / جسے @relative-word-form
    one-who-does.2:
      say: S2 جو=RELATIVE@relative-correlative(جو,وہ) خاتون=woman | P2 اوپر=upstairs | V2 رہتی=live ہیں=AUXILIARY ، | S [ وہ=she ] | C آرکیٹیکٹ=architect | V ہیں=be ۔
      clauses: 2=in-S
      also:
        - P2 S2 V2 ، S C V
        - وہ خاتون جو اوپر رہتی ہیں، آرکیٹیکٹ ہیں۔
        - وہ خاتون آرکیٹیکٹ ہیں جو اوپر رہتی ہیں۔
        - وہ جو خاتون اوپر رہتی ہیں، آرکیٹیکٹ ہیں۔
        - جو اوپر رہتی ہیں، وہ خاتون آرکیٹیکٹ ہیں۔
        - خاتون جو اوپر رہتی ہیں، وہ آرکیٹیکٹ ہیں۔
      not: جو خاتون > کون خاتون @word-for-this-sense(جو,کون) / جس خاتون / جن خاتون @relative-word-form
    one-who-does.3:
      say: X [ کیا=QUESTION ] | S یہ=this | C وہی=same فیری=ferry | V ہے=be | S2 جو=RELATIVE@relative-with(جو) | P2 جزیرے=island [ پر=on>to ] | V2 جاتی=go ہے=AUXILIARY ؟
      clauses: 2=in-C
      also:
        - S C V X S2 P2 V2
        - S X C V S2 P2 V2
        - کیا یہ فیری وہی ہے جو جزیرے پر جاتی ہے؟
        - جو فیری جزیرے پر جاتی ہے، کیا یہ وہی ہے؟
        - جو جزیرے پر جاتی ہے، کیا یہ وہی فیری ہے؟
    one-who-does.4:
      say: E ہمیں=we+DATIVE | S [ ایسے=such ] رضاکار=volunteer | V چاہئیں=need:چاہیے | S2 جو=RELATIVE@relative-with(جو) | O2 دو=two زبانیں=language+PLURAL | M2 روانی_سے=fluently | V2 بولتے=speak ہوں{hoṅ}=AUXILIARY+SUBJUNCTIVE@subjunctive-for-unreal ۔
      clauses: 2=in-S
      also:
        - E S V S2 M2 O2 V2
        - S E V S2 (O2 M2) V2
    one-who-does.5:
      say: E میرے=my پڑوسیوں=neighbor+PLURAL کے_پاس=next-to | S [ ایک=INDEFINITE ] پلا=puppy | V ہے=be>have | S2 جو=RELATIVE@relative-with(جو) | T2 ساری=all رات=night | V2 بھونکتا=bark ہے=AUXILIARY ۔
      clauses: 2=in-S
      not: جو > جس / جس نے @relative-word-form / کون @word-for-this-sense(جو,کون)
    thing-acted-on.1:
      say: O2 جو=RELATIVE@relative-correlative(جو,وہ) پائی=pie | S2 ٹام=tom نے=ERGATIVE | V2 بنائی=make>bake [ ہے=AUXILIARY ] ، | S [ وہ=it ] | C مزیدار=delicious | V ہے=be ۔
      clauses: 2=in-S
      also:
        - S2 O2 V2 ، S C V
        - وہ پائی جو ٹام نے بنائی ہے، مزیدار ہے۔
        - وہ پائی مزیدار ہے جو ٹام نے بنائی ہے۔
        - جو ٹام نے بنائی ہے، وہ پائی مزیدار ہے۔
        - پائی جو ٹام نے بنائی ہے، وہ مزیدار ہے۔
        - جو ٹام نے پائی بنائی ہے، وہ مزیدار ہے۔
      not: ٹام نے بنائی > ٹام نے بنایا / ٹام نے بنائے @verb-agrees-with-object / ٹام بنائی @ergative-doer
    thing-acted-on.2:
      say: S میں{maiṅ}=i | O وہ=that دستاویز=document | V نہیں=not کھول=open سکتی=can | O2 جو=RELATIVE@relative-with(جو) | S2 آپ=you:آپ نے=ERGATIVE | V2 بھیجی=send@verb-agrees-with-object [ ہے=AUXILIARY ] ۔
      clauses: 2=in-O
      also:
        - O S V O2 S2 V2 / O O2 S2 V2 ، S V / S O O2 S2 V2 ، V
        - میں وہ دستاویز کھول نہیں سکتی جو آپ نے بھیجی ہے۔
        - جو دستاویز آپ نے بھیجی ہے، وہ میں نہیں کھول سکتی۔
        - جو دستاویز آپ نے بھیجی ہے، میں وہ نہیں کھول سکتی۔
        - جو دستاویز آپ نے بھیجی ہے، وہ میں کھول نہیں سکتی۔
        - جو دستاویز آپ نے بھیجی ہے، میں وہ کھول نہیں سکتی۔
        - آپ نے جو دستاویز بھیجی ہے، وہ میں نہیں کھول سکتی۔
        - آپ نے جو دستاویز بھیجی ہے، میں وہ نہیں کھول سکتی۔
        - آپ نے جو دستاویز بھیجی ہے، وہ میں کھول نہیں سکتی۔
        - آپ نے جو دستاویز بھیجی ہے، میں وہ کھول نہیں سکتی۔
        - جو دستاویز آپ نے بھیجی ہے، میں نہیں کھول سکتی۔
        - جو دستاویز آپ نے بھیجی ہے، میں کھول نہیں سکتی۔
        - آپ نے جو دستاویز بھیجی ہے، میں نہیں کھول سکتی۔
        - آپ نے جو دستاویز بھیجی ہے، میں کھول نہیں سکتی۔
        - وہ دستاویز جو آپ نے بھیجی ہے، میں کھول نہیں سکتی۔
        - میں وہ دستاویز جو آپ نے بھیجی ہے، کھول نہیں سکتی۔
        - O2 S2 V2 ، (O S) V
    thing-acted-on.3:
      say: S سارہ=sara نے=ERGATIVE | O وہ=that ہار=necklace | V پہنا=wear [ ہوا=DURATIVE@lasting-state(ہوا) ] ہے=AUXILIARY | O2 جو=RELATIVE@relative-with(جو) | S2 عمر=omar نے=ERGATIVE | R2 [ اسے=she+DATIVE ] | V2 دیا=give [ تھا=AUXILIARY+PAST ] ۔
      clauses: 2=in-O
      also:
        - S O V O2 R2 S2 V2
        - جو ہار عمر نے اسے دیا تھا، سارہ نے وہ پہنا ہوا ہے۔
        - جو ہار عمر نے اسے دیا تھا، وہ سارہ نے پہنا ہوا ہے۔
        - S O O2 S2 R2 V2 ، V / O S V O2 S2 R2 V2
        - عمر نے جو ہار اسے دیا تھا، سارہ نے وہ پہنا ہوا ہے۔
        - عمر نے جو ہار اسے دیا تھا، وہ سارہ نے پہنا ہوا ہے۔
        - عمر نے اسے جو ہار دیا تھا، سارہ نے وہ پہنا ہوا ہے۔
        - عمر نے اسے جو ہار دیا تھا، وہ سارہ نے پہنا ہوا ہے۔
      not: جو > جس / جن @relative-word-form / کون @word-for-this-sense(جو,کون)
    thing-acted-on.4:
      say: O2 جس=RELATIVE+OBLIQUE@relative-word-form اکاؤنٹنٹ=accountant کو=OBJECT | S2 ہم=we نے=ERGATIVE | V2 رکھا=hire:رکھنا [ ہے=AUXILIARY ] ، | S [ وہ=he ] | C بہت=very قابل_اعتماد=reliable | V ہے=be ۔
      clauses: 2=in-S
      also:
        - S2 O2 V2 ، S C V
        - وہ اکاؤنٹنٹ جس کو ہم نے رکھا ہے، بہت قابل اعتماد ہے۔
        - وہ اکاؤنٹنٹ بہت قابل اعتماد ہے جس کو ہم نے رکھا ہے۔
        - جس کو ہم نے رکھا ہے، وہ اکاؤنٹنٹ بہت قابل اعتماد ہے۔
        - اکاؤنٹنٹ جس کو ہم نے رکھا ہے، وہ بہت قابل اعتماد ہے۔
        - ہم نے جس کو رکھا ہے، وہ اکاؤنٹنٹ بہت قابل اعتماد ہے۔
    thing-acted-on.5:
      say: S [ وہ=that ] سوغاتیں=souvenir+PLURAL | P کہاں=where | V ہیں=be | O2 جو=RELATIVE@relative-with(جو) | S2 تم=you نے=ERGATIVE | V2 خریدی=buy تھیں=AUXILIARY+PAST ؟
      clauses: 2=in-S
      also:
        - S O2 S2 V2 ، P V / P V S O2 S2 V2
        - جو سوغاتیں تم نے خریدی تھیں، وہ کہاں ہیں؟
        - تم نے جو سوغاتیں خریدی تھیں، وہ کہاں ہیں؟
        - (O2 S2) V2 ، S P V
      not: نے خریدی تھیں > نے خریدا تھا / نے خریدے تھے @verb-agrees-with-object / خریدی تھیں @ergative-doer
    story.1:
      say: E میا=mia کو=DATIVE | S وہ=that دستانے=glove+PLURAL | V نہیں=not مل=find:ملنا رہے=PROGRESSIVE | O2 جو=RELATIVE | S2 اس=she نے=ERGATIVE | T2 پچھلی=last-previous سردیوں=winter میں=in | V2 بنے{bune}=knit تھے=AUXILIARY+PAST ۔
      clauses: 2=in-S
    story.2:
      say: S وہ=she | R اپنے=own پڑوسی=neighbor سلوا_صاحب=mr-silva سے=from | V پوچھتی=ask ہے=AUXILIARY ، | S2 جو=RELATIVE | O2 ہر=every>everything چیز=thing>everything پر=on | V2 نظر=notice:نظر_رکھنا رکھتے=keep ہیں=AUXILIARY ۔
      clauses: 2=in-R
    story.3:
      say: S میں{maiṅ}=i | O ایک=INDEFINITE چورنی=thief:چورنی کو=OBJECT | V جانتا=know-person ہوں=AUXILIARY | S2 جو=RELATIVE | O2 نرم=soft اور=and گرم=warm چیزیں=thing+PLURAL | V2 چراتی=steal ہے=AUXILIARY ۔
      clauses: 2=in-O
    story.4:
      say: P ان=he+HONORIFIC>his کے=of تہ_خانے=basement میں=in | S بلی=cat>kitten کے=of تین=three ننھے=tiny بچے=child>kitten | Pb دستانوں=glove+PLURAL پر=on | V سو=sleep رہے=PROGRESSIVE ہیں=AUXILIARY ۔
    story.5:
      say: S میا=mia | O ان=they>their کی=of ماں=mother کو=OBJECT | V معاف=forgive کر=do دیتی=PERFECTIVE ہے=AUXILIARY | L2 اور=and | R2 اس=she کے_لیے=for | O2 ایک=INDEFINITE مفلر=scarf بھی=also | V2 لاتی=bring ہے=AUXILIARY ۔
      clauses: 2=main
  questions:
    - دستانے کہاں ہیں؟ | تہ خانے میں۔ | باغ میں۔ | پلنگ کے نیچے۔
    - میا بچوں کی ماں کے لیے کیا لاتی ہے؟ | مفلر۔ | دودھ۔ | تکیہ۔

arrangements:
  title: انتظامات
  patterns:
    real-condition:
      name: شرط پوری ہو تو کیا ہوگا
      shape:
        - اگر S V+ا تو S V+ے گا
        - اگر S V+ے تو S V
      notes: condition-with(اگر) fixed-pair(اگر,تو) clause-before-main
      forms: ہونا ← اگر ہوا، اگر ہو، اگر ہوگا
    exception-or-requirement:
      name: واحد استثنا یا شرط بتانا
      shape:
        - جب_تک S نہ V ، S نہیں V
        - S V بشرطیکہ S V
      notes: unless-with(جب_تک_…_نہ) provided-with(بشرطیکہ) verb-form-after(بشرطیکہ,SUBJUNCTIVE)
      forms: ہے ← ہو، نہ ہو
  sentences:
    real-condition.1:
      say: L2 اگر=if@condition-with(اگر) | T2 کل=tomorrow | S2 بارش=rain>rain-verb | V2 ہوئی=happen>rain-verb | L تو=then:تو | S ہم=we | O پکنک=picnic | V منسوخ=cancel کر=do دیں=PERFECTIVE گے=FUTURE ۔
      also:
        - (L2 T2 S2) V2 L (S O) V
        - T2 S2 V2 L S O V ~L2
        - S O V L2 T2 S2 V2 ~L
        - S2 T2 V2 L S O V ~L2
        - (L2 T2) S2 V2 ، S O V ~L
      not: ہوئی تو > ہوا تو @noun-gender(بارش,FEMININE) / ہوئی کہ / ہوئی اس_لیے @fixed-pair(اگر,تو)
    real-condition.2:
      say: L2 اگر=if@condition-with(اگر) | S2 آپ=you:آپ | T2 آج=today | V2 اندراج=register کرائیں=do+CAUSATIVE [ گے=FUTURE ] | L تو=then:تو | E [ آپ=you:آپ کو=DATIVE ] | S رعایت=discount | V ملے=get:ملنا گی=FUTURE ۔
      also:
        - (L2 S2 T2) V2 L E S V
        - (S2 T2) V2 L E S V ~L2
        - E S V L2 (S2 T2) V2 ~L
        - (L2 T2) V2 L E S V ~S2
        - L2 (S2 T2) V2 ، E S V ~L
    real-condition.3:
      say: L2 اگر=if@condition-with(اگر) | S2 درد=pain | V2 بڑھ=grow>become+bad جائے=PERFECTIVE+SUBJUNCTIVE | L تو=then:تو | R [ مجھے=i+DATIVE ] | T فوراً=immediately | V فون=call کیجیے=do+IMPERATIVE+POLITE ۔
      also:
        - (L2 S2) V2 L (R T) V
        - S2 V2 L (R T) V ~L2
        - (R T) V L2 S2 V2 ~L
        - L2 S2 V2 ، (R T) V ~L
      not: جائے تو > جانا تو @verb-form-after(اگر,SUBJUNCTIVE) / جائے کہ / جائے لیکن @fixed-pair(اگر,تو)
    real-condition.4:
      say: L2 اگر=if@condition-with(اگر) | E2 لیو=leo کو=DATIVE | S2 ویزا=visa | V2 مل=get:ملنا گیا=PERFECTIVE | L تو=then:تو | S [ وہ=he ] | M [ ہوائی_جہاز=plane>fly سے=by ] | P بھارت=india | V جائے=go>fly گا=FUTURE ۔
      also:
        - (L2 E2) S2 V2 L S (M P) V
        - E2 S2 V2 L S (M P) V ~L2
        - S (M P) V L2 E2 S2 V2 ~L
        - L2 S2 E2 V2 L S (M P) V
        - اگر ویزا مل گیا تو لیو ہوائی جہاز سے بھارت جائے گا۔
      not: گیا تو > گئی تو @noun-gender(ویزا,MASCULINE) / گیا کہ / گیا اس_لیے @fixed-pair(اگر,تو)
    real-condition.5:
      say: L2 اگر=if@condition-with(اگر) | S2 سینڈل=sandal | V2 پورے=fit نہ=not:نہ آئیں=come+SUBJUNCTIVE | L تو=then:تو | X [ کیا=QUESTION ] | E [ مجھے=i+DATIVE ] | S پیسے=money>refund | V واپس=back>refund مل=get:ملنا سکتے=can ہیں=AUXILIARY ؟
      also:
        - (L2 S2) V2 L (X E S V / X S E V / E S V X)
        - S2 V2 L X E S V ~L2
        - X E S V L2 S2 V2 ~L
        - L2 S2 V2 L E X S V
        - L2 S2 V2 ، X E S V / E S V X L2 S2 V2 ~L
        - S2 V2 L E S V X ~L2
    exception-or-requirement.1:
      say: L2 جب_تک=until>unless@unless-with(جب_تک_…_نہ) | C2 [ بہت=very ] ضروری=urgent | V2 نہ=not:نہ ہو=be+SUBJUNCTIVE ، | S میں{maiṅ}=i | R تمہیں=you+DATIVE | V فون=call نہیں=not کروں=do گی=FUTURE ۔
      also:
        - S R V L2 C2 V2 / S (R L2-C2-V2) V
        - L2 C2 V2 ، R S V
        - L2 C2 V2 ، R V ~S
        - جب تک بہت ضروری نہ ہو، میں تمہیں نہیں فون کروں گی۔
      not: نہ ہو > نہ ہے / نہ ہونا @form-needed(SUBJUNCTIVE) / مت ہو @word-for-this-sense(نہ,مت)
    exception-or-requirement.2:
      say: S تم=you | O میری=my وین=van | V [ ادھار=borrow ] لے=take>borrow سکتی=may-allowed ہو=AUXILIARY ، | L2 بشرطیکہ=as-long-as@provided-with(بشرطیکہ) | S2 [ تم=you ] | M2 احتیاط_سے=carefully | V2 چلاؤ=drive+SUBJUNCTIVE ۔
      also:
        - O S V ، L2 S2 M2 V2
        - L2 S2 M2 V2 ، S O V
        - O V ، L2 S2 M2 V2 ~S
    exception-or-requirement.3:
      say: L2 جب_تک=until>unless@unless-with(جب_تک_…_نہ) | S2 [ ہماری=our>we ] بکنگ=reservation | V2 نہ=not:نہ ہو=be+SUBJUNCTIVE>have ، | E [ ہمیں=we+DATIVE ] | S میز=table | V نہیں=not ملے=get:ملنا گی=FUTURE ۔
      also:
        - E S V L2 S2 V2 / (S2 L2) V2 ، (E S) V
        - S E V L2 S2 V2 / E L2 S2 V2 ، S V
    exception-or-requirement.4:
      say: S کوئی_بھی=any ہاسٹل=hostel | C ٹھیک=fine-acceptable | V ہے=be ، | L2 بشرطیکہ=as-long-as@provided-with(بشرطیکہ) | S2 [ وہ=it ] | C2 صاف=clean | V2 ہو=be+SUBJUNCTIVE ۔
      also:
        - L2 S2 C2 V2 ، S C V / S ، L2 S2 C2 V2 ، C V
        - ہاسٹل کوئی بھی ٹھیک ہے، بشرطیکہ وہ صاف ہو۔
      not: صاف ہو > صاف ہے / صاف ہونا / صاف تھا @verb-form-after(بشرطیکہ,SUBJUNCTIVE)
    exception-or-requirement.5:
      say: S آرکسٹرا=orchestra | P کھلی_فضا_میں=outdoors | V بجے=play-music:بجنا گا=FUTURE ، | L2 بشرطیکہ=provided-that>unless@unless-with(بشرطیکہ_…_نہ) | S2 طوفان=storm | V2 نہ=not:نہ آئے=come+SUBJUNCTIVE>exist ۔
      also:
        - P S V ، L2 S2 V2
        - L2 S2 V2 ، S P V
      not: نہ آئے > نہ آنا / نہ آنے @verb-form-after(بشرطیکہ,SUBJUNCTIVE) / نہ آؤ @verb-agrees
    story.1:
      say: L2 اگر=if | S2 تم=you | T2 ہفتے=saturday کو=on:کو | V2 بچی=child>babysit سنبھال=babysit لو=PERFECTIVE | L تو=then:تو | S میں{maiṅ}=i | R تمہارے=you لیے=for | O رات_کا_کھانا=dinner | V پکاؤں=cook گا=FUTURE ۔
    story.2:
      say: S نینا=nina | V ہچکچاتی=hesitate ہے=AUXILIARY | L2 کیونکہ=because | E2 اسے=she+DATIVE | S2 عمر=omar>his کا=of بند_گوبھی=cabbage والا=ATTRIBUTIVE بھیانک=horrible سوپ=soup | T2 اب_بھی=still | V2 یاد=remember ہے=be ۔
    story.3:
      say: L2 جب_تک=until>unless | S2 تم=you | V2 مدد=help نہ=not:نہ کرو=do ، | S میں{maiṅ}=i اور=and سارہ=sara | P جاز=jazz کنسرٹ=concert میں=in | V نہیں=not جا=go>miss-event سکیں=can گے=FUTURE ۔
    story.4:
      say: S میں{maiṅ}=i | V آؤں=come گی=FUTURE ، | L2 بشرطیکہ=as-long-as | S2 تم=you | O2 کھانا=food نہ=not:نہ پکانے=cook کا=of | V2 وعدہ=promise کرو=do+SUBJUNCTIVE !
    story.5:
      say: T ہفتے=saturday کو=on:کو | S عمر=omar | O پیزا=pizza | V منگواتا=order ہے=AUXILIARY | L2 اور=and | S2 اس=he>his کی=of بیٹی=daughter | M2 گرمجوشی_سے=warmly | O2 نینا=nina کا=of | V2 شکریہ_ادا=thank کرتی=do ہے=AUXILIARY ۔
      clauses: 2=main
  questions:
    - عمر اور سارہ کہاں جانا چاہتے ہیں؟ | کنسرٹ میں۔ | شادی میں۔ | ریستوران میں۔
    - عمر کو کیا وعدہ کرنا ہوگا؟ | کھانا نہ پکانے کا۔ | دیر نہ کرنے کا۔ | گانا نہ گانے کا۔

what-happened:
  title: کیا ہوا تھا
  patterns:
    background-and-event:
      name: کسی واقعے کے وقت کیا ہو رہا تھا
      shape:
        - S V رہا تھا کہ S V+ا
        - جب S V رہا تھا تو S V+ا
      notes: background-and-event(کر_رہا_تھا,بجا) when-with(جب) progressive-with(رہا)
      forms: سونا ← سو رہا تھا، سو رہی تھی، سو رہے تھے
    before-after-doing:
      name: ایک کام دوسرے سے پہلے یا بعد
      shape:
        - V+نے سے_پہلے S V
        - V+نے کے_بعد S V
      notes: before-with(سے_پہلے) after-with(کے_بعد) verb-form-before(کے_بعد,OBLIQUE)
      forms: جانا ← جانے سے پہلے، جانے کے بعد
  sentences:
    background-and-event.1:
      say: S میں{maiṅ}=i | O قمیض=shirt | V استری=iron-verb کر=do رہا=PROGRESSIVE@background-and-event(کر_رہا_تھا,بجا) تھا=AUXILIARY+PAST | L2 کہ=that-clause>when-link@when-with(کہ) | S2 فون=phone | V2 بجا=ring-verb+PAST ۔
      also: O S V L2 S2 V2
      not: رہا تھا > رہا ہوں @tense-matches-time / رہی تھی @form-matches-speaker / تھا رہا @word-before-word(رہا,تھا)
    background-and-event.2:
      say: S نینا=nina | O ٹینس=tennis | V کھیل=play رہی=PROGRESSIVE@progressive-with(رہی) تھی=AUXILIARY+PAST | L2 کہ=that-clause>while | P2 [ اس=she>her کی=of ] کلائی=wrist میں=in | S2 چوٹ=wound:چوٹ>hurt-injure | V2 لگ=hurt-injure:چوٹ_لگنا گئی=PERFECTIVE+PAST ۔
      also: S O V L2 S2 P2 V2
    background-and-event.3:
      say: S ہم=we | O پل=bridge | V پار=cross کر=do رہے=PROGRESSIVE@progressive-with(رہے) تھے=AUXILIARY+PAST | L2 کہ=that-clause>when-link | S2 انجن=engine | V2 بند=stop:بند_ہونا ہو=be گیا=PERFECTIVE+PAST ۔
      not: رہے تھے > رہے ہیں @tense-matches-time / رہا تھا / رہے تھا @verb-agrees
    background-and-event.4:
      say: L2 جب=while@when-with(جب) | S2 سب=everyone | V2 سو=sleep رہے=PROGRESSIVE تھے=AUXILIARY+PAST | L [ تو=then:تو ] | S [ ایک=INDEFINITE ] چور=burglar | P گھر=house میں=in | V داخل=enter ہوا=be+PAST ۔
      also:
        - (L2 S2) V2 L (S P) V / (S P) V L2 S2 V2
        - S L2 S2 V2 L P V
    background-and-event.5:
      say: L2 جب=when-link@when-with(جب) | S2 آپ=you:آپ نے=ERGATIVE | O2 دھماکا=explosion | V2 سنا=hear+PAST | L [ تو=then:تو ] | S آپ=you:آپ | O کیا=what | V کر=do رہے=PROGRESSIVE تھے=AUXILIARY+PAST ؟
      also:
        - S2 L2 O2 V2 L S O V / S O V L2 S2 O2 V2
        - (L2 S2) O2 V2 L O V ~S
        - L2 O2 V2 L S O V ~S2
      not: کر رہے تھے > کر رہے ہیں @tense-matches-time / کر رہا تھا @verb-agrees / کرنا رہے تھے @verb-form-before(رہے,STEM)
    before-after-doing.1:
      say: O2 زخم=wound [ کو=OBJECT ] | V2 چھونے=touch+INFINITIVE+OBLIQUE | L2 سے_پہلے=before@before-with(سے_پہلے) | O [ اپنے=own>your ] ہاتھ=hand | V دھو=wash لو=PERFECTIVE+IMPERATIVE ۔
      also:
        - O O2 V2 L2 V / O V O2 V2 L2
        - زخم کو چھونے سے پہلے اپنے ہاتھ دھو۔
      not: چھونے سے_پہلے > چھونا سے_پہلے / چھو سے_پہلے @verb-form-before(سے_پہلے,OBLIQUE) / سے_پہلے چھونے @linker-last
    before-after-doing.2:
      say: O2 [ اپنا=own>her ] سوٹ_کیس=suitcase | V2 خالی=unpack کرنے=do+INFINITIVE+OBLIQUE | L2 کے_بعد=after@after-with(کے_بعد) | S میا=mia نے=ERGATIVE | O [ ایک=INDEFINITE ] مختصر=short [ سی=SOFTENER ] جھپکی=nap | V لی=take+PAST ۔
      also:
        - S O2 V2 L2 O V
        - S O O2 V2 L2 V
      not: کرنے > کرنا / کر / کرتی @verb-form-before(کے_بعد,OBLIQUE)
    before-after-doing.3:
      say: M2 مچھلی_پکڑنے=fish-verb | V2 جانے=go+INFINITIVE+OBLIQUE | L2 سے_پہلے=before@before-with(سے_پہلے) | S میں{maiṅ}=i | T ہمیشہ=always | O موسم_کا_حال=forecast:موسم_کا_حال | V دیکھتا=look>check ہوں=AUXILIARY ۔
      also:
        - (M2-V2-L2 S T) O V / (M2-V2-L2 S) O T V
        - S (T O) V M2 V2 L2
    before-after-doing.4:
      say: S2 مکھن=butter | V2 پگھلنے=melt+INFINITIVE+OBLIQUE | L2 کے_بعد=after@after-with(کے_بعد) | O باقی=other:باقی اجزا=ingredient+PLURAL | V ڈالو=add+IMPERATIVE ۔
      also:
        - O S2 V2 L2 V
        - O V S2 V2 L2
      not: پگھلنے کے_بعد > پگھلنا کے_بعد / پگھلتا کے_بعد @verb-form-before(کے_بعد,OBLIQUE) / کے_بعد پگھلنے @linker-last
    before-after-doing.5:
      say: V2 دستخط=sign کرنے=do+INFINITIVE+OBLIQUE | L2 سے_پہلے=before@before-with(سے_پہلے) | S انہوں=they@form-of-word(وہ,انہوں) نے=ERGATIVE | O معاہدے=agreement پر=on | V بات_چیت=discuss کی=do+PAST ۔
      also: (V2-L2 S O) V
    story.1:
      say: S لیو=leo | M میا=mia کے_ساتھ=with | P ہوائی_اڈے=airport پر=at | V انتظار=wait کر=do رہا=PROGRESSIVE تھا=AUXILIARY+PAST | L2 کہ=that-clause>when-link | E2 اسے=he+DATIVE | O2 ایک=INDEFINITE مسئلے=problem کا=of | V2 احساس=realize>notice ہوا=be+PAST ۔
    story.2:
      say: P2 گھر=home سے=from | V2 نکلنے=leave | L2 سے_پہلے=before | S میں{maiṅ}=i نے=ERGATIVE | O اپنا=own>my پاسپورٹ=passport | P کسی=some:کوئی محفوظ=safe جگہ=place | V رکھا=put تھا=AUXILIARY+PAST ، | L3 لیکن=but | P3@fragment-alone کہاں=where ؟
      clauses: 3=main
    story.3:
      say: O2 اس=he>his کے=of سارے=all سامان=luggage کی=of | V2 تلاشی=search-through لینے=take | L2 کے_بعد=after | S میا=mia نے=ERGATIVE | V آہ=sigh بھری=sigh+PART | L3 اور=and | V3 بیٹھ=sit-down گئی=PERFECTIVE ۔
      clauses: 3=main
    story.4:
      say: S لیو=leo | O ٹیکسی=taxi | V بلا=call:بلانا رہا=PROGRESSIVE تھا=AUXILIARY+PAST | L2 کہ=that-clause>when-link | S2 وہ=she | M2 اچانک=suddenly | V2 کھلکھلا=giggle اٹھی=PERFECTIVE ۔
    story.5:
      say: S تم=you نے=ERGATIVE | P دوسرے=other ہاتھ=hand میں=in | O کیا=what | V پکڑا=hold ہوا=DURATIVE ہے=AUXILIARY ؟
  questions:
    - پاسپورٹ کہاں تھا؟ | لیو کے ہاتھ میں۔ | لیو کے سامان میں۔ | لیو کے گھر میں۔
    - جب میا کھلکھلائی تو لیو کیا کر رہا تھا؟ | ٹیکسی بلا رہا تھا۔ | ٹکٹ خرید رہا تھا۔ | سوٹ کیس کھول رہا تھا۔

goals:
  title: مقاصد
  patterns:
    own-purpose:
      name: اپنے کام کا مقصد بتانا
      shape: S O V+نے کے_لیے O V
      notes: purpose-with(کے_لیے) verb-form-before(کے_لیے,OBLIQUE) shared-subject
      forms: کھولنا ← کھولنے کے لیے
    purpose-for-others:
      name: کسی اور کی خاطر کچھ کرنا
      shape:
        - S V تاکہ S V سکے
        - S V تاکہ S نہ V+ے
      notes: purpose-for-other-with(تاکہ) verb-form-after(تاکہ,SUBJUNCTIVE) negation-with(نہ)
      forms: سکنا ← سکوں، سکو، سکے، سکیں
  sentences:
    own-purpose.1:
      say: S ٹام=tom | O2 ریستوران=restaurant | V2 کھولنے=open+INFINITIVE+OBLIQUE | L2 کے_لیے=for>so-that@purpose-with(کے_لیے) | O پیسے=money | V جمع=save-money کر=do رہا=PROGRESSIVE ہے=AUXILIARY ۔
      also:
        - (O2 V2 L2 S O / S O O2 V2 L2) V
        - S O V O2 V2 L2
      not: کھولنے کے_لیے > کھولنا کے_لیے / کھولتا کے_لیے @verb-form-before(کے_لیے,OBLIQUE) / کھولنے تاکہ @word-for-this-sense(کے_لیے,تاکہ)
    own-purpose.2:
      say: S میں{maiṅ}=i | O2 ذہنی_دباؤ=stress | V2 کم=reduce کرنے=do+INFINITIVE+OBLIQUE | L2 کے_لیے=for>so-that@purpose-with(کے_لیے) | O یوگا=yoga | V کرتی=do ہوں=AUXILIARY ۔
      also:
        - (O2 V2 L2 S O / S O O2 V2 L2) V
        - S O V O2 V2 L2
      not: کرنے > کرنا / کروں / کر @verb-form-before(کے_لیے,OBLIQUE)
    own-purpose.3:
      say: S نینا=nina | O2 وظیفہ=scholarship | V2 حاصل=get کرنے=do | L2 کے_لیے=for>so-that@purpose-with(کے_لیے) | M محنت_سے=hard-adv | V پڑھ=study رہی=PROGRESSIVE ہے=AUXILIARY ۔
      also:
        - O2 V2 L2 S M V
        - S M V O2 V2 L2 / S M O2 V2 L2 V
    own-purpose.4:
      say: S ہم=we | O2 طلوع_آفتاب=sunrise | V2 دیکھنے=watch | L2 [ کے_لیے=for>so-that@purpose-with(کے_لیے) ] | P پہاڑی=hill پر=on | V چڑھے=climb+PAST ۔
      also:
        - (S O2-V2-L2 P) V
        - S P V O2 V2 L2
    own-purpose.5:
      say: O2 ادائیگی=payment کی=of | V2 تصدیق=confirm [ کرنے=do ] | L2 کے_لیے=for>so-that@purpose-with(کے_لیے) | O ہرا=green بٹن=button | V دبائیے=press+IMPERATIVE+POLITE ۔
      also:
        - O O2 V2 L2 V
        - O V O2 V2 L2
      not: کرنے کے_لیے > کرنا کے_لیے / کیجیے کے_لیے @verb-form-before(کے_لیے,OBLIQUE) / کے_لیے کرنے @linker-last
    purpose-for-others.1:
      say: M آہستہ=slowly | V بولیے=speak+IMPERATIVE+POLITE | L2 تاکہ=so-that@purpose-for-other-with(تاکہ) | S2 [ میں{maiṅ}=i ] | O2 ہر=every>everything بات=thing:بات>everything کا=of | V2 ترجمہ=translate کر=do سکوں=can+SUBJUNCTIVE ۔
      also:
        - M V L2 O2 S2 V2
        - L2 S2 O2 V2 ، M V
        - آہستہ بولیے تاکہ ہر بات کا ترجمہ میں کر سکوں۔
      not: سکوں > سکتا ہوں / سکنا @verb-form-after(تاکہ,SUBJUNCTIVE) / سکے @verb-agrees
    purpose-for-others.2:
      say: S عمر=omar نے=ERGATIVE | O پردے=curtain+PLURAL | V بند=close کر=do دیے=PERFECTIVE+PAST | L2 تاکہ=so-that@purpose-for-other-with(تاکہ) | S2 سارہ=sara | V2 سو=sleep سکے=can+SUBJUNCTIVE ۔
      also: L2 S2 V2 ، S O V / O S V L2 S2 V2
      not: سکے > سکی / سکتی ہے / سکنا @verb-form-after(تاکہ,SUBJUNCTIVE)
    purpose-for-others.3:
      say: S میں{maiṅ}=i | O سیڑھی=ladder | V پکڑ=hold لوں=PERFECTIVE گا=FUTURE | L2 تاکہ=so-that@purpose-for-other-with(تاکہ) | S2 آپ=you:آپ | V2 گر=fall نہ=not:نہ@negation-with(نہ) جائیں=PERFECTIVE+SUBJUNCTIVE ۔
      also:
        - O S V L2 S2 V2
        - میں سیڑھی پکڑ لوں گا تاکہ آپ نہ گر جائیں۔
        - L2 S2 V2 ، S O V
    purpose-for-others.4:
      say: S ہم=we | V سرگوشی=whisper کر=do رہے=PROGRESSIVE ہیں=AUXILIARY | L2 تاکہ=so-that@purpose-for-other-with(تاکہ) | S2 بچے=child+PLURAL | O2 [ ہماری=our>we بات=word:بات ] | V2 نہ=not:نہ سنیں=hear+SUBJUNCTIVE ۔
      also:
        - S V L2 O2 S2 V2
        - L2 S2 O2 V2 ، S V
    purpose-for-others.5:
      say: S انہوں=she+HONORIFIC نے=ERGATIVE | O [ ایک=INDEFINITE ] خاکہ=diagram | V بنایا=make+PAST>draw | L2 تاکہ=so-that@purpose-for-other-with(تاکہ) | S2 سب=everyone | V2 سمجھ=understand سکیں=can+SUBJUNCTIVE ۔
      also: L2 S2 V2 ، S O V / O S V L2 S2 V2
      not: تاکہ سب سمجھ سکیں > کے_لیے سب سمجھ سکیں @word-for-this-sense(تاکہ,کے_لیے) / تاکہ سب سمجھ سکنا @verb-form-after(تاکہ,SUBJUNCTIVE) / تاکہ سب سمجھنا سکیں @verb-form-before(سکنا,STEM)
    story.1:
      say: S ٹام=tom | O2 اپنے=own>his نئے=new ریستوران=restaurant کا=of>for ساز_و_سامان=equipment | V2 خریدنے=buy | L2 کے_لیے=for>so-that | O اپنی=own>his وین=van | V بیچ=sell دیتا=PERFECTIVE ہے=AUXILIARY ۔
    story.2:
      say: T پہلی=first ہی=EMPHASIS شام=evening | P محلے=neighborhood میں=in | S بجلی=electricity | V نہیں=not ہوتی=exist ۔
    story.3:
      say: S سلوا_صاحب=mr-silva | O موم_بتیاں=candle+PLURAL | V لاتے=bring ہیں=AUXILIARY | L2 تاکہ=so-that | S2 ٹام=tom | V2 کھانا=food پکا=cook سکے=can ۔
    story.4:
      say: S گلی=street کی=of واحد=only-adj روشن=bright کھڑکی=window | T جلد=soon ہی=EMPHASIS | O متجسس=curious لوگوں=people کا=of ہجوم=crowd | V کھینچ=pull>attract لاتی=bring ہے=AUXILIARY ۔
    story.5:
      say: T اگلی=next شام=evening | S ٹام=tom | M خود=self ہی=EMPHASIS | O بتیاں=light-lamp+PLURAL | V بند=turn-off کر=do دیتا=PERFECTIVE ہے=AUXILIARY ۔
  questions:
    - ٹام کیا بیچتا ہے؟ | اپنی وین۔ | اپنا چولہا۔ | اپنا فلیٹ۔
    - لوگوں کو ریستوران تک کیا چیز لاتی ہے؟ | کھڑکی کی روشنی۔ | کھانے کی خوشبو۔ | کم قیمتیں۔

passing-it-on:
  title: بات آگے پہنچانا
  patterns:
    reporting-statements:
      name: کسی کی کہی ہوئی بات بتانا
      shape: S نے کہا کہ S V
      notes: that-clause-with(کہ) reported-tense-stays content-after-verb
      forms:
        - کہنا ← مجھ سے کہا
        - بتانا ← مجھے بتایا
    question-inside:
      name: جملے کے اندر سوال
      shape:
        - S V کہ S کہاں V
        - S V کہ S V یا نہیں
      notes: that-clause-with(کہ) indirect-question-with(یا_نہیں) question-word-in-place
  sentences:
    reporting-statements.1:
      say: S سارہ=sara نے=ERGATIVE | V کہا=say+PAST | L2 [ کہ=that-clause ] | S2 وہ=she | C2 [ تھکن=fatigue سے=from ] نڈھال=exhausted | V2 ہے=be@reported-tense-stays ۔
      clauses: 2=O
      not: کہا کہ > کہی کہ @word-never-changes(کہا) / کہا کے / کہا کی @that-clause-with(کہ)
    reporting-statements.2:
      say: S مالک_مکان=landlord نے=ERGATIVE | R مجھے=i+DATIVE | V بتایا=tell+PAST | L2 [ کہ=that-clause ] | P2 کرائے=rent-noun میں=in | S2 بجلی=electricity | V2 شامل=include:شامل_ہونا ہے=be@reported-tense-stays ۔
      clauses: 2=O
      also: (S R) V L2 (P2 S2) V2
      not: مجھے > میں{maiṅ} / میرے / مجھ @receiver-case(DATIVE)
    reporting-statements.3:
      say: S نینا=nina | V کہتی=say ہے=AUXILIARY | L2 [ کہ=that-clause@that-clause-with(کہ) ] | E2 اسے=she+DATIVE | M2 مونگ_پھلی=peanut سے=from>to | S2 الرجی=allergic:الرجی_ہونا | V2 ہے=be ۔
      clauses: 2=O
      also:
        - S V L2 M2 E2 S2 V2
        - S V L2 E2 S2 M2 V2
    reporting-statements.4:
      say: S تم=you نے=ERGATIVE | X@particle-after-focus(تو) [ تو=EMPHASIS ] | R [ مجھ=i+OBLIQUE سے=to:سے@verb-takes-preposition(کہنا,سے) ] | V کہا=say>tell [ تھا=AUXILIARY+PAST ] | L2 [ کہ=that-clause ] | P2 چٹنی=sauce میں=in | S2 مرچیں=spice:مرچ>spicy | V2 نہیں=not ہیں=be@reported-tense-stays !
      clauses: 2=O
      also:
        - (S R X / R X S) V L2 P2 S2 V2
        - S X R V L2 S2 P2 V2
        - تم نے تو مجھ سے کہا تھا کہ چٹنی میں مرچیں نہیں!
    reporting-statements.5:
      say: S ایئر_لائن=airline نے=ERGATIVE | V اعلان=announce کیا{kiyā}=do+PAST | L2 [ کہ=that-clause ] | P2 پرواز=flight میں=in | S2 تاخیر=delay>late | V2 ہوگی=be+FUTURE@reported-tense-stays ۔
      clauses: 2=O
      not: ہوگی > ہوگا @noun-gender(تاخیر,FEMININE) / ہوتی / ہونے @reported-tense-stays
    question-inside.1:
      say: X [ کیا=QUESTION ] | S آپ=you:آپ | V جانتی=know ہیں=AUXILIARY | L2 [ کہ=that-clause ] | S2 [ سب_سے=SUPERLATIVE ] قریبی=near-adj فارمیسی=pharmacy | P2 کہاں=where@question-word-in-place | V2 ہے=be ؟
      clauses: 2=O
      also:
        - S2 P2 V2 ، X S V
        - (S V X / S X V) L2 S2 P2 V2
        - V L2 S2 P2 V2 ~S
      not: کہاں > جہاں @word-for-this-sense(کہاں,جہاں) / کہاں میں @word-not-needed(میں) / اگر کہاں @word-not-needed(اگر)
    question-inside.2:
      say: S میا=mia نے=ERGATIVE | V پوچھا=ask+PAST | L2 [ کہ=that-clause ] | S2 ڈیلیوری=delivery | C2 مفت=free-of-charge | V2 ہے=be | X2@indirect-question-with(یا_نہیں) یا=or>whether نہیں=not>whether ۔
      clauses: 2=O
      also: S2 C2 V2 X2 ، S V
      not: یا نہیں > یا مت / اگر نہیں / نہیں یا @indirect-question-with(یا_نہیں)
    question-inside.3:
      say: E [ مجھے=i+DATIVE ] | V یاد=remember نہیں=not | L2 [ کہ=that-clause ] | S2 بیمہ=insurance | C2 کتنے=how-much@question-word-in-place کا=of | V2 ہے=be>cost ۔
      clauses: 2=S
      also:
        - S2 C2 V2 ، E V
        - مجھے نہیں یاد کہ بیمہ کتنے کا ہے۔
        - بیمہ کتنے کا ہے، مجھے نہیں یاد۔
    question-inside.4:
      say: S پروفیسر=professor نے=ERGATIVE | V سمجھایا=explain+PAST | L2 [ کہ=that-clause ] | S2 تجربہ=experiment | M2 کیوں=why@question-word-in-place | V2 ناکام=fail ہوا=be+PAST ۔
      clauses: 2=O
      also:
        - S V L2 M2 S2 V2
        - پروفیسر نے سمجھایا کہ تجربہ ناکام کیوں ہوا۔
        - S2 M2 V2 ، S V
      not: کیوں > کیونکہ @word-for-this-sense(کیوں,کیونکہ) / تاکہ @word-for-this-sense(کیوں,تاکہ) / کیوں سے @word-not-needed(سے)
    question-inside.5:
      say: X [ کیا=QUESTION ] | S آپ=you:آپ | V چیک=check کر=do سکتے=can ہیں=AUXILIARY | L2 [ کہ=that-clause ] | S2 میرا=my پارسل=package | V2 پہنچا=arrive [ ہے=AUXILIARY ] | X2@indirect-question-with(یا_نہیں) یا=or>whether نہیں=not>whether ؟
      clauses: 2=O
      also:
        - S V X L2 S2 V2 X2
        - S X V L2 S2 V2 X2 / S2 V2 X2 ، X S V
    story.1:
      say: S لیو=leo | R ٹام=tom کو=to | V بتاتا=tell ہے=AUXILIARY | L2 کہ=that-clause | T2 آج_رات=tonight | S2 کھانوں=food کے=of کسی=INDEFINITE مشہور=famous نقاد=critic کی=of آمد=visit-noun>come | V2 ہے=be>come ۔
      clauses: 2=O
    story.2:
      say: S ٹام=tom | V نہیں=not جانتا=know | L2 کہ=that-clause | S2 نقاد=critic | C2 کون=who | V2 ہے=be ، | L3 اس_لیے=so | E3 ہر=every مہمان=guest کو=DATIVE | S3 مفت=free-of-charge میٹھا=dessert | V3 ملتا=get:ملنا ہے=AUXILIARY ۔
      clauses: 2=O 3=main
    story.3:
      say: T آدھی_رات=midnight کو=at:کو | S لیو=leo | V فون=call کرتا=do ہے=AUXILIARY | L2 اور=and | V2 پوچھتا=ask ہے=AUXILIARY | L3 کہ=that-clause | S3 شام=evening | C3 اچھی=good>well | V3 گزری=pass>go | X3@indirect-question-with(یا_نہیں) یا=or>whether نہیں=not>whether ۔
      clauses: 2=main 3=O2
    story.4:
      say: S سب=everyone | C بہت_خوش=delighted | V تھے=be+PAST ، | L2 لیکن=but | P2 مہمانوں=guest+PLURAL میں=in | C2 نقاد=critic | S2 کون=who>which | V2 تھا=be+PAST ؟
      clauses: 2=main
    story.5:
      say: X معاف_کرنا=sorry:معاف_کرنا ، | S میں{maiṅ}=i نے=ERGATIVE | O تاریخیں=date+PLURAL | V گڈمڈ=confuse-mix-up کر=do دیں{dīṅ}=PERFECTIVE ، | S2 نقاد=critic تو=EMPHASIS | T2 کل=tomorrow | V2 آ=come رہی=PROGRESSIVE ہے=AUXILIARY ۔
      clauses: 2=main
  questions:
    - ٹام ہر مہمان کو کیا دیتا ہے؟ | میٹھا۔ | کافی۔ | رعایت۔
    - لیو معافی کیوں مانگتا ہے؟ | اس نے غلط دن بتایا تھا۔ | وہ پیسے دینا بھول گیا تھا۔ | اس نے ٹام کو جگا دیا تھا۔

at-work:
  title: کام پر
  patterns:
    asking-someone-to:
      name: کسی سے کچھ کرنے کو کہنا
      shape:
        - S R سے O V+نے کو کہا
        - S V کہ S V+ے
      notes: ask-someone-with(کو_کہنا) verb-takes-preposition(کہنا,سے) demand-takes-form(SUBJUNCTIVE)
      forms: کرنا ← کرنے کو کہا، کہا کہ کریں
    how-long-since:
      name: کتنے عرصے سے اور کب سے
      shape: S T سے V رہا ہے
      notes: since-with(سے) present-for-continuing
      forms:
        - چھ سال ← چھ سال سے
        - کب ← کب سے
        - جب ← جب سے
  sentences:
    asking-someone-to.1:
      say: S نوواک_صاحبہ=ms-novak نے=ERGATIVE | R میا=mia سے=to:سے | O2 پریزنٹیشن=presentation | V2 تیار=prepare کرنے=do کو=LINKER@ask-someone-with(کو) | V کہا=say+PAST>ask-request ۔
      clauses: 2=O
      also:
        - R S O2 V2 V / S O2 V2 R V
        - O2 V2 S R V
        - نوواک صاحبہ نے میا سے کہا، پریزنٹیشن تیار کرے۔
      not: کرنے کو > کرنا کو / کر کو / کرے کو @verb-form-before(کو,OBLIQUE)
    asking-someone-to.2:
      say: S میری=my باس=boss نے=ERGATIVE | R مجھ=i+OBLIQUE سے=to:سے | O2 ویب_سائٹ=website | V2 اپ_ڈیٹ=update کرنے=do کو=LINKER@ask-someone-with(کو) | V کہا=tell-instruct+PAST ۔
      clauses: 2=O
      also:
        - R S O2 V2 V / S O2 V2 R V
        - O2 V2 S R V
    asking-someone-to.3:
      say: X [ کیا=QUESTION ] | S آپ=you:آپ | V چاہتی=want ہیں=AUXILIARY | L2 [ کہ=that-clause ] | S2 میں{maiṅ}=i | P2 میٹنگ=meeting میں=in | V2 شرکت=attend کروں=do+SUBJUNCTIVE@subjunctive-for-unreal ؟
      clauses: 2=O
      also:
        - (X S) V L2 (S2 P2) V2
        - S V L2 S2 P2 V2 X / S V X L2 S2 P2 V2
      not: کروں > کرنا / کرتی ہوں @subjunctive-for-unreal / کرے @verb-agrees
    asking-someone-to.4:
      say: S عمر=omar نے=ERGATIVE | R [ اپنے=own>his ] طلبہ=student+PLURAL سے=to:سے | V کہا=tell-instruct+PAST | L2 [ کہ=that-clause ] | S2 [ وہ=they ] | O2 اسے=he+ACCUSATIVE | V2 نہ=not:نہ ٹوکیں=interrupt+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ۔
      clauses: 2=O
      also: R S V L2 S2 O2 V2
      not: نہ ٹوکیں > نہ ٹوکنے / نہ ٹوکتے / نہ ٹوکا @demand-takes-form(SUBJUNCTIVE)
    asking-someone-to.5:
      say: X [ براہ_کرم=please ] | R ان=they سے=to:سے | V کہیے=say+IMPERATIVE+POLITE>ask-request | L2 [ کہ=that-clause ] | O2 مال=goods | T2 پیر=monday کو=on:کو | V2 پہنچا=deliver دیں=PERFECTIVE+SUBJUNCTIVE@demand-takes-form(SUBJUNCTIVE) ۔
      clauses: 2=O
      also:
        - (X R V L2 / R X V L2 / R V L2 X) (O2 T2) V2
        - R V L2 (O2 T2) V2 ، X
    how-long-since.1:
      say: S سارہ=sara | T چھ=six سال=year سے=since>for-duration@since-with(سے) | P اس{is}=this کلینک=clinic میں=in>at | V کام=work کر=do رہی=PROGRESSIVE ہے=AUXILIARY@present-for-continuing ۔
      also:
        - (S T P) V
        - سارہ چھ سال سے اس کلینک پر کام کر رہی ہے۔
        - سارہ اس کلینک پر چھ سال سے کام کر رہی ہے۔
        - چھ سال سے سارہ اس کلینک پر کام کر رہی ہے۔
      not: سال سے > سال کو / سال پر / سال @since-with(سے)
    how-long-since.2:
      say: S آپ=you:آپ | T کب=when>how-long سے=since@since-with(سے) | C صحافی=journalist | V ہیں=be@present-for-continuing ؟
      also:
        - (S C T / T S C) V
        - T C V S
      not: کب سے > جب سے @word-for-this-sense(کب,جب) / سے کب @word-before-word(کب,سے) / کب کو @since-with(سے)
    how-long-since.3:
      say: S ہم=we | T منگل=tuesday سے=since@since-with(سے) | O آپ=you:آپ>your کے=of فیصلے=decision کا=of>for | V انتظار=wait کر=do رہے=PROGRESSIVE ہیں=AUXILIARY ۔
      also:
        - (S T O) V
        - ہم آپ کے فیصلے کا انتظار منگل سے کر رہے ہیں۔
    how-long-since.4:
      say: L2 جب=when-link سے=since@since-with(جب_سے) | S2 کارخانہ=factory | V2 بند=close:بند_ہونا ہوا=be+PAST [ ہے=AUXILIARY ] ، | S وہ=he | C بے_روزگار=unemployed | V ہے=be ۔
      also:
        - S C V L2 S2 V2 / S2 L2 V2 ، S C V
        - S L2 S2 V2 ، C V
    how-long-since.5:
      say: S میں{maiṅ}=i | T تین=three گھنٹے=hour سے=since>for-duration@since-with(سے) | O ان{in}=this+PLURAL نتائج=result+PLURAL کا=of | V تجزیہ=analyze کر=do رہی=PROGRESSIVE ہوں=AUXILIARY ۔
      also:
        - (S T O) V
        - میں ان نتائج کا تجزیہ تین گھنٹے سے کر رہی ہوں۔
      not: کر رہی ہوں > کر چکی ہوں / کروں گی @present-for-continuing / کر رہا ہوں @form-matches-speaker
    story.1:
      say: S نوواک_صاحبہ=ms-novak | R میا=mia سے=to:سے | R2 ایک=INDEFINITE بیکری=bakery کے_لیے=for | O2 لوگو=logo | V2 ڈیزائن=design-verb کرنے=do کو=LINKER | V کہتی=say>ask-request ہیں=AUXILIARY ۔
      clauses: 2=O
    story.2:
      say: S میں{maiṅ}=i | T پیر=monday سے=since | V خاکے=sketch>draw بنا=make>draw رہی=PROGRESSIVE ہوں=AUXILIARY ، | L2 اور=and | S2 ہر=every خیال=idea | C2 بے_کار=useless | V2 ہے=be !
      clauses: 2=main
    story.3:
      say: S نوواک_صاحبہ=ms-novak | O دس=ten خاکے=sketch>drawing | V مسترد=reject کر=do دیتی=PERFECTIVE ہیں=AUXILIARY ، | L2 لیکن=but | O2 ایک=INDEFINITE سادہ=plain بھورے=brown دائرے=circle کو=OBJECT | V2 گھورتی=stare رہتی=DURATIVE ہیں=AUXILIARY ۔
      clauses: 2=main
    story.4:
      say: S میں{maiṅ}=i | V چاہتی=want ہوں=AUXILIARY | L2 کہ=that-clause | S2 آپ=you:آپ | O2 یہ=this شاندار=magnificent بسکٹ=cookie | R2 بیکری_والے=baker کو=to | V2 بھیج=send دیں=PERFECTIVE+SUBJUNCTIVE ۔
      clauses: 2=O
    story.5:
      say: S میا=mia | V سر=head>nod ہلاتی=nod ہے=AUXILIARY | L2 اور=and | M2 دل_ہی_دل_میں=secretly:دل_ہی_دل_میں | O2 کافی=coffee کی=of اس=that پیالی=cup کا=of | V2 شکریہ_ادا=thank کرتی=do ہے=AUXILIARY | S3 جس=RELATIVE نے=ERGATIVE | O3 یہ=this نشان=mark | V3 چھوڑا=leave-behind تھا=AUXILIARY+PAST ۔
      clauses: 2=main 3=in-O2
  questions:
    - لوگو کس کو چاہیے؟ | بیکری والے کو۔ | ڈاکٹر کو۔ | حجام کو۔
    - بھورا دائرہ کس چیز سے بنا؟ | کافی کی پیالی سے۔ | ٹوٹے ہوئے قلم سے۔ | چاکلیٹ والے بسکٹ سے۔

then-and-now:
  title: تب اور اب
  patterns:
    past-habits:
      name: پرانی عادتوں کا ذکر
      shape:
        - S O V+تا تھا
        - S O V+ا کرتا تھا
      notes: past-habit-with(کرتا_تھا) imperfective-for-ongoing verb-agrees-gender
      forms:
        - بجانا ← بجاتا تھا، بجاتی تھی، بجاتے تھے
        - تیرنا ← تیرا کرتے تھے
    start-stop-become:
      name: شروع کرنا، چھوڑنا اور بننا
      shape:
        - S نے V+نا شروع کیا
        - S نے V+نا چھوڑ دیا
        - S C V
      notes: start-stop-with(شروع_کرنا) start-stop-with(چھوڑ_دینا) become-with(بننا)
      forms:
        - محقق ← محقق بننا
        - خشک ← خشک ہونا
  sentences:
    past-habits.1:
      say: S میں{maiṅ}=i | T [ ہر=every ] روز=day:روز | O بانسری=flute | V بجاتی=play-music+HABITUAL تھی=AUXILIARY+PAST@past-habit-with(بجاتی_تھی) ۔
      also: (S T O) V
      not: بجاتی تھی > بجاتا تھا @form-matches-speaker / بجا تھی @past-habit-with(بجاتی_تھی) / تھی بجاتی @helper-after-verb
    past-habits.2:
      say: S سلوا_صاحب=mr-silva | M بحری_جہازوں=ship+PLURAL کے_لیے=for | O انجن=engine | V ڈیزائن=design-verb [ کیا{kiyā}=do ] کرتے=do+HABITUAL@past-habit-with(کرتے_تھے) تھے=AUXILIARY+PAST ۔
      also:
        - (M S O / M O S / S O M) V
        - O S M V
    past-habits.3:
      say: S ہم=we | P آبشار=waterfall کے_قریب=near | V تیرا{tairā}=swim کرتے=HABITUAL@past-habit-with(کرتے_تھے) تھے=AUXILIARY+PAST ۔
      also: P S V
      not: تیرا کرتے تھے > تیرنا کرتے تھے / تیرے{taire} کرتے تھے @word-never-changes(تیرا) / تیرا کرتا تھے @verb-agrees
    past-habits.4:
      say: X [ کیا=QUESTION ] | S آپ=you:آپ | O پوسٹ_کارڈ=postcard | V جمع=collect [ کیا{kiyā}=do ] کرتی=do+HABITUAL@past-habit-with(کرتی_تھیں) تھیں=AUXILIARY+PAST ؟
      also:
        - S O V X
        - S X O V
        - O V X ~S
      not: کرتی تھیں > کرتا تھا @form-matches-listener / کرتی تھی @verb-agrees / کرنا تھیں @past-habit-with(کرتی_تھیں)
    past-habits.5:
      say: S میرے=my والدین=parent | O [ اپنے=own>their ] دروازے=door کو=OBJECT | V تالا=lock نہیں=not لگاتے=lock+PART@past-habit-with(لگاتے_تھے) تھے=AUXILIARY+PAST ۔
      also:
        - O S V
        - میرے والدین اپنے دروازے کو تالا لگاتے نہیں تھے۔
    start-stop-become.1:
      say: S میا=mia نے=ERGATIVE | P جم=gym | V جانا=go+INFINITIVE شروع=start@start-stop-with(شروع_کرنا) کر=do دیا=PERFECTIVE [ ہے=AUXILIARY ] ۔
      not: جانا > جا / جاتی / جانے @verb-form-before(شروع_کرنا,INFINITIVE)
    start-stop-become.2:
      say: X [ کیا=QUESTION ] | S تمہاری=your بیٹی=daughter نے=ERGATIVE | T رات=night کو=at:کو | V کھانسنا=cough+INFINITIVE بند=stop-doing:بند_کرنا@start-stop-with(بند_کرنا) کر=do دیا=PERFECTIVE [ ہے=AUXILIARY ] ؟
      also:
        - X T S V / S T V X
        - S X T V / T S V X
    start-stop-become.3:
      say: S نینا=nina | T گریجویشن=graduation کے_بعد=after | C محقق=researcher | V بننا=become@become-with(بننا) چاہتی=want ہے=AUXILIARY ۔
      also: T S C V
      not: بننا > بن / بنتی @verb-form-before(چاہنا,INFINITIVE) / بنانا @transitive-pair(بننا,بنانا)
    start-stop-become.4:
      say: S میں{maiṅ}=i نے=ERGATIVE | V شیو=shave کرنا=do+INFINITIVE چھوڑ=stop-doing@start-stop-with(چھوڑ_دینا) دیا=PERFECTIVE | L2 کیونکہ=because | S2 [ میں{maiṅ}=i ] | O2 داڑھی=beard | V2 [ رکھنا=keep ] چاہتا=want تھا=AUXILIARY+PAST ۔
      also:
        - L2 S2 O2 V2 ، S V
        - S2 L2 O2 V2 ، S V
      not: کرنا چھوڑ > کر چھوڑ / کرتا چھوڑ / کرنے چھوڑ @verb-form-before(چھوڑنا,INFINITIVE)
    start-stop-become.5:
      say: S اس{is}=this خطے=region کی=of>in آب_و_ہوا=climate | C [ زیادہ=more ] خشک=dry | V ہوتی=become:ہونا@become-with(ہوتے_جانا) جا=go>DURATIVE رہی=PROGRESSIVE ہے=AUXILIARY ۔
    story.1:
      say: S سلوا_صاحب=mr-silva | P فوارے=fountain کے_پاس=next-to | M اپنی=own>his بیوی=wife کے_ساتھ=with | V ناچا=dance کرتے=HABITUAL تھے=AUXILIARY+PAST ۔
    story.2:
      say: T بیوی=wife>she کے=of انتقال=die:انتقال_ہونا کے_بعد=after | S انہوں=he+HONORIFIC نے=ERGATIVE | P وہاں=there | V جانا=go چھوڑ=stop-doing دیا=PERFECTIVE | L2 اور=and | C2 تنہا=lonely | V2 ہو=become:ہونا گئے=PERFECTIVE ۔
      clauses: 2=main
    story.3:
      say: T ایک=one اتوار=sunday کو=on:کو | S عمر=omar | O انہیں=he+HONORIFIC | P وہاں=there | V لے=take-somewhere جاتا=go ہے=AUXILIARY | L2 اور=and | O2 ان=he+HONORIFIC کی=of بیوی=wife>her کا=of پسندیدہ=favorite گانا=song | V2 بجانے=play-music لگتا=start:لگنا ہے=AUXILIARY ۔
      clauses: 2=main
    story.4:
      say: S عمر=omar کی=of ننھی=tiny>small بیٹی=daughter | O سلوا_صاحب=mr-silva کے=of ہاتھ=hand | V پکڑ=grab لیتی=PERFECTIVE ہے=AUXILIARY | L2 اور=and | S2 دونوں=both>they | V2 ناچتے=dance ہیں=AUXILIARY ۔
      clauses: 2=main
    story.5:
      say: S میری=my بیوی=wife بھی=also | P میرے=my پاؤں=foot پر=on | V پاؤں=step-verb رکھ=put دیتی=PERFECTIVE تھیں=AUXILIARY+PAST !
  questions:
    - سلوا صاحب اور ان کی بیوی کہاں ناچا کرتے تھے؟ | فوارے کے پاس۔ | پل پر۔ | اپنے باغ میں۔
    - اب سلوا صاحب کے ساتھ کون ناچتا ہے؟ | عمر کی بیٹی۔ | عمر کی بیوی۔ | عمر کی والدہ۔

the-news:
  title: خبریں
  patterns:
    what-was-done:
      name: بتانا کہ کسی چیز کے ساتھ کیا کیا گیا
      shape:
        - R کو M سے S پہنچا
        - S V+ا گیا
        - O کو V+ا گیا
      notes: passive-with(جانا) verb-form-before(جانا,PARTICIPLE) agent-with(سے)
      forms:
        - کرنا ← کیا گیا، کی گئی، کیے گئے
        - کرنا ← کیا جائے گا، کی جائے گی
    people-in-general:
      name: لوگ عام طور پر کیا کرتے ہیں
      shape:
        - لوگ O V+تے ہیں
        - O V+نا چاہیے
      notes: people-in-general-with(لوگ) present-for-habit left-unsaid
  sentences:
    what-was-done.1:
      say: R پرانے=old پل=bridge کو=to | M طوفان=storm سے=by@agent-with(سے) | S نقصان=damage>damage-verb | V پہنچا=reach+PAST>damage-verb@transitive-pair(پہنچنا,پہنچانا) ۔
      also:
        - M R S V
        - R S M V
    what-was-done.2:
      say: T کل=yesterday | P سرحد=border پر=at | S دو=two آدمی=man | V گرفتار=arrest کیے=do+PARTICIPLE گئے=PASSIVE+PAST@passive-with(جانا) ۔
      also: (T P S) V
      not: کیے گئے > کرنے گیا / کرتے گیا @verb-form-before(جانا,PARTICIPLE) / کیے گیا @verb-agrees
    what-was-done.3:
      say: S لائبریری=library | T اگلے=next سال=year | M دوبارہ=again>rebuild | V تعمیر=build>rebuild کی=do+PARTICIPLE جائے=PASSIVE@passive-with(جانا) گی=FUTURE ۔
      also:
        - (T S M / T M S) V
        - S M T V
      not: کی جائے گی > کی جائے گا @noun-gender(لائبریری,FEMININE) / کرنا جائے گی @verb-form-before(جانا,PARTICIPLE) / کی گی @word-needed(جائے)
    what-was-done.4:
      say: P [ ایک=INDEFINITE ] غار=cave میں=in | S [ ایک=INDEFINITE ] نایاب=rare مکڑی=spider | V دریافت=discover کی=do+PARTICIPLE گئی=PASSIVE@passive-with(جانا) [ ہے=AUXILIARY ] ۔
      also: S P V
      not: کی گئی > کیا{kiyā} گیا / کی گیا @noun-gender(مکڑی,FEMININE) / کرنا گئی @verb-form-before(جانا,PARTICIPLE)
    what-was-done.5:
      say: O ہمیں=we+ACCUSATIVE | M خطرات=risk+PLURAL سے=from>about | V خبردار=warn نہیں=not کیا{kiyā}=do+PARTICIPLE گیا=PASSIVE@passive-with(جانا) [ تھا=AUXILIARY+PAST ] ۔
      also:
        - M O V
        - ہمیں خطرات سے نہیں خبردار کیا گیا تھا۔
    people-in-general.1:
      say: P بھارت=india میں=in | S لوگ=people@people-in-general-with(لوگ) | M طرح_طرح_کے=different:طرح_طرح_کا+many مسالوں=spice+PLURAL سے=with:سے | O کھانا=food>cook | V پکاتے=cook ہیں=AUXILIARY ۔
      also:
        - (P S) (M O) V
        - P M S O V
      not: پکاتے ہیں > پکاتا ہے / پکاتے ہے @verb-agrees / پکانا ہیں @present-for-habit
    people-in-general.2:
      say: S لوگ=people@people-in-general-with(لوگ) | M بہت_بڑی=huge مقدار=amount میں=in | O کھانا=food | V ضائع=waste کرتے=do ہیں=AUXILIARY ۔
      also:
        - S O M V
        - M S O V / M O S V
      not: لوگ > لوگوں / لوگوں نے / لوگوں کو @subject-case(NOMINATIVE)
    people-in-general.3:
      say: E [ آدمی=one-general@people-in-general-with(آدمی) کو=DATIVE ] | O ہر=every سرخی=headline پر=on | V یقین=believe نہیں=not کرنا=do چاہیے=should ۔
      also:
        - O E V
        - آدمی کو ہر سرخی پر نہیں یقین کرنا چاہیے۔
      not: کرنا > کرتا / کرے / کر @verb-form-before(چاہیے,INFINITIVE)
    people-in-general.4:
      say: P یہاں=here | S لوگ=people@people-in-general-with(لوگ) | T عام_طور_پر=normally | O شادی=wedding [ کی=of خوشی=joy ] | M کیسے=how | V مناتے=celebrate ہیں=AUXILIARY ؟
      also:
        - (P S T O) M V
        - (P S T) M O V
        - (P T O) M V ~S
    people-in-general.5:
      say: P ساحلی=coastal دیہات=village:دیہات میں=in | S لوگ=people@people-in-general-with(لوگ) | T عموماً=generally | M زیادہ=more | O مچھلی=fish | V کھاتے=eat ہیں=AUXILIARY ۔
      also: (P S T) (M O) V
    story.1:
      say: S لوگ=people | O معیشت=economy پر=on>about لیو=leo کے=of سنجیدہ=serious مضامین=article+PLURAL | T کم_ہی=rarely | V پڑھتے=read ہیں=AUXILIARY ۔
    story.2:
      say: T ایک_دن=one-day | S وہ=he | O2 ایک=INDEFINITE طوطے=parrot کو=OBJECT | V2 بچانے=rescue | L2 کے_لیے=for>so-that | P درخت=tree پر=on | V چڑھتا=climb ہے=AUXILIARY | L3 اور=and | V3 اتر=descend نہیں=not پاتا=can:پانا ۔
      clauses: 3=main
    story.3:
      say: S طوطا=parrot | M اڑ=fly کر=CONVERB | P گھر=home | V چلا_جاتا=go ہے=AUXILIARY ، | L2 لیکن=but | O2 لیو=leo کو=OBJECT | S2 فائر_بریگیڈ_والے=firefighter | V2 بچاتے=rescue ہیں=AUXILIARY ۔
      clauses: 2=main
    story.4:
      say: T اگلی=next صبح=morning | S اس=he>his کی=of تصویر=photo | P ہر=every اخبار=newspaper میں=in | V چھاپی=print جاتی=PASSIVE ہے=AUXILIARY ۔
    story.5:
      say: T دس=ten سال=year بعد=after:بعد | Tb آخرکار=finally | S میں{maiṅ}=i | C مشہور_شخصیت=celebrity | V بن=become>be ہی=EMPHASIS گیا=PERFECTIVE !
  questions:
    - لیو کے مضامین کس بارے میں ہوتے ہیں؟ | معیشت کے بارے میں۔ | جنگلی جانوروں کے بارے میں۔ | مشہور لوگوں کے بارے میں۔
    - طوطے کا کیا ہوتا ہے؟ | وہ اڑ کر گھر چلا جاتا ہے۔ | فائر بریگیڈ والے اسے پکڑ لیتے ہیں۔ | وہ درخت پر ہی رہتا ہے۔

guessing:
  title: اندازے
  patterns:
    what-may-be:
      name: بتانا کہ کیا ممکن ہے
      shape:
        - شاید S V+ے
        - ہو سکتا ہے کہ S V+ے
      notes: possibility-with(شاید) possibility-with(ہو_سکتا_ہے) subjunctive-for-unreal
      forms:
        - ہے ← شاید ہو
        - ہیں ← شاید ہوں
        - آئے گا ← شاید آئے
    must-or-seems:
      name: کیا یقینی ہے اور کیا لگتا ہے
      shape:
        - S ضرور C ہوگا
        - S C لگتا ہے
      notes: deduction-with(ہوگا) seeming-with(لگنا)
      forms: ہوگا، ہوگی، ہوں گے، ہوں گی
  sentences:
    what-may-be.1:
      say: X شاید=perhaps>may@possibility-with(شاید) | S چابیاں=key+PLURAL | P تمہارے=your بستے=backpack میں=in | V ہوں{hoṅ}=be+SUBJUNCTIVE ۔
      also: (X S P) V
      not: ہوں > ہو / ہے @verb-agrees / ہونا @subjunctive-for-unreal
    what-may-be.2:
      say: X شاید=perhaps>may@possibility-with(شاید) | E آپ=you:آپ کو=DATIVE | S ہلکا=mild [ سا=SOFTENER ] انفیکشن=infection | V ہو=be+SUBJUNCTIVE>have ۔
      also:
        - E X S V
        - E S X V
      not: ہو > ہوں{hoṅ} / ہیں @verb-agrees / ہونے @subjunctive-for-unreal
    what-may-be.3:
      say: T آج_رات=tonight | S برفانی_طوفان=snowstorm | V آ=come>exist سکتا=can>may@possibility-with(سکنا) ہے=AUXILIARY ۔
      also: S T V
      not: آ سکتا > آئے سکتا / آنا سکتا @verb-form-before(سکنا,STEM) / آ سکتی @noun-gender(طوفان,MASCULINE)
    what-may-be.4:
      say: O وہ=that کھمبیاں=mushroom+PLURAL | V مت=not:مت کھاؤ=eat+IMPERATIVE ، | L2 [ کیونکہ=because ] | S2 [ وہ=they ] | C2 زہریلی=poisonous | V2 ہو=be سکتی=can>may@possibility-with(سکنا) ہیں=AUXILIARY ۔
      also:
        - L2 S2 C2 V2 ، O V
        - وہ کھمبیاں کھاؤ مت، کیونکہ وہ زہریلی ہو سکتی ہیں۔
    what-may-be.5:
      say: V ہو_سکتا_ہے=may:ہو_سکنا@possibility-with(ہو_سکتا_ہے) | L2 [ کہ=that-clause ] | S2 ہم=we | T2 غروب_آفتاب=sunset سے_پہلے=before | P2 بندرگاہ=harbor | V2 نہ=not:نہ پہنچیں=reach+SUBJUNCTIVE ۔
      clauses: 2=S
      also:
        - V L2 (S2 T2 P2) V2
        - S2 V T2 P2 V2
    must-or-seems.1:
      say: E آپ=you:آپ کو=DATIVE | X [ ضرور=must-deduction ] | M اپنی=own>your بیٹی=daughter پر=on | S بہت=very فخر=proud:فخر_ہونا | V ہوگا=be+PRESUMPTIVE@deduction-with(ہوگا) ۔
      also:
        - (E X M) S V
        - E M S X V
    must-or-seems.2:
      say: S نوواک_صاحبہ=ms-novak | M میری=my پیش_رفت=progress سے=with:سے | C مطمئن=satisfied | V لگتی=seem@seeming-with(لگنا) ہیں=AUXILIARY ۔
      also: M S C V
      not: لگتی > لگتا @verb-agrees-gender / لگاتی @word-for-this-sense(لگنا,لگانا) / لگنا @verb-agrees
    must-or-seems.3:
      say: P اس{is}=this حساب=calculation میں=in | X [ ضرور=must-deduction ] | S [ کوئی=INDEFINITE ] غلطی=mistake | V ہوگی=exist+PRESUMPTIVE@deduction-with(ہوگی) ۔
      also: (X P S / P S X) V
      not: ہوگی > ہوگا @noun-gender(غلطی,FEMININE) / ہونا / ہونے @deduction-with(ہوگی)
    must-or-seems.4:
      say: S اس{is}=this ہوٹل=hotel کی=of>at قیمتیں=price+PLURAL | C مناسب=reasonable | V لگتی=seem@seeming-with(لگنا) ہیں=AUXILIARY ۔
      not: لگتی ہیں > لگتے ہیں @noun-gender(قیمت,FEMININE) / لگتی ہے @verb-agrees / دیکھتی ہیں @word-for-this-sense(لگنا,دیکھنا)
    must-or-seems.5:
      say: S یہ=this کنگن=bracelet | C بہت=very سستا=cheap | V ہے=be ، | L2 [ اس_لیے=so ] | S2 [ یہ=this>it ] | X2 [ ضرور=must-deduction ] | C2 نقلی=fake | V2 ہوگا=be+PRESUMPTIVE@deduction-with(ہوگا) ۔
      clauses: 2=main
      also:
        - S C V ، L2 (X2 S2 C2 / S2 C2 X2) V2
        - یہ بہت سستا کنگن ہے، اس لیے یہ ضرور نقلی ہوگا۔
    story.1:
      say: S سارہ=sara | P گھر=home | V آتی=come ہے=AUXILIARY | L2 تو=then:تو>and | E2 اسے=she+DATIVE | P2 میز=table پر=on | S2 ایک=INDEFINITE عجیب=strange سی=SOFTENER کالی=black چیز=object | V2 ملتی=find:ملنا ہے=AUXILIARY ۔
      clauses: 2=main
    story.2:
      say: S وہ=she | V سوچتی=think ہے=AUXILIARY | L2 کہ=that-clause | X2 شاید=perhaps>may | S2 یہ=this>it | M2 آتش_فشانوں=volcano+PLURAL پر=on>about عمر=omar کے=of سبق=lesson کے_لیے=for | C2 کوئی=INDEFINITE پتھر=rock | V2 ہو=be+SUBJUNCTIVE ۔
      clauses: 2=O
    story.3:
      say: S یہ=this | X ضرور=must-deduction | C دس_لاکھ=million سال=year پرانا=old | V ہوگا=be+PRESUMPTIVE !
    story.4:
      say: S عمر=omar | C شرمندہ=embarrassed سا=SOFTENER | V لگتا=seem ہے=AUXILIARY | L2 اور=and | M2 چپکے_سے=quietly | P2 اس=it پر=on | O2 ایک=INDEFINITE موم_بتی=candle | V2 لگا=put:لگانا دیتا=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main
    story.5:
      say: S سارہ=sara | O اسے=he | V چومتی=kiss ہے=AUXILIARY | L2 اور=and | M2 بہادری_سے=bravely | O2 اپنی=own>her سالگرہ=birthday کے=of کیک=cake کا=of ایک=one ٹکڑا=piece | V2 کھا=eat لیتی=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main
  questions:
    - سارہ اس چیز کو کیا سمجھتی ہے؟ | پتھر۔ | ٹوپی۔ | کھلونا۔
    - وہ چیز اصل میں کیا ہے؟ | کیک۔ | لیمپ۔ | ڈبل روٹی۔

obstacles:
  title: رکاوٹیں
  patterns:
    too-or-enough:
      name: حد سے زیادہ، یا کافی
      shape:
        - S M کے_لیے بہت C ہے
        - S اتنا C ہے کہ … V سکے
      notes: too-much-with(بہت_زیادہ) enough-with(اتنا_…_کہ) subjunctive-for-unreal
      forms: اتنا، اتنی، اتنے
    against-expectation:
      name: توقع کے خلاف بات کہنا
      shape:
        - اگرچہ S V ، پھر_بھی S V
        - S V ، حالانکہ S V
      notes: although-with(اگرچہ) although-with(حالانکہ) contrast-with(پھر_بھی)
  sentences:
    too-or-enough.1:
      say: S یہ=this گلی=street | M بس=bus کے_لیے=for | C بہت=very>too@too-much-with(بہت) [ زیادہ=more>too ] تنگ=narrow | V ہے=be ۔
      also:
        - M S C V
        - S C V M
      not: بس کے_لیے > کے_لیے بس @word-after-noun(کے_لیے) / بس لیے / بس کا لیے @fixed-expression(کے_لیے)
    too-or-enough.2:
      say: S چھری=knife | C اتنی=so-degree>enough@enough-with(اتنی_…_کہ) تیز=sharp | V نہیں=not [ ہے=be ] | L2 کہ=that-clause | O2 انناس=pineapple | V2 کاٹ=cut سکے=can+SUBJUNCTIVE ۔
      not: اتنی > اتنے @adjective-agrees / کتنی / جتنی @fixed-pair(اتنی,کہ)
    too-or-enough.3:
      say: E مجھ=i+OBLIQUE میں=in | S اتنا=so-degree>enough@enough-with(اتنا_…_کہ) صبر=patience | V نہیں=not [ ہے=be>have ] | L2 کہ=that-clause | O2 شطرنج=chess | V2 کھیل=play سکوں=can+SUBJUNCTIVE ۔
      also:
        - S E V L2 O2 V2
        - مجھ میں صبر اتنا نہیں ہے کہ شطرنج کھیل سکوں۔
      not: سکوں > سکے @verb-agrees / سکنا / سکنے @subjunctive-for-unreal
    too-or-enough.4:
      say: P سمندر=ocean میں=in | S حد_سے_زیادہ=too@too-much-with(حد_سے_زیادہ) پلاسٹک=plastic | V ہے=exist ۔
      also:
        - سمندر میں پلاسٹک حد سے زیادہ ہے۔
        - S P V
        - پلاسٹک سمندر میں حد سے زیادہ ہے۔
    too-or-enough.5:
      say: X [ کیا=QUESTION ] | S آپ=you:آپ>your کا=of بیٹا=son | C اتنا=so-degree>enough@enough-with(اتنا_…_کہ) بڑا=big>old | V ہے=be | L2 کہ=that-clause | M2 اکیلا=alone | V2 سفر=travel کر=do سکے=can+SUBJUNCTIVE ؟
      also:
        - S C V X L2 M2 V2 / S X C V L2 M2 V2
        - S C V L2 M2 V2 X
    against-expectation.1:
      say: L2 اگرچہ=although@although-with(اگرچہ) | P2 راستے=path میں=in | S2 [ سخت=strict>very ] چڑھائی=steep | V2 تھی=be+PAST ، | L پھر_بھی=nevertheless | S ہم=we | P چوٹی=top پر=on | V پہنچ=reach گئے=PERFECTIVE+PAST ۔
      also:
        - (L2 P2) S2 V2 ، (L S) P V
        - P2 S2 V2 ، (L S) P V ~L2
        - S P V ، L2 P2 S2 V2 / (L2 P2) S2 V2 ، S P V ~L
        - اگرچہ راستے میں چڑھائی سخت تھی، پھر بھی ہم چوٹی پر پہنچ گئے۔
        - اگرچہ راستے میں چڑھائی سخت تھی، ہم پھر بھی چوٹی پر پہنچ گئے۔
        - اگرچہ راستے میں چڑھائی سخت تھی، ہم چوٹی پر پہنچ گئے۔
        - راستے میں چڑھائی سخت تھی، پھر بھی ہم چوٹی پر پہنچ گئے۔
        - راستے میں سخت چڑھائی کے باوجود ہم چوٹی پر پہنچ گئے۔
        - ہم راستے میں سخت چڑھائی کے باوجود چوٹی پر پہنچ گئے۔
      not: اگرچہ > کے_باوجود / بلکہ / تاکہ @although-with(اگرچہ)
    against-expectation.2:
      say: L2 اگرچہ=although@although-with(اگرچہ) | S2 وہ=she | C2 باصلاحیت=talented | V2 ہے=be ، | L لیکن=but | E اس=she میں=in | M زیادہ=more>much | S اعتماد=confidence | V نہیں=not [ ہے=be>have ] ۔
      also:
        - (L2 S2) C2 V2 ، L E (M S) V
        - S2 C2 V2 ، L E (M S) V ~L2
        - E (M S) V ، L2 S2 C2 V2 / (L2 S2) C2 V2 ، E (M S) V ~L
        - اگرچہ وہ باصلاحیت ہے، لیکن زیادہ اعتماد اس میں نہیں ہے۔
      not: لیکن > بلکہ / اس_لیے / کیونکہ @fixed-pair(اگرچہ,لیکن)
    against-expectation.3:
      say: E مجھے=i+DATIVE | O اپنے=own>my پیشے=profession سے=with:سے | V محبت=love:محبت_ہونا ہے=be ، | L2 اگرچہ=although@although-with(اگرچہ) | P2 اس{is}=this>it میں=in | T2 اکثر=often | S2 ذہنی_دباؤ=stress>stressful | V2 ہوتا=be ہے=AUXILIARY ۔
      also:
        - (E O) V ، L2 (P2 T2) S2 V2 / L2 (P2 T2) S2 V2 ، (E O) V / E O V ، L2 P2 S2 T2 V2
        - E O V ، P2 L2 T2 S2 V2
    against-expectation.4:
      say: L2 اگرچہ=although@although-with(اگرچہ) | S2 وہ=they | T2 اکثر=often | V2 جھگڑتے=argue ہیں=AUXILIARY ، | L پھر_بھی=nevertheless | O ایک_دوسرے=each-other کی=of | V عزت=respect-verb کرتے=do ہیں=AUXILIARY ۔
      also:
        - (L2 S2 T2 / S2 L2 T2 / L2 T2 S2) V2 ، L O V
        - S2 T2 V2 ، L O V ~L2
        - S2 O V ، L2 T2 V2 ~L
        - L2 T2 V2 ، (L S2) O V
        - (L2 S2) T2 V2 ، O V ~L
      not: پھر_بھی > اس_لیے / کیونکہ / بلکہ @fixed-pair(اگرچہ,پھر_بھی)
    against-expectation.5:
      say: S اس=he نے=ERGATIVE | O مجھے=i+ACCUSATIVE | V پہچان=recognize لیا=PERFECTIVE+PAST ، | L2 حالانکہ=although:حالانکہ@although-with(حالانکہ) | S2 میں{maiṅ}=i نے=ERGATIVE | O2 ہیلمٹ=helmet | V2 پہنا=wear [ ہوا=DURATIVE ] تھا=AUXILIARY+PAST ۔
      also:
        - O S V ، L2 S2 O2 V2 / L2 S2 O2 V2 ، S O V
        - S O V ، S2 L2 O2 V2 / S2 L2 O2 V2 ، S O V
    story.1:
      say: S ٹام=tom کا=of ریستوران=restaurant | M نینا=nina کی=of سالگرہ=birthday کی=of پارٹی=party کے_لیے=for | C بہت=very>too چھوٹا=small | V ہے=be ۔
    story.2:
      say: L2 اگرچہ=although | E2 اس=he کے_پاس=next-to | M2 سب=everyone کے_لیے=for | S2 کافی=enough کھانا=food | V2 ہے=be>have ، | L لیکن=but | S کرسیاں=chair+PLURAL | C صرف=only بارہ=twelve | V ہیں=be>have ۔
    story.3:
      say: L2 اگرچہ=although | E2 سلوا_صاحب=mr-silva کو=DATIVE | O2 اونچی=loud موسیقی=music سے=from | V2 نفرت=hate:نفرت_ہونا ہے=be ، | L پھر_بھی=nevertheless | S وہ=he | M فراخ_دلی_سے=generously:فراخ_دلی_سے | O اپنے=own>his باغ=garden کی=of | V پیشکش=offer کرتے=do ہیں=AUXILIARY ۔
    story.4:
      say: T آدھی_رات=midnight کو=at:کو | S طلبہ=student+PLURAL | M اتنے=so-degree>too | V تھک=tired:تھکنا جاتے=PERFECTIVE ہیں=AUXILIARY | L2 کہ=that-clause | V2 ناچ=dance نہیں=not سکتے=can ، | L3 اور=and | S3 موسیقی=music | V3 رک=stop جاتی=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 3=main
    story.5:
      say: X@particle-first(براہ_کرم) براہ_کرم=please ، | O@fragment-alone بس=only:بس ایک=one گانا=song اور=more:اور ، | L2 اور=and | M2@fragment-alone ذرا=a-little:ذرا زور_سے=loudly !
      clauses: 2=main
  questions:
    - ٹام کے پاس کس چیز کی کمی ہے؟ | کرسیوں کی۔ | کھانے کی۔ | پلیٹوں کی۔
    - آدھی رات کو اور موسیقی کون سننا چاہتا ہے؟ | سلوا صاحب۔ | نینا۔ | طلبہ۔
