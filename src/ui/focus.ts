import { type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type Text, type View } from 'react-native';

/** Moves the keyboard's focus in a browser, and the screen reader's on a phone. */
export function focusOn(element: View | Text | null | undefined): void {
  if (!element) return;
  if (Platform.OS === 'web') (element as unknown as HTMLElement).focus({ preventScroll: true });
  else AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

export function useFocusOnMount<T extends View | Text>(): RefObject<T | null> {
  const ref = useRef<T>(null);
  useEffect(() => focusOn(ref.current), []);
  return ref;
}
