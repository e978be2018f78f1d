emphasis:
  patterns: [singling-out, leading-up]
  sentences:
    singling-out.1: {}
    singling-out.2: {}
    singling-out.3: { by: mia, to: ms-novak, tone: polite }
    singling-out.4: { by: ms-novak, to: mia, tone: polite, we: inclusive }
    singling-out.5: { about: a-man }
    leading-up.1: { by: mia }
    leading-up.2: { by: sara, we: exclusive, about: omar }
    leading-up.3: { by: nina, we: inclusive, about: a-group }
    leading-up.4: { by: ms-novak }
    leading-up.5: { by: mr-silva, to: omar, tone: polite }
    story.1: {}
    story.2: { by: mr-silva, to: tom, tone: polite }
    story.3: {}
    story.4: { about: tom mr-silva }
    story.5: {}

whatever-happens:
  patterns: [no-matter-how, covering-every-case]
  sentences:
    no-matter-how.1: {}
    no-matter-how.2: { by: sara, to: leo, tone: familiar }
    no-matter-how.3: { by: omar, we: exclusive, about: sara }
    no-matter-how.4: {}
    no-matter-how.5: {}
    covering-every-case.1: { by: leo, to: mia, tone: familiar }
    covering-every-case.2: {}
    covering-every-case.3: { by: tom, to: mia, tone: familiar, we: inclusive }
    covering-every-case.4: {}
    covering-every-case.5: { by: leo, to: mr-silva, tone: polite }
    story.1: {}
    story.2: { about: omar }
    story.3: { by: sara, to: omar, tone: familiar }
    story.4: { about: omar }
    story.5: { by: sara, to: omar, tone: familiar }

hindsight:
  patterns: [another-present, deducing-the-past]
  sentences:
    another-present.1: { by: omar, to: sara, tone: familiar, we: inclusive }
    another-present.2: { by: sara, to: nina, tone: familiar }
    another-present.3: { about: a-man }
    another-present.4: { about: men }
    another-present.5: {}
    deducing-the-past.1: {}
    deducing-the-past.2: { by: mia, to: leo, tone: familiar }
    deducing-the-past.3: { by: omar }
    deducing-the-past.4: {}
    deducing-the-past.5: { about: a-group }
    story.1: {}
    story.2: { by: nina, to: mia, tone: familiar, about: a-man }
    story.3: { by: mia, to: nina, tone: familiar }
    story.4: { about: mia nina }
    story.5: { by: omar, to: mia nina, tone: familiar }

saying-it-briefly:
  patterns: [act-after-act, accompanying-circumstance]
  sentences:
    act-after-act.1: {}
    act-after-act.2: { by: a-woman }
    act-after-act.3: { by: sara, we: exclusive, about: omar }
    act-after-act.4: { about: women }
    act-after-act.5: {}
    accompanying-circumstance.1: {}
    accompanying-circumstance.2: { by: nina, we: exclusive, about: mia }
    accompanying-circumstance.3: { about: men }
    accompanying-circumstance.4: { by: leo }
    accompanying-circumstance.5: { about: a-group }
    story.1: {}
    story.2: { about: tom }
    story.3: { about: tom }
    story.4: { about: tom }
    story.5: {}

reports:
  patterns: [naming-an-action, formal-links]
  sentences:
    naming-an-action.1: {}
    naming-an-action.2: {}
    naming-an-action.3: {}
    naming-an-action.4: { by: nina, we: exclusive, about: a-group }
    naming-an-action.5: {}
    formal-links.1: {}
    formal-links.2: { by: mia, to: a-man, tone: polite }
    formal-links.3: { by: sara, to: mr-silva, tone: polite, we: exclusive, about: a-group }
    formal-links.4: {}
    formal-links.5: {}
    story.1: {}
    story.2: { by: nina, to: a-group, tone: polite }
    story.3: {}
    story.4: { about: a-group }
    story.5: {}

