import { getKeyGroups, recoveryKeyFormSchema } from '@/lib/validations/recovery-key-form';

import { RECOVERY_KEY } from '../../support/backup-driver';

test.each([
  ['as it is shown', getKeyGroups(RECOVERY_KEY).join(' ')],
  ['with dashes', '0011-2233-4455-6677-8899-aabb-ccdd-eeff'],
  ['with long dashes and line breaks', ' 0011–2233—4455 6677\r\n8899 AaBb ccdd eeff\n'],
  ['with letters for 0 and 1', 'OoIl 2233 4455 6677 8899 AABB CCDD EEFF'],
])('a key is accepted %s', (_name, key) => {
  expect(recoveryKeyFormSchema.parse({ key })).toEqual({ key: RECOVERY_KEY });
});

test.each([
  [RECOVERY_KEY.slice(1), 'A key has 32 characters, and this has 31.'],
  [`${RECOVERY_KEY.slice(1)}z`, 'A key has only 0–9 and A–F, and this has “Z”.'],
])('"%s" is refused with its cause', (key, expected) => {
  expect(recoveryKeyFormSchema.safeParse({ key }).error?.issues[0].message).toBe(expected);
});
