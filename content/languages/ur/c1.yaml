emphasis:
  title: تاکید
  patterns:
    singling-out:
      name: کسی شخص یا چیز کو خاص کرنا
      shape:
        - O S ہی نے V
        - S ہی ہے جو … V
      notes: single-out-with(ہی) particle-after-focus(ہی) focus-before-verb
      forms:
        - یہ ← یہی
        - وہ ← وہی
        - آپ ← آپ ہی
    leading-up:
      name: تمہید سے اصل بات تک
      shape: جو S … V ، وہ C ہے
      notes: lead-up-with(جو) relative-correlative(جو,وہ)
      forms: جو چیز ← جس چیز کی
  sentences:
    singling-out.1:
      say: P پرانے=old پل=bridge کے_قریب=near | O فوسل=fossil | S@focus-before-verb نینا=nina ہی=EMPHASIS@single-out-with(ہی) نے=ERGATIVE | V ڈھونڈا=find:ڈھونڈنا [ تھا=AUXILIARY+PAST ] ۔
      also:
        - (P O S) V
        - پرانے پل کے قریب فوسل نینا نے ہی ڈھونڈا تھا۔
        - نینا نے ہی پرانے پل کے قریب فوسل ڈھونڈا تھا۔
        - پرانے پل کے قریب نینا نے ہی فوسل ڈھونڈا تھا۔
        - نینا نے ہی فوسل پرانے پل کے قریب ڈھونڈا تھا۔
        - فوسل پرانے پل کے قریب نینا نے ہی ڈھونڈا تھا۔
        - فوسل نینا نے ہی پرانے پل کے قریب ڈھونڈا تھا۔
      not: نینا ہی نے > نینا ہی @ergative-doer / نینا وہی نے / نینا صرف نے @single-out-with(ہی)
    singling-out.2:
      say: S اس{is}=this ڈیزائن=design کی=of سادگی=simplicity ہی=EMPHASIS@single-out-with(ہی) | O اسے{ise}=this>it | C اتنا=so-degree خوبصورت=beautiful | V بناتی=make ہے=AUXILIARY ۔
      also:
        - O C S V / O S C V
        - اس ڈیزائن کی یہی سادگی اسے اتنا خوبصورت بناتی ہے۔
      not: ہی اسے اتنا خوبصورت بناتی > ہی اسے اتنا خوبصورت بناتا @noun-gender(سادگی,FEMININE) / ہی اسے اتنا خوبصورت بنتی @transitive-pair(بننا,بنانا) / یہی اسے اتنا خوبصورت بناتی @single-out-with(ہی)
    singling-out.3:
      say: L2 جب=when-link | S2 میں{maiṅ}=i | O2 اسٹوڈیو=studio | V2 بند=close کرنا=do چاہتی=want تھی=AUXILIARY+PAST | L [ تو=then:تو ] | S آپ=you:آپ ہی=EMPHASIS@single-out-with(ہی) نے=ERGATIVE | R [ مجھے=i+DATIVE ] | V تسلی=reassure دی=give [ تھی=AUXILIARY+PAST ] ۔
      also:
        - (L2 S2) O2 V2 L (S R) V / (S R) V L2 S2 O2 V2
        - جب میں اسٹوڈیو بند کرنا چاہتی تھی تو آپ نے ہی مجھے تسلی دی تھی۔
        - آپ نے ہی مجھے تسلی دی تھی جب میں اسٹوڈیو بند کرنا چاہتی تھی۔
        - میں جب اسٹوڈیو بند کرنا چاہتی تھی تو آپ نے ہی مجھے تسلی دی تھی۔
        - جب میں اسٹوڈیو بند کرنا چاہتی تھی تو مجھے آپ نے ہی تسلی دی تھی۔
    singling-out.4:
      say: P ٹوکیو=tokyo ہی=EMPHASIS@single-out-with(ہی) میں=in | S ہم=we نے=ERGATIVE | T پہلی_بار=first-time | O [ کسی=INDEFINITE ] بڑے=large منصوبے=project پر=on | V مل_کر_کام=collaborate کیا{kiyā}=do [ تھا=AUXILIARY+PAST ] ۔
      also:
        - (P S T) O V / (S T) O P V / P S O T V / S O T P V
        - ٹوکیو میں ہی ہم نے پہلی بار کسی بڑے منصوبے پر مل کر کام کیا تھا۔
        - ہم نے ٹوکیو میں ہی پہلی بار کسی بڑے منصوبے پر مل کر کام کیا تھا۔
        - ہم نے پہلی بار ٹوکیو میں ہی کسی بڑے منصوبے پر مل کر کام کیا تھا۔
        - ہم نے پہلی بار کسی بڑے منصوبے پر ٹوکیو میں ہی مل کر کام کیا تھا۔
        - پہلی بار ہم نے ٹوکیو میں ہی کسی بڑے منصوبے پر مل کر کام کیا تھا۔
        - ٹوکیو میں ہی پہلی بار ہم نے کسی بڑے منصوبے پر مل کر کام کیا تھا۔
        - S P O T V
      not: ٹوکیو ہی میں > ہی ٹوکیو میں @particle-after-focus(ہی) / میں ٹوکیو ہی @word-after-noun(میں) / ٹوکیو ہی @place-marker(میں)
    singling-out.5:
      say: E [ اس=he>his کے=of ] ساتھیوں=colleague+PLURAL کو=DATIVE | Sb اس=he>his کی=of تنقید=criticism نہیں=not ، | L [ بلکہ=but-rather ] | S [ اس=he>his کا=of ] طنز=sarcasm [ ہی=EMPHASIS@single-out-with(ہی) ] | V برا=offend:برا_لگنا لگتا=seem ہے=AUXILIARY ۔
      also:
        - Sb ، L S E V / (E S) V ، Sb
        - Sb ، L E S V / E S ، Sb ، V
        - اس کے ساتھیوں کو اس کا طنز ہی برا لگتا ہے، تنقید نہیں۔
    leading-up.1:
      say: E2 مجھے=i+DATIVE | S2 جو=RELATIVE>what@lead-up-with(جو) [ چیز=thing ] | V2 چاہیے=need:چاہیے ، | S [ وہ=it ] | C [ ایک=INDEFINITE ] کشادہ=spacious [ اور=and ] ہوادار=ventilation:ہوادار کمرہ=room | V ہے=be ۔
      clauses: 2=in-S
      also:
        - (E2 S2) V2 ، S (C V)
        - مجھے جو چیز چاہیے، وہ ایک ہوادار اور کشادہ کمرہ ہے۔
        - مجھے ایک کشادہ اور ہوادار کمرہ چاہیے۔
        - جو چیز مجھے چاہیے، وہ ایک ہوادار اور کشادہ کمرہ ہے۔
      not: جو > کیا @word-for-this-sense(جو,کیا) / جس / جن @relative-word-form
    leading-up.2:
      say: O2 نینا=nina کی=of>about جس=RELATIVE>what@lead-up-with(جس) خوبی=merit کو=OBJECT | S2 ہم=we | M2 سب_سے_زیادہ=most | V2 سراہتے=admire ہیں=AUXILIARY ، | S وہ=it | T مشکل=difficult وقت=time>times-period میں=in | C اس=she>her کی=of ثابت_قدمی=resilience | V ہے=be ۔
      clauses: 2=in-S
      also:
        - (O2 S2) M2 V2 ، S (T-C V)
        - نینا کی جس خوبی کو ہم سب سے زیادہ سراہتے ہیں، وہ اس کی مشکل وقت میں ثابت قدمی ہے۔
        - ہم نینا کی جس خوبی کو سب سے زیادہ سراہتے ہیں، وہ اس کی مشکل وقت میں ثابت قدمی ہے۔
        - S2 M2 O2 V2 ، S T C V
        - نینا کی جو خوبی ہم سب سے زیادہ سراہتے ہیں، وہ مشکل وقت میں اس کی ثابت قدمی ہے۔
        - ہم نینا کی جو خوبی سب سے زیادہ سراہتے ہیں، وہ مشکل وقت میں اس کی ثابت قدمی ہے۔
      not: جس > جو / جن @relative-word-form / کس @word-for-this-sense(جس,کس)
    leading-up.3:
      say: S2 جو=RELATIVE>what@lead-up-with(جو) بات=thing:بات | O2 محققین=researcher+PLURAL کو=OBJECT | V2 پریشان=worry-someone کرتی=do ہے=AUXILIARY ، | S وہ=it | C ہمارے=our دریاؤں=river+PLURAL میں=in حیاتیاتی_تنوع=biodiversity کی=of کمی=lack-noun>loss | V ہے=be ۔
      clauses: 2=in-S
      also:
        - (S2 O2) V2 ، S (C V)
        - وہ بات جو محققین کو پریشان کرتی ہے، ہمارے دریاؤں میں حیاتیاتی تنوع کی کمی ہے۔
        - ہمارے دریاؤں میں حیاتیاتی تنوع کی کمی وہ بات ہے جو محققین کو پریشان کرتی ہے۔
    leading-up.4:
      say: T بیزار_کن=tedious میٹنگ=meeting کے_بعد=after | E مجھے=i+DATIVE | S بس=only:بس>all@single-out-with(بس) [ ایک=INDEFINITE ] فرحت_بخش=refreshing سیر=walk-noun | V چاہیے=want:چاہیے ۔
      also:
        - E T S V / T E V S
        - مجھے بس بیزار کن میٹنگ کے بعد ایک فرحت بخش سیر چاہیے۔
        - بیزار کن میٹنگ کے بعد بس مجھے ایک فرحت بخش سیر چاہیے۔
    leading-up.5:
      say: E2 آپ=you:آپ کو=DATIVE | T2 سب_سے_پہلے=first-adv | O2 جو=RELATIVE>what@lead-up-with(جو) [ کام=task ] | V2 کرنا=do چاہیے=should ، | S وہ=it | C باورچی_خانے=kitchen کے=of>in ہر=every برقی_آلے=appliance کا=of پلگ_نکالنا=unplug | V ہے=be ۔
      clauses: 2=in-S
      also:
        - (E2 T2 O2) V2 ، S (C V)
        - آپ کو سب سے پہلے باورچی خانے کے ہر برقی آلے کا پلگ نکالنا چاہیے۔
        - سب سے پہلے آپ کو باورچی خانے کے ہر برقی آلے کا پلگ نکالنا چاہیے۔
      not: وہ > اس / جس / اسے @relative-correlative(جو,وہ)
    story.1:
      say: T ہر=every صبح=morning | E سلوا_صاحب=mr-silva کو=DATIVE | V پتا_چلتا=discover:پتا_چلنا | L2 کہ=that-clause | P2 ان=he>his کے=of باغ=garden سے=from | S2 ایک=one اور=other:اور ننھا_پودا=seedling | V2 غائب=disappear ہے=be ۔
      clauses: 2=S
    story.2:
      say: E مجھے=i+DATIVE | V یقین=certain:یقین_ہونا ہے=be | L2 کہ=that-clause | O2 میری=my سبزیاں=vegetable+PLURAL | S2@focus-before-verb آپ=you:آپ>your کا=of کتا=dog ہی=EMPHASIS | V2 تباہ=destroy کر=do رہا=PROGRESSIVE ہے=AUXILIARY ۔
      clauses: 2=C
    story.3:
      say: S ٹام=tom | M بے_دلی_سے=reluctantly | V راضی=agree-consent ہو=be گیا=PERFECTIVE | L2 کہ=that-clause | O2 ایک=one سرد=chilly رات=night | M2 ان=he کے_ساتھ=with | M2b باغ=garden کی=of نگرانی=oversee>watch میں=in | V2 گزارے=spend-time گا=FUTURE ۔
      clauses: 2=C
    story.4:
      say: T2 آدھی_رات=midnight کو=at:کو | S2 انہوں=they نے=ERGATIVE | O2 جو=RELATIVE>what | V2 دیکھا=see+PAST ، | S وہ=it | C سلاد_پتوں=lettuce کی_طرف=toward مارچ=march-verb کرتی=do ہوئی=PARTICIPLE گھونگوں=snail+PLURAL کی=of فوج=army | V تھی=be+PAST ۔
      clauses: 2=in-S
    story.5:
      say: T اگلے=next دن=day | R کتے=dog سے=from | S باضابطہ=formal معافی=apology | V مانگی=ask-for>receive گئی=PASSIVE | L2 اور=and | E2 اسے=it+DATIVE | S2 ایک=INDEFINITE بہت_بڑی=enormous ہڈی=bone | V2 ملی=receive:ملنا ۔
      clauses: 2=main
  questions:
    - سبزیاں کون تباہ کر رہا تھا؟ | گھونگے۔ | کبوتر۔ | ٹام کا کتا۔
    - معذرت کے علاوہ کتے کو کیا ملا؟ | ہڈی۔ | گیند۔ | کمبل۔

