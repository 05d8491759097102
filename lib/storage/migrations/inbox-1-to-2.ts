import { z } from 'zod';

const inboxSchema = z.looseObject({ handledEventIds: z.array(z.string()) });

export function migrateInbox1To2(data: unknown): unknown {
  const { handledEventIds, ...inbox } = inboxSchema.parse(data);
  return {
    ...inbox,
    updates: [],
    handledEvents: handledEventIds.map((id) => ({ id, jobId: null })),
  };
}
