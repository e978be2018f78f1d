// Node has these and Hermes does not, so code that leans on one would pass here and crash on a phone.
const MISSING: [object, string[]][] = [
  [Intl, ['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'Locale']],
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, names] of MISSING) names.forEach((name) => Reflect.deleteProperty(owner, name));

// The one polyfill that the app's start installs.
jest.requireActual('intl-pluralrules');