whatever-happens:
  title: کچھ بھی ہو
  patterns:
    no-matter-how:
      name: کم یا زیادہ سے فرق نہ پڑنا
      shape: S چاہے کتنا ہی C ہو ، S V
      notes: no-matter-with(چاہے_کتنا_ہی) verb-form-after(چاہے,SUBJUNCTIVE)
      forms: کتنا ہی، کتنی ہی، کتنے ہی
    covering-every-case:
      name: ہر ممکن صورت کا احاطہ
      shape:
        - جو بھی V ، S V
        - S V یا نہ V ، S V
      notes: no-matter-with(جو_بھی) whether-or-not-with(یا_نہ) subjunctive-for-unreal
      forms:
        - جو ← جو بھی
        - جہاں ← جہاں بھی
        - جس نے ← جس نے بھی
  sentences:
    no-matter-how.1:
      say: S2 سارہ=sara | L2 [ چاہے=no-matter@no-matter-with(چاہے_کتنی_ہی) ] | C2 کتنی=how-much>how ہی=EMPHASIS تھکی_ہوئی=tired | V2 ہو=be+SUBJUNCTIVE ، | R [ اپنے=own>her ] مریضوں=patient+PLURAL سے=with:سے | T ہمیشہ=always | M سلیقے_سے=tactful:سلیقے_سے | V پیش_آتی=act:پیش_آنا>be ہے=AUXILIARY ۔
      also:
        - (S2 L2) C2 V2 ، (R T) M V / L2 C2 V2 ، S2 (R T) M V
        - S2 (R T) M V ، L2 C2 V2 / (S2 L2) C2 V2 ، T M R V
      not: کتنی ہی > کتنے ہی @adjective-agrees / ہی کتنی @particle-after-focus(ہی) / کیا ہی @no-matter-with(کتنی_ہی)
    no-matter-how.2:
      say: S2 [ تم=you ] | L2 [ چاہے=no-matter ] | O2 میری=my>i | M2 کتنی=how-much>how+much@no-matter-with(کتنی_ہی) ہی=EMPHASIS | V2 خوشامد=flatter کرو=do+SUBJUNCTIVE ، | S میں{maiṅ}=i | R تمہیں=you+DATIVE | O [ اپنی=own>my ] گاڑی=car | V [ ادھار=lend ] نہیں=not دوں=give گی=FUTURE ۔
      also:
        - (S2 L2) (O2 M2) V2 ، S (R O) V / S (R O) V ، (L2 S2) (O2 M2) V2 / S2 O2 L2 M2 V2 ، S R O V
        - L2 M2 S2 O2 V2 ، S R O V
        - تم چاہے میری خوشامد کتنی ہی کرو، میں تمہیں اپنی گاڑی ادھار نہیں دوں گی۔
      not: کرو > کرنا / کی @verb-form-after(چاہے,SUBJUNCTIVE) / کروں @verb-agrees
    no-matter-how.3:
      say: S2 ہم=we | O2 بالکونی=balcony | L2 [ چاہے=no-matter ] | T2 کتنی=how-many>how@no-matter-with(کتنی_ہی) ہی=EMPHASIS بار=time-occasion>often | V2 صاف=clean-verb کریں=do+SUBJUNCTIVE ، | S کبوتر=pigeon | T ہمیشہ=always | V لوٹ=return آتے=come ہیں=AUXILIARY ۔
      also:
        - ((S2 L2) (O2 T2) / S2 O2 L2 T2) V2 ، (S T) V / S T V ، L2 S2 (O2 T2) V2
        - L2 T2 S2 O2 V2 ، S T V / O2 (S2 L2) T2 V2 ، S T V / S T V ، S2 L2 (O2 T2) V2
    no-matter-how.4:
      say: E صحافی=journalist کو=DATIVE | O ہر=every افواہ=rumor کی=of | V تصدیق=confirm>check کرنی=do پڑتی=must:پڑنا ہے=AUXILIARY ، | L2 [ چاہے=no-matter ] | S2 [ وہ=it ] | C2 کتنی=how-much>how@no-matter-with(کتنی_ہی) ہی=EMPHASIS قابل_یقین=plausible | V2 [ کیوں_نہ=no-matter:کیوں_نہ@empty-negative(کتنی_ہی) ] لگے=sound-verb+SUBJUNCTIVE ۔
      also: (E O) V ، (L2 S2) C2 V2 / (L2 S2) C2 V2 ، E O V / E O ، L2 S2 C2 V2 ، V
      not: لگے > لگتی / لگنا / لگی @verb-form-after(چاہے,SUBJUNCTIVE)
    no-matter-how.5:
      say: S2 کام=task | L2 [ چاہے=no-matter ] | C2 کتنا=how-much>how@no-matter-with(کتنا_ہی) ہی=EMPHASIS دشوار=daunting | V2 [ کیوں_نہ=no-matter:کیوں_نہ ] لگے=seem+SUBJUNCTIVE ، | S یہ=this خواتین=woman+PLURAL | O [ اسے=it ] | V مکمل=finish کر=do لیں=PERFECTIVE گی=FUTURE ۔
      also:
        - ((S2 L2) C2 / L2 C2 S2) V2 ، (S O) V / S O V ، (L2 S2) C2 V2
        - S S2 V ، L2 C2 V2
    covering-every-case.1:
      say: P2 کام=work-noun پر=at | S2 جو=RELATIVE>whatever@no-matter-with(جو_بھی) بھی=also>whatever | V2 ہو=happen+SUBJUNCTIVE ، | S تم=you | T ہمیشہ=always | R مجھ=i سے=to:سے | O دل_کی_بات=confide | V کہہ=say>confide سکتی=can ہو=AUXILIARY ۔
      also:
        - (P2 S2) V2 ، S (T R O) V / S (T R) O V ، P2 S2 V2
        - (P2 S2) V2 ، T S R O V / S2 V2 P2 ، S T R O V
      not: جو بھی > کیا بھی / جس بھی @no-matter-with(جو_بھی) / بھی جس @particle-after-focus(بھی)
    covering-every-case.2:
      say: S2 جس=RELATIVE>whoever@no-matter-with(جس_نے_بھی) نے=ERGATIVE بھی=also>whoever | O2 یہ=this کمال_کا=ingenious میکانزم=mechanism | V2 ڈیزائن=design-verb کیا{kiyā}=do+PAST ، | S [ وہ=he ] | M گھڑیوں=clock+PLURAL کے_بارے_میں=about | O بہت=much [ کچھ=something ] | V جانتا=know تھا=AUXILIARY+PAST ۔
      clauses: 2=in-S
      also:
        - (S2 O2) V2 ، (S M) O V
        - جس نے یہ کمال کا میکانزم ڈیزائن کیا، وہ گھڑیوں کے بارے میں بہت کچھ جانتا تھا۔
        - جس نے بھی کمال کا یہ میکانزم ڈیزائن کیا، وہ گھڑیوں کے بارے میں بہت کچھ جانتا تھا۔
      not: جس نے بھی > جو نے بھی @postposition-takes-case(نے,OBLIQUE) / کس نے بھی @word-for-this-sense(جس,کس) / جس بھی @ergative-doer
    covering-every-case.3:
      say: L2 [ چاہے=no-matter>whether ] | S2 نتیجہ=result | E2 [ ہمیں=we+DATIVE ] | V2 پسند=like:پسند_آنا آئے=come+SUBJUNCTIVE یا=or@whether-or-not-with(یا_نہ) نہ=not:نہ [ آئے=come+SUBJUNCTIVE ] ، | E ہمیں=we+DATIVE | O بل=invoice | V ادا=pay کرنا=do ہوگا=be+FUTURE>must ۔
      also:
        - (L2 S2 E2) V2 ، (E O) V / (E O) V ، (L2 S2 E2) V2
        - (L2 S2 E2) V2 ، O V ~E
    covering-every-case.4:
      say: S2 میا=mia | P2 جہاں=where-link>wherever@no-matter-with(جہاں_بھی) [ بھی=also>wherever ] | V2 جاتی=go ہے=AUXILIARY ، | O [ ایک=INDEFINITE ] اسکیچ_بک=sketchbook اور=and چند=a-few پنسلیں=pencil+PLURAL | M [ ساتھ=with ] | V لے=take جاتی=go ہے=AUXILIARY ۔
      also:
        - (S2 P2) V2 ، (O M) V / P2 V2 ، S2 (O M) V
        - میا جہاں بھی جاتی ہے، چند پنسلیں اور ایک اسکیچ بک ساتھ لے جاتی ہے۔
        - S2 (O M) V ، P2 V2
      not: جہاں > کہاں @word-for-this-sense(جہاں,کہاں) / جس / جو @no-matter-with(جہاں_بھی)
    covering-every-case.5:
      say: S2 آپ=you:آپ | O2 جو=RELATIVE>whichever@no-matter-with(جو_بھی) بھی=also>whichever سفری_منصوبہ=itinerary | V2 چنیں=choose+SUBJUNCTIVE ، | S [ آپ=you:آپ ] | O دو=two راتیں=night+PLURAL | P جزیرہ_نما=peninsula پر=on | V گزاریں=spend-time گے=FUTURE ۔
      also:
        - (S2 O2) V2 ، (S O P) V / S (O P) V ، (S2 O2) V2
        - آپ جو سفری منصوبہ بھی چنیں، آپ دو راتیں جزیرہ نما پر گزاریں گے۔
        - O2 V2 ، S2 (O P) V
    story.1:
      say: S عمر=omar نے=ERGATIVE | R اپنی=own>his بیٹی=daughter سے=to:سے | V وعدہ=promise کیا{kiyā}=do+PAST | L2 کہ=that-clause | L3 چاہے=no-matter | S3 کچھ_بھی=anything>whatever | V3 ہو=happen ، | S2 وہ=he | P2 اس=she>her کی=of پارٹی=party میں=in>at | O2 گٹار=guitar | V2 بجائے=play-music گا=FUTURE ۔
      clauses: 2=O 3=under-2
    story.2:
      say: T اس=that دن=day | S اس=he نے=ERGATIVE | M لاکھ=no-matter:لاکھ+hard-adv | V ڈھونڈا=look-for>search ، | L2 مگر=but:مگر | S2 گٹار=guitar | V2 نہ=not:نہ ملا=find:ملنا+PAST ۔
      clauses: 2=main
    story.3:
      say: E2 تمہارے=your>you پاس=next-to | S2 ساز=instrument | V2 ہو=be>have یا=or نہ=not:نہ ہو=be>have ، | S دس=ten بچے=child+PLURAL | O کنسرٹ=concert کی=of | V توقع=expect کر=do رہے=PROGRESSIVE ہیں=AUXILIARY ۔
    story.4:
      say: S اس=he نے=ERGATIVE | O دیگچیاں=pot+PLURAL اور=and لکڑی_کے=wooden چمچ=spoon | V بانٹ=hand-out دیے=PERFECTIVE ، | L2 اور=and | S2 یہ=this بے_ساختہ=spontaneous کنسرٹ=concert | C2 بے_حد=enormously>phenomenal کامیاب=succeed>success | V2 رہا=remain>be ۔
      clauses: 2=main
    story.5:
      say: P تمہاری=your دیگچیوں=pot+PLURAL سے=from>out | T آج=today>ever تک=until:تک | S اس{is}=this سے=than اچھی=good چیز=thing | V نہیں=not نکلی=exit>come ۔
  questions:
    - عمر کا مسئلہ کیا تھا؟ | اس کا گٹار کھو گیا تھا۔ | اس کے ہاتھ میں چوٹ لگی تھی۔ | وہ گانے بھول گیا تھا۔
    - بچوں نے دیگچیوں سے کیا کیا؟ | موسیقی بجائی۔ | سوپ پکایا۔ | مینار بنایا۔

