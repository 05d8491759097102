import type { Tour } from './tour';

export const printersTours: Record<string, Tour> = {};
