understatement:
  title: دبے لفظوں میں
  patterns:
    double-negative:
      name: نفی کی نفی سے اثبات
      shape:
        - S نا+C نہیں ہے
        - S … سے خالی نہیں
      notes: double-negative negation-with(نہیں)
      forms:
        - ممکن ← ناممکن نہیں
        - معمولی ← غیر معمولی نہیں
        - باخبر ← بے خبر نہیں
    dry-irony:
      name: لطیف طنز
      shape:
        - O کو C تو نہیں کہا جا سکتا
        - S اور جو بھی ہو ، C نہیں
      notes: understatement-with(تو_نہیں_کہا_جا_سکتا) understatement-with(کوئی_خاص)
  sentences:
    double-negative.1:
      say: T سال=year کے=of ان{in}=this دنوں=day+PLURAL>time میں=in>at | S قیمتوں=price+PLURAL کا=of گھٹنا_بڑھنا=fluctuate | C [ کوئی=INDEFINITE ] غیر_معمولی=unusual@double-negative [ بات=thing:بات ] | V نہیں=not [ ہے=be ] ۔
      also:
        - S T C V
        - قیمتوں کا سال کے ان دنوں میں گھٹنا بڑھنا کوئی غیر معمولی بات نہیں ہے۔
      not: نہیں ہے > مت ہے / نہ ہے @negation-with(نہیں) / نہیں ہیں @verb-agrees
    double-negative.2:
      say: S آپ=you:آپ>your کی=of تجویز=proposal | C خوبیوں=merit+PLURAL سے=from خالی=empty>without@double-negative | V نہیں=not [ ہے=be ] ، | L2 لیکن=but | E2 [ اسے{ise}=this>it ] | S2 زیادہ=more حقیقت_پسندانہ=realistic بجٹ=budget | V2 درکار=need:درکار_ہونا ہے=be ۔
      clauses: 2=main
      not: سے خالی > کا خالی / پر خالی / کو خالی @fixed-expression(سے_خالی)
    double-negative.3:
      say: S دونوں=both>two خاندانوں=family+PLURAL کے_درمیان=between صلح=reconciliation | T اب=now بھی=also>even | C ناممکن=impossible@double-negative | V نہیں=not [ ہے=be ] ۔
      also:
        - T S C V
        - دونوں خاندانوں کے درمیان اب بھی صلح ناممکن نہیں ہے۔
    double-negative.4:
      say: S میں{maiṅ}=i | O [ یہ=this ] | V نہیں=not کہہ=say سکتی=can | L2 کہ=that-clause | E2 مجھے=i+DATIVE | S2 طالب_علمی=student کے=of دن=day>year | V2 یاد=nostalgia:یاد نہیں=not@double-negative آتے=come>feel ۔
      clauses: 2=Ob
      also:
        - (S O) V L2 (E2 S2) V2
        - میں یہ کہہ نہیں سکتی کہ مجھے طالب علمی کے دن یاد نہیں آتے۔
        - میں یہ نہیں کہہ سکتی کہ مجھے طالب علمی کے دن نہیں یاد آتے۔
    double-negative.5:
      say: S ہم=we | M ایسے=such کٹھن=arduous سفر=journey کے=of خطرات=risk+PLURAL سے=from>of | C بے_خبر=unaware@double-negative | V نہیں=not [ ہیں=be ] ۔
      also: M S C V
      not: سے بے_خبر نہیں > سے بے_خبر مت @negation-with(نہیں) / کو بے_خبر نہیں / پر بے_خبر نہیں @verb-takes-preposition(بے_خبر_ہونا,سے)
    dry-irony.1:
      say: S ایک=one ہفتے=week میں=in تین=three چھتریاں=umbrella+PLURAL کھونا=lose | C بے_خطا=infallible حافظے=memory کا=of ثبوت=proof | X@particle-after-focus(تو) [ تو=CONTRAST>hardly-ironic@understatement-with(تو_نہیں) ] | V نہیں=not [ ہے=be ] ۔
      also:
        - S X C V
        - تین چھتریاں ایک ہفتے میں کھونا بے خطا حافظے کا ثبوت تو نہیں ہے۔
      not: کھونا > کھو / کھوتا / کھونے @action-as-noun-with(کھونا)
    dry-irony.2:
      say: S ہوائی_اڈے=airport اور=and شاہراہ=highway کے_درمیان=between ہمارا=our ہوٹل=hotel | X@aside-after-phrase اور_جو_بھی_ہو=anything-but:اور_جو_بھی_ہو@understatement-with(اور_جو_بھی_ہو) ، | C پرسکون=tranquil | V [ ہرگز=anything-but ] نہیں=not تھا=be+PAST ۔
      also:
        - X ، S C V
        - ہمارا ہوٹل ہوائی اڈے اور شاہراہ کے درمیان اور جو بھی ہو، پرسکون ہرگز نہیں تھا۔
        - شاہراہ اور ہوائی اڈے کے درمیان ہمارا ہوٹل اور جو بھی ہو، پرسکون ہرگز نہیں تھا۔
        - ہوائی اڈے اور شاہراہ کے درمیان ہمارا ہوٹل اور جو بھی ہو، ہرگز پرسکون نہیں تھا۔
        - S C V ~X
    dry-irony.3:
      say: M تمہارے=your پیغام=message سے=from>judging-by [ تو=CONTRAST ] | V لگتا=seem>judging-by ہے=AUXILIARY | L2 [ کہ=that-clause ] | S2 اختصار=brevity | C2 تمہاری=your [ کوئی=INDEFINITE ] خاص=special>exactly@understatement-with(کوئی_خاص) خوبی=strong-point | V2 نہیں=not [ ہے=be ] ۔
      clauses: 2=S
      also:
        - تمہارے پیغام سے تو لگتا ہے کہ اختصار کوئی تمہاری خاص خوبی نہیں ہے۔
        - تمہارے پیغام سے لگتا ہے کہ اختصار تو تمہاری کوئی خاص خوبی نہیں ہے۔
        - تمہارے پیغام سے لگتا ہے کہ اختصار تمہاری کوئی خاص خوبی تو نہیں ہے۔
      not: تمہاری کوئی خاص > تمہارا کوئی خاص @possessive-agrees / تمہاری کسی خاص / تمہاری کون خاص @fixed-expression(کوئی_خاص)
    dry-irony.4:
      say: O دو=two گاجروں=carrot+PLURAL اور=and ایک=one ٹھنڈے=cold آلو=potato کو=OBJECT | C شاہانہ=opulent کھانا=meal>dinner | X@particle-after-focus(تو) [ تو=CONTRAST>hardly-ironic@understatement-with(تو_نہیں_کہا_جا_سکتا) ] | V نہیں=not کہا=call-name>be جا=PASSIVE سکتا=can ۔
      also:
        - O X C V
        - دو گاجروں اور ایک ٹھنڈے آلو کو شاہانہ کھانا تو کہا نہیں جا سکتا۔
        - ایک ٹھنڈے آلو اور دو گاجروں کو شاہانہ کھانا تو نہیں کہا جا سکتا۔
      not: کہا جا سکتا > کہنا جا سکتا / کہتا جا سکتا @verb-form-before(جانا,PARTICIPLE) / کہا جانا سکتا @verb-form-before(سکنا,STEM)
    dry-irony.5:
      say: S تکنیکی=technical اصطلاحات=jargon سے=with:سے بھری=full اس=she>her کی=of وضاحت=explanation | X@aside-after-phrase اور_جو_بھی_ہو=anything-but:اور_جو_بھی_ہو@understatement-with(اور_جو_بھی_ہو) ، | R [ کسی=INDEFINITE ] مبتدی=beginner کے_لیے=for | C مددگار=helpful | V نہیں=not تھی=be+PAST ۔
      also:
        - X ، S R C V / S R X ، C V
        - اس کی تکنیکی اصطلاحات سے بھری وضاحت اور جو بھی ہو، کسی مبتدی کے لیے مددگار نہیں تھی۔
        - (S R) C V ~X
        - R S X ، C V
        - اور جو بھی ہو، اس کی تکنیکی اصطلاحات سے بھری وضاحت کسی مبتدی کے لیے مددگار نہیں تھی۔
        - اس کی تکنیکی اصطلاحات سے بھری وضاحت کسی مبتدی کے لیے اور جو بھی ہو، مددگار نہیں تھی۔
        - اس کی تکنیکی اصطلاحات سے بھری وضاحت کسی مبتدی کے لیے مددگار نہیں تھی۔
    story.1:
      say: T گھنٹوں=hour+PLURAL کی=of جان_توڑ=painstaking محنت=work-noun:محنت کے_بعد=after | S عمر=omar نے=ERGATIVE | R سارہ=sara کو=to | O سالگرہ=birthday کا=of بالکل=completely کالا=black کیک=cake | V پیش=serve کیا{kiyā}=do ۔
    story.2:
      say: S یہ=this>it | C شاہکار=masterpiece | X تو=CONTRAST>hardly-ironic نہیں=not ، | L2 لیکن=but | S2 بیچ_کا_حصہ=middle | C2 ذائقے=flavor سے=from بالکل=completely>entirely خالی=empty>without بھی=also | X2 نہیں=not ۔
      clauses: 2=main
    story.3:
      say: S عمر=omar نے=ERGATIVE | M برہم=indignant ہو=be کر=CONVERB | O ایک=one ٹکڑا=slice کاٹنے=cut کی=of | V کوشش=try کی=do | L2 تو=then:تو>and | S2 چھری=knife | V2 ٹوٹ=break-intransitive گئی=PERFECTIVE ۔
      clauses: 2=main
    story.4:
      say: T پھر=then | S ٹام=tom | M ایک=INDEFINITE بے_عیب=impeccable کیک=cake لے=take>with کر=CONVERB | V پہنچا=arrive ، | O2 جو=RELATIVE | S2 سارہ=sara نے=ERGATIVE | T2 ایک=one ہفتہ=week پہلے=beforehand | V2 آرڈر=order:آرڈر_کرنا کیا{kiyā}=do تھا=AUXILIARY+PAST ۔
      clauses: 2=in-M
    story.5:
      say: X میری=my جان=life:جان>dear ، | T شادی=marriage کے=of دس=ten سال=year بعد=after:بعد | S یہ=this آفت=calamity | C سراسر=wholly غیر_متوقع=unexpected بھی=also | V نہیں=not تھی=be ۔
  questions:
    - عمر نے ٹکڑا کاٹنے کی کوشش کی تو کیا ہوا؟ | چھری ٹوٹ گئی۔ | پلیٹ گر گئی۔ | اس کی انگلی زخمی ہو گئی۔
    - ٹام کیک کیوں لایا؟ | سارہ نے اس کا آرڈر دیا تھا۔ | عمر نے مدد کے لیے فون کیا تھا۔ | وہ ریستوران میں بچ گیا تھا۔

