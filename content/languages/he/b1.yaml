people-and-things:
  title: אנשים ודברים
  patterns:
    one-who-does:
      name: לתאר מישהו או משהו לפי מה שהוא עושה
      shape:
        - S V O ש+V …
        - S ש+V … C
      notes: relative-with(ש) relative-after-noun word-never-changes(ש)
      forms: האישה גרה כאן → האישה שגרה כאן
    thing-acted-on:
      name: לתאר דבר לפי מה שעושים בו
      shape: … ש+S V
      notes: relative-with(ש) word-needed(ש)
      forms: קנית את הספר → הספר שקנית
  sentences:
    one-who-does.1:
      say: S אני=i | V מכיר=know-person | O מכונאי=mechanic | L2 ש~=RELATIVE@relative-with(ש) | V2 מתקן=repair | O2 אופנועים=motorcycle ישנים{yeshanim}=old .
      clauses: 2=in-O
      not: ש~ מתקן > מי מתקן / איזה מתקן @relative-with(ש) / ש~ מתקנים @verb-agrees
    one-who-does.2:
      say: S האישה=woman | L2 ש~=RELATIVE@relative-with(ש) | V2 גרה=live | P2 למעלה=upstairs | V [ היא=she>be ] | C אדריכלית=architect+FEMININE .
      clauses: 2=in-S
      not: ש~ גרה > מי גרה / איזו גרה @relative-with(ש) / ש~ גר @verb-agrees-gender
    one-who-does.3:
      say: S זאת=this | C המעבורת=ferry | L2 ש~=RELATIVE@relative-with(ש) | V2 מפליגה=sail>go | P2 לאי=to+island ?
      clauses: 2=in-C
    one-who-does.4:
      say: S אנחנו=we | V צריכים=need | O מתנדבים=volunteer | L2 ש~=RELATIVE@word-never-changes(ש) | V2 מדברים=speak | O2 שתי=two שפות=language | M2 באופן_שוטף=fluently .
      clauses: 2=in-O
      also: S V O L2 V2 M2 O2
      not: ש~ מדברים > מי מדברים @relative-with(ש) / ש~ מדבר / ש~ לדבר @verb-agrees
    one-who-does.5:
      say: E לשכנים=to+neighbor שלי=my | V יש=exist>have | S כלבלב=puppy | L2 ש~=RELATIVE@relative-with(ש) | V2 נובח=bark | T2 כל=all הלילה=night .
      clauses: 2=in-S
      also: (E V) S L2 (V2 T2)
    thing-acted-on.1:
      say: S הפאי=pie | L2 ש~=RELATIVE@relative-with(ש) | S2 טום=tom | V2 אפה=bake | C טעים=delicious | M [ מאוד=very ] .
      clauses: 2=in-S
      also: S L2 (S2 V2) (C M) / (C M) S L2 S2 V2
      not: ש~ טום > טום @word-needed(ש) / מה טום / איזה טום @relative-with(ש)
    thing-acted-on.2:
      say: S אני=i | X לא=not | V מצליחה=manage>can | Vb לפתוח=open | O את=OBJECT המסמך=document | L2 ש~=RELATIVE@relative-with(ש) | V2 שלחת{shalakht}=send+you .
      clauses: 2=in-O
      also: O L2 V2 S X V Vb
      not: ש~ שלחת > שלחת @word-needed(ש) / מה שלחת / איזה שלחת @relative-with(ש)
    thing-acted-on.3:
      say: S שרה=sara | V עונדת=wear:לענוד | O את=OBJECT השרשרת=necklace | L2 ש~=RELATIVE@relative-with(ש) | S2 עומאר=omar | V2 נתן=give | R2 לה=to+she .
      clauses: 2=in-O
      also: S V O L2 V2 R2 S2
    thing-acted-on.4:
      say: S רואה_החשבון=accountant | L2 ש~=RELATIVE@relative-with(ש) | V2 שכרנו=hire+we | C אמין=reliable | M מאוד=very .
      clauses: 2=in-S
      also: S L2 V2 M C
      not: ש~ שכרנו > שכרנו @word-needed(ש) / מי שכרנו / את מי שכרנו @relative-with(ש)
    thing-acted-on.5:
      say: P איפה=where | S@no-verb-be המזכרות=souvenir | L2 ש~=RELATIVE@relative-with(ש) | V2 קנית{kanita}=buy+you ?
      clauses: 2=in-S
    story.1:
      say: S מיה=mia | X לא=not | V מוצאת=find | O את=OBJECT הכפפות=glove | L2 ש~=RELATIVE | S2 היא=she | V2 סרגה=knit | T2 בחורף=in+winter שעבר=last-previous .
      clauses: 2=in-O
    story.2:
      say: S היא=she | V שואלת=ask | O את=OBJECT מר_סילבה=mr-silva , השכן=neighbor | L2 ש~=RELATIVE | V2 שם_לב=notice:לשים_לב | O2 לכול=to+everything .
      clauses: 2=in-O
    story.3:
      say: S אני=i | V מכיר=know-person | O גנבת=thief+FEMININE | L2 ש~=RELATIVE | V2 גונבת=steal | O2 דברים=thing רכים=soft ו~=and חמים=warm .
      clauses: 2=in-O
    story.4:
      say: P במרתף=in+basement שלו=his , | S שלושה=three חתלתולים=kitten זעירים=tiny | V ישנים{yeshenim}=sleep | Pb על=on הכפפות=glove .
    story.5:
      say: S מיה=mia | V סולחת=forgive | O לאמא=to+mother שלהם=their | L2 ו~=and | V2 מביאה=bring | R2 לה=to+she | O2 גם=also צעיף=scarf .
      clauses: 2=main
  questions:
    - איפה הכפפות? | במרתף. | בגינה. | מתחת למיטה.
    - מה מיה מביאה לאמא החתולה? | צעיף. | קצת חלב. | כרית.

