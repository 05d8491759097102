import type { Tour } from './tour';

export const exportsTours: Record<string, Tour> = {};
