import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';

/** Limits how far back Undo reaches, because every tap writes the whole job. */
const MAX_ACTION_COUNT = 100;

const actionBaseSchema = z.object({
  performedAt: timestampSchema,
  /** The index in `job.corrections` of the action's first correction, or where it would be. */
  correctionIndex: z.number(),
});

const changeSchema = z.discriminatedUnion('type', [
  actionBaseSchema.extend({ type: z.literal('addition'), entryIds: z.array(z.string()) }),
  /** `entryIndex` is the former index in `job.entries`, which decides the order of equal times. */
  actionBaseSchema.extend({ type: z.literal('removal'), entryIndex: z.number() }),
  actionBaseSchema.extend({ type: z.literal('correction') }),
  /** Edits of several entries, whose corrections are consecutive. */
  actionBaseSchema.extend({ type: z.literal('edits'), correctionCount: z.number() }),
]);

/** One thing that the user did to a job. It refers to entries and corrections, and copies neither. */
export const actionSchema = z.discriminatedUnion('type', [
  changeSchema,
  actionBaseSchema.extend({ type: z.literal('undo'), target: changeSchema }),
]);

export type Action = z.infer<typeof actionSchema>;
/** Any action except an undo. */
export type Change = z.infer<typeof changeSchema>;

export function insertAction(actions: Action[], action: Action, index = actions.length): Action[] {
  return [...actions.slice(0, index), action, ...actions.slice(index)].slice(-MAX_ACTION_COUNT);
}
