import { languageCode, subtags } from '../language-tag';
import type { Voice } from './engine';

const NOT_MANDARIN = ['yue', 'hk', 'hkg', 'mo', 'mac', 'wuu', 'nan', 'hak'];
const NOVELTY_ID = 'com.apple.speech.synthesis.voice.';
const ROBOTIC_NAME = /\b(Eddy|Flo|Grandma|Grandpa|Jacques|Reed|Rocko|Sandy|Shelley)\b/;

function usesNetwork(voice: Voice): boolean {
  return voice.localService === false || voice.identifier.endsWith('-network');
}

/** A subtag of five letters or more names a dialect, as in `zh-CN-sichuan`. */
function isMandarin(voice: Voice): boolean {
  return !subtags(voice.language).some((subtag) => NOT_MANDARIN.includes(subtag) || /^[a-z]{5,}$/.test(subtag));
}

function speaks(voice: Voice, code: string): boolean {
  return languageCode(voice.language) === code && (code !== 'zh' || isMandarin(voice));
}

function region(tag: string): string | undefined {
  return subtags(tag)
    .slice(1)
    .find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag));
}

/** Each merit outweighs all of those after it. */
function score(voice: Voice, tag: string): number {
  const merits = [
    !voice.identifier.startsWith(NOVELTY_ID),
    !ROBOTIC_NAME.test(`${voice.name} ${voice.identifier}`),
    region(tag) !== undefined && region(voice.language) === region(tag),
    voice.identifier.endsWith('-local'),
    voice.quality === 'Enhanced' || voice.identifier.includes('.premium.'),
  ];
  return merits.reduce((sum, merit) => sum * 2 + Number(merit), 0);
}

/** The best voice for a language, or none: never another language's voice, or one known to use the network. */
export function chooseVoice(voices: Voice[], tag: string): Voice | undefined {
  return voices
    .filter((voice) => speaks(voice, languageCode(tag)) && !usesNetwork(voice))
    .sort((a, b) => score(b, tag) - score(a, tag))[0];
}
