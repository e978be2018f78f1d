import type { Files } from '../../src/services/files';

interface TestFiles extends Files {
  saved: { name: string; text: string; mimeType: string }[];
  /** The text of the file that the learner picks. When unset, they cancel. */
  toPick?: string;
}

export function testFiles(): TestFiles {
  const files: TestFiles = {
    saved: [],
    save: async (name, text, mimeType) => void files.saved.push({ name, text, mimeType }),
    async pick(maxBytes) {
      const text = files.toPick;
      if (text === undefined) return { kind: 'cancelled' };
      return Buffer.byteLength(text) > maxBytes ? { kind: 'too-large' } : { kind: 'picked', text };
    },
  };
  return files;
}
