import { execFileSync } from 'node:child_process';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';
import reanimatedPackage from 'react-native-reanimated/package.json';

type IntrospectedConfig = ExpoConfig & {
  _internal: {
    modResults: { ios: { infoPlist: InfoPlist }; android: { manifest: AndroidManifest } };
  };
};

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  ),
) as IntrospectedConfig;

test('both platforms have the same build number', () => {
  expect(config.android?.versionCode).toBe(Number(config.ios?.buildNumber));
});

test('Reanimated is at least 4.5.5, which keeps animated values through a stall', () => {
  expect(
    reanimatedPackage.version.localeCompare('4.5.5', 'en', { numeric: true }),
  ).toBeGreaterThanOrEqual(0);
});

describe('Info.plist', () => {
  const { infoPlist } = config._internal.modResults.ios;

  test('declares the scene delegate that iOS 27 requires', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  test.each([
    'public.json',
    'public.plain-text',
    'public.comma-separated-values-text',
    'org.openxmlformats.spreadsheetml.sheet',
  ])('declares the document type %s', (contentType) => {
    expect(infoPlist).toHaveProperty(
      'CFBundleDocumentTypes.0.LSItemContentTypes',
      expect.arrayContaining([contentType]),
    );
  });

  test('asks for a copy of an opened file, because Linking drops the access to an original', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe('the main activity', () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
    config._internal.modResults.android.manifest,
  );

  test.each([
    'fontScale',
    'density',
    'locale',
    'layoutDirection',
    'screenSize',
    'smallestScreenSize',
    'uiMode',
  ])('is not recreated when %s changes', (configChange) => {
    expect(activity.$['android:configChanges']?.split('|')).toContain(configChange);
  });

  test.each([
    'application/json',
    'text/plain',
    'text/csv',
    'text/comma-separated-values',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ])('opens files of type %s', (mimeType) => {
    const viewFilter = activity['intent-filter']?.find(
      ({ action }) => action?.[0]?.$['android:name'] === 'android.intent.action.VIEW',
    );

    expect(viewFilter?.category).toEqual([
      { $: { 'android:name': 'android.intent.category.DEFAULT' } },
    ]);
    expect(viewFilter?.data).toContainEqual({ $: { 'android:mimeType': mimeType } });
  });

  test('receives an opened file in its running instance', () => {
    expect(activity.$['android:launchMode']).toBe('singleTask');
  });
});
