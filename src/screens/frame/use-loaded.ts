import { useEffect, useState } from 'react';

interface Loaded<T> {
  /** The last value loaded, which stays while the next is on its way. */
  value?: T;
  failed: boolean;
  retry: () => void;
}

export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [state, setState] = useState<{ value?: T; failed: boolean }>({ failed: false });
  const [tries, setTries] = useState(0);
  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setState({ value, failed: false }),
      () => wanted && setState(({ value }) => ({ value, failed: true })),
    );
    return () => {
      wanted = false;
    };
  }, [load, tries]);
  return { ...state, retry: () => setTries(tries + 1) };
}
