const IGNORED = ['/node_modules/', '<rootDir>/test/browser/'];
const SHARED = { modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'] };

/** Packages that ship only ES modules, JSX or Flow, by the start of their names. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'moti',
  'lucide-react-native',
];

function nodeProject(displayName, testMatch, ignored = []) {
  return {
    ...SHARED,
    displayName,
    testMatch,
    // Reaching a global through Jest's sandbox is slow, and the whole-course tests do it millions of times.
    sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set'],
    testPathIgnorePatterns: [...IGNORED, ...ignored],
    transform: {
      '\\.tsx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', isServer: true } },
      ],
    },
  };
}

function phoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    ...preset,
    ...SHARED,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: IGNORED,
    transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, ...preset.transformIgnorePatterns.slice(1)],
    setupFilesAfterEnv: ['<rootDir>/test/setup/native-libraries.ts', '<rootDir>/test/setup/hermes.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject('node', ['**/*.test.ts'], ['<rootDir>/test/release/']),
    nodeProject('release', ['<rootDir>/test/release/*.test.ts']),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
