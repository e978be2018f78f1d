first-sentences:
  title: پہلے جملے
  patterns:
    who-does-what:
      name: کون کیا کرتا ہے
      shape:
        - S O V+تا ہے
        - E کو S چاہیے
      notes: verb-last present-for-habit verb-agrees-gender
      forms:
        - پینا ← پیتا ہے، پیتی ہے، پیتے ہیں
        - بولنا ← بولتا ہوں، بولتی ہوں
    who-someone-is:
      name: بتانا کہ کوئی کون ہے
      shape: S C ہے
      notes: be-for-identity(ہونا) complement-before-verb verb-agrees
      forms:
        - میں ← ہوں
        - تم ← ہو
        - یہ، وہ ← ہے
        - ہم، آپ ← ہیں
  sentences:
    who-does-what.1:
      say: S میا=mia | O چائے=tea | V پیتی=drink+FEMININE@verb-agrees-gender ہے=AUXILIARY ۔
      not: پیتی ہے > پیتا ہے @verb-agrees-gender / ہے پیتی @helper-after-verb / پینا ہے @present-for-habit
    who-does-what.2:
      say: S میں{maiṅ}=i | O انگریزی=english | V بولتا=speak+MASCULINE@verb-agrees-gender ہوں=AUXILIARY ۔
      not: بولتا ہوں > بولتی ہوں @form-matches-speaker / بولتا ہے @verb-agrees / ہوں بولتا @helper-after-verb
    who-does-what.3:
      say: E ہمیں=we+DATIVE | S ٹیکسی=taxi | V چاہیے=need:چاہیے@liked-thing-is-subject(چاہیے) ۔
      also: S E V
      not: ہمیں > ہم / ہمارا / ہم نے @experiencer-case(DATIVE)
    who-does-what.4:
      say: S عمر=omar | O روٹی=bread | V خریدتا=buy+MASCULINE@verb-agrees-gender ہے=AUXILIARY ۔
      not: خریدتا ہے > خریدتی ہے @verb-agrees-gender / خریدتا ہوں @verb-agrees / ہے خریدتا @helper-after-verb
    who-does-what.5:
      say: S بچے=child+PLURAL | O سیب=apple | V کھاتے=eat+PLURAL@verb-agrees ہیں=AUXILIARY ۔
    who-someone-is.1:
      say: S سارہ=sara | C ڈاکٹر=doctor | V ہے=be@be-for-identity(ہے) ۔
      not: ڈاکٹر ہے > ڈاکٹر @word-needed(ہے) / ڈاکٹر ہوں / ڈاکٹر ہونا @verb-agrees
    who-someone-is.2:
      say: S میں{maiṅ}=i | C طالبہ=student:طالبہ+FEMININE | V ہوں=be@verb-agrees ۔
      not: ہوں > ہے / ہیں / ہو @verb-agrees
    who-someone-is.3:
      say: S وہ=he | C استاد=teacher | V ہے=be@be-for-identity(ہے) ۔
    who-someone-is.4:
      say: S ہم=we | C پڑوسی=neighbor | V ہیں=be@verb-agrees ۔
      not: ہیں > ہے / ہو / ہونا @verb-agrees
    who-someone-is.5:
      say: S تم=you [ تو=EMPHASIS ] | C مصور=artist | V ہو=be@verb-agrees !
      not: ہو > ہے / ہوں / ہیں @verb-agrees
    story.1:
      say: S ٹام=tom اور=and میا=mia | C پڑوسی=neighbor | V ہیں=be ۔
    story.2:
      say: S ٹام=tom | O مچھلی=fish | V پکاتا=cook ہے=AUXILIARY ۔
    story.3:
      say: S میا=mia | O کھڑکی=window | V کھولتی=open ہے=AUXILIARY ۔
    story.4:
      say: S ایک=INDEFINITE بلی=cat | O مچھلی=fish | V چرا=steal لیتی=PERFECTIVE@compound-verb-nuance(لینا) ہے=AUXILIARY !
    story.5:
      say: S ٹام=tom اور=and میا=mia | V ہنستے=laugh ہیں=AUXILIARY ۔
    story.6:
      say: S وہ=they | O روٹی=bread | V کھاتے=eat ہیں=AUXILIARY ۔
    story.7:
      say: T اب=now | S وہ=they | C دوست=friend | V ہیں=be ۔
  questions:
    - کھڑکی کون کھولتا ہے؟ | میا۔ | ٹام۔ | بلی۔
    - ٹام اور میا کیا کھاتے ہیں؟ | روٹی۔ | مچھلی۔ | سیب۔

daily-life:
  title: روزمرہ زندگی
  patterns:
    saying-when:
      name: وقت بتانا
      shape:
        - S T O V
        - T S O V
      notes: time-before-verb time-marker(کو) present-for-habit
      forms:
        - رات ← رات کو
        - اتوار ← اتوار کو
        - نو ← نو بجے
    saying-where:
      name: جگہ بتانا
      shape:
        - S P میں V
        - S P پر V
      notes: place-before-verb word-after-noun(میں) place-marker(پر)
      forms:
        - ہسپتال ← ہسپتال میں
        - میز ← میز پر
        - پلنگ ← پلنگ کے نیچے
  sentences:
    saying-when.1:
      say: S نینا=nina | T صبح=morning [ کو=in:کو@time-marker(کو) ] | V دوڑتی=run ہے=AUXILIARY ۔
      also: T S V
      not: صبح کو > کو صبح @word-after-noun(کو) / صبح پر / صبح کا @time-marker(کو)
    saying-when.2:
      say: S میں{maiṅ}=i | T آج=today@time-before-verb | V کام=work کر=do@light-verb(کرنا) رہی=PROGRESSIVE@progressive-with(رہی) ہوں=AUXILIARY ۔
      also: T S V
    saying-when.3:
      say: S بینک=bank | T نو=nine بجے=oclock@time-marker(بجے) | V کھلتا=open:کھلنا ہے=AUXILIARY ۔
      also: T S V
      not: نو بجے > بجے نو @word-before-word(نو,بجے) / نو بجے میں @word-not-needed(میں) / نو @word-needed(بجے)
    saying-when.4:
      say: S ہم=we | T اتوار=sunday کو=on:کو@time-marker(کو) | O فٹ_بال=soccer | V کھیلتے=play ہیں=AUXILIARY ۔
      also:
        - (T S O / S O T) V
        - O S T V
      not: اتوار کو > کو اتوار @word-after-noun(کو) / اتوار میں / اتوار پر @time-marker(کو)
    saying-when.5:
      say: S وہ=he | T رات=night کو=at:کو@time-marker(کو) | V لکھتا=write ہے=AUXILIARY ۔
      also: T S V
      not: رات کو لکھتا > کو رات لکھتا @word-after-noun(کو) / رات کے لکھتا @time-marker(کو) / رات کو لکھتی @verb-agrees-gender
    saying-where.1:
      say: S سارہ=sara | P [ ایک=INDEFINITE ] ہسپتال=hospital میں=in>at@word-after-noun(میں) | V کام=work کرتی=do ہے=AUXILIARY ۔
      also: P S V
      not: ہسپتال میں > میں ہسپتال @word-after-noun(میں) / ہسپتال کو / ہسپتال کی @place-marker(میں)
    saying-where.2:
      say: S میں{maiṅ}=i | P دریا=river کے_قریب=near@word-after-noun(کے_قریب) | V رہتی=live ہوں=AUXILIARY ۔
      also: P S V
    saying-where.3:
      say: S چابیاں=key+PLURAL | P میز=table پر=on@place-marker(پر) | V ہیں=be ۔
      also: P S V
      not: میز پر > پر میز @word-after-noun(پر) / میز کو / میز @place-marker(پر)
    saying-where.4:
      say: S بلی=cat | P پلنگ=bed کے_نیچے=under@word-after-noun(کے_نیچے) | V سوتی=sleep ہے=AUXILIARY ۔
      also: P S V
      not: پلنگ کے_نیچے > کے_نیچے پلنگ @word-after-noun(کے_نیچے) / پلنگ نیچے / پلنگ کا نیچے @fixed-expression(کے_نیچے)
    saying-where.5:
      say: S ہم=we | P گھر=home پر=at@place-marker(پر) | V ہیں=be ۔
      also: P S V
    story.1:
      say: S عمر=omar | P ایک=INDEFINITE اسکول=school میں=in>at | V کام=work کرتا=do ہے=AUXILIARY ۔
    story.2:
      say: T آج=today | S وہ=he | Tb دیر_سے=late-adv | V جاگتا=wake-up ہے=AUXILIARY ۔
    story.3:
      say: S وہ=he | P بس=bus میں=in>on | O ناشتہ=breakfast | V کرتا=do>eat ہے=AUXILIARY ۔
    story.4:
      say: T آٹھ=eight بجے=oclock | S وہ=he | P کلاس_روم=classroom میں=in | V ہے=be ۔
    story.5:
      say: L لیکن=but | S بچے=child+PLURAL | P وہاں=there | V نہیں=not ہیں=be ۔
    story.6:
      say: T نو=nine بجے=oclock | S سارہ=sara | V فون=call کرتی=do ہے=AUXILIARY ۔
    story.7:
      say: X عمر=omar ، | T آج=today تو=EMPHASIS | S چھٹی=holiday | V ہے=be !
  questions:
    - عمر ناشتہ کہاں کرتا ہے؟ | بس میں۔ | گھر پر۔ | اسکول میں۔
    - سارہ کب فون کرتی ہے؟ | نو بجے۔ | آٹھ بجے۔ | رات کو۔