speeches:
  title: تقریریں
  patterns:
    rhetorical-question:
      name: ایسا سوال جس کا جواب درکار نہیں
      shape:
        - کون ہے جو … نہ V+ے ؟
        - S بھلا کیسے V ؟
      notes: rhetorical-question question-word-in-place
    balanced-opposites:
      name: دو متضاد باتوں کا توازن
      shape:
        - S M V ، مگر M V
        - M نہیں ، بلکہ M V
      notes: parallel-halves contrast-with(مگر)
  sentences:
    rhetorical-question.1:
      say: P ہم=we میں=in>among [ سے=from ] | S کون=who@rhetorical-question | V ہے=be | S2 جس=RELATIVE نے=ERGATIVE | T2 کبھی=ever>never | M2 مشکل=difficult کام=task ٹالنے=postpone:ٹالنا کی=of خواہش=desire>temptation کے_آگے=in-front:کے_آگے | V2 ہتھیار=succumb نہ=not:نہ ڈالے=succumb+PART ہوں{hoṅ}=AUXILIARY+SUBJUNCTIVE ؟
      clauses: 2=in-S
      also:
        - (P S V / S V P) S2 (T2 M2) V2
        - ہم میں سے کس نے کبھی مشکل کام ٹالنے کی خواہش کے آگے ہتھیار نہ ڈالے؟
      not: جس نے > جو نے @postposition-takes-case(نے,OBLIQUE) / کس نے @word-for-this-sense(جس,کس) / جو @ergative-doer
    rhetorical-question.2:
      say: L2 اگر=if | S2 ہم=we نے=ERGATIVE | O2 ورثے=inherit میں=in ملی=get:ملنا [ ہوئی=PARTICIPLE ] ہر=every>everything چیز=thing>everything | V2 لٹا=squander دی=PERFECTIVE | L تو=then:تو | S آنے_والی_نسلیں=posterity | M ہمارے=we بارے_میں=about | O کیا=what@rhetorical-question | V سوچیں=think گی=FUTURE ؟
      also:
        - (L2 S2 O2) V2 L (S M) O V
        - S2 O2 V2 L S M O V ~L2
        - S M O V L2 S2 O2 V2 ~L
        - S L2 S2 O2 V2 L M O V
        - اگر ہم نے ہر ورثے میں ملی ہوئی چیز لٹا دی تو آنے والی نسلیں ہمارے بارے میں کیا سوچیں گی؟
    rhetorical-question.3:
      say: M کام=work-noun مکمل=finish کرنے=do کی=of لگن=tenacity:لگن کے_بغیر=without | S بڑی=great-degree صلاحیت=talent | C کس=what@rhetorical-question کام=use-benefit:کام کی=of | V [ ہے=be ] ؟
      also: S M C V / S C V M
      not: کس کام کی > کیا کام کی / کون کام کی @postposition-takes-case(کی,OBLIQUE) / کس کام کے @noun-gender(صلاحیت,FEMININE)
    rhetorical-question.4:
      say: O2 ایسے=such سنگدلانہ=callous رویے=behavior سے=from | V2 چشم_پوشی=condone کر=do کے=CONVERB [ بھی=also>nevertheless ] | S میں{maiṅ}=i | X [ بھلا=EMPHASIS@rhetorical-question ] | O خود=self کو=OBJECT | C ڈاکٹر=doctor | M کیسے=how | V کہہ=call-name سکتی=can ہوں=AUXILIARY ؟
      also:
        - (O2-V2 S X) (O C M / O M C / M O C) V / (O2-V2 S) O C X M V
        - (O2-V2 S) O X M C V
    rhetorical-question.5:
      say: X [ کیا=QUESTION ] | S آپ=you-plural:آپ | Xb واقعی=really@rhetorical-question | V سمجھتے=consider-regard>believe ہیں=AUXILIARY | L2 [ کہ=that-clause ] | S2 صاف=clean پانی=water | M2 دوسری=other چیزوں=thing+PLURAL کی_طرح=like-similar | C2 محض=only:محض مال_تجارت=commodity | V2 ہے=be ؟
      clauses: 2=O
      also:
        - X (S Xb) V L2 (S2 M2) C2 V2
        - (S X Xb V / S Xb V X) L2 (S2 M2) C2 V2
        - کیا آپ واقعی سمجھتے ہیں کہ صاف پانی محض دوسری چیزوں کی طرح مال تجارت ہے؟
      not: سمجھتے ہیں کہ > سمجھتا ہیں کہ @verb-agrees / سمجھتے ہیں کے / سمجھتے ہیں تاکہ @that-clause-with(کہ)
    balanced-opposites.1:
      say: S اعتماد=trust-noun | T برسوں=year:برس+PLURAL میں=in | V بنتا=become>build ہے=AUXILIARY ، | L2 مگر=but:مگر@parallel-halves | T2 لمحوں=moment+PLURAL>second-time میں=in | V2 ٹوٹ=break-intransitive>lose جاتا=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main
      also:
        - T S V ، L2 T2 V2
        - اعتماد بنتا برسوں میں ہے، مگر ٹوٹ لمحوں میں جاتا ہے۔
      not: بنتا > بناتا @transitive-pair(بننا,بنانا) / بنتی @noun-gender(اعتماد,MASCULINE) / بنتے @verb-agrees
    balanced-opposites.2:
      say: S شہرت=fame | C پرشور=noisy>loud اور=and عارضی=ephemeral | V [ ہوتی=HABITUAL ] ہے=be ، | L2 جبکہ=whereas@parallel-halves | S2 سچی=genuine دوستی=friendship | C2 خاموش=quiet اور=and دیرپا=lasting ۔
      clauses: 2=main
      also:
        - S C ، L2 S2 C2 V / S2 C2 V ، L2 S C
        - شہرت عارضی اور پرشور ہوتی ہے، جبکہ سچی دوستی دیرپا اور خاموش۔
        - شہرت عارضی اور پرشور ہوتی ہے، جبکہ سچی دوستی خاموش اور دیرپا۔
        - شہرت پرشور اور عارضی ہوتی ہے، جبکہ سچی دوستی دیرپا اور خاموش۔
    balanced-opposites.3:
      say: S ہم=we | M ماضی=past-noun کا=of ماتم=lament کرنے=do | X@negation-after-denied نہیں=not ، | L [ بلکہ=but-rather@parallel-halves ] | Mb مستقبل=future کی=of تیاری=prepare کرنے=do | V آئے=come ہیں=AUXILIARY ۔
      also:
        - S M X V ، L Mb / S Mb V ، M X
        - M X ، L S Mb V / M X ، L Mb S V
        - ہم ماضی کا ماتم کرنے نہیں آئے، بلکہ مستقبل کی تیاری کرنے۔
        - ہم ماضی کا ماتم نہیں، بلکہ مستقبل کی تیاری کرنے آئے ہیں۔
      not: بلکہ > کیونکہ / تاکہ / ورنہ @fixed-pair(نہیں,بلکہ)
    balanced-opposites.4:
      say: P تنہائی=solitude میں=in | S میں{maiṅ}=i نے=ERGATIVE | O خود=self کو=OBJECT | V سمجھنا=understand سیکھا=learn+PAST ، | L2 اور=and@parallel-halves | P2 رفاقت=companionship میں=in | O2 دوسروں=other+PLURAL کو=OBJECT | V2 [ سمجھنا=understand سیکھا=learn+PAST ] ۔
      clauses: 2=main
      also:
        - S P O V ، L2 P2 O2 V2 / (S P2) O2 V ، L2 P O V2
        - (P S) O L2 P2 O2 V
    balanced-opposites.5:
      say: M ہر=every نئے=new دوست=friend کے_ساتھ=with | S ہمارے=our غم=sorrow | V گھٹتے=diminish [ ہیں=AUXILIARY ] | L2 اور=and@parallel-halves | S2 [ ہماری=our ] خوشیاں=joy+PLURAL | V2 بڑھتی=multiply ہیں=AUXILIARY ۔
      clauses: 2=main
      also: S M V L2 S2 V2
      not: بڑھتی > بڑھتے @noun-gender(خوشی,FEMININE) / بڑھاتی @transitive-pair(بڑھنا,بڑھانا) / بڑھنا @present-for-habit
    story.1:
      say: S بلدیہ=town:بلدیہ | O خستہ_حال=derelict پرانا=old پل=bridge گرانے=demolish کا=of | V ارادہ=plan-verb رکھتی=keep تھی=AUXILIARY+PAST ، | L2 چنانچہ=so:چنانچہ | S2 سلوا_صاحب=mr-silva | M2 بولنے=speak کے_لیے=for>so-that | V2 کھڑے=stand-up ہوئے=be ۔
      clauses: 2=main
    story.2:
      say: S آپ=you-plural:آپ میں=in سے=from کس=who>which نے=ERGATIVE | T بچپن=child:بچپن میں=in | P اس=that پل=bridge سے=from | O مچھلی_پکڑنا=fish-verb | V نہیں=not سیکھا=learn ؟
    story.3:
      say: S اس=it نے=ERGATIVE | T ہماری=our جوانی=youth میں=in | O ہمیں=we | V سہارا=support دیا=give ، | L2 اور=and | E2 ہمیں=we | T2 اس=it>its کے=of بڑھاپے=old-age میں=in | O2 اسے=it | V2 سہارا=support دینا=give ہوگا=be+FUTURE>must ۔
      clauses: 2=main
    story.4:
      say: T زوردار=resounding تالیوں=applause کے_بعد=after | S کسی=someone نے=ERGATIVE | V پوچھا=ask | L2 کہ=that-clause | M2 مرمت=repair-noun کی=of منصوبہ_بندی=plan-verb:منصوبہ_بندی_کرنا میں=in | S2 کتنا_عرصہ=how-long | V2 لگے=take-time گا=FUTURE ۔
      clauses: 2=O
    story.5:
      say: S سلوا_صاحب=mr-silva نے=ERGATIVE | P اپنے=own>his بیگ=bag سے=from | O وہ=that مفصل=detailed>meticulous نقشے=technical-drawing+PLURAL | V نکالے=take-out>take | O2 جو=RELATIVE | S2 انہوں=he نے=ERGATIVE | T2 بیس=twenty سال=year پہلے=earlier | V2 مکمل=finish کر=do لیے=PERFECTIVE تھے=AUXILIARY+PAST ۔
      clauses: 2=in-O
  questions:
    - سلوا صاحب نے سننے والوں کو کیا یاد دلایا؟ | مچھلی پکڑنا سیکھنا۔ | پیدل اسکول جانا۔ | ایک بڑا سیلاب۔
    - ان کے بیگ میں کیا تھا؟ | مرمت کے نقشے۔ | ان کی بیوی کی تصویریں۔ | پل کا ایک پتھر۔

contracts:
  title: معاہدے
  patterns:
    rights-and-duties:
      name: حقوق اور فرائض کا بیان
      shape:
        - S V+نے کا حقدار ہے
        - S V+نے کا پابند ہے
        - E پر لازم ہے کہ S V+ے
      notes: formal-right-with(حقدار) formal-duty-with(پابند) formal-duty-with(لازم)
    remote-condition:
      name: بعید صورت کے لیے گنجائش رکھنا
      shape:
        - اگر S V+ے تو S V+ے گا
        - M کی صورت میں S V+ے گا
      notes: remote-condition-with(کی_صورت_میں) verb-form-after(اگر,SUBJUNCTIVE)
      forms: نہ کرے ← کرنے سے قاصر رہے
  sentences:
    rights-and-duties.1:
      say: S کرایہ_دار=tenant | C باغ=garden استعمال=use کرنے=do کا=of حقدار=entitled@formal-right-with(حقدار) | V [ ہے=be ] | L2 اور=and | C2 اس=it کی=of دیکھ_بھال=maintain کا=of پابند=obliged@formal-duty-with(پابند) | V2 ہے=be ۔
      clauses: 2=main
      not: کرنے کا حقدار > کرنا کا حقدار @verb-form-before(کا,OBLIQUE) / کرنے سے حقدار / کرنے حقدار @verb-takes-preposition(حقدار_ہونا,کا)
    rights-and-duties.2:
      say: E تمام=all:تمام ملازمین=employee+PLURAL پر=on | S تجربہ_گاہ=laboratory کے=of کڑے=stringent حفاظتی=safety اصولوں=rule+PLURAL کی=of پابندی=adhere | V لازم=must>require@formal-duty-with(لازم) ہے=be ۔
      also:
        - S E V
        - E V S
      not: ملازمین پر > ملازمین سے / ملازمین نے / ملازمین @verb-takes-preposition(لازم_ہونا,پر)
    rights-and-duties.3:
      say: P معاہدے=contract میں=in | V طے=stipulate:طے_ہونا@formal-duty-with(طے_ہے_کہ) ہے=be | L2 [ کہ=that-clause ] | E2 ہمیں=we+DATIVE | O2 ہر=every بل=invoice | T2 تیس=thirty دن=day کے_اندر=within | V2 ادا=pay کرنا=do ہوگا=be+FUTURE>must ۔
      clauses: 2=S
      also: P V L2 (E2 O2 T2) V2
    rights-and-duties.4:
      say: M واحد=sole وارث=beneficiary کی_حیثیت_سے=as:کی_حیثیت_سے | E آپ=you:آپ کو=DATIVE | S وراثت=inheritance قبول=accept یا=or مسترد=reject>refuse کرنے=do کا=of حق=right-entitlement@formal-right-with(حق_حاصل_ہونا) | V [ حاصل=get>have ] ہے=be>have ۔
      also:
        - E M S V
        - واحد وارث کی حیثیت سے آپ کو وراثت مسترد یا قبول کرنے کا حق حاصل ہے۔
        - M S E V
      not: کرنے کا حق > کرنا کا حق @verb-form-before(کا,OBLIQUE) / کرنے کی حق @noun-gender(حق,MASCULINE) / کرنے حق @word-needed(کا)
    rights-and-duties.5:
      say: E ہر=every شریک=participant کو=DATIVE | S گمنامی=anonymity کا=of حق=right-entitlement@formal-right-with(حق_حاصل_ہونا) | V [ حاصل=get>have ] ہے=be>have ، | S2 جس=RELATIVE کی=of حفاظت=protect | C2 محققین=researcher+PLURAL کا=of فرض=duty@formal-duty-with(فرض) | V2 ہے=be>have ۔
      clauses: 2=in-S
      also: S E V ، S2 C2 V2
    remote-condition.1:
      say: L2 اگر=if | S2 کوئی=any:کوئی فریق=party-contract | O2 [ اپنی=own>its ] معاہداتی=contractual ذمہ_داریاں=obligation+PLURAL پوری=fulfill کرنے=do سے=from | V2 قاصر=fail-to@remote-condition-with(اگر_…_قاصر_رہے) رہے=remain+SUBJUNCTIVE | L تو=then:تو | S معاہدہ=agreement | T فوراً=immediately | V ختم=end-verb ہو=be جائے=PERFECTIVE گا=FUTURE ۔
      also:
        - (L2 S2) O2 V2 L (S T) V
        - S2 O2 V2 L (S T) V ~L2
        - S T V L2 S2 O2 V2 ~L
        - L2 S2 O2 V2 ، S T V ~L
      not: رہے تو > رہنا تو @verb-form-after(اگر,SUBJUNCTIVE) / رہے کہ / رہے ورنہ @fixed-pair(اگر,تو)
    remote-condition.2:
      say: L2 اگر=if | S2 آپ=you:آپ | O2 قرض=loan | T2 وقت_پر=on-time | V2 واپس=repay کرنے=do سے=from قاصر=fail-to@remote-condition-with(اگر_…_قاصر_رہے) رہے=remain | L تو=then:تو | S اضافی=additional سود=interest-money | V لگے=accrue:لگنا گا=FUTURE ۔
      also:
        - (L2 S2) (O2 T2) V2 L S V
        - S2 (O2 T2) V2 L S V ~L2
        - S V L2 S2 (O2 T2) V2 ~L
        - L2 S2 (O2 T2) V2 ، S V ~L
    remote-condition.3:
      say: M [ کسی=INDEFINITE ] تنازع=dispute کی=of غیر_متوقع=unexpected>unlikely صورت=case@remote-condition-with(کی_صورت_میں) میں=in | S [ ایک=INDEFINITE ] آزاد=independent ماہر=expert | V ثالثی=mediate کرے=do گی=FUTURE ۔
      also:
        - S M V
        - کسی غیر متوقع تنازع کی صورت میں ایک آزاد ماہر ثالثی کرے گی۔
        - تنازع کی کسی غیر متوقع صورت میں ایک آزاد ماہر ثالثی کرے گی۔
        - کسی تنازع کی غیر متوقع صورت میں ثالثی ایک آزاد ماہر کرے گی۔
        - ایک آزاد ماہر کسی غیر متوقع تنازع کی صورت میں ثالثی کرے گی۔
        - ایک غیر متوقع تنازع کی صورت میں آزاد ماہر ثالثی کرے گی۔
      not: کی غیر_متوقع صورت میں > کا غیر_متوقع صورت میں @noun-gender(صورت,FEMININE) / کی غیر_متوقع صورت کو / کی غیر_متوقع صورت نے @fixed-expression(کی_صورت_میں)
    remote-condition.4:
      say: L2 اگر=if | M2 پینٹنگ=painting کی=of اصلیت=authenticity کے_بارے_میں=about | S2 [ کوئی=any:کوئی ] شک=doubt-noun | V2 پیدا=arise ہو=be+SUBJUNCTIVE@subjunctive-for-unreal | L تو=then:تو | S ہم=we | O پوری=whole قیمت=price | V واپس=refund-verb کریں=do گے=FUTURE ۔
      also:
        - (L2 M2) S2 V2 L S O V
        - M2 S2 V2 L S O V ~L2
        - S O V L2 M2 S2 V2 ~L
        - L2 S2 M2 V2 L S O V / L2 M2 S2 V2 L O S V
    remote-condition.5:
      say: L2 اگر=if | X2 [ بالفرض=if:بالفرض@remote-condition-with(بالفرض) ] | S2 خریدار=buyer | O2 سودے=sale:سودا سے=from | V2 دستبردار=withdraw ہو=be جائیں=PERFECTIVE+SUBJUNCTIVE | L تو=then:تو | S [ ان=they>their کا=of ] بیعانہ=deposit | M حتمی_طور_پر=irrevocably | V ضبط=forfeit:ضبط_ہونا ہو=be جائے=PERFECTIVE گا=FUTURE ۔
      also:
        - (L2 X2 S2) O2 V2 L (S M) V
        - X2 S2 O2 V2 L S M V ~L2
        - S M V L2 X2 S2 O2 V2 ~L
        - X2 S2 O2 V2 L M S V ~L2
      not: جائیں تو > جانا تو @verb-form-after(اگر,SUBJUNCTIVE) / جائیں کہ / جائیں تاکہ @fixed-pair(اگر,تو)
    story.1:
      say: O2 اپنی=own>his بلی=cat | P2 میا=mia کے_پاس=next-to>with | V2 چھوڑنے=leave-behind | L2 سے_پہلے=before | S سلوا_صاحب=mr-silva نے=ERGATIVE | R اسے=she | O ایک=INDEFINITE مفصل=detailed معاہدہ=contract | V تھما=hand-verb دیا=PERFECTIVE ۔
    story.2:
      say: S بلی=cat | C صوفے=sofa کی=of حقدار=entitled | V ہے=be ، | L2 اور=and | S2 آپ=you:آپ | T2 پانچ=five بجے=oclock | C2 ناشتہ=breakfast پیش=serve کرنے=do کی=of پابند=obliged | V2 ہیں=be ۔
      clauses: 2=main
    story.3:
      say: L2 اگر=if | S2 آپ=you:آپ | V2 جاگنے=wake-up سے=from قاصر=fail-to رہیں=remain | L تو=then:تو | S بلی=cat | M تاخیر=delay کے_بغیر=without | O اپنی=own>its ناراضی=grievance کا=of | V اظہار=express کرے=do گی=FUTURE ۔
    story.4:
      say: S میا=mia نے=ERGATIVE | M تندہی_سے=diligently | V تعمیل=obey کی=do ، | L2 اور=and | T2 پورا=whole ہفتہ=week | E2 اسے=she | T2b ایک_بار=once>never بھی=also>even | V2 دیر=late:دیر نہیں=not ہوئی=be ۔
      clauses: 2=main
    story.5:
      say: L2 جب=when-link | S2 سلوا_صاحب=mr-silva | V2 لوٹے=return | L تو=then:تو | S میا=mia>her کے=of حیرت_زدہ=astonished گاہکوں=client:گاہک+PLURAL نے=ERGATIVE | R ان=he سے=from | O معاہدے=contract کی=of مدت_بڑھانے=prolong کی=of | V التجا=beg کی=do ۔
  questions:
    - معاہدے کی رو سے میا کو کیا کرنا تھا؟ | پانچ بجے ناشتہ پیش کرنا۔ | باغ کو پانی دینا۔ | ہر شام فون کرنا۔
    - گاہک کیوں چاہتے تھے کہ معاہدہ جاری رہے؟ | میا آخرکار وقت کی پابند ہو گئی تھی۔ | میا نے قیمتیں کم کر دی تھیں۔ | انہیں بلی سے کھیلنا پسند تھا۔