arrangements:
  title: סידורים
  patterns:
    real-condition:
      name: לומר מה יקרה בתנאי מסוים
      shape: אם S V , S V
      notes: condition-with(אם) tense-matches-time
      forms: יורד גשם → אם ירד גשם
    exception-or-requirement:
      name: לציין חריג יחיד או דרישה יחידה
      shape:
        - S V , אלא אם כן S V
        - S V כל עוד S V
      notes: unless-with(אלא_אם_כן) as-long-as-with(כל_עוד)
  sentences:
    real-condition.1:
      say: L2 אם=if@condition-with(אם) | V2@verb-before-new-subject ירד=descend+FUTURE>rain-verb | S2 גשם=rain>rain-verb | T2 מחר=tomorrow , | V נבטל=cancel+we+FUTURE | O את=OBJECT הפיקניק=picnic .
      also:
        - L2 (V2 T2) S2 , V O / V O L2 (V2 (S2 T2) / T2 V2 S2) / T2 , L2 V2 S2 , V O / L2 V2 S2 , V (O T2)
        - L2 (S2 V2 T2 / T2 S2 V2) , V O / V O L2 (S2 V2 T2 / T2 S2 V2)
      not: ירד > לרדת @form-needed(FUTURE) / תרד @noun-gender(גשם,MASCULINE) / זה ירד @word-not-needed(זה)
    real-condition.2:
      say: L2 אם=if@condition-with(אם) | V2 תירשם=register+you+FUTURE | T2 היום=today , | V תקבל=get+you+FUTURE | O הנחה=discount .
      also: V O L2 (V2 T2) / L2 T2 V2 , V O
      not: אם תירשם > האם תירשם @word-for-this-sense(אם,האם) / אם להירשם @form-needed(FUTURE) / אם תירשמי @form-matches-listener
    real-condition.3:
      say: V התקשר=call+IMPERATIVE | R [ אליי=to+i ] | T מיד=immediately | L2 אם=if@condition-with(אם) | S2 הכאב=pain | V2 יחמיר=bad:להחמיר+FUTURE>become+bad .
      also: (V R T / V T R / T V R) L2 (S2 V2) / L2 (S2 V2) , (V R T / V T R / T V R)
    real-condition.4:
      say: L2 אם=if@condition-with(אם) | S2 ליאו=leo | V2 יקבל=get+FUTURE | O2 ויזה=visa , | S הוא=he | V יטוס=fly+FUTURE | P להודו=to+india .
      also:
        - S2 V P L2 S V2 O2
        - S2 V P L2 V2 O2 ~S
        - L2 S2 V2 O2 , V P ~S
        - L2 S V2 O2 , S2 V P
        - L2 V2 S2 O2 , S V P
        - L2 V2 O2 , (S2 V) P ~S
        - L2 V2 S2 O2 , V P ~S
      not: יטוס > לטוס / אטוס @verb-agrees / יהיה לטוס @word-not-needed(יהיה)
    real-condition.5:
      say: V אוכל{ukhal}=can+i+FUTURE | Vb לקבל=get | O החזר=refund | L2 אם=if@condition-with(אם) | S2 הסנדלים=sandal | X2 לא=not | V2 יתאימו=fit+FUTURE ?
      also: L2 S2 X2 V2 , V Vb O
    exception-or-requirement.1:
      say: X לא=not | V אתקשר=call+i+FUTURE | R [ אלייך=to+you ] , | L2 אלא=but-rather>unless@unless-with(אלא_אם_כן) אם=if>unless [ כן=thus:כן>unless ] | S2 זה=it | C2 דחוף=urgent .
      also: L2 S2 C2 , X V R
      not: אלא אם כן > אם אלא כן / חוץ אם כן / בלי אם כן @fixed-expression(אלא_אם_כן)
    exception-or-requirement.2:
      say: S את{at}=you | V יכולה=can>may-allowed | Vb לקחת=take>borrow | O את=OBJECT המסחרית=van שלי=my | L2 כל_עוד=as-long-as@as-long-as-with(כל_עוד) | V2 תנהגי=drive+you+FUTURE | M2 בזהירות=carefully .
      also: L2 V2 M2 , S V Vb O
      not: תנהגי > לנהוג / נהגי @form-needed(FUTURE) / תנהג @form-matches-listener
    exception-or-requirement.3:
      say: X לא=not | V נקבל=get+we+FUTURE | O שולחן=table , | L2 אלא_אם_כן=unless@unless-with(אלא_אם_כן) | V2 תהיה=be+FUTURE>have | E2 לנו=to+we | S2 הזמנה=reservation .
      also: L2 V2 E2 S2 , X V O
    exception-or-requirement.4:
      say: S כל=any אכסניה=hostel | V תתאים=fit+FUTURE>fine-acceptable | L2 כל_עוד=as-long-as@as-long-as-with(כל_עוד) | S2 היא=she>it | C2 נקייה=clean .
      also: L2 S2 C2 , S V
      not: כל_עוד היא > עוד כל היא @fixed-expression(כל_עוד) / כל_עוד הוא / כל_עוד זה @noun-gender(אכסניה,FEMININE)
    exception-or-requirement.5:
      say: S התזמורת=orchestra | V תנגן=play-music+FUTURE | P בחוץ=outdoors , | L2 אלא_אם_כן=unless@unless-with(אלא_אם_כן) | V2 תהיה=be+FUTURE>exist | S2 סערה=storm .
      also: L2 V2 S2 , S V P
    story.1:
      say: L2 אם=if | V2 תשמרי=keep+you>babysit+you על=on הילדה=child>babysit | T2 בשבת=on+saturday , | V אבשל=cook+i | R לך{lakh}=to+you | O ארוחת_ערב=dinner .
    story.2:
      say: S נינה=nina | V מהססת=hesitate , | L2 כי=because | S2 היא=she | T2 עדיין=still | V2 זוכרת=remember | O2 את=OBJECT מרק{merak}=soup הכרוב=cabbage הנורא=horrible שלו=his .
    story.3:
      say: S שרה=sara ו~=and אני=i | V נחמיץ=miss-event | O את=OBJECT הופעת=concert:הופעה הג'אז=jazz , | L2 אלא_אם_כן=unless | V2 תעזרי=help+you | O2 לנו=to+we .
    story.4:
      say: S אני=i | V אבוא=come , | L2 כל_עוד=as-long-as | S2 אתה=you | V2 מבטיח=promise | V2b לא=not לבשל=cook !
    story.5:
      say: T בשבת=on+saturday | S עומאר=omar | V מזמין=order | O פיצה=pizza , | L2 ו~=and | S2 הבת=daughter שלו=his | V2 מודה{moda}=thank | R2 לנינה=to+nina | M2 בחום=warmly .
      clauses: 2=main
  questions:
    - לאן עומאר ושרה רוצים ללכת? | להופעה. | לחתונה. | למסעדה.
    - מה עומאר צריך להבטיח? | לא לבשל. | לא לאחר. | לא לשיר.

