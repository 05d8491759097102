import { completedJobSchema } from '@/lib/domain/job/job';
import { migrateJob1To2 } from '@/lib/storage/migrations/job-1-to-2';

import { parseTime } from '../support/job-builder';

function buildDose(id: string, enteredAt: string) {
  return {
    id,
    kind: 'event',
    category: 'drug',
    code: 'morphine',
    label: 'Morphine',
    detail: null,
    dose: null,
    unit: null,
    route: null,
    timeMode: 'none',
    time: null,
    enteredAt: parseTime(enteredAt),
    source: 'phone',
    isReceivedLate: false,
  };
}

/** The job was ended at 10:20, had a dose added at 10:40, and had its end moved to `endTime`. */
function migrateJob(endTime: string) {
  const oldValue = { outcome: 'handover', endedAt: parseTime('10:20') };
  const newValue = { outcome: 'handover', endedAt: parseTime(endTime) };
  const format1Job = {
    id: 'job',
    status: 'completed',
    createdAt: parseTime('10:00'),
    isSimulation: false,
    ...newValue,
    entries: [buildDose('during', '10:10'), buildDose('after', '10:40')],
    corrections: [{ kind: 'jobEnd', correctedAt: parseTime('11:00'), oldValue, newValue }],
    notes: [],
    watchEventIds: [],
  };
  return completedJobSchema.parse(migrateJob1To2(format1Job));
}

test.each(['10:05', '10:50'])(
  'a format 1 dose added after End job gets its correction, with the end moved to %s',
  (endTime) => {
    expect(migrateJob(endTime).corrections).toMatchObject([
      { type: 'added', correctedAt: parseTime('10:40'), newValue: { id: 'after' } },
      { kind: 'jobEnd' },
    ]);
  },
);

test('a format 1 job opens with no reason, recognition time or action to undo', () => {
  expect(migrateJob('10:15')).toMatchObject({
    notConveyedReason: null,
    lifeExtinctAt: null,
    actions: [],
  });
});
