import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Pack } from '../course/pack';
import type { Route } from '../course/route';
import type { Entitlement } from '../learning/access';
import type { Services } from '../services/services';
import type { BackupFault } from '../storage/backup';
import { type Learner, NEW_JOURNAL } from '../storage/formats';
import type { Trouble } from '../storage/records';
import { type RouteData, SavedData } from '../storage/saved-data';
import { PackCache } from './pack-cache';

export interface AppState extends RouteData {
  learner: Learner;
  /** The language of the interface: the route's source, or the device's until a route is chosen. */
  spoken?: Pack;
  route?: Route;
  entitlement: Entitlement;
  trouble?: Trouble;
  saveFailed: boolean;
  packFailed: boolean;
  /** How the last import or export ended, until the learner has read it. */
  transfer?: BackupFault | 'too-large' | 'failed' | 'done';
}

/** What every action works on. */
export interface App {
  services: Services;
  saved: SavedData;
  packs: PackCache;
  store: StoreApi<AppState>;
}

export function createApp(services: Services): App {
  const saved = new SavedData(services.storage);
  const store = createStore<AppState>(() => ({
    learner: saved.learner(),
    progress: {},
    journal: NEW_JOURNAL,
    entitlement: services.billing.getEntitlement(),
    saveFailed: false,
    packFailed: false,
  }));
  return { services, saved, store, packs: new PackCache(services.packs) };
}

/** Shows a change, along with whatever storage had to say while it was made. */
export function publish({ store, saved: { records } }: App, change: Partial<AppState> = {}): void {
  store.setState({ ...change, trouble: records.trouble, saveFailed: !records.allSaved });
}
