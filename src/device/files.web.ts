import type { Files } from '../services/files';

const DOWNLOAD_START_MS = 60_000;

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    const finish = (): void => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events for an input outside the document.
    document.body.append(input);
    input.click();
  });
}

export const files: Files = {
  async save(name, text, mimeType) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },

  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return { kind: 'cancelled' };
    return file.size > maxBytes ? { kind: 'too-large' } : { kind: 'picked', text: await file.text() };
  },
};
