first-sentences:
  title: משפטים ראשונים
  patterns:
    who-does-what:
      name: מי עושה מה
      shape: S V O
      notes: subject-before-verb object-after-verb verb-agrees-gender
      forms:
        - הוא מדבר → היא מדברת
        - הם מדברים → הן מדברות
    who-someone-is:
      name: מי הוא מי
      shape:
        - S C
        - S הוא C
      notes: no-verb-be complement-after-subject adjective-agrees
      forms:
        - רופא → רופאה
        - סטודנט → סטודנטית
        - שכן → שכנים
  sentences:
    who-does-what.1:
      say: S מיה=mia | V שותה=drink+FEMININE@verb-agrees-gender | O תה=tea .
      not: שותה > שותים / שותות @verb-agrees / לשתות @present-for-habit
    who-does-what.2:
      say: S אני=i | V מדבר=speak+MASCULINE@form-matches-speaker | O אנגלית=english .
      not: מדבר > מדברת @form-matches-speaker / מדברים @verb-agrees / לדבר @present-for-habit
    who-does-what.3:
      say: S אנחנו=we | V צריכים=need+PLURAL@verb-agrees | O מונית=taxi .
      not: צריכים > צריך / צריכה @verb-agrees / צריכות @verb-agrees-gender
    who-does-what.4:
      say: S עומאר=omar | V קונה=buy@verb-agrees | O לחם=bread .
      not: קונה > קונים / קונות / לקנות @verb-agrees
    who-does-what.5:
      say: S הילדים=child+DEFINITE@definite-known(ה) | V אוכלים=eat+PLURAL@verb-agrees | O תפוחים=apple .
      not: אוכלים > אוכל / אוכלת @verb-agrees / אוכלות @verb-agrees-gender
    who-someone-is.1:
      say: S שרה=sara | V [ היא=she>be@be-for-identity(היא) ] | C רופאה=doctor+FEMININE@adjective-agrees .
      not: היא רופאה > הוא רופאה @word-agrees-with(היא,שרה) / היא רופאים @adjective-agrees / להיות רופאה @no-verb-be
    who-someone-is.2:
      say: S אני=i | C סטודנטית=student+FEMININE@form-matches-speaker .
      notes: no-verb-be
      not: סטודנטית > סטודנט @form-matches-speaker / סטודנטים @adjective-agrees / להיות סטודנטית @no-verb-be
    who-someone-is.3:
      say: S הוא=he | C מורה=teacher .
      notes: no-verb-be
      not: מורה > להיות מורה / יש מורה @no-verb-be / מורים @adjective-agrees
    who-someone-is.4:
      say: S אנחנו=we | C שכנים=neighbor+PLURAL@plural-form .
      notes: no-verb-be
      not: שכנים > שכן / שכנה @plural-form / להיות שכנים @no-verb-be
    who-someone-is.5:
      say: S את{at}=you+FEMININE@form-matches-listener | C אמנית=artist+FEMININE !
      notes: no-verb-be
      not: את אמנית > אתה אמנית / אתה אמן @form-matches-listener / את להיות אמנית @no-verb-be
    story.1:
      say: S טום=tom ו~=and מיה=mia | C שכנים=neighbor .
    story.2:
      say: S טום=tom | V מבשל=cook | O דג=fish .
    story.3:
      say: S מיה=mia | V פותחת=open | O את=OBJECT@specific-object-marked החלון=window .
    story.4:
      say: S חתול=cat | V גונב=steal | O את=OBJECT הדג=fish !
    story.5:
      say: S טום=tom ו~=and מיה=mia | V צוחקים=laugh .
    story.6:
      say: S הם=they | V אוכלים=eat | O לחם=bread .
    story.7:
      say: T עכשיו=now | S הם=they | C חברים=friend .
  questions:
    - מי פותח את החלון? | מיה. | טום. | החתול.
    - מה טום ומיה אוכלים? | לחם. | דג. | תפוחים.