yes-and-no:
  title: ہاں اور نہیں
  patterns:
    saying-no:
      name: نفی کرنا
      shape:
        - S O نہیں V
        - S C نہیں ہے
      notes: negation-with(نہیں) negation-before-verb
      forms:
        - کھاتی ہوں ← نہیں کھاتی
        - ہے ← نہیں ہے
    yes-no-questions:
      name: ہاں یا نہیں والے سوال
      shape: کیا S O V ؟
      notes: question-with(کیا) question-by-intonation polite-you(آپ)
      forms: آپ بولتی ہیں ← کیا آپ بولتی ہیں؟
  sentences:
    saying-no.1:
      say: S میں{maiṅ}=i | O گوشت=meat | V نہیں=not@negation-before-verb کھاتی=eat ۔
      also:
        - O S V
        - میں گوشت کھاتی نہیں۔
      not: میں گوشت نہیں کھاتی > میں گوشت مت کھاتی @word-for-this-sense(نہیں,مت) / میں گوشت نہیں کھاتا @form-matches-speaker / میں گوشت نہیں کھانا @present-for-habit
    saying-no.2:
      say: S میا=mia | O کافی=coffee | V نہیں=not@negation-before-verb پیتی=drink ۔
      also:
        - O S V
        - میا کافی پیتی نہیں۔
      not: نہیں پیتی > مت پیتی @word-for-this-sense(نہیں,مت) / نہیں پیتا @verb-agrees-gender / نہیں پینا @present-for-habit
    saying-no.3:
      say: X معاف_کیجیے=sorry ، | S [ میں{maiṅ}=i ] | V نہیں=not@negation-with(نہیں) سمجھا=understand+PAST ۔
      also:
        - S V ، X
        - معاف کیجیے، میں سمجھا نہیں۔
        - میں سمجھا نہیں، معاف کیجیے۔
    saying-no.4:
      say: S ہم=we | C سیاح=tourist | V نہیں=not@negation-before-verb [ ہیں=be ] ۔
      not: نہیں ہیں > مت ہیں @word-for-this-sense(نہیں,مت) / نہ ہیں @word-for-this-sense(نہیں,نہ) / نہیں ہے @verb-agrees
    saying-no.5:
      say: S فون=phone | P بیگ=bag میں=in | V نہیں=not@negation-before-verb [ ہے=be ] ۔
      also: P S V
      not: میں نہیں > نہیں میں @word-after-noun(میں) / میں مت @word-for-this-sense(نہیں,مت) / میں نہ @word-for-this-sense(نہیں,نہ)
    yes-no-questions.1:
      say: X [ کیا=QUESTION@question-with(کیا) ] | S آپ=you:آپ+POLITE@polite-you(آپ) | O انگریزی=english | V بولتی=speak ہیں=AUXILIARY ؟
      also:
        - S O V X / S X O V
        - O V X ~S
      not: بولتی ہیں > بولتی ہے / بولتی ہوں @verb-agrees / بولتا ہیں @form-matches-listener
    yes-no-questions.2:
      say: X [ کیا=QUESTION@question-with(کیا) ] | E تمہیں=you+DATIVE | S مدد=help-noun | V چاہیے=need:چاہیے ؟
      also:
        - E S V X
        - E X S V
        - S V X ~E
      not: کیا تمہیں > کیا تم @experiencer-case(DATIVE) / کون تمہیں / کس تمہیں @question-with(کیا)
    yes-no-questions.3:
      say: X [ کیا=QUESTION@question-with(کیا) ] | S ٹرین=train | P یہاں=here | V رکتی=stop ہے=AUXILIARY ؟
      also:
        - X P S V / (S P) V X
        - S X P V / P X S V
      not: رکتی ہے > رکتا ہے @noun-gender(ٹرین,FEMININE) / ہے رکتی @helper-after-verb / رکنا ہے @present-for-habit
    yes-no-questions.4:
      say: X [ کیا=QUESTION@question-with(کیا) ] | S لیو=leo | P ہوٹل=hotel میں=in>at | V ہے=be ؟
      also:
        - S P V X / S X P V
        - X P S V
      not: کیا لیو > ہے لیو / کون لیو / کہ لیو @question-with(کیا)
    yes-no-questions.5:
      say: X [ کیا=QUESTION@question-with(کیا) ] | S وہ=they | O پتا=address | V جانتے=know ہیں=AUXILIARY ؟
      also:
        - S O V X
        - S X O V
    story.1:
      say: S بلی=cat | O کھانا=food | V نہیں=not کھاتی=eat ، | L2 اور=and | S2 سلوا_صاحب=mr-silva | R2 سارہ=sara کو=to | V2 فون=call کرتے=do ہیں=AUXILIARY+HONORIFIC@honorific-form(ہیں) ۔
      clauses: 2=main
    story.2:
      say: X کیا=QUESTION | E بلی=cat کو=DATIVE | S دوا=medicine | V چاہیے=need:چاہیے ؟
    story.3:
      say: X معاف_کیجیے=sorry ، | S میں{maiṅ}=i | V نہیں=not جانتی=know ۔
    story.4:
      say: T شام=evening کو=in:کو | S سارہ=sara | P باغ=garden میں=in | O ٹام=tom اور=and بلی=cat کو=OBJECT@object-marker(کو) | V دیکھتی=see ہے=AUXILIARY ۔
    story.5:
      say: X ٹام=tom ، | Xb کیا=QUESTION | S تم=you | R بلی=cat کو=to | V کھانا=food کھلاتے=feed ہو=AUXILIARY ؟
    story.6:
      say: X ہاں=yes ، | L اور=and | S میا=mia بھی=also | R بلی=cat کو=to | V کھانا=food کھلاتی=feed ہے=AUXILIARY ۔
    story.7:
      say: X سلوا_صاحب=mr-silva ، | E بلی=cat کو=DATIVE | O ڈاکٹر=doctor کی=of | V ضرورت=need نہیں=not ہے=be !
  questions:
    - سارہ بلی کو کہاں دیکھتی ہے؟ | باغ میں۔ | پلنگ کے نیچے۔ | دریا کے قریب۔
    - بلی کو کھانا کون کھلاتا ہے؟ | ٹام اور میا۔ | سارہ اور عمر۔ | لیو اور نینا۔

