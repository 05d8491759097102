import type { Tour } from './tour';

export const arrestTours: Record<string, Tour> = {};
