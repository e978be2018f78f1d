import type { Services } from '../../src/services/services';
import { testBilling } from './billing';
import { testClock } from './clock';
import { testFiles } from './files';
import { testLifecycle } from './lifecycle';
import { testPacks } from './packs';
import { testRecorder } from './recorder';
import { testSpeech } from './speech';
import { memoryStorage } from './storage';

function standIns() {
  const clock = testClock();
  const lifecycle = testLifecycle();
  return {
    billing: testBilling({ clock }),
    clock,
    files: testFiles(),
    haptics: { right: jest.fn(), wrong: jest.fn() },
    lifecycle,
    links: {
      privacy: 'https://example.com/privacy',
      terms: 'https://example.com/terms',
      version: '1.0.0',
      open: jest.fn(),
    },
    locale: { languageCodes: () => ['en'] },
    packs: testPacks(),
    rating: { request: jest.fn(async () => {}) },
    recorder: testRecorder(lifecycle),
    speech: testSpeech(),
    storage: memoryStorage(),
  } satisfies Services;
}

/** A fresh install on an English phone that has every voice, a microphone and no premium. */
export function testServices<Overrides extends Partial<Services> = object>(overrides?: Overrides) {
  return { ...standIns(), ...overrides } as Omit<ReturnType<typeof standIns>, keyof Overrides> & Overrides;
}