hindsight:
  title: پیچھے مڑ کر دیکھیں تو
  patterns:
    another-present:
      name: ماضی مختلف ہوتا تو آج کیا ہوتا
      shape: اگر S نے O V+ا ہوتا تو آج S C ہوتا
      notes: mixed-condition unreal-past-with(کیا_ہوتا) unreal-result-with(ہوتا)
    deducing-the-past:
      name: اندازہ لگانا کہ کیا ہوا ہوگا
      shape:
        - S نے ضرور O V+ا ہوگا
        - شاید S نے O V+ا ہو
      notes: past-deduction-with(کیا_ہوگا) possibility-with(شاید) verb-agrees-with-object
      forms:
        - کھایا ← کھایا ہوگا، شاید کھایا ہو
        - گئی ← گئی ہوگی، شاید گئی ہو
  sentences:
    another-present.1:
      say: L2 اگر=if | S2 میں{maiṅ}=i نے=ERGATIVE | T2 کل_رات=last-night | O2 [ اپنا=own>my ] فون=phone | V2 چارج=charge-battery کیا{kiyā}=do ہوتا=AUXILIARY+CONDITIONAL@mixed-condition | L تو=then:تو | T اب=now | S ہم=we | V بھٹک=lost:بھٹکنا نہ=not:نہ رہے=PROGRESSIVE ہوتے=be+CONDITIONAL ۔
      also:
        - (L2 S2 T2 O2 / L2 T2 S2 O2 / L2 S2 O2 T2 / S2 L2 T2 O2 / T2 L2 S2 O2) V2 L (T S) V
        - (S2 T2) O2 V2 L (T S) V ~L2
        - (T S) V L2 S2 T2 O2 V2 ~L
        - اگر میں نے کل رات اپنا فون چارج کیا ہوتا تو اب ہم نہ بھٹک رہے ہوتے۔
        - اگر میں نے کل رات اپنا فون چارج کیا ہوتا تو ہم اب نہ بھٹک رہے ہوتے۔
      not: رہے ہوتے > رہے ہیں / رہے تھے @mixed-condition / رہے ہوتا @verb-agrees
    another-present.2:
      say: L2 اگر=if | S2 تم=you نے=ERGATIVE | O2 بہتر=good:بہتر جوتے=shoe+PLURAL | V2 پہنے=wear ہوتے=AUXILIARY+CONDITIONAL@mixed-condition | L تو=then:تو | T اب=now | P تمہارے=your>you [ پاؤں=foot میں=in ] | S چھالے=blister+PLURAL | V نہ=not:نہ ہوتے=be+CONDITIONAL>have ۔
      also:
        - (L2 S2) O2 V2 L (T P) S V
        - S2 O2 V2 L (T P) S V ~L2
        - (T P) S V L2 S2 O2 V2 ~L
        - (L2 S2) O2 V2 L T S V ~P
        - اگر تم نے بہتر جوتے پہنے ہوتے تو اب پاؤں میں چھالے نہ ہوتے۔
      not: پہنے ہوتے > پہنی ہوتیں @verb-agrees-with-object / پہنے ہیں / پہنتے ہوتے @unreal-past-with(پہنے_ہوتے)
    another-present.3:
      say: L2 اگر=if | S2 اس=he نے=ERGATIVE | O2 [ اپنی=own>his ] شاگردی=apprenticeship | V2 مکمل=finish کی=do ہوتی=AUXILIARY+CONDITIONAL | L تو=then:تو | T آج=today | S [ وہ=he ] | C بڑھئی=carpenter | V ہوتا=be+CONDITIONAL@mixed-condition ۔
      also:
        - (L2 S2) O2 V2 L (T S) C V
        - S2 O2 V2 L (T S) C V ~L2
        - (T S) C V L2 S2 O2 V2 ~L
      not: ہوتا > ہے / ہوگا / ہونا @mixed-condition
    another-present.4:
      say: L2 اگر=if | S2 انہوں=they نے=ERGATIVE | O2 [ اپنی=own>their ] وراثت=inheritance | V2 نہ=not:نہ لٹائی=squander ہوتی=AUXILIARY+CONDITIONAL | L تو=then:تو | S [ وہ=they ] | T اب_بھی=still | C باغ=garden>orchard کے=of مالک=own-verb | V ہوتے=be+CONDITIONAL>own-verb@mixed-condition ۔
      also:
        - (L2 S2) O2 V2 L (T S) C V
        - S2 O2 V2 L (T S) C V ~L2
        - (T S) C V L2 S2 O2 V2 ~L
        - اگر انہوں نے اپنی وراثت لٹائی نہ ہوتی تو وہ اب بھی باغ کے مالک ہوتے۔
        - انہوں نے اپنی وراثت لٹائی نہ ہوتی تو وہ اب بھی باغ کے مالک ہوتے۔
    another-present.5:
      say: L2 اگر=if | S2 سارہ=sara کے=of والدین=parent نے=ERGATIVE | O2 اتنی=so-degree قربانیاں=sacrifice+PLURAL>sacrifice-verb+much | V2 نہ=not:نہ دی=give>sacrifice-verb ہوتیں=AUXILIARY+CONDITIONAL | L تو=then:تو | X [ کیا=QUESTION ] | S وہ=she>sara | T آج=today | C ڈاکٹر=doctor | V ہوتی=be+CONDITIONAL@mixed-condition ؟
      also:
        - (L2 S2) O2 V2 L X (T S) C V
        - S2 O2 V2 L X (T S) C V ~L2
        - X (T S) C V L2 S2 O2 V2 ~L
        - L2 S2 O2 V2 L ((S T) C V X / T X S C V / S X T C V)
        - اگر سارہ کے والدین نے اتنی قربانیاں دی نہ ہوتیں تو کیا وہ آج ڈاکٹر ہوتی؟
        - اگر والدین نے اتنی قربانیاں نہ دی ہوتیں تو کیا سارہ آج ڈاکٹر ہوتی؟
        - کیا سارہ آج ڈاکٹر ہوتی اگر والدین نے اتنی قربانیاں نہ دی ہوتیں؟
    deducing-the-past.1:
      say: S کسی=someone نے=ERGATIVE | X [ ضرور=must-deduction ] | O کیک=cake | V کھایا=eat ہوگا=PRESUMPTIVE@past-deduction-with(کھایا_ہوگا) ، | L2 کیونکہ=because | P2 ہر_طرف=everywhere | S2 ریزے=crumb+PLURAL | V2 [ پڑے=lie ] ہیں=exist ۔
      also:
        - (S X O) V ، L2 (P2 S2) V2
        - L2 P2 S2 V2 ، (S X O) V
      not: کھایا ہوگا > کھائے ہوگا / کھاتا ہوگا @past-deduction-with(کھایا_ہوگا) / کھائی ہوگی @verb-agrees-with-object
    deducing-the-past.2:
      say: S تمہارے=your پاسپورٹ=passport کی=of میعاد=expire | V ختم=end-verb>expire نہیں=not ہو=be سکتی=can@deduction-with(نہیں_ہو_سکتی) ، | L2 کیونکہ=because | S2 تم=you نے=ERGATIVE | T2 پچھلے=last-previous سال=year ہی=EMPHASIS>only | O2 [ اس=it کی=of ] | V2 تجدید=renew کرائی=do+CAUSATIVE [ تھی=AUXILIARY+PAST ] ۔
      also:
        - S V ، L2 T2 S2 O2 V2
        - تمہارے پاسپورٹ کی میعاد ختم نہیں ہو سکتی، کیونکہ تم نے پچھلے ہی سال اس کی تجدید کرائی تھی۔
        - تمہارے پاسپورٹ کی میعاد ختم نہیں ہو سکتی، کیونکہ تم نے اس کی تجدید پچھلے سال ہی کرائی تھی۔
        - S V ، L2 S2 O2 T2 V2 / L2 (S2 T2) O2 V2 ، S V
        - تمہارے پاسپورٹ کی میعاد ختم ہو نہیں سکتی، کیونکہ تم نے پچھلے سال ہی اس کی تجدید کرائی تھی۔
        - تمہارے پاسپورٹ کی میعاد ختم نہیں ہو سکتی، کیونکہ تم نے اس کی تجدید پچھلے ہی سال کرائی تھی۔
    deducing-the-past.3:
      say: X شاید=perhaps>may | O2 دفتر=office | V2 سمیٹتے=tidy-verb ہوئے=PARTICIPLE>while | S میں{maiṅ}=i نے=ERGATIVE | O رسید=receipt | V ادھر_ادھر=misplace رکھ=put دی=PERFECTIVE ہو=AUXILIARY+SUBJUNCTIVE@possibility-with(شاید_…_ہو) ۔
      also:
        - (X O2-V2 S) O V / (X S) O O2 V2 V
        - (O2-V2 S) O X V / (X O2-V2) O S V
      not: دی ہو > دی ہوں / دیا ہوں / دیے ہو @verb-agrees-with-object
    deducing-the-past.4:
      say: S ریڈی_ایٹر=radiator | C ٹھنڈے=cold | V ہیں=be ، | L2 [ اس_لیے=so ] | S2 ہیٹنگ=heating | X2 [ ضرور=must-deduction ] | T2 رات=night کو=at:کو>during | V2 بند=stop:بند_ہونا ہو=be گئی=PERFECTIVE ہوگی=PRESUMPTIVE@past-deduction-with(گئی_ہوگی) ۔
      clauses: 2=main
      also: S C V ، L2 (S2 X2 T2) V2
      not: گئی ہوگی > گئی ہوگا @verb-agrees-gender / جائے ہوگی @past-deduction-with(گئی_ہوگی) / ہوگی گئی @helper-after-verb
    deducing-the-past.5:
      say: X شاید=perhaps>may | S کوہ_پیما=mountaineer | M دشوار_گزار=difficult:دشوار_گزار علاقے=terrain کی_وجہ_سے=because-of | V [ واپس=back ] مڑ=turn-back گئے=PERFECTIVE ہوں{hoṅ}=AUXILIARY+SUBJUNCTIVE@possibility-with(شاید_…_ہوں) ۔
      also: (X S M) V
    story.1:
      say: E میا=mia کو=DATIVE | P اپنے=own>her اسٹوڈیو=studio کے=of دروازے=door پر=at | S بنفشے=violet کا=of گلدستہ=bouquet | V ملا=find:ملنا ، | L2 لیکن=but | M2 ساتھ=with | S2 کوئی=any:کوئی>none رقعہ=note | V2 نہیں=not تھا=exist ۔
      clauses: 2=main
    story.2:
      say: X ضرور=must-deduction | S کوئی=INDEFINITE شرمیلا=timid چاہنے_والا=admirer | O2 اسے{ise}=this>they | R2 تمہارے=you لیے=for | V2 چھوڑ=leave-behind کر=CONVERB | V بھاگ=run-away گیا=PERFECTIVE ہوگا=PRESUMPTIVE ۔
    story.3:
      say: L2 اگر=if | S2 میں{maiṅ}=i | T2 وقت_پر=on-time | P2 کام=work-noun پر=on>to | V2 آئی=come ہوتی=AUXILIARY+CONDITIONAL | L تو=then:تو | E مجھے=i+DATIVE | V معلوم=know:معلوم_ہونا ہوتا=AUXILIARY+CONDITIONAL | L3 کہ=that-clause | S3 وہ=he>it | C3 کون=who | V3 ہے=be ۔
      clauses: 3=S
    story.4:
      say: S وہ=they | T سارا=all دن=day | V قیاس_آرائی=speculate کرتی=do رہیں{rahīṅ}=DURATIVE ، | L2 یہاں_تک_کہ=until:یہاں_تک_کہ | S2 عمر=omar | O3 سارہ=sara کا=of>for تحفہ=gift | V3 ڈھونڈتا=look-for ہوا=PARTICIPLE | M2 تیزی_سے=quickly:تیزی_سے>rush-in | V2 اندر=inside-adv>rush-in آیا=come+PAST ۔
      clauses: 3=under-2
    story.5:
      say: X ضرور=must-deduction | O2 تسمہ=shoelace | V2 باندھتے=tie ہوئے=PARTICIPLE>while | S میں{maiṅ}=i نے=ERGATIVE | O پھول=flower | P یہیں=here+EMPHASIS | V چھوڑ=leave-behind دیے=PERFECTIVE ہوں{hoṅ}=AUXILIARY گے=PRESUMPTIVE !
  questions:
    - پھول اصل میں کس کے لیے تھے؟ | سارہ کے لیے۔ | میا کے لیے۔ | نینا کے لیے۔
    - عمر نے پھول غالباً نیچے کیوں رکھے تھے؟ | تسمہ باندھنے کے لیے۔ | فون سننے کے لیے۔ | چابیاں ڈھونڈنے کے لیے۔

saying-it-briefly:
  title: مختصر بات
  patterns:
    act-after-act:
      name: ایک کام کو اگلے سے مختصراً جوڑنا
      shape:
        - O V کر S V
        - O V+نے کے_بعد S V
      notes: linking-verb-form(کر) shared-subject after-with(کے_بعد)
      forms:
        - جانچنا ← جانچ کر
        - کرنا ← کر کے
    accompanying-circumstance:
      name: ساتھ ساتھ ہونے والی بات کا اضافہ
      shape:
        - S V+تے ہوئے V
        - S O V+ے V
      notes: accompanying-with(ہوئے) shared-subject
      forms:
        - بڑبڑانا ← بڑبڑاتے ہوئے
        - تھامنا ← تھامے ہوئے
  sentences:
    act-after-act.1:
      say: O2 معاہدے=contract کا=of ہر=every صفحہ=page | V2 باریکی_سے=scrutinize جانچ=scrutinize+PART کر=CONVERB@linking-verb-form(جانچ_کر) | S نوواک_صاحبہ=ms-novak نے=ERGATIVE | T آخرکار=finally | O [ اس=it پر=on ] | V دستخط=sign کیے=do+PAST ۔
      also:
        - (O2-V2 S T) O V / (O2-V2 S) O T V
        - نوواک صاحبہ نے باریکی سے معاہدے کا ہر صفحہ جانچ کر آخرکار اس پر دستخط کیے۔
        - باریکی سے معاہدے کا ہر صفحہ جانچ کر نوواک صاحبہ نے آخرکار اس پر دستخط کیے۔
      not: جانچ کر > جانچنا کر / جانچا کر / جانچتی کر @verb-form-before(کر,STEM)
    act-after-act.2:
      say: P2 کینیڈا=canada میں=in | V2 پل_بڑھ{pal_baṛh}=grow-up کر=CONVERB@linking-verb-form(پل_بڑھ_کر) | S میں{maiṅ}=i | C لمبی=long [ اور=and ] سخت=strict>cold سردیوں=winter کی=of>to عادی=accustomed | V [ ہو=be گئی=PERFECTIVE ] ہوں=AUXILIARY ۔
      also:
        - S P2 V2 C V
        - کینیڈا میں پل بڑھ کر میں سخت اور لمبی سردیوں کی عادی ہو گئی ہوں۔
        - میں کینیڈا میں پل بڑھ کر سخت اور لمبی سردیوں کی عادی ہو گئی ہوں۔
    act-after-act.3:
      say: O2 باورچی_خانہ=kitchen | V2 نیا=new>renovate کروانے=do+CAUSATIVE>renovate | L2 کے_بعد=after@after-with(کے_بعد) | E [ ہمارے=our>we پاس=next-to ] | M نئے=new فرنیچر=furniture کے_لیے=for | S پیسے=money | V نہیں=not بچے{bache}=remain:بچنا+PAST ۔
      also: O2 V2 L2 (E M) S V / E O2 V2 L2 M S V
    act-after-act.4:
      say: O2 کافی=enough نمونے=specimen+PLURAL | V2 جمع=collect کر=do کے=CONVERB@linking-verb-form(کر_کے) | S محققین=researcher+PLURAL | P تجربہ_گاہ=laboratory | V لوٹ=return آئیں{āīṅ}=come+PAST+FEMININE ۔
      also: S O2 V2 P V
      not: کر کے > کرنا کے / کیے کے / کرتی کے @linking-verb-form(کر_کے)
    act-after-act.5:
      say: T2 ایک_بار=once | V2 دھوکا=cheat-swindle:دھوکا_کھانا کھا=eat کر=CONVERB@linking-verb-form(کھا_کر) | S ٹام=tom | T اب=now | M غیر_معمولی_طور_پر=unusually سستی=cheap پیشکشوں=offer-noun+PLURAL سے=from>of | C محتاط=wary | V رہتا=remain>be ہے=AUXILIARY ۔
      also:
        - (S T2 V2 T / T2 V2 T S) M C V / (T2-V2 S) M T C V
        - T S T2 V2 M C V / S T T2 V2 M C V
      not: کھا کر > کھایا کر / کھانا کر / کھاتا کر @verb-form-before(کر,STEM)
    accompanying-circumstance.1:
      say: S لیو=leo | P2 ایک=one ہاتھ=hand میں=in | O2 [ اپنا=own>his ] ٹکٹ=ticket | V2 تھامے=clutch+PARTICIPLE@accompanying-with(تھامے_ہوئے) [ ہوئے=PARTICIPLE ] | P پلیٹ_فارم=platform پر=on>along | V دوڑا=run+PAST ۔
      also:
        - (S (P2 O2)-V2 P) V
        - S P V ، (P2 O2) V2
      not: تھامے > تھامنا / تھام / تھامتی @accompanying-with(تھامے_ہوئے)
    accompanying-circumstance.2:
      say: S ہم=we | O2 سردی=cold-noun سے=from>because-of سن{sunn}=numb انگلیاں=finger+PLURAL | V2 لیے=take+PARTICIPLE>with@accompanying-with(لیے) | O آخری=last بس=bus کا=of>for | V انتظار=wait کرتے=do رہے=DURATIVE+PAST ۔
      also:
        - O2 V2 S O V
        - S O V ، O2 V2
    accompanying-circumstance.3:
      say: S دونوں=both>two بزرگ=elderly دوست=friend | P2 باغ=garden میں=in | V2 بیٹھے=sit+PARTICIPLE@accompanying-with(بیٹھے) | O [ اپنی=own>their ] جوانی=youth کی=of>about | V یادیں_تازہ=reminisce کر=do رہے=PROGRESSIVE تھے=AUXILIARY+PAST ۔
      also: P2 V2 S O V / P2 S V2 O V
      not: بیٹھے > بیٹھنا / بیٹھنے / بیٹھیں @accompanying-with(بیٹھے)
    accompanying-circumstance.4:
      say: P2 کھڑکی=window کے_باہر=outside-of | S2 گاڑیاں=car+PLURAL | V2 ہارن=honk بجا=honk+PART رہی=PROGRESSIVE@accompanying-with(رہی_ہوں) ہوں{hoṅ}=AUXILIARY+SUBJUNCTIVE | L تو=then:تو | S میں{maiṅ}=i | O [ اپنے=own>my ] کام=work-noun پر=on | V توجہ=concentrate نہیں=not دے=give سکتا=can ۔
      also:
        - (P2 S2) V2 L (S O) V
        - کھڑکی کے باہر گاڑیاں ہارن بجا رہی ہوں تو میں اپنے کام پر توجہ دے نہیں سکتا۔
    accompanying-circumstance.5:
      say: S مسافر=passenger | M2 لمبی=long تاخیر=delay پر=on>about | V2 بڑبڑاتے=grumble ہوئے=PARTICIPLE@accompanying-with(بڑبڑاتے_ہوئے) | P حبس_زدہ=stuffy ٹرین=train سے=from | V اترے=descend+PAST>leave ۔
      also: (S M2-V2 P) V
      not: بڑبڑاتے > بڑبڑانا / بڑبڑانے / بڑبڑا @accompanying-with(بڑبڑاتے_ہوئے)
    story.1:
      say: T2 رات=night کو=at:کو | O2 ریستوران=restaurant | V2 بند=closed کرنے=do | L2 کے_بعد=after | S ٹام=tom نے=ERGATIVE | P ڈبوں=box+PLURAL کے_بیچ=among | O کچھ=something سرسراتے=rustle | V سنا=hear+PAST ۔
    story.2:
      say: M دھڑکتے=pound-beat دل=heart کے_ساتھ=with ، | P2 ہاتھ=hand میں=in | O2 فرائی_پین=frying-pan | V2 لیے=take+PARTICIPLE | S وہ=he | Mb دبے_پاؤں=creep | P آواز=noise:آواز کی_طرف=toward | V بڑھا=move:بڑھنا>creep ۔
    story.3:
      say: M چور=thief کے_بجائے=instead-of | E اسے=he+DATIVE | S بلی=cat>kitten کا=of ایک=INDEFINITE آوارہ=stray بچہ=child>kitten | O2 روٹی=bread کا=of ٹکڑا=piece | V2 کترتا=gnaw ہوا=PARTICIPLE | V ملا=find:ملنا ۔
    story.4:
      say: O2 ٹام=tom کی=of بہترین=good:بہترین مچھلی=fish | V2 کھا=eat کر=CONVERB | S ننھا=tiny>small مہمان=guest | P اس=he>his کی=of ٹوپی=hat میں=in | V سو=fall-asleep گیا=PERFECTIVE ۔
    story.5:
      say: T اب=now | S یہ=this ننھا=tiny چٹورا=gourmet:چٹورا | Tb ہر=every شام=evening | P وہیں=there | V کھانا=food کھاتا=dine ہے=AUXILIARY | L2 اور=and | S2 اس=he نے=ERGATIVE | T2 کبھی=ever>never | O2 بل=bill | V2 ادا=pay نہیں=not کیا{kiyā}=do ۔
      clauses: 2=main
  questions:
    - آواز کون کر رہا تھا؟ | بلی کا بچہ۔ | چور۔ | خارپشت۔
    - مہمان کہاں سو گیا؟ | ٹام کی ٹوپی میں۔ | ڈبے میں۔ | فرائی پین میں۔