family:
  title: خاندان
  patterns:
    having-something:
      name: بتانا کہ آپ کے پاس کیا ہے
      shape:
        - E کے_پاس S ہے
        - E کا S ہے
      notes: have-as-existence(کے_پاس) experiencer-first possessive-agrees
      forms:
        - گاڑی ← میرے پاس گاڑی ہے
        - بھائی ← میرا ایک بھائی ہے
        - بیٹی ← میری ایک بیٹی ہے
    whose-it-is:
      name: بتانا کہ چیز کس کی ہے
      shape: S … کا C ہے
      notes: possession-with(کا) owner-before-thing possessive-agrees
      forms:
        - سارہ کا شوہر، سارہ کی بیٹی، سارہ کے والدین
        - میں ← میرا، میری، میرے
        - تم ← تمہارا، تمہاری، تمہارے
        - ہم ← ہمارا، ہماری، ہمارے
  sentences:
    having-something.1:
      say: E ٹام=tom کے_پاس=next-to@have-as-existence(کے_پاس) | S [ ایک=INDEFINITE ] کتا=dog | V ہے=be>have ۔
      not: ٹام کے_پاس > ٹام کو / ٹام نے @have-as-existence(کے_پاس) / کے_پاس ٹام @word-after-noun(کے_پاس)
    having-something.2:
      say: E میرا=my>i@have-as-existence(میرا) | S ایک=one بڑا_بھائی=older-brother | V ہے=be>have ۔
      also:
        - میرا بڑا بھائی ہے۔
        - ایک میرا بڑا بھائی ہے۔
      not: میرا > میری @possessive-agrees / میں{maiṅ} / مجھے @have-as-existence(میرا)
    having-something.3:
      say: X [ کیا=QUESTION ] | E آپ=you:آپ کے=of@have-as-existence(کے) | S بچے=child+PLURAL | V ہیں=be>have ؟
      also: E S V X
    having-something.4:
      say: E ان=they+OBLIQUE@form-of-word(وہ,ان) کی=of@possessive-agrees | S [ ایک=one ] بیٹی=daughter | V ہے=be>have ۔
      not: ان کی > ان کا @possessive-agrees / وہ کی @postposition-takes-case(کی,OBLIQUE) / کی ان @word-after-noun(کی)
    having-something.5:
      say: E ہمارے=our>we پاس=next-to@have-as-existence(پاس) | S گاڑی=car | V نہیں=not [ ہے=be>have ] ۔
      also: S E V
      not: ہمارے پاس > ہم پاس / ہمارا پاس @form-of-word(ہم,ہمارے) / ہمیں @have-as-existence(پاس)
    whose-it-is.1:
      say: S یہ=this | C میرا=my@possessive-agrees خاندان=family | V ہے=be ۔
      also: S V C
      not: میرا > میری / میرے @possessive-agrees / میں{maiṅ} @form-of-word(میں,میرا)
    whose-it-is.2:
      say: S عمر=omar | C سارہ=sara کا=of@possession-with(کا) شوہر=husband | V ہے=be ۔
      also:
        - C S V
        - S V C
      not: سارہ کا شوہر > سارہ کی شوہر @possessive-agrees / شوہر کا سارہ @owner-before-thing / سارہ شوہر @word-needed(کا)
    whose-it-is.3:
      say: X [ کیا=QUESTION ] | S یہ=this | C تمہاری=your@possessive-agrees چھتری=umbrella | V ہے=be ؟
      also:
        - S C V X
        - کیا یہ چھتری تمہاری ہے؟
        - یہ چھتری تمہاری ہے کیا؟
        - S X C V
        - یہ چھتری کیا تمہاری ہے؟
      not: تمہاری > تمہارا / تمہارے @noun-gender(چھتری,FEMININE) / تم @form-of-word(تم,تمہاری)
    whose-it-is.4:
      say: S اس=she>her کی=of@possessive-agrees والدہ=mother:والدہ | C نرس=nurse | V ہیں=be+HONORIFIC@honorific-form(ہیں) ۔
    whose-it-is.5:
      say: E ہمارے=our@possessive-agrees والدین=parent کا=of | S [ ایک=INDEFINITE ] فارم=farm | V ہے=be>have ۔
    story.1:
      say: E میا=mia کو=DATIVE | P سلوا_صاحب=mr-silva کی=of کتاب=book میں=in | S ایک=INDEFINITE تصویر=photo | V ملتی=find:ملنا ہے=AUXILIARY ۔
    story.2:
      say: P تصویر=photo میں=in | S ایک=INDEFINITE جوان=young آدمی=man | Pb موٹر_سائیکل=motorcycle پر=on | V بیٹھا=sit ہے=be ۔
    story.3:
      say: X کیا=QUESTION | S یہ=this | C آپ=you:آپ>your کا=of بیٹا=son | V ہے=be ؟
    story.4:
      say: X نہیں=no ، | S یہ=this>that تو=EMPHASIS | C میں{maiṅ}=i | V ہوں=be !
    story.5:
      say: S موٹر_سائیکل=motorcycle | P میرے=my گیراج=garage میں=in | V ہے=be | L2 اور=and | S2 چابی=key | E2 میرے=my>i پاس=next-to | V2 ہے=be>have ۔
      clauses: 2=main
    story.6:
      say: X کیا=QUESTION | T آج=today | E آپ=you:آپ کے_پاس=next-to | S وقت=time | V ہے=be>have ؟
    story.7:
      say: T سہ_پہر=afternoon کو=in:کو | S پڑوسی=neighbor | O میا=mia اور=and سلوا_صاحب=mr-silva کو=OBJECT | P موٹر_سائیکل=motorcycle پر=on | V دیکھتے=see ہیں=AUXILIARY !
  questions:
    - میا کو تصویر کہاں ملتی ہے؟ | کتاب میں۔ | بیگ میں۔ | گیراج میں۔
    - تصویر والا آدمی کون ہے؟ | سلوا صاحب۔ | سلوا صاحب کا بیٹا۔ | سارہ کا شوہر۔

