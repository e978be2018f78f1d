import type { EntitlementProvider } from './billing';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Packs } from './packs';
import type { Rating } from './rating';
import type { Recorder } from './recorder';
import type { Speech } from './speech';
import type { Storage } from './storage';

/** Everything that the app needs from outside. An entry or a test hands it in. */
export interface Services {
  billing: EntitlementProvider;
  clock: Clock;
  files: Files;
  haptics: Haptics;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  packs: Packs;
  rating: Rating;
  recorder: Recorder;
  speech: Speech;
  storage: Storage;
}
