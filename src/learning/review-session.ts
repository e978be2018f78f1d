import { pick, type Random } from '../course/random';
import { bandOf, MAIN_ROLES, type Role, roleOf } from '../course/roles';
import type { Route } from '../course/route';
import { MASTERED_BOX } from './leitner';
import { type Progress, sentenceItem, unitIdOf } from './progress';
import { isCompleted } from './unlocking';

export const SESSION_SIZE = 20;
/** Each group of this many exercises holds a correction and, where there is a voice, a listening build. */
const ROTATION = 4;

export type BuildMode = 'tiles' | 'typed' | 'heard';

export type Exercise = { sentenceId: string } & (
  { type: 'build'; mode: BuildMode } | { type: 'correct' } | { type: 'role'; role: Role }
);

export interface Abilities {
  typing: boolean;
  listening: boolean;
}

/** Keeps the order, except that no pattern follows itself while another is left. */
function mixPatterns(route: Route, sentenceIds: string[]): string[] {
  const left = [...sentenceIds];
  const mixed: string[] = [];
  while (left.length > 0) {
    const last = route.patternOf(mixed.at(-1) ?? '');
    mixed.push(
      ...left.splice(
        Math.max(
          0,
          left.findIndex((id) => route.patternOf(id) !== last),
        ),
        1,
      ),
    );
  }
  return mixed;
}

/** The roles that a story sentence has exactly once, so that there is one right part to tap. */
function roleQuestions(route: Route, sentenceId: string): Exercise[] {
  const { phrases, clauses } = route.target.sentences[sentenceId]!;
  const labels = [...phrases.map(({ label }) => label), ...clauses.flatMap(({ job }) => job ?? [])];
  const isSole = (role: Role): boolean =>
    labels.filter((label) => bandOf(roleOf(label)) === role).length === 1 &&
    phrases.some(({ label }) => roleOf(label) === role);
  return phrases.length < 3 ? [] : MAIN_ROLES.filter(isSole).map((role) => ({ type: 'role', sentenceId, role }));
}

/** A session for the first of these sentences: the due ones in Review, or a pattern's five. */
export function planSession(
  route: Route,
  progress: Progress,
  sentenceIds: string[],
  can: Abilities,
  random: Random,
): Exercise[] {
  const ids = mixPatterns(route, sentenceIds.slice(0, SESSION_SIZE));
  let sinceCorrection = 1;
  let tileBuilds = 0;
  const exercises = ids.map((sentenceId): Exercise => {
    if (++sinceCorrection >= ROTATION && route.target.sentences[sentenceId]!.mistakes) {
      sinceCorrection = 0;
      return { type: 'correct', sentenceId };
    }
    if (can.typing && (sentenceItem(progress, sentenceId)?.box ?? 0) >= MASTERED_BOX)
      return { type: 'build', sentenceId, mode: 'typed' };
    return {
      type: 'build',
      sentenceId,
      mode: can.listening && tileBuilds++ % (ROTATION - 1) === 1 ? 'heard' : 'tiles',
    };
  });

  const units = [...new Set(ids.map(unitIdOf))]
    .map((id) => route.unit(id)!)
    .filter((unit) => isCompleted(unit, progress));
  const questions = units.flatMap(({ storyIds }) => storyIds.flatMap((id) => roleQuestions(route, id)));
  const hasRoom = exercises.length >= ROTATION && exercises.length < SESSION_SIZE;
  return hasRoom && questions.length > 0 ? exercises.toSpliced(ROTATION, 0, pick(questions, random)) : exercises;
}
