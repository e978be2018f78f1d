understatement:
  patterns: [double-negative, dry-irony]
  sentences:
    double-negative.1: {}
    double-negative.2: { by: ms-novak, to: mia, tone: polite }
    double-negative.3: {}
    double-negative.4: { by: sara }
    double-negative.5: { by: leo, about: nina, we: exclusive }
    dry-irony.1: {}
    dry-irony.2: { by: sara, about: omar, we: exclusive }
    dry-irony.3: { by: mia, to: leo, tone: familiar }
    dry-irony.4: {}
    dry-irony.5: { about: a-woman }
    story.1: {}
    story.2: { by: sara, to: omar, tone: familiar }
    story.3: {}
    story.4: {}
    story.5: { by: sara, to: omar, tone: familiar }

speeches:
  patterns: [rhetorical-question, balanced-opposites]
  sentences:
    rhetorical-question.1: { by: omar, to: a-group, tone: polite, we: inclusive }
    rhetorical-question.2: { by: nina, to: a-group, tone: polite, we: inclusive }
    rhetorical-question.3: {}
    rhetorical-question.4: { by: sara }
    rhetorical-question.5: { by: nina, to: a-group, tone: polite }
    balanced-opposites.1: {}
    balanced-opposites.2: {}
    balanced-opposites.3: { by: ms-novak, to: a-group, tone: polite, we: inclusive }
    balanced-opposites.4: { by: leo }
    balanced-opposites.5: { by: mr-silva, to: a-group, tone: polite, we: inclusive }
    story.1: {}
    story.2: { by: mr-silva, to: a-group, tone: polite }
    story.3: { by: mr-silva, to: a-group, tone: polite, we: inclusive }
    story.4: {}
    story.5: {}

contracts:
  patterns: [rights-and-duties, remote-condition]
  sentences:
    rights-and-duties.1: { about: a-man }
    rights-and-duties.2: {}
    rights-and-duties.3: { by: mia, about: a-group, we: exclusive }
    rights-and-duties.4: { to: a-woman, tone: polite }
    rights-and-duties.5: {}
    remote-condition.1: {}
    remote-condition.2: { to: a-man, tone: polite }
    remote-condition.3: { about: a-woman }
    remote-condition.4: { by: a-woman, about: a-group, we: exclusive }
    remote-condition.5: { about: a-group }
    story.1: {}
    story.2: { by: mr-silva, to: mia, tone: polite }
    story.3: { by: mr-silva, to: mia, tone: polite }
    story.4: {}
    story.5: {}

research:
  patterns: [to-what-extent, denying-an-inference]
  sentences:
    to-what-extent.1: {}
    to-what-extent.2: { by: nina, about: a-group, we: exclusive }
    to-what-extent.3: {}
    to-what-extent.4: { by: sara }
    to-what-extent.5: { by: leo, to: a-woman, tone: polite }
    denying-an-inference.1: {}
    denying-an-inference.2: { about: a-man }
    denying-an-inference.3: { by: nina, to: a-group, tone: polite, we: inclusive }
    denying-an-inference.4: {}
    denying-an-inference.5: {}
    story.1: {}
    story.2: {}
    story.3: { by: sara, to: nina, tone: familiar }
    story.4: {}
    story.5: {}

diplomacy:
  patterns: [softened-disagreement, tactful-refusal]
  sentences:
    softened-disagreement.1: { by: mia, to: ms-novak, tone: polite }
    softened-disagreement.2: { by: omar, to: sara, tone: familiar, about: a-man }
    softened-disagreement.3: { by: nina, to: tom, tone: familiar, we: inclusive }
    softened-disagreement.4: { by: ms-novak, to: a-man, tone: polite, about: a-group, we: exclusive }
    softened-disagreement.5: { by: leo, to: a-woman, tone: polite }
    tactful-refusal.1: { by: mia, to: a-man, tone: polite }
    tactful-refusal.2: { by: ms-novak, to: a-group, tone: polite, about: a-group, we: exclusive }
    tactful-refusal.3: { by: sara, to: tom nina, tone: familiar }
    tactful-refusal.4: { by: leo }
    tactful-refusal.5: { by: tom, about: a-group, we: exclusive }
    story.1: {}
    story.2: { by: tom, to: omar, tone: familiar }
    story.3: { by: sara, to: tom, tone: familiar, about: women, we: exclusive }
    story.4: {}
    story.5: {}

