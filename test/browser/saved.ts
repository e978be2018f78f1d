import type { Page } from '@playwright/test';
import type { Progress } from '../../src/learning/progress';
import { NEW_JOURNAL, NEW_LEARNER, type Settings } from '../../src/storage/formats';
import { type Everything, SavedData } from '../../src/storage/saved-data';
import { memoryStorage } from '../stand-ins/storage';

const STORE = 'progress';

/** A returning learner's data, as MMKV keeps it in a browser. The first route is the active one. */
export function storageEntries(
  routeIds: string[],
  progress: Progress = {},
  settings: Partial<Settings> = {},
  days: string[] = [],
): [string, string][] {
  const storage = memoryStorage();
  const routeId = routeIds[0]!;
  new SavedData(storage).replaceEverything({
    learner: {
      activeRouteId: routeId,
      routes: routeIds.map((id) => ({ id, startLevel: 'A1', createdAt: 0 })),
      settings: { ...NEW_LEARNER.settings, ...settings },
    },
    routes: { [routeId]: { progress, journal: { ...NEW_JOURNAL, days } } },
  });
  return [...storage.values(STORE)].map(([key, value]) => [`${STORE}\\${key}`, value]);
}

/** Replaces what the browser has stored, from a page that is not the app. */
export async function store(page: Page, entries: [string, string][]): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate((all) => {
    localStorage.clear();
    for (const [key, value] of all) localStorage.setItem(key, value);
  }, entries);
}

export async function savedIn(page: Page): Promise<Everything> {
  const storage = memoryStorage();
  for (const [name, value] of await page.evaluate(() => Object.entries(localStorage))) {
    const [id = '', key = ''] = name.split('\\');
    storage.values(id).set(key, value);
  }
  return new SavedData(storage).everything();
}
