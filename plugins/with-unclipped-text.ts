import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const TEXT_STYLE = { name: 'UnclippedText', parent: 'Widget.AppCompat.TextView' };

/** Android 15 draws text wider than React Native 0.86 measures it, so the last word can vanish from a tile. */
export const withUnclippedText: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    const items = [
      { parent: TEXT_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
      { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${TEXT_STYLE.name}` },
    ];
    for (const item of items) mod.modResults = assignStylesValue(mod.modResults, { add: true, ...item });
    return mod;
  });
