import type { Tour } from './tour';

export const settingsTours: Record<string, Tour> = {};
