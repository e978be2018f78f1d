import { AndroidConfig, withAndroidManifest, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './with-android-file';

const EXCLUDED = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDED}
  </cloud-backup>
  <device-transfer>
${EXCLUDED}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_LINE = '    let delegate = ReactNativeDelegate()';

const EXCLUDE_FROM_ICLOUD = `    // Progress stays on this device, so MMKV's folder is kept out of iCloud backups.
    var progressFolder = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
    try? FileManager.default.createDirectory(at: progressFolder, withIntermediateDirectories: true)
    var progressValues = URLResourceValues()
    progressValues.isExcludedFromBackup = true
    try? progressFolder.setResourceValues(progressValues)

`;

/** From Android 12, `allowBackup: false` no longer stops a transfer between phones. */
const withNoAndroidTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(
    withAndroidFile(config, { path: 'main/res/xml/data_extraction_rules.xml', text: EXTRACTION_RULES }),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      return mod;
    },
  );

const withNoICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_FROM_ICLOUD)) return mod;
    if (!contents.includes(LAUNCH_LINE))
      throw new Error('AppDelegate.swift has changed: update plugins/with-no-backup.ts.');
    mod.modResults.contents = contents.replace(LAUNCH_LINE, EXCLUDE_FROM_ICLOUD + LAUNCH_LINE);
    return mod;
  });

export const withNoBackup: ConfigPlugin = (config) => withNoICloudBackup(withNoAndroidTransfer(config));
