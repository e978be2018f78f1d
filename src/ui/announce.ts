import { AccessibilityInfo, Platform } from 'react-native';

let region: HTMLElement | undefined;

/** Tells a screen reader what just happened. */
export function announce(message: string): void {
  if (Platform.OS !== 'web') return AccessibilityInfo.announceForAccessibility(message);
  if (!region) {
    region = document.body.appendChild(document.createElement('div'));
    region.setAttribute('aria-live', 'polite');
    region.style.cssText =
      'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%);contain:strict';
  }
  region.textContent = message;
}
