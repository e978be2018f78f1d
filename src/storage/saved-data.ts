import { NEW_RECORD, type Progress, type UnitRecord } from '../learning/progress';
import type { Storage } from '../services/storage';
import {
  type Journal,
  journalSchema,
  type Learner,
  NEW_JOURNAL,
  NEW_LEARNER,
  type Profile,
  profileSchema,
  unitRecordSchema,
} from './formats';
import { Records } from './records';

const PROFILE = 'profile';

export interface RouteData {
  progress: Progress;
  journal: Journal;
}

export interface Everything {
  learner: Learner;
  routes: Record<string, RouteData>;
}

/** What the learner has stored, and under which keys. Each read goes to storage, where another tab may have written. */
export class SavedData {
  readonly records: Records;
  private generation = 0;

  constructor(storage: Storage) {
    this.records = new Records(storage, PROFILE);
  }

  learner(): Learner {
    const profile = this.records.read(PROFILE, profileSchema);
    // With both copies of the profile gone, progress is found again when its route is chosen.
    this.generation = profile?.generation ?? (Number(this.records.keys('route/')[0]?.split('/')[1]) || 0);
    return profile?.learner ?? NEW_LEARNER;
  }

  saveLearner(learner: Learner): void {
    this.records.write(PROFILE, { generation: this.generation, learner } satisfies Profile);
  }

  unit(routeId: string, unitId: string): UnitRecord {
    return this.records.read(this.keyOf(routeId, `unit/${unitId}`), unitRecordSchema) ?? NEW_RECORD;
  }

  saveUnit(routeId: string, unitId: string, record: UnitRecord): void {
    this.records.write(this.keyOf(routeId, `unit/${unitId}`), record);
  }

  journal(routeId: string): Journal {
    return this.records.read(this.keyOf(routeId, 'journal'), journalSchema) ?? NEW_JOURNAL;
  }

  saveJournal(routeId: string, journal: Journal): void {
    this.records.write(this.keyOf(routeId, 'journal'), journal);
  }

  route(routeId: string): RouteData {
    const prefix = this.keyOf(routeId, 'unit/');
    const ids = this.records.keys(prefix).map((key) => key.slice(prefix.length));
    const progress = Object.fromEntries(ids.sort().map((id) => [id, this.unit(routeId, id)]));
    return { progress, journal: this.journal(routeId) };
  }

  resetRoute(routeId: string): void {
    this.records.remove(this.records.keys(this.keyOf(routeId, '')));
  }

  resetEverything(): void {
    this.records.remove([...this.records.keys(''), PROFILE]);
  }

  everything(): Everything {
    const learner = this.learner();
    return { learner, routes: Object.fromEntries(learner.routes.map(({ id }) => [id, this.route(id)])) };
  }

  /** All or nothing: the new records are written beside the old, and the profile then switches to them. */
  replaceEverything({ learner, routes }: Everything): boolean {
    const { records } = this;
    const before = this.learner();
    const old = this.generation;
    const dropUnused = (): void =>
      records.remove(records.keys('route/').filter((key) => !key.startsWith(`route/${this.generation}/`)));
    dropUnused();

    this.generation = old + 1;
    for (const [id, { progress, journal }] of Object.entries(routes)) {
      for (const [unitId, record] of Object.entries(progress)) this.saveUnit(id, unitId, record);
      this.saveJournal(id, journal);
    }
    if (records.allSaved) this.saveLearner(learner);
    const replaced = records.allSaved;
    if (!replaced) this.generation = old;
    dropUnused();
    if (!replaced) this.saveLearner(before);
    return replaced;
  }

  private keyOf(routeId: string, name: string): string {
    return `route/${this.generation}/${routeId}/${name}`;
  }
}