daily-life:
  title: חיי היומיום
  patterns:
    saying-when:
      name: לומר מתי
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-first time-marker(ב)
      forms:
        - בוקר → בבוקר
        - לילה → בלילה
        - תשע → בשעה תשע
    saying-where:
      name: לומר איפה
      shape:
        - S V P
        - S P
      notes: place-after-verb place-marker(ב) no-verb-be
      forms:
        - בית → בבית
        - השולחן → על השולחן
        - המיטה → מתחת למיטה
  sentences:
    saying-when.1:
      say: S נינה=nina | V רצה=run | T בבוקר=in+morning@time-marker(ב) .
      also: T S V / T V S
      not: בבוקר > בהבוקר @contraction(ב,ה) / אל בוקר / בוקר @time-marker(ב)
    saying-when.2:
      say: S אני=i | V עובדת=work+FEMININE@form-matches-speaker | T היום=today .
      also: (T S) V
    saying-when.3:
      say: S הבנק=bank | V נפתח=open:להיפתח | T בשעה=at+oclock@time-marker(ב) תשע=nine .
      also: T S V / T V S
      not: בשעה תשע > תשע בשעה @word-before-word(בשעה,תשע) / שעה תשע / על שעה תשע @time-marker(ב)
    saying-when.4:
      say: S אנחנו=we | V משחקים=play | O כדורגל=soccer | T בימי_ראשון=on+sunday+PLURAL@time-marker(ב) .
      also:
        - T S V O / S V T O
        - S T V O
    saying-when.5:
      say: S הוא=he | V כותב=write | T בלילה=at+night@time-marker(ב) .
      also: T S V
      not: בלילה > בהלילה @contraction(ב,ה) / אל לילה / אצל לילה @time-marker(ב)
    saying-where.1:
      say: S שרה=sara | V עובדת=work | P בבית_חולים=at+hospital@place-marker(ב) .
      not: בבית_חולים > בית_חולים / אל בית_חולים / אצל בית_חולים @place-marker(ב)
    saying-where.2:
      say: S אני=i | V גרה=live+FEMININE | P ליד=near@word-before-noun(ליד) הנהר=river .
      also: P S V
      not: ליד הנהר > הנהר ליד @word-before-noun(ליד) / ליד של הנהר @word-not-needed(של) / ליד את הנהר @word-not-needed(את)
    saying-where.3:
      say: S המפתחות=key | P על=on@place-marker(על) השולחן=table .
      notes: no-verb-be
      not: על השולחן > השולחן על @word-before-noun(על) / להיות על השולחן / יש על השולחן @no-verb-be
    saying-where.4:
      say: S החתול=cat | V ישן{yashen}=sleep | P מתחת=under@fixed-pair(מתחת,ל) למיטה=bed .
      also:
        - P V S
        - P S V
    saying-where.5:
      say: S אנחנו=we | P בבית=at+home@place-marker(ב) .
      notes: no-verb-be
      not: בבית > בית @place-marker(ב) / בהבית @contraction(ב,ה) / להיות בבית @no-verb-be
    story.1:
      say: S עומאר=omar | V עובד=work | P בבית_ספר=at+school .
    story.2:
      say: T היום=today | S הוא=he | V מתעורר=wake-up | Tb מאוחר=late-adv .
    story.3:
      say: S הוא=he | V אוכל=eat | O ארוחת_בוקר=breakfast | P באוטובוס=in+bus .
    story.4:
      say: T בשעה=at+oclock שמונה=eight | S@no-verb-be הוא=he | P בכיתה=in+classroom .
    story.5:
      say: L אבל=but | S הילדים=child | X לא=not | P שם=there .
    story.6:
      say: S שרה=sara | V מתקשרת=call | T בשעה=at+oclock תשע=nine .
    story.7:
      say: X עומאר=omar , | T היום=today | C@no-verb-be חג=holiday !
  questions:
    - איפה עומאר אוכל ארוחת בוקר? | באוטובוס. | בבית. | בבית הספר.
    - מתי שרה מתקשרת? | בשעה תשע. | בשעה שמונה. | בלילה.

