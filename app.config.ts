import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const APPLICATION_ID = 'app.rotatingshifts.planner';
const APP_GROUP_ID = `group.${APPLICATION_ID}`;

/** Must equal WIDGET_NAME in src/widget/widgetIdentifiers.ts. */
const WIDGET_NAME = 'TodayWidget';
const WIDGET_TITLE = 'Today';
const WIDGET_DESCRIPTION = 'Today’s shifts for your first profile.';
/** The shortest update period that Android honours. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const androidWidgetOptions: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAME,
      label: WIDGET_TITLE,
      description: WIDGET_DESCRIPTION,
      previewImage: './assets/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
    },
  ],
};

const iosWidgetOptions = {
  bundleIdentifier: `${APPLICATION_ID}.widget`,
  groupIdentifier: APP_GROUP_ID,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: WIDGET_TITLE,
      description: WIDGET_DESCRIPTION,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};

/** The reason codes are those of the linked libraries, plus 1C8F.1 for the App Group's defaults. */
const REQUIRED_REASONS_BY_API = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Shift Planner',
  slug: 'rotating-shift-scheduler',
  version: '1.0.0',
  scheme: 'shiftplanner',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS_BY_API).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: api,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#4549D0',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#F4F4F8',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0B0C10' },
      },
    ],
    // The interface is in English, so a right-to-left device locale must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    // Mods run in reverse order, so these two edit the output of expo-widgets.
    './plugins/withoutPushCapabilities.ts',
    './plugins/withWidgetPrivacyManifest.ts',
    ['expo-widgets', iosWidgetOptions],
    ['react-native-android-widget', androidWidgetOptions],
    './plugins/withPrivateWidgetImages.ts',
    './plugins/withoutReleaseInternetPermission.ts',
    './plugins/withAndroidBackupExclusion.ts',
    ['./plugins/withIosBackupExclusion.ts', { appGroupId: APP_GROUP_ID }],
  ],
};

export default config;
