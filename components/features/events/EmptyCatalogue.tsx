import type { ReactElement } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { useNavigator } from '@/hooks/use-navigator';

import { CATEGORY_APPEARANCE } from '../job/appearance';

export function EmptyCatalogue({ category }: { category: 'drug' | 'intervention' }): ReactElement {
  const navigator = useNavigator();
  return (
    <EmptyState
      {...CATEGORY_APPEARANCE[category]}
      title={`Every ${category} is hidden`}
      message="Show or add the ones that your service uses."
    >
      <Button
        label="Edit the list"
        onPress={() => navigator.navigate('SettingsPage', { page: 'catalogue' })}
      />
    </EmptyState>
  );
}
