action.continue: המשך
action.back: חזרה
action.close: סגירה
action.cancel: ביטול
action.retry: ניסיון חוזר
action.skip: דילוג
action.start: התחלה
action.listen: האזנה
action.listen-slowly: האזנה איטית
action.clear-search: ניקוי החיפוש
action.home: חזרה למסלול
state.loading: בטעינה…
state.no-results: לא נמצאו תוצאות. נסו כתיב אחר.

role.subject: נושא
role.verb: פועל
role.object: מושא
role.complement: משלים
role.time: זמן
role.place: מקום
role.receiver: מקבל
role.topic: נושא השיח
role.experiencer: הנוגע בדבר
role.manner: איך או למה
role.link: קישור
role.other: אחר

context.by: "מפי {{who}}"
context.to: אל {{who}}
context.about: על {{who}}
context.female: "{{name}} (נ׳)"
context.male: "{{name}} (ז׳)"
context.a-man: גבר
context.a-woman: אישה
context.men: כמה גברים
context.women: כמה נשים
context.a-group: קבוצה
context.familiar: לשון קרבה
context.polite: לשון נימוס
context.inclusive: '"אנחנו" כולל השומע'
context.exclusive: '"אנחנו" בלי השומע'

gloss.here: "{{literal}}, וכאן: {{sense}}"
why.now.first: כאן החלק הזה בא ראשון.
why.now.last: כאן החלק הזה בא אחרון.
why.now.after: כאן החלק הזה בא אחרי {{phrase}}.
why.usual.first: לרוב הוא בא ראשון.
why.usual.last: לרוב הוא בא אחרון.
why.usual.after: לרוב הוא בא אחרי {{phrase}}.

route.title: הופכים מילים למשפטים
route.source: השפה שלי
route.target: אני רוצה ללמוד
route.search: חיפוש שפות
route.same: בחרו שתי שפות שונות כדי להמשיך.

level.title: מאיפה תרצו להתחיל?
level.skipping: הרמות הקודמות יסומנו כרמות שדילגתם עליהן. עדיין אפשר לתרגל אותן.
level.start: התחלה ברמה {{level}}
level.A1.name: מתחילים
level.A1.can: אני אומר/ת דברים פשוטים על עצמי ועל חיי היומיום.
level.A2.name: רמה בסיסית
level.A2.can: אני יכול/ה לדבר על העבר, לתכנן ולנמק.
level.B1.name: רמה בינונית
level.B1.can: אני יכול/ה לקשר בין רעיונות, להציב תנאים ולמסור דברים של אחרים.
level.B2.name: בינונית גבוהה
level.B2.can: אני יכול/ה לדמיין, להביע חרטה ולהציג טיעון.
level.C1.name: מתקדמים
level.C1.can: אני יכול/ה להדגיש נקודה, לסייג טענה ולנהל משא ומתן.
level.C2.name: שליטה מלאה
level.C2.can: אני יכול/ה להשתמש באירוניה, בטקט ובסגנון רשמי או ספרותי.

placement.offer: לא בטוחים? נסו חמישה משפטים
placement.pass: לא יודע/ת
placement.result: מומלץ להתחיל ברמה {{level}}
placement.score: "תשובות נכונות: {{right}} מתוך {{total}}"
placement.other: בחירת רמה אחרת

path.power: כוח בניית המשפטים
path.due: ממתינים לריענון
path.growing: "תבניות בתהליך: {{number}}"
path.level-share: "תבניות בשליטה ברמה {{level}}: {{done}} מתוך {{total}}"
path.resume: המשך · שלב {{step}} מתוך {{total}}
path.free-units: שלוש היחידות הראשונות ברמה A1 הן בחינם.
path.show-free: הצגת היחידות
path.change-route: החלפת שפות

status.locked: נעולה
status.premium: פרימיום
status.available: זמינה
status.in-progress: בתהליך
status.completed: הושלמה
status.skipped: דילגת

