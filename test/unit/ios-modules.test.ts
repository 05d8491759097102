import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from '../support/native-config';

const autolinking = JSON.parse(
  execFileSync(
    'node_modules/.bin/expo-modules-autolinking',
    ['resolve', '--platform', 'apple', '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  ),
);

test('AsyncStorage is built from its patched source, not from the precompiled framework', () => {
  expect(autolinking.configuration.buildFromSource).toContain(
    '@react-native-async-storage/async-storage',
  );
});

test.each(['AccessoryLink', 'IntervalNotifications', 'PrivateDirectory'])(
  'autolinking finds the local module %s',
  (name) => {
    expect(autolinking.modules).toContainEqual(
      expect.objectContaining({
        pods: [expect.objectContaining({ podName: name })],
        modules: [expect.objectContaining({ class: `${name}Module` })],
      }),
    );
  },
);
