import { z } from 'zod';

import type { ReadingType } from './reading-types';

const gcsSchema = z.object({
  eyes: z.number(),
  /** `T` for a patient with a tube, whose verbal response cannot be tested. */
  verbal: z.union([z.number(), z.literal('T')]),
  motor: z.number(),
});

type Gcs = z.infer<typeof gcsSchema>;

function getTotal({ eyes, verbal, motor }: Gcs): number | null {
  return verbal === 'T' ? null : eyes + verbal + motor;
}

/** Returns `E1 V2 M3` for the keys `123`, and `E1 V_ M_` for `1`. */
export function formatGcsComponents(keys: string): string {
  return ['E', 'V', 'M'].map((letter, index) => letter + (keys[index] ?? '_')).join(' ');
}

/** The Glasgow Coma Scale, typed as three keys: eyes, verbal and motor. */
export const GCS_TYPE: ReadingType<Gcs> = {
  schema: gcsSchema,
  range: 'eyes 1–4, verbal 1–5 or T, then motor 1–6',
  extraKey: 'T',
  isPrefix: (text) => /^[\dT]{0,3}$/.test(text),
  isPartial: (text) => /^([1-4][1-5T]?)?$/.test(text),
  parse(text) {
    if (!/^[1-4][1-5T][1-6]$/.test(text)) return null;
    const [eyes, verbal, motor] = text;
    return {
      eyes: Number(eyes),
      verbal: verbal === 'T' ? 'T' : Number(verbal),
      motor: Number(motor),
    };
  },
  formatInput: ({ eyes, verbal, motor }) => `${eyes}${verbal}${motor}`,
  formatValue: (gcs) => String(getTotal(gcs) ?? `${gcs.eyes + gcs.motor}T`),
  toNumber: getTotal,
};