reports:
  title: رپورٹیں
  patterns:
    naming-an-action:
      name: کام کو اسم کے طور پر برتنا
      shape: … کی S … V
      notes: action-as-noun-with(بحالی) possession-with(کا) possessive-agrees
      forms:
        - بحال کرنا ← بحالی
        - منہدم کرنا ← انہدام
        - معطل کرنا ← معطلی
    formal-links:
      name: رسمی انداز میں باتیں جوڑنا
      shape: M کے_پیش_نظر S V
      notes: formal-link-with(کے_پیش_نظر) postposition-takes-case(کے_مطابق,OBLIQUE)
      forms:
        - کی وجہ سے ← کے باعث
        - کے بارے میں ← کے سلسلے میں
  sentences:
    naming-an-action.1:
      say: M پرانے=old پل=bridge کی=of بحالی=restoration@action-as-noun-with(بحالی) میں=in | S کم_از_کم=at-least دو=two سال=year | V لگیں=take-time گے=FUTURE ۔
      also: S M V
      not: کی بحالی > کا بحالی / کے بحالی @noun-gender(بحالی,FEMININE) / کی بحال @action-as-noun-with(بحالی)
    naming-an-action.2:
      say: S تھیٹر=theater کے=of انہدام=demolition@action-as-noun-with(انہدام) نے=ERGATIVE | P مقامی=local باشندوں=resident+PLURAL میں=in>from | O شکایات=complaint+PLURAL کی=of [ ایک=INDEFINITE ] لہر=wave کو=OBJECT | V جنم=provoke دیا=give+PAST ۔
      also:
        - P S O V
        - S O P V
      not: کے انہدام > کا انہدام @postposition-takes-case(نے,OBLIQUE) / کی انہدام @noun-gender(انہدام,MASCULINE) / کے منہدم @action-as-noun-with(انہدام)
    naming-an-action.3:
      say: S ساز_و_سامان=equipment کا=of باقاعدہ=regular معائنہ=inspection@action-as-noun-with(معائنہ) | O حادثے=accident کے=of امکان=likelihood کو=OBJECT | M کافی_حد_تک=substantially | V کم=reduce کرتا=do ہے=AUXILIARY ۔
      also:
        - S M O V
        - O S M V
    naming-an-action.4:
      say: S یونیورسٹی=university کے_ساتھ=with ہمارا=our اشتراک=collaboration | C [ ایک=INDEFINITE ] نئی=new نوع=species کی=of دریافت=discovery@action-as-noun-with(دریافت) کا=of | V باعث=lead-to بنا=become+PAST ۔
      also: ہمارا یونیورسٹی کے ساتھ اشتراک ایک نئی نوع کی دریافت کا باعث بنا۔
    naming-an-action.5:
      say: S فیری=ferry سروس=service-transport کی=of معطلی=suspension@action-as-noun-with(معطلی) نے=ERGATIVE | O کئی=several دیہات=village:دیہات کو=OBJECT | C بالکل=completely الگ_تھلگ=isolated | V کر=leave-in-state دیا=PERFECTIVE [ ہے=AUXILIARY ] ۔
      also: O S C V
      not: کی معطلی نے > کا معطلی نے @noun-gender(معطلی,FEMININE) / کی معطل نے @action-as-noun-with(معطلی) / کی معطلی @ergative-doer
    formal-links.1:
      say: M ساختی=structural نقصان=damage کے_پیش_نظر=in-view-of@formal-link-with(کے_پیش_نظر) | S لائبریری=library | T غیر_معینہ_مدت_تک=indefinitely | C بند=closed | V رہے=remain گی=FUTURE ۔
      also: (S M T / M T S) C V
      not: نقصان کے_پیش_نظر > کے_پیش_نظر نقصان @word-after-noun(کے_پیش_نظر) / نقصان پیش_نظر / نقصان سے پیش_نظر @fixed-expression(کے_پیش_نظر)
    formal-links.2:
      say: S [ میں{maiṅ}=i ] | M اس=that بل=invoice کے_سلسلے_میں=with-regard-to@formal-link-with(کے_سلسلے_میں) | V لکھ=write رہی=PROGRESSIVE ہوں=AUXILIARY | O2 جو=RELATIVE | S2 آپ=you:آپ نے=ERGATIVE | T2 گزشتہ=last-previous:گزشتہ ہفتے=week | V2 بھیجا=send [ تھا=AUXILIARY+PAST ] ۔
      clauses: 2=in-M
      also:
        - S M V O2 T2 S2 V2
        - آپ نے گزشتہ ہفتے جو بل بھیجا تھا، میں اس کے سلسلے میں لکھ رہی ہوں۔
        - جو بل آپ نے گزشتہ ہفتے بھیجا تھا، میں اس کے سلسلے میں لکھ رہی ہوں۔
        - M S V O2 (S2 T2) V2 / S M ، O2 S2 T2 V2 ، V
        - آپ نے جو بل گزشتہ ہفتے بھیجا تھا، میں اس کے سلسلے میں لکھ رہی ہوں۔
        - گزشتہ ہفتے آپ نے جو بل بھیجا تھا، میں اس کے سلسلے میں لکھ رہی ہوں۔
        - جو بل آپ نے گزشتہ ہفتے بھیجا تھا، اس کے سلسلے میں میں لکھ رہی ہوں۔
      not: اس بل > وہ بل / اسے بل / یہ بل @postposition-takes-case(کے_سلسلے_میں,OBLIQUE)
    formal-links.3:
      say: M [ ایک=INDEFINITE ] تکنیکی=technical خرابی=malfunction کے_باعث=owing-to@formal-link-with(کے_باعث) | E ہمیں=we+DATIVE | O آپ=you:آپ>your کی=of ملاقات=appointment:ملاقات | V ملتوی=postpone کرنی=do پڑی=must:پڑنا+PAST [ ہے=AUXILIARY ] ۔
      also: E (M O) V
    formal-links.4:
      say: M نئے=new قواعد=rule:قاعدہ+PLURAL کے_مطابق=in-accordance-with@formal-link-with(کے_مطابق) | E تمام=all:تمام درخواست_گزاروں=applicant+PLURAL کو=DATIVE | O یکساں=same:یکساں معیار=criterion پر=on | V پورا_اترنا=meet-satisfy ہوگا=be+FUTURE>must ۔
      also:
        - E M O V
        - E O M V
    formal-links.5:
      say: M لاگت=cost-noun کے_لحاظ_سے=in-terms-of@formal-link-with(کے_لحاظ_سے) | P دونوں=both>two صورتوں=option:صورت+PLURAL کے_درمیان=between | S فرق=difference | C نہ_ہونے_کے_برابر=negligible | V ہے=be ۔
      also:
        - P (M S) C V
        - M S P C V
      not: لاگت کے_لحاظ_سے > کے_لحاظ_سے لاگت @word-after-noun(کے_لحاظ_سے) / لاگت لحاظ سے / لاگت کا لحاظ سے @fixed-expression(کے_لحاظ_سے)
    story.1:
      say: M نینا=nina کی=of رپورٹ=report سے=from | V ظاہر=show:ظاہر_ہونا ہوا=be+PAST | L2 کہ=that-clause | S2 جنگلی=wild نباتات=vegetation کا=of صفایا=removal | R2 شہر=town میں=in شہد_کی_مکھیوں=bee+PLURAL کے_لیے=for | C2 نقصان_دہ=detrimental | V2 ہے=be ۔
      clauses: 2=S
    story.2:
      say: M ان{in}=this نتائج=result+PLURAL کے_پیش_نظر=in-view-of | S میں{maiṅ}=i | O ایک=INDEFINITE ایسا=such سبزہ_زار=meadow بنانے=create کا=of | V مشورہ=recommend دیتی=give ہوں=AUXILIARY | P2 جہاں=where-link | S2 جنگلی_پھول=wildflower | V2 پنپ=flourish سکیں=can ۔
      clauses: 2=in-O
    story.3:
      say: M مالی=financial مجبوریوں=constraint+PLURAL کے_باعث=owing-to | S بلدیہ=town:بلدیہ | X صرف=only | R اس=that باغ=garden کے_لیے=for | O انعام=prize | V رکھ=put>offer سکی=can+PAST | P2 جس=RELATIVE میں=in | S2 شہد_کی_مکھیاں=bee+PLURAL | C2 سب_سے_زیادہ=most | V2 ہوں{hoṅ}=be ۔
      clauses: 2=in-R
    story.4:
      say: T چالیس=forty باغوں=garden+PLURAL کے=of منظم=methodical معائنے=inspection کے_بعد=after | S ججوں=judge-contest+PLURAL نے=ERGATIVE | O اپنے=own>their فیصلے=decision کا=of | V اعلان=announce کیا{kiyā}=do+PAST ۔
    story.5:
      say: S فاتح=winner | C عمر=omar | V تھا=be+PAST ، | S2 جو=RELATIVE | T2 اپریل=april سے=since | X2 بس=simply | O2 اپنی=own>his گھاس=grass کاٹنا=cut | V2 بھولا=forget ہوا=DURATIVE تھا=AUXILIARY+PAST ۔
      clauses: 2=in-C
  questions:
    - بلدیہ نے سبزہ زار کیوں نہیں بنایا؟ | اس کے پاس پیسے کم تھے۔ | اس کے پاس زمین کم تھی۔ | اسے رپورٹ پر شک تھا۔
    - عمر کیوں جیتا؟ | اس نے گھاس نہیں کاٹی تھی۔ | اس نے گلاب لگائے تھے۔ | اس نے شہد کی مکھیاں خریدی تھیں۔

