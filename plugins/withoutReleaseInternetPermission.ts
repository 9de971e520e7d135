import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

/**
 * Removes INTERNET from release builds, including the declarations that libraries merge in.
 * `android.blockedPermissions` would also remove it from development builds, which need Metro.
 */
const withoutReleaseInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          'uses-permission': [
            { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
          ],
          queries: [],
        },
      });
      return modConfig;
    },
  ]);

export default withoutReleaseInternetPermission;
