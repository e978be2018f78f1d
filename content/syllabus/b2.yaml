imagining:
  patterns: [unreal-condition, making-wishes]
  sentences:
    unreal-condition.1: { by: mia }
    unreal-condition.2: { by: nina, to: tom, tone: familiar }
    unreal-condition.3: { by: omar, about: sara, we: exclusive }
    unreal-condition.4: {}
    unreal-condition.5: {}
    making-wishes.1: { by: omar }
    making-wishes.2: { by: nina, about: a-woman }
    making-wishes.3: {}
    making-wishes.4: { by: mia, to: leo, about: tom, tone: familiar, we: exclusive }
    making-wishes.5: { by: mia, to: ms-novak, tone: polite }
    story.1: {}
    story.2: { by: tom, to: mia, tone: familiar }
    story.3: { by: mia, to: tom, tone: familiar }
    story.4: { by: tom, to: mia, tone: familiar }
    story.5: { by: mia, to: tom, tone: familiar }

regrets:
  patterns: [unreal-past, past-mistakes]
  sentences:
    unreal-past.1: { by: mia }
    unreal-past.2: { by: tom, to: omar, tone: familiar }
    unreal-past.3: { by: sara, to: omar, tone: familiar, we: inclusive }
    unreal-past.4: {}
    unreal-past.5: { about: a-woman }
    past-mistakes.1: { by: leo }
    past-mistakes.2: { by: sara, to: mr-silva, tone: polite }
    past-mistakes.3: { by: omar, to: sara, tone: familiar, we: inclusive }
    past-mistakes.4: {}
    past-mistakes.5: { by: mia, about: ms-novak }
    story.1: {}
    story.2: { by: omar, to: mr-silva, tone: polite }
    story.3: { about: omar mr-silva }
    story.4: { by: mr-silva, to: omar, tone: polite }
    story.5: {}

getting-things-done:
  patterns: [having-things-done, making-and-letting]
  sentences:
    having-things-done.1: { by: leo }
    having-things-done.2: { by: sara, about: omar, we: exclusive }
    having-things-done.3: { by: nina }
    having-things-done.4: { by: tom, to: mr-silva, tone: polite }
    having-things-done.5: {}
    making-and-letting.1: { by: mia, about: a-man, we: exclusive }
    making-and-letting.2: { by: nina }
    making-and-letting.3: { by: mr-silva }
    making-and-letting.4: { by: mia, to: tom, tone: familiar }
    making-and-letting.5: {}
    story.1: {}
    story.2: { about: omar }
    story.3: { about: omar }
    story.4: { about: sara }
    story.5: { about: omar }

cause-and-effect:
  patterns: [degree-and-result, growing-together]
  sentences:
    degree-and-result.1: {}
    degree-and-result.2: { by: nina, about: tom, we: exclusive }
    degree-and-result.3: { about: ms-novak }
    degree-and-result.4: { by: sara }
    degree-and-result.5: {}
    growing-together.1: { by: mia }
    growing-together.2: {}
    growing-together.3: { by: sara, to: a-man, tone: polite }
    growing-together.4: { by: nina, to: tom mia, tone: familiar, we: inclusive }
    growing-together.5: {}
    story.1: {}
    story.2: {}
    story.3: {}
    story.4: { about: leo }
    story.5: {}

in-what-order:
  patterns: [earlier-past, time-limits]
  sentences:
    earlier-past.1: { by: leo }
    earlier-past.2: {}
    earlier-past.3: { by: tom, about: a-man, we: exclusive }
    earlier-past.4: { by: leo, to: nina, tone: familiar }
    earlier-past.5: {}
    time-limits.1: { by: nina, to: tom, tone: familiar }
    time-limits.2: { by: tom, to: omar, tone: familiar }
    time-limits.3: { about: a-woman }
    time-limits.4: { by: ms-novak, to: a-man, about: mia, tone: polite, we: exclusive }
    time-limits.5: {}
    story.1: {}
    story.2: { about: nina }
    story.3: { about: tom nina }
    story.4: { about: nina tom }
    story.5: { by: tom, to: nina, tone: familiar }

