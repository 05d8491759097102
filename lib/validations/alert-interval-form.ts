import { z } from 'zod';

const MIN_MINUTES = 5;
const MAX_MINUTES = 120;
const WHOLE_MINUTES_PATTERN = /^\d+\s*(m|mins?|minutes?)?$/i;

export const ALERT_INTERVAL_RANGE = `${MIN_MINUTES} to ${MAX_MINUTES} minutes`;
const RANGE_MESSAGE = `Enter a whole number from ${ALERT_INTERVAL_RANGE}, or 0 for off.`;

export const alertMinutesSchema = z
  .int(RANGE_MESSAGE)
  .refine(
    (minutes) => minutes === 0 || (minutes >= MIN_MINUTES && minutes <= MAX_MINUTES),
    RANGE_MESSAGE,
  );

export const alertIntervalFormSchema = z.object({
  minutes: z
    .string()
    .trim()
    .regex(WHOLE_MINUTES_PATTERN, RANGE_MESSAGE)
    .transform((text) => Number.parseInt(text, 10))
    .pipe(alertMinutesSchema),
});
