first-sentences:
  title: اولین جمله‌ها
  patterns:
    who-does-what:
      name: چه کسی چه می‌کند
      shape: S O V
      notes: subject-first verb-last verb-agrees
      forms:
        - من → می‌خرم
        - او → می‌خرد
        - ما → می‌خریم
        - آن‌ها → می‌خرند
    who-someone-is:
      name: معرفی افراد
      shape: S C V
      notes: be-for-identity(بودن) complement-before-verb verb-agrees
      forms:
        - من → هستم
        - تو → هستی
        - او → است
        - ما → هستیم
        - شما → هستید
        - آن‌ها → هستند
  sentences:
    who-does-what.1:
      say: S میا=mia | O چای=tea | V می‌نوشد=drink@verb-agrees .
      not: چای می‌نوشد > می‌نوشد چای @verb-last / چای می‌نوشم / چای نوشیدن @verb-agrees
    who-does-what.2:
      say: S [ من=i ] | O انگلیسی=english | V صحبت=speak می‌کنم=speak+PART@light-verb(کردن) .
      not: صحبت می‌کنم > می‌کنم صحبت @word-before-word(صحبت,می‌کنم) / صحبت می‌کند / صحبت می‌کنی @verb-agrees
    who-does-what.3:
      say: S [ ما=we ] | O [ یک=one>INDEFINITE ] تاکسی=taxi | V لازم=need داریم=need+PART@verb-agrees .
      not: تاکسی لازم داریم > لازم داریم تاکسی @verb-last / تاکسی لازم دارم / تاکسی لازم دارند @verb-agrees
    who-does-what.4:
      say: S عمر=omar | O نان=bread | V می‌خرد=buy@verb-agrees .
      not: نان می‌خرد > می‌خرد نان @object-before-verb / نان می‌خرم / نان خریدن @verb-agrees
    who-does-what.5:
      say: S بچه‌ها=child+PLURAL | O سیب=apple | V می‌خورند=eat@verb-agrees .
    who-someone-is.1:
      say: S سارا=sara | C پزشک=doctor@no-article | V است=be@be-for-identity(است) .
      not: پزشک است > است پزشک @complement-before-verb / پزشک هستم / پزشک هستی @verb-agrees
    who-someone-is.2:
      say: S [ من=i ] | C دانشجو=student | V هستم=be@verb-agrees .
      not: هستم > است / هستی / هستیم @verb-agrees
    who-someone-is.3:
      say: S [ او=he ] | C معلم=teacher | V است=be@be-for-identity(است) .
      not: معلم است > معلم @word-needed(است) / است معلم @complement-before-verb / معلم هستم @verb-agrees
    who-someone-is.4:
      say: S [ ما=we ] | C همسایه=neighbor | V هستیم=be@verb-agrees .
      not: همسایه هستیم > هستیم همسایه @complement-before-verb / همسایه هستند / همسایه است @verb-agrees
    who-someone-is.5:
      say: S [ تو=you ] | C [ یک=one>INDEFINITE ] هنرمند=artist | V هستی=be@verb-agrees !
    story.1:
      say: S تام=tom و=and میا=mia | C همسایه=neighbor | V هستند=be .
    story.2:
      say: S تام=tom | O یک=one>INDEFINITE ماهی=fish | V می‌پزد=cook:پختن .
    story.3:
      say: S میا=mia | O پنجره=window را=OBJECT | V باز=open می‌کند=open+PART .
    story.4:
      say: S یک=one>INDEFINITE گربه=cat | O ماهی=fish را=OBJECT | V می‌دزدد=steal !
    story.5:
      say: S تام=tom و=and میا=mia | V می‌خندند=laugh .
    story.6:
      say: S آن‌ها=they | O نان=bread | V می‌خورند=eat .
    story.7:
      say: T حالا=now | S آن‌ها=they | M با_هم=together | C دوست=friend | V هستند=be .
  questions:
    - چه کسی پنجره را باز می‌کند؟ | میا. | تام. | گربه.
    - تام و میا چه می‌خورند؟ | نان. | ماهی. | سیب.