unit.locked: כדי לפתוח את היחידה, סיימו את הקודמת.
unit.leave: שמירה ויציאה
unit.progress: התקדמות
unit.review: חזרה על היחידה
unit.complete: היחידה הושלמה!
unit.level-complete: רמה {{level}} הושלמה!
unit.accuracy: דיוק
unit.sentences: משפטים
unit.words: מילים
unit.learned: מה תרגלתם
unit.almost: עוד קצת
unit.almost-why: צריך {{needed}} כדי להשלים את היחידה. חזרה נוספת תעזור לזכור.
unit.review-again: חזרה נוספת

match.title: התאימו בין המילים
match.right: יש התאמה.
match.wrong: השתיים האלה לא מתאימות.

pattern.title: תבנית חדשה
pattern.shape: איך היא בנויה
pattern.example: דוגמה

build.title: בנו את המשפט
build.answer: התשובה שלכם
build.bank: כרטיסיות
build.check: בדיקה
build.hint: רמז
build.hint-step: רמז {{step}} מתוך 3
build.hint-role: "החלק הבא: {{role}}"
build.hint-placed: הכרטיסייה הבאה היא {{word}}.
build.hint-done: לא חסר כלום. בדקו את התשובה.
build.hint-extra: המשפט מסתיים לפני {{word}}.
build.right: נכון!
build.wrong: לא בדיוק
build.wrong-at: שימו לב למקום מספר {{position}}.
build.missing: עדיין חסר משהו.
build.tries: "ניסיונות שנותרו: {{number}}"
build.solution: הנה הפתרון
build.placed: הכרטיסייה {{word}} הונחה.
build.removed: הכרטיסייה {{word}} הוסרה.
build.insert: הוספה לפני {{word}}
build.tip: לחיצה ארוכה על כרטיסייה מציגה את פירושה. הקישו בין שתי כרטיסיות כדי להוסיף שם עוד אחת.
build.object: התשובה שלי נכונה
build.objected: רשמנו. התשובה לא תיחשב טעות, והיא מופיעה בהגדרות.

type.title: הקלידו את המשפט
type.by-reading: אפשר להקליד גם באותיות לטיניות.
type.show-tiles: הצגת כרטיסיות
type.accents: "שימו לב לכתיב: {{word}}"
type.other-form: המילה {{typed}} היא צורה אחרת. שימו לב לסימנים שעל האותיות.
type.other-word: במשפט הזה יש מילה אחרת במקום {{typed}}, ולכן התשובה לא נבדקה. נסו שוב או הציגו את הכרטיסיות.

listen.title: בנו את מה ששמעתם
listen.cannot: אי אפשר להאזין כעת

find.title: "הקישו על החלק הזה: {{role}}"

xray.button: רנטגן
xray.title: רנטגן של המשפט
xray.meaning: משמעות
xray.why: למה כאן
xray.unsaid: כדאי לדעת
xray.also: גם זה נכון
xray.more: עוד
xray.clause.main: משפט עיקרי
xray.clause.adverbial: פסוקית משועבדת
xray.clause.relative: פסוקית זיקה

word.form: צורה מילונית
word.sentences: משפטים עם המילה הזאת

correct.title: הקישו על הטעות
correct.choose: בחרו מה צריך לבוא שם
correct.not-here: החלק הזה בסדר. הסתכלו שוב.

story.title: סיפור
story.tip: הקישו על משפט כדי לראות תרגום ורנטגן.
story.question: שאלה {{number}} מתוך {{total}}
story.translate: הצגת תרגום
story.reread: לקרוא שוב את הסיפור

speak.title: אמרו בקול
speak.record: הקלטה
speak.stop: עצירה
speak.play: השמעה
speak.recording: מקליטים… עד 15 שניות
speak.private: ההקלטה נשארת במכשיר הזה ונמחקת ביציאה מהאפליקציה.
speak.reason: המיקרופון מאפשר לכם להקליט משפט ולשמוע את עצמכם. ההקלטות לעולם אינן יוצאות מהמכשיר.
speak.denied: המיקרופון כבוי
speak.open-settings: פתיחת ההגדרות
speak.browser-steps: אשרו לאתר הזה גישה למיקרופון בהגדרות הדפדפן, ונסו שוב.
speak.failed: ההקלטה לא הצליחה. נסו שוב.
speak.no-voice: אין במכשיר קול לשפה הזאת. אפשר להוסיף קול בהגדרות של המרת טקסט לדיבור.

