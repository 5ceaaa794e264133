import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '..');
const INPUT_PATHS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins', 'src'];
const APP_GROUPS = { 'com.apple.security.application-groups': ['group.com.example.ovenward'] };

/** Declared by libraries that Gradle fetches as binaries, according to their published sources. */
const BINARY_LIBRARY_PERMISSIONS = {
  // invertase/notifee, android/src/main/AndroidManifest.xml. It includes WorkManager's.
  notifeeCore: [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ],
  playBilling: ['com.android.vending.BILLING'],
};

let outputDirectory: string;

function runCommand(cwd: string, ...commandArguments: string[]) {
  const env = { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', ['--no-install', ...commandArguments], { cwd, env, stdio: 'pipe' });
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'ovenward-prebuild-'));
  for (const input of INPUT_PATHS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runCommand(outputDirectory, 'expo', 'prebuild', '--no-install');
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

function readOutput(file: string) {
  return readFileSync(path.join(outputDirectory, file), 'utf8');
}

function readPlist(file: string) {
  return { ...plist.parse(readOutput(file)) };
}

describe('the iOS project', () => {
  /** The paths of the files that a target copies into its bundle, relative to their groups. */
  function listResourcePaths(targetName: string) {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    return project.pbxResourcesBuildPhaseObj(targetUuid).files.map(({ value }) => {
      const { fileRef } = project.pbxBuildFileSection()[value];
      return IOSConfig.XcodeUtils.unquote(project.pbxFileReferenceSection()[fileRef].path);
    });
  }

  it('starts React Native from a scene', () => {
    expect(readPlist('ios/Ovenward/Info.plist')).toHaveProperty('UIApplicationSceneManifest');
    expect(readOutput('ios/Ovenward/AppDelegate.swift')).not.toContain('startReactNative');
  });

  it('declares the reason for its use of the App Group’s user defaults', () => {
    expect(readPlist('ios/Ovenward/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toEqual([
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
      },
    ]);
  });

  it.each([
    ['Ovenward', 'Ovenward/PrivacyInfo.xcprivacy'],
    ['ExpoWidgetsTarget', '../Ovenward/PrivacyInfo.xcprivacy'],
  ])('bundles the privacy manifest in the target %s', (targetName, expectedPath) => {
    expect(listResourcePaths(targetName)).toContain(expectedPath);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'states the purpose in %s',
    (key) => {
      expect(readPlist('ios/Ovenward/Info.plist')[key]).toContain('for the journal');
    },
  );

  it('embeds a widget extension', () => {
    const project = readOutput('ios/Ovenward.xcodeproj/project.pbxproj');
    expect(project).toMatch(/productType = "com.apple.product-type.app-extension"/);
    expect(project).toMatch(/ExpoWidgetsTarget.appex in Embed Foundation Extensions/);
  });

  it.each([
    ['HomeWidget', '[.systemSmall, .systemMedium]'],
    ['LockScreenWidget', '[.accessoryCircular, .accessoryRectangular, .accessoryInline]'],
  ])('gives %s the families %s', (name, families) => {
    expect(readOutput(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(
      `.supportedFamilies(${families})`,
    );
  });

  it('supports Live Activities', () => {
    expect(readPlist('ios/Ovenward/Info.plist').NSSupportsLiveActivities).toBe(true);
    expect(readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
  });

  it('translates the widget gallery', () => {
    expect(readOutput('ios/ExpoWidgetsTarget/zh-Hant.lproj/Localizable.strings')).toContain(
      '"Bake countdown" = "烘焙倒數";',
    );
  });

  it('entitles the app to the App Group and time-sensitive notifications only', () => {
    expect(readPlist('ios/Ovenward/Ovenward.entitlements')).toEqual({
      ...APP_GROUPS,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('entitles the extension to the App Group only', () => {
    expect(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(APP_GROUPS);
  });

  it('asks for the camera and the photo library, and for no background mode', () => {
    const keys = Object.keys(readPlist('ios/Ovenward/Info.plist'));
    expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key)).sort()).toEqual([
      'NSCameraUsageDescription',
      // The development client's. A build phase removes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('removes the local network keys from a release', () => {
    expect(readOutput('ios/Ovenward.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });
});

describe('the Android project', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  function parsePermissions(manifest: string) {
    return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
      ([element, name]) => ({
        name: name.replace('android.permission.', ''),
        isRemoved: element.includes('tools:node="remove"'),
      }),
    );
  }

  /** The release manifests of the libraries that autolinking adds to the build. */
  function readLibraryManifests() {
    const runAutolinking = (command: string) =>
      JSON.parse(
        runCommand(PROJECT_ROOT, 'expo-modules-autolinking', command, '-p', 'android', '--json'),
      );
    const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
    const reactNativeProjects = Object.values(
      runAutolinking('react-native-config').dependencies,
    ).map(({ platforms }) => platforms.android);
    return [...expoProjects, ...reactNativeProjects]
      .flatMap(({ sourceDir }) => [`${sourceDir}/src/main`, `${sourceDir}/src/release`])
      .map((directory) => path.join(directory, 'AndroidManifest.xml'))
      .filter((file) => existsSync(file))
      .map((file) => readFileSync(file, 'utf8'));
  }

  it('declares the widget receiver', () => {
    expect(readManifest()).toMatch(/<receiver android:name=".widget.HomeWidget"/);
    expect(readOutput('android/app/src/main/res/xml/widgetprovider_homewidget.xml')).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  it('translates the widget picker', () => {
    expect(readOutput('android/app/src/main/res/values-b+zh+Hans/widget_strings.xml')).toContain(
      '<string name="widget_name">烘焙倒计时</string>',
    );
  });

  it("adds a Maven repository that holds Notifee's core", () => {
    const [, repository] = /url "\$rootDir\/(.*notifee.*)"/.exec(
      readOutput('android/build.gradle'),
    );
    const artifact = path.join(outputDirectory, 'android', repository, 'app/notifee/core');
    expect(existsSync(artifact)).toBe(true);
  });

  it.each([
    ['fullBackupContent', 'backup_rules'],
    ['dataExtractionRules', 'data_extraction_rules'],
  ])('excludes photos from the cloud backup through %s', (attribute, name) => {
    expect(readManifest()).toContain(`android:${attribute}="@xml/${name}"`);
    expect(readOutput(`android/app/src/main/res/xml/${name}.xml`)).toContain(
      '<exclude domain="file" path="photos/" />',
    );
  });

  it('has the notification icon', () => {
    const icon = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';
    expect(existsSync(path.join(outputDirectory, icon))).toBe(true);
  });

  it('has only the permissions that the app uses once the libraries are merged in', () => {
    const permissions = [readManifest(), ...readLibraryManifests()].flatMap(parsePermissions);
    const names = new Set([
      ...permissions.map(({ name }) => name),
      ...Object.values(BINARY_LIBRARY_PERMISSIONS).flat(),
    ]);
    for (const { name, isRemoved } of parsePermissions(readManifest())) {
      if (isRemoved) names.delete(name);
    }
    expect([...names].sort()).toEqual([
      'ACCESS_NETWORK_STATE', // The offline check.
      'CAMERA',
      'INTERNET', // The dough check.
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED', // Reminders are set again after a restart.
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE', // Haptics and reminders.
      'WAKE_LOCK', // Background tasks for reminder actions and the widget.
      'WRITE_EXTERNAL_STORAGE', // expo-image-picker's camera needs it up to Android 9.
      'com.android.vending.BILLING',
    ]);
  });
});
