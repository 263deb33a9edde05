import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkReleaseBundle } from './phoneChecks/bundle';
import {
  checkAutolinking,
  checkCodegen,
  checkRuntimeDependencies,
} from './phoneChecks/libraries';
import {
  checkAndroidPermissions,
  checkIosPermissions,
} from './phoneChecks/permissions';
import { PLATFORMS, readCliConfig } from './phoneChecks/project';

function runCheck(checkName: string, check: () => void): void {
  try {
    check();
    console.log(`PASS ${checkName}`);
  } catch (error) {
    console.error(`FAIL ${checkName}\n${String(error)}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tilewright-'));
// Metro caches under TMPDIR, where a shared cache could be stale or unwritable.
process.env.TMPDIR = outputDirectory;

try {
  const cliConfig = readCliConfig();
  runCheck('runtime dependencies', checkRuntimeDependencies);
  runCheck('android permissions', () => checkAndroidPermissions(cliConfig));
  runCheck('ios permissions', checkIosPermissions);
  for (const platform of PLATFORMS) {
    runCheck(`${platform} autolinking`, () =>
      checkAutolinking(platform, cliConfig),
    );
    runCheck(`${platform} codegen`, () =>
      checkCodegen(platform, outputDirectory),
    );
    runCheck(`${platform} release bundle`, () =>
      checkReleaseBundle(platform, outputDirectory),
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
