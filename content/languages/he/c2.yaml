understatement:
  title: לשון המעטה
  patterns:
    double-negative:
      name: לומר כן בשלילת ההפך
      shape:
        - S אינו בלתי C
        - S אינו חסר C
      notes: double-negative negation-with(אינו)
      forms:
        - הוא לא, היא לא → אינו, אינה
        - אני לא → איני
        - אנחנו לא → איננו
    dry-irony:
      name: לדבר באירוניה יבשה
      shape:
        - S לא בדיוק C
        - S הכול חוץ מ+C
      notes: understatement-with(לא_בדיוק) understatement-with(הכול_חוץ_מ)
  sentences:
    double-negative.1:
      say: S תנודות=fluctuate:תנודה במחירים=in+price | X אינן=not:אינו+they@double-negative | C חריגות=unusual | T בעונה=in+time:עונה זו=this של=of השנה=year .
      also: (S T) X C
      not: אינן > אינו / אינה / אין @word-agrees-with(אינן,תנודות)
    double-negative.2:
      say: S הצעתך=proposal+your | X אינה=not:אינו+it | C חסרת=without:חסר@double-negative ערך=merit , | L2 אבל=but | S2 [ היא=she>it ] | V2 זקוקה=need:זקוק | O2 לתקציב=to+budget מציאותי=realistic יותר=more .
      clauses: 2=main
      also: הצעתך אינה חסרת ערך, אבל היא זקוקה לתקציב יותר מציאותי.
    double-negative.3:
      say: S פיוס=reconciliation בין=between שתי=two המשפחות=family | X אינו=not:אינו+it@double-negative | C בלתי_אפשרי=impossible , | T אפילו=even עכשיו=now .
      also: T , S X C / S , T , X C
      not: אינו > אינה / אינן / אין @word-agrees-with(אינו,פיוס)
    double-negative.4:
      say: X איני=not:אינו+i | V יכולה=can | Vb לומר=say | L2 ש~=that-clause | X2 איני=not:אינו+i>none+i@double-negative | V2 חשה=feel:לחוש | O2 געגוע=nostalgia לשנותיי=to+year+my כסטודנטית=as+student .
      clauses: 2=O
    double-negative.5:
      say: X איננו=not:אינו+we@double-negative | C בלתי_מודעים=unaware:בלתי_מודע | O לסיכונים=to+risk של=of מסע=journey מפרך=arduous כזה=such .
      also: איננו בלתי מודעים לסיכונים של מסע כזה מפרך.
      not: איננו > אין / איני / אינה @person-ending-on(אין)
    dry-irony.1:
      say: V2 לאבד=lose+INFINITIVE | O2 שלוש=three מטריות=umbrella | T2 בשבוע=in+week אחד=one | V זאת=this>be | X לא=not>not+hardly-ironic בדיוק=exactly>hardly-ironic@understatement-with(לא_בדיוק) | C הוכחה=proof לזיכרון=to+memory מושלם=infallible .
      clauses: 2=S
      also: V2 T2 O2 V X C / V X C , V2 (O2 T2)
      not: לא בדיוק > אין בדיוק / לא מדויק / קשה @understatement-with(לא_בדיוק)
    dry-irony.2:
      say: S המלון=hotel שלנו=our | P בין=between שדה_התעופה=airport לכביש_המהיר=to+highway | V היה=be | C הכול=everything>anything-but חוץ=outside>anything-but@understatement-with(הכול_חוץ_מ) משליו=from+tranquil .
      not: הכול חוץ > הכול אבל / כלום חוץ / חוץ הכול @fixed-expression(הכול_חוץ_מ)
    dry-irony.3:
      say: M אם_לשפוט_לפי=judging-by ההודעה=message שלך=your , | S תמציתיות=brevity | V [ היא=she>be ] | X לא=not בדיוק=exactly@understatement-with(לא_בדיוק) | C הצד_החזק=strong-point שלך=your .
      also: S V X C , M / S , M , V X C
    dry-irony.4:
      say: S שני=two גזרים=carrot ו~=and תפוח_אדמה=potato קר=cold | V [ הם=they>be ] | X לא=not>not+hardly-ironic בדיוק=exactly>hardly-ironic@understatement-with(לא_בדיוק) | C ארוחת_ערב=dinner מפוארת=opulent .
      also: תפוח אדמה קר ושני גזרים הם לא בדיוק ארוחת ערב מפוארת.
      not: לא בדיוק > אין בדיוק / לא מדויק / קשה @understatement-with(לא_בדיוק)
    dry-irony.5:
      say: S ההסבר=explanation שלה=her , המלא=full ז'רגון=jargon טכני=technical , | V היה=be | C רחוק=far-from>anything-but@understatement-with(רחוק_מלהיות) מלהיות=from+be מועיל=helpful | R למתחילים=to+beginner .
    story.1:
      say: T אחרי=after שעות=hour של=of עבודה=work-noun קפדנית=painstaking | V הגיש=serve | S עומאר=omar | R לשרה=to+sara | O עוגת=cake יום_הולדת=birthday שחורה=black לגמרי=completely .
    story.2:
      say: S זאת=it | X לא=not>not+hardly-ironic בדיוק=exactly>hardly-ironic | C יצירת_מופת=masterpiece , | L2 אבל=but | S2 האמצע=middle | X2 לא=not | C2 לגמרי=entirely חסר=without:חסר טעם=flavor .
      clauses: 2=main
    story.3:
      say: S עומאר=omar הנרגז=indignant | V ניסה=try | Vb לחתוך=cut | O פרוסה=slice , | L2 ו~=and | S2 הסכין=knife | V2 נשברה=break-intransitive .
      clauses: 2=main
    story.4:
      say: T אז=then | V הגיע=arrive | S טום=tom | M עם=with עוגה=cake מושלמת=impeccable , | L2 ש~=RELATIVE | S2 שרה=sara | V2 הזמינה=order | T2 שבוע=week מראש=beforehand .
      clauses: 2=in-M
    story.5:
      say: T אחרי=after עשר=ten שנות=year נישואים=marriage , | X@aside-after-phrase יקירי=dear+my , | S האסון=calamity הזה=this | Xb לא=not | V היה=be | C לגמרי=wholly:לגמרי בלתי_צפוי=unexpected .
  questions:
    - מה קרה כשעומאר ניסה לחתוך פרוסה? | הסכין נשברה. | הצלחת נפלה. | הוא נפצע באצבע.
    - מדוע הביא טום עוגה? | שרה הזמינה אותה. | עומאר הזעיק עזרה. | היא נשארה במסעדה.