careful-claims:
  title: محتاط دعوے
  patterns:
    tendencies-and-appearances:
      name: رجحان اور تاثر بیان کرنا
      shape:
        - S عموماً V+تا ہے
        - S بظاہر V+تا ہے
        - لگتا ہے کہ S V
      notes: tendency-with(عموماً) seeming-with(بظاہر) present-for-habit
    partial-denial:
      name: بات کے صرف ایک حصے کی نفی
      shape:
        - ضروری نہیں کہ S V+ے
        - ایسا نہیں کہ S V
      notes: partial-denial-with(ضروری_نہیں_کہ) subjunctive-for-unreal
  sentences:
    tendencies-and-appearances.1:
      say: S بیٹھ=sit>sedentary کر=CONVERB کام=work>job کرنے=do والے=ATTRIBUTIVE [ لوگ=people ] | T عموماً=usually>tend@tendency-with(عموماً) | M کمر=back-body درد=pain اور=and تھکن=fatigue میں=in>from | V مبتلا=suffer رہتے=remain ہیں=AUXILIARY ۔
      also:
        - T S M V
        - بیٹھ کر کام کرنے والے لوگ عموماً تھکن اور کمر درد میں مبتلا رہتے ہیں۔
        - S M T V
      not: رہتے ہیں > رہتا ہے / رہتے ہے @verb-agrees / رہنا ہیں @present-for-habit
    tendencies-and-appearances.2:
      say: S نئی=new دوا=medicine | X بظاہر=seem:بظاہر@seeming-with(بظاہر) | O2 سنگین=serious:سنگین ضمنی_اثرات=side-effect+PLURAL | V2 پیدا=cause:پیدا_کرنا کیے=do | L2 بغیر=without | O درد=pain | V کم=alleviate کرتی=do ہے=AUXILIARY ۔
      also:
        - (S X) (O2 V2 L2 / L2 O2 V2) O V / S O2 V2 L2 X O V
        - (S X) O O2 V2 L2 V / O2 V2 L2 (S X) O V / (S X) O V ، (O2-V2 L2)
    tendencies-and-appearances.3:
      say: L2 جب=when-link | E2 [ مجھے=i+DATIVE ] | M2 جلدی=quickly | V2 فیصلہ=decide کرنا=do ہو=be+SUBJUNCTIVE>must | L [ تو=then:تو ] | S [ میں{maiṅ}=i ] | T عموماً=usually>tend@tendency-with(عموماً) | O اپنے=own>my وجدان=intuition پر=on | V بھروسا=trust کرتی=do ہوں=AUXILIARY ۔
      also:
        - (L2 E2) M2 V2 L (S T) O V / (S T) O V L2 E2 M2 V2 / T L2 E2 M2 V2 L S O V
        - جب مجھے فیصلہ جلدی کرنا ہو تو میں عموماً اپنے وجدان پر بھروسا کرتی ہوں۔
        - S T L2 E2 M2 V2 L O V / S L2 E2 M2 V2 L T O V / L2 E2 M2 V2 L S O T V
      not: کرتی ہوں > کرنا ہوں / کی ہوں @present-for-habit / کرتا ہوں @form-matches-speaker
    tendencies-and-appearances.4:
      say: V لگتا=seem@seeming-with(لگتا_ہے) ہے=AUXILIARY | L2 [ کہ=that-clause ] | S2 یہ=this پینٹنگ=painting | O2 کھیتوں=field+PLURAL سے=from لوٹتے=return [ ہوئے=PARTICIPLE ] کسان=peasant خاندان=family کی=of | V2 عکاسی=portray کرتی=do ہے=AUXILIARY ۔
      clauses: 2=S
      also:
        - S2 V O2 V2
        - یہ پینٹنگ کھیتوں سے لوٹتے ہوئے کسان خاندان کی عکاسی کرتی لگتی ہے۔
      not: لگتا > لگتی / لگتے @word-never-changes(لگتا_ہے) / دیکھتا @word-for-this-sense(لگنا,دیکھنا)
    tendencies-and-appearances.5:
      say: L2 جب=when-link | S2 سبق=lesson | C2 لمبے=long اور=and یکسانیت_بھرے=monotonous | V2 ہوں{hoṅ}=be+SUBJUNCTIVE | L تو=then:تو | S طلبہ=student+PLURAL کے=of خیالوں_میں_کھونے=daydream کا=of امکان=likelihood>likely@tendency-with(امکان_زیادہ_ہونا) | C زیادہ=more | V ہوتا=be ہے=AUXILIARY ۔
      also:
        - S2 L2 C2 V2 L S C V
        - S2 C2 V2 L S C V ~L2
        - S C V L2 S2 C2 V2 ~L
        - جب سبق لمبے اور یکسانیت بھرے ہوں تو طلبہ کے خیالوں میں کھونے کا زیادہ امکان ہوتا ہے۔
        - جب سبق یکسانیت بھرے اور لمبے ہوں تو طلبہ کے خیالوں میں کھونے کا امکان زیادہ ہوتا ہے۔
        - L2 S2 C2 V2 ، S C V ~L
    partial-denial.1:
      say: C ضروری=necessary>necessarily@partial-denial-with(ضروری_نہیں_کہ) | X نہیں=not | L2 [ کہ=that-clause ] | S2 مہنگا=expensive میٹیریل=material | M2 سستے=cheap [ میٹیریل=material ] سے=than | C2 [ زیادہ=more ] پائیدار=durable | V2 ہو=be+SUBJUNCTIVE ۔
      clauses: 2=S
      also:
        - S2 C X L2 M2 C2 V2
        - C X L2 M2 S2 C2 V2
      not: ہو > ہونا / ہونے @verb-form-after(ضروری_نہیں_کہ,SUBJUNCTIVE) / ہوں{hoṅ} @verb-agrees
    partial-denial.2:
      say: C ایسا=such@partial-denial-with(ایسا_نہیں_کہ) | X نہیں=not | L2 کہ=that-clause | S2 میں{maiṅ}=i | C2 بدگمان=cynical | V2 ہوں=be ، | E3 مجھے=i+DATIVE | X3 بس=simply | S3 معتبر=credible ثبوت=evidence | V3 چاہیے=need:چاہیے ۔
      clauses: 2=S 3=main
      also:
        - C X L2 S2 C2 V2 ، X3 E3 S3 V3
        - ایسا نہیں کہ میں بدگمان ہوں، مجھے معتبر ثبوت چاہیے بس۔
      not: ایسا نہیں کہ > ایسا مت کہ / ایسی نہیں کہ / ایسا نہیں کے @fixed-expression(ایسا_نہیں_کہ)
    partial-denial.3:
      say: S ہر=every>everything [ وہ=that ] کام=task>everything | O2 جو=RELATIVE | S2 [ کوئی=INDEFINITE ] کمپنی=company | M2 قانونی_طور_پر=legally | V2 کر=do سکتی=can ہے=AUXILIARY ، | C اخلاقی=ethical | V نہیں=not@partial-denial-with(ہر_…_نہیں) ہوتا=be ۔
      clauses: 2=in-S
      also:
        - S O2 M2 S2 V2 ، C V / S C V O2 (S2 M2) V2
        - وہ ہر کام جو کوئی کمپنی قانونی طور پر کر سکتی ہے، اخلاقی نہیں ہوتا۔
    partial-denial.4:
      say: S ہم=we | M پوری_طرح=entirely@partial-denial-with(پوری_طرح_…_نہیں) | C قائل=convinced | V نہیں=not [ ہیں=be ] | L2 کہ=that-clause | S2 فائدے=advantage+PLURAL | M2 نقصانات=drawback+PLURAL پر=on | V2 بھاری=outweigh ہیں=be ۔
      clauses: 2=O
      also: (S M) C V L2 (S2 M2) V2
    partial-denial.5:
      say: S سب_سے_زیادہ=most صاحب_علم=knowledgeable ماہرین=expert+PLURAL | T ہمیشہ=always@partial-denial-with(ہمیشہ_…_نہیں) | C بہترین=good:بہترین استاد=teacher | V نہیں=not ہوتے=be ۔
      also: T S C V
      not: نہیں ہوتے > مت ہوتے @word-for-this-sense(نہیں,مت) / نہیں ہوتا / نہیں ہونا @verb-agrees
    story.1:
      say: S فکرمند=apprehensive لیو=leo نے=ERGATIVE | R سارہ=sara سے=from | M اپنے=own>his ناول=novel کے=of پہلے=first باب=chapter پر=on | O بے_لاگ=candid رائے=opinion | V مانگی=ask-for>ask-request ۔
    story.2:
      say: C ایسا=such | X نہیں=not | L2 کہ=that-clause | S2 باب=chapter | C2 برا=bad | V2 ہے=be ، | L3 لیکن=but | S3 تمہاری=your ہیروئن=heroine | T3 اکثر=often>tend | O3 بے_حد=terribly طنزیہ=sarcastic باتیں=word:بات+PLURAL | V3 کرتی=do>be ہے=AUXILIARY ۔
      clauses: 2=S 3=main
    story.3:
      say: C ضروری=necessary>necessarily | X نہیں=not | L2 کہ=that-clause | S2 یہ=this>that | C2 خامی=flaw | V2 ہو=be ، | L3 کیونکہ=because | S3 وہ=she | T3 ہر=every روز=day:روز | O3 جانیں=life:جان+PLURAL بھی=also | V3 بچاتی=save ہے=AUXILIARY ۔
      clauses: 2=S
    story.4:
      say: S سارہ=sara | V پڑھتی=read گئی=go>continue | L2 تو=then:تو>and | V2 پتا_چلا=discover:پتا_چلنا | L3 کہ=that-clause | E3 ہیروئن=heroine کا=of | S3 ایک=INDEFINITE گٹار=guitar والا=ATTRIBUTIVE بھلکڑ=forgetful شوہر=husband | V3 ہے=be>have ۔
      clauses: 2=main 3=S2
    story.5:
      say: X غور_کرنے_پر=on-reflection | S وہ=she | C بے_پناہ=immense صبر=patience والی=ATTRIBUTIVE ، بہت=very زیرک=perceptive خاتون=woman | V لگتی=seem ہے=AUXILIARY ۔
  questions:
    - سارہ شروع میں کس چیز پر تنقید کرتی ہے؟ | ہیروئن کے طنز پر۔ | کہانی کی سست رفتاری پر۔ | لمبی منظر نگاری پر۔
    - سارہ اپنی رائے کیوں بدلتی ہے؟ | وہ خود کو پہچان لیتی ہے۔ | لیو باب دوبارہ لکھتا ہے۔ | عمر کتاب کی تعریف کرتا ہے۔

