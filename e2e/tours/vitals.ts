import type { Tour } from './tour';

export const vitalsTours: Record<string, Tour> = {};