at-home:
  title: گھر میں
  patterns:
    describing-things:
      name: کوئی چیز کیسی ہے
      shape: S C ہے
      notes: complement-before-verb adjective-agrees word-never-changes(صاف)
      forms:
        - چھوٹا، چھوٹی، چھوٹے
        - پانی ٹھنڈا ہے، چائے ٹھنڈی ہے
    what-is-there:
      name: بتانا کہ کسی جگہ کیا ہے
      shape: P S ہے
      notes: existence-with(ہے) place-first postposition-takes-case(میں,OBLIQUE)
      forms:
        - کمرہ ← کمرے میں
        - پیالی ہے ← پیالیاں ہیں
  sentences:
    describing-things.1:
      say: S باورچی_خانہ=kitchen | C چھوٹا=small@adjective-agrees | V ہے=be ۔
      not: چھوٹا ہے > چھوٹی ہے / چھوٹے ہے @adjective-agrees / چھوٹا @word-needed(ہے)
    describing-things.2:
      say: S پانی=water | C ٹھنڈا=cold@noun-gender(پانی,MASCULINE) | V ہے=be ۔
      not: ٹھنڈا ہے > ٹھنڈی ہے @noun-gender(پانی,MASCULINE) / ٹھنڈا ہیں @verb-agrees / ٹھنڈا @word-needed(ہے)
    describing-things.3:
      say: S آپ=you:آپ>your کا=of گھر=house | C خوبصورت=beautiful@word-never-changes(خوبصورت) | V ہے=be !
      also: C V S
    describing-things.4:
      say: X [ کیا=QUESTION ] | S تولیے=towel+PLURAL | C صاف=clean@word-never-changes(صاف) | V ہیں=be ؟
      also:
        - S C V X
        - S X C V
      not: صاف ہیں > صافے ہیں / صافی ہیں @word-never-changes(صاف) / صاف ہے @verb-agrees
    describing-things.5:
      say: S میں{maiṅ}=i | C بہت=very تھکی_ہوئی=tired+FEMININE@adjective-agrees | V ہوں=be ۔
      not: تھکی_ہوئی ہوں > تھکا_ہوا ہوں @form-matches-speaker / تھکے_ہوئے ہوں @adjective-agrees / تھکی_ہوئی ہے @verb-agrees
    what-is-there.1:
      say: P باغ=garden میں=in | S [ ایک=INDEFINITE ] درخت=tree | V ہے=exist@existence-with(ہے) ۔
      also: S P V
      not: درخت ہے > درخت @word-needed(ہے) / درخت ہوں / درخت ہونا @verb-agrees
    what-is-there.2:
      say: P شیلف=shelf پر=on | S پیالیاں=cup+PLURAL | V ہیں=exist@existence-with(ہیں) ۔
      also: S P V
      not: پیالیاں ہیں > پیالیاں ہے @verb-agrees / پیالیوں ہیں @subject-case(NOMINATIVE) / پیالیاں @word-needed(ہیں)
    what-is-there.3:
      say: X [ کیا=QUESTION ] | P غسل_خانے=bathroom+OBLIQUE میں=in | S شاور=shower | V ہے=exist@existence-with(ہے) ؟
      also:
        - P S V X
        - P X S V
      not: غسل_خانے میں > میں غسل_خانے @word-after-noun(میں) / غسل_خانے کو / غسل_خانے @place-marker(میں)
    what-is-there.4:
      say: P فریج=fridge میں=in | S دودھ=milk | V نہیں=not@absence-with(نہیں_ہے) [ ہے=exist ] ۔
      also: S P V
    what-is-there.5:
      say: P میرے=my کمرے=room+OBLIQUE@postposition-takes-case(میں,OBLIQUE) میں=in | S [ ایک=INDEFINITE ] چوہا=mouse | V ہے=exist !
      also: S P V
      not: میرے کمرے میں > میرا کمرہ میں / میرا کمرے میں @postposition-takes-case(میں,OBLIQUE) / میں میرے کمرے @word-after-noun(میں)
    story.1:
      say: S میا=mia کا=of فلیٹ=apartment | C اچھا=nice | V ہے=be ، | L2 لیکن=but | P2 اس=it میں=in | S2 کرسیاں=chair+PLURAL | V2 نہیں=not ہیں=exist ۔
      clauses: 2=main
    story.2:
      say: T آج=today | S اس=she>her کی=of سالگرہ=birthday | V ہے=be | L2 اور=and | S2 وہ=she | C2 اکیلی=alone | V2 ہے=be ۔
      clauses: 2=main
    story.3:
      say: T شام=evening کو=in:کو | S وہ=she | O کچھ=some شور=noise | V سنتی=hear ہے=AUXILIARY ۔
    story.4:
      say: P دروازے=door پر=at | S کچھ=some لوگ=people | V ہیں=exist !
    story.5:
      say: S وہ=they | C اس=she>her کے=of پڑوسی=neighbor | V ہیں=be ۔
    story.6:
      say: S ٹام=tom | O کیک=cake | V لاتا=bring ہے=AUXILIARY | L2 اور=and | S2 سب=everyone | O2 ایک=one ایک=one@doubling کرسی=chair | V2 لاتے=bring ہیں=AUXILIARY ۔
      clauses: 2=main
    story.7:
      say: T اب=now | S فلیٹ=apartment | C بھرا_ہوا=full | V ہے=be | L2 اور=and | S2 میا=mia | C2 خوش=happy | V2 ہے=be ۔
      clauses: 2=main
  questions:
    - دروازے پر کون ہے؟ | میا کے پڑوسی۔ | میا کے والدین۔ | میا کا بڑا بھائی۔
    - سب لوگ کیا لاتے ہیں؟ | ایک ایک کرسی۔ | ایک ایک پیالی۔ | ایک ایک کتاب۔