review.title: ריענון
review.empty: "אין מה לרענן כרגע. הריענון הבא: {{time}}"
review.none-yet: עדיין אין מה לרענן. מה שתלמדו ביחידות יחזור לכאן.
review.weakest: תרגול התבניות החלשות
review.done: הריענון הושלם!
review.remaining: "עוד ממתינים: {{number}}"
review.more: ממשיכים

words.title: מילים
words.search: חיפוש מילים
words.empty: המילים שתלמדו ייאספו כאן.
words.first-unit: ליחידה הראשונה
words.strength: חוזק {{box}} מתוך 5
words.due-now: לריענון עכשיו
words.due: "הריענון הבא: {{date}}"

patterns.title: תבניות
patterns.search: חיפוש תבניות
patterns.practice: לתרגול
patterns.mastered: בשליטה
patterns.growing: בתהליך
patterns.new: טרם נלמדה

progress.title: התקדמות
progress.power-how: תבנית נחשבת בשליטה אחרי שזכרתם את כל חמשת המשפטים שלה לאורך כמה ימים. רמות גבוהות מוסיפות יותר כוח.
progress.mastered: תבניות בשליטה
progress.units: יחידות שהושלמו
progress.of: "{{done}} מתוך {{total}}"
progress.days: 30 הימים האחרונים
progress.streak_one: "יום {{count}} ברצף"
progress.streak_two: "{{count}} ימים ברצף"
progress.streak_other: "{{count}} ימים ברצף"
progress.studied: "ימי תרגול: {{number}}"

paywall.title: פותחים את כל הקורס
paywall.levels: כל היחידות, מרמה A1 עד C2
paywall.routes: כל השפות, בכל כיוון
paywall.offline: בלי אינטרנט, בלי פרסומות ובלי חשבון
paywall.plan: פרימיום, מינוי שנתי
paywall.price: "{{price}} לשנה"
paywall.trial_one: חינם למשך יום {{count}}, ואחר כך {{price}} לשנה.
paywall.trial_two: חינם למשך {{count}} ימים, ואחר כך {{price}} לשנה.
paywall.trial_other: חינם למשך {{count}} ימים, ואחר כך {{price}} לשנה.
paywall.renewal: המינוי מתחדש מדי שנה עד לביטולו. כדי להימנע מחיוב, בטלו אותו בחשבון שלכם בחנות לפחות 24 שעות לפני תום השנה או תקופת הניסיון.
paywall.unavailable: המחיר לא זמין
paywall.buy: רכישה
paywall.restore: שחזור רכישה
paywall.manage: ניהול המינוי
paywall.nothing: לא נמצא מינוי פעיל
paywall.pending: הרכישה ממתינה לאישור. מינוי הפרימיום ייפתח ברגע שהחנות תאשר אותה.
paywall.failed: החנות לא הצליחה להשלים את הפעולה.
paywall.active: מינוי הפרימיום פעיל
paywall.privacy: מדיניות פרטיות
paywall.terms: תנאי שימוש

settings.title: הגדרות
settings.routes: השפות שלכם
settings.routes-note: ההתקדמות נשמרת בנפרד לכל צמד שפות.
settings.add-route: הוספת שפות
settings.level: רמת פתיחה
settings.theme: עיצוב
settings.theme.light: בהיר
settings.theme.dark: כהה
settings.theme.colourful: צבעוני
settings.learning: למידה
settings.speaking: תרגילי דיבור
settings.readings: הגייה מעל המילים
settings.typing: הקלדת משפטים מוכרים בריענון
settings.listening: תרגילי האזנה בריענון
settings.tile-speech: השמעת כרטיסייה בהקשה עליה
settings.rate: קצב דיבור
settings.slower: לאט יותר
settings.faster: מהר יותר
settings.data: הנתונים שלכם
settings.reset: איפוס ההתקדמות
settings.reset-ask: לאפס את ההתקדמות בשפות האלה?
settings.reset-note: היחידות, החזרות והמילים שלהן יימחקו. אי אפשר לבטל את הפעולה.

