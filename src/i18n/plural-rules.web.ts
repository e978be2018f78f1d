// Browsers have Intl.PluralRules, and even the polyfill's test for it would slow the start.
export {};
