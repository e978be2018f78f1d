import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import release from '../release.json';

const config: ExpoConfig = {
  name: 'Sentence Builder',
  slug: 'sentence-builder',
  scheme: 'sentencebuilder',
  version,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
  experiments: { reactCompiler: true },
  extra: { privacyUrl: release.privacyUrl, termsUrl: release.termsUrl },
};

export default config;