speeches:
  title: נאומים
  patterns:
    rhetorical-question:
      name: לשאול שאלה שאינה דורשת תשובה
      shape:
        - מי מאיתנו לא V ?
        - האם באמת S V ?
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: לאזן בין שני ניגודים
      shape:
        - S V M , אך V M
        - לא כדי V אלא כדי V
      notes: parallel-halves contrast-with(אך) fixed-pair(לא,אלא)
  sentences:
    rhetorical-question.1:
      say: S מי=who@rhetorical-question מאיתנו=from+we>among+we | X לא=not | V נכנע=succumb | T [ מעולם=never:מעולם ] | O לפיתוי=to+temptation | V2 לדחות=postpone+INFINITIVE | O2 משימה=task קשה{kasha}=difficult ?
      clauses: 2=in-O
      also: S T X V O V2 O2
      not: לא נכנע > אין נכנע / אל{al} נכנע @past-negation-with(לא) / לא נכנענו @verb-agrees
    rhetorical-question.2:
      say: O מה=what@rhetorical-question | V יחשבו=think | M עלינו=about+we | S הדורות_הבאים=posterity | L2 אם=if | V2 נבזבז=squander+we | O2 [ את=OBJECT ] כל=all>everything מה=everything:כל_מה | L3 ש~=RELATIVE | V3 ירשנו=inherit+we ?
      clauses: 3=in-O2
      also: O S V M L2 V2 O2 L3 V3 / L2 V2 O2 L3 V3 , O (S V-M) / O V S M L2 V2 O2 L3 V3
    rhetorical-question.3:
      say: C מה=what@rhetorical-question | S התועלת=use-benefit בכישרון=in+talent גדול=great-degree | M בלי=without הנחישות=tenacity | V2 לסיים=finish+INFINITIVE | O2 את=OBJECT העבודה=work-noun ?
      clauses: 2=in-M
      also: M V2 O2 , C S
    rhetorical-question.4:
      say: M איך=how@rhetorical-question | V אוכל{ukhal}=can+i | Vb להשלים=condone | O עם=with התנהגות=behavior אטומה=callous כזאת=such | L2 ו~=and | X2 עדיין=still>nevertheless | V2 לקרוא=call-name | O2 לעצמי=to+self | C2 רופאה=doctor ?
      clauses: 2=main
      also:
        - M V V2 O2 C2 L2 X2 Vb O / M V Vb O L2 V2 O2 X2 C2
        - איך אוכל להשלים עם התנהגות כזאת אטומה ועדיין לקרוא לעצמי רופאה?
      not: לעצמי > את עצמי / עצמי / בעצמי @verb-takes-preposition(לקרוא,ל)
    rhetorical-question.5:
      say: X [ האם=QUESTION@rhetorical-question ] | S אתם=you-plural | Xb באמת=really | V מאמינים=believe | L2 ש~=that-clause | S2 מים=water נקיים=clean | V2 הם=they>be | C2 [ רק=only ] סחורה=commodity כמו=like-similar כל=any סחורה=commodity אחרת=other ?
      clauses: 2=O
      also: X (Xb S V / S V Xb) L2 S2 V2 C2
      not: נקיים הם > נקי הוא / נקיים הוא / נקייה הם @word-agrees-with(נקיים_הם,מים)
    balanced-opposites.1:
      say: S אמון=trust-noun | V נבנה=build+PASSIVE | T במשך=during:במשך שנים=year רבות=many , | L2 אך=but:אך@parallel-halves | V2 אובד=lose:לאבוד | T2 בשניות=in+second-time .
      clauses: 2=main
      also: (S V T / T (S V)) , L2 (T2 V2)
      not: אך אובד > אלא אובד @word-for-this-sense(אך,אלא) / אך אובדת @verb-agrees-gender / אך אובדים @verb-agrees
    balanced-opposites.2:
      say: S התהילה=fame | C רועשת=loud ו~=and חולפת=ephemeral , | L2 ואילו=whereas@parallel-halves | S2 החברות=friendship האמיתית=genuine | C2 שקטה=quiet ו~=and מתמשכת=lasting .
      clauses: 2=main
      also:
        - S2 C2 , L2 S C
        - התהילה חולפת ורועשת, ואילו החברות האמיתית מתמשכת ושקטה.
        - התהילה חולפת ורועשת, ואילו החברות האמיתית שקטה ומתמשכת.
        - התהילה רועשת וחולפת, ואילו החברות האמיתית מתמשכת ושקטה.
    balanced-opposites.3:
      say: V באנו=come+we | X@parallel-halves לא=not | L2 [ כדי=so-that ] | V2 לקונן=lament+INFINITIVE | O2 על=about העבר=past-noun | L3 אלא=but-rather@fixed-pair(לא,אלא) [ כדי=so-that ] | V3 להתכונן=prepare:להתכונן+INFINITIVE | O3 לעתיד=to+future .
      also: X V L2 V2 O2 L3 V3 O3 / X L2 V2 O2 V , L3 V3 O3
      not: אלא > אבל @word-for-this-sense(אלא,אבל) / חוץ / מאשר @fixed-pair(לא,אלא)
    balanced-opposites.4:
      say: M בבדידות=in+solitude | V למדתי=learn+i | Vb להבין=understand | O את=OBJECT עצמי=self , | L2 ו~=and@parallel-halves | M2 בחברה=in+companionship | V2 [ למדתי=learn+i ] | V2b להבין=understand | O2 אחרים=other .
      clauses: 2=main
      also: (M V-Vb-O) , L2 (M2 V2-V2b-O2) / M2 V Vb O2 , L2 M V2 V2b O
    balanced-opposites.5:
      say: M עם=with כל=every חבר=friend חדש=new | S צערנו=sorrow+our | V מתמעט=diminish | L2 ו~=and@parallel-halves | S2 שמחותינו=joy+our | V2 מתרבות=multiply .
      clauses: 2=main
      also: M (S V) L2 (S2 V2) / M (S2 V2) L2 (S V) / (S V L2 S2 V2 / S2 V2 L2 S V) M
      not: מתרבות > מתרבה / להתרבות @verb-agrees / מתרבים @verb-agrees-gender
    story.1:
      say: S העירייה=town:עירייה | V תכננה=plan-verb | Vb להרוס=demolish | O את=OBJECT הגשר=bridge הישן=old ו~=and המוזנח=derelict , | L2 ו~=and לכן=so | V2 קם=stand-up | S2 מר_סילבה=mr-silva | V3 לדבר=speak+INFINITIVE .
      clauses: 2=main 3=under-2
    story.2:
      say: S מי=who>which מכם=from+you-plural | X לא=not | V למד=learn | T בילדותו=in+child:ילדות+his | Vb לדוג=fish-verb | P מהגשר=from+bridge ההוא=that ?
    story.3:
      say: S הוא=he>it | V תמך=support | O בנו=in+we | T בנעורינו=in+youth+our , | L2 ו~=and | S2 אנחנו=we | V2 חייבים=must | V2b לתמוך=support | O2 בו=in+it | T2 בזקנתו=in+old-age+its .
      clauses: 2=main
    story.4:
      say: T אחרי=after מחיאות_כפיים=applause סוערות=resounding | V שאל=ask | S מישהו=someone | T2 כמה_זמן=how-long | V2 יימשך=take-time | S2 תכנון=plan-verb:תכנון התיקונים=repair-noun .
      clauses: 2=O
    story.5:
      say: S מר_סילבה=mr-silva | V הוציא=take-out>take | P מתיקו=from+bag+his | O את=OBJECT השרטוטים=technical-drawing המוקפדים=meticulous | L2 ש~=RELATIVE | V2 סיים=finish | T2 עשרים=twenty שנה=year קודם_לכן=earlier:קודם_לכן .
      clauses: 2=in-O
  questions:
    - מה הזכיר מר סילבה לשומעיו? | איך למדו לדוג. | איך הלכו לבית הספר. | שיטפון גדול.
    - מה היה בתיק שלו? | שרטוטים לתיקון הגשר. | תמונות של אשתו. | אבן מהגשר.

contracts:
  title: חוזים
  patterns:
    rights-and-duties:
      name: לנסח זכויות וחובות
      shape:
        - S זכאי Vb
        - S חייב Vb
        - על E Vb
      notes: formal-right-with(זכאי) formal-duty-with(על) form-needed(INFINITIVE)
      forms: אנחנו חייבים לשלם → עלינו לשלם
    remote-condition:
      name: להיערך למקרה לא סביר
      shape:
        - במקרה ש+S V , S V
        - היה ו+S V , S V
      notes: remote-condition-with(במקרה_ש) remote-condition-with(היה_ו) form-needed(FUTURE)
  sentences:
    rights-and-duties.1:
      say: S השוכר=tenant | V זכאי=entitled@formal-right-with(זכאי) | Vb להשתמש=use | O בגינה=garden | L2 ו~=and | V2 חייב=obliged@formal-duty-with(חייב) | V2b לתחזק=maintain | O2 אותה=she>it .
      clauses: 2=main
      not: זכאי להשתמש > זכאי משתמש / זכאי ישתמש @verb-form-after(זכאי,INFINITIVE) / זכאית להשתמש @adjective-agrees
    rights-and-duties.2:
      say: S כל=all העובדים=employee | V נדרשים=require+PASSIVE@formal-duty-with(נדרשים) | Vb להקפיד=adhere | O על=on כללי=rule הבטיחות=safety המחמירים=stringent של=of המעבדה=laboratory .
      not: נדרשים להקפיד > נדרש להקפיד @verb-agrees / נדרשים מקפידים / נדרשים יקפידו @verb-form-after(נדרשים,INFINITIVE)
    rights-and-duties.3:
      say: S החוזה=contract | V קובע=stipulate | L2 כי=that-clause:כי@literary-form(כי) | E2 עלינו=on+we>must+we@formal-duty-with(עלינו) | V2 לשלם=pay | O2 כל=every חשבונית=invoice | T2 תוך=within שלושים=thirty יום=day .
      clauses: 2=O
      also: S V L2 (E2 V2 T2 O2 / T2 E2 V2 O2 / O2 E2 V2 T2)
      not: עלינו לשלם > על אנחנו לשלם @pronoun-in-word / עלינו משלמים / עלינו נשלם @verb-form-after(עלינו,INFINITIVE)
    rights-and-duties.4:
      say: M כיורשת=as+beneficiary היחידה=sole , | V יש=exist>have | E לך{lakh}=to+you | S זכות=right-entitlement@formal-right-with(זכות) | V2 לקבל=accept+INFINITIVE | O2 את=OBJECT הירושה=inheritance | L3 או=or | V3 לסרב=refuse+INFINITIVE | O3 לה=to+it .
      clauses: 2=in-S 3=beside-2
      also: V E S V2 O2 L3 V3 O3 , M / V E , M , S V2 O2 L3 V3 O3
    rights-and-duties.5:
      say: E לכל=to+every משתתף=participant | V [ יש=exist>have ] | S זכות=right-entitlement לאנונימיות=to+anonymity , | L2 ש~=RELATIVE | S2 החוקרים=researcher | V2 חייבים=obliged>have+duty@formal-duty-with(חייבים) | V2b להגן=protect | O2 עליה=on+it@pronoun-repeats-noun(עליה) .
      clauses: 2=in-S
      also:
        - E V S , L2 ((S2 V2) V2b O2 / O2 (S2 V2) V2b)
        - יש לכל משתתף זכות לאנונימיות, שהחוקרים חייבים להגן עליה.
    remote-condition.1:
      say: L2 במקרה=in+case>if@remote-condition-with(במקרה_ש) ש~=LINKER | S2 אחד=one>any הצדדים=party-contract | X2 לא=not>not+fail-to | V2 ימלא=fulfill | O2 את=OBJECT התחייבויותיו=obligation+its החוזיות=contractual , | S ההסכם=agreement | V יסתיים=end-verb | T מיד=immediately .
      also: L2 S2 X2 V2 O2 , (V S T / S T V) / S (V T) L2 S2 X2 V2 O2
      not: במקרה ש~ > במקרה @word-needed(ש) / צריך ש~ / במקרה של @remote-condition-with(במקרה_ש)
    remote-condition.2:
      say: L2 היה=be>if@remote-condition-with(היה_ו) ו~=and>if | X2 לא=not>not+fail-to | V2 תפרע=repay+you | O2 את=OBJECT ההלוואה=loan | T2 במועד=on-time:במועד , | V תצטבר=accrue | S ריבית=interest-money נוספת=additional .
      also: L2 X2 V2 (O2 T2) , (S V) / (S V) , L2 X2 V2 (O2 T2)
      not: תפרע > לפרוע @form-needed(FUTURE) / תפרעי / תפרעו @form-matches-listener
    remote-condition.3:
      say: M במקרה{ba-mikre}=in+case@remote-condition-with(במקרה_של) הלא_סביר=unlikely של=of מחלוקת=dispute , | S מומחית=expert בלתי_תלויה=independent | V תגשר=mediate .
      also: M , V S / S V M
    remote-condition.4:
      say: L2 במקרה=in+case>if@remote-condition-with(במקרה_ש) ש~=LINKER | V2 יתעורר=arise | S2 ספק=doubt-noun [ כלשהו=any:כלשהו ] | M2 לגבי=about:לגבי מקוריות=authenticity הציור=painting , | V נחזיר=refund-verb+we | O את=OBJECT מלוא=whole:מלוא המחיר=price .
      also: V O L2 (V2 S2) M2 / L2 S2 (V2 M2) , V O
      not: ש~ יתעורר > יתעורר @word-needed(ש) / ש~ להתעורר @form-needed(FUTURE) / ש~ תתעורר @verb-agrees-gender
    remote-condition.5:
      say: L2 אילו=if:אילו@unreal-condition-with(אילו) | V2 נסוגו=withdraw | S2 הקונים=buyer | O2 מהעסקה=from+sale:עסקה , | S [ הם=they ] | V היו=be>CONDITIONAL מפסידים=forfeit | O את=OBJECT המקדמה=deposit | M לצמיתות=irrevocably .
      also: L2 (V2 S2) O2 , S V (O M) / S2 V (O M) L2 S V2 O2
    story.1:
      say: L2 לפני=before ש~=LINKER | V2 השאיר=leave-behind | O2 את=OBJECT החתול=cat שלו=his | P2 אצל=with:אצל מיה=mia , | V מסר=hand-verb | R לה=to+she | S מר_סילבה=mr-silva | O חוזה=contract מפורט=detailed .
    story.2:
      say: S החתול=cat | V זכאי=entitled | O לספה=to+sofa , | L2 ו~=and | S2 את{at}=you | V2 חייבת=obliged | V2b להגיש=serve | O2 ארוחת_בוקר=breakfast | T2 בחמש=at+five .
      clauses: 2=main
    story.3:
      say: L2 היה=be>if ו~=and>if | X2 לא=not>not+fail-to | V2 תתעוררי=wake-up+you , | S החתול=cat | V יביע=express | O את=OBJECT תרעומתו=grievance+its | M ללא=without:ללא דיחוי=delay:דיחוי .
    story.4:
      say: S מיה=mia | V צייתה=obey | M בשקדנות=diligently , | L2 ו~=and | T2 במשך=for-duration שבוע=week שלם=whole | X2 לא=not | V2 איחרה=late:לאחר | T2b אף_פעם=never .
      clauses: 2=main
    story.5:
      say: L2 כש~=when-link:כש | V2 חזר=return | S2 מר_סילבה=mr-silva , | S לקוחותיה=client+her הנדהמים=astonished | V התחננו=beg | R בפניו=in+face+his>he | L3 ש~=that-clause | V3 יאריך=prolong | O3 את=OBJECT החוזה=contract .
      clauses: 3=O
  questions:
    - מה דרש החוזה ממיה? | להגיש ארוחת בוקר בחמש. | להשקות את הגינה. | להתקשר בכל ערב.
    - מדוע רצו הלקוחות שהחוזה יימשך? | מיה סוף סוף הגיעה בזמן. | מיה הורידה מחירים. | הם אהבו לשחק עם החתול.

