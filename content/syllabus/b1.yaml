people-and-things:
  patterns: [one-who-does, thing-acted-on]
  sentences:
    one-who-does.1: { by: leo, about: a-man }
    one-who-does.2: { about: a-woman }
    one-who-does.3: {}
    one-who-does.4: { by: sara, to: leo, about: a-group, tone: familiar, we: exclusive }
    one-who-does.5: { by: ms-novak, about: a-group }
    thing-acted-on.1: {}
    thing-acted-on.2: { by: mia, to: ms-novak, tone: polite }
    thing-acted-on.3: {}
    thing-acted-on.4: { by: ms-novak, to: mia, about: a-man, tone: polite, we: inclusive }
    thing-acted-on.5: { by: nina, to: leo, tone: familiar }
    story.1: {}
    story.2: {}
    story.3: { by: mr-silva, to: mia, about: a-woman, tone: polite }
    story.4: {}
    story.5: {}

arrangements:
  patterns: [real-condition, exception-or-requirement]
  sentences:
    real-condition.1: { by: sara, to: omar, tone: familiar, we: inclusive }
    real-condition.2: { by: a-woman, to: omar, tone: polite }
    real-condition.3: { by: sara, to: mr-silva, tone: polite }
    real-condition.4: {}
    real-condition.5: { by: nina }
    exception-or-requirement.1: { by: mia, to: sara, tone: familiar }
    exception-or-requirement.2: { by: tom, to: nina, tone: familiar }
    exception-or-requirement.3: { by: leo, to: mia, tone: familiar, we: inclusive }
    exception-or-requirement.4: {}
    exception-or-requirement.5: {}
    story.1: { by: omar, to: nina, tone: familiar }
    story.2: {}
    story.3: { by: omar, to: nina, tone: familiar }
    story.4: { by: nina, to: omar, tone: familiar }
    story.5: {}

what-happened:
  patterns: [background-and-event, before-after-doing]
  sentences:
    background-and-event.1: { by: omar }
    background-and-event.2: {}
    background-and-event.3: { by: sara, to: mia, about: omar, tone: familiar, we: exclusive }
    background-and-event.4: {}
    background-and-event.5: { by: leo, to: a-man, tone: polite }
    before-after-doing.1: { by: sara, to: tom, tone: familiar }
    before-after-doing.2: {}
    before-after-doing.3: { by: mr-silva }
    before-after-doing.4: { by: tom, to: omar, tone: familiar }
    before-after-doing.5: { about: sara omar }
    story.1: {}
    story.2: { by: leo, to: mia, tone: familiar }
    story.3: {}
    story.4: {}
    story.5: { by: mia, to: leo, tone: familiar }

goals:
  patterns: [own-purpose, purpose-for-others]
  sentences:
    own-purpose.1: {}
    own-purpose.2: { by: sara }
    own-purpose.3: {}
    own-purpose.4: { by: mia, to: tom, about: leo, tone: familiar, we: exclusive }
    own-purpose.5: { by: a-woman, to: mr-silva, tone: polite }
    purpose-for-others.1: { by: leo, to: a-man, tone: polite }
    purpose-for-others.2: {}
    purpose-for-others.3: { by: tom, to: mr-silva, tone: polite }
    purpose-for-others.4: { by: sara, to: nina, about: omar, tone: familiar, we: exclusive }
    purpose-for-others.5: { about: ms-novak }
    story.1: {}
    story.2: {}
    story.3: {}
    story.4: {}
    story.5: {}

passing-it-on:
  patterns: [reporting-statements, question-inside]
  sentences:
    reporting-statements.1: { about: sara }
    reporting-statements.2: { by: mia, about: a-man }
    reporting-statements.3: { about: nina }
    reporting-statements.4: { by: mia, to: tom, tone: familiar }
    reporting-statements.5: {}
    question-inside.1: { by: leo, to: a-woman, tone: polite }
    question-inside.2: {}
    question-inside.3: { by: omar }
    question-inside.4: { about: a-woman }
    question-inside.5: { by: mr-silva, to: a-man, tone: polite }
    story.1: {}
    story.2: {}
    story.3: {}
    story.4: { by: tom, to: leo, tone: familiar }
    story.5: { by: leo, to: tom, about: a-woman, tone: familiar }