food:
  title: کھانا پینا
  patterns:
    liking-things:
      name: اپنی پسند بتانا
      shape: E کو S پسند ہے
      notes: liked-thing-is-subject(پسند_ہونا) experiencer-case(DATIVE)
      forms:
        - میں ← مجھے
        - تم ← تمہیں
        - ہم ← ہمیں
        - بچے ← بچوں کو
    wanting-and-ordering:
      name: کچھ مانگنا اور آرڈر دینا
      shape:
        - E کو S چاہیے
        - R O دے دیجیے
      notes: want-with(چاہیے) experiencer-case(DATIVE) request-with(دیجیے)
      forms:
        - وہ ← اسے
        - آپ ← آپ کو
        - دینا ← دیجیے
  sentences:
    liking-things.1:
      say: E مجھے=i+DATIVE@experiencer-case(DATIVE) | S چاکلیٹ=chocolate | V پسند=like@liked-thing-is-subject(پسند_ہونا) ہے=be ۔
      also: S E V
      not: مجھے > میں{maiṅ} / مجھ / میرا @experiencer-case(DATIVE)
    liking-things.2:
      say: X [ کیا=QUESTION ] | E تمہیں=you+DATIVE | S پنیر=cheese | V پسند=like@liked-thing-is-subject(پسند_ہونا) ہے=be ؟
      also:
        - X S E V / (E S) V X
        - E X S V
        - S V X ~E
      not: پسند ہے > پسند ہو / پسند کرتی ہو @liked-thing-is-subject(پسند_ہونا) / پسند @word-needed(ہے)
    liking-things.3:
      say: E میری=my بیٹی=daughter کو=DATIVE@experiencer-case(DATIVE) | S سبزیاں=vegetable+PLURAL | V پسند=like نہیں=not [ ہیں=be ] ۔
      also:
        - S E V
        - میری بیٹی کو سبزیاں نہیں پسند ہیں۔
        - سبزیاں میری بیٹی کو نہیں پسند ہیں۔
    liking-things.4:
      say: E ہمیں=we+DATIVE | S یہ=this ریستوران=restaurant | V پسند=like@liked-thing-is-subject(پسند_ہونا) ہے=be ۔
      also: S E V
      not: ہمیں > ہم / ہم نے / ہم سے @experiencer-case(DATIVE)
    liking-things.5:
      say: E بچوں=child+PLURAL+OBLIQUE@postposition-takes-case(کو,OBLIQUE) کو=DATIVE | S آئس_کریم=ice-cream | V بہت=very پسند=like>love ہے=be ۔
      also: S E V
      not: بچوں کو > بچوں / بچوں نے @experiencer-case(DATIVE) / کو بچوں @word-after-noun(کو)
    wanting-and-ordering.1:
      say: E مجھے=i+DATIVE | S [ ایک=INDEFINITE ] سینڈوچ=sandwich | V چاہیے=want:چاہیے@want-with(چاہیے) ۔
      also: S E V
      not: مجھے > میں{maiṅ} / مجھ / میرے @form-of-word(میں,مجھے)
    wanting-and-ordering.2:
      say: X [ کیا=QUESTION ] | E آپ=you:آپ کو=DATIVE | S چینی=sugar | V چاہیے=want:چاہیے@want-with(چاہیے) ؟
      also:
        - E S V X
        - E X S V / X S E V
        - S V X ~E
      not: آپ کو > آپ / آپ نے @experiencer-case(DATIVE) / کو آپ @word-after-noun(کو)
    wanting-and-ordering.3:
      say: E اسے=she+DATIVE | S چاول=rice | V نہیں=not چاہئیں=want:چاہیے+PLURAL@word-agrees-with(چاہئیں,چاول) ۔
      also: S E V
      not: اسے > وہ / اس / اس نے @experiencer-case(DATIVE)
    wanting-and-ordering.4:
      say: X [ براہ_کرم=please ] | R [ مجھے=i+DATIVE ] | O [ ایک=one ] سلاد=salad | V [ دے=give ] دیجیے=give+IMPERATIVE+POLITE>want@request-with(دیجیے) ۔
      also:
        - R (X O) V / R O V ، X
        - X O R V
    wanting-and-ordering.5:
      say: X [ براہ_کرم=please ] | R [ ہمیں=we+DATIVE ] | O جوس=juice | V [ دے=give ] دیجیے=give+IMPERATIVE+POLITE>want@request-with(دیجیے) ۔
      also:
        - R (X O) V / R O V ، X
        - X O R V
    story.1:
      say: E سارہ=sara کو=DATIVE | S بھوک=hunger>hungry | V لگی=feel:لگنا ہے=be | L2 اور=and | E2 اسے=she+DATIVE | S2 سوپ=soup | V2 چاہیے=want:چاہیے ۔
      clauses: 2=main
    story.2:
      say: S عمر=omar | V کھانا=food پکاتا=cook ہے=AUXILIARY ، | L2 لیکن=but | S2 اس=he>his کا=of سوپ=soup | C2 بہت=very نمکین=salty | V2 ہے=be ۔
      clauses: 2=main
    story.3:
      say: E تمہیں=you+DATIVE | S میرا=my سوپ=soup | V پسند=like:پسند_آنا آیا=come+PAST ؟
    story.4:
      say: E مجھے=i+DATIVE | S پیالہ=bowl | V پسند=like:پسند_آنا آیا=come+PAST ۔
    story.5:
      say: S عمر=omar | O سوپ=soup | V چکھتا=taste-verb ہے=AUXILIARY | L2 اور=and | R2 ایک=INDEFINITE ریستوران=restaurant کو=to | V2 فون=call کرتا=do ہے=AUXILIARY ۔
      clauses: 2=main
    story.6:
      say: X جی=POLITE>please ، | E ہمیں=we+DATIVE | S ایک=one پیزا=pizza | V چاہیے=want:چاہیے ۔
    story.7:
      say: S ویٹر=waiter | O ان=they>their کا=of پتا=address | T پہلے_ہی=already | V جانتا=know ہے=AUXILIARY ۔
  questions:
    - سارہ کو کیا پسند آتا ہے؟ | پیالہ۔ | سوپ۔ | روٹی۔
    - عمر کیا منگواتا ہے؟ | پیزا۔ | سلاد۔ | چاول۔

