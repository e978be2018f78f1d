import * as v from 'valibot';
import { FORMAT, journalSchema, learnerSchema, routeId, unitId, unitRecordSchema } from './formats';
import type { Everything } from './saved-data';

export const LARGEST_BACKUP_BYTES = 20 * 1024 * 1024;
const KIND = 'sentence-builder-backup';

export interface Backup extends Everything {
  savedAt: number;
}

export type BackupFault = 'cut-off' | 'foreign' | 'newer';

const headSchema = v.object({ kind: v.literal(KIND), format: v.number() });

const backupSchema: v.GenericSchema<Backup> = v.pipe(
  v.object({
    savedAt: learnerSchema.entries.routes.item.entries.createdAt,
    learner: learnerSchema,
    routes: v.record(routeId, v.object({ progress: v.record(unitId, unitRecordSchema), journal: journalSchema })),
  }),
  v.check(({ learner }) => learner.routes.some(({ id }) => id === learner.activeRouteId)),
);

/** The entitlement is the store's to give, so it is never in a backup. */
export function writeBackup(backup: Backup): string {
  return JSON.stringify({ kind: KIND, format: FORMAT, ...backup });
}

export function readBackup(text: string): Backup | BackupFault {
  const json = v.safeParse(v.pipe(v.string(), v.trim(), v.parseJson()), text);
  if (!json.success) return text.slice(0, 200).includes(KIND) ? 'cut-off' : 'foreign';
  if (!v.is(headSchema, json.output)) return 'foreign';
  if (json.output.format > FORMAT) return 'newer';
  const backup = v.safeParse(backupSchema, json.output, { abortEarly: true });
  return backup.success ? backup.output : 'cut-off';
}
