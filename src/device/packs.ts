import { languages, packAssets } from '../../generated/packs';
import type { Pack } from '../course/pack';
import type { Packs } from '../services/packs';
import { readAssetText } from './asset-text';

export const packs: Packs = {
  languages,
  async load(code) {
    const asset = packAssets[code];
    if (!asset) throw new Error(`There is no pack for the language "${code}"`);
    return JSON.parse(await readAssetText(asset())) as Pack;
  },
};
