import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { Routes } from '@/lib/navigation/routes';

export type Navigator = Pick<NavigationProp<Routes>, 'navigate' | 'goBack'>;

/** Works in screens and in sheets. */
export function useNavigator(): Navigator {
  return useNavigation<NavigationProp<Routes>>();
}
