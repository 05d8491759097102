import type { Tour } from './tour';

export const watchTours: Record<string, Tour> = {};