literature:
  patterns: [setting-a-scene, foreshadowing]
  sentences:
    setting-a-scene.1: {}
    setting-a-scene.2: {}
    setting-a-scene.3: {}
    setting-a-scene.4: {}
    setting-a-scene.5: {}
    foreshadowing.1: { about: a-woman }
    foreshadowing.2: { about: a-man a-woman }
    foreshadowing.3: { by: mr-silva, about: a-group, we: exclusive }
    foreshadowing.4: { about: women }
    foreshadowing.5: { by: a-woman }
    story.1: { about: leo }
    story.2: {}
    story.3: { about: leo }
    story.4: { about: a-man }
    story.5: { about: a-man }

layers:
  patterns: [nested-clauses, the-aside]
  sentences:
    nested-clauses.1: { by: sara, to: omar, tone: familiar, we: inclusive }
    nested-clauses.2: { about: a-woman }
    nested-clauses.3: { by: leo, to: sara, tone: familiar, about: men }
    nested-clauses.4: { by: leo, about: a-woman }
    nested-clauses.5: {}
    the-aside.1: {}
    the-aside.2: { by: mia, about: leo }
    the-aside.3: { by: mr-silva, to: ms-novak, tone: polite }
    the-aside.4: { by: omar, about: a-woman }
    the-aside.5: { by: tom, about: nina, we: exclusive }
    story.1: {}
    story.2: { about: a-group }
    story.3: { about: leo }
    story.4: { by: ms-novak, to: leo, tone: polite }
    story.5: { about: ms-novak leo }

near-misses:
  patterns: [deciding-factor, on-the-verge]
  sentences:
    deciding-factor.1: {}
    deciding-factor.2: { by: mia, to: ms-novak, tone: polite }
    deciding-factor.3: { by: tom }
    deciding-factor.4: { by: nina, about: women, we: exclusive }
    deciding-factor.5: { about: a-man }
    on-the-verge.1: { about: a-woman }
    on-the-verge.2: {}
    on-the-verge.3: { by: ms-novak, about: a-man }
    on-the-verge.4: {}
    on-the-verge.5: { about: nina }
    story.1: {}
    story.2: { about: tom }
    story.3: {}
    story.4: {}
    story.5: {}

economy:
  patterns: [leaving-out-repeats, former-and-latter]
  sentences:
    leaving-out-repeats.1: {}
    leaving-out-repeats.2: { by: tom, about: nina }
    leaving-out-repeats.3: { about: men }
    leaving-out-repeats.4: { by: mia, about: ms-novak, we: exclusive }
    leaving-out-repeats.5: { about: mia }
    former-and-latter.1: { by: a-woman }
    former-and-latter.2: {}
    former-and-latter.3: { by: ms-novak }
    former-and-latter.4: { about: a-man a-woman }
    former-and-latter.5: { by: mr-silva, about: a-group, we: exclusive }
    story.1: {}
    story.2: {}
    story.3: { about: tom omar }
    story.4: {}
    story.5: {}

the-last-word:
  patterns: [conceding-then-returning, all-the-more]
  sentences:
    conceding-then-returning.1: {}
    conceding-then-returning.2: {}
    conceding-then-returning.3: { about: a-man }
    conceding-then-returning.4: { by: mia, to: leo, tone: familiar }
    conceding-then-returning.5: { by: sara, about: omar, we: exclusive }
    all-the-more.1: { about: nina }
    all-the-more.2: {}
    all-the-more.3: { by: mr-silva, to: sara, tone: polite }
    all-the-more.4: {}
    all-the-more.5: { by: omar, to: a-group, tone: polite, we: inclusive }
    story.1: {}
    story.2: { by: mia, to: a-group, tone: polite }
    story.3: { by: mia, to: a-group, tone: polite }
    story.4: { about: mia }
    story.5: { by: mr-silva, to: mia, tone: polite }