objections.title: תשובות שלדעתכם היו נכונות
objections.note: הן נשארות במכשיר הזה, אלא אם כן תייצאו אותן.
objections.export: ייצוא הרשימה
objections.clear: ניקוי הרשימה

backup.export: ייצוא גיבוי
backup.import: ייבוא גיבוי
backup.anki: ייצוא משפטים אל Anki
backup.ask: להחליף את ההתקדמות שלכם בגיבוי הזה?
backup.made: נשמר בתאריך {{date}}
backup.summary: "יחידות שהושלמו: {{units}} · פריטים לריענון: {{items}}"
backup.warning: כל ההתקדמות במכשיר הזה תוחלף. הגיבוי אינו כולל את מינוי הפרימיום.
backup.confirm: החלפה
backup.done: ייבוא הגיבוי הושלם.
backup.cut-off: הגיבוי חלקי או פגום. דבר לא השתנה.
backup.foreign: הקובץ אינו גיבוי של האפליקציה הזאת. דבר לא השתנה.
backup.newer: הגיבוי נוצר בגרסה חדשה יותר. עדכנו קודם את האפליקציה. דבר לא השתנה.
backup.too-large: גודל הקובץ עולה על 20 מגה-בייט, ולכן הוא אינו גיבוי. דבר לא השתנה.
backup.failed: לא ניתן לפתוח או לשמור את הקובץ.

about.title: אודות
about.version: גרסה {{version}}
about.privacy: פרטיות
about.privacy-text: אין חשבון, אין פרסומות ואין איסוף נתוני שימוש. ההתקדמות וההקלטות נשארות במכשיר הזה ואינן מגובות בענן. כדי להעביר את ההתקדמות, ייצאו גיבוי בהגדרות.
about.course: איך נוצר הקורס
about.course-text: הקורס נכתב ונבדק בידי מודלי שפה של בינה מלאכותית. דוברי שפת אם לא בדקו אותו, ולכן ייתכנו בו טעויות.
about.checked: עד כמה נבדקה כל שפה
about.reviews: "בדיקות עצמאיות של מודלים: {{number}}"
about.blind-solve: מודל אחר פתר מדגם מהתרגילים בלי לראות את התשובות.
about.spelled: הכתיב נבדק מול מילון.
about.not-spelled: לא נמצא מילון אמין לבדיקת הכתיב.
about.least-checked: "השפות שנבדקו הכי פחות: {{languages}}"
about.licences: רישיונות
about.licences-text: תוכן הקורס נכתב עבור האפליקציה. האפליקציה נבנתה בעזרת רכיבי הקוד הפתוח האלה.

storage.save-failed: לא ניתן לשמור את ההתקדמות. פנו מקום במכשיר ונסו שוב.
storage.blocked: הדפדפן חוסם אחסון, ולכן ההתקדמות תאבד כשתסגרו אותו.
storage.damaged: חלק מההתקדמות השמורה נפגם
storage.damaged-text: אפשר להמשיך עם כל מה שעדיין קריא, או להתחיל מחדש. דבר לא נמחק.
storage.keep: לשמור את מה שקריא
storage.reset-keep-route: לאפס ולהשאיר את השפות
storage.reset-all: לאפס הכול
storage.newer: ההתקדמות נשמרה בגרסה חדשה יותר של האפליקציה. עדכנו את האפליקציה כדי להמשיך. דבר לא השתנה.

error.title: משהו השתבש
error.text: ההתקדמות השמורה לא נפגעה.
error.not-found: הדף הזה לא קיים.
error.pack: לא ניתן לטעון את השפה הזאת.
