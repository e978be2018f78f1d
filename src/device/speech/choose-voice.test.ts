import { chooseVoice } from './choose-voice';

const voice = (language: string, identifier = language, more = {}) => ({
  language,
  identifier,
  name: identifier,
  ...more,
});

test.each([
  ['en-US', 'en_us'],
  ['en-US', 'eng-US-f000'],
  ['en-US', 'en-GB'],
  ['he-IL', 'iw-IL'],
  ['id-ID', 'in-ID'],
  ['nb-NO', 'no-NO'],
  ['tl', 'fil-PH'],
  ['fil-PH', 'tl'],
  ['zh-CN', 'cmn-CN'],
  ['zh-CN', 'zh-TW'],
  ['zh-CN', 'zh_CN_#Hans'],
  ['ar', 'ar-001'],
])('%s is spoken by a %s voice', (tag, language) => {
  expect(chooseVoice([voice('ko-KR'), voice(language)], tag)?.language).toBe(language);
});

test.each([
  ['fi-FI', 'fil-PH'],
  ['fil-PH', 'fi-FI'],
  ['de-DE', 'en-US'],
  ['zh-CN', 'zh-HK'],
  ['zh-CN', 'yue-HK'],
  ['zh-CN', 'zh-MO'],
  ['zh-CN', 'zh-CN-sichuan'],
])('%s is never spoken by a %s voice', (tag, language) => {
  expect(chooseVoice([voice(language)], tag)).toBeUndefined();
});

test('network voices count as no voice', () => {
  const voices = [voice('de-DE', 'de-de-x-dea-network'), voice('de-DE', 'Google Deutsch', { localService: false })];
  expect(chooseVoice(voices, 'de-DE')).toBeUndefined();
});

test.each([
  [
    'a real voice to a joke',
    voice('en-GB', 'com.apple.voice.compact.en-GB.Daniel'),
    voice('en-US', 'com.apple.speech.synthesis.voice.Bells'),
  ],
  ['a real voice to a robotic one', voice('en-GB', 'Daniel'), voice('en-US', 'com.apple.eloquence.en-US.Grandpa')],
  ['the right region', voice('en-US'), voice('en-IN')],
  ['an installed voice', voice('en-US', 'en-us-x-iob-local'), voice('en-US', 'en-US-language')],
  ['an enhanced voice', voice('en-US', 'a', { quality: 'Enhanced' }), voice('en-US', 'b')],
  ['a premium voice', voice('en-US', 'com.apple.voice.premium.en-US.Ava'), voice('en-US', 'b')],
])('prefers %s', (_, better, worse) => {
  expect(chooseVoice([worse, better], 'en-US')).toBe(better);
  expect(chooseVoice([better, worse], 'en-US')).toBe(better);
});
