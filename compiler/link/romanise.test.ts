import { romanise, romaniseKana } from './romanise';

test.each([
  ['ಪುಸ್ತಕ', 'pustaka'],
  ['ಒಂದು', 'ondu'],
  ['పుస్తకం', 'pustakam'],
  ['куćа', 'kuća'],
])('%s reads as %s', (text, reading) => {
  expect(romanise(text)).toBe(reading);
});

test('kana read as they are said', () => {
  expect(['カフェ', 'パーティー', 'を'].map(romaniseKana)).toEqual(['kafe', 'paatii', 'o']);
});