negotiating:
  title: معاملہ طے کرنا
  patterns:
    setting-terms:
      name: معاہدے کی شرائط رکھنا
      shape:
        - S اس_شرط_پر V کہ S V+ے
        - S V ، بشرطیکہ S V+ے
      notes: provided-with(اس_شرط_پر_کہ) provided-with(بشرطیکہ) demand-takes-form(SUBJUNCTIVE)
    taking-precautions:
      name: ممکنہ خرابی کی پیش بندی
      shape:
        - S V ، کہیں S نہ V+ے
        - S V کہ شاید S V+ے
        - S V ، ورنہ S V+ے گا
      notes: in-case-with(کہیں_…_نہ) empty-negative(کہیں) otherwise-with(ورنہ)
  sentences:
    setting-terms.1:
      say: S ہم=we | M اس_شرط_پر=on-condition-that@provided-with(اس_شرط_پر_کہ) | O معاہدے=contract پر=on | V دستخط=sign کریں=do گے=FUTURE | L2 کہ=that-clause | S2 آپ=you:آپ | O2 پانی_کے_پائپ=plumbing | V2 ٹھیک=repair:ٹھیک_کرنا کروائیں=do+CAUSATIVE+SUBJUNCTIVE ۔
      also:
        - (S M O) V L2 S2 O2 V2
        - ہم معاہدے پر دستخط اس شرط پر کریں گے کہ آپ پانی کے پائپ ٹھیک کروائیں۔
        - S O V ، M L2 S2 O2 V2
      not: کروائیں > کروانے / کرواتے / کروایا @demand-takes-form(SUBJUNCTIVE)
    setting-terms.2:
      say: S میں{maiṅ}=i | M تم=you سے=with:سے | O شفٹ=shift | V بدل=swap لوں=PERFECTIVE گا=FUTURE ، | L2 بشرطیکہ=provided-that@provided-with(بشرطیکہ) | S2 تم=you | R2 مینیجر=manager کو=to | T2 پہلے_سے=beforehand | V2 بتا=tell دو=PERFECTIVE+SUBJUNCTIVE ۔
      also:
        - S (M O) V ، L2 (S2 R2 T2) V2
        - L2 S2 (R2 T2) V2 ، S M O V
        - S M O V ، L2 (R2 T2) V2 ~S2
    setting-terms.3:
      say: S ملاقاتی=visitor | M اس_شرط_پر=on-condition-that@provided-with(اس_شرط_پر_کہ) | P تجربہ_گاہ=laboratory میں=in | V داخل=enter ہو=be سکتے=may-allowed ہیں=AUXILIARY | L2 کہ=that-clause | S2 [ وہ=they ] | O2 حفاظتی=safety اصولوں=rule+PLURAL کی=of | V2 پابندی=comply کریں=do+SUBJUNCTIVE ۔
      also:
        - (S M P) V L2 S2 O2 V2
        - (S P) V ، M L2 S2 O2 V2
    setting-terms.4:
      say: S اس=she نے=ERGATIVE | Mb وصیت=bequeath میں=in | O اپنا=own>her گھر=house | M اس_شرط_پر=on-condition-that@provided-with(اس_شرط_پر_کہ) | R شہر=town کو=to | V دیا=give+PAST>bequeath | L2 کہ=that-clause | S2 وہ=it | C2 لائبریری=library | V2 بنے=become+SUBJUNCTIVE ۔
      also:
        - S (Mb O M R) V L2 S2 C2 V2 / Mb S O (M R) V L2 S2 C2 V2
        - S (Mb O R) V ، M L2 S2 C2 V2
      not: بنے > بننا / بنا / بنتا @demand-takes-form(SUBJUNCTIVE)
    setting-terms.5:
      say: S بینک=bank | R منصوبے=project کے_لیے=for | V سرمایہ_فراہم=finance-verb کرے=do گا=FUTURE ، | L2 بشرطیکہ=provided-that@provided-with(بشرطیکہ) | S2 [ کوئی=INDEFINITE ] تجربہ_کار=experienced انجینئر=engineer | O2 اس=it کی=of نگرانی=oversee | V2 کرے=do+SUBJUNCTIVE>oversee ۔
      also:
        - (S R) V ، L2 (S2 O2) V2
        - L2 S2 O2 V2 ، S R V
        - بینک اس منصوبے کے لیے سرمایہ فراہم کرے گا، بشرطیکہ کوئی تجربہ کار انجینئر نگرانی کرے۔
        - بینک منصوبے کے لیے سرمایہ فراہم کرے گا، بشرطیکہ کوئی تجربہ کار انجینئر نگرانی کرے۔
      not: نگرانی کرے > نگرانی کرنا / نگرانی کرتا / نگرانی کیا{kiyā} @verb-form-after(بشرطیکہ,SUBJUNCTIVE)
    taking-precautions.1:
      say: O معاہدے=agreement کی=of [ ایک=INDEFINITE ] نقل=copy | V رکھ=keep لیجیے=PERFECTIVE+IMPERATIVE+POLITE ، | L2 کہیں=in-case:کہیں@in-case-with(کہیں_…_نہ) | S2 ٹھیکیدار=contractor | O2 [ اپنا=own>his ] ارادہ=intention>change-mind | V2 نہ=not:نہ@empty-negative(کہیں) بدل=change-mind لے=PERFECTIVE+SUBJUNCTIVE ۔
      also:
        - O V ، S2 L2 O2 V2 / L2 S2 O2 V2 ، O V
        - معاہدے کی ایک نقل رکھ لیجیے، کہیں ٹھیکیدار اپنا ارادہ بدل نہ لے۔
        - کہیں ٹھیکیدار اپنا ارادہ بدل نہ لے، معاہدے کی ایک نقل رکھ لیجیے۔
        - معاہدے کی ایک نقل رکھ لیجیے، ٹھیکیدار کہیں اپنا ارادہ بدل نہ لے۔
      not: نہ بدل لے > مت بدل لے @word-for-this-sense(نہ,مت) / نہ بدل لینا / نہ بدل لیتا @verb-form-after(کہیں,SUBJUNCTIVE)
    taking-precautions.2:
      say: E ہمیں=we+DATIVE | T آج=today | O بکنگ=booking کی=of | V تصدیق=confirm کرنی=do ہوگی=be+FUTURE>must ، | L2 ورنہ=otherwise@otherwise-with(ورنہ) | S2 [ ہم=we ] | O2 [ اپنے=own>our ] بیعانے=deposit سے=from | V2 محروم=forfeit ہو=be جائیں=PERFECTIVE گے=FUTURE ۔
      clauses: 2=main
      also:
        - T E O V ، L2 S2 O2 V2
        - ہمیں بکنگ کی تصدیق آج کرنی ہوگی، ورنہ ہم اپنے بیعانے سے محروم ہو جائیں گے۔
        - E O T V ، L2 S2 O2 V2
      not: ورنہ > تاکہ / بشرطیکہ / بلکہ @otherwise-with(ورنہ)
    taking-precautions.3:
      say: S میں{maiṅ}=i | O چند=a-few نمونے=sample+PLURAL | V لائی=bring ہوں=AUXILIARY | L2 [ کہ=that-clause ] شاید=perhaps>in-case@in-case-with(کہ_شاید) | S2 کلائنٹ=client | O2 رنگوں=color+PLURAL کا=of | V2 موازنہ=compare کرنا=do چاہیں=want+SUBJUNCTIVE ۔
      also:
        - O S V L2 S2 O2 V2
        - میں چند نمونے لائی ہوں کہ کلائنٹ شاید رنگوں کا موازنہ کرنا چاہیں۔
    taking-precautions.4:
      say: P اس{is}=this بازار=market میں=in>at | E [ تمہیں=you+DATIVE ] | V بھاؤ_تاؤ=haggle کرنا=do ہوگا=be+FUTURE>must ، | L2 ورنہ=otherwise@otherwise-with(ورنہ) | S2 [ تم=you ] | O2 دگنی=twice:دگنا قیمت=price | V2 ادا=pay کرو=do گی=FUTURE ۔
      clauses: 2=main
      also: E P V ، L2 S2 O2 V2
      not: ورنہ > تاکہ / بشرطیکہ / کے_بغیر @otherwise-with(ورنہ)
    taking-precautions.5:
      say: X [ براہ_کرم=please ] | O [ اپنے=own>your ] تقاضے=requirement+PLURAL | M واضح_طور_پر=clearly:واضح_طور_پر | V بیان=formulate کیجیے=do+IMPERATIVE+POLITE ، | L2 ورنہ=otherwise@otherwise-with(ورنہ) | T2 آغاز=outset سے=from [ ہی=EMPHASIS ] | S2 غلط_فہمیاں=misunderstanding+PLURAL | V2 [ پیدا=arise ] ہوں{hoṅ}=exist گی=FUTURE ۔
      clauses: 2=main
      also:
        - (X O M / X M O / O X M) V ، L2 (T2 S2) V2
        - براہ کرم اپنے تقاضے واضح طور پر بیان کیجیے، ورنہ آغاز ہی سے غلط فہمیاں پیدا ہوں گی۔
    story.1:
      say: S میا=mia | O سلوا_صاحب=mr-silva کی=of خالی=empty ورکشاپ=workshop | V کرائے_پر_لینا=rent-verb چاہتی=want تھی=AUXILIARY+PAST ، | L2 لیکن=but | V2 ڈرتی=fear-verb تھی=AUXILIARY+PAST | L3 کہ=that-clause | S3 کرایہ=rent-noun>price | C3 بساط_سے_باہر=prohibitive | V3 ہوگا=be+FUTURE ۔
      clauses: 2=main 3=O2
    story.2:
      say: S اس=she نے=ERGATIVE | O ایک=INDEFINITE لمبی_چوڑی=elaborate:لمبا_چوڑا تقریر=speech | V تیار=prepare کر=do لی=PERFECTIVE | L2 کہ=that-clause شاید=perhaps>in-case | M2 ان=he سے=with:سے | V2 بھاؤ_تاؤ=haggle کرنا=do پڑے=must:پڑنا ۔
    story.3:
      say: S آپ=you:آپ | O اسے=it | M مفت=for-free | V استعمال=use کر=do سکتی=may-allowed ہیں=AUXILIARY ، | L2 اس_شرط_پر=on-condition-that کہ=that-clause | T2 ہر=every اتوار=sunday | M2 میرے=i ساتھ=with | O2 چائے=tea | V2 پئیں=drink+you ۔
    story.4:
      say: E آپ=you:آپ کو=DATIVE | R مجھے=i+DATIVE | O کیک=cake | V لانے=bring دینا=let ہوگا=be+FUTURE>must ، | L2 ورنہ=otherwise | S2 میں{maiṅ}=i | O2 آپ=you:آپ>your کی=of پیشکش=offer-noun | V2 قبول=accept نہیں=not کر=do سکتی=can ۔
      clauses: 2=main
    story.5:
      say: S ان=they>their کی=of اتوار=sunday کی=of چائے=tea | C وہ=that واحد=only-adj ملاقات=appointment:ملاقات | V بن=become گئی=PERFECTIVE | M2 جس=RELATIVE کے_لیے=for | E2 میا=mia کو=DATIVE | T2 کبھی=ever>never | V2 دیر=late:دیر نہیں=not ہوئی=be ۔
      clauses: 2=in-C
  questions:
    - سلوا صاحب بدلے میں کیا چاہتے ہیں؟ | اتوار کو کسی کا ساتھ۔ | باغ میں مدد۔ | تھوڑا سا کرایہ۔
    - میا کس بات پر اصرار کرتی ہے؟ | کیک لانے پر۔ | دیواروں پر رنگ کرنے پر۔ | معاہدے پر دستخط کرنے پر۔

drama:
  title: ڈراما
  patterns:
    instant-succession:
      name: ایک واقعے کے فوراً بعد دوسرا
      shape: S ابھی V+ا ہی تھا کہ S V
      notes: as-soon-as-with(ہی_تھا_کہ) particle-after-focus(ہی)
      forms:
        - بیٹھے تھے ← بیٹھے ہی تھے کہ
        - کھولا تھا ← کھولا ہی تھا کہ
    not-until-then:
      name: زور دینا کہ کام کتنی دیر سے ہوا
      shape:
        - V+نے کے_بعد ہی S V
        - جب S V ، تبھی S V
      notes: only-after-with(کے_بعد_ہی) only-after-with(تبھی) until-with(جب_تک)
      forms: تب ← تبھی، تب کہیں جا کر
  sentences:
    instant-succession.1:
      say: S ہم=we | T [ ابھی=just:ابھی>no-sooner ] | P ڈونگی=canoe میں=into | V بیٹھے=sit>climb ہی=EMPHASIS@as-soon-as-with(ہی_تھے_کہ) تھے=AUXILIARY+PAST | L2 کہ=that-clause>than | S2 وہ=it | V2 ڈوبنے=sink-verb لگی=begin:لگنا ۔
      also:
        - (S T P) V L2 S2 V2
        - ہم ابھی بیٹھے ہی تھے کہ ڈونگی ڈوبنے لگی۔
      not: ہی تھے کہ > ہی ہیں کہ @tense-matches-time / ہی تھے سے / ہی تھے تاکہ @as-soon-as-with(ہی_تھے_کہ)
    instant-succession.2:
      say: S طوفان=storm | T [ ابھی=just:ابھی>no-sooner ] | P شہر=town [ تک=to:تک ] | V پہنچا=reach ہی=EMPHASIS@as-soon-as-with(ہی_تھا_کہ) تھا=AUXILIARY+PAST | L2 کہ=that-clause>than | S2 بتیاں=light-lamp+PLURAL | V2 ٹمٹمانے=flicker لگیں{lagīṅ}=begin:لگنا ۔
      also: (S T P) V L2 S2 V2
    instant-succession.3:
      say: S میں{maiṅ}=i نے=ERGATIVE | T [ ابھی=just:ابھی>hardly ] | O پھاٹک=gate | V کھولا=open ہی=EMPHASIS@as-soon-as-with(ہی_تھا_کہ) تھا=AUXILIARY+PAST | L2 کہ=that-clause>when-link | S2 [ ایک=INDEFINITE ] خونخوار=ferocious ہنس{hans}=goose نے=ERGATIVE | O2 مجھ=i پر=on | V2 حملہ=attack کر=do دیا=PERFECTIVE ۔
      also: (T S O / S (T O)) V L2 (S2 O2) V2
      not: کھولا ہی تھا > کھولتا ہی تھا / کھول ہی تھا @as-soon-as-with(ہی_تھا_کہ) / کھولا ہی ہے @tense-matches-time
    instant-succession.4:
      say: S انہوں=they نے=ERGATIVE | T [ ابھی=just:ابھی>no-sooner ] | O شیئر=share-stock | V خریدے=buy ہی=EMPHASIS@as-soon-as-with(ہی_تھے_کہ) تھے=AUXILIARY+PAST | L2 کہ=that-clause>than | S2 قیمت=price | M2 دھڑام_سے=plummet | V2 گر=fall>plummet گئی=PERFECTIVE ۔
      also: (T S O / S (T O)) V L2 (S2 M2) V2
      not: کہ > سے / تاکہ / کے @as-soon-as-with(ہی_تھے_کہ)
    instant-succession.5:
      say: S ٹام=tom نے=ERGATIVE | T [ ابھی=just:ابھی>barely ] | O مچھلی=fish | P میز=table پر=on | V رکھی=put ہی=EMPHASIS@as-soon-as-with(ہی_تھی_کہ) تھی=AUXILIARY+PAST | L2 کہ=that-clause>when-link | S2 بلی=cat | P2 [ اس=it پر=on ] | V2 جھپٹ=pounce پڑی=PERFECTIVE ۔
      also: (S T) (O P) V L2 (S2 P2) V2 / S O T P V L2 S2 P2 V2
    not-until-then.1:
      say: O2 [ پیسے=money ] | V2 ادا=pay کرنے=do | L2 کے_بعد=after ہی=EMPHASIS>only@only-after-with(کے_بعد_ہی) | E مجھے=i+DATIVE | V احساس=realize ہوا=be+PAST | L3 کہ=that-clause | S3 میں{maiṅ}=i | C3 کتنا=how-much>how بھولا{bholā}=naive | V3 تھا=be+PAST ۔
      clauses: 3=S
      also: E O2 V2 L2 V L3 S3 C3 V3
      not: کرنے کے_بعد ہی > کرنا کے_بعد ہی / کیا{kiyā} کے_بعد ہی @verb-form-before(کے_بعد,OBLIQUE) / کرنے کے_بعد وہی @only-after-with(کے_بعد_ہی)
    not-until-then.2:
      say: L2 جب=when-link | S2 دھند=fog | V2 چھٹی{chhaṭī}=clear-disperse+PAST ، | L تبھی=then:تبھی>not+until+then@only-after-with(تبھی) | S ہم=we نے=ERGATIVE | O قلعے=castle کا=of ہیولا=silhouette | V دیکھا=see+PAST ۔
      also:
        - S2 L2 V2 ، L S O V
        - S (O L) V L2 S2 V2
        - S2 V2 ، L S O V ~L2
        - (L2 S2) V2 ، S (L O) V
      not: تبھی > جب_تک / کب / کے_بعد @only-after-with(تبھی)
    not-until-then.3:
      say: T [ ایک=INDEFINITE ] لمبی=long تفتیش=investigation کے_بعد=after ہی=EMPHASIS>only@only-after-with(کے_بعد_ہی) | S ڈائریکٹر=director نے=ERGATIVE | O رشوت=bribe لینے=take کا=of | V اعتراف=confess>admit کیا{kiyā}=do+PAST ۔
      also:
        - S T O V
        - ڈائریکٹر نے رشوت لینے کا اعتراف ایک لمبی تفتیش کے بعد ہی کیا۔
        - ڈائریکٹر نے رشوت لینے کا ایک لمبی تفتیش کے بعد ہی اعتراف کیا۔
    not-until-then.4:
      say: L2 جب_تک=until@until-with(جب_تک) | S2 مٹی=soil | C2 کافی=enough گرم=warm | V2 نہ=not:نہ@empty-negative(جب_تک) ہو=be+SUBJUNCTIVE ، | L [ تب_تک=then:تب_تک ] | S یہ=this بیج=seed | V نہیں=not پھوٹیں=sprout گے=FUTURE ۔
      also:
        - (L2 S2) C2 V2 ، (L S) V / S L V L2 S2 C2 V2
        - S L2 S2 C2 V2 ، L V / L S V L2 S2 C2 V2
    not-until-then.5:
      say: L2 جب=when-link | S2 تم_لوگ=you-plural | P2 چوٹی=summit پر=on | V2 پہنچو=reach گے=FUTURE ، | L تبھی=then:تبھی>only+then@only-after-with(تبھی) | O پورا=whole منظر=panorama | V دیکھو=see گے=FUTURE ۔
      also:
        - S2 L2 P2 V2 ، L O V / S2 (O L) V L2 P2 V2 / O L V L2 S2 P2 V2
        - S2 P2 V2 ، L O V ~L2
        - (L2 S2) P2 V2 ، O L V / L2 P2 V2 ، L S2 O V
        - P2 V2 ، L S2 O V ~L2
      not: تبھی > کے_بعد / کب / جب_تک @only-after-with(تبھی)
    story.1:
      say: S لیو=leo | P پل=bridge پر=on | V پہنچا=reach ہی=EMPHASIS>no-sooner تھا=AUXILIARY+PAST | L2 کہ=that-clause | S2 اس=he نے=ERGATIVE | P2 دریا=river میں=in | O2 ایک=INDEFINITE چھوٹا=small سا=SOFTENER ہاتھ=hand | V2 دیکھا=see ۔
    story.2:
      say: S وہ=he | M بے_اختیار=instinctively | P یخ_بستہ=icy پانی=water میں=into | V کود=plunge پڑا=PERFECTIVE | L2 اور=and | M2 پوری_قوت_سے=fiercely | O2 بہاؤ=current-water کے_خلاف=against | V2 لڑتا=fight رہا=DURATIVE ۔
      clauses: 2=main
    story.3:
      say: M2 تیر=swim کر=CONVERB | V2 واپس=back آنے=come | L2 کے_بعد=after ہی=EMPHASIS>only | S اس=he نے=ERGATIVE | V دیکھا=see>notice | L3 کہ=that-clause | S3 اس=he نے=ERGATIVE | O3 ایک=INDEFINITE بڑی=large سی=SOFTENER گڑیا=doll کو=OBJECT | V3 بچایا=rescue ہے=AUXILIARY ۔
      clauses: 3=O
    story.4:
      say: S صورت_حال=situation | C مضحکہ_خیز=ludicrous | V لگ=seem رہی=PROGRESSIVE تھی=AUXILIARY+PAST ، | L2 یہاں_تک_کہ=until:یہاں_تک_کہ | S2 سارہ=sara کی=of ننھی=tiny>small بیٹی=daughter | M2 روتی=cry>tear ہوئی=PARTICIPLE | P2 اس=he کی_طرف=toward | V2 دوڑی=run آئی=come ۔
    story.5:
      say: S یہ=this>she | T سارا=all دن=day | O اسی{isī}=this>that گڑیا=doll کو=OBJECT | V تلاش=search کرتی=do رہی=DURATIVE ہے=AUXILIARY ، | L2 اس_لیے=so | T2 اب=now | S2 تم=you | C2 اس{is}=this>her کے=of ہیرو=hero | V2 ہو=be ۔
      clauses: 2=main
  questions:
    - لیو نے دریا سے کیا نکالا؟ | ایک گڑیا۔ | ایک بچہ۔ | ایک کتا۔
    - اس کارنامے سے سب سے زیادہ خوشی کسے ہوئی؟ | سارہ کی بیٹی کو۔ | ٹام کی چھوٹی بہن کو۔ | میا کی باس کو۔

