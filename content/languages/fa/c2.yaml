understatement:
  title: در لفافه گفتن
  patterns:
    double-negative:
      name: تأیید با نفیِ خلاف آن
      shape:
        - S غیر+C نیست
        - S بی+C نیست
      notes: double-negative
      forms:
        - ممکن است → غیرممکن نیست
        - خبر داریم → بی‌خبر نیستیم
    dry-irony:
      name: کنایهٔ ظریف
      shape:
        - S چندان C نیست
        - O را نمی‌توان C نامید
        - S هر چیزی بود جز C
      notes: understatement-with(چندان) understatement-with(نمی‌توان_…_نامید)
  sentences:
    double-negative.1:
      say: S نوسان{navasān-e}=fluctuate قیمت‌ها=price+PLURAL | T [ در=at ] این=this وقت{vaght-e}=time سال=year | C غیرعادی=unusual@double-negative | V نیست=be+not .
      also: T S C V
      not: غیرعادی نیست > نیست غیرعادی @verb-last / غیرعادی نه است / غیرعادی ندارد @negation-with(نیست)
    double-negative.2:
      say: S پیشنهادتان=proposal+your | C خالی=empty>without@double-negative از=of حسن=merit | V نیست=be+not ، | L2 اما=but | O2 بودجهٔ=budget واقع‌بینانه‌تری=realistic+COMPARATIVE | V2 لازم=need دارد=need+PART+it .
      clauses: 2=main
      not: خالی از حسن > خالی حسن @word-needed(از) / خالی به حسن / خالی با حسن @fixed-pair(خالی,از)
      also: پیشنهادتان از حسن خالی نیست، اما بودجهٔ واقع‌بینانه‌تری لازم دارد.
    double-negative.3:
      say: S آشتی{āshti-ye}=reconciliation [ بین=between ] دو=two خانواده=family | T حتی=even حالا=now [ هم=also ] | C غیرممکن=impossible@double-negative | V نیست=be+not .
      also: T S C V / S C V ، T
    double-negative.4:
      say: V نمی‌توانم=can+not+i@double-negative | Vb بگویم=say | L2 [ که=that-clause ] | M2 برای=for سال‌های=year+PLURAL دانشجویی‌ام=student+my | O2 احساس{ehsās-e}=feel دلتنگی=nostalgia | V2 نمی‌کنم=feel+PART+not+i .
      clauses: 2=O
      also: V Vb L2 O2 M2 V2
    double-negative.5:
      say: S [ ما=we ] | M از=of خطرهای=risk+PLURAL چنین=such سفر{safar-e}=journey طاقت‌فرسایی=arduous+INDEFINITE | C بی‌خبر=unaware@double-negative | V نیستیم=be+not .
      also:
        - S C V M
        - S C M V
      not: بی‌خبر نیستیم > بی‌خبر نداریم / بی‌خبر نه هستیم @negation-with(نیستیم) / بی‌خبر نیست @verb-agrees
    dry-irony.1:
      say: S گم=lose کردن{kardan-e}=lose+PART+INFINITIVE سه=three چتر=umbrella در=in یک=one هفته=week | X چندان=hardly-ironic@understatement-with(چندان) [ هم=EMPHASIS ] | C نشانهٔ=proof:نشانه حافظه‌ای=memory+INDEFINITE خطاناپذیر=infallible | V نیست=be+not .
      also:
        - در یک هفته سه چتر گم کردن چندان هم نشانهٔ حافظه‌ای خطاناپذیر نیست.
        - سه چتر گم کردن در یک هفته چندان هم نشانهٔ حافظه‌ای خطاناپذیر نیست.
      not: نیست > است @negative-concord(چندان) / نه است @negation-with(نیست) / نیستند @verb-agrees
    dry-irony.2:
      say: S هتلمان=hotel+our بین=between فرودگاه=airport و=and بزرگراه=highway | C هر=any چیزی=anything>anything-but | V بود=be+PAST | Cb@focus-last جز=anything-but+PART@understatement-with(هر_چیزی_جز) آرام=tranquil .
      also:
        - S C Cb V
        - هتلمان بین بزرگراه و فرودگاه هر چیزی بود جز آرام.
      not: جز > بدون @word-for-this-sense(جز,بدون) / بلکه / از @fixed-expression(هر_چیزی_جز)
    dry-irony.3:
      say: M با_توجه_به=judging-by پیامت=message+your ، | S ایجاز=brevity | X دقیقاً=exactly@understatement-with(دقیقاً_…_نیست) | C بزرگ‌ترین=great-degree+SUPERLATIVE نقطهٔ_قوتت=strong-point+your | V نیست=be+not .
      also: S ، M ، X C V / S X C V ، M
      not: نیست > ندارد / نه است @negation-with(نیست) / نیستی @verb-agrees
    dry-irony.4:
      say: O دو=two هویج=carrot و=and یک=one سیب‌زمینی{sibzamini-ye}=potato سرد=cold را=OBJECT | V نمی‌توان=can+not+IMPERSONAL>hardly-ironic@understatement-with(نمی‌توان_…_نامید) | C شامی=dinner+INDEFINITE شاهانه=opulent | Vb نامید=call-name>be .
      also:
        - V O C Vb / O C V Vb
        - یک سیب‌زمینی سرد و دو هویج را نمی‌توان شامی شاهانه نامید.
    dry-irony.5:
      say: S توضیحش=explanation+her ، | L2 که=RELATIVE | C2 پر=full از=of اصطلاحات{estelāhāt-e}=jargon فنی=technical | V2 بود=be+PAST ، | R برای=for>to [ یک=one>INDEFINITE ] مبتدی=beginner | C هر=any چیزی=anything>anything-but | V بود=be+PAST | Cb@focus-last جز=anything-but+PART@understatement-with(هر_چیزی_جز) راهگشا=helpful .
      clauses: 2=in-S
      also: S ، L2 C2 V2 ، R C Cb V / R ، S ، L2 C2 V2 ، C (V Cb)
    story.1:
      say: S عمر=omar | T پس_از=after:پس_از ساعت‌ها=hour+PLURAL کار{kār-e}=work-noun پرزحمت=painstaking ، | O کیک{keyk-e}=cake تولدی=birthday+INDEFINITE کاملاً=completely سیاه=black:سیاه | P جلوی=in-front سارا=sara | V گذاشت=put>serve .
    story.2:
      say: C شاهکار=masterpiece | X@particle-after-focus(که) که=EMPHASIS>hardly-ironic | V نیست=be+not+it ، | L2 اما=but | S2 وسطش=middle+its | C2 کاملاً=entirely هم=EMPHASIS بی‌مزه=without+flavor | V2 نیست=be+not .
      clauses: 2=main
    story.3:
      say: S عمر=omar ، | M برآشفته=indignant ، | V سعی=try کرد=try+PART | O برشی=slice+INDEFINITE | Vb ببرد{beborad}=cut | L2 و=and | S2 چاقو=knife | V2 شکست=break-intransitive .
      clauses: 2=main
    story.4:
      say: T بعد=then | S تام=tom | M با=with کیکی=cake+INDEFINITE بی‌نقص=impeccable | V رسید=arrive | L2 که=RELATIVE | S2 سارا=sara | T2 یک=one هفته=week پیش‌تر=earlier>beforehand | V2 سفارش=order داده=order+PART بود=PAST_PERFECT .
      clauses: 2=in-M
    story.5:
      say: X عزیزم=dear+my ، | T بعد_از=after ده=ten سال=year زندگی_مشترک=marriage ، | S این=this مصیبت=calamity | C چندان=hardly-ironic>wholly هم=EMPHASIS غیرمنتظره=unexpected | V نبود=be+not .
  questions:
    - وقتی عمر خواست کیک را ببُرد چه شد؟ | چاقو شکست. | بشقاب افتاد. | انگشتش زخمی شد.
    - چرا تام کیک آورد؟ | سارا آن را سفارش داده بود. | عمر کمک خواسته بود. | در رستوران اضافه آمده بود.

