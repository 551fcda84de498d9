import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_DIRECTORY} from '../../dev/scripts/environment';
import {runExpo, runScript} from '../../dev/scripts/runCommand';
import {dependencies} from '../../package.json';

/** A library update that asks for anything else fails CI until someone has reviewed it. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this one, to find Metro.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const USES_PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

interface PermissionElement {
  $: {'android:name': string; 'tools:node'?: string};
}

interface NativeConfiguration {
  android: {manifest: {manifest: {'uses-permission': PermissionElement[]}}};
  ios: {
    infoPlist: Record<string, unknown>;
    entitlements: Record<string, unknown>;
  };
}

/** The manifest, Info.plist and entitlements that app.json and its plugins produce. */
function readNativeConfiguration(): NativeConfiguration {
  const json = runExpo(['config', '--type', 'introspect', '--json'], {
    capturesOutput: true,
  });
  return JSON.parse(json)._internal.modResults;
}

/** Gradle merges each library's manifest into the app's, which introspection does not show. */
function readLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map(name =>
      path.join(
        PROJECT_DIRECTORY,
        'node_modules',
        name,
        'android/src/main/AndroidManifest.xml',
      ),
    )
    .filter(manifestPath => existsSync(manifestPath))
    .flatMap(manifestPath => [
      ...readFileSync(manifestPath, 'utf8').matchAll(USES_PERMISSION_PATTERN),
    ])
    .map(match => match[1]);
}

function checkAndroid({android}: NativeConfiguration) {
  const permissions = new Set(readLibraryPermissions());
  for (const {$: attributes} of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  const names = [...permissions].map(name =>
    name.replace('android.permission.', ''),
  );
  assert.deepEqual(names.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkIos({ios}: NativeConfiguration) {
  const usageKeys = Object.keys(ios.infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes ?? [], []);
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
}

runScript(() => {
  const configuration = readNativeConfiguration();
  checkAndroid(configuration);
  checkIos(configuration);
  console.log('The iOS and Android permissions are the expected ones.');
});