likeness:
  title: مشابہت
  patterns:
    imagined-likeness:
      name: کسی فرضی صورت سے تشبیہ
      shape: S ایسے V جیسے S V ہو
      notes: as-if-with(جیسے) fixed-pair(ایسے,جیسے) subjunctive-for-unreal
      forms:
        - ہیں ← جیسے ہوں
        - جانتی ہے ← جیسے جانتی ہو
    drawing-a-parallel:
      name: مماثلت دکھانا
      shape: جس_طرح S V ، اسی_طرح S V
      notes: just-as-with(جس_طرح) fixed-pair(جس_طرح,اسی_طرح) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S وہ=he | R [ اپنے=own>his ] ساتھیوں=colleague+PLURAL سے=to:سے | M [ ایسے=thus:ایسے ] | V بات=talk کرتا=do ہے=AUXILIARY | L2 جیسے=as-if@as-if-with(جیسے) | S2 [ وہ=they ] | C2 اس=he>his کے=of ماتحت=subordinate | V2 ہوں{hoṅ}=be+SUBJUNCTIVE ۔
      also: (S R M) V L2 S2 C2 V2
      not: جیسے > کیسے / جتنا / کی_طرح @as-if-with(جیسے)
    imagined-likeness.2:
      say: S وہ=she | M خود_پسندی_سے=smugly | V مسکرائی=smile+PAST ، | L2 جیسے=as-if@as-if-with(جیسے) | T2 شروع=beginning سے=from | O2 جواب=answer-noun | V2 جانتی=know ہو=AUXILIARY+SUBJUNCTIVE ۔
      also: (S M) V ، L2 (T2 O2) V2
      not: جانتی ہو > جاننا ہو @subjunctive-for-unreal / جانتا ہو @verb-agrees-gender / جانتی ہوں @verb-agrees
    imagined-likeness.3:
      say: S [ تم=you ] | O مجھے=i+ACCUSATIVE | M ایسے=thus:ایسے | Mb کیوں=why | V دیکھ=look رہی=PROGRESSIVE ہو=AUXILIARY | L2 جیسے=as-if@as-if-with(جیسے) | S2 میں{maiṅ}=i نے=ERGATIVE | O2 [ کوئی=INDEFINITE>something ] دل_آزار=insensitive بات=thing:بات | V2 کہی=say ہو=AUXILIARY+SUBJUNCTIVE ؟
      also: S (O M Mb) V L2 S2 O2 V2 / (Mb S O M / O S M Mb) V L2 S2 O2 V2
    imagined-likeness.4:
      say: S پرانی=old واشنگ_مشین=washing-machine | M [ ایسے=thus:ایسے ] | V گڑگڑاتی=rumble ہے=AUXILIARY | L2 جیسے=as-if@as-if-with(جیسے) | P2 باورچی_خانے=kitchen سے=from>through | S2 [ کوئی=INDEFINITE ] ٹرین=train | V2 گزر=pass رہی=PROGRESSIVE ہو=AUXILIARY+SUBJUNCTIVE ۔
      also: S M V L2 (S2 P2) V2
    imagined-likeness.5:
      say: S ہم=we | O پانی=water | M [ ایسے=thus:ایسے ] | V استعمال=use کرتے=do ہیں=AUXILIARY | L2 جیسے=as-if@as-if-with(جیسے) | S2 [ ہمارے=our ] سیارے=planet کے=of وسائل=resource+PLURAL | C2 لامحدود=limitless | V2 ہوں{hoṅ}=be+SUBJUNCTIVE ۔
      also: (S M O / O S M) V L2 S2 C2 V2
      not: ہوں > ہو @verb-agrees / ہونا / ہونے @subjunctive-for-unreal
    drawing-a-parallel.1:
      say: L2 جس_طرح=just-as@just-as-with(جس_طرح) | E2 دوڑنے_والے=runner کو=DATIVE | S2 دم_خم=stamina | V2 چاہیے=need:چاہیے ، | L@correlative-opens-main(اسی_طرح) اسی_طرح=thus | E ادیب=writer کو=DATIVE | S صبر=patience | V [ چاہیے=need:چاہیے ] ۔
      also:
        - (L2 E2) S2 V2 ، (L E) S V / E (L S) V2 L2 E2 S2 V
        - L2 E2 S2 V2 ، E S V / E S V2 ، L2 E2 S2 V ~L
      not: جس_طرح > کس_طرح / جتنا / کی_طرح @fixed-pair(جس_طرح,اسی_طرح)
    drawing-a-parallel.2:
      say: L2 جس_طرح=just-as@just-as-with(جس_طرح) | S2 [ کوئی=INDEFINITE ] گانا=song | O2 یادیں=memory-recollection+PLURAL | V2 جگا=evoke سکتا=can ہے=AUXILIARY ، | L@correlative-opens-main(اسی_طرح) اسی_طرح=thus | S [ کوئی=INDEFINITE ] مانوس=familiar خوشبو=smell-noun:خوشبو بھی=also | V [ جگا=evoke سکتی=can ہے=AUXILIARY ] ۔
      also:
        - S2 L2 O2 V2 ، L S V
        - L2 O2 S2 V2 ، L S V
    drawing-a-parallel.3:
      say: L2 جس_طرح=just-as@just-as-with(جس_طرح) | S2 طفیلی_کیڑے=parasite+PLURAL | O2 درخت=tree کو=OBJECT | V2 کمزور=weaken کرتے=do ہیں=AUXILIARY ، | L@correlative-opens-main(اسی_طرح) اسی_طرح=thus | S فریب=deceit | O دوستی=friendship کو=OBJECT | V کمزور=weaken کرتا=do ہے=AUXILIARY ۔
      also:
        - (L2 S2) O2 V2 ، (L S) O V / S (O L) V L2 S2 O2 V2
        - L2 S2 O2 V2 ، S O V / S O V ، L2 S2 O2 V2 ~L
        - جیسے طفیلی کیڑے درخت کو کمزور کرتے ہیں، اسی طرح فریب دوستی کو کمزور کرتا ہے۔
        - فریب دوستی کو اسی طرح کمزور کرتا ہے جیسے طفیلی کیڑے درخت کو کمزور کرتے ہیں۔
      not: اسی_طرح > کس_طرح / اس_لیے / جیسے @fixed-pair(جس_طرح,اسی_طرح)
    drawing-a-parallel.4:
      say: L2 جس_طرح=just-as@just-as-with(جس_طرح) | S2 میں{maiṅ}=i نے=ERGATIVE | M2 اپنی=own>my پیش_رو=predecessor سے=from | V2 سیکھا=learn+PAST ، | L@correlative-opens-main(اسی_طرح) اسی_طرح=thus | S آپ=you:آپ | M مجھ=i سے=from | V سیکھیں=learn گے=FUTURE ۔
      also:
        - (L2 S2) M2 V2 ، (L S) M V / S (M L) V L2 S2 M2 V2
        - L2 S2 M2 V2 ، S M V / S M V ، L2 S2 M2 V2 ~L
        - (L2 S2) M2 V2 ، S M L V
      not: جس_طرح > کس_طرح / کی_طرح / جو @fixed-pair(جس_طرح,اسی_طرح)
    drawing-a-parallel.5:
      say: S بچے=child+PLURAL | M تسلی=reassurance کے_لیے=for | O [ اپنے=own>their ] والدین=parent پر=on | Mb [ اسی_طرح=thus ] | V انحصار=rely کرتے=do ہیں=AUXILIARY | L2 جس_طرح=just-as@just-as-with(جس_طرح) | S2 پودے=plant+PLURAL | O2 روشنی=light پر=on | V2 [ کرتے=do>rely ہیں=AUXILIARY ] ۔
      also:
        - S (M O Mb) V L2 S2 O2 V2
        - L2 S2 O2 V ، Mb S (M O) V2
        - M S O Mb V L2 S2 O2 V2 / L2 S2 O2 V ، S Mb (M O) V2 / S2 L2 O2 V ، Mb S (M O) V2 / L2 S2 O2 V2 ، Mb S (M O) V / S (M O) V ، Mb L2 S2 O2 V2
    story.1:
      say: S ٹام=tom کی=of نئی=new شاگرد=apprentice | O اپنی=own>her جلی=burn-intransitive ہوئی=PARTICIPLE چٹنی=sauce کو=OBJECT | M ایسے=thus:ایسے | V گھور=stare رہی=PROGRESSIVE تھی=AUXILIARY+PAST | L2 جیسے=as-if | S2 دنیا=world | V2 ختم=end-verb ہو=be گئی=PERFECTIVE ہو=AUXILIARY+SUBJUNCTIVE ۔
    story.2:
      say: L2 جس_طرح=just-as | S2 بچہ=child | M2 گر=fall گر=fall@doubling کر=CONVERB | O2 چلنا=walk:چلنا | V2 سیکھتا=learn ہے=AUXILIARY ، | L@correlative-opens-main(اسی_طرح) اسی_طرح=thus | S باورچی=cook-noun | M غلطیوں=mistake+PLURAL سے=from>through | V سیکھتا=learn ہے=AUXILIARY ۔
    story.3:
      say: S اس=he نے=ERGATIVE | O ایک=INDEFINITE بالکل=completely کالا=black فرائی_پین=frying-pan | V نکالا=take-out | L2 اور=and | O2 اسے=it | M2 ایسے=thus:ایسے | V2 پکڑا=hold | L3 جیسے=as-if | C3 کوئی=INDEFINITE قیمتی=precious نگینہ=gem | V3 ہو=be+SUBJUNCTIVE ۔
      clauses: 2=main 3=under-2
    story.4:
      say: O یہ=this | S میں{maiṅ}=i نے=ERGATIVE | T باورچی=cook-noun کے_طور_پر=as اپنے=own>my پہلے=first دن=day | V جلایا=burn تھا=AUXILIARY+PAST ، | L2 اور=and | E2 فائر_بریگیڈ_والوں=firefighter+PLURAL کو=DATIVE | T2 دو_بار=twice | V2 آنا=come پڑا=must:پڑنا تھا=AUXILIARY+PAST ۔
      clauses: 2=main
    story.5:
      say: S اس=she نے=ERGATIVE | M ہنس=laugh کر=CONVERB | T دوبارہ=again | V کام=work-noun شروع=begin کیا{kiyā}=do ، | L2 اور=and | T2 اب=now | P2 چولہے=stove کے_اوپر=over | S2 دو=two کالے=black فرائی_پین=frying-pan | V2 لٹکے=hang ہیں=AUXILIARY ۔
      clauses: 2=main
  questions:
    - شاگرد پریشان کیوں تھی؟ | اس سے چٹنی جل گئی تھی۔ | اس سے پلیٹ ٹوٹ گئی تھی۔ | ٹام اس پر چیخا تھا۔
    - پرانا فرائی پین کس نے خراب کیا تھا؟ | ٹام نے۔ | عمر نے۔ | نینا نے۔

