import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { PROJECT_ROOT } from '../support/native-config';

// Expo binds Swift to TypeScript by name at run time, so no compiler can find a mismatch between them.

const MODULES = [
  { directory: 'modules/accessory-link', name: 'AccessoryLink' },
  { directory: 'modules/interval-notifications', name: 'IntervalNotifications' },
  { directory: 'modules/private-directory', name: 'PrivateDirectory' },
];

function findMatches(filePath: string, pattern: RegExp) {
  return Array.from(readFileSync(filePath, 'utf8').matchAll(pattern), ([, match]) => match);
}

function getModulePath({ directory, name }: (typeof MODULES)[number]) {
  return `${directory}/ios/${name}Module.swift`;
}

test.each(MODULES)('$name has the name that its TypeScript requires', (module) => {
  expect(findMatches(getModulePath(module), /\bName\("(\w+)"\)/g)).toEqual(
    findMatches(`${module.directory}/index.ts`, /requireNativeModule<\w+>\('(\w+)'\)/g),
  );
});

test.each(MODULES)('$name has the functions that its TypeScript declares', (module) => {
  expect(findMatches(getModulePath(module), /AsyncFunction\("(\w+)"\)/g)).toEqual(
    findMatches(`${module.directory}/index.ts`, /^ {2}(\w+)\(.*Promise</gm),
  );
});

test('IntervalNotification has the same fields in Swift and TypeScript', () => {
  const [, module] = MODULES;
  expect(findMatches(getModulePath(module), /@Field var (\w+)/g)).toEqual(
    findMatches(`${module.directory}/index.ts`, /^ {2}(\w+): /gm),
  );
});

function resolveAutolinking() {
  return execFileSync(
    'node_modules/.bin/expo-modules-autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
}

test('AsyncStorage is built from its patched source, not from the precompiled framework', () => {
  expect(JSON.parse(resolveAutolinking()).configuration.buildFromSource).toContain(
    '@react-native-async-storage/async-storage',
  );
});

test('autolinking finds every local module', () => {
  const output = resolveAutolinking();
  for (const { name } of MODULES) {
    expect(output).toContain(`"podName":"${name}"`);
    expect(output).toContain(`"${name}Module"`);
  }
});
