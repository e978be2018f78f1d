import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './with-android-file';

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Takes INTERNET from the release build type alone, since a development build needs it to reach Metro. */
export const withOfflineRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, { path: 'release/AndroidManifest.xml', text: MANIFEST });