degrees:
  title: درجے
  patterns:
    even-less-likely:
      name: اس سے بھی بعید بات کو رد کرنا
      shape: O تو دور_کی_بات ، S O بھی نہیں V
      notes: let-alone-with(تو_دور_کی_بات) let-alone-with(تو_کیا) particle-after-focus(بھی)
      forms: تو دور کی بات، تو درکنار، تو کیا
    correcting-an-impression:
      name: غلط تاثر کی اصلاح
      shape:
        - V+نا تو درکنار ، S الٹا V
        - S اتنا C نہیں جتنا C ہے
      notes: far-from-with(تو_درکنار) not-so-much-with(اتنا_نہیں_جتنا)
  sentences:
    even-less-likely.1:
      say: A@topic-first پرتکلف=elaborate کھانا=meal>dinner بنانا=make>prepare | X@aside-after-phrase تو=CONTRAST دور_کی_بات=let-alone@let-alone-with(تو_دور_کی_بات) ، | S عمر=omar | O انڈا=egg [ بھی=also>even ] | M بمشکل=barely | V ابال=boil سکتا=can ہے=AUXILIARY ۔
      also: A X ، S M O V / S A X ، (O M) V / S (O M) V ، A X
      not: بنانا تو دور_کی_بات > بناتا تو دور_کی_بات / بنا تو دور_کی_بات @form-needed(INFINITIVE) / بنانا دور_کی_بات تو @word-before-word(تو,دور_کی_بات)
    even-less-likely.2:
      say: A@topic-first پورا=whole اسکرپٹ=screenplay | X@aside-after-phrase تو=CONTRAST دور_کی_بات=let-alone@let-alone-with(تو_دور_کی_بات) ، | E میرے=my>i پاس=next-to | S خلاصہ=synopsis پڑھنے=read کا=of وقت=time [ بھی=also>even ] | V نہیں=not [ ہے=be>have ] ۔
      also:
        - E S V ، A X / E A X ، S V
        - پورا اسکرپٹ تو دور کی بات، میرے پاس خلاصہ پڑھنے کا بھی وقت نہیں ہے۔
        - میرے پاس خلاصہ پڑھنے کا بھی وقت نہیں ہے، پورا اسکرپٹ تو دور کی بات۔
        - پورا اسکرپٹ تو دور کی بات ہے، میرے پاس خلاصہ پڑھنے کا وقت بھی نہیں۔
        - پورا اسکرپٹ تو دور کی بات ہے، میرے پاس خلاصہ پڑھنے کا بھی وقت نہیں۔
        - میرے پاس خلاصہ پڑھنے کا وقت بھی نہیں، پورا اسکرپٹ تو دور کی بات ہے۔
        - میرے پاس خلاصہ پڑھنے کا بھی وقت نہیں، پورا اسکرپٹ تو دور کی بات ہے۔
        - پورا اسکرپٹ تو دور کی بات، میرے پاس خلاصہ بھی پڑھنے کا وقت نہیں ہے۔
    even-less-likely.3:
      say: A@topic-first ساحل=waterfront پر=on گھر=house | X@aside-after-phrase تو=CONTRAST درکنار=let-alone:تو_درکنار@let-alone-with(تو_درکنار) ، | S ہم=we | O مضافاتی=suburban فلیٹ=apartment [ بھی=also>even ] | V نہیں=not خرید=buy>afford سکتے=can ۔
      also:
        - S O V ، A X / S A X ، O V
        - ساحل پر گھر تو درکنار، ہم مضافاتی فلیٹ بھی خرید نہیں سکتے۔
        - ہم مضافاتی فلیٹ بھی خرید نہیں سکتے، ساحل پر گھر تو درکنار۔
        - ہم ساحل پر گھر تو درکنار، مضافاتی فلیٹ بھی خرید نہیں سکتے۔
        - A X ، O S V
        - ساحل کا گھر تو درکنار، ہم مضافاتی فلیٹ بھی نہیں خرید سکتے۔
        - ہم مضافاتی فلیٹ بھی نہیں خرید سکتے، ساحل کا گھر تو درکنار۔
        - ہم ساحل کا گھر تو درکنار، مضافاتی فلیٹ بھی نہیں خرید سکتے۔
      not: تو درکنار > درکنار تو / سے درکنار / کا درکنار @fixed-expression(تو_درکنار)
    even-less-likely.4:
      say: A@topic-first اناڑی=amateur | X@aside-after-phrase تو=CONTRAST کیا=what>let-alone@let-alone-with(تو_کیا) ، | S [ کوئی=INDEFINITE ] پیشہ_ور=professional-noun بھی=also>even | M اتنی=so-degree>such باریکی=precision سے=with:سے | V کام=work نہیں=not کر=do سکتا=can ۔
      also:
        - (S M) V ، A X / M A X ، S V / A X ، M S V
        - اناڑی تو کیا، کوئی پیشہ ور بھی اتنی باریکی سے کام کر نہیں سکتا۔
        - اناڑی تو کیا، کوئی پیشہ ور بھی کام اتنی باریکی سے نہیں کر سکتا۔
        - کوئی اناڑی تو کیا، پیشہ ور بھی اتنی باریکی سے کام نہیں کر سکتا۔
        - پیشہ ور بھی اتنی باریکی سے کام نہیں کر سکتا، کوئی اناڑی تو کیا۔
        - اتنی باریکی سے کوئی اناڑی تو کیا، پیشہ ور بھی کام نہیں کر سکتا۔
      not: تو کیا > کیا تو / تو کون / تو کیوں @fixed-expression(تو_کیا)
    even-less-likely.5:
      say: A@topic-first اپنے=own>his ناقابل_معافی=inexcusable رویے=behavior پر=on>for معذرت_کرنا=apologize:معذرت_کرنا | X@aside-after-phrase تو=CONTRAST درکنار=let-alone:تو_درکنار@let-alone-with(تو_درکنار) ، | S اس=he نے=ERGATIVE | T کبھی=ever>never | O ندامت=remorse [ تک=even ] | V ظاہر=show:ظاہر_کرنا نہیں=not کی=do+PAST ۔
      also:
        - (S T) O V ، A X / S A X ، T O V / A X ، T S O V
        - اپنے ناقابل معافی رویے پر معذرت کرنا تو درکنار، اس نے کبھی ندامت ظاہر تک نہیں کی۔
        - A X ، S O T V
        - اس نے اپنے ناقابل معافی رویے پر کبھی ندامت تک ظاہر نہیں کی، معذرت کرنا تو درکنار۔
        - اس نے کبھی اپنے ناقابل معافی رویے پر ندامت تک ظاہر نہیں کی، معذرت کرنا تو درکنار۔
        - معذرت کرنا تو درکنار، اس نے اپنے ناقابل معافی رویے پر کبھی ندامت تک ظاہر نہیں کی۔
        - معذرت کرنا تو درکنار، اس نے کبھی اپنے ناقابل معافی رویے پر ندامت تک ظاہر نہیں کی۔
    correcting-an-impression.1:
      say: A@topic-first دشمنی=hostile:دشمنی | X@aside-after-phrase تو=CONTRAST درکنار=far-from@far-from-with(تو_درکنار) ، | S گاؤں_والوں=villager+PLURAL نے=ERGATIVE | R ہمیں=we+DATIVE | O [ اپنے=own>their ] ساتھ=with>share کھانے=meal کی=of | V دعوت=invite دی=give+PAST ۔
      also: A X ، R S O V / S A X ، R O V
      not: تو درکنار > درکنار تو / سے درکنار / کا درکنار @fixed-expression(تو_درکنار)
    correcting-an-impression.2:
      say: S اس{is}=this انگوٹھی=ring کی=of قدر=value | C اتنی=so-degree@not-so-much-with(اتنی_نہیں_جتنی) مالی=financial | X نہیں=not | C2 جتنی=as:جتنا جذباتی=sentimental | V2 ہے=be ۔
      also:
        - S C X V2 C2 / S C2 V2 ، C X
        - اس انگوٹھی کی مالی قدر اتنی نہیں جتنی جذباتی ہے۔
        - اس انگوٹھی کی قدر مالی اتنی نہیں جتنی جذباتی ہے۔
        - اس انگوٹھی کی اتنی مالی قدر نہیں جتنی جذباتی ہے۔
        - اس انگوٹھی کی مالی قدر اتنی نہیں ہے جتنی جذباتی۔
        - S C X C2 ~V2
      not: جتنی > کتنی / جیسے @fixed-pair(اتنی,جتنی) / جتنے @adjective-agrees
    correcting-an-impression.3:
      say: A@topic-first وقت=time بچانا=save-economize | X@aside-after-phrase تو=CONTRAST درکنار=far-from@far-from-with(تو_درکنار) ، | S یہ=this دفتری=bureaucratic کارروائیاں=procedure+PLURAL | Xb [ الٹا=but-rather:الٹا ] | O ہمارے=our کام=work-noun کو=OBJECT | M بے_حد=enormously | V پیچیدہ=complicate بناتی=make ہیں=AUXILIARY ۔
      also:
        - A X ، (Xb S O / S O Xb) M V / S A X ، Xb O M V
        - یہ دفتری کارروائیاں وقت بچانا تو درکنار، ہمارے کام کو الٹا بے حد پیچیدہ بناتی ہیں۔
    correcting-an-impression.4:
      say: P اس=she>her کی=of کامیابی=success میں=in | S قسمت=luck کا=of اتنا=so-degree@not-so-much-with(اتنا_نہیں_جتنا) ہاتھ=hand>part | V نہیں=not+be | M2 جتنا=as:جتنا | S2 دیانت_دارانہ=conscientious محنت=work-noun:محنت کا=of | V2 ہے=be>come ۔
      also:
        - P S V V2 M2 S2
        - اس کی کامیابی میں اتنا ہاتھ قسمت کا نہیں جتنا دیانت دارانہ محنت کا ہے۔
        - اس کی کامیابی میں قسمت کا ہاتھ اتنا نہیں جتنا دیانت دارانہ محنت کا ہے۔
        - اس کی کامیابی میں اتنا قسمت کا ہاتھ نہیں جتنا دیانت دارانہ محنت کا ہے۔
        - اس کی کامیابی میں جتنا ہاتھ دیانت دارانہ محنت کا ہے، اتنا قسمت کا نہیں۔
        - P S V M2 S2 ~V2
        - اس کی کامیابی میں اتنا ہاتھ قسمت کا نہیں ہے جتنا دیانت دارانہ محنت کا۔
        - اس کی کامیابی میں قسمت کا ہاتھ اتنا نہیں ہے جتنا دیانت دارانہ محنت کا۔
        - اس کی کامیابی میں اتنا ہاتھ قسمت کا نہیں جتنا دیانت دارانہ محنت کا۔
        - اس کی کامیابی میں اتنا قسمت کا نہیں جتنا دیانت دارانہ محنت کا ہاتھ ہے۔
      not: جتنا > کتنا / جو / جیسے @fixed-pair(اتنا,جتنا)
    correcting-an-impression.5:
      say: A@topic-first سطحی=superficial ہونا=be | X@aside-after-phrase تو=CONTRAST درکنار=far-from@far-from-with(تو_درکنار) ، | S آپ=you:آپ>your کی=of کتاب=book | M ناانصافی=injustice کے_بارے_میں=about | O گہرے=profound سوال=question | V اٹھاتی=raise-question ہے=AUXILIARY ۔
      also: S A X ، M O V / A X ، M S O V
    story.1:
      say: T اپنے=own>her پہلے=first عوامی=public لیکچر=lecture سے_پہلے=before | A@topic-before-comment سونا=sleep | X@aside-after-phrase تو=CONTRAST دور_کی_بات=let-alone ، | S نینا=nina | V سکون_سے_بیٹھ=relax:سکون_سے_بیٹھنا بھی=also>even نہ=not:نہ سکی=can+PAST ۔
    story.2:
      say: S میں{maiṅ}=i | O بولنے=speak سے=from | M اتنا=so-degree | V نہیں=not ڈرتی=fear-verb>afraid | M2 جتنا=as:جتنا | O2@repeat-left-out اس=that سنکی=eccentric پروفیسر=professor کے=of سوالوں=question+PLURAL سے=from ۔
    story.3:
      say: S وہ=she | M یہ=this دیکھ=see کر=CONVERB | V گھبرا=dismay:گھبرانا گئی=PERFECTIVE | L2 کہ=that-clause | S2 پروفیسر=professor نے=ERGATIVE | T2 پورے=whole لیکچر=lecture کے_دوران=throughout | V2 تیوری_چڑھائے=frown رکھی=keep | L3 اور=and | T3 پھر=then | O3 ہاتھ=hand | V3 اٹھا=raise دیا=PERFECTIVE ۔
      clauses: 3=beside-2
    story.4:
      say: A@topic-first اس=she>her کی=of تحقیق=research پر=on تنقید=criticize | X@aside-after-phrase تو=CONTRAST درکنار=far-from ، | S انہوں=he نے=ERGATIVE | O اسے=it | C بصیرت_افروز=insightful | V کہا=call-name | L2 اور=and | O2 مل_کر_کام=collaborate کرنے=do کی=of | V2 پیشکش=offer کی=do ۔
      clauses: 2=main
    story.5:
      say: S ان=he کی=of تیوری=frown | M صرف=only اس_لیے=so>because | V چڑھی=climb>frown ہوئی=DURATIVE تھی=AUXILIARY+PAST | L2 کہ=that-clause | S2 وہ=he | O2 اپنی=own>his عینک=glasses | P2 ٹرین=train میں=in>on | V2 چھوڑ=leave-behind آئے=come تھے=AUXILIARY+PAST ۔
  questions:
    - پروفیسر نے کیا پیشکش کی؟ | نینا کے ساتھ کام کرنے کی۔ | اس کا لیکچر شائع کرنے کی۔ | اس کی غلطیاں درست کرنے کی۔
    - پروفیسر کی تیوری کیوں چڑھی ہوئی تھی؟ | ان کے پاس عینک نہیں تھی۔ | انہیں ٹھیک سنائی نہیں دے رہا تھا۔ | ان کے سر میں درد تھا۔
