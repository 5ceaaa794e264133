import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withDangerousMod,
  withXcodeProject,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { addWidgetResource, IOS_TARGET_NAME, type XcodeProject } from './widgetTarget';
import { widgets as en } from '../src/i18n/en/widgets';
import { widgets as zhHans } from '../src/i18n/zh-Hans/widgets';
import { widgets as zhHant } from '../src/i18n/zh-Hant/widgets';

const TRANSLATIONS = [
  { language: 'en', androidDirectory: 'values', gallery: en.gallery },
  { language: 'zh-Hans', androidDirectory: 'values-b+zh+Hans', gallery: zhHans.gallery },
  { language: 'zh-Hant', androidDirectory: 'values-b+zh+Hant', gallery: zhHant.gallery },
];

const GALLERY_KEYS = ['name', 'home', 'lockScreen'] as const;

/** SwiftUI looks a gallery string up by its English text, in the extension's own bundle. */
const withIosGalleryText: ConfigPlugin = (config) =>
  withXcodeProject(config, async (iosConfig) => {
    const project = iosConfig.modResults as XcodeProject;
    for (const { language, gallery } of TRANSLATIONS) {
      const groupName = `${IOS_TARGET_NAME}/${language}.lproj`;
      const directory = path.join(iosConfig.modRequest.platformProjectRoot, groupName);
      const lines = GALLERY_KEYS.map(
        (key) => `${JSON.stringify(en.gallery[key])} = ${JSON.stringify(gallery[key])};\n`,
      );
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'Localizable.strings'), lines.join(''));
      addWidgetResource(project, groupName, `${language}.lproj/Localizable.strings`);
    }
    return iosConfig;
  });

const withAndroidGalleryText: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const resourceRoot = path.join(
        androidConfig.modRequest.platformProjectRoot,
        'app/src/main/res',
      );
      const { buildResourceItem } = AndroidConfig.Resources;
      for (const { androidDirectory, gallery } of TRANSLATIONS) {
        const items = [
          buildResourceItem({ name: 'widget_name', value: gallery.name }),
          buildResourceItem({ name: 'widget_description', value: gallery.home }),
        ];
        await XML.writeXMLAsync({
          path: path.join(resourceRoot, androidDirectory, 'widget_strings.xml'),
          xml: { resources: { string: items } },
        });
      }
      return androidConfig;
    },
  ]);

/** Translates the widgets' names and descriptions in the system's widget gallery. */
export const withWidgetGalleryText: ConfigPlugin = (config) =>
  withAndroidGalleryText(withIosGalleryText(config));
