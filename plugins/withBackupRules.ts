import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const XML_DIRECTORY = 'app/src/main/res/xml';

// Android skips an app's whole cloud backup above 25 MB, which a few dozen photos exceed. The
// database is beside the photos in the `file` domain, and stays included.
const PHOTO_EXCLUSION = '<exclude domain="file" path="photos/" />';

const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${PHOTO_EXCLUSION}
</full-backup-content>
`,
  // Android 12 and later. A device-to-device transfer has no rule, so it includes the photos.
  'data_extraction_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${PHOTO_EXCLUSION}
  </cloud-backup>
</data-extraction-rules>
`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const directory = path.join(androidConfig.modRequest.platformProjectRoot, XML_DIRECTORY);
      await mkdir(directory, { recursive: true });
      for (const [name, content] of Object.entries(RULE_FILES)) {
        await writeFile(path.join(directory, name), content);
      }
      return androidConfig;
    },
  ]);

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (androidConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(androidConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return androidConfig;
  });

export const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRuleFiles, withRuleAttributes]);