research:
  title: تحقیق
  patterns:
    to-what-extent:
      name: بتانا کہ بات کس حد تک درست ہے
      shape:
        - S O کس حد تک V
        - S اسی حد تک C ہے جس حد تک …
      notes: extent-with(کس_حد_تک) relative-correlative(جس_حد_تک,اسی_حد_تک)
    denying-an-inference:
      name: جلد بازی کے نتیجے کو رد کرنا
      shape:
        - … کا یہ مطلب نہیں کہ S V
        - M سے یہ ثابت نہیں ہوتا کہ S V
      notes: deny-inference-with(یہ_مطلب_نہیں_کہ) that-clause-with(کہ)
  sentences:
    to-what-extent.1:
      say: S تحقیق=study-noun | O [ اس{is}=this بات=thing:بات کا=of ] | V جائزہ=examine لیتی=take ہے=AUXILIARY | L2 کہ=that-clause | S2 نیند=sleep-noun کی=of کمی=lack-noun | O2 ذہنی=cognitive صلاحیت=ability کو=OBJECT | M2 کس=which:کس حد=extent@extent-with(کس_حد_تک) تک=to:تک | V2 متاثر=affect کرتی=do ہے=AUXILIARY ۔
      clauses: 2=Ob
      also: S O V L2 (S2 O2 M2) V2
      not: کس حد تک > کیا حد تک / کون حد تک @postposition-takes-case(تک,OBLIQUE) / تک کس حد @word-after-noun(تک)
    to-what-extent.2:
      say: S ہم=we | T ابھی_تک=yet | V نہیں=not جانتے=know | L2 [ کہ=that-clause ] | S2 شور=noise | O2 وہیلوں=whale+PLURAL کے_درمیان=between رابطے=communication میں=in | M2 کس=which:کس حد=extent@extent-with(کس_حد_تک) تک=to:تک | V2 رکاوٹ=hinder ڈالتا=hinder+PART ہے=AUXILIARY ۔
      clauses: 2=O
      also:
        - (S T) V L2 (S2 O2 M2) V2
        - (S2 O2 M2) V2 ، (S T) V
    to-what-extent.3:
      say: S [ کوئی=INDEFINITE ] مفروضہ=hypothesis | M [ صرف=only ] اسی=same حد=extent تک=to:تک | C مفید=useful | V ہے=be | M2 جس=RELATIVE@extent-with(جس_حد_تک) حد=extent تک=to:تک | O2 [ اسے=it ] | V2 پرکھا=test-verb جا=PASSIVE سکے=can+SUBJUNCTIVE ۔
      clauses: 2=in-M
      also:
        - S M2 O2 V2 ، M C V / M2 O2 V2 ، S M C V
        - S C M V M2 O2 V2 / M2 S V2 ، M C V
      not: جس > کس @word-for-this-sense(جس,کس) / جو / جن @relative-word-form
    to-what-extent.4:
      say: E مجھے=i+DATIVE | S [ پورا=whole ] اندازہ=estimate>underestimate | V نہیں=not تھا=be+PAST>underestimate | L2 کہ=that-clause | S2 میرے=my [ اپنے=own ] پیشگی_تصورات=preconception+PLURAL | O2 نتائج=result+PLURAL کو=OBJECT | M2 کس=which:کس حد=degree@extent-with(کس_حد_تک) تک=to:تک | V2 مسخ=skew کر=do سکتے=can ہیں=AUXILIARY ۔
      clauses: 2=C
      also: E S V L2 (S2 O2 M2) V2
    to-what-extent.5:
      say: S آپ=you:آپ>your کی=of پیش_گوئیوں=forecast+PLURAL کی=of درستی=accuracy | M کس=which:کس حد=extent@extent-with(کس_حد_تک) تک=to:تک | O مقامی=local موسمیاتی=meteorological ڈیٹا=data پر=on | V منحصر=depend ہے=be ؟
      also: (S M O) V
      not: کس حد تک > جس حد تک @word-for-this-sense(کس,جس) / کیا حد تک @postposition-takes-case(تک,OBLIQUE) / کس حد کو @fixed-expression(کس_حد_تک)
    denying-an-inference.1:
      say: S دو=two چیزوں=thing+PLURAL کے_درمیان=between باہمی_تعلق=correlation کا=of مطلب=mean@deny-inference-with(مطلب_یہ_نہیں_کہ) یہ=this | X نہیں=not | L2 کہ=that-clause | S2 ایک=one | C2 دوسری=other کا=of سبب=cause | V2 ہے=be>cause ۔
      clauses: 2=C
      also: دو چیزوں کے درمیان باہمی تعلق کا یہ مطلب نہیں کہ ایک دوسری کا سبب ہے۔
      not: نہیں کہ > مت کہ @negation-with(نہیں) / نہیں کے / نہیں تاکہ @that-clause-with(کہ)
    denying-an-inference.2:
      say: S [ کوئی=INDEFINITE ] نظریہ=theory | M صرف=only@deny-inference-with(صرف_اس_لیے_…_نہیں) اس_لیے=so>because | C درست=correct | V نہیں=not ہو=be جاتا=PERFECTIVE | L2 کہ=that-clause | S2 [ ایک=INDEFINITE ] نامور=eminent پروفیسر=professor | O2 اس=it کی=of | V2 حمایت=support:حمایت_کرنا کرتا=do ہے=AUXILIARY ۔
      also:
        - M S C V L2 S2 O2 V2 / M L2 S2 O2 V2 ، S C V
        - کوئی نظریہ صرف اس لیے درست نہیں ہو جاتا کہ اس کی حمایت ایک نامور پروفیسر کرتا ہے۔
        - صرف اس لیے کہ کوئی نامور پروفیسر اس کی حمایت کرتا ہے، ایک نظریہ درست نہیں ہو جاتا۔
        - ایک نظریہ صرف اس لیے درست نہیں ہو جاتا کہ کوئی نامور پروفیسر اس کی حمایت کرتا ہے۔
    denying-an-inference.3:
      say: S تبدیلی=change-noun | C تقریباً=almost غیر_محسوس=imperceptible | V ہے=be ، | L2 لیکن=but | M2 اس{is}=this سے=from | S2 [ یہ=this ] | V2 لازم=follow-logically@deny-inference-with(لازم_نہیں_آتا) نہیں=not آتا=come | L3 کہ=that-clause | S3 ہم=we | O3 اسے=it | V3 نظر_انداز=ignore کر=do سکتے=can ہیں=AUXILIARY ۔
      clauses: 2=main 3=C2
      also:
        - S C V ، L2 M2 S2 V2 L3 O3 S3 V3
        - S2 S C V ، L2 M2 V2 L3 S3 O3 V3
    denying-an-inference.4:
      say: M ان{in}=this قدیم_اشیا=artifact+PLURAL کے=of یہاں=here ملنے=find:ملنا سے=from | S [ یہ=this ] | V ثابت=prove:ثابت_ہونا@deny-inference-with(ثابت_نہیں_ہوتا) نہیں=not ہوتا=be | L2 کہ=that-clause | S2 [ وہ=they ] | P2 یہیں=here+EMPHASIS | V2 بنائی=make گئی=PASSIVE تھیں=AUXILIARY+PAST ۔
      clauses: 2=C
      also:
        - یہاں ان قدیم اشیا کے ملنے سے یہ ثابت نہیں ہوتا کہ وہ یہیں بنائی گئی تھیں۔
        - ان قدیم اشیا کے یہاں ملنے سے یہ نہیں ثابت ہوتا کہ وہ یہیں بنائی گئی تھیں۔
        - M V L2 S P2 V2
      not: نہیں ہوتا > نہیں کرتا @transitive-pair(ثابت_ہونا,ثابت_کرنا) / نہیں ہوتیں @verb-agrees / مت ہوتا @negation-with(نہیں)
    denying-an-inference.5:
      say: M اتنے=so-degree>such ناکافی=meager ثبوت=evidence سے=from | S [ یہ=this ] نتیجہ=result>conclude | V نہیں=not نکالا=conclude@deny-inference-with(نتیجہ_نہیں_نکالا_جا_سکتا) جا=PASSIVE سکتا=can | L2 کہ=that-clause | S2 یہ=this اضافی_غذائی_جزو=food-additive | C2 بے_ضرر=harmless | V2 ہے=be ۔
      clauses: 2=C
      also:
        - S M V L2 S2 C2 V2
        - اتنے ناکافی ثبوت سے یہ نتیجہ نکالا نہیں جا سکتا کہ یہ اضافی غذائی جزو بے ضرر ہے۔
      not: نکالا جا > نکالنا جا / نکال جا @verb-form-before(جانا,PARTICIPLE) / نکالا جانا @verb-form-before(سکنا,STEM)
    story.1:
      say: S نینا=nina | V ناپ=measure رہی=PROGRESSIVE تھی=AUXILIARY+PAST | L2 کہ=that-clause | S2 رنگ=color | O2 شہد_کی_مکھیوں=bee+PLURAL کے=of رویے=behavior پر=on | M2 کس=which:کس حد=extent تک=to:تک | V2 اثر=influence-verb ڈالتا=influence-verb+PART ہے=AUXILIARY ۔
      clauses: 2=O
    story.2:
      say: S اس=she>her کے=of نتائج=result+PLURAL | C دو_ٹوک=unequivocal | V لگتے=seem تھے=AUXILIARY+PAST ، | L2 کیونکہ=because | S2 تقریباً=almost ہر=every مکھی=bee | M2 اڑ=fly کر=CONVERB | P2 سارہ=sara کے=of جنگلے=fence کے_پاس=next-to نیلے=blue پھولوں=flower+PLURAL پر=on | V2 جاتی=go>fly تھی=AUXILIARY+PAST ۔
    story.3:
      say: M ان=they کے=of وہاں=there جمع=gather ہونے=be سے=from | S یہ=this>fact | V ثابت=prove:ثابت_ہونا نہیں=not ہوتا=be | L2 کہ=that-clause | S2 وہ=they | O2 نیلے=blue رنگ=color کو=OBJECT | V2 ترجیح=prefer دیتی=give ہیں=AUXILIARY ۔
      clauses: 2=C
    story.4:
      say: V پتا_چلا=turn-out | L2 کہ=that-clause | S2 سارہ=sara کی=of ننھی=tiny>small بیٹی=daughter | M2 چوری_چھپے=surreptitiously | R2 مکھیوں=bee+PLURAL کو=to | O2 چینی=sugar والا=ATTRIBUTIVE پانی=water | V2 پلاتی=drink+CAUSATIVE>serve رہی=DURATIVE تھی=AUXILIARY+PAST ۔
      clauses: 2=S
    story.5:
      say: S نینا=nina نے=ERGATIVE | O اپنے=own>her طریقۂ_کار=methodology پر=on | V نظر_ثانی=revise کی=do | L2 اور=and | P2 شائع_شدہ=publish مضمون=article میں=in | O2 اپنی=own>her سب_سے=SUPERLATIVE کمسن=young:کمسن ساتھی=colleague کا=of | V2 شکریہ_ادا=thank کیا{kiyā}=do ۔
      clauses: 2=main
  questions:
    - شہد کی مکھیاں جنگلے کے پاس کیوں جمع ہوتی تھیں؟ | ایک بچی انہیں چینی والا پانی دیتی تھی۔ | انہیں نیلے پھول زیادہ پسند تھے۔ | وہاں ہوا نہیں چلتی تھی۔
    - نینا نے اپنے مضمون میں کس کا شکریہ ادا کیا؟ | سارہ کی بیٹی کا۔ | اپنے پروفیسر کا۔ | سلوا صاحب کا۔

