import type { Tour } from './tour';

export const guideTours: Record<string, Tour> = {};