speeches:
  title: سخنرانی
  patterns:
    rhetorical-question:
      name: پرسشی که پاسخ نمی‌خواهد
      shape:
        - کدام‌یک از ما … V ؟
        - S چه فایده‌ای دارد ؟
        - چگونه می‌توانم … Vb ؟
      notes: rhetorical-question
    balanced-opposites:
      name: قرینه‌سازی دو ضد
      shape:
        - S C V و S C
        - نه برای M ، بلکه برای M V
      notes: parallel-halves
  sentences:
    rhetorical-question.1:
      say: S کدام‌یک=which:کدام‌یک>who@rhetorical-question از=of>among ما=we | T هرگز=never:هرگز | C تسلیم{taslim-e}=succumb وسوسهٔ=temptation عقب=postpone انداختن{andākhtan-e}=postpone+PART کاری=task+INDEFINITE سخت=difficult | V نشده=succumb+PART+not [ است=PERFECT ] ؟
      not: کدام‌یک از ما > کدام‌یک به ما @fixed-pair(کدام‌یک,از) / چه از ما @word-for-this-sense(کدام‌یک,چه) / کدام‌یک از ما را @word-not-needed(را)
    rhetorical-question.2:
      say: L2 اگر=if | O2 هرچه=whatever>everything [ را=OBJECT ] | V3 به_ارث=inherit برده‌ایم=inherit+PART+we | V2 به_باد=squander دهیم=squander+PART+we ، | S آیندگان=posterity | M دربارهٔ=about ما=we | O چه=what@rhetorical-question | V خواهند=FUTURE اندیشید=think:اندیشیدن ؟
      clauses: 3=in-O2
      also:
        - S M O V L2 O2 V3 V2 / L2 O2 V3 V2 ، M S O V
        - اگر هرچه به ارث برده‌ایم را به باد دهیم، آیندگان دربارهٔ ما چه خواهند اندیشید؟
        - L2 O2 V3 V2 ، S O M V / S ، L2 O2 V3 V2 ، M O V
    rhetorical-question.3:
      say: S استعداد{este'dād-e}=talent فراوان=plenty>great-degree | M بدون=without پشتکار=tenacity برای=for تمام=finish کردن{kardan-e}=finish+PART کار=work-noun | O چه=what@rhetorical-question فایده‌ای=use-benefit+INDEFINITE | V دارد=have>be ؟
      also: M ، S O V / S O V M
      not: چه فایده‌ای دارد > فایده‌ای چه دارد @word-before-noun(چه) / چیست فایده‌ای دارد @word-for-this-sense(چه,چیست) / چه فایده‌ای دارند @verb-agrees
    rhetorical-question.4:
      say: M@question-word-before-verb چگونه=how:چگونه@rhetorical-question | V می‌توانم=can+i | O از=from چنین=such رفتار{raftār-e}=behavior بی‌رحمانه‌ای=callous+INDEFINITE | Vb چشم‌پوشی=condone کنم=condone+PART | L2 و=and | X2 [ باز_هم=nevertheless:باز_هم ] | O2 خودم=self را=OBJECT | C2 پزشک=doctor | V2 بنامم=call-name ؟
      clauses: 2=main
      also:
        - M V O Vb L2 O2 X2 C2 V2
        - M O V Vb L2 X2 O2 C2 V2
      not: بنامم > نامیدن / نامیدم @verb-form-after(می‌توانم,SUBJUNCTIVE) / بنامد @verb-agrees
    rhetorical-question.5:
      say: X [ آیا=QUESTION@rhetorical-question ] | Xb واقعاً=really | V@verb-before-clause باور=believe:باور_داشتن دارید=believe:باور_داشتن+PART+you-plural | L2 [ که=that-clause ] | S2 آب{āb-e}=water پاک=clean:پاک | X2 فقط=only | C2 کالایی=commodity+INDEFINITE | M2 مثل=like-similar کالاهای=commodity+PLURAL دیگر=other | V2 است=be ؟
      clauses: 2=O
      also: X Xb V L2 S2 (X2 C2 V2 M2 / M2 X2 C2 V2)
    balanced-opposites.1:
      say: S اعتماد=trust-noun | T طی{tey-ye}=during:طی@parallel-halves سال‌ها=year+PLURAL | V ساخته=build می‌شود=become>PASSIVE ، | L2 اما=but | T2 در=in چند=a-few ثانیه=second-time | V2 از_دست=lose:از_دست_رفتن می‌رود=lose:از_دست_رفتن+PART+it .
      clauses: 2=main
      also: T S V ، L2 T2 V2
      not: ساخته می‌شود > ساخت می‌شود / ساختن می‌شود @verb-form-before(می‌شود,PARTICIPLE) / ساخته می‌کند @passive-with(شدن)
    balanced-opposites.2:
      say: S شهرت=fame | C پرهیاهو=loud:پرهیاهو و=and زودگذر=ephemeral | V است=be | L2 و=and>whereas@parallel-halves | S2 دوستی{dusti-ye}=friendship راستین=genuine ، | C2 آرام=quiet و=and ماندگار=lasting .
      clauses: 2=main
      notes: repeat-left-out
      also:
        - S C L2 S2 C2 V / S2 C2 V L2 S ، C
        - شهرت زودگذر و پرهیاهو است و دوستی راستین، ماندگار و آرام.
        - شهرت زودگذر و پرهیاهو است و دوستی راستین، آرام و ماندگار.
        - شهرت پرهیاهو و زودگذر است و دوستی راستین، ماندگار و آرام.
    balanced-opposites.3:
      say: S [ ما=we ] | V نیامده‌ایم=come+not@parallel-halves | L2 [ تا=so-that ] | O2 افسوس{afsus-e}=lament گذشته=past-noun را=OBJECT | V2 بخوریم=lament+PART ، | L3 [ بلکه=but-rather ] | V3 آمده‌ایم=come | L4 [ تا=so-that ] | M4 برای=for آینده=future | V4 آماده=prepare:آماده_شدن شویم=prepare:آماده_شدن+PART .
      clauses: 3=main 4=under-3
      not: بلکه > مگر / جز / وگرنه @contrast-with(بلکه)
    balanced-opposites.4:
      say: P در=in تنهایی=solitude@parallel-halves | V آموختم=learn:آموختن+i | O خودم=self را=OBJECT | Vb بفهمم=understand | L2 و=and | P2 در=in جمع=companionship:جمع | V2 [ آموختم=learn:آموختن+i ] | O2 دیگران=other+PLURAL را=OBJECT | V2b بفهمم=understand .
      clauses: 2=main
      also: P2 V O2 Vb L2 P V2 O V2b
    balanced-opposites.5:
      say: M با=with هر=every دوست{dust-e}=friend جدید=new ، | S غم‌هایمان=sorrow+PLURAL+our@parallel-halves | V کاهش=diminish [ می‌یابد=diminish+PART ] | L2 و=and | S2 شادی‌هایمان=joy+PLURAL+our | V2 فزونی=multiply می‌یابد=multiply+PART .
      clauses: 2=main
      also:
        - S M V L2 S2 V2
      not: هر دوست جدید > هر دوستان جدید @number-takes-form(هر,SINGULAR) / دوست هر جدید @word-before-noun(هر) / هر جدید دوست @adjective-after-noun
    story.1:
      say: S شهرداری=town:شهرداری | V قصد=plan-verb داشت=plan-verb+PART | O پل{pol-e}=bridge قدیمی=old و=and متروک=derelict را=OBJECT | Vb خراب=demolish کند=demolish+PART ، | L2 برای_همین=so | S2 آقای_سیلوا=mr-silva | V2 برخاست=stand-up | L3 تا=so-that | V3 صحبت=speak کند=speak+PART .
      clauses: 2=main 3=under-2
    story.2:
      say: S کدام‌یک=which:کدام‌یک از=of شما=you-plural | T در=in بچگی=child:بچگی | P روی=on آن=that پل=bridge | O ماهیگیری=fish-verb | V یاد=learn نگرفته=learn+PART+not است=PERFECT ؟
    story.3:
      say: S آن=that>it پل=bridge | T در=in جوانی‌مان=youth+our | C تکیه‌گاه{tekyegāh-e}=support:تکیه‌گاه_بودن ما=we | V بود=be>support | L2 و=and | S2 ما=we | V2 باید=must | T2 در=in پیری‌اش=old-age+its | C2 تکیه‌گاه{tekyegāh-e}=support:تکیه‌گاه_بودن آن=it | V2b باشیم=be>support .
      clauses: 2=main
    story.4:
      say: T پس_از=after:پس_از تشویقی=applause+INDEFINITE پرشور=resounding ، | S کسی=someone | V پرسید=ask | S2 برنامه‌ریزی{barnāme-rizi-ye}=plan-verb:برنامه‌ریزی_کردن تعمیرات=repair-noun+PLURAL | T2 چند_وقت=how-long | V2 طول=take-time می‌کشد=take-time+PART .
      clauses: 2=O
    story.5:
      say: S آقای_سیلوا=mr-silva | O نقشه‌های=technical-drawing+PLURAL دقیقی=meticulous+LINKER را=OBJECT | L2 که=RELATIVE | T2 بیست=twenty سال=year پیش‌تر=earlier | V2 تمام=finish کرده=finish+PART بود=PAST_PERFECT+he | P از=from کیفش=bag+his | V بیرون=take-out>take آورد=take-out+PART .
      clauses: 2=in-O
  questions:
    - آقای سیلوا چه چیزی را به یاد شنوندگانش آورد؟ | یاد گرفتن ماهیگیری را. | پیاده رفتن به مدرسه را. | سیلی بزرگ را.
    - در کیفش چه بود؟ | نقشه‌های تعمیرات. | عکس‌های همسرش. | سنگی از پل.

contracts:
  title: قراردادها
  patterns:
    rights-and-duties:
      name: بیان حقوق و وظایف
      shape:
        - S حق دارد O Vb
        - S موظف است O Vb
      notes: formal-right-with(حق_دارد) formal-duty-with(موظف_است) form-needed(SUBJUNCTIVE)
    remote-condition:
      name: پیش‌بینی حالتی بعید
      shape:
        - چنانچه S … V ، S خواهد V
        - در صورت M ، S خواهد V
      notes: remote-condition-with(چنانچه) verb-form-after(چنانچه,SUBJUNCTIVE)
  sentences:
    rights-and-duties.1:
      say: S مستأجر=tenant | V حق=right-entitlement>entitled@formal-right-with(حق_دارد) دارد=have>be | O از=from باغ=garden | Vb استفاده=use کند=use+PART | L2 و=and | V2@helper-before-verb موظف=obliged@formal-duty-with(موظف_است) است=be | O2 از=from آن=it | V2b نگهداری=maintain کند=maintain+PART .
      clauses: 2=main
      also: S V2 O V2b L2 V O2 Vb
      not: حق دارد > حق است / حق می‌کند @formal-right-with(حق_دارد) / حق دارم @verb-agrees
    rights-and-duties.2:
      say: S همهٔ=all کارمندان=employee+PLURAL | V ملزم=require:ملزم_بودن@formal-duty-with(ملزم_بودن) هستند=require:ملزم_بودن+PART | O قوانین{ghavānin-e}=rule+PLURAL ایمنی{imeni-ye}=safety سخت‌گیرانهٔ=stringent آزمایشگاه=laboratory را=OBJECT | Vb رعایت=adhere کنند=adhere+PART+SUBJUNCTIVE .
      also: همهٔ کارمندان ملزم هستند قوانین سخت‌گیرانهٔ ایمنی آزمایشگاه را رعایت کنند.
      not: کنند > کردن / می‌کنند @verb-form-after(ملزم_هستند,SUBJUNCTIVE) / کند @verb-agrees
    rights-and-duties.3:
      say: S قرارداد=contract | V@verb-before-clause تصریح=stipulate@formal-duty-with(تصریح_می‌کند) می‌کند=stipulate+PART | L2 [ که=that-clause ] | V2 باید=must | O2 هر=every فاکتور=invoice را=OBJECT | T2 ظرف{zarf-e}=within سی=thirty روز=day | V2b پرداخت=pay کنیم=pay+PART+we .
      clauses: 2=O
      also: S V L2 (V2 O2 T2) V2b
    rights-and-duties.4:
      say: S [ شما=you:شما ] | M به‌عنوان=as تنها=sole ذی‌نفع=beneficiary | V حق=right-entitlement@formal-right-with(حق_دارید) دارید=have | O ارث=inheritance را=OBJECT | Vb بپذیرید=accept+SUBJUNCTIVE | L2 یا=or | V2 رد=refuse کنید=refuse+PART .
      clauses: 2=main
      also: (S M V / M S V / S V M) O (Vb L2 V2 / V2 L2 Vb)
      not: بپذیرید > پذیرفتن / می‌پذیرید / پذیرفتید @verb-form-after(حق_دارید,SUBJUNCTIVE)
    rights-and-duties.5:
      say: S هر=every شرکت‌کننده=participant | O حق{haghgh-e}=right-entitlement@formal-right-with(حق) گمنامی=anonymity | V دارد=have | L2 و=and | S2 پژوهشگران=researcher+PLURAL | V2 وظیفه=duty@formal-duty-with(وظیفه_دارند) دارند=have | O2 از=from آن=it | V2b محافظت=protect کنند=protect+PART .
      clauses: 2=main
    remote-condition.1:
      say: L2 چنانچه=if:چنانچه@remote-condition-with(چنانچه) | S2 هریک=any:هریک از=of طرفین=party-contract+DUAL | O2 در=in ایفای=fulfill تعهدات{ta'ahhodāt-e}=obligation+PLURAL قراردادی{gharārdādi-ye}=contractual خود=self>its | V2 کوتاهی=fail-to کند=fail-to+PART ، | S توافق‌نامه=agreement | T فوراً=immediately | V خاتمه=end-verb:خاتمه_یافتن می‌یابد=end-verb:خاتمه_یافتن+PART .
      also:
        - (L2 S2) O2 V2 ، (S T) V / S T V ، L2 S2 O2 V2 / S ، L2 S2 O2 V2 ، T V
        - در صورت کوتاهی هریک از طرفین در ایفای تعهدات قراردادی خود، توافق‌نامه فوراً خاتمه می‌یابد.
        - توافق‌نامه در صورت کوتاهی هریک از طرفین در ایفای تعهدات قراردادی خود فوراً خاتمه می‌یابد.
      not: چنانچه > چنان @word-for-this-sense(چنانچه,چنان) / در_صورت @word-for-this-sense(چنانچه,در_صورت) / باید @remote-condition-with(چنانچه)
    remote-condition.2:
      say: L2 چنانچه=if:چنانچه@remote-condition-with(چنانچه) | O2 وام=loan را=OBJECT | T2 به‌موقع=on-time | V2 بازپرداخت=repay نکنید=repay+PART+not+you>fail-to ، | S بهرهٔ=interest-money اضافی=additional | V تعلق=accrue خواهد=FUTURE گرفت=accrue+PART .
      also: (L2 T2 O2 / O2 L2 T2) V2 ، S V / S V ، L2 (O2 T2) V2
      not: نکنید > نکردن / نکرده @verb-form-after(چنانچه,SUBJUNCTIVE) / نکنی @form-matches-listener
    remote-condition.3:
      say: M در_صورت=case@remote-condition-with(در_صورت) [ بروز{boruz-e}=arise:بروز_کردن ] اختلاف=dispute ، | X@aside-after-phrase هرچند=although:هرچند بعید=unlikely ، | S کارشناسی=expert+INDEFINITE مستقل=independent | V میانجیگری=mediate خواهد=FUTURE کرد=mediate+PART .
      also:
        - S M ، X ، V
        - X ، M S V
      not: در_صورت > چنانچه @word-for-this-sense(در_صورت,چنانچه) / اگر @word-for-this-sense(در_صورت,اگر) / در_صورت از @word-not-needed(از)
    remote-condition.4:
      say: L2 چنانچه=if:چنانچه@remote-condition-with(چنانچه) | M2 دربارهٔ=about اصالت{esālat-e}=authenticity تابلو=painting | S2 تردیدی=doubt-noun+INDEFINITE | V2 پیش=arise بیاید=arise+PART+SUBJUNCTIVE ، | O کل=whole مبلغ=price:مبلغ را=OBJECT | V مسترد=refund-verb خواهیم=FUTURE+we کرد=refund-verb+PART .
      also: L2 S2 M2 V2 ، O V / O V ، L2 (M2 S2) V2
    remote-condition.5:
      say: L2 چنانچه=if:چنانچه@remote-condition-with(چنانچه) | S2 خریداران=buyer+PLURAL | O2 از=from معامله=sale:معامله | V2 انصراف=withdraw دهند=withdraw+PART+SUBJUNCTIVE ، | O بیعانهٔ=deposit خود=self>their را=OBJECT | T برای_همیشه=irrevocably | V از_دست=forfeit خواهند=FUTURE+they داد=forfeit+PART .
      also: (L2 S2) O2 V2 ، (O T) V / S2 (O T) V ، L2 O2 V2
    story.1:
      say: S آقای_سیلوا=mr-silva | T قبل_از=before سپردن{sepordan-e}=leave-behind:سپردن گربه‌اش=cat+his به=to میا=mia ، | O قرارداد{gharārdād-e}=contract مفصلی=detailed+INDEFINITE | R به=to او=she | V داد=hand-verb .
    story.2:
      say: S گربه=cat | O حق{haghgh-e}=right-entitlement>entitled استفاده=use از=from کاناپه=sofa را=OBJECT | V دارد=have>be | L2 و=and | S2 شما=you:شما | V2 موظفید=obliged+be | T2 ساعت{sā'at-e}=oclock پنج=five | O2 صبحانه=breakfast را=OBJECT | V2b سرو=serve کنید=serve+PART .
      clauses: 2=main
    story.3:
      say: L2 چنانچه=if:چنانچه | V2 بیدار=wake-up نشوید=wake-up+PART+not+you>fail-to ، | S گربه=cat | O اعتراض{e'terāz-e}=grievance خود=self>its را=OBJECT | M بدون=without تأخیر=delay | V ابراز=express خواهد=FUTURE کرد=express+PART .
    story.4:
      say: S میا=mia | M با_جدیت=diligently | V اطاعت=obey کرد=obey+PART | L2 و=and | T2 یک=one هفتهٔ=week تمام=whole:تمام | T2b هرگز=never:هرگز | V2 دیر=late نکرد=do+not>be .
      clauses: 2=main
    story.5:
      say: L2 وقتی=when-link | S2 آقای_سیلوا=mr-silva | V2 برگشت=return ، | S مشتری‌های=client+PLURAL حیرت‌زدهٔ=astonished میا=mia>her | R به=to او=he | V@verb-before-clause التماس=beg کردند=beg+PART | O3 قرارداد=contract را=OBJECT | V3 تمدید=prolong کند=prolong+PART .
      clauses: 3=O
  questions:
    - قرارداد میا را به چه کاری موظف می‌کرد؟ | دادن صبحانه در ساعت پنج. | آب دادن به باغ. | هر شب زنگ زدن.
    - چرا مشتری‌ها می‌خواستند قرارداد ادامه یابد؟ | میا بالاخره وقت‌شناس شده بود. | میا قیمت‌هایش را پایین آورده بود. | بازی با گربه را دوست داشتند.

research:
  title: پژوهش
  patterns:
    to-what-extent:
      name: بیان میزان درستی یک چیز
      shape:
        - S V که S تا چه حد … V
        - S تا حدی C است که … V
      notes: extent-with(تا_چه_حد) question-word-in-place
    denying-an-inference:
      name: رد نتیجه‌گیری شتاب‌زده
      shape: S به این معنا نیست که … V
      notes: deny-inference-with(به_این_معنا_نیست_که)
  sentences:
    to-what-extent.1:
      say: S [ این=this ] مطالعه=study-noun | V@verb-before-clause بررسی=examine می‌کند=examine+PART | L2 [ که=that-clause ] | S2 کمبود{kambud-e}=lack-noun خواب=sleep-noun | M2 تا=until>to چه=what حد=extent@extent-with(تا_چه_حد) | O2 بر=on:بر توانایی{tavānāyi-ye}=ability شناختی=cognitive | V2 اثر=affect می‌گذارد=affect+PART .
      clauses: 2=O
      also: S V L2 (M2 S2 O2 / S2 O2 M2) V2
      not: تا چه حد > تا حد چه / از چه حد / تا چطور حد @fixed-expression(تا_چه_حد)
    to-what-extent.2:
      say: T هنوز=yet | V نمی‌دانیم=know+not+we | L2 [ که=that-clause ] | S2 سروصدا=noise:سروصدا | M2 تا=until>to چه=what حد=extent@extent-with(تا_چه_حد) | O2 ارتباط{ertebāt-e}=communication [ بین=between ] نهنگ‌ها=whale+PLURAL را=OBJECT | V2 مختل=hinder می‌کند=hinder+PART .
      clauses: 2=O
      also: T V L2 (M2 S2 O2 / S2 O2 M2) V2
      not: تا چه حد > چه تا حد / با چه حد / تا چطور حد @fixed-expression(تا_چه_حد)
    to-what-extent.3:
      say: S فرضیه=hypothesis | M فقط=only تا=until>to حدی=extent+LINKER@extent-with(تا_حدی_که) | C مفید=useful | V است=be | L2 که=that-clause | V2 بتوان=can+IMPERSONAL | O2 آن=it را=OBJECT | V2b آزمود=test-verb .
      clauses: 2=in-M
      also: S M L2 (V2 O2) V2b C V / S M C V L2 O2 V2 V2b / S C V ، M L2 V2 O2 V2b
      not: آزمود > آزمودن / می‌آزماید / آزموده @form-of-word(آزمودن,آزمود)
    to-what-extent.4:
      say: S [ من=i ] | O این=this را=OBJECT | V دست‌کم=underestimate گرفته=underestimate+PART بودم=PAST_PERFECT | L2 که=that-clause | S2 پیش‌داوری‌های=preconception+PLURAL خودم=own+my | M2 تا=until>to چه=what اندازه=degree@extent-with(تا_چه_اندازه) | V2 می‌تواند=can | O2 نتایج=result+PLURAL را=OBJECT | V2b مخدوش=skew کند=skew+PART .
      clauses: 2=in-O
      also: (S O) V L2 (S2 (M2 V2 O2) / M2 S2 V2 O2) V2b / S O L2 S2 M2 V2 O2 V2b V
    to-what-extent.5:
      say: S دقت{deghghat-e}=accuracy پیش‌بینی‌هایتان=forecast+PLURAL+your | M تا=until>to چه=what حد=extent@extent-with(تا_چه_حد) | O به=to داده‌های=data هواشناسی{havāshenāsi-ye}=meteorological محلی=local | V بستگی=depend دارد=depend+PART ؟
      also: M S O V / S O M V / S M V O
    denying-an-inference.1:
      say: S همبستگی{hambastegi-ye}=correlation [ بین=between ] دو=two چیز=thing | C به=to این=this معنا=meaning>mean@deny-inference-with(به_این_معنا_نیست_که) | V نیست=be+not | L2 که=that-clause | S2 یکی=one | C2 علت{ellat-e}=reason:علت>cause دیگری=other | V2 است=be>cause .
      clauses: 2=in-C
      not: به این معنا > از این معنا / به معنا این / این معنا را @fixed-expression(به_این_معنا_نیست)
    denying-an-inference.2:
      say: S [ صرف{serf-e}=only:صرف ] اینکه=that-clause:اینکه>because | S2 استادی=professor+INDEFINITE برجسته=eminent | O2 از=from نظریه‌ای=theory+INDEFINITE | V2 حمایت=support می‌کند=support+PART | C دلیل{dalil-e}=proof>mean@deny-inference-with(دلیل_…_نیست) درستی{dorosti-ye}=correct+NOMINALIZER آن=it | V نیست=be+not .
      clauses: 2=in-S
    denying-an-inference.3:
      say: S [ این=this ] تغییر=change-noun | C تقریباً=almost نامحسوس=imperceptible | V است=be ، | L2 اما=but | C2 دلیل=reason>follow-logically@deny-inference-with(دلیل_نمی‌شود) | V2 نمی‌شود=become+not | L3 [ که=that-clause ] | V3 بتوانیم=can+we+SUBJUNCTIVE | O3 آن=it را=OBJECT | V3b نادیده=ignore بگیریم=ignore+PART .
      clauses: 2=main 3=in-C2
      also:
        - S C V ، L2 C2 V2 L3 O3 V3 V3b
        - تغییر تقریباً نامحسوس است، اما این دلیل نمی‌شود که بتوانیم آن را نادیده بگیریم.
    denying-an-inference.4:
      say: S پیدا=find شدن{shodan-e}=become+INFINITIVE>PASSIVE این=this دست‌ساخته‌ها=artifact+PLURAL در=in اینجا=here | V ثابت=prove@deny-inference-with(ثابت_نمی‌کند) نمی‌کند=prove+PART+not | L2 [ که=that-clause ] | P2 همین‌جا=here:همین‌جا | V2 ساخته=make:ساختن شده‌اند=become+they>PASSIVE .
      clauses: 2=O
      not: شدن > شد / شدند / می‌شود @form-needed(INFINITIVE)
    denying-an-inference.5:
      say: M از=from چنین=such شواهد{shavāhed-e}=evidence اندکی=meager+INDEFINITE | V نمی‌توان=can+not+one-general@deny-inference-with(نمی‌توان_نتیجه_گرفت) | Vb نتیجه=conclude گرفت=conclude+PART | L2 [ که=that-clause ] | S2 این=this افزودنی_خوراکی=food-additive | C2 بی‌ضرر=harmless | V2 است=be .
      clauses: 2=O
      also: V M Vb L2 S2 C2 V2
      not: گرفت > گرفتن / بگیرد / می‌گیرد @form-of-word(گرفتن,گرفت)
    story.1:
      say: S نینا=nina | V@verb-before-clause اندازه=measure می‌گرفت=measure+PART | L2 که=that-clause | S2 رنگ=color | M2 تا=until>to چه=what حد=extent | O2 بر=on:بر رفتار{raftār-e}=behavior زنبورها=bee+PLURAL | V2 تأثیر=influence-verb می‌گذارد=influence-verb+PART .
      clauses: 2=O
    story.2:
      say: S نتایجش=result+PLURAL+her | C قطعی=unequivocal | V@verb-last به_نظر=seem می‌رسید=seem+PART ، | L2 چون=because | S2 تقریباً=almost همهٔ=all>every زنبورها=bee+PLURAL | P2 به‌طرف=toward گل‌های=flower+PLURAL آبی{ābi-ye}=blue کنار=next-to حصار{hesār-e}=fence سارا=sara | V2 پرواز=fly می‌کردند=fly+PART .
    story.3:
      say: S اینکه=that-clause:اینکه>fact | P2 آنجا=there | V2 جمع=gather می‌شوند=gather+PART+they | V ثابت=prove نمی‌کند=prove+PART+not | L3 که=that-clause | O3 آبی=blue را=OBJECT | V3 ترجیح=prefer می‌دهند=prefer+PART+they .
      clauses: 2=in-S 3=O
    story.4:
      say: V@verb-before-clause معلوم=turn-out شد=turn-out+PART | L2 که=that-clause | S2 دختر{dokhtar-e}=daughter کوچک{kuchek-e}=small سارا=sara | M2 دزدکی=surreptitiously | R2 به=to زنبورها=bee+PLURAL | O2 آب‌قند=water+sugar:قند | V2 می‌داده=give>serve است=EVIDENTIAL .
      clauses: 2=S
    story.5:
      say: S نینا=nina | O روش‌شناسی‌اش=methodology+her را=OBJECT | V بازنگری=revise کرد=revise+PART | L2 و=and | P2 در=in مقالهٔ=article منتشرشده=publish+PARTICIPLE | O2 از=from جوان‌ترین=young+SUPERLATIVE همکارش=colleague+her | V2 تشکر=thank کرد=thank+PART .
      clauses: 2=main
  questions:
    - چرا زنبورها کنار حصار جمع می‌شدند؟ | بچه‌ای به آن‌ها آب‌قند می‌داد. | گل‌های آبی را ترجیح می‌دادند. | آنجا باد نمی‌وزید.
    - نینا در مقاله‌اش از چه کسی تشکر کرد؟ | از دختر سارا. | از استادش. | از آقای سیلوا.

diplomacy:
  title: ظرافت در گفتار
  patterns:
    softened-disagreement:
      name: مخالفت ملایم
      shape:
        - شاید … V ، اما … V
        - با کمال احترام ، … V
      notes: soften-with(شاید) soften-with(با_کمال_احترام) subjunctive-for-unreal
    tactful-refusal:
      name: رد کردن محترمانه
      shape:
        - … V ، اما متأسفانه … V
        - هرچند … V ، متأسفانه … V
      notes: tactful-refusal-with(متأسفانه) although-with(هرچند)
  sentences:
    softened-disagreement.1:
      say: X با_کمال_احترام=with-all-due-respect@soften-with(با_کمال_احترام) ، | V فکر=think>wonder نمی‌کنید=think+PART+not+you | S2 این=this شگرد=tactic | M2 تا_حدی=somewhat | O2 نتیجهٔ_عکس=counterproductive:نتیجهٔ_عکس_دادن | V2 بدهد=give+SUBJUNCTIVE>may+be ؟
      clauses: 2=O
      also: X ، V M2 S2 O2 V2
      not: بدهد > دادن @subjunctive-for-unreal / بدهید / بدهم @verb-agrees
    softened-disagreement.2:
      say: O کلافگی‌ات=frustration+your را=OBJECT | V درک=understand:درک_کردن می‌کنم=understand:درک_کردن+PART+i ، | L2 اما=but | C2 مطمئن=certain@soften-with(مطمئن_نیستم) | V2@verb-before-clause نیستم=be+not+i | L3 [ که=that-clause ] | S3 [ او=he ] | M3 از_روی=because-of:از_روی بدخواهی=malice | V3 عمل=act کرده=act+PART باشد=SUBJUNCTIVE .
      clauses: 2=main 3=O2
      not: کرده باشد > کرد باشد / کردن باشد @verb-form-before(باشد,PARTICIPLE) / کرده باشم @verb-agrees
    softened-disagreement.3:
      say: X شاید=perhaps>may@soften-with(شاید) | S حق=right-entitlement>right-person | C با=with تو=you | V باشد=be+SUBJUNCTIVE ، | L2 اما=but | X2 [ آیا=QUESTION ] | S2 لحنی=tone+INDEFINITE آشتی‌جویانه‌تر=conciliatory+COMPARATIVE | M2 بیشتر=more | O2 به=to ما=we | V2 کمک=help نمی‌کند=help+PART+not ؟
      clauses: 2=main
      also:
        - X S C V ، L2 X2 S2 O2 M2 V2
        - S X C V ، L2 X2 S2 (M2 O2) V2
      not: با تو باشد > با تو باشی @verb-agrees / از تو باشد / تو را باشد @fixed-expression(حق_با_تو_است)
    softened-disagreement.4:
      say: S [ ما=we ] | O موضوع=matter را=OBJECT | M کمی=slightly@soften-with(کمی) متفاوت=differently | V می‌بینیم=see ، | L2 چون=because | S2 سودآوری=profitability | C2 تنها=sole دغدغه‌مان=concern+our | V2 نیست=be+not .
      also: (S O) M V ، L2 (S2 C2) V2 / L2 (S2 C2) V2 ، S O M V / S L2 (S2 C2) V2 ، O M V
    softened-disagreement.5:
      say: X شاید=perhaps@soften-with(شاید) | S [ من=i ] | V اشتباه=mistake>mistaken می‌کنم=do>be ، | L2 اما=but | V2 به_نظر=seem نمی‌رسد=seem+PART+not | S3 این=this ارقام=figure-number+PLURAL | O3 ادعایتان=claim-noun+your را=OBJECT | V3 اثبات=substantiate کنند=substantiate+PART+SUBJUNCTIVE .
      clauses: 2=main 3=S2
      also: (X S) V ، L2 (V2 S3) O3 V3
    tactful-refusal.1:
      say: L2 هرچند=although:هرچند | C2 قدردان{ghadrdān-e}=appreciate پیشنهاد{pishnahād-e}=proposition سخاوتمندانه‌تان=generous+your | V2 هستم=appreciate+PART+i ، | X متأسفانه=unfortunately>regret@tactful-refusal-with(متأسفانه) | V ناچارم=must:ناچار_بودن+i | O [ آن=it را=OBJECT ] | Vb رد=decline کنم=decline+PART+SUBJUNCTIVE .
      also: L2 C2 V2 ، V X O Vb / X V O Vb ، L2 C2 V2
      not: کنم > کردن / می‌کنم / کردم @verb-form-after(ناچارم,SUBJUNCTIVE)
    tactful-refusal.2:
      say: V@verb-before-clause متأسفیم=regret+we@tactful-refusal-with(متأسفیم) | L2 [ که=that-clause ] | T2 امسال=this+year:امسال | C2 قادر=able | V2@helper-before-verb نیستیم=be+not+we | O2 به=to جشنواره‌تان=festival+your | V2b کمک_مالی=subsidize:کمک_مالی_کردن کنیم=subsidize:کمک_مالی_کردن+PART .
      also: V L2 C2 V2 (T2 O2) V2b
      not: کنیم > کردن / می‌کنیم / کردیم @verb-form-after(قادر_نیستیم,SUBJUNCTIVE)
    tactful-refusal.3:
      say: S اعتمادتان=trust-noun+your | O مرا=i+OBJECT | C تحت_تأثیر=touched | V قرار_داد=put:قرار_دادن>be ، | L2 اما=but | V2@helper-before-verb ترجیح=prefer@soften-with(ترجیح_می‌دهم) می‌دهم=prefer+PART+i | C2 واسطه=intermediary | V2b نشوم=become+not+SUBJUNCTIVE>act .
      clauses: 2=main
      not: نشوم > نشدن / نمی‌شوم / نشدم @verb-form-after(ترجیح_می‌دهم,SUBJUNCTIVE)
    tactful-refusal.4:
      say: M با_کمال_میل=gladly | O [ این=this ] گلچین=anthology را=OBJECT | V ویرایش=edit می‌کردم=edit+PART+i+IMPERFECT ، | L2 اما=but | X2 متأسفانه=unfortunately@tactful-refusal-with(متأسفانه) | S2 برنامه‌ام=schedule+my | C2 پر=full | V2 است=be .
      clauses: 2=main
      also: (M O) V ، L2 (X2 S2) C2 V2
    tactful-refusal.5:
      say: L2 هرچند=although:هرچند | M2 به=to همکاری=collaboration در=in آینده=future-adj | C2 بی‌میل=averse | V2 نیستیم=be+not+we ، | X متأسفانه=unfortunately@tactful-refusal-with(متأسفانه) | V نمی‌توانیم=can+not+we | O این=this شرایط=terms را=OBJECT | Vb بپذیریم=accept .
      also: L2 (M2 C2) V2 ، (X V O / X O V / O X V) Vb / X (V O) Vb ، L2 M2 C2 V2
    story.1:
      say: S عمر=omar ، | L2 که=RELATIVE | O2 خود=self را=OBJECT | C2 استاد{ostād-e}=virtuoso گیتار=guitar | V2 می‌دانست=consider-regard ، | V@verb-before-clause پیشنهاد=offer کرد=offer+PART | T3 هر=every شب=evening | P3 در=in رستوران{resturān-e}=restaurant تام=tom | V3 بنوازد=play-music .
      clauses: 2=in-S 3=O
    story.2:
      say: L2 هرچند=although:هرچند | O2 برای=for پیشنهادت=offer-noun+your | V2 ارزش=value-verb قائلم=value-verb+PART+i ، | V نمی‌توانم=can+not+i | O خانواده‌ات=family+your را=OBJECT | M از=of هم‌نشینی‌ات=companionship+your | Vb محروم=deprive کنم=deprive+PART .
    story.3:
      say: C خیلی=very باملاحظه=thoughtful | V هستی=be+you ، | L2 اما=but | X2 شاید=perhaps | O2 فداکاری{fadākāri-ye}=sacrifice ما=we>our را=OBJECT | M2 کمی=slightly | V2 دست‌بالا=overestimate می‌گیری=overestimate+PART+you .
      clauses: 2=main
    story.4:
      say: S تام=tom | T بالاخره=finally | V اعتراف=confess کرد=confess+PART | L2 که=that-clause | S2 آهنگ‌های=song+PLURAL غم‌انگیز{gham-angiz-e}=melancholy عمر=omar | T2 یک_بار=once | O2 دو=two مشتری=customer را=OBJECT | V2 به=to گریه=cry انداخته=throw:انداختن>CAUSATIVE بود=PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: T حالا=now | S عمر=omar | Tb فقط=only وقت_تعطیلی=closing-time | V می‌نوازد=play-music | L2 و=and | S2 مهمان‌ها=guest+PLURAL | T2 ظرف{zarf-e}=within چند=a-few دقیقه=minute | V2 پراکنده=disperse می‌شوند=disperse+PART .
      clauses: 2=main
  questions:
    - چرا تام در ابتدا نپذیرفت؟ | آهنگ‌های عمر مشتری‌ها را به گریه انداخته بود. | عمر پول زیادی می‌خواست. | رستوران زیادی کوچک بود.
    - عمر حالا چه وقت می‌نوازد؟ | وقت تعطیلی. | وقت ناهار. | فقط در جشن‌های تولد.

literature:
  title: ادبیات
  patterns:
    setting-a-scene:
      name: صحنه‌پردازی
      shape:
        - S P می+V
        - P S V+ه بود
      notes: imperfective-for-ongoing place-first lasting-state(نشسته_بود)
      forms:
        - یک جغدِ تنها → جغدی تنها
    foreshadowing:
      name: اشاره به آنچه در پیش است
      shape:
        - S نمی‌دانست که … خواهد V
        - مقدر بود که S … V
      notes: foreshadow-with(خواهد) foreshadow-with(مقدر_بود)
  sentences:
    setting-a-scene.1:
      say: S دریاچه=lake | P در=in مهتاب=moonlight | V می‌درخشید=shimmer+IMPERFECT@imperfective-for-ongoing | L2 و=and | S2 [ صدای=noise ] ناقوسی=bell+INDEFINITE دوردست=distant | P2 در=in>through دره=valley | V2 طنین=echo-verb می‌انداخت=echo-verb+PART+IMPERFECT .
      clauses: 2=main
      also: (S P) V L2 (S2 P2) V2 / (S2 P2) V2 L2 (S P) V
      not: می‌درخشید > بدرخشد / درخشیدن @form-needed(IMPERFECT) / می‌درخشیدم @verb-agrees
    setting-a-scene.2:
      say: P در=at انتهای=end باغ_میوه=orchard ، | S خانه‌ای=house+INDEFINITE@literary-form(خانه‌ای_بی‌پیرایه) بی‌پیرایه=austere | M با=with پلکانی=staircase+INDEFINITE چوبی=wooden و=and زهواردررفته=rickety | V قرار=lie>stand داشت=lie+PART .
      also:
        - P ، S V M / S M P V
        - در انتهای باغ میوه، خانه‌ای بی‌پیرایه با پلکانی زهواردررفته و چوبی قرار داشت.
    setting-a-scene.3:
      say: P بیرون=outside-adv | S تندباد=gale | V می‌وزید=blow+IMPERFECT@imperfective-for-ongoing | L2 و=and>while | P2 [ در=in ] داخل=inside-adv ، | S2 مسافران=traveler+PLURAL | P2b دور{dowr-e}=around شمعی=candle+INDEFINITE لرزان=flicker:لرزیدن+PARTICIPLE | V2 کز=huddle کرده=huddle+PART بودند=PAST_PERFECT .
      clauses: 2=main
      also: (P S) V L2 (P2 S2) P2b V2
      not: می‌وزید > بوزد / وزیدن @form-needed(IMPERFECT) / خواهد وزید @tense-matches-time
    setting-a-scene.4:
      say: P بر_فراز=over:بر_فراز@literary-form(بر_فراز) شهر{shahr-e}=town خفته=sleep:خفتن+PARTICIPLE ، | S جغدی=owl+INDEFINITE تنها=solitary | Pb بر=on:بر بالکنی=balcony+INDEFINITE آهنی=iron:آهنی و=and پرنقش‌ونگار=ornate | V نشسته=perch بود=PAST_PERFECT@lasting-state(نشسته_بود) .
      also:
        - (P S Pb) V
        - بر فراز شهر خفته، جغدی تنها بر بالکنی پرنقش‌ونگار و آهنی نشسته بود.
    setting-a-scene.5:
      say: S آب_دریا=tide:آب_دریا | V فروکش=ebb می‌کرد=ebb+PART+IMPERFECT@imperfective-for-ongoing | L2 و=and | S2 بندر{bandar-e}=harbor خالی=empty | O2 بوی=smell-noun نمک=salt | V2 می‌داد=smell+PART+IMPERFECT .
      clauses: 2=main
      also: S2 O2 V2 L2 S V
      not: می‌داد > بدهد / دادن @form-needed(IMPERFECT) / می‌زد @fixed-expression(بو_دادن)
    foreshadowing.1:
      say: S [ او=she ] | X [ هیچ=none>not ] | V نمی‌دانست=know+not | L2 [ که=that-clause ] | S2 این=this موضوع_جزئی=trifle | O2 مسیر{masir-e}=course-direction زندگی‌اش=life+her را=OBJECT | V2 تغییر=change خواهد=FUTURE@foreshadow-with(خواهد) داد=change+PART .
      clauses: 2=O
      not: خواهد داد > خواست داد @foreshadow-with(خواهد) / خواهد دادن / خواهد می‌دهد @one-verb-changes
    foreshadowing.2:
      say: T سال‌ها=year+PLURAL بعد=later ، | S [ او=he ] | O لبخند{labkhand-e}=smile-noun مرموز{marmuz-e}=inscrutable آن=that زن=woman>her را=OBJECT | V به_یاد=remember می‌آورد{mi-āvard}=remember+PART+IMPERFECT@foreshadow-with(به_یاد_می‌آورد) | L2 و=and | T2 سرانجام=finally:سرانجام | O2 معنایش=meaning+its را=OBJECT | V2 می‌فهمید=understand+IMPERFECT .
      clauses: 2=main
      also: (T S O) V L2 (T2 O2) V2
    foreshadowing.3:
      say: T آن_زمان=at-that-time | S هیچ‌یک=nobody:هیچ‌یک از=of ما=we | V@verb-before-clause گمان=suspect نمی‌کردیم=suspect+PART+not@foreshadow-with(گمان_نمی‌کردیم) | L2 [ که=that-clause ] | S2 [ آن=that ] باران{bārān-e}=rain ملایم=gentle | O2 از=from سیل{seyl-e}=flood قرن=century | V2 خبر=herald می‌دهد=herald+PART .
      clauses: 2=O
      also:
        - S T V L2 S2 O2 V2
        - آن زمان هیچ‌یک از ما گمان نمی‌کردیم که آن باران ملایم خبر از سیل قرن می‌دهد.
        - هیچ‌یک از ما آن زمان گمان نمی‌کردیم که آن باران ملایم خبر از سیل قرن می‌دهد.
      not: نمی‌کردیم > می‌کردیم @negative-concord(هیچ‌یک) / نمی‌کنیم / نکنیم @tense-matches-time
    foreshadowing.4:
      say: V@helper-before-verb مقدر_بود=be:مقدر_بودن+PAST@foreshadow-with(مقدر_بود) | S این=this>it | C آخرین=last تابستان{tābestān-e}=summer با_هم=together بودنشان=be+their | T پیش_از=before:پیش_از جدایی{jodāyi-ye}=rift خانواده‌هایشان=family+PLURAL+their | Vb باشد=be+SUBJUNCTIVE .
      also: S V C T Vb / (V T) S C Vb / V S T C Vb
      not: باشد > است / بودن / خواهد بودن @verb-form-after(مقدر_بود,SUBJUNCTIVE)
    foreshadowing.5:
      say: S زمان=time:زمان | T سرانجام=eventually | O حقانیتم=vindicate+i را=OBJECT | V ثابت=prove>vindicate می‌کرد=prove+PART+IMPERFECT@foreshadow-with(ثابت_می‌کرد) ، | L2 اما=but | T2 آن=that شب=evening | S2 هشدارم=warning+my | M2 با=with تمسخر=derision | V2 روبه‌رو=meet:روبه‌رو_شدن>receive شد=meet:روبه‌رو_شدن+PART .
      clauses: 2=main
      also: (S T) O V ، L2 (T2 S2) M2 V2
    story.1:
      say: S مه=fog | P بر=on:بر>over رودخانه=river | V نشسته=sit>lie بود=PAST_PERFECT | L2 و=and | S2 پیکری=figure-person+INDEFINITE درمانده=forlorn | M2 به=to انتظار{entezār-e}=wait-noun>wait آخرین=last اتوبوس=bus | V2 نشسته=sit بود=PAST_PERFECT .
      clauses: 2=main
    story.2:
      say: C لئو=leo | V بود=be+it | L2 که=RELATIVE | O2 غصهٔ=brood رمانی=novel+LINKER را=OBJECT | V2 می‌خورد{mikhord}=brood+PART | L3 که=RELATIVE | S3 نه{noh}=nine ناشر=publisher | T3 تا=until آن_زمان=at-that-time>already | V3 رد=reject کرده=reject+PART بودند=PAST_PERFECT .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: O دست‌نوشته=manuscript را=OBJECT | P روی=on نیمکت=bench | V گذاشت=leave-behind+he ، | L2 بی‌خبر=unaware>not+know از=of آنکه=that-clause:آنکه | T2 ظرف{zarf-e}=within یک=one هفته=week | V2 بازخواهد_گشت=return:بازگشتن+it+FUTURE .
    story.4:
      say: S رانندهٔ=driver اتوبوس=bus | O آن=it را=OBJECT | V یافت=find:یافتن ، | T2 یک‌شبه=overnight | V2 خواند=read | L3 و=and | R3 به=to دخترش=daughter+his | V3 داد=hand-verb | L4 که=RELATIVE | C4 ویراستار=editor | V4 بود=be .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S دست‌نوشته=manuscript>it | M با=with یک=one>INDEFINITE قرارداد=contract و=and یادداشتی=note+INDEFINITE از=from راننده=driver | V برگشت=return | L2 که=RELATIVE | O2 دنبالهٔ=sequel داستان=story را=OBJECT | V2 می‌خواست=want>demand .
      clauses: 2=in-M
  questions:
    - لئو دست‌نوشته‌اش را کجا گذاشت؟ | روی نیمکت. | در اتوبوس. | در کتابخانه.
    - ویراستار چه کسی بود؟ | دختر راننده. | همسر راننده. | یکی از دوستان میا.

layers:
  title: لایه‌ها
  patterns:
    nested-clauses:
      name: جمله در دل جمله
      shape: S V که S+ی که … V … V
      notes: nested-clauses relative-after-noun content-after-verb
    the-aside:
      name: آوردن جملهٔ معترضه
      shape: S ، … ، C V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V@verb-before-clause گمان=suspect می‌کنم=suspect+PART+i | S2 مردی=man+LINKER | L3 که=RELATIVE@nested-clauses | O3 این=this ساعت{sā'at-e}=clock عتیقه=antique را=OBJECT | R3 به=to ما=we | V3 فروخت=sell ، | O2 کل=whole داستان{dāstān-e}=story منشأ{mansha'-e}=origin آن=it>its را=OBJECT | V2 سرهم=fabricate کرده=fabricate+PART [ است=PERFECT ] .
      clauses: 2=O 3=in-S2
      also: V S2 L3 R3 O3 V3 ، O2 V2 / S2 L3 O3 R3 V3 ، V O2 V2
    nested-clauses.2:
      say: S موزه‌دار=curator | V اعتراف=admit کرد=admit+PART | L2 [ که=that-clause ] | S2 گلدانی=vase+LINKER | L3 که=RELATIVE@nested-clauses | S3 موزه=museum | V3 خریده=buy [ بود=PAST_PERFECT ] | C2 بدل=copy-imitation | V2 است=be .
      clauses: 2=O 3=in-S2
      not: گلدانی که > گلدانی @word-needed(که) / گلدانی چه / گلدانی کدام @relative-with(که)
    nested-clauses.3:
      say: V می‌دانی=know+you | L2 [ آیا=whether ] | S2 راننده‌هایی=driver+PLURAL+LINKER | L3 که=RELATIVE@nested-clauses | S3 کامیون‌هایشان=truck+PLURAL+their | T3 دیروز=yesterday | V3 تصادف=collide کرد=collide+PART | T2 هنوز=still | P2 [ در=in ] بیمارستان=hospital | V2 هستند=be ؟
      clauses: 2=O 3=in-S2
      also:
        - (V L2) S2 L3 (S3 T3) V3 T2 P2 V2
        - (V L2) T2 S2 L3 (S3 T3) V3 P2 V2
      not: هستند > است / هستی / بودن @verb-agrees
    nested-clauses.4:
      say: V@verb-before-clause خوشحالم=glad+be+i | L2 [ که=that-clause ] | S2 فصلی=chapter+LINKER | L3 که=RELATIVE@nested-clauses | S3 ویراستارم=editor+my | O3 [ آن=it را=OBJECT ] | C3 زائد=superfluous | V3 می‌دانست=consider-regard | C2 محبوب{mahbub-e}=favorite خوانندگان=reader+PLURAL | V2 شد=become .
      clauses: 2=O 3=in-S2
      not: فصلی که > فصلی @word-needed(که) / فصلی چه / فصلی کدام @relative-with(که)
    nested-clauses.5:
      say: S پزشکان=doctor+PLURAL | V@verb-before-clause هشدار=warn می‌دهند=warn+PART | L2 [ که=that-clause ] | S2 کسانی=people:کسان+LINKER | L3 که=RELATIVE@nested-clauses | M3 خیلی=very>too کم=little-amount | V3 می‌خوابند=sleep | M2 بیشتر=more | C2 مستعد{mosta'edd-e}=prone عفونت=infection | V2 هستند=be .
      clauses: 2=O 3=in-S2
    the-aside.1:
      say: S [ این=this ] تصمیم=decision ، | X@aside-after-phrase باید=must گفت=say+IMPERSONAL@extra-information ، | M بیش‌ازحد=too:بیش‌ازحد سریع=quickly و=and بدون=without هیچ=none>any مشورتی=consultation+INDEFINITE | V گرفته=get>make شد=become>PASSIVE .
      also:
        - X S M V
        - این تصمیم، باید گفت، بدون هیچ مشورتی و بیش‌ازحد سریع گرفته شد.
      not: باید گفت > باید گفتن / باید می‌گوید / باید گفته @fixed-expression(باید_گفت)
    the-aside.2:
      say: S برادر_بزرگ‌ترم=older-brother+my ، | L2 که=RELATIVE | X2 اتفاقاً=incidentally@extra-information | O2 از=from سخنرانی‌های=speech+PLURAL طولانی=long | V2 بیزار=abhor است=abhor+PART ، | T تقریباً=almost دو=two ساعت=hour | V صحبت=speak کرد=speak+PART .
      clauses: 2=in-S
      also: S ، L2 O2 X2 V2 ، T V
      not: که اتفاقاً > چه_کسی اتفاقاً / کدام اتفاقاً @word-needed(که) / که اتفاق @form-needed(ADVERBIAL)
    the-aside.3:
      say: S جادهٔ=road کوهستانی=mountain:کوهستانی ، | L2 همان‌طور_که=as:همان‌طور_که@extra-information | X2 احتمالاً=probably | V2 به_یاد=remember:به_یاد_داشتن دارید=remember:به_یاد_داشتن+PART+you ، | T در=in زمستان=winter | M به=to پرخطر=treacherous بودن=be+INFINITIVE | C معروف=famous>notoriously | V است=be .
      also: L2 X2 V2 ، (S T M / T S M / S M T) C V / S ، L2 X2 V2 ، (M T C / T C M) V / S (T M) C V ، L2 X2 V2
    the-aside.4:
      say: S شباهتش=resemblance+her به=to مادرش=mother+her ، | X@aside-after-phrase [ و=and ] اغراق=exaggerate@extra-information نمی‌کنم=exaggerate+PART+not+i ، | C واقعاً=really حیرت‌آور=uncanny | V است=be .
      also: S C V ، X / X ، S C V
    the-aside.5:
      say: S روشمان=method+our ، | L2 اگر=if@extra-information | V2 بتوان=can+one-general | O2 آن=it را=OBJECT | C2 روش=method | V2b نامید=call-name ، | T در_ابتدا=at-first | C نسبتاً=rather بی‌حساب‌وکتاب=haphazard | V بود=be+PAST .
      also: (S T) ، L2 (V2 O2) C2 V2b ، C V / S ، L2 O2 V2 C2 V2b ، T C V / (S T) C V ، L2 V2 O2 C2 V2b / L2 V2 O2 C2 V2b ، (S T) C V
      not: نامید > نامیدن / بنامد / می‌نامد @form-of-word(نامیدن,نامید)
    story.1:
      say: S لئو=leo | V@verb-before-clause می‌ترسید=fear-verb | S2 دوستانی=friend+PLURAL+LINKER | L3 که=RELATIVE | C3 الهام‌بخش{elhām-bakhsh-e}=inspire شخصیت‌هایش=character-story+PLURAL+his | V3 بودند=be>inspire | O2 از=from تصویر{tasvir-e}=portrait خود=self>their | V2 برنجند=resent .
      clauses: 2=O 3=in-S2
    story.2:
      say: S رمان=novel ، | X@aside-after-phrase باید=must اعتراف=admit کرد=admit+PART ، | O همهٔ=all خصلت‌های_عجیبشان=idiosyncrasy+PLURAL+their را=OBJECT | M موبه‌مو=in-detail | V توصیف=describe می‌کرد=describe+PART .
    story.3:
      say: M در=in میان{miyān-e}=among بهت{boht-e}=consternation لئو=leo>his ، | S خانم_نواک=ms-novak ، الگوی=model-original ملکهٔ=queen متکبر{motakabber-e}=haughty رمانش=novel+his ، | V خواست=ask-request | O او=he را=OBJECT | Vb ببیند=see .
    story.4:
      say: V فکر=think می‌کنم=think+PART+i | S2 ملکه=queen ، | L3 که=RELATIVE | S3 همه=everyone | O3 او=she را=OBJECT | C3 بدقلق=difficult:بدقلق | V3 می‌نامند=call-name ، | C2 تنها=sole شخصیت{shakhsiyat-e}=character-story عاقل{āghel-e}=sensible کتابتان=book+your | V2 است=be .
      clauses: 2=O 3=in-S2
    story.5:
      say: T بعد=then ، | M بدون=without کلمه‌ای=word+INDEFINITE سرزنش=reproach ، | O فهرستی=list+INDEFINITE از=of چهل=forty غلط{ghalat-e}=mistake:غلط املایی=spelling:املایی | R به=to او=he | V داد=hand-verb+she .
  questions:
    - نظر خانم نواک دربارهٔ ملکه چه بود؟ | عاقل است. | بی‌رحم است. | کسل‌کننده است.
    - او به لئو چه داد؟ | فهرستی از غلط‌ها. | نامه‌ای از وکیلش. | کتابی برای امضا.

near-misses:
  title: به خیر گذشت
  patterns:
    deciding-factor:
      name: نام بردن از عامل تعیین‌کننده
      shape: اگر S نبود ، S … می+V
      notes: were-it-not-with(اگر_…_نبود) past-form-for-unreal
    on-the-verge:
      name: در آستانهٔ وقوع
      shape:
        - S در آستانهٔ C بود
        - نزدیک بود O Vb
      notes: on-the-verge-with(در_آستانهٔ) nearly-with(نزدیک_بود)
  sentences:
    deciding-factor.1:
      say: L2 اگر=if | S2 یارانهٔ=subsidy سالانه=annual | V2 نبود=be+not@were-it-not-with(اگر_…_نبود) ، | S تئاتر=theater | T مدت‌ها_پیش=long-ago | V تعطیل=close:تعطیل_شدن شده=close:تعطیل_شدن+PART بود=PAST_PERFECT .
      also: (L2 S2) V2 ، (S T) V / S L2 S2 V2 ، T V / S T V L2 S2 V2 / L2 V2 S2 ، S T V
      not: نبود > نیست / نباشد / نبودن @past-form-for-unreal
    deciding-factor.2:
      say: L2 اگر=if | S2 راهنمایی{rāhnamāyi-ye}=counsel خردمندانهٔ=wise شما=you:شما>your | V2 نبود=be+not@were-it-not-with(اگر_…_نبود) ، | O آن=that قرارداد=contract را=OBJECT | V امضا=sign می‌کردم=sign+PART+i+IMPERFECT .
      also: S2 L2 V2 ، O V / O V L2 S2 V2 / L2 V2 S2 ، O V
      not: می‌کردم > می‌کنم / کنم / کرده‌ام @unreal-result-with(می‌کردم)
    deciding-factor.3:
      say: L2 اگر=if | S2 بیگاری{bigāri-ye}=drudgery روزانهٔ=daily شستن{shostan-e}=wash ظرف‌ها=dishes | V2 نبود=be+not@were-it-not-with(اگر_…_نبود) ، | S شغلم=job+my | C عالی=perfect | V بود=be+PAST .
      also: S L2 S2 V2 ، C V / S C V L2 S2 V2 / S2 L2 V2 ، S C V
    deciding-factor.4:
      say: L2 اگر=if>without | S2 چابکی{chāboki-ye}=agility چشمگیر{cheshmgir-e}=remarkable دروازه‌بانمان=goalkeeper+our | V2 نبود=be+not>without@were-it-not-with(اگر_…_نبود) ، | O فینال=final-match را=OBJECT | V می‌باختیم=lose-game+we+IMPERFECT .
      also: S2 L2 V2 ، O V / O V L2 S2 V2 / L2 V2 S2 ، O V
      not: نبود > نیست / نباشد @past-form-for-unreal / نبودیم @verb-agrees
    deciding-factor.5:
      say: L2 اگر=if | S2 کم‌رویی‌اش=timidity+his | V2 نبود=be+not@were-it-not-with(اگر_…_نبود) ، | S همه=everyone | O از=from>about استعدادش=aptitude+his در=in موسیقی=music | V خبر=know:خبر_داشتن داشتند=know:خبر_داشتن+PART .
      also: (L2 S2) V2 ، (S O) V / S O V L2 S2 V2
    on-the-verge.1:
      say: S شرکت=company | C در=in>on آستانهٔ=verge@on-the-verge-with(در_آستانهٔ) فروپاشی=collapse-noun | V بود=be+PAST | L2 که=when-link:که | S2 نیکوکاری=philanthropist+INDEFINITE | O2 بدهی‌هایش=debt+PLURAL+its را=OBJECT | V2 پرداخت=pay [ کرد=pay+PART ] .
      also: S C V L2 O2 S2 V2
      not: در آستانهٔ > روی آستانهٔ / با آستانهٔ @fixed-expression(در_آستانهٔ) / در آستانهٔ از @word-not-needed(از)
    on-the-verge.2:
      say: S این=this رودخانه‌ها=river+PLURAL | T زمانی=formerly | C مملو=teem از=of>with ماهیانی=fish+PLURAL+LINKER | V بودند=teem+PART | L2 که=RELATIVE | T2 اکنون=now:اکنون | C2 در=in>on آستانهٔ=verge@on-the-verge-with(در_آستانهٔ) انقراض=extinction | V2 هستند=be .
      clauses: 2=in-C
      also: T S C V L2 T2 C2 V2
    on-the-verge.3:
      say: V@helper-before-verb نزدیک=near-adj>verge@nearly-with(نزدیک_بود) بود=be+PAST | O دستیارم=assistant+my را=OBJECT | Vb توبیخ=rebuke کنم=rebuke+PART+i+SUBJUNCTIVE | L2 که=when-link:که | C2 متوجه{motavajjeh-e}=notice اشتباه{eshtebāh-e}=mistake خودم=own+my | V2 شدم=notice+PART+i .
      also: O V Vb L2 C2 V2
      not: کنم > کردم / می‌کنم / کردن @verb-form-after(نزدیک_بود,SUBJUNCTIVE)
    on-the-verge.4:
      say: S دانشمندان=scientist+PLURAL | T پس_از=after:پس_از سال‌ها=year+PLURAL گمانه‌زنی=conjecture | C در=in>on آستانهٔ=verge@on-the-verge-with(در_آستانهٔ) گشودن{goshudan-e}=unravel+INFINITIVE [ این=this ] راز=mystery | V هستند=be .
      also: T ، S C V
      not: گشودن > بگشایند / می‌گشایند / گشودند @verb-form-after(در_آستانهٔ,INFINITIVE)
    on-the-verge.5:
      say: S [ او=she ] | M از=from>by [ این=this ] خبر=news | Mb چنان=so-degree:چنان | C ذوق‌زده=elated | V شد=become>be | L2 که=that-clause | V2@helper-before-verb نزدیک=near-adj>verge@nearly-with(نزدیک_بود) بود=be+PAST | V2b گریه=cry>tear کند=cry+PART+SUBJUNCTIVE .
      also: S Mb M C V L2 V2 V2b
    story.1:
      say: S تام=tom | V داشت=PROGRESSIVE+PAST>verge | Vb به_خواب=fall-asleep می‌رفت=fall-asleep+PART | L2 که=when-link:که | S2 سگش=dog+his | M2 دیوانه‌وار=hysterically | V2 شروع=begin کرد=begin+PART | O2@verb-takes-preposition(شروع_کردن,به) به=to پارس_کردن=bark .
    story.2:
      say: L2 چون=because | V2 نتوانست=can+not>unable | O2 حیوان=animal را=OBJECT | V2b آرام=calm-verb کند=calm-verb+PART ، | M با_اکراه=reluctantly | P تا=until>to رستوران=restaurant | V دنبالش=follow+it رفت=go+he .
    story.3:
      say: P در=in آشپزخانه=kitchen ، | S حوله‌ای=towel+INDEFINITE نیم‌سوز=singe روی=on اجاق{ojāgh-e}=stove داغ=hot | C در_شرف=about-to آتش=catch-fire گرفتن=catch-fire+PART | V بود=be .
    story.4:
      say: L2 اگر=if | S2 سگ{sag-e}=dog قهرمانش=heroic+his | V2 نبود=be+not ، | S تام=tom | O همه‌چیز=everything را=OBJECT | V از_دست=lose:از_دست_دادن می‌داد=lose:از_دست_دادن+PART .
    story.5:
      say: L اما=however | S قهرمان=hero-brave | O اجاق=stove را=OBJECT | V نادیده=ignore گرفته=ignore+PART بود=PAST_PERFECT | L2 و=and | M2 با_حسرت=wistfully | O2 به=to یخچال=refrigerator | V2 چشم=gaze دوخته=gaze+PART بود=PAST_PERFECT .
      clauses: 2=main
  questions:
    - چه چیزی نزدیک بود آتش بگیرد؟ | حوله. | پرده. | منو.
    - سگ در واقع به چه چیزی علاقه داشت؟ | به یخچال. | به دود. | به گربه‌ای در بیرون.

economy:
  title: ایجاز
  patterns:
    leaving-out-repeats:
      name: حذف به قرینه
      shape: S O V و S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: اشاره به‌ترتیب
      shape:
        - اولی C و دومی C
        - S و S به‌ترتیب O و O V
      notes: former-latter-with(اولی,دومی) respectively-with(به‌ترتیب)
  sentences:
    leaving-out-repeats.1:
      say: S برخی=some:برخی | O خوشبختی=happiness را=OBJECT | P در=in خودجوشی=spontaneity | V می‌یابند=find:یافتن | L2 و=and | S2 برخی=some:برخی@repeat-left-out [ دیگر=other ] | P2 در=in روالی=routine+INDEFINITE به‌دقت=carefully:به‌دقت برنامه‌ریزی‌شده=plan-verb:برنامه‌ریزی_کردن+PARTICIPLE .
      clauses: 2=main
      also: O S P V L2 S2 P2 / S O P L2 S2 P2 V
    leaving-out-repeats.2:
      say: S خواهر_کوچک‌ترم=younger-sister+my | M در=in>for علم=science | O استعداد=knack:استعداد | V دارد=have | L2 و=and | S2 من=i | M2@manner-after-subject در=in>for@repeat-left-out آشپزی=cooking .
      clauses: 2=main
      also: S O M V L2 S2 M2
      not: من در آشپزی > مرا در آشپزی @word-for-this-sense(من,مرا) / من آشپزی در @word-before-noun(در) / من در آشپزی دارد @verb-agrees
    leaving-out-repeats.3:
      say: S منتقد{montaghed-e}=critic اول=first | O رمان=novel را=OBJECT | C شاعرانه=lyrical | V خواند=call-name:خواندن ، | S2 دومی=second:دومی@repeat-left-out | C2 احساساتی=sentimental:احساساتی | L3 و=and | S3 سومی=third:سومی | C3 کسل‌کننده=tedious .
      clauses: 2=main 3=main
      also: O S C V ، S2 C2 L3 S3 C3 / (S O) C ، S2 C2 L3 S3 C3 V
      not: دومی > دو / دومین @form-of-word(دوم,دومی) / از دومی @word-not-needed(از)
    leaving-out-repeats.4:
      say: S [ ما=we ] | O دو=two ساعت=hour | R به=to ارائه=presentation | V اختصاص=allot دادیم=allot+PART | L2 و=and | O2 فقط=only ده=ten دقیقه=minute | R2 به=to@repeat-left-out سؤال‌ها=question+PLURAL .
      clauses: 2=main
      also: S O R L2 O2 R2 V / S R O V L2 R2 O2 / S R O L2 R2 O2 V
      not: به سؤال‌ها > سؤال‌ها @word-needed(به) / سؤال‌ها به @word-before-noun(به) / با سؤال‌ها @verb-takes-preposition(اختصاص_دادن,به)
    leaving-out-repeats.5:
      say: S [ او=she ] | V می‌توانست=can+IMPERFECT | M برای=for>so-that فرار=run-away>avoid از=from جلسه=meeting | O به=to بیماری=illness | Vb تظاهر=feign کند=feign+PART ، | L2 اما=but | V2 نخواست=want+not+she>choose@repeat-left-out .
      clauses: 2=main
      also:
        - (S M) V O Vb ، L2 V2
        - او می‌توانست برای فرار از جلسه تظاهر به بیماری کند، اما نخواست.
    former-and-latter.1:
      say: S [ من=i ] | O یک=one گربه=cat و=and یک=one سگ=dog | V دارم=have ؛ | S2 اولی=former-first@former-latter-with(اولی,دومی) | C2 تنبل=lazy | V2 [ است=be ] | L3 و=and | S3 دومی=latter | C3 پرانرژی=energetic .
      clauses: 2=main 3=main
      also:
        - S O V ؛ S2 C2 L3 S3 C3 V2
        - من یک گربه دارم و یک سگ؛ اولی تنبل است و دومی پرانرژی.
      not: اولی > اولین / یکم @form-of-word(اول,اولی) / اولی را @word-not-needed(را)
    former-and-latter.2:
      say: S ساختمان{sākhtemān-e}=building اصلی=main و=and ساختمان_الحاقی=annex | M به‌ترتیب=respectively@respectively-with(به‌ترتیب) | O بیست=twenty و=and دوازده=twelve اتاق=room | V دارند=have .
      also: M S O V
      not: به‌ترتیب > ترتیب / از ترتیب @fixed-expression(به‌ترتیب) / به‌ترتیب را @word-not-needed(را)
    former-and-latter.3:
      say: L2 اگر=if | V2 مجبور=obliged:مجبور>must باشم=be+i | M2 بین=between چاپلوسی=flattery و=and انتقاد{enteghād-e}=criticism صادقانه=candid | V2b انتخاب=choose کنم=choose+PART ، | O دومی=latter@former-latter-with(اولی,دومی) را=OBJECT | V ترجیح=prefer می‌دهم=prefer+PART+i .
      also: (L2 M2) V2 V2b ، O V
      not: دومی را > دومی @specific-object-marked / دو را / دومین را @form-of-word(دوم,دومی)
    former-and-latter.4:
      say: S پسر=son و=and دخترشان=daughter+their | M به‌ترتیب=respectively@respectively-with(به‌ترتیب) | O جانورشناسی=zoology و=and انسان‌شناسی=anthropology | V می‌خوانند=study:خواندن .
      also: M S O V
    former-and-latter.5:
      say: S [ ما=we ] | O هم=both:هم چوب=wood و=and هم=both:هم فولاد=steel را=OBJECT | V در_نظر=consider گرفتیم=consider+PART ، | L2 اما=but | S2 فقط=only دومی=latter@former-latter-with(اولی,دومی) | M2 به_اندازهٔ_کافی=sufficiently | C2 بادوام=durable | V2 بود=be+PAST .
      clauses: 2=main
      also:
        - ما هم چوب هم فولاد را در نظر گرفتیم، اما فقط دومی به اندازهٔ کافی بادوام بود.
        - ما چوب و فولاد را در نظر گرفتیم، اما فقط دومی به اندازهٔ کافی بادوام بود.
    story.1:
      say: S تام=tom و=and عمر=omar | P در=in مسابقهٔ=contest سوپ=soup | V شرکت=take-part کردند=take-part+PART ، | S2 اولی=former-first | M2@manner-after-subject با_اطمینان=confidently | L3 و=and | S3 دومی=latter | M3@manner-after-subject اشتباهی=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S تام=tom | O مجموعهٔ=collection عظیمی=formidable+INDEFINITE از=of ادویه‌های=spice+PLURAL کمیاب=rare | V آورد=bring | L2 و=and | S2 عمر=omar | O2 تنها=sole یک=one پیاز=onion .
      clauses: 2=main
    story.3:
      say: M در=in میان{miyān-e}=among شگفتی{shegefti-ye}=amazement همه=everyone ، | S آشپز=cook-noun و=and معلم=teacher | Mb به‌ترتیب=respectively | C دوم=second و=and اول=first | V شدند=become>finish-rank .
    story.4:
      say: S عمر=omar | L2 وقتی=when-link | V2 فهمید=realize>discover | O3 قابلمهٔ=pot یدکی{yadaki-ye}=spare تام=tom را=OBJECT | R3 برای=for>to داوران=judge-contest+PLURAL | V3 برده=carry:بردن+he است=PERFECT ، | C مبهوت=aghast | V ماند=remain>be .
      clauses: 3=O2
    story.5:
      say: S تام=tom | O باختن=lose-game به=to خودش=self را=OBJECT | M بزرگوارانه=magnanimous+ADVERBIAL | V پذیرفت=accept>be ؛ | L2 پس=so:پس | O2 مدال=medal را=OBJECT | S2@focus-before-verb او=he | V2 نگه=keep داشت=keep+PART | L3 و=and | O3@emphasis-first گل‌ها=flower+PLURAL را=OBJECT | S3@focus-last عمر=omar .
      clauses: 2=main 3=main
  questions:
    - چرا عمر برنده شد؟ | اشتباهی سوپ تام را سرو کرد. | از ادویه‌های کمیاب استفاده کرد. | داوران عاشق پیاز بودند.
    - عمر چه چیزی را نگه داشت؟ | گل‌ها را. | مدال را. | قابلمه را.

the-last-word:
  title: حرف آخر
  patterns:
    conceding-then-returning:
      name: پذیرفتن یک نکته و بازگشت به حرف خود
      shape: درست است که S … V ، اما S … V
      notes: concede-return-with(درست_است_که,اما)
    all-the-more:
      name: دلیلی که بر شدت می‌افزاید
      shape: S از آن جهت C+تر است که … V
      notes: all-the-more-with(از_آن_جهت_…_که) all-the-more-with(دوچندان)
  sentences:
    conceding-then-returning.1:
      say: X البته=admittedly@concede-return-with(البته,اما) | S [ این=this ] روش=method | C منسوخ=outmoded | V است=be ، | L2 اما=but | T2 هنوز=still | M2 بهتر=well+COMPARATIVE | M2b از=than هر=any روش{ravesh-e}=method دیگری=other | V2 کار=work-function می‌کند=work-function+PART+it .
      clauses: 2=main
      also: (X S) C V ، L2 T2 (M2 M2b) V2
      not: اما > بلکه @word-for-this-sense(اما,بلکه) / جز / با_وجود @concede-return-with(البته,اما)
    conceding-then-returning.2:
      say: C درست=true@concede-return-with(درست_است_که,اما) | V@verb-before-clause است=be | L2 [ که=that-clause ] | O2 بسیاری=many:بسیاری از=of کارها=task+PLURAL را=OBJECT | V2 می‌توان=can+IMPERSONAL | V2b خودکار=automate کرد=automate+PART ، | L3 اما=but | S3 قضاوت{ghezāvat-e}=judgment انسانی=human | T3 همچنان=still:همچنان>remain | C3 حیاتی=paramount | V3 است=be>remain .
      clauses: 2=S 3=main
      also: C V L2 (O2 V2) V2b ، L3 (S3 T3) C3 V3
    conceding-then-returning.3:
      say: S [ او=he ] | X شاید=perhaps>may@concede-return-with(شاید,اما) | C گوشه‌گیر=recluse | V باشد=be+SUBJUNCTIVE ، | L2 اما=but | T2 هرگز=never:هرگز | O2 از=from کمک=help به=to همسایه‌ای=neighbor+INDEFINITE | V2 دریغ=refuse:دریغ_کردن نکرده=refuse:دریغ_کردن+PART+not [ است=PERFECT ] .
      clauses: 2=main
      also: (S X) C V ، L2 (T2 O2) V2
      not: نکرده > کرده @negative-concord(هرگز) / نکردن / نکند @verb-form-before(است,PARTICIPLE)
    conceding-then-returning.4:
      say: V@verb-before-clause قبول=concede@concede-return-with(قبول_دارم,اما) دارم=concede+PART+i | L2 [ که=that-clause ] | C2 خسته=tired | V2 بودی=be+you ، | L3 اما=but | S3 این=this>that | O3 حرف‌های=remark+PLURAL تحقیرآمیزت=disparaging+your را=OBJECT | V3 توجیه=excuse-verb نمی‌کند=excuse-verb+PART+not .
      clauses: 2=O 3=main
      not: اما > بلکه @word-for-this-sense(اما,بلکه) / اگر / تا @concede-return-with(قبول_دارم,اما)
    conceding-then-returning.5:
      say: X البته=of-course@concede-return-with(البته,اما) | S [ ما=we ] | O تردیدهایی=qualm+PLURAL+INDEFINITE | V داشتیم=have ، | L2 اما=but | S2 واقعیت=fact | C2 این=this | V2 است=be>remain | L3 که=that-clause | S3 برنامه=plan | V3 موفق=succeed شد=succeed+PART .
      clauses: 2=main 3=in-C2
      also: S X O V ، L2 S2 C2 V2 L3 S3 V3
    all-the-more.1:
      say: S موفقیتش=success+her | M از_آن_جهت=because:از_آن_جهت_که>all-the-more@all-the-more-with(از_آن_جهت_…_که) | C چشمگیرتر=remarkable+COMPARATIVE | V است=be | L2 که=that-clause>because | O2 هیچ=none>nobody الگویی=model-original+INDEFINITE>emulate | V2 نداشت=have+not+she .
      clauses: 2=in-M
      also: S M L2 O2 V2 C V / M L2 O2 V2 ، S C V / M S C V L2 O2 V2
      not: که > اینکه / تا / چه @fixed-pair(از_آن_جهت,که)
    all-the-more.2:
      say: S سکوت=silence | M از_آن_جهت=because:از_آن_جهت_که>all-the-more@all-the-more-with(از_آن_جهت_…_که) | C دلهره‌آورتر=unnerving+COMPARATIVE | V بود=be+PAST | L2 که=that-clause>because | S2 خانه=house | C2 پر=full از=of بچه=child | V2 بود=be+PAST .
      clauses: 2=in-M
      also: S M L2 S2 C2 V2 C V / M L2 S2 C2 V2 ، S C V / M S C V L2 S2 C2 V2
      not: دلهره‌آورتر > دلهره‌آورترین @form-needed(COMPARATIVE) / بیشتر دلهره‌آورتر @word-not-needed(بیشتر) / دلهره‌آورتر را @word-not-needed(را)
    all-the-more.3:
      say: L2 چون=because | C2 این‌قدر=so-degree:این‌قدر گرفتار=busy | V2 هستید=be+you ، | S دیدارتان=visit-noun+your | E برایم=for+i | O ارزشی=value+INDEFINITE>value-verb دوچندان=all-the-more@all-the-more-with(دوچندان) | V دارد=have>value-verb .
      also: L2 C2 V2 ، (E S O / S O E) V / (S E O / E S O / S O E) V ، L2 C2 V2
    all-the-more.4:
      say: S [ این=this ] اشتباه=mistake | M از_آن_جهت=because:از_آن_جهت_که>all-the-more@all-the-more-with(از_آن_جهت_…_که) | C طنزآمیزتر=ironic+COMPARATIVE | V است=be | L2 که=that-clause>because | P2 در=in کتابی=book+INDEFINITE دربارهٔ=about دقت=accuracy | V2 آمده=come+it>appear [ است=PERFECT ] .
      clauses: 2=in-M
      also: S M L2 P2 V2 C V / M L2 P2 V2 ، S C V / M S C V L2 P2 V2
      not: که > اینکه / تا / چه @fixed-pair(از_آن_جهت,که)
    all-the-more.5:
      say: S نیازمان=need:نیاز_داشتن+our>we به=to این=this کتابخانه=library | C دوچندان=all-the-more@all-the-more-with(دوچندان) | V است=be>need ، | L2 چون=because | P2 در=in این=this حوالی=vicinity | S2 کتابخانهٔ=library دیگری=other+INDEFINITE | V2 وجود=exist ندارد=exist+PART+not .
      also: S C V ، L2 S2 P2 V2 / L2 (P2 S2) V2 ، S C V
    story.1:
      say: S میا=mia | T ده=ten سال=year پس_از=after:پس_از آمدنش=come+her>arrive به=to شهر=town ، | O همهٔ=all دوستانش=friend+PLURAL+her را=OBJECT | M به=to شام=dinner | V دعوت=invite کرد=invite+PART .
    story.2:
      say: X البته=admittedly | T بارها=often:بارها | O شما=you-plural را=OBJECT | V منتظر=wait:منتظر_گذاشتن گذاشته‌ام=put+i>CAUSATIVE ، | L2 اما=but | T2 امشب=tonight | M2 اول=first از=than همه=everyone | V2 رسیدم=arrive+i .
      clauses: 2=main
    story.3:
      say: S دوستی‌تان=friendship+your | M از_آن_جهت=because:از_آن_جهت_که>all-the-more | C ارزشمندتر=precious+COMPARATIVE | V است=be | L2 که=that-clause>because | S2 من=i | M2 غریبه=stranger | P2 به=to اینجا=here | V2 آمدم=come .
      clauses: 2=in-M
    story.4:
      say: M با=with>by توافقی=agreement:توافق+INDEFINITE ناگفته=tacit ، | S هیچ‌کس=nobody | V@verb-before-clause اشاره=mention نکرد=mention+PART+not | L2 که=that-clause | S2 لئو=leo | O2 ساعت{sā'at-e}=watch-noun او=she>her را=OBJECT | M2 یک=one ساعت=hour | V2 جلو=ahead کشیده=pull>set-clock بود=PAST_PERFECT .
      clauses: 2=O
    story.5:
      say: X میای=mia عزیز=dear ، | Xb شاید=perhaps>may | T همیشه=always | C وقت‌شناس=punctual | V نباشید=be+not+you ، | L2 اما=but | T2 همیشه=always | O2 ارزش{arzesh-e}=value>worth انتظار=wait-noun را=OBJECT | V2 داشته‌اید=have+you>be .
      clauses: 2=main
  questions:
    - میا چه چیزی را جشن می‌گرفت؟ | ده سال زندگی در شهر را. | تولدش را. | آتلیهٔ جدیدش را.
    - چرا او اول از همه رسید؟ | لئو ساعتش را جلو کشیده بود. | تاکسی گرفته بود. | بقیه راه را گم کرده بودند.
