import { IOSConfig } from 'expo/config-plugins';

/** expo-widgets fixes this name. */
export const IOS_TARGET_NAME = 'ExpoWidgetsTarget';

/** The part of the `xcode` package's project that this module uses. The package has no types. */
export interface XcodeProject {
  buildPhase: (name: string, targetUuid: string) => string | undefined;
  addBuildPhase: (files: string[], section: string, name: string, targetUuid: string) => unknown;
}

/** Copies `filepath`, which is relative to the widget extension's directory, into its bundle. */
export function addWidgetResource(
  project: XcodeProject,
  groupName: string,
  filepath: string,
): void {
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET_NAME);
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    groupName,
    targetUuid,
    filepath,
    isBuildFile: true,
  });
}
