import type { AppActivity } from '../../src/device/app-activity';
import { createListeners } from '../../src/device/listeners';

export function testLifecycle(): AppActivity & { foreground(): void; background(): void } {
  const foreground = createListeners();
  const background = createListeners();
  let active = true;
  return {
    isActive: () => active,
    onForeground: foreground.add,
    onBackground: background.add,
    foreground() {
      active = true;
      foreground.emit();
    },
    background() {
      active = false;
      background.emit();
    },
  };
}
