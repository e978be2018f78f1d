emphasis:
  title: הדגשה
  patterns:
    singling-out:
      name: להבליט אדם או דבר
      shape:
        - C הוא ש+V O
        - דווקא P V O
      notes: single-out-with(הוא_ש) emphasis-first
      forms: נינה מצאה → נינה היא שמצאה
    leading-up:
      name: להוביל אל העיקר
      shape: מה ש+S V זה C
      notes: lead-up-with(מה_ש) focus-last
      forms: אני צריכה חדר → מה שאני צריכה זה חדר
  sentences:
    singling-out.1:
      say: S נינה=nina | V היא=she>be@single-out-with(היא_ש) זאת=this | L2 ש~=RELATIVE | V2 מצאה=find | O2 את=OBJECT המאובן=fossil | P2 ליד=near הגשר=bridge הישן=old .
      clauses: 2=C
      also:
        - S V L2 V2 P2 O2
        - זאת נינה שמצאה את המאובן ליד הגשר הישן.
        - נינה זאת שמצאה את המאובן ליד הגשר הישן.
        - נינה היא מי שמצאה את המאובן ליד הגשר הישן.
        - מי שמצאה את המאובן ליד הגשר הישן היא נינה.
        - מי שמצא את המאובן ליד הגשר הישן היא נינה.
        - נינה היא שמצאה את המאובן ליד הגשר הישן.
        - נינה היא שמצאה ליד הגשר הישן את המאובן.
        - מי שמצאה את המאובן ליד הגשר הישן זאת נינה.
        - מי שמצא את המאובן ליד הגשר הישן זאת נינה.
      not: ש~ מצאה > מי מצאה / איזו מצאה @single-out-with(היא_ש) / ש~ מצא @verb-agrees-gender
    singling-out.2:
      say: S הפשטות=simplicity של=of העיצוב=design הזה=this | V היא=she>be@single-out-with(היא_ש) | L2 ש~=RELATIVE | V2 עושה{osa}=make | O2 אותו=he>it | C2 יפה=beautiful | M2 כל_כך=so-degree .
      clauses: 2=C
      also: S V L2 V2 O2 M2 C2
      not: היא ש~ > הוא ש~ / הם ש~ @word-agrees-with(היא,פשטות) / ש~ היא @word-before-word(היא,ש)
    singling-out.3:
      say: S את{at}=you | V זאת=this>be@single-out-with(זאת_ש) | L2 ש~=RELATIVE | V2 הרגיעה=reassure | O2 אותי=i+OBJECT | L3 כש~=when-link:כש | V3 רציתי=want+i | V3b לסגור=close | O3 את=OBJECT הסטודיו=studio .
      clauses: 2=C 3=under-2
      also:
        - L3 V3 V3b O3 , S V L2 V2 O2
        - V S L2 V2 O2 L3 V3 V3b O3 / L3 V3 V3b O3 , V S L2 V2 O2
    singling-out.4:
      say: P@emphasis-first [ דווקא=EMPHASIS@single-out-with(דווקא) ] בטוקיו=in+tokyo | V שיתפנו_פעולה=collaborate+we | T לראשונה=first-time | M בפרויקט=in+project גדול=large .
      also:
        - P T V M / P V M T
        - (T V) M P / V M T P
    singling-out.5:
      say: S הסרקזם=sarcasm שלו=his , | Sb [ ו~=and ] לא=not הביקורת=criticism [ שלו=his ] , | V הוא=he>be@single-out-with(הוא_ש) | L2 ש~=RELATIVE | V2 מעליב=offend | O2 את=OBJECT עמיתיו=colleague+his .
      clauses: 2=C
      also:
        - S V L2 V2 O2 , Sb
        - הסרקזם שלו, ולא הביקורת שלו, הוא מה שמעליב את עמיתיו.
        - הסרקזם שלו הוא מה שמעליב את עמיתיו, ולא הביקורת שלו.
        - מה שמעליב את עמיתיו הוא הסרקזם שלו, ולא הביקורת שלו.
      not: ש~ מעליב > מי מעליב / מה מעליב @single-out-with(הוא_ש) / ש~ מעליבים @verb-agrees
    leading-up.1:
      say: O2@opener-first(מה) מה=what@lead-up-with(מה_ש) | L2 ש~=RELATIVE | S2 אני=i | V2 צריכה=need | V זה=this>be | C חדר=room מרווח=spacious עם=with אוורור=ventilation טוב=good .
      clauses: 2=S
      also: C V O2 L2 S2 V2
      not: מה ש~ > מה @word-needed(ש) / איזה ש~ @lead-up-with(מה_ש) / ש~ מה @word-before-word(מה,ש)
    leading-up.2:
      say: O2@opener-first(מה) מה=what@lead-up-with(מה_ש) | L2 ש~=RELATIVE | S2 אנחנו=we | M2 הכי=most | V2 מעריצים=admire | M2b בנינה=in+nina | V זה=this>be | C החוסן=resilience שלה=her בתקופות=in+times-period קשות=difficult .
      clauses: 2=S
      also: C V O2 L2 S2 M2 V2 M2b
    leading-up.3:
      say: S2@opener-first(מה) מה=what@lead-up-with(מה_ש) | L2 ש~=RELATIVE | V2 מדאיג=worry-someone | O2 את=OBJECT החוקרים=researcher | V הוא=he>be | C אובדן=loss המגוון_הביולוגי=biodiversity בנהרות=in+river שלנו=our .
      clauses: 2=S
      also:
        - C V S2 L2 V2 O2
        - C V L2 V2 O2 ~S2
      not: מה ש~ מדאיג > מה מדאיג @word-needed(ש) / איזה ש~ מדאיג @lead-up-with(מה_ש) / מה ש~ מדאיגים @verb-agrees
    leading-up.4:
      say: O2@opener-first(כל_מה) כל=all [ מה=what@lead-up-with(כל_מה_ש) ] | L2 ש~=RELATIVE | S2 אני=i | V2 רוצה{rotsa}=want | T2 אחרי=after ישיבה=meeting מייגעת=tedious | V זה=this>be | C הליכה=walk-noun מרעננת=refreshing .
      clauses: 2=S
      also: T2 , O2 L2 S2 V2 V C / C V O2 L2 S2 V2 T2 / O2 L2 S2 V2 V C T2
    leading-up.5:
      say: O2@opener-first(מה) מה=what@lead-up-with(מה_ש) | L2 ש~=RELATIVE | V2 כדאי=should | E2 [ לך=to+you ] | V2b לעשות=do | T2 קודם=first-adv | V זה=this>be | V3 לנתק=unplug+INFINITIVE | O3 את=OBJECT כל=every המכשירים=appliance:מכשיר במטבח=in+kitchen .
      clauses: 2=S 3=C
      also:
        - O2 L2 (T2 V2-E2) V2b V V3 O3 / T2 , O2 L2 V2 E2 V2b V V3 O3 / O2 L2 V2 E2 V2b V (T2 V3) O3 / V3 O3 V O2 L2 V2 E2 V2b T2
        - O2 L2 V2 E2 T2 V2b V V3 O3
      not: מה ש~ > מה @word-needed(ש) / איזה ש~ @lead-up-with(מה_ש) / ש~ מה @word-before-word(מה,ש)
    story.1:
      say: T בכל=in+every בוקר=morning | V גילה=discover | S מר_סילבה=mr-silva | L2 ש~=that-clause | S2 שתיל=seedling נוסף=additional>other | V2 נעלם=disappear | P2 מגינתו=from+garden+his .
      clauses: 2=O
    story.2:
      say: S אני=i | C בטוח=certain | L2 ש~=that-clause | S2 הכלב=dog שלך=your | V2 הוא=he>be | L3 ש~=RELATIVE | V3 הורס=destroy | E3 לי=to+i>my | O3 את=OBJECT הירקות=vegetable .
      clauses: 2=O 3=C2
    story.3:
      say: S טום=tom | V הסכים=agree-consent | M בחוסר_רצון=reluctantly | Vb לבלות=spend-time | Mb איתו=with+he | O לילה=night קריר=chilly | Mc בשמירה=in+watch:שמירה על=on הגינה=garden .
    story.4:
      say: O2@opener-first(מה) מה=what | L2 ש~=RELATIVE | S2 הם=they | V2 ראו=see | T2 בחצות=at+midnight | V היה=be | C צבא=army של=of חלזונות=snail | L3 ש~=RELATIVE | V3 צעד=march-verb | P3 לעבר=toward החסה=lettuce .
      clauses: 2=S 3=in-C
    story.5:
      say: T למחרת=next:למחרת+day | V קיבל=receive | S הכלב=dog | O התנצלות=apology רשמית=formal ו~=and עצם=bone ענקית=enormous .
  questions:
    - מי הרס את הירקות? | חלזונות. | יונים. | הכלב של טום.
    - מה קיבל הכלב מלבד התנצלות? | עצם. | כדור. | שמיכה.

