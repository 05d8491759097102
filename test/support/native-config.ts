import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

function runExpo(cliArguments: string[], appVariant = '') {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
}

/** Returns the manifest, property lists and Gradle properties that the config plugins produce. */
export function introspectNativeConfig(appVariant?: string) {
  const output = runExpo(['config', '--type', 'introspect', '--json'], appVariant);
  return JSON.parse(output)._internal.modResults;
}

/** Generates `android/` in a temporary project, and returns that project's directory. */
export function prebuildAndroidProject() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'scenestamp-prebuild-'));
  const excludedNames = ['.expo', '.git', '.gitignore', 'android', 'ios', 'package.json'];
  for (const name of readdirSync(PROJECT_ROOT).filter((other) => !excludedNames.includes(other))) {
    const sourcePath = path.join(PROJECT_ROOT, name);
    // The notification plugin rejects an icon whose real path is outside the project.
    if (name === 'assets')
      cpSync(sourcePath, path.join(projectDirectory, name), { recursive: true });
    else symlinkSync(sourcePath, path.join(projectDirectory, name));
  }
  // Prebuild rewrites package.json.
  cpSync(path.join(PROJECT_ROOT, 'package.json'), path.join(projectDirectory, 'package.json'));
  runExpo(['prebuild', projectDirectory, '--platform', 'android', '--no-install']);
  return projectDirectory;
}
