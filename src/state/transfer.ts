import { ankiNotes } from '../storage/anki';
import { type Backup, LARGEST_BACKUP_BYTES, readBackup, writeBackup } from '../storage/backup';
import { objectionSheet } from '../storage/objections';
import { type App, publish } from './app';
import { isRouteId, openRoute } from './routes';

function saveFile(app: App, name: string, text: string): Promise<void> {
  const mimeType = name.endsWith('.json') ? 'application/json' : 'text/plain';
  return app.services.files.save(name, text, mimeType).catch(() => publish(app, { transfer: 'failed' }));
}

export async function exportBackup(app: App): Promise<void> {
  const { clock } = app.services;
  const backup = writeBackup({ savedAt: clock.now(), ...app.saved.everything() });
  // Damage in a route that was not open shows only now, and must not pass into a backup unmentioned.
  publish(app);
  if (!app.saved.records.trouble) await saveFile(app, `sentence-builder-${clock.day()}.json`, backup);
}

export function exportForAnki(app: App): Promise<void> {
  const { route, progress } = app.store.getState();
  return saveFile(app, `sentences-${route!.id}.txt`, ankiNotes(route!, progress));
}

export function exportObjections(app: App): Promise<void> {
  const { route, journal } = app.store.getState();
  return saveFile(app, `answers-${route!.id}.json`, objectionSheet(route!.target.language.code, journal.objections));
}

/** Reads a backup that the learner picks. Nothing changes until `importBackup`. */
export async function pickBackup(app: App): Promise<Backup | undefined> {
  const picked = await app.services.files.pick(LARGEST_BACKUP_BYTES).catch(() => ({ kind: 'failed' }) as const);
  if (picked.kind === 'cancelled') return undefined;
  const backup = picked.kind === 'picked' ? readBackup(picked.text) : picked.kind;
  if (typeof backup !== 'string' && backup.learner.routes.every(({ id }) => isRouteId(app, id))) return backup;
  // A language that this release lacks can only come from a later one.
  publish(app, { transfer: typeof backup === 'string' ? backup : 'newer' });
  return undefined;
}

export async function importBackup(app: App, backup: Backup): Promise<void> {
  const replaced = app.saved.replaceEverything(backup);
  await openRoute(app);
  publish(app, { transfer: replaced ? 'done' : 'failed' });
}

export function dismissTransfer(app: App): void {
  publish(app, { transfer: undefined });
}
