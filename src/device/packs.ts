import { outline } from '../../generated/outline';
import { languages, packAssets } from '../../generated/packs';
import { unpack } from '../course/unpack';
import type { Packs } from '../services/packs';
import { readAssetText } from './asset-text';

export const packs: Packs = {
  languages,
  async load(code) {
    const asset = packAssets[code];
    if (!asset) throw new Error(`There is no pack for the language "${code}"`);
    return unpack(JSON.parse(await readAssetText(asset())), outline);
  },
};
