import type { Lifecycle } from '../services/lifecycle';

export interface AppActivity extends Lifecycle {
  isActive(): boolean;
  /** Not called for iOS's passing "inactive" state, which a permission dialog causes. */
  onBackground(listener: () => void): () => void;
}
