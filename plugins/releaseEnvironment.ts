import {
  DEVELOPMENT_SETTINGS,
  releaseSettingsSchema,
  type ReleaseSettings,
} from '../src/domain/releaseSettings';

type Environment = Record<string, string | undefined>;

const VARIABLE_NAMES: Record<string, string> = {
  iosBundleId: 'OVENWARD_IOS_BUNDLE_ID',
  androidPackage: 'OVENWARD_ANDROID_PACKAGE',
  monthlyProductId: 'OVENWARD_MONTHLY_PRODUCT_ID',
  yearlyProductId: 'OVENWARD_YEARLY_PRODUCT_ID',
  playLicenseKey: 'OVENWARD_PLAY_LICENSE_KEY',
  supportEmail: 'OVENWARD_SUPPORT_EMAIL',
  prioritySupportEmail: 'OVENWARD_PRIORITY_SUPPORT_EMAIL',
  doughCheckUrl: 'OVENWARD_DOUGH_CHECK_URL',
} satisfies Record<keyof ReleaseSettings, string>;

const PLACEHOLDER_PATTERN = /^com\.example\.|[@./]example\.(com|net|org)\b|\/\/localhost\b/;

/** Unset and blank variables take their development defaults. Throws on a malformed value. */
export function readReleaseSettings(environment: Environment): ReleaseSettings {
  const entries = Object.entries(VARIABLE_NAMES).flatMap(([key, name]) => {
    const value = environment[name]?.trim();
    return value ? [[key, value] as const] : [];
  });
  const result = releaseSettingsSchema.safeParse({
    ...DEVELOPMENT_SETTINGS,
    ...Object.fromEntries(entries),
  });
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message }) => `${VARIABLE_NAMES[path.join()]}: ${message}`,
  );
  throw new Error(messages.join('\n'));
}

/**
 * Returns one message per reason why `environment` cannot make a release. `nativeApplicationId` is
 * the id in the Xcode or Gradle project, which is stale when prebuild ran with other settings.
 */
export function listReleaseErrors(environment: Environment, nativeApplicationId: string): string[] {
  const settings = readReleaseSettings(environment);
  const errors = Object.values(VARIABLE_NAMES).flatMap((name) => {
    const value = environment[name]?.trim();
    if (!value) return [`${name} is not set`];
    return PLACEHOLDER_PATTERN.test(value) ? [`${name} is a placeholder: ${value}`] : [];
  });
  if (errors.length > 0) return errors;

  if (!settings.doughCheckUrl.startsWith('https://')) {
    errors.push(`OVENWARD_DOUGH_CHECK_URL must use HTTPS, received ${settings.doughCheckUrl}`);
  }
  if (settings.monthlyProductId === settings.yearlyProductId) {
    errors.push(`The two product ids must differ, both are ${settings.yearlyProductId}`);
  }
  if (![settings.iosBundleId, settings.androidPackage].includes(nativeApplicationId)) {
    errors.push(`The native project has the id ${nativeApplicationId}; run expo prebuild --clean`);
  }
  return errors;
}
