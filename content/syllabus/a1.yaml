first-sentences:
  patterns: [who-does-what, who-someone-is]
  sentences:
    who-does-what.1: {}
    who-does-what.2: { by: leo }
    who-does-what.3: { by: omar, to: sara, tone: familiar, we: inclusive }
    who-does-what.4: {}
    who-does-what.5: {}
    who-someone-is.1: {}
    who-someone-is.2: { by: nina }
    who-someone-is.3: { about: omar }
    who-someone-is.4: { by: tom, to: mia, tone: familiar, we: inclusive }
    who-someone-is.5: { by: tom, to: mia, tone: familiar }
    story.1: {}
    story.2: {}
    story.3: {}
    story.4: {}
    story.5: {}
    story.6: { about: tom mia }
    story.7: { about: tom mia }

daily-life:
  patterns: [saying-when, saying-where]
  sentences:
    saying-when.1: {}
    saying-when.2: { by: mia }
    saying-when.3: {}
    saying-when.4: { by: tom, to: mia, about: omar, tone: familiar, we: exclusive }
    saying-when.5: { about: leo }
    saying-where.1: {}
    saying-where.2: { by: mia }
    saying-where.3: {}
    saying-where.4: {}
    saying-where.5: { by: sara, to: mia, about: omar, tone: familiar, we: exclusive }
    story.1: {}
    story.2: { about: omar }
    story.3: { about: omar }
    story.4: { about: omar }
    story.5: {}
    story.6: {}
    story.7: { by: sara, to: omar, tone: familiar }

yes-and-no:
  patterns: [saying-no, yes-no-questions]
  sentences:
    saying-no.1: { by: nina }
    saying-no.2: {}
    saying-no.3: { by: leo, to: a-woman, tone: polite }
    saying-no.4: { by: mia, to: a-man, about: leo, tone: polite, we: exclusive }
    saying-no.5: {}
    yes-no-questions.1: { by: leo, to: a-woman, tone: polite }
    yes-no-questions.2: { by: tom, to: mia, tone: familiar }
    yes-no-questions.3: {}
    yes-no-questions.4: {}
    yes-no-questions.5: { about: sara omar }
    story.1: {}
    story.2: { by: mr-silva, to: sara, tone: polite }
    story.3: { by: sara, to: mr-silva, tone: polite }
    story.4: {}
    story.5: { by: sara, to: tom, tone: familiar }
    story.6: { by: tom, to: sara, tone: familiar }
    story.7: { by: sara, to: mr-silva, tone: polite }

family:
  patterns: [having-something, whose-it-is]
  sentences:
    having-something.1: {}
    having-something.2: { by: mia }
    having-something.3: { by: mia, to: ms-novak, tone: polite }
    having-something.4: { about: sara omar }
    having-something.5: { by: omar, to: leo, about: sara, tone: familiar, we: exclusive }
    whose-it-is.1: { by: sara }
    whose-it-is.2: {}
    whose-it-is.3: { by: nina, to: leo, tone: familiar }
    whose-it-is.4: { about: sara }
    whose-it-is.5: { by: nina, to: mia, about: tom, tone: familiar, we: exclusive }
    story.1: {}
    story.2: {}
    story.3: { by: mia, to: mr-silva, tone: polite }
    story.4: { by: mr-silva, to: mia, tone: polite }
    story.5: { by: mr-silva, to: mia, tone: polite }
    story.6: { by: mr-silva, to: mia, tone: polite }
    story.7: {}

at-home:
  patterns: [describing-things, what-is-there]
  sentences:
    describing-things.1: {}
    describing-things.2: {}
    describing-things.3: { by: mia, to: mr-silva, tone: polite }
    describing-things.4: {}
    describing-things.5: { by: sara }
    what-is-there.1: {}
    what-is-there.2: {}
    what-is-there.3: {}
    what-is-there.4: {}
    what-is-there.5: { by: leo }
    story.1: {}
    story.2: { about: mia }
    story.3: { about: mia }
    story.4: {}
    story.5: { about: tom sara omar mr-silva }
    story.6: {}
    story.7: {}