what-happened:
  title: מה קרה
  patterns:
    background-and-event:
      name: לספר מה היה ברקע כשמשהו קרה
      shape:
        - S V כש+S V
        - בזמן ש+S V , S V
      notes: when-with(כש) when-with(בזמן_ש) simple-form-for-progress
    before-after-doing:
      name: פעולה לפני פעולה אחרת או אחריה
      shape:
        - S V לפני ש+V
        - אחרי ש+V , S V
      notes: before-with(לפני_ש) after-with(אחרי_ש) word-needed(ש)
  sentences:
    background-and-event.1:
      say: T [ בדיוק=exactly ] | V גיהצתי=iron-verb+i@simple-form-for-progress | O חולצה=shirt | L2 כש~=when-link:כש@when-with(כש) | S2 הטלפון=phone | V2 צלצל=ring-verb .
      also: (T V O / V (T O)) L2 (S2 V2) / L2 (S2 V2) , (T V) O / T L2 (S2 V2) , V O / T L2 V O , (S2 V2) / S2 V2 T L2 V O
      not: כש~ > מתי @word-for-this-sense(כש,מתי) / בזמן / במשך @when-with(כש)
    background-and-event.2:
      say: S נינה=nina | V נפצעה=hurt-injure:להיפצע | P בפרק_היד=in+wrist | L2 בזמן=while@when-with(בזמן_ש) ש~=while+PART | S2 [ היא=she ] | V2 שיחקה=play | O2 טניס=tennis .
      also: L2 S2 V2 O2 , (S V) P / L2 S V2 O2 , S2 V P
      not: בזמן ש~ > בזמן @word-needed(ש) / ש~ בזמן @word-before-word(בזמן,ש) / במשך @when-with(בזמן_ש)
    background-and-event.3:
      say: T [ בדיוק=exactly ] | V חצינו=cross+we@simple-form-for-progress | O את=OBJECT הגשר=bridge | L2 כש~=when-link:כש | S2 המנוע=engine | V2 נעצר=stop:להיעצר .
      also:
        - (T V O / V (T O)) L2 (S2 V2) / L2 (S2 V2) , (T V) O / T L2 V O , (S2 V2) / S2 V2 T L2 V O
        - T L2 (S2 V2) , V O
    background-and-event.4:
      say: L2 בזמן=while@when-with(בזמן_ש) ש~=while+PART | S2 כולם=everyone | V2 ישנו=sleep , | S פורץ=burglar | V נכנס=enter | P לבית=to+house .
      also: L2 S2 V2 , V (S P) / (S V P / V (S P)) L2 S2 V2
      not: ש~ כולם ישנו > כולם ישנו @word-needed(ש) / ש~ כולם ישן{yashan} / ש~ כולם לישון @verb-agrees
    background-and-event.5:
      say: O מה=what | V עשית=do+you@simple-form-for-progress | L2 כש~=when-link:כש | V2 שמעת=hear+you | O2 את=OBJECT הפיצוץ=explosion ?
      also: L2 V2 O2 , O V
    before-after-doing.1:
      say: V תשטוף=wash+FUTURE>wash+IMPERATIVE | O ידיים=hand | L2 לפני=before@before-with(לפני_ש) ש~=LINKER | S2 אתה=you | V2 נוגע=touch | O2 בפצע=wound .
      also: L2 S2 V2 O2 , V O
      not: לפני ש~ > לפני @word-needed(ש) / לפני זה / לפני של @before-with(לפני_ש)
    before-after-doing.2:
      say: L2 אחרי=after@after-with(אחרי_ש) ש~=LINKER | V2 פרקה=unpack | O2 את=OBJECT המזוודה=suitcase , | S מיה=mia | V חטפה=grab:לחטוף>take | O תנומה=nap קצרה=short .
      also:
        - S V O L2 V2 O2 / L2 V2 O2 , V S O / L2 (S V2) O2 , V O
        - S , L2 V2 O2 , V O
      not: ש~ פרקה > פרקה @word-needed(ש) / ש~ לפרוק @verb-agrees / ש~ פרק{parak} @verb-agrees-gender
    before-after-doing.3:
      say: S אני=i | T תמיד=always | V בודק=check | O את=OBJECT התחזית=forecast | L2 לפני=before@before-with(לפני_ש) ש~=LINKER | S2 אני=i | V2 הולך=go | V2b לדוג=fish-verb .
      also: (T S V / S V T) O L2 S2 V2 V2b / L2 S2 V2 V2b , (S T V / S V T / T S V) O / T L2 S2 V2 V2b , S V O / S V O T L2 S2 V2 V2b
    before-after-doing.4:
      say: L2 אחרי=after@after-with(אחרי_ש) ש~=LINKER | S2 החמאה=butter | V2 נמסה=melt , | V תוסיף=add+FUTURE>add+IMPERATIVE | O את=OBJECT שאר=other:שאר המרכיבים=ingredient .
      also: V O L2 (S2 V2) / L2 V2 S2 , V O
    before-after-doing.5:
      say: S הם=they | V דנו=discuss | O בהסכם=agreement | L2 לפני=before@before-with(לפני_ש) ש~=LINKER | V2 חתמו=sign | O2 עליו=on+it .
      also:
        - L2 V2 O2 , S V O / L2 S V2 O2 , V O
      not: ש~ חתמו > חתמו / חותמים @word-needed(ש) / ש~ לחתום @verb-agrees
    story.1:
      say: S ליאו=leo | V חיכה=wait | M עם=with מיה=mia | P בשדה_התעופה=at+airport | L2 כש~=when-link:כש | S2 הוא=he | V2 הבחין=notice | O2 בבעיה=problem .
    story.2:
      say: L2 לפני=before ש~=LINKER | V2 יצאתי=leave+i | P2 מהבית=from+home | V שמתי=put+i | O את=OBJECT הדרכון=passport | P במקום{be-makom}=in+place בטוח=safe , | L3 אבל=but | P3 איפה=where ?
      clauses: 3=main
    story.3:
      say: L2 אחרי=after ש~=LINKER | V2 חיפשה=search-through | P2 בכל=in+all המזוודות=luggage שלו=his , | S מיה=mia | V נאנחה=sigh | L3 ו~=and | V3 התיישבה=sit-down .
      clauses: 3=main
    story.4:
      say: S ליאו=leo | T בדיוק=exactly | V הזמין=order>call | O מונית=taxi | L2 כש~=when-link:כש | S2 היא=she | T2 פתאום=suddenly | V2 צחקקה=giggle .
    story.5:
      say: O מה=what | S אתה=you | V מחזיק=hold | P ביד=in+hand השנייה=second>other ?
  questions:
    - איפה היה הדרכון? | ביד של ליאו. | במזוודה של ליאו. | בבית של ליאו.
    - מה ליאו עשה כשמיה צחקקה? | הזמין מונית. | קנה כרטיס. | פתח מזוודה.