daily-life:
  title: زندگی روزمره
  patterns:
    saying-when:
      name: بیان زمان
      shape:
        - S T O V
        - T S O V
      notes: time-after-subject time-first present-for-habit
      forms:
        - صبح → صبح‌ها
        - شب → شب‌ها
        - نه → ساعت نه
    saying-where:
      name: بیان مکان
      shape: S P V
      notes: place-before-verb place-marker(در)
      forms:
        - خانه → در خانه
        - میز → روی میز
        - تخت → زیر تخت
  sentences:
    saying-when.1:
      say: S نینا=nina | T صبح‌ها=morning+PLURAL | V می‌دود=run@present-for-habit .
      also: T S V
      not: صبح‌ها می‌دود > به صبح‌ها می‌دود @word-not-needed(به) / صبح‌ها می‌دوم / صبح‌ها دویدن @verb-agrees
    saying-when.2:
      say: S [ من=i ] | T امروز=today | V کار=work می‌کنم=work+PART@light-verb(کردن) .
      also: T S V
      not: امروز کار می‌کنم > در امروز کار می‌کنم @word-not-needed(در) / امروز می‌کنم کار @word-before-word(کار,می‌کنم) / امروز کار می‌کند @verb-agrees
    saying-when.3:
      say: S بانک=bank | T ساعت{sā'at-e}=oclock@word-before-word(ساعت,نه) نه{noh}=nine | V باز=open:باز_شدن می‌شود=open:باز_شدن+PART .
      also: T S V
      not: ساعت نه باز می‌شود > نه ساعت باز می‌شود @word-before-word(ساعت,نه) / به ساعت نه باز می‌شود @word-not-needed(به) / ساعت نه باز می‌شوم @verb-agrees
    saying-when.4:
      say: S [ ما=we ] | T یکشنبه‌ها=sunday+PLURAL | O فوتبال=soccer | V بازی=play می‌کنیم=play+PART@present-for-habit .
      also: T S O V
    saying-when.5:
      say: S [ او=he ] | T شب‌ها=night+PLURAL | V می‌نویسد=write@present-for-habit .
      also: T S V
      not: شب‌ها می‌نویسد > روی شب‌ها می‌نویسد @word-not-needed(روی) / شب‌ها می‌نویسی / شب‌ها نوشتن @verb-agrees
    saying-where.1:
      say: S سارا=sara | P در=at@place-marker(در) بیمارستان=hospital | V کار=work می‌کند=work+PART .
      also: P S V
      not: در بیمارستان > بیمارستان در @word-before-noun(در) / به بیمارستان @word-for-this-sense(در,به) / در بیمارستان را @word-not-needed(را)
    saying-where.2:
      say: S [ من=i ] | P نزدیک{nazdik-e}=near@position-noun(نزدیک) رودخانه=river | V زندگی=live می‌کنم=live+PART .
      also: P S V
      not: نزدیک رودخانه > رودخانه نزدیک @word-before-noun(نزدیک) / نزدیک از رودخانه @word-not-needed(از) / نزدیک رودخانه را @word-not-needed(را)
    saying-where.3:
      say: S کلیدها=key+PLURAL | P روی=on@position-noun(روی) میز=table | V هستند=be .
      also: P S V
      not: روی میز هستند > میز روی هستند @word-before-noun(روی) / روی میز @word-needed(هستند) / روی میز هستیم @verb-agrees
    saying-where.4:
      say: S گربه=cat | P زیر=under@position-noun(زیر) تخت=bed | V می‌خوابد=sleep .
      also: P S V / S V P
    saying-where.5:
      say: S [ ما=we ] | P [ در=at@place-marker(در) ] خانه=home | V هستیم=be .
      not: در خانه هستیم > خانه در هستیم @word-before-noun(در) / در خانه @word-needed(هستیم) / در خانه است @verb-agrees
    story.1:
      say: S عمر=omar | P در=at یک=one>INDEFINITE مدرسه=school | V کار=work می‌کند=work+PART .
    story.2:
      say: S او=he | T امروز=today | Tb دیر=late-adv | V بیدار=wake-up می‌شود=wake-up+PART .
    story.3:
      say: P در=in اتوبوس=bus | O صبحانه=breakfast | V می‌خورد=eat+he .
      notes: subject-in-verb
    story.4:
      say: T ساعت{sā'at-e}=oclock هشت=eight | P در=in کلاس=classroom | V است=be+he .
    story.5:
      say: L اما=but | S بچه‌ها=child+PLURAL | P آنجا=there | V نیستند=be+not .
    story.6:
      say: S سارا=sara | T ساعت{sā'at-e}=oclock نه{noh}=nine | V زنگ=call می‌زند=call+PART .
    story.7:
      say: X عمر=omar ، | S امروز=today | C تعطیل=holiday:تعطیل | V است=be !
  questions:
    - عمر کجا صبحانه می‌خورد؟ | در اتوبوس. | در خانه. | در مدرسه.
    - سارا کِی زنگ می‌زند؟ | ساعت نه. | ساعت هشت. | شب.

yes-and-no:
  title: بله و نه
  patterns:
    saying-no:
      name: منفی کردن جمله
      shape:
        - S O نمی+V
        - S C نیست
      notes: negative-in-verb negative-verb(نیست)
      forms:
        - می‌خورم → نمی‌خورم
        - است → نیست
        - هستیم → نیستیم
    yes-no-questions:
      name: پرسش با پاسخ بله یا نه
      shape:
        - S O V ؟
        - آیا S O V ؟
      notes: question-by-intonation question-with(آیا)
  sentences:
    saying-no.1:
      say: S [ من=i ] | O گوشت=meat | V نمی‌خورم=eat+not@negative-in-verb .
      not: نمی‌خورم > نه می‌خورم / می‌خورم نه @negative-in-verb / نمی‌خورد @verb-agrees
    saying-no.2:
      say: S میا=mia | O قهوه=coffee | V نمی‌نوشد=drink+not@negative-in-verb .
      not: نمی‌نوشد > نه می‌نوشد / می‌نوشد نیست @negative-in-verb / نمی‌نوشم @verb-agrees
    saying-no.3:
      say: X ببخشید=sorry ، | S [ من=i ] | V متوجه=understand:متوجه_شدن نمی‌شوم=understand:متوجه_شدن+PART+not@negative-in-verb .
      also: S V ، X
    saying-no.4:
      say: S [ ما=we ] | C گردشگر=tourist | V نیستیم=be+not@negative-verb(نیستیم) .
      not: نیستیم > نه هستیم @negation-with(نیستیم) / نیست / نیستند @verb-agrees
    saying-no.5:
      say: S تلفن=phone | P در=in کیف=bag | V نیست=be+not@negative-verb(نیست) .
      also: P S V
      not: نیست > نه است @negation-with(نیست) / نیست است @word-not-needed(است) / نیستم @verb-agrees
    yes-no-questions.1:
      say: X [ آیا=QUESTION@question-with(آیا) ] | S [ شما=you:شما@polite-you(شما) ] | O انگلیسی=english | V صحبت=speak می‌کنید=speak+PART ؟
      also: S X O V
      not: انگلیسی صحبت می‌کنید > می‌کنید انگلیسی صحبت @verb-last / انگلیسی صحبت می‌کند / انگلیسی صحبت می‌کنم @verb-agrees
    yes-no-questions.2:
      say: O کمک=help-noun | V لازم=need داری=need+PART+you@question-by-intonation ؟
      notes: subject-in-verb
      not: کمک لازم داری > داری کمک لازم @verb-last / لازم کمک داری @object-before-verb / کمک لازم داری است @word-not-needed(است)
    yes-no-questions.3:
      say: X [ آیا=QUESTION@question-with(آیا) ] | S قطار=train | P اینجا=here | V توقف=stop می‌کند=stop+PART ؟
      also: (X S P) V
    yes-no-questions.4:
      say: S لئو=leo | P [ در=at ] هتل=hotel | V است=be@question-by-intonation ؟
      not: لئو در هتل است > است لئو در هتل @question-by-intonation / لئو در هتل @word-needed(است) / لئو در هتل هستم @verb-agrees
    yes-no-questions.5:
      say: X [ آیا=QUESTION@question-with(آیا) ] | S [ آن‌ها=they ] | O نشانی=address را=OBJECT@specific-object-marked | V می‌دانند=know ؟
      also: (X S O) V
      not: می‌دانند > می‌داند / می‌دانیم / دانستن @verb-agrees
    story.1:
      say: S گربه=cat | O غذا=food | V نمی‌خورد=eat+not | L2 و=and | S2 آقای_سیلوا=mr-silva | R2 به=to سارا=sara | V2 زنگ=call می‌زند=call+PART .
      clauses: 2=main
    story.2:
      say: S گربه=cat | O دارو=medicine | V لازم=need دارد=need+PART ؟
    story.3:
      say: X ببخشید=sorry ، | V نمی‌دانم=know+not+i .
    story.4:
      say: T عصر=evening:عصر ، | S سارا=sara | O تام=tom و=and گربه=cat را=OBJECT | P در=in باغ=garden | V می‌بیند=see .
    story.5:
      say: X تام=tom ، | S تو=you | R به=to گربه=cat | V غذا=feed می‌دهی=feed+PART ؟
    story.6:
      say: X بله=yes ، | S میا=mia | Xb هم=also | R به=to گربه=cat | V غذا=feed می‌دهد=feed+PART .
    story.7:
      say: X آقای_سیلوا=mr-silva ، | S گربه=cat | O دکتر=doctor:دکتر | V لازم=need ندارد=need+PART+not !
  questions:
    - سارا گربه را کجا می‌بیند؟ | در باغ. | زیر تخت. | نزدیک رودخانه.
    - چه کسانی به گربه غذا می‌دهند؟ | تام و میا. | سارا و عمر. | لئو و نینا.

family:
  title: خانواده
  patterns:
    having-something:
      name: گفتن آنچه دارید
      shape: S O دارد
      notes: have-with(داشتن) verb-agrees negative-in-verb
      forms:
        - من → دارم
        - او → دارد
        - داریم → نداریم
    whose-it-is:
      name: بیان مالکیت
      shape: S C V
      notes: owner-after-thing ezafe-link possessive-ending
      forms:
        - چتر → چترِ تو
        - خانواده → خانوادهٔ من
        - مادرِ او → مادرش
  sentences:
    having-something.1:
      say: S تام=tom | O [ یک=one>INDEFINITE ] سگ=dog | V دارد=have@have-with(داشتن) .
      not: یک سگ دارد > دارد یک سگ @verb-last / یک سگ می‌دارد @form-of-word(داشتن,دارد) / یک سگ دارم @verb-agrees
    having-something.2:
      say: S [ من=i ] | O [ یک=one>INDEFINITE ] برادر_بزرگ‌تر=older-brother | V دارم=have@have-with(داشتن) .
      not: دارم > دارد / داری @verb-agrees / می‌دارم @form-of-word(داشتن,دارم)
    having-something.3:
      say: S [ شما=you:شما ] | O بچه=child | V دارید=have@have-with(داشتن) ؟
    having-something.4:
      say: S [ آن‌ها=they ] | O [ یک=one>INDEFINITE ] دختر=daughter | V دارند=have@verb-agrees .
      not: دارند > دارد / داریم / داشتن @verb-agrees
    having-something.5:
      say: S [ ما=we ] | O ماشین=car | V نداریم=have+not@negative-in-verb .
      not: نداریم > نه داریم @negative-in-verb / ندارند / ندارم @verb-agrees
    whose-it-is.1:
      say: S این=this | C خانوادهٔ=family+EZAFE@ezafe-link من=i>my | V است=be .
      also:
        - C S V
        - این خانواده‌ام است.
        - خانواده‌ام این است.
      not: خانوادهٔ من > من خانوادهٔ @owner-after-thing / خانوادهٔ از من @word-not-needed(از) / خانواده‌ام من @word-not-needed(من)
    whose-it-is.2:
      say: S عمر=omar | C شوهر{showhar-e}=husband+EZAFE@ezafe-link سارا=sara | V است=be .
      also: C S V
      not: شوهر سارا > سارا شوهر @owner-after-thing / شوهر از سارا @word-not-needed(از) / شوهرش سارا @ezafe-link
    whose-it-is.3:
      say: S این=this | C چتر{chatr-e}=umbrella+EZAFE@ezafe-link تو=you>your | V است=be ؟
      also: C S V
      not: چتر تو است > تو چتر است @owner-after-thing / چتر تو را است @word-not-needed(را) / چتر تو هستی @verb-agrees
    whose-it-is.4:
      say: S مادرش=mother+her@possessive-ending | C پرستار=nurse | V است=be .
    whose-it-is.5:
      say: S پدر_و_مادر{pedar_o_mādar-e}=parent+EZAFE@ezafe-link ما=we>our | O [ یک=one>INDEFINITE ] مزرعه=farm | V دارند=have .
    story.1:
      say: S میا=mia | P لای=in:لای کتاب{ketāb-e}=book آقای_سیلوا=mr-silva | O یک=one>INDEFINITE عکس=photo | V پیدا=find می‌کند=find+PART .
    story.2:
      say: P در=in عکس=photo ، | S مرد{mard-e}=man جوانی=young+INDEFINITE | Pb سوار{savār-e}=on:سوار موتورسیکلت=motorcycle | V است=be .
    story.3:
      say: S این=this | C پسرتان=son+your | V است=be ؟
    story.4:
      say: X نه=no ، | S این=this>that | C خودم=self+i | V هستم=be !
    story.5:
      say: S موتورسیکلت=motorcycle | P در=in گاراژ{gārāzh-e}=garage من=i>my | V است=be | L2 و=and | O2 کلیدش=key+its را=OBJECT | X2 هم=also | V2 دارم=have+i .
      clauses: 2=main
    story.6:
      say: T امروز=today | O وقت=time | V دارید=have+you ؟
    story.7:
      say: T بعدازظهر=afternoon ، | S همسایه‌ها=neighbor+PLURAL | O میا=mia و=and آقای_سیلوا=mr-silva را=OBJECT | P روی=on موتورسیکلت=motorcycle | V می‌بینند=see !
  questions:
    - میا عکس را کجا پیدا می‌کند؟ | لای یک کتاب. | در یک کیف. | در گاراژ.
    - مردِ توی عکس کیست؟ | آقای سیلوا. | پسر آقای سیلوا. | شوهر سارا.

at-home:
  title: در خانه
  patterns:
    describing-things:
      name: توصیف چیزها
      shape: S C است
      notes: complement-before-verb verb-agrees
    what-is-there:
      name: گفتن اینکه در جایی چه هست
      shape:
        - P S هست
        - P S نیست
      notes: existence-with(هست) absence-with(نیست) place-first
  sentences:
    describing-things.1:
      say: S آشپزخانه=kitchen | C کوچک=small@complement-before-verb | V است=be .
      not: کوچک است > است کوچک @complement-before-verb / کوچک هستم / کوچک هستند @verb-agrees
    describing-things.2:
      say: S آب=water | C سرد=cold@complement-before-verb | V است=be .
      not: سرد است > است سرد @complement-before-verb / سرد هستی @verb-agrees / سرد را است @word-not-needed(را)
    describing-things.3:
      say: S خانهٔ=house شما=you:شما>your | C قشنگ=beautiful:قشنگ@complement-before-verb | V است=be !
    describing-things.4:
      say: S حوله‌ها=towel+PLURAL | C تمیز=clean@word-never-changes(تمیز) | V هستند=be ؟
      not: تمیز هستند > تمیزها هستند @word-never-changes(تمیز) / هستند تمیز @complement-before-verb / تمیز هستیم @verb-agrees
    describing-things.5:
      say: S [ من=i ] | C خیلی=very@word-before-word(خیلی,خسته) خسته=tired | V هستم=be .
      not: خیلی خسته هستم > خسته خیلی هستم @word-before-word(خیلی,خسته) / خیلی خسته است @verb-agrees / خیلی خسته دارم @word-for-this-sense(هستم,دارم)
    what-is-there.1:
      say: P در=in باغ=garden | S [ یک=one>INDEFINITE ] درخت=tree | V هست=exist:هست@existence-with(هست) .
      also: S P V
      not: درخت هست > درخت @word-needed(هست) / درخت هستم / درخت هستند @verb-agrees
    what-is-there.2:
      say: P روی=on قفسه=shelf | S [ چند=a-few ] فنجان=cup@singular-after-number | V هست=exist:هست@existence-with(هست) .
      also: S P V
    what-is-there.3:
      say: P در=in حمام=bathroom | S دوش=shower | V هست=exist:هست@existence-with(هست) ؟
      also: S P V
      not: دوش هست > دوش را هست @word-not-needed(را) / دوش هستی @verb-agrees / دوش @word-needed(هست)
    what-is-there.4:
      say: P در=in یخچال=fridge | S شیر=milk | V نیست=exist:هست+not@absence-with(نیست) .
      also: S P V
      not: شیر نیست > نه شیر هست / شیر نه هست @absence-with(نیست) / شیر نیستم @verb-agrees
    what-is-there.5:
      say: P در=in اتاق{otāgh-e}=room من=i>my | S [ یک=one>INDEFINITE ] موش=mouse | V هست=exist:هست@existence-with(هست) !
      also: S P V
    story.1:
      say: S آپارتمان{āpārtemān-e}=apartment میا=mia | C قشنگ=nice | V است=be ، | L2 اما=but | P2 در=in آن=it | S2 هیچ=none صندلی‌ای=chair+INDEFINITE | V2 نیست=exist:هست+not .
      clauses: 2=main
    story.2:
      say: S امروز=today | C تولدش=birthday+her | V است=be | L2 و=and | S2 او=she | C2 تنها=alone | V2 است=be .
      clauses: 2=main
    story.3:
      say: T شب=evening | O صدایی=noise+INDEFINITE | V می‌شنود=hear+she .
    story.4:
      say: S چند=a-few نفر=people:نفر | P پشت{posht-e}=behind در=door | V هستند=be>exist !
    story.5:
      say: S آن‌ها=they | C همسایه‌هایش=neighbor+PLURAL+her | V هستند=be .
    story.6:
      say: S تام=tom | O کیک=cake | V می‌آورد=bring | L2 و=and | S2 هر_کس=everyone:هر_کس | O2 یک=one صندلی=chair | V2 می‌آورد=bring .
      clauses: 2=main
    story.7:
      say: T حالا=now | S آپارتمان=apartment | C پر=full | V است=be | L2 و=and | S2 میا=mia | C2 خوشحال=happy | V2 است=be .
      clauses: 2=main
  questions:
    - چه کسی پشت در است؟ | همسایه‌های میا. | پدر و مادر میا. | برادر بزرگ‌تر میا.
    - هر کس چه می‌آورد؟ | یک صندلی. | یک فنجان. | یک کتاب.

food:
  title: غذا
  patterns:
    liking-things:
      name: گفتن آنچه دوست دارید
      shape: S O دوست دارد
      notes: like-with(دوست_داشتن) specific-object-marked
      forms:
        - دوست دارم → دوست ندارم
    wanting-and-ordering:
      name: خواستن و سفارش دادن
      shape:
        - S O می‌خواهد
        - لطفاً O می‌خواهم
      notes: want-with(خواستن) request-with(لطفاً)
      forms:
        - من → می‌خواهم
        - شما → می‌خواهید
        - می‌خواهد → نمی‌خواهد
  sentences:
    liking-things.1:
      say: S [ من=i ] | O شکلات=chocolate | V دوست=like@like-with(دوست_داشتن) دارم=like+PART .
      not: دوست دارم > دارم دوست @word-before-word(دوست,دارم) / دوست دارد @verb-agrees / دوست می‌کنم @fixed-expression(دوست_داشتن)
    liking-things.2:
      say: S [ تو=you ] | O پنیر=cheese | V دوست=like@like-with(دوست_داشتن) داری=like+PART ؟
    liking-things.3:
      say: S دخترم=daughter+my | O سبزیجات=vegetable | V دوست=like ندارد=like+PART+not@negative-in-verb .
      not: دوست ندارد > نه دوست دارد @negative-in-verb / دوست نیست @fixed-expression(دوست_داشتن) / ندارد دوست @word-before-word(دوست,ندارد)
    liking-things.4:
      say: S [ ما=we ] | O این=this رستوران=restaurant را=OBJECT@specific-object-marked | V دوست=like داریم=like+PART .
      also: O S V
      not: این رستوران را > این رستوران @specific-object-marked / را این رستوران @word-after-noun(را) / رستوران این را @word-before-noun(این)
    liking-things.5:
      say: S بچه‌ها=child+PLURAL | C عاشق{āshegh-e}=love@ezafe-link بستنی=ice-cream | V هستند=be>love .
    wanting-and-ordering.1:
      say: S [ من=i ] | O [ یک=one>INDEFINITE ] ساندویچ=sandwich | V می‌خواهم=want@want-with(خواستن) .
      not: یک ساندویچ می‌خواهم > می‌خواهم یک ساندویچ @verb-last / یک ساندویچ می‌خواهد / یک ساندویچ خواستن @verb-agrees
    wanting-and-ordering.2:
      say: S [ شما=you:شما ] | O شکر=sugar | V می‌خواهید=want@want-with(خواستن) ؟
      not: می‌خواهید > می‌خواهد / می‌خواهیم / خواستن @verb-agrees
    wanting-and-ordering.3:
      say: S [ او=she ] | O برنج=rice | V نمی‌خواهد=want+not@negative-in-verb .
      not: نمی‌خواهد > نه می‌خواهد @negative-in-verb / نمی‌خواهم / نمی‌خواهی @verb-agrees
    wanting-and-ordering.4:
      say: S [ من=i ] | O [ یک=one>INDEFINITE ] سالاد=salad | V می‌خواهم=want@want-with(خواستن) ، | X لطفاً=please .
      also:
        - (X S) O V
        - S O V ~X
        - O ، X / X O ~V
        - S O X V
    wanting-and-ordering.5:
      say: S [ ما=we ] | O آب‌میوه=juice | V می‌خواهیم=want@want-with(خواستن) ، | X لطفاً=please .
      also:
        - (X S) O V
        - S O V ~X
        - O ، X / X O ~V
        - S O X V
    story.1:
      say: S سارا=sara | C گرسنه=hungry | V است=be | L2 و=and | O2 سوپ=soup | V2 می‌خواهد=want .
      clauses: 2=main
    story.2:
      say: S عمر=omar | V آشپزی=cook می‌کند=cook+PART ، | L2 اما=but | S2 سوپش=soup+his | C2 خیلی=very شور=salty | V2 است=be .
      clauses: 2=main
    story.3:
      say: O سوپم=soup+my را=OBJECT | V دوست=like داری=like+PART+you ؟
    story.4:
      say: O کاسه‌اش=bowl+its را=OBJECT | V دوست=like دارم=like+PART+i .
    story.5:
      say: S عمر=omar | O سوپ=soup را=OBJECT | V می‌چشد=taste-verb | L2 و=and | R2 به=to یک=one>INDEFINITE رستوران=restaurant | V2 زنگ=call می‌زند=call+PART .
      clauses: 2=main
    story.6:
      say: O یک=one پیتزا=pizza | V می‌خواهیم=want+we ، | X لطفاً=please .
    story.7:
      say: S پیشخدمت=waiter | O نشانی{neshāni-ye}=address آن‌ها=they>their را=OBJECT | T از_قبل=already:از_قبل | V می‌داند=know .
  questions:
    - سارا چه چیزی را دوست دارد؟ | کاسه را. | سوپ را. | نان را.
    - عمر چه سفارش می‌دهد؟ | پیتزا. | سالاد. | برنج.

shopping:
  title: خرید
  patterns:
    what-kind:
      name: آوردن صفت برای اسم
      shape: S O V
      notes: adjective-after-noun ezafe-link
      forms:
        - پیراهن → پیراهنِ سفید
        - جعبه → جعبهٔ بزرگ
        - کفش‌ها → کفش‌های نو
    counting-and-amounts:
      name: تعداد و مقدار
      shape: S O V
      notes: singular-after-number word-before-noun(سه)
      forms:
        - تخم‌مرغ → شش تخم‌مرغ، شش تا تخم‌مرغ
        - آب → دو بطری آب
        - پول → کمی پول
  sentences:
    what-kind.1:
      say: S [ من=i ] | O [ یک=one>INDEFINITE ] پیراهن{pirāhan-e}=shirt+EZAFE@ezafe-link سفید=white@adjective-after-noun | V می‌خواهم=want .
      not: یک پیراهن سفید > یک سفید پیراهن / سفید یک پیراهن @adjective-after-noun / پیراهن یک سفید @word-before-noun(یک)
    what-kind.2:
      say: S نینا=nina | O کفش{kafsh-e}=shoe+EZAFE@ezafe-link نو=new:نو@adjective-after-noun | V لازم=need دارد=need+PART .
      not: کفش نو > نو کفش @adjective-after-noun / کفش نوها @word-never-changes(نو) / کفش‌ها نو @ezafe-link
    what-kind.3:
      say: S [ شما=you:شما ] | O [ یک=one>INDEFINITE ] جعبهٔ=box+EZAFE@ezafe-link بزرگ=big | V دارید=have ؟
    what-kind.4:
      say: S [ او=she ] | O لباس{lebās-e}=dress+EZAFE قرمز=red@adjective-after-noun را=OBJECT@specific-object-marked | V دوست=like دارد=like+PART .
      also: O S V
      not: لباس قرمز را > قرمز لباس را @adjective-after-noun / را لباس قرمز @word-after-noun(را) / لباس از قرمز را @word-not-needed(از)
    what-kind.5:
      say: S [ این=this>that ] | C قیمت{gheymat-e}=price+EZAFE خوبی=good+INDEFINITE@adjective-after-noun | V است=be .
    counting-and-amounts.1:
      say: S تام=tom | O سه=three [ تا=CLASSIFIER ] گوجه‌فرنگی=tomato@singular-after-number | V می‌خرد=buy .
      not: سه تا گوجه‌فرنگی > سه تا گوجه‌فرنگی‌ها @singular-after-number / سه گوجه‌فرنگی تا @word-before-noun(تا) / گوجه‌فرنگی سه @word-before-noun(سه)
    counting-and-amounts.2:
      say: S [ ما=we ] | O شش=six [ تا=CLASSIFIER ] تخم‌مرغ=egg@singular-after-number | V لازم=need داریم=need+PART .
      not: شش تا تخم‌مرغ > شش تا تخم‌مرغ‌ها / شش تخم‌مرغ‌ها @singular-after-number / تخم‌مرغ شش @word-before-noun(شش)
    counting-and-amounts.3:
      say: S [ من=i ] | O دو=two بطری=bottle@singular-after-number آب=water | V می‌خواهم=want .
      not: دو بطری آب > دو بطری‌ها آب / دو بطری‌های آب @singular-after-number / بطری دو آب @word-before-noun(دو)
    counting-and-amounts.4:
      say: P در=in این=this خیابان=street | S مغازه‌های=store+PLURAL+EZAFE زیادی=many+INDEFINITE@word-after-noun(زیادی) | V هست=exist:هست .
      also: S P V
    counting-and-amounts.5:
      say: S [ من=i ] | O کمی=a-little@word-before-noun(کمی) پول=money | V دارم=have .
      also:
        - من پول کمی دارم.
        - پول کمی دارم.
      not: پول دارم > پول‌ها دارم @singular-after-number / تا پول دارم @word-not-needed(تا) / پول دارد @verb-agrees
    story.1:
      say: S لئو=leo | O یک=one>INDEFINITE پالتوی=coat نو=new:نو | V می‌خواهد=want .
    story.2:
      say: S او=he و=and میا=mia | P در=in یک=one>INDEFINITE مغازهٔ=store گران=expensive | V هستند=be .
    story.3:
      say: S لئو=leo | O پنج=five پالتوی=coat مشکی=black و=and چهار=four پالتوی=coat آبی=blue را=OBJECT | V امتحان=try-on می‌کند=try-on+PART .
    story.4:
      say: S او=he | O این=this پالتوها=coat+PLURAL را=OBJECT | V دوست=like ندارد=like+PART+not .
    story.5:
      say: T بعد=then | P روی=on صندلی=chair | O یک=one>INDEFINITE پالتوی=coat قهوه‌ای=brown | V می‌بیند=see+he .
    story.6:
      say: S من=i | O این=this پالتوی=coat زیبا=beautiful را=OBJECT | V می‌خواهم=want !
    story.7:
      say: X لئو=leo ، | S آن=that | C پالتوی=coat قدیمی{ghadimi-ye}=old خودت=own+your | V است=be .
  questions:
    - لئو چند پالتوی مشکی را امتحان می‌کند؟ | پنج تا. | چهار تا. | دو تا.
    - لئو کدام پالتو را دوست دارد؟ | پالتوی قدیمی خودش را. | یک پالتوی آبی را. | پالتوی میا را.

getting-to-know-you:
  title: آشنایی
  patterns:
    asking-what-who:
      name: پرسیدن از چیزها و افراد
      shape:
        - S چه V ؟
        - چه کسی O V ؟
      notes: question-word-in-place contraction(چه,است)
      forms:
        - چه + است → چیست
        - کی + است → کیست
    asking-where-when:
      name: پرسیدن از مکان و زمان
      shape:
        - S کجا V ؟
        - S کی V ؟
      notes: question-word-in-place contraction(کجا,است)
      forms:
        - کجا + است → کجاست
  sentences:
    asking-what-who.1:
      say: S [ تو=you ] | O چه=what@question-word-in-place | V می‌خوانی=study:خواندن ؟
      not: چه می‌خوانی > می‌خوانی چه @question-word-in-place / چیست می‌خوانی @word-for-this-sense(چه,چیست) / چه می‌خواند @verb-agrees
    asking-what-who.2:
      say: S اسم{esm-e}=name شما=you:شما>your | V چیست=what+be@contraction(چه,است) ؟
      not: چیست > چیست است @word-not-needed(است) / کیست @word-for-this-sense(چیست,کیست) / را چیست @word-not-needed(را)
    asking-what-who.3:
      say: S آن=that زن{zan-e}=woman قدبلند=tall | V کیست=who+be@contraction(کی,است) ؟
      not: کیست > چیست @word-for-this-sense(کیست,چیست) / کیست است @word-not-needed(است) / را کیست @word-not-needed(را)
    asking-what-who.4:
      say: S این=this کلمه=word | O چه=what@question-word-in-place | V معنی=mean می‌دهد=mean+PART ؟
    asking-what-who.5:
      say: S چه_کسی=who | O سؤال=question | V دارد=have@verb-agrees ؟
      not: چه_کسی سؤال دارد > چه_چیزی سؤال دارد @word-for-this-sense(چه_کسی,چه_چیزی) / چه_کسی دارد سؤال @verb-last / چه_کسی سؤال دارم @verb-agrees
    asking-where-when.1:
      say: S [ تو=you ] | P کجا=where@question-word-in-place | V زندگی=live می‌کنی=live+PART ؟
      also: P S V
      not: کجا زندگی می‌کنی > کجاست زندگی می‌کنی @word-for-this-sense(کجا,کجاست) / کجا می‌کنی زندگی @word-before-word(زندگی,می‌کنی) / کجا زندگی می‌کند @verb-agrees
    asking-where-when.2:
      say: S مهمانی=party | T کی=when@question-word-in-place | V شروع=start:شروع_شدن می‌شود=start:شروع_شدن+PART ؟
      also: T S V
      not: کی شروع می‌شود > شروع می‌شود کی @question-word-in-place / در کی شروع می‌شود @word-not-needed(در) / کی شروع می‌کند @transitive-pair(شروع_شدن,شروع_کردن)
    asking-where-when.3:
      say: S دستشویی=restroom | V کجاست=where+be@contraction(کجا,است) ؟
      also: V S
      not: کجاست > کجاست است @word-not-needed(است) / به کجاست @word-not-needed(به) / را کجاست @word-not-needed(را)
    asking-where-when.4:
      say: S کتابخانه=library | T کی=when@question-word-in-place | V تعطیل=close:تعطیل_شدن می‌شود=close:تعطیل_شدن+PART ؟
      also: T S V
    asking-where-when.5:
      say: S مهمان‌های=guest+PLURAL ما=we>our | P کجا=where@question-word-in-place | V هستند=be ؟
      also: P V S
    story.1:
      say: S لئو=leo | P در=in قطار=train | M با=with خانمی=woman:خانم+INDEFINITE | V حرف=talk می‌زند=talk+PART .
    story.2:
      say: S شما=you:شما | P کجا=where | V کار=work می‌کنید=work+PART ؟
    story.3:
      say: P در=in دفتری=office+INDEFINITE | Pb نزدیک{nazdik-e}=near پل{pol-e}=bridge قدیمی=old | V کار=work می‌کنم=work+PART+i .
    story.4:
      say: S خواهر_کوچک‌تر{khāhar-e_kuchektar-e}=younger-sister من=i>my | X هم=also | P آنجا=there | V کار=work می‌کند=work+PART | L2 و=and | S2 رئیسش=boss+her | C2 خیلی=very سخت‌گیر=strict | V2 است=be !
      clauses: 2=main
    story.5:
      say: S اسم{esm-e}=name خواهرتان=younger-sister:خواهر+your | V چیست=what+be ؟
    story.6:
      say: S اسمش=name+her | C میا=mia | V است=be .
    story.7:
      say: S من=i | C همان=same رئیس{ra'is-e}=boss خیلی=very سخت‌گیرش=strict+her | V هستم=be .
  questions:
    - دفتر کجاست؟ | نزدیک پل. | نزدیک کتابخانه. | نزدیک هتل.
    - خانمِ توی قطار کیست؟ | رئیس میا. | پزشک میا. | همسایهٔ میا.

in-town:
  title: در شهر
  patterns:
    going-and-coming:
      name: رفتن به جایی و آمدن از جایی
      shape:
        - S به P V
        - S از P V
      notes: destination-marker(به) source-marker(از) place-before-verb
    giving-instructions:
      name: دستور دادن و راهنمایی کردن
      shape:
        - O V
        - لطفاً O V
      notes: command-form form-matches-listener negative-in-verb
      forms:
        - می‌پیچید → بپیچید
        - نگاه می‌کنی → نگاه کن
        - فراموش کن → فراموش نکن
  sentences:
    going-and-coming.1:
      say: S تام=tom | P [ به=to@destination-marker(به) ] بازار=market | V می‌رود=go .
      also: S V P / P S V
      not: به بازار می‌رود > بازار به می‌رود @word-before-noun(به) / به بازار را می‌رود @word-not-needed(را) / به بازار می‌روم @verb-agrees
    going-and-coming.2:
      say: S این=this قطار=train | P از=from@source-marker(از) پاریس=paris | V می‌آید=come .
      also: P S V
      not: از پاریس > پاریس از @word-before-noun(از) / در پاریس @word-for-this-sense(از,در) / از پاریس را @word-not-needed(را)
    going-and-coming.3:
      say: S این=this اتوبوس=bus | P [ به=to@destination-marker(به) ] فرودگاه=airport | V می‌رود=go ؟
      also: S V P
      not: به فرودگاه می‌رود > فرودگاه به می‌رود @word-before-noun(به) / به فرودگاه را می‌رود @word-not-needed(را) / به فرودگاه می‌روند @verb-agrees
    going-and-coming.4:
      say: S [ ما=we ] | T شنبه‌ها=saturday+PLURAL | P [ به=to@destination-marker(به) ] ساحل=beach | V می‌رویم=go .
      also: (S T) (P V)
    going-and-coming.5:
      say: S [ من=i ] | P از=from@source-marker(از) ایستگاه=station | Pb تا=until>to دفتر=office | M پیاده=walk | V می‌روم=go>walk .
      also:
        - S (P M Pb) V / P Pb S M V
        - S P M V Pb
    giving-instructions.1:
      say: X [ لطفاً=please ] | O در=door را=OBJECT | V باز=open کنید=open+PART+IMPERATIVE@command-form .
      also: O X V / O V ، X
      not: باز کنید > باز کن @form-matches-listener / باز کردن @command-form / کنید باز @word-before-word(باز,کنید)
    giving-instructions.2:
      say: P سر{sar-e}=at:سر نبش=corner | Pb به=to راست=right-direction | V بپیچید=turn+IMPERATIVE@command-form .
      also: P V Pb
      not: بپیچید > بپیچ @form-matches-listener / پیچیدن @command-form / را بپیچید @word-not-needed(را)
    giving-instructions.3:
      say: O به=to نقشه=map | V نگاه=look کن=look+PART+IMPERATIVE@command-form .
      also: V O
    giving-instructions.4:
      say: O بلیتت=ticket+your را=OBJECT | V فراموش=forget نکن=forget+PART+not+IMPERATIVE@negative-command-with(نکن) !
      not: فراموش نکن > نه فراموش کن / فراموش نکردن @negative-command-with(نکن) / نکن فراموش @word-before-word(فراموش,نکن)
    giving-instructions.5:
      say: X [ لطفاً=please ] | P اینجا=here | V صبر=wait کنید=wait+PART+IMPERATIVE@command-form .
      also: P X V / P V ، X
    story.1:
      say: S میا=mia | M با=with سگ{sag-e}=dog تام=tom | P به=to پارک=park | V می‌رود=go .
    story.2:
      say: O راه{rāh-e}=way-route خانه=home را=OBJECT | V فراموش=forget می‌کند=forget+PART+she | L2 و=and | R2 به=to تام=tom | V2 زنگ=call می‌زند=call+PART .
      clauses: 2=main
    story.3:
      say: V نگران=worry نباش=worry+PART+not+IMPERATIVE ، | P2 دنبال{donbāl-e}=behind:دنبال>follow سگ=dog | V2 برو=go+IMPERATIVE>follow .
      clauses: 2=main
    story.4:
      say: S سگ=dog | P از=from پارک=park | Pb تا=until>to بازار=market | V می‌دود=run .
    story.5:
      say: S سگ=dog | P آنجا=there | V می‌نشیند=sit | L2 و=and | O2 به=to یک=one>INDEFINITE استخوان{ostokhān-e}=bone بزرگ=big | V2 نگاه=look می‌کند=look+PART .
      clauses: 2=main
    story.6:
      say: S میا=mia | T ده=ten دقیقه=minute | V صبر=wait می‌کند=wait+PART | L2 و=and | T2 بعد=then | O2 استخوان=bone را=OBJECT | V2 می‌خرد=buy .
      clauses: 2=main
    story.7:
      say: T حالا=now | S سگ=dog | O راه{rāh-e}=way-route خانه=home را=OBJECT | V به_یاد=remember می‌آورد=remember+PART !
  questions:
    - سگ تا کجا می‌دود؟ | تا بازار. | تا ایستگاه. | تا ساحل.
    - میا چه می‌خرد؟ | استخوان. | نقشه. | بلیت.

free-time:
  title: اوقات فراغت
  patterns:
    being-able:
      name: بیان توانایی
      shape: S می‌تواند O Vb
      notes: ability-with(توانستن) verb-form-after(توانستن,SUBJUNCTIVE) verb-agrees
      forms:
        - می‌رقصی → می‌توانی برقصی
        - می‌آییم → می‌توانیم بیاییم
        - شنا می‌کنم → می‌توانم شنا کنم
    how-often:
      name: گفتن اینکه چند وقت یک بار
      shape: S T O V
      notes: frequency-before-verb present-for-habit
      forms:
        - روز → هر روز
        - هفته → هفته‌ای یک بار
  sentences:
    being-able.1:
      say: S [ من=i ] | V می‌توانم=can@ability-with(توانستن) | Vb شنا=swim کنم=swim+PART+SUBJUNCTIVE .
      not: کنم > کردن / می‌کنم @verb-form-after(توانستن,SUBJUNCTIVE) / کند @verb-agrees
    being-able.2:
      say: S عمر=omar | V می‌تواند=can@ability-with(توانستن) | O گیتار=guitar | Vb بزند=play-music:زدن+SUBJUNCTIVE .
      also: S O V Vb
      not: بزند > زدن / می‌زند @verb-form-after(توانستن,SUBJUNCTIVE) / بزنم @verb-agrees
    being-able.3:
      say: S [ تو=you ] | V می‌توانی=can | Vb برقصی=dance+SUBJUNCTIVE@verb-form-after(توانستن,SUBJUNCTIVE) ؟
      not: برقصی > رقصیدن / می‌رقصی @verb-form-after(توانستن,SUBJUNCTIVE) / برقصد @verb-agrees
    being-able.4:
      say: S پدرم=father+my | V نمی‌تواند=can+not@negative-in-verb | Vb آواز=sing بخواند=sing+PART+SUBJUNCTIVE .
      also: پدرم آواز نمی‌تواند بخواند.
    being-able.5:
      say: S [ ما=we ] | V می‌توانیم=can@ability-with(توانستن) | T فردا=tomorrow | Vb بیاییم=come+SUBJUNCTIVE .
      also:
        - (S T) V Vb
        - S V Vb T
      not: بیاییم > آمدن / می‌آییم @verb-form-after(توانستن,SUBJUNCTIVE) / بیایند @verb-agrees
    how-often.1:
      say: S لئو=leo | T زیاد=often:زیاد@frequency-before-verb | V سفر=travel می‌کند=travel+PART .
      also:
        - T S V
        - لئو سفر زیاد می‌کند.
      not: سفر می‌کند > سفر کردن / سفر کن @present-for-habit / می‌کند سفر @word-before-word(سفر,می‌کند)
    how-often.2:
      say: S [ من=i ] | T هر=every@word-before-noun(هر) روز=day | V مطالعه=read:مطالعه_کردن می‌کنم=read:مطالعه_کردن+PART .
      also: T S V
      not: هر روز > روز هر @word-before-noun(هر) / هر روزها @number-takes-form(هر,SINGULAR) / به هر روز @word-not-needed(به)
    how-often.3:
      say: S [ ما=we ] | T گاهی=sometimes@frequency-before-verb | O فیلم‌های=movie+PLURAL قدیمی=old | V تماشا=watch می‌کنیم=watch+PART .
      also: T S O V
    how-often.4:
      say: S [ او=she ] | T همیشه=always@frequency-before-verb | P در=in ماشین=car | O [ به=to ] موسیقی=music | V گوش=listen می‌دهد=listen+PART .
      also: (S T P) O V
      not: می‌دهد > دادن @present-for-habit / می‌دهم / می‌دهی @verb-agrees
    how-often.5:
      say: S [ آن‌ها=they ] | T هفته‌ای=week+every@word-before-word(هفته‌ای,یک_بار) یک_بار=once | O تنیس=tennis | V بازی=play می‌کنند=play+PART .
      also: T S O V
      not: هفته‌ای یک_بار > هفته یک_بار @form-of-word(هفته,هفته‌ای) / هفته‌ای یک_وقت @word-for-this-sense(بار,وقت) / به هفته‌ای یک_بار @word-not-needed(به)
    story.1:
      say: S نینا=nina | T اغلب=often | P کنار=next-to رودخانه=river | V می‌رود=go ، | L2 اما=but | V2 نمی‌تواند=can+not+she | V2b شنا=swim کند=swim+PART .
      clauses: 2=main
    story.2:
      say: S آقای_سیلوا=mr-silva | T هر=every روز=day صبح=morning | P آنجا=there | V شنا=swim می‌کند=swim+PART .
    story.3:
      say: V می‌توانید=can+you | R به=to من=i | Vb یاد=teach بدهید=teach+PART ؟
    story.4:
      say: X بله=yes ، | L اما=but | S من=i | Xb هم=also | O کمک=help-noun | V لازم=need دارم=need+PART ؛ | V2 نمی‌توانم=can+not+i | O2 عکس=photo | V2b بفرستم=send .
      clauses: 2=main
    story.5:
      say: S آن‌ها=they | T هر=every شنبه=saturday | M با_هم=together | V تمرین=practice-verb می‌کنند=practice-verb+PART .
    story.6:
      say: T حالا=now | S نینا=nina | V می‌تواند=can | Vb شنا=swim کند=swim+PART .
    story.7:
      say: L و=and | S آقای_سیلوا=mr-silva | T هر=every روز=day | O بیست=twenty عکس=photo از=of گربه‌اش=cat+his | V می‌فرستد=send !
  questions:
    - نینا و آقای سیلوا چند وقت یک بار با هم تمرین می‌کنند؟ | هر شنبه. | هر روز صبح. | هر یکشنبه.
    - در عکس‌های آقای سیلوا چه هست؟ | گربه‌اش. | باغش. | رودخانه.
