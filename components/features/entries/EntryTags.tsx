import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Badge } from '@/components/primitives/display/Badge';
import type { EntryTag } from '@/lib/domain/job/entry-tags';

interface EntryTagsProps {
  tags: EntryTag[];
  className?: string;
}

export function EntryTags({ tags, className }: EntryTagsProps): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View className={twMerge('flex-row flex-wrap gap-1', className)}>
      {tags.map(({ label, isWarning }) => (
        <Badge key={label} label={label} tone={isWarning ? 'warning' : 'neutral'} />
      ))}
    </View>
  );
}
