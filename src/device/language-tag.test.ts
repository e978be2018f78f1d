import { languageCode } from './language-tag';

test.each([
  ['iw', 'he'],
  ['in', 'id'],
  ['no', 'nb'],
  ['nb-NO', 'nb'],
  ['fil-PH', 'tl'],
  ['fi', 'fi'],
  ['cmn-CN', 'zh'],
  ['zh-HANT', 'zh'],
  ['en_us', 'en'],
  ['eng-US-f000', 'en'],
  ['xx', 'xx'],
])('%s is the language %s', (tag, code) => {
  expect(languageCode(tag)).toBe(code);
});
