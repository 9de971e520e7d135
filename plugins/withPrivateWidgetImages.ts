import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const AUTHORITY_SUFFIX = '.rnwidget.imageprovider';

/** A grant lasts until the next reboot, after which the widget's update starts the app again. */
const KOTLIN_SOURCE = `    val widgetImagesUri = android.net.Uri.parse("content://" + packageName + "${AUTHORITY_SUFFIX}")
    val homeIntent = android.content.Intent(android.content.Intent.ACTION_MAIN)
      .addCategory(android.content.Intent.CATEGORY_HOME)
    val grantFlags = android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or
      android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION
    for (launcher in packageManager.queryIntentActivities(homeIntent, 0)) {
      try {
        grantUriPermission(launcher.activityInfo.packageName, widgetImagesUri, grantFlags)
      } catch (error: SecurityException) {
        android.util.Log.w("WidgetImages", "Granting access to a launcher failed", error)
      }
    }`;

const withUnexportedProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const attributes = {
      'android:name': PROVIDER_NAME,
      'android:authorities': `\${applicationId}${AUTHORITY_SUFFIX}`,
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    };
    Object.assign(application, { provider: [{ $: attributes }] });

    // From Android 11, an app sees only the packages that match one of its queries. This replaces
    // the template's query for browsers, which the app never opens.
    const homeIntent = {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
    };
    manifest.queries = [{ intent: [homeIntent] }];
    return modConfig;
  });

/**
 * react-native-android-widget serves the widget's picture, which shows a name and shifts, through a
 * provider that every app can read. This limits it to the installed launchers.
 */
const withPrivateWidgetImages: ConfigPlugin = (config) =>
  withMainApplication(withUnexportedProvider(config), (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'widget-image-access',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withPrivateWidgetImages;
