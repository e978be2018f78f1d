import type { Pack } from '../course/pack';
import type { Packs } from '../services/packs';

/** The route in use, and one being chosen. */
const PACKS_KEPT = 4;

export class PackCache {
  private readonly loads = new Map<string, Promise<Pack>>();

  constructor(private readonly packs: Packs) {}

  load(code: string): Promise<Pack> {
    const load = this.loads.get(code) ?? this.packs.load(code);
    this.loads.delete(code);
    this.loads.set(code, load);
    if (this.loads.size > PACKS_KEPT) this.loads.delete(this.loads.keys().next().value!);
    load.catch(() => this.loads.delete(code));
    return load;
  }
}
