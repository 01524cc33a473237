import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/** Naming one folder leaves out all else, the database included. `services/backups` fills it. */
const INCLUDE = '<include domain="file" path="backups" />';

/** By the manifest attribute that names them. Android reads the first up to 11, and then the second. */
const RULES = {
  fullBackupContent: `<full-backup-content>${INCLUDE}</full-backup-content>`,
  dataExtractionRules: `<data-extraction-rules><cloud-backup>${INCLUDE}</cloud-backup><device-transfer>${INCLUDE}</device-transfer></data-extraction-rules>`,
};

const resourceFor = (attribute: string): string => attribute.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Has Android back up one compressed copy of the garage, which keeps it inside the 25 MB quota. */
export const withBackupRules: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      for (const name of Object.keys(RULES)) $[`android:${name}`] = `@xml/${resourceFor(name)}`;
      return mod;
    }),
    [
      'android',
      (mod) => {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
        mkdirSync(folder, { recursive: true });
        for (const [name, rules] of Object.entries(RULES))
          writeFileSync(join(folder, `${resourceFor(name)}.xml`), `${rules}\n`);
        return mod;
      },
    ],
  );
