import { z } from 'zod';

const KEY_LENGTH = 32;

/** Returns the groups of four in which a key is shown. */
export function getKeyGroups(key: string): string[] {
  return key.toUpperCase().match(/.{4}/g) ?? [];
}

/** A key has no O, I or L, so each is read as the digit that it resembles. */
function normalizeKey(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s\u200b\u2010-\u2015._,-]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
}

function findKeyError(key: string): string | null {
  const [invalidCharacter] = /[^0-9a-f]/u.exec(key) ?? [];
  if (invalidCharacter) {
    return `A key has only 0–9 and A–F, and this has “${invalidCharacter.toUpperCase()}”.`;
  }
  return key.length === KEY_LENGTH
    ? null
    : `A key has ${KEY_LENGTH} characters, and this has ${key.length}.`;
}

export const recoveryKeyFormSchema = z.object({
  key: z
    .string()
    .transform(normalizeKey)
    .superRefine((key, context) => {
      const message = findKeyError(key);
      if (message) context.addIssue({ code: 'custom', message });
    }),
});