at-work:
  patterns: [asking-someone-to, how-long-since]
  sentences:
    asking-someone-to.1: {}
    asking-someone-to.2: { by: mia, about: ms-novak }
    asking-someone-to.3: { by: mia, to: ms-novak, tone: polite }
    asking-someone-to.4: {}
    asking-someone-to.5: { by: ms-novak, to: a-man, about: a-group, tone: polite }
    how-long-since.1: {}
    how-long-since.2: { by: mr-silva, to: leo, tone: polite }
    how-long-since.3: { by: ms-novak, to: a-man, about: mia, tone: polite, we: exclusive }
    how-long-since.4: { about: a-man }
    how-long-since.5: { by: nina }
    story.1: {}
    story.2: { by: mia, to: ms-novak, tone: polite }
    story.3: {}
    story.4: { by: ms-novak, to: mia, about: a-man, tone: polite }
    story.5: {}

then-and-now:
  patterns: [past-habits, start-stop-become]
  sentences:
    past-habits.1: { by: sara }
    past-habits.2: {}
    past-habits.3: { by: leo, to: mia, tone: familiar, we: inclusive }
    past-habits.4: { by: nina, to: ms-novak, tone: polite }
    past-habits.5: { by: tom }
    start-stop-become.1: {}
    start-stop-become.2: { by: mia, to: sara omar, tone: familiar }
    start-stop-become.3: {}
    start-stop-become.4: { by: leo }
    start-stop-become.5: {}
    story.1: {}
    story.2: {}
    story.3: {}
    story.4: {}
    story.5: { by: mr-silva, to: omar, tone: polite }

the-news:
  patterns: [what-was-done, people-in-general]
  sentences:
    what-was-done.1: {}
    what-was-done.2: {}
    what-was-done.3: {}
    what-was-done.4: {}
    what-was-done.5: { by: a-woman, to: leo, about: a-group, tone: polite, we: exclusive }
    people-in-general.1: {}
    people-in-general.2: {}
    people-in-general.3: {}
    people-in-general.4: {}
    people-in-general.5: {}
    story.1: {}
    story.2: {}
    story.3: {}
    story.4: {}
    story.5: { by: leo, to: mia, tone: familiar }

guessing:
  patterns: [what-may-be, must-or-seems]
  sentences:
    what-may-be.1: { by: sara, to: omar, tone: familiar }
    what-may-be.2: { by: sara, to: ms-novak, tone: polite }
    what-may-be.3: {}
    what-may-be.4: { by: nina, to: tom mia, tone: familiar }
    what-may-be.5: { by: leo, to: tom, tone: familiar, we: inclusive }
    must-or-seems.1: { by: mr-silva, to: sara, tone: polite }
    must-or-seems.2: { by: mia }
    must-or-seems.3: {}
    must-or-seems.4: {}
    must-or-seems.5: {}
    story.1: {}
    story.2: {}
    story.3: { by: sara, to: omar, tone: familiar }
    story.4: {}
    story.5: {}

obstacles:
  patterns: [too-or-enough, against-expectation]
  sentences:
    too-or-enough.1: {}
    too-or-enough.2: {}
    too-or-enough.3: { by: mia }
    too-or-enough.4: {}
    too-or-enough.5: { by: omar, to: a-woman, tone: polite }
    against-expectation.1: { by: nina, to: mia, about: tom, tone: familiar, we: exclusive }
    against-expectation.2: { about: a-woman }
    against-expectation.3: { by: sara }
    against-expectation.4: { about: mia leo }
    against-expectation.5: { by: leo, about: a-man }
    story.1: {}
    story.2: {}
    story.3: {}
    story.4: {}
    story.5: { by: mr-silva, to: tom, tone: polite }
