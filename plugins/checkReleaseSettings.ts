// Xcode and Gradle run this script from the project root in each release build.
// Usage: node --import tsx plugins/checkReleaseSettings.ts APPLICATION_ID
import { existsSync } from 'node:fs';

import { listReleaseErrors } from './releaseEnvironment';

// Expo loads this file whatever NODE_ENV is, so the check sees the values that the build embeds.
const ENV_FILE = '.env.local';

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const errors = listReleaseErrors(process.env, process.argv[2] ?? '');
// Xcode lists a line that starts with "error:" as a build error.
for (const error of errors) console.error(`error: ${error} (see docs/release.md)`);
process.exitCode = errors.length > 0 ? 1 : 0;
