import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_CLI_PATH, PROJECT_DIRECTORY, runExpoScript } from '../src/testing/runExpoScript';
import { WIDGET_NAME, WIDGET_URL } from '../src/widget/widgetIdentifiers';

const APP_GROUP_ID = 'group.app.rotatingshifts.planner';
const WIDGET_URL_SCHEME = new URL(WIDGET_URL).protocol.slice(0, -1);
const PREBUILD_TIMEOUT_MS = 180_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

const resolvePath = (relativePath) => path.join(outputDirectory, relativePath);
const readText = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');
const readPlist = (relativePath) => plist.parse(readText(relativePath));
const readXml = (relativePath) => XML.readXMLAsync({ path: resolvePath(relativePath) });

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), resolvePath(name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), resolvePath('node_modules'));
  runExpoScript([EXPO_CLI_PATH, 'prebuild', '--no-install'], outputDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  function findTarget(targetName) {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
    const [targetId, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    return { ...target, resourceFiles: project.pbxResourcesBuildPhaseObj(targetId).files };
  }

  test('has a widget extension target', () => {
    expect(findTarget('ExpoWidgetsTarget').productType).toContain('app-extension');
  });

  test('offers the widget that the app publishes to, in small and medium', () => {
    const source = readText(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`);

    expect(source).toContain('.supportedFamilies([.systemSmall, .systemMedium])');
  });

  describe.each(['ShiftPlanner', 'ExpoWidgetsTarget'])('the %s target', (targetName) => {
    test('has the App Group as its only entitlement', () => {
      expect(readPlist(`ios/${targetName}/${targetName}.entitlements`)).toEqual({
        'com.apple.security.application-groups': [APP_GROUP_ID],
      });
    });

    test('bundles the privacy manifest once', () => {
      const { resourceFiles } = findTarget(targetName);

      const manifests = resourceFiles.filter(({ comment }) => comment.includes('.xcprivacy'));
      expect(manifests).toHaveLength(1);
    });
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('ios/ShiftPlanner/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("declares the reason for reading the App Group's UserDefaults", () => {
    const manifest = readPlist('ios/ShiftPlanner/PrivacyInfo.xcprivacy');

    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });

  test('does not declare Live Activities', () => {
    expect(readText('ios/ShiftPlanner/Info.plist')).not.toContain('LiveActivities');
  });

  test('excludes the database and the App Group from backup before React Native starts', () => {
    const [launchSource] = readText('ios/ShiftPlanner/AppDelegate.swift').split('startReactNative');

    expect(launchSource).toContain('"SQLite"');
    expect(launchSource).toContain(`"${APP_GROUP_ID}"`);
    expect(launchSource).toContain('isExcludedFromBackup = true');
  });

  test("handles the widget's URL", () => {
    const infoPlist = readPlist('ios/ShiftPlanner/Info.plist');

    expect(IOSConfig.Scheme.getSchemesFromPlist(infoPlist)).toContain(WIDGET_URL_SCHEME);
  });
});

describe('Android', () => {
  const readManifest = (sourceSet) => readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  const readApplication = async () => (await readManifest('main')).manifest.application[0];

  async function listPermissions(sourceSet, mergeRule) {
    const { manifest } = await readManifest(sourceSet);
    return manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  test('has a private receiver for the widget that the app publishes to', async () => {
    const { receiver } = await readApplication();

    expect(receiver.map(({ $ }) => $)).toMatchObject([
      { 'android:name': `.widget.${WIDGET_NAME}`, 'android:exported': 'false' },
    ]);
  });

  test("overrides the widget library's image provider so that it is not exported", async () => {
    const librarySource = 'node_modules/react-native-android-widget/android/src/main';
    const { manifest } = await readXml(`${librarySource}/AndroidManifest.xml`);
    const [{ $: libraryAttributes }] = manifest.application[0].provider;

    expect((await readApplication()).provider.map(({ $ }) => $)).toMatchObject([
      {
        'android:name': manifest.$.package + libraryAttributes['android:name'],
        'android:authorities': libraryAttributes['android:authorities'],
        'android:exported': 'false',
        'tools:replace': 'android:exported',
      },
    ]);
  });

  test('grants launchers access to the widget images at start', () => {
    const packageDirectory = 'android/app/src/main/java/app/rotatingshifts/planner';

    expect(readText(`${packageDirectory}/MainApplication.kt`)).toMatch(
      /super\.onCreate\(\).*CATEGORY_HOME.*grantUriPermission\(.*loadReactNative/s,
    );
  });

  test('can see the installed launchers', async () => {
    const { manifest } = await readManifest('main');

    expect(JSON.stringify(manifest.queries)).toContain('android.intent.category.HOME');
  });

  test('updates the widget every 30 minutes', async () => {
    const xml = await readXml('android/app/src/main/res/xml/widgetprovider_todaywidget.xml');

    expect(xml['appwidget-provider'].$['android:updatePeriodMillis']).toBe('1800000');
  });

  test('keeps the English interface left-to-right in every locale', () => {
    expect(readText('android/app/src/main/res/values/strings.xml')).toMatch(/supportsRTL.*>false</);
  });

  test('has a preview image for the widget picker', () => {
    const imagePath = resolvePath('android/app/src/main/res/drawable/todaywidget_preview.png');

    expect(existsSync(imagePath)).toBe(true);
  });

  test('requests only INTERNET, for Metro, and VIBRATE', async () => {
    expect(await listPermissions('main', undefined)).toEqual(['INTERNET', 'VIBRATE']);
  });

  test('removes INTERNET from release builds', async () => {
    expect(await listPermissions('release', 'remove')).toEqual(['INTERNET']);
  });

  test('removes the storage and overlay permissions', async () => {
    expect(await listPermissions('main', 'remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('turns off backup and refers to the extraction rules', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    "excludes the app's files from %s",
    async (tag) => {
      const xml = await readXml('android/app/src/main/res/xml/data_extraction_rules.xml');

      const [{ exclude }] = xml['data-extraction-rules'][tag];
      expect(exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
    },
  );

  test("handles the widget's URL", async () => {
    const schemes = AndroidConfig.Scheme.getSchemesFromManifest(await readManifest('main'));

    expect(schemes).toContain(WIDGET_URL_SCHEME);
  });
});
