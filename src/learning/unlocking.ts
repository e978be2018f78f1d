import { type Level, levelRank } from '../course/levels';
import type { Route, Unit } from '../course/route';
import type { Progress } from './progress';

export type UnitState = 'locked' | 'available' | 'inProgress' | 'completed' | 'skipped';

export function isCompleted(unit: Unit | undefined, progress: Progress): boolean {
  return typeof progress[unit?.id ?? '']?.completedAt === 'number';
}

/** How far the learner has come with a unit. Whether they may open it without premium is a separate fact. */
export function unitState(unit: Unit, { units }: Route, progress: Progress, startLevel: Level): UnitState {
  if (isCompleted(unit, progress)) return 'completed';
  if (progress[unit.id]?.run) return 'inProgress';
  if (levelRank(unit.level) < levelRank(startLevel)) return 'skipped';
  const isStart = unit.level === startLevel && unit.order === 1;
  return unit.freeTier || isStart || isCompleted(units[units.indexOf(unit) - 1], progress) ? 'available' : 'locked';
}

/** The unit to go on with, if any is left. */
export function nextUnit(route: Route, progress: Progress, startLevel: Level): Unit | undefined {
  const first = (state: UnitState): Unit | undefined =>
    route.units.find((unit) => unitState(unit, route, progress, startLevel) === state);
  return first('inProgress') ?? first('available') ?? first('skipped');
}