careful-claims:
  patterns: [tendencies-and-appearances, partial-denial]
  sentences:
    tendencies-and-appearances.1: {}
    tendencies-and-appearances.2: {}
    tendencies-and-appearances.3: { by: mia }
    tendencies-and-appearances.4: {}
    tendencies-and-appearances.5: {}
    partial-denial.1: {}
    partial-denial.2: { by: sara }
    partial-denial.3: {}
    partial-denial.4: { by: ms-novak, we: exclusive, about: a-group }
    partial-denial.5: {}
    story.1: {}
    story.2: { by: sara, to: leo, tone: familiar, about: a-woman }
    story.3: { by: leo, to: sara, tone: familiar, about: a-woman }
    story.4: {}
    story.5: { by: sara, to: leo, tone: familiar, about: a-woman }

negotiating:
  patterns: [setting-terms, taking-precautions]
  sentences:
    setting-terms.1: { by: sara, to: a-man, tone: polite, we: exclusive, about: omar }
    setting-terms.2: { by: a-man, to: a-woman, tone: familiar, about: a-woman }
    setting-terms.3: { about: a-group }
    setting-terms.4: { about: a-woman }
    setting-terms.5: {}
    taking-precautions.1: { by: ms-novak, to: mia, tone: polite, about: a-man }
    taking-precautions.2: { by: sara, to: omar, tone: familiar, we: inclusive }
    taking-precautions.3: { by: mia, about: a-group }
    taking-precautions.4: { by: tom, to: mia, tone: familiar }
    taking-precautions.5: { by: mia, to: a-group, tone: polite }
    story.1: {}
    story.2: { about: mia mr-silva }
    story.3: { by: mr-silva, to: mia, tone: polite }
    story.4: { by: mia, to: mr-silva, tone: polite }
    story.5: { about: mia mr-silva }

drama:
  patterns: [instant-succession, not-until-then]
  sentences:
    instant-succession.1: { by: nina, we: exclusive, about: tom }
    instant-succession.2: { about: a-woman }
    instant-succession.3: { by: omar }
    instant-succession.4: { about: a-group }
    instant-succession.5: {}
    not-until-then.1: { by: leo }
    not-until-then.2: { by: mia, we: exclusive, about: leo }
    not-until-then.3: { about: a-man }
    not-until-then.4: {}
    not-until-then.5: { by: leo, to: tom nina, tone: familiar }
    story.1: {}
    story.2: { about: leo }
    story.3: { about: leo }
    story.4: { about: leo }
    story.5: { by: sara, to: leo, tone: familiar, about: a-woman }

likeness:
  patterns: [imagined-likeness, drawing-a-parallel]
  sentences:
    imagined-likeness.1: { about: a-man }
    imagined-likeness.2: { about: a-woman }
    imagined-likeness.3: { by: leo, to: mia, tone: familiar }
    imagined-likeness.4: {}
    imagined-likeness.5: { by: nina, we: inclusive }
    drawing-a-parallel.1: {}
    drawing-a-parallel.2: {}
    drawing-a-parallel.3: {}
    drawing-a-parallel.4: { by: ms-novak, to: a-man, tone: polite, about: a-woman }
    drawing-a-parallel.5: {}
    story.1: { about: a-woman }
    story.2: { by: tom, to: a-woman, tone: familiar }
    story.3: { about: tom }
    story.4: { by: tom, to: a-woman, tone: familiar }
    story.5: { about: a-woman }

degrees:
  patterns: [even-less-likely, correcting-an-impression]
  sentences:
    even-less-likely.1: {}
    even-less-likely.2: { by: leo }
    even-less-likely.3: { by: sara, to: omar, tone: familiar, we: inclusive }
    even-less-likely.4: {}
    even-less-likely.5: { about: a-man }
    correcting-an-impression.1: { by: leo, we: exclusive, about: a-group }
    correcting-an-impression.2: {}
    correcting-an-impression.3: { by: sara, we: exclusive, about: a-group }
    correcting-an-impression.4: { about: nina }
    correcting-an-impression.5: { by: ms-novak, to: a-woman, tone: polite }
    story.1: {}
    story.2: { by: nina, to: tom, tone: familiar, about: a-man }
    story.3: { about: nina a-man }
    story.4: { about: nina a-man }
    story.5: { about: a-man }