shopping:
  title: خریداری
  patterns:
    what-kind:
      name: بتانا کہ کیسی چیز
      shape: E کو سفید S چاہیے
      notes: adjective-before-noun adjective-agrees word-never-changes(سفید)
      forms:
        - نیا جوتا، نئے جوتے، نئی قمیض
        - سفید جوتا، سفید جوتے، سفید قمیض
    counting-and-amounts:
      name: گنتی اور مقدار
      shape: S تین O V
      notes: word-before-noun(تین) plural-form
      forms:
        - انڈا ← چھ انڈے
        - بوتل ← دو بوتلیں
        - ٹماٹر ← تین ٹماٹر
  sentences:
    what-kind.1:
      say: E مجھے=i+DATIVE | S [ ایک=INDEFINITE ] سفید=white@adjective-before-noun قمیض=shirt | V چاہیے=want:چاہیے ۔
      also: S E V
      not: سفید قمیض > سفیدی قمیض / سفیدے قمیض @word-never-changes(سفید) / سفید کی قمیض @word-not-needed(کی)
    what-kind.2:
      say: E نینا=nina کو=DATIVE | S نئے=new@adjective-agrees جوتے=shoe+PLURAL | V چاہئیں=need:چاہیے+PLURAL ۔
      also: S E V
      not: نئے جوتے > نیا جوتے / نئی جوتے @adjective-agrees / نئے جوتوں @subject-case(NOMINATIVE)
    what-kind.3:
      say: X [ کیا=QUESTION ] | E آپ=you:آپ کے_پاس=next-to | S [ کوئی=INDEFINITE ] بڑا=big@adjective-before-noun ڈبا=box | V ہے=be>have ؟
      also:
        - E S V X
        - E X S V / S V E
      not: کوئی بڑا ڈبا > کوئی بڑی ڈبا / کوئی بڑے ڈبا @adjective-agrees / کوئی بڑا کا ڈبا @word-not-needed(کا)
    what-kind.4:
      say: E اسے=she+DATIVE | S لال=red@adjective-before-noun لباس=dress | V پسند=like ہے=be ۔
      also: S E V
    what-kind.5:
      say: S یہ=this>that | C اچھی=good@adjective-agrees قیمت=price | V ہے=be ۔
      also: یہ قیمت اچھی ہے۔
      not: اچھی > اچھا / اچھے @noun-gender(قیمت,FEMININE) / اچھی کی @word-not-needed(کی)
    counting-and-amounts.1:
      say: S ٹام=tom | O تین=three@word-before-noun(تین) ٹماٹر=tomato | V خریدتا=buy ہے=AUXILIARY ۔
      not: تین ٹماٹر > تین ٹماٹروں / تین ٹماٹریں @word-never-changes(ٹماٹر) / تین کی ٹماٹر @word-not-needed(کی)
    counting-and-amounts.2:
      say: E ہمیں=we+DATIVE | S چھ=six انڈے=egg+PLURAL@plural-form | V چاہئیں=need:چاہیے+PLURAL ۔
      also: S E V
      not: انڈے > انڈا / انڈیں @plural-form / انڈوں @subject-case(NOMINATIVE)
    counting-and-amounts.3:
      say: E مجھے=i+DATIVE | S پانی=water کی=of دو=two بوتلیں=bottle+PLURAL@plural-form | V چاہئیں=want:چاہیے+PLURAL ۔
      also:
        - S E V
        - مجھے دو پانی کی بوتلیں چاہئیں۔
        - مجھے دو بوتلیں پانی کی چاہئیں۔
        - مجھے دو بوتلیں پانی چاہئیں۔
    counting-and-amounts.4:
      say: P اس{is}=this+OBLIQUE گلی=street میں=in>on | S بہت_سی=many@adjective-agrees دکانیں=store+PLURAL | V ہیں=exist ۔
      also: S P V
      not: بہت_سی دکانیں > بہت_سی دکان @plural-form / بہت_سے دکانیں @noun-gender(دکان,FEMININE) / بہت_سی دکانوں @subject-case(NOMINATIVE)
    counting-and-amounts.5:
      say: E میرے=my>i پاس=next-to | S تھوڑے=a-little@word-before-noun(تھوڑے) [ سے=SOFTENER ] پیسے=money | V ہیں=be>have ۔
      also: S E V
    story.1:
      say: E لیو=leo کو=DATIVE | S نیا=new کوٹ=coat | V چاہیے=want:چاہیے ۔
    story.2:
      say: S وہ=he اور=and میا=mia | P ایک=INDEFINITE مہنگی=expensive دکان=store میں=in | V ہیں=be ۔
    story.3:
      say: S لیو=leo | O پانچ=five کالے=black اور=and چار=four نیلے=blue کوٹ=coat | V پہن=wear کر=CONVERB دیکھتا=see>try-on ہے=AUXILIARY ۔
    story.4:
      say: E اسے=he+DATIVE | S یہ=this کوٹ=coat | V پسند=like:پسند_آنا نہیں=not آتے=come ۔
    story.5:
      say: T پھر=then | S وہ=he | P کرسی=chair پر=on | O ایک=INDEFINITE بھورا=brown کوٹ=coat | V دیکھتا=see ہے=AUXILIARY ۔
    story.6:
      say: E مجھے=i+DATIVE | S یہ=this خوبصورت=beautiful کوٹ=coat | V چاہیے=want:چاہیے !
    story.7:
      say: X لیو=leo ، | S یہ=this>that | C تمہارا=your ہی=EMPHASIS پرانا=old کوٹ=coat | V ہے=be ۔
  questions:
    - لیو کتنے کالے کوٹ پہن کر دیکھتا ہے؟ | پانچ۔ | چار۔ | دو۔
    - لیو کو کون سا کوٹ پسند آتا ہے؟ | اپنا پرانا کوٹ۔ | ایک نیلا کوٹ۔ | میا کا کوٹ۔

getting-to-know-you:
  title: جان پہچان
  patterns:
    asking-what-who:
      name: کیا اور کون والے سوال
      shape:
        - S کیا V ؟
        - S کون ہے ؟
      notes: question-word-in-place question-word-before-verb
      forms: کون ← کس کا، کس کو
    asking-where-when:
      name: کہاں اور کب والے سوال
      shape:
        - S کہاں V ؟
        - S کب V ؟
      notes: question-word-before-verb verb-last
  sentences:
    asking-what-who.1:
      say: S [ تم=you ] | O کیا=what@question-word-before-verb | V پڑھتی=study ہو=AUXILIARY ؟
      also:
        - O V S
        - تم پڑھتی کیا ہو؟
      not: کیا پڑھتی > کون پڑھتی @word-for-this-sense(کیا,کون) / کس پڑھتی @word-for-this-sense(کیا,کس) / کیا پڑھتا @form-matches-listener
    asking-what-who.2:
      say: S آپ=you:آپ>your کا=of نام=name | C کیا=what@question-word-before-verb | V ہے=be ؟
      also:
        - آپ کا کیا نام ہے؟
        - کیا نام ہے آپ کا؟
        - نام کیا ہے آپ کا؟
      not: کا نام کیا > کا نام کون @word-for-this-sense(کیا,کون) / کا نام کس @word-for-this-sense(کیا,کس) / کی نام کیا @possessive-agrees
    asking-what-who.3:
      say: S وہ=that لمبی=tall خاتون=woman | C کون=who@question-word-before-verb | V ہیں=be+HONORIFIC ؟
      also: C V S
    asking-what-who.4:
      say: S اس{is}=this+OBLIQUE لفظ=word کا=of مطلب=meaning>mean | C کیا=what@question-word-before-verb | V ہے=be>mean ؟
      also:
        - اس لفظ کا کیا مطلب ہے؟
        - کیا مطلب ہے اس لفظ کا؟
      not: اس لفظ کا > یہ لفظ کا @postposition-takes-case(کا,OBLIQUE) / اس لفظ کی @possessive-agrees / اس لفظ @word-needed(کا)
    asking-what-who.5:
      say: E کس=who+OBLIQUE@form-of-word(کون,کس) کو=DATIVE | O سوال=question | V پوچھنا=ask ہے=be>have ؟
      also: O E V
    asking-where-when.1:
      say: S [ تم=you ] | P کہاں=where@question-word-before-verb | V رہتی=live ہو=AUXILIARY ؟
      also:
        - P V S
        - تم رہتی کہاں ہو؟
      not: تم کہاں رہتی ہو > کیا تم کہاں رہتی ہو @word-not-needed(کیا) / کہاں ہو تم رہتی @helper-after-verb / تم کہاں رہتی ہے @verb-agrees
    asking-where-when.2:
      say: S پارٹی=party | T کب=when@question-word-before-verb | V شروع=start:شروع_ہونا ہوگی=be+FUTURE ؟
      also:
        - T V S
        - پارٹی شروع کب ہوگی؟
    asking-where-when.3:
      say: S واش_روم=restroom | P کہاں=where@question-word-before-verb | V ہے=be ؟
      also: P V S
      not: کہاں > جہاں @word-for-this-sense(کہاں,جہاں) / کہاں میں @word-not-needed(میں) / کیا کہاں @word-not-needed(کیا)
    asking-where-when.4:
      say: S لائبریری=library | T کب=when@question-word-before-verb | V بند=close:بند_ہونا ہوتی=be ہے=AUXILIARY ؟
      also:
        - T V S
        - لائبریری بند کب ہوتی ہے؟
      not: کب بند ہوتی > جب بند ہوتی @word-for-this-sense(کب,جب) / کب کو بند ہوتی @word-not-needed(کو) / کب بند ہوتا @noun-gender(لائبریری,FEMININE)
    asking-where-when.5:
      say: S ہمارے=our مہمان=guest | P کہاں=where@question-word-before-verb | V ہیں=be ؟
      also: P V S
    story.1:
      say: S لیو=leo | P ٹرین=train میں=in>on | R ایک=INDEFINITE خاتون=woman سے=with:سے | V بات=talk کرتا=do ہے=AUXILIARY ۔
    story.2:
      say: S آپ=you:آپ | P کہاں=where | V کام=work کرتی=do ہیں=AUXILIARY ؟
    story.3:
      say: S میں{maiṅ}=i | P پرانے=old پل=bridge کے_قریب=near | Pb ایک=INDEFINITE دفتر=office میں=in | V کام=work کرتی=do ہوں=AUXILIARY ۔
    story.4:
      say: S میری=my چھوٹی_بہن=younger-sister بھی=also | P وہیں=there+EMPHASIS | V کام=work کرتی=do ہے=AUXILIARY ، | L2 اور=and | S2 اس=she>her کی=of باس=boss | C2 بہت=very سخت=strict | V2 ہے=be !
      clauses: 2=main
    story.5:
      say: S آپ=you:آپ>your کی=of چھوٹی_بہن=younger-sister کا=of نام=name | C کیا=what | V ہے=be ؟
    story.6:
      say: S اس=she>her کا=of نام=name | C میا=mia | V ہے=be ۔
    story.7:
      say: S میں{maiṅ}=i ہی=EMPHASIS | C اس=she>her کی=of بہت=very سخت=strict باس=boss | V ہوں=be ۔
  questions:
    - دفتر کہاں ہے؟ | پل کے قریب۔ | لائبریری کے قریب۔ | ہوٹل کے قریب۔
    - ٹرین والی خاتون کون ہیں؟ | میا کی باس۔ | میا کی ڈاکٹر۔ | میا کی پڑوسن۔

