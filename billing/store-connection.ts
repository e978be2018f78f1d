import { withTimeLimit } from '../src/device/time-limit';
import type { StoreApi } from './store-api';
import { storeErrorKind } from './store-error';

const QUERY_LIMIT_MS = 10_000;

interface StoreConnection {
  /** For a call that may wait on the learner. Reconnects once if the store has gone away. */
  call<T>(work: () => Promise<T>): Promise<T>;
  /** The same with a time limit, since an offline store may never answer. */
  query<T>(work: () => Promise<T>): Promise<T>;
  /** Makes the next call connect anew. */
  reset(): void;
}

export function createStoreConnection(api: StoreApi): StoreConnection {
  let connected: Promise<void> | undefined;
  const reset = (): void => (connected = undefined);

  function connect(): Promise<void> {
    connected ??= withTimeLimit(api.initConnection(), QUERY_LIMIT_MS)
      .then((ready) => {
        if (!ready) throw Object.assign(new Error('This device cannot make purchases'), { code: 'iap-not-available' });
      })
      .catch((error: unknown) => {
        reset();
        throw error;
      });
    return connected;
  }

  async function call<T>(work: () => Promise<T>): Promise<T> {
    try {
      return await connect().then(work);
    } catch (error) {
      if (storeErrorKind(error) !== 'disconnected') throw error;
      reset();
      return connect().then(work);
    }
  }

  return { call, reset, query: (work) => call(() => withTimeLimit(work(), QUERY_LIMIT_MS)) };
}
