import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** The configuration changes that Expo's template does not declare. */
const ADDED_CONFIG_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'navigation',
];

/**
 * Android recreates the activity on each configuration change that it does not declare. That
 * discards unsaved forms and unregisters the directory picker (expo/expo#50386).
 */
const withAndroidConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    const configChanges = new Set([...declaredChanges, ...ADDED_CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });

export default withAndroidConfigChanges;