in-town:
  title: شہر میں
  patterns:
    going-and-coming:
      name: کہیں جانا اور کہیں سے آنا
      shape:
        - S P جاتا ہے
        - S P سے آتا ہے
      notes: place-before-verb source-marker(سے) destination-marker(تک)
      forms:
        - بازار ← بازار جانا
        - ہوائی اڈا ← ہوائی اڈے جانا
        - پیرس ← پیرس سے آنا
    giving-instructions:
      name: ہدایت دینا
      shape:
        - O V+و
        - O V+یے
        - O مت V
      notes: command-form form-matches-listener negative-command-with(مت)
      forms:
        - تم ← دیکھو، کھولو، کرو
        - آپ ← دیکھیے، کھولیے، کیجیے
        - بھولنا ← مت بھولنا
  sentences:
    going-and-coming.1:
      say: S ٹام=tom | P بازار=market@place-before-verb | V جاتا=go ہے=AUXILIARY ۔
      not: بازار جاتا > بازار کا جاتا @word-not-needed(کا) / بازار جاتی @verb-agrees-gender / بازار جانا @present-for-habit
    going-and-coming.2:
      say: S یہ=this ٹرین=train | P پیرس=paris سے=from@source-marker(سے) | V آتی=come ہے=AUXILIARY ۔
      also: P S V
      not: پیرس سے > سے پیرس @word-after-noun(سے) / پیرس کا / پیرس نے @source-marker(سے)
    going-and-coming.3:
      say: X [ کیا=QUESTION ] | S یہ=this بس=bus | P ہوائی_اڈے=airport+OBLIQUE@destination-case(OBLIQUE) | V جاتی=go ہے=AUXILIARY ؟
      also:
        - S P V X / X P S V
        - S X P V
    going-and-coming.4:
      say: S ہم=we | T ہفتے=saturday کو=on:کو | P ساحل=beach [ پر=on>to@destination-marker(پر) ] | V جاتے=go ہیں=AUXILIARY ۔
      also: (S T P) V
    going-and-coming.5:
      say: S میں{maiṅ}=i | P اسٹیشن=station سے=from@source-marker(سے) | Pb دفتر=office [ تک=to:تک@destination-marker(تک) ] | M پیدل=walk | V جاتی=go>walk ہوں=AUXILIARY ۔
      also:
        - S (M P Pb / P M Pb) V / P Pb S M V / P S (Pb M) V
        - P Pb M S V
        - میں اسٹیشن سے دفتر کو پیدل جاتی ہوں۔
      not: اسٹیشن سے دفتر تک > سے اسٹیشن تک دفتر @word-after-noun(سے) / اسٹیشن سے تک دفتر @word-after-noun(تک) / اسٹیشن کو دفتر تک @source-marker(سے)
    giving-instructions.1:
      say: X [ براہ_کرم=please ] | O دروازہ=door | V کھولیے=open+IMPERATIVE+POLITE@command-form ۔
      also: O X V / O V ، X
      not: کھولیے > کھولو / کھول @form-matches-listener / کھولتی @command-form
    giving-instructions.2:
      say: P نکڑ=corner پر=at | Pb دائیں=right-direction | V مڑیے=turn+IMPERATIVE+POLITE@command-form ۔
      also: Pb P V
      not: مڑیے > مڑو / مڑ @form-matches-listener / مڑتا @command-form
    giving-instructions.3:
      say: O نقشہ=map | V دیکھو=look+IMPERATIVE@command-form ۔
      not: نقشہ دیکھو > نقشہ دیکھتا / نقشہ دیکھنے @command-form / نقشہ کا دیکھو @verb-takes-direct-object(دیکھنا)
    giving-instructions.4:
      say: O [ اپنا=own>your@own-possessive(اپنا) ] ٹکٹ=ticket | V مت=not:مت@negative-command-with(مت) بھولنا=forget+IMPERATIVE !
      also: اپنا ٹکٹ بھولنا مت!
    giving-instructions.5:
      say: X [ براہ_کرم=please ] | P یہاں=here | V انتظار=wait کیجیے=do+IMPERATIVE+POLITE@form-of-word(کرنا,کیجیے) ۔
      also:
        - P X V / P V ، X
        - X V P
      not: کیجیے > کرو / کر @form-matches-listener / کرتے @command-form
    story.1:
      say: S میا=mia | M ٹام=tom کے=of کتے=dog کے_ساتھ=with | P پارک=park | V جاتی=go ہے=AUXILIARY ۔
    story.2:
      say: S وہ=she | O گھر=home کا=of راستہ=way-route | V بھول=forget جاتی=PERFECTIVE@compound-verb-nuance(جانا) ہے=AUXILIARY | L2 اور=and | R2 ٹام=tom کو=to | V2 فون=call کرتی=do ہے=AUXILIARY ۔
      clauses: 2=main
    story.3:
      say: V فکر=worry مت=not:مت کرو=do+IMPERATIVE ، | P2 کتے=dog کے_پیچھے=behind | V2 چلو=follow+IMPERATIVE ۔
      clauses: 2=main
    story.4:
      say: S کتا=dog | P پارک=park سے=from | Pb بازار=market کی_طرف=toward>to | V دوڑتا=run ہے=AUXILIARY ۔
    story.5:
      say: P وہاں=there | S کتا=dog | V بیٹھ=sit جاتا=PERFECTIVE ہے=AUXILIARY | L2 اور=and | O2 ایک=INDEFINITE بڑی=big ہڈی=bone کو=OBJECT | V2 دیکھتا=look ہے=AUXILIARY ۔
      clauses: 2=main
    story.6:
      say: S میا=mia | T دس=ten منٹ=minute | V انتظار=wait کرتی=do ہے=AUXILIARY | L2 اور=and | T2 پھر=then | O2 ہڈی=bone | V2 خرید=buy لیتی=PERFECTIVE ہے=AUXILIARY ۔
      clauses: 2=main
    story.7:
      say: T اب=now | E کتے=dog کو=DATIVE | S گھر=home کا=of راستہ=way-route | V یاد=remember:یاد_آنا آ=come جاتا=PERFECTIVE ہے=AUXILIARY !
  questions:
    - کتا دوڑ کر کہاں جاتا ہے؟ | بازار۔ | اسٹیشن۔ | ساحل پر۔
    - میا کیا خریدتی ہے؟ | ہڈی۔ | نقشہ۔ | ٹکٹ۔

