import { z } from 'zod';

import { ARREST_EVENTS } from '../catalogue/catalogue';
import { eventDetailsSchema } from '../catalogue/event-details';
import type { Job } from './job';
import { getJobIndex } from './job-index';

const MAX_KEY_EVENT_COUNT = 4;

/** The events by which a job is remembered, most distinctive first. */
const KEY_EVENT_CODES = [
  'thoracotomy',
  'front-of-neck-access',
  ARREST_EVENTS.rosc.code,
  ARREST_EVENTS.tor.code,
  ARREST_EVENTS.shock.code,
  'phea-induction',
  'red-cells',
  'whole-blood',
  'tourniquet-on',
  'thoracostomy-left',
  'thoracostomy-right',
];

export const keyEventSchema = eventDetailsSchema
  .pick({ category: true, label: true })
  .extend({ count: z.int() });

export type KeyEvent = z.infer<typeof keyEventSchema>;

/** Returns the distinctive events of `job` or, if it has none, its first treatments. */
export function findKeyEvents(job: Job): KeyEvent[] {
  const { events, initialEvents } = getJobIndex(job);
  const isArrest = initialEvents.arrestTime || events.some(({ category }) => category === 'arrest');
  const distinctiveEvents = KEY_EVENT_CODES.flatMap((keyCode) =>
    events.filter(({ code }) => code === keyCode),
  );
  const treatments = events.filter(({ category }) => ['drug', 'intervention'].includes(category));

  const keyEvents = new Map<string, KeyEvent>();
  if (isArrest) keyEvents.set('Arrest', { category: 'arrest', label: 'Arrest', count: 1 });
  for (const { category, label } of distinctiveEvents.length > 0 ? distinctiveEvents : treatments) {
    keyEvents.set(label, { category, label, count: (keyEvents.get(label)?.count ?? 0) + 1 });
  }
  return [...keyEvents.values()].slice(0, MAX_KEY_EVENT_COUNT);
}
