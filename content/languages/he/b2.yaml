imagining:
  title: מדמיינים
  patterns:
    unreal-condition:
      name: לדמיין מצב אחר
      shape: אם S היה V , S היה V
      notes: unreal-condition-with(אם_היה) unreal-result-with(היה) verb-form-after(היה,PRESENT)
      forms:
        - יש לי → אם היה לי
        - אני לומדת → הייתי לומדת
    making-wishes:
      name: להביע משאלה
      shape: הלוואי ש+S היה V
      notes: wish-with(הלוואי) past-form-for-unreal word-never-changes(הלוואי)
      forms: יש לי → הלוואי שהיה לי
  sentences:
    unreal-condition.1:
      say: L2 אם=if | V2 היה=be+PAST>have@past-form-for-unreal | E2 לי=to+i | S2 יותר=more זמן=time , | V הייתי=be+i>CONDITIONAL+i@unreal-result-with(הייתי) לומדת=learn | O עוד=more:עוד>other שפה=language .
      also: V O L2 V2 E2 S2
      not: הייתי לומדת > הייתי ללמוד / הייתי למדתי @verb-form-after(הייתי,PRESENT) / אלמד @unreal-result-with(הייתי)
    unreal-condition.2:
      say: O מה=what | V היית=be+you>CONDITIONAL+you@unreal-result-with(היית) עושה=do | L2 אם=if | V2 היית=be+you@past-form-for-unreal | C2 מיליונר=millionaire ?
      also: L2 V2 C2 , O V
      not: עושה > לעשות / עשית / תעשה @verb-form-after(היית,PRESENT)
    unreal-condition.3:
      say: L2 אם=if | S2 המשכורות=salary שלנו=our | V2 היו=be@past-form-for-unreal | C2 גבוהות=high | M2 יותר=more , | V היינו=be+we>CONDITIONAL+we קונים=buy | O דירה=apartment גדולה=big יותר=more .
      also:
        - L2 S2 V2 M2 C2 , V O / V O L2 S2 V2 (C2 M2)
        - אם המשכורות שלנו היו יותר גבוהות, היינו קונים דירה יותר גדולה.
        - אם המשכורות שלנו היו גבוהות יותר, היינו קונים דירה יותר גדולה.
        - היינו קונים דירה יותר גדולה אם המשכורות שלנו היו יותר גבוהות.
        - היינו קונים דירה יותר גדולה אם המשכורות שלנו היו גבוהות יותר.
        - L2 V2 S2 (C2 M2) , V O
    unreal-condition.4:
      say: S רוכבי_אופניים=cyclist | V היו=be>CONDITIONAL@unreal-result-with(היו) מרגישים=feel | C בטוחים=safe | M יותר=more | L2 אם=if | P2 במנהרה=in+tunnel הזאת=this | V2 הייתה=be>have | S2 תאורה=lighting טובה=good יותר=more .
      also:
        - S V (C M) L2 (P2 V2 S2 / V2 (P2 S2)) / L2 (P2 V2 S2 / V2 (P2 S2)) , S V (C M)
        - רוכבי אופניים היו מרגישים יותר בטוחים אם במנהרה הזאת הייתה תאורה יותר טובה.
        - רוכבי אופניים היו מרגישים יותר בטוחים אם הייתה במנהרה הזאת תאורה יותר טובה.
        - רוכבי אופניים היו מרגישים יותר בטוחים אם הייתה תאורה יותר טובה במנהרה הזאת.
        - אם במנהרה הזאת הייתה תאורה יותר טובה, רוכבי אופניים היו מרגישים יותר בטוחים.
        - אם הייתה תאורה יותר טובה במנהרה הזאת, רוכבי אופניים היו מרגישים יותר בטוחים.
        - רוכבי אופניים היו מרגישים בטוחים יותר אם במנהרה הזאת הייתה תאורה יותר טובה.
        - רוכבי אופניים היו מרגישים בטוחים יותר אם הייתה במנהרה הזאת תאורה יותר טובה.
        - רוכבי אופניים היו מרגישים בטוחים יותר אם הייתה תאורה יותר טובה במנהרה הזאת.
        - אם במנהרה הזאת הייתה תאורה יותר טובה, רוכבי אופניים היו מרגישים בטוחים יותר.
        - אם הייתה תאורה יותר טובה במנהרה הזאת, רוכבי אופניים היו מרגישים בטוחים יותר.
        - אם הייתה במנהרה הזאת תאורה יותר טובה, רוכבי אופניים היו מרגישים בטוחים יותר.
        - אם הייתה במנהרה הזאת תאורה יותר טובה, רוכבי אופניים היו מרגישים יותר בטוחים.
    unreal-condition.5:
      say: L2 אם=if | S2 הדבורים=bee | V2 היו=be>CONDITIONAL@past-form-for-unreal נעלמות=disappear , | S מיני=species צמחים=plant רבים=many | X לא=not | V היו=be>CONDITIONAL שורדים=survive .
      also:
        - S X V L2 S2 V2
        - אם היו הדבורים נעלמות, מיני צמחים רבים לא היו שורדים.
        - L2 S2 V2 , X V S
      not: שורדים > לשרוד / ישרדו @verb-form-after(היו,PRESENT) / שורד @verb-agrees
    making-wishes.1:
      say: V הלוואי=wish@wish-with(הלוואי) | L2 ש~=that-clause | V2 הייתה=be+PAST>have@past-form-for-unreal | E2 לי=to+i | S2 יותר=more אנרגיה=energy | T2 בבוקר=in+morning .
      clauses: 2=O
      also:
        - V L2 T2 V2 E2 S2 / V L2 V2 E2 T2 S2
        - V V2 E2 S2 T2 ~L2
      not: הלוואי ש~ הייתה > אני הלוואי ש~ הייתה @word-not-needed(אני) / הלוואי ש~ להיות @past-form-for-unreal / הלוואי אם הייתה @fixed-pair(הלוואי,ש)
    making-wishes.2:
      say: V הלוואי=wish@wish-with(הלוואי) | L2 ש~=that-clause | S2 השותפה=roommate שלי=my | X2 לא=not | V2 הייתה=be>CONDITIONAL נוחרת=snore | M2 כל_כך=so-degree | M2b חזק=loudly:חזק .
      clauses: 2=O
      also: V L2 S2 X2 V2 M2b M2
      not: נוחרת > לנחור @verb-form-after(הייתה,PRESENT) / נוחר @verb-agrees-gender / נוחרות @verb-agrees
    making-wishes.3:
      say: S שרה=sara | V הייתה=be>CONDITIONAL@wish-with(הייתה_רוצה) רוצה{rotsa}=want>wish | L2 ש~=that-clause | S2 לוח_הזמנים=schedule שלה=her בבית_החולים=at+hospital | V2 יהיה=be+FUTURE | C2 גמיש=flexible | M2 יותר=more .
      clauses: 2=O
      also:
        - S V L2 S2 V2 M2 C2
        - שרה הייתה רוצה שלוח הזמנים שלה יהיה גמיש יותר בבית החולים.
        - שרה הייתה רוצה שלוח הזמנים שלה יהיה יותר גמיש בבית החולים.
    making-wishes.4:
      say: V הלוואי=wish@wish-with(הלוואי) | L2 ש~=that-clause | V2 יכולת{yakholta}=can+you+PAST@past-form-for-unreal | V2b לראות=see | M2 איתנו=with+we | O2 את=OBJECT הקשת=rainbow הזאת=this .
      clauses: 2=O
      also:
        - V L2 V2 V2b O2 M2
        - V V2 V2b (O2 M2) ~L2
      not: הלוואי ש~ > אנחנו הלוואי ש~ @word-not-needed(אנחנו) / הלוואי אם / הלוואי זה @fixed-pair(הלוואי,ש)
    making-wishes.5:
      say: T לפעמים=sometimes>ever | V היית{hayit}=be+you>CONDITIONAL+you@wish-with(היית_רוצה) | Vb רוצה{rotsa}=want>wish | Vc לגור=live | P בפרבר=in+suburb שקט{shaket}=quiet ?
      also: V (T Vb) Vc P / V Vb Vc (T P)
    story.1:
      say: M עייף=tired ו~=and מדוכדך=gloomy , | S טום=tom | V מקלף=peel | O תפוחי_אדמה=potato | P במטבח=in+kitchen החם=hot שלו=his .
    story.2:
      say: V הלוואי=wish | L2 ש~=that-clause | V2 הייתה=be>have | E2 לי=to+i | S2 יאכטה=yacht | M2 במקום=instead-of מסעדה=restaurant .
      clauses: 2=O
    story.3:
      say: L2 אם=if | V2 הייתה=be>have | E2 לך=to+you | S2 יאכטה=yacht , | O מה=what | V היית=be+you>CONDITIONAL+you עושה=do | T כל=all היום=day ?
    story.4:
      say: V הייתי=be+i>CONDITIONAL+i מפליג=sail | P לאי{le-i}=to+island | L2 ו~=and | V2 מכין=prepare>cook | O2 תבשיל=stew דגים=fish | R2 לתושבי_הכפר=to+villager .
      clauses: 2=main
    story.5:
      say: X מזל_טוב=congratulations , | T הרגע=just | V פתחת=open+you | O עוד=more:עוד>other מסעדה=restaurant !
  questions:
    - מה טום עושה בזמן שהוא חולם? | מקלף תפוחי אדמה. | שוטף כלים. | אופה לחם.
    - מה טום היה עושה באי? | מבשל לאנשים. | ישן על החוף. | בונה בית.

