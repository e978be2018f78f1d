import type { Page } from '@playwright/test';

/** Chromium has no voices, so this gives the page one. Returns a way to read what it has said. */
export async function installVoice(page: Page, lang: string): Promise<() => Promise<{ text: string; rate: number }[]>> {
  await page.addInitScript((tag) => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => [
      { voiceURI: 'test', name: 'Test', lang: tag, localService: true, default: true },
    ];
    speechSynthesis.speak = (utterance) => {
      window.spoken.push({ text: utterance.text, rate: utterance.rate });
      utterance.onstart?.({});
      utterance.onend?.({});
    };
  }, lang);
  return () => page.evaluate(() => window.spoken);
}