food:
  patterns: [liking-things, wanting-and-ordering]
  sentences:
    liking-things.1: { by: mia }
    liking-things.2: { by: tom, to: mia, tone: familiar }
    liking-things.3: { by: omar }
    liking-things.4: { by: sara, to: leo, about: omar, tone: familiar, we: exclusive }
    liking-things.5: {}
    wanting-and-ordering.1: { by: leo }
    wanting-and-ordering.2: { by: mia, to: ms-novak, tone: polite }
    wanting-and-ordering.3: { about: nina }
    wanting-and-ordering.4: { by: nina, to: a-man, tone: polite }
    wanting-and-ordering.5: { by: tom, to: a-woman, about: nina, tone: polite, we: exclusive }
    story.1: {}
    story.2: {}
    story.3: { by: omar, to: sara, tone: familiar }
    story.4: { by: sara, to: omar, tone: familiar }
    story.5: {}
    story.6: { by: omar, to: a-man, about: sara, tone: polite, we: exclusive }
    story.7: { about: sara omar }

shopping:
  patterns: [what-kind, counting-and-amounts]
  sentences:
    what-kind.1: { by: omar }
    what-kind.2: {}
    what-kind.3: { by: mia, to: a-man, tone: polite }
    what-kind.4: { about: sara }
    what-kind.5: {}
    counting-and-amounts.1: {}
    counting-and-amounts.2: { by: sara, to: omar, tone: familiar, we: inclusive }
    counting-and-amounts.3: { by: leo, to: a-woman, tone: polite }
    counting-and-amounts.4: {}
    counting-and-amounts.5: { by: nina }
    story.1: {}
    story.2: { about: leo }
    story.3: {}
    story.4: { about: leo }
    story.5: { about: leo }
    story.6: { by: leo, to: mia, tone: familiar }
    story.7: { by: mia, to: leo, tone: familiar }

getting-to-know-you:
  patterns: [asking-what-who, asking-where-when]
  sentences:
    asking-what-who.1: { by: mia, to: nina, tone: familiar }
    asking-what-who.2: { by: mr-silva, to: mia, tone: polite }
    asking-what-who.3: { about: ms-novak }
    asking-what-who.4: {}
    asking-what-who.5: {}
    asking-where-when.1: { by: nina, to: mia, tone: familiar }
    asking-where-when.2: {}
    asking-where-when.3: {}
    asking-where-when.4: {}
    asking-where-when.5: { by: omar, to: sara, tone: familiar, we: inclusive }
    story.1: { about: ms-novak }
    story.2: { by: leo, to: ms-novak, tone: polite }
    story.3: { by: ms-novak, to: leo, tone: polite }
    story.4: { by: leo, to: ms-novak, about: mia a-woman, tone: polite }
    story.5: { by: ms-novak, to: leo, about: mia, tone: polite }
    story.6: { by: leo, to: ms-novak, about: mia, tone: polite }
    story.7: { by: ms-novak, to: leo, about: mia, tone: polite }

in-town:
  patterns: [going-and-coming, giving-instructions]
  sentences:
    going-and-coming.1: {}
    going-and-coming.2: {}
    going-and-coming.3: {}
    going-and-coming.4: { by: sara, to: mia, about: omar, tone: familiar, we: exclusive }
    going-and-coming.5: { by: mia }
    giving-instructions.1: { by: ms-novak, to: mia, tone: polite }
    giving-instructions.2: { by: leo, to: a-man, tone: polite }
    giving-instructions.3: { by: nina, to: tom, tone: familiar }
    giving-instructions.4: { by: sara, to: omar, tone: familiar }
    giving-instructions.5: { by: sara, to: a-group, tone: polite }
    story.1: {}
    story.2: { about: mia }
    story.3: { by: tom, to: mia, tone: familiar }
    story.4: {}
    story.5: {}
    story.6: {}
    story.7: {}

free-time:
  patterns: [being-able, how-often]
  sentences:
    being-able.1: { by: tom }
    being-able.2: {}
    being-able.3: { by: mia, to: tom, tone: familiar }
    being-able.4: { by: sara }
    being-able.5: { by: nina, to: mia, about: tom, tone: familiar, we: exclusive }
    how-often.1: {}
    how-often.2: { by: ms-novak }
    how-often.3: { by: omar, to: tom, about: sara, tone: familiar, we: exclusive }
    how-often.4: { about: ms-novak }
    how-often.5: { about: mia sara }
    story.1: {}
    story.2: {}
    story.3: { by: nina, to: mr-silva, tone: polite }
    story.4: { by: mr-silva, to: nina, tone: polite }
    story.5: { about: nina mr-silva }
    story.6: {}
    story.7: {}