making-a-case:
  patterns: [adding-a-point, one-or-none]
  sentences:
    adding-a-point.1: {}
    adding-a-point.2: {}
    adding-a-point.3: { by: ms-novak, to: mia, tone: polite }
    adding-a-point.4: { by: sara, to: a-group, tone: polite, we: inclusive }
    adding-a-point.5: { by: sara, about: a-woman }
    one-or-none.1: { by: ms-novak, to: mia, tone: polite, we: inclusive }
    one-or-none.2: { by: sara }
    one-or-none.3: { to: a-woman, tone: polite }
    one-or-none.4: { by: mr-silva }
    one-or-none.5: { by: sara, to: leo, tone: familiar }
    story.1: {}
    story.2: {}
    story.3: { by: leo, to: tom, tone: familiar }
    story.4: {}
    story.5: { about: tom }

adding-detail:
  patterns: [owner-or-place, extra-information]
  sentences:
    owner-or-place.1: { by: omar, about: a-woman }
    owner-or-place.2: { by: mr-silva, about: a-woman, we: exclusive }
    owner-or-place.3: {}
    owner-or-place.4: { by: leo, to: a-woman, tone: polite }
    owner-or-place.5: { about: a-man }
    extra-information.1: { by: mia, about: mr-silva }
    extra-information.2: {}
    extra-information.3: { by: mia }
    extra-information.4: { by: leo }
    extra-information.5: {}
    story.1: {}
    story.2: {}
    story.3: {}
    story.4: { by: mr-silva, to: mia, tone: polite }
    story.5: { about: mr-silva }

decisions:
  patterns: [action-left-out, preferring-an-action]
  sentences:
    action-left-out.1: { by: nina }
    action-left-out.2: { about: tom }
    action-left-out.3: { by: ms-novak, to: a-group, tone: polite, we: inclusive }
    action-left-out.4: { by: mia, to: leo, tone: familiar }
    action-left-out.5: { about: sara omar }
    preferring-an-action.1: { by: mia }
    preferring-an-action.2: { by: tom, to: nina, tone: familiar }
    preferring-an-action.3: {}
    preferring-an-action.4: { by: ms-novak, about: a-group, we: exclusive }
    preferring-an-action.5: {}
    story.1: {}
    story.2: { about: sara }
    story.3: { by: sara, to: omar, tone: familiar }
    story.4: { by: omar, to: sara, tone: familiar, we: inclusive }
    story.5: {}

in-a-meeting:
  patterns: [said-or-believed, recommending-and-insisting]
  sentences:
    said-or-believed.1: { about: a-woman }
    said-or-believed.2: { by: ms-novak, to: a-group, tone: polite, we: inclusive }
    said-or-believed.3: {}
    said-or-believed.4: {}
    said-or-believed.5: {}
    recommending-and-insisting.1: { by: mia, to: ms-novak, tone: polite }
    recommending-and-insisting.2: {}
    recommending-and-insisting.3: { by: mia, to: a-group, tone: polite, we: inclusive }
    recommending-and-insisting.4: {}
    recommending-and-insisting.5: { by: tom, to: ms-novak, tone: polite }
    story.1: { about: a-man }
    story.2: { by: ms-novak, to: mia, tone: polite }
    story.3: {}
    story.4: { by: mia, to: ms-novak, about: a-man, tone: polite, we: inclusive }
    story.5: { by: ms-novak, to: mia, about: a-man, tone: polite }

two-sides:
  patterns: [contrasting-facts, despite-obstacles]
  sentences:
    contrasting-facts.1: {}
    contrasting-facts.2: { by: mia, about: leo }
    contrasting-facts.3: {}
    contrasting-facts.4: { by: tom, to: omar, tone: familiar }
    contrasting-facts.5: {}
    despite-obstacles.1: { about: sara }
    despite-obstacles.2: { by: leo }
    despite-obstacles.3: { about: mr-silva }
    despite-obstacles.4: { by: omar, to: a-group, tone: familiar }
    despite-obstacles.5: { by: nina, about: a-group, we: exclusive }
    story.1: {}
    story.2: { by: nina, to: leo, tone: familiar }
    story.3: { about: nina }
    story.4: { about: leo }
    story.5: {}
