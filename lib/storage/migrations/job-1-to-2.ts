import { z } from 'zod';

// A migration reads only the fields that it changes. The current schema validates the result.
const instantSchema = z.looseObject({ epochMs: z.number() });
const jobEndSchema = z.looseObject({ endedAt: instantSchema });
const entrySchema = z.looseObject({ id: z.string(), enteredAt: instantSchema });

const correctionSchema = z.discriminatedUnion('kind', [
  z.looseObject({
    kind: z.literal('entry'),
    correctedAt: instantSchema,
    oldValue: entrySchema,
    newValue: entrySchema.nullable(),
  }),
  z.looseObject({
    kind: z.literal('jobEnd'),
    correctedAt: instantSchema,
    oldValue: jobEndSchema,
    newValue: jobEndSchema,
  }),
]);

const jobSchema = z.looseObject({
  endedAt: instantSchema.nullable(),
  entries: z.array(entrySchema),
  corrections: z.array(correctionSchema),
});

type Entry = z.infer<typeof entrySchema>;
type Correction = z.infer<typeof correctionSchema>;

const NO_END_DETAILS = { notConveyedReason: null, lifeExtinctAt: null };

const NO_ADDED_READINGS = {
  gcs: null,
  etco2Kpa: null,
  glucoseMmolL: null,
  painScore: null,
  leftPupilMm: null,
  leftPupilReaction: null,
  rightPupilMm: null,
  rightPupilReaction: null,
  unrecordable: [],
};

function migrateEntry(entry: Entry): Entry {
  return entry.kind === 'vitals' ? { ...entry, ...NO_ADDED_READINGS } : entry;
}

function migrateCorrection(correction: Correction): Correction {
  if (correction.kind === 'entry') {
    const { oldValue, newValue } = correction;
    return {
      ...correction,
      oldValue: migrateEntry(oldValue),
      newValue: newValue && migrateEntry(newValue),
    };
  }
  return {
    ...correction,
    oldValue: { ...correction.oldValue, ...NO_END_DETAILS },
    newValue: { ...correction.newValue, ...NO_END_DETAILS },
  };
}

/** Format 1 has no correction for an entry added after the end. The first end time identifies them. */
function addAdditionCorrections(job: z.infer<typeof jobSchema>): Correction[] {
  const { entries, corrections } = job;
  const endedAt =
    corrections.find((correction) => correction.kind === 'jobEnd')?.oldValue.endedAt ?? job.endedAt;
  if (!endedAt) return corrections;
  const oldValues = corrections.flatMap((other) => (other.kind === 'entry' ? other.oldValue : []));
  const allCorrections = [...corrections];
  const addedIds = new Set<string>();
  for (const entry of [...oldValues, ...entries]) {
    const { id, enteredAt } = entry;
    if (enteredAt.epochMs <= endedAt.epochMs || addedIds.has(id)) continue;
    addedIds.add(id);
    const laterIndex = allCorrections.findIndex(
      ({ correctedAt }) => correctedAt.epochMs >= enteredAt.epochMs,
    );
    allCorrections.splice(laterIndex === -1 ? allCorrections.length : laterIndex, 0, {
      kind: 'entry',
      type: 'added',
      correctedAt: enteredAt,
      oldValue: entry,
      newValue: entry,
    });
  }
  return allCorrections;
}

export function migrateJob1To2(data: unknown): unknown {
  const job = jobSchema.parse(data);
  return {
    ...job,
    ...NO_END_DETAILS,
    callSign: null,
    reference: null,
    eta: null,
    isUnder16OrPregnant: false,
    clockChanges: [],
    actions: [],
    entries: job.entries.map(migrateEntry),
    corrections: addAdditionCorrections(job).map(migrateCorrection),
  };
}