whatever-happens:
  title: יהיה מה שיהיה
  patterns:
    no-matter-how:
      name: לומר שהמידה לא משנה
      shape:
        - לא משנה כמה S V , S V
        - … , C ככל שיהיה
      notes: no-matter-with(לא_משנה_כמה) word-never-changes(משנה)
    covering-every-case:
      name: לכסות כל מקרה אפשרי
      shape:
        - מה שלא V , S V
        - בין אם S V ובין אם לא
      notes: no-matter-with(מה_שלא) empty-negative(מה_שלא) whether-or-not-with(בין_אם)
      forms:
        - מי → מי שלא
        - לאן → לאן שלא
  sentences:
    no-matter-how.1:
      say: L2 לא=not>no-matter משנה=change>no-matter@no-matter-with(לא_משנה_כמה) | M2 כמה=how-much>how | S2 שרה=sara | C2 עייפה=tired , | S היא=she | T תמיד=always | C רגישה=tactful | M כלפי=toward:כלפי המטופלים=patient [ שלה=her ] .
      also: L2 M2 (S2 C2) , (S (T C) / T S C) M / S2 T C M , L2 M2 S C2 / L2 M2 S C2 , S2 T C M
      not: לא משנה כמה > אין משנה כמה / לא עניין כמה / לא משנה מאוד @fixed-expression(לא_משנה_כמה)
    no-matter-how.2:
      say: L2 לא_משנה=no-matter@no-matter-with(לא_משנה_כמה) | M2 כמה=how-much>how+much | V2 תתחנף=flatter+you | O2 [ אליי=to+i ] , | X לא=not | V אשאיל=lend+i | R לך=to+you | O את=OBJECT המכונית=car [ שלי=my ] .
      also: X V R O , L2 M2 V2 O2 / L2 M2 V2 O2 , O X V R
      not: כמה תתחנף > הרבה תתחנף @no-matter-with(לא_משנה_כמה) / כמה תתחנפי @form-matches-listener / תתחנף כמה @fixed-expression(לא_משנה_כמה)
    no-matter-how.3:
      say: L2 לא_משנה=no-matter@no-matter-with(לא_משנה_כמה) | T2 כמה=how-many>how פעמים=time-occasion>often | S2 אנחנו=we | V2 מנקים=clean-verb | O2 את=OBJECT המרפסת=balcony , | S היונים=pigeon | T תמיד=always | V חוזרות=return .
      also: L2 T2 S2 V2 O2 , (S V T / T S V) / S (T V) , L2 T2 S2 V2 O2
    no-matter-how.4:
      say: S עיתונאי=journalist | V חייב=must | Vb לבדוק=check | O כל=every שמועה=rumor , | L2 לא_משנה=no-matter@no-matter-with(לא_משנה_כמה) | M2 כמה=how-much>how | S2 היא=she>it | V2 נשמעת=sound-verb | C2 סבירה=plausible .
      also: S V Vb O , L2 M2 C2 S2 V2 / L2 M2 (C2 S2-V2) , S V Vb O
    no-matter-how.5:
      say: C2 מרתיעה=daunting | L2@no-matter-with(ככל_ש) ככל=as:ככל>no-matter+how ש~=LINKER | V2 תיראה=seem+FUTURE@verb-form-after(ככל_ש,FUTURE) | S2 המשימה=task , | S הנשים=woman האלה=this+PLURAL | V יסיימו=finish | O אותה=she>it .
      also: C2 L2 S2 V2 , S V O / S V O , C2 L2 (V2 S2) / L2 S2 V2 C2 , S V O / S2 , C2 L2 V2 , S V O
      not: ככל ש~ > ככל @word-needed(ש) / אולם ש~ / כל ש~ @no-matter-with(ככל_ש)
    covering-every-case.1:
      say: S2 מה=what>whatever ש~=LINKER | X2 לא=not@empty-negative(מה_שלא) | V2 יקרה{yikre}=happen | P2 בעבודה=at+work-noun , | T תמיד=always | V תוכלי=can+you | Vb לשתף=share:לשתף>confide | O אותי=i+OBJECT .
      also: (T V) Vb O , S2 X2 V2 P2 / S2 X2 V2 P2 , V (T Vb-O) / V Vb O T , S2 X2 V2 P2
      not: מה ש~ לא > מה ש~ אל{al} / מה ש~ אין @empty-negative(מה_שלא) / ש~ מה לא @word-before-word(מה,ש)
    covering-every-case.2:
      say: S מי=whoever@no-matter-with(מי_ש) | L2 ש~=RELATIVE | V2 תכנן=design-verb:לתכנן | O2 את=OBJECT המנגנון=mechanism הגאוני=ingenious הזה=this | V ידע=know | O הרבה=much | M על=about שעונים=clock .
      clauses: 2=in-S
      also: S L2 V2 O2 V M O
      not: מי ש~ > מי @word-needed(ש) / איזה ש~ @no-matter-with(מי_ש) / ש~ מי @word-before-word(מי,ש)
    covering-every-case.3:
      say: S אנחנו=we | V חייבים=must | Vb לשלם=pay | O את=OBJECT החשבונית=invoice , | L2 בין_אם=whether:בין_אם@whether-or-not-with(בין_אם) | S2 אנחנו=we | V2 אוהבים=like | O2 את=OBJECT התוצאה=result | L3 ו~=and>or בין_אם=whether:בין_אם | X3@repeat-left-out לא=not .
      clauses: 3=beside-2
      also: L2 S2 V2 O2 L3 X3 , S V Vb O
    covering-every-case.4:
      say: P2 לאן=where-to>wherever ש~=LINKER | S2 מיה=mia | X2 לא=not@empty-negative(לאן_שלא) | V2 הולכת=go , | S היא=she | V לוקחת=take | O מחברת_סקיצות=sketchbook ו~=and כמה=a-few עפרונות=pencil .
      also:
        - S2 V O P2 S X2 V2 / P2 S X2 V2 , S2 V O
        - P2 S2 V2 , S V O ~X2
        - S2 V O P2 S V2 ~X2
        - לאן שמיה לא הולכת, היא לוקחת כמה עפרונות ומחברת סקיצות.
        - P2 X2 V2 S2 , S V O
    covering-every-case.5:
      say: O2@opener-first(איזה) איזה=which>whichever מסלול=itinerary | L2 ש~=LINKER | X2 [ לא=not@empty-negative(איזה_שלא) ] | V2 תבחר=choose+you , | V תבלה=spend-time+you | O שני=two לילות=night | P בחצי_האי=on+peninsula .
      also: O2 L2 X2 V2 , V P O / V (O P) , O2 L2 X2 V2
      not: איזה מסלול > איזו מסלול @noun-gender(מסלול,MASCULINE) / מסלול איזה @word-before-noun(איזה) / מה מסלול @word-for-this-sense(איזה,מה)
    story.1:
      say: S עומאר=omar | V הבטיח=promise | R לבתו=to+daughter+his | L2 ש~=that-clause | V2 ינגן=play-music | O2 בגיטרה=guitar | P2 במסיבה=at+party שלה=her , | M2 יהיה=be>happen מה=what>whatever ש~=LINKER יהיה=be>happen .
      clauses: 2=O
    story.2:
      say: T באותו=in+same>that יום=day | S הוא=he | X לא=not | V מצא=find | O את=OBJECT הגיטרה=guitar , | L2 לא_משנה=no-matter | M2 כמה=how-much>how+hard-adv | V2 חיפש=search .
    story.3:
      say: L2 בין_אם=whether:בין_אם | V2 יש=exist>have | E2 לך=to+you | S2 כלי_נגינה=instrument | L3 ו~=and>or בין_אם=whether:בין_אם | X3@repeat-left-out לא=not , | S עשרה{asara}=ten ילדים=child | V מצפים=expect | O לקונצרט=to+concert .
      clauses: 3=beside-2
    story.4:
      say: S הוא=he | V חילק=hand-out | O סירים=pot ו~=and כפות=spoon עץ=wood>wooden , | L2 ו~=and | S2 הקונצרט=concert הספונטני=spontaneous | V2 היה=be | C2 הצלחה=success מסחררת=phenomenal .
      clauses: 2=main
    story.5:
      say: S זה=this>that | C הדבר=thing הכי=most טוב=good | L2 ש~=RELATIVE | V2 יצא=exit>come+out | T2 אי_פעם=ever:אי_פעם | P2 מהסירים=from+pot שלך=your .
      clauses: 2=in-C
  questions:
    - מה הייתה הבעיה של עומאר? | הוא איבד את הגיטרה. | הוא נפצע ביד. | הוא שכח את השירים.
    - מה עשו הילדים עם הסירים? | ניגנו. | בישלו מרק. | בנו מגדל.

