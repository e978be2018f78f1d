import * as v from 'valibot';
import { LEVELS } from '../course/levels';
import { TOP_BOX } from '../learning/leitner';
import { RESULTS, type UnitRecord } from '../learning/progress';

/** The version of every saved record and backup. Raising it needs an upgrade of the fixtures in test/fixtures. */
export const FORMAT = 1;

export const THEMES = ['light', 'dark', 'colourful'] as const;
export const SPEECH_RATES = { least: 0.5, most: 1.5 };

const LATEST_DATE = 8.64e15;
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const time = v.pipe(v.number(), v.minValue(0), v.maxValue(LATEST_DATE));
const share = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const result = v.picklist(RESULTS);

export const routeId = v.pipe(v.string(), v.regex(/^([a-z]{2,3})-(?!\1$)[a-z]{2,3}$/));
export const unitId = v.pipe(v.string(), v.regex(/^[a-z0-9-]+$/));

const reviewItems = v.record(
  v.string(),
  v.object({
    box: v.pipe(count, v.maxValue(TOP_BOX)),
    dueAt: time,
    lapses: count,
    lastResult: result,
    revision: v.pipe(count, v.minValue(1)),
  }),
);

export const unitRecordSchema: v.GenericSchema<UnitRecord> = v.object({
  completedAt: v.nullable(time),
  bestAccuracy: share,
  lastAccuracy: share,
  run: v.nullable(
    v.object({
      seed: count,
      step: count,
      round: count,
      matched: v.array(v.string()),
      results: v.record(v.string(), result),
    }),
  ),
  sentences: reviewItems,
  words: reviewItems,
  attempts: v.array(
    v.object({ sentenceId: v.string(), at: time, hintsUsed: count, checks: count, correct: v.boolean() }),
  ),
});

export const journalSchema = v.object({
  days: v.array(v.pipe(v.string(), v.isoDate())),
  objections: v.array(v.object({ sentenceId: v.string(), answer: v.string() })),
});

export const learnerSchema = v.object({
  activeRouteId: v.nullable(routeId),
  routes: v.array(v.object({ id: routeId, startLevel: v.picklist(LEVELS), createdAt: time })),
  settings: v.object({
    theme: v.picklist(THEMES),
    speechRate: v.pipe(v.number(), v.minValue(SPEECH_RATES.least), v.maxValue(SPEECH_RATES.most)),
    speakingEnabled: v.boolean(),
    readings: v.boolean(),
    typing: v.boolean(),
    listening: v.boolean(),
    tileSpeech: v.boolean(),
    lastRatingPromptAt: v.nullable(time),
  }),
});

/** `generation` names the set of route records in use, so that an import can replace them all in one write. */
export const profileSchema = v.object({ generation: count, learner: learnerSchema });

/** A route's days of study, and the rejected answers that the learner thinks were right. */
export type Journal = v.InferOutput<typeof journalSchema>;
export type Learner = v.InferOutput<typeof learnerSchema>;
export type Settings = Learner['settings'];
export type Profile = v.InferOutput<typeof profileSchema>;

export const NEW_JOURNAL: Journal = { days: [], objections: [] };

export const NEW_LEARNER: Learner = {
  activeRouteId: null,
  routes: [],
  settings: {
    theme: 'light',
    speechRate: 1,
    speakingEnabled: true,
    readings: true,
    typing: true,
    listening: true,
    tileSpeech: true,
    lastRatingPromptAt: null,
  },
};
