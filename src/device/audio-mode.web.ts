/** A browser has no audio session to set up, so it need not load expo-audio. */
export async function applyAudioMode(): Promise<void> {}