diplomacy:
  title: بات کا سلیقہ
  patterns:
    softened-disagreement:
      name: نرمی سے اختلاف کرنا
      shape:
        - شاید S V+ے ، لیکن S V
        - کہیں S C تو نہیں ؟
      notes: soften-with(شاید) soften-with(کہیں_…_تو_نہیں) subjunctive-for-unreal
    tactful-refusal:
      name: سلیقے سے انکار کرنا
      shape:
        - S V ، لیکن معذرت …
        - E کو افسوس ہے کہ S V+نے سے قاصر ہے
      notes: tactful-refusal-with(معذرت) tactful-refusal-with(قاصر)
      forms: نہیں کر سکتے ← کرنے سے قاصر ہیں
  sentences:
    softened-disagreement.1:
      say: X بصد_احترام=with-all-due-respect ، | Xb کہیں=perhaps:کہیں>wonder+whether@soften-with(کہیں_…_تو_نہیں) | S یہ=this حکمت_عملی=tactic | M کسی_حد_تک=somewhat | C الٹا_نقصان_دہ=counterproductive | V تو=SOFTENER نہیں=not ہوگی=be+PRESUMPTIVE ؟
      also:
        - X ، S (Xb M) C V
        - Xb S M C V ، X
      not: تو نہیں ہوگی > تو مت ہوگی / نہیں تو ہوگی @soften-with(کہیں_…_تو_نہیں) / تو نہیں ہوگا @noun-gender(حکمت_عملی,FEMININE)
    softened-disagreement.2:
      say: S میں{maiṅ}=i | O تمہاری=your جھنجھلاہٹ=frustration | V سمجھتا=understand ہوں=AUXILIARY ، | L2 لیکن=but | E2 مجھے=i+DATIVE | V2 یقین=certain:یقین_ہونا@soften-with(مجھے_یقین_نہیں) نہیں=not | L3 کہ=that-clause | S3 اس=he نے=ERGATIVE | O3 ایسا=such>act | M3 بدنیتی=malice سے=from>because-of | V3 کیا{kiyā}=do>act [ ہو=AUXILIARY+SUBJUNCTIVE ] ۔
      clauses: 2=main 3=C2
      also:
        - (S O) V ، L2 E2 V2 L3 (S3 O3 M3) V3
        - میں تمہاری جھنجھلاہٹ سمجھتا ہوں، لیکن مجھے نہیں یقین کہ اس نے ایسا بدنیتی سے کیا ہو۔
    softened-disagreement.3:
      say: C عین_ممکن=quite-possibly@soften-with(عین_ممکن_ہے) | V ہے=be | L2 [ کہ=that-clause ] | S2 تم=you | C2 حق_پر=right-person | V2 ہو=be ، | L3 لیکن=but | X3 [ کیا=QUESTION ] | S3 [ ذرا=slightly ] مصالحانہ=conciliatory لہجہ=tone | R3 ہمارے=our>we | M3 زیادہ=more | V3 کام=help:کام_آنا نہیں=not آئے=come گا=FUTURE ؟
      clauses: 2=S 3=main
      also:
        - C V L2 S2 C2 V2 ، L3 X3 S3 M3 R3 V3
        - C V L2 S2 C2 V2 ، L3 (S3 X3 (R3 M3) V3 / S3 (R3 M3) V3 X3)
        - عین ممکن ہے کہ تم حق پر ہو، لیکن کیا ذرا زیادہ مصالحانہ لہجہ ہمارے کام نہیں آئے گا؟
    softened-disagreement.4:
      say: S ہم=we | O معاملے=matter کو=OBJECT | M ذرا=slightly@soften-with(ذرا) مختلف_انداز_سے=differently | V دیکھتے=see ہیں=AUXILIARY ، | L2 کیونکہ=because | S2 نفع_بخشی=profitability | C2 ہماری=our واحد=sole ترجیح=concern:ترجیح | V2 نہیں=not [ ہے=be ] ۔
      also:
        - (S O) M V ، L2 (S2 C2) V2 / L2 S2 C2 V2 ، S O M V
        - S M O V ، L2 S2 C2 V2
      not: معاملے کو > معاملے نے / معاملے کا @object-marker(کو) / کو معاملے @word-after-noun(کو)
    softened-disagreement.5:
      say: X شاید=perhaps@soften-with(شاید) | S میں{maiṅ}=i | C غلطی_پر=mistaken | V ہوں=be ، | L2 لیکن=but | S2 یہ=this اعداد_و_شمار=figure-number+PLURAL | X2 بظاہر=seem:بظاہر | O2 آپ=you:آپ>your کے=of دعوے=claim-noun کی=of | V2 تائید=substantiate نہیں=not کرتے=do ۔
      clauses: 2=main
      also: (X S) C V ، L2 (S2 X2 O2) V2
      not: ہوں ، لیکن > ہے ، لیکن @verb-agrees / ہوں ، بلکہ / ہوں ، تاکہ @contrast-with(لیکن)
    tactful-refusal.1:
      say: S میں{maiṅ}=i | O آپ=you:آپ>your کی=of فراخ_دلانہ=generous پیشکش=proposition کی=of | V قدر=appreciate کرتی=do ہوں=AUXILIARY ، | L2 لیکن=but>although | X2 [ افسوس=regret ] | E2 مجھے=i+DATIVE | V2 معذرت=decline@tactful-refusal-with(معذرت_کرنا) کرنی=do ہوگی=be+FUTURE>must ۔
      clauses: 2=main
      also: O S V ، L2 X2 E2 V2
      not: معذرت کرنی ہوگی > معذرت کرتی ہوگی / معذرت کر ہوگی / معذرت کروں ہوگی @verb-form-before(ہوگی,INFINITIVE)
    tactful-refusal.2:
      say: E [ ہمیں=we+DATIVE ] | V افسوس=regret ہے=be | L2 [ کہ=that-clause ] | S2 [ ہم=we ] | T2 اس{is}=this سال=year | O2 آپ=you-plural:آپ>your کے=of میلے=festival کی=of | M2 مالی_مدد=subsidize [ کرنے=do ] سے=from | C2 قاصر=unable>not+able@tactful-refusal-with(قاصر) | V2 ہیں=be ۔
      clauses: 2=C
      also: E V L2 (T2 S2 O2 / S2 O2 T2) M2 C2 V2
      not: سے قاصر > کو قاصر / پر قاصر / قاصر @verb-takes-preposition(قاصر_ہونا,سے)
    tactful-refusal.3:
      say: S میں{maiṅ}=i | M تم_لوگوں=you-plural>your کے=of اعتماد=trust-noun سے=by | C متاثر=touched | V ہوں=be ، | L2 لیکن=but | C2 بہتر=good:بہتر>prefer@tactful-refusal-with(بہتر_ہوگا_کہ) | V2 ہوگا=be+FUTURE>prefer | L3 [ کہ=that-clause ] | S3 [ میں{maiṅ}=i ] | C3 ثالث=intermediary | V3 نہ=not:نہ بنوں=become+SUBJUNCTIVE>act ۔
      clauses: 2=main 3=S2
      also: (S M) C V ، L2 C2 V2 L3 (S3 C3) V3
      not: نہ بنوں > نہ بننا / نہ بنی @subjunctive-for-unreal / نہ بنے @verb-agrees
    tactful-refusal.4:
      say: S میں{maiṅ}=i | M بخوشی=gladly | O ادبی_مجموعے=anthology کی=of | V تدوین=edit کرتا=do+CONDITIONAL ، | L2 لیکن=but | X2 بدقسمتی_سے=unfortunately@tactful-refusal-with(بدقسمتی_سے) | S2 میرا=my شیڈول=schedule | C2 بھرا=full [ ہوا=DURATIVE ] | V2 ہے=be ۔
      clauses: 2=main
      also:
        - S (M O) V ، L2 (X2 S2) C2 V2
        - میں ادبی مجموعے کی تدوین بخوشی کرتا، لیکن بدقسمتی سے میرا شیڈول بھرا ہوا ہے۔
        - M S O V ، L2 X2 S2 C2 V2
    tactful-refusal.5:
      say: L2 اگرچہ=although | S2 ہم=we | C2 آئندہ=future-adj اشتراک=collaboration کے=of مخالف=averse | V2 نہیں=not [ ہیں=be ] ، | L تاہم=however:تاہم | X بدقسمتی_سے=unfortunately@tactful-refusal-with(بدقسمتی_سے) | S [ ہم=we ] | O یہ=this شرائط=terms | V قبول=accept نہیں=not کر=do سکتے=can ۔
      also:
        - (L2 S2) C2 V2 ، L (X S O) V
        - S2 C2 V2 ، L (X S O) V ~L2
        - (L2 S2) C2 V2 ، (X S O) V / (X S2) O V ، L2 S C2 V2 ~L
    story.1:
      say: S عمر=omar نے=ERGATIVE ، | S2 جو=RELATIVE | O2 خود=self کو=OBJECT | C2 گٹار=guitar کا=of استاد=virtuoso | V2 سمجھتا=consider-regard تھا=AUXILIARY+PAST ، | T ہر=every شام=evening | P ٹام=tom کے=of ریستوران=restaurant میں=in | O بجانے=play-music کی=of | V پیشکش=offer کی=do ۔
      clauses: 2=in-S
    story.2:
      say: S تمہاری=your پیشکش=offer-noun | C سر_آنکھوں_پر=value-verb:سر_آنکھوں_پر@fixed-expression(سر_آنکھوں_پر) ، | L2 لیکن=but>although | S2 میں{maiṅ}=i | O2 تمہارے=your گھر_والوں=family:گھر_والے کو=OBJECT | M2 تمہاری=your رفاقت=companionship سے=from | V2 محروم=deprive نہیں=not کر=do سکتا=can ۔
      clauses: 2=main
    story.3:
      say: E تمہیں=you+DATIVE | S ہمارا=our بڑا=big خیال=thoughtful | V ہے=be ، | L2 لیکن=but | X2 شاید=perhaps | S2 تم=you | O2 ہماری=our قربانی=sacrifice کو=OBJECT | M2 ذرا=slightly | V2 بڑھا_چڑھا_کر=overestimate دیکھ=see رہے=PROGRESSIVE ہو=AUXILIARY ۔
      clauses: 2=main
    story.4:
      say: T آخرکار=finally | S ٹام=tom نے=ERGATIVE | V اعتراف=confess کیا{kiyā}=do | L2 کہ=that-clause | S2 عمر=omar کے=of غمگین=melancholy گانوں=song+PLURAL نے=ERGATIVE | T2 ایک_بار=once | O2 دو=two گاہکوں=customer+PLURAL کو=OBJECT | V2 رلا=cry+CAUSATIVE دیا=PERFECTIVE تھا=AUXILIARY+PAST ۔
      clauses: 2=O
    story.5:
      say: T اب=now | S عمر=omar | Tb صرف=only ریستوران=restaurant بند_ہونے_کے_وقت=closing-time | V بجاتا=play-music ہے=AUXILIARY ، | L2 اور=and | S2 مہمان=guest | T2 منٹوں=minute+PLURAL میں=in>within | V2 تتر_بتر=disperse ہو=be جاتے=PERFECTIVE ہیں=AUXILIARY ۔
      clauses: 2=main
  questions:
    - ٹام نے شروع میں انکار کیوں کیا؟ | عمر کے گانوں نے گاہکوں کو رلا دیا تھا۔ | عمر بہت زیادہ پیسے مانگتا تھا۔ | ریستوران بہت چھوٹا تھا۔
    - اب عمر کب بجاتا ہے؟ | ریستوران بند ہونے کے وقت۔ | دوپہر کے کھانے پر۔ | صرف سالگرہ کے موقع پر۔

