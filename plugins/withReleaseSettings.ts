import { withAppBuildGradle, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { readReleaseSettings } from './releaseEnvironment';

const CHECK_SCRIPT = 'plugins/checkReleaseSettings.ts';
const XCODE_PHASE_NAME = 'Check release settings';

// React Native's own phase uses the same test to decide whether to embed the JavaScript bundle.
const XCODE_SCRIPT = [
  'set -e',
  'case "$CONFIGURATION" in *Debug*) exit 0;; esac',
  'if [ -f "$PROJECT_DIR/.xcode.env" ]; then . "$PROJECT_DIR/.xcode.env"; fi',
  'if [ -f "$PROJECT_DIR/.xcode.env.local" ]; then . "$PROJECT_DIR/.xcode.env.local"; fi',
  'cd "$PROJECT_DIR/.."',
  `"$NODE_BINARY" --import tsx ${CHECK_SCRIPT} "$PRODUCT_BUNDLE_IDENTIFIER"`,
].join('\\n');

const GRADLE_TASK = `
def checkReleaseSettings = tasks.register("checkReleaseSettings", Exec) {
    workingDir rootDir.parentFile
    commandLine "node", "--import", "tsx", "${CHECK_SCRIPT}", android.defaultConfig.applicationId
}
tasks.configureEach { task ->
    if (task.name ==~ /pre.*ReleaseBuild/) task.dependsOn(checkReleaseSettings)
}
`;

/** The part of the `xcode` package's project that this plugin uses. The package has no types. */
interface XcodeProject {
  pbxItemByComment: (name: string, section: string) => unknown;
  getFirstTarget: () => { uuid: string };
  addBuildPhase: (
    files: string[],
    section: string,
    name: string,
    targetUuid: string,
    options: { shellPath: string; shellScript: string },
  ) => unknown;
}

function addCheckPhase(project: XcodeProject): void {
  const section = 'PBXShellScriptBuildPhase';
  if (project.pbxItemByComment(XCODE_PHASE_NAME, section)) return;
  project.addBuildPhase([], section, XCODE_PHASE_NAME, project.getFirstTarget().uuid, {
    shellPath: '/bin/sh',
    shellScript: XCODE_SCRIPT,
  });
}

const withXcodeCheck: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    addCheckPhase(projectConfig.modResults as XcodeProject);
    return projectConfig;
  });

const withGradleCheck: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const buildFile = gradleConfig.modResults;
    if (!buildFile.contents.includes(CHECK_SCRIPT)) buildFile.contents += GRADLE_TASK;
    return gradleConfig;
  });

/**
 * Sets the application ids and embeds the release settings. The check for missing settings is a
 * step of the native release builds, so no flag enables it, and prebuild and export need no settings.
 */
export const withReleaseSettings: ConfigPlugin = (config) => {
  const releaseSettings = readReleaseSettings(process.env);
  config.ios = { ...config.ios, bundleIdentifier: releaseSettings.iosBundleId };
  config.android = { ...config.android, package: releaseSettings.androidPackage };
  config.extra = { ...config.extra, releaseSettings };
  return withGradleCheck(withXcodeCheck(config));
};
