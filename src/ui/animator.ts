import type { MotiView } from 'moti';
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface Animator {
  MotiView: typeof MotiView;
}

/** Moti and Reanimated are a third of the app's code and the first screen needs neither, so they come after it. */
const LOAD_AFTER_MS = 1000;

export const AnimatorContext = createContext<Animator | undefined>(undefined);

/** Undefined until it has loaded, and whenever the system asks for reduced motion. */
export function useLoadedAnimator(): Animator | undefined {
  const [animator, setAnimator] = useState<Animator>();
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    async function load(): Promise<void> {
      setReduced(await AccessibilityInfo.isReduceMotionEnabled());
      // Without it the app is still whole, and simply does not move.
      setAnimator(await import('moti').catch(() => undefined));
    }
    const timer = setTimeout(load, LOAD_AFTER_MS);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
  return reduced ? undefined : animator;
}

/** What is already on screen is not drawn again when the animator comes or goes. */
export function useAnimator(): Animator | undefined {
  return useState(useContext(AnimatorContext))[0];
}