literature:
  title: ادب
  patterns:
    setting-a-scene:
      name: منظر نگاری
      shape:
        - P S V رہا تھا
        - P S V+ا تھا
      notes: imperfective-for-ongoing place-first lasting-state(بیٹھا_تھا)
      forms:
        - گونجنا ← گونج رہی تھی
        - بیٹھنا ← بیٹھا تھا
    foreshadowing:
      name: آنے والے واقعات کا اشارہ
      shape:
        - E کو کیا خبر تھی کہ S V+ے گا
        - S V+نے والا تھا
      notes: foreshadow-with(کیا_خبر_تھی) foreshadow-with(والا_تھا) reported-tense-stays
  sentences:
    setting-a-scene.1:
      say: S جھیل=lake | P چاندنی=moonlight میں=in | V جھلملا=shimmer رہی=PROGRESSIVE@imperfective-for-ongoing تھی=AUXILIARY+PAST | L2 اور=and | S2 دور=distant [ کسی=INDEFINITE ] گھنٹے=bell کی=of آواز=voice | P2 وادی=valley میں=in>through | V2 گونج=echo-verb رہی=PROGRESSIVE تھی=AUXILIARY+PAST ۔
      clauses: 2=main
      also:
        - (S P) V L2 (S2 P2) V2 / (S2 P2) V2 L2 (S P) V
        - جھیل چاندنی میں جھلملا رہی تھی اور دور وادی میں کسی گھنٹے کی آواز گونج رہی تھی۔
        - چاندنی میں جھیل جھلملا رہی تھی اور دور وادی میں کسی گھنٹے کی آواز گونج رہی تھی۔
        - جھیل چاندنی میں جھلملا رہی تھی اور کسی گھنٹے کی آواز دور وادی میں گونج رہی تھی۔
      not: جھلملا رہی تھی > جھلملا رہا تھا @noun-gender(جھیل,FEMININE) / جھلملانا رہی تھی @verb-form-before(رہی,STEM) / جھلملا تھی @word-needed(رہی)
    setting-a-scene.2:
      say: P باغ=garden>orchard کے=of آخر=end میں=in>at | S لکڑی_کے=wooden خستہ=rickety زینے=staircase والا=ATTRIBUTIVE>with@modifier-linker(والا) [ ایک=INDEFINITE ] سادہ=austere مکان=house:مکان | V [ کھڑا=stand ] تھا=be+PAST ۔
      also:
        - S P V
        - باغ کے آخر میں خستہ لکڑی کے زینے والا ایک سادہ مکان کھڑا تھا۔
        - باغ کے آخر میں ایک لکڑی کے خستہ زینے والا سادہ مکان کھڑا تھا۔
        - باغ کے آخر میں ایک خستہ لکڑی کے زینے والا سادہ مکان کھڑا تھا۔
      not: والا > والی / والے @adjective-agrees / ساتھ @modifier-linker(والا)
    setting-a-scene.3:
      say: P باہر=outside-adv | S آندھی=gale | V چل=blow رہی=PROGRESSIVE تھی=AUXILIARY+PAST ، | L2 جبکہ=whereas>while | P2 اندر=inside-adv | S2 مسافر=traveler | P2b [ ایک=INDEFINITE ] ٹمٹماتی=flicker موم_بتی=candle کے_گرد=around | V2 سمٹے=huddle [ بیٹھے=sit@lasting-state(بیٹھے_تھے) ] تھے=AUXILIARY+PAST ۔
      clauses: 2=main
      also:
        - P S V ، L2 (P2 S2 P2b / S2 P2 P2b / P2 P2b S2) V2 / P2 S2 P2b V2 ، L2 P S V
        - S P V ، L2 (P2 S2) P2b V2
    setting-a-scene.4:
      say: P سوئے=sleep [ ہوئے=PARTICIPLE ] شہر=town سے=from بہت=very اوپر=high-adv>high+over | S [ ایک=INDEFINITE ] تنہا=solitary الو=owl | Pb لوہے=iron کی=of منقش=ornate بالکونی=balcony پر=on | V بیٹھا=perch@lasting-state(بیٹھا_تھا) تھا=AUXILIARY+PAST ۔
      also:
        - (P Pb S / S P Pb) V
        - سوئے ہوئے شہر سے بہت اوپر ایک تنہا الو منقش لوہے کی بالکونی پر بیٹھا تھا۔
        - سوئے ہوئے شہر سے بہت اوپر منقش لوہے کی بالکونی پر ایک تنہا الو بیٹھا تھا۔
        - سوئے ہوئے شہر سے بہت اوپر لوہے کی ایک منقش بالکونی پر تنہا الو بیٹھا تھا۔
        - سوئے ہوئے شہر سے بہت اوپر تنہا الو لوہے کی ایک منقش بالکونی پر بیٹھا تھا۔
        - سوئے ہوئے شہر سے بہت اوپر ایک لوہے کی منقش بالکونی پر تنہا الو بیٹھا تھا۔
      not: بیٹھا تھا > بیٹھی تھی @noun-gender(الو,MASCULINE) / بیٹھ تھا / بیٹھنے تھا @lasting-state(بیٹھا_تھا)
    setting-a-scene.5:
      say: S سمندر=ocean>tide کا=of پانی=water>tide | V اتر=ebb رہا=PROGRESSIVE@imperfective-for-ongoing تھا=AUXILIARY+PAST | L2 اور=and | P2 خالی=empty بندرگاہ=harbor سے=from | S2 نمک=salt کی=of بو=smell-noun>smell | V2 آ=come>smell رہی=PROGRESSIVE تھی=AUXILIARY+PAST ۔
      clauses: 2=main
      also: S V L2 S2 P2 V2 / P2 S2 V2 L2 S V
    foreshadowing.1:
      say: E اسے=she+DATIVE | S کیا=what>not@foreshadow-with(کیا_خبر_تھی) خبر=news>know | V تھی=be+PAST>know | L2 [ کہ=that-clause ] | S2 یہ=this معمولی_بات=trifle | O2 اس=she>her کی=of زندگی=life کا=of رخ=course-direction | V2 بدل=change دے=PERFECTIVE گی=FUTURE ۔
      clauses: 2=C
      also:
        - S V E L2 S2 O2 V2
        - E S V L2 O2 S2 V2
        - اسے کیا خبر تھی کہ وہ معمولی بات اس کی زندگی کا رخ بدل دے گی۔
      not: اسے کیا خبر تھی > وہ کیا خبر تھی @experiencer-case(DATIVE) / اسے کیا خبر تھا @noun-gender(خبر,FEMININE) / اسے کون خبر تھی @fixed-expression(کیا_خبر_تھی)
    foreshadowing.2:
      say: T برسوں=year:برس+PLURAL بعد=later:بعد | S وہ=he | O اس=she>her کی=of پراسرار=inscrutable مسکراہٹ=smile-noun | V یاد=remember:یاد_کرنا کرنے=do [ والا=about-to تھا=AUXILIARY+PAST ] | L2 اور=and | T2 آخرکار=finally | O2 اس=it>its کا=of مطلب=meaning | V2 سمجھنے=understand والا=about-to@foreshadow-with(والا_تھا) تھا=AUXILIARY+PAST ۔
      clauses: 2=main
      also: (T S) O V L2 (T2 O2) V2
    foreshadowing.3:
      say: T اس_وقت=at-that-time | E ہم=we میں=in [ سے=from ] کسی=anyone>nobody کو=DATIVE | V گمان=suspect:گمان_ہونا@foreshadow-with(گمان_تک_نہ_تھا) [ تک=even ] نہ=not:نہ تھا=be+PAST | L2 کہ=that-clause | S2 [ یہ=this ] ہلکی=gentle بارش=rain | C2 صدی=century کے=of [ سب_سے=SUPERLATIVE بڑے=big ] سیلاب=flood کا=of پیش_خیمہ=herald | V2 ہے=be>herald ۔
      clauses: 2=C
      also:
        - E T V L2 S2 C2 V2
        - ہم میں سے اس وقت کسی کو گمان تک نہ تھا کہ یہ ہلکی بارش صدی کے سب سے بڑے سیلاب کا پیش خیمہ ہے۔
        - اس وقت ہم میں سے کسی کو یہ گمان تک نہ تھا کہ ہلکی بارش صدی کے سب سے بڑے سیلاب کا پیش خیمہ ہے۔
        - ہم میں سے کسی کو اس وقت یہ گمان تک نہ تھا کہ ہلکی بارش صدی کے سب سے بڑے سیلاب کا پیش خیمہ ہے۔
        - اس وقت ہم میں سے کسی کو کوئی گمان تک نہ تھا کہ یہ ہلکی بارش صدی کے سب سے بڑے سیلاب کا پیش خیمہ ہے۔
      not: کسی کو > کوئی کو @postposition-takes-case(کو,OBLIQUE) / کسی نے / کوئی @experiencer-case(DATIVE)
    foreshadowing.4:
      say: T [ ان=they>their کے=of ] خاندانوں=family+PLURAL میں=in>between دراڑ=rift [ پڑنے=arise:پڑنا ] سے_پہلے=before | S یہ=this>it | C ان=they>their کی=of ایک_ساتھ=together آخری=last گرمیاں=summer | V ہونے=be والی=about-to@foreshadow-with(والی_تھیں) تھیں=AUXILIARY+PAST ۔
      also:
        - S T C V
        - ان کے خاندانوں میں دراڑ پڑنے سے پہلے یہ ایک ساتھ ان کی آخری گرمیاں ہونے والی تھیں۔
        - یہ ان کے خاندانوں میں دراڑ پڑنے سے پہلے ایک ساتھ ان کی آخری گرمیاں ہونے والی تھیں۔
      not: ہونے والی > ہونا والی / ہو والی @verb-form-before(والی,OBLIQUE) / ہونے والا @adjective-agrees
    foreshadowing.5:
      say: S وقت=time | T بالآخر=eventually | O مجھے=i+ACCUSATIVE | V درست_ثابت=vindicate کرنے=do والا=about-to@foreshadow-with(والا_تھا) تھا=AUXILIARY+PAST ، | L2 لیکن=but | T2 اس=that شام=evening | O2 میری=my تنبیہ=warning کا=of | V2 تمسخر=derision اڑایا=fly+CAUSATIVE>receive گیا=PASSIVE ۔
      clauses: 2=main
      also: (T S O / S (T O)) V ، L2 (T2 O2) V2
    story.1:
      say: P دریا=river پر=on>over | S دھند=fog | V چھائی=lie:چھانا تھی=AUXILIARY+PAST | L2 اور=and | S2 ایک=INDEFINITE اداس=forlorn ہیولا=figure-person | M2 آخری=last بس=bus کے=of انتظار=wait میں=in | V2 بیٹھا=sit تھا=AUXILIARY+PAST ۔
      clauses: 2=main
    story.2:
      say: S یہ=this>it | C لیو=leo | V تھا=be ، | S2 جو=RELATIVE | M2 اس=that ناول=novel پر=on>about | V2 کڑھ=brood رہا=PROGRESSIVE تھا=AUXILIARY+PAST | O3 جسے=RELATIVE | S3 نو=nine ناشر=publisher | T3 پہلے_ہی=already | V3 مسترد=reject کر=do چکے=PERFECT تھے=AUXILIARY+PAST ۔
      clauses: 2=in-C 3=in-M2
    story.3:
      say: S اس=he نے=ERGATIVE | O مسودہ=manuscript | P بینچ=bench پر=on | V چھوڑ=leave-behind دیا=PERFECTIVE ، | E2 اسے=he | V2 کیا=what>not خبر=news>know تھی=be | L3 کہ=that-clause | S3 وہ=it | T3 ایک=one ہفتے=week کے_اندر=within | V3 لوٹ=return آئے=come گا=FUTURE ۔
      clauses: 2=main 3=C2
    story.4:
      say: S وہ=it | E بس=bus ڈرائیور=driver کو=DATIVE | V ملا=find:ملنا ، | S2 جس=RELATIVE نے=ERGATIVE | O2 اسے=it | T2 راتوں_رات=overnight | V2 پڑھا=read | L3 اور=and | R3 اپنی=own>his ایڈیٹر=editor بیٹی=daughter کو=to | V3 تھما=hand-verb دیا=PERFECTIVE ۔
      clauses: 2=in-E 3=beside-2
    story.5:
      say: S مسودہ=manuscript>it | M ایک=INDEFINITE معاہدے=contract اور=and ڈرائیور=driver کے=of رقعے=note کے_ساتھ=with | V لوٹا=return ، | P2 جس=RELATIVE میں=in | S2 اگلے_حصے=sequel کا=of مطالبہ=demand | V2 تھا=be>demand ۔
      clauses: 2=in-M
  questions:
    - لیو نے اپنا مسودہ کہاں چھوڑا؟ | بینچ پر۔ | بس میں۔ | لائبریری میں۔
    - ایڈیٹر کون تھی؟ | ڈرائیور کی بیٹی۔ | ڈرائیور کی بیوی۔ | میا کی ایک دوست۔

