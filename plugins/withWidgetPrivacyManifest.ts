import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** The name that expo-widgets gives to the extension's target. */
const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

/**
 * Copies the app's privacy manifest into the widget extension. The extension reads UserDefaults,
 * and each bundle declares its own use of such APIs.
 */
const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [targetId, target] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
    const buildPhases: { comment: string }[] = target.buildPhases;
    if (buildPhases.some(({ comment }) => comment === 'Resources')) return modConfig;

    const appManifest = project.hasFile(`${modConfig.modRequest.projectName}/${MANIFEST_NAME}`);
    if (!appManifest) throw new Error(`Expected ${MANIFEST_NAME} in the Xcode project`);
    const fileReferences = project.pbxFileReferenceSection();
    const fileRef = Object.keys(fileReferences).find((id) => fileReferences[id] === appManifest);

    const buildFile = {
      uuid: project.generateUuid(),
      fileRef,
      basename: MANIFEST_NAME,
      group: 'Resources',
      target: targetId,
    };
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId);
    project.addToPbxBuildFileSection(buildFile);
    project.addToPbxResourcesBuildPhase(buildFile);
    return modConfig;
  });

export default withWidgetPrivacyManifest;
