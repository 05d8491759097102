import { z } from 'zod';

import { getDerivedTimes, getDurationSeconds } from '../time/derived-times';
import { timestampSchema } from '../time/timestamp';
import { type CompletedJob, completedJobSchema, OUTCOMES } from './job';
import { getJobStartTime, isPatientReached } from './job-index';
import { findKeyEvents, keyEventSchema } from './key-events';
import { hasNoteText } from './notes';

const MAX_COMPLAINT_LENGTH = 60;

/** What the job list shows. It can always be rebuilt from the job. */
export const jobSummarySchema = z.object({
  id: z.string(),
  createdAt: timestampSchema,
  startedAt: timestampSchema,
  outcome: z.enum(OUTCOMES),
  notConveyedReason: completedJobSchema.shape.notConveyedReason,
  isSimulation: z.boolean(),
  isPatientReached: z.boolean(),
  callSign: z.string().nullable(),
  reference: z.string().nullable(),
  complaint: z.string().nullable(),
  keyEvents: z.array(keyEventSchema),
  sceneSeconds: z.number().nullable(),
  totalSeconds: z.number().nullable(),
});

export type JobSummary = z.infer<typeof jobSummarySchema>;

/** Returns the start of the first note that is mapped to Mechanism. */
function findComplaint({ notes }: CompletedJob): string | null {
  const note = notes.find((other) => other.atmistSection === 'M' && hasNoteText(other));
  if (!note) return null;
  const characters = [...note.text.trim().replace(/\s*\n[^]*/, '')];
  const ellipsis = characters.length > MAX_COMPLAINT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_COMPLAINT_LENGTH).join('') + ellipsis;
}

export function summarizeJob(job: CompletedJob): JobSummary {
  const { scene, total } = getDerivedTimes(job);
  return {
    id: job.id,
    createdAt: job.createdAt,
    startedAt: getJobStartTime(job),
    outcome: job.outcome,
    notConveyedReason: job.notConveyedReason,
    isSimulation: job.isSimulation,
    isPatientReached: isPatientReached(job),
    callSign: job.callSign,
    reference: job.reference,
    complaint: findComplaint(job),
    keyEvents: findKeyEvents(job),
    sceneSeconds: getDurationSeconds(scene, job.endedAt),
    totalSeconds: getDurationSeconds(total, job.endedAt),
  };
}