layers:
  title: تہ در تہ
  patterns:
    nested-clauses:
      name: ایک خیال کے اندر دوسرا
      shape: S V کہ جو S … V ، وہ … V
      notes: nested-clauses that-clause-with(کہ) relative-correlative(جو,وہ)
    the-aside:
      name: جملۂ معترضہ
      shape: S ، X ، … V
      notes: aside-after-phrase extra-information
      forms: کہنا پڑے گا، جیسا کہ آپ کو یاد ہوگا
  sentences:
    nested-clauses.1:
      say: E مجھے=i+DATIVE | V شک=suspect ہے=be | L2 [ کہ=that-clause ] | S3 جس=RELATIVE@nested-clauses آدمی=man نے=ERGATIVE | R3 ہمیں=we+DATIVE | O3 یہ=this قدیم=antique گھڑی=clock | V3 بیچی=sell ، | S2 اس=he نے=ERGATIVE | O2 اس{is}=this>its کی=of اصل=origin کے_بارے_میں=about پوری=whole کہانی=story | V2 گھڑی=fabricate [ تھی=AUXILIARY+PAST ] ۔
      clauses: 2=C 3=in-S2
      also:
        - E V L2 (S3 R3 O3) V3 ، (S2 O2) V2
        - مجھے شک ہے کہ جس آدمی نے ہمیں یہ قدیم گھڑی بیچی تھی، اس نے اس کی اصل کے بارے میں پوری کہانی گھڑی۔
        - مجھے شک ہے کہ جس آدمی نے یہ قدیم گھڑی ہمیں بیچی تھی، اس نے اس کی اصل کے بارے میں پوری کہانی گھڑی۔
        - مجھے شک ہے کہ اس آدمی نے، جس نے ہمیں یہ قدیم گھڑی بیچی، اس کی اصل کے بارے میں پوری کہانی گھڑی تھی۔
        - مجھے شک ہے کہ اس آدمی نے، جس نے ہمیں یہ قدیم گھڑی بیچی تھی، اس کی اصل کے بارے میں پوری کہانی گھڑی۔
      not: جس آدمی نے > جو آدمی نے @postposition-takes-case(نے,OBLIQUE) / کس آدمی نے @word-for-this-sense(جس,کس) / جو آدمی @ergative-doer
    nested-clauses.2:
      say: S مہتمم=curator نے=ERGATIVE | V تسلیم=admit کیا{kiyā}=do | L2 [ کہ=that-clause ] | O3 جو=RELATIVE@nested-clauses گلدان=vase | S3 عجائب_گھر=museum نے=ERGATIVE | V3 خریدا=buy [ تھا=AUXILIARY+PAST ] ، | S2 [ وہ=it ] | C2 نقلی=fake>copy-imitation | V2 تھا=be+PAST ۔
      clauses: 2=O 3=in-S2
      also:
        - S V L2 S3 O3 V3 ، S2 C2 V2
        - مہتمم نے تسلیم کیا کہ وہ گلدان جو عجائب گھر نے خریدا تھا، نقلی تھا۔
        - مہتمم نے تسلیم کیا کہ وہ گلدان نقلی تھا جو عجائب گھر نے خریدا تھا۔
        - مہتمم نے تسلیم کیا کہ گلدان جو عجائب گھر نے خریدا تھا، وہ نقلی تھا۔
        - مہتمم نے تسلیم کیا کہ وہ جو گلدان عجائب گھر نے خریدا تھا، نقلی تھا۔
    nested-clauses.3:
      say: X [ کیا=QUESTION ] | S تم=you | V جانتی=know ہو=AUXILIARY | L2 [ کہ=that-clause ] | S3 جن=whose-link@nested-clauses ڈرائیوروں=driver+PLURAL کے=of ٹرک=truck | T3 کل=yesterday | V3 ٹکرائے=collide [ تھے=AUXILIARY+PAST ] ، | S2 [ وہ=they ] | T2 اب_بھی=still | P2 ہسپتال=hospital میں=in | V2 ہیں=be | X2@indirect-question-with(یا_نہیں) یا=or>whether نہیں=not>whether ؟
      clauses: 2=O 3=in-S2
      also:
        - X S V L2 (S3 T3) V3 ، (S2 T2) P2 V2 X2
        - (S X V / S V X) L2 (S3 T3) V3 ، S2 T2 P2 V2 X2
        - کیا تم جانتی ہو کہ جن ڈرائیوروں کے کل ٹرک ٹکرائے تھے، وہ اب بھی ہسپتال میں ہیں یا نہیں؟
      not: جن > جو / جس @relative-word-form / کون @word-for-this-sense(جن,کون)
    nested-clauses.4:
      say: S میں{maiṅ}=i | C خوش=glad | V ہوں=be | L2 کہ=that-clause | O3 جس=RELATIVE@nested-clauses باب=chapter کو=OBJECT | S3 میری=my ایڈیٹر=editor | C3 غیر_ضروری=superfluous | V3 سمجھتی=consider-regard تھیں=AUXILIARY+PAST ، | S2 وہی=same | C2 قارئین=reader+PLURAL کا=of پسندیدہ=favorite | V2 بنا=become+PAST ۔
      clauses: 3=in-S2
      also:
        - S C V L2 S3 O3 C3 V3 ، S2 C2 V2
        - میں خوش ہوں کہ وہی باب قارئین کا پسندیدہ بنا جس کو میری ایڈیٹر غیر ضروری سمجھتی تھیں۔
        - میں خوش ہوں کہ وہی باب جس کو میری ایڈیٹر غیر ضروری سمجھتی تھیں، قارئین کا پسندیدہ بنا۔
        - S C V L2 (O3 S3) C3 V3 ، C2 V2 ~S2
        - میں خوش ہوں کہ جس کو میری ایڈیٹر غیر ضروری سمجھتی تھیں، وہی باب قارئین کا پسندیدہ بنا۔
    nested-clauses.5:
      say: S ڈاکٹر=doctor | V خبردار=warn کرتے=do ہیں=AUXILIARY | L2 [ کہ=that-clause ] | S3 جو=RELATIVE@nested-clauses [ لوگ=people ] | M3 بہت=very>too کم=little-amount | V3 سوتے=sleep ہیں=AUXILIARY ، | E2 انہیں=they+DATIVE | S2 انفیکشن=infection کا=of خطرہ=risk>prone | C2 زیادہ=more | V2 ہوتا=be ہے=AUXILIARY ۔
      clauses: 2=O 3=in-E2
      also: ڈاکٹر خبردار کرتے ہیں کہ جو لوگ بہت کم سوتے ہیں، انہیں انفیکشن کا زیادہ خطرہ ہوتا ہے۔
      not: کہ جو > جو کہ @nested-clauses / کہ جن / کہ جس @relative-word-form
    the-aside.1:
      say: S فیصلہ=decision ، | X@aside-after-phrase کہنا=say@extra-information پڑے=must:پڑنا گا=FUTURE ، | M بہت=very>too جلد_بازی_میں=quickly:جلد_بازی_میں | L اور=and | Mb [ کسی=any:کوئی ] مشاورت=consultation کے_بغیر=without | V کیا{kiyā}=do>make گیا=PASSIVE ۔
      also:
        - (S ، X ، / X ، S) (M L Mb / Mb L M) V / S M L Mb V ، X
        - فیصلہ، کہنا پڑے گا، بہت جلد بازی میں کیا گیا اور کسی مشاورت کے بغیر۔
        - فیصلہ، کہنا پڑے گا، بہت جلد بازی میں، کسی مشاورت کے بغیر کیا گیا۔
      not: کہنا پڑے گا > کہہ پڑے گا / کہتا پڑے گا / کہا پڑے گا @verb-form-before(پڑنا,INFINITIVE)
    the-aside.2:
      say: S میرا=my بڑا_بھائی=older-brother ، | E2 جسے=RELATIVE+DATIVE@extra-information | X2 ویسے=incidentally | O2 لمبی=long تقریروں=speech+PLURAL سے=from | V2 سخت_نفرت=abhor ہے=be ، | T تقریباً=almost دو=two گھنٹے=hour | V بولتا=speak رہا=DURATIVE+PAST ۔
      clauses: 2=in-S
      also:
        - S ، E2 O2 X2 V2 ، T V / X2 S ، E2 O2 V2 ، T V / S T V ، E2 X2 O2 V2
        - S ، X2 E2 O2 V2 ، T V
      not: جسے > جو / جس @experiencer-case(DATIVE) / کسے @word-for-this-sense(جسے,کسے)
    the-aside.3:
      say: S پہاڑی=mountain سڑک=road ، | L2 جیسا_کہ=as:جیسا_کہ@extra-information | E2 آپ=you:آپ کو=DATIVE | X2 [ غالباً=probably ] | V2 یاد=remember ہوگا=be+PRESUMPTIVE ، | T سردیوں=winter میں=in | C پرخطر=treacherous ہونے=be کے_لیے=for بدنام=notoriously:بدنام | V ہے=be ۔
      also:
        - L2 (E2 X2) V2 ، (S T) C V / S ، L2 X2 E2 V2 ، T C V / S T C V ، L2 (E2 X2) V2
        - S T ، L2 (E2 X2) V2 ، C V / T S ، L2 E2 X2 V2 ، C V
      not: جیسا_کہ > کیسا / کی_طرح / تاکہ @fixed-expression(جیسا_کہ)
    the-aside.4:
      say: S اپنی=own>her ماں=mother سے=with:سے اس=she>her کی=of مشابہت=resemblance ، | L2 [ اور=and ] | S2 میں{maiṅ}=i | V2 مبالغہ=exaggerate@extra-information نہیں=not کر=do رہا=PROGRESSIVE ، | C واقعی=really حیران_کن=uncanny | V ہے=be ۔
      also:
        - S C V ، L2 S2 V2 / S2 V2 ، S C V
        - اس کی اپنی ماں سے مشابہت، اور میں مبالغہ نہیں کر رہا، واقعی حیران کن ہے۔
        - اس کی اپنی ماں سے مشابہت واقعی حیران کن ہے، اور میں مبالغہ نہیں کر رہا۔
        - L2 S2 V2 ، S C V
        - میں مبالغہ نہیں کر رہا، اس کی اپنی ماں سے مشابہت واقعی حیران کن ہے۔
    the-aside.5:
      say: S ہمارا=our طریقہ=method ، | L2 اگر=if@extra-information | O2 اسے=it | C2 طریقہ=method | V2 کہا=call-name جا=PASSIVE سکے=can+SUBJUNCTIVE ، | T شروع_میں=at-first | C خاصا=rather بے_ترتیب=haphazard | V تھا=be+PAST ۔
      also: T S ، (L2 O2) C2 V2 ، C V / (S T) C V ، L2 O2 C2 V2 / L2 O2 C2 V2 ، (S T) C V / S ، O2 L2 C2 V2 ، T C V
    story.1:
      say: S لیو=leo | V ڈرتا=fear-verb تھا=AUXILIARY+PAST | L2 کہ=that-clause | M3 جن=RELATIVE دوستوں=friend+PLURAL سے=from | E3 اسے=he | S3 اپنے=own>his کرداروں=character-story+PLURAL کی=of تحریک=inspire | V3 ملی=get:ملنا>inspire ، | S2 وہ=they>friend | O2 اپنے=own>their خاکوں=portrait+PLURAL کا=of | V2 برا_مانیں=resent گے=FUTURE ۔
      clauses: 2=O 3=in-S2
    story.2:
      say: P ناول=novel میں=in ، | X@aside-after-phrase ماننا=concede>admit پڑے=must:پڑنا گا=FUTURE ، | S ان=they>their کی=of ساری=all انوکھی_عادتیں=idiosyncrasy+PLURAL | M تفصیل_سے=in-detail | V بیان=describe کی=do گئی=PASSIVE تھیں=AUXILIARY+PAST ۔
    story.3:
      say: S وہ=he | V گھبرا=consternation:گھبرانا گیا=PERFECTIVE | L2 جب=when-link | S2 نوواک_صاحبہ=ms-novak نے=ERGATIVE ، | S3 جو=RELATIVE | C3 اس=he>his کی=of مغرور=haughty ملکہ=queen کا=of اصل_روپ=model-original:اصل_روپ | V3 تھیں=be ، | O2 اسے=he | M2 ملنے=meet>see کے_لیے=for | V2 بلایا=ask-request:بلانا ۔
      clauses: 3=in-S2
    story.4:
      say: S میرا=my>i خیال=idea>think | V ہے=be>think | L2 کہ=that-clause | S2 ملکہ=queen ، | O3 جسے=RELATIVE | S3 سب=everyone | C3 بدمزاج=difficult:بدمزاج | V3 کہتے=call-name ہیں=AUXILIARY ، | C2 آپ=you:آپ>your کا=of واحد=sole سمجھدار=sensible کردار=character-story | V2 ہے=be ۔
      clauses: 2=C 3=in-S2
    story.5:
      say: T پھر=then | S انہوں=she نے=ERGATIVE | M ملامت=reproach کا=of ایک=one لفظ=word کہے=say بغیر=without | R اسے=he | O املا=spelling کی=of چالیس=forty غلطیوں=mistake+PLURAL کی=of فہرست=list | V تھما=hand-verb دی=PERFECTIVE ۔
  questions:
    - ملکہ کے بارے میں نوواک صاحبہ کی کیا رائے تھی؟ | وہ سمجھدار تھی۔ | وہ ظالم تھی۔ | وہ بیزار کن تھی۔
    - انہوں نے لیو کو کیا دیا؟ | غلطیوں کی فہرست۔ | اپنے وکیل کا خط۔ | دستخط کے لیے ایک کتاب۔

