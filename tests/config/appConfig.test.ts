import { execFileSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

/** Returns the manifest, Gradle properties and Info.plist that the config plugins generate for `appVariant`. */
function introspectConfig(appVariant: string) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { android, ios } = JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }))._internal
    .modResults;
  const { manifest } = android.manifest;
  const listPermissions = (mergeRule?: string): string[] =>
    manifest['uses-permission']
      .filter(({ $ }: ManifestElement) => $['tools:node'] === mergeRule)
      .map(({ $ }: ManifestElement) => $['android:name']?.replace('android.permission.', ''))
      .sort();
  return {
    requestedPermissions: listPermissions(),
    removedPermissions: listPermissions('remove'),
    application: manifest.application[0].$,
    gradleProperties: android.gradleProperties,
    androidStrings: android.strings.resources.string,
    infoPlist: ios.infoPlist,
  };
}

describe('a release build', () => {
  const config = introspectConfig('production');

  it('requests only the Android permissions that the app uses', () => {
    expect(config.requestedPermissions).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the Android permissions that libraries would add', () => {
    expect(config.removedPermissions).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('turns Android backup off', () => {
    expect(config.application['android:allowBackup']).toBe('false');
  });

  it('raises the size limit of the AsyncStorage database', () => {
    expect(config.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  it('explains the camera and photo permissions on iOS, and declares no other', () => {
    const usageEntries = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('resume photo'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('resume photo'),
    });
  });

  it('keeps the layout left to right in every locale', () => {
    expect(config.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(config.androidStrings).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  it("follows the system's light or dark mode on iOS", () => {
    expect(config.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

it('keeps the network permission in a development build', () => {
  expect(introspectConfig('development').requestedPermissions).toContain('INTERNET');
});
