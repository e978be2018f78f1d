import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../services/files';

export const files: Files = {
  async save(name, text, mimeType) {
    // The file stays in the cache: Android's receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pick(maxBytes) {
    // Any type is offered, since file providers disagree on the type of a JSON file.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return { kind: 'cancelled' };
    const copy = new File(picked.uri);
    try {
      return copy.size > maxBytes ? { kind: 'too-large' } : { kind: 'picked', text: await copy.text() };
    } finally {
      if (copy.exists) copy.delete();
    }
  },
};