near-misses:
  title: بال بال بچنا
  patterns:
    deciding-factor:
      name: بتانا کہ سارا فرق کس چیز سے پڑا
      shape: S نہ ہوتا تو S V چکا ہوتا
      notes: were-it-not-with(نہ_ہوتا_تو) unreal-result-with(ہوتا) verb-agrees-gender
      forms: مشورہ نہ ہوتا، امداد نہ ہوتی
    on-the-verge:
      name: کسی کام کا بس ہونے کو ہونا
      shape:
        - S … کے دہانے پر ہے
        - S V+نے ہی والا تھا کہ S V
      notes: on-the-verge-with(کے_دہانے_پر) on-the-verge-with(ہی_والا)
      forms: ڈانٹنا ← ڈانٹنے ہی والی تھی، ڈانٹنے کو تھی
  sentences:
    deciding-factor.1:
      say: L2 اگر=if | S2 سالانہ=annual امداد=subsidy | V2 نہ=not:نہ ہوتی=be+CONDITIONAL@were-it-not-with(نہ_ہوتی_تو) | L تو=then:تو | S تھیٹر=theater | T بہت_پہلے=long-ago | V بند=close:بند_ہونا ہو=be چکا=PERFECT ہوتا=AUXILIARY+CONDITIONAL ۔
      also:
        - (L2 S2) V2 L (S T) V
        - S2 V2 L (S T) V ~L2
        - (S T) V L2 S2 V2 ~L
      not: نہ ہوتی > نہ ہوتا @noun-gender(امداد,FEMININE) / نہ ہے / مت ہوتی @were-it-not-with(نہ_ہوتی_تو)
    deciding-factor.2:
      say: L2 اگر=if | S2 آپ=you:آپ>your کا=of دانشمندانہ=wise مشورہ=counsel | V2 نہ=not:نہ ہوتا=be+CONDITIONAL@were-it-not-with(نہ_ہوتا_تو) | L تو=then:تو | S میں{maiṅ}=i | O اس=that معاہدے=contract پر=on | V دستخط=sign کر=do چکی=PERFECT ہوتی=AUXILIARY+CONDITIONAL ۔
      also:
        - (L2 S2) V2 L (S O) V
        - S2 V2 L (S O) V ~L2
        - S O V L2 S2 V2 ~L
      not: چکی ہوتی > چکی ہوں / چکی ہوں گی @unreal-result-with(چکی_ہوتی) / چکا ہوتا @form-matches-speaker
    deciding-factor.3:
      say: L2 اگر=if | S2 برتن=dishes دھونے=wash کی=of روزمرہ=daily مشقت=drudgery | V2 نہ=not:نہ ہوتی=be+CONDITIONAL@were-it-not-with(نہ_ہوتی_تو) | L تو=then:تو | S میری=my نوکری=job | C بہترین=perfect | V ہوتی=be+CONDITIONAL ۔
      also:
        - S2 L2 V2 L S C V
        - اگر روزمرہ برتن دھونے کی مشقت نہ ہوتی تو میری نوکری بہترین ہوتی۔
        - S2 V2 L S C V ~L2
        - S C V L2 S2 V2 ~L
        - روزمرہ برتن دھونے کی مشقت نہ ہوتی تو میری نوکری بہترین ہوتی۔
    deciding-factor.4:
      say: M [ اپنی=own>our ] گول_کیپر=goalkeeper کی=of غیر_معمولی=remarkable پھرتی=agility کے_بغیر=without@were-it-not-with(کے_بغیر) | S ہم=we | O فائنل=final-match | V ہار=lose-game جاتے=PERFECTIVE+CONDITIONAL ۔
      also:
        - S (M O) V
        - M O S V
    deciding-factor.5:
      say: L2 اگر=if | S2 اس=he>his کی=of جھجک=timidity | V2 نہ=not:نہ ہوتی=be+CONDITIONAL@were-it-not-with(نہ_ہوتی_تو) | L تو=then:تو | S سب=everyone | M موسیقی=music میں=in>for اس=he>his کی=of قدرتی_صلاحیت=aptitude کے_بارے_میں=about | V جانتے=know+CONDITIONAL ۔
      also:
        - (L2 S2) V2 L (S M) V
        - اگر اس کی جھجک نہ ہوتی تو سب اس کی موسیقی میں قدرتی صلاحیت کے بارے میں جانتے۔
        - S2 V2 L (S M) V ~L2
        - (S M) V L2 S2 V2 ~L
        - اس کی جھجک نہ ہوتی تو سب اس کی موسیقی میں قدرتی صلاحیت کے بارے میں جانتے۔
      not: جانتے > جانتے ہیں / جاننا @unreal-result-with(جانتے) / جانتا @verb-agrees
    on-the-verge.1:
      say: S کمپنی=company | C تباہی=collapse-noun کے=of دہانے=verge@on-the-verge-with(کے_دہانے_پر) پر=on | V تھی=be+PAST | L2 کہ=that-clause>when-link | S2 ایک=INDEFINITE مخیر=philanthropist خاتون=woman نے=ERGATIVE | O2 اس=it>its کے=of قرض=debt | V2 ادا=pay کر=do دیے=PERFECTIVE ۔
      also: S C V L2 O2 S2 V2
      not: کے دہانے پر > کا دہانے پر @postposition-takes-case(پر,OBLIQUE) / کے دہانے کو / کے دہانے سے @fixed-expression(کے_دہانے_پر)
    on-the-verge.2:
      say: S یہ=this دریا=river | T کبھی=formerly | M ان=that مچھلیوں=fish+PLURAL سے=with:سے | V بھرے=teem [ ہوئے=DURATIVE ] تھے=AUXILIARY+PAST | S2 جو=RELATIVE | T2 اب=now | C2 معدومیت=extinction کے=of دہانے=verge@on-the-verge-with(کے_دہانے_پر) پر=on | V2 ہیں=be ۔
      clauses: 2=in-M
      also:
        - T S M V S2 T2 C2 V2
        - S T M ، S2 T2 C2 V2 ، V
    on-the-verge.3:
      say: S میں{maiṅ}=i | O [ اپنے=own>my ] معاون=assistant کو=OBJECT | V ڈانٹنے=rebuke [ ہی=EMPHASIS ] والی=about-to>verge@on-the-verge-with(ہی_والی) تھی=be+PAST | L2 کہ=that-clause>when-link | E2 مجھے=i+DATIVE | S2 اپنی=own غلطی=mistake | V2 نظر=notice:نظر_آنا آئی=come+PAST ۔
      also:
        - (S O) V L2 (E2 S2) V2
        - میں اپنے معاون کو ڈانٹنے والی تھی کہ مجھے اپنی ہی غلطی نظر آئی۔
        - میں اپنے معاون کو ڈانٹنے والی ہی تھی کہ مجھے اپنی غلطی نظر آئی۔
      not: ڈانٹنے ہی والی > ڈانٹنا ہی والی / ڈانٹ ہی والی @verb-form-before(والی,OBLIQUE) / ڈانٹنے ہی والا @form-matches-speaker
    on-the-verge.4:
      say: T برسوں=year:برس+PLURAL کی=of قیاس_آرائی=conjecture کے_بعد=after | S سائنس_دان=scientist | O معما=mystery | V سلجھانے=unravel [ ہی=EMPHASIS ] والے=about-to>verge@on-the-verge-with(ہی_والے) ہیں=be ۔
      also:
        - S T O V
        - برسوں کی قیاس آرائی کے بعد سائنس دان معما سلجھانے والے ہی ہیں۔
      not: سلجھانے > سلجھانا / سلجھاتے @verb-form-before(والے,OBLIQUE) / سلجھنے @transitive-pair(سلجھنا,سلجھانا)
    on-the-verge.5:
      say: M خبر=news سن=hear کر=CONVERB | S وہ=she | C اتنی=so-degree نہال=elated | V ہوئی=be+PAST | L2 کہ=that-clause | X2 [ بس=simply ] | V2 رونے=cry>tear [ ہی=EMPHASIS ] والی=about-to>verge@on-the-verge-with(ہی_والی) تھی=be+PAST ۔
      also:
        - S M C V L2 X2 V2
        - M C V L2 S X2 V2
        - خبر سن کر وہ اتنی نہال ہوئی کہ بس رونے والی ہی تھی۔
        - وہ خبر سن کر اتنی نہال ہوئی کہ بس رونے والی ہی تھی۔
    story.1:
      say: S ٹام=tom | V سونے=fall-asleep ہی=EMPHASIS والا=about-to>verge تھا=be | L2 کہ=that-clause>when-link | S2 اس=he>his کا=of کتا=dog | M2 دیوانہ_وار=hysterically | V2 بھونکنے=bark لگا=begin:لگنا ۔
    story.2:
      say: L2 جب=when-link | S2 وہ=he | O2 اسے=it>animal | V2 چپ=calm-verb:چپ_کرانا نہ=not:نہ کرا=do+CAUSATIVE سکا=can>unable | L تو=then:تو | M بے_دلی_سے=reluctantly | P اس=it کے_پیچھے=behind | Pb ریستوران=restaurant تک=to:تک | V چلا_گیا=go>follow ۔
    story.3:
      say: P باورچی_خانے=kitchen میں=in | Pb گرم=hot چولہے=stove پر=on | S ایک=INDEFINITE جھلسا=singe ہوا=PARTICIPLE تولیہ=towel | V آگ_پکڑنے=catch-fire ہی=EMPHASIS والا=about-to تھا=be ۔
    story.4:
      say: S2 اس=he>his کا=of جانباز=heroic کتا=dog | V2 نہ=not:نہ ہوتا=be+CONDITIONAL | L تو=then:تو | S ٹام=tom | O سب_کچھ=everything | V کھو=lose چکا=PERFECT ہوتا=AUXILIARY+CONDITIONAL ۔
    story.5:
      say: L البتہ=however | S ہیرو=hero-brave | O2 چولہے=stove کو=OBJECT | V2 نظر_انداز=ignore کر=do کے=CONVERB | M حسرت_سے=wistfully | O فریج=refrigerator کو=OBJECT | V تک=gaze رہا=PROGRESSIVE تھا=AUXILIARY+PAST ۔
  questions:
    - کون سی چیز آگ پکڑنے والی تھی؟ | تولیہ۔ | پردہ۔ | مینو۔
    - کتے کو اصل دلچسپی کس چیز میں تھی؟ | فریج میں۔ | دھوئیں میں۔ | باہر بیٹھی بلی میں۔

economy:
  title: کفایت لفظی
  patterns:
    leaving-out-repeats:
      name: تکرار کو حذف کرنا
      shape: S O V ، اور S O
      notes: repeat-left-out stand-in-word(ایسا)
    former-and-latter:
      name: ترتیب سے حوالہ دینا
      shape:
        - اول_الذکر C ہے اور مؤخر_الذکر C
        - S اور S بالترتیب O اور O V
      notes: former-latter-with(اول_الذکر,مؤخر_الذکر) respectively-with(بالترتیب)
  sentences:
    leaving-out-repeats.1:
      say: S کچھ=some لوگ=people | P بے_ساختگی=spontaneity میں=in | O خوشی=happiness | V پاتے=find ہیں=AUXILIARY ، | L2 [ اور=and ] | S2 کچھ=some>other | P2 سوچے_سمجھے=plan-verb:سوچا_سمجھا+carefully معمول=routine میں=in@repeat-left-out ۔
      clauses: 2=main
      also:
        - S O P V ، L2 S2 P2 / S P L2 S2 P2 O V
        - S O P L2 S2 P2 V
      not: معمول میں > معمول / معمول نے @word-needed(میں) / میں معمول @word-after-noun(میں)
    leaving-out-repeats.2:
      say: E میری=my چھوٹی_بہن=younger-sister کو=DATIVE | P سائنس=science میں=in>for | S مہارت=knack:مہارت | V ہے=be>have ، | L2 اور=and | E2 مجھے=i+DATIVE@repeat-left-out | P2@repeat-left-out کھانا_پکانے=cooking میں=in>for ۔
      clauses: 2=main
      also: E P L2 E2 P2 S V / P E S V ، L2 P2 E2 / E2 P2 S V ، L2 E P
      not: مجھے > میں{maiṅ} / مجھ / میرا @experiencer-case(DATIVE)
    leaving-out-repeats.3:
      say: S پہلے=first نقاد=critic نے=ERGATIVE | O ناول=novel کو=OBJECT | C شاعرانہ=lyrical | V کہا=call-name+PAST ، | S2 دوسرے=second@repeat-left-out نے=ERGATIVE | C2 جذباتی=sentimental | L3 [ اور=and ] | S3 تیسرے=third نے=ERGATIVE | C3 بیزار_کن=tedious ۔
      clauses: 2=main 3=main
      also: (S O) C (V ، S2 C2 L3 S3 C3 / ، S2 C2 L3 S3 C3 V)
      not: دوسرے نے > دوسرا نے @postposition-takes-case(نے,OBLIQUE) / دوسرا / دوسرے سے @ergative-doer
    leaving-out-repeats.4:
      say: S ہم=we نے=ERGATIVE | R پریزنٹیشن=presentation کے_لیے=for>to | O دو=two گھنٹے=hour | V مختص=allot کیے=do+PAST ، | L2 اور=and | R2 سوالات=question+PLURAL کے_لیے=for>to | O2 صرف=only دس=ten منٹ=minute@repeat-left-out ۔
      clauses: 2=main
      also: S (R O) V ، L2 (R2 O2) / S (R O) L2 (R2 O2) V / R S O V ، L2 R2 O2
    leaving-out-repeats.5:
      say: S وہ=she | M میٹنگ=meeting سے=from بچنے=avoid کے_لیے=for>so-that | O بیماری=illness کا=of | V بہانہ=feign کر=do سکتی=can تھی=AUXILIARY+PAST ، | L2 لیکن=but | S2 [ اس=she نے=ERGATIVE ] | O2 [ ایسا=such@stand-in-word(ایسا) ] | V2 نہیں=not کیا{kiyā}=do+PAST>choose ۔
      clauses: 2=main
      also:
        - (S M) O V ، L2 (S2 O2) V2
        - وہ بیماری کا بہانہ کر سکتی تھی میٹنگ سے بچنے کے لیے، لیکن اس نے ایسا نہیں کیا۔
    former-and-latter.1:
      say: E میرے=my>i پاس=next-to | S ایک=one بلی=cat اور=and ایک=one کتا=dog | V ہے=be>have ، | S2 اول_الذکر=former-first@former-latter-with(اول_الذکر,مؤخر_الذکر) | C2 سست=lazy | V2 [ ہے=be ] | L3 [ اور=and ] | S3 مؤخر_الذکر=latter | C3 پھرتیلا=energetic ۔
      clauses: 2=main 3=main
      also:
        - E S V ، S2 C2 L3 S3 C3 V2
        - میرے پاس ایک بلی ہے اور ایک کتا، اول الذکر سست ہے اور مؤخر الذکر پھرتیلا۔
      not: پھرتیلا > پھرتیلی / پھرتیلے @adjective-agrees / پھرتی @word-for-this-sense(پھرتیلا,پھرتی)
    former-and-latter.2:
      say: P مرکزی=main [ عمارت=building ] اور=and ملحقہ_عمارت=annex میں=in | M بالترتیب=respectively@respectively-with(بالترتیب) | S بیس=twenty اور=and بارہ=twelve کمرے=room+PLURAL | V ہیں=be>have ۔
      also:
        - M P S V / P S M V
        - مرکزی عمارت اور ملحقہ عمارت میں کمرے بالترتیب بیس اور بارہ ہیں۔
      not: بالترتیب > ترتیب @respectively-with(بالترتیب) / بالترتیب کو @word-not-needed(کو) / بالترتیب نے @word-not-needed(نے)
    former-and-latter.3:
      say: L2 اگر=if | E2 [ مجھے=i+DATIVE ] | P2 خوشامد=flattery اور=and بے_لاگ=candid تنقید=criticism میں=in>between [ سے=from ] | V2 چننا=choose پڑے=must:پڑنا | L تو=then:تو | S [ میں{maiṅ}=i ] | O مؤخر_الذکر=latter@former-latter-with(اول_الذکر,مؤخر_الذکر) کو=OBJECT | V ترجیح=prefer دوں=give گی=FUTURE ۔
      also:
        - (L2 E2 P2) V2 L S O V
        - (E2 P2) V2 L S O V ~L2
        - S O V L2 E2 P2 V2 ~L
    former-and-latter.4:
      say: S ان=they>their کا=of بیٹا=son اور=and بیٹی=daughter | M بالترتیب=respectively@respectively-with(بالترتیب) | O حیوانیات=zoology اور=and بشریات=anthropology | V پڑھ=study رہے=PROGRESSIVE ہیں=AUXILIARY ۔
      also: S O M V
      not: رہے ہیں > رہا ہے / رہے ہے / رہا ہیں @verb-agrees
    former-and-latter.5:
      say: S ہم=we نے=ERGATIVE | O لکڑی=wood اور=and فولاد=steel [ دونوں=both ] پر=on | V غور=consider کیا{kiyā}=do+PAST ، | L2 لیکن=but | S2 صرف=only مؤخر_الذکر=latter@former-latter-with(اول_الذکر,مؤخر_الذکر) [ ہی=EMPHASIS ] | C2 کافی=sufficiently پائیدار=durable | V2 تھا=be+PAST ۔
      clauses: 2=main
      also:
        - (S O) V ، L2 (S2 C2) V2
        - ہم نے دونوں لکڑی اور فولاد پر غور کیا، لیکن صرف مؤخر الذکر ہی کافی پائیدار تھا۔
        - ہم نے لکڑی اور فولاد دونوں پر غور کیا، لیکن مؤخر الذکر ہی کافی پائیدار تھا۔
    story.1:
      say: S ٹام=tom اور=and عمر=omar نے=ERGATIVE | P سوپ=soup کے=of مقابلے=contest میں=in | V حصہ=take-part لیا=take ، | S2 اول_الذکر=former-first نے=ERGATIVE | M2@manner-after-subject اعتماد_سے=confidently | L3 اور=and | S3 مؤخر_الذکر=latter نے=ERGATIVE | M3@manner-after-subject غلطی_سے=by-mistake ۔
      clauses: 2=main 3=main
    story.2:
      say: S ٹام=tom | O نایاب=rare مسالوں=spice+PLURAL کا=of زبردست=formidable ذخیرہ=collection | V لایا=bring ، | L2 اور=and | S2 عمر=omar | O2 صرف=only>sole ایک=one پیاز=onion ۔
      clauses: 2=main
    story.3:
      say: E سب=everyone کو=DATIVE | V حیرت=amazement ہوئی=be | L2 جب=when-link | S2 باورچی=cook-noun اور=and استاد=teacher | M2 بالترتیب=respectively | P2 دوسرے=second اور=and پہلے=first نمبر=number پر=on | V2 آئے=come>finish-rank ۔
    story.4:
      say: S عمر=omar | M یہ=this جان=know>discover کر=CONVERB | C ہکا_بکا=aghast | V رہ=remain>be گیا=PERFECTIVE | L2 کہ=that-clause | S2 وہ=he | P2 ججوں=judge-contest+PLURAL کے_پاس=next-to>to | O2 ٹام=tom کی=of فالتو=spare دیگچی=pot | V2 لے=take-somewhere>carry گیا=go تھا=AUXILIARY+PAST ۔
    story.5:
      say: S ٹام=tom نے=ERGATIVE | M خود=self سے=from ہارنے=lose-game پر=on>about | O اعلیٰ_ظرفی=magnanimous | V دکھائی=show>be ، | L2 چنانچہ=so:چنانچہ | O2 تمغہ=medal | S2 اس=he نے=ERGATIVE | V2 رکھا=keep | L3 اور=and | O3@repeat-left-out پھول=flower | S3@repeat-left-out عمر=omar نے=ERGATIVE ۔
      clauses: 2=main 3=main
  questions:
    - عمر کیوں جیتا؟ | اس نے غلطی سے ٹام کا سوپ پیش کر دیا۔ | اس نے نایاب مسالے استعمال کیے۔ | ججوں کو پیاز بہت پسند تھی۔
    - عمر نے اپنے پاس کیا رکھا؟ | پھول۔ | تمغہ۔ | دیگچی۔