goals:
  title: מטרות
  patterns:
    own-purpose:
      name: לומר לשם מה עושים משהו
      shape: S V כדי V O
      notes: purpose-with(כדי) verb-form-after(כדי,INFINITIVE)
      forms: פותח → כדי לפתוח
    purpose-for-others:
      name: לעשות משהו למען מישהו אחר
      shape: S V כדי ש+S V
      notes: purpose-for-other-with(כדי_ש) verb-form-after(כדי_ש,FUTURE)
      forms: היא יכולה → כדי שהיא תוכל
  sentences:
    own-purpose.1:
      say: S טום=tom | V חוסך=save-money | O [ כסף=money ] | L2 כדי=so-that@purpose-with(כדי) | V2 לפתוח=open+INFINITIVE | O2 מסעדה=restaurant .
      also:
        - L2 V2 O2 , (S V) O
        - S V O V2 O2 ~L2
      not: לפתוח > פותח / יפתח / פתח @verb-form-after(כדי,INFINITIVE)
    own-purpose.2:
      say: S אני=i | V עושה{osa}=do | O יוגה=yoga | L2 כדי=so-that@purpose-with(כדי) | V2 להפחית=reduce+INFINITIVE | O2 מתח=stress .
      also:
        - L2 V2 O2 , S V O
        - S V O V2 O2 ~L2
      not: כדי להפחית > כדי מפחיתה / כדי אפחית @verb-form-after(כדי,INFINITIVE) / כי להפחית @purpose-with(כדי)
    own-purpose.3:
      say: S נינה=nina | V לומדת=study | M קשה=hard-adv | L2 כדי=so-that@purpose-with(כדי) | V2 לקבל=get+INFINITIVE | O2 מלגה=scholarship .
      also: L2 V2 O2 , (S V) M
    own-purpose.4:
      say: V טיפסנו=climb+we | P על=on הגבעה=hill | L2 כדי=so-that@purpose-with(כדי) | V2 לראות=watch+INFINITIVE | O2 את=OBJECT הזריחה=sunrise .
      also:
        - L2 V2 O2 , V P
        - V P V2 O2 ~L2
      not: כדי לראות > כדי ראינו / כדי רואים @verb-form-after(כדי,INFINITIVE) / בגלל לראות @purpose-with(כדי)
    own-purpose.5:
      say: V לחץ=press+IMPERATIVE | O על=on הכפתור=button הירוק=green | L2 כדי=so-that@purpose-with(כדי) | V2 לאשר=confirm+INFINITIVE | O2 את=OBJECT התשלום=payment .
      also:
        - L2 V2 O2 , V O
        - V O V2 O2 ~L2
    purpose-for-others.1:
      say: V דבר{daber}=speak+IMPERATIVE | M לאט=slowly | L2 כדי=so-that@purpose-for-other-with(כדי_ש) ש~=LINKER | V2 אוכל{ukhal}=can+i+FUTURE | V2b לתרגם=translate | O2 הכול=everything .
      also:
        - L2 V2 V2b O2 , V M
        - דבר לאט, שאוכל לתרגם הכול.
    purpose-for-others.2:
      say: S עומאר=omar | V סגר=close | O את=OBJECT הווילונות=curtain | L2 כדי=so-that ש~=LINKER | S2 שרה=sara | V2 תוכל=can+FUTURE@verb-form-after(כדי_ש,FUTURE) | V2b לישון=sleep .
      also:
        - L2 S2 V2 V2b , (S V) O
        - S V O L2 V2 S2 V2b
        - עומאר סגר את הווילונות, ששרה תוכל לישון.
      not: ש~ שרה תוכל > שרה תוכל @word-needed(ש) / ש~ שרה יכלה / ש~ שרה יכולה @verb-form-after(כדי_ש,FUTURE)
    purpose-for-others.3:
      say: S [ אני=i ] | V אחזיק=hold+FUTURE | O את=OBJECT הסולם=ladder | L2 כדי=so-that@purpose-for-other-with(כדי_ש) ש~=LINKER | X2 לא=not | V2 תיפול=fall+you+FUTURE .
      also:
        - L2 X2 V2 , S V O
        - אני אחזיק את הסולם, שלא תיפול.
      not: לא תיפול > לא נופל / לא נפלת @verb-form-after(כדי_ש,FUTURE) / אל{al} תיפול @negation-with(לא)
    purpose-for-others.4:
      say: S אנחנו=we | V לוחשים=whisper | L2 כדי=so-that@purpose-for-other-with(כדי_ש) ש~=LINKER | S2 הילדים=child | X2 לא=not | V2 ישמעו=hear+FUTURE | O2 [ אותנו=we+OBJECT ] .
      also:
        - L2 S2 X2 V2 O2 , S V
        - S V L2 X2 V2 O2 S2
        - אנחנו לוחשים, שהילדים לא ישמעו אותנו.
      not: ישמעו > שומעים / לשמוע / שמעו @verb-form-after(כדי_ש,FUTURE)
    purpose-for-others.5:
      say: S היא=she | V ציירה=draw | O תרשים=diagram | L2 כדי=so-that ש~=LINKER | S2 כולם=everyone | V2 יוכלו=can+FUTURE@verb-form-after(כדי_ש,FUTURE) | V2b להבין=understand .
      also:
        - L2 S2 V2 V2b , S V O
        - S V O L2 V2 S2 V2b
        - היא ציירה תרשים, שכולם יוכלו להבין.
    story.1:
      say: S טום=tom | V מוכר=sell | O את=OBJECT המסחרית=van שלו=his | L2 כדי=so-that | V2 לקנות=buy | O2 ציוד=equipment | R2 למסעדה{la-mis'ada}=to+restaurant החדשה=new שלו=his .
    story.2:
      say: T בערב=in+evening הראשון=first | V אין=not+exist:אין | S חשמל=electricity | P בשכונה=in+neighborhood .
    story.3:
      say: S מר_סילבה=mr-silva | V מביא=bring | O נרות=candle | L2 כדי=so-that ש~=LINKER | S2 טום=tom | V2 יוכל=can | V2b לבשל=cook .
    story.4:
      say: T עד_מהרה=soon:עד_מהרה | S החלון=window המואר=bright היחיד=only-adj ברחוב=in+street | V מושך=attract | O קהל=crowd סקרן=curious .
    story.5:
      say: T למחרת=next:למחרת בערב=in+evening | S טום=tom | V מכבה=turn-off | O את=OBJECT האורות=light-lamp | M בעצמו=self .
  questions:
    - מה טום מוכר? | את המסחרית שלו. | את הכיריים שלו. | את הדירה שלו.
    - מה מביא אנשים למסעדה? | האור בחלון. | ריח האוכל. | המחירים הנמוכים.

passing-it-on:
  title: מעבירים הלאה
  patterns:
    reporting-statements:
      name: למסור מה מישהו אמר
      shape: S אמר ש+S V
      notes: that-clause-with(ש) reported-tense-stays
      forms: אני עייפה → היא אמרה שהיא עייפה
    question-inside:
      name: לשלב שאלה בתוך משפט
      shape:
        - S V אם S V
        - S V איפה S
      notes: indirect-question-with(אם) question-word-first reported-tense-stays
      forms: זה בחינם? → היא שאלה אם זה בחינם
  sentences:
    reporting-statements.1:
      say: S שרה=sara | V אמרה=say | L2 ש~=that-clause@that-clause-with(ש) | S2 היא=she | C2 מותשת=exhausted@reported-tense-stays .
      clauses: 2=O
      not: ש~ היא > היא @word-needed(ש) / זה היא / מה היא @that-clause-with(ש)
    reporting-statements.2:
      say: S בעל_הבית=landlord | V אמר=tell | R לי=to+i | L2 ש~=that-clause | S2 שכר_הדירה=rent-noun | V2 כולל=include@reported-tense-stays | O2 חשמל=electricity .
      clauses: 2=O
      not: לי ש~ > לי @word-needed(ש) / אותי ש~ / אני ש~ @verb-takes-preposition(לומר,ל)
    reporting-statements.3:
      say: S נינה=nina | V אומרת=say | L2 ש~=that-clause@that-clause-with(ש) | S2 היא=she | C2 אלרגית=allergic | M2 לבוטנים=to+peanut .
      clauses: 2=O
    reporting-statements.4:
      say: V אמרת=tell+you | R לי=to+i | L2 ש~=that-clause | S2 הרוטב=sauce | X2 לא=not | C2 חריף=spicy@reported-tense-stays !
      clauses: 2=O
      not: לי ש~ > לי @word-needed(ש) / אותי ש~ @verb-takes-preposition(לומר,ל) / לי מה @that-clause-with(ש)
    reporting-statements.5:
      say: S חברת_התעופה=airline | V הודיעה=announce | L2 ש~=that-clause | S2 הטיסה=flight | V2 תאחר=late:לאחר+FUTURE@reported-tense-stays .
      clauses: 2=O
      not: תאחר > הייתה לאחר @reported-tense-stays / יאחר @verb-agrees-gender / לאחר @verb-agrees
    question-inside.1:
      say: S את{at}=you | V יודעת=know | P2 איפה=where@indirect-question-with(איפה) | V2 [ נמצא=be:להימצא ] | S2 בית_המרקחת=pharmacy הקרוב=near-adj [ ביותר=most:ביותר ] ?
      clauses: 2=O
      also: S V P2 S2 V2 / P2 V2 S2 , S V
    question-inside.2:
      say: S מיה=mia | V שאלה{sha'ala}=ask | L2 אם=whether@indirect-question-with(אם) | S2 המשלוח=delivery | C2 חינם=free-of-charge .
      clauses: 2=O
      not: אם > ש~ / אילו / כי @indirect-question-with(אם)
    question-inside.3:
      say: S אני=i | X לא=not | V זוכר=remember | M2 כמה=how-much@indirect-question-with(כמה) | V2 עולה=cost | S2 הביטוח=insurance .
      clauses: 2=O
      also: S X V M2 S2 V2
      not: כמה > איך הרבה @indirect-question-with(כמה) / ש~ כמה @word-not-needed(ש) / את כמה @word-not-needed(את)
    question-inside.4:
      say: S הפרופסורית=professor+FEMININE | V הסבירה=explain | M2 למה=why@indirect-question-with(למה) | S2 הניסוי=experiment | V2 נכשל=fail .
      clauses: 2=O
      also: S V M2 V2 S2
    question-inside.5:
      say: V תוכל=can+you | Vb לבדוק=check | L2 אם=whether@indirect-question-with(אם) | S2 החבילה=package [ שלי=my ] | V2 הגיעה=arrive ?
      clauses: 2=O
      also: V Vb L2 V2 S2
      not: אם > אילו / או @indirect-question-with(אם) / את אם @word-not-needed(את)
    story.1:
      say: S ליאו=leo | V אומר=tell | R לטום=to+tom | L2 ש~=that-clause | S2 מבקר=critic מסעדות=restaurant>food מפורסם=famous | V2 יבוא=come | T2 הערב=tonight .
      clauses: 2=O
    story.2:
      say: S טום=tom | X לא=not | V יודע=know | C2 מי=who | S2 המבקר=critic , | L3 ו~=and לכן=so | S3 כל=every אורח=guest | V3 מקבל=get | O3 קינוח=dessert חינם=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T בחצות=at+midnight | S ליאו=leo | V מתקשר=call | L2 ו~=and | V2 שואל=ask | L3 אם=whether | S3 הערב=evening | V3 עבר=pass>go | M3 טוב=well:טוב .
      clauses: 2=main 3=O2
    story.4:
      say: S כולם=everyone | V היו=be | C מרוצים_מאוד=delighted , | L2 אבל=but | S2 איזה=which אורח=guest | V2 היה=be | C2 המבקר=critic ?
      clauses: 2=main
    story.5:
      say: X סליחה=sorry , | V התבלבלתי=confuse-mix-up+i | O בתאריכים=in+date , | L2 ו~=and | S2 המבקרת=critic+FEMININE | V2 באה=come | T2 מחר=tomorrow .
      clauses: 2=main
  questions:
    - מה טום נותן לכל אורח? | קינוח. | קפה. | הנחה.
    - למה ליאו מתנצל? | הוא טעה ביום. | הוא שכח לשלם. | הוא העיר את טום.

at-work:
  title: בעבודה
  patterns:
    asking-someone-to:
      name: לבקש ממישהו או לומר לו לעשות משהו
      shape:
        - S מבקש מ+R V
        - S אומר ל+R V
        - S רוצה ש+V
      notes: verb-takes-preposition(לבקש,מ) form-needed(INFINITIVE) verb-form-after(רוצה_ש,FUTURE)
    how-long-since:
      name: לומר כמה זמן וממתי
      shape:
        - S V כבר T
        - S V מאז T
      notes: present-for-continuing duration-with(כבר) since-with(מאז)
  sentences:
    asking-someone-to.1:
      say: S גברת_נובאק=ms-novak | V ביקשה=ask-request | R ממיה=from+mia@verb-takes-preposition(לבקש,מ) | V2 להכין=prepare+INFINITIVE | O2 מצגת=presentation .
      clauses: 2=O
      not: ביקשה ממיה להכין > שאלה{sha'ala} ממיה להכין @word-for-this-sense(לבקש,לשאול) / ביקשה למיה להכין @verb-takes-preposition(לבקש,מ) / ביקשה ממיה מכינה @form-needed(INFINITIVE)
    asking-someone-to.2:
      say: S הבוסית=boss [ שלי=my ] | V אמרה=tell-instruct | R לי=to+i@verb-takes-preposition(לומר,ל) | V2 לעדכן=update+INFINITIVE | O2 את=OBJECT האתר=website .
      clauses: 2=O
      not: לי לעדכן > אותי לעדכן @verb-takes-preposition(לומר,ל) / לי מעדכנת @form-needed(INFINITIVE) / לי ש~ לעדכן @word-not-needed(ש)
    asking-someone-to.3:
      say: S את{at}=you | V רוצה{rotsa}=want | L2 ש~=that-clause@ask-someone-with(ש) | S2 [ אני=i ] | V2 אשתתף=attend+FUTURE | O2 בישיבה=in+meeting ?
      clauses: 2=O
      not: ש~ אני אשתתף > אותי להשתתף @ask-someone-with(ש) / ש~ אני משתתפת / ש~ אני להשתתף @verb-form-after(רוצה_ש,FUTURE)
    asking-someone-to.4:
      say: S עומאר=omar | V אמר=tell-instruct | R לתלמידים=to+student:תלמיד [ שלו=his ] | X2 לא=not@negation-with(לא) | V2 להפריע=interrupt+INFINITIVE | O2 [ לו=to+he ] .
      clauses: 2=O
    asking-someone-to.5:
      say: V בקש=ask-request+IMPERATIVE | R מהם=from+they@verb-takes-preposition(לבקש,מ) | X בבקשה=please | V2 לספק=deliver+INFINITIVE | O2 את=OBJECT הסחורה=goods | T2 ביום_שני=on+monday .
      clauses: 2=O
      also: (X V R / V (R X)) V2 (O2 T2) / V R V2 (O2 T2) , X
    how-long-since.1:
      say: S שרה=sara | V עובדת=work@present-for-continuing | P במרפאה=at+clinic הזאת=this | T [ כבר=already>for-duration ] | Tb שש=six שנים=year .
      also:
        - S V T Tb P / S T V (P Tb) / T Tb (S V) P / S T Tb V P
        - S V T P Tb
      not: שש שנים > בשביל שש שנים @word-not-needed(בשביל) / שישה שנים @noun-gender(שנה,FEMININE) / שש שנה @plural-form
    how-long-since.2:
      say: T כמה_זמן=how-long@present-for-continuing | S אתה=you | Tb [ כבר=already ] | C עיתונאי=journalist ?
      also:
        - T Tb S C / T S C Tb
        - Tb T S C
    how-long-since.3:
      say: S אנחנו=we | V מחכות=wait+FEMININE@present-for-continuing | O להחלטה=to+decision שלך=your | T מאז=since@since-with(מאז) יום_שלישי=tuesday .
      also: T S V O / S V T O
      not: מחכות > היינו לחכות / יש מחכות @present-for-continuing / מחכה @verb-agrees
    how-long-since.4:
      say: S הוא=he | C מובטל=unemployed | L2 מאז=since@since-with(מאז) ש~=LINKER | S2 המפעל=factory | V2 נסגר=close:להיסגר .
      also:
        - S C L2 V2 S2 / L2 (S2 V2) S C
        - הוא מובטל מאז נסגר המפעל.
        - מאז נסגר המפעל הוא מובטל.
    how-long-since.5:
      say: S אני=i | V מנתחת=analyze@present-for-continuing | O את=OBJECT התוצאות=result האלה=this+PLURAL | T [ כבר=already>for-duration ] | Tb שלוש=three שעות=hour .
      also:
        - S V T Tb O / S T V (O Tb) / (S T-Tb) V O
        - S V T O Tb
      not: מנתחת > הייתי לנתח / יש מנתחת @present-for-continuing / מנתח @form-matches-speaker
    story.1:
      say: S גברת_נובאק=ms-novak | V מבקשת=ask-request | R ממיה=from+mia | V2 לעצב=design-verb+INFINITIVE | O2 לוגו=logo | R2 למאפייה=to+bakery .
      clauses: 2=O
    story.2:
      say: S אני=i | V מציירת=draw | T מאז=since יום_שני=monday , | L2 ו~=and | S2 כל=every הרעיונות=idea | C2 חסרי_תועלת=useless !
      clauses: 2=main
    story.3:
      say: S גברת_נובאק=ms-novak | V פוסלת=reject:לפסול | O עשרה{asara}=ten ציורים=drawing , | L2 אבל=but | V2 בוהה=stare | O2 בעיגול=circle חום{khum}=brown פשוט=plain .
      clauses: 2=main
    story.4:
      say: S אני=i | V רוצה{rotsa}=want | L2 ש~=that-clause | V2 תשלחי=send+you | R2 לאופה=to+baker | O2 את=OBJECT העוגייה=cookie הנהדרת=magnificent הזאת=this .
      clauses: 2=O
    story.5:
      say: S מיה=mia | V מהנהנת=nod | L2 ו~=and | V2 מודה{moda}=thank | M2 בלבה=in+heart+her>secretly | R2 לכוס=to+cup הקפה=coffee | L3 ש~=RELATIVE | V3 השאירה=leave-behind | O3 את=OBJECT הסימן=mark .
      clauses: 2=main 3=in-R2
  questions:
    - מי צריך לוגו? | אופה. | רופא. | מעצב שיער.
    - מאיפה הגיע העיגול החום? | מכוס קפה. | מעט שבור. | מעוגיית שוקולד.

then-and-now:
  title: אז והיום
  patterns:
    past-habits:
      name: לספר על הרגלים מהעבר
      shape: S היה Vb
      notes: past-habit-with(היה) verb-form-after(היה,PRESENT)
      forms:
        - אני מנגנת → הייתי מנגנת
        - אנחנו שוחים → היינו שוחים
    start-stop-become:
      name: להתחיל, להפסיק ולהשתנות
      shape:
        - S מתחיל Vb
        - S מפסיק Vb
        - S נעשה C
      notes: start-stop-with(להתחיל) form-needed(INFINITIVE) become-with(נעשה)
  sentences:
    past-habits.1:
      say: T [ פעם=once-formerly ] | V הייתי=be+i>HABITUAL+i@past-habit-with(הייתי) | Vb מנגנת=play-music | O בחליל=flute | Tb כל=every יום=day .
      also:
        - T V Vb Tb O / V Vb T (O Tb) / V T Vb (O Tb) / T Tb V Vb O
        - V Vb O T Tb
        - פעם ניגנתי בחליל כל יום.
        - פעם ניגנתי כל יום בחליל.
        - ניגנתי פעם בחליל כל יום.
        - פעם כל יום ניגנתי בחליל.
      not: מנגנת > לנגן / ניגנתי @verb-form-after(הייתי,PRESENT) / מנגן @form-matches-speaker
    past-habits.2:
      say: T [ פעם=once-formerly ] | S מר_סילבה=mr-silva | V היה=be>HABITUAL@past-habit-with(היה) מתכנן=design-verb:לתכנן | O מנועים=engine לאוניות=to+ship .
      also:
        - S (V T) O
        - מר סילבה היה פעם מתכנן מנועים לאוניות.
        - פעם היה מר סילבה מתכנן מנועים לאוניות.
    past-habits.3:
      say: V היינו=be+we>HABITUAL+we@past-habit-with(היינו) | Vb שוחים=swim | P ליד=near המפל=waterfall .
      also: P V Vb
      not: שוחים > לשחות / נשחה @verb-form-after(היינו,PRESENT) / שוחה @verb-agrees
    past-habits.4:
      say: V היית{hayit}=be+you>HABITUAL+you@past-habit-with(היית) | Vb אוספת=collect | T [ פעם=once-formerly ] | O גלויות=postcard ?
      also: (T V) Vb O / V Vb O T
      not: אוספת > לאסוף / תאספי @verb-form-after(היית,PRESENT) / אוסף @form-matches-listener
    past-habits.5:
      say: S ההורים=parent שלי=my | X לא=not | V היו=be>HABITUAL@past-habit-with(היו) נועלים=lock | O את=OBJECT הדלת=door .
    start-stop-become.1:
      say: S מיה=mia | V התחילה=start@start-stop-with(להתחיל) | Vb ללכת=go | P לחדר_כושר=to+gym .
      not: ללכת > הולכת / הלכה / תלך @verb-form-after(התחילה,INFINITIVE)
    start-stop-become.2:
      say: S הבת=daughter שלכם=your+PLURAL | V הפסיקה=stop-doing@start-stop-with(להפסיק) | Vb להשתעל=cough | T בלילה=at+night ?
      also: T S V Vb
      not: הפסיקה להשתעל > הפסיקה משתעלת @verb-form-after(הפסיקה,INFINITIVE) / הפסיק להשתעל @verb-agrees-gender / נפסקה להשתעל @word-for-this-sense(הפסיקה,נפסקה)
    start-stop-become.3:
      say: S נינה=nina | V רוצה{rotsa}=want | Vb להיות=be>become@become-with(להיות) | C חוקרת=researcher+FEMININE | T אחרי=after סיום_הלימודים=graduation .
      also:
        - T (S V) Vb C / S V T Vb C
        - S , T , V Vb C
    start-stop-become.4:
      say: V הפסקתי=stop-doing+i@start-stop-with(להפסיק) | Vb להתגלח=shave | L2 כי=because | V2 רציתי=want+i | O2 זקן=beard .
      not: להתגלח > מתגלח / התגלחתי / אתגלח @verb-form-after(הפסקתי,INFINITIVE)
    start-stop-become.5:
      say: S האקלים=climate | P באזור=in+region הזה=this | V נעשה=become:להיעשות@become-with(נעשה) | C יבש=dry | M יותר=more .
      also:
        - (S P) V (C M) / S V (C M) P
        - P V S (C M)
    story.1:
      say: S מר_סילבה=mr-silva | V היה=be>HABITUAL רוקד=dance | M עם=with אשתו=wife+his | P ליד=next-to המזרקה=fountain .
    story.2:
      say: L2 אחרי=after ש~=LINKER | S2 היא=she | V2 מתה=die , | S הוא=he | V הפסיק=stop-doing | Vb ללכת=go | P לשם=to+there | L3 ו~=and | V3 נעשה{na'asa}=become:להיעשות | C3 בודד=lonely .
      clauses: 3=main
    story.3:
      say: T באחד=in+one מימי_ראשון=from+sunday | S עומאר=omar | V לוקח=take-somewhere | O אותו=he | P לשם=to+there | L2 ו~=and | V2 מתחיל=start | V2b לנגן=play-music | O2 את=OBJECT השיר=song האהוב=favorite עליה=on+she>her .
      clauses: 2=main
    story.4:
      say: S הבת=daughter הקטנה=small של=of עומאר=omar | V תופסת=grab | O את=OBJECT הידיים=hand של=of מר_סילבה=mr-silva , | L2 ו~=and | S2 הם=they | V2 רוקדים=dance .
      clauses: 2=main
    story.5:
      say: X@particle-before-focus(גם) גם=also | S אשתי=wife+my | V הייתה=be>HABITUAL דורכת=step-verb | E לי=to+i>my | P על=on הרגליים=foot !
  questions:
    - איפה מר סילבה ואשתו היו רוקדים? | ליד המזרקה. | על הגשר. | בגינה שלהם.
    - מי רוקדת עכשיו עם מר סילבה? | הבת של עומאר. | אשתו של עומאר. | אמא של עומאר.

the-news:
  title: החדשות
  patterns:
    what-was-done:
      name: לומר מה נעשה למשהו
      shape:
        - S V
        - S V על ידי E
      notes: form-needed(PASSIVE) agent-with(על_ידי)
      forms:
        - עצר → נעצר
        - חילץ → חולץ
        - הזהיר → הוזהר
    people-in-general:
      name: לומר מה אנשים עושים בכלל
      shape:
        - P V+ים O
        - לא כדאי Vb
      notes: people-in-general-with(מבשלים) form-needed(PLURAL)
      forms: אנשים אוכלים → אוכלים
  sentences:
    what-was-done.1:
      say: S הגשר=bridge הישן=old | V נפגע=damage-verb+PASSIVE@passive-with(נפגע) | M בסערה=in+storm>by+storm .
      also: M (S V)
      not: נפגע > היה לפגוע @passive-with(נפגע) / נפגעה @verb-agrees-gender / נפגעו @verb-agrees
    what-was-done.2:
      say: S שני=two גברים=man | V נעצרו=arrest+PASSIVE@passive-with(נעצרו) | T אתמול=yesterday | P בגבול=at+border .
      also:
        - S V P T / T (S V P / V (S P)) / P V T S
        - P V S T / T P (S V)
      not: נעצרו > נעצר / נעצרה @verb-agrees / היו נעצרו @word-not-needed(היו)
    what-was-done.3:
      say: S הספרייה=library | V תיבנה=build+PASSIVE+FUTURE>rebuild@passive-with(תיבנה) מחדש=again:מחדש>rebuild | T בשנה=in+year הבאה=next .
      also:
        - T (S V)
        - בשנה הבאה תיבנה הספרייה מחדש.
        - הספרייה תיבנה בשנה הבאה מחדש.
      not: תיבנה > ייבנה @verb-agrees-gender / נבנתה @tense-matches-time / תהיה לבנות @passive-with(תיבנה)
    what-was-done.4:
      say: S עכביש=spider נדיר=rare | V התגלה=discover+PASSIVE@passive-with(התגלה) | P במערה=in+cave .
      also: P V S / V (S P)
    what-was-done.5:
      say: X לא=not | V הוזהרנו=warn+we+PASSIVE@passive-with(הוזהרנו) | O מפני=about:מפני הסיכונים=risk .
    people-in-general.1:
      say: P בהודו=in+india | V מבשלים=cook+IMPERSONAL>cook+people@people-in-general-with(מבשלים) | M עם=with הרבה=many תבלינים=spice שונים=different .
      also:
        - V P M
        - V M P
      not: מבשלים > מבשל / אחד מבשל / לבשל @people-in-general-with(מבשלים)
    people-in-general.2:
      say: S [ אנשים=people@people-in-general-with(אנשים) ] | V מבזבזים=waste | O כמות=amount עצומה=huge של=of אוכל=food .
    people-in-general.3:
      say: X לא=not | V כדאי=should+IMPERSONAL@impersonal-no-subject | Vb להאמין=believe | O לכל=to+every כותרת=headline .
      also: V X Vb O
      not: לא כדאי להאמין > אחד לא כדאי להאמין @word-not-needed(אחד) / לא כדאי מאמינים / לא כדאי מאמין @verb-form-after(כדאי,INFINITIVE)
    people-in-general.4:
      say: M איך=how | T בדרך_כלל=normally | V חוגגים=celebrate+IMPERSONAL>celebrate+people@people-in-general-with(חוגגים) | P כאן=here | O חתונה=wedding ?
      also:
        - M V (T P O) / (M T) V (O P)
        - M P V (T O) / M (T P) V O
      not: חוגגים > חוגג / אחד חוגג / חוגגת @people-in-general-with(חוגגים)
    people-in-general.5:
      say: P בכפרי=in+village החוף=coast>coastal | V אוכלים=eat+IMPERSONAL>eat+people@people-in-general-with(אוכלים) | T בדרך_כלל=generally | O יותר=more דגים=fish .
      also:
        - (P T) V O / T V (P O) / P V O T / V T O P
        - V (T P) O
    story.1:
      say: T רק=only לעתים_רחוקות=rarely | V קוראים=read+IMPERSONAL>read+people | O את=OBJECT המאמרים=article הרציניים=serious של=of ליאו=leo על=about הכלכלה=economy .
    story.2:
      say: T יום_אחד=one-day | S הוא=he | V מטפס=climb | P על=on עץ=tree | L2 כדי=so-that | V2 לחלץ=rescue | O2 תוכי=parrot , | L3 ו~=and | X3 לא=not | V3 מצליח=manage>can | V3b לרדת=descend .
      clauses: 3=main
    story.3:
      say: S התוכי=parrot | V עף=fly:לעוף | P הביתה=to+home , | L2 אבל=but | S2 ליאו=leo | V2 מחולץ=rescue+PASSIVE | E2 על_ידי=by כבאים=firefighter .
      clauses: 2=main
    story.4:
      say: T למחרת=next:למחרת בבוקר=in+morning | S התמונה=photo שלו=his | V מודפסת=print+PASSIVE | P בכל=in+every העיתונים=newspaper .
    story.5:
      say: T אחרי=after עשר=ten שנים=year , | S אני=i | Tb סוף_סוף=finally | C מפורסם=famous>celebrity !
  questions:
    - על מה המאמרים של ליאו? | על הכלכלה. | על חיות בר. | על אנשים מפורסמים.
    - מה קורה לתוכי? | הוא עף הביתה. | הכבאים תופסים אותו. | הוא נשאר על העץ.

guessing:
  title: ניחושים
  patterns:
    what-may-be:
      name: לומר מה אולי נכון
      shape:
        - אולי S V
        - ייתכן ש+S V
        - S עלול Vb
      notes: possibility-with(אולי) possibility-with(ייתכן_ש) word-never-changes(ייתכן)
    must-or-seems:
      name: לומר מה בטח נכון או נראה נכון
      shape:
        - S בטח C
        - S נראה C
      notes: deduction-with(בטח) seeming-with(נראה)
      forms: נראה → נראית, נראים, נראות
  sentences:
    what-may-be.1:
      say: X אולי=perhaps>may@possibility-with(אולי) | S המפתחות=key | P בתרמיל=in+backpack שלך=your .
      also: S X P / S P , X
    what-may-be.2:
      say: V ייתכן=may@possibility-with(ייתכן_ש) | L2 ש~=that-clause | V2 יש=exist>have | E2 לך{lakh}=to+you | S2 זיהום=infection קל=mild .
      clauses: 2=S
      not: ייתכן ש~ > ייתכן @word-needed(ש) / תיתכן ש~ / ייתכנו ש~ @word-never-changes(ייתכן)
    what-may-be.3:
      say: V ייתכן=may@possibility-with(ייתכן_ש) | L2 ש~=that-clause | T2 הלילה=tonight:הלילה | V2 תהיה=be+FUTURE>exist | S2 סופת_שלגים=snowstorm .
      clauses: 2=S
      also: V L2 V2 (T2 S2) / T2 V L2 V2 S2
      not: ש~ הלילה תהיה > הלילה תהיה @word-needed(ש) / ש~ הלילה להיות / ש~ הלילה יהיו @verb-agrees
    what-may-be.4:
      say: X אל{al}=not | V תאכלו=eat+PLURAL | O את=OBJECT הפטריות=mushroom האלה=this+PLURAL>that , | L2 [ כי=because ] | S2 הן=they | V2 עלולות=may:עלול@possibility-with(עלול) | V2b להיות=be | C2 רעילות=poisonous .
      also: O X V , L2 S2 V2 V2b C2
      not: עלולות להיות > עלולים להיות @verb-agrees-gender / עלולות יהיו @verb-form-after(עלולות,INFINITIVE) / עלולות @word-needed(להיות)
    what-may-be.5:
      say: V יכול_להיות=may:יכול_להיות@possibility-with(יכול_להיות_ש) | L2 ש~=that-clause | X2 לא=not | V2 נגיע=reach+we+FUTURE | P2 לנמל=to+harbor | T2 לפני=before השקיעה=sunset .
      clauses: 2=S
      also: V L2 X2 V2 T2 P2 / V L2 T2 X2 V2 P2
    must-or-seems.1:
      say: S את{at}=you | X בטח=must-deduction@deduction-with(בטח) | M מאוד=very | C גאה{ge'a}=proud | O בבת=daughter@verb-takes-preposition(גאה,ב) שלך{shelakh}=your .
      also: (S X) (M C) O / (S X) C O M
    must-or-seems.2:
      say: S גברת_נובאק=ms-novak | V נראית=seem@seeming-with(נראית) | C מרוצה{merutsa}=satisfied | M מההתקדמות=from+progress שלי=my .
      not: נראית > נראה @verb-agrees-gender / רואה{ro'a} / מסתכלת @seeming-with(נראית)
    must-or-seems.3:
      say: X בטח=must-deduction@deduction-with(בטח) | V יש=exist | S טעות=mistake | P בחישובים=in+calculation האלה=this+PLURAL .
      also:
        - (X V) (S P) / P (X V) S
        - X P V S
      not: בטח יש > חייב יש / צריך יש @deduction-with(בטח) / בטח יש את @word-not-needed(את)
    must-or-seems.4:
      say: S המחירים=price | P במלון=at+hotel הזה=this | V נראים=seem@seeming-with(נראים) | C סבירים=reasonable .
      also: P S V C / S V C P
      not: נראים > נראה @verb-agrees / רואים / מסתכלים @seeming-with(נראים)
    must-or-seems.5:
      say: S הצמיד=bracelet הזה=this | C זול=cheap | M מאוד=very , | L2 [ אז=so:אז ] | S2 הוא=he>it | X2 בטח=must-deduction@deduction-with(בטח) | C2 מזויף=fake .
      clauses: 2=main
      also: S (C M) , L2 (S2 X2) C2
    story.1:
      say: S שרה=sara | V חוזרת=return>come | P הביתה=to+home | L2 ו~=and | V2 מוצאת=find | P2 על=on השולחן=table | O2 חפץ=object שחור=black ו~=and מוזר=strange .
      clauses: 2=main
    story.2:
      say: S היא=she | V חושבת=think | L2 ש~=that-clause | X2 אולי=perhaps>may | S2 זאת=it | C2 אבן=rock לשיעור=to+lesson של=of עומאר=omar על=about הרי_געש=volcano .
      clauses: 2=O
    story.3:
      say: S הדבר=thing הזה=this | X בטח=must-deduction | C בן=son>old מיליון=million שנה=year !
    story.4:
      say: S עומאר=omar | V נראה=seem | C נבוך=embarrassed | L2 ו~=and | V2 שם{sam}=put | P2 עליו=on+it | M2 בשקט=quietly | O2 נר=candle .
      clauses: 2=main
    story.5:
      say: S שרה=sara | V מנשקת=kiss | O אותו=he | L2 ו~=and | V2 אוכלת=eat | M2 באומץ=bravely | O2 חתיכה=piece מעוגת=from+cake יום_ההולדת=birthday שלה=her .
      clauses: 2=main
  questions:
    - מהו החפץ לדעתה של שרה? | אבן. | כובע. | צעצוע.
    - מהו החפץ באמת? | עוגה. | מנורה. | כיכר לחם.

obstacles:
  title: מכשולים
  patterns:
    too-or-enough:
      name: לומר שמשהו יותר מדי או מספיק
      shape:
        - S C מדי
        - S מספיק C כדי V
      notes: too-much-with(מדי) enough-with(מספיק)
      forms:
        - צר → צר מדי
        - פלסטיק → יותר מדי פלסטיק
    against-expectation:
      name: לומר שמשהו נכון בכל זאת
      shape: למרות ש+S V , S V
      notes: although-with(למרות_ש) word-needed(ש)
  sentences:
    too-or-enough.1:
      say: S הרחוב=street הזה=this | C צר=narrow מדי=too@too-much-with(מדי) | M בשביל=for אוטובוס=bus .
      also:
        - M S C
        - הרחוב הזה מדי צר בשביל אוטובוס.
      not: צר מדי > צר הרבה @too-much-with(מדי) / צרה מדי / צרים מדי @adjective-agrees
    too-or-enough.2:
      say: S הסכין=knife | X לא=not | M מספיק=enough@enough-with(מספיק) | C חדה=sharp | L2 כדי=so-that | V2 לחתוך=cut+INFINITIVE | O2 את=OBJECT האננס=pineapple .
      also:
        - S X C M L2 V2 O2
        - S X (C M) V2 O2 ~L2
      not: מספיק חדה > מספיקה חדה @word-never-changes(מספיק) / מספיק חדות / מספיק חדים @adjective-agrees
    too-or-enough.3:
      say: V אין=not+exist:אין>not+have | E לי=to+i | S מספיק=enough@enough-with(מספיק) סבלנות=patience | L2 [ כדי=so-that ] | V2 לשחק=play+INFINITIVE | O2 שחמט=chess .
      also: E V S L2 V2 O2
    too-or-enough.4:
      say: V יש=exist | S יותר=more>much מדי=too@too-much-with(יותר_מדי) פלסטיק=plastic | P באוקיינוס=in+ocean .
      also: (P V) S
      not: יותר מדי > מדי יותר / מדי / הכי מדי @fixed-expression(יותר_מדי)
    too-or-enough.5:
      say: S הבן=son שלך{shelakh}=your | M מספיק=enough@enough-with(מספיק) | C גדול=big>old | L2 [ כדי=so-that ] | V2 לנסוע=travel:לנסוע+INFINITIVE | M2 לבד=alone ?
      also: S C M L2 V2 M2
    against-expectation.1:
      say: L2 למרות=although@although-with(למרות_ש) ש~=although+PART | S2 השביל=path | V2 היה=be | C2 תלול=steep , | V הגענו=reach+we | P לפסגה=to+top .
      also: V P L2 S2 V2 C2
      not: למרות ש~ > למרות @word-needed(ש) / למרות את / למרות של @although-with(למרות_ש)
    against-expectation.2:
      say: L2 למרות=although@although-with(למרות_ש) ש~=although+PART | S2 היא=she | C2 מוכשרת=talented , | V אין=not+exist:אין>not+have | E לה=to+she | S הרבה=much ביטחון_עצמי=confidence .
      also: V E S L2 S2 C2
      not: ש~ היא מוכשרת > היא מוכשרת @word-needed(ש) / של היא מוכשרת @although-with(למרות_ש) / ש~ היא מוכשר @adjective-agrees
    against-expectation.3:
      say: S אני=i | V אוהבת=love | O את=OBJECT המקצוע=profession שלי=my , | L2 למרות=although@although-with(למרות_ש) ש~=although+PART | T2 לעתים_קרובות=often | S2 הוא=he>it | C2 מלחיץ=stressful .
      also: S V O , L2 S2 (T2 C2) / L2 (T2 S2 C2 / S2 (T2 C2)) , S V O
    against-expectation.4:
      say: L2 למרות=although@although-with(למרות_ש) ש~=although+PART | S2 הם=they | V2 רבים{ravim}=argue | T2 לעתים_קרובות=often , | S הם=they | V מכבדים=respect-verb | O זה_את_זה=each-other .
      also: L2 (S2 T2) V2 , S V O / S V O , L2 (S2 V2 T2 / (S2 T2) V2)
    against-expectation.5:
      say: S הוא=he | V זיהה=recognize | O אותי=i+OBJECT | L2 למרות=although@although-with(למרות_ש) ש~=although+PART | V2 חבשתי=wear:לחבוש+i | O2 קסדה=helmet .
      also: L2 V2 O2 , S V O
      not: ש~ חבשתי > חבשתי / לחבוש @word-needed(ש) / של חבשתי @although-with(למרות_ש)
    story.1:
      say: S המסעדה=restaurant של=of טום=tom | C קטנה=small מדי=too | M בשביל=for מסיבת=party יום_ההולדת=birthday של=of נינה=nina .
    story.2:
      say: L2 למרות=although ש~=although+PART | V2 יש=exist>have | E2 לו=to+he | S2 מספיק=enough אוכל=food | R2 לכולם=to+everyone , | V יש=exist>have | E לו=to+he | S רק=only שנים_עשר=twelve כיסאות=chair .
    story.3:
      say: L2 למרות=although ש~=although+PART | S2 מר_סילבה=mr-silva | V2 שונא=hate | O2 מוזיקה=music רועשת=loud , | S הוא=he | V מציע=offer | M בנדיבות=generously | O את=OBJECT הגינה=garden שלו=his .
    story.4:
      say: T בחצות=at+midnight | S הסטודנטים=student | C עייפים=tired מדי=too | L2 בשביל=for | V2 לרקוד=dance , | L3 ו~=and | S3 המוזיקה=music | V3 נפסקת=stop:להיפסק .
      clauses: 3=main
    story.5:
      say: O@fragment-alone רק=only עוד=more:עוד שיר=song אחד=one , | X בבקשה=please , | L2 ו~=and | M2@fragment-alone קצת=a-little יותר=more חזק=loudly:חזק !
      clauses: 2=main
  questions:
    - מה חסר לטום? | כיסאות. | אוכל. | צלחות.
    - מי רוצה עוד מוזיקה בחצות? | מר סילבה. | נינה. | הסטודנטים.
