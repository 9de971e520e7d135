import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * The flag is set on directories, because it covers their later contents and a file loses it when
 * it is replaced. expo-sqlite stores in Documents/SQLite, and expo-widgets in the App Group's
 * UserDefaults.
 */
function buildSwiftSource(appGroupId: string): string {
  return `    let fileManager = FileManager.default
    let dataDirectories: [URL?] = [
      fileManager.urls(for: .documentDirectory, in: .userDomainMask).first?
        .appendingPathComponent("SQLite", isDirectory: true),
      fileManager.containerURL(forSecurityApplicationGroupIdentifier: "${appGroupId}")?
        .appendingPathComponent("Library/Preferences", isDirectory: true),
    ]
    for dataDirectory in dataDirectories {
      guard var directoryUrl = dataDirectory else { continue }
      do {
        try fileManager.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
        var resourceValues = URLResourceValues()
        resourceValues.isExcludedFromBackup = true
        try directoryUrl.setResourceValues(resourceValues)
      } catch {
        NSLog("Excluding %@ from backup failed: %@", directoryUrl.path, error.localizedDescription)
      }
    }`;
}

/** Excludes the database and the widget's data from iCloud and computer backups at each launch. */
const withIosBackupExclusion: ConfigPlugin<{ appGroupId: string }> = (config, { appGroupId }) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws if the anchor is missing, so a changed template fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: buildSwiftSource(appGroupId),
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