regrets:
  title: חרטות
  patterns:
    unreal-past:
      name: לדמיין עבר אחר
      shape: אילו S V , S היה V
      notes: unreal-past-with(אילו) verb-form-after(אילו,PAST) unreal-result-with(היה)
      forms:
        - לא יצאתי → אילו יצאתי
        - לא הספקתי → הייתי מספיקה
    past-mistakes:
      name: מה היה צריך לעשות
      shape: S היה צריך Vb
      notes: should-have-with(היה_צריך) verb-form-after(צריך,INFINITIVE)
      forms:
        - אני צריך → הייתי צריך
        - אנחנו צריכים → היינו צריכים
  sentences:
    unreal-past.1:
      say: L2 אילו=if:אילו@unreal-past-with(אילו) | V2 יצאתי=leave+i | T2 מוקדם=early | M2 יותר=more , | V הייתי=be+i>CONDITIONAL+i מספיקה=catch-transport | O לרכבת=to+train .
      also: L2 V2 M2 T2 , V O / V O L2 V2 (T2 M2)
      not: הייתי מספיקה > אספיק @unreal-result-with(הייתי) / הייתי להספיק / הייתי הספקתי @verb-form-after(הייתי,PRESENT)
    unreal-past.2:
      say: L2 אילו=if:אילו@unreal-past-with(אילו) | V2 עקבת=follow+you | O2 אחרי=after המתכון=recipe , | S הפנקייקים=pancake | X לא=not | V היו=be>CONDITIONAL נשרפים=burn-intransitive .
      also:
        - S X V L2 V2 O2
        - אילו עקבת אחרי המתכון, לא היו הפנקייקים נשרפים.
        - L2 V2 O2 , X V S
    unreal-past.3:
      say: V היינו=be+we>CONDITIONAL+we מגיעים=arrive | T מוקדם=early>soon | M יותר=more | L2 אילו=if:אילו@unreal-past-with(אילו) | V2 בחרנו=choose+we | O2 מסלול=route אחר=other .
      also: V M T L2 V2 O2 / L2 V2 O2 , V (T M)
      not: בחרנו > בוחרים / לבחור / היינו לבחור @verb-form-after(אילו,PAST)
    unreal-past.4:
      say: L2 אילו=if:אילו@unreal-past-with(אילו) | S2 המסוק=helicopter | X2 לא=not | V2 הגיע=come:להגיע , | S המלחים=sailor | V היו=be>CONDITIONAL | Vb טובעים=drown .
      also: L2 (S2 X2-V2) , (S V) Vb / S V Vb L2 (S2 X2-V2)
      not: היו טובעים > יטבעו @unreal-result-with(היו) / היו לטבוע / היו טבעו @verb-form-after(היו,PRESENT)
    unreal-past.5:
      say: X [ האם=QUESTION ] | S היא=she | V הייתה=be>CONDITIONAL מתפטרת=resign | L2 אילו=if:אילו@unreal-past-with(אילו) | S2 המעסיק=employer [ שלה=her ] | V2 שילם=pay | R2 לה=to+she | M2 יותר=more ?
      also: X S V L2 V2 R2 S2 M2 / L2 (S2 V2-R2) M2 , X S V
    past-mistakes.1:
      say: V הייתי=be+i+PAST@should-have-with(הייתי_צריך) צריך=need>should | Vb לקרוא=read | O את=OBJECT החוזה=contract | M ביתר=more:ביתר תשומת_לב=attention>carefully .
      also:
        - V Vb M O / O V Vb M
        - צריך הייתי לקרוא את החוזה ביתר תשומת לב.
      not: צריך לקרוא > צריך קראתי / צריך קורא @verb-form-after(צריך,INFINITIVE) / צריכה לקרוא @form-matches-speaker
    past-mistakes.2:
      say: V היית=be+you+PAST@should-have-with(היית_צריך) צריך=need>should | Vb להתייעץ=consult | O עם=with רופא=doctor | L2 לפני=before ש~=LINKER | V2 לקחת{lakakhta}=take-medicine+you | O2 את=OBJECT התרופה=medication הזאת=this .
      also:
        - L2 V2 O2 , V Vb O
        - צריך היית להתייעץ עם רופא לפני שלקחת את התרופה הזאת.
    past-mistakes.3:
      say: X לא=not | V היינו=be+we+PAST@should-have-with(היינו_צריכים) צריכים=need>should | Vb להוציא=spend | O את=OBJECT כל=all החסכונות=savings [ שלנו=our ] | M על=on רהיטים=furniture .
      also: X V Vb M O / V X Vb O M
      not: צריכים להוציא > צריכים הוצאנו / צריכים מוציאים @verb-form-after(צריכים,INFINITIVE) / צריך להוציא @verb-agrees
    past-mistakes.4:
      say: S היצרן=manufacturer | V היה=be+PAST>should@should-have-with(היה_צריך) | Vb צריך=need>should | Vc להזהיר=warn | O את=OBJECT הלקוחות=customer | M מפני=about:מפני הכבלים=cable הפגומים=faulty .
      also: S Vb V Vc O M
      not: צריך להזהיר > צריך הזהיר / צריך מזהיר @verb-form-after(צריך,INFINITIVE) / צריכים להזהיר @verb-agrees
    past-mistakes.5:
      say: X [ האם=QUESTION ] | V הייתי=be+i+PAST@should-have-with(הייתי_צריכה) צריכה=need>should | Vb להגיב=respond | O לביקורת=to+criticism שלה=her | M ביתר=more:ביתר שלווה=calmly:שלווה ?
      also: X V Vb M O
    story.1:
      say: S מר_סילבה=mr-silva | V חוזר=return | P מטיול=from+trip ארוך=long | L2 ו~=and | V2 מוצא=find | O2 את=OBJECT הגינה=garden שלו=his | C2 מלאה=full עשבים_שוטים=weed .
      clauses: 2=main
    story.2:
      say: S אני=i | V מצטער=sorry:מצטער , | X2 לא=not | V2 הייתי=be+i צריך=need>should | V2b להזניח=neglect | O2 את=OBJECT הגינה=garden שלך=your .
      clauses: 2=main
    story.3:
      say: L ו~=and | T אז=then | S הם=they | V מגלים=discover | O דלעת=pumpkin ענקית=enormous | P מאחורי=behind הגדר_החיה=hedge .
    story.4:
      say: L2 אילו=if:אילו | V2 הייתי=be+i | P2 כאן=here , | V הייתי=be+i>CONDITIONAL+i עוקר=remove:לעקור | O את=OBJECT הצמח=plant הזה=this | M יחד=together עם=with העשבים_השוטים=weed .
    story.5:
      say: S הדלעת=pumpkin | V זוכה{zokha}=win | O בפרס=prize , | L2 ו~=and | T2 עכשיו=now | S2 עומאר=omar | V2 קורא=call-name | O2 לעצמו=to+self | M2 בגאווה=proudly | C2 גנן=gardener .
      clauses: 2=main
  questions:
    - איפה גדלה הדלעת? | מאחורי הגדר החיה. | ליד השער. | מתחת לספסל.
    - למה צמח הדלעת שרד? | עומאר הזניח את הגינה. | עומאר השקה אותו כל יום. | מר סילבה כיסה אותו.

