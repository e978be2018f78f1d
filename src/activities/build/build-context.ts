import { createContext, useContext } from 'react';
import type { Build } from '../../learning/build';

/** Takes a tap straight to the row and the bank, without drawing the scroll views around them again. */
export const BuildContext = createContext<Build | undefined>(undefined);

export function useBuild(): Build {
  return useContext(BuildContext)!;
}