hindsight:
  title: במבט לאחור
  patterns:
    another-present:
      name: לדמיין איך עבר אחר היה משנה את ההווה
      shape: אילו S V , S היה C עכשיו
      notes: mixed-condition unreal-past-with(אילו) unreal-result-with(היה)
    deducing-the-past:
      name: להסיק מה קרה
      shape:
        - S בטח V
        - ייתכן ש+S V
        - לא ייתכן ש+S V
      notes: past-deduction-with(בטח) possibility-with(ייתכן_ש) form-needed(PAST)
  sentences:
    another-present.1:
      say: L2 אילו=if:אילו@mixed-condition | V2 הטענתי=charge-battery+i | O2 את=OBJECT הטלפון=phone | T2 אמש=last-night , | X לא=not | V היינו=be+we | C אבודים=lost | T עכשיו=now .
      also: L2 (V2 (O2 T2) / T2 V2 O2) , (X V (C T) / T X V C) / (X V (C T) / T X V C) L2 V2 (O2 T2)
      not: הטענתי > אטעין / מטעין / להטעין @verb-form-after(אילו,PAST)
    another-present.2:
      say: L2 אילו=if:אילו@mixed-condition | V2 נעלת{na'alt}=wear:לנעול+you | O2 נעליים=shoe טובות=good יותר=more , | X לא=not | V היו=be>have | E לך{lakh}=to+you | T עכשיו=now | S שלפוחיות=blister .
      also:
        - L2 V2 O2 , (X V E S T / T X V E S) / (X V E (S T) / T X V E S) L2 V2 O2
        - אילו נעלת נעליים יותר טובות, לא היו לך עכשיו שלפוחיות.
        - אילו נעלת נעליים יותר טובות, לא היו לך שלפוחיות עכשיו.
        - אילו נעלת נעליים יותר טובות, עכשיו לא היו לך שלפוחיות.
        - לא היו לך עכשיו שלפוחיות אילו נעלת נעליים יותר טובות.
        - לא היו לך שלפוחיות עכשיו אילו נעלת נעליים יותר טובות.
    another-present.3:
      say: S הוא=he | V היה=be@unreal-result-with(היה) | T היום=today | C נגר=carpenter | L2 אילו=if:אילו@mixed-condition | V2 סיים=finish | O2 את=OBJECT ההתמחות=apprenticeship .
      also:
        - (S V C T / T S V C) L2 V2 O2 / L2 V2 O2 , (S V (T C) / T S V C) / L2 S V2 O2 , V (T C)
        - L2 V2 O2 , (V (T C) / T V C) ~S
      not: היה > יהיה / להיות @unreal-result-with(היה) / הייתה @verb-agrees-gender
    another-present.4:
      say: L2 אילו=if:אילו@mixed-condition | X2 לא=not | V2 בזבזו=squander+they | O2 את=OBJECT הירושה=inheritance , | S המטע=orchard | T עדיין=still | V היה=be>own-verb | C שלהם=their>they+own-verb .
      also: L2 X2 V2 O2 , (S V (T C) / T (S V) C) / S (T V) C L2 X2 V2 O2
      not: בזבזו > יבזבזו / מבזבזים / לבזבז @verb-form-after(אילו,PAST)
    another-present.5:
      say: X [ האם=QUESTION ] | S שרה=sara | V הייתה=be | T היום=today | C רופאה=doctor | L2 אילו=if:אילו@mixed-condition | S2 הוריה=parent+her | X2 לא=not | V2 הקריבו=sacrifice-verb | M2 כל_כך=so-degree | O2 הרבה=much ?
      also: X (S V (T C) / T S V C) L2 (S2 X2-V2) (M2 O2) / L2 (S2 X2-V2) (M2 O2) , X S V (T C)
    deducing-the-past.1:
      say: S מישהו=someone | X בטח=must-deduction@past-deduction-with(בטח) | V אכל=eat+PAST | O את=OBJECT העוגה=cake , | L2 [ כי=because ] | V2 יש=exist | S2 פירורים=crumb | P2 בכל_מקום=everywhere .
      also:
        - (S X) V O , L2 (V2 (S2 P2) / P2 V2 S2)
        - S V X O , L2 (V2 (S2 P2) / P2 V2 S2)
      not: בטח אכל > חייב אכל / צריך אכל @past-deduction-with(בטח) / בטח לאכול @form-needed(PAST)
    deducing-the-past.2:
      say: X לא=not | V ייתכן=may>can@past-deduction-with(לא_ייתכן_ש) | L2 ש~=that-clause | S2 תוקף=expire+PART הדרכון=passport [ שלך=your ] | V2 פג=expire , | L3 [ כי=because ] | V3 חידשת=renew+you | O3 אותו=he>it | T3 רק=only בשנה=in+year שעברה=last-previous .
      clauses: 2=S
      also:
        - X V L2 (S2 V2) , L3 (T3 V3-O3)
        - לא ייתכן שתוקף הדרכון שלך פג, כי רק חידשת אותו בשנה שעברה.
        - לא ייתכן שהדרכון שלך פג תוקף, כי חידשת אותו רק בשנה שעברה.
        - לא ייתכן שהדרכון שלך פג תוקף, כי רק בשנה שעברה חידשת אותו.
    deducing-the-past.3:
      say: V ייתכן=may@possibility-with(ייתכן_ש) | L2 ש~=that-clause | V2 איבדתי=misplace+i | O2 את=OBJECT הקבלה=receipt | L3 כש~=when-link:כש>while | V3 סידרתי=tidy-verb+i | O3 את=OBJECT המשרד=office .
      clauses: 2=S 3=under-2
      also: V L2 L3 V3 O3 V2 O2 / L3 V3 O3 , V L2 V2 O2
      not: ייתכן ש~ איבדתי > ייתכן איבדתי @word-needed(ש) / ייתכן ש~ לאבד @form-needed(PAST) / תיתכן ש~ איבדתי @word-never-changes(ייתכן)
    deducing-the-past.4:
      say: S הרדיאטורים=radiator | C קרים=cold , | L2 [ אז=so:אז ] | S2 החימום=heating | X2 כנראה=probably>must-deduction@past-deduction-with(כנראה) | V2 נפסק=stop:להיפסק | T2 במהלך=during הלילה=night .
      clauses: 2=main
      also:
        - S C , L2 ((S2 X2) V2 T2 / (X2 T2) (S2 V2) / T2 S2 X2 V2 / X2 V2 S2 T2)
        - S C , L2 S2 V2 X2 T2
    deducing-the-past.5:
      say: V ייתכן=may@possibility-with(ייתכן_ש) | L2 ש~=that-clause | S2 מטפסי_ההרים=mountaineer | V2 חזרו=turn-back | M2 בגלל=because-of השטח=terrain הקשה=difficult .
      clauses: 2=S
      also: V L2 M2 (S2 V2) / M2 , V L2 S2 V2
      not: ייתכן ש~ > ייתכן @word-needed(ש) / ייתכנו ש~ @word-never-changes(ייתכן) / יכולים ש~ @possibility-with(ייתכן_ש)
    story.1:
      say: S מיה=mia | V מצאה=find | O זר{zer}=bouquet סיגליות=violet | P ליד=next-to דלת=door הסטודיו=studio שלה=her , | L2 אבל=but | X2 לא=not | V2 היה=be>exist | S2 שום=none פתק=note .
      clauses: 2=main
    story.2:
      say: X בטח=must-deduction | S מעריץ=admirer ביישן=timid | V השאיר=leave-behind | R לך{lakh}=to+you | O אותן=they | L2 ו~=and | V2 ברח=run-away .
      clauses: 2=main
    story.3:
      say: L2 אילו=if:אילו | V2 באתי=come+i | P2 לעבודה=to+work-noun | T2 בזמן{ba-zman}=on-time , | V הייתי=be+i>CONDITIONAL+i יודעת=know | C3 מי=who | S3 זה=it .
      clauses: 3=O
    story.4:
      say: S הן=they | V העלו_השערות=speculate | T כל=all היום=day , | L2 עד=until ש~=LINKER | S2 עומאר=omar | V2 התפרץ=rush-in פנימה=to+inside | L3 ו~=and | V3 חיפש=look-for | O3 את=OBJECT המתנה{ha-matana}=gift שלו=his לשרה=to+sara .
      clauses: 3=beside-2
    story.5:
      say: X בטח=must-deduction | V השארתי=leave-behind+i | P כאן=here | O את=OBJECT הפרחים=flower | L2 כש~=when-link:כש>while | V2 קשרתי=tie+i | O2 את=OBJECT השרוך=shoelace !
  questions:
    - למי נועדו הפרחים באמת? | לשרה. | למיה. | לנינה.
    - למה כנראה הניח עומאר את הפרחים? | כדי לקשור את השרוך. | כדי לענות לטלפון. | כדי לחפש את המפתחות.

saying-it-briefly:
  title: בקיצור
  patterns:
    act-after-act:
      name: לקשר בקצרה בין פעולה לפעולה
      shape:
        - לאחר ש+V O , S V
        - כמי ש+V , S V
      notes: after-with(לאחר_ש) reason-with(כמי_ש) shared-subject
    accompanying-circumstance:
      name: להוסיף מה שקורה באותו זמן
      shape:
        - S V , V O
        - S V כש+S C
      notes: accompanying-with(כש) form-needed(PRESENT)
      forms: הם רטנו → הם ירדו, רוטנים
  sentences:
    act-after-act.1:
      say: L2 לאחר{le'akhar}=after:לאחר_ש@after-with(לאחר_ש) ש~=LINKER | V2 בחנה_בקפידה=scrutinize@shared-subject | O2 כל=every עמוד=page בחוזה=in+contract , | S גברת_נובאק=ms-novak | V חתמה=sign | O עליו=on+it | T סוף_סוף=finally .
      also:
        - L2 V2 O2 , ((S T) V O / S V T O / V O (S T) / T V O S) / S , L2 V2 O2 , (T V-O) / L2 S V2 O2 , (T V-O) / S (T V-O) L2 V2 O2
        - L2 V2 O2 , (V S (T O) / T V S O) / L2 (S V2) O2 , V (T O) / (T S V O / S V T O) L2 V2 O2
    act-after-act.2:
      say: L2 כמי=as+whoever@reason-with(כמי_ש) ש~=LINKER | V2 גדלה{gadla}=grow-up | P2 בקנדה=in+canada , | S אני=i | C רגילה=accustomed | M לחורפים=to+winter ארוכים=long ו~=and קרים=cold .
      also:
        - S C M , L2 V2 P2 / S , L2 V2 P2 , C M
        - כמי שגדלה בקנדה, אני רגילה לחורפים קרים וארוכים.
      not: ש~ גדלה > גדלה @word-needed(ש) / ש~ לגדול @form-needed(PAST) / ש~ גדלו @verb-agrees
    act-after-act.3:
      say: L2 לאחר{le'akhar}=after:לאחר_ש@after-with(לאחר_ש) ש~=LINKER | V2 שיפצנו=renovate+we | O2 את=OBJECT המטבח=kitchen , | X לא=not>none | V נשאר=remain | E לנו=to+we | S כסף=money | M לרהיטים=to+furniture חדשים=new .
      also: X V E S M L2 V2 O2
      not: ש~ שיפצנו > שיפצנו / משפצים / לשפץ @word-needed(ש)
    act-after-act.4:
      say: L2 לאחר{le'akhar}=after:לאחר_ש ש~=LINKER | V2 אספו=collect@shared-subject | O2 מספיק=enough דגימות=specimen , | V חזרו=return | S החוקרות=researcher+FEMININE | P למעבדה=to+laboratory .
      also:
        - L2 V2 O2 , S V P / S V P L2 V2 O2 / L2 (S V2) O2 , V P
        - S , L2 V2 O2 , V P
      not: ש~ אספו > אספו / אוספות / לאסוף @word-needed(ש)
    act-after-act.5:
      say: L2 לאחר{le'akhar}=after:לאחר_ש@after-with(לאחר_ש) ש~=LINKER | V2 רימו=cheat-swindle+IMPERSONAL | O2 אותו=he+OBJECT | T2 פעם=once , | S טום=tom | V נזהר=wary:להיזהר | T עכשיו=now | O מהצעות=from+offer-noun זולות=cheap במיוחד=unusually .
      also:
        - L2 (V2-O2 T2) , ((S T) V O / S V (T O)) / (S (T V) / T S V) O , L2 V2 O2 T2 / S , L2 V2 O2 T2 , V T O
        - L2 (V2-O2 T2) , (V S T / T V S) O
    accompanying-circumstance.1:
      say: S ליאו=leo | V רץ=run | P לאורך=along הרציף=platform , | V2 לופת=clutch+PRESENT@accompanying-with(לופת) | O2 את=OBJECT הכרטיס=ticket | M2 ביד{be-yad}=in+hand אחת=one .
      also: S V P , V2 M2 O2 / S V P , M2 V2 O2 / V2 (O2 M2) , (S V) P / S , V2 (O2 M2) , V P
      not: לופת > ללפות / ילפות @form-needed(PRESENT) / לופתת @verb-agrees-gender
    accompanying-circumstance.2:
      say: V חיכינו=wait+we | O לאוטובוס=to+bus האחרון=last , | L2 [ כש~=when-link:כש@accompanying-with(כש) ] | S2 אצבעותינו=finger+our | C2 קפואות=icy>numb | M2 מקור{mi-kor}=from+cold-noun .
      also: L2 S2 C2 M2 , V O
    accompanying-circumstance.3:
      say: S שני=two החברים=friend הקשישים=elderly | V ישבו=sit | P בגינה=in+garden , | V2 מעלים=raise+PRESENT>reminisce@accompanying-with(מעלים) | O2 זיכרונות=memory-recollection>reminisce מנעוריהם=from+youth+their .
      also:
        - P V S , V2 O2
        - P S V , V2 O2 / V2 O2 , (S V) P / S , V2 O2 , V P
      not: מעלים > מעלה{ma'ale} @verb-agrees / מעלות @verb-agrees-gender / יעלו @form-needed(PRESENT)
    accompanying-circumstance.4:
      say: S אני=i | X לא=not | V יכול=can | Vb להתרכז=concentrate | O בעבודה=in+work-noun | L2 כש~=when-link:כש>with@accompanying-with(כש) | S2 מכוניות=car | V2 צופרות=honk | P2 מחוץ=outside-of לחלון=window .
      also:
        - L2 (S2 V2 P2 / P2 (S2 V2)) , S X V Vb O / S X V Vb O L2 P2 (S2 V2)
        - S X V Vb O L2 V2 S2 P2
    accompanying-circumstance.5:
      say: S הנוסעים=passenger | V ירדו=descend>leave | P מהרכבת=from+train המחניקה=stuffy , | V2 רוטנים=grumble+PRESENT@accompanying-with(רוטנים) | O2 על=about העיכוב=delay הארוך=long .
      also: V2 O2 , (S V) P / S , V2 O2 , V P
      not: רוטנים > רוטן / רוטנת @verb-agrees / ירטנו @form-needed(PRESENT)
    story.1:
      say: L2 לאחר{le'akhar}=after:לאחר_ש ש~=LINKER | V2 סגר=close>closed | O2 את=OBJECT המסעדה=restaurant | T2 בלילה=at+night , | V שמע=hear | S טום=tom | O משהו=something | V3 מרשרש=rustle | P3 בין=among הקופסאות=box .
      clauses: 3=in-O
    story.2:
      say: S הוא=he | V התגנב=creep | P לעבר=toward הרעש=noise , | S2 לבו=heart+his | V2 הולם=pound-beat | L3 ו~=and | S3 מחבת=frying-pan | P3 בידו=in+hand+his .
      clauses: 3=beside-2
    story.3:
      say: M במקום=instead-of גנב=thief | S הוא=he | V מצא=find | O חתלתול=kitten רחוב=street>stray | V2 מכרסם=gnaw | O2 חתיכת=piece לחם=bread .
      clauses: 2=in-O
    story.4:
      say: L2 לאחר{le'akhar}=after:לאחר_ש ש~=LINKER | V2 אכל=eat | O2 את=OBJECT הדג=fish הכי=most טוב=good של=of טום=tom , | V נרדם=fall-asleep | S האורח=guest הקטן=small | P בכובע=in+hat שלו=his .
    story.5:
      say: T עכשיו=now | S אנין_הטעם=gourmet הזעיר=tiny | V סועד=dine | P שם=there | Tb בכל=in+every ערב=evening , | L2 ו~=and | T2 מעולם=never:מעולם | X2 לא=not | V2 שילם=pay | O2 חשבון=bill .
      clauses: 2=main
  questions:
    - מי עשה את הרעש? | חתלתול. | גנב. | קיפוד.
    - איפה נרדם האורח? | בכובע של טום. | בקופסה. | במחבת.

reports:
  title: דוחות
  patterns:
    naming-an-action:
      name: לדבר על פעולה כעל דבר
      shape: S V O
      notes: form-needed(VERBAL_NOUN) construct-state
      forms:
        - לשקם את הגשר → שיקום הגשר
        - להרוס את התיאטרון → הריסת התיאטרון
        - להשבית → השבתה
    formal-links:
      name: לקשר רעיונות בלשון רשמית
      shape:
        - לאור M , S V
        - עקב M , S V
        - בהתאם ל+M , S V
      notes: formal-link-with(לאור) formal-link-with(עקב) manner-first
  sentences:
    naming-an-action.1:
      say: S שיקום=restoration@construct-state הגשר=bridge הישן=old | V יימשך=take-time | X לפחות=at-least | T שנתיים=year+DUAL>two+year .
      also: S V T X
      not: שיקום הגשר > השיקום הגשר @construct-state / הגשר שיקום @owner-after-thing / משקם את הגשר @form-needed(VERBAL_NOUN)
    naming-an-action.2:
      say: S הריסת=demolition+CONSTRUCT@construct-state התיאטרון=theater | V עוררה=provoke | O גל=wave תלונות=complaint מצד=from+side תושבי=resident המקום=place>local .
      not: הריסת > הריסה @form-needed(CONSTRUCT) / ההריסת / ההריסה @construct-state
    naming-an-action.3:
      say: S בדיקה=inspection@action-as-noun-with(בדיקה) סדירה=regular של=of הציוד=equipment | V מפחיתה=reduce | M במידה_ניכרת=substantially | O את=OBJECT הסבירות=likelihood לתאונה=to+accident .
      also: S V O M
    naming-an-action.4:
      say: S שיתוף_הפעולה=collaboration שלנו=our עם=with האוניברסיטה=university | V הוביל=lead-to | O לגילוי=to+discovery@action-as-noun-with(גילוי) מין=species חדש=new .
    naming-an-action.5:
      say: S השבתת=suspension+CONSTRUCT@construct-state שירות=service-transport המעבורות=ferry | V הותירה=leave-in-state | O כמה=a-few כפרים=village | C מנותקים=isolated | M לגמרי=completely .
      also: S V O M C
      not: השבתת שירות > השבתה שירות @form-needed(CONSTRUCT) / ההשבתת שירות / השבתת השירות @construct-state
    formal-links.1:
      say: M לנוכח=in-view-of:לנוכח@formal-link-with(לנוכח) הנזק=damage המבני=structural , | S הספרייה=library | V תישאר=remain | C סגורה=closed | T עד_להודעה_חדשה=indefinitely .
      also:
        - S V C (T M) / M , V S C T / M , T S V C
        - M , S V T C
      not: לנוכח > לנוכח של @word-not-needed(של) / לנוכח ש~ @word-not-needed(ש) / לנוכח את @word-not-needed(את)
    formal-links.2:
      say: S אני=i | V כותבת=write | M בנוגע=with-regard-to@formal-link-with(בנוגע_ל) לחשבונית=to+invoice | L2 ש~=RELATIVE | V2 שלחת{shalakhta}=send+you | T2 בשבוע{ba-shavu'a}=in+week שעבר=last-previous .
      clauses: 2=in-M
      also:
        - S V M L2 T2 V2
        - אני כותבת על החשבונית ששלחת בשבוע שעבר.
      not: לחשבונית > החשבונית / על החשבונית / של החשבונית @fixed-pair(בנוגע,ל)
    formal-links.3:
      say: M עקב=owing-to@formal-link-with(עקב) תקלה=malfunction טכנית=technical | V נאלצנו=must:להיאלץ+we | Vb לדחות=postpone | O את=OBJECT התור=appointment שלך=your .
      also: V Vb O M / V , M , Vb O
    formal-links.4:
      say: M בהתאם=in-accordance-with@formal-link-with(בהתאם_ל) לכללים=to+rule החדשים=new , | S כל=all המועמדים=applicant | V חייבים=must | Vb לעמוד=meet-satisfy | O באותם=in+same קריטריונים=criterion .
      also:
        - S V Vb O , M / S V , M , Vb O
        - M , V S Vb O / S , M , V Vb O
      not: לכללים > הכללים / את הכללים / של הכללים @fixed-pair(בהתאם,ל)
    formal-links.5:
      say: M מבחינת=in-terms-of@formal-link-with(מבחינת) העלות=cost-noun , | S ההבדל=difference | Mb בין=between שתי=two האפשרויות=option | C זניח=negligible .
      also: S Mb (C M) / S M Mb C / M , S C Mb
    story.1:
      say: S הדוח=report של=of נינה=nina | V הראה=show | L2 ש~=that-clause | S2 הסרת=removal צמחיית=vegetation הבר=wild | V2 מזיקה=harm-verb>detrimental | O2 לדבורים=to+bee בעיר=in+town .
      clauses: 2=O
    story.2:
      say: M לאור{le-or}=in-view-of התוצאות=result האלה=this+PLURAL , | S אני=i | V ממליצה=recommend | Vb ליצור=create | O אחו=meadow | L2 ש~=RELATIVE | P2 בו=in+it>where-link | S2 פרחי_בר=wildflower | V2 יוכלו=can | V2b לשגשג=flourish .
      clauses: 2=in-O
    story.3:
      say: M עקב=owing-to אילוצים=constraint כספיים=financial , | S העירייה=town:עירייה | V יכלה=can | Vb להציע=offer | O רק=only פרס=prize לגינה=to+garden עם=with הכי=most הרבה=many דבורים=bee .
    story.4:
      say: T אחרי=after בדיקה=inspection שיטתית=methodical של=of ארבעים=forty גינות=garden | V הודיעו=announce | S השופטים=judge-contest | O על=about החלטתם=decision+their .
    story.5:
      say: S הזוכה=winner | V היה=be | C עומאר=omar , | L2 ש~=RELATIVE | X2 פשוט=simply | V2 שכח=forget | V2b לכסח=cut:לכסח | O2 את=OBJECT הדשא=grass | T2 מאז=since אפריל=april .
      clauses: 2=in-C
  questions:
    - למה העירייה לא יצרה אחו? | חסר לה כסף. | חסר לה שטח. | היא פקפקה בדוח.
    - למה עומאר זכה? | הוא לא כיסח את הדשא. | הוא שתל ורדים. | הוא קנה דבורים.

careful-claims:
  title: טענות זהירות
  patterns:
    tendencies-and-appearances:
      name: לתאר נטיות ורשמים
      shape:
        - S נוטה Vb
        - נראה ש+S V
      notes: tendency-with(נוטה) seeming-with(נראה_ש)
    partial-denial:
      name: לשלול רק חלק מרעיון
      shape:
        - S לא בהכרח C
        - זה לא ש+S C
        - לא כל S C
      notes: partial-denial-with(לא_בהכרח) negation-before-denied
  sentences:
    tendencies-and-appearances.1:
      say: S אנשים=people | L2 ש~=RELATIVE | V2 עובדים=work>job | M2 בישיבה{bi-yshiva}=in+sit:ישיבה>sedentary | V נוטים=tend@tendency-with(נוטים) | Vb לסבול=suffer | O מכאבי=from+pain גב=back-body ו~=and מעייפות=from+fatigue .
      clauses: 2=in-S
      also: אנשים שעובדים בישיבה נוטים לסבול מעייפות ומכאבי גב.
      not: נוטים לסבול > נוטים סובלים / נוטים יסבלו @verb-form-after(נוטים,INFINITIVE) / נוטה לסבול @verb-agrees
    tendencies-and-appearances.2:
      say: V נראה=seem@seeming-with(נראה_ש) | L2 ש~=that-clause | S2 התרופה=medicine החדשה=new | V2 מקלה=alleviate | O2 כאבים=pain | L3 בלי=without | V3 לגרום=cause+INFINITIVE | O3 לתופעות_לוואי=to+side-effect חמורות=serious:חמור .
      clauses: 2=S 3=under-2
      not: נראה ש~ > נראה @word-needed(ש) / נראית ש~ / נראים ש~ @word-never-changes(נראה)
    tendencies-and-appearances.3:
      say: S אני=i | V נוטה{nota}=tend@tendency-with(נוטה) | Vb לסמוך=trust | O על=on האינטואיציה=intuition [ שלי=my ] | L2 כש~=when-link:כש | S2 אני=i | V2 צריכה=need>must | V2b להחליט=decide | M2 מהר=quickly .
      also: L2 S2 V2 V2b M2 , S V Vb O
      not: לסמוך > סומכת / אסמוך / סמכתי @verb-form-after(נוטה,INFINITIVE)
    tendencies-and-appearances.4:
      say: V נראה=seem@seeming-with(נראה_ש) | L2 ש~=that-clause | S2 הציור=painting הזה=this | V2 מתאר=portray | O2 משפחת=family איכרים=peasant | L3 [ ש~=RELATIVE ] | V3 חוזרת=return | P3 מהשדות=from+field .
      clauses: 2=S 3=in-O2
    tendencies-and-appearances.5:
      say: S תלמידים=student:תלמיד | V נוטים=tend>likely@tendency-with(נוטים) | M יותר=more | Vb לחלום_בהקיץ=daydream | L2 כש~=when-link:כש | S2 השיעורים=lesson | C2 ארוכים=long ו~=and חדגוניים=monotonous .
      also:
        - S (M V Vb / V Vb M) L2 S2 C2 / L2 S2 C2 , S (V (M Vb) / M V Vb)
        - תלמידים נוטים יותר לחלום בהקיץ כשהשיעורים חדגוניים וארוכים.
        - כשהשיעורים חדגוניים וארוכים, תלמידים נוטים יותר לחלום בהקיץ.
    partial-denial.1:
      say: S חומרים=material יקרים=expensive | X לא=not בהכרח=necessarily@partial-denial-with(לא_בהכרח) | C עמידים=durable | M [ יותר=more ] | Mb מחומרים=than:מ+material זולים=cheap .
      also: S X M C Mb
      not: לא בהכרח > אין בהכרח / אל{al} בהכרח / לא הכרחי @partial-denial-with(לא_בהכרח)
    partial-denial.2:
      say: S [ זה=it ] | X@partial-denial-with(זה_לא_ש) לא=not | L2 ש~=that-clause | S2 אני=i | C2 צינית=cynical , | S3 אני=i | X3 פשוט=simply | V3 צריכה=need | O3 ראיות=evidence מהימנות=credible .
      clauses: 2=C 3=main
      also:
        - S X L2 S2 C2 , X3 S3 V3 O3
        - S X L2 S2 C2 , S3 V3 X3 O3
        - אני לא צינית, אני פשוט צריכה ראיות מהימנות.
      not: לא ש~ > אין ש~ / לא מה / אל{al} ש~ @partial-denial-with(זה_לא_ש)
    partial-denial.3:
      say: S לא=not@partial-denial-with(לא_כל) כל=all>everything מה=everything:כל_מה | L2 ש~=RELATIVE | V2 מותר=may-allowed>can | E2 לחברה=to+company | V2b לעשות=do | M2 לפי_החוק=legally:לפי_החוק | V הוא=he>be | C מוסרי=ethical .
      clauses: 2=in-S
      also:
        - S L2 ((V2 E2) (V2b M2) / M2 (V2 E2) V2b) V C
        - S L2 (V2 E2) (V2b M2) C ~V
      not: לא כל מה ש~ > לא הכול מה ש~ @word-for-this-sense(כל,הכול) / לא כל מה @word-needed(ש) / כל לא מה ש~ @word-before-word(לא,כל)
    partial-denial.4:
      say: S אנחנו=we | X לא=not | M לגמרי=entirely@partial-denial-with(לא_לגמרי) | C משוכנעים=convinced | L2 ש~=that-clause | S2 היתרונות=advantage | V2 עולים=outweigh | O2 על=on החסרונות=drawback .
      clauses: 2=O
      also: S X C M L2 S2 V2 O2
    partial-denial.5:
      say: S המומחים=expert הבקיאים=knowledgeable ביותר=most:ביותר | V הם=they>be | X לא=not | T תמיד=always@partial-denial-with(לא_תמיד) | C המורים=teacher הטובים=good ביותר=most:ביותר .
      also:
        - S X T V C / X T S V C
        - S X T C ~V
    story.1:
      say: M בלב=in+heart>feel מודאג=apprehensive | V ביקש=ask-request | S ליאו=leo | R משרה{mi-Sara}=from+sara | O את=OBJECT דעתה=opinion+her הכנה=candid על=about הפרק=chapter הראשון=first ברומן=in+novel שלו=his .
    story.2:
      say: S זה=it | X@partial-denial-with(זה_לא_ש) לא=not | L2 ש~=that-clause | S2 הפרק=chapter | C2 גרוע=bad , | L3 אבל=but | S3 הגיבורה=heroine שלך=your | V3 נוטה{nota}=tend | V3b להיות=be | C3 סרקסטית=sarcastic נורא=terribly .
      clauses: 2=C 3=main
    story.3:
      say: S זה=this>that | X לא=not בהכרח=necessarily | C פגם=flaw , | L2 כי=because | S2 היא=she | X2 גם=also | V2 מצילה=save | O2 חיים=life | T2 כל=every יום=day .
    story.4:
      say: S שרה=sara | V המשיכה=continue | Vb לקרוא=read | L2 ו~=and | V2 גילתה=discover | L3 ש~=that-clause | E3 לגיבורה=to+heroine | V3 יש=exist>have | S3 בעל=husband שכחן=forgetful עם=with גיטרה=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X במחשבה_שנייה=on-reflection , | V נראה=seem | L2 ש~=that-clause | S2 היא=she | C2 אישה=woman חדת_אבחנה=perceptive מאוד=very , עם=with סבלנות=patience עצומה=immense .
      clauses: 2=S
  questions:
    - על מה שרה מותחת ביקורת בהתחלה? | על הסרקזם של הגיבורה. | על העלילה האיטית. | על התיאורים הארוכים.
    - למה שרה משנה את דעתה? | היא מזהה את עצמה. | ליאו משכתב את הפרק. | עומאר משבח את הספר.

negotiating:
  title: משא ומתן
  patterns:
    setting-terms:
      name: לקבוע את תנאי ההסכם
      shape:
        - S V בתנאי ש+S V
        - S V , ובלבד ש+S V
      notes: provided-with(בתנאי_ש) demand-takes-form(FUTURE)
    taking-precautions:
      name: להתכונן למה שעלול להשתבש
      shape:
        - S V למקרה ש+S V
        - S V , אחרת S V
      notes: in-case-with(למקרה_ש) otherwise-with(אחרת)
  sentences:
    setting-terms.1:
      say: V נחתום=sign+we | O על=on החוזה=contract | L2 בתנאי=on-condition-that@provided-with(בתנאי_ש) ש~=that-clause | V2 תתקן=repair+you+FUTURE | O2 את=OBJECT הצנרת=plumbing .
      also: L2 V2 O2 , V O
      not: ש~ תתקן > תתקן @word-needed(ש) / ש~ לתקן / ש~ תקן @demand-takes-form(FUTURE)
    setting-terms.2:
      say: V אחליף=swap+i | M איתך=with+you | O משמרות=shift | L2 בתנאי=provided-that:בתנאי_ש@provided-with(בתנאי_ש) ש~=that-clause | V2 תודיעי=announce+you>tell+you | R2 למנהלת=to+manager | T2 מראש=beforehand .
      also: V (M O) L2 V2 (R2 T2) / L2 V2 (R2 T2) , V (M O)
    setting-terms.3:
      say: S מבקרים=visitor | V רשאים=may-allowed:רשאי | Vb להיכנס=enter | P למעבדה=to+laboratory | L2 בתנאי=on-condition-that@provided-with(בתנאי_ש) ש~=that-clause | V2 יצייתו=comply+they | O2 לכללי=to+rule הבטיחות=safety .
      also: L2 V2 O2 , S V Vb P
      not: ש~ יצייתו > יצייתו @word-needed(ש) / ש~ לציית @demand-takes-form(FUTURE) / ש~ יציית @verb-agrees
    setting-terms.4:
      say: S היא=she | V הורישה=bequeath | O את=OBJECT ביתה=house+her | R לעיר=to+town | L2 בתנאי=on-condition-that@provided-with(בתנאי_ש) ש~=that-clause | S2 [ הוא=he>it ] | V2 יהפוך=become+FUTURE | C2 לספרייה=to+library .
      also: S V R O L2 S2 V2 C2
    setting-terms.5:
      say: S הבנק=bank | V יממן=finance-verb | O את=OBJECT הפרויקט=project , | L2 ובלבד=provided-that@provided-with(ובלבד_ש) ש~=that-clause | S2 מהנדס=engineer מנוסה=experienced | V2 יפקח=oversee+FUTURE | O2 עליו=on+it .
      also: S V O , L2 V2 O2 S2
      not: ובלבד ש~ > ובלבד @word-needed(ש) / לבד ש~ / ובלבד של @provided-with(ובלבד_ש)
    taking-precautions.1:
      say: V שמרי=keep+IMPERATIVE | O עותק=copy של=of ההסכם=agreement | L2 למקרה=in-case@in-case-with(למקרה_ש) ש~=that-clause | S2 הקבלן=contractor | V2 יתחרט=change-mind .
      also: L2 S2 V2 , V O / V O L2 V2 S2
      not: ש~ הקבלן יתחרט > הקבלן יתחרט @word-needed(ש) / ש~ הקבלן להתחרט @verb-agrees / ש~ הקבלן תתחרט @verb-agrees-gender
    taking-precautions.2:
      say: S אנחנו=we | V חייבים=must | Vb לאשר=confirm | O את=OBJECT ההזמנה=booking | T היום=today , | L2 אחרת=otherwise@otherwise-with(אחרת) | V2 נפסיד=forfeit+we | O2 את=OBJECT המקדמה=deposit .
      clauses: 2=main
      also: (S V (Vb T) O / T S V Vb O) , L2 V2 O2
      not: אחרת > אחר / אחרים / אלא @otherwise-with(אחרת)
    taking-precautions.3:
      say: V הבאתי=bring+i | O כמה=a-few דוגמאות=sample | L2 למקרה=in-case@in-case-with(למקרה_ש) ש~=that-clause | S2 הלקוחות=client | V2 ירצו=want+FUTURE | V2b להשוות=compare | O2 את=OBJECT הצבעים=color .
      also: L2 S2 V2 V2b O2 , V O
      not: למקרה ש~ > למקרה @word-needed(ש) / למקרה של / מקרה ש~ @in-case-with(למקרה_ש)
    taking-precautions.4:
      say: P בשוק=at+market הזה=this | S את{at}=you | V חייבת=must | Vb להתמקח=haggle , | L2 אחרת=otherwise@otherwise-with(אחרת) | V2 תשלמי=pay+you | M2 כפול=twice:כפול .
      clauses: 2=main
      also:
        - S V Vb P , L2 V2 M2
        - S V P Vb , L2 V2 M2
    taking-precautions.5:
      say: X אנא=please:אנא | V נסחו=formulate+IMPERATIVE | O את=OBJECT דרישותיכם=requirement+your | M בבירור=clearly:בבירור , | L2 אחרת=otherwise@otherwise-with(אחרת) | V2 יהיו=be+FUTURE>exist | S2 אי_הבנות=misunderstanding | T2 מההתחלה=from+outset .
      clauses: 2=main
      also: X V (O M) , L2 (V2 (S2 T2) / T2 V2 S2)
    story.1:
      say: S מיה=mia | V רצתה=want | Vb לשכור=rent-verb | O את=OBJECT הסדנה=workshop הריקה=empty של=of מר_סילבה=mr-silva , | L2 אבל=but | V2 חששה=fear-verb | L3 ש~=that-clause | S3 המחיר=price | V3 יהיה=be | C3 גבוה_מדי=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S היא=she | V הכינה=prepare | O נאום=speech מושקע=elaborate | L2 למקרה=in-case ש~=that-clause | V2 תצטרך=need+FUTURE>must | V2b להתמקח=haggle | M2 איתו=with+he .
    story.3:
      say: S את{at}=you | V יכולה=can>may-allowed | Vb להשתמש=use | O בה=in+it | M בחינם=for-free , | L2 בתנאי=on-condition-that ש~=that-clause | V2 תשתי=drink+you | M2 איתי=with+i | O2 תה=tea | T2 בימי_ראשון=on+sunday .
    story.4:
      say: S אתה=you | V חייב=must | Vb להרשות=let | O לי=to+i | Vc להביא=bring | Ob את=OBJECT העוגה=cake , | L2 אחרת=otherwise | X2 לא=not | V2 אוכל{ukhal}=can+i | V2b לקבל=accept | O2 את=OBJECT ההצעה=offer-noun .
      clauses: 2=main
    story.5:
      say: S התה=tea של=of יום_ראשון=sunday | V הפך=become | C לפגישה=to+appointment:פגישה היחידה=only-adj | L2 ש~=RELATIVE | S2 מיה=mia | T2 מעולם=never:מעולם | X2 לא=not | V2 איחרה=late:לאחר | O2 אליה=to+it .
      clauses: 2=in-C
  questions:
    - מה מר סילבה רוצה בתמורה? | חברה בימי ראשון. | עזרה בגינה. | דמי שכירות נמוכים.
    - על מה מיה מתעקשת? | להביא את העוגה. | לצבוע את הקירות. | לחתום על חוזה.

drama:
  title: דרמה
  patterns:
    instant-succession:
      name: אירוע מיד אחרי אירוע
      shape:
        - רק V O , וכבר S V
        - בקושי V O , וכבר S V
      notes: as-soon-as-with(רק_…_וכבר) word-for-this-sense(ו,מאשר)
    not-until-then:
      name: להדגיש כמה מאוחר משהו קורה
      shape:
        - רק אחרי ש+V , V O
        - רק כש+V , V O
      notes: only-after-with(רק_אחרי_ש) clause-before-main
  sentences:
    instant-succession.1:
      say: X רק=only>no-sooner@as-soon-as-with(רק_…_וכבר) | V נכנסנו=enter+we>climb+we | P לקאנו=to+canoe , | L2 ו~=and>than | T2 [ כבר=already ] | S2 הוא=he>it | V2 התחיל=begin | V2b לשקוע=sink-verb .
      clauses: 2=main
      also: X V P , L2 S2 (T2 V2) V2b
      not: ו~ כבר > מאשר כבר @word-for-this-sense(ו,מאשר) / כבר ו~ @word-before-word(ו,כבר) / או כבר @as-soon-as-with(רק_…_וכבר)
    instant-succession.2:
      say: S הסערה=storm | X רק=only>no-sooner@as-soon-as-with(רק_…_וכבר) | V הגיעה=reach | P לעיר=to+town , | L2 ו~=and>than | T2 [ כבר=already ] | S2 האורות=light-lamp | V2 התחילו=begin | V2b להבהב=flicker .
      clauses: 2=main
      also: (S X V / X V S) P , L2 (T2 (S2 V2) / S2 (T2 V2)) V2b
    instant-succession.3:
      say: X בקושי=hardly@as-soon-as-with(בקושי_…_וכבר) | V פתחתי=open+i | O את=OBJECT השער=gate , | L2 ו~=and>when-link | T2 [ כבר=already ] | V2 תקף=attack | O2 אותי=i+OBJECT | S2@new-subject-last אווז=goose אימתני=ferocious .
      clauses: 2=main
      also: X V O , L2 (T2 S2) V2 O2
      not: בקושי > קשה / קושי / קשות @word-for-this-sense(בקושי,קשה)
    instant-succession.4:
      say: S [ הם=they ] | X רק=only>no-sooner@as-soon-as-with(רק_…_וכבר) | V קנו=buy | O את=OBJECT המניות=share-stock , | L2 ו~=and>than | T2 [ כבר=already ] | S2 המחיר=price | V2 צנח=plummet .
      clauses: 2=main
      also: S X V O , L2 (S2 T2 V2 / T2 V2 S2)
      not: ו~ כבר > מאשר כבר @word-for-this-sense(ו,מאשר) / כבר ו~ @word-before-word(ו,כבר) / או כבר @as-soon-as-with(רק_…_וכבר)
    instant-succession.5:
      say: S טום=tom | X בקושי=barely@as-soon-as-with(בקושי_…_וכבר) | V הניח=put:להניח | O את=OBJECT הדג=fish | P על=on השולחן=table , | L2 ו~=and>when-link | S2 החתול=cat | T2 [ כבר=already ] | V2 התנפל=pounce | O2 עליו=on+it .
      clauses: 2=main
      also: (S X V / X V S) (O P) , L2 ((S2 T2) V2 O2 / T2 V2 O2 S2)
    not-until-then.1:
      say: L2 רק=only@only-after-with(רק_אחרי_ש) אחרי=after ש~=LINKER | V2 שילמתי=pay+i | V הבנתי=realize+i | M3 כמה=how-much>how | C3 תמים=naive | V3 הייתי=be+i .
      clauses: 3=O
      also: L2 V2 V M3 V3 C3 / V M3 (C3 V3) L2 V2 / V L2 V2 M3 (C3 V3)
      not: רק אחרי ש~ > רק אחרי @word-needed(ש) / לבד אחרי ש~ / יחיד אחרי ש~ @only-after-with(רק_אחרי_ש)
    not-until-then.2:
      say: L2 רק=only>not@only-after-with(רק_כש) כש~=when-link:כש>until | S2 הערפל=fog | V2 התפזר=clear-disperse | V ראינו=see+we | O את=OBJECT צללית=silhouette הטירה=castle .
      also: L2 V2 S2 V O / V O L2 (S2 V2)
      not: רק כש~ > רק מתי @word-for-this-sense(כש,מתי) / לא עד / לבד כש~ @only-after-with(רק_כש)
    not-until-then.3:
      say: T רק=only@only-after-with(רק_אחרי) אחרי=after חקירה=investigation ארוכה=long | V הודה=admit | S המנהל=director | O בלקיחת=in+take:לקיחה שוחד=bribe .
      also: T S V O / S V O T
    not-until-then.4:
      say: S הזרעים=seed האלה=this+PLURAL | X לא=not | V ינבטו=sprout | L2 עד=until@until-with(עד_ש) ש~=LINKER | S2 האדמה=soil | V2 תהיה=be | C2 חמה=warm | M2 מספיק=enough .
      also: S X V L2 S2 V2 M2 C2 / L2 S2 V2 (C2 M2) , S X V
    not-until-then.5:
      say: L2 רק=only@only-after-with(רק_כש) כש~=when-link:כש | V2 תגיעו=reach+you-plural | P2 לפסגה=to+summit | V תראו=see+you-plural | O את=OBJECT כל=all>whole הנוף=panorama .
      also: V O L2 V2 P2
      not: כש~ תגיעו > מתי תגיעו @word-for-this-sense(כש,מתי) / כש~ להגיע @form-needed(FUTURE) / כש~ תגיעי @form-matches-listener
    story.1:
      say: S ליאו=leo | X רק=only>no-sooner | V הגיע=reach | P לגשר{la-gesher}=to+bridge , | L2 ו~=and>than | T2 כבר=already | V2 ראה=see | O2 יד=hand קטנה=small | P2 בנהר=in+river .
      clauses: 2=main
    story.2:
      say: S הוא=he | V זינק=plunge | M אינסטינקטיבית=instinctively | P למים=to+water הקפואים=icy | L2 ו~=and | V2 נאבק=fight | M2 בעוז=fiercely | O2 בזרם=current-water .
      clauses: 2=main
    story.3:
      say: L2 רק=only אחרי=after ש~=LINKER | V2 שחה=swim | P2 בחזרה=back | S הוא=he | V הבחין=notice | L3 ש~=that-clause | V3 חילץ=rescue | O3 בובה=doll גדולה=large .
      clauses: 3=O
    story.4:
      say: S המצב=situation | V נראה{nir'a}=seem | C מגוחך=ludicrous , | L2 עד=until ש~=LINKER | S2 בתה=daughter+her הקטנה=small של=of שרה=sara | V2 רצה=run | P2 לעברו=toward+he | M2 בדמעות=in+tear .
    story.5:
      say: S היא=she | V מחפשת=search | O את=OBJECT הבובה=doll הזאת=this>that | T כל=all היום=day , | L2 אז=so:אז | T2 עכשיו=now | S2 אתה=you | C2 הגיבור=hero שלה=her .
      clauses: 2=main
  questions:
    - מה הוציא ליאו מהנהר? | בובה. | ילד. | כלב.
    - מי שמחה יותר מכולם על החילוץ? | הבת של שרה. | האחות הקטנה של טום. | הבוסית של מיה.

likeness:
  title: דומה לדומה
  patterns:
    imagined-likeness:
      name: להשוות למשהו מדומיין
      shape: S V כאילו S V
      notes: as-if-with(כאילו) clause-after-main
    drawing-a-parallel:
      name: למתוח קו מקביל
      shape: כשם ש+S V , כך S V
      notes: just-as-with(כשם_ש) fixed-pair(כשם_ש,כך)
  sentences:
    imagined-likeness.1:
      say: S הוא=he | V מדבר=talk | R אל=to עמיתיו=colleague+his | L2 כאילו=as-if@as-if-with(כאילו) | S2 הם=they | C2 כפופים=subordinate לו=to+he>his .
      not: כאילו > כמו אם / איך אם / בתור @as-if-with(כאילו)
    imagined-likeness.2:
      say: S היא=she | V חייכה=smile | M בזחיחות=smugly , | L2 כאילו=as-if@as-if-with(כאילו) | V2 ידעה=know | O2 את=OBJECT התשובה=answer-noun | T2 מההתחלה=from+beginning .
      also: S V M , L2 (V2 T2) O2
    imagined-likeness.3:
      say: M למה=why | S את{at}=you | V מסתכלת=look | O עליי=on+i | L2 כאילו=as-if@as-if-with(כאילו) | V2 אמרתי=say+i | O2 משהו=something חסר_רגישות=insensitive ?
      not: כאילו > כמו אם / איך אם / בתור @as-if-with(כאילו)
    imagined-likeness.4:
      say: S מכונת_הכביסה=washing-machine הישנה=old | V רועמת=rumble | L2 כאילו=as-if@as-if-with(כאילו) | S2 רכבת=train | V2 עוברת=pass | P2 במטבח=in+kitchen .
      also: S V L2 (V2 (S2 P2) / P2 V2 S2)
    imagined-likeness.5:
      say: S אנחנו=we | V משתמשים=use | O במים=water | L2 כאילו=as-if@as-if-with(כאילו) | S2 משאבי=resource כדור_הארץ=planet:כדור_הארץ | C2 בלתי_מוגבלים=limitless .
      not: כאילו > כמו אם / איך אם / אילו @as-if-with(כאילו)
    drawing-a-parallel.1:
      say: L2 כשם=just-as@just-as-with(כשם_ש) ש~=LINKER | S2 רץ=runner | V2 צריך=need | O2 סיבולת=stamina , | L@correlative-opens-main(כך) [ כך=thus ] | S סופר=writer | V צריך=need | O סבלנות=patience .
      also: S V O L2 S2 V2 O2 / L2 S2 V2 O2 , L V S O
      not: כשם ש~ > כשם @word-needed(ש) / כשם אם / כשם של @just-as-with(כשם_ש)
    drawing-a-parallel.2:
      say: L2 כשם=just-as@just-as-with(כשם_ש) ש~=LINKER | S2 שיר=song | V2 יכול=can | V2b לעורר=evoke | O2 זיכרונות=memory-recollection , | L@correlative-opens-main(כך) כך=thus | S [ גם=also ] ריח=smell-noun מוכר{mukar}=familiar .
      notes: repeat-left-out
    drawing-a-parallel.3:
      say: L2 כשם=just-as@just-as-with(כשם_ש) ש~=LINKER | S2 טפילים=parasite | V2 מחלישים=weaken | O2 עץ=tree , | L@correlative-opens-main(כך) [ כך=thus ] | S רמאות=deceit | V מחלישה=weaken | O חברות=friendship .
      also: S V O L2 S2 V2 O2 / L2 S2 V2 O2 , L V S O
      not: כך > כל_כך / כזה / לכן @fixed-pair(כשם_ש,כך)
    drawing-a-parallel.4:
      say: L2 כשם=just-as@just-as-with(כשם_ש) ש~=LINKER | S2 [ אני=i ] | V2 למדתי=learn | O2 מקודמתי=from+predecessor+my , | L@correlative-opens-main(כך) [ כך=thus ] | S [ אתה=you ] | V תלמד=learn | O ממני=from+i .
      also: S V O L2 S2 V2 O2 / L2 (S2 V2) O2 , L V S O
    drawing-a-parallel.5:
      say: S ילדים=child | V זקוקים=need:זקוק>rely | O להוריהם=to+parent+their | M בשביל=for תחושת_ביטחון=reassurance , | L2 כשם=just-as@just-as-with(כשם_ש) ש~=LINKER | S2 צמחים=plant | V2 זקוקים=need:זקוק>rely | O2 לאור=to+light .
      also: L2 S2 V2 O2 , S V O M
      not: כשם ש~ > כשם @word-needed(ש) / כשם אם / כשם של @just-as-with(כשם_ש)
    story.1:
      say: S המתלמדת=apprentice החדשה=new של=of טום=tom | V בהתה=stare | O ברוטב{ba-rotev}=sauce השרוף=burn+PASSIVE שלה=her | L2 כאילו=as-if | S2 זה=it | C2 סוף=end>end-verb העולם=world .
    story.2:
      say: L2 כשם=just-as ש~=LINKER | S2 ילד=child | V2 לומד=learn | V2b ללכת=walk:ללכת | M2 מתוך=from:מתוך נפילות=fall:נפילה , | L@correlative-opens-main(כך) כך=thus | S טבח=cook-noun | V לומד=learn | M מטעויות=from+mistake .
    story.3:
      say: S הוא=he | V הוציא=take-out | O מחבת=frying-pan שחורה=black לגמרי=completely | L2 ו~=and | V2 החזיק=hold | O2 אותה=she>it | L3 כאילו=as-if | V3 הייתה=be | C3 אבן_חן=gem יקרה=precious .
      clauses: 2=main 3=under-2
    story.4:
      say: O@emphasis-first את=OBJECT זאת=this | V שרפתי=burn+i | T ביום{ba-yom}=on+day הראשון=first שלי=my כטבח=as+cook-noun , | L2 ו~=and | S2 הכבאים=firefighter | V2 נאלצו=must:להיאלץ | V2b לבוא=come | T2 פעמיים=twice .
      clauses: 2=main
    story.5:
      say: S היא=she | V צחקה=laugh | L2 ו~=and | V2 התחילה=begin | M2 מחדש=again:מחדש , | L3 ו~=and | T3 עכשיו=now | S3 שתי=two מחבתות=frying-pan שחורות=black | V3 תלויות=hang+PASSIVE | P3 מעל=over הכיריים=stove .
      clauses: 2=main 3=main
  questions:
    - למה המתלמדת הייתה נסערת? | היא שרפה רוטב. | היא שברה צלחת. | טום צעק עליה.
    - מי הרס את המחבת הישנה? | טום. | עומאר. | נינה.

degrees:
  title: דרגות
  patterns:
    even-less-likely:
      name: לשלול דבר סביר עוד פחות
      shape:
        - S לא V O , שלא לדבר על Ob
        - S לא V , קל וחומר Sb
      notes: let-alone-with(שלא_לדבר_על) let-alone-with(קל_וחומר)
    correcting-an-impression:
      name: לתקן רושם מוטעה
      shape:
        - לא רק ש+S לא V , S אפילו V
        - S רחוק מלהיות C
        - לא כל כך C אלא Cb
      notes: far-from-with(רחוק_מלהיות) not-so-much-with(לא_כל_כך_…_אלא)
  sentences:
    even-less-likely.1:
      say: S עומאר=omar | X בקושי=barely | V יודע=know>can | Vb לבשל=cook>boil | O ביצה=egg , | L2 שלא=not>let-alone לדבר=speak>let-alone@let-alone-with(שלא_לדבר_על) על=about>let-alone | V2 להכין=prepare+INFINITIVE | O2 ארוחת_ערב=dinner מושקעת=elaborate .
      also: S V X Vb O , L2 V2 O2
      not: שלא לדבר על > שלא מדבר על / שלא לדבר את / לתת לבד @fixed-expression(שלא_לדבר_על)
    even-less-likely.2:
      say: V אין=not+exist:אין>not+have | E לי=to+i | S זמן=time | Vb לקרוא=read | O את=OBJECT התקציר=synopsis , | Ob שלא=not>let-alone לדבר=speak>let-alone@let-alone-with(שלא_לדבר_על) על=about>let-alone התסריט=screenplay כולו=all+it>whole .
      not: שלא לדבר על > שלא מדבר על / שלא לדבר של / לתת לבד @fixed-expression(שלא_לדבר_על)
    even-less-likely.3:
      say: S אנחנו=we | X לא=not | V יכולים=can | Vb להרשות_לעצמנו=afford | O דירה=apartment בפרברים=in+suburb>suburban , | Ob שלא_לדבר_על=let-alone@let-alone-with(שלא_לדבר_על) בית=house על=on קו_המים=waterfront .
    even-less-likely.4:
      say: S אפילו=even איש_מקצוע=professional-noun | X לא=not | V היה=be>CONDITIONAL+can | Vb יכול=can | Vc לעבוד=work | M בדיוק=with:ב+precision כזה=such , | Sb@long-phrase-last קל_וחומר=let-alone:קל_וחומר@let-alone-with(קל_וחומר) חובבן=amateur .
      also:
        - S X Vb V Vc M , Sb / S , Sb , X V Vb Vc M
        - S X Vb Vc M , Sb ~V
    even-less-likely.5:
      say: S הוא=he | T מעולם=never:מעולם | X לא=not | V הביע=express>show | O חרטה=remorse , | L2 ו~=and בוודאי=of-course:בוודאי>let-alone@let-alone-with(ובוודאי_שלא) [ ש~=LINKER ] | X2 לא=not | V2 התנצל=apologize | M2 על=about>for התנהגותו=behavior+his הבלתי_נסלחת=inexcusable .
      clauses: 2=main
      also:
        - (T S X V O / S X V (T O)) , L2 X2 V2 M2
        - T X V O , L2 X2 V2 M2 ~S
      not: לא התנצל > אין התנצל / אל{al} התנצל @past-negation-with(לא) / לא להתנצל @form-needed(PAST)
    correcting-an-impression.1:
      say: L2 לא=not>far-from רק=only>far-from@far-from-with(לא_רק_שלא) ש~=LINKER | S2 תושבי_הכפר=villager | X2 לא=not | V2 היו=be | C2 עוינים=hostile , | S הם=they | X [ אפילו=even ] | V הזמינו=invite | O אותנו=we+OBJECT | Vb לחלוק=share | M [ איתם=with+they ] | Ob את=OBJECT ארוחתם=meal+their .
      also:
        - S2 L2 X2 V2 C2 , S X V O Vb M Ob
        - L2 S2 X2 V2 C2 , S (X V O / V O X) Vb (M Ob)
    correcting-an-impression.2:
      say: S הערך=value של=of הטבעת=ring הזאת=this | V [ הוא=he>be ] | C לא=not כל_כך=so-degree@not-so-much-with(לא_כל_כך_…_אלא) כספי=financial | Cb אלא=but-rather>as סנטימנטלי=sentimental .
      not: אלא > מאשר / בתור / או @fixed-pair(לא_כל_כך,אלא)
    correcting-an-impression.3:
      say: L2 במקום=instead-of>far-from@far-from-with(במקום) | V2 לחסוך=save-economize+INFINITIVE | O2 זמן=time , | S ההליכים=procedure הבירוקרטיים=bureaucratic האלה=this+PLURAL | V מסבכים=complicate | M מאוד=enormously | O את=OBJECT עבודתנו=work-noun+our .
      also:
        - L2 V2 O2 , S (M V O / V O M) / S (V M) O L2 V2 O2 / S , L2 V2 O2 , (V M) O
        - L2 V2 O2 , V S (M O)
    correcting-an-impression.4:
      say: S הצלחתה=success+her | V נובעת=follow-logically>come | M לא=not כל_כך=so-degree@not-so-much-with(לא_כל_כך_…_אלא) ממזל=from+luck | Mb אלא=but-rather>as מעבודה=from+work-noun מסורה=conscientious .
      also:
        - הצלחתה לא נובעת כל כך ממזל אלא מעבודה מסורה.
        - הצלחתה לא כל כך נובעת ממזל אלא מעבודה מסורה.
      not: אלא > איך / בתור / או @fixed-pair(לא_כל_כך,אלא)
    correcting-an-impression.5:
      say: S הספר=book שלך{shelakh}=your | C רחוק=far-from@far-from-with(רחוק_מלהיות) מלהיות=from+be שטחי=superficial , | L2 [ ו~=and ] | S2 הוא=he>book | V2 מעלה{ma'ale}=raise-question | O2 שאלות=question עמוקות=profound על=about אי_צדק=injustice .
      clauses: 2=main
      also:
        - הספר שלך רחוק מלהיות שטחי ומעלה שאלות עמוקות על אי צדק.
        - S V2 O2 , L2 S2 C
      not: מלהיות > להיות / של להיות / היה @fixed-expression(רחוק_מלהיות)
    story.1:
      say: T לפני=before ההרצאה=lecture הפומבית=public הראשונה=first שלה=her | S נינה=nina | X לא=not | V הצליחה=manage>can | Vb להירגע=relax , | L2 שלא_לדבר_על=let-alone | V2 לישון=sleep .
    story.2:
      say: S אני=i | V חוששת=afraid | O לא=not כל_כך=so-degree מהדיבור=from+speak:דיבור | Ob אלא=but-rather>as מהשאלות=from+question של=of הפרופסור=professor התמהוני=eccentric ההוא=that .
    story.3:
      say: M לאימתה=to+dismay+her , | S הפרופסור=professor | V קימט_את_מצחו=frown | T לאורך=throughout כל=all ההרצאה=lecture | L2 ו~=and | T2 אז=then | V2 הרים{herim}=raise:להרים | O2 את=OBJECT ידו=hand+his .
      clauses: 2=main
    story.4:
      say: L2 לא=not>far-from רק=only>far-from ש~=LINKER | X2 לא=not | V2 ביקר=criticize | O2 את=OBJECT המחקר=research שלה=her , | S הוא=he | V כינה=call-name:לכנות | O אותו=he>it | C מעמיק=insightful | L3 ו~=and | V3 הציע=offer | V3b לשתף_פעולה=collaborate .
      clauses: 3=main
    story.5:
      say: S הוא=he | V קימט_את_מצחו=frown | L2 רק=only כי=because | V2 השאיר=leave-behind | O2 את=OBJECT המשקפיים=glasses | P2 ברכבת=in+train .
  questions:
    - מה הציע הפרופסור? | לעבוד עם נינה. | לפרסם את ההרצאה שלה. | לתקן את הטעויות שלה.
    - למה קימט הפרופסור את מצחו? | הוא היה בלי משקפיים. | הוא לא שמע טוב. | כאב לו הראש.