free-time:
  title: فرصت کا وقت
  patterns:
    being-able:
      name: بتانا کہ آپ کیا کر سکتے ہیں
      shape:
        - S O V سکتا ہے
        - E کو V+نا آتا ہے
      notes: ability-with(سکنا) verb-form-before(سکنا,STEM) ability-with(آنا)
      forms:
        - تیرنا ← تیر سکتا ہوں
        - آنا ← آ سکتے ہیں
        - ناچنا ← مجھے ناچنا آتا ہے
    how-often:
      name: بتانا کہ کتنی بار
      shape: S T O V+تا ہے
      notes: frequency-before-verb present-for-habit
      forms:
        - کبھی کبھی، اکثر، ہمیشہ
        - ہفتہ ← ہفتے میں ایک بار
  sentences:
    being-able.1:
      say: S میں{maiṅ}=i | V تیر=swim+STEM سکتا=can@ability-with(سکنا) ہوں=AUXILIARY ۔
      not: تیر سکتا > تیرنا سکتا / تیرتا سکتا @verb-form-before(سکنا,STEM) / سکتا تیر @helper-after-verb
    being-able.2:
      say: S عمر=omar | O گٹار=guitar | V بجا=play-music+STEM سکتا=can@ability-with(سکنا) ہے=AUXILIARY ۔
      also: O S V
      not: بجا > بجانا / بجاتا @verb-form-before(سکنا,STEM) / کھیل @word-for-this-sense(بجانا,کھیلنا)
    being-able.3:
      say: X [ کیا=QUESTION ] | E تمہیں=you+DATIVE | S ناچنا=dance+INFINITIVE | V آتا=come>can@ability-with(آنا) ہے=AUXILIARY ؟
      also:
        - E S V X
        - E X S V / X S E V / S V E
        - S V X ~E
    being-able.4:
      say: S میرے=my والد=father | V گا=sing+STEM نہیں=not سکتے=can+HONORIFIC@ability-with(سکنا) ۔
      also: میرے والد نہیں گا سکتے۔
    being-able.5:
      say: S ہم=we | T کل=tomorrow | V آ=come+STEM سکتے=can@ability-with(سکنا) ہیں=AUXILIARY ۔
      also: T S V
      not: آ سکتے > آنا سکتے / آتے سکتے @verb-form-before(سکنا,STEM) / آ سکتا @verb-agrees
    how-often.1:
      say: S لیو=leo | T اکثر=often@frequency-before-verb | V سفر=travel کرتا=do ہے=AUXILIARY ۔
      also: T S V
      not: اکثر سفر کرتا > سفر کرتا اکثر @frequency-before-verb / اکثر سفر کرنا @present-for-habit / اکثر سفر @word-needed(کرتا)
    how-often.2:
      say: S میں{maiṅ}=i | T [ ہر=every@word-before-noun(ہر) ] روز=day:روز | V پڑھتی=read ہوں=AUXILIARY ۔
      also: T S V
      not: ہر روز > روز ہر @word-before-noun(ہر) / ہر روز پر @word-not-needed(پر) / سب روز @word-for-this-sense(ہر,سب)
    how-often.3:
      say: S ہم=we | T کبھی_کبھی=sometimes@frequency-before-verb | O پرانی=old فلمیں=movie+PLURAL | V دیکھتے=watch ہیں=AUXILIARY ۔
      also: (S T O) V
    how-often.4:
      say: S وہ=she | P گاڑی=car میں=in | T ہمیشہ=always@frequency-before-verb | O موسیقی=music | V سنتی=listen ہیں=AUXILIARY+HONORIFIC ۔
      also:
        - (S P T) O V / S (P T O) V
        - (T P) O S V / P S O T V / T S O P V
    how-often.5:
      say: S وہ=they | T ہفتے=week میں=in>every@time-marker(میں) ایک_بار=once | O ٹینس=tennis | V کھیلتی=play ہیں=AUXILIARY ۔
      also: (S T O) V
      not: ہفتے میں > میں ہفتے @word-after-noun(میں) / ہفتے پر / ہفتے کا @time-marker(میں)
    story.1:
      say: S نینا=nina | T اکثر=often | P دریا=river پر=at>to | V جاتی=go ہے=AUXILIARY ، | L2 لیکن=but | S2 وہ=she | V2 تیر=swim نہیں=not سکتی=can ۔
      clauses: 2=main
    story.2:
      say: S سلوا_صاحب=mr-silva | T ہر=every صبح=morning | P وہاں=there | V تیرتے=swim ہیں=AUXILIARY ۔
    story.3:
      say: X کیا=QUESTION | S آپ=you:آپ | R مجھے=i+DATIVE | V سکھا=teach سکتے=can ہیں=AUXILIARY ؟
    story.4:
      say: X جی_ہاں=yes+POLITE ، | L لیکن=but | E مجھے=i+DATIVE بھی=also | S مدد=help-noun | V چاہیے=need:چاہیے ، | S2 میں{maiṅ}=i | O2 تصویریں=photo+PLURAL | V2 نہیں=not بھیج=send سکتا=can ۔
      clauses: 2=main
    story.5:
      say: S وہ=they | T ہر=every ہفتے=saturday کے=of دن=day | M ایک_ساتھ=together | V مشق=practice-verb کرتے=do ہیں=AUXILIARY ۔
    story.6:
      say: T اب=now | S نینا=nina | V تیر=swim سکتی=can ہے=AUXILIARY ۔
    story.7:
      say: L اور=and | S سلوا_صاحب=mr-silva | T ہر=every روز=day:روز | O اپنی=own>his بلی=cat کی=of بیس=twenty تصویریں=photo+PLURAL | V بھیجتے=send ہیں=AUXILIARY !
  questions:
    - نینا اور سلوا صاحب کب کب ایک ساتھ مشق کرتے ہیں؟ | ہر ہفتے کے دن۔ | ہر صبح۔ | ہر اتوار کو۔
    - سلوا صاحب کی تصویروں میں کیا ہے؟ | ان کی بلی۔ | ان کا باغ۔ | دریا۔
