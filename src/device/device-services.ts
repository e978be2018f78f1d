import type { Services } from '../services/services';
import { clock } from './clock';
import { files } from './files';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createLinks } from './links';
import { locale } from './locale';
import { packs } from './packs';
import { rating } from './rating';
import { microphone } from './recorder/device-microphone';
import { createRecorder } from './recorder/recorder';
import { speechEngine } from './speech/device-engine';
import { createSpeech } from './speech/speech';
import { createStorage } from './storage';

export function deviceServices(): Omit<Services, 'billing'> {
  return {
    clock,
    files,
    haptics,
    lifecycle,
    links: createLinks(),
    locale,
    packs,
    rating,
    recorder: createRecorder(microphone, lifecycle),
    speech: createSpeech(speechEngine, lifecycle),
    storage: createStorage(),
  };
}
