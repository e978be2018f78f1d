import { Directory, File, Paths } from 'expo-file-system';

/** Where expo-audio records on Android and on iOS. It never deletes anything there. */
const FOLDERS = ['Audio', 'ExpoAudio'];

export function removeRecording(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // Gone already, or still held open: the next sweep takes it.
  }
}

export function removeAllRecordings(): void {
  for (const name of FOLDERS) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.list().forEach((entry) => removeRecording(entry.uri));
    } catch {
      // The system may purge the cache while it is being listed.
    }
  }
}