research:
  title: מחקר
  patterns:
    to-what-extent:
      name: לומר עד כמה משהו נכון
      shape:
        - S V באיזו מידה S V
        - S V עד כמה S V
      notes: extent-with(באיזו_מידה) extent-with(עד_כמה)
    denying-an-inference:
      name: לדחות מסקנה נמהרת
      shape:
        - S אין פירושו ש+S V
        - לא נובע מכך ש+S V
      notes: deny-inference-with(אין_פירושו_ש) that-clause-with(ש)
  sentences:
    to-what-extent.1:
      say: S המחקר=study-noun | V בוחן=examine | M2 באיזו=in+which@extent-with(באיזו_מידה) מידה=extent | S2 חוסר=lack-noun שינה=sleep-noun | V2 משפיע=affect | O2 על=on היכולת=ability הקוגניטיבית=cognitive .
      clauses: 2=O
      also: S V M2 V2 S2 O2
      not: באיזו מידה > איזו מידה / מידה באיזו / במה מידה @fixed-expression(באיזו_מידה)
    to-what-extent.2:
      say: T עדיין=yet | X איננו=not:אינו+we | V יודעים=know | M2 עד=until>extent@extent-with(עד_כמה) כמה=how-much>which+extent | S2 רעש=noise | V2 מפריע=hinder | O2 לתקשורת=to+communication בין=between לווייתנים=whale .
      clauses: 2=O
      also:
        - (T X-V) M2 (S2 V2) O2
        - X T V M2 (S2 V2) O2
      not: עד כמה > עד איך / אל כמה / כמה עד @fixed-expression(עד_כמה)
    to-what-extent.3:
      say: S השערה=hypothesis | C מועילה=useful | M רק=only במידה{ba-mida}=in+extent@extent-with(במידה_ש) | L2 ש~=that-clause | V2 אפשר=possible:אפשר>can | V2b לבדוק=test-verb | O2 אותה=she>it .
      clauses: 2=in-M
      also: M L2 V2 V2b O2 , S C
    to-what-extent.4:
      say: X לא=not>not+underestimate | V הערכתי=estimate+i>underestimate+i נכונה{nekhona}=correctly:נכונה>underestimate | M2 עד=until>degree@extent-with(עד_כמה) כמה=how-much>degree | S2 דעותיי_הקדומות=preconception+my | V2 עלולות=may:עלול>can | V2b להטות=skew | O2 את=OBJECT התוצאות=result .
      clauses: 2=O
      also: X V M2 V2 S2 V2b O2
    to-what-extent.5:
      say: M באיזו=in+which@extent-with(באיזו_מידה) מידה=extent | V תלוי=depend | S דיוק=accuracy התחזיות=forecast שלך{shelakh}=your | O בנתונים=in+data מטאורולוגיים=meteorological מקומיים=local ?
      also: M S V O
      not: באיזו מידה > איזו מידה / מידה באיזו / במה מידה @fixed-expression(באיזו_מידה)
    denying-an-inference.1:
      say: A@topic-first מתאם=correlation בין=between שני=two דברים=thing | X אין=not:אין | V פירושו=mean@deny-inference-with(אין_פירושו_ש) | L2 ש~=that-clause | S2 האחד=one | V2 גורם=cause | O2 לשני=to+second>other .
      clauses: 2=C
      not: פירושו ש~ > פירושו @word-needed(ש) / פירושה ש~ / פירושן ש~ @word-agrees-with(פירושו,מתאם)
    denying-an-inference.2:
      say: S זה=this>because@deny-inference-with(זה_ש_…_לא_אומר) | L2 ש~=that-clause | S2 פרופסור=professor נודע=eminent | V2 תומך=support | O2 בתיאוריה=in+theory | T [ עדיין=still ] | X לא=not | V אומר=say>mean | L3 ש~=that-clause | S3 היא=she>it | C3 נכונה=correct .
      clauses: 2=in-S 3=O
    denying-an-inference.3:
      say: S השינוי=change-noun | M כמעט=almost | C בלתי_מורגש=imperceptible , | L2 אך=but:אך | X2 לא=not | V2 נובע=follow-logically@deny-inference-with(לא_נובע_מכך) | M2 מכך=from+thus | L3 ש~=that-clause | V3 נוכל=can+we | V3b להתעלם=ignore | O3 ממנו=from+it .
      clauses: 2=main 3=S2
      also: S (M C) , L2 (M2 X2-V2) L3 V3 V3b O3
    denying-an-inference.4:
      say: S גילוי=discovery>find הממצאים=artifact האלה=this+PLURAL כאן=here | X אינו=not:אינו+it | V מוכיח=prove@deny-inference-with(אינו_מוכיח_ש) | L2 ש~=that-clause | S2 [ הם=they ] | V2 יוצרו=make:לייצר+PASSIVE | P2 כאן=here .
      clauses: 2=O
      also: S X V L2 P2 S2 V2
      not: אינו מוכיח > אינם מוכיחים / אינה מוכיח / אין מוכיח @word-agrees-with(אינו,גילוי)
    denying-an-inference.5:
      say: V אי_אפשר=not+possible:אפשר>one-general+can+not | Vb להסיק=conclude@deny-inference-with(אי_אפשר_להסיק) | M מראיות=from+evidence דלות=meager כאלה=such | L2 ש~=that-clause | S2 תוסף_המזון=food-additive הזה=this | C2 אינו_מזיק=harmless .
      clauses: 2=O
      also:
        - M V Vb L2 S2 C2 / V Vb L2 S2 C2 M
        - אי אפשר להסיק מראיות כאלה דלות שתוסף המזון הזה אינו מזיק.
      not: להסיק > מסיקים / מסיק / נסיק @verb-form-after(אי_אפשר,INFINITIVE)
    story.1:
      say: S נינה=nina | V מדדה=measure | M2 באיזו=in+which מידה=extent | S2 צבע=color | V2 משפיע=influence-verb | O2 על=on התנהגות=behavior הדבורים=bee .
      clauses: 2=O
    story.2:
      say: S התוצאות=result | V נראו=seem | C חד_משמעיות=unequivocal , | L2 משום=because:משום_ש ש~=LINKER | S2 כמעט=almost כל=every הדבורים=bee | V2 עפו=fly:לעוף | P2 אל=to הפרחים=flower הכחולים=blue ליד=next-to הגדר=fence של=of שרה=sara .
    story.3:
      say: S העובדה=fact | L2 ש~=that-clause | S2 הן=they | V2 מתאספות=gather | P2 שם=there | X אינה=not:אינו+it | V מוכיחה=prove | L3 ש~=that-clause | S3 הן=they | V3 מעדיפות=prefer | O3 כחול=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V התברר=turn-out | L2 ש~=that-clause | S2 בתה=daughter+her הקטנה=small של=of שרה=sara | V2 הגישה=serve | R2 לדבורים=to+bee | O2 מי_סוכר=water+sugar | M2 בחשאי=surreptitiously .
      clauses: 2=S
    story.5:
      say: S נינה=nina | V תיקנה=revise | O את=OBJECT המתודולוגיה=methodology | L2 ו~=and | V2 הודתה=thank | R2 לצעירה=to+young שבעמיתותיה=among+colleague+her | P2 במאמר=in+article | L3 ש~=RELATIVE | V3 פורסם=publish+PASSIVE .
      clauses: 2=main 3=in-P2
  questions:
    - מדוע התאספו הדבורים ליד הגדר? | ילדה נתנה להן מי סוכר. | הן העדיפו פרחים כחולים. | לא הייתה שם רוח.
    - למי הודתה נינה במאמר? | לבתה של שרה. | לפרופסור שלה. | למר סילבה.

