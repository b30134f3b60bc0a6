import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { EXPO_ENVIRONMENT } from '../../dev/expo-environment';

const APP_FILES = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const IOS_DIRECTORY = 'ios/AllOneHabitTracker';

// Prebuild writes android/, ios/ and package.json, so it runs on a copy of the app.
const projectDirectory = mkdtempSync(join(tmpdir(), 'all-one-prebuild-'));

function runTool(name, args) {
  return execFileSync(resolve('node_modules/.bin', name), args, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function resolveAndroidModules(command) {
  return JSON.parse(
    runTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']),
  );
}

function listManifestPaths() {
  const expoProjects = resolveAndroidModules('resolve').modules.flatMap(
    (module) => module.projects ?? [],
  );
  const reactNativeProjects = Object.values(
    resolveAndroidModules('react-native-config').dependencies,
  ).map((dependency) => dependency.platforms.android);
  return [
    { sourceDir: join(projectDirectory, 'android/app') },
    ...expoProjects,
    ...reactNativeProjects,
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

/** Merges the app's and the linked packages' permissions, as Gradle does. */
async function listAndroidPermissions() {
  const manifests = await Promise.all(
    listManifestPaths().map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => ({ name: $['android:name'], isRemoval: $['tools:node'] === 'remove' }));
  const removedNames = entries.filter((entry) => entry.isRemoval).map((entry) => entry.name);
  return [...new Set(entries.map((entry) => entry.name))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

beforeAll(() => {
  for (const name of APP_FILES)
    cpSync(join('apps/mobile', name), join(projectDirectory, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runTool('expo', ['prebuild', '--no-install']);
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('declares only the permissions that the app uses', async () => {
    expect(await listAndroidPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.health.READ_STEPS',
    ]);
  });

  it('sets the minSdkVersion that Health Connect requires', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it('declares the widget with a 30-minute update period', () => {
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain('.widget.Today');
    expect(readProjectFile('android/app/src/main/res/xml/widgetprovider_today.xml')).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  it.each(['step-recording', 'secure-window'])('links the %s module', (moduleName) => {
    const packageNames = resolveAndroidModules('resolve').modules.map(
      (module) => module.packageName,
    );

    expect(packageNames).toContain(moduleName);
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('converts %s to the privacy link', (action) => {
    const activity = readProjectFile(
      'android/app/src/main/java/app/allone/habittracker/MainActivity.kt',
    );

    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(action);
    expect(activity).toContain(action);
    expect(activity).toContain('"allone://health-privacy"');
    expect(activity).toMatch(
      /fun onCreate\([^}]*convertHealthPrivacyIntent\(intent\)[^}]*super\.onCreate/,
    );
  });
});

describe('iOS', () => {
  it('has a usage description for only the permissions that the app uses', () => {
    const keys = readProjectFile(`${IOS_DIRECTORY}/Info.plist`).match(/NS\w+UsageDescription/g);

    // expo-dev-client adds the local network key, and a build phase removes it from release builds.
    expect(keys).toEqual([
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('explains the motion permission', () => {
    expect(readProjectFile(`${IOS_DIRECTORY}/Info.plist`)).toContain(
      'motion sensor counts your steps',
    );
  });

  it('declares no background mode', () => {
    expect(readProjectFile(`${IOS_DIRECTORY}/Info.plist`)).not.toContain('UIBackgroundModes');
  });

  it('has no push entitlement', () => {
    expect(readProjectFile(`${IOS_DIRECTORY}/AllOneHabitTracker.entitlements`)).not.toContain(
      'aps-environment',
    );
  });
});