getting-things-done:
  title: דואגים שזה ייעשה
  patterns:
    having-things-done:
      name: להזמין עבודה ממישהו אחר
      shape:
        - V+ו לי O
        - S מוסר O לתיקון
        - S מזמין O
      notes: have-done-with(תיקנו_לי) have-done-with(להזמין)
      forms:
        - תיקנתי → תיקנו לי
        - לתרגם → למסור לתרגום
    making-and-letting:
      name: לגרום או לתת למישהו לעשות משהו
      shape:
        - S גורם ל+O Vb
        - S נותן ל+O Vb
        - S מכריח את O Vb
      notes: causative-with(גורם) permission-with(נותן) form-needed(INFINITIVE)
  sentences:
    having-things-done.1:
      say: V תיקנו=repair+IMPERSONAL@have-done-with(תיקנו_לי) | R לי=to+i | O את=OBJECT המחשב_הנייד=laptop | P בחנות=at+store ליד=near השוק=market .
      also:
        - P V R O / O V R P
        - V R P O
      not: לי > אותי / אני / אליי @receiver-marker(ל)
    having-things-done.2:
      say: T בשבוע{ba-shavu'a}=in+week הבא=next | V צובעים=paint+IMPERSONAL@have-done-with(צובעים_לנו) | R לנו=to+we | O את=OBJECT תקרת=ceiling+CONSTRUCT המטבח=kitchen .
      also:
        - V R (O T)
        - O V R T
      not: צובעים לנו > צובעים אותנו @receiver-marker(ל) / צבועה לנו / לצבוע לנו @have-done-with(צובעים_לנו)
    having-things-done.3:
      say: P איפה=where | S אני=i | V יכולה=can | Vb למסור=hand-verb>translate@have-done-with(למסור_לתרגום) | O את=OBJECT התעודה=diploma [ שלי=my ] | M לתרגום=to+translate:תרגום לאנגלית=to+english ?
      also: P S V Vb M O
    having-things-done.4:
      say: V כדאי=should | E [ לך=to+you ] | Vb להזמין=order@have-done-with(להזמין) | O ניקוי=clean-verb:ניקוי ארובה=chimney | T לפני=before החורף=winter .
      also: T V E Vb O / V E (Vb T) O
    having-things-done.5:
      say: S גברת_נובאק=ms-novak | V שלחה=send>print@have-done-with(לשלוח_להדפסה) | M להדפסה=to+print:הדפסה | O עלונים=brochure חדשים=new | Mb לקראת=toward:לקראת>for הכנס=conference .
      also:
        - S V (M O Mb) / Mb (S V) (M O)
        - גברת נובאק הדפיסה עלונים חדשים לקראת הכנס.
        - גברת נובאק הדפיסה לקראת הכנס עלונים חדשים.
        - לקראת הכנס גברת נובאק הדפיסה עלונים חדשים.
        - לקראת הכנס הדפיסה גברת נובאק עלונים חדשים.
      not: להדפסה > הדפסה / מדפיסה / הדפיסה @have-done-with(לשלוח_להדפסה)
    making-and-letting.1:
      say: S הלקוח=client | V הכריח=make:להכריח+CAUSATIVE@causative-with(הכריח) | O אותנו=we+OBJECT | Vb לשנות=change | Ob את=OBJECT העיצוב=design | T שלוש=three פעמים=time-occasion .
      also: S V O (Vb T) Ob / T S V O Vb Ob
      not: אותנו לשנות > לנו לשנות @verb-takes-direct-object(להכריח) / אותנו משנים / אותנו שינינו @form-needed(INFINITIVE)
    making-and-letting.2:
      say: S בעלת_הבית=landlady [ שלי=my ] | V מרשה=let@permission-with(מרשה) | O לי=to+i | Vb לאחסן=keep-store | Ob את=OBJECT האופניים=bicycle | P במרתף=in+cellar .
      also:
        - S V O Vb P Ob
        - בעלת הבית מרשה לי לאחסן את האופניים שלי במרתף.
        - בעלת הבית מרשה לי לאחסן במרתף את האופניים שלי.
    making-and-letting.3:
      say: S המנגינה=melody הזאת=this | T תמיד=always | V גורמת=cause@causative-with(גורמת) | O לי=to+i | Vb לחשוב=think | Ob על=about אשתי=wife+my .
      also: T S V O Vb Ob / S V O (T Vb) Ob
      not: גורמת לי לחשוב > גורמת אותי לחשוב @verb-takes-preposition(לגרום,ל) / גורמת לי חושב @form-needed(INFINITIVE) / גורם לי לחשוב @verb-agrees-gender
    making-and-letting.4:
      say: X בבקשה=please | Xb אל{al}=not | V תיתן=give>let@permission-with(לתת_ל) | O לכלב=to+dog [ שלך=your ] | Vb ללעוס=chew | Ob את=OBJECT השטיח=rug .
      also: Xb V (X O) Vb Ob / Xb V O Vb Ob , X
    making-and-letting.5:
      say: T אתמול=yesterday | S שרה=sara ו~=and עומאר=omar | V נתנו=give>let@permission-with(לתת_ל) | O לבת=to+daughter שלהם=their | Vb לקשט=decorate | Ob את=OBJECT העוגה=cake .
      also:
        - S V (T O) Vb Ob / S V O Vb (T Ob) / T V S O Vb Ob
        - אתמול עומאר ושרה נתנו לבת שלהם לקשט את העוגה.
        - S T V O Vb Ob
        - עומאר ושרה נתנו לבת שלהם לקשט את העוגה אתמול.
        - עומאר ושרה נתנו אתמול לבת שלהם לקשט את העוגה.
      not: לקשט > מקשטת / קישטה / תקשט @form-needed(INFINITIVE)
    story.1:
      say: S עומאר=omar | V מוסר=hand-verb>clean-verb | M לניקוי=to+clean-verb:ניקוי | O את=OBJECT החליפה=suit היחידה=only-adj שלו=his | Mb לקראת=toward:לקראת>for הקונצרט=concert של=of בית_הספר=school .
    story.2:
      say: T לפני=before היציאה=leave:יציאה | S הוא=he | V מרשה{marshe}=let | O לבתו=to+daughter+his | Vb לאכול=eat | Ob דובדבנים=cherry | P על=on ברכיו=lap+his .
    story.3:
      say: S כתם=stain אדום=red | V מופיע=appear | P על=on הז'קט=jacket שלו=his , | L2 ו~=and | S2 שרה=sara | V2 מכריחה=make:להכריח+CAUSATIVE | O2 אותו=he | V2b לעמוד=stand | M2 בלי=without>still-motionless לזוז=move>still-motionless .
      clauses: 2=main
    story.4:
      say: S היא=she | V מצמידה=pin-verb | M בשלווה=calmly | O צבעוני=tulip | P מעל=over הכתם=stain .
    story.5:
      say: P בקונצרט=at+concert | S עמיתיו=colleague+his | V אומרים=say | L2 ש~=that-clause | S2 הוא=he | T2 מעולם=never:מעולם | X2 לא=not | V2 נראה{nir'a}=look-seem | C2 אלגנטי=elegant כל_כך=so-degree .
      clauses: 2=O
  questions:
    - מה גורם לכתם? | דובדבנים. | מרק עגבניות. | צבע אדום.
    - איך שרה פותרת את הבעיה? | היא מסתירה את הכתם. | היא מכבסת את הז'קט. | היא שואלת חליפה.

cause-and-effect:
  title: סיבה ותוצאה
  patterns:
    degree-and-result:
      name: לומר עד כמה ההשפעה חזקה
      shape: S כל כך C ש+S V
      notes: degree-result-with(כל_כך) fixed-pair(כל_כך,ש)
    growing-together:
      name: שני דברים שמשתנים יחד
      shape: ככל ש+S V יותר , כך S V יותר
      notes: the-more-with(ככל_ש,כך) comparative-with(יותר)
  sentences:
    degree-and-result.1:
      say: S המרק=soup | V היה=be | M כל_כך=so-degree@degree-result-with(כל_כך) | C מלוח=salty | L2 ש~=that-clause | S2 אף_אחד=nobody | X2 לא=not | V2 הצליח=manage>can | V2b לאכול=eat | O2 [ אותו=he>it ] .
      also:
        - S V C M L2 S2 X2 V2 V2b O2
        - M C V S L2 S2 X2 V2 V2b O2
      not: כל_כך מלוח ש~ > אז מלוח ש~ @word-for-this-sense(כל_כך,אז) / כל_כך מלוח זה / כל_כך מלוח כדי @fixed-pair(כל_כך,ש)
    degree-and-result.2:
      say: S הערפל=fog | V היה=be | M כל_כך=so-degree@degree-result-with(כל_כך) | C סמיך=dense | L2 ש~=that-clause | X2 לא=not | V2 יכולנו=can+we | V2b לראות=see | O2 את=OBJECT הגשר=bridge .
      also:
        - S V C M L2 X2 V2 V2b O2
        - M C V S L2 X2 V2 V2b O2
        - הערפל היה כל כך סמיך, לכן לא יכולנו לראות את הגשר.
      not: כל_כך סמיך ש~ > לכן סמיך ש~ @word-for-this-sense(כל_כך,לכן) / כל_כך סמיך זה / כל_כך סמיך כמו @fixed-pair(כל_כך,ש)
    degree-and-result.3:
      say: S היא=she | V דיברה=speak | M בביטחון=confidently כזה=such>so-degree@degree-result-with(כזה) | L2 ש~=that-clause | S2 המשקיעים=investor | V2 האמינו=believe | O2 לכל=to+every מילה=word .
    degree-and-result.4:
      say: S [ זה=it ] | V היה=be | C יום=day כל_כך=so-degree>such@degree-result-with(כל_כך) מתיש=exhausting | L2 ש~=that-clause | V2 נרדמתי=fall-asleep+i | T2 בארוחת_הערב=at+dinner .
      also:
        - (S V) C L2 (V2 T2)
        - זה היה יום מתיש כל כך שנרדמתי בארוחת הערב.
        - זה היה יום מתיש כל כך שבארוחת הערב נרדמתי.
    degree-and-result.5:
      say: V היו=be>exist | S כל_כך=so-degree@degree-result-with(כל_כך) הרבה=many מועמדים=candidate | L2 ש~=that-clause | S2 הראיונות=job-interview | V2 נמשכו=last-verb | T2 כל=all השבוע=week .
      also: S V , L2 S2 V2 T2
      not: כל_כך הרבה > אז הרבה @word-for-this-sense(כל_כך,אז) / כל_כך @word-needed(הרבה) / מדי הרבה @degree-result-with(כל_כך)
    growing-together.1:
      say: L2 ככל=as:ככל@the-more-with(ככל_ש,כך) ש~=LINKER | S2 אני=i | V2 מתאמנת=practice-verb | M2 [ יותר=more ] , | L@correlative-opens-main(כך) [ כך=thus ] | S אני=i | V מדברת=speak | M יותר=more | Mb בביטחון=confidently .
      also: L2 S2 (V2 M2) , L S V (M Mb) / S V (M Mb) L2 S2 (V2 M2)
      not: ככל ש~ > ככל @word-needed(ש) / היותר ש~ / הכי ש~ @the-more-with(ככל_ש,כך)
    growing-together.2:
      say: L2 ככל=as:ככל@the-more-with(ככל_ש,כך) ש~=LINKER | S2 ההלוואה=loan | C2 גדולה=big | M2 יותר=more , | L@correlative-opens-main(כך) [ כך=thus ] | S התשלומים=payment החודשיים=monthly | C גבוהים=high | M יותר=more .
      also:
        - L2 S2 (C2 M2) , L S (C M) / S (C M) L2 S2 (C2 M2) / L2 S2 C2 M2 , L C M S
        - L2 C2 M2 S2 , L (S C-M)
    growing-together.3:
      say: L2 ככל=as:ככל@the-more-with(ככל_ש,כך) ש~=LINKER | V2 תשפשף=rub+you | M2 [ יותר=more ] | O2 את=OBJECT העיניים=eye , | L@correlative-opens-main(כך) [ כך=thus ] | S הן=they | V יגרדו=itch | M יותר=more .
      also: L2 V2 (M2 O2) , L S (V M) / S (V M) L2 V2 (M2 O2)
      not: ככל ש~ > ככל @word-needed(ש) / היותר ש~ / כל ש~ @the-more-with(ככל_ש,כך)
    growing-together.4:
      say: L2 ככל=as:ככל@the-more-with(ככל_ש,כך) ש~=LINKER | V2 נשתמש=use+we | M2 פחות=less | O2 בפלסטיק=plastic , | L@correlative-opens-main(כך) [ כך=thus ] | V נזיק=harm-verb+we | M פחות=less | O לסביבה=to+environment .
      also: L2 (V2 (M2 O2) / M2 V2 O2) , L (V (M O) / M V O) / V (M O) L2 V2 (M2 O2)
    growing-together.5:
      say: L2 ככל=as:ככל@the-more-with(ככל_ש,כך) ש~=LINKER | S2 הבצורת=drought | V2 נמשכה=last-verb , | L@correlative-opens-main(כך) [ כך=thus ] | S החיטה=wheat | V נעשתה=become:להיעשות | C יקרה=expensive | M יותר=more .
      also: L2 (S2 V2) , L (S V) (C M) / S V (C M) L2 (S2 V2)
      not: ככל ש~ > ככל @word-needed(ש) / היותר ש~ / הכי ש~ @the-more-with(ככל_ש,כך)
    story.1:
      say: S החתול=cat של=of מר_סילבה=mr-silva | V מטפס=climb | M כל_כך=so-degree גבוה=high-adv | P על=on עץ=tree אורן=pine-tree | L2 ש~=that-clause | S2 אף_אחד=nobody | X2 לא=not | V2 יכול=can | V2b להגיע=reach | O2 אליו=to+it .
    story.2:
      say: L2 ככל=as:ככל ש~=LINKER | S2 השכנים=neighbor | V2 צועקים=shout | M2 חזק=loudly:חזק יותר=more , | L@correlative-opens-main(כך) כך=thus | S הוא=he>it | V זוחל=crawl | M רחוק=far יותר=more | P לאורך=along הענף=branch .
    story.3:
      say: S ליאו=leo | V מטפס=climb | P על=on העץ=tree , | L2 אבל=but | V2 נבהל=scared:להיבהל | M2 כל_כך=so-degree | L3 ש~=that-clause | S3 הוא=he | X3 לא=not | V3 יכול=can | V3b לזוז=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S החתול=cat | V מפהק=yawn , | V2 עובר=pass>step-verb | P2 מעליו=over+he | L3 ו~=and | V3 יורד=descend | M3 לארוחת_הערב=to+dinner .
      clauses: 2=main 3=main
    story.5:
      say: S מר_סילבה=mr-silva | V מביא=bring | O סולם=ladder | L2 ו~=and | V2 מבטיח=promise | V2b לא=not לספר=tell:לספר | R2 לאף=to+any:אף עיתונאי=journalist .
      clauses: 2=main
  questions:
    - למה ליאו מפסיק לזוז? | הוא מפחד. | הוא פצוע. | המעיל שלו נתפס.
    - מי צריך את הסולם בסוף? | ליאו. | החתול. | ילד של השכנים.

in-what-order:
  title: באיזה סדר
  patterns:
    earlier-past:
      name: מה קרה קודם לכן
      shape: כש+S V , S כבר V
      notes: earlier-past-with(כבר) form-needed(PAST)
    time-limits:
      name: לומר מתי משהו מתחיל או נגמר
      shape:
        - S V ברגע ש+S V
        - S V עד ש+S V
      notes: as-soon-as-with(ברגע_ש) until-with(עד_ש) tense-matches-time
  sentences:
    earlier-past.1:
      say: L2 כש~=when-link:כש | V2 הגעתי=reach+i | P2 לשגרירות=to+embassy , | S היא=she>it | T כבר=already@earlier-past-with(כבר) | V הייתה=be | C סגורה=closed>close .
      also:
        - L2 V2 P2 , S (V (T C) / T V C)
        - S (T V) C L2 V2 P2
      not: הייתה סגורה > תהיה סגורה @tense-matches-time / הייתה סגורים / הייתה סגור @adjective-agrees
    earlier-past.2:
      say: S מיה=mia | V קלטה=realize:לקלוט | L2 ש~=that-clause | S2 [ היא=she ] | X2 לא=not | V2 הבינה=understand+PAST>misunderstand@tense-matches-time | M2 נכון=correctly>misunderstand | O2 את=OBJECT השאלה=question של=of הלקוח=client .
      clauses: 2=O
      also: S V L2 S2 (X2 V2 O2 M2 / V2 (X2-M2 O2))
    earlier-past.3:
      say: L2 כש~=when-link:כש | S2 האינסטלטור=plumber | V2 הגיע=arrive , | T כבר=already@earlier-past-with(כבר) | V סיימנו=finish+we | Vb לתקן=fix | O את=OBJECT הנזילה=leak-noun .
      also: L2 (S2 V2) , (T V) Vb O / (T V) Vb O L2 (S2 V2)
      not: סיימנו > היינו סיימנו @word-not-needed(היינו) / נסיים / מסיימים @tense-matches-time
    earlier-past.4:
      say: V השתמשת=use+you | T [ פעם=ever@experience-with(פעם) ] | O במיקרוסקופ=microscope | L2 לפני=before ש~=LINKER | V2 התחלת=start+you | V2b ללמוד=study | O2 ביולוגיה=biology ?
      also: (V O T / T V O) L2 V2 V2b O2 / L2 V2 V2b O2 , (V (T O) / T V O)
    earlier-past.5:
      say: S הנוסעים=passenger | V זעמו=furious:לזעום | L2 כי=because | S2 החפצים=belongings שלהם=their | V2 נעלמו=vanish+PAST@tense-matches-time .
      also: S V L2 V2 S2
      not: נעלמו > היו נעלמו @word-not-needed(היו) / נעלם / להיעלם @verb-agrees
    time-limits.1:
      say: V אתקשר=call+i+FUTURE | R [ אליך=to+you ] | L2 ברגע=as-soon-as@as-soon-as-with(ברגע_ש) ש~=as-soon-as+PART | S2 הסמינר=seminar | V2 יסתיים=end-verb+FUTURE .
      also: V R L2 V2 S2 / L2 (S2 V2) , V R
      not: ש~ הסמינר יסתיים > הסמינר יסתיים @word-needed(ש) / ש~ הסמינר הסתיים @tense-matches-time / ש~ הסמינר להסתיים @verb-agrees
    time-limits.2:
      say: V ערבב=stir+IMPERATIVE | O את=OBJECT התערובת=mixture | M בעדינות=gently | L2 עד=until@until-with(עד_ש) ש~=LINKER | S2 [ היא=she>it ] | V2 תהיה=be+FUTURE>become | C2 חלקה=smooth .
      also: (V M) O L2 S2 V2 C2
      not: עד ש~ > עד @word-needed(ש) / עד של / עוד ש~ @until-with(עד_ש)
    time-limits.3:
      say: L2 ברגע=as-soon-as@as-soon-as-with(ברגע_ש) ש~=as-soon-as+PART | S2 המנצחת=conductor+FEMININE | V2 הופיעה=appear , | S הקהל=audience | V התחיל=begin | Vb למחוא_כפיים=clap .
      also: L2 (S2 V2) , (S V) Vb / S V Vb L2 (S2 V2)
    time-limits.4:
      say: X לא=not | V נוכל=can+we+FUTURE | Vb להתחיל=start | O את=OBJECT הפרויקט=project | L2 עד=until@until-with(עד_ש) ש~=LINKER | V2 נקבל=receive+we+FUTURE | O2 את=OBJECT התשלום=payment .
      also: L2 V2 O2 , X V Vb O
      not: ש~ נקבל > נקבל @word-needed(ש) / ש~ לקבל @form-needed(FUTURE) / של נקבל @until-with(עד_ש)
    time-limits.5:
      say: S הולכי_הרגל=pedestrian | V חיכו=wait | M בסבלנות=patiently | L2 עד=until@until-with(עד_ש) ש~=LINKER | S2 הרמזור=traffic-light | V2 התחלף=change-intransitive:להתחלף>become | C2 לירוק=to+green .
      also: S V M L2 V2 S2 C2 / L2 S2 V2 C2 , (S V) M
    story.1:
      say: S נינה=nina | V עבדה=work | O על=on התזה=thesis שלה=her | L2 עד=until ש~=LINKER | T2 עם=with>at שחר=dawn | S2 המחשב_הנייד=laptop שלה=her | V2 התקלקל=break-down | M2 פתאום=suddenly .
    story.2:
      say: S היא=she | T מעולם=never:מעולם | X לא=not | V עשתה=make | O גיבוי=backup , | L2 ו~=and לכן=so | V2 התקשרה=call | R2 לטום=to+tom | M2 בדמעות=in+tear .
      clauses: 2=main
    story.3:
      say: L2 ברגע=as-soon-as ש~=as-soon-as+PART | V2 שמע=hear | O2 את=OBJECT החדשות=news , | S הוא=he | V הביא=bring | R לה=to+she | O עותק=copy מודפס=print+PASSIVE .
    story.4:
      say: S היא=she | V שכחה=forget | L2 ש~=that-clause | V2 שלחה=send | R2 לו=to+he | O2 טיוטה=draft | T2 ביום_ראשון=on+sunday .
      clauses: 2=O
    story.5:
      say: X לא=not | V הבנתי=understand+i | O כלום=nothing , | L2 אבל=but | S2 אני=i | V2 מראה{mar'e}=show | O2 אותה=she>it | M2 בגאווה=proudly | R2 לכל=to+every לקוח=customer !
      clauses: 2=main
  questions:
    - מה נינה שכחה? | שלטום יש טיוטה. | את הסיסמה שלה. | את תאריך המבחן.
    - מה טום עושה עם התזה? | מראה אותה ללקוחות. | מתקן בה טעויות. | כותב עליה מתכונים.

making-a-case:
  title: מציגים טיעון
  patterns:
    adding-a-point:
      name: להוסיף טענה חזקה יותר
      shape: S לא רק C אלא גם Cb
      notes: not-only-with(לא_רק,אלא_גם) word-for-this-sense(אלא,אבל)
    one-or-none:
      name: אחד משניים, או אף אחד
      shape:
        - או … או …
        - לא … ולא …
      notes: either-or-with(או) neither-nor-with(ולא)
  sentences:
    adding-a-point.1:
      say: S הדירה=apartment הזאת=this | C לא=not רק=only נעימה=cozy | Cb אלא=but-rather>but@not-only-with(לא_רק,אלא_גם) [ גם=also ] זולה=affordable .
      also:
        - הדירה הזאת לא רק זולה אלא גם נעימה.
      not: אלא גם > גם אלא @word-before-word(אלא,גם) / או גם / אלא רק @not-only-with(לא_רק,אלא_גם)
    adding-a-point.2:
      say: S אנרגיה=energy סולרית=solar | V [ היא=she>be ] | C לא=not רק=only נקייה=clean יותר=more | M מפחם=than:מ+coal | Cb אלא=but-rather>but@not-only-with(לא_רק,אלא_גם) [ גם=also ] זולה=cheap יותר=more .
      also:
        - S V C Cb M
        - אנרגיה סולרית היא לא רק יותר נקייה מפחם אלא גם יותר זולה.
        - אנרגיה סולרית היא לא רק יותר נקייה אלא גם יותר זולה מפחם.
        - אנרגיה סולרית היא לא רק נקייה מפחם אלא גם זולה יותר.
        - אנרגיה סולרית היא לא רק נקייה יותר אלא גם זולה מפחם.
        - אנרגיה סולרית היא לא רק נקייה יותר אלא גם יותר זולה מפחם.
        - אנרגיה סולרית היא לא רק נקייה יותר מפחם אלא גם יותר זולה.
        - אנרגיה סולרית היא לא רק יותר נקייה מפחם אלא גם זולה יותר.
    adding-a-point.3:
      say: X לא=not רק=only | V זיהית=identify+you | O את=OBJECT הבעיה=problem , | L2 אלא=but-rather>but@not-only-with(לא_רק,אלא_גם) | X2 [ גם=also ] | V2 מצאת=find+you | O2 פתרון=solution .
      clauses: 2=main
      also: X V O , L2 V2 X2 O2
      not: לא רק > רק לא @word-before-word(לא,רק) / אין רק / לא לבד @not-only-with(לא_רק,אלא_גם)
    adding-a-point.4:
      say: S חיסונים=vaccine | V מגינים=protect | O לא=not רק=only על=on הילדים=child שלנו=our | Ob אלא=but-rather>but@not-only-with(לא_רק,אלא_גם) [ גם=also ] על=on הקהילה=community כולה=all+it>whole .
      also:
        - חיסונים לא מגינים רק על הילדים שלנו אלא גם על הקהילה כולה.
        - חיסונים לא רק מגינים על הילדים שלנו אלא גם על הקהילה כולה.
    adding-a-point.5:
      say: S היא=she | C לא=not רק=only עמיתה=colleague [ שלי=my ] | Cb אלא=but-rather>but@not-only-with(לא_רק,אלא_גם) [ גם=also ] החברה{ha-khavera}=friend הכי=most קרובה=close-adj שלי=my .
      also: היא לא רק עמיתה שלי אלא גם החברה שלי הכי קרובה.
      not: אלא גם > גם אלא @word-before-word(אלא,גם) / או גם / אלא רק @not-only-with(לא_רק,אלא_גם)
    one-or-none.1:
      say: S אנחנו=we | V יכולות=can+FEMININE | L [ או=either ] | Vb לדחות=postpone | O את=OBJECT הכנס=conference | L2 או=or@either-or-with(או) | V2 לקיים=hold-event | O2 אותו=he>it | M2 באינטרנט=online .
      clauses: 2=main
      also: S V L V2 O M2 L2 Vb O2
      not: או לקיים > אם לקיים / אלא לקיים @either-or-with(או) / או מקיימות @verb-form-after(יכולות,INFINITIVE)
    one-or-none.2:
      say: V אין=not+exist:אין>not+have | E לי=to+i | S [ לא=neither ] זמן=time ו~=and לא=not>nor@neither-nor-with(ולא) כוח=strength>energy | M לוויכוח=to+argument-quarrel .
      also:
        - אין לי לא כוח ולא זמן לוויכוח.
        - אין לי זמן וכוח לוויכוח.
        - אין לי כוח וזמן לוויכוח.
        - M V E S
        - אין לי זמן לוויכוח, ולא כוח.
      not: אין לי > יש לי @absence-with(אין) / אני אין / אין אותי @have-as-existence(אין_לי)
    one-or-none.3:
      say: S את{at}=you | V יכולה=can | Vb להגיש=submit | O את=OBJECT הבקשה=application | M [ או=either ] באינטרנט=online או=or@either-or-with(או) באופן_אישי=in-person .
      also: את יכולה להגיש את הבקשה או באופן אישי או באינטרנט.
    one-or-none.4:
      say: S לא=neither המוכר=seller ו~=and לא=not>nor@neither-nor-with(ולא) היצרן=manufacturer | V ענו=answer | O לתלונה=to+complaint שלי=my .
      also:
        - לא היצרן ולא המוכר ענו לתלונה שלי.
        - המוכר והיצרן לא ענו לתלונה שלי.
        - היצרן והמוכר לא ענו לתלונה שלי.
      not: ו~ לא היצרן > או לא היצרן / ו~ אין היצרן / ו~ אל{al} היצרן @neither-nor-with(ולא)
    one-or-none.5:
      say: L@either-or-with(או) או=either ש~=LINKER | S המדחום=thermometer הזה=this | C מקולקל=faulty:מקולקל | L2 או=or@either-or-with(או_ש) ש~=LINKER | V2 יש=exist>have | E2 לך=to+you | S2 חום=fever גבוה=high .
      clauses: 2=main
      also:
        - L V2 E2 S2 L2 S C
        - S C L2 V2 E2 S2 ~L
        - או שהמדחום הזה מקולקל או יש לך חום גבוה.
        - או המדחום הזה מקולקל או שיש לך חום גבוה.
        - או המדחום הזה מקולקל או יש לך חום גבוה.
    story.1:
      say: S הקינוח=dessert החדש=new של=of טום=tom | V מכיל=contain | O לא=not רק=only אפרסקים=peach | Ob אלא=but-rather>but גם=also זיתים=olive .
    story.2:
      say: S לא=neither מיה=mia ו~=and לא=not>nor ליאו=leo | V מסוגלים=able>can | Vb לאכול=eat | O יותר=more מכף=than:מ+spoonful אחת=one .
    story.3:
      say: X בכנות=frankly , | S אתה=you | V חייב=must | L או=either | Vb לשנות=change | O את=OBJECT המתכון=recipe | L2 או=or | V2 למצוא=find | O2 חברים=friend אמיצים=brave יותר=more .
      clauses: 2=main
    story.4:
      say: M קצת=a-little>slightly פגוע=offended , | S טום=tom | V מוסיף=add | O מעט=little-amount>some חומץ=vinegar | L2 ו~=and | V2 מגיש=serve | O2 את=OBJECT הקינוח=dessert | C2 בתור=as:בתור סלט=salad .
      clauses: 2=main
    story.5:
      say: S החברים=friend שלו=his | V אוכלים=eat | O הכול=everything | L2 ו~=and | V2 קוראים=call-name | O2 לו=to+he | C2 גאון=genius .
      clauses: 2=main
  questions:
    - מה טום מוסיף למנה? | חומץ. | דבש. | שמנת.
    - מה דעתם של מיה וליאו על הסלט? | הם אוהבים אותו מאוד. | הוא חמוץ מדי. | הוא מתוק מדי.

adding-detail:
  title: מוסיפים פרטים
  patterns:
    owner-or-place:
      name: לתאר לפי בעלות או מקום
      shape:
        - … ש+S שלו V
        - … שבו S V
      notes: whose-with(שלו) where-clause-with(שבו) pronoun-repeats-noun(בו)
      forms:
        - המקום שבו → העיר שבה
        - הבת של העמיתה → העמיתה שהבת שלה
    extra-information:
      name: להוסיף מידע בדרך אגב
      shape: S , ש+V … , V O
      notes: extra-information relative-after-noun
  sentences:
    owner-or-place.1:
      say: V יש=exist>have | E לי=to+i | S עמיתה=colleague | L2 ש~=RELATIVE | S2 הבת=daughter שלה=her>whose-link@whose-with(שלה) | V2 מנגנת=play-music | O2 בצ'לו=cello .
      clauses: 2=in-S
      not: ש~ הבת שלה > של מי הבת @whose-with(שלה) / ש~ הבת שלו @word-agrees-with(שלה,עמיתה) / ש~ שלה הבת @owner-after-thing
    owner-or-place.2:
      say: S זאת=this | C הבקתה=cottage | L2 ש~=RELATIVE | P2 בה=in+it>where-link@where-clause-with(שבה) | V2 בילינו=spend-time+we | O2 את=OBJECT הקיץ=summer הראשון=first שלנו=our | M2 יחד=together .
      clauses: 2=in-C
      also:
        - S C L2 (P2 V2) (M2 O2)
        - S C P2 V2 (M2 O2) ~L2
      not: ש~ בה > איפה @where-clause-with(שבה) / ש~ בו @noun-gender(בקתה,FEMININE) / ש~ איפה @where-clause-with(שבה)
    owner-or-place.3:
      say: S נוסעים=passenger | L2 ש~=RELATIVE | S2 הטיסות=flight שלהם=their>whose-link@whose-with(שלהם) | V2 בוטלו=cancel+PASSIVE | V יקבלו=receive | O פיצוי=compensation .
      clauses: 2=in-S
      also: S L2 V2 S2 V O
    owner-or-place.4:
      say: S את{at}=you | V מכירה=know:להכיר | O מקום=place | L2 ש~=RELATIVE | P2 בו=in+it>where-link@where-clause-with(שבו) | V2 אפשר=possible:אפשר>can | V2b לשכור=rent-verb | O2 קטנוע=scooter ?
      clauses: 2=in-O
      also:
        - S V O L2 V2 V2b P2 O2
        - S V O P2 V2 V2b O2 ~L2
        - S V O L2 V2 P2 V2b O2
      not: בו > איפה @where-clause-with(שבו) / בה @noun-gender(מקום,MASCULINE) / בהם @word-agrees-with(בו,מקום)
    owner-or-place.5:
      say: S ליאו=leo | V ראיין=interview-verb | O סופר=author | L2 ש~=RELATIVE | S2 הרומן=novel הראשון=first שלו=his>whose-link@whose-with(שלו) | V2 הפך=become | C2 לרב_מכר=to+bestseller .
      clauses: 2=in-O
    extra-information.1:
      say: S השכן=neighbor שלי=my , | L2 [ ש~=RELATIVE@extra-information | S2 הוא=he ] | C2 מהנדס=engineer בפנסיה=retired , | V תיקן=repair | R לי=to+i>my | O את=OBJECT הטלסקופ=telescope .
      clauses: 2=in-S
      not: ש~ הוא > מי הוא / איזה הוא @relative-with(ש) / ש~ היא @word-agrees-with(הוא,שכן)
    extra-information.2:
      say: S הטחנה=mill הישנה=old , | L2 ש~=RELATIVE@extra-information | V2 עמדה=stand>be | C2 ריקה=empty | T2 עשרות_שנים=decade:עשרות_שנים , | V היא=she>be | T עכשיו=now | C מוזיאון=museum .
      clauses: 2=in-S
      also:
        - S , L2 (V2 (C2 T2) / T2 V2 C2) , V (T C) / T S , L2 V2 (C2 T2) , V C
        - S , L2 (V2 (C2 T2) / T2 V2 C2) , T V C
        - S , L2 (V2 (C2 T2) / T2 V2 C2) , T C ~V
    extra-information.3:
      say: S גברת_נובאק=ms-novak , | L2 ש~=RELATIVE@extra-information | T2 [ רק=only ] לעתים_רחוקות=seldom | V2 משבחת=praise | O2 מישהו=anyone , | V קראה=call-name | O לסקיצה=to+sketch שלי=my | C יצירת_מופת=masterpiece .
      clauses: 2=in-S
      also: S , L2 V2 (O2 T2) , V O C
    extra-information.4:
      say: S הבד=fabric הזה=this , | L2 ש~=RELATIVE@extra-information | V2 קניתי=buy+i | P2 בהודו=in+india , | V נצבע=dye+PASSIVE | M ביד=by:ב+hand .
      clauses: 2=in-S
      not: ש~ קניתי > איזה קניתי / מה קניתי @relative-with(ש) / קניתי @word-needed(ש)
    extra-information.5:
      say: S ליאו=leo | V חוזר=return | T לעתים_קרובות=often | P לקהיר=to+cairo , | L2 ש~=RELATIVE@extra-information | P2 בה=in+it>where-link | V2 למד=study | T2 פעם=once-formerly | O2 עיתונאות=journalism .
      clauses: 2=in-P
      also:
        - (S V T / T (S V) / S T V) P , L2 (P2 V2 (T2 O2) / P2 T2 V2 O2 / V2 P2 (T2 O2) / T2 V2 P2 O2)
        - (S V T / T (S V) / S T V) P , P2 (V2 T2) O2 ~L2
      not: ש~ בה > איפה / ש~ לאן @where-clause-with(שבה) / ש~ בו @noun-gender(קהיר,FEMININE)
    story.1:
      say: S מיה=mia , | L2 ש~=RELATIVE | V2 אוהבת_מאוד=adore | O2 ספרים=book ישנים{yeshanim}=old , | V מוצאת=find | P בשוק=at+market | O תמונה=photo | Pb בתוך=in:בתוך אחד=one מהם=from+they .
      clauses: 2=in-S
    story.2:
      say: V רואים=see+IMPERSONAL>show | P בה=in+it | O אישה=woman צעירה=young | Pb במרפסת=in+porch של=of הבית=house | L2 ש~=RELATIVE | P2 בו=in+it>where-link | V2 גר=live | S2 מר_סילבה=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S מיה=mia | V מביאה=bring | O את=OBJECT התמונה=photo | R למר_סילבה=to+mr-silva , | L2 ש~=RELATIVE | V2 מתבונן=gaze | O2 בה=in+it | M2 בשקט=in+silence .
      clauses: 2=in-R
    story.4:
      say: S זאת=this | C אשתי=wife+my , | L2 ש~=RELATIVE | O2 את=OBJECT הספר=book האהוב=favorite עליה=on+she>whose-link | V2 השאלתי=lend+i | R2 למישהו=to+someone | T2 לפני=ago ארבעים=forty שנה=year .
      clauses: 2=in-C
    story.5:
      say: T למחרת=next:למחרת בבוקר=in+morning | S הוא=he | V מוצא=find | O את=OBJECT הספר=book ההוא=that | P במרפסת=in+porch שלו=his , | M עם=with פתק=note ממיה=from+mia .
  questions:
    - מה קרה לספר? | מר סילבה השאיל אותו. | אשתו מכרה אותו. | גנב לקח אותו.
    - מה מר סילבה מוצא למחרת בבוקר? | את הספר האהוב על אשתו. | תמונה נוספת. | מכתב ישן.

decisions:
  title: החלטות
  patterns:
    action-left-out:
      name: להחליף פעולה או לוותר עליה
      shape:
        - במקום V O , S V
        - S V בלי V O
      notes: instead-with(במקום) without-doing-with(בלי) form-needed(INFINITIVE)
    preferring-an-action:
      name: להעדיף פעולה אחת על אחרת
      shape: S מעדיף Vb מאשר V
      notes: preference-with(מעדיף) than-with(מאשר) form-needed(INFINITIVE)
  sentences:
    action-left-out.1:
      say: L2 במקום=instead-of@instead-with(במקום) | V2 לקנות=buy+INFINITIVE | O2 מחשב_נייד=laptop חדש=new , | V תיקנתי=repair+i | O את=OBJECT הישן=old .
      also: V O L2 V2 O2
      not: לקנות > קונה{kona} / קניתי @verb-form-after(במקום,INFINITIVE) / של לקנות @word-not-needed(של)
    action-left-out.2:
      say: S הוא=he | V חתם=sign | O על=on חוזה_השכירות=lease | L2 בלי=without@without-doing-with(בלי) | V2 להתייעץ=consult+INFINITIVE | O2 עם=with עורך_דין=lawyer .
      also: L2 V2 O2 , S V O
      not: להתייעץ > מתייעץ / התייעץ / יתייעץ @verb-form-after(בלי,INFINITIVE)
    action-left-out.3:
      say: V כדאי=should | E [ לנו=to+we ] | Vb לשתף_פעולה=cooperate | L2 במקום=instead-of@instead-with(במקום) | V2 להאשים=blame+INFINITIVE | O2 זה_את_זה=each-other .
      also: L2 V2 O2 , V E Vb
    action-left-out.4:
      say: S אתה=you | V יכול=can | Vb להבין=understand | O את=OBJECT הסרט=movie הזה=this | L2 בלי=without@without-doing-with(בלי) | V2 לקרוא=read+INFINITIVE | O2 את=OBJECT הכתוביות=subtitle ?
      also: L2 V2 O2 , S V Vb O
      not: לקרוא > קורא / תקרא / קראת @verb-form-after(בלי,INFINITIVE)
    action-left-out.5:
      say: L2 במקום=instead-of@instead-with(במקום) | V2 למכור=sell+INFINITIVE | O2 את=OBJECT הפסנתר=piano [ שלהם=their ] , | S הם=they | V תרמו=donate | O אותו=he>it | R לבית_ספר=to+school .
      also:
        - S V (O2 R) L2 V2 O
        - L2 V2 O2 , V O R ~S
    preferring-an-action.1:
      say: S אני=i | V מעדיפה=prefer@preference-with(מעדיפה) | Vb ללכת_ברגל=walk | L2 מאשר=than@than-with(מאשר) | V2 לנסוע=take-transport+INFINITIVE | M2 באוטובוס{be-otobus}=by:ב+bus צפוף=crowded .
      not: מאשר לנסוע > מאשר נוסעת @form-needed(INFINITIVE) / אז לנסוע / כמו לנסוע @than-with(מאשר)
    preferring-an-action.2:
      say: S [ את{at}=you ] | V מעדיפה=prefer@preference-with(מעדיפה) | Vb לקצוץ=chop | O בצל=onion | L2 או=or | V2 לקלף=peel | O2 תפוחי_אדמה=potato ?
      clauses: 2=main
      also: S V V2 O2 L2 Vb O
    preferring-an-action.3:
      say: S עובדים=employee רבים=many | V מעדיפים=prefer@preference-with(מעדיפים) | Vb לעבוד=work | P מהבית=from+home | L2 מאשר=than | V2 לנסוע=go:לנסוע+INFINITIVE>commute | P2 לעבודה=to+work-noun>commute | T2 כל=every יום=day .
      also: S V Vb P L2 (V2 T2) P2
      not: מאשר לנסוע > מאשר נוסעים @form-needed(INFINITIVE) / אל לנסוע / כמו לנסוע @than-with(מאשר)
    preferring-an-action.4:
      say: S אנחנו=we | V מעדיפים=prefer@preference-with(מעדיפים) | Vb להפסיד=lose:להפסיד | O כסף=money | L2 מאשר=than | V2 להונות=deceive+INFINITIVE | O2 את=OBJECT הלקוחות=client [ שלנו=our ] .
      not: להפסיד > מפסידים / נפסיד / הפסדנו @verb-form-after(מעדיפים,INFINITIVE)
    preferring-an-action.5:
      say: S שרה=sara | V מעדיפה=prefer@preference-with(מעדיפה) | Vb לפתור=solve | O בעיות=problem | L2 מאשר=than | V2 להתלונן=complain+INFINITIVE | O2 [ עליהן=about+they ] .
    story.1:
      say: S בית_חולים=hospital יוקרתי=prestigious בקנדה=in+canada | V מציע=offer | R לשרה=to+sara | O משרת=job:משרה מנהלת=director בשכר=in+wage>well-paid גבוה=high>well-paid .
    story.2:
      say: L2 במקום=instead-of | V2 לחגוג=celebrate , | S היא=she | V מטאטאת=sweep | O את=OBJECT המרפסת=terrace | L3 בלי=without | V3 לומר=say | O3 מילה=word .
    story.3:
      say: X בכנות=frankly , | S אני=i | V מעדיפה=prefer | Vb לטפל=treat-medically | O בחולים=patient:חולה | L2 מאשר=than | V2 לשבת=sit | T2 כל=all היום=day | P2 בישיבות=in+meeting .
    story.4:
      say: L אז=then | V בואי=come+IMPERATIVE@suggestion-with(בואי) נישאר=stay+we | P בעיר=in+town | L2 ש~=RELATIVE | P2 בה=in+it>where-link | S2 את{at}=you | C2 מאושרת=happy:מאושר .
      clauses: 2=in-P
    story.5:
      say: S שרה=sara | V חשה_הקלה=relieved , | L2 ו~=and | S2 עומאר=omar | V2 מתוודה=confess | L3 ש~=that-clause | X3 ממילא=anyway | V3 איבד=lose | O3 את=OBJECT הדרכונים=passport שלהם=their .
      clauses: 2=main 3=O2
  questions:
    - למה שרה לא רוצה את המשרה? | היא מעדיפה לטפל בחולים. | השכר נמוך. | בקנדה קר מדי.
    - על מה עומאר מתוודה? | הוא איבד את הדרכונים. | הוא קנה את הכרטיסים. | הוא מפחד לטוס.

in-a-meeting:
  title: בישיבה
  patterns:
    said-or-believed:
      name: מה אומרים ומה סבורים
      shape:
        - אומרים ש+S V
        - S צפוי Vb
      notes: hearsay-with(אומרים_ש) people-in-general-with(אומרים)
    recommending-and-insisting:
      name: להמליץ ולהתעקש
      shape: S ממליץ ש+S V
      notes: demand-takes-form(FUTURE) that-clause-with(ש)
      forms: את עושה → אני ממליצה שתעשי
  sentences:
    said-or-believed.1:
      say: V אומרים=say+IMPERSONAL@hearsay-with(אומרים_ש) | L2 ש~=that-clause | S2 המנהלת=director החדשה=new | C2 תובענית=demanding | M2 מאוד=very .
      clauses: 2=O
      also:
        - V L2 S2 M2 C2
        - S2 , V , (C2 M2) ~L2
      not: אומרים > אומר / זה אומרים / לומר @people-in-general-with(אומרים)
    said-or-believed.2:
      say: S הרווחים=profit שלנו=our | V צפויים=expect+PASSIVE@hearsay-with(צפויים) | Vb לעלות=rise | M משמעותית=significantly | T בשנה=in+year הבאה=next .
      also:
        - T (S V) Vb M / S V Vb T M / S (T V) Vb M
        - S V T Vb M
      not: צפויים לעלות > צפוי לעלות @verb-agrees / צפויים עולים / צפויים יעלו @verb-form-after(צפויים,INFINITIVE)
    said-or-believed.3:
      say: V סבורים=believe:סבור+IMPERSONAL@hearsay-with(סבורים_ש) | L2 ש~=that-clause | S2 כבל=cable פגום=faulty | V2 גרם{garam}=cause | O2 לשרפה=to+fire-blaze .
      clauses: 2=O
      also: V L2 O2 V2 S2
    said-or-believed.4:
      say: V דווח=report-verb+PASSIVE@hearsay-with(דווח_ש) | L2 ש~=that-clause | S2 שני=two התאגידים=corporation | V2 מתכננים=plan-verb | O2 מיזוג=merger .
      clauses: 2=S
    said-or-believed.5:
      say: V מעריכים=estimate+IMPERSONAL@hearsay-with(מעריכים_ש) | L2 ש~=that-clause | S2 הפרויקט=project | V2 יימשך=take-time | T2 עשור=decade .
      clauses: 2=O
      not: מעריכים ש~ > מעריכים @word-needed(ש) / זה מעריכים ש~ @word-not-needed(זה) / להעריך ש~ @people-in-general-with(מעריכים)
    recommending-and-insisting.1:
      say: S אני=i | V ממליצה=recommend | L2 ש~=that-clause | V2 תעשי=make+you+FUTURE@demand-takes-form(FUTURE) | O2 גיבוי=backup | R2 לנתונים=to+data [ שלך{shelakh}=your ] .
      clauses: 2=O
      also: S V L2 V2 R2 O2
      not: תעשי > עושה{osa} / עשי / עשית{asit} @demand-takes-form(FUTURE)
    recommending-and-insisting.2:
      say: S גברת_נובאק=ms-novak | V מתעקשת=insist | L2 ש~=that-clause | S2 כל=every עובד=employee | V2 יגיע=arrive+FUTURE>be@demand-takes-form(FUTURE) | T2 בזמן{ba-zman}=on-time>punctual .
      clauses: 2=O
    recommending-and-insisting.3:
      say: S אני=i | V מציעה=suggest | L2 ש~=that-clause | V2 נדחה=postpone+we+FUTURE@demand-takes-form(FUTURE) | O2 את=OBJECT קמפיין=campaign הפרסום=advertising | T2 לאביב=to+spring .
      clauses: 2=O
      also:
        - S V L2 V2 T2 O2
        - אני מציעה שאנחנו נדחה את קמפיין הפרסום לאביב.
        - אני מציעה שאנחנו נדחה לאביב את קמפיין הפרסום.
      not: נדחה > דוחים / דחינו / אנחנו דוחים @demand-takes-form(FUTURE)
    recommending-and-insisting.4:
      say: S הפועלים=worker | V דרשו=demand | L2 ש~=that-clause | S2 החברה=company | V2 תעלה=raise+FUTURE@demand-takes-form(FUTURE) | O2 את=OBJECT שכרם=wage+their .
      clauses: 2=O
      not: תעלה > העלתה / מעלה / להעלות @demand-takes-form(FUTURE)
    recommending-and-insisting.5:
      say: S את{at}=you | V ממליצה=recommend | L2 ש~=that-clause | V2 אחפש=look-for+i+FUTURE@demand-takes-form(FUTURE) | O2 ספק{sapak}=supplier אחר=other ?
      clauses: 2=O
    story.1:
      say: V אומרים=say+IMPERSONAL | L2 ש~=that-clause | S2 הלקוח=client החדש=new , בנקאי=banker עשיר=wealthy , | V2 שונא=hate | V2b לחכות=wait .
      clauses: 2=O
    story.2:
      say: S אני=i | V מתעקשת=insist | L2 ש~=that-clause | V2 תהיי=be+you | P2 כאן=here | T2 מחר=tomorrow | T2b בתשע=at+nine בדיוק=precisely .
      clauses: 2=O
    story.3:
      say: S מיה=mia | V מגיעה=arrive | T באיחור=late-adv:באיחור של=of עשרים=twenty דקות=minute | L2 ו~=and | V2 נכנסת=enter | M2 בחשש=nervously | P2 לחדר_ישיבות=to+conference-room ריק=empty .
      clauses: 2=main
    story.4:
      say: V איבדנו=lose+we | O את=OBJECT הלקוח=client | M בגללי=because-of+i ?
    story.5:
      say: S הוא=he | V צפוי=expect+PASSIVE להגיע=arrive | T בעשר=at+ten , | L2 אבל=but | V2 אמרתי=say+i | O2 תשע=nine | L3 כי=because | S3 אני=i | V3 מכירה=know:להכיר | O3 אותך{otakh}=you | M3 היטב=well .
      clauses: 2=main 3=under-2
  questions:
    - בכמה זמן מיה מאחרת? | בעשרים דקות. | בחמש דקות. | בשעה.
    - למה הלקוח לא שם? | הפגישה מתחילה מאוחר יותר. | הוא כבר הלך. | הוא פספס את הרכבת.

two-sides:
  title: שני צדדים
  patterns:
    contrasting-facts:
      name: להעמיד שתי עובדות זו מול זו
      shape: S V , ואילו S V
      notes: whereas-with(ואילו) linker-between-clauses
    despite-obstacles:
      name: מה נכון למרות המכשול
      shape:
        - למרות M , S V
        - S V גם אם S V
      notes: despite-with(למרות) even-if-with(גם_אם)
  sentences:
    contrasting-facts.1:
      say: S עומאר=omar | C אופטימיסט=optimist , | L2 ואילו=whereas@whereas-with(ואילו) | S2 אשתו=wife+his | C2 פסימיסטית=pessimist .
      clauses: 2=main
      also: S2 C2 , L2 S C
      not: ואילו > למרות / לעומת / אלא @whereas-with(ואילו)
    contrasting-facts.2:
      say: S אני=i | V אוהבת=like | O אדריכלות=architecture עכשווית=contemporary , | L2 ואילו=whereas@whereas-with(ואילו) | S2 אחי_הגדול=older-brother+my | V2 מעדיף=prefer | O2 טירות=castle מימי_הביניים=medieval .
      clauses: 2=main
      also: S2 V2 O2 , L2 S V O
    contrasting-facts.3:
      say: S האוכלוסייה=population העירונית=urban | V גדלה=grow , | L2 ואילו=whereas@whereas-with(ואילו) | S2 האוכלוסייה=population הכפרית=rural | V2 מצטמצמת=shrink .
      clauses: 2=main
      also:
        - האוכלוסייה הכפרית מצטמצמת, ואילו האוכלוסייה העירונית גדלה.
        - האוכלוסייה העירונית גדלה, ואילו הכפרית מצטמצמת.
        - האוכלוסייה הכפרית מצטמצמת, ואילו העירונית גדלה.
      not: ואילו > במשך / לעומת / אלא @whereas-with(ואילו)
    contrasting-facts.4:
      say: E לך=to+you | V יש=exist>have | S משכורת=salary קבועה=fixed , | L2 ואילו=whereas@whereas-with(ואילו) | S2 ההכנסה=income שלי=my | V2 משתנה=change-intransitive | T2 כל=every חודש=month .
      clauses: 2=main
      also: (E V) S , L2 (S2 (V2 T2) / T2 S2 V2) / S2 V2 T2 , L2 E V S
    contrasting-facts.5:
      say: S ינשופים=owl | V צדים=hunt | T בדרך_כלל=usually | Tb בלילה=at+night , | L2 ואילו=whereas@whereas-with(ואילו) | S2 עיטים=eagle | V2 [ צדים=hunt ] | T2 ביום{ba-yom}=in+daytime .
      clauses: 2=main
      also: ((S T) V Tb / S V Tb T) , L2 S2 V2 T2 / S2 V T2 , L2 S (V2 T) Tb
      not: ואילו > למרות / לעומת / איפה @whereas-with(ואילו)
    despite-obstacles.1:
      say: M למרות=despite@despite-with(למרות) הגשם=rain הכבד=heavy-intense , | S היא=she | V סיימה=finish | O את=OBJECT המרתון=marathon הראשון=first שלה=her .
      also:
        - S V O M
        - S V , M , O
      not: למרות > למרות ש~ @word-not-needed(ש) / למרות של @word-not-needed(של) / גם_אם @despite-with(למרות)
    despite-obstacles.2:
      say: S [ אני=i ] | V אמשיך=continue | Vb לכתוב=write | L2 גם=also>even-if@even-if-with(גם_אם) אם=if>even-if | S2 אף_אחד=nobody | X2 לא=not | V2 יפרסם=publish | O2 את=OBJECT הרומן=novel שלי=my .
      also: L2 S2 X2 V2 O2 , S V Vb
      not: גם אם > למרות / למרות אם / גם האם @even-if-with(גם_אם)
    despite-obstacles.3:
      say: M למרות=despite@despite-with(למרות) הפנסיה=pension הצנועה=modest-small [ שלו=his ] , | S הוא=he | T תמיד=always | V עוזר=help | O לשכניו=to+neighbor+his | Mb בנדיבות=generously .
      also: M , (S (T V) / T S V) (O Mb) / S (T V) (O Mb) M / M , S V O T Mb
    despite-obstacles.4:
      say: S אתם=you-plural | V חייבים=must | Vb לציית=obey | O לכללים=to+rule | L2 גם_אם=even-if@even-if-with(גם_אם) | S2 הם=they | V2 נראים=seem | C2 אבסורדיים=absurd .
      also: L2 S2 V2 C2 , S V Vb O
    despite-obstacles.5:
      say: M למרות=despite@despite-with(למרות) כמה=several מכשולים=setback , | S אנחנו=we | T עדיין=still | C אופטימיים=optimistic | Mb לגבי=about:לגבי התוצאה=outcome .
      also: S T C Mb M / M , (T S C / S C T) Mb
      not: למרות > למרות ש~ @word-not-needed(ש) / למרות של @word-not-needed(של) / גם_אם @despite-with(למרות)
    story.1:
      say: S נינה=nina | V רוצה{rotsa}=want | Vb לראות=watch | O את=OBJECT הכוכבים=star , | L2 ואילו=whereas | S2 ליאו=leo | V2 רוצה=want | V2b להישאר=stay | P2 ליד=next-to האח=fireplace .
      clauses: 2=main
    story.2:
      say: S אני=i | V עולה{ola}=rise>go+up | P על=on הגבעה=hill | L2 גם_אם=even-if | V2 אצטרך=need+i+FUTURE>must+i | V2b ללכת=go | M2 לבד=alone .
    story.3:
      say: M למרות=despite הרוח=wind הקפואה=icy , | S ליאו=leo | V סוחב=carry | O את=OBJECT הטלסקופ=telescope שלה=her | L2 ו~=and | V2 רוטן=grumble | T2 כל_הזמן=constantly .
      clauses: 2=main
    story.4:
      say: P בפסגה=at+top | S הוא=he | V מסתכל=look | M דרך=through הטלסקופ=telescope | L2 ו~=and | V2 עוצר_את_נשימתו=gasp | M2 בתדהמה=in+amazement .
      clauses: 2=main
    story.5:
      say: T כעבור=later:כעבור שעתיים=hour+DUAL | S נינה=nina | M נורא=terribly>desperately | V רוצה{rotsa}=want | Vb ללכת=go | P הביתה=to+home , | L2 ואילו=whereas | S2 ליאו=leo | V2 מסרב=refuse | V2b לעזוב=leave:לעזוב .
      clauses: 2=main
  questions:
    - מה ליאו עושה בדרך למעלה? | סוחב את הטלסקופ. | שר שיר. | מצלם.
    - מי רוצה ללכת הביתה בסוף? | נינה. | ליאו. | שניהם.