the-last-word:
  title: حرف آخر
  patterns:
    conceding-then-returning:
      name: بات مان کر اپنے نکتے پر لوٹنا
      shape:
        - مانا کہ S V ، لیکن S V
        - S C سہی ، لیکن S V
      notes: concede-return-with(مانا_کہ,لیکن) concede-return-with(سہی,لیکن)
    all-the-more:
      name: ایسی وجہ جو بات کا وزن بڑھا دے
      shape: S اس_لیے اور بھی C ہے کہ S V
      notes: all-the-more-with(اور_بھی) fixed-pair(اس_لیے,کہ)
  sentences:
    conceding-then-returning.1:
      say: X مانا=admittedly@concede-return-with(مانا_کہ,لیکن) [ کہ=that-clause ] | S طریقہ=method | C فرسودہ=outmoded | V ہے=be ، | L2 لیکن=but | S2 [ یہ=this>it ] | T2 اب_بھی=still | M2 کسی_بھی=any دوسرے=other [ طریقے=method ] سے=than | M2b بہتر=well:بہتر | V2 کام=work-function کرتا=do ہے=AUXILIARY ۔
      clauses: 2=main
      also:
        - X S C V ، L2 T2 S2 M2 M2b V2 / X S2 S C V ، L2 T2 M2 M2b V2
        - X S C V ، L2 S2 M2 T2 M2b V2 / S X C V ، L2 S2 T2 M2 M2b V2
        - یہ مانا کہ طریقہ فرسودہ ہے، لیکن اب بھی کسی بھی دوسرے طریقے سے بہتر کام کرتا ہے۔
      not: لیکن > بلکہ / تاکہ / کے_باوجود @concede-return-with(مانا_کہ,لیکن)
    conceding-then-returning.2:
      say: S [ یہ=this ] | C سچ=true@concede-return-with(یہ_سچ_ہے_کہ,پھر_بھی) | V ہے=be | L2 [ کہ=that-clause ] | S2 بہت_سے=many کام=task | V2 خودکار=automate بنائے=make جا=PASSIVE سکتے=can ہیں=AUXILIARY ، | L3 پھر_بھی=nevertheless>but | S3 انسانی=human سوجھ_بوجھ=judgment | C3 سب_سے_اہم=paramount | V3 [ رہتی=remain ] ہے=be ۔
      clauses: 2=Sb 3=main
      also:
        - S C V L2 S2 V2 ، S3 L3 C3 V3
        - S C V L2 S2 V2 ، L3 C3 S3 V3
    conceding-then-returning.3:
      say: S وہ=he | C گوشہ_نشین=recluse | X@particle-last(سہی) سہی=admittedly:سہی>may@concede-return-with(سہی,لیکن) ، | L2 لیکن=but | S2 اس=he نے=ERGATIVE | T2 کبھی=ever>never | O2 [ کسی=INDEFINITE ] پڑوسی=neighbor کی=of مدد=help سے=from | V2 انکار=refuse نہیں=not کیا{kiyā}=do+PAST ۔
      clauses: 2=main
      also:
        - S C X ، L2 (S2 T2 O2) V2
        - وہ گوشہ نشین سہی، لیکن کبھی کسی پڑوسی کی مدد سے انکار نہیں کیا۔
      not: گوشہ_نشین سہی ، لیکن > سہی گوشہ_نشین ، لیکن @particle-last(سہی) / گوشہ_نشین سہی ، بلکہ / گوشہ_نشین سہی ، تاکہ @concede-return-with(سہی,لیکن)
    conceding-then-returning.4:
      say: S [ میں{maiṅ}=i ] | V مانتی=concede@concede-return-with(مانتی_ہوں,لیکن) ہوں=AUXILIARY | L2 [ کہ=that-clause ] | S2 تم=you | C2 تھکے_ہوئے=tired | V2 تھے=be+PAST ، | L3 لیکن=but | S3 یہ=this>that | C3 تمہارے=your توہین_آمیز=disparaging تبصروں=remark+PLURAL کا=of جواز=excuse-verb | V3 نہیں=not [ ہے=be>excuse-verb ] ۔
      clauses: 2=O 3=main
      also: S2 C2 V2 ، S V ، L3 S3 C3 V3
    conceding-then-returning.5:
      say: X بے_شک=of-course@concede-return-with(بے_شک,لیکن) | E ہمیں=we+DATIVE | S [ کچھ=some ] خدشات=qualm+PLURAL | V تھے=be+PAST>have ، | L2 لیکن=but | S2 حقیقت=fact | C2 یہی=this+EMPHASIS>remain | V2 ہے=be>remain | L3 کہ=that-clause | S3 منصوبہ=plan | V3 کامیاب=succeed ہوا=be+PAST ۔
      clauses: 2=main 3=C2b
      also: (X E) S V ، L2 (S2 C2) V2 L3 S3 V3
      not: لیکن > تاکہ / یا / بشرطیکہ @concede-return-with(بے_شک,لیکن)
    all-the-more.1:
      say: S اس=she>her کی=of کامیابی=success | M اس_لیے=so>because | C اور=more:اور>all-the-more@all-the-more-with(اور_بھی) [ بھی=also>all-the-more ] غیر_معمولی=remarkable | V ہے=be | L2 کہ=that-clause | P2 اس=she کے_سامنے=in-front | M2 تقلید=emulate کے_لیے=for | S2 کوئی=anyone>nobody | V2 نہیں=not تھا=be+PAST>have ۔
      also:
        - (S M) C V L2 (P2 M2) S2 V2
        - S C M V L2 (P2 M2) S2 V2 / S M C V L2 P2 S2 M2 V2
        - (P2 M2) S2 V2 ، M S C V ~L2
      not: اور بھی > اور کو / اور سے / یا بھی @all-the-more-with(اور_بھی)
    all-the-more.2:
      say: S خاموشی=silence | M اس_لیے=so>because | C اور=more:اور>all-the-more@all-the-more-with(اور_بھی) [ بھی=also>all-the-more ] پریشان_کن=unnerving | V تھی=be+PAST | L2 کہ=that-clause | S2 گھر=house | C2 بچوں=child+PLURAL سے=with:سے بھرا=full [ ہوا=DURATIVE ] | V2 تھا=be+PAST ۔
      also:
        - (M S C / S C M) V L2 S2 C2 V2
        - S2 C2 V2 ، M S C V ~L2
      not: کہ > تاکہ / جو / کے @fixed-pair(اس_لیے,کہ)
    all-the-more.3:
      say: S میں{maiṅ}=i | O آپ=you:آپ>your کی=of آمد=visit-noun کی=of | M اس_لیے=so>because | Mb اور=more:اور>all-the-more@all-the-more-with(اور_بھی) بھی=also>all-the-more [ زیادہ=more ] | V قدر=value-verb کرتا=do ہوں=AUXILIARY | L2 کہ=that-clause | S2 آپ=you:آپ | C2 اتنی=so-degree مصروف=busy | V2 ہیں=be ۔
      also:
        - (S O M) Mb V L2 S2 C2 V2
        - میں آپ کی آمد کی قدر اس لیے اور بھی زیادہ کرتا ہوں کہ آپ اتنی مصروف ہیں۔
        - میں آپ کی آمد کی اور بھی زیادہ قدر اس لیے کرتا ہوں کہ آپ اتنی مصروف ہیں۔
        - میں اس لیے آپ کی آمد کی قدر اور بھی زیادہ کرتا ہوں کہ آپ اتنی مصروف ہیں۔
        - S2 C2 V2 ، M S O Mb V ~L2
        - آپ اتنی مصروف ہیں، اس لیے میں آپ کی آمد کی قدر اور بھی زیادہ کرتا ہوں۔
    all-the-more.4:
      say: S غلطی=mistake | M اس_لیے=so>because | C اور=more:اور>all-the-more@all-the-more-with(اور_بھی) [ بھی=also>all-the-more ] ستم_ظریفانہ=ironic | V ہے=be | L2 کہ=that-clause | S2 [ یہ=this>it ] | P2 درستی=accuracy پر=on>about لکھی=write [ گئی=PASSIVE ] کتاب=book میں=in | V2 ہے=be>appear ۔
      also:
        - S C M V L2 S2 P2 V2 / S2 S M C V L2 P2 V2
        - M S C V L2 S2 P2 V2 / S2 S C M V L2 P2 V2
        - S2 S P2 V2 ، M C V / S P2 V2 ، M S2 C V ~L2
    all-the-more.5:
      say: E ہمیں=we+DATIVE | O اس{is}=this لائبریری=library کی=of | M اس_لیے=so>because | Mb اور=more:اور>all-the-more@all-the-more-with(اور_بھی) بھی=also>all-the-more [ زیادہ=more ] | V ضرورت=need ہے=be | L2 کہ=that-clause | P2 آس_پاس=vicinity | S2 کوئی=any:کوئی>none دوسری=other | V2 نہیں=not [ ہے=exist ] ۔
      also:
        - (E O M) Mb V L2 (P2 S2) V2
        - ہمیں اس لائبریری کی ضرورت اس لیے اور بھی زیادہ ہے کہ آس پاس کوئی دوسری نہیں ہے۔
        - ہمیں اس لائبریری کی اور بھی زیادہ ضرورت اس لیے ہے کہ آس پاس کوئی دوسری نہیں ہے۔
        - P2 S2 V2 ، M E O Mb V ~L2
        - ہمیں اس لائبریری کی اس لیے اور بھی زیادہ ضرورت ہے کہ آس پاس دوسری کوئی نہیں ہے۔
        - ہمیں اس لائبریری کی ضرورت اس لیے اور بھی زیادہ ہے کہ آس پاس دوسری کوئی نہیں ہے۔
      not: کہ > تاکہ / ورنہ / کے @fixed-pair(اس_لیے,کہ)
    story.1:
      say: T شہر=town میں=in آنے=come>arrive کے=of دس=ten سال=year بعد=after:بعد | S میا=mia نے=ERGATIVE | O اپنے=own>her سارے=all دوستوں=friend+PLURAL کو=OBJECT | P رات_کے_کھانے=dinner پر=on>to | V بلایا=invite:بلانا ۔
    story.2:
      say: X مانا=admittedly کہ=that-clause | S میں{maiṅ}=i نے=ERGATIVE | T اکثر=often | R آپ=you-plural:آپ کو=DATIVE | V انتظار=wait کروایا=do+CAUSATIVE ہے=AUXILIARY ، | L2 لیکن=but | T2 آج_رات=tonight | S2 میں{maiṅ}=i | M2 سب_سے_پہلے=first-adv>first | V2 پہنچی=arrive ۔
      clauses: 2=main
    story.3:
      say: S آپ=you-plural:آپ>your کی=of دوستی=friendship | M اس_لیے=so>because | C اور_بھی=all-the-more قیمتی=precious | V ہے=be | L2 کہ=that-clause | S2 میں{maiṅ}=i | P2 یہاں=here | M2 اجنبی=stranger کی_حیثیت_سے=as:کی_حیثیت_سے | V2 آئی=come تھی=AUXILIARY+PAST ۔
    story.4:
      say: M ایک=INDEFINITE خاموش=tacit معاہدے=agreement کے_تحت=under:کے_تحت>by | S کسی=anyone>nobody نے=ERGATIVE | V ذکر=mention نہیں=not کیا{kiyā}=do | L2 کہ=that-clause | S2 لیو=leo نے=ERGATIVE | O2 اس=she>her کی=of گھڑی=watch-noun | M2 ایک=one گھنٹہ=hour آگے=ahead | V2 کر=do>set-clock دی=PERFECTIVE تھی=AUXILIARY+PAST ۔
      clauses: 2=O
    story.5:
      say: X پیاری=dear میا=mia ، | S آپ=you:آپ | T ہمیشہ=always | C وقت_کی_پابند=punctual | Xb@particle-last(سہی) نہ=not:نہ سہی=admittedly:سہی>may ، | L2 لیکن=but | T2 ہمیشہ=always | C2 انتظار=wait-noun کے_قابل=worth | V2 رہی=remain>be ہیں=AUXILIARY ۔
      clauses: 2=main
  questions:
    - میا کس بات کی خوشی منا رہی تھی؟ | شہر میں دس سال پورے ہونے کی۔ | اپنی سالگرہ کی۔ | اپنے نئے اسٹوڈیو کی۔
    - وہ سب سے پہلے کیوں پہنچی؟ | لیو نے اس کی گھڑی کا وقت بدل دیا تھا۔ | وہ ٹیکسی سے آئی تھی۔ | باقی لوگ راستہ بھول گئے تھے۔