yes-and-no:
  title: כן ולא
  patterns:
    saying-no:
      name: לומר לא
      shape:
        - S לא V O
        - S לא C
      notes: negation-with(לא) negation-before-verb
      forms: אני מבין → אני לא מבין
    yes-no-questions:
      name: שאלות של כן או לא
      shape:
        - S V O ?
        - האם S V O ?
      notes: question-by-intonation question-with(האם)
  sentences:
    saying-no.1:
      say: S אני=i | X לא=not@negation-with(לא) | V אוכלת=eat | O בשר=meat .
      also:
        - O S X V
        - אין אני אוכלת בשר.
      not: לא אוכלת > אוכלת לא @negation-before-verb / אין אוכלת / אל{al} אוכלת @negation-with(לא)
    saying-no.2:
      say: S מיה=mia | X לא=not@negation-with(לא) | V שותה=drink | O קפה=coffee .
      also:
        - O S X V
        - אין מיה שותה קפה.
      not: לא שותה > שותה לא @negation-before-verb / אין שותה / אל{al} שותה @negation-with(לא)
    saying-no.3:
      say: X סליחה=sorry , | S אני=i | Xb לא=not@negation-with(לא) | V מבין=understand .
      also: S Xb V , X
    saying-no.4:
      say: S אנחנו=we | X לא=not@negation-with(לא) | C תיירים=tourist .
      notes: no-verb-be
      also: אין אנחנו תיירים.
      not: לא תיירים > תיירים לא @negation-before-denied / אין תיירים @negation-with(לא) / לא תייר @plural-form
    saying-no.5:
      say: S הטלפון=phone | X לא=not@negation-with(לא) | P בתיק=in+bag .
      notes: no-verb-be
      not: לא בתיק > בתיק לא @negation-before-denied / אין בתיק @negation-with(לא) / לא בהתיק @contraction(ב,ה)
    yes-no-questions.1:
      say: S [ את{at}=you+FEMININE ] | V מדברת=speak@form-matches-listener | O אנגלית=english ?
      notes: question-by-intonation
      not: את מדברת > אתה מדבר @form-matches-listener / את מדבר @verb-agrees-gender / את לדבר @verb-agrees
    yes-no-questions.2:
      say: S [ את{at}=you+FEMININE ] | V צריכה=need@form-matches-listener | O עזרה=help-noun ?
      notes: question-by-intonation
      not: צריכה > צריך @verb-agrees-gender / צריכים / צריכות @verb-agrees
    yes-no-questions.3:
      say: X [ האם=QUESTION@question-with(האם) ] | S הרכבת=train | V עוצרת=stop | P כאן=here ?
      also: X P (S V)
      not: האם הרכבת עוצרת > הרכבת עוצרת האם @question-particle-first(האם) / האם הרכבת עוצר @noun-gender(רכבת,FEMININE) / האם הרכבת לעצור @verb-agrees
    yes-no-questions.4:
      say: S ליאו=leo | P במלון=at+hotel ?
      notes: question-by-intonation no-verb-be
      not: במלון > להיות במלון / יש במלון @no-verb-be / בהמלון @contraction(ב,ה)
    yes-no-questions.5:
      say: S הם=they | V יודעים=know | O את=OBJECT@specific-object-marked הכתובת=address ?
      notes: question-by-intonation
    story.1:
      say: S החתול=cat | X לא=not | V אוכל=eat , | L2 ו~=and | S2 מר_סילבה=mr-silva | V2 מתקשר=call | R2 לשרה=to+sara .
      clauses: 2=main
    story.2:
      say: S החתול=cat | V צריך=need | O תרופה=medicine ?
    story.3:
      say: X מצטערת=sorry:מצטער , | S אני=i | Xb לא=not | V יודעת=know .
    story.4:
      say: T בערב=in+evening | S שרה=sara | V רואה{ro'a}=see | O את=OBJECT טום=tom ו~=and את=OBJECT החתול=cat | P בגינה=in+garden .
    story.5:
      say: X טום=tom , | S אתה=you | V מאכיל=feed | O את=OBJECT החתול=cat ?
    story.6:
      say: X כן=yes , | L ו~=and | Xb@particle-before-focus(גם) גם=also | S מיה=mia | V מאכילה=feed | O את=OBJECT החתול=cat .
    story.7:
      say: X מר_סילבה=mr-silva , | S החתול=cat | Xb לא=not | V צריך=need | O רופא=doctor !
  questions:
    - איפה שרה רואה את החתול? | בגינה. | מתחת למיטה. | ליד הנהר.
    - מי מאכיל את החתול? | טום ומיה. | שרה ועומאר. | ליאו ונינה.

family:
  title: משפחה
  patterns:
    having-something:
      name: לומר מה יש לכם
      shape:
        - יש ל+E S
        - ל+E יש S
        - אין ל+E S
      notes: have-as-existence(יש) absence-with(אין)
      forms:
        - אני → יש לי
        - אתה, את → יש לך
        - אנחנו → יש לנו
        - הם → יש להם
    whose-it-is:
      name: לומר של מי זה
      shape: … של …
      notes: possession-with(של) owner-after-thing
      forms:
        - אני → שלי
        - אתה, את → שלך
        - הוא, היא → שלו, שלה
        - אנחנו → שלנו
  sentences:
    having-something.1:
      say: E לטום=to+tom | V יש=exist>have@have-as-existence(יש) | S כלב=dog .
      also: V E S
      not: לטום יש > טום יש / יש טום / את טום יש @have-as-existence(יש_ל)
    having-something.2:
      say: V יש=exist>have@have-as-existence(יש) | E לי=to+i | S אח_גדול=older-brother .
      also: E V S
      not: יש לי > אני יש / יש אני / יש אותי @have-as-existence(יש_לי)
    having-something.3:
      say: V יש=exist>have@have-as-existence(יש) | E לך{lakh}=to+you | S ילדים=child ?
      also: E V S
    having-something.4:
      say: V יש=exist>have@have-as-existence(יש) | E להם=to+they | S בת=daughter .
      also: E V S
      not: יש להם > הם יש / יש הם / יש אותם @have-as-existence(יש_להם)
    having-something.5:
      say: V אין=not+exist:אין>not+have@absence-with(אין) | E לנו=to+we | S מכונית=car .
      also: E V S
      not: אין לנו > לא יש לנו / יש לא לנו @absence-with(אין) / אנחנו אין @have-as-existence(אין_לנו)
    whose-it-is.1:
      say: S זאת=this+FEMININE | C המשפחה=family+DEFINITE שלי=my@owner-after-thing .
      not: המשפחה שלי > שלי המשפחה @owner-after-thing / המשפחה של אני @pronoun-in-word / המשפחה לי @possession-with(של)
    whose-it-is.2:
      say: S עומאר=omar | V [ הוא=he>be ] | C הבעל=husband של=of@possession-with(של) שרה=sara .
      also: C V S
      not: הבעל של שרה > של שרה הבעל @owner-after-thing / הבעל שרה / הבעל את שרה @possession-with(של)
    whose-it-is.3:
      say: S זאת=this+FEMININE | C המטרייה=umbrella שלך=your@owner-after-thing ?
    whose-it-is.4:
      say: S אמא=mother שלה=her@owner-after-thing | C אחות=nurse .
      notes: no-verb-be
      also: אמא שלה היא אחות.
      not: אמא שלה > שלה אמא @owner-after-thing / אמא של היא @pronoun-in-word / אמא אותה @possession-with(של)
    whose-it-is.5:
      say: E להורים=to+parent שלנו=our@owner-after-thing | V יש=exist>have | S חווה=farm .
      also: V E S
    story.1:
      say: S מיה=mia | V מוצאת=find | O תמונה=photo | P בספר=in+book של=of מר_סילבה=mr-silva .
    story.2:
      say: P בתמונה=in+photo | V יש=exist>be | S גבר=man צעיר=young | Pb על=on אופנוע=motorcycle .
    story.3:
      say: S זה=this | C הבן=son שלך=your ?
    story.4:
      say: X לא=no , | S זה=this>that | C אני=i !
    story.5:
      say: S האופנוע=motorcycle | P במוסך=in+garage שלי=my , | L2 ו~=and | V2 יש=exist>have | E2 לי=to+i | S2 מפתח=key .
      clauses: 2=main
    story.6:
      say: V יש=exist>have | E לך{lakh}=to+you | S זמן=time | T היום=today ?
    story.7:
      say: T אחרי_הצהריים=afternoon | S השכנים=neighbor | V רואים=see | O את=OBJECT מיה=mia ו~=and את=OBJECT מר_סילבה=mr-silva | P על=on האופנוע=motorcycle !
  questions:
    - איפה מיה מוצאת את התמונה? | בספר. | בתיק. | במוסך.
    - מי הגבר שבתמונה? | מר סילבה. | הבן של מר סילבה. | הבעל של שרה.

at-home:
  title: בבית
  patterns:
    describing-things:
      name: לתאר דברים
      shape: ה+S C
      notes: no-verb-be adjective-agrees
      forms:
        - קטן → קטנה
        - קטנים → קטנות
    what-is-there:
      name: לומר מה יש במקום
      shape:
        - יש S P
        - P יש S
        - אין S P
      notes: existence-with(יש) absence-with(אין) word-never-changes(יש)
  sentences:
    describing-things.1:
      say: S המטבח=kitchen | C קטן=small@adjective-agrees .
      notes: no-verb-be
      not: קטן > קטנה / קטנים @adjective-agrees / יש קטן @no-verb-be
    describing-things.2:
      say: S המים=water+PLURAL | C קרים=cold+PLURAL@word-agrees-with(קרים,מים) .
      notes: no-verb-be
      not: קרים > קר / קרה / קרות @word-agrees-with(קרים,מים)
    describing-things.3:
      say: S הבית=house שלך=your | C יפה=beautiful@adjective-agrees !
      also: C S
    describing-things.4:
      say: S המגבות=towel | C נקיות=clean+FEMININE+PLURAL@adjective-agrees ?
      not: נקיות > נקיים @noun-gender(מגבת,FEMININE) / נקי / נקייה @adjective-agrees
    describing-things.5:
      say: S אני=i | C עייפה=tired+FEMININE@form-matches-speaker | M מאוד=very .
      also: S M C
      not: עייפה > עייף @form-matches-speaker / עייפים @adjective-agrees / להיות עייפה @no-verb-be
    what-is-there.1:
      say: V יש=exist@existence-with(יש) | S עץ=tree | P בגינה=in+garden .
      also: (P V) S
      not: יש עץ > להיות עץ @existence-with(יש) / יש את עץ @word-not-needed(את) / זה יש עץ @word-not-needed(זה)
    what-is-there.2:
      say: V יש=exist@word-never-changes(יש) | S כוסות=cup | P על=on המדף=shelf .
      also: (P V) S
      not: יש כוסות > להיות כוסות @existence-with(יש) / הן יש כוסות @word-not-needed(הן) / יש את כוסות @word-not-needed(את)
    what-is-there.3:
      say: V יש=exist@existence-with(יש) | S מקלחת=shower | P בחדר_האמבטיה=in+bathroom ?
      also: (P V) S
    what-is-there.4:
      say: V אין=not+exist:אין@absence-with(אין) | S חלב=milk | P במקרר=in+fridge .
      also: (P V) S
      not: אין > לא יש / יש לא / אין יש @absence-with(אין)
    what-is-there.5:
      say: V יש=exist@existence-with(יש) | S עכבר=mouse | P בחדר=in+room שלי=my !
      also: (P V) S
    story.1:
      say: S הדירה=apartment של=of מיה=mia | C נחמדה=nice , | L2 אבל=but | V2 אין=not+exist:אין | P2 בה=in+it | S2 כיסאות=chair .
      clauses: 2=main
    story.2:
      say: T היום=today | C@no-verb-be יום_ההולדת=birthday שלה=her , | L2 ו~=and | S2 היא=she | C2 לבד=alone .
      clauses: 2=main
    story.3:
      say: T בערב=in+evening | S היא=she | V שומעת=hear | O רעש=noise .
    story.4:
      say: V יש=exist | S אנשים=people | P ליד=next-to הדלת=door !
    story.5:
      say: S אלה=this+PLURAL>they | C השכנים=neighbor שלה=her .
    story.6:
      say: S טום=tom | V מביא=bring | O עוגה=cake , | L2 ו~=and | S2 כל_אחד=everyone:כל_אחד | V2 מביא=bring | O2 כיסא=chair .
      clauses: 2=main
    story.7:
      say: T עכשיו=now | S הדירה=apartment | C מלאה=full , | L2 ו~=and | S2 מיה=mia | C2 שמחה{smekha}=happy .
      clauses: 2=main
  questions:
    - מי ליד הדלת? | השכנים של מיה. | ההורים של מיה. | האח הגדול של מיה.
    - מה כל אחד מביא? | כיסא. | כוס. | ספר.

food:
  title: אוכל
  patterns:
    liking-things:
      name: לומר מה אוהבים
      shape:
        - S אוהב O
        - S אוהב את ה+O
      notes: like-with(אוהב) specific-object-marked
      forms: אוהב → אוהבת, אוהבים, אוהבות
    wanting-and-ordering:
      name: לרצות ולהזמין
      shape:
        - S רוצה O
        - S רוצה O , בבקשה
      notes: want-with(רוצה) request-with(בבקשה)
      forms: רוצה → רוצים, רוצות
  sentences:
    liking-things.1:
      say: S אני=i | V אוהבת=like@like-with(אוהבת) | O שוקולד=chocolate .
      also: O S V
      not: אוהבת > אוהב @form-matches-speaker / אוהבת את @specific-object-marked / אוהבים @verb-agrees
    liking-things.2:
      say: S [ את{at}=you+FEMININE ] | V אוהבת=like@like-with(אוהבת) | O גבינה=cheese ?
    liking-things.3:
      say: S הבת=daughter שלי=my | X לא=not | V אוהבת=like@like-with(אוהבת) | O ירקות=vegetable .
      also: O S X V
      not: לא אוהבת > אוהבת לא @negation-before-verb / לא אוהב @verb-agrees-gender / לא אוהבים @like-with(אוהבת)
    liking-things.4:
      say: S אנחנו=we | V אוהבים=like | O את=OBJECT@specific-object-marked המסעדה=restaurant הזאת=this@word-after-noun(הזאת) .
      also: O S V
      not: את המסעדה הזאת > המסעדה הזאת @specific-object-marked / את הזאת המסעדה @word-after-noun(הזאת) / את המסעדה הזה @noun-gender(מסעדה,FEMININE)
    liking-things.5:
      say: S הילדים=child | M [ מאוד=very ] | V אוהבים=love@like-with(אוהבים) | O גלידה=ice-cream .
      also: S V (M O)
    wanting-and-ordering.1:
      say: S אני=i | V רוצה=want@want-with(רוצה) | O כריך=sandwich .
      not: רוצה > רוצה את @specific-object-marked / רוצים / לרצות @verb-agrees
    wanting-and-ordering.2:
      say: S [ את{at}=you+FEMININE ] | V רוצה{rotsa}=want@want-with(רוצה) | O סוכר=sugar ?
    wanting-and-ordering.3:
      say: S היא=she | X לא=not | V רוצה{rotsa}=want@want-with(רוצה) | O אורז=rice .
      also:
        - O S X V
        - אין היא רוצה אורז.
      not: לא רוצה > רוצה לא @negation-before-verb / אין רוצה @negation-with(לא) / לא רוצות @verb-agrees
    wanting-and-ordering.4:
      say: S אני=i | V רוצה{rotsa}=want | O סלט=salad , | X בבקשה=please@request-with(בבקשה) .
      also: S V X O / X , S V O
    wanting-and-ordering.5:
      say: S אנחנו=we | V רוצים=want | O מיץ=juice , | X בבקשה=please@request-with(בבקשה) .
      also: S V X O / X , S V O
      not: רוצים > רוצה @verb-agrees / רוצות @verb-agrees-gender / רוצים את @specific-object-marked
    story.1:
      say: S שרה=sara | C רעבה=hungry | L2 ו~=and | V2 רוצה{rotsa}=want | O2 מרק=soup .
      clauses: 2=main
    story.2:
      say: S עומאר=omar | V מבשל=cook , | L2 אבל=but | S2 המרק=soup שלו=his | C2 מלוח=salty מאוד=very .
      clauses: 2=main
    story.3:
      say: S את{at}=you | V אוהבת=like | O את=OBJECT המרק=soup שלי=my ?
    story.4:
      say: S אני=i | V אוהבת=like | O את=OBJECT הקערה=bowl .
    story.5:
      say: S עומאר=omar | V טועם=taste-verb | O את=OBJECT המרק=soup | L2 ו~=and | V2 מתקשר=call | R2 למסעדה=to+restaurant .
      clauses: 2=main
    story.6:
      say: S אנחנו=we | V רוצים=want | O פיצה=pizza , | X בבקשה=please .
    story.7:
      say: S המלצר=waiter | T כבר=already | V יודע=know | O את=OBJECT הכתובת=address שלהם=their .
  questions:
    - מה שרה אוהבת? | את הקערה. | את המרק. | את הלחם.
    - מה עומאר מזמין? | פיצה. | סלט. | אורז.

shopping:
  title: קניות
  patterns:
    what-kind:
      name: לומר איזה
      shape: S V O
      notes: adjective-after-noun adjective-agrees definite-repeated
      forms:
        - מחיר טוב → קופסה טובה
        - שמלה אדומה → השמלה האדומה
    counting-and-amounts:
      name: מספרים וכמויות
      shape:
        - S V שלוש O
        - S V הרבה O
      notes: word-before-noun(שלוש) number-opposite-gender
      forms:
        - שלושה תפוחים → שלוש עגבניות
        - שניים → שני בקבוקים
        - שתיים → שתי ביצים
  sentences:
    what-kind.1:
      say: S אני=i | V רוצה=want | O חולצה=shirt לבנה=white+FEMININE@adjective-after-noun .
      not: חולצה לבנה > לבנה חולצה @adjective-after-noun / חולצה לבן @noun-gender(חולצה,FEMININE) / חולצה לבנים @adjective-agrees
    what-kind.2:
      say: S נינה=nina | V צריכה=need | O נעליים=shoe חדשות=new+FEMININE+PLURAL@noun-gender(נעליים,FEMININE) .
      not: נעליים חדשות > חדשות נעליים @adjective-after-noun / נעליים חדשים @noun-gender(נעליים,FEMININE) / נעליים חדשה @adjective-agrees
    what-kind.3:
      say: V יש=exist>have | E לך=to+you | S קופסה=box גדולה=big@adjective-after-noun ?
      also: E V S
    what-kind.4:
      say: S היא=she | V אוהבת=like | O את=OBJECT השמלה=dress+DEFINITE האדומה=red+DEFINITE@definite-repeated .
      also: O S V
      not: השמלה האדומה > שמלה האדומה @definite-repeated / האדומה השמלה @adjective-after-noun / השמלה האדום @adjective-agrees
    what-kind.5:
      say: S זה=this>that | C מחיר=price טוב=good@adjective-after-noun .
    counting-and-amounts.1:
      say: S טום=tom | V קונה=buy | O שלוש=three@number-opposite-gender עגבניות=tomato .
      not: שלוש עגבניות > שלושה עגבניות @number-opposite-gender / עגבניות שלוש @word-before-noun(שלוש) / שלוש עגבנייה @plural-form
    counting-and-amounts.2:
      say: S אנחנו=we | V צריכים=need | O שש=six@noun-gender(ביצה,FEMININE) ביצים=egg .
      not: שש ביצים > שישה ביצים @noun-gender(ביצה,FEMININE) / ביצים שש @word-before-noun(שש) / שש ביצה @plural-form
    counting-and-amounts.3:
      say: S אני=i | V רוצה=want | O שני=two@form-of-word(שניים,שני) בקבוקי=bottle+CONSTRUCT@construct-state מים=water .
      not: שני בקבוקי > שניים בקבוקי @form-of-word(שניים,שני) / שתי בקבוקי @noun-gender(בקבוק,MASCULINE) / שני בקבוק @plural-form
    counting-and-amounts.4:
      say: V יש=exist | S הרבה=many@word-never-changes(הרבה) חנויות=store | P ברחוב=in+street הזה=this .
      also: (P V) S
    counting-and-amounts.5:
      say: V יש=exist>have | E לי=to+i | S קצת=a-little@word-before-noun(קצת) כסף=money .
      also: E V S
    story.1:
      say: S ליאו=leo | V רוצה=want | O מעיל=coat חדש=new .
    story.2:
      say: S הוא=he ו~=and מיה=mia | P בחנות=in+store יקרה=expensive .
    story.3:
      say: S ליאו=leo | V מודד=try-on | O חמישה=five מעילים=coat שחורים=black ו~=and ארבעה=four מעילים=coat כחולים=blue .
    story.4:
      say: S הוא=he | X לא=not | V אוהב=like | O את=OBJECT המעילים=coat האלה=this+PLURAL .
    story.5:
      say: T אחר_כך=then:אחר_כך | S הוא=he | V רואה=see | O מעיל=coat חום{khum}=brown | P על=on כיסא=chair .
    story.6:
      say: S אני=i | V רוצה=want | O את=OBJECT המעיל=coat היפה=beautiful הזה=this !
    story.7:
      say: X ליאו=leo , | S זה=this>that | C המעיל=coat הישן=old שלך=your .
  questions:
    - כמה מעילים שחורים ליאו מודד? | חמישה. | ארבעה. | שניים.
    - איזה מעיל ליאו אוהב? | את המעיל הישן שלו. | מעיל כחול. | את המעיל של מיה.

getting-to-know-you:
  title: נעים להכיר
  patterns:
    asking-what-who:
      name: לשאול מה ומי
      shape:
        - מה S V ?
        - מי S ?
      notes: question-word-first no-verb-be
      forms: מי → למי יש
    asking-where-when:
      name: לשאול איפה ומתי
      shape:
        - איפה S V ?
        - מתי S V ?
      notes: question-word-first subject-before-verb
  sentences:
    asking-what-who.1:
      say: O מה=what@question-word-first | S את{at}=you+FEMININE | V לומדת=study ?
      not: מה את לומדת > את מה לומדת @question-word-first / מי את לומדת @word-for-this-sense(מה,מי) / מה את לומד @verb-agrees-gender
    asking-what-who.2:
      say: M איך=how>what | V קוראים=call-name+PLURAL>name@fixed-expression(איך_קוראים_לך) | R לך{lakh}=to+you>your ?
      not: איך קוראים לך > מה קוראים לך / מי קוראים לך @fixed-expression(איך_קוראים_לך) / איך קוראים את{at} @verb-takes-preposition(קוראים,ל)
    asking-what-who.3:
      say: C מי=who@question-word-first | S האישה=woman הגבוהה=tall ההיא=that ?
      notes: no-verb-be
      also: מי האישה ההיא, הגבוהה?
    asking-what-who.4:
      say: C מה=what@question-word-first | S הפירוש=meaning:פירוש>mean של=of המילה=word הזאת=this ?
    asking-what-who.5:
      say: E למי=to+who@have-as-existence(יש_ל) | V יש=exist>have | S שאלה=question ?
      not: למי > מי / את מי / של מי @have-as-existence(יש_ל)
    asking-where-when.1:
      say: P איפה=where@question-word-first | S את{at}=you+FEMININE | V גרה=live ?
      not: איפה את גרה > את איפה גרה @question-word-first / לאן את גרה @word-for-this-sense(איפה,לאן) / איפה את גר @verb-agrees-gender
    asking-where-when.2:
      say: T מתי=when@question-word-first | S המסיבה=party | V מתחילה=start ?
      also: T V S
      not: מתי המסיבה מתחילה > כאשר המסיבה מתחילה @word-for-this-sense(מתי,כאשר) / מתי המסיבה מתחיל @noun-gender(מסיבה,FEMININE) / מתי האם המסיבה מתחילה @word-not-needed(האם)
    asking-where-when.3:
      say: P איפה=where@question-word-first | S@no-verb-be השירותים=restroom ?
      notes: no-verb-be
      not: איפה > לאן @word-for-this-sense(איפה,לאן) / איפה להיות @no-verb-be / איפה את @word-not-needed(את)
    asking-where-when.4:
      say: T מתי=when@question-word-first | S הספרייה=library | V נסגרת=close:להיסגר ?
      also: T V S
    asking-where-when.5:
      say: P איפה=where@question-word-first | S@no-verb-be האורחים=guest שלנו=our ?
    story.1:
      say: S ליאו=leo | V מדבר=talk | M עם=with אישה=woman | P ברכבת=in+train .
    story.2:
      say: P איפה=where | S את{at}=you | V עובדת=work ?
    story.3:
      say: S אני=i | V עובדת=work | P במשרד=in+office | Pb ליד=near הגשר=bridge הישן=old .
    story.4:
      say: X@particle-before-focus(גם) גם=also | S אחותי_הקטנה=younger-sister+my | V עובדת=work | P שם=there , | L2 ו~=and | S2 הבוסית=boss+FEMININE שלה=her | C2 קשוחה=strict מאוד=very !
      clauses: 2=main
    story.5:
      say: M איך=how>what | V קוראים=call-name>name | R לאחותך_הקטנה=to+younger-sister+your ?
    story.6:
      say: V קוראים=call-name>name | R לה=to+she>her | C מיה=mia .
    story.7:
      say: S אני=i | C הבוסית=boss הקשוחה=strict מאוד=very שלה=her .
  questions:
    - איפה המשרד? | ליד הגשר. | ליד הספרייה. | ליד המלון.
    - מי האישה ברכבת? | הבוסית של מיה. | הרופאה של מיה. | השכנה של מיה.

in-town:
  title: בעיר
  patterns:
    going-and-coming:
      name: ללכת למקום ולבוא ממנו
      shape:
        - S V ל+P
        - S V מ+P
      notes: destination-marker(ל) source-marker(מ) place-after-verb
      forms:
        - השוק → לשוק
        - התחנה → מהתחנה
    giving-instructions:
      name: לתת הוראות
      shape:
        - V O , בבקשה
        - אל V O
      notes: verb-first-in-command form-matches-listener negative-command-with(אל)
      forms:
        - לפתוח → פתח, פתחי, פתחו
        - לפתוח → תפתח, תפתחי, תפתחו
        - לשכוח → אל תשכח
  sentences:
    going-and-coming.1:
      say: S טום=tom | V הולך=go | P לשוק=to+market@destination-marker(ל) .
      not: לשוק > להשוק @contraction(ל,ה) / השוק / את השוק @destination-marker(ל)
    going-and-coming.2:
      say: S הרכבת=train הזאת=this | V מגיעה=come:להגיע | P מפריז=from+paris@source-marker(מ) .
      not: מפריז > של פריז / פריז / את פריז @source-marker(מ)
    going-and-coming.3:
      say: S האוטובוס=bus הזה=this | V נוסע=go:לנסוע@motion-verb-kind(לנסוע) | P לשדה_התעופה=to+airport ?
    going-and-coming.4:
      say: T בשבתות=on+saturday+PLURAL | S אנחנו=we | V הולכים=go | P לים=to+beach:ים@destination-marker(ל) .
      also:
        - S V (T P)
        - S T V P
      not: לים > להים @contraction(ל,ה) / הים / את הים @destination-marker(ל)
    going-and-coming.5:
      say: S אני=i | V הולכת=go>walk | M [ ברגל=by+foot>walk ] | P מהתחנה=from+station@source-marker(מ) | Pb למשרד=to+office .
      also: S V (M P Pb) / P Pb S V M / P S V (M Pb)
    giving-instructions.1:
      say: V פתחי=open+IMPERATIVE@command-form | O את=OBJECT הדלת=door , | X בבקשה=please .
      also: (V X) O
      not: פתחי > פתח{ptakh} / פתחו @form-matches-listener / פותחת @command-form
    giving-instructions.2:
      say: V פנה=turn+IMPERATIVE@command-form | P ימינה=right-direction | Pb בפינה=at+corner .
      also: (Pb V) P
      not: פנה > פני / פנו @form-matches-listener / פונה @command-form
    giving-instructions.3:
      say: V תסתכל=look+FUTURE>look+IMPERATIVE@form-matches-listener | O על=on>at המפה=map .
    giving-instructions.4:
      say: X אל{al}=not@negative-command-with(אל) | V תשכח=forget+FUTURE@verb-form-after(אל,FUTURE) | O את=OBJECT הכרטיס=ticket [ שלך=your ] !
      also: O X V
      not: אל תשכח > לא שכח{shkhakh} @negative-command-with(אל) / אל שכח{shkhakh} @verb-form-after(אל,FUTURE) / אל תשכחי @form-matches-listener
    giving-instructions.5:
      say: V חכו=wait+IMPERATIVE+PLURAL@command-form | P כאן=here , | X בבקשה=please .
      also: (V X) P
      not: חכו > חכה / חכי @form-matches-listener / מחכה @command-form
    story.1:
      say: S מיה=mia | V הולכת=go | P לפארק=to+park | M עם=with הכלב=dog של=of טום=tom .
    story.2:
      say: S היא=she | V שוכחת=forget | O את=OBJECT הדרך=way-route הביתה=to+home | L2 ו~=and | V2 מתקשרת=call | R2 לטום=to+tom .
      clauses: 2=main
    story.3:
      say: X אל{al}=not | V תדאגי=worry , | V2 לכי=go+IMPERATIVE>follow | O2 אחרי=after הכלב=dog .
      clauses: 2=main
    story.4:
      say: S הכלב=dog | V רץ=run | P מהפארק=from+park | Pb לשוק=to+market .
    story.5:
      say: P שם=there | S הכלב=dog | V יושב=sit | L2 ו~=and | V2 מסתכל=look | O2 על=on>at עצם=bone גדולה=big .
      clauses: 2=main
    story.6:
      say: S מיה=mia | V מחכה{mekhaka}=wait | T עשר=ten דקות=minute | L2 ו~=and | T2 אז=then | V2 קונה{kona}=buy | O2 את=OBJECT העצם=bone .
      clauses: 2=main
    story.7:
      say: T עכשיו=now | S הכלב=dog | V זוכר=remember | O את=OBJECT הדרך=way-route הביתה=to+home !
  questions:
    - לאן הכלב רץ? | לשוק. | לתחנה. | לים.
    - מה מיה קונה? | עצם. | מפה. | כרטיס.

free-time:
  title: זמן פנוי
  patterns:
    being-able:
      name: לומר מה יכולים לעשות
      shape:
        - S יודע Vb
        - S יכול Vb
      notes: skill-or-possibility(יודע,יכול) verb-form-after(יכול,INFINITIVE)
      forms:
        - שוחה → יודע לשחות
        - בא → יכול לבוא
    how-often:
      name: לומר באיזו תדירות
      shape:
        - S תמיד V
        - S V T
      notes: present-for-habit frequency-before-verb time-after-verb
      forms:
        - יום → כל יום
        - שבוע → פעם בשבוע
  sentences:
    being-able.1:
      say: S אני=i | V יודע=know>can@skill-or-possibility(יודע,יכול) | Vb לשחות=swim+INFINITIVE .
      not: יודע לשחות > יודע שוחה @verb-form-after(יודע,INFINITIVE) / יודעת לשחות @form-matches-speaker / לדעת לשחות @verb-agrees
    being-able.2:
      say: S עומאר=omar | V יודע=know>can@skill-or-possibility(יודע,יכול) | Vb לנגן=play-music | O בגיטרה=guitar@verb-takes-preposition(לנגן,ב) .
      not: יודע לנגן > יודע מנגן @verb-form-after(יודע,INFINITIVE) / יודע לשחק @word-for-this-sense(לנגן,לשחק) / יודעת לנגן @verb-agrees-gender
    being-able.3:
      say: S [ אתה=you ] | V יודע=know>can@skill-or-possibility(יודע,יכול) | Vb לרקוד=dance ?
    being-able.4:
      say: S אבא=father שלי=my | X לא=not | V יודע=know>can@skill-or-possibility(יודע,יכול) | Vb לשיר=sing .
    being-able.5:
      say: S אנחנו=we | V יכולים=can@ability-with(יכול) | Vb לבוא=come | T מחר=tomorrow .
      also:
        - T S V Vb / S V T Vb
        - S T V Vb
      not: יכולים לבוא > יכולים באים @verb-form-after(יכולים,INFINITIVE) / יכול לבוא @verb-agrees / יודעים לבוא @skill-or-possibility(יודע,יכול)
    how-often.1:
      say: S ליאו=leo | V מטייל=travel@present-for-habit | T לעתים_קרובות=often .
      also: (T S) V / T V S
      not: מטייל > לטייל @present-for-habit / מטיילת @verb-agrees-gender / מטיילים @verb-agrees
    how-often.2:
      say: S אני=i | V קוראת=read | T כל=every@word-before-noun(כל) יום=day .
      also: (T S) V
      not: כל יום > יום כל @word-before-noun(כל) / כל ימים @form-needed(SINGULAR) / הכול יום @word-for-this-sense(כל,הכול)
    how-often.3:
      say: T לפעמים=sometimes | S אנחנו=we | V רואים=watch@present-for-habit | O סרטים=movie ישנים{yeshanim}=old .
      also: S T V O / S V (T O)
    how-often.4:
      say: S היא=she | T תמיד=always | V שומעת=hear>listen@present-for-habit | O מוזיקה=music | P במכונית=in+car .
      also: (S T V / S V T / T S V) (O P) / P S (T V) O / S V O T P
    how-often.5:
      say: S הן=they+FEMININE | V משחקות=play | O טניס=tennis | T פעם=once בשבוע=in+week@fixed-expression(פעם_בשבוע) .
      also: T S V O / S V T O
      not: פעם בשבוע > בשבוע פעם @word-before-word(פעם,בשבוע) / פעם שבוע / אחד בשבוע @fixed-expression(פעם_בשבוע)
    story.1:
      say: S נינה=nina | V הולכת=go | P לנהר=to+river | T לעתים_קרובות=often , | L2 אבל=but | S2 היא=she | X2 לא=not | V2 יודעת=know>can | V2b לשחות=swim .
      clauses: 2=main
    story.2:
      say: S מר_סילבה=mr-silva | V שוחה=swim | P שם=there | T כל=every בוקר=morning .
    story.3:
      say: S אתה=you | V יכול=can | Vb ללמד=teach | O אותי=i+OBJECT ?
    story.4:
      say: 'X כן=yes , | L אבל=but | Xb@particle-before-focus(גם) גם=also | S אני=i | V צריך=need | O עזרה=help-noun : | S2 אני=i | X2 לא=not | V2 יודע=know>can | V2b לשלוח=send | O2 תמונות=photo .'
      clauses: 2=main
    story.5:
      say: S הם=they | V מתאמנים=practice-verb | M יחד=together | T כל=every שבת=saturday .
    story.6:
      say: T עכשיו=now | S נינה=nina | V יודעת=know>can | Vb לשחות=swim .
    story.7:
      say: L ו~=and | S מר_סילבה=mr-silva | V שולח=send | T כל=every יום=day | O עשרים=twenty תמונות=photo של=of החתול=cat שלו=his !
  questions:
    - מתי נינה ומר סילבה מתאמנים יחד? | כל שבת. | כל בוקר. | כל יום ראשון.
    - מה רואים בתמונות של מר סילבה? | את החתול שלו. | את הגינה שלו. | את הנהר.