diplomacy:
  title: דיפלומטיה
  patterns:
    softened-disagreement:
      name: לחלוק בעדינות
      shape:
        - אני תוהה אם S V
        - … , אבל אני לא בטוח ש+S V
      notes: soften-with(אני_תוהה_אם) soften-with(אני_לא_בטוח_ש)
    tactful-refusal:
      name: לסרב בטקט
      shape:
        - לצערי , אני נאלץ Vb
        - הייתי V בשמחה , אבל S C
      notes: tactful-refusal-with(לצערי) tactful-refusal-with(נאלץ)
      forms: לצערי → לצערנו
  sentences:
    softened-disagreement.1:
      say: X עם_כל_הכבוד=with-all-due-respect , | S אני=i | V תוהה=wonder@soften-with(אני_תוהה_אם) | L2 אם=whether | S2 הטקטיקה=tactic הזאת=this | X2 [ לא=not ] | V2 עלולה=may:עלול | V2b להזיק=harm-verb>counterproductive | M2 במקצת=somewhat .
      clauses: 2=O
      also: S V L2 S2 X2 V2 V2b M2 , X / S V , X , L2 S2 X2 V2 V2b M2 / X , S V L2 S2 X2 V2 M2 V2b
      not: אם > אילו / או / בין @indirect-question-with(אם)
    softened-disagreement.2:
      say: S אני=i | V מבין=understand | O את=OBJECT התסכול=frustration שלך{shelakh}=your , | L2 אבל=but | S2 [ אני=i ] | X2 לא=not | C2 בטוח=certain@soften-with(אני_לא_בטוח_ש) | L3 ש~=that-clause | S3 [ הוא=he ] | V3 פעל=act | M3 מתוך=from:מתוך>because-of זדון=malice .
      clauses: 2=main 3=O2
      not: בטוח ש~ > בטוח @word-needed(ש) / בטוחה ש~ @form-matches-speaker / בטוח זה @that-clause-with(ש)
    softened-disagreement.3:
      say: V בהחלט_ייתכן=quite-possibly@soften-with(בהחלט_ייתכן) | L2 ש~=that-clause | S2 אתה=you | C2 צודק=right-person , | L3 אבל=but | X3 [ האם=QUESTION ] | S3 טון=tone פייסני=conciliatory יותר=more | X3b לא=not | V3 היה=be>CONDITIONAL עוזר=help | O3 לנו=to+we | M3 [ יותר=more ] ?
      clauses: 2=S 3=main
      also:
        - V L2 S2 C2 , L3 X3 X3b V3 O3 M3 S3
        - בהחלט ייתכן שאתה צודק, אבל האם טון יותר פייסני לא היה עוזר לנו יותר?
        - בהחלט ייתכן שאתה צודק, אבל האם לא היה טון פייסני יותר עוזר לנו יותר?
    softened-disagreement.4:
      say: S אנחנו=we | V רואים=see | O את=OBJECT העניין=matter | M מעט=slightly@soften-with(מעט) אחרת=differently , | L2 מאחר{me'akhar}=because:מאחר_ש ש~=LINKER | S2 הרווחיות=profitability | X2 אינה=not:אינו+it | C2 השיקול=concern היחיד=sole שלנו=our .
      also: S V M O , L2 S2 X2 C2 / L2 S2 X2 C2 , S V (O M)
    softened-disagreement.5:
      say: X אולי=perhaps@soften-with(אולי_אני_טועה) | S אני=i | V טועה=mistaken , | L2 אבל=but | X2 לא=not | V2 נראה=seem | L3 ש~=that-clause | S3 הנתונים=figure-number האלה=this+PLURAL | V3 מבססים=substantiate | O3 את=OBJECT טענתך=claim-noun+your .
      clauses: 2=main 3=S2
      also: (X S) V , L2 (X2 V2 L3 S3 / V2 L3 S3 X2) V3 O3
      not: נראה ש~ > נראה @word-needed(ש) / נראית ש~ / נראות ש~ @word-never-changes(נראה)
    tactful-refusal.1:
      say: M עם=with>although כל=all הערכתי{ha'arakhati}=appreciate:הערכה+my להצעתך=to+proposition+your הנדיבה=generous , | X לצערי=unfortunately:לצערי>regret@tactful-refusal-with(לצערי) | S אני=i | V נאלצת=must:להיאלץ | Vb לסרב=decline .
      also: M , S (X V Vb / V (X Vb)) / (X S V Vb / S V X Vb) , M
      not: נאלצת לסרב > נאלץ לסרב @form-matches-speaker / נאלצת מסרבת / נאלצת אסרב @verb-form-after(נאלצת,INFINITIVE)
    tactful-refusal.2:
      say: X לצערנו=unfortunately:לצערי+our>we+regret , | V אין=not+exist:אין | C באפשרותנו=in+possibility+our>able+we@tactful-refusal-with(אין_באפשרותנו) | V2 לסבסד=subsidize+INFINITIVE | O2 את=OBJECT הפסטיבל=festival שלכם=your+PLURAL | T2 השנה=this+year .
      clauses: 2=S
      also: X , (T2 V C V2 / V C (T2 V2)) O2 / T2 , X , V C V2 O2 / V C V2 (O2 T2) , X / V C , X , V2 (O2 T2)
      not: לסבסד > מסבסדים / נסבסד / סבסדנו @verb-form-after(אין_באפשרותנו,INFINITIVE)
    tactful-refusal.3:
      say: S האמון=trust-noun שלכם=your+PLURAL | V נוגע_ללבי=touch+heart+my>touched+i , | L2 אבל=but | S2 אני=i | V2 מעדיפה=prefer@soften-with(מעדיפה_לא) | X2 לא=not | V2b לשמש=act:לשמש | C2 מתווכת=intermediary .
      clauses: 2=main
    tactful-refusal.4:
      say: V הייתי=be+i>CONDITIONAL+i | Vb עורך=edit | O את=OBJECT האנתולוגיה=anthology | M בשמחה=gladly , | L2 אבל=but | X2 לצערי=unfortunately:לצערי@tactful-refusal-with(לצערי) | S2 לוח_הזמנים=schedule [ שלי=my ] | C2 מלא=full .
      clauses: 2=main
      also: (V Vb (O M) / (M V) Vb O) , L2 (X2 S2 C2 / S2 (X2 C2))
      not: עורך > לערוך / אערוך / ערכתי @verb-form-after(הייתי,PRESENT)
    tactful-refusal.5:
      say: L2 אף=although:אף_ש ש~=LINKER | X2 איננו=not:אינו+we | V2 מתנגדים=averse | O2 לשיתוף_פעולה=to+collaboration עתידי=future-adj , | X לצערנו=unfortunately:לצערי+our@tactful-refusal-with(לצערנו) | Xb לא=not | V נוכל=can+we | Vb לקבל=accept | O את=OBJECT התנאים=terms האלה=this+PLURAL .
      also: L2 X2 V2 O2 , Xb V (X Vb O / Vb O X) / X Xb V Vb O , L2 X2 V2 O2
    story.1:
      say: S עומאר=omar , | L2 ש~=RELATIVE | V2 החשיב=consider-regard | O2 את=OBJECT עצמו=self | C2 לווירטואוז=to+virtuoso גיטרה=guitar , | V הציע=offer | Vb לנגן=play-music | P במסעדה{ba-mis'ada}=in+restaurant של=of טום=tom | T בכל=in+every ערב=evening .
      clauses: 2=in-S
    story.2:
      say: M עם=with>although כל=all הערכתי{ha'arakhati}=value-verb:הערכה+my להצעתך=to+offer-noun+your , | X לא=not | V אוכל{ukhal}=can+i | Vb לשלול=deprive | R ממשפחתך=from+family+your | O את=OBJECT חברתך=companionship+your .
    story.3:
      say: S זה=this>that | C מתחשב=thoughtful מצדך=from+side+your>you , | L2 אבל=but | X2 אולי=perhaps | S2 אתה=you | M2 מעט=slightly | V2 מפריז_בערך=overestimate | O2 ההקרבה=sacrifice שלנו=our .
      clauses: 2=main
    story.4:
      say: T לבסוף=finally:לבסוף | V התוודה=confess | S טום=tom | L2 ש~=that-clause | S2 שיריו=song+his הנוגים=melancholy של=of עומאר=omar | V2 גרמו=cause | T2 פעם=once | O2 לשני{li-shnei}=to+two לקוחות=customer | V2b לבכות=cry .
      clauses: 2=O
    story.5:
      say: T עכשיו=now | S עומאר=omar | V מנגן=play-music | Tb רק=only בשעת_הסגירה=at+closing-time , | L2 ו~=and | S2 האורחים=guest | V2 מתפזרים=disperse | T2 תוך=within דקות=minute .
      clauses: 2=main
  questions:
    - מדוע סירב טום בתחילה? | השירים של עומאר גרמו ללקוחות לבכות. | עומאר רצה יותר מדי כסף. | המסעדה הייתה קטנה מדי.
    - מתי עומאר מנגן עכשיו? | בשעת הסגירה. | בארוחת הצהריים. | רק בימי הולדת.

literature:
  title: ספרות
  patterns:
    setting-a-scene:
      name: לצייר תמונה במילים
      shape: P V S
      notes: place-first verb-before-new-subject verb-agrees
    foreshadowing:
      name: לרמוז על העתיד לבוא
      shape:
        - S לא שיער ש+S V
        - S עתיד היה Vb
      notes: foreshadow-with(עתיד_היה) literary-form(עתיד_היה)
  sentences:
    setting-a-scene.1:
      say: S האגם=lake | V נצנץ=shimmer | P באור_הירח=in+moonlight , | L2 ו~=and | S2 פעמון=bell רחוק=distant | V2 הדהד=echo-verb | P2 בעמק=in+valley .
      clauses: 2=main
      also:
        - (S V P / P (V S)) , L2 (S2 V2 P2 / P2 V2 S2) / S2 V2 P2 , L2 S V P
        - (S V P / P (V S)) , L2 P2 S2 V2
    setting-a-scene.2:
      say: P בקצה=at+end:קצה המטע=orchard | V@verb-before-new-subject עמד=stand@verb-agrees | S בית=house סגפני=austere עם=with מדרגות=stairs>staircase עץ=wood>wooden רעועות=rickety .
      also: S V P
      not: עמד > עמדה @verb-agrees-gender / עמדו / לעמוד @verb-agrees
    setting-a-scene.3:
      say: P בחוץ=outside-adv | V@verb-before-new-subject נשבה=blow@verb-agrees-gender | S רוח_סערה=gale , | L2 ואילו=whereas>while | P2 בפנים=inside-adv | V2 הצטופפו=huddle | S2 המטיילים=traveler | P2b סביב=around נר=candle מהבהב=flicker .
      clauses: 2=main
      also: (P (V S) / S V P) , L2 (P2 (V2 S2) P2b / S2 (V2 P2) P2b)
      not: נשבה > נשבו / לנשוב / נשבתי @verb-agrees
    setting-a-scene.4:
      say: P גבוה=high מעל=over העיר=town הנמה=sleep:לנום | V@verb-before-new-subject ישב=perch@verb-agrees | S ינשוף=owl בודד=solitary | Pb על=on מרפסת=balcony ברזל=iron מעוטרת=ornate .
      also: P , S V Pb / P , Pb , V S / S V (Pb P) / Pb , P , V S / P V Pb S
      not: ישב > ישבה @verb-agrees-gender / ישבו / לשבת @verb-agrees
    setting-a-scene.5:
      say: S הגאות=tide | V נסוגה=ebb , | L2 ו~=and | S2 הנמל=harbor הריק=empty | V2 הדיף_ריח=smell | O2 [ של=of ] מלח=salt .
      clauses: 2=main
      also: S2 V2 O2 , L2 S V
    foreshadowing.1:
      say: S [ היא=she ] | X לא=not | V שיערה=know:לשער@foreshadow-with(לא_שיערה) | L2 ש~=that-clause | S2 העניין_הפעוט=trifle הזה=this | V2 ישנה{yeshane}=change+FUTURE | O2 את=OBJECT מסלול=course-direction חייה=life+her .
      clauses: 2=O
      not: ישנה > תשנה @verb-agrees-gender / לשנות @verb-agrees / היה ישנה @word-not-needed(היה)
    foreshadowing.2:
      say: T כעבור=later:כעבור שנים=year | S [ הוא=he ] | V עתיד=future>FUTURE@foreshadow-with(עתיד_היה) | Vb היה=be+PAST | Vc להיזכר=remember:להיזכר | O בחיוכה=in+smile-noun+her המסתורי=inscrutable | L2 ו~=and | V2 להבין=understand | T2 סוף_סוף=finally | O2 את=OBJECT משמעותו=meaning+its .
      clauses: 2=main
      also: (T S (V Vb) Vc O / S (V Vb) Vc (T O)) L2 (V2 (T2 O2) / T2 V2 O2)
      not: להיזכר > נזכר / ייזכר / נזכרה @verb-form-after(עתיד_היה,INFINITIVE)
    foreshadowing.3:
      say: S איש=nobody:איש@literary-form(איש) מאיתנו=from+we | X לא=not | V חשד=suspect@foreshadow-with(לא_חשד_אז) | T אז=at-that-time | L2 ש~=that-clause | S2 הגשם=rain העדין=gentle | V2 מבשר=herald | O2 את=OBJECT שיטפון=flood המאה=century .
      clauses: 2=O
      also:
        - (T S X V / T X V S) L2 S2 V2 O2
        - S T X V L2 S2 V2 O2
      not: לא חשד > אין חשד / אל{al} חשד @past-negation-with(לא) / לא חשדנו @verb-agrees
    foreshadowing.4:
      say: S זה=it | V עתיד=future>FUTURE@foreshadow-with(עתיד_היה) | Vb היה=be+PAST | Vc להיות=be | C הקיץ=summer האחרון=last שלהן=their יחד=together | T לפני=before הקרע=rift בין=between משפחותיהן=family+their .
      also:
        - S Vb V Vc C T / T , S (V Vb) Vc C / V Vb S Vc C T
        - (S Vb) C T ~V ~Vc
      not: להיות > יהיה / הוא / היו @verb-form-after(עתיד_היה,INFINITIVE)
    foreshadowing.5:
      say: T בסופו_של_דבר=eventually | S הזמן=time | V עתיד=future>FUTURE@foreshadow-with(עתיד_היה) | Vb היה=be+PAST | Vc להצדיק=vindicate | O אותי=i+OBJECT , | L2 אך=but:אך | T2 באותו=in+same>that ערב=evening | V2 התקבלה=receive+PASSIVE | S2 אזהרתי=warning+my | M2 בלעג=with:ב+derision .
      clauses: 2=main
      also: (T S (V Vb) Vc O / T (V Vb) S Vc O / S (V Vb) (T Vc-O)) , L2 (T2 (V2 S2) M2 / S2 V2 (T2 M2))
    story.1:
      say: S ערפל=fog | V רבץ=lie:לרבוץ | P על=on>over הנהר=river , | L2 ו~=and | S2 דמות=figure-person גלמודה=forlorn | V2 ישבה=sit | L3 ו~=and | V3 חיכתה=wait | O3 לאוטובוס=to+bus האחרון=last .
      clauses: 2=main 3=main
    story.2:
      say: V היה=be | S זה=it | C ליאו=leo , | L2 ש~=RELATIVE | V2 הרהר=brood | O2 ברומן=in+novel | L3 ש~=RELATIVE | S3 תשע=nine הוצאות_לאור=publisher | T3 כבר=already | V3 דחו=reject .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: S הוא=he | V השאיר=leave-behind | O את=OBJECT כתב_היד=manuscript | P על=on הספסל=bench , | L2 ו~=and | X2 לא=not | V2 שיער=know:לשער | L3 ש~=that-clause | V3 יחזור=return | R3 אליו=to+he | T3 תוך=within שבוע=week .
      clauses: 2=main 3=O2
    story.4:
      say: S נהג=driver האוטובוס=bus | V מצא=find | O אותו=he>it , | V2 קרא=read | O2 אותו=he>it | T2 בן_לילה=overnight | L3 ו~=and | V3 מסר=hand-verb | O3 אותו=he>it | R3 לבתו=to+daughter+his העורכת=editor .
      clauses: 2=main 3=main
    story.5:
      say: S הוא=he>it | V חזר=return | M עם=with חוזה=contract ו~=and עם=with פתק=note מהנהג=from+driver , | L2 ש~=RELATIVE | V2 דרש=demand | O2 ספר=book>sequel המשך=sequel .
      clauses: 2=in-M
  questions:
    - היכן השאיר ליאו את כתב היד? | על ספסל. | באוטובוס. | בספרייה.
    - מי הייתה העורכת? | בתו של הנהג. | אשתו של הנהג. | חברה של מיה.

layers:
  title: רבדים
  patterns:
    nested-clauses:
      name: לשלב רעיון בתוך רעיון
      shape: S V ש+S ש+V … V O
      notes: nested-clauses that-clause-with(ש) relative-with(ש)
    the-aside:
      name: להשחיל הערת אגב
      shape: S , יש לומר , V O
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: S אני=i | V חושדת=suspect | L2 ש~=that-clause | S2 האיש=man:איש | L3 ש~=RELATIVE@nested-clauses | V3 מכר{makhar}=sell | R3 לנו=to+we | O3 את=OBJECT השעון=clock העתיק=antique הזה=this | V2 המציא=fabricate | O2 את=OBJECT כל=all>whole הסיפור=story על=about מקורו=origin+its .
      clauses: 2=O 3=in-S2
      not: ש~ מכר > מי מכר / איזה מכר @relative-with(ש) / ש~ מכרו @verb-agrees
    nested-clauses.2:
      say: S האוצרת=curator | V הודתה=admit | L2 ש~=that-clause | S2 האגרטל=vase | L3 ש~=RELATIVE@nested-clauses | S3 המוזיאון=museum | V3 קנה=buy | V2 היה=be | C2 העתק=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V L2 S2 L3 V3 S3 V2 C2
      not: האגרטל ש~ > האגרטל @word-needed(ש) / האגרטל מה / האגרטל איזה @relative-with(ש)
    nested-clauses.3:
      say: S את{at}=you | V יודעת=know | L2 אם=whether | S2 הנהגים=driver | L3 ש~=RELATIVE@nested-clauses | S3 משאיותיהם=truck+their | V3 התנגשו=collide | T3 אתמול=yesterday | T2 עדיין=still | P2 בבית_החולים=in+hospital ?
      clauses: 2=O 3=in-S2
      also: S V L2 S2 L3 (S3 V3 T3 / T3 (S3 V3)) (T2 P2)
    nested-clauses.4:
      say: S אני=i | C שמח=glad | L2 ש~=that-clause | S2 הפרק=chapter | L3 ש~=RELATIVE@nested-clauses | S3 העורכת=editor שלי=my | V3 החשיבה=consider-regard | C3 למיותר=to+superfluous | V2 הפך=become | C2 לאהוב{la-ahuv}=to+favorite [ ביותר=most:ביותר ] על=on הקוראים=reader .
      clauses: 2=O 3=in-S2
      also: S C L2 S2 L3 V3 S3 C3 V2 C2
    nested-clauses.5:
      say: S רופאים=doctor | V מזהירים=warn | L2 ש~=that-clause | S2 אנשים=people | L3 ש~=RELATIVE@nested-clauses | V3 ישנים{yeshenim}=sleep | M3 מעט=little-amount מדי=too | C2 מועדים=prone | M2 יותר=more | O2 לזיהומים=to+infection .
      clauses: 2=O 3=in-S2
      also: S V L2 S2 L3 V3 M3 (M2 C2 O2 / C2 O2 M2)
      not: ש~ ישנים > מי ישנים / איזה ישנים @relative-with(ש) / ש~ ישן{yashen} @verb-agrees
    the-aside.1:
      say: S ההחלטה=decision , | X@aside-after-phrase יש=exist>must לומר=say@fixed-expression(יש_לומר) , | V התקבלה=receive+PASSIVE>make | M מהר=quickly מדי=too ו~=and ללא=without:ללא כל=any התייעצות=consultation .
      also:
        - X , S V M / S V , X , M / S V M , X
        - ההחלטה, יש לומר, התקבלה ללא כל התייעצות ומהר מדי.
      not: יש לומר > יש אומר / יש נאמר / לומר יש @fixed-expression(יש_לומר)
    the-aside.2:
      say: S אחי_הגדול=older-brother+my , | L2 ש~=RELATIVE | X2 אגב=incidentally@extra-information | V2 מתעב=abhor | O2 נאומים=speech ארוכים=long , | V דיבר=speak | T כמעט=almost שעתיים=hour+DUAL>two+hour .
      clauses: 2=in-S
      also: S , L2 V2 (X2 O2) , V T
    the-aside.3:
      say: S כביש=road ההרים=mountain , | L2 כפי=as:כפי@extra-information ש~=LINKER | S2 את{at}=you | X2 בוודאי=probably:בוודאי | V2 זוכרת=remember , | V ידוע_לשמצה=notoriously:ידוע_לשמצה | C כבוגדני=as+treacherous | T בחורף=in+winter .
      also: S , L2 S2 (X2 V2) , V (C T) / L2 S2 (X2 V2) , (S V C T / T S V C) / S V C T , L2 S2 (X2 V2)
      not: כפי ש~ > כפי @word-needed(ש) / בתור / בתור ש~ @word-for-this-sense(כפי_ש,בתור)
    the-aside.4:
      say: S הדמיון=resemblance שלה=her לאמה=to+mother+her , | L2 ו~=and@extra-information | S2 אני=i | X2 לא=not | V2 מגזים=exaggerate , | M ממש=really:ממש | C מצמרר=uncanny .
      also: S , L2 S2 X2 V2 , C M / S (M C) , L2 S2 X2 V2
    the-aside.5:
      say: S השיטה=method שלנו=our , | L2 אם=if@extra-information | V2 אפשר=possible:אפשר>one-general+can | V2b לקרוא=call-name | O2 לה=to+it | C2 שיטה=method , | V הייתה=be | C די=rather אקראית=haphazard | T בהתחלה=at-first .
      also:
        - S , L2 V2 V2b O2 C2 , V T C / T S , L2 V2 V2b O2 C2 , V C / (S V (C T) / T (S V) C) , L2 V2 V2b O2 C2
        - S , L2 V2 V2b O2 C2 , T V C
      not: לקרוא לה > לקרוא אותה @verb-takes-preposition(לקרוא,ל) / קוראים לה / קורא לה @verb-form-after(אפשר,INFINITIVE)
    story.1:
      say: S ליאו=leo | V חשש=fear-verb | L2 ש~=that-clause | S2 החברים=friend | L3 ש~=RELATIVE | V3 נתנו_השראה=inspire | O3 לדמויותיו=to+character-story+his | V2 יתרעמו=resent | O2 על=on דיוקנאותיהם=portrait+their .
      clauses: 2=O 3=in-S2
    story.2:
      say: S הרומן=novel , | X@aside-after-phrase יש=exist>must להודות=admit , | V תיאר=describe | M בפירוט=in-detail | O את=OBJECT כל=all השיגעונות=idiosyncrasy שלהם=their .
    story.3:
      say: M לחרדתו=to+consternation+his , | S גברת_נובאק=ms-novak , המודל=model-original למלכה=to+queen היהירה=haughty שלו=his , | V ביקשה=ask-request | Vb לראות=see | O אותו=he .
    story.4:
      say: S אני=i | V חושבת=think | L2 ש~=that-clause | S2 המלכה=queen , | L3 ש~=RELATIVE | S3 כולם=everyone | V3 מכנים=call-name:לכנות | C3 קשה{kasha}=difficult , | V2 היא=she>be | C2 הדמות=character-story ההגיונית=sensible היחידה=sole שלך=your .
      clauses: 2=O 3=in-S2
    story.5:
      say: L ו~=and | T אז=then , | M בלי=without מילת=word תוכחה=reproach , | S היא=she | V מסרה=hand-verb | R לו=to+he | O רשימה=list של=of ארבעים=forty שגיאות=mistake:שגיאה כתיב=spelling .
  questions:
    - מה חשבה גברת נובאק על המלכה? | שהיא הגיונית. | שהיא אכזרית. | שהיא משעממת.
    - מה היא נתנה לליאו? | רשימת שגיאות. | מכתב מעורך הדין שלה. | ספר לחתימה.

near-misses:
  title: כמעט קרה
  patterns:
    deciding-factor:
      name: לציין מה הכריע את הכף
      shape: אלמלא M , S היה V
      notes: were-it-not-with(אלמלא) single-negative(אלמלא) unreal-result-with(היה)
    on-the-verge:
      name: להיות קרוב מאוד להתרחשות
      shape:
        - S על סף C
        - S עומד Vb
      notes: on-the-verge-with(על_סף) on-the-verge-with(עומד)
  sentences:
    deciding-factor.1:
      say: M אלמלא=without:אלמלא>be+not+for@were-it-not-with(אלמלא) הסובסידיה=subsidy השנתית=annual , | S התיאטרון=theater | V היה=be>CONDITIONAL | Vb נסגר=close:להיסגר | T מזמן=long-ago .
      also: M , (V S Vb T / S (T V) Vb / T V Vb S) / S (V Vb T / T V Vb) M
      not: היה נסגר > ייסגר @unreal-result-with(היה) / היה להיסגר / היה ייסגר @verb-form-after(היה,PRESENT)
    deciding-factor.2:
      say: M לולא=without:לולא>be+not+for@were-it-not-with(לולא) עצתך=counsel+your הנבונה=wise , | V הייתי=be+i>CONDITIONAL+i חותמת=sign | O על=on החוזה=contract ההוא=that .
      also: V O M
      not: לולא > לולא בשביל @word-not-needed(בשביל) / לולא של @word-not-needed(של) / אילו @were-it-not-with(לולא)
    deciding-factor.3:
      say: M אלמלא=without:אלמלא>be+not+for@were-it-not-with(אלמלא) הטרחה=drudgery היומיומית=daily של=of שטיפת=wash:שטיפה הכלים=dishes , | S עבודתי=job+my | V הייתה=be | C מושלמת=perfect .
      also: M , V S C / S V C M
    deciding-factor.4:
      say: M לולא=without:לולא@were-it-not-with(לולא) הזריזות=agility המרשימה=remarkable של=of השוערת=goalkeeper שלנו=our , | V היינו=be+we>CONDITIONAL+we מפסידות=lose-game | P בגמר=in+final-match .
      also: V P M
      not: היינו מפסידות > נפסיד @unreal-result-with(היינו) / היינו להפסיד / היינו הפסדנו @verb-form-after(היינו,PRESENT)
    deciding-factor.5:
      say: M אלמלא=without:אלמלא>if+not+for@were-it-not-with(אלמלא) ביישנותו=timidity+his , | S כולם=everyone | V היו=be>CONDITIONAL | Vb יודעים=know | O על=about כישרונו=aptitude+his למוזיקה=to+music .
      also: M , V S Vb O / S V Vb O M
    on-the-verge.1:
      say: S החברה=company | V הייתה=be | C על=on סף=verge@on-the-verge-with(על_סף) קריסה=collapse-noun | L2 כש~=when-link:כש | S2 נדבנית=philanthropist | V2 שילמה=pay | O2 את=OBJECT חובותיה=debt+its .
      also: L2 S2 V2 O2 , (S V) C / L2 S V C , S2 V2 O2
      not: על סף > על הסף @construct-state / סף / אל סף @fixed-expression(על_סף)
    on-the-verge.2:
      say: T בעבר=formerly | V שרצו=teem | S הנהרות=river האלה=this+PLURAL | O דגים=fish | L2 ש~=RELATIVE | V2 נמצאים=be:להימצא | T2 כיום=now:כיום | C2 על=on סף=verge@on-the-verge-with(על_סף) הכחדה=extinction .
      clauses: 2=in-O
      also:
        - (T (V S) / S (V T)) O L2 (V2 (T2 C2) / T2 V2 C2)
        - (T (V S) / S (V T)) O L2 T2 C2 ~V2
    on-the-verge.3:
      say: V עמדתי=stand+i>verge+i@on-the-verge-with(עמדתי) | Vb לנזוף=rebuke | O בעוזר=assistant שלי=my | L2 כש~=when-link:כש | V2 הבחנתי=notice+i | O2 בטעות{ba-ta'ut}=mistake שלי=my .
      also: L2 V2 O2 , V Vb O / L2 V Vb O , V2 O2
      not: לנזוף > נזפתי / אנזוף / נוזף @verb-form-after(עמדתי,INFINITIVE)
    on-the-verge.4:
      say: T אחרי=after שנים=year של=of השערות=conjecture , | S המדענים=scientist | V [ נמצאים=be:להימצא ] | C על=on סף=verge@on-the-verge-with(על_סף) פענוח=unravel:פענוח התעלומה=mystery .
      also: T , V S C / S V C , T / S , T , V C
      not: פענוח > מפענחים / פענחו @form-needed(VERBAL_NOUN) / הפענוח @construct-state
    on-the-verge.5:
      say: S היא=she | V הייתה=be | M כל_כך=so-degree | C נרגשת=elated | Mb מהחדשות=from+news , | L2 [ עד=until ] ש~=that-clause | V2 הייתה=be | C2 על=on סף=verge@on-the-verge-with(על_סף) דמעות=tear .
      also: S (V C (M Mb) / M V C Mb) , L2 V2 C2
    story.1:
      say: S טום=tom | V עמד=stand>verge | Vb להירדם=fall-asleep | L2 כש~=when-link:כש | S2 הכלב=dog שלו=his | V2 התחיל=begin | V2b לנבוח=bark | M2 בהיסטריה=hysterically .
    story.2:
      say: L2 מאחר{me'akhar}=because:מאחר_ש ש~=LINKER | V2 לא=not>unable הצליח=manage>unable | V2b להרגיע=calm-verb | O2 את=OBJECT החיה=animal , | S הוא=he | V הלך=go>follow | O אחריה=after+it | M בחוסר_רצון=reluctantly | P אל=to המסעדה=restaurant .
    story.3:
      say: P במטבח=in+kitchen , | S מגבת=towel חרוכה=singe+PASSIVE על=on הכיריים=stove הלוהטות=hot:לוהט | V עמדה=about-to | Vb להתלקח=catch-fire .
    story.4:
      say: M אלמלא=without:אלמלא>be+not+for כלבו=dog+his הגיבור=heroic , | S טום=tom | V היה=be>CONDITIONAL מאבד=lose | O הכול=everything .
    story.5:
      say: L אולם=however | S הגיבור=hero-brave | V התעלם=ignore | O מהכיריים=from+stove | L2 ו~=and | V2 התבונן=gaze | M2 בערגה=wistfully | O2 במקרר=at+refrigerator .
      clauses: 2=main
  questions:
    - מה עמד להתלקח? | מגבת. | וילון. | תפריט.
    - מה באמת עניין את הכלב? | המקרר. | העשן. | חתול בחוץ.

economy:
  title: חיסכון במילים
  patterns:
    leaving-out-repeats:
      name: להשמיט את מה שחוזר
      shape: S V O , ו+S O
      notes: repeat-left-out parallel-halves
    former-and-latter:
      name: להפנות לאחור לפי הסדר
      shape:
        - … , הראשון C והשני C
        - S V O , בהתאמה
      notes: former-latter-with(הראשון,השני) respectively-with(בהתאמה)
      forms:
        - הראשון → הראשונה
        - השני → השנייה
  sentences:
    leaving-out-repeats.1:
      say: S אנשים=people מסוימים=some:מסוים | V מוצאים=find | O אושר=happiness | P בספונטניות=in+spontaneity , | L2 ו~=and | S2 אחרים=other@repeat-left-out | P2 בשגרה=in+routine מתוכננת=plan-verb+PASSIVE בקפידה=carefully:בקפידה .
      clauses: 2=main
      also: S V O P2 , L2 S2 P
      not: בשגרה > שגרה / את שגרה / של שגרה @word-needed(ב)
    leaving-out-repeats.2:
      say: E לאחותי_הקטנה=to+younger-sister+my | V יש=exist>have | S כישרון=knack | M למדע=to+science , | L2 ו~=and | E2 לי=to+i@repeat-left-out | M2@parallel-halves לבישול=to+cooking .
      clauses: 2=main
      also: V E S M , L2 E2 M2 / E2 V S M2 , L2 E M
      not: לי > אני / אותי / שלי @have-as-existence(יש_לי)
    leaving-out-repeats.3:
      say: S המבקר=critic הראשון=first | V כינה=call-name:לכנות | O את=OBJECT הרומן=novel | C פיוטי=lyrical , | S2 השני=second@repeat-left-out – | C2 סנטימנטלי=sentimental , | L3 ו~=and | S3 השלישי=third – | C3 מייגע=tedious .
      clauses: 2=main 3=main
    leaving-out-repeats.4:
      say: V הקצינו=allot+we | O שעתיים=hour+DUAL>two+hour | R למצגת=to+presentation | L2 ו~=and@repeat-left-out | O2@parallel-halves רק=only עשר=ten דקות=minute | R2 לשאלות=to+question .
      clauses: 2=main
      also: (V (O R) / R V O) L2 (O2 R2)
      not: לשאלות > את השאלות / השאלות / אצל השאלות @word-needed(ל)
    leaving-out-repeats.5:
      say: S היא=she | V יכלה=can | Vb להעמיד_פני=feign | O חולה{khola}=sick>illness | L2 כדי=so-that | V2 להתחמק=avoid:להתחמק+INFINITIVE | O2 מהישיבה=from+meeting , | L3 אבל=but | V3 בחרה=choose | X3@repeat-left-out שלא=that-clause+not .
      clauses: 3=main
      also: L2 V2 O2 S V Vb O , L3 V3 X3
    former-and-latter.1:
      say: V יש=exist>have | E לי=to+i | S חתול=cat ו~=and כלב=dog , | S2 הראשון=former-first@former-latter-with(הראשון,השני) | C2 עצלן=lazy | L3 ו~=and | S3 השני=latter | C3 נמרץ=energetic .
      clauses: 2=main 3=main
      also: יש לי כלב וחתול, הראשון נמרץ והשני עצלן.
      not: השני > השנייה @noun-gender(כלב,MASCULINE) / השניים / שניים @former-latter-with(הראשון,השני)
    former-and-latter.2:
      say: P בבניין=in+building הראשי=main ו~=and באגף=in+annex | V יש=exist>have | S עשרים=twenty ו~=and שנים_עשר=twelve חדרים=room , | M בהתאמה=respectively@respectively-with(בהתאמה) .
      also: P V , M , S / V P S , M
    former-and-latter.3:
      say: L2 אם=if | E2 עליי=on+i>must+i | V2 לבחור=choose | O2 בין=between חנופה=flattery לביקורת{le-vikoret}=to+criticism כנה=candid , | S אני=i | V מעדיפה=prefer | O את=OBJECT השנייה=latter@stand-in-word(השנייה) .
      not: את השנייה > את השני @noun-gender(ביקורת,FEMININE) / השנייה @specific-object-marked / את שנייה @definite-known(ה)
    former-and-latter.4:
      say: S בנם=son+their ו~=and בתם=daughter+their | V לומדים=study | O זואולוגיה=zoology ו~=and אנתרופולוגיה=anthropology , | M בהתאמה=respectively@respectively-with(בהתאמה) .
      also:
        - S V , M , O
        - בתם ובנם לומדים אנתרופולוגיה וזואולוגיה, בהתאמה.
    former-and-latter.5:
      say: V שקלנו=consider+we | O [ גם=also>both ] עץ=wood ו~=and גם=also>both פלדה=steel , | L2 אבל=but | S2 רק=only האחרונה=last>latter@stand-in-word(האחרונה) | V2 הייתה=be | C2 עמידה=durable | M2 מספיק=sufficiently .
      clauses: 2=main
      also:
        - V O , L2 S2 V2 M2 C2
        - שקלנו עץ ופלדה, אבל רק האחרונה הייתה עמידה מספיק.
      not: האחרונה > האחרון / האחרונים @word-agrees-with(האחרונה,פלדה) / אחרונה @definite-known(ה)
    story.1:
      say: S טום=tom ו~=and עומאר=omar | V נרשמו=register>take-part | O לתחרות=to+contest המרקים=soup , | S2 הראשון=former-first | M2@manner-after-subject בביטחון=confidently | L3 ו~=and | S3 השני=latter | M3@manner-after-subject בטעות=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S טום=tom | V הביא=bring | O אוסף=collection מרשים=formidable של=of תבלינים=spice נדירים=rare , | L2 ו~=and | S2 עומאר=omar – | O2 בצל=onion יחיד=sole .
      clauses: 2=main
    story.3:
      say: M לתדהמת=to+amazement כולם=everyone , | S הטבח=cook-noun ו~=and המורה=teacher | V סיימו=finish-rank | P במקום{ba-makom}=in+place השני=second ו~=and הראשון=first , | Mb בהתאמה=respectively .
    story.4:
      say: S עומאר=omar | V היה=be | C מזועזע=aghast | V2 לגלות=discover+INFINITIVE | L3 ש~=that-clause | V3 הביא=bring>carry | R3 לשופטים=to+judge-contest | O3 את=OBJECT הסיר=pot הרזרבי=spare של=of טום=tom .
      clauses: 3=O2
    story.5:
      say: S טום=tom | V קיבל=accept | M באצילות=magnanimous:אצילות | O את=OBJECT ההפסד=lose-game:הפסד לעצמו=to+self , | L2 ו~=and לכן=so | S2 הוא=he | V2 שמר=keep | O2 את=OBJECT המדליה=medal , | L3 ו~=and | S3 עומאר=omar | O3 את=OBJECT הפרחים=flower .
      clauses: 2=main 3=main
  questions:
    - מדוע ניצח עומאר? | הוא הגיש בטעות את המרק של טום. | הוא השתמש בתבלינים נדירים. | השופטים אהבו בצל.
    - מה נשאר אצל עומאר? | הפרחים. | המדליה. | הסיר.

the-last-word:
  title: המילה האחרונה
  patterns:
    conceding-then-returning:
      name: להודות בטענה ולחזור לעמדה שלכם
      shape:
        - אמנם S C , אך S V
        - נכון ש+S V , אבל S V
      notes: concede-return-with(אמנם,אך)
    all-the-more:
      name: לתת סיבה שמעצימה את הדברים
      shape: S C עוד יותר משום ש+S V
      notes: all-the-more-with(עוד_יותר) reason-with(משום_ש)
  sentences:
    conceding-then-returning.1:
      say: X אמנם=admittedly@concede-return-with(אמנם,אך) | S השיטה=method | C מיושנת=outmoded , | L2 אך=but:אך | S2 [ היא=she>it ] | T2 עדיין=still | V2 עובדת=work-function | M2 טוב=well:טוב | M2b [ יותר=more ] | M2c מכל=than:מ+any [ שיטה=method ] אחרת=other .
      clauses: 2=main
      also:
        - (X S C / S (X C)) , L2 (S2 T2) V2 (M2 M2b) M2c
        - (X S C / S (X C)) , L2 S2 V2 T2 (M2 M2b) M2c
      not: אך > אלא @word-for-this-sense(אך,אלא) / למרות / חוץ @concede-return-with(אמנם,אך)
    conceding-then-returning.2:
      say: C נכון=true@concede-return-with(נכון_ש,אך) | L2 ש~=that-clause | V2 אפשר=possible:אפשר>can | V2b למכן=automate | O2 משימות=task רבות=many , | L3 אך=but:אך | S3 שיקול_הדעת=judgment האנושי=human | V3 נשאר=remain | C3 חשוב_מכול=paramount .
      clauses: 2=S 3=main
      also: C L2 O2 V2 V2b , L3 S3 V3 C3
      not: נכון ש~ > נכונות ש~ / נכונה ש~ @word-never-changes(נכון) / נכון מה @that-clause-with(ש)
    conceding-then-returning.3:
      say: S הוא=he | X אולי=perhaps>may@concede-return-with(אולי,אבל) | C מתבודד=recluse , | L2 אבל=but | S2 [ הוא=he ] | T2 מעולם=never:מעולם | X2 לא=not | V2 סירב=refuse | V2b לעזור=help | O2 לשכן=to+neighbor .
      clauses: 2=main
      also: (S X) C , L2 ((S2 T2) X2 V2 V2b O2 / S2 X2 V2 (T2 V2b-O2))
    conceding-then-returning.4:
      say: S אני=i | V מודה{moda}=concede@concede-return-with(אני_מודה_ש,אבל) | L2 ש~=that-clause | V2 היית=be+you | C2 עייף=tired , | L3 אבל=but | S3 זה=this>that | X3 לא=not | V3 מצדיק=excuse-verb | O3 את=OBJECT הערותיך=remark+your המזלזלות=disparaging .
      clauses: 2=O 3=main
      not: אבל > אלא @word-for-this-sense(אבל,אלא) / למרות / חוץ @contrast-with(אבל)
    conceding-then-returning.5:
      say: C ברור=clear>of-course@concede-return-with(ברור_ש,אבל) | L2 ש~=that-clause | V2 היו=be>have | E2 לנו=to+we | S2 היסוסים=qualm , | L3 אבל=but | S3 עובדה=fact | V3 [ היא=she>remain ] | L4 ש~=that-clause | S4 התוכנית=plan | V4 הצליחה=succeed .
      clauses: 2=S 3=main 4=C3
    all-the-more.1:
      say: S הצלחתה=success+her | C מרשימה=remarkable | M עוד=more:עוד>all-the-more@all-the-more-with(עוד_יותר) יותר=more>all-the-more | L2 משום=because:משום_ש ש~=LINKER | X2 לא=not | V2 היה=be>have | E2 לה=to+she | O2 את=OBJECT מי=whoever>nobody | V2b לחקות=emulate .
      also: S M C L2 X2 V2 E2 O2 V2b / L2 X2 V2 E2 O2 V2b , S (C M)
      not: עוד יותר > כל יותר / הכול יותר / עוד הכי @fixed-expression(עוד_יותר)
    all-the-more.2:
      say: S השקט=silence | V היה=be | C מטריד=unnerving | M עוד_יותר=all-the-more@all-the-more-with(עוד_יותר) | L2 משום=because:משום_ש ש~=LINKER | S2 הבית=house | V2 היה=be | C2 מלא=full ילדים=child .
      also: S V M C L2 S2 V2 C2 / L2 S2 V2 C2 , (S V) (C M)
      not: משום ש~ > משום @word-needed(ש) / משום של / משום את @reason-with(משום_ש)
    all-the-more.3:
      say: S אני=i | V מעריך=value-verb | O את=OBJECT ביקורך=visit-noun+your | M עוד_יותר=all-the-more@all-the-more-with(עוד_יותר) | L2 משום=because:משום_ש ש~=LINKER | S2 את{at}=you | C2 עסוקה=busy | M2 כל_כך=so-degree .
      also: S (V (O M) / M V O) L2 S2 (C2 M2) / L2 S2 (C2 M2) , S V (O M)
    all-the-more.4:
      say: S הטעות=mistake | C אירונית=ironic | M עוד=more:עוד>all-the-more@all-the-more-with(עוד_יותר) יותר=more>all-the-more | L2 משום=because:משום_ש ש~=LINKER | S2 היא=she>it | V2 מופיעה=appear | P2 בספר{be-sefer}=in+book על=about דיוק=accuracy .
      also: S M C L2 S2 V2 P2 / L2 S2 V2 P2 , S (C M) / L2 S V2 P2 , S2 (C M)
      not: עוד יותר > כל יותר / הכול יותר / עוד הכי @fixed-expression(עוד_יותר)
    all-the-more.5:
      say: S אנחנו=we | V זקוקים=need:זקוק | O לספרייה{la-sifriya}=to+library הזאת=this | M עוד_יותר=all-the-more@all-the-more-with(עוד_יותר) | L2 משום=because:משום_ש ש~=LINKER | V2 אין=not+exist:אין | S2 אחרת=other | P2 בסביבה=in+vicinity .
      also: S (V (O M) / M V O) L2 (V2 (S2 P2) / P2 V2 S2) / L2 V2 (S2 P2) , S V (O M)
    story.1:
      say: T עשר=ten שנים=year | L2 אחרי=after ש~=LINKER | V2 הגיעה=arrive | P2 לעיר=to+town , | V הזמינה=invite | S מיה=mia | O את=OBJECT כל=all חבריה=friend+her | M לארוחת_ערב=to+dinner .
    story.2:
      say: X אמנם=admittedly | T לא_פעם=often:לא_פעם | V גרמתי=cause+i | O לכם=to+you-plural | Vb לחכות=wait , | L2 אבל=but | T2 הערב=tonight | V2 הגעתי=arrive+i | C2 ראשונה=first .
      clauses: 2=main
    story.3:
      say: S החברות=friendship שלכם=your+PLURAL | C יקרה=precious | E לי=to+i | M עוד_יותר=all-the-more | L2 משום=because:משום_ש ש~=LINKER | V2 באתי=come+i | P2 לכאן=to+here | C2 כזרה=as+stranger .
    story.4:
      say: M בהסכמה=in+agreement:הסכמה שבשתיקה=tacit , | S איש=nobody:איש | X לא=not | V הזכיר=mention | L2 ש~=that-clause | S2 ליאו=leo | V2 כיוון=set-clock | O2 את=OBJECT השעון=watch-noun שלה=her | M2 שעה=hour קדימה=ahead .
      clauses: 2=O
    story.5:
      say: X אולי=perhaps>may | S את{at}=you | Xb לא=not | T תמיד=always | C דייקנית=punctual , | Xc מיה=mia יקרה=dear , | L2 אבל=but | T2 תמיד=always | V2 היה=be | C2 שווה=worth | V2b לחכות=wait>wait-noun | O2 לך{lakh}=to+you .
      clauses: 2=main
  questions:
    - מה חגגה מיה? | עשר שנים בעיר. | את יום הולדתה. | את הסטודיו החדש שלה.
    - מדוע הגיעה ראשונה? | ליאו שינה את השעה בשעון שלה. | היא נסעה במונית. | האחרים הלכו לאיבוד.
