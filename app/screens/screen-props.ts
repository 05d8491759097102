import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import type { Routes } from '@/lib/navigation/routes';

export type ScreenProps<Name extends keyof Routes> = BottomTabScreenProps<Routes, Name>;
